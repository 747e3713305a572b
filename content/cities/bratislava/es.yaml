name: Bratislava
tagline: Tres nombres, tres lenguas y un Danubio
chapters:
  origins:
    title: Una capital provisional
    body: |
      La capital de Eslovaquia pasó dos siglos y medio siendo capital de Hungría. Iba a ser un apaño. Los otomanos habían aplastado al ejército húngaro, y en 1536 lo que quedaba del reino se instaló en esta villa vinatera del Danubio, tranquilizadoramente cerca de Viena.

      Así, diez reyes y una reina titular se coronaron en San Martín. Después, cada uno debía subir a caballo a un montículo junto al río y apuntar con la espada a los cuatro vientos. María Teresa tomó clases de equitación a propósito, y lo hizo en 1741.

      El gobierno acabó volviendo a Buda. Pero mira la punta de la aguja de la catedral, donde esperarías una cruz. Hay una corona dorada, sobre un cojín dorado.
  food:
    title: Lee la forma
    body: |
      En una panadería de Bratislava sabes qué lleva un bollo sin preguntar. Si el rožok está doblado como una herradura, es de semilla de amapola. Si se curva como la letra ce, es de nuez. Lo manda la ley europea, que protege la receta desde 2012.

      El relleno debe ser buena parte del peso. La corteza se pinta con yema y se deja secar, de modo que en el horno se cuartea en un fino jaspeado, como un cuadro antiguo.

      Dicen que un panadero llamado Scheuermann los puso en su escaparate por San Nicolás de 1785. Se hicieron tan famosos que se enviaban en cajas a todo el imperio. Hasta Viena admitió que estaban buenos.
  hiddenGems:
    title: El rabino bajo las vías
    body: |
      En la orilla, al pie del castillo y junto a la boca de un túnel del tranvía, una pasarela estrecha lleva a un alto bloque negro. Debajo está lo que queda del viejo cementerio judío.

      En 1943, bajo el Estado eslovaco que deportó a la mayoría de los judíos del país, se retiraron las tumbas para abrir una calle. De algún modo, quizá con sobornos, la comunidad salvó veintitrés. Quedaron selladas bajo una tapa de hormigón, y durante décadas los tranvías traquetearon encima.

      Una es la del Jatam Sofer, el gran rabino que enseñó aquí hasta 1839, célebre por desconfiar de todo lo nuevo. Los peregrinos nunca dejaron de colarse a verlo. En 2002 se abrió un memorial digno, y la ciudad había hecho por él algo nuevo. Había movido las vías.
  legends:
    title: El caballero que se da la vuelta
    body: |
      Sobre la fuente de la plaza Mayor hay un caballero de piedra. Los libros dicen que es el emperador Maximiliano, que pagó la fuente en 1572, tras un incendio en las fiestas de su coronación. La ciudad siempre ha dicho que es Roldán, su protector.

      Una vez al año, en la medianoche de Nochevieja, se supone que cobra vida. Gira sobre su columna y se inclina hacia el Ayuntamiento Viejo, en honor de los concejales que dieron la vida por la ciudad. Algunos dicen que también se mueve el Viernes Santo, y blande la espada.

      Hay una pega. Solo puede verlo moverse quien haya nacido en Bratislava y tenga el corazón completamente puro. Los avistamientos son raros.
  language:
    title: Eslovaco por la mañana
    body: |
      Hasta 1919, nadie vivía en Bratislava. Los alemanes vivían en Pressburg, los húngaros en Pozsony y los eslovacos en Prešporok, y a menudo eran las mismas personas. Un vecino de verdad, se decía, hablaba eslovaco en el mercado, alemán en la oficina y húngaro de noche, con el vino.

      Cuando la ciudad pasó a Checoslovaquia, necesitó un nombre nuevo. Se habló de dedicársela al presidente Wilson. El ganador venía de la mala lectura que un erudito hizo de un nombre medieval, pulida por patriotas eslovacos.

      La guerra y las expulsiones acabaron con la vieja mezcla. Pero en las bodegas, donde los viticultores colgaban una rama verde para avisar de que abrían, sigues bebiendo en una viecha. Y los jóvenes han acortado la ciudad a Blava.
landmarks:
  bratislava-castle:
    name: Castillo de Bratislava
    teaser: Todo el mundo lo llama la mesa del revés.
    story: |
      Con una torre en cada esquina, parece de verdad una mesa patas arriba. La pata más gruesa guardó la corona de Hungría. En 1811, unos soldados descuidados lo incendiaron, y pasó unos ciento cuarenta años sin techo. Ve a la terraza y mira más allá del puente del platillo volante. Los aerogeneradores están en Austria, y Hungría queda justo detrás de los bloques de pisos.
  blue-church:
    name: Iglesia Azul
    teaser: Parece que la hubieran glaseado.
    story: |
      Ödön Lechner, a veces llamado el Gaudí húngaro, la diseñó como capilla del instituto de al lado, y se consagró en 1913. Los muros son azules, las tejas son azules, y los bancos también. Busca el mosaico sobre la puerta. Muestra a santa Isabel, una princesa nacida en el castillo según la tradición, cuyo pan escondido para los pobres se convirtió en rosas.
quiz:
  - ask: ¿Qué hay en la punta de la aguja de la catedral?
    options: [Un gallo, Una estrella, Una corona, Un ángel]
  - ask: ¿Qué lleva un rožok con forma de herradura?
    options: [Nuez, Mermelada de ciruela, Queso, Semilla de amapola]
  - ask: ¿Qué movió la ciudad para el memorial del Jatam Sofer?
    options: [Un puente, Las vías del tranvía, Un mercado, La orilla del río]
  - ask: ¿Cuándo se inclinaría el caballero de piedra ante el ayuntamiento?
    options: [En Nochevieja, Por San Juan, En la vendimia, Cada luna llena]
  - ask: ¿Cuál era el nombre húngaro de la ciudad?
    options: [Pozsony, Pressburg, Blava, Buda]
say:
  rožok: róyok
  Pozsony: Póyoñ
  viecha: vieja
