name: Jerusalén
tagline: Piedra clara, tres religiones y una larga memoria
chapters:
  origins:
    title: Todo empezó con un manantial
    body: |
      Jerusalén no tiene puerto ni río. Existe gracias a un manantial, el Guijón, junto al que ya vivía gente hace más de cinco mil años.

      Los cananeos lo fortificaron. Los reyes de Judá llevaron su agua intramuros a través de medio kilómetro de roca y alzaron el Templo en la colina. Los romanos destruyeron el Segundo Templo en el año 70, una generación después de la crucifixión de Jesús. Los musulmanes llegaron en el siglo VII y honraron el lugar del viaje nocturno de Mahoma. Las murallas que ves son de Solimán el Magnífico.

      Dividida por la guerra en 1948, está toda bajo control israelí desde 1967. Israel la llama su capital, los palestinos reclaman el este como la suya, y la mayoría de los países considera ocupado el este. Debajo, el manantial sigue corriendo.
  food:
    title: Dos hornos que no duermen
    body: |
      Al alba salen de la Ciudad Vieja carros de madera cargados de largos aros de pan. Es el ka'ak al-Quds, cubierto de sésamo y cocido en hornos que algunas familias palestinas atienden desde hace generaciones. Viene con un papelito de zaatar para mojar. La gente se lo lleva a los parientes de otras ciudades, porque todos coinciden en que fuera no sabe igual.

      A un paseo de allí, en Mea Shearim, otros hornos siguen calientes desde el viernes al anochecer. Los judíos observantes no cocinan en sábado, así que el kugel de Jerusalén se mete antes. Es un pastel oscuro de fideos, azúcar quemado y muchísima pimienta negra, que se come con un pepinillo.

      Rara vez comparten mesa. Pero si madrugas, podrás oler los dos.
  hiddenGems:
    title: El recuerdo que nunca se pierde
    body: |
      En una calleja junto a la puerta de Jaffa, curas y abuelas esperan turno para tatuarse.

      Los Razzouk son cristianos coptos y dicen ejercer el oficio desde hace setecientos años, primero en Egipto y luego aquí. Los coptos llevan una crucecita en la muñeca, y durante siglos peregrinos de muchas iglesias se han ido de Jerusalén con una marca que prueba su viaje. El futuro Eduardo VII del Reino Unido se hizo una en la ciudad en 1862.

      Pide ver los sellos. Son tacos de madera de olivo, algunos centenarios, tallados con san Jorge o la cruz de Jerusalén. El dibujo se entinta, se estampa en la piel y se repasa con la aguja. Quienes vuelven suelen añadir solo el año. Algunos antebrazos parecen un calendario.
  legends:
    title: El campo de los dos hermanos
    body: |
      Antes de que hubiera santuario alguno en la colina, cuentan, había un trigal. Lo cultivaban dos hermanos, que repartían la cosecha a medias. Uno tenía mucha familia y el otro vivía solo.

      Una noche el soltero pensó, tiene tantas bocas que alimentar, y llevó unas gavillas al montón del otro. Esa misma noche el casado pensó, no tiene quien lo cuide, e hizo lo mismo. Cada mañana los montones seguían iguales. Al fin chocaron en la oscuridad, con los brazos llenos, y comprendieron. Ese fue el sitio elegido para el Templo.

      El poeta francés Lamartine anotó el relato en la década de 1830 como leyenda árabe. Los maestros judíos lo cuentan como propio. En una ciudad donde tanto se disputa, es de ambos.
  language:
    title: El niño que no tenía con quién hablar
    body: |
      En 1882 nació en Jerusalén un niño al que su padre solo dejaba oír hebreo. Durante muchos siglos había sido lengua de rezos, libros y a veces comercio, pero no la materna de nadie.

      El padre era Eliezer Ben Yehuda. El niño tardó en hablar y no tenía amigos, y cuando necesitaba una palabra había que inventarla. Así nacieron buba, muñeca, y glida, helado. Para muchas voces nuevas, Ben Yehuda miró al árabe, primo del hebreo y lengua de muchos de sus vecinos. A los judíos piadosos les horrorizaba pedir la sal en la lengua santa.

      Hoy ambos idiomas llenan el mismo tranvía. Uno llama a la ciudad Yerushalayim y el otro al-Quds, la santa. Sus saludos, shalom y salam, son la misma palabra, y significa paz.
landmarks:
  dome-of-the-rock:
    name: Cúpula de la Roca
    teaser: Tanto oro cobija un trozo desnudo de colina.
    story: |
      Rodea los ocho lados y sigue la franja de escritura sobre los azulejos azules. El califa Abd al-Malik terminó este santuario hacia 691, sobre un afloramiento de roca. Los musulmanes lo vinculan a la ascensión de Mahoma. Los judíos lo veneran como solar del Templo, su lugar más sagrado. La cúpula debe su dorado actual al rey Huseín de Jordania. Solo los musulmanes pueden entrar.
  tower-of-david:
    name: Torre de David
    teaser: El único que no tuvo nada que ver con ella fue David.
    story: |
      Empieza por la base de la gran torre cuadrada, donde los enormes sillares tienen el borde alisado. Se colocaron para el rey Herodes, hace dos mil años. Cruzados, mamelucos y otomanos construyeron encima. Los bizantinos tomaron la ruina por el palacio del rey David, y el nombre pasó después a la torre esbelta de las postales. Esa es un alminar otomano.
  damascus-gate:
    name: Puerta de Damasco
    teaser: Su nombre árabe recuerda una columna desaparecida hace siglos.
    story: |
      Siéntate en las gradas y admira la corona de almenas, levantada para Solimán en la década de 1530. Luego mira abajo, a la izquierda del puente. Ese arquito es romano, de tiempos de Adriano, y muestra cuánto ha subido la calle. Dentro se alzaba una gran columna. Ya no existe, pero los palestinos aún dicen Bab al-Amud, la puerta de la columna.
quiz:
  - ask: ¿Qué es el Guijón?
    options: [Una puerta, Una colina, Un manantial, Un mercado]
  - ask: ¿Qué especia distingue al kugel de Jerusalén?
    options: [El azafrán, El cardamomo, El comino, La pimienta negra]
  - ask: ¿De qué son los viejos sellos de tatuar de los Razzouk?
    options: [De hueso de camello, De madera de olivo, De bronce, De barro]
  - ask: ¿Qué se llevaban en secreto los dos hermanos?
    options: [Gavillas de trigo, Tinajas de aceite, Piedras, Corderos]
  - ask: ¿Qué significa la palabra hebrea glida?
    options: [Helado, Muñeca, Bicicleta, Periódico]
say:
  Razzouk: Rasuk
  al-Quds: al Cuds
  Jaffa: Yafa
