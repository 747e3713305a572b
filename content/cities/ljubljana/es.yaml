name: Liubliana
tagline: Una capital pequeña con dragón propio
chapters:
  origins:
    title: Un terremoto y un arquitecto
    body: |
      Hace muchísimo que pasa gente por este hueco entre colinas. En la marisma de las afueras apareció una rueda de madera de más de cinco mil años, con su eje. Los romanos pararon y construyeron Emona. Con los Habsburgo dormitó como ciudad de provincias, llamada Laibach.

      La despertó un terremoto, la noche de Pascua de 1895. El alcalde Ivan Hribar aprovechó para rehacerla como capital de los eslovenos, que aún no tenían país.

      Luego Jože Plečnik volvió de Viena y Praga y pasó más de treinta años convirtiéndola en su Atenas particular. Hizo el mercado, la biblioteca, las riberas y las farolas. Cuando un puente se quedó pequeño, lo conservó y le añadió otros dos. La independencia, en 1991, encontró la capital lista.
  food:
    title: Las señoras de la lechuga
    body: |
      A diez minutos del Parlamento, en un suelo por el que mataría cualquier promotor, alguien cava con la azada. Las huertas de Krakovo llevan siglos alimentando a Liubliana y están protegidas como monumento.

      A las mujeres de Krakovo y del vecino Trnovo las llamaban solatarice, las ensaladeras. Cada mañana llevaban su género al mercado en un carro de madera de dos ruedas, la ciza. Guardaban su propia semilla y, con las generaciones, lograron una lechuga tan crujiente que se llamó lechuga de hielo de Liubliana. Sus hojas rizadas tienen el borde rojizo.

      Aún verás algún carro en el Mercado Central, junto a los barriles de chucrut y nabo agrio. Alíñala a la eslovena, con aceite verde oscuro de pipas de calabaza. Cuidado con la camisa, que no sale.
  hiddenGems:
    title: El cuartel que no quiso irse
    body: |
      Cuando el ejército yugoslavo dejó su cuartel de la calle Metelkova, a artistas y pacifistas les hicieron esperar las llaves. En su lugar, una noche de septiembre de 1993, llegaron las máquinas de derribo. Unas doscientas personas acudieron corriendo y se instalaron entre los muros rotos.

      El ayuntamiento cortó el agua y la luz. Se quedaron igual, y lo repararon con lo que había a mano. Hoy los viejos edificios austrohúngaros están cubiertos de mosaicos, chatarra y criaturas sonrientes. La prisión militar es un albergue, con cada celda diseñada por un artista distinto, donde se paga por dormir entre rejas.

      De día parece abandonado. Ven pasadas las once, cuando media docena de clubes tocan punk, jazz y tecno a la vez. Seguramente el ejército nunca hizo tanto ruido.
  legends:
    title: Jasón se equivoca de camino
    body: |
      Tras robar el vellocino de oro, Jasón necesitaba volver a Grecia sin cruzarse con el dueño. Así que, según la leyenda, los argonautas remontaron el Danubio, luego el Sava y luego el pequeño Ljubljanica, hasta que se les acabó el río.

      Decidieron desmontar la nave y cargarla por los montes hasta el Adriático. Pero llegaba el invierno y acamparon junto a una gran marisma. En ella vivía un dragón. Jasón, que tenía experiencia, luchó y venció, y fue así el primer vecino de Liubliana.

      Los historiadores creen que la bestia es en realidad la de san Jorge, patrón de la capilla del castillo. En todo caso, mira la bandera, las alcantarillas y las camisetas de fútbol. Ni rastro de Jasón. La ciudad se ha puesto de parte del dragón.
  language:
    title: Una gramática para dos
    body: |
      Casi todas las lenguas cuentan uno y muchos. El esloveno cuenta uno, dos y muchos. Conserva el dual, todo un juego de terminaciones para parejas que casi todos sus parientes perdieron hace siglos. Gremo significa vámonos, todos. Greva significa vámonos, tú y yo. Es difícil coquetear sin querer.

      El nombre de la ciudad suena a ljubljena, amada. Los expertos dudan del parentesco, y los vecinos, que se comen las vocales, dicen Lublana.

      Aun así, es buen sitio para France Prešeren, que demostró que el esloveno servía para la gran poesía. Escribió una corona de sonetos cuyas iniciales formaban el nombre de Julija Primic. Ella se casó con otro. En la plaza mayor, su estatua mira un pequeño relieve de ella, asomada enfrente. Nunca llegaron a usar el dual.
landmarks:
  castle:
    name: Castillo de Liubliana
    teaser: La ciudad lo compró de segunda mano y alojó en él a sus pobres.
    story: |
      Pese a sus torres, este castillo ha tenido pocos inquilinos ilustres. Fue arsenal y cárcel, y después de que la ciudad lo comprara en 1905 alojó durante décadas a familias pobres. Busca la capilla de San Jorge, con escudos de gobernadores en el techo en vez de ángeles. Luego sube a la torre por su doble escalera de caracol y busca los Alpes al norte.
  dragon-bridge:
    name: Puente de los Dragones
    teaser: Se hizo en honor de un emperador y se lo quedaron cuatro reptiles.
    story: |
      Las fechas del pretil celebran cuarenta años de reinado de Francisco José, pero nadie ha mirado nunca otra cosa que los dragones de cobre. El puente se abrió en 1901, un temprano experimento de hormigón armado. Además de las cuatro bestias grandes, cuenta las pequeñas de las farolas. Dicen que mueven la cola cuando cruza una virgen, y que aún nadie lo ha visto.
  cathedral:
    name: Catedral de San Nicolás
    teaser: La historia de toda una nación, con picaporte.
    story: |
      Empieza por las puertas de bronce, hechas para la visita de Juan Pablo II en 1996. En la principal se arremolinan siglos de historia eslovena, y el papa se asoma arriba a una ventana. Desde la lateral se inclinan hacia ti seis obispos. Dentro todo es mármol rosa y oro. La cúpula ya es de verdad, pero durante más de un siglo estuvo solo pintada.
quiz:
  - ask: ¿Qué objeto antiquísimo apareció en la marisma?
    options: [Una rueda de madera, Una máscara de oro, Una campana de bronce, Una flauta de piedra]
  - ask: ¿Qué es una ciza?
    options: [Un aliño, Una azada, Un nabo agrio, Un carro de mercado]
  - ask: ¿En qué se ha convertido la prisión militar de Metelkova?
    options: [En biblioteca, En cervecería, En albergue, En escuela]
  - ask: ¿Quién lucha con el dragón en la leyenda fundacional?
    options: [Hércules, Jasón, Atila, Ulises]
  - ask: ¿Cuántos se van si alguien dice greva?
    options: [Uno, Dos, Tres, Todos]
say:
  Plečnik: Pléchnik
  ljubljena: liubliena
  Ljubljanica: Liubliánitsa
