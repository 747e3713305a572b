name: Berna
tagline: Sin prisa desde 1191
chapters:
  origins:
    title: Menos mal que no fue un conejo
    body: |
      En 1191, el duque Bertoldo de Zähringen encontró una lengua de tierra con el río Aar por tres lados, lo que ahorraba mucha muralla. Cuentan que quiso dar a su ciudad el nombre del primer animal que cazara, y fue un oso, Bär. Los eruditos prefieren una palabra celta, pero ya es tarde. Berna lleva quinientos años criando osos.

      En 1405 ardió la ciudad de madera. Se rehízo en arenisca verdosa, con los pisos volados sobre la acera, y salieron seis kilómetros de soportales. Desde ellos, Berna llegó a gobernar la mayor ciudad Estado al norte de los Alpes.

      Cuando Suiza necesitó sede de gobierno, en 1848, nadie quería dar más importancia a Zúrich. Así Berna pasó a ser ciudad federal. La Constitución sigue sin mencionar una capital.
  food:
    title: La máquina que no paró en todo el fin de semana
    body: |
      Hasta 1879, una tableta de chocolate era algo arenoso y agrio que había que masticar. Entonces Rodolphe Lindt, joven hijo de farmacéutico, montó una fabriquita junto al río, en el barrio de la Matte, con máquinas usadas movidas por el Aar.

      Un viernes, dicen, se marchó y olvidó parar la mezcladora. El lunes esperaba un engrudo quemado. Pero tres días de batido tibio se habían llevado la acidez y envuelto cada partícula en manteca de cacao. Se fundía en la lengua. El proceso se llama conchado, y hoy pasa por él casi todo el chocolate.

      Guardó el secreto veinte años y luego lo vendió por una fortuna a una casa de Zúrich. Berna se consoló inventando el Toblerone. Busca el oso en el envoltorio.
  hiddenGems:
    title: A casa sin billete
    body: |
      Una tarde de calor quizá veas gente en bañador caminando río arriba con bolsas estancas de colores. Algunos son funcionarios. En la bolsa llevan el traje.

      Síguelos entre los árboles hasta Eichholz, un prado de las afueras. Allí se meten en el Aar, que viene de los glaciares y es de un turquesa inverosímil, y la corriente se los lleva a paso de trote. Hunde las orejas y oirás sisear los guijarros del fondo. Tras una curva asoma la cúpula verde del Parlamento.

      Es solo para buenos nadadores, y lo esencial es saber salir. Agárrate a una barandilla roja en los baños de Marzili, porque más abajo hay una presa. Es lo único rápido de Berna, y les encanta.
  legends:
    title: ¿Quién se come a los niños?
    body: |
      Sobre una columna de la Kornhausplatz, un gigante de vivos colores se mete un bebé en la boca, de cabeza. Lleva varios más en un saco, para luego. Está en ello desde 1546, más o menos, y nadie anotó por qué.

      Así que Berna se ha inventado respuestas. Una dice que es el hermano mayor del fundador, loco de celos, que reunió a los niños de la ciudad y se los comió. Otra lo convierte en Cronos, el dios griego que devoraba a sus hijos. Por su gorro puntiagudo, algunos ven una vieja y fea calumnia contra los judíos, posibilidad que la ciudad ha tenido que tomarse en serio.

      La mayoría de los historiadores lo cree un simple coco de carnaval, puesto para que los niños se porten bien. Generaciones de pequeños berneses han cruzado esta plaza muy calladitos.
  language:
    title: Dilo solo con vocales
    body: |
      Los demás suizos hacen chistes sobre lo despacio que hablan los berneses, y los investigadores, cronómetro en mano, han visto que es verdad. ¿Para qué correr, si basta un sonido? Äuä puede significar qué va, seguramente, no me digas o no me creo nada. Todo depende de la melodía. El dialecto también derrite la ele en u, y la leche, Milch, se vuelve Miuch.

      Abajo, en la Matte, el viejo barrio de barqueros y curtidores, hasta eso era demasiado público. Tenían una lengua secreta, el Mattenenglisch, que nada tiene que ver con el inglés. Pasas el principio de la palabra al final y pones una i delante y una e detrás. Bern queda en Irnbe.

      Se ideó para despistar a la policía. Hoy la mantiene un club de lo más respetable.
landmarks:
  zytglogge:
    name: Zytglogge
    teaser: Un empleado de patentes pasó ante este reloj y el tiempo ya no fue igual.
    story: |
      Ponte en el lado este unos minutos antes de la hora. Canta un gallo, un bufón toca sus campanas antes de tiempo y unos osos dan vueltas, todo movido por un mecanismo de 1530. Albert Einstein vivía en esta misma calle. Cuentan que se preguntó cómo se vería el reloj desde un tranvía que se alejara a la velocidad de la luz.
  minster:
    name: Catedral de Berna
    teaser: Los reformadores rompieron las estatuas, pero respetaron el Infierno.
    story: |
      Párate en la puerta principal, donde más de doscientas figuras pintadas representan el Juicio Final. Los salvados están a tu izquierda, de blanco. Los condenados, a tu derecha, desnudos, e incluyen a parte del alto clero. Cuando la Reforma vació el templo de imágenes, esta escena se respetó. La obra empezó en 1421 y la aguja se acabó en 1893, lo que en Berna es ir ligero.
quiz:
  - ask: ¿Cuál es el título oficial de Berna?
    options: [Ciudad federal, Ciudad real, Capital eterna, Puerto franco]
  - ask: ¿Qué olvidó supuestamente Rodolphe Lindt?
    options: [Parar la mezcladora, Añadir el azúcar, Cerrar la puerta, Pagar el cacao]
  - ask: ¿Por qué hay que salir del Aar en Marzili?
    options: [Allí se bañan los osos, El agua se enfría, Pasan barcos, Más abajo hay una presa]
  - ask: ¿Qué se come el gigante de la Kornhausplatz?
    options: [Un oso, Un queso, Un niño, Una cebolla]
  - ask: ¿Qué es el Mattenenglisch?
    options: [Inglés de hotel, Una lengua secreta, Un tipo de lucha, Un canto tirolés]
say:
  Äuä: Euá
  Milch: Milj
  Miuch: Miuj
