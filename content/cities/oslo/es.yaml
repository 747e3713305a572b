name: Oslo
tagline: Entre el fiordo y el bosque
chapters:
  origins:
    title: Tres siglos con otro nombre
    body: |
      Durante trescientos años, Oslo fue un arrabal de sí misma.

      Las sagas dicen que Harald Hardrada la fundó en la década de 1040, y hacia 1300 pasó a ser sede del rey de Noruega. Era de madera y ardía una y otra vez. Tras el incendio de 1624, Cristián IV, que reinaba desde Copenhague, perdió la paciencia. Mandó a los vecinos al otro lado de la bahía, a una cuadrícula de calles anchas bajo los cañones de Akershus, y la llamó Cristianía. El viejo solar quedó para el ganado y los pobres, que siguieron llamándolo Oslo.

      Con Noruega ya independiente, el nombre de un rey danés empezó a molestar, y en 1925 la ciudad recuperó el suyo. Cristián sigue allí, a su modo, como un enorme guante de bronce que señala el suelo.
  food:
    title: El desayuno que dio la vuelta al mundo
    body: |
      Hacia las once y media, en una de las ciudades más ricas del planeta, directivos y conductores de autobús desenvuelven unas rebanadas de pan. Es el matpakke, el almuerzo de casa, y debe mucho a un médico escolar.

      En la década de 1920, Carl Schiøtz había medido a miles de niños y tenía mala opinión de sus comidas calientes del colegio. En su lugar llegó el desayuno de Oslo, con leche, pan integral, queso y una manzana o zanahoria cruda. Lo copiaron hasta en Australia. Los municipios sin dinero pidieron a los niños que lo trajeran de casa.

      Nunca han dejado de hacerlo. Las rebanadas siguen sin tapa, a menudo con queso marrón dulce, y separadas por hojitas de papel. Ese papel, por supuesto, tiene su palabra, mellomleggspapir.
  hiddenGems:
    title: El otro Vigeland
    body: |
      Todo el mundo visita el parque de esculturas de Gustav Vigeland. Pocos suben en metro a Slemdal para conocer a su hermano menor.

      Emanuel Vigeland levantó allí una nave de ladrillo en 1926, pensada como museo propio. Luego tapió las ventanas y la convirtió en su tumba. Durante unos veinte años pintó muros y bóveda con un solo fresco inmenso, Vita, lleno de figuras desnudas que aman, paren y mueren. Hay tan poca luz que al principio no ves nada. Después van aflorando. Hasta una pisada resuena muchos segundos, y los músicos vienen a grabar.

      Sus cenizas reposan en una urna de piedra sobre la puerta, y la puerta es muy baja. Así que todo visitante sale haciéndole una reverencia. En vida no recibió muchas.
  legends:
    title: La piedra de molino que flotó
    body: |
      Mira una tapa de alcantarilla de Oslo. Verás a un joven sentado con tres flechas y una piedra de molino, y a una mujer tendida a sus pies.

      Es Hallvard, el patrón de la ciudad. En 1043, dice la leyenda, iba a cruzar a remo el fiordo de Drammen cuando una embarazada le pidió ayuda. Tres hombres la perseguían llamándola ladrona. Él la creyó inocente y se ofreció a pagar. Lo asaetearon y la mataron también a ella. Luego le ataron al cuello una piedra de molino y lo hundieron. Pero el cuerpo salió a flote, con piedra y todo.

      Su relicario estuvo en la antigua catedral, hoy en ruinas. Otras ciudades eligieron para su sello a un guerrero. Oslo eligió a alguien que defendió a una desconocida.
  language:
    title: Una letra, dos orillas
    body: |
      Pide a alguien de Oslo que diga la calle. Si oyes gaten, seguramente hablas con el oeste. Si oyes gata, con el este.

      La frontera tradicional es el Akerselva, el pequeño río que movía las fábricas. Al oeste vivían funcionarios y comerciantes, cuya habla nació del danés escrito. Al este, los obreros, con sus terminaciones en a y su costumbre de golpear la primera sílaba, de modo que el plátano es bánnan. Tenían además la ele gruesa, hecha con un latigazo de la lengua, que los niños finos debían evitar.

      La distancia se ha acortado, y el este tiene novedades. Allí los jóvenes juran que dicen la verdad con un wolla, tomado del árabe. Hoy se oye ya en las dos orillas.
landmarks:
  city-hall:
    name: Ayuntamiento de Oslo
    teaser: El Nobel de la Paz se entrega entre dos bloques de queso marrón.
    story: |
      Los vecinos comparan las dos torres de ladrillo con bloques de queso marrón de cabra. El edificio se inauguró en 1950, después de que una guerra parase las obras. Rodéalo hasta el patio trasero, donde unos relieves de madera pintada narran los mitos nórdicos. Luego entra en el gran salón, cubierto de murales. Cada diez de diciembre se entrega aquí el Nobel de la Paz. Los demás, en Estocolmo.
  akershus:
    name: Fortaleza de Akershus
    teaser: Muchas veces sitiada y nunca asaltada por un ejército extranjero.
    story: |
      Recorre las murallas y mira cómo el castillo domina el puerto. Se empezó hacia 1300 y ningún asedio extranjero logró tomarlo. Cristián IV añadió los toques renacentistas, como las esbeltas torres. En 1940 se entregó sin lucha a los alemanes, y aquí fueron fusilados después resistentes noruegos. Un monumento señala el lugar, y un museo del recinto cuenta su historia.
  fram:
    name: El buque polar Fram
    teaser: Lo construyeron para que el hielo lo estrujara.
    story: |
      El edificio puntiagudo es una tienda de campaña para un barco. Dentro, fíjate en el casco, redondo como un cuenco. Fridtjof Nansen quería una nave que el hielo levantara en vez de aplastarla, y en 1893 la dejó atrapar adrede en el Ártico. Salió intacta tres años después. Roald Amundsen la llevó luego al sur, camino del polo. Su nombre significa adelante.
quiz:
  - ask: ¿Qué nombre recibió Oslo tras el incendio de 1624?
    options: [Cristianía, Haraldsborg, Fredrikstad, Nidaros]
  - ask: ¿Para quién se ideó el desayuno de Oslo?
    options: [Para marineros, Para esquiadores, Para escolares, Para soldados]
  - ask: ¿Por qué se inclinan los visitantes al salir de la tumba de Emanuel Vigeland?
    options: [Lo pide un guarda, Para firmar un libro, Para tocar una campana, La puerta es muy baja]
  - ask: ¿Qué sostiene san Hallvard además de tres flechas?
    options: [Un remo, Una piedra de molino, Una llave, Un pez]
  - ask: ¿Qué separa tradicionalmente los dos acentos de Oslo?
    options: [Una vía de tren, El parque del palacio, La muralla, Un río]
say:
  Schiøtz: Shots
  Vigeland: Víguelan
  Hallvard: Jálvard
