name: Taipéi
tagline: Un cuenco de colinas verdes que humea día y noche
chapters:
  origins:
    title: Los vencidos que encontraron el té
    body: |
      Taipéi ocupa el lecho de un antiguo lago, hogar del pueblo ketagalan. En el siglo XVIII llegaron colonos de Fujian, con sus dioses y sus rencillas. En 1853, dos bandos lucharon por el puerto fluvial de Bangka, y los vencidos huyeron río abajo con la estatua de su Dios de la Ciudad.

      Pararon en Dadaocheng, una era para secar arroz, y su suerte cambió. El puerto de Bangka se cegó. Un comerciante británico, John Dodd, probó el oolong de las colinas y lo envió a Nueva York, donde causó sensación. Pronto las calles se llenaron de mujeres que seleccionaban té.

      Cuando el gobierno Qing quiso una ciudad amurallada, eligió con tacto los arrozales entre ambos rivales. Se terminó en 1884 y se llamó Taipéi, el norte de Taiwán.
  food:
    title: Dieciocho pliegues
    body: |
      El restaurante más famoso de Taipéi existe porque una tienda iba mal. Yang Bing-yi había llegado de China continental en 1948, como más de un millón de personas que cruzaron el estrecho en esos años con la cocina de todas las provincias. Él y su mujer vendían aceite a granel. Entonces el aceite empezó a venir en lata.

      En 1972 dedicaron media tienda a los xiaolongbao, las empanadillas con caldo de la región de Shanghái. El nombre del rótulo no cambió, Din Tai Fung. Hoy cada pieza pesa veintiún gramos y se cierra con dieciocho pliegues.

      El caldo entra en forma de gelatina y se funde con el vapor. Pon una en la cuchara, pincha la masa, sorbe y añade una hebra de jengibre. Todo el mundo se salta un paso una vez.
  hiddenGems:
    title: La aldea que nunca tuvo permiso
    body: |
      Detrás del barrio estudiantil de Gongguan, pasado un viejo templo, un montón de casitas grises se agarra a una ladera sobre el río Xindian. Es la Colina del Tesoro, y nada en ella tuvo licencia.

      Empezó como puesto antiaéreo. Viejos soldados del continente, que cada año esperaban volver a casa, se hicieron cuartos con cantos del río y ladrillos sobrantes, unos encima de otros. Abajo cultivaban verduras. Cuando la ciudad quiso despejar la ladera para un parque, estudiantes y profesores lucharon por salvarla, y en 2010 reabrió como aldea de artistas.

      Muchos vecinos ya se habían ido, pero algunas familias se quedaron. Así que una puerta da a un taller, y la siguiente, al almuerzo de alguien. Comprueba cuál es antes de admirar la composición.
  legends:
    title: La espada en el río
    body: |
      Cada noche, una multitud baja del metro en Jiantan camino del mercado nocturno de Shilin. Pocos piensan en el nombre de la estación, que significa la Poza de la Espada.

      La leyenda es de Koxinga, el leal a los Ming que expulsó a los neerlandeses de Taiwán en 1662. Cuando su ejército llegó al río Keelung, un monstruoso espíritu pez levantó las olas y le cerró el paso. Koxinga lanzó su espada al agua, y el río se calmó. En las noches de tormenta, decían, se veía brillar la hoja en el fondo.

      Los historiadores objetan que nunca llegó tan al norte. Un relato más antiguo dice que la espada era neerlandesa y estaba clavada en un árbol. La gente sigue hacia las tortillas de ostras. Hubiera lo que hubiera en el río, ya no corta el tráfico.
  language:
    title: De canoa a diez mil esplendores
    body: |
      El nombre del distrito más antiguo de Taipéi ha pasado por cuatro lenguas. Los ketagalan acudían a comerciar en canoas de tronco, que llamaban algo así como bangka. Los colonos, que hablaban hokkien, anotaron el sonido y se lo pusieron al lugar.

      En 1920, los gobernantes japoneses eligieron caracteres más bonitos, que leían Manka y significan diez mil esplendores. Tras la guerra llegó el mandarín, que lee esos mismos caracteres como Wanhua. Y la canoa se hundió sin dejar rastro, salvo entre los viejos vecinos, que nunca dejaron de decir Bangka.

      Durante décadas se multó a los niños que no hablaban mandarín en la escuela. Escucha ahora en el metro, donde las estaciones se anuncian en mandarín, hokkien, hakka e inglés. Entre dos paradas cercanas, la grabación apenas tiene tiempo de ser justa con todos.
landmarks:
  taipei-101:
    name: Taipei 101
    teaser: Una caña de bambú de medio kilómetro, con una bola dorada para el equilibrio.
    story: |
      Cuenta los tramos acampanados. Son ocho, de ocho plantas cada uno, porque ese número suena a enriquecerse. Los discos de su base son monedas antiguas. Al inaugurarse en 2004 era el edificio más alto del planeta, en tierra de tifones y terremotos. Cerca de la cima cuelga una bola de acero de seiscientas sesenta toneladas, que oscila en contra del balanceo.
  longshan-temple:
    name: Templo de Longshan
    teaser: Escucha el repiqueteo de las preguntas a los dioses.
    story: |
      Colonos de Fujian fundaron este templo en 1738. Mira las columnas de dragones de bronce de la entrada, y luego escucha. Ese repiqueteo son parejas de medias lunas de madera roja que caen al suelo. Una boca arriba y otra boca abajo significa sí. Un bombardeo estadounidense destruyó la sala principal en 1945, pero la estatua de Guanyin, diosa de la compasión, seguía sentada entre las cenizas.
  chiang-kai-shek-memorial-hall:
    name: Monumento a Chiang Kai-shek
    teaser: Se alzó para un hombre fuerte, y lo tomó prestado una democracia.
    story: |
      Hay ochenta y nueve escalones, por la edad de Chiang según la cuenta china. Gobernó Taiwán bajo la ley marcial, con miles de presos y ejecutados, y por eso se discute mucho el futuro del monumento. Vuélvete al llegar arriba. En 1990 los estudiantes llenaron esa plaza para exigir elecciones libres, y las consiguieron. En la gran puerta del fondo hoy se lee Plaza de la Libertad.
quiz:
  - ask: ¿Qué exportación enriqueció a Dadaocheng?
    options: [La seda, El jade, El té, Las perlas]
  - ask: ¿Qué vendía al principio Din Tai Fung?
    options: [Bicicletas, Aceite de cocina, Medicinas, Paraguas]
  - ask: ¿Quiénes construyeron las casas de la Colina del Tesoro?
    options: [Comerciantes de té, Viejos soldados, Monjas budistas, Ingenieros japoneses]
  - ask: ¿Qué lanzó Koxinga al río?
    options: [Su casco, Una bala de cañón, Un sello de oro, Su espada]
  - ask: ¿Qué significaba en origen la palabra bangka?
    options: [Canoa, Mercado, Fuente termal, Ciervo]
say:
  xiaolongbao: shiaolongbao
  Jiantan: Chientán
  Qing: Ching
