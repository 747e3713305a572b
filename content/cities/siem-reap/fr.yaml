name: Siem Reap
tagline: Un bourg de rivière, un empire au fond du jardin
chapters:
  origins:
    title: La ville entre les temples
    body: |
      Siem Reap est une ville jeune, voisine d’un immense fantôme. En 802, selon la tradition, Jayavarman II se proclama souverain universel dans les collines proches. Six siècles durant, l’empire khmer bâtit dans cette plaine. Mais la pierre était pour les dieux. Les hommes, même les rois, habitaient le bois, et leur ville a pourri.

      En 2012, des archéologues ont survolé la forêt avec des lasers, et elle est revenue. Il y avait des rues, des tertres de maisons et des milliers de bassins. Angkor compta peut-être sept cent cinquante mille habitants, et vivait de canaux et de réservoirs. Sécheresses et crues contribuèrent à briser le système, et la cour partit au sud.

      Angkor Vat ne fut jamais perdu, car des moines y restèrent. Aux premiers touristes, les villages de la rivière se mirent à faire des lits.
  food:
    title: Quand la rivière coule à l’envers
    body: |
      À chaque mousson, le Mékong monte si haut qu’il force un affluent à reculer. L’eau se déverse dans le Tonlé Sap, le lac au sud de Siem Reap, qui enfle à plusieurs fois sa taille. Les poissons fraient parmi les arbres noyés. À la décrue, ils repartent si nombreux que nul ne pourrait tous les manger.

      Alors les Cambodgiens font du prahok. De petits poissons sont écrasés, salés et laissés des mois en jarre. Son odeur lui vaut le surnom de fromage cambodgien, et une cuillerée relève presque tout.

      Abordez-le en douceur, au petit déjeuner, dans le num banh chok. Ce sont des nouilles de riz fraîches, sous une sauce au poisson et à la citronnelle, couvertes d’herbes et de fleurs. Le village de Preah Dak, parmi les temples, en a fait sa gloire. Chaque bol commence par cette crue.
  hiddenGems:
    title: Ils ont sculpté la rivière
    body: |
      Loin au nord des grands temples, un sentier grimpe entre racines et rochers dans les monts Kulen. Au bout de trois quarts d’heure environ, vous atteignez un ruisseau. Regardez à travers l’eau. Le lit est sculpté.

      C’est Kbal Spean, la tête de pont, du nom d’une arche naturelle de grès. Aux XIe et XIIe siècles, des ermites couvrirent la roche de centaines de petits lingas ronds, symboles de Shiva, alignés comme sur une plaque de four. Vishnou repose sur son serpent, et le courant lui passe dessus. L’idée était de bénir l’eau en route vers les rizières.

      On montra l’endroit à un ethnologue français en 1969, juste avant que la guerre ne ferme les collines. Le ruisseau continua de bénir, sans témoin.
  legends:
    title: Le roi aux concombres
    body: |
      Les chroniques royales du Cambodge expliquent à leur façon la fin de la vieille lignée d’Angkor. Il était une fois un jardinier dont les concombres étaient merveilleusement doux. Le roi les aimait tant qu’il se réserva la récolte et lui remit une lance, avec ordre de tuer tout voleur.

      Une nuit, le roi eut une fringale, ou voulut peut-être l’éprouver. Il se glissa seul dans le potager. Le jardinier obéit aux ordres.

      La cour ne pouvait guère punir tant de loyauté et, dans une version, un éléphant royal trancha en s’agenouillant devant lui. Il régna sous le nom de Ta Trasak Paem, Grand-père Concombre doux. Les historiens doutent de son existence. Mais le récit fait de lui l’ancêtre des rois suivants, et une lance sacrée figure parmi les trésors de la couronne.
  language:
    title: Avez-vous mangé du riz ?
    body: |
      On traduit d’ordinaire Siem Reap par Siam vaincu, une vantardise après une bataille contre les voisins. Le Siam gouverna ensuite la province plus d’un siècle, et l’appela autrement, avec tact. Angkor est plus modeste. Le mot vient du sanskrit nagara et signifie simplement la ville.

      Le khmer épargne une chose aux débutants, car contrairement au thaï ou au vietnamien, il n’a pas de tons. On y compte par poignées. Cinq se dit pram, un se dit muoy, donc six se dit pram muoy. Son écriture bouclée descend de celle des portes des temples, et ne sépare pas les mots.

      Deux expressions vous suffiront. Sok sabay demande si l’on est bien portant et heureux, et sert aussi de réponse. Et nyam bai, manger, signifie littéralement manger du riz.
landmarks:
  angkor-wat:
    name: Angkor Vat
    teaser: Vous venez de franchir l’océan, et voici les montagnes des dieux.
    story: |
      Suryavarman II bâtit cette maquette de l’univers au XIIe siècle. Les douves sont l’océan, et les cinq tours, les sommets du mont Meru. Fait rare, le temple regarde l’ouest. Gagnez la galerie orientale, où dieux et démons tirent sur un serpent géant pour baratter la mer de lait. Puis observez les danseuses des murs, et essayez d’en trouver deux coiffées de même.
  bayon:
    name: Bayon
    teaser: De loin, c’est un tas de pierres. Puis il se met à sourire.
    story: |
      Laissez vos yeux s’habituer, et comptez les visages. Il y en avait quelque deux cents, tournés vers les quatre horizons sur les tours de Jayavarman VII. C’est peut-être un sauveur bouddhique, le roi lui-même, ou les deux. Avant de monter, suivez les reliefs du mur extérieur. Sous les batailles, de petites gens parient sur un combat de coqs, vendent du poisson et s’épouillent.
  ta-prohm:
    name: Ta Prohm
    teaser: Les arbres le démolissent et le soutiennent.
    story: |
      Ce monastère fut consacré en 1186, en l’honneur de la mère du roi. Une inscription dénombre plus de douze mille personnes à son service, dont plus de six cents danseuses. Les conservateurs français choisirent de le laisser à la forêt, en élaguant discrètement. Suivez une racine pâle du toit jusqu’au sol. Chaque géant fut une graine dans une fissure, et certains tiennent seuls un mur debout.
quiz:
  - ask: Qu’est-ce qui a révélé les rues d’Angkor en 2012 ?
    options: [Un feu de forêt, Une vieille carte chinoise, Une grande sécheresse, Des lasers aéroportés]
  - ask: Qu’est-ce que le prahok ?
    options: [Du vin de palme, Une pâte de poisson fermenté, Du riz gluant, Du poivre vert]
  - ask: Où sont les sculptures de Kbal Spean ?
    options: [Dans une grotte, Sur des troncs, Dans le lit d’une rivière, En haut d’une falaise]
  - ask: Que cultivait le jardinier devenu roi ?
    options: [Des mangues, Des lotus, Des courges, Des concombres]
  - ask: Que signifie Angkor ?
    options: [La ville, La forêt, La montagne, Le lac]
say:
  Reap: Réap
  muoy: mouoï
