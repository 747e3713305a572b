name: Copenhague
tagline: Agujas de cobre, aire salado y timbres de bici
chapters:
  origins:
    title: La plata del estrecho
    body: |
      El cronista medieval Saxo aseguraba que en el estrecho del Sund había tantos arenques que apenas se podía remar. La Europa católica necesitaba pescado para los días de vigilia, y una aldea de la orilla danesa estaba dispuesta a venderlo. Se llamaba simplemente Havn, puerto. Pronto fue el puerto de los mercaderes, København.

      Un sitio así atraía a los piratas. Por eso en 1167 el obispo Absalón, tan diestro con el hacha como con el breviario, levantó un castillo en un islote. Sus ruinas están bajo Christiansborg, sede actual del Parlamento danés. El poder no se ha movido un paso.

      El viejo nombre vivió otra aventura. En 1923, dos científicos del instituto de Niels Bohr anunciaron un nuevo elemento y lo llamaron hafnio. Aquel puertecito de arenques figura en la tabla periódica.
  food:
    title: Las reglas del almuerzo
    body: |
      Smørrebrød solo significa pan con mantequilla, y empezó siendo el almuerzo del obrero. Luego cayó en manos de los restaurantes de Copenhague. La familia Davidsen, que abrió en 1888, acabó con una carta tan larga como alto es un niño.

      El pan de centeno debe desaparecer bajo su carga, y las cosas tienen un orden. Primero el arenque, luego otros pescados, después la carne y al final el queso. Se usan cuchillo y tenedor. Con el arenque llega aguardiente helado porque, explican los daneses, el pez tiene que nadar.

      Algunas combinaciones tienen nombre. La estrella fugaz es solla frita con gambas. El paté con ternera en salazón, gelatina y cebolla cruda es la recena del veterinario. Y si después quieres un bollo danés, pide wienerbrød. Aquí el mérito se lo dan a Viena.
  hiddenGems:
    title: La cueva bajo el parque
    body: |
      En una pradera del parque de Søndermarken, frente al palacio de Frederiksberg, hay dos pequeñas pirámides de cristal. Una de ellas es una puerta. Lleva un jersey, incluso en julio.

      Debajo están las Cisternas, tres enormes salas de columnas que guardaban dieciséis millones de litros de agua potable. El depósito se excavó en esta colina justo después del cólera de 1853, que mató a miles de personas en la ciudad hacinada. Más tarde se cubrió, se jubiló y se vació. En la oscuridad, gota a gota, empezaron a crecer estalactitas del hormigón, y la llana Copenhague tuvo algo muy parecido a una cueva.

      Ahora el lugar entero se entrega a un artista cada vez. Unos lo han inundado y otros lo han llenado de luz o de voces. El eco dura tanto que podrías cantar a dúo contigo.
  legends:
    title: Una noche de arado
    body: |
      El suelo de Copenhague se lo quitaron a Suecia, si crees al islandés Snorri Sturluson. Según él, el rey sueco Gylfi lo pasó tan bien con una vagabunda que le ofreció toda la tierra que cuatro bueyes pudieran arar en un día y una noche.

      Era la diosa Gefion, y tenía cuatro hijos de un gigante. Los convirtió en bueyes. El arado se hundió tanto que la tierra se desprendió, y la arrastraron hasta el mar. Es Selandia, la isla donde se alza la ciudad. El hueco se llenó de agua y fue un lago sueco. A los daneses les gusta señalar el Vänern, que tiene más o menos la forma.

      Puedes verla en una gran fuente junto al puerto, con el látigo en alto, mientras sus hijos resoplan agua por el hocico.
  language:
    title: Dilo con un postre
    body: |
      Tarde o temprano, un danés sonriente te pedirá que digas rødgrød med fløde. Significa compota de frutos rojos con nata, y es una trampa. La erre se forma al fondo de la garganta, y la de suave les suena a los extranjeros como una ele que se ha rendido.

      El danés tiene unos veinte sonidos vocálicos o más, y un pequeño tropiezo de la voz llamado stød. Solo ese hipo separa hun, ella, de hund, perro. Se ha comprobado que hasta los bebés daneses aprenden palabras más despacio que los noruegos. Los números no son refugio. Cincuenta es halvtreds, abreviatura de dos veces y media veinte.

      Por suerte, Copenhague pide poco al principiante. Para saludar, di hej. Para despedirte, dilo dos veces.
landmarks:
  little-mermaid:
    name: La Sirenita
    teaser: Más pequeña de lo que esperas y mucho más dura de lo que parece.
    story: |
      El cervecero Carl Jacobsen vio un ballet del cuento de Andersen y encargó esta estatua, inaugurada en 1913. El escultor, Edvard Eriksen, tomó a su mujer como modelo. Mira sus piernas, que acaban en aletas. Está atrapada entre dos vidas. Desde entonces la han decapitado dos veces, cubierto de pintura y volado de su roca, y siempre ha vuelto a ella.
  church-of-our-saviour:
    name: Iglesia de San Salvador
    teaser: Los últimos peldaños de esta aguja van por fuera.
    story: |
      Sigue la barandilla dorada que se enrosca en la aguja negra hasta un globo de oro. Son cuatrocientos escalones, y los últimos ciento cincuenta van al aire libre. Te contarán que el arquitecto se tiró porque la espiral giraba al revés. En realidad murió en su cama, años después. Dentro, dos elefantes parecen cargar con el órgano.
  round-tower:
    name: Torre Redonda e iglesia de la Trinidad
    teaser: Una torre que podrías subir a caballo. Un zar lo hizo.
    story: |
      Cristián IV quería una iglesia, una biblioteca y un observatorio para su universidad, y construyó los tres en uno. Mira el jeroglífico dorado de la torre, una oración real con palabras y dibujos, fechada en 1642. Dentro, en vez de escalera, una ancha rampa de ladrillo da siete vueltas y media. Pedro el Grande de Rusia la subió a caballo en 1716.
quiz:
  - ask: ¿Qué elemento químico debe su nombre a Copenhague?
    options: [El holmio, El hafnio, El cobalto, El cobre]
  - ask: ¿Qué va primero en un almuerzo de smørrebrød?
    options: [El arenque, El queso, El rosbif, El paté]
  - ask: ¿Qué guardaban las salas bajo Søndermarken?
    options: [Cerveza, Pólvora, Grano, Agua potable]
  - ask: ¿En qué convirtió Gefion a sus hijos?
    options: [En bueyes, En cisnes, En caballos, En ballenas]
  - ask: ¿Qué es rødgrød med fløde?
    options: [Un baile popular, Una sopa de pescado, Un postre de frutos rojos, Un juego de cartas]
say:
  Smørrebrød: Esmerrebred
  rødgrød med fløde: redgred med flede
  hej: jai
