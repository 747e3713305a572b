name: Brujas
tagline: El gran puerto que el mar dejó atrás
chapters:
  origins:
    title: Lo que trajo la tormenta
    body: |
      En 1134, una tormenta desgarró la costa flamenca y dejó un canal profundo, el Zwin, que apuntaba casi a Brujas. A una pequeña ciudad pañera le habían regalado un puerto.

      Pronto fue el mercado del norte de Europa. Aquí cambiaban de manos la lana inglesa, las pieles del Báltico y las especias genovesas. Los mercaderes cerraban sus tratos ante la posada de la familia Van der Beurse, y por eso, en muchas lenguas, el mercado de valores se llama bolsa.

      Luego el Zwin se llenó de arena y los comerciantes se fueron a Amberes. Quedó tal silencio que una novela de 1892 la llamó Brujas la muerta. Los vecinos se enfurecieron. Pero los lectores vinieron a ver el cadáver, y Brujas vive muy bien de ellos desde entonces.
  food:
    title: Lo que corre bajo los adoquines
    body: |
      En algún lugar bajo tus pies, la cerveza cruza la ciudad. La cervecería de la Media Luna pertenece a la misma familia desde 1856, en pleno casco antiguo, pero su embotelladora está en las afueras. Durante años, los camiones cisterna se colaron por las callejas medievales.

      Un día el dueño, Xavier Vanneste, vio a unos obreros tender cables y tuvo una idea. Su tubería se estrenó en 2016 y mide algo más de tres kilómetros. Los vecinos ayudaron a pagarla. A los más generosos se les prometió una botella diaria de por vida, y varios se ofrecieron amablemente a tener un grifo en casa.

      La cerveza se llama Brugse Zot, el Loco de Brujas. Pruébala en un bar de sótano, con ternera guisada en más cerveza.
  hiddenGems:
    title: Un paseo hasta Jerusalén
    body: |
      En el tranquilo barrio de Santa Ana, una torre extraña, rematada por un globo verde, asoma sobre las casitas. Parece que se la hubiera descrito a los albañiles alguien recién llegado de Oriente.

      Más o menos fue así. Los Adornes eran mercaderes de Génova que hicieron fortuna en Brujas, y construyeron su capilla privada en recuerdo del Santo Sepulcro. Anselmo Adornes peregrinó allí en 1470. El altar tiene talladas calaveras y escaleras, y hay que agacharse para entrar en una copia de la tumba de Cristo.

      Anselmo yace en el centro, en piedra negra, o al menos su corazón. Lo asesinaron en Escocia, mientras servía a su rey. La capilla nunca se ha vendido, y sus descendientes aún la cuidan.
  legends:
    title: Condenados a cisnes
    body: |
      En 1488, la gente de Brujas cometió una imprudencia. Harta de sus impuestos, encerró a su gobernante, Maximiliano de Austria, en una casa de la plaza del Mercado. Mientras lo tenía preso, decapitó en esa misma plaza a su consejero, Pieter Lanchals.

      Hasta aquí, la historia. La leyenda empieza cuando Maximiliano salió. Lanchals significa cuello largo, y el muerto llevaba un cisne en su escudo. Así que el futuro emperador habría condenado a Brujas a mantener cuellos largos en sus canales hasta el fin de los tiempos.

      En realidad, la ciudad ya tenía cisnes antes. Pero no se arriesga. Los alimenta con dinero público, y cada primavera anidan junto al Minnewater, con cara de no haber perdonado nada.
  language:
    title: Escudo y amigo
    body: |
      Una madrugada de mayo de 1302, unos rebeldes recorrieron Brujas buscando a los soldados del rey de Francia. Según las crónicas, obligaban a todos a decir schild en vriend, escudo y amigo. Un francés no lograba el raspado de la garganta, y le costaba la vida.

      El habla local aún desconcierta a los de fuera. Es el flamenco occidental, y la televisión belga lo subtitula. Donde otros hablantes de neerlandés tienen una ge áspera, Brujas solo tiene un soplo, y su propio nombre suena a suspiro. Hasta conjuga la palabra sí, con una forma para yo sí y otra para nosotros sí.

      El poeta Guido Gezelle, hijo de un jardinero de Brujas, pasó la vida coleccionando sus palabras en papelitos.
landmarks:
  belfry:
    name: Campanario de Brujas
    teaser: La ciudad guardaba aquí arriba sus libertades, bajo muchas llaves.
    story: |
      Esta torre era de los mercaderes, y custodiaba sus cartas de privilegio tras rejas de hierro. Se ve que se construyó por etapas, dos cuadradas y una octogonal. Tuvo una aguja de madera, pero ardió tantas veces que la ciudad se rindió. Hay trescientos sesenta y seis escalones hasta las campanas. Si te parece inclinada, lo está, cerca de un metro.
  church-of-our-lady:
    name: Iglesia de Nuestra Señora
    teaser: Un Miguel Ángel robado dos veces, que dos veces volvió a casa.
    story: |
      Esa torre es una de las más altas jamás hechas de ladrillo. El tesoro que hay debajo es pequeño y blanco. Dos pañeros de Brujas compraron una Virgen con el Niño al joven Miguel Ángel y la enviaron al norte. Se la llevaron los revolucionarios franceses, y también los nazis, que la escondieron en una mina de sal austriaca. Fíjate en el pie del niño. Está a punto de bajar.
  beguinage:
    name: Beaterio de Brujas
    teaser: Cruza un puentecito y entra en un pueblo gobernado por mujeres.
    story: |
      Las beguinas eran solteras y viudas que llevaban vida religiosa sin votos perpetuos. Conservaban sus bienes, se ganaban la vida y podían irse para casarse. Este recinto se fundó en 1245, y pasada la puerta los oficiales de la ciudad no tenían poder. Mira las casas blancas en torno al prado y los altos árboles inclinados hacia un mismo lado. En primavera, la hierba desaparece bajo los narcisos.
quiz:
  - ask: ¿Qué palabra se atribuye a una posada de Brujas?
    options: [Bolsa, Banco, Cheque, Tarifa]
  - ask: ¿Cómo envía la Media Luna su cerveza a embotellar?
    options: [En barcaza, En tranvía, Por tubería, En carro de caballos]
  - ask: ¿De dónde venía la familia Adornes?
    options: [De Lisboa, De Génova, De Lübeck, De Jerusalén]
  - ask: ¿Qué significa el apellido Lanchals?
    options: [Ala blanca, Pie negro, Agua honda, Cuello largo]
  - ask: ¿Qué palabra se conjuga en el habla de Brujas?
    options: [Gracias, Hola, Puente, Sí]
say:
  schild: esjilt
  vriend: frint
  Zwin: Suin
