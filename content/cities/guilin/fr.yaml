name: Guilin
tagline: Des collines dressées comme des épingles de jade
chapters:
  origins:
    title: Un fond marin et un canal
    body: |
      Les collines de Guilin furent le fond d'une mer. Leur calcaire s'est soulevé, et la pluie tiède a mis des millions d'années à le dissoudre, pour ne laisser que ces tours vertes.

      La ville est née d'une autre affaire d'eau. En 214 avant notre ère, le premier empereur de Chine devait nourrir une armée dans le Sud. Ses ingénieurs creusèrent, au nord d'ici, le canal Lingqu, qui relie la Xiang à la Li. Les bateaux pouvaient passer du bassin du Yangtsé à la mer de Chine méridionale, et une ville grandit sur le trajet.

      Son nom promet plus de douceur que les armées. Guilin signifie forêt d'osmanthes. Venez en automne, quand s'ouvrent les fleurs minuscules, et des rues entières sentent l'abricot.
  food:
    title: Les nouilles d'abord, le bouillon ensuite
    body: |
      À Guilin, le petit déjeuner se commande au poids. Demandez deux liang, environ cent grammes, et le cuisinier plonge dans l'eau chaude un écheveau de nouilles de riz. Il ajoute du bœuf, du porc croustillant et une cuillerée de lushui, un jus sombre mijoté aux épices. Chaque échoppe garde sa recette.

      On raconte que des soldats du Nord, pris du mal du pays, inventèrent le plat. Envoyés au sud par le premier empereur, faute de blé, ils moulurent du riz.

      À vous de jouer. Ajoutez des haricots marinés, des pousses de bambou aigres et la fameuse pâte de piment locale. Puis résistez à la marmite du coin. Les habitués mélangent leurs nouilles, les mangent à sec et ne prennent du bouillon que pour finir.
  hiddenGems:
    title: La liste noire de la falaise
    body: |
      En bordure du parc des Sept Étoiles s'ouvre un abri rocheux presque sans un coin vierge. C'est Guihai Beilin, une forêt d'inscriptions. Pendant plus de mille ans, les visiteurs y firent graver leurs poèmes, et il reste plus de deux cents textes.

      L'un d'eux est une liste noire. Sous les Song, le premier ministre Cai Jing fit tailler dans tout l'empire les noms de 309 ennemis politiques. L'historien Sima Guang y figurait, comme le poète Su Dongpo. Bientôt, la cour changea d'avis, et l'on brisa les stèles.

      Mais en 1198, un descendant de l'un de ces hommes fit regraver la liste ici. Y compter un ancêtre était devenu un titre de gloire.
  legends:
    title: L'éléphant qui resta
    body: |
      Là où la rivière des Fleurs de pêcher rejoint la Li, un éléphant de pierre se désaltère. L'ouverture entre sa trompe et ses pattes s'appelle la grotte de la Lune dans l'eau, car son reflet flotte comme une pleine lune.

      On dit qu'il portait les bagages de l'Empereur du Ciel. Tombé malade à Guilin, il fut abandonné, et des paysans le soignèrent. Reconnaissant, il resta les aider aux champs. Furieux, l'empereur envoya ses guerriers, qui ne purent le vaincre, jusqu'à ce que l'un d'eux le surprenne en train de boire et lui plante une épée dans le dos.

      L'éléphant se changea en pierre. Cherchez la petite pagode Ming au sommet. C'est, dit-on, la poignée de l'épée.
  language:
    title: Un slogan de huit siècles
    body: |
      Dites Guilin n'importe où en Chine, et quelqu'un finira la phrase. Guilin shanshui jia tianxia. Les paysages de Guilin sont les plus beaux sous le ciel. On l'apprend à l'école.

      Le mot paysage, shanshui, c'est simplement montagne plus eau, et il désigne aussi la peinture de paysage chinoise. Jia est le premier signe d'un cycle ancien, et veut donc dire premier de la classe. Mais de qui est la formule ? On l'a longtemps ignoré.

      Dans les années 1980, en nettoyant la roche du pic de la Beauté solitaire, on découvrit un poème. Le fonctionnaire Wang Zhenggong l'avait composé en 1201, lors d'un banquet pour des candidats aux examens impériaux. Il voulait seulement les encourager, et la ville vit depuis de son compliment.
quiz:
  - ask: Quelle plante donne son nom à Guilin ?
    options: [Le bambou, L'osmanthe, Le lotus, Le jasmin]
  - ask: Comment les habitants commandent-ils leurs nouilles de riz ?
    options: [À la longueur, À la couleur, À l'épaisseur, Au poids]
  - ask: Qu'a-t-on regravé à Guihai Beilin en 1198 ?
    options: [Une liste noire, Une carte, Une recette, Un calendrier]
  - ask: Selon la légende, qu'est-ce que la pagode sur l'éléphant ?
    options: [Une couronne, Une selle, Une poignée d'épée, Une cloche]
  - ask: De quoi se compose le mot shanshui ?
    options: [Soleil et lune, Montagne et eau, Vent et pluie, Terre et ciel]
say:
  Guilin: Gouéline
  Lingqu: Ling-tchu
