name: Le Caire
tagline: Mille minarets au bord du désert
chapters:
  origins:
    title: Interdit au commun des mortels
    body: |
      L'une des villes les plus peuplées du monde fut d'abord un lieu où l'on n'avait pas le droit d'habiter. En 969, une armée de la dynastie fatimide arriva de Tunisie. Son général, Jawhar, traça une enceinte pour le calife, sa cour et ses troupes. Tous les autres restèrent plus loin, dans la vieille Fostat.

      On la nomma al-Qahira, la Victorieuse, parce que Mars, l'astre vainqueur, se levait, dit-on. Deux immenses palais se faisaient face sur une esplanade, et tout près s'éleva la mosquée al-Azhar.

      Deux siècles plus tard, Saladin mit fin à la dynastie et ouvrit les portes à tous. Boutiques et écoles avalèrent les palais. Mais ce bout de rue s'appelle toujours Bayn al-Qasrayn, entre les deux palais.
  food:
    title: Tout dans un bol
    body: |
      Une échoppe de kochari s'entend avant de se voir. Le cuisinier frappe de sa louche les bols de métal en y jetant du riz, des macaronis, des lentilles brunes et des pois chiches. Par-dessus, de la sauce tomate et une poignée d'oignons frits.

      Ce bol est la carte de ceux qui sont passés par Le Caire. Le nom vient sans doute du khichri, le riz aux lentilles de l'Inde, et l'on attribue souvent les pâtes à la communauté italienne, jadis nombreuse. Les charrettes en firent le déjeuner des ouvriers. Celle d'un certain Abou Tarek est devenue un restaurant de plusieurs étages.

      Deux bouteilles attendent sur chaque table. Soyez généreux avec la daqqa, faite d'ail et de vinaigre. L'autre, c'est le piment, et il mérite le respect.
  hiddenGems:
    title: Le puits qui fixait l'impôt
    body: |
      À la pointe sud de l'île de Roda, sous un toit pointu, un escalier descend dans une fosse de pierre. Au milieu se dresse une colonne de marbre à huit pans. Pendant mille ans, toute l'Égypte a attendu de ses nouvelles.

      C'est le Nilomètre, construit en 861. Trois tunnels laissaient entrer le fleuve, et chaque été, quand arrivaient les pluies d'Éthiopie, un gardien lisait le niveau en coudées. Des crieurs portaient le chiffre par les rues. Seize coudées, c'était une bonne récolte, l'impôt entier et une fête. Beaucoup moins, c'était la faim.

      Les barrages d'Assouan ont mis fin à la crue, et les tunnels sont murés. Remarquez les arcs brisés des parois. Ils étaient là près de trois siècles avant les cathédrales gothiques d'Europe.
  legends:
    title: Ne pas déranger la colombe
    body: |
      Le général Amr ibn al-As venait de prendre la forteresse romaine de Babylone, au bord du Nil. On était en 641, et il avait hâte de marcher sur Alexandrie. Il ordonna de lever le camp.

      Alors, disent les chroniqueurs arabes, ses hommes virent qu'une colombe avait pondu au sommet de sa tente. Amr déclara qu'elle était sous sa protection, comme tout hôte. L'armée partit, et la tente resta debout. À leur retour, les soldats s'installèrent autour, et le lieu devint Fostat, nom que l'on traduit d'ordinaire par la tente.

      Ce fut la première capitale musulmane d'Égypte, et la graine du Caire. La mosquée d'Amr, maintes fois rebâtie, se dresserait là où l'oiseau couvait.
  language:
    title: Un matin de jasmin
    body: |
      Souhaitez à un Cairote un matin de bonté, et vous avez lancé un concours. Il vous répondra par un matin de lumière. Vous pouvez renchérir d'un matin de jasmin, sabah el-foull, et il reviendra peut-être avec un matin de crème.

      L'arabe du Caire est vif et joueur. Il durcit le j en g, si bien qu'un chameau est un gamal. Il avale tout rond le q guttural, et qahwa devient ahwa, à la fois votre café et la salle où vous veillez la moitié de la nuit.

      Tout le monde arabe le comprend, grâce aux films égyptiens et à Oum Kalthoum. Le premier jeudi du mois, elle chantait en direct à la radio, et les rues se vidaient de Casablanca à Bagdad.
landmarks:
  great-sphinx:
    name: Sphinx de Gizeh
    teaser: Entre ses pattes se dresse le récit d'un rêve.
    story: |
      Le Sphinx fut taillé à même le roc, d'où les bandes de pierre plus tendre qui rayent son corps. Il a passé une bonne part de sa vie enseveli jusqu'aux épaules. La stèle entre ses pattes raconte qu'un prince s'assoupit ici et rêva qu'il lui promettait le trône s'il ôtait le sable. Ce fut Thoutmôsis IV. Napoléon, au fait, est innocent. Le nez avait disparu des siècles plus tôt.
  ibn-tulun:
    name: Mosquée Ibn Touloun
    teaser: Un minaret qui porte son escalier à l'extérieur.
    story: |
      Une cour extérieure vide tient le bruit de la ville à l'écart de cette mosquée, achevée en 879. Son fondateur avait grandi à Samarra, en Irak, d'où il rapporta le goût des piliers de brique et des minarets en spirale. Regardez le haut des murs, où les créneaux ressemblent à une ribambelle de papier. Puis comparez les claustras de plâtre, et essayez d'en trouver deux pareils.
  muhammad-ali-mosque:
    name: Mosquée de Méhémet-Ali
    teaser: L'Égypte donna un obélisque à la France, et reçut cette horloge.
    story: |
      Avec ses coupoles empilées et ses minarets en crayon, on se croirait à Istanbul, et c'était le but. Méhémet-Ali gouvernait l'Égypte pour le sultan, et bâtissait en rival. Touchez le bas des murs, revêtu d'albâtre. L'horloge de la cour fut offerte par Louis-Philippe, en remerciement, selon la tradition, de l'obélisque de Paris. Elle s'est rendue célèbre en ne marchant pas.
quiz:
  - ask: Quelle planète aurait donné son nom au Caire ?
    options: [Vénus, Jupiter, Mars, Saturne]
  - ask: Que contient la daqqa versée sur le kochari ?
    options: [Miel et sésame, Yaourt et menthe, Dattes et beurre, Ail et vinaigre]
  - ask: Quel niveau du Nilomètre promettait une bonne récolte ?
    options: [Quatre coudées, Huit coudées, Douze coudées, Seize coudées]
  - ask: Selon la légende, pourquoi Amr laissa-t-il sa tente debout ?
    options: [Elle cachait un trésor, Une colombe y nichait, Un soldat y était malade, Elle marquait un puits]
  - ask: Qu'est-ce qu'un ahwa au Caire ?
    options: [Un café, Un chameau, Un bac, Une chanson]
say:
  Qasrayn: Kasraïne
  Bayn: Baïne
