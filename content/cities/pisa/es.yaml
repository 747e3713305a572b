name: Pisa
tagline: Una potencia marítima varada y algo torcida
chapters:
  origins:
    title: El puerto que perdió el mar
    body: |
      En 1998, unos obreros toparon con un barco junto a una estación de Pisa. Luego con otro. Al final salieron del barro los restos de unas treinta naves antiguas, algunas con su carga. Hoy el mar queda a unos diez kilómetros, pero esto fue un mundo de lagunas y embarcaderos.

      La Pisa medieval fue una gran república marítima. El botín de un ataque a Palermo ayudó a pagar su catedral. Fibonacci, hijo de un mercader, aprendió las cifras indoarábigas en el norte de África, y en 1202 escribió el libro que ayudó a enseñárselas a Europa.

      La suerte se acabó en 1284, cuando Génova destruyó la flota en Meloria. El limo fue cerrando el puerto, y Florencia tomó la ciudad. Queda el mármol blanco, como algo que dejó la marea.
  food:
    title: La cena de la tormenta
    body: |
      Solo Pisa podía sacar un tentempié de su peor derrota. Tras la batalla de Meloria, cuentan, unas galeras genovesas llenas de prisioneros pisanos se metieron en una tormenta. Se rompieron tinajas de aceite, reventaron sacos de garbanzos y el agua de mar lo hizo todo papilla. Secada al sol, resultó deliciosa.

      Así habría nacido la cecina, que aquí es una fina torta dorada de harina de garbanzo, agua, aceite y sal. Las pizzerías la hornean en enormes bandejas redondas, crujiente por arriba y cremosa por dentro. Se come ardiendo, con pimienta negra, a menudo dentro de una focaccia.

      Génova la llama farinata. En la vecina Livorno es simplemente torta, y si allí pides cecina, todos sabrán dónde comiste ayer.
  hiddenGems:
    title: Todo el mundo en la pared de un convento
    body: |
      Cerca de la estación, los viajeros con prisa se pierden una de las últimas obras públicas de Keith Haring. Existe porque un estudiante pisano, Piergiorgio Castellani, reconoció al artista en una calle de Nueva York y se puso a hablar con él.

      En junio de 1989, Haring vino a pintar un muro del convento de Sant'Antonio. Trazó los contornos negros a mano alzada, y ayudantes locales los rellenaron con colores suaves, como los de las casas. Treinta figuras bailan encajadas como un rompecabezas. Busca las tijeras humanas que cortan una serpiente y los cuatro cuerpos que forman la cruz pisana.

      Se llama Tuttomondo, todo el mundo. Haring murió de sida ocho meses después, a los treinta y un años. Abajo del todo, una figura amarilla se va corriendo hacia el centro.
  legends:
    title: Los arañazos que no se dejan contar
    body: |
      En el lado norte de la catedral, frente al cementerio, un trozo de mármol muestra una hilera de agujeritos. Los pisanos los llaman las uñas del diablo.

      Dice la leyenda que vio crecer la iglesia y no soportó su belleza. Así que trepó por el muro para derribarla. Un ángel se lo llevó a rastras, y sus garras se clavaron en la piedra. En realidad, el bloque es un fragmento romano, uno de tantos que se reutilizaron, algunos con la inscripción boca abajo.

      Pero el diablo tuvo su pequeña venganza. Cuenta los agujeros y te saldrán unos ciento cincuenta. Vuelve a contarlos, y dicen que el total nunca coincide. Hay estudiantes que lo intentan antes de los exámenes.
  language:
    title: El arte de insultar al vecino
    body: |
      Quizá Pisa sea la ciudad más insultada en italiano. Dante la llamó vergüenza de las gentes y deseó que dos islas taponaran el Arno y los ahogaran a todos. Un refrán toscano afirma que más vale un muerto en casa que un pisano en la puerta. Los pisanos tienen lista la respuesta. Que Dios te lo conceda.

      La sueltan en su propia habla, donde la ce dura entre vocales puede desaparecer, y la casa se queda en la 'asa. La ele se vuelve a menudo ere, y el artículo il suena er. Renato Fucini puso esa voz en cien sonetos cómicos en 1872, firmados con un anagrama, Neri Tanfucio.

      Llévate la palabra gaò, una exclamación para todo. Con semejantes vecinos, hace falta.
landmarks:
  leaning-tower:
    name: Torre inclinada
    teaser: Fíjate bien, porque además de inclinada es curva.
    story: |
      Las obras empezaron en 1173, y el suelo blando cedió pronto. Las guerras las pararon casi un siglo, lo que dejó asentarse el terreno y probablemente salvó la torre. Sigue su perfil hacia arriba. Los canteros posteriores intentaron corregir la inclinación, y por eso se curva un poco, como un plátano. Los ingenieros modernos la estabilizaron sacando tierra de debajo del lado más alto.
  santa-maria-della-spina:
    name: Santa Maria della Spina
    teaser: Una iglesia gótica diminuta, joyero de una sola espina.
    story: |
      Todos estos pináculos y santos de mármol se apiñan en una iglesia apenas mayor que un granero. Debe su nombre a una espina, atribuida a la corona de Cristo, que se guardaba dentro. Mira cómo se posa sobre el muro del río. Antes estaba más abajo, a merced del Arno, hasta que en 1871 empezaron a desmontarla para reconstruirla más arriba.
quiz:
  - ask: ¿Qué ciudad destruyó la flota pisana en Meloria?
    options: [Venecia, Amalfi, Nápoles, Génova]
  - ask: ¿De qué harina se hace la cecina pisana?
    options: [De castaña, De garbanzo, De maíz, De centeno]
  - ask: ¿Quién pintó Tuttomondo?
    options: [Andy Warhol, Banksy, Keith Haring, Roy Lichtenstein]
  - ask: Según la leyenda, ¿qué agujereó el mármol de la catedral?
    options: [Flechas genovesas, Las lágrimas de un santo, Las uñas del diablo, Los dientes de un dragón]
  - ask: ¿Qué escribió Renato Fucini en habla pisana?
    options: [Sonetos, Sermones, Óperas, Recetas]
say:
  cecina: chechina
