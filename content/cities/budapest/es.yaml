name: Budapest
tagline: Dos ciudades, un río y agua caliente bajo los pies
chapters:
  origins:
    title: Una semana en la orilla equivocada
    body: |
      En diciembre de 1820, un joven oficial de caballería corría hacia Viena, donde había muerto su padre. En el Danubio tuvo que parar. El puente de barcas entre Pest y Buda se retiraba en invierno, y el río bajaba lleno de hielo. El conde István Széchenyi esperó cerca de una semana.

      Juró dar las rentas de un año por un puente de verdad. Hicieron falta casi tres décadas. Lo diseñó un inglés y lo construyó un escocés, y los dos se llamaban Clark. Hasta los nobles pagarían peaje, una idea revolucionaria.

      El Puente de las Cadenas abrió en 1849. En 1873, Buda, Pest y Óbuda se hicieron una sola ciudad. Széchenyi, ya fallecido, había pasado sus últimos años en un sanatorio y nunca cruzó su puente terminado.
  food:
    title: La tarta que sabía viajar
    body: |
      József Dobos tenía una tienda de exquisiteces en Pest, y un problema con las tartas. Antes de las neveras, la nata se hundía y el bizcocho se secaba. Quería algo que sobreviviera a un viaje en tren.

      Su respuesta apareció en la Exposición Nacional de 1885, donde Francisco José y la reina Isabel fueron de los primeros en probarla. Eran finas capas de bizcocho con crema de mantequilla y chocolate, toda una novedad. Encima, una lámina de caramelo duro hacía de tapa. La enviaba por Europa en cajas de madera.

      Sus rivales pasaron años intentando copiarla. En 1906, Dobos regaló sin más la receta al gremio de confiteros. Hoy está en todos los cafés de la ciudad, y te toca decidir cómo atacar el caramelo.
  hiddenGems:
    title: El padre de las rosas
    body: |
      Una empinada calleja empedrada sube desde el extremo de Buda del puente Margarita. Arriba, entre rosales y lavanda, hay una pequeña tumba octogonal con una media luna en la cúpula.

      Es la de Gül Baba, un derviche bektashí que llegó con el ejército de Solimán el Magnífico. Murió en 1541, justo cuando empezaba el largo dominio otomano sobre Buda. Dice la tradición que el propio sultán ayudó a llevar el féretro. Su nombre significa padre de las rosas, y el lugar se llama hoy Rózsadomb, colina de las Rosas.

      Tras la marcha de los otomanos, los jesuitas convirtieron la tumba en capilla, y eso la salvó. Luego construyeron una villa a su alrededor. Hoy vuelven los peregrinos musulmanes, que comparten los bancos con los estudiantes y la vista con todos.
  legends:
    title: Solo una vez hubo feria de perros
    body: |
      Cuando un golpe de suerte no va a repetirse, los húngaros dicen que solo una vez hubo feria de perros en Buda. Lo explica un cuento sobre el rey Matías, aficionado a pasear disfrazado.

      Un labrador rico le gastó una broma a su vecino pobre. El rey, le dijo, pagaba los perros con oro. El pobre se lo gastó todo en chuchos y los llevó ladrando hasta el castillo. Matías escuchó, comprendió y los compró todos por una fortuna.

      Al ver el dinero, el rico vendió sus tierras y partió con la mayor jauría jamás vista. Los guardias no lo dejaron pasar. El rey se asomó a la ventana por el escándalo y le gritó las palabras que se hicieron refrán.
  language:
    title: Cuidado al brindar
    body: |
      El húngaro no tiene parientes entre sus vecinos. Sus primos lejanos son el finés y el estonio, y sigue sus propias reglas. La ese suena como cuando pides silencio, así que la ciudad es Budapesht. El apellido va primero. Y szia sirve igual para decir hola que adiós.

      El sitio para practicar es un romkocsma, un bar en ruinas. Surgieron hacia principios de este siglo en casas abandonadas del viejo barrio judío, amueblados con trastos. La jerga local recuerda quién vivía allí. Haver, colega, y meló, trabajo, llegaron a través del yidis.

      Tarde o temprano tendrás que intentar el brindis, egészségedre, a tu salud. Ojo con las vocales. Si acortas la que no debes, estarás brindando por el trasero entero de alguien.
landmarks:
  parliament:
    name: Parlamento de Hungría
    teaser: La altura de la cúpula es una fecha disfrazada.
    story: |
      La cúpula mide noventa y seis metros en recuerdo del año 896, fecha tradicional de la llegada de los magiares. Fíjate en que las dos alas son simétricas, porque hubo dos cámaras. El arquitecto, Imre Steindl, murió en 1902, poco antes del final de la obra. Bajo la cúpula está la Santa Corona, con su cruz torcida. Pasó parte de la Guerra Fría en Fort Knox.
  fishermans-bastion:
    name: Bastión de los Pescadores
    teaser: Una fortaleza que nunca pretendió detener a nadie.
    story: |
      Estas murallas blancas solo han defendido las vistas. Frigyes Schulek las terminó en 1902 como marco para la iglesia de detrás. Cuenta las torres puntiagudas. Son siete, por los jefes que guiaron a las tribus magiares hasta esta tierra. El nombre recuerda a los pescadores que vivían abajo y, según dicen, guardaban este tramo de muro. Elige un arco y encuadra en él el Parlamento.
  szechenyi-baths:
    name: Baños Széchenyi
    teaser: Tras los muros amarillos se juega al ajedrez con el agua al pecho.
    story: |
      El ingeniero Vilmos Zsigmondy perforó aquí durante diez años y halló agua caliente a casi un kilómetro de profundidad. Este palacio para bañistas llegó en 1913. Busca delfines y dioses marinos entre las esculturas. En la piscina exterior, los habituales juegan al ajedrez aunque nieve. Parte del agua cruza la calle hasta el zoo, donde dicen que sienta de maravilla a los hipopótamos.
quiz:
  - ask: ¿Qué retuvo a Széchenyi en diciembre de 1820?
    options: [Un caballo cojo, El hielo del Danubio, Una cuarentena, Un duelo]
  - ask: ¿Qué lleva encima la tarta Dobos?
    options: [Caramelo duro, Mazapán, Semillas de amapola, Guindas]
  - ask: ¿Qué significa el nombre Gül Baba?
    options: [Guardián de los baños, Amigo de los pobres, Padre de las rosas, Viejo soldado]
  - ask: Según el refrán, ¿qué hubo en Buda una sola vez?
    options: [Una carrera de ocas, Una boda real, Un mercado sobre hielo, Una feria de perros]
  - ask: ¿Qué es un romkocsma?
    options: [Un bar en ruinas, Una piscina termal, Un pastel de ron, Un tranvía nocturno]
say:
  Széchenyi: Sécheñi
  egészségedre: éguesheguedre
  romkocsma: rómkochma
