name: Miami
tagline: Donde el Caribe tiene la última palabra
chapters:
  origins:
    title: La señora Tuttle y la helada
    body: |
      Julia Tuttle, una viuda de Cleveland, vivía en un viejo fuerte junto al río Miami y decía a todos que allí habría una gran ciudad. Solo faltaba un ferrocarril. Escribió una y otra vez al magnate Henry Flagler, que no tenía interés.

      Entonces, en el invierno que empezó en 1894, dos heladas terribles mataron los naranjales de Florida. El frío no llegó a la bahía de Biscayne. Cuentan que ella envió a Flagler una ramita de azahar vivo. Lo seguro es que le ofreció la mitad de sus tierras.

      El tren llegó en 1896, y aquel julio unos cientos de hombres votaron la creación de Miami. Muchos eran obreros negros, pronto confinados en un barrio aparte. La fundadora, por ser mujer, ni siquiera pudo votar.
  food:
    title: Nunca te tomes una colada a solas
    body: |
      Los visitantes cometen a diario el mismo error. Piden una colada, reciben un vaso modesto y una pila de dedales de plástico, tiran los dedales y se lo beben. Acaban de tomar café para cinco.

      Los exiliados cubanos lo trajeron en los años sesenta. Las primeras gotas se baten con azúcar hasta formar una pasta clara, que sube convertida en espumita. Cuando el aire acondicionado cerró los restaurantes, los dueños abrieron un hueco en la pared para que siguiera la tertulia de la acera. Eso es la ventanita.

      En la del Versailles, en la Calle Ocho, los candidatos a presidente hacen cola con los jubilados para pedir croquetas de jamón y pastelitos de guayaba. La hora indicada son las tres y cinco, porque el prefijo de Miami es el tres cero cinco.
  hiddenGems:
    title: Casas sin tierra
    body: |
      Mira al sur desde la punta de Cayo Vizcaíno y creerás que te está afectando el calor. Bahía adentro, un puñado de casas de madera se tienen en pie sobre el agua.

      Es Stiltsville. Empezó en los años treinta con un tal Crawfish Eddie, que vendía carnada, cerveza y sopa en una caseta sobre los bajos. Siguieron los clubes, a cómoda distancia de la ley. El Quarterdeck recibía a los ricos, y en el Bikini Club ir vestida como pedía el nombre valía una copa gratis. Llegó a haber veintisiete construcciones.

      Los huracanes han logrado lo que no pudo la policía. Las pocas que quedan son del Parque Nacional Biscayne, y solo se llega en barco. Bajo los porches planean las rayas, y los habituales son todos cormoranes.
  legends:
    title: Al piso trece, por favor
    body: |
      El hotel Biltmore se alza sobre Coral Gables con una torre inspirada en la Giralda de Sevilla. Abrió en 1926, con góndolas para los huéspedes y, al poco, un casino ilegal arriba. Allí, una noche de 1929, mataron a tiros a Fatty Walsh, un gánster de Nueva York.

      Dicen que nunca dejó la habitación. Los clientes notan humo de puro en pasillos vacíos y puertas que se abren, muy educadas, ante camareras con bandeja. Lo que más le gusta es el ascensor. Se supone que lleva a las mujeres guapas al piso trece, pulsen el botón que pulsen.

      El hotel fue luego hospital militar y pasó años vacío, mientras los adolescentes se colaban para asustarse. Hoy vuelve a ser lujosísimo. A Fatty, según parece, le gusta la reforma.
  language:
    title: Bájate del carro, en inglés
    body: |
      En el inglés de Miami nadie sale del carro: se baja, get down from the car. Tampoco se espera en fila, se hace la cola, make the line, y el sábado se hace una fiesta, make a party. Ya ves lo que ha pasado. Son frases españolas con ropa inglesa.

      El lingüista Phillip Carter, de la Universidad Internacional de Florida, ha demostrado que no son errores de principiante. Las usan personas nacidas aquí, incluso algunas que apenas saben pedir el almuerzo en español. Tras más de sesenta años de llegadas cubanas, nicaragüenses, colombianas y venezolanas, se está formando un dialecto del inglés, de ritmo rápido y parejo. Hasta pronuncia la ele de salmon.

      Con una palabra te bastará. Dale significa adelante, de acuerdo, apúrate y adiós. Así que dale.
landmarks:
  vizcaya:
    name: Villa Vizcaya
    teaser: Una villa italiana entre manglares, con un barco que no navega.
    story: |
      Sal a la terraza, donde una barcaza de piedra está amarrada para siempre en la bahía. En realidad es un rompeolas, y allí llevaban a los invitados a tomar el té. James Deering, enriquecido con la maquinaria agrícola, se instaló en la Navidad de 1916. La casa finge tener siglos. Mira de cerca la piedra del jardín y encontrarás coral fósil.
  domino-park:
    name: Parque del Dominó
    teaser: Lo oirás antes de verlo.
    story: |
      Ese repiqueteo son fichas de dominó, puestas con sentimiento. El parque lleva el nombre de Máximo Gómez, general de las guerras de independencia de Cuba, y los exiliados se reúnen en esta esquina desde hace décadas. Asómate. Muchos cubanos juegan hasta el doble nueve, así que siempre quedan fichas fuera. Mira cuanto quieras, pero no des consejos.
  cape-florida-lighthouse:
    name: Faro del cabo Florida
    teaser: Antes del faro, esta playa era un camino a la libertad.
    story: |
      Mira al océano, hacia las Bahamas. Desde esta punta, quienes huían de la esclavitud zarpaban de noche en botes, hasta que en 1825 se construyó un faro que iluminó demasiado la playa. Once años después, en las guerras seminolas, fue atacado e incendiado. La torre de ladrillo blanco que lo sustituyó ha resistido muchos huracanes. Su escalera de caracol merece el esfuerzo.
quiz:
  - ask: ¿Qué atrajo por fin a Miami el ferrocarril de Henry Flagler?
    options: [Un hallazgo de oro, Una base naval, Un sorteo de tierras, Una helada más al norte]
  - ask: ¿Qué es una ventanita en Miami?
    options: [Un pastel de guayaba, Una taza diminuta, Un mostrador de café a la calle, Una espuma dulce]
  - ask: ¿Con quién empezó Stiltsville?
    options: [Crawfish Eddie, Fatty Walsh, Henry Flagler, Julia Tuttle]
  - ask: ¿Qué torre inspiró la del Biltmore?
    options: [El Campanile de Venecia, El Big Ben, La Giralda de Sevilla, La torre de Belém]
  - ask: ¿Cómo se dice salir del carro en el inglés de Miami?
    options: [Get off from the car, Get down from the car, Get away from the car, Get up from the car]
say:
  Tuttle: Tátel
  make: meik
