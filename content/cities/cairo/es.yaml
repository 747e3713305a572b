name: El Cairo
tagline: Mil alminares al borde del desierto
chapters:
  origins:
    title: Prohibido a la gente corriente
    body: |
      Una de las ciudades más abarrotadas del mundo empezó como un lugar donde no te dejaban vivir. En 969 llegó desde Túnez un ejército de la dinastía fatimí. Su general, Yawhar, trazó un recinto amurallado para el califa, su corte y sus tropas. Los demás se quedaron más abajo, en la vieja Fustat.

      La llamaron al-Qahira, la Victoriosa, al parecer porque ascendía Marte, el astro vencedor. Dos palacios inmensos se miraban a ambos lados de una explanada, y cerca se alzó la mezquita de al-Azhar.

      Dos siglos después, Saladino acabó con la dinastía y abrió las puertas a todos. Tiendas y escuelas se tragaron los palacios. Pero ese tramo de calle aún se llama Bayn al-Qasrayn, entre los dos palacios.
  food:
    title: Todo en un cuenco
    body: |
      Un local de koshari se oye antes de verse. El cocinero golpea los cuencos de metal con el cucharón mientras lanza dentro arroz, macarrones, lentejas pardas y garbanzos. Encima van la salsa de tomate y un puñado de cebolla frita.

      El cuenco es un mapa de quienes pasaron por El Cairo. El nombre viene probablemente del khichri, el arroz con lentejas de la India, y la pasta suele atribuirse a la antaño numerosa comunidad italiana. Los carritos lo convirtieron en almuerzo de obreros. Uno de ellos, el de un hombre conocido como Abu Tarek, acabó siendo un restaurante de varios pisos.

      En cada mesa esperan dos botellas. Sé generoso con la daqqa, que es ajo y vinagre. La otra es guindilla, y merece respeto.
  hiddenGems:
    title: El pozo que fijaba los impuestos
    body: |
      En la punta sur de la isla de Roda, bajo un tejado puntiagudo, una escalera baja a un foso de piedra. En el centro hay una columna octogonal de mármol. Durante mil años, todo Egipto esperó noticias suyas.

      Es el Nilómetro, construido en 861. Tres túneles dejaban entrar el río, y cada verano, cuando bajaban las lluvias de Etiopía, un guardián leía el nivel en codos. Los pregoneros llevaban la cifra por las calles. Dieciséis codos significaban buena cosecha, impuestos completos y fiesta. Muchos menos, hambre.

      Las presas de Asuán acabaron con la crecida, y los túneles están cegados. Fíjate en los arcos apuntados de los muros. Ya estaban aquí casi tres siglos antes de que Europa levantara sus catedrales góticas.
  legends:
    title: No molesten a la paloma
    body: |
      El general Amr ibn al-As acababa de tomar la fortaleza romana de Babilonia, junto al Nilo. Corría el año 641 y tenía prisa por marchar sobre Alejandría. Ordenó levantar el campamento.

      Entonces, dicen los cronistas árabes, sus hombres vieron que una paloma había puesto sus huevos en lo alto de su tienda. Amr declaró que estaba bajo su protección, como cualquier huésped. El ejército se fue y la tienda quedó en pie. Al volver, los soldados se instalaron alrededor, y el lugar se llamó Fustat, que suele traducirse como la tienda.

      Fue la primera capital musulmana de Egipto y la semilla de El Cairo. Se cuenta que la mezquita de Amr, muchas veces reconstruida, se alza donde anidó el ave.
  language:
    title: Una mañana de jazmín
    body: |
      Desea a alguien en El Cairo una mañana de bondad y habrás empezado un torneo. Te responderá con una mañana de luz. Puedes subir a una mañana de jazmín, sabah el-full, y quizá te devuelva una mañana de nata.

      El árabe cairota es rápido y juguetón. Endurece un sonido que en otros sitios es suave, y el camello se llama gamal. Se traga entera la cu gutural, y qahwa se queda en ahwa, que es tanto tu café como el local donde pasas media noche.

      Todo el mundo árabe lo entiende, gracias al cine egipcio y a Umm Kulzum. El primer jueves de cada mes cantaba en directo por la radio, y las calles se vaciaban de Casablanca a Bagdad.
landmarks:
  great-sphinx:
    name: Gran Esfinge de Guiza
    teaser: Entre sus patas se guarda el relato de un sueño.
    story: |
      La Esfinge se talló en la roca viva, y por eso la recorren franjas de piedra más blanda. Pasó buena parte de su vida enterrada hasta los hombros. La estela entre sus patas cuenta que un príncipe se durmió aquí y soñó que ella le prometía el trono si retiraba la arena. Fue Tutmosis IV. Napoleón, por cierto, es inocente. La nariz cayó siglos antes.
  ibn-tulun:
    name: Mezquita de Ibn Tulun
    teaser: Un alminar que lleva la escalera por fuera.
    story: |
      Un patio exterior vacío aleja el ruido de la ciudad de esta mezquita, terminada en 879. Su fundador creció en Samarra, en Irak, y de allí trajo el gusto por los pilares de ladrillo y los alminares en espiral. Mira lo alto de los muros, donde las almenas parecen muñecos de papel cogidos de la mano. Luego compara las celosías de yeso, e intenta encontrar dos iguales.
  muhammad-ali-mosque:
    name: Mezquita de Mehmet Alí
    teaser: Egipto dio a Francia un obelisco y recibió este reloj.
    story: |
      Con sus cúpulas amontonadas y sus alminares como lápices, esto podría ser Estambul, y de eso se trataba. Mehmet Alí gobernaba Egipto para el sultán, y construía como su rival. Toca la parte baja de los muros, revestida de alabastro. El reloj del patio lo envió el rey Luis Felipe, según la tradición en agradecimiento por el obelisco de París. Se hizo famoso por no funcionar.
quiz:
  - ask: ¿Qué planeta habría dado nombre a El Cairo?
    options: [Venus, Júpiter, Marte, Saturno]
  - ask: ¿Qué lleva la daqqa que se echa al koshari?
    options: [Miel y sésamo, Yogur y menta, Dátiles y mantequilla, Ajo y vinagre]
  - ask: ¿Qué lectura del Nilómetro prometía buena cosecha?
    options: [Cuatro codos, Ocho codos, Doce codos, Dieciséis codos]
  - ask: Según la leyenda, ¿por qué dejó Amr su tienda en pie?
    options: [Ocultaba un tesoro, Una paloma había anidado en ella, Albergaba a un soldado enfermo, Señalaba un pozo]
  - ask: ¿Qué es un ahwa en El Cairo?
    options: [Un café, Un camello, Un transbordador, Una canción]
say:
  Qahira: Cájira
  ahwa: ájua
  qahwa: cájua
