name: Alejandría
tagline: Una ciudad alzada sobre su memoria, de cara al mar
chapters:
  origins:
    title: Un plano que se comieron los pájaros
    body: |
      En el año 331 antes de Cristo, Alejandro Magno se detuvo en una franja de costa egipcia entre el mar y un lago. Quiso una ciudad allí mismo. Plutarco cuenta que, a falta de tiza, trazaron las calles con harina de cebada. Bajaron nubes de pájaros y se comieron el plano entero.

      El rey se alarmó. Sus adivinos pensaron deprisa y declararon que la ciudad alimentaría a gentes de todas las naciones. Él siguió su marcha y nunca la vio construida.

      Pero acertaron. Con los Ptolomeos, Euclides enseñó aquí geometría y Eratóstenes midió la Tierra. Al parecer, se registraban los barcos del puerto en busca de libros que copiar para la Biblioteca. Esta se quedaba los originales, y los dueños zarpaban con las copias.
  food:
    title: Hígado, y rapidito
    body: |
      Los visitantes vienen a Alejandría por el pescado, y lo eligen sobre el hielo junto al puerto, en Anfushi. Pero en todo Egipto, el plato que lleva el nombre de la ciudad es un bocadillo. El kebda eskandarani es hígado a la alejandrina, y se huele a una calle de distancia.

      El cocinero corta hígado de vaca en tiras y lo echa a una sartén ardiente con ajo, comino y guindillas verdes. Bastan un par de minutos. Un poco más y se vuelve suela. Va en un panecillo blando y estrecho llamado fino, con lima y quizá tahina. Nadie pide solo uno.

      Llévatelo a la Corniche y siéntate en el malecón. Cuando pique, atento al vendedor de fresca, unas obleas finas pegadas con miel.
  hiddenGems:
    title: El hallazgo del burro
    body: |
      Cuentan que en 1900 un burro tiraba de su carga por Kom el-Shoqafa cuando se lo tragó la tierra. El nombre significa montículo de cascotes. Debajo había tres pisos de tumbas, excavadas en la roca en época romana.

      Se baja por una escalera de caracol, alrededor del pozo por donde descolgaban a los muertos. Hay un comedor con lechos de piedra, donde las familias merendaban con sus antepasados. El nivel inferior ha pasado años bajo el agua.

      Luego llegas a la tumba principal y ves que los escultores no supieron elegir religión. Serpientes barbudas llevan coronas de faraón, bajo escudos con la cabeza de Medusa. Y junto a la puerta está Anubis, el dios chacal, muy bien vestido de soldado romano. Solo a un alejandrino le habría parecido normal.
  legends:
    title: ¿Alguien ha visto a Alejandro?
    body: |
      Alejandro murió en Babilonia, y su cuerpo iba camino de Macedonia cuando su general Ptolomeo lo secuestró. Acabó expuesto en Alejandría. Los emperadores venían a verlo. Augusto, dice un historiador, le tocó la cara y le rompió un trozo de nariz.

      Después, no se sabe cómo, la tumba más famosa del mundo se extravió. La leyenda local la sitúa bajo la mezquita de Nabi Daniel. Hacia 1850, un intérprete aseguró haber mirado allí por el agujero de una puerta del sótano y haber visto una figura coronada en una urna de cristal. Nadie ha vuelto a verla.

      El buscador más fiel fue un camarero griego, Stelios Komoutsos. Durante décadas se gastó las propinas en agujerear las aceras de la ciudad. No encontró nada, y no dudó ni un instante.
  language:
    title: La ciudad que dice nosotros
    body: |
      Los egipcios presumen de reconocer a un alejandrino en una frase. En el habla antigua del puerto, una sola persona conjuga en plural. Quien sale solo anuncia que salimos. En El Cairo se burlan de ese aire de realeza, pero la misma forma es corriente de Libia a Marruecos. Probablemente llegó por la costa con mercaderes y peregrinos.

      Hay más pistas. La croqueta de habas que El Cairo llama taameya aquí es falafel. La sorpresa sale como un largo ayyú. Y generaciones de italianos dejaron palabras, de modo que el trapero grita bikya, de roba vecchia, cosas viejas.

      En los años sesenta, casi todos los italianos y griegos se habían ido. En una ciudad que ha sido tantos pueblos, quizá decir nosotros sea pura exactitud.
landmarks:
  qaitbay:
    name: Ciudadela de Qaitbay
    teaser: Una de las Siete Maravillas sigue aquí, colocada de otra manera.
    story: |
      Estás donde se alzaba el Faro, que guio a los barcos unos quince siglos hasta que lo derribaron los terremotos. El sultán Qaitbay construyó este fuerte sobre las ruinas a finales del siglo XV, con lo que había por el suelo. Busca las enormes piezas de granito rojo que enmarcan la puerta de la torre. Los buzos han hallado esfinges y colosos justo detrás del espigón.
  bibliotheca:
    name: Bibliotheca Alexandrina
    teaser: Busca una letra de tu alfabeto en el gran muro gris.
    story: |
      La antigua Biblioteca se fue apagando entre incendios, guerras y abandono. Su sucesora abrió en 2002, un disco inclinado como un sol que sale del mar. Sigue el muro curvo de granito de Asuán, tallado con signos de unas ciento veinte escrituras. No pretenden decir nada. Dentro, la sala de lectura baja en terrazas, bajo claraboyas con forma de párpado.
  pompeys-pillar:
    name: Columna de Pompeyo
    teaser: No tiene nada que ver con Pompeyo, y unos marineros bebieron ponche encima.
    story: |
      Los viajeros medievales imaginaban arriba las cenizas de Pompeyo. En realidad, la columna honra al emperador Diocleciano. El fuste es una sola pieza de granito rojo de unos veinte metros, traída por el Nilo desde Asuán. A tu alrededor estaba el gran templo de Serapis, destruido en 391. Mucho después, unos marineros británicos pasaron una cometa por encima, izaron una cuerda y montaron una fiesta en lo alto.
quiz:
  - ask: Según Plutarco, ¿con qué se trazaron las calles?
    options: [Con sal, Con conchas, Con ceniza, Con harina de cebada]
  - ask: ¿Cuál es el ingrediente principal del kebda eskandarani?
    options: [Hígado, Sardinas, Habas, Berenjena]
  - ask: ¿Cómo va vestido Anubis en Kom el-Shoqafa?
    options: [De filósofo griego, De soldado romano, De pescador, De rey persa]
  - ask: ¿Qué oficio tenía Stelios Komoutsos?
    options: [Tranviario, Dentista, Sastre, Camarero]
  - ask: ¿Qué distingue el habla tradicional de Alejandría?
    options: [Los saludos silbados, La jerga rimada, Decir nosotros en vez de yo, Las palabras al revés]
say:
  vecchia: vekia
