name: Manila
tagline: Donde los galeones unieron Asia y América
chapters:
  origins:
    title: Sale seda, entra plata
    body: |
      Durante más de dos siglos, la fortuna de Manila dependió de uno o dos barcos al año. Los españoles llegaron en 1571, cuando Miguel López de Legazpi tomó un puerto musulmán en la boca del río Pásig. Lo amurallaron y lo llamaron Intramuros.

      Los juncos chinos traían seda y porcelana. Los galeones las llevaban a Acapulco, en una travesía que podía durar seis meses, y volvían cargados de plata. También llegaron el cacao y el chile. El último galeón navegó en 1815.

      España cedió el sitio a Estados Unidos, y luego vino la ocupación japonesa. En 1945, un mes de matanzas y bombardeos acabó con unos cien mil civiles y arrasó la ciudad vieja. Las murallas se repararon, y hoy los estudiantes almuerzan encima.
  food:
    title: Desayuno en abreviaturas
    body: |
      En Manila, la carta del desayuno parece un código secreto. Tapsilog, longsilog, tosilog. Aquí tienes la clave. Si viene de sinangag, el arroz de anoche frito con mucho ajo. Log es el final de itlog, huevo. La primera sílaba dice qué más hay en el plato.

      Tap es tapa, ternera curada, la fundadora de la familia. Long es longganisa, una salchicha rolliza. To es tocino, aquí un cerdo dulce y rojo. El sistema lo admite todo, así que hay bangsilog, con sabalote, e inevitablemente spamsilog.

      Busca un tapsihan, una de las fondas dedicadas a estos platos, echa vinagre picante y come con cuchara y tenedor. No importa si te levantas tarde. En una ciudad de turnos de noche, siempre amanece para alguien.
  hiddenGems:
    title: La iglesia que llegó en barco
    body: |
      Entre las callejas de Quiapo se alzan dos agujas góticas verde claro. Entra en San Sebastián y golpea suavemente un pilar. Parece mármol, pero es acero pintado. También lo son los muros y las bóvedas.

      Los terremotos habían arruinado las iglesias anteriores, y los frailes estaban hartos. El ingeniero español Genaro Palacios les diseñó una que no se cayera. Las piezas se fabricaron en Bélgica, cruzaron el mundo y se remacharon aquí, y quedó terminada en 1891. Las vidrieras vinieron de Alemania. Quizá oigas que intervino Gustave Eiffel, pero no hay pruebas sólidas.

      El plan funcionó. San Sebastián ha resistido terremotos, tifones y una guerra. Hoy su gran enemigo es silencioso, el óxido.
  legends:
    title: La pasajera de Balete Drive
    body: |
      Pide a un taxista de Manila que pase por Balete Drive de madrugada y quizá te proponga otra ruta. La calle, en la vecina Ciudad Quezón, lleva el nombre de una higuera estranguladora, y los filipinos dicen desde antiguo que en esos árboles viven espíritus.

      Desde mediados del siglo pasado, los conductores hablan de una mujer de blanco, de largo pelo negro, que espera en la acera. Sube y apenas habla. Cuando el chófer mira el retrovisor, el asiento está vacío. Unos dicen que murió atropellada allí. Otros, que la inventó un periodista un día sin noticias.

      Sea como sea, la Dama Blanca ha protagonizado películas, y el consejo sigue circulando. No pares, y deja en paz el espejo.
  language:
    title: Una ciudad que habla al revés
    body: |
      El tagalo de Manila es la base de la lengua nacional, pero la ciudad no lo deja quieto. Lo mezcla con inglés y sale el taglish. Da la hora en español. Y, por diversión, vuelve las palabras del revés.

      Invierte las sílabas de father y mother y tendrás erpat y ermat. Tigas, duro, se convierte en astig, genial. Un ídolo es un lodi. El juego es viejo. En el siglo XIX, el reformista Marcelo del Pilar barajó su apellido para firmar como Plaridel.

      Hay una palabrita que nadie toca. Po no tiene traducción, solo añade respeto. Cuando quieras bajar de un yipni, grita para po. Es una orden española con una reverencia tagala.
landmarks:
  fort-santiago:
    name: Fuerte de Santiago
    teaser: Sigue los últimos pasos de un poeta, marcados en el suelo.
    story: |
      Sobre la puerta, Santiago cabalga hacia la batalla. Esta ciudadela guardó para España la boca del río, y sus mazmorras fueron un lugar de horror bajo la ocupación japonesa. Busca en el suelo unas huellas de metal. Trazan el último camino de José Rizal, el héroe nacional, fusilado en 1896. Dejó su poema de despedida escondido en un hornillo de alcohol.
  san-agustin:
    name: Iglesia de San Agustín
    teaser: La gran superviviente de Intramuros tiene un techo que miente.
    story: |
      Terminada en 1607, fue la única de las siete grandes iglesias de Intramuros que quedó en pie tras la guerra. Fíjate en la fachada desigual. Un campanario se desmontó después de que lo agrietara un terremoto. Leones chinos de piedra guardan la entrada. Dentro, observa los relieves del techo y vuelve a mirar. Son planos, una ilusión pintada por dos escenógrafos italianos.
quiz:
  - ask: ¿A qué puerto navegaban los galeones de Manila?
    options: [La Habana, Lisboa, Valparaíso, Acapulco]
  - ask: ¿Qué indica la sílaba log en tapsilog?
    options: [Arroz, Ternera, Huevo, Vinagre]
  - ask: ¿De qué está hecha la iglesia de San Sebastián?
    options: [De coral, De bambú, De acero, De mármol]
  - ask: ¿A qué debe su nombre Balete Drive?
    options: [A un árbol, A un general, A un río, A un baile]
  - ask: ¿Qué añade a una frase la palabra po?
    options: [Duda, Respeto, Urgencia, Ironía]
