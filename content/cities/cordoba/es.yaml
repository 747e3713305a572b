name: Córdoba
tagline: La capital de un califa tras muros de cal
chapters:
  origins:
    title: El príncipe que se salvó a nado
    body: |
      En el año 750, un joven príncipe sirio vio a su familia, los omeyas, derrocada y perseguida. Abderramán escapó cruzando a nado el Éufrates. Seis años después, al otro lado del Mediterráneo, se adueñó de Córdoba.

      Era ya una vieja ciudad romana, cuna de Séneca. El exiliado dedicó un poema a una palmera, forastera como él, y empezó la Mezquita. En 929 un descendiente se proclamó califa, y la ciudad se llenó de baños, talleres y libros. Lejos, en Sajonia, la monja Roswitha la llamó ornamento del mundo.

      La guerra civil rompió el califato, y Castilla tomó la ciudad en 1236. Para entonces había dado al mundo otros dos pensadores, el musulmán Averroes y el judío Maimónides.
  food:
    title: Una sopa con calle propia
    body: |
      Cuando el termómetro pasa de cuarenta grados, nadie en Córdoba quiere encender el fuego. Así que se hace salmorejo. Es frío, de color coral y mucho más espeso que el gazpacho, y no debes confundirlos jamás.

      Empezó siendo una pasta blanca de pan duro, ajo y aceite, majada en el mortero. Esa antepasada sobrevive en la mazamorra, con almendras. El tomate llegó mucho después. Hoy se usa pan de telera y se corona el cuenco con huevo picado y jamón de Los Pedroches. Acompáñalo con un montilla frío.

      El plato tiene una cofradía que lo defiende y hasta una calle, la Calleja del Salmorejo Cordobés. Allí está la receta en la pared, en azulejos, para que nadie tenga excusa.
  hiddenGems:
    title: Doce salas sin techo
    body: |
      Cada mayo, las familias cordobesas abren sus patios floridos a los desconocidos, y las colas doblan la esquina. Pero en el tranquilo barrio de Santa Marina hay una casa donde la fiesta dura todo el año.

      El palacio de Viana creció durante cinco siglos tragándose a sus vecinos, y conservó sus patios. Son doce, más un jardín. El de los Gatos era de inquilinos humildes, que lavaban allí la ropa. El de las Rejas tiene ventanas a la calle, para que todos admirasen la fortuna de los dueños.

      Nota cómo refresca al entrar. La cal, los guijarros húmedos y los naranjos en espaldera hacen su parte. Es aire acondicionado a la romana y a la árabe, y huele a jazmín.
  legends:
    title: Nieve para una favorita
    body: |
      El califa Abderramán III, dice la leyenda, amaba a una mujer llamada Azahara. Le construyó una ciudad entera al pie de la sierra, con salones de mármol y un estanque de mercurio que lanzaba relámpagos por las paredes.

      Aun así, ella lloraba. Era de Granada y añoraba la nieve de Sierra Nevada. Ningún soberano podía hacer nevar en Córdoba. De modo que cubrió las laderas de almendros, y al final del invierno ella despertó ante un monte blanco.

      Los historiadores dicen que Medina Azahara, iniciada en 936, se alzó en realidad para exhibir poder. Fue saqueada antes de cumplir ochenta años y pasó siglos enterrada. Hoy puedes recorrer sus terrazas y elegir qué motivo creer.
  language:
    title: Cómo pedir un vargas
    body: |
      Escucha el final de las palabras en Córdoba. La ese desaparece, y la vocal anterior se abre de par en par para hacer su trabajo. Así se distingue una de varias, la niña de las niñas. A los demás andaluces les encanta imitar esas vocales.

      Luego está el vocabulario. Un pego es una tontería. Un fartusco es un bobo. Un perol es un cacharro de cocina, pero aquí ir de perol es pasar el día en el campo con los amigos, discutiendo sobre el arroz.

      Y lo que el resto de España llama tinto de verano, vino con gaseosa, es un vargas. Cuentan que nació en una venta con ese nombre. Pide uno y serás casi de aquí.
landmarks:
  mosque-cathedral:
    name: Mezquita-Catedral
    teaser: Un bosque de arcos rayados con una catedral en el claro.
    story: |
      Deja que se acostumbren los ojos y aparecerán unas ochocientas cincuenta columnas. Las primeras venían de edificios romanos y visigodos y eran cortas, así que encima se apilaron dos pisos de arcos, de ladrillo rojo y piedra clara. Busca el mihrab, que brilla con mosaicos enviados desde Bizancio. Luego sal a la luz repentina de la nave, plantada en medio a partir de 1523.
  roman-bridge:
    name: Puente Romano
    teaser: Dieciséis arcos, dos mil años y un arcángel.
    story: |
      Durante casi veinte siglos fue el único puente de Córdoba sobre el Guadalquivir, aunque sus dieciséis arcos se han rehecho muchas veces. A medio camino está san Rafael, custodio de la ciudad, casi siempre con velas a sus pies. Busca río abajo la gran noria de madera de la Albolafia. Dicen que la reina Isabel mandó desmontar la original porque su chirrido no la dejaba dormir.
quiz:
  - ask: ¿A qué árbol dedicó un poema Abderramán?
    options: [A una palmera, A un olivo, A un cedro, A una higuera]
  - ask: ¿Cómo se llama la antepasada blanca del salmorejo?
    options: [Telera, Perol, Montilla, Mazamorra]
  - ask: ¿Cuántos patios tiene el palacio de Viana?
    options: [Cinco, Doce, Veinte, Treinta]
  - ask: Según la leyenda, ¿qué plantó el califa para imitar la nieve?
    options: [Jazmines, Algodón, Azucenas, Almendros]
  - ask: ¿Qué es un vargas en Córdoba?
    options: [Un sombrero, Un bobo, Vino con gaseosa, Un día de campo]
