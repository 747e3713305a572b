name: Macao
tagline: Encens, cloches d'église et bruit de dés
chapters:
  origins:
    title: De la soie contre de l'argent
    body: |
      Macao s'est enrichie parce que deux voisins ne se parlaient plus. La Chine des Ming avait interdit le commerce avec le Japon, mais le Japon voulait sa soie, et la Chine l'argent japonais. Les marchands portugais offrirent de transporter les deux. Vers 1557, ils purent s'établir sur cette petite péninsule, dont ils payèrent ensuite le loyer annuel.

      Les profits aidèrent à bâtir la grande église jésuite Saint-Paul. Chrétiens japonais exilés et artisans chinois sculptèrent sa façade de granit, mêlant aux saints chrysanthèmes et caractères chinois. En 1835, un incendie ne laissa guère que ce mur.

      Quand Hong Kong lui prit les navires, Macao misa sur le jeu. Le Portugal rendit le territoire à la Chine en 1999. La façade domine toujours son escalier, porte ouverte des deux côtés.
  food:
    title: La tartelette portugaise d'un Anglais
    body: |
      La plus célèbre douceur portugaise de Macao est l'œuvre d'un pharmacien anglais. Andrew Stow ouvrit une petite boulangerie au village de Coloane en 1989. Séduit par les flans du Portugal, il mit au point sa propre version, feuilletée, crémeuse et brûlée sur le dessus.

      On le surnommait Lord Stow, sans qu'il fût lord, et les files s'allongèrent. Bientôt, on le copiait dans toute l'Asie.

      Il suivait une vieille habitude locale. Depuis quatre siècles, les familles macanaises adaptaient leurs recettes à ce qui arrivait de Goa et de Malacca. Leur plat réconfortant est le minchi, viande hachée à la sauce soja, dés de pommes de terre et œuf au plat. Elles cuisinent aussi le poulet à la portugaise, au coco et au curcuma. Demandez-le à Lisbonne, on ouvrira de grands yeux.
  hiddenGems:
    title: Un jardin loin du pays
    body: |
      Longtemps, un protestant mort à Macao n'eut nulle part où aller. Les Portugais réservaient le sol de la ville aux catholiques, et hors les murs, les tombes n'étaient pas mieux accueillies. Puis, en 1821, Mary Morrison mourut, et la Compagnie britannique des Indes orientales parvint à acheter un terrain.

      Le vieux cimetière protestant borde le jardin Camões, en contrebas d'une petite chapelle blanche. Son mari Robert y repose, lui qui traduisit la Bible en chinois. Le peintre George Chinnery aussi, venu d'Inde pour fuir ses dettes et, aimait-il dire, sa femme.

      Autour d'eux gisent des marins, des marchands d'opium et des enfants. Lisez les stèles sous les arbres, avec leurs fièvres et leurs chutes du haut des mâts. Beaucoup n'étaient que de passage.
  legends:
    title: La passagère dont personne ne voulait
    body: |
      Une jeune femme pauvre, dit la légende, parcourait un quai du Fujian en quête d'un passage vers le sud. Les maîtres des riches jonques la repoussèrent. Seul un humble pêcheur lui fit une place. En mer, une tempête coula tous les bateaux sauf le sien, qu'elle guida vers une baie abritée.

      Elle débarqua, gravit la colline et disparut. C'était A-Ma, ou Mazu, la déesse qui protège les marins. On éleva là un temple, étagé parmi les rochers, qui existait déjà à l'arrivée des Portugais.

      On raconte qu'ils demandèrent le nom du lieu et qu'on leur répondit A-Ma Gau, la baie d'A-Ma. Ainsi, la passagère qui ne pouvait payer sa traversée finit par donner son nom à toute la ville.
  language:
    title: Le doux parler
    body: |
      À Macao, les plaques de rue sont en chinois et en portugais, sur des carreaux bleus et blancs, et presque tous les passants parlent cantonais. Mais la ville a sa propre langue, qui n'y figure pas. C'est le patuá, un créole mêlant vieux portugais, malais et cantonais.

      Il vivait dans les cuisines des familles macanaises. Pour former un pluriel, on pouvait répéter le mot, et casa-casa voulait dire des maisons. Une commère était une chuchumeca. Les maîtres d'école y voyaient du mauvais portugais, et seules quelques dizaines de personnes le parleraient encore couramment.

      Depuis 1993, une troupe d'amateurs le maintient sur scène, dans des comédies qui taquinent la vie locale. Elle s'appelle Dóci Papiaçám, le doux parler. Une bonne partie du public a besoin de sous-titres, et rit quand même.
landmarks:
  monte-fort:
    name: Forteresse du Mont
    teaser: Un prêtre y aurait tiré le coup le plus chanceux de la ville.
    story: |
      Les jésuites ont commencé ces remparts, encore inachevés lors de l'attaque hollandaise de 1622. Un prêtre aurait tiré d'ici un coup de canon en plein dans la poudre des assaillants. Les Hollandais furent repoussés. Faites le tour des murs et visez le long des vieux canons. L'un d'eux semble aujourd'hui menacer la tour dorée du casino Grand Lisboa.
  guia-fortress:
    name: Forteresse de Guia
    teaser: Un phare, une chapelle et des peintures oubliées sous la chaux.
    story: |
      Vous voici sur la plus haute colline de la péninsule. Le phare blanc, allumé en 1865, fut le premier phare moderne de la côte chinoise. Entrez dans la petite chapelle voisine, où l'on a retrouvé sous la chaux des fresques mêlant figures chrétiennes et motifs chinois. Cherchez ensuite les grandes formes de métal noir rangées dans le fort. Ces signaux se hissent pour annoncer les typhons.
quiz:
  - ask: Que rapportaient du Japon les marchands de Macao ?
    options: [Du thé, Des perles, De l'argent, Du riz]
  - ask: Quel était le premier métier d'Andrew Stow ?
    options: [Marin, Prêtre, Pharmacien, Croupier]
  - ask: Qui acheta le terrain du vieux cimetière protestant ?
    options: [Les jésuites, La Compagnie des Indes orientales, La marine hollandaise, Le gouverneur]
  - ask: Dans la légende, qui prend A-Ma à son bord ?
    options: [Un pirate, Un mandarin, Un riche marchand, Un pêcheur]
  - ask: Comment peut-on former un pluriel en patuá ?
    options: [En répétant le mot, En changeant de ton, En ôtant la dernière voyelle, En accentuant la première syllabe]
say:
  Camões: Camoïnch
  chuchumeca: tchoutchouméca
