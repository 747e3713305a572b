name: Honolulu
tagline: Una capital real entre la lluvia y el arrecife
chapters:
  origins:
    title: El palacio con las luces encendidas
    body: |
      El palacio de Honolulu tuvo luz eléctrica antes que la Casa Blanca. Conviene recordar que esta fue la capital de un país.

      El nombre significa bahía resguardada. Los jefes hawaianos preferían las olas de Waikiki, pero los barcos extranjeros necesitaban este paso en el arrecife, y en 1809 Kamehameha el Grande trasladó su corte para vigilarlos. Llegaron el sándalo, los balleneros y el azúcar, y enfermedades que mataron a la mayoría de los nativos. El reino tenía legaciones en el extranjero y una de las poblaciones más alfabetizadas del mundo.

      En 1893, unos empresarios respaldados por marines estadounidenses derrocaron a la reina Liliuokalani. Después la encerraron en un cuarto de su propio palacio, donde cosió su historia en una colcha. El Congreso pidió perdón un siglo después del golpe. La colcha sigue allí.
  food:
    title: Dos bolas de arroz
    body: |
      A mediodía, en las plantaciones de azúcar, jornaleros de Japón, China, Corea, Portugal y Filipinas se sentaban a la misma sombra. Cada uno traía una fiambrera con arroz abajo y algo de su tierra arriba. Cuentan que se quedaban el arroz y se pasaban lo de arriba.

      De ahí salió el plate lunch, que se vendía en carros en los muelles de Honolulu. Las reglas son estrictas. Lleva dos bolas de arroz y una de ensalada de macarrones. Al lado puede haber ternera teriyaki, costillas coreanas o cerdo kalua hawaiano, y a menudo los tres.

      La guerra añadió otro ingrediente. Prohibida la pesca de altura, las islas se aficionaron al Spam, la carne enlatada, y hasta hoy. Una loncha frita, atada al arroz con alga, es un musubi. Lo verás junto a la caja, donde otras ciudades ponen los chicles.
  hiddenGems:
    title: La luna de miel interminable
    body: |
      En 1935, la heredera del tabaco Doris Duke, la chica más rica del mundo, dio la vuelta al globo en su luna de miel. Se enamoró dos veces, del Taj Mahal y de Hawái. El marido no duró.

      Detrás de Diamond Head, en una cornisa sobre las olas, construyó una casa baja y blanca llamada Shangri La. Desde la calle apenas se ve nada. Dentro hay un dormitorio de mármol hecho en la India, techos de Marruecos, una sala entera de Damasco y un reluciente nicho de oración iraní del siglo XIII. Una pared de cristal se hunde en el suelo para dejar entrar el Pacífico.

      Pasó casi sesenta años recolocándolo todo, a veces subida a una escalera, y entre medias surfeaba con los hermanos Kahanamoku. Su testamento la convirtió en museo de arte islámico.
  legends:
    title: El arcoíris de Manoa
    body: |
      Hay tantas veces un arcoíris sobre el valle de Manoa que la universidad puso su nombre a sus equipos. Los hawaianos saben de quién es.

      Kahalaopuna, dice el relato, era hija del viento y la lluvia del valle, tan hermosa que un arcoíris la seguía a todas partes. Dos holgazanes presumieron de haber sido sus amantes. El jefe con quien iba a casarse los creyó, la llevó al bosque y la mató. Pero el guardián de su familia, un búho, la desenterró y la revivió. Ocurrió una y otra vez, hasta que él volvió por ella convertido en tiburón.

      Los dos mentirosos acabaron transformados en lomas peladas. Sus padres volvieron a ser viento y lluvia, y los encontrarás casi cada tarde, en una ráfaga y una llovizna. Mira entonces hacia arriba. Siguen presumiendo de hija.
  language:
    title: Gira hacia la montaña
    body: |
      Pregunta una dirección en Honolulu y nadie te dirá norte. Se va mauka, hacia la montaña, o makai, hacia el mar. De lado, se va hacia Ewa o hacia Diamond Head.

      Esas dos primeras palabras son del hawaiano, una lengua que se arregla con trece letras, una de ellas un corte en la respiración. La echaron de las escuelas en 1896, y en los años ochenta solo la hablaban unas decenas de niños. Entonces unos padres abrieron guarderías donde no se permitía otra. Hoy puedes doctorarte en ella.

      Mientras, las plantaciones habían creado el pidgin, que el censo ya cuenta como lengua. Terminado es pau. La comida deliciosa broke da mout, rompe la boca. Y cuando no te salga una palabra, la que sea, di da kine. Todos te entenderán.
landmarks:
  uss-arizona-memorial:
    name: Memorial del USS Arizona
    teaser: El puente blanco nunca toca el barco que tiene debajo.
    story: |
      El siete de diciembre de 1941, una bomba alcanzó el polvorín de este acorazado y murieron más de mil cien hombres. La mayoría sigue a bordo. El monumento se hunde en el centro y sube en los extremos, por la derrota y la recuperación. Su arquitecto, Alfred Preis, era un refugiado austriaco al que internaron tras el ataque. Mira el agua. Del pecio aún suben gotas de petróleo.
  bishop-museum:
    name: Museo Bishop
    teaser: El homenaje de un viudo a una princesa que rechazó el trono.
    story: |
      Bernice Pauahi, bisnieta de Kamehameha, rechazó la corona y legó sus tierras para educar a los niños hawaianos. Su marido fundó este museo en 1889 para guardar sus reliquias familiares. Los muros oscuros son de lava, y las galerías, de madera de koa, con una ballena colgada en lo alto. Busca las capas de plumas amarillas. Una sola podía requerir plumas de decenas de miles de pájaros.
  foster-botanical-garden:
    name: Jardín Botánico Foster
    teaser: Árboles gigantes junto al barrio chino. Cuidado con las balas de cañón.
    story: |
      Un médico alemán, William Hillebrand, arrendó este terreno a la reina en 1853, y algunos de estos gigantes los plantó él. Una dueña posterior, Mary Foster, fue gran mecenas del budismo. Busca su higuera sagrada, descendiente del árbol bajo el que, según la tradición, se sentó Buda. Luego encuentra el árbol de las balas de cañón y haz caso al cartel. Su fruto merece el nombre.
quiz:
  - ask: ¿Qué hizo la reina Liliuokalani durante su encierro?
    options: [Un mapa, Una capa de plumas, Una colcha, Un ukelele]
  - ask: ¿Qué acompaña a las dos bolas de arroz de un plate lunch?
    options: [Rodajas de piña, Ensalada de macarrones, Alubias, Plátano frito]
  - ask: ¿Qué clase de arte llena Shangri La?
    options: [Islámico, Japonés, Polinesio, Mexicano]
  - ask: ¿Qué guardián devolvía la vida a Kahalaopuna?
    options: [Una tortuga, Un lagarto, Un búho, Un delfín]
  - ask: ¿Hacia dónde es mauka?
    options: [Hacia el mar, Hacia el amanecer, Hacia el puerto, Hacia la montaña]
say:
  Kamehameha: Kamejameja
  plate lunch: pleit lanch
  da kine: da kain
