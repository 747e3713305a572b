name: Múnich
tagline: Sombra de castaños y los Alpes al final del camino
chapters:
  origins:
    title: Un desvío muy rentable
    body: |
      Múnich nació como una manera de quedarse con dinero ajeno. En el siglo XII, los carros de sal de los Alpes cruzaban el Isar en Föhring y pagaban peaje al obispo de Frisinga. A Enrique el León, duque de Baviera, le parecía una lástima.

      Construyó su propio puente río arriba, junto a un asentamiento de monjes. Según el relato tradicional, además mandó destruir el del obispo. Este se quejó al emperador Federico Barbarroja, que era sobrino suyo, pero también primo de Enrique. En 1158 la familia llegó a un arreglo. Enrique conservó el paso, y Frisinga recibió un tercio de los ingresos.

      Ese documento es el primero que nombra Munichen, donde los monjes. Todavía queda uno en el escudo.
  food:
    title: La cena la traes tú
    body: |
      La cervecería al aire libre se inventó sin querer, como tapa de una nevera. Los cerveceros bávaros tenían prohibido producir en verano, así que guardaban la cerveza de primavera en bodegas excavadas junto al Isar. Para mantener fresco el suelo, echaban grava y plantaban castaños, de hoja ancha y raíz poco profunda.

      Como es natural, la gente se sentó a la sombra. Los taberneros protestaron por los clientes perdidos, y en 1812 el rey Maximiliano I dictó sentencia. Los cerveceros podían vender cerveza, pero ninguna comida salvo pan.

      Así que las familias llevaban la suya, y en un Biergarten tradicional aún pueden. En las noches cálidas aparecen manteles de cuadros, rábanos cortados en espiral y Obatzda, queso maduro con mantequilla y pimentón. Solo hay que comprar la cerveza.
  hiddenGems:
    title: La iglesia y su gemela hundida
    body: |
      Los hinchas que van al estadio rara vez reparan en la iglesita del otro lado de la autopista. La de la Santa Cruz es la más antigua de Múnich, con pinturas románicas hechas directamente sobre el ladrillo. Es todo lo que queda del pueblo de Fröttmaning.

      Las granjas desaparecieron tras la guerra, bajo un nudo de autopistas y el vertedero municipal. La iglesia casi quedó sepultada también, hasta que los vecinos la defendieron. Hoy el vertedero es una colina verde con un aerogenerador.

      Camina un poco por su falda y encontrarás la misma iglesia otra vez, medio tragada por la ladera. El artista Timm Ulrichs hizo esta copia a tamaño real en 2006 y la llamó Pueblo hundido. No tiene entrada. Muestra justo lo que estuvo a punto de pasar.
  legends:
    title: Donde pisó el diablo
    body: |
      Nada más entrar en la Frauenkirche hay una huella oscura en el suelo. Los muniqueses te dirán de quién es.

      La gran iglesia de ladrillo se empezó en 1468 y se levantó en solo veinte años, lo que a algunos les pareció sospechoso. Según una versión, el diablo se coló antes de que la consagraran. Desde donde estaba, los pilares tapaban todas las ventanas laterales. Una iglesia sin luz, pensó, ¿quién va a venir? Saltó de alegría, y el pie se le hundió en la piedra.

      Luego dio un paso más y vio las ventanas. De rabia se convirtió en vendaval e intentó derribarlo todo. Aún lo intenta. Sujétate el sombrero al doblar la esquina de las torres.
  language:
    title: El ángel que no quería cantar bonito
    body: |
      En bávaro, Múnich es Minga, un saludo amistoso es Servus, y el Grant es una forma de vida. El Grant es un mal humor suave y constante, que no necesita motivo ni hace daño.

      Su patrón es Alois Hingerl, un mozo de estación inventado por el escritor Ludwig Thoma en 1911. Alois cae muerto, sube al cielo y recibe un arpa. Al saber que habrá maná en vez de cerveza, ruge desde su nube: «Luja, sog i». ¡Aleluya, he dicho! Es tan insoportable que Dios lo devuelve a casa, con consejos divinos para el gobierno bávaro.

      En la versión que todos conocen, para en la Hofbräuhaus a tomar una Maß, un litro de cerveza, y luego otra. Allí sigue sentado. Y el gobierno sigue esperando los consejos.
landmarks:
  new-town-hall:
    name: Nuevo Ayuntamiento
    teaser: El mismo caballero lleva más de un siglo perdiendo esta justa.
    story: |
      Parece medieval, pero este ayuntamiento se terminó a principios del siglo XX. Busca los dos escenarios verdes de la torre. En el de arriba, las figuras repiten una boda ducal de 1568, y siempre gana el caballero bávaro. Abajo bailan los toneleros, como al parecer hicieron para sacar a la gente de casa tras una peste. Luego busca en la esquina oeste el dragón que trepa.
  residenz:
    name: Residencia de Múnich
    teaser: Mira cómo los peatones tocan un león sin aflojar el paso.
    story: |
      Los Wittelsbach ampliaron este palacio durante siglos, hasta sumar diez patios. En la Residenzstrasse, unos leones de bronce sostienen escudos con un pequeño hocico abajo, dorado por las manos que buscan suerte. Dentro, ve al Antiquarium, una larga bóveda pintada y llena de bustos antiguos. Buena parte del palacio fue bombardeada en la Segunda Guerra Mundial y recompuesta con paciencia.
  nymphenburg:
    name: Palacio de Nymphenburg
    teaser: Empezó como un regalo de agradecimiento por un bebé.
    story: |
      Mira el cubo alto del centro. El elector Fernando María se lo regaló a su esposa, Enriqueta Adelaida, que en 1662 le había dado el ansiado heredero. El bebé creció y añadió alas, y sus sucesores siguieron hasta que la fachada superó el medio kilómetro. Aquí nació Luis II. En los inviernos duros se juega al curling bávaro sobre el canal helado.
quiz:
  - ask: ¿Qué comercio desvió Enrique el León hacia su puente?
    options: [El de la lana, El de la sal, El del ámbar, El del vino]
  - ask: ¿Para qué plantaban castaños los cerveceros?
    options: [Para dar sabor a la cerveza, Para hacer barriles, Para alimentar a los caballos, Para refrescar las bodegas]
  - ask: ¿Qué es la obra Pueblo hundido?
    options: [La copia semienterrada de una iglesia, Una granja inundada, Una estación de metro, Una maqueta en un estanque]
  - ask: ¿Qué creyó el diablo que le faltaba a la Frauenkirche?
    options: [Campanas, Puertas, Tejado, Ventanas]
  - ask: ¿Qué es el Grant en bávaro?
    options: [Una resaca, Un viento cálido, Un mal humor inofensivo, Una buena propina]
say:
  Maß: Mas
  Luja: Luya
  Hofbräuhaus: Jofbroijaus
