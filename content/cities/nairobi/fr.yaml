name: Nairobi
tagline: Eau fraîche, verbe rapide et lions aux portes
chapters:
  origins:
    title: Une pause au mille 327
    body: |
      Personne n'a choisi Nairobi pour capitale. En 1899, les Britanniques posaient une voie ferrée de Mombasa au lac Victoria, si coûteuse qu'on la surnomma la ligne des fous. Arrivés au dernier terrain plat avant la montée vers le Rift, les ingénieurs s'arrêtèrent pour trier leur matériel.

      C'était un marais où les Massaïs abreuvaient leurs bêtes, et qu'ils appelaient Enkare Nairobi, l'eau fraîche. Les tentes devinrent des baraques de tôle. Les ouvriers indiens de la ligne ouvrirent un bazar. Des médecins jugèrent le site malsain et conseillèrent de déménager, et pendant qu'on y réfléchissait, le gouvernement s'installa. Les Africains avaient besoin d'un permis pour vivre sur leur propre terre.

      À l'indépendance, en 1963, la ville devint la leur. La plaine voisine ne fut jamais bâtie, et des lions y chassent toujours en vue des bureaux.
  food:
    title: Pousser la semaine
    body: |
      Le légume quotidien de Nairobi porte le nom le plus honnête de la cuisine. C'est le sukuma wiki, en swahili, pousse la semaine. Ce chou vert, émincé par la mama mboga du coin et sauté avec oignon et tomate, vous mène jusqu'à la paie. On le ramasse avec l'ugali, une épaisse bouillie de maïs que l'on creuse du pouce.

      La paie venue, il y a le nyama choma, la viande grillée. Au marché Kenyatta, vous choisissez cru votre morceau de chèvre, puis attendez une heure qu'il cuise sur la braise, avec du sel et guère plus. L'attente est l'essentiel, et une bonne part de la politique kényane s'y règle.

      Il arrive sur une planche, se découpe à table, avec une salade de tomate et d'oignon, le kachumbari. Le lundi, on retourne au chou.
  hiddenGems:
    title: La forêt qui n'était pas à vendre
    body: |
      À quelques kilomètres au nord des embouteillages, un sentier de terre rouge mène à une cascade. Des singes chahutent là-haut, et des combattants mau-mau se seraient cachés dans les grottes. C'est la forêt de Karura, et elle faillit devenir un lotissement.

      Dans les années quatre-vingt-dix, une bonne part fut discrètement cédée à des amis du pouvoir. La biologiste Wangari Maathai répondit comme toujours, en arrivant avec des plants. En janvier 1999, des vigiles la frappèrent à l'entrée alors qu'elle voulait en mettre un en terre. Elle signa sa déposition de son sang. Les étudiants envahirent les rues, et les promoteurs reculèrent.

      Cinq ans plus tard, elle fut la première Africaine à recevoir le prix Nobel de la paix. Le dimanche, la moitié de Nairobi semble faire son jogging dans sa démonstration.
  legends:
    title: Le poing du géant
    body: |
      Regardez vers le sud-ouest du haut d'un immeuble, et vous verrez une crête bleue, bosselée de sommets ronds. Fermez le poing et levez-le à côté. Les collines du Ngong lui ressemblent trait pour trait.

      Les Massaïs l'ont remarqué. Selon un récit, un géant arrivait du Kilimandjaro, la tête dans les nuages, quand il trébucha. Il lança la main et agrippa le sol, et les collines sont la terre qui jaillit entre ses doigts. Selon un autre, Dieu, ayant fini le monde, se débarrassa de la boue restée sous ses ongles.

      Les géologues y voient le bord usé d'un ancien volcan. Montez parmi les éoliennes, et vous verrez le pays basculer dans la grande vallée du Rift. C'est assurément un endroit où regarder où l'on marche.
  language:
    title: Démodé dès vendredi
    body: |
      Bien des habitants ont une langue pour leur grand-mère, le swahili pour le marché et l'anglais pour le bureau. Pour les amis, ils ont le sheng. Il a grandi dans les cités bondées d'Eastlands, avec une grammaire swahilie et des mots chipés à l'anglais, au kikuyu, au luo et ailleurs.

      Niaje, c'est salut, et l'on répond poa, cool. L'argent, c'est chapaa, ou ganji, ou plus récent encore. Le but étant de semer parents et policiers, un mot est jeté dès qu'ils l'ont appris. Le nom même de la ville a été retourné en Kanairo.

      Les nouveautés voyagent en matatu, ces minibus tonitruants couverts de rappeurs et de saints. Leur nom vient du mot trois, d'après les pièces du premier tarif. Les banques font désormais leur publicité en sheng, il va donc falloir encore en changer.
landmarks:
  karen-blixen-museum:
    name: Musée Karen Blixen
    teaser: Elle avait une ferme en Afrique. C'était trop haut pour le café.
    story: |
      L'écrivaine danoise vécut dans ce bungalow de pierre de 1917 à 1931, année où sa plantation fit faillite. Rentrée chez elle, elle tira de cette perte La Ferme africaine. Les lecteurs kényans contestent depuis longtemps son portrait des Kikuyus, à qui ces terres avaient appartenu. Passez derrière, où de vieilles meules servent de tables, et regardez les collines du Ngong. Son amant, Denys Finch Hatton, y est enterré.
  national-archives:
    name: Archives nationales du Kenya
    teaser: Tout le monde s'y donne rendez-vous. Presque personne ne sait ce qu'il y a dedans.
    story: |
      Dites rendez-vous aux Archives, et chacun à Nairobi saura où attendre. Les colonnes sont celles d'une banque coloniale. Entrez, et l'ancienne salle des guichets déborde de masques, de perles et de sculptures de toute l'Afrique. Ils furent réunis par Joseph Murumbi, fils d'un marchand de Goa et d'une mère massaï, qui devint vice-président et démissionna en quelques mois. Il préférait l'art.
quiz:
  - ask: Que signifie Enkare Nairobi ?
    options: [Terre rouge, Eau fraîche, Repos du lion, Haute plaine]
  - ask: Qu'est-ce que le sukuma wiki ?
    options: [De la chèvre grillée, Du chou vert sauté, De la bouillie de maïs, Une salade de tomates]
  - ask: Qui mena le combat pour la forêt de Karura ?
    options: [Wangari Maathai, Karen Blixen, Jomo Kenyatta, Richard Leakey]
  - ask: À quoi ressembleraient les collines du Ngong ?
    options: [À un lion endormi, À une rangée de cases, À un dos de chameau, À un poing fermé]
  - ask: Qu'est-ce qu'un matatu ?
    options: [Un salut, Un billet de banque, Un minibus, Une grand-mère]
say:
  sukuma: soukouma
  Niaje: Niadjé
  matatu: matatou
