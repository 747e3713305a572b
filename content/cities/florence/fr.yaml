name: Florence
tagline: Une ville de marchands qui a parié sur le génie
chapters:
  origins:
    title: Un trou dans le toit
    body: |
      Florence fut d’abord Florentia, un damier bien net pour soldats romains à la retraite. La laine et la banque l’enrichirent, et dès 1252 elle frappait sa monnaie d’or, le florin. Puis l’argent lui monta à la tête. Elle projeta une cathédrale à la coupole si large que personne ne savait la construire.

      On éleva quand même les murs, en comptant que quelqu’un viendrait. Pendant des années, il plut par l’ouverture.

      Ce quelqu’un fut Filippo Brunelleschi, un orfèvre coléreux. En 1420, il commença à monter deux coques, l’une dans l’autre, avec des briques en arête de poisson qui tenaient toutes seules. Il inventa un treuil mû par des bœufs, avec marche arrière. Seize ans plus tard, le trou était bouché. On n’a jamais maçonné de coupole plus large depuis.
  food:
    title: Non, ils n’ont pas oublié le sel
    body: |
      Votre première bouchée de pain florentin risque de vous décevoir. Il n’a presque aucun goût. On raconte que Pise, la vieille ennemie de la côte, bloqua le sel, et que Florence préféra s’en passer plutôt que de supplier. D’autres accusent un impôt. Dante, en exil, se plaignait du goût de sel du pain d’autrui.

      Puis il rencontre le jambon poivré ou les foies de volaille, et vous comprenez. Sa vraie carrière commence quand il rassit. L’été, trempé avec oignon et tomate, il devient panzanella. L’hiver, il épaissit le chou noir et les haricots de la ribollita, qui veut dire rebouillie.

      Une ville de banquiers a donc tiré ses meilleurs plats des restes. Les Florentins n’y voient aucune contradiction. Comment croyez-vous qu’ils sont devenus banquiers ?
  hiddenGems:
    title: Un dîner réservé aux religieuses
    body: |
      À quelques rues de la file d’attente du David de Michel-Ange, une porte toute simple mène à l’ancien couvent de Sant’Apollonia. Souvent, il n’y a là que le gardien, et treize hommes à table.

      Andrea del Castagno a peint cette Cène vers 1447, un demi-siècle avant celle de Léonard. Elle occupe le mur du fond du réfectoire, si bien que les bénédictines mangeaient en sa compagnie. Comme elles vivaient cloîtrées, le monde n’en a presque rien su pendant quatre cents ans. Même Vasari, qui a écrit sur tout, n’en dit mot.

      Judas est assis seul, de votre côté de la table. Regardez maintenant les six panneaux de faux marbre derrière les convives. Cinq sont plutôt calmes. Dans celui qui surmonte sa tête, la pierre est à l’orage.
  legends:
    title: La mariée qui frappait aux portes
    body: |
      Ginevra degli Amieri aimait Antonio Rondinelli, et son père, naturellement, la maria à un autre. Elle dépérit, tomba malade et, un jour, on la trouva froide. On la déposa dans le caveau familial, près de la cathédrale. Dans la nuit, dit le vieux conte florentin, elle se réveilla.

      Elle poussa la dalle et rentra chez elle en linceul. Son mari la prit pour un fantôme, lui promit des messes et ferma la fenêtre. Sa mère fit de même. Elle essaya enfin la porte d’Antonio, qui descendit en courant et la couvrit chaudement.

      Quand elle fut rétablie, le mari la réclama. Le tribunal ecclésiastique conclut que le mariage dure jusqu’à la mort, et qu’elle avait été enterrée dans les règles. Ginevra était libre de se remarier.
  language:
    title: Rincer son linge dans l’Arno
    body: |
      En 1827, le romancier Alessandro Manzoni arriva de Milan avec un livre déjà publié, et se mit à le corriger mot à mot. Il appelait cela rincer ses draps dans l’Arno. Les Italiens parlaient des dizaines de dialectes, et il voulait la langue de Dante, de Pétrarque et de Boccace, telle que la parlaient les Florentins vivants. Son roman devint un manuel, et le florentin, l’italien.

      Mais la ville a gardé quelque chose pour elle. Entre deux voyelles, le C dur fond en un souffle, et la casa, la maison, devient la hasa. Les linguistes parlent de gorgia, la gorge toscane.

      Les autres Italiens, hilares, supplient les Florentins de commander un Coca-Cola avec une paille courte, phrase truffée de ce son. Ils récoltent un regard froid. Après tout, à qui est cette langue ?
landmarks:
  ponte-vecchio:
    name: Ponte Vecchio
    teaser: Il doit ses bijoutiers au nez d’un grand-duc.
    story: |
      Cherchez, au-dessus des boutiques, une rangée de petites fenêtres. C’est le corridor que Vasari construisit en 1565 pour que les Médicis traversent la ville sans croiser personne. Le pont était alors aux bouchers, et l’odeur montait. On les fit remplacer par des orfèvres. En 1944, l’armée allemande en retraite fit sauter tous les autres ponts de la ville, et laissa celui-ci.
  palazzo-vecchio:
    name: Palazzo Vecchio
    teaser: Trouvez le visage gravé dans le mur de l’hôtel de ville.
    story: |
      La tour est décentrée, car elle repose sur la souche d’une tour plus ancienne. À son pied, une copie du David garde la place que l’original occupa plus de trois siècles. Allez à l’angle le plus proche des Offices et cherchez un profil griffé dans la pierre. Selon la tradition, Michel-Ange le grava les mains dans le dos, pendant qu’un raseur lui parlait.
  baptistery:
    name: Baptistère Saint-Jean
    teaser: Dante y fut baptisé, et ses portes ont pris une vie.
    story: |
      Commencez par les portes dorées, face à la cathédrale. Lorenzo Ghiberti y passa vingt-sept ans, et Michel-Ange les aurait jugées dignes du Paradis. Ce sont des copies, les originales étant au musée voisin. Parmi les petites têtes qui sortent du cadre, trouvez un chauve aux sourcils levés. C’est Ghiberti, qui vérifie que vous êtes impressionné.
quiz:
  - ask: Quel était le métier de Brunelleschi ?
    options: [Marchand de laine, Notaire, Orfèvre, Charpentier de marine]
  - ask: Que veut dire ribollita ?
    options: [Sans sel, Rebouillie, Festin du pauvre, Chou noir]
  - ask: Qui a peint la Cène de Sant’Apollonia ?
    options: [Andrea del Castagno, Léonard de Vinci, Giorgio Vasari, Botticelli]
  - ask: Qui ouvrit à Ginevra la nuit de son réveil ?
    options: [Son mari, Antonio, Sa mère, L’évêque]
  - ask: Qu’est-ce que la gorgia ?
    options: [Un genre de poème, Un cri de marché, Un dictionnaire, Un C prononcé dans un souffle]
say:
  Brunelleschi: Brounelleski
  gorgia: gordja
