name: Nápoles
tagline: Ruidosa y viva a la sombra del Vesubio
chapters:
  origins:
    title: Sacada de su propio sótano
    body: |
      El nombre significa ciudad nueva, y lleva veinticinco siglos desfasado. Griegos de Cumas trazaron Neápolis junto a un poblado más antiguo, con tres calles largas y rectas. Una aún corta el centro con tal limpieza que la llaman Spaccanapoli, la que parte Nápoles.

      Para conseguir piedra, bastaba cavar. El suelo es toba amarilla, ceniza volcánica tan blanda que se puede serrar. Cada casa que subía dejaba un hueco debajo. Los romanos unieron los huecos en cisternas, y de ellas se sacó agua hasta el cólera de 1884.

      En la Segunda Guerra Mundial, miles de personas se refugiaron allí de las bombas. Así que hay dos Nápoles, una sobre otra, y la de abajo es el molde de la de arriba.
  food:
    title: Come hoy, paga la semana que viene
    body: |
      Todos conocen la historia de la reina Margarita, a quien habrían servido una pizza con los colores de Italia en 1889. Los historiadores dudan de su carta de agradecimiento. La pizza que de verdad mantuvo viva a Nápoles era más humilde.

      Tras la guerra, pocos podían pagar leña para el horno, o mozzarella. Las mujeres sacaban sartenes de grasa hirviendo a la puerta de su único cuarto y freían la masa, rellena de requesón y chicharrones. Se hinchaba muchísimo, y así parecía más. Se vendía a oggi a otto, es decir, comías hoy y pagabas en ocho días.

      Sofía Loren es una de esas vendedoras en El oro de Nápoles. Aún puedes comprar una pizza frita, aunque ahora quieren el dinero antes.
  hiddenGems:
    title: Adopta una calavera
    body: |
      En lo alto del barrio de la Sanità se abre en la ladera una vieja cantera, alta como una catedral. Es el cementerio de las Fontanelle. Aquí yacen decenas de miles de muertos sin nombre, muchos de la peste de 1656, que mató a media ciudad.

      Los napolitanos no soportaban que nadie rezara por ellos. Así que una mujer elegía una calavera, la lustraba y la ponía en un cojín. A cambio, el alma la visitaba en sueños, le decía su nombre y quizá le conseguía marido o un número de lotería. Eran las anime pezzentelle, las almitas mendigas.

      El arzobispo prohibió la costumbre en 1969. Aun así, fíjate bien. Las monedas y los billetes de autobús entre los huesos son mucho más recientes.
  legends:
    title: Todo depende de un huevo
    body: |
      Para el resto del mundo, Virgilio es un poeta. Para la Nápoles medieval, donde estaba enterrado, era un mago y una especie de concejalía de obras públicas. Se decía que había hecho una mosca de bronce que espantaba a todas las demás, y que perforó la colina de Posillipo en una sola noche.

      Su obra maestra fue un huevo. Lo metió en una jarra de cristal, metió la jarra en una jaula de hierro y la escondió bajo la fortaleza del islote de Megaride. Mientras el huevo siguiera entero, la ciudad seguiría en pie.

      El lugar aún se llama Castel dell'Ovo. Cuentan que, cuando un temporal derribó una parte, la reina Juana tuvo que jurar que había repuesto el huevo.
  language:
    title: Las canciones que ya te sabes
    body: |
      La canción italiana más famosa del mundo no está en italiano. O sole mio, escrita en 1898, está en napolitano, y esa primera O es simplemente el artículo el. Dicen que la melodía se le ocurrió a su autor en Odesa, muy lejos del sol en cuestión.

      El napolitano tiene gramática propia y siglos de literatura. Apaga las vocales finales en un murmullo, y Napoli se vuelve Napule. Los gobernantes extranjeros dejaron palabras. Una lata es una buatta, del francés boîte, y el alboroto es ammuina, probablemente de España.

      Cada septiembre competían canciones nuevas en la fiesta nocturna de Piedigrotta. Un éxito de 1880 celebraba el funicular del Vesubio. El volcán acabó después con el tren, pero no con Funiculì, Funiculà.
landmarks:
  san-carlo:
    name: Teatro de San Carlos
    teaser: En esta ópera, los espejos servían para mirar al rey.
    story: |
      Carlos de Borbón inauguró este teatro en 1737, cuatro décadas antes que La Scala, y lo unió a su palacio para no tener que pisar la calle. Cuando ardió en 1816, se reconstruyó en menos de un año. Si entras, busca los espejos de los palcos. Están orientados hacia el palco real, según dicen para que nadie aplaudiera antes que el rey.
  castel-nuovo:
    name: Castel Nuovo
    teaser: Un desfile de mármol blanco, apretado entre dos torres oscuras.
    story: |
      Es el Castillo Nuevo desde el siglo XIII. Mira entre las dos torres de la entrada, donde Alfonso de Aragón encajó un arco de triunfo. El relieve lo muestra entrando en Nápoles en 1443, en carro, como un emperador romano. No te asomes demasiado al foso. La leyenda guarda ahí un cocodrilo, que explicaba por qué desaparecían presos de la mazmorra.
  gesu-nuovo:
    name: Gesù Nuovo
    teaser: Una iglesia que lleva la armadura de pinchos de un palacio.
    story: |
      Esas hileras de pirámides oscuras se labraron para el palacio de un príncipe en 1470. Cuando los jesuitas lo compraron, conservaron la fachada y construyeron una iglesia detrás. Acércate y busca pequeños signos grabados en las puntas. Probablemente son marcas de cantero, aunque un investigador las ha leído como una partitura. Luego entra, y todo será mármol de colores.
quiz:
  - ask: ¿Qué piedra se sacó del subsuelo de Nápoles para construirla?
    options: [Mármol blanco, Toba amarilla, Arenisca roja, Granito gris]
  - ask: ¿Qué significaba comprar una pizza a oggi a otto?
    options: [Comerla a las ocho, Cortarla en ocho, Llevarse gratis la octava, Pagar en ocho días]
  - ask: ¿Qué adoptaba la gente en las Fontanelle?
    options: [Calaveras, Gatos, Fuentes, Estatuas]
  - ask: ¿Quién habría escondido un huevo bajo el castillo?
    options: [San Jenaro, Virgilio, Ulises, Nerón]
  - ask: ¿Qué significa la O de O sole mio?
    options: [Oh, Hoy, El, Mi]
say:
  oggi: oyi
  Posillipo: Posílipo
  boîte: buat
