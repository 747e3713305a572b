name: Valencia
tagline: Arroz, fuego y un río de árboles
chapters:
  origins:
    title: Puentes sobre nada
    body: |
      Los romanos fundaron Valentia para soldados licenciados, en una isla del Turia, y le pusieron el nombre por su valor. Durante dos mil años, el río regó las huertas de la ciudad, y de vez en cuando intentó ahogar a sus dueños.

      En octubre de 1957 entró en las calles dos veces en un día, y murieron más de ochenta personas. El gobierno de Franco le abrió un cauce nuevo al sur. Quedó un lecho vacío serpenteando por el centro, y los urbanistas supieron enseguida qué hacer con él. Dibujaron una autopista.

      Los valencianos respondieron que el cauce era suyo y que lo querían verde. Ganaron. Hoy los puentes góticos cruzan unos nueve kilómetros de pinos, palmeras y naranjos, con corredores a modo de corriente.
  food:
    title: Arroz con cosas
    body: |
      Los valencianos tienen un nombre para casi toda la paella que se sirve en el mundo. La llaman arroz con cosas. Cuando Jamie Oliver le puso chorizo a la suya, salió en las noticias.

      La de verdad era la comida de los labradores, en los arrozales de la Albufera. Lleva lo que había a mano, es decir, pollo, conejo, judía verde plana, una alubia blanca y grande llamada garrofó y quizá caracoles. Paella es simplemente sartén en valenciano. Se hace con leña de naranjo, y el arroz no debe pasar de un dedo de grosor.

      Se come a mediodía, del propio recipiente, sin salirte de tu porción. Luego se rasca. La costra tostada del fondo es el socarrat, y hay familias que han reñido por menos.
  hiddenGems:
    title: Los que se salvaron
    body: |
      Cada marzo, Valencia gasta una fortuna en cientos de esculturas satíricas gigantes, baila a su alrededor varias noches y luego les prende fuego a todas. Son las Fallas, y por la mañana ha desaparecido el trabajo de un año.

      Pero desde 1934 el público vota para indultar a una figura, un ninot. Los supervivientes viven en el Museo Fallero, un antiguo convento y prisión cerca de la Ciudad de las Artes, donde quizá los tengas para ti solo.

      Están en orden, como un álbum familiar. Los primeros tienen cara de cera y ropa de verdad, y luego llegan el cartón, el corcho blanco y los primeros turistas. Los políticos arden casi siempre. Año tras año, lo que esta ciudad ruidosa decide salvar es un abuelo con un niño.
  legends:
    title: El murciélago que despertó al ejército
    body: |
      Hay un murciélago en el escudo de Valencia, en sus tapas de alcantarilla y en las camisetas de su equipo de fútbol. Así lo explica la ciudad.

      En 1238, el rey Jaime I de Aragón acampaba ante las murallas de la Balansiya musulmana. Una noche, un tambor despertó a los soldados. Corrieron a las armas y descubrieron al enemigo acercándose en la oscuridad. Tras el combate, el rey quiso conocer al centinela que había dado la alarma. Era un murciélago, que se había estado lanzando contra el parche.

      Los expertos en heráldica tienen una teoría más sosa. Los reyes de Aragón llevaban un dragón alado en el yelmo, y de tanto copiarlo, encogió. Valencia prefiere dar las gracias al murciélago.
  language:
    title: Hable usted
    body: |
      Cada jueves a mediodía, ocho labradores con blusón negro se sientan en corro ante la puerta de los Apóstoles de la catedral. Son el Tribunal de las Aguas, y resuelven pleitos de riego, como se dice que hacían sus antecesores desde época musulmana.

      El juicio es enteramente oral, y en valenciano, el nombre que da la ciudad a la lengua que comparte con Cataluña y Baleares. No hay abogados ni apelación. El presidente te da la palabra con un parle vosté, hable usted, y te la quita con un calle vosté. Por costumbre, señala con el pie.

      El vocabulario es aún más antiguo. El canal es la séquia y la presa es el assut, y las dos palabras son árabes.
landmarks:
  silk-exchange:
    name: Lonja de la Seda
    teaser: Un templo al comercio honrado, con tallas muy descaradas.
    story: |
      Los mercaderes valencianos empezaron esta sala en 1483, cuando la seda los había hecho ricos. Las columnas se retuercen como madejas y se abren arriba como palmeras. Una inscripción latina recorre los muros y promete riqueza y vida eterna al comerciante que no engañe. A los quebrados los encerraban en la torre. Fuera, estudia las gárgolas y las portadas, donde a los canteros les dejaron portarse mal.
  san-nicolas:
    name: Iglesia de San Nicolás
    teaser: Tras una puerta modesta, no queda un palmo de techo sin pintar.
    story: |
      Es una sobria iglesia gótica con abrigo barroco. A finales del siglo XVII, Antonio Palomino diseñó frescos para toda la bóveda, y los pintó su discípulo Dionís Vidal. Un lado cuenta la vida de san Nicolás, y el otro, la de san Pedro Mártir. El humo de las velas los ocultó hasta una limpieza terminada en 2016. Los lunes, la gente aún viene caminando en silencio a pedir un favor.
  city-of-arts:
    name: Ciudad de las Artes y las Ciencias
    teaser: Busca el ojo. La mitad es de agua.
    story: |
      Santiago Calatrava, nacido en Valencia, plantó estos esqueletos blancos en el viejo cauce. Mira el Hemisfèric, bajo y ovalado, junto con su reflejo, y verás un ojo abierto. Ahora acércate a un muro. Buena parte de ese brillo es azulejo roto, un viejo oficio local. El proyecto costó varias veces su presupuesto, y los valencianos siguen discutiéndolo, por lo general mientras se lo enseñan a las visitas.
quiz:
  - ask: ¿Qué quisieron poner primero los urbanistas en el cauce vacío?
    options: [Un aeropuerto, Una autopista, Un puerto, Un hipódromo]
  - ask: ¿Qué es el socarrat?
    options: [La costra tostada del arroz, Una alubia blanca, Una cuchara de madera, Un tipo de caracol]
  - ask: ¿Cómo llega un ninot al Museo Fallero?
    options: [Por ser el más alto, Lo compra el alcalde, Lo indulta el público, Por no prender]
  - ask: Según la leyenda, ¿cómo despertó el murciélago al ejército?
    options: [Tocó una campana, Mordió al rey, Volcó un candil, Golpeó un tambor]
  - ask: ¿Sobre qué juzga el tribunal de la puerta de la catedral?
    options: [La pesca, El riego, El precio de la seda, La pólvora]
say:
  Jamie: Yeimi
