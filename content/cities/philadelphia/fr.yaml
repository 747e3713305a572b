name: Philadelphie
tagline: L'amour fraternel, exprimé très franchement
chapters:
  origins:
    title: La dette du roi et le damier du quaker
    body: |
      Charles II devait une fortune à un amiral défunt et n'avait pas un sou. En 1681, il paya donc le fils en forêt américaine. William Penn, un quaker emprisonné pour sa foi, résolut de fonder un lieu où nul ne le serait. Il racheta la terre aux Lenapes, qui y vivaient, et nomma sa ville amour fraternel, en grec.

      Penn se souvenait de la peste et du grand incendie de Londres. Il traça des rues larges et droites entre deux rivières, avec cinq places et un jardin par maison. Les colons découpèrent aussitôt les jardins et s'entassèrent près des quais. Ses fils escroquèrent les Lenapes.

      Mais la tolérance prit racine. En 1776, c'était l'endroit tout trouvé pour que des gens en désaccord sur tout se réunissent et proclament un pays.
  food:
    title: Trois mots au guichet
    body: |
      Vers 1930, raconte-t-on, un vendeur de hot-dogs nommé Pat Olivieri se lassa de sa marchandise. Il fit sauter des chutes de bœuf avec des oignons et les glissa dans un pain. Un chauffeur de taxi flaira la chose et en voulut un. Le fromage vint plus tard, et avec lui le cheesesteak.

      Pat's est toujours sur l'avenue Passyunk, à toiser son rival d'en face, Geno's. À deux heures du matin, à la sortie des bars, la queue est longue et l'heure n'est pas aux phrases. Dites le nombre, le fromage, et si vous voulez des oignons. One Whiz wit signifie un, au fromage fondu, avec. Puis penchez-vous bien, par égard pour vos chaussures.

      Quand un candidat à la présidence demanda du gruyère, tout le pays en parla. Les habitants vous glisseront que le sandwich au rôti de porc est de toute façon meilleur.
  hiddenGems:
    title: L'arbre qui ne vit qu'au jardin
    body: |
      Prenez le tramway vers le sud-ouest, au-delà des voies ferrées, et vous voici devant une ferme de pierre, dans un pré au bord de la Schuylkill. John Bartram, fermier quaker peu instruit, acheta ce terrain en 1728. C'est le plus ancien jardin botanique conservé du pays.

      Il courait les colonies en quête de graines et les expédiait par caisses en Angleterre, où ses érables et ses magnolias changèrent la couleur de l'automne et du printemps. En Géorgie, son fils William et lui découvrirent un petit arbre à fleurs de camélia. On le nomma franklinia, pour leur ami Benjamin Franklin, et William en rapporta des graines.

      En quelques décennies, il disparut de la nature. Tous les franklinias vivants descendraient de ces graines. Venez à la fin de l'été, et vous pourrez en respirer un.
  legends:
    title: Le coffret de l'ermite
    body: |
      En 1694, quarante érudits venus d'Allemagne s'établirent dans les gorges boisées de la Wissahickon pour attendre la fin du monde. Leur chef, Johannes Kelpius, était un jeune mystique de Transylvanie. Ils composaient des cantiques, instruisaient les enfants du voisinage et guettaient le ciel au télescope. Le monde continua.

      Mourant, dit la légende, Kelpius remit à un disciple un coffret scellé à jeter dans la rivière. L'homme le cacha et prétendit l'avoir fait. Kelpius lui dit exactement où il était. Terrifié, il obéit, et quand le coffret toucha l'eau, il y eut éclairs et tonnerre. Certains y logent la pierre philosophale.

      Les gorges sont devenues un parc. Près de Hermit Lane, une chambre de pierre passe pour sa grotte. Les rabat-joie pensent qu'on y gardait le lait au frais.
  language:
    title: Un seul nom suffit
    body: |
      Philadelphie possède un mot capable de remplacer n'importe quel nom. C'est jawn. Passe-moi ce jawn. Tu vas au jawn ce soir ? Ce peut être une chose, un lieu, une fête ou une personne. Né du mot joint dans les quartiers noirs de la ville, il vient d'entrer au dictionnaire.

      L'accent est tout aussi personnel. L'eau se dit wooder et non water, les Eagles sont les Iggles, et un long sandwich est un hoagie. Les acteurs qui jouent des Philadelphiens renoncent presque toujours et imitent New York.

      Peu d'accents sont pourtant mieux documentés. Pendant des décennies, le linguiste William Labov envoya des étudiants de l'université de Pennsylvanie frapper aux portes et faire parler les gens. Il découvrit que les voyelles d'ici ne tiennent pas en place, et que le changement était surtout mené par les femmes les mieux entourées du quartier.
landmarks:
  independence-hall:
    name: Independence Hall
    teaser: Deux textes, une salle, et les fenêtres fermées tout l'été.
    story: |
      La salle à gauche de l'entrée vit adopter la Déclaration d'indépendance en 1776, puis rédiger la Constitution onze ans plus tard, fenêtres closes contre les indiscrets. On y garde le fauteuil de Washington, sculpté d'un demi-soleil. Benjamin Franklin dit s'être longtemps demandé s'il se levait ou se couchait. Regardez aussi la tour. La cloche de la Liberté y était suspendue.
  rocky-steps:
    name: Les marches de Rocky
    teaser: Soixante-douze marches. Avouez que vous en avez envie.
    story: |
      Il y a un grand musée en haut, mais voyez ce que font les gens en chemin. Ils courent, se retournent et lèvent les bras, comme Sylvester Stallone en 1976. Ce plan fut l'un des premiers tournés au Steadicam, que son inventeur avait essayé ici en poursuivant sa compagne. Du sommet, suivez l'avenue jusqu'à l'hôtel de ville. La silhouette sur sa tour est William Penn.
  rodin-museum:
    name: Musée Rodin
    teaser: Le cadeau d'un magnat du cinéma, avec la porte de l'Enfer à l'entrée.
    story: |
      Jules Mastbaum fit fortune dans les salles de cinéma et passa trois ans à acheter des Rodin à toute allure. Il mourut avant l'ouverture de ce petit temple, en 1929. Dépassez le Penseur et traversez le jardin jusqu'à la Porte de l'Enfer, que le sculpteur ne vit jamais en bronze. Regardez au-dessus des battants, parmi les corps. Revoici le Penseur, tout petit, à la place pour laquelle il fut créé.
quiz:
  - ask: Pourquoi Charles II donna-t-il des terres à William Penn ?
    options: [Pour régler une dette, En cadeau de noces, Pour payer un navire, Pour récompenser un livre]
  - ask: Qu'ajoute le mot wit à un cheesesteak ?
    options: [Des poivrons, De la moutarde, Des champignons, Des oignons]
  - ask: À qui l'arbre rare des Bartram doit-il son nom ?
    options: [George Washington, Benjamin Franklin, William Penn, Thomas Jefferson]
  - ask: Qu'attendaient Kelpius et ses compagnons ?
    options: [Un bateau pour rentrer, Une grâce royale, La fin du monde, Une comète]
  - ask: Que peut remplacer le mot jawn ?
    options: [Toute couleur, Tout nom, Tout nombre, Toute salutation]
say:
  jawn: djonne
  Schuylkill: Skoukil
  wooder: woudeur
