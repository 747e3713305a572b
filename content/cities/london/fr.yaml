name: Londres
tagline: Un pont romain devenu une ville sans fin
chapters:
  origins:
    title: Les rues qui refusèrent de brûler
    body: |
      Une nuit de septembre 1666, une boulangerie prit feu dans Pudding Lane. Le lord-maire jeta un coup d'œil et retourna se coucher. Quatre jours plus tard, quelque treize mille maisons avaient disparu, et avec elles l'essentiel de la ville enclose dans les murs de la Londinium romaine. Samuel Pepys avait enterré son parmesan au jardin pour le sauver.

      En quelques jours, Christopher Wren remit au roi le plan d'un Londres neuf, tout en avenues et en grandes places. Mais les boutiquiers n'attendirent pas. Ils regagnèrent leurs parcelles et rebâtirent, en brique.

      Wren dut se contenter d'une cinquantaine d'églises et de la cathédrale Saint-Paul. Voilà pourquoi les tours de verre d'aujourd'hui se dressent de biais, sur des ruelles médiévales.
  food:
    title: De la liqueur pour les enfants
    body: |
      Chez les marchands de tourtes de l'East End, même les bambins ont droit à la liqueur. Elle est sans alcool. C'est une sauce au persil d'un vert vif, faite par tradition avec l'eau de cuisson des anguilles.

      L'anguille fut la viande des Londoniens pauvres. Des bateaux hollandais la remontaient vivante sur la Tamise, et les colporteurs la vendaient en tourtes chaudes. À l'époque victorienne, le commerce s'installa dans des boutiques carrelées, aux tables de marbre et au sol couvert de sciure. Le bœuf haché s'empara de la tourte, et l'anguille passa à côté, chaude ou en gelée.

      Les Manze, venus de Ravello en Italie, fondèrent l'une des grandes dynasties. Les habitués commandent encore en chiffres. Deux et un, c'est deux tourtes, une purée.
  hiddenGems:
    title: Un mur pour les héros ordinaires
    body: |
      À quelques minutes de Saint-Paul se cache un petit jardin où déjeunaient les employés de la grande poste. Il s'appelle Postman's Park, et il peut vous tirer des larmes.

      Le peintre George Frederic Watts trouvait que Londres avait assez de statues de généraux. En 1900, il fit dresser ici un simple auvent de bois, pour des plaques émaillées honorant des gens morts en sauvant autrui. Il y en a cinquante-quatre, bordées de fleurs.

      L'une rappelle Alice Ayres, qui tira trois enfants d'une maison en flammes. Une autre est pour Sarah Smith, artiste de pantomime, qui prit feu en éteignant la robe d'une camarade. Chaque vie tient en une phrase. Watts avait prévu bien plus de place, et le mur reste en grande partie nu.
  legends:
    title: Le garçon, les cloches et le chat
    body: |
      Dick Whittington, dit le vieux conte, marcha jusqu'à Londres parce qu'on en disait les rues pavées d'or. Il finit par récurer des marmites. Il ne possédait qu'un chat, et même lui partit sur le navire de son maître.

      Alors il s'enfuit. Mais sur la colline de Highgate, il entendit les cloches de Bow lui dire de rebrousser chemin, et il obéit. Le navire était rentré. Un roi étranger, envahi par les rats, avait payé le chat une fortune.

      Richard Whittington a bel et bien existé. Il vendait des étoffes fines, prêtait aux rois et devint maire pour la première fois en 1397. Il ne fut jamais pauvre, et rien ne prouve qu'il ait eu un chat. Londres a tout de même élevé à la bête une statue sur la colline.
  language:
    title: Servez-vous de votre miche
    body: |
      Si un Londonien vous invite à jeter un butcher's, un boucher, il n'est pas question de viande. Butcher's hook, le croc de boucher, rime avec look, le coup d'œil. Ôtez le mot qui rime, et voilà un code impénétrable.

      C'est l'argot rimé des cockneys, né dans les rues victoriennes, peut-être chez des marchands qui aimaient parler à l'insu du client. L'escalier se dit apples and pears, pommes et poires. Les mensonges sont des porkies, d'après les pâtés de porc. Votre loaf, votre miche, c'est votre tête.

      Par tradition, un vrai cockney naît à portée des cloches de Saint Mary-le-Bow. La circulation les a couvertes, mais le jeu continue. Un curry est un Ruby, d'après Ruby Murray, une chanteuse que la plupart des convives n'ont jamais entendue.
