name: Paris
tagline: Battu par les flots, jamais englouti
chapters:
  origins:
    title: Le navire qui ne sombre pas
    body: |
      Paris est bien loin de la mer, et pourtant son emblème est un navire. Vous le trouverez sur les écoles, les ponts et les réverbères.

      L'explication, c'est la Seine. Un peuple celte, les Parisii, commerçait déjà sur le fleuve à l'arrivée des Romains, en 52 avant notre ère. La ville romaine, Lutèce, avait sa puissante corporation de bateliers, et les blocs d'un pilier qu'ils dédièrent à Jupiter ont reparu des siècles plus tard sous Notre-Dame. Au Moyen Âge, les marchands de l'eau gouvernaient presque la cité, et leur sceau est devenu son blason.

      Sous le navire court une devise latine, Fluctuat nec mergitur. Il est battu par les flots, mais ne sombre pas. Après les attentats de novembre 2015, les Parisiens l'ont peinte sur leurs murs.
  food:
    title: Une baguette pour le président
    body: |
      Une fois par an, un jury parisien s'attable devant plus de cent baguettes. Chacune porte un numéro en guise de nom. Avant la première bouchée, on les pèse et on les mesure, et les trop longues ou trop légères sont éliminées d'office.

      La ville organise ce concours depuis 1994. Les jurés examinent la croûte, la mie et l'odeur. Le lauréat y gagne une médaille, une file d'attente sur son trottoir et, selon l'usage, le droit de fournir l'Élysée pendant un an.

      Pour manger comme le jury, demandez une tradition. Un décret de 1993 ne lui autorise guère que la farine, l'eau, le sel et la levure ou le levain, et interdit de surgeler la pâte. Le bout pointu s'appelle le quignon. Il survit rarement au trajet du retour.
  hiddenGems:
    title: Le sculpteur qui n'a jamais déménagé
    body: |
      À quelques rues de la tour Montparnasse, un cheval de plâtre haut de plusieurs fois votre taille se dresse dans une salle silencieuse. Les gens qui courent vers la gare ne s'en doutent guère.

      C'était la maison d'Antoine Bourdelle, fils d'un ébéniste de Montauban. Il prit ici un atelier dans les années 1880, fut longtemps le praticien de Rodin et garda cette adresse jusqu'à sa mort, en 1929. Il enseignait aussi. Parmi ses élèves figurait un jeune Suisse nommé Alberto Giacometti.

      Sa veuve et sa fille ont veillé à ce que le lieu devienne un musée. L'atelier a gardé son plancher usé, son poêle et sa haute verrière. Dehors, des bronzes se tiennent parmi les arbustes. Cherchez son Héraklès, un pied calé contre un rocher, qui bande un arc sans corde.
  legends:
    title: Le lac sous l'Opéra
    body: |
      On raconte qu'un lac dort sous l'Opéra de Paris, et qu'un homme masqué vivait sur l'autre rive. Gaston Leroux en a fait Le Fantôme de l'Opéra en 1910, en jurant que son fantôme avait bel et bien existé.

      Il avait de la matière. Quand l'architecte Charles Garnier creusa les fondations, l'eau ne cessait de monter, et il bâtit une immense cuve voûtée pour la contenir. Elle est toujours là, sombre et pleine, et les pompiers s'y entraînent à la plongée. Et en 1896, un contrepoids du grand lustre a réellement crevé le plafond en pleine représentation, tuant une spectatrice.

      Dans le roman, le fantôme exige qu'on lui réserve chaque soir la loge numéro cinq. Aujourd'hui, une petite plaque sur la porte indique qu'elle est à lui.
  language:
    title: Parler à l'envers
    body: |
      On peut étudier le français pendant des années et rester perdu dans le métro. Les adolescents d'à côté disent leurs mots à l'envers.

      Ce jeu, c'est le verlan, autrement dit l'envers, syllabes inversées. Une femme devient une meuf. Une fête devient une teuf. Ce qui était fou est désormais ouf. Il s'est épanoui en banlieue parisienne, et Renaud l'a fait entrer à la radio avec Laisse béton. Un étranger croit entendre un conseil de maçon, alors que c'est simplement laisse tomber, retourné comme un gant.

      Dès que les parents et les dictionnaires ont compris, un mot peut basculer de nouveau. Arabe a donné beur, et beur a donné rebeu. La ville aussi a son nom d'argot, et celui-là tient depuis plus d'un siècle. Pour ceux qui l'aiment, Paris, c'est Paname.
