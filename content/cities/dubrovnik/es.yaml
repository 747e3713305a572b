name: Dubrovnik
tagline: Una república diminuta, libre a base de labia
chapters:
  origins:
    title: Jefe de Estado por un mes
    body: |
      Según la tradición, Dubrovnik empezó con unos refugiados en una roca. En 1358 se había librado de Venecia, y como República de Ragusa fue libre cuatro siglos y medio, casi sin ejército.

      Lo logró no fiándose de nadie, y menos de sus propios jefes. El rector era elegido por un mes. Vivía en el palacio sin su familia y solo podía salir por asuntos oficiales. Fuera, la república pagaba al sultán un tributo anual en oro, mientras sus embajadores, entrenados para alegar pobreza, pasaban discretamente noticias al papa.

      Su bandera blanca llevaba una sola palabra, Libertas. Solo Napoleón acabó con el juego, en 1808. Sus tropas habían pedido entrar a descansar un poco.
  food:
    title: Ostras al final de la muralla
    body: |
      A una hora costa arriba, unos cinco kilómetros de muralla trepan por una colina en Ston. Dubrovnik los levantó para proteger sus salinas, que daban a la república buena parte de sus ingresos. La sal aún se recoge a mano.

      Al otro lado de la colina hay un segundo tesoro. En la bahía de Mali Ston brotan manantiales de agua dulce bajo el mar, y la ostra plana autóctona prospera aquí tras desaparecer de gran parte de las costas europeas. Cuelgan de cuerdas unos tres años.

      Están más carnosas en marzo, por San José. Tómalas solo con limón y termina como en Dubrovnik, con rožata, un flan perfumado con licor de rosas.
  hiddenGems:
    title: Las salas de espera
    body: |
      Nada más salir por la puerta de Ploče, sobre el mar, hay una hilera de naves bajas y patios de piedra. Casi todos pasan de largo camino de la playa. Antes no te habría quedado más remedio que parar.

      En 1377, Dubrovnik tomó una decisión que el mundo copiaría. No podía cerrarse al comercio, así que ordenó que los viajeros de lugares apestados esperaran primero un mes, en un islote o en Cavtat. Es la primera ley de cuarentena conocida. Más tarde, la espera subió a cuarenta días.

      Estos edificios, los Lazareti, se levantaron en el siglo XVII para las caravanas de tierras otomanas. Los mercaderes aguardaban aquí mientras se aireaba su lana. Hoy las mismas naves acogen exposiciones y bailes, y la gente viene por gusto.
  legends:
    title: Velas boca abajo
    body: |
      Lokrum está a diez minutos en barco, una isla verde de pinos, conejos y pavos reales. Casi nadie pasa allí la noche.

      Los benedictinos la habitaron unos ochocientos años, hasta que los echaron. La última noche, dice la leyenda, se calaron la capucha y dieron tres vueltas a la isla con las velas boca abajo, para que la cera goteara en el sendero. Maldijeron a quien tomara Lokrum para su propio placer.

      El archiduque Maximiliano la compró en 1859 y plantó un hermoso jardín. Lo fusilaron en México, y su esposa perdió la razón. Pasó al príncipe heredero Rodolfo, que murió en Mayerling. La maldición cesará, dicen, cuando alguien recoja hasta la última gota de cera.
  language:
    title: La Ciudad, con mayúscula
    body: |
      Durante siglos, este lugar tuvo dos nombres. Ragusa era el latino, y sus nobles hablaban una lengua romance propia, una forma del dálmata. Dubrovnik era el eslavo, de una palabra que significa robledal.

      El Senado intentó prohibir el eslavo en sus debates. Era tarde, porque los senadores lo habían aprendido de sus madres y nodrizas. La vieja lengua murió y floreció el croata, en las comedias de Marin Držić, que aún se representan cada verano en las plazas.

      Pero la perdedora dejó recuerdos. Un tomate es una pomadora, una ventana es una funjestra y un caballero a la antigua es un gospar. En cuanto a los dos nombres, los vecinos apenas los usan. Dicen simplemente Grad, la Ciudad.
landmarks:
  lovrijenac:
    name: Fuerte Lovrijenac
    teaser: Doce metros de grosor por un lado, y sospechosamente fino por el otro.
    story: |
      Los muros que dan al mar tienen hasta doce metros de grosor. El que mira a la ciudad apenas pasa de medio metro, para que, si un comandante se rebelaba, los cañones de Dubrovnik pudieran derribarlo. Sube hasta la puerta y lee el latín que la corona. Dice que la libertad no se vende ni por todo el oro del mundo. En verano, Hamlet recorre estas almenas.
  sponza-palace:
    name: Palacio Sponza
    teaser: Una aduana con un aviso para quien quiera hacer trampas.
    story: |
      Fue la aduana y la ceca de la república, y uno de los pocos palacios que resistieron el terremoto de 1667. Sus ventanas góticas muestran cómo era toda la calle mayor. En el patio, busca la inscripción latina donde colgaba la balanza. Dice que, mientras peso las mercancías, Dios me pesa a mí. Una salita recuerda a los defensores muertos en el asedio iniciado en 1991.
quiz:
  - ask: ¿Cuánto duraba el mandato de un rector de Ragusa?
    options: [Un mes, Un año, Diez años, Toda la vida]
  - ask: ¿Qué protegían las murallas de Ston?
    options: [Una mina de plata, Unas salinas, Un astillero, Unos viñedos]
  - ask: ¿Qué introdujo Dubrovnik en 1377?
    options: [El pasaporte, El alumbrado público, La cuarentena, El papel moneda]
  - ask: ¿Qué llevaban boca abajo los monjes de Lokrum?
    options: [Cruces, Velas, Libros, Campanas]
  - ask: ¿Qué árbol hay detrás del nombre de Dubrovnik?
    options: [El olivo, El ciprés, La higuera, El roble]
say:
  Držić: Déryich
  Ploče: Ploche
  funjestra: fuñestra
