name: Praga
tagline: Cien torres y una cerveza bien tirada
chapters:
  origins:
    title: El rey que volvió a una ruina
    body: |
      En 1333, un príncipe de diecisiete años regresó a Praga tras diez en el extranjero. Había olvidado el checo, y el castillo, fundado en el siglo IX, estaba tan mal que tuvo que alojarse en la ciudad.

      Llegó a ser el emperador Carlos IV, y lo reconstruyó todo como quien ajusta cuentas. Empezó la catedral, fundó la primera universidad de Europa central y en 1357 puso la primera piedra del puente que lleva su nombre. Junto a la apretada Ciudad Vieja trazó una Ciudad Nueva, con calles tan anchas que hoy caben los tranvías.

      Casi todos los planes medievales se quedaban pequeños enseguida. El suyo duró quinientos años. Cuando los checos llenaron la plaza de Wenceslao en 1989 para acabar con el régimen comunista, pisaban su mercado de caballos.
  food:
    title: Un vaso de espuma, por favor
    body: |
      En una cervecería de Praga, tres dedos de espuma no son una estafa. El tirador ha aprendido a servirla así, con un grifo que gira de lado y deja la espuma húmeda y cremosa.

      La medida normal es la hladinka. El šnyt es una cerveza más corta y con más espuma, para quien dice que ya se va. Y el mlíko, es decir, leche, es casi todo espuma, dulce y blanca, y se bebe de un trago. Al lado llega una salchicha en vinagre llamada utopenec, el ahogado. El camarero lleva la cuenta con rayitas en un papel.

      En estas mesas el rango importa poco. En 1994, el presidente Havel llevó a Bill Clinton al Tigre de Oro, donde era habitual el escritor Bohumil Hrabal. Tres hombres famosos y una sola mesa.
  hiddenGems:
    title: Una farola digna de Picasso
    body: |
      En un rincón de la plaza Jungmann, junto a un portal gótico, hay una farola que parece de papel plegado. La gente pasa de largo todo el día. Suele decirse que es la única farola cubista del mundo.

      En París, el cubismo era cosa de pintores. En Praga, poco antes de la Primera Guerra Mundial, unos jóvenes arquitectos decidieron que se podía vivir en él. Tallaron las fachadas como cristales y luego diseñaron sillas, jarrones y juegos de café cubistas. Emil Králíček dibujó esta farola hacia 1913, como una pila de bloques angulosos con un pequeño asiento en la base.

      A diez minutos, la Casa de la Virgen Negra tiene un café cubista en el primer piso. Hasta su pastel de crema, normalmente una rosca, sale cuadrado.
  legends:
    title: Hay algo en el desván
    body: |
      En el muro trasero de la sinagoga Vieja-Nueva, unos peldaños de hierro suben hasta una puertecita bajo el tejado. Terminan muy lejos del suelo. Según la leyenda, hay un motivo.

      El rabino Loew fue un sabio real, que vivió aquí en tiempos del emperador Rodolfo II. Cuentan que modeló un gigante con barro del Moldava para proteger la judería, y que lo despertó poniéndole en la boca el nombre de Dios. Cada viernes se lo quitaba para que el Gólem descansara. Un viernes se olvidó. La criatura enloqueció, y él tuvo que dejar el oficio para detenerla.

      El barro se subió al desván. El reportero Egon Erwin Kisch trepó más tarde a mirar y no encontró ningún Gólem. Praga ha tenido la cortesía de no hacerle caso.
  language:
    title: ¿Quién necesita vocales?
    body: |
      Tarde o temprano, alguien en Praga te pedirá que digas strč prst skrz krk. Significa mete un dedo por la garganta, y no tiene ni una vocal. En checo, una erre puede sostener sola una sílaba.

      Más difícil aún es la erre con un ganchito encima, que vibra y zumba a la vez. Aparece en el apellido Dvořák, y muchos niños de aquí necesitan logopeda para dominarla. Esos signos vienen de un tratado medieval de ortografía que suele atribuirse al predicador praguense Jan Hus.

      Pero hay una palabra checa que ya conoces. El escritor Karel Čapek buscaba un nombre para los obreros artificiales de su obra de 1920. Su hermano Josef, ocupado pintando, le propuso uno sacado de robota, trabajo forzado. Robot.
landmarks:
  astronomical-clock:
    name: Reloj astronómico
    teaser: Aquí es la Muerte quien da la hora.
    story: |
      Busca el esqueleto a la derecha de la esfera superior. A la hora en punto tira de su cuerda y los apóstoles desfilan por las ventanas. El reloj está aquí desde 1410 y sigue poniendo la Tierra en el centro. Sigue el pequeño sol dorado. Sobre el azul es de día en Praga, sobre el naranja es el crepúsculo y sobre el negro, de noche.
  st-vitus:
    name: Catedral de San Vito
    teaser: Busca a los señores de traje en una fachada gótica.
    story: |
      Observa la fachada oeste, bajo el rosetón, y verás esculpidos a unos hombres con traje moderno. Son los constructores que remataron la obra. La catedral se empezó en 1344 y no se terminó hasta 1929. Dentro, a la izquierda, brilla una vidriera de Alfons Mucha. Y tras una puerta de la capilla de San Wenceslao están las joyas de la corona, con siete cerraduras y siete guardianes.
  dancing-house:
    name: Casa Danzante
    teaser: Dos torres sorprendidas en pleno baile.
    story: |
      La torre de cristal es la mujer, de cintura ceñida y falda al vuelo. La maciza es su pareja, con una maraña de metal por pelo. Vlado Milunić y Frank Gehry las terminaron en 1996, y las apodaron Fred y Ginger. El solar pasó décadas vacío tras un bombardeo estadounidense de 1945. Václav Havel, que vivía al lado, apoyó la idea.
quiz:
  - ask: ¿Qué era la plaza de Wenceslao en tiempos de Carlos IV?
    options: [Un mercado de caballos, Un foso, Un viñedo, Un cementerio]
  - ask: ¿Qué te sirven si pides un mlíko en una cervecería de Praga?
    options: [Cerveza negra, Una salchicha en vinagre, Aguardiente de ciruela, Un vaso de espuma]
  - ask: ¿Qué objeto cubista hay en la plaza Jungmann?
    options: [Una fuente, Una farola, Un reloj, Un buzón]
  - ask: ¿Dónde se dice que yace el Gólem?
    options: [Bajo el puente de Carlos, En el foso del castillo, En el desván de una sinagoga, En la bodega de una cervecería]
  - ask: ¿Qué palabra dieron al mundo los hermanos Čapek?
    options: [Pistola, Dólar, Robot, Polca]
say:
  šnyt: shnit
  Čapek: Chápek
  Jan Hus: Yan Jus
