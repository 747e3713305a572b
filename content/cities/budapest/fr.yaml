name: Budapest
tagline: Deux villes, un fleuve et de l’eau chaude sous les pieds
chapters:
  origins:
    title: Une semaine sur la mauvaise rive
    body: |
      En décembre 1820, un jeune officier de cavalerie se hâtait vers Vienne, où son père venait de mourir. Au Danube, il dut s’arrêter. Le pont de bateaux entre Pest et Buda était démonté pour l’hiver, et le fleuve charriait des glaces. Le comte István Széchenyi attendit environ une semaine.

      Il jura de donner un an de revenus pour un vrai pont. Il fallut près de trente ans. Un Anglais le dessina, un Écossais le construisit, et tous deux s’appelaient Clark. Même les nobles paieraient le péage, idée révolutionnaire.

      Le pont des Chaînes ouvrit en 1849. En 1873, Buda, Pest et Óbuda devinrent une seule ville. Széchenyi, mort entre-temps, avait passé ses dernières années dans un asile, et ne traversa jamais son pont achevé.
  food:
    title: Le gâteau qui savait voyager
    body: |
      József Dobos tenait une épicerie fine à Pest, et les gâteaux lui posaient un problème. Avant les réfrigérateurs, la crème fouettée retombait et le biscuit séchait. Il voulait quelque chose qui survive à un voyage en train.

      Sa réponse parut à l’Exposition nationale de 1885, où François-Joseph et la reine Élisabeth furent parmi les premiers à la goûter. De fines couches de biscuit étaient garnies de crème au beurre au chocolat, une nouveauté. Dessus, une plaque de caramel dur servait de couvercle. Il l’expédiait dans toute l’Europe en caisses de bois.

      Ses rivaux tentèrent des années de l’imiter. En 1906, Dobos offrit tout simplement la recette à la corporation des pâtissiers. On la trouve aujourd’hui dans tous les cafés, et à vous de décider comment attaquer le caramel.
  hiddenGems:
    title: Le père des roses
    body: |
      Une ruelle pavée grimpe raide depuis le pont Marguerite, côté Buda. En haut, parmi les rosiers et la lavande, se dresse un petit tombeau octogonal, un croissant sur sa coupole.

      C’est celui de Gül Baba, un derviche bektachi arrivé avec l’armée de Soliman le Magnifique. Il mourut en 1541, au moment où commençait la longue domination ottomane sur Buda. Selon la tradition, le sultan lui-même aida à porter le cercueil. Son nom signifie père des roses, et le lieu s’appelle aujourd’hui Rózsadomb, la colline des Roses.

      Après le départ des Ottomans, les jésuites firent du tombeau une chapelle, ce qui le sauva. Plus tard, on bâtit une villa tout autour. Aujourd’hui, les pèlerins musulmans reviennent, et partagent les bancs avec les étudiants et la vue avec tout le monde.
  legends:
    title: Une seule foire aux chiens
    body: |
      Quand une aubaine ne se reproduira pas, les Hongrois disent qu’il n’y a eu qu’une fois une foire aux chiens à Buda. L’explication est un conte sur le roi Mathias, qui aimait se promener déguisé.

      Un riche fermier joua un tour à son voisin pauvre. Le roi, lui dit-il, payait les chiens à prix d’or. Le pauvre dépensa tout en cabots et les mena, aboyant, à la porte du château. Mathias écouta, comprit, et les acheta tous pour une fortune.

      À la vue de l’argent, le riche vendit ses terres et partit avec la plus grande meute jamais vue. Les gardes refusèrent de le laisser entrer. Le roi, attiré à la fenêtre par le vacarme, lui cria les mots devenus proverbe.
  language:
    title: Attention en levant votre verre
    body: |
      Le hongrois n’a aucun parent parmi ses voisins. Ses lointains cousins sont le finnois et l’estonien, et il suit ses propres règles. La lettre S se chuinte, si bien que la ville se dit Boudapecht. Le nom de famille vient en premier. Et szia veut dire bonjour autant qu’au revoir.

      Pour vous exercer, allez dans un romkocsma, un bar en ruine. Ils sont apparus vers le début de ce siècle dans des immeubles abandonnés du vieux quartier juif, meublés de bric et de broc. L’argot local se souvient de ses habitants. Haver, le copain, et meló, le boulot, sont venus par le yiddish.

      Tôt ou tard, il faudra tenter le toast, egészségedre, à ta santé. Gare aux voyelles. Abrégez la mauvaise, et vous buvez au postérieur entier de quelqu’un.
landmarks:
  parliament:
    name: Parlement hongrois
    teaser: La hauteur du dôme est une date déguisée.
    story: |
      Le dôme s’élève à quatre-vingt-seize mètres, en souvenir de l’an 896, date traditionnelle de l’arrivée des Magyars. Remarquez les deux ailes symétriques, car il y avait jadis deux chambres. L’architecte, Imre Steindl, mourut en 1902, peu avant la fin du chantier. Sous le dôme repose la Sainte Couronne, avec sa croix penchée. Elle a passé une partie de la guerre froide à Fort Knox.
  fishermans-bastion:
    name: Bastion des pêcheurs
    teaser: Une forteresse qui n’a jamais voulu arrêter personne.
    story: |
      Ces remparts blancs n’ont jamais défendu que la vue. Frigyes Schulek les acheva en 1902 pour servir de cadre à l’église. Comptez les tours pointues. Il y en a sept, pour les chefs qui menèrent ici les tribus magyares. Le nom rappelle les pêcheurs qui vivaient en bas et gardaient, dit-on, ce pan de muraille. Choisissez une arcade, et faites-y tenir le Parlement.
  szechenyi-baths:
    name: Bains Széchenyi
    teaser: Derrière ces murs jaunes, on joue aux échecs avec de l’eau jusqu’à la poitrine.
    story: |
      L’ingénieur Vilmos Zsigmondy fora ici pendant dix ans, et trouva l’eau chaude à près d’un kilomètre de profondeur. Ce palais pour baigneurs suivit en 1913. Cherchez dauphins et dieux marins parmi les sculptures. Dans le bassin extérieur, les habitués jouent aux échecs même sous la neige. Une partie de l’eau traverse la rue jusqu’au zoo, où elle réussirait très bien aux hippopotames.
quiz:
  - ask: Qu’est-ce qui retint Széchenyi en décembre 1820 ?
    options: [Un cheval boiteux, Les glaces du Danube, Une quarantaine, Un duel]
  - ask: Qu’y a-t-il sur le gâteau Dobos ?
    options: [Du caramel dur, De la pâte d’amandes, Du pavot, Des griottes]
  - ask: Que signifie le nom Gül Baba ?
    options: [Gardien des bains, Ami des pauvres, Père des roses, Vieux soldat]
  - ask: Selon le proverbe, qu’y a-t-il eu une seule fois à Buda ?
    options: [Une course d’oies, Un mariage royal, Un marché sur la glace, Une foire aux chiens]
  - ask: Qu’est-ce qu’un romkocsma ?
    options: [Un bar en ruine, Un bassin thermal, Un gâteau au rhum, Un tramway de nuit]
say:
  Széchenyi: Sétchégni
  egészségedre: èguéchéguèdrè
  romkocsma: romkotchma
