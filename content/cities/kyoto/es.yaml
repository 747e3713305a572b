name: Kioto
tagline: Mil años de emperadores y buenos modales
chapters:
  origins:
    title: Solo se permiten dos templos
    body: |
      La ciudad de los templos se fundó para huir de los templos. En la antigua capital, Nara, el clero budista era tan poderoso que el emperador Kanmu decidió mudarse. El primer emplazamiento le trajo un asesinato e inundaciones, y duró diez años.

      En 794 lo intentó de nuevo, en un valle con montañas por tres lados. Lo llamó Heian-kyo, capital de la paz y la tranquilidad, y lo trazó en cuadrícula, como Chang'an, en China. Solo se permitieron dos templos oficiales, uno a cada lado de la puerta sur. El del este, To-ji, sigue ahí.

      Los emperadores se quedaron hasta 1869, cuando la corte se instaló en Tokio. En cuanto a la norma de los templos, no aguantó. Hoy Kioto tiene unos mil seiscientos.
  food:
    title: El pez que sobrevivía al viaje
    body: |
      Aguza el oído en la barra de un restaurante de Kioto en julio y quizá oigas un crujido constante. El cocinero está cortando espinas.

      El pez es el hamo, pariente del congrio, largo, feroz y tan espinoso que en muchos sitios lo desdeñaban. Pero Kioto está tierra adentro y, sin neveras, casi todo el pescado se estropeaba por el camino en verano. El hamo llegaba vivo. Así que los cocineros idearon cómo comerlo. Con un cuchillo largo y pesado hacen cortes casi a cada milímetro, atravesando carne y espinas, nunca la piel.

      En agua hirviendo, cada trozo se abre como una flor blanca. Se sirve frío, con pasta de ciruela ácida. Se come tanto durante el festival de Gion que también lo llaman el festival del hamo.
  hiddenGems:
    title: Mil doscientas caras entre el musgo
    body: |
      Deja atrás el bosque de bambú de Arashiyama y sube hasta que se acabe el gentío. En Otagi Nenbutsu-ji te espera otra multitud, esta de piedra.

      El pequeño templo había sufrido una riada, un traslado y un tifón cuando se hizo cargo de él Kocho Nishimura, escultor y monje. En 1981 invitó a gente corriente a tallar un discípulo de Buda. Les enseñó cómo y dejó que cada cual encontrara la cara que quisiera. Diez años después había mil doscientos.

      Unos rezan y otros ríen a carcajadas. Dos comparten sake. Uno lleva una raqueta de tenis. La ladera húmeda los ha vestido de musgo y parecen tener siglos. Recorre las filas sin prisa. A los visitantes les gusta decir que alguno se parece a ti.
  legends:
    title: Turno de noche en el inframundo
    body: |
      Ono no Takamura existió. Fue un poeta y cortesano del siglo IX, tan franco que una vez lo desterraron a las islas Oki. Según la leyenda de Kioto, además estaba pluriempleado.

      Cada noche iba al templo de Rokudo Chinno-ji, junto a los antiguos cementerios, y bajaba por un pozo. Abajo trabajaba como ayudante de Enma, el juez de los muertos. Un relato habla de un ministro que murió, compareció ante el tribunal y encontró allí sentado a su compañero de despacho. Takamura intercedió por él, y el ministro despertó en su cama.

      El pozo sigue en el jardín del templo. Cada agosto la gente hace cola para tocar una campana cuyo sonido, dicen, llega al otro mundo y llama a casa a los antepasados.
  language:
    title: ¿Le apetece un poco de arroz?
    body: |
      Si un anfitrión de Kioto te ofrece bubuzuke, un simple cuenco de arroz con té, busca tus zapatos. Eso dice el chiste en todo Japón. La oferta significaría que ya es hora de irse.

      Es sobre todo un número de narradores cómicos, pero perdura porque el habla local, el kyo-kotoba, es muy suave e indirecta. Fue durante siglos la lengua de la capital y el modelo del país. Gracias se dice okini, con una o larga y lenta. El tendero te recibe con un oideyasu. Hasta una alubia tiene tratamiento, omame-san, algo así como la honorable doña Alubia.

      Las direcciones también tienen sus palabras. Ir al norte es agaru, subir, hacia el palacio. Ir al sur es sagaru. El emperador se marchó hace mucho, pero las señas siguen haciéndole la reverencia.
