name: Brasilia
tagline: Courbes blanches, terre rouge et ciel immense
chapters:
  origins:
    title: Une question dans la foule
    body: |
      Lors d'un meeting, en 1955, un jeune homme demande à Juscelino Kubitschek s'il compte vraiment respecter la constitution. En entier ? Depuis 1891, les constitutions du Brésil promettent une capitale dans l'intérieur, et le gouvernement reste près de la plage, à Rio. Kubitschek dit oui. Puis il gagne.

      Lúcio Costa remporte le concours avec quelques croquis et un texte. Il croise deux lignes et en courbe une comme des ailes. Oscar Niemeyer dessine les palais. Des dizaines de milliers d'ouvriers, souvent du Nordeste, travaillent jour et nuit dans la poussière rouge. On les appelle les candangos.

      Brasilia est inaugurée le vingt et un avril 1960. Ses bâtisseurs étaient censés repartir. Ils sont restés, surtout dans des villes satellites, aujourd'hui bien plus peuplées que les ailes.
  food:
    title: Une seule garniture, pas de chaises
    body: |
      Comment une ville toute neuve se trouve-t-elle un plat traditionnel ? Brasilia n'avait pas de grands-mères à elle. Ses pionniers apportèrent le pain au fromage du Minas Gerais, la viande séchée du Nordeste et, du Goiás, le riz au pequi, un fruit jaune qui réserve de fines épines à qui le croque.

      Pendant ce temps, dans l'Aile Sud, un petit comptoir nommé Dom Bosco se mit à vendre des pizzas dans les années 1960. Il en proposait une seule, tomate et mozzarella, et n'a jamais vu de raison de changer. On mange debout, entre étudiants et fonctionnaires.

      Demandez une dupla. Vous aurez deux parts, l'une sur l'autre, dans un bout de papier. Ajoutez un maté glacé. Dans une ville où tout fut planifié, voici le monument né par hasard.
  hiddenGems:
    title: Le palais de planches
    body: |
      Le premier palais présidentiel de Brasilia fut construit en dix jours, et en bois. En 1956, Kubitschek n'avait nulle part où dormir sur le chantier. Ses amis réunirent donc l'argent, et Niemeyer dessina une longue cabane sur pilotis. On la nomma Catetinho, d'après le grand palais du Catete, à Rio.

      Elle se dresse toujours au sud de la ville, avec ses chambres toutes simples, près d'un bois et d'une source. Tom Jobim et Vinicius de Moraes y logèrent pour composer une symphonie à la nouvelle capitale.

      On raconte qu'un soir, entendant la source, ils interrogèrent un gardien. Água de beber, répondit-il, de l'eau à boire. Peu de gens savent fredonner la symphonie. La chanson tirée de sa réponse a fait le tour du monde.
  legends:
    title: Entre deux parallèles
    body: |
      En 1883, un prêtre du nord de l'Italie rêva qu'il traversait l'Amérique du Sud en train. Don Bosco ne mit jamais les pieds sur ce continent. Il décrivit pourtant un lieu, entre le quinzième et le vingtième degré, où se formait un lac, et une voix promettant une terre de lait et de miel.

      Il ne parla d'aucune capitale. Mais Brasilia se trouve entre ces parallèles, et eut son lac dès qu'on barra le Paranoá. Ses partisans firent du rêve une prophétie, et dédièrent au saint une petite chapelle en pyramide avant même d'achever la ville.

      Son grand sanctuaire vint plus tard. De la rue, il paraît sobre. Dedans, de hautes ogives en douze nuances de bleu vous entourent, et vous pourriez croire que vous dormez aussi.
  language:
    title: À chameau dans les ciseaux
    body: |
      Au centre de Brasilia, une adresse ressemble à un mot de passe. Trois lettres et trois chiffres indiquent l'aile, la rangée et l'îlot, et un habitant trouve sans entendre un seul nom de rue. Voilà peut-être pourquoi tout le reste a reçu un surnom.

      Les boucles des échangeurs sont des tesourinhas, de petits ciseaux. Le bus est un baú, une malle. Le vélo est un camelo, un chameau, comme tout le Brésil le sait grâce à Eduardo e Mônica, chanson d'amour du groupe local Legião Urbana. Un ami de tout âge est véi, mon vieux.

      Les pionniers ont apporté tous les accents du pays, et leurs enfants en ont limé les angles. Les natifs vous assureront qu'ils n'en ont aucun. Puis ils vous appelleront véi.
landmarks:
  cathedral:
    name: Cathédrale de Brasilia
    teaser: Il faut descendre dans le noir pour rejoindre les anges.
    story: |
      Seize colonnes courbes de béton se rejoignent, comme une couronne ou des mains levées. Niemeyer, qui était athée, a soigné l'entrée. Passez entre les quatre évangélistes de bronze et descendez la rampe sombre. Le toit s'ouvre alors sur les vagues de verre bleu, vert et blanc de Marianne Peretti, et trois anges flottent dans la lumière, suspendus à des câbles d'acier.
  three-powers-square:
    name: Place des Trois-Pouvoirs
    teaser: Toute une constitution, à traverser à pied.
    story: |
      La présidence est d'un côté, la Cour suprême en face, et entre elles le Congrès dresse ses tours jumelles. Des émeutiers ont saccagé les trois en janvier 2023, et les trois ont repris le travail. Cherchez maintenant les deux minces figures de bronze armées de bâtons. Bruno Giorgi les appelait les guerriers, mais pour tous ce sont les Candangos, comme les ouvriers qui ont tout bâti ici.
quiz:
  - ask: Qui a tracé le plan de Brasilia ?
    options: [Tom Jobim, Bruno Giorgi, Lúcio Costa, Le Corbusier]
  - ask: Qu'est-ce qu'une dupla chez Dom Bosco ?
    options: [Un double café, Deux pains au fromage, Une table pour deux, Deux parts de pizza]
  - ask: En combien de temps le Catetinho fut-il construit ?
    options: [Deux jours, Dix jours, Dix semaines, Un an]
  - ask: Comment Don Bosco voyageait-il dans son rêve ?
    options: [En ballon, À dos de mule, En train, En pirogue]
  - ask: Qu'est-ce qu'un camelo à Brasilia ?
    options: [Un vélo, Un bus, Un échangeur, Un ami]
say:
  Kubitschek: Koubitchèk
  Catetinho: Catétchigno
  baú: ba-ou
