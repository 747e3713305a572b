name: Bordeaux
tagline: Un croissant de pierre blonde, payé à la barrique
chapters:
  origins:
    title: Trois cents ans à l’heure anglaise
    body: |
      Bordeaux doit sa fortune à un remariage. En 1152, Aliénor d’Aquitaine, à peine séparée du roi de France, épouse Henri Plantagenêt. Deux ans plus tard, il est roi d’Angleterre, et les vignes de la duchesse ont pour elles seules une île assoiffée.

      Chaque automne, des centaines de navires remontent la Garonne jusqu’à la courbe qu’on nomme le port de la Lune. Ils chargent un rouge pâle, le clairet, d’où le claret des Britanniques. Les bourgeois s’en trouvent si bien que, lorsque la France les reprend, en 1453, le roi bâtit des forteresses pour les surveiller.

      Les quais splendides viennent d’un autre essor, celui du sucre des Antilles, cultivé par des Africains réduits en esclavage. Bordeaux a armé quelque cinq cents expéditions négrières. Parmi les mascarons des façades, quelques-uns ont un visage africain.
  food:
    title: Que faire des jaunes
    body: |
      Pour clarifier un vin rouge, le maître de chai fouette des blancs d’œufs dans la barrique, jusqu’à une demi-douzaine. Multipliez par toutes les barriques de Bordeaux, et vous obtenez une montagne de jaunes.

      On raconte que des religieuses en faisaient des gâteaux pour les pauvres. Les historiens n’en ont aucune preuve, mais le canelé a bien le goût d’une promenade sur les anciens quais, avec son sucre, sa vanille et son rhum. La pâte est fluide comme celle des crêpes. Elle repose un jour, puis cuit à four vif dans des moules de cuivre enduits de cire d’abeille.

      Il sort presque noir, et les nouveaux venus le croient brûlé. Croquez, la croûte cède sur un cœur de flan. Mangez-le le jour même. Contrairement au vin, il ne se bonifie pas.
  hiddenGems:
    title: Trop solide pour être détruite
    body: |
      Au fond des bassins à flot se tapit un bloc de béton plus long que deux terrains de football. La marine allemande l’a construit à partir de 1941 pour abriter des sous-marins, dans onze alvéoles, sous un toit atteignant neuf mètres d’épaisseur. Des milliers d’ouvriers étaient des réfugiés républicains espagnols, forcés de servir les alliés de leur ennemi. Un mémorial les rappelle.

      Les bombes alliées ont ravagé le quartier et à peine égratigné la base. Après la guerre, personne n’a su comment la démolir, et elle est restée là, à suinter.

      Puis des artistes ont remarqué l’obscurité et l’écho. Aujourd’hui, dans plusieurs alvéoles, des tableaux hauts comme des maisons se dédoublent dans l’eau noire pendant que vous suivez les passerelles. Klimt fut l’un des premiers. Jamais l’endroit n’a eu l’air moins guerrier.
  legends:
    title: Le dragon qui parlait trop
    body: |
      Un dragon, dit-on, s’installa jadis dans une tour des vieux remparts, et menaça de souffler la peste sur Bordeaux si on ne lui livrait pas une jeune fille chaque dimanche.

      L’une d’elles, Nicolette, refusa d’être mangée tout de suite. Elle fit causer la bête et, Bordeaux oblige, veilla à remplir son verre. Le monstre finit par lâcher qu’il ne craignait qu’une chose, le bâton de saint Martial. Elle grava le secret sur une tuile et la jeta dans la rue.

      Le bâton était à Limoges, qui ne le prêta que contre des otages. À sa vue, le dragon plongea dans la Garonne. Les Bordelais oublièrent ensuite de rendre la relique. La tour a disparu, mais vous pouvez toujours descendre la rue de la Vieille-Tour.
  language:
    title: La ligne chocolatine
    body: |
      Entrez dans une boulangerie, demandez un pain au chocolat, et il y aura un petit silence. À Bordeaux, c’est une chocolatine. L’affaire est si grave qu’en 2018 des députés l’ont portée, en vain, devant l’Assemblée nationale. On vous la glisse ensuite dans une poche, qui partout ailleurs serait un sac.

      Derrière ces mots se tient le gascon, la vieille langue du Sud-Ouest. Sur les marchés, il s’est mêlé au français pour donner un parler gouailleur, le bordeluche. Montaigne, qui fut maire ici, voulait que le gascon y arrive si le français n’y pouvait aller.

      Les jeunes entretiennent la tradition avec gavé. Ailleurs, on le dit d’un canard, mais ici cela signifie très. Une chocolatine réussie est donc, naturellement, gavé bonne.
landmarks:
  grand-theatre:
    name: Grand-Théâtre
    teaser: Douze colonnes, douze dames et un escalier très copié.
    story: |
      Comptez les statues au-dessus des colonnes. Il y a neuf muses, et trois déesses pour faire la douzaine. Victor Louis acheva ce théâtre en 1780, et son escalier inspira celui de Charles Garnier à l’Opéra de Paris. La salle bleu et or a aussi connu de vrais drames. En 1871, Paris sortant à peine du siège, l’Assemblée nationale siégea dans ses fauteuils.
  place-de-la-bourse:
    name: Place de la Bourse
    teaser: Une place qui s’admire dans deux centimètres d’eau.
    story: |
      On perça cette place dans les remparts médiévaux pour que les navires découvrent Bordeaux sous son meilleur jour. Une statue de Louis XV trônait au centre, jusqu’à ce que la Révolution la fonde. Les Trois Grâces ont pris sa place. Traversez les rails du tram jusqu’à la grande dalle de granit, et attendez. Elle s’inonde, devient miroir, puis disparaît dans la brume.
  aquitaine-museum:
    name: Musée d’Aquitaine
    teaser: Les étudiants frottaient le pied de Montaigne avant les examens.
    story: |
      Entrez et trouvez Michel de Montaigne, couché en armure, les mains jointes, un lion à ses pieds. Drôle de tenue pour un homme qui aimait tant sa bibliothèque. Ce bâtiment fut la faculté, et les étudiants touchaient son pied de pierre pour se porter chance. Non loin, la Vénus de Laussel, sculptée il y a quelque vingt-cinq mille ans, brandit une corne.
quiz:
  - ask: Comment nomme-t-on la courbe de la Garonne à Bordeaux ?
    options: [Le port de la Lune, La Corne d’Or, Le coude des Anglais, Le miroir de la Reine]
  - ask: À quoi servaient les blancs d’œufs dans les chais ?
    options: [À sceller les barriques, À clarifier le vin, À coller les étiquettes, À polir le cuivre]
  - ask: Que devait abriter le bloc de béton des bassins à flot ?
    options: [Du vin, Des avions, Des sous-marins, Des tableaux]
  - ask: Sur quoi Nicolette écrivit-elle le secret du dragon ?
    options: [Une tuile, Un mouchoir, Un bouchon, Une feuille de vigne]
  - ask: Que signifie gavé pour les jeunes Bordelais ?
    options: [Fatigué, Cher, Jamais, Très]
