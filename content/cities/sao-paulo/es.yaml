name: São Paulo
tagline: El mundo entero, metido en el mismo atasco
chapters:
  origins:
    title: Un colegio que se fue de las manos
    body: |
      La mayor ciudad de Sudamérica empezó como una choza de barro con una clase dentro. Unos jesuitas subieron la sierra desde la costa y, con ayuda del cacique Tibiriçá, abrieron un colegio el veinticinco de enero de 1554, fiesta de la conversión de san Pablo.

      El sitio tenía una rareza. Su río, el Tietê, nace cerca del mar pero corre tierra adentro. Así que la villa miró al interior y vivió durante generaciones de expediciones que buscaban oro y esclavizaban indígenas. Siguió pobre. Todavía en 1872 tenía unos treinta mil habitantes.

      Luego llegaron el café, un ferrocarril a Santos y trenes llenos de italianos, japoneses, sirios y libaneses. En sesenta años eran un millón. El colegio se ha reconstruido, y cuesta bastante encontrarlo.
  food:
    title: Aire frito y caña de azúcar
    body: |
      Casi cada mañana, en algún punto de São Paulo, cortan una calle para el mercado. Deja atrás las papayas y ve hasta el final, donde está el aceite. Allí te espera el pastel, un sobre de masa con burbujas, grande como un libro de bolsillo, con queso o palmito bailando dentro.

      Muy a menudo lo fríe una familia de origen japonés. El primer barco, el Kasato Maru, llegó en 1908, y la ciudad tiene hoy una de las mayores comunidades japonesas fuera de Japón. Suele contarse que adaptaron el rollito chino y abrieron locales en la Segunda Guerra Mundial, cuando era más seguro pasar por chino.

      Acompáñalo con jugo de caña, molida al momento. Y muerde primero una esquina. El vapor de dentro ha hecho daño a mucha gente.
  hiddenGems:
    title: Un paseo por la Lombriz
    body: |
      En 1971, un alcalde nombrado por la dictadura inauguró en pleno centro una autopista elevada de más de tres kilómetros. En algunos tramos pasa a cinco metros de los dormitorios. Arruinó una hermosa avenida y enseguida la apodaron Minhocão, la gran lombriz.

      Para que los vecinos durmieran, se cerró al tráfico de noche y, más tarde, los fines de semana. Lo que vino después no lo planeó nadie. La gente subió por las rampas con perros, patinetas, tumbonas y parrillas. Los artistas cubrieron las medianeras con murales de diez pisos. Una compañía de teatro ha actuado desde sus ventanas, con el público sentado en el carril rápido.

      La ciudad lleva años discutiendo si derribarla. Mientras tanto, São Paulo no tiene playa, y los domingos se apaña con esto.
  legends:
    title: Tres golpes para Chaguinhas
    body: |
      Todos conocen Liberdade por sus farolillos rojos y sus fideos. Antes, aquí estaba la horca. En 1821 trajeron a un cabo negro, Francisco José das Chagas, por encabezar un motín tras años sin cobrar.

      La soga se rompió. Volvieron a colgarlo y volvió a romperse. La multitud vio la mano de Dios y empezó a gritar liberdade, libertad. Las autoridades lo mataron igualmente. Ese grito, dice la leyenda, dio nombre al barrio, y ni el viento ni la lluvia pudieron apagar las velas que le encendieron aquella noche.

      La Iglesia nunca ha hecho santo a Chaguinhas, pero la ciudad sí. Al fondo de un callejón, en la diminuta capilla de los Afligidos, está la puerta de madera tras la que dicen que esperó. La gente mete una nota y llama tres veces.
  language:
    title: El arte de hablar mal
    body: |
      Hace un siglo se oía en estas calles tanto italiano como portugués, y nunca se ha ido del todo. Los paulistanos cantan las frases, hacen vibrar la erre y llaman a todo el mundo meu, mío. Otros brasileños aseguran que piden una cervezas y dos pastel, con los plurales cambiados de sitio.

      Esa voz tuvo su poeta. Adoniran Barbosa, hijo de inmigrantes vénetos, llevaba pajarita y escribía sambas con la gramática rota de los albañiles. Nóis fumo, cantaba, algo así como nosotros fuimo. Decía que hay que saber hablar mal.

      Ve a un bar de samba del Bixiga y espera a Trem das Onze. Trata de un hombre que no puede quedarse, porque perdería el tren de las once y su madre no dormiría. Todos la cantan y nadie se va.
landmarks:
  masp:
    name: Museo de Arte de São Paulo
    teaser: El museo cuelga en el aire para no estropear una vista.
    story: |
      El terreno venía con una condición, no tapar nunca la vista. Así que Lina Bo Bardi levantó toda la galería sobre cuatro patas, hoy rojas, y dejó un vano de más de setenta metros. La ciudad lo usa para mercadillos y protestas. Arriba, los cuadros se sostienen en láminas de vidrio, con la cartela detrás. Tienes que opinar antes de saber de quién son.
  copan:
    name: Edificio Copan
    teaser: Una ola de hormigón con código postal propio.
    story: |
      Aléjate hasta ver la curva, como la virgulilla de la a de São Paulo. Oscar Niemeyer la dibujó en los años cincuenta. Tras esos largos parasoles hay más de mil cien viviendas, de estudios a casi palacios, y unas cinco mil personas. Recorre la galería comercial de abajo, cuyo suelo se inclina con la cuesta, y tómate un café con los vecinos.
quiz:
  - ask: ¿Qué fundaron los jesuitas en 1554?
    options: [Un fuerte, Un colegio, Un ingenio de azúcar, Una mina de oro]
  - ask: ¿Qué se bebe con el pastel?
    options: [Jugo de caña, Té verde, Agua de coco, Café solo]
  - ask: ¿Qué es el Minhocão?
    options: [Una línea de metro, Un río soterrado, Una autopista elevada, Una carroza de carnaval]
  - ask: ¿Qué pasó al ahorcar a Chaguinhas?
    options: [Huyó el verdugo, Se rompió la soga, Llegó un indulto, Se oscureció el sol]
  - ask: ¿Por qué no puede quedarse el hombre de la canción de Adoniran Barbosa?
    options: [Trabaja al alba, No tiene dinero, Viene una tormenta, Perdería el tren]
say:
  Minhocão: Miñocáun
  Chaguinhas: Shaguiñas
  Bixiga: Bishiga
