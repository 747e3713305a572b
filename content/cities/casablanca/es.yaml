name: Casablanca
tagline: La ciudad blanca que no tiene tiempo para la película
chapters:
  origins:
    title: Una casa y tres idiomas
    body: |
      La primera ciudad se llamaba Anfa. Era un puerto amazig que vendía grano y cobijaba piratas, hasta que los portugueses perdieron la paciencia y lo destruyeron en 1468. Los marinos acabaron conociendo el lugar por un edificio blanco de la orilla, Casa Branca.

      Tras el terremoto de 1755, el sultán Mohamed ben Abdalá la reconstruyó y pasó el nombre al árabe, Dar el Beida. Los comerciantes españoles de grano lo tradujeron otra vez. Aún era una pequeña villa amurallada cuando los buques franceses la bombardearon en 1907. El protectorado que siguió construyó un puerto enorme y dejó a jóvenes arquitectos probarlo todo en hormigón blanco, con tal de que pareciera moderno.

      Hoy viven aquí millones de personas, entre algunas de las mejores calles art déco del mundo. La famosa película se rodó en California.
  food:
    title: Una boda de sardinas
    body: |
      En Casablanca puedes hacer tú la compra y dejar que cocine otro. Cruza la puerta de azulejos del Mercado Central, construido en los primeros años del dominio francés, y ve a la rotonda del centro. Hay centollos, pez espada y ostras de la laguna de Ualidia. Elige algo, llévalo a una de las parrillas de fuera y siéntate.

      Lo que hay que probar es lo más humilde. Marruecos es el gran exportador mundial de sardinas, y aquí las casan. Se abren dos y se juntan con chermula en medio, una pasta de cilantro, ajo, comino, pimentón y limón. Luego se enharina a la pareja y se fríe.

      Se comen con pan y con los dedos. Pocos matrimonios son tan felices, o duran tan poco.
  hiddenGems:
    title: Una villa llena de vecinos
    body: |
      En una calle tranquila del barrio de Oasis hay una villa blanca que fue orfanato judío. Desde 1997 es el Museo del Judaísmo Marroquí, durante muchos años el único museo judío del mundo árabe.

      Los judíos viven en Marruecos desde hace unos dos mil años. A mediados del siglo pasado eran cerca de un cuarto de millón, y luego casi todos se fueron a Israel, Francia y Canadá. El estudioso Simon Lévy recorrió el país reuniendo lo que quedaba. Hay púlpitos tallados de sinagogas de pueblo, trajes de novia de terciopelo cargados de hilo de oro y el taller entero de un joyero.

      La conservadora que continuó su labor, Zhor Rehihil, es musulmana. Vienen colegios, y los niños suelen sorprenderse de que todo se parezca tanto a las cosas de su abuela.
  legends:
    title: El padre de los leones
    body: |
      Entre el puerto y los grandes hoteles, una pequeña cúpula blanca resiste en medio del tráfico. Cubre la tumba de Sidi Belyut, patrón de Casablanca. Su nombre es una forma desgastada de Abu al Luyut, el padre de los leones.

      Dice la leyenda que la gente lo decepcionó tanto que se sacó los ojos y se fue a vivir al bosque con los animales. Un león le hizo de lazarillo. Cuando murió, la fiera veló su cuerpo hasta que lo enterraron.

      Es curioso que a un hombre que huía de las multitudes le hayan encargado la mayor ciudad de Marruecos. Pero parece haberse ablandado. Quien bebe el agua de su santuario, dicen, vuelve sin falta a Casablanca.
  language:
    title: El grupo que cantaba como la calle
    body: |
      Aquí nadie tiene tiempo para cuatro sílabas. La ciudad es Casa, sus vecinos son los bidaua y hablan dariya, un árabe marroquí que se guarda todo lo que encuentra. Un coche es un tomobil, del francés. La semana es simana y la cocina, kuzina, del español. Por debajo corre el ritmo del amazig, que exprime las vocales.

      Durante mucho tiempo, las canciones serias tenían que sonar a El Cairo. Hasta que, hacia 1970, unos jóvenes del barrio obrero de Hay Mohammadi tomaron un banjo y unos tambores y cantaron con los refranes de sus madres. Eran Nass El Ghiwane, y en años de represión todos entendían qué querían decir los refranes.

      Martin Scorsese los llamó los Rolling Stones de África. Casablanca tiene un elogio más corto, mezyán.
landmarks:
  hassan-ii-mosque:
    name: Mezquita de Hasán II
    teaser: Un rey quiso que se rezara sobre el océano.
    story: |
      Hasán II tomó la idea de un versículo del Corán, según el cual el trono de Dios estaba sobre el agua. Por eso parte de esta mezquita, terminada en 1993, se adentra en el Atlántico. El alminar mide unos doscientos metros, y el techo de la sala de oración se abre. Acércate a una de las fuentes. Cada piececita de su mosaico se talló a mano.
  sacre-coeur:
    name: Iglesia del Sagrado Corazón
    teaser: Huesos góticos, traje art déco y acento marroquí.
    story: |
      Todos la llaman la catedral, aunque nunca tuvo obispo. Paul Tournon la empezó en 1930, en hormigón, y creció tramo a tramo según llegaba el dinero. Mira las dos torres cuadradas, que casi podrían ser alminares. Marruecos se independizó poco después de terminarse, y los fieles se fueron marchando. La alta nave blanca, salpicada de luces de colores, ha acogido después exposiciones y conciertos.
  united-nations-square:
    name: Plaza de las Naciones Unidas
    teaser: La costura donde la ciudad vieja se unió a la nueva.
    story: |
      Esto era un descampado de mercado, fuera de las murallas. Gira despacio y tendrás a un lado la medina y al otro los bulevares blancos de la época francesa. Busca la torre del reloj, junto a la ciudad vieja. Los franceses alzaron la primera para anunciar una nueva puntualidad. Fue derribada y más tarde reconstruida. La cúpula calada cercana es del arquitecto Jean-François Zevaco.
quiz:
  - ask: ¿Cómo se llamaba la primera ciudad que hubo aquí?
    options: [Anfa, Mogador, Volubilis, Mazagán]
  - ask: ¿Qué va entre dos sardinas casadas?
    options: [Miel, Queso de cabra, Cuscús, Chermula]
  - ask: ¿Qué era antes el Museo del Judaísmo Marroquí?
    options: [Un orfanato, Un banco, Un cine, Un consulado]
  - ask: ¿Qué animal guiaba a Sidi Belyut?
    options: [Una cigüeña, Un león, Un camello, Una gacela]
  - ask: ¿Qué es una simana en dariya?
    options: [Un coche, Una cocina, Una semana, Una canción]
say:
  Ghiwane: Guiuán
