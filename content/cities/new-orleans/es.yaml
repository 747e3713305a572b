name: Nueva Orleans
tagline: Bandas de metales en una curva del Misisipi
chapters:
  origins:
    title: Por qué el Barrio Francés es español
    body: |
      Bienville fundó Nueva Orleans en 1718, en una media luna de ribera algo menos mojada que el resto. Le dio el nombre del regente de Francia, y africanos esclavizados levantaron sus diques. Luego Francia perdió una guerra y cedió la colonia a España.

      El Viernes Santo de 1788 se incendió una casa de la calle Chartres. Dicen que las campanas, mudas por ser día santo, no dieron la alarma. Ardieron más de ochocientos edificios. Seis años después, el fuego volvió.

      Las autoridades españolas se hartaron de la madera. Exigieron ladrillo, teja y revoque, y surgieron casas con patios y balcones de hierro. Cuando Napoleón vendió Luisiana en 1803, a los muros del Barrio Francés les quedaba muy poco de franceses.
  food:
    title: Ahí viene otro pobre chico
    body: |
      En el verano de 1929, los tranviarios de Nueva Orleans fueron a la huelga. Dos antiguos compañeros, Bennie y Clovis Martin, habían dejado los tranvías para llevar un puesto de café en el Mercado Francés. Escribieron al sindicato y prometieron comida gratis a cualquier afiliado.

      La comida era un bocadillo. Su panadero, John Gendusa, hizo una barra larguísima y de puntas romas, para no desperdiciar nada. Cada vez que entraba un huelguista, recordaban los hermanos, alguien gritaba que ahí venía otro poor boy, otro pobre chico.

      La huelga se perdió, pero el po-boy se quedó. Pídelo de ostras fritas o de ternera chorreando jugo. Te preguntarán si lo quieres vestido, es decir, con lechuga, tomate, pepinillos y mayonesa.
  hiddenGems:
    title: La aldea que se toca
    body: |
      Al final del barrio de Bywater, junto al Canal Industrial, una valla de chapa oxidada esconde un grupo de casitas torcidas bajo los árboles. Cada una es un instrumento musical.

      Es Music Box Village. Empezó en 2011, cuando un colectivo de artistas, New Orleans Airlift, tomó las maderas de una casita criolla derrumbada y las hizo cantar. El huracán Katrina había dejado la ciudad llena de escombros, y esta fue una respuesta. Desde entonces, los inventores han añadido tablones que crujen afinados, además de campanillas, bocinas y altavoces giratorios.

      De día, los niños corren tirando de las cuerdas. Las noches de concierto, cada músico ocupa una casa, y tú te quedas en medio mientras suena todo el vecindario.
  legends:
    title: Tres chiles y una reina
    body: |
      Marie Laveau era una mujer libre de color, que iba a misa a la catedral y cuidaba a los enfermos de fiebre amarilla. También la llamaban la reina del vudú de Nueva Orleans, y desde su muerte, en 1881, las historias no han cesado.

      En la mejor, un hombre rico le ruega que salve a su hijo de los tribunales. Ella reza durante horas con tres chiles en la boca, y luego los esconde bajo la silla del juez. El joven queda libre, y el pago es una casita en la calle Saint Ann.

      La gente juraba que no envejecía, aunque quizá estaban viendo a una hija. Otros dicen que su verdadera magia era la peluquería. Las damas de la ciudad hablaban, y Marie escuchaba.
  language:
    title: Un poquito de más
    body: |
      Si aquí te preguntan where y'at, dónde andas, no des tu ubicación. Se responde que bien. El saludo ha dado nombre al acento local, el yat, que suena sorprendentemente a Brooklyn. Ambos puertos se llenaron de estibadores irlandeses, alemanes e italianos.

      Debajo está el francés. La gente sale a hacer la compra, calcándolo en inglés, y la mediana de una avenida es el terreno neutral, por la de Canal Street, que separaba a criollos y estadounidenses. Nadie dice norte o sur, solo lado del lago y lado del río.

      La mejor palabra vino del quechua andino, a través del español la ñapa. Lagniappe es el regalito que añade el tendero, el panecillo número trece de la docena. Para Mark Twain, valía el viaje a Nueva Orleans.
landmarks:
  st-louis-cathedral:
    name: Catedral de San Luis
    teaser: Tres agujas por delante y una sombra gigante por detrás.
    story: |
      Aquí ha habido una iglesia desde que los franceses trazaron la ciudad, aunque casi todo lo que ves es de hacia 1850. El edificio de su izquierda es el Cabildo, donde Luisiana se entregó a Estados Unidos. De noche, rodéala hasta el jardín trasero. Un foco proyecta sobre todo el muro la sombra de una estatua de Cristo con los brazos en alto.
  cafe-du-monde:
    name: Café du Monde
    teaser: No vayas de negro y no inspires.
    story: |
      Hay un puesto de café en este rincón del Mercado Francés desde 1862. Bajo el toldo verde y blanco, la carta cabe en una frase. Los beignets son buñuelos cuadrados, servidos de tres en tres bajo una nevada de azúcar. El café lleva raíz de achicoria tostada, un ahorro que se extendió con el bloqueo de la guerra civil. Baja la vista y verás el suelo blanco.
  st-augustine-church:
    name: Iglesia de San Agustín
    teaser: Aquí, una guerra por los bancos acabó en una victoria callada.
    story: |
      Antes de que esta iglesia abriera, en 1842, las personas libres de color empezaron a comprar bancos, y las familias blancas corrieron a superarlas. Ganaron las primeras, y cedieron los laterales a los fieles esclavizados. El clarinetista Sidney Bechet fue luego feligrés. Sigue el muro exterior hasta la cruz de cadenas oxidadas, con grilletes colgando. Es la Tumba del Esclavo Desconocido.
quiz:
  - ask: ¿Quién gobernaba cuando el Barrio Francés se rehízo en ladrillo?
    options: [Gran Bretaña, España, Estados Unidos, México]
  - ask: ¿Para qué huelguistas se creó el po-boy?
    options: [Los estibadores, Los tranviarios, Los panaderos, Los músicos]
  - ask: ¿Qué tienen de especial las casas de Music Box Village?
    options: [Son instrumentos, Flotan, Son de cristal, Están bajo tierra]
  - ask: En el relato, ¿qué esconde Marie Laveau bajo la silla del juez?
    options: [Un muñeco, Una serpiente, Un mechón, Tres chiles]
  - ask: ¿Qué es un lagniappe?
    options: [Un canal, Un desfile, Un regalito de más, Un balcón]
say:
  Lagniappe: Lanyap
  Laveau: Lavó
  beignets: beñés
