name: La Valette
tagline: Une forteresse couleur de miel, avec balcons
chapters:
  origins:
    title: Née d’une grande frayeur
    body: |
      L’été 1565, une armée ottomane installa ses canons sur une crête nue nommée Sciberras, et faillit prendre Malte aux chevaliers de Saint-Jean. Quand elle reprit la mer, ils n’eurent qu’une idée. Plus personne ne devait tenir cette crête, sauf eux.

      Des rois reconnaissants envoyèrent de l’argent, et le pape son ingénieur, Francesco Laparelli. Le vingt-huit mars 1566, le grand maître Jean de Valette posa la première pierre. Les rues furent tirées au cordeau, pour laisser passer la brise. Chaque maison devait avoir sa citerne. La roche du grand fossé servit aux remparts.

      Le temps manqua pour araser la colline, d’où tant de rues en escalier. Valette mourut avant la fin des travaux, et les Ottomans ne l’assiégèrent jamais.
  food:
    title: Fromage ou petits pois
    body: |
      Dans une pastizzeria, il n’y a que deux vraies réponses, ricotta ou pois. On les reconnaît au pliage. Dans les deux cas, vous recevez un losange feuilleté tout chaud dans un sachet, et l’instant d’après vous en portez l’essentiel sur vous.

      Pour faire des pastizzi, on étire la pâte jusqu’à voir presque au travers, on la graisse et on la roule en dizaines de couches. Les ouvriers de l’arsenal les mangeaient à l’aube, avec un thé au lait servi dans un verre, et les avocats de la rue de la République font de même. Ici, ce qui se vend bien part comme des pastizzi.

      Pour boire, essayez le Kinnie, fait depuis 1952 d’orange amère et d’absinthe. C’était la réponse de Malte au cola. Personne n’aime la première bouteille.
  hiddenGems:
    title: Le Boyau
    body: |
      Dans Strait Street, on peut presque se serrer la main d’un balcon à l’autre. Les chevaliers s’y battaient en duel, dit-on, car dans une ruelle si étroite ils pouvaient prétendre avoir été bousculés.

      Puis vint la Royal Navy, qui l’appela the Gut, le Boyau. Les soirs d’escale, des milliers de marins s’y pressaient, devant des music-halls nommés Egyptian Queen ou New Life. Les musiciens maltais y apprirent le jazz, les travestis tenaient l’affiche, et les jeunes filles convenables n’avaient même pas le droit de la traverser.

      La base britannique ferma en 1979, et la rue garda ses volets clos pendant une génération. Aujourd’hui, les tables sont revenues sur les marches et quelqu’un joue du saxophone. Au-dessus des nouveaux bars, cherchez les vieilles enseignes peintes, qui promettent toujours de danser.
  legends:
    title: La dernière morsure de la vipère
    body: |
      Chaque février, une énorme statue dorée traverse La Valette sous une tempête de confettis. La ville fête un naufrage. Saint Paul échoua à Malte, dit la Bible, et comme il nourrissait un feu, une vipère s’accrocha à sa main. Il la secoua, indemne.

      La légende prend le relais. Paul ôta leur venin à tous les serpents de l’île, et il est vrai qu’aucun n’est dangereux aujourd’hui. Il changea aussi leurs langues en pierre. On les trouvait dans la roche, et les chevaliers les envoyaient aux cours d’Europe, où les princes les trempaient dans leur vin contre les empoisonneurs. Ce sont des dents de requins fossiles.

      Et où est passé tout ce venin ? Les Maltais vous le diront gaiement. Dans la langue de leurs voisins.
  language:
    title: De l’arabe en manteau sicilien
    body: |
      Entrez dans une église de La Valette, et vous entendrez de fervents catholiques prier Alla. Le carême se dit Randan, cousin du ramadan. Le maltais descend de l’arabe parlé jadis en Sicile, et c’est la seule langue sémitique officielle de l’Union européenne.

      Chaque maître de l’île y a ajouté quelque chose. Bonjour se dit bonġu, et merci grazzi. L’anglais a fourni la bouilloire, kitla. Le tout s’écrit en lettres latines, avec un X qui fait chut et un Q qui n’est qu’un hoquet dans la gorge. Ainsi triq, le mot de toutes les plaques de rue, finit sur un minuscule silence.

      Vous entendrez rarement dire La Valette. Pour les Maltais, c’est il-Belt, la Ville. Sur une île de cette taille, inutile de préciser.
landmarks:
  st-johns:
    name: Co-cathédrale Saint-Jean
    teaser: Une caserne dehors, un écrin dedans, et la signature d’un meurtrier.
    story: |
      Ne vous fiez pas à la façade. Dedans, les murs sont entièrement sculptés et dorés, et vous marchez sur quelque quatre cents chevaliers, couchés sous des squelettes de marbre. Dans l’oratoire est accrochée la Décollation de saint Jean, du Caravage. Il était venu à Malte en fuite après un meurtre, et c’est son seul tableau signé connu. Cherchez son nom dans le sang.
  fort-st-elmo:
    name: Fort Saint-Elme
    teaser: Il devait tomber en quelques jours. Il fallut un mois.
    story: |
      Ce fort en étoile est plus ancien que la ville derrière lui. En 1565, ses défenseurs tinrent environ un mois, moururent presque tous et gagnèrent le temps qui sauva Malte. En 1940, les premières bombes d’un autre siège tombèrent ici. Le musée conserve la croix de George, décernée à toute la population pour son courage. Vous l’avez déjà vue, au coin du drapeau.
quiz:
  - ask: Pourquoi tant de rues de La Valette sont-elles des escaliers ?
    options: [Faute de temps pour araser la colline, Pour arrêter la cavalerie, Pour recueillir la pluie, À cause d’un séisme]
  - ask: Quelles sont les deux farces classiques des pastizzi ?
    options: [Thon ou olives, Dattes ou miel, Lapin ou épinards, Ricotta ou pois]
  - ask: Comment les marins britanniques appelaient-ils Strait Street ?
    options: [L’Égout, La Planche, Le Boyau, L’Entonnoir]
  - ask: Que sont en réalité les langues de pierre de saint Paul ?
    options: [Des pointes de flèche, Des stalactites, Du corail, Des dents de requins fossiles]
  - ask: Comment les Maltais appellent-ils La Valette ?
    options: [Le Rocher, La Ville, Le Port, La Fière]
say:
  Sciberras: Chiberrasse
  bonġu: bonne-djou
  pastizzi: pastitsi
