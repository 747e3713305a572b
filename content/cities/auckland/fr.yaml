name: Auckland
tagline: Deux baies et une cinquantaine de volcans
chapters:
  origins:
    title: La terre aux cent amants
    body: |
      Au plus étroit, Auckland mesure à peine plus d'un kilomètre. Les Maoris pouvaient tirer une pirogue hors du Pacifique et la relancer vers la mer de Tasman. Ajoutez deux baies poissonneuses, un sol tiède et des dizaines de cônes volcaniques faciles à fortifier, et vous comprendrez son nom, Tāmaki Makaurau, Tāmaki désirée par cent amants.

      Ils s'y installèrent vers 1350 et se la disputèrent souvent. En 1840, la tribu Ngāti Whātua offrit des terres au gouverneur Hobson, espérant commerce et sécurité. Il donna à sa nouvelle capitale le nom de lord Auckland, qui ne la vit jamais.

      En un peu plus d'un siècle, il ne resta guère à la tribu qu'un cimetière. Elle récupéra des terres après avoir occupé Bastion Point pendant 506 jours. Ces vieux amants n'étaient jamais partis.
  food:
    title: Le samedi sur le parking
    body: |
      Pour faire le tour du Pacifique, levez-vous tôt un samedi et allez sur un parking d'Ōtara. On dit souvent qu'Auckland est la plus grande ville polynésienne du monde. Après la guerre, des familles des Samoa, des Tonga, de Niue et des îles Cook vinrent travailler dans ses usines, et depuis les années soixante-dix ce marché est leur cuisine.

      Commencez par le poisson cru au citron et à la crème de coco, que les Samoans appellent oka. Passez au palusami, de la crème de coco cuite dans de jeunes feuilles de taro. Finissez par des panikeke, beignets ronds parfois à la banane.

      Parmi les légumes, cherchez la kūmara. Cette patate douce arriva dans les pirogues des premiers Maoris, mais elle vient d'Amérique du Sud. Les ancêtres de quelqu'un sont allés faire leurs courses très loin.
  hiddenGems:
    title: Des pierres pour chauffer un jardin
    body: |
      Juste après l'aéroport, au bord de la baie de Manukau, s'étend un pré bosselé semé de roches noires. Regardez mieux, et elles forment des lignes et des buttes. Ce sont les champs de pierres d'Ōtuataua, un très ancien ouvrage de génie climatique.

      Les premiers Polynésiens apportèrent des plantes tropicales dans un pays trop frais pour elles. Ils se servirent donc de la lave. Entassées, les pierres sombres buvaient le soleil le jour et chauffaient le sol la nuit, offrant aux cultures quelques semaines de plus. Ces jardins couvraient des milliers d'hectares. Presque tous ont fini en carrières ou en lotissements.

      Les gens de ce lieu, Ihumātao, virent leurs terres confisquées en 1863. Quand on voulut bâtir à côté, leurs descendants campèrent ici jusqu'à l'abandon du projet. Au crépuscule, les pierres sont encore tièdes.
  legends:
    title: La dispute qui déplaça une montagne
    body: |
      Sur la rive nord, près de la plage de Takapuna, dort un lac rond et profond, Pupuke. Droit devant, en mer, s'élève l'île de Rangitoto. On jurerait que l'une a été tirée de l'autre.

      Un récit maori l'affirme. Un couple de géants vivait ici sur une montagne. Un jour, ils se disputèrent, laissèrent mourir leur foyer, puis maudirent Mahuika, la déesse du feu. Elle se plaignit à Mataaho, gardien des volcans. Il engloutit leur montagne et la fit resurgir en mer. Quand la brume s'accroche à Rangitoto, c'est qu'ils pleurent leur maison.

      Les géologues répondent que le lac est bien plus vieux. Mais l'île n'a surgi qu'il y a six cents ans environ, devant témoins. On a retrouvé leurs empreintes dans sa cendre.
  language:
    title: La standardiste qui disait kia ora
    body: |
      En 1984, en appelant le central d'Auckland, vous pouviez tomber sur Naida Glavish. Elle répondait kia ora, le bonjour maori de tous les jours, qui signifie portez-vous bien. Son chef lui ordonna d'arrêter. Elle refusa, et fut rétrogradée.

      Elle était d'une génération punie à l'école pour avoir parlé maori, et elle en avait assez. L'affaire gagna les journaux. On demandait la dame du kia ora, des pilotes de ligne se mirent à le dire, et le Premier ministre finit par faire savoir que cela ne le gênait pas. Trois ans plus tard, le maori devenait langue officielle.

      Aujourd'hui, des habitants de toutes origines partagent le kai avec leur whānau, le repas avec leur famille. Naida Glavish a été faite dame. Et il est difficile d'appeler un bureau sans entendre son salut.
landmarks:
  sky-tower:
    name: Sky Tower
    teaser: Si vous voyez quelqu'un en tomber, c'est qu'il a payé pour.
    story: |
      Placez-vous au pied et regardez droit en l'air. Haute de trois cent vingt-huit mètres, la tour sert de boussole à la ville depuis 1997. Huit jambes de béton l'arment contre tempêtes et séismes. Voyez-vous les câbles fins qui descendent d'un côté ? Ils guident ceux qui sautent pour le plaisir. De là-haut, essayez de compter les bosses vertes entre les maisons. Chacune est un volcan.
  civic-theatre:
    name: Théâtre Civic
    teaser: Un temple indien, un jardin mauresque et un ciel nocturne derrière une seule porte.
    story: |
      Thomas O'Brien ouvrit ce palais du cinéma en 1929, juste à temps pour que la crise le ruine. Jetez un œil au foyer, peuplé d'éléphants et de bouddhas assis. Dans la salle, deux grands fauves aux yeux luisants gardent la scène, et les étoiles australes scintillent au plafond. Peter Jackson en a fait le théâtre new-yorkais où King Kong brise ses chaînes.
  war-memorial-museum:
    name: Musée du mémorial de guerre
    teaser: Un temple grec au bord d'un volcan, avec une pirogue de guerre à l'intérieur.
    story: |
      Vous êtes sur Pukekawa, l'un des plus vieux volcans de la ville. Le musée ouvrit en 1929, payé en bonne partie par des habitants endeuillés par la Grande Guerre. Lisez les noms de batailles gravés au-dessus des fenêtres. Pour bien des familles, c'était la seule tombe accessible. À l'intérieur repose une pirogue de guerre maorie d'environ vingt-cinq mètres, faite pour cent hommes.
quiz:
  - ask: Que dit de cette terre le nom Tāmaki Makaurau ?
    options: [Qu'elle est pleine de feu, Que beaucoup la désirent, Qu'elle est entre deux vents, Qu'elle a la forme d'un poisson]
  - ask: D'où la kūmara est-elle originaire ?
    options: [Du Japon, D'Australie, D'Amérique du Sud, De Madagascar]
  - ask: Pourquoi entassait-on des pierres à Ōtuataua ?
    options: [Pour réchauffer le sol, Pour piéger les oiseaux, Pour marquer les tombes, Pour arrêter la marée]
  - ask: Qui le couple en colère a-t-il maudit ?
    options: [Le dieu de la mer, Le dieu de la forêt, La déesse de la nuit, La déesse du feu]
  - ask: Quel était le métier de Naida Glavish en 1984 ?
    options: [Présentatrice, Pilote de ligne, Conductrice de bus, Standardiste]
say:
  whānau: fa-naou
  Makaurau: Makaouraou
  Pupuke: Poupouké
