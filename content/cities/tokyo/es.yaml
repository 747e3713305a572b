name: Tokio
tagline: La aldea de pescadores que no dejó de crecer
chapters:
  origins:
    title: El viaje al trabajo más largo de Japón
    body: |
      Cuando el señor de la guerra Tokugawa Ieyasu llegó en 1590, Edo era un castillo destartalado junto a una marisma. Mandó desmontar una colina y volcarla en la bahía, y en 1603, ya como sogún, empezó a gobernar Japón desde aquí.

      Sus herederos hallaron un modo astuto de mantener la paz. Los señores debían pasar en Edo un año de cada dos y dejar allí siempre a esposas y herederos. Ir y venir con cientos de vasallos dejaba poco dinero para rebeliones. También atrajo a carpinteros, cocineros y actores, y en el siglo XVIII había un millón de habitantes.

      En 1868 Edo pasó a llamarse Tokio, la capital del este. Pero los viejos caminos aún confluyen en el puente de Nihonbashi, donde una placa marca el kilómetro cero.
  food:
    title: Sushi para gente con prisa
    body: |
      La comida más silenciosa y ceremoniosa de Tokio empezó tomándose de pie en la calle. Los sushis antiguos tardaban días o meses en fermentar. Edo, llena de trabajadores solteros, no podía esperar.

      Hacia la década de 1820, los vendedores empezaron a apretar arroz avinagrado con la mano y a ponerle pescado encima. El mérito suele atribuirse al cocinero Hanaya Yohei. Las piezas eran dos o tres veces mayores que hoy, y el estilo se llamó Edomae, frente a Edo, por la bahía que lo abastecía. Sin hielo, el pescado se salaba, se cocía o se maceraba en soja.

      El atún se tenía por pescado de segunda, y su ventresca grasa, que se estropeaba antes, a menudo se tiraba. Ese corte es el toro. Hoy la gente baja la voz cuando llega.
  hiddenGems:
    title: Escaleras abajo, Todoroki
    body: |
      En un barrio tranquilo de Setagaya, a pocos minutos de una pequeña estación, una escalera desciende junto a un puente rojo. Bájala, y el tráfico se apaga y el aire refresca.

      Es el valle de Todoroki, la única garganta natural de los veintitrés distritos de Tokio. Mide cerca de un kilómetro, la excavó el riachuelo Yazawa y la cubren zelkovas y robles. De sus orillas brotan manantiales. Hace unos trece siglos se abrieron cámaras funerarias en la ladera. Casi al final, bajo un templo, el agua sale de dos cabezas de dragón, y dicen que su estruendo dio nombre al lugar.

      ¿Y el puente rojo? Se llama puente del Golf, por un campo que desapareció hace mucho. El barranco también le ha sobrevivido.
  legends:
    title: La cabeza que no se deja mover
    body: |
      Entre las torres bancarias de Otemachi, en uno de los suelos más caros de Japón, una pequeña parcela solo contiene una lápida. Nadie se anima a construir encima.

      Es de Taira no Masakado, un guerrero que se proclamó nuevo emperador y murió en combate en 940. Su cabeza se expuso en Kioto. Allí, según la leyenda, se negó a pudrirse, reclamó a gritos su cuerpo y salió volando hacia casa, hasta caer aquí. Tras el terremoto de 1923, el Ministerio de Finanzas levantó oficinas en el lugar. El ministro murió, y se culpó a Masakado. Más tarde, cuentan, volcó una excavadora estadounidense.

      Los oficinistas aún le llevan flores. Los destinados lejos le piden volver sanos y salvos, ya que él hizo el viaje sin cuerpo siquiera.
  language:
    title: Hijos de Edo
    body: |
      Pregunta a un viejo artesano de Tokio cómo ir a Hibiya y quizá te mande a algo que suena a Shibuya. En el acento castizo, hi se convierte en shi. El este, higashi, suena shigashi.

      Así habla Shitamachi, la ciudad baja junto al río Sumida, tierra de artesanos y pescaderos. Es un habla rápida y brusca que aplana las vocales, y sugoi, increíble, se vuelve sugee. Su hablante auténtico es el edokko, hijo de Edo, título que por tradición exige tres generaciones. El japonés estándar nació en cambio en Yamanote, las colinas de los samuráis.

      El acento se va perdiendo, pero lo oirás a los narradores de rakugo de Asakusa. Sus héroes son irascibles, generosos y pobres. A un edokko, dice el refrán, el dinero nunca le dura hasta la mañana.
landmarks:
  tokyo-tower:
    name: Torre de Tokio
    teaser: Viste de naranja y blanco por los pilotos.
    story: |
      La forma viene de París, pero los colores vienen de la ley de aviación, que exigía franjas naranjas y blancas. Terminada en 1958 para llevar la televisión a toda la región, mide trescientos treinta y tres metros, algo más que su prima francesa. Mira hacia lo alto. El acero escaseaba, y parte del que subió allí era chatarra de tanques estadounidenses de la guerra de Corea.
  meiji-shrine:
    name: Santuario Meiji
    teaser: Este bosque de aspecto milenario se plantó a mano.
    story: |
      Antes que el santuario, mira el bosque. Esto era casi todo campo abierto hasta que llegaron unos cien mil árboles de todo Japón, en memoria del emperador Meiji y la emperatriz. El santuario abrió en 1920, y la arboleda se planeó para renovarse sola. En el patio, busca dos alcanforeros unidos por una cuerda sagrada. Los llaman marido y mujer.
  hachiko:
    name: Estatua de Hachiko
    teaser: Todo Shibuya espera junto al perro que más esperó.
    story: |
      Fíjate en la oreja izquierda caída. Hachiko, un akita, recibía a su dueño, el profesor Ueno, en esta estación. En 1925 el profesor murió en el trabajo, y el perro siguió viniendo casi diez años. Hasta asistió a la inauguración de su propia estatua. Aquella se fundió en la guerra, y esta es de 1948. Mira a tu alrededor. Aquí todos esperan a alguien.
quiz:
  - ask: ¿Qué exigían los sogunes a los señores de Japón?
    options: [Construir un barco al año, Aprender neerlandés, Pasar en Edo un año de cada dos, Entregar sus espadas]
  - ask: ¿Qué corte se tiraba a menudo en la antigua Edo?
    options: [La ventresca de atún, El lomo de anguila, La cola de gamba, La carrillera de besugo]
  - ask: ¿A qué debe su nombre el puente rojo de Todoroki?
    options: [A un dragón, A una princesa, A una destilería, A un campo de golf]
  - ask: Según la leyenda, ¿cómo llegó a Tokio la cabeza de Masakado?
    options: [Flotando, En el pico de un cuervo, Volando, En el saco de un monje]
  - ask: Por tradición, ¿cuántas generaciones hacen falta para ser edokko?
    options: [Dos, Tres, Cinco, Siete]
say:
  Hibiya: Jibiya
  higashi: jigashi
  sugee: sugué
