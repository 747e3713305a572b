name: Split
tagline: La retraite d'un empereur, avec du linge aux fenêtres
chapters:
  origins:
    title: Les squatteurs sont restés
    body: |
      En 305, Dioclétien fit ce que les empereurs romains ne faisaient pas. Il prit sa retraite. Il s'était bâti une villa fortifiée sur sa côte natale, et quand on le supplia de reprendre le pouvoir, il aurait répondu qu'il fallait voir ses choux.

      Trois siècles plus tard, des envahisseurs submergèrent la grande ville voisine de Salone. Ses habitants s'enfuirent, et certains s'installèrent dans le palais à moitié vide. Les couloirs devinrent des rues, et les salles furent débitées en maisons. Les caves servirent de décharge, et se remplirent si bien qu'elles furent parfaitement conservées.

      Personne n'est jamais reparti. Le palais de Dioclétien n'a donc pas de guichet, et les visiteurs en demandent le chemin alors qu'ils sont dedans, sous la lessive de quelqu'un.
  food:
    title: Trois jours pour une daube
    body: |
      À Split, un mariage sans pašticada est à peine légal. La cuisinière s'y prend des jours à l'avance, perce de partout une pièce de bœuf et bouche les trous avec de l'ail, du lard et des clous de girofle. La viande passe la nuit dans le vinaigre.

      Puis elle braise des heures avec des pruneaux et du prošek, un vin doux de raisins séchés, jusqu'à ce que la sauce soit presque noire. On la sert avec des gnocchis, souvenir de près de quatre siècles vénitiens. Chaque famille sait qu'elle est meilleure le lendemain, et que toutes les autres la ratent.

      Les jours ordinaires, on va plutôt à la halle aux poissons. Remarquez ce qui manque. Il n'y a presque pas de mouches, grâce, dit-on, aux sources sulfureuses d'à côté, dont elles ne supporteraient pas l'odeur.
  hiddenGems:
    title: Quarante ans de noyer
    body: |
      Suivez le rivage vers l'ouest, sous les pins de la colline de Marjan, jusqu'à ce que la foule abandonne. Derrière un mur nu, au-dessus de la mer, se cache le Kaštilac, une résidence d'été fortifiée du XVIe siècle, qui fut ensuite lazaret et tannerie.

      Ivan Meštrović l'acheta en 1939. Petit berger des collines dalmates, puis apprenti tailleur de pierre à Split, il était devenu un sculpteur admiré de Rodin. Il cherchait un toit pour une œuvre en particulier.

      Elle tapisse la chapelle. Vingt-huit panneaux de bois racontent la vie du Christ, et il les sculpta sur près de quatre décennies, à travers deux guerres mondiales et l'exil. On le voit vieillir de l'un à l'autre. Dehors, il n'y a que des oliviers et des cigales.
  legends:
    title: Frottez ici
    body: |
      Devant la porte nord du palais se dresse un évêque de bronze de plus de huit mètres, un doigt levé comme un magicien. Il est tout sombre, sauf son gros orteil gauche, qui brille comme de l'or. Frottez-le, dit-on, et votre vœu sera exaucé.

      C'est Grégoire de Nin. On raconte qu'au Xe siècle, lors d'un concile à Split, il se leva pour défier Rome et exiger que les Croates puissent prier dans leur langue. Les historiens soupçonnent qu'on se disputait surtout pour savoir quel évêque commanderait. Dans les deux cas, il perdit.

      La statue fut inaugurée en 1929, puis l'occupant italien l'enleva par morceaux. Il est revenu. Quelqu'un avait peut-être frotté l'orteil.
  language:
    title: L'art de ne rien faire
    body: |
      Split a un mot pour l'état où l'on ne désire plus rien du tout. C'est la fjaka, de l'italien pour lassitude, et elle tombe les après-midi d'été. Les habitants assurent que cela n'a rien à voir avec la paresse. La paresse est un défaut, la fjaka est un don.

      Le remède à tout, c'est pomalo, petit à petit, qui sert aussi de bonjour et d'au revoir. Le dialecte est salé de vénitien, si bien qu'une fourchette est un pirun et une serviette un šugaman. Et là où Zagreb dit lijepo pour beau, Split s'économise et dit lipo.

      L'énergie ne revient qu'à la nuit. Quelques amis se mettent en demi-cercle dans un passage de pierre, et chantent à plusieurs voix. C'est une klapa, ce qui veut simplement dire une bande de copains.
landmarks:
  st-domnius:
    name: Cathédrale Saint-Domnius
    teaser: Le tombeau du persécuteur appartient désormais à sa victime.
    story: |
      Dioclétien fit bâtir cette salle octogonale pour lui servir de mausolée. Il lança aussi la plus féroce persécution romaine des chrétiens, où fut décapité Domnius, évêque de Salone. Aujourd'hui, les os de l'évêque reposent ici, et nul ne sait où sont ceux de l'empereur. Cherchez sous la coupole un portrait qui serait le sien. Le sphinx noir, dehors, vient d'Égypte, et il était déjà antique à la livraison.
  golden-gate:
    name: Porte d'Or
    teaser: La grande porte de l'empereur cache une église dans son épaisseur.
    story: |
      C'était l'entrée principale du palais, face à la route de Salone. Les niches vides abritaient des statues. Entrez et levez les yeux, vous êtes dans un piège, une courette où les assaillants se trouvaient pris entre deux portes. Le passage des sentinelles, au-dessus, devint plus tard l'église Saint-Martin. Elle a moins de deux mètres de large, et des religieuses en prennent toujours soin.
  klis-fortress:
    name: Forteresse de Klis
    teaser: Qui tenait ce rocher tenait la seule route facile vers la mer.
    story: |
      On voit mal où finit la falaise et où commencent les murs. Klis verrouille le col entre deux montagnes, et Petar Kružić la défendit contre les Ottomans une quinzaine d'années, jusqu'à sa mort au combat en 1537. Montez à la petite église carrée à coupole. Elle fut bâtie comme mosquée. Du sommet, tout Split s'étend à vos pieds, bien trop près de l'ancienne frontière.
quiz:
  - ask: Qu'est-ce que Dioclétien aurait préféré au pouvoir ?
    options: [Ses chevaux, Sa bibliothèque, Ses choux, Sa barque]
  - ask: Qu'est-ce qui éloignerait les mouches de la halle aux poissons ?
    options: [La lavande, Le vent du nord, Les hirondelles, Des sources sulfureuses]
  - ask: Qu'est-ce qui tapisse la chapelle du Kaštilac ?
    options: [Des mosaïques romaines, Des panneaux de bois sculpté, Des maquettes de bateaux, Des carreaux peints]
  - ask: Que frotte-t-on sur Grégoire de Nin pour avoir de la chance ?
    options: [Son orteil, Son nez, Sa barbe, Son livre]
  - ask: Qu'est-ce que la fjaka ?
    options: [Une fourchette, Un groupe de chanteurs, Un état sans désir, Un vin doux]
say:
  pašticada: pachtitsada
  fjaka: fiaka
  Marjan: Mariane
