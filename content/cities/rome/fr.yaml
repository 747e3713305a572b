name: Rome
tagline: Chaque siècle y a laissé quelque chose
chapters:
  origins:
    title: De la cabane au palais
    body: |
      Les Romains régnaient de l'Angleterre actuelle à l'Égypte, et l'une de leurs grandes fiertés était une cabane au toit de chaume. Elle se dressait sur le Palatin, et Romulus passait pour y avoir vécu. À chaque dégât, on la réparait à l'identique.

      Selon la tradition, il fonda la ville en 753 avant notre ère, après avoir été allaité par une louve. Les archéologues ne garantissent pas la louve. Mais sur cette même colline, ils ont trouvé des trous de poteaux creusés dans le roc, traces de huttes de l'âge du fer dominant un gué du Tibre.

      Auguste choisit d'habiter tout près, et ses successeurs bâtirent jusqu'à couvrir presque tout le sommet. Le nom de la colline finit par désigner la demeure. Voilà d'où vient le mot palais.
  food:
    title: Le cinquième quartier
    body: |
      Une bête a quatre quartiers, mais les cuisiniers romains en comptent cinq. Le quinto quarto, c'est ce qui reste une fois partis les beaux morceaux, et sa patrie est Testaccio, où le grand abattoir de la ville fonctionna jusqu'en 1975.

      Les ouvriers y étaient souvent payés en partie en queues et en tripes, et les cuisines voisines apprirent à en tirer le meilleur. La queue de bœuf, mijotée des heures avec de la tomate et beaucoup de céleri, devint la coda alla vaccinara. Les tripes, relevées de menthe et de pecorino, se servaient le samedi.

      Même la colline d'à côté est faite de restes. Le mont Testaccio est un tas de millions d'amphores à huile brisées dans l'Antiquité. Dans ses flancs frais, on creusa des caves, qui abritent aujourd'hui restaurants et boîtes de nuit.
  hiddenGems:
    title: Un escalier de deux mille ans
    body: |
      À quelques pas du Colisée, Saint-Clément a l'air d'une jolie église de plus. Elle date du XIIe siècle, et une mosaïque d'or aux feuillages enroulés emplit son abside. Mais en 1857, son prieur irlandais, Joseph Mullooly, se mit à creuser sous le sol.

      Il découvrit toute une basilique antérieure, du IVe siècle. Sur l'une de ses fresques médiévales, un noble furieux houspille ses serviteurs qui traînent une colonne. Ses paroles comptent parmi les premières écrites dans l'italien de tous les jours, et elles sont très grossières.

      Puis l'escalier descend encore, jusqu'aux salles de la Rome impériale. Voici une ruelle, et un sanctuaire où les fidèles de Mithra dînaient sur des bancs de pierre. Arrêtez-vous, et vous entendrez l'eau courir dans le noir.
  legends:
    title: L'ange qui rangea son épée
    body: |
      En l'an 590, la peste vidait Rome. Elle avait déjà tué le pape, et son successeur, Grégoire, appela les survivants à parcourir les rues en priant. Voilà pour l'histoire.

      Le reste est une légende médiévale. Comme la procession approchait du Tibre, Grégoire leva les yeux vers l'énorme tombeau rond de l'empereur Hadrien. Au sommet se tenait l'archange Michel, qui essuyait une épée sanglante et la glissait dans son fourreau. La peste était finie.

      Le tombeau a depuis servi de forteresse et de prison, mais les Romains l'appellent Castel Sant'Angelo, le château Saint-Ange. Un Michel de bronze le couronne. Au premier regard, on croirait qu'il dégaine. Vous savez maintenant dans quel sens glisse la lame.
  language:
    title: La statue qui a du répondant
    body: |
      Les Romains finissent rarement leurs verbes. Dans leur dialecte, le romanesco, andare, aller, se réduit à annà. Le petit mot daje peut signifier allez, dépêche-toi ou bravo. C'est un parler fait pour la repartie, dans une ville où même le marbre a son avis.

      En 1501, une statue antique fort abîmée fut dressée près de la place Navone. On la baptisa Pasquino et l'on y accrocha des vers anonymes, en latin, en italien, puis en dialecte, pour railler papes et cardinaux. En français, une telle satire s'appelle encore une pasquinade.

      Cette langue acérée trouva son poète en Giuseppe Gioachino Belli, auteur de plus de deux mille sonnets en romanesco. Devenu censeur pontifical, il demanda qu'on les brûle. Par bonheur, on ne l'écouta pas.
