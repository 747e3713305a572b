name: Granada
tagline: Un palacio rojo refrescado por la nieve
chapters:
  origins:
    title: Primero, robar un río
    body: |
      La colina roja sobre Granada tenía unas vistas espléndidas y nada de agua. En 1238 Alhamar, fundador de la dinastía nazarí, subió de todos modos. Antes de construir nada hermoso, sangró el Darro unos seis kilómetros río arriba y lo condujo por la ladera en una acequia de suave pendiente. Ahí empiezan todas las fuentes de la Alhambra.

      Su reino también era un ejercicio de equilibrio. Al-Ándalus se derrumbaba, así que pagó tributo a Castilla y hasta le envió jinetes para tomar Sevilla. Llegaron refugiados a miles, con sus oficios.

      El arreglo duró dos siglos y medio, hasta que Boabdil entregó las llaves en enero de 1492. El lema de su familia sigue escrito cientos de veces en las paredes del palacio. Dice que no hay más vencedor que Dios.
  food:
    title: Cenar sin querer
    body: |
      Pide una caña en Granada y llegará con un plato. No lo devuelvas. Ni lo has pedido ni te lo van a cobrar, y lo educado es poner cara de que no esperabas menos.

      La costumbre se ha perdido en buena parte de España, pero con decenas de miles de estudiantes ningún bar se atrevería a dejarla. Hay un sistema. Escucha y oirás al camarero cantar a la cocina dos primeras o tres segundas. Cada ronda tiene su tapa, y suelen ir a mejor, de las papas al pescado frito y a las habas con jamón de Trevélez.

      Así que el dilema en la calle Navas es cambiar de bar o quedarse a la cuarta. Aquí hay mucha gente que jamás ha decidido cenar.
  hiddenGems:
    title: La casita del compositor
    body: |
      En el lado tranquilo de la colina de la Alhambra hay una casita encalada de postigos azules. Manuel de Falla, el compositor español más célebre de su tiempo, vivió aquí con su hermana casi veinte años, en cuartos dignos de un monje.

      Es un carmen, como llama Granada a la casa con jardín tapiado. Federico García Lorca subía a charlar y a tocar el piano. Juntos organizaron en 1922 un concurso para rescatar el viejo cante jondo. Uno de los ganadores rondaba los setenta años y, según se contaba, había caminado días para llegar.

      A Lorca lo asesinaron al empezar la Guerra Civil, y en 1939 Falla se marchó a Argentina. No volvió. Sus sombreros y sus muchas medicinas siguen esperándolo.
  legends:
    title: La mano y la llave
    body: |
      Sobre el arco exterior de la Puerta de la Justicia de la Alhambra, alguien talló una mano abierta. Sobre el interior hay una llave. Los eruditos te hablarán de los cinco pilares del islam y de emblemas reales. Los vecinos tenían una explicación mejor.

      Se la dieron a Washington Irving en 1829, cuando el escritor estadounidense se alojaba en el palacio medio en ruinas, entre mendigos y murciélagos. El rey que lo construyó, decían, era mago y había encantado la fortaleza. Por eso resistía terremotos que tumbaban edificios más fuertes. Un día la mano bajará y agarrará la llave. Entonces caerán los muros y aparecerán todos los tesoros enterrados.

      Irving confiesa que pasó por debajo algo inquieto. Comprueba tú la distancia.
  language:
    title: El don del mal fuelle
    body: |
      Le deseas una mañana estupenda al camarero y te mira como si le hubieras pedido un préstamo. No te ofendas. Es la malafollá, un mal humor seco y gratuito que Granada considera patrimonio propio. No lleva maldad. Hay quien sitúa el origen de la palabra en las fraguas del Sacromonte, donde el aprendiz que manejaba mal el fuelle estropeaba el fuego.

      El acento es igual de ahorrador. La ese final desaparece y la vocal anterior se abre, de modo que el plural se nota en la forma de la boca. La propia ciudad se queda en Graná.

      Y, sin embargo, esta misma gente no para de ponerle a todo un tierno ico. El mayor elogio es bonico. Conviene decirlo sin la menor sonrisa.
landmarks:
  generalife:
    name: Generalife
    teaser: Adonde iban los sultanes para descansar de la Alhambra.
    story: |
      Esta era la casa de verano real, entre huertas que aún se cultivan. El largo canal de su patio forma parte de la acequia que riega toda la colina, aunque los surtidores en arco son una idea muy posterior. Sigue subiendo hasta la Escalera del Agua, bajo los laureles. Sus pasamanos son huecos y por cada uno baja un arroyo frío. Mete la mano.
  palace-of-charles-v:
    name: Palacio de Carlos V
    teaser: Cuadrado por fuera, redondo por dentro y nunca habitado.
    story: |
      El emperador vino a Granada de luna de miel en 1526, se enamoró de la Alhambra y mandó plantar en ella este bloque renacentista. Entra y verás que el cuadrado contiene un círculo perfecto de columnas. Jamás durmió aquí. Se acabó el dinero, y el tejado llegó en el siglo XX. Ponte justo en el centro y di algo.
  royal-chapel:
    name: Capilla Real
    teaser: Dos almohadas de mármol, una más hundida que la otra.
    story: |
      Isabel y Fernando quisieron ser enterrados en la ciudad que habían conquistado. Mira sus cabezas de mármol. La de ella parece hundirse más en la almohada, y a los guías les gusta decir que tenía más dentro. Al lado yacen su hija Juana y el marido de esta, Felipe. Baja luego los escalones, donde tanto esplendor se queda en simples ataúdes de plomo.
quiz:
  - ask: ¿Qué río alimenta las fuentes de la Alhambra?
    options: [El Darro, El Guadalquivir, El Tajo, El Ebro]
  - ask: ¿Qué pide el camarero cuando canta dos primeras?
    options: [Tapas de primera ronda, Dos platos de sopa, Las mejores mesas, Dos cañas]
  - ask: ¿Qué es un carmen en Granada?
    options: [Un cante flamenco, Una cueva, Un mantón de seda, Una casa con jardín tapiado]
  - ask: Según la leyenda, ¿qué debe agarrar la mano tallada?
    options: [Una espada, Una llave, Una granada, Una estrella]
  - ask: ¿Qué es la malafollá?
    options: [Un viento frío, Un guiso de cordero, Un mal humor seco, Un paso de baile]
