name: Copenhague
tagline: Flèches de cuivre, air salé et sonnettes de vélo
chapters:
  origins:
    title: L'argent du détroit
    body: |
      Selon le chroniqueur médiéval Saxo, les harengs se pressaient tant dans l'Øresund qu'on pouvait à peine y ramer. L'Europe catholique avait besoin de poisson pour ses jours maigres, et un village de la rive danoise était prêt à en vendre. Il s'appelait simplement Havn, le port. Ce fut bientôt le port des marchands, København.

      Un tel endroit attirait les pirates. En 1167, l'évêque Absalon, aussi habile à la hache qu'au bréviaire, bâtit donc un château sur un îlot. Ses ruines dorment sous Christiansborg, où siège aujourd'hui le Parlement danois. Le pouvoir n'a pas bougé d'un pas.

      Le vieux nom connut une dernière aventure. En 1923, deux savants de l'institut de Niels Bohr annoncèrent un nouvel élément et le baptisèrent hafnium. Le petit port aux harengs figure dans le tableau périodique.
  food:
    title: Les règles du déjeuner
    body: |
      Smørrebrød veut seulement dire pain beurré, et ce fut d'abord le casse-croûte de l'ouvrier. Puis les restaurants de Copenhague s'en emparèrent. La famille Davidsen, installée en 1888, finit avec une carte de la taille d'un enfant.

      Le pain de seigle doit disparaître sous sa garniture, et il y a un ordre. D'abord le hareng, puis les autres poissons, la viande, enfin le fromage. On prend couteau et fourchette. Le hareng s'accompagne d'eau-de-vie glacée car, expliquent les Danois, le poisson doit nager.

      Certaines compositions ont un nom. L'étoile filante, c'est de la plie frite aux crevettes. Pâté de foie, bœuf salé, gelée et oignon cru forment l'en-cas nocturne du vétérinaire. Quant à la pâtisserie danoise, demandez du wienerbrød. Ici comme en France, on en remercie Vienne.
  hiddenGems:
    title: La grotte sous le parc
    body: |
      Sur une pelouse du parc de Søndermarken, face au château de Frederiksberg, se dressent deux petites pyramides de verre. L'une d'elles est une porte. Prenez un pull, même en juillet.

      Dessous s'étendent les Citernes, trois vastes salles à colonnes qui contenaient seize millions de litres d'eau potable. Le réservoir fut creusé sur cette colline juste après le choléra de 1853, qui fit des milliers de morts dans la ville surpeuplée. Il fut ensuite couvert, puis abandonné et vidé. Dans l'obscurité ruisselante, des stalactites se mirent à pousser sur le béton, offrant à la plate Copenhague une sorte de grotte.

      Aujourd'hui, le lieu entier est confié à un artiste à la fois. Certains l'ont inondé, d'autres l'ont empli de lumière ou de voix. L'écho y dure si longtemps que vous pourriez chanter en duo avec vous-même.
  legends:
    title: Une nuit de labour
    body: |
      Le sol de Copenhague a été pris à la Suède, si l'on en croit l'Islandais Snorri Sturluson. Selon lui, le roi suédois Gylfi fut si bien diverti par une vagabonde qu'il lui offrit autant de terre que quatre bœufs en laboureraient en un jour et une nuit.

      C'était la déesse Gefion, qui avait eu quatre fils d'un géant. Elle les changea en bœufs. La charrue mordit si profond que la terre se détacha, et ils la traînèrent jusqu'à la mer. C'est Seeland, l'île qui porte la ville. Le trou se remplit d'eau et devint un lac suédois. Les Danois aiment désigner le Vänern, qui a à peu près la bonne forme.

      Vous la verrez sur une grande fontaine près du port, le fouet levé, tandis que l'eau fuse des naseaux de ses fils.
  language:
    title: Dites-le avec un dessert
    body: |
      Tôt ou tard, un Danois souriant vous demandera de dire rødgrød med fløde. Cela signifie compote de fruits rouges à la crème, et c'est un piège. Le R se forme tout au fond de la gorge, et le D doux ressemble, pour un étranger, à un L qui aurait renoncé.

      Le danois compte une vingtaine de voyelles, voire plus, et un petit accroc de la voix appelé stød. Ce hoquet seul sépare hun, elle, de hund, le chien. Des chercheurs ont constaté que même les bébés danois apprennent leurs mots moins vite que les petits Norvégiens. Les nombres ne sont pas un refuge. Cinquante se dit halvtreds, pour deux fois et demie vingt.

      Heureusement, Copenhague demande peu aux débutants. Pour dire bonjour, dites hej. Pour dire au revoir, dites-le deux fois.
landmarks:
  little-mermaid:
    name: La Petite Sirène
    teaser: Plus petite que prévu, et bien plus coriace qu'elle n'en a l'air.
    story: |
      Le brasseur Carl Jacobsen vit un ballet tiré du conte d'Andersen et commanda cette statue, dévoilée en 1913. Le sculpteur, Edvard Eriksen, fit poser sa femme. Regardez ses jambes, qui finissent en nageoires. Elle est prise entre deux vies. Depuis, on l'a décapitée deux fois, aspergée de peinture et fait sauter de son rocher, et elle y est toujours revenue.
  church-of-our-saviour:
    name: Église de Notre-Sauveur
    teaser: Les dernières marches de cette flèche sont à l'extérieur.
    story: |
      Suivez la rampe dorée qui s'enroule autour de la flèche noire jusqu'à un globe d'or. Il y a quatre cents marches, dont les cent cinquante dernières en plein air. On vous dira que l'architecte a sauté parce que la spirale tournait à l'envers. En réalité, il mourut dans son lit, des années plus tard. À l'intérieur, deux éléphants semblent porter l'orgue.
  round-tower:
    name: Tour ronde et église de la Trinité
    teaser: Une tour où l'on pourrait monter à cheval. Un tsar l'a fait.
    story: |
      Christian IV voulait une église, une bibliothèque et un observatoire pour son université, et il bâtit les trois en un. Levez les yeux vers le rébus doré de la tour, une prière royale datée de 1642. À l'intérieur, une large rampe de brique fait sept tours et demi en guise d'escalier. Pierre le Grand de Russie la gravit à cheval en 1716.
quiz:
  - ask: Quel élément chimique doit son nom à Copenhague ?
    options: [L'holmium, Le hafnium, Le cobalt, Le cuivre]
  - ask: Par quoi commence un déjeuner de smørrebrød ?
    options: [Le hareng, Le fromage, Le rosbif, Le pâté de foie]
  - ask: Que contenaient les salles sous Søndermarken ?
    options: [De la bière, De la poudre, Du grain, De l'eau potable]
  - ask: En quoi Gefion changea-t-elle ses fils ?
    options: [En bœufs, En cygnes, En chevaux, En baleines]
  - ask: Qu'est-ce que le rødgrød med fløde ?
    options: [Une danse populaire, Une soupe de poisson, Un dessert aux fruits rouges, Un jeu de cartes]
say:
  Smørrebrød: Smeurebreude
  rødgrød med fløde: reudgreud mède fleude
  hej: haï
