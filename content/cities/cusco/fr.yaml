name: Cuzco
tagline: Des balcons espagnols sur des épaules incas
chapters:
  origins:
    title: Les murs restés debout
    body: |
      Les Incas appelaient leur empire Tawantinsuyu, les quatre parties réunies, et les quatre routes se rejoignaient à Cuzco. Au XVe siècle, le souverain Pachacutec rebâtit la ville à la mesure de son rang. Ses maçons n’avaient pas de fer et se passaient de mortier. Ils martelaient chaque bloc avec des pierres plus dures, jusqu’à ce qu’il épouse ses voisins.

      Les soldats espagnols arrivèrent en 1533. Ils fondirent l’or, abattirent le haut des murs et posèrent leurs demeures et leurs églises sur le reste.

      Depuis, le sol a donné deux fois son avis. En 1650, puis en 1950, des séismes renversèrent tours et arcades coloniales. Les murs incas, légèrement inclinés, ont pour la plupart frissonné et repris leur place. Rue Hatun Rumiyoc, une pierre a douze angles, et tous s’ajustent encore.
  food:
    title: Tout l’empire dans une assiette froide
    body: |
      À la Fête-Dieu, quinze saints et vierges font le tour de la grand-place de Cuzco, sur des brancards si lourds que les porteurs titubent. Les Incas promenaient ici les momies de leurs rois. Hier comme aujourd’hui, cela creuse.

      Le plat du jour est le chiriuchu, piment froid en quechua. Les marchandes l’empilent sur la place San Francisco. Il y a du cochon d’Inde rôti, de la poule, de la viande séchée, de la saucisse, du fromage, du maïs grillé et un beignet. Par-dessus viennent des algues et des œufs de poisson, à plus de trois mille mètres d’altitude.

      On vous expliquera qu’il réunit toutes les régions, de la côte aux hauts pâturages. Mangez-le avec les doigts, et traitez la rondelle de piment rocoto avec respect.
  hiddenGems:
    title: Des saints au cou de lama
    body: |
      Montez à la placette de San Blas, attendez que le souffle revienne, et cherchez l’atelier de la famille Mendívil. Il abrite un petit musée, où la Vierge semble regarder par-dessus un mur.

      Son cou est démesuré. Celui des archanges et des Rois mages aussi. Hilario Mendívil les façonnait avec sa femme, Georgina Dueñas, en bois d’agave, en pâte et en toile encollée. Il racontait qu’enfant, il voyait les caravanes de lamas traverser le quartier, la tête haute. Il ne connaissait rien de plus digne.

      Certains furent d’abord choqués. Puis vinrent les collectionneurs, et les figurines firent le tour du monde. Hilario est mort en 1977, mais ses descendants continuent, et les cous n’ont pas raccourci.
  legends:
    title: Là où s’enfonça la baguette d’or
    body: |
      Le Soleil, dit la légende, eut pitié des hommes, qui vivaient comme des bêtes. Il déposa au lac Titicaca deux de ses enfants, Manco Cápac et Mama Ocllo, et leur remit une baguette d’or. À chaque halte, ils devaient la planter en terre. Là où elle s’enfoncerait d’un coup, ils resteraient.

      Ils marchèrent vers le nord, et jour après jour le sol les refusa. Enfin, sur la colline de Huanacaure, la baguette glissa et disparut. Il apprit aux hommes à cultiver, elle aux femmes à tisser, et ce fut Cuzco.

      Nous devons cette version à Garcilaso de la Vega, fils d’un conquistador et d’une noble inca. Il la tenait d’un vieil oncle. N’importe quel paysan y reconnaîtra une façon de sonder la bonne terre.
  language:
    title: Et comment le savez-vous ?
    body: |
      En quechua, difficile de colporter un ragot par mégarde. La langue des Incas, toujours parlée sur les marchés de Cuzco, indique la source de ce qu’on affirme. Ajoutez la terminaison mi, et vous vous en portez garant. Ajoutez si, et vous l’avez seulement entendu dire. Une troisième terminaison avoue que vous supposez.

      La ville se nomme Qosqo, avec des consonnes venues du fond de la gorge. Pour saluer, demandez allillanchu, ça va bien ? On répond allillanmi, je vais bien, et voilà le petit mi, car on est bien placé pour le savoir.

      Vous connaissez déjà quelques mots. Puma, condor et quinoa viennent du quechua. L’anglais jerky aussi, de charki, la viande séchée qui nourrissait les voyageurs sur les routes incas.
landmarks:
  sacsayhuaman:
    name: Sacsayhuamán
    teaser: Vous ne voyez que ce qui était trop lourd à voler.
    story: |
      Trois murailles zigzaguent sur la colline, et certains y voient les dents d’un puma dont la ville serait le corps. Placez-vous près d’une pierre d’angle. Les plus grosses dépassent cent tonnes et furent traînées avec des cordes. L’armée de Manco Inca tint cette hauteur en 1536. Ensuite, les Espagnols prirent les petits blocs pour leurs maisons, et laissèrent ceux que nul ne pouvait bouger.
  coricancha:
    name: Coricancha
    teaser: Le temple du Soleil dépasse encore sous l’église qui s’est assise dessus.
    story: |
      Cherchez le mur sombre et courbe sous l’église Santo Domingo. Il appartenait au temple le plus sacré des Incas, dont le nom signifie enclos d’or. Les chroniqueurs décrivent ici un jardin de maïs en or et en argent. On dépouilla les murs pour payer la rançon d’Atahualpa, qui fut tué quand même. Dans le cloître, trouvez le point où trois fenêtres en trapèze s’alignent parfaitement.
quiz:
  - ask: Combien d’angles a la célèbre pierre de la rue Hatun Rumiyoc ?
    options: [Sept, Douze, Seize, Vingt]
  - ask: Quel ingrédient inattendu couronne le chiriuchu ?
    options: [Du chocolat, Des pétales de rose, Des algues, De la noix de coco]
  - ask: Qu’est-ce qui inspira les longs cous de Mendívil ?
    options: [Les lamas, Les cygnes, Les clochers, Les tiges de maïs]
  - ask: Selon la légende, qu’est-ce qui indiqua où fonder Cuzco ?
    options: [Un condor, Un arc-en-ciel, Une étoile filante, Une baguette d’or]
  - ask: Qu’indique la terminaison quechua si ?
    options: [Une question, Un ordre, Un passé lointain, Un ouï-dire]
say:
  chiriuchu: tchiri-outchou
  allillanchu: aliliane-tchou
  allillanmi: aliliane-mi
