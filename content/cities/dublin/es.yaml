name: Dublín
tagline: Una ciudad que funciona a base de conversación
chapters:
  origins:
    title: La poza negra bajo el césped
    body: |
      Detrás del castillo de Dublín hay un césped redondo donde a veces aterrizan helicópteros. Más o menos ahí amarraban las naves vikingas. El pequeño río Poddle se ensanchaba en una oscura poza de marea antes de unirse al Liffey. En irlandés, eso es Dubh Linn, la poza negra.

      Los vikingos acamparon a su lado en 841 y se enriquecieron con plata y esclavos. Río arriba había un poblado gaélico, junto a un paso de ramas trenzadas. De él viene el otro nombre de la ciudad, el de las señales, Baile Átha Cliath, la villa del vado de zarzos.

      Luego llegaron los normandos, y en 1204 el rey Juan encargó el castillo desde el que Inglaterra mandaría siete siglos. La poza se rellenó. Pero el Poddle sigue corriendo bajo las calles, más negro que nunca.
  food:
    title: El guiso que te espera despierto
    body: |
      El coddle dublinés no es una belleza. Lleva salchichas, beicon, patatas y cebolla, cocidos juntos sin dorar, de modo que las salchichas salen tan pálidas como entraron. La gente del resto de Irlanda suele dar un paso atrás.

      Pero tenía una misión. En las casas de vecindad servía para acabar la carne antes del viernes, cuando los católicos no la probaban. Y los sábados por la noche, la olla podía pasar horas al fuego, sin estropearse, hasta que alguien volvía del pub.

      Lo que ese alguien había bebido se elaboraba calle arriba, en St James's Gate, donde Arthur Guinness firmó en 1759 un alquiler por nueve mil años. Todavía hoy, cada pinta debe reposar a medio servir. A nada bueno de Dublín le molesta esperar.
  hiddenGems:
    title: La biblioteca que encerraba a sus lectores
    body: |
      Justo detrás de la catedral de San Patricio, una cancela y unos escalones llevan al año 1707. Fue entonces cuando una ley estableció la biblioteca del arzobispo Narcissus Marsh como la primera pública de Irlanda, y poco se ha movido después. Las estanterías de roble oscuro son las mismas, y casi todos los libros siguen en su balda original.

      El público resultó tener las manos largas. Por eso al fondo verás tres jaulas de alambre, donde se encerraba a los lectores con los volúmenes más raros. Algunas cubiertas tienen balazos del Alzamiento de Pascua de 1916.

      Aquí leyeron Bram Stoker y James Joyce. Dicen que el arzobispo vuelve de noche y hojea los libros, buscando la nota de despedida que su sobrina escondió en uno antes de fugarse por amor.
  legends:
    title: En busca de Molly Malone
    body: |
      Todo dublinés sabe que Molly Malone empujaba su carretilla por las calles, vendiendo berberechos y mejillones, hasta que se la llevó una fiebre. Su fantasma, dice la canción, la sigue empujando. El único problema es que nadie consigue encontrarla.

      La balada aparece en el siglo XIX, impresa en Boston y Londres, y suena a teatro de variedades. Eso no frenó a la ciudad. Para su milenario, en 1988, se sacó de los archivos a una Mary Malone fallecida en 1699 y se declaró que era ella. Los historiadores señalaron que Dublín estaba lleno de mujeres con ese nombre.

      Aun así tuvo su estatua de bronce, hoy en Suffolk Street. Estadios enteros cantan su estribillo. Para alguien que probablemente nunca vivió, está, como su marisco, vivita y coleando.
  language:
    title: Inglés con irlandés por debajo
    body: |
      Si un dublinés te dice que está después de perder el autobús, no se ha hecho un lío. Quiere decir que acaba de perderlo. La gramática es irlandesa, calcada palabra por palabra por generaciones que cambiaron de lengua, pero no de costumbres.

      El irlandés no tiene un sí ni un no, así que se suele responder con el verbo. ¿Vienes? Voy. Give out significa regañar, otra traducción literal. Un yoke es cualquier objeto cuyo nombre no te sale. Y grand abarca desde completamente feliz hasta apenas vivo.

      James Joyce se marchó de joven y pasó el resto de su vida poniendo esta habla por escrito. Le habría gustado el saludo habitual, que muestra lo que la ciudad espera de ti. Aquí se dice what's the story, cuál es la historia.
landmarks:
  st-patricks-cathedral:
    name: Catedral de San Patricio
    teaser: Aquí mandaba el autor de Gulliver, y nunca se fue.
    story: |
      Jonathan Swift fue deán de esta catedral más de treinta años. Busca en el suelo la placa de latón de su tumba, cerca de su querida Stella. Luego encuentra la vieja puerta de madera con un agujero. Cuentan que en 1492 el conde de Kildare metió por él el brazo para tender la mano a sus enemigos. Por eso aquí arriesgarse se dice jugarse el brazo.
  trinity-college:
    name: Trinity College
    teaser: Cruza una puertecita de madera y el tráfico desaparece.
    story: |
      Isabel I fundó esta universidad en 1592, y Oscar Wilde y Samuel Beckett pisaron estos adoquines como estudiantes. Su biblioteca custodia el Libro de Kells, pintado por monjes hace unos mil doscientos años. Observa cómo trata la gente el campanario que tienes delante. Los estudiantes lo rodean, porque se supone que quien pasa por debajo mientras suena la campana suspende los exámenes.
  christ-church-cathedral:
    name: Catedral de Christ Church
    teaser: La fundó un vikingo, la salvó el whisky y aloja a un gato y una rata famosos.
    story: |
      Un rey nórdico, Sitric Barba de Seda, fundó esta iglesia hace casi mil años. Mucho de lo que ves, incluido el puente cubierto sobre la calle, lo pagó un destilador de whisky victoriano. Dentro, mira el muro norte, claramente inclinado hacia fuera. En la cripta yacen un gato y una rata momificados. Quedaron atrapados en el órgano, al parecer en plena persecución.
quiz:
  - ask: ¿Qué significa Dubh Linn?
    options: [Poza negra, Colina verde, Puente largo, Agua clara]
  - ask: ¿Qué tienen de raro las salchichas del coddle?
    options: [Son ahumadas, Son de pescado, Se sirven frías, No se doran]
  - ask: ¿Para qué eran las jaulas de la biblioteca de Marsh?
    options: [Para pájaros cantores, Para libros prohibidos, Para los lectores, Para perros guardianes]
  - ask: ¿Qué vendía Molly Malone?
    options: [Rosas y violetas, Berberechos y mejillones, Manzanas y peras, Cintas y encajes]
  - ask: ¿Qué significa give out en Dublín?
    options: [Pagar, Desmayarse, Regañar, Cantar]
say:
  Dubh: Duv
  Baile Átha Cliath: Balia Aja Clía
  Malone: Malóun
