name: Alexandrie
tagline: Une ville bâtie sur sa mémoire, face à la mer
chapters:
  origins:
    title: Un plan mangé par les oiseaux
    body: |
      En 331 avant notre ère, Alexandre le Grand s’arrêta sur une bande de côte égyptienne, entre la mer et un lac. Il y voulut une ville sur-le-champ. Plutarque raconte que, faute de craie, on traça les rues à la farine d’orge. Des nuées d’oiseaux s’abattirent et mangèrent tout le plan.

      Le roi s’inquiéta. Ses devins réfléchirent vite et déclarèrent que la ville nourrirait des hommes de toutes les nations. Il reprit sa marche et ne la vit jamais bâtie.

      Ils avaient pourtant raison. Sous les Ptolémées, Euclide enseigna ici la géométrie et Ératosthène mesura la Terre. On fouillait, paraît-il, les navires du port pour y trouver des livres à copier. La Bibliothèque gardait les originaux, et les propriétaires repartaient avec les copies.
  food:
    title: Du foie, et que ça saute
    body: |
      On vient à Alexandrie pour le poisson, que l’on choisit sur la glace près du port, à Anfouchi. Mais dans toute l’Égypte, le plat qui porte le nom de la ville est un sandwich. La kebda eskandarani, c’est le foie à l’alexandrine, et vous la sentirez à une rue de distance.

      Le cuisinier émince du foie de bœuf et le jette dans une poêle brûlante avec ail, cumin et piments verts. Deux minutes suffisent. Au-delà, c’est de la semelle. Le tout va dans un petit pain mou appelé fino, avec du citron vert et parfois du tahini. Personne n’en commande un seul.

      Emportez le vôtre sur la Corniche et asseyez-vous sur le parapet. Quand le piment mord, guettez le marchand de fresca, de fines gaufrettes collées au miel.
  hiddenGems:
    title: La découverte de l’âne
    body: |
      En 1900, raconte-t-on, un âne tirait sa charge à Kom el-Chouqafa quand le sol l’avala. Le nom signifie butte aux tessons. Dessous s’étageaient trois niveaux de tombes, taillées dans le roc à l’époque romaine.

      On descend un escalier en colimaçon, autour du puits par où passaient les morts. Il y a une salle à manger aux lits de pierre, où les familles venaient pique-niquer avec leurs ancêtres. Le niveau inférieur a passé des années sous l’eau.

      Puis vous atteignez le tombeau principal, et constatez que les sculpteurs n’ont pas su choisir une religion. Des serpents barbus portent des couronnes de pharaon, sous des boucliers à tête de Méduse. Et près de la porte se tient Anubis, le dieu chacal, en impeccable soldat romain. Seul un Alexandrin pouvait trouver cela normal.
  legends:
    title: Quelqu’un a vu Alexandre ?
    body: |
      Alexandre mourut à Babylone, et son corps roulait vers la Macédoine quand son général Ptolémée le détourna. Il finit exposé à Alexandrie. Des empereurs vinrent le voir. Auguste, dit un historien, toucha le visage et cassa un bout du nez.

      Puis, on ne sait comment, le plus célèbre tombeau du monde fut égaré. La légende locale le place sous la mosquée Nabi Daniel. Vers 1850, un interprète prétendit y avoir regardé par le trou d’une porte de cave, et aperçu une figure couronnée dans une cage de verre. Nul ne l’a revue.

      Le chercheur le plus fidèle fut un garçon de café grec, Stelios Komoutsos. Pendant des décennies, il dépensa ses pourboires à trouer les trottoirs de la ville. Il ne trouva rien, et ne douta pas un instant.
  language:
    title: La ville qui dit nous
    body: |
      Les Égyptiens se vantent de reconnaître un Alexandrin en une phrase. Dans le vieux parler du port, une personne seule conjugue au pluriel. Celui qui sort seul annonce que nous sortons. Le Caire se moque de ces airs de majesté, mais la même forme est courante de la Libye au Maroc. Elle a sans doute longé la côte avec les marchands et les pèlerins.

      Il y a d’autres indices. Le beignet de fèves que Le Caire appelle taameya est ici un falafel. La surprise s’exprime par un long ayyouh. Et des générations d’Italiens ont laissé des mots, si bien que le chiffonnier crie bikya, de roba vecchia, vieilles affaires.

      Dans les années soixante, la plupart des Italiens et des Grecs étaient partis. Pour une ville qui fut tant de peuples, dire nous n’est peut-être que justice.
landmarks:
  qaitbay:
    name: Citadelle de Qaitbay
    teaser: L’une des Sept Merveilles est toujours là, dans un autre ordre.
    story: |
      Vous êtes là où se dressait le Phare, qui guida les navires quelque quinze siècles avant que des séismes ne l’abattent. Le sultan Qaitbay bâtit ce fort sur ses ruines à la fin du XVe siècle, avec ce qui traînait. Cherchez les énormes blocs de granit rouge qui encadrent la porte du donjon. Des plongeurs ont trouvé sphinx et colosses juste derrière la digue.
  bibliotheca:
    name: Bibliotheca Alexandrina
    teaser: Trouvez une lettre de votre alphabet sur le grand mur gris.
    story: |
      L’antique Bibliothèque s’est éteinte peu à peu, entre incendies, guerres et abandon. Son héritière a ouvert en 2002, disque incliné comme un soleil sortant de la mer. Longez le mur courbe en granit d’Assouan, gravé de signes d’environ cent vingt écritures. Ils ne cherchent à rien dire. À l’intérieur, la salle de lecture descend en terrasses, sous des verrières en forme de paupières.
  pompeys-pillar:
    name: Colonne de Pompée
    teaser: Elle n’a rien à voir avec Pompée, et des marins ont bu du punch à son sommet.
    story: |
      Les voyageurs du Moyen Âge imaginaient là-haut les cendres de Pompée. En fait, la colonne honore l’empereur Dioclétien. Son fût est un seul bloc de granit rouge d’une vingtaine de mètres, venu d’Assouan par le Nil. Autour de vous s’étendait le grand temple de Sérapis, détruit en 391. Bien plus tard, des marins britanniques firent passer un cerf-volant par-dessus, hissèrent une corde et festoyèrent au sommet.
quiz:
  - ask: Selon Plutarque, avec quoi traça-t-on les rues ?
    options: [Du sel, Des coquillages, De la cendre, De la farine d’orge]
  - ask: Quel est l’ingrédient principal de la kebda eskandarani ?
    options: [Le foie, Les sardines, Les fèves, L’aubergine]
  - ask: Comment Anubis est-il vêtu à Kom el-Chouqafa ?
    options: [En philosophe grec, En soldat romain, En pêcheur, En roi perse]
  - ask: Quel était le métier de Stelios Komoutsos ?
    options: [Conducteur de tramway, Dentiste, Tailleur, Garçon de café]
  - ask: Qu’est-ce qui distingue le vieux parler d’Alexandrie ?
    options: [Des saluts sifflés, Un argot rimé, Dire nous pour je, Des mots à l’envers]
say:
  vecchia: vèkia
