name: Delhi
tagline: Siete ciudades, y después otra más
chapters:
  origins:
    title: Quien construye aquí, lo pierde
    body: |
      Un viejo dicho advierte que quien levanta una ciudad nueva en Delhi la pierde. Nunca ha desanimado a nadie.

      El sitio es demasiado bueno, un triángulo entre una cresta rocosa y el río Yamuna, a las puertas de la llanura del Ganges. Los reyes tomara construyeron aquí Lal Kot. Los sultanes sumaron una capital tras otra, y la tradición llegó a contar siete. La última fue la ciudad amurallada de Shah Jahan, la Vieja Delhi. Diez años después de instalarse, lo encerró su propio hijo.

      En 1911 los británicos anunciaron que dejarían Calcuta para construir también aquí. Edwin Lutyens trazó avenidas y un palacio virreinal pensados para siglos. Nueva Delhi se inauguró en 1931. La disfrutaron dieciséis años.
  food:
    title: Una cucharada de aire de invierno
    body: |
      En las mañanas frías aparecen por los callejones de Chandni Chowk unos hombres con grandes bandejas tapadas con muselina. Debajo hay algo parecido a una nube caída.

      Es el daulat ki chaat, el bocado de la riqueza. La leche y la nata se dejan al relente y se baten a mano durante horas antes del alba. La espuma se recoge capa a capa, se tiñe de azafrán y se sirve con pistachos y migas de leche espesada. Los vendedores te dirán que necesita luna y rocío. Frío, desde luego, así que llega hacia Diwali y desaparece en Holi.

      La Vieja Delhi suele ofrecer cosas más pesadas, kebabs y panes rellenos fritos. Esto se esfuma en la lengua antes de que sepas si lo has probado. De ahí el nombre, dicen algunos.
  hiddenGems:
    title: Un hospital para pájaros
    body: |
      Frente al Fuerte Rojo, en uno de los cruces más ruidosos de la India, descálzate y entra en el templo jainista rojo. Detrás, escaleras arriba, oirás arrullos.

      Es el Hospital Benéfico de las Aves, que lleva casi un siglo atendiendo a los heridos más pequeños de la ciudad. Para los jainistas no debe dañarse a ningún ser vivo, así que cualquiera trae pacientes y nadie paga. Hay palomas con insolación y cotorras que chocaron con un ventilador. Lo peor llega a mediados de agosto, cuando Delhi vuela cometas con hilos capaces de cortar un ala.

      La dieta es estrictamente vegetariana, un problema para los halcones. Y hay una norma firme. El ave curada no vuelve con ningún dueño. Sale por la azotea.
  legends:
    title: Cartas a los genios
    body: |
      Cada jueves, la gente lleva su papeleo a una fortaleza en ruinas junto al estadio de críquet. Vienen a presentar instancias a los genios.

      Firoz Shah Kotla la construyó un sultán en 1354, y la corona un pilar del emperador Ashoka, mucho más antiguo. En sus bóvedas oscuras, dicen los creyentes, viven espíritus de fuego sin humo, capaces de encontrarte trabajo o devolverte a un hijo perdido. Fieles de varias religiones encienden velas, dejan dulces y meten cartas en los muros. La costumbre es muy reciente. Arraigó a finales de la década de 1970.

      Como esto es la capital, se dice que los genios funcionan igual que un ministerio, por departamentos. Los solicitantes ponen su dirección completa, y algunos adjuntan foto. Los prudentes traen fotocopias y dejan una en cada nicho.
  language:
    title: El poeta de Ballimaran
    body: |
      Pregunta si un tendero de Delhi habla hindi o urdu, y quizá no haya respuesta. Ambos nacieron del habla de esta región, mezclada con el persa de sus gobernantes. Se separan sobre todo en el papel, y muchos letreros llevan los dos, además de panyabí e inglés.

      Urdu viene de una voz túrquica para campamento militar, la misma que dio horda. Los poetas llamaban a la lengua rekhta, lo esparcido o mezclado. Su maestro fue Mirza Ghalib, vecino del callejón de Ballimaran, amante de los mangos y siempre endeudado. Murió en 1869 y aún se le cita en las discusiones.

      La ciudad tiene su propio juego de palabras. Aquí la llaman Dilli, y dil significa corazón. Dilli dilwalon ki, dicen. Delhi es de quienes tienen corazón.
landmarks:
  red-fort:
    name: Fuerte Rojo
    teaser: El Trono del Pavo Real se fue, pero el alarde sigue en la pared.
    story: |
      Tras la arenisca roja, el emperador vivía entre mármol blanco. Shah Jahan terminó este palacio en 1648. Busca el canalillo que llevaba agua fresca de sala en sala. En el salón de audiencias privadas, un verso persa proclama que, si hay un paraíso en la tierra, es este. Allí estuvo el Trono del Pavo Real hasta que Nader Shah se lo llevó a Persia en 1739.
  humayuns-tomb:
    name: Tumba de Humayun
    teaser: La pariente mayor del Taj Mahal, levantada por una viuda.
    story: |
      Si la silueta te suena, recuerda que esta llegó antes, unos sesenta años antes que el Taj Mahal. El emperador Humayun murió en 1556 al caer por la escalera de su biblioteca, y su viuda, Bega Begum, dirigió la obra. Sigue las acequias que parten el jardín en cuatro, como los ríos del paraíso. El último emperador mogol se rindió aquí a los británicos en 1857.
  iron-pillar:
    name: Pilar de Hierro
    teaser: Dieciséis siglos de monzones y apenas óxido.
    story: |
      Todos alzan la vista al Qutub Minar, pero la maravilla es este fuste oscuro del patio. Se forjó hace unos mil seiscientos años, y su inscripción en sánscrito sigue nítida. El hierro es rico en fósforo, lo que le ayudó a criar una fina piel protectora. La verja está porque los visitantes lo abrazaban de espaldas para tener suerte, y se la estaban desgastando.
quiz:
  - ask: ¿Qué arquitecto trazó Nueva Delhi?
    options: [Le Corbusier, Christopher Wren, Edwin Lutyens, Louis Kahn]
  - ask: ¿De qué está hecho el daulat ki chaat?
    options: [De patata especiada, De azúcar hilado, De pulpa de mango, De espuma de leche]
  - ask: ¿Qué comunidad lleva el hospital de las aves?
    options: [Los jainistas, Los sijs, Los parsis, Los budistas]
  - ask: ¿Qué dejan los solicitantes a los genios?
    options: [Candados, Zapatos, Espejos, Cartas]
  - ask: ¿Qué significaba la palabra de la que viene urdu?
    options: [Jardín, Campamento militar, Río, Poema]
say:
  Jahan: Yaján
  Dilli: Dili
  Ballimaran: Balimarán
