name: Moscú
tagline: Anillo tras anillo en torno a una fortaleza roja
chapters:
  origins:
    title: Ven a comer, hermano
    body: |
      Moscú entra en la historia con una invitación. En 1147, el príncipe Yuri Dolgoruki mandó decir a un aliado que fuera a verlo allí, y le ofreció lo que la crónica llama una comida poderosa. El hijo del aliado llevó un guepardo, o quizá solo su piel.

      Era entonces un puesto de madera en el bosque. Los mongoles lo quemaron, y después sus príncipes hallaron su vocación, cobrar a los vecinos los impuestos del kan. A uno le fue tan bien que lo llamaron Iván Monedero.

      A finales del siglo XV Moscú ya no pagaba, e Iván III quiso una fortaleza a la altura. Contrató a italianos. Por eso las murallas rojas del Kremlin tienen las almenas de cola de golondrina de los castillos de Verona. Desde entonces la ciudad crece en anillos, como un árbol.
  food:
    title: Qué fue del grévol
    body: |
      En los años sesenta del siglo XIX, el Moscú rico iba al restaurante Hermitage, en la plaza Trúbnaya, por un solo plato. Dicen que su creador, Lucien Olivier, preparaba el aliño a puerta cerrada. La ensalada llevaba grévol, un ave de bosque, colas de cangrejo y alcaparras.

      Llegó la Revolución, y escaseó el grévol. Los cocineros soviéticos hicieron cambios. La caza se volvió pollo, y luego mortadela. La zanahoria puso el rosa del cangrejo, y los guisantes de lata sustituyeron a las alcaparras. La patata llenó los huecos y la mayonesa de fábrica tapó las pruebas.

      El resultado dio la vuelta al mundo como ensaladilla rusa. Aquí sigue siendo Olivier, y se bromea con que el Año Nuevo no es legal hasta haber picado un barreño. Como mejor está es de desayuno, el uno de enero.
  hiddenGems:
    title: La casa sin esquinas
    body: |
      En un callejón torcido junto al Arbat hay dos cilindros blancos, encajados uno en otro y perforados por decenas de ventanas hexagonales. Sobre la entrada, como en una tienda, pone Konstantín Mélnikov, arquitecto.

      La terminó en 1929, una casa particular en un Estado que las abolía, presentándola como experimento de construcción barata. Los muros son un panal de ladrillo, con los huecos sobrantes rellenos de cascotes. Toda la familia dormía en un cuarto dorado, en camas fijas al suelo, pues él tenía teorías sobre el sueño.

      Pronto Stalin quiso columnas, y Mélnikov fue denunciado y apenas volvió a construir. Pero nadie le quitó la casa. Vivió en ella más de cuarenta años, pintando en un estudio donde la luz llega de tantos lados que una mano casi no da sombra.
  legends:
    title: La biblioteca bajo tus pies
    body: |
      Dicen que, cuando la princesa bizantina Sofía vino a casarse con el soberano de Moscú en 1472, trajo carros de libros salvados de Constantinopla. Había obras griegas y latinas que no existen en ningún otro sitio. Echó un vistazo a la ciudad de madera, pensó en el fuego y los mandó guardar en una cripta.

      Su nieto, Iván el Terrible, añadió libros de magia y escondió tan bien la colección que el secreto murió con él. Quien se acerca, se supone, queda ciego.

      No hay pruebas firmes de que existiera, lo que no ha desanimado a nadie. El arqueólogo Ignati Steletski dedicó su vida a buscarla, y hasta convenció a las autoridades soviéticas de que lo dejaran excavar bajo el Kremlin. Encontró túneles. Cada vez que se amplía el metro, alguien se hace ilusiones.
  language:
    title: Maskvá, con a
    body: |
      Se escribe Moskvá, pero si lo dices así parecerás un visitante del lejano norte. Los moscovitas convierten en a toda o sin acento. La leche, que se escribe molokó, suena malakó. La costumbre se llama ákanie y, como esta era la capital, lo que pudo ser un error se volvió la norma.

      El resto de Rusia lo imita arrastrando las vocales con pereza, y sospecha que para los moscovitas la vida acaba en la circunvalación.

      El verdadero duelo es con San Petersburgo, y se libra por minucias. El bordillo es aquí bordiur y allí porébrik. El portal de un bloque es un podiezd en Moscú, pero una señorial parádnaya en Petersburgo. Pide un kebab, y con una palabra todos sabrán en qué tren has venido.
landmarks:
  ivan-the-great-bell-tower:
    name: Campanario de Iván el Grande
    teaser: A sus pies hay una campana gigante que nunca ha sonado.
    story: |
      Durante siglos esta torre blanca fue lo más alto de Moscú, y sus campanas daban la señal a todas las demás. Las tropas de Napoleón intentaron volarla al irse, y siguió en pie. Mira ahora abajo, a la Campana del Zar. Pesa unas doscientas toneladas y se rajó en un incendio en 1737, aún en el foso de fundición. Solo el trozo suelto pesa once.
  bolshoi-theatre:
    name: Teatro Bolshói
    teaser: Aquí se estrenó El lago de los cisnes, y fracasó.
    story: |
      Bolshói significa simplemente grande. Sobre las ocho columnas, Apolo guía cuatro caballos de bronce, imagen que los rusos conocen por el billete de cien rublos. En una restauración reciente ganó una hoja de parra. El lago de los cisnes se bailó aquí por primera vez en 1877, y a la crítica le pareció poca cosa. Chaikovski murió sin saber que había escrito el ballet más famoso del mundo.
quiz:
  - ask: ¿Con qué motivo aparece Moscú por primera vez en la historia?
    options: [Una comida, Un incendio, Una boda, Una batalla]
  - ask: ¿Qué ave llevaba la ensalada Olivier original?
    options: [Ganso, Grévol, Codorniz, Faisán]
  - ask: ¿Qué forma tienen las ventanas de la casa Mélnikov?
    options: [Redonda, Triangular, Hexagonal, De estrella]
  - ask: ¿De dónde venían supuestamente los libros de la princesa Sofía?
    options: [De Alejandría, De Nóvgorod, De Bagdad, De Constantinopla]
  - ask: ¿Qué es el ákanie?
    options: [Hacer vibrar la erre, Comerse los finales, Decir a en vez de o sin acento, Hablar muy deprisa]
say:
  Olivier: Olivié
