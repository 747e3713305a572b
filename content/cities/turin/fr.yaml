name: Turin
tagline: Des arcades et du chocolat au pied des Alpes
chapters:
  origins:
    title: Tête de Fer déménage
    body: |
      On l'appelait Tête de Fer, et il changeait rarement d'avis. En 1563, le duc Emmanuel-Philibert de Savoie juge sa capitale, Chambéry, trop proche de l'armée française. Il la transporte par-delà les Alpes, dans une modeste ville des bords du Pô.

      Les Romains l'avaient nommée Augusta Taurinorum, et leur damier de rues était toujours là. Les héritiers du duc prolongent simplement les lignes, ajoutant des palais et des kilomètres d'arcades, pour qu'un roi puisse flâner jusqu'au fleuve sans se mouiller.

      En 1861, la famille monte sur le trône d'Italie, dont Turin devient la première capitale. Quatre ans plus tard, le gouvernement part pour Florence. La ville pleure, puis cherche un autre emploi. En 1899, elle fonde Fiat.
  food:
    title: Quand le cacao vint à manquer
    body: |
      On raconte que Turin doit sa meilleure idée à Napoléon. Son blocus ayant raréfié le cacao, les confiseurs l'allongèrent avec ce qui poussait partout sur les collines des Langhe, des noisettes.

      Cette pâte onctueuse prit ensuite le nom de Gianduja, le personnage du carnaval local, un joyeux drille en tricorne. En forme de barque renversée, habillée de papier doré, elle devint le gianduiotto. Non loin, à Alba, la famille Ferrero tirerait du même mariage le Nutella.

      Mais un matin de brouillard, le chocolat se boit chaud. Face à l'église de la Consolata, un minuscule café est ouvert depuis 1763. Commandez un bicerin, où café, chocolat et crème froide se superposent dans un verre. Et laissez la cuillère. Ici, personne ne remue.
  hiddenGems:
    title: Une tranche de polenta
    body: |
      Suivez la rue Giulia di Barolo, dans le quartier de Vanchiglia, et vous longerez une banale maison jaune. Regardez-la maintenant par le bout. Il semble en manquer l'essentiel. Au plus mince, elle ne mesure que cinquante-quatre centimètres.

      Le terrain appartenait à Alessandro Antonelli, l'architecte de l'immense Mole. Faute de pouvoir acheter la parcelle voisine, il bâtit sur sa languette et empila les étages. Officiellement, c'est la Casa Scaccabarozzi, du nom de son épouse. Tout le monde dit la Fetta di Polenta.

      L'escalier était si étroit que les meubles entraient par les fenêtres. Comme on s'attendait à la voir tomber, le couple y habita quelque temps. Elle a depuis survécu à l'explosion d'une poudrière, à un séisme et à tous les sceptiques.
  legends:
    title: Le taureau qui but du vin rouge
    body: |
      Il y a bien longtemps, dit un conte local, un dragon vivait dans les bois de Turin et mangeait ce qui lui plaisait. Les habitants choisirent leur plus fort taureau pour le combattre. En bons Piémontais, ils l'abreuvèrent d'abord de vin rouge.

      Le taureau chargea, tua le monstre et mourut de ses blessures. Reconnaissants, ils le mirent sur leur blason. Les savants rappellent que la ville doit son nom aux Taurins, un peuple antique. Mais Torino sonne comme petit taureau, et l'affaire fut entendue.

      Il est partout aujourd'hui. L'eau coule de sa bouche à des centaines de fontaines vertes. Et place San Carlo, il gît dans le pavé, coulé en métal, tandis que les passants lui piétinent les parties les plus délicates pour se porter chance.
  language:
    title: Ceux qui ne bougent pas
    body: |
      Les autres Italiens taquinent les Turinois en les traitant de bogia nen. En piémontais, cela veut dire ne bouge pas, et évoque quelqu'un de prudent, de lent, d'attaché à ses habitudes. Ici, on y voit un compliment.

      La tradition le fait remonter à 1747, quand les Piémontais affrontèrent une armée française bien plus nombreuse sur la crête de l'Assietta. Prié de se replier, leur commandant aurait répondu qu'ils ne bougeraient pas de là. Ils restèrent, et ils gagnèrent.

      La langue résiste plus discrètement. Vous entendrez peut-être un vieux monsieur saluer une dame d'un cerea, madamin. Les jeunes accrochent un petit neh à leurs phrases italiennes. Et si quelqu'un s'emballe, Turin tient prêt son conseil favori. Esageroma nen. N'exagérons rien.
landmarks:
  mole-antonelliana:
    name: Mole Antonelliana
    teaser: Ce devait être une synagogue, mais l'architecte n'a pas su s'arrêter.
    story: |
      Suivez des yeux le dôme carré jusqu'à la flèche, à quelque 167 mètres. En 1863, on commence ici une synagogue, mais Antonelli ne cesse de la rehausser, et la communauté juive finit par la céder à la ville. Elle abrite aujourd'hui le Musée national du cinéma, où un ascenseur de verre monte dans le vide. Vous la retrouverez sur la pièce italienne de deux centimes.
  palazzo-madama:
    name: Palais Madame
    teaser: Palais par-devant, château par-derrière.
    story: |
      Faites-en le tour complet. La façade, pierre claire et fenêtres immenses, fut dessinée par Filippo Juvarra pour une duchesse veuve, Madame Royale. Elle ne cache guère qu'un magnifique escalier. L'arrière est un château médiéval en brique, et au milieu sont enfouies les tours d'une porte romaine. Voilà deux mille ans en une courte promenade.
quiz:
  - ask: Quel était le surnom du duc Emmanuel-Philibert ?
    options: [Barbe Rousse, Tête de Fer, Petit Taureau, Longue Épée]
  - ask: Qu'ont mêlé au cacao les confiseurs turinois ?
    options: [Des châtaignes, Des amandes, Du riz, Des noisettes]
  - ask: Quel aliment donne son surnom à une maison très mince ?
    options: [Les lasagnes, Le salami, La polenta, La focaccia]
  - ask: Qu'a-t-on donné au taureau avant le combat ?
    options: [Du vin rouge, Des truffes, Du miel, Du chocolat]
  - ask: Que signifie bogia nen ?
    options: [Bonsoir, Dépêche-toi, Ne bouge pas, Peu importe]
say:
  bicerin: bitchérine
  bogia: boudja
  cerea: tchéréa
