name: La Nouvelle-Orléans
tagline: Des fanfares dans un méandre du Mississippi
chapters:
  origins:
    title: Pourquoi le Quartier français est espagnol
    body: |
      Bienville fonda La Nouvelle-Orléans en 1718, sur un croissant de berge un peu moins mouillé que le reste. Il la nomma en l'honneur du Régent, et des Africains réduits en esclavage élevèrent ses digues. Puis la France perdit une guerre et céda la colonie à l'Espagne.

      Le Vendredi saint de 1788, une maison de la rue de Chartres prit feu. Les cloches, dit-on, muettes en ce jour sacré, ne donnèrent pas l'alarme. Plus de huit cents bâtiments brûlèrent. Six ans plus tard, le feu revint.

      Les autorités espagnoles en eurent assez du bois. Elles exigèrent brique, tuile et enduit, et l'on vit pousser des maisons à patios et à balcons de fer. Quand Napoléon vendit la Louisiane en 1803, les murs du Quartier français n'avaient plus grand-chose de français.
  food:
    title: Encore un pauvre gars
    body: |
      À l'été 1929, les traminots de La Nouvelle-Orléans se mirent en grève. Deux anciens collègues, Bennie et Clovis Martin, avaient quitté les tramways pour tenir une buvette au Marché français. Ils écrivirent au syndicat et promirent un repas gratuit à chaque adhérent.

      Ce repas était un sandwich. Leur boulanger, John Gendusa, fit un pain très long à bouts carrés, pour que rien ne se perde. Dès qu'un gréviste entrait, racontèrent plus tard les frères, quelqu'un annonçait encore un poor boy, un pauvre gars.

      La grève fut perdue, mais le po-boy resta. Prenez-le aux huîtres frites, ou au rôti de bœuf ruisselant de jus. On vous demandera si vous le voulez habillé, c'est-à-dire avec laitue, tomate, cornichons et mayonnaise.
  hiddenGems:
    title: Le village dont on joue
    body: |
      Tout au bout du quartier de Bywater, près du canal industriel, une palissade de tôle rouillée cache une grappe de maisonnettes biscornues sous les arbres. Chacune est un instrument de musique.

      C'est le Music Box Village. Tout a commencé en 2011, quand un collectif d'artistes, New Orleans Airlift, a pris les poutres d'un cottage créole effondré pour les faire chanter. L'ouragan Katrina avait laissé la ville pleine de débris, et c'était une réponse. Depuis, des inventeurs ont ajouté des planchers qui grincent juste, des carillons, des trompes et des haut-parleurs tournants.

      Le jour, les enfants courent tirer les cordes. Les soirs de concert, chaque musicien prend une maison, et vous restez au milieu pendant que le voisinage se joue lui-même.
  legends:
    title: Trois piments et une reine
    body: |
      Marie Laveau était une femme de couleur libre, qui allait à la messe à la cathédrale et soignait les malades de la fièvre jaune. On l'appelait aussi la reine du vaudou, et depuis sa mort en 1881, les histoires n'ont jamais cessé.

      Dans la meilleure, un homme riche la supplie de sauver son fils de la justice. Elle prie des heures avec trois piments dans la bouche, puis les cache sous le fauteuil du juge. Le garçon est libéré, et elle reçoit pour sa peine une petite maison rue Sainte-Anne.

      On jurait qu'elle ne vieillissait pas, mais c'est peut-être une de ses filles que l'on voyait. D'autres disent que sa vraie magie était la coiffure. Les dames de la ville parlaient, et Marie écoutait.
  language:
    title: Un petit quelque chose en plus
    body: |
      Si l'on vous lance ici where y'at, où êtes-vous, ne donnez pas votre position. On répond que ça va. Ce salut a donné son nom à l'accent local, le yat, étonnamment proche de celui de Brooklyn. Les deux ports se sont remplis de dockers irlandais, allemands et italiens.

      Dessous, il y a le français. On sort faire son marché, traduit mot à mot, et le terre-plein d'une avenue est le terrain neutre, d'après celui de Canal Street, qui séparait Créoles et Américains. Personne ne dit nord ou sud, seulement côté lac et côté fleuve.

      Le plus beau mot vient du quechua des Andes, par l'espagnol. La lagniappe est le petit cadeau qu'ajoute le commerçant, le treizième à la douzaine. Pour Mark Twain, ce mot valait le voyage.
landmarks:
  st-louis-cathedral:
    name: Cathédrale Saint-Louis
    teaser: Trois flèches devant, une ombre géante derrière.
    story: |
      Il y a une église ici depuis que les Français ont tracé la ville, même si l'essentiel de ce que vous voyez date d'environ 1850. Le bâtiment à sa gauche est le Cabildo, où la Louisiane fut remise aux États-Unis. À la nuit, faites le tour jusqu'au jardin. Un projecteur jette sur tout le mur l'ombre d'une statue du Christ, bras levés.
  cafe-du-monde:
    name: Café du Monde
    teaser: Ne portez pas de noir, et n'inspirez pas.
    story: |
      On sert du café dans ce coin du Marché français depuis 1862. Sous l'auvent vert et blanc, la carte tient en une phrase. Les beignets sont carrés, servis par trois sous une congère de sucre glace. Le café est mêlé de chicorée torréfiée, une économie répandue pendant le blocus de la guerre de Sécession. Baissez les yeux, vous verrez que le sol est blanc.
  st-augustine-church:
    name: Église Saint-Augustin
    teaser: Ici, une guerre des bancs s'est achevée sur une victoire discrète.
    story: |
      Avant l'ouverture de cette église en 1842, les gens de couleur libres se mirent à acheter des bancs, et les familles blanches voulurent faire mieux. Les premiers l'emportèrent, et offrirent les bas-côtés aux fidèles esclaves. Le clarinettiste Sidney Bechet fut plus tard de la paroisse. Longez le mur extérieur jusqu'à la croix de chaînes rouillées, où pendent des fers. C'est la tombe de l'Esclave inconnu.
quiz:
  - ask: Qui gouvernait quand le Quartier français fut rebâti en brique ?
    options: [La Grande-Bretagne, L'Espagne, Les États-Unis, Le Mexique]
  - ask: Pour quels grévistes le po-boy fut-il créé ?
    options: [Les dockers, Les traminots, Les boulangers, Les musiciens]
  - ask: Qu'ont de particulier les maisons du Music Box Village ?
    options: [Ce sont des instruments, Elles flottent, Elles sont en verre, Elles sont enterrées]
  - ask: Dans le récit, que cache Marie Laveau sous le fauteuil du juge ?
    options: [Une poupée, Un serpent, Une mèche de cheveux, Trois piments]
  - ask: Qu'est-ce qu'une lagniappe ?
    options: [Un canal, Un défilé, Un petit cadeau en plus, Un balcon]
say:
  Bywater: Baïouoteur
