name: San Francisco
tagline: Rues en pente, brume douce et secondes chances
chapters:
  origins:
    title: La flotte sous les bureaux
    body: |
      Quand on creuse dans le centre, on tombe parfois sur un navire. Des dizaines dorment sous le quartier financier, à plusieurs rues de l'eau.

      C'était la terre des Ohlones, où l'Espagne planta un fort et une mission en 1776. Le village qui suivit, Yerba Buena, prit le nom de San Francisco et comptait un millier d'habitants en 1848. Puis vint la nouvelle de l'or. À la fin de l'année suivante, ils étaient vingt-cinq mille. Les équipages filaient vers les collines avec leurs passagers, laissant des centaines de bateaux vides dans l'anse.

      Une ville à court de bois sut les employer. L'un devint une prison. Le baleinier Niantic servit d'entrepôt et d'hôtel. On déversa sable et déchets autour des coques jusqu'à combler l'anse, et la ville s'avança tout simplement sur sa propre flotte.
  food:
    title: Le levain dans le seau
    body: |
      L'un des doyens de San Francisco doit être nourri chaque jour. C'est une boule de farine et d'eau en fermentation, le levain de la boulangerie Boudin, qui le fait remonter à la ruée vers l'or. Quand la ville brûla après le séisme de 1906, Louise Boudin l'aurait sauvé dans un seau.

      Le pain d'ici est si acidulé qu'on a longtemps remercié le brouillard. Dans les années soixante-dix, des chercheurs trouvèrent la vraie cause, une bactérie, et lui donnèrent le nom de la ville. On l'a depuis repérée dans les fournils du monde entier, ce qu'on évite de rappeler ici.

      Gardez la croûte pour le cioppino, le ragoût de tomate et de fruits de mer des pêcheurs génois de North Beach. L'hiver, il arrive avec du crabe dormeur, et souvent avec un bavoir.
  hiddenGems:
    title: Un orgue dont joue la baie
    body: |
      Dépassez les clubs nautiques de la Marina et suivez une mince jetée jusqu'au bout. Vous atteignez une sorte de petit temple en ruine, avec des tuyaux qui sortent des pierres. Asseyez-vous et collez-y l'oreille.

      Voici l'Orgue à vagues, construit en 1986 par l'artiste Peter Richards et le tailleur de pierre George Gonzalez pour le musée scientifique Exploratorium. Ses vingt-cinq tuyaux descendent dans l'eau et, au va-et-vient des vagues, ils gargouillent, soupirent et cognent. Le granit sculpté qui vous entoure provient d'un cimetière démoli.

      La musique est ténue, et meilleure à marée haute. Il faut patienter et se taire, entre Alcatraz d'un côté et le Golden Gate de l'autre. C'est peut-être là le vrai secret de l'instrument.
  legends:
    title: Par ordre de l'empereur
    body: |
      En 1859, un négociant ruiné nommé Joshua Norton remit à un journal une courte annonce. Il était désormais empereur des États-Unis. San Francisco réfléchit et décida de jouer le jeu.

      Pendant vingt ans, il inspecta les rues en chapeau à plumes. Il prononça la dissolution du Congrès, qui n'en tint aucun compte, et émit ses propres billets, que certains acceptaient. Autour de ces faits poussèrent les légendes. Il aurait un jour arrêté une foule qui s'en prenait aux habitants chinois, en lui barrant la route et en récitant le Notre Père. Aucun récit de l'époque ne le confirme, mais la ville veut y croire.

      Un décret fut pourtant exécuté. Il avait ordonné un pont vers Oakland, qui ouvrit en 1936, plus d'un demi-siècle après sa mort.
  language:
    title: L'homme aux trois petits points
    body: |
      Les habitants l'appellent the City, et grimacent en entendant San Fran. Pendant près de soixante ans, leur guide en la matière fut Herb Caen, un chroniqueur qui enfilait ses potins avec des points de suspension. Il publia même un livre pour qu'on ne dise pas Frisco, ce que bien des natifs font fièrement.

      Caen glanait sa matière dans les bars et les boîtes de nuit. Dans les années cinquante, North Beach se peuplait des poètes de la Beat Generation, qui lisaient sur du jazz dans des caves et se retrouvaient à la librairie City Lights. En avril 1958, six mois après le lancement du Spoutnik soviétique, il en emprunta la terminaison et les appela beatniks.

      Jack Kerouac détestait ce mot. Il fit quand même le tour du monde, et il est resté en orbite bien plus longtemps que le Spoutnik.
landmarks:
  coit-tower:
    name: Tour Coit
    teaser: Le cadeau d'une femme qui courait derrière les pompiers.
    story: |
      Lillie Hitchcock Coit fumait le cigare, adorait les pompiers et légua de quoi embellir sa ville. Il en résulta, en 1933, cette colonne de béton cannelée sur Telegraph Hill. Toute ressemblance avec une lance à incendie est fortuite. Cherchez à l'intérieur les fresques sur le travail, peintes pendant la Grande Dépression. Dans la scène de la bibliothèque, un homme attrape un livre de Karl Marx.
  lombard-street:
    name: Lombard Street
    teaser: Huit lacets pour descendre un seul pâté de maisons.
    story: |
      Ce tronçon de Russian Hill était trop raide pour les premières voitures. En 1922, on le plia donc en huit virages serrés, pavés de brique rouge. Des hortensias garnissent les angles. Prenez l'escalier latéral et regardez les conducteurs descendre au pas, en sens unique. D'en haut, là où passe le tramway à câble, la vue file droit vers la tour Coit.
  alcatraz:
    name: Alcatraz
    teaser: Le plus cruel, sur le Rocher, c'était la vue.
    story: |
      Retournez-vous et voyez comme la ville semble proche. Pour les détenus de ce pénitencier fédéral, de 1934 à 1963, les courants glacés la rendaient inaccessible. Trois partirent sur un radeau d'imperméables, laissant de fausses têtes dans leurs lits, et ne furent jamais retrouvés. Cherchez les lettres rouges du château d'eau. Elles rappellent les militants amérindiens qui occupèrent l'île en 1969.
quiz:
  - ask: Qu'y a-t-il sous le quartier financier ?
    options: [Une mine d'or, Un fort espagnol, Des navires abandonnés, Une gare]
  - ask: Comment le levain de Boudin aurait-il échappé à l'incendie ?
    options: [Dans un chapeau, Dans un landau, Dans un seau, Dans une valise]
  - ask: D'où vient la pierre sculptée de l'Orgue à vagues ?
    options: [D'une prison, D'un cimetière, D'une banque, D'une mission]
  - ask: Qu'est-ce que l'empereur Norton ordonna de construire ?
    options: [Un pont vers Oakland, Un palais royal, Un opéra, Un tunnel vers Alcatraz]
  - ask: Quel mot Herb Caen a-t-il inventé ?
    options: [Hipster, Yuppie, Hobo, Beatnik]
say:
  Caen: Kéïne
  Coit: Koïte
  cioppino: tchopino
