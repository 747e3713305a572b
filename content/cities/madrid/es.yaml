name: Madrid
tagline: Alta, luminosa y sin prisa por acostarse
chapters:
  origins:
    title: Sobre agua edificada
    body: |
      El río de Madrid es tan pequeño que los poetas llevan siglos burlándose de él. Sin embargo, el viejo lema de la villa dice que fue sobre agua edificada y que sus muros de fuego son. Las dos cosas son ciertas.

      En el siglo IX, el emir Mohamed I de Córdoba levantó aquí una fortaleza para guardar el camino de Toledo. Se llamó Mayrit, probablemente por sus corrientes subterráneas, y unas galerías ocultas la abastecieron durante mil años. La muralla era de pedernal, y dicen que las flechas le sacaban chispas.

      Fue un lugar modesto hasta 1561, cuando llegó Felipe II con la corte. No tenía puerto ni catedral, pero sí buena caza y ningún arzobispo con quien discutir. Un tramo de la muralla del emir sigue en pie, bajo la catedral que por fin llegó.
  food:
    title: Un puchero y tres vuelcos
    body: |
      Un cocido madrileño como es debido se guisa una vez y se sirve tres. Cada plato es un vuelco del puchero. Primero va el caldo, con fideos finos. Luego, los garbanzos y el repollo. Y cuando creías que se había acabado, llegan el morcillo, la gallina, el chorizo y el tocino.

      Muchos lo hacen venir de la adafina, el guiso que las familias judías dejaban el viernes sobre las brasas para no cocinar en sábado. En tiempos de la Inquisición, añadirle cerdo era una forma de demostrar a los vecinos que uno se había convertido.

      En el siglo XIX ya lo comía todo el mundo. El elegante Lhardy lo servía en plata, y la taberna La Bola lo hacía en pucheros de barro sobre carbón de encina. Ambos siguen igual. No hagas planes para la tarde.
  hiddenGems:
    title: El gentío de Goya en el techo
    body: |
      Junto al Manzanares hay dos ermitas idénticas. Una se construyó como copia, para que el humo de las velas se fuera allí y dejara en paz a la otra. Mira hacia arriba en la original, San Antonio de la Florida, y entenderás por qué.

      Goya pintó su cúpula en unos meses de 1798, en parte con esponjas. El tema es san Antonio resucitando a un asesinado para que salve a un inocente. Pero el pintor rodeó la escena con una barandilla y la llenó de gente de Madrid. Las mujeres charlan, los niños trepan por los barrotes y muchos se están perdiendo el milagro.

      Goya murió en Burdeos y hoy descansa bajo su propio fresco. Casi entero, al menos. Cuando abrieron su tumba francesa faltaba el cráneo, y nunca ha aparecido.
  legends:
    title: El santo que llegaba tarde
    body: |
      Otras capitales tienen por patrón a un guerrero o a un obispo. Madrid eligió a un jornalero. Isidro labraba los campos junto al río hace unos novecientos años, y sus compañeros se quejaban de que se paraba a rezar y siempre llegaba tarde.

      Su amo, dice la leyenda, fue a sorprenderlo. Encontró a Isidro de rodillas y a unos ángeles guiando los bueyes. Otra vez, el hijo pequeño del santo cayó a un pozo profundo. Isidro y su mujer, María, rezaron, y el agua subió hasta el brocal con el niño flotando, ileso.

      Puedes asomarte a ese pozo, según la tradición, en un museo de La Latina. Y cada quince de mayo, la ciudad se pone gorra y clavel y merienda en su pradera. Como corresponde, nadie va a trabajar.
  language:
    title: Cómo ser gato
    body: |
      El madrileño de pura cepa es un gato. Cuentan que, cuando Alfonso VI atacó la villa, un soldado trepó por la muralla con una daga, tan ágil que el apodo pasó a sus descendientes. Los puristas exigen padres y abuelos nacidos aquí, y en una ciudad de recién llegados los gatos escasean.

      Aun así, puedes aprender a sonar como uno. Suaviza la última letra y di Madriz. Si algo te gusta, mola. Si te gusta mucho, mola mazo. El dinero es la pasta, y el trabajo, el curro.

      Esa jerga se extendió por España con la Movida, el estallido de pop y noches en vela de Malasaña que siguió a la muerte de Franco y lanzó a Pedro Almodóvar. De paso, le dio al apodo una razón mejor. Los gatos salen de noche.
landmarks:
  plaza-mayor:
    name: Plaza Mayor
    teaser: Un teatro con balcones y un caballo de bronce con un triste secreto.
    story: |
      Estos balcones se alquilaban para ver corridas de toros y autos de fe. La plaza ha ardido tres veces, y la casa pintada del lado norte era la panadería de la villa. Ahora mira la boca del caballo de Felipe III. Cuando la estatua fue dañada en 1931, salieron huesecillos. Los gorriones llevaban siglos colándose dentro. El hueco ya está sellado.
  puerta-del-sol:
    name: Puerta del Sol
    teaser: Aquí empiezan las carreteras de España, y también su año.
    story: |
      Busca en la acera, ante el edificio de ladrillo rojo, la placa del kilómetro cero, desde donde se miden las carreteras radiales. Ahora mira hacia arriba. En Nochevieja, todo el país se come doce uvas al ritmo de ese reloj. Al otro lado de la plaza, un oso de bronce se empina sobre un madroño, igual que en el escudo de la ciudad.
  royal-palace:
    name: Palacio Real
    teaser: Más de tres mil habitaciones, y en ninguna duerme un rey.
    story: |
      En la Nochebuena de 1734 ardió el viejo alcázar que ocupaba este alto. Se arrojaron cuadros por las ventanas, y Las meninas de Velázquez estuvo entre los salvados. Felipe V hizo construir el nuevo palacio con piedra y bóvedas de ladrillo, para que no ardiera. Los reyes de la plaza vecina se tallaron para la cornisa, y acabaron con los pies en el suelo.
quiz:
  - ask: ¿De qué era la primera muralla de Madrid?
    options: [De mármol, De adobe, De pedernal, De roble]
  - ask: ¿Qué se sirve primero en un cocido madrileño?
    options: [El caldo, Los garbanzos, La carne, El repollo]
  - ask: ¿Quién pintó la cúpula de San Antonio de la Florida?
    options: [Goya, Velázquez, El Greco, Murillo]
  - ask: Según la leyenda, ¿quién guiaba los bueyes mientras Isidro rezaba?
    options: [Su mujer, Unos ángeles, Su amo, Su hijo]
  - ask: ¿Cómo se llama al madrileño de pura cepa?
    options: [Oso, Gorrión, Toro, Gato]
