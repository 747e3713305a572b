name: Shanghai
tagline: Deux siècles se font face d'une rive à l'autre
chapters:
  origins:
    title: Une ville, trois gouvernements
    body: |
      Shanghai n'était pas un village endormi à l'arrivée des étrangers. C'était un actif port cotonnier, ceint dans les années 1550 d'un mur contre les pirates. Puis, en 1842, la défaite dans la guerre de l'Opium força la Chine à l'ouvrir aux marchands britanniques.

      Il y eut bientôt trois villes en une, la concession internationale, la concession française et le Shanghai chinois. Chacune avait sa police et ses lois, et même le voltage changeait. Un voleur s'échappait en traversant la rue. Le système humiliait la Chine, mais ses failles laissaient passer bien du monde. Le Parti communiste fut fondé côté français en 1921. Plus tard, quelque vingt mille Juifs d'Europe trouvèrent refuge dans la ville.

      Les concessions disparurent dans les années 1940. Pour retrouver la frontière française, guettez les platanes.
  food:
    title: Comment la soupe y entre
    body: |
      Personne ne l'injecte. La soupe d'un xiaolongbao y entre solide, sous forme d'une gelée obtenue en mijotant de la couenne pendant des heures. Le cuisinier la mêle à la farce et ferme la pâte d'une torsade de petits plis. Ensuite, la vapeur la fait fondre.

      On situe d'ordinaire sa naissance à Nanxiang, aujourd'hui en banlieue, où le boutiquier Huang Mingxian l'aurait mis au point dans les années 1870. Son nom signifie brioche du petit panier. Il a un cousin plus canaille, le shengjian, poêlé jusqu'à ce que le dessous croustille.

      Tous deux peuvent ébouillanter un débutant et tacher son voisin. Soulevez donc le vôtre par le nœud, posez-le dans la cuillère et grignotez une petite fenêtre. Aspirez la soupe. Ajoutez vinaigre noir et gingembre, et alors seulement, croquez.
  hiddenGems:
    title: Une architecture pour le bétail
    body: |
      L'un des plus beaux bâtiments de Shanghai fut conçu pour des vaches. Il borde un canal de Hongkou, derrière une dentelle de béton faite de ronds et de carrés, et porte le nom de son année d'achèvement, 1933.

      C'était l'abattoir municipal. Dedans, une tour ronde s'emboîte dans un bloc carré, et plus de vingt passerelles bondissent de l'un à l'autre. Chaque bizarrerie avait sa raison. Les rampes sont rugueuses pour que les sabots ne glissent pas. La largeur des passerelles réglait le flot des bêtes. Les escaliers en colimaçon permettaient aux ouvriers de s'écarter, et les colonnes s'évasent en parapluie pour se passer de poutres.

      On y fabriqua ensuite des médicaments, et il abrite désormais des ateliers et un théâtre. Des couples viennent même y faire leurs photos de mariage.
  legends:
    title: Le dragon sous l'échangeur
    body: |
      Les autoroutes suspendues de Shanghai reposent sur des milliers de piliers de béton nu. Un seul, là où l'avenue Yan'an croise l'axe nord-sud, est gainé de métal argenté et couvert de dragons d'or. N'importe quel chauffeur de taxi vous dira pourquoi.

      Dans les années 1990, raconte-t-on, impossible d'enfoncer le moindre pieu à cet endroit. On finit par appeler discrètement un vénérable moine. Il annonça qu'un dragon dormait dessous, pria jusqu'à ce que la bête accepte de bouger, et fixa l'heure du nouvel essai. Les pieux entrèrent tout seuls. Pour avoir trahi un secret du ciel, le moine mourut peu après.

      Les ingénieurs ont patiemment expliqué qu'il n'y eut aucun moine, et qu'on décora le pilier parce qu'il était massif. Leur version n'a jamais pris.
  language:
    title: Le ruisseau devenu un accent
    body: |
      Un Pékinois qui écoute deux grands-mères de Shanghai ne comprend presque rien. Le shanghaïen appartient à la famille wu, et c'est bien plus qu'un accent du mandarin. Bonjour se dit nong ho. Nous se dit ala, un mot pris aux migrants de Ningbo.

      Le port a aussi collectionné des mots anglais. Le ciment est devenu à peu près simenting, et la serrure à ressort, sibiling. Le long d'un ruisseau nommé Yangjingbang, qui séparait les quartiers britannique et français, on négociait dans un anglais de fortune. Des manuels rimés l'enseignaient en caractères chinois.

      Comblé il y a plus d'un siècle, le ruisseau dort sous l'avenue Yan'an. Mais son nom coule encore. Baragouinez ici n'importe quelle langue, shanghaïen compris, et l'on vous dira gentiment que vous êtes très yangjingbang.
landmarks:
  the-bund:
    name: Le Bund
    teaser: Un chemin de halage déguisé en capitale européenne.
    story: |
      Tournez le dos au fleuve et repérez la tour de l'horloge. C'est la Douane, flanquée d'une banque à coupole de 1923, dont les mosaïques ont traversé les années Mao sous un cache. Plus à droite, la pyramide verte signale le Peace Hotel. Bund veut dire digue, et le mot vient d'Inde. Retournez-vous maintenant. Presque toute l'autre rive a poussé depuis 1990.
  yu-garden:
    name: Jardin Yu
    teaser: Le cadeau d'un fils à ses parents, dragon compris.
    story: |
      Un fonctionnaire des Ming, Pan Yunduan, commença ce jardin en 1559 pour plaire à ses vieux parents. Il est petit, alors chaque allée se tord pour le faire paraître infini. Cherchez les dragons dont le corps de tuiles ondule sur les murs. Puis trouvez le Rocher de jade exquis, si troué que la fumée d'un encens allumé dessous ressortirait par chaque ouverture.
  oriental-pearl:
    name: Perle de l'Orient
    teaser: Des perles de toutes tailles, enfilées sur une antenne.
    story: |
      Comptez les sphères, grandes et petites, vous devriez arriver à onze. La tour fut achevée en 1994, quand cette rive n'était guère que quais, entrepôts et chantiers. On rattache souvent sa forme à un poème des Tang, où les notes d'un luth tombent comme des perles sur un plateau de jade. Elle fut la plus haute construction de Chine. Ses voisines la regardent désormais de haut.
quiz:
  - ask: Quels arbres trahissent l'ancienne concession française ?
    options: [Les saules, Les platanes, Les ginkgos, Les palmiers]
  - ask: Comment la soupe entre-t-elle dans un xiaolongbao ?
    options: [À la seringue, Par une paille, Sous forme de gelée, Par trempage]
  - ask: Quelle était la fonction du bâtiment appelé 1933 ?
    options: [Abattoir, Prison, Salle de bal, Parking]
  - ask: Selon les chauffeurs de taxi, qui régla le problème du pilier ?
    options: [Un plongeur, Une écolière, Un batelier, Un moine]
  - ask: Qu'était le Yangjingbang à l'origine ?
    options: [Un journal, Une maison de thé, Une bande de voyous, Un ruisseau]
say:
  xiaolongbao: chiao-longue-bao
  Bund: Bounde
