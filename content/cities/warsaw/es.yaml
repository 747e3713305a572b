name: Varsovia
tagline: La ciudad que se rehízo a partir de cuadros
chapters:
  origins:
    title: Una copia hecha con amor
    body: |
      Varsovia era una villa ribereña que casualmente quedaba entre Cracovia y Vilna, así que en 1596 el rey Segismundo III trasladó aquí su corte. Dos siglos después, el veneciano Bernardo Bellotto pintó sus calles hasta el último canalón.

      En 1943 los alemanes destruyeron el gueto. Tras el Alzamiento de 1944, quemaron y dinamitaron casi todo lo que quedaba de la ciudad. Se habló de trasladar la capital. Pero la gente volvió a pie a las ruinas y empezó a pasarse ladrillos de mano en mano.

      Para las calles históricas, los arquitectos usaron planos de estudiantes y los cuadros de Bellotto. Él había mejorado alguna que otra fachada, y varias de sus invenciones se construyeron. Hoy hay rincones de Varsovia que se parecen a los cuadros más que nunca.
  food:
    title: Un pastel con carretera
    body: |
      En 1949, Varsovia inauguró su primera gran obra de posguerra, una vía rápida que se hunde en un túnel al borde del casco viejo. Se llamó Ruta Este-Oeste, o W-Z por sus iniciales polacas. Poco después tenía su pastel.

      La wuzetka es un cubo perfecto. Dos capas de bizcocho de chocolate, mojadas en ponche y untadas de mermelada, sujetan una gruesa franja de nata. Unos ven asfalto negro con una raya blanca en medio. Otros insisten en que las letras vienen de un obrador, y la discusión sigue abierta.

      En años de tiendas a menudo vacías, era el capricho de todos los cafés de Varsovia. Pídela con té y atácala de lado, o se escapa la nata.
  hiddenGems:
    title: Un prado encima de los libros
    body: |
      Junto al Vístula, en el barrio de Powiśle, hay un largo edificio verde cuya fachada parece una fila de libros gigantes abiertos. Sus páginas de cobre llevan sánscrito, hebreo, árabe, griego, música y matemáticas. Es la biblioteca universitaria. Rodéala y sigue el arroyo cuesta arriba.

      Acabarás en el tejado, en un jardín de cerca de una hectárea. Lo diseñó Irena Bajerska y se abrió en 2002. Senderos y pasarelas serpentean entre macizos dorados, plateados, carmesíes y verdes. Por las claraboyas puedes ver a los estudiantes fingiendo que leen.

      Luego mira al otro lado del río. Aquella orilla nunca se encauzó, y sigue siendo una franja de sauces y arena. Allí viven castores, en plena capital.
  legends:
    title: Una sirena armada
    body: |
      Casi todas las sirenas llevan un peine. La de Varsovia lleva espada y escudo.

      Subió nadando desde el Báltico, dice la leyenda, y paró a descansar al pie del casco viejo. Los pescadores notaron que alguien soltaba los peces de sus redes, pero al oírla cantar la perdonaron. Luego un rico mercader la encerró en un cobertizo para exhibirla en las ferias. El hijo de un pescador la oyó llorar y la liberó. A cambio, ella juró defender la ciudad.

      Su estatua junto al río se colocó en el verano de 1939. La modelo fue una joven poeta, Krystyna Krahelska. Cinco años después fue enfermera en el Alzamiento, y le dispararon el primer día. La estatua sobrevivió.
  language:
    title: Tarros y pícaros
    body: |
      Antes de la guerra, a un varsoviano se le reconocía en una frase. El dialecto callejero tomaba prestado del ruso, el yidis y el alemán, y era cosa del cwaniak, el pícaro simpático con gorra. Un cantante de taberna con banjo, Stanisław Grzesiuk, mantuvo vivas sus baladas.

      La guerra dispersó a quienes lo hablaban. Quedan retazos al otro lado del río, en el barrio de Praga, donde las bandas de patio aún tocan las viejas canciones en las noches de verano.

      La nueva Varsovia se llenó de forasteros, y les ha inventado un nombre. Son los słoiki, los tarros. Cada domingo vuelven de sus pueblos con bolsas que tintinean, llenas de guisos de su madre. Empezó como burla. Pero casi todas las familias llegaron alguna vez con un tarro, y muchas lo dicen con orgullo.
landmarks:
  royal-castle:
    name: Castillo Real
    teaser: El reloj volvió a andar en el minuto en que se había parado.
    story: |
      Mira el reloj. Se paró a las once y cuarto de una mañana de septiembre de 1939, cuando los obuses alemanes incendiaron el castillo. Los conservadores sacaron a escondidas cuadros, puertas y hasta trozos de estuco antes de que volaran los muros. Durante décadas esto fue un solar. Luego los polacos pagaron de su bolsillo la reconstrucción, y en 1974 las agujas siguieron desde aquel mismo minuto.
  holy-cross-church:
    name: Iglesia de la Santa Cruz
    teaser: Chopin está enterrado en París, salvo una parte.
    story: |
      Chopin dejó Varsovia a los veinte años y no volvió a verla. Cuando murió en París, en 1849, su hermana Ludwika trajo su corazón en un frasco de alcohol, burlando a los guardias rusos de la frontera. Entra y busca el pilar a la izquierda de la nave. El corazón está dentro. La inscripción cita a san Mateo, donde está tu tesoro, allí está tu corazón.
  palace-on-the-isle:
    name: Palacio de la Isla
    teaser: El último rey de Polonia se instaló en una casa de baños.
    story: |
      Esto empezó como pabellón de baños de un noble, y por eso todo el parque se llama Łazienki, los baños. Estanislao Augusto, último rey de Polonia, lo convirtió en palacio de verano, y los jueves daba de comer aquí a poetas y sabios. En 1944, las tropas alemanas lo incendiaron y abrieron unos mil agujeros para dinamita, pero no llegaron a volarlo. Atento a los pavos reales y las ardillas.
quiz:
  - ask: ¿De quién eran los cuadros que ayudaron a reconstruir Varsovia?
    options: [De Rembrandt, De Bellotto, De Goya, De Turner]
  - ask: ¿A qué suele atribuirse el nombre de la wuzetka?
    options: [A una reina, A un teatro, A un tranvía, A una vía rápida]
  - ask: ¿Qué edificio tiene un gran jardín en el tejado?
    options: [La ópera, La estación central, La biblioteca universitaria, El parlamento]
  - ask: Según la leyenda, ¿quién encerró a la sirena?
    options: [Un mercader, Un obispo, Un duque, Un barquero]
  - ask: ¿Cómo se apoda a los recién llegados a Varsovia?
    options: [Gorras, Ladrillos, Castores, Tarros]
say:
  wuzetka: vusetka
  słoiki: suoíki
  Grzesiuk: Gyéshuk
