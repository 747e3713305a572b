name: Brisbane
tagline: Un fleuve brun et lent, des maisons sur pilotis
chapters:
  origins:
    title: Trois hommes dans le mauvais sens
    body: |
      En 1823, des bûcherons quittèrent Sydney en barque et furent emportés au large. Après des semaines de dérive, trois survivants s'échouèrent sur une île. Sûrs d'être au sud de Sydney, ils partirent vers le nord. Ils en étaient déjà à quelque sept cents kilomètres au nord.

      Des Aborigènes les nourrirent et les logèrent pendant des mois. En chemin, un large fleuve sinueux leur barra la route. Quand arriva l'arpenteur John Oxley, qui cherchait où mettre les pires forçats de Sydney, ils le lui montrèrent. Il lui donna le nom du gouverneur, sir Thomas Brisbane, et s'attribua la découverte.

      Le bagne s'éleva en 1825, sur les terres des Turrbal et des Jagera, dont la bonté fut payée de spoliation. Le fleuve fait toujours perdre le sens de l'orientation.
  food:
    title: Les gâteaux laineux de monsieur le gouverneur
    body: |
      Lord Lamington gouverna le Queensland à partir de 1896 et espérait laisser le souvenir d'un homme d'État. Il a laissé celui d'un cube de génoise, trempé dans le chocolat et roulé dans la noix de coco.

      Des invités seraient arrivés à l'improviste à la résidence de Brisbane, et le chef français, Armand Galland, n'avait que le gâteau de la veille. Le glaçage le gardait moelleux sous la chaleur, et la noix de coco épargnait les gants des dames. Dès 1900, une recette paraissait au Queensland. La ville de Toowoomba jure que tout s'est passé chez elle, et la Nouvelle-Zélande a aussi tenté sa chance.

      Depuis, les ventes de lamingtons ont financé d'innombrables bibliothèques d'école et locaux scouts, des bénévoles en trempant par milliers. La résidence se dresse toujours près du jardin botanique. Le gouverneur, dit-on, n'aimait pas ça.
  hiddenGems:
    title: Le spectacle le plus lent du monde
    body: |
      Dans un couloir de l'université du Queensland, sous une cloche de verre, se tient un entonnoir plein d'une matière noire. Il ne se passe rien. On vient du monde entier pour le voir.

      En 1927, le professeur de physique Thomas Parnell voulut montrer que la poix, qui éclate sous le marteau, est en fait un liquide. Il en versa dans l'entonnoir, la laissa reposer trois ans, puis coupa le bec. Neuf gouttes ont coulé. C'est la plus longue expérience de laboratoire homologuée, et personne n'en a jamais vu tomber une.

      John Mainstone la surveilla cinquante-deux ans. Il manqua une goutte en rentrant chez lui, une autre en allant boire quelque chose. Pour la suivante, il installa une caméra, qui tomba en panne. Prenez le bateau pour St Lucia et jetez un œil. C'est peut-être pour aujourd'hui.
  legends:
    title: Le capitaine sur l'autre rive
    body: |
      Le capitaine Patrick Logan commandait le bagne. C'était un bel explorateur et un maître épouvantable. Il ordonnait les coups de fouet par centaines, et les forçats broyaient le maïs sur une roue, près du moulin qui se dresse encore sur Wickham Terrace.

      Un jour d'octobre 1830, dit la légende, des détenus le virent sur l'autre rive, à cheval, attendant le bac. On ne faisait pas attendre Logan. Ils traversèrent aussitôt et ne trouvèrent personne. À cette heure même, il gisait dans la brousse, loin en amont, tué lors de sa dernière expédition, sans doute par ceux dont il cartographiait le pays.

      Les prisonniers auraient crié de joie toute la nuit. Ils eurent aussi le dernier mot, dans une ballade appelée Moreton Bay, que les Australiens chantent toujours.
  language:
    title: Trop chaud pour les mots longs
    body: |
      Brisbane ne peut voir un mot long sans vouloir lui couper les cheveux. La ville elle-même est Brissie. Le terrain de cricket de Woolloongabba est le Gabba. La grande exposition agricole du mois d'août est l'Ekka, et les vents froids qui l'accompagnent sont les vents de l'Ekka.

      Certains mots trahissent un habitant du Queensland dans toute l'Australie. Le maillot de bain, ce sont les togs. Le cartable est un port, du vieux mot portemanteau, et se laisse sur une étagère devant la classe. On dit aussi Brisvegas, d'abord pour se moquer d'une ville qui se couchait tôt.

      Un nom plus ancien revient. Meanjin, ou Magandjin, désignerait le lieu en forme de pointe, la langue de terre où s'élèvent les tours. Quant au nom officiel, ne l'allongez pas. La fin se prononce bine.
landmarks:
  anzac-square:
    name: Place Anzac
    teaser: Comptez les colonnes, puis comptez les marches.
    story: |
      Ce sanctuaire rond, inauguré en 1930, a dix-huit colonnes, pour l'année où finit la Grande Guerre. L'escalier redit la date, avec dix-neuf marches, puis dix-huit. Une flamme brûle au centre, et chaque avril la foule s'y rassemble avant l'aube. Regardez les troncs renflés de la pelouse. Ce sont des arbres bouteilles du Queensland, plantés pour les cavaliers qui servirent en Afrique du Sud.
  parliament-house:
    name: Parlement du Queensland
    teaser: Un château français sous les palmiers, avec une salle de trop.
    story: |
      La jeune colonie entreprit ce palais de grès alors qu'elle payait à peine ses factures, et les députés s'y installèrent en 1868. Regardez les profondes arcades, qui arrêtent le soleil, et les toits de cuivre au-dessus des palmiers. Il y a deux salles de séance, et seule la verte sert. La chambre haute disparut en 1922, garnie de nouveaux membres, l'escouade suicide, qui avaient voté sa suppression.
quiz:
  - ask: Qui montra le fleuve Brisbane à John Oxley ?
    options: [Des naufragés, Des baleiniers, Des missionnaires, Des chercheurs d'or]
  - ask: Dans quoi roule-t-on un lamington ?
    options: [Des noix de macadamia, De la noix de coco, Du sucre, De l'avoine]
  - ask: Combien de gouttes de poix ont coulé ?
    options: [Deux, Quarante, Neuf, Aucune]
  - ask: Qu'attendait le fantôme du capitaine Logan ?
    options: [Une lettre, Son dîner, Le lever du soleil, Le bac]
  - ask: Qu'est-ce qu'un port pour un écolier de Brisbane ?
    options: [La récréation, Un maillot de bain, Un arrêt de bus, Un cartable]
say:
  Meanjin: Mi-ann-djinn
  Woolloongabba: Woulounn-gaba
