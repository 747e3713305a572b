name: Bolonia
tagline: Ladrillo rojo, pasta fresca y ningún paraguas
chapters:
  origins:
    title: Sitio para un estudiante más
    body: |
      En la Bolonia medieval, los alumnos podían multar al profesor. Pagaba si empezaba tarde o si se saltaba un pasaje difícil. La universidad, que la tradición fecha en 1088, nació de grupos de jóvenes que venían a estudiar derecho romano y contrataban a sus maestros.

      Todos necesitaban cama. La ciudad, antes Felsina etrusca y Bononia romana, estaba a reventar. Los vecinos alargaron los pisos altos sobre la calle y los apuntalaron con postes de madera. En 1288, el concejo hizo obligatorios esos pórticos en las casas nuevas. Debían dejar pasar a un hombre a caballo.

      Casi cuarenta kilómetros de ellos recorren aún el centro. Los estudiantes corren por debajo sin mojarse, y ahora son ellos quienes se llevan la bronca por llegar tarde.
  food:
    title: La cinta de oro
    body: |
      La Cámara de Comercio de Bolonia guarda un trozo de pasta hecho de oro. Depositado en 1972, fija en ocho milímetros el ancho correcto de las tagliatelle cocidas. Con toda seriedad, sus promotores lo definieron como una fracción de la altura de la torre Asinelli.

      El ancho importa por el ragú. La carne, guisada durante horas con apio, zanahoria, cebolla y poco tomate, necesita una cinta ancha y rugosa a la que agarrarse. De los espaguetis resbala, y por eso aquí duele que alguien pida espaguetis a la boloñesa.

      La verdadera autoridad son las sfogline, las mujeres que estiran a mano la masa de huevo sobre tablas de madera. La lámina está bastante fina, dicen, cuando al levantarla se ve a través la iglesia de San Luca en su colina.
  hiddenGems:
    title: Un grito de barro
    body: |
      A unos pasos de la Piazza Maggiore, entre puestos de pescado y verdura, está la iglesia de Santa Maria della Vita. La gente pasa de largo con la compra. Dentro, en una capilla junto al altar, dos mujeres llevan más de quinientos años gritando.

      Pertenecen a la Lamentación, un grupo de terracota a tamaño natural modelado por Niccolò dell'Arca en el siglo XV. Seis dolientes rodean a Cristo muerto. María Magdalena acaba de enterarse y aún viene corriendo, con la ropa al viento. San Juan se sujeta la barbilla e intenta aguantar.

      La iglesia pertenecía a un hospital, y hay quien cree que el escultor observó allí a las familias. Dedícale unos minutos. Es el silencio más estruendoso de la ciudad.
  legends:
    title: El rey que nunca volvió a casa
    body: |
      En 1249, en la batalla de Fossalta, los boloñeses capturaron al hijo de un emperador. Enzo, rey de Cerdeña, era joven, rubio y poeta. Su padre, Federico II, exigió que se lo devolvieran. Bolonia se negó y lo retuvo veintitrés años en un palacio de la plaza mayor, hasta su muerte.

      Hasta ahí, la historia. La leyenda añade que casi escapó, escondido en la cuba de un porteador de vino. Una mujer vio desde la ventana un mechón dorado y dio la alarma.

      Otro relato le atribuye una amada, una campesina llamada Lucia. Él le decía ben ti voglio, te quiero, y por eso su hijo se llamó Bentivoglio. La familia de ese nombre gobernó después Bolonia, encantada de tener a un rey por antepasado.
  language:
    title: Dame el tirón
    body: |
      En los portales de Bolonia suele haber dos botones. Uno dice luce, luz. El otro dice tiro, tirón, y desconcierta a los demás italianos. Abre la puerta de la calle. Antes lo hacían los criados desde arriba tirando de una cuerda, y las visitas aún piden por el telefonillo que les den el tirón.

      La ciudad está llena de palabras privadas. La basura es rusco. Cuando el tendero pregunta altro, algo más, el cliente contesta altro, y quiere decir que nada más.

      Una palabra ha conquistado el país. Umarell, hombrecillo en dialecto, la popularizó el escritor Danilo Masotti para el jubilado que mira las obras con las manos a la espalda y reparte consejos. Busca una zanja y podrás ver uno con tus propios ojos.
landmarks:
  two-towers:
    name: Las Dos Torres
    teaser: Las dos se inclinan, y una sale en el Infierno de Dante.
    story: |
      Las familias medievales de Bolonia alzaron decenas de torres, por seguridad y por presumir. La alta es la Asinelli, unos noventa y siete metros de ladrillo. Su vecina, la Garisenda, se inclinaba tanto que la recortaron en el siglo XIV. Dante la comparó con un gigante que se agacha. Mírala cuando pase una nube por detrás y parecerá venirse hacia ti.
  san-petronio:
    name: Basílica de San Petronio
    teaser: A medio vestir de mármol, con un rayo de sol por calendario.
    story: |
      Fíjate en dónde se acaba el mármol. Los ciudadanos empezaron esta iglesia enorme en 1390 y nunca terminaron la fachada, cuya mitad superior sigue en ladrillo. Dentro, busca la larga línea que cruza el suelo. La trazó el astrónomo Cassini en 1655. Al mediodía solar, la luz de un agujerito en la bóveda cae sobre ella y marca la fecha.
quiz:
  - ask: ¿Quién debía caber bajo los pórticos de Bolonia?
    options: [Un obispo con mitra, Un hombre a caballo, Un soldado con pica, Un zancudo]
  - ask: ¿Qué ancho deben tener las tagliatelle cocidas?
    options: [Ocho milímetros, Tres milímetros, Doce milímetros, Veinte milímetros]
  - ask: ¿De qué es la Lamentación de Niccolò dell'Arca?
    options: [Mármol, Bronce, Cera, Terracota]
  - ask: En la leyenda, ¿qué delata al rey Enzo?
    options: [Un estornudo, Su anillo, Su pelo, Su perro]
  - ask: ¿Qué hace el botón que dice tiro?
    options: [Llama al ascensor, Abre la puerta, Enciende la luz, Avisa al portero]
say:
  tagliatelle: tallatele
  Maggiore: Mayore
  Bentivoglio: Bentivollo
