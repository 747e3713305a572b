name: Sofía
tagline: Aguas termales debajo y una montaña al final de la calle
chapters:
  origins:
    title: Tráete tu botella
    body: |
      Detrás de los antiguos baños públicos, la gente hace cola con botellas ante unos caños humeantes. Es lo más antiguo que se hace en Sofía. La tribu de los serdos se asentó junto a este manantial, y por ellos los romanos llamaron Serdica a su ciudad. A Constantino el Grande le gustaba tanto que, dicen, la llamaba su Roma.

      Los búlgaros la rebautizaron Sredets, el centro. En el siglo XIV los mercaderes ya usaban el nombre de su gran iglesia de ladrillo, Santa Sofía. Cuando pasó a ser capital, en 1879, era una villa otomana embarrada, menor que varias rivales.

      Siempre se ha reconstruido en el mismo sitio, junto a la misma agua. Por eso, al excavar el metro, aparecieron calles romanas enteras. Ahí las dejaron, y por una puedes ir a tu tren.
  food:
    title: Una ensalada antigua muy joven
    body: |
      Nada parece más eterno que una ensalada shopska. Tomate, pepino, pimiento y cebolla yacen bajo una nevada de queso blanco rallado, con el rojo, verde y blanco de la bandera búlgara. Se llama así por los shopi, los aldeanos de los alrededores de Sofía.

      Sus abuelas nunca habían oído hablar de ella. La receta la ideó en los años cincuenta y sesenta la empresa estatal de turismo, Balkantourist, que necesitaba algo alegre para los extranjeros. Se inventaron varias ensaladas regionales. Esta cuajó, y tanto que hoy la reclaman los países vecinos.

      La forma de comerla sí es antigua. Llega primero, con un vasito de ardiente rakia, y ambos deben durar al menos una hora. Terminarla deprisa da a entender que no te gusta la compañía.
  hiddenGems:
    title: Se ruega tocar las campanas
    body: |
      Donde los últimos bloques tocan el pie del monte Vitosha, unos pilares de hormigón se alzan en un parque tranquilo. Alrededor, en muros curvos, cuelgan unas cien campanas.

      Es Kambanite, construido en 1979, Año Internacional del Niño. Fue idea de Liudmila Zhivkova, hija del líder comunista, que dirigía la cultura del país y alarmaba a Moscú con su afición al misticismo. Invitó a niños de todo el mundo a una asamblea, y cada país regaló una campana. Unas son grandes piezas de bronce y otras parecen cencerros. Lee los rótulos y encontrarás Estados que ya no existen.

      En teoría, solo pueden tocarlas los niños. Pero rara vez hay nadie, y no todos los días se puede oír a la Alemania Oriental.
  legends:
    title: El correo del obispo
    body: |
      A un lado de la pequeña Iglesia Rusa, con sus cúpulas doradas, una puerta baja a un cuarto donde la gente escribe sentada. Tapan el papel con el brazo, como niños en un examen.

      Escriben al arzobispo Serafín, un exiliado ruso que murió en Sofía en 1950. Cuentan que, en su agonía, sus fieles le preguntaron desconsolados a quién acudirían ahora. Les dijo que le escribieran una carta, como si viviera, y la dejaran en su tumba. Si Dios lo permitía, contestaría.

      Y eso hicieron, durante todas las décadas ateas. Se habla de enfermedades curadas, de bebés nacidos y de exámenes inexplicablemente aprobados. La Iglesia lo hizo santo en 2016. Sofía lo sabía desde hacía años, por la correspondencia.
  language:
    title: Ese animal no existe
    body: |
      Tu primera dificultad es muda. Por tradición, los búlgaros mueven la cabeza de arriba abajo para negar y la balancean para afirmar. Muchos se pasan al sistema extranjero por ayudar, así que nadie sabe qué ocurre. Atiende al da y al ne.

      La segunda es el acento. Donde el búlgaro normativo dice mliako, leche, Sofía tiende a decir mleko, y se burlan de ella. Es la voz de los shopi, los tozudos campesinos de la llanura vecina. Sus dichos son tesoro nacional. Nada hay más alto que el Vitosha, afirman, ni más hondo que el Iskar, un río que a menudo se vadea.

      En el chiste más conocido, uno de ellos va al zoo y estudia largo rato la jirafa. Luego emite su veredicto. Ese animal no existe.
landmarks:
  st-george-rotunda:
    name: Rotonda de San Jorge
    teaser: Los comunistas la rodearon de oficinas. A ella le dio igual.
    story: |
      Este pequeño tambor de ladrillo rojo es del siglo IV y está al nivel de la calle romana, muy por debajo del tuyo. Alrededor se alzan la Presidencia y un hotel, construidos en los años cincuenta, que lo ocultan por completo. Ha sido iglesia, mezquita y otra vez iglesia. En la cúpula se transparentan varias capas de frescos. Busca el rostro del ángel.
  boyana-church:
    name: Iglesia de Boyana
    teaser: En 1259, alguien empezó aquí a pintar personas de verdad.
    story: |
      Solo tendrás unos minutos dentro, así que ve directo a la pareja bien vestida. Son Kaloyán y Desislava, que pagaron estos frescos en 1259, y ella tiene una mirada que reconocerías por la calle. Giotto aún no había nacido. Busca luego la Última Cena, donde los apóstoles toman una comida búlgara de rábanos y ajos.
quiz:
  - ask: ¿De dónde toma su nombre la ciudad de Sofía?
    options: [De una emperatriz romana, De una iglesia, De un río, De una tribu tracia]
  - ask: ¿Quién ideó la ensalada shopska?
    options: [Unos monjes, Unos pastores, La empresa estatal de turismo, El cocinero de un gobernador otomano]
  - ask: ¿Qué regaló cada país al monumento de Kambanite?
    options: [Una campana, Un árbol, Una piedra, Una bandera]
  - ask: ¿Qué deja la gente en la tumba del arzobispo Serafín?
    options: [Llaves, Cartas, Pan, Hilos rojos]
  - ask: ¿En qué animal se niega a creer el campesino del chiste?
    options: [En el elefante, En el pingüino, En la cebra, En la jirafa]
say:
  Zhivkova: Yívkova
