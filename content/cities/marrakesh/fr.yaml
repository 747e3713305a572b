name: Marrakech
tagline: Murs rouges, jardins verts et neige à l’horizon
chapters:
  origins:
    title: Les rivières sous la poussière
    body: |
      Les fondateurs de Marrakech étaient des hommes voilés venus du Sahara, et ils choisirent un lieu où ils se sentaient chez eux. Au XIe siècle, les Almoravides plantèrent leurs tentes dans une plaine nue, au pied du Haut Atlas. Ils voyaient la neige sur les sommets. Boire était une autre affaire.

      La réponse fut la khettara. On creusait une file de puits vers la montagne, reliés sous terre par une galerie en pente douce. L’eau y glissait dans le noir, à l’abri du soleil, et ressortait en ville.

      Il y eut bientôt des fontaines, des bains et des vergers. Ali ben Youssef les entoura de remparts faits de la terre qu’il foulait. Il se trouve que cette terre était rouge, et Marrakech en porte la couleur depuis.
  food:
    title: Le dîner est au hammam
    body: |
      Le plat dont Marrakech est le plus fière se passe de cuisine. Il s’appelle tanjia, comme la haute jarre de terre qui le contient, et la tradition le confie aux hommes.

      Un artisan des souks porte sa jarre chez le boucher. On y met du bœuf ou de l’agneau, de l’ail, du cumin, du safran, du citron confit et du smen, un beurre vieilli. On ferme avec du papier. Puis il la dépose à l’arrière d’un hammam, où le préposé au four l’enfouit dans les cendres chaudes. Elle y reste de longues heures, pendant que le quartier se baigne à côté.

      Leur jour de repos, les amis récupéraient la jarre et partaient dans un jardin. Ils emportaient du pain, mais pas de couteau. La viande se défait dès qu’on la verse.
  hiddenGems:
    title: La coupole sous la rue
    body: |
      Près de la mosquée Ben Youssef, l’une des merveilles de Marrakech vous oblige à baisser les yeux. La Qoubba almoravide se dresse plusieurs mètres sous la rue, sur le sol que foulaient les premiers habitants.

      Elle fut bâtie au début du XIIe siècle, au-dessus d’un bassin où l’on se lavait avant la prière. Quand les Almohades prirent la ville en 1147, ils détruisirent presque toute l’œuvre de leurs rivaux. Ce petit pavillon survécut, et des siècles de poussière et de gravats montèrent autour de lui. On ne le dégagea qu’au milieu du XXe siècle.

      Placez-vous dessous et renversez la tête. Les arcs se croisent en une étoile à huit branches, chargée de coquilles, de palmes et de pommes de pin sculptées. Si tel était le lavabo, que devait être la mosquée ?
  legends:
    title: Sept hommes, sept jours
    body: |
      Les Marocains disent parfois qu’ils vont chez les Sept Hommes quand ils se rendent à Marrakech. Ces sept-là sont des saints enterrés dans la vieille ville et à ses abords, et selon la tradition, ils ne font que dormir. Un jour, ils se réveilleront et reprendront leurs bonnes œuvres.

      Au XVIIe siècle, un pèlerinage vint relier leurs tombeaux, un pour chaque jour de la semaine. Le plus aimé est Sidi Bel Abbès. Il aurait vécu des années sur la colline du Guéliz avant d’entrer en ville, où il harcelait les riches pour qu’ils donnent leurs biens.

      Son sanctuaire nourrit depuis longtemps les aveugles et les pauvres. Selon une vieille coutume, le marchand de beignets offre sa première fournée du matin au nom du saint.
  language:
    title: La suite demain
    body: |
      En arabe marocain, une halqa est un cercle. Place Jemaa el-Fna, au crépuscule, c’est aussi un théâtre. Un homme se met à parler, quelques passants s’arrêtent, et le voilà devant un mur d’auditeurs. C’est un hlayqi, et il s’interrompt au moment le plus palpitant pour ramasser ses pièces.

      Sa langue est la darija, le parler quotidien du Maroc, qui mêle l’arabe à l’amazigh et à des bribes de français. Marrakech est connue pour la parler avec le sourire. On la surnomme al-Bahja, la joyeuse.

      Quand des projets menacèrent la place, l’écrivain espagnol Juan Goytisolo fit campagne pour sauver ses voix. En 2001, l’Unesco la proclama chef-d’œuvre du patrimoine oral. Il reste peu de vieux maîtres, mais des jeunes, dont des femmes, apprennent où placer le silence.
