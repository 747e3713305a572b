name: Lúxor
tagline: Templos al amanecer, tumbas al ocaso
chapters:
  origins:
    title: El dios de pueblo que triunfó
    body: |
      Cuando las pirámides eran nuevas, esto era una soñolienta ciudad de provincias con un dios desconocido. Se llamaba Amón, el oculto. Hace unos cuatro mil años, un príncipe local, Mentuhotep, reunificó un Egipto roto, y la ciudad y su dios empezaron a subir juntos.

      Durante siglos, cada faraón que ganaba una guerra enviaba a Amón su parte. Cada uno añadía una puerta, un patio o un obelisco a su casa de Karnak, y algunos usaban de relleno las capillas de sus antecesores. Una sola sala tiene ciento treinta y cuatro columnas.

      La ciudad se ordenó según el sol. Los vivos ocupaban sobre todo la orilla este, por donde sale. A los muertos los llevaban remando al oeste, por donde se pone. El transbordador aún hace ese cruce todo el día.
  food:
    title: El pan que toma el sol
    body: |
      Cruza por la mañana una aldea de la orilla oeste y quizá veas hileras de cúpulas pálidas sobre un muro. Son panes, y están tomando el sol.

      Es el eish shamsi, el pan de sol. La masa fermenta con un poco de la hornada anterior y se coloca en discos espolvoreados de salvado. El calor del Alto Egipto hace el resto. Antes de meterlo en el horno de barro, la panadera le pasa una aguja por el borde y le saca puntas. Las familias cristianas suelen hacer cuatro, por la cruz.

      Panes muy parecidos se amontonan en las mesas de ofrendas pintadas en las tumbas, ladera arriba. En Egipto, la palabra para pan, eish, también significa vida.
  hiddenGems:
    title: Ausente por hacer cerveza
    body: |
      Alguien tenía que pintar el Valle de los Reyes. Vivían en Deir el-Medina, una aldea amurallada de unas setenta casas en un pliegue del desierto, y lo apuntaban todo.

      Se conservan miles de sus notas, en lascas de caliza. Hay listas de lavandería, poemas de amor y un registro de excusas para faltar al trabajo. A uno le picó un escorpión. Otro estaba haciendo cerveza. Con Ramsés III, cuando no llegó su salario en grano, soltaron las herramientas y se sentaron detrás de un templo. Es la primera huelga documentada.

      En sus días libres decoraban sus propias tumbas. Agáchate y entra en la de Sennedyem. Ha imaginado el paraíso como un campo bien regado, y lo está arando con su mujer.
  legends:
    title: La estatua que cantaba al alba
    body: |
      Dos gigantes maltrechos están sentados en los campos de la orilla oeste. Son retratos de Amenhotep III, pero los viajeros griegos decidieron que uno era Memnón, un héroe muerto por Aquiles en Troya.

      Tenían un motivo. Después de que un terremoto agrietara la estatua norte, empezó a sonar al amanecer, como una cuerda de arpa al romperse. Memnón era hijo de la Aurora, y estaba claro que saludaba a su madre. Venían turistas romanos de muy lejos, y más de cien inscripciones le cubren las piernas. El emperador Adriano no oyó nada la primera mañana y tuvo que volver.

      Probablemente era el rocío calentándose en la piedra rota. Luego alguien, quizá el emperador Septimio Severo, tuvo la gentileza de repararla. No ha vuelto a cantar.
  language:
    title: Tres nombres y un ladrillo prestado
    body: |
      Quienes construyeron esta ciudad la llamaban Uaset, por un cetro que llevaban los dioses. Los griegos la llamaron Tebas, y Homero le dio cien puertas. Los árabes miraron las enormes ruinas y dijeron al-Uqsur, los palacios. De ahí sacaron los europeos Lúxor.

      Hoy se habla saidí, el árabe del sur, y en él yacen enterradas palabras más antiguas. Los campesinos aún siembran guiándose por meses como Tut y Hatur, que deben su nombre a los dioses Tot y Hathor.

      Una palabra ha viajado mucho más. El antiguo término para el ladrillo de barro pasó al copto, y luego al árabe como tub. España lo tomó prestado y lo embarcó hacia América. Cada vez que dices adobe, hablas la lengua de los faraones.
landmarks:
  luxor-temple:
    name: Templo de Lúxor
    teaser: Falta un obelisco, y hay una puerta colgada en el aire.
    story: |
      La entrada parece coja porque el segundo obelisco está hoy en la plaza de la Concordia de París. En el primer patio, mira arriba a tu izquierda. La mezquita de Abu al-Haggag se construyó cuando el templo estaba enterrado, y su vieja puerta cuelga muy por encima de ti. En su fiesta aún se pasean barcas por las calles, como hacían los sacerdotes de Amón.
  hatshepsut-temple:
    name: Templo de Hatshepsut
    teaser: La mujer que fue rey dejó tres terrazas bajo un acantilado.
    story: |
      Hatshepsut gobernó como faraón unos veinte años, y se hizo esculpir con la barba real. Tras su muerte picaron sus imágenes, a menudo con tal cuidado que queda la silueta. En la terraza intermedia, ve a la izquierda para ver su expedición al país de Punt. Encontrarás chozas sobre pilotes, peces del mar Rojo y marineros que embarcan árboles de incienso vivos en cestos.
  tutankhamun-tomb:
    name: Tumba de Tutankamón
    teaser: Dieciséis escalones que los ladrones olvidaron.
    story: |
      Es una de las tumbas reales más pequeñas del valle, y se salvó porque escombros y chozas de obreros taparon la puerta. La cuadrilla egipcia de Howard Carter halló el primer escalón en noviembre de 1922. Sacar más de cinco mil objetos llevó diez años. El oro viajó al norte, pero el rey sigue aquí. Busca los doce babuinos pintados, uno por cada hora de la noche.
quiz:
  - ask: ¿Qué dios se hizo grande junto con la ciudad?
    options: [Ptah, Osiris, Anubis, Amón]
  - ask: ¿Dónde se deja subir el eish shamsi?
    options: [Al sol, En una bodega, Bajo la arena, Junto al río]
  - ask: ¿Por qué hicieron huelga los constructores de tumbas?
    options: [El grano no llegaba, Se hundió una tumba, Se prohibió la cerveza, Les robaron las herramientas]
  - ask: ¿A quién saludaba supuestamente la estatua cantora?
    options: [A su hermano el Nilo, A su madre la Aurora, A su enemigo Aquiles, A su esposa la Luna]
  - ask: ¿Qué palabra se remonta al egipcio antiguo?
    options: [Estuco, Patio, Adobe, Mortero]
say:
  Haggag: Jagag
