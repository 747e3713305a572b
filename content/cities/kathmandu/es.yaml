name: Katmandú
tagline: Un valle donde los dioses son vecinos
chapters:
  origins:
    title: El mito que resultó tener razón
    body: |
      Las viejas escrituras dicen que este valle fue un lago lleno de serpientes, con un loto resplandeciente flotando en él. El sabio Manjushri quiso llegar a la flor, así que cortó las colinas con su espada y dejó salir el agua.

      Los geólogos confirman lo del lago. Se vació por la garganta de Chobhar, justo donde habría caído la espada, y dejó una tierra negra y profunda. En ella prosperaron los campesinos, y también los mercaderes, que esperaban aquí el deshielo de los pasos al Tíbet.

      Para esos viajeros había un gran albergue, Kasthamandap, el pabellón de madera. La ciudad tomó su nombre. Cuando el terremoto de 2015 lo derribó, los vecinos insistieron en reconstruirlo a mano.
  food:
    title: Una empanadilla cruza las montañas
    body: |
      Durante siglos, los mercaderes newar de Katmandú caminaban semanas hasta Lhasa, y a menudo se quedaban años. Volvían con oro, almizcle y, según se cuenta, afición a las empanadillas tibetanas.

      En el valle no había yaks, así que el relleno pasó a ser de búfalo. Entraron el jengibre, el ajo, el comino y el cilantro. La masa se afinó y se plisó en una bolsita redonda. Y el momo, sobria comida de montaña, ganó una salsa de tomate asado, sésamo y timur, una pimienta silvestre que hace vibrar los labios.

      Hoy, desde media tarde, humean torres de vaporeras en cada calle. Un plato suele traer diez. Métete cada uno entero en la boca, porque un mordisco educado te manda el jugo por la manga.
  hiddenGems:
    title: La cena del ogro
    body: |
      Unos minutos al norte de la plaza Durbar, un pasadizo bajo te saca del gentío a un patio largo y tranquilo. Los niños juegan entre pequeños santuarios de piedra y el grano se seca al sol. Es Itum Bahal, uno de los viejos monasterios budistas de la ciudad, cuyos monjes se casaron hace mucho y se volvieron los vecinos.

      En el patio interior, busca las placas de metal de un ser con colmillos. Es Gurumapa, que tenía permiso para comerse a los niños malos y empezó a tomarles la palabra a los padres. Al fin aceptó mudarse a la explanada de Tundikhel, a cambio de una buena comida al año.

      La gente del patio sigue cumpliendo. La noche de Holi cruza la ciudad para llevarle una montaña de arroz y carne de búfalo.
  legends:
    title: A los dados con una diosa
    body: |
      Dicen que el último rey Malla de Katmandú tenía una visita secreta. Cada noche, la diosa Taleju venía a jugar a los dados y a aconsejarlo. Hasta que una vez él la miró como ningún hombre debe mirar a una diosa, y ella desapareció.

      Le suplicó que volviera. Ella respondió en sueños que solo regresaría como una niña del clan budista de los Shakya. Y así un rey hindú se inclinó ante una niña budista, y en 1757 le construyó junto a su palacio una casa de ventanas talladas.

      Allí vive hoy una Kumari. Viste de rojo, lleva un tercer ojo pintado en la frente y se retira en la pubertad. Nepal abolió la monarquía en 2008. Ahora es el presidente quien acude por su bendición.
  language:
    title: ¿Ya has comido?
    body: |
      En Katmandú nadie es un extraño mucho tiempo, porque el idioma no lo permite. En nepalí, el taxista es dai, hermano mayor, y la vendedora de naranjas es didi, hermana mayor. En vez de preguntarte cómo estás, te preguntan si has comido.

      Pero el nepalí es un recién llegado. Se volvió lengua del poder cuando los reyes de Gorkha conquistaron el valle, en 1768. La lengua propia de la ciudad es el nepal bhasa, o newar, pariente lejano del tibetano, en el que Katmandú es Yen y hola es jwajalapa.

      Bajo los Rana, sus escritores iban a la cárcel. El poeta Chittadhar Hridaya compuso preso una vida épica de Buda, en papelitos que su hermana sacaba a escondidas. Hoy las escuelas de la ciudad enseñan su lengua.
landmarks:
  swayambhunath:
    name: Swayambhunath
    teaser: Sube entre los monos y déjate mirar.
    story: |
      Se dice que en esta colina se posó el loto al vaciarse el lago, y su nombre significa surgido por sí mismo. Los peregrinos suben al alba la empinada escalera del este. Mira los ojos de la torre dorada, atentos a las cuatro direcciones. El rizo que parece una nariz es el número uno en nepalí, por la unidad. Camina en el sentido del reloj y esconde la comida.
  boudhanath:
    name: Estupa de Boudhanath
    teaser: Una criadora de gallinas pidió la tierra que cubriera una piel.
    story: |
      La leyenda dice que una mujer pobre pidió al rey el terreno que abarcara una piel de búfalo, y luego la cortó en una larguísima tira. La estupa está en el viejo camino del Tíbet, y desde 1959 miles de refugiados se instalaron alrededor. Busca los arcos de agua de azafrán lanzados sobre la cúpula blanca, como pétalos de loto. Al anochecer, únete a la multitud que la rodea.
  hanuman-dhoka:
    name: Palacio de Hanuman Dhoka
    teaser: Al guardián de la puerta lo han querido hasta dejarlo sin cara.
    story: |
      El bulto rojo bajo la sombrilla es Hanuman, el dios mono, colocado aquí por el rey Pratap Malla en 1672. Los fieles le han untado tanta pasta bermellón que sus rasgos han desaparecido. Ese mismo rey presumía de políglota. En el muro exterior dejó una inscripción en quince lenguas, con algo de francés. Dicen que manará leche para quien logre leerla entera.
quiz:
  - ask: ¿Qué era el valle de Katmandú antes de poblarse?
    options: [Un desierto, Un lago, Un glaciar, Un volcán]
  - ask: ¿Qué carne sustituyó a la de yak en los momos de Katmandú?
    options: [Pato, Cabra, Cerdo, Búfalo]
  - ask: ¿Qué recibe Gurumapa por dejar en paz a los niños?
    options: [Un banquete anual, Un tejado de oro, Una novia, Un tambor nuevo]
  - ask: ¿A qué jugaba la diosa Taleju con el rey?
    options: [Al ajedrez, A las cartas, A los dados, Al polo]
  - ask: ¿Qué te preguntan en Katmandú en vez de cómo estás?
    options: [Si has dormido, Si has rezado, Si has comido, Si te has casado]
say:
  Manjushri: Manyushri
  Taleju: Taleyu
  jwajalapa: yuayalapa
