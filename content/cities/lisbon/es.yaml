name: Lisboa
tagline: Siete colinas y un río ancho como el mar
chapters:
  origins:
    title: La mañana en que el río se retiró
    body: |
      El día de Todos los Santos de 1755, las iglesias de Lisboa estaban llenas de velas y de gente. Entonces el suelo empezó a sacudirse. Los supervivientes corrieron a los muelles, donde vieron el Tajo retirarse y volver como un muro de agua. Los incendios duraron días.

      Un puerto que comerciaba desde tiempos fenicios había perdido su corazón. El rey José quedó tan asustado que trasladó la corte a tiendas y pabellones de madera. Su ministro, el futuro marqués de Pombal, se puso a trabajar.

      Sus ingenieros trazaron calles rectas sobre los escombros y escondieron en cada casa una jaula flexible de madera, para que oscilara sin caer. Ese barrio es la Baixa. Tras sus tranquilas fachadas, muchas de esas jaulas siguen esperando.
  food:
    title: Una receta bajo llave
    body: |
      Cuentan que los monasterios portugueses gastaban tantas claras en almidonar la ropa que siempre andaban buscando qué hacer con las yemas. En los Jerónimos de Belém, la respuesta fue un pastelito de crema.

      En 1834 el Estado cerró los monasterios. La receta pasó a la tienda de una refinería de azúcar vecina, que empezó a vender los pasteles en 1837. No ha parado desde entonces. Solo un puñado de maestros conoce la fórmula, y la preparan en una sala llamada el taller del secreto.

      En el resto de la ciudad se pide un pastel de nata. Solo aquí es un pastel de Belém. Cómelo tibio, con canela, y fíate de las ampollas negras. Tienen que estar ahí.
  hiddenGems:
    title: La ciudad antes de la caída
    body: |
      Todavía puedes ver la Lisboa que destruyó el terremoto. Sobrevive en azul y blanco, al este del centro, adonde llegan pocos paseantes.

      La reina Leonor fundó el convento de Madre de Deus en 1509, y más tarde se instaló allí el Museo Nacional del Azulejo. Su gran tesoro es un panorama de unos veintitrés metros, pintado sobre azulejos hacia 1700. Toda la ribera desfila como desde una barca, con sus monasterios, sus puestos de mercado y el palacio real junto al río.

      El pintor creía estar haciendo una hermosa pared para un noble. Medio siglo después, buena parte de lo que había dibujado era polvo. Hoy los historiadores se acercan y leen sus azulejos como una fotografía.
  legends:
    title: Dos cuervos y una barca
    body: |
      Alza la vista hacia una vieja farola de Lisboa y quizá encuentres un barquito con un pájaro en cada punta. Son cuervos, y están de guardia.

      Custodian a san Vicente, un diácono martirizado en Valencia en época romana. Según la leyenda, su cuerpo fue arrojado a las fieras, pero un cuervo las ahuyentó. Después, sus restos se ocultaron en el ventoso cabo del Algarve que hoy lleva su nombre.

      En 1173, el primer rey de Portugal, Alfonso Enríquez, mandó traer las reliquias a Lisboa por mar. Dicen que dos cuervos velaron todo el viaje, uno en la proa y otro en la popa. La ciudad los puso en su escudo, y nunca han bajado a tierra.
  language:
    title: Silencio para las lechuguitas
    body: |
      A los nacidos en Lisboa los llaman alfacinhas, lechuguitas. Nadie sabe muy bien por qué. La palabra para lechuga, alface, viene del árabe, igual que Alfama, el viejo barrio que debe su nombre a sus aguas termales.

      Sube a Alfama de noche y aprenderás dos palabras más. Una es fado, que significa destino. Se canta en pequeñas tabernas, con una guitarra de doce cuerdas en forma de pera. La otra es saudade, el dolor por alguien o algo lejano, que Amália Rodrigues llevó a los teatros de todo el mundo.

      De día, los lisboetas se comen tantas vocales que los visitantes creen oír ruso. Pero cuando bajan las luces y alguien pide silencio, quien canta sostiene cada vocal mientras le dura el aliento.
