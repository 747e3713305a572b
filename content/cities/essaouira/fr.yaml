name: Essaouira
tagline: Murs blancs, barques bleues et vent sans repos
chapters:
  origins:
    title: Un port tracé à la règle
    body: |
      La plupart des médinas marocaines sont des écheveaux. À Essaouira, on voit la grande rue presque d'un bout à l'autre, car la ville fut dessinée avant d'être bâtie.

      Les Phéniciens avaient commercé sur les îles de la baie, et à l'époque romaine on y tirait la pourpre de coquillages. Mais la cité est l'œuvre du sultan Mohammed ben Abdallah. En 1764, il voulut un port proche de Marrakech pour surveiller le commerce étranger. Un ingénieur français, Théodore Cornut, traça des remparts à l'européenne, et un Anglais converti à l'islam éleva la porte de la Marine.

      Les caravanes apportaient de l'or et des plumes d'autruche, et on l'appela le port de Tombouctou. Puis les vapeurs choisirent Casablanca. L'oubli a gardé le dessin tel que le sultan l'avait laissé.
  food:
    title: Le petit déjeuner d'un arbre à épines
    body: |
      L'arrière-pays d'Essaouira est piqueté d'un arbre noueux et épineux qui ne pousse à l'état sauvage presque nulle part ailleurs. L'arganier a des racines assez profondes pour des années de sécheresse, et des fruits si tentants que les chèvres grimpent dans ses branches. Celles qui posent au bord de la route y ont toutefois souvent été hissées.

      Le fruit cache une noix bien plus dure qu'une noisette. Des femmes amazighes les cassent une à une entre deux pierres, grillent les amandons et les broient à la main. Il faut une trentaine de kilos de fruits pour un litre d'huile.

      Le reste du monde s'en met dans les cheveux. Ici, on la mêle à des amandes grillées et à du miel pour faire l'amlou, qu'on ramasse avec du pain chaud. Après une bouchée, le shampoing semble un terrible gâchis.
  hiddenGems:
    title: La maison de la mémoire
    body: |
      Dans une ruelle de la kasbah, une lourde porte ouvre sur une maison de négociant qui abrite une synagogue. C'est Bayt Dakira, la maison de la mémoire, et le salut de l'entrée mêle l'hébreu et l'arabe en un seul souhait de paix.

      En fondant le port, le sultan invita des familles juives à en mener le commerce, avec le titre de négociants du roi. Elles avaient des cousins à Londres et à Manchester, et auraient contribué à répandre le thé au Maroc. À certaines époques, les juifs formaient environ la moitié de la ville. Presque tous partirent au XXe siècle.

      Un enfant d'Essaouira, André Azoulay, devenu conseiller de deux rois, fit restaurer la maison. Elle a ouvert en 2020. De jeunes musulmans y viennent aussi, et découvrent que cette histoire est la leur.
  legends:
    title: Châteaux de sable
    body: |
      Longez la plage vers le sud jusqu'au village de Diabat, et vous passerez un fort en ruine, affalé dans les vagues. Quelqu'un vous dira que Jimi Hendrix y écrivit sa chanson sur les châteaux de sable. Il aurait vécu des années au village, et voulu l'acheter. Presque chaque café possède sa chaise.

      Hendrix est bien venu, quelques jours de l'été 1969, apparemment sans guitare. La chanson était sortie deux ans plus tôt.

      Les histoires vraies sont meilleures. Orson Welles tournait ici Othello quand l'argent vint à manquer et que les costumes n'arrivèrent pas. Il déplaça donc une scène de meurtre dans un hammam, où des serviettes suffisaient aux acteurs. Une place porte son nom, mais Hendrix a eu tous les cafés.
  language:
    title: Des mots qui ont traversé le désert
    body: |
      À la nuit tombée, vous entendrez peut-être un luth grave et un cliquetis de chevaux au galop. Le luth est un guembri, et le cliquetis vient de castagnettes de fer, les qraqeb. Les musiciens sont des Gnaoua, descendants d'Africains de l'Ouest amenés au nord en esclavage.

      Ils chantent en arabe marocain, mais leurs chants sont semés de mots venus du sud du Sahara, dont eux-mêmes ont perdu le sens. D'autres sont des noms de peuples, Bambara ou Foulani, répétés comme une ancienne adresse. Le chef est un maâlem, un maître. La cérémonie, qui doit guérir et dure jusqu'à l'aube, est simplement une lila, une nuit.

      Cela se passait jadis à huis clos. Depuis 1998, un festival attire ici chaque année des foules immenses, qui reprennent en chœur les mots perdus.
quiz:
  - ask: Que fabriquait-on sur les îles de la baie à l'époque romaine ?
    options: [Du verre, De la pourpre, Du parfum, Des monnaies d'argent]
  - ask: Que mêle-t-on à l'huile d'argan et au miel pour faire l'amlou ?
    options: [Des dattes, Du sésame, Des figues, Des amandes]
  - ask: Que signifie Bayt Dakira ?
    options: [Porte de la mer, Jardin de la paix, Maison de la mémoire, Rue des marchands]
  - ask: Où Orson Welles tourna-t-il une scène faute de costumes ?
    options: [Dans une grotte, Sur un bateau, Dans les dunes, Dans un hammam]
  - ask: Qu'est-ce qu'un guembri ?
    options: [Un luth, Un tambour, Une tunique, Une danse]
say:
  qraqeb: krakèb
  guembri: guèmbri
