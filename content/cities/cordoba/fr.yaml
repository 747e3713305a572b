name: Cordoue
tagline: La capitale d'un calife derrière des murs de chaux
chapters:
  origins:
    title: Le prince sauvé à la nage
    body: |
      En 750, un jeune prince syrien vit sa famille, les Omeyyades, renversée et traquée. Abd al-Rahman s'échappa en traversant l'Euphrate à la nage. Six ans plus tard, à l'autre bout de la Méditerranée, il se rendait maître de Cordoue.

      C'était déjà une vieille cité romaine, patrie de Sénèque. L'exilé dédia un poème à un palmier, étranger comme lui, et commença la Grande Mosquée. En 929, un descendant se proclama calife, et la ville s'emplit de bains, d'ateliers et de livres. Au loin, en Saxe, la nonne Hrotsvita l'appelait l'ornement du monde.

      La guerre civile brisa le califat, et la Castille prit la ville en 1236. Elle avait alors donné au monde deux autres penseurs, le musulman Averroès et le juif Maïmonide.
  food:
    title: Une soupe qui a sa rue
    body: |
      Quand le thermomètre dépasse quarante degrés, personne à Cordoue ne veut allumer le feu. On prépare donc du salmorejo. Il est froid, rose corail et bien plus épais que le gaspacho, et il ne faut jamais les confondre.

      Ce fut d'abord une pâte blanche de pain rassis, d'ail et d'huile, pilée au mortier. Cette aïeule survit dans la mazamorra, aux amandes. La tomate vint bien plus tard. Aujourd'hui, on emploie un pain local, la telera, et l'on parsème le bol d'œuf dur et de jambon de Los Pedroches. Buvez avec cela un montilla bien frais.

      Le plat a sa confrérie pour le défendre, et même sa ruelle, la Calleja del Salmorejo Cordobés. La recette y figure au mur, en faïence, pour que nul n'ait d'excuse.
  hiddenGems:
    title: Douze pièces sans plafond
    body: |
      Chaque mois de mai, les familles de Cordoue ouvrent leurs cours fleuries aux inconnus, et les files s'allongent. Mais dans le calme quartier de Santa Marina, une maison prolonge la fête toute l'année.

      Le palais de Viana a grandi pendant cinq siècles en avalant ses voisins, dont il a gardé les patios. Il y en a douze, plus un jardin. Celui des Chats servait à de modestes locataires, qui y lavaient leur linge. Celui des Grilles donne sur la rue, pour que les passants admirent la fortune des maîtres.

      Sentez l'air fraîchir quand vous entrez. Murs blancs, galets humides et orangers en espalier y contribuent tous. C'est la climatisation à la romaine et à l'arabe, et elle sent le jasmin.
  legends:
    title: De la neige pour une favorite
    body: |
      Le calife Abd al-Rahman III, dit la légende, aimait une femme nommée Azahara. Il lui bâtit une ville entière au pied des collines, avec des salles de marbre et un bassin de mercure qui jetait des éclairs sur les murs.

      Pourtant, elle pleurait. Elle venait de Grenade et regrettait la neige de la Sierra Nevada. Aucun souverain ne pouvait faire neiger à Cordoue. Alors il couvrit les pentes d'amandiers, et à la fin de l'hiver elle s'éveilla devant une montagne blanche.

      Pour les historiens, Medina Azahara, commencée en 936, devait surtout afficher sa puissance. Pillée moins de quatre-vingts ans après, elle resta enfouie des siècles. Vous pouvez parcourir ses terrasses et choisir la raison qui vous plaît.
  language:
    title: Comment commander un vargas
    body: |
      Écoutez la fin des mots à Cordoue. Le s final disparaît, et la voyelle qui précède s'ouvre en grand pour faire son travail. C'est ainsi qu'on distingue une fillette de plusieurs, la niña de las niñas. Les autres Andalous adorent imiter ces voyelles.

      Vient ensuite le vocabulaire. Un pego est une bêtise. Un fartusco est un nigaud. Un perol est un chaudron, mais ici, partir de perol, c'est passer la journée à la campagne entre amis, à se disputer sur la cuisson du riz.

      Et ce que le reste de l'Espagne appelle tinto de verano, du vin rouge à la limonade, est un vargas. On raconte qu'il naquit dans une auberge de ce nom. Demandez-en un, et vous serez presque du pays.
landmarks:
  mosque-cathedral:
    name: Mosquée-cathédrale
    teaser: Une forêt d'arcs rayés, avec une cathédrale dans la clairière.
    story: |
      Laissez vos yeux s'habituer, et quelque huit cent cinquante colonnes apparaissent. Les premières, prises à des édifices romains et wisigoths, étaient trop courtes. On empila donc dessus deux étages d'arcs, en brique rouge et pierre claire. Cherchez le mihrab, scintillant de mosaïques envoyées de Byzance. Puis entrez dans la lumière soudaine de la nef, plantée au milieu à partir de 1523.
  roman-bridge:
    name: Pont romain
    teaser: Seize arches, deux mille ans et un archange.
    story: |
      Pendant près de vingt siècles, ce fut le seul pont de Cordoue sur le Guadalquivir, même si ses seize arches ont été souvent refaites. À mi-chemin veille saint Raphaël, gardien de la ville, des bougies à ses pieds. Cherchez en aval la grande roue de bois de l'Albolafia. La reine Isabelle, dit-on, fit démonter l'originale, dont le grincement l'empêchait de dormir.
quiz:
  - ask: À quel arbre Abd al-Rahman dédia-t-il un poème ?
    options: [Un palmier, Un olivier, Un cèdre, Un figuier]
  - ask: Comment s'appelle l'aïeule blanche du salmorejo ?
    options: [Telera, Perol, Montilla, Mazamorra]
  - ask: Combien de patios compte le palais de Viana ?
    options: [Cinq, Douze, Vingt, Trente]
  - ask: Selon la légende, que planta le calife pour imiter la neige ?
    options: [Du jasmin, Du coton, Des lis, Des amandiers]
  - ask: Qu'est-ce qu'un vargas à Cordoue ?
    options: [Un chapeau, Un nigaud, Du vin à la limonade, Un pique-nique]
