name: Lyon
tagline: Deux cours d'eau, deux collines, un long déjeuner
chapters:
  origins:
    title: L'empereur dans la vigne
    body: |
      En 1528, un drapier lyonnais faisait bêcher sa vigne quand les outils heurtèrent du bronze. On y lisait le discours d'un empereur romain, gravé si fidèlement qu'il contient même ses digressions.

      L'orateur était Claude, né ici. La ville avait été fondée en 43 avant notre ère sous le nom de Lugdunum, sur la colline de Fourvière, au-dessus de la rencontre du Rhône et de la Saône. Elle devint vite la capitale des Gaules, avec quatre aqueducs et son atelier monétaire. Dans ce discours, Claude presse un Sénat réticent d'admettre des Gaulois. Rome, dit-il, a toujours grandi en accueillant des étrangers.

      Il l'emporta, et Lyon afficha ses paroles. Elle suivit aussi le conseil. Ses fortunes suivantes lui vinrent de banquiers florentins, d'imprimeurs allemands et de la soie italienne.
  food:
    title: Les mères lyonnaises
    body: |
      Les grands chefs de Lyon furent des femmes. Beaucoup avaient cuisiné pour de riches familles de soyeux, et une fois à leur compte, on les appela les mères. Elles servaient une poignée de plats, à la perfection, et n'acceptaient pas les suggestions.

      La plus grande fut Eugénie Brazier. Enfant, elle avait gardé les cochons et à peine connu l'école, et elle arriva en ville mère célibataire. En 1921, elle ouvrit rue Royale. Sa spécialité était la volaille demi-deuil, dont la peau blanche laissait voir des lamelles de truffe noire. En 1933, elle avait deux restaurants et six étoiles Michelin, exploit inégalé pendant des décennies.

      Après la guerre, un jeune homme monta à vélo lui demander du travail. Elle lui fit traire les vaches et repasser les nappes. Il s'appelait Paul Bocuse.
  hiddenGems:
    title: L'escalier des affamés
    body: |
      Au neuf de la place Colbert, sur les pentes de la Croix-Rousse, il y a une porte ordinaire. Derrière, six étages d'escalier à ciel ouvert zigzaguent comme un métier à tisser géant. C'est la cour des Voraces, et c'est une traboule, l'un des centaines de passages qui traversent les immeubles d'une rue à l'autre.

      Les tisseurs de soie, les canuts, y descendaient leurs étoffes. Ils étaient si mal payés qu'ils se révoltèrent en 1831, puis trois ans plus tard. Les Voraces étaient une société de canuts, née, dit-on, pour protester contre le rétrécissement du pot de vin.

      Un siècle après, la Résistance prit les mêmes raccourcis pour semer la Gestapo. Des gens habitent ici, alors passez sans bruit, comme elle.
  legends:
    title: La tête au fond du lac
    body: |
      Le grand parc de Lyon a un lac, un zoo et des milliers de roses, et il porte le nom d'une chose que personne n'a jamais vue. C'est la Tête d'Or.

      Le nom est plus vieux que le parc. C'étaient des marais au bord du Rhône, où des croisés, ou peut-être des barbares, auraient enfoui un trésor, dont une tête de Christ en or massif. On engagea un jour une voyante pour la trouver, sans succès. Quand on traça le parc, en 1856, des canuts au chômage furent employés à creuser le lac, et ils creusèrent sans doute avec attention.

      Une version veut qu'ils l'aient trouvée. Ils commencèrent à se battre, et la tête pleura de les voir ainsi, jusqu'à ce que ses larmes emplissent le creux et la cachent de nouveau. Vous pouvez louer une barque et chercher.
  language:
    title: La marionnette de l'arracheur de dents
    body: |
      Laurent Mourguet était un canut que la Révolution avait mis au chômage, et il se fit arracheur de dents. Pour attirer le client, et peut-être couvrir les cris, il jouait des marionnettes. Vers 1808, il sculpta un tisseur à face ronde et à natte, qui fuyait son loyer et rossait les gendarmes. Il l'appela Guignol.

      Guignol parlait comme son public, un français tout pétri de la vieille langue régionale, le francoprovençal. Un enfant est un gone. Une femme est une fenotte. Le funiculaire, c'est la ficelle. Ce parler s'est presque éteint, mais la marionnette le garde en état de marche.

      Une habitude survit hors du castelet. Là où les autres Français disent je le sais, un Lyonnais dit j'y sais. Les instituteurs y corrigent depuis deux cents ans, sans résultat.
landmarks:
  fourviere-basilica:
    name: Basilique de Fourvière
    teaser: Les Lyonnais l'appellent l'éléphant renversé. Regardez les tours.
    story: |
      En 1870, devant l'avance prussienne, les catholiques lyonnais promirent à Marie une grande église si la ville était épargnée. Elle le fut. Les quatre tours trapues sont les pattes de l'éléphant, et dedans presque tout scintille de mosaïques. Cherchez maintenant la Vierge dorée sur la vieille chapelle voisine. Pour son inauguration, on mit des lumignons aux fenêtres, et la fête des Lumières est née de ce soir-là.
  saint-jean-cathedral:
    name: Cathédrale Saint-Jean
    teaser: Trois cents ans de chantier, et une bande dessinée près de la porte.
    story: |
      Les bâtisseurs partirent de la rivière au XIIe siècle et atteignirent cette façade trois cents ans plus tard, avec des pierres prises aux ruines romaines. Les grandes statues furent brisées pendant les guerres de Religion. Mais approchez des portails, et vous trouverez des centaines de petits médaillons, avec scènes bibliques, monstres et travaux des champs. À l'intérieur se dresse une horloge astronomique, coiffée d'un coq automate.
  institut-lumiere:
    name: Institut Lumière
    teaser: La rue s'appelle rue du Premier-Film, et elle ne plaisante pas.
    story: |
      En mars 1895, Louis Lumière posa une boîte en bois dans cette rue et tourna la manivelle à la sortie de l'usine familiale. Le film durait moins d'une minute, et ses vedettes étaient surtout des ouvrières à grands chapeaux. Cherchez derrière les vitres la charpente du hangar, celle-là même qu'on voit à l'image. La grande villa fut bâtie par son père, grâce aux plaques photographiques.
quiz:
  - ask: De quel empereur a-t-on déterré le discours dans une vigne ?
    options: [Claude, Néron, Trajan, Hadrien]
  - ask: Qu'est-ce qui met en demi-deuil la volaille d'Eugénie Brazier ?
    options: [L'encre de seiche, Les olives noires, La truffe, Les pruneaux]
  - ask: Qu'est-ce qu'une traboule ?
    options: [Un métier à tisser, Un passage à travers les immeubles, Un pot à vin, Une péniche]
  - ask: Qu'est-ce qui serait enfoui dans le grand parc de Lyon ?
    options: [Une tête en or, Une cloche d'argent, Un char romain, Une épée de cristal]
  - ask: De quoi vécut le créateur de Guignol après la soie ?
    options: [Il ramonait, Il menait un bac, Il faisait du pain, Il arrachait des dents]
