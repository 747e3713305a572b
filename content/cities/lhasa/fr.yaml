name: Lhassa
tagline: Une ville de pèlerins sur le toit du monde
chapters:
  origins:
    title: Deux épouses, deux bouddhas
    body: |
      Lhassa a grandi autour de cadeaux de noces. Au VIIe siècle, le roi Songtsen Gampo gouvernait d'ici un jeune empire tibétain. La tradition lui prête deux épouses étrangères, Bhrikuti du Népal et Wencheng de Chine, qui apportèrent chacune une statue du Bouddha. Deux temples les accueillirent, le Jokhang et le Ramoché.

      Les pèlerins vinrent, et leur chemin autour du Jokhang devint une rue, le Barkhor. Mille ans plus tard, le cinquième dalaï-lama fit de la ville sa capitale.

      Les troupes chinoises y entrèrent en 1951. Pékin parle de libération, les exilés tibétains d'occupation. En 1959, un soulèvement fut écrasé, et le quatorzième dalaï-lama s'enfuit en Inde. On a beaucoup détruit et rebâti depuis. À chaque aube, les pèlerins tournent encore, toujours dans le sens des aiguilles d'une montre.
  food:
    title: Le verre qui ne se vide jamais
    body: |
      Tout le monde a entendu parler du thé au beurre tibétain, salé et riche, baratté contre le froid. On le pétrit avec la tsampa, une farine d'orge grillée, et voilà un repas sans rallumer le feu.

      Mais Lhassa a un second amour, et il est sucré. Le cha ngamo est un thé noir bouilli avec du lait et du sucre, un goût sans doute venu d'Inde et du Népal. Dans les vieilles maisons de thé près du Barkhor, vous prenez un petit verre, vous vous glissez sur un banc et posez de la monnaie sur la table. Une serveuse passe, verse, prélève son dû et repart.

      Commandez des nouilles au bouillon de yak et écoutez les potins. Tant que votre argent est là, la bouilloire reviendra.
  hiddenGems:
    title: La chambre derrière le palais
    body: |
      Il fallut tant de terre pour bâtir le Potala qu'un grand trou resta derrière la colline. Le trou devint un lac, et sur une île, parmi les saules, se tient un petit temple que bien des visiteurs manquent.

      C'est le Lukhang, la maison des lu, esprits serpents des eaux, qu'il fallait apaiser après ces travaux. Il est lié au sixième dalaï-lama, celui qui préférait les chants d'amour et les tavernes aux vœux de moine.

      Le dernier étage était une retraite privée, dont les murs sont un manuel peint de méditation secrète. De minuscules yogis bondissent, se tordent et retiennent leur souffle entre monts et ruisseaux. Pendant des générations, les dalaï-lamas furent presque seuls à les voir, à deux pas du plus célèbre édifice du Tibet.
  legends:
    title: Clouer la démone au sol
    body: |
      Ce que les bâtisseurs du Jokhang élevaient le jour, disent les chroniques, s'écroulait la nuit. La princesse Wencheng consulta ses tables de divination et fit une découverte alarmante. Le Tibet entier était une démone géante, couchée sur le dos. Le lac au milieu de Lhassa était le sang de son cœur.

      Le roi l'immobilisa avec douze temples, posés sur ses épaules et ses hanches, ses coudes et ses genoux, ses mains et ses pieds. Puis il fallut combler le lac, et une chèvre blanche porta la terre.

      Enfin le Jokhang tint debout, juste sur le cœur. Voilà pourquoi, dit-on, la ville s'appela d'abord Rasa, le lieu de la chèvre. Plus tard seulement, elle devint Lhassa, le lieu des dieux.
  language:
    title: Votre main n'est pas ma main
    body: |
      À Lhassa, vous et moi n'avons pas le même corps. Ma main se dit lakpa, la vôtre chak. Ma tête se dit go, la vôtre u. Le parler de la ville possède tout un second vocabulaire, le zhesa, pour marquer le respect. Appliquez-le à vous-même, et l'on sourira.

      Il a fleuri chez les nobles et les fonctionnaires de la vieille capitale. Même le thé, simple cha, devient solja quand on l'offre à un invité. L'orthographe est tout aussi cérémonieuse. Elle a peu changé en mille ans, et les mots sont pleins de lettres que personne ici ne prononce plus.

      Heureusement, une politesse tient en une syllabe. Ajoutez la après le nom de quelqu'un, et vous vous serez incliné sans bouger.
landmarks:
  potala-palace:
    name: Palais du Potala
    teaser: Treize étages qui semblent sortir du rocher.
    story: |
      Lisez ce palais par ses couleurs. La partie blanche, commencée en 1645 sous le cinquième dalaï-lama, servait à vivre et à gouverner. La rouge, au-dessus, abrite chapelles et tombeaux dorés. La mort du souverain fut cachée une quinzaine d'années, tandis que le chantier continuait. Chaque automne, les murs reçoivent un badigeon mêlé de lait et de sucre. Même la peinture est une offrande.
  sera-monastery:
    name: Monastère de Séra
    teaser: Suivez les claquements de mains jusqu'à un bruyant cours de philosophie.
    story: |
      Fondé en 1419, Séra est célèbre pour ses joutes. Trouvez la cour de gravier ombragée où débattent les moines. L'un, assis, défend un point de philosophie bouddhique. L'autre, debout, agite son chapelet, tape du pied et claque des mains à chaque question. On dirait une dispute, mais regardez leurs visages. Bien souvent, tous les deux sont en train de rire.
quiz:
  - ask: Qu'ont apporté à Lhassa les deux épouses du roi ?
    options: [Des théiers, Des cloches, Des chevaux blancs, Des statues du Bouddha]
  - ask: Avec quoi fait-on la tsampa ?
    options: [Du riz, De l'orge, Des lentilles, Du maïs]
  - ask: Où se trouve le Lukhang ?
    options: [Sur une île, Dans une grotte, Sur un col, Sur un pont]
  - ask: Selon la légende, quel animal porta la terre pour combler le lac ?
    options: [Un yak, Une chèvre, Un éléphant, Une mule]
  - ask: À quoi sert le zhesa ?
    options: [À compter, À mener les troupeaux, À marquer le respect, À marchander]
