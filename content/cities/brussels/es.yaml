name: Bruselas
tagline: Una capital que se niega a tomarse en serio
chapters:
  origins:
    title: ¿Adónde fue el río?
    body: |
      París tiene el Sena y Londres, el Támesis. Bruselas tiene el Senne, pero podrías vivir aquí años sin verlo.

      La ciudad nació en una isla de ese río, donde se dice que san Géry levantó una capilla. Su nombre significa casa en el pantano. Durante siglos, el Senne movió molinos y sirvió a curtidores, tintoreros y cerveceros, hasta quedar en poco más que una cloaca. En 1866, el cólera mató a más de tres mil personas.

      El alcalde, Jules Anspach, hizo enterrar el río bajo bóvedas de ladrillo, derribó las callejas de sus orillas y puso bulevares encima. La plaza Saint-Géry aún señala la isla. Hoy está rodeada de cafés, y todo lo que corre por allí sale de un grifo.
  food:
    title: La cerveza que hace el aire de la noche
    body: |
      A casi todos los cerveceros les aterran los microbios sueltos. En Cantillon, una cervecería familiar fundada en Anderlecht en 1900, abren los postigos y los invitan a pasar.

      En las noches frías, el mosto caliente se bombea a una bandeja de cobre en el desván, donde se posan levaduras salvajes. Luego duerme hasta tres años en barricas viejas. El resultado es la lambic, ácida y sin gas. Mezcla joven con vieja y burbujeará en la botella como gueuze. Añade cerezas y tendrás kriek. Nadie molesta a las arañas, que controlan las moscas.

      Pide una gueuze una noche en un viejo café, con pan, queso fresco y rábanos. El primer sorbo es un susto. Al tercero, estás saboreando el aire de Bruselas.
  hiddenGems:
    title: El pintor que hizo un buen trato
    body: |
      Justo detrás del Parlamento Europeo hay un museo que casi nadie visita y que el Estado belga prometió conservar para siempre.

      Antoine Wiertz se creía el igual de Rubens. París se rio de él, así que vino a Bruselas y, en 1850, hizo una oferta al gobierno. Si le construía un taller enorme, la nación se quedaría con sus cuadros, siempre que no salieran de esas paredes. El gobierno aceptó.

      Y aquí están, algunos altos como una casa. Hay ángeles en guerra, Napoleón en el infierno y un hombre enterrado antes de tiempo que levanta la tapa de su ataúd. Wiertz inventó para ellos su propia pintura mate, que ha envejecido mal. Pero un trato es un trato.
  legends:
    title: Un niño con buena puntería
    body: |
      Lo primero que dice todo el mundo ante el Manneken Pis es que es muy pequeño. El niño de bronce mide poco más de medio metro, y se modeló en 1619 para una fuente pública. Nadie recuerda por qué hace lo que hace, así que Bruselas ha puesto los motivos.

      En el cuento favorito, el enemigo había colocado pólvora bajo las murallas. Un niño llamado Julien encontró la mecha encendida y usó el único medio que tenía. En otro es un duque bebé, colgado de un árbol en su cuna, que regó al ejército contrario.

      Lo han secuestrado varias veces y tiene más de mil trajes. Cuando unos soldados franceses lo maltrataron, Luis XV se disculpó con un traje de brocado.
  language:
    title: Lo peor que te pueden llamar
    body: |
      En los Marolles, el viejo barrio obrero, hay un insulto grave. Es skieven architek, arquitecto torcido. Por tradición apunta a Joseph Poelaert, cuyo colosal Palacio de Justicia arrasó parte del barrio y se cierne sobre el resto desde 1883.

      Las palabras son del brusseleir, un dialecto neerlandés que se empapó de francés mientras la ciudad cambiaba de lengua. Un fanfarrón es un dikkenek, un cuello gordo. Un chucho es un zinneke, por el río donde se ahogaba a los perros callejeros, y la gente de raíces mezcladas lleva hoy el nombre con orgullo.

      Pocos lo hablan ya con soltura, pero millones lo han leído. Hergé, que se lo oía a su abuela, lo usó para los idiomas extranjeros de Tintín. Los sildavos hablan bruselense.
landmarks:
  grand-place:
    name: Grand-Place
    teaser: Los artilleros apuntaron a la aguja y acertaron a todo lo demás.
    story: |
      En 1695, los cañones de Luis XIV tomaron como blanco la aguja del ayuntamiento. Ella sobrevivió, y la plaza ardió alrededor. Los gremios reconstruyeron en pocos años, cada uno queriendo brillar más que el vecino. Busca la casa de los barqueros, rematada como la popa de un navío. Luego encuentra el cisne sobre una puerta. Ahí se reunía Karl Marx con obreros alemanes.
  atomium:
    name: Atomium
    teaser: Un cristal de hierro, aumentado ciento sesenta y cinco mil millones de veces.
    story: |
      Estas nueve esferas muestran cómo se colocan los átomos en un cristal de hierro. El ingeniero André Waterkeyn las diseñó para la Exposición Universal de 1958, y después debían desmontarse. Bruselas no fue capaz de despedirse. Fíjate en los tres pares de patas. Todo iba a sostenerse sobre una sola bola, hasta que las pruebas mostraron que el viento lo tumbaría.
  horta-museum:
    name: Museo Horta
    teaser: Una casa donde hasta los picaportes parecen crecer.
    story: |
      Victor Horta se construyó esta casa con taller a partir de 1898. Mira los balcones, donde el hierro, material de estaciones, se riza como una planta y se abre como alas de libélula. Las casas de Bruselas solían ser oscuras en el centro, así que él vació la suya. Dentro, una escalera sube hacia un techo de vidrio dorado, y hasta un día gris baja cálido.
quiz:
  - ask: ¿Qué hizo Jules Anspach con el río Senne?
    options: [Lo enterró, Lo ensanchó, Lo embalsó, Lo embotelló]
  - ask: ¿De dónde viene la levadura de la lambic?
    options: [De un monasterio, Del pan de centeno, Del aire, De un laboratorio]
  - ask: ¿Qué recibió Antoine Wiertz a cambio de sus cuadros?
    options: [Un título, Un escaño, Un taller enorme, Un viaje a Roma]
  - ask: En el cuento favorito, ¿qué apagó el pequeño Julien?
    options: [Un horno en llamas, Una mecha encendida, Un cirio, Un farol de señales]
  - ask: ¿Qué oficio se volvió insulto en los Marolles?
    options: [Abogado, Cervecero, Banquero, Arquitecto]
say:
  gueuze: gues
  Poelaert: Pulart
  Hergé: Eryé
