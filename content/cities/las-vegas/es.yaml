name: Las Vegas
tagline: Una apuesta en el desierto que salió bien
chapters:
  origins:
    title: Había vegas de verdad
    body: |
      El nombre de Las Vegas no era ninguna broma. Aquí brotaban manantiales en pleno desierto de Mojave, con tanta fuerza que mantenían a flote a un bañista. Los paiutes del sur llevaban siglos viviendo de ellos cuando, según se cuenta, un joven explorador mexicano, Rafael Rivera, dio con aquellos pastos en 1829.

      Las locomotoras también tenían sed, así que en 1905 una compañía ferroviaria subastó un pueblo junto al agua. Pudo quedarse en apeadero. Pero en 1931 Nevada legalizó el juego, justo cuando llegaban miles de hombres a construir la presa Hoover. En su campamento no había cartas ni alcohol, y cobraban puntualmente.

      En 1962 los manantiales ya se habían secado. Hoy la ciudad depura casi toda el agua que usa bajo techo y la devuelve al lago Mead. Ha aprendido a contar sus fichas.
  food:
    title: Cómo perder dinero con gambas
    body: |
      Una noche de los años cuarenta, según cuentan, a un publicista llamado Herb McDonald le entró hambre en El Rancho Vegas. Puso queso y fiambre sobre la barra, y los jugadores se acercaron a pedir. Pronto el hotel tuvo el Buckaroo Buffet, para comer sin límite de madrugada.

      Perdía dinero, y de eso se trataba. Un jugador bien comido no se va a casa. En 1959 el Golden Gate, en el centro, aplicó la misma lógica al marisco y empezó a servir cóctel de gambas en copa de helado por unas monedas. Llegó a vender decenas de millones, muy lejos de cualquier gamba.

      Hoy los chefs famosos hacen rentables los comedores. Pero los vecinos saben adónde van los cocineros al acabar el turno, a las casas de fideos de Spring Mountain Road.
  hiddenGems:
    title: Una catedral entre casinos
    body: |
      A un paso del Strip, a la sombra de los hoteles Wynn, se alza un empinado triángulo blanco. Es la catedral del Ángel de la Guarda, abierta en 1963 para que los empleados de los casinos pudieran ir a misa. El terreno lo donó Moe Dalitz, antiguo contrabandista de alcohol, jefe del Desert Inn y judío.

      El arquitecto fue Paul Revere Williams, un afroamericano que diseñaba mansiones en Hollywood. De joven había aprendido a dibujar al revés, porque los clientes blancos quizá no querrían sentarse a su lado.

      Dentro, doce ventanales triangulares derraman color sobre los bancos. Son obra de Isabel Piczek, huida de la Hungría comunista. Busca en las vidrieras cercanas al altar y encontrarás los viejos hoteles del Strip. Más de uno ha dejado fichas de casino en la colecta.
  legends:
    title: Bugsy y el desierto vacío
    body: |
      La leyenda ha llegado al cine. El gánster Bugsy Siegel para el coche en el desierto vacío, entorna los ojos y ve Las Vegas. Construye el Flamingo y lo bautiza por las largas piernas de su novia.

      En realidad ya había dos hoteles en esa carretera, y el Flamingo era el sueño de Billy Wilkerson, fundador del Hollywood Reporter, que se jugó los fondos. Siegel entró con dinero de la mafia y lo echó. Abrió justo después de la Navidad de 1946, con las habitaciones sin acabar, y los ganadores se llevaron el dinero a otros hoteles. Seis meses después lo mataron a tiros en Beverly Hills. El caso sigue sin resolver.

      Su edificio ya no existe, pero tiene una placa en el jardín, cerca de los flamencos. Algunos huéspedes dicen que ronda por allí, esperando su parte.
  language:
    title: Ballenas, Georges y el ojo en el cielo
    body: |
      En un casino te describen en un idioma que no conoces. Si apuestas fortunas eres una whale, una ballena, y te darán gratis una suite, lo que se llama un comp. Si dejas buenas propinas, los crupieres te llaman George. Si no, eres un stiff, un tieso. La propina es un toke, y las cámaras del techo son el ojo en el cielo.

      Hasta la dirección es jerga. Dicen que al Strip lo bautizó Guy McAfee, antiguo capitán de la brigada antivicio de Los Ángeles, por el Sunset Strip de su ciudad. Casi todo queda fuera del municipio, en un lugar llamado oficialmente Paradise.

      Una palabra importa más que las otras. Aquí Nevada no se pronuncia a la española, sino con una a central que tira a e. Por decirlo mal han abucheado a candidatos presidenciales.
landmarks:
  fremont-street:
    name: Calle Fremont
    teaser: La primera calle pavimentada de la ciudad tiene ahora una pantalla por cielo.
    story: |
      Esto era Las Vegas antes del Strip, con tanto neón que lo llamaban el barranco de los destellos. Cuando el público se fue al sur, los viejos casinos se unieron y techaron cuatro manzanas con luces, en 1995. Busca bajo el borde de la bóveda a Vegas Vic, un vaquero gigante que está aquí desde 1951. Saludaba a voces, hasta que se quejaron los huéspedes desvelados.
  eiffel-tower:
    name: Torre Eiffel del Paris Las Vegas
    teaser: Iba a ser más grande, pero el aeropuerto se opuso.
    story: |
      Esta copia se inauguró en 1999 con la mitad de la altura original, porque el aeropuerto está ahí al lado. Va soldada, así que fíjate bien en los remaches. No sujetan nada, y se añadieron para dar el pego. Ahora sigue las patas hacia abajo. Atraviesan el tejado y se plantan entre las mesas de juego, bajo un cielo pintado donde siempre está atardeciendo.
  caesars-palace:
    name: Caesars Palace
    teaser: Al nombre le falta un apóstrofo, y es a propósito.
    story: |
      Jay Sarno abrió esta fantasía romana en 1966 y puso a los césares en plural, porque cada huésped debía sentirse uno. Así aprendió el Strip que un hotel podía ser un cuento. Mira las largas fuentes de la entrada. El último día de 1967, Evel Knievel intentó saltarlas en moto. Se estrelló, se rompió un montón de huesos y se hizo famoso.
quiz:
  - ask: ¿A qué debe su nombre Las Vegas?
    options: [A unos prados, A unas estrellas, A unas dunas, A unos pozos]
  - ask: ¿Qué servía el Golden Gate en copa de helado?
    options: [Chile con carne, Ostras, Cóctel de gambas, Ensalada de patata]
  - ask: ¿Qué rara habilidad había aprendido el arquitecto Paul Revere Williams?
    options: [Contar cartas, Soplar vidrio, Dibujar al revés, Encontrar agua]
  - ask: ¿De quién fue al principio el sueño del Flamingo?
    options: [De Frank Sinatra, De Billy Wilkerson, De Howard Hughes, De Moe Dalitz]
  - ask: ¿Cómo llaman los crupieres a quien deja buenas propinas?
    options: [Stiff, Whale, Comp, George]
say:
  whale: uéil
  Bugsy: Bagsi
  toke: touk
