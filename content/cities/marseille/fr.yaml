name: Marseille
tagline: Vingt-six siècles de gens qui débarquent
chapters:
  origins:
    title: Elle tendit la coupe à l'étranger
    body: |
      Vers 600 avant notre ère, des marins grecs de Phocée, dans l'actuelle Turquie, entrèrent à la rame dans une calanque parfaite. Selon les auteurs anciens, c'était le jour où Gyptis, la fille du chef local, devait choisir un mari en lui tendant une coupe. Elle passa devant tous ses prétendants et l'offrit au capitaine grec, Protis. La calanque fut le cadeau de noces, et c'est aujourd'hui le Vieux-Port.

      Vraie ou non, l'histoire a donné le ton. Italiens, Corses, Arméniens, Algériens et Comoriens ont tous débarqué ici, et sont restés.

      Paris a toujours eu du mal à gouverner le résultat. Quand Louis XIV bâtit deux forts à l'entrée du port, on remarqua que les canons pouvaient viser la ville. Marseille se dit toujours la cité phocéenne.
  food:
    title: Le poisson le plus laid du marché
    body: |
      La bouillabaisse est née de ce que les pêcheurs n'arrivaient pas à vendre. Rascasses épineuses, grondins et congres finissaient dans un chaudron sur la plage, avec du fenouil et de l'ail. Son nom, dit-on, est la recette. Quand ça bout, on abaisse le feu.

      Puis elle devint célèbre, et l'on servit aux touristes toutes sortes de soupes jaunes. En 1980, des restaurateurs marseillais rédigèrent donc une charte. Elle énumère les poissons admis, et exige qu'ils soient découpés devant vous.

      Le repas se joue en deux actes. D'abord le bouillon au safran, avec des croûtons et une sauce ardente, la rouille, qui doit son nom à sa couleur. Ensuite les poissons. Le souper du pauvre est devenu le plat le plus cher de la carte.
  hiddenGems:
    title: Des pingouins au bout du sentier
    body: |
      À une heure de marche d'un arrêt de bus, des falaises blanches plongent dans l'eau verte de la calanque de Morgiou. Il y a quelques cabanons de pêcheurs, des pins, et un secret sous le cap.

      En 1985, le plongeur Henri Cosquer trouva une ouverture à trente-sept mètres de fond. Il suivit un long tunnel noyé, et fit surface dans une grotte. Lors d'une autre visite, sa lampe tomba sur le contour d'une main humaine. Il y en avait des dizaines, avec des chevaux, des phoques et de grands pingouins. Tous furent peints à l'ère glaciaire, quand le rivage était à des kilomètres.

      La grotte est fermée, et la mer qui monte l'efface lentement. Il en existe une réplique en ville. Mais ici, vous pouvez vous asseoir sur son toit.
  legends:
    title: La sardine qui a bouché le port
    body: |
      Toute la France sait que les Marseillais exagèrent. La preuve, ils prétendent qu'une sardine a un jour bouché l'entrée de leur port.

      La ville a une réponse. En 1780, un navire ramenait des Indes des prisonniers français, sous pavillon de trêve, quand les Britanniques le canonnèrent par erreur. Il se traîna jusqu'à Marseille et s'échoua dans l'étroite passe du Vieux-Port, où plus rien ne put entrer ni sortir pendant quelque temps. Il portait le nom du ministre de la Marine, monsieur de Sartine.

      Une consonne glissa, raconte-t-on, et le Sartine devint une sardine. La plus fameuse galéjade de France pourrait donc être presque entièrement vraie. C'est le reste du pays qui a exagéré.
  language:
    title: On craint dégun
    body: |
      À Marseille, chaque syllabe a son tour. Le e muet de Paris se chante, et le mot pain finit sur un petit tintement, comme une cuillère contre un verre. Cette musique est un reste du provençal, que la ville parlait encore il y a quelques générations.

      Les mots aussi. Un enfant est un minot. Ce qui colle pègue. Un fou est un fada, c'est-à-dire, à l'origine, touché par les fées. Dégun signifie personne, et au stade la foule rugit qu'on craint dégun.

      Marcel Pagnol a porté cette voix à l'écran. Plus tard, le groupe Massilia Sound System a mis le provençal en reggae, et les rappeurs ont fait monter l'argot vers le nord. Les adolescents parisiens empruntent aujourd'hui des mots à un accent dont riaient leurs grands-parents.
landmarks:
  notre-dame-de-la-garde:
    name: Notre-Dame de la Garde
    teaser: La Bonne Mère a des bateaux pendus à son plafond.
    story: |
      Ici, tout le monde l'appelle la Bonne Mère, quelle que soit sa religion. La statue dorée mesure plus de onze mètres, et cache un escalier. Entrez et levez les yeux vers les maquettes, offertes par des marins revenus au port. Les murs sont couverts d'ex-voto pour des naufrages et des maladies surmontés. Dehors, cherchez les impacts d'août 1944, quand des tirailleurs algériens prirent la colline.
  chateau-d-if:
    name: Château d'If
    teaser: Son plus célèbre prisonnier n'a jamais existé, et l'on visite sa cellule.
    story: |
      François Ier bâtit ce fort pour garder le port, et il se révéla meilleur pour garder les gens. Protestants et révolutionnaires y ont souffert, et l'on lit encore des noms de détenus gravés dans la cour. Puis Alexandre Dumas y enferma Edmond Dantès, dans Le Comte de Monte-Cristo. Tant de lecteurs demandèrent à voir son cachot qu'on leur en fournit un, trou compris.
  cite-radieuse:
    name: Cité radieuse
    teaser: Tout un village sur pilotis, avec une piste de course sur le toit.
    story: |
      Le Corbusier acheva ce paquebot de béton en 1952, avec plus de trois cents appartements, une rue commerçante à mi-hauteur et une pataugeoire au sommet. Les voisins l'appelèrent la maison du fada. Passez entre ses grandes jambes et regardez le fil des planches, imprimé dans le béton. Puis trouvez la silhouette au bras levé. Toutes les mesures de l'immeuble viennent de son corps.
quiz:
  - ask: Comment Gyptis choisit-elle son mari ?
    options: [En lançant une pomme, Par une énigme, Par une régate, En lui tendant une coupe]
  - ask: Quelle sauce accompagne le bouillon de la bouillabaisse ?
    options: [Le pistou, La tapenade, La rouille, L'anchoïade]
  - ask: Quels oiseaux sont peints dans la grotte Cosquer ?
    options: [Des flamants, Des aigles, De grands pingouins, Des chouettes]
  - ask: Selon la ville, qu'était la sardine qui boucha le port ?
    options: [Une baleine, Un navire, Un banc de sable, Une chaîne]
  - ask: Que signifie dégun ?
    options: [Personne, Enfant, Collant, Fou]
