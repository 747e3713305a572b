name: Valence
tagline: Du riz, du feu et un fleuve d'arbres
chapters:
  origins:
    title: Des ponts sur rien
    body: |
      Les Romains fondèrent Valentia pour des vétérans, sur une île du Turia, et la nommèrent en l'honneur de leur vaillance. Pendant deux mille ans, le fleuve arrosa les vergers de la ville, et tenta de temps à autre d'en noyer les propriétaires.

      En octobre 1957, il envahit les rues deux fois en un jour, et fit plus de quatre-vingts morts. Le gouvernement de Franco lui creusa un nouveau cours au sud. Restait un lit vide serpentant en pleine ville, et les urbanistes surent aussitôt qu'en faire. Ils dessinèrent une autoroute.

      Les Valenciens répondirent que ce lit était à eux, et qu'ils le voulaient vert. Ils gagnèrent. Les ponts gothiques enjambent aujourd'hui environ neuf kilomètres de pins, de palmiers et d'orangers, avec des joggeurs en guise de courant.
  food:
    title: Du riz avec des choses
    body: |
      Les Valenciens ont un nom pour la plupart des paellas servies dans le monde. Ils disent du riz avec des choses. Quand Jamie Oliver mit du chorizo dans la sienne, toute la presse en parla.

      La vraie était le déjeuner des paysans, dans les rizières de la lagune de l'Albufera. Elle contient ce qu'on avait sous la main, du poulet, du lapin, des haricots plats, un gros haricot blanc appelé garrofó, et parfois des escargots. Paella veut simplement dire poêle en valencien. On la cuit au bois d'oranger, et le riz ne doit pas dépasser un doigt d'épaisseur.

      Elle se mange à midi, à même le plat, sans déborder de sa part. Ensuite, on gratte. La croûte grillée du fond est le socarrat, et des familles se sont brouillées pour moins.
  hiddenGems:
    title: Les rescapés
    body: |
      Chaque mois de mars, Valence dépense une fortune en centaines de sculptures satiriques géantes, danse autour plusieurs nuits, puis met le feu à tout. Ce sont les Fallas, et au matin, un an de travail a disparu.

      Mais depuis 1934, le public vote pour gracier un personnage, un ninot. Les survivants habitent le musée des Fallas, un ancien couvent devenu prison près de la Cité des arts, où vous les aurez peut-être pour vous seul.

      Ils sont rangés dans l'ordre, comme un album de famille. Les premiers ont un visage de cire et de vrais habits, puis viennent le carton, le polystyrène et les premiers touristes. Les politiciens brûlent presque toujours. Année après année, ce que cette ville tapageuse choisit de sauver, c'est un grand-parent avec un enfant.
  legends:
    title: La chauve-souris qui réveilla l'armée
    body: |
      Il y a une chauve-souris sur les armoiries de Valence, sur ses plaques d'égout et sur les maillots de son club de football. Voici comment la ville l'explique.

      En 1238, le roi Jacques Ier d'Aragon campait sous les murs de la Balansiya musulmane. Une nuit, un tambour réveilla les soldats. Ils coururent aux armes, et découvrirent l'ennemi qui approchait dans le noir. Après le combat, le roi voulut rencontrer la sentinelle qui avait donné l'alerte. C'était une chauve-souris, qui s'était jetée contre la peau du tambour.

      Les héraldistes ont une théorie plus terne. Les rois d'Aragon portaient un dragon ailé sur leur heaume, et à force d'être copié, il a rétréci. Valence préfère remercier la chauve-souris.
  language:
    title: Parlez, vous
    body: |
      Chaque jeudi à midi, huit paysans en blouse noire s'assoient en cercle devant la porte des Apôtres de la cathédrale. C'est le Tribunal des eaux, qui tranche les querelles d'irrigation, comme il le ferait depuis l'époque musulmane.

      Le procès est entièrement oral, et se tient en valencien, nom que la ville donne à la langue qu'elle partage avec la Catalogne et les Baléares. Il n'y a ni avocat ni appel. Le président vous donne la parole d'un parle vosté, parlez, et vous la retire d'un calle vosté, taisez-vous. La coutume veut qu'il vous désigne du pied.

      Le vocabulaire est plus ancien encore. Un canal est une séquia, un barrage un assut, et ces deux mots sont arabes.
landmarks:
  silk-exchange:
    name: Loge de la Soie
    teaser: Un temple du commerce honnête, aux sculptures fort grivoises.
    story: |
      Les marchands de Valence commencèrent cette salle en 1483, enrichis par la soie. Les colonnes se tordent comme des écheveaux, et s'ouvrent là-haut comme des palmiers. Une inscription latine court sur les murs, promettant richesse et vie éternelle au négociant qui ne triche pas. Les faillis étaient enfermés dans la tour. Dehors, étudiez les gargouilles et les portails, où les maçons ont eu le droit de mal se tenir.
  san-nicolas:
    name: Église Saint-Nicolas
    teaser: Derrière une porte modeste, pas un pouce de plafond n'est resté nu.
    story: |
      C'est une sobre église gothique en manteau baroque. À la fin du XVIIe siècle, Antonio Palomino conçut des fresques pour toute la voûte, et son élève Dionís Vidal les peignit. Un côté raconte la vie de saint Nicolas, l'autre celle de saint Pierre Martyr. La fumée des cierges les cacha jusqu'à un nettoyage achevé en 2016. Le lundi, on vient encore à pied, en silence, demander une grâce.
  city-of-arts:
    name: Cité des arts et des sciences
    teaser: Cherchez l'œil. Il est à moitié fait d'eau.
    story: |
      Santiago Calatrava, né à Valence, a posé ces squelettes blancs dans l'ancien lit du fleuve. Regardez l'Hemisfèric, bas et ovale, avec son reflet, et vous verrez un œil ouvert. Approchez-vous maintenant d'un mur. Cet éclat vient souvent de carreaux cassés, un vieil artisanat local. Le projet a coûté plusieurs fois son budget, et les Valenciens en débattent encore, généralement en le faisant visiter.
quiz:
  - ask: Que voulaient d'abord mettre les urbanistes dans le lit asséché ?
    options: [Un aéroport, Une autoroute, Un port, Un hippodrome]
  - ask: Qu'est-ce que le socarrat ?
    options: [La croûte grillée du riz, Un haricot blanc, Une cuillère en bois, Un escargot]
  - ask: Comment un personnage entre-t-il au musée des Fallas ?
    options: [C'est le plus grand, Le maire l'achète, Le public le gracie, Il refuse de brûler]
  - ask: Selon la légende, comment la chauve-souris réveilla-t-elle l'armée ?
    options: [En sonnant une cloche, En mordant le roi, En renversant une lampe, En frappant un tambour]
  - ask: Que juge le tribunal réuni à la porte de la cathédrale ?
    options: [La pêche, L'irrigation, Le prix de la soie, Les feux d'artifice]
say:
  Fallas: Fayasse
  calle: caillé
  socarrat: socaratte
