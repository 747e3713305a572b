name: Marsella
tagline: Veintiséis siglos de gente bajando de barcos
chapters:
  origins:
    title: Le dio la copa al forastero
    body: |
      Hacia el 600 antes de Cristo, unos marinos griegos de Focea, en la actual Turquía, entraron remando en una cala perfecta. Los autores antiguos dicen que llegaron el día en que Giptis, hija del jefe local, debía elegir marido ofreciéndole una copa. Pasó ante todos sus pretendientes y se la dio al capitán griego, Protis. La cala fue el regalo de boda, y hoy es el Puerto Viejo.

      Cierto o no, marcó la pauta. Italianos, corsos, armenios, argelinos y comorenses han desembarcado aquí y se han quedado.

      A París siempre le ha costado gobernar el resultado. Cuando Luis XIV levantó dos fuertes en la bocana, la gente notó que los cañones podían apuntar a la ciudad. Marsella aún se llama a sí misma la ciudad focense.
  food:
    title: El pez más feo del mercado
    body: |
      La bullabesa empezó con lo que los pescadores no lograban vender. Cabrachos espinosos, rubios y congrios iban a un caldero en la playa, con hinojo y ajo. El nombre suele explicarse como la receta. Cuando hierva, baja el fuego.

      Luego se hizo famosa, y a los turistas les servían cualquier sopa amarilla. Así que en 1980 un grupo de restauradores marselleses redactó una carta de principios. Enumera los pescados permitidos y exige que se troceen delante de ti.

      La comida tiene dos actos. Primero, el caldo con azafrán, con tostadas y una salsa picante llamada rouille, que significa óxido. Después, el pescado. La cena del pobre es hoy lo más caro del menú.
  hiddenGems:
    title: Pingüinos al final del sendero
    body: |
      A una hora a pie de una parada de autobús urbano, unos acantilados blancos caen al agua verde en la cala de Morgiou. Hay unas casetas de pescadores, algunos pinos y un secreto bajo el cabo.

      En 1985, el buzo Henri Cosquer encontró una abertura a treinta y siete metros de profundidad. Siguió un largo túnel inundado y emergió en una cueva. En otra visita, su linterna dio con la silueta de una mano humana. Había decenas, junto a caballos, focas y alcas gigantes, los pingüinos del norte. Se pintaron en la glaciación, cuando la costa quedaba a kilómetros.

      La cueva está sellada, y el mar, al subir, la va borrando. En la ciudad hay una réplica. Pero aquí puedes sentarte en su tejado.
  legends:
    title: La sardina que taponó el puerto
    body: |
      Toda Francia sabe que los marselleses exageran. La prueba es que aseguran que una sardina taponó una vez la entrada de su puerto.

      La ciudad tiene respuesta. En 1780, un barco traía de la India a prisioneros franceses, con bandera de tregua, cuando los británicos le dispararon por error. Llegó renqueando a Marsella y encalló en la estrecha boca del Puerto Viejo, y durante un tiempo nada pudo entrar ni salir. Llevaba el nombre del ministro de Marina, el señor de Sartine.

      Resbaló una consonante, según se cuenta, y el Sartine se volvió sardina. Así que la trola más famosa de Francia podría ser casi del todo cierta. Quien exageró fue el resto del país.
  language:
    title: Sin miedo a nadie
    body: |
      En Marsella, cada sílaba tiene su turno. La e muda de París se canta, y la palabra pan acaba con un tintineo, como una cucharilla en un vaso. Esa música es lo que queda del provenzal, que la ciudad habló hasta hace pocas generaciones.

      Las palabras también. Un niño es un minot. Lo pegajoso pègue. Un loco es un fada, que antes significaba tocado por las hadas. Dégun quiere decir nadie, y en el fútbol la grada ruge on craint dégun, no tememos a nadie.

      Marcel Pagnol llevó esta voz al cine. Después, el grupo Massilia Sound System puso el provenzal a ritmo de reggae, y los raperos subieron la jerga al norte. Los adolescentes de París copian hoy palabras de un acento del que se reían sus abuelos.
landmarks:
  notre-dame-de-la-garde:
    name: Notre-Dame de la Garde
    teaser: La Buena Madre tiene barcos colgando del techo.
    story: |
      Aquí todos la llaman la Buena Madre, sea cual sea su religión. La estatua dorada mide más de once metros y tiene una escalera dentro. Entra y mira las maquetas de barcos, regalo de marineros que volvieron a casa. Los muros están cubiertos de exvotos por naufragios y enfermedades superados. Fuera, busca las marcas de bala de agosto de 1944, cuando soldados argelinos tomaron la colina.
  chateau-d-if:
    name: Castillo de If
    teaser: Su preso más famoso nunca existió, y puedes visitar su celda.
    story: |
      Francisco I construyó este fuerte para guardar el puerto, y resultó mejor para no dejar salir. Aquí sufrieron protestantes y revolucionarios, y aún se leen nombres de presos grabados en los muros del patio. Luego Alejandro Dumas encerró a Edmundo Dantés en El conde de Montecristo. Tantos lectores pidieron ver su celda que se les proporcionó una, con agujero y todo.
  cite-radieuse:
    name: Cité Radieuse
    teaser: Un pueblo entero sobre pilares, con pista de atletismo en la azotea.
    story: |
      Le Corbusier terminó este transatlántico de hormigón en 1952, con más de trescientos pisos, una calle comercial a media altura y una piscina infantil arriba. Los vecinos lo llamaron la casa del loco. Camina entre sus grandes patas y mira la veta de los tablones impresa en el hormigón. Luego busca la figura con el brazo en alto. Todas las medidas del edificio salen de su cuerpo.
quiz:
  - ask: ¿Cómo eligió marido Giptis?
    options: [Lanzando una manzana, Con un acertijo, Con una regata, Ofreciéndole una copa]
  - ask: ¿Qué significa el nombre de la salsa rouille?
    options: [Fuego, Oro, Óxido, Espuma]
  - ask: ¿Qué aves hay pintadas en la cueva Cosquer?
    options: [Flamencos, Águilas, Alcas gigantes, Búhos]
  - ask: Según la ciudad, ¿qué era la sardina que taponó el puerto?
    options: [Una ballena, Un barco, Un banco de arena, Una cadena]
  - ask: ¿Qué significa dégun?
    options: [Nadie, Niño, Pegajoso, Loco]
say:
  rouille: ruy
  minot: minó
  Morgiou: Moryú
