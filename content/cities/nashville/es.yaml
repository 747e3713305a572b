name: Nashville
tagline: Donde tu camarero ha escrito una canción mejor
chapters:
  origins:
    title: Por cortesía de un seguro de vida
    body: |
      Nashville la fundaron en 1779 unos colonos que, según se dice, cruzaron el río Cumberland helado el día de Navidad. Se volvió un lugar respetable, de universidades, bancos e imprentas de biblias, al que le gustaba llamarse la Atenas del Sur. Los violines de pueblo no entraban en el plan.

      Pero en 1925 una aseguradora abrió una emisora para vender pólizas. Se llamaba WSM, siglas en inglés de protegemos a millones. Un sábado dejó tocar el violín a un viejo granjero, y llovieron las cartas. El programa iba tras uno de música clásica, así que el locutor bromeó con que, después de la gran ópera, venía el Grand Ole Opry.

      La buena sociedad se moría de vergüenza. Pero los cantantes vinieron para salir en antena, y los estudios, para grabarlos. El programa nunca ha parado.
  food:
    title: Venganza con pepinillos
    body: |
      Thornton Prince era un hombre guapo que volvió tarde a casa una vez de más. La familia lo cuenta así. Un domingo de los años treinta, su novia le preparó el pollo frito de siempre y le echó todo el picante que encontró. Luego esperó.

      A él le encantó. Sacó la receta y abrió un local. El nombre de ella, injustamente, se ha olvidado.

      El hot chicken se pinta con cayena y grasa de freír hasta quedar rojo oscuro, y se sirve sobre pan blanco con pepinillos. Durante unos setenta años se comió sobre todo en los barrios negros, aunque las estrellas del Opry se colaban tras la función. Hoy se copia en todo el mundo, y Prince's sigue en la familia gracias a su sobrina nieta, André Prince Jeffries. Pide el suave. No lo es.
  hiddenGems:
    title: La estrella de la colina
    body: |
      Al sur del centro, en una colina rodeada de autopistas, unos muros bajos de caliza zigzaguean entre la hierba alta. Es el fuerte Negley, el mayor fuerte interior de piedra de la guerra de Secesión, y quizá no haya nadie más.

      Nashville cayó en manos de la Unión en 1862, y se llenó de gente que huía de la esclavitud. El ejército puso a más de dos mil setecientos trabajadores negros a construir el fuerte. Unos eran voluntarios, y a otros los sacaron a la fuerza hasta de la iglesia. Murieron cientos, y pocos cobraron. Los supervivientes fundaron un barrio a sus pies.

      Cuando unos promotores quisieron edificar en la ladera, descendientes e historiadores lo impidieron. Se conservaban las listas de obreros del ejército, y sus nombres se han leído aquí en voz alta. Lleva mucho tiempo.
  legends:
    title: Lo que dijo la reina
    body: |
      Pregunta por qué esta es la Ciudad de la Música y te hablarán de la reina Victoria. La historia no tiene nada que ver con sombreros vaqueros.

      La Universidad Fisk se fundó tras la guerra de Secesión para los liberados de la esclavitud, y en 1871 estaba casi en quiebra. Nueve estudiantes salieron de gira. Los echaban de los hoteles y ganaron poco hasta que empezaron a cantar los espirituales de sus padres, que casi nadie de fuera había oído. En 1873, los Jubilee Singers actuaron ante la reina. Se emocionó tanto, dicen, que declaró que debían de venir de una ciudad de música.

      No hay constancia de la frase, y el apodo lo difundió un locutor mucho después. Pero los cantantes existieron, y ahí sigue el Jubilee Hall, que levantaron sus voces.
  language:
    title: Una ciudad que habla en números
    body: |
      Escucha a dos músicos antes de una actuación en Broadway, y quizá uno diga quince once, cuarenta y cuatro once. El otro asiente. Acaban de enseñarle una canción.

      Es el sistema numérico de Nashville. A finales de los cincuenta, los músicos de estudio debían grabar varias canciones en tres horas, y muchos no leían partituras. Neal Matthews, que hacía coros a Elvis con los Jordanaires, empezó a escribir los acordes con números. El uno es la casa, y el cuatro y el cinco, los vecinos. Si el cantante quiere otro tono, no hay que reescribir nada. Un acorde que se deja sonar es un diamante.

      Hasta se indica con los dedos, y así unos desconocidos tocan juntos toda la noche. Las calles son más difíciles. Demonbreun, por un peletero francocanadiense, lleva dos siglos derrotando a los forasteros.
landmarks:
  parthenon:
    name: Partenón
    teaser: La Atenas del Sur se tomó su apodo al pie de la letra.
    story: |
      Esta copia a tamaño real se hizo de yeso y madera para una exposición en 1897. Nadie tuvo valor para derribarla, así que se rehízo en hormigón. Mira los frontones, donde todos los dioses conservan la cabeza. Dentro se alza una Atenea dorada de casi trece metros, del escultor local Alan LeQuire. La pequeña Victoria que lleva en la mano mide lo que un hombre alto.
  country-music-hall-of-fame:
    name: Salón de la Fama del Country
    teaser: Todo el edificio es un acertijo musical. Empieza por las ventanas.
    story: |
      Aléjate y lee la fachada. Las altas ventanas oscuras se reparten como las teclas negras de un piano. El extremo del tejado sube como la aleta de un Cadillac. La torre redonda remata en discos de distintos tamaños y en la copia de una antena de radio. Desde el aire, el edificio es una clave de fa. Dentro puedes ver la limusina dorada de Elvis Presley.
quiz:
  - ask: ¿Qué clase de empresa abrió la emisora WSM?
    options: [Un ferrocarril, Una harinera, Una imprenta de biblias, Una aseguradora]
  - ask: Según la familia, ¿por qué se hizo el primer hot chicken?
    options: [Por venganza, Para una boda, Contra el resfriado, Por una apuesta]
  - ask: ¿De qué está hecho el fuerte Negley?
    options: [De troncos, De ladrillo, De balas de algodón, De caliza]
  - ask: ¿Ante quién actuaron los Jubilee Singers en 1873?
    options: [El papa, La reina Victoria, Abraham Lincoln, El zar]
  - ask: ¿Qué representan las cifras del sistema numérico de Nashville?
    options: [Estrofas, Tarifas, Acordes, Estudios]
say:
  Nashville: Náshvil
  Demonbreun: Demónbrian
  Jubilee: Yúbili