landmarks:
  golden-pavilion:
    name: Pabellón Dorado
    teaser: El retiro de un sogún, más joven de lo que parece.
    story: |
      Mira el pabellón dos veces, una en la orilla y otra en el estanque. Se construyó para el sogún retirado Ashikaga Yoshimitsu, y cada una de sus tres plantas sigue un estilo. Solo las dos superiores llevan pan de oro. En 1950 un joven novicio lo incendió, y lo que ves se reconstruyó en 1955. El ave del tejado es, cómo no, un fénix.
  kiyomizu-dera:
    name: Kiyomizu-dera
    teaser: El balcón que dio a Japón su forma de decir lanzarse a la piscina.
    story: |
      La gran terraza de madera vuela trece metros sobre la ladera, apoyada en pilares ensamblados sin clavos. Cuando un japonés toma una decisión audaz, aún habla de saltar desde la terraza de Kiyomizu. Baja a ver la carpintería desde abajo. Allí encontrarás también tres finos chorros que caen uno junto a otro, el agua pura que da nombre al templo.
  fushimi-inari:
    name: Santuario Fushimi Inari
    teaser: Miles de puertas rojas, cada una con un nombre a la espalda.
    story: |
      Empieza por los zorros de piedra. Son los mensajeros de Inari, deidad del arroz, y uno sujeta en la boca la llave del granero. Inari también protege los negocios, lo que explica los túneles de puertas bermellón que suben por el monte. Cruza unas cuantas y vuélvete. Las letras negras del dorso indican la fecha y la persona o empresa que pagó.
  ryoan-ji:
    name: Ryoan-ji
    teaser: Quince piedras. Intenta verlas todas a la vez.
    story: |
      Siéntate en la galería y cuenta las piedras sobre la grava rastrillada. Hay quince, pero desde casi cualquier sitio alguna se esconde tras otra. Nadie sabe con certeza quién trazó este jardín zen ni qué significa. Unos ven islas y otros, una tigresa que cruza el agua con sus crías. Fíjate también en el muro. Dicen que sus manchas vienen del aceite mezclado con el barro.
  nijo-castle:
    name: Castillo de Nijo
    teaser: Los suelos cantan en el palacio donde se despidieron los sogunes.
    story: |
      Entra en el palacio y escucha tus pies. Los pasillos trinan porque unas grapas rozan los clavos bajo las tablas, y los llaman suelos de ruiseñor. El primer sogún Tokugawa terminó esta residencia en 1603, y luego se pintaron tigres y pinos para impresionar a las visitas. En estas mismas salas, en 1867, el último sogún anunció que devolvía el poder al emperador.
  sanjusangen-do:
    name: Sanjusangen-do
    teaser: Mil y una figuras doradas esperan en una sola sala.
    story: |
      Esta nave de madera mide unos ciento veinte metros, y los necesita. Mil estatuas a tamaño natural de Kannon, bodisatva de la compasión, forman filas a ambos lados de un gigante sentado. Compara sus caras, porque las tallaron muchas manos. Luego recorre por fuera la galería oeste, donde los arqueros samuráis competían disparando de un extremo al otro durante un día y una noche.
quiz:
  - ask: ¿De qué influencia huía el emperador Kanmu al dejar Nara?
    options: [De los samuráis, Del clero budista, De los mercaderes de arroz, De los enviados chinos]
  - ask: ¿Por qué el hamo se convirtió en el pescado del verano en Kioto?
    options: [Sobrevivía al viaje, No tiene espinas, Vive en el foso del palacio, Lo decretó un emperador]
  - ask: ¿Quién talló las figuras de Otagi Nenbutsu-ji?
    options: [Monjes medievales, Presos, Escultores de la corte, Gente corriente]
  - ask: ¿Cómo llega Takamura al inframundo en la leyenda?
    options: [En barca, Por un pozo, A través de un espejo, Por un puente]
  - ask: Según el chiste, ¿qué significa que te ofrezcan bubuzuke?
    options: [Quédate a dormir, Pareces cansado, Es hora de irse, Ya eres de la familia]
say:
  hamo: jamo
  Gion: Guion
  To-ji: Toyi
