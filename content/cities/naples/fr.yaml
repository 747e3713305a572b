name: Naples
tagline: Bruyante et vivante à l'ombre du Vésuve
chapters:
  origins:
    title: Sortie de sa propre cave
    body: |
      Son nom signifie ville nouvelle, et il est périmé depuis vingt-cinq siècles. Des Grecs de Cumes tracèrent Neapolis près d'un établissement plus ancien, avec trois longues rues droites. L'une d'elles coupe encore le centre si net qu'on l'appelle Spaccanapoli, celle qui fend Naples.

      Pour la pierre, il suffisait de creuser. Le sol est de tuf jaune, une cendre volcanique assez tendre pour être sciée. Chaque maison qui montait laissait un trou dessous. Les Romains relièrent ces trous en citernes, et l'on y puisa l'eau jusqu'au choléra de 1884.

      Pendant la Seconde Guerre mondiale, des milliers de gens s'y abritèrent des bombes. Il y a donc deux Naples, l'une sur l'autre, et celle du bas est le moule de celle du haut.
  food:
    title: Mangez aujourd'hui, payez dans huit jours
    body: |
      Tout le monde connaît l'histoire de la reine Marguerite, à qui l'on aurait servi une pizza aux couleurs de l'Italie en 1889. Les historiens doutent de sa lettre de remerciement. La pizza qui a vraiment fait vivre Naples était plus humble.

      Après la guerre, peu de gens pouvaient s'offrir du bois pour le four, ou de la mozzarella. Les femmes installaient donc une bassine de friture devant leur pièce unique et y plongeaient la pâte, fourrée de ricotta et de grattons. Elle gonflait énormément, ce qui faisait illusion. On la vendait a oggi a otto, mangée aujourd'hui, payée dans huit jours.

      Sophia Loren joue l'une de ces vendeuses dans L'Or de Naples. La pizza frite se trouve toujours, mais il faut désormais payer d'abord.
  hiddenGems:
    title: Adoptez un crâne
    body: |
      En haut du quartier de la Sanità, une ancienne carrière s'ouvre dans la colline, haute comme une cathédrale. C'est le cimetière des Fontanelle. Des dizaines de milliers de morts sans nom y reposent, dont beaucoup de la peste de 1656, qui tua la moitié de la ville.

      Les Napolitains ne supportaient pas que personne ne prie pour eux. Une femme choisissait donc un crâne, l'astiquait et le posait sur un coussin. En retour, l'âme la visitait en rêve, lui disait son nom et lui trouvait peut-être un mari ou un numéro de loto. On les appelait les anime pezzentelle, les petites âmes mendiantes.

      L'archevêque interdit la coutume en 1969. Regardez bien, pourtant. Les pièces et les tickets de bus parmi les os sont beaucoup plus récents.
  legends:
    title: Tout tient à un œuf
    body: |
      Pour le reste du monde, Virgile est un poète. Pour la Naples médiévale, où il était enterré, c'était un magicien et une sorte de service de la voirie. Il aurait fabriqué une mouche de bronze qui éloignait toutes les autres, et percé la colline du Pausilippe en une seule nuit.

      Son chef-d'œuvre fut un œuf. Il le mit dans une carafe, mit la carafe dans une cage de fer, et cacha le tout sous la forteresse de l'îlot de Mégaride. Tant que l'œuf resterait entier, la ville tiendrait debout.

      L'endroit s'appelle toujours le château de l'Œuf. Quand une tempête en abattit une partie, raconte-t-on, la reine Jeanne dut jurer qu'elle avait remplacé l'œuf.
  language:
    title: Les chansons que vous savez déjà
    body: |
      La plus célèbre chanson italienne n'est pas en italien. O sole mio, écrite en 1898, est en napolitain, et ce premier O est tout simplement l'article le. L'air serait venu à son compositeur à Odessa, bien loin du soleil en question.

      Le napolitain a sa propre grammaire et des siècles de littérature. Il laisse mourir ses voyelles finales en un murmure, et Napoli devient Napule. Les souverains étrangers y ont laissé des mots. Une conserve est une buatta, du français boîte, et un joyeux vacarme une ammuina, sans doute venue d'Espagne.

      Chaque septembre, des chansons nouvelles s'affrontaient à la fête nocturne de Piedigrotta. Un succès de 1880 célébrait le funiculaire du Vésuve. Le volcan a depuis détruit la ligne, mais pas Funiculì, Funiculà.
landmarks:
  san-carlo:
    name: Théâtre San Carlo
    teaser: Dans cet opéra, les miroirs servaient à surveiller le roi.
    story: |
      Charles de Bourbon inaugura ce théâtre en 1737, quatre décennies avant la Scala, et le relia à son palais pour ne pas avoir à sortir. Incendié en 1816, il fut rebâti en moins d'un an. Si vous entrez, cherchez les miroirs des loges. Ils sont tournés vers la loge royale, pour que personne, dit-on, n'applaudisse avant le roi.
  castel-nuovo:
    name: Castel Nuovo
    teaser: Un cortège de marbre blanc, serré entre deux tours sombres.
    story: |
      C'est le Château-Neuf depuis le XIIIe siècle. Regardez entre les deux tours de l'entrée, où Alphonse d'Aragon a coincé un arc de triomphe. Le relief le montre entrant dans Naples en 1443, sur un char, en empereur romain. Ne vous penchez pas trop sur les douves. La légende y loge un crocodile, qui expliquait pourquoi des prisonniers disparaissaient du cachot.
  gesu-nuovo:
    name: Gesù Nuovo
    teaser: Une église qui porte l'armure hérissée d'un palais.
    story: |
      Ces rangées de pyramides sombres furent taillées pour le palais d'un prince, en 1470. Quand les jésuites l'achetèrent, ils gardèrent la façade et bâtirent une église derrière. Approchez et cherchez de petits signes gravés sur les pointes. Ce sont sans doute des marques de tailleurs de pierre, même si un chercheur y a lu une partition. Entrez ensuite, tout n'est que marbre de couleur.
quiz:
  - ask: Quelle pierre a-t-on tirée du sous-sol de Naples pour la bâtir ?
    options: [Du marbre blanc, Du tuf jaune, Du grès rouge, Du granit gris]
  - ask: Que signifiait acheter une pizza a oggi a otto ?
    options: [La manger à huit heures, La couper en huit, Avoir la huitième gratuite, Payer dans huit jours]
  - ask: Qu'adoptait-on aux Fontanelle ?
    options: [Des crânes, Des chats, Des fontaines, Des statues]
  - ask: Qui aurait caché un œuf sous le château ?
    options: [Saint Janvier, Virgile, Ulysse, Néron]
  - ask: Que signifie le O de O sole mio ?
    options: [Oh, Ou, Le, Mon]
say:
  oggi: odji
  pezzentelle: pétsentellé
  Napule: Napoule
