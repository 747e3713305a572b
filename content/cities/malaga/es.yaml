name: Málaga
tagline: Humo de espetos y casi tres mil veranos
chapters:
  origins:
    title: El teatro bajo el jardín
    body: |
      En 1951, unos obreros preparaban el jardín de la nueva Casa de la Cultura de Málaga cuando toparon con unas gradas. Habían encontrado un teatro romano, y el edificio estaba sentado sobre parte de él.

      Aquí pasa caves donde caves. Los fenicios fundaron Malaka hace casi tres mil años. Los romanos hacían salsa de pescado junto al puerto. En el siglo XI, los gobernantes musulmanes levantaron la Alcazaba en el cerro, sirviéndose de las columnas del teatro. Los Reyes Católicos tomaron la ciudad en 1487, tras un asedio cruel.

      Durante cuatro décadas, Málaga discutió con qué cultura quedarse. En los noventa, la Casa de la Cultura cayó por fin. Hoy vuelve a haber funciones en un escenario estrenado en tiempos de Augusto.
  food:
    title: Barcas que nunca zarpan
    body: |
      En las playas de El Palo y Pedregalejo verás barquitas llenas de arena y fuego. Son cocinas. El espetero ensarta media docena de sardinas en una caña, las sala y la clava junto a la leña de olivo, atento al viento para que se asen sin ahumarse.

      Eso es el espeto. Cuentan que Alfonso XII se detuvo a probar uno y echó mano de cuchillo y tenedor. El cocinero, Miguel Martínez Soler, lo corrigió al momento. Con los dedos, majestad.

      Dicen que la sardina está más gorda en los meses sin erre, de mayo a agosto. Para el resto del año quedan los boquerones fritos. Los malagueños comen tantos que se han quedado con el apodo.
  hiddenGems:
    title: Un jardín para los extranjeros
    body: |
      Al protestante que moría en Málaga le esperaba antes una triste despedida. Excluidos del suelo católico, los muertos se enterraban de noche en la playa, a merced de las olas. El cónsul británico, William Mark, no lo soportaba, y en 1831 abrió un cementerio en una ladera al este.

      El Cementerio Inglés se volvió un jardín de cipreses, geranios y pájaros. En su rincón más antiguo, las tumbas están cubiertas de conchas. Aquí descansan el poeta Jorge Guillén y el escritor Gerald Brenan.

      Hans Christian Andersen vino en 1862 y se enamoró del lugar. Busca la diminuta tumba de Violette, que vivió un mes. Su epitafio, en francés, dice que eso es lo que viven las violetas.
  legends:
    title: El bandolero y la rosa blanca
    body: |
      Los guardias le pisaban los talones, dice la leyenda, cuando el bandolero Zamarrilla entró corriendo en una ermita de las afueras de Málaga. Solo había un escondite. Se metió bajo el manto de la Virgen.

      Lo registraron todo y, de algún modo, no lo vieron. Después quiso dar las gracias, pero no tenía más que una rosa blanca. Se la prendió en el pecho con su puñal y, ante sus ojos, los pétalos se volvieron rojos. Dejó de robar y acabó sus días entre frailes.

      La ermita sigue en pie, al final de la calle Mármoles. Cada Jueves Santo, su Virgen recorre la noche en un enorme trono. Mírale el pecho. Lleva un puñal y una rosa roja.
  language:
    title: Nueve maneras de pedir café
    body: |
      En Málaga puedes pedir una nube sin que nadie pestañee. Es un vaso de leche con apenas una gota de café. Con un poco más, es un sombra. A partes iguales, un mitad.

      El sistema nació en el Café Central, en la plaza de la Constitución. En la escasez de la posguerra, su dueño, José Prado, se cansó de tirar café por culpa de clientes exigentes. Así que bautizó nueve medidas y las puso en un cartel. Para completar el cuadro añadió un vaso vacío, llamado no me lo ponga.

      El café cerró en 2022, pero toda la ciudad habla su idioma. Pide también un pitufo. No te traerán un duende azul, sino un panecillo tostado.
landmarks:
  cathedral:
    name: Catedral de Málaga
    teaser: Cuenta las torres y entenderás su apodo.
    story: |
      Una torre pasa de los ochenta metros. La otra se queda en unas columnas desnudas. Por eso todos la llaman la Manquita. Las obras empezaron en 1528 y se pararon en 1782, por falta de fondos. Aquí gusta decir que el dinero fue a ayudar a la independencia de Estados Unidos, aunque quizá se gastó en caminos. Dentro, busca el coro tallado por Pedro de Mena.
  picasso-museum:
    name: Museo Picasso
    teaser: El niño que se fue con nueve años volvió a un palacio.
    story: |
      Picasso nació a pocas calles de aquí en 1881 y dejó Málaga de niño. Sus cuadros volvieron a casa en 2003, gracias a su nuera Christine y a su nieto Bernard. Los acoge el palacio de Buenavista, del siglo XVI. Fíjate en su torre cuadrada y en su patio sereno. Luego baja al sótano, donde te esperan los muros de la ciudad fenicia.
quiz:
  - ask: ¿Qué descubrieron unos obreros en 1951?
    options: [Un teatro romano, Un barco fenicio, Un baño árabe, Una tumba real]
  - ask: ¿Qué pescado lleva el espeto tradicional?
    options: [Atún, Sardina, Merluza, Bacalao]
  - ask: ¿Qué cubre las tumbas más antiguas del Cementerio Inglés?
    options: [Azulejos, Pizarra, Anclas, Conchas]
  - ask: ¿Qué le regaló Zamarrilla a la Virgen?
    options: [Un anillo, Una vela, Una rosa, Un manto]
  - ask: ¿Qué te sirven si pides una nube?
    options: [Un panecillo, Un vino dulce, Leche con muy poco café, Un merengue]
