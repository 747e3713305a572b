name: Bogota
tagline: Haut perchée dans les Andes, et d'une politesse exquise
chapters:
  origins:
    title: Trois conquérants pour un plateau
    body: |
      Gonzalo Jiménez de Quesada quitta la côte caraïbe en 1536 avec huit cents soldats. Il en restait moins de deux cents quand il déboucha sur une plaine verte et fraîche, à deux mille six cents mètres. Elle appartenait aux Muiscas, des cultivateurs qui troquaient sel et émeraudes contre de l'or. Il renversa leur souverain, prit ce qu'il put, et fonda en 1538 un bourg de douze huttes.

      Quelques mois après, une deuxième expédition arriva de l'est en titubant, menée par un Allemand, Nikolaus Federmann. Puis une troisième de Quito, avec Sebastián de Belalcázar et un troupeau de porcs. Chacun s'était cru seul.

      La bataille semblait certaine. Mais Quesada était juriste, et tous trois partirent plaider en Espagne. Aucun n'obtint le gouvernement. Depuis, Bogota est pleine d'avocats.
  food:
    title: Pourquoi il faut trois pommes de terre
    body: |
      Bogota est proche de l'équateur, et dès quatre heures vous aurez envie d'une soupe. La réponse de la ville à son propre crachin, c'est l'ajiaco.

      Il y faut trois variétés de pommes de terre, chacune à son poste. La sabanera, ferme, garde sa forme. La pastusa, farineuse, s'attendrit sur les bords. La petite criolla jaune fond tout à fait et épaissit la marmite. On ajoute du poulet, un tronçon de maïs, puis ce qui fait l'ajiaco, une poignée de guascas. Cette herbe a un léger goût d'artichaut. En Europe, on l'arrache des jardins, et les Anglais l'appellent le vaillant soldat.

      Le bol est en terre noire, et vous ajoutez vous-même crème, câpres et avocat. Les Colombiens expatriés supplient qu'on leur apporte des guascas séchées, alors qu'il en pousse sur leur trottoir.
  hiddenGems:
    title: De l'or pour celles qui ne sortaient pas
    body: |
      Près du palais présidentiel se dresse un mur de pierre qui ne promet rien. Passez la porte, vous voilà dans un écrin. La voûte est semée de fleurs dorées, et chaque pan de mur couvert de saints et d'archanges.

      C'était l'église du couvent de Santa Clara, achevée en 1647. Les religieuses y entraient pour la vie, souvent fillettes, avec une dot. Elles entendaient la messe derrière les claustras de bois du fond, et circulaient par des couloirs ménagés dans les murs, si bien que la ville ne connaissait que leurs voix.

      À la mort d'une sœur éminente, un peintre la représentait couchée et couronnée de fleurs, enfin parée pour ses noces. L'ordre fut expulsé dans les années 1860, et l'église est devenue musée. Restez une minute derrière la grille.
  legends:
    title: Le vieillard qui ôta la bonde
    body: |
      Les Muiscas racontaient que le dieu Chibchacum, fâché contre eux, détourna un jour les rivières sur la plaine de Bogota jusqu'à en faire un lac. Le peuple s'enfuit sur les hauteurs et invoqua Bochica, le vieux maître barbu qui lui avait appris à tisser.

      Il parut sur un arc-en-ciel et lança son bâton d'or contre les rochers, au bord du plateau. Ils se fendirent, et le déluge s'échappa d'un seul bond, la chute du Tequendama. En punition, Chibchacum dut porter le monde. Quand il le change d'épaule, la terre tremble.

      Les géologues en approuvent plus que vous ne pensez. La plaine est bel et bien le fond d'un ancien lac. Par un avril pluvieux, certaines rues tentent d'y revenir.
  language:
    title: M'offririez-vous un café, Votre Grâce ?
    body: |
      À Bogota, personne n'achète tout bonnement. On dit me regala, m'en feriez-vous cadeau, et ensuite on paie. Ce qu'on demande est souvent un tinto, qui serait du vin rouge en Espagne, et qui est ici un petit café noir.

      La courtoisie de cette ville est minutieuse. On se vouvoie entre frères, entre amoureux, et l'on vouvoie même le chien. Au-dessus vient sumercé, forme usée de su merced, votre grâce. À l'époque coloniale, les serviteurs appelaient ainsi leurs maîtres. Aujourd'hui, la marchande le dit à son client, et le fils à sa mère, par pure tendresse.

      Si quelqu'un doit vous déranger un peu, il commencera par qué pena con usted, quelle peine j'éprouve devant vous. Il veut peut-être seulement descendre du bus.
landmarks:
  plaza-de-bolivar:
    name: Place Bolívar
    teaser: Quatre côtés, quatre pouvoirs, et une maison au vase brisé.
    story: |
      Tournez lentement, voici la cathédrale, le Congrès, la mairie et les tribunaux. Le palais de justice est neuf, car l'ancien brûla en 1985, pris par la guérilla puis assailli par l'armée. Une centaine de personnes périrent. Cherchez maintenant, à l'angle, la maison blanche aux balcons verts. En 1810, une dispute montée là au sujet d'un vase déclencha la lutte pour l'indépendance.
  monserrate:
    name: Monserrate
    teaser: Toute la ville est à vos pieds, s'il vous reste du souffle.
    story: |
      Vous êtes à plus de trois mille cent mètres, alors allez doucement. Les pèlerins montent ici depuis le XVIIe siècle, certains à genoux. Derrière l'autel gît le Seigneur tombé, un Christ sculpté dont les cheveux, disent les fidèles, poussent encore. Gagnez ensuite le parapet. Devant vous, une ville de quelque huit millions d'habitants. Derrière, rien que la forêt.
  san-carlos-palace:
    name: Palais de San Carlos
    teaser: Trouvez la fenêtre par laquelle sauta le Libérateur.
    story: |
      Cherchez sur le mur une fenêtre avec une plaque en latin. Une nuit de septembre 1828, des conjurés entrèrent pour tuer Simón Bolívar. Sa compagne, Manuela Sáenz, le dissuada de se battre, le fit sauter par là et les affronta seule. Il grelotta des heures sous un pont. Il l'appela ensuite la libératrice du Libérateur. Le bâtiment abrite aujourd'hui les Affaires étrangères.
quiz:
  - ask: Combien d'expéditions se rencontrèrent sur le plateau de Bogota ?
    options: [Deux, Trois, Cinq, Sept]
  - ask: Quelle herbe donne son goût à l'ajiaco ?
    options: [Les guascas, Le basilic, L'aneth, La coca]
  - ask: D'où les religieuses de Santa Clara entendaient-elles la messe ?
    options: [Du toit, Du jardin, De derrière des claustras, Du premier banc]
  - ask: Dans la légende, que créa Bochica pour évacuer le déluge ?
    options: [Un canal, Un volcan, Un tunnel, Une cascade]
  - ask: Qu'est-ce qu'un tinto à Bogota ?
    options: [Un vin rouge, Un taxi, Un café noir, Une averse]
say:
  ajiaco: ariaco
  Chibchacum: Tchibtchacoum
  Bochica: Botchica
