name: Filadelfia
tagline: Amor fraterno, expresado con mucha franqueza
chapters:
  origins:
    title: La deuda del rey y el plano del cuáquero
    body: |
      Carlos II le debía una fortuna a un almirante difunto y no tenía efectivo. Así que en 1681 pagó al hijo con bosques americanos. William Penn era un cuáquero encarcelado por su fe, y decidió fundar un lugar donde eso no le pasara a nadie. Volvió a comprar la tierra a los lenapes, que eran quienes vivían en ella, y llamó a su ciudad amor fraterno, en griego.

      Penn recordaba la peste y el gran incendio de Londres. Trazó calles anchas y rectas entre dos ríos, con cinco plazas y un jardín por casa. Los colonos trocearon enseguida los jardines y se apiñaron junto a los muelles. Sus hijos estafaron a los lenapes.

      Pero la tolerancia arraigó. En 1776 era el sitio natural para que gente en desacuerdo sobre todo se reuniera y declarara un país.
  food:
    title: Tres palabras en la ventanilla
    body: |
      Hacia 1930, según cuentan, un vendedor de perritos llamado Pat Olivieri se cansó de su propio género. Frió unos recortes de ternera con cebolla y los metió en un pan. Un taxista lo olió y pidió otro igual. El queso llegó después, y con él el cheesesteak.

      Pat's sigue en la avenida Passyunk, fulminando con la mirada a su rival de enfrente, Geno's. A las dos de la mañana, cuando cierran los bares, hay cola y no hay tiempo para frases. Di la cantidad, el queso y si quieres cebolla. One Whiz wit significa uno, de queso fundido, con. Luego inclínate bien hacia delante, por tus zapatos.

      Cuando un candidato presidencial lo pidió con queso suizo, fue noticia nacional. Los vecinos te dirán en voz baja que, de todos modos, el bocadillo de cerdo asado es mejor.
  hiddenGems:
    title: El árbol que solo vive en jardines
    body: |
      Toma el tranvía al suroeste de Filadelfia, más allá de las vías, y llegarás a una granja de piedra en un prado junto al río Schuylkill. John Bartram, un agricultor cuáquero con pocos estudios, compró esta tierra en 1728. Es el jardín botánico más antiguo que se conserva en el país.

      Recorría las colonias recogiendo semillas y las mandaba en cajas a Inglaterra, donde sus arces y magnolias cambiaron el color del otoño y la primavera. En Georgia, él y su hijo William hallaron un arbolito con flores de camelia. Se llamó franklinia, por su amigo Benjamin Franklin, y William trajo semillas a casa.

      En pocas décadas desapareció de la naturaleza. Se cree que todas las franklinias vivas descienden de aquellas semillas. Ven a finales del verano y podrás oler una.
  legends:
    title: La caja del ermitaño
    body: |
      En 1694, cuarenta eruditos llegados de Alemania se instalaron en la garganta boscosa del Wissahickon a esperar el fin del mundo. Los guiaba Johannes Kelpius, un joven místico de Transilvania. Componían himnos, enseñaban a los niños vecinos y vigilaban el cielo con un telescopio. El mundo siguió.

      En su agonía, dice la leyenda, Kelpius dio a un discípulo una caja sellada para que la tirase al río. El hombre la escondió y dijo que estaba hecho. Kelpius le indicó exactamente dónde la tenía. Aterrado, obedeció, y al tocar la caja el agua hubo rayos y truenos. Hay quien dice que contenía la piedra filosofal.

      La garganta es hoy un parque. Junto a Hermit Lane hay una cámara de piedra a la que llaman su cueva. Los aguafiestas creen que servía para enfriar la leche.
  language:
    title: Con un sustantivo basta
    body: |
      Filadelfia tiene una palabra capaz de sustituir a cualquier sustantivo. Es jawn. Pásame ese jawn. ¿Vas al jawn esta noche? Puede ser una cosa, un lugar, una fiesta o una persona. Salió de la palabra joint en los barrios negros de la ciudad, y ya ha llegado al diccionario.

      El acento es igual de suyo. El agua es wooder en vez de water, los Eagles son los Iggles y un bocadillo largo es un hoagie. Los actores que hacen de filadelfianos casi siempre se rinden e imitan a Nueva York.

      Sin embargo, pocos acentos están mejor documentados. Durante décadas, el lingüista William Labov mandó a estudiantes de la Universidad de Pensilvania a llamar a las puertas y dar conversación. Descubrió que aquí las vocales nunca paran quietas, y que el cambio solían encabezarlo las mujeres mejor relacionadas del barrio.
landmarks:
  independence-hall:
    name: Independence Hall
    teaser: Dos documentos, una sala y las ventanas cerradas todo el verano.
    story: |
      En la sala a la izquierda de la puerta principal se aprobó la Declaración de Independencia en 1776, y once años después se redactó la Constitución, con las ventanas cerradas contra los curiosos. Dentro está la silla de Washington, con medio sol tallado. Benjamin Franklin dijo haberse preguntado mucho si salía o se ponía. Mira también la torre. Allí colgaba la Campana de la Libertad.
  rocky-steps:
    name: Escalinata de Rocky
    teaser: Setenta y dos escalones. Sabes que quieres.
    story: |
      Arriba hay un gran museo de arte, pero mira lo que hace la gente por el camino. Corre, se gira y levanta los brazos, como Sylvester Stallone en 1976. Fue uno de los primeros planos rodados con Steadicam, cuyo inventor la había probado aquí persiguiendo a su novia. Desde lo alto, sigue la avenida hasta el ayuntamiento. La figura de su torre es William Penn.
  rodin-museum:
    name: Museo Rodin
    teaser: El regalo de un magnate del cine, con la puerta del infierno en la entrada.
    story: |
      Jules Mastbaum hizo fortuna con las salas de cine y pasó tres años comprando obras de Rodin a toda prisa. Murió antes de que este templete abriera, en 1929. Deja atrás al Pensador y cruza el jardín hasta la Puerta del Infierno, que el escultor nunca vio en bronce. Mira sobre las hojas, entre los cuerpos que caen. Ahí está otra vez el Pensador, pequeño, en el sitio para el que nació.
quiz:
  - ask: ¿Por qué dio Carlos II tierras a William Penn?
    options: [Para saldar una deuda, Como regalo de boda, Para pagar un barco, Como premio por un libro]
  - ask: ¿Qué añade la palabra wit a un cheesesteak?
    options: [Pimientos, Mostaza, Champiñones, Cebolla]
  - ask: ¿A quién debe su nombre el raro árbol de los Bartram?
    options: [A George Washington, A Benjamin Franklin, A William Penn, A Thomas Jefferson]
  - ask: ¿Qué esperaban Kelpius y los suyos?
    options: [Un barco de vuelta, Un indulto real, El fin del mundo, Un cometa]
  - ask: ¿A qué puede sustituir la palabra jawn?
    options: [A cualquier color, A cualquier sustantivo, A cualquier número, A cualquier saludo]
say:
  jawn: yon
  Schuylkill: Skúkil
  wooder: wúder
