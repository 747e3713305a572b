name: Manaos
tagline: Un teatro de ópera en plena selva
chapters:
  origins:
    title: Setenta mil semillas
    body: |
      Durante unas décadas de vértigo, los neumáticos del mundo nacían en la Amazonia. Manaos había empezado en 1669 como un pequeño fuerte portugués junto al río Negro. De pronto todos querían caucho, y la villa tuvo tranvías eléctricos, un puerto flotante y una ópera.

      Los magnates, se decía, mandaban lavar sus camisas a Europa. Río arriba, los caucheros que los enriquecían vivían atrapados por las deudas, y muchos indígenas fueron esclavizados.

      Pero en 1876 un inglés, Henry Wickham, había enviado setenta mil semillas a los jardines de Kew. Sus descendientes crecieron en ordenadas hileras en Asia, y antes de la Primera Guerra Mundial los precios se hundieron. Manaos esperó medio siglo su segunda oportunidad, una zona franca. Hoy fabrica motos y televisores.
  food:
    title: El pescado que no te deja marchar
    body: |
      En Manaos, las costillas de la parrilla son de pescado. El tambaquí entra en la selva inundada y tritura frutos y nueces con unos dientes parecidos a los tuyos. Crece tanto que sus costillas se comen con la mano.

      Lo acompaña la harina de Uarini, crujientes bolitas amarillas de yuca. Al caer la tarde llega el tacacá, una sopa caliente servida en una calabaza, con camarón seco y hojas de jambú que te hacen cosquillas en los labios y los adormecen.

      Pero cuidado con el humilde jaraqui, un pez espinoso que se marca con el cuchillo y se fríe bien. Tiene su propia rima. Quem come jaraqui não sai mais daqui. Quien come jaraqui ya no se va de aquí.
  hiddenGems:
    title: Donde se acaban las calles
    body: |
      En las fotos de satélite, el borde norte de Manaos parece trazado con regla. Los tejados llegan hasta una línea recta, y luego todo es verde. Es la reserva Adolpho Ducke, cien kilómetros cuadrados de selva con nombre de botánico.

      En una esquina está el Museo de la Amazonia, el Musa, cuyas piezas principales están vivas. Los senderos pasan junto a nenúfares gigantes y llevan a una torre de acero de cuarenta y dos metros.

      Sube temprano. Dejas la sombra húmeda, rebasas los troncos y sales sobre las copas, donde guacamayos y tucanes pueden pasar a la altura de tus ojos. A un lado viven dos millones de personas. Al otro, la selva sigue hasta donde alcanza la vista.
  legends:
    title: El forastero que no se quitaba el sombrero
    body: |
      En los ríos que rodean Manaos te previenen contra cierto invitado de las fiestas de junio. Llega de noche, vestido de blanco. Baila mejor que nadie y jamás se quita el sombrero.

      Según la leyenda, el sombrero tapa el orificio por el que respira. Es el boto, el delfín rosado, con forma humana por una noche. Enamora a una joven, la lleva a la orilla y al alba ya ha vuelto al agua. A un niño sin padre conocido aún lo llaman a veces hijo del boto.

      El animal real es casi igual de extraño. Puede girar la cabeza para maniobrar entre árboles sumergidos, y los machos se vuelven más rosados con los años y las cicatrices. Quizá se hayan peleado por un baile.
  language:
    title: Un mapa de palabras de agua
    body: |
      Pasa una hora en Manaos y tendrás familia. Todo el mundo es mano o mana, hermano o hermana. Un niño es un curumim y una niña, una cunhantã, y ninguna de las dos palabras vino de Portugal.

      Vienen del ñeengatú, la lengua buena, descendiente del tupí difundida por misioneros y comerciantes. Hasta bien entrado el siglo XIX se hablaba en estos ríos más que el portugués. El nombre de la ciudad recuerda otra voz, la del pueblo manao.

      Fíjate sobre todo en las palabras del agua. Un igapó es un bosque inundado. Y los arroyos que cruzan los barrios, bajo los puentes y los atascos, son igarapés. Significa caminos de canoa. Fueron las calles de este lugar antes de que hubiera calles.
landmarks:
  amazon-theatre:
    name: Teatro Amazonas
    teaser: El caucho pagó una ópera rosa con una bandera por tejado.
    story: |
      Empieza por la cúpula, cubierta de unas treinta y seis mil piezas con los colores de la bandera brasileña. El teatro se inauguró en 1896, y buena parte cruzó el océano, como el mármol italiano y los muebles franceses. Ahora mira el suelo de la plaza. Dicen que sus olas blancas y negras representan el encuentro del oscuro río Negro con el claro Solimões.
  adolpho-lisboa-market:
    name: Mercado Adolpho Lisboa
    teaser: Hierro europeo, lleno de todo lo que trae el río.
    story: |
      Este mercado tiene dos caras, una de obra hacia la calle y pabellones de hierro hacia el río. Abrió en la década de 1880 y suele compararse con las antiguas Halles de París. Mira el encaje de metal y los vidrios de colores, y curiosea entre guaraná, cortezas y remedios de la selva. Busca una escama de pirarucú, tan grande y áspera que sirve de lima de uñas.
quiz:
  - ask: ¿Adónde envió Henry Wickham sus semillas de caucho?
    options: [A Lisboa, A Versalles, A Nueva York, A Kew]
  - ask: Según la rima, ¿qué pez te retiene en Manaos?
    options: [El tambaquí, La piraña, El pirarucú, El jaraqui]
  - ask: ¿Quién fue Adolpho Ducke?
    options: [Un magnate del caucho, Un botánico, Un tenor, Un capitán]
  - ask: ¿Qué esconde el boto bajo el sombrero?
    options: [Un orificio para respirar, Una perla, Unos cuernos, El pelo verde]
  - ask: ¿Qué significa igarapé?
    options: [Agua negra, Hermano pequeño, Camino de canoa, Árbol alto]
say:
  jaraqui: yaraquí
  cunhantã: cuñantán
