name: Hiroshima
tagline: Seis ríos, viejos tranvías y ganas de vivir
chapters:
  origins:
    title: Tres días después, un tranvía
    body: |
      Hiroshima significa isla ancha. En 1589, el señor de la guerra Mōri Terumoto bajó de las montañas y empezó un castillo en los arenales del delta del Ōta. Creció una ciudad de puentes, escuelas y cuarteles, y un puerto del que zarpaban hacia China los ejércitos de Japón.

      El seis de agosto de 1945, a las ocho y cuarto de la mañana, un avión estadounidense lanzó sobre ella una bomba atómica. A final de año habían muerto unas ciento cuarenta mil personas. Se dijo que nada crecería en setenta y cinco años.

      Tres días después de la bomba, un tranvía volvió a circular por un corto tramo. La cobradora era una colegiala. Las adelfas florecieron el verano siguiente, y hoy son el emblema de la ciudad.
  food:
    title: Lo que quieras, por capas
    body: |
      Antes de la guerra, los niños compraban aquí una tortita con cebolleta por una monedita. Después se convirtió en la cena. Había harina de la ayuda estadounidense, había col, y una chapa de hierro servía de cocina. Muchas viudas abrieron puestos en su propia casa, y por eso tantos locales llevan aún nombre de mujer.

      Al mejorar los tiempos, la tortita creció. Okonomiyaki significa a la plancha y a tu gusto. Osaka lo revuelve todo, pero Hiroshima construye por capas, con masa, un monte de col, brotes de soja, cerdo, fideos y huevo, bajo una salsa dulce y oscura.

      Ve tarde, después del béisbol, y siéntate ante la plancha entre aficionados de rojo. Se come directamente del hierro, con una pequeña espátula.
  hiddenGems:
    title: El templo de las tres cascadas
    body: |
      A pocas paradas de la estación central, un camino sube por un barranco boscoso. El aire refresca, y entre los helechos aparecen cientos de budas de piedra musgosa, muchos con gorritos rojos de punto. Es Mitaki-dera, llamado así por sus tres cascadas.

      El pliegue del monte lo protegió de la explosión, y los heridos subieron hasta aquí. La pequeña pagoda roja de la entrada llegó después. Se construyó en Wakayama en el siglo XVI y se trasladó en 1951 para consolar las almas de los muertos.

      Tantos murieron suplicando agua que, cada agosto, la ceremonia del Parque de la Paz incluye una ofrenda recogida en los manantiales más puros de la ciudad. Una parte se toma aquí, bajo los arces.
  legends:
    title: Un cortejo muy convincente
    body: |
      En Eba, un viejo barrio de pescadores al final de una línea de tranvía, vivía una raposa llamada Osan. Tenía ochenta años, dicen, mandaba sobre quinientos zorros y podía convertirse en cualquier cosa. Nunca hacía daño a nadie, pero le encantaba dejar a la gente en ridículo.

      Una noche la atrapó un artesano. Ella suplicó por su vida y prometió mostrarle su mejor ilusión, el cortejo de un señor feudal. La noche siguiente él esperó junto al camino, y allí llegó, con estandartes, lanzas y caballos. Quedó tan encantado que salió a gritar sus felicitaciones.

      Era un señor de verdad, y el cuento acaba mal para el artesano. Osan tiene en Eba una estatua de bronce, erguida sobre las patas traseras.
  language:
    title: Menos duro de lo que suena
    body: |
      La gente de Hiroshima tiene un problema al mudarse a Tokio. Dice algo amable y todos palidecen. La culpa es de una película de gánsteres de 1973, Batallas sin honor ni humanidad, ambientada aquí y en la vecina Kure, que enseñó a todo Japón que así hablan los mafiosos.

      En casa, así hablan las abuelas. Las frases acaban en jaken, que significa así que, o porque. Buchi es muy. Taigii abarca todo lo que cansa, aburre o da pereza, y puede suspirarse tan largo como se quiera.

      El dialecto tiene además una palabra que parece demasiado útil para ser local. Tau significa alcanzar algo con la mano. Los de aquí se asombran cuando piden ayuda con un estante alto en Tokio y nadie los entiende.
landmarks:
  atomic-bomb-dome:
    name: Cúpula de la Bomba Atómica
    teaser: Sigue en pie porque la explosión llegó casi desde arriba.
    story: |
      El arquitecto checo Jan Letzel diseñó este pabellón para exhibir productos locales. La bomba estalló a unos seiscientos metros de altura, casi encima, y mató a todos los de dentro, pero dejó muros en pie. Muchos supervivientes querían derribarlo. El diario de Hiroko Kajiyama, muerta de leucemia a los dieciséis años, movió a los escolares a defenderlo. Mira los escombros a sus pies, conservados como cayeron.
  hiroshima-castle:
    name: Castillo de Hiroshima
    teaser: La torre es una copia, pero algunos árboles son testigos.
    story: |
      La torre original de madera se hundió con la explosión, y esta se levantó en 1958. Su apodo, castillo de la Carpa, dio nombre al equipo de béisbol. Cerca de la puerta principal hay un búnker semienterrado, desde el que una colegiala de catorce años telefoneó uno de los primeros avisos de la destrucción. Junto al foso, busca el eucalipto retorcido. Estaba aquí aquella mañana, y sigue creciendo.
  shukkeien:
    name: Shukkei-en
    teaser: Montañas, valles e islas, encogidos para caber en una tarde.
    story: |
      El nombre significa jardín de paisajes encogidos. Ueda Sōko, un samurái convertido en maestro de té, lo trazó en 1620 para el señor de Hiroshima. Sigue el sendero alrededor del estanque, y cada pocos pasos verás otro paisaje en miniatura. El arqueado puente del Arcoíris resistió la bomba, y muchos heridos murieron a su lado. Busca el viejo ginkgo que sigue inclinado por la explosión.
quiz:
  - ask: ¿Qué volvió a funcionar tres días después de la bomba?
    options: [Un transbordador, Un cine, Un tranvía, Una escuela]
  - ask: ¿Cómo prepara Hiroshima su okonomiyaki?
    options: [Todo revuelto, Al vapor, Enrollado, Por capas]
  - ask: ¿Qué aporta Mitaki-dera a la ceremonia de agosto?
    options: [Agua, Incienso, Farolillos, Palomas]
  - ask: ¿Qué prometió Osan mostrar al artesano?
    options: [El cortejo de un señor, Un castillo de oro, Un barco fantasma, Un banquete de boda]
  - ask: ¿Por qué asusta en Tokio el dialecto de Hiroshima?
    options: [Lo usan los jueces, Lo conocen por el cine de gánsteres, No tiene formas de cortesía, Siempre se grita]
say:
  jaken: yaken
  Taigii: Taiguíi
  Kajiyama: Kayiyama
