name: Cusco
tagline: Balcones españoles sobre hombros incas
chapters:
  origins:
    title: Los muros que quedaron en pie
    body: |
      Los incas llamaban a su imperio Tahuantinsuyo, las cuatro partes juntas, y los cuatro caminos se unían en Cusco. En el siglo XV, Pachacútec reconstruyó la ciudad a la altura de su importancia. Sus canteros no tenían hierro ni necesitaban mortero. Golpeaban cada bloque con piedras más duras hasta que encajaba exactamente con sus vecinos.

      Los soldados españoles llegaron en 1533. Fundieron el oro, derribaron las partes altas y asentaron sus casonas e iglesias sobre lo que quedó.

      Desde entonces, el suelo ha opinado dos veces. En 1650 y de nuevo en 1950, los terremotos tumbaron torres y arcos coloniales. Los muros incas, algo inclinados hacia dentro, casi siempre temblaron y volvieron a su sitio. En la calle Hatun Rumiyoc hay una piedra de doce ángulos, y todos siguen encajando.
  food:
    title: Todo el imperio en un plato frío
    body: |
      En el Corpus Christi, quince santos y vírgenes recorren la plaza de Cusco en andas tan pesadas que los cargadores se tambalean. Los incas paseaban aquí las momias de sus reyes. Entonces, como ahora, aquello daba hambre.

      El plato del día es el chiriuchu, que en quechua significa ají frío, o picante frío. Las vendedoras lo amontonan en la plaza San Francisco. Lleva cuy al horno, gallina, cecina, salchicha, queso, maíz tostado y una torreja. Encima van algas y huevera de pescado, a más de tres mil metros sobre el mar.

      La gente explica que reúne en un plato todas las regiones, de la costa a la puna. Cómelo con los dedos, y trata con respeto la rodaja de rocoto.
  hiddenGems:
    title: Santos con cuello de llama
    body: |
      Sube a la plazoleta de San Blas, espera a recuperar el aliento y busca el taller de la familia Mendívil. Dentro hay un pequeño museo donde la Virgen parece asomarse por encima de una tapia.

      Tiene un cuello larguísimo. También lo tienen los arcángeles y los Reyes Magos. Hilario Mendívil los hacía con su esposa, Georgina Dueñas, con maguey, pasta y tela encolada. Contaba que de niño veía pasar por el barrio las recuas de llamas, con la cabeza bien alta. No se le ocurría nada más digno.

      Al principio hubo quien se escandalizó. Luego llegaron los coleccionistas, y las figuras recorrieron el mundo. Hilario murió en 1977, pero sus descendientes continúan, y los cuellos no han encogido.
  legends:
    title: Donde se hundió la vara de oro
    body: |
      El Sol, dice la leyenda, se apiadó de los hombres, que vivían como fieras. Puso en el lago Titicaca a dos hijos suyos, Manco Cápac y Mama Ocllo, y les dio una vara de oro. Donde pararan a comer o dormir, debían hincarla en el suelo. Donde se hundiera de un solo golpe, debían quedarse.

      Caminaron hacia el norte, y la tierra los rechazó día tras día. Por fin, en el cerro Huanacaure, la vara entró y desapareció. Él enseñó a los hombres a cultivar, ella a las mujeres a tejer, y así nació Cusco.

      Debemos esta versión a Garcilaso de la Vega, hijo de un conquistador y una noble inca. Se la oyó a un tío anciano. Cualquier campesino reconocerá una prueba de tierra profunda.
  language:
    title: ¿Y tú cómo lo sabes?
    body: |
      En quechua es difícil pasar un chisme sin querer. La lengua de los incas, que aún suena en todos los mercados de Cusco, marca cada afirmación con su fuente. Si añades la terminación mi, respondes por lo dicho. Si añades si, solo te lo han contado. Una tercera terminación admite que estás suponiendo.

      La ciudad se llama Qosqo, con consonantes que salen del fondo de la garganta. Para saludar, pregunta allillanchu, ¿estás bien? Se responde allillanmi, estoy bien, y ahí está ese pequeño mi, porque quién va a saberlo mejor.

      Ya hablas algunas palabras. Puma, cóndor y quinua vienen del quechua. También charqui, la carne seca que alimentaba a los viajeros en los caminos incas.
landmarks:
  sacsayhuaman:
    name: Sacsayhuamán
    teaser: Solo ves lo que pesaba demasiado para llevárselo.
    story: |
      Tres murallas zigzaguean por el cerro, y hay quien ve en ellas los dientes de un puma cuyo cuerpo es la ciudad. Ponte junto a una piedra de esquina. Las mayores pasan de cien toneladas y llegaron arrastradas con sogas. El ejército de Manco Inca ocupó esta altura en 1536. Después, los españoles se llevaron los bloques pequeños para sus casas y dejaron los que nadie podía mover.
  coricancha:
    name: Coricancha
    teaser: El Templo del Sol aún asoma bajo la iglesia que se le sentó encima.
    story: |
      Busca el muro curvo y oscuro bajo la iglesia de Santo Domingo. Era del templo más sagrado de los incas, cuyo nombre significa recinto de oro. Los cronistas describen aquí un jardín con maíz de oro y plata. Desnudaron los muros para pagar el rescate de Atahualpa, y aun así lo mataron. En el claustro, busca el punto donde tres ventanas trapezoidales se alinean a la perfección.
quiz:
  - ask: ¿Cuántos ángulos tiene la famosa piedra de Hatun Rumiyoc?
    options: [Siete, Doce, Dieciséis, Veinte]
  - ask: ¿Qué ingrediente sorprendente corona el chiriuchu?
    options: [Chocolate, Pétalos de rosa, Algas, Coco]
  - ask: ¿Qué inspiró los cuellos largos de Mendívil?
    options: [Las llamas, Los cisnes, Los campanarios, Las cañas de maíz]
  - ask: Según la leyenda, ¿qué señaló dónde fundar Cusco?
    options: [Un cóndor, Un arcoíris, Una estrella fugaz, Una vara de oro]
  - ask: ¿Qué indica la terminación quechua si?
    options: [Que es una pregunta, Que es una orden, Que pasó hace mucho, Que se sabe de oídas]
say:
  Qosqo: Cosco
