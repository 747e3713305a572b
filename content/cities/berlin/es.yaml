name: Berlín
tagline: Lengua afilada y memoria larga
chapters:
  origins:
    title: El palacio que nadie pidió
    body: |
      Berlín ya era dos ciudades mucho antes de que nadie pensara en un muro. En una isla del Spree estaba Cölln, citada por primera vez en 1237. En la otra orilla, Berlín. Las dos vivían del comercio y preferían gobernarse solas.

      Entonces llegó Federico II, llamado Diente de Hierro, y en 1443 empezó a levantar un palacio en sus terrenos. Los vecinos abrieron una compuerta e inundaron la obra. Los historiadores lo llaman la Indignación de Berlín. Fracasó, y su familia, los Hohenzollern, mandó aquí hasta 1918.

      El edificio nunca dejó de provocar discusiones. La Alemania Oriental voló sus restos bombardeados en 1950 y después puso allí su Palacio de la República. También lo derribaron. Hoy han vuelto las viejas fachadas, nuevecitas, y los berlineses se indignan otra vez.
  food:
    title: La salsa secreta de Herta
    body: |
      Cuentan que aquel día de septiembre de 1949 apenas había clientes en el puesto, y Herta Heuwer se puso a experimentar. Charlottenburg seguía lleno de ruinas. Mezcló curry y otras especias con concentrado de tomate y lo echó sobre una salchicha frita.

      Pronto la currywurst alimentaba a los obreros que reconstruían la ciudad. Heuwer registró su salsa con el nombre de Chillup, insistió en que no llevaba kétchup y se llevó la receta a la tumba. Una placa señala su esquina en la Kantstrasse. Hamburgo también reclama el invento, pero Berlín no se da por enterada.

      Pide una y te preguntarán sin rodeos: ¿con piel o sin piel? La segunda es hija de la escasez, cuando costaba encontrar tripa. En ambos casos llega en rodajas, con un tenedor diminuto.
  hiddenGems:
    title: Una montaña hecha de casas
    body: |
      La colina arbolada del bosque de Grunewald parece llevar ahí toda la vida. Pero escarba con el pie y quizá asome un trozo de ladrillo. El Teufelsberg, la montaña del Diablo, son los escombros del Berlín bombardeado, traídos en camión durante más de veinte años y cubiertos de árboles.

      Debajo de todo yace una facultad nazi de tecnología militar sin terminar. En la cima, estadounidenses y británicos montaron una estación de escucha, con cúpulas blancas como enormes pelotas de golf, para espiar al bloque del Este. Mientras, los berlineses occidentales esquiaban en la ladera.

      Tras la Guerra Fría se fueron los espías y llegaron los grafiteros. Hoy los murales cubren casi cada pared, y los jabalíes hozan en lo que un día fue el salón de alguien.
  legends:
    title: La dama de blanco
    body: |
      Los guardias del palacio de Berlín temían una visita por encima de todas. Vestía de blanco, no hacía ruido y, cuando recorría los pasillos, se decía que un Hohenzollern estaba a punto de morir.

      Algunos le dan el nombre de una mujer real. Anna Sydow, viuda de un fundidor de cañones, fue la amante del elector Joaquín II. Él hizo prometer a su hijo que la protegería. Cuando Joaquín murió, en 1571, el hijo la encerró en la ciudadela de Spandau, donde falleció pocos años después.

      Según la leyenda, volvió a por el hombre que había faltado a su palabra y se le apareció días antes de su muerte. Otra versión la empareda viva en una escalera del pabellón de caza de Grunewald. Sea como sea, le sobrevivió varios siglos.
  language:
    title: Mucho hocico y algo de corazón
    body: |
      Si un conductor de autobús te suelta una grosería y todos se ríen, acabas de conocer la Berliner Schnauze, el hocico berlinés. Es rápido y seco, y aquí juran que detrás hay un corazón.

      Tiene sus propios sonidos. El yo alemán, ich, se vuelve ick, y gut, bueno, se ablanda en jut. A los refugiados protestantes franceses se les suele atribuir la Bulette, la albóndiga local. Un panecillo es una Schrippe. Y el bollo con mermelada que media Alemania llama Berliner es, en Berlín, un Pfannkuchen.

      De noche solo necesitas dos palabras más. Tu Kiez son tus cuatro calles. El Späti es la tienda de la esquina que cierra tarde, donde la fiesta empieza en un banco cojo, horas antes de que nadie piense en hacer cola en un club.
