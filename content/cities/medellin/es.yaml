name: Medellín
tagline: Primavera todo el año y loma en todas direcciones
chapters:
  origins:
    title: De las mulas al Metrocable
    body: |
      En Medellín todo ha tenido que cruzar una montaña. Los españoles fundaron un poblado en el valle de Aburrá en 1616, y durante siglos el oro salió y los pianos entraron a lomo de mula. El dinero del café levantó fábricas textiles. Luego llegaron familias que huían de la violencia del campo y construyeron sus casas ladera arriba, ladrillo a ladrillo.

      La ciudad las olvidó, y el cartel de la cocaína no. En 1991 asesinaron aquí a más de seis mil personas. Los vecinos prefieren que recuerdes a las víctimas y no compres recuerdos del responsable de tantas.

      La recuperación tuvo muchas causas, y una se ve fácilmente. En 2004 se unió un teleférico al metro, y la larga subida a casa pasó a ser un vuelo de minutos. Detrás subieron las bibliotecas.
  food:
    title: No cabe en un plato
    body: |
      Se llama bandeja paisa, y el nombre ya es un aviso. En ella encontrarás fríjoles rojos, arroz, carne en polvo, chorizo, morcilla, tajadas de plátano, aguacate, un huevo frito y una arepita blanca. Encima se atraviesa un chicharrón crujiente, con tantos cortes que parece tener patas. La gente presume de cuántas.

      Desciende de la comida de los arrieros, que almorzaban como si después viniera una cordillera, porque venía. El desfile completo es más reciente, y probablemente lo armaron los restaurantes en el siglo XX.

      Cuando las autoridades propusieron declararla plato nacional de Colombia, las demás regiones se indignaron. A Medellín no le importó demasiado. Pidió el postre de siempre, mazamorra, un tazón de maíz con leche.
  hiddenGems:
    title: Los muros tras la cortina
    body: |
      Todos vienen a Medellín por Fernando Botero. Pocos suben al barrio Aranjuez, a la casa de un pintor al que el joven Botero admiraba. Pedro Nel Gómez era un ingeniero que aprendió el fresco en Florencia y volvió decidido a poner a la gente común en los muros públicos.

      En los años treinta llenó el palacio municipal de barequeras, huelguistas y niños hambrientos. Muchos iban desnudos, y ninguno parecía agradecido. En 1950, un alcalde conservador mandó tapar los murales con cortinas.

      En su casa nadie podía frenarlo. La diseñó él mismo, con su esposa italiana, Giuliana, y pintó sus paredes durante décadas, hasta los patios. Hoy es un museo, y a menudo lo tendrás para ti. Aquel palacio municipal también es museo. Las cortinas ya no están.
  legends:
    title: El cantor que nunca se fue
    body: |
      El veinticuatro de junio de 1935, dos aviones chocaron en el aeródromo de Medellín. En uno iba Carlos Gardel, la mayor voz del tango, que solo había parado a repostar.

      Las historias empezaron casi al instante. Que hubo un tiroteo a bordo. Que había sobrevivido, demasiado quemado para mostrar la cara, y cantaba enmascarado por los pueblos, donde lo reconocían a la primera nota. Su cuerpo sí tardó meses en llegar a Buenos Aires, cruzando las montañas en parte a lomo de mula, y eso dio tiempo de sobra a los rumores.

      Medellín adoptó su música como si le debiera algo. Tiene estatua en el barrio Manrique, y los viejos aún escuchan sus discos en el Salón Málaga. Dicen lo mismo que los argentinos. Cada día canta mejor.
  language:
    title: Qué más pues, parce
    body: |
      A un paisa, alguien de esta región, se le reconoce en unas tres palabras, y una de ellas será pues. Significa bueno, o entonces, o nada en absoluto. La ese es espesa y casi silbada, como en el norte de España. Los amigos se tratan de vos, y cada frase parece acabar con un pequeño vaivén, como una mula cuesta abajo.

      La sorpresa se dice eh, Ave María. Para saber cómo estás preguntan qué más, como si la conversación nunca se hubiera interrumpido.

      En los años más duros, los jóvenes de las laderas crearon una jerga propia, el parlache. Buena parte trataba de armas y de muerte. Pero la palabra que se escapó, y que los reguetoneros de Medellín han llevado por el mundo, fue la más amable. Es parce, y significa amigo.
landmarks:
  metropolitan-cathedral:
    name: Catedral Metropolitana y parque de Bolívar
    teaser: Más de un millón de ladrillos, y alguien los ha contado.
    story: |
      En una ciudad hecha de ladrillo, este es el montón más solemne de todos, con más de un millón. El arquitecto francés Charles Carré la diseñó en estilo románico, y se tardó unos cuarenta años en terminarla. Fíjate en cómo arcos y cornisas salen solo de girar los ladrillos. Dentro hay un gran órgano alemán, que hubo que acarrear por los Andes.
  coltejer-building:
    name: Edificio Coltejer
    teaser: Una textilera levantó su sede con la forma de su oficio.
    story: |
      Mira el remate en punta, atravesado por una ventana alargada. Suele leerse como una aguja, con su ojo, porque esta era la sede de una gran fábrica de telas. Al terminarse, en 1972, era el edificio más alto de Colombia. Para hacerle sitio se derribó un teatro muy querido, el Junín. Pasear por la calle de al lado tiene su propio verbo, juniniar.
  barefoot-park:
    name: Parque de los Pies Descalzos
    teaser: La única norma de etiqueta es ir sin zapatos.
    story: |
      Quítate los zapatos. Esta plaza se hizo a finales de los noventa, cuando la gente había aprendido a temer los lugares públicos, y la idea era que bajara la guardia. Empieza por el bosque de guadua, el bambú gigante de aquí. Cruza la hierba y la arena, y mete luego los pies en los pozos. Quizá te sientes junto a un banquero con los pantalones remangados.
quiz:
  - ask: ¿Qué se unió al metro de Medellín en 2004?
    options: [Un ferri fluvial, Un teleférico, Un monorraíl, Un tren de vapor]
  - ask: ¿Qué da nombre al gran plato paisa?
    options: [Una bandera, Una bandeja, Una montura, Un banquete]
  - ask: ¿Qué hizo un alcalde con los murales de Pedro Nel Gómez?
    options: [Los vendió, Les añadió ropa, Los llevó a Bogotá, Los tapó con cortinas]
  - ask: ¿Qué música cantaba Carlos Gardel?
    options: [Salsa, Cumbia, Tango, Bolero]
  - ask: ¿Qué significa parce?
    options: [Amigo, Dinero, Montaña, Fiesta]
