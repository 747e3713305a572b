name: Xi’an
tagline: Caves donde caves, molestas a una dinastía
chapters:
  origins:
    title: Solo querían agua
    body: |
      La primavera de 1974 fue seca, y unos campesinos al este de Xi’an se pusieron a cavar un pozo. En vez de agua hallaron una cabeza de barro. Bajo sus caquis había unos ocho mil soldados, guardando la tumba de Qin Shi Huang, que unificó China en el 221 antes de Cristo. Ninguna crónica antigua los mencionaba.

      Aquí pasan esas cosas. El valle del Wei tenía buena tierra y desfiladeros por puertas, y una dinastía tras otra lo eligió como sede. Con el nombre de Chang’an, Paz Duradera, fue el inicio de la Ruta de la Seda. Con los Tang tuvo quizá un millón de habitantes, y Kioto copió su plano.

      La gran muralla urbana que ves hoy abarca solo una fracción de aquello. Las obras del metro dieron mucho trabajo a los arqueólogos.
  food:
    title: El cocinero te corregirá los deberes
    body: |
      Pide yangrou paomo en Xi’an y te darán un cuenco vacío y dos panes planos y duros. No es un error. Se espera que hagas tú la primera parte de la receta.

      Pellizca el pan en trozos del tamaño de un grano de soja. Puede llevar media hora, pensada para charlar. Luego el cuenco va a la cocina con un número, y tus migas se cuecen en caldo de cordero con fideos transparentes. Dicen que los cocineros se esmeran más si los trozos son pequeños e iguales, porque saben que espera un entendido.

      El plato es de los hui, los musulmanes chinos de la ciudad, algunos de cuyos antepasados llegaron por la Ruta de la Seda. Come desde el borde, sin remover, y mordisquea ajo dulce encurtido entre bocados.
  hiddenGems:
    title: Una biblioteca que pesa toneladas
    body: |
      Junto a la muralla sur, en un viejo templo de Confucio, los libros están de pie y son más altos que tú. Es el Bosque de Estelas, una colección de piedras grabadas iniciada en 1087. Entre ellas están los clásicos confucianos, tallados enteros para que ningún estudiante pudiera culpar al copista.

      Busca la piedra con una crucecita arriba, que brota de un loto. Se erigió en 781. En chino, con algunas líneas en siríaco, cuenta que un monje llamado Alopen llegó del oeste y fue acogido por el emperador. A su fe la llama Religión Luminosa. Nosotros la llamamos cristianismo.

      La piedra pasó siglos enterrada. Cuando salió a la luz, varios sabios europeos, y más tarde Voltaire, la creyeron demasiado buena para ser verdad.
  legends:
    title: La pagoda que se curó sola
    body: |
      La Pequeña Pagoda del Ganso Salvaje se alza en Xi’an desde principios del siglo VIII. En 1487 un terremoto la rajó de arriba abajo. La grieta era tan ancha que se veía la luz a través.

      Una generación después hubo otro terremoto. Por la mañana, la grieta se había cerrado. Un funcionario alojado en el templo se lo oyó a un monje y lo mandó grabar sobre la puerta. Lo llamaron la unión divina, y según la tradición la torre se ha abierto y cerrado tres veces.

      Los guías te dirán que descansa en un cuenco de tierra apisonada y se endereza como un tentetieso. Los ingenieros son más prudentes. En los años sesenta le pusieron zunchos ocultos de acero, por si la próxima vez los dioses están ocupados.
  language:
    title: El fideo que pudo con el teclado
    body: |
      Golpea una tira de masa contra la mesa, y en Xi’an oirán biang. Por eso sus fideos, anchos como cinturones, se llaman biangbiang. La sílaba no existe en el mandarín estándar, y su carácter tiene casi sesenta trazos.

      Para recordarlo, los niños aprenden una rima. Un punto vuela al cielo, el río Amarillo se curva, un caballo se planta en medio, un corazón queda debajo, y todos se van en carro. Durante años ningún ordenador pudo escribirlo, y en las cartas se añadía a mano. No entró en el estándar Unicode hasta 2020.

      El dialecto local es igual de contundente, y la gente presume de que los poemas Tang riman mejor en él. Si los fideos están buenos, di liao za lie. Estupendo.
landmarks:
  giant-wild-goose-pagoda:
    name: Gran Pagoda del Ganso Salvaje
    teaser: Se construyó como estantería para el mayor viajero de China.
    story: |
      El monje Xuanzang salió de China sin permiso, caminó hasta la India y volvió unos dieciséis años después con cientos de textos budistas. Esta torre se empezó en 652 para guardarlos. Su viaje se convirtió más tarde en la historia del Rey Mono. Mira de cerca los muros, donde el ladrillo imita pilares de madera. Luego aléjate, y quizá notes una ligera inclinación.
  great-mosque:
    name: Gran Mezquita
    teaser: Intenta encontrar el alminar. Puede que lo tengas delante.
    story: |
      Aquí no hay gran cúpula, solo patios, pórticos y aleros curvos. Pero los templos chinos suelen mirar al sur, y este va de este a oeste, hacia La Meca. El pabellón octogonal del centro hace de alminar. Busca el árabe escrito con pincel chino. La sala de oración, bajo tejas turquesa, se reserva a los fieles, y sus paredes de madera llevan tallado el Corán.
  bell-tower:
    name: Torre de la Campana
    teaser: Cuando el centro de la ciudad se movió, la torre fue detrás.
    story: |
      Esta torre se construyó en 1384, pero no aquí. Al crecer la ciudad quedó descentrada, así que en 1582 la desmontaron y la llevaron un kilómetro al este. Hoy cuatro avenidas van de sus pies a las cuatro puertas. Su campana anunciaba el alba, y la vecina Torre del Tambor respondía al anochecer. Mira las ménsulas bajo los aleros verdes, encajadas como un rompecabezas de madera.
quiz:
  - ask: ¿Qué hacían los campesinos cuando hallaron el ejército de barro?
    options: [Abrir un camino, Plantar arroz, Enterrar a un pariente, Cavar un pozo]
  - ask: ¿Qué debes hacer antes de que cuezan tu paomo?
    options: [Desmigar el pan, Moler la pimienta, Estirar los fideos, Elegir un cordero]
  - ask: ¿A qué fe llama Religión Luminosa la estela de 781?
    options: [Al budismo, Al islam, Al cristianismo, Al taoísmo]
  - ask: ¿Qué cerró, según cuentan, la grieta de la Pequeña Pagoda?
    options: [El rezo de un monje, Otro terremoto, Un rayo, Una helada]
  - ask: ¿Qué imita la palabra biang?
    options: [Una campana, El aceite hirviendo, Un estómago vacío, La masa contra la mesa]
say:
  Xuanzang: Shuantsang
  Qin: Chin
