name: Oporto
tagline: La ciudad invicta que dio nombre a un país
chapters:
  origins:
    title: El corazón de un rey bajo cinco llaves
    body: |
      Los romanos llamaban Portus Cale a este paso del Duero. Dilo deprisa durante mil años y te sale Portugal. A la ciudad que bautizó al país nunca le ha gustado recibir sus órdenes. En la Edad Media, sus mercaderes ni siquiera dejaban vivir a los nobles intramuros.

      En 1832, Pedro IV, antes emperador de Brasil, llegó con un pequeño ejército liberal para combatir a su hermano Miguel, absolutista. Oporto soportó un año de asedio, con bombas, hambre y cólera. Resistió, y desde entonces es la Invicta.

      Pedro murió poco después de vencer y le dejó a la ciudad su corazón. Lo decía literalmente. Reposa en un frasco de cristal en la iglesia de Lapa, tras cerraduras que exigen cinco llaves.
  food:
    title: La francesita
    body: |
      Francesinha significa francesita, pero de pequeña no tiene nada. Entre dos rebanadas de pan van un filete, jamón y dos clases de embutido. Todo se sella con queso fundido, a menudo se corona con un huevo y se inunda de una salsa caliente de cerveza y tomate.

      Suele atribuirse a Daniel da Silva, un emigrante que volvió de Francia en la década de 1950 y trabajó en el restaurante A Regaleira. Recordaba el croque-monsieur y decidió que Oporto necesitaría más. Hoy cada café guarda su salsa, y hay amistades que peligran por cuál es la mejor.

      Es comida de días de partido y de madrugadas. Las patatas fritas son obligatorias. Y en la capital del oporto, lo único que se bebe con ella es cerveza.
  hiddenGems:
    title: La casa entre dos iglesias
    body: |
      Ponte ante la iglesia del Carmen, la del gran muro de azulejos azules, y verás que tiene una gemela, la de los Carmelitas. Parece que se tocan. Mira otra vez. Entre ambas se aprietan una puerta y un par de ventanas enrejadas, en una fachada de poco más de un metro.

      Es la Casa Escondida, construida en el siglo XVIII. A los guías les gusta decir que separaba a monjes y monjas. Lo más probable es que solo cerrara un hueco incómodo. Tras esa rendija se ensancha en tres plantas, con dormitorio, sala y cocina.

      Aquí vivieron capellanes, y también el sacristán, hasta la década de 1980. Poca gente ha tenido el trabajo más cerca, ni vecinos más silenciosos.
  legends:
    title: Por qué comen tripas
    body: |
      A los de Oporto los llaman tripeiros, comedores de tripas, y se lo toman como un cumplido.

      En 1415, los astilleros del Duero trabajaban sin descanso en una flota de destino secreto. Al mando estaba un joven príncipe nacido en la ciudad, el futuro Enrique el Navegante. El objetivo era Ceuta, en la costa africana. Hasta aquí, la historia. La leyenda añade que los vecinos salaron toda su carne para los barcos y se quedaron solo con las entrañas. Siendo de Oporto, hicieron con ellas un buen plato.

      Las tripas à moda do Porto se siguen guisando, con embutido, comino y alubias blancas. Los aguafiestas señalan que las alubias llegaron de América bastante después. La ciudad responde pasando la cazuela.
  language:
    title: Donde el vino empieza por be
    body: |
      En Oporto, vinho, vino, suena binho. El portugués distingue la uve de la be, pero el norte las confunde, igual que la vecina Galicia. Lisboa lleva siglos burlándose, y Oporto lleva siglos sin escuchar.

      Las dos ciudades ni siquiera piden igual. Una caña es una imperial en la capital, pero aquí es un fino. El café solo era un cimbalino, por las cafeteras italianas Cimbali de los mostradores, y los clientes mayores aún lo piden así. Las deportivas son sapatilhas, y una percha es una cruzeta.

      Luego están las palabrotas, cariñosas y más o menos continuas. La que puedes tomar prestada sin riesgo es carago, versión suave de algo mucho peor. Va al final de cualquier frase que digas de corazón.
landmarks:
  clerigos-tower:
    name: Torre de los Clérigos
    teaser: Dos acróbatas la escalaron por fuera para vender galletas.
    story: |
      Esta torre de granito la terminó en 1763 un italiano, Nicolau Nasoni, que se cree enterrado en la iglesia. Con sus cerca de setenta y cinco metros, guiaba a los barcos hacia el Duero. Sigue con la vista las cornisas talladas. En 1917, dos acróbatas, padre e hijo, treparon por ellas sin cuerdas y tomaron el té arriba para anunciar galletas. Tú puedes usar la escalera.
  dom-luis-bridge:
    name: Puente de Don Luis
    teaser: Dos tableros, un arco, y no, no es de Eiffel.
    story: |
      Gustave Eiffel construyó el puente ferroviario de río arriba. Este, inaugurado en 1886, es de su antiguo socio Théophile Seyrig, que le ganó el contrato. Mira cómo un solo arco de hierro carga un tablero a la espalda y cuelga otro a sus pies. Busca en el lado de Oporto dos pilares de piedra, restos de un puente colgante. Los largos tejados de enfrente guardan el vino.
  palacio-da-bolsa:
    name: Palacio de la Bolsa
    teaser: Tras esta fachada sobria, los comerciantes escondieron una Alhambra.
    story: |
      La fachada es sobria como un balance, y por eso el interior sorprende. Los comerciantes empezaron esta lonja en 1842, sobre las ruinas de un convento quemado durante el asedio. En el patio acristalado, busca arriba los escudos de las naciones con las que negociaban. Luego ve al Salón Árabe, dieciocho años de estuco y pan de oro, hechos sobre todo para impresionar a la clientela.
quiz:
  - ask: ¿Qué dejó Pedro IV a Oporto?
    options: [Su corazón, Su corona, Su biblioteca, Su caballo]
  - ask: ¿Qué bocado francés inspiró la francesinha?
    options: [La quiche, El croque-monsieur, La crepe, El volován]
  - ask: ¿Entre qué se encuentra la Casa Escondida?
    options: [Dos puentes, Dos bodegas, Dos iglesias, Dos bancos]
  - ask: Según la leyenda, ¿adónde fue la carne de Oporto en 1415?
    options: [A una boda real, A Inglaterra, A un ejército sitiador, A la flota de Ceuta]
  - ask: ¿Qué te sirven si pides un fino en Oporto?
    options: [Una caña, Un café solo, Una copa de oporto, Un pastel de nata]
say:
  Francesinha: Fransesiña
  binho: biño
  sapatilhas: sapatillas
