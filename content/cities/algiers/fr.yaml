name: Alger
tagline: Un escalier blanc qui descend à la mer
chapters:
  origins:
    title: L’affaire des îles disparues
    body: |
      Alger veut dire les îles, et Algérie aussi. Regardez depuis le front de mer, vous n’en verrez aucune.

      Elles étaient là au Xe siècle, quand le prince berbère Bologhine ibn Ziri fonda une ville sur les ruines de l’Icosium romaine. Elles étaient là en 1510, hélas, quand l’Espagne posa un fort sur la plus grande, canons pointés sur les portes des maisons. Les habitants appelèrent à l’aide deux frères corsaires. Les Barberousse vinrent, assassinèrent le chef local et restèrent.

      En 1529, le cadet, Khayr ad-Din, prit le fort. Il en fit jeter les pierres à la mer par des captifs chrétiens, et une jetée relia les îlots au rivage. Il tenait son port, d’où Alger inquiéta l’Europe pendant trois cents ans. Les îles sont toujours là. On marche dessus.
  food:
    title: Un festin en blanc
    body: |
      Une bonne partie de l’Algérie aime les sauces rouges et piquantes. La capitale trouve cela un peu facile. Son grand plat, la rechta, est aussi blanc que la ville.

      Tout commence par des nouilles de semoule, fines comme des rubans, cuites à la vapeur au-dessus de la marmite, tel un couscous. Dans la marmite, du poulet, des pois chiches et des navets longs, dans un bouillon pâle à l’oignon, avec un souffle de cannelle. Les vieilles familles de la Casbah tiennent ces manières, disent-elles, d’ancêtres andalous. On la sert aux mariages et au Mouloud, quand les escaliers crépitent de pétards.

      Sur la table, il y aura une bouteille de Hamoud Boualem, limonadier ici depuis 1878. Les émigrés de Marseille et de Montréal l’achètent par caisses, surtout contre le mal du pays.
  hiddenGems:
    title: La grotte avant les moulins
    body: |
      Sur une pente de Belouizdad, entre immeubles et circulation, s’ouvre une petite grotte flanquée d’un monument. Selon la tradition, c’est ici que la littérature mondiale l’a échappé belle.

      En 1575, des corsaires capturent un soldat espagnol à la main gauche estropiée. Il porte des lettres de gens importants, et sa rançon est fixée bien trop haut. Il s’appelle Miguel de Cervantès. Deux ans plus tard, il cache quelque quatorze captifs dans la grotte d’un jardin, les nourrit des mois et fait venir une barque. Ils sont trahis. Devant le gouverneur, il se déclare seul coupable et, on ne sait pourquoi, n’est pas exécuté.

      Il tentera quatre évasions en cinq ans, avant d’être racheté par des religieux. Bien plus tard, il écrira l’histoire d’un homme qui ne s’avoue jamais vaincu.
  legends:
    title: La princesse et le miroir
    body: |
      Dans la basse Casbah se trouve un palais nommé Dar Khedaoudj el Amia, la maison de Khedaoudj l’aveugle. C’était la fille d’un haut dignitaire du dey, et les ruelles n’ont jamais cessé de parler d’elle.

      Elle était si belle, dit-on, que son père lui rapporta de voyage un miroir merveilleux. Elle ne pouvait plus le quitter. Elle changeait de robe et de coiffure toute la journée, mettait toujours plus de khôl, et un matin elle regarda et ne vit rien. Les uns accusent le khôl, les autres l’éclat de son propre visage.

      Son père lui offrit le palais, pour qu’elle soit toujours à l’abri. C’est aujourd’hui un musée des arts populaires, tout en faïences et colonnes torses. Il y a des miroirs. Ne vous attardez pas.
  language:
    title: Ceux qui tiennent les murs
    body: |
      Prenez le mot arabe pour mur, hit. Ajoutez la terminaison française des métiers, comme dans dentiste. Vous obtenez hittiste, le jeune sans emploi adossé toute la journée à un mur, comme si celui-ci risquait de tomber.

      Tout le parler d’Alger tient dans ce mot. C’est de l’arabe à ossature berbère, avec un peu de turc et du français à volonté, tordu jusqu’à ce qu’il s’ajuste. Une voiture est une tonobil. Wech rak veut dire comment vas-tu, et ce wech a traversé la mer jusque dans l’argot français. Tout le monde est kho, frère.

      Pour la tendresse, écoutez le chaâbi, la musique née dans les cafés de la Casbah, qu’on joue encore aux mariages jusqu’à l’aube. La ville y porte son petit nom, El Bahdja. Cela signifie la joyeuse.
landmarks:
  notre-dame-d-afrique:
    name: Notre-Dame d’Afrique
    teaser: Lisez la phrase derrière l’autel.
    story: |
      La basilique se dresse sur cette falaise depuis 1872, ceinte d’une frise de faïence bleue, avec à l’intérieur une Vierge de bronze sombre. Au-dessus, une inscription demande à Notre-Dame d’Afrique de prier pour nous et pour les musulmans. Beaucoup de visiteurs le sont, et l’appellent Madame l’Afrique. Cherchez les maquettes de bateaux, laissées par ceux que la mer a rendus.
  martyrs-memorial:
    name: Mémorial du Martyr
    teaser: Trois palmes de béton, visibles de toute la baie.
    story: |
      Placez-vous dessous et levez les yeux, là où les trois palmes se rejoignent, à quelque quatre-vingt-dix mètres. Au pied de chacune veille un soldat. Inauguré en 1982, vingt ans après l’indépendance, le monument honore les morts d’une guerre de près de huit ans, qui toucha presque chaque famille. Du bord de l’esplanade, vous voyez ce pour quoi ils se battaient.
  palace-of-the-dey:
    name: Palais du Dey
    teaser: Ici, un chasse-mouches a changé l’histoire de deux pays.
    story: |
      Dans cette citadelle, au sommet de la Casbah, cherchez un petit pavillon de bois sur une galerie haute. C’est là, selon la tradition, que le dey Hussein reçut le consul de France en 1827 et l’interrogea sur une vieille dette de blé. La réponse fut insolente, et le dey le frappa de son chasse-mouches. Trois ans après, la France en prit prétexte pour envahir. Elle resta 132 ans.
quiz:
  - ask: Que signifie le nom d’Alger ?
    options: [La blanche, Les escaliers, Les îles, La forteresse]
  - ask: Quel légume entre dans la rechta ?
    options: [Le navet, La tomate, L’aubergine, Le poivron rouge]
  - ask: Qui cacha d’autres captifs dans une grotte d’Alger ?
    options: [Daniel Defoe, Miguel de Cervantès, Lope de Vega, Molière]
  - ask: Quel cadeau causa le malheur de Khedaoudj ?
    options: [Un collier, Un miroir, Un faucon, Un luth]
  - ask: Qu’est-ce qu’un hittiste ?
    options: [Un chanteur à succès, Un maçon, Un chauffeur de taxi, Un jeune sans emploi]