landmarks:
  belem-tower:
    name: Torre de Belém
    teaser: Una fortaleza vestida con sogas de piedra y un rinoceronte escondido en el muro.
    story: |
      El rey Manuel mandó levantar esta torre para vigilar el río, y sus canteros no resistieron la tentación de adornarla. Sigue las sogas de piedra atadas a los muros y las cruces de las almenas. Bajo una garita asoma la cabeza gastada de un rinoceronte. Uno vivo llegó a Lisboa desde la India en 1515, y Durero lo dibujó sin haberlo visto.
  st-george-castle:
    name: Castillo de San Jorge
    teaser: La cima donde nació Lisboa, patrullada hoy por pavos reales.
    story: |
      Esta colina está habitada desde la Edad del Hierro. Los gobernantes musulmanes la convirtieron en su alcazaba, hasta que Alfonso Enríquez la tomó en 1147 con ayuda de unos cruzados de paso. Buena parte de la muralla que ves se restauró en el siglo XX. Asómate a la terraza y mira las calles rectas de la Baixa, apretadas entre colinas enmarañadas.
  jeronimos:
    name: Monasterio de los Jerónimos
    teaser: La pimienta pagó todo este encaje de piedra.
    story: |
      Un impuesto sobre el comercio de especias pagó este monasterio, y las obras duraron un siglo. Los monjes debían rezar por el rey y confortar a los marineros. En la iglesia, las esbeltas columnas se abren en la bóveda como palmeras. Cerca de la entrada yace Vasco da Gama, frente al sepulcro que honra a Camões, el poeta que cantó su viaje.
  commerce-square:
    name: Plaza del Comercio
    teaser: La puerta principal de la ciudad, con peldaños de mármol que entran en el río.
    story: |
      Los vecinos aún la llaman la explanada del Palacio, aunque el palacio desapareció en el terremoto de 1755. La nueva plaza se dedicó, con toda intención, al comercio. En el centro, el rey José monta un caballo de bronce que pisotea serpientes. Camina hasta las dos columnas de la orilla. Aquí desembarcaban reyes e invitados ilustres, y por estos peldaños entraban en la ciudad.
  carmo-convent:
    name: Convento do Carmo
    teaser: Una iglesia gótica con el cielo por techo.
    story: |
      El techo se hundió en el gran terremoto y la reconstrucción nunca se terminó. Por eso los arcos siguen desnudos, como costillas contra el cielo. La plaza vio otro derrumbe. En abril de 1974, el jefe de la dictadura se refugió en el cuartel de al lado y allí se rindió, mientras la gente ponía claveles en los fusiles de los soldados.
  national-pantheon:
    name: Panteón Nacional
    teaser: Una obra tan lenta que acabó en refrán.
    story: |
      Cuando algo se eterniza, los portugueses dicen que son las obras de Santa Engracia. Se refieren a esta iglesia. Se empezó en el siglo XVII, y la cúpula blanca no se terminó hasta 1966. Fíjate en cómo ondulan los muros. Dentro descansan presidentes y escritores, junto con la cantante Amália Rodrigues y el futbolista Eusébio.
quiz:
  - ask: ¿Qué escondieron los ingenieros en las casas nuevas de la Baixa?
    options: [Un aljibe, Una jaula de madera, Una cadena de hierro, Un túnel de escape]
  - ask: ¿Qué había junto al monasterio donde nacieron los pasteles de crema?
    options: [Una lechería, Un molino de harina, Una refinería de azúcar, Una cervecería]
  - ask: ¿Qué muestra el largo panorama de azulejos de Madre de Deus?
    options: [El viaje a la India, Una boda real, El asedio del castillo, Lisboa antes del terremoto]
  - ask: ¿Qué aves habrían custodiado las reliquias de san Vicente?
    options: [Gaviotas, Cigüeñas, Cuervos, Palomas]
  - ask: ¿Qué significa el apodo alfacinhas?
    options: [Lechuguitas, Sardinitas, Marineritos, Azulejitos]
say:
  alfacinhas: alfasiñas
  Baixa: Baisha
