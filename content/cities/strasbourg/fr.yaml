name: Strasbourg
tagline: La ville frontière devenue lieu de rencontre
chapters:
  origins:
    title: Une mère et ses deux fils
    body: |
      Un Strasbourgeois né en 1870 a pu changer quatre fois de pays sans déménager.

      Le nom signifie ville des routes, et les armées les ont toutes empruntées. Les Romains avaient ici un camp. En 1262, les bourgeois battirent leur évêque et gouvernèrent une ville libre du Saint-Empire, jusqu'à ce que Louis XIV la prenne en 1681. L'Allemagne l'annexa en 1871. La France revint en 1918, les nazis arrivèrent en 1940, et la France de nouveau en 1944. Chaque fois, on changeait les plaques de rue et les instituteurs.

      Place de la République, le monument aux morts montre une mère tenant ses deux fils mourants. Ils ne portent pas d'uniforme, car chacun a combattu dans un camp. Quand l'Europe chercha où faire la paix, en 1949, elle n'eut pas à aller loin.
  food:
    title: Le dîner est chez le boulanger
    body: |
      Le lundi était jour de lessive en Alsace, et nul ne pouvait frotter les draps à la rivière en surveillant le fourneau. La solution, raconte-t-on, fut le baeckeoffe, c'est-à-dire le four du boulanger.

      La veille, on mettait porc, bœuf et agneau à mariner dans le vin blanc. Le matin, on les rangeait avec pommes de terre et oignons dans une terrine ovale de Soufflenheim, peinte de fleurs pour que chaque famille reconnaisse la sienne. Le boulanger lutait le couvercle d'un cordon de pâte et enfournait à la sortie du pain. Cela cuisait des heures à la chaleur tombante.

      Cherchez-le dans une winstub, ces petites salles lambrissées où l'on partage sa table avec des inconnus. On brise la croûte devant vous. La lessive n'est pas exigée.
  hiddenGems:
    title: Le plus vieux patient de l'hôpital
    body: |
      Entrez dans l'enceinte de l'hôpital civil, croisez les médecins à vélo, et descendez l'escalier. Vous voici dans une cave voûtée, qui date de 1395.

      Pendant des siècles, les malades payèrent avec ce qu'ils avaient, souvent un bout de vigne, et le vin faisait partie du traitement. L'hôpital devint l'un des grands propriétaires d'Alsace. Aujourd'hui, des vignerons élèvent leurs vins dans ses énormes foudres, et les bénéfices aident à acheter du matériel médical.

      Tout au fond, derrière une grille, repose un tonneau de blanc de 1472. Il n'aurait été servi que trois fois. L'une en 1576, à des alliés venus de Zurich à la rame avec une marmite de bouillie encore tiède. La dernière en 1944, au général Leclerc. Il paraît qu'il sent merveilleusement bon, et qu'il est acide comme du vinaigre.
  legends:
    title: Pourquoi le vent attend à la porte
    body: |
      Par le jour le plus calme, un courant d'air tourne autour de la cathédrale de Strasbourg. Tenez votre chapeau et demandez pourquoi au premier venu.

      Le diable, vous dira-t-on, survolait l'Alsace à cheval sur le vent quand il aperçut son portrait. Il est au portail de droite, jeune tentateur souriant qui tend une pomme aux vierges folles, le dos grouillant de crapauds et de serpents. Flatté, il mit pied à terre et entra voir s'il y en avait d'autres. Il fut pris, et enfermé dans un pilier.

      Depuis, le vent l'attend en tournant sans fin sur la place. Les scientifiques préfèrent accuser la flèche unique, haute de cent quarante-deux mètres, qui attrape l'air et le rabat. Mais il a tout de même l'air impatient.
  language:
    title: Hopla, et merci vielmols
    body: |
      Le plus ancien texte en quelque chose comme du français fut prononcé ici, avec sa traduction allemande. En 842, deux petits-fils de Charlemagne se jurèrent alliance, chacun dans la langue des soldats de l'autre. Strasbourg n'a plus cessé d'alterner.

      Sa langue à elle est l'alsacien, un parler germanique à garnitures françaises. Merci beaucoup se dit merci vielmols, moitié-moitié. Après la Seconde Guerre mondiale, on punissait les écoliers qui l'employaient, et des affiches proclamaient qu'il était chic de parler français. Ce sont surtout les anciens qui le pratiquent, même s'il a gagné les plaques de rue.

      Un mot ne risque rien. Hopla veut dire oups, allons-y, voilà et au revoir. Et tous connaissent la chanson de Hans, du Trou aux moustiques, qui a tout ce qu'il veut, et ne veut pas ce qu'il a.
landmarks:
  astronomical-clock:
    name: Horloge astronomique de la cathédrale
    teaser: Une machine qui calcule la date de Pâques.
    story: |
      Entrez dans le transept sud et regardez le haut du buffet peint. Un enfant, un jeune homme, un soldat et un vieillard passent tour à tour devant la Mort, un par quart d'heure. Le buffet est Renaissance, mais le mécanisme fut refait par Jean-Baptiste Schwilgué, qui en rêvait depuis l'enfance et l'acheva en 1842. L'un de ses mouvements met environ vingt-six mille ans à boucler son tour.
  saint-thomas:
    name: Église Saint-Thomas
    teaser: Une église protestante avec un opéra de marbre dans le chœur.
    story: |
      Au fond, le maréchal de Saxe descend calmement vers son cercueil, tandis que la France tente de retenir la Mort. Il avait gagné de grandes batailles pour Louis XV, mais, protestant, ne pouvait être enterré avec les honneurs à Paris, et on l'envoya ici. Le sculpteur est Pigalle. Tournez-vous vers l'orgue Silbermann. Mozart y joua en 1778, et son ancienne console est exposée.
  european-parliament:
    name: Parlement européen
    teaser: Le sommet a l'air inachevé, et c'est voulu.
    story: |
      Regardez le haut de la tour ronde, dont un côté s'interrompt en ossature ouverte. On y voit d'ordinaire l'image d'une Europe toujours en chantier. Inauguré en 1999, le bâtiment porte le nom de Louise Weiss, journaliste et militante du vote des femmes, de famille alsacienne. Les débats sont interprétés en vingt-quatre langues. L'Allemagne est à quelques coups de pédale, sans barrière.
quiz:
  - ask: Pourquoi les deux fils du monument aux morts sont-ils sans uniforme ?
    options: [C'étaient des civils, C'étaient des déserteurs, Le sculpteur a manqué de temps, Ils étaient dans des camps opposés]
  - ask: Avec quoi scelle-t-on la terrine du baeckeoffe ?
    options: [De la pâte, De la cire, De l'argile, Des feuilles de chou]
  - ask: Quelle institution conserve le vin de 1472 ?
    options: [La cathédrale, La bibliothèque universitaire, L'hôpital, La mairie]
  - ask: Selon la légende, qui le vent attend-il ?
    options: [L'architecte, Le diable, Un évêque, Une cigogne]
  - ask: Que signifie merci vielmols ?
    options: [Merci beaucoup, À bientôt, Bon appétit, Ce n'est rien]
say:
  baeckeoffe: békeuofeu
  winstub: vinnchtoub
  vielmols: filmols
