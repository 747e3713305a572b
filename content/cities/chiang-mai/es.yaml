name: Chiang Mai
tagline: Un cuadrado de templos bajo una montaña sagrada
chapters:
  origins:
    title: Tres reyes y un plano
    body: |
      La anterior capital del rey Mangrai se inundaba sin parar, así que se esmeró con la siguiente. Las crónicas dicen que halló, entre la montaña y el río Ping, un lugar donde unos ciervos blancos plantaban cara a los perros de caza. Invitó a dos amigos, los reyes de Sukhothai y Phayao, a revisar sus planos, y lo convencieron de hacerla más pequeña.

      En 1296 trazó un cuadrado casi perfecto, con muralla y foso. Lo llamó Chiang Mai, la ciudad nueva. Se la concebía como un cuerpo vivo, con la cabeza en la puerta norte y el ombligo en el centro.

      Su reino era Lanna, el país del millón de arrozales. Hace mucho que es parte de Tailandia, pero el foso sigue lleno.
  food:
    title: Fideos por partida doble
    body: |
      El khao soi no se decide entre fideos blandos y crujientes, así que lleva los dos. Los hervidos reposan en un curry dorado de coco, con un muslo de pollo. Los fritos van encima, como un nido.

      El plato llegó probablemente en mula. Durante siglos, comerciantes musulmanes de Yunnan bajaron en caravana por Birmania hasta Chiang Mai, y muchos se instalaron junto a la mezquita de Ban Ho, cerca del actual bazar nocturno. Por eso los locales antiguos lo sirven con pollo o ternera. Por el camino recogió especias birmanas y leche de coco tailandesa.

      Llega sin terminar, con un platito de chalota cruda, hojas de mostaza encurtidas y lima, y el equilibrio es cosa tuya. Ve a mediodía. Las mejores ollas están vacías a las dos.
  hiddenGems:
    title: Túneles para un monje errante
    body: |
      Al oeste de la ciudad, cerca de la universidad, la calle acaba entre árboles, y el tráfico cede ante las cigarras y unas gallinas medio silvestres. Es Wat Umong, el templo de los túneles.

      Hace unos seis siglos, según se cuenta, un rey dependía de un monje brillante que solía perderse días enteros en el bosque. Así que mandó construir pasadizos de ladrillo bajo un montículo y pintarlos con pájaros y flores, para darle un bosque en el que no pudiera extraviarse. Quedan leves restos de pintura.

      El lugar se abandonó y revivió en los años cuarenta. En un claro musgoso se han ido reuniendo cabezas rotas de Buda, de templos en ruinas. Hasta los árboles enseñan, porque los monjes han colgado proverbios de sus troncos.
  legends:
    title: Que decida el elefante
    body: |
      Un monje llamado Sumana llevó una vez al rey de Chiang Mai una reliquia de Buda, un fragmento de hueso. Cuando iban a depositarla, dice la leyenda, se partió en dos. Un trozo se quedó en el jardín real. Nadie sabía adónde debía ir el otro.

      Así que el rey Kuena lo hizo atar al lomo de un elefante blanco y abrió la puerta norte. El animal giró al oeste y empezó a subir el Doi Suthep, entre bosques y cascadas, con la corte jadeando detrás. En lo alto barritó, dio tres vueltas, se arrodilló y murió.

      Allí mismo levantaron el santuario dorado. Cada año, los nuevos alumnos de la universidad suben juntos la montaña, igual de sofocados.
  language:
    title: Despacito, despacito
    body: |
      Si en Bangkok aprendiste a decir aroi, delicioso, tendrás que empezar de nuevo. Aquí se dice lam. Las mujeres acaban las frases con un jao suave y alargado, y el lema local es ton ton yon, algo así como tomárselo con calma.

      Es el kham mueang, la lengua del norte. Tiene alfabeto propio, redondo como una fila de burbujas, que los monjes grababan en hojas de palma. Cuando Bangkok tomó el control, las escuelas solo enseñaron tailandés central, y hablar norteño pasó a parecer rústico.

      Luego, en los años setenta, un joven llamado Jaran Manopetch tomó una guitarra y cantó folk en esa lengua, y todo el país tarareó con él. Sus canciones suenan casi cada noche en los bares del río.
landmarks:
  wat-phra-singh:
    name: Wat Phra Singh
    teaser: Sáltate la sala grande. El tesoro es la pequeña de detrás.
    story: |
      Rodea el templo hasta la salita de madera llamada Lai Kham, cuyos tejados bajan como las alas de un ave en el nido. Sus murales están llenos de vecinos del siglo XIX que coquetean, fuman y lucen piernas tatuadas. El Buda del interior es el más querido de la ciudad. Cada abril, en el Año Nuevo tailandés, recorre las calles para que todos lo rocíen con agua perfumada.
  doi-suthep:
    name: Wat Phra That Doi Suthep
    teaser: Dos serpientes te guían por unos trescientos escalones.
    story: |
      Las barandillas de la escalera son dos nagas, con la cabeza abajo y la cola arriba. Antes, los peregrinos tardaban horas en subir la montaña. En 1934, el monje Khruba Siwichai pidió voluntarios, y miles acudieron con azadas y abrieron la carretera en menos de seis meses. Descálzate y da tres vueltas a la aguja dorada.
  wat-suan-dok:
    name: Wat Suan Dok
    teaser: Un jardín real de flores, plantado hoy de torres blancas.
    story: |
      El nombre significa jardín de flores, y eso era hasta que un rey se lo dio a un monje visitante en el siglo XIV. La gran campana dorada sigue el estilo de Sri Lanka. Los pequeños santuarios blancos guardan las cenizas de la familia real de Chiang Mai. Las reunió aquí la princesa Dara Rasami, tras años como consorte en Bangkok, donde se empeñó en vestir a la norteña.
quiz:
  - ask: ¿Qué significa el nombre de Chiang Mai?
    options: [Ciudad nueva, Ciervo blanco, Colina dorada, Arrozal]
  - ask: ¿Quiénes trajeron probablemente el khao soi?
    options: [Marinos portugueses, Monjes de Sri Lanka, Madereros británicos, Comerciantes de Yunnan]
  - ask: ¿Por qué es conocido Wat Umong?
    options: [Por su tejado de plata, Por su sala flotante, Por su campana gigante, Por sus túneles]
  - ask: Según la leyenda, ¿quién eligió el sitio del santuario del Doi Suthep?
    options: [Un ermitaño, Una princesa, Un elefante blanco, Un tigre]
  - ask: ¿Qué significa lam en la lengua del norte?
    options: [Lento, Delicioso, Hola, Caro]
say:
  jao: chao
  Jaran: Charan
  Phayao: Payao
