name: Dublin
tagline: Une ville qui carbure à la conversation
chapters:
  origins:
    title: L'étang noir sous la pelouse
    body: |
      Derrière le château de Dublin s'étend une pelouse ronde où se posent parfois des hélicoptères. Des drakkars mouillaient à peu près là. La petite rivière Poddle s'y élargissait en un sombre bassin de marée avant de rejoindre la Liffey. En irlandais, cela se dit Dubh Linn, l'étang noir.

      Les Vikings s'installèrent à côté en 841 et s'enrichirent grâce à l'argent et aux esclaves. En amont, un village gaélique gardait un passage de branches tressées. Il a donné à la ville son autre nom, celui des panneaux, Baile Átha Cliath, la ville du gué des claies.

      Vinrent les Normands, et en 1204 le roi Jean commanda le château d'où l'Angleterre gouvernerait sept siècles. L'étang fut comblé. Mais la Poddle coule toujours sous les rues, plus noire que jamais.
  food:
    title: Le ragoût qui vous attend
    body: |
      Le coddle de Dublin n'est pas une beauté. Ce sont des saucisses, du lard, des pommes de terre et des oignons, mijotés ensemble sans être dorés, si bien que les saucisses ressortent aussi pâles qu'elles sont entrées. Les autres Irlandais ont tendance à reculer.

      Mais il avait sa mission. Dans les immeubles pauvres, il finissait la viande avant le vendredi, jour maigre des catholiques. Et le samedi soir, la marmite pouvait rester des heures sur le feu, sans dommage, jusqu'à ce que quelqu'un rentre du pub.

      Ce qu'il y avait bu était brassé un peu plus haut, à St James's Gate, où Arthur Guinness signa en 1759 un bail de neuf mille ans. Aujourd'hui encore, chaque pinte doit reposer à mi-service. À Dublin, rien de bon ne craint d'attendre.
  hiddenGems:
    title: La bibliothèque qui enfermait ses lecteurs
    body: |
      Juste derrière la cathédrale Saint-Patrick, un portillon et quelques marches mènent en 1707. Cette année-là, une loi fit de la bibliothèque de l'archevêque Narcissus Marsh la première bibliothèque publique d'Irlande, et presque rien n'a bougé depuis. Les rayonnages de chêne sombre sont les mêmes, et la plupart des livres ont gardé leur place.

      Le public se révéla chapardeur. Vous trouverez donc tout au fond trois cages grillagées, où l'on enfermait les lecteurs avec les volumes rares. Certaines reliures portent des impacts de balles de l'insurrection de Pâques 1916.

      Bram Stoker a lu ici, James Joyce aussi. L'archevêque reviendrait la nuit feuilleter les livres, en quête du mot d'adieu que sa nièce y cacha avant de s'enfuir avec son amoureux.
  legends:
    title: À la recherche de Molly Malone
    body: |
      Tout Dublinois sait que Molly Malone poussait sa brouette dans les rues, vendant coques et moules, jusqu'à ce qu'une fièvre l'emporte. Son fantôme, dit la chanson, la pousse encore. Le seul ennui, c'est que personne ne la retrouve.

      La ballade apparaît au XIXe siècle, imprimée à Boston et à Londres, et sent fort le music-hall. Cela n'a pas arrêté la ville. Pour son millénaire, en 1988, on tira des registres une Mary Malone morte en 1699, et l'on déclara que c'était elle. Les historiens firent remarquer que Dublin avait été pleine de Mary Malone.

      Elle eut quand même sa statue de bronze, aujourd'hui dans Suffolk Street. Des stades entiers chantent son refrain. Pour quelqu'un qui n'a sans doute jamais vécu, elle est, comme ses coquillages, bien vivante.
  language:
    title: De l'anglais doublé d'irlandais
    body: |
      Si un Dublinois vous dit qu'il est après manquer le bus, il ne court après rien. Il vient simplement de le rater. La grammaire est irlandaise, transposée mot à mot par des générations qui ont changé de langue en gardant leurs habitudes.

      L'irlandais n'a ni oui ni non, alors on répond volontiers par un verbe. Tu viens ? Je viens. Give out signifie gronder, autre traduction littérale. Un yoke est tout objet dont le nom vous échappe. Et le mot grand couvre tout, de parfaitement heureux à tout juste vivant.

      James Joyce partit jeune et passa le reste de sa vie à coucher ce parler par écrit. Il aurait aimé le salut habituel, qui montre ce que la ville attend de vous. Ici, on dit what's the story, quelle est l'histoire ?
landmarks:
  st-patricks-cathedral:
    name: Cathédrale Saint-Patrick
    teaser: L'auteur de Gulliver dirigeait les lieux, et il ne les a jamais quittés.
    story: |
      Jonathan Swift fut doyen de cette cathédrale pendant plus de trente ans. Cherchez au sol la plaque de laiton de sa tombe, près de sa chère Stella. Trouvez ensuite la vieille porte de bois percée d'un trou. En 1492, dit-on, le comte de Kildare y passa le bras pour tendre la main à ses ennemis. Ici, tenter sa chance se dit encore risquer son bras.
  trinity-college:
    name: Trinity College
    teaser: Passez une petite porte de bois, et la circulation s'évanouit.
    story: |
      Élisabeth Ire fonda cette université en 1592, et Oscar Wilde comme Samuel Beckett ont foulé ces pavés en étudiants. Sa bibliothèque garde le Livre de Kells, enluminé par des moines il y a quelque douze cents ans. Observez comment on traite le campanile devant vous. Les étudiants le contournent, car celui qui passe dessous quand la cloche sonne est censé rater ses examens.
  christ-church-cathedral:
    name: Cathédrale Christ Church
    teaser: Fondée par un Viking, sauvée par le whiskey, habitée par un chat et un rat célèbres.
    story: |
      Un roi scandinave, Sitric à la Barbe de Soie, fonda cette église il y a près de mille ans. Une bonne part de ce que vous voyez, dont le pont couvert, fut payée par un distillateur victorien. À l'intérieur, observez le mur nord, qui penche nettement vers le dehors. Dans la crypte gisent un chat et un rat momifiés, restés coincés dans l'orgue, apparemment en pleine poursuite.
quiz:
  - ask: Que signifie Dubh Linn ?
    options: [Étang noir, Colline verte, Long pont, Eau claire]
  - ask: Qu'ont de particulier les saucisses du coddle ?
    options: [Elles sont fumées, Elles sont au poisson, Elles sont servies froides, Elles ne sont pas dorées]
  - ask: À quoi étaient destinées les cages de la bibliothèque Marsh ?
    options: [Aux oiseaux chanteurs, Aux livres interdits, Aux lecteurs, Aux chiens de garde]
  - ask: Que vendait Molly Malone ?
    options: [Des roses et des violettes, Des coques et des moules, Des pommes et des poires, Des rubans et de la dentelle]
  - ask: Que veut dire give out à Dublin ?
    options: [Payer, S'évanouir, Gronder, Chanter]
say:
  Dubh: Douv
  Baile Átha Cliath: Balia Aha Clia
