name: Ljubljana
tagline: Une petite capitale avec son propre dragon
chapters:
  origins:
    title: Un séisme et un architecte
    body: |
      On passe depuis très longtemps par cette trouée entre les collines. Le marais voisin a livré une roue en bois de plus de cinq mille ans, avec son essieu. Les Romains s’arrêtèrent et bâtirent Emona. Sous les Habsbourg, elle somnola, ville de province nommée Laibach.

      Un tremblement de terre la réveilla, la nuit de Pâques 1895. Le maire Ivan Hribar en profita pour la rebâtir en capitale des Slovènes, qui n’avaient pas encore de pays.

      Puis Jože Plečnik rentra de Vienne et de Prague, et passa plus de trente ans à en faire son Athènes personnelle. Il dessina le marché, la bibliothèque, les berges et les réverbères. Un pont devenait trop étroit ? Il le garda et en ajouta deux. En 1991, l’indépendance trouva la capitale prête.
  food:
    title: Les dames de la laitue
    body: |
      À dix minutes du Parlement, sur un terrain à damner un promoteur, quelqu’un bine. Les jardins de Krakovo nourrissent Ljubljana depuis des siècles, et ils sont classés.

      On appelait les femmes de Krakovo et de Trnovo les solatarice, les dames de la salade. Chaque matin, elles poussaient leur récolte au marché sur une charrette de bois à deux roues, la ciza. Elles gardaient leurs graines et, au fil des générations, ont obtenu une laitue si croquante qu’on l’a nommée la glaciale de Ljubljana. Ses feuilles frisées sont ourlées de rouge.

      On voit encore quelques charrettes au marché central, près des tonneaux de choucroute et de navet aigre. Assaisonnez à la slovène, avec de l’huile de pépins de courge, vert sombre. Attention à la chemise, cela ne part jamais.
  hiddenGems:
    title: La caserne qui n’a pas voulu tomber
    body: |
      Quand l’armée yougoslave quitta sa caserne de la rue Metelkova, on laissa espérer les clés aux artistes et aux pacifistes. À la place, une nuit de septembre 1993, arrivèrent les engins de démolition. Quelque deux cents personnes accoururent et s’installèrent entre les murs éventrés.

      La ville coupa l’eau et l’électricité. Ils restèrent, et réparèrent avec ce qui leur tombait sous la main. Les vieux bâtiments habsbourgeois sont aujourd’hui couverts de mosaïques, de ferraille et de créatures grimaçantes. La prison militaire est devenue une auberge, dont chaque cellule est signée d’un artiste différent, et l’on paie pour dormir derrière les barreaux.

      De jour, tout semble abandonné. Venez après onze heures, quand une demi-douzaine de clubs jouent à la fois punk, jazz et techno. L’armée n’a sans doute jamais fait autant de bruit.
  legends:
    title: Jason se trompe de route
    body: |
      Ayant volé la Toison d’or, Jason devait regagner la Grèce sans croiser le propriétaire. Les Argonautes, dit la légende, remontèrent donc le Danube, puis la Save, puis la petite Ljubljanica, jusqu’à manquer de rivière.

      Ils décidèrent de démonter le navire et de le porter par les montagnes jusqu’à l’Adriatique. Mais l’hiver venait, et ils campèrent près d’un grand marais. Un dragon y vivait. Jason, qui avait de l’expérience, le combattit, le vainquit et devint ainsi le premier habitant de Ljubljana.

      Les historiens pensent que la bête est plutôt celle de saint Georges, patron de la chapelle du château. Quoi qu’il en soit, regardez le drapeau, les plaques d’égout, les maillots de football. Aucune trace de Jason. La ville a pris le parti du dragon.
  language:
    title: Une grammaire pour deux
    body: |
      La plupart des langues comptent un et plusieurs. Le slovène compte un, deux et plusieurs. Il a gardé le duel, toute une série de terminaisons pour les paires, que presque tous ses cousins ont perdue. Gremo veut dire allons-y, nous tous. Greva, allons-y, toi et moi. Difficile de flirter par accident.

      Le nom de la ville ressemble à ljubljena, la bien-aimée. Les savants doutent du lien, et les habitants, qui avalent leurs voyelles, disent de toute façon Lublana.

      L’endroit convient pourtant à France Prešeren, qui prouva que le slovène pouvait porter la grande poésie. Il écrivit une couronne de sonnets dont les initiales formaient le nom de Julija Primic. Elle en épousa un autre. Sur la grand-place, sa statue contemple un petit relief d’elle, à une fenêtre d’en face. Ils n’ont jamais employé le duel.
landmarks:
  castle:
    name: Château de Ljubljana
    teaser: La ville l’a acheté d’occasion, et y a logé ses pauvres.
    story: |
      Malgré ses tours, ce château a eu peu d’hôtes brillants. Il fut arsenal et prison puis, racheté par la ville en 1905, abrita des familles pauvres pendant des décennies. Cherchez la chapelle Saint-Georges, au plafond peint de blasons de gouverneurs en guise d’anges. Montez ensuite à la tour par son double colimaçon, et cherchez les Alpes au nord.
  dragon-bridge:
    name: Pont des Dragons
    teaser: Bâti pour un empereur, confisqué par quatre reptiles.
    story: |
      Les dates du parapet célèbrent les quarante ans de règne de François-Joseph, mais personne n’a jamais regardé que les dragons de cuivre. Ouvert en 1901, le pont fut un essai précoce de béton armé. Outre les quatre grosses bêtes, comptez les petites sur les lampadaires. On dit qu’elles remuent la queue quand passe une vierge, et qu’on attend toujours de le voir.
  cathedral:
    name: Cathédrale Saint-Nicolas
    teaser: Toute l’histoire d’une nation, avec une poignée.
    story: |
      Commencez par les portes de bronze, créées pour la visite de Jean-Paul II en 1996. Sur la principale tourbillonnent des siècles d’histoire slovène, et le pape regarde d’une fenêtre, tout en haut. De la porte latérale, six évêques se penchent vers vous. Dedans, tout est marbre rose et or. La coupole est vraie désormais, mais pendant plus d’un siècle elle ne fut que peinte.
quiz:
  - ask: Quel objet très ancien a-t-on trouvé dans le marais ?
    options: [Une roue en bois, Un masque d’or, Une cloche de bronze, Une flûte de pierre]
  - ask: Qu’est-ce qu’une ciza ?
    options: [Une vinaigrette, Une binette, Un navet aigre, Une charrette de marché]
  - ask: Qu’est devenue la prison militaire de Metelkova ?
    options: [Une bibliothèque, Une brasserie, Une auberge, Une école]
  - ask: Qui combat le dragon dans la légende de fondation ?
    options: [Hercule, Jason, Attila, Ulysse]
  - ask: Combien de personnes s’en vont si l’on dit greva ?
    options: [Une, Deux, Trois, Tout le monde]
say:
  Plečnik: Plètchnik
  Prešeren: Préchérenne
  ciza: tsiza
