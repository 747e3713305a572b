name: Varsovie
tagline: La ville qui s'est rebâtie d'après des tableaux
chapters:
  origins:
    title: Une copie faite avec amour
    body: |
      Varsovie était un bourg de rivière qui se trouvait entre Cracovie et Vilnius, si bien qu'en 1596 le roi Sigismond III y installa sa cour. Deux siècles plus tard, le Vénitien Bernardo Bellotto peignit ses rues, jusqu'à la dernière gouttière.

      En 1943, les Allemands détruisirent le ghetto. Après l'insurrection de 1944, ils brûlèrent et dynamitèrent presque tout ce qui restait de la ville. On parla de déplacer la capitale. Mais les gens revinrent à pied dans les ruines, et se passèrent les briques de main en main.

      Pour les rues historiques, les architectes utilisèrent des relevés d'étudiants et les toiles de Bellotto. Il avait embelli une façade çà et là, et certaines de ses inventions furent construites. Par endroits, Varsovie ressemble donc aux tableaux plus que jamais.
  food:
    title: Un gâteau traversé par une route
    body: |
      En 1949, Varsovie inaugura son premier grand chantier d'après-guerre, une voie rapide qui plonge en tunnel au ras de la vieille ville. On l'appela l'axe Est-Ouest, ou W-Z, d'après ses initiales polonaises. Peu après, elle avait son gâteau.

      La wuzetka est un cube bien net. Deux couches de génoise au chocolat, imbibées de punch et tartinées de confiture, enserrent une épaisse bande de crème fouettée. Certains y voient du bitume noir avec sa ligne blanche. D'autres soutiennent que les lettres viennent d'une fabrique de pâtisserie, et le débat n'a jamais été tranché.

      Au temps des magasins souvent vides, c'était la douceur de tous les cafés de Varsovie. Commandez-la avec un thé, et attaquez-la par le côté, sinon la crème s'échappe.
  hiddenGems:
    title: Une prairie sur les livres
    body: |
      Au bord de la Vistule, dans le quartier de Powiśle, s'étire un bâtiment vert dont la façade évoque une rangée de livres géants ouverts. Leurs pages de cuivre portent du sanskrit, de l'hébreu, de l'arabe, du grec, de la musique et des mathématiques. C'est la bibliothèque universitaire. Contournez-la et remontez le ruisseau.

      Vous voilà sur le toit, dans un jardin d'environ un hectare. Dessiné par Irena Bajerska, il a ouvert en 2002. Sentiers et passerelles serpentent entre des massifs d'or, d'argent, de carmin et de vert. Par les verrières, on voit les étudiants faire semblant de lire.

      Regardez ensuite de l'autre côté du fleuve. Cette rive n'a jamais été maçonnée, et reste une bande de saules et de sable. Des castors y vivent, en pleine capitale.
  legends:
    title: Une sirène en armes
    body: |
      La plupart des sirènes ont un peigne. Celle de Varsovie a une épée et un bouclier.

      Elle remonta de la Baltique, dit la légende, et fit halte au pied de la vieille ville. Les pêcheurs remarquèrent que quelqu'un libérait les poissons de leurs filets, mais dès qu'ils l'entendirent chanter, ils lui pardonnèrent. Puis un riche marchand l'enferma dans une remise pour la montrer dans les foires. Un fils de pêcheur l'entendit pleurer et la délivra. En retour, elle jura de défendre la ville.

      Sa statue au bord du fleuve fut dressée à l'été 1939. Le modèle était une jeune poétesse, Krystyna Krahelska. Cinq ans plus tard, infirmière dans l'insurrection, elle tomba sous les balles dès le premier jour. La statue a survécu.
  language:
    title: Bocaux et petits malins
    body: |
      Avant la guerre, on reconnaissait un Varsovien en une phrase. Le parler des rues empruntait au russe, au yiddish et à l'allemand, et appartenait au cwaniak, le petit malin charmeur à casquette. Un chanteur de taverne armé d'un banjo, Stanisław Grzesiuk, en a sauvé les ballades.

      La guerre a dispersé ceux qui le parlaient. Des bribes subsistent sur l'autre rive, à Praga, où des orchestres de cour jouent encore les vieux airs les soirs d'été.

      La nouvelle Varsovie s'est remplie de provinciaux, et leur a inventé un nom. Ce sont les słoiki, les bocaux. Chaque dimanche soir, ils reviennent avec des sacs qui tintent, pleins des plats de leur mère. C'était d'abord une moquerie. Mais presque chaque famille est arrivée un jour avec un bocal, et beaucoup le disent fièrement.
landmarks:
  royal-castle:
    name: Château royal
    teaser: L'horloge est repartie à la minute où elle s'était arrêtée.
    story: |
      Regardez l'horloge. Elle s'arrêta à onze heures et quart, un matin de septembre 1939, quand les obus allemands incendièrent le château. Les conservateurs sortirent en cachette tableaux, portes et même fragments de stuc avant le dynamitage des murs. Pendant des décennies, il n'y eut ici qu'un vide. Puis les Polonais payèrent eux-mêmes la reconstruction, et en 1974 les aiguilles repartirent de cette même minute.
  holy-cross-church:
    name: Église de la Sainte-Croix
    teaser: Chopin est enterré à Paris, à un détail près.
    story: |
      Chopin quitta Varsovie à vingt ans et ne la revit jamais. À sa mort à Paris, en 1849, sa sœur Ludwika rapporta son cœur dans un bocal d'alcool, à la barbe des gardes-frontières russes. Entrez, et cherchez le pilier à gauche de la nef. Le cœur est dedans. L'inscription cite saint Matthieu, là où est ton trésor, là aussi sera ton cœur.
  palace-on-the-isle:
    name: Palais sur l'Île
    teaser: Le dernier roi de Pologne s'installa dans des bains.
    story: |
      Ce fut d'abord le pavillon de bains d'un seigneur, d'où le nom de tout le parc, Łazienki, les bains. Stanislas Auguste, dernier roi de Pologne, en fit un palais d'été, où il régalait poètes et savants le jeudi. En 1944, les troupes allemandes l'incendièrent et y percèrent un millier de trous pour la dynamite, sans jamais le faire sauter. Guettez les paons et les écureuils roux.
quiz:
  - ask: Quel peintre a aidé, par ses toiles, à rebâtir Varsovie ?
    options: [Rembrandt, Bellotto, Goya, Turner]
  - ask: À quoi la wuzetka devrait-elle son nom ?
    options: [À une reine, À un théâtre, À un tramway, À une voie rapide]
  - ask: Quel bâtiment porte un grand jardin sur son toit ?
    options: [L'opéra, La gare centrale, La bibliothèque universitaire, Le parlement]
  - ask: Dans la légende, qui enferma la sirène ?
    options: [Un marchand, Un évêque, Un duc, Un passeur]
  - ask: Comment surnomme-t-on les nouveaux venus à Varsovie ?
    options: [Les casquettes, Les briques, Les castors, Les bocaux]
say:
  wuzetka: vouzètka
  słoiki: souoïki
  Grzesiuk: Gjèchouk
