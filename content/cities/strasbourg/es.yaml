name: Estrasburgo
tagline: La ciudad frontera que se volvió punto de encuentro
chapters:
  origins:
    title: Una madre con dos hijos
    body: |
      Alguien nacido en Estrasburgo en 1870 pudo cambiar cuatro veces de país sin mudarse de casa.

      El nombre significa ciudad de los caminos, y los ejércitos los han usado todos. Los romanos tuvieron aquí un campamento. En 1262 los vecinos derrotaron a su obispo y gobernaron una ciudad libre del Imperio germánico, hasta que Luis XIV la tomó en 1681. Alemania la anexionó en 1871. Francia volvió en 1918, los nazis llegaron en 1940 y Francia regresó en 1944. Cada vez cambiaban los letreros y los maestros.

      En la plaza de la República, el monumento a los caídos muestra a una madre con dos hijos moribundos. No llevan uniforme, porque cada uno luchó en un bando. Cuando en 1949 Europa buscó dónde hacer las paces, no tuvo que ir lejos.
  food:
    title: La cena está en la panadería
    body: |
      El lunes era día de colada en Alsacia, y nadie podía frotar sábanas en el río y vigilar el fogón a la vez. La solución, según cuentan, fue el baeckeoffe, que significa horno del panadero.

      La víspera se ponían cerdo, vaca y cordero a macerar en vino blanco. Por la mañana se alternaban con patatas y cebolla en una cazuela ovalada de Soufflenheim, pintada con flores para que cada familia reconociera la suya. El panadero sellaba la tapa con un cordón de masa y la metía al sacar el pan. Se hacía durante horas con el calor que quedaba.

      Búscalo en una winstub, una de esas tabernas forradas de madera donde se comparte mesa con desconocidos. La costra se rompe delante de ti. No hace falta lavar nada.
  hiddenGems:
    title: El paciente más viejo del hospital
    body: |
      Entra en el recinto del hospital civil, deja atrás a los médicos en bicicleta y baja la escalera. Estás en una bodega abovedada de 1395.

      Durante siglos los enfermos pagaron con lo que tenían, a menudo un trozo de viña, y el vino formaba parte del tratamiento. El hospital llegó a ser uno de los grandes propietarios de Alsacia. Hoy los viticultores crían sus vinos en sus enormes toneles, y los beneficios ayudan a comprar material médico.

      Al fondo, tras una reja, reposa un barril de blanco de 1472. Dicen que solo se ha servido tres veces. Una fue en 1576, a unos aliados que vinieron remando desde Zúrich con una olla de gachas aún tibia. La última, en 1944, al general Leclerc. Al parecer huele de maravilla y es agrio como el vinagre.
  legends:
    title: Por qué el viento espera en la puerta
    body: |
      Hasta en el día más sereno hay corriente alrededor de la catedral de Estrasburgo. Sujétate el sombrero y pregunta a cualquiera por qué.

      El diablo, te dirán, sobrevolaba Alsacia a lomos del viento cuando vio su propio retrato. Está en el portal derecho, un joven tentador que sonríe y ofrece una manzana a las vírgenes necias, con sapos y serpientes trepándole por la espalda. Halagado, desmontó y entró a ver si había más. Lo atraparon y quedó encerrado en un pilar.

      Desde entonces el viento lo espera, dando vueltas y vueltas a la plaza. Los científicos prefieren culpar a la única aguja, de ciento cuarenta y dos metros, que atrapa el aire y lo arroja abajo. Pero sí que suena impaciente.
  language:
    title: Hopla, y merci vielmols
    body: |
      El texto más antiguo en algo parecido al francés se pronunció aquí, junto con su traducción alemana. En 842, dos nietos de Carlomagno se juraron alianza, cada uno en la lengua de los soldados del otro. Estrasburgo no ha dejado de alternar.

      Su lengua propia es el alsaciano, un habla germánica con adornos franceses. Muchas gracias es merci vielmols, mitad y mitad. Tras la Segunda Guerra Mundial se castigaba a los niños por usarlo en la escuela, y unos carteles proclamaban que hablar francés era chic. Hoy lo charlan sobre todo los mayores, aunque ha llegado a los letreros.

      Una palabra no corre peligro. Hopla significa uy, vamos, aquí tienes y adiós. Y todos conocen la canción de Hans, el del Hoyo de los Mosquitos, que tiene cuanto quiere y no quiere lo que tiene.
landmarks:
  astronomical-clock:
    name: Reloj astronómico de la catedral
    teaser: Una máquina que calcula la fecha de la Pascua.
    story: |
      Entra en el crucero sur y mira lo alto de la caja pintada. Un niño, un joven, un soldado y un anciano pasan por turno ante la Muerte, uno cada cuarto de hora. La caja es renacentista, pero el mecanismo lo rehízo Jean-Baptiste Schwilgué, que soñaba con ello desde niño y acabó en 1842. Uno de sus movimientos tarda unos veintiséis mil años en dar la vuelta.
  saint-thomas:
    name: Iglesia de Santo Tomás
    teaser: Una iglesia protestante con una ópera de mármol al fondo.
    story: |
      Al fondo, el mariscal de Sajonia baja sereno hacia su ataúd mientras Francia intenta frenar a la Muerte. Había ganado grandes batallas para Luis XV, pero por protestante no podía recibir honores fúnebres en París, y lo enviaron aquí. El escultor fue Pigalle. Ahora vuélvete hacia el órgano Silbermann. Mozart lo tocó en 1778, y su antiguo teclado está expuesto.
  european-parliament:
    name: Parlamento Europeo
    teaser: El remate parece inacabado a propósito.
    story: |
      Mira el borde de la torre redonda, donde un lado se interrumpe en un armazón abierto. Suele explicarse como una imagen de Europa, todavía en obras. El edificio se inauguró en 1999 y lleva el nombre de Louise Weiss, periodista y sufragista de familia alsaciana. Los debates se interpretan a veinticuatro lenguas. Alemania queda a un paseo en bicicleta, sin barrera alguna.
quiz:
  - ask: ¿Por qué no llevan uniforme los dos hijos del monumento a los caídos?
    options: [Eran civiles, Eran desertores, Al escultor le faltó tiempo, Lucharon en bandos opuestos]
  - ask: ¿Con qué se sella la cazuela del baeckeoffe?
    options: [Con masa, Con cera, Con barro, Con hojas de col]
  - ask: ¿Qué institución guarda el vino de 1472?
    options: [La catedral, La biblioteca universitaria, El hospital, El ayuntamiento]
  - ask: Según la leyenda, ¿a quién espera el viento?
    options: [Al arquitecto, Al diablo, A un obispo, A una cigüeña]
  - ask: ¿Qué significa merci vielmols?
    options: [Muchas gracias, Hasta pronto, Buen provecho, No pasa nada]
say:
  baeckeoffe: bekeofe
  vielmols: fílmols
  Hopla: Jopla
