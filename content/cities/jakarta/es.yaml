name: Yakarta
tagline: El Gran Durián, espinoso por fuera y dulce por dentro
chapters:
  origins:
    title: Cuatro nombres para un puerto
    body: |
      Yakarta cuenta sus cumpleaños desde un cambio de nombre. Empezó como Sunda Kelapa, el puerto de la pimienta de un reino hindú, llamado así por sus cocos. En 1522 sus gobernantes pactaron con los portugueses. Cinco años después, el comandante musulmán Fatahillah lo tomó y lo llamó Jayakarta, victoria completa.

      La victoria duró hasta 1619, cuando la Compañía Neerlandesa de las Indias Orientales quemó la ciudad y construyó Batavia. Esclavos y migrantes de toda Asia llenaron sus calles. Sus descendientes, los betawi, aún llevan ese nombre. Con la ocupación japonesa volvió el anterior, acortado, y en 1945 Sukarno proclamó aquí la independencia.

      Baja al viejo puerto, donde los estibadores suben por tablones a altos barcos de madera. El letrero de la entrada dice Sunda Kelapa.
  food:
    title: La tortilla que se hace boca abajo
    body: |
      Con tu cena a medio hacer, el cocinero pone la sartén boca abajo. No cae nada. Es el kerak telor, o costra de huevo, orgullo de los betawi de Yakarta.

      Empieza con arroz glutinoso remojado en un wok pequeño, sin nada de aceite. Añade un huevo, mejor de pata, especias y camarón seco. Cuando la mezcla está bien pegada, vuelca el wok para tostarla directamente sobre el carbón, sin dejar de abanicar. Luego la despega y la cubre de chalota frita y serundeng, coco dulce tostado.

      Toda su cocina cuelga de una vara que lleva al hombro. Buena parte del año cuesta encontrar vendedores, pero en junio, por el cumpleaños de la ciudad, se alinean en la Feria de Yakarta y desafían juntos la gravedad.
  hiddenGems:
    title: Un pequeño Portugal tras los muelles
    body: |
      Entre los camiones de contenedores del norte de Yakarta hay una iglesita de tejas rojas. En sus tumbas se leen apellidos como Quiko y Michiels. Es Kampung Tugu, poblado en el siglo XVII por cautivos y esclavos liberados que los neerlandeses habían traído del Asia portuguesa.

      Los llamaban mardijkers, de la misma raíz que merdeka, libertad en indonesio. Hablaban un criollo portugués, y por las noches tocaban guitarritas caseras. El rasgueo hacía crong, crong, y de ahí, dicen, viene el nombre de su música, el keroncong.

      Su suave vaivén se extendió por Indonesia. El criollo ya no se habla. Pero los músicos de Tugu siguen yendo de casa en casa en Año Nuevo, y las viejas palabras sobreviven en sus canciones.
  legends:
    title: El bandido a prueba de balas
    body: |
      Todo niño de Yakarta conoce a Si Pitung. Era de Rawa Belong, cuentan, estudió el Corán y dominaba el silat, el arte marcial local. Cuando le robaron el dinero de las cabras de su padre, se volvió contra los poderosos, asaltando a terratenientes para alimentar a los pobres.

      Dicen que se esfumaba de las celdas y que las balas corrientes le rebotaban. El policía colonial Hinne solo logró abatirlo cargando su arma con una bala de oro.

      Hubo un Pitung real. Los periódicos contaron sus robos, su fuga de la cárcel y su muerte en 1893. En Marunda, junto al mar, se conserva un palafito llamado Casa de Si Pitung. Probablemente nunca vivió allí. Según casi todas las versiones, la desvalijó.
  language:
    title: Tú y yo, en hokkien
    body: |
      Puedes estudiar indonesio un año y no reconocer la palabra yo en Yakarta. El manual dice saya. Aquí los amigos dicen gue, y para tú dicen lu. Las dos vienen del hokkien de los comerciantes chinos. También la calderilla, porque gocap es cincuenta y cepek, cien.

      Todo ello pasó por el betawi, el malayo propio de la ciudad, que también tomó palabras del árabe, el portugués y el neerlandés. Luego llegó el prokem, una jerga secreta que recortaba las palabras y les colaba una sílaba. Bapak, padre, se volvió bokap. Los adolescentes la adoptaron, y la televisión la llevó por las islas.

      Vas a necesitar la palabra macet, que significa atasco. Sirve de queja, de disculpa y de explicación completa de tu día.
landmarks:
  national-monument:
    name: Monumento Nacional
    teaser: Una llama dorada y una fecha escondida en las medidas.
    story: |
      Todos lo llaman Monas. Sukarno lo empezó en 1961, y sube ciento treinta y dos metros hasta una llama de bronce cubierta de oro. El fuste y su copa evocan un mortero de arroz con su mano. Mira la ancha plataforma. Está a diecisiete metros de altura y mide cuarenta y cinco de lado, por la fecha de la independencia, el 17 de agosto de 1945.
  istiqlal-mosque:
    name: Mezquita Istiqlal
    teaser: Una inmensa mezquita nacional, obra de un cristiano.
    story: |
      Istiqlal significa independencia. La mezquita se inauguró en 1978 donde hubo un fuerte neerlandés, y su arquitecto, Friedrich Silaban, era protestante. Dentro, cuenta las doce columnas forradas de acero bajo la cúpula y siente la brisa en las celosías. Luego mira las agujas de la catedral, enfrente. Las dos vecinas comparten aparcamiento en las fiestas, y las une un Túnel de la Amistad.
quiz:
  - ask: ¿Cómo llamaron los neerlandeses a la ciudad?
    options: [Jayakarta, Sunda Kelapa, Nueva Holanda, Batavia]
  - ask: ¿Qué huevo se prefiere para el kerak telor?
    options: [De codorniz, De oca, De pata, De paloma]
  - ask: ¿Qué música se asocia con Kampung Tugu?
    options: [Gamelán, Keroncong, Dangdut, Angklung]
  - ask: Según la leyenda, ¿de qué era la bala que mató a Si Pitung?
    options: [De oro, De plata, De jade, De vidrio]
  - ask: ¿Qué significa macet?
    options: [Hambre, Deuda, Aguacero, Atasco]
say:
  macet: máchet
  keroncong: keronchong
  Jayakarta: Yayakarta
