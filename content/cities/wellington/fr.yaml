name: Wellington
tagline: Une petite capitale penchée contre le vent
chapters:
  origins:
    title: Un quai sans eau
    body: |
      Lambton Quay est une rue commerçante, à plusieurs pâtés de maisons de la mer. Des plaques au sol y marquent pourtant le rivage de 1840, quand arrivèrent les colons britanniques. Ils avaient payé leurs parcelles à Londres, à une compagnie dont l’achat aux Maoris était fort douteux. Ils trouvèrent des collines raides et presque rien de plat.

      Puis, une nuit de janvier 1855, survint le plus fort séisme jamais enregistré en Nouvelle-Zélande. Tout le port se souleva de plus d’un mètre. Les jetées restèrent à sec, et la ville entreprit de combler les nouveaux hauts-fonds.

      Les urbanistes voulaient faire d’une lagune un bassin pour les navires. Elle n’était plus qu’un marais, que des prisonniers asséchèrent. On l’appelle toujours le Basin, et l’on y joue au cricket.
  food:
    title: Désolé, c’est un flat white
    body: |
      Les gens de Wellington sont paisibles, jusqu’à ce que vous leur disiez que le flat white est australien. Sydney a de solides arguments, et plus anciens. Mais la capitale a sa propre histoire, qui commence par un échec.

      En 1989, un barista nommé Fraser McInnes préparait un cappuccino au Café Bodega, dans Willis Street. Le lait, dit-il, était ce jour-là trop maigre pour mousser. Il tendit la tasse en s’excusant, et l’appela flat white, un blanc plat.

      La ville était prête. Dans les années cinquante, quand les pubs fermaient à six heures, des réfugiés européens y avaient ouvert des cafés de nuit. Puis vinrent les torréfacteurs de Cuba Street. Aujourd’hui, c’est un double expresso sous une fine couche de lait soyeux. Demandez un couvercle, ou le vent le boira.
  hiddenGems:
    title: Le charpentier retrouve son chat
    body: |
      Sur les pentes boisées du cimetière de Karori, un chat tigré en bronze s’étire sur une tombe. C’est Madame Chippy, qui était en réalité un matou.

      Il partit pour l’Antarctique en 1914 avec Harry McNish, le charpentier écossais de l’Endurance de Shackleton. Quand la glace broya le navire, Shackleton fit abattre le chat. McNish ne le lui pardonna jamais. Il transforma pourtant le canot qui alla chercher du secours, mais il avait tenu tête, et fut privé de la médaille polaire.

      Il échoua sur les quais de Wellington, trop malade pour travailler, vivant des collectes des dockers. Il mourut en 1930. Un visiteur se rappelait ne l’avoir entendu dire qu’une chose, que Shackleton avait tué son chat. En 2004, la Société antarctique de Nouvelle-Zélande a réparé cela de son mieux.
  legends:
    title: Deux monstres dans un lac
    body: |
      Jadis, dit la tradition maorie, le port était un lac où vivaient deux taniwha. Ces grands êtres des eaux s’appelaient Ngake et Whātaitai. Ngake ne tenait pas en place, car il entendait l’océan derrière les falaises. Un jour, il enroula sa queue, traversa le lac d’un trait et fracassa la roche. C’est l’entrée du port.

      Whātaitai était plus nonchalant. Il suivit trop tard, quand l’eau baissait déjà, et s’échoua. Il resta là très longtemps, jusqu’à ce qu’un séisme le mette à sec et qu’il se change en pierre. Son esprit s’envola en oiseau sur la colline, et pleura.

      Le quartier de Hataitai est bâti sur son dos. Les géologues confirment que le terrain voisin est bien sorti de la mer. C’est là que votre avion atterrit.
  language:
    title: Trente mille signatures
    body: |
      Wellington a plus d’un nom en maori. Te Whanganui-a-Tara, c’est le grand port de Tara, un lointain ancêtre. Pōneke, plus court, viendrait de Port Nick, le nom que les marins donnaient à Port Nicholson.

      Naguère, vous ne les auriez guère entendus. Des générations d’enfants avaient été punies pour avoir parlé maori à l’école. En septembre 1972, de jeunes militants et leurs anciens gravirent les marches du Parlement avec plus de trente mille signatures réclamant son enseignement. Dix ans plus tard, à Wainuiomata, de l’autre côté de la baie, des grands-mères se mirent à le parler toute la journée aux tout-petits. On appela cela un kōhanga reo, un nid de langue.

      Le maori est officiel depuis 1987. Aujourd’hui, les fonctionnaires se saluent d’un mōrena, vont à leur mahi, le travail, et s’arrêtent pour le kai, le repas.
landmarks:
  te-papa:
    name: Musée Te Papa
    teaser: Les trésors de la nation sont assis sur du caoutchouc.
    story: |
      Le nom complet, Te Papa Tongarewa, signifie coffre aux trésors. Ouvert en 1998 près d’une grande faille, l’édifice repose sur des blocs de caoutchouc et de plomb, une invention néo-zélandaise. Pour libérer le terrain, on a mis un hôtel de cinq étages sur des rails et on lui a fait traverser la rue. À l’intérieur, cherchez la maison de réunion sculptée aux tons pastel, et le calmar colossal.
  bucket-fountain:
    name: Fontaine aux seaux
    teaser: Reculez un peu plus qu’il ne semble nécessaire.
    story: |
      L’idée est simple. Chaque seau coloré se remplit, bascule et se vide dans celui du dessous. En pratique, une bonne part de l’eau atterrit dans Cuba Street, et le vent livre le reste à vos chaussures. On s’en est moqué à son apparition, en 1969, et on la défendrait aujourd’hui jusqu’à la mort. Attendez le grand seau du bas, et voyez qui sait s’écarter.
  parliamentary-library:
    name: Bibliothèque du Parlement
    teaser: L’architecte était si fâché qu’il voulut faire ôter son nom.
    story: |
      À côté de la Ruche toute ronde et du Parlement gris se dresse cette pièce montée gothique, achevée en 1899. Si elle paraît un peu courte, c’est que le gouvernement supprima un étage par économie. L’architecte, Thomas Turnbull, demanda qu’on retire son nom de la première pierre. Mais il l’avait voulue à l’épreuve du feu. Quand le reste du Parlement brûla en 1907, les livres survécurent.
quiz:
  - ask: Qu’est devenue la lagune qui devait accueillir des navires ?
    options: [Une gare de triage, Un terrain de cricket, Un hippodrome, Une roseraie]
  - ask: Selon Wellington, qu’était le premier flat white ?
    options: [Une boisson pour enfants, Un cappuccino raté, Un déjeuner de marin, Un ersatz de guerre]
  - ask: Qui était Madame Chippy ?
    options: [Le chat d’un navire, Une chienne de traîneau, La cuisinière du bord, Un manchot]
  - ask: Selon la légende, qu’a créé Ngake ?
    options: [Le vent du sud, La plus haute colline, Une île, L’entrée du port]
  - ask: Qu’est-ce qu’un kōhanga reo ?
    options: [Une pirogue sculptée, Un chant de bienvenue, Un nid de langue, Une pétition]
say:
  taniwha: tanifa
  Whātaitai: Fataïtaï
  Ngake: Naké
