name: New York
tagline: Huit cents langues, toutes pressées
chapters:
  origins:
    title: Soixante florins et une noix de muscade
    body: |
      Ce qui tient lieu d’acte de naissance à New York est un rapport de cargaison. En 1626, un responsable néerlandais écrit que les colons ont acheté Manhattan pour une valeur de soixante florins. Puis il compte les peaux de castor. Les Lenapes, qui vivaient ici, pensaient sans doute avoir accepté de partager la terre.

      La Nouvelle-Amsterdam est un comptoir bruyant. Elle dresse au nord une palissade qui donnera son nom à Wall Street, la rue du mur. Peine perdue en 1664, quand les Anglais arrivent par la mer et que Peter Stuyvesant se rend sans combattre.

      À la paix, chacun garde ses prises. Les Néerlandais obtiennent le Suriname et Run, un îlot couvert de muscadiers. Sur le moment, la bonne affaire semblait être pour eux.
  food:
    title: La confrérie du bagel
    body: |
      Pendant une bonne partie du siècle dernier, quelque trois cents hommes décidaient si New York aurait son petit déjeuner. C’était la section 338 des boulangers de bagels, un syndicat qui se réunissait en yiddish et où l’on entrait de père en fils.

      Les Juifs de Pologne avaient apporté cet anneau dans le Lower East Side. On le roulait à la main, on le pochait, puis on l’enfournait, dans des caves étouffantes. Le pochage lui donne son brillant et sa mâche. Lors de la grève de 1951, la presse parla de famine de bagels, et les ventes de saumon fumé chutèrent aussi.

      Une machine brisa leur pouvoir dans les années soixante, et le bagel devint plus gros, plus mou. Demandez-le avec un schmear, une couche de fromage frais. S’il est encore tiède, surtout ne le faites pas griller.
  hiddenGems:
    title: Une pièce pleine de terre
    body: |
      Dans Wooster Street, à SoHo, entre des boutiques de sacs hors de prix, il y a une sonnette que presque personne ne remarque. Sonnez, montez l’escalier, et vous sentirez la chose avant de la voir. Cela sent la forêt après la pluie.

      Un loft blanc tout entier est rempli de terre, à peu près jusqu’au genou, retenue par une vitre basse. C’est la New York Earth Room, installée en 1977 par l’artiste Walter De Maria. Elle devait rester trois mois. Elle pèse bien plus de cent tonnes et n’est jamais repartie.

      Un gardien l’arrose, la ratisse et retire de temps en temps un champignon. Interdit d’y marcher ou de la photographier. Dans une ville qui construit partout, voici un terrain qu’on laisse parfaitement tranquille.
  legends:
    title: Quelque chose dans les égouts
    body: |
      Tous les petits New-Yorkais la connaissent. Des familles rentraient de Floride avec des bébés alligators, s’en lassaient et tiraient la chasse. Dans les égouts, nourris de rats, ils devenaient énormes, aveugles et blancs.

      Les biologistes jugent l’eau bien trop froide et trop sale. L’ennui, c’est que la légende a sa coupure de presse. En février 1935, des adolescents qui pelletaient de la neige dans une bouche d’égout d’East Harlem virent quelque chose bouger, et hissèrent un alligator vivant avec une corde à linge. Le New York Times le raconta. Plus tard, Teddy May, retraité des égouts, affirma en avoir vu toute une colonie.

      Personne ne l’a prouvé. Mais dans le métro, à la Quatorzième Rue, un alligator de bronze de Tom Otterness soulève une plaque et entraîne un petit bonhomme.
  language:
    title: Pardon, à quel étage ?
    body: |
      En 1962, un jeune homme passe des heures dans trois grands magasins de Manhattan à demander des articles qu’il sait être au quatrième, fourth floor. Chaque fois, il feint de ne pas avoir entendu, et le vendeur répète. Puis il s’éclipse et prend note.

      C’est le linguiste William Labov, et il compte les R. L’accent new-yorkais classique les avale. Chez le luxueux Saks, on les prononce le plus. Chez Klein, bon marché, presque jamais, et Macy’s se situe entre les deux. Il vient de montrer qu’un accent est une carte des classes sociales.

      Ce vieux son s’efface, mais le vocabulaire tient bon. Le perron se dit stoop, du néerlandais. Trimballer ses sacs, c’est schlep, du yiddish. Et on les rapporte de la bodega, l’épicerie, de l’espagnol.