landmarks:
  koutoubia:
    name: Mosquée Koutoubia
    teaser: La grande tour de la ville doit son nom aux libraires.
    story: |
      Des marchands de manuscrits tenaient ici leurs échoppes, et ont donné son nom à la mosquée. Les Almohades élevèrent ce minaret au XIIe siècle, et la Giralda de Séville est sa sœur cadette. Faites-en le tour et voyez les arcs sculptés changer d’une face à l’autre. Les rangées de piliers tronqués sont les restes d’une première salle de prière, bâtie juste avant celle-ci.
  jemaa-el-fna:
    name: Place Jemaa el-Fna
    teaser: Chaque soir, tout un quartier de restaurants arrive sur roues.
    story: |
      Il n’y a guère de monument ici, alors regardez les gens. Le jour, la place appartient aux vendeurs de jus d’orange et aux porteurs d’eau à chapeau à pompons. Le soir, des charrettes se déplient en cuisines, et la fumée monte entre les lampes. Écoutez ce galop métallique. Ce sont les crotales de fer des Gnaoua, musiciens dont les ancêtres traversèrent le Sahara en esclaves.
  bahia-palace:
    name: Palais de la Bahia
    teaser: La demeure d’un serviteur devenu plus puissant que son sultan.
    story: |
      Ba Ahmed, grand vizir à la fin du XIXe siècle, gouverna le Maroc au nom d’un adolescent. Il agrandit la maison de son père en avalant celles des voisins, d’où ce plan si peu logique. Levez les yeux vers les plafonds de cèdre peints de fleurs. À sa mort, en 1900, le jeune sultan fit vider les pièces. Les plafonds étaient trop durs à emporter.
  el-badi:
    name: Palais El Badi
    teaser: Les cigognes règnent sur le palais qu’on appelait l’Incomparable.
    story: |
      Imaginez ces murs nus couverts d’or et de zelliges. Le sultan Ahmed al-Mansour commença le palais en 1578, et aurait payé le marbre italien de son poids en sucre. Un siècle plus tard, Moulay Ismaïl entreprit de tout emporter à Meknès. Penchez-vous sur les orangeraies en contrebas, puis regardez les remparts, où les cigognes claquent du bec sur d’énormes nids.
  ben-youssef:
    name: Médersa Ben Youssef
    teaser: Les étudiants avaient des chambres minuscules et une vue magnifique.
    story: |
      Les Saadiens bâtirent ce collège au XVIe siècle. Placez-vous près du bassin et lisez les murs de bas en haut. D’abord le frais zellige, puis le plâtre ciselé en dentelle, puis le cèdre sombre de l’Atlas. Les petites fenêtres de l’étage sont celles des cellules d’étudiants. Entrez dans l’une d’elles, et imaginez apprendre le droit par cœur dans une pièce à peine plus longue qu’un lit.
  majorelle:
    name: Jardin Majorelle
    teaser: Un peintre a laissé son nom à une couleur, et elle est sur les murs.
    story: |
      Le peintre Jacques Majorelle passa une quarantaine d’années à réunir ici cactus, palmiers et bambous. Il peignit son atelier d’un bleu si intense qu’il porte aujourd’hui son nom. Après sa mort, le jardin tomba en friche, jusqu’à son rachat par Yves Saint Laurent et Pierre Bergé en 1980. Cherchez la colonne romaine parmi les arbres. C’est le mémorial du couturier, dans son lieu préféré.
quiz:
  - ask: Qu’est-ce qu’une khettara ?
    options: [Une tour de guet, Une tente du désert, Un canal souterrain, Un marché aux chameaux]
  - ask: Où cuit-on traditionnellement la tanjia ?
    options: [Dans les cendres d’un hammam, Sur une terrasse au soleil, Dans un four de potier, Dans le sable du désert]
  - ask: À quoi servait la Qoubba almoravide ?
    options: [À se laver avant la prière, À battre monnaie, À observer les étoiles, À enterrer un sultan]
  - ask: Que dit la tradition des sept saints ?
    options: [Ils ont bâti les remparts, Ils ne font que dormir, Ils sont devenus cigognes, Ils étaient frères]
  - ask: Que signifie le surnom al-Bahja ?
    options: [La rouge, L’assoiffée, L’ancienne, La joyeuse]
