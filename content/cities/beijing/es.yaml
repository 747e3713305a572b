name: Pekín
tagline: Una ciudad imperial trazada sobre una línea recta
chapters:
  origins:
    title: El tío que mudó la capital
    body: |
      Pekín debe su rango a una pelea familiar. Kublai Kan había gobernado desde aquí, pero cuando los Ming expulsaron a los mongoles se instalaron en Nankín y dejaron a un príncipe guardando el norte.

      Ese príncipe se rebeló contra su propio sobrino y le quitó el trono. Convertido en el emperador Yongle, nunca estuvo a gusto en el sur, y en 1403 llamó a su antiguo feudo Beijing, capital del norte. La madera llegó de los bosques de Sichuan, y el grano, por el Gran Canal. En 1420 la Ciudad Prohibida estaba lista.

      Todo se ordenó sobre una sola línea de norte a sur, con el trono encima. La ciudad nunca la ha abandonado. Para los Juegos Olímpicos de 2008, simplemente la prolongó hacia el norte.
  food:
    title: Una disputa entre dos hornos
    body: |
      El pato laqueado es, en realidad, un plato de piel. El cocinero la infla con aire para separarla de la grasa, la escalda, la pinta con jarabe de malta y la deja secar. Solo entonces empieza la discusión.

      Una escuela, la del restaurante Bianyifang, asa en horno cerrado, con el calor de las paredes. La otra sigue a Quanjude, abierto en 1864, que cuelga las aves junto a un fuego de leña de frutales. La primera promete carne más jugosa y la segunda, mejor crujido. En ambas, el pato se trincha a tu lado y se enrolla en obleas con cebolleta y salsa dulce.

      Hasta ha servido a la diplomacia. En 1971, durante unas conversaciones secretas, Zhou Enlai paró a comer y se lo dio a probar a Henry Kissinger. Nixon llegó al año siguiente.
  hiddenGems:
    title: Melodías heredadas durante cinco siglos
    body: |
      En un callejón llamado Lumicang hay un templo de tejas negras y muy pocas visitas. Espera un rato, y quizá entren unos músicos a tocarte el siglo XV.

      El templo Zhihua lo levantó en la década de 1440 Wang Zhen, un eunuco tan poderoso que, según se cree, se apropió de la música de la corte. Acabó mal, muerto en una campaña en la que los mongoles capturaron a su emperador. Pero sus monjes siguieron tocando oboes, flautas, órganos de boca y un bastidor de pequeños gongs.

      Cada generación enseñó a la siguiente, con orden de no cambiar nada. La cadena casi se rompió en el siglo XX, hasta que trajeron a unos chicos de pueblo para aprender de los últimos monjes. Se consideran la generación número veintisiete.
  legends:
    title: La jaula del vendedor de grillos
    body: |
      En cada esquina de la Ciudad Prohibida hay una torre con tantos tejados que se pierde la cuenta. Pekín tiene un cuento sobre cómo lograron diseñarla.

      El emperador, dicen, exigió nueve vigas, dieciocho pilares y setenta y dos caballetes, y los carpinteros perderían la cabeza si fallaban. Pasaron semanas sin una idea. Uno de ellos, que vagaba desesperado, topó con un viejo que vendía grillos y le compró uno por su bonita jaula de tallos de sorgo. De vuelta en la obra, contó las piezas por distraerse. Nueve, dieciocho, setenta y dos.

      Nadie volvió a ver al vendedor, y todos concluyeron que era Lu Ban, patrón de los carpinteros. Ve al atardecer, cuando el foso refleja la torre. Tendrás el doble que contar.
  language:
    title: El sonido de una lengua enroscada
    body: |
      El mandarín estándar se basa en el habla de Pekín, así que esperas que aquí suenen como tu manual. Hasta que subes a un taxi.

      Los pekineses enroscan el final de las palabras en una erre suave y ronca. Puerta, men, se vuelve mer. Jugar, wan, se vuelve war. La costumbre tiene reglas que no figuran en los letreros. Una puertecita cualquiera lleva la erre, pero la gran puerta de Tiananmén, jamás. Las sílabas en mitad de la frase pueden tragarse enteras.

      Y, sin embargo, los modales son cortesanos. El usted chino, nin, se oye aquí mucho más que en el sur. Y una charla larga y sin rumbo es kan dashan, que suele explicarse como dar hachazos a una gran montaña. Tu taxista empezará una encantado.
landmarks:
  supreme-harmony:
    name: Salón de la Armonía Suprema
    teaser: Cuenta los animales del tejado y sabrás su rango.
    story: |
      Mira las esquinas del tejado amarillo. Tras un hombrecillo montado en un ave hay una fila de bestias, y cuantas más son, más noble es el edificio. El límite normal era nueve. Este salón tiene diez. Aquí se entronizaba a los emperadores, el último un niño de dos años que no paró de llorar. Las enormes tinajas de bronce guardaban agua, porque el salón solía incendiarse.
  temple-of-heaven:
    name: Templo del Cielo
    teaser: Un calendario de madera donde el emperador rezaba por la cosecha.
    story: |
      El pabellón redondo lleva tres tejados azules, del color del cielo. El emperador venía, tras ayunar, a pedir una buena cosecha. Asómate a ver las columnas. Las cuatro del centro son las estaciones, las doce siguientes los meses, y las doce exteriores las antiguas horas del día. Un rayo lo destruyó en 1889 y se reconstruyó fielmente.
  lama-temple:
    name: Templo de los Lamas
    teaser: Al fondo espera un buda alto como un edificio.
    story: |
      Las tejas amarillas indican que aquí vivió un emperador. Fue la casa del futuro emperador Yongzheng, y en 1744 pasó a ser monasterio budista tibetano. Fíjate en los rótulos, escritos en manchú, chino, tibetano y mongol. Luego sigue el incienso hasta el alto pabellón del fondo. Su buda se eleva dieciocho metros, y dicen que se talló en un solo tronco de sándalo.
quiz:
  - ask: ¿Qué significa el nombre de Beijing?
    options: [Capital del norte, Puerta dorada, Paz central, Ciudad del kan]
  - ask: ¿Qué quema Quanjude para asar sus patos?
    options: [Carbón, Bambú, Leña de frutales, Hojas de té]
  - ask: ¿Qué se transmite desde hace siglos en el templo Zhihua?
    options: [Un arte marcial, Su música, Una receta de té, El teatro de sombras]
  - ask: Según la leyenda, ¿qué inspiró las torres de las esquinas?
    options: [Un farolillo, Un loto, Un nido, Una jaula de grillos]
  - ask: ¿Qué sonido añaden los pekineses al final de las palabras?
    options: [Una ese, Una erre, Una eme, Una ka]
say:
  Quanjude: Chuanyudé
  Zhihua: Chijuá
  Beijing: Beiyín
