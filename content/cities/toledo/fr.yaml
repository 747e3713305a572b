name: Tolède
tagline: Trois religions sur un rocher au-dessus du Tage
chapters:
  origins:
    title: La chance d'être délaissée
    body: |
      Le Tage enlace un grand rocher sur trois côtés, et tous ceux qui l'ont vu l'ont voulu. Les Romains l'appellent Toletum. Les Wisigoths en font leur capitale, les musulmans le tiennent près de quatre siècles, et Alphonse VI de Castille le prend en 1085.

      Chrétiens, musulmans et juifs partagent ces ruelles, parfois avec bonheur, jamais en égaux, jusqu'aux persécutions et aux expulsions. Puis, en 1561, Philippe II installe la cour à Madrid. Tolède garde son archevêque et ses forgeurs d'épées, et cesse presque de changer.

      Seize ans plus tard arrive un peintre né en Crète, qui espère la faveur royale. Le roi goûte peu son travail, et le Greco reste ici. Passez le fleuve un soir d'orage, vous verrez encore la ville qu'il a peinte.
  food:
    title: Du pain pour une année sans blé
    body: |
      On raconte que la famine frappa la Castille au temps de la bataille de Las Navas de Tolosa, en 1212. Les religieuses de San Clemente n'avaient pas de blé, mais des amandes et du sucre. Elles les pilèrent ensemble et nourrirent les affamés de massepain.

      Les historiens soupçonnent les confiseurs arabes de les avoir devancées. Quoi qu'il en soit, Tolède protège la recette, qui exige au moins une moitié d'amande. La pâte est façonnée en figurines et dorée au four. À Noël, elle devient une anguille enroulée, décorée de sucre, aux yeux écarquillés.

      Certains couvents vendent encore le leur. Vous sonnez, parlez à une sœur invisible et posez vos pièces sur un tour en bois. Il pivote, et une boîte apparaît.
  hiddenGems:
    title: Neuf petits ciels
    body: |
      Près de la Puerta del Sol se tient un édifice de brique d'environ huit mètres de côté. C'était une mosquée de quartier, et une inscription arabe, formée par les briques elles-mêmes, la date de l'an 999.

      À l'intérieur, quatre colonnes divisent la salle en neuf travées. Levez les yeux, chacune a sa petite voûte, et il n'y en a pas deux pareilles. Certains chapiteaux viennent de bâtiments wisigoths. Après la conquête, les chrétiens ajoutèrent une abside assortie, et le lieu devint le Cristo de la Luz.

      En ce siècle, des archéologues ont dégagé dehors les grandes dalles d'une voie romaine. Voilà quatre civilisations sur un lopin. Asseyez-vous dans le jardin, au-dessus des remparts, et vous les aurez peut-être pour vous seul.
  legends:
    title: La femme du bâtisseur met le feu
    body: |
      Quand l'archevêque Pedro Tenorio fit rebâtir le pont San Martín, au XIVe siècle, il comptait le voir durer. Son arche centrale franchit le Tage d'un bond de quarante mètres environ.

      Mais selon la légende, le maître d'œuvre rentra un soir blanc comme plâtre. Il s'était trompé dans ses calculs. Dès qu'on ôterait les cintres, l'arche tomberait, et son nom avec elle. Cette nuit-là, sa femme sortit en cachette et incendia l'échafaudage. Tout s'écroula dans le fleuve, on accusa la malchance, et il recommença, sans erreur.

      Plus tard, elle avoua tout à l'archevêque, qui garda le secret. Une petite figure est sculptée au-dessus de l'arche. Les savants y voient Tenorio. Tolède préfère croire que c'est elle.
  language:
    title: Deux savants pour un livre
    body: |
      Au XIIe siècle, Gérard de Crémone fit tout le voyage de Tolède pour un livre. C'était le grand traité d'astronomie de Ptolémée, que les bibliothèques d'ici possédaient en arabe. Il apprit la langue, resta des décennies et traduisit quelque soixante-dix ouvrages.

      On travaillait souvent à deux. Un savant juif ou chrétien arabophone disait le texte dans la langue de la rue, et un clerc l'écrivait en latin. Sous Alphonse X, né à Tolède, on s'arrêta souvent à l'étape du milieu, et le castillan devint une langue de science.

      L'arabe s'attarde dans les rues. Le pont d'Alcántara signifie, non sans redondance, le pont du pont. Et la grande place, Zocodover, était le marché aux bêtes. On s'y donne rendez-vous depuis ce temps-là.
landmarks:
  cathedral:
    name: Cathédrale de Tolède
    teaser: Quelqu'un a percé la voûte gothique et l'a remplie d'anges.
    story: |
      Le chantier s'ouvre en 1226, à l'emplacement de la grande mosquée, et dure plus de deux siècles et demi. L'unique haute flèche porte trois couronnes de pointes. À l'intérieur, passez derrière le maître-autel et levez la tête. Narciso Tomé y a ouvert la voûte pour que le jour tombe sur une cascade d'anges de marbre. C'est le Transparente.
  santa-maria-la-blanca:
    name: Santa María la Blanca
    teaser: Une synagogue aux airs de mosquée et au nom d'église.
    story: |
      Derrière un simple mur s'alignent des arcs blancs en fer à cheval, sur des piliers à huit pans. Observez les chapiteaux, où des pommes de pin percent entre des rubans de plâtre. Cette synagogue fut bâtie vers 1200 dans le style andalou, sous un roi chrétien. Confisquée et changée en église après les violences antijuives de 1391, elle servit ensuite d'entrepôt militaire. Elle abrite surtout de la lumière.
quiz:
  - ask: Où le Greco est-il né ?
    options: [En Crète, À Chypre, En Sicile, À Rhodes]
  - ask: Quelle forme prend le massepain de Tolède à Noël ?
    options: [Une épée, Une anguille, Un agneau, Une couronne]
  - ask: Combien de petites voûtes compte l'ancienne mosquée ?
    options: [Trois, Cinq, Sept, Neuf]
  - ask: Comment la femme du bâtisseur a-t-elle sauvé son nom ?
    options: [En refaisant ses calculs, En payant un juge, En cachant les plans, En brûlant l'échafaudage]
  - ask: D'après son nom, que vendait-on à Zocodover ?
    options: [Des livres, Des épées, Des animaux, Des épices]
