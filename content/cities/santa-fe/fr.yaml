name: Santa Fe
tagline: Murs de terre, air léger et fumée de pin
chapters:
  origins:
    title: Un nœud par jour
    body: |
      L’Espagne fit de Santa Fe une capitale vers 1610, dix ans avant le départ du Mayflower. La ville était en terre tewa, et vivait du travail forcé des Pueblos. Les moines brûlaient leurs masques sacrés. Un chef religieux, Po’pay, fut fouetté ici en public.

      En août 1680, des coureurs partirent vers des dizaines de villages aux langues différentes. Chacun portait une corde à nœuds. Il fallait en défaire un chaque matin et, au dernier, se soulever. Les Pueblos assiégèrent le palais des Gouverneurs et lui coupèrent l’eau. Les Espagnols abandonnèrent le Nouveau-Mexique pendant douze ans.

      Ils revinrent, dans le sang, mais aussi avec plus de prudence, et les anciennes cérémonies survécurent. Aujourd’hui, des artistes pueblos vendent leurs œuvres sous le portique de ce même palais.
  food:
    title: Rouge ou vert ?
    body: |
      Le Nouveau-Mexique a une question officielle, et tous les serveurs de Santa Fe vous la poseront. Rouge ou vert ? Il s’agit du piment qui va napper vos enchiladas.

      Les deux viennent de la même plante. Le vert est cueilli jeune et, à la fin de l’été, il tourne sur les flammes dans des tambours grillagés, devant les supermarchés. Les familles l’achètent par sacs, et passent un week-end à le peler. Le rouge mûrit, puis sèche en longues guirlandes appelées ristras. Le plus recherché vient du village de Chimayó, où la semence se transmet depuis des siècles.

      La couleur ne dit rien du piquant, alors demandez. Et si vous hésitez, dites Christmas, Noël, et vous aurez les deux. Un beignet au miel, la sopaipilla, éteindra l’incendie.
  hiddenGems:
    title: La porte de nulle part
    body: |
      À deux pas de la Plaza, au 109 East Palace Avenue, une cour d’adobe somnole entre les boutiques. À partir de 1943, certains des plus grands cerveaux du monde y débarquèrent avec leurs valises, l’air perdu. C’était la seule adresse qu’on leur avait donnée.

      Derrière une moustiquaire siégeait Dorothy McKibbin, une veuve du pays. Elle leur tapait un laissez-passer, leur interdisait le mot physicien, et les mettait dans un car pour un plateau qu’elle appelait la Colline. Leur courrier irait à la boîte 1663. Leurs bébés y naîtraient officiellement.

      La Colline, c’était Los Alamos, et ils allaient fabriquer la bombe atomique. Seule une petite plaque, au fond, le rappelle. La plupart des gens entrent pour acheter des souvenirs.
  legends:
    title: La nuit où l’on brûle le cafard
    body: |
      Chaque année, disent les gens de Santa Fe, tous leurs soucis s’assemblent et prennent la forme d’un géant. Il s’appelle Zozobra, le Père Cafard. Il projette de voler l’espoir de la ville, et il faut l’attirer en l’invitant à une fête.

      Cette légende a un auteur. Le peintre Will Shuster fabriqua le premier Zozobra dans son jardin en 1924, inspiré par les Judas qu’on brûle au Mexique. Le pantin mesure désormais quinze mètres. On le bourre des ennuis que chacun apporte, factures d’hôpital, papiers de divorce, et au moins une robe de mariée.

      À la fin de l’été, il gémit et agite les bras, un esprit du feu danse, et des dizaines de milliers de voix crient, brûlez-le ! Cela marche toujours. Cela ne dure jamais plus d’un an.
  language:
    title: Un espagnol couvert de siècles
    body: |
      Pendant des générations, Mexico fut à six mois de chariot. Les villages autour de Santa Fe gardèrent donc des mots que le reste du monde abandonnait. Les anciens disent encore truje pour j’ai apporté, et asina pour ainsi, comme au temps de Cervantès.

      Quand un mot manquait, on le fabriquait. Une chauve-souris est un ratón volador, une souris volante. Plus tard, l’anglais fournit la troca, la camionnette. Le dialecte s’efface, mais même les anglophones savent qu’une acequia est un canal d’irrigation, et que le mayordomo décide qui aura l’eau.

      Un mot peut déclencher une dispute. La veille de Noël, Canyon Road luit de bougies dans des sacs en papier. Albuquerque les appelle luminarias. À Santa Fe, une luminaria est un feu de joie, et ceci, ce sont des farolitos.
landmarks:
  loretto-chapel:
    name: Chapelle de Lorette
    teaser: Les bâtisseurs avaient oublié l’escalier, alors les sœurs ont prié.
    story: |
      Quand cette petite chapelle gothique fut achevée en 1878, rien ne menait à la tribune. Les sœurs prièrent saint Joseph, dit la légende, et un inconnu vint avec un âne et quelques outils, puis repartit sans salaire. Son escalier fait deux tours complets sans pilier central. Une historienne l’attribue à un charpentier français. Imaginez-le sans la rampe, ajoutée plus tard. Les sœurs descendaient à quatre pattes.
  st-francis-cathedral:
    name: Cathédrale Saint-François-d’Assise
    teaser: Un Français nostalgique a bâti ceci dans une ville de boue séchée.
    story: |
      Monseigneur Lamy venait d’Auvergne, et n’aimait guère l’adobe. En 1869, il commença cette cathédrale de pierre autour de la vieille église, qu’on sortit ensuite par la porte. Les tours n’ont jamais reçu leurs flèches. Cherchez au-dessus de l’entrée le nom de Dieu en hébreu, en hommage, dit-on, à des amis juifs qui l’aidèrent. À l’intérieur veille une petite Madone arrivée il y a quatre siècles.
quiz:
  - ask: Comment les Pueblos comptèrent-ils les jours avant leur révolte ?
    options: [Avec des cordes à nœuds, Avec des signaux de fumée, Avec des grains de maïs, Avec des tambours]
  - ask: Que dire pour avoir du piment rouge et du vert ?
    options: [Fiesta, Crépuscule, Arc-en-ciel, Noël]
  - ask: Où Dorothy McKibbin envoyait-elle ses visiteurs ?
    options: [À Los Alamos, À Taos, À Roswell, À Chimayó]
  - ask: De quoi Zozobra est-il bourré ?
    options: [De bonbons, De piments secs, Des ennuis des gens, De vieilles pièces]
  - ask: Comment Santa Fe appelle-t-elle les bougies dans des sacs en papier ?
    options: [Luminarias, Farolitos, Ristras, Acequias]
say:
  truje: trouré
  acequia: assékia
