name: Nara
tagline: Une ancienne capitale où les cerfs ont la priorité
chapters:
  origins:
    title: La capitale qui a fui ses moines
    body: |
      Les premiers souverains du Japon déménageaient sans cesse. Puis, en 710, l'impératrice Genmei se fixa dans une ville copiée sur Chang'an, la capitale chinoise. Elle avait des rues en damier, une avenue centrale large de quelque soixante-dix mètres, et peut-être cent mille habitants. Du verre perse et des moines indiens arrivèrent jusqu'ici.

      Les temples bouddhistes devinrent énormes, et leurs ambitions aussi. Un moine, Dōkyō, favori d'une impératrice, faillit obtenir le trône. En 784, l'empereur Kanmu emmena la cour ailleurs, en prenant soin de laisser les temples sur place.

      Le palais retourna aux rizières. Les temples, sur la bordure est, continuèrent leur vie, et un bourg se forma à leurs portes. La Nara d'aujourd'hui est en fait le faubourg qui a survécu.
  food:
    title: La plus lente des conserves
    body: |
      Dans les ordures d'un prince du VIIIe siècle, les archéologues de Nara ont trouvé des milliers d'étiquettes de livraison en bois. L'une accompagnait des courges marinées dans de la lie de saké. Vous pouvez acheter la même chose aujourd'hui, à quelques pas.

      Cela s'appelle le narazuke. Des courges blanches sont salées, enfouies dans la lie, puis déterrées et enfouies dans une lie fraîche, encore et encore, parfois des années. Elles en sortent ambrées ou presque noires, croquantes, et si fortes qu'on prétend s'enivrer d'une tranche.

      Nara ne manquait pas de lie, car ses moines étaient de grands brasseurs. Le temple Shōryaku-ji, dans les collines, se dit le berceau du saké clair. Chaque janvier, ses prêtres prient encore devant une cuve de riz fumant.
  hiddenGems:
    title: Regardez le toit
    body: |
      Dans les ruelles de Naramachi, parmi les maisons de marchands, se tient un temple modeste, le Gangō-ji. Tout le quartier était jadis dans son enceinte. Passez derrière le pavillon principal, et levez les yeux.

      La plupart des tuiles sont d'un gris uni. Mais un pan est tacheté de rouille, de noir et de brun clair. Celles-là furent faites pour le premier grand temple bouddhiste du Japon, fondé à Asuka en 588, par des artisans venus du royaume coréen de Baekje. Quand la capitale passa à Nara, le temple déménagea aussi, avec ses tuiles.

      Elles ne sont dans aucune vitrine. Après quatorze siècles, elles arrêtent toujours la pluie. Au jardin, essayez de trouver les petits ogres de pierre cachés parmi les plantes.
  legends:
    title: Pourquoi Nara se lève tôt
    body: |
      En 768, selon la tradition du sanctuaire de Kasuga, le dieu du tonnerre Takemikazuchi vint protéger la capitale, monté sur un cerf blanc. Dès lors, chaque cerf de Nara fut un messager des dieux, et en tuer un valait la mort.

      Un conte triste parle du petit Sansaku, qui lança son presse-papier sur un cerf en train de manger sa calligraphie, et fut enterré vivant. Un conte drôle explique pourquoi les habitants étaient si matinaux. Si un cerf était mort la nuit devant votre porte, il vous fallait le temps de le traîner chez le voisin.

      Plus d'un millier parcourent toujours le parc, sauvages et protégés par la loi. Ils ont appris à s'incliner pour un biscuit, et certains attendent aux passages piétons.
  language:
    title: Un oreiller pour une ville
    body: |
      Dans l'ancienne poésie japonaise, un lieu célèbre ne voyage jamais seul. Il est annoncé par une formule fixe, appelée mot-oreiller. Celui de Nara est aoniyoshi. Il évoque peut-être une argile bleu-vert extraite ici, mais beaucoup aiment y voir les fenêtres vertes et les piliers rouges de la capitale.

      Vers 730, un fonctionnaire nostalgique, dans la lointaine Kyushu, s'en servit pour dire que Nara devait être à son apogée, comme une fleur épanouie. Son poème est l'un des quelque quatre mille cinq cents du Man'yōshū, la grande anthologie de l'époque.

      Le japonais n'avait pas encore d'écriture à lui, et les poètes empruntaient des caractères chinois pour leur son. Polis par l'usage, ceux-ci sont devenus les kana que tout enfant apprend aujourd'hui.
landmarks:
  todai-ji:
    name: Tōdai-ji
    teaser: Un Bouddha si grand qu'un enfant passerait par sa narine.
    story: |
      Après les ravages de la variole, l'empereur Shōmu commanda un Bouddha de bronze d'une quinzaine de mètres. Un moine venu d'Inde lui peignit les yeux en 752. Le pavillon a brûlé deux fois, et celui-ci, tout immense qu'il est, est d'un tiers plus étroit que le premier. Derrière la statue, cherchez le pilier percé d'un trou. Il aurait la taille de sa narine.
  kasuga-taisha:
    name: Kasuga-taisha
    teaser: Trois mille lanternes, à l'orée d'une forêt intacte depuis des siècles.
    story: |
      C'était le sanctuaire des Fujiwara, la famille qui mariait ses filles aux empereurs. Leur nom signifie champ de glycines, alors cherchez cette fleur dans les cheveux des servantes du sanctuaire. Environ deux mille lanternes de pierre bordent les allées, et mille de bronze pendent aux toits, chacune offerte avec une prière. Sur la montagne, derrière, chasse et coupe sont interdites depuis 841.
quiz:
  - ask: Quelle ville servit de modèle à Nara ?
    options: [Chang'an, Séoul, Pékin, Kyoto]
  - ask: Dans quoi fait-on mariner le narazuke ?
    options: [La sauce soja, Le vinaigre de prune, Le son de riz, La lie de saké]
  - ask: Qu'est-ce qui sert depuis quatorze siècles au Gangō-ji ?
    options: [Une cloche, Des tuiles, Un puits, Une lampe]
  - ask: Sur quoi le dieu du tonnerre arriva-t-il à Nara ?
    options: [Un bœuf noir, Un cerf blanc, Un nuage, Une grue]
  - ask: Qu'est-ce qu'un mot-oreiller ?
    options: [Une berceuse, Un nom secret, Une formule poétique fixe, Une prière du soir]
say:
  narazuke: narazouké
  Genmei: Guènnmé
  Takemikazuchi: Takémikazoutchi
