name: Milán
tagline: Guarda lo mejor en los patios
chapters:
  origins:
    title: Un puerto en mitad de la llanura
    body: |
      Milán no tiene mar, ni lago, ni un gran río. Sus fundadores celtas fueron sinceros, y el nombre que le dieron, Mediolanum en latín, significa probablemente en mitad de la llanura. La mitad resultó buena dirección. Aquí se cruzaban los caminos de los Alpes, y durante más de un siglo fue capital romana de Occidente.

      Lo que la naturaleza olvidó, los milaneses lo excavaron. Desde el siglo XII, el Naviglio Grande trajo agua del río Tesino, a cincuenta kilómetros. Las barcazas transportaron el mármol de la catedral, y Leonardo da Vinci dibujó las esclusas. Todavía en los años cincuenta, su dársena era uno de los puertos más activos de Italia.

      Casi todos los canales yacen hoy bajo el asfalto. Junto a los que quedan, los bares se llenan cada noche, y la carga principal es el Campari.
  food:
    title: El amarillo del vidriero
    body: |
      Cuentan que el risotto milanés nació de una broma. En 1574, un maestro flamenco, Valerio, hacía vidrieras para la catedral. Un ayudante echaba tanto azafrán a sus colores que se quedó con ese mote, y le dijeron que acabaría echándoselo al arroz. En la boda de la hija del maestro, lo hizo.

      La receta no aparece en los libros hasta mucho después, pero los ingredientes son pura Lombardía. El arroz crece en campos inundados al sur de la ciudad. Se remueve con caldo, mantequilla y tuétano hasta que se mueve como una ola, y acompaña al osobuco, un jarrete de ternera estofado.

      Al día siguiente, las sobras se fríen en un disco dorado y crujiente, el riso al salto. Una ciudad de banqueros no tira el oro.
  hiddenGems:
    title: Noventa y siete centímetros de infinito
    body: |
      La gente va de compras por la Via Torino sin reparar en una iglesia retranqueada entre dos edificios. Entra en Santa Maria presso San Satiro y detente en la puerta. Tras el altar, un coro profundo se aleja bajo una bóveda dorada.

      Ahora camina hacia él. Las columnas empiezan a juntarse y, cuando llegas al costado del altar, todo se viene abajo. Tiene menos de un metro de fondo.

      Hacia 1480, los constructores vieron que una calle pasaba justo por donde debía ir el coro, y no podían moverla. Donato Bramante, que se había formado como pintor, fabricó el espacio que faltaba con estuco, color y perspectiva. Después se fue a Roma y proyectó el nuevo San Pedro, donde por una vez tuvo todo el sitio que quiso.
  legends:
    title: El dragón del capó
    body: |
      Por todo Milán encontrarás una serpiente coronada con una persona asomando por la boca. Está en el castillo, en la estación central y en el morro de cada Alfa Romeo. Los milaneses la llaman el biscione, la gran culebra.

      Una leyenda dice que era un dragón llamado Tarantasio, que vivía en el lago Gerundo, al sureste de la ciudad. Comía niños, y su aliento traía fiebres. Un antepasado de los Visconti lo mató y lo puso en su escudo, con la última comida incluida. Los Visconti llegaron a gobernar Milán, y la historia les gustaba mucho.

      El lago existió de verdad, un gran pantano que se fue desecando. ¿Y el mal aliento? En el siglo XX, al perforar esos mismos campos, apareció gas natural.
  language:
    title: Un dialecto que va a trabajar
    body: |
      El viejo milanés suena como si el italiano hubiera pasado un invierno en Francia. Se come las terminaciones y frunce los labios. El corazón es el coeur, y la alcachofa, el articiocch. Pocos lo hablan ya con soltura, pero sus palabras siguen fichando cada mañana.

      Un guardia urbano es un ghisa, hierro fundido, al parecer por un antiguo sombrero que recordaba un tubo de estufa. Una señora mayor y elegante es una sciura. La comida que llevas a la oficina es la schiscetta, del verbo aplastar, porque así la metían los obreros en la fiambrera.

      El trabajo es el gran tema. El himno de la ciudad, dedicado a la Virgen dorada de la catedral, presume de que aquí nadie está mano sobre mano. Y a quien habla demasiado se le dice va a lavorà. Vete a trabajar.
landmarks:
  duomo:
    name: Catedral de Milán
    teaser: Casi seis siglos de obras, y los albañiles aún no se han ido.
    story: |
      Las obras empezaron en 1386, y la última puerta de bronce se colocó en 1965. Los milaneses aún comparan con ella cualquier tarea interminable. Busca bloques más claros en el mármol rosado, que se repone sin cesar desde la misma cantera, cerca del lago Mayor. Aquí viven más de tres mil estatuas. La más alta es la Madonnina dorada. Los rascacielos que la superan ponen una pequeña copia en su azotea.
  sforza-castle:
    name: Castillo Sforzesco
    teaser: La gran torre saltó por los aires. Lo que ves es una buena conjetura.
    story: |
      Francesco Sforza, un mercenario que se hizo duque, empezó a reconstruir esta fortaleza en 1450. La torre de la entrada voló al estallar su pólvora, y se rehízo a partir de viejas imágenes casi cuatro siglos después. Las hileras de agujeros del ladrillo sostenían andamios. Dentro hay un techo que Leonardo pintó como un bosque de moreras, y la Piedad que Miguel Ángel dejó inacabada al morir.
  last-supper:
    name: Santa Maria delle Grazie
    teaser: El edificio sencillo junto a la iglesia era un comedor. Leonardo se ocupó de una pared.
    story: |
      De cara a la iglesia, mira a la izquierda, al antiguo refectorio de los frailes. Leonardo pintó allí La última cena sobre yeso seco, para poder ir sin prisa, y empezó a desconcharse cuando él aún vivía. Más tarde los frailes abrieron una puerta a través de los pies de Cristo. En 1943 una bomba hundió el techo. La pared pintada, protegida con sacos de arena, siguió en pie.
quiz:
  - ask: ¿Qué significa probablemente el nombre antiguo de Milán?
    options: [En mitad de la llanura, Puerta de los Alpes, Ciudad de la niebla, Encuentro de ríos]
  - ask: ¿Qué oficio tenía quien, según cuentan, echó azafrán al risotto?
    options: [Tejedor de seda, Orfebre, Vidriero, Barquero]
  - ask: ¿Por qué fingió Bramante el coro de San Satiro?
    options: [Se acabó el dinero, Estorbaba una calle, El suelo era muy húmedo, El duque tenía prisa]
  - ask: ¿Qué es el biscione?
    options: [Una galleta, Una serpiente, Una campana, Una barcaza]
  - ask: ¿Qué es una schiscetta?
    options: [Una guardia urbana, Una señora elegante, Una alcachofa, La comida de la fiambrera]
say:
  schiscetta: eskisheta
  biscione: bishone
  sciura: shura
