name: Porto
tagline: La ville invaincue qui a donné son nom à un pays
chapters:
  origins:
    title: Un cœur de roi sous cinq clés
    body: |
      Les Romains appelaient Portus Cale ce passage du Douro. Dites-le vite pendant mille ans, vous obtenez Portugal. La ville qui a baptisé le pays n'a jamais aimé recevoir ses ordres. Au Moyen Âge, ses marchands interdisaient même aux nobles d'habiter dans les murs.

      En 1832, Pierre IV, ancien empereur du Brésil, arriva avec une petite armée libérale pour combattre son frère Michel, absolutiste. Porto subit un an de siège, sous les bombes, la faim et le choléra. Elle tint bon, et s'appelle depuis l'Invicta, l'invaincue.

      Pierre mourut peu après sa victoire et laissa son cœur à la ville. Il l'entendait au sens propre. Ce cœur repose dans un bocal, à l'église de Lapa, derrière des serrures qui demandent cinq clés.
  food:
    title: La petite Française
    body: |
      Francesinha veut dire petite Française, et elle n'a rien de petit. Entre deux tranches de pain se logent un steak, du jambon et deux sortes de saucisses. Le tout est scellé de fromage fondu, souvent coiffé d'un œuf, et noyé dans une sauce chaude à la bière et à la tomate.

      On l'attribue d'ordinaire à Daniel da Silva, un émigré rentré de France dans les années 1950, employé au restaurant A Regaleira. Il se souvenait du croque-monsieur, et jugea qu'il en faudrait davantage à Porto. Chaque café garde aujourd'hui le secret de sa sauce, et des amitiés vacillent sur la meilleure.

      C'est le plat des jours de match et des fins de nuit. Les frites sont obligatoires. Et dans la capitale du porto, on ne l'accompagne que de bière.
  hiddenGems:
    title: La maison entre deux églises
    body: |
      Placez-vous devant l'église du Carmo, celle au grand mur d'azulejos bleus, et vous lui trouverez une jumelle, l'église des Carmes. Elles semblent se toucher. Regardez mieux. Entre les deux se serrent une porte et deux fenêtres à barreaux, sur une façade d'un peu plus d'un mètre.

      C'est la Casa Escondida, la maison cachée, bâtie au XVIIIe siècle. Les guides aiment dire qu'elle séparait les moines des religieuses. Elle bouchait plus probablement un vide disgracieux. Derrière cette fente, elle s'élargit sur trois niveaux, avec chambre, salon et cuisine.

      Des chapelains y ont vécu, et le sacristain aussi, jusque dans les années 1980. Peu de gens ont habité plus près de leur travail, ou eu des voisins plus calmes.
  legends:
    title: Pourquoi ils mangent les tripes
    body: |
      On appelle les gens de Porto tripeiros, mangeurs de tripes, et ils le prennent pour un compliment.

      En 1415, les chantiers du Douro travaillaient sans relâche à une flotte au but secret. À sa tête, un jeune prince né dans la ville, le futur Henri le Navigateur. La cible était Ceuta, sur la côte africaine. Voilà pour l'histoire. La légende ajoute que les habitants salèrent toute leur viande pour les navires, et ne gardèrent que les entrailles. Étant de Porto, ils en firent un vrai plat.

      Les tripes à la mode de Porto mijotent toujours, avec saucisse, cumin et haricots blancs. Les rabat-joie font remarquer que les haricots sont venus d'Amérique bien plus tard. La ville répond en faisant passer la marmite.
  language:
    title: Là où le vin commence par un b
    body: |
      À Porto, vinho, le vin, se prononce binho. Changer le v en b est la marque du Nord, partagée avec la Galice voisine. Lisbonne s'en moque depuis des siècles, et depuis des siècles Porto n'écoute pas.

      Les deux villes ne commandent même pas pareil. Un demi est une imperial dans la capitale, mais ici c'est un fino. L'expresso était un cimbalino, d'après les machines italiennes Cimbali des comptoirs, et les vieux clients le demandent encore ainsi. Les baskets sont des sapatilhas, et un cintre est une cruzeta.

      Restent les jurons, affectueux et à peu près continus. Celui que vous pouvez emprunter sans risque est carago, version adoucie de bien pire. Il se place à la fin de toute phrase que vous pensez vraiment.
landmarks:
  clerigos-tower:
    name: Tour des Clercs
    teaser: Deux acrobates l'ont gravie par l'extérieur, pour vendre des biscuits.
    story: |
      Cette tour de granit fut achevée en 1763 par un Italien, Nicolau Nasoni, que l'on croit enterré dans l'église. Haute d'environ soixante-quinze mètres, elle guidait les navires vers le Douro. Suivez des yeux ses corniches sculptées. En 1917, deux acrobates, père et fils, les escaladèrent sans corde et prirent le thé au sommet, pour vanter des biscuits. Vous avez droit à l'escalier.
  dom-luis-bridge:
    name: Pont Dom-Luís
    teaser: Deux tabliers, une arche, et non, il n'est pas d'Eiffel.
    story: |
      Gustave Eiffel a bâti le pont ferroviaire en amont. Celui-ci, ouvert en 1886, est de son ancien associé Théophile Seyrig, qui lui souffla le contrat. Voyez comme une seule arche de fer porte un tablier sur son dos et en suspend un autre à ses pieds. Cherchez côté Porto deux piliers de pierre, vestiges d'un pont suspendu. Les longs toits d'en face abritent le vin.
  palacio-da-bolsa:
    name: Palais de la Bourse
    teaser: Derrière cette façade sage, les négociants ont caché un Alhambra.
    story: |
      La façade est sobre comme un bilan, et l'intérieur n'en surprend que plus. Les négociants commencèrent cette Bourse en 1842, sur les ruines d'un couvent brûlé pendant le siège. Dans la cour vitrée, cherchez là-haut les armes des nations avec qui ils commerçaient. Puis gagnez le Salon arabe, dix-huit ans de stuc et de feuille d'or, faits surtout pour éblouir la clientèle.
quiz:
  - ask: Qu'a légué Pierre IV à Porto ?
    options: [Son cœur, Sa couronne, Sa bibliothèque, Son cheval]
  - ask: Quel en-cas français a inspiré la francesinha ?
    options: [La quiche, Le croque-monsieur, La crêpe, Le vol-au-vent]
  - ask: Entre quoi se glisse la maison cachée ?
    options: [Deux ponts, Deux chais, Deux églises, Deux banques]
  - ask: Selon la légende, où partit la viande de Porto en 1415 ?
    options: [À des noces royales, En Angleterre, Chez des assiégeants, Sur la flotte de Ceuta]
  - ask: Que vous sert-on si vous demandez un fino à Porto ?
    options: [Un demi, Un expresso, Un verre de porto, Un flan]
say:
  Francesinha: Francézigna
  vinho: vignou
  binho: bignou
