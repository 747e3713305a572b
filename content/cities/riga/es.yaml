name: Riga
tagline: Gallos dorados, rostros de piedra y un millón de canciones
chapters:
  origins:
    title: El monopolio del obispo
    body: |
      El obispo Alberto llegó de Bremen con una flota de cruzados y buen ojo para los negocios. En 1201 fundó Riga en un viejo puerto de los livonios, cerca de la boca del Daugava. Además logró que el papa prohibiera a los mercaderes usar el puerto rival.

      Funcionó. Por el río bajaban cera, pieles y lino, y Riga entró en la Hansa. Polonia, Suecia y Rusia se turnaron como dueñas, pero durante casi siete siglos el ayuntamiento siguió hablando alemán. Los letones cargaban los sacos.

      Hacia 1900 el puerto se disparó y llegó en masa la gente del campo. Se alzaron cientos de casas modernistas, y por primera vez muchas tenían arquitecto letón. Busca piñas y motivos populares entre las diosas. Es una nación firmando su capital.
  food:
    title: Medicina, en teoría
    body: |
      Viene en botella de barro, es negro como la brea y tu anfitrión te mirará la cara mientras lo bebes. El Bálsamo Negro de Riga se remonta a un boticario, Abraham Kunze, y al año 1752.

      La receta es secreta, pero se sabe que lleva ajenjo, valeriana, genciana y yemas de abedul, y es más fuerte que el vodka. Cuentan que Catalina la Grande enfermó estando de paso, que su médico no pudo hacer nada y que las gotas de Kunze la levantaron al instante. Las abuelas letonas aún lo recetan para catarros, estómagos y desengaños.

      Si eres principiante, espera a una noche helada, busca una taberna del casco viejo y tómalo con zumo caliente de grosella negra. El primer sorbo es un error. Al tercero vuelves a sentir los pies.
  hiddenGems:
    title: Debajo de la leñera
    body: |
      En la isla de Ķīpsala, al final de un callejón, hay algo parecido a una barca negra boca abajo. Al lado vivía un estibador llamado Žanis Lipke, que en sus tiempos había hecho algo de contrabando.

      Durante la ocupación alemana, su trabajo era recoger obreros judíos en el gueto. Empezó a devolver menos de los que se llevaba. Unos amigos se ponían la estrella amarilla para cuadrar el recuento. Bajo la leñera cavó un refugio de tres metros por tres, y su mujer, Johanna, se las arreglaba para alimentar a todos. Con sus ayudantes salvaron a más de cincuenta personas, en una ciudad donde casi todos los judíos fueron asesinados.

      En el memorial subes a oscuras y miras las literas por un hueco. Ningún vecino habló jamás.
  legends:
    title: Nunca digas que está terminada
    body: |
      Dicen que una vez cada cien años algo sale del Daugava a medianoche. Para unos es un espíritu, para otros un diablo. Detiene a la primera persona que encuentra y le hace una pregunta sencilla. ¿Está ya terminada Riga?

      Aquí todos los niños saben la respuesta. Hay que decir que no, que siguen de obras. La criatura suspira y vuelve al agua por otro siglo. Pero si alguien llegara a decir que sí, el río crecería y la ciudad entera se hundiría, con agujas, gallos y todo.

      Así que, si se te acerca en el muelle un desconocido chorreando, ya sabes qué hacer. La leyenda es un gran consuelo para el ayuntamiento. Cuando levantan una calle por tercer verano seguido, la gente se encoge de hombros y dice que al menos está a salvo.
  language:
    title: Un armario lleno de canciones
    body: |
      Uno de los mayores tesoros de Letonia es un mueble de oficina. Está en la Biblioteca Nacional, y sus cajones guardan más de un cuarto de millón de papelitos. En ellos hay dainas, canciones populares de cuatro versos sobre el sol, las abejas, las bodas y el trabajo.

      Durante siglos fueron lo que el letón tenía en vez de libros. Krišjānis Barons pasó décadas ordenándolas, en fichas cortadas para caber en cajas de papel de fumar. La lengua que conservan es una de las dos únicas bálticas que quedan. Sol se dice saule, y gracias, paldies.

      Es un idioma empeñado en adoptarte. Los nombres extranjeros se escriben como suenan y reciben su terminación, de modo que Shakespeare es Viljams Šekspīrs. Si eres hombre, volverás a casa con una ese de más.
landmarks:
  freedom-monument:
    name: Monumento a la Libertad
    teaser: Dejar flores aquí podía costarte una detención.
    story: |
      A la mujer de cobre que alza tres estrellas todos la llaman Milda. Las estrellas son las regiones históricas de Letonia, y se pagó con donativos en 1935. Las autoridades soviéticas nunca se atrevieron a derribarla, pero vigilaban quién se acercaba. Se bromeaba con que era una agencia de viajes, pues un ramo te daba un billete a Siberia. Ahora siempre hay flores.
  st-peters:
    name: Iglesia de San Pedro
    teaser: Sus constructores adivinan el futuro tirando una copa.
    story: |
      Cuentan que, al acabar una aguja nueva en el siglo XVIII, el constructor brindó a horcajadas sobre el gallo y dejó caer la copa. Cuantos más pedazos, más siglos duraría. Cayó sobre paja. La artillería incendió la torre en 1941. La aguja actual es de acero, con ascensor dentro, y esta vez se aseguraron de que la copa se hiciera añicos.
  central-market:
    name: Mercado Central
    teaser: Estos techos se hicieron para zepelines y hoy cobijan arenques.
    story: |
      Mira las costillas de acero. Vienen de unos hangares de dirigibles que el ejército alemán dejó en el oeste de Letonia tras la Primera Guerra Mundial. Riga los compró, aprovechó la parte alta y abrió cinco pabellones en 1930. Ve hasta el del pescado, por la anguila ahumada y las lampreas en gelatina. En el de verduras es normal probar el chucrut antes de comprar.
quiz:
  - ask: ¿De dónde venía el obispo Alberto?
    options: [De Estocolmo, De Bremen, De Cracovia, De Nóvgorod]
  - ask: ¿Con qué se mezcla el Bálsamo Negro en las noches frías?
    options: [Con zumo de grosella negra, Con savia de abedul, Con leche tibia, Con cerveza negra]
  - ask: ¿Dónde escondía a la gente Žanis Lipke?
    options: [En un campanario, Bajo su leñera, En una barcaza, En una cervecería]
  - ask: ¿Qué pasa si alguien dice que Riga está terminada?
    options: [Se rajan las campanas, Los gallos echan a volar, El río se hiela, La ciudad se hunde]
  - ask: ¿Qué son las dainas?
    options: [Cuentas de ámbar, Panes de centeno, Canciones populares breves, Manoplas con dibujos]
say:
  Ķīpsala: Kípsala
  Žanis: Yanis
  Šekspīrs: Shekspirs
