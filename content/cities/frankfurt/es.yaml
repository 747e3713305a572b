name: Fráncfort
tagline: Emperadores, banqueros y una jarra de sidra
chapters:
  origins:
    title: Demasiadas monedas
    body: |
      Todo empezó en un punto donde el Meno podía cruzarse a pie. Era el vado de los francos, y Carlomagno celebró aquí un gran concilio en 794. Donde los caminos tocan un río, la gente se pone a vender.

      En 1240, el emperador Federico II tomó bajo su protección a quienes viajaban a la feria de Fráncfort. Llegaban con paños, vino y más tarde libros, y con bolsas llenas de monedas de decenas de cecas. Nadie sabía bien cuánto valía nada, y los tramposos prosperaban.

      Así que en 1585 los mercaderes se reunieron y fijaron los tipos de cambio. La Bolsa de Fráncfort considera aquella reunión su nacimiento. Cuatro siglos después se instaló aquí el Banco Central Europeo, con una respuesta más drástica al mismo problema, el euro.
  food:
    title: Siete hierbas y una jarra gris
    body: |
      Fráncfort le ha levantado un monumento a una salsa. Está en los campos de Oberrad y son siete pequeños invernaderos, uno por hierba. Perejil, cebollino, perifollo, berro, acedera, borraja y pimpinela se venden juntos en un rollo de papel blanco.

      Bien picados y mezclados con crema agria dan la salsa verde, que se sirve fría con patatas y huevos duros. Se suele contar que la inventó la madre de Goethe, aunque no hay prueba alguna.

      Pruébala una noche en Sachsenhausen, apretado entre desconocidos en el banco de una taberna. La sidra, bien ácida, llega en una jarra gris y azul llamada Bembel. Puedes rebajarla con agua con gas. Si la pides con limonada, quizá el camarero necesite un momento para reponerse.
  hiddenGems:
    title: La pista que heredaron las ranas
    body: |
      Fráncfort tiene otro aeródromo, y allí lo más ruidoso son las ranas. Está junto al pequeño río Nidda, en Bonames, al norte de la ciudad. Durante décadas despegaron de él helicópteros del ejército estadounidense, hasta que los soldados se fueron a principios de los noventa.

      La ciudad pudo llevarse todo el hormigón. Pero unos paisajistas hicieron romper buena parte y la dejaron allí, en grandes losas y en migajas. La lluvia se acumuló en los huecos. Brotaron sauces en las grietas y llegaron sapos y libélulas.

      La torre de control sigue en pie, y se salvó un tramo de pista. Los fines de semana de sol se llena de patinadores y de niños con su primera bicicleta, que avanzan tambaleándose, con permiso para despegar.
  legends:
    title: Nueve agujeros en una veleta
    body: |
      Entre los edificios de oficinas se alza una torre medieval de tejado puntiagudo, la Eschenheimer Turm. Se terminó en 1428 y sobrevivió al derribo de casi toda la muralla. Su veleta está agujereada.

      Dice la leyenda que un cazador furtivo, Hans Winkelsee, pasó allí nueve noches encerrado, a la espera de la horca. La veleta chirriaba y no lo dejaba dormir. Presumió de que con nueve balas dibujaría un nueve en aquel trasto, un agujero por cada noche.

      Los concejales le prometieron la vida si lo lograba. Hans alzó el arma y no falló ni una vez. Aléjate un poco, mira arriba y cuenta tú mismo. Es una buena venganza por tanto insomnio.
  language:
    title: ¿Dónde está la música?
    body: |
      Pide Handkäs mit Musik en Fráncfort y no aparecerá ninguna orquesta. Te traerán un quesito de leche agria con cebolla cruda, vinagre y aceite. Si preguntas por la música, te explicarán encantados que viene después.

      El dialecto ablanda todo lo que toca. Apfelwein, la sidra, se derrite en Ebbelwoi. Una olla es una Dippe, y por eso la feria de atracciones, antiguo mercado de alfarería, es la Dippemess. Y una sola palabra, Gude, sirve de saludo a cualquier hora.

      Ni Goethe, nacido aquí en 1749, perdió del todo el acento. En el Fausto rima neige con Schmerzenreiche, lo que chirría a casi todos los alemanes. Dilo suavemente, como en Fráncfort, y los dos finales encajan. El mayor poeta del país solo escuchaba a los suyos.
landmarks:
  roemer:
    name: El Römer
    teaser: Tres hastiales escalonados y un balcón para campeones.
    story: |
      Busca los tres hastiales escalonados. La casa del centro dio nombre al ayuntamiento, y el concejo se la compró a unos mercaderes en 1405. Arriba está la sala donde los emperadores recién coronados celebraban su banquete, mientras fuera corría el vino para el pueblo. Mucho se reconstruyó tras los bombardeos de 1944. Hoy el balcón es de los futbolistas que traen un trofeo.
  old-opera:
    name: Antigua Ópera
    teaser: Durante décadas fue la ruina más bella de Alemania.
    story: |
      Localiza a Pegaso en el tejado y, debajo, la inscripción dedicada a lo verdadero, lo bello y lo bueno. La ópera abrió en 1880 y ardió en 1944. Un político propuso volar la ruina y se quedó para siempre con el mote de Rudi Dinamita. Los vecinos prefirieron reunir dinero, y en 1981 el edificio revivió como sala de conciertos.
quiz:
  - ask: ¿Qué fijaron los mercaderes de Fráncfort en 1585?
    options: [Los tipos de cambio, Los peajes, El precio de los libros, Los salarios]
  - ask: ¿Cuántas hierbas lleva la salsa verde?
    options: [Tres, Cinco, Siete, Doce]
  - ask: ¿Qué despegaba en Bonames?
    options: [Dirigibles, Helicópteros, Planeadores, Globos]
  - ask: ¿Qué no dejaba dormir a Hans Winkelsee?
    options: [Una campana, Un búho, Un guardia, Una veleta]
  - ask: ¿Qué es una Dippe?
    options: [Un queso, Un banco, Una moneda, Una olla]
say:
  neige: náishe
  Schmerzenreiche: shmértsenráishe
