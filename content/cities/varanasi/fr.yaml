name: Bénarès
tagline: Tous les escaliers mènent au fleuve
chapters:
  origins:
    title: Là où le Gange se retourne
    body: |
      Sur sa longue route vers la mer, le Gange fait ici une chose étrange. Il vire au nord, comme pour revoir l’Himalaya. La haute rive se trouve ainsi à l’ouest, face au levant, et l’on y salue l’aube depuis près de trois mille ans.

      On appela l’endroit Kashi, la lumineuse. Le nom de Varanasi viendrait des deux rivières qui la bornent, la Varuna et l’Assi. La ville était déjà célèbre quand le Bouddha vint prononcer son premier sermon à Sarnath, tout près.

      Pourtant, peu de ce que vous voyez est ancien. Les conquérants l’ont ravagée plusieurs fois, et la plupart des grands escaliers de pierre, les ghats, sont dus à des nobles marathes du XVIIIe siècle. Ce qui est ancien ici, c’est l’habitude.
  food:
    title: Une cuillerée de matin d’hiver
    body: |
      Le malaiyo ne se mange qu’en hiver, et seulement si l’on se lève. En fin de matinée, le soleil l’a détruit.

      Les confiseurs des ruelles de Chaukhamba commencent la veille. Ils font bouillir du lait dans de larges bassines et le montent sur le toit, pour une nuit à la belle étoile. L’ingrédient essentiel, vous diront-ils, c’est la rosée. Avant l’aube, ils ajoutent safran et cardamome, et barattent jusqu’à ce que monte une écume jaune. On la sert dans des coupelles d’argile, avec de la pistache.

      Vous levez la cuillère, fermez la bouche, et il n’y a rien, qu’une rumeur fraîche et sucrée. Ensuite, le marchand remplit la coupelle du lait resté au fond. Dans une ville qui enseigne que tout passe, en voici la preuve.
  hiddenGems:
    title: Le puits du soleil tremblant
    body: |
      Dans les ruelles au-dessus du Tulsi Ghat, le sol s’ouvre soudain. Trois volées de marches, raides comme des échelles, plongent vers un petit rectangle d’eau verte. C’est Lolark Kund, que vous partagerez d’ordinaire avec quelques pigeons.

      Son nom signifie le soleil tremblant, et il relève d’un culte plus ancien que la plupart des temples. On raconte que le dieu Soleil, envoyé en mission à Kashi, frémit de désir en la voyant.

      Une fois l’an, à la fin de la mousson, des dizaines de milliers de couples attendent toute la nuit pour s’y baigner ensemble et demander un enfant. Ils y laissent leurs vêtements mouillés, et un légume auquel ils jurent de renoncer. Certains reviennent plus tard, montrer le bébé au puits.
  legends:
    title: Le jour où Shiva mendia
    body: |
      Shiva fit un jour remarquer à son épouse Parvati que tout le monde matériel est illusion, nourriture comprise. Il le disait, sous-entend la légende, à celle qui faisait la cuisine. Très bien, pensa-t-elle, et elle disparut.

      Avec elle partirent les récoltes. Les saisons s’arrêtèrent, les champs séchèrent, et dieux et sages découvrirent qu’on médite mal le ventre vide. Enfin, le bruit courut qu’une cuisine marchait encore, à Kashi. Shiva prit son bol et fit la queue. La femme à la louche d’or lui disait quelque chose.

      Il reconnut son tort, et elle remplit le bol. Sous le nom d’Annapurna, la pleine de nourriture, elle a son temple à deux pas du sien. On y nourrit chaque jour les pèlerins, et personne à Kashi, dit-on, ne se couche affamé.
  language:
    title: Tout le monde est gourou
    body: |
      Dans une ville pleine de maîtres spirituels, on s’attendrait à ce que le mot gourou soit manié avec soin. En fait, on le lance au marchand de thé, au batelier, à l’ami qui vous doit de l’argent. Ka guru, à peu près quoi de neuf, maître, est un salut complet dans le bhojpuri local. Il se prononce souvent menton levé, la bouche pleine de bétel.

      Bénarès a toujours été la forteresse du sanskrit, et ses meilleurs poètes, des déserteurs. Kabir, un tisserand, aurait comparé le sanskrit à l’eau d’un puits, et la langue courante à un ruisseau. Tulsidas scandalisa les érudits en racontant l’épopée de Rama en awadhi, que le peuple comprenait.

      Des hommes jamais allés à l’école les citent encore. Le marchand de thé mérite peut-être son titre.
landmarks:
  kashi-vishwanath:
    name: Temple de Kashi Vishwanath
    teaser: Une reine l’a bâti, un souverain sikh a donné l’or.
    story: |
      Cherchez les flèches dorées, don du maharaja sikh Ranjit Singh. Le sanctuaire, voué à Shiva seigneur de l’univers, fut bâti vers 1780 par la reine Ahilyabai Holkar. Les dômes blancs voisins sont ceux d’une mosquée élevée après la destruction d’un temple antérieur par l’empereur Aurangzeb. Le site est toujours disputé en justice, d’où les gardes. Les pèlerins patientent malgré tout.
  ramnagar-fort:
    name: Fort de Ramnagar
    teaser: La demeure de grès d’un maharaja, et une horloge qui connaît la lune.
    story: |
      Les souverains de Bénarès bâtirent ce fort vers 1750, avec des balcons suspendus sur le Gange, et la famille y vit toujours. Le musée poussiéreux abrite des palanquins, de vieilles voitures et une horloge indiquant les phases de la lune. Chaque automne, les rues voisines accueillent un mois durant le drame de la vie de Rama, que le maharaja suit traditionnellement à dos d’éléphant.
quiz:
  - ask: Dans quelle direction coule le Gange à Bénarès ?
    options: [Vers le sud, Vers le nord, Vers l’ouest, Sous terre]
  - ask: Quel est, selon les confiseurs, l’ingrédient essentiel du malaiyo ?
    options: [La rosée, Le miel, L’eau du fleuve, Les pétales de rose]
  - ask: Que demandent les couples à Lolark Kund ?
    options: [La pluie, La richesse, Un enfant, Un bon voyage]
  - ask: Que tient la déesse Annapurna ?
    options: [Un trident, Un luth, Un miroir, Une louche]
  - ask: Quel était le métier du poète Kabir ?
    options: [Batelier, Tisserand, Prêtre, Potier]
say:
  malaiyo: malaïo
  guru: gourou
  Kund: Kounde
