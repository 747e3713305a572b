name: Bogotá
tagline: En lo alto de los Andes, y con muy buenos modales
chapters:
  origins:
    title: Tres conquistadores y una sabana
    body: |
      Gonzalo Jiménez de Quesada salió de la costa caribe en 1536 con ochocientos soldados. Quedaban vivos menos de doscientos cuando subió a una llanura verde y fresca, a dos mil seiscientos metros. Era de los muiscas, agricultores que cambiaban sal y esmeraldas por oro. Derrocó a su soberano, tomó cuanto pudo y en 1538 fundó un pueblo de doce chozas.

      Meses después llegó del este, maltrecha, una segunda expedición, al mando del alemán Nicolás de Federmán. Luego una tercera desde Quito, con Sebastián de Belalcázar y una piara de cerdos. Cada uno se creía solo.

      La batalla parecía segura. Pero Quesada era abogado, y los tres zarparon hacia España a pleitear. Ninguno obtuvo la gobernación. Desde entonces, Bogotá está llena de abogados.
  food:
    title: Por qué hacen falta tres papas
    body: |
      Bogotá está cerca del ecuador, y a las cuatro de la tarde querrás una sopa. La respuesta de la ciudad a su propia llovizna es el ajiaco.

      Lleva tres clases de papa, cada una con su oficio. La sabanera, firme, conserva la forma. La pastusa, harinosa, se ablanda por los bordes. La criolla, pequeña y amarilla, se deshace y espesa la olla. Entran el pollo y un trozo de mazorca, y luego lo que lo hace ajiaco, un puñado de guascas. La hierba sabe un poco a alcachofa. En Europa la arrancan por maleza, y los ingleses la llaman soldado galante.

      La cazuela es de barro negro, y tú añades la crema, las alcaparras y el aguacate. Los colombianos emigrados ruegan que les lleven guascas secas, mientras crecen en la acera de enfrente.
  hiddenGems:
    title: Oro para las que no podían salir
    body: |
      Cerca del palacio presidencial hay un muro de piedra que no promete nada. Cruza la puerta y estarás dentro de un joyero. La bóveda está cubierta de flores doradas, y cada tramo de pared, de santos y arcángeles.

      Era la iglesia del convento de Santa Clara, terminada en 1647. Las monjas entraban de por vida, a menudo de niñas, con una dote de su familia. Oían misa tras las celosías de madera del fondo y se movían por pasadizos dentro de los muros, de modo que la ciudad solo conocía sus voces.

      Cuando moría una hermana ilustre, un pintor la retrataba tendida y coronada de flores, vestida al fin para su boda. La orden fue expulsada en la década de 1860, y hoy la iglesia es museo. Quédate un minuto detrás de la celosía.
  legends:
    title: El anciano que quitó el tapón
    body: |
      Contaban los muiscas que el dios Chibchacum se enojó una vez con ellos y desvió los ríos sobre la sabana de Bogotá hasta volverla un lago. La gente huyó a los cerros e invocó a Bochica, el viejo maestro barbado que les había enseñado a tejer.

      Él apareció sobre un arcoíris y lanzó su vara de oro contra las peñas del borde de la meseta. Se partieron, y la inundación se vació de un solo brinco, el salto del Tequendama. Como castigo, Chibchacum tuvo que cargar el mundo. Cuando se lo cambia de hombro, tiembla la tierra.

      Los geólogos le dan más razón de la que crees. La sabana es de verdad el lecho de un antiguo lago. En un abril lluvioso, algunas calles intentan volver.
  language:
    title: ¿Me regala un tinto, sumercé?
    body: |
      En Bogotá nadie compra nada sin más. Se dice me regala, como si fuera un obsequio, y después se paga. Lo que se pide suele ser un tinto, que en España sería vino y aquí es un café negro pequeño.

      Esta es una ciudad de cortesía minuciosa. El usted se usa entre hermanos, entre novios y hasta con el perro. Por encima está sumercé, desgaste de su merced. En la colonia era como los criados llamaban a sus amos. Hoy se lo dice la vendedora de la plaza a su cliente, y el hijo a su madre, con pura ternura.

      Si alguien necesita molestarte un poco, empezará con un qué pena con usted, como si le abrumara la vergüenza. Puede que solo quiera bajarse del bus.
landmarks:
  plaza-de-bolivar:
    name: Plaza de Bolívar
    teaser: Cuatro lados, cuatro poderes y una casa con un florero roto.
    story: |
      Gira despacio y tendrás la catedral, el Congreso, la alcaldía y los tribunales. El Palacio de Justicia es nuevo porque el anterior ardió en 1985, cuando lo tomó la guerrilla y lo asaltó el ejército. Murieron unas cien personas. Ahora busca en la esquina la casa blanca de balcones verdes. En 1810, una riña preparada allí por un florero desató la lucha por la independencia.
  monserrate:
    name: Monserrate
    teaser: Toda la ciudad a tus pies, si te queda aliento para mirarla.
    story: |
      Estás a más de tres mil cien metros, así que muévete despacio. Los peregrinos suben desde el siglo XVII, algunos de rodillas. Tras el altar yace el Señor Caído, un Cristo tallado al que, según los fieles, aún le crece el pelo. Luego acércate al mirador. Delante tienes una ciudad de unos ocho millones de personas. Detrás no hay más que bosque.
  san-carlos-palace:
    name: Palacio de San Carlos
    teaser: Busca la ventana por la que saltó el Libertador.
    story: |
      Busca en el muro una ventana con una placa en latín. Una noche de septiembre de 1828, unos conjurados entraron a matar a Simón Bolívar. Su amante, Manuela Sáenz, lo convenció de no pelear, lo hizo saltar por aquí y les plantó cara. Él pasó horas tiritando bajo un puente. Después la llamó la libertadora del Libertador. Hoy el edificio es la Cancillería.
quiz:
  - ask: ¿Cuántas expediciones coincidieron en la sabana de Bogotá?
    options: [Dos, Tres, Cinco, Siete]
  - ask: ¿Qué hierba da su sabor al ajiaco?
    options: [Las guascas, La albahaca, El eneldo, La coca]
  - ask: ¿Desde dónde oían misa las monjas de Santa Clara?
    options: [Desde el tejado, Desde el huerto, Tras unas celosías, Desde el primer banco]
  - ask: Según la leyenda, ¿qué creó Bochica para vaciar la inundación?
    options: [Un canal, Un volcán, Un túnel, Una cascada]
  - ask: ¿Qué es un tinto en Bogotá?
    options: [Un vino, Un taxi, Un café negro, Un aguacero]
