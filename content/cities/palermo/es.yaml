name: Palermo
tagline: Mosaicos de oro y sartenes entre el monte y el mar
chapters:
  origins:
    title: Un rey que contrató a todos
    body: |
      Una pequeña sala de Palermo explica la ciudad entera. Llegar a ella costó casi dos mil años. Los fenicios se asentaron en la bahía y los griegos la llamaron Panormos, todo puerto. Los árabes llegaron en 831 y la hicieron capital de mezquitas y huertos regados. En 1072 cayó ante caballeros de Normandía.

      Los recién llegados eran pocos y necesitaban a los vencidos. Roger II, coronado en 1130, emitía documentos en griego, árabe y latín. Su geógrafo, al-Idrisi, era musulmán.

      En la capilla de su palacio, artesanos bizantinos cubrieron los muros de santos dorados. Encima, artistas musulmanes pintaron un techo de mocárabes con músicos, bebedores y ajedrecistas. Aquella convivencia era desigual y no duró. En la Capilla Palatina todavía brilla.
  food:
    title: El día sin pan
    body: |
      El trece de diciembre, Palermo renuncia al pan y a la pasta. Cuentan que en la hambruna de 1646 santa Lucía respondió a los rezos con un barco lleno de trigo. Había demasiada hambre para molerlo, así que hirvieron los granos enteros.

      En su honor aún se prepara la cuccìa, trigo cocido, hoy muy mejorado con ricota dulce. Y como nadie dijo nada del arroz, el resto del día se comen arancine. Estas bolas fritas, doradas como naranjitas, esconden salsa de carne o bien jamón, queso y mantequilla.

      Ojo con la última letra. En Palermo es arancina, en femenino, mientras que su rival Catania dice arancino. En algo coincide toda la isla. Para ser un día de sacrificio, llena bastante.
  hiddenGems:
    title: La iglesia con techo de cielo
    body: |
      En el barrio de la Kalsa, una entrada modesta da a una nave gótica sin más cubierta que las nubes. Santa Maria dello Spasimo se empezó a principios del siglo XVI y nunca se terminó. La ciudad necesitaba mejores murallas contra las flotas otomanas, y un nuevo baluarte echó a los monjes.

      Habían tenido un Rafael. Vasari cuenta que el cuadro sobrevivió a un naufragio y llegó flotando a Génova en su caja. Hoy está en Madrid. El edificio fue luego teatro, lazareto, granero y hospicio.

      Libre de escombros, reabrió en 1995, cuando Palermo recuperaba su centro tras años de violencia mafiosa. Se instalaron músicos de jazz. En sus conciertos de verano, el tejado que falta resultó ser lo mejor del lugar.
  legends:
    title: La santita y el jabonero
    body: |
      Palermo ya tenía cuatro patronas cuando llegó la peste en 1624, y ninguna parecía ayudar. Aquel verano aparecieron unos huesos en una cueva del monte Pellegrino. Se dijo que eran de Rosalía, una noble de tiempos normandos que había dejado la corte para hacerse ermitaña.

      Según la tradición, un jabonero llamado Vincenzo Bonelli subió después al monte, desesperado por la muerte de su esposa. Rosalía se le apareció y le dijo que sus restos debían recorrer las calles. Así se hizo, y la peste retrocedió.

      Palermo la llama la Santuzza, la santita. Cada julio baja hacia el mar en una carroza altísima, mientras la gente come caracoles con ajo y da vivas a Palermo y a santa Rosalía.
  language:
    title: De compras en árabe
    body: |
      Puedes cruzar Palermo pisando palabras árabes sin saberlo. Empieza en la calle mayor, que aquí llaman el Cassaro, de al-qasr, el castillo. Baja a la Kalsa, antes al-Jalisa, la elegida, donde vivía el emir. Las losas lisas bajo tus pies son balate, del nombre árabe de la baldosa.

      Si es primavera, quizá huela a zagara, el azahar, otra palabra que dejaron los árabes. El siciliano conserva cientos, junto con préstamos del griego, el francés y el español.

      Para oírlo a todo volumen, ve al mercado de Ballarò. Los vendedores cantan el género con pregones largos y ondulantes, un arte llamado abbanniata. Tal vez no entiendas ni una palabra. Seguramente volverás a casa con una rodaja de pez espada.
landmarks:
  teatro-massimo:
    name: Teatro Massimo
    teaser: La mayor ópera de Italia, con una escalinata de cine.
    story: |
      Dos leones de bronce guardan la escalinata, montados por la Tragedia y la Lírica. El teatro se inauguró en 1897 con el Falstaff de Verdi. En 1974 cerró por obras y siguió cerrado veintitrés años, así que con él pareció reabrir la ciudad entera. Si te suenan estos peldaños, aquí se rodó la tragedia final de la saga de El padrino.
  quattro-canti:
    name: Quattro Canti
    teaser: Un cruce de calles vestido de teatro.
    story: |
      Gira despacio sobre ti mismo. Cuatro fachadas barrocas y curvas marcan el encuentro de los cuatro barrios antiguos, y cada una se lee de abajo arriba. Primero, una fuente con una estación del año, luego un rey español y después una santa patrona. Lo llaman el Teatro del Sol, porque durante el día la luz pasa de una esquina a otra.
quiz:
  - ask: ¿Qué significa el nombre griego Panormos?
    options: [Concha de oro, Todo puerto, Roca alta, Ciudad nueva]
  - ask: ¿Con qué se hace la cuccìa?
    options: [Arroz, Trigo, Garbanzos, Castañas]
  - ask: ¿De quién era el cuadro que tuvo el Spasimo?
    options: [Caravaggio, Tiziano, Rafael, Giotto]
  - ask: ¿Qué oficio tenía el hombre que vio a Rosalía?
    options: [Panadero, Pescador, Sastre, Jabonero]
  - ask: ¿Qué es la zagara?
    options: [El azahar, Una losa, Un pregón, Una brisa]
say:
  cuccìa: cuchía
  arancine: aranchine
  arancina: aranchina
