name: Barcelona
tagline: Dragones en los tejados y el mar calle abajo
chapters:
  origins:
    title: El hombre que cortó las esquinas
    body: |
      Durante casi toda su vida, Barcelona apenas pudo respirar. La Barcino romana se había convertido en una ciudad de fábricas de algodón, pero seguía encerrada en sus murallas. El ejército mantenía vacíos los campos de alrededor. El cólera volvía una y otra vez.

      En 1854 llegó por fin el permiso para derribarlas. Un ingeniero, Ildefons Cerdà, estudió cómo vivían los obreros y lo jóvenes que morían. Luego dibujó una enorme cuadrícula, el Eixample, con sol y jardines para ricos y pobres. Cortó las esquinas de cada manzana para que el tráfico pudiera girar.

      El ayuntamiento prefería otro plan, pero Madrid impuso el suyo. Los especuladores edificaron casi todos los jardines. Los chaflanes sobrevivieron, y hacen de cada cruce una pequeña plaza.
  food:
    title: La deuda del padrino
    body: |
      El Lunes de Pascua, la gente cruza Barcelona llevando cajas con el mismo cuidado que a un recién nacido. Son padrinos, y en cada caja va la mona, el pastel que le deben a su ahijado.

      Empezó siendo una sencilla rosca dulce con huevos duros, el premio por haber aguantado la Cuaresma. Luego cayó en manos de los pasteleros de la ciudad. Los huevos se volvieron de chocolate, y el chocolate se volvió castillos, barcos y futbolistas. Uno de ellos, Antoni Escribà, llegó tan lejos que lo llamaban el mago del chocolate.

      Cada primavera los escaparates son galerías, con niños pegados al cristal. El Museo del Chocolate, en un antiguo convento, guarda esculturas así todo el año. En casa, rara vez sobreviven a la comida.
  hiddenGems:
    title: El amor en el centro del laberinto
    body: |
      Donde la ciudad se acaba contra la sierra de Collserola hay un lugar para perderse a propósito. El Laberinto de Horta es el jardín más antiguo que conserva Barcelona, y pocos visitantes llegan tan lejos.

      Lo empezó en 1791 un marqués, Joan Antoni Desvalls, con ayuda del arquitecto italiano Domenico Bagutti. Plantaron muros de ciprés demasiado altos para mirar por encima. Junto a la entrada esculpieron a Ariadna con Teseo, a quien ella dio el famoso hilo. En el centro, donde esperarías un Minotauro, pusieron a Eros, el dios del amor.

      La familia conservó el jardín durante generaciones, y se abrió al público en 1971. Desde la terraza de arriba puedes ver cómo los demás se equivocan de camino.
  legends:
    title: Lo que brotó del dragón
    body: |
      Los catalanes cuentan que a un dragón había que alimentarlo con personas elegidas por sorteo. Un día le tocó a la hija del rey. Un caballero llamado Jordi llegó al galope y atravesó a la bestia. De su sangre, dice la leyenda, brotó un rosal de flores rojas, y él cortó una para la princesa.

      Por eso, el veintitrés de abril, Barcelona se llena de vendedores de rosas. Los libreros se sumaron el siglo pasado, y hoy se regalan las dos cosas.

      El dragón nunca se fue del todo. Mira la Casa Batlló, que Gaudí reformó en el paseo de Gràcia. Muchos ven un lomo escamoso en el tejado, huesos de víctimas en las columnas y, en la torre con su cruz, la lanza clavada del caballero.
  language:
    title: Dieciséis jueces y un poco de locura
    body: |
      Barcelona vive en dos lenguas, y una misma conversación puede usar ambas. El catalán nació directamente del latín, como hermano del castellano. Aquí buenos días es bon dia, y por favor, si us plau.

      Con Franco fue expulsado de escuelas y oficinas. En 1961, unos cantantes de Barcelona se pusieron un nombre, Els Setze Jutges, los dieciséis jueces. Venía de un trabalenguas tan difícil para los forasteros que sirve de contraseña. Se empeñaron en cantar canciones nuevas en catalán, y entre sus fichajes estuvieron Joan Manuel Serrat y Lluís Llach.

      Para entender tanta terquedad, los catalanes ofrecen dos palabras. El seny es la sensatez tranquila. La rauxa es un arrebato de audacia. Se dice que una vida plena necesita de ambos.
