name: La Valeta
tagline: Una fortaleza color miel con balcones
chapters:
  origins:
    title: Construida del susto
    body: |
      En el verano de 1565, un ejército otomano plantó sus cañones en una loma pelada llamada Sciberras y por poco arrebata Malta a los caballeros de San Juan. Cuando zarpó, los caballeros solo pensaban una cosa. Nadie más que ellos debía volver a pisar esa loma.

      Los reyes, agradecidos, mandaron dinero, y el papa a su ingeniero, Francesco Laparelli. El veintiocho de marzo de 1566, el gran maestre Jean de Valette puso la primera piedra. Las calles se trazaron rectas para que corriera la brisa. Cada casa debía tener aljibe. La roca del gran foso fue a las murallas.

      No hubo tiempo de allanar la colina, y por eso tantas calles son escaleras. De Valette murió antes de verla lista, y los otomanos nunca la sitiaron.
  food:
    title: Queso o guisantes
    body: |
      En una pastizzeria solo hay dos respuestas serias, requesón o guisantes. Se distinguen por el pliegue. En ambos casos recibes un rombo caliente de hojaldre en una bolsa de papel, y al momento llevas puesta la mayor parte.

      Los pastizzi se hacen estirando la masa hasta que casi transparenta, untándola de grasa y enrollándola en decenas de capas. Los obreros del astillero los tomaban al alba con té con leche en vaso, y los abogados de la calle de la República hacen lo mismo. Cuando algo se vende deprisa, los malteses dicen que sale como pastizzi.

      Para beber, prueba el Kinnie, que se hace desde 1952 con naranja amarga y ajenjo. Fue la respuesta de Malta a la cola. La primera botella no le gusta a nadie.
  hiddenGems:
    title: La Tripa
    body: |
      En Strait Street casi puedes dar la mano de un balcón a otro. Dicen que los caballeros se batían aquí en duelo, porque en un callejón tan estrecho podían alegar que los habían empujado.

      Luego llegó la Marina británica, que la llamó the Gut, la Tripa. Cuando la flota estaba en puerto, miles de marineros se apretujaban entre salas de fiestas llamadas Egyptian Queen o New Life. Aquí aprendieron jazz los músicos malteses, los transformistas encabezaban el cartel y las chicas decentes tenían prohibido hasta cruzarla.

      La base británica cerró en 1979, y la calle pasó una generación con las persianas bajadas. Hoy vuelve a haber mesas en los escalones y alguien toca el saxofón. Busca sobre los bares nuevos los viejos rótulos pintados, que aún prometen baile.
  legends:
    title: El último mordisco de la víbora
    body: |
      Cada febrero, una enorme estatua dorada recorre La Valeta bajo una ventisca de papelitos. La ciudad celebra un naufragio. San Pablo fue arrojado a Malta, dice la Biblia, y mientras alimentaba una hoguera una víbora se le prendió de la mano. Se la sacudió, ileso.

      A partir de ahí sigue la leyenda. Pablo quitó el veneno a todas las serpientes de la isla, y es cierto que hoy ninguna es peligrosa. También les volvió la lengua de piedra. La gente las encontraba en la roca, y los caballeros las enviaban a las cortes de Europa, donde se mojaban en el vino contra los envenenadores. Son dientes de tiburón fósiles.

      ¿Y adónde fue tanto veneno? Los malteses te lo dirán encantados. A la lengua de sus vecinos.
  language:
    title: Árabe con abrigo siciliano
    body: |
      Entra en una iglesia de La Valeta y oirás a católicos devotos rezar a Alla. La Cuaresma es Randan, prima del Ramadán. El maltés desciende del árabe que se hablaba en Sicilia, y es la única lengua semítica oficial en la Unión Europea.

      Todos los que mandaron aquí añadieron algo. Buenos días es bonġu, y gracias, grazzi. El inglés puso el hervidor, que es una kitla. Todo se escribe en letras latinas, con una equis que suena como quien pide silencio y una cu que es solo un golpe de garganta. Así que triq, la palabra de todas las placas de calle, acaba en una pausa diminuta.

      Rara vez oirás decir La Valeta. Para los malteses es il-Belt, la Ciudad. En una isla de este tamaño no hace falta precisar.
landmarks:
  st-johns:
    name: Concatedral de San Juan
    teaser: Un cuartel por fuera, un joyero por dentro y la firma de un homicida.
    story: |
      Que no te eche atrás la fachada. Dentro, los muros están tallados y dorados de arriba abajo, y caminas sobre unos cuatrocientos caballeros, bajo esqueletos de mármol. En el oratorio cuelga la Decapitación de san Juan, de Caravaggio. Llegó a Malta huyendo de un homicidio, y es el único cuadro que se le conoce firmado. Busca su nombre en la sangre.
  fort-st-elmo:
    name: Fuerte de San Telmo
    teaser: Debía caer en unos días. Tardó un mes.
    story: |
      Este fuerte en estrella es más antiguo que la ciudad que tiene detrás. En 1565 sus defensores resistieron cerca de un mes, murieron casi todos y ganaron el tiempo que salvó Malta. En 1940 cayeron aquí las primeras bombas de otro asedio. El museo guarda la Cruz de Jorge, concedida a toda la población por su valor. Ya la has visto, en la esquina de la bandera.
quiz:
  - ask: ¿Por qué tantas calles de La Valeta son escaleras?
    options: [No hubo tiempo de allanar la colina, Para frenar a la caballería, Para recoger la lluvia, Las rompió un terremoto]
  - ask: ¿Cuáles son los dos rellenos clásicos de los pastizzi?
    options: [Atún o aceitunas, Dátiles o miel, Conejo o espinacas, Requesón o guisantes]
  - ask: ¿Cómo llamaban los marineros británicos a Strait Street?
    options: [El Desagüe, La Tabla, La Tripa, El Embudo]
  - ask: ¿Qué son en realidad las lenguas de piedra de san Pablo?
    options: [Puntas de flecha, Estalactitas, Trozos de coral, Dientes de tiburón fósiles]
  - ask: ¿Cómo llaman los malteses a La Valeta?
    options: [La Roca, La Ciudad, El Puerto, La Orgullosa]
say:
  Alla: Al-la
  bonġu: bonyu
  pastizzi: pastitsi
