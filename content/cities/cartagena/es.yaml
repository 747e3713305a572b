name: Cartagena de Indias
tagline: Murallas de coral, balcones de color y un tambor cerca
chapters:
  origins:
    title: Las medallas llegaron demasiado pronto
    body: |
      Pedro de Heredia fundó Cartagena en 1533, sobre un poblado indígena llamado Calamarí. Por su bahía salían tesoros y entraban africanos esclavizados. Los corsarios no tardaron en notarlo. Después de que Francis Drake le cobrara rescate, España pasó dos siglos envolviéndola en piedra coralina.

      La gran prueba llegó en 1741, cuando el almirante Vernon apareció con unos ciento ochenta barcos británicos. Los defensores tenían seis navíos y un comandante, Blas de Lezo, que ya había perdido una pierna, un ojo y el uso de un brazo. Vernon mandó noticia de su victoria. En Londres acuñaron medallas con Lezo de rodillas.

      Luego vinieron las lluvias, la fiebre amarilla y un asalto desastroso. La flota se marchó. Las medallas son hoy piezas de coleccionista.
  food:
    title: ¿Cómo entró el huevo?
    body: |
      Una arepa de huevo es un pequeño truco de magia. Es un disco dorado de maíz, aparentemente sellado por todas partes, con un huevo entero dentro.

      Para conocer el secreto, arrímate a una mesa de fritos de Cartagena a la hora del desayuno. La cocinera desliza la masa en aceite caliente hasta que se infla. La saca, le abre una ranura en el borde, vierte un huevo crudo y remienda la herida. Luego la fríe por segunda vez. Se come con suero, una crema agria y salada. El cercano pueblo de Luruaco reclama el invento.

      Por las fiestas de la Candelaria, a comienzos de febrero, la ciudad celebra todo un Festival del Frito. Las mujeres compiten con las recetas de sus abuelas, y a las ganadoras las tratan como a campeonas.
  hiddenGems:
    title: Un piropo de cuero gastado
    body: |
      Detrás de la gran fortaleza, adonde a pocos visitantes se les ocurre ir, hay un par de enormes botas de bronce. Una está de pie y la otra se ha tumbado. Son una carta de amor de rara sinceridad.

      Honran a Luis Carlos López, un poeta que trabajaba en el almacén familiar y al que llamaban el Tuerto por ser bizco. En su época, Cartagena era un rincón dormido y desconchado. Otros poetas insistían en su pasado heroico. López escribió un soneto donde decía que las águilas se habían ido y solo quedaban vencejos.

      Pero terminaba admitiendo que le inspiraba ese cariño que uno les tiene a sus zapatos viejos. La ciudad quedó encantada. Los niños se meten en las botas todo el día.
  legends:
    title: El cabro se va por el barranco
    body: |
      Desde el mar, el cerro más alto de Cartagena parece la parte trasera de un galeón, y por eso se llama La Popa. A comienzos del siglo XVII, dice la leyenda, tenía un inquilino. Se llamaba Buziraco y tomaba la forma de un macho cabrío de oro. Indígenas y cimarrones subían de noche a bailarle.

      A un fraile, Alonso de la Cruz, la Virgen le había pedido en una visión una casa allá arriba. Irrumpió en la ceremonia y arrojó el animal al vacío. Buziraco respondió con tormentas, pero el convento se levantó igual.

      Es la versión de los vencedores, claro, y su diablo era el dios de otros. El precipicio aún se llama el Salto del Cabrón.
  language:
    title: La lengua que se fugó
    body: |
      Las mujeres que venden fruta en el centro, con vestidos de colores y una palangana en la cabeza, son las palenqueras. Algunas comparten una lengua que los demás hispanohablantes no logran seguir.

      Hacia 1600, Benkos Biohó sacó de la esclavitud en Cartagena a un grupo de africanos como él. Aquellos fugitivos levantaron empalizadas en los montes, y una pervive como San Basilio de Palenque. Allí las palabras españolas se ajustaron a moldes del Congo. El plural se forma poniendo ma delante. Un niño es un monasito, y el lamento fúnebre, el lumbalú.

      Durante generaciones, en la ciudad se burlaron de quien hablaba palenquero. Hoy se enseña en la escuela del pueblo. De noche puedes oírlo en la champeta, que retumba en picós pintados a mano, altos como una puerta.
landmarks:
  san-felipe:
    name: Castillo San Felipe de Barajas
    teaser: Esta fortaleza se tragó un cerro, y te oye llegar.
    story: |
      Empezó en 1657 como un pequeño fuerte en la cima, y creció hasta forrar de piedra todo el cerro, en gran parte con mano de obra esclavizada. Fíjate en que cada batería domina la de abajo, de modo que tomarla no servía de nada. En los túneles, una pisada llega muy lejos. Al pie está Blas de Lezo, con su pata de palo, todavía blandiendo la espada.
  san-pedro-claver:
    name: Iglesia de San Pedro Claver
    teaser: Cuando llegaba un barco negrero, un hombre corría hacia el olor.
    story: |
      Pedro Claver, jesuita catalán, vivió aquí al lado casi cuarenta años. Bajaba a las bodegas de los barcos negreros con fruta, medicinas e intérpretes africanos, y se llamaba a sí mismo esclavo de los africanos para siempre. No acabó con la trata, pero se negó a apartar la vista. Busca su estatua de bronce en la plaza, en plena conversación. Sus huesos descansan bajo el altar mayor.
quiz:
  - ask: ¿Qué se hizo demasiado pronto en Londres en 1741?
    options: [Un mapa nuevo, Un uniforme de gobernador, Medallas de la victoria, Una estatua de mármol]
  - ask: ¿Cómo entra el huevo en la arepa?
    options: [Por una ranura entre dos frituras, Se cuece y se envuelve, Se bate con la masa, Con un pitillo tras hornearla]
  - ask: ¿Con qué comparó Luis Carlos López su amor por la ciudad?
    options: [Con un primer beso, Con el cariño a los zapatos viejos, Con una larga siesta, Con la sed del mediodía]
  - ask: ¿Qué forma tomaba Buziraco?
    options: [Un jaguar, Un gallo negro, Una serpiente de plata, Un macho cabrío de oro]
  - ask: ¿Cómo se forma el plural en palenquero?
    options: [Repitiendo la palabra, Añadiendo una ese, Subiendo el tono, Poniendo ma delante]
say:
  Drake: Dreik
