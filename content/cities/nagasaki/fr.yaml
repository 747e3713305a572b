name: Nagasaki
tagline: La fenêtre que le Japon avait laissée ouverte
chapters:
  origins:
    title: L'île en forme d'éventail
    body: |
      Nagasaki fut un village de pêcheurs jusqu'en 1571, quand un seigneur chrétien ouvrit sa rade profonde aux navires portugais. Pendant quelques années, elle appartint même aux jésuites. Les maîtres du Japon s'alarmèrent, interdirent la religion et finirent par fermer le pays.

      Ils laissèrent une fente. En 1641, les marchands hollandais, plus soucieux de cuivre que d'âmes, furent installés à Dejima, une île artificielle en éventail. Elle avait un seul pont, gardé. Pendant plus de deux siècles, presque tout ce que le Japon sut de l'Europe passa par là, dont l'anatomie, le télescope, le café et le billard. Des savants voyageaient des semaines, rien que pour lire.

      Le port a depuis été comblé tout autour. La célèbre île se trouve aujourd'hui en pleine ville, à côté d'un arrêt de tram.
  food:
    title: Une marmite pour étudiants affamés
    body: |
      Chen Pingshun arriva jeune du Fujian, et colporta du tissu jusqu'à pouvoir ouvrir un restaurant, en 1899. Il se portait garant des étudiants chinois de Nagasaki, et s'inquiétait de les voir si mal manger.

      Il jeta donc dans une même poêle tout ce qui ne coûtait rien. Porc, calmar, crevettes, chou et pâté de poisson rose étaient sautés au saindoux, puis noyés dans un bouillon d'os laiteux. De grosses nouilles cuisaient directement dedans. Cela donna le champon, que son restaurant, le Shikairō, sert toujours.

      Une théorie fait venir le nom d'un salut du Fujian, qui demande si l'on a mangé. En japonais, champon désigne aussi tout mélange, comme celui d'alcools qu'il ne fallait pas marier. Nagasaki s'en sert volontiers pour décrire sa propre culture.
  hiddenGems:
    title: Le portique à cloche-pied
    body: |
      En haut d'un escalier d'Urakami, parmi des immeubles ordinaires, une moitié de portique en pierre tient sur une jambe. Il appartient au sanctuaire Sannō. Le neuf août 1945, la bombe atomique explosa à environ huit cents mètres, et arracha l'autre moitié. À la fin de l'année, quelque soixante-dix mille personnes étaient mortes.

      Marchez encore un peu, jusqu'aux deux camphriers de l'entrée du sanctuaire. Ils avaient environ cinq cents ans, et le souffle les laissa fendus, noirs et sans feuilles. Tout le monde les crut morts.

      En quelques mois, ils firent des pousses. Ils sont aujourd'hui immenses, et un tronc creux garde encore des pierres de ce matin-là. Des écoliers élèvent leurs plants et les envoient dans le monde entier.
  legends:
    title: La cliente qui venait la nuit
    body: |
      Un soir, très tard, une jeune femme pâle frappa chez un confiseur de Nagasaki et acheta pour une pièce de sirop de riz. Elle vint six nuits de suite. La septième, elle n'avait plus d'argent et en mendia un peu. Le marchand le lui donna, puis la suivit jusqu'au cimetière du Kōgen-ji, où elle disparut.

      D'une tombe fraîche montait un cri de bébé. Il était né après l'enterrement de sa mère, qui l'avait nourri avec les six pièces destinées à son passage dans l'autre monde.

      L'enfant vécut, dit la légende, et le fantôme reconnaissant montra au marchand où creuser un puits qui ne tarissait jamais. Chaque mois d'août, le temple expose sa statue et distribue des bonbons.
  language:
    title: Ramenez-le !
    body: |
      Écoutez un vieil habitant de Nagasaki, et de temps en temps c'est un marin portugais qui parle. Un potiron est un bōbura. Un banc est un banko. Le verre se dit bīdoro, et la génoise de toutes les boutiques de souvenirs est le kasutera, le pain de Castille.

      Les mots du cru sont tout aussi typés. Batten signifie mais, et saruku, c'est flâner sans but, ce à quoi invitent les ruelles en pente.

      Celui qu'il faut apprendre sert en octobre, quand la fête du Kunchi emplit trois jours et trois nuits de dragons, de jonques et de navires hollandais à roues. Lorsqu'une équipe a fait tournoyer son char jusqu'à l'épuisement et s'apprête à partir, la foule rugit motte koi, ramenez-le. Et tout est à recommencer.
landmarks:
  oura-church:
    name: Église d'Ōura
    teaser: Bâtie pour des étrangers, elle révéla un secret gardé sept générations.
    story: |
      Des prêtres français bâtirent cette église pour les marchands étrangers, quand le christianisme restait interdit aux Japonais. En mars 1865, des villageois entrèrent, et une femme murmura au père Petitjean que leur cœur était le même que le sien. Leurs familles avaient gardé la foi en cachette pendant deux cent cinquante ans. Elle demanda où était la statue de Marie. Elle est toujours là, à droite.
  sofuku-ji:
    name: Sōfuku-ji
    teaser: Un morceau de la Chine des Ming, avec une marmite pour des milliers de bouches.
    story: |
      Des marchands chinois de Fuzhou fondèrent ce temple en 1629, en partie pour prouver qu'ils n'étaient pas chrétiens. La porte rouge semble l'entrée d'un palais sous-marin. Plus haut, la porte intérieure fut sculptée en Chine et livrée en pièces. Regardez sous son toit le tissage serré des consoles. Puis trouvez le chaudron géant, où l'abbé fit cuire de la bouillie pour des milliers d'affamés.
quiz:
  - ask: Quelle était la forme de l'île de Dejima ?
    options: [Une étoile, Un éventail, Un poisson, Un anneau]
  - ask: Pour qui le champon fut-il inventé ?
    options: [Des marins hollandais, Des mineurs, Des étudiants chinois, Des moines bouddhistes]
  - ask: Quels arbres ont repris vie au sanctuaire Sannō ?
    options: [Des camphriers, Des cerisiers, Des pins, Des érables]
  - ask: Qu'achetait chaque nuit la mère fantôme ?
    options: [Des bougies, Du lait, Des remèdes, Du sirop de riz]
  - ask: Que réclame la foule en criant motte koi ?
    options: [Le silence, Un bis, La pluie, À boire]
say:
  champon: tchamponne
  motte koi: motté koï
  Kunchi: Kountchi
