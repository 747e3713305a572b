name: Matera
tagline: Una ciudad hecha quitando piedra
chapters:
  origins:
    title: La ciudad a la que mandaron marcharse
    body: |
      En Matera, la calle que pisas puede ser el tejado de alguien. Desde la prehistoria, la gente se refugia junto a este barranco, excavando habitaciones en la caliza blanda y levantando fachadas con la piedra extraída. Así crecieron dos barrios empinados, los Sassi.

      En el siglo XX estaban abarrotados. Las familias compartían cueva con la mula, y abundaba la malaria. Después de que Carlo Levi los describiera en Cristo se detuvo en Éboli, los llamaron vergüenza nacional. Una ley de 1952 inició el traslado de unas quince mil personas.

      Durante décadas, los portales quedaron vacíos. Luego, poco a poco, volvieron las luces. En 1993 los Sassi fueron declarados Patrimonio Mundial. Hoy hay quien cruza océanos para dormir en cuartos que a los abuelos de Matera les avergonzaba mencionar.
  food:
    title: Una hogaza con firma
    body: |
      El pan de Matera parece un trozo de paisaje, alto, pardo y jorobado. Se hace con sémola de trigo duro y masa madre, y tiene corteza recia y miga color paja. Según la tradición, sus tres cortes honran a la Trinidad.

      Las mujeres amasaban para una semana y lo mandaban al horno del barrio. Pero ¿cómo reconocer tu hogaza entre docenas? Cada familia marcaba sus iniciales con un sello de madera. Los pastores tallaban en el mango gallinas, perros y figuritas, y un joven podía ofrecérselo a la muchacha con la que quería casarse.

      No se tiraba nada. Las últimas rebanadas duras se mojaban y se mezclaban con tomate, cebolla y aceite para hacer cialledda. Aún puedes pedirla, y ya no hay que esperar una semana.
  hiddenGems:
    title: El pintor de las flores
    body: |
      Los pastores la llamaban Cueva de los Cien Santos y guardaban dentro sus rebaños. En mayo de 1963, unos jóvenes del círculo cultural La Scaletta entraron en este hueco de un barranco, a las afueras de Matera. Había rostros mirándolos.

      La Cripta del Pecado Original se pintó hacia el siglo IX, unos quinientos años antes de Giotto. Dios crea la luz y las tinieblas. Los arcángeles ocupan un nicho, y la Virgen viste como una emperatriz. Eva toma el fruto prohibido, que aquí es un higo.

      Nadie conoce el nombre del artista. Pero rodeó las figuras de flores rojas, como las que crecen silvestres en las colinas. Por eso lo llaman el Pintor de las Flores de Matera. Su prado nunca se ha marchitado.
  legends:
    title: La dama del carro
    body: |
      Una tarde, dice la leyenda, un campesino que volvía a Matera subió a su carro a una joven desconocida. A la entrada de la ciudad, ella bajó y le pidió que llevara un mensaje al obispo. Cuando este acudió, encontró una estatua de la Virgen.

      Es la Madonna della Bruna, festejada cada dos de julio desde 1389. Su día empieza antes del alba con la procesión de los pastores. Al anochecer recorre las calles en una enorme carroza de cartón piedra, tirada por mulas y escoltada por jinetes.

      Cuando ya está a salvo en la catedral, la multitud hace pedazos la carroza. Meses de trabajo desaparecen en minutos, y los trozos de ángel se guardan como bendiciones. Después, todos se desean una aún mejor para el año siguiente.
  language:
    title: Donde una piedra es un barrio
    body: |
      En el resto de Italia, un sasso es lo que te sacas del zapato. En Matera es una dirección, Sasso Barisano o Sasso Caveoso. Hasta el nombre de la ciudad lo desgasta el dialecto, que se come las vocales finales y lo deja en Matàr.

      Quien vive dentro de la roca necesita palabras propias. La gravina es el barranco. Un lamione es una sala abovedada construida ante una cueva. Un palombaro es una gran cisterna, como la que hay bajo la plaza principal, tan vasta que se ha explorado en bote.

      La palabra más añorada es vicinato, el patio compartido por unas pocas casas, con su agua, su colada y sus chismes. Los pisos nuevos tenían grifos. Nadie supo cómo meter el vicinato en la mudanza.
landmarks:
  cathedral:
    name: Catedral de Matera
    teaser: Un arcángel, una rueda de la fortuna y un balcón sobre los Sassi.
    story: |
      Terminada en 1270, la catedral se alza en el espolón que separa los dos Sassi. Mira el rosetón, interpretado a menudo como una rueda de la fortuna, con el arcángel Miguel encima. Dentro, más allá de los dorados, busca el Juicio Final medieval y un belén de piedra lleno de pastores y ovejas. Luego asómate al pretil y mira cómo se despeña el Sasso Barisano.
quiz:
  - ask: ¿Qué escritor dio a conocer la vida en los Sassi?
    options: [Italo Calvino, Carlo Levi, Cesare Pavese, Umberto Eco]
  - ask: ¿Cómo reconocía cada familia su pan?
    options: [Por un sello, Por una cinta, Por las semillas, Por el color]
  - ask: ¿Cuál es el fruto prohibido en la cripta pintada?
    options: [Una manzana, Una pera, Un higo, Una ciruela]
  - ask: ¿Qué hacen con la carroza de la Virgen?
    options: [La queman, La subastan, La entierran, La despedazan]
  - ask: ¿Qué es un palombaro en Matera?
    options: [Un horno, Una cisterna, Un establo, Una escalera]
say:
  cialledda: chaleda
