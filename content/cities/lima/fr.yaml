name: Lima
tagline: Une ville du désert enveloppée de brume marine
chapters:
  origins:
    title: Pizarro est venu en été
    body: |
      Francisco Pizarro choisit sa capitale en janvier, et janvier à Lima est délicieux. Il vit du soleil, un bon port tout proche et une vallée verte, irriguée par des canaux que les Ychsma entretenaient bien avant les Incas. Le dix-huit de ce mois, en 1535, il fonda la Cité des Rois.

      Puis vint l'hiver. Le froid courant de Humboldt pose sur cette côte, la moitié de l'année, un couvercle de nuages d'une teinte qu'on appelle ici ventre d'âne. Il ne pleut presque jamais, mais rien ne sèche. Les Liméniens aiment dire que les vaincus recommandèrent le site pour se venger.

      La ville prospéra quand même. Pendant deux siècles environ, elle gouverna presque toute l'Amérique du Sud espagnole, et l'argent de Potosí passait par ses registres. Elle n'a toujours guère besoin de gouttières.
  food:
    title: Cinq minutes dans le citron vert
    body: |
      La grand-mère de votre ami liménien laissait son poisson des heures dans le citron vert, jusqu'à le blanchir à cœur. Faites cela aujourd'hui, et votre restaurant fermera.

      On mangeait du poisson mariné sur cette côte bien avant que les Espagnols n'apportent agrumes et oignons. Mais le ceviche actuel doit beaucoup aux immigrés japonais, arrivés à partir de 1899. Leurs descendants, les Nikkei, savaient trancher le poisson cru et le laisser tranquille. L'attente tomba à quelques minutes. Du poisson, du sel, du piment, de l'oignon rouge et de petits citrons acides, avec de la patate douce et de gros grains de maïs pour calmer le jeu.

      C'est un plat de midi, et les cevicherías traditionnelles ferment dans l'après-midi. Ne laissez pas le jus trouble dans l'assiette. C'est la leche de tigre, le lait de tigre, et cela se boit.
  hiddenGems:
    title: Les collines qui boivent le brouillard
    body: |
      La moitié de l'année, les Lomas de Lúcumo ressemblent à la Lune. Elles s'élèvent au sud de Lima, à Pachacámac, brunes et pelées. Revenez en août, vous croirez vous être trompé d'adresse.

      La brume d'hiver qui attriste la ville glisse vers les terres et s'accroche à ces pentes. Graines et bulbes qui attendaient dans la poussière se réveillent, et le désert devient vert comme l'Irlande, presque sans pluie. Des viscaches, sortes de lapins à longue queue, trônent sur les rochers. En début de saison, vous trouverez peut-être l'amancay jaune, la fleur de Lima, qui ne dure que quelques jours.

      Les habitants de Quebrada Verde entretiennent les sentiers et les ont défendus contre les carrières. Prenez des bottes. On revient très boueux de ce désert.
  legends:
    title: Le chien, le chat et la souris
    body: |
      Martin de Porrès naquit à Lima en 1579, d'un gentilhomme espagnol et d'une affranchie noire du Panama. Les règles de l'époque le cantonnèrent au rang le plus humble du couvent Santo Domingo. Il balayait, coupait les cheveux et soignait tout venant.

      Les récits dépassèrent vite les faits. On le voyait en deux endroits à la fois. On lui interdit de faire des miracles sans permission, si bien que lorsqu'un maçon tomba d'un échafaudage, Martin le laissa patienter en l'air et alla demander. Le conte préféré veut qu'il ait fait manger un chien, un chat et une souris dans la même écuelle.

      Il fut canonisé en 1962. Cherchez-le sur les tableaux de bord et dans les cuisines de toute la ville, un balai à la main, les trois convives à ses pieds.
  language:
    title: Quelle honte, quel avocat
    body: |
      Lima doit son nom à un bavard. Un oracle de la vallée s'appelait en quechua de la côte Limaq, celui qui parle, et les Espagnols ont laissé tomber le dernier son. Le fleuve Rímac, c'est le même mot avec l'accent des montagnes.

      La ville parle toujours, et surtout de nourriture, même quand elle pense à autre chose. Votre grand ami est votre causa, qui est aussi un plat froid de pommes de terre. Devant une situation gênante, on dit qué palta, quel avocat. Être malchanceux, c'est être piña, ananas. Un problème ardu est une yuca, un manioc, et un problème facile une papaye. Celui qui vous baratine vous sert du floro, des fleurs.

      Un Liménien peut donc raconter que l'examen était manioc et qu'il a été très ananas. Ses amis compatiront sincèrement.
landmarks:
  cathedral:
    name: Cathédrale de Lima
    teaser: Pendant près d'un siècle, on s'est recueilli devant le mauvais Pizarro.
    story: |
      Regardez les voûtes. Elles imitent la pierre, mais sont de bois et de plâtre, leçon des séismes. Gagnez ensuite la chapelle aux mosaïques, à droite en entrant, où repose Pizarro. Pendant des décennies, on exposa une momie sous son nom. En 1977, des ouvriers trouvèrent dans la crypte une boîte de plomb gravée, contenant son crâne. Les coups d'épée correspondaient à son assassinat.
  huaca-pucllana:
    name: Huaca Pucllana
    teaser: Une pyramide de briques crues, rangées comme des livres.
    story: |
      Approchez et voyez comme les petites briques tiennent debout, un peu penchées, avec des vides entre elles. Les archéologues parlent de technique de la bibliothèque, et elle permet aux murs d'encaisser les séismes. Les gens de la culture Lima les ont façonnées à la main il y a quelque quinze siècles. Sous la pluie, tout aurait fondu. Naguère encore, ce n'était qu'une butte où l'on faisait de la moto.
  larco-museum:
    name: Musée Larco
    teaser: Ici, on vous laisse entrer dans les réserves.
    story: |
      Montez entre les bougainvilliers vers une demeure blanche, bâtie sur une ancienne pyramide. Rafael Larco Hoyle fonda la collection en 1926, à vingt-cinq ans. Cherchez les vases-portraits mochicas, si personnels que vous reconnaîtriez ces hommes dans la rue. Puis entrez dans les réserves, où quelque trente mille poteries montent jusqu'au plafond, et où beaucoup vous rendent votre regard.
quiz:
  - ask: Comment les Liméniens nomment-ils la couleur de leur ciel d'hiver ?
    options: [Ciment frais, Ventre d'âne, Vieil argent, Aile de pigeon]
  - ask: Les descendants de quels immigrés ont raccourci la marinade du ceviche ?
    options: [Les Italiens, Les Basques, Les Japonais, Les Allemands]
  - ask: Qu'est-ce qui fait verdir les Lomas de Lúcumo ?
    options: [Le brouillard d'hiver, La fonte des neiges, Les orages d'été, Des canaux incas]
  - ask: Que tient saint Martin de Porrès sur ses images ?
    options: [Une clé, Une épée, Un filet, Un balai]
  - ask: En argot de Lima, qu'êtes-vous si vous êtes ananas ?
    options: [Riche, Beau, En retard, Malchanceux]
say:
  Ychsma: Itchma
  ceviche: sévitché
  leche: létché
