name: Dakar
tagline: Tambours et pirogues à la pointe ouest de l'Afrique
chapters:
  origins:
    title: La république des pêcheurs
    body: |
      Avant d'être une capitale, Dakar fut une république de pêcheurs. Les Lébous vivaient sur la presqu'île du Cap-Vert, pointe occidentale du continent, à l'arrivée des Portugais en 1444. Les Européens prirent la petite île de Gorée et y pratiquèrent la traite des esclaves. Le village lébou de Ndakaaru lui faisait face.

      Dans les années 1790, les Lébous se détachèrent du royaume du Cayor. Ils choisirent un chef, le Serigne de Ndakaaru, et se gouvernèrent par des conseils. La France s'imposa en 1857, construisit port et chemin de fer, puis dirigea d'ici l'Afrique-Occidentale française.

      En 1960, Dakar devint la capitale du Sénégal indépendant, avec un poète pour président, Léopold Sédar Senghor. Les Lébous ont toujours leurs dignitaires, et lancent toujours leurs pirogues dans les vagues.
  food:
    title: Chacun son côté du bol
    body: |
      À Dakar, le déjeuner compte un seul plat et beaucoup de mains. Ceebu jën veut simplement dire riz au poisson, mais il y faut la matinée. Farci de persil, d'ail et de piment, le poisson mijote dans la tomate avec manioc, chou et carottes. Le riz cuit en dernier et boit le bouillon.

      La tradition l'attribue à Penda Mbaye, cuisinière de Saint-Louis, dans le nord. Le riz brisé était une importation coloniale bon marché d'Indochine, et le Sénégal a fini par le préférer. En 2021, l'Unesco a inscrit le plat au patrimoine.

      Asseyez-vous autour du bol, servez-vous de la main droite et restez dans la part devant vous. Inutile de tendre le bras vers le poisson. Votre hôte en détachera les meilleurs morceaux pour les déposer discrètement de votre côté.
  hiddenGems:
    title: Ce que les ouvriers ont laissé
    body: |
      Quand les ouvriers chinois eurent achevé le grand stade de Dakar, dans les années 1980, ils laissèrent leur campement. Ses longs baraquements restèrent sous les arbres, au bord de la route de Yoff. Les artistes de la ville, expulsés de leurs ateliers du centre, saisirent l'occasion.

      Depuis 1998, le campement est officiellement le Village des Arts. Il réunit une cinquantaine d'ateliers et une galerie. Peintres, céramistes et photographes travaillent porte ouverte, et des sculptures de ferraille soudée patientent dans le sable comme des voisins attendant les nouvelles.

      Tous les deux ans environ, la biennale Dak'Art attire des collectionneurs du monde entier. Venez plutôt un après-midi ordinaire. Saluez comme il faut, demandez ce qui se prépare, et vous serez peut-être encore là au troisième verre de thé.
  legends:
    title: Le maître des îles
    body: |
      Au large de la côte ouest de Dakar, si peuplée, se trouvent des îles où personne ne vit. Les Lébous vous diront que les îles de la Madeleine sont déjà occupées. Elles appartiennent à Leuk Daour, le génie protecteur de la ville, qui parcourrait les rues la nuit sous la forme d'un cheval.

      Il n'aime pas les locataires. On raconte qu'un Français nommé Lacombe voulut y bâtir une maison, et que le génie défaisait sans cesse l'ouvrage. Les guides montrent encore la ruine.

      La faune y a gagné. Les noires falaises volcaniques forment un parc national où nichent des phaétons à bec rouge, à la longue queue blanche. Même les baobabs y poussent courbés. Les botanistes accusent le vent, mais cela ressemble beaucoup à du respect.
  language:
    title: Je suis là
    body: |
      Les papiers sont en français, mais Dakar vit en wolof, et le wolof prend son temps. On vous demande na nga def, comment ça va ? Vous répondez maa ngi fi, je suis là. Viennent ensuite la famille, la santé, la matinée. Quoi qu'il en soit, la réponse est jàmm rekk, la paix seulement.

      Remerciez d'un jërëjëf, et vous entendrez ñoo ko bokk, nous le partageons. C'est l'esprit de la teranga, cette hospitalité si chère au Sénégal que ses footballeurs sont les Lions de la Teranga.

      Après minuit, la langue monte sur scène. Le mbalax, que Youssou N'Dour a porté des clubs de Dakar au monde entier, doit son nom wolof à un rythme de tambour. Demandez à n'importe qui comment ça va, à quatre heures du matin. Il est toujours là.
landmarks:
  renaissance-monument:
    name: Monument de la Renaissance africaine
    teaser: Une famille d'une cinquantaine de mètres, et une polémique à sa taille.
    story: |
      Un homme, une femme et un enfant jaillissent d'une ancienne colline volcanique. Inauguré en 2010 pour les cinquante ans de l'indépendance, le monument fut construit par un atelier d'État nord-coréen. Dakar a vivement débattu de son coût et de la tenue légère de la femme. Montez le long escalier et suivez le doigt de l'enfant vers l'Atlantique. Le bonnet de l'homme cache un belvédère.
  house-of-slaves:
    name: Maison des Esclaves
    teaser: Entre deux escaliers courbes, une petite porte donne sur la mer.
    story: |
      Depuis la cour, regardez entre les deux escaliers. Un couloir sombre s'achève sur un rectangle d'océan, la porte du voyage sans retour. Les historiens débattent du nombre de captifs passés par cette maison précise de Gorée. Boubacar Joseph Ndiaye, longtemps son conservateur, en a fait un mémorial pour les millions d'êtres arrachés à l'Afrique. Ici, les visiteurs se taisent souvent. Prenez votre temps.
quiz:
  - ask: Quel peuple fonda une république sur la presqu'île du Cap-Vert ?
    options: [Les Lébous, Les Peuls, Les Diolas, Les Soninkés]
  - ask: Que signifie ceebu jën ?
    options: [Poulet aux oignons, Riz au poisson, Mil au lait, Agneau à l'arachide]
  - ask: Qu'était auparavant le Village des Arts ?
    options: [Une prison, Un dépôt ferroviaire, Un marché aux poissons, Un campement d'ouvriers]
  - ask: Sous quelle forme Leuk Daour rôderait-il ?
    options: [Un lion, Un serpent, Un cheval, Un pélican]
  - ask: Qu'est-ce que la teranga ?
    options: [Un tambour, Une pirogue, L'hospitalité, Le courage]
say:
  Ceebu: Tiébou
  jën: dieune
  jërëjëf: dieureudieuf