landmarks:
  colosseum:
    name: Colisée
    teaser: Pourquoi le mur le plus célèbre de Rome est-il criblé de trous ?
    story: |
      Regardez les trous qui criblent la pierre. Des agrafes de fer liaient ces blocs, avant d'être arrachées au Moyen Âge. L'arène ouvrit en l'an 80, à l'emplacement du lac privé de Néron, et accueillait quelque cinquante mille personnes. Au-dessus des arcades extérieures conservées, vous trouverez encore des chiffres romains. Ils indiquaient à chaque spectateur son entrée.
  pantheon:
    name: Panthéon
    teaser: Un temple au toit percé, avec le nom d'un autre au-dessus de la porte.
    story: |
      L'inscription nomme Agrippa, mais son temple brûla, et celui-ci fut achevé sous Hadrien. Les colonnes de granit du portique sont venues d'Égypte par bateau. À l'intérieur, la coupole culmine à une hauteur égale à sa largeur, environ quarante-trois mètres. L'ouverture du sommet n'a pas de vitre, alors baissez les yeux et cherchez les petits trous qui évacuent la pluie.
  trevi-fountain:
    name: Fontaine de Trevi
    teaser: Deux chevaux, deux humeurs de la mer et un aqueduc toujours en service.
    story: |
      Ici aboutit un aqueduc inauguré en 19 avant notre ère, et qui coule toujours. Nicola Salvi dessina la fontaine et mourut avant son achèvement, en 1762. Le géant du centre est le dieu Océan. Comparez ses deux chevaux. L'un est fougueux, l'autre paisible, comme la mer elle-même. Les pièces du bassin sont ramassées pour des œuvres de charité.
  trajans-column:
    name: Colonne Trajane
    teaser: Deux guerres enroulées comme un ruban autour d'un pilier.
    story: |
      Partez du bas et suivez la spirale. Elle fait vingt-trois tours et raconte les deux guerres de Trajan en Dacie, dans l'actuelle Roumanie. Voyez comme les soldats bâtissent souvent au lieu de se battre. La colonne fut achevée en l'an 113, et un escalier monte à l'intérieur. L'empereur se tenait au sommet, mais un pape donna sa place à saint Pierre.
  spanish-steps:
    name: Escalier de la place d'Espagne
    teaser: Une barque qui coule, la dernière fenêtre d'un poète et des marches payées par un Français.
    story: |
      La place doit son nom à l'ambassade d'Espagne, mais un diplomate français légua l'argent de l'escalier. À son pied repose une fontaine en forme de barque qui coule, œuvre de Pietro Bernini. Il la fit basse, car l'eau manquait de pression. Face aux marches, regardez la maison de droite. Le poète John Keats y mourut en 1821, à vingt-cinq ans.
  santa-maria-in-cosmedin:
    name: Santa Maria in Cosmedin
    teaser: Un visage de marbre attend sous le porche. Menteurs, gardez les mains dans vos poches.
    story: |
      Le grand visage de marbre du porche est la Bouche de la Vérité, qui trancherait la main des menteurs. Ce fut peut-être d'abord une plaque d'égout antique. Gregory Peck fit semblant d'y perdre la main dans le film Vacances romaines. Entrez aussi dans l'église, où le pavement médiéval tourbillonne en éclats de pierres de couleur.
quiz:
  - ask: Quel mot vient du nom d'une colline romaine ?
    options: [Temple, Palais, Villa, Château]
  - ask: De quoi est fait le mont Testaccio ?
    options: [De cendre volcanique, De coquilles d'huîtres, D'amphores brisées, D'éclats de marbre]
  - ask: Quel dieu avait un sanctuaire sous Saint-Clément ?
    options: [Mithra, Neptune, Janus, Bacchus]
  - ask: Selon la légende, quel fléau cessa quand l'ange rengaina son épée ?
    options: [Un siège, Une crue, Un incendie, Une peste]
  - ask: Qui est Pasquino ?
    options: [Une marionnette, Un cuisinier du pape, Une statue, Un passeur]
say:
  daje: dayé
  Testaccio: Testatcho
