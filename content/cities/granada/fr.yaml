name: Grenade
tagline: Un palais rouge rafraîchi par la neige
chapters:
  origins:
    title: D’abord, voler une rivière
    body: |
      La colline rouge qui domine Grenade avait une vue superbe et pas d’eau. En 1238, Ibn al-Ahmar, fondateur de la dynastie nasride, y monta quand même. Avant de rien bâtir de beau, il fit capter le Darro à quelque six kilomètres en amont, et le mena à flanc de montagne par un canal en pente douce. Toutes les fontaines de l’Alhambra commencent là.

      Son royaume aussi tenait de l’équilibre. L’Espagne musulmane s’effondrait, alors il paya tribut à la Castille et lui envoya même des cavaliers pour prendre Séville. Les réfugiés affluèrent, avec leurs métiers.

      L’arrangement dura deux siècles et demi, jusqu’à ce que Boabdil remette les clés, en janvier 1492. La devise de sa famille court toujours sur les murs du palais, des centaines de fois. Elle dit qu’il n’est de vainqueur que Dieu.
  food:
    title: Dîner sans le faire exprès
    body: |
      Commandez une petite bière à Grenade, et une assiette arrive avec. Ne la renvoyez pas. Vous ne l’avez pas demandée, vous ne la paierez pas, et la politesse veut qu’on ait l’air de trouver cela normal.

      La coutume s’est perdue dans une bonne partie de l’Espagne, mais avec des dizaines de milliers d’étudiants, aucun bar n’oserait y renoncer. Il y a un système. Écoutez le serveur crier en cuisine deux premières ou trois deuxièmes. Chaque tournée a sa tapa, et elles vont en s’améliorant, des pommes de terre à la friture, puis aux fèves au jambon de Trevélez.

      Le dilemme, rue Navas, est donc de changer de bar ou d’attendre la quatrième. Beaucoup de gens ici n’ont jamais décidé de dîner.
  hiddenGems:
    title: La maisonnette du compositeur
    body: |
      Sur le versant tranquille de la colline de l’Alhambra se cache une maisonnette blanche aux volets bleus. Manuel de Falla, le plus célèbre compositeur espagnol de son temps, y vécut près de vingt ans avec sa sœur, dans des pièces dignes d’un moine.

      C’est un carmen, comme Grenade appelle une maison au jardin clos. Federico García Lorca y montait bavarder et jouer du piano. Ensemble, en 1922, ils organisèrent un concours pour sauver le vieux chant profond du flamenco. L’un des lauréats, âgé d’environ soixante-dix ans, avait, disait-on, marché des jours pour venir.

      Lorca fut assassiné au début de la guerre civile et, en 1939, Falla partit pour l’Argentine. Il ne revint jamais. Ses chapeaux et ses nombreux médicaments l’attendent toujours.
  legends:
    title: La main et la clé
    body: |
      Sur l’arc extérieur de la porte de la Justice, à l’Alhambra, quelqu’un a sculpté une main ouverte. Sur l’arc intérieur, une clé. Les savants vous parleront des cinq piliers de l’islam et d’emblèmes royaux. Les voisins avaient une meilleure explication.

      Ils la donnèrent à Washington Irving en 1829, quand l’écrivain américain logeait dans le palais à demi ruiné, parmi les miséreux et les chauves-souris. Le roi bâtisseur, disaient-ils, était magicien et avait ensorcelé la forteresse. Voilà pourquoi elle survivait à des séismes fatals à de plus solides. Un jour, la main descendra saisir la clé. Alors les murs s’écrouleront et tous les trésors enfouis apparaîtront.

      Irving avoue être passé dessous avec une certaine inquiétude. Vérifiez donc l’écart.
  language:
    title: Le don du mauvais soufflet
    body: |
      Vous souhaitez une excellente matinée au serveur, et il vous regarde comme si vous lui demandiez un prêt. Ne vous vexez pas. C’est la malafollá, une mauvaise humeur sèche et gratuite que Grenade range dans son patrimoine. Elle est sans méchanceté. Une explication fait venir le mot des forges du Sacromonte, où l’apprenti qui maniait mal le soufflet gâchait le feu.

      L’accent est tout aussi économe. Le S final disparaît et la voyelle qui précède s’ouvre, si bien qu’on reconnaît le pluriel à la forme de la bouche. La ville elle-même se réduit à Graná.

      Pourtant, ces mêmes gens ajoutent à tout un tendre petit ico. Le plus grand compliment est bonico, joli. Il se dit de préférence sans le moindre sourire.
landmarks:
  generalife:
    name: Généralife
    teaser: Là où les sultans allaient se reposer de l’Alhambra.
    story: |
      C’était la résidence d’été royale, parmi des vergers toujours cultivés. Le long bassin de sa cour fait partie du canal qui arrose toute la colline, mais les jets en arceaux sont une idée bien plus tardive. Montez jusqu’à l’escalier de l’Eau, sous les lauriers. Ses rampes sont creuses, et un ruisseau froid dévale chacune d’elles. Plongez-y la main.
  palace-of-charles-v:
    name: Palais de Charles Quint
    teaser: Carré dehors, rond dedans, et jamais habité.
    story: |
      L’empereur vint à Grenade en voyage de noces en 1526, adora l’Alhambra et y fit poser ce bloc Renaissance. Entrez, et le carré se révèle contenir un cercle parfait de colonnes. Il n’y dormit pas une nuit. L’argent manqua, et le toit arriva au XXe siècle. Placez-vous exactement au centre et dites quelque chose.
  royal-chapel:
    name: Chapelle royale
    teaser: Deux oreillers de marbre, l’un plus creusé que l’autre.
    story: |
      Isabelle et Ferdinand voulurent reposer dans la ville qu’ils avaient conquise. Regardez leurs têtes de marbre. Celle de la reine semble s’enfoncer davantage dans l’oreiller, et les guides aiment dire qu’elle était mieux remplie. À côté gisent leur fille Jeanne et son mari Philippe. Descendez ensuite les quelques marches, où tant de splendeur se résume à de simples cercueils de plomb.
quiz:
  - ask: Quelle rivière alimente les fontaines de l’Alhambra ?
    options: [Le Darro, Le Guadalquivir, Le Tage, L’Èbre]
  - ask: Que réclame le serveur en criant deux premières ?
    options: [Des tapas de première tournée, Deux bols de soupe, Les meilleures tables, Deux petites bières]
  - ask: Qu’est-ce qu’un carmen à Grenade ?
    options: [Un chant flamenco, Une grotte, Un châle de soie, Une maison au jardin clos]
  - ask: Selon la légende, que doit saisir la main sculptée ?
    options: [Une épée, Une clé, Une grenade, Une étoile]
  - ask: Qu’est-ce que la malafollá ?
    options: [Un vent froid, Un ragoût d’agneau, Une mauvaise humeur sèche, Un pas de danse]
say:
  Falla: Faya
  malafollá: malafoya
