name: Verona
tagline: Piedra rosa, ópera al aire libre y cartas a Julieta
chapters:
  origins:
    title: Dos mil años de llenos
    body: |
      A Verona nunca le han faltado usos para su anfiteatro. Los romanos lo construyeron en el siglo I, a las afueras de una ciudad encajada en un meandro del Adigio, donde el camino de los Alpes llegaba a la llanura. Primero hubo gladiadores. Después, justas, corridas y hasta Buffalo Bill.

      La Arena es más pequeña que antes. Perdió su anillo exterior por el expolio y el terremoto de 1117, y solo queda un trozo de cuatro arcos al que llaman el Ala.

      En 1913, el tenor veronés Giovanni Zenatello ayudó a montar aquí Aida por el centenario del nacimiento de Verdi. Las voces llegaban de maravilla. Desde entonces la ópera llena las noches de verano, y el público aún se sienta en gradas tibias de sol.
  food:
    title: Un rey con tenedor
    body: |
      Cada invierno, Verona vota a un monarca. Lleva barba blanca y una barriga enorme, y su cetro es un gran tenedor dorado con un ñoqui en la punta. Es el Papà del Gnoco, el padre de los ñoquis, y viene del barrio de San Zeno.

      Cuentan que en la hambruna de 1531 la multitud estaba a punto de asaltar las panaderías. Un médico llamado Tomaso Da Vico pagó la comida y dejó dispuesto que cada año se dieran ñoquis a los pobres. Entonces serían de harina. La patata llegó mucho después.

      El último viernes de carnaval, el rey desfila por la ciudad en mula. Las familias comen ñoquis con tomate, y hasta los votantes han cobrado ya su plato.
  hiddenGems:
    title: El jardín tras la puerta
    body: |
      Cruza el Adigio hacia el barrio de Veronetta y el gentío desaparece. Tras la fachada sobria de un palacio, una avenida de cipreses corre de pronto hacia un risco. Es el Jardín Giusti, trazado en el siglo XVI donde una familia toscana teñía lana.

      Hay estatuas, grutas y un laberinto de boj. En lo alto asoma una cara monstruosa de piedra, pensada, según dicen, para escupir fuego. Mozart lo visitó. También Goethe, que admiró tanto los cipreses que uno recibió su nombre. Siguió en pie hasta que una tormenta lo derribó en 2020.

      Sube entre los árboles hasta la terraza, sobre la cabeza del monstruo. Allí te esperan todas las torres de Verona, y casi solo se oyen pájaros.
  legends:
    title: Querida Julieta
    body: |
      No hay pruebas de que Julieta existiera, pero recibe muchísimo correo. Luigi Da Porto situó su historia en Verona décadas antes de que la retomara Shakespeare. Sacó las familias, Montecchi y Cappelletti, de un verso de Dante, y contó la boda secreta y el bebedizo.

      Verona hizo el resto. Una casa medieval que fue de la familia Cappello se convirtió en su hogar. Le faltaba el balcón, así que se añadió en el siglo XX. Un sarcófago vacío en un antiguo convento pasó a ser su tumba.

      La gente empezó a dejar notas allí, y en la década de 1930 el guarda, Ettore Solimani, se puso a contestarlas. Hoy unas voluntarias, las secretarias de Julieta, responden miles de cartas al año. La muchacha es inventada, pero los consejos son de verdad.
  language:
    title: Una adivinanza al margen
    body: |
      Hace unos mil doscientos años, alguien probó su pluma en Verona en lo alto de una página de un libro de oraciones. Se pareba boves, empieza el garabato. Llevaba bueyes delante, araba campos blancos, sostenía un arado blanco y sembraba semilla negra. ¿Quién era?

      Los estudiosos repararon en esas líneas en 1924, en la Biblioteca Capitular, y discuten desde entonces. Las palabras han perdido algunas terminaciones latinas. Dice negro donde un romano habría escrito nigrum. Para unos es el primer italiano escrito, y para otros, solo un latín muy cansado.

      ¿Y la solución? Los bueyes son los dedos, el campo es la página, el arado es la pluma y la semilla es la tinta. El escribiente describía justo lo que estaba haciendo.
landmarks:
  castelvecchio:
    name: Castelvecchio
    teaser: Un castillo con su propia vía de escape sobre el río.
    story: |
      Los señores Della Scala levantaron esta fortaleza de ladrillo en la década de 1350, temerosos de sus súbditos tanto como del enemigo. Sigue las almenas de cola de golondrina hasta el puente, su salida privada hacia el norte. Las tropas alemanas en retirada lo volaron en 1945. Los veroneses sacaron del Adigio lo que pudieron y rehicieron los tres arcos tal como eran.
  san-zeno:
    name: Basílica de San Zenón
    teaser: Conoce al obispo que siempre sonríe.
    story: |
      Mira el rosetón, llamado la Rueda de la Fortuna. Unas figurillas trepan por un lado y caen por el otro. Dentro, paneles medievales de bronce cubren las puertas como un libro ilustrado, y al fondo brilla el retablo de Mantegna. Cerca sonríe la estatua de Zenón, el obispo africano de Verona. Dicen que pescaba en el Adigio, así que busca su pez.
quiz:
  - ask: ¿Qué ópera se montó en la Arena en 1913?
    options: [Carmen, Tosca, Norma, Aida]
  - ask: ¿Qué lleva el rey del carnaval de Verona?
    options: [Un tenedor, Un cucharón, Una espada, Un rodillo]
  - ask: ¿Quién dio nombre a un ciprés del Jardín Giusti?
    options: [Mozart, Goethe, Dante, Verdi]
  - ask: ¿Quién empezó a contestar las cartas a Julieta?
    options: [Una monja, Un cartero, Un guarda, Un alcalde]
  - ask: En la adivinanza veronesa, ¿qué es la semilla negra?
    options: [La tinta, La pimienta, El carbón, La noche]
say:
  Gnoco: Ñoco
  Giusti: Yusti
  Castelvecchio: Castelvekio
