name: Madrid
tagline: Haute, lumineuse et jamais pressée de se coucher
chapters:
  origins:
    title: Bâtie sur l'eau
    body: |
      La rivière de Madrid est si maigre que les poètes s'en moquent depuis des siècles. Pourtant, la vieille devise de la ville la dit bâtie sur l'eau, avec des murs de feu. Les deux sont vrais.

      Au IXe siècle, l'émir Mohammed Ier de Cordoue éleva ici une forteresse pour garder la route de Tolède. On l'appela Mayrit, sans doute pour ses eaux souterraines, et des galeries cachées l'abreuvèrent pendant mille ans. Les murailles étaient de silex, et les flèches, dit-on, en tiraient des étincelles.

      La ville resta modeste jusqu'en 1561, quand Philippe II y installa sa cour. Elle n'avait ni port ni cathédrale, mais du gibier, et aucun archevêque avec qui se disputer. Un pan du mur de l'émir tient toujours, au pied de la cathédrale enfin venue.
  food:
    title: Une marmite versée trois fois
    body: |
      Un vrai cocido madrileño se cuit une fois et se sert trois fois. Chaque service est un vuelco, un basculement de la marmite. D'abord le bouillon, aux vermicelles. Puis les pois chiches et le chou. Enfin, quand vous pensiez en avoir fini, arrivent le bœuf, la poule, le chorizo et le lard.

      Beaucoup le font descendre de l'adafina, le ragoût que les familles juives laissaient sur les braises le vendredi pour ne pas cuisiner pendant le shabbat. Au temps de l'Inquisition, y ajouter du porc montrait aux voisins qu'on s'était converti.

      Au XIXe siècle, tout le monde en mangeait. L'élégant Lhardy le servait dans l'argenterie, tandis que la taverne La Bola le mijotait en cruches de terre sur du charbon de chêne. Tous deux continuent. Ne prévoyez rien l'après-midi.
  hiddenGems:
    title: La foule de Goya au plafond
    body: |
      Au bord du Manzanares se dressent deux chapelles identiques. L'une est une copie, bâtie pour recevoir la fumée des cierges et laisser l'autre en paix. Levez les yeux dans l'originale, San Antonio de la Florida, et vous comprendrez.

      Goya en peignit la coupole en quelques mois de 1798, en partie à l'éponge. On y voit saint Antoine ressusciter un homme assassiné pour qu'il disculpe un innocent. Mais le peintre entoura la scène d'une balustrade et la remplit du petit peuple de Madrid. Des femmes bavardent, des enfants escaladent les barreaux, et beaucoup ratent complètement le miracle.

      Mort à Bordeaux, Goya repose aujourd'hui sous sa propre fresque. Pour l'essentiel, du moins. Quand on ouvrit sa tombe française, le crâne avait disparu, et on ne l'a jamais retrouvé.
  legends:
    title: Le saint qui arrivait en retard
    body: |
      D'autres capitales ont pour patron un guerrier ou un évêque. Madrid a choisi un valet de ferme. Isidore labourait près de la rivière il y a quelque neuf cents ans, et ses compagnons se plaignaient qu'il s'arrête pour prier et arrive toujours en retard.

      Son maître, dit la légende, voulut le prendre sur le fait. Il trouva Isidore à genoux, et des anges qui menaient les bœufs. Une autre fois, le petit garçon du saint tomba dans un puits profond. Isidore et sa femme María prièrent, et l'eau monta jusqu'à la margelle, portant l'enfant indemne.

      Vous pouvez vous pencher sur ce puits, selon la tradition, dans un musée de La Latina. Et chaque quinze mai, la ville met casquettes et œillets pour pique-niquer dans sa prairie. Comme il se doit, personne ne travaille.
  language:
    title: Comment devenir un chat
    body: |
      Un vrai Madrilène est un gato, un chat. On raconte que lors de l'assaut d'Alphonse VI, un soldat escalada la muraille avec une dague, si lestement que le surnom passa à ses descendants. Les puristes exigent des parents et des grands-parents nés ici, ce qui rend les chats rares dans une ville de nouveaux venus.

      Vous pouvez quand même en prendre l'accent. Zézayez la dernière lettre et dites Madriz. Si une chose vous plaît, dites mola. Si elle vous plaît beaucoup, mola mazo. L'argent, c'est la pasta, et le boulot, le curro.

      Cet argot gagna l'Espagne avec la Movida, l'explosion de pop et de nuits blanches à Malasaña qui suivit la mort de Franco et lança Pedro Almodóvar. Elle donna aussi au surnom une meilleure raison d'être. Les chats sortent la nuit.
landmarks:
  plaza-mayor:
    name: Plaza Mayor
    teaser: Un théâtre à balcons, et un cheval de bronze au triste secret.
    story: |
      Ces balcons se louaient pour les corridas et les cérémonies de l'Inquisition. La place a brûlé trois fois, et la maison peinte, au nord, était la boulangerie de la ville. Regardez maintenant la bouche du cheval de Philippe III. Quand la statue fut endommagée en 1931, de petits os s'en échappèrent. Des moineaux s'y glissaient depuis des siècles. L'ouverture a été bouchée.
  puerta-del-sol:
    name: Puerta del Sol
    teaser: Ici commencent les routes de l'Espagne, et aussi son année.
    story: |
      Cherchez sur le trottoir, devant l'édifice de brique rouge, la plaque du kilomètre zéro, d'où se mesurent les grandes routes d'Espagne. Levez maintenant les yeux. À la Saint-Sylvestre, tout le pays avale douze grains de raisin au rythme de cette horloge. De l'autre côté de la place, un ours de bronze se dresse contre un arbousier, comme sur le blason de la ville.
  royal-palace:
    name: Palais royal
    teaser: Plus de trois mille pièces, et pas un roi pour y dormir.
    story: |
      La veille de Noël 1734, le vieux château de cette hauteur partit en fumée. On jeta des tableaux par les fenêtres, et Les Ménines de Vélasquez furent sauvées. Philippe V fit bâtir le nouveau palais en pierre, voûté de brique, pour qu'il ne brûle pas. Les rois de la place voisine furent sculptés pour sa corniche, et ont fini les pieds sur terre.
quiz:
  - ask: En quoi étaient les premières murailles de Madrid ?
    options: [En marbre, En brique crue, En silex, En chêne]
  - ask: Que sert-on en premier dans un cocido madrileño ?
    options: [Le bouillon, Les pois chiches, La viande, Le chou]
  - ask: Qui a peint la coupole de San Antonio de la Florida ?
    options: [Goya, Vélasquez, Le Greco, Murillo]
  - ask: Selon la légende, qui menait les bœufs pendant qu'Isidore priait ?
    options: [Sa femme, Des anges, Son maître, Son fils]
  - ask: Comment surnomme-t-on un vrai Madrilène ?
    options: [Un ours, Un moineau, Un taureau, Un chat]
say:
  vuelco: bouelko
  curro: kouro
