name: Salzburgo
tagline: Hecha de sal y afinada por Mozart
chapters:
  origins:
    title: El arzobispo que la dejó arder
    body: |
      Salzburgo significa castillo de la sal, y durante siglos cada barcaza que bajaba por el Salzach enriquecía a los arzobispos que la gobernaban. Uno de ellos, Wolf Dietrich von Raitenau, se había educado en Roma y encontraba algo estrecha su capital medieval.

      Cuando la catedral se incendió en 1598, dicen que comentó que por él podía arder. Luego derribó el resto, y decenas de casas, para abrir plazas a la italiana. Al otro lado del río construyó un palacio, hoy Mirabell, para Salome Alt, madre de sus quince hijos.

      La sal lo perdió. Se peleó por ella con Baviera, fue derrotado y su sucesor lo encerró en su propia fortaleza. Pasó allí sus últimos cinco años, mientras a sus pies crecía la Roma del Norte.
  food:
    title: Busca los plateados
    body: |
      Mozart nunca probó una bola de Mozart. Llevaba casi un siglo muerto cuando, en 1890, el confitero Paul Fürst envolvió mazapán de pistacho en praliné y se preguntó cómo dejarlo perfectamente redondo.

      Su solución fue pincharlo en un palito, bañarlo en chocolate negro y ponerlo a secar de pie. Luego sacaba el palito y tapaba el agujero con otra gota de chocolate. El bombón ganó una medalla de oro en París. Por desgracia, Fürst no había protegido la idea, y hoy las fábricas hacen millones de copias, casi siempre en rojo y dorado.

      Los originales aún se bañan a mano y se venden en el Alter Markt, en papel de plata con letras azules. Desenvuelve uno y busca el bultito. Ahí estaba el palo.
  hiddenGems:
    title: Un río a través de la montaña
    body: |
      Junto al funicular de la fortaleza gira una rueda de molino, y pocos se preguntan de dónde sale el agua. Ha atravesado la montaña.

      En el siglo XII, los monjes de San Pedro y los canónigos de la catedral hicieron excavar en el Mönchsberg un túnel de unos cuatrocientos metros. Lleva un brazo del Almkanal, que movía los molinos, apagaba los incendios y limpiaba las calles. Cada septiembre cortan el agua para limpiarlo y puedes recorrerlo, doblado en dos, sobre viejas lápidas usadas como pavimento.

      El resto del año, sigue tu nariz. La rueda es de la panadería de la abadía, donde las hogazas de masa madre aún salen de un horno de leña. Aguas arriba, el mismo canal tiene una ola para surfistas.
  legends:
    title: El último toro
    body: |
      El asedio duraba meses, dice el cuento, y en la fortaleza se lo habían comido todo menos un toro pardo. El enemigo esperaba abajo a que el hambre hiciera su trabajo.

      El comandante mandó entonces pasear al animal por las murallas, bien a la vista. Esa noche lo pintaron de blanco y por la mañana volvió a desfilar. Al tercer día era negro. Los sitiadores, convencidos de que arriba había un rebaño, recogieron y se fueron. Los vecinos bajaron el toro al Salzach y lo frotaron hasta que la espuma llegó a Oberndorf.

      Hubo de verdad un asedio, de campesinos rebeldes, en 1525, aunque le puso fin un ejército de socorro. Pero los salzburgueses prefieren la pintura, y todavía hoy los apodan lavatoros.
  language:
    title: Llueven cordeles
    body: |
      En Salzburgo llueve mucho más que en Londres, y su lluvia tiene nombre propio. Las nubes llegan del noroeste, chocan con los Alpes y se quedan. Lo que cae es fino, recto e interminable, como hilos colgados del cielo. Es el Schnürlregen, la lluvia de cordelitos.

      Esa ele del medio es la manera local de hacer las cosas pequeñas y llevaderas. Schnur es cuerda, y Schnürl, cuerdecita. Una bolsa es un Sackerl, y el famoso suflé, que da para tres, se llama modestamente Nockerl, bolitas.

      La palabra importa sobre todo en verano. Desde 1920, el festival representa Jedermann al aire libre, ante la catedral, con voces espectrales que llaman al protagonista desde los tejados. El público viene a meditar sobre la muerte, pero sobre todo vigila las nubes.
landmarks:
  cathedral:
    name: Catedral de Salzburgo
    teaser: Una pila de bronce y dos bebés muy musicales.
    story: |
      Lee los tres años de las verjas: 774, 1628 y 1959. Cada uno marca una consagración, la última después de que una bomba hundiera la cúpula. Nada más entrar, a la izquierda, una pila de bronce descansa sobre cuatro leones. En ella bautizaron a Mozart al día siguiente de nacer. Y, décadas después, a Joseph Mohr, autor de la letra de Noche de paz.
  hellbrunn:
    name: Palacio de Hellbrunn
    teaser: Piénsalo dos veces antes de sentarte.
    story: |
      Busca la mesa de piedra del jardín y examina los taburetes. Todos tienen un agujerito en el asiento. El arzobispo Markus Sittikus construyó este palacio de recreo hace cuatro siglos y, cuando la cena decaía, mandaba abrir el agua. Los invitados no podían levantarse mientras él siguiera sentado, y su sitio quedaba seco. Los chorros aún funcionan, así que cuidado con el móvil.
  nonnberg-abbey:
    name: Abadía de Nonnberg
    teaser: Aquí cantan monjas desde hace trece siglos, y una aspirante se marchó.
    story: |
      Bajo la cúpula roja de bulbo vive una comunidad fundada por san Ruperto, con su pariente Erentrudis como primera abadesa. Nunca ha cerrado. Una joven llamada María vino con intención de ser monja, y la enviaron a dar clase a una hija del capitán Von Trapp. Se casaron en esta iglesia en 1927. Entra y busca los santos románicos en la penumbra.
quiz:
  - ask: ¿Por qué se peleó Wolf Dietrich con Baviera?
    options: [Por la cerveza, Por la plata, Por la sal, Por la madera]
  - ask: ¿De qué color es el envoltorio de la bola de Mozart original?
    options: [Rojo y dorado, Plata y azul, Verde y blanco, Negro y dorado]
  - ask: ¿Qué atraviesa el Almkanal?
    options: [La cripta de la catedral, Una mina de sal, El Mönchsberg, El palacio de Mirabell]
  - ask: ¿Cómo apodan a los salzburgueses?
    options: [Lavatoros, Lamesales, Campaneros, Cuentanubes]
  - ask: ¿Qué es el Schnürlregen?
    options: [Una sopa de fideos, Un baile popular, Un corpiño, Una lluvia fina y constante]
say:
  Schnürlregen: Shnurl-reguen
  Jedermann: Yéderman
