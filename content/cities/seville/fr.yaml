name: Séville
tagline: La fleur d'oranger et l'argent des Indes
chapters:
  origins:
    title: Un port de mer sans la mer
    body: |
      Séville est à quelque quatre-vingts kilomètres de la côte, et fut deux siècles durant la porte de l'Amérique. Le Guadalquivir était assez profond pour les navires de haute mer, assez long pour décourager les pirates.

      Les Romains avaient utilisé le port, et les califes almohades en avaient fait une capitale, avant que Ferdinand III ne la prenne en 1248. En 1503, la Couronne décida que tout le commerce des Indes passerait par ici. L'argent arraché aux Andes par le travail forcé débarquait par charretées, et l'on vendait des esclaves africains sur les marches de la cathédrale. Les cinq navires de Magellan partirent en 1519. Un seul revint, après le tour du monde.

      Mais les bateaux grossirent et le fleuve s'envasa. En 1717, le monopole passa à Cadix. Il resta à Séville les palais, et le temps d'en profiter.
  food:
    title: Les douceurs d'une main invisible
    body: |
      Sous un porche chaulé de la place San Ildefonso, vous sonnez et vous parlez à un mur. Une voix dit Ave María Purísima. On attend que vous répondiez sin pecado concebida, conçue sans péché. Ensuite, vous pouvez commander.

      Le mur abrite un tour, un plateau de bois pivotant qui permet aux cloîtrées de vendre sans être vues. Votre argent tourne, et revient une boîte de yemas de San Leandro. Ce sont de petits cônes de jaune d'œuf, filé dans un sirop brûlant et scellé d'une croûte de sucre. Les augustines les font depuis environ quatre siècles.

      Pourquoi tant de jaunes ? On raconte que les vignerons clarifiaient le xérès avec les blancs et donnaient le reste aux couvents. Rarement aumône fut si bien rendue.
  hiddenGems:
    title: Le pire homme du monde
    body: |
      À quelques minutes des files de la cathédrale, une église vous invite à marcher sur son fondateur. Sa dalle dit qu'ici gisent les os du pire homme qui ait jamais vécu.

      Miguel Mañara choisit ces mots lui-même. Ce noble jeune et riche, souvent confondu plus tard avec don Juan, perdit sa femme en 1661 et se voua à une confrérie qui enterrait les noyés et les suppliciés. Il bâtit l'hôpital de la Charité pour les miséreux, et engagea les meilleurs artistes de la ville.

      Près de l'entrée, Valdés Leal peignit un squelette qui éteint un cierge, et un évêque pourrissant dans son cercueil. Murillo, chargé des scènes plus douces, aurait dit qu'il fallait se boucher le nez. La maison recueille toujours des vieillards sans abri.
  legends:
    title: La tête du roi
    body: |
      Dans une rue étroite de la vieille ville, un roi de pierre regarde depuis sa niche. La rue s'appelle Cabeza del Rey Don Pedro, la tête du roi Pierre, et selon la légende c'est un aveu.

      Une nuit du XIVe siècle, Pierre Ier sortit déguisé, se querella avec un noble et le tua. Une vieille femme se pencha à sa fenêtre avec une lampe à huile. Elle ne vit pas de visage, mais entendit craquer les genoux du meurtrier, et tout Séville savait lesquels craquaient ainsi. Le lendemain, la famille réclama justice. Le roi jura que la tête du coupable serait exposée sur place.

      Puis le témoin parla. Pierre tint parole et fit poser sa propre tête, sculptée. La ruelle voisine s'appelle Candilejo, en souvenir de la lampe.
  language:
    title: Un rébus sur chaque bus
    body: |
      Il est sur les bus, les plaques d'égout et le drapeau. Les lettres N et O, une sorte de huit, puis D et O.

      Le huit est un écheveau de laine, madeja. Lisez à voix haute et vous obtenez no madeja do, façon sévillane de dire no me ha dejado, elle ne m'a pas abandonné. Selon la tradition, Alphonse X accorda cette devise quand la ville lui resta fidèle face à son fils rebelle. Le calembour marche mieux avec l'accent local, qui tient les consonnes pour facultatives. Le s final devient un souffle, et pescadito, petit poisson, arrive en pescaíto.

      La même économie change mi alma, mon âme, en miarma. Serveurs et parfaits inconnus vous appelleront ainsi. Les autres Andalous l'entendent tant qu'ils surnomment les Sévillans les miarmas.
landmarks:
  giralda:
    name: La Giralda
    teaser: Un minaret coiffé d'un clocher, avec des rampes en guise d'escalier.
    story: |
      Cherchez la ligne où une foi passe le relais à l'autre. Le fût de brique au réseau de losanges est un minaret almohade, achevé en 1198. Le clocher fut ajouté au XVIe siècle. Tout en haut, une femme de bronze tourne avec le vent, et cette girouette a donné son nom à la tour. On y monte par des rampes, assez larges pour un cavalier.
  alcazar:
    name: Alcazar royal
    teaser: Le palais d'un roi chrétien qui loue Allah sur ses murs.
    story: |
      Arrêtez-vous dans la cour d'honneur et étudiez la façade. Une inscription gothique nomme Pierre Ier de Castille, et un bandeau arabe bleu et blanc dit qu'il n'est de vainqueur que Dieu. Pierre bâtit ce palais dans les années 1360 avec des artisans musulmans, certains envoyés par son allié de Grenade. Dans la cour des Poupées, traquez les minuscules visages cachés à la naissance d'un arc.
  plaza-de-espana:
    name: Place d'Espagne
    teaser: Toute l'Espagne, rangée en bancs de faïence.
    story: |
      La grande courbe de brique se veut une étreinte, ouverte vers le fleuve et les Amériques. Aníbal González la dessina pour l'Exposition ibéro-américaine de 1929. Les quatre ponts figurent les anciens royaumes. Longez le mur, où chaque province a son alcôve d'azulejos, avec une carte et une scène d'histoire. Les visiteurs espagnols filent droit vers la leur et s'assoient pour la photo.
quiz:
  - ask: Quelle ville reprit à Séville le monopole du commerce américain ?
    options: [Cadix, Malaga, Barcelone, Huelva]
  - ask: Comment les sœurs de San Leandro remettent-elles leurs douceurs ?
    options: [Depuis un balcon, Depuis le clocher, Par une cave, Par un plateau tournant]
  - ask: Qui la confrérie de Miguel Mañara enterrait-elle ?
    options: [Les noyés et les suppliciés, Les toreros, Les rois, Les évêques]
  - ask: Dans la légende, qu'est-ce qui trahit le roi Pierre ?
    options: [Sa bague, Ses genoux qui craquent, Son cheval, Son parfum]
  - ask: Que représente le huit dans la devise de Séville ?
    options: [Une chaîne, Deux oranges, Un écheveau, Un sablier]
say:
  madeja: madéra
  dejado: dérado
  Mañara: Magnara
