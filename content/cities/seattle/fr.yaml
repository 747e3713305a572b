name: Seattle
tagline: Du crachin, des sapins et, certains jours, une montagne
chapters:
  origins:
    title: La ville montée d’un étage
    body: |
      En 1852, des colons choisirent un coin boueux de la baie Elliott, sur les terres des Duwamish, et lui donnèrent le nom du chef Si’ahl. Ils bâtirent sur la vase et comblèrent les trous de sciure. À marée haute, les toilettes marchaient à l’envers.

      Puis, en juin 1889, un pot de colle déborda chez un menuisier. Au matin, tout le quartier des affaires avait brûlé. La ville y vit l’occasion de rehausser les rues d’un étage, mais les commerçants, pressés, rebâtirent à l’ancien niveau. Pendant un temps, on traversa la rue par des échelles.

      On finit par jeter de nouveaux trottoirs sur le vide, et les rez-de-chaussée devinrent des caves. Baissez les yeux à Pioneer Square. Ces pavés de verre mauve sont les lucarnes de l’ancienne ville.
  food:
    title: Le vrai déjeuner de Seattle
    body: |
      Les cartes postales montrent du saumon et du café. Mais demandez à quelqu’un qui a déménagé ce qui lui manque, et il décrira une barquette achetée près d’une station-service. Dedans, des cuisses de poulet grillées dans une sauce sucrée et collante, un dôme de riz et un peu de laitue.

      C’est le teriyaki de Seattle. En 1976, Toshi Kasahara, un ancien lutteur japonais, ouvrit une minuscule échoppe près du Seattle Center. Il marinait sa viande, la grillait à la flamme et la vendait très peu cher. Il ne cessa d’ouvrir des boutiques et de les revendre.

      Des immigrés coréens prirent le relais, généreux en ail et en gingembre. Bientôt, presque chaque quartier eut la sienne. Un Tokyoïte reconnaîtrait à peine le plat, mais un mardi de pluie, rien d’autre ne fait l’affaire.
  hiddenGems:
    title: Le marais de monsieur Kubota
    body: |
      Fujitaro Kubota arriva de l’île japonaise de Shikoku en 1907 et apprit seul le jardinage. En 1927, il acquit deux hectares de marais déboisé à Rainier Beach. La loi interdisant la propriété aux immigrés japonais, il fallut un prête-nom.

      Il creusa des étangs et mêla les érables du Japon aux sapins du Nord-Ouest. Puis vint la guerre. La famille fut internée à Minidoka, dans le désert de l’Idaho, où il créa un jardin de pierres derrière les barbelés. Il retrouva quatre ans de mauvaises herbes, et recommença. Octogénaire, il ajouta un flanc de montagne, avec des cascades.

      La ville acheta le jardin Kubota en 1987, après que les voisins eurent repoussé les promoteurs. Franchissez lentement le pont de la Lune, rouge et raide. Il est difficile exprès, comme une vie bien menée.
  legends:
    title: Le serpent sous la baie
    body: |
      Les peuples salish du Puget Sound parlent d’un esprit nommé a’yahos. Il peut apparaître en énorme serpent, parfois avec deux têtes et des bois. Là où il vit, le sol tremble, les pentes glissent et l’eau se déchaîne. Il ne faut même pas regarder ces lieux. L’un d’eux est un rocher rougeâtre, près du ferry de Fauntleroy.

      Longtemps, les savants ont classé cela dans le folklore. Puis, au début des années quatre-vingt-dix, des géologues ont montré qu’une faille passe juste sous Seattle. Il y a environ onze cents ans, elle a soulevé le rivage de quelque six mètres.

      La sismologue Ruth Ludwin a reporté sur une carte les repaires d’a’yahos. Plusieurs se trouvaient le long de la faille, ou sur d’anciens glissements de terrain. L’avertissement se transmettait depuis toujours.
  language:
    title: New York, un de ces jours
    body: |
      Les premiers colons de la plage de West Seattle avaient quelques cabanes et de grandes espérances. Ils nommèrent l’endroit New York. Quelqu’un ajouta un mot, Alki, qui signifie un de ces jours. La plaisanterie resta, et devint la devise de l’État de Washington.

      Le mot appartient au jargon chinook, une langue de commerce faite d’idiomes autochtones, de français et d’anglais. Aux débuts de Seattle, il servait à acheter du poisson, à embaucher et même à négocier des traités, tâche pour laquelle ses quelques centaines de mots étaient dangereusement peu.

      Il en traîne encore des bribes. Une chose solide et bien faite est skookum. Un gros bonnet est un high muckamuck, des mots pour beaucoup à manger. Et dans les lycées, le bal où les filles invitent est le tolo, du mot gagner.
landmarks:
  pike-place-market:
    name: Marché de Pike Place
    teaser: Tout a commencé par le prix des oignons.
    story: |
      En 1907, les oignons étaient si chers que la ville invita les fermiers à vendre depuis leurs charrettes. Tout partit aussitôt. Plus tard, le marché faillit être rasé, mais les électeurs le sauvèrent en 1971. Placez-vous sous l’horloge rouge et regardez les poissonniers se lancer des saumons. La truie de bronze est Rachel, une tirelire pour les bonnes œuvres. Explorez ensuite les étages qui dévalent la pente.
  central-library:
    name: Bibliothèque centrale de Seattle
    teaser: Vous longerez tous les sujets du monde sans rencontrer une marche.
    story: |
      Rem Koolhaas et Joshua Prince-Ramus ont empilé cette bibliothèque comme un tas de livres négligé, puis jeté dessus un filet d’acier et de verre. Elle a ouvert en 2004. Les losanges la renforcent contre les séismes. Prenez les escalators jaune acide jusqu’à la spirale des livres, où les rayons se suivent sur une seule rampe douce. En redescendant, visitez l’étage où tout est rouge.
  museum-of-flight:
    name: Museum of Flight
    teaser: Le jumbo-jet est né dans un hangar à bateaux en bois rouge.
    story: |
      Au milieu de tout ce verre, cherchez la grange rouge. C’était un chantier naval de la Duwamish quand un marchand de bois, William Boeing, se mit à y construire des avions d’épicéa et de lin. Elle est venue ici en barge. Traversez ensuite la route jusqu’au tout premier 747, qui vola en 1969. Il est presque deux fois plus long que le premier vol des frères Wright.
quiz:
  - ask: Qu’est-ce qui déclencha l’incendie de 1889 ?
    options: [La lanterne d’un navire, La foudre, Le four d’un boulanger, Un pot de colle]
  - ask: Quel plat Toshi Kasahara a-t-il popularisé à Seattle ?
    options: [La soupe de palourdes, Le teriyaki, Les ramen, Le saumon fumé]
  - ask: Qu’était autrefois le jardin Kubota ?
    options: [Une carrière, Un aérodrome, Une usine à gaz, Un marais déboisé]
  - ask: Le long de quoi se trouvent plusieurs repaires d’a’yahos ?
    options: [Une ancienne piste, Une rivière à saumons, Une faille sismique, Une veine de charbon]
  - ask: Que signifie Alki ?
    options: [Un de ces jours, Grande eau, Bienvenue, Il pleut toujours]
say:
  skookum: skoukoum
