name: Hobart
tagline: Le dernier port avant les glaces
chapters:
  origins:
    title: Arriver avant les Français
    body: |
      Hobart existe parce que les Britanniques étaient inquiets. Des explorateurs français cartographiaient la Tasmanie, alors en 1803 une petite troupe accourt de Sydney et campe à Risdon Cove. L'année suivante, David Collins déplace la colonie sur l'autre rive du Derwent, près d'un ruisseau de montagne.

      C'était le pays des Muwinina. En quelques décennies, violences et maladies ravagent les nations aborigènes de l'île, dont les descendants sont pourtant toujours là. Les bagnards bâtissent la ville, l'huile de baleine l'enrichit. Les colons se plaignent que les baleines les empêchent de dormir.

      Être au bout du monde a ses avantages. En 1912, Roald Amundsen débarque pour télégraphier qu'il a atteint le pôle Sud. Des brise-glace partent encore de ces quais.
  food:
    title: Comptez les saint-jacques
    body: |
      La plupart des Australiens attendent du bœuf dans une tourte. Croquez-en une à Hobart, et vous tomberez peut-être sur une saint-jacques entière, corail compris, dans une sauce au curry jaune vif.

      On les draguait jadis en masse dans le Derwent et le canal D'Entrecasteaux, jusqu'à épuiser les bancs. Beaucoup viennent aujourd'hui du détroit de Bass. Le curry aussi est d'ici. Au XIXe siècle, Joseph Keen préparait son mélange à Kingston, au sud de la ville. Plus tard, son gendre écrivit la marque en énormes pierres blanches sur une colline de South Hobart.

      Emportez votre tourte à Constitution Dock, où s'amarrent les voiliers de Sydney après leur grande course. Puis faites comme les Tasmaniens, comptez les noix. La réputation d'une boulangerie en dépend.
  hiddenGems:
    title: La serre qui refuse la chaleur
    body: |
      Dans la plupart des serres, on ôte son manteau. Au jardin botanique de Hobart, il y en a une petite, en forme de larme, où vous voudrez le boutonner. Des ventilateurs soufflent un vent froid, et la brume traverse l'allée.

      C'est la serre subantarctique, une copie de l'île Macquarie. La véritable île, à mi-chemin de l'Antarctique, appartient à la Tasmanie. Pas un arbre n'y pousse. Des scientifiques en ont rapporté les touffes d'herbe, les plantes en coussin et le chou de Macquarie, que les phoquiers mangeaient contre le scorbut.

      Des cris enregistrés de manchots et d'éléphants de mer complètent l'illusion. Bien peu de gens feront cette rude traversée. Après cinq minutes à grelotter ici, vous croirez en être.
  legends:
    title: Fred baisse le rideau
    body: |
      Quand le Theatre Royal ouvre en 1837, il a pour voisins des baleiniers et des maisons closes, et au sous-sol une taverne, The Shades. Le plus ancien théâtre en activité d'Australie a eu tout le temps de se trouver un fantôme. Il s'appelle Fred.

      Ce serait un acteur, tué dans une rixe sous la scène, qui ne s'est jamais décidé à partir. Les comédiens parlent de bruits de pas et d'une silhouette dans la salle vide.

      En 1984, un incendie détruit la scène. Mais le rideau coupe-feu descend, et la jolie salle est sauvée. Personne, dit-on, n'était là pour le baisser. Laurence Olivier a un jour plaidé contre la démolition du théâtre, mais demandez en coulisses qui est son meilleur défenseur, on vous répondra Fred.
  language:
    title: Une voix sur un cylindre de cire
    body: |
      En 1899, à Hobart, une femme nommée Fanny Cochrane Smith se penche vers un pavillon de laiton et chante. Ses cylindres de cire sont les seuls enregistrements d'une personne ayant grandi avec les langues premières de Tasmanie.

      La colonisation les a fait taire. Mais depuis les années quatre-vingt-dix, les Aborigènes de l'île en recomposent une, à partir de vieux lexiques et de souvenirs de famille. Elle s'appelle palawa kani et s'écrit d'ordinaire sans majuscules. Des enfants l'apprennent. Bonjour se dit ya.

      En palawa kani, l'île est lutruwita et Hobart, nipaluna. Le sommet qui domine la ville s'appelle officiellement kunyanyi, en plus de mont Wellington, depuis 2013. Levez les yeux et dites-le. Le mot s'était absenté, mais la montagne n'a pas bougé.
landmarks:
  parliament-house:
    name: Parlement de Tasmanie
    teaser: Bâti pour percevoir des taxes, il vote aujourd'hui les lois.
    story: |
      S'il paraît modeste pour un parlement, c'est qu'il fut conçu comme hôtel des douanes. John Lee Archer en dessina les plans, et des bagnards taillèrent et posèrent le grès couleur de miel dans les années 1830. Les législateurs arrivèrent peu après et le partagèrent des décennies avec les douaniers. Placez-vous sous les arbres de la pelouse et voyez comme les quais restent proches.
  shot-tower:
    name: Tour à plomb de Taroona
    teaser: Une tour de grès bâtie pour faire pleuvoir du plomb.
    story: |
      Voyez avec quel soin chaque bloc de grès est arrondi. Joseph Moir, un colon écossais, éleva cette tour en 1870 pour fabriquer des plombs de chasse. Le métal fondu, versé dans une passoire au sommet, formait des billes en tombant et finissait dans une cuve d'eau. Montez l'escalier de bois, et toute l'embouchure du Derwent sera votre récompense.
quiz:
  - ask: Qui a télégraphié de Hobart sa conquête du pôle Sud ?
    options: [Robert Scott, Ernest Shackleton, Roald Amundsen, Douglas Mawson]
  - ask: Qu'est-ce qui parfume la tourte aux saint-jacques ?
    options: [La menthe, Le curry, La tomate, La bière]
  - ask: Quelle île la serre froide imite-t-elle ?
    options: [Bruny, Flinders, Macquarie, Norfolk]
  - ask: Comment s'appelle le fantôme du Theatre Royal ?
    options: [Fred, Jack, Albert, Ned]
  - ask: Comment dit-on Hobart en palawa kani ?
    options: [kunyanyi, lutruwita, ya, nipaluna]
say:
  kunyanyi: kougnagni
  nipaluna: nipalouna
  lutruwita: loutrouwita
