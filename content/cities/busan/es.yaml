name: Busan
tagline: Cuestas, cariño a gritos y mar por todas partes
chapters:
  origins:
    title: Nos vemos en el puente
    body: |
      Busan significa monte caldero, y durante siglos fue el puerto desde el que Corea vigilaba a Japón. Luego, en el verano de 1950, pasó a ser casi lo único que quedaba. El ejército norcoreano había ocupado la mayor parte del país. Durante unos mil días en total, esta fue la capital.

      Llegaron cientos de miles de refugiados, que levantaron chabolas por todas las laderas. Muchos nunca habían visto la ciudad, pero todos habían oído hablar del puente levadizo de Yeongdo. Así que las familias decían, si nos separamos, nos vemos allí.

      Acudían a diario y cubrían de nombres las barandillas. Debajo se instalaron adivinos, que contestaban siempre la misma pregunta. El puente aún se levanta para los visitantes. Las laderas nunca se vaciaron, y de noche centellean.
  food:
    title: Nostalgia, servida fría
    body: |
      A la gente del norte de Corea le encantan los fideos fríos, de alforfón o de fécula de patata. Quienes escaparon de Hungnam en barco en diciembre de 1950 trajeron el antojo a Busan. Los ingredientes no pudieron traerlos.

      Lo que había en la ciudad era harina de trigo, en sacos de la ayuda estadounidense. A una familia refugiada de Uam-dong, donde se vivía en antiguos establos, se le atribuye haberla mezclado con fécula hasta lograr la textura justa. Lo llamaron milmyeon, fideos de trigo. Costaba mucho menos que el original.

      Hoy nadie lo ve como un sucedáneo. Llega en un cuenco de acero, con caldo medio granizado, pasta de chile y medio huevo. Las tijeras de la mesa son para los fideos.
  hiddenGems:
    title: Los inquilinos del cementerio
    body: |
      Las multitudes van a Gamcheon a fotografiar sus casas de colores. Justo al otro lado de la loma está Ami-dong, donde casi nadie se detiene. Entra en sus callejones y mira los umbrales. Algunos tienen inscripciones en japonés.

      Este era el cementerio de la colonia japonesa, abandonado en 1945. Cuando llegaron los refugiados de la guerra, no quedaba otro suelo. El cerco de piedra de una tumba familiar daba justo para una choza. Las lápidas se volvieron peldaños, muros y soportes de bombonas.

      Los recién llegados tenían pocos motivos para querer a Japón. Aun así, algunos quemaban incienso por los muertos de abajo y les ponían un cuenco de arroz en las fiestas. Al fin y al cabo, unos y otros habían acabado lejos de casa. Ve en silencio, que aquí aún vive gente.
  legends:
    title: El pez que bajó del cielo
    body: |
      En lo alto de la montaña que hay detrás de Busan, una peña tiene una poza en la cima. Mide unos pocos pasos de contorno, y nada desemboca en ella. Una antigua geografía de Corea dice que nunca se seca, ni en las sequías, y que su agua brilla como el oro.

      La razón, según la leyenda, es que un pez dorado bajó del cielo de Brahma en una nube de cinco colores y jugó allí. Por eso el pico es Geumjeongsan, el monte del pozo de oro. Y el templo que el monje Uisang fundó más abajo, en 678, es Beomeosa, el templo del pez celestial.

      Puedes subir entre pinos y trepar a la roca con una cuerda. No hay ningún pez. Pero espera a que baje el sol.
  language:
    title: Toda una frase con una sílaba
    body: |
      Los visitantes de Seúl a veces creen que en Busan ha estallado una pelea, cuando dos amigos solo deciden dónde comer. El habla local es rápida y cortante, y sube y baja. Conserva los tonos altos y bajos que la capital perdió hace siglos.

      Eso le permite cosas notables. Di ga cinco veces con la melodía adecuada y habrás preguntado si ese chico es de la familia Ga. Al lema del mercado de pescado de Jagalchi le bastan tres palabras, oiso, boiso, saiso. Vengan, miren, compren.

      La obra maestra es ma. Puede significar oye, para ya o tú quién te has creído. En el estadio de béisbol de Sajik, cuando el lanzador rival se atreve a tirar a primera base, veinte mil personas lo señalan y se lo rugen.
landmarks:
  cinema-center:
    name: Centro de Cine de Busan
    teaser: Ponte bajo la cubierta y busca qué la sostiene.
    story: |
      La gran cubierta vuela ochenta y cinco metros desde un único cono retorcido, lo que le valió un récord mundial. La diseñó el estudio vienés Coop Himmelblau, y abrió en 2011 como sede del festival de cine de Busan. El festival nació en 1996, con directores bebiendo sentados sobre periódicos en la calle. Ven de noche, cuando miles de luces de colores ondulan por debajo, como una pantalla en el cielo.
  un-memorial-cemetery:
    name: Cementerio Conmemorativo de las Naciones Unidas
    teaser: Un invierno hizo falta un césped verde a toda prisa.
    story: |
      Aquí yacen unas dos mil trescientas personas que sirvieron en la guerra de Corea, muchas británicas y turcas. Lee las edades en las placas. El pequeño canal lleva el nombre de un australiano de diecisiete años. Cuentan que en 1952, en pleno invierno, el terreno pelado debía verse verde para una visita importante. El fundador de Hyundai consiguió el contrato y lo plantó de cebada tierna.
quiz:
  - ask: ¿Dónde quedaban las familias separadas en Busan?
    options: [En el reloj de la estación, En el mercado de pescado, En la playa de Haeundae, En el puente de Yeongdo]
  - ask: ¿De qué se hace sobre todo el milmyeon?
    options: [De harina de trigo, De bellotas, De algas, De arroz]
  - ask: ¿Sobre qué se construyó Ami-dong?
    options: [Una fortaleza, Un astillero, Un cementerio japonés, Una plantación de té]
  - ask: ¿Qué jugó en la poza de la montaña, según la leyenda?
    options: [Un tigre blanco, Un pez dorado, Un dragón azul, Una tortuga de jade]
  - ask: ¿Qué significa el lema del mercado de Jagalchi?
    options: ["Fresco, barato, nuestro", "Viento, ola, red", "Coman, beban, canten", "Vengan, miren, compren"]
say:
  Jagalchi: Chagalchi
  Geumjeongsan: Kumyongsan
  Sajik: Sayik
