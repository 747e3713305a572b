name: Ciudad del Cabo
tagline: Montaña plana, viento afilado y memoria larga
chapters:
  origins:
    title: Todo empezó con una huerta
    body: |
      La Compañía Neerlandesa de las Indias Orientales no quería una ciudad. Quería coles. Sus marineros morían de escorbuto camino de Asia, así que en 1652 envió a Jan van Riebeeck a plantar una huerta junto a los arroyos de la Montaña de la Mesa.

      La tierra ya tenía quien la usara. Los pastores khoikhoi llevaban siglos trayendo aquí su ganado y, al extenderse las granjas, perdieron sus pastos, lucharon y fueron expulsados. Como mano de obra, la Compañía trajo esclavos de Madagascar, la India, Indonesia y la costa africana. Sus descendientes son hoy el corazón de la ciudad.

      Parte de aquella huerta sobrevive como Jardín de la Compañía, junto al Parlamento. Entre sus árboles hay un viejo peral apuntalado que, según se cree, data de aquellos primeros años.
  food:
    title: Un bocadillo con nombre de novela
    body: |
      Nadie debería pedir un Gatsby entero para sí. Es una barra larga como tu brazo, rellena de patatas fritas blandas, salsa picante y quizá ternera al masala, y cortada en cuatro para compartir.

      Cuentan que nació en 1976, en una freiduría de Athlone. El dueño, Rashaad Pandy, tenía que dar de comer a unos obreros y no le quedaba pescado. Metió en un pan patatas, mortadela frita y encurtido picante. Uno de ellos lo declaró un exitazo como Gatsby, por la película de Robert Redford.

      Athlone está en los Cape Flats, la llanura arenosa adonde el apartheid desterró a las familias que clasificaba como mestizas. Allí el dinero escaseaba y la comida tenía que cundir. Así, el nombre del millonario se pegó a un almuerzo que se podía pagar entre cuatro.
  hiddenGems:
    title: El seto que sigue creciendo
    body: |
      En el jardín botánico de Kirstenbosch, casi todos van directos a las proteas rey y a la pasarela entre las copas. Pocos se paran ante una maraña de ramas bajas y pesadas, trabadas como luchadores. Son almendros silvestres, y un día marcaron una frontera.

      Van Riebeeck los mandó plantar en 1660, como parte de una barrera para alejar a los khoikhoi de las tierras y el ganado de los colonos. Muchos sudafricanos ven en ese seto el primer boceto de las divisiones futuras.

      El árbol es nativo del Cabo. Es primo de la protea, y sus frutos aterciopelados son venenosos si no se remojan y tuestan, como bien sabían los khoikhoi. Como frontera, pronto quedó atrás. Hoy los niños trepan por él desde ambos lados.
  legends:
    title: Quién puso el mantel
    body: |
      En las tardes de verano, una sábana de nubes cubre la Montaña de la Mesa y se derrama por el borde sin llegar nunca a la ciudad. Los vecinos la llaman el mantel, y culpan a un pirata jubilado.

      Según la leyenda se llamaba Van Hunks, y le gustaba subir a la ladera con su pipa. Un día, un desconocido de sombrero oscuro lo retó a ver quién fumaba más. Echaron humo durante días, hasta que la montaña desapareció. Al fin el forastero se desplomó, perdió el sombrero y asomaron los cuernos. Por eso la cumbre vecina es el Pico del Diablo.

      Los científicos prefieren señalar al viento del sureste, apodado el Doctor del Cabo, que empuja aire húmedo pared arriba. Pero el diablo tiene mal perder, y cada verano pide la revancha.
  language:
    title: Afrikáans de derecha a izquierda
    body: |
      Parte del primer afrikáans escrito se lee de derecha a izquierda. La lengua creció en las cocinas y los muelles del Cabo, donde esclavos, khoikhoi y marineros moldearon el neerlandés a su medida. En el siglo XIX, los maestros musulmanes del barrio de Bo-Kaap lo escribían para sus alumnos con letras árabes.

      Todavía se oye Asia en él. Baie, que significa muy o mucho, viene del malayo, igual que piesang, plátano. Más tarde el apartheid reclamó el afrikáans como lengua de blancos y despreció la variedad rápida y juguetona del Cabo, llamada kaaps.

      El kaaps siguió a lo suyo, y hoy tiene raperos, poetas y un proyecto de diccionario. Su palabra más útil es awe. Significa hola, adiós y estoy de acuerdo.
