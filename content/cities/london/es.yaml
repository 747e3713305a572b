name: Londres
tagline: Un cruce romano del río que nunca dejó de crecer
chapters:
  origins:
    title: Las calles que no quisieron arder
    body: |
      Una noche de septiembre de 1666 se incendió una panadería de Pudding Lane. El alcalde echó un vistazo y volvió a la cama. Cuatro días después habían desaparecido unas trece mil casas, y con ellas casi toda la ciudad encerrada en las murallas de la Londinium romana. Samuel Pepys había enterrado su queso parmesano en el jardín para salvarlo.

      A los pocos días, Christopher Wren entregó al rey el plano de un Londres nuevo, todo avenidas y grandes plazas. Pero los tenderos no esperaron. Volvieron a sus solares y construyeron de nuevo, en ladrillo.

      Wren tuvo que conformarse con medio centenar de iglesias y la catedral de San Pablo. Por eso las torres de cristal de hoy se alzan en ángulos tan raros, sobre callejas medievales.
  food:
    title: Licor para los niños
    body: |
      En las casas de empanadas del East End, hasta a los niños les sirven licor. No lleva alcohol. Es una salsa de perejil muy verde, hecha tradicionalmente con el agua de guisar anguilas.

      La anguila fue la carne de los londinenses pobres. Barcos holandeses la traían viva por el Támesis, y los vendedores ambulantes la pregonaban en empanadas calientes. En época victoriana el negocio pasó a locales con azulejos, mesas de mármol y serrín en el suelo. La carne picada se adueñó de la empanada, y las anguilas quedaron al lado, calientes o en su gelatina.

      Los Manze, llegados de Ravello, en Italia, fundaron una de las grandes dinastías. Los habituales aún piden con números. Dos y uno significa dos empanadas y un puré.
  hiddenGems:
    title: Un muro para héroes corrientes
    body: |
      A unos minutos de San Pablo hay un jardincito donde almorzaban los empleados de Correos. Se llama Postman's Park, y puede hacerte llorar.

      El pintor George Frederic Watts pensaba que Londres ya tenía bastantes estatuas de generales. En 1900 hizo levantar aquí un sencillo cobertizo de madera, para placas esmaltadas en honor de quienes murieron salvando a otros. Hay cincuenta y cuatro, orladas de flores.

      Una recuerda a Alice Ayres, que rescató a tres niñas de una casa en llamas. Otra es para Sarah Smith, artista de pantomima, que se prendió fuego al apagar el vestido de una compañera. A cada vida le toca una sola frase. Watts dejó sitio para muchas más, y casi todo el muro sigue vacío.
  legends:
    title: El chico, las campanas y la gata
    body: |
      Dick Whittington, dice el viejo cuento, caminó hasta Londres porque había oído que sus calles estaban empedradas de oro. Acabó fregando ollas. Solo tenía una gata, y hasta ella se fue en el barco de su amo.

      Así que se escapó. Pero en la colina de Highgate oyó que las campanas de Bow le pedían que volviera, y volvió. El barco había regresado. Un rey extranjero, acosado por las ratas, había pagado una fortuna por la gata.

      Richard Whittington existió de verdad. Comerciaba con telas finas, prestaba dinero a reyes y fue alcalde por primera vez en 1397. Nunca fue pobre, y no consta que tuviera gata. Aun así, Londres le puso a ella una estatua en la colina.
  language:
    title: Usa la hogaza
    body: |
      Si un londinense te invita a echar un butcher's, un carnicero, no hay carne de por medio. Butcher's hook, gancho de carnicero, rima con look, vistazo. Quita la palabra que rima y tendrás un código indescifrable.

      Es la jerga rimada cockney, surgida en las calles victorianas, quizá entre vendedores que querían hablar sin que el cliente entendiera. Las escaleras son apples and pears, manzanas y peras. Las mentiras son porkies, por las empanadas de cerdo. Tu loaf, tu hogaza, es la cabeza.

      Por tradición, un cockney auténtico nace donde se oyen las campanas de Saint Mary-le-Bow. El tráfico las ha ahogado, pero el juego sigue. Un curry es un Ruby, por Ruby Murray, una cantante a la que casi ningún comensal ha escuchado.
