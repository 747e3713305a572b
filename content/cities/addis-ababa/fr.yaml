name: Addis-Abeba
tagline: La fleur nouvelle des hauts plateaux
chapters:
  origins:
    title: L’impératrice descend de la montagne
    body: |
      Le mont Entoto convenait à une armée, mais on y grelottait. Ménélik y avait établi son camp. Son épouse, Taytu Betul, préférait les sources chaudes d’en bas, sur une terre oromo appelée Finfinne. En 1886, elle s’y installa. Elle nomma l’endroit Addis-Abeba, la Nouvelle Fleur.

      Celle-ci aurait pu se faner. Les cours éthiopiennes déménageaient quand le bois venait à manquer, et les collines furent bientôt nues. Ménélik commença à bâtir une remplaçante plus à l’ouest, Addis-Alem, le Nouveau Monde.

      Un arbre australien aida à retenir la capitale. L’eucalyptus poussait vite et repartait une fois coupé. Il boit beaucoup et malmène la flore locale, mais par les matins frais, sa fumée sent la maison.
  food:
    title: Une bouchée de la main d’un ami
    body: |
      À Addis, il arrive qu’un convive roule le meilleur morceau et vous le mette dans la bouche. C’est le gursha, un geste d’affection. Acceptez, et attendez-vous à un deuxième.

      L’enveloppe est l’injera, une galette souple et acide à base de teff, une céréale d’altitude plus fine qu’une graine de pavot. La pâte fermente plusieurs jours. On la cuit d’un seul côté, et ses bulles s’appellent des yeux. On y dépose du poulet mijoté au berbéré ou, les mercredis et vendredis de jeûne orthodoxe, des lentilles et du shiro onctueux.

      Ensuite, le café est grillé devant vous et versé d’une jebena d’argile. Restez pour les trois services. Le dernier s’appelle baraka, la bénédiction, et vous voilà presque de la famille.
  hiddenGems:
    title: Le danseur qui dormait au bar
    body: |
      Des années durant, Melaku Belay a dansé pour des pourboires dans un petit cabaret, le Fendika, où il dormait après la fermeture. Il avait été enfant des rues. Sa spécialité était l’eskista, cette danse éthiopienne où les épaules semblent vivre leur vie.

      Il a fini par racheter le lieu et salarier les artistes. C’était un azmari bet, une maison de ménestrels qui jouent du masenqo à une corde et improvisent des couplets moqueurs sur les clients. Il y a ajouté du jazz et une galerie, puis a emmené ses musiciens autour du monde.

      En 2024, la vieille maison de Kazanchis a été rasée avec la rénovation du quartier. Les musiciens ont continué. Demandez où joue le Fendika et asseyez-vous devant. Vous finirez peut-être dans la chanson.
  legends:
    title: Le saint qui chevaucha jusqu’à Adoua
    body: |
      En 1896, l’armée éthiopienne marche au nord contre une invasion italienne, et un saint l’accompagne. Des prêtres portent le tabot de saint Georges, la tablette consacrée qui figure l’Arche d’alliance. La bataille d’Adoua tombe le jour de sa fête mensuelle.

      La légende veut qu’il y ait pris part. Au-dessus de la fumée, un cavalier apparut sur un cheval blanc et entraîna les Éthiopiens. Le soir, l’envahisseur était en déroute et le pays restait indépendant.

      Addis l’a remercié par une cathédrale octogonale, où Haïlé Sélassié fut plus tard couronné. Cherchez les peintures traditionnelles de la bataille. Les Éthiopiens y sont généralement de face, leurs ennemis de profil. Et tout en haut, cerclé de vert, de jaune et de rouge, galope Georges.
  language:
    title: Rendez-vous à quatre kilos
    body: |
      À Addis, un itinéraire ressemble à une liste de courses. Deux grands carrefours s’appellent Arat Kilo et Sidist Kilo, quatre kilos et six kilos, bien qu’il s’agisse de kilomètres. Les receveurs des minibus les crient avec Piassa et Merkato, restes de l’occupation italienne, et Mexico, en l’honneur d’un pays qui refusa de reconnaître cette conquête.

      La plupart des habitants parlent l’amharique, à côté de l’oromo et de bien d’autres langues. Son écriture, le fidel, compte plus de deux cents signes, chacun à la fois consonne et voyelle.

      Le lieu fixé, vérifiez l’heure. Les Éthiopiens comptent à partir de l’aube, si bien qu’une heure correspond à vos sept heures du matin. Quand tout est réglé, dites ishi. Cela signifie d’accord, et vous l’entendrez toute la journée.
landmarks:
  holy-trinity-cathedral:
    name: Cathédrale de la Sainte-Trinité
    teaser: Un empereur repose dedans, une suffragette devant la porte.
    story: |
      Levez les yeux vers le dôme et les fins pinacles, puis déchaussez-vous. Les vitraux racontent la Bible, et deux massifs tombeaux de granit abritent Haïlé Sélassié et l’impératrice Menen. Le cimetière honore ceux qui résistèrent à l’occupation italienne. Cherchez-y Sylvia Pankhurst, la suffragette britannique qui milita pour la liberté de l’Éthiopie et passa ses dernières années dans cette ville.
  national-museum:
    name: Musée national d’Éthiopie
    teaser: Venez saluer une parente très petite et très éloignée.
    story: |
      Demandez Lucy. Ses os, découverts à Hadar en 1974, ont plus de trois millions d’années. Les originaux restent d’ordinaire en lieu sûr, attendez-vous donc à un moulage. Voyez comme elle était petite, et observez le bassin, qui prouve qu’elle marchait debout. Une chanson des Beatles lui a donné un nom. Les Éthiopiens l’appellent Dinkinesh, tu es merveilleuse.
quiz:
  - ask: Quel arbre aida la capitale à rester en place ?
    options: [L’olivier, Le baobab, Le cèdre, L’eucalyptus]
  - ask: Qu’est-ce que le gursha ?
    options: [Une cafetière, Un mélange d’épices, Une bouchée offerte, Un jour de jeûne]
  - ask: Quelle partie du corps mène l’eskista ?
    options: [Les épaules, Les talons, Les poignets, Les genoux]
  - ask: Quel saint aurait combattu à Adoua ?
    options: [Michel, Georges, Marc, Gabriel]
  - ask: À partir de quand les Éthiopiens comptent-ils les heures du jour ?
    options: [Minuit, L’aube, Midi, Le lever de la lune]
say:
  injera: inndjéra
  jebena: djébéna
