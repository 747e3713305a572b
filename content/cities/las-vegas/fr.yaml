name: Las Vegas
tagline: Un pari fou dans le désert, et gagnant
chapters:
  origins:
    title: Il y avait vraiment des prairies
    body: |
      Las Vegas signifie les prairies en espagnol, et ce n'était pas une plaisanterie. Des sources jaillissaient ici du désert de Mojave, assez fort pour porter un baigneur. Les Païutes du Sud en vivaient depuis des siècles quand un jeune éclaireur mexicain, Rafael Rivera, aurait découvert ces herbages en 1829.

      Les locomotives aussi avaient soif, et en 1905 une compagnie ferroviaire vendit aux enchères une ville au bord de l'eau. Elle aurait pu rester une halte. Mais en 1931, le Nevada légalisa le jeu, au moment où des milliers d'hommes venaient bâtir le barrage Hoover. Leur camp interdisait cartes et alcool, et la paie tombait régulièrement.

      En 1962, les sources étaient à sec. Aujourd'hui, la ville épure presque toute l'eau de ses bâtiments et la rend au lac Mead. Elle a appris à compter ses jetons.
  food:
    title: L'art de perdre sur les crevettes
    body: |
      Une nuit des années quarante, raconte-t-on, un publicitaire nommé Herb McDonald eut un creux à l'hôtel El Rancho Vegas. Il posa du fromage et de la viande froide sur le bar, et des joueurs vinrent en réclamer. L'hôtel eut bientôt son Buckaroo Buffet, à volonté jusqu'au petit matin.

      Il perdait de l'argent, et c'était le but. Un joueur rassasié ne rentre pas chez lui. En 1959, le Golden Gate, dans le centre, appliqua la même logique aux fruits de mer et servit pour quelques pièces un cocktail de crevettes dans une coupe à glace. Il en vendit des dizaines de millions, très loin de toute crevette.

      Aujourd'hui, de grands chefs rendent les restaurants rentables. Mais les habitants savent où vont les cuisiniers après le service, chez les marchands de nouilles de Spring Mountain Road.
  hiddenGems:
    title: Une cathédrale parmi les casinos
    body: |
      À deux pas du Strip, à l'ombre des hôtels Wynn, se dresse un haut triangle blanc. C'est la cathédrale de l'Ange-Gardien, ouverte en 1963 pour que les employés des casinos puissent aller à la messe. Le terrain fut offert par Moe Dalitz, ancien trafiquant d'alcool, patron du Desert Inn, et juif.

      L'architecte était Paul Revere Williams, un Afro-Américain qui dessinait des villas à Hollywood. À ses débuts, il avait appris à dessiner à l'envers, car les clients blancs risquaient de refuser de s'asseoir à côté de lui.

      À l'intérieur, douze verrières triangulaires versent leurs couleurs sur les bancs. Elles sont d'Isabel Piczek, qui avait fui la Hongrie communiste. Cherchez bien près de l'autel, et vous trouverez les anciens hôtels du Strip. Il arrive qu'on laisse des jetons de casino à la quête.
  legends:
    title: Bugsy et le désert vide
    body: |
      La légende a été filmée. Le gangster Bugsy Siegel arrête sa voiture en plein désert, plisse les yeux et voit Las Vegas. Il bâtit le Flamingo et le nomme d'après les longues jambes de sa maîtresse.

      En réalité, deux hôtels bordaient déjà cette route, et le Flamingo était le rêve de Billy Wilkerson, fondateur du Hollywood Reporter, qui perdit ses fonds au jeu. Siegel arriva avec l'argent de la pègre et l'évinça. Il ouvrit juste après Noël 1946, les chambres inachevées, et les gagnants emportèrent leurs dollars ailleurs. Six mois plus tard, il fut abattu à Beverly Hills. L'affaire n'a jamais été élucidée.

      Son bâtiment a disparu, mais il a sa plaque dans le jardin, près des flamants roses. Des clients disent qu'il y rôde, attendant sa part des bénéfices.
  language:
    title: Baleines, George et œil du ciel
    body: |
      Dans un casino, on vous décrit dans une langue que vous ignorez. Si vous misez des fortunes, vous êtes une whale, une baleine, et l'on vous offrira une suite, ce qui s'appelle un comp. Si vos pourboires sont généreux, les croupiers vous nomment George. Sinon, vous êtes un stiff, un raide. Le pourboire est un toke, et les caméras sont l'œil du ciel.

      Même l'adresse est de l'argot. Le Strip devrait son nom à Guy McAfee, ancien capitaine de la police des mœurs de Los Angeles, en souvenir du Sunset Strip. L'essentiel se trouve hors de la ville, en un lieu officiellement appelé Paradise.

      Un mot compte plus que les autres. Au milieu de Nevada, le a doit tirer vers le è. Des candidats à la présidence se sont fait huer pour l'avoir oublié.
landmarks:
  fremont-street:
    name: Fremont Street
    teaser: La première rue pavée de la ville a désormais un écran pour ciel.
    story: |
      C'était Las Vegas avant le Strip, si brillante de néons qu'on l'appelait le ravin aux paillettes. Quand la foule partit vers le sud, les vieux casinos se cotisèrent pour couvrir de lumières quatre pâtés de maisons, en 1995. Cherchez sous le bord de la voûte Vegas Vic, un cow-boy géant posté ici depuis 1951. Il saluait à tue-tête, jusqu'aux plaintes de clients privés de sommeil.
  eiffel-tower:
    name: Tour Eiffel du Paris Las Vegas
    teaser: Elle aurait été plus grande, mais l'aéroport a dit non.
    story: |
      Cette copie, ouverte en 1999, fait la moitié de la hauteur de l'originale, car l'aéroport est au bout de la rue. Elle est soudée, alors regardez bien les rivets. Ils ne tiennent rien et ne sont là que pour faire vrai. Suivez maintenant les pieds vers le bas. Ils traversent le toit et se posent parmi les tables de jeu, sous un ciel peint où le soir tombe toujours.
  caesars-palace:
    name: Caesars Palace
    teaser: Il manque une apostrophe à son nom, et c'est exprès.
    story: |
      Jay Sarno ouvrit cette fantaisie romaine en 1966 et mit les Césars au pluriel, car chaque client devait en être un. Le Strip apprit ainsi qu'un hôtel pouvait être une histoire. Regardez les longues fontaines de l'entrée. Le dernier jour de 1967, Evel Knievel tenta de les franchir à moto. Il s'écrasa, se brisa quantité d'os et devint célèbre.
quiz:
  - ask: Que signifie Las Vegas ?
    options: [Les prairies, Les étoiles, Les dunes, Les puits]
  - ask: Que servait le Golden Gate dans une coupe à glace ?
    options: [Du chili, Des huîtres, Un cocktail de crevettes, De la salade de pommes de terre]
  - ask: Quel talent singulier l'architecte Paul Revere Williams avait-il acquis ?
    options: [Compter les cartes, Souffler le verre, Dessiner à l'envers, Trouver de l'eau]
  - ask: De qui le Flamingo fut-il d'abord le rêve ?
    options: [Frank Sinatra, Billy Wilkerson, Howard Hughes, Moe Dalitz]
  - ask: Comment les croupiers appellent-ils un client généreux ?
    options: [Un stiff, Une whale, Un comp, Un George]
say:
  whale: ouéïle
  Bugsy: Beugzi
