name: Turín
tagline: Soportales y chocolate al pie de los Alpes
chapters:
  origins:
    title: Cabeza de Hierro se muda
    body: |
      Lo llamaban Cabeza de Hierro, y no cambiaba fácilmente de idea. En 1563, el duque Manuel Filiberto de Saboya decidió que su capital, Chambéry, quedaba demasiado cerca del ejército francés. La trasladó al otro lado de los Alpes, a una modesta ciudad junto al Po.

      Los romanos la habían llamado Augusta Taurinorum, y su damero de calles seguía allí. Los herederos del duque prolongaron las líneas y añadieron palacios y kilómetros de soportales, para que un rey pudiera pasear hasta el río sin mojarse.

      En 1861 la familia subió al trono de Italia, y Turín fue su primera capital. Cuatro años después, el gobierno se marchó a Florencia. La ciudad lloró y luego buscó otro trabajo. En 1899 fundó la Fiat.
  food:
    title: Cuando faltó el cacao
    body: |
      Cuentan que Turín le debe su mejor idea a Napoleón. Su bloqueo hizo escasear el cacao, y los confiteros lo estiraron con algo que abundaba en las cercanas colinas de las Langhe, las avellanas.

      Aquella pasta suave tomó luego el nombre de Gianduja, el personaje del carnaval local, un tipo alegre con tricornio. Con forma de barca volcada y envuelta en papel dorado, se convirtió en el gianduiotto. Muy cerca, en Alba, la familia Ferrero haría de la misma pareja la Nutella.

      Pero una mañana de niebla pide chocolate caliente. Frente a la iglesia de la Consolata hay un café diminuto abierto desde 1763. Pide un bicerin, con café, chocolate y nata fresca en capas. Y deja la cucharilla. Aquí nadie remueve.
  hiddenGems:
    title: Una rebanada de polenta
    body: |
      Camina por la calle Giulia di Barolo, en el barrio de Vanchiglia, y pasarás ante una casa amarilla corriente. Ahora mírala de canto. Parece que le falta casi todo. En su lado más fino mide solo cincuenta y cuatro centímetros.

      El solar era de Alessandro Antonelli, arquitecto de la altísima Mole. Como no pudo comprar el terreno vecino, construyó en la tira que tenía y fue sumando pisos. Oficialmente es la Casa Scaccabarozzi, por su esposa. Todos la llaman Fetta di Polenta.

      La escalera era tan estrecha que los muebles entraban por las ventanas. La gente esperaba verla caer, así que el matrimonio vivió allí un tiempo. Desde entonces ha sobrevivido a la explosión de un polvorín, a un terremoto y a todos los incrédulos.
  legends:
    title: El toro que bebió vino tinto
    body: |
      Hace mucho, dice un cuento local, en los bosques de Turín vivía un dragón que se comía lo que quería. Los vecinos eligieron a su toro más fuerte para combatirlo. Como buenos piamonteses, antes le dieron mucho vino tinto.

      El toro embistió, mató al monstruo y murió de sus heridas. Agradecidos, lo pusieron en el escudo. Los estudiosos recuerdan que la ciudad debe su nombre a los taurinos, un pueblo antiguo. Pero Torino suena a torito, y no hubo más que hablar.

      Hoy está por todas partes. Echa agua por la boca en cientos de fuentes verdes. Y en la plaza San Carlo yace en el pavimento, fundido en metal, mientras los paseantes le pisan las partes más delicadas para tener suerte.
  language:
    title: Los que no se mueven
    body: |
      Los demás italianos se burlan de los turineses llamándolos bogia nen. En piamontés significa no te muevas, y sugiere a alguien prudente, lento y apegado a sus costumbres. Aquí lo toman como un cumplido.

      La tradición lo remonta a 1747, cuando los piamonteses se enfrentaron a un ejército francés mucho mayor en la cresta de la Assietta. Se dice que su comandante, ante la orden de retirarse, respondió que de allí no se movían. Se quedaron y vencieron.

      La lengua ha resistido con menos ruido. Aún puedes oír a un señor mayor saludar a una dama con un cerea, madamin. Los jóvenes rematan sus frases italianas con un pequeño neh. Y si alguien se entusiasma de más, Turín tiene listo su consejo favorito. Esageroma nen. No exageremos.
landmarks:
  mole-antonelliana:
    name: Mole Antonelliana
    teaser: Iba a ser una sinagoga, pero el arquitecto no supo parar.
    story: |
      Sigue con la vista la cúpula cuadrada hasta la aguja, a unos 167 metros. En 1863 se empezó aquí una sinagoga, pero Antonelli no dejaba de subirla, y la comunidad judía acabó cediéndola a la ciudad. Hoy alberga el Museo Nacional del Cine, donde un ascensor de cristal sube por el vacío. También la encontrarás en la moneda italiana de dos céntimos.
  palazzo-madama:
    name: Palacio Madama
    teaser: Palacio por delante, castillo por detrás.
    story: |
      A este hay que darle la vuelta entera. La fachada, de piedra clara y enormes ventanas, la diseñó Filippo Juvarra para una duquesa viuda, la madama real. Detrás hay poco más que una magnífica escalera. La parte trasera es un castillo medieval de ladrillo, y en medio se esconden las torres de una puerta romana. Son dos mil años en un breve paseo.
quiz:
  - ask: ¿Cuál era el apodo del duque Manuel Filiberto?
    options: [Barba Roja, Cabeza de Hierro, Torito, Espada Larga]
  - ask: ¿Con qué mezclaron el cacao los confiteros de Turín?
    options: [Con castañas, Con almendras, Con arroz, Con avellanas]
  - ask: ¿Qué alimento da su apodo a una casa muy estrecha?
    options: [La lasaña, El salami, La polenta, La focaccia]
  - ask: ¿Qué le dieron al toro antes del combate?
    options: [Vino tinto, Trufas, Miel, Chocolate]
  - ask: ¿Qué significa bogia nen?
    options: [Buenas tardes, Date prisa, No te muevas, No importa]
say:
  bicerin: bicherín
  bogia: buya
  Gianduja: Yanduya
