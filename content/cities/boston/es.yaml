name: Boston
tagline: Ladrillo rojo, agua salada y opiniones firmes
chapters:
  origins:
    title: La ciudad que se fabricó el suelo
    body: |
      El primer vecino inglés de Boston se instaló allí para estar solo. William Blaxton tenía una cabaña, unos manzanos y muchísimos libros, en una península de colinas que el pueblo massachusett llamaba Shawmut. En 1630 cometió el error de hablar de su manantial a unos puritanos sedientos. Pocos años después se había ido a Rhode Island.

      La villa que fundaron era casi una isla, atada a tierra por un camino estrecho. Cuando le faltó sitio, rebanó sus colinas y las echó al mar. Luego los trenes trajeron grava, día y noche durante décadas, para rellenar la maloliente Back Bay.

      Sus elegantes casas aún se apoyan en pilotes de abeto, que se pudren si se secan. Así que Boston paga a gente para comprobar que tiene los cimientos bien mojados.
  food:
    title: El lado oscuro de la alubia
    body: |
      Los puritanos no cocinaban el día del Señor, así que el sábado, según la tradición, metían en el horno una olla de alubias con tocino y allí la dejaban. Lo que las hacía bostonianas era la melaza, que abundaba en el puerto. Venía de plantaciones caribeñas trabajadas por esclavos, y casi toda se convertía en ron.

      Aquel comercio tuvo un epílogo terrible. Un día templado de enero de 1919 reventó en el North End un depósito mal construido. Más de dos millones de galones de melaza bajaron por Commercial Street, doblaron el tren elevado y mataron a veintiuna personas. El juicio ayudó a endurecer las normas de construcción.

      Queda el apodo de Beantown, ciudad de las alubias, aunque hoy cuesta encontrar el plato. Durante décadas, la gente juró que en los días de calor el barrio aún olía dulce.
  hiddenGems:
    title: Dentro del mundo de 1935
    body: |
      En Back Bay, dentro de la sede de la Ciencia Cristiana, un puente de cristal atraviesa el centro de la Tierra. El Mapparium es un globo de tres pisos, hecho con más de seiscientos paneles de vidrio de colores e iluminado desde fuera. Desde aquí todos los países quedan a la misma distancia del ojo, y a muchos les sorprende el tamaño de África.

      Se inauguró en 1935. Los paneles debían cambiarse al moverse las fronteras, pero el mundo iba demasiado deprisa y lo dejaron como estaba. Así que ahí siguen brillando Siam, la Indochina francesa y la Unión Soviética.

      El vidrio apenas absorbe el sonido. Susurra en un extremo del puente y te oirán perfectamente en el otro. En este mundo no hay negociaciones secretas.
  legends:
    title: Ochenta y seis años de mala suerte
    body: |
      En 1918, los Red Sox eran el mejor equipo de béisbol. Entonces su dueño, el productor teatral Harry Frazee, vendió al joven Babe Ruth a los Yankees de Nueva York. Dice la leyenda que lo hizo para pagar un musical. Los Yankees ganaron después veintiséis campeonatos, y Boston, ninguno.

      Los aficionados acabaron llamándolo la maldición del Bambino, y la combatieron en serio. Uno dejó una gorra en el Everest. Unos buzos buscaron en un estanque el piano que Ruth supuestamente había tirado allí. Una señal de curva fue repintada para pedir el fin del maleficio.

      En 2004 los Sox ganaron por fin el título, en una noche de eclipse total de luna. Después, la gente fue con banderines a los cementerios, a contárselo a sus padres.
  language:
    title: La ciudad que extravió una letra
    body: |
      Los bostonianos se comen la erre de car y de park y luego, como son ahorradores, la aprovechan en otra parte, de modo que idea se convierte en idear. Lo muy bueno es wicked good, malvadamente bueno. Una fuente para beber es un bubbler, y un batido con helado, un frappe.

      Pero su mayor regalo al idioma empezó como una tontería. Entre los jóvenes ingeniosos de la ciudad se puso de moda escribir mal una frase y luego abreviarla. El veintitrés de marzo de 1839, el Boston Morning Post imprimió all correct, todo correcto, como si sus iniciales fueran una O y una K.

      Las demás bromas murieron. Esa la recogió una campaña presidencial, después el telégrafo, y hoy se entiende en casi todo el planeta. Para un periódico pequeño, está OK.
landmarks:
  old-state-house:
    name: Old State House y lugar de la masacre
    teaser: Un círculo de piedras recuerda la noche en que los mosquetes respondieron a las bolas de nieve.
    story: |
      Busca el círculo del pavimento, bajo el balcón. Cerca de aquí, en marzo de 1770, soldados británicos dispararon a una multitud que los increpaba y mataron a cinco hombres, entre ellos Crispus Attucks, marinero de origen africano e indígena. Seis años después se leyó desde ese balcón la Declaración de Independencia. La gente quemó el león y el unicornio reales. Los que ves ahora son copias.
  uss-constitution:
    name: USS Constitution
    teaser: Un buque de guerra de madera, de 1797, que sigue en la Armada.
    story: |
      Recorre con la vista el casco negro y su franja blanca. Tras la pintura hay densas capas de roble, y en 1812 se vio rebotar en ellas las balas de cañón británicas. Desde entonces lo llaman Old Ironsides, viejos costados de hierro. Cuando corrió la voz de que iban a desguazarlo, lo salvó un poema. Quienes te reciben a bordo son marineros en activo.
  massachusetts-state-house:
    name: Capitolio de Massachusetts
    teaser: Bajo la cúpula dorada, un pez vigila a los legisladores.
    story: |
      Charles Bulfinch terminó este edificio en 1798, sobre el prado de las vacas de John Hancock. La cúpula de madera tenía goteras, así que la empresa de Paul Revere la forró de cobre, y el oro llegó después. Busca en la punta una piña dorada, homenaje al comercio maderero. Dentro, un pez tallado, el Bacalao Sagrado, cuelga sobre los diputados para recordarles de dónde vino el dinero.
quiz:
  - ask: ¿Qué sostiene las casas antiguas de Back Bay?
    options: [Arcos de granito, Pilotes de madera, Raíles de hierro, Barcos hundidos]
  - ask: ¿Qué inundó el North End en 1919?
    options: [Cerveza, Melaza, Aceite de ballena, Té]
  - ask: ¿De qué está hecho el Mapparium?
    options: [De cobre, De papel maché, De mármol, De vidrio de colores]
  - ask: ¿A qué equipo vendieron a Babe Ruth?
    options: [A los Dodgers, A los Cubs, A los Yankees, A los Giants]
  - ask: ¿Qué palabra apareció por primera vez en un diario de Boston en 1839?
    options: [OK, Hello, Cool, Jazz]
say:
  Babe: Beib
  wicked: uíked
  frappe: frap
