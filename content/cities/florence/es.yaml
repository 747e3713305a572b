name: Florencia
tagline: Una ciudad de mercaderes que apostó por el genio
chapters:
  origins:
    title: Un agujero en el tejado
    body: |
      Florencia empezó como Florentia, una pulcra cuadrícula para soldados romanos retirados. La lana y la banca la hicieron rica, y en 1252 ya acuñaba su moneda de oro, el florín. Luego el dinero se le subió a la cabeza. Proyectó una catedral con una cúpula tan ancha que nadie sabía construirla.

      Levantaron los muros de todos modos, confiando en que alguien aparecería. Durante años llovió por el hueco.

      Ese alguien fue Filippo Brunelleschi, un orfebre de mal genio. En 1420 empezó a alzar dos cascarones, uno dentro de otro, con ladrillos en espina de pez que se sostenían solos. Inventó un montacargas movido por bueyes, con marcha atrás. Dieciséis años después, el agujero estaba cerrado. Nadie ha vuelto a hacer una cúpula de ladrillo más ancha.
  food:
    title: No, no se olvidaron de la sal
    body: |
      El primer bocado de pan florentino quizá te decepcione. No sabe a casi nada. Cuentan que Pisa, la vieja enemiga de la costa, cortó el suministro de sal, y Florencia prefirió pasarse sin ella antes que suplicar. Otros culpan a un impuesto. Dante, en el exilio, se quejaba de lo salado que era el pan ajeno.

      Luego lo juntas con el jamón a la pimienta o con paté de higaditos, y lo entiendes. Su verdadera carrera empieza cuando se pone duro. En verano se remoja y se mezcla con cebolla y tomate en la panzanella. En invierno espesa la col negra y las alubias de la ribollita, que significa hervida otra vez.

      Una ciudad de banqueros hizo sus mejores platos con sobras. Aquí no ven contradicción. ¿Cómo crees que llegaron a banqueros?
  hiddenGems:
    title: Una cena solo para las monjas
    body: |
      A pocas calles de la cola del David de Miguel Ángel, una puerta sencilla da al antiguo convento de Sant’Apollonia. A menudo no hay nadie más que el vigilante y trece hombres sentados a una mesa.

      Andrea del Castagno pintó esta Última Cena hacia 1447, medio siglo antes que Leonardo la suya. Ocupa la pared del fondo del refectorio, para que las benedictinas comieran en su compañía. Como vivían en estricta clausura, fuera apenas se supo de ella en cuatrocientos años. Ni siquiera Vasari, que escribió de todo, la menciona.

      Judas se sienta solo, en tu lado de la mesa. Mira ahora los seis paneles de mármol pintado tras los comensales. Cinco están bastante tranquilos. En el que queda sobre su cabeza, la piedra es una tormenta.
  legends:
    title: La novia que llamó a la puerta
    body: |
      Ginevra degli Amieri amaba a Antonio Rondinelli, así que, naturalmente, su padre la casó con otro. Languideció, enfermó y un día amaneció fría. La dejaron en la tumba familiar, junto a la catedral. Por la noche, dice el viejo cuento florentino, despertó.

      Apartó la losa y caminó a casa con su mortaja. El marido la tomó por un fantasma, le prometió unas misas y cerró la ventana. Su madre hizo lo mismo. Al final probó en la puerta de Antonio, que bajó corriendo y la abrigó.

      Cuando se repuso, el marido quiso recuperarla. El tribunal eclesiástico estudió el caso y concluyó que el matrimonio dura hasta la muerte, y que a ella la habían enterrado como es debido. Ginevra era libre de volver a casarse.
  language:
    title: Aclarar la ropa en el Arno
    body: |
      En 1827 el novelista Alessandro Manzoni llegó de Milán con un libro ya publicado y se puso a corregirlo palabra por palabra. Lo llamó aclarar sus sábanas en el Arno. Los italianos hablaban decenas de dialectos, y él quería la lengua de Dante, Petrarca y Boccaccio tal como la usaban los florentinos vivos. Su novela se hizo libro escolar, y el florentino, italiano.

      Pero la ciudad se guardó algo. Entre vocales, la ce dura se deshace en un soplo, y la casa suena casi como la jasa. Los lingüistas lo llaman gorgia, la garganta toscana.

      A los demás italianos les hace muchísima gracia, y les ruegan que pidan una Coca-Cola con pajita corta, frase llena de ese sonido. Suelen recibir una mirada fría. Al fin y al cabo, ¿de quién es el idioma?
landmarks:
  ponte-vecchio:
    name: Ponte Vecchio
    teaser: Debe sus joyeros a la nariz de un gran duque.
    story: |
      Busca sobre las tiendas una hilera de ventanitas. Es el corredor que Vasari construyó en 1565 para que los Médici cruzaran la ciudad sin encontrarse con nadie. El puente era entonces de los carniceros, y el olor subía. Se ordenó sustituirlos por orfebres. En 1944, el ejército alemán en retirada voló todos los demás puentes de la ciudad y dejó este.
  palazzo-vecchio:
    name: Palazzo Vecchio
    teaser: Encuentra la cara grabada en la pared del ayuntamiento.
    story: |
      La torre está descentrada porque se alzó sobre el muñón de otra más antigua. Debajo, una copia del David guarda el sitio que ocupó el original más de tres siglos. Ve ahora a la esquina más cercana a los Uffizi y busca un perfil rayado en la piedra. Según la tradición, Miguel Ángel lo talló de espaldas mientras le hablaba un pesado.
  baptistery:
    name: Baptisterio de San Juan
    teaser: Aquí bautizaron a Dante, y las puertas costaron una vida.
    story: |
      Empieza por las puertas doradas que miran a la catedral. Lorenzo Ghiberti les dedicó veintisiete años, y dicen que Miguel Ángel las consideró dignas del Paraíso. Son copias, y las originales están en el museo cercano. Entre las cabecitas que asoman del marco, busca a un calvo de cejas levantadas. Es Ghiberti, comprobando si te ha impresionado.
quiz:
  - ask: ¿Cuál era el oficio de Brunelleschi?
    options: [Comerciante de lana, Notario, Orfebre, Constructor naval]
  - ask: ¿Qué significa ribollita?
    options: [Sin sal, Hervida otra vez, Banquete del pobre, Col negra]
  - ask: ¿Quién pintó la Última Cena de Sant’Apollonia?
    options: [Andrea del Castagno, Leonardo da Vinci, Giorgio Vasari, Botticelli]
  - ask: ¿Quién le abrió a Ginevra la noche en que despertó?
    options: [Su marido, Antonio, Su madre, El obispo]
  - ask: ¿Qué es la gorgia?
    options: [Un tipo de poema, Un pregón de mercado, Un diccionario, Una ce aspirada]
say:
  Brunelleschi: Bruneleski
  gorgia: gorya
  Ginevra: Yinevra
