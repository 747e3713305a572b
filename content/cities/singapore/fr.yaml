name: Singapour
tagline: La cité du lion qui n'a jamais eu de lion
chapters:
  origins:
    title: Une indépendance en larmes
    body: |
      La plupart des pays se battent pour naître. Singapour, elle, fut mise à la porte.

      L'île vivait depuis longtemps de sa position. Au XIVe siècle, c'était un port nommé Temasek. En 1819, Stamford Raffles en fit un comptoir britannique sans droits de douane, et les marchands affluèrent de Chine, d'Inde et du monde malais. Quand l'empire déclina, ses dirigeants la jugèrent trop petite pour survivre seule, et en 1963 elle rejoignit la Malaisie.

      Le mariage dura moins de deux ans, entre querelles politiques et émeutes raciales. Le neuf août 1965, le Premier ministre Lee Kuan Yew expliqua la séparation à la télévision, et dut s'interrompre parce qu'il pleurait. Son nouveau pays importait jusqu'à son eau potable. Cette triste date se fête aujourd'hui par un feu d'artifice.
  food:
    title: Des mouchoirs, et la place est prise
    body: |
      Si vous voyez un paquet de mouchoirs sur une table vide, asseyez-vous ailleurs. La place est réservée, et son propriétaire fait la queue.

      Vous êtes dans un hawker centre. Les cuisiniers de Singapour poussaient leur carriole dans la rue, jusqu'à ce que l'État les installe sous un toit, avec l'eau courante, surtout dans les années 1970. Stands chinois, malais et indiens se sont retrouvés côte à côte, chacun peaufinant un plat ou deux. En 2020, l'Unesco a inscrit toute cette culture à son patrimoine.

      Commencez par le riz au poulet, adapté par des migrants de l'île de Hainan. La volaille est pochée doucement, puis plongée dans l'eau glacée pour rendre la peau soyeuse. Mais ici, on juge un stand à son riz, cuit dans la graisse et le bouillon. Prenez la file la plus longue.
  hiddenGems:
    title: L'enfer du Baume du tigre
    body: |
      Sur une colline de Pasir Panjang, un crabe à tête de femme sourit aux passants. C'est l'une d'un millier de statues peintes, et pas la plus étrange.

      Voici Haw Par Villa, payée par le Baume du tigre. Deux frères de Rangoun, Aw Boon Haw et Aw Boon Par, firent fortune avec cette pommade. En 1937, l'aîné bâtit ici une demeure pour le cadet, et remplit les jardins de mythes chinois pour enseigner la morale au public. Il ne ratait jamais une réclame, et fit même poser une tête de tigre sur une voiture.

      La maison a disparu, les leçons demeurent. Des générations d'enfants ont dû traverser les Dix Tribunaux de l'enfer, où chaque faute a son affreux châtiment. Il y en a même un pour la triche aux examens.
  legends:
    title: Pourquoi la colline est rouge
    body: |
      Jadis, dit un vieux conte malais, Singapour fut attaquée par des espadons. Ils bondissaient hors de l'eau et embrochaient quiconque se trouvait sur la rive. Le roi ordonna à ses hommes de faire un mur de leurs jambes, avec le succès que vous imaginez.

      Alors un garçon prit la parole. Pourquoi pas des troncs de bananier ? On dressa la palissade, les poissons s'y plantèrent, et l'île fut sauvée. Mais les courtisans se mirent à chuchoter. S'il est déjà si malin, que sera-t-il adulte ? Le roi le fit tuer.

      Les Annales malaises s'arrêtent là. Les conteurs ajoutent que son sang imbiba la colline où il vivait, devenue Bukit Merah, la colline rouge. Elle a aujourd'hui sa station de métro, décorée d'un rose tendre.
  language:
    title: Can, lah
    body: |
      Deux Singapouriens concluent une affaire avec un seul mot anglais. Can ? Can. Ça marche. S'il reste un doute, can lah le dissipe.

      C'est le singlish, un anglais remonté avec des pièces de malais, de hokkien, de cantonais et de tamoul. Ce qui est délicieux est shiok. Celui qui tremble de rater une occasion est kiasu, peur de perdre en hokkien. En 2000, le gouvernement lança contre tout cela une campagne pour le bon anglais. Le singlish a survécu, et ces deux mots figurent dans le dictionnaire d'Oxford.

      Pour l'épreuve pratique, commandez un café. Kopi, en malais, vous l'apporte au lait concentré. Ajoutez o, noir en hokkien, et le lait disparaît. Ajoutez kosong, vide en malais, et le sucre aussi. Kopi o kosong. Il vous a fallu deux langues pour ne rien mettre dedans.
landmarks:
  merlion:
    name: Merlion
    teaser: Une bête d'allure antique, née dans un office de tourisme.
    story: |
      La queue de poisson rappelle Temasek, la ville de la mer. La tête rappelle un prince qui aurait vu ici un lion, bien que l'île n'en ait jamais eu de sauvages. La créature fut dessinée comme logo touristique en 1964, et la statue suivit en 1972. Quand un nouveau pont lui boucha la vue, on l'amena ici en barge. Cherchez son petit, juste derrière.
  marina-bay-sands:
    name: Marina Bay Sands
    teaser: Trois tours portent un parc plus long que la tour Eiffel couchée.
    story: |
      De profil, chaque tour ressemble à deux cartes à jouer appuyées l'une contre l'autre. Sur les trois, l'architecte Moshe Safdie a posé un pont de trois cent quarante mètres, avec arbres et piscine. L'ensemble a ouvert en 2010. Le sol que vous foulez était la mer, et la baie elle-même a changé. Fermée par un barrage, c'est désormais un réservoir d'eau douce.
  st-andrews:
    name: Cathédrale Saint-André
    teaser: La recette de cet enduit demande du blanc d'œuf et du sucre.
    story: |
      La cathédrale semble nappée de glaçage, et c'est presque vrai. Elle fut enduite de chunam de Madras, un mélange de chaux de coquillages, de blanc d'œuf et de sucre, poli jusqu'à briller. Des forçats indiens l'ont bâtie. Levez les yeux vers la flèche. L'église précédente, frappée deux fois par la foudre, dut fermer, et voilà pourquoi celle-ci fut commencée en 1856.
quiz:
  - ask: De quel pays Singapour s'est-elle séparée en 1965 ?
    options: [La Malaisie, L'Indonésie, La Thaïlande, Le Brunei]
  - ask: Avec quoi réserve-t-on sa place dans un hawker centre ?
    options: [Une pièce, Des baguettes, Un paquet de mouchoirs, Une tasse retournée]
  - ask: Quel produit a financé Haw Par Villa ?
    options: [La sauce soja, Le Baume du tigre, Les pneus, Le lait concentré]
  - ask: Dans la légende, qu'est-ce qui arrête les espadons ?
    options: [Des filets, Un cercle de feu, Des boucliers de bronze, Des troncs de bananier]
  - ask: Que signifie kiasu ?
    options: [Délicieux, Sans sucre, Peur de perdre, Très en retard]
say:
  Can: Kanne
  kiasu: kiassou
  hawker: hôkeur
