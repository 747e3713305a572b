name: Sydney
tagline: Du grès, de l’eau salée et un ferry pour rentrer
chapters:
  origins:
    title: La mauvaise baie
    body: |
      En janvier 1788, onze navires britanniques atteignirent Botany Bay après huit mois de mer. Ils portaient des centaines de bagnards et l’ordre de s’établir là. Mais le sol était pauvre et l’eau douce rare. Arthur Phillip remonta donc la côte en chaloupe, jusqu’à une brèche dans les falaises que Cook avait dépassée.

      Derrière s’ouvrait ce qu’il appela le plus beau port du monde. Il choisit une anse avec un ruisseau et lui donna le nom du ministre de l’Intérieur, lord Sydney.

      Elle avait déjà un nom, Warrane. Elle appartenait aux Gadigal, dont les femmes pêchaient en canoës d’écorce, un petit feu allumé à bord. L’année suivante, la variole les décima. Leurs descendants sont toujours là, et le ruisseau coule encore, dans un conduit sous les tours de bureaux.
  food:
    title: Un tigre après minuit
    body: |
      Près des quais militaires de Woolloomooloo, amiraux et chauffeurs de taxi avalent depuis longtemps le même souper, debout. Il sort d’une roulotte à tourtes au nom pompeux, Harry’s Café de Wheels.

      Harry Edwards l’ouvrit à la fin des années trente, partit à la guerre et recommença en 1945. La mairie, raconte-t-on, obligeait les roulottes à bouger un peu chaque jour, d’où les roues de son nom. Les marins vinrent, puis les musiciens et les danseuses qui rentraient de Kings Cross. Même le colonel Sanders y fut photographié, une tourte à la main.

      Commandez le Tiger, du surnom de Harry. C’est une tourte au bœuf coiffée de purée de pommes de terre et de pois, avec un cratère de sauce. Penchez-vous bien avant de mordre.
  hiddenGems:
    title: Wendy n’a pas demandé la permission
    body: |
      Le peintre Brett Whiteley a rendu Lavender Bay célèbre par de grandes toiles outremer. À sa mort, en 1992, son ancienne épouse Wendy dut faire quelque chose de son chagrin. Sous leur maison s’étendait un terrain des chemins de fer, étouffé de ronces et de détritus. Elle descendit et se mit à arracher.

      Elle n’avait ni permis ni formation. Avec quelques aides, elle sortit la ferraille, traça des sentiers et planta fougères et palmiers sous un énorme figuier australien. Quand leur fille Arkie mourut en 2001, elle travailla plus encore.

      En 2015, l’État accorda enfin un long bail pour le protéger. On l’appelle le Jardin secret de Wendy, bien que chacun puisse y entrer. Prenez un sandwich, trouvez un banc, et le Harbour Bridge apparaît entre les feuilles.
  legends:
    title: Un mot avant l’aube
    body: |
      Pendant des années, les lève-tôt de Sydney trouvèrent le même mot à la craie sur le trottoir. Eternity, éternité. L’écriture était superbe. Personne ne voyait l’auteur, et les rumeurs sur ce fantôme allaient bon train.

      En 1956, un journal le dévoila. Arthur Stace était un ancien soldat et ivrogne qui avait trouvé la foi. À l’en croire, il savait à peine écrire son nom. Pourtant, après un sermon, il s’était baissé, craie en main, et le mot avait coulé en une anglaise parfaite. Il l’aurait écrit un demi-million de fois.

      La pluie a presque tout emporté, mais on raconte qu’il en reste un dans la cloche de l’ancienne poste. Quand commença l’an 2000, son mot flamboya sur le Harbour Bridge.
  language:
    title: La professeure de l’astronome
    body: |
      Si vous avez déjà dit dingo, wombat ou wallaby, vous avez parlé un peu la langue de Sydney, souvent appelée dharug. Même cooee, le cri que les Australiens lancent dans le bush, vient d’ici. Il signifie viens ici.

      Une bonne part de ce que nous savons fut enseignée par une adolescente. Elle s’appelait Patyegarang et, vers 1790, elle passa de longues heures avec William Dawes, le jeune astronome de la colonie. D’autres officiers collectionnaient des noms de choses. Ses carnets à lui gardent des conversations, avec des taquineries, des plaintes et de la colère contre les fusils.

      Ils dormirent presque oubliés à Londres jusqu’en 1972. Des familles aborigènes s’en servent aujourd’hui pour faire revivre la langue. On y lit putuwa. Cela veut dire se chauffer la main au feu, puis serrer doucement les doigts de quelqu’un.
landmarks:
  opera-house:
    name: Opéra de Sydney
    teaser: Vues du ferry, les voiles sont blanches. Approchez.
    story: |
      Le toit porte plus d’un million de carreaux suédois, blanc brillant et crème mat, posés en chevrons. Des années durant, nul ne sut construire les courbes de Jørn Utzon, jusqu’à ce qu’il les découpe toutes dans une même sphère, comme des pelures d’orange. Il partit en 1966, brouillé avec le gouvernement. L’opéra ouvrit en 1973, et il ne revint jamais le voir.
  harbour-bridge:
    name: Harbour Bridge
    teaser: Le ruban fut coupé deux fois, la première par un homme à cheval.
    story: |
      Regardez les rivets. Il y en a environ six millions, que les ouvriers se lançaient chauffés au rouge. Les pylônes de granit ne soutiennent pas l’arche, mais ils rassuraient. Lors de l’inauguration, en 1932, un protestataire nommé Francis de Groot surgit à cheval et trancha le ruban de son sabre. On le renoua, et ce fut au tour du Premier ministre de l’État.
  hyde-park-barracks:
    name: Hyde Park Barracks
    teaser: Un faussaire en fit les plans, et les rats ont tenu les archives.
    story: |
      Levez les yeux vers l’horloge du fronton. Elle réglait la vie des bagnards qui dormirent ici, en rangées de hamacs, à partir de 1819. L’architecte, Francis Greenway, avait lui-même été déporté pour faux, et ce bâtiment lui valut sa grâce. Pendant des générations, les rats ont traîné des bouts de tissu et de papier sous les planchers. Les historiens leur en savent gré.
quiz:
  - ask: Comment les Gadigal appelaient-ils l’anse de Sydney ?
    options: [Parramatta, Bondi, Warrane, Coogee]
  - ask: Qu’est-ce que le Tiger de chez Harry ?
    options: [Une crevette grillée, Une tourte au bœuf et aux purées, Un gâteau rayé, Un cocktail au rhum]
  - ask: Qu’était autrefois le Jardin secret de Wendy ?
    options: [Une friche ferroviaire, Une cour de prison, Un terrain de cricket, Un cimetière]
  - ask: Quel mot Arthur Stace écrivait-il sur les trottoirs ?
    options: [Pitié, Demain, Courage, Éternité]
  - ask: Que signifie cooee ?
    options: [Bonjour, Attention, Rentre chez toi, Viens ici]
say:
  Woolloomooloo: Wouloumoulou
  cooee: cou-i
  putuwa: poutouwa
