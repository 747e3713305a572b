name: Roma
tagline: Cada siglo dejó algo sobre la mesa
chapters:
  origins:
    title: De la cabaña al palacio
    body: |
      Los antiguos romanos mandaban desde Britania hasta Egipto, y uno de sus mayores orgullos era una cabaña de paja. Estaba en el monte Palatino, y creían que Rómulo había vivido en ella. Cada vez que se dañaba, la dejaban tal como era.

      Según su tradición, él fundó la ciudad en el 753 antes de Cristo, tras ser amamantado por una loba. Los arqueólogos no responden de la loba. Pero en esa misma colina hallaron agujeros de postes tallados en la roca, huellas de cabañas de la Edad del Hierro sobre un vado del Tíber.

      Augusto quiso vivir muy cerca, y sus sucesores construyeron hasta cubrir casi toda la cima. El nombre del monte pasó a designar la casa. De ahí viene la palabra palacio.
  food:
    title: El quinto cuarto
    body: |
      Una res tiene cuatro cuartos, pero los cocineros romanos cuentan cinco. El quinto quarto es lo que queda cuando se han ido los cortes nobles, y su casa es Testaccio, donde el gran matadero de la ciudad funcionó hasta 1975.

      Sus trabajadores solían cobrar una parte en rabos y tripas, y las cocinas del barrio aprendieron a sacarles partido. El rabo, guisado durante horas con tomate y mucho apio, se convirtió en la coda alla vaccinara. Los callos se alegraban con menta y pecorino, y se servían los sábados.

      Hasta la colina vecina está hecha de sobras. El monte Testaccio es un montón de millones de antiguas ánforas de aceite rotas. En sus frescas laderas se excavaron bodegas, que hoy albergan restaurantes y discotecas.
  hiddenGems:
    title: Una escalera de dos mil años
    body: |
      A un paseo del Coliseo, San Clemente parece una iglesia bonita más. Es del siglo XII, y un mosaico dorado de hojas enroscadas llena su ábside. Pero en 1857 su prior irlandés, Joseph Mullooly, empezó a excavar bajo el suelo.

      Encontró toda una basílica anterior, del siglo IV. En uno de sus frescos medievales, un noble furioso grita a sus criados mientras arrastran una columna. Sus palabras están entre las primeras escritas en el italiano de la calle, y son muy groseras.

      Luego la escalera vuelve a bajar, hasta las estancias de la Roma imperial. Aquí hay un callejón y un santuario donde los fieles de Mitra cenaban en bancos de piedra. Detente, y oirás correr el agua en la oscuridad.
  legends:
    title: El ángel que guardó la espada
    body: |
      En el año 590, la peste estaba vaciando Roma. Ya había matado al papa, y su sucesor, Gregorio, llamó a los supervivientes a recorrer las calles rezando. Hasta aquí, la historia.

      El resto es una leyenda medieval. Cuando la procesión se acercaba al Tíber, Gregorio alzó la vista hacia la enorme tumba redonda del emperador Adriano. En lo alto estaba el arcángel Miguel, que limpiaba una espada ensangrentada y la metía en la vaina. La peste había terminado.

      La tumba ha sido después fortaleza y prisión, pero los romanos la llaman Castel Sant'Angelo, el castillo del santo ángel. La corona un Miguel de bronce. A primera vista parece que desenvaina. Ahora ya sabes hacia dónde se mueve la hoja.
  language:
    title: La estatua respondona
    body: |
      Los romanos rara vez terminan un verbo. En su dialecto, el romanesco, andare, ir, se queda en annà. La palabrita daje puede significar vamos, date prisa o bien hecho. Es un habla para réplicas rápidas, en una ciudad donde hasta el mármol opina.

      En 1501 se colocó una maltrecha estatua antigua cerca de la plaza Navona. La gente la llamó Pasquino y le colgaba versos anónimos, en latín, en italiano y más tarde en dialecto, para burlarse de papas y cardenales. En español, un escrito así todavía se llama pasquín.

      Esa lengua afilada encontró a su poeta en Giuseppe Gioachino Belli, autor de más de dos mil sonetos en romanesco. Después trabajó como censor pontificio y pidió que los quemaran. Por suerte, no le hicieron caso.
