name: Génova
tagline: Palacios soberbios en callejones estrechos
chapters:
  origins:
    title: Un sorteo de huéspedes
    body: |
      Con montañas a la espalda y apenas un campo que arar, Génova solo tenía el mar. Sus galeras vencieron a Pisa en Meloria en 1284, y sus mercaderes se instalaron hasta en Crimea. Luego hallaron algo mejor que la carga. Prestaron dinero, sobre todo a los reyes de España.

      Las ganancias se volvieron palacios, como los de la actual Via Garibaldi. Pero una república no tiene corte, así que ¿dónde alojar a un príncipe de visita?

      Desde 1576, las mejores casas se inscribían en unas listas, los Rolli, según su esplendor. Cuando llegaba un huésped de Estado se hacía un sorteo, y el ganador lo pagaba todo. Cuarenta y dos de esos palacios son hoy Patrimonio de la Humanidad. Por algo llaman a la ciudad la Superba, la orgullosa.
  food:
    title: Siete cosas en un mortero
    body: |
      Génova celebra un campeonato mundial donde las batidoras están prohibidas. Cien concursantes se colocan ante morteros de mármol con mazas de madera, y todos hacen pesto. El nombre solo significa machacado.

      Lleva siete ingredientes, albahaca, piñones, ajo, sal, aceite de oliva, parmesano y pecorino. La albahaca ha de ser joven y de hoja pequeña, a poder ser de Pra, al oeste de la ciudad. La salsa nunca se cuece. Acompaña a trofie o trenette, a menudo con patatas y judías verdes hervidas en la misma olla.

      ¿Tanto importa? El aeropuerto hizo una excepción a la norma de líquidos en el equipaje de mano para que los tarros pudieran volar. Los vigilantes los confiscaban por cientos, y hay cosas demasiado tristes.
  hiddenGems:
    title: El castillo del capitán
    body: |
      Cerca de la estación Principe, subes a una cabina que se adentra en la colina, se detiene, se lo piensa y luego sube en vertical. El ascensor de Montegalletto es la forma justa de visitar al capitán Enrico D'Albertis.

      Dio tres vueltas al mundo y diseñó un centenar de relojes de sol. En 1893 repitió la ruta de Colón con copias de los instrumentos antiguos. En su ciudad se construyó un falso castillo medieval sobre un baluarte de la muralla, con salón turco y camarote incluidos.

      Se lo dejó todo a Génova, y hoy es el Museo de las Culturas del Mundo. Sal a la terraza. Incluso en tierra firme, el capitán se aseguró de ver llegar cada barco.
  legends:
    title: La esmeralda que se rompió
    body: |
      En 1101, los cruzados genoveses de Guglielmo Embriaco participaron en el saqueo de Cesarea. En el botín, según la tradición, había un plato hexagonal de un verde luminoso. Sin duda estaba tallado en una sola esmeralda.

      La leyenda creció. La reina de Saba se lo había regalado a Salomón. Jesús había comido en él en la Última Cena. Era, en suma, el Santo Grial, y durante siglos el Sacro Catino se guardó bajo llave, lejos de quien pudiera examinarlo.

      Hasta que Napoleón se lo llevó a París, donde lo miraron los expertos. Era vidrio. Peor aún, volvió en pedazos. Los genoveses lo repararon y lo devolvieron al tesoro de San Lorenzo, donde brilla igual que antes.
  language:
    title: Nostalgia en zeneize
    body: |
      Si oyes a dos ancianos en el muelle, quizá los tomes por brasileños. Hablan zeneize, la lengua cantarina de Zena, como se llama Génova a sí misma. Los callejones son caruggi, y el refunfuño, un arte local, es el mugugno.

      Los emigrantes llevaron estos sonidos a Buenos Aires, donde a los hinchas de Boca Juniors aún los llaman xeneizes. La canción más querida de la ciudad, Ma se ghe penso, habla de uno de ellos, al que le basta pensar en casa para ver el mar.

      En 1984, Fabrizio De André grabó todo un disco en genovés, Creuza de mä, por las sendas entre muros que bajan a la orilla. Pocos italianos lo entendían, y se volvió un clásico. De noche aún sale de los bares del casco viejo.
landmarks:
  lanterna:
    name: La Lanterna
    teaser: Lo primero que un marino genovés veía de su casa.
    story: |
      Dos esbeltas torres cuadradas, una sobre otra, se alzan unos setenta y siete metros sobre la roca. El faro tomó esta forma en 1543, después de que los cañones destrozaran el anterior. Busca la cruz roja de la ciudad pintada en un costado. En 1449, uno de sus guardianes era Antonio Colombo, cuyo sobrino Cristóbal llegaría a perderlo bastante de vista.
  palazzo-san-giorgio:
    name: Palacio San Giorgio
    teaser: Un palacio pintado que fue cárcel y banco.
    story: |
      En el lado del puerto, busca a san Jorge y su dragón, entre adornos que son casi todos pintura. Luego ve detrás, al ladrillo y la piedra de 1260. La tradición dice que Marco Polo, prisionero de guerra, dictó aquí sus viajes. Después albergó el Banco de San Jorge, fundado en 1407, tan poderoso que durante un tiempo gobernó Córcega.
quiz:
  - ask: ¿Qué eran los Rolli?
    options: [Galeras de guerra, Monedas de oro, Listas de palacios, Puertas de la ciudad]
  - ask: ¿Dónde crece la albahaca ideal para el pesto?
    options: [En Nervi, En Pra, En Portofino, En Boccadasse]
  - ask: ¿De qué diseñó un centenar el capitán D'Albertis?
    options: [De faros, De relojes de sol, De veleros, De fuentes]
  - ask: ¿De qué es en realidad el Sacro Catino?
    options: [De vidrio, De jade, De esmeralda, De mármol]
  - ask: ¿Qué es el mugugno?
    options: [Un callejón, Un viento, Una sopa, El refunfuño]
say:
  caruggi: caruyi
  mugugno: muguño
  zeneize: seneise
