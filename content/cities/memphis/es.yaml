name: Memphis
tagline: Humo y soul a orillas del Misisipi
chapters:
  origins:
    title: Lo que subió del Delta
    body: |
      El Misisipi lo inunda casi todo, así que una orilla alta valía mucho. Esta fue tierra chickasaw hasta un año antes de fundarse Memphis, en 1819. Tres especuladores, entre ellos el futuro presidente Andrew Jackson, trazaron una ciudad y le dieron el nombre de la antigua capital del Nilo.

      Se enriqueció con el algodón y la venta de personas esclavizadas. Tras la abolición, familias negras subieron del Delta y llevaron sus canciones a Beale Street, donde el músico Handy puso el blues por escrito.

      En 1968, Martin Luther King vino a apoyar a los basureros en huelga y fue asesinado en el motel Lorraine. Hoy es el Museo Nacional de los Derechos Civiles. A las pancartas les bastó una frase, y Memphis aún la recuerda. Soy un hombre.
  food:
    title: La carbonera del sótano
    body: |
      Charlie Vergos vendía sándwiches de jamón en un sótano del centro cuando descubrió un viejo conducto de carbón. Servía de chimenea, y empezó a asar costillas de cerdo a la brasa. Su restaurante, el Rendezvous, había abierto en 1948, y aún se entra por un callejón.

      Hijo de inmigrantes griegos, mezcló los condimentos de su padre con pimentón y especias cajún, y prescindió de la salsa. Desde entonces, Memphis hace al visitante una pregunta seria. ¿Con salsa o secas?

      En cualquier caso, aquí barbacoa significa cerdo. La paleta deshebrada va en un panecillo con la ensalada de col dentro. También acaba en nachos, pizzas y hasta espaguetis. Cada mayo, equipos de todas partes disputan un mundial de barbacoa y velan el fuego toda la noche como padres inquietos.
  hiddenGems:
    title: El árbol de cemento
    body: |
      Junto a la transitada avenida Poplar, en el cementerio Memorial Park, hay un árbol hueco que nunca creció. Toca la corteza. Las grietas, los nudos y los agujeros de carcoma son de cemento.

      Son obra de Dionicio Rodríguez, un artista mexicano que llegó en los años treinta. Modelaba el cemento fresco con útiles sencillos, hasta con tenedores, y guardaba sus colores con tanto celo que, dicen, los mezclaba en el maletero del coche.

      Cruza su puente de falsos troncos y busca una puerta en la ladera. Dentro está la Crystal Shrine Grotto, una cueva hecha a mano y forrada con toneladas de cuarzo, con escenas de la vida de Jesús. En una ciudad famosa por su sonido, quizá sea la sala más silenciosa.
  legends:
    title: Whisky y cinco patos
    body: |
      Según cuenta el hotel Peabody, todo empezó en los años treinta, con una cacería en Arkansas y demasiado whisky de Tennessee. El gerente, Frank Schutt, volvió con los patos vivos que usaba de reclamo y le pareció gracioso dejarlos en la fuente del vestíbulo.

      A los huéspedes les encantó, y desde entonces hay patos nadando allí. En 1940, un botones llamado Edward Pembroke, antiguo adiestrador de circo, se ofreció a enseñarles a desfilar. Fue maestro de patos durante cincuenta años.

      Así que cada mañana cinco ánades bajan en ascensor desde su casa en la azotea y recorren una alfombra roja al son de una marcha de Sousa. El hotel cuida sus sentimientos. No encontrarás pato en la carta.
  language:
    title: Dilo con una sílaba
    body: |
      En Memphis puedes mantener toda una conversación con una palabra. Es mane, la forma local de decir man, hombre. Dicha en corto, es un saludo. Alargada y meneando la cabeza, significa que no te crees lo que acaban de hacer los Grizzlies en la cancha.

      La palabra pertenece al habla negra de la ciudad, y raperos como Three Six Mafia llevaron ese acento por el mundo. La acompaña junt, que sirve para casi cualquier cosa o lugar.

      Y si la música es buena, quizá alguien se lance al jookin. Es el baile callejero de aquí, de pies que se deslizan y giros sobre la punta de las zapatillas. Lil Buck lo bailó con el violonchelista Yo-Yo Ma. Ante eso solo cabe decir una cosa. Mane.
landmarks:
  graceland:
    name: Graceland
    teaser: La casa que Elvis compró a los veintidós años.
    story: |
      Empieza por la verja, con sus notas musicales y sus guitarristas, y lee los mensajes que los admiradores han escrito por todo el muro. Elvis Presley compró la casa en 1957 y conservó el nombre que le había puesto otra familia. Tras las columnas blancas hay un salón con moqueta verde hasta en el techo. Él descansa en el jardín, junto a sus padres.
  memphis-pyramid:
    name: Pirámide de Memphis
    teaser: Dentro no hay faraón, pero sí un pantano.
    story: |
      Una ciudad con este nombre tenía que acabar construyendo una. La pirámide, revestida de acero y de casi cien metros, abrió en 1991 para partidos de baloncesto y conciertos. Luego los equipos se fueron y pasó años vacía. Hoy es una tienda de caza y pesca, con hotel y un pantano de cipreses bajo techo. Busca cerca de la punta los miradores sobre el Misisipi.
quiz:
  - ask: ¿Qué futuro presidente ayudó a fundar Memphis?
    options: [Abraham Lincoln, James Polk, Andrew Jackson, Ulysses Grant]
  - ask: ¿Qué encontró Charlie Vergos en su sótano?
    options: [Un conducto de carbón, Un recetario, Un pozo, Un piano]
  - ask: ¿De qué son los árboles de Dionicio Rodríguez?
    options: [De cemento, De bronce, De vidrio, De barro]
  - ask: ¿Dónde trabajó Edward Pembroke antes del Peabody?
    options: [En un vapor, En una granja, En un estudio, En un circo]
  - ask: ¿Qué es el jookin?
    options: [Una salsa, Un baile callejero, Un juego de cartas, Un estilo de guitarra]
say:
  mane: mein
  jookin: yukin
  junt: yant
