name: Cantón
tagline: Dos mil años de comercio, y el té sigue siendo lo primero
chapters:
  origins:
    title: Una sola puerta para toda China
    body: |
      Cantón lleva más de dos mil años haciendo negocios con desconocidos. Con los Tang, los mercaderes árabes y persas tenían aquí su barrio. Así que cuando el emperador decidió, en 1757, que los barcos occidentales usaran un solo puerto, eligió el que tenía experiencia.

      Los extranjeros vivían confinados en una franja de ribera, las Trece Factorías. No podían traer a sus esposas, y estaba prohibido enseñarles chino. Compraban té a unos pocos comerciantes autorizados. Uno de ellos, Howqua, fue quizá el hombre más rico del mundo, e invirtió en ferrocarriles estadounidenses.

      Luego los británicos empezaron a pagar con opio, y fueron a la guerra cuando se lo confiscaron. El monopolio acabó en 1842. La costumbre no, y dos veces al año el mundo sigue viniendo a la Feria de Cantón.
  food:
    title: Dos dedos sobre la mesa
    body: |
      En Cantón nadie sale a comer dim sum. Se sale a beber té, yum cha, y la comida simplemente ocurre. Los jubilados llegan temprano con el periódico y piden lo de siempre, una tetera y dos piezas. La empanadilla de gamba es el examen de la cocina. Su piel debe ser casi transparente, con una docena de pliegues diminutos.

      Mira qué pasa cuando alguien sirve. Los demás golpean la mesa con dos dedos doblados. Cuentan que el emperador Qianlong, de viaje y disfrazado, llenó una vez la taza de un criado. El pobre no podía arrodillarse sin delatarlo, así que arrodilló los dedos.

      Significa gracias, y funciona con la boca llena. Cuando se vacíe la tetera, deja la tapa entreabierta y llegará más agua caliente.
  hiddenGems:
    title: El rey bajo la obra
    body: |
      En 1983, unos obreros que allanaban una colina para hacer pisos dieron con unas losas de arenisca roja. Debajo había algo con lo que los arqueólogos apenas se atreven a soñar, una tumba real que ningún ladrón había encontrado.

      El dueño había tenido el detalle de traer sus sellos. Era Zhao Mo, soberano del reino meridional de Nanyue, muerto hacia el 122 antes de Cristo. Ante la corte Han se llamaba simple rey. Su sello de oro, con un dragón enroscado, dice emperador. Yacía en un traje de más de dos mil piezas de jade unidas con seda roja, y habían matado a quince personas para acompañarlo.

      Puedes bajar a las cámaras. Entre los tesoros hay una caja de plata de estilo persa y, tratándose de Cantón, una parrilla para asar cochinillo.
  legends:
    title: Los carneros que se quedaron
    body: |
      Hace mucho, dice la leyenda, había hambre en el río de las Perlas. Un día se oyó música, y del cielo bajaron cinco inmortales, con túnicas de cinco colores, montados en cinco carneros. Cada animal llevaba en la boca una espiga de arroz. Los inmortales dieron el arroz a la gente y desearon que este lugar no volviera a pasar hambre. Luego se fueron volando, y los carneros se hicieron piedra.

      Desde entonces Cantón es la Ciudad de los Carneros, y también la de las Espigas. El diario vespertino y la tarjeta de transporte llevan el nombre de los animales.

      Puedes verlos en el parque Yuexiu, en una estatua de granito donde una cría mama bajo el gran jefe cornudo. En cuanto al deseo, mira los restaurantes.
  language:
    title: Nunca digas vacío
    body: |
      El cantonés tiene al menos seis tonos, y tantas palabras casi iguales que cada frase es una ocasión de suerte o de desastre. En una ciudad de comerciantes, nadie se arriesga.

      Cuatro suena a muerte, así que algunos ascensores se lo saltan. Ocho suena a enriquecerse. Lechuga, saang choi, suena a riqueza que crece, y por eso se la dan a los leones danzantes en Año Nuevo. Las palabras de mal agüero se sustituyen sin más. Vacío se parece a desgracia, de modo que un piso desocupado es un piso afortunado. Lengua suena a perder dinero, así que en la carnicería se pide ganancia de cerdo.

      También necesitarás dos maneras de dar las gracias. Di m goi por un servicio y do je por un regalo. Con ambas te ganarás una encantada corrección de tus tonos.
landmarks:
  canton-tower:
    name: Torre de Cantón
    teaser: Mide seiscientos metros, y aquí la llaman Cinturita.
    story: |
      Sigue una de las columnas de acero desde el suelo. Es perfectamente recta, como las veinticuatro. La curva sale de girar el óvalo de arriba respecto al de abajo. Los arquitectos neerlandeses Mark Hemel y Barbara Kuit lo resolvieron con gomas elásticas. Abrió en 2010, y unas cabinas de cristal avanzan despacio por el borde de la azotea. De noche se ruboriza de todos los colores.
  six-banyan-temple:
    name: Templo de los Seis Banianos
    teaser: Un poeta caído en desgracia escribió dos palabras y rebautizó el lugar.
    story: |
      El templo data del siglo VI. En 1100, el poeta Su Dongpo paró aquí al volver del destierro, y le pidieron una inscripción. Miró el patio y escribió solo dos caracteres, seis banianos. Búscalos sobre la puerta. Los árboles que vio ya no están. La Pagoda de las Flores muestra nueve pisos, con aleros como pétalos, pero por dentro esconde diecisiete.
quiz:
  - ask: ¿Dónde vivían confinados los comerciantes occidentales?
    options: [En sus barcos, En un monasterio, En las Trece Factorías, En el monte de la Nube Blanca]
  - ask: ¿Qué significa golpear la mesa con dos dedos?
    options: [Gracias, La cuenta, Quema, Ya basta]
  - ask: ¿Dentro de qué enterraron al rey Zhao Mo?
    options: [Un tambor de bronce, Una barca lacada, Un traje de jade, Un manto de plumas]
  - ask: ¿Qué traían los cinco carneros?
    options: [Hojas de té, Espigas de arroz, Perlas, Lichis]
  - ask: ¿Por qué da suerte la lechuga en cantonés?
    options: [Tiene el color del jade, Le gustaba a un emperador, Tiene ocho hojas, Suena a riqueza que crece]
say:
  Qianlong: Chienlong
  Zhao: Chao
  je: che
