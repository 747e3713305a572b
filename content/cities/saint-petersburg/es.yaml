name: San Petersburgo
tagline: Palacios sobre un pantano y un sol que no se pone
chapters:
  origins:
    title: Traiga sus propias piedras
    body: |
      En mayo de 1703, Pedro el Grande empezó una fortaleza en la isla de las Liebres, en las marismas del Nevá. El terreno se inundaba, el invierno duraba medio año y, sobre el papel, aún era de Suecia. Nueve años después lo hizo su capital.

      Trajeron a decenas de miles de campesinos y prisioneros, y nadie sabe cuántos murieron. No había piedra, así que Pedro prohibió usarla en el resto de Rusia, y cada carro y cada barco que llegaba debía traer alguna. A los nobles se les ordenó mudarse, y se les dijo cómo serían sus casas.

      Más tarde, nada pudo superar al Palacio de Invierno, salvo iglesias y agujas. Por eso la ciudad es casi toda cielo. Dostoievski la llamó la más premeditada del mundo.
  food:
    title: La primavera huele a pepino
    body: |
      A finales de abril, las calles empiezan a oler a pepino fresco, y nadie lo vende. El aroma viene de un pececillo plateado. La kóriushka, el eperlano, ha llegado del golfo de Finlandia a desovar en el Nevá.

      Se vende en cajas por las esquinas, y hay una sola receta. Se enharina, se fríe y se come a montones con los dedos. Los visitantes de Moscú no suelen verle la gracia.

      La gracia es en parte memoria. Los obreros de Pedro vivieron de él. Y en la primavera de 1942, tras el peor invierno del asedio alemán, cuando la ración de pan había caído a ciento veinticinco gramos, el eperlano remontó el río como siempre. La gente nunca ha dejado de agradecérselo.
  hiddenGems:
    title: El hombre que se llevó los cactus a casa
    body: |
      En la isla de los Boticarios, donde Pedro hizo cultivar hierbas medicinales, hay una cadena de viejos y altos invernaderos. Dentro, mientras nieva sobre el techo, puedes caminar cerca de un kilómetro por el trópico.

      En noviembre de 1941, una bomba destrozó los cristales, y las grandes palmeras se helaron en una noche. El jardinero Nikolái Kurnakov se llevó a su piso los cactus que pudo. Se moría de hambre, como todos, pero les mantuvo encendida una estufa durante el asedio. Busca las plantas marcadas con una cinta, como veteranos.

      Uno de los cactus del jardín, la reina de la noche, abre cada flor una sola noche, a principios de verano. El personal deja abierto hasta tarde, y la gente hace cola para verla.
  legends:
    title: Dejadme donde estoy
    body: |
      Pedro el Grande encabrita su caballo de bronce junto al Nevá, sobre un peñasco arrastrado desde el bosque encima de bolas de metal. En 1812, con Napoleón en Rusia, el zar Alejandro ordenó poner la estatua a salvo.

      Entonces, según se cuenta, un tal mayor Baturin tuvo un sueño. Vio al jinete bajar de la roca y recorrer las calles con estrépito hasta el palacio del zar. Allí Pedro le dijo al joven que, mientras él siguiera en su sitio, su ciudad no tenía nada que temer. La orden se anuló.

      Pushkin hizo galopar después al mismo jinete por un gran poema. Y durante el asedio, la estatua se cubrió de sacos de arena, pero no se movió. Ningún ejército enemigo ha tomado nunca la ciudad.
  language:
    title: Cuidado con el bordillo
    body: |
      Esta ciudad ha sido Petersburgo, Petrogrado y Leningrado, y en 1991 votó volver a ser Petersburgo. Su gente no hizo mucho caso. Siempre la ha llamado Píter.

      Tienen fama de hablar un ruso cuidado y libresco, y de usar una breve lista de palabras que a Moscú le hacen muchísima gracia. Un bordillo es aquí un porébrik, y allí un bordiur. El pan blanco es bulka, porque solo el negro merece llamarse pan. Hasta el kebab cambia, shaverma contra shaurmá.

      La mejor es la del portal de un edificio. En Moscú es solo un podiezd, un sitio al que llega el coche. Aquí es una parádnaya, una entrada de gala, aunque la bombilla esté fundida y huela a gato.
landmarks:
  winter-palace:
    name: Palacio de Invierno
    teaser: Más de mil habitaciones, y gatos en plantilla.
    story: |
      Rastrelli construyó este palacio para la emperatriz Isabel, que murió justo antes de mudarse. Catalina la Grande añadió un retiro privado para sus cuadros y lo llamó su Ermitage. La pintura verde es reciente, y en 1917 los muros eran rojo oscuro. Busca en las ventanas del sótano a los gatos del museo. Isabel encargó cazadores de ratones a Kazán, y decenas siguen ocupando el puesto.
  spilled-blood:
    name: Iglesia del Salvador sobre la Sangre Derramada
    teaser: Invade el canal porque tenía que cubrir un punto exacto.
    story: |
      Alejandro II, que había liberado a los siervos, fue herido de muerte aquí por la bomba de un revolucionario en 1881. Su hijo quiso encerrar los mismos adoquines, y por eso la iglesia se mete en el canal. También quiso que recordara al viejo Moscú, de ahí las cúpulas. Dentro, lo que parece pintura es todo mosaico. En época soviética almacenó verduras, y la apodaron el Salvador sobre las Patatas.
quiz:
  - ask: ¿Qué debía traer cada carro que entraba en la nueva ciudad?
    options: [Leña, Piedras, Sal, Clavos]
  - ask: ¿A qué huele el eperlano fresco?
    options: [A limón, A pino, A pepino, A humo]
  - ask: ¿Qué mantuvo vivo Nikolái Kurnakov durante el asedio?
    options: [Abejas, Orquídeas, Cactus, Peces de colores]
  - ask: Según la leyenda, ¿qué protege a la ciudad?
    options: [Un icono enterrado, Los gatos del palacio, Una llave de oro, Que la estatua de Pedro siga en su sitio]
  - ask: ¿Qué es un porébrik?
    options: [Un bordillo, Una hogaza, Un portal, Un kebab]
