name: Ciudad de México
tagline: Un gigante que aún recuerda haber sido lago
chapters:
  origins:
    title: Los electricistas y la luna
    body: |
      Una noche de febrero de 1978, unos trabajadores de la compañía de luz cavaban cerca de la catedral y dieron con piedra. Era un disco labrado de más de tres metros, con la diosa lunar Coyolxauhqui. Habían encontrado el pie del Templo Mayor de Tenochtitlan.

      Los mexicas fundaron aquella ciudad en 1325, según la tradición, en una isla del lago de Texcoco. Tenía calzadas, acueducto y calles de agua. En 1521, Hernán Cortés y sus muchos aliados indígenas la tomaron tras un sitio terrible. Los españoles levantaron su capital con los escombros y, con los siglos, desecaron el lago.

      Pero el blando lecho sigue debajo. Partes del centro se han hundido unos diez metros. Mientras las iglesias se inclinan y se asientan, la ciudad antigua no deja de asomar.
  food:
    title: El pastor vino del Líbano
    body: |
      Al caer la noche se encienden llamas en las esquinas de toda la capital. Frente a cada una gira un gran cono rojo de carne de cerdo, el trompo. De ahí salen los tacos al pastor, que vienen de muy lejos.

      Inmigrantes del Líbano y sus países vecinos trajeron el asador vertical a principios del siglo XX. En Puebla llenó panes de trigo, los todavía llamados tacos árabes. En la capital, la carne, que había sido cordero, se tiñó de chile y achiote, y el pan se volvió una tortillita de maíz.

      Ahora mira al taquero. Rebana la carne, hace volar un trozo de piña desde lo alto y lo atrapa en el taco. Pídelo con todo y le pondrá cebolla y cilantro.
  hiddenGems:
    title: Un mural hecho para ahogarse
    body: |
      En un rincón tranquilo de Chapultepec, un gigante yace de espaldas en un estanque, como si hubiera caído corriendo. Es Tláloc, dios de la lluvia, y Diego Rivera lo hizo de piedras de colores para que se viera desde los aviones.

      El templete de atrás es el Cárcamo de Dolores. Se terminó en 1951 para recibir el agua traída del río Lerma. Adentro, Rivera pintó el propio tanque. Los microbios hierven en el piso, la vida trepa por los muros y dos manos enormes ofrecen agua a la ciudad. Quería que todo se viera a través de la corriente.

      Así fue durante unos cuarenta años, mientras el agua se comía la pintura. Al fin desviaron el caudal y salvaron el mural de su propio tema.
  legends:
    title: El guerrero que no duerme
    body: |
      En los días claros aparecen dos volcanes más allá del tráfico, al sureste. Uno tiene la silueta de una mujer tendida bajo una sábana. Es Iztaccíhuatl, la mujer blanca. A su lado se alza Popocatépetl, la montaña que humea.

      A los niños se les cuenta que ella era una princesa, y él un guerrero enviado a la batalla para ganar su mano. Un rival celoso anunció que había caído, y ella murió de pena. Él volvió victorioso, llevó su cuerpo al monte y se arrodilló a su lado con una antorcha. La nieve los cubrió a los dos.

      El Popocatépetl despertó en 1994 y a veces cubre de ceniza el aeropuerto. En sus laderas lo llaman Don Goyo y le llevan regalos de cumpleaños. La antorcha, por lo visto, sigue encendida.
  language:
    title: En un momento, o nunca
    body: |
      A los capitalinos se les llama chilangos, y su palabra más peligrosa es ahorita. Parece un simple ahora con un diminutivo cariñoso. Puede significar en este instante, en una hora o nunca. Si ofreces pastel y te contestan ahorita, quizá te acaban de rechazar con toda cortesía.

      Por debajo del español corre el náhuatl, la lengua de los mexicas. Un mercado callejero es un tianguis. Una pajilla es un popote. Un buen amigo es un cuate, que quería decir gemelo. Hasta el mapa lo habla, pues Chapultepec significa cerro del chapulín, y su estación de metro tiene un saltamontes por símbolo.

      La palabra que debes llevarte es apapachar. Significa abrazar, consolar y consentir a alguien, todo a la vez. A nadie le molesta recibir eso ahorita.