landmarks:
  sagrada-familia:
    name: Sagrada Familia
    teaser: Dos tortugas sostienen parte de la obra más paciente de Europa.
    story: |
      Empieza por la fachada del Nacimiento, la que parece derretirse. Es la parte que Gaudí vio levantarse, tras asumir el proyecto en 1883. Busca las tortugas bajo las columnas, una de mar y otra de tierra. Luego compara con la fachada de la Pasión, desnuda y huesuda. Gaudí, atropellado por un tranvía en 1926, descansa en la cripta, debajo de todo.
  casa-mila:
    name: Casa Milà
    teaser: Los vecinos se rieron y la llamaron la cantera.
    story: |
      Intenta encontrar una línea recta en este muro. Gaudí terminó el edificio en 1912 para Pere Milà y Roser Segimon, y los caricaturistas se burlaron enseguida. Le quedó el apodo de La Pedrera, la cantera. La piedra ondulada no sostiene los pisos, que descansan en pilares. El hierro se enreda en los balcones como algas, y las chimeneas de la azotea llevan cascos de guerrero.
  palau-de-la-musica:
    name: Palau de la Música Catalana
    teaser: Un coro de aficionados se construyó una sala iluminada por un sol de vidrio.
    story: |
      Este palacio se construyó para un coro, el Orfeó Català, y abrió en 1908. Su arquitecto, Lluís Domènech i Montaner, vistió las columnas con flores de mosaico. En la esquina, una joven de piedra representa la canción popular catalana, con san Jorge encima. Dentro, una claraboya de colores cuelga del techo como una gran gota de miel a punto de caer.
  santa-maria-del-mar:
    name: Santa María del Mar
    teaser: Los cargadores del puerto trajeron esta iglesia a cuestas.
    story: |
      Busca en la puerta principal dos figuritas dobladas bajo su carga. Son los bastaixos, los cargadores del puerto, que acarrearon piedra desde las canteras de Montjuïc para su propia parroquia. Las obras empezaron en 1329 y duraron poco más de cincuenta años. Un incendio destruyó los ornamentos en 1936 y dejó las esbeltas columnas octogonales a solas con la luz.
  cathedral:
    name: Catedral de Barcelona
    teaser: Presta oído a los graznidos del claustro.
    story: |
      La fachada parece medieval, pero se añadió a finales del siglo XIX a una iglesia que llevaba unos cuatrocientos años esperando un rostro. Da la vuelta hasta el claustro, donde viven ocas blancas entre palmeras. Según la tradición deben ser trece, una por cada año de vida de Eulalia, la niña mártir cuyo sepulcro está en la cripta.
  mies-pavilion:
    name: Pabellón Mies van der Rohe
    teaser: Duró menos de un año y lo echaron de menos medio siglo.
    story: |
      Mies van der Rohe y Lilly Reich diseñaron este pabellón para Alemania en la exposición de 1929. Se desmontó al año siguiente, pero sus fotografías se hicieron tan famosas que Barcelona lo reconstruyó en 1986. Mira cómo flota el techo plano sobre ocho finos pilares de acero. Sigue los muros de mármol hasta el estanque pequeño, donde una mujer de bronce se protege del sol de la mañana.
quiz:
  - ask: ¿Qué hizo Cerdà con las manzanas del Eixample?
    options: [Las unió con puentes, Las hizo redondas, Les cortó las esquinas, Las alzó sobre arcadas]
  - ask: ¿Quién regala la mona según la tradición?
    options: [El maestro, El párroco, El vecino, El padrino]
  - ask: ¿Quién está en el centro del Laberinto de Horta?
    options: [Eros, El Minotauro, Neptuno, Hércules]
  - ask: Según la leyenda, ¿qué brotó de la sangre del dragón?
    options: [Una vid, Un rosal, Un olivo, Una fuente]
  - ask: ¿Qué significa la palabra catalana seny?
    options: [Añoranza, Audacia, Sensatez, Suerte]
say:
  Eixample: Eshample
  Jordi: Yordi
  rauxa: rausha
