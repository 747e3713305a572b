name: Heidelberg
tagline: Une ruine rouge sur une ville d’étudiants
chapters:
  origins:
    title: Le Français qui sauva une ruine
    body: |
      Heidelberg doit une bonne part de sa gloire à des travaux inachevés. Citée pour la première fois en 1196, elle devient la résidence des électeurs palatins, qui fondent une université en 1386 et bâtissent au-dessus du Neckar des palais toujours plus beaux.

      Puis viennent les armées de Louis XIV, en 1689 et en 1693. La ville brûle, et la cour partira pour Mannheim. En 1764, en pleine restauration, la foudre incendie le château. On commence à en emporter les pierres.

      Son sauveur est un émigré, Charles de Graimberg. Arrivé en 1810 pour dessiner la ruine, il reste toute sa vie pour la protéger. Des soldats français avaient ravagé le château, un comte français l’a gardé debout.
  food:
    title: Un baiser permis par la gouvernante
    body: |
      Comment faire sa cour quand une gouvernante surveille chaque geste ? C’était tout le problème au café Knösel, ouvert en 1863 près de l’église du Saint-Esprit. Les demoiselles des pensionnats venaient pour les gâteaux. Les étudiants venaient pour les demoiselles. On échangeait des regards, et guère plus.

      On raconte que le confiseur, Fridolin Knösel, eut pitié d’eux. Il posa du praliné sur une fine gaufrette, l’enroba de chocolat noir et le baptisa Studentenkuss, le baiser d’étudiant. Qui pouvait s’offusquer d’une friandise ?

      Toujours fait à la main, il se vend dans la Haspelgasse. Regardez l’emballage, où les silhouettes d’un étudiant et d’une jeune fille se font face, éternellement sur le point de s’embrasser.
  hiddenGems:
    title: La veste qui raconte une vie
    body: |
      Dans un ancien amphithéâtre du quartier de Bergheim, l’hôpital universitaire conserve une collection d’art extraordinaire. Ses auteurs, internés en psychiatrie, travaillaient avec ce qui leur tombait sous la main.

      Hans Prinzhorn, médecin et historien de l’art, arrive en 1919 et contribue à réunir quelque cinq mille pièces. Son livre fascine Paul Klee, et Max Ernst l’apporte aux surréalistes parisiens. Plus tard, les nazis se servent de ces œuvres pour railler l’art moderne, et assassinent plusieurs de leurs créateurs.

      La collection Prinzhorn a son musée depuis 2001, avec des expositions temporaires. Son trésor le plus connu est une petite veste de lin. Une couturière, Agnes Richter, l’a brodée de mots, dedans comme dehors. L’un d’eux revient sans cesse, le mot je.
  legends:
    title: Perkeo et le verre fatal
    body: |
      Dans la cave du château repose un tonneau si vaste qu’il porte une piste de danse. Le Grand Tonneau fut construit en 1751 pour contenir environ deux cent vingt mille litres. En face se tient la statue de bois d’un petit homme, coupe en main.

      C’est Perkeo, un boutonnier du Tyrol du Sud devenu bouffon de l’électeur Charles-Philippe et gardien de son vin. Quand on lui proposait un autre verre, il répondait, dit-on, en italien : « Perché no ? » Pourquoi pas ? De là son nom.

      Selon la légende, il ne buvait que du vin et vieillit en parfaite santé. Un jour, il se sentit mal, et un médecin lui prescrivit de l’eau. Perkeo y goûta. Le lendemain matin, il était mort.
  language:
    title: Alla, en route
    body: |
      En 1878, Mark Twain passe des mois à Heidelberg à se battre avec l’allemand. Il se venge dans un essai sur cette horrible langue, où il déplore qu’un navet soit féminin et une demoiselle, neutre. Et ce n’était que l’allemand des manuels.

      Dans la rue, on parle le Kurpfälzisch, le dialecte chantant de l’ancien Palatinat électoral. Il arrondit les angles du nom de la ville, qui devient Heidelberch. Une pomme de terre est une Grumbeer, littéralement une poire du sol, et l’on marche sur le Trottwar, emprunté au français.

      Le mot le plus utile est alla, qu’on rattache souvent à notre allez. Il peut signifier viens, d’accord ou je te l’avais dit. Et quand les verres sont vides, deux mots mettent tout le monde debout. Alla hopp !
landmarks:
  castle:
    name: Château de Heidelberg
    teaser: Une tour fendue et une porte qui aurait surgi en une nuit.
    story: |
      Dans la cour, cherchez l’aile d’Othon-Henri, une façade Renaissance peuplée de statues, dont les fenêtres hautes encadrent le ciel. Gagnez ensuite la tour de la Poudre. Les explosifs français l’ont éventrée, et un énorme pan de mur penche encore dans le fossé. Au jardin se dresse la porte Élisabeth, que Frédéric V aurait fait élever en une nuit pour son épouse anglaise.
  palatinate-museum:
    name: Musée du Palatinat
    teaser: Derrière un portail baroque attendent douze apôtres de tilleul.
    story: |
      Cette demeure baroque, le palais Morass, fut bâtie pour un professeur de droit quand Heidelberg renaissait de ses cendres. Le musée est issu de la collection de Charles de Graimberg, protecteur du château. À l’intérieur, cherchez le retable des Douze Apôtres, sculpté dans le tilleul par Tilman Riemenschneider. Prenez les visages un à un, et observez les boucles de chaque barbe.
quiz:
  - ask: Qu’est-ce qui incendia le château en 1764 ?
    options: [La foudre, Un feu d’artifice, Un coup de canon, Un fourneau]
  - ask: Qu’est-ce qu’un Studentenkuss ?
    options: [Une liqueur, Un bretzel, Une tarte aux prunes, Un chocolat]
  - ask: Qu’a brodé de mots Agnes Richter ?
    options: [Une veste, Un oreiller, Un drapeau, Une nappe]
  - ask: Selon la légende, qu’est-ce qui tua Perkeo ?
    options: [La bière, L’eau, Le lait, Le café]
  - ask: Qu’est-ce qu’une Grumbeer ?
    options: [Un trottoir, Une fraise, Une pomme de terre, Un tonneau]