landmarks:
  colosseum:
    name: Coliseo
    teaser: ¿Por qué tiene tantos agujeros el muro más famoso de Roma?
    story: |
      Mira los agujeros que pican la piedra. Unas grapas de hierro unían estos bloques, hasta que las arrancaron en la Edad Media. El anfiteatro se inauguró en el año 80, donde estuvo el lago privado de Nerón, y acogía a unas cincuenta mil personas. Sobre los arcos exteriores que quedan aún verás números romanos. Indicaban a cada espectador su entrada.
  pantheon:
    name: Panteón
    teaser: Un templo con un agujero en el techo y un nombre ajeno sobre la puerta.
    story: |
      La inscripción nombra a Agripa, pero su templo ardió, y este se terminó con Adriano. Las columnas de granito del pórtico llegaron en barco desde Egipto. Dentro, la cúpula sube sobre el suelo tanto como mide de ancho, unos cuarenta y tres metros. El óculo no tiene cristal, así que baja la vista y busca los agujeritos por donde se va la lluvia.
  trevi-fountain:
    name: Fontana de Trevi
    teaser: Dos caballos, dos humores del mar y un acueducto que aún funciona.
    story: |
      Aquí termina un acueducto inaugurado en el 19 antes de Cristo que todavía lleva agua. Nicola Salvi diseñó la fuente y murió antes de que se acabara, en 1762. El gigante del centro es Océano. Compara sus dos caballos. Uno es bravo y el otro manso, como el propio mar. Las monedas del estanque se recogen para obras benéficas.
  trajans-column:
    name: Columna de Trajano
    teaser: Dos guerras enrolladas en una columna como una cinta.
    story: |
      Empieza por abajo y sigue la espiral. Da veintitrés vueltas y cuenta las dos guerras de Trajano en Dacia, en la actual Rumanía. Fíjate en cuántas veces los soldados construyen en lugar de luchar. La columna se terminó en el año 113, y por dentro sube una escalera. Arriba estaba el emperador, pero un papa le dio su puesto a san Pedro.
  spanish-steps:
    name: Escalinata de la plaza de España
    teaser: Una barca que se hunde, la última ventana de un poeta y una escalera pagada por un francés.
    story: |
      La plaza debe su nombre a la embajada española, pero el dinero de la escalinata lo legó un diplomático francés. A sus pies hay una fuente con forma de barca que se hunde, de Pietro Bernini. La hizo baja porque el agua tenía poca presión. De cara a los peldaños, mira la casa de la derecha. Allí murió el poeta John Keats en 1821, con veinticinco años.
  santa-maria-in-cosmedin:
    name: Santa María in Cosmedin
    teaser: Un rostro de mármol espera en el pórtico. Los mentirosos, con las manos en los bolsillos.
    story: |
      El gran rostro de mármol del pórtico es la Boca de la Verdad, que según dicen arranca la mano a los mentirosos. Quizá empezó siendo una antigua tapa de alcantarilla. Gregory Peck fingió perder aquí la mano en la película Vacaciones en Roma. Entra también en la iglesia, donde el suelo medieval dibuja remolinos con trozos de piedra de colores.
quiz:
  - ask: ¿Qué palabra viene del nombre de una colina romana?
    options: [Templo, Palacio, Villa, Castillo]
  - ask: ¿De qué está hecho el monte Testaccio?
    options: [De ceniza volcánica, De conchas de ostra, De ánforas rotas, De restos de mármol]
  - ask: ¿Qué dios tenía un santuario bajo San Clemente?
    options: [Mitra, Neptuno, Jano, Baco]
  - ask: Según la leyenda, ¿qué terminó cuando el ángel envainó la espada?
    options: [Un asedio, Una riada, Un incendio, Una peste]
  - ask: ¿Quién es Pasquino?
    options: [Un títere, Un cocinero papal, Una estatua, Un barquero]
say:
  daje: daye
  Testaccio: Testacho
