name: Dakar
tagline: Tambores y cayucos en la punta occidental de África
chapters:
  origins:
    title: La república de los pescadores
    body: |
      Antes de ser capital de nada, Dakar fue una república de pescadores. Los lebu vivían en la península de Cabo Verde, extremo occidental del África continental, cuando llegaron los portugueses en 1444. Los europeos ocuparon la islita de Gorea y traficaron allí con personas esclavizadas. Enfrente estaba la aldea lebu de Ndakaaru.

      En la década de 1790, los lebu se separaron del reino de Cayor. Eligieron a un jefe, el Serigne de Ndakaaru, y se gobernaron mediante consejos. Francia se impuso en 1857, construyó puerto y ferrocarril, y luego dirigió desde aquí el África Occidental Francesa.

      En 1960, Dakar pasó a ser capital del Senegal independiente, con un poeta, Léopold Sédar Senghor, como presidente. Los lebu conservan sus dignatarios y siguen lanzando sus barcas contra las olas.
  food:
    title: Cada uno por su lado de la fuente
    body: |
      El almuerzo en Dakar tiene un plato y muchas manos. Ceebu jën significa solo arroz con pescado, pero lleva toda la mañana. El pescado se rellena de perejil, ajo y guindilla, y se guisa en tomate con yuca, col y zanahoria. El arroz se cuece al final y se bebe el caldo.

      La tradición lo atribuye a Penda Mbaye, cocinera de Saint-Louis, en el norte. El grano partido era una importación colonial barata de Indochina, y Senegal acabó prefiriéndolo. En 2021, la Unesco declaró el plato patrimonio.

      Siéntate ante la fuente común, usa la mano derecha y limítate a la parte que tienes delante. No hace falta alcanzar el pescado. Tu anfitrión separará los mejores trozos y los dejará con discreción en tu lado.
  hiddenGems:
    title: Lo que dejaron los obreros
    body: |
      Cuando los obreros chinos terminaron el gran estadio de Dakar en la década de 1980, dejaron atrás su campamento. Los barracones, largos y bajos, quedaron entre árboles junto a la carretera de Yoff. Los artistas de la ciudad, desalojados de sus talleres del centro, vieron la ocasión.

      Desde 1998, el campamento es oficialmente el Village des Arts. Reúne unos cincuenta talleres y una galería. Pintores, ceramistas y fotógrafos trabajan con la puerta abierta, y las esculturas de chatarra soldada esperan en la arena como vecinos pendientes de noticias.

      Más o menos cada dos años, la bienal Dak'Art atrae a coleccionistas de todo el mundo. Tú ven una tarde cualquiera. Saluda como es debido, pregunta qué están haciendo y quizá sigas allí al tercer vaso de té.
  legends:
    title: El dueño de las islas
    body: |
      Frente a la poblada costa oeste de Dakar hay unas islas donde no vive nadie. Los lebu te dirán que las islas de la Madeleine ya están ocupadas. Pertenecen a Leuk Daour, el espíritu guardián de la ciudad, que según dicen recorre de noche las calles en forma de caballo.

      No le gustan los inquilinos. Cuentan que un francés llamado Lacombe quiso hacerse allí una casa y que el espíritu le deshacía la obra. Los guías aún enseñan la ruina.

      A la fauna le ha venido bien. Los negros acantilados volcánicos son hoy un parque nacional donde anidan rabijuncos de pico rojo y larga cola blanca. Hasta los baobabs crecen agachados. Los botánicos culpan al viento, aunque se parece mucho al respeto.
  language:
    title: Aquí estoy
    body: |
      El papeleo va en francés, pero Dakar funciona en wólof, y el wólof no tiene prisa. Te preguntan na nga def, qué tal. Respondes maa ngi fi, aquí estoy. Luego vienen la familia, la salud y la mañana. Sea cual sea la verdad, se contesta jàmm rekk, solo paz.

      Da las gracias con jërëjëf y oirás ñoo ko bokk, lo compartimos. Es el espíritu de la teranga, la hospitalidad, tan apreciada en Senegal que sus futbolistas son los Leones de la Teranga.

      Pasada la medianoche, el idioma sube al escenario. El mbalax, la música que Youssou N'Dour llevó de los clubes de Dakar al mundo, toma el nombre wólof de un ritmo de tambor. Pregunta a cualquiera qué tal a las cuatro de la madrugada. Aquí sigue.
landmarks:
  renaissance-monument:
    name: Monumento al Renacimiento Africano
    teaser: Una familia de unos cincuenta metros y una polémica igual de grande.
    story: |
      Un hombre, una mujer y un niño surgen de una vieja colina volcánica. El monumento se inauguró en 2010, por los cincuenta años de independencia, y lo construyó un taller estatal norcoreano. Dakar discutió mucho su coste y la poca ropa de la mujer. Sube la larga escalinata y sigue el dedo del niño hacia el Atlántico. El gorro del hombre esconde un mirador.
  house-of-slaves:
    name: Casa de los Esclavos
    teaser: Entre dos escaleras curvas, una pequeña puerta da al mar.
    story: |
      Desde el patio, mira entre las dos escaleras. Un pasillo oscuro acaba en un rectángulo de océano, la Puerta sin Retorno. Los historiadores debaten cuántos cautivos pasaron por esta casa concreta de Gorea. Su conservador durante décadas, Boubacar Joseph Ndiaye, la convirtió en memorial de los millones de personas arrancadas de África. Aquí los visitantes suelen callar. Tómate tu tiempo.
quiz:
  - ask: ¿Qué pueblo fundó una república en la península de Dakar?
    options: [Los lebu, Los fulani, Los diola, Los soninké]
  - ask: ¿Qué significa ceebu jën?
    options: [Pollo con cebolla, Arroz con pescado, Mijo con leche, Cordero con cacahuete]
  - ask: ¿Qué era antes el Village des Arts?
    options: [Una cárcel, Una cochera de trenes, Una lonja, Un campamento de obreros]
  - ask: ¿En qué forma dicen que ronda Leuk Daour?
    options: [León, Serpiente, Caballo, Pelícano]
  - ask: ¿Qué es la teranga?
    options: [Un tambor, Una barca, La hospitalidad, El valor]
say:
  Ceebu: Chebu
  jën: yen
  jërëjëf: yereyef
