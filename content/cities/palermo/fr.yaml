name: Palerme
tagline: Mosaïques d'or et fritures entre monts et mer
chapters:
  origins:
    title: Un roi qui embauchait tout le monde
    body: |
      Une petite salle de Palerme explique toute la ville. Il a fallu près de deux mille ans pour y arriver. Les Phéniciens s'installent dans la baie, que les Grecs nomment Panormos, tout port. Les Arabes arrivent en 831 et en font une capitale de mosquées et de jardins irrigués. En 1072, elle tombe aux mains de chevaliers normands.

      Peu nombreux, ceux-ci ont besoin des vaincus. Roger II, couronné en 1130, publie ses actes en grec, en arabe et en latin. Son géographe, al-Idrissi, est musulman.

      Dans la chapelle de son palais, des artisans byzantins couvrent les murs de saints dorés. Au-dessus, des artistes musulmans peignent un plafond alvéolé de musiciens, de buveurs et de joueurs d'échecs. Cette coexistence était inégale et n'a pas duré. Dans la chapelle Palatine, elle brille encore.
  food:
    title: Le jour sans pain
    body: |
      Le treize décembre, Palerme renonce au pain et aux pâtes. On raconte que pendant la famine de 1646, sainte Lucie répondit aux prières par un navire chargé de blé. Trop affamés pour le moudre, les habitants firent bouillir les grains entiers.

      En son honneur, on prépare toujours la cuccìa, du blé bouilli, désormais bien amélioré de ricotta sucrée. Et comme personne n'a rien dit contre le riz, on mange des arancine le reste de la journée. Ces boules frites, dorées comme de petites oranges, cachent une sauce à la viande ou bien jambon, fromage et beurre.

      Attention à la dernière lettre. Palerme dit arancina, au féminin, et sa rivale Catane arancino. L'île s'accorde sur un point. Pour un jour de privation, celui-ci tient au corps.
  hiddenGems:
    title: L'église au toit de ciel
    body: |
      Dans le quartier de la Kalsa, une entrée modeste ouvre sur une nef gothique couverte de seuls nuages. Santa Maria dello Spasimo, commencée au début du XVIe siècle, ne fut jamais achevée. La ville devait renforcer ses murs contre les flottes ottomanes, et un nouveau bastion chassa les moines.

      Ils avaient possédé un Raphaël. Selon Vasari, le tableau survécut à un naufrage et flotta jusqu'à Gênes dans sa caisse. Il est aujourd'hui à Madrid. L'édifice devint théâtre, lazaret, grenier à blé et hospice.

      Déblayé, il rouvrit en 1995, quand Palerme reconquérait son centre après des années de violence mafieuse. Des musiciens de jazz s'y installèrent. Lors de leurs concerts d'été, le toit manquant devint son plus bel atout.
  legends:
    title: La petite sainte et le savonnier
    body: |
      Palerme avait déjà quatre patronnes quand la peste arriva en 1624, et aucune ne semblait agir. Cet été-là, on trouva des ossements dans une grotte du mont Pellegrino. On les attribua à Rosalie, une noble de l'époque normande qui avait quitté la cour pour vivre en ermite.

      Selon la tradition, un savonnier nommé Vincenzo Bonelli gravit ensuite la montagne, désespéré d'avoir perdu sa femme. Rosalie lui apparut et demanda que ses restes soient portés par les rues. Ce fut fait, et la peste recula.

      Palerme l'appelle la Santuzza, la petite sainte. Chaque mois de juillet, elle descend vers la mer sur un char immense, tandis que la foule mange des escargots à l'ail et crie vive Palerme et sainte Rosalie.
  language:
    title: Faire son marché en arabe
    body: |
      Vous pouvez traverser Palerme sur des mots arabes sans le savoir. Partez de la grand-rue, qu'on appelle ici le Cassaro, de al-qasr, le château. Descendez vers la Kalsa, jadis al-Khalisa, l'élue, où résidait l'émir. Les pierres lisses sous vos pieds sont des balate, du mot arabe pour dalle.

      Au printemps, vous sentirez peut-être la zagara, la fleur d'oranger, autre mot laissé par les Arabes. Le sicilien en a gardé des centaines, avec des emprunts au grec, au français et à l'espagnol.

      Pour l'entendre à plein volume, allez au marché de Ballarò. Les vendeurs y chantent leur marchandise en longs cris ondulants, un art nommé abbanniata. Vous ne saisirez peut-être pas un mot. Vous repartirez sans doute quand même avec une tranche d'espadon.
landmarks:
  teatro-massimo:
    name: Teatro Massimo
    teaser: Le plus grand opéra d'Italie, et des marches vues au cinéma.
    story: |
      Deux lions de bronze gardent l'escalier, montés par la Tragédie et l'Art lyrique. Le théâtre fut inauguré en 1897 avec le Falstaff de Verdi. Fermé pour travaux en 1974, il le resta vingt-trois ans, si bien que toute la ville sembla rouvrir avec lui. Si ces marches vous disent quelque chose, le drame final de la saga du Parrain y fut tourné.
  quattro-canti:
    name: Quattro Canti
    teaser: Un carrefour déguisé en théâtre.
    story: |
      Tournez lentement sur vous-même. Quatre façades baroques incurvées marquent la rencontre des quatre vieux quartiers, et chacune se lit de bas en haut. D'abord une fontaine avec une saison, puis un roi d'Espagne, enfin une sainte patronne. On appelle ce lieu le Théâtre du Soleil, car au fil du jour la lumière passe d'un angle à l'autre.
quiz:
  - ask: Que signifie le nom grec Panormos ?
    options: [Conque d'or, Tout port, Haut rocher, Ville neuve]
  - ask: Avec quoi fait-on la cuccìa ?
    options: [Du riz, Du blé, Des pois chiches, Des châtaignes]
  - ask: De quel peintre le Spasimo possédait-il un tableau ?
    options: [Caravage, Titien, Raphaël, Giotto]
  - ask: Quel métier exerçait l'homme qui vit Rosalie ?
    options: [Boulanger, Pêcheur, Tailleur, Savonnier]
  - ask: Qu'est-ce que la zagara ?
    options: [La fleur d'oranger, Une dalle, Un cri de marché, Une brise]
say:
  cuccìa: coutchia
  arancine: aranntchiné
  balate: balaté
