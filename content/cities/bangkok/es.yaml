name: Bangkok
tagline: Una ciudad de ángeles levantada sobre el agua
chapters:
  origins:
    title: Una capital enviada río abajo
    body: |
      Algunos ladrillos de Bangkok son más viejos que Bangkok. Vienen de Ayutthaya, la gran capital río arriba, que un ejército birmano incendió en 1767. Los supervivientes se reagruparon en Thonburi, junto a una antigua aduana del Chao Phraya.

      En 1782 un nuevo rey, Rama I, se mudó a la otra orilla, donde la curva del río lo protegía por el oeste. Allí vivían ya comerciantes chinos. Les pidieron que se trasladaran aguas abajo, y así nació el barrio chino. Unos canales convirtieron el recinto real en una isla, Rattanakosin.

      Luego las barcazas pusieron rumbo al norte. Volvieron cargadas de ladrillos de la ciudad en ruinas para las nuevas murallas. Hasta el palacio siguió el plano antiguo. Bangkok la construyó gente con nostalgia, como copia del lugar que había perdido.
  food:
    title: Fideos por la patria
    body: |
      Pocos platos han tenido de publicista a un primer ministro. En la Segunda Guerra Mundial, las inundaciones arruinaron la cosecha de arroz y el mariscal Phibun animó a comer fideos, que hacían cundir el grano. Ya había rebautizado Siam como Tailandia y mandado a todos llevar sombrero.

      Saltear fideos en wok era costumbre china, así que al plato le faltaba carácter nacional. El tamarindo lo hizo ácido, el azúcar de palma dulce y la salsa de pescado salado. Se sumaron tofu, gambas secas, huevo y brotes. Los historiadores discuten quién lo inventó, pero tomó el nuevo nombre del país: pad thai.

      Cerca de la antigua Puerta de los Fantasmas aún lo saltean al carbón y lo envuelven en una tortilla fina. La lima y el chile son cosa tuya. Los sombreros no duraron.
  hiddenGems:
    title: El estómago del cerdo
    body: |
      Al sur de las torres de oficinas, el Chao Phraya traza una curva tan cerrada que casi se toca. Dentro queda Bang Krachao. Por su forma, los tailandeses lo comparan con el estómago de un cerdo. Con más finura, lo llaman el pulmón verde.

      Se cruza en barca desde el muelle de Khlong Toei, junto a las grúas del puerto. Cinco minutos después oyes ranas. Hace décadas que se limita la construcción, así que la tierra sigue siendo de los mangos, los plátanos y las palmas de nipa.

      Alquila una bici y ve con cuidado. Los caminos son tiras estrechas de hormigón sobre pilotes, a menudo sin barandilla, y quizá los compartas con un varano. De noche, las luciérnagas se juntan en los manglares y les devuelven el guiño a los rascacielos.
  legends:
    title: La esposa que esperó
    body: |
      Un soldado llamado Mak volvió de la guerra a su casa del canal de Phra Khanong. Su mujer, Nak, lo esperaba con el bebé, y eran muy felices. Él no entendía por qué los vecinos no se acercaban.

      Un día, cuenta la historia, a ella se le cayó una lima entre las tablas del suelo. Sin pensarlo, estiró el brazo hasta la tierra para recogerla. Nak había muerto de parto meses antes. Mak huyó a un templo, y el dolor de ella aterrorizó a la aldea hasta que un monje la convenció de marcharse.

      Su santuario de Wat Mahabut rebosa de vestidos y juguetes, y un televisor le hace compañía. Los jóvenes acuden antes del sorteo del servicio militar. Calculan que nadie odia tanto el reclutamiento como Mae Nak.
  language:
    title: El nombre que hay que cantar
    body: |
      Casi nadie dice Bangkok cuando habla tailandés. Así se llamaba la vieja aldea del río, y los marinos extranjeros siguieron usándolo. Un bang es un poblado junto a un arroyo. Los tailandeses llaman a su capital Krung Thep, la ciudad de los ángeles.

      Y eso es solo la abreviatura. El nombre ceremonial empieza por Krung Thep Mahanakhon Amon Rattanakosin y pasa de las ciento sesenta letras. Hecho de palabras del pali y el sánscrito, alaba una ciudad de nueve gemas, regalo del dios Indra. Muchos solo saben recitarlo porque los hermanos roqueros Asanee y Wasan lo convirtieron en canción en 1989.

      Los nombres largos de las personas se arreglan igual. Casi todo el mundo tiene un apodo corto, así que la directora de tu banco puede llamarse Gamba, o Rana.
landmarks:
  wat-arun:
    name: Wat Arun
    teaser: Acércate. Las flores están hechas de platos rotos.
    story: |
      Desde la otra orilla, la torre parece tallada en piedra clara. De cerca, cada pétalo es un trozo de porcelana china, y aquí y allá encontrarás un platillo entero. Dicen que mucha llegó como lastre en barcos mercantes. La torre representa el monte Meru, centro del universo, y la sostienen hileras de demonios y monos.
  wat-pho:
    name: Wat Pho
    teaser: Un gigante dorado apenas cabe bajo techo, y sus pies tienen historia.
    story: |
      El Buda Reclinado mide cuarenta y seis metros, así que lo conocerás por partes. Camina hasta los pies, cuyas plantas llevan 108 signos de buen augurio incrustados en nácar. Ese tintineo constante son los visitantes, que echan monedas en otros tantos cuencos de bronce. Fuera, busca los diagramas del cuerpo humano, puestos en los muros para enseñar masaje.
  golden-buddha:
    name: Buda de Oro de Wat Traimit
    teaser: Durante generaciones, todos lo creyeron de yeso.
    story: |
      Esta estatua estuvo bajo un tejado de chapa, un pesado Buda de estuco que casi nadie quería. En 1955 unos obreros intentaron izarlo, las cuerdas cedieron y algo brilló por una grieta. Bajo el yeso había cinco toneladas y media de estatua de oro. Probablemente la disfrazaron para engañar a los invasores, tan bien que engañó también a sus dueños.
quiz:
  - ask: ¿Qué trajeron las barcazas de Ayutthaya para las nuevas murallas?
    options: [Teca, Mármol, Cañones, Ladrillos]
  - ask: ¿Qué le da la acidez al pad thai?
    options: [La hierba limón, El mango verde, El tamarindo, El yogur]
  - ask: ¿Con qué se compara la forma de Bang Krachao?
    options: [Con una oreja de elefante, Con un estómago de cerdo, Con un capullo de loto, Con un anzuelo]
  - ask: ¿Qué se le cayó a Mae Nak entre las tablas?
    options: [Una lima, Un anillo, Un peine, Una cuchara]
  - ask: ¿Qué significa Krung Thep?
    options: [Ciudad de los ángeles, Ciudad de los canales, Puerta dorada, Aldea de las ciruelas]
say:
  Phraya: Praya
  Phibun: Pibún
