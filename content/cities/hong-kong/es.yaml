name: Hong Kong
tagline: Un puerto fragante apilado hasta el cielo
chapters:
  origins:
    title: Noventa y nueve años
    body: |
      El nombre significa puerto fragante, quizá por el incienso que se embarcaba en una cala de Aberdeen. La carga que lo cambió todo fue el opio. Cuando China intentó frenar ese comercio, Gran Bretaña fue a la guerra, y en 1841 tomó la isla.

      Al ministro de Exteriores, lord Palmerston, no le impresionó. La llamó isla yerma sin apenas una casa, aunque allí vivían miles de personas. En 1860 se sumó Kowloon. Y en 1898 los británicos obtuvieron los Nuevos Territorios, mucho mayores, pero solo en arriendo. Noventa y nueve años parecían una eternidad.

      Llegaron refugiados, luego fábricas, luego bancos. La ciudad se extendió por la tierra arrendada hasta volverse inseparable de ella. Y así, una medianoche lluviosa de 1997, todo volvió a China.
  food:
    title: Té colado con una media
    body: |
      En el té con leche de media de seda no interviene ninguna media. El nombre viene del largo filtro de tela, que con el uso adquiere justo ese tono tostado.

      Tras la Segunda Guerra Mundial, pocos hongkoneses podían pagar un restaurante occidental. Así que las cafeterías de barrio, los cha chaan teng, hicieron sus versiones. El té de la tarde se volvió un Ceilán fortísimo, pasado una y otra vez por la tela y suavizado con leche evaporada. Los macarrones acabaron en sopa, con jamón, para desayunar. Hoy la técnica del té es patrimonio oficial de la ciudad.

      Comparte mesa, pide rápido y añade un bollo de piña, que no lleva piña. Si dudas entre té y café, tómalos juntos. Eso es el yuenyeung, llamado así por los patos mandarines, pareja dispar e inseparable.
  hiddenGems:
    title: La aldea junto al bosque
    body: |
      Unas tres cuartas partes de Hong Kong son campo, y en su extremo nordeste hay una aldea sin carretera. A Lai Chi Wo se llega en barco o andando dos horas.

      Familias hakka se asentaron aquí hace más de trescientos años. Levantaron unas doscientas casas en filas apretadas tras un muro, y conservaron a su espalda un bosque de feng shui que nadie podía talar. En la orilla, los mangles extienden raíces como cintas onduladas. Desde la década de 1960 los jóvenes se marcharon, muchos a cocinas de restaurantes británicos, y los campos se asilvestraron.

      Ahora algunos han vuelto, junto con nuevos agricultores. Se ha plantado arroz otra vez. Y a la sombra de los árboles crece algo que los antepasados nunca probaron, café de Hong Kong.
  legends:
    title: El noveno dragón
    body: |
      Kowloon significa nueve dragones. Cuenta los montes que tiene detrás, dice la leyenda, y verás que falta uno.

      En la década de 1270, los últimos Song huían de los mongoles hacia el sur, con dos hermanitos que fueron emperadores uno tras otro. Es cierto que se refugiaron junto a este puerto. Cuentan que el niño emperador miró ocho cumbres y declaró que en cada una debía de vivir un dragón. Un cortesano lo corrigió con suavidad. Eran nueve, porque un emperador también es un dragón.

      La dinastía acabó en una batalla naval en 1279, y el pequeño se ahogó. Los lugareños recordaron su paso con una roca grabada, Sung Wong Toi, terraza de los reyes Song. Queda un trozo en un jardincito, y una estación de metro lleva hoy el nombre.
  language:
    title: Échale aceite
    body: |
      Antes de un examen o un maratón, un amigo hongkonés te enviará dos palabras inglesas desconcertantes. Add oil, échale aceite. Es un calco del cantonés ga yau, que significa ánimo, y en 2018 entró en el diccionario de Oxford.

      El tráfico va en ambos sentidos. El cantonés convirtió bus en baa-si. Un taxi es un dik-si, y la fresa, strawberry, es si-do-be-lei. Cada sílaba lleva uno de seis tonos, un paraíso para los juegos de palabras. El ocho suena a enriquecerse y el cuatro a muerte, así que muchas torres no tienen cuarta planta.

      Si aprendes una sola expresión, que sea m-goi. Significa por favor, gracias y perdón, llama al camarero y abre paso. Pero no la uses ante un regalo. Los regalos tienen su propio gracias, do-je.
landmarks:
  clock-tower:
    name: Torre del Reloj
    teaser: La estación se fue y su reloj sigue esperando.
    story: |
      Esta torre de ladrillo rojo y granito parece algo sola, y lo está. Se terminó en 1915 como parte de la terminal del ferrocarril de Cantón. Para incontables recién llegados fue la primera imagen de una vida nueva. La estación se derribó en 1978, pese a las protestas, y solo se salvó la torre. El Star Ferry, que recogía a aquellos viajeros, aún zarpa al lado.
  statue-square:
    name: Plaza de las Estatuas
    teaser: La realeza se marchó y un banquero se quedó con la plaza.
    story: |
      Aquí presidía la reina Victoria entre otros bronces reales, hasta que los ocupantes japoneses se los llevaron para fundirlos. Ella sobrevivió y se mudó a un parque. El hombre que ves es sir Thomas Jackson, banquero. Cruza hasta su banco y busca los dos leones, Stephen y Stitt, heridos de metralla en 1941. Los domingos, la plaza se llena de empleadas domésticas filipinas en su día libre.
  tai-kwun:
    name: Tai Kwun
    teaser: Detención, juicio y cárcel en una misma dirección.
    story: |
      El juzgado con columnas es el paso intermedio de un sistema muy eficaz. Abajo estaba la comisaría central y arriba la prisión Victoria, de modo que un sospechoso era acusado, juzgado y encerrado sin salir de la manzana. La llamaban Tai Kwun, la gran comisaría. Ho Chi Minh fue uno de los presos. Desde 2018 es un centro de arte. Sube y asómate a las celdas.
quiz:
  - ask: ¿Por cuánto tiempo arrendó Gran Bretaña los Nuevos Territorios?
    options: [Cincuenta años, Noventa y nueve años, Ciento cincuenta años, Veinticinco años]
  - ask: ¿Qué es el yuenyeung?
    options: [Pato asado, Un bollo de piña, Té mezclado con café, Sopa de macarrones]
  - ask: ¿Qué cultivo nuevo crece en Lai Chi Wo?
    options: [Café, Olivos, Algodón, Lúpulo]
  - ask: Según la leyenda, ¿quién es el noveno dragón de Kowloon?
    options: [Un general mongol, Un pescador, El niño emperador, Una diosa del mar]
  - ask: ¿Qué quiere decir un amigo con «add oil»?
    options: [Paga la cuenta, Más despacio, Come más, Ánimo]
say:
  Kowloon: Kaulún
  do-je: do che
