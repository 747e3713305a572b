name: Estambul
tagline: Donde el ferri de la mañana cambia de continente
chapters:
  origins:
    title: Enfrente de los ciegos
    body: |
      Hace unos veintisiete siglos, unos colonos griegos de Mégara llegaron al Bósforo. Cuentan que un oráculo había dicho a su jefe, Bizas, que se instalara enfrente de los ciegos. Al ver Calcedonia en la orilla asiática, lo entendió. Sus fundadores habían pasado por alto el lugar perfecto, justo al otro lado.

      Era un promontorio con mar por tres lados y el puerto profundo del Cuerno de Oro. Todo barco del mar Negro tenía que pasar por delante. Constantino también lo vio, y en 330 lo consagró como nueva capital del Imperio romano. Los otomanos la tomaron en 1453 y la hicieron suya.

      ¿Y Calcedonia? Hoy es Kadıköy, a un corto viaje en ferri. Sus vecinos tienen la mejor vista de lo que se perdieron sus fundadores.
  food:
    title: Una voz en la calle de invierno
    body: |
      En las noches frías de Estambul aún puedes oír a un hombre que alarga una sola palabra por la calle. Boza. Vende una bebida de mijo fermentado, dulce, algo ácida y tan espesa que admite cuchara. Se sirve espolvoreada de canela, con garbanzos tostados por encima.

      Su dirección más famosa está en Vefa, donde una familia de origen albanés la elabora desde 1876. Los habituales compran los garbanzos enfrente y cruzan con ellos el gastado umbral. En la pared, bajo una campana de cristal, se guarda el vaso del que bebió Atatürk.

      Los vendedores ambulantes van escaseando. Orhan Pamuk convirtió a uno en protagonista de una novela, porque pocos conocen una ciudad mejor que quien la camina cada noche.
  hiddenGems:
    title: Un jardín sobre las tiendas
    body: |
      En las callejas abarrotadas junto al Bazar de las Especias, entre cestos y cacharros, busca una escalera en penumbra. Sube a una terraza tranquila y a una mezquita que muchos compradores nunca ven. El gran arquitecto Sinán la levantó sobre tiendas abovedadas, cuyos alquileres pagaban su mantenimiento.

      Honra a Rüstem Pachá, gran visir y yerno de Solimán el Magnífico. Era riquísimo y tenía fama de mirar mucho el dinero. Aquí nadie lo diría. Azulejos de los hornos de Iznik cubren muros y pilares con decenas de dibujos. Busca los tulipanes, y un rojo tomate que los alfareros acababan de dominar.

      Rüstem murió en 1561, antes de que estuviera terminada. Nunca llegó a ver sus flores.
  legends:
    title: La cesta de uvas
    body: |
      Frente a la orilla de Üsküdar, una torrecilla se alza sola en la corriente. Ha sido faro y lugar de cuarentena, pero todos la llaman Kız Kulesi, la Torre de la Doncella, y todos saben decirte por qué.

      A un soberano, dice la leyenda, le anunciaron que su hija moriría mordida por una serpiente. Así que le construyó una casa en el mar, adonde ninguna pudiera reptar. Durante años estuvo a salvo. Hasta que un día le llevaron en barca una cesta de uvas de regalo. Algo dormía enroscado bajo la fruta.

      Los europeos añadieron otra historia triste y le pusieron el nombre de Leandro, que se ahogó nadando hacia su amada. Se equivocaron de estrecho. Él pertenece a los Dardanelos, y una tragedia basta para tan poca roca.
  language:
    title: La Ciudad, sin más
    body: |
      El más turco de los nombres empezó siendo un retazo de griego. Para los griegos medievales, Constantinopla era tan grande que la llamaban simplemente la Ciudad. Si preguntabas a un viajero adónde iba, respondía stin polin, a la Ciudad. Dilo deprisa durante unos siglos y tendrás Istanbul.

      Otros pueblos quedaron igual de impresionados. Para los vikingos era Miklagard, la gran ciudad. Los eslavos decían Tsargrad, la ciudad del emperador. Los otomanos usaban varios nombres a la vez, entre ellos Kostantiniyye y un piadoso juego de palabras, Islambol, llena de islam.

      Solo hacia 1930 exigió la república turca que los extranjeros usaran uno único. Si lo escribes a la turca, recuerda que hasta la i mayúscula lleva punto.
