name: Shanghái
tagline: Dos siglos frente a frente, con un río en medio
chapters:
  origins:
    title: Una ciudad, tres gobiernos
    body: |
      Shanghái no era una aldea dormida cuando llegaron los extranjeros. Era un activo puerto algodonero, amurallado en la década de 1550 contra los piratas. Pero en 1842 la derrota en la guerra del Opio obligó a China a abrirlo a los comerciantes británicos.

      Pronto hubo tres ciudades en una, la Concesión Internacional, la Francesa y el Shanghái chino. Cada cual tenía su policía y sus leyes, y hasta cambiaba el voltaje. Un ladrón escapaba cruzando la calle. El arreglo humillaba a China, pero por sus rendijas pasaba de todo. El Partido Comunista se fundó en el barrio francés en 1921. Después, unos veinte mil judíos europeos hallaron refugio en la ciudad.

      Las concesiones acabaron en la década de 1940. Para encontrar hoy la frontera francesa, fíjate en los plátanos de sombra.
  food:
    title: Cómo entra la sopa
    body: |
      Nadie la inyecta. La sopa de un xiaolongbao entra sólida, como una gelatina que se obtiene cociendo piel de cerdo durante horas. El cocinero la mezcla con el relleno y cierra la masa con un remolino de pliegues diminutos. Luego el vapor la derrite.

      Su origen suele situarse en Nanxiang, hoy un suburbio de Shanghái, donde dicen que lo perfeccionó el tendero Huang Mingxian en la década de 1870. El nombre significa bollo de cestita. Tiene un primo más bruto, el shengjian, que se fríe hasta que la base cruje.

      Los dos pueden abrasar al novato y manchar al vecino. Así que levanta el tuyo por el nudo, pósalo en la cuchara y ábrele una ventanita. Sorbe la sopa. Añade vinagre negro y jengibre, y solo entonces muerde.
  hiddenGems:
    title: Arquitectura para el ganado
    body: |
      Uno de los edificios más bellos de Shanghái se diseñó para vacas. Está junto a un canal de Hongkou, tras una celosía de hormigón con círculos y cuadrados, y se conoce por el año en que se terminó, 1933.

      Era el matadero municipal. Dentro, una torre redonda se encaja en un bloque cuadrado, y más de veinte puentes saltan entre ambos. Cada rareza tenía su función. Las rampas son ásperas para que no resbalaran las pezuñas. Los puentes varían de anchura para regular el paso de las reses. Las escaleras de caracol permitían apartarse a los obreros, y las columnas se abren como paraguas para prescindir de vigas.

      Después fabricó medicinas, y hoy alberga estudios y un teatro. Hasta vienen novios a hacerse las fotos de boda.
  legends:
    title: El dragón bajo la autopista
    body: |
      Las autopistas elevadas de Shanghái descansan en miles de pilares de hormigón desnudo. Solo uno, donde la avenida Yan'an cruza el eje norte-sur, va forrado de metal plateado y cubierto de dragones dorados. Cualquier taxista te dirá por qué.

      En la década de 1990, cuentan, los obreros no lograban clavar allí ni un pilote. Al final llamaron con discreción a un monje venerable. Les dijo que debajo dormía un dragón, rezó hasta que aceptó mudarse y fijó la hora del nuevo intento. Los pilotes entraron solos. Por haber revelado un secreto del cielo, el monje murió poco después.

      Los ingenieros han explicado con paciencia que no hubo monje y que el pilar se decoró porque era muy grueso. Su versión nunca ha cuajado.
  language:
    title: El arroyo que se volvió acento
    body: |
      Un pekinés que oiga a dos abuelas de Shanghái no entenderá casi nada. El shanghainés pertenece a la familia wu y es mucho más que un acento del mandarín. Hola es nong ho. Nosotros es ala, palabra tomada de los emigrantes de Ningbo.

      El puerto también coleccionó voces inglesas. El cemento pasó a ser algo como simenting, y la cerradura de resorte, sibiling. Junto a un arroyo llamado Yangjingbang, que separaba las zonas británica y francesa, se negociaba en un inglés improvisado. Unos manuales rimados lo enseñaban con caracteres chinos.

      El arroyo se rellenó hace más de un siglo y yace bajo la avenida Yan'an. Pero su nombre sigue corriendo. Chapurrea aquí cualquier idioma, shanghainés incluido, y te dirán, sin mala intención, que eres muy yangjingbang.
landmarks:
  the-bund:
    name: El Bund
    teaser: Un camino de sirga que se disfrazó de capital europea.
    story: |
      Da la espalda al río y busca la torre del reloj. Es la Aduana, y a su lado hay un banco con cúpula de 1923, cuyos mosaicos pasaron tapados los años de Mao. Más a la derecha, la pirámide verde señala el Hotel de la Paz. Bund significa dique, y la palabra vino de la India. Ahora vuélvete. Casi toda la otra orilla se ha levantado desde 1990.
  yu-garden:
    name: Jardín Yuyuan
    teaser: El regalo de un hijo a sus padres, con dragón en la tapia.
    story: |
      Un funcionario Ming, Pan Yunduan, empezó este jardín en 1559 para agradar a sus ancianos padres. Es pequeño, así que cada sendero se retuerce para que parezca infinito. Busca los dragones cuyos cuerpos de tejas ondulan sobre los muros. Luego localiza la Roca de Jade Exquisito, tan agujereada que, según dicen, el humo del incienso encendido debajo sale por todos sus huecos.
  oriental-pearl:
    name: Torre Perla Oriental
    teaser: Perlas de todos los tamaños, ensartadas en una antena.
    story: |
      Cuenta las esferas, grandes y pequeñas, y deberían salirte once. La torre se terminó en 1994, cuando esta orilla era sobre todo muelles, almacenes y obras. Su forma suele relacionarse con un poema Tang en el que las notas de un laúd caen como perlas en un plato de jade. Fue la estructura más alta de China. Hoy sus vecinas la miran desde arriba.
quiz:
  - ask: ¿Qué árboles delatan la antigua Concesión Francesa?
    options: [Los sauces, Los plátanos de sombra, Los ginkgos, Las palmeras]
  - ask: ¿Cómo entra la sopa en un xiaolongbao?
    options: [Con jeringa, Con una pajita, En forma de gelatina, Por remojo]
  - ask: ¿Para qué se construyó el edificio llamado 1933?
    options: [Para matadero, Para cárcel, Para sala de baile, Para aparcamiento]
  - ask: Según los taxistas, ¿quién resolvió el problema del pilar?
    options: [Un buzo, Una colegiala, Un barquero, Un monje]
  - ask: ¿Qué era en origen el Yangjingbang?
    options: [Un periódico, Una casa de té, Una banda callejera, Un arroyo]
say:
  xiaolongbao: shiaolongbao
  Yangjingbang: Yangyingbang
