name: Marrakech
tagline: Murallas rojas, jardines verdes y nieve en el horizonte
chapters:
  origins:
    title: Los ríos bajo el polvo
    body: |
      Los fundadores de Marrakech eran hombres velados del Sáhara, y eligieron un sitio donde se sentían en casa. En el siglo XI, los almorávides plantaron sus tiendas en una llanura desnuda al pie del Alto Atlas. Veían la nieve en las cumbres. Beber era otra cuestión.

      La respuesta fue la jetara. Los poceros abrían una hilera de pozos hacia las montañas y los unían bajo tierra con un túnel de suave pendiente. El agua se deslizaba a oscuras, a salvo del sol, y salía en la ciudad.

      Pronto hubo fuentes, baños y huertos. Alí ibn Yúsuf los rodeó de murallas hechas con la tierra que pisaba. Resultó que esa tierra era roja, y Marrakech viste ese color desde entonces.
  food:
    title: La cena está en los baños
    body: |
      El plato del que más presume Marrakech no necesita cocina. Se llama tanjia, como la alta vasija de barro que lo contiene, y por tradición lo preparan los hombres.

      Un artesano del zoco lleva su vasija al carnicero. Dentro van ternera o cordero, ajo, comino, azafrán, limón encurtido y smen, una mantequilla añeja. La boca se cierra con papel. Luego la lleva a la puerta trasera de un hamam, donde el fogonero la entierra en cenizas calientes. Allí pasa muchas horas, mientras el barrio se baña al lado.

      En su día libre, los amigos recogían la vasija y se iban a un jardín. Llevaban pan, pero no les hacía falta cuchillo. La carne se deshace al volcarla.
  hiddenGems:
    title: La cúpula bajo la calle
    body: |
      Junto a la mezquita de Ben Yusef, una de las mayores bellezas de Marrakech te obliga a mirar hacia abajo. La Qubba almorávide está varios metros bajo la calle, en el suelo que pisaron los primeros vecinos.

      Se construyó a comienzos del siglo XII, sobre una pila para lavarse antes de rezar. Cuando los almohades tomaron la ciudad en 1147, destruyeron casi toda la obra de sus rivales. Este pequeño pabellón sobrevivió, y siglos de polvo y escombros crecieron a su alrededor. No lo desenterraron hasta mediados del siglo XX.

      Ponte debajo y echa la cabeza atrás. Los arcos se cruzan en una estrella de ocho puntas, cuajada de conchas, palmas y piñas talladas. Si esto era el lavatorio, ¿cómo sería la mezquita?
  legends:
    title: Siete hombres, siete días
    body: |
      Los marroquíes dicen a veces que van a los Siete Hombres cuando van a Marrakech. Los siete son santos enterrados en la ciudad vieja y sus alrededores, y según la tradición solo duermen. Un día despertarán y retomarán sus buenas obras.

      En el siglo XVII se organizó una peregrinación que une sus tumbas, una por cada día de la semana. El más querido es Sidi Bel Abbes. Cuentan que vivió años en la colina de Gueliz antes de entrar en la ciudad, donde acosaba a los ricos para que repartieran sus bienes.

      Su santuario alimenta desde antiguo a ciegos y pobres. Por vieja costumbre, el buñolero regala la primera tanda de la mañana en nombre del santo.
  language:
    title: Continuará mañana
    body: |
      En árabe marroquí, una halqa es un corro. En Yamaa el Fna, al anochecer, es también un teatro. Un hombre empieza a hablar, algunos se detienen y pronto tiene un muro de oyentes. Es un hlayqi, y calla en el momento más emocionante para recoger sus monedas.

      Su lengua es el dariya, el habla diaria de Marruecos, que mezcla el árabe con el amazig y retazos de francés. Marrakech tiene fama de hablarlo con una sonrisa. La apodan al-Bahya, la alegre.

      Cuando el urbanismo amenazó la plaza, el escritor Juan Goytisolo hizo campaña para salvar sus voces. En 2001 la Unesco la declaró obra maestra del patrimonio oral. Quedan pocos maestros, pero hay jóvenes, también mujeres, aprendiendo dónde hacer la pausa.