landmarks:
  hagia-sophia:
    name: Santa Sofía
    teaser: Se construyó en menos de seis años y lleva casi quince siglos en pie.
    story: |
      El emperador Justiniano inauguró esta iglesia en 537, tras menos de seis años de obras. Mira el anillo de ventanas bajo la cúpula, que la hace parecer suspendida. Los enormes contrafuertes de fuera muestran lo que cuesta esa ilusión en tierra de terremotos. Fue mezquita desde 1453, museo con la república turca y de nuevo mezquita en 2020.
  blue-mosque:
    name: Mezquita Azul
    teaser: Cuenta los alminares y ve luego a buscar el color.
    story: |
      Por fuera es gris. El azul está dentro, en unos veinte mil azulejos, muchos en lo alto de las galerías. El sultán Ahmed tenía solo diecinueve años cuando la empezó, en 1609, justo frente a Santa Sofía. Cuenta los seis alminares, un número atrevido. Luego mira desde el patio cómo las cúpulas pequeñas suben hacia las semicúpulas, y estas hacia la mayor.
  galata-tower:
    name: Torre de Gálata
    teaser: Una atalaya genovesa y la pista de despegue de un cuento célebre.
    story: |
      Los mercaderes de Génova alzaron esta torre en 1348, en lo alto de su colonia amurallada. Con los otomanos sirvió para avistar incendios en una ciudad de casas de madera. Mira el balcón bajo el tejado puntiagudo. El viajero Evliya Çelebi aseguró que un tal Hezarfen se ató allí unas alas y planeó hasta Asia. A Evliya le encantaban las buenas historias.
  suleymaniye-mosque:
    name: Mezquita de Solimán
    teaser: Las cuentas del sultán están escritas en los alminares.
    story: |
      Cuenta cuatro alminares y diez balcones. Suele explicarse que Solimán era el cuarto sultán que gobernaba la ciudad y el décimo de su dinastía. Su arquitecto, Sinán, rodeó la mezquita de escuelas, un hospital y un comedor para pobres. El sultán y su esposa Hürrem reposan en el jardín. Sinán tiene una tumba modesta tras el muro, como una firma en una esquina.
  grand-bazaar:
    name: Gran Bazar
    teaser: Unas sesenta calles bajo un mismo techo. Perderse es parte del plan.
    story: |
      Alza la vista de la mercancía hacia las bóvedas pintadas y los rótulos de las calles, que aún nombran viejos oficios, como los fabricantes de gorros de piel. Unas sesenta calles comparten este techo. Ábrete paso hasta el centro y busca el Viejo Bedestén, una cámara para géneros preciosos iniciada poco después de la conquista otomana. Todo lo demás creció alrededor, puesto a puesto.
  valens-aqueduct:
    name: Acueducto de Valente
    teaser: Los autobuses atraviesan las cañerías de una capital romana.
    story: |
      Constantinopla tenía mar por todas partes y muy poco que beber. Estos dos pisos de arcos, del siglo IV, llevaban el agua entre dos de sus colinas. Eran el último tramo de unos canales que se adentraban en los bosques de Tracia. Los sultanes otomanos repararon el puente y siguieron usándolo. Mira cómo se cuelan los autobuses por vanos que nadie pensó para ellos.
quiz:
  - ask: ¿De qué antigua ciudad se decía que la fundaron unos ciegos?
    options: [Mégara, Troya, Nicea, Calcedonia]
  - ask: ¿Qué se echa sobre la boza, además de canela?
    options: [Garbanzos tostados, Sésamo, Pistachos, Pétalos de rosa]
  - ask: ¿Qué hay debajo de la mezquita de Rüstem Pachá?
    options: [Una cisterna, Unos baños, Tiendas, Una cárcel]
  - ask: Según la leyenda, ¿cómo llegó la serpiente a la Torre de la Doncella?
    options: [En un rollo de seda, En una cesta de uvas, En un cántaro, En una red de pesca]
  - ask: ¿Cómo llamaban los vikingos a la ciudad?
    options: [Tsargrad, Islambol, Miklagard, Kostantiniyye]
say:
  Kadıköy: Kadikoy
  Çelebi: Chelebi
  Kız: Kis
