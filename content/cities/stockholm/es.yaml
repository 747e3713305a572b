name: Estocolmo
tagline: Catorce islas que siguen saliendo del mar
chapters:
  origins:
    title: El suelo subió
    body: |
      Estocolmo debe su existencia a un hielo que se derritió hace diez mil años. Libre de ese peso, Suecia empezó a elevarse, y no ha parado.

      En tiempos vikingos, el Mälaren era una bahía del Báltico, y los barcos entraban sin más. También los piratas, que quemaron Sigtuna en 1187. Pero la entrada perdió fondo hasta que la bahía se hizo lago, con rápidos a ambos lados de una isla pequeña. Allí había que descargar. Quien tuviera la isla tenía el comercio del hierro y la puerta del reino.

      Birger Jarl lo entendió y la fortificó. El nombre de Estocolmo aparece por primera vez en 1252. Hoy se pescan salmones en esa misma corriente, frente al palacio, desde un suelo que gana unos cuatro milímetros al año.
  food:
    title: El bollo que cargó con la culpa
    body: |
      En las semanas oscuras después de Navidad, las pastelerías de Estocolmo se llenan de semlor. Un semla es un bollo de cardamomo, vaciado y relleno de pasta de almendra y nata. La tapa vuelve encima como un sombrerito. Era para la víspera de la Cuaresma, pero Suecia dejó el ayuno y se quedó con el bollo.

      También tiene antecedentes. En febrero de 1771, el rey Adolfo Federico comió en palacio langosta, caviar y champán, y remató con sus bollos favoritos en leche caliente. Esa noche murió. La tradición popular dice que se comió catorce, aunque la causa probable fue una apoplejía.

      Nadie se ha desanimado. Cada invierno los periódicos de la ciudad nombran jurados de cata, y los lectores cruzan la nieve sucia en busca del ganador.
  hiddenGems:
    title: El niño que mira la luna
    body: |
      Estocolmo está llena de reyes de bronce a caballo, pero su estatua más querida mide quince centímetros. Para encontrarla, ve detrás de la iglesia finlandesa del casco viejo, a unos pasos del palacio, hasta un patio tranquilo.

      Es un niño sentado en una camita de hierro, abrazado a sus rodillas. El escultor Liss Eriksson recordaba haber estado así de pequeño, mirando la luna en las noches sin sueño. Lo colocaron aquí en 1967, y todos lo llaman Järnpojke, el niño de hierro. Tanta gente le ha acariciado la cabeza buscando suerte que le brilla.

      Le dejan monedas, caramelos y de vez en cuando una fruta. Y cuando llega el frío, siempre aparece alguien con un gorro y una bufanda de lana, tejidos a su medida.
  legends:
    title: Demasiados soles
    body: |
      Una mañana de abril de 1535, la gente de Estocolmo vio el cielo lleno de anillos blancos, con falsos soles brillando en ellos. Nosotros diríamos cristales de hielo. Ellos dijeron que Dios estaba enfadado.

      La cuestión era con quién. El rey Gustavo Vasa andaba despojando de plata a las iglesias. Según la tradición, el predicador Olaus Petri mandó pintar el prodigio y lo mostró a sus fieles como advertencia. El rey vio una conjura, y dicen que comentó que los soles falsos se habían esfumado y el verdadero seguía ahí.

      El predicador fue luego condenado a muerte e indultado. Una copia del cuadro, del siglo XVII, cuelga en Storkyrkan, la catedral. Bajo el presagio está la vista más antigua que se conoce de Estocolmo, tan tranquila.
  language:
    title: Basta con añadir dos letras
    body: |
      En Estocolmo acortan una palabra, le pegan una i y una ese al final y la hacen suya. Un compañero es un kompis. Un famoso es un kändis. La gran plaza de Medborgarplatsen es simplemente Medis. La costumbre floreció en la jerga de la ciudad y se ha extendido a toda Suecia.

      Su corazón era Södermalm, antigua isla de estibadores y obreros. Su habla tomó palabras de los buhoneros y del romaní, que dio al sueco su forma corriente de decir chica, tjej. Para ellos la ciudad era Eken, el roble, un nombre que nada tiene que ver con árboles y viene de la lengua secreta de los buhoneros.

      El resto del país se venga con números. Al de Estocolmo lo llama nollåtta, cero ocho, por el prefijo telefónico.
landmarks:
  vasa-museum:
    name: Museo Vasa
    teaser: Su primer viaje duró más o menos lo que tu paseo hasta aquí.
    story: |
      Los mástiles del tejado indican su altura. En 1628, el buque de guerra Vasa navegó unos mil trescientos metros, recibió una ráfaga y se hundió ante toda la ciudad. El agua salobre lo libró de los moluscos que comen madera, y en 1961 salió casi entero. Dentro, mira los leones tallados en las portas de los cañones. Iban abiertas, y por ahí entró el agua.
  city-hall:
    name: Ayuntamiento de Estocolmo
    teaser: El banquete de los Nobel se celebra en un Salón Azul completamente rojo.
    story: |
      Unos ocho millones de ladrillos forman este edificio, inaugurado en 1923. El arquitecto Ragnar Östberg pensaba pintar de azul el gran salón, pero el ladrillo desnudo le gustó demasiado. El nombre se quedó, y allí cenan los premios Nobel cada diciembre. Mira arriba las tres coronas doradas de Suecia. Al pie de la torre yace un Birger Jarl dorado, sobre una tumba vacía.
  royal-palace:
    name: Palacio Real
    teaser: El arquitecto tuvo los planos listos sospechosamente pronto tras el incendio.
    story: |
      El castillo medieval de las Tres Coronas ardió aquí en 1697, con un rey muerto dentro a la espera de entierro. En pocas semanas, Nicodemus Tessin presentó los planos de esta mole de aire romano. Las guerras vaciaron el tesoro, y la familia real no se mudó hasta 1754. Tiene más de seiscientas habitaciones. En el lado norte, busca los dos leones de bronce que guardan las rampas.
quiz:
  - ask: ¿Por qué el Mälaren pasó de bahía a lago?
    options: [Un rey lo represó, La tierra se elevó, Lo cerró un derrumbe, Lo taparon barcos hundidos]
  - ask: ¿Qué lleva dentro un semla?
    options: [Mermelada de arándanos, Manzana y canela, Crema de azafrán, Pasta de almendra y nata]
  - ask: ¿Qué le llevan al niño de hierro en invierno?
    options: [Una vela, Unos patines, Gorro y bufanda, Un paraguas]
  - ask: ¿Qué apareció sobre Estocolmo en 1535?
    options: [Un cometa, Una lluvia de ceniza, Anillos y falsos soles, Una luna roja]
  - ask: ¿De dónde viene el apodo nollåtta?
    options: [Del prefijo telefónico, De una línea de tranvía, De un resultado de fútbol, De la hora de entrar al trabajo]
say:
  Järnpojke: Yernpoike
  tjej: shei
  nollåtta: nol-ota
