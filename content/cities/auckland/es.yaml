name: Auckland
tagline: Dos bahías y unos cincuenta volcanes
chapters:
  origins:
    title: La tierra de los cien amantes
    body: |
      En su punto más estrecho, Auckland mide poco más de un kilómetro. Los maoríes podían sacar una canoa del Pacífico y botarla rumbo al mar de Tasmania. Añade dos bahías llenas de peces, suelo cálido y decenas de conos volcánicos fáciles de fortificar, y entenderás que la llamaran Tāmaki Makaurau, Tāmaki, la deseada por cien amantes.

      Se asentaron hacia 1350 y se la disputaron a menudo. En 1840, la tribu Ngāti Whātua ofreció tierras al gobernador Hobson, esperando comercio y seguridad. Él dio a su nueva capital el nombre de lord Auckland, que nunca la vio.

      En poco más de un siglo, a la tribu apenas le quedaba un cementerio. Recuperó algunas tierras tras ocupar Bastion Point durante 506 días. Aquellos viejos amantes nunca se habían ido.
  food:
    title: Sábado en el aparcamiento
    body: |
      La mejor manera de recorrer el Pacífico es madrugar un sábado e ir a un aparcamiento de Ōtara. Suele decirse que Auckland es la mayor ciudad polinesia del mundo. Tras la guerra llegaron familias de Samoa, Tonga, Niue y las islas Cook a trabajar en sus fábricas, y desde los setenta este mercado es su cocina.

      Empieza con pescado crudo en limón y crema de coco, que los samoanos llaman oka. Sigue con palusami, crema de coco asada en hojas tiernas de taro. Termina con panikeke, unos buñuelos redondos que a veces llevan plátano.

      Entre las pilas de verduras, busca la kūmara. Este boniato llegó a Nueva Zelanda en las canoas de los primeros maoríes, pero procede de Sudamérica. Los antepasados de alguien fueron muy lejos a hacer la compra.
  hiddenGems:
    title: Piedras para abrigar un huerto
    body: |
      Pasado el aeropuerto, junto a la bahía de Manukau, hay un prado áspero sembrado de rocas negras. Mira un rato, y las rocas forman líneas y montículos. Son los campos de piedra de Ōtuataua, una antigua obra de ingeniería climática.

      Los primeros polinesios trajeron cultivos tropicales a una tierra demasiado fresca. Así que usaron la lava. Amontonadas, las piedras oscuras absorbían el sol de día y calentaban el suelo de noche, regalando semanas a las plantas. Estos huertos cubrían miles de hectáreas de Auckland. Casi todos acabaron en canteras o bajo edificios.

      A la gente de este lugar, Ihumātao, le confiscaron la tierra en 1863. Cuando se proyectaron viviendas al lado, sus descendientes acamparon aquí hasta que se retiró el plan. Al anochecer, las piedras siguen tibias.
  legends:
    title: La riña que movió una montaña
    body: |
      En la orilla norte, a un paseo de la playa de Takapuna, hay un lago hondo y redondo llamado Pupuke. Justo enfrente, en el mar, se alza la isla de Rangitoto. Parece que hubieran sacado la una del otro.

      Un relato maorí dice que así fue. Una pareja de gigantes vivía aquí en una montaña. Un día riñeron, dejaron que se apagara el hogar y maldijeron a Mahuika, diosa del fuego. Ella se quejó a Mataaho, guardián de los volcanes, que hundió la montaña y la levantó de nuevo en el mar. Cuando la bruma envuelve Rangitoto, es que lloran por su casa.

      Los geólogos dicen que el lago es mucho más viejo. Pero la isla sí surgió hace solo unos seiscientos años, y había gente mirando. Sus huellas aparecieron en la ceniza.
  language:
    title: La telefonista que decía kia ora
    body: |
      En 1984, si llamabas a la central de Auckland para pedir una conferencia, podía atenderte Naida Glavish. Contestaba con kia ora, el saludo maorí de cada día, que significa que estés bien. Su supervisor le ordenó dejarlo. Ella se negó, y la degradaron.

      Era de una generación castigada en la escuela por hablar maorí, y estaba harta. La historia llegó a los periódicos. La gente preguntaba por la señora del kia ora, los pilotos de avión empezaron a decirlo y el primer ministro acabó haciendo saber que no le molestaba. Tres años después, el maorí era lengua oficial.

      Hoy, vecinos de todos los orígenes comparten kai con su whānau, comida con su familia. A Glavish la han nombrado dama. Y cuesta llamar a una oficina sin oír su saludo.
landmarks:
  sky-tower:
    name: Sky Tower
    teaser: Si ves caer a alguien, es que ha pagado por ello.
    story: |
      Ponte cerca de la base y mira hacia arriba. La torre mide trescientos veintiocho metros y es la brújula de la ciudad desde 1997. Ocho patas de hormigón la afianzan contra vendavales y terremotos. ¿Ves los cables finos que bajan por un lado? Guían a quienes saltan por diversión. Desde lo alto, intenta contar los bultos verdes entre las casas. Cada uno es un volcán.
  civic-theatre:
    name: Teatro Civic
    teaser: Un templo indio, un jardín morisco y un cielo nocturno tras una sola puerta.
    story: |
      Thomas O'Brien abrió este palacio del cine en 1929, justo a tiempo para que la Gran Depresión lo arruinara. Asómate al vestíbulo, repleto de elefantes y budas sentados. En la sala, dos grandes felinos de ojos encendidos custodian el escenario, y en el techo titilan las estrellas del sur. Peter Jackson lo usó como el teatro neoyorquino donde King Kong rompe sus cadenas.
  war-memorial-museum:
    name: Museo Memorial de Guerra de Auckland
    teaser: Un templo griego al borde de un volcán, con una canoa de guerra dentro.
    story: |
      Estás sobre Pukekawa, uno de los volcanes más antiguos de la ciudad. El museo abrió en 1929, pagado en buena parte por vecinos de luto tras la Primera Guerra Mundial. Lee los nombres de batallas tallados sobre las ventanas. Para muchas familias, era la única tumba que podían visitar. Dentro hay una canoa de guerra maorí de unos veinticinco metros, con sitio para cien hombres.
quiz:
  - ask: ¿Qué dice de esta tierra el nombre Tāmaki Makaurau?
    options: [Que está llena de fuego, Que muchos la desean, Que está entre vientos, Que tiene forma de pez]
  - ask: ¿De dónde es originaria la kūmara?
    options: [De Japón, De Australia, De Sudamérica, De Madagascar]
  - ask: ¿Para qué amontonaban piedras los hortelanos de Ōtuataua?
    options: [Para calentar el suelo, Para atrapar aves, Para marcar tumbas, Para frenar la marea]
  - ask: ¿A quién maldijo la pareja que reñía?
    options: [Al dios del mar, Al dios del bosque, A la diosa de la noche, A la diosa del fuego]
  - ask: ¿En qué trabajaba Naida Glavish en 1984?
    options: [Era locutora, Era piloto, Era conductora de autobús, Era telefonista]
say:
  whānau: fánau
  Whātua: Fátua
  Auckland: Ókland
