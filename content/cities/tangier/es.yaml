name: Tánger
tagline: El balcón de África, con vistas a España
chapters:
  origins:
    title: De todos y de nadie
    body: |
      Quien tiene Tánger vigila la puerta del Mediterráneo, así que siempre la ha querido alguien. Cartagineses, romanos, árabes y portugueses se fueron turnando. Inglaterra la recibió como dote real, desistió en 1684 y voló el puerto al marcharse.

      Cuando Francia y España se repartieron Marruecos, ninguna potencia quiso ceder esta ciudad a otra. En 1923 acordaron compartirla. La Zona Internacional la regía un comité de cónsules extranjeros, con varias oficinas de correos, la moneda que uno quisiera y casi ningún impuesto. Contrabandistas, espías y escritores se sintieron en casa. La mayoría de los marroquíes, con poca voz, siguió siendo pobre.

      Terminó con la independencia, en 1956, y el oro se fue casi de la noche a la mañana. La vista se quedó. En noches claras se ven faros de coches moviéndose en España.
  food:
    title: Caliente y en porciones
    body: |
      Sigue el sonido de un cuchillo que golpea una bandeja de metal. Al final hay un hombre con un disco dorado, ancho como una rueda de carro, y un corro de escolares.

      Vende caliente, que aquí se llama así, en español. Es una masa de harina de garbanzo, agua, aceite y a menudo huevo, horneada hasta que se tuesta por arriba y queda blanda como un flan por dentro. Corta una porción, le echa comino y pimentón picante y te la da en un trozo de papel.

      Tiene parientes por todo este extremo del mar. Gibraltar, justo enfrente, la llama calentita, y Orán, en Argelia, karantika. Nadie puede probar quién la tuvo primero. Cómela de pie y enseguida. El nombre es también el modo de empleo.
  hiddenGems:
    title: Una iglesia inglesa con aires de alminar
    body: |
      A un paso del bullicio del Zoco Grande, una verja da a un cementerio umbrío que podría estar en Sussex. Sobre los árboles ondea la cruz de san Jorge, en una torre blanca y cuadrada muy parecida a un alminar.

      San Andrés ocupa un terreno donado por el sultán Hasán I y se consagró en 1905. Artesanos marroquíes tallaron su techo. Alrededor del arco de herradura del altar corre una franja en árabe, y es el padrenuestro. Cuando Matisse se asomó en 1912 a la ventana de su hotel, este fue el tejado verde que pintó entre tanto azul.

      Fuera yacen los excéntricos británicos de Tánger. Uno es Walter Harris, del Times, que fue secuestrado por el bandido Raisuni y se llevó bastante bien con él.
  legends:
    title: El luchador imposible de tumbar
    body: |
      Los griegos decían que esta costa era de un gigante, Anteo, que obligaba a luchar a todo viajero. Siempre ganaba, porque la Tierra era su madre y cada caída lo fortalecía. Hasta que pasó Hércules, camino de las manzanas de oro. Vio el truco, sostuvo al gigante en el aire y apretó.

      Después el héroe consoló a la viuda, Tinge. Su hijo fundó una ciudad y le puso el nombre de ella. Plutarco añade que el general romano Sertorio, que no creía una palabra, mandó abrir la tumba del gigante, halló un cuerpo de sesenta codos y la cerró a toda prisa.

      Al oeste puedes visitar la gruta donde supuestamente descansó Hércules. Su abertura al mar tiene la forma de un mapa de África al revés.
  language:
    title: Árabe con despensa española
    body: |
      Alguien de Casablanca reconoce a un tangerino en segundos. El acento del norte es más ligero y cantado, y aquí un chico es un ayel, palabra que hace sonreír al resto de Marruecos.

      Luego están los préstamos. Donde el sur toma del francés sus palabras modernas, Tánger alarga la mano sobre el Estrecho. El frigorífico es la nibira, de nevera, y la playa es la playa. Generaciones enteras aprendieron español de sus vecinos, y después con el fútbol de la televisión. Los judíos de la ciudad tenían lengua propia, la haquetía, castellano antiguo sazonado con hebreo y árabe, que ya pocos hablan.

      Tánger también ha prestado una palabra. En el siglo XIX, una naranjita de piel suelta viajaba de este puerto a Gran Bretaña, donde la llamaron por su remite. La tangerina.
landmarks:
  hotel-continental:
    name: Hotel Continental
    teaser: Para generaciones de viajeros, África empezaba en esta terraza.
    story: |
      Este edificio largo y claro, al borde de la medina, ve llegar barcos desde el siglo XIX. Antes los pasajeros desembarcaban en botes justo debajo. Entra a ver los salones de azulejos y los vidrios de colores, que Bernardo Bertolucci usó al rodar El cielo protector, de la novela de Paul Bowles, vecino de Tánger. Luego pide un té con hierbabuena en la terraza y busca España.
quiz:
  - ask: ¿Quién regía Tánger según el acuerdo de 1923?
    options: [El ejército español, Un comité de cónsules, Una naviera, La armada británica]
  - ask: ¿Cuál es el ingrediente principal del caliente?
    options: [Sémola, Sardinas, Almendras, Harina de garbanzo]
  - ask: ¿Qué está escrito en árabe en el arco de San Andrés?
    options: [El padrenuestro, Los títulos del sultán, Un poema de amor, Una lista de donantes]
  - ask: ¿Cómo venció Hércules a Anteo?
    options: [Con una flecha, Ahogándolo en el mar, Levantándolo del suelo, Con un acertijo]
  - ask: En Tánger, ¿qué es una nibira?
    options: [Un chico, Una playa, Un frigorífico, Una naranja]
