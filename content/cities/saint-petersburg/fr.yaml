name: Saint-Pétersbourg
tagline: Des palais sur un marais, un soleil qui ne se couche pas
chapters:
  origins:
    title: Apportez vos pierres
    body: |
      En mai 1703, Pierre le Grand commença une forteresse sur l'île aux Lièvres, dans les marais de la Neva. Le terrain s'inondait, l'hiver durait la moitié de l'année, et sur le papier tout cela restait suédois. Neuf ans plus tard, il en fit sa capitale.

      On amena paysans et prisonniers par dizaines de milliers, et nul ne sait combien moururent. La pierre manquait, alors Pierre l'interdit partout ailleurs en Russie, et chaque charrette, chaque navire dut en apporter. Les nobles reçurent l'ordre de s'installer, et le modèle de leur maison.

      Plus tard, rien n'eut le droit de dépasser le palais d'Hiver, hormis églises et flèches. Voilà pourquoi la ville est surtout faite de ciel. Dostoïevski la disait la plus préméditée du monde.
  food:
    title: Le printemps sent le concombre
    body: |
      Vers la fin d'avril, les rues se mettent à sentir le concombre frais, et personne n'en vend. Le parfum vient d'un petit poisson argenté. La koriouchka, l'éperlan, est arrivée du golfe de Finlande pour frayer dans la Neva.

      On la vend par caisses au coin des rues, et il n'existe qu'une recette. Roulez-la dans la farine, faites-la frire, et mangez-en un tas avec les doigts. Les visiteurs de Moscou n'en voient souvent pas l'intérêt.

      L'intérêt, c'est en partie la mémoire. Les bâtisseurs de Pierre en ont vécu. Et au printemps 1942, après le pire hiver du siège allemand, où la ration de pain était tombée à cent vingt-cinq grammes, l'éperlan remonta le fleuve comme d'habitude. On n'a jamais cessé de lui en savoir gré.
  hiddenGems:
    title: L'homme qui emporta les cactus chez lui
    body: |
      Sur l'île des Apothicaires, où Pierre faisait pousser des plantes médicinales, s'étire une chaîne de hautes et vieilles serres. Dedans, pendant qu'il neige sur le toit, on marche environ un kilomètre sous les tropiques.

      En novembre 1941, une bombe fit voler le verre en éclats, et les grands palmiers gelèrent en une nuit. Le jardinier Nikolaï Kournakov emporta dans son appartement tous les cactus qu'il put. Il mourait de faim, comme tout le monde, mais il entretint pour eux un poêle pendant tout le siège. Cherchez les plantes marquées d'un ruban, comme des vétérans.

      L'un des cactus du jardin, la reine de la nuit, n'ouvre chaque fleur qu'une seule nuit, au début de l'été. Le personnel laisse alors les portes ouvertes tard, et l'on fait la queue pour la voir.
  legends:
    title: Laissez-moi où je suis
    body: |
      Pierre le Grand cabre son cheval de bronze au bord de la Neva, sur un rocher traîné depuis la forêt sur des boules de métal. En 1812, Napoléon étant en Russie, le tsar Alexandre ordonna de mettre la statue à l'abri.

      Alors, raconte-t-on, un certain major Batourine fit un rêve. Il vit le cavalier descendre du rocher et traverser les rues à grand fracas jusqu'au palais du tsar. Là, Pierre dit au jeune homme que tant qu'il resterait à sa place, sa ville n'aurait rien à craindre. L'ordre fut annulé.

      Pouchkine fit plus tard galoper le même cavalier dans un grand poème. Et pendant le siège, la statue fut couverte de sacs de sable, mais jamais déplacée. Aucune armée ennemie n'a jamais pris la ville.
  language:
    title: Attention à la bordure
    body: |
      Cette ville s'est appelée Pétersbourg, Petrograd et Leningrad, avant de voter en 1991 pour redevenir Pétersbourg. Ses habitants n'y ont guère prêté attention. Ils ont toujours dit Piter.

      On leur connaît un russe soigné, livresque, et une courte liste de mots que Moscou trouve hilarants. Une bordure de trottoir est ici un porebrik, et là-bas un bordiour. Le pain blanc est de la boulka, car seul le noir mérite le nom de pain. Même le kebab diffère, chaverma contre chaourma.

      Le plus beau désigne l'entrée d'un immeuble. À Moscou, ce n'est qu'un podiezd, l'endroit où l'on arrive en voiture. Ici, c'est une paradnaïa, une entrée d'apparat, même quand l'ampoule est grillée et que cela sent le chat.
landmarks:
  winter-palace:
    name: Palais d'Hiver
    teaser: Plus de mille pièces, et des chats parmi le personnel.
    story: |
      Rastrelli bâtit ce palais pour l'impératrice Élisabeth, qui mourut juste avant d'emménager. Catherine la Grande y ajouta une retraite privée pour ses tableaux, qu'elle appela son Ermitage. La peinture verte est récente, et en 1917 les murs étaient rouge sombre. Guettez aux soupiraux les chats du musée. Élisabeth avait fait venir des chasseurs de souris de Kazan, et des dizaines occupent toujours le poste.
  spilled-blood:
    name: Saint-Sauveur-sur-le-Sang-Versé
    teaser: Elle déborde sur le canal, car elle devait couvrir un point précis.
    story: |
      Alexandre II, qui avait affranchi les serfs, fut mortellement blessé ici par la bombe d'un révolutionnaire, en 1881. Son fils voulut enclore les pavés mêmes, si bien que l'église avance dans le canal. Il voulut aussi qu'elle rappelle le vieux Moscou, d'où les bulbes. Dedans, tout ce qui semble peint est mosaïque. À l'époque soviétique, on y stocka des légumes, et on la surnomma Saint-Sauveur-sur-les-Patates.
quiz:
  - ask: Que devait apporter chaque charrette entrant dans la ville nouvelle ?
    options: [Du bois, Des pierres, Du sel, Des clous]
  - ask: Que sent l'éperlan frais ?
    options: [Le citron, Le pin, Le concombre, La fumée]
  - ask: Qu'a gardé en vie Nikolaï Kournakov pendant le siège ?
    options: [Des abeilles, Des orchidées, Des cactus, Des poissons rouges]
  - ask: Selon la légende, qu'est-ce qui protège la ville ?
    options: [Une icône enfouie, Les chats du palais, Une clé d'or, La statue de Pierre restée en place]
  - ask: Qu'est-ce qu'un porebrik ?
    options: [Une bordure de trottoir, Une miche, Une entrée d'immeuble, Un kebab]
say:
  Piter: Pitère
  porebrik: porébrik
