name: Istanbul
tagline: Où le ferry du matin change de continent
chapters:
  origins:
    title: En face des aveugles
    body: |
      Il y a quelque vingt-sept siècles, des colons grecs de Mégare atteignirent le Bosphore. Un oracle, dit-on, avait enjoint à leur chef, Byzas, de bâtir en face des aveugles. En voyant Chalcédoine sur la rive asiatique, il comprit. Ses fondateurs avaient manqué le site parfait, juste de l'autre côté.

      C'était un promontoire baigné sur trois côtés, avec le port profond de la Corne d'Or. Tout navire de la mer Noire devait passer devant. Constantin le vit aussi, et en 330 il en fit la nouvelle capitale de l'Empire romain. Les Ottomans la prirent en 1453 et en firent la leur.

      Et Chalcédoine ? C'est aujourd'hui Kadıköy, à une courte traversée en ferry. Ses habitants ont la plus belle vue sur ce que leurs fondateurs ont raté.
  food:
    title: Une voix dans la rue d'hiver
    body: |
      Par les nuits froides d'Istanbul, vous entendrez peut-être encore un homme étirer un seul mot dans la rue. Boza. Il vend une boisson de millet fermenté, sucrée, un peu acide, si épaisse qu'on la prendrait à la cuillère. On la saupoudre de cannelle et de pois chiches grillés.

      Son adresse la plus célèbre est à Vefa, où une famille d'origine albanaise la prépare depuis 1876. Les habitués achètent leurs pois chiches en face, puis franchissent le seuil usé. Au mur, sous une cloche, trône le verre dans lequel but Atatürk.

      Les marchands ambulants se font rares. Orhan Pamuk a fait de l'un d'eux le héros d'un roman, car peu de gens connaissent mieux une ville que celui qui l'arpente chaque nuit.
  hiddenGems:
    title: Un jardin au-dessus des boutiques
    body: |
      Dans les ruelles bondées voisines du bazar aux Épices, entre paniers et ustensiles, cherchez un escalier sombre. Il monte vers une terrasse paisible et une mosquée que bien des chalands ne remarquent jamais. Le grand architecte Sinan la posa sur des boutiques voûtées, dont les loyers payaient son entretien.

      Elle honore Rüstem Pacha, grand vizir et gendre de Soliman le Magnifique. Immensément riche, il passait pour être près de ses sous. On ne le devinerait pas ici. Des faïences des fours d'Iznik couvrent murs et piliers de dizaines de motifs. Cherchez les tulipes, et un rouge tomate que les potiers venaient tout juste de maîtriser.

      Rüstem mourut en 1561, avant la fin des travaux. Il ne vit jamais ses fleurs.
  legends:
    title: Le panier de raisin
    body: |
      Au large d'Üsküdar, une petite tour se dresse seule dans le courant. Elle a servi de phare et de lazaret, mais tout le monde l'appelle Kız Kulesi, la tour de la Jeune Fille, et tout le monde sait pourquoi.

      Un souverain, dit la légende, apprit que sa fille mourrait d'une morsure de serpent. Il lui bâtit donc une demeure en mer, où nul serpent ne pourrait ramper. Des années durant, elle fut à l'abri. Puis un jour, une barque lui apporta un panier de raisin. Quelque chose était lové sous les grappes.

      Les Européens ajoutèrent une autre histoire triste et donnèrent à la tour le nom de Léandre, noyé en nageant vers sa bien-aimée. Ils se trompaient de détroit. Léandre appartient aux Dardanelles, et une tragédie suffit à un si petit rocher.
  language:
    title: La Ville, tout simplement
    body: |
      Le plus turc des noms de ville fut d'abord un bout de grec. Pour les Grecs du Moyen Âge, Constantinople était si grande qu'ils l'appelaient simplement la Ville. À qui demandait où ils allaient, les voyageurs répondaient stin polin, à la Ville. Dites-le vite pendant quelques siècles, et vous obtenez Istanbul.

      D'autres peuples furent tout aussi impressionnés. Pour les Vikings, c'était Miklagard, la grande ville. Les Slaves disaient Tsargrad, la ville de l'empereur. Les Ottomans employaient plusieurs noms à la fois, dont Kostantiniyye et un pieux jeu de mots, Islambol, pleine d'islam.

      C'est seulement vers 1930 que la République turque en imposa un seul aux étrangers. Si vous l'écrivez à la turque, souvenez-vous que même le I majuscule porte un point.
