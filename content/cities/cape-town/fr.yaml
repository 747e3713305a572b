name: Le Cap
tagline: Montagne plate, vent vif et longue mémoire
chapters:
  origins:
    title: Au commencement était un potager
    body: |
      La Compagnie néerlandaise des Indes orientales ne voulait pas d'une ville. Elle voulait des choux. Ses marins mouraient du scorbut sur la route de l'Asie, et en 1652 elle envoya Jan van Riebeeck planter un jardin près des ruisseaux de la montagne de la Table.

      La terre servait déjà. Des éleveurs khoïkhoïs y menaient leurs bêtes depuis des siècles. À mesure que les fermes s'étendaient, ils perdirent leurs pâturages, se battirent et furent chassés. Pour la main-d'œuvre, la Compagnie fit venir des esclaves de Madagascar, d'Inde, d'Indonésie et des côtes africaines. Leurs descendants sont aujourd'hui le cœur de la ville.

      Une partie du potager subsiste, le jardin de la Compagnie, à côté du Parlement. Parmi ses arbres, un vieux poirier soutenu par des béquilles daterait de ces premières années.
  food:
    title: Un sandwich au nom de roman
    body: |
      Personne ne devrait commander un Gatsby entier pour soi. C'est un pain long comme le bras, bourré de frites molles, de sauce piquante et parfois de bœuf au masala, puis coupé en quatre pour être partagé.

      Il serait né en 1976, dans une friterie de poisson d'Athlone. Le patron, Rashaad Pandy, devait nourrir des ouvriers et n'avait plus de poisson. Il entassa dans un pain des frites, de la mortadelle grillée et un condiment épicé. L'un des hommes y vit un triomphe à la Gatsby, d'après le film avec Robert Redford.

      Athlone se trouve dans les Cape Flats, la plaine de sable où l'apartheid relégua les familles qu'il classait comme métisses. L'argent y était rare, et un repas devait suffire à plusieurs. Le nom du millionnaire resta ainsi à un déjeuner qu'on s'offrait à quatre.
  hiddenGems:
    title: La haie qui pousse encore
    body: |
      Au jardin botanique de Kirstenbosch, la plupart des visiteurs filent vers les protées royales et la passerelle des cimes. Peu s'arrêtent devant un fouillis de branches basses et lourdes, enlacées comme des lutteurs. Ce sont des amandiers sauvages, et ils marquaient jadis une frontière.

      Van Riebeeck les fit planter en 1660, pour compléter une barrière tenant les Khoïkhoïs à l'écart des terres et du bétail des colons. Bien des Sud-Africains voient dans cette haie la première esquisse des divisions à venir.

      L'arbre lui-même est originaire du Cap. C'est un cousin de la protée, et ses fruits duveteux sont toxiques s'ils ne sont trempés puis grillés, ce que les Khoïkhoïs savaient bien. La frontière fut vite dépassée. Aujourd'hui, les enfants y grimpent des deux côtés.
  legends:
    title: Qui a mis la nappe
    body: |
      Les après-midi d'été, un drap de nuages s'étale sur la montagne de la Table et déborde sans jamais atteindre la ville. Les habitants l'appellent la nappe, et ils accusent un pirate à la retraite.

      Selon la légende, il se nommait Van Hunks et aimait monter fumer sa pipe sur les pentes. Un jour, un inconnu au chapeau sombre le défia à qui fumerait le plus. Ils tirèrent sur leurs pipes des jours entiers, jusqu'à cacher la montagne. Enfin l'étranger s'écroula, son chapeau tomba, et les cornes apparurent. Voilà pourquoi le sommet voisin est le pic du Diable.

      Les savants préfèrent invoquer le vent du sud-est, surnommé le Docteur du Cap, qui pousse l'air humide le long des falaises. Mais le diable est mauvais perdant, et chaque été il réclame sa revanche.
  language:
    title: L'afrikaans de droite à gauche
    body: |
      Certains des premiers textes en afrikaans se lisent de droite à gauche. La langue a grandi dans les cuisines et sur les quais du Cap, où esclaves, Khoïkhoïs et marins retaillaient le néerlandais à leur mesure. Au XIXe siècle, les maîtres musulmans du quartier de Bo-Kaap l'écrivaient pour leurs élèves en lettres arabes.

      On y entend encore l'Asie. Baie, qui signifie très ou beaucoup, vient du malais, tout comme piesang, la banane. Plus tard, l'apartheid revendiqua l'afrikaans comme une langue blanche et méprisa le parler vif et joueur du Cap, appelé kaaps.

      Le kaaps a continué sa route, et il a désormais ses rappeurs, ses poètes et un projet de dictionnaire. Son mot le plus commode est awe. Il veut dire bonjour, au revoir et tout à fait d'accord.
