name: Kuala Lumpur
tagline: D'une berge boueuse à deux tours d'argent
chapters:
  origins:
    title: Aussi loin qu'allaient les barques
    body: |
      Peu de capitales sont aussi franches sur leurs débuts. Kuala Lumpur signifie confluent boueux.

      En 1857, un chef malais, Raja Abdullah, envoya quatre-vingt-sept mineurs chinois remonter le Klang en quête d'étain. Ils déchargèrent là où le Gombak le rejoint, car les barques n'allaient pas plus loin, et s'enfoncèrent dans la jungle. En un mois, le paludisme en tua la plupart. On en envoya d'autres. L'étain était là, et le débarcadère devint un bourg de paillotes, de tripots et de vendettas.

      Une guerre civile le ravagea, et en 1881 il subit un incendie puis une crue. Chaque fois, le chef des Chinois, Yap Ah Loy, refusa de partir et le rebâtit, en brique pour finir. Un siècle exactement après ces mineurs, on proclama ici un pays indépendant. Les rivières sont toujours brunes.
  food:
    title: Le petit déjeuner dans une pyramide verte
    body: |
      Chaque matin, de petites pyramides en feuille de bananier apparaissent sur les tables des trottoirs de Kuala Lumpur. Ouvrez-en une, voici le nasi lemak, le riz gras, cuit au lait de coco avec une feuille de pandan nouée. Autour, des anchois frits, des cacahuètes, du concombre et de l'œuf. Dessus, le sambal au piment, sur lequel on jugera la cuisinière.

      C'était le carburant des paysans, et c'est dans un village qu'il faut le manger. Réservé aux cultivateurs malais en 1900, Kampung Baru est toujours là, maisons de bois sur pilotis et poules dessous, juste en face des tours Petronas.

      Le terrain vaut une fortune. Mais chaque parcelle a tant d'héritiers que les promoteurs peinent à réunir les signatures. En attendant, il faut bien que quelqu'un prépare le petit déjeuner.
  hiddenGems:
    title: La jungle qu'on a oublié de défricher
    body: |
      On va à la tour de Kuala Lumpur pour la vue, et l'on manque ce qui pousse à son pied. La colline est couverte d'une forêt tropicale plus vieille que la ville.

      Bukit Nanas veut dire colline aux Ananas. Ces plantes piquantes auraient jadis entouré un fortin, pour décourager les assaillants aux pieds nus. Classée réserve en 1906, elle garde une dizaine d'hectares. Une passerelle sur pylônes vous mène dans les cimes, avec des fenêtres de bureaux entre les feuilles. Les cigales couvrent la circulation, et vous croiserez peut-être un semnopithèque argenté, dont les petits sont orange vif.

      Quand on bâtit la tour, un vieux jelutong gênait. Les ingénieurs modifièrent leurs plans et offrirent à l'arbre un mur de soutènement.
  legends:
    title: Le capitaine au sang blanc
    body: |
      Dans une ruelle proche du marché central, un petit temple se tient de biais, comme l'exigeait le feng shui. Son dieu principal travaillait dans les mines.

      Sheng Meng Li était le chef des Chinois de Sungai Ujong, plus au sud, et fut tué dans une guerre locale vers 1860. Quand on le décapita, dit la légende, son sang coula blanc, signe d'un homme sans reproche. Il apparut ensuite en rêve à un jeune fidèle, Yap Ah Loy, et lui conseilla de tenter sa chance à Kuala Lumpur. Le conseil était bon. En 1864, Yap fonda en son honneur le temple Sin Sze Si Ya.

      Les étudiants y viennent encore avant les examens, et l'on rampe sous la table d'autel pour chasser la malchance. Yap y a désormais son propre petit autel.
  language:
    title: Quatre langues, une question
    body: |
      Il est une heure du matin dans un mamak, un café indien musulman qui ne ferme jamais, et quelqu'un demande à un ami, macha, you want to makan here or tapau ?

      Cela faisait quatre langues. Macha, c'est beau-frère en tamoul, et donc mon pote. Makan, c'est manger en malais. Tapau, à emporter, vient du cantonais, langue commune des Chinois de la ville. L'anglais ne fait que tenir le sac. Ce mélange s'appelle bahasa rojak, du nom d'une salade de fruits et de légumes mêlés dans une sauce sombre. Les fonctionnaires le désapprouvent, puis sortent et le parlent.

      Le plus joli mot est peut-être gostan, faire marche arrière. C'est le vieil ordre des marins anglais, go astern. Quant à la ville, personne n'a le temps pour quatre syllabes. Ses initiales suffisent.
landmarks:
  petronas-towers:
    name: Tours Petronas
    teaser: Deux équipes rivales ont fait la course jusqu'au sommet.
    story: |
      Suivez vers le haut l'arête cannelée d'une tour. Son plan est une étoile islamique à huit branches, avec des arrondis entre les pointes. Une équipe menée par des Japonais bâtit l'une, des Coréens l'autre, et de 1998 à 2004 elles furent les plus hautes du monde. Cherchez maintenant la passerelle sur ses deux fines jambes. Elle coulisse dans les tours quand elles oscillent.
  sultan-abdul-samad:
    name: Édifice Sultan Abdul Samad
    teaser: Des bureaux britanniques en habit moghol, face à un terrain de cricket.
    story: |
      Coupoles de cuivre et arcs rayés, c'est l'Orient d'un architecte britannique, emprunté surtout à l'Inde. Le bâtiment ouvrit en 1897 pour le gouvernement colonial, dont les fonctionnaires jouaient au cricket sur la pelouse d'en face. Regardez l'horloge. À minuit, comme commençait le trente et un août 1957, une foule massée sur cette pelouse vit descendre le drapeau britannique.
  batu-caves:
    name: Grottes de Batu
    teaser: Deux cent soixante-douze marches, surveillées par des singes.
    story: |
      Le géant doré est Murugan, le dieu hindou à la lance. Un marchand tamoul fonda ici son sanctuaire vers 1890, parce que l'entrée de la grotte, dit-on, rappelait le fer de cette arme. Gravissez l'escalier arc-en-ciel en cachant vos provisions aux macaques. En haut, le calcaire s'ouvre comme une cathédrale. Pour Thaipusam, des foules immenses y montent, beaucoup avec un pot de lait sur la tête.
quiz:
  - ask: Que cherchaient les mineurs de 1857 ?
    options: [De l'or, Du charbon, De l'étain, Du jade]
  - ask: Dans quoi cuit le riz du nasi lemak ?
    options: [Du bouillon de poule, Du lait de coco, Du thé, Du jus de tamarin]
  - ask: Que signifie Bukit Nanas ?
    options: [Rocher aux Singes, Vallée du Tigre, Porte de Bambou, Colline aux Ananas]
  - ask: Selon la légende, de quelle couleur était le sang de Sheng Meng Li ?
    options: [Blanc, Doré, Vert, Noir]
  - ask: Que veut dire gostan ?
    options: [Manger, Emporter, Bavarder, Faire marche arrière]
say:
  tapau: tapao
  macha: matcha
  gostan: gostane
