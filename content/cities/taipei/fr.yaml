name: Taipei
tagline: Un bol de collines vertes qui fume jour et nuit
chapters:
  origins:
    title: Les vaincus qui trouvèrent le thé
    body: |
      Taipei occupe le lit d'un ancien lac, jadis pays du peuple ketagalan. Des colons du Fujian arrivèrent au XVIIIe siècle, avec leurs dieux et leurs querelles. En 1853, deux clans se disputèrent le port fluvial de Bangka, et les vaincus s'enfuirent vers l'aval en portant la statue de leur dieu de la Cité.

      Ils s'arrêtèrent à Dadaocheng, une aire à sécher le riz, et la chance tourna. Le port de Bangka s'envasa. Un négociant britannique, John Dodd, goûta l'oolong des collines et l'expédia à New York, où il fit sensation. Bientôt, les rues furent pleines de femmes triant le thé.

      Quand le gouvernement des Qing voulut une ville fortifiée, il choisit avec tact les rizières entre les deux rivales. Achevée en 1884, elle fut nommée Taipei, le nord de Taïwan.
  food:
    title: Dix-huit plis
    body: |
      Le plus célèbre restaurant de Taipei doit son existence à une boutique en déclin. Yang Bing-yi était venu de Chine continentale en 1948, comme plus d'un million de personnes qui passèrent alors le détroit avec la cuisine de toutes les provinces. Sa femme et lui vendaient de l'huile au détail. Puis l'huile arriva en bidons.

      En 1972, ils consacrèrent la moitié du magasin aux xiaolongbao, les raviolis au bouillon de la région de Shanghai. L'enseigne resta la même, Din Tai Fung. Aujourd'hui, chaque ravioli pèse vingt et un grammes et se ferme en dix-huit plis.

      Le bouillon y entre en gelée et fond à la vapeur. Posez-en un dans votre cuillère, percez la pâte, aspirez, ajoutez un fil de gingembre. Tout le monde saute une étape, une seule fois.
  hiddenGems:
    title: Le village sans permis
    body: |
      Derrière le quartier étudiant de Gongguan, passé un vieux temple, un tas de maisonnettes grises s'accroche au-dessus de la rivière Xindian. C'est la colline du Trésor, et rien n'y fut jamais autorisé.

      Ce fut d'abord un poste antiaérien. De vieux soldats du continent, qui comptaient rentrer d'une année à l'autre, s'y bâtirent des pièces en galets et en briques de rebut, les unes sur les autres. En bas, ils cultivaient des légumes. Quand la ville voulut raser le tout pour un parc, étudiants et universitaires se mobilisèrent, et le lieu rouvrit en 2010 en village d'artistes.

      Beaucoup d'habitants étaient déjà partis, mais quelques familles sont restées. Une porte ouvre donc sur un atelier, et la suivante sur le déjeuner de quelqu'un. Vérifiez avant d'admirer la composition.
  legends:
    title: L'épée dans la rivière
    body: |
      Chaque soir, la foule descend du métro à Jiantan pour gagner le marché de nuit de Shilin. Peu songent au nom de la station, qui signifie le bassin de l'Épée.

      La légende revient à Koxinga, le fidèle des Ming qui chassa les Hollandais de Taïwan en 1662. Quand son armée atteignit la rivière Keelung, un monstrueux esprit poisson souleva les flots pour lui barrer le passage. Koxinga lança son épée dans l'eau, et la rivière s'apaisa. Les nuits d'orage, disait-on, la lame luisait au fond.

      Les historiens objectent qu'il ne monta jamais si loin au nord. Un récit plus ancien parle d'une épée hollandaise, plantée dans un arbre. La foule, elle, file vers les omelettes aux huîtres. Quoi qu'il y ait eu dans la rivière, cela ne bloque plus la circulation.
  language:
    title: De la pirogue aux dix mille splendeurs
    body: |
      Le nom du plus vieux quartier de Taipei a traversé quatre langues. Les Ketagalans venaient y commercer dans des pirogues qu'ils appelaient à peu près bangka. Les colons, qui parlaient hokkien, notèrent ce son et en firent le nom du lieu.

      En 1920, les autorités japonaises choisirent de plus jolis caractères, qu'elles lisaient Manka, les dix mille splendeurs. Après la guerre vint le mandarin, qui lit ces mêmes caractères Wanhua. La pirogue coula donc sans laisser de trace, sauf chez les anciens, qui ont toujours dit Bangka.

      Pendant des décennies, les écoliers payèrent une amende s'ils parlaient autre chose que le mandarin. Écoutez maintenant le métro, où les stations sont annoncées en mandarin, en hokkien, en hakka et en anglais. Entre deux arrêts proches, la voix a tout juste le temps d'être équitable.
landmarks:
  taipei-101:
    name: Taipei 101
    teaser: Un bambou d'un demi-kilomètre, avec une boule dorée pour l'équilibre.
    story: |
      Comptez les sections évasées. Il y en a huit, de huit étages chacune, car ce chiffre sonne comme s'enrichir. Les disques à leur base sont des monnaies anciennes. À son ouverture en 2004, c'était le plus haut immeuble du monde, au pays des typhons et des séismes. Près du sommet pend une boule d'acier de six cent soixante tonnes, qui contre les oscillations.
  longshan-temple:
    name: Temple de Longshan
    teaser: Écoutez le cliquetis des questions posées aux dieux.
    story: |
      Des colons du Fujian fondèrent ce temple en 1738. Regardez les colonnes de bronze à dragons de l'entrée, puis écoutez. Ce cliquetis vient de paires de croissants de bois rouge jetés au sol. Un à l'endroit et un à l'envers, c'est oui. Un raid américain détruisit la salle principale en 1945, mais on retrouva Guanyin, déesse de la compassion, toujours assise dans les cendres.
  chiang-kai-shek-memorial-hall:
    name: Mémorial Tchang Kaï-chek
    teaser: Élevé pour un homme fort, emprunté par une démocratie.
    story: |
      Il y a quatre-vingt-neuf marches, l'âge de Tchang selon le compte chinois. Il gouverna Taïwan sous la loi martiale, et des milliers de gens furent emprisonnés ou exécutés, si bien que l'avenir du monument fait débat. Retournez-vous en haut. En 1990, des étudiants remplirent cette esplanade pour exiger des élections libres, et les obtinrent. La grande porte du fond annonce désormais la place de la Liberté.
quiz:
  - ask: Quelle exportation fit la fortune de Dadaocheng ?
    options: [La soie, Le jade, Le thé, Les perles]
  - ask: Que vendait Din Tai Fung à ses débuts ?
    options: [Des vélos, De l'huile de cuisine, Des remèdes, Des parapluies]
  - ask: Qui a bâti les maisons de la colline du Trésor ?
    options: [Des marchands de thé, De vieux soldats, Des nonnes bouddhistes, Des ingénieurs japonais]
  - ask: Que lança Koxinga dans la rivière ?
    options: [Son casque, Un boulet, Un sceau d'or, Son épée]
  - ask: Que désignait d'abord le mot bangka ?
    options: [Une pirogue, Un marché, Une source chaude, Un cerf]
say:
  xiaolongbao: chiao-long-bao
  Jiantan: Djienn-tann
  Qing: Tching
