name: Bucarest
tagline: Un peu Paris, un peu bazar, et des tilleuls en juin
chapters:
  origins:
    title: Signé Dracula
    body: |
      Bucarest aimerait avoir été fondée par un berger. Il s’appelait Bucur, dit la tradition, jouait de la flûte au bord de la Dâmbovița, et son nom est parent du mot joie.

      Les archives sont moins bucoliques. La première mention sûre est un acte de septembre 1459, émis par Vlad l’Empaleur. Il n’a rien de sinistre. Il confirme des terres à leurs propriétaires. Vlad tenait ici un fort pour surveiller la route du Danube, par où viendraient les Ottomans.

      Les artisans se groupèrent autour de la cour, et les rues portent encore le nom de leurs métiers. À Lipscani, on vendait les marchandises de Leipzig. Malgré les incendies, la peste et les séismes, le bourg dépassa ses rivaux et devint en 1862 la capitale de la Roumanie.
  food:
    title: Le soir où les boyaux manquèrent
    body: |
      Un soir d’affluence au XIXe siècle, raconte-t-on, l’auberge de Iordache, rue Covaci, se trouva à court de boyaux à saucisses. Le cuisinier roula la farce dans ses mains et la posa telle quelle sur le gril. Un journaliste habitué des lieux baptisa le résultat mititei, les tout-petits. Aujourd’hui, on dit plutôt mici.

      Ils sont faits de viande hachée, d’ail, de sarriette et de bouillon, avec un secret, le bicarbonate, qui les rend moelleux. En 2013, on découvrit que les règles européennes ne le prévoyaient pas. Le pays s’indigna, et Bruxelles fit une exception.

      La file à rejoindre est celle du marché d’Obor, dont on voit la fumée depuis le tramway. On vous donne une barquette en carton, de la moutarde, du pain et un cure-dent. Personne n’a jamais eu besoin de plus.
  hiddenGems:
    title: L’église partie en promenade
    body: |
      Derrière un mur d’immeubles, près de la rivière, se cache une petite église du XVIe siècle. Elle s’appelle Mihai Vodă, et se trouvait autrefois sur une colline, à près de trois cents mètres de là.

      Dans les années quatre-vingt, Nicolae Ceaușescu rasait une bonne part de la vieille ville pour son nouveau centre. Un ingénieur, Eugeniu Iordăchescu, ne le supportait pas. En voyant un serveur porter des verres sur un plateau, il eut une idée. Il creuserait sous une église, y coulerait un plateau de béton, et la ferait rouler sur des rails hors de la vue du dictateur.

      Mihai Vodă fit le voyage en 1985, à quelques mètres par heure. Le monastère qui l’entourait fut détruit. Mais plusieurs églises s’échappèrent ainsi, et sont toujours là où il les a garées.
  legends:
    title: Qui était Zaraza ?
    body: |
      Entre les deux guerres, Bucarest veillait tard dans ses restaurants-jardins, et sa voix préférée était celle de Cristian Vasile. Son plus grand tango s’appelait Zaraza.

      On vous dira que c’était une belle Tsigane, et sa maîtresse. Un chanteur rival, fou de jalousie, la fit assassiner. Vasile vola ses cendres et les mangea, une cuillerée chaque soir, puis ne chanta plus jamais. L’histoire est si connue que beaucoup la croient vraie. Sous cette forme, elle doit surtout à une nouvelle de Mircea Cărtărescu, et rien ne prouve que la belle ait existé, ni que le rival ait fait de mal à quiconque.

      L’air venait d’Amérique du Sud, avec de tout autres paroles. Dans l’original, un charretier chante pour Zaraza, et Zaraza est son bœuf.
  language:
    title: Du latin, avec des souvenirs de voyage
    body: |
      Le roumain est un latin qu’on a laissé grandir à l’est. Un Italien reconnaîtra bună seara, bonsoir. Mais oui se dit da, à la slave, et Bucarest n’a cessé d’emprunter à ses visiteurs.

      Des longs siècles ottomans, elle a gardé ciorbă, la soupe aigre, et l’indispensable hai, allez. Puis les fils de la noblesse étudièrent en France, et revinrent bâtir un Petit Paris. Ils marchaient sur le trotuar et lisaient sous un abajur. Le dramaturge Caragiale fit carrière en raillant leur français mal digéré. On dit encore mersi bien plus vite que le correct mulțumesc.

      Le compliment préféré de la ville lui vient de ses voisins roms. Un bon film, une belle veste ou toute une soirée peuvent être mișto.
landmarks:
  palace-of-parliament:
    name: Palais du Parlement
    teaser: Il est plus loin qu’il n’en a l’air. Continuez à marcher.
    story: |
      Ceaușescu lança ce colosse en 1984, tandis que son peuple faisait la queue pour manger. Quelque quarante mille habitants furent déplacés pour dégager le quartier. L’architecte en chef, Anca Petrescu, n’avait pas trente ans quand elle obtint la commande. Il y a environ mille pièces. Regardez le balcon central, face au boulevard. Il n’y prononça jamais de discours, car il fut renversé et fusillé en 1989.
  athenaeum:
    name: Athénée roumain
    teaser: Il est rond à cause d’un cirque, et il existe grâce à la petite monnaie.
    story: |
      Quand l’argent manqua, les fondateurs demandèrent une pièce à chacun. Donnez un leu pour l’Athénée, disait le slogan, que les Roumains citent encore. La salle ouvrit en 1888, sur des fondations circulaires prévues pour un cirque équestre. Derrière les colonnes, cherchez cinq portraits de souverains en mosaïque. À l’intérieur, des escaliers de marbre rose montent en spirale vers la scène où joua Georges Enesco.
quiz:
  - ask: Qui émit le premier acte mentionnant Bucarest ?
    options: [L’empereur Trajan, Vlad l’Empaleur, Soliman le Magnifique, Le berger Bucur]
  - ask: Qu’est-ce qui rend les mici moelleux ?
    options: [Le blanc d’œuf, L’eau-de-vie de prune, Le bicarbonate, La farine de maïs]
  - ask: Qu’est-ce qui donna à Iordăchescu l’idée de déplacer des églises ?
    options: [Le plateau d’un serveur, Une coquille d’escargot, Un petit train, Une partie d’échecs]
  - ask: Qui est Zaraza dans la chanson d’origine ?
    options: [Une danseuse, Un navire, Une grand-mère, Un bœuf]
  - ask: De quelle langue vient mișto ?
    options: [Du français, Du turc, Du latin, Du romani]
say:
  mici: mitch
  mișto: michto
  mulțumesc: moultsoumesk
