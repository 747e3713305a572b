name: Lucerna
tagline: Puentes de madera donde el lago se hace río
chapters:
  origins:
    title: Tres maneras de vivir del extranjero
    body: |
      Lucerna era un monasterio y unos pescadores hasta que, hacia 1220, se abrió un camino por el San Gotardo. Las mercancías con destino a Italia debían embarcar aquí, y la villa engordó con los peajes. En 1332 se alió con los montañeses del otro lado del lago, y fue la primera ciudad de la futura Suiza.

      Su siguiente negocio fueron los soldados. Las grandes familias se enriquecieron alquilando jóvenes a reyes extranjeros. En 1792, cientos de guardias suizos murieron defendiendo las Tullerías de París. Un oficial que estaba de permiso mandó tallar aquí, en su memoria, un león moribundo en la roca.

      Los viajeros venían a llorarlo y se quedaban por las vistas. La reina Victoria pasó un mes en 1868. Lucerna levantó grandes hoteles, y ya tenía su tercer oficio.
  food:
    title: Un pastel con cúpula
    body: |
      Casi todos los platos suizos nacieron en una cabaña de pastores. El de Lucerna nació en los comedores de hombres que habían servido en Francia, y se nota. La Chügelipastete es una cúpula de hojaldre, adornada con estrellas y cintas de masa, y la traen como una corona.

      El pastelero la monta sobre una bola de papel arrugado, que retira tras el horneado. Dentro va un guiso de ternera, champiñones y los propios Chügeli, bolitas de carne de salchicha. Luego vienen unas pasas remojadas en licor, que la primera vez sorprenden a todos.

      La versión más solemne lleva el nombre de Fritschi, el viejo enmascarado que encabeza el carnaval, y la come el gremio del Azafrán. Construirla lleva horas. Después se espera que la derribes con una cuchara.
  hiddenGems:
    title: Entra en la nieve de 1871
    body: |
      Cerca del famoso león, un edificio redondo se esconde en una caja de cristal. Sube la escalera y estarás en una ladera invernal del Jura, con un ejército arrastrando los pies a tu alrededor.

      Es el Panorama Bourbaki, un cuadro de ciento doce metros de contorno. En febrero de 1871, unos ochenta y siete mil soldados franceses derrotados cruzaron a Suiza, dejaron las armas y fueron acogidos. El pintor, Edouard Castres, estuvo allí como voluntario de la Cruz Roja. Otros panoramas mostraban victorias. Él pintó a aldeanos repartiendo pan.

      Después el edificio fue garaje, con plataforma giratoria para coches, y al cielo le recortaron unas tiras. Hoy está restaurado con mimo. Intenta encontrar la línea donde acaba el vagón de verdad y empieza la pintura.
  legends:
    title: No despiertes al gobernador
    body: |
      La montaña dentada que domina Lucerna se llama Pilatus, y en la Edad Media sabían por qué. El cuerpo de Poncio Pilato, decían, provocaba tormentas dondequiera que lo enterraran. Al fin lo hundieron en una laguna oscura cerca de la cumbre. Cada Viernes Santo emergía con su toga de juez. Si alguien tiraba una piedra al agua, mandaba una riada sobre la ciudad.

      El concejo no quiso arriesgarse y prohibió subir. En 1387 castigaron a seis clérigos por intentarlo.

      Pero en 1585 el párroco de la ciudad subió a la laguna con testigos. Gritó insultos. Tiró piedras. Alguien se metió en el agua. El tiempo siguió espléndido. Por si acaso, unos años después desecaron la laguna.
  language:
    title: Sarnosos, y a mucha honra
    body: |
      En su dialecto la ciudad es Lozärn, y una palabra delata a sus vecinos en toda Suiza. Rüüdig significaba sarnoso, como un perro enfermo. Aquí significa muchísimo. Un atardecer puede ser rüüdig schön, sarnosamente bonito.

      Lo oirás sobre todo en carnaval, la rüüdige Fasnacht. Empieza el Schmutzige Donschtig, que suena a jueves sucio, aunque en el habla antigua Schmutz es solo la grasa de cocinar. A las cinco de la mañana llega el Urknall, el gran estallido, una explosión sobre el lago. Llueven guías telefónicas trituradas sobre la multitud.

      Entonces arrancan las Guuggenmusigen. Una Guugge es un cucurucho y, por extensión, cualquier trompeta abollada. Estas bandas enmascaradas desafinan un poco, a propósito, hasta el Miércoles de Ceniza. Pregunta a alguien qué tal fue, y ya sabes lo que dirá.
landmarks:
  chapel-bridge:
    name: Puente de la Capilla
    teaser: Camina mirando arriba y fíjate en dónde se acaban los cuadros.
    story: |
      Este puente del siglo XIV era parte de las defensas, y por eso su pretil es más alto del lado del lago. La torre de piedra ha sido cárcel y tesoro. Bajo el tejado cuelgan pinturas triangulares de historia local. Una noche de agosto de 1993, el fuego destruyó casi todo el puente y la mayoría de ellas. Reabrió en ocho meses. Algunas tablas carbonizadas volvieron, como recordatorio.
  spreuer-bridge:
    name: Puente Spreuer
    teaser: En cada cuadro se esconde alguien, y está muy delgado.
    story: |
      El nombre alude a la cascarilla del grano, que los molineros solo podían tirar al río desde este último puente. Mira entre las vigas. En el siglo XVII, Kaspar Meglinger y su taller pintaron aquí una danza de la muerte, y un esqueleto viene por igual a por el obispo, la novia y el mercader. A medio camino hay una capillita roja. Río arriba, unas agujas de madera aún regulan el lago a mano.
quiz:
  - ask: ¿A quién recuerda el león moribundo de Lucerna?
    options: [A guardias suizos muertos en París, A las víctimas de un alud, A un duque medieval, A los constructores del San Gotardo]
  - ask: ¿Qué ingrediente sorprende en la Chügelipastete?
    options: [El chocolate, Las pasas, Las anchoas, El ruibarbo]
  - ask: ¿Qué llegó a ser el edificio del Panorama Bourbaki?
    options: [Una iglesia, Una piscina, Un garaje, Un almacén de quesos]
  - ask: ¿Qué pasaba si tirabas una piedra a la laguna de Pilato?
    options: [Despertaba un dragón, Te volvías de piedra, Caía una riada sobre la ciudad, Las vacas se secaban]
  - ask: ¿Qué significaba rüüdig en su origen?
    options: [Regio, Salado, Helado, Sarnoso]
say:
  Chügelipastete: Júguelipashtete
  rüüdig: rúdig
