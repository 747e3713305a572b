name: Santa Fe
tagline: Muros de tierra, aire fino y humo de piñón
chapters:
  origins:
    title: Un nudo por cada día
    body: |
      España hizo de Santa Fe una capital hacia 1610, una década antes de que zarpara el Mayflower. Estaba en tierra tewa y vivía del trabajo forzado de los indios pueblo. Los frailes quemaban sus máscaras sagradas. A un líder religioso, Po’pay, lo azotaron aquí en público.

      En agosto de 1680 salieron corredores hacia decenas de aldeas que hablaban lenguas distintas. Cada uno llevaba una cuerda con nudos. Había que desatar uno cada mañana y, con el último, alzarse. Los pueblo sitiaron el Palacio de los Gobernadores y le cortaron el agua. Los españoles abandonaron Nuevo México durante doce años.

      Volvieron, con sangre, pero también con más cautela, y las viejas ceremonias sobrevivieron. Hoy los artistas pueblo venden su obra bajo el portal de ese mismo palacio.
  food:
    title: ¿Rojo o verde?
    body: |
      Nuevo México tiene una pregunta oficial del estado, y todos los meseros de Santa Fe te la harán. ¿Rojo o verde? Se refiere al chile que está a punto de cubrir tus enchiladas.

      Los dos salen de la misma planta. El verde se corta tierno, y a finales del verano da vueltas sobre las llamas en tambores de alambre, frente a los supermercados. Las familias lo compran por sacos y pasan un fin de semana pelándolo. El rojo se deja madurar y se cuelga a secar en largas ristras. El más apreciado viene del pueblo de Chimayó, donde la semilla se hereda desde hace siglos.

      El color no dice nada del picor, así que pregunta. Y si no sabes elegir, di Christmas, Navidad, y te pondrán los dos. Una sopaipilla con miel apaga el incendio.
  hiddenGems:
    title: La puerta a ninguna parte
    body: |
      A unos pasos de la plaza, en el 109 de East Palace Avenue, hay un patio de adobe adormilado entre tiendas. Desde 1943, algunas de las personas más listas del mundo aparecían aquí con sus maletas y cara de perdidas. Era la única dirección que les habían dado.

      Tras una puerta mosquitera se sentaba Dorothy McKibbin, una viuda del lugar. Les mecanografiaba un pase, les prohibía usar la palabra físico y los subía a un autobús hacia una meseta que llamaba la Colina. Su correo iría al apartado 1663. Sus bebés nacerían oficialmente en él.

      La Colina era Los Álamos, e iban a construir la bomba atómica. Solo lo dice una plaquita al fondo. Casi todo el mundo entra a comprar recuerdos.
  legends:
    title: La noche en que queman la tristeza
    body: |
      Cada año, dicen en Santa Fe, todas sus preocupaciones se juntan y toman forma de gigante. Se llama Zozobra, el Viejo de la Tristeza. Su plan es robarle la esperanza a la ciudad, y hay que atraerlo con una invitación a una fiesta.

      Esta leyenda tiene autor. El pintor Will Shuster hizo el primer Zozobra en su jardín en 1924, inspirado en los judas que se queman en México. Hoy el muñeco mide quince metros. Va relleno de las penas que entrega la gente, como facturas de hospital, papeles de divorcio y al menos un vestido de novia.

      Al final del verano gime y agita los brazos, baila un espíritu del fuego y decenas de miles gritan ¡quémenlo! Siempre funciona. Nunca dura más de un año.
  language:
    title: Español con polvo de siglos
    body: |
      Durante generaciones, la Ciudad de México quedaba a seis meses de carreta. Así que las aldeas en torno a Santa Fe guardaron palabras que el resto del mundo iba soltando. Los mayores aún dicen truje por traje y asina por así, como en tiempos de Cervantes.

      Si faltaba una palabra, la fabricaban. Un murciélago es un ratón volador. Más tarde, el inglés aportó la troca, la camioneta. El dialecto se va apagando, pero hasta los anglohablantes saben qué es una acequia, y que el mayordomo decide a quién le toca el agua.

      Hay una palabra que provoca peleas. En Nochebuena, Canyon Road brilla con velas dentro de bolsas de papel. Albuquerque las llama luminarias. En Santa Fe una luminaria es una hoguera, y estos son farolitos.
landmarks:
  loretto-chapel:
    name: Capilla de Loreto
    teaser: Los constructores olvidaron la escalera, y las monjas rezaron por una.
    story: |
      Cuando esta capillita gótica se terminó en 1878, no había cómo subir al coro. Las hermanas rezaron a san José, dice la leyenda, y llegó un desconocido con un burro y unas herramientas, que se fue sin cobrar. Su escalera da dos vueltas completas sin poste central. Una historiadora la atribuye a un carpintero francés. Imagínala sin la barandilla, que es posterior. Las monjas bajaban a gatas.
  st-francis-cathedral:
    name: Catedral de San Francisco de Asís
    teaser: Un francés nostálgico construyó esto en una ciudad de barro.
    story: |
      El arzobispo Lamy era de Auvernia, y el adobe no le gustaba. En 1869 empezó esta catedral de piedra alrededor de la iglesia vieja, que luego sacaron por la puerta. Las torres nunca recibieron sus agujas. Busca sobre la entrada el nombre de Dios en hebreo, dicen que en honor de amigos judíos que ayudaron. Dentro hay una pequeña Virgen que llegó a Santa Fe hace cuatro siglos.
quiz:
  - ask: ¿Cómo contaron los pueblo los días hasta su rebelión?
    options: [Con cuerdas anudadas, Con señales de humo, Con granos de maíz, Con tambores]
  - ask: ¿Qué dices para que te pongan chile rojo y verde?
    options: [Fiesta, Atardecer, Arcoíris, Navidad]
  - ask: ¿Adónde enviaba Dorothy McKibbin a sus visitantes?
    options: [A Los Álamos, A Taos, A Roswell, A Chimayó]
  - ask: ¿De qué va relleno Zozobra?
    options: [De dulces, De chiles secos, De las penas de la gente, De monedas viejas]
  - ask: ¿Cómo llama Santa Fe a las velas en bolsas de papel?
    options: [Luminarias, Farolitos, Ristras, Acequias]
say:
  Christmas: Crismas
