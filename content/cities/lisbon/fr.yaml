name: Lisbonne
tagline: Sept collines et un fleuve large comme une mer
chapters:
  origins:
    title: Le matin où le fleuve recula
    body: |
      À la Toussaint 1755, les églises de Lisbonne étaient pleines de cierges et de fidèles. Puis le sol se souleva. Les survivants coururent aux quais, où ils virent le Tage se retirer et revenir en muraille d'eau. Les incendies durèrent des jours.

      Un port qui commerçait depuis les Phéniciens avait perdu son cœur. Le roi Joseph fut si ébranlé qu'il installa sa cour sous des tentes et dans des pavillons de bois. Son ministre, le futur marquis de Pombal, se mit au travail.

      Ses ingénieurs tracèrent des rues droites sur les décombres et cachèrent dans chaque maison une cage de bois souple, pour qu'elle oscille sans tomber. Ce quartier, c'est la Baixa. Derrière ses façades paisibles, bien des cages attendent toujours.
  food:
    title: Une recette sous clé
    body: |
      Les monastères portugais, raconte-t-on, usaient tant de blancs d'œufs pour empeser leur linge qu'ils cherchaient sans cesse que faire des jaunes. Chez les Hiéronymites de Belém, la réponse fut une petite tarte à la crème.

      En 1834, l'État ferma les monastères. La recette passa à la boutique d'une raffinerie de sucre voisine, qui se mit à vendre les tartelettes en 1837. Elle n'a jamais cessé. Seule une poignée de maîtres pâtissiers connaît la formule, préparée dans une pièce appelée l'atelier du secret.

      Partout ailleurs en ville, on demande un pastel de nata. Ici seulement, c'est un pastel de Belém. Mangez-le tiède, avec de la cannelle, et fiez-vous aux cloques noires. Elles sont voulues.
  hiddenGems:
    title: La ville avant la chute
    body: |
      On peut encore voir la Lisbonne que le séisme a détruite. Elle survit en bleu et blanc, à l'est du centre, là où peu de promeneurs s'égarent.

      Fondé par la reine Éléonore en 1509, le couvent de Madre de Deus a accueilli plus tard le musée national de l'Azulejo. Son grand trésor est un panorama d'environ vingt-trois mètres, peint sur carreaux vers 1700. Toute la rive défile comme depuis un bateau, avec ses monastères, ses étals et le palais royal au bord du fleuve.

      Le peintre croyait faire un beau mur pour un gentilhomme. Un demi-siècle plus tard, une bonne part de ce qu'il avait dessiné n'était que poussière. Les historiens se penchent aujourd'hui sur ses carreaux comme sur une photographie.
  legends:
    title: Deux corbeaux et une barque
    body: |
      Levez les yeux vers un vieux réverbère de Lisbonne, et vous trouverez peut-être un petit navire avec un oiseau à chaque bout. Ce sont des corbeaux, et ils sont de garde.

      Ils veillent sur saint Vincent, un diacre martyrisé à Valence à l'époque romaine. Selon la légende, son corps fut jeté aux bêtes sauvages, mais un corbeau les chassa. Ses restes furent ensuite cachés sur le cap venteux de l'Algarve qui porte aujourd'hui son nom.

      En 1173, le premier roi du Portugal, Alphonse Henriques, fit venir les reliques à Lisbonne par la mer. Deux corbeaux, dit-on, veillèrent tout le voyage, l'un à la proue, l'autre à la poupe. La ville les a mis dans ses armoiries, et ils n'ont jamais débarqué.
  language:
    title: Silence pour les petites laitues
    body: |
      Les natifs de Lisbonne sont surnommés alfacinhas, les petites laitues. Personne ne sait trop pourquoi. Le mot pour laitue, alface, vient de l'arabe, tout comme Alfama, le vieux quartier qui doit son nom à ses sources chaudes.

      Montez dans l'Alfama à la nuit tombée et vous apprendrez deux autres mots. L'un est fado, qui signifie destin. Il se chante dans de petites tavernes, sur une guitare à douze cordes en forme de poire. L'autre est saudade, le mal d'un être ou d'une chose au loin, qu'Amália Rodrigues a porté sur les scènes du monde entier.

      Le jour, les Lisboètes avalent tant de voyelles que les visiteurs croient entendre du russe. Mais quand la lumière baisse et qu'on réclame le silence, la voix tient chaque voyelle jusqu'au bout du souffle.
