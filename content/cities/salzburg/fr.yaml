name: Salzbourg
tagline: Bâtie sur le sel, accordée par Mozart
chapters:
  origins:
    title: L’archevêque qui laissa brûler
    body: |
      Salzbourg signifie château du sel et, des siècles durant, chaque barge sur la Salzach enrichit les archevêques régnants. L’un d’eux, Wolf Dietrich von Raitenau, avait étudié à Rome et trouvait sa capitale médiévale un peu étriquée.

      Quand la cathédrale prit feu, en 1598, il aurait dit qu’elle pouvait bien brûler. Il fit ensuite abattre le reste, et des dizaines de maisons, pour ouvrir des places à l’italienne. Sur l’autre rive, il bâtit un château, l’actuel Mirabell, pour Salome Alt, mère de ses quinze enfants.

      Le sel le perdit. Il chercha querelle à la Bavière à ce sujet, fut vaincu, et son successeur l’enferma dans sa propre forteresse. Il y passa ses cinq dernières années, tandis que la Rome du Nord s’élevait juste en dessous.
  food:
    title: Cherchez les argentées
    body: |
      Mozart n’a jamais mangé de boule Mozart. Il était mort depuis près d’un siècle quand, en 1890, le confiseur Paul Fürst enroba de praliné un massepain à la pistache et se demanda comment le rendre parfaitement rond.

      Sa solution fut de le piquer sur un bâtonnet, de le tremper dans le chocolat noir et de le laisser prendre debout. On retirait ensuite le bâtonnet et l’on bouchait le trou d’une goutte de chocolat. La friandise obtint une médaille d’or à Paris. Hélas, Fürst n’avait pas protégé l’idée, et les usines en font des copies par millions, surtout en rouge et or.

      Les originales, toujours trempées à la main, se vendent sur l’Alter Markt, en papier d’argent imprimé de bleu. Déballez-en une et cherchez la petite bosse. Le bâtonnet était là.
  hiddenGems:
    title: Une rivière à travers la montagne
    body: |
      Près du funiculaire de la forteresse tourne une roue de moulin, et peu de gens se demandent d’où vient l’eau. Elle a traversé la montagne.

      Au XIIe siècle, les moines de Saint-Pierre et les chanoines de la cathédrale firent percer dans le Mönchsberg un tunnel de quelque quatre cents mètres. Il porte un bras de l’Almkanal, qui actionnait les moulins, éteignait les incendies et lavait les rues. Chaque septembre, on coupe l’eau pour le nettoyer, et vous pouvez le parcourir, plié en deux, sur de vieilles pierres tombales servant de dallage.

      Le reste de l’année, suivez votre nez. La roue est celle de la boulangerie de l’abbaye, où les pains au levain sortent encore d’un four à bois. En amont, le même canal offre une vague aux surfeurs.
  legends:
    title: Le dernier taureau
    body: |
      Le siège durait depuis des mois, dit le conte, et la forteresse avait tout mangé, sauf un taureau brun. En bas, l’ennemi attendait que la faim fasse son œuvre.

      Le commandant fit donc promener la bête sur les remparts, bien en vue. La nuit, on la peignit en blanc, et elle défila de nouveau. Le troisième jour, elle était noire. Les assiégeants, persuadés qu’il y avait là-haut tout un troupeau, plièrent bagage. Les habitants menèrent le taureau à la Salzach et le frottèrent si bien que la mousse flotta jusqu’à Oberndorf.

      Il y eut vraiment un siège, mené par des paysans révoltés en 1525, mais c’est une armée de secours qui y mit fin. Les Salzbourgeois préfèrent la peinture, et on les surnomme encore les laveurs de taureau.
  language:
    title: Il pleut des ficelles
    body: |
      Il pleut bien plus à Salzbourg qu’à Londres, et la pluie d’ici a son nom. Les nuages arrivent du nord-ouest, butent contre les Alpes et restent. Ce qui tombe est fin, droit, interminable, comme des fils pendus au ciel. C’est le Schnürlregen, la pluie de ficelles.

      Ce L au milieu est la façon locale de rendre les choses petites et supportables. Une Schnur est une corde, un Schnürl une cordelette. Un sac est un Sackerl, et le célèbre soufflé, assez gros pour trois, s’appelle modestement Nockerl, petites quenelles.

      Le mot compte surtout l’été. Depuis 1920, le festival joue Jedermann en plein air, devant la cathédrale, et des voix spectrales appellent le héros depuis les toits. Le public est venu méditer sur la mort, mais il surveille surtout les nuages.
landmarks:
  cathedral:
    name: Cathédrale de Salzbourg
    teaser: Des fonts de bronze, et deux bébés très musiciens.
    story: |
      Lisez les trois dates sur les grilles : 774, 1628 et 1959. Chacune marque une consécration, la dernière après qu’une bombe eut abattu la coupole. Dès l’entrée, à gauche, des fonts de bronze reposent sur quatre lions. Mozart y fut baptisé le lendemain de sa naissance. Tout comme, quelques décennies plus tard, Joseph Mohr, l’auteur des paroles de Douce nuit.
  hellbrunn:
    name: Château de Hellbrunn
    teaser: Réfléchissez avant de vous asseoir.
    story: |
      Trouvez la table de pierre du jardin et inspectez les tabourets. Chacun est percé d’un petit trou. L’archevêque Markus Sittikus bâtit ce château de plaisance il y a quatre siècles et, quand le dîner languissait, il faisait ouvrir l’eau. Ses hôtes ne pouvaient se lever tant qu’il restait assis, et sa place à lui était sèche. Les jets fonctionnent toujours, gare au téléphone.
  nonnberg-abbey:
    name: Abbaye de Nonnberg
    teaser: Des moniales y chantent depuis treize siècles, et une postulante en est partie.
    story: |
      Sous le bulbe rouge vit une communauté fondée par saint Rupert, dont la parente Érentrude fut la première abbesse. Elle n’a jamais fermé. Une jeune femme nommée Maria y vint pour prendre le voile, et fut envoyée instruire une enfant du capitaine von Trapp. Ils se marièrent dans cette église en 1927. Entrez, et cherchez les saints romans dans la pénombre.
quiz:
  - ask: À quel sujet Wolf Dietrich se querella-t-il avec la Bavière ?
    options: [La bière, L’argent, Le sel, Le bois]
  - ask: De quelle couleur est le papier de la boule Mozart originale ?
    options: [Rouge et or, Argent et bleu, Vert et blanc, Noir et or]
  - ask: Que traverse l’Almkanal ?
    options: [La crypte de la cathédrale, Une mine de sel, Le Mönchsberg, Le château Mirabell]
  - ask: Comment surnomme-t-on les Salzbourgeois ?
    options: [Les laveurs de taureau, Les lécheurs de sel, Les sonneurs de cloches, Les compteurs de nuages]
  - ask: Qu’est-ce que le Schnürlregen ?
    options: [Une soupe aux nouilles, Une danse populaire, Un corsage lacé, Une pluie fine et tenace]
say:
  Schnürlregen: Chnurl-réguenne
  Jedermann: Yédeurmanne
