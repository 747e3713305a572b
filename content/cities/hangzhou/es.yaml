name: Hangzhou
tagline: El lago que salvaron los poetas
chapters:
  origins:
    title: Un poeta con demasiado barro
    body: |
      Abandonado a su suerte, el lago del Oeste habría desaparecido hace mucho. Nació como una bahía poco profunda, cerrada por los sedimentos, y desde entonces intenta volverse pantano. Por suerte, a Hangzhou la gobernaron a veces poetas.

      Bai Juyi construyó un dique en el siglo IX. Cuando Su Dongpo tomó el mando en 1089, la maleza ahogaba otra vez el agua. Escribió al trono que Hangzhou sin su lago sería como un rostro sin ojos ni cejas. Luego puso a cavar a un ejército de peones.

      Pero ¿dónde meter tanto barro? Su lo amontonó en una calzada de casi tres kilómetros, con seis puentes. Hoy la bordean sauces y melocotoneros, y las parejas pasean al alba por su escombrera.
  food:
    title: Dieciocho arbustos para un emperador
    body: |
      En las colinas, detrás del lago, crecen dieciocho arbustos de té con título imperial. Cuentan que el emperador Qianlong recogía hojas aquí cuando supo que su madre estaba enferma. Se las metió en la manga y corrió a Pekín, donde el aroma la reanimó.

      Es el té Longjing, o Pozo del Dragón. Los brotes más preciados se cosechan antes de la fiesta de Qingming, a principios de abril. Se prensan con la palma contra un caldero de hierro caliente, hasta que quedan planos como un marcapáginas y huelen a castaña.

      A Hangzhou le gusta demasiado para limitarse a beberlo. Los cocineros saltean camarones de río con las hojas y un chorrito de infusión. Rosa pálido y verde, es la primavera en un plato.
  hiddenGems:
    title: El jardín de los grabadores de sellos
    body: |
      En la Colina Solitaria, una isla del lago del Oeste, una puerta redonda en un muro blanco lleva a un club de gente que escribe al revés. Son grabadores de sellos, esas piedrecitas que estampan una firma roja en las pinturas chinas.

      Cuatro entusiastas fundaron la Sociedad Xiling en 1904. Tardaron nueve años en elegir presidente, el pintor Wu Changshuo. Su jardín sube entre bambúes, manantiales y rocas con inscripciones hasta una esbelta pagoda de piedra.

      Cerca de la cima, busca una pequeña cámara de piedra. Protege una estela de la dinastía Han, de casi dos mil años. Cuando iba a venderse al extranjero, socios y amigos reunieron el dinero para rescatarla. Después le construyeron su propia casa.
  legends:
    title: La serpiente y el paraguas prestado
    body: |
      Todo empieza con lluvia sobre el lago del Oeste. Junto al Puente Roto, dice la leyenda, el joven boticario Xu Xian prestó su paraguas a una dama de blanco. Se enamoraron y se casaron. Ella no mencionó que era una serpiente milenaria.

      En la Fiesta del Barco del Dragón bebió vino de rejalgar y recobró su verdadera forma, y el marido murió del susto. Ella robó una hierba mágica y lo resucitó. Pero el monje Fahai no toleraba semejante matrimonio y la encerró bajo la pagoda Leifeng.

      Durante generaciones, la gente arrancó ladrillos de la pagoda real como amuletos. En 1924 se derrumbó. El escritor Lu Xun celebró la noticia. Como tantos niños, siempre había querido ver libre a la Dama Blanca.
  language:
    title: El acento que llegó con la corte
    body: |
      En el habla de Hangzhou todavía se oye un éxodo. En 1127 Kaifeng, la capital Song, cayó ante los yurchen. La corte huyó al sur y se instaló aquí, seguida de funcionarios, soldados y cocineros. Llamaron a la ciudad Xingzai, residencia provisional. De ahí viene probablemente el nombre que le dio Marco Polo, Quinsai.

      Los recién llegados se quedaron, y su habla norteña se mezcló con la lengua wu local. Aquí aún se usan pronombres del norte, y encanta añadir a las palabras la terminación er. En Pekín es un gruñido rápido. En Hangzhou ocupa una sílaba entera.

      Pruébalo al mediodía pidiendo pian er chuan, fideos con cerdo, brotes de bambú y verdura encurtida. Ese pequeño sonido del medio nunca volvió a casa.
landmarks:
  six-harmonies-pagoda:
    name: Pagoda de las Seis Armonías
    teaser: Una torre para calmar un río que corre hacia atrás.
    story: |
      Cuenta los tejados y llegarás a trece. Dentro solo hay siete pisos, porque una envoltura de madera cubre un núcleo de ladrillo mucho más antiguo. La primera pagoda se alzó en 970 para domar el macareo del Qiantang, una ola que remonta el río desde el mar. Sus luces guiaban además a los barcos. Sube y contempla el río, que sigue sin domar.
  lingyin-temple:
    name: Templo de Lingyin
    teaser: Un monasterio frente a un monte que habría llegado volando de la India.
    story: |
      Según la tradición, el monje indio Huili fundó este templo en el siglo IV, tras reconocer en el peñasco de enfrente una cumbre de su tierra. Habrá venido volando, concluyó. Busca en la caliza cientos de figuras talladas, entre ellas un Buda risueño con la barriga al aire. Luego entra en la sala principal, donde te mira un Buda gigante de alcanforero dorado.
quiz:
  - ask: ¿Qué hizo Su Dongpo con el barro del lago?
    options: [Una muralla, Un palacio, Un bancal de té, Una calzada]
  - ask: ¿Qué significa Longjing?
    options: [Pozo del Dragón, Fuente del Tigre, Colina de Jade, Pico del León]
  - ask: ¿Qué tallan los miembros de la Sociedad Xiling?
    options: [Máscaras, Flautas, Sellos, Peines]
  - ask: ¿Qué prestó Xu Xian a la dama de blanco?
    options: [Un abanico, Un paraguas, Un farol, Una capa]
  - ask: ¿De qué ciudad huyó la corte Song?
    options: [Kaifeng, Pekín, Chengdu, Luoyang]
say:
  Hangzhou: Janchóu
  Qianlong: Chienlong
  Qiantang: Chientang
