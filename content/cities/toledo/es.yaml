name: Toledo
tagline: Tres religiones en una roca sobre el Tajo
chapters:
  origins:
    title: La suerte de quedarse atrás
    body: |
      El Tajo abraza por tres lados un gran peñón, y todo el que lo vio lo quiso. Los romanos lo llamaron Toletum. Los visigodos lo hicieron su capital, los musulmanes lo gobernaron casi cuatro siglos y Alfonso VI de Castilla lo tomó en 1085.

      Cristianos, musulmanes y judíos compartieron estas callejas, a veces con provecho, nunca como iguales, hasta las persecuciones y las expulsiones. Luego, en 1561, Felipe II se llevó la corte a Madrid. Toledo conservó su arzobispo y sus espaderos, y casi dejó de cambiar.

      Dieciséis años después llegó un pintor nacido en Creta que aspiraba al favor real. Al rey no le gustó su obra, y el Greco se quedó aquí. Cruza el río una tarde de tormenta y aún verás la ciudad que pintó.
  food:
    title: Pan para un año sin trigo
    body: |
      Cuentan que el hambre azotó Castilla en tiempos de la batalla de las Navas de Tolosa, en 1212. Las monjas de San Clemente no tenían trigo, pero sí almendras y azúcar. Los machacaron juntos y alimentaron a los hambrientos con mazapán.

      Los historiadores sospechan que los confiteros árabes se les adelantaron. Sea como sea, Toledo protege la receta, y al menos la mitad ha de ser almendra. La masa se moldea en figuritas y se dora al horno. En Navidad se vuelve una anguila enroscada, con adornos de azúcar y ojos muy abiertos.

      Algunos conventos aún venden el suyo. Llamas a un timbre, hablas con una monja a la que no ves y dejas las monedas en el torno. Da la vuelta, y aparece una caja.
  hiddenGems:
    title: Nueve cielos pequeños
    body: |
      Cerca de la Puerta del Sol hay un edificio de ladrillo de apenas ocho metros de lado. Fue una mezquita de barrio, y una inscripción árabe, hecha con los propios ladrillos, la fecha en el año 999.

      Dentro, cuatro columnas dividen la sala en nueve tramos. Mira arriba, porque cada uno tiene su pequeña bóveda y no hay dos iguales. Algunos capiteles proceden de edificios visigodos. Tras la conquista, los cristianos añadieron un ábside de ladrillo a juego, y acabó llamándose Cristo de la Luz.

      Ya en este siglo, los arqueólogos hallaron fuera las grandes losas de una calzada romana. Son cuatro civilizaciones en un pequeño solar. Siéntate en el jardín, sobre la muralla, y quizá las tengas todas para ti.
  legends:
    title: La mujer del alarife prende fuego
    body: |
      Cuando el arzobispo Pedro Tenorio mandó rehacer el puente de San Martín, en el siglo XIV, esperaba que durase. Su arco central salta unos cuarenta metros sobre el Tajo.

      Pero, según la leyenda, el maestro de obras volvió una tarde a casa blanco como el yeso. Había errado los cálculos. En cuanto quitaran las cimbras, caería el arco, y su nombre con él. Esa noche su mujer salió a escondidas e incendió los andamios. Todo se hundió en el río, se culpó a la mala suerte y él lo construyó de nuevo, esta vez bien.

      Más tarde ella se lo confesó al arzobispo, que guardó el secreto. Sobre el arco hay una figurilla tallada. Los estudiosos dicen que es Tenorio. Toledo prefiere pensar que es ella.
  language:
    title: Dos sabios y un libro
    body: |
      En el siglo XII, Gerardo de Cremona viajó hasta Toledo por un libro. Era la gran obra de astronomía de Ptolomeo, y las bibliotecas de aquí la tenían en árabe. Aprendió el idioma, se quedó décadas y tradujo unas setenta obras.

      A menudo se traducía por parejas. Un sabio judío o mozárabe vertía el texto en voz alta a la lengua de la calle, y un clérigo lo escribía en latín. Con Alfonso X, nacido en Toledo, solían quedarse en el paso intermedio, y el castellano se hizo lengua de ciencia.

      El árabe sigue en las calles. El puente de Alcántara significa, con cierta redundancia, el puente del puente. Y la plaza principal, Zocodover, era el mercado de las bestias. Desde entonces, la gente no ha dejado de quedar allí.
landmarks:
  cathedral:
    name: Catedral de Toledo
    teaser: Alguien agujereó la bóveda gótica y la llenó de ángeles.
    story: |
      Las obras empezaron en 1226, en el solar de la mezquita mayor, y duraron más de dos siglos y medio. Su única aguja alta luce tres coronas de púas. Dentro, ve detrás del altar mayor y levanta la vista. Narciso Tomé abrió allí la bóveda para que la luz del día cayera sobre una cascada de ángeles de mármol. Es el Transparente.
  santa-maria-la-blanca:
    name: Santa María la Blanca
    teaser: Una sinagoga con aire de mezquita y nombre de iglesia.
    story: |
      Tras un muro sencillo se alinean arcos de herradura blancos sobre pilares octogonales. Mira los capiteles, donde asoman piñas entre cintas de yeso. Fue una sinagoga, levantada hacia 1200 al estilo andalusí bajo un rey cristiano. La confiscaron para hacerla iglesia tras la violencia antijudía de 1391, y después sirvió de almacén militar. Hoy guarda sobre todo luz.
quiz:
  - ask: ¿Dónde nació el Greco?
    options: [En Creta, En Chipre, En Sicilia, En Rodas]
  - ask: ¿Qué forma toma el mazapán toledano en Navidad?
    options: [De espada, De anguila, De cordero, De corona]
  - ask: ¿Cuántas pequeñas bóvedas tiene la antigua mezquita?
    options: [Tres, Cinco, Siete, Nueve]
  - ask: ¿Cómo salvó la mujer el nombre del maestro de obras?
    options: [Rehízo los cálculos, Sobornó a un juez, Escondió los planos, Quemó los andamios]
  - ask: Según su nombre, ¿qué se vendía en Zocodover?
    options: [Libros, Espadas, Animales, Especias]