landmarks:
  tower-of-london:
    name: Tour de Londres
    teaser: Palais, prison et, pendant six siècles, ménagerie.
    story: |
      Guillaume le Conquérant commença le pâle donjon central, autant pour effrayer Londres que pour la défendre. Les prisonniers arrivaient en barque par l'arche basse côté fleuve, appelée aujourd'hui porte des Traîtres. Tous les détenus n'étaient pas humains. Les rois gardaient ici des lions, et un ours polaire de Norvège qu'on laissait pêcher dans la Tamise au bout d'une corde.
  big-ben:
    name: Big Ben
    teaser: Une cloche fêlée, et une horloge réglée avec des pennies.
    story: |
      À proprement parler, vous ne pouvez pas voir Big Ben. C'est la grosse cloche de la tour Élisabeth, et elle s'est fêlée en 1859, quelques mois après ses débuts. On l'a tournée, dotée d'un marteau plus léger, et elle sonne depuis un peu rauque. Derrière ces cadrans, les horlogers affinent toujours le réglage en posant de vieux pennies sur le balancier.
  trafalgar-square:
    name: Trafalgar Square
    teaser: Un amiral, quatre lions et un socle resté sans le sou.
    story: |
      L'amiral Nelson domine sa colonne, au-dessus de reliefs coulés dans le bronze de canons pris aux Français. Les quatre lions sont d'Edwin Landseer, un peintre, qui travailla d'après un lion mort fourni par le zoo. Cherchez maintenant le socle de l'angle nord-ouest. Il attendait un roi à cheval, mais l'argent manqua. Des artistes vivants l'occupent aujourd'hui à tour de rôle.
  buckingham-palace:
    name: Palais de Buckingham
    teaser: Le drapeau sur le toit vous dit qui est à la maison.
    story: |
      Regardez d'abord le mât. L'étendard royal rouge, or et bleu signifie que le monarque est là, et le drapeau britannique qu'il est sorti. C'était la demeure d'un duc avant que George III ne l'achète pour sa femme. Victoria fut la première souveraine à s'y installer, en 1837. L'aile du célèbre balcon fut ajoutée parce que sa famille grandissante manquait de place.
  natural-history-museum:
    name: Musée d'histoire naturelle
    teaser: Une cathédrale de la nature, où les bêtes grimpent aux murs.
    story: |
      L'exposition commence dehors. Alfred Waterhouse habilla l'édifice de terre cuite, capable de résister à la suie victorienne, et le couvrit d'animaux. Les espèces vivantes ornent l'aile ouest et les espèces disparues l'aile est, alors cherchez un ptérodactyle sur votre droite. Dans le grand hall, de petits singes escaladent les arcs au-dessus du squelette d'une baleine bleue.
  temple-church:
    name: Église du Temple
    teaser: Un morceau rond de Jérusalem, caché parmi les avocats.
    story: |
      Les Templiers firent cette église ronde, à l'image du Saint-Sépulcre, et le patriarche de Jérusalem en personne la consacra en 1185. Des chevaliers de pierre gisent au sol, marqués par un bombardement de 1941. La tradition reconnaît en l'un d'eux Guillaume le Maréchal, qui aida à négocier la Grande Charte. Comme de juste, les ruelles alentour appartiennent aujourd'hui aux avocats.
quiz:
  - ask: Qu'a enterré Samuel Pepys pour le sauver du grand incendie ?
    options: [Un violon, Une perruque, Un fromage, Une horloge]
  - ask: D'où vient le vert de la liqueur des marchands de tourtes ?
    options: [Du persil, De la menthe, Des petits pois, Des épinards]
  - ask: Qui le mur de Postman's Park honore-t-il ?
    options: [Des postiers, Des généraux oubliés, Des peintres victoriens, Des gens morts en sauvant autrui]
  - ask: Dans le conte, à quoi Dick Whittington doit-il sa fortune ?
    options: [À une cloche, À une marmite, À un cheval, À un chat]
  - ask: Que désignent les pommes et poires en argot rimé ?
    options: [Les chaises, L'escalier, Les prières, Les soucis]
say:
  Pepys: Pipse
  Highgate: Haïguète
  Wren: Rène
