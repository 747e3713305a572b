name: Kyiv
tagline: Cúpulas de oro, castaños y voluntad propia
chapters:
  origins:
    title: El suegro de Europa
    body: |
      La vieja crónica dice que Kyiv fue fundada por tres hermanos y su hermana, y que lleva el nombre del mayor, Kyi. Admite que algunos lo tenían por un simple barquero, y lo niega indignada. En todo caso, la clave era el río. El Dniéper llevaba pieles y miel a Constantinopla, y por él bajaron vikingos que se quedaron como príncipes.

      En 988, el príncipe Volodímir hizo bautizar en ese río a toda la ciudad. Con su hijo, Yaroslav el Sabio, fue una de las grandes de Europa, y las hijas de este reinaron en Noruega, Hungría y Francia. Ana, en Francia, sabía firmar, mientras su marido ponía una cruz.

      Los mongoles la destruyeron en 1240. Después ha sobrevivido a zares, nazis y comisarios, y en 2022 rechazó a un ejército ruso a sus puertas.
  food:
    title: La tarta que viajaba en tren
    body: |
      El pollo a la Kyiv es famoso en el extranjero, y quizá se inventó allí. Lo que la gente se llevaba de verdad de esta ciudad era una caja redonda de cartón, adornada con hojas de castaño y atada con cordel.

      Cuentan que una noche de 1956, en la fábrica de dulces Karl Marx, olvidaron guardar en frío unas claras. Para tapar el error, las hornearon igual, con frutos secos, y unieron las capas crujientes con crema de mantequilla. Así nació la tarta Kyiv. Todavía hoy las claras se dejan reposar antes de batirlas.

      En los años de escasez valía como dinero y abría casi cualquier despacho. Vagones enteros olían a ella. Al principio llevaba anacardos de la India. Cuando se encarecieron, los relevaron las avellanas.
  hiddenGems:
    title: La cara de la mujer del profesor
    body: |
      Lejos del centro, junto a un hospital psiquiátrico, se alza la blanca iglesia de San Cirilo. Es del siglo XII, y en uno de sus muros un ángel enrolla el cielo como un pergamino.

      En 1884, el profesor Adrián Prájov, que restauraba los frescos, contrató a un estudiante desconocido, Mijaíl Vrúbel, para llenar los huecos. Vrúbel pintó a los apóstoles en Pentecostés, con rostros tan intensos que se dice que dibujó a los pacientes del hospital. Además se enamoró sin remedio de Emilia, la mujer del profesor.

      Prájov lo mandó a Venecia a estudiar, y a enfriarse. Desde allí, Vrúbel entregó el icono de la Virgen para el iconostasio de mármol. Tiene ojos enormes e inquietos y labios llenos, y todo Kyiv la reconoció al instante. Allí sigue.
  legends:
    title: El curtidor y el dragón
    body: |
      Un dragón se llevaba cada año a un niño de Kyiv, dice el cuento, hasta que le tocó a la hija del príncipe. Ella le sonsacó a quién temía y mandó la respuesta a casa con una paloma. Era un curtidor llamado Kyrylo Kozhumiaka.

      Los mensajeros del príncipe le dieron tal susto que rasgó doce pieles a la vez, y del enfado se negó a ayudar. Los ancianos rogaron en vano. Entonces la ciudad envió a sus niños pequeños, y al verlos llorar cedió. Se envolvió en cáñamo y brea, para que el dragón solo sacara bocados pegajosos, y lo aplastó a mazazos.

      La hondonada donde trabajaban los curtidores aún se llama Kozhumiaky. Los niños ucranianos aprenden pronto el cuento. Enseña que basta con un trabajador corriente.
  language:
    title: Una letra con dos puntos
    body: |
      Durante generaciones, el mundo escribió Kiev, siguiendo el ruso. Kyiv sigue el ucraniano, y contiene una letra que el ruso no tiene, una i con dos puntos que suena yi. En ciudades ocupadas, la gente ha pintado con tiza esa sola letra en los muros.

      Los zares prohibieron casi toda impresión en ucraniano en 1876, y en época soviética el ruso era la lengua para prosperar. Aquí uno podía preguntar en un idioma y otro contestar en el otro, sin que ninguno lo notara. Desde la invasión de 2022, muchos que crecieron en ruso han decidido cambiar, incluso con sus madres.

      Se pasan a una lengua que lee el calendario como un jardín. Abril es kviten, la floración. Julio es lypen, por los tilos. Noviembre es lystopad, la caída de las hojas.
landmarks:
  saint-sophia:
    name: Catedral de Santa Sofía
    teaser: Un abrigo barroco, con el siglo XI debajo.
    story: |
      Busca los trozos sin revoque blanco, donde asoman finos ladrillos rosados de hace mil años. Dentro, una Virgen de mosaico alza las manos sobre un fondo de oro. La llaman el Muro Indestructible, y dicen que Kyiv resistirá mientras ella resista. Las paredes guardan también miles de grafitis medievales, con oraciones, quejas y dibujos de animales.
  golden-gate:
    name: Puerta Dorada
    teaser: La puerta de verdad se esconde dentro de la que ves.
    story: |
      Yaroslav el Sabio construyó esta entrada a su capital, con una iglesia encima, y le dio el nombre de la de Constantinopla. Solo sobrevivieron dos muros mellados. En 1982 quedaron envueltos en esta reconstrucción, aunque nadie sabe bien cómo era el original. Entra a ver los muros antiguos. Fuera, busca el gatito de bronce. Era Pantiusha, que vivía en un restaurante cercano.
quiz:
  - ask: ¿Dónde fue reina Ana, la hija de Yaroslav?
    options: [En Inglaterra, En España, En Francia, En Polonia]
  - ask: ¿Qué cuentan que se quedó fuera una noche y dio lugar a la tarta Kyiv?
    options: [La nata, La levadura, Las cerezas, Las claras de huevo]
  - ask: ¿Qué rostro dio Vrúbel a la Virgen?
    options: [El de la mujer del profesor, El de su hermana, El de una cantante veneciana, El de una enfermera]
  - ask: ¿Qué oficio tenía el hombre que venció al dragón?
    options: [Herrero, Curtidor, Barquero, Colmenero]
  - ask: ¿A qué debe su nombre julio en ucraniano?
    options: [A las hoces, A los girasoles, A las cigüeñas, A los tilos]
say:
  Kyiv: Kíiv
  Kozhumiaka: Koyumiaka
