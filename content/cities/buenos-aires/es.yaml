name: Buenos Aires
tagline: El puerto que se acuesta tarde
chapters:
  origins:
    title: A la segunda fue la vencida
    body: |
      La primera Buenos Aires duró cinco años. Pedro de Mendoza la fundó en 1536 con el nombre de Nuestra Señora del Buen Aire, una virgen sarda querida por los marinos. Sus hombres exigieron comida a los querandíes hasta que estos los sitiaron. Los colonos se comieron las ratas y luego los zapatos. Los supervivientes se fueron a Paraguay.

      Dejaron atrás unos caballos, que encontraron la pampa muy de su gusto.

      En 1580 Juan de Garay bajó por el Paraná desde Asunción para intentarlo de nuevo, y esta vez funcionó. España quería que todo el comercio pasara por la lejana Lima, así que la ciudad se dedicó al contrabando y prosperó. Sus habitantes aún se llaman porteños, por un puerto que durante años apenas les permitieron usar.
  food:
    title: Facturas con programa político
    body: |
      Pide una docena de facturas en una panadería y quizá estés repitiendo insultos muy antiguos. En las bandejas de dulces hay cañoncitos, bombas, una pieza delgada llamada vigilante y una bola de masa azucarada que, por educación, se conoce como suspiro de monja.

      Cuentan que los nombres se los pusieron los anarquistas. Es cierto que los panaderos fundaron un sindicato combativo en 1887, con estatutos redactados por Errico Malatesta, un revolucionario italiano fugitivo. Cuando no estaban en huelga, dicen, se burlaban del ejército, la policía y la Iglesia a golpe de masa.

      La revolución no llegó, pero el menú se quedó. Cada domingo, familias de lo más respetable llevan a casa un paquete de papel, calientan el agua del mate y se pelean por el último cañoncito de dulce de leche.
  hiddenGems:
    title: Una oficina en el Purgatorio
    body: |
      En la Avenida de Mayo, contadores y abogados cruzan cada mañana el Infierno para llegar al ascensor. Trabajan en el Palacio Barolo, que el arquitecto Mario Palanti terminó en 1923 para un magnate textil italiano.

      El edificio suele leerse como una maqueta de la Divina Comedia de Dante. Mide cien metros, y el poema tiene cien cantos. El pasaje de entrada, con sus dragones y frases en latín, es el Infierno. Las oficinas son el Purgatorio, cosa que no sorprende a ningún inquilino. Una escalerita estrecha sube por el Paraíso hasta un faro que funciona.

      Palanti construyó una torre hermana en Montevideo y soñaba con que ambas se saludaran por encima del río. La Tierra es demasiado curva para eso. Algunas noches encienden el faro de todos modos.
  legends:
    title: La joven de la puerta
    body: |
      En el cementerio de la Recoleta, una joven de piedra está de pie ante su propia tumba, con la mano en la puerta. Es Rufina Cambaceres, hija de un novelista, que se desplomó en 1902, el día en que cumplía diecinueve años. Hasta ahí, los hechos.

      El resto lo cuenta la ciudad. Se estaba vistiendo para el teatro. Los médicos la dieron por muerta y la llevaron a la bóveda familiar. Días después, un cuidador notó que el ataúd se había movido. Al abrirlo, había arañazos en la tapa. Rufina solo estaba en trance, y había despertado sola.

      Ningún documento lo respalda, pero todos los guías bajan aquí la voz. Vuelve a mirar esa mano. Nadie se pone de acuerdo en si está entrando o si por fin ha salido.
  language:
    title: Hablar al vesre
    body: |
      Si oyes a unos porteños a través de la pared, quizá creas que discuten en italiano. Los investigadores han visto que la melodía de su castellano se parece muchísimo a la del napolitano. Los inmigrantes trajeron también palabras. En lunfardo, la jerga de los conventillos, el trabajo es el laburo, y la fiaca, las hondas ganas de no hacerlo.

      Luego empezaron a invertir las sílabas, un juego llamado vesre, que es revés al revés. El café se volvió feca, y el tango, gotán.

      Las letras de tango estaban tan llenas de esa habla que en 1943 un gobierno militar impuso su prohibición en la radio, y hubo que reescribir canciones famosas en español correcto. No prendió. Ve a una milonga a las tres de la mañana y verás murmurar la letra original.
landmarks:
  casa-rosada:
    name: Casa Rosada
    teaser: El palacio presidencial son dos edificios tomados de la mano.
    story: |
      Compara la mitad izquierda con la derecha. No coinciden, porque una era casa de gobierno y la otra el correo, hasta que un gran arco las unió. Suele decirse que el rosa salió de mezclar cal con sangre de buey. Mira ahora los balcones. Desde aquí habló Evita a las multitudes, y en 1986 Maradona les mostró la Copa del Mundo.
  may-pyramid:
    name: Pirámide de Mayo
    teaser: Mira abajo, a los pañuelos blancos pintados en el suelo.
    story: |
      Este obelisco blanco se levantó en 1811, por el primer aniversario de la revolución contra España. El círculo de pañuelos que lo rodea cuenta una historia posterior. En 1977, unas madres cuyos hijos se había llevado la dictadura se reunieron aquí para preguntar dónde estaban. La policía les ordenó circular. Así que caminaron alrededor del monumento, y volvieron cada jueves.
  teatro-colon:
    name: Teatro Colón
    teaser: Los cantantes le temen, porque se oye todo.
    story: |
      Hicieron falta unos veinte años y tres arquitectos para terminar este teatro de ópera. El primero murió y al segundo lo asesinaron. Abrió por fin en 1908, con Aída. Dentro hay una herradura tan bien trazada que, según dicen, Pavarotti solo le encontró un defecto: se oye cada error. Sobre la araña hay una galería oculta para los coros celestiales.
quiz:
  - ask: ¿De dónde partió Juan de Garay para refundar la ciudad?
    options: [De Lima, De Sevilla, De Cagliari, De Asunción]
  - ask: ¿Quiénes habrían dado nombre a las facturas?
    options: [Monjas de clausura, Panaderos anarquistas, Cantores de tango, Cocineros del ejército]
  - ask: ¿Qué hay en lo alto del Palacio Barolo?
    options: [Una capilla, Un observatorio, Un faro, Un salón de baile]
  - ask: ¿Qué toca la estatua de Rufina Cambaceres?
    options: [Un perro, Un arpa, Un espejo, Una puerta]
  - ask: ¿Qué es un feca?
    options: [Un café, Un empleo, Un baile, Un día de pereza]
