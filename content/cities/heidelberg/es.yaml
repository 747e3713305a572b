name: Heidelberg
tagline: Una ruina roja sobre una ciudad de estudiantes
chapters:
  origins:
    title: El francés que salvó una ruina
    body: |
      Heidelberg debe buena parte de su fama a una reparación inacabada. Mencionada por primera vez en 1196, fue la sede de los electores palatinos, que fundaron una universidad en 1386 y levantaron palacios cada vez más espléndidos sobre el Neckar.

      Luego llegaron los ejércitos de Luis XIV, en 1689 y de nuevo en 1693. La ciudad ardió, y más tarde la corte se mudó a Mannheim. En 1764, en plena restauración, un rayo incendió el castillo. La gente empezó a llevarse las piedras.

      Lo salvó un exiliado, Charles de Graimberg. Llegó en 1810 para dibujar la ruina y se quedó toda la vida para protegerla. Unos soldados franceses habían destrozado el castillo, y un conde francés lo mantuvo en pie.
  food:
    title: Un beso con permiso de la institutriz
    body: |
      ¿Cómo coquetear si una institutriz vigila cada gesto? Ese era el problema en el Café Knösel, abierto en 1863 junto a la iglesia del Espíritu Santo. Las señoritas de los internados iban por los pasteles. Los estudiantes iban por las señoritas. Podían cruzar miradas, y poco más.

      Cuentan que el confitero, Fridolin Knösel, se apiadó de ellos. Puso un relleno de praliné sobre una fina oblea, lo cubrió de chocolate negro y lo llamó Studentenkuss, beso de estudiante. ¿Quién iba a oponerse a que se regalara un dulce?

      Todavía se hace a mano y se vende en la Haspelgasse. Fíjate en el envoltorio, donde las siluetas de un estudiante y una muchacha se miran, siempre a punto de besarse.
  hiddenGems:
    title: La chaqueta que cuenta una vida
    body: |
      En una antigua aula del barrio de Bergheim, el hospital universitario guarda una colección de arte extraordinaria. Sus autores eran pacientes de centros psiquiátricos que trabajaban con lo que encontraban.

      Hans Prinzhorn, médico e historiador del arte, llegó en 1919 y ayudó a reunir unas cinco mil piezas. Su libro fascinó a Paul Klee, y Max Ernst se lo llevó a los surrealistas de París. Después, los nazis usaron obras de la colección para burlarse del arte moderno y asesinaron a varios de sus creadores.

      La Colección Prinzhorn tiene museo propio desde 2001, con exposiciones temporales. Su tesoro más conocido es una pequeña chaqueta de lino. Una costurera, Agnes Richter, la bordó de palabras por dentro y por fuera. Hay una que vuelve siempre, la palabra yo.
  legends:
    title: Perkeo y el vaso fatal
    body: |
      En la bodega del castillo hay un tonel tan grande que lleva encima una pista de baile. El Gran Tonel se construyó en 1751 para unos doscientos veinte mil litros. Enfrente está la figura de madera de un hombrecillo con una copa.

      Es Perkeo, un botonero del Tirol del Sur que llegó a ser bufón del elector Carlos Felipe y guardián de su vino. Dicen que, cuando le ofrecían otra copa, respondía en italiano «Perché no?». ¿Por qué no? De ahí su nombre.

      Según la leyenda, solo bebía vino y llegó a viejo con una salud perfecta. Un día se sintió mal, y un médico le recetó agua. Perkeo la probó. A la mañana siguiente estaba muerto.
  language:
    title: Alla, y en marcha
    body: |
      Mark Twain pasó meses en Heidelberg en 1878, peleándose con el alemán. Se vengó con un ensayo, El horrible idioma alemán, donde se queja de que un nabo sea femenino y una señorita, neutra. Y eso era solo el alemán de los manuales.

      En la calle se habla Kurpfälzisch, el dialecto cantarín del antiguo Palatinado Electoral. Al nombre de la ciudad le lima las esquinas y lo deja en Heidelberch. Una patata es una Grumbeer, literalmente pera de tierra, y la acera es el Trottwar, tomado del francés.

      La palabra más útil es alla, que suele atribuirse al francés allez. Puede significar vamos, de acuerdo o ya te lo decía. Y cuando los vasos están vacíos, dos palabras ponen a todos en pie. ¡Alla hopp!
landmarks:
  castle:
    name: Castillo de Heidelberg
    teaser: Una torre partida y una puerta que, dicen, se alzó en una noche.
    story: |
      En el patio, busca el ala de Otón Enrique, una fachada renacentista llena de estatuas, con el cielo asomando por las ventanas altas. Luego ve hasta la Torre de la Pólvora. Los explosivos franceses la partieron, y un enorme trozo de muro sigue recostado en el foso. En el jardín está la Puerta de Isabel, que Federico V habría mandado alzar en una noche para su esposa inglesa.
  palatinate-museum:
    name: Museo del Palatinado
    teaser: Tras un portal barroco esperan doce apóstoles de tilo.
    story: |
      Esta mansión barroca, el palacio Morass, se construyó para un profesor de derecho cuando Heidelberg renacía de sus cenizas. El museo nació de la colección de Charles de Graimberg, protector del castillo. Dentro, busca el retablo de los Doce Apóstoles, tallado en madera de tilo por Tilman Riemenschneider. Mira los rostros uno a uno y fíjate en los rizos de cada barba.
quiz:
  - ask: ¿Qué incendió el castillo en 1764?
    options: [Un rayo, Un cohete, Un cañonazo, Un fogón]
  - ask: ¿Qué es un Studentenkuss?
    options: [Un licor, Una rosquilla, Una tarta de ciruelas, Un bombón]
  - ask: ¿Qué bordó de palabras Agnes Richter?
    options: [Una chaqueta, Una almohada, Una bandera, Un mantel]
  - ask: Según la leyenda, ¿qué mató a Perkeo?
    options: [La cerveza, El agua, La leche, El café]
  - ask: ¿Qué es una Grumbeer?
    options: [Una acera, Una fresa, Una patata, Un tonel]
