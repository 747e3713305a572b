name: Dubái
tagline: Una ría perlera que no dejó de subir la apuesta
chapters:
  origins:
    title: Una apuesta por el barro
    body: |
      En 1833, unas ochocientas personas dejaron Abu Dabi con Maktum bin Butti y se asentaron junto a una ría salada. Buscaban perlas y, suprimiendo aranceles, atrajeron a comerciantes de Persia. Luego llegaron la Gran Depresión y las perlas cultivadas japonesas, y Dubái pasó hambre.

      A mediados del siglo XX, hasta la ría se estaba cegando. Los barcos descargaban lejos de la costa. El jeque Rashid quiso dragarla, a un coste muy superior a sus ingresos, así que pidió prestado a Kuwait y vendió los terrenos ganados con el barro.

      Funcionó. Las mercancías afluyeron años antes de que apareciera petróleo, en 1966. Ese petróleo nunca fue gran cosa al lado del de Abu Dabi, pero Dubái ya tenía su método, construir primero y esperar visitas.
  food:
    title: Toca la bocina y llega el té
    body: |
      De madrugada, en Satwa o en la avenida de Jumeirah, los coches paran ante un localito con neones y tocan la bocina. Un hombre sale corriendo con un vaso de papel. Es la cafetería, donde un obrero y el dueño de un Lamborghini piden lo mismo.

      La bebida es el karak, té negro muy hervido con leche evaporada, azúcar y cardamomo. Su nombre viene de una palabra hindi que significa fuerte. Muchos de quienes lo preparan son de Kerala, al otro lado del mar Arábigo.

      Para acompañar, pide una paratha hojaldrada, untada de queso y enrollada con Chips Oman picantes y trituradas. Pan indio y patatas omaníes, comidos en un aparcamiento. Quienes crecieron en Dubái lo añoran cuando están lejos.
  hiddenGems:
    title: Rosa al final de la ría
    body: |
      Sigue la ría tierra adentro, más allá de los últimos barcos de madera, y se abrirá en fangales y manglares. Las autopistas rugen por todos lados. En medio, cientos de flamencos pasan el rato con la cabeza del revés.

      Es Ras Al Khor, que significa la cabeza de la ría. Está protegido desde 1985, en uno de los solares más tentadores de Arabia. Queda en una ruta migratoria entre Asia y África, y cada invierno trae correlimos, espátulas y águilas moteadas, algunos desde la lejana Rusia.

      Se observa desde una caseta, al final de una pasarela oculta. Alinea un flamenco con el Burj Khalifa al fondo. Los dos se las arreglan muy bien sobre una sola pata delgada.
  legends:
    title: No respondas a la voz
    body: |
      Cada verano, los barcos perleros dejaban Dubái durante unos cuatro meses. Los buceadores bajaban con una pinza en la nariz y una piedra en el pie, decenas de veces al día, y de noche dormían en fila sobre cubierta.

      Esa era la hora de Bu Darya, el padre del mar. Los marineros lo describían enorme y oscuro, mitad hombre y mitad pez. Entre la oración de la noche y el alba, trepaba a bordo y robaba a un durmiente. O gritaba desde el agua como quien se ahoga, y hundía el barco que acudía a ayudar.

      Las tripulaciones decían que los versículos del Corán lo ahuyentaban. Al capitán le convenía mantener viva la historia. Ningún vigía que la creyera daba una cabezada.
  language:
    title: Palabras que llegaron en barco
    body: |
      El árabe del viejo Dubái es un manifiesto de carga. Una ventana es una drisha, del persa. Todo recto se dice seeda, del hindi. Un coche es un motar, y ya adivinas quién dejó esa.

      La mejor importación está en las azoteas. Es el barjil, la torre de viento, que trajeron familias de comerciantes del sur de Persia. Abierta por los cuatro lados, atrapa cualquier brisa y la deja caer en la habitación de abajo. Su barrio junto a la ría se llamó Bastakiya, por su ciudad, Bastak, y hoy es Al Fahidi.

      Ahora la mayoría de los habitantes viene de fuera, y el préstamo va al revés. En un mes, todo recién llegado sabe empezar una conversación con yalla, vamos, y cerrarla con jalás, se acabó.
landmarks:
  burj-khalifa:
    name: Burj Khalifa
    teaser: Una torre diseñada para confundir al viento.
    story: |
      Sigue una arista hacia arriba y mira cómo las terrazas retroceden en espiral. Como la forma cambia sin cesar, las ráfagas nunca cogen un ritmo capaz de mecerla. La torre se inauguró en 2010 y mide ochocientos veintiocho metros. Arriba el sol se pone más tarde, así que en Ramadán los de los pisos altos esperan unos minutos más para romper el ayuno.
  burj-al-arab:
    name: Burj Al Arab
    teaser: El encargo era un edificio que cualquiera dibujara con pocos trazos.
    story: |
      Dubái quería un símbolo, y el arquitecto británico Tom Wright le dio la vela de un barco. El hotel abrió en 1999, en una isla hecha a propósito. La cara blanca que mira a la orilla es tela de verdad, tejida con fibra de vidrio. Busca ahora el disco cerca de la cima. Es un helipuerto, y en él jugaron al tenis Roger Federer y Andre Agassi.
  dubai-fountain:
    name: Fuente de Dubái
    teaser: En una tierra casi sin lluvia, el agua baila.
    story: |
      Este lago es artificial, y su fuente la diseñó el equipo californiano que hizo la del Bellagio de Las Vegas. Desde 2009 baila con canciones árabes, ópera y pop. Observa los chorros que se mecen como brazos, cada uno guiado por un pequeño robot sumergido. El golpe sordo que sientes es aire comprimido, que dispara el agua tan alto como un rascacielos.
quiz:
  - ask: ¿Para qué pidió dinero a Kuwait el jeque Rashid?
    options: [Para buscar petróleo, Para dragar la ría, Para comprar una flota perlera, Para levantar un palacio]
  - ask: ¿Qué es el karak?
    options: [Un pan plano, Un jarabe de dátiles, Un té fuerte con leche, Un guiso de pescado]
  - ask: ¿Qué aves se reúnen a cientos en Ras Al Khor?
    options: [Halcones, Pelícanos, Pavos reales, Flamencos]
  - ask: ¿Cómo se decía que Bu Darya atraía a los barcos?
    options: [Gritando como quien se ahoga, Encendiendo un farol, Esparciendo perlas, Tocando un tambor]
  - ask: ¿Qué es un barjil?
    options: [Un barco de carga, Una ventana, Una torre de viento, Una tinaja]
say:
  barjil: baryil
  Jumeirah: Yumeira
  Khor: Jor
