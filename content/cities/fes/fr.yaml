name: Fès
tagline: Des milliers de ruelles, et presque pas de voitures
chapters:
  origins:
    title: Deux rives, deux exils
    body: |
      Fès fut faite par des gens chassés d'ailleurs. Son fondateur, Idriss, était lui-même un fugitif d'Arabie, installé au bord d'un petit oued vers 789. Son fils bâtit une seconde ville sur l'autre rive.

      Au début du IXe siècle, des familles expulsées de Cordoue après une révolte occupèrent un côté. D'autres, venues de Kairouan, en Tunisie, prirent l'autre. Chaque moitié avait ses murs et sa mosquée, et elles se querellèrent jusqu'à ce que les Almoravides les réunissent au XIe siècle. On parle toujours du quartier des Andalous et de celui des Kairouanais.

      Selon la tradition, deux sœurs consacrèrent leur héritage à ces mosquées. Maryam al-Fihri bâtit l'une, et en 859 Fatima commença l'autre, la Quaraouiyine. Elle devint une université, qui enseigne encore.
  food:
    title: Du pigeon sous le sucre glace
    body: |
      Elle arrive avec des airs de dessert, tourte ronde et dorée, poudrée de sucre et quadrillée de cannelle. Vous l'ouvrez, et vous trouvez du pigeon.

      C'est la pastilla, fierté de Fès, que les vieilles familles font remonter à leurs ancêtres andalous. Les oiseaux mijotent avec oignons, safran et gingembre. On brouille des œufs dans la sauce réduite, on pile des amandes frites avec du sucre et de la fleur d'oranger. À chacun sa couche, entre des feuilles de ouarka, obtenues en tamponnant une pâte humide sur une plaque chaude. Les faire est un métier à part entière.

      Le poulet sert souvent de doublure, et nul ne vous en voudra. Mais ménagez-vous si vous la croisez dans un mariage fassi. Ce travail d'une journée n'est que l'entrée.
  hiddenGems:
    title: L'horloge qui a perdu son secret
    body: |
      Dans la Talaa Kebira, la grande ruelle qui descend la médina, chacun regarde ses pieds. Levez plutôt les yeux, face à la médersa Bou Inania, et vous verrez douze petites fenêtres au-dessus d'une rangée de consoles sculptées.

      C'est Dar al-Magana, la maison de l'horloge, achevée en 1357 pour le sultan Abou Inan. Elle marchait à l'eau. En descendant dans une cuve, pense-t-on, un flotteur tirait un petit chariot derrière le mur. À chaque heure, une fenêtre s'ouvrait et une bille de métal tombait dans un bol de laiton, si bien que la rue voyait et entendait le temps.

      Un jour elle s'arrêta, et le mécanisme fut perdu. La façade est restaurée, les savants ont leurs théories. En attendant, la rue se règle sur l'appel à la prière.
  legends:
    title: La pioche d'or
    body: |
      Le nom arabe de la ville, Fas, sonne presque comme le mot qui désigne une pioche. Aucun conteur ne pouvait laisser passer cela.

      Un récit veut qu'en creusant les premières fondations, les ouvriers aient heurté une grande pioche déjà enfouie. Un autre, qu'on en ait offert une d'or et d'argent à Moulay Idriss, qui traça lui-même la ligne des remparts. Le chroniqueur médiéval Ibn Abi Zar, amateur de ces histoires, en propose un troisième. Un vieux moine apprit à Idriss qu'une cité nommée Saf s'élevait jadis ici, et le fondateur retourna simplement le nom.

      Aucun des trois ne convainc les historiens. Idriss le jeune repose dans un sanctuaire au cœur de la médina, où des poutres en travers des ruelles tiennent encore les mulets à distance respectueuse.
  language:
    title: La lettre manquante
    body: |
      Une phrase suffit aux Marocains pour reconnaître l'enfant d'une vieille famille de Fès. Ce qui le trahit, c'est un son absent.

      L'arabe possède un k profond, le qaf, formé au fond de la gorge. À la campagne, il devient souvent un g dur. Dans le parler fassi traditionnel, il se réduit à un petit arrêt du souffle, et il a dit, qal, devient al. Le r, que la plupart des Marocains roulent, se fait doux et presque parisien. C'est un vieil accent citadin, associé aux origines andalouses, et les humoristes s'en servent pour jouer les riches un peu précieux.

      Pour votre survie, un autre mot compte davantage. Si l'on crie balak dans votre dos, n'admirez pas les voyelles. Cela veut dire attention, et un mulet chargé suit de près.
landmarks:
  bou-inania:
    name: Médersa Bou Inania
    teaser: Zellige, stuc, cèdre, et pas un pouce de mur nu.
    story: |
      Lisez la cour de bas en haut, d'abord le zellige, puis le stuc ciselé, puis le cèdre. Le sultan Abou Inan bâtit ce collège dans les années 1350, et les étudiants dormaient dans les cellules de l'étage. Un canal d'eau de l'oued passe devant la salle de prière. On raconte que le sultan jeta les comptes à la rivière, car ce qui est beau n'est jamais cher.
  dar-batha:
    name: Dar Batha
    teaser: Le palais d'été d'un sultan, surtout fait de jardin.
    story: |
      Après les ruelles, savourez l'espace. Le sultan Hassan Ier commença ce palais à la fin du XIXe siècle, et en donna plus de la moitié au jardin. Remarquez les allées carrelées, plus hautes que les parterres, qui vous font marcher parmi les feuilles. C'est un musée depuis 1915. Cherchez les faïences blanches peintes au cobalt, le fameux bleu de Fès.
quiz:
  - ask: De quelle ville d'Espagne des exilés vinrent-ils peupler Fès ?
    options: [Tolède, Cordoue, Valence, Malaga]
  - ask: Quelle viande garnit la pastilla traditionnelle ?
    options: [L'agneau, Le dromadaire, Le lapin, Le pigeon]
  - ask: Qu'est-ce qui faisait marcher l'horloge de Dar al-Magana ?
    options: [Du sable, Un ressort, De l'eau, Un mulet]
  - ask: Selon la légende, à quoi Fès doit-elle son nom ?
    options: [À un chapeau, À une pioche, À un cheval, À une fontaine]
  - ask: Que veut dire balak ?
    options: [Attention, Bienvenue, Trop cher, Merci]
say:
  Fas: Fass