landmarks:
  castle-of-good-hope:
    name: Castillo de Buena Esperanza
    teaser: Una fortaleza costera que se ha quedado sin mar.
    story: |
      Las olas rompían cerca de estos muros, antes de que la ciudad alejara la orilla. Soldados y esclavos levantaron el fuerte de cinco puntas entre 1666 y 1679. Cada baluarte lleva un título del príncipe de Orange. Mira la puerta, con su pequeño campanario, y busca las letras entrelazadas de la Compañía de las Indias Orientales, uno de los primeros logotipos mundiales.
  st-georges-cathedral:
    name: Catedral de San Jorge
    teaser: La llaman la catedral del pueblo, y se ganó el nombre.
    story: |
      Herbert Baker diseñó esta iglesia en una arenisca como la de la montaña que tiene detrás. Durante el apartheid siguió abierta a todas las razas, y los manifestantes se refugiaban aquí de la policía. En septiembre de 1989, el arzobispo Desmond Tutu encabezó desde aquí una marcha pacífica de unas treinta mil personas. Camina hacia el altar mayor. Delante reposan sus cenizas.
  groote-kerk:
    name: Groote Kerk
    teaser: Tras una fachada sobria, dos leones sostienen al predicador.
    story: |
      Esta es la iglesia madre de los reformados neerlandeses en Sudáfrica. La nave actual es de 1841, pero la torre del reloj pertenece a un edificio anterior. Dentro, busca el enorme púlpito de madera, apoyado en leones tallados por Anton Anreith. Luego asómate a Church Square, donde unos bloques de granito negro recuerdan a las personas esclavizadas que se compraban y vendían muy cerca.
  green-point-lighthouse:
    name: Faro de Green Point
    teaser: A rayas como un caramelo, con una voz que los vecinos nunca quisieron.
    story: |
      Esta torre cuadrada, de franjas oblicuas rojas y blancas, se encendió por primera vez en 1824. Es el faro en servicio más antiguo de Sudáfrica. La bahía parece mansa con buen tiempo, pero los temporales de invierno han hecho encallar muchos barcos. Se añadió una sirena de niebla, que los desvelados apodaron Minnie la Quejica. Busca mar adentro la silueta baja de la isla Robben.
  mutual-building:
    name: Edificio Mutual
    teaser: El sueño neoyorquino de una aseguradora, con elefantes.
    story: |
      Cruza la calle y echa la cabeza atrás. Esta torre escalonada se inauguró en 1940 como sede de una aseguradora y trajo a Darling Street un art déco digno de Manhattan. Busca en la piedra cabezas de elefante y de babuino. Un largo friso cuenta la historia del país tal como la veían entonces sus gobernantes blancos. Las oficinas son hoy viviendas.
  groote-schuur-hospital:
    name: Hospital Groote Schuur
    teaser: Una noche de diciembre, un corazón se paró aquí y volvió a latir en otro pecho.
    story: |
      Busca el viejo edificio principal, bajo el Pico del Diablo. Aquí, en diciembre de 1967, el equipo de Christiaan Barnard hizo el primer trasplante de corazón entre humanos. Louis Washkansky vivió dieciocho días. El corazón era de Denise Darvall, una joven atropellada, cuyo padre dio permiso el mismo día en que perdió a su esposa. Los quirófanos son hoy un museo.
quiz:
  - ask: ¿Para qué se instaló en el Cabo la compañía neerlandesa?
    options: [Para extraer oro, Para cultivar alimentos frescos, Para cazar ballenas, Para construir barcos]
  - ask: ¿Qué es un Gatsby?
    options: [Un cóctel, Un curri, Un buñuelo, Un bocadillo enorme]
  - ask: ¿Qué árboles forman el viejo seto de Kirstenbosch?
    options: [Robles, Perales, Pinos piñoneros, Almendros silvestres]
  - ask: ¿En qué compitió Van Hunks con el diablo?
    options: [En remar, En jugar a los dados, En fumar, En escalar]
  - ask: ¿Con qué escritura anotaban el afrikáans los maestros de Bo-Kaap?
    options: [La árabe, La griega, La tamil, La javanesa]
say:
  Riebeeck: Ríbek
  piesang: písang
  awe: agüé
