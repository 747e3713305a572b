name: Chengdú
tagline: Pimienta que arde, té sin prisa
chapters:
  origins:
    title: El hombre que inventó la tarde libre
    body: |
      Chengdú conserva nombre y domicilio desde hace unos veintitrés siglos. Al principio era un domicilio arriesgado. Cada primavera, el río Min salía de golpe de las montañas y anegaba la llanura.

      Hacia el 256 antes de Cristo, el gobernador Li Bing lo resolvió sin presa. En Dujiangyan partió el río con una isla de piedras metidas en cestos de bambú. Luego abrió un canal en un risco, calentando la roca con fuego y rajándola con agua fría. Las crecidas se iban por un lado, y por el otro llegaba a los campos el agua justa. El sistema sigue funcionando.

      Abolida más o menos el hambre, la llanura pasó a llamarse País de la Abundancia, y la gente descubrió que le sobraba tiempo. Las casas de té están llenas desde entonces.
  food:
    title: El cutis de la señora Chen
    body: |
      En los años sesenta del siglo XIX, los porteadores que traían aceite a Chengdú descansaban en una fonda junto al puente Wanfu. Compraban tofu y un poco de carne, sacaban un cazo de su carga y pedían a la mujer del dueño que lo guisara. La señora Chen tenía la cara picada de viruela. El plato es el mapo tofu, el tofu de la picada.

      El rojo viene de la pasta de habas de Pixian, fermentada un año o más en tinajas abiertas. Pero el acontecimiento es el polvo pardo de encima. Es pimienta de Sichuan, que no pica. Hace zumbar los labios, a unas cincuenta vibraciones por segundo, según han medido los científicos.

      Adormecido y picante, juntos, se dice mala. La anestesia está para que puedas seguir.
  hiddenGems:
    title: El papel rosa de la poeta
    body: |
      Mientras la multitud está con los pandas, baja por el río hasta el parque de la torre Wangjiang, donde todo es verde, umbrío y cruje. Aquí crecen más de cien clases de bambú, por una mujer que lo amaba.

      Xue Tao vivió en la dinastía Tang. Huérfana de padre, animaba los banquetes del gobernador, y era tanto más lista que los invitados que se habló de darle un cargo. Después vivió sola, con túnica taoísta, y montó un negocio. El papel era demasiado grande para sus breves poemas, así que hizo el suyo, en hojitas teñidas de rosa intenso. Los poetas lo codiciaron mil años.

      Se conservan unos noventa poemas suyos. Pide un té cerca de su pozo y quédate hasta que oscurezca.
  legends:
    title: La heredera tras la barra
    body: |
      Sima Xiangru, de Chengdú, era tartamudo, no tenía dinero y tocaba la cítara de maravilla. Invitado a cenar por un magnate del hierro, supo que la hija viuda, Zhuo Wenjun, escuchaba tras un biombo. Así que tocó una canción sobre un fénix que busca pareja. Ella se fugó con él esa noche.

      Su casa resultó contener cuatro paredes. El padre no les dio ni una moneda. Entonces, cuentan, abrieron una taberna en el pueblo del viejo, donde ella servía y el poeta fregaba en calzones. Muerto de vergüenza, el padre les pagó una fortuna para que lo dejaran.

      Son los fugitivos favoritos de China desde hace dos mil años. La calle Qintai, de la Terraza de la Cítara, se llama así por ellos y, muy oportunamente, está llena de joyerías.
  language:
    title: Orejas blandas
    body: |
      En otras partes de China, un hombre podría ofenderse si le dices que manda su mujer. En Chengdú sonreirá y admitirá que es un pa erduo, un oreja blanda, ablandada por años de tirones. Así se llamó también una bicicleta con asiento lateral, en la que los maridos llevaban a sus esposas al mercado.

      El habla local es un mandarín con los tonos cambiados y las esquinas gastadas. La ene y la ele se confunden alegremente. Charlar es bai longmenzhen, desplegar la formación de la puerta del dragón, como si el cotilleo fuera una campaña militar. Requiere una silla de bambú y unas cuatro horas.

      Cuando el té está en su punto y el mahjong va bien, hay una palabra para todo ello. Bashi. Más a gusto, imposible.
landmarks:
  wuhou-shrine:
    name: Templo Wuhou
    teaser: Es la tumba de un emperador, pero todos vienen por su consejero.
    story: |
      El letrero de la puerta nombra al emperador Liu Bei, enterrado aquí. Nadie hace caso. La gente llama al lugar por su ministro Zhuge Liang, el gran estratega de los Tres Reinos, cuyo nombre en China equivale a genio. Busca su estatua, con un abanico de plumas. Luego sigue el sendero curvo entre muros rojos, bajo el bambú, hasta el tranquilo túmulo imperial.
  jinsha:
    name: Museo del Yacimiento de Jinsha
    teaser: Unos obreros hallaron un reino perdido y un oro fino como el papel.
    story: |
      En 2001, una excavadora sacó marfil en una obra. Debajo había un centro del pueblo shu, de tres mil años, que dejó toneladas de colmillos y ni una palabra escrita. Busca el aro de lámina de oro, poco más ancho que tu palma, donde cuatro aves vuelan alrededor del sol. Después empezarás a verlo por toda la ciudad. Chengdú lo ha hecho su emblema.
quiz:
  - ask: ¿Cómo abrió Li Bing el risco?
    options: [Con pólvora, Con barrenas de hierro, Con elefantes, Con fuego y agua]
  - ask: ¿Qué hace la pimienta de Sichuan?
    options: [Hace zumbar los labios, Enrojece la salsa, Espesa la salsa, Endulza el aliento]
  - ask: ¿Qué fabricaba la poeta Xue Tao?
    options: [Abanicos de seda, Papel rosa, Flautas de bambú, Té de jazmín]
  - ask: ¿Cómo avergonzaron los amantes al padre de ella?
    options: [Mendigaron a su puerta, Se unieron a una ópera, Abrieron una taberna, Publicaron sus cartas]
  - ask: ¿A quién llaman oreja blanda en Chengdú?
    options: [Al chismoso, Al melómano, Al marido obediente, A la cría de panda]
say:
  Xue: Shue
  Qintai: Chintái
  Dujiangyan: Duchiangyén
