name: Cebu
tagline: Un port des îles qui danse pour un enfant de bois
chapters:
  origins:
    title: Le cadeau resté sur place
    body: |
      Quand Magellan mouille à Cebu en 1521, on lui réclame des droits de port, comme à tout le monde. La place commerce déjà, habituée à la porcelaine chinoise et aux navires du Siam. Il refuse, mais s'allie au souverain, Humabon, qui accepte le baptême. La reine reçoit un petit Enfant Jésus en bois.

      Deux semaines plus tard, Magellan est tué sur l'île voisine de Mactan par les guerriers de Lapulapu, qui refuse de se soumettre. Les survivants repartent bientôt.

      L'Espagne revient en 1565, avec Miguel López de Legazpi, et canonne la ville. Dans ce qui reste des maisons, un de ses hommes trouve la statuette intacte dans une boîte. Plus de trois siècles de colonisation commencent. Aujourd'hui, Cebu honore à la fois l'Enfant et le chef qui a dit non.
  food:
    title: Inutile d'ajouter de la sauce
    body: |
      Proposez à un Cebuano de la sauce pour son cochon rôti, et vous risquez de le vexer. À Manille, le lechon se sert avec une sauce sucrée au foie. Ici, l'assaisonnement est dedans. Bourré de citronnelle, de ciboule, d'ail et de sel, le cochon tourne des heures sur la braise, jusqu'à ce que sa peau casse comme du verre. Un peu de vinaigre est toléré.

      On l'accompagne de pusô, le riz suspendu. De jeunes feuilles de cocotier sont tressées en un losange, à moitié rempli de grains puis bouilli. Ces paquets pendent en grappes aux étals, fendus à la demande, et dispensent d'assiette.

      Quand les Cebuanos s'envolent voir la famille, un cochon entier voyage souvent en soute. C'est un moyen sûr d'être attendu à l'aéroport.
  hiddenGems:
    title: La maison dans l'entrepôt
    body: |
      Pour visiter l'une des plus vieilles maisons de Cebu, on entre dans un entrepôt de quincaillerie. Il se trouve au Parian, l'ancien quartier des marchands chinois. Derrière les piles de matériaux, sous le même toit moderne, s'élèvent des murs de corail et de grands piliers de bois. Une plaque porte la date de 1730.

      Les jésuites y résidèrent jusqu'à ce que l'Espagne les chasse des îles. La maison changea de mains, et la famille Sy finit par l'acheter comme dépôt. Leur fils Jaime, étudiant à Manille, ouvrit un livre sur les bâtiments jésuites et y vit la photo d'un lieu très familier.

      Il en fit plus tard un musée, avec des poteries exhumées du sol. L'entrepôt est resté. Après tout, il la protégeait de la pluie depuis des années.
  legends:
    title: Deux pas en avant, un en arrière
    body: |
      Baladhay, conseiller du souverain de Cebu, était très malade. Ainsi commence la légende. On le coucha dans une pièce où l'image du Santo Niño, le Saint Enfant, côtoyait les anciens dieux. Quelques jours plus tard, on le trouva debout, criant et dansant.

      Il expliqua qu'un petit garçon l'avait chatouillé avec une nervure de feuille de cocotier, et il désigna la statue. Il faisait deux pas en avant et un en arrière, comme l'eau qui court. La danse s'appelle Sinulog, de sulog, le courant.

      Le troisième dimanche de janvier, des foules immenses l'exécutent au son des tambours en criant Pit Señor. Les autres jours, les vendeuses de cierges de la basilique la dansent doucement pour vous, en glissant votre nom dans la prière.
  language:
    title: Un salut devant la porte
    body: |
      Sortez ici votre guide de tagalog, et l'on vous répondra peut-être poliment en anglais. Cebu a sa propre langue, le cebuano, souvent appelé bisaya, parlé par quelque vingt millions de personnes dans le centre et le sud des Philippines. La ville s'y nomme Sugbo.

      Les deux langues se tendent des pièges. Langgam est une fourmi à Manille et un oiseau à Cebu. Libog désigne ici la confusion, et là-bas la luxure, ce qui n'arrange rien. Le chroniqueur de Magellan, Antonio Pigafetta, nota une liste de mots locaux en 1521, et beaucoup se reconnaissent encore.

      Commencez par maayo, bon. Maayong buntag, c'est le bonjour du matin. En arrivant devant une maison, vous appelez ayo. En partant, vous le dites deux fois, ayo-ayo, et cela signifie prenez soin de vous.
landmarks:
  santo-nino:
    name: Basilique du Santo Niño
    teaser: Une longue file patiente mène à une figure grande comme une poupée.
    story: |
      Cette église se dresse là où, selon la tradition, le Saint Enfant fut retrouvé en 1565. Les précédentes ayant brûlé, les frères rebâtirent en pierre de corail. Le clocher, tombé lors du séisme de 2013, a été relevé. À l'intérieur, suivez la file jusqu'à la petite figure couronnée sous verre. Observez ceux qui repartent. Beaucoup lui font au revoir de la main, comme à tout enfant.
  fort-san-pedro:
    name: Fort San Pedro
    teaser: Trois côtés, et un passé qui compte même un zoo.
    story: |
      Comptez les angles. Ce petit fort est un triangle, avec deux côtés tournés vers la mer et un vers la ville. Ce fut d'abord une palissade pour les soldats de Legazpi, et sa porte de pierre date de 1738. Il a depuis servi de caserne, d'école et même de zoo. Montez sur les remparts et voyez combien les remblais ont repoussé l'eau.
quiz:
  - ask: Que reçut la reine de Cebu en 1521 ?
    options: [Une boussole, Une cloche d'argent, Une carte, Un Enfant Jésus en bois]
  - ask: Dans quoi le pusô est-il enveloppé ?
    options: [Des feuilles de maïs, Des feuilles de cocotier, Des algues, Du papier de riz]
  - ask: Qu'est-ce qui entoure la maison jésuite de 1730 ?
    options: [Une école, Une criée, Un cinéma, Un entrepôt]
  - ask: Que signifie sulog ?
    options: [Cierge, Tambour, Courant, Enfant]
  - ask: Qu'est-ce qu'un langgam à Cebu ?
    options: [Un oiseau, Une fourmi, Un bateau, Une mangue]
say:
  Cebu: Sébou
  lechon: létchonne
  Sinulog: Sinoulog
