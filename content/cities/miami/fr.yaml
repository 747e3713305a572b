name: Miami
tagline: Là où les Caraïbes ont le dernier mot
chapters:
  origins:
    title: Madame Tuttle et le gel
    body: |
      Julia Tuttle, une veuve de Cleveland, vivait dans un ancien fort au bord de la rivière Miami et répétait qu’une grande ville s’élèverait là. Il ne manquait qu’un chemin de fer. Elle écrivit sans relâche au magnat Henry Flagler, que cela n’intéressait pas.

      Puis, durant l’hiver commencé en 1894, deux gelées terribles tuèrent les orangeraies de Floride. Le froid épargna la baie de Biscayne. On raconte qu’elle envoya à Flagler un rameau bien vivant, en fleur. Il est sûr qu’elle lui offrit la moitié de ses terres.

      Le train arriva en 1896 et, en juillet, quelques centaines d’hommes votèrent la création de Miami. Beaucoup étaient des ouvriers noirs, bientôt relégués dans un quartier à part. La fondatrice, étant une femme, ne vota pas du tout.
  food:
    title: Ne buvez jamais une colada seul
    body: |
      Les visiteurs font chaque jour la même erreur. Ils commandent une colada, reçoivent un modeste gobelet et une pile de dés à coudre en plastique, jettent les dés et boivent. Ils viennent d’avaler le café de cinq personnes.

      Les exilés cubains l’ont apporté dans les années soixante. On bat les premières gouttes avec du sucre, et cette pâte claire remonte en mousse, l’espumita. Quand la climatisation a fermé les restaurants, les patrons ont percé un guichet pour que la conversation continue sur le trottoir. C’est la ventanita, la petite fenêtre.

      À celle du Versailles, sur la Calle Ocho, les candidats à la présidence attendent avec les retraités leurs croquettes au jambon et leurs feuilletés à la goyave. La bonne heure est trois heures cinq, car l’indicatif de Miami est le trois zéro cinq.
  hiddenGems:
    title: Des maisons sans terrain
    body: |
      Regardez vers le sud depuis la pointe de Key Biscayne, et vous croirez à un coup de chaleur. Loin dans la baie, une poignée de maisons en bois se tiennent debout sur l’eau.

      C’est Stiltsville. Tout commence dans les années trente avec un certain Crawfish Eddie, qui vend appâts, bière et soupe dans une cabane sur les hauts-fonds. Des clubs suivent, à distance commode de la loi. Le Quarterdeck reçoit les riches, et au Bikini Club, la tenue de rigueur vaut un verre gratuit. Il y aura jusqu’à vingt-sept bâtiments.

      Les ouragans ont réussi là où la police avait échoué. Les rares survivantes appartiennent au parc national de Biscayne, et il faut un bateau pour les approcher. Des raies glissent sous les vérandas, et les habitués sont tous des cormorans.
  legends:
    title: Treizième étage, s’il vous plaît
    body: |
      L’hôtel Biltmore domine Coral Gables de sa tour inspirée de la Giralda de Séville. Il ouvrit en 1926, avec des gondoles pour les clients et, bientôt, un casino clandestin dans les étages. C’est là qu’une nuit de 1929 fut abattu Fatty Walsh, un gangster new-yorkais.

      On dit qu’il n’a jamais rendu sa clé. Des clients sentent le cigare dans des couloirs vides, et des portes s’ouvrent poliment devant les serveuses chargées. Surtout, il aime l’ascenseur. Celui-ci conduirait les jolies femmes au treizième, quel que soit le bouton pressé.

      L’hôtel devint ensuite un hôpital militaire, puis resta vide des années, livré aux adolescents venus se faire peur. Il a retrouvé tout son faste. Fatty, paraît-il, approuve la rénovation.
  language:
    title: De l’espagnol en habits anglais
    body: |
      Ailleurs en Amérique, on sort d’une voiture, get out. À Miami, on en descend, get down. On n’attend pas dans la file, on la fait, make the line, et le samedi on fait une fête, make a party. Si vous savez un peu d’espagnol, vous avez compris. Ce sont ses tournures, habillées en anglais.

      Le linguiste Phillip Carter, de l’université internationale de Floride, a montré qu’il ne s’agit pas de fautes de débutant. Des natifs les emploient, même ceux qui savent à peine commander en espagnol. Après plus de soixante ans d’arrivées cubaines, nicaraguayennes, colombiennes et vénézuéliennes, un dialecte anglais se forme, au rythme vif et régulier. Il prononce même le L de salmon.

      Un mot vous suffira. Dale veut dire vas-y, d’accord, dépêche-toi et au revoir. Alors, dale.
landmarks:
  vizcaya:
    name: Villa Vizcaya
    teaser: Une villa italienne dans la mangrove, et un bateau qui ne part jamais.
    story: |
      Gagnez la terrasse, où une barge de pierre est amarrée pour toujours dans la baie. C’est en fait un brise-lames, et l’on y menait les invités prendre le thé. James Deering, enrichi par les machines agricoles, emménagea à Noël 1916. La maison fait semblant d’avoir des siècles. Examinez les pierres du jardin, vous y trouverez du corail fossile.
  domino-park:
    name: Parc des Dominos
    teaser: Vous l’entendrez avant de le voir.
    story: |
      Ce cliquetis, ce sont des dominos qu’on abat avec sentiment. Le parc porte le nom de Máximo Gómez, général des guerres d’indépendance cubaines, et les exilés s’y retrouvent depuis des décennies. Penchez-vous. Beaucoup de Cubains jouent jusqu’au double neuf, si bien que des pièces restent toujours hors jeu. Regardez tant que vous voulez, mais ne donnez aucun conseil.
  cape-florida-lighthouse:
    name: Phare du cap Floride
    teaser: Avant le phare, cette plage menait à la liberté.
    story: |
      Tournez-vous vers l’océan et les Bahamas. De cette pointe, ceux qui fuyaient l’esclavage partaient de nuit en barque, jusqu’à ce qu’un phare, bâti en 1825, éclaire trop la plage. Onze ans plus tard, pendant les guerres séminoles, il fut attaqué et incendié. La tour de brique blanche qui l’a remplacé a survécu à bien des ouragans. Son escalier en colimaçon vaut l’effort.
quiz:
  - ask: Qu’est-ce qui attira enfin à Miami le train de Henry Flagler ?
    options: [Un filon d’or, Une base navale, Une loterie de terrains, Un gel plus au nord]
  - ask: Qu’est-ce qu’une ventanita ?
    options: [Un feuilleté à la goyave, Une tasse minuscule, Un guichet à café, Une mousse sucrée]
  - ask: Avec qui Stiltsville a-t-elle commencé ?
    options: [Crawfish Eddie, Fatty Walsh, Henry Flagler, Julia Tuttle]
  - ask: Quelle tour a inspiré celle du Biltmore ?
    options: [Le campanile de Venise, Big Ben, La Giralda de Séville, La tour de Belém]
  - ask: Que dit-on à Miami pour sortir d’une voiture ?
    options: [Get off, Get down, Get away, Get up]
say:
  Dale: Dalé
  dale: dalé
  Ocho: Otcho