landmarks:
  tower-of-london:
    name: Torre de Londres
    teaser: Palacio, prisión y, durante seis siglos, zoológico.
    story: |
      Guillermo el Conquistador empezó el pálido torreón central, tanto para asustar a Londres como para defenderlo. Los presos llegaban en barca por el arco bajo que da al río, hoy llamado Puerta de los Traidores. No todos los reclusos eran humanos. Los reyes tuvieron aquí leones y un oso polar de Noruega, que salía atado a una cuerda a pescar en el Támesis.
  big-ben:
    name: Big Ben
    teaser: Una campana rajada y un reloj que se ajusta con peniques.
    story: |
      En rigor, no puedes ver el Big Ben. Es la gran campana que hay dentro de la torre de Isabel, y se rajó en 1859, a los pocos meses de estrenarse. La giraron, le pusieron un martillo más ligero y desde entonces suena algo ronca. Tras esas esferas, los relojeros aún afinan la marcha colocando viejos peniques sobre el péndulo.
  trafalgar-square:
    name: Trafalgar Square
    teaser: Un almirante, cuatro leones y un pedestal que se quedó sin fondos.
    story: |
      El almirante Nelson corona su columna, sobre relieves de bronce fundidos con cañones franceses capturados. Los cuatro leones son de Edwin Landseer, un pintor, que usó de modelo un león muerto del zoo. Busca ahora el pedestal de la esquina noroeste. Era para un rey a caballo, pero se acabó el dinero. Hoy lo ocupan por turnos artistas vivos.
  buckingham-palace:
    name: Palacio de Buckingham
    teaser: La bandera del tejado te dice quién está en casa.
    story: |
      Mira primero el mástil. El estandarte real, rojo, dorado y azul, indica que el monarca está, y la bandera británica, que ha salido. Esto fue la casa de un duque hasta que Jorge III la compró para su esposa. Victoria fue la primera soberana en instalarse, en 1837. El ala del famoso balcón se añadió porque su creciente familia necesitaba sitio.
  natural-history-museum:
    name: Museo de Historia Natural
    teaser: Una catedral de la naturaleza, con bestias trepando por los muros.
    story: |
      La exposición empieza por fuera. Alfred Waterhouse revistió el edificio de terracota, capaz de aguantar el hollín victoriano, y lo cubrió de animales. Las especies vivas decoran el ala oeste y las extintas el ala este, así que busca un pterodáctilo a tu derecha. En la gran sala, unos monitos trepan por los arcos sobre el esqueleto de una ballena azul.
  temple-church:
    name: Iglesia del Temple
    teaser: Un trozo redondo de Jerusalén, escondido entre abogados.
    story: |
      Los templarios hicieron redonda esta iglesia, a imitación del Santo Sepulcro, y el propio patriarca de Jerusalén la consagró en 1185. En el suelo yacen caballeros de piedra, marcados por un bombardeo de 1941. La tradición identifica a uno como Guillermo el Mariscal, que ayudó a negociar la Carta Magna. Como es justo, las callejas de alrededor pertenecen hoy a los abogados.
quiz:
  - ask: ¿Qué enterró Samuel Pepys para salvarlo del gran incendio?
    options: [Un violín, Una peluca, Un queso, Un reloj]
  - ask: ¿Qué da su color verde al licor de las casas de empanadas?
    options: [El perejil, La menta, Los guisantes, Las espinacas]
  - ask: ¿A quién honra el muro de Postman's Park?
    options: [A los carteros, A generales olvidados, A pintores victorianos, A quienes murieron salvando a otros]
  - ask: En el cuento, ¿qué hizo rico a Dick Whittington?
    options: [Una campana, Una olla, Un caballo, Una gata]
  - ask: ¿Qué son las manzanas y peras en la jerga rimada?
    options: [Las sillas, Las escaleras, Las oraciones, Las penas]
say:
  Pepys: Pips
  Highgate: Jáiguet
  Wren: Ren
