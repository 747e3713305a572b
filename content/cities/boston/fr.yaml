name: Boston
tagline: Brique rouge, eau salée et avis bien tranchés
chapters:
  origins:
    title: La ville qui a fabriqué son sol
    body: |
      Le premier habitant anglais de Boston s'y installa pour être seul. William Blaxton avait une cabane, des pommiers et beaucoup de livres, sur une presqu'île vallonnée que le peuple massachusett appelait Shawmut. En 1630, il commit l'erreur de parler de sa source à des puritains assoiffés. Quelques années plus tard, il était parti pour le Rhode Island.

      Leur ville était presque une île, reliée à la terre par une mince route. Quand la place manqua, elle décapita ses collines et les jeta à la mer. Puis des trains apportèrent du gravier, jour et nuit pendant des décennies, pour combler la malodorante Back Bay.

      Ses élégantes maisons reposent toujours sur des pieux d'épicéa, qui pourrissent s'ils sèchent. Boston paie donc des gens pour vérifier que ses fondations sont bien mouillées.
  food:
    title: La face sombre du haricot
    body: |
      Les puritains ne cuisinaient pas le jour du Seigneur. Le samedi, dit la tradition, on enfournait donc un pot de haricots au lard et on l'y laissait. Ce qui les rendait bostoniens, c'était la mélasse, dont le port regorgeait. Elle venait de plantations antillaises cultivées par des esclaves, et finissait surtout en rhum.

      Ce commerce eut un terrible épilogue. Par une douce journée de janvier 1919, une cuve mal construite éclata dans le North End. Plus de deux millions de gallons de mélasse dévalèrent Commercial Street, tordant le métro aérien et tuant vingt et une personnes. Le procès contribua à durcir les règles de construction.

      Le surnom de Beantown, ville du haricot, est resté, même si le plat se fait rare. Pendant des décennies, on jura que le quartier sentait encore le sucre par temps chaud.
  hiddenGems:
    title: À l'intérieur du monde de 1935
    body: |
      À Back Bay, au siège de la Science chrétienne, une passerelle de verre traverse le centre de la Terre. Le Mapparium est un globe haut de trois étages, fait de plus de six cents panneaux de vitrail éclairés du dehors. D'ici, tous les pays sont à la même distance de l'œil, et la taille de l'Afrique en surprend plus d'un.

      Il ouvrit en 1935. Les panneaux devaient être remplacés au gré des frontières, mais le monde changeait trop vite, et l'on n'y toucha plus. Le Siam, l'Indochine française et l'Union soviétique y brillent donc toujours.

      Le verre n'absorbe presque aucun son. Chuchotez à un bout de la passerelle, et l'on vous entendra parfaitement à l'autre. Dans ce monde-là, il n'y a pas de négociations secrètes.
  legends:
    title: Quatre-vingt-six ans de malheur
    body: |
      En 1918, les Red Sox étaient la meilleure équipe de baseball. Puis leur propriétaire, le producteur de théâtre Harry Frazee, vendit le jeune Babe Ruth aux Yankees de New York. Pour financer une comédie musicale, dit la légende. Les Yankees remportèrent ensuite vingt-six titres, et Boston aucun.

      Les supporters finirent par parler de la malédiction du Bambino, et la combattirent sérieusement. L'un déposa une casquette sur l'Everest. Des plongeurs fouillèrent un étang en quête d'un piano que Ruth y aurait jeté. Un panneau annonçant un virage fut repeint pour réclamer la fin du sortilège.

      En 2004, les Sox furent enfin champions, un soir d'éclipse totale de lune. Après quoi les gens se rendirent dans les cimetières avec des fanions, pour l'annoncer à leurs parents.
  language:
    title: La ville qui a égaré une lettre
    body: |
      Les Bostoniens avalent le R de car et de park puis, en gens économes, le réemploient ailleurs, si bien que le mot idea devient idear. Ce qui est excellent est wicked good, méchamment bon. Une fontaine à boire est un bubbler, et un lait frappé à la glace, un frappe.

      Mais leur plus beau cadeau à la langue fut d'abord une blague. Les beaux esprits de la ville s'amusaient à mal orthographier des expressions, puis à les abréger. Le vingt-trois mars 1839, le Boston Morning Post imprima all correct, tout est juste, comme si les initiales en étaient O et K.

      Les autres plaisanteries moururent. Celle-ci fut reprise par une campagne présidentielle, puis par le télégraphe, et se comprend aujourd'hui presque partout sur Terre. Pour un petit journal, c'est plutôt OK.
landmarks:
  old-state-house:
    name: Old State House et site du massacre
    teaser: Un cercle de pierres rappelle le soir où des mousquets répondirent à des boules de neige.
    story: |
      Trouvez le cercle dans le pavage, sous le balcon. Près d'ici, en mars 1770, des soldats britanniques tirèrent sur une foule hostile et tuèrent cinq hommes, dont Crispus Attucks, marin d'origine africaine et amérindienne. Six ans plus tard, la Déclaration d'indépendance fut lue de ce balcon. La foule brûla le lion et la licorne du roi. Ceux du pignon sont des copies.
  uss-constitution:
    name: USS Constitution
    teaser: Un navire de guerre en bois, de 1797, toujours en service.
    story: |
      Suivez du regard la coque noire à bande blanche. Sous la peinture se serrent plusieurs épaisseurs de chêne, et en 1812 on vit les boulets britanniques y rebondir. Depuis, on l'appelle Old Ironsides, la vieille aux flancs de fer. Quand le bruit courut qu'on allait la démolir, un poème sauva la frégate. Les marins qui vous accueillent à bord sont des militaires d'active.
  massachusetts-state-house:
    name: Capitole du Massachusetts
    teaser: Sous le dôme doré, un poisson surveille les élus.
    story: |
      Charles Bulfinch acheva cet édifice en 1798, sur le pré à vaches de John Hancock. Le dôme de bois fuyait, l'entreprise de Paul Revere le couvrit donc de cuivre, et l'or vint plus tard. Cherchez tout en haut une pomme de pin dorée, hommage au commerce du bois. À l'intérieur, un poisson sculpté, la Morue sacrée, rappelle aux députés d'où venait l'argent.
quiz:
  - ask: Sur quoi reposent les vieilles maisons de Back Bay ?
    options: [Des arches de granit, Des pieux de bois, Des rails de fer, Des épaves]
  - ask: Qu'est-ce qui inonda le North End en 1919 ?
    options: [De la bière, De la mélasse, De l'huile de baleine, Du thé]
  - ask: En quoi est fait le Mapparium ?
    options: [En cuivre, En papier mâché, En marbre, En vitrail]
  - ask: À quelle équipe Babe Ruth fut-il vendu ?
    options: [Aux Dodgers, Aux Cubs, Aux Yankees, Aux Giants]
  - ask: Quel mot parut pour la première fois dans un journal de Boston en 1839 ?
    options: [OK, Hello, Cool, Jazz]
say:
  Babe: Béïbe
  wicked: ouikède