landmarks:
  koutoubia:
    name: Mezquita Kutubía
    teaser: La gran torre de la ciudad debe su nombre a los libreros.
    story: |
      Aquí tenían sus puestos los vendedores de manuscritos, que dieron nombre a la mezquita. Los almohades levantaron este alminar en el siglo XII, y la Giralda de Sevilla es su hermana menor. Rodéalo y fíjate en cómo cambian los arcos tallados de una cara a otra. Las hileras de pilares truncados son los restos de una sala de oración anterior, construida poco antes que esta.
  jemaa-el-fna:
    name: Plaza de Yamaa el Fna
    teaser: Cada tarde llega sobre ruedas todo un barrio de restaurantes.
    story: |
      Aquí apenas hay monumentos, así que mira a la gente. De día la plaza es de los vendedores de zumo de naranja y los aguadores con sombrero de borlas. Al atardecer llegan carros que se despliegan en cocinas, y el humo sube entre las lámparas. Escucha ese galope metálico. Son las castañuelas de hierro de los gnawa, músicos cuyos antepasados cruzaron el Sáhara como esclavos.
  bahia-palace:
    name: Palacio de la Bahía
    teaser: La casa de un servidor que llegó a mandar más que su sultán.
    story: |
      Ba Ahmed, gran visir a finales del siglo XIX, gobernó Marruecos en nombre de un muchacho. Amplió la casa de su padre tragándose las vecinas, y por eso el plano tiene tan poca lógica. Mira los techos de cedro, pintados de flores. Cuando murió, en 1900, el joven sultán mandó vaciar las salas. Los techos eran demasiado difíciles de cargar.
  el-badi:
    name: Palacio El Badi
    teaser: Las cigüeñas reinan en el palacio que llamaron el Incomparable.
    story: |
      Imagina estos muros desnudos cubiertos de oro y azulejos. El sultán Ahmad al-Mansur empezó el palacio en 1578, y dicen que pagó el mármol italiano con su peso en azúcar. Un siglo después, Mulay Ismaíl empezó a llevárselo todo a Mequinez. Asómate a los naranjales hundidos y mira luego las murallas, donde las cigüeñas castañetean sobre nidos enormes.
  ben-youssef:
    name: Madraza de Ben Yusef
    teaser: Los estudiantes tenían cuartos diminutos y vistas magníficas.
    story: |
      La dinastía saadí construyó esta escuela en el siglo XVI. Ponte junto a la alberca y lee los muros de abajo arriba. Primero viene el fresco alicatado, luego el yeso calado como encaje, luego el cedro oscuro del Atlas. Las ventanitas de arriba son de las celdas de los estudiantes. Entra en una e imagina aprender leyes de memoria en un cuarto poco más largo que una cama.
  majorelle:
    name: Jardín Majorelle
    teaser: A un pintor se le recuerda por un color, y está en las paredes.
    story: |
      El pintor francés Jacques Majorelle pasó unos cuarenta años reuniendo aquí cactus, palmeras y bambúes. Pintó su taller de un azul tan intenso que hoy lleva su nombre. Tras su muerte el jardín se asilvestró, hasta que Yves Saint Laurent y Pierre Bergé lo compraron en 1980. Busca la columna romana entre los árboles. Recuerda al modisto en el lugar que más quiso.
quiz:
  - ask: ¿Qué es una jetara?
    options: [Una atalaya, Una tienda del desierto, Un canal subterráneo, Un mercado de camellos]
  - ask: ¿Dónde se cuece tradicionalmente la tanjia?
    options: [En las cenizas de un hamam, En una azotea al sol, En un horno de alfarero, En la arena del desierto]
  - ask: ¿Para qué se construyó la Qubba almorávide?
    options: [Para lavarse antes de rezar, Para acuñar moneda, Para observar las estrellas, Para enterrar a un sultán]
  - ask: ¿Qué dice la tradición de los siete santos?
    options: [Que alzaron las murallas, Que solo duermen, Que se volvieron cigüeñas, Que eran hermanos]
  - ask: ¿Qué significa el apodo al-Bahya?
    options: [La roja, La sedienta, La antigua, La alegre]
say:
  tanjia: tanyía
