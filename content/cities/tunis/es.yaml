name: Túnez
tagline: La vecina pequeña que sobrevivió a Cartago
chapters:
  origins:
    title: Las ventajas de un lago fangoso
    body: |
      Durante más de mil años, Túnez fue el sitio donde se acampaba para atacar otro. Era un pueblo bereber sobre una loma, y al otro lado de una laguna somera se alzaba la poderosa Cartago.

      En 698, el general árabe Hasan ibn al-Numan tomó Cartago y vio su punto débil. Estaba abierta de par en par a la flota bizantina. Túnez tenía un lago sin calado para barcos enemigos. Mandó abrir un canal hasta el mar y, según los cronistas, trajo de Egipto mil familias coptas para construirle una armada.

      Cartago pasó a ser la cantera. Su mármol se acarreó durante siglos, y por toda la medina verás columnas romanas sosteniendo portales y esquinas. Hoy las dos ciudades son una sola, y el suburbio es Cartago.
  food:
    title: Requiere montaje
    body: |
      En una casa de lablabi, lo primero que te dan es trabajo. Recibes un cuenco de barro y un trozo de pan de ayer, y lo desmigas tú. Los habituales se toman su tiempo y tienen opiniones sobre el tamaño de los pedazos.

      Luego devuelves el cuenco. Le echan garbanzos con su caldo hirviendo, comino, ajo, aceite de oliva y un huevo apenas cocido. Después harissa, la pasta de guindilla del cabo Bon, y, como esto es Túnez, atún de lata. Con dos cucharas lo machacas todo hasta que parece masilla para paredes.

      Empezó como desayuno invernal de obreros. Hoy los locales también se llenan de madrugada, cuando los invitados de una boda, con sus zapatos buenos, desmigan pan junto a quienes entran a trabajar.
  hiddenGems:
    title: La calle de los gorros rojos
    body: |
      En lo alto de la medina, tras un café lleno de humo, quedan unas tiendas de fachada tallada y pintada. Es el zoco de la chechía, el blando gorro rojo tunecino, y fue una de las direcciones más ricas del país.

      Los moriscos expulsados de España a principios del siglo XVII convirtieron el oficio en industria, y algunos de sus términos siguen siendo españoles. Cada gorro empieza como un saco blanco de punto, enorme para cualquier cabeza. Se moja y se golpea hasta que encoge en fieltro, y luego se tiñe, se moldea y se cepilla con un cardo.

      Túnez los exportaba a todo el mundo otomano. Hoy queda un puñado de maestros, y muchos gorros van a Libia y África occidental. Pregunta y te enseñarán el cardo.
  legends:
    title: El rey que no volvió a casa
    body: |
      La historia es muy clara sobre Luis IX de Francia. Desembarcó en Cartago con un ejército cruzado en 1270, enfermó con el calor de agosto y murió. Después lo hicieron santo.

      En la colina sobre la bahía lo cuentan de otro modo. En su versión, el rey miró el mar y los jazmines y perdió el interés por la guerra. Se enamoró de una muchacha del lugar, dejó que enterraran a otro en su sitio y se escabulló para hacerse musulmán. Vivió mucho y sabiamente, y es el santo conocido como Sidi Bou Said.

      El verdadero Sidi Bou Said fue un sufí muerto décadas antes. Pero siéntate al atardecer en su pueblo blanco y azul, con un vaso de té, y a ver si te apetece irte.
  language:
    title: Tres idiomas antes del punto
    body: |
      En cualquier lugar del mundo árabe reconocerás a un tunecino por una sola palabra, barsha. Significa mucho, y la dicen barsha.

      Su habla diaria, la derja, es árabe con toda la historia del puerto disuelta dentro. Del bereber viene fakrun, tortuga. Los pescadores y albañiles sicilianos dejaron kuyina, la cocina. El francés pone la mitad de cualquier charla sobre coches o papeleo. Hasta el nombre de Túnez podría ser bereber, de una raíz que significa pasar la noche. En los mensajes, los sonidos que faltan en el alfabeto latino se teclean con números.

      Durante mucho tiempo se la creyó impropia de asuntos serios. En enero de 2011, el dictador Ben Alí la usó de pronto en televisión para decirle al pueblo que lo había entendido. Al día siguiente huyó.
landmarks:
  zitouna-mosque:
    name: Mezquita Zitouna
    teaser: Toda la medina se ordena alrededor de este olivo.
    story: |
      Zitouna significa olivo, y los zocos se extienden desde ella por orden de limpieza, con perfumistas y libreros al lado y los oficios ruidosos lejos. Fíjate en que las viejas columnas no hacen juego, pues muchas vinieron de Cartago. Fue también una gran universidad, donde estudió el historiador Ibn Jaldún. El alminar cuadrado parece antiquísimo, pero es de finales del siglo XIX.
  bardo-museum:
    name: Museo del Bardo
    teaser: Suelos romanos colgados en las paredes de un palacio.
    story: |
      Aquí vivían los beyes de Túnez, así que no olvides mirar los techos. Pasa luego a los mosaicos, sacados de las villas del África romana. Busca a Virgilio, sentado entre dos musas con la Eneida en las rodillas. Busca también a Ulises, atado al mástil mientras tocan las sirenas. Cerca de la entrada, un memorial nombra a las víctimas del atentado de 2015.
  bab-el-bhar:
    name: Bab el Bhar
    teaser: La Puerta del Mar ha perdido su muralla y su mar.
    story: |
      Ponte bajo el arco y mira a ambos lados. Por uno, las callejas se hunden en la medina. Por el otro, una avenida recta de cafés y árboles recortados podría estar en Francia. La puerta se rehízo en 1848, cuando fuera había poco más que marismas hasta el lago. Toda la ciudad europea se asienta en ese barro, y ha alejado el agua de la vista.
quiz:
  - ask: ¿Por qué era Túnez más segura que Cartago?
    options: [Tenía murallas más altas, Estaba en una isla, Tenía pozos secretos, Su lago frenaba a las flotas]
  - ask: ¿Qué te toca hacer en una casa de lablabi?
    options: [Desmigar el pan, Moler el comino, Cocer el huevo, Pelar los garbanzos]
  - ask: ¿Con qué se cepilla una chechía?
    options: [Con una pluma, Con un cardo, Con una hoja de palma, Con una espina de pescado]
  - ask: Según la leyenda, ¿quién se convirtió en Sidi Bou Said?
    options: [Aníbal, Luis IX, San Agustín, Carlos V]
  - ask: ¿Qué significa barsha?
    options: [Bienvenido, Mañana, Mucho, Despacio]
say:
  derja: derya
  Bou: Bu
  Zitouna: Situna
