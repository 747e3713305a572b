name: Dresde
tagline: Le baroque sur l’Elbe, remonté pierre à pierre
chapters:
  origins:
    title: Un or inattendu
    body: |
      Dresde fut d’abord un village slave, dont le nom signifiait les gens de la forêt riveraine. L’argent des montagnes voisines en fit une capitale. Mais la ville que le monde admire est l’œuvre d’un homme qui n’en avait jamais assez, Auguste le Fort.

      Il s’acheta la couronne de Pologne en 1697, et remplit Dresde d’architectes et de joailliers. Pour payer le tout, il enferma un jeune alchimiste, Johann Friedrich Böttger, qui se vantait de faire de l’or. Il n’en était rien. Mais en 1708, dans les caves des remparts, lui et le savant Tschirnhaus obtinrent de la porcelaine, jusque-là un secret d’Extrême-Orient.

      Auguste avouait que la porcelaine était sa maladie. Il donna un jour au roi de Prusse six cents soldats en échange de vases chinois.
  food:
    title: Une lettre du pape au sujet du beurre
    body: |
      Le premier stollen de Dresde était bien triste. L’avent étant un temps de jeûne, le pain de Noël se faisait de farine, de levure, d’eau et d’huile de navette. Les princes de Saxe s’en plaignirent à Rome. Il fallut des décennies et plusieurs papes, mais la réponse vint en 1491. Le beurre était permis, contre un don pour bâtir des églises.

      Depuis, la Saxe rattrape le temps perdu. Un vrai stollen doit contenir au moins moitié autant de beurre que de farine, et plus encore de raisins secs. Sa forme blanche et repliée serait l’Enfant Jésus emmailloté. On l’appelle ici Striezel, et le marché de Noël porte son nom.

      Celui de chaque boulangerie est examiné avant de recevoir le sceau doré. Puis il doit reposer des semaines, et c’est le plus dur.
  hiddenGems:
    title: L’arbre dont la maison roule
    body: |
      Remontez l’Elbe en bateau à aubes jusqu’à Pillnitz, résidence d’été de la cour de Saxe, et entrez dans le parc. Parmi les pelouses se dresse une tour de verre. L’été, elle est vide, et à côté pousse un unique et énorme buisson.

      C’est un camélia du Japon, planté ici en 1801, l’un des plus vieux d’Europe. Il mesure près de neuf mètres. Pendant des générations, les jardiniers lui bâtirent chaque automne une maison de bois. En 1905, elle prit feu par grand froid. L’eau des pompiers gela en une carapace qui protégea l’arbre, et il repartit au printemps.

      Depuis 1992, il a sa maison de verre, qui glisse sur des rails. Venez en mars, quand il remercie tout le monde par des dizaines de milliers de fleurs rouges.
  legends:
    title: Le pouce du roi
    body: |
      Sur la rambarde de fer de la terrasse de Brühl, au-dessus du fleuve, il y a un petit creux ovale, poli par d’innombrables doigts. Tous les enfants de Dresde savent l’expliquer. Auguste le Fort s’accouda ici un jour pour admirer la vue, et appuya distraitement du pouce.

      Il était vraiment robuste, et les collections de l’État gardent un fer à cheval qu’il aurait brisé de ses mains. Les ragots firent le reste. Une princesse prussienne lui prêta trois cent cinquante-quatre enfants, bien qu’il n’en ait reconnu que neuf. Son corps repose à Cracovie, mais son cœur revint à Dresde dans un étui d’argent. On dit qu’il se remet à battre quand passe une jolie femme.

      Quant à la rambarde, elle fut posée des années après sa mort. Essayez-y tout de même votre pouce.
  language:
    title: Quand non veut dire oui
    body: |
      Demandez à un Dresdois si c’est bien le tram de la gare, et vous entendrez peut-être comme un non. Montez. Le mot est nu, et il signifie oui. On l’attribue souvent aux voisins slaves, puisque les Tchèques disent ano. Un double nu nu marque un accord chaleureux.

      Le saxon est l’accent dont les autres Allemands rient le plus volontiers. Il amollit toutes les consonnes dures, si bien que le K devient G et le P devient B. Luther prit pourtant la langue écrite de la cour saxonne pour modèle de sa Bible, et elle passa un temps pour le meilleur allemand.

      Sur le chapitre du café, il reste imbattable. Le Bliemchengaffee, café à fleurettes, est si clair qu’on voit la fleur peinte au fond de la tasse.
landmarks:
  frauenkirche:
    name: Frauenkirche
    teaser: Les pierres sombres se souviennent. Les claires sont neuves.
    story: |
      En février 1945, les bombardiers britanniques et américains brûlèrent Dresde, faisant jusqu’à vingt-cinq mille morts. Cette coupole tint plus d’un jour, puis s’effondra. Le tas resta là près de cinquante ans. Dans la reconstruction, achevée en 2005, les pierres noircies ont pris place parmi les neuves. Regardez la croix dorée. Elle vient de Grande-Bretagne, œuvre d’un orfèvre dont le père participa au raid.
  zwinger:
    name: Zwinger
    teaser: On dirait un palais, mais il fut bâti pour des orangers et des fêtes.
    story: |
      Personne n’a jamais habité ici. Auguste le Fort voulait une orangerie et un décor de fêtes, et s’en servit pour les noces de son fils en 1719. Trouvez la porte coiffée de la couronne de Pologne, avec ses quatre aigles dorés. Écoutez l’horloge, dont les cloches sont en porcelaine de Meissen. Puis cherchez l’escalier derrière le pavillon du fond, qui mène à une grotte cachée, pleine de nymphes.
quiz:
  - ask: Qu’obtint Böttger à la place de l’or ?
    options: [De la poudre, Du verre rubis, Une teinture bleue, De la porcelaine]
  - ask: Qu’est-ce que le pape permit à la Saxe en 1491 ?
    options: [Le sucre, Le rhum, Le beurre, Les œufs]
  - ask: Qu’est-ce qui sauva le camélia de Pillnitz en 1905 ?
    options: [Une averse, Une carapace de glace, Un mur de pierre, Des couvertures mouillées]
  - ask: Qu’aurait laissé Auguste sur la terrasse de Brühl ?
    options: [L’empreinte de son pouce, Un fer à cheval, Une épée, Une lettre d’amour]
  - ask: Que signifie nu à Dresde ?
    options: [Oui, Non, Peut-être, Vite]
say:
  nu: nou
  Bliemchengaffee: Blim-chène-gafé
  stollen: chtolène
