name: Mombasa
tagline: Una isla que vive del monzón y huele a cardamomo
chapters:
  origins:
    title: El horario del viento
    body: |
      Durante parte del año, el viento de esta costa sopla desde Arabia y la India. Luego da la vuelta. Los marinos que llegaban con un monzón tenían que esperar al otro, y mientras tanto comerciaban, rezaban y se casaban. De esa espera, los pueblos pesqueros africanos salieron convertidos en ciudades suajilis.

      Mombasa tenía la ventaja de ser isla, con aguas profundas a ambos lados. La tradición da por fundadora a una reina, Mwana Mkisi. El geógrafo al-Idrisi la conocía en el siglo XII, e Ibn Battuta pasó aquí una noche y admiró sus mezquitas de madera.

      En 1498 llegó Vasco da Gama, y no fue bien recibido. Los portugueses volvieron para quemarla. Siguieron omaníes y británicos. Su antiguo nombre, Mvita, suele explicarse como la isla de la guerra.
  food:
    title: Un desayuno con bolsillo
    body: |
      Antes de que apriete el calor, de las cocinas del casco viejo sale un ruido de raspado. Alguien ralla un coco sentado en un mbuzi, un taburete plegable con una cuchilla dentada en la punta. El nombre significa cabra.

      La ralladura se exprime dos veces. La primera leche es espesa, la segunda ligera, y ninguna cocinera de Mombasa las confundiría. En la ligera se cuecen los guandules, y la espesa se añade al final. Eso es el mbaazi. Otra parte va a una masa con cardamomo, que se corta en triángulos y se fríe hasta que se infla. Esos son los mahamri.

      Las mujeres los venden a la puerta de casa. Muerde una esquina y verás que el pan está hueco. Rellénalo de guandules. Luego toma un dedal de café amargo con jengibre, y a por el día.
  hiddenGems:
    title: Un bosque hecho por milpiés
    body: |
      Al norte de la isla, una cementera había excavado el coral antiguo hasta dejar un desierto blanco y abrasador. En 1971, el agrónomo suizo René Haller se propuso que allí creciera algo. De las muchas especies de árbol que probó, solo sobrevivieron tres. La mejor era la casuarina, pero sus agujas caídas no se pudrían.

      Entonces vio que un milpiés gordo, negro y de patas rojas se las comía. Los recogió a cientos, y sus excrementos se hicieron tierra. Hoy el parque Haller es un bosque umbrío con jirafas.

      Tras el tsunami de 2004 trajeron a una cría huérfana de hipopótamo. Corrió hacia el bulto gris más cercano, una tortuga gigante de más de un siglo. Owen y Mzee fueron inseparables los dos años siguientes.
  legends:
    title: ¿Quién vive en el pilar?
    body: |
      Entre los almacenes cercanos al ferri de Likoni, una torre de piedra coralina se inclina junto a una pequeña mezquita. Mide unos catorce metros y está hueca. Nadie sabe bien para qué servía el pilar de Mbaraki. Lo han llamado alminar, baliza y tumba de un jeque, y se le calculan unos trescientos años.

      En Mombasa tienen desde hace mucho una explicación más sencilla. Allí vive un espíritu. En esta costa se trata a esos seres como a vecinos, que prefieren las ruinas, las cuevas y los baobabs, y adoran el perfume.

      Así que la gente ha acudido discretamente, con incienso y agua de rosas, a pedir un hijo o una cura. Los maestros religiosos lo desaprueban. El puerto se ha tragado casi todo alrededor, pero nadie ha querido desahuciar al inquilino.
  language:
    title: Léeme la falda
    body: |
      El suajili de Mombasa, llamado kimvita, es lengua de poetas, y aprecia el arte de no decir las cosas a la cara. Así que las mujeres dejan que hable la ropa.

      Un kanga es un vistoso rectángulo de algodón, que se vende por pares, con una frase sobre el borde. A un comerciante de Mombasa, Kaderdina Hajee Essak, se le atribuye haber popularizado esos dichos a principios del siglo XX. La tienda de su familia está en la calle Biashara. Algunos son simples refranes, como haraka haraka haina baraka, la prisa no trae bendición. Otros avisan a una chismosa, o informan a una rival de que pierde el tiempo.

      Basta con pasar despacio ante la persona adecuada. No puede quejarse sin darse por aludida. Así que no compres uno por sus colores hasta que alguien te diga qué pone.
landmarks:
  fort-jesus:
    name: Fuerte Jesús
    teaser: El socorro llegó tras treinta y tres meses, justo demasiado tarde.
    story: |
      Los portugueses empezaron este fuerte en 1593, con diseño italiano, tallando su base en el propio coral. Fíjate en cómo cada baluarte cubre los muros del vecino. En 1696 lo sitió una flota omaní. El hambre y la enfermedad redujeron a los defensores a un puñado, y cayó tras casi tres años. Dentro, busca la pared donde soldados o marineros aburridos dibujaron barcos y peces en negro y rojo.
  tusks:
    name: Colmillos de Mombasa
    teaser: Ningún elefante sufrió daños, y solo iban a ser provisionales.
    story: |
      Los primeros colmillos de esta avenida eran de lona y madera, para recibir una visita real británica en los años cincuenta. La ciudad les tomó cariño y los rehízo en aluminio. Alinéate con el centro de la calle, con cuidado, y los dos pares formarán una eme. Recuerdan también el marfil auténtico que salía de este puerto, traído a la costa a hombros humanos.
quiz:
  - ask: ¿Quién fundó Mombasa según la tradición?
    options: [Una reina, Un marino persa, Un capitán portugués, Un pescador de perlas]
  - ask: ¿Qué es un mbuzi en una cocina de Mombasa?
    options: [Un horno de barro, Una cafetera, Un rallador de coco, Un especiero]
  - ask: ¿Qué animales fabricaron la tierra del parque Haller?
    options: [Las termitas, Los milpiés, Los cangrejos, Los murciélagos]
  - ask: ¿Quién dicen que vive en el pilar de Mbaraki?
    options: [Una pitón, Un ermitaño, Una lechuza blanca, Un espíritu]
  - ask: ¿Qué lleva impreso un kanga sobre el borde?
    options: [El nombre de su dueña, Un mapa, Un dicho, Una receta]
say:
  haraka: jaraka
  haina: jaina
  mahamri: majamri
