name: Milan
tagline: Elle garde le meilleur au fond des cours
chapters:
  origins:
    title: Un port au milieu de la plaine
    body: |
      Milan n'a ni mer, ni lac, ni grand fleuve. Ses fondateurs celtes ne s'en cachaient pas, et son nom, Mediolanum en latin, signifie sans doute le milieu de la plaine. Le milieu se révéla une bonne adresse. Les routes des cols alpins s'y croisaient, et pendant plus d'un siècle les empereurs romains en firent leur capitale d'Occident.

      Ce que la nature avait oublié, les Milanais le creusèrent. Dès le XIIe siècle, le Naviglio Grande amena l'eau du Tessin sur cinquante kilomètres. Des barges apportèrent le marbre de la cathédrale, et Léonard de Vinci dessina les écluses. Dans les années cinquante encore, la darse était l'un des ports les plus actifs d'Italie.

      La plupart des canaux dorment sous l'asphalte. Le long de ceux qui restent, les bars se remplissent chaque soir, et la principale cargaison est le Campari.
  food:
    title: Le jaune du verrier
    body: |
      Le risotto milanais serait né d'une farce. En 1574, un maître flamand, Valerio, fabriquait des vitraux pour la cathédrale. L'un de ses aides mettait si souvent du safran dans ses couleurs qu'il en tira son surnom, et on lui prédit qu'il finirait par en mettre dans le riz. Aux noces de la fille du maître, il le fit.

      La recette n'apparaît dans les livres que bien plus tard, mais ses ingrédients sont toute la Lombardie. Le riz pousse dans des champs inondés au sud de la ville. On le tourne avec du bouillon, du beurre et de la moelle jusqu'à ce qu'il ondule, et on le sert avec l'osso buco, un jarret de veau braisé.

      Le lendemain, les restes sont poêlés en une galette dorée, le riso al salto. Une ville de banquiers ne jette pas l'or.
  hiddenGems:
    title: Quatre-vingt-dix-sept centimètres d'infini
    body: |
      La foule défile via Torino sans remarquer une église en retrait entre deux immeubles. Entrez dans Santa Maria presso San Satiro et arrêtez-vous à la porte. Derrière l'autel, un chœur profond s'étire sous une voûte dorée.

      Avancez maintenant. Les colonnes se mettent à glisser les unes vers les autres, et quand vous arrivez sur le côté de l'autel, tout s'effondre. Il y a moins d'un mètre de profondeur.

      Vers 1480, les bâtisseurs avaient constaté qu'une rue passait juste à l'emplacement du chœur, et qu'on ne pouvait la déplacer. Donato Bramante, peintre de formation, fabriqua l'espace manquant avec du stuc, de la couleur et de la perspective. Il partit ensuite à Rome dessiner la nouvelle basilique Saint-Pierre, où il eut pour une fois toute la place qu'il voulait.
  legends:
    title: Le dragon du capot
    body: |
      Partout dans Milan, vous croiserez un serpent couronné, avec un personnage qui lui sort de la gueule. Il est sur le château, sur la gare centrale et à l'avant de chaque Alfa Romeo. Les Milanais l'appellent le biscione, la grande couleuvre.

      Une légende en fait un dragon nommé Tarantasio, qui vivait dans le lac Gerundo, au sud-est de la ville. Il mangeait les enfants, et son haleine donnait la fièvre. Un ancêtre des Visconti le tua et le mit sur son écu, dernier repas compris. Les Visconti devinrent les maîtres de Milan, et l'histoire leur plaisait beaucoup.

      Ce lac a bel et bien existé, un vaste marais peu à peu asséché. Et la mauvaise haleine ? Au XXe siècle, en forant dans cette même campagne, on a trouvé du gaz naturel.
  language:
    title: Un dialecte qui va au travail
    body: |
      Le vieux milanais sonne comme un italien qui aurait passé un hiver en France. Il avale ses finales et arrondit les lèvres. Le cœur s'y dit coeur, et l'artichaut articiocch. Peu de gens le parlent encore couramment, mais ses mots pointent toujours chaque matin.

      Un agent de la circulation est un ghisa, c'est-à-dire de la fonte, à cause, semble-t-il, d'un ancien chapeau en tuyau de poêle. Une dame élégante d'un certain âge est une sciura. Le repas qu'on apporte au bureau est la schiscetta, du verbe écraser, car les ouvriers tassaient ainsi leur gamelle.

      Le travail est le grand sujet. L'hymne de la ville, adressé à la Madone dorée de la cathédrale, se vante qu'ici personne ne reste les bras croisés. Et à qui parle trop, on lance va a lavorà. Va donc travailler.
landmarks:
  duomo:
    name: Dôme de Milan
    teaser: Près de six siècles de chantier, et les ouvriers sont toujours là.
    story: |
      Les travaux commencèrent en 1386, et la dernière porte de bronze fut posée en 1965. Les Milanais y comparent encore toute tâche interminable. Cherchez des blocs plus clairs dans le marbre rosé, sans cesse remplacé depuis la même carrière, près du lac Majeur. Plus de trois mille statues vivent ici. La plus haute est la Madonnina dorée. Les gratte-ciel qui la dépassent en placent une petite copie sur leur toit.
  sforza-castle:
    name: Château des Sforza
    teaser: La grande tour a explosé. Ce que vous voyez est une excellente hypothèse.
    story: |
      Francesco Sforza, mercenaire devenu duc, entreprit de rebâtir cette forteresse en 1450. La tour d'entrée, détruite par l'explosion de sa poudre, fut recréée d'après d'anciennes images près de quatre siècles plus tard. Les rangées de trous dans la brique tenaient les échafaudages. À l'intérieur vous attendent un plafond que Léonard peignit en berceau de mûriers, et la Pietà que Michel-Ange laissa inachevée à sa mort.
  last-supper:
    name: Santa Maria delle Grazie
    teaser: Le bâtiment tout simple à côté de l'église était une salle à manger. Léonard en a fait un mur.
    story: |
      Face à l'église, regardez à gauche l'ancien réfectoire des frères. Léonard y peignit la Cène sur un enduit sec, pour prendre son temps, et elle commença à s'écailler de son vivant. Plus tard, les frères percèrent une porte à travers les pieds du Christ. En 1943, une bombe fit tomber le toit. Le mur peint, protégé par des sacs de sable, resta debout.
quiz:
  - ask: Que signifie sans doute le nom antique de Milan ?
    options: [Le milieu de la plaine, La porte des Alpes, La ville des brumes, Le confluent]
  - ask: Quel était le métier de celui qui aurait mis du safran dans le risotto ?
    options: [Tisseur de soie, Orfèvre, Verrier, Batelier]
  - ask: Pourquoi Bramante a-t-il simulé le chœur de San Satiro ?
    options: [L'argent manquait, Une rue gênait, Le sol était trop humide, Le duc était pressé]
  - ask: Qu'est-ce que le biscione ?
    options: [Un biscuit, Un serpent, Une cloche, Une barge]
  - ask: Qu'est-ce qu'une schiscetta ?
    options: [Un agent de police, Une dame élégante, Un artichaut, Un repas en gamelle]
say:
  schiscetta: skichetta
  biscione: bichoné
  sciura: choura
