name: Yogyakarta
tagline: La ville du sultan, entre volcan et océan
chapters:
  origins:
    title: Le sultan qui hébergea une république
    body: |
      L’Indonésie est une république, mais le gouverneur de Yogyakarta est un sultan. La ville en a un depuis 1755, quand le traité de Giyanti partagea le royaume de Mataram et que le prince Mangkubumi bâtit son palais dans une forêt.

      Si la famille a gardé sa place, la raison est bien plus récente. En 1945, le sultan Hamengkubuwono IX, formé aux Pays-Bas, se rallie à l’indépendance. L’année suivante, Jakarta devenant dangereuse, il invite le nouveau gouvernement chez lui. Il prête des bâtiments et paie les fonctionnaires sur son trésor. Même avec les troupes néerlandaises dans les rues, il refuse de changer de camp.

      La république s’en est souvenue. Yogyakarta est devenue territoire spécial, trône compris. L’université Gadjah Mada a donné ses premiers cours dans les pavillons du palais, et les étudiants affluent toujours.
  food:
    title: Du jacquier à minuit
    body: |
      Le plat préféré de Yogyakarta ne se laisse pas bousculer. Le gudeg, c’est du fruit de jacquier vert, mijoté des heures au lait de coco et au sucre de palme, jusqu’à devenir fondant et étonnamment doux. Des feuilles de teck le colorent en brun rouge.

      On raconte que les ouvriers qui défrichaient la forêt pour une capitale royale le remuaient avec une sorte de rame, tant les marmites étaient grandes. Il se sert avec riz, œuf, poulet et krecek, un ragoût pimenté de couenne de bœuf. Toute une rangée de cuisines en vend rue Wijilan, près du palais.

      Mais certaines n’ouvrent que tard dans la nuit. Vous vous déchaussez et prenez place sur une natte, à même le trottoir, ce qu’on appelle manger lesehan. Tôt ou tard, quelqu’un arrive avec une guitare.
  hiddenGems:
    title: Une maison en feuille de bananier
    body: |
      Affandi trouvait les pinceaux trop lents. Il pressait le tube sur la toile et travaillait avec les doigts, peignant des soleils tourbillonnants, des coqs de combat et, sans relâche, son propre visage. Il devint ainsi l’un des peintres les plus célèbres d’Indonésie.

      Il bâtit sa maison dans le même esprit, au bord de la rivière Gajah Wong, sur la route de Solo. Les toits se courbent comme des feuilles de bananier, en souvenir, dit-on, de celle qui l’abrita d’une averse. Pour son épouse Maryati, il transforma un char à bœufs en chambre.

      L’ensemble est devenu un musée, où sa voiture est garée parmi les tableaux. Mort en 1990, il n’a jamais vraiment déménagé. Maryati et lui reposent au jardin, entre les galeries.
  legends:
    title: La reine de la mer du Sud
    body: |
      Ne portez pas de vert sur la plage de Parangtritis. On vous dira que cette couleur appartient à Ratu Kidul, reine de la mer du Sud, qui pourrait vous prendre à son service.

      Selon la légende, Senopati, fondateur de Mataram, médita sur ce rivage avec tant de force que l’océan se mit à bouillir. La reine vint le supplier d’arrêter, et tomba amoureuse. Après trois jours dans son palais sous-marin, il rentra avec une promesse. Elle protégerait son royaume et serait l’épouse spirituelle de tous ses héritiers.

      Le palais du sultan se tient entre ses vagues et le volcan Merapi, et ménage les deux. Chaque année, des serviteurs de la cour portent des offrandes sur les pentes et dans l’écume. Les siennes comprennent des vêtements.
  language:
    title: Trois façons de manger
    body: |
      Avant de demander à quelqu’un de Yogyakarta s’il a mangé, il faut décider qui il est. Le javanais a des niveaux. Avec un ami, manger se dit mangan. En langage poli, nedha. Pour votre grand-mère ou le sultan, c’est dhahar, un mot à ne jamais employer pour vous-même.

      Le niveau familier s’appelle ngoko, le raffiné krama, et cette ville de cour est réputée les maîtriser. Par peur d’un faux pas, les jeunes se réfugient souvent dans l’indonésien. La vieille écriture javanaise, le hanacaraka, ondule encore sur les plaques des rues.

      Heureusement, un seul mot vous mènera loin. Monggo signifie je vous en prie, allez-y, après vous. Dites-le en vous inclinant un peu, et montrez le chemin du pouce. L’index serait impoli.
landmarks:
  kraton:
    name: Palais du sultan
    teaser: Un palais de pavillons ouverts, où le souverain habite encore.
    story: |
      Le Kraton est une suite de cours sablées et de pavillons presque sans murs. Trouvez le Pavillon d’or, et regardez ses piliers sculptés et sa haute toiture. Observez ensuite les serviteurs, pieds nus, en batik et coiffe impeccable, souvent un poignard glissé dans le dos. Ils servent pour l’honneur et une paie minime. Si vous entendez des gongs de bronze, suivez-les jusqu’au gamelan.
  taman-sari:
    name: Taman Sari
    teaser: Des bains royaux, vestiges de tout un monde d’eau.
    story: |
      Le premier sultan créa ce jardin de plaisance au XVIIIe siècle, avec des lacs, des îles et des passages sous l’eau. Un séisme le ruina, et un quartier poussa sur les lacs asséchés. Près des bassins, cherchez la tour d’où il aurait regardé se baigner les femmes de la cour. Au-dessus des portes, des visages aux yeux exorbités éloignent le mal.
quiz:
  - ask: Qu’offrit le sultan au nouveau gouvernement indonésien ?
    options: [Une marine, Un siège dans sa ville, Une couronne, Une île]
  - ask: Quel est l’ingrédient principal du gudeg ?
    options: [La mangue, Le fruit du jacquier, Le manioc, La papaye]
  - ask: À quoi ressemblent les toits de la maison d’Affandi ?
    options: [À des coquillages, À des cornes de buffle, À des feuilles de bananier, À des voiles]
  - ask: Quelle couleur appartient à Ratu Kidul ?
    options: [Le rouge, Le blanc, Le jaune, Le vert]
  - ask: Avec quoi faut-il montrer le chemin à Yogyakarta ?
    options: [Le pouce, Le menton, Le coude, L’index]
say:
  Yogyakarta: Djogdjakarta
  gudeg: goudègue
  krecek: krètchèk
