name: Zurich
tagline: Sage au bord du lac, et secrètement loufoque
chapters:
  origins:
    title: Celle qui rendit les clés
    body: |
      Zurich entre dans l’histoire en encaissant. Son nom romain, Turicum, apparaît sur une stèle que le chef de la douane dédia à son bébé. Le tarif était de deux et demi pour cent.

      La suite surprend davantage. En 853, un petit-fils de Charlemagne fonda le couvent du Fraumünster pour sa fille Hildegarde. Ses abbesses finirent par tenir les marchés, lever les péages et battre monnaie. Pendant des siècles, le seigneur officiel de Zurich fut une dame.

      La dernière s’appelait Katharina von Zimmern. En 1524, alors que Zwingli prêchait la Réforme sur l’autre rive et que les esprits s’échauffaient, elle remit à la ville l’abbaye et tous ses biens, pour préserver la paix. Puis, la quarantaine bien passée, elle épousa un chevalier et eut une fille.
  food:
    title: Juste une petite purée
    body: |
      Le petit déjeuner le plus sérieux du monde fut d’abord une entrée. Vers 1900, le docteur Maximilian Bircher-Benner décida que le fruit cru était du soleil en réserve, quand les médecins ne juraient que par la viande. Dans son sanatorium du Zürichberg, les repas commençaient par une pomme râpée, trognon compris, avec citron, lait condensé, noix et une cuillerée d’avoine trempée.

      Il disait mets diététique aux pommes. Les autres disaient Müesli, petite purée. Les patients se couchaient à neuf heures et jardinaient. Thomas Mann, qui en fut, parla d’un pénitencier hygiénique.

      Zurich mange toujours son Birchermüesli, souvent le soir, et désormais avec de la crème. Prononcez bien le E du milieu. Sans lui, dans le dialecte local, vous commandez une petite souris.
  hiddenGems:
    title: Vos papiers, puis les fleurs
    body: |
      Pour voir le plus beau plafond de Zurich, il faut vous rendre à la police. On entre dans son poste des bords de la Limmat par la cave d’un ancien orphelinat, et au début des années vingt la ville la jugea trop lugubre.

      La commande revint à Augusto Giacometti, un parent du célèbre sculpteur de gens maigres. C’était aussi un moyen d’employer des peintres au chômage. Ensemble, ils couvrirent les voûtes de fleurs rouges, orange et ocre, si ardentes qu’on croit entrer dans une lanterne. Aux murs, maçons, charpentiers et astronomes vaquent à leur ouvrage.

      On l’appelle ici la Blüemlihalle, la salle des petites fleurs. Les visites sont brèves et surveillées, alors prenez une pièce d’identité. Presque tout le monde est relâché.
  legends:
    title: Quarante pas en montée
    body: |
      Le vieux sceau de Zurich montre trois personnes qui se tiennent la tête, et ce n’est pas à cause des prix. Ce sont Félix, sa sœur Régula et leur serviteur Exupérance, des chrétiens échappés d’une légion romaine levée en Égypte.

      Selon la légende, le gouverneur les fit décapiter sur un îlot de la Limmat. Tous trois se relevèrent, ramassèrent leur tête, montèrent de quarante pas et s’allongèrent là où ils voulaient être enterrés.

      Des siècles plus tard, Charlemagne poursuivit un cerf depuis Aix-la-Chapelle, et à cet endroit précis son cheval s’agenouilla. Il comprit le message et fonda le Grossmünster. L’église de l’Eau marque l’îlot. Vous pouvez compter les pas entre les deux, même si c’est plus facile avec la tête sur les épaules.
  language:
    title: Une langue sans orthographe
    body: |
      Les Allemands qui s’installent ici ont un choc. Ils lisent tous les panneaux et ne comprennent rien dans le tram. Zurich écrit l’allemand standard mais parle le Züritüütsch, le banquier aussi fièrement que le plombier. Faute d’orthographe officielle, chacun le tape à sa guise.

      On salue d’un grüezi. On remercie d’un merci vilmal, moitié français, moitié allemand. Presque tout devient plus douillet avec la terminaison li. Et tôt ou tard, on vous fera dire Chuchichäschtli, qui signifie placard de cuisine et fait le bruit d’un placard qu’on traîne.

      Le mot à retenir est Uusgang. En Allemagne, un Ausgang n’est qu’une porte de sortie. Ici, aller à la sortie, c’est faire la fête, sans doute dans la Langstrasse, et sans doute jusqu’au premier tram.
landmarks:
  grossmunster:
    name: Grossmünster
    teaser: Une église mise à nu, aux fenêtres de pierre en tranches.
    story: |
      En haut de la tour côté rivière siège Charlemagne, l’épée sur les genoux. À l’intérieur, il n’y a presque rien, et c’est voulu. Zwingli commença à prêcher ici en 1519, et bientôt statues, autels et même l’orgue disparurent. La couleur est revenue depuis. Cherchez les fenêtres de Sigmar Polke, en agate tranchée si fin que la lumière la traverse.
  cabaret-voltaire:
    name: Cabaret Voltaire
    teaser: Dans cette arrière-salle, l’art a fait exprès de perdre le sens.
    story: |
      En 1916, en pleine guerre, Hugo Ball et Emmy Hennings ouvrirent un cabaret dans cette maison d’angle. Ball récitait des poèmes sans mots, dans un costume de carton si raide qu’il fallait le porter sur scène. Ils appelèrent cela Dada. Regardez vers le haut de la Spiegelgasse. Lénine habitait au quatorze, et c’étaient les artistes qui semblaient dangereux.
  polybahn:
    name: Polybahn
    teaser: Un petit train rouge dont tout le voyage est une côte.
    story: |
      Regardez une voiture rouge sortir du flanc d’un immeuble et franchir la rue. Ce funiculaire hisse les étudiants jusqu’à l’École polytechnique depuis 1889, d’abord grâce à des réservoirs d’eau. Faites le court trajet sur la plateforme ouverte. En haut vous attendent une terrasse panoramique et l’école dont le jeune Einstein rata l’examen d’entrée.
quiz:
  - ask: Qui fut, des siècles durant, le seigneur officiel de Zurich ?
    options: [Un évêque, Une abbesse, Un douanier, Un duc de Savoie]
  - ask: Quel était l’ingrédient principal du muesli d’origine ?
    options: [La pomme, L’avoine, Le yaourt, Le miel]
  - ask: Où se trouve la Blüemlihalle ?
    options: [Dans une banque, Dans une gare, Dans un poste de police, Dans un hôpital]
  - ask: Quel animal Charlemagne poursuivit-il jusqu’à Zurich ?
    options: [Un sanglier, Un loup, Un ours, Un cerf]
  - ask: Qu’est-ce qu’un Chuchichäschtli ?
    options: [Un placard de cuisine, Une tarte au fromage, Une cloche de vache, Un tram de nuit]
say:
  Chuchichäschtli: Rourirèchtli
  Züritüütsch: Tsuritutche
  grüezi: gruètsi
