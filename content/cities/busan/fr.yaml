name: Busan
tagline: Rues raides, tendresse bruyante et la mer partout
chapters:
  origins:
    title: Rendez-vous au pont
    body: |
      Busan signifie mont chaudron, et ce fut des siècles durant le port d’où la Corée surveillait le Japon. Puis, à l’été 1950, ce fut presque tout ce qui restait. L’armée nord-coréenne avait envahi l’essentiel du pays. Pendant environ mille jours en tout, la capitale fut ici.

      Des centaines de milliers de réfugiés affluèrent, et couvrirent les pentes de baraques. Beaucoup n’avaient jamais vu la ville, mais tous avaient entendu parler du pont basculant de Yeongdo. Alors les familles se disaient, si nous sommes séparés, rendez-vous là-bas.

      Ils venaient chaque jour, et couvraient de noms les rambardes. Des devins s’installèrent dessous, pour répondre sans fin à la même question. Le pont se lève encore pour les visiteurs. Les pentes ne se sont jamais vidées, et la nuit, elles scintillent.
  food:
    title: Le mal du pays, servi froid
    body: |
      Les gens du nord de la Corée adorent les nouilles froides, au sarrasin ou à la fécule. Ceux qui fuirent Hungnam par bateau en décembre 1950 apportèrent cette envie à Busan. Ils ne purent apporter les ingrédients.

      Ce que la ville avait, c’était de la farine de blé, dans les sacs de l’aide américaine. Une famille réfugiée d’Uam-dong, où l’on logeait dans d’anciennes étables, l’aurait mêlée de fécule jusqu’à obtenir la bonne mâche. On appela cela milmyeon, nouilles de blé. C’était bien moins cher que l’original.

      Plus personne n’y voit un ersatz. On le sert dans un bol d’acier, dans un bouillon à demi glacé, avec de la pâte de piment et un demi-œuf. Les ciseaux sur la table sont pour les nouilles.
  hiddenGems:
    title: Les locataires du cimetière
    body: |
      La foule va photographier les maisons peintes de Gamcheon. Juste derrière la crête se trouve Ami-dong, où presque personne ne s’arrête. Entrez dans ses ruelles et regardez les seuils. Certains portent des inscriptions en japonais.

      C’était le cimetière de la colonie japonaise, abandonné en 1945. Quand vinrent les réfugiés de la guerre, il ne restait pas d’autre terrain. La bordure de pierre d’une tombe familiale faisait tout juste le sol d’une cabane. Les stèles devinrent marches, murs et socles de bouteilles de gaz.

      Les nouveaux venus avaient peu de raisons d’aimer le Japon. Certains brûlaient pourtant de l’encens pour les morts d’en dessous, et leur servaient un bol de riz aux fêtes. Après tout, les uns et les autres avaient fini loin de chez eux. Passez sans bruit, on vit encore ici.
  legends:
    title: Le poisson descendu du ciel
    body: |
      Haut dans la montagne, derrière Busan, un rocher porte une vasque à son sommet. Elle ne fait que quelques pas de tour, et rien ne s’y déverse. Une ancienne géographie de la Corée dit qu’elle ne tarit jamais, même par sécheresse, et que son eau brille comme l’or.

      C’est, dit la légende, qu’un poisson d’or descendit un jour du ciel de Brahma sur un nuage de cinq couleurs, et vint y jouer. Le sommet s’appelle donc Geumjeongsan, le mont du puits d’or. Et le temple que le moine Uisang fonda plus bas, en 678, est Beomeosa, le temple du poisson céleste.

      Vous pouvez monter à travers les pins et vous hisser sur le rocher par une corde. Il n’y a pas de poisson. Mais attendez que le soleil baisse.
  language:
    title: Toute une phrase avec une syllabe
    body: |
      Les visiteurs de Séoul croient parfois qu’une bagarre éclate à Busan, quand deux amis choisissent seulement où déjeuner. Le parler local est rapide, haché, et fait des montagnes russes. Il a gardé les tons hauts et bas que la capitale a perdus il y a des siècles.

      Cela lui permet des prouesses. Dites ga cinq fois sur le bon air, et vous aurez demandé si ce gamin est de la famille Ga. La devise du marché aux poissons de Jagalchi tient en trois mots, oiso, boiso, saiso. Venez, voyez, achetez.

      Le chef-d’œuvre, c’est ma. Cela peut signifier hé, arrête, ou pour qui tu te prends. Au stade de baseball de Sajik, quand le lanceur adverse ose viser la première base, vingt mille personnes le montrent du doigt et le lui hurlent.
landmarks:
  cinema-center:
    name: Centre du cinéma de Busan
    teaser: Passez sous le toit, puis cherchez ce qui le tient.
    story: |
      Le grand toit s’avance de quatre-vingt-cinq mètres depuis un seul cône torsadé, ce qui lui a valu un record du monde. Dessiné par l’agence viennoise Coop Himmelblau, il abrite depuis 2011 le festival du film de Busan. Celui-ci débuta en 1996, avec des cinéastes buvant dans la rue, assis sur des journaux. Venez la nuit, quand des milliers de lumières ondulent dessous, comme un écran dans le ciel.
  un-memorial-cemetery:
    name: Cimetière mémorial des Nations unies
    teaser: Un hiver, il fallut une pelouse verte de toute urgence.
    story: |
      Environ deux mille trois cents combattants de la guerre de Corée reposent ici, dont beaucoup de Britanniques et de Turcs. Lisez les âges sur les plaques. Le petit canal porte le nom d’un Australien de dix-sept ans. En 1952, raconte-t-on, le sol nu devait paraître vert pour une visite importante, en plein hiver. Le fondateur de Hyundai obtint le contrat, et y repiqua de l’orge.
quiz:
  - ask: Où les familles séparées se donnaient-elles rendez-vous ?
    options: [Sous l’horloge de la gare, Au marché aux poissons, Sur la plage de Haeundae, Au pont de Yeongdo]
  - ask: De quoi le milmyeon est-il surtout fait ?
    options: [De farine de blé, De glands, D’algues, De riz]
  - ask: Sur quoi Ami-dong a-t-il été bâti ?
    options: [Une forteresse, Un chantier naval, Un cimetière japonais, Une plantation de thé]
  - ask: Qu’est-ce qui aurait joué dans la vasque de la montagne ?
    options: [Un tigre blanc, Un poisson d’or, Un dragon bleu, Une tortue de jade]
  - ask: Que signifie la devise du marché de Jagalchi ?
    options: ["Frais, bon, d’ici", "Vent, vague, filet", "Mangez, buvez, chantez", "Venez, voyez, achetez"]
say:
  Busan: Poussane
  oiso: o-isso
  boiso: bo-isso
