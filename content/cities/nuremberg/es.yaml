name: Núremberg
tagline: Una roca imperial sobre una ciudad de manos hábiles
chapters:
  origins:
    title: Tierra pobre, ingenio vivo
    body: |
      Núremberg entra en la historia con la libertad de una mujer. En 1050, un emperador liberó a una sierva llamada Sigena, y el documento indica dónde. El lugar tenía una roca de arenisca, tierra pobre y un río demasiado pequeño para los barcos. Habría que vivir del ingenio.

      Sus vecinos fabricaban alambre, armaduras y brújulas, y los vendían por toda Europa. Martin Behaim diseñó aquí el globo terráqueo más antiguo que se conserva, todavía sin América. Desde 1356, cada nuevo rey alemán debía celebrar en la ciudad su primera dieta imperial.

      Los nazis explotaron ese prestigio para sus congresos y proclamaron aquí sus leyes raciales. En 1945, sus dirigentes se sentaron en el banquillo en una Núremberg en ruinas. Hoy la ciudad concede un premio internacional de derechos humanos.
  food:
    title: Tres en un panecillo
    body: |
      En Núremberg nadie pide una sola salchicha. La de aquí es tan larga como un dedo, de siete a nueve centímetros, y la ley europea protege su nombre. Debe elaborarse dentro de la ciudad, con cerdo sazonado con mejorana.

      ¿Por qué tan pequeña? Cuentan que los posaderos las pasaban por el ojo de la cerradura a los viajeros que llegaban tras el cierre. Una explicación más sosa es que la carne se encareció y los carniceros prefirieron encoger la salchicha antes que estropear la receta.

      En las viejas tabernas se asan sobre leña de haya y llegan por medias docenas en plato de estaño, con chucrut y rábano picante. En la calle, pide Drei im Weggla, tres en un panecillo. Te quedará una mano libre para limpiarte la mostaza.
  hiddenGems:
    title: Obras maestras en la bodega
    body: |
      Una puerta corriente al pie del castillo explica por qué Núremberg conserva sus tesoros. Durante siglos, los cerveceros excavaron bodegas en la arenisca para mantener fresca la cerveza. Al comienzo de la Segunda Guerra Mundial, unos funcionarios municipales dieron discretamente otro uso a una de ellas.

      Instalaron puertas de acero, calefacción y ventilación, hasta a veinticuatro metros bajo tierra. Allí bajaron retablos, cuadros y vidrieras medievales. También la Salutación angélica, la gran talla de tilo de Veit Stoss, de la iglesia de San Lorenzo. Y allí se ocultó además botín nazi.

      En enero de 1945, las bombas destruyeron casi todo el casco antiguo en una sola noche. El arte sobrevivió. Hoy el Búnker del Arte se recorre con guía, y el ángel tallado vuelve a colgar en su iglesia.
  legends:
    title: El último deseo del bandido
    body: |
      Eppelein von Gailingen fue un caballero real del siglo XIV que vivía de asaltar a los mercaderes de Núremberg. Según la leyenda, la ciudad acabó por atraparlo y preparó la horca. Él pidió un último favor. ¿Podría montar su caballo una vez más?

      Los guardias no vieron peligro, rodeados como estaban por las murallas del castillo. Eppelein dio vueltas al patio, tomó impulso y saltó el muro y el foso. Aún se enseñan las huellas de los cascos en el parapeto de piedra.

      El hombre de verdad tuvo menos suerte y fue ejecutado en Neumarkt en 1381. Pero desde entonces un refrán se burla de la ciudad. Los de Núremberg no ahorcan a nadie, dice, a menos que lo tengan primero.
  language:
    title: Letras duras que se ablandan
    body: |
      Si deletreas tu nombre en Núremberg, quizá te pregunten si va con be dura o blanda. La be dura es lo que otros alemanes llaman pe. En el habla de Franconia suenan casi igual, y lo mismo pasa con la te y la de. Hasta el nombre de la ciudad se derrite en Nämberch.

      Las cosas, además de ablandarse, encogen. La terminación la convierte un panecillo en Weggla, y una paletilla de cerdo que llena el plato en Schäufela, una palita. Para las sorpresas, buenas o malas, está el grito Allmächd, abreviatura de todopoderoso.

      El entusiasmo está racionado. Si cocinas todo el día para un franconio y oyes bassd scho, es decir, puede pasar, siéntete orgulloso. No existe mayor elogio.
landmarks:
  imperial-castle:
    name: Castillo Imperial
    teaser: Una casa para soberanos que siempre estaban de paso.
    story: |
      Mira cómo los muros brotan de la arenisca. Los emperadores medievales gobernaban viajando, y esta era una de sus paradas favoritas. Busca la torre Sinwell, cuyo nombre es una antigua palabra para decir redondo. Cerca, una casita de entramado cubre un pozo de casi cincuenta metros, abierto en la roca para que ningún asedio dejara sin agua al castillo.
  st-sebald:
    name: Iglesia de San Sebaldo
    teaser: Dentro, la tumba de un santo descansa sobre caracoles.
    story: |
      Bajo estas torres gemelas yace Sebaldo, el ermitaño que llegó a patrón de Núremberg. La ciudad se hizo luterana, pero conservó a su santo. Entra y busca el alto sepulcro de metal que Peter Vischer y sus hijos terminaron en 1519. Vischer se retrató en él, con barba y mandil. Luego mira la base. Todo el pesado monumento lo cargan unos caracoles.
quiz:
  - ask: ¿Qué diseñó Martin Behaim en Núremberg?
    options: [Un globo terráqueo, Un cañón, Un órgano, Un puente]
  - ask: ¿Qué hierba sazona la salchicha de Núremberg?
    options: [Salvia, Eneldo, Romero, Mejorana]
  - ask: ¿Qué guardaba al principio la bodega del Búnker del Arte?
    options: [Cerveza, Sal, Pólvora, Queso]
  - ask: Según la leyenda, ¿cómo escapa Eppelein?
    options: [En un barril, Vestido de monje, A caballo, Por un pozo]
  - ask: ¿Cuál es el mayor elogio de un franconio?
    options: [Allmächd, Bassd scho, Weggla, Nämberch]
say:
  Schäufela: Shóifela
  Nämberch: Némberj
  Allmächd: Alméjt
