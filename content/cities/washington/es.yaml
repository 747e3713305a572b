name: Washington D. C.
tagline: Una capital de mármol con un barrio detrás
chapters:
  origins:
    title: Decidido en una cena
    body: |
      Según Thomas Jefferson, la capital fue el precio de una cena. En 1790 sentó a Alexander Hamilton con James Madison. Hamilton quería que la nación asumiera las deudas de guerra de los estados. Los virginianos querían el gobierno en el sur. Todos se salieron con la suya.

      El lugar, junto al Potomac, había sido tierra de los piscataway. Se amojonó un rombo de diez millas de lado, con ayuda del astrónomo negro libre Benjamin Banneker. El francés Pierre L'Enfant trazó grandes avenidas sobre los campos, riñó con todos y fue despedido en un año. Buena parte de las obras la hicieron esclavos.

      Durante décadas las avenidas no llevaron a ningún sitio, y Charles Dickens la llamó ciudad de magníficas intenciones. L'Enfant murió pobre. Hoy yace en Arlington, con buenas vistas de cuánta razón tenía.
  food:
    title: La luz que siguió encendida
    body: |
      El plato propio de Washington es el half-smoke, una salchicha gruesa, picante y ahumada. Nadie sabe bien qué tiene de medio ahumada. Casi todos saben dónde comerla, con mostaza, cebolla y chile, en Ben's Chili Bowl.

      Ben Ali, de Trinidad, abrió el local en 1958 con Virginia, su futura esposa. A la calle U la llamaban entonces el Broadway negro, era el barrio de Duke Ellington, y los músicos acudían al acabar de tocar. Diez años después asesinaron a Martin Luther King, y la zona ardió. Ben's pudo seguir abierto durante el toque de queda, y dio de comer a activistas, policías y bomberos.

      Sobrevivió a los años vacíos que siguieron y a las obras del metro. En 2009 vino a almorzar Barack Obama, días antes de su investidura. Tuvo que preguntar qué era un half-smoke.
  hiddenGems:
    title: Los nenúfares del escribiente
    body: |
      Walter Shaw perdió un brazo en la guerra de Secesión, aprendió a escribir con el otro y entró de escribiente en el Tesoro. Como añoraba Maine, pidió una docena de nenúfares silvestres y los plantó en una vieja charca de hielo junto al río Anacostia.

      Prosperaron, así que cavó otro estanque, y luego otro. Su hija Helen Fowler tomó el relevo y reunió nenúfares y lotos de todo el mundo. Cuando los ingenieros militares vinieron a dragar la marisma, les plantó cara hasta que el Congreso compró los jardines en 1938.

      Hoy son los Jardines Acuáticos de Kenilworth, y pocos turistas los conocen. Ve una mañana de julio, cuando los lotos rosados te sacan la cabeza. Cerca pescan las garzas, en una de las últimas marismas que le quedan a la capital.
  legends:
    title: El gato del Capitolio
    body: |
      El Capitolio tuvo gatos para acabar con sus ratas. Según los vigilantes nocturnos, uno nunca se fue. Aparece en los pasillos del sótano como un gatito negro, avanza hacia ti y se hincha hasta el tamaño de un tigre. Entonces salta y se esfuma.

      Lo llaman Demon Cat, el gato demonio, con las mismas iniciales que la ciudad. Dicen que se muestra antes de las desgracias nacionales y que ronda la tumba vacía construida para George Washington, quien prefirió quedarse en Mount Vernon. Los historiadores recuerdan que los primeros guardias eran enchufados políticos, no siempre sobrios. A un hombre tumbado en el suelo, cualquier gato le parece grande.

      Aun así, pregunta a un guía por la pequeña rotonda del Senado. Allí, marcado en el suelo, hay un rastro de patitas.
  language:
    title: Una ciudad que se deletrea
    body: |
      Washington está trazada como una cartilla escolar. Desde el Capitolio, las calles que van de este a oeste toman las letras del alfabeto. Cuando se acaban, empiezan de nuevo con nombres de dos sílabas, y luego de tres. Al fondo del noroeste llegan los árboles y las flores. Cuenta las sílabas de una dirección y sabrás más o menos a qué distancia estás del Congreso.

      Pero no hay calle J. Gusta decir que L'Enfant le tenía manía al juez John Jay. Lo más probable es que la I y la J se parecieran demasiado en la caligrafía de entonces.

      Los vecinos gastan esa letra en otra parte. En el habla afroamericana local, casi cualquier cosa o lugar es un jont. Y rara vez dicen Washington, que significa el gobierno. Su casa es el Distrito.
landmarks:
  capitol:
    name: Capitolio
    teaser: La gran cúpula de piedra no es de piedra.
    story: |
      La cúpula es de hierro fundido, pintado a juego con los muros, y siguió subiendo durante la guerra de Secesión. Mira la figura de bronce de la cima. Es la Libertad, y uno de los artesanos que la fundieron, Philip Reid, era entonces esclavo. Ya era libre cuando la izaron, en 1863. Una bandera sobre un ala indica que esa cámara está reunida.
  fords-theatre:
    name: Teatro Ford
    teaser: El asesino conocía la obra y esperó a la mayor carcajada.
    story: |
      El catorce de abril de 1865, con la guerra casi ganada, Abraham Lincoln vino a ver una comedia. El actor John Wilkes Booth le disparó al amparo de las risas. Dentro, el palco sigue adornado con banderas como aquella noche. Ahora mira la estrecha pensión de ladrillo de enfrente. Allí murió Lincoln por la mañana, tendido en diagonal en una cama demasiado corta.
  library-of-congress:
    name: Biblioteca del Congreso
    teaser: Renació de sus cenizas gracias a las estanterías de un solo hombre.
    story: |
      Las tropas británicas quemaron la primera biblioteca del Congreso en 1814, y Thomas Jefferson vendió a la nación unos seis mil quinientos libros suyos para reemplazarla. Este palacio abrió en 1897. Empieza por la acera, donde Neptuno se sienta entre ninfas y tortugas que escupen agua. Luego mira lo más alto de la cúpula. Esa llama dorada es la antorcha del saber.
quiz:
  - ask: ¿Quién trazó las avenidas de Washington?
    options: [Thomas Jefferson, Pierre L'Enfant, James Madison, Charles Dickens]
  - ask: ¿Qué es un half-smoke?
    options: [Una salchicha, Un cóctel, Un puro, Un pescado]
  - ask: ¿Qué hizo traer de Maine Walter Shaw?
    options: [Arándanos, Pinos, Bogavantes, Nenúfares]
  - ask: ¿Qué animal fantasma dicen que ronda el Capitolio?
    options: [Un perro, Un águila, Un gato, Un caballo]
  - ask: ¿Qué letra falta entre las calles de Washington?
    options: [K, J, Q, U]
say:
  half-smoke: jaf-smouk
  L'Enfant: Lanfán
  jont: yont
