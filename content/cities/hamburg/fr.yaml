name: Hambourg
tagline: Un port de mer bien loin de la mer
chapters:
  origins:
    title: Joyeux anniversaire à un faux
    body: |
      Chaque mois de mai, Hambourg fête l'anniversaire de son port, avec de grands voiliers et des remorqueurs qui valsent. Elle compte depuis 1189, quand l'empereur Barberousse exempta ses navires de péage sur l'Elbe jusqu'à la mer du Nord, à une centaine de kilomètres.

      La charte est aux archives, et c'est un faux. Barberousse a peut-être bien fait cette promesse, mais il se noya ensuite en croisade. Vers 1265, quand Hambourg eut besoin d'une preuve, un document adéquat apparut. Il fit merveille.

      Forte de ce libre passage et d'une alliance avec Lübeck, la ville s'enrichit dans la Hanse, et s'est presque toujours gouvernée seule depuis. Elle forme encore un État allemand à part entière. Par tradition, ses notables refusent poliment les décorations.
  food:
    title: Petit déjeuner pour ceux qui n'ont pas dormi
    body: |
      Tôt le dimanche, deux foules se croisent sur la berge d'Altona. L'une vient de se lever. L'autre descend des clubs de la Reeperbahn, où les Beatles jouaient jusqu'à l'aube.

      Le marché aux poissons se tient depuis 1703, et s'il commence si tôt, c'est qu'il fallait vendre la pêche avant l'office. Les crieurs invectivent leurs clients et empilent des anguilles fumées sur une feuille de papier. Dans l'ancienne criée, un groupe de rock joue déjà.

      Ce qu'il vous faut, c'est un Fischbrötchen, un petit pain croustillant avec de l'oignon cru et un hareng au vinaigre, celui qui porte le nom de Bismarck. Ou prenez-le aux crevettes grises de la mer du Nord. Tenez-le bien. Les goélands n'ont pas dormi non plus.
  hiddenGems:
    title: Un ascenseur pour chevaux
    body: |
      Au bout des débarcadères de Sankt Pauli se dresse un bâtiment à coupole, pareil à un petit temple. Dedans s'ouvre un puits profond, où de grands ascenseurs à portes de bois vous descendent sous le fleuve.

      C'est le vieux tunnel de l'Elbe, ouvert en 1911 pour les dizaines de milliers d'hommes qui devaient gagner les chantiers navals, par glace ou par brouillard. Faute de place pour des rampes, chevaux et charrettes prenaient aussi l'ascenseur. Les deux tubes étroits sont tapissés de carreaux vernissés. Cherchez les reliefs de crabes, d'anguilles et de poissons plats, et celui des rats autour d'une vieille botte.

      La traversée prend environ six minutes à pied. Remontez de l'autre côté, retournez-vous, et toute la ville est là.
  legends:
    title: La dernière marche du pirate
    body: |
      Klaus Störtebeker devait son nom, dit-on, à sa façon de vider d'un trait un énorme gobelet de bière. Ses pirates s'appelaient ceux qui partagent à égalité, et ils pillèrent les navires de Hambourg jusqu'à ce qu'une flotte le capture au large d'Heligoland. Vers 1400, on le mena au Grasbrook pour le décapiter.

      Là, selon la légende, il conclut un marché. Chaque homme devant lequel il passerait, sans sa tête, serait libre. L'épée tomba, et le corps se leva. Il en avait dépassé onze quand le bourreau lui fit un croche-pied. Le bourgmestre les fit tous tuer quand même.

      Les historiens doutent de presque tout, jusqu'à son prénom. Mais la ville des marchands a élevé une statue à l'homme qui la volait.
  language:
    title: Un mot suffit
    body: |
      À Hambourg, on dit Moin. Cela ressemble à un bonjour du matin, mais sert jusqu'à minuit, et vient peut-être d'un mot bas allemand signifiant bon. Certains disent Moin Moin, et passent pour des bavards.

      Le bas allemand, ou Platt, était la langue des marchands de la Hanse, et il survit par petits bouts. Une causette est un Klönschnack. Un temps de chien, c'est Schietwetter. Le parc du centre s'appelle Planten un Blomen, plantes et fleurs.

      Il existe aussi un mot de passe. Au XIXe siècle, les enfants taquinaient un porteur d'eau grincheux en criant Hummel, Hummel. Les mains prises, il ne pouvait que répondre Mors, Mors, ce qui désigne le derrière. Lancez la première moitié n'importe où dans le monde, et un Hambourgeois fournira la seconde.
landmarks:
  elbphilharmonie:
    name: Philharmonie de l'Elbe
    teaser: Une vague de verre qui déferle sur un entrepôt de cacao.
    story: |
      La moitié de brique abritait du cacao, du thé et du tabac. La moitié de verre a ouvert en 2017, avec des années de retard et pour environ dix fois le premier devis, et fut presque aussitôt pardonnée. Cherchez les vitres qui se bombent et bâillent comme des ouïes. La grande salle repose sur des ressorts d'acier, pour que pas même une sirène de navire n'entre dans la musique.
  st-nikolai:
    name: Mémorial Saint-Nicolas
    teaser: Jadis le plus haut édifice du monde, puis un repère pour les bombardiers.
    story: |
      Pendant deux ans, à partir de 1874, cette flèche noircie fut le plus haut édifice du monde. En juillet 1943, les aviateurs alliés s'en servirent de repère pour des raids dont la tempête de feu tua quelque trente-cinq mille personnes. La tour tint, la nef resta en ruine. Le musée de la crypte le raconte, et rappelle que des bombes allemandes étaient d'abord tombées sur Varsovie et Coventry.
  chilehaus:
    name: Chilehaus
    teaser: Allez à l'angle est, et un immeuble de bureaux devient navire.
    story: |
      Henry Sloman fit fortune dans le salpêtre du désert chilien, et en dépensa une part en près de cinq millions de briques sombres. Fritz Höger en fit cet immeuble, achevé en 1924. Placez-vous à la pointe et levez les yeux. Les balcons deviennent des ponts, et l'angle une étrave, avec un condor pour figure de proue. Puis regardez les murs changer de couleur à mesure que vous avancez.
quiz:
  - ask: Qu'a de curieux la charte portuaire de Barberousse ?
    options: [Elle est en danois, C'est un faux, Elle nomme une autre ville, Elle est écrite sur une voile]
  - ask: Pourquoi le marché aux poissons commençait-il si tôt ?
    options: [Pour finir avant l'office, Pour éviter une taxe, Pour attraper le train, Pour devancer les goélands]
  - ask: Comment chevaux et charrettes gagnaient-ils le vieux tunnel ?
    options: [Par une rampe, En ascenseur, En bac, Avec une grue]
  - ask: Selon la légende, combien d'hommes Störtebeker dépassa-t-il sans sa tête ?
    options: [Trois, Cinq, Sept, Onze]
  - ask: Que répond-on à Hummel, Hummel ?
    options: [Moin Moin, Platt Platt, Mors Mors, Ahoi Ahoi]
say:
  Moin: Moïne
  Hummel: Houmeul
  Mors: Morsse
