name: Hong Kong
tagline: Un port aux parfums, empilé jusqu'au ciel
chapters:
  origins:
    title: Quatre-vingt-dix-neuf ans
    body: |
      Le nom signifie port aux parfums, sans doute à cause de l'encens jadis embarqué dans une anse d'Aberdeen. La cargaison qui changea tout fut l'opium. Quand la Chine voulut arrêter ce commerce, la Grande-Bretagne lui fit la guerre, et prit l'île en 1841.

      Lord Palmerston, aux Affaires étrangères, ne fut pas ébloui. Il parla d'une île stérile, presque sans une maison, alors que des milliers de gens y vivaient. Kowloon s'y ajouta en 1860. Puis, en 1898, Londres obtint les Nouveaux Territoires, bien plus vastes, mais seulement à bail. Quatre-vingt-dix-neuf ans semblaient une éternité.

      Vinrent les réfugiés, puis les usines, puis les banques. La ville s'étendit sur les terres louées jusqu'à en devenir inséparable. Et c'est ainsi qu'en 1997, par un minuit pluvieux, le tout revint à la Chine.
  food:
    title: Du thé passé dans un bas
    body: |
      Aucune lingerie n'entre dans le thé au lait dit au bas de soie. Le nom vient du long filtre de tissu, auquel l'usage donne exactement la bonne teinte.

      Après la Seconde Guerre mondiale, les restaurants occidentaux étaient trop chers pour la plupart des Hongkongais. Les cantines de quartier, les cha chaan teng, firent donc leurs propres versions. Le thé de cinq heures devint un Ceylan corsé, passé et repassé dans le tissu, puis adouci au lait concentré non sucré. Les macaronis finirent en soupe, avec du jambon, au petit déjeuner. La technique du thé figure aujourd'hui au patrimoine officiel.

      Partagez une table, commandez vite, et ajoutez une brioche ananas, qui ne contient pas d'ananas. Si vous hésitez entre thé et café, mélangez-les. C'est le yuenyeung, du nom des canards mandarins, couple dépareillé et inséparable.
  hiddenGems:
    title: Le village adossé au bois
    body: |
      Hong Kong est aux trois quarts campagne, et tout au nord-est se cache un village sans route. Pour gagner Lai Chi Wo, il faut prendre un bateau ou marcher deux heures.

      Des familles hakka s'y sont établies il y a plus de trois cents ans. Elles bâtirent quelque deux cents maisons en rangs serrés derrière un mur, et gardèrent dans leur dos un bois feng shui que nul ne pouvait abattre. Sur le rivage, des palétuviers déroulent leurs racines comme des rubans. À partir des années 1960, les jeunes partirent, souvent pour les cuisines de Grande-Bretagne, et les champs retournèrent en friche.

      Certains sont revenus, avec de nouveaux paysans. On a replanté du riz. Et à l'ombre des arbres pousse ce que les ancêtres n'avaient jamais essayé, du café de Hong Kong.
  legends:
    title: Le neuvième dragon
    body: |
      Kowloon veut dire neuf dragons. Comptez les collines qui le dominent, dit la légende, il en manque une.

      Dans les années 1270, les derniers Song fuyaient les Mongols vers le sud, avec deux petits frères qui furent empereurs tour à tour. Ils s'abritèrent réellement près de ce port. On raconte que l'enfant empereur, voyant huit sommets, déclara que chacun devait loger un dragon. Un courtisan le corrigea doucement. Ils étaient neuf, puisqu'un empereur est aussi un dragon.

      La dynastie s'acheva en 1279 dans une bataille navale, où le cadet se noya. Les habitants gravèrent en souvenir sur un rocher les mots Sung Wong Toi, terrasse des rois Song. Un fragment subsiste dans un petit jardin, et une station de métro en porte le nom.
  language:
    title: Ajoute de l'huile
    body: |
      Avant un examen ou un marathon, un ami hongkongais vous enverra deux mots anglais déroutants. Add oil, ajoute de l'huile. C'est le calque du cantonais ga yau, qui veut dire courage, et il est entré en 2018 dans le dictionnaire d'Oxford.

      L'échange va dans les deux sens. Du bus, le cantonais a fait baa-si. Un taxi est un dik-si, et la fraise, strawberry, une si-do-be-lei. Chaque syllabe porte l'un des six tons, un paradis pour les calembours. Huit sonne comme s'enrichir et quatre comme la mort, si bien que beaucoup de tours n'ont pas de quatrième étage.

      Si vous ne retenez qu'une formule, choisissez m-goi. Elle dit s'il vous plaît, merci et pardon, appelle le serveur et fend la foule. Mais jamais pour un cadeau. Les cadeaux ont leur propre merci, do-je.
landmarks:
  clock-tower:
    name: Tour de l'Horloge
    teaser: La gare est partie, son horloge attend toujours.
    story: |
      Cette tour de brique rouge et de granit a l'air un peu seule, et elle l'est. Achevée en 1915, elle appartenait au terminus du chemin de fer de Canton. Pour d'innombrables arrivants, ce fut la première image d'une vie nouvelle. La gare fut rasée en 1978, malgré les protestations, et seule la tour fut épargnée. Le Star Ferry, qui emmenait ces voyageurs, part toujours à côté.
  statue-square:
    name: Statue Square
    teaser: Les rois sont partis, un banquier a la place pour lui seul.
    story: |
      La reine Victoria trônait ici parmi d'autres bronzes royaux, jusqu'à ce que l'occupant japonais les emporte pour les fondre. Elle en réchappa et déménagea dans un parc. L'homme que vous voyez est sir Thomas Jackson, banquier. Traversez vers sa banque et cherchez ses deux lions, Stephen et Stitt, criblés d'éclats en 1941. Le dimanche, la place se remplit d'employées de maison philippines en congé.
  tai-kwun:
    name: Tai Kwun
    teaser: Arrestation, procès et prison à la même adresse.
    story: |
      Le tribunal à colonnes est l'étape centrale d'un dispositif fort efficace. En bas se trouvait le commissariat central, en haut la prison Victoria, si bien qu'un suspect était inculpé, jugé et enfermé sans quitter le pâté de maisons. On l'appelait Tai Kwun, le grand poste. Hô Chi Minh y fut détenu. C'est un centre d'art depuis 2018. Montez jeter un œil aux cellules.
quiz:
  - ask: Quelle était la durée du bail des Nouveaux Territoires ?
    options: [Cinquante ans, Quatre-vingt-dix-neuf ans, Cent cinquante ans, Vingt-cinq ans]
  - ask: Qu'est-ce que le yuenyeung ?
    options: [Du canard rôti, Une brioche ananas, Du thé mêlé de café, Une soupe de macaronis]
  - ask: Quelle nouvelle culture pousse à Lai Chi Wo ?
    options: [Le café, L'olivier, Le coton, Le houblon]
  - ask: Dans la légende, qui est le neuvième dragon de Kowloon ?
    options: [Un général mongol, Un pêcheur, L'enfant empereur, Une déesse de la mer]
  - ask: Que veut dire un ami qui vous écrit « add oil » ?
    options: [Paie l'addition, Ralentis, Mange davantage, Courage]
say:
  Kowloon: Kaoloune
  m-goi: m goï
  do-je: do tsè
