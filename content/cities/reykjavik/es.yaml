name: Reikiavik
tagline: Una pequeña capital con agua caliente bajo los pies
chapters:
  origins:
    title: Un domicilio elegido por dos maderos
    body: |
      Cuando el noruego Ingólfur Arnarson avistó Islandia, dice el Libro del asentamiento, tiró por la borda los pilares de su sitial. Viviría donde los dioses los dejaran. Dos esclavos pasaron tres años buscándolos por la costa, y uno se quejó de haber cruzado buenas tierras para acabar en este cabo perdido.

      La tradición da el año 874, y un muro excavado en pleno centro tiene más o menos esa edad. Cerca humeaban unas fuentes termales, y el lugar se llamó Reikiavik, bahía de los humos. Durante nueve siglos fue poco más que una granja.

      Los dioses sabían lo que hacían. En 1930 la ciudad empezó a llevar esa agua a sus edificios. Hoy calienta casi todas las casas y hasta deshiela las aceras.
  food:
    title: Uno con todo
    body: |
      Islandia ofrece al visitante tiburón fermentado y cabeza de oveja chamuscada. Pero los islandeses hacen cola, bajo aguanieve horizontal, por un perrito caliente.

      La cola se forma ante un quiosco cercano al puerto, Bæjarins Beztu, los mejores de la ciudad, un negocio nacido en 1937. La salchicha lleva cordero islandés, además de cerdo y ternera, y cruje al morderla. Pide eina með öllu, uno con todo. Es decir, cebolla cruda y frita debajo, kétchup, mostaza dulce oscura y una salsa remoulade amarilla. Las mesas tienen soportes de madera para dejarlo mientras buscas los guantes.

      En 2004 pasaba por allí Bill Clinton y la vendedora lo llamó. Lo quiso solo con mostaza. Desde entonces, a eso se le llama un Clinton.
  hiddenGems:
    title: Punk en los urinarios
    body: |
      En Bankastræti, a unos pasos del despacho del primer ministro, una escalera se mete bajo la acera. Antes llevaba a unos aseos públicos. Aún lo parece, porque el Museo del Punk Islandés conservó los sanitarios.

      Lo inauguró el mismísimo Johnny Rotten en 2016. La historia está pegada por los cubículos, y del techo cuelgan auriculares. El punk llegó tarde a Reikiavik, hacia 1980, cuando había un solo canal de televisión, que no emitía los jueves, y la cerveza seguía prohibida. Los adolescentes, aburridos, formaron grupos por docenas.

      Un documental, Rock en Reikiavik, los retrató en 1982. En el cartel sale una chica de vestido amarillo y mejillas pintadas, cantante de Tappi Tíkarrass. Se llamaba Björk, y luego actuó en salas más grandes.
  legends:
    title: El embajador y la Dama Blanca
    body: |
      Junto a la orilla se alza, sola, una casa de madera blanca que, según dicen, pudo con la diplomacia británica.

      Höfði llegó de Noruega en piezas en 1909, para un cónsul francés. Luego la habitó el poeta Einar Benediktsson, y cuentan que trajo consigo un fantasma, una joven que se había envenenado durante un caso que él investigaba. Más tarde fue residencia británica. Hacia 1950, el representante John Greenway se quejó tanto de los ruidos nocturnos que Londres aceptó venderla.

      Acabó comprándola el ayuntamiento, y en 1986 Ronald Reagan y Mijaíl Gorbachov se reunieron allí para hablar de armas nucleares. Sobre la Dama Blanca, las autoridades islandesas han usado una fórmula muy diplomática. Ni la confirman ni la desmienten.
  language:
    title: La profetisa de los números
    body: |
      Cuando la Universidad de Islandia recibió un ordenador en 1964, tuvo un problema. No había palabra para aquello, y a los islandeses no les gusta pedir prestado. Así que un erudito unió tala, número, y völva, la profetisa de los viejos poemas, y creó tölva.

      Aquí se hace así. El teléfono es sími, una palabra olvidada para hilo. La pantalla es skjár, antaño una ventana de membrana animal. Gracias a ese reciclaje, los escolares de Reikiavik pueden abrirse paso por sagas del siglo XIII. Los manuscritos se guardan en la ciudad, y cuando los primeros volvieron de Dinamarca en 1971, una multitud llenó el puerto.

      Para el día a día, aprende þetta reddast. Significa que ya se arreglará. En una isla volcánica, eso cuenta como planificación.
landmarks:
  hallgrimskirkja:
    name: Hallgrímskirkja
    teaser: Una iglesia con forma de lava enfriada.
    story: |
      Mira cómo el hormigón sube en estrechos escalones a ambos lados de la torre. El arquitecto, Guðjón Samúelsson, evocaba las columnas de basalto de los acantilados islandeses. Las obras duraron cuarenta y un años y acabaron en 1986. La iglesia lleva el nombre de un poeta, Hallgrímur Pétursson. El hombre del hacha es Leif Erikson, regalo de Estados Unidos, y llegó antes que ella.
  harpa:
    name: Harpa
    teaser: Los bancos se hundieron, e Islandia acabó igual su auditorio.
    story: |
      Pasa despacio y verás cristales sueltos que destellan en verde, oro y violeta. El artista Olafur Eliasson compuso la fachada con celdas de vidrio apiladas. Harpa estaba a medias cuando la banca islandesa quebró en 2008, y muchos querían abandonarla. El Estado y la ciudad siguieron, y abrió en 2011. Entra y mira arriba. La sala principal, oculta en el núcleo oscuro, es de un rojo volcán.
  sun-voyager:
    name: El Viajero del Sol
    teaser: Todos lo llaman barco vikingo. El escultor pensaba en otra cosa.
    story: |
      Ponte tras la popa y mira a lo largo de las costillas de acero, hacia las montañas del otro lado de la bahía. Jón Gunnar Árnason lo concibió como un barco de ensueño, una oda al sol y a las tierras por descubrir. Ganó un concurso por el bicentenario de la ciudad. Enfermo de leucemia, murió un año antes de que se inaugurara, en 1990.
quiz:
  - ask: ¿Qué significa Reikiavik?
    options: [Puerto de ballenas, Bahía de los humos, Río de hielo, Punta del cuervo]
  - ask: ¿Qué lleva el perrito llamado Clinton?
    options: [Solo kétchup, Solo mostaza, Solo cebolla, De todo]
  - ask: ¿Qué era antes el local del Museo del Punk?
    options: [Una cámara acorazada, Un almacén de pescado, Unos aseos públicos, Un calabozo]
  - ask: ¿De qué país era el diplomático que se quejó del fantasma de Höfði?
    options: [Reino Unido, Dinamarca, Unión Soviética, Noruega]
  - ask: ¿Qué es una tölva?
    options: [Un teléfono, Un volcán, Una ventana, Un ordenador]
say:
  Bæjarins Beztu: Báyarins Bestu
  eina með öllu: eina med etlu
  þetta reddast: zeta rédast
