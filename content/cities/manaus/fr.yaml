name: Manaus
tagline: Un opéra au milieu de la forêt
chapters:
  origins:
    title: Soixante-dix mille graines
    body: |
      Pendant quelques folles décennies, les pneus du monde naissent en Amazonie. Manaus a débuté en 1669 comme petit fort portugais sur le rio Negro. Soudain, chacun veut du caoutchouc, et la bourgade s'offre des tramways électriques, un port flottant et un opéra.

      Les barons, dit-on, font laver leurs chemises en Europe. En amont, les saigneurs qui les enrichissent vivent prisonniers de leurs dettes, et beaucoup d'autochtones sont réduits en esclavage.

      Mais en 1876, un Anglais, Henry Wickham, a expédié soixante-dix mille graines d'hévéa aux jardins de Kew. Leurs descendants poussent en rangs sages en Asie, et avant la Première Guerre mondiale les cours s'effondrent. Manaus attendra un demi-siècle sa seconde chance, une zone franche. Elle fabrique aujourd'hui des motos et des téléviseurs.
  food:
    title: Le poisson qui vous retient
    body: |
      À Manaus, les côtelettes du barbecue viennent d'un poisson. Le tambaqui entre dans la forêt inondée et croque fruits et noix avec des dents assez semblables aux vôtres. Il devient si gros que ses côtes se rongent avec les doigts.

      On l'accompagne de farine d'Uarini, de petites billes de manioc jaunes et croquantes. En fin d'après-midi vient le tacacá, une soupe chaude servie dans une calebasse, avec des crevettes séchées et des feuilles de jambu qui picotent et engourdissent les lèvres.

      Méfiez-vous pourtant de l'humble jaraqui, un poisson plein d'arêtes, incisé au couteau puis bien frit. Il a son dicton. Quem come jaraqui não sai mais daqui. Qui mange du jaraqui ne repart plus d'ici.
  hiddenGems:
    title: Là où les rues s'arrêtent
    body: |
      Sur les images satellite, la lisière nord de Manaus semble tracée à la règle. Les toits butent sur une ligne droite, puis tout est vert. C'est la réserve Adolpho Ducke, cent kilomètres carrés de forêt qui portent le nom d'un botaniste.

      Dans un coin se trouve le musée de l'Amazonie, le Musa, dont les pièces maîtresses sont vivantes. Des sentiers longent des nénuphars géants et mènent à une tour d'acier de quarante-deux mètres.

      Montez-y tôt. Vous quittez l'ombre humide, dépassez les troncs et débouchez au-dessus des cimes, où aras et toucans passent parfois à hauteur de vos yeux. D'un côté vivent deux millions de personnes. De l'autre, la forêt continue à perte de vue.
  legends:
    title: L'inconnu qui gardait son chapeau
    body: |
      Le long des rivières de Manaus, on vous met en garde contre un certain invité des fêtes de juin. Il arrive à la nuit, vêtu de blanc. Il danse mieux que personne et n'ôte jamais son chapeau.

      D'après la légende, ce chapeau cache un évent. C'est le boto, le dauphin rose, devenu homme pour une nuit. Il entraîne une jeune femme vers la berge et, à l'aube, il a regagné l'eau. Un enfant sans père connu est encore parfois appelé fils du boto.

      Le véritable animal est presque aussi étrange. Il peut tourner la tête pour se faufiler entre les arbres noyés, et les mâles rosissent avec l'âge et les cicatrices. Peut-être se sont-ils battus pour une danse.
  language:
    title: Une carte en mots d'eau
    body: |
      Passez une heure à Manaus et vous aurez une famille. Tout le monde est mano ou mana, frère ou sœur. Un petit garçon est un curumim, une fillette une cunhantã, et aucun de ces deux mots ne vient du Portugal.

      Ils viennent du nheengatu, la bonne langue, issue du tupi et répandue par les missionnaires et les marchands. Jusqu'en plein XIXe siècle, on la parlait davantage que le portugais sur ces rivières. Le nom de la ville rappelle une autre voix, celle du peuple manao.

      Guettez surtout les mots de l'eau. Un igapó est une forêt inondée. Et les ruisseaux qui traversent les quartiers, sous les ponts et les embouteillages, sont des igarapés. Cela signifie chemins de pirogue. C'étaient les rues d'ici, avant les rues.
landmarks:
  amazon-theatre:
    name: Théâtre Amazonas
    teaser: Le caoutchouc a payé un opéra rose coiffé d'un drapeau.
    story: |
      Commencez par la coupole, couverte de quelque trente-six mille tuiles aux couleurs du drapeau brésilien. Le théâtre fut inauguré en 1896, et une bonne part a traversé l'océan, dont le marbre italien et le mobilier français. Regardez maintenant le sol de la place. Ses vagues noires et blanches figureraient la rencontre du sombre rio Negro et du pâle Solimões, aux portes de la ville.
  adolpho-lisboa-market:
    name: Marché Adolpho Lisboa
    teaser: Du fer européen, rempli de tout ce qu'apporte le fleuve.
    story: |
      Ce marché a deux visages, de la maçonnerie côté rue et des pavillons de fer côté fleuve. Ouvert dans les années 1880, il est souvent comparé aux anciennes Halles de Paris. Admirez la dentelle de métal et les verres colorés, puis flânez entre guarana, écorces et remèdes de la forêt. Cherchez une écaille de pirarucu, assez grande et rugueuse pour vous limer les ongles.
quiz:
  - ask: Où Henry Wickham a-t-il expédié ses graines d'hévéa ?
    options: [À Lisbonne, À Versailles, À New York, À Kew]
  - ask: Selon le dicton, quel poisson vous retient à Manaus ?
    options: [Le tambaqui, Le piranha, Le pirarucu, Le jaraqui]
  - ask: Qui était Adolpho Ducke ?
    options: [Un baron du caoutchouc, Un botaniste, Un ténor, Un capitaine]
  - ask: Que cache le boto sous son chapeau ?
    options: [Un évent, Une perle, Des cornes, Des cheveux verts]
  - ask: Que signifie igarapé ?
    options: [Eau noire, Petit frère, Chemin de pirogue, Grand arbre]
say:
  nheengatu: gnèn-gatou
  curumim: couroumi
