name: Lyon
tagline: Dos ríos, dos colinas y un almuerzo muy largo
chapters:
  origins:
    title: El emperador de la viña
    body: |
      En 1528, un pañero de Lyon mandó cavar su viña y las palas dieron con bronce. Llevaba grabado el discurso de un emperador romano, con tal fidelidad que incluye sus divagaciones.

      El orador era Claudio, y había nacido aquí. La ciudad se fundó en el 43 antes de Cristo como Lugdunum, en la colina de Fourvière, sobre el encuentro del Ródano y el Saona. Pronto fue capital de las Galias, con cuatro acueductos y ceca propia. En el discurso, Claudio pide a un Senado reacio que admita a galos. Roma, sostiene, siempre ha crecido acogiendo a gente de fuera.

      Ganó, y Lyon colgó sus palabras en la pared. También siguió el consejo. Sus fortunas posteriores vinieron de banqueros florentinos, impresores alemanes y seda italiana.
  food:
    title: Las madres de Lyon
    body: |
      Los grandes chefs de Lyon fueron mujeres. Muchas habían cocinado para ricas familias de la seda, y al establecerse por su cuenta se las llamó mères, las madres. Servían un puñado de platos, a la perfección, y no aceptaban sugerencias.

      La mayor fue Eugénie Brazier. De niña cuidó cerdos y apenas pisó la escuela, y llegó a la ciudad como madre soltera. En 1921 abrió en la calle Royale. Su especialidad era la pularda de medio luto, con láminas de trufa negra que se veían bajo la piel blanca. En 1933 tenía dos restaurantes y seis estrellas Michelin, hazaña que nadie igualó en décadas.

      Tras la guerra, un joven subió en bicicleta a pedirle trabajo. Lo puso a ordeñar vacas y planchar manteles. Se llamaba Paul Bocuse.
  hiddenGems:
    title: La escalera de los voraces
    body: |
      En el número nueve de la plaza Colbert, en las cuestas de la Croix-Rousse, hay una puerta corriente. Detrás, seis pisos de escalera abierta suben en zigzag como un telar gigante. Es el patio de los Voraces, y es una traboule, uno de los cientos de pasadizos que atraviesan los edificios de Lyon de calle a calle.

      Los tejedores de seda, los canuts, bajaban por ellos sus telas. Cobraban tan poco que se sublevaron en 1831 y de nuevo tres años después. Los Voraces eran una sociedad de tejedores, nacida, según dicen, para protestar porque la jarra de vino era cada vez más pequeña.

      Un siglo más tarde, la Resistencia usó los mismos atajos para despistar a la Gestapo. Aquí vive gente, así que pasa en silencio, como hacían ellos.
  legends:
    title: La cabeza del lago
    body: |
      El gran parque de Lyon tiene un lago, un zoo y miles de rosas, y lleva el nombre de algo que nadie ha visto. Es la Tête d'Or, la cabeza de oro.

      El nombre es más viejo que el parque. Esto eran ciénagas del Ródano, y se decía que unos cruzados, o quizá unos bárbaros, habían enterrado aquí un tesoro con una cabeza de Cristo de oro macizo. Una vez se contrató a una vidente para buscarla, sin éxito. Al trazarse el parque, en 1856, pusieron a tejedores en paro a cavar el lago, y sin duda cavaron con atención.

      Una versión dice que la encontraron. Empezaron a pelearse por ella, y la cabeza lloró al verlo, hasta que sus lágrimas llenaron el hoyo y volvieron a ocultarla. Puedes alquilar una barca y mirar.
  language:
    title: El títere del sacamuelas
    body: |
      Laurent Mourguet era un tejedor de seda al que la Revolución dejó sin trabajo, así que se hizo sacamuelas. Para atraer clientes, y quizá para tapar los gritos, actuaba con títeres. Hacia 1808 talló a un tejedor de cara redonda y coleta, que esquivaba el alquiler y zurraba a los gendarmes. Lo llamó Guignol, y de ahí viene guiñol.

      Hablaba como su público, en un francés cargado de la vieja lengua regional, el francoprovenzal. Un niño es un gone. Una mujer es una fenotte. El funicular es la ficelle, el cordel. Casi toda esa habla se ha apagado, pero el muñeco la mantiene en uso.

      Una costumbre sobrevive fuera del escenario. Donde otros franceses dicen je le sais, lo sé, un lionés dice j'y sais. Los maestros llevan doscientos años corrigiéndolo, sin resultado.
landmarks:
  fourviere-basilica:
    name: Basílica de Fourvière
    teaser: Los lioneses la llaman el elefante patas arriba. Mira las torres.
    story: |
      En 1870, ante el avance prusiano, los católicos de Lyon prometieron a María una gran iglesia si la ciudad se salvaba. Se salvó. Las cuatro torres macizas son las patas del elefante, y dentro casi todo brilla de mosaicos. Busca ahora la Virgen dorada de la vieja capilla contigua. El día de su inauguración la gente puso velas en las ventanas, y de aquella noche nació la Fiesta de las Luces.
  saint-jean-cathedral:
    name: Catedral de San Juan
    teaser: Trescientos años de obras y un tebeo junto a la puerta.
    story: |
      Los canteros empezaron por el lado del río en el siglo XII y llegaron a esta fachada trescientos años después, con piedra de las ruinas romanas de arriba. Las grandes estatuas fueron destrozadas en las guerras de religión. Pero acércate a las puertas y verás cientos de pequeños relieves con escenas bíblicas, monstruos y labores del campo. Dentro hay un reloj astronómico coronado por un gallo mecánico.
  institut-lumiere:
    name: Instituto Lumière
    teaser: La calle se llama de la Primera Película, y lo dice en serio.
    story: |
      En marzo de 1895, Louis Lumière plantó una caja de madera en esta calle y giró la manivela mientras los obreros salían de la fábrica familiar. La película duraba menos de un minuto, y sus estrellas eran sobre todo mujeres con grandes sombreros. Busca tras el cristal el techo del cobertizo, el mismo de la imagen. La gran villa la construyó su padre con lo ganado en placas fotográficas.
quiz:
  - ask: ¿De qué emperador era el discurso hallado en una viña?
    options: [De Claudio, De Nerón, De Trajano, De Adriano]
  - ask: ¿Qué pone de medio luto a la pularda de Eugénie Brazier?
    options: [La tinta de calamar, Las aceitunas negras, La trufa, Las ciruelas pasas]
  - ask: ¿Qué es una traboule?
    options: [Un telar, Un pasadizo entre edificios, Una jarra de vino, Una barcaza]
  - ask: ¿Qué dicen que está enterrado en el gran parque de Lyon?
    options: [Una cabeza de oro, Una campana de plata, Un carro romano, Una espada de cristal]
  - ask: ¿De qué vivió el creador de Guignol al dejar la seda?
    options: [De limpiar chimeneas, De remar en una barca, De hacer pan, De sacar muelas]
say:
  Guignol: Guiñol
  traboule: trabul
  Croix-Rousse: Cruá Rus
