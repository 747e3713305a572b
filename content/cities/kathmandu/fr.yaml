name: Katmandou
tagline: Une vallée où les dieux sont des voisins
chapters:
  origins:
    title: Le mythe qui avait raison
    body: |
      Les anciens textes disent que cette vallée fut un lac plein de serpents, où flottait un lotus lumineux. Le sage Manjushri voulut atteindre la fleur. Il fendit donc les collines de son épée, et laissa l'eau s'écouler.

      Les géologues sont d'accord pour le lac. Il s'est vidé par la gorge de Chobhar, juste là où l'épée serait tombée, en laissant une terre noire et profonde. Les paysans y prospérèrent, tout comme les marchands, qui attendaient ici la fonte des neiges sur les cols du Tibet.

      Pour ces voyageurs, on entretenait un grand abri, Kasthamandap, le pavillon de bois. La ville en prit le nom. Quand le séisme de 2015 l'abattit, les habitants exigèrent de le rebâtir à la main.
  food:
    title: Un ravioli franchit les montagnes
    body: |
      Pendant des siècles, les marchands newars de Katmandou ont marché des semaines jusqu'à Lhassa, où ils restaient souvent des années. Ils rentraient avec de l'or, du musc et, raconte-t-on, le goût des raviolis tibétains.

      Faute de yaks dans la vallée, la farce devint du buffle. On y mit gingembre, ail, cumin et coriandre. La pâte s'affina, plissée en petite bourse ronde. Et le momo, sobre repas de montagne, gagna une sauce à la tomate grillée, au sésame et au timur, un poivre sauvage qui fait vibrer les lèvres.

      Aujourd'hui, dès le milieu de l'après-midi, des tours de paniers fument dans chaque rue. Une assiette en compte généralement dix. Avalez-les entiers, car une bouchée polie vous envoie le jus dans la manche.
  hiddenGems:
    title: Le dîner de l'ogre
    body: |
      À quelques minutes au nord de Durbar Square, un passage bas vous tire de la foule vers une longue cour tranquille. Des enfants jouent entre de petits sanctuaires de pierre, et le grain sèche au soleil. C'est Itum Bahal, l'un des vieux monastères bouddhistes de la ville, dont les moines se sont mariés il y a longtemps pour devenir les voisins.

      Dans la cour intérieure, cherchez les plaques de métal montrant un être à crocs. C'est Gurumapa, qui avait le droit de manger les enfants pas sages, et se mit à prendre les parents au mot. Il accepta enfin de déménager sur l'esplanade de Tundikhel, contre un bon repas par an.

      Les gens de la cour tiennent toujours parole. La nuit de Holi, ils traversent la ville pour lui porter une montagne de riz et de buffle.
  legends:
    title: Aux dés avec une déesse
    body: |
      Le dernier roi Malla de Katmandou avait, dit-on, une visiteuse secrète. Chaque nuit, la déesse Taleju venait jouer aux dés et le conseiller. Puis, un soir, il la regarda comme aucun homme ne doit regarder une déesse, et elle disparut.

      Il la supplia de revenir. Elle répondit en rêve qu'elle ne reviendrait que sous les traits d'une fillette du clan bouddhiste des Shakya. Ainsi un roi hindou s'inclina devant une enfant bouddhiste, et en 1757 il lui bâtit près de son palais une maison aux fenêtres sculptées.

      Une Kumari y vit aujourd'hui. Vêtue de rouge, un troisième œil peint sur le front, elle se retire à la puberté. Le Népal a aboli la monarchie en 2008. C'est désormais le président qui vient chercher sa bénédiction.
  language:
    title: Avez-vous mangé ?
    body: |
      À Katmandou, personne ne reste longtemps un inconnu, car la langue ne le permet pas. En népalais, le chauffeur de taxi est dai, grand frère, et la marchande d'oranges didi, grande sœur. Au lieu de demander comment vous allez, on vous demande si vous avez mangé.

      Mais le népalais est un nouveau venu. Il devint la langue du pouvoir quand les rois de Gorkha conquirent la vallée, en 1768. Celle de la ville est le népal bhasa, ou newar, lointain parent du tibétain, où Katmandou se dit Yen et bonjour jwajalapa.

      Sous les Rana, ses écrivains étaient emprisonnés. Le poète Chittadhar Hridaya composa en cellule une épopée sur le Bouddha, sur des bouts de papier que sa sœur sortait en cachette. Aujourd'hui, les écoles de la ville enseignent sa langue.
landmarks:
  swayambhunath:
    name: Swayambhunath
    teaser: Montez parmi les singes, et laissez-vous regarder.
    story: |
      C'est sur cette colline que le lotus se serait posé quand le lac fut vidé, et son nom signifie né de lui-même. Les pèlerins gravissent à l'aube le raide escalier de l'est. Regardez les yeux de la tour dorée, tournés vers les quatre horizons. La boucle qui semble un nez est le chiffre un népalais, pour l'unité. Tournez dans le sens des aiguilles d'une montre, et cachez vos provisions.
  boudhanath:
    name: Stupa de Bodnath
    teaser: Une éleveuse de poules demanda la terre que couvrirait une peau.
    story: |
      Selon la légende, une femme pauvre demanda au roi autant de terrain qu'en couvrirait une peau de buffle, puis la découpa en une longue lanière. Le stupa borde l'ancienne route du Tibet, et après 1959 des milliers de réfugiés s'installèrent autour. Cherchez les arcs d'eau safranée lancés sur le dôme blanc, comme des pétales de lotus. Au crépuscule, joignez-vous à la foule qui en fait le tour.
  hanuman-dhoka:
    name: Palais de Hanuman Dhoka
    teaser: Le gardien de la porte a été tant aimé qu'il n'a plus de visage.
    story: |
      La forme rouge sous le parasol est Hanuman, le dieu singe, placé ici par le roi Pratap Malla en 1672. Les fidèles l'ont tant enduit de pâte vermillon que ses traits ont disparu. Le même roi se piquait de langues. Sur le mur extérieur, il laissa une inscription en quinze idiomes, dont un peu de français. Du lait en coulera, dit-on, pour qui saura tout lire.
quiz:
  - ask: Qu'était la vallée de Katmandou avant d'être habitée ?
    options: [Un désert, Un lac, Un glacier, Un volcan]
  - ask: Quelle viande a remplacé le yak dans les momos de Katmandou ?
    options: [Le canard, La chèvre, Le porc, Le buffle]
  - ask: Que reçoit Gurumapa pour épargner les enfants ?
    options: [Un festin annuel, Un toit d'or, Une épouse, Un tambour neuf]
  - ask: À quoi la déesse Taleju jouait-elle avec le roi ?
    options: [Aux échecs, Aux cartes, Aux dés, Au polo]
  - ask: Que vous demande-t-on à Katmandou pour prendre de vos nouvelles ?
    options: [Si vous avez dormi, Si vous avez prié, Si vous avez mangé, Si vous êtes marié]
say:
  dai: daï
  Taleju: Talédjou
  Gurumapa: Gouroumapa
