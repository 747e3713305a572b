name: Séoul
tagline: Pics de granit, vieilles portes et nuits blanches
chapters:
  origins:
    title: Quatre-vingt-dix-huit jours, quatre montagnes
    body: |
      Quand le fondateur de la dynastie Joseon voulut une capitale neuve, ses conseillers cherchèrent des montagnes derrière et de l’eau devant. Ils trouvèrent les deux au bord du fleuve Han. La cour s’installa en 1394, et la muraille suivit deux ans plus tard.

      Près de deux cent mille hommes furent requis, en hiver puis en fin d’été, quand les champs pouvaient s’en passer. En quatre-vingt-dix-huit jours, ils déroulèrent quelque dix-huit kilomètres de rempart sur les crêtes de quatre montagnes. Les grandes portes reçurent des noms de vertus confucéennes, la bienveillance à l’est, la bienséance au sud.

      On peut encore en longer l’essentiel, parmi les pins et les pies. Guettez les pierres gravées. Chaque équipe signait son tronçon pour que, s’il s’écroulait, le roi sache qui rappeler.
  food:
    title: La soupe qui travaille de nuit
    body: |
      Le plat de Séoul est blanc, simple, et arrive sans aucun assaisonnement. Le seolleongtang, ce sont des os de bœuf bouillis presque une journée, jusqu’à ce que le bouillon ressemble à du lait. À vous d’ajouter sel et ciboule, et le jus du kimchi de radis pour faire couleur locale.

      Il serait né à l’autel de Seonnongdan, où chaque printemps le roi traçait un sillon et où l’on cuisait un bœuf pour la foule. Dans les années vingt, on le livrait déjà à vélo dans toute la ville, notamment à des messieurs trop fiers pour être vus en manger.

      Les marmites s’arrêtant difficilement, bien des maisons ne ferment jamais. À cinq heures du matin, les chauffeurs de taxi y côtoient les rescapés du karaoké, tous en lente réparation.
  hiddenGems:
    title: Moins qu’un seul vers
    body: |
      Les pavillons de Gilsangsa, sur une pente boisée de Seongbuk, n’ont pas tout à fait l’air d’un temple. C’est qu’ils formaient l’un des restaurants les plus fermés de Séoul, où les politiciens s’arrangeaient pendant que des hôtesses versaient à boire.

      Sa propriétaire, Kim Yeong-han, avait elle-même animé des banquets. Jeune, disait-elle, elle avait aimé le poète Baek Seok. La famille s’y opposa, il partit au nord, et la division de la Corée fit le reste. Âgée, elle lut les essais d’un moine sur le dénuement et lui offrit tout le domaine. Il refusa des années. Le temple ouvrit enfin en 1997.

      Regrettait-elle une telle fortune ? Elle aurait répondu que cela ne valait pas un seul vers de son poète. Ses cendres furent dispersées ici, un jour de neige.
  legends:
    title: Encore dix li
    body: |
      Le moine Muhak, envoyé chercher un site pour la nouvelle capitale, était assez content de la plaine qu’il venait d’atteindre. Tout près, un vieux paysan criait après son bœuf. La bête, disait-il, était aussi sotte que Muhak, toujours à quitter le bon chemin.

      Le moine, dit la légende, ravala sa fierté, s’inclina et demanda où était le bon chemin. Le paysan montra le nord-ouest et lui dit de faire encore dix li, une heure de marche environ. Muhak arriva ainsi au pied du mont Bugak, où se dresse aujourd’hui le palais royal.

      Le lieu de son erreur s’appelle depuis Wangsimni, ce qui signifie fais dix li. C’est désormais une grande correspondance de métro, pleine de gens qui ne sont pas encore arrivés.
  language:
    title: Un alphabet avant le déjeuner
    body: |
      La plupart des alphabets ont poussé tout seuls. Celui-ci fut proclamé, dans un palais de Séoul, en 1446. On écrivait en caractères chinois, longs à apprendre, et le roi Sejong regrettait que les petites gens ne puissent noter leurs soucis.

      Ses consonnes sont de petits schémas de la bouche. Le N montre la langue appuyée derrière les dents, le M les lèvres. Les voyelles combinent un point pour le ciel, un trait couché pour la terre, un trait debout pour l’homme. Le manuel promettait qu’un sage l’apprendrait en une matinée, et un sot en dix jours.

      Les lettrés ricanèrent, mais le hangul l’emporta, et il a aujourd’hui son jour férié. Le nom de la ville lui va bien. Séoul est un mot du cru, qui veut simplement dire la capitale.
landmarks:
  gyeongbokgung:
    name: Palais Gyeongbokgung
    teaser: Ce pavage grossier est plus malin qu’il n’en a l’air.
    story: |
      Placez-vous devant la salle du trône, la montagne derrière elle. Dans la cour, de petites bornes indiquaient à chaque fonctionnaire sa place, selon son rang. Le granit inégal disperse la lumière et évacue la pluie. Bâti en 1395, le palais fut incendié, reconstruit, puis en grande partie démonté sous la domination japonaise. On le remonte, pavillon après pavillon.
  namdaemun:
    name: Porte Namdaemun
    teaser: Son enseigne est accrochée dans l’autre sens, exprès.
    story: |
      Le nom de la grande porte du sud s’écrit de haut en bas. Selon la tradition, ce panneau vertical devait repousser l’énergie ardente d’une montagne située au-delà du fleuve. En 2008, un incendiaire brûla le pavillon sous les yeux d’un pays en larmes. Les pompiers sauvèrent le panneau. Les charpentiers mirent cinq ans à rebâtir la porte, et le raccrochèrent.
  deoksugung:
    name: Palais Deoksugung
    teaser: Des colonnes grecques dans un palais coréen, et un mur que fuient les couples.
    story: |
      Passé les toits courbes, vous tombez sur une demeure de pierre à colonnes classiques. L’empereur Gojong la commanda alors qu’il luttait pour une Corée moderne et indépendante. Il aimait aussi le café. Suivez ensuite la jolie allée qui longe le mur, mais peut-être pas en amoureux. Les couples qui l’empruntent se séparent, dit-on, car le tribunal des divorces était tout proche.
quiz:
  - ask: Pourquoi les bâtisseurs de la muraille signaient-ils leurs pierres ?
    options: [Pour être payés, Pour honorer leurs ancêtres, Pour être rappelés en cas de chute, Pour chasser les esprits]
  - ask: Qu’est-ce qui rend le seolleongtang blanc ?
    options: [Le lait de soja, Des os de bœuf longuement bouillis, La farine de riz, Des pignons moulus]
  - ask: Qu’était Gilsangsa avant de devenir un temple ?
    options: [Une prison, Une école, Une ambassade, Un restaurant]
  - ask: Qui dit au moine Muhak de marcher encore ?
    options: [Un paysan, Un passeur, Un enfant, Un tigre]
  - ask: De quoi s’inspirent les consonnes du hangul ?
    options: [Des constellations, De traces d’animaux, De la bouche, De cadres de fenêtre]
say:
  seolleongtang: sollongtang
  Joseon: Djossonne
  hangul: hanngoul
