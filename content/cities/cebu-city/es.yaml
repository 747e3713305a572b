name: Ciudad de Cebú
tagline: Un puerto isleño que baila para un niño de madera
chapters:
  origins:
    title: El regalo que se quedó
    body: |
      Cuando Magallanes fondeó en Cebú en 1521, le pidieron que pagara derechos de puerto como todos. Aquello ya era una plaza comercial, habituada a la porcelana china y a los barcos de Siam. Se negó, pero se alió con su soberano, Humabon, que aceptó el bautismo. La reina recibió un pequeño Niño Jesús de madera.

      Dos semanas después, Magallanes moría en la vecina Mactán ante los guerreros de Lapulapu, que no quiso someterse. Los supervivientes zarparon pronto.

      España volvió en 1565, con Miguel López de Legazpi, y cañoneó el poblado. Entre lo que quedaba de las casas, uno de sus hombres halló la figurita intacta en una caja. Empezaban más de tres siglos de dominio colonial. Hoy Cebú honra tanto al Niño como al jefe que dijo que no.
  food:
    title: No hace falta salsa
    body: |
      Ofrécele a un cebuano salsa para su cerdo asado y puede que lo ofendas. En Manila, el lechón lleva una salsa dulce de hígado. Aquí el aliño va dentro. Se rellena de hierba limón, cebolleta, ajo y sal, y gira durante horas sobre las brasas hasta que la piel cruje como el cristal. Se admite un poco de vinagre.

      Lo acompaña el pusô, el arroz colgante. Con tiras de hoja tierna de cocotero se teje una bolsita en forma de rombo, que se llena a medias y se hierve. Cuelgan en racimos en los puestos y se abren al momento, sin necesidad de plato.

      Cuando los cebuanos vuelan a ver a la familia, a menudo facturan un cerdo entero. Es una forma segura de que vayan a buscarte al aeropuerto.
  hiddenGems:
    title: La casa dentro del almacén
    body: |
      Para visitar una de las casas más antiguas de Cebú, hay que entrar en un almacén de ferretería. Está en el Parián, el viejo barrio de los comerciantes chinos. Tras las pilas de material, bajo el mismo techo moderno, se alzan muros de piedra coralina y grandes postes de madera. Una placa lleva la fecha de 1730.

      Fue residencia de los jesuitas hasta que España los expulsó de las islas. Pasó por varias manos y la familia Sy acabó comprándola como depósito. Su hijo Jaime, estudiante en Manila, abrió un libro sobre edificios jesuitas y vio la foto de un sitio que conocía muy bien.

      Más tarde la convirtió en museo, con cerámica desenterrada bajo el suelo. El almacén se quedó. Al fin y al cabo, la había protegido de la lluvia.
  legends:
    title: Dos pasos adelante y uno atrás
    body: |
      Baladhay, consejero del soberano de Cebú, estaba muy enfermo. Así empieza la leyenda. Lo acostaron en una habitación donde la imagen del Santo Niño convivía con los antiguos dioses. A los pocos días lo encontraron de pie, gritando y bailando.

      Explicó que un chiquillo le había hecho cosquillas con el nervio de una hoja de cocotero, y señaló la estatua. Daba dos pasos adelante y uno atrás, como el agua en movimiento. El baile se llama Sinulog, de sulog, la corriente.

      El tercer domingo de enero, enormes multitudes lo bailan entre tambores al grito de Pit Señor. Los días normales, las vendedoras de velas de la basílica lo bailan discretamente para ti, con tu nombre en la oración.
  language:
    title: Un saludo ante la puerta
    body: |
      Si usas aquí tu guía de tagalo, quizá te contesten amablemente en inglés. Cebú tiene su propia lengua, el cebuano, llamado a menudo bisaya, que hablan unos veinte millones de personas en el centro y el sur de Filipinas. En ella, la ciudad es Sugbo.

      Los dos idiomas se tienden trampas. Langgam es hormiga en Manila y pájaro en Cebú. Libog significa aquí confusión y allí lujuria, lo que ha confundido aún más a muchos. El cronista de Magallanes, Antonio Pigafetta, anotó una lista de palabras locales en 1521, y muchas todavía se reconocen.

      Empieza por maayo, bueno. Maayong buntag es buenos días. Al llegar a una casa, llamas desde fuera diciendo ayo. Al irte lo dices dos veces, ayo-ayo, y significa cuídate.
landmarks:
  santo-nino:
    name: Basílica del Santo Niño
    teaser: Una cola larga y paciente lleva a una figura del tamaño de un muñeco.
    story: |
      Esta iglesia se alza donde, según la tradición, apareció el Santo Niño en 1565. Las anteriores ardieron, y los frailes la rehicieron en piedra coralina. El campanario cayó en el terremoto de 2013 y se ha vuelto a levantar. Dentro, sigue la cola hasta la figurita coronada tras el cristal. Observa a quienes se marchan. Muchos le dicen adiós con la mano, como a cualquier niño.
  fort-san-pedro:
    name: Fuerte de San Pedro
    teaser: Tres lados y un pasado que incluye un zoo.
    story: |
      Cuenta las esquinas. Este pequeño fuerte es un triángulo, con dos lados hacia el mar y uno hacia la ciudad. Nació como empalizada para los soldados de Legazpi, y su puerta de piedra data de 1738. Después ha sido cuartel, escuela y hasta zoológico. Sube a la muralla y mira cuánto han alejado el agua los terrenos ganados al mar.
quiz:
  - ask: ¿Qué recibió la reina de Cebú en 1521?
    options: [Una brújula, Una campana de plata, Un mapa, Un Niño Jesús de madera]
  - ask: ¿En qué se envuelve el pusô?
    options: [Hoja de maíz, Hoja de cocotero, Algas, Papel de arroz]
  - ask: ¿Qué rodea la casa jesuita de 1730?
    options: [Una escuela, Una lonja, Un cine, Un almacén]
  - ask: ¿Qué significa sulog?
    options: [Vela, Tambor, Corriente, Niño]
  - ask: ¿Qué es un langgam en Cebú?
    options: [Un pájaro, Una hormiga, Una barca, Un mango]
