name: Tunis
tagline: La petite voisine qui a survécu à Carthage
chapters:
  origins:
    title: De l’avantage d’un lac vaseux
    body: |
      Pendant plus de mille ans, Tunis fut l’endroit où l’on campait pour attaquer ailleurs. C’était un bourg berbère sur une crête, et de l’autre côté d’une lagune se dressait la puissante Carthage.

      En 698, le général arabe Hassan ibn Numan prit Carthage et en vit la faiblesse. Elle était grande ouverte à la flotte byzantine. Tunis avait un lac trop peu profond pour les navires ennemis. Il fit creuser un chenal jusqu’à la mer et, selon les chroniqueurs, fit venir d’Égypte mille familles coptes pour lui bâtir une marine.

      Carthage devint la carrière. On charria son marbre pendant des siècles, et partout dans la médina des colonnes romaines soutiennent des porches et des coins de rue. Les deux villes n’en font plus qu’une, et la banlieue, c’est Carthage.
  food:
    title: À monter soi-même
    body: |
      Chez le marchand de lablabi, on vous donne d’abord du travail. Vous recevez un bol en terre et un morceau de pain de la veille, que vous émiettez vous-même. Les habitués y mettent le temps, et ont leur idée sur la taille des morceaux.

      Puis vous rendez le bol. On y verse des pois chiches et leur bouillon brûlant, du cumin, de l’ail, de l’huile d’olive, un œuf à peine cuit. Ensuite la harissa du cap Bon et, Tunisie oblige, du thon en boîte. Avec deux cuillères, vous écrasez le tout jusqu’à obtenir une sorte d’enduit.

      C’était le petit déjeuner d’hiver des ouvriers. Aujourd’hui, les boutiques sont pleines aussi bien après minuit, quand les invités d’un mariage, en beaux souliers, émiettent leur pain à côté de ceux qui embauchent.
  hiddenGems:
    title: La rue des bonnets rouges
    body: |
      En haut de la médina, derrière un café enfumé, s’alignent quelques échoppes aux devantures sculptées et peintes. C’est le souk de la chéchia, le souple bonnet rouge tunisien, jadis l’une des adresses les plus riches du pays.

      Les musulmans chassés d’Espagne au début du XVIIe siècle firent de ce métier une industrie, dont certains termes sont restés espagnols. Chaque bonnet est d’abord un sac de tricot blanc, bien trop grand pour une tête. On le trempe et on le bat jusqu’à ce qu’il se feutre, puis on le teint, on le moule et on le brosse au chardon.

      Tunis en exportait dans tout le monde ottoman. Il ne reste qu’une poignée de maîtres, qui vendent beaucoup en Libye et en Afrique de l’Ouest. Demandez, ils vous montreront le chardon.
  legends:
    title: Le roi qui n’est pas rentré
    body: |
      L’histoire est formelle au sujet de Louis IX. Il débarqua à Carthage avec une armée de croisés en 1270, tomba malade dans la chaleur d’août et mourut. On en fit ensuite un saint.

      Sur la colline qui domine la baie, on raconte autre chose. Le roi aurait regardé la mer et le jasmin, et perdu le goût de la guerre. Il s’éprit d’une fille du pays, laissa enterrer un autre à sa place et s’éclipsa pour se faire musulman. Il vécut longtemps et sagement, et c’est lui, le saint homme qu’on nomme Sidi Bou Saïd.

      Le vrai Sidi Bou Saïd était un soufi, mort des décennies plus tôt. Mais asseyez-vous au couchant dans son village bleu et blanc, un verre de thé à la main, et voyez si vous avez envie de partir.
  language:
    title: Trois langues avant le point final
    body: |
      Partout dans le monde arabe, un seul mot trahit un Tunisien : barcha. Cela veut dire beaucoup, et il le dit barcha.

      Le parler de tous les jours, la derja, est un arabe où s’est dissoute toute l’histoire du port. Du berbère vient fakroun, la tortue. Pêcheurs et maçons siciliens ont laissé koujina, la cuisine. Le français fournit la moitié de toute conversation sur les voitures ou les papiers. Le nom même de Tunis serait berbère, d’une racine signifiant passer la nuit. Dans les textos, les sons absents de l’alphabet latin s’écrivent en chiffres.

      Longtemps, on a jugé la derja indigne des choses sérieuses. En janvier 2011, le dictateur Ben Ali l’employa soudain à la télévision, pour dire au peuple qu’il l’avait compris. Le lendemain, il s’enfuyait.
landmarks:
  zitouna-mosque:
    name: Mosquée Zitouna
    teaser: Toute la médina s’ordonne autour de cet olivier.
    story: |
      Zitouna signifie olivier, et les souks s’en éloignent par ordre de propreté, parfumeurs et libraires tout près, métiers bruyants au loin. Remarquez que les vieilles colonnes sont dépareillées, car beaucoup viennent de Carthage. Ce fut aussi une grande université, où étudia l’historien Ibn Khaldoun. Le minaret carré paraît très ancien, mais il date de la fin du XIXe siècle.
  bardo-museum:
    name: Musée du Bardo
    teaser: Des sols romains, accrochés aux murs d’un palais.
    story: |
      Les beys de Tunis vivaient ici, alors pensez à regarder les plafonds. Passez ensuite aux mosaïques, venues des villas de l’Afrique romaine. Cherchez Virgile, assis entre deux muses, l’Énéide sur les genoux. Cherchez aussi Ulysse, lié à son mât pendant que jouent les sirènes. Près de l’entrée, un mémorial porte les noms des victimes de l’attentat de 2015.
  bab-el-bhar:
    name: Bab el Bhar
    teaser: La porte de la Mer a perdu son rempart et sa mer.
    story: |
      Placez-vous sous l’arche et regardez des deux côtés. Ici, des ruelles s’enfoncent dans la médina. Là, une avenue droite, avec cafés et arbres taillés, pourrait être en France. La porte fut rebâtie en 1848, quand il n’y avait guère au-delà que des marais descendant vers le lac. Toute la ville européenne repose sur cette vase, et a repoussé l’eau hors de vue.
quiz:
  - ask: Pourquoi Tunis était-elle plus sûre que Carthage ?
    options: [Ses murs étaient plus hauts, Elle était sur une île, Elle avait des puits secrets, Son lac arrêtait les flottes]
  - ask: Que devez-vous faire vous-même chez le marchand de lablabi ?
    options: [Émietter le pain, Moudre le cumin, Cuire l’œuf, Éplucher les pois chiches]
  - ask: Avec quoi brosse-t-on une chéchia ?
    options: [Une plume, Un chardon, Une palme, Une arête]
  - ask: Qui, selon la légende, devint Sidi Bou Saïd ?
    options: [Hannibal, Louis IX, Saint Augustin, Charles Quint]
  - ask: Que veut dire barcha ?
    options: [Bienvenue, Demain, Beaucoup, Doucement]
