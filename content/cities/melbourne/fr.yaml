name: Melbourne
tagline: De l’or, du café et quatre saisons par jour
chapters:
  origins:
    title: Elle a failli s’appeler Batmania
    body: |
      En 1835, un éleveur nommé John Batman débarque de Tasmanie et annonce avoir acheté six cent mille acres à huit anciens wurundjeri. Le prix : des couvertures, des couteaux, des miroirs et de la farine. Les anciens y voyaient sans doute une cérémonie de droit de passage. À Sydney, le gouverneur annule le marché, au motif que la terre appartient à la Couronne.

      Les colons viennent quand même et, en une génération, maladies et spoliation ravagent les propriétaires aborigènes. Le camp du Yarra est un temps surnommé Batmania, puis on juge plus sage de flatter le Premier ministre britannique, lord Melbourne.

      En 1851, on trouve de l’or. Les marins désertent leurs navires, les policiers leur poste. Trente ans après, le village boueux a des palais pour banques, et les visiteurs parlent de Melbourne la merveilleuse.
  food:
    title: Demandez un magic
    body: |
      Il existe ici un café qui figure rarement à la carte. Demandez un magic, et le barista, d’un signe de tête, préparera un double ristretto au lait soyeux, dans une tasse un peu plus petite que celle du flat white. Vous venez de réussir un examen.

      La ville buvait du thé jusqu’à la Seconde Guerre mondiale. Puis les Italiens sont arrivés par bateaux entiers et, dès les années cinquante, les machines à levier sifflaient dans Lygon Street et chez Pellegrini’s, dans Bourke Street. Il leur a même fallu batailler avec la mairie pour sortir des tables.

      La ville de leurs petits-enfants a des cafés dans des garages, des quais de livraison et d’anciennes ruelles à poubelles. Quand Starbucks a fermé la plupart de ses boutiques australiennes en 2008, Melbourne a tenté de rester modeste, en vain.
  hiddenGems:
    title: L’équipe de nuit de Yarra Bend
    body: |
      À quelques kilomètres des gratte-ciel, le Yarra serpente entre des eucalyptus dont les branches semblent chargées de fruits noirs. Puis un fruit s’étire, se gratte et cherche querelle.

      Ce sont des roussettes à tête grise, au col roux, d’un mètre d’envergure. Elles dormaient autrefois aux Jardins botaniques royaux, où elles saccageaient les fougères. En 2003, on les a délogées à force de vacarme et, après plusieurs adresses, elles ont choisi Yarra Bend. L’été, elles sont des dizaines de milliers.

      Venez à l’aire de pique-nique de Bellbird au couchant. Par forte chaleur, elles rasent la rivière pour se mouiller le ventre, puis boivent en léchant leur fourrure. Enfin, toute la colonie file au-dessus des embouteillages, pour passer la nuit à polliniser les forêts.
  legends:
    title: Le diable vient saluer
    body: |
      À la première de Faust au Princess Theatre, en mars 1888, le diable fit une sortie superbe. Frederick Federici, qui chantait Méphistophélès, s’enfonça par une trappe dans un nuage de fumée. Pendant la descente, son cœur lâcha, et quelques minutes plus tard il était mort.

      Quand on l’annonça à la troupe, raconte-t-on, elle refusa d’y croire. Il venait de saluer avec elle sur la scène.

      Depuis, comédiens et femmes de ménage disent voir un monsieur en habit, assis au premier balcon, qui suit les répétitions d’un œil sévère. Personne n’a peur. Son apparition annoncerait un succès, et pendant des années on lui a gardé un fauteuil vide les soirs de première. C’est le seul critique dont on espère la venue.
  language:
    title: Vous êtes pour qui ?
    body: |
      D’abord, le nom. On dit Melbeune, en avalant la seconde moitié. Tendez l’oreille, et beaucoup disent presque Malbeune, car dans ce coin d’Australie les voyelles de celery et salary, céleri et salaire, se sont confondues. Des linguistes viennent exprès les écouter.

      Ensuite, la question. Tôt ou tard, chacun vous demandera votre équipe avec le verbe barrack. Il signifie soutenir, et bruyamment, et s’est répandu dans les foules de Melbourne à la fin du XIXe siècle. Le jeu, c’est le football australien, né dans les parcs d’ici en 1858. On abonne les nouveau-nés à un club, et qui arrive d’Athènes ou de Saïgon a environ une semaine pour choisir.

      Vous pouvez répondre Carlton, Richmond ou même Collingwood. La seule mauvaise réponse, c’est que vous ne suivez pas trop.
landmarks:
  royal-exhibition-building:
    name: Palais royal des expositions
    teaser: Le premier parlement d’un pays s’est réuni sous ce dôme.
    story: |
      Si le dôme vous rappelle Florence, l’architecte Joseph Reed en serait ravi. Enrichie par l’or, Melbourne bâtit ce palais pour son exposition universelle de 1880. En 1901, on y ouvrit le premier Parlement d’Australie, faute d’autre salle assez grande. Il servit ensuite d’hôpital pendant la grippe, et des générations d’étudiants frissonnent encore d’y avoir passé leurs examens.
  shrine-of-remembrance:
    name: Sanctuaire du Souvenir
    teaser: Tout l’édifice vise une seule minute de l’année.
    story: |
      Montez et cherchez la dalle enfoncée dans le sol, si basse qu’il faut incliner la tête. Le toit fut conçu pour qu’un rayon de soleil traverse le mot amour le onze novembre à onze heures, l’heure de l’armistice. Puis le Victoria adopta l’heure d’été, et le soleil arriva en retard. Des miroirs assurent désormais le rendez-vous.
  cricket-ground:
    name: Melbourne Cricket Ground
    teaser: Cent mille personnes le désignent d’une seule lettre.
    story: |
      Ici, on dit simplement le G. Faites-en le tour sous les six pylônes, et vous croiserez des athlètes de bronze figés en plein élan. Le premier test-match de cricket s’y joua en 1877, et les Jeux olympiques vinrent en 1956. Pourtant, le record d’affluence ne doit rien au sport. La foule venait écouter le prédicateur américain Billy Graham.
quiz:
  - ask: Comment le camp du Yarra fut-il un temps surnommé ?
    options: [Goldtown, New Hobart, Batmania, Port Victoria]
  - ask: Qu’est-ce qu’un magic à Melbourne ?
    options: [Un ticket de tram, Une tourte à la viande, Un coup de vent frais, Une sorte de café]
  - ask: Où dormaient les roussettes avant Yarra Bend ?
    options: [Aux Jardins botaniques royaux, Au zoo, Sur les docks, Au stade de cricket]
  - ask: Quel rôle chantait Federici le soir de sa mort ?
    options: [Faust, Méphistophélès, Don Giovanni, Figaro]
  - ask: Que signifie le verbe barrack ?
    options: [Soutenir une équipe, Partager une maison, Resquiller, Cuisiner dehors]
say:
  Federici: Fédéritchi
