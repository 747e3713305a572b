name: Hamburgo
tagline: Un puerto de mar muy lejos del mar
chapters:
  origins:
    title: Feliz cumpleaños a una falsificación
    body: |
      Cada mayo, Hamburgo celebra el cumpleaños de su puerto, con grandes veleros y remolcadores que bailan el vals. Cuenta desde 1189, cuando el emperador Barbarroja eximió a sus barcos de peajes en el Elba hasta el mar del Norte, a unos cien kilómetros.

      El documento está en el archivo estatal, y es falso. Puede que Barbarroja hiciera la promesa, pero luego se ahogó en la cruzada. Hacia 1265, cuando Hamburgo necesitó pruebas, apareció un pergamino adecuado. Funcionó de maravilla.

      Con paso libre y una alianza con Lübeck, la ciudad se enriqueció en la Liga Hanseática, y se ha gobernado sola casi siempre. Aún es un estado alemán por sí misma. Por tradición, sus notables rechazan cortésmente las medallas.
  food:
    title: Desayuno para los que siguen despiertos
    body: |
      El domingo, muy temprano, dos multitudes se cruzan en la orilla de Altona. Una acaba de levantarse. La otra baja de los clubes de la Reeperbahn, donde los Beatles tocaban hasta el amanecer.

      El Mercado del Pescado se celebra desde 1703, y madruga tanto porque había que vender antes de ir a la iglesia. Los voceadores insultan a gritos a la clientela y apilan anguilas ahumadas sobre un papel. En la vieja lonja ya toca un grupo de rock.

      Lo que necesitas es un Fischbrötchen, un panecillo crujiente con cebolla cruda y un arenque en vinagre, de los que llevan el nombre de Bismarck. O pídelo con quisquillas del mar del Norte. Sujétalo bien. Las gaviotas tampoco han dormido.
  hiddenGems:
    title: Un ascensor para caballos
    body: |
      Al final de los embarcaderos de Sankt Pauli hay un edificio con cúpula, como un pequeño templo. Dentro se abre un hondo pozo redondo, donde grandes ascensores con puertas de madera te bajan bajo el río.

      Es el viejo túnel del Elba, inaugurado en 1911 para las decenas de miles de hombres que debían llegar a los astilleros con hielo o con niebla. No cabían rampas, así que caballos y carros bajaban también en ascensor. Los dos tubos estrechos están revestidos de azulejos. Busca los relieves de cangrejos, anguilas y platijas, y uno de ratas alrededor de una bota vieja.

      Se cruza a pie en unos seis minutos. Sube al otro lado, date la vuelta, y ahí tienes la ciudad entera.
  legends:
    title: El último paseo del pirata
    body: |
      Klaus Störtebeker debía su nombre, dicen, a que vaciaba de un trago una jarra enorme de cerveza. Sus piratas se llamaban los que reparten por igual, y saquearon los barcos de Hamburgo hasta que una flota lo atrapó frente a Heligoland. Hacia 1400 lo llevaron al Grasbrook para decapitarlo.

      Allí, según la leyenda, hizo un trato. Quedarían libres todos los hombres ante los que lograra pasar caminando, ya sin cabeza. Cayó la espada y el cuerpo se levantó. Había pasado ante once cuando el verdugo le puso la zancadilla. El alcalde los mandó matar a todos igualmente.

      Los historiadores dudan de casi todo, incluido su nombre de pila. Pero la ciudad de los mercaderes ha levantado una estatua al hombre que la robaba.
  language:
    title: Con una palabra basta
    body: |
      En Hamburgo se dice Moin. Suena a buenos días, pero sirve hasta medianoche, y quizá venga de una palabra bajoalemana que significa bueno. Hay quien dice Moin Moin, y pasa por charlatán.

      El bajo alemán, o Platt, era la lengua de los mercaderes hanseáticos, y sobrevive a trocitos. Una charla es un Klönschnack. El tiempo de perros es Schietwetter. El parque del centro es Planten un Blomen, plantas y flores.

      También hay contraseña. En el siglo XIX, los niños hacían rabiar a un aguador gruñón gritándole Hummel, Hummel. Con las manos ocupadas, él solo podía responder Mors, Mors, que alude al trasero. Grita la primera mitad en cualquier lugar del mundo, y alguien de Hamburgo pondrá la segunda.
landmarks:
  elbphilharmonie:
    name: Filarmónica del Elba
    teaser: Una ola de cristal que rompe sobre un almacén de cacao.
    story: |
      La mitad de ladrillo guardaba cacao, té y tabaco. La mitad de cristal se inauguró en 2017, con años de retraso y por unas diez veces lo previsto, y se le perdonó casi al instante. Busca los vidrios que se abomban y se abren como branquias. Dentro, la gran sala descansa sobre muelles de acero, para que ni la sirena de un barco se cuele en la música.
  st-nikolai:
    name: Memorial de San Nicolás
    teaser: Fue el edificio más alto del mundo, y luego guía de bombarderos.
    story: |
      Durante dos años, desde 1874, esta aguja ennegrecida fue el edificio más alto del mundo. En julio de 1943, los aviadores aliados la usaron como referencia en unos ataques cuya tormenta de fuego mató a unas treinta y cinco mil personas. La torre resistió y la nave quedó en ruinas. El museo de la cripta lo cuenta, y recuerda que antes cayeron bombas alemanas sobre Varsovia y Coventry.
  chilehaus:
    name: Chilehaus
    teaser: Ve a la esquina este, y un bloque de oficinas se vuelve barco.
    story: |
      Henry Sloman hizo fortuna con el salitre del desierto chileno, y gastó una parte en casi cinco millones de ladrillos oscuros. Fritz Höger los convirtió en este edificio, terminado en 1924. Ponte en la punta y mira hacia arriba. Los balcones se vuelven cubiertas, y la esquina una proa, con un cóndor por mascarón. Luego observa cómo los muros cambian de color a tu paso.
quiz:
  - ask: ¿Qué tiene de raro el privilegio de Barbarroja al puerto?
    options: [Está en danés, Es falso, Nombra otra ciudad, Está escrito en una vela]
  - ask: ¿Por qué empezaba tan temprano el Mercado del Pescado?
    options: [Para acabar antes de la iglesia, Para evitar un impuesto, Para llegar al tren, Para adelantarse a las gaviotas]
  - ask: ¿Cómo bajaban caballos y carros al viejo túnel del Elba?
    options: [Por una rampa, En ascensor, En barcaza, Con una grúa]
  - ask: Según la leyenda, ¿ante cuántos hombres pasó Störtebeker sin cabeza?
    options: [Tres, Cinco, Siete, Once]
  - ask: ¿Qué se responde a Hummel, Hummel?
    options: [Moin Moin, Platt Platt, Mors Mors, Ahoi Ahoi]
say:
  Hummel: Júmel
  Reeperbahn: Réperban
  Schietwetter: Shitveter
