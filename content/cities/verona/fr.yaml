name: Vérone
tagline: Pierre rose, opéra en plein air et lettres à Juliette
chapters:
  origins:
    title: Deux mille ans de salles combles
    body: |
      Vérone a toujours su quoi faire de son amphithéâtre. Les Romains l'ont bâti au premier siècle, aux portes d'une ville logée dans une boucle de l'Adige, là où la route des Alpes rejoignait la plaine. Il y eut d'abord des gladiateurs. Puis des joutes, des corridas et même Buffalo Bill.

      Les arènes ont rapetissé. Les pilleurs de pierres et le séisme de 1117 ont eu raison de l'anneau extérieur, dont reste un fragment large de quatre arcades, surnommé l'Aile.

      En 1913, le ténor véronais Giovanni Zenatello contribue à y monter Aïda pour le centenaire de la naissance de Verdi. Les voix portent à merveille. Depuis, l'opéra emplit les nuits d'été, et le public s'assoit toujours sur des gradins tièdes de soleil.
  food:
    title: Un roi à fourchette
    body: |
      Chaque hiver, Vérone élit un monarque. Il porte une barbe blanche et un ventre énorme, et son sceptre est une immense fourchette dorée piquée dans un gnocchi. C'est le Papà del Gnoco, le père des gnocchis, et il vient du quartier de San Zeno.

      On raconte que pendant la famine de 1531, la foule allait prendre d'assaut les boulangeries. Un médecin, Tomaso Da Vico, paya des vivres et demanda qu'on distribue chaque année des gnocchis aux pauvres. Ils devaient alors être de farine. La pomme de terre vint bien plus tard.

      Le dernier vendredi du carnaval, le roi traverse la ville à dos de mule. Les familles mangent des gnocchis à la tomate, et même les électeurs ont été payés d'une assiette.
  hiddenGems:
    title: Le jardin derrière la porte
    body: |
      Traversez l'Adige vers le quartier de Veronetta, et la foule s'éclaircit. Derrière la sobre façade d'un palais, une allée de cyprès file soudain vers une falaise. Voici le jardin Giusti, dessiné au XVIe siècle là où une famille toscane teignait la laine.

      Il y a des statues, des grottes et un labyrinthe de buis. Tout en haut grimace un monstre de pierre, conçu, dit-on, pour cracher du feu. Mozart est venu. Goethe aussi, qui admira tant les cyprès que l'un d'eux reçut son nom. L'arbre a tenu jusqu'à une tempête, en 2020.

      Montez sous les arbres jusqu'à la terrasse, sur la tête du monstre. Toutes les tours de Vérone vous y attendent, et l'on entend surtout les oiseaux.
  legends:
    title: Chère Juliette
    body: |
      Rien ne prouve que Juliette ait vécu, mais elle reçoit beaucoup de courrier. Luigi Da Porto situa son histoire à Vérone des décennies avant que Shakespeare ne la reprenne. Il emprunta les familles, Montecchi et Cappelletti, à un vers de Dante, et raconta le mariage secret et le somnifère.

      Vérone a fait le reste. Une maison médiévale de la famille Cappello est devenue la sienne. Il y manquait un balcon, ajouté au XXe siècle. Un sarcophage vide, dans un ancien couvent, est devenu son tombeau.

      Des visiteurs y laissaient des billets, et dans les années 1930 le gardien, Ettore Solimani, se mit à répondre. Aujourd'hui, des bénévoles, les secrétaires de Juliette, traitent des milliers de lettres par an. La jeune fille est inventée, mais les conseils sont vrais.
  language:
    title: Une devinette dans la marge
    body: |
      Il y a environ douze cents ans, à Vérone, quelqu'un essaya sa plume en haut d'une page d'un livre de prières. Se pareba boves, commence le griffonnage. Il poussait des bœufs, labourait des champs blancs, tenait une charrue blanche et semait une graine noire. Qui était-ce ?

      Les savants ont remarqué ces lignes en 1924, à la Bibliothèque capitulaire, et en débattent depuis. Les mots ont perdu certaines terminaisons latines. Noir se dit negro, là où un Romain aurait écrit nigrum. Les uns y voient le premier italien écrit, les autres un latin très fatigué.

      Et la réponse ? Les bœufs sont les doigts, le champ la page, la charrue la plume et la graine l'encre. Le scribe décrivait exactement ce qu'il était en train de faire.
landmarks:
  castelvecchio:
    name: Castelvecchio
    teaser: Un château avec sa propre issue de secours sur le fleuve.
    story: |
      Les seigneurs Della Scala ont bâti cette forteresse de brique dans les années 1350, craignant leurs sujets autant que l'ennemi. Suivez les créneaux en queue d'hirondelle jusqu'au pont, leur sortie privée vers le nord. Les troupes allemandes en retraite l'ont fait sauter en 1945. Les Véronais ont repêché ce qu'ils pouvaient dans l'Adige et rebâti les trois arches à l'identique.
  san-zeno:
    name: Basilique San Zeno
    teaser: Rencontrez l'évêque qui sourit toujours.
    story: |
      Levez les yeux vers la rosace, dite Roue de la Fortune. De petits personnages grimpent d'un côté et dégringolent de l'autre. À l'intérieur, des bronzes médiévaux couvrent les portes comme un livre d'images, et le retable de Mantegna brille au fond. Tout près sourit la statue de Zénon, l'évêque africain de Vérone. On dit qu'il pêchait dans l'Adige, alors cherchez sa prise.
quiz:
  - ask: Quel opéra fut monté aux arènes en 1913 ?
    options: [Carmen, Tosca, Norma, Aïda]
  - ask: Que tient le roi du carnaval de Vérone ?
    options: [Une fourchette, Une louche, Une épée, Un rouleau]
  - ask: Qui a donné son nom à un cyprès du jardin Giusti ?
    options: [Mozart, Goethe, Dante, Verdi]
  - ask: Qui a commencé à répondre aux lettres à Juliette ?
    options: [Une religieuse, Un facteur, Un gardien, Un maire]
  - ask: Dans la devinette de Vérone, qu'est-ce que la graine noire ?
    options: [L'encre, Le poivre, Le charbon, La nuit]
say:
  Giusti: Djousti
  Montecchi: Montéki
