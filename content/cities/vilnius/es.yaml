name: Vilna
tagline: Torres barrocas en un claro del bosque
chapters:
  origins:
    title: Se busca gente de cualquier fe
    body: |
      Vilna entra en la historia como un anuncio. En 1323, el gran duque Gediminas escribió a las ciudades mercantiles de Alemania pidiendo comerciantes, herreros, zapateros y médicos. Ofrecía paso libre, años sin impuestos y el derecho a rezar como quisieran.

      Gobernaba el último gran Estado pagano de Europa, y los caballeros cruzados lo asaltaban casi cada año. Así que también escribió al papa, insinuando que quizá se bautizara. Cuando llegaron los enviados para verlo, explicó que había sido un malentendido y culpó a su secretario franciscano.

      Pero los colonos vinieron. Con el tiempo hubo católicos, ortodoxos, judíos, protestantes y tártaros musulmanes, todos a un paseo. Siete siglos después, la ciudad sigue contando sus cumpleaños desde aquel buzoneo.
  food:
    title: Rosa chillón
    body: |
      Nada en la naturaleza te prepara para el šaltibarščiai. Es una sopa fría de remolacha rallada y kéfir, con pepino, eneldo y huevo duro, y tiene color de chicle.

      Los nobles del Gran Ducado tomaban una versión más lujosa, a veces con cangrejos de río, y el poeta Adam Mickiewicz, que estudió en Vilna, hace que sus héroes la coman en silencio. Hoy anuncia el verano. Llega siempre con un platito de patatas calientes, y se alterna un bocado de estas con una cucharada de aquella.

      Desde 2023, la ciudad le dedica un festival. Miles de personas se visten de rosa, los camareros corren con cuencos llenos y adultos hechos y derechos se deslizan por una cuesta hasta un plato gigante.
  hiddenGems:
    title: Un perro tiene derecho a ser perro
    body: |
      Cruza el pequeño río Vilnia, junto a una sirena metida en el muro, y habrás salido de Lituania. O eso dicen los vecinos.

      Užupis significa al otro lado del río. Perdió a sus habitantes judíos en el Holocausto y se volvió uno de los rincones más duros de la ciudad. Los artistas llegaron por los alquileres bajos. A finales de los noventa proclamaron una república, cuya fiesta nacional es el uno de abril. Tiene presidente, un ángel de bronce y un parlamento que se reúne en un bar.

      La constitución cuelga en la calle Paupio, en placas de espejo y decenas de idiomas. Todos tienen derecho a equivocarse. Un gato no está obligado a querer a su dueño, pero debe ayudarlo en los momentos difíciles. Mientras lees, ves tu propia cara.
  legends:
    title: El lobo de hierro
    body: |
      Gediminas había cazado todo el día, dice la crónica, y había abatido un gran uro en una colina donde se juntan dos ríos. Era tarde para volver a Trakai, así que durmió en el valle. Soñó con un lobo de hierro, plantado en la colina, que aullaba con la voz de cien lobos.

      Llevó el sueño a su sumo sacerdote, Lizdeika, a quien habían encontrado de bebé en un nido de águila. El lobo era un castillo y una ciudad, dijo el sacerdote, y el aullido era su fama, que daría la vuelta al mundo.

      El duque empezó a construir enseguida. Su estatua de la plaza de la Catedral incluye al lobo. Lo han tallado, para cierta decepción, en granito.
  language:
    title: La brigada de papel
    body: |
      Esta ciudad responde a Vilnius en lituano, Wilno en polaco y Vilne en yidis. Antes de la guerra habrías oído mucho más los dos últimos. La llamaban la Jerusalén de Lituania, y en 1925 acogió el YIVO, un instituto que lo recogía todo en yidis, hasta los chistes de los niños.

      Los nazis obligaron a un grupo del gueto a clasificar esos archivos, para el saqueo o para pasta de papel. El poeta Avrom Sutzkever y sus amigos sacaron lo que pudieron bajo la ropa. Los apodaron la brigada de papel.

      Casi todos los judíos de la ciudad fueron asesinados. Luego los funcionarios de Stalin ordenaron destruir lo rescatado, y un bibliotecario lituano, Antanas Ulpis, lo escondió en una iglesia. En 2017 seguían apareciendo miles de páginas.
landmarks:
  gediminas-tower:
    name: Torre de Gediminas
    teaser: Una cadena de dos millones de personas empezó al pie de esta colina.
    story: |
      Este muñón de ladrillo rojo es lo que mejor se conserva del Castillo Alto. Mira la bandera. La tricolor lituana estuvo prohibida bajo el poder soviético, y la multitud lloró cuando volvió a izarse aquí en 1988. El verano siguiente, unos dos millones de personas se dieron la mano en una fila que iba desde la plaza de abajo, pasando por Riga, hasta Tallin.
  bernardine-church:
    name: Santa Ana y la iglesia de los Bernardinos
    teaser: La iglesia que Napoleón, dicen, quiso llevarse en la mano.
    story: |
      La iglesia grande del fondo se hizo para los frailes, y tiene aspilleras porque formaba parte de las defensas. La pequeña de delante es Santa Ana, de hacia 1500. Su fachada usa treinta y tres formas de ladrillo y tiembla como una hoguera. Napoleón habría deseado llevársela a París en la palma de la mano. En realidad, se la entregó a su caballería.
  st-peter-and-st-paul:
    name: Iglesia de San Pedro y San Pablo
    teaser: Dos mil figuras blancas y un barco en el aire.
    story: |
      Por fuera no deja adivinar nada. Dentro, dos escultores italianos lo cubrieron todo con unas dos mil figuras de estuco blanco. Busca el esqueleto con guadaña junto a la puerta y la lámpara en forma de barco. Lo pagó el general Michał Pac, tras liberarse la ciudad de la ocupación rusa. Pidió ser enterrado bajo el umbral, con las palabras aquí yace un pecador.
quiz:
  - ask: ¿Cómo atrajo Gediminas colonos a Vilna?
    options: [Envió cartas, Organizó un torneo, Hizo correr rumores de oro, Se casó con una princesa alemana]
  - ask: ¿Qué acompaña a la sopa fría rosa?
    options: [Tortitas, Patatas calientes, Anguila ahumada, Queso frito]
  - ask: ¿Qué significa Užupis?
    options: [Al otro lado del río, Bajo la colina, Villa libre, Descanso del ángel]
  - ask: ¿De qué era el lobo del sueño del duque?
    options: [De ámbar, De oro, De hierro, De hielo]
  - ask: ¿Dónde escondió Antanas Ulpis los papeles en yidis?
    options: [En una cervecería, En un pozo, En un teatro, En una iglesia]
say:
  šaltibarščiai: shaltibárshchei
  Užupis: Úyupis
  Gediminas: Guediminas
