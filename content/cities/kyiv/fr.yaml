name: Kyiv
tagline: Dômes d'or, marronniers et volonté bien à elle
chapters:
  origins:
    title: Le beau-père de l'Europe
    body: |
      La vieille chronique dit que Kyiv fut fondée par trois frères et leur sœur, et doit son nom à l'aîné, Kyi. Elle admet que certains en faisaient un simple passeur, et le dément avec indignation. Quoi qu'il en soit, tout venait du fleuve. Le Dnipro portait fourrures et miel à Constantinople, et des Vikings le descendirent pour rester comme princes.

      En 988, le prince Volodymyr y fit baptiser toute la ville. Sous son fils, Iaroslav le Sage, Kyiv compta parmi les grandes cités d'Europe, et ses filles devinrent reines de Norvège, de Hongrie et de France. Anne, en France, savait signer, quand son mari traçait une croix.

      Les Mongols la détruisirent en 1240. Depuis, elle a survécu aux tsars, aux nazis et aux commissaires, et en 2022 elle a repoussé une armée russe à ses portes.
  food:
    title: Le gâteau qui prenait le train
    body: |
      Le poulet à la Kyiv est célèbre à l'étranger, où il fut peut-être inventé. Ce que l'on rapportait vraiment de cette ville, c'était une boîte ronde en carton, ornée de feuilles de marronnier et nouée d'une ficelle.

      Une nuit de 1956, raconte-t-on, les ouvriers de la confiserie Karl-Marx oublièrent de mettre des blancs d'œufs au frais. Pour cacher la faute, ils les firent cuire quand même, avec des fruits secs, et collèrent les disques croquants à la crème au beurre. Ce fut le gâteau de Kyiv. Aujourd'hui encore, on laisse reposer les blancs avant de les battre.

      Aux temps des pénuries, il valait de l'argent et ouvrait la porte de presque tous les fonctionnaires. Des wagons entiers en étaient parfumés. On y mettait d'abord des noix de cajou indiennes. Devenues trop chères, elles cédèrent la place aux noisettes.
  hiddenGems:
    title: Le visage de la femme du professeur
    body: |
      Loin du centre, près d'un hôpital psychiatrique, se dresse la blanche église Saint-Cyrille. Elle date du XIIe siècle, et sur l'un de ses murs un ange roule le ciel comme un parchemin.

      En 1884, le professeur Adrian Prakhov, qui restaurait les fresques, engagea un étudiant inconnu, Mikhaïl Vroubel, pour combler les manques. Vroubel peignit les apôtres de la Pentecôte, aux visages si intenses qu'il aurait croqué les patients de l'hôpital. Il tomba aussi éperdument amoureux d'Emilia, la femme du professeur.

      Prakhov l'envoya à Venise pour étudier, et se calmer. De là, Vroubel livra l'icône de la Vierge destinée à l'iconostase de marbre. Elle a d'immenses yeux inquiets et des lèvres pleines, et tout Kyiv la reconnut aussitôt. Elle y est toujours.
  legends:
    title: Le tanneur et le dragon
    body: |
      Un dragon prenait chaque année un enfant à Kyiv, dit le conte, jusqu'au jour où ce fut le tour de la fille du prince. Elle lui fit avouer qui il craignait, et envoya la réponse par un pigeon. C'était un tanneur nommé Kyrylo Kojoumiaka.

      Les messagers du prince le firent tant sursauter qu'il déchira douze peaux d'un coup, et, de colère, il refusa d'aider. Les anciens supplièrent en vain. Alors la ville envoya ses petits enfants, et devant leurs larmes il céda. Il s'enroula de chanvre et de goudron, pour que le dragon n'arrache que des bouchées collantes, et l'aplatit à coups de massue.

      Le vallon où travaillaient les tanneurs s'appelle toujours Kojoumiaky. Les petits Ukrainiens apprennent tôt ce conte. Il dit qu'un simple travailleur peut suffire.
  language:
    title: Une lettre à deux points
    body: |
      Pendant des générations, le monde a écrit Kiev, d'après le russe. Kyiv suit l'ukrainien, et contient une lettre que le russe ignore, un i tréma qui se prononce yi. Dans des villes occupées, des gens ont tracé cette seule lettre à la craie sur les murs.

      Les tsars interdirent presque toute impression en ukrainien en 1876, et à l'époque soviétique le russe était la langue de la réussite. Ici, l'un pouvait interroger dans une langue et l'autre répondre dans la seconde, sans que personne le remarque. Depuis l'invasion de 2022, beaucoup de russophones ont choisi de changer, même avec leur mère.

      Ils adoptent une langue qui lit le calendrier comme un jardin. Avril est kviten, la floraison. Juillet est lypen, à cause des tilleuls. Novembre est lystopad, la chute des feuilles.
landmarks:
  saint-sophia:
    name: Cathédrale Sainte-Sophie
    teaser: Un manteau baroque, avec le XIe siècle dessous.
    story: |
      Cherchez les endroits laissés sans enduit blanc, où paraissent de fines briques roses vieilles de mille ans. À l'intérieur, une Vierge de mosaïque lève les mains sur un fond d'or. On l'appelle le Mur indestructible, et l'on dit que Kyiv tiendra tant qu'elle tiendra. Les murs portent aussi des milliers de graffitis médiévaux, prières, plaintes et dessins d'animaux.
  golden-gate:
    name: Porte dorée
    teaser: La vraie porte se cache dans celle que vous voyez.
    story: |
      Iaroslav le Sage bâtit cette entrée de sa capitale, surmontée d'une église, et lui donna le nom de celle de Constantinople. Seuls deux murs ébréchés survécurent. En 1982, on les enferma dans cette reconstitution, bien que nul ne sache vraiment à quoi ressemblait l'original. Entrez voir la vieille maçonnerie. Dehors, trouvez le petit chat de bronze. C'était Pantioucha, qui vivait dans un restaurant voisin.
quiz:
  - ask: De quel pays Anne, fille de Iaroslav, devint-elle reine ?
    options: [L'Angleterre, L'Espagne, La France, La Pologne]
  - ask: Qu'aurait-on oublié de mettre au frais, créant ainsi le gâteau de Kyiv ?
    options: [La crème, La levure, Les cerises, Les blancs d'œufs]
  - ask: Quel visage Vroubel donna-t-il à la Vierge ?
    options: [Celui de la femme du professeur, Celui de sa sœur, Celui d'une chanteuse vénitienne, Celui d'une infirmière]
  - ask: Quel était le métier du vainqueur du dragon ?
    options: [Forgeron, Tanneur, Passeur, Apiculteur]
  - ask: À quoi juillet doit-il son nom en ukrainien ?
    options: [Aux faucilles, Aux tournesols, Aux cigognes, Aux tilleuls]
say:
  kviten: kvitègne
  lypen: lipègne
