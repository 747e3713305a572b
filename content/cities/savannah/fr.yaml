name: Savannah
tagline: Une ville qui s'arrête à l'ombre toutes les deux rues
chapters:
  origins:
    title: Une utopie avec des squares
    body: |
      James Oglethorpe avait vu mourir un ami dans une prison pour dettes de Londres, et voulait un lieu où les pauvres pourraient recommencer. En 1733, il débarqua sur une hauteur dominant le fleuve Savannah, où le chef yamacraw Tomochichi le laissa s'installer. Sa colonie interdit bientôt le rhum et l'esclavage, et se passait d'avocats.

      Il dessina la ville en quartiers identiques, de quarante parcelles autour d'un square. Quand du monde arrivait, on en ajoutait un.

      Les idéaux ne durèrent pas. En 1751, l'esclavage était légal, et Savannah s'enrichit du riz et du coton cultivés par des gens enchaînés. Mais le motif fut répété plus d'un siècle, et vingt-deux squares subsistent sous les chênes. Même le général Sherman la laissa debout. Il l'offrit à Lincoln en cadeau de Noël.
  food:
    title: Faites passer à gauche
    body: |
      Chaque matin de semaine, une file se forme dans Jones Street, devant un rez-de-jardin presque sans enseigne. Sema Wilkes reprit ici en 1943 la table d'une pension de cheminots, et sa famille n'a jamais vu de raison d'en changer les règles.

      On s'assoit avec des inconnus, dix par table. Il n'y a pas de carte, car tout est déjà là, du poulet frit et une vingtaine de plats de gombos, de chou vert, de haricots et de patates douces confites. Cherchez le riz rouge, cuit à la tomate et au porc fumé. Proche cousin du jollof d'Afrique de l'Ouest, il est venu avec ceux qu'on réduisit en esclavage dans les rizières de cette côte.

      Le repas fini, chacun porte son assiette en cuisine. Le président Obama est venu en 2010, et s'est assis avec des inconnus, comme tout le monde.
  hiddenGems:
    title: L'usine à huîtres de Moon River
    body: |
      À vingt minutes au sud des squares, la route finit dans les marais salés, au village de Pin Point. D'anciens esclaves des îles achetèrent cette terre à la fin du XIXe siècle, quand personne n'en voulait. Leurs descendants nouaient des filets, construisaient des barques plates et vivaient au rythme des marées.

      Pendant près de soixante ans, presque tous travaillèrent à la conserverie Varn, où les femmes décortiquaient les crabes et ouvraient les huîtres en chantant. Elle ferma en 1985. Ses bâtiments blancs sont devenus un musée, et votre guide a peut-être grandi à côté. Tout comme Clarence Thomas, de la Cour suprême.

      Avancez sur le ponton et regardez les herbes, vertes ou dorées selon la saison. Ce chenal est la Moon River, rebaptisée d'après la chanson de Johnny Mercer. Il est loin de faire un mille de large.
  legends:
    title: La femme qui saluait
    body: |
      Florence Martus vivait avec son frère, gardien des feux du chenal, sur une île en aval de Savannah. Un jour de 1887, vers ses dix-neuf ans, elle agita un linge au passage d'un navire. Le navire siffla. Elle salua aussi le suivant, et la nuit elle prit une lanterne.

      Elle continua quarante-quatre ans, sans en manquer un seul, dit-on. Les marins du monde entier connaissaient la fille qui salue, et ils savaient pourquoi. Elle avait aimé un matelot qui avait promis de revenir, et faisait signe à chaque bateau au cas où il serait à bord.

      Florence ne l'a jamais confirmé. Elle disait qu'on se sentait seul sur l'île. Sa statue se dresse au bord du fleuve, avec son colley, et les capitaines donnent encore un coup de sirène.
  language:
    title: Viens par ici
    body: |
      Vous connaissez presque sûrement un mot du parler de cette côte. Kumbaya, chanté autour de tous les feux de camp, viendrait de come by here, viens par ici. L'un de ses premiers enregistrements fut fait en 1926, un peu au sud de Savannah.

      Cette langue est le gullah, qu'en Géorgie on appelle souvent geechee. Des Africains de nombreuses nations la créèrent dans les rizières, et l'isolement des îles la protégea. Vous se dit hunnuh. Une tortue est un cooter. L'aube est dayclean, le jour propre.

      Les maîtres y voyaient du mauvais anglais et punissaient les enfants. Puis un linguiste noir, Lorenzo Dow Turner, traîna un énorme enregistreur dans les marais et releva des milliers de noms et de mots africains. Une femme lui chanta un air qu'elle-même ne comprenait pas. Des décennies plus tard, un village de Sierra Leone le reconnut.
landmarks:
  first-african-baptist-church:
    name: Première église baptiste africaine
    teaser: Bâtie la nuit, par des gens qui avaient déjà travaillé tout le jour.
    story: |
      Cette communauté est plus ancienne que la Constitution. Ses membres, dont beaucoup étaient esclaves, achevèrent l'église en 1859, moulant et posant les briques la nuit. Certains donnèrent l'argent épargné pour racheter leur liberté. En bas, cherchez dans le plancher de petits trous disposés en losange. Selon la tradition de l'église, ils donnaient de l'air à des fugitifs cachés dessous.
  mickve-israel:
    name: Synagogue Mickvé Israël
    teaser: On jurerait une église gothique. Regardez mieux.
    story: |
      Ogives, pinacles et vitraux étaient à la mode en 1878, et cette synagogue l'a suivie. Trouvez l'étoile de David là où vous attendriez une croix. La communauté naquit d'une quarantaine de juifs, surtout d'origine portugaise, débarqués cinq mois après la fondation de la ville. L'un était médecin, arriva en pleine épidémie et fut très bien reçu. Leur Torah sur peau de cerf est toujours là.
quiz:
  - ask: Quelle boisson fut interdite dans la colonie d'Oglethorpe ?
    options: [Le rhum, La bière, Le café, Le thé]
  - ask: De quel plat le riz rouge de Savannah est-il le cousin ?
    options: [La paella, Le risotto, Le biryani, Le jollof]
  - ask: Qu'était autrefois le musée de Pin Point ?
    options: [Un phare, Une filature, Une conserverie, Une école]
  - ask: Pendant combien d'années Florence Martus salua-t-elle les navires ?
    options: [Sept, Vingt, Quarante-quatre, Soixante-six]
  - ask: Que désigne dayclean en gullah ?
    options: [Le jour de lessive, L'aube, La marée basse, Le dimanche]
say:
  gullah: gueula
  geechee: guitchi
  dayclean: déïcline
