name: Zúrich
tagline: Sobria junto al lago y, en secreto, bastante rara
chapters:
  origins:
    title: La mujer que entregó las llaves
    body: |
      Zúrich entra en la historia cobrando. Su nombre romano, Turicum, aparece por primera vez en una lápida que el jefe de la aduana dedicó a su bebé. La tarifa era del dos y medio por ciento.

      Más sorprende quién acabó mandando. En 853, un nieto de Carlomagno fundó el convento de Fraumünster para su hija Hildegarda. Con el tiempo, sus abadesas controlaron los mercados, cobraron los peajes y acuñaron la moneda. Durante siglos, el señor oficial de Zúrich fue una señora.

      La última fue Katharina von Zimmern. En 1524, con Zuinglio predicando la Reforma al otro lado del río y los ánimos encendidos, cedió a la ciudad la abadía y todos sus bienes para mantener la paz. Luego, bien pasados los cuarenta, se casó con un caballero y tuvo una hija.
  food:
    title: Una papillita de nada
    body: |
      El desayuno más formal del mundo nació como entrante. Hacia 1900, el doctor Maximilian Bircher-Benner decidió que la fruta cruda era sol almacenado, cuando los médicos creían en la carne. En su sanatorio del Zürichberg, las comidas empezaban con una manzana entera rallada, corazón incluido, con limón, leche condensada, frutos secos y una cucharada de avena remojada.

      Él lo llamaba plato dietético de manzana. Los demás decían Müesli, papillita. Los pacientes se acostaban a las nueve y trabajaban en el huerto. Thomas Mann, que fue uno de ellos, describió el lugar como un presidio higiénico.

      Zúrich sigue comiendo Birchermüesli, a menudo de cena, y ahora con nata. Pronuncia bien la e del medio. Sin ella, en el dialecto local, estarás pidiendo un ratoncito.
  hiddenGems:
    title: Entrega el pasaporte y mira las flores
    body: |
      Para ver el techo más bonito de Zúrich tienes que entregarte a la policía. A su comisaría, junto al Limmat, se entra por el sótano de un antiguo orfanato, y a principios de los años veinte la ciudad decidió que era demasiado lúgubre.

      El encargo fue para Augusto Giacometti, pariente del famoso escultor de gente flaca. Era también una forma de emplear a pintores en paro. Juntos cubrieron las bóvedas de flores rojas, naranjas y ocres, tan encendidas que parece que entras en un farol. En las paredes, albañiles, carpinteros y astrónomos siguen a lo suyo.

      Aquí lo llaman Blüemlihalle, la sala de las florecitas. Las visitas son breves y vigiladas, así que lleva documentación. A casi todo el mundo lo sueltan.
  legends:
    title: Cuarenta pasos cuesta arriba
    body: |
      El viejo sello de Zúrich muestra a tres personas con la cabeza entre las manos, y no es por los precios. Son Félix, su hermana Régula y su criado Exuperancio, cristianos huidos de una legión romana reclutada en Egipto.

      Según la leyenda, el gobernador los hizo decapitar en un islote del Limmat. Entonces los tres se levantaron, recogieron sus cabezas, subieron cuarenta pasos y se tendieron donde querían ser enterrados.

      Siglos después, Carlomagno persiguió un ciervo desde Aquisgrán, y justo allí su caballo se arrodilló. Entendió la indirecta y fundó el Grossmünster. La iglesia del Agua señala el islote. Puedes medir a pasos la distancia entre ambos, aunque es más fácil con la cabeza puesta.
  language:
    title: Se habla, pero no tiene ortografía
    body: |
      Los alemanes que se mudan aquí se llevan un susto. Leen todos los carteles y no entienden nada en el tranvía. Zúrich escribe alemán estándar, pero habla Züritüütsch, y el banquero con tanto orgullo como el fontanero. No tiene ortografía oficial, así que cada cual lo teclea como quiere.

      Se saluda con grüezi. Se agradece con merci vilmal, mitad francés y mitad alemán. Casi todo se vuelve más entrañable con la terminación li. Y tarde o temprano te pedirán que digas Chuchichäschtli, que significa armario de cocina y suena como si arrastraran uno.

      La palabra clave es Uusgang. En Alemania, un Ausgang es solo una salida. Aquí, ir a la salida es irse de fiesta, seguramente a la Langstrasse y seguramente hasta el primer tranvía.
landmarks:
  grossmunster:
    name: Grossmünster
    teaser: Una iglesia desnuda, con ventanas de piedra en lonchas.
    story: |
      En lo alto de la torre que da al río se sienta Carlomagno, con la espada sobre las rodillas. Dentro hay muy poco, y de eso se trata. Zuinglio empezó a predicar aquí en 1519, y pronto desaparecieron estatuas, altares y hasta el órgano. El color ha ido volviendo. Busca las ventanas de Sigmar Polke, de ágata cortada tan fina que deja pasar la luz.
  cabaret-voltaire:
    name: Cabaret Voltaire
    teaser: En esta trastienda, el arte dejó de tener sentido a propósito.
    story: |
      En 1916, con Europa en guerra, Hugo Ball y Emmy Hennings abrieron un cabaré en esta esquina. Ball recitaba poemas sin palabras, con un traje de cartón tan rígido que había que subirlo al escenario. Lo llamaron Dadá. Mira ahora Spiegelgasse arriba. Lenin vivía en el número catorce, y los que parecían peligrosos eran los artistas.
  polybahn:
    name: Polybahn
    teaser: Un trenecito rojo cuyo viaje entero es una cuesta.
    story: |
      Mira cómo un vagón rojo sale del costado de un edificio y cruza la calle. Este funicular sube estudiantes al Politécnico desde 1889, al principio movido por depósitos de agua. Haz el breve trayecto en la plataforma abierta. Arriba hay una terraza con buenas vistas y la escuela cuyo examen de ingreso suspendió el joven Einstein.
quiz:
  - ask: ¿Quién gobernó oficialmente la Zúrich medieval durante siglos?
    options: [Un obispo, Una abadesa, Un aduanero, Un duque de Saboya]
  - ask: ¿Cuál era el ingrediente principal del muesli original?
    options: [La manzana, La avena, El yogur, La miel]
  - ask: ¿Dónde está la Blüemlihalle?
    options: [En un banco, En una estación, En una comisaría, En un hospital]
  - ask: ¿Qué animal persiguió Carlomagno hasta Zúrich?
    options: [Un jabalí, Un lobo, Un oso, Un ciervo]
  - ask: ¿Qué es un Chuchichäschtli?
    options: [Un armario de cocina, Una tarta de queso, Un cencerro, Un tranvía nocturno]
say:
  Chuchichäschtli: Jujijeshtli
  Züritüütsch: Tsuritúch
  grüezi: gruetsi
