name: Nueva York
tagline: Ochocientas lenguas, todas con prisa
chapters:
  origins:
    title: Sesenta florines y una nuez moscada
    body: |
      Lo más parecido a una partida de nacimiento que tiene Nueva York es un informe de carga. En 1626, un funcionario neerlandés escribió que los colonos habían comprado Manhattan por valor de sesenta florines. Luego pasó a contar las pieles de castor. Los lenapes, que vivían aquí, probablemente creían haber aceptado compartir la tierra.

      Nueva Ámsterdam era una ruidosa colonia comercial. Levantó al norte una empalizada que dio nombre a Wall Street, la calle del muro. De nada sirvió en 1664, cuando los ingleses llegaron por mar y Peter Stuyvesant se rindió sin luchar.

      En la paz posterior, cada cual conservó lo que había tomado. Los neerlandeses se quedaron con Surinam y con Run, un islote de nuez moscada. Entonces parecía el mejor negocio.
  food:
    title: La hermandad del bagel
    body: |
      Durante buena parte del siglo pasado, unos trescientos hombres decidían si Nueva York desayunaba. Eran el Local 338 de los panaderos de bagels, un sindicato que se reunía en yidis y cuyas plazas pasaban de padres a hijos.

      Los judíos de Polonia habían traído la rosca al Lower East Side. Se formaba a mano, se hervía y solo después se horneaba, en sótanos sofocantes. El hervor le da el brillo y la textura. Cuando hicieron huelga en 1951, la prensa habló de hambruna de bagels, y también cayeron las ventas de salmón ahumado.

      Una máquina acabó con su poder en los años sesenta, y el bagel se hizo más grande y blando. Pide el tuyo con un schmear, una capa de queso crema. Si aún está caliente, ni se te ocurra tostarlo.
  hiddenGems:
    title: Una habitación llena de tierra
    body: |
      En la calle Wooster, en el SoHo, entre tiendas de bolsos carísimos, hay un timbre que casi nadie ve. Llama, sube la escalera y lo olerás antes de verlo. Huele a bosque después de la lluvia.

      Todo un loft blanco está lleno de tierra, más o menos hasta la rodilla, contenida por un cristal bajo. Es la New York Earth Room, que el artista Walter De Maria instaló en 1977. Iba a quedarse tres meses. Pesa bastante más de cien toneladas y nunca se ha movido.

      Un cuidador la riega, la rastrilla y arranca alguna que otra seta. No puedes pisarla ni fotografiarla. En una ciudad que construye encima de todo, aquí tienes un terreno al que dejan completamente en paz.
  legends:
    title: Algo se mueve en la alcantarilla
    body: |
      Todo niño neoyorquino lo ha oído. Las familias volvían de Florida con crías de caimán, se cansaban y las tiraban por el retrete. En las cloacas comían ratas y se volvían enormes, ciegas y blancas.

      Los biólogos dicen que el agua está demasiado fría y sucia. Lo malo es que la leyenda tiene recorte de prensa. En febrero de 1935, unos chicos que echaban nieve a una alcantarilla de East Harlem vieron moverse algo y sacaron un caimán vivo con una cuerda de tender. Lo contó el New York Times. Años después, Teddy May, jubilado del alcantarillado, aseguró haber visto una colonia entera.

      Nadie lo ha demostrado. Pero en el metro de la calle Catorce, un caimán de bronce de Tom Otterness levanta una tapa y arrastra a un hombrecillo.
  language:
    title: Perdone, ¿en qué planta?
    body: |
      En 1962, un joven pasó horas en tres grandes almacenes de Manhattan preguntando por cosas que sabía que estaban en la cuarta planta, fourth floor. Siempre fingía no haber oído, y el dependiente lo repetía. Luego se escondía y tomaba nota.

      Era el lingüista William Labov y estaba contando erres. El acento neoyorquino clásico se las come. En el lujoso Saks era donde más se pronunciaban. En el barato Klein, casi nunca, y Macy's quedaba en medio. Había demostrado que un acento es un mapa de clases sociales.

      Aquel sonido se va perdiendo, pero el vocabulario resiste. La escalinata de casa es el stoop, del neerlandés. Cargar con las bolsas es schlep, del yidis. Y la tienda de la esquina no necesita traducción: es la bodega.
