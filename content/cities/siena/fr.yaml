name: Sienne
tagline: Trois collines, dix-sept quartiers et une course
chapters:
  origins:
    title: Un mur sans rien derrière
    body: |
      Sienne n'avait ni port ni grand fleuve, mais elle avait une route. La Via Francigena lui amenait les pèlerins en chemin vers Rome, et les Siennois s'enrichirent en changeant leur monnaie. En 1260, à Montaperti, ils écrasèrent même Florence.

      Vinrent les années d'or. Le gouvernement des Neuf pava le Campo de neuf quartiers de brique et commença une cathédrale si vaste que l'ancienne n'en serait que le transept. En 1348 arriva la peste noire. La moitié des habitants, peut-être, moururent, et le chantier fut abandonné.

      On monte encore sur sa façade inachevée, le Facciatone, aux fenêtres pleines de ciel. De là-haut, vous verrez ce que le désastre a préservé, une ville gothique qui n'eut jamais les moyens de se remplacer.
  food:
    title: Dix-sept choses dans un gâteau
    body: |
      Le plus célèbre gâteau de Sienne sortait de la pharmacie. Les apothicaires détenaient le poivre, la cannelle et la muscade, et serraient ces trésors dans un disque dense de miel, d'amandes et de fruits confits. C'est le panforte, le pain fort. On aime dire qu'il lui faut dix-sept ingrédients, un par quartier.

      Des siècles durant, il fut sombre et brûlant. Puis, en 1879, la reine Marguerite vint en visite, et l'on créa pour elle une version plus douce, poudrée de sucre vanillé. Celle-ci porte toujours son nom. Pour le mordant médiéval, demandez du panpepato.

      À côté, voici les ricciarelli, tendres biscuits aux amandes, blancs et craquelés. On raconte qu'un croisé les rapporta, et que leur forme rappelle les babouches d'un sultan.
  hiddenGems:
    title: Les plus beaux registres d'impôts
    body: |
      Peu de gens voyagent pour voir des comptes municipaux. À Sienne, vous devriez. Montez l'escalier du palais Piccolomini, tout près du Campo, et demandez les Biccherne aux Archives d'État.

      La Biccherna était le trésor de la ville. Tous les six mois, ses officiers fermaient leurs registres et les reliaient entre deux planches, et des couvertures peintes subsistent depuis 1258. L'une des premières montre un moine à son pupitre, car on confiait l'argent aux moines. Plus tard, de grands artistes s'en chargèrent, dont Ambrogio Lorenzetti.

      Une centaine de panneaux sont conservés ici, avec batailles, noces et cérémonies. L'un montre le séisme de 1467, et les Siennois sous la tente, hors les murs. Même cette année-là, quelqu'un a tenu les comptes.
  legends:
    title: La rivière que nul n'a vue
    body: |
      Par les nuits très calmes, disent les Siennois, on entend de l'eau couler loin sous les rues. C'est la Diana, la rivière souterraine de la ville. Il n'y a qu'une difficulté. Personne ne l'a jamais trouvée.

      Perchée sur ses collines, Sienne a toujours eu soif, et son gouvernement médiéval dépensa beaucoup à creuser. Les voisins en riaient fort. Dans son Purgatoire, Dante raille les Siennois, gens vains qui perdent leurs espoirs dans cette quête.

      Mais la soif en fit de superbes mineurs. Ils percèrent quelque vingt-cinq kilomètres de galeries, les bottini, pour recueillir l'eau goutte à goutte et la mener à des fontaines comme la Fonte Gaia. Les bénévoles qui en prennent soin ont baptisé leur association La Diana.
  language:
    title: L'art de traiter quelqu'un de grand-mère
    body: |
      À Sienne, un homme mûr peut vous dire, les larmes aux yeux, qu'il est Escargot. Il pourrait aussi être Oie, Girafe ou Chenille. Ce sont les contrade, les dix-sept quartiers qui se disputent le Palio, couru à cru deux fois par été.

      La course a son dictionnaire. Le prix, une bannière de soie peinte, est tendrement appelé cencio, le chiffon. Un cheval qui perd son cavalier est scosso, secoué, et peut encore gagner. Un cheval sans espoir est une brenna.

      Le mot le plus redouté est le plus doux. La nonna, la grand-mère, est le quartier privé de victoire depuis le plus longtemps, et l'on dit qu'elle porte la cuffia, le bonnet. Les vainqueurs, eux, renaissent. Ils défilent une tétine à la bouche.
landmarks:
  cathedral:
    name: Cathédrale de Sienne
    teaser: Une géante rayée qui garde son chef-d'œuvre sous vos pieds.
    story: |
      Les bandes sombres et blanches rappellent le blason de Sienne. Giovanni Pisano dessina le bas de la façade et le peupla de prophètes et de philosophes. À l'intérieur, baissez les yeux. Cinquante-six panneaux de marbre couvrent le sol, œuvre d'une quarantaine d'artistes sur plusieurs siècles. Beaucoup restent couverts une bonne partie de l'année. Puis levez la tête, des rangées de papes sculptés vous observent.
  cappella-di-piazza:
    name: Chapelle de la Place
    teaser: Le merci de marbre des survivants de la peste.
    story: |
      Ce porche blanc, au pied de la Torre del Mangia, est une promesse tenue. Les survivants de la peste noire le commencèrent en 1352, pour remercier la Vierge. Comparez les piliers gothiques aux arcs ronds, ajoutés environ un siècle plus tard. Le matin du Palio, les jockeys entendent la messe ici, au bord de la piste où ils courront le soir.
quiz:
  - ask: Qu'est-ce qui arrêta l'immense cathédrale nouvelle ?
    options: [Une crue, Un incendie, Un veto du pape, La peste]
  - ask: Pour qui fit-on un panforte plus doux en 1879 ?
    options: [La reine Marguerite, Garibaldi, La reine Victoria, Verdi]
  - ask: Que sont les Biccherne peintes ?
    options: [Des enseignes, Des couvertures de registres, Des boucliers, Des caissons de plafond]
  - ask: Que serait la Diana ?
    options: [Une rivière cachée, Une jument fantôme, Une cloche perdue, Un temple enfoui]
  - ask: Quel quartier appelle-t-on la nonna ?
    options: [Le plus grand, Le dernier vainqueur, Le plus longtemps sans victoire, Le plus riche]
