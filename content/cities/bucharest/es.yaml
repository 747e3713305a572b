name: Bucarest
tagline: Algo de París, algo de bazar y tilos en junio
chapters:
  origins:
    title: Firmado por Drácula
    body: |
      A Bucarest le gustaría haber sido fundada por un pastor. Se llamaba Bucur, dice la tradición, tocaba la flauta junto al Dâmbovița, y su nombre está emparentado con la palabra alegría.

      Los papeles son menos bucólicos. La primera mención segura es un documento de septiembre de 1459, y lo expidió Vlad el Empalador. No tiene nada de siniestro. Confirma unas tierras a sus dueños. Vlad tenía aquí un fuerte para vigilar el camino del Danubio, por donde vendrían los otomanos.

      Los artesanos se agruparon en torno a la corte, y las calles aún llevan el nombre de sus oficios. En Lipscani se vendían mercancías de Leipzig. Pese a incendios, pestes y terremotos, la villa superó a sus rivales y en 1862 se convirtió en capital de Rumanía.
  food:
    title: La noche en que se acabó la tripa
    body: |
      Cuentan que, una noche ajetreada del siglo XIX, en la fonda de Iordache, en la calle Covaci, se acabó la tripa para las salchichas. El cocinero enrolló el relleno con las manos y lo puso tal cual en la parrilla. Un periodista habitual bautizó el resultado como mititei, los pequeñitos. Hoy casi todos dicen mici.

      Llevan carne picada, ajo, ajedrea y caldo, y un secreto, el bicarbonato, que los deja esponjosos. En 2013 se supo que las normas europeas no lo contemplaban. Hubo un clamor nacional, y Bruselas hizo una excepción.

      La cola hay que hacerla en el mercado de Obor, donde el humo se ve desde el tranvía. Te dan una bandeja de cartón, mostaza, pan y un palillo. Nadie ha necesitado nunca más.
  hiddenGems:
    title: La iglesia que se fue de paseo
    body: |
      Tras un muro de bloques de pisos, cerca del río, se esconde una pequeña iglesia del siglo XVI. Se llama Mihai Vodă, y antes estaba en una colina, a casi trescientos metros.

      En los años ochenta, Nicolae Ceaușescu arrasaba buena parte de la ciudad vieja para levantar su nuevo centro. Un ingeniero, Eugeniu Iordăchescu, no podía soportarlo. Viendo a un camarero llevar vasos en una bandeja, tuvo una idea. Excavaría bajo una iglesia, le pondría debajo una bandeja de hormigón y la apartaría sobre raíles de la vista del dictador.

      Mihai Vodă hizo el viaje en 1985, a pocos metros por hora. El monasterio que la rodeaba fue destruido. Pero varias iglesias escaparon así, y siguen donde él las aparcó.
  legends:
    title: ¿Quién era Zaraza?
    body: |
      En los años de entreguerras, Bucarest trasnochaba en sus restaurantes con jardín, y su voz favorita era la de Cristian Vasile. Su mayor tango se llamaba Zaraza.

      Te dirán que era una bella gitana, y su amante. Un cantante rival, loco de envidia, la mandó matar. Vasile robó sus cenizas y se las comió, una cucharada cada noche, y no volvió a cantar. La historia es tan conocida que muchos la creen cierta. En esta forma se debe sobre todo a un relato de Mircea Cărtărescu, y no hay pruebas de que ella existiera ni de que el rival dañara a nadie.

      La melodía vino de Sudamérica, con una letra muy distinta. En el original, un carretero le canta a Zaraza, y Zaraza es su buey.
  language:
    title: Latín con recuerdos de viaje
    body: |
      El rumano es un latín al que dejaron crecer en el este. Cualquier italiano reconoce bună seara, buenas tardes. Pero sí se dice da, a la eslava, y Bucarest no ha dejado de coleccionar palabras de sus visitas.

      De los largos siglos otomanos guardó ciorbă, sopa agria, y el socorrido hai, vamos. Luego los hijos de la nobleza estudiaron en Francia y volvieron para construir un Pequeño París. Paseaban por el trotuar y leían bajo un abajur. El dramaturgo Caragiale hizo carrera burlándose de su francés mal digerido. La gente aún dice mersi mucho antes que el correcto mulțumesc.

      El elogio favorito de la ciudad se lo prestaron sus vecinos gitanos. Una buena película, una chaqueta bonita o una noche entera pueden ser mișto.
landmarks:
  palace-of-parliament:
    name: Palacio del Parlamento
    teaser: Está más lejos de lo que parece. Sigue andando.
    story: |
      Ceaușescu empezó este coloso en 1984, mientras su pueblo hacía cola para comer. Unos cuarenta mil vecinos fueron desalojados para despejar el barrio. La arquitecta jefe, Anca Petrescu, no había cumplido los treinta cuando ganó el encargo. Hay unas mil habitaciones. Mira el balcón central, frente al bulevar. Él nunca dio allí un discurso, pues lo derrocaron y fusilaron en 1989.
  athenaeum:
    name: Ateneo Rumano
    teaser: Es redondo por un circo, y existe gracias a la calderilla.
    story: |
      Cuando faltó el dinero, los fundadores pidieron una moneda a cada uno. Dad un leu para el Ateneo, decía el lema, y los rumanos aún lo citan. La sala abrió en 1888, sobre unos cimientos circulares pensados para un circo ecuestre. Tras las columnas, busca cinco retratos de soberanos en mosaico. Dentro, escaleras de caracol de mármol rosa suben a la sala donde tocó George Enescu.
quiz:
  - ask: ¿Quién expidió el primer documento que menciona Bucarest?
    options: [El emperador Trajano, Vlad el Empalador, Solimán el Magnífico, El pastor Bucur]
  - ask: ¿Qué deja esponjosos los mici?
    options: [La clara de huevo, El aguardiente de ciruela, El bicarbonato, La harina de maíz]
  - ask: ¿Qué le dio a Iordăchescu la idea de mover iglesias?
    options: [La bandeja de un camarero, La concha de un caracol, Un tren de juguete, Una partida de ajedrez]
  - ask: ¿Quién es Zaraza en la canción original?
    options: [Una bailarina, Un barco, Una abuela, Un buey]
  - ask: ¿De qué lengua viene mișto?
    options: [Del francés, Del turco, Del latín, Del romaní]
say:
  mici: mich
  mișto: mishtó
  abajur: abayur
