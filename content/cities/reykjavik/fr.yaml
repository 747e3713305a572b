name: Reykjavik
tagline: Une petite capitale les pieds sur l'eau chaude
chapters:
  origins:
    title: Une adresse choisie par du bois flotté
    body: |
      Quand le Norvégien Ingólfur Arnarson aperçut l'Islande, dit le Livre de la colonisation, il jeta à la mer les montants de son haut siège. Il vivrait là où les dieux les feraient échouer. Deux esclaves les cherchèrent trois ans le long des côtes, et l'un se plaignit d'avoir traversé de bonnes terres pour finir sur ce cap perdu.

      La tradition donne l'an 874, et un mur exhumé en plein centre a justement à peu près cet âge. Des sources chaudes fumaient tout près, d'où le nom de Reykjavik, la baie des fumées. Pendant neuf siècles, ce ne fut guère qu'une ferme.

      Les dieux savaient ce qu'ils faisaient. En 1930, la ville commença d'amener cette eau dans ses bâtiments. Elle chauffe aujourd'hui presque tous les foyers, et dégivre même des trottoirs.
  food:
    title: Un avec tout
    body: |
      L'Islande propose aux visiteurs du requin fermenté et de la tête de mouton flambée. Mais si les Islandais font la queue sous un grésil horizontal, c'est pour un hot-dog.

      La file se forme devant un kiosque proche du port, Bæjarins Beztu, les meilleurs de la ville, une maison née en 1937. La saucisse contient de l'agneau islandais, avec du porc et du bœuf, et claque sous la dent. Demandez eina með öllu, un avec tout. Soit oignon cru et oignon frit dessous, ketchup, moutarde brune sucrée et rémoulade jaune. Les tables ont des supports de bois pour le poser, le temps de trouver vos gants.

      En 2004, Bill Clinton passait par là quand la vendeuse le héla. Il le prit avec de la moutarde seulement. Depuis, cela s'appelle un Clinton.
  hiddenGems:
    title: Du punk dans les toilettes
    body: |
      Sur Bankastræti, à deux pas du bureau du Premier ministre, un escalier s'enfonce sous le trottoir. Il menait à des toilettes publiques. On s'y croirait encore, car le musée du Punk islandais a gardé les sanitaires.

      Johnny Rotten en personne l'a inauguré en 2016. L'histoire est placardée dans les cabines, et des casques pendent du plafond. Le punk arriva tard à Reykjavik, vers 1980, quand il n'y avait qu'une chaîne de télévision, muette le jeudi, et que la bière restait interdite. Les adolescents, qui s'ennuyaient, montèrent des groupes par dizaines.

      Un documentaire, Rock à Reykjavik, les filma en 1982. Sur l'affiche, une fille en robe jaune aux joues peintes, chanteuse de Tappi Tíkarrass. Elle s'appelait Björk, et a connu depuis des salles plus grandes.
  legends:
    title: L'ambassadeur et la Dame blanche
    body: |
      Une maison de bois blanc se dresse seule au bord de l'eau, et l'on dit qu'elle a eu raison de la diplomatie britannique.

      Höfði arriva de Norvège en pièces détachées en 1909, pour un consul de France. Le poète Einar Benediktsson l'habita ensuite, et y aurait amené un fantôme, une jeune femme qui s'était empoisonnée lors d'une affaire qu'il instruisait. Plus tard, ce fut la résidence britannique. Vers 1950, le représentant John Greenway se plaignit tant des bruits nocturnes que Londres accepta de vendre.

      La ville finit par l'acheter, et en 1986 Ronald Reagan et Mikhaïl Gorbatchev s'y rencontrèrent pour parler d'armes nucléaires. Interrogées sur la Dame blanche, les autorités islandaises ont usé d'une formule toute diplomatique. Elles ne confirment ni ne démentent.
  language:
    title: La prophétesse des nombres
    body: |
      Quand l'université d'Islande reçut un ordinateur en 1964, elle eut un souci. La chose n'avait pas de nom, et les Islandais n'aiment pas emprunter. Un érudit prit donc tala, le nombre, et völva, la prophétesse des vieux poèmes, et en fit tölva.

      C'est la méthode locale. Le téléphone se dit sími, un mot oublié pour fil. L'écran est skjár, jadis une fenêtre de ferme tendue d'une membrane. Grâce à ce recyclage, les écoliers de Reykjavik se débrouillent dans des sagas du XIIIe siècle. Les manuscrits sont conservés en ville, et quand les premiers revinrent du Danemark en 1971, la foule bordait le port.

      Pour tous les jours, retenez þetta reddast. Cela veut dire que tout finira par s'arranger. Sur une île volcanique, cela tient lieu de plan.
landmarks:
  hallgrimskirkja:
    name: Hallgrímskirkja
    teaser: Une église en forme de lave refroidie.
    story: |
      Voyez le béton monter en gradins étroits de chaque côté de la tour. L'architecte, Guðjón Samúelsson, évoquait les orgues basaltiques des falaises islandaises. Le chantier dura quarante et un ans et s'acheva en 1986. L'église porte le nom d'un poète, Hallgrímur Pétursson. L'homme à la hache, devant, est Leif Erikson, un cadeau des États-Unis, et il était là avant elle.
  harpa:
    name: Harpa
    teaser: Les banques ont sombré, l'Islande a fini sa salle de concert.
    story: |
      Passez lentement et regardez certaines vitres s'allumer de vert, d'or et de violet. L'artiste Olafur Eliasson a composé cette façade d'alvéoles de verre empilées. Harpa était à moitié bâtie quand les banques islandaises s'effondrèrent en 2008, et beaucoup voulaient l'abandonner. L'État et la ville persistèrent, et elle ouvrit en 2011. Entrez et levez les yeux. La grande salle, cachée dans le noyau sombre, est rouge volcan.
  sun-voyager:
    name: Le Voyageur du soleil
    teaser: Tout le monde y voit un drakkar. Le sculpteur pensait à autre chose.
    story: |
      Placez-vous derrière la poupe et visez, le long des côtes d'acier, les montagnes au-delà de la baie. Jón Gunnar Árnason voulait un bateau de rêve, une ode au soleil et aux terres à découvrir. L'œuvre remporta un concours pour le bicentenaire de la ville. Atteint de leucémie, il mourut un an avant son inauguration, en 1990.
quiz:
  - ask: Que signifie le nom Reykjavik ?
    options: [Port des baleines, Baie des fumées, Rivière de glace, Pointe du corbeau]
  - ask: Que met-on dans le hot-dog appelé Clinton ?
    options: [Seulement du ketchup, Seulement de la moutarde, Seulement de l'oignon, Tout]
  - ask: Qu'était auparavant le local du musée du Punk ?
    options: [Une chambre forte, Un dépôt de poisson, Des toilettes publiques, Une cellule]
  - ask: De quel pays venait le diplomate qui se plaignit du fantôme de Höfði ?
    options: [Du Royaume-Uni, Du Danemark, D'Union soviétique, De Norvège]
  - ask: Qu'est-ce qu'une tölva ?
    options: [Un téléphone, Un volcan, Une fenêtre, Un ordinateur]
say:
  Bæjarins Beztu: Baïyarinns Bestu
  eina með öllu: eïna mèz eutlu
  þetta reddast: sètta rèddast
