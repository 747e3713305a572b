name: Washington
tagline: Une capitale de marbre, et une vraie ville derrière
chapters:
  origins:
    title: Une affaire réglée à table
    body: |
      À en croire Thomas Jefferson, la capitale fut le prix d'un dîner. En 1790, il fit asseoir Alexander Hamilton avec James Madison. Hamilton voulait que la nation reprenne les dettes de guerre des États. Les Virginiens voulaient le gouvernement dans le Sud. Chacun fut servi.

      Le site, sur le Potomac, avait été le pays des Piscataways. On borna un losange de dix milles de côté, avec l'aide de l'astronome noir libre Benjamin Banneker. Le Français Pierre L'Enfant traça de grandes avenues à travers champs, se fâcha avec tout le monde et fut renvoyé dans l'année. Des esclaves firent une bonne part des travaux.

      Longtemps les avenues ne menèrent nulle part, et Charles Dickens parla d'une ville aux magnifiques intentions. L'Enfant mourut pauvre. Il repose à Arlington, d'où il voit très bien qu'il avait raison.
  food:
    title: La lumière restée allumée
    body: |
      Le plat de Washington est le half-smoke, une grosse saucisse épicée et fumée. Nul ne sait pourquoi elle ne le serait qu'à moitié. Presque tous savent où la manger, sous la moutarde, l'oignon et le chili, chez Ben's Chili Bowl.

      Ben Ali, venu de Trinité, ouvrit en 1958 avec Virginia, sa future épouse. U Street était alors le Broadway noir, le fief de Duke Ellington, et les musiciens affluaient après leurs concerts. Dix ans plus tard, Martin Luther King fut assassiné, et le quartier brûla. Autorisé à rester ouvert pendant le couvre-feu, le restaurant nourrit militants, policiers et pompiers.

      Il survécut aux années désertes qui suivirent, puis au chantier du métro. En 2009, Barack Obama vint y déjeuner, quelques jours avant son investiture. Il dut demander ce qu'était un half-smoke.
  hiddenGems:
    title: Les nénuphars du commis
    body: |
      Walter Shaw perdit un bras pendant la guerre de Sécession, apprit à écrire de l'autre main et devint commis au Trésor. Nostalgique du Maine, il en fit venir une douzaine de nénuphars sauvages, qu'il planta dans un ancien étang à glace, près de la rivière Anacostia.

      Ils prospérèrent, alors il creusa un autre bassin, puis un autre. Sa fille Helen Fowler prit la suite et réunit nénuphars et lotus du monde entier. Quand le génie militaire vint draguer le marais, elle résista jusqu'à ce que le Congrès achète les jardins, en 1938.

      Ce sont aujourd'hui les jardins aquatiques de Kenilworth, que peu de touristes connaissent. Allez-y un matin de juillet, quand les lotus roses vous dépassent d'une tête. Des hérons pêchent à côté, dans l'un des derniers marais à marée de la capitale.
  legends:
    title: Le chat du Capitole
    body: |
      Le Capitole entretenait jadis des chats contre ses rats. D'après les gardiens de nuit, l'un d'eux n'est jamais parti. Il surgit dans les couloirs du sous-sol sous la forme d'un chaton noir, trottine vers vous et enfle jusqu'à la taille d'un tigre. Puis il bondit, et disparaît.

      On l'appelle Demon Cat, le chat démon, qui a les initiales du district. Il se montrerait avant les malheurs nationaux et hanterait le tombeau vide bâti pour George Washington, lequel préféra rester à Mount Vernon. Les historiens rappellent que les premiers gardiens, nommés par faveur politique, n'étaient pas toujours sobres. Pour un homme couché par terre, tout chat paraît grand.

      Interrogez tout de même un guide sur la petite rotonde du Sénat. Des empreintes de pattes y sont imprimées dans le sol.
  language:
    title: Une ville qui s'épelle
    body: |
      Washington est dessinée comme un abécédaire. À partir du Capitole, les rues orientées d'est en ouest prennent les lettres de l'alphabet. Celles-ci épuisées, on recommence avec des noms de deux syllabes, puis de trois. Tout au nord-ouest viennent les arbres et les fleurs. Comptez les syllabes d'une adresse, et vous saurez à peu près à quelle distance est le Congrès.

      Mais il n'y a pas de rue J. On aime dire que L'Enfant en voulait au juge John Jay. Plus probablement, le I et le J se ressemblaient trop dans l'écriture de l'époque.

      Les habitants placent leur J ailleurs. Dans le parler afro-américain d'ici, presque toute chose ou tout lieu peut être un jont. Et ils disent rarement Washington, qui désigne le gouvernement. Chez eux, c'est le District.
landmarks:
  capitol:
    name: Capitole
    teaser: Le grand dôme de pierre n'est pas en pierre.
    story: |
      Le dôme est en fonte, peinte comme les murs, et il continua de monter pendant la guerre de Sécession. Regardez la figure de bronze au sommet. C'est la Liberté, et l'un de ses fondeurs, Philip Reid, était alors esclave. Il était libre quand on la hissa, en 1863. Un drapeau au-dessus d'une aile signale que sa chambre est en séance.
  fords-theatre:
    name: Théâtre Ford
    teaser: L'assassin connaissait la pièce, et il attendit le plus grand éclat de rire.
    story: |
      Le quatorze avril 1865, la guerre presque gagnée, Abraham Lincoln vint ici voir une comédie. L'acteur John Wilkes Booth lui tira dessus à la faveur des rires. À l'intérieur, la loge est pavoisée comme ce soir-là. Regardez maintenant l'étroite pension de brique, en face. Lincoln y mourut le lendemain matin, couché en travers d'un lit trop court pour lui.
  library-of-congress:
    name: Bibliothèque du Congrès
    teaser: Elle renaquit de ses cendres grâce aux étagères d'un seul homme.
    story: |
      Les troupes britanniques brûlèrent la première bibliothèque du Congrès en 1814, et Thomas Jefferson vendit à la nation quelque six mille cinq cents de ses livres pour la remplacer. Ce palais ouvrit en 1897. Commencez par le trottoir, où Neptune trône parmi les nymphes et les tortues. Puis levez les yeux vers la pointe du dôme. Cette flamme dorée est le flambeau du savoir.
quiz:
  - ask: Qui a tracé les avenues de Washington ?
    options: [Thomas Jefferson, Pierre L'Enfant, James Madison, Charles Dickens]
  - ask: Qu'est-ce qu'un half-smoke ?
    options: [Une saucisse, Un cocktail, Un cigare, Un poisson]
  - ask: Qu'est-ce que Walter Shaw fit venir du Maine ?
    options: [Des myrtilles, Des plants de pin, Des homards, Des nénuphars]
  - ask: Quel animal fantôme hanterait le Capitole ?
    options: [Un chien, Un aigle, Un chat, Un cheval]
  - ask: Quelle lettre manque parmi les rues de Washington ?
    options: [K, J, Q, U]
say:
  jont: djonnte
  half-smoke: haf-smôke