landmarks:
  belem-tower:
    name: Tour de Belém
    teaser: Une forteresse parée de cordages de pierre, avec un rhinocéros caché dans le mur.
    story: |
      Le roi Manuel fit bâtir cette tour pour garder le fleuve, et ses maçons ne purent s'empêcher de la décorer. Suivez les cordages de pierre noués autour des murs, et les croix des créneaux. Sous une échauguette pointe la tête usée d'un rhinocéros. Un vrai arriva d'Inde à Lisbonne en 1515, et Dürer le dessina sans l'avoir jamais vu.
  st-george-castle:
    name: Château Saint-Georges
    teaser: Le sommet où Lisbonne est née, gardé aujourd'hui par des paons.
    story: |
      Cette colline est habitée depuis l'âge du fer. Les souverains musulmans en firent leur citadelle, jusqu'à ce qu'Alphonse Henriques la prenne en 1147 avec l'aide de croisés de passage. Une grande partie des murs que vous voyez a été restaurée au XXe siècle. Depuis la terrasse, regardez les rues droites de la Baixa, serrées entre les collines enchevêtrées.
  jeronimos:
    name: Monastère des Hiéronymites
    teaser: Le poivre a payé toute cette dentelle de pierre.
    story: |
      Une taxe sur le commerce des épices finança ce monastère, et le chantier dura un siècle. Les moines devaient prier pour le roi et réconforter les marins. Dans l'église, de fines colonnes s'épanouissent sous la voûte comme des palmiers. Près de l'entrée repose Vasco de Gama, face au tombeau qui honore Camões, le poète qui chanta son voyage.
  commerce-square:
    name: Place du Commerce
    teaser: La grande porte de la ville, dont les marches de marbre descendent dans le fleuve.
    story: |
      Les habitants l'appellent encore l'esplanade du Palais, bien que le palais ait disparu dans le séisme de 1755. La nouvelle place fut dédiée, à dessein, au négoce. Au centre, le roi Joseph monte un cheval de bronze qui piétine des serpents. Marchez jusqu'aux deux colonnes au bord de l'eau. Rois et hôtes de marque débarquaient ici, et entraient en ville par ces marches.
  carmo-convent:
    name: Couvent des Carmes
    teaser: Une église gothique qui a le ciel pour plafond.
    story: |
      Le toit est tombé lors du grand séisme, et la reconstruction n'a jamais été achevée. Les arcs restent donc nus, comme des côtes contre le ciel. La place a vu un autre effondrement. En avril 1974, le chef de la dictature se réfugia dans la caserne voisine et s'y rendit, tandis que la foule glissait des œillets dans les fusils des soldats.
  national-pantheon:
    name: Panthéon national
    teaser: Un chantier si lent qu'il est devenu proverbe.
    story: |
      Quand une affaire s'éternise, les Portugais parlent des travaux de Santa Engrácia. C'est de cette église qu'il s'agit. Elle fut commencée au XVIIe siècle, et son dôme blanc ne fut achevé qu'en 1966. Remarquez comme les murs ondulent. À l'intérieur reposent des présidents et des écrivains, ainsi que la chanteuse Amália Rodrigues et le footballeur Eusébio.
quiz:
  - ask: Qu'ont caché les ingénieurs dans les maisons neuves de la Baixa ?
    options: [Une citerne, Une cage de bois, Une chaîne de fer, Un tunnel de secours]
  - ask: Que trouvait-on près du monastère où sont nées les tartelettes ?
    options: [Une laiterie, Un moulin à farine, Une raffinerie de sucre, Une brasserie]
  - ask: Que montre le long panorama de carreaux de Madre de Deus ?
    options: [Le voyage aux Indes, Un mariage royal, Le siège du château, Lisbonne avant le séisme]
  - ask: Quels oiseaux auraient gardé les reliques de saint Vincent ?
    options: [Des mouettes, Des cigognes, Des corbeaux, Des colombes]
  - ask: Que signifie le surnom alfacinhas ?
    options: [Petites laitues, Petites sardines, Petits marins, Petits carreaux]
say:
  Baixa: Baïcha
  alfacinhas: alfassignach
  saudade: saoudade
