name: Sídney
tagline: Arenisca, agua salada y un ferri de vuelta a casa
chapters:
  origins:
    title: La bahía equivocada
    body: |
      En enero de 1788, once barcos británicos llegaron a Botany Bay tras ocho meses de travesía. Traían cientos de presidiarios y la orden de asentarse allí. Pero la tierra era pobre y el agua dulce, escasa. Así que Arthur Phillip remontó la costa con unos botes, hasta una brecha en los acantilados que Cook había pasado de largo.

      Detrás estaba lo que llamó el mejor puerto del mundo. Eligió una cala con un arroyo y le puso el nombre del ministro del Interior, lord Sydney.

      Ya tenía nombre, Warrane. Era de los gadigal, cuyas mujeres pescaban en canoas de corteza con un pequeño fuego a bordo. Al año siguiente, la viruela los diezmó. Sus descendientes siguen aquí, y el arroyo aún corre, por un desagüe bajo las torres de oficinas.
  food:
    title: Un tigre de madrugada
    body: |
      Junto a los muelles militares de Woolloomooloo, almirantes y taxistas llevan mucho tiempo cenando lo mismo, de pie. Sale de un carrito de pasteles de carne con un nombre pomposo, Harry’s Café de Wheels.

      Harry Edwards lo abrió a finales de los años treinta, se fue a la guerra y volvió a empezar en 1945. Cuentan que el ayuntamiento obligaba a los carritos a moverse un poco cada día, y de ahí las ruedas del nombre. Llegaron los marineros, y luego músicos y bailarinas que volvían de Kings Cross. Hasta al coronel Sanders lo fotografiaron comiendo aquí.

      Pide el Tiger, por el apodo de Harry. Es un pastel de ternera coronado de puré de patata y de guisantes, con un cráter de salsa. Inclínate bien antes de morder.
  hiddenGems:
    title: Wendy no pidió permiso
    body: |
      El pintor Brett Whiteley hizo famosa Lavender Bay con grandes lienzos azul ultramar. Cuando murió, en 1992, su exmujer Wendy necesitaba hacer algo con su pena. Bajo la casa había un terreno del ferrocarril, ahogado en maleza y basura. Bajó y se puso a arrancar.

      No tenía permiso ni formación. Con unos pocos ayudantes sacó la chatarra, abrió senderos y plantó helechos y palmeras bajo una enorme higuera australiana. Cuando su hija Arkie murió en 2001, trabajó todavía más.

      En 2015 el estado concedió por fin un largo arrendamiento para protegerlo. Lo llaman el Jardín Secreto de Wendy, aunque puede entrar cualquiera. Lleva un bocadillo, busca un banco, y el puente de la bahía aparecerá entre las hojas.
  legends:
    title: Una palabra antes del alba
    body: |
      Durante años, los madrugadores de Sídney encontraban la misma palabra escrita con tiza en la acera. Eternity, eternidad. La letra era preciosa. Nadie veía al autor, y crecían los rumores sobre el escritor fantasma.

      En 1956 un periódico lo descubrió. Arthur Stace era un antiguo soldado y bebedor que había encontrado la fe. Según él, apenas sabía escribir su nombre. Pero después de un sermón se agachó con una tiza, y la palabra brotó con una caligrafía perfecta. Dicen que la escribió medio millón de veces.

      La lluvia se las llevó casi todas, aunque cuentan que una sobrevive dentro de la campana del antiguo edificio de Correos. Al empezar el año 2000, su palabra resplandeció sobre el puente de la bahía.
  language:
    title: La maestra del astrónomo
    body: |
      Si alguna vez has dicho dingo, wombat o ualabí, has hablado un poco de la lengua de Sídney, a menudo llamada dharug. También viene de aquí cooee, el grito que los australianos lanzan en el monte. Significa ven aquí.

      Mucho de lo que sabemos lo enseñó una adolescente. Se llamaba Patyegarang, y hacia 1790 pasó largas horas con William Dawes, el joven astrónomo de la colonia. Otros oficiales coleccionaban nombres de cosas. Los cuadernos de Dawes guardan conversaciones, con bromas, quejas y enfado por las armas.

      Quedaron casi olvidados en Londres hasta 1972. Hoy las familias aborígenes los usan para recuperar la lengua. Una de las entradas es putuwa. Significa calentarse la mano al fuego y luego apretar con suavidad los dedos de otra persona.
landmarks:
  opera-house:
    name: Ópera de Sídney
    teaser: Desde el ferri las velas son blancas. Acércate.
    story: |
      La cubierta lleva más de un millón de azulejos suecos, blanco brillante y crema mate, colocados en espiga. Durante años nadie supo construir las curvas de Jørn Utzon, hasta que él las recortó todas de una misma esfera, como cáscaras de naranja. Se marchó en 1966, peleado con el gobierno. El edificio abrió en 1973, y él nunca volvió para verlo.
  harbour-bridge:
    name: Puente de la bahía de Sídney
    teaser: La cinta se cortó dos veces, y la primera fue a caballo.
    story: |
      Fíjate en los remaches. Hay unos seis millones, y los obreros se los lanzaban al rojo vivo. Las torres de granito no sostienen el arco, pero le daban un aire tranquilizador. En la inauguración de 1932, un manifestante llamado Francis de Groot se adelantó a caballo y cortó la cinta con su sable. La anudaron de nuevo, y le llegó el turno al primer ministro del estado.
  hyde-park-barracks:
    name: Barracones de Hyde Park
    teaser: Los diseñó un falsificador, y las ratas llevaron el archivo.
    story: |
      Mira el reloj del frontón. Gobernaba la vida de los presidiarios que dormían aquí, en hileras de hamacas, desde 1819. El arquitecto, Francis Greenway, había sido deportado por falsificación, y este edificio le valió el indulto total. Durante generaciones, las ratas arrastraron retales y papeles bajo las tablas del suelo. Los historiadores se lo agradecen desde entonces.
quiz:
  - ask: ¿Cómo llamaban los gadigal a la cala de Sídney?
    options: [Parramatta, Bondi, Warrane, Coogee]
  - ask: ¿Qué es el Tiger de Harry?
    options: [Un langostino a la brasa, Un pastel de carne con purés, Un bizcocho a rayas, Un cóctel de ron]
  - ask: ¿Qué era antes el Jardín Secreto de Wendy?
    options: [Un terreno del ferrocarril, Un patio de prisión, Un campo de críquet, Un cementerio]
  - ask: ¿Qué palabra escribía Arthur Stace en las aceras?
    options: [Piedad, Mañana, Valor, Eternidad]
  - ask: ¿Qué significa cooee?
    options: [Buenos días, Cuidado, Vete a casa, Ven aquí]
say:
  Woolloomooloo: Wulumulú
  cooee: cuí
  Stace: Steis
