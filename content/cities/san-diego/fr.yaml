name: San Diego
tagline: Là où la Californie a commencé, puis s’est détendue
chapters:
  origins:
    title: La bonne baie, le mauvais endroit
    body: |
      La Californie espagnole commença ici, en 1769, avec un fort et une mission sur les terres des Kumeyaay. Un village se forma sous le fort, et resta un village. Il tomba même à quelque cent cinquante habitants. Il possédait l’un des plus beaux ports du Pacifique, et avait été bâti à plusieurs kilomètres de là.

      En 1867, un marchand de meubles de San Francisco, Alonzo Horton, descendit du vapeur et s’en aperçut. Il acheta les broussailles du rivage à moins de trente cents l’acre. Puis il traça des îlots très courts, car les lots d’angle se vendaient plus cher.

      La vieille ville refusant de céder les archives du comté, on les emporta de nuit en charrette. Le centre suit toujours le damier de Horton. Voilà pourquoi vous attendez sans cesse à un feu.
  food:
    title: Ce qu’ont rapporté les surfeurs
    body: |
      En 1974, un étudiant nommé Ralph Rubio descendit en vacances à San Felipe, en Basse-Californie. À un stand près de la plage, il mangea une chose qu’il ne put oublier. C’était un beignet de poisson dans une tortilla de maïs, avec chou émincé, sauce blanche et citron vert.

      Il demanda la recette et la garda des années dans son portefeuille. En 1983, il ouvrit une baraque à Pacific Beach, où l’idée d’un taco au poisson dégoûta d’abord les gens. C’est aujourd’hui presque le blason de la ville.

      Voilà pour midi. À deux heures du matin, la solution est une taqueria dont le nom finit en berto’s, d’après le Roberto’s d’origine. Prenez le burrito California, avec son bœuf grillé et, à l’intérieur, les frites. C’est la frontière, roulée dans l’aluminium.
  hiddenGems:
    title: Le parc sous le pont
    body: |
      Le Barrio Logan avait déjà cédé sa plage à la marine, et une autoroute l’avait coupé en deux. Puis on lui planta dessus les rampes du pont de Coronado. Aux habitants, d’origine mexicaine, on avait au moins promis un parc en dessous. Le vingt-deux avril 1970, un étudiant demanda aux conducteurs de bulldozers ce qu’ils construisaient. C’était un poste de la police routière.

      Les gens sortirent des maisons et des écoles, et firent la chaîne autour des engins. Ils restèrent douze jours, à planter des cactus, jusqu’à ce que la ville cède.

      Alors ils levèrent les yeux vers tout ce béton gris. Les piliers de Chicano Park portent aujourd’hui des dizaines de fresques géantes, dieux aztèques, ouvriers agricoles, Frida Kahlo. C’est un monument historique national, avec la circulation pour plafond.
  legends:
    title: L’homme qui en fit trop
    body: |
      En décembre 1915, les réservoirs étant bas, le conseil municipal accepta l’offre d’un vendeur de machines à coudre. Charles Hatfield remplirait le lac Morena pour dix mille dollars. Pas de pluie, pas d’argent. Il dressa une tour de bois dans les collines et fit évaporer un mélange secret, qui sentait, paraît-il, le vieux fromage.

      En janvier, il se mit à pleuvoir. Il plut à emporter les ponts, la voie ferrée et le barrage de Lower Otay. Une vingtaine de personnes moururent. Hatfield gagna la ville à pied et présenta sa facture.

      On lui répondit qu’il serait payé s’il assumait les dégâts. Sinon, c’était la main de Dieu. Les météorologues penchent pour la seconde thèse, mais la légende du faiseur de pluie n’a jamais séché. Il emporta sa formule dans la tombe.
  language:
    title: Comment repérer un nouveau venu
    body: |
      San Diego a un test simple pour les étrangers. On leur tend une carte et on les laisse lire tout haut. La Jolla s’écrit avec un J et deux L, et l’on n’en entend aucun. El Cajon cache un autre J. Qui réussit Jamacha du premier coup est sans doute né ici.

      Les agents immobiliers vous diront que La Jolla signifie le joyau en espagnol, bien que cela s’écrive autrement. Le nom pourrait venir d’un mot kumeyaay, le lieu des trous, à cause des grottes marines. Bien des noms d’allure espagnole sont plus anciens. Otay, Jamul et Poway viennent de cette langue, encore parlée des deux côtés de la frontière.

      La frontière, que franchissent chaque jour des dizaines de milliers de gens, a son propre parler. Tijuana se réduit à deux lettres, le passage est la línea, et un camion, truck, une troca.
landmarks:
  uss-midway:
    name: USS Midway
    teaser: Une petite ville avec un aéroport sur le toit.
    story: |
      Ce porte-avions a manqué de peu la Seconde Guerre mondiale et servi jusqu’en 1992, avec quelque quatre mille cinq cents personnes à bord. Sur le pont, pensez à 1975. Un pilote vietnamien tournait là-haut dans un tout petit avion, avec sa femme et cinq enfants, et lâcha un billet suppliant d’apponter. Le commandant fit pousser des hélicoptères à la mer. Tous furent sauvés.
  cabrillo-monument:
    name: Monument national Cabrillo
    teaser: Un explorateur, une vue sur deux pays et un phare placé trop haut.
    story: |
      La statue représente Juan Rodríguez Cabrillo, entré dans cette baie en 1542, bien que nul ne connaisse son visage. D’ici, vous voyez le Mexique et, l’hiver, le souffle des baleines grises. Montez jusqu’au petit phare. Le sommet semblait l’endroit évident, mais le feu se perdait si souvent dans le brouillard qu’on l’a remplacé par un autre, tout en bas.
quiz:
  - ask: Pourquoi Alonzo Horton a-t-il tracé des îlots si courts ?
    options: [Les angles se vendaient plus cher, Pour ralentir les chevaux, Pour arrêter les incendies, Pour laisser entrer la brise]
  - ask: Que met-on dans un burrito California ?
    options: [Du poisson frit, De l’ananas, Des nouilles, Des frites]
  - ask: Que devait-on construire à la place de Chicano Park ?
    options: [Un chantier naval, Un stade, Un poste de police routière, Un centre commercial]
  - ask: Qu’avait promis Charles Hatfield ?
    options: [Trouver de l’or, Remplir de pluie un réservoir, Dissiper le brouillard, Prédire les séismes]
  - ask: De quelle langue viennent les noms Otay, Jamul et Poway ?
    options: [Du kumeyaay, Du basque, Du navajo, Du portugais]
say:
  Jolla: Hoya
  Jamacha: Hamacha
  Cajon: Cahone
