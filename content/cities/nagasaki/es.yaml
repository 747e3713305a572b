name: Nagasaki
tagline: La ventana que Japón dejó abierta
chapters:
  origins:
    title: La isla con forma de abanico
    body: |
      Nagasaki fue una aldea de pescadores hasta 1571, cuando un señor cristiano abrió su hondo puerto a los barcos portugueses. Durante unos años llegó a pertenecer a los jesuitas. Los gobernantes de Japón se alarmaron, prohibieron la religión y acabaron cerrando el país.

      Dejaron una rendija. En 1641, los comerciantes holandeses, más interesados en el cobre que en las almas, fueron trasladados a Dejima, una isla artificial en forma de abanico. Tenía un solo puente, vigilado. Durante más de dos siglos, por él cruzó casi todo lo que Japón supo de Europa, incluidos la anatomía, el telescopio, el café y el billar. Los estudiosos viajaban semanas solo para leer.

      Después, el puerto se rellenó a su alrededor. La famosa isla está hoy en pleno centro, junto a una parada de tranvía.
  food:
    title: Una olla para estudiantes hambrientos
    body: |
      Chen Pingshun llegó joven de Fujian y vendió telas por las calles hasta que pudo abrir un restaurante, en 1899. Avalaba a los estudiantes chinos de Nagasaki, y le preocupaba lo mal que comían.

      Así que echó todo lo barato a una sartén. Cerdo, calamar, gambas, col y pastel de pescado rosa se freían en manteca y se ahogaban en un caldo lechoso de huesos. Los fideos gruesos iban directos a la misma olla. El resultado fue el champon, y su restaurante, Shikairō, aún lo sirve.

      Una teoría deriva el nombre de un saludo de Fujian que pregunta si has comido. En japonés, champon es también cualquier mezcla, como la de bebidas que no debieron juntarse. Nagasaki lo usa encantada para describir su propia cultura.
  hiddenGems:
    title: La puerta a la pata coja
    body: |
      En lo alto de una escalera de Urakami, entre pisos corrientes, medio pórtico de piedra se sostiene sobre una pata. Es del santuario de Sannō. El nueve de agosto de 1945, la bomba atómica estalló a unos ochocientos metros y arrancó la otra mitad. A final de año habían muerto unas setenta mil personas.

      Camina un poco más, hasta los dos alcanforeros de la entrada del santuario. Tenían unos quinientos años, y la explosión los dejó partidos, negros y sin hojas. Todos los dieron por muertos.

      A los pocos meses echaron brotes. Hoy son inmensos, y un tronco hueco aún guarda piedras de aquella mañana. Los escolares crían sus plantones y los envían por todo el mundo.
  legends:
    title: La clienta que venía de noche
    body: |
      Una noche, ya tarde, una joven pálida llamó a una confitería de Nagasaki y compró una moneda de jarabe de arroz. Vino seis noches seguidas. La séptima no tenía dinero y pidió un poco por caridad. El tendero se lo dio y la siguió hasta el cementerio de Kōgen-ji, donde ella desapareció.

      De una tumba reciente salía el llanto de un bebé. Había nacido tras el entierro de su madre, que lo había alimentado con las seis monedas destinadas a su viaje al otro mundo.

      El niño vivió, dice la leyenda, y el fantasma, agradecido, mostró al tendero dónde cavar un pozo que nunca se secaba. Cada agosto el templo expone su estatua y reparte dulces.
  language:
    title: ¡Que lo traigan otra vez!
    body: |
      Escucha a un viejo vecino de Nagasaki, y de vez en cuando hablará un marinero portugués. Una calabaza es una bōbura. Un banco es un banko. El vidrio es bīdoro, y el bizcocho de todas las tiendas de regalos es el kasutera, el pan de Castilla.

      Las palabras de cosecha propia son igual de peculiares. Batten significa pero, y saruku es deambular sin rumbo, a lo que invitan las callejas empinadas.

      La que debes aprender es para octubre, cuando la fiesta del Kunchi llena tres días con sus noches de dragones, juncos chinos y naves holandesas con ruedas. Cuando una cuadrilla ha hecho girar su carroza hasta no tenerse en pie y empieza a irse, la multitud ruge motte koi, que la traigan. Y tienen que repetirlo todo.
landmarks:
  oura-church:
    name: Iglesia de Ōura
    teaser: Hecha para extranjeros, sacó a la luz un secreto de siete generaciones.
    story: |
      Unos sacerdotes franceses levantaron esta iglesia para los comerciantes extranjeros, cuando el cristianismo aún estaba prohibido a los japoneses. En marzo de 1865 entró un grupo de aldeanos, y una mujer susurró al padre Petitjean que su corazón era igual al de él. Sus familias habían guardado la fe a escondidas doscientos cincuenta años. Preguntó dónde estaba la imagen de María. Sigue ahí, a la derecha.
  sofuku-ji:
    name: Sōfuku-ji
    teaser: Un pedazo de la China Ming, con una olla para miles de personas.
    story: |
      Comerciantes chinos de Fuzhou fundaron este templo en 1629, en parte para demostrar que no eran cristianos. La puerta roja parece la entrada de un palacio submarino. Más arriba, la puerta interior se talló en China y llegó en piezas, así que mira bajo el alero su tupido tejido de ménsulas. Luego busca el caldero gigante, donde el abad cocinó gachas para miles durante una hambruna.
quiz:
  - ask: ¿Qué forma tenía la isla de Dejima?
    options: [De estrella, De abanico, De pez, De anillo]
  - ask: ¿Para quiénes se inventó el champon?
    options: [Marineros holandeses, Mineros del carbón, Estudiantes chinos, Monjes budistas]
  - ask: ¿Qué árboles revivieron en el santuario de Sannō?
    options: [Alcanforeros, Cerezos, Pinos, Arces]
  - ask: ¿Qué compraba cada noche la madre fantasma?
    options: [Velas, Leche, Medicinas, Jarabe de arroz]
  - ask: ¿Qué pide la multitud cuando grita motte koi?
    options: [Silencio, Un bis, Lluvia, Un trago]
say:
  Dejima: Deyima
  Fujian: Fuyián
  Petitjean: Petiyán
