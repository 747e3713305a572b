name: Venecia
tagline: La ciudad que tuvo el mar por muralla
chapters:
  origins:
    title: Que no se seque el foso
    body: |
      Venecia nunca necesitó murallas. La fundaron refugiados que huyeron a los bancos de fango cuando los hunos, y luego los lombardos, invadieron la tierra firme. La laguna era demasiado honda para los ejércitos y muy poco para los barcos forasteros. Si venía un enemigo, los venecianos arrancaban los postes que señalaban los canales.

      Así que su gran miedo era la tierra seca. Los ríos vertían limo en la laguna, y otros puertos de esta costa ya eran campos. En 1501 la República creó una magistratura de las aguas, que durante generaciones fue moviendo los ríos. El Brenta y el Sile se desviaron hasta el mar.

      Esa extensión salvaje de garzas y marismas está hecha con tanto cuidado como cualquier palacio del Gran Canal.
  food:
    title: Un naufragio en tu tostada
    body: |
      En 1432, el mercader veneciano Pietro Querini apareció en el mar equivocado. Las tormentas habían acabado con su carga de vino de Creta, y su bote derivó hasta Røst, en la Noruega ártica. Los pescadores acogieron a los supervivientes hasta la primavera. Él vio que secaban el bacalao al viento hasta dejarlo como madera, y emprendió el regreso con sesenta piezas.

      Venecia lo honra como padre del baccalà mantecato. El pescado se remoja durante días, se bate con aceite hasta formar una nube blanca y se unta en pan o polenta.

      Se come de pie al anochecer, en una tasca llamada bacaro, con un vasito de vino llamado ombra, sombra. Luego pasas a la tasca siguiente.
  hiddenGems:
    title: El perrito blanco
    body: |
      Los marineros y comerciantes llegados de Dalmacia tenían su cofradía en Castello, junto a un canal tranquilo. Se llama Scuola di San Giorgio degli Schiavoni, y su planta baja es poco mayor que un salón.

      Desde 1502, Vittore Carpaccio la llenó de historias. San Jorge embiste a un dragón, sobre un suelo sembrado de sobras. San Jerónimo lleva un león al monasterio, y los monjes huyen como palomas asustadas.

      Deja para el final la escena del estudio. San Agustín le está escribiendo a Jerónimo cuando una luz en la ventana le anuncia que su amigo acaba de morir. La pluma se detiene en el aire. En el suelo desnudo hay un perrito blanco y lanudo, que también ha oído algo.
  legends:
    title: Un santo bajo las coles
    body: |
      Toda gran ciudad necesitaba un gran santo, y Venecia solo tenía a Teodoro. Así que en 828, según se cuenta, dos mercaderes llamados Buono y Rustico fueron de compras a Alejandría.

      Convencieron a los guardianes de la tumba de san Marcos de que les cedieran el cuerpo, lo metieron en un cesto y lo taparon con cerdo y hojas de col. Los aduaneros musulmanes le echaron un vistazo y lo dejaron pasar. De vuelta, el propio santo despertó a la tripulación y salvó el barco de las rocas.

      Los venecianos añadían que no era un robo, pues un ángel había prometido a Marcos que descansaría en su laguna. Tan satisfechos quedaron que lo pusieron en mosaico en la fachada de la basílica. Busca a los funcionarios que retroceden asqueados.
  language:
    title: Soy tu esclavo
    body: |
      Ya hablas algo de veneciano. Un ciudadano cortés de la República te saludaba con s'ciavo vostro, soy tu esclavo. Siglos de uso lo desgastaron hasta dejarlo en ciao. La ciudad también dio al mundo el lido, la regata y el gueto, que debe su nombre a una antigua fundición.

      En casa, el veneciano tiene palabra propia para todo. Una calle se dice calle, con ele doble, y una plaza es un campo. Solo la de San Marcos llega a piazza. Los nombres se pintan en rectángulos blancos llamados nizioleti, sabanitas.

      Hasta los santos se encogen para caber. San Juan y san Pablo se han fundido en uno solo, Zanipolo. Y si buscas a los santos Hermágoras y Fortunato, bájate del barco en San Marcuola.
landmarks:
  doges-palace:
    name: Palacio Ducal
    teaser: Una sede de gobierno que parece construida al revés.
    story: |
      El muro pesado está arriba y el encaje, debajo. Otros gobernantes vivían en fortalezas, pero Venecia quería que vieras que no tenía nada que temer. Ponte ahora en el lado que da a la biblioteca y recorre la galería superior. Dos columnas son más rojas que las demás. Según la tradición, entre ellas se leían las sentencias de muerte, así que quizá tú sí tenías algo que temer.
  rialto-bridge:
    name: Puente de Rialto
    teaser: Palladio quería el encargo. Se lo llevó un señor apellidado Puente.
    story: |
      Aquí un puente de madera ardió en una revuelta, y otro se hundió bajo la multitud que miraba un cortejo nupcial. Arquitectos famosos lo proyectaron en piedra, pero ganó Antonio da Ponte, de apellido predestinado. Su único arco se terminó en 1591, y los escépticos decían que se caería. Fíjate en las dos hileras de tiendas. Sus alquileres ayudaban a pagar el mantenimiento.
  salute:
    name: Santa María de la Salud
    teaser: Un agradecimiento por el fin de la peste, en forma de corona.
    story: |
      En 1630, durante una peste que mató a casi un tercio de la ciudad, el Senado prometió una iglesia a la Virgen. El joven Baldassare Longhena la diseñó como su corona, y pasó el resto de su vida construyéndola. Mira las enormes volutas de piedra, que los venecianos llaman orejones. Cada noviembre siguen cruzando un puente provisional para encender aquí velas por su salud.
quiz:
  - ask: ¿Qué movió Venecia para proteger su laguna?
    options: [Islas, Bosques, Ríos, Aldeas]
  - ask: ¿Dónde conoció Pietro Querini el bacalao seco?
    options: [En Islandia, En Noruega, En Portugal, En Escocia]
  - ask: ¿Qué animal hay en el estudio de san Agustín que pintó Carpaccio?
    options: [Un gato, Un león, Un perro, Un loro]
  - ask: ¿Qué habría ocultado el cuerpo de san Marcos a los aduaneros?
    options: [Cerdo y col, Seda y lana, Pimienta y clavo, Sal y pescado]
  - ask: ¿De qué frase viene ciao?
    options: [Ve con Dios, Nos vemos en el mar, La paz sea contigo, Soy tu esclavo]
say:
  s'ciavo: eschavo
  ciao: chao
  Schiavoni: Esquiavoni
