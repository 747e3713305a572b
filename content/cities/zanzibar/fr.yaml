name: Zanzibar
tagline: Murs de corail, portes sculptées et parfum de girofle
chapters:
  origins:
    title: Le sultan qui déménagea
    body: |
      Vers 1840, le souverain d'Oman fit une chose étonnante. Il transféra sa capitale de Mascate sur une île d'Afrique. Seyyid Saïd suivait la mousson, qui poussait depuis des siècles les boutres vers ce rivage swahili.

      Il fit planter des girofliers. Des marchands d'Arabie et d'Inde bâtirent de hautes maisons de corail, dont les portes sculptées affichaient leur fortune, et Stone Town prit forme. Cette fortune reposait sur l'ivoire et sur les esclaves, qui cueillaient le girofle ou étaient vendus outre-mer.

      Puis les Britanniques s'imposèrent. Quand un sultan les défia en 1896, la guerre dura environ trente-huit minutes. Le dernier sultan fuit une révolution sanglante en 1964, et Zanzibar s'unit au Tanganyika. Dans le nom de la Tanzanie, on entend les deux.
  food:
    title: Une pizza inconnue des Italiens
    body: |
      Quand le soleil tombe dans la mer, les cuisiniers dressent leurs tables aux jardins de Forodhani. Le nom signifie à la douane, et tout ce qui a transité par ce port semble avoir fini sur le gril.

      Demandez une pizza de Zanzibar. Le cuisinier étire une pâte très fine, la garnit de viande hachée, d'oignon, d'œuf et de mayonnaise, la replie et la fait frire. Goûtez ensuite l'urojo, une soupe jaune acidulée à la mangue, pleine de pommes de terre et de beignets à l'indienne. On l'appelle aussi Zanzibar mix.

      Pour boire, il y a la canne à sucre, pressée devant vous avec du gingembre et du citron vert. Emportez votre verre sur la digue. La moitié de la ville y est déjà assise, et personne n'est pressé.
  hiddenGems:
    title: Le palais de la princesse en fuite
    body: |
      Au nord de la ville, près de la mer, se dressent les murs sans toit du palais de Mtoni. On distingue encore la cour et les bains. Un millier de personnes vivaient ici, parmi les paons et les gazelles.

      Nous le savons grâce à une fille née ici en 1844. La princesse Salmé, enfant du sultan, apprit à écrire en cachette, avec une omoplate de chameau pour ardoise. Plus tard, éprise d'un négociant allemand, elle s'enfuit sur un navire de guerre britannique et devint Emily Ruete, de Hambourg.

      Veuve très jeune, elle écrivit ses Mémoires d'une princesse arabe, qui raniment ces salles vides. Elle mourut en Allemagne en 1924. On l'enterra avec un petit sac de sable de Zanzibar.
  legends:
    title: Les léopards des sorciers
    body: |
      Zanzibar avait jadis son propre petit léopard. Selon la croyance de l'île, il avait aussi des maîtres.

      Certains sorciers, disaient les villageois, cachaient des léopards dans la brousse. Ils les nourrissaient, les élevaient et les envoyaient la nuit effrayer un voisin ou tuer ses chèvres. Un léopard aperçu près d'une maison était donc en mission. Après la révolution de 1964, un célèbre chasseur de sorciers nommé Kitanzi mena campagne contre les bêtes et leurs maîtres supposés.

      Le récit a contribué à détruire son héros. La plupart des scientifiques le croient éteint, et il est resté au musée de la ville un spécimen empaillé et pâli. Pourtant, près de la forêt de Jozani, on dit encore le voir. S'il reste introuvable, assurent certains, c'est que son maître le cache bien.
  language:
    title: Lisez ma robe
    body: |
      Quand on fixa le swahili standard, vers 1930, on prit pour modèle le kiunguja, le parler de cette ville. C'est une langue bantoue aux bagages de marin. Kitabu, le livre, vient de l'arabe. Meza, la table, vient du portugais.

      Ici, on la porte aussi sur soi. Le kanga, un pagne de coton coloré, arbore un dicton imprimé près du bord. Une femme peut choisir le sien avec soin, pour remercier une amie ou avertir une rivale sans ouvrir la bouche. Un proverbe très aimé dit haraka haraka haina baraka. La hâte n'apporte aucune bénédiction.

      Obéissez-lui sur un baraza, le banc de pierre qui longe les façades. Le mot désigne aussi un conseil. À Stone Town, s'asseoir et délibérer ne font qu'un.
landmarks:
  old-fort:
    name: Vieux Fort
    teaser: Ces créneaux ont gardé des soldats, des prisonniers et un club de tennis.
    story: |
      Regardez de près ces murs bruns et rugueux, faits de roche corallienne. Les Omanais élevèrent ce fort vers 1700, après avoir chassé les Portugais, à l'emplacement d'une église portugaise. Il servit ensuite de prison, de dépôt ferroviaire et même de club de tennis pour dames. Entrez voir le théâtre en plein air, où les musiciens tiennent garnison les soirs de festival.
  christ-church:
    name: Cathédrale du Christ
    teaser: Une cathédrale bâtie là même où l'on vendait des êtres humains.
    story: |
      Ici se tint le marché aux esclaves de Zanzibar, jusqu'à sa fermeture en 1873. Des missionnaires anglicans y bâtirent leur cathédrale, et l'autel occuperait la place du poteau de flagellation. À l'intérieur, cherchez une petite croix tirée de l'arbre sous lequel fut enterré le cœur de David Livingstone. Dehors, arrêtez-vous au mémorial, où cinq figures se tiennent dans une fosse, la chaîne au cou.
quiz:
  - ask: Quelle capitale Seyyid Saïd a-t-il quittée ?
    options: [Aden, Le Caire, Mombasa, Mascate]
  - ask: Qu'est-ce que l'urojo ?
    options: [Une galette, Un café, Une soupe, Une confiserie]
  - ask: Avec quoi la princesse Salmé fut-elle enterrée ?
    options: [Une clé, Un sac de sable, Une plume de paon, Un collier de girofle]
  - ask: Quels animaux les sorciers passaient-ils pour élever ?
    options: [Des léopards, Des crocodiles, Des aigles, Des pythons]
  - ask: Qu'est-ce qu'un baraza à Stone Town ?
    options: [Une voile, Un banc de pierre, Un tambour, Un pagne]