landmarks:
  statue-of-liberty:
    name: Statue de la Liberté
    teaser: Elle marche, et sa peau a l’épaisseur de deux pièces de monnaie.
    story: |
      Faites le tour et cherchez son talon droit. Il est levé, car la Liberté avance, des chaînes brisées à ses pieds. Venue de France en caisses, elle fut inaugurée en 1886, brune comme un sou. L’air marin l’a verdie. Sa fine peau de cuivre repose sur une charpente de fer conçue par Gustave Eiffel, avant sa tour.
  grand-central:
    name: Grand Central
    teaser: Le ciel du plafond est à l’envers.
    story: |
      Placez-vous près de l’horloge de laiton et levez les yeux. Peu après l’ouverture, en 1913, un voyageur remarqua que les constellations étaient inversées. Elles le sont toujours. Près du Crabe, cherchez une petite tache sombre, laissée par les restaurateurs pour montrer la crasse d’autrefois. Puis descendez sous les arches, devant l’Oyster Bar, et chuchotez dans un angle.
  chrysler-building:
    name: Chrysler Building
    teaser: Sa flèche était une arme secrète.
    story: |
      En 1929, deux tours se disputaient le record du monde, et la rivale de Wall Street semblait l’avoir emporté. Mais l’architecte William Van Alen avait caché une flèche dans cette couronne, et il la hissa en une heure et demie environ. Plus bas, cherchez les enjoliveurs dans la brique et, aux angles, les énormes bouchons de radiateur ailés.
  empire-state:
    name: Empire State Building
    teaser: Son mât devait servir à garer des dirigeables.
    story: |
      Traversez la rue pour voir le mât. Les promoteurs annonçaient que des dirigeables s’y amarreraient, et que les passagers descendraient par une passerelle au-dessus de Manhattan. Le vent en décida autrement. Bâtie en un peu plus d’un an, la tour ouvrit en 1931, en pleine crise. Faute de locataires, on la surnomma Empty State, l’État vide.
  public-library:
    name: Bibliothèque publique de New York
    teaser: Deux lions, baptisés d’après ce qu’il faut pour vivre ici.
    story: |
      Le lion de marbre au sud des marches s’appelle Patience, celui du nord Courage. Le maire La Guardia leur a donné le nom des vertus dont les New-Yorkais avaient besoin pendant la Grande Dépression. La bibliothèque a ouvert en 1911 à la place d’un réservoir. Parmi ses trésors figure un petit ours en peluche usé, le véritable Winnie l’ourson.
  guggenheim:
    name: Musée Guggenheim
    teaser: Une longue rampe enroulée dans une ville d’angles droits.
    story: |
      Voyez comme le ruban blanc s’élargit en montant. Frank Lloyd Wright voulait que vous preniez l’ascenseur jusqu’en haut, pour redescendre devant les tableaux par une seule rampe. Des artistes protestèrent, jugeant ces murs courbes impropres à la peinture. Wright y travailla seize ans et mourut six mois avant l’ouverture du musée, en 1959.
quiz:
  - ask: Quelle épice poussait à Run, l’île gardée par les Néerlandais ?
    options: [Le poivre, La cannelle, La vanille, La muscade]
  - ask: En quelle langue se réunissait le syndicat du bagel ?
    options: [En polonais, En yiddish, En néerlandais, En italien]
  - ask: De quoi le loft de Walter De Maria est-il rempli ?
    options: [De terre, De sel, D’eau, De plumes]
  - ask: Où a-t-on sorti un alligator d’un égout en 1935 ?
    options: [À Coney Island, À Wall Street, À East Harlem, À Chinatown]
  - ask: Quel son William Labov comptait-il dans les grands magasins ?
    options: [Le T, Le R, Le H, Le L]
say:
  stoop: stoupe
  Stuyvesant: Staïvessante
