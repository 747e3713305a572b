name: Gyeongju
tagline: Donde las colinas del centro son reyes
chapters:
  origins:
    title: Los niños de las cuentas azules
    body: |
      En 1921, un policía de Gyeongju vio a unos niños jugando con cuentas de vidrio azul. Salían del patio de una taberna, cuyo dueño excavaba un montículo para ampliar el negocio. Un poco más adentro había una corona de oro.

      Esas suaves colinas verdes entre las casas son las tumbas de Silla. Según la tradición, el reino nació en el 57 antes de Cristo, y mantuvo esta capital casi mil años. En el siglo VII venció a sus rivales y unió casi toda Corea. Tuvo tres reinas. En sus sepulturas ha aparecido vidrio del mundo romano.

      El último rey se rindió en 935, y la ciudad quedó en villa de mercado. La mayoría de los túmulos no se han abierto nunca. El ayuntamiento se limita a segarlos.
  food:
    title: Ochenta años con el mismo bollo
    body: |
      En el tren se sabe quién viene de Gyeongju por la caja que lleva en las rodillas. Dentro, en filas ordenadas, hay bollitos tostados, cada uno con una flor estampada.

      Choi Yeong-hwa empezó a hornearlos en 1939 en el barrio de Hwangnam, entre las tumbas reales. Los clientes los llamaban sin más pan de Hwangnam, y así se quedó. Lo de pan es generoso. Unas siete décimas partes son pasta fina de judía roja, y la masa es tan delgada que el relleno se transparenta. Aún los cierran a mano panaderos que calculan el peso sin mirar.

      Su familia conservó el nombre, así que las otras decenas de tiendas venden pan de Gyeongju. Cómete uno tibio. Es un montículo redondo con un tesoro dentro, como todo aquí.
  hiddenGems:
    title: A cinco centímetros de la roca
    body: |
      Al sur de la ciudad hay una sierra de pinos llamada Namsan, que la gente de Silla trató durante siglos como un solo templo enorme. Hay budas en los riscos y en los peñascos, más de cien, y muchos tienen cara de labrador satisfecho. Una pagoda usa la montaña entera como base.

      Sigue dando sorpresas. En 2007, unos investigadores miraron en el valle de Yeoram bajo una losa caída de unas ochenta toneladas, y vieron una nariz. Un buda tallado se había desplomado de bruces siglos atrás, quizá en un terremoto. Se había detenido a cinco centímetros de la roca, sin un rasguño.

      Los ingenieros aún estudian cómo levantarlo. Hasta entonces, tendrás que subir el sendero, arrodillarte y mirar de lado.
  legends:
    title: El sombrerero del rey
    body: |
      Cuando el rey Gyeongmun subió al trono de Silla, dice una crónica del siglo XIII, le crecieron las orejas hasta ser como las de un burro. No lo sabía ni la reina. El único enterado era el hombre que le hacía los gorros.

      El sombrerero guardó el secreto toda su vida, y casi lo mata. Al fin, sintiendo cerca la muerte, entró en el bosque de bambú del templo de Dorimsa, comprobó que estaba solo y lo gritó. Desde entonces, cuando soplaba el viento, el bambú anunciaba que el rey tenía orejas de burro.

      Los griegos contaban casi lo mismo de Midas. Pero en Corea el cuento sigue en activo. Estudiantes y oficinistas tienen páginas anónimas donde dicen lo que de verdad piensan. Se llaman bosques de bambú.
  language:
    title: Las reglas de la juerga real
    body: |
      Al vaciar el estanque del palacio en 1975, los arqueólogos hallaron un dado de roble de catorce caras. En cada una había una prenda. Bebe tres copas de golpe. Baila sin música. Deja que todos te den en la nariz. Está en caracteres chinos, y es lo más parecido a escuchar una fiesta de Silla.

      Los poetas también forzaban esos caracteres para anotar sonidos coreanos, en canciones llamadas hyangga. Solo quedan veinticinco. Muchos expertos creen que el coreano moderno desciende del habla de esta capital, cuyo antiguo nombre, Seorabeol, quizá dio la palabra Seúl.

      Es injusto, pues, que hoy a Seúl le parezca rústico el acento local. Conserva un tono musical que la lengua estándar perdió, de modo que mal puede ser caballo o palabra, según la melodía.
landmarks:
  wolji-pond:
    name: Palacio Donggung y estanque Wolji
    teaser: Un estanque pequeño, pensado para que nunca lo veas entero.
    story: |
      Recorre el borde y busca un punto desde el que se vea toda la orilla. No lo hay. Se excavó en 674, con calas e islas dispuestas para sugerir un mar sin fin. El príncipe heredero daba aquí banquetes, y a sus invitados se les cayeron al agua miles de cosas, hoy en el museo. Ven al anochecer, cuando los pabellones cuelgan en él boca abajo.
  bulguksa:
    name: Templo Bulguksa
    teaser: Sus escaleras se llaman puentes, y llevan fuera de este mundo.
    story: |
      Mira el muro de la terraza, con sillares tallados para encajar en rocas naturales. Los pabellones de madera ardieron y se rehicieron, pero esta cantería aguanta desde el siglo VIII. En el patio de arriba hay dos pagodas, una sobria y otra adornada. La vistosa sale en la moneda de diez wones. La sobria escondía uno de los textos impresos más antiguos del mundo.
quiz:
  - ask: ¿Con qué jugaban los niños en 1921?
    options: [Con monedas de oro, Con dados de jade, Con caballos de barro, Con cuentas de vidrio]
  - ask: ¿De qué va relleno el pan de Hwangnam?
    options: [De crema de castañas, De pasta de judía roja, De sésamo y miel, De caqui seco]
  - ask: ¿Cómo apareció el buda del valle de Yeoram?
    options: [Dentro de un árbol, Bajo el agua, Caído de bruces, Partido en dos]
  - ask: ¿Quién sabía lo de las orejas del rey Gyeongmun?
    options: [Su sombrerero, Su reina, Su barbero, Su médico]
  - ask: ¿Cuántas caras tiene el dado del estanque?
    options: [Seis, Ocho, Doce, Catorce]
say:
  Gyeongju: Kiongyu
  Silla: Shil-la
  Hwangnam: Juangnam
