name: Saint-Jacques-de-Compostelle
tagline: Du granit, de la pluie et le bout du chemin
chapters:
  origins:
    title: Des lueurs sur le bois
    body: |
      Au début du IXe siècle, dit la tradition, l'ermite Pélage vit d'étranges lueurs sur un bois de Galice. L'évêque Théodemir accourut, trouva un tombeau antique et le déclara celui de l'apôtre Jacques. Nul ne peut prouver à qui étaient ces os, mais il y avait bien ici un cimetière romain.

      Une église s'éleva, puis une ville, et des chemins y convergèrent de toute l'Europe. En 997, Almanzor l'incendia et emporta les cloches à Cordoue, mais épargna le tombeau. La cathédrale actuelle fut commencée en 1075.

      Dans les années 1980, il ne restait qu'une poignée de marcheurs. Un curé de village, Elías Valiña, balisa alors la route avec des restes de peinture de voirie. Ils sont des centaines de milliers à suivre chaque année ses flèches jaunes.
  food:
    title: Une croix au pochoir
    body: |
      La tarta de Santiago ne peut rien cacher. Elle est faite d'amandes moulues, de sucre et d'œufs, avec un peu de citron ou de cannelle, sans farine dans l'appareil. La règle exige au moins un tiers d'amandes.

      C'était un luxe dans la pluvieuse Galice, où l'amandier ne pousse guère. Une ancêtre, la torta real, figure dans les papiers de l'université en 1577. Le célèbre décor est bien plus jeune. En 1924, la pâtisserie Casa Mora posa sur le gâteau une croix de Saint-Jacques, saupoudra de sucre, puis retira la croix.

      Pour en goûter une à part, allez au couvent de San Paio de Antealtares. Sonnez, et une bénédictine cloîtrée vous la fera passer par un guichet.
  hiddenGems:
    title: L'église qui penche
    body: |
      Descendez un quart d'heure depuis la vieille ville, jusqu'à ce que les boutiques cèdent la place aux prés. Au bord du petit Sar se dresse une église romane du XIIe siècle. Entrez à Santa María de Sar, et vous soupçonnerez peut-être le vin du déjeuner.

      Les piliers penchent. Ils s'écartent des deux côtés, comme si la nef s'ouvrait à la façon d'un livre. Certains y ont vu une intention des bâtisseurs. Plus probablement, le sol détrempé a cédé sous la lourde voûte. Des siècles plus tard, on ajouta d'énormes arcs-boutants, comme des béquilles.

      Ne manquez pas la seule aile romane du cloître, liée à l'atelier de maître Mateo, le grand sculpteur de la cathédrale. Vous l'aurez sans doute pour vous.
  legends:
    title: L'ombre de la Quintana
    body: |
      La nuit tombée, allez place de la Quintana, derrière la cathédrale, et regardez le recoin sous la tour de l'horloge. Un pèlerin s'y tient, avec chapeau et bourdon. Il est là tous les soirs.

      On raconte que c'était un prêtre, épris d'une religieuse du couvent d'en face. Ils se retrouvaient par un passage secret, jusqu'au jour où il la supplia de fuir. Il vint à minuit, déguisé en pèlerin. Elle ne parut jamais, et il attend encore. Le lieu s'y prête, car le bas de la place fut un cimetière et s'appelle la Quintana des Morts.

      Les sceptiques vous montreront un pilier de granit et un réverbère qui projettent cette ombre. Ils ne sauront pas vous dire pourquoi elle n'est pas venue.
  language:
    title: Soixante-dix mots pour la pluie
    body: |
      Il pleut à Compostelle bien plus de cent jours par an, et le galicien en a pris note. Il aurait plus de soixante-dix mots pour le dire.

      L'orballo est une bruine si fine qu'elle vous trempe à votre insu. La poalla est une poussière mouillée. Un chuvasco passe vite, une treboada apporte le tonnerre. Quand le ciel se dégage enfin, le verbe est escampar. Le galicien partage ses racines médiévales avec le portugais, et après des siècles d'abandon, une poétesse née ici l'a rendu à la littérature. Rosalía de Castro publia ses Cantares gallegos en 1863.

      Son grand sujet fut la morriña, le mal du pays. Les Galiciens partis au soleil vous diront que même l'orballo leur manque.
landmarks:
  cathedral:
    name: Cathédrale Saint-Jacques
    teaser: Derrière un masque baroque, un prophète de pierre sourit.
    story: |
      Cette haute façade, achevée en 1750, sert d'écran à bien plus ancien qu'elle. Juste derrière se tient le portique de la Gloire, daté de 1188, où le prophète Daniel de maître Mateo arbore son célèbre sourire. À la croisée, cherchez la poulie du botafumeiro. Huit hommes tirent les cordes pour lancer cet encensoir géant à près de soixante-dix kilomètres à l'heure.
  hostal-dos-reis-catolicos:
    name: Hôpital des Rois catholiques
    teaser: Un hôpital royal pour pieds meurtris, qui reçoit toujours.
    story: |
      Isabelle et Ferdinand fondèrent cet hôpital pour les pèlerins qui arrivaient malades et épuisés. Observez le portail, ciselé comme de l'argenterie, avec une rangée d'apôtres au-dessus de l'arc, et Adam et Ève sur les côtés. Derrière s'ouvrent quatre cours aux noms des évangélistes. On y soigna pendant plus de quatre siècles, avant d'en faire un grand hôtel en 1954.
quiz:
  - ask: Qu'est-ce qu'Almanzor emporta à Cordoue ?
    options: [Le tombeau, La bibliothèque, Les cloches, L'encensoir]
  - ask: Quel fruit sec entre dans la tarta de Santiago ?
    options: [La châtaigne, L'amande, La noix, La noisette]
  - ask: Qu'a d'étrange Santa María de Sar ?
    options: [Elle n'a pas de porte, Elle est ronde, Elle est souterraine, Ses piliers penchent]
  - ask: Qui l'ombre de la Quintana attendrait-elle ?
    options: [Un roi, Une religieuse, Un évêque, Son frère]
  - ask: Qu'est-ce que l'orballo ?
    options: [Une bruine fine, Le tonnerre, Le mal du pays, Un vent marin]
