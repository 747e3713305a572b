name: Stockholm
tagline: Quatorze îles qui sortent encore de la mer
chapters:
  origins:
    title: Le sol est monté
    body: |
      Stockholm doit son existence à des glaces fondues il y a dix mille ans. Délivrée de ce poids, la Suède s’est mise à monter, et elle continue.

      Au temps des Vikings, le Mälar était une baie de la Baltique, où les navires entraient tout droit. Les pillards aussi, qui brûlèrent Sigtuna en 1187. Mais la passe perdit de sa profondeur, et la baie devint un lac, se déversant en rapides de part et d’autre d’une petite île. Il fallait y décharger. Qui tenait l’île tenait le commerce du fer et la porte du royaume.

      Birger Jarl le comprit et la fortifia. Le nom de Stockholm apparaît en 1252. Aujourd’hui, on pêche le saumon dans ce même courant, devant le palais, sur un sol qui gagne environ quatre millimètres par an.
  food:
    title: La brioche qui porta le chapeau
    body: |
      Dans les semaines sombres d’après Noël, les vitrines de Stockholm se remplissent de semlor. Un semla est une brioche à la cardamome, évidée puis garnie de pâte d’amandes et de crème fouettée. On lui remet son couvercle comme un petit chapeau. Elle était réservée au Mardi gras, mais la Suède a abandonné le carême et gardé la brioche.

      Elle a aussi un casier. En février 1771, le roi Adolphe-Frédéric dîna au palais de homard, de caviar et de champagne, et finit par ses brioches préférées, dans du lait chaud. Il mourut le soir même. La tradition populaire lui en fait manger quatorze, mais ce fut sans doute une attaque.

      Personne n’est découragé. Chaque hiver, les journaux réunissent des jurys, et leurs lecteurs traversent la ville dans la gadoue pour goûter la gagnante.
  hiddenGems:
    title: Le garçon qui regarde la lune
    body: |
      Stockholm regorge de rois de bronze à cheval, mais sa statue la plus aimée mesure quinze centimètres. Pour la trouver, passez derrière l’église finlandaise de la vieille ville, à quelques pas du palais, dans une cour tranquille.

      C’est un garçon assis sur un petit lit de fer, les bras autour des genoux. Le sculpteur Liss Eriksson se rappelait s’être tenu ainsi, enfant, à regarder la lune les nuits d’insomnie. La figurine fut posée ici en 1967, et tous l’appellent Järnpojke, le garçon de fer. Tant de gens lui ont caressé la tête pour se porter chance qu’elle brille.

      On lui laisse des pièces, des bonbons, parfois un fruit. Et quand vient le froid, quelqu’un arrive toujours avec un bonnet et une écharpe de laine, tricotés à sa taille.
  legends:
    title: Trop de soleils
    body: |
      Un matin d’avril 1535, les habitants de Stockholm virent le ciel plein d’anneaux blancs, où scintillaient de faux soleils. Nous parlerions de cristaux de glace. Ils dirent que Dieu était en colère.

      Restait à savoir contre qui. Le roi Gustave Vasa dépouillait alors les églises de leur argenterie. Selon la tradition, le prédicateur Olaus Petri fit peindre le prodige et le montra à ses fidèles en avertissement. Le roi flaira un complot, et aurait fait remarquer que les faux soleils avaient disparu tandis que le vrai demeurait.

      Le prédicateur fut plus tard condamné à mort, puis gracié. Une copie du tableau, du XVIIe siècle, est accrochée à Storkyrkan, la cathédrale. Sous le présage s’étend la plus ancienne vue connue de Stockholm, parfaitement calme.
  language:
    title: Ajoutez deux lettres
    body: |
      Les Stockholmois raccourcissent un mot, lui collent un I et un S, et le voilà à eux. Un compagnon devient un kompis. Une célébrité, un kändis. La grande place Medborgarplatsen est simplement Medis. L’habitude a fleuri dans l’argot de la ville, avant de gagner toute la Suède.

      Son fief était Södermalm, jadis l’île des dockers et des ouvriers. Leur parler empruntait aux colporteurs et au romani, qui a donné au suédois son mot courant pour une fille, tjej. Pour eux, la ville était Eken, le chêne, un nom sans rapport avec les arbres, venu de la langue secrète des colporteurs.

      Le reste du pays se venge par les chiffres. Il appelle un Stockholmois un nollåtta, un zéro huit, d’après l’indicatif téléphonique.
landmarks:
  vasa-museum:
    name: Musée Vasa
    teaser: Son premier voyage a duré à peu près autant que votre promenade jusqu’ici.
    story: |
      Les mâts sur le toit indiquent sa hauteur. En 1628, le vaisseau de guerre Vasa parcourut quelque treize cents mètres, reçut une rafale et coula devant toute la ville. L’eau saumâtre le protégea des tarets et, en 1961, il remonta presque entier. À l’intérieur, regardez les lions sculptés sur les volets des sabords. Ils étaient ouverts, et c’est par là que l’eau entra.
  city-hall:
    name: Hôtel de ville de Stockholm
    teaser: Le banquet Nobel se tient dans un Hall bleu entièrement rouge.
    story: |
      Il a fallu environ huit millions de briques pour cet édifice, ouvert en 1923. L’architecte Ragnar Östberg voulait peindre sa grande salle en bleu, mais la brique nue lui plut trop. Le nom est resté, et les lauréats du Nobel y dînent chaque décembre. Voyez là-haut les trois couronnes d’or de la Suède. Au pied de la tour gît un Birger Jarl doré, sur un tombeau vide.
  royal-palace:
    name: Palais royal
    teaser: Après l’incendie, l’architecte eut ses plans prêts étrangement vite.
    story: |
      Le château médiéval des Trois Couronnes brûla ici en 1697, alors qu’un roi mort y attendait ses funérailles. En quelques semaines, Nicodemus Tessin présenta les dessins de ce bloc à l’allure romaine. Les guerres vidèrent les caisses, et la famille royale n’emménagea qu’en 1754. Il compte plus de six cents pièces. Côté nord, cherchez les deux lions de bronze qui gardent les rampes.
quiz:
  - ask: Pourquoi la baie du Mälar est-elle devenue un lac ?
    options: [Un roi l’a barrée, Le sol s’est élevé, Un éboulement l’a fermée, Des épaves l’ont bouchée]
  - ask: Que contient un semla ?
    options: [De la confiture d’airelles, Pomme et cannelle, De la crème au safran, Pâte d’amandes et crème]
  - ask: Qu’apporte-t-on au garçon de fer en hiver ?
    options: [Une bougie, Des patins, Un bonnet et une écharpe, Un parapluie]
  - ask: Que vit-on au-dessus de Stockholm en 1535 ?
    options: [Une comète, Une pluie de cendres, Des anneaux et de faux soleils, Une lune rouge]
  - ask: D’où vient le surnom nollåtta ?
    options: [De l’indicatif téléphonique, D’une ligne de tramway, D’un score de football, De l’heure d’embauche]
say:
  Järnpojke: Yèrnepoïké
  tjej: cheille
  nollåtta: nolotta