landmarks:
  hagia-sophia:
    name: Sainte-Sophie
    teaser: Bâtie en moins de six ans, debout depuis près de quinze siècles.
    story: |
      L'empereur Justinien inaugura cette église en 537, après moins de six ans de travaux. Regardez la couronne de fenêtres sous la coupole, qui semble ainsi flotter. Dehors, les énormes contreforts disent le prix de cette illusion au pays des séismes. Elle devint mosquée en 1453, musée sous la République turque, puis de nouveau mosquée en 2020.
  blue-mosque:
    name: Mosquée Bleue
    teaser: Comptez les minarets, puis allez chercher la couleur.
    story: |
      Du dehors, elle est grise. Le bleu est à l'intérieur, sur quelque vingt mille carreaux, souvent haut perchés dans les galeries. Le sultan Ahmed n'avait que dix-neuf ans quand il la commença en 1609, face à Sainte-Sophie. Comptez les six minarets, un nombre audacieux. Puis, depuis la cour, voyez les petites coupoles monter vers les demi-coupoles, et celles-ci vers la grande.
  galata-tower:
    name: Tour de Galata
    teaser: Un guet génois, et la piste d'envol d'une fameuse histoire.
    story: |
      Des marchands de Gênes élevèrent cette tour en 1348, au sommet de leur colonie fortifiée. Sous les Ottomans, des guetteurs y repéraient les incendies d'une ville de bois. Levez les yeux vers le balcon, sous le toit pointu. Le voyageur Evliya Çelebi affirme qu'un certain Hezarfen s'y attacha des ailes et plana jusqu'en Asie. Evliya aimait beaucoup les belles histoires.
  suleymaniye-mosque:
    name: Mosquée Süleymaniye
    teaser: Les calculs du sultan sont inscrits sur les minarets.
    story: |
      Comptez quatre minarets et dix balcons. Selon l'explication courante, Soliman était le quatrième sultan à régner sur la ville et le dixième de sa dynastie. Son architecte, Sinan, entoura la mosquée de collèges, d'un hôpital et d'une cuisine pour les pauvres. Le sultan et son épouse Hürrem reposent au jardin. Sinan a un modeste tombeau hors de l'enceinte, comme une signature dans un coin.
  grand-bazaar:
    name: Grand Bazar
    teaser: Une soixantaine de rues sous un seul toit. S'y perdre fait partie du plan.
    story: |
      Quittez des yeux les étals pour les voûtes peintes et les plaques de rue, qui nomment encore de vieux métiers, comme les fabricants de toques de fourrure. Une soixantaine de rues partagent ce toit. Gagnez le centre et trouvez le Vieux Bedesten, chambre forte des denrées précieuses, commencée peu après la conquête ottomane. Tout le reste a poussé autour, échoppe après échoppe.
  valens-aqueduct:
    name: Aqueduc de Valens
    teaser: Les bus traversent la plomberie d'une capitale romaine.
    story: |
      Constantinople avait la mer tout autour et très peu à boire. Ces deux étages d'arches, bâtis au IVe siècle, portaient l'eau entre deux de ses collines. C'était le dernier tronçon de canaux qui s'enfonçaient loin dans les forêts de Thrace. Les sultans ottomans réparèrent le pont et continuèrent à s'en servir. Regardez les bus se glisser dans des ouvertures qui ne les attendaient pas.
quiz:
  - ask: Quelle cité antique aurait été fondée par des aveugles ?
    options: [Mégare, Troie, Nicée, Chalcédoine]
  - ask: Que met-on sur la boza, en plus de la cannelle ?
    options: [Des pois chiches grillés, Du sésame, Des pistaches, Des pétales de rose]
  - ask: Qu'y a-t-il sous la mosquée de Rüstem Pacha ?
    options: [Une citerne, Un hammam, Des boutiques, Une prison]
  - ask: Selon la légende, comment le serpent atteignit-il la tour ?
    options: [Dans un rouleau de soie, Dans un panier de raisin, Dans une jarre, Dans un filet de pêche]
  - ask: Comment les Vikings appelaient-ils la ville ?
    options: [Tsargrad, Islambol, Miklagard, Kostantiniyye]
say:
  Kadıköy: Kadeukeuille
  Çelebi: Tchélébi
  Kız: Keuz
