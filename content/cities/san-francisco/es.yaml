name: San Francisco
tagline: Cuestas, niebla y segundas oportunidades
chapters:
  origins:
    title: La flota bajo las oficinas
    body: |
      Cuando se excava en el centro, a veces aparece un barco. Hay decenas bajo el distrito financiero, a varias manzanas del agua.

      Esta era tierra de los ohlone, donde España levantó un fuerte y una misión en 1776. La aldea posterior, Yerba Buena, tomó el nombre de San Francisco y tenía unos mil habitantes en 1848. Entonces llegó la noticia del oro. A finales del año siguiente eran veinticinco mil. Las tripulaciones corrían a las montañas junto con los pasajeros, y dejaron cientos de naves vacías en la ensenada.

      Una ciudad sin madera supo aprovecharlas. Una fue cárcel. El ballenero Niantic sirvió de almacén y de hotel. Se echó arena y basura entre los cascos hasta borrar la ensenada, y la ciudad echó a andar sobre su propia flota.
  food:
    title: La madre en el cubo
    body: |
      A una de las vecinas más ancianas de San Francisco hay que darle de comer a diario. Es la masa madre de la panadería Boudin, que la remonta a la fiebre del oro. Cuentan que, cuando la ciudad ardió tras el terremoto de 1906, Louise Boudin la puso a salvo en un cubo.

      El pan local es tan ácido que durante mucho tiempo se atribuyó a la niebla. En los años setenta, unos científicos dieron con la verdadera causa, una bacteria, y le pusieron el nombre de la ciudad. Después ha aparecido en panaderías de todo el mundo, dato que aquí se comenta poco.

      Guarda la corteza para el cioppino, el guiso de tomate y marisco de los pescadores genoveses de North Beach. En invierno llega con cangrejo Dungeness, y a menudo con babero.
  hiddenGems:
    title: Un órgano que toca la bahía
    body: |
      Deja atrás los clubes náuticos de la Marina y sigue un espigón estrecho hasta el final. Llegarás a una especie de templete en ruinas, con tubos que asoman entre las piedras. Siéntate y acerca el oído a uno.

      Es el Órgano de las Olas, construido en 1986 por el artista Peter Richards y el cantero George Gonzalez para el museo de ciencia Exploratorium. Sus veinticinco tubos bajan hasta el agua y, con el vaivén de las olas, gorgotean, suspiran y retumban. El granito labrado que te rodea procede de un cementerio demolido.

      La música es tenue, y suena mejor con marea alta. Hay que tener paciencia y callarse, con Alcatraz a un lado y el Golden Gate al otro. Quizá ese sea el verdadero truco del instrumento.
  legends:
    title: Por orden del emperador
    body: |
      En 1859, un comerciante arruinado llamado Joshua Norton entregó a un periódico un breve anuncio. Desde ese momento era emperador de los Estados Unidos. San Francisco lo pensó y decidió seguirle la corriente.

      Durante veinte años inspeccionó las calles con un sombrero de plumas. Disolvió el Congreso, que no se dio por enterado, y emitió billetes propios, que algunos vecinos aceptaban. Sobre esos hechos crecieron las leyendas. Dicen que una vez frenó a una turba que iba contra los vecinos chinos, plantándose delante y rezando el padrenuestro. Ninguna crónica de la época lo confirma, pero la ciudad quiere que sea verdad.

      Un decreto sí se cumplió. Ordenó tender un puente hasta Oakland, y se inauguró en 1936, más de medio siglo después de su muerte.
  language:
    title: El hombre de los puntos suspensivos
    body: |
      Los de aquí la llaman the City, y tuercen el gesto al oír San Fran. Durante casi sesenta años, su guía en estos asuntos fue Herb Caen, un columnista que hilaba sus chismes con puntos suspensivos. Hasta publicó un libro para pedir que nadie la llamara Frisco, aunque muchos nativos lo hacen con orgullo.

      Caen recogía su material en bares y clubes nocturnos. En los cincuenta, North Beach se llenaba de poetas de la generación beat, que recitaban con jazz en los sótanos y se reunían en la librería City Lights. En abril de 1958, seis meses después del lanzamiento del Sputnik soviético, tomó prestada la terminación y los llamó beatniks.

      Jack Kerouac odiaba la palabra. Aun así dio la vuelta al mundo, y lleva en órbita mucho más que el Sputnik.
landmarks:
  coit-tower:
    name: Torre Coit
    teaser: El regalo de una mujer que corría tras los bomberos.
    story: |
      Lillie Hitchcock Coit fumaba puros, adoraba a los bomberos y dejó dinero para embellecer su ciudad. El resultado, en 1933, fue esta columna estriada de hormigón en Telegraph Hill. Cualquier parecido con la boquilla de una manguera es casualidad. Busca dentro los murales sobre la vida obrera, pintados durante la Gran Depresión. En la escena de la biblioteca, un hombre alcanza un libro de Karl Marx.
  lombard-street:
    name: Calle Lombard
    teaser: Ocho curvas cerradas para bajar una sola manzana.
    story: |
      Esta manzana de Russian Hill era demasiado empinada para los primeros coches, así que en 1922 la plegaron en ocho curvas cerradas y la pavimentaron con ladrillo rojo. Las hortensias llenan los recodos. Toma la escalera lateral y mira cómo bajan los conductores, despacio y en un solo sentido. Desde arriba, por donde pasa el tranvía de cable, verás enfrente la torre Coit.
  alcatraz:
    name: Alcatraz
    teaser: Lo más cruel de la Roca eran las vistas.
    story: |
      Vuélvete y mira qué cerca parece la ciudad. Para los presos de esta cárcel federal, entre 1934 y 1963, las corrientes heladas la hacían inalcanzable. Tres se marcharon en una balsa de impermeables, dejando cabezas falsas en sus camas, y nunca aparecieron. Busca las letras rojas del depósito de agua. Recuerdan a los activistas indígenas que ocuparon la isla en 1969.
quiz:
  - ask: ¿Qué hay enterrado bajo el distrito financiero?
    options: [Una mina de oro, Un fuerte español, Barcos abandonados, Una estación de tren]
  - ask: ¿Cómo cuentan que se salvó del incendio la masa madre de Boudin?
    options: [En un sombrero, En un cochecito, En un cubo, En una maleta]
  - ask: ¿De dónde procede la piedra labrada del Órgano de las Olas?
    options: [De una cárcel, De un cementerio, De un banco, De una misión]
  - ask: ¿Qué mandó construir el emperador Norton?
    options: [Un puente a Oakland, Un palacio real, Una ópera, Un túnel a Alcatraz]
  - ask: ¿Qué palabra acuñó Herb Caen?
    options: [Hipster, Yuppie, Hobo, Beatnik]
say:
  Caen: Kein
  cioppino: chopino
