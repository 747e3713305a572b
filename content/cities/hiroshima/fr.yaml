name: Hiroshima
tagline: Six rivières, de vieux trams et la volonté de vivre
chapters:
  origins:
    title: Trois jours après, un tramway
    body: |
      Hiroshima signifie large île. En 1589, le seigneur Mōri Terumoto descendit des montagnes et commença un château sur les bancs de sable du delta de l'Ōta. Il en sortit une ville de ponts, d'écoles et de casernes, et un port d'où les armées japonaises partaient pour la Chine.

      Le six août 1945, à huit heures et quart du matin, un avion américain y largua une bombe atomique. À la fin de l'année, environ cent quarante mille personnes étaient mortes. On disait que rien ne pousserait pendant soixante-quinze ans.

      Trois jours après la bombe, un tramway roulait de nouveau sur un court tronçon. Sa receveuse était une collégienne. Les lauriers-roses fleurirent l'été suivant, et ils sont aujourd'hui l'emblème de la ville.
  food:
    title: Ce que vous voulez, en étages
    body: |
      Avant la guerre, les enfants achetaient ici une fine crêpe à la ciboule pour une piécette. Après, elle devint le dîner. Il y avait la farine de l'aide américaine, il y avait du chou, et une plaque de fer faisait un fourneau. Bien des veuves ouvrirent un comptoir chez elles, et c'est pourquoi tant d'échoppes portent encore un nom de femme.

      Les temps s'améliorant, la crêpe grandit. Okonomiyaki veut dire grillé comme vous l'aimez. Osaka mélange tout, mais Hiroshima bâtit par couches, pâte, colline de chou, germes de soja, porc, nouilles et œuf, sous une sauce brune et sucrée.

      Venez tard, après le baseball, et asseyez-vous devant la plaque parmi les supporters en rouge. On mange à même le fer, avec une petite spatule.
  hiddenGems:
    title: Le temple aux trois cascades
    body: |
      À quelques arrêts de la gare centrale, un chemin grimpe dans un ravin boisé. L'air fraîchit, et des centaines de bouddhas moussus apparaissent dans les fougères, souvent coiffés d'un bonnet de tricot rouge. Voici le Mitaki-dera, qui doit son nom à ses trois cascades.

      Le pli de la montagne l'abrita du souffle, et des blessés montèrent jusqu'ici. La petite pagode rouge de l'entrée vint plus tard. Bâtie à Wakayama au XVIe siècle, elle fut transportée ici en 1951 pour consoler les âmes des morts.

      Tant d'entre eux moururent en réclamant de l'eau que, chaque mois d'août, la cérémonie du parc de la Paix leur en offre, recueillie aux sources les plus pures de la ville. Une part est puisée ici, sous les érables.
  legends:
    title: Un cortège très convaincant
    body: |
      À Eba, un vieux quartier de pêcheurs au bout d'une ligne de tram, vivait une renarde nommée Osan. Elle avait quatre-vingts ans, dit-on, commandait à cinq cents renards et pouvait se changer en n'importe quoi. Elle ne faisait de mal à personne, mais adorait ridiculiser les gens.

      Une nuit, un artisan l'attrapa. Elle implora sa grâce, et promit de lui montrer sa plus belle illusion, le cortège d'un seigneur. Le lendemain soir, il attendit au bord de la route, et le cortège arriva, avec bannières, lances et chevaux. Il en fut si ravi qu'il s'avança pour crier ses compliments.

      C'était un vrai seigneur, et le conte finit mal pour l'artisan. Osan a sa statue de bronze à Eba, dressée sur ses pattes de derrière.
  language:
    title: Moins dur qu'il n'y paraît
    body: |
      Les gens d'Hiroshima ont un problème quand ils s'installent à Tokyo. Ils disent un mot gentil, et tout le monde pâlit. La faute en revient à un film de gangsters de 1973, Combat sans code d'honneur, situé ici et dans la ville voisine de Kure, qui apprit à tout le Japon que les truands parlent ainsi.

      Sur place, ce sont les grands-mères qui parlent ainsi. Les phrases finissent par jaken, donc, ou parce que. Buchi signifie très. Taigii couvre tout ce qui fatigue, ennuie ou demande un effort, et se soupire aussi longtemps qu'on veut.

      Le dialecte a aussi un mot qui semble trop utile pour être local. Tau, c'est pouvoir atteindre quelque chose. Les gens d'ici sont stupéfaits quand, à Tokyo, devant une étagère trop haute, personne ne les comprend.
landmarks:
  atomic-bomb-dome:
    name: Dôme de Genbaku
    teaser: Il tient debout parce que le souffle est venu presque à la verticale.
    story: |
      L'architecte tchèque Jan Letzel conçut ce palais pour exposer les produits de la région. La bombe explosa à environ six cents mètres, presque à l'aplomb, tuant tous ses occupants mais laissant des murs debout. Beaucoup de survivants voulaient le raser. Le journal de Hiroko Kajiyama, morte de leucémie à seize ans, poussa des écoliers à le défendre. Regardez les gravats à son pied, gardés tels qu'ils sont tombés.
  hiroshima-castle:
    name: Château d'Hiroshima
    teaser: Le donjon est une copie, mais certains arbres sont des témoins.
    story: |
      Le donjon de bois s'effondra sous le souffle, et celui-ci date de 1958. Son surnom, château de la Carpe, a baptisé l'équipe de baseball. Près de la grande porte, un bunker est à demi enterré. Une collégienne de quatorze ans y téléphona l'une des premières annonces de la destruction. Au bord des douves, cherchez l'eucalyptus tordu. Il était là ce matin-là, et il pousse toujours.
  shukkeien:
    name: Shukkei-en
    teaser: Montagnes, vallées et îles, réduites pour tenir dans un après-midi.
    story: |
      Son nom signifie jardin des paysages en réduction. Ueda Sōko, un samouraï devenu maître de thé, le dessina en 1620 pour le seigneur d'Hiroshima. Suivez le sentier autour de l'étang, et quelques pas suffisent à changer de paysage. Le pont bombé de l'Arc-en-ciel a résisté à l'explosion, et bien des blessés sont morts à côté. Cherchez le vieux ginkgo que le souffle a laissé penché.
quiz:
  - ask: Qu'est-ce qui fonctionnait de nouveau trois jours après la bombe ?
    options: [Un bac, Un cinéma, Un tramway, Une école]
  - ask: Comment Hiroshima prépare-t-elle son okonomiyaki ?
    options: [Tout mélangé, À la vapeur, Roulé, Par couches]
  - ask: Que fournit le Mitaki-dera à la cérémonie d'août ?
    options: [De l'eau, De l'encens, Des lanternes, Des colombes]
  - ask: Que promit de montrer la renarde Osan à l'artisan ?
    options: [Le cortège d'un seigneur, Un château d'or, Un vaisseau fantôme, Un repas de noces]
  - ask: Pourquoi le dialecte d'Hiroshima inquiète-t-il à Tokyo ?
    options: [Les juges l'emploient, On le connaît par les films de gangsters, Il ignore la politesse, Il se crie toujours]
say:
  jaken: djakène
  Buchi: Boutchi
  Kure: Kouré
