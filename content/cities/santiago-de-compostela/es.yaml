name: Santiago de Compostela
tagline: Granito, lluvia y el final de un largo camino
chapters:
  origins:
    title: Luces sobre el bosque
    body: |
      A principios del siglo IX, dice la tradición, el ermitaño Pelayo vio extrañas luces sobre un bosque gallego. El obispo Teodomiro acudió, halló un sepulcro antiguo y declaró que era el del apóstol Santiago. Nadie puede probar de quién eran los huesos, aunque aquí sí hubo un cementerio romano.

      Sobre la tumba surgió una iglesia, luego una ciudad, y de toda Europa brotaron caminos hacia ella. En 997, Almanzor la incendió y se llevó las campanas a Córdoba, pero respetó el sepulcro. La catedral actual se empezó en 1075.

      En la década de 1980 apenas quedaban caminantes. Entonces un cura de aldea, Elías Valiña, marcó la ruta con pintura sobrante de carreteras. Hoy cientos de miles siguen cada año sus flechas amarillas.
  food:
    title: Una cruz dibujada en hueco
    body: |
      La tarta de Santiago no tiene dónde esconderse. Es almendra molida, azúcar y huevo, con algo de limón o canela y sin harina en la masa. Las normas exigen que al menos un tercio sea almendra.

      Era un lujo en la lluviosa Galicia, donde apenas crecen almendros. Una antepasada, la torta real, aparece en papeles de la universidad en 1577. El famoso adorno es mucho más joven. En 1924, la confitería Casa Mora puso encima una cruz de Santiago, espolvoreó azúcar y retiró la cruz.

      Si quieres una especial, ve al convento de San Paio de Antealtares. Toca el timbre, y una benedictina de clausura te la hará llegar por el torno.
  hiddenGems:
    title: La iglesia inclinada
    body: |
      Baja un cuarto de hora desde el casco antiguo, hasta que las tiendas de recuerdos den paso a los prados. Junto al pequeño río Sar hay una iglesia románica del siglo XII. Entra en Santa María de Sar y quizá sospeches del vino de la comida.

      Los pilares están inclinados. Se abren hacia ambos lados, como si la nave fuera un libro. Hay quien sostiene que se hizo a propósito. Lo más probable es que el suelo húmedo cediera bajo la pesada bóveda. Siglos después se añadieron fuera enormes arbotantes, como muletas.

      No te pierdas la única ala románica que queda del claustro, vinculada al taller del maestro Mateo, el gran escultor de la catedral. Puede que la tengas para ti.
  legends:
    title: La sombra de la Quintana
    body: |
      Ve de noche a la plaza de la Quintana, detrás de la catedral, y mira el rincón bajo la torre del reloj. Allí hay un peregrino, con sombrero y bordón. Está todas las noches.

      Cuentan que era un sacerdote enamorado de una monja del convento de enfrente. Se veían por un pasadizo secreto, hasta que él le rogó que huyeran. Acudió a medianoche, disfrazado de peregrino. Ella no apareció, y él sigue esperando. El sitio es adecuado, porque la parte baja fue cementerio y se llama Quintana de Muertos.

      Los escépticos te enseñarán un pilar de granito y una farola que proyectan la sombra. Lo que no saben decirte es por qué ella no vino.
  language:
    title: Setenta palabras para la lluvia
    body: |
      En Santiago llueve bastante más de cien días al año, y el gallego ha tomado nota. Se dice que tiene más de setenta palabras para la lluvia.

      El orballo es tan fino que te empapa sin que lo notes. La poalla es como polvo mojado. Un chuvasco pasa pronto, y una treboada trae truenos. Cuando por fin para, el verbo es escampar. El gallego comparte raíces medievales con el portugués y, tras siglos de abandono, una poeta nacida en esta ciudad lo devolvió a la literatura. Rosalía de Castro publicó sus Cantares gallegos en 1863.

      Su gran tema fue la morriña, el dolor de estar lejos de casa. Los gallegos que se mudan al sol te dirán que añoran hasta el orballo.
landmarks:
  cathedral:
    name: Catedral de Santiago
    teaser: Tras una máscara barroca sonríe un profeta de piedra.
    story: |
      La altísima fachada, terminada en 1750, es un telón para algo mucho más antiguo. Justo detrás está el Pórtico de la Gloria, fechado en 1188, donde el profeta Daniel del maestro Mateo luce su famosa sonrisa. En el crucero, busca arriba la polea del botafumeiro. Ocho hombres tiran de las cuerdas para lanzar el gran incensario a casi setenta kilómetros por hora.
  hostal-dos-reis-catolicos:
    name: Hostal de los Reyes Católicos
    teaser: Un hospital real para pies con ampollas que aún recibe huéspedes.
    story: |
      Isabel y Fernando fundaron este hospital para los peregrinos que llegaban enfermos y agotados. Observa la portada, labrada como una pieza de plata, con una fila de apóstoles sobre el arco y Adán y Eva a los lados. Detrás hay cuatro patios con los nombres de los evangelistas. Atendió pacientes durante más de cuatro siglos y se convirtió en gran hotel en 1954.
quiz:
  - ask: ¿Qué se llevó Almanzor a Córdoba?
    options: [El sepulcro, La biblioteca, Las campanas, El incensario]
  - ask: ¿Qué fruto seco lleva la tarta de Santiago?
    options: [Castaña, Almendra, Nuez, Avellana]
  - ask: ¿Qué tiene de raro Santa María de Sar?
    options: [No tiene puerta, Es redonda, Es subterránea, Sus pilares se inclinan]
  - ask: ¿A quién espera, según cuentan, la sombra de la Quintana?
    options: [A un rey, A una monja, A un obispo, A su hermano]
  - ask: ¿Qué es el orballo?
    options: [Una llovizna fina, Un trueno, La nostalgia, Un viento marino]
