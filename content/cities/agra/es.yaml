name: Agra
tagline: Un río de jardines y una tumba célebre
chapters:
  origins:
    title: El conquistador que añoraba los melones
    body: |
      Al primer mogol no le gustó nada Agra. Babur bajó de Kabul en 1526 y tomó la ciudad, que el sultán Sikandar Lodi había hecho capital unos veinte años antes. En sus memorias se queja del calor, el viento y el polvo. No había buenas uvas, ni hielo, ni agua corriente. Cuando le trajeron un melón de su tierra, casi lloró.

      Así que hizo un jardín. En la otra orilla del Yamuna cavó un pozo y trazó canales rectos, bordeados de rosas. Sus nobles lo imitaron, y los lugareños apodaron Kabul a aquella ribera.

      Con sus descendientes, ambas orillas se volvieron una cinta de jardines amurallados, más de cuarenta. Casi todos han quedado bajo las casas. El Taj Mahal es, sencillamente, el que todos recuerdan.
  food:
    title: Una calabaza hecha cristal
    body: |
      Todos los trenes que salen de Agra llevan cajas de algo blanco, translúcido y dulcísimo. Es el petha, y pocos de los que lo comen adivinarían que es una hortaliza.

      Empieza siendo calabaza blanca, grande, cerosa y casi insípida. En las callejas de Noori Gate la pelan, la cortan en tacos y la pinchan por todas partes. Los trozos se remojan en agua de cal, que los mantiene firmes, y luego se cuecen y reposan en almíbar hasta que dejan pasar la luz. Los vendedores aseguran que se inventó para dar energía a los obreros del Taj.

      El monumento no ha devuelto el favor. Para proteger el mármol del humo, se ordenó a los obradores dejar el carbón. Compra el jugoso, llamado angoori, y un poco de dalmoth salado para reponerte.
  hiddenGems:
    title: El pequeño Taj rojo
    body: |
      Agra tiene un segundo monumento a un matrimonio, y es muy posible que lo veas a solas. Está en el viejo cementerio católico, un Taj Mahal en miniatura de arenisca roja.

      Aquí quien lloraba era la esposa. John Hessing, un neerlandés de Utrecht, marchó a Oriente como soldado, sirvió al soberano maratha Scindia y acabó al mando del fuerte de Agra. Cuando murió, en 1803, su viuda Anne y sus hijos le dieron la mejor tumba que pudieron imaginar. Tiene la cúpula y los grandes arcos. Faltan los cuatro alminares, y dicen que se acabó el dinero.

      Alrededor yacen mercaderes armenios, jesuitas y aventureros europeos, algunos desde principios del siglo XVII. Sus epitafios están en armenio, persa y portugués. Hubo un tiempo en que todos venían a Agra.
  legends:
    title: El Taj que nunca existió
    body: |
      Ponte detrás del Taj Mahal, mira al otro lado del río y alguien te hablará del negro. Shah Jahan, dicen, planeaba un gemelo de mármol negro para sí, con un puente entre ambos. Pero en 1658 lo encerró su hijo Aurangzeb.

      El relato se remonta a un joyero francés, Jean-Baptiste Tavernier, que pasó por aquí en esos años. Unas piedras ennegrecidas en la otra orilla parecían probarlo. También el cenotafio del emperador, encajado junto al de su esposa, lo único descentrado del edificio.

      Los arqueólogos excavaron en la década de 1990 y no hallaron tumba alguna. Aquello era Mehtab Bagh, el Jardín de la Luna, con un gran estanque octogonal. De noche, el agua guardaría un reflejo oscuro del Taj. Quizá sí hubo uno negro.
  language:
    title: Un poema para el vendedor de pepinos
    body: |
      Agra está en Braj, la tierra de Krishna, y su habla campesina fue lo más dulce del norte de la India. Durante siglos los poetas usaron el braj bhasha para el amor y la devoción. Aún se notan sus finales redondos, gayo por se fue, donde el hindi dice gaya.

      La corte prefería el persa, y los poetas finos en urdu cantaban a rosas y ruiseñores. Un hombre lo mezcló todo. Nazir, un maestro que murió en 1830, firmaba Akbarabadi, por el nombre mogol de la ciudad. Escribió sobre el pan, la pobreza, las cometas y un osezno bailarín, con palabras del bazar. Dicen que los vendedores lo paraban para pedirle un pregón.

      Él les dio uno sobre los pepinos de Agra, finos como los dedos de Laila. Los críticos lo ignoraron un siglo. Los vendedores sabían más.
landmarks:
  taj-mahal:
    name: Taj Mahal
    teaser: Lo conoces de lejos. Míralo ahora a un palmo.
    story: |
      Acércate hasta el muro. Las flores no están pintadas, sino talladas en cornalina, jade y lapislázuli e incrustadas en el mármol. Shah Jahan levantó esta tumba para Mumtaz Mahal, que murió en 1631 al dar a luz a su decimocuarto hijo. Sigue la caligrafía negra alrededor del gran arco. Dicen que las letras crecen al subir, para que desde abajo parezcan todas iguales.
  agra-fort:
    name: Fuerte de Agra
    teaser: La cárcel del emperador tenía la mejor vista de la India.
    story: |
      Fíjate en cómo gira la entrada, para que ningún elefante tomara carrerilla contra las puertas. Akbar alzó estas murallas rojas a partir de 1565, y su nieto Shah Jahan añadió las salas de mármol blanco. Ve hasta la torre octogonal sobre el río. Depuesto por su hijo, Shah Jahan pasó en este fuerte sus últimos ocho años. Mira río abajo y verás lo que él miraba.
quiz:
  - ask: ¿Qué fruta de su tierra casi hizo llorar a Babur?
    options: [Una granada, Un albaricoque, Un higo, Un melón]
  - ask: ¿De qué se hace el petha?
    options: [De calabaza blanca, De coco, De arroz, De rábano]
  - ask: ¿De dónde era John Hessing, el del Taj rojo?
    options: [De Escocia, De los Países Bajos, De Portugal, De Armenia]
  - ask: ¿Qué hallaron los arqueólogos en el sitio del supuesto Taj negro?
    options: [Una cantera, Un puente, Un jardín con estanque, Un establo de elefantes]
  - ask: ¿Qué humilde mercancía elogió el poeta Nazir?
    options: [Escobas, Sandalias, Pepinos, Lámparas de barro]
say:
  Taj: Tach
  Jahan: Yaján
  Braj: Brach
