name: Édimbourg
tagline: Deux villes, un volcan et une double vie
chapters:
  origins:
    title: Dessinée par un glacier
    body: |
      Le premier urbaniste d'Édimbourg fut une calotte de glace. En raclant vers l'est, elle buta sur le culot d'un vieux volcan et se fendit, épargnant derrière lui une longue rampe de roche. Le château prit le culot, et le Royal Mile descendit la rampe.

      Bordée de ravins, la ville ne pouvait grandir qu'en hauteur. Les immeubles atteignirent dix étages et plus, et un juge, une comtesse et un ramoneur pouvaient partager le même escalier.

      En 1766, la municipalité lança un concours pour en sortir. Un jeune architecte, James Craig, le gagna avec un damier bien net, de l'autre côté d'un lac puant. Les riches partirent pour sa Nouvelle Ville, et le lac fut asséché. Des trains et des jardins occupent aujourd'hui son lit.
  food:
    title: Une frontière en trois mots
    body: |
      Il est tard, les pubs se vident, et c'est enfin votre tour à la friterie. La question fuse. Sel et sauce ? Demandez du vinaigre, et tout le monde vous croira de Glasgow.

      La sauce des friteries est une sauce brune, allongée de vinaigre ou d'eau jusqu'à couler comme un jus. Acide, un peu fruitée, elle imbibe la pâte de l'églefin. Beaucoup de ces boutiques furent fondées par des familles italiennes, et chacune a son dosage. Tout ce qui est servi avec des frites s'appelle un souper, même à midi.

      La coutume s'éteint quelque part dans le West Lothian, bien avant Glasgow. Les exilés achètent la sauce dans de vieilles bouteilles de limonade, et l'emportent dans leurs valises.
  hiddenGems:
    title: Huit ans sur un échafaudage
    body: |
      Au bas de Broughton Street se dresse une grande église noircie, devant laquelle on passe sans un regard. À l'intérieur, elle est couverte d'anges.

      Ils sont l'œuvre de Phoebe Anna Traquair, une Dublinoise venue à Édimbourg avec son mari, dont elle illustrait les articles de poissons fossiles. En 1893, elle commença à peindre ces murs pour l'Église catholique apostolique, et continua huit ans. Elle modela auréoles et trompettes en plâtre et les dora, pour qu'elles accrochent la lumière du nord.

      Les fidèles attendaient le retour du Christ, et leur communauté s'éteignit. Le bâtiment servit d'entrepôt de briques et de boîte de nuit avant le sauvetage des peintures. C'est aujourd'hui le Mansfield Traquair Centre, et l'on se marie sous ses anges.
  legends:
    title: L'homme qui avait les clés
    body: |
      William Brodie était conseiller municipal et chef de la corporation des menuisiers d'Édimbourg. Les meilleures familles l'appelaient pour poser leurs armoires et réparer leurs serrures. Il prenait l'empreinte des clés dans la cire, et revenait la nuit.

      Il lui fallait de l'argent pour les combats de coqs et deux maîtresses. Après un coup raté au bureau des taxes, il fut pris à Amsterdam et pendu en 1788. Voilà pour les faits. La ville ajouta bientôt qu'il avait lui-même conçu la potence. D'autres chuchotaient qu'il portait un collier d'acier, qu'un médecin l'avait ranimé et qu'on l'avait revu à Paris.

      L'une de ses armoires se trouvait dans la chambre d'un enfant maladif, Robert Louis Stevenson. Devenu grand, il écrivit l'histoire de Jekyll et Hyde.
  language:
    title: Gare à l'eau
    body: |
      Les guides appellent Édimbourg l'Athènes du Nord. Ses habitants, qui devaient la respirer, disaient Auld Reekie. En scots, c'est la Vieille Enfumée, à cause du nuage de ses mille cheminées serrées.

      Il y avait autre chose dans l'air. Chaque soir à dix heures, des fenêtres s'ouvraient tout en haut des immeubles, et les pots de chambre se vidaient dans la rue. On criait gardyloo, qui viendrait du français gare à l'eau. Le passant répondait haud yer haun, retenez votre main.

      La plomberie a progressé, mais les mots scots tiennent bon. Une ruelle est un close, et le brouillard froid qui monte de la mer, c'est le haar. Quand il avale le château, vous voyez le vieux surnom de vos propres yeux.
landmarks:
  edinburgh-castle:
    name: Château d'Édimbourg
    teaser: Regardez votre montre à une heure, comme les habitants.
    story: |
      Regardez ces falaises, et songez qu'en 1314 une trentaine d'Écossais les escaladèrent de nuit et prirent le château. Près du sommet, la minuscule chapelle Sainte-Marguerite est le plus vieil édifice de la ville. Si ça tonne, il est une heure. Le canon tire depuis 1861, d'abord pour les navires du Forth, et il permet toujours de distinguer les visiteurs des habitants.
  st-giles:
    name: Cathédrale Saint-Gilles
    teaser: Une couronne de pierre en haut, un célèbre tabouret volant dedans.
    story: |
      Le clocher est une couronne de pierre ajourée, qui marque l'horizon depuis cinq siècles. En 1637, quand on lut ici le nouveau livre de prières du roi, une marchande nommée Jenny Geddes aurait lancé son tabouret sur le doyen. Il s'ensuivit une émeute, puis une guerre. Dans la chapelle du Chardon, cherchez parmi les sculptures un ange qui joue de la cornemuse.
  holyroodhouse:
    name: Palais de Holyrood
    teaser: L'une de ces tours jumelles a vu un meurtre pendant le souper.
    story: |
      Les deux tours semblent jumelles, mais celle de gauche est bien plus ancienne. Marie Stuart y soupait en 1566 quand les alliés de son mari arrachèrent de table son secrétaire, David Rizzio, et le poignardèrent à mort. Derrière le palais se dresse une abbaye sans toit. Mendelssohn s'y promena au crépuscule, et y trouva le début de sa Symphonie écossaise.
quiz:
  - ask: Qu'est-ce qui a façonné la rampe du Royal Mile ?
    options: [Une rivière, Un séisme, Des ingénieurs romains, Une calotte de glace]
  - ask: Que proposent les friteries d'Édimbourg avec le sel ?
    options: [Une sauce brune allongée, De la moutarde, De la mayonnaise, Du curry en poudre]
  - ask: Que dessinait Phoebe Anna Traquair pour son mari ?
    options: [Des cartes, Des machines à vapeur, Des poissons fossiles, Des fleurs sauvages]
  - ask: Comment William Brodie entrait-il chez ses clients ?
    options: [Avec des clés copiées, Par la cheminée, Par un tunnel, Déguisé en médecin]
  - ask: Qu'est-ce que le haar ?
    options: [Une ruelle, Un brouillard marin, Une cheminée, Un cri d'alerte]
say:
  gardyloo: gardilou
  Reekie: Riki
  Traquair: Tracouère
