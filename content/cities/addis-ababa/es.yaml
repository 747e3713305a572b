name: Adís Abeba
tagline: La flor nueva del altiplano
chapters:
  origins:
    title: La emperatriz baja del monte
    body: |
      El monte Entoto era bueno para un ejército y frío para vivir. Menelik había acampado allí arriba, pero su esposa, Taytu Betul, prefería las aguas termales de abajo, en tierras oromo llamadas Finfinne. En 1886 se instaló junto a ellas. Llamó al lugar Adís Abeba, Flor Nueva.

      Pudo haberse marchitado. Las cortes etíopes solían mudarse cuando se acababa la leña, y pronto las colinas quedaron peladas. Menelik empezó a construir una sustituta más al oeste, Adís Alem, Nuevo Mundo.

      Un árbol australiano ayudó a retener la capital. El eucalipto crecía deprisa y rebrotaba al cortarlo. Bebe mucho y perjudica a las plantas nativas, pero en las mañanas frescas su humo huele a casa.
  food:
    title: Un bocado de mano amiga
    body: |
      En Adís, alguien de tu mesa puede enrollar el mejor bocado y metértelo en la boca. Es el gursha, un gesto de cariño. Acéptalo y espera el segundo.

      El envoltorio es la injera, un pan blando y ácido de teff, un cereal del altiplano más pequeño que una semilla de amapola. La masa fermenta durante días. Se cuece por un solo lado, y a sus burbujas las llaman ojos. Encima va pollo guisado con berbere picante o, los miércoles y viernes de ayuno ortodoxo, lentejas y cremoso shiro.

      Después tuestan el café ante ti y lo sirven de una jebena de barro. Quédate a las tres rondas. La última se llama baraka, la bendición, y para entonces eres casi de la familia.
  hiddenGems:
    title: El bailarín que dormía en el bar
    body: |
      Durante años, Melaku Belay bailó por propinas en un pequeño local llamado Fendika, y dormía allí tras el cierre. Había sido un niño de la calle. Su especialidad era la eskista, la danza etíope en la que los hombros parecen tener vida propia.

      Acabó comprando el local y pagando sueldos a los artistas. Era un azmari bet, una casa de juglares que tocan el masenqo de una cuerda e improvisan coplas burlonas sobre los clientes. Añadió noches de jazz y una galería, y llevó a sus músicos por el mundo.

      En 2024, la vieja casa de Kazanchis fue demolida al remodelarse el barrio. Los músicos siguieron adelante. Pregunta dónde toca Fendika y siéntate delante. Puede que acabes en la canción.
  legends:
    title: El santo que cabalgó hasta Adua
    body: |
      En 1896, el ejército etíope marchó al norte contra una invasión italiana, y con él iba un santo. Los sacerdotes llevaban el tabot de san Jorge, la tabla consagrada que representa el Arca de la Alianza. La batalla de Adua cayó en su fiesta mensual.

      La leyenda dice que él también luchó. Sobre el humo apareció un jinete en un caballo blanco que guio a los etíopes. Al anochecer, los invasores estaban derrotados y el país conservaba su independencia.

      Adís se lo agradeció con una catedral octogonal, donde más tarde fue coronado Haile Selassie. Busca pinturas tradicionales de la batalla. Los etíopes suelen mirarte de frente, y sus enemigos están de perfil. Y arriba, rodeado de verde, amarillo y rojo, galopa Jorge.
  language:
    title: Quedamos en cuatro kilos
    body: |
      En Adís, las direcciones suenan a lista de la compra. Dos grandes cruces se llaman Arat Kilo y Sidist Kilo, cuatro kilos y seis kilos, aunque se trata de kilómetros. Los cobradores de los minibuses los vocean junto con Piassa y Merkato, restos de la ocupación italiana, y México, por un país que se negó a reconocer aquella conquista.

      La mayoría habla amárico, que convive con el oromo y muchas otras lenguas. Su escritura, el fidel, tiene más de doscientos signos, cada uno consonante y vocal a la vez.

      Acordado el sitio, comprueba la hora. Los etíopes cuentan desde el amanecer, así que su una son tus siete de la mañana. Cuando todo esté claro, di ishi. Significa de acuerdo, y lo oirás todo el día.
landmarks:
  holy-trinity-cathedral:
    name: Catedral de la Santísima Trinidad
    teaser: Dentro descansa un emperador, y a la puerta, una sufragista.
    story: |
      Mira la cúpula y los finos pináculos, y deja los zapatos en la puerta. Las vidrieras cuentan historias bíblicas, y dos enormes tumbas de granito guardan a Haile Selassie y a la emperatriz Menen. El cementerio honra a quienes resistieron la ocupación italiana. Busca la tumba de Sylvia Pankhurst, la sufragista británica que defendió la libertad de Etiopía y pasó aquí sus últimos años.
  national-museum:
    name: Museo Nacional de Etiopía
    teaser: Ven a conocer a una pariente muy pequeña y muy lejana.
    story: |
      Pregunta por Lucy. Sus huesos aparecieron en Hadar en 1974 y tienen más de tres millones de años. Los originales suelen estar a buen recaudo, así que espera una réplica. Fíjate en lo pequeña que era y en la cadera, que demuestra que caminaba erguida. Una canción de los Beatles le dio un nombre. Los etíopes la llaman Dinkinesh, eres maravillosa.
quiz:
  - ask: ¿Qué árbol ayudó a que la capital no se mudara?
    options: [El olivo, El baobab, El cedro, El eucalipto]
  - ask: ¿Qué es el gursha?
    options: [Una cafetera, Una mezcla de especias, Un bocado dado en la boca, Un día de ayuno]
  - ask: ¿Qué parte del cuerpo protagoniza la eskista?
    options: [Los hombros, Los talones, Las muñecas, Las rodillas]
  - ask: ¿Qué santo habría luchado en Adua?
    options: [Miguel, Jorge, Marcos, Gabriel]
  - ask: ¿Desde cuándo cuentan los etíopes las horas del día?
    options: [La medianoche, El amanecer, El mediodía, La salida de la luna]
say:
  injera: inyera
  jebena: yebena
