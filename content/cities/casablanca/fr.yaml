name: Casablanca
tagline: La ville blanche, trop occupée pour le film
chapters:
  origins:
    title: Une maison, trois langues
    body: |
      La première ville s'appelait Anfa. C'était un port amazigh qui vendait du grain et abritait des pirates, jusqu'à ce que les Portugais perdent patience et le détruisent en 1468. Les marins finirent par reconnaître l'endroit à une bâtisse blanche sur le rivage, Casa Branca.

      Après le séisme de 1755, le sultan Mohammed ben Abdallah la releva et mit son nom en arabe, Dar el Beïda. Des négociants espagnols le traduisirent encore. Ce n'était qu'une petite ville fortifiée quand la marine française la bombarda en 1907. Le protectorat qui suivit creusa un port immense et laissa de jeunes architectes tout essayer en béton blanc, pourvu que ce soit moderne.

      Des millions de gens vivent aujourd'hui ici, parmi certaines des plus belles rues Art déco du monde. Quant au fameux film, il fut tourné en Californie.
  food:
    title: Un mariage de sardines
    body: |
      À Casablanca, vous pouvez faire les courses et laisser un autre cuisiner. Passez la porte à zelliges du Marché central, bâti aux premières années du protectorat, et gagnez la rotonde. On y trouve des araignées de mer, de l'espadon et des huîtres de la lagune de Oualidia. Choisissez, portez votre achat à l'une des gargotes voisines, et asseyez-vous.

      Ce qu'il faut goûter est le plus modeste. Le Maroc est le grand exportateur mondial de sardines, et ici, on les marie. On en ouvre deux, que l'on presse l'une contre l'autre autour de la chermoula, une pâte de coriandre, d'ail, de cumin, de paprika et de citron. Puis le couple est fariné et frit.

      Cela se mange avec du pain et les doigts. Peu de mariages sont aussi heureux, ou aussi brefs.
  hiddenGems:
    title: Une villa pleine de voisins
    body: |
      Dans une rue calme du quartier de l'Oasis se tient une villa blanche qui fut un orphelinat juif. Depuis 1997, c'est le musée du Judaïsme marocain, longtemps le seul musée juif du monde arabe.

      Des juifs vivent au Maroc depuis quelque deux mille ans. Ils étaient environ un quart de million au milieu du siècle dernier, puis la plupart partirent pour Israël, la France et le Canada. Le chercheur Simon Lévy parcourut le pays pour recueillir ce qui restait. Voici des chaires sculptées de synagogues de village, des robes de mariée en velours lourdes de fil d'or, et tout l'atelier d'un bijoutier.

      La conservatrice qui a poursuivi son œuvre, Zhor Rehihil, est musulmane. Des classes viennent, et les enfants s'étonnent souvent que tout ressemble tant aux affaires de leur grand-mère.
  legends:
    title: Le père des lions
    body: |
      Entre le port et les grands hôtels, une petite coupole blanche tient bon dans la circulation. Elle abrite le tombeau de Sidi Belyout, le saint patron de Casablanca. Son nom est une forme usée d'Abou al Louyouth, le père des lions.

      La légende dit que les hommes le déçurent tant qu'il se creva les yeux et partit vivre dans la forêt avec les bêtes. Un lion lui servit de guide. À sa mort, le fauve veilla son corps jusqu'à ce qu'on l'enterre.

      Il est étrange qu'on ait confié la plus grande ville du Maroc à un homme qui fuyait les foules. Mais il semble s'être adouci. Qui boit l'eau de son sanctuaire, dit-on, reviendra forcément à Casablanca.
  language:
    title: Le groupe qui chantait comme la rue
    body: |
      Ici, personne n'a le temps pour quatre syllabes. La ville, c'est Casa, ses habitants sont les Bidaoua, et ils parlent la darija, un arabe marocain qui empoche tout ce qu'il trouve. Une voiture est une tomobil, du français. La semaine est la simana et la cuisine la kouzina, de l'espagnol. Dessous court le rythme de l'amazigh, qui chasse les voyelles.

      Longtemps, une chanson sérieuse devait sonner comme au Caire. Puis, vers 1970, des jeunes du quartier ouvrier de Hay Mohammadi prirent un banjo et des tambours, et chantèrent avec les proverbes de leurs mères. C'était Nass El Ghiwane, et en ces années de répression, chacun comprenait ce que les proverbes voulaient dire.

      Martin Scorsese les a appelés les Rolling Stones de l'Afrique. Casablanca a un compliment plus court, mezyane.
landmarks:
  hassan-ii-mosque:
    name: Mosquée Hassan-II
    teaser: Un roi voulait que l'on prie au-dessus de l'océan.
    story: |
      Hassan II tira son idée d'un verset du Coran, selon lequel le trône de Dieu était sur l'eau. Une partie de cette mosquée, achevée en 1993, s'avance donc sur l'Atlantique. Le minaret mesure environ deux cents mètres, et le toit de la salle de prière coulisse. Approchez-vous d'une des fontaines. Chaque minuscule pièce de son zellige a été taillée à la main.
  sacre-coeur:
    name: Église du Sacré-Cœur
    teaser: Ossature gothique, habit Art déco et accent marocain.
    story: |
      Tout le monde l'appelle la cathédrale, bien qu'elle n'ait jamais eu d'évêque. Paul Tournon la commença en 1930, en béton, et elle grandit travée par travée, au gré des fonds. Regardez les deux tours carrées, qui pourraient presque être des minarets. Le Maroc devint indépendant peu après son achèvement, et les fidèles s'en allèrent. La haute nef blanche, mouchetée de couleurs, a depuis accueilli expositions et concerts.
  united-nations-square:
    name: Place des Nations-Unies
    teaser: La couture entre la vieille ville et la nouvelle.
    story: |
      C'était jadis un terrain de souk, hors les murs. Tournez lentement sur vous-même, et vous aurez d'un côté la médina, de l'autre les boulevards blancs de l'époque française. Cherchez la tour de l'horloge, près de la vieille ville. Les Français élevèrent la première pour annoncer une ponctualité nouvelle. Elle fut démolie, puis reconstruite. La coupole ajourée voisine est de l'architecte Jean-François Zevaco.
quiz:
  - ask: Comment s'appelait la première ville bâtie ici ?
    options: [Anfa, Mogador, Volubilis, Mazagan]
  - ask: Que met-on entre deux sardines mariées ?
    options: [Du miel, Du fromage de chèvre, Du couscous, De la chermoula]
  - ask: Qu'était autrefois le musée du Judaïsme marocain ?
    options: [Un orphelinat, Une banque, Un cinéma, Un consulat]
  - ask: Quel animal guidait Sidi Belyout ?
    options: [Une cigogne, Un lion, Un chameau, Une gazelle]
  - ask: Qu'est-ce qu'une simana en darija ?
    options: [Une voiture, Une cuisine, Une semaine, Une chanson]
