name: Osaka
tagline: Primero comer, luego regatear y reír el último
chapters:
  origins:
    title: Vender arroz que aún no ha crecido
    body: |
      Osaka probó a ser capital, con el nombre de Naniwa. Probó a ser fortaleza, cuando Toyotomi Hideyoshi empezó su castillo en 1583. Pero al instalarse los sogunes en Edo, la ciudad encontró su verdadera vocación, los negocios.

      Los señores cobraban los impuestos en arroz y lo enviaban aquí a vender. Sus almacenes bordeaban los canales, y Osaka pasó a ser la cocina de la nación. Los mercaderes se cansaron de mover sacos y comerciaron con vales. Después, con promesas sobre el precio de la temporada siguiente. En 1730 se autorizó la lonja de Dojima, considerada a menudo el primer mercado organizado de futuros del mundo.

      Los precios volaban de colina en colina con banderas. Oficialmente, los mercaderes estaban por debajo de samuráis, campesinos y artesanos. Lo llevaban bien, porque los samuráis les debían dinero.
  food:
    title: El comentario de un cliente
    body: |
      En los años treinta, un vendedor callejero llamado Tomekichi Endo hacía bolitas de masa rellenas de ternera. Se llamaban radio-yaki, porque la radio era lo más moderno del momento. Cuentan que un cliente le comentó que en la cercana Akashi usaban pulpo.

      Endo lo probó en 1935, y nació el takoyaki. Mira al cocinero ante la plancha llena de hoyuelos, girando docenas con un pincho hasta dejarlas redondas. Casi todos los puestos añaden salsa oscura y virutas de pescado que ondean con el calor. Aizuya, el local de su familia, aún las sirve sin nada.

      Dicen que en cada casa de Osaka hay un molde de takoyaki. La ciudad tiene una palabra para su debilidad, kuidaore, arruinarse comiendo. Pero espera un momento. Por dentro son lava.
  hiddenGems:
    title: El dios del abrigo verde
    body: |
      A un minuto de los neones de Dotonbori, el ruido cesa de golpe. Un callejón de piedra, donde apenas caben dos paraguas, lleva entre bares diminutos al templo de Hozenji. Allí, entre farolillos, hay una figura sin rostro.

      Es Fudo Myoo, un feroz guardián con espada y colmillos. Sobrevivió a los bombardeos que quemaron el templo en 1945. Dicen que después una mujer que había venido a rezar lo roció con el agua de las ofrendas. Otros la imitaron, y no han parado. Hoy está cubierto de pies a cabeza de un musgo espeso y blando.

      Cocineros y dueños de bares lo visitan antes de la faena nocturna. Toma el cazo, pide tu deseo y ayuda a mantenerlo verde.
  legends:
    title: El coronel en el canal
    body: |
      En 1985 los Hanshin Tigers, el equipo de béisbol que adora Osaka, vivían la temporada de su vida. Los hinchas lo celebraron en el canal de Dotonbori coreando a los jugadores, y por cada nombre saltaba al agua alguien parecido. Pero nadie se parecía a Randy Bass, el barbudo bateador estadounidense. Así que agarraron la estatua del coronel Sanders de una pollería y la tiraron.

      El coronel se hundió. Tras el título de aquel año, también los Tigers, que quedaron últimos una y otra vez. Se habló de una maldición. Los buzos buscaron en vano.

      En 2009 unos obreros lo hallaron por fin en el fango, sin gafas ni mano izquierda. Lo limpiaron y lo bendijeron en un santuario. Tardó en perdonar, pero en 2023 los Tigers volvieron a ganar la Serie de Japón.
  language:
    title: Alguien tiene que preguntar por qué
    body: |
      Medio Japón cree que los de Osaka nacen graciosos. En parte es por el acento, que usan muchísimos cómicos del país. La compañía Yoshimoto llena aquí teatros desde 1912, sobre todo con el manzai, un dúo a toda velocidad.

      Uno, el boke, dice una idiotez. El otro, el tsukkomi, debe corregirlo al instante, normalmente con un nande ya nen. Algo así como ¿pero por qué? La gente adopta esos papeles en cualquier charla, y dejar pasar una tontería sin réplica es casi una grosería.

      El resto del dialecto viene del mostrador. Gracias es ookini. El saludo de antaño es mokarimakka, ¿estás ganando dinero? Por rico que seas, la respuesta correcta es bochi bochi denna. Bueno, vamos tirando.
landmarks:
  osaka-castle:
    name: Castillo de Osaka
    teaser: Los muros son del sogún. La torre la pagaron los vecinos.
    story: |
      El castillo de Hideyoshi cayó en 1615, y los Tokugawa, vencedores, lo enterraron bajo el suyo. De ellos son estos muros enormes, alzados por señores que competían por traer la piedra más grande. La torre es de 1931, de hormigón, y se pagó con donativos de los ciudadanos. Mira el último piso, donde rondan tigres dorados sobre negro, en homenaje al gusto de Hideyoshi.
  tsutenkaku:
    name: Tsutenkaku
    teaser: Frota los pies de un dios inventado en Misuri.
    story: |
      La primera torre, de 1912, parecía la torre Eiffel subida al Arco de Triunfo. Acabó como chatarra durante la guerra, y los tenderos del barrio lucharon por esta, inaugurada en 1956. De noche, las luces de la cima anuncian el tiempo de mañana. Arriba se sienta Billiken, un amuleto sonriente creado por una profesora de arte estadounidense. Le han frotado tanto las plantas que hubo que sustituirlo.
  shitennoji:
    name: Shitennoji
    teaser: La misma empresa constructora lo cuida desde hace catorce siglos.
    story: |
      Según la tradición, el príncipe Shotoku fundó este templo en 593, con carpinteros venidos de Corea. Su empresa, Kongo Gumi, sigue en activo. Trabajo no le ha faltado, pues incendios, tifones y bombas han destruido los pabellones una y otra vez. Fíjate en que puerta, pagoda y sala principal forman una línea recta, como siempre. En el equinoccio, el sol se pone por el pórtico de piedra del oeste.
quiz:
  - ask: ¿Con qué se comerciaba en la lonja de Dojima?
    options: [Seda, Té, Arroz, Cobre]
  - ask: ¿Qué llevaba el radio-yaki antes de que llegara el pulpo?
    options: [Ternera, Anguila, Judías dulces, Ciruela encurtida]
  - ask: ¿Por qué es verde la estatua de Hozenji?
    options: [Es de jade, Su bronce ha envejecido, La ilumina un neón, Está cubierta de musgo]
  - ask: ¿A quién debía representar la estatua del coronel Sanders?
    options: [A un jugador de béisbol, Al alcalde, A un campeón de sumo, A un actor]
  - ask: ¿Qué pregunta el viejo saludo mokarimakka?
    options: [Si has comido, Si estás ganando dinero, Adónde vas, Cómo está tu madre]
say:
  Hozenji: Josenyi
  Dojima: Doyima
  Hideyoshi: Jideyoshi