landmarks:
  castle-of-good-hope:
    name: Fort de Bonne-Espérance
    teaser: Une forteresse de bord de mer qui a perdu sa mer.
    story: |
      Les vagues se brisaient près de ces murs, avant que la ville ne repousse le rivage. Soldats et esclaves bâtirent ce fort à cinq pointes entre 1666 et 1679. Chaque bastion porte un titre du prince d'Orange. Regardez le portail et son petit clocher, et cherchez les lettres entrelacées de la Compagnie des Indes orientales, l'un des premiers logos mondiaux.
  st-georges-cathedral:
    name: Cathédrale Saint-Georges
    teaser: On l'appelle la cathédrale du peuple, et elle a mérité ce nom.
    story: |
      Herbert Baker conçut cette église dans un grès pareil à celui de la montagne. Sous l'apartheid, ses portes restèrent ouvertes à tous, et des manifestants s'y abritaient de la police. En septembre 1989, l'archevêque Desmond Tutu partit d'ici à la tête d'une marche pacifique de quelque trente mille personnes. Avancez vers le maître-autel. Ses cendres reposent juste devant.
  groote-kerk:
    name: Groote Kerk
    teaser: Derrière une façade sobre, deux lions portent le prédicateur.
    story: |
      Voici l'église mère des réformés néerlandais d'Afrique du Sud. La nef actuelle date de 1841, mais la tour de l'horloge appartient à un édifice antérieur. À l'intérieur, cherchez l'énorme chaire de bois, posée sur des lions sculptés par Anton Anreith. Passez ensuite sur Church Square, où des blocs de granit noir rappellent les esclaves achetés et vendus tout près.
  green-point-lighthouse:
    name: Phare de Green Point
    teaser: Rayé comme un berlingot, avec une voix que les voisins n'ont jamais aimée.
    story: |
      Cette tour carrée, aux bandes obliques rouges et blanches, s'alluma en 1824. C'est le plus ancien phare en service d'Afrique du Sud. La baie paraît douce par beau temps, mais les tempêtes d'hiver y ont jeté bien des navires à la côte. On ajouta une corne de brume, que les dormeurs surnommèrent Minnie la Geignarde. Cherchez au large la silhouette basse de Robben Island.
  mutual-building:
    name: Immeuble Mutual
    teaser: Le rêve new-yorkais d'un assureur, éléphants compris.
    story: |
      Traversez la rue et renversez la tête. Cette tour à gradins, inaugurée en 1940 comme siège d'un assureur, apporta à Darling Street un Art déco digne de Manhattan. Cherchez dans la pierre des têtes d'éléphants et de babouins. Une longue frise raconte l'histoire du pays telle que la voyaient alors ses dirigeants blancs. Les bureaux sont devenus des appartements.
  groote-schuur-hospital:
    name: Hôpital Groote Schuur
    teaser: Une nuit de décembre, un cœur s'est arrêté ici pour repartir dans une autre poitrine.
    story: |
      Repérez l'ancien bâtiment principal, sous le pic du Diable. Ici, en décembre 1967, l'équipe de Christiaan Barnard réalisa la première greffe de cœur entre humains. Louis Washkansky vécut dix-huit jours. Le cœur était celui de Denise Darvall, une jeune femme renversée par une voiture, dont le père donna son accord le jour même où il perdait son épouse. Les salles d'opération sont devenues un musée.
quiz:
  - ask: Pourquoi la compagnie néerlandaise s'installa-t-elle au Cap ?
    options: [Pour extraire de l'or, Pour cultiver des vivres frais, Pour chasser la baleine, Pour construire des navires]
  - ask: Qu'est-ce qu'un Gatsby ?
    options: [Un cocktail, Un curry, Un beignet, Un énorme sandwich]
  - ask: Quels arbres forment la vieille haie de Kirstenbosch ?
    options: [Des chênes, Des poiriers, Des pins parasols, Des amandiers sauvages]
  - ask: À quel concours Van Hunks affronta-t-il le diable ?
    options: [Un concours d'aviron, Un concours de dés, Un concours de fumeurs, Un concours d'escalade]
  - ask: Dans quelle écriture les maîtres de Bo-Kaap notaient-ils l'afrikaans ?
    options: [L'arabe, La grecque, La tamoule, La javanaise]
say:
  Riebeeck: Ribèk
  piesang: pissangue
  awe: aouè
