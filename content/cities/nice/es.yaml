name: Niza
tagline: Sillas azules, guijarros e inviernos prestados
chapters:
  origins:
    title: La helada que hizo un paseo
    body: |
      Unos griegos de Marsella fundaron Niza hacia el 350 antes de Cristo y la llamaron Nikaia, por la victoria. Durante casi toda su historia vivió de espaldas a Francia. Desde 1388 perteneció a la casa de Saboya, y se mantenía del aceite y las naranjas.

      Entonces los enfermos británicos descubrieron sus inviernos. Venían a toser al sol y se quejaban de no tener dónde pasear. En el invierno de 1821, una helada arruinó la cosecha de naranjas y llenó las calles de gente sin trabajo. Un pastor inglés, Lewis Way, hizo una colecta y les pagó por abrir un sendero junto al mar. Medía dos metros de ancho, y los vecinos lo llamaron el camino de los ingleses.

      Niza no fue francesa hasta 1860. Para entonces, el sendero iba camino de ser el Paseo de los Ingleses.
  food:
    title: Sin patatas, por favor
    body: |
      Para disgustar a un nizardo, háblale de la estupenda ensalada nizarda que tomaste con patatas y judías verdes. Jacques Médecin, alcalde durante casi un cuarto de siglo, escribió un recetario suplicando al mundo que jamás le pusiera verduras cocidas. Luego huyó a Uruguay y fue encarcelado por corrupción, pero en ensaladas se le sigue considerando intachable.

      La auténtica es un huerto crudo. Lleva tomate, cebolleta, habitas o alcachofas tiernas, aceitunas negras diminutas, huevo y anchoas o atún. Métela en un pan redondo empapado de aceite y tendrás un pan bagnat, pan bañado.

      Si quieres algo caliente, haz cola para la socca, una torta de garbanzo ancha como una rueda de carro, tostada en horno de leña. Solo pide pimienta. En el extranjero aún no se le ha ocurrido a nadie mejorarla.
  hiddenGems:
    title: Los primeros en buscar sitio junto al mar
    body: |
      En 1966, unos obreros excavaban los cimientos de un bloque de pisos sobre el puerto cuando dieron con una playa antigua. Al prehistoriador Henry de Lumley le dejaron unos meses para explorarla. Encontró un campamento de hace unos cuatrocientos mil años.

      El mar estaba entonces mucho más alto, y esta ladera del monte Boron era una cala con un manantial. Los cazadores venían, tallaban herramientas con los guijarros y cenaban ciervo y cría de elefante. También dejaron hogares, que están entre las huellas más antiguas de fuego domesticado en Europa.

      Los pisos se construyeron igual, así que el museo de Terra Amata ocupa la planta baja, en el lugar exacto. Pregunta por el molde de una pisada. Alguien resbaló un poco aquí, al volver de la playa.
  legends:
    title: La lavandera de la muralla
    body: |
      En agosto de 1543 sitiaba Niza una extraña pareja de aliados, el rey de Francia y el almirante otomano Barbarroja. Sus cañones abrieron una brecha, y un abanderado trepó a plantar su estandarte.

      Allí, dice la leyenda, se topó con Catherine Ségurane. Era lavandera, y traía la pala de madera con la que golpeaba la ropa. Lo tumbó, rasgó la bandera y reanimó a los defensores. En la versión que más gusta a los niños, después se dio la vuelta, se levantó las faldas y enseñó al enemigo lo que opinaba de él.

      Ningún testigo la menciona, y la ciudad baja cayó, aunque el castillo resistió. A Niza le da igual. Tiene una calle, un monumento y un homenaje anual. Una bala de cañón del asedio sigue fijada a un muro del casco viejo.
  language:
    title: Lee el segundo letrero
    body: |
      En el casco viejo, cada calle tiene dos letreros, y el segundo no está en italiano. Está en nizardo, una variedad del occitano, la lengua de los trovadores. Una calle es una carriera, y la ciudad es Nissa. Giuseppe Garibaldi, nacido junto al puerto, creció oyéndolo, y nunca perdonó el pacto que lo hizo extranjero en su cuna.

      La escuela hizo lo posible por borrarlo. Pero antes de cada partido en casa, la afición se levanta para cantar Nissa la Bella, del poeta Menica Rondelly, y luego ruge Issa Nissa, arriba, Niza.

      La lengua vive también en las cartas de los restaurantes, donde muestra su lado campechano. Los deliciosos ñoquis verdes de acelga deben el nombre a su forma. Se llaman merda de can, y no necesitas traducción.
landmarks:
  russian-cathedral:
    name: Catedral de San Nicolás
    teaser: Un trozo del viejo Moscú entre palmeras.
    story: |
      Los nobles rusos invernaban en Niza, y en 1865 el heredero del trono murió aquí en una villa, a los veintiún años. Una capillita detrás del templo marca el lugar. Su sobrino, el último zar, ayudó a pagar esta catedral, inaugurada en 1912. Mira las cúpulas de bulbo y sus tejas vidriadas. Cinco años después, muchos fieles estaban aquí para siempre, como refugiados.
  cimiez-monastery:
    name: Monasterio de Cimiez
    teaser: Rosas, frailes y la última dirección de Henri Matisse.
    story: |
      Los franciscanos viven en esta colina desde el siglo XVI. Tras la fachada de encaje, su iglesia guarda pinturas de Louis Bréa, el gran maestro de la Niza medieval. Cruza la rosaleda, antiguo huerto de los frailes, para ver el mar allá abajo. Luego sigue las señales del cementerio hasta un sencillo bloque de piedra. Ahí yace Matisse, que vino a Niza por la luz.
  fine-arts-museum:
    name: Museo de Bellas Artes
    teaser: Lo empezó una princesa, y se le acabó la paciencia.
    story: |
      Una princesa ucraniana, Elisabeth Kotchoubey, empezó esta villa ocre en 1878 y la vendió sin terminar a un estadounidense. Sube la gran escalera e imagina que llegas a un baile de invierno. El museo lleva el nombre de Jules Chéret, cuyas bailarinas hicieron del cartel un arte, y que murió en Niza. Busca también a Raoul Dufy, que pintó la bahía de un azul que parece exagerado hasta que sales.
quiz:
  - ask: ¿Qué dejó a la gente sin trabajo y dio origen al Paseo de los Ingleses?
    options: [Una riada, Un bloqueo, Una helada, Un terremoto]
  - ask: ¿De qué se hace la socca?
    options: [De garbanzos, De castañas, De maíz, De patatas]
  - ask: ¿Qué hay encima del museo de Terra Amata?
    options: [Un faro, Un bloque de pisos, Un casino, Una estación]
  - ask: ¿Cuál fue el arma de Catherine Ségurane?
    options: [Una sartén, Un remo, Una horca, Una pala de lavar]
  - ask: ¿De qué lengua es una variedad el nizardo?
    options: [Del catalán, Del occitano, Del corso, Del griego]
say:
  bagnat: bañá
  Ségurane: Segurán
