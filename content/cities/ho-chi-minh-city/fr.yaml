name: Hô Chi Minh-Ville
tagline: Deux noms, deux saisons et deux roues
chapters:
  origins:
    title: Le marmiton revenu sous forme de nom
    body: |
      Cette ville ne garde jamais longtemps un nom. Pour les Khmers, c'était Prey Nokor, la ville de la forêt. En 1623, leur roi laissa les Vietnamiens y ouvrir une douane, et les colons affluèrent jusqu'à ce qu'un mandarin vienne officialiser la chose, en 1698. Des réfugiés chinois créèrent à côté le grand marché de Cholon. Les Français prirent la place en 1859, plantèrent des tamariniers et dirent Saïgon, comme les habitants.

      En 1911, un jeune homme maigre descendit sur les quais et s'engagea comme aide-cuisinier sur un vapeur français. Il allait devenir Hô Chi Minh, et ne revit jamais la ville.

      Elle prit son nom en 1976, après la victoire du Nord. On s'en sert pour les formulaires. Pour les chansons d'amour, on dit toujours Saïgon.
  food:
    title: Les grains dont personne ne voulait
    body: |
      Ici, le petit déjeuner se sent avant de se voir. À l'aube, des braseros sortent sur les trottoirs, et la fumée des côtes de porc au nuoc-mâm et au sucre flotte dans la circulation. Elles sont promises au com tam, le riz brisé.

      La récolte du delta du Mékong arrivait en bateau aux rizeries de Cholon. Les grains entiers partaient à l'exportation. Les brisures étaient vendues à bas prix aux dockers et aux porteurs, qui découvrirent qu'elles se détachaient bien et buvaient la sauce.

      Saïgon habilla le plat de couenne émincée, de flan aux œufs et d'huile à la ciboule. Elle le servit aussi dans une assiette, avec fourchette et cuillère, pour plaire aux étrangers, dit-on. Il a aujourd'hui tant de succès qu'on brise du bon riz exprès.
  hiddenGems:
    title: Sous le carrelage du tapissier
    body: |
      Dans une ruelle donnant sur la rue Nguyen Dinh Chieu, dans l'ancien troisième arrondissement, se tient une maison étroite à grille pliante. Observez le sol. Quelques carreaux se soulèvent.

      Le propriétaire, Tran Van Lai, était un entrepreneur prospère, chargé de l'ameublement du palais présidentiel du Sud-Vietnam. C'était aussi un agent communiste. Sous prétexte de refaire les égouts, il creusa une cave et y entassa quelque deux tonnes d'armes, passées dans des paniers et des planches creuses. Pendant l'offensive du Têt, en 1968, un petit commando vint les chercher et attaqua le palais. La plupart furent tués ou capturés.

      La maison fut fouillée et confisquée, mais ses nouveaux occupants ne trouvèrent jamais la cave. Vous pouvez y descendre, et écouter les pas au-dessus de votre tête.
  legends:
    title: Comment clouer un dragon
    body: |
      Au milieu d'un rond-point encombré s'étend un bassin à huit côtés, avec des passerelles de béton et une haute tour qui s'ouvre comme une fleur. On l'appelle le lac de la Tortue, bien qu'il n'ait pas de tortue et soit à peine un lac.

      On raconte que le président Nguyen Van Thieu, inquiet pour son poste, consulta un géomancien. Un dragon dormait sous Saïgon, lui dit-on, la tête sous son palais. C'était excellent. Mais la queue était ici, et à chaque coup qu'elle donnait, un gouvernement tombait. On planta donc la tour comme une épée, et l'on posa une tortue de métal pour faire poids.

      Thieu s'enfuit en 1975, et la tortue sauta peu après. Aujourd'hui, les étudiants viennent le soir grignoter des galettes de riz grillées au bord de l'eau. Le dragon semble satisfait.
  language:
    title: Là où le premier est deuxième
    body: |
      À Hanoï, le frère aîné s'appelle tout simplement ainsi. À Saïgon, c'est anh Hai, le frère numéro deux. Le suivant est le numéro trois, et personne n'est premier. Certains disent qu'on a gardé la place au frère resté dans le Nord quand les colons sont descendus. D'autres, qu'il s'agissait d'égarer les mauvais esprits.

      Le parler du Sud prend d'autres libertés. Il se contente de cinq tons là où la capitale en exige six. Le cochon se dit heo au lieu de lon. Et le V fond en Y, si bien que le mot entrez se prononce yo.

      Vous l'entendrez chaque soir monter des tabourets de plastique où les amis se retrouvent pour nhau, c'est-à-dire boire en grignotant. Ils comptent mot, hai, ba, lèvent leur bière et le hurlent. Yo !
landmarks:
  independence-palace:
    name: Palais de l'Indépendance
    teaser: Une guerre a pris fin à cette grille, et les meubles n'ont pas bougé depuis.
    story: |
      Le trente avril 1975, un char nord-vietnamien enfonça cette grille, et la guerre fut finie. Le palais n'avait que neuf ans. Son prédécesseur français avait été bombardé par deux des propres pilotes du président. Regardez les étages, où l'architecte Ngo Viet Thu a tendu contre le soleil un rideau en forme de tiges de bambou. À l'intérieur, les téléphones attendent toujours.
  notre-dame:
    name: Cathédrale Notre-Dame
    teaser: Une église française, livrée par la mer.
    story: |
      Les briques rouges sont venues de France par bateau, et ont gardé leur couleur sous plus d'un siècle de moussons, sans le moindre enduit. L'église ouvrit en 1880, et ses deux flèches vinrent plus tard. La Vierge du parvis fut sculptée en Italie. En 2005, la rumeur qu'elle pleurait bloqua la circulation. Le bâtiment jaune, de l'autre côté de la rue, est la vieille poste.
  jade-emperor-pagoda:
    name: Pagode de l'Empereur de Jade
    teaser: Le ciel et l'enfer à quelques pas l'un de l'autre, dans un nuage d'encens.
    story: |
      Un marchand cantonais fonda ce temple rose au début du XXe siècle. Traversez la cour et laissez vos yeux s'habituer à la fumée. L'Empereur de Jade trône parmi d'immenses gardiens, et dans une salle latérale des panneaux sculptés montrent les dix tribunaux de l'enfer. Trouvez la pièce aux douze femmes de céramique, entourées de bébés. Ce sont les sages-femmes célestes, à qui les couples demandent un enfant.
quiz:
  - ask: Quel était l'emploi de Hô Chi Minh quand il quitta Saïgon ?
    options: [Opérateur radio, Aide-cuisinier, Interprète, Médecin de bord]
  - ask: Qu'a de particulier le riz du com tam ?
    options: [Il est noir, Il est fermenté, Il est brisé, Il est fumé]
  - ask: Que cachait Tran Van Lai sous son carrelage ?
    options: [Des lingots, Une imprimerie, Des tableaux, Des armes]
  - ask: Qu'y aurait-il sous le lac de la Tortue ?
    options: [La queue d'un dragon, Un temple khmer, Un navire français, Un tombeau royal]
  - ask: Quel numéro donne-t-on à l'aîné à Saïgon ?
    options: [Un, Dix, Trois, Deux]
say:
  nhau: gnaou
  Hai: Haï
  hai: haï
