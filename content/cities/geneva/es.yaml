name: Ginebra
tagline: Una pequeña república con el mundo entero de visita
chapters:
  origins:
    title: Solo pensaba pasar la noche
    body: |
      En 1536, una guerra obligó a un joven erudito francés a dar un rodeo por Ginebra. La ciudad acababa de echar a su obispo. Un predicador, Guillaume Farel, fue a la posada y amenazó al viajero con la maldición de Dios si no se quedaba a ayudar. Juan Calvino, aterrado, deshizo el equipaje.

      Lo expulsaron, y en 1541 le rogaron que volviera. Su Ginebra era severa. Se castigaba el baile, y el disidente Miguel Servet murió en la hoguera. Pero también acogió a miles de refugiados protestantes, entre ellos impresores, banqueros y finos artesanos.

      Las normas condenaban las joyas, para desgracia de los orfebres. Un reloj, en cambio, era útil y te llevaba puntual al sermón. Así que cambiaron de oficio. De ese modo, una campaña contra el lujo ayudó a fundar una de sus capitales.
  food:
    title: La sopa como arma
    body: |
      En la noche más larga de 1602, según el calendario antiguo, los soldados del duque de Saboya se acercaron a Ginebra con escalas pintadas de negro. Ya habían saltado la muralla cuando sonó la alarma. Los vecinos lucharon en camisón, y ganaron.

      Cuentan que Catherine Royaume, madre de muchos hijos, agarró una marmita de sopa de verduras hirviendo y se la tiró a la cabeza a un saboyano. Cada diciembre, en la fiesta de la Escalada, la ciudad se come las pruebas. Los confiteros venden marmitas de chocolate, con el escudo de Ginebra y llenas de verduras de mazapán.

      Hay un procedimiento. El mayor y el más joven de los presentes juntan las manos sobre la olla. Declaran, ¡así perezcan los enemigos de la República! Y la hacen pedazos.
  hiddenGems:
    title: El árbol funcionario
    body: |
      Detrás del ayuntamiento hay una terraza llamada La Treille, con un larguísimo banco verde y una hilera de castaños de Indias. Uno de ellos trabaja para el gobierno.

      Desde 1818, el sautier, secretario del parlamento ginebrino, tiene el deber de vigilar el castaño oficial. Al acabar el invierno, las inspecciones menudean. Cuando la primera hoja rompe la yema, se anota la fecha en un pergamino, se avisa a la prensa y es primavera. Varios árboles se han sucedido en el cargo.

      Lo que empezó como una grata costumbre es hoy uno de los registros más largos de su clase. Al principio, la hoja salía a menudo en abril. Últimamente ha salido en febrero, y una vez a finales de diciembre.
  legends:
    title: Los guijarros del gigante
    body: |
      Dos peñas grises asoman en la rada, cerca de la orilla de Eaux-Vives. Son las Piedras del Niton, y el nombre suele remontarse a Neptuno. Un cuento dice que las lanzó el gigante Gargantúa, jugando a hacerlas saltar sobre el lago. Otro asegura que encima se hacían sacrificios, y señala un hueco cuadrado en la roca.

      La verdad es casi igual de exagerada. Son granito del macizo del Mont Blanc, y llegaron a lomos de un glaciar.

      En el siglo XIX, el ingeniero Guillaume-Henri Dufour fijó una marca en una de ellas, y se convirtió en el punto de partida para medir las alturas de Suiza. Cuando se vio que estaba unos tres metros más baja de lo que se creía, todas las montañas del país tuvieron que encoger.
  language:
    title: Sesenta y ocho estrofas y una bayeta
    body: |
      El francés de Ginebra se parece al de París, hasta que empiezas a contar. Setenta es septante y noventa, nonante, sin necesidad de cálculo mental. Una bolsa de plástico es un cornet, y la bayeta del suelo, una panosse. El ginebrino auténtico empieza sus exclamaciones con de bleu, un disfraz educado del nombre de Dios.

      Debajo hay una lengua más vieja, el francoprovenzal, que la ciudad habló durante siglos. Sobrevive en el himno, Cé qu’è lainô, el que está en lo alto. Tiene sesenta y ocho estrofas, y la afición del hockey brama la primera antes de los partidos.

      El resto de Suiza ha aportado su propia palabra. Una Genferei es una riña o un embrollo tan elaborado que solo Ginebra podría producirlo. Hasta ha tenido un premio anual.
landmarks:
  jet-deau:
    name: Jet d’Eau
    teaser: El emblema de Ginebra empezó siendo una válvula de seguridad.
    story: |
      En 1886, el agua a presión movía las máquinas de los talleres de Ginebra. Cuando todos cerraban por la tarde, el sobrante tenía que ir a alguna parte, y fue hacia arriba. Gustó tanto que lo trasladaron aquí, al lago. Hoy sube ciento cuarenta metros. Sigue una nube de espuma de arriba abajo. Si te adentras por el espigón, vigila el viento.
  st-pierre-cathedral:
    name: Catedral de San Pedro
    teaser: Busca la silla más incómoda de la Reforma.
    story: |
      Tras el pórtico clásico hay una catedral medieval, despojada de altares y pinturas en 1535. Calvino predicó aquí más de veinte años, y su estrecha silla de madera sigue en la nave. Para llevarte un susto, entra en la capilla de los Macabeos, repintada de todos los colores en el siglo XIX. Bajo tus pies han aparecido iglesias más antiguas y la tumba de un jefe celta.
quiz:
  - ask: ¿A qué oficio se pasaron los orfebres de Ginebra?
    options: [A la imprenta, A fundir campanas, A la relojería, Al chocolate]
  - ask: ¿Qué hay dentro de la marmita de chocolate?
    options: [Monedas de oro, Verduras de mazapán, Castañas confitadas, Soldaditos]
  - ask: ¿Qué anuncia el castaño oficial?
    options: [La vendimia, Las elecciones, La primera helada, La llegada de la primavera]
  - ask: ¿Qué se mide desde las Piedras del Niton?
    options: [Las alturas de Suiza, La hora oficial, La frontera con Francia, Las distancias por carretera]
  - ask: ¿Qué es una panosse?
    options: [Una bayeta, Un panecillo, Una barca de remos, Un viento frío]
say:
  sautier: sotié
  Treille: Trey
  Royaume: Ruayom
