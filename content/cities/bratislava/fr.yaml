name: Bratislava
tagline: Trois noms, trois langues, un Danube
chapters:
  origins:
    title: Une capitale provisoire
    body: |
      La capitale de la Slovaquie fut pendant deux siècles et demi celle de la Hongrie. Ce devait être un dépannage. Les Ottomans avaient écrasé l'armée hongroise, et en 1536 ce qui restait du royaume s'installa dans cette ville de vignerons sur le Danube, tout près de Vienne, ce qui rassurait.

      Dix rois et une reine régnante furent donc couronnés à Saint-Martin. Chacun devait ensuite gravir à cheval un tertre au bord du fleuve, et pointer l'épée aux quatre vents. Marie-Thérèse prit tout exprès des leçons d'équitation, et s'exécuta en 1741.

      Le gouvernement finit par regagner Buda. Mais regardez la pointe de la flèche de la cathédrale, là où l'on attendrait une croix. C'est une couronne dorée, sur un coussin doré.
  food:
    title: Lisez la forme
    body: |
      Dans une boulangerie de Bratislava, on sait ce que contient un gâteau sans le demander. Si le rožok est plié en fer à cheval, il est au pavot. S'il est courbé comme la lettre C, il est aux noix. C'est une affaire de droit européen, qui protège la recette depuis 2012.

      La garniture doit faire une bonne part du poids. La croûte est dorée au jaune d'œuf puis mise à sécher, si bien qu'elle se craquelle au four en fines marbrures, comme un vieux tableau.

      Un boulanger nommé Scheuermann les aurait mis en vitrine pour la Saint-Nicolas de 1785. Ils devinrent si célèbres qu'on en expédiait des boîtes dans tout l'empire. Même Vienne admit qu'ils étaient bons.
  hiddenGems:
    title: Le rabbin sous les rails
    body: |
      Sur la berge, au pied du château, près de l'entrée d'un tunnel de tramway, une étroite passerelle mène à un haut bloc noir. Dessous se trouve ce qui reste du vieux cimetière juif.

      En 1943, sous l'État slovaque qui déporta la plupart des Juifs du pays, les tombes furent enlevées pour faire passer la route. La communauté parvint, peut-être à coups de pots-de-vin, à en sauver vingt-trois. On les scella sous un couvercle de béton, et pendant des décennies les tramways ferraillèrent au-dessus.

      L'une est celle du Hatam Sofer, le grand rabbin qui enseigna ici jusqu'en 1839, célèbre pour sa méfiance envers toute nouveauté. Les pèlerins n'ont jamais cessé de s'y glisser. En 2002 s'ouvrit un vrai mémorial, et la ville avait fait pour lui une chose nouvelle. Elle avait déplacé les rails.
  legends:
    title: Le chevalier qui se retourne
    body: |
      Un chevalier de pierre se dresse sur la fontaine de la Grand-Place. Les livres disent que c'est l'empereur Maximilien, qui paya la fontaine en 1572, après un incendie survenu aux fêtes de son couronnement. La ville a toujours dit que c'était Roland, son protecteur.

      Une fois par an, à minuit, le soir de la Saint-Sylvestre, il est censé s'animer. Il pivote sur sa colonne et s'incline vers l'ancien hôtel de ville, en l'honneur des conseillers morts pour la cité. Certains disent qu'il bouge aussi le Vendredi saint, et brandit son épée.

      Il y a une condition. Seul peut le voir remuer quelqu'un qui est né à Bratislava et dont le cœur est parfaitement pur. Les témoignages sont rares.
  language:
    title: Slovaque le matin
    body: |
      Jusqu'en 1919, personne n'habitait Bratislava. Les Allemands habitaient Pressburg, les Hongrois Pozsony et les Slovaques Prešporok, et c'étaient souvent les mêmes gens. Un vrai natif, disait-on, parlait slovaque le matin au marché, allemand au bureau, et hongrois le soir autour du vin.

      Quand la ville passa à la Tchécoslovaquie, il lui fallut un nom neuf. On parla de lui donner celui du président Wilson. Le gagnant venait d'un nom médiéval mal lu par un érudit, puis retouché par des patriotes slovaques.

      La guerre et les expulsions ont mis fin au vieux mélange. Mais dans les caves, où les vignerons accrochaient un rameau vert pour dire qu'ils étaient ouverts, on boit toujours dans une viecha. Et les jeunes ont raccourci la ville en Blava.
landmarks:
  bratislava-castle:
    name: Château de Bratislava
    teaser: Tout le monde l'appelle la table renversée.
    story: |
      Avec une tour à chaque angle, il ressemble bien à une table les pieds en l'air. Le pied le plus épais abrita la couronne de Hongrie. En 1811, des soldats négligents y mirent le feu, et il resta sans toit quelque cent quarante ans. De la terrasse, regardez au-delà du pont à la soucoupe volante. Les éoliennes sont en Autriche, et la Hongrie est juste derrière les barres d'immeubles.
  blue-church:
    name: Église bleue
    teaser: On la croirait nappée de sucre glace.
    story: |
      Ödön Lechner, parfois appelé le Gaudí hongrois, la dessina comme chapelle du lycée voisin, et elle fut consacrée en 1913. Les murs sont bleus, les tuiles sont bleues, et les bancs aussi. Trouvez la mosaïque au-dessus de la porte. Elle montre sainte Élisabeth, une princesse née au château selon la tradition, dont le pain caché pour les pauvres se changea en roses.
quiz:
  - ask: Qu'y a-t-il à la pointe de la flèche de la cathédrale ?
    options: [Un coq, Une étoile, Une couronne, Un ange]
  - ask: Que contient un rožok en fer à cheval ?
    options: [Des noix, De la confiture de prunes, Du fromage, Du pavot]
  - ask: Qu'a déplacé la ville pour le mémorial du Hatam Sofer ?
    options: [Un pont, Les rails du tramway, Un marché, La berge]
  - ask: Quand le chevalier de pierre saluerait-il l'hôtel de ville ?
    options: [À la Saint-Sylvestre, À la Saint-Jean, Aux vendanges, À chaque pleine lune]
  - ask: Quel était le nom hongrois de la ville ?
    options: [Pozsony, Pressburg, Blava, Buda]
say:
  rožok: rojok
  Pozsony: Pojogne
  Sofer: Sofère
