name: Colonia
tagline: Dos agujas, cervezas pequeñas y ningún rencor
chapters:
  origins:
    title: Un favor de la madre de Nerón
    body: |
      Colonia debe su nombre a una de las mujeres más temidas de Roma. Agripina nació aquí, en una ciudad fronteriza de los ubios, junto al Rin. En el año 50 convenció a su marido, el emperador Claudio, de hacerla colonia con plenos derechos. Se cree que lo envenenó cuatro años después. Del largo título oficial solo quedó la primera palabra.

      El segundo golpe de suerte fue un botín. En 1164, un arzobispo trajo los huesos de los Reyes Magos, arrebatados a Milán, y los peregrinos enriquecieron la ciudad. Pronto pudo prescindir de arzobispos, y derrotó al suyo en batalla en 1288.

      Las bombas arrasaron el centro en la Segunda Guerra Mundial. Las excavadoras siguen topando con Roma, y el escudo conserva sus tres coronas.
  food:
    title: Medio gallo, sin pollo
    body: |
      En una cervecería de Colonia no esperes a pedir. Un hombre con delantal azul te pondrá una cerveza delante y la cambiará cada vez que se vacíe. Es el Köbes, y cierta grosería forma parte del servicio. Pídele agua y quizá te ofrezca jabón y toalla.

      La cerveza es la Kölsch, rubia y ligera, que solo puede elaborarse en la ciudad y sus alrededores. Llega en vasos finos de un quinto de litro, así que nunca le da tiempo a desbravarse. Cada una es una raya de lápiz en tu posavasos. Para que paren, ponlo encima del vaso.

      Si tienes hambre, la carta ofrece un halve Hahn, medio gallo. Es un panecillo de centeno con gouda. El Köbes disfruta mucho ese momento.
  hiddenGems:
    title: La sala que escribe con huesos
    body: |
      A un paseo de la estación central, la iglesia de Santa Úrsula tiene una sala llamada Cámara Dorada. Primero ves bustos dorados y follaje tallado. Luego miras más arriba y comprendes de qué están hechos los zigzags y las letras latinas de las paredes.

      Úrsula, dice la leyenda, era una princesa britana a la que los hunos mataron en Colonia con once compañeras. En algún momento, quizá por una abreviatura mal leída, las once fueron once mil. Y cuando en 1106 se cavaron nuevas defensas, apareció un cementerio romano, y allí estaban todas. Colonia exportó reliquias durante siglos y aún le sobraron para decorar esta sala en 1643.

      Los bustos, de caras redondas y satisfechas, guardan cráneos. Dicen que las once llamas negras del escudo recuerdan al grupo original.
  legends:
    title: Guisantes en la escalera
    body: |
      Hubo un tiempo, dicen, en que en Colonia nadie tenía que trabajar. Uno se acostaba y llegaban los Heinzelmännchen. Estos duendecillos serraban las vigas del carpintero, cocían el pan del panadero y embutían las salchichas del carnicero. Solo pedían no ser vistos.

      Una noche estaban acabando la casaca del alcalde, y la mujer del sastre no aguantó más. Esparció guisantes secos por la escalera. Los hombrecillos resbalaron y rodaron, ella acudió con una lámpara y desaparecieron para siempre. Desde entonces, la gente tiene que hacerlo todo sola.

      August Kopisch puso el cuento en verso en 1836, y los niños alemanes aún lo aprenden. En una fuente cercana a la catedral está la mujer del sastre con su farol. Otras ciudades culpan a la economía.
  language:
    title: El único idioma que se bebe
    body: |
      Kölsch es el nombre de la cerveza y del dialecto, y aquí presumen de tener el único idioma que se puede beber. Es suave y cantarín. La ge inicial se derrite en una ye, y la ciudad se llama a sí misma Kölle.

      En otros sitios, los dialectos urbanos se han marchitado. Este tiene el carnaval, que exige canciones nuevas cada año, y grupos como los Bläck Fööss, los pies descalzos, para escribirlas. Hasta tiene su constitución, una lista de dichos llamada Ley Fundamental de Colonia. Et kütt wie et kütt, lo que venga vendrá. Et hätt noch immer jot jejange, hasta ahora siempre ha salido bien.

      El mejor es Jede Jeck es anders. Cada loco es distinto. Así dice Colonia vive y deja vivir.
landmarks:
  cathedral:
    name: Catedral de Colonia
    teaser: Durante cuatrocientos años, su remate fue una grúa.
    story: |
      La fachada parece de una pieza, pero la obra duró de 1248 a 1880. Estuvo siglos parada, con una grúa de madera sobre la torre sur, y se reanudó tras reaparecer el dibujo medieval del frente. Dentro, busca tras el altar el relicario dorado de los Reyes Magos. Luego mira en el crucero sur la vidriera de Gerhard Richter, unos once mil cuadrados de puro color.
  hohenzollern-bridge:
    name: Puente Hohenzollern
    teaser: Más de mil trenes al día y toneladas de promesas.
    story: |
      Párate en la pasarela y sigue las vías con la mirada. Apuntan derechas a la catedral, como quiso un rey prusiano. Cuatro miembros de su dinastía guardan a caballo los extremos. El puente abrió en 1911, lo volaron las tropas alemanas en 1945 y se rehízo para trenes y peatones. La valla ha desaparecido bajo candados de enamorados. Las llaves están en el fondo del Rin.
  farina-house:
    name: Casa Farina
    teaser: Un italiano nostálgico hizo que la ciudad oliera a bergamota.
    story: |
      Busca el tulipán rojo, emblema de una firma fundada en 1709. Juan María Farina venía del Piamonte, y escribió que su perfume le recordaba una mañana italiana de primavera tras la lluvia. Le puso el nombre de su nuevo hogar, agua de Colonia. Tantos rivales copiaron su apellido que la familia añadió la dirección, frente a la plaza de Jülich. La ciudad, según los viajeros, olía entonces fatal.
quiz:
  - ask: ¿Quién logró que Colonia fuera colonia romana?
    options: [Livia, Helena, Agripina, Cleopatra]
  - ask: ¿Qué es un halve Hahn?
    options: [Un panecillo con queso, Un pollo asado, Una cerveza pequeña, Una morcilla]
  - ask: ¿Qué decora lo alto de las paredes de la Cámara Dorada?
    options: [Conchas, Monedas, Espejos, Huesos]
  - ask: ¿Qué esparció la mujer del sastre por la escalera?
    options: [Harina, Guisantes, Alfileres, Sal]
  - ask: ¿Qué significa Jede Jeck es anders?
    options: [Cada loco es distinto, Cada día es fiesta, Cada vaso es el último, Cada camino lleva a casa]
say:
  Kölsch: Kelsh
  Jede Jeck: Yede Yek
  jot jejange: yot yeyangue
