name: Guilin
tagline: Donde los montes se alzan como horquillas de jade
chapters:
  origins:
    title: Un fondo marino y un canal
    body: |
      Los montes de Guilin fueron el fondo de un mar. Su caliza se elevó, y la lluvia cálida pasó millones de años disolviéndola, hasta dejar solo estas torres verdes.

      La ciudad nació de otra obra del agua. En el 214 antes de Cristo, el primer emperador de China necesitaba alimentar a un ejército en el sur. Sus ingenieros abrieron al norte de aquí el canal Lingqu, que une el río Xiang con el Li. Los barcos podían ya pasar de la cuenca del Yangtsé al mar de China Meridional, y en la ruta creció una ciudad.

      Su nombre promete algo más amable que los ejércitos. Guilin significa bosque de osmantos. Ven en otoño, cuando se abren las diminutas flores, y calles enteras huelen a albaricoque.
  food:
    title: Primero los fideos, luego el caldo
    body: |
      En Guilin, el desayuno se pide al peso. Pide dos liang, unos cien gramos, y el cocinero echará al agua caliente una madeja de fideos de arroz. Encima van lonchas de ternera, cerdo crujiente y una cucharada de lushui, un jugo oscuro cocido con especias. Cada local guarda su receta.

      Cuentan que el plato lo inventaron soldados del norte con nostalgia. Enviados al sur por el primer emperador, no hallaron trigo y molieron arroz.

      El resto es cosa tuya. Añade judías encurtidas, brotes agrios de bambú y la famosa pasta de guindilla de la ciudad. Y resiste la tentación de la olla del rincón. Los vecinos remueven los fideos, los comen secos y solo al final se sirven caldo.
  hiddenGems:
    title: La lista negra del acantilado
    body: |
      Al borde del parque de las Siete Estrellas hay un abrigo rocoso sin apenas un palmo libre. Es Guihai Beilin, un bosque de inscripciones. Durante más de mil años, los visitantes hicieron grabar aquí sus poemas, y quedan más de doscientos textos.

      Uno es una lista negra. Bajo la dinastía Song, el primer ministro Cai Jing mandó tallar por todo el imperio los nombres de 309 enemigos políticos. Figuraban el historiador Sima Guang y el poeta Su Dongpo. Pronto la corte cambió de idea y se destruyeron las piedras.

      Pero en 1198 un descendiente de uno de aquellos hombres hizo grabar la lista de nuevo, aquí. Para entonces, tener un antepasado en ella era motivo de orgullo.
  legends:
    title: El elefante que se quedó
    body: |
      Donde el río de las Flores de Melocotonero se une al Li, bebe un elefante de piedra. El hueco entre la trompa y las patas es la cueva de la Luna en el Agua, porque su reflejo flota como una luna llena.

      Dicen que el animal llevaba el equipaje del Emperador del Cielo. Enfermó en Guilin, lo abandonaron y los campesinos lo curaron. Agradecido, se quedó a ayudarlos en el campo. El emperador, furioso, envió a sus guerreros, que no lograron vencerlo, hasta que uno se acercó mientras bebía y le clavó una espada en el lomo.

      El elefante se volvió piedra. Busca la pequeña pagoda Ming en lo alto de la colina. Esa, dicen, es la empuñadura.
  language:
    title: Un eslogan de ocho siglos
    body: |
      Di Guilin en cualquier lugar de China y alguien completará la frase. Guilin shanshui jia tianxia. El paisaje de Guilin es el mejor bajo el cielo. Se aprende en la escuela.

      La palabra para paisaje, shanshui, es solo montaña más agua, y también da nombre a la pintura china de paisajes. Jia es el primer signo de un antiguo ciclo, así que significa el número uno. Pero ¿quién lo dijo primero? Durante mucho tiempo, nadie lo supo.

      En la década de 1980, al limpiar la roca del pico de la Belleza Solitaria, apareció un poema. El funcionario Wang Zhenggong lo compuso en 1201, en un banquete para candidatos a los exámenes imperiales. Solo quería animarlos, y la ciudad vive de su brindis desde entonces.
quiz:
  - ask: ¿Qué planta da nombre a Guilin?
    options: [El bambú, El osmanto, El loto, El jazmín]
  - ask: ¿Cómo piden los vecinos sus fideos de arroz?
    options: [Por longitud, Por color, Por grosor, Por peso]
  - ask: ¿Qué se volvió a grabar en Guihai Beilin en 1198?
    options: [Una lista negra, Un mapa, Una receta, Un calendario]
  - ask: Según la leyenda, ¿qué es la pagoda del elefante de piedra?
    options: [Una corona, Una silla de montar, Una empuñadura, Una campana]
  - ask: ¿Qué dos cosas forman la palabra shanshui?
    options: [Sol y luna, Montaña y agua, Viento y lluvia, Tierra y cielo]
say:
  Guilin: Güeilín
  Lingqu: Lingchú
