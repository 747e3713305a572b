name: Helsinki
tagline: Granito, brisa marina y una capital por encargo
chapters:
  origins:
    title: La ciudad que nadie quería
    body: |
      A los primeros vecinos de Helsinki hubo que obligarlos. En 1550, el rey sueco Gustavo Vasa quería un puerto que compitiera con Tallin y ordenó mudarse a los mercaderes de otras villas. Ellos suplicaban volver a casa. El puerto tenía poco calado, el comercio no llegaba, y en 1710 la peste mató a la mayoría de los que quedaban.

      Luego Rusia le quitó Finlandia a Suecia. Al zar Alejandro I la vieja capital, Turku, le parecía demasiado cercana a Estocolmo, y en 1812 ascendió a este pueblo, del que acababa de arder una cuarta parte.

      Lo reconstruyó un alemán, Carl Ludvig Engel, que lo llenó de columnas y estuco claro. Quedó tan parecido a San Petersburgo que Hollywood, sin acceso a Rusia en la Guerra Fría, venía a rodar aquí.
  food:
    title: El picadillo del mariscal
    body: |
      Toma cordero, arenque salado, cebolla y ajo. Pícalo todo y cuécelo durante horas, hasta que quede marrón y parezca un error. Es el vorschmack, y Helsinki lo sirve sobre sus mejores manteles.

      El mérito es del mariscal Mannerheim, jefe militar de Finlandia en la guerra y luego presidente. Cuentan que conoció el plato siendo oficial del zar, quizá en Varsovia, donde era habitual en las cocinas judías. Lo comía en el Savoy, un restaurante sobre la Esplanada diseñado por Aino y Alvar Aalto en 1937. Llega con remolacha, pepinillos y nata agria.

      Al lado va su propio aguardiente, helado y servido hasta abombarse sobre el borde. Se espera que lo levantes sin derramar una gota. Nadie espera que lo consigas con el segundo.
  hiddenGems:
    title: Una pasarela a la isla de las Ovejas
    body: |
      A una de las islas de Helsinki se llega andando y sin puente. Un camino de madera se interna entre carrizos más altos que tú, y en minutos la ciudad se reduce a un susurro.

      Es la bahía de la Ciudad Vieja, en la boca del río Vantaa, donde se fundó Helsinki. El fango que la arruinó como puerto resultó perfecto para las aves, y se han visto unas trescientas especies. Escucha a los bigotudos, que tintinean como campanillas.

      Los tablones acaban en Lammassaari, la isla de las Ovejas. Una sociedad obrera de abstemios veraneaba aquí hace más de un siglo, y dejó un gran salón de troncos entre los pinos. Lo rodean cabañas poco mayores que una cama. Sube al observatorio de aves y vuelve la vista a la capital.
  legends:
    title: El oficial que vino con los ladrillos
    body: |
      Casi todos los fantasmas se quedan donde murieron. El del Teatro Alejandro, dicen, llegó con el material de obra.

      En 1854, durante la guerra de Crimea, británicos y franceses destruyeron la fortaleza rusa de Bomarsund, en las islas Åland. Sus ladrillos eran demasiado buenos para perderlos, y muchos viajaron a Helsinki. Algunos, según se cuenta, acabaron en un teatrito dorado de Bulevardi, construido en 1879 para la guarnición rusa. Con ellos vino un oficial caído. El personal ha hablado de pasos, de puertas que se abren solas y de una figura de uniforme.

      Durante más de setenta años le hicieron compañía la ópera y el ballet nacionales. Cuando se mudaron en 1993, hubo quien se preguntó si los seguiría. Por lo visto prefiere sus ladrillos.
  language:
    title: Nunca la llames Hesa
    body: |
      Helsinki tiene dos apodos, y uno te delata. La gente del campo dice Hesa. Los nacidos aquí dicen Stadi, de la palabra sueca para ciudad.

      Es una pista sobre la jerga local. Hacia 1900, hablantes de finés y de sueco se apiñaban en las mismas casas de Kallio y Sörnäinen, con soldados rusos a la vuelta de la esquina. Sus hijos necesitaban jugar juntos. Así que tomaron la gramática finesa y la llenaron de préstamos, hasta que un provinciano apenas podía seguirlos. Entender es snaijata, del ruso. El tranvía es spora, del sueco.

      Los maestros la detestaban. Hoy tiene un diccionario de más de mil páginas y una asociación que la defiende. Hasta el pato Donald se ha traducido a ella.
landmarks:
  cathedral:
    name: Catedral de Helsinki
    teaser: Doce apóstoles en el tejado y un zar al pie de la escalera.
    story: |
      Engel diseñó esta iglesia blanca con una sola cúpula, pero murió antes de que se acabara, en 1852. Su sucesor añadió las cuatro pequeñas y doce apóstoles de zinc. Sube la escalinata y vuélvete. La estatua de la plaza es el zar Alejandro II, que amplió la autonomía finlandesa. Cuando otro zar empezó a recortarla, la gente protestó cubriendo de flores este monumento.
  rock-church:
    name: Iglesia de Temppeliaukio
    teaser: Para construir esta iglesia empezaron por la dinamita.
    story: |
      Desde fuera apenas hay un montículo de granito y una cúpula baja. Los arquitectos, los hermanos Timo y Tuomo Suomalainen, excavaron su iglesia en plena roca, y se inauguró en 1969. Busca las marcas de los barrenos, dejadas a propósito. Las paredes rugosas la hacen magnífica para conciertos. Luego mira el techo, una gran espiral de cobre que flota sobre un anillo de luz.
  havis-amanda:
    name: Havis Amanda
    teaser: Fue un escándalo y hoy estrena gorra cada primavera.
    story: |
      Acaba de salir del mar y mira hacia atrás mientras cuatro leones marinos le lanzan agua. Ville Vallgren la modeló en París, y al inaugurarse en 1908 muchos la encontraron escandalosamente desnuda y demasiado francesa. Hoy Helsinki la llama Manta. La víspera del Primero de Mayo, los estudiantes la lavan y le ponen una gorra blanca, y empieza la fiesta.
quiz:
  - ask: ¿Con qué puerto debía competir Helsinki?
    options: [Tallin, Riga, Estocolmo, Lübeck]
  - ask: ¿Qué se pica con el cordero en el vorschmack?
    options: [Arenque salado, Reno, Setas, Cangrejos de río]
  - ask: ¿Quién veraneaba en Lammassaari?
    options: [La familia del zar, Una sociedad de abstemios, Un club náutico, Un grupo de pintores]
  - ask: ¿Cómo dicen que llegó el fantasma al teatro?
    options: [En un piano, En un baúl de vestuario, Con los ladrillos, Con un ballet de gira]
  - ask: ¿Cómo llaman a Helsinki los nacidos allí?
    options: [Hesa, Spora, Manta, Stadi]
say:
  Hesa: Jesa
  snaijata: snáiyata
  Åland: Óland
