name: Singapur
tagline: La ciudad del león que nunca tuvo leones
chapters:
  origins:
    title: Una independencia entre lágrimas
    body: |
      Casi todos los países luchan por nacer. A Singapur le enseñaron la puerta.

      La isla siempre había vivido de su posición. En el siglo XIV era un puerto llamado Temasek. En 1819, Stamford Raffles la convirtió en un puesto británico libre de aranceles, y acudieron mercaderes de China, la India y el mundo malayo. Cuando el imperio se apagó, sus dirigentes la creyeron demasiado pequeña para sobrevivir sola, y en 1963 se unió a Malasia.

      El matrimonio no llegó a dos años, entre peleas políticas y disturbios raciales. El nueve de agosto de 1965, el primer ministro Lee Kuan Yew explicó la separación por televisión y tuvo que parar porque lloraba. Su nuevo país importaba hasta el agua potable. Aquella fecha triste se celebra hoy con fuegos artificiales.
  food:
    title: Unos pañuelos significan ocupado
    body: |
      Si ves un paquete de pañuelos en una mesa vacía, siéntate en otra. El sitio está reservado, y su dueño hace cola para comer.

      Estás en un hawker centre. Los cocineros de Singapur trabajaban en carritos callejeros hasta que el Gobierno los puso bajo techo y con agua corriente, sobre todo en la década de 1970. Los puestos chinos, malayos e indios quedaron codo con codo, cada uno con uno o dos platos. En 2020, la Unesco declaró patrimonio toda esta cultura.

      Empieza por el arroz con pollo, adaptado por emigrantes de la isla de Hainan. El ave se escalfa despacio y se sumerge en agua helada para que la piel quede sedosa. Pero aquí un puesto se juzga por el arroz, cocido en la grasa y el caldo. Ponte en la cola más larga.
  hiddenGems:
    title: El infierno del bálsamo de tigre
    body: |
      En una ladera de Pasir Panjang, un cangrejo con cabeza de mujer sonríe a quien pasa. Es una entre unas mil estatuas pintadas, y no la más rara.

      Esto es Haw Par Villa, y la pagó el bálsamo de tigre. Dos hermanos de Rangún, Aw Boon Haw y Aw Boon Par, se enriquecieron con el ungüento. En 1937, el mayor construyó aquí una mansión para el menor y llenó los jardines de mitos chinos para enseñar al público a portarse bien. Nunca perdía ocasión de anunciarse, y hasta le puso una cabeza de tigre a un coche.

      La casa desapareció, pero quedan las lecciones. Generaciones de niños han desfilado por los Diez Tribunales del Infierno, donde cada pecado tiene su castigo atroz. Hay uno incluso por copiar en los exámenes.
  legends:
    title: Por qué es roja la Colina Roja
    body: |
      Hace mucho, dice un viejo cuento malayo, los peces espada atacaron Singapur. Saltaban del mar y ensartaban a quien estuviera en la orilla. El rey ordenó a sus hombres formar un muro con las piernas, y salió tan mal como imaginas.

      Entonces habló un niño. ¿Por qué no usar troncos de platanera? Se levantó la valla, los peces quedaron clavados y la isla se salvó. Pero los cortesanos empezaron a murmurar. Si ya es tan listo, ¿cómo será de mayor? El rey lo mandó matar.

      Hasta ahí llegan los Anales malayos. Los narradores locales añaden que su sangre empapó la colina donde vivía, que pasó a llamarse Bukit Merah, la Colina Roja. Hoy tiene estación de metro, decorada en un rosa suave.
  language:
    title: Can, lah
    body: |
      Dos singapurenses cierran un trato con una sola palabra inglesa. ¿Can? Can. Se puede. Si queda alguna duda, un can lah la despeja.

      Es el singlish, un inglés rehecho con piezas del malayo, el hokkien, el cantonés y el tamil. Lo delicioso es shiok. Quien vive temiendo quedarse sin algo es kiasu, miedo a perder en hokkien. En 2000, el Gobierno lanzó contra todo ello una campaña por el buen inglés. El singlish sobrevivió, y ambas palabras están hoy en el diccionario de Oxford.

      Como examen práctico, pide un café. Kopi, en malayo, llega con leche condensada. Añade o, negro en hokkien, y desaparece la leche. Añade kosong, vacío en malayo, y se va el azúcar. Kopi o kosong. Has gastado dos idiomas para que no le echen nada.
landmarks:
  merlion:
    name: Merlión
    teaser: Una bestia de aire antiguo, nacida en una oficina de turismo.
    story: |
      La cola de pez recuerda a Temasek, la ciudad del mar. La cabeza, a un príncipe que creyó ver aquí un león, aunque nunca los hubo salvajes en la isla. La criatura se diseñó como logotipo turístico en 1964, y la estatua llegó en 1972. Cuando un puente nuevo le tapó la vista, la trajeron aquí en barcaza. Busca detrás al cachorro.
  marina-bay-sands:
    name: Marina Bay Sands
    teaser: Tres torres sostienen un parque más largo que la torre Eiffel tumbada.
    story: |
      De perfil, cada torre parece dos naipes apoyados entre sí. Sobre las tres, el arquitecto Moshe Safdie tendió una cubierta de trescientos cuarenta metros, con árboles y piscina. Se inauguró en 2010. El suelo que pisas fue mar, y la propia bahía también ha cambiado. Cerrada por una presa, hoy es un embalse de agua dulce.
  st-andrews:
    name: Catedral de San Andrés
    teaser: La receta de este revoque lleva clara de huevo y azúcar.
    story: |
      La catedral parece glaseada, y casi lo está. Se remató con chunam de Madrás, un revoque de cal de conchas, clara de huevo y azúcar, pulido hasta brillar. La construyeron presidiarios indios. Levanta la vista hacia la aguja. A la iglesia anterior le cayeron dos rayos y hubo que cerrarla, y por eso se empezó esta en 1856.
quiz:
  - ask: ¿De qué país se separó Singapur en 1965?
    options: [Malasia, Indonesia, Tailandia, Brunéi]
  - ask: ¿Con qué se reserva sitio en un hawker centre?
    options: [Con una moneda, Con unos palillos, Con un paquete de pañuelos, Con una taza boca abajo]
  - ask: ¿Qué producto pagó Haw Par Villa?
    options: [La salsa de soja, El bálsamo de tigre, Los neumáticos, La leche condensada]
  - ask: ¿Qué detuvo a los peces espada en la leyenda?
    options: [Redes de pesca, Un cerco de fuego, Escudos de bronce, Troncos de platanera]
  - ask: ¿Qué significa kiasu?
    options: [Delicioso, Sin azúcar, Miedo a perder, Muy tarde]
say:
  hawker: jóker
  hokkien: jokién