landmarks:
  brandenburg-gate:
    name: Puerta de Brandeburgo
    teaser: La diosa de arriba pasó varios años en París.
    story: |
      Mira a la diosa y sus cuatro caballos. A Napoleón le gustaron tanto que, tras tomar Berlín en 1806, los mandó embalar y enviar a París. Volvieron a casa en 1814. Busca ahora la doble hilera de adoquines en la calzada del lado oeste. Por ahí pasaba el Muro, que dejó la puerta aislada durante veintiocho años.
  reichstag:
    name: Reichstag
    teaser: Aquí el público camina por encima de sus políticos.
    story: |
      Esas figuritas que suben en espiral dentro de la cúpula de cristal son visitantes. Norman Foster la diseñó para que quedaran sobre el hemiciclo, mientras un cono de espejos envía luz natural a los diputados. El edificio ardió en 1933 y fue asaltado en 1945. Dentro, algunas paredes conservan los nombres que garabatearon los soldados soviéticos, porque el Parlamento decidió dejarlos.
  tv-tower:
    name: Torre de la Televisión
    teaser: La levantó un Estado ateo y el sol le añadió una cruz.
    story: |
      La Alemania Oriental inauguró esta torre en 1969 para demostrar de qué era capaz el socialismo, y con 368 metros cuesta no verla. Aléjate y observa la esfera de acero. Cuando el sol da en sus facetas, el reflejo dibuja una cruz. Para un Gobierno hostil a la religión era un apuro, y los berlineses, encantados, lo llamaron la venganza del papa.
  neues-museum:
    name: Neues Museum
    teaser: Nefertiti vive en una casa que enseña sus cicatrices.
    story: |
      Busca los puntos donde el ladrillo claro y desnudo se junta con la fachada antigua. Las bombas destrozaron este museo, que pasó décadas en ruinas. El arquitecto David Chipperfield rellenó los huecos sin disimularlos, y reabrió en 2009. Dentro, el busto de Nefertiti tiene una sala con cúpula para ella sola. Solo lleva un ojo incrustado, y el otro nunca ha aparecido.
  memorial-church:
    name: Iglesia Memorial del Káiser Guillermo
    teaser: Los berlineses no dejaron que derribaran esta torre rota.
    story: |
      Un bombardeo destrozó esta iglesia en 1943. Cuando el arquitecto Egon Eiermann propuso retirar la ruina, los berlineses protestaron hasta salvar el muñón. Lo llaman la muela picada. El octógono nuevo de al lado parece gris desde la calle, así que entra. Las paredes son un panal de vidrio de Chartres, y todo brilla con un azul profundo.
  holocaust-memorial:
    name: Monumento a los judíos asesinados de Europa
    teaser: Adéntrate y la ciudad irá enmudeciendo.
    story: |
      En el borde, los bloques de hormigón apenas te llegan a la rodilla. Sigue andando. El suelo se hunde, los bloques te sobrepasan y los pasillos son demasiado estrechos para dos. Este campo de unas 2700 estelas, obra de Peter Eisenman, se abrió en 2005 y no lleva nombres. Están bajo tierra, en el centro de información, donde se leen uno a uno.
quiz:
  - ask: ¿Cómo se opusieron los vecinos al palacio de Diente de Hierro?
    options: [Quemaron los andamios, Escondieron las piedras, Inundaron la obra, Raptaron al arquitecto]
  - ask: ¿Cómo llamó Herta Heuwer a su salsa?
    options: [Currix, Spreefeuer, Chillup, Tomatina]
  - ask: ¿De qué está hecho el Teufelsberg?
    options: [De arena glaciar, De escoria de carbón, De tierra del metro, De escombros de la guerra]
  - ask: ¿Dónde encerraron a Anna Sydow?
    options: [En la ciudadela de Spandau, En el palacio de Köpenick, En el palacio de Charlottenburg, En la isla de los Pavos Reales]
  - ask: ¿Qué es un Späti?
    options: [Un autobús nocturno, Una tienda que cierra tarde, Un panecillo, Una albóndiga]
say:
  jut: yut
  Heuwer: Jóiver
  Kiez: Kits