landmarks:
  eiffel-tower:
    name: Tour Eiffel
    teaser: On lui donnait vingt ans, et la radio l'a sauvée.
    story: |
      Cherchez sous le premier étage une frise de noms dorés, hommage aux savants et ingénieurs français. Gustave Eiffel avait ses raisons de flatter la science. Sa tour, bâtie pour l'Exposition universelle de 1889, n'avait qu'une concession de vingt ans. Il la prêta donc à des expériences, et elle se révéla trop utile à la radio pour être démontée. Les antennes sont toujours là-haut.
  notre-dame:
    name: Notre-Dame
    teaser: Vingt-huit rois ont perdu ici la tête par erreur.
    story: |
      Repérez la rangée de personnages couronnés au-dessus des trois portails. Ce sont les rois de Juda, mais les révolutionnaires les prirent pour des rois de France et les décapitèrent. Vous voyez leurs remplaçants. Bien des têtes d'origine ont resurgi dans une cour parisienne en 1977. Commencée en 1163, la cathédrale connaît les secondes chances. Elle a brûlé en 2019 et rouvert cinq ans plus tard.
  louvre-pyramid:
    name: Pyramide du Louvre
    teaser: La porte d'entrée que Paris a détestée, puis adoptée.
    story: |
      Regardez le palais à travers la pyramide. La pierre garde sa vraie couleur, car l'architecte Pei a exigé un verre spécial, sans reflet vert. Son projet a déclenché une querelle furieuse avant l'ouverture, en 1989. C'est en fait la verrière du hall d'accueil du musée. En bas, vous pouvez aussi longer les fondations de la forteresse médiévale.
  arc-de-triomphe:
    name: Arc de triomphe
    teaser: Napoléon l'a commandé, et l'a franchi dans son cercueil.
    story: |
      Douze avenues se rejoignent ici, alors prenez le souterrain. Napoléon commanda cet arc en 1806, mais le chantier dura trente ans, et il ne franchit le monument achevé que dans son cercueil. Sur les murs intérieurs, cherchez les noms soulignés. Ces officiers sont morts au combat. À vos pieds repose un soldat inconnu de la Grande Guerre, dont la flamme est ravivée chaque soir.
  sacre-coeur:
    name: Sacré-Cœur
    teaser: C'est la pluie qui garde cette basilique blanche.
    story: |
      Voyez comme les coupoles sont blanches. La pierre sécrète de la calcite sous la pluie, si bien que la basilique fait sa toilette toute seule. Le chantier a commencé en 1875, après la défaite face à la Prusse et l'écrasement de la Commune, née sur cette butte. Certains Parisiens lui en veulent encore. Retournez-vous maintenant, toute la mer des toits de zinc est à vos pieds.
  pantheon:
    name: Panthéon
    teaser: Sous ce dôme, les Parisiens sont venus voir tourner la Terre.
    story: |
      Lisez l'inscription au-dessus des colonnes. La patrie y remercie ses grands hommes, même si Marie Curie repose désormais ici, avec Voltaire et Victor Hugo. L'édifice devait être une église, la Révolution en fit un tombeau. En 1851, Léon Foucault suspendit un pendule sous la coupole. Son balancement déviait d'heure en heure, et la foule put voir que la Terre tourne.
quiz:
  - ask: Que voit-on sur le blason de Paris ?
    options: [Un navire, Un coq, Un loup, Un pont]
  - ask: Quelle adresse le lauréat du concours de la baguette fournit-il pendant un an ?
    options: [Le Louvre, L'Élysée, L'Opéra, La Sorbonne]
  - ask: De quel sculpteur Bourdelle fut-il le praticien ?
    options: [Maillol, Bartholdi, Rodin, Carpeaux]
  - ask: Qui s'entraîne dans l'eau sous l'Opéra ?
    options: [Les danseurs, Les rameurs, Les astronautes, Les pompiers]
  - ask: En verlan, qu'est-ce qu'une teuf ?
    options: [Une fête, Une femme, Un train, Une pièce]
