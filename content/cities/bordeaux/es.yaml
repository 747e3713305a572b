name: Burdeos
tagline: Una media luna de piedra clara, pagada con barricas
chapters:
  origins:
    title: Trescientos años ingleses
    body: |
      Burdeos debe su fortuna a unas segundas nupcias. En 1152, Leonor de Aquitania, recién separada del rey de Francia, se casó con Enrique Plantagenet. Dos años después él era rey de Inglaterra, y los viñedos de ella tenían para sí una isla sedienta.

      Cada otoño, cientos de barcos remontaban el Garona hasta la curva llamada Puerto de la Luna. Cargaban un tinto pálido, el clairet, y por eso los británicos aún dicen claret. A los vecinos les iba tan bien que, cuando Francia los recuperó en 1453, el rey levantó fortalezas para vigilarlos.

      Los espléndidos muelles llegaron con otro auge, el del azúcar caribeño, cultivado por africanos esclavizados. Burdeos armó unas quinientas expediciones negreras. Entre los mascarones de las fachadas, algunos tienen rostro africano.
  food:
    title: Qué hacer con las yemas
    body: |
      Para clarificar un tinto, los bodegueros baten claras de huevo en la barrica, hasta media docena cada vez. Multiplícalo por todas las barricas de Burdeos y tendrás una montaña de yemas.

      Cuentan que unas monjas las convertían en pasteles para los pobres. Los historiadores no han hallado pruebas, pero el canelé sí sabe a paseo por los viejos muelles, con su azúcar, su vainilla y su ron. La masa es líquida como la de las crepes. Reposa un día y se hornea fuerte en moldes acanalados de cobre, untados con cera de abeja.

      Sale casi negro, y los recién llegados creen que está quemado. Muerde, y la costra cruje sobre una crema tierna. Cómelo en el día. A diferencia del vino, no mejora.
  hiddenGems:
    title: Demasiado sólida para derribarla
    body: |
      Al fondo de las viejas dársenas se agazapa un bloque de hormigón más largo que dos campos de fútbol. La marina alemana lo construyó desde 1941 para guardar submarinos, en once diques bajo un techo de hasta nueve metros de grosor. Miles de los obreros eran refugiados republicanos españoles, forzados a trabajar para los aliados de su enemigo. Un monumento los recuerda fuera.

      Las bombas aliadas destrozaron el barrio y apenas arañaron la base. Tras la guerra nadie supo cómo demolerla, y allí se quedó, goteando.

      Luego los artistas repararon en la oscuridad y el eco. Hoy, en varios diques, se proyectan cuadros altos como casas que el agua negra duplica mientras recorres las pasarelas. Klimt fue de los primeros. Nunca tuvo menos aspecto de ir a ganar una guerra.
  legends:
    title: El dragón que hablaba demasiado
    body: |
      Dicen que un dragón se instaló en una torre de la vieja muralla y amenazó con soplar la peste sobre Burdeos si no le enviaban una joven cada domingo.

      Una de ellas, Nicolette, se negó a dejarse comer enseguida. Le dio conversación a la bestia y, tratándose de Burdeos, le mantuvo la copa llena. Al fin se le escapó que solo temía una cosa, el báculo de san Marcial. Ella grabó el secreto en una teja y la tiró a la calle.

      El báculo estaba en Limoges, que solo lo prestó a cambio de rehenes. Al verlo, el dragón se arrojó al Garona. Luego a los bordeleses se les olvidó devolver la reliquia. La torre ya no existe, pero aún puedes pasear por la calle de la Vieille Tour.
  language:
    title: La frontera de la chocolatine
    body: |
      Entra en una panadería y pide un pain au chocolat, y se hará un breve silencio. En Burdeos esa napolitana es una chocolatine. El asunto es tan serio que en 2018 unos diputados lo llevaron, en vano, a la Asamblea Nacional. Después te la meten en una poche, un bolsillo, lo que en otras partes sería una bolsa.

      Detrás de esas palabras está el gascón, la vieja lengua del suroeste. En los mercados se mezcló con el francés en un habla descarada, el bordeluche. Montaigne, que fue alcalde aquí, decía que llegara el gascón adonde no alcanzase el francés.

      Los jóvenes siguen la tradición con gavé. Significa cebado, como un pato, y lo usan para decir muy. Una buena chocolatine, naturalmente, está gavé bonne.
landmarks:
  grand-theatre:
    name: Gran Teatro
    teaser: Doce columnas, doce damas y una escalera muy copiada.
    story: |
      Cuenta las estatuas sobre las columnas. Hay nueve musas, y tres diosas para completar la docena. Victor Louis terminó este teatro en 1780, y su escalera inspiró después la de Charles Garnier en la Ópera de París. La sala azul y oro también ha visto dramas reales. En 1871, con París recién salida del asedio, el Parlamento francés se reunió en sus butacas.
  place-de-la-bourse:
    name: Plaza de la Bolsa
    teaser: Una plaza que se admira en dos centímetros de agua.
    story: |
      Esta plaza se abrió en la muralla medieval para que los barcos vieran al llegar la mejor cara de Burdeos. En el centro hubo una estatua de Luis XV, hasta que la Revolución la fundió. Ahora están las Tres Gracias. Cruza las vías del tranvía hasta la gran losa de granito junto al río y espera. Se inunda, se vuelve espejo y desaparece entre la niebla.
  aquitaine-museum:
    name: Museo de Aquitania
    teaser: Los estudiantes le frotaban el pie a Montaigne antes de los exámenes.
    story: |
      Entra y busca a Michel de Montaigne, tendido con armadura, las manos juntas y un león a los pies. Curioso atuendo para quien tanto amaba su biblioteca. Este edificio fue la universidad, y los estudiantes le tocaban el pie de piedra para tener suerte. Cerca está la Venus de Laussel, tallada hace unos veinticinco mil años, con un cuerno en alto.
quiz:
  - ask: ¿Cómo se llama la curva del Garona en Burdeos?
    options: [Puerto de la Luna, Cuerno de Oro, Codo Inglés, Espejo de la Reina]
  - ask: ¿Para qué se usaban las claras en las bodegas?
    options: [Para sellar barricas, Para clarificar el vino, Para pegar etiquetas, Para pulir el cobre]
  - ask: ¿Qué debía proteger el bloque de hormigón de las dársenas?
    options: [Vino, Aviones, Submarinos, Cuadros]
  - ask: ¿Dónde escribió Nicolette el secreto del dragón?
    options: [En una teja, En un pañuelo, En un corcho, En una hoja de parra]
  - ask: ¿Qué quieren decir los jóvenes de Burdeos con gavé?
    options: [Cansado, Caro, Nunca, Muy]
say:
  chocolatine: shocolatín
  Montaigne: Monteñ
  poche: posh
