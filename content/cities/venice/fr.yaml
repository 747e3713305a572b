name: Venise
tagline: La ville qui prit la mer pour rempart
chapters:
  origins:
    title: Garder les douves en eau
    body: |
      Venise n'a jamais eu besoin de remparts. Ses fondateurs étaient des réfugiés, venus sur les bancs de vase quand les Huns, puis les Lombards, envahirent la terre ferme. La lagune était trop profonde pour les armées, trop peu pour les navires étrangers. Quand l'ennemi venait, les Vénitiens arrachaient les pieux qui balisaient les chenaux.

      Leur grande peur était donc la terre sèche. Les fleuves déversaient leur limon dans la lagune, et d'autres ports de cette côte étaient déjà devenus des champs. En 1501, la République créa une magistrature des eaux qui, au fil des générations, déplaça les fleuves. La Brenta et le Sile furent détournés vers la mer.

      Cette étendue sauvage de hérons et de marais salés est aussi travaillée qu'un palais du Grand Canal.
  food:
    title: Un naufrage sur votre tartine
    body: |
      En 1432, le marchand vénitien Pietro Querini s'échoua dans la mauvaise mer. Les tempêtes avaient eu raison de sa cargaison de vin de Crète, et sa chaloupe dériva jusqu'à Røst, en Norvège arctique. Des pêcheurs hébergèrent les survivants jusqu'au printemps. Il les vit sécher la morue au vent jusqu'à la rendre dure comme du bois, et repartit avec soixante poissons.

      Venise l'honore comme le père du baccalà mantecato. Le poisson trempe des jours, puis on le bat à l'huile en un nuage blanc, étalé sur du pain ou de la polenta.

      Il se mange debout, le soir, dans un petit bar appelé bacaro, avec un petit verre de vin appelé ombra, une ombre. Puis vous passez au bar suivant.
  hiddenGems:
    title: Le petit chien blanc
    body: |
      Les marins et les marchands venus de Dalmatie avaient leur confrérie à Castello, au bord d'un canal tranquille. C'est la Scuola di San Giorgio degli Schiavoni, et son rez-de-chaussée est à peine plus grand qu'un salon.

      À partir de 1502, Vittore Carpaccio l'emplit d'histoires. Saint Georges charge un dragon, sur un sol jonché de restes. Saint Jérôme ramène un lion au monastère, et les moines s'égaillent comme des pigeons.

      Gardez pour la fin la scène du cabinet de travail. Saint Augustin écrit à Jérôme, quand une lumière à la fenêtre lui apprend que son ami vient de mourir. Sa plume s'arrête en l'air. Sur le sol nu est assis un petit chien blanc ébouriffé, qui a entendu quelque chose, lui aussi.
  legends:
    title: Un saint sous les choux
    body: |
      Toute grande ville avait besoin d'un grand saint, et Venise n'avait que Théodore. En 828, raconte-t-on, deux marchands nommés Buono et Rustico allèrent donc faire leurs emplettes à Alexandrie.

      Ils persuadèrent les gardiens du tombeau de saint Marc de leur céder le corps, le couchèrent dans un panier et le couvrirent de porc et de feuilles de chou. Les douaniers musulmans y jetèrent un œil et le laissèrent passer. Au retour, le saint lui-même réveilla l'équipage et sauva le navire des écueils.

      Ce n'était pas un vol, ajoutaient les Vénitiens, puisqu'un ange avait promis à Marc qu'il reposerait dans leur lagune. Ils en furent si fiers qu'ils le mirent en mosaïque sur la façade de la basilique. Cherchez les officiers qui reculent de dégoût.
  language:
    title: Je suis votre esclave
    body: |
      Vous parlez déjà un peu vénitien. Un citoyen poli de la République vous saluait d'un s'ciavo vostro, je suis votre esclave. Des siècles d'usage l'ont réduit à ciao. La ville a aussi donné au monde le lido, la régate et le ghetto, qui doit son nom à une ancienne fonderie.

      Chez lui, le vénitien a un mot pour tout. Une rue est une calle, et une place un campo, un champ. Seule celle de Saint-Marc a droit au titre de piazza. Les noms sont peints sur des rectangles blancs appelés nizioleti, petits draps.

      Même les saints se serrent. Saint Jean et saint Paul ont fusionné en un seul homme, Zanipolo. Et si vous cherchez les saints Hermagoras et Fortunat, descendez du bateau à San Marcuola.
landmarks:
  doges-palace:
    name: Palais des Doges
    teaser: Un siège du pouvoir qui semble bâti à l'envers.
    story: |
      Le mur massif est en haut, la dentelle en dessous. D'autres souverains vivaient dans des forteresses, mais Venise voulait montrer qu'elle n'avait rien à craindre. Placez-vous du côté de la bibliothèque et suivez des yeux la galerie supérieure. Deux colonnes sont plus rouges que les autres. Selon la tradition, on y lisait les condamnations à mort. Vous aviez donc peut-être, vous, quelque chose à craindre.
  rialto-bridge:
    name: Pont du Rialto
    teaser: Palladio voulait le chantier. Il revint à un certain monsieur Dupont.
    story: |
      Ici, un pont de bois brûla dans une révolte, et un autre s'effondra sous la foule venue voir un cortège nuptial. Des architectes célèbres le dessinèrent en pierre, mais le gagnant fut Antonio da Ponte, au nom prédestiné. Son arche unique fut achevée en 1591, et les sceptiques annonçaient sa chute. Remarquez les deux rangées de boutiques. Leurs loyers aidaient à payer l'entretien.
  salute:
    name: Santa Maria della Salute
    teaser: Un merci pour la fin de la peste, en forme de couronne.
    story: |
      En 1630, pendant une peste qui tua près d'un tiers de la ville, le Sénat promit une église à la Vierge. Le jeune Baldassare Longhena la dessina comme sa couronne, et passa le reste de sa vie à la bâtir. Regardez les énormes volutes de pierre, que les Vénitiens appellent les grandes oreilles. Chaque novembre, ils traversent encore un pont provisoire pour y allumer des cierges pour leur santé.
quiz:
  - ask: Qu'a déplacé Venise pour protéger sa lagune ?
    options: [Des îles, Des forêts, Des fleuves, Des villages]
  - ask: Où Pietro Querini découvrit-il la morue séchée ?
    options: [En Islande, En Norvège, Au Portugal, En Écosse]
  - ask: Quel animal Carpaccio a-t-il peint dans le cabinet de saint Augustin ?
    options: [Un chat, Un lion, Un chien, Un perroquet]
  - ask: Qu'est-ce qui aurait caché le corps de saint Marc aux douaniers ?
    options: [Du porc et du chou, De la soie et de la laine, Du poivre et du girofle, Du sel et du poisson]
  - ask: De quelle formule vient ciao ?
    options: [Allez avec Dieu, À bientôt en mer, La paix soit avec vous, Je suis votre esclave]
say:
  s'ciavo: stchavo
  Schiavoni: Skiavoni
  calle: callé
