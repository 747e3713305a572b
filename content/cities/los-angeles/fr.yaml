name: Los Angeles
tagline: La lumière est vraie, le reste est inventé
chapters:
  origins:
    title: La voilà, prenez-la
    body: |
      Los Angeles naquit en 1781 avec quarante-quatre colons venus du Mexique, souvent d’ascendance africaine et amérindienne. Ils s’arrêtèrent au bord d’une petite rivière, près du village tongva de Yaanga. Pendant plus d’un siècle, cette rivière limita la taille de la ville.

      Puis vint William Mulholland, un Irlandais qui avait débuté en curant les canaux. Il construisit un aqueduc à travers le désert depuis la vallée de l’Owens, à plus de trois cents kilomètres, et la gravité fit tout le travail. Les agents de la ville avaient discrètement racheté les droits sur l’eau.

      À l’ouverture des vannes, en 1913, il lança à la foule : « La voilà. Prenez-la. » On la prit. Le lac Owens devint poussière, des fermiers ruinés dynamitèrent la conduite, et Los Angeles ne cessa plus de grandir.
  food:
    title: Pourquoi les boîtes sont roses
    body: |
      Quand un personnage de film entre avec une boîte rose de beignets, vous pouvez parier que la scène a été tournée à Los Angeles. L’explication mène au Cambodge.

      En 1975, Ted Ngoy arriva en Californie, fuyant les Khmers rouges. Il se forma dans la chaîne Winchell’s, acheta sa propre boutique, puis des dizaines. Il parraina d’autres familles cambodgiennes et les installa derrière les comptoirs. Bientôt, elles tenaient la plupart des boutiques de donuts indépendantes de la région. Le carton rose, raconte-t-on, coûtait quelques cents de moins que le blanc, et rappelait assez le rouge porte-bonheur.

      Ngoy devint millionnaire et perdit tout à Las Vegas. Mais les familles ont gardé leurs boutiques, et se lèvent toujours à trois heures pour la friture.
  hiddenGems:
    title: Trente-trois ans de soirées
    body: |
      Sabato Rodia était un ouvrier italien d’à peine un mètre cinquante, qui voulait faire quelque chose de grand. En 1921, il acheta un terrain triangulaire à Watts et, après le travail, se mit à bâtir.

      Il n’avait ni échafaudage, ni chalumeau, ni plan. Il tordait l’acier sous les rails du train, l’enrobait de grillage et de mortier, puis y enfonçait coquillages, assiettes cassées et bouteilles de soda vertes. Sa plus haute tour atteignit une trentaine de mètres. Au bout de trente-trois ans, il donna le tout à un voisin et partit pour toujours.

      La ville déclara les Watts Towers dangereuses. Leurs défenseurs réclamèrent un essai et, en 1959, des ingénieurs y fixèrent un câble et tirèrent avec une force énorme. C’est le matériel qui plia. Les tours sont toujours là.
  legends:
    title: La malédiction et le puma
    body: |
      Griffith Park serait maudit. En 1863, dit l’histoire, on fit signer par ruse à un éleveur mourant, Antonio Feliz, l’abandon de ces terres. Sa nièce Petronilla voua à la ruine tous leurs futurs propriétaires. Les historiens soupçonnent un pittoresque auteur local, Horace Bell, d’avoir inventé sa tirade.

      Il y eut pourtant des crues et des incendies. Un propriétaire, Griffith J. Griffith, offrit les collines à la ville, puis blessa sa femme d’une balle et alla en prison.

      Un habitant eut plus de chance. Un jeune puma traversa deux autoroutes pour venir ici, et fut découvert en 2012. Il vécut dix ans seul, presque invisible, photographié une nuit sous le panneau Hollywood. À sa mort, des milliers de gens lui rendirent hommage. Lui, personne n’avait eu à l’inventer.
  language:
    title: Des mots taillés sur mesure
    body: |
      Dans les années quarante, les jeunes Mexicains-Américains de Los Angeles allaient danser en longues vestes et pantalons bouffants. C’étaient les pachucos, et leur parler était aussi bien coupé que leurs costumes. On l’appelait caló, un argot de la frontière dont les racines remontent aux Gitans d’Espagne.

      Un type était un vato. Un ami proche, un carnal. Les chaussures étaient des calcos, et oui se disait simón. En 1943, des militaires parcoururent les rues pour frapper ces garçons et leur arracher leurs habits, tandis que la police arrêtait surtout les victimes.

      Les mots, eux, ne s’arrachaient pas. Lalo Guerrero les mit en swing et en boogie, et les petits-enfants s’en servent encore à East Los Angeles. Commencez par órale. Selon le ton, cela veut dire salut, d’accord, dépêche-toi ou ça alors.
landmarks:
  griffith-observatory:
    name: Observatoire Griffith
    teaser: Dans une ville pleine de stars, un homme a légué de quoi voir les vraies étoiles.
    story: |
      Griffith J. Griffith regarda dans un grand télescope du mont Wilson et décida que chacun devait avoir cette chance. Son legs paya cet observatoire, ouvert en 1935. Six astronomes entourent le monument de la pelouse. Tout près, un buste de James Dean, qui se battit ici au couteau dans La Fureur de vivre. Faites-lui face, le panneau Hollywood est derrière son épaule.
  chinese-theatre:
    name: Grauman’s Chinese Theatre
    teaser: Vos mains sont-elles plus grandes que celles de Marilyn Monroe ?
    story: |
      Sid Grauman ouvrit ce cinéma en 1927, avec des gardiens de pierre venus de Chine de chaque côté des portes. Mais tout le monde regarde par terre. Il aimait raconter que les empreintes étaient nées d’un faux pas dans le ciment frais. Trouvez Marilyn Monroe, à côté de Jane Russell. Puis cherchez des signatures plus rares, comme le nez de Jimmy Durante ou le cigare de Groucho Marx.
  la-brea-tar-pits:
    name: Fosses de La Brea
    teaser: L’ère glaciaire bouillonne encore au bord de Wilshire Boulevard.
    story: |
      Cette odeur de route neuve vient du bitume naturel, qui suinte ici depuis des dizaines de milliers d’années. Quelques centimètres suffisaient à piéger un bison. Les prédateurs accouraient et s’engluaient à leur tour, si bien qu’on a exhumé des milliers de loups géants. Les mammouths du lac sont des maquettes, mais les bulles sont du vrai méthane. Gare à vos chaussures sur l’herbe.
quiz:
  - ask: D’où venait l’eau de l’aqueduc de Mulholland ?
    options: [De la vallée de l’Owens, Du lac Tahoe, Du Yosemite, Du Rio Grande]
  - ask: De quel pays venait Ted Ngoy ?
    options: [De Corée, De Thaïlande, Des Philippines, Du Cambodge]
  - ask: Qu’arriva-t-il quand on tira sur les Watts Towers ?
    options: [La plus haute tomba, Le matériel plia, Les coquillages sautèrent, Le sol s’ouvrit]
  - ask: Quel animal vécut dix ans seul à Griffith Park ?
    options: [Un ours noir, Un loup, Un puma, Un condor]
  - ask: Que sont les calcos dans l’argot des pachucos ?
    options: [Des pièces, Des voitures, Des chaussures, Des chapeaux]
say:
  órale: oralé
  pachucos: patchoucoss