landmarks:
  statue-of-liberty:
    name: Estatua de la Libertad
    teaser: Está caminando, y su piel tiene el grosor de un par de monedas.
    story: |
      Rodéala y busca su talón derecho. Está levantado, porque la Libertad avanza, con unas cadenas rotas a los pies. Llegó de Francia en cajas y se inauguró en 1886, marrón como un centavo. El aire del mar la volvió verde. Su fina piel de cobre cuelga de un armazón de hierro que diseñó Gustave Eiffel, antes de su torre.
  grand-central:
    name: Grand Central
    teaser: El cielo del techo está al revés.
    story: |
      Ponte junto al reloj de latón y mira arriba. Poco después de la inauguración, en 1913, un viajero notó que las constelaciones estaban invertidas. Así siguen. Cerca del Cangrejo, busca una manchita oscura que dejaron los restauradores para mostrar lo sucio que estaba el techo. Luego baja a los arcos que hay frente al Oyster Bar y susurra en una esquina.
  chrysler-building:
    name: Edificio Chrysler
    teaser: Su aguja fue un arma secreta.
    story: |
      En 1929, dos torres competían por ser la más alta del mundo, y la rival de Wall Street parecía haber ganado. Pero el arquitecto William Van Alen escondía una aguja dentro de esta corona, y la izó en unos noventa minutos. Más abajo, busca los tapacubos entre los ladrillos y los enormes tapones de radiador alados de las esquinas.
  empire-state:
    name: Empire State
    teaser: Su mástil se anunció como aparcamiento de dirigibles.
    story: |
      Cruza la calle para ver el mástil. Los promotores decían que allí amarrarían dirigibles, y que los pasajeros bajarían por una pasarela sobre Manhattan. El viento opinaba otra cosa. La torre se levantó en poco más de un año y abrió en 1931, en plena Depresión. Tuvo tan pocos inquilinos que la apodaron Empty State, el estado vacío.
  public-library:
    name: Biblioteca Pública de Nueva York
    teaser: Dos leones que se llaman como lo que hace falta para vivir aquí.
    story: |
      El león de mármol del lado sur de la escalinata es Paciencia, y el del norte, Fortaleza. El alcalde La Guardia les puso las virtudes que necesitaban los neoyorquinos durante la Depresión. La biblioteca abrió en 1911 donde antes había un depósito de agua. Entre sus tesoros hay un osito de peluche gastado, el Winnie the Pooh original.
  guggenheim:
    name: Museo Guggenheim
    teaser: Una larga rampa enroscada en una ciudad de ángulos rectos.
    story: |
      Fíjate en cómo la cinta blanca se ensancha al subir. Frank Lloyd Wright quería que tomaras el ascensor hasta arriba y bajaras entre los cuadros por una sola rampa. Un grupo de artistas protestó porque las paredes curvas no eran sitio para la pintura. Wright le dedicó dieciséis años y murió seis meses antes de la inauguración, en 1959.
quiz:
  - ask: ¿Qué especia daba Run, la isla que conservaron los neerlandeses?
    options: [Pimienta, Canela, Vainilla, Nuez moscada]
  - ask: ¿En qué lengua se reunía el sindicato del bagel?
    options: [Polaco, Yidis, Neerlandés, Italiano]
  - ask: ¿Qué llena el loft de Walter De Maria en el SoHo?
    options: [Tierra, Sal, Agua, Plumas]
  - ask: ¿Dónde sacaron un caimán de una alcantarilla en 1935?
    options: [En Coney Island, En Wall Street, En East Harlem, En Chinatown]
  - ask: ¿Qué sonido contaba William Labov en los grandes almacenes?
    options: [La te, La erre, La hache, La ele]
say:
  bagel: béiguel
  bagels: béiguels
  stoop: stup
