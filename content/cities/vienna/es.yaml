name: Viena
tagline: Capital de un imperio, con tiempo para un café
chapters:
  origins:
    title: La muralla que se hizo paseo
    body: |
      Viena pasó casi toda su vida esperando un ataque. Nació como Vindobona, un campamento romano que vigilaba el Danubio. Sus murallas medievales se pagaron, en parte, con el rescate de Ricardo Corazón de León. Los otomanos la sitiaron en 1529 y en 1683, y las dos veces resistió.

      En el siglo XIX, las defensas ya solo eran un corsé. Así que, poco antes de la Navidad de 1857, el joven emperador Francisco José mandó derribarlas. En su lugar llegó la Ringstrasse, donde cada edificio lleva disfraz. El Parlamento es griego, por la democracia. El ayuntamiento es gótico, por el orgullo cívico. La universidad es renacentista, por el saber.

      Era el decorado de un imperio de cincuenta millones de personas. El imperio se fue en 1918, y los vieneses se quedaron con el escenario.
  food:
    title: El caso de la segunda capa
    body: |
      Viena fue una vez a juicio por una mermelada. Todo empieza en 1832, cuando, según cuentan, un aprendiz de dieciséis años llamado Franz Sacher sustituyó al cocinero enfermo del príncipe Metternich. Hizo una tarta de chocolate con mermelada de albaricoque bajo un glaseado liso y oscuro.

      Su hijo Eduard la perfeccionó mientras se formaba en Demel, la confitería de la corte, y luego fundó el hotel Sacher. Ambas casas acabaron reclamando la original. Sus abogados discutieron durante años, y hubo testigos que declararon sobre si debía abrirse por la mitad para llevar una segunda capa de mermelada.

      La paz llegó en 1963. El hotel ganó la palabra original y un sello redondo de chocolate, y Demel, uno triangular. Los separa un breve paseo, y un juez justo escucha a las dos partes.
  hiddenGems:
    title: Lilas para una tumba sin nombre
    body: |
      Junto a una autopista del distrito tercero, un portal de ladrillo da a un jardín que se ha dejado en manos del tiempo. Es el cementerio de San Marx, sin entierros desde 1874. La hiedra trepa por los ángeles de piedra, y en primavera los senderos desaparecen bajo las lilas.

      A Mozart lo trajeron aquí en diciembre de 1791. Tuvo un entierro corriente, según las austeras costumbres de la época, sin lápida, y cuando su viuda vino a buscarlo nadie supo indicarle el sitio. Más tarde se alzó un monumento en un lugar probable, que luego se trasladó al Cementerio Central.

      Entonces un guarda hizo otro con restos de otras tumbas. Encontró una columna rota y un ángel afligido. El ángel se lleva una mano a la cabeza, como si intentara recordar.
  legends:
    title: Una noche en la fosa
    body: |
      En 1679, año de peste, dice la leyenda que un gaitero llamado Augustin salió muy borracho de la taberna y se durmió en plena calle. Los que recogían a los muertos lo tomaron por uno más. Lo llevaron extramuros y lo volcaron en una fosa, con gaita y todo.

      Despertó entre cadáveres y no podía salir. Así que hizo lo único que sabía, y tocó hasta que acudió alguien. Ni siquiera enfermó, cosa que los vieneses atribuyen al vino.

      La vieja fonda Griechenbeisl lo reclama como parroquiano, y tiene una figura suya bajo una reja de la entrada. Los niños cantan su canción, O du lieber Augustin, con una melodía alegre. El estribillo dice que todo está perdido. Viena no ve ninguna contradicción.
  language:
    title: Veintitrés palabras protegidas
    body: |
      Cuando Austria entró en la Unión Europea, en 1995, llevó consigo una lista de la compra. Un protocolo del tratado protege veintitrés palabras austriacas, todas de comida. Así, la patata puede seguir siendo Erdapfel, manzana de tierra, y el tomate, Paradeiser, fruto del paraíso.

      El habla vienesa es la despensa de un imperio perdido. Powidl, la mermelada de ciruela, llegó con las cocineras de Bohemia. Marille, el albaricoque, tiene raíces italianas. La fina tortita llamada Palatschinke viajó desde Rumanía pasando por Hungría y, para sorpresa de los alemanes, que oyen Schinken, no lleva jamón.

      La cocina da hasta para una filosofía. Cuando algo los deja fríos, los vieneses dicen das ist mir Powidl. Me importa una mermelada de ciruela.
landmarks:
  st-stephens-cathedral:
    name: Catedral de San Esteban
    teaser: Una torre busca el cielo. La otra se rindió.
    story: |
      La torre sur, llamada con cariño Steffl, sube unos ciento treinta y seis metros. Su gemela del norte nunca se terminó y lleva un gorrito. Entre ambas zigzaguea un tejado de tejas vidriadas, rehecho tras un incendio en 1945. A la derecha de la puerta principal, busca una O y un cinco grabados en la piedra. Eran una señal de la resistencia austriaca.
  secession:
    name: Pabellón de la Secesión
    teaser: Los vieneses le echaron un vistazo y lo llamaron el repollo de oro.
    story: |
      Gustav Klimt y sus amigos abandonaron la sociedad oficial de artistas, y en 1898 abrieron esta sala propia. Joseph Maria Olbrich la coronó con una bola de hojas de laurel doradas. El lema sobre la puerta pide para cada época su arte, y para el arte su libertad. Ahora baja la vista a los macetones junto a la escalera. Van montados en tortugas.
  schonbrunn-palace:
    name: Palacio de Schönbrunn
    teaser: Una casa de verano con más de mil cuatrocientas habitaciones.
    story: |
      El nombre significa fuente hermosa, por un manantial hallado en el coto de caza imperial. María Teresa, madre de dieciséis hijos, veraneaba aquí, y aquí tocó para ella un Mozart de seis años. El amarillo de los muros se copió en estaciones y oficinas de todo el imperio. Rodea el palacio hasta el jardín y mira colina arriba. Esa hilera de arcos es la Glorieta.
quiz:
  - ask: ¿El rescate de quién ayudó a pagar las murallas medievales?
    options: [Marco Polo, Ricardo Corazón de León, San Luis, Federico Barbarroja]
  - ask: ¿Qué mermelada lleva la tarta Sacher?
    options: [De cereza, De ciruela, De albaricoque, De frambuesa]
  - ask: ¿Qué compositor fue enterrado en el cementerio de San Marx?
    options: [Mozart, Haydn, Schubert, Mahler]
  - ask: ¿Qué tocó Augustin en la fosa?
    options: [El violín, La cítara, La trompeta, La gaita]
  - ask: ¿Qué es un Paradeiser?
    options: [Una patata, Una tortita, Un tomate, Un albaricoque]
say:
  Paradeiser: Paradáiser
  Griechenbeisl: Grijenbaisel
  Palatschinke: Palachinke
