name: Sofia
tagline: Des sources chaudes, et une montagne au bout de la rue
chapters:
  origins:
    title: Apportez votre bouteille
    body: |
      Derrière les anciens bains publics, on fait la queue avec des bouteilles devant des robinets fumants. C’est le plus vieux geste de Sofia. La tribu des Serdes s’établit près de cette source, et les Romains nommèrent leur ville Serdica. Constantin le Grand l’aimait tant qu’il l’aurait appelée sa Rome.

      Les Bulgares la rebaptisèrent Sredets, le milieu. Au XIVe siècle, les marchands utilisaient simplement le nom de sa grande église de brique, Sainte-Sophie. Devenue capitale en 1879, c’était une bourgade ottomane boueuse, plus petite que plusieurs rivales.

      Elle s’est toujours rebâtie au même endroit, autour de la même eau. En creusant le métro, les ingénieurs sont donc tombés sur des rues romaines entières. Ils les ont laissées, et vous pouvez en suivre une jusqu’à votre rame.
  food:
    title: Une très jeune salade ancestrale
    body: |
      Rien ne semble plus éternel qu’une salade chopska. Tomates, concombre, poivrons et oignon reposent sous une neige de fromage blanc râpé, aux couleurs du drapeau bulgare. Elle doit son nom aux Chopes, les villageois des environs de Sofia.

      Leurs grands-mères n’en avaient jamais entendu parler. La recette fut mise au point dans les années cinquante et soixante par l’agence de tourisme d’État, Balkantourist, qui voulait quelque chose de gai pour les étrangers. On inventa plusieurs salades régionales. Celle-ci a pris, au point que les pays voisins la revendiquent.

      La façon de la manger, elle, est bien ancienne. Elle arrive en premier, avec un petit verre de rakia brûlante, et les deux doivent durer au moins une heure. La finir vite laisserait penser que la compagnie vous déplaît.
  hiddenGems:
    title: Prière de sonner
    body: |
      Là où les derniers immeubles touchent le pied du mont Vitocha, des piliers de béton surgissent d’un parc tranquille. Tout autour, dans des murs courbes, pendent une centaine de cloches.

      C’est Kambanite, bâti en 1979, Année internationale de l’enfant. L’idée venait de Lioudmila Jivkova, fille du dirigeant communiste, qui régnait sur la culture et inquiétait Moscou par son goût du mysticisme. Elle convia des enfants du monde entier à une assemblée, et chaque pays offrit une cloche. Certaines sont de gros bronzes, d’autres ressemblent à des clarines. Lisez les plaques, vous y trouverez des États disparus.

      En principe, seuls les enfants ont le droit de les sonner. Mais il n’y a presque jamais personne, et l’on n’a pas tous les jours l’occasion d’entendre l’Allemagne de l’Est.
  legends:
    title: Le courrier de l’évêque
    body: |
      Sur le côté de la petite église russe aux bulbes dorés, une porte descend vers une pièce où des gens écrivent. Ils cachent leur feuille du bras, comme des enfants à l’examen.

      Ils écrivent à l’archevêque Séraphin, un exilé russe mort à Sofia en 1950. Sur son lit de mort, raconte-t-on, ses fidèles en larmes lui demandèrent vers qui se tourner désormais. Il leur dit de lui écrire une lettre, comme à un vivant, et de la laisser sur sa tombe. Si Dieu le permettait, il répondrait.

      Ils l’ont fait, pendant toutes les décennies athées. On parle de maladies guéries, de naissances et d’examens inexplicablement réussis. L’Église l’a canonisé en 2016. Sofia le savait depuis longtemps, par correspondance.
  language:
    title: Cet animal n’existe pas
    body: |
      Votre première difficulté est muette. Par tradition, les Bulgares hochent la tête pour dire non et la balancent pour dire oui. Beaucoup passent au système étranger pour vous aider, si bien que plus personne ne sait où l’on en est. Guettez da et ne.

      La seconde est l’accent. Là où le bulgare standard dit mliako, le lait, Sofia dit volontiers mleko, et se fait taquiner. C’est la voix des Chopes, paysans notoirement têtus de la plaine voisine. Leurs dictons sont un trésor national. Rien n’est plus haut que le Vitocha, déclarent-ils, ni plus profond que l’Iskar, rivière qu’on passe souvent à gué.

      Dans la blague la plus connue, un Chope visite le zoo et étudie longuement la girafe. Puis il rend son verdict. Cet animal n’existe pas.
landmarks:
  st-george-rotunda:
    name: Rotonde Saint-Georges
    teaser: Les communistes l’ont cernée de bureaux. Elle ne s’en est pas émue.
    story: |
      Ce petit tambour de brique rouge date du IVe siècle et se tient au niveau de la rue romaine, bien en dessous du vôtre. Autour s’élèvent la présidence et un hôtel, bâtis dans les années cinquante, qui le cachent entièrement. Il fut église, mosquée, puis de nouveau église. Sous la coupole, les couches de fresques transparaissent. Cherchez le visage de l’ange.
  boyana-church:
    name: Église de Boyana
    teaser: En 1259, quelqu’un s’est mis ici à peindre de vraies personnes.
    story: |
      Vous n’aurez que quelques minutes, alors allez droit au couple en beaux habits. Ce sont Kaloyan et Dessislava, qui payèrent ces fresques en 1259, et elle a un regard que vous reconnaîtriez dans la rue. Giotto n’était pas encore né. Cherchez ensuite la Cène, où les apôtres font un repas bulgare de radis et d’ail.
quiz:
  - ask: D’où la ville de Sofia tire-t-elle son nom ?
    options: [D’une impératrice romaine, D’une église, D’une rivière, D’une tribu thrace]
  - ask: Qui a mis au point la salade chopska ?
    options: [Des moines, Des bergers, L’agence de tourisme d’État, Le cuisinier d’un gouverneur ottoman]
  - ask: Qu’a offert chaque pays au monument de Kambanite ?
    options: [Une cloche, Un arbre, Une pierre, Un drapeau]
  - ask: Que dépose-t-on sur la tombe de l’archevêque Séraphin ?
    options: [Des clés, Des lettres, Du pain, Des fils rouges]
  - ask: À quel animal le Chope refuse-t-il de croire ?
    options: [L’éléphant, Le manchot, Le zèbre, La girafe]
say:
  Kambanite: Kambanité
  mleko: mléko
