name: Lhasa
tagline: Ciudad de peregrinos en el techo del mundo
chapters:
  origins:
    title: Dos novias, dos budas
    body: |
      Lhasa creció en torno a unos regalos de boda. En el siglo VII, el rey Songtsen Gampo gobernaba desde este valle un nuevo imperio tibetano. La tradición le atribuye dos esposas extranjeras, Bhrikuti de Nepal y Wencheng de China, y cada una trajo una estatua de Buda. Para ellas se alzaron el Jokhang y el Ramoche.

      Llegaron peregrinos, y su senda alrededor del Jokhang se hizo calle, el Barkhor. Mil años después, el quinto dalái lama fijó aquí su capital.

      Las tropas chinas entraron en 1951. Pekín habla de liberación, y el exilio tibetano, de ocupación. En 1959 fue aplastada una revuelta, y el decimocuarto dalái lama huyó a la India. Mucho se ha destruido o rehecho desde entonces. Cada amanecer, los peregrinos siguen girando, siempre en el sentido del reloj.
  food:
    title: El vaso que nunca se vacía
    body: |
      Todo el mundo ha oído hablar del té tibetano con mantequilla, salado y espeso, batido contra el frío. Se amasa con tsampa, harina de cebada tostada, y ya hay comida sin encender otro fuego.

      Pero Lhasa tiene un segundo amor, y es dulce. El cha ngamo es té negro hervido con leche y azúcar, un gusto que probablemente cruzó el Himalaya desde la India y Nepal. En las viejas teterías cercanas al Barkhor, tomas un vasito, te haces sitio en un banco y dejas suelto en la mesa. Alguien pasa con la tetera, sirve, se cobra y sigue.

      Pide fideos en caldo de yak y escucha los chismes. Mientras tu dinero siga ahí, la tetera volverá.
  hiddenGems:
    title: La sala detrás del palacio
    body: |
      Construir el Potala exigió tanta tierra que quedó un gran hoyo detrás de la colina. El hoyo se hizo lago, y en una isla, entre sauces, hay un pequeño templo que muchos pasan por alto.

      Es el Lukhang, la casa de los lu, espíritus serpiente del agua, a los que había que calmar tras tanto cavar. Se asocia al sexto dalái lama, el que prefería las canciones de amor y las tabernas a los votos de monje.

      El piso superior era un retiro privado, y sus paredes son un manual pintado de meditación secreta. Diminutos yoguis saltan, se retuercen y contienen el aliento entre montes y arroyos. Durante generaciones casi solo los vieron los dalái lamas, a unos pasos del edificio más famoso del Tíbet.
  legends:
    title: Cómo sujetar a una diablesa
    body: |
      Lo que los constructores del Jokhang levantaban de día, dicen las crónicas, se caía de noche. La princesa Wencheng consultó sus tablas de adivinación e hizo un hallazgo alarmante. Todo el Tíbet era una diablesa gigante, tendida de espaldas. El lago del centro de Lhasa era la sangre de su corazón.

      El rey la sujetó con doce templos, sobre hombros y caderas, codos y rodillas, manos y pies. Luego hubo que rellenar el lago, y la tierra la acarreó una cabra blanca.

      Por fin el Jokhang se sostuvo, justo sobre el corazón. Por eso, cuentan, la ciudad se llamó primero Rasa, el lugar de la cabra. Solo después fue Lhasa, el lugar de los dioses.
  language:
    title: Tu mano no es mi mano
    body: |
      En Lhasa, tú y yo no tenemos el mismo cuerpo. Mi mano es lakpa, pero la tuya es chak. Mi cabeza es go, pero la tuya es u. El habla de la ciudad tiene todo un segundo vocabulario, el zhesa, para mostrar respeto. Si te lo aplicas a ti, la gente sonreirá.

      Floreció entre los nobles y funcionarios de la vieja capital. Hasta el té, el simple cha, pasa a ser solja cuando se ofrece a un invitado. La ortografía es igual de ceremoniosa. Apenas ha cambiado en mil años, y las palabras están llenas de letras que aquí ya nadie pronuncia.

      Por suerte, hay una cortesía de una sola sílaba. Añade la tras el nombre de alguien y habrás hecho una reverencia sin moverte.
landmarks:
  potala-palace:
    name: Palacio de Potala
    teaser: Trece pisos que parecen brotar de la roca.
    story: |
      Lee este palacio por sus colores. La parte blanca, iniciada en 1645 bajo el quinto dalái lama, servía para vivir y gobernar. La roja, arriba, guarda capillas y tumbas doradas. La muerte de aquel se ocultó unos quince años, mientras seguían las obras. Cada otoño los muros se encalan con una mezcla que lleva leche y azúcar, así que hasta la pintura es una ofrenda.
  sera-monastery:
    name: Monasterio de Sera
    teaser: Sigue las palmadas hasta una ruidosa clase de filosofía.
    story: |
      Sera se fundó en 1419 y es famoso por sus discusiones. Busca el patio de grava, a la sombra, donde debaten los monjes. Uno, sentado, defiende una tesis de filosofía budista. Otro, de pie, agita el rosario, pisa fuerte y da una palmada con cada pregunta. Parece una pelea, pero mírales la cara. Muchas veces los dos se están riendo.
quiz:
  - ask: ¿Qué trajeron a Lhasa las dos esposas del rey?
    options: [Plantas de té, Campanas, Caballos blancos, Estatuas de Buda]
  - ask: ¿De qué se hace la tsampa?
    options: [De arroz, De cebada, De lentejas, De maíz]
  - ask: ¿Dónde está el Lukhang?
    options: [En una isla, En una cueva, En un collado, En un puente]
  - ask: Según la leyenda, ¿qué animal acarreó tierra para rellenar el lago?
    options: [Un yak, Una cabra, Un elefante, Una mula]
  - ask: ¿Para qué sirve el zhesa?
    options: [Para contar, Para pastorear, Para mostrar respeto, Para regatear]
