name: Charleston
tagline: Campanarios, marismas y una larga memoria
chapters:
  origins:
    title: Lo que costó el arroz
    body: |
      Las mansiones de Charleston nacieron en un pantano. Colonos ingleses, algunos llegados de Barbados, fundaron Charles Town en 1670. Diez años después la trasladaron a esta península entre el Ashley y el Cooper. Luego descubrieron lo que podían dar los humedales.

      El arroz hizo riquísimos a los hacendados. El trabajo, y buena parte del saber, lo pusieron africanos esclavizados, que talaron cipreses y levantaron diques a mano. Unos cuatro de cada diez cautivos llevados a lo que hoy es Estados Unidos entraron por este puerto.

      En 1862 un piloto esclavizado, Robert Smalls, tomó el mismo canal para salir. Con el sombrero del capitán y su familia a bordo, pasó ante los fuertes con un vapor confederado y lo entregó a la Unión. Más tarde fue congresista.
  food:
    title: Una sopa vestida para un presidente
    body: |
      En Charleston importa hasta el sexo del cangrejo. Su plato emblemático es la she-crab soup, una sopa de cangrejo azul de los esteros, con nata y un poco de macis. Lo que la distingue son las huevas anaranjadas de la hembra.

      Cuentan que el alcalde Goodwyn Rhett recibía al presidente Taft en su casa de Broad Street, y la sopa de siempre le pareció demasiado pálida. Su mayordomo, William Deas, le añadió huevas. La sopa se sonrojó, y Deas la preparó después durante años en un restaurante local.

      Hoy la ley protege a las hembras con huevas visibles, y algunos cocineros dan color con yema desmenuzada. El último toque suele ser cosa tuya, una cucharada de jerez justo antes de empezar.
  hiddenGems:
    title: El herrero de Blake Street
    body: |
      Cuando los coches sustituyeron a los caballos, un joven herrero tuvo que buscar otra cosa que hacer. Philip Simmons había llegado de niño desde Daniel Island, y aprendió el oficio con Peter Simmons, que no era pariente suyo y había nacido esclavo. Ya apenas había carros que reparar. Así que se pasó a las verjas.

      Forjó más de quinientas piezas ornamentales, conocidas por sus volutas apretadas. En una verja puso una garza, y en otra, una serpiente de cascabel. El Smithsonian adquirió obra suya, y él murió en 2009, a los noventa y siete años.

      Su casita y su taller de chapa siguen en Blake Street, en el East Side. Después de las mansiones, asombra su modestia. Pero de este cobertizo salieron algunas de las entradas más bonitas de la ciudad.
  legends:
    title: Un té en la posada de las seis millas
    body: |
      Si Lavinia Fisher te ofrece té, di que no. Según el cuento de fantasmas favorito de Charleston, ella y su marido John tenían una posada a seis millas de la ciudad. Ella drogaba a los huéspedes, él tiraba de una palanca y la cama se hundía. Un viajero se salvó porque no le gustaba el té.

      La leyenda la lleva a la horca vestida de novia, ofreciéndose a llevar recados al diablo. Dicen que ronda la vieja cárcel de Magazine Street, donde estuvo presa.

      Los archivos son menos teatrales. Los Fisher existieron y fueron ahorcados en 1820, pero por asaltar caminos. Ninguno fue condenado por asesinato. Dos siglos después, los guías siguen juzgando a Lavinia cada noche por crímenes que nadie probó.
  language:
    title: ¿Eres binyah o comeyah?
    body: |
      En esta costa hay dos clases de personas. Un binyah ha estado aquí siempre. Un comeyah ha venido de otra parte. Son palabras del gulá, la lengua criolla que crearon los africanos esclavizados en los arrozales y las islas costeras.

      Durante años, los forasteros lo tomaron por mal inglés. Pero en la década de 1930 llegó el lingüista negro Lorenzo Dow Turner con una pesada grabadora. Encontró miles de nombres y palabras de raíz africana, como cooter, tortuga, y nyam, comer. Más al sur, una mujer le cantó una canción en mende, una lengua de Sierra Leona.

      Quizá oigas su música entre las cesteras del City Market. Si alguien te ayuda, la palabra es tenki. Gracias.
landmarks:
  fort-sumter:
    name: Fuerte Sumter
    teaser: El islote donde empezó la guerra de Secesión.
    story: |
      Pisas una isla artificial, hecha con granito de Nueva Inglaterra. El 12 de abril de 1861, antes del alba, los cañones confederados abrieron fuego contra ella. La guarnición se rindió al día siguiente, sin un solo muerto en el bombardeo. Fíjate en lo bajos que son los muros. Tenían tres pisos, hasta que la artillería de la Unión los derribó. Busca los proyectiles incrustados en el ladrillo.
  old-exchange:
    name: Antigua Lonja y calabozo
    teaser: Arriba, un salón de baile. Abajo, una prisión.
    story: |
      Terminada en 1771, esta aduana cierra Broad Street. Mira los ventanales de arriba. Tras ellos, Carolina del Sur ratificó la Constitución y se agasajó a George Washington. En las bóvedas de ladrillo del sótano, los británicos encerraron a patriotas americanos. Y justo fuera, durante generaciones, se subastó a personas esclavizadas. Pocos edificios reúnen tan cerca tantos sentidos de la libertad.
quiz:
  - ask: ¿Qué cultivo de los humedales enriqueció a los hacendados?
    options: [El café, El trigo, El arroz, El cacao]
  - ask: ¿Qué distingue a la she-crab soup?
    options: [El azafrán, Las huevas, El tomate, La calabaza]
  - ask: ¿Por qué obras se conoce a Philip Simmons?
    options: [Campanas, Verjas de hierro, Barcas de pesca, Tinajas]
  - ask: ¿Por qué delito se condenó en realidad a los Fisher?
    options: [Asalto en los caminos, Envenenamiento, Piratería, Falsificación]
  - ask: ¿Qué es un comeyah?
    options: [Una tortuga, Una cesta, Una canción, Un recién llegado]
say:
  comeyah: camya
