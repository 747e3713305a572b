name: Bombay
tagline: Sept îles cousues en une ville qui ne s'arrête jamais
chapters:
  origins:
    title: À vous pour dix livres par an
    body: |
      Bombay fut un cadeau de mariage. C'étaient alors sept îles marécageuses, peuplées de pêcheurs kolis et tenues par le Portugal. En 1661, elles passèrent à Charles II d'Angleterre dans la dot de Catherine de Bragance.

      Le roi y trouva plus d'ennuis que de profit, et les loua à la Compagnie des Indes orientales pour dix livres par an. La Compagnie manquait de bras et promit la liberté de culte. Vinrent des constructeurs de navires parsis, des marchands gujaratis, plus tard des Juifs de Bagdad. On versa des collines dans les chenaux, si bien qu'en 1845 les sept îles n'en faisaient qu'une.

      Le coton fit le reste. Mais les premiers habitants ne sont jamais partis. Les Kolis débarquent toujours leur pêche au pied des tours, et le nom de Mumbai vient de leur déesse, Mumbadevi.
  food:
    title: Un dîner pour une seule main
    body: |
      Dans un train de banlieue de Bombay, une main sert à se tenir. Le repas préféré de la ville est conçu pour l'autre.

      Le vada pav est une boule de pomme de terre épicée, trempée dans une pâte de pois chiche et frite. On la glisse dans un petit pain mou, avec un chutney sec à l'ail, brûlant, et un piment vert. On l'attribue à Ashok Vaidya, qui ouvrit dans les années 1960 un étal devant la gare de Dadar pour les ouvriers du textile. Quand les filatures fermèrent, beaucoup d'entre eux montèrent le leur.

      On jurerait qu'il ne peut venir que d'ici. Ce sont pourtant les Portugais qui apportèrent la pomme de terre, le piment et le pain, dont le nom est leur mot pão. Comme tout vrai habitant, il descend de migrants.
  hiddenGems:
    title: Une eau calme sur Malabar Hill
    body: |
      Derrière des appartements parmi les plus chers de l'Inde, une ruelle en escalier descend vers ce qui pourrait être un bourg de pèlerins sur le Gange. Des canards, des flèches de temples, du linge qui sèche. On entend à peine un klaxon.

      C'est le bassin de Banganga, un long réservoir de pierre bâti au XIIe siècle, quand la dynastie Silhara régnait sur cette côte. Une source l'alimente, et l'eau est douce bien que la mer soit à quelques rues. Les fidèles expliquent que Rama s'arrêta ici, assoiffé, en cherchant Sita. Une flèche, baan, fut tirée dans le sol, et le Gange jaillit.

      Des familles viennent toujours y honorer leurs morts. Cherchez la perche plantée dans l'eau. Elle marque, dit-on, l'endroit où la flèche tomba.
  legends:
    title: La déesse de la brèche
    body: |
      Deux fois par jour, la mer s'engouffrait à Worli et noyait le milieu de Bombay. Les Britanniques parlaient de la Grande Brèche. Au XVIIIe siècle, ils entreprirent de la fermer, et la digue s'écroulait sans cesse.

      Alors, raconte-t-on, un entrepreneur nommé Ramji Shivji fit un rêve. La déesse Mahalakshmi lui dit qu'elle gisait au fond de l'eau avec ses deux sœurs, là où l'on avait jadis caché leurs statues. Aucun mur ne tiendrait avant leur retour à terre. Il fit fouiller la mer, les trouva toutes trois et leur promit un temple. Dès lors, les pierres tinrent.

      La digue reçut le nom du gouverneur Hornby, dont on ne parle plus guère. Au temple, on fait la queue chaque jour. Mahalakshmi est la déesse de la richesse, et elle venait de créer d'excellents terrains à bâtir.
  language:
    title: Bindaas, patron
    body: |
      Les professeurs de hindi grimacent devant ce que Bombay fait de leur langue. Quand marathi, gujarati, ourdou et konkani partagent le même wagon, la grammaire est la première écrasée.

      Cela donne le bambaiya. Moi se dit apun. Tout inconnu s'appelle boss. Être insouciant et sans peur, c'est être bindaas, et ce qu'on fait juste pour tuer une heure est du timepass, ce que crient aussi les vendeurs de cacahuètes dans les trains. Un demi-verre de thé, pour qui n'a pas le temps d'un verre entier, est un cutting.

      Tout cela serait resté dans la rue si les studios de cinéma n'étaient pas ici. Gangsters et sympathiques voyous le parlent à l'écran depuis des décennies. L'Inde entière sait donc écorcher le hindi à la façon de Bombay.
landmarks:
  mani-bhavan:
    name: Mani Bhavan
    teaser: Un matelas, un rouet, et le plus gros problème d'un empire.
    story: |
      Cette maison paisible appartenait à un ami de Gandhi, et fut sa base à Bombay de 1917 à 1934. Il y apprit à carder le coton et y prépara des campagnes qui ébranlèrent le pouvoir britannique. Montez voir le peu que contient sa chambre. Parmi les papiers exposés figure une copie de sa lettre priant Hitler d'éviter la guerre. En 1932, il fut arrêté sur la terrasse.
  mount-mary:
    name: Basilique de Mount Mary
    teaser: Quel que soit votre vœu, les étals l'ont en cire.
    story: |
      Commencez par les étals de l'entrée. On y vend des bras, des bébés, des maisons et des avions en cire, pour montrer à la Vierge exactement ce qu'il vous faut. Hindous et musulmans font la queue avec les catholiques. L'église aux deux flèches date du début du XXe siècle, mais les jésuites portugais apportèrent ce culte bien avant. En septembre, sa nativité change la colline en foire pendant une semaine.
  maratha-mandir:
    name: Cinéma Maratha Mandir
    teaser: Une histoire d'amour y est sortie en 1995 et n'a plus voulu partir.
    story: |
      Cherchez sur les affiches un jeune couple, lui la portant sur l'épaule. Dilwale Dulhania Le Jayenge est sorti en 1995, et cette salle l'a projeté chaque jour pendant des décennies, devant des habitués qui savaient chaque réplique. La maison a toujours aimé le spectacle. Pour la première de Mughal-e-Azam, en 1960, les bobines seraient arrivées à dos d'éléphant.
quiz:
  - ask: Comment les îles de Bombay passèrent-elles à l'Angleterre ?
    options: [Par une bataille navale, Aux cartes, Pour solder une dette, Dans une dot]
  - ask: Que contient le beignet du vada pav ?
    options: [De la pomme de terre, De l'agneau, Du fromage, Du poisson]
  - ask: Qu'est-ce qui aurait ouvert la source de Banganga ?
    options: [Une défense d'éléphant, La foudre, Une flèche, Une larme]
  - ask: Dans la légende, que fallait-il pour que la digue tienne ?
    options: [Attendre la pleine lune, Repêcher trois déesses, Couler un navire, Renvoyer le gouverneur]
  - ask: Qu'est-ce qu'un cutting à Bombay ?
    options: [Un demi-verre de thé, Un raccourci, Une scène de film, Un pot-de-vin]
say:
  apun: apoune
  bindaas: binndasse
  timepass: taïmpasse
