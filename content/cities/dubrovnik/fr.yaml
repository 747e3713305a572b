name: Dubrovnik
tagline: Une minuscule république, libre à force de diplomatie
chapters:
  origins:
    title: Chef d'État pour un mois
    body: |
      Selon la tradition, Dubrovnik commença avec des réfugiés sur un rocher. En 1358, elle s'était débarrassée de Venise, et sous le nom de république de Raguse, elle resta libre quatre siècles et demi, presque sans armée.

      Elle y parvint en ne se fiant à personne, surtout pas à ses propres chefs. Le recteur était élu pour un mois. Il vivait au palais sans sa famille, et ne sortait que pour affaires officielles. Au-dehors, la république versait au sultan un tribut annuel en or, tandis que ses ambassadeurs, entraînés à crier misère, renseignaient discrètement le pape.

      Son drapeau blanc portait un seul mot, Libertas. Seul Napoléon mit fin au jeu, en 1808. Ses troupes avaient demandé à entrer se reposer un peu.
  food:
    title: Des huîtres au bout du rempart
    body: |
      À une heure de là, sur la côte, quelque cinq kilomètres de muraille escaladent une colline à Ston. Dubrovnik les bâtit pour garder ses salines, qui fournissaient à la république une grande part de ses revenus. Le sel s'y récolte encore à la main.

      De l'autre côté de la colline se cache un second trésor. Dans la baie de Mali Ston, des sources d'eau douce jaillissent sous la mer, et l'huître plate y prospère alors qu'elle a disparu de bien des côtes d'Europe. Elle pend à des cordes pendant environ trois ans.

      Elle est la plus charnue en mars, vers la Saint-Joseph. Prenez-la avec un simple citron, et finissez comme à Dubrovnik, par une rožata, une crème caramel parfumée à la liqueur de rose.
  hiddenGems:
    title: Les salles d'attente
    body: |
      Juste après la porte de Ploče, au-dessus de la mer, s'aligne une rangée de halles basses et de cours en pierre. La plupart des gens filent vers la plage. Autrefois, vous auriez bien été obligé de vous arrêter.

      En 1377, Dubrovnik prit une décision que le monde allait copier. Ne pouvant se fermer au commerce, elle imposa aux voyageurs venus de villes pestiférées d'attendre d'abord un mois, sur un îlot ou à Cavtat. C'est la plus ancienne loi de quarantaine connue. L'attente passa ensuite à quarante jours.

      Ces bâtiments, les Lazareti, furent élevés au XVIIe siècle pour les caravanes des terres ottomanes. Les marchands y patientaient pendant qu'on aérait leur laine. Les mêmes halles accueillent aujourd'hui expositions et danses, et l'on y vient de son plein gré.
  legends:
    title: Les cierges à l'envers
    body: |
      Lokrum est à dix minutes de bateau, une île verte de pins, de lapins et de paons. Presque personne n'y passe la nuit.

      Des bénédictins y vécurent quelque huit cents ans, avant d'en être chassés. Le dernier soir, dit la légende, ils rabattirent leur capuchon et firent trois fois le tour de l'île, cierges renversés, pour que la cire goutte sur le sentier. Ils maudirent quiconque prendrait Lokrum pour son plaisir.

      L'archiduc Maximilien l'acheta en 1859, et y planta un beau jardin. Il fut fusillé au Mexique, et sa femme perdit la raison. L'île passa au prince héritier Rodolphe, qui mourut à Mayerling. La malédiction cessera, dit-on, quand quelqu'un aura ramassé chaque goutte de cire.
  language:
    title: La Ville, avec une majuscule
    body: |
      Pendant des siècles, ce lieu a porté deux noms. Raguse était le nom latin, et ses nobles parlaient une langue romane bien à eux, une forme du dalmate. Dubrovnik était le nom slave, tiré d'un mot désignant une chênaie.

      Le Sénat tenta d'interdire le slave dans ses débats. Trop tard, les sénateurs l'avaient appris de leurs mères et de leurs nourrices. La vieille langue mourut, et le croate fleurit à sa place, dans les comédies de Marin Držić, toujours jouées chaque été sur les places.

      Mais la perdante a laissé des souvenirs. Une tomate est une pomadora, une fenêtre une funjestra, et un monsieur à l'ancienne un gospar. Quant aux deux noms, les habitants ne s'en servent guère. Ils disent simplement Grad, la Ville.
landmarks:
  lovrijenac:
    name: Fort Lovrijenac
    teaser: Douze mètres d'épaisseur d'un côté, une minceur suspecte de l'autre.
    story: |
      Les murs tournés vers la mer ont jusqu'à douze mètres d'épaisseur. Celui qui regarde la ville dépasse à peine le demi-mètre, afin que les canons de Dubrovnik puissent l'abattre si un commandant se révoltait. Montez à la porte et lisez le latin qui la surmonte. Il dit que la liberté ne se vend pas pour tout l'or du monde. L'été, Hamlet arpente ces remparts.
  sponza-palace:
    name: Palais Sponza
    teaser: Une douane, avec un avertissement pour les tricheurs.
    story: |
      C'était la douane et la Monnaie de la république, l'un des rares palais épargnés par le séisme de 1667. Ses fenêtres gothiques montrent à quoi ressemblait toute la grand-rue. Dans la cour, cherchez l'inscription latine, là où pendait la balance. Elle dit que, lorsque je pèse les marchandises, Dieu me pèse. Une petite salle rappelle les défenseurs tués pendant le siège commencé en 1991.
quiz:
  - ask: Combien de temps un recteur de Raguse restait-il en fonction ?
    options: [Un mois, Un an, Dix ans, Toute sa vie]
  - ask: Que protégeaient les murailles de Ston ?
    options: [Une mine d'argent, Des salines, Un chantier naval, Des vignes]
  - ask: Qu'a instauré Dubrovnik en 1377 ?
    options: [Le passeport, L'éclairage public, La quarantaine, Le papier-monnaie]
  - ask: Que tenaient à l'envers les moines de Lokrum ?
    options: [Des croix, Des cierges, Des livres, Des cloches]
  - ask: Quel arbre se cache derrière le nom de Dubrovnik ?
    options: [L'olivier, Le cyprès, Le figuier, Le chêne]
say:
  Držić: Deurjitch
  Ploče: Plotché
  funjestra: fougnèstra
