name: Buenos Aires
tagline: Le port qui se couche tard
chapters:
  origins:
    title: La deuxième fois fut la bonne
    body: |
      La première Buenos Aires dura cinq ans. Pedro de Mendoza la fonda en 1536 sous le nom de Notre-Dame du Bon Vent, une madone sarde chère aux marins. Ses hommes exigèrent des vivres des Querandís, qui finirent par les assiéger. Les colons mangèrent les rats, puis leurs souliers. Les survivants partirent pour le Paraguay.

      Ils laissaient quelques chevaux, qui trouvèrent la pampa fort à leur goût.

      En 1580, Juan de Garay descendit le Paraná depuis Asunción pour réessayer, et cette fois la ville tint bon. L’Espagne voulant que tout le commerce passe par la lointaine Lima, elle se lança dans la contrebande et prospéra. Ses habitants s’appellent toujours les porteños, les gens du port, un port dont ils eurent longtemps à peine le droit de se servir.
  food:
    title: Des viennoiseries très politiques
    body: |
      En demandant une douzaine de facturas dans une boulangerie, vous répétez peut-être de très vieilles insultes. Sur les plateaux s’alignent des petits canons, des bombes, une pièce mince appelée le policier, et une boule de pâte sucrée qu’on nomme poliment soupir de nonne.

      On raconte que ces noms viennent des anarchistes. Les boulangers ont bien fondé un syndicat combatif en 1887, dont les statuts furent rédigés par Errico Malatesta, révolutionnaire italien en fuite. Quand ils n’étaient pas en grève, dit-on, ils raillaient dans la pâte l’armée, la police et l’Église.

      La révolution n’est pas venue, mais la carte est restée. Chaque dimanche, des familles très respectables rapportent un paquet, chauffent l’eau du maté et se disputent le dernier canon fourré à la confiture de lait.
  hiddenGems:
    title: Un bureau au Purgatoire
    body: |
      Sur l’Avenida de Mayo, comptables et avocats traversent chaque matin l’Enfer pour prendre l’ascenseur. Ils travaillent au palais Barolo, achevé en 1923 par l’architecte Mario Palanti pour un magnat italien du textile.

      On y lit traditionnellement une maquette de la Divine Comédie de Dante. Il mesure cent mètres, et le poème compte cent chants. La galerie d’entrée, avec ses dragons et ses inscriptions latines, est l’Enfer. Les bureaux sont le Purgatoire, ce qui n’étonne aucun locataire. Un escalier étroit monte à travers le Paradis jusqu’à un phare en état de marche.

      Palanti bâtit une tour sœur à Montevideo et rêvait de les voir se saluer par-dessus le fleuve. La Terre est trop ronde pour cela. Certains soirs, on allume quand même.
  legends:
    title: La jeune fille à la porte
    body: |
      Au cimetière de la Recoleta, une jeune fille de pierre se tient devant son propre tombeau, la main sur la porte. C’est Rufina Cambaceres, fille d’un romancier, qui s’effondra en 1902, le jour de ses dix-neuf ans. Voilà pour les faits.

      Le reste, c’est la ville qui le raconte. Elle s’habillait pour le théâtre. Les médecins la déclarèrent morte, et on la déposa dans le caveau familial. Quelques jours après, un gardien vit que le cercueil avait bougé. On l’ouvrit, et le couvercle était griffé. Rufina n’était qu’en léthargie, et s’était réveillée seule.

      Aucun document ne le confirme, mais tous les guides baissent ici la voix. Regardez encore cette main. Personne ne sait dire si elle entre, ou si elle est enfin sortie.
  language:
    title: Le verlan du Río de la Plata
    body: |
      Écoutez des porteños à travers un mur, et vous croirez à une dispute en italien. Des chercheurs ont montré que la mélodie de leur espagnol est étonnamment proche du napolitain. Les immigrés ont aussi apporté des mots. En lunfardo, l’argot des taudis, le travail se dit laburo, et la fiaca est l’envie profonde de ne rien faire.

      Puis on s’est mis à retourner les syllabes, un jeu nommé vesre, qui est revés, l’envers, à l’envers. Le café est devenu feca, et le tango, gotán.

      Les tangos en étaient si pleins qu’en 1943 un gouvernement militaire fit appliquer son interdiction à la radio, et il fallut récrire des chansons célèbres en bon espagnol. Peine perdue. Dans une milonga, à trois heures du matin, les danseurs murmurent les paroles d’origine.
landmarks:
  casa-rosada:
    name: Casa Rosada
    teaser: Le palais présidentiel, ce sont deux bâtiments qui se donnent la main.
    story: |
      Comparez la moitié gauche et la droite. Elles diffèrent, car l’une abritait le gouvernement et l’autre la poste, avant qu’une grande arche ne les réunisse. On aime dire que le rose vient d’un mélange de chaux et de sang de bœuf. Regardez les balcons. Evita y parlait à la foule, et en 1986 Maradona y brandit la Coupe du monde.
  may-pyramid:
    name: Pyramide de Mai
    teaser: Baissez les yeux vers les foulards blancs peints au sol.
    story: |
      Cet obélisque blanc fut dressé en 1811, pour le premier anniversaire de la révolution contre l’Espagne. Le cercle de foulards raconte une histoire plus récente. En 1977, des mères dont la dictature avait enlevé les enfants vinrent ici demander où ils étaient. La police leur ordonna de circuler. Alors elles marchèrent autour du monument, et revinrent chaque jeudi.
  teatro-colon:
    name: Théâtre Colón
    teaser: Les chanteurs le redoutent, car on y entend tout.
    story: |
      Il fallut une vingtaine d’années et trois architectes pour achever cet opéra. Le premier mourut, le deuxième fut assassiné. Il ouvrit enfin en 1908, avec Aïda. Sa salle en fer à cheval est si juste que Pavarotti ne lui aurait trouvé qu’un défaut : on entend chaque erreur. Au-dessus du lustre se cache une galerie pour les chœurs célestes.
quiz:
  - ask: D’où Juan de Garay partit-il pour refonder la ville ?
    options: [De Lima, De Séville, De Cagliari, D’Asunción]
  - ask: Qui aurait baptisé les viennoiseries de la ville ?
    options: [Des religieuses, Des boulangers anarchistes, Des chanteurs de tango, Des cuisiniers de l’armée]
  - ask: Que trouve-t-on au sommet du palais Barolo ?
    options: [Une chapelle, Un observatoire, Un phare, Une salle de bal]
  - ask: Que touche la statue de Rufina Cambaceres ?
    options: [Un chien, Une harpe, Un miroir, Une porte]
  - ask: Qu’est-ce qu’un feca ?
    options: [Un café, Un emploi, Une danse, Un jour de paresse]
say:
  vesre: vèsré
  laburo: labouro
