name: Seattle
tagline: Llovizna, abetos y, algunos días, una montaña
chapters:
  origins:
    title: La ciudad que se mudó al piso de arriba
    body: |
      En 1852, unos colonos eligieron un barrizal de la bahía de Elliott, en tierras de los duwamish, y le dieron el nombre del jefe Si’ahl. Construyeron sobre la marisma y rellenaron los hoyos con serrín. Cuando subía la marea, los retretes funcionaban al revés.

      En junio de 1889, un cazo de cola se desbordó en una carpintería. Al amanecer había ardido todo el barrio comercial. La ciudad vio la ocasión de elevar las calles un piso, pero los comerciantes no quisieron esperar y reconstruyeron al nivel antiguo. Durante un tiempo, se cruzaba la calle con escalera de mano.

      Al final se tendieron aceras nuevas sobre el hueco, y las plantas bajas pasaron a ser sótanos. Mira al suelo en Pioneer Square. Esos cuadraditos de vidrio morado son las claraboyas de la ciudad vieja.
  food:
    title: Lo que de verdad almuerza Seattle
    body: |
      En las postales salen salmón y café. Pero pregunta a quien se haya mudado qué echa de menos, y te describirá una caja de corcho blanco de un local junto a una gasolinera. Dentro hay muslos de pollo tostados en salsa dulce y pegajosa, un montón de arroz y un poco de lechuga.

      Es el teriyaki de Seattle. En 1976, Toshi Kasahara, un antiguo luchador japonés, abrió un local diminuto cerca del Seattle Center. Marinaba la carne, la asaba a la llama y cobraba muy poco. Fue abriendo locales y traspasándolos.

      Los inmigrantes coreanos tomaron el relevo, generosos con el ajo y el jengibre. Pronto casi cada barrio tuvo el suyo. Alguien de Tokio apenas reconocería el plato, pero en un martes lluvioso no sirve otra cosa.
  hiddenGems:
    title: El pantano del señor Kubota
    body: |
      Fujitaro Kubota llegó de la isla japonesa de Shikoku en 1907 y aprendió jardinería por su cuenta. En 1927 consiguió dos hectáreas de pantano talado en Rainier Beach. La ley prohibía poseer tierras a los inmigrantes japoneses, así que hubo que ponerlas a otro nombre.

      Cavó estanques y mezcló arces japoneses con abetos del Noroeste. Luego llegó la guerra. La familia fue recluida en Minidoka, en el desierto de Idaho, donde él hizo un jardín de rocas tras la alambrada. Al volver encontró cuatro años de maleza, y empezó de nuevo. Ya octogenario, añadió una ladera con cascadas.

      La ciudad compró el Jardín Kubota en 1987, después de que los vecinos frenaran a los constructores. Cruza despacio el empinado puente rojo de la Luna. Es difícil a propósito, como una buena vida.
  legends:
    title: La serpiente bajo la bahía
    body: |
      Los pueblos salish del estrecho de Puget hablan de un espíritu llamado a’yahos. Puede aparecer como una serpiente enorme, a veces con dos cabezas y astas. Donde vive, el suelo tiembla, las laderas se desploman y el agua enloquece. A esos lugares no hay ni que mirar. Uno es una roca rojiza en la orilla, cerca del ferri de Fauntleroy.

      Durante mucho tiempo, los estudiosos lo archivaron como folclore. Pero a principios de los noventa, los geólogos demostraron que una falla pasa justo bajo Seattle. Hace unos mil cien años levantó la costa unos seis metros.

      La sismóloga Ruth Ludwin marcó en un mapa las moradas de a’yahos. Varias estaban sobre la falla o en antiguos derrumbes. El aviso se había ido transmitiendo todo ese tiempo.
  language:
    title: Nueva York, algún día
    body: |
      Los primeros colonos de la playa de West Seattle tenían unas cabañas y grandes esperanzas. Llamaron al lugar Nueva York. Alguien añadió una palabra, Alki, que significa algún día. La broma cuajó y acabó siendo el lema del estado de Washington.

      La palabra pertenece a la jerga chinook, una lengua comercial hecha de idiomas indígenas, francés e inglés. En el primer Seattle servía para comprar pescado, contratar peones e incluso negociar tratados, tarea para la que sus pocos cientos de palabras se quedaban peligrosamente cortos.

      Aún quedan trozos por ahí. Algo fuerte y bien hecho es skookum. Un pez gordo es un high muckamuck, de las palabras para mucha comida. Y en los institutos, el baile al que invitan las chicas es el tolo, de la palabra ganar.
landmarks:
  pike-place-market:
    name: Mercado de Pike Place
    teaser: Todo empezó por el precio de las cebollas.
    story: |
      En 1907 las cebollas estaban tan caras que la ciudad invitó a los granjeros a vender desde sus carros. Lo agotaron todo enseguida. Más tarde casi derriban el mercado, hasta que los votantes lo salvaron en 1971. Ponte bajo el reloj rojo y mira a los pescaderos lanzar salmones. La cerda de bronce es Rachel, una hucha benéfica. Luego explora los pisos que bajan por la ladera.
  central-library:
    name: Biblioteca Central de Seattle
    teaser: Puedes recorrer todos los temas del mundo sin pisar un escalón.
    story: |
      Rem Koolhaas y Joshua Prince-Ramus apilaron esta biblioteca como un montón descuidado de libros y le echaron encima una red de acero y vidrio. Abrió en 2004. Los rombos la refuerzan contra los terremotos. Sube por las escaleras mecánicas amarillo chillón hasta la espiral de libros, donde los estantes siguen en orden una sola rampa suave. Al bajar, visita la planta donde todo es rojo.
  museum-of-flight:
    name: Museo del Vuelo
    teaser: El jumbo nació en un cobertizo rojo para barcos.
    story: |
      Entre tanto vidrio, busca el granero rojo. Era un astillero del río Duwamish cuando un maderero llamado William Boeing empezó a construir allí aviones de abeto y lino. Llegó hasta aquí en barcaza. Luego cruza la calle hasta el primer 747 de todos, que voló en 1969. Mide casi el doble que el primer vuelo de los hermanos Wright.
quiz:
  - ask: ¿Qué provocó el incendio de 1889?
    options: [El farol de un barco, Un rayo, El horno de un panadero, Un cazo de cola]
  - ask: ¿Qué plato popularizó Toshi Kasahara en Seattle?
    options: [La sopa de almejas, El teriyaki, El ramen, El salmón ahumado]
  - ask: ¿Qué era antes el Jardín Kubota?
    options: [Una cantera, Un aeródromo, Una fábrica de gas, Un pantano talado]
  - ask: ¿Sobre qué se encuentran varias moradas de a’yahos?
    options: [Una vieja ruta comercial, Un río salmonero, Una falla sísmica, Una veta de carbón]
  - ask: ¿Qué significa Alki?
    options: [Algún día, Agua grande, Bienvenido, Siempre llueve]
say:
  Seattle: Siátel
  skookum: scúcum
