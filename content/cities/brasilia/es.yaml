name: Brasilia
tagline: Curvas blancas, tierra roja y un cielo enorme
chapters:
  origins:
    title: Una pregunta entre el público
    body: |
      En un mitin de 1955, un joven preguntó a Juscelino Kubitschek si de verdad pensaba cumplir la constitución. ¿Entera? Desde 1891, las constituciones de Brasil prometían una capital en el interior, y el gobierno seguía junto a la playa, en Río. Kubitschek dijo que sí. Y ganó.

      Lúcio Costa venció en el concurso con poco más que unos bocetos y un texto. Cruzó dos líneas y curvó una como unas alas. Oscar Niemeyer diseñó los palacios. Decenas de miles de obreros, muchos del nordeste, trabajaron día y noche entre polvo rojo. Los llamaban candangos.

      Brasilia se inauguró el veintiuno de abril de 1960. Se esperaba que sus constructores volvieran a casa. Se quedaron, casi todos en ciudades satélite, donde hoy vive mucha más gente que en las alas.
  food:
    title: Un solo sabor y sin sillas
    body: |
      ¿Cómo consigue un plato tradicional una ciudad recién hecha? Brasilia no tenía abuelas propias. Sus pobladores trajeron pan de queso de Minas Gerais, carne de sol del nordeste y, de Goiás, arroz con pequi, un fruto amarillo que esconde finas espinas para quien lo muerde.

      Mientras tanto, en el Ala Sur, un pequeño mostrador llamado Dom Bosco empezó a vender pizza en la década de 1960. Ofrecía una sola, de tomate y mozzarella, y no ha visto motivo para cambiar. Se come de pie, entre estudiantes y funcionarios.

      Pide una dupla. Te darán dos porciones, una encima de otra, en un trozo de papel. Añade un vaso de mate helado. En una ciudad donde todo se planeó, este es el monumento que salió por casualidad.
  hiddenGems:
    title: El palacio de tablas
    body: |
      El primer palacio presidencial de Brasilia se hizo en diez días, y de madera. En 1956, Kubitschek no tenía dónde dormir cuando visitaba las obras, así que sus amigos reunieron el dinero y Niemeyer dibujó una larga cabaña sobre pilotes. La llamaron Catetinho, por el gran palacio de Catete, en Río.

      Sigue en pie al sur de la ciudad, con sus cuartos sencillos, junto a un bosquecillo y un manantial. Tom Jobim y Vinicius de Moraes se alojaron aquí mientras componían una sinfonía para la nueva capital.

      Cuentan que una noche oyeron el manantial y preguntaron a un vigilante qué era. Água de beber, contestó. Hoy pocos saben tararear la sinfonía. La canción que hicieron con aquella respuesta dio la vuelta al mundo.
  legends:
    title: Entre dos paralelos
    body: |
      En 1883, un sacerdote del norte de Italia soñó que cruzaba Sudamérica en tren. Don Bosco nunca pisó el continente. Sin embargo, describió un lugar entre los grados quince y veinte donde se formaba un lago, y una voz que prometía una tierra de leche y miel.

      De una capital no dijo nada. Pero Brasilia está entre esos paralelos, y tuvo lago en cuanto se represó el río Paranoá. Sus partidarios declararon profético el sueño y le alzaron una ermita en forma de pirámide antes de acabar la ciudad.

      Su gran santuario llegó después. Desde la calle parece sobrio. Dentro te rodean altas ventanas ojivales en doce tonos de azul, y es fácil creer que tú también te has dormido.
  language:
    title: En camello por las tijeras
    body: |
      En el centro de Brasilia, una dirección suena a contraseña. Tres letras y tres cifras indican el ala, la fila y la supermanzana, y un vecino llega sin oír un solo nombre de calle. Quizá por eso a todo lo demás le han puesto apodo.

      Los bucles de los cruces son tesourinhas, tijeritas. El autobús es un baú, un baúl. La bicicleta es un camelo, un camello, como sabe todo Brasil por Eduardo e Mônica, una canción de amor del grupo local Legião Urbana. Un amigo de cualquier edad es véi, viejo.

      Los primeros pobladores trajeron todos los acentos del país, y sus hijos los fueron limando. Los nacidos aquí te asegurarán que no tienen ninguno. Y luego te llamarán véi.
landmarks:
  cathedral:
    name: Catedral de Brasilia
    teaser: Hay que bajar a la oscuridad para llegar a los ángeles.
    story: |
      Dieciséis columnas curvas de hormigón se juntan como una corona o unas manos alzadas. Niemeyer, que era ateo, pensó bien la entrada. Pasa entre los cuatro evangelistas de bronce y baja la rampa en penumbra. Entonces el techo se abre en las olas de vidrio azul, verde y blanco de Marianne Peretti, y tres ángeles flotan en la luz, colgados de cables de acero.
  three-powers-square:
    name: Plaza de los Tres Poderes
    teaser: Toda una constitución que se puede cruzar a pie.
    story: |
      La presidencia está a un lado, el Tribunal Supremo enfrente, y entre ambos el Congreso alza sus torres gemelas. Una turba asaltó los tres en enero de 2023, y los tres volvieron al trabajo. Busca ahora las dos delgadas figuras de bronce con varas. Bruno Giorgi las llamó guerreros, pero todos las conocen como los Candangos, por los obreros que construyeron cuanto ves.
quiz:
  - ask: ¿Quién trazó el plano de Brasilia?
    options: [Tom Jobim, Bruno Giorgi, Lúcio Costa, Le Corbusier]
  - ask: ¿Qué es una dupla en Dom Bosco?
    options: [Un café doble, Dos panes de queso, Una mesa para dos, Dos porciones de pizza]
  - ask: ¿Cuánto se tardó en construir el Catetinho?
    options: [Dos días, Diez días, Diez semanas, Un año]
  - ask: ¿Cómo viajaba Don Bosco en su sueño?
    options: [En globo, En mula, En tren, En canoa]
  - ask: ¿Qué es un camelo en Brasilia?
    options: [Una bicicleta, Un autobús, Un cruce, Un amigo]
say:
  Juscelino: Yuselino
  Catetinho: Catechiño
  Jobim: Yobim
