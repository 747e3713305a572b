name: Cracovie
tagline: Une trompette à chaque heure, un dragon à la cave
chapters:
  origins:
    title: Une page blanche, avec un pli
    body: |
      En 1241, les Mongols brûlèrent Cracovie presque entièrement. Seize ans plus tard, le duc Boleslas le Chaste décida de voir dans ces cendres une chance. Il offrit aux colons des exemptions d'impôts et le droit de Magdebourg, et ses arpenteurs piquetèrent un damier de rues.

      Au milieu, ils laissèrent un marché de deux cents mètres de côté, absurdement grand pour la ville d'alors. Cracovie finit par le remplir, grâce au sel, au drap et au cuivre hongrois, et resta le siège des rois de Pologne jusqu'à leur départ pour Varsovie.

      Le plan n'a guère changé. Mais depuis la place, vous remarquerez que Sainte-Marie est posée de biais. L'église était là avant les arpenteurs, et ils ont dû faire avec.
  food:
    title: Un anneau digne d'une reine
    body: |
      Presque à chaque coin de rue stationne un chariot bleu vitré, rempli d'anneaux de pain torsadés. Voici l'obwarzanek. Son nom vient du verbe ébouillanter, car la pâte prend un bain d'eau chaude avant d'entrer au four.

      Il figure dans les comptes de la cour de la reine Hedwige en 1394. Un siècle plus tard, le roi en réserva la fabrication aux boulangers de la ville, et le droit européen le protège de nouveau. On tord à la main deux ou trois brins, saupoudrés de sel, de pavot ou de sésame. Le bagel, que les Juifs de Cracovie mentionnaient dès 1610, est son proche cousin.

      Achetez-le le matin. Il ne reste frais que quelques heures, et c'est pourquoi il n'a jamais émigré.
  hiddenGems:
    title: L'arche du paradis ouvrier
    body: |
      Prenez un tramway vers l'est jusqu'à Nowa Huta, la ville modèle que les communistes bâtirent autour d'une aciérie. Elle avait des avenues, des théâtres, des écoles, et pas d'église. Les habitants plantèrent une croix, et en 1960 ils affrontèrent la police pour la garder.

      Ils finirent par obtenir un permis, mais aucune machine de l'État. Des bénévoles gâchèrent le béton à la main, et apportèrent quelque deux millions de galets pour couvrir les murs. L'Arche du Seigneur fut consacrée en 1977 par Karol Wojtyła, un an avant qu'il ne devienne pape.

      On dirait un bateau échoué, avec une croix pour mât. Dedans, un immense Christ de bronze se tend comme une voile. Et le tabernacle porte un cristal qui viendrait de la Lune.
  legends:
    title: Un mouton indigeste
    body: |
      Au temps du roi Krak, raconte-t-on ici aux enfants, un dragon vivait dans la grotte sous la colline du Wawel. Il mangeait le bétail, et parfois ses propriétaires. Les chevaliers descendaient le combattre l'un après l'autre, et aucun ne revenait.

      Alors un cordonnier nommé Skuba demanda une peau de mouton. Il la bourra de soufre, la recousit proprement et la laissa devant la grotte. Le dragon la goba. Le ventre en feu, il rampa jusqu'à la Vistule et but, et but, jusqu'à éclater.

      La plus ancienne version, écrite vers 1200, attribue l'exploit aux fils du roi. Mais la grotte existe, et d'énormes os pendent à des chaînes près de la porte de la cathédrale. Ils sont peut-être de baleine ou de mammouth. Quand ils tomberont, ce sera la fin du monde.
  language:
    title: Sortir aux champs
    body: |
      Il existe un moyen sûr de déclencher une dispute entre Cracovie et Varsovie. Dites que vous sortez. À Varsovie, on sort na dwór, dans la cour, ou au manoir. À Cracovie, on sort na pole, au champ, même si l'on habite au dixième étage.

      Varsovie y voit la preuve que les Cracoviens sont des paysans. Cracovie réplique que seuls les domestiques doivent sortir pour aller au manoir, puisque les maîtres y sont déjà.

      Les deux villes ont passé le XIXe siècle dans des empires différents, et l'Autriche a laissé ici sa marque. La myrtille porte un autre nom à Cracovie, les pantoufles aussi. Quant aux habitants, on les surnomme centusie, d'après la plus petite pièce autrichienne, qu'ils auraient eu horreur de dépenser.
landmarks:
  st-marys-basilica:
    name: Basilique Sainte-Marie
    teaser: Attendez l'heure pile, et un air qui ne finit jamais.
    story: |
      Observez le sommet de la plus haute tour. Toutes les heures, jour et nuit, un pompier ouvre une fenêtre et sonne quatre fois de la trompette. L'air s'interrompt toujours net. L'histoire du guetteur frappé d'une flèche tatare est étonnamment récente, mais tout le monde la raconte. Dedans se trouve le retable de tilleul que Veit Stoss sculpta pendant douze ans, jusqu'aux veines des jambes des apôtres.
  wawel-castle:
    name: Château du Wawel
    teaser: Une cour italienne, bâtie pour les hivers polonais.
    story: |
      Le roi Sigismond le Vieux fit venir des architectes de Florence, qui lui offrirent trois étages de galeries. Regardez le dernier, où les colonnes s'étirent au double pour porter un toit pentu du Nord. Dans une salle, des têtes sculptées vous épient depuis le plafond. Les tapisseries royales échappèrent aux nazis sur une péniche en 1939, et passèrent la guerre au Canada.
  izaak-synagogue:
    name: Synagogue Isaac
    teaser: Son fondateur alla chercher bien loin ce qui dormait sous son poêle.
    story: |
      Cette haute synagogue sobre fut achevée en 1644, don du banquier Izaak Jakubowicz. Un conte hassidique dit qu'il rêva d'un trésor sous un pont de Prague. Là, un garde éclata de rire et lui raconta son propre rêve idiot, de l'or sous le poêle d'un Juif de Cracovie. Izaak rentra et creusa. Les nazis ont dépouillé l'édifice, mais des prières peintes ont reparu sur ses murs.
quiz:
  - ask: Pourquoi Sainte-Marie est-elle de biais sur la place ?
    options: [Le sol a glissé, Elle précède le plan des rues, Elle regarde Rome, Les maçons se sont trompés]
  - ask: Que subit l'obwarzanek avant la cuisson ?
    options: [Un bain d'eau chaude, Un fumage, Une congélation, Un trempage dans la bière]
  - ask: Qu'est-ce qui couvre les murs de l'Arche du Seigneur ?
    options: [Des plaques d'acier, Des galets, Des blocs de sel, Des bardeaux de chêne]
  - ask: Que mit le cordonnier dans la peau de mouton ?
    options: [Des clous, Du sel, Du poivre, Du soufre]
  - ask: Où les Cracoviens disent-ils aller quand ils sortent ?
    options: [Au manoir, Au fleuve, Au champ, Au marché]
say:
  obwarzanek: obvajanèk
  Wawel: Vavèl
  Wojtyła: Voïtéoua