landmarks:
  chapultepec-castle:
    name: Castillo de Chapultepec
    teaser: Un emperador quería un camino recto a la oficina, y lo tuvo.
    story: |
      Esta casa en lo alto era un colegio militar cuando las tropas estadounidenses la asaltaron en 1847. A seis cadetes que murieron aquí se les honra como los Niños Héroes. Después fue el hogar de Maximiliano y Carlota. Sal a la terraza ajedrezada y mira el Paseo de la Reforma. El emperador lo mandó trazar para llegar al centro, y lo fusilaron antes de que pudiera disfrutarlo mucho.
  national-palace:
    name: Palacio Nacional
    teaser: Busca la pequeña campana que inició una guerra de independencia.
    story: |
      Aquí tuvo su palacio Moctezuma, luego Cortés y luego los virreyes. Mira sobre el balcón central. Esa campana vino del pueblo de Dolores, donde sonó en 1810 cuando el cura Miguel Hidalgo llamó a la rebelión. Cada quince de septiembre vuelve a tocarla quien preside el país. Tras estos muros, Diego Rivera hizo caber toda la historia de México alrededor de una escalera.
  torre-latinoamericana:
    name: Torre Latinoamericana
    teaser: Un rascacielos sobre lodo, en tierra de sismos. ¿Qué podía salir bien?
    story: |
      Esta torre abrió en 1956 sobre uno de los peores suelos imaginables. Sus ingenieros clavaron cientos de pilotes en el lodo del lago y pusieron encima un cajón hueco de concreto, como el casco de un barco. Al año siguiente, un fuerte sismo la dejó intacta. También resistió el desastre de 1985. Sigue el vidrio hasta el reloj, un viejo amigo de los capitalinos.
  casa-azul:
    name: Casa Azul de Frida Kahlo
    teaser: Empezó con una cama, un espejo y muchísimo tiempo.
    story: |
      Tras estos muros de cobalto creció Frida Kahlo, y aquí murió en 1954. Después de un choque de autobús a los dieciocho años, pintó acostada, con un espejo sobre la cama. Busca la silla de ruedas ante su caballete y la pequeña pirámide del jardín. León Trotski se alojó aquí en su exilio. Los vestidos y corsés de Frida pasaron cincuenta años encerrados en un baño.
  anthropology-museum:
    name: Museo Nacional de Antropología
    teaser: Cuando el dios de piedra llegó a la ciudad, se abrió el cielo.
    story: |
      La enorme figura junto a la avenida, conocida como Tláloc, fue traída de Coatlinchán en 1964, contra la voluntad del pueblo. Llegó bajo un aguacero fuera de temporada. En el patio, ponte bajo el inmenso techo que descansa en una sola columna, con agua cayendo alrededor. Luego sigue de frente hasta la Piedra del Sol, desenterrada en el Zócalo en 1790.
  angel:
    name: Ángel de la Independencia
    teaser: Ya se cayó una vez, y su escalinata no deja de crecer.
    story: |
      La figura dorada es en realidad una Victoria alada, con una corona de laurel y una cadena rota. Subió en 1910, por el centenario del levantamiento contra España, y se desplomó en el sismo de 1957. Fíjate en los escalones. La columna se apoya en pilotes profundos mientras la ciudad se hunde, así que hubo que añadir más. La afición futbolera los aprovecha bien.
quiz:
  - ask: ¿Qué encontraron unos electricistas en 1978?
    options: [Una máscara de oro, Un disco de la diosa lunar, Un cañón español, Una canoa real]
  - ask: ¿Qué fruta corona el taco al pastor?
    options: [Piña, Mango, Papaya, Guayaba]
  - ask: ¿Cómo quería Rivera que se viera su mural del Cárcamo?
    options: [A la luz de las velas, En un espejo, Desde un tren, A través del agua]
  - ask: ¿Cómo llaman al Popocatépetl en sus laderas?
    options: [Don Pepe, Don Goyo, Don Fuego, Don Chucho]
  - ask: ¿Qué significa Chapultepec?
    options: [Roca del águila, Lugar de flores, Cerro del chapulín, Lago que humea]
say:
  Coyolxauhqui: Coyolshauqui
  mexicas: meshicas
