name: San Antonio
tagline: Cinco misiones y un río sinuoso
chapters:
  origins:
    title: Cuatrocientas familias, más o menos
    body: |
      Los payayas llamaban Yanaguana a este lugar de manantiales. Una expedición española llegó en 1691, el día de san Antonio, y le puso el nombre del santo. En 1718 vinieron una misión y un presidio, para mantener lejos a los franceses.

      A la frontera le faltaban colonos. Al rey le aconsejaron enviar cuatrocientas familias. Tras cruzar el océano y caminar por medio México, en marzo de 1731 llegaron poco más de cincuenta canarios. Como premio, los cabezas de familia recibieron el rango de hidalgos.

      Los nuevos aristócratas se pusieron enseguida a arar y a discutir con los frailes por el agua. También formaron un cabildo y empezaron una iglesia. San Fernando es hoy catedral, y sigue mirando a su plaza.
  food:
    title: Las reinas de la plaza
    body: |
      Mucho antes de venir en lata, el chili salía al anochecer en San Antonio. Mujeres de origen mexicano montaban mesas en la Plaza de Armas, encendían faroles y servían carne guisada con chiles rojos secos. Había tamales, café y guitarristas ambulantes. Los vaqueros comían codo con codo con los banqueros.

      Las llamaron las Reinas del Chili, y su fama viajó. Stephen Crane escribió que aquello sabía a ladrillo molido del infierno. O. Henry metió los puestos en un cuento.

      Las autoridades las empujaron de plaza en plaza, y hacia la Segunda Guerra Mundial las normas sanitarias acabaron con ellas. Al guiso le fue mejor. En 1977 Texas lo declaró plato oficial, una generación después de mandar a casa a las mujeres que lo hicieron famoso.
  hiddenGems:
    title: La acequia que nunca se jubiló
    body: |
      Al sur del centro, el agua cruza sobre el agua por un puentecito de piedra. El acueducto de Espada pasa inadvertido entre los árboles. Tiene dos arcos y trabaja desde 1745, aproximadamente.

      Lo planearon los franciscanos, con técnicas de riego que España aprendió en parte de los árabes. Los indígenas de la misión cavaron los canales y pusieron las piedras. Una presa desviaba el río hacia una acequia, un canal con la pendiente justa para que el agua corriera. Donde estorbaba el arroyo Piedras, la pasaron por encima.

      En 2015 entró en la lista del Patrimonio Mundial junto con las misiones. Echa una hoja y mírala alejarse. No hay ninguna bomba, y más abajo todavía esperan los campos.
  legends:
    title: La ventana de Rosa
    body: |
      En un muro de la misión San José hay una ventana tan labrada que pedía una historia de amor. La rodean hojas y volutas de piedra. La llaman Rose Window, aunque no es un rosetón como los de las catedrales.

      Dice la leyenda que el escultor, Pedro Huízar, mandó venir de España a su amada, Rosa. El barco se perdió en el mar. Él volcó su pena en la caliza y dio a la ventana el nombre de ella.

      Huízar existió, y trabajó aquí como carpintero y agrimensor. Pero había nacido en México, y tenía mujer e hijos. Nadie sabe con certeza quién talló la ventana, hacia 1775, ni de dónde viene el nombre. San Antonio ya ha oído todo esto, y sigue fiel a Rosa.
  language:
    title: Cómo perder una letra
    body: |
      Hay una prueba rápida para los recién llegados a San Antonio. Pídeles que lean el nombre del condado, Béxar, con equis. Los de aquí lo pronuncian igual que oso en inglés, bear. Honra a la familia de los duques de Béjar, y la equis sonaba como en Texas y México.

      Aquí se habló español mucho antes que inglés, y hoy los dos comparten frases sin problema. Una camioneta es una troca. En una tarde de calor apetece una raspa, un vaso de hielo raspado. Y el célebre Álamo lleva, sencillamente, el nombre de un árbol.

      El mayor elogio es puro. ¿Barbacoa un domingo por la mañana, con una botella de Big Red y la bandera de los Spurs al viento? Eso es puro San Antonio.
landmarks:
  alamo:
    name: El Álamo
    teaser: Sus defensores nunca vieron su famosa silueta.
    story: |
      Mira el remate curvo sobre la puerta. El ejército estadounidense lo añadió hacia 1850. En 1836 esto era una iglesia sin techo, donde los rebeldes texanos resistieron trece días a Santa Anna y murieron casi todos. Querían autogobierno y, algunos, conservar la esclavitud. Busca ahora los nichos vacíos y las columnas retorcidas, de cuando aquí vivían indígenas conversos.
  mission-concepcion:
    name: Misión Concepción
    teaser: Estas sobrias torres grises estuvieron llenas de color.
    story: |
      Consagrada en 1755, esta iglesia conserva su cúpula original y sus dos torres. Imagina la fachada enlucida y pintada con dibujos rojos, azules y amarillos. Dentro quedan restos de frescos, así que busca el pequeño sol con cara en el techo de la biblioteca. A mediados de agosto, la luz de la tarde entra por una ventana del oeste y cae sobre la Virgen del altar.
quiz:
  - ask: ¿De dónde venían los colonos de 1731?
    options: [De Sicilia, De Luisiana, De Canarias, De las Azores]
  - ask: ¿Cómo llamaban a las cocineras de las plazas?
    options: [Hermanas del Pimiento, Damas del Farol, Tías del Tamal, Reinas del Chili]
  - ask: ¿Qué es una acequia?
    options: [Un canal de riego, Un campanario, Un granero, Un sendero]
  - ask: Según la leyenda, ¿qué fue de Rosa?
    options: [Se hizo monja, Se casó con un soldado, Se perdió en el mar, Se quedó en España]
  - ask: ¿De qué toma su nombre El Álamo?
    options: [De una fortaleza, De un árbol, De un manantial, De una virtud]
say:
  bear: ber
