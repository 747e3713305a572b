name: Salvador de Bahía
tagline: Tambores sobre la bahía de Todos los Santos
chapters:
  origins:
    title: Una capital de dos pisos
    body: |
      Tomé de Sousa entró en la bahía de Todos los Santos en 1549 con unas mil personas y la orden de levantar una capital para Brasil. Eligió lo alto de un acantilado. Arriba vivirían el gobernador y los curas, y abajo, junto al agua, los comerciantes.

      El azúcar pagó los palacios y las iglesias doradas, y el trabajo lo hicieron africanos esclavizados. Cientos de miles desembarcaron en este puerto. El barrio antiguo, el Pelourinho, debe su nombre a la picota donde los azotaban en público.

      En 1763 el gobierno se mudó a Río de Janeiro. Los descendientes de aquellos cautivos se quedaron, con sus dioses, su cocina y sus ritmos. Hoy los tambores de Olodum llenan la misma plaza que lleva el nombre de la picota.
  food:
    title: Un buñuelo para la diosa de las tormentas
    body: |
      El acarajé se huele antes de verse. Sigue el aroma del aceite rojo de palma, el dendê, y darás con una mujer de faldas blancas y collares de cuentas que vigila una olla burbujeante. Es una baiana, y su oficio es patrimonio oficial de Brasil.

      Bate una masa de frijol de carita y cebolla, la fríe, la abre y la rellena de camarón seco y cremoso vatapá. La receta llegó de África occidental. En el candomblé se ofrece a Iansã, diosa de los vientos y las tormentas, y algunas mujeres esclavizadas compraron su libertad vendiéndolo.

      Antes de dártelo, quizá te pregunte si lo quieres caliente o frío. Piénsalo bien. Está hablando del picante.
  hiddenGems:
    title: Una escalera hecha como una carreta
    body: |
      Bajo la avenida costera, casi con los pies en la bahía, hay una vieja finca que los conductores apenas ven. El Solar do Unhão tiene casona, capilla y muelle propio. Por aquí pasaba el azúcar, y más tarde fue una fábrica de rapé.

      A principios de los sesenta lo restauró Lina Bo Bardi, arquitecta nacida en Italia, para mostrar la artesanía del nordeste brasileño. Dentro construyó una ancha escalera de madera que gira en torno a un poste. Sus peldaños encajan con ensambles tomados de las carretas de bueyes.

      Hoy es el Museo de Arte Moderno de Bahía. Sube esa escalera y sal al jardín de esculturas al final de la tarde, cuando el sol baja hacia la isla de Itaparica y todos le dan la espalda al arte.
  legends:
    title: El disparo del náufrago
    body: |
      Unos cuarenta años antes de fundarse la ciudad, un barco portugués naufragó en esta costa. Un joven llamado Diogo Álvares alcanzó la orilla entre los tupinambás, que lo llamaron Caramuru.

      Según la leyenda, había salvado un mosquete de las olas. Derribó un pájaro en pleno vuelo, y los presentes, atónitos, lo aclamaron como hijo del trueno. Lo más probable es que el nombre signifique morena, un pez muy apropiado para alguien hallado chorreando entre las rocas.

      Sí es cierto que se casó con Paraguaçu, hija de un jefe, y la llevó a Francia, donde fue bautizada como Catarina. Un poema épico añade que otra mujer, Moema, nadó tras el barco hasta ahogarse. Catarina volvió a casa y descansa en la iglesia de Graça, en Salvador.
  language:
    title: El insulto que aprendió a bailar
    body: |
      En Salvador, un perfecto desconocido puede llamarte meu rei, mi rey. Si lo sorprendes, exclamará oxente, o simplemente oxe. Y al despedirse quizá te desee axé.

      Esta última palabra cruzó el Atlántico con los yorubas. En los templos del candomblé nombra la fuerza sagrada que recorre todo lo vivo. En los años ochenta, un crítico local la usó para burlarse del nuevo pop de carnaval, y le añadió una palabra inglesa para que sonara pretencioso. Lo llamó axé music.

      Los músicos se quedaron con la etiqueta. Cantantes como Daniela Mercury la llevaron por todo Brasil, y cada carnaval retumba de noche desde los tríos eléctricos, camiones cargados de altavoces. El insulto ha vuelto a ser una bendición.
landmarks:
  lacerda-elevator:
    name: Elevador Lacerda
    teaser: Un transporte público que va derecho hacia arriba.
    story: |
      Esta torre clara tiene una tarea sencilla, ahorrarle el acantilado a la gente. El elevador se inauguró en 1873 y recibió su aire art déco en 1930. Sube unos setenta metros en cerca de medio minuto. Desde la plaza de arriba, mira el Mercado Modelo, la antigua aduana, y luego el fuerte redondo de São Marcelo, solo en medio del agua.
  barra-lighthouse:
    name: Faro de Barra
    teaser: Una torre a rayas donde el océano se vuelve bahía.
    story: |
      La torre blanca y negra se alza dentro del fuerte de Santo Antônio, que guarda la entrada de la bahía. Aquí se encendió una luz tras el naufragio de un galeón en el siglo XVII. La torre actual es de 1839, y el fuerte alberga un museo náutico. Rodea las murallas hasta el césped, donde la gente se reúne para aplaudir el atardecer.
quiz:
  - ask: ¿A qué debe su nombre el Pelourinho?
    options: [A una fuente, A una picota, A un gobernador, A un barco]
  - ask: ¿De qué es la masa del acarajé?
    options: [De maíz, De yuca, De plátano, De frijol de carita]
  - ask: ¿Qué inspiró los ensambles de la escalera de Lina Bo Bardi?
    options: [Las carretas de bueyes, Las barcas de pesca, Los tambores, Los altares]
  - ask: ¿Qué animal o rasgo designa probablemente el nombre Caramuru?
    options: [La gaviota, La barba roja, La morena, La tortuga]
  - ask: ¿Qué pueblo trajo la palabra axé?
    options: [Los portugueses, Los neerlandeses, Los tupinambás, Los yorubas]
say:
  axé: ashé
  acarajé: acarayé
