name: Nairobi
tagline: Agua fresca, habla rápida y leones en las afueras
chapters:
  origins:
    title: Un respiro en la milla 327
    body: |
      Nadie eligió Nairobi como capital. En 1899 los británicos tendían un ferrocarril de Mombasa al lago Victoria, tan caro que lo apodaron la Línea Lunática. Los ingenieros llegaron al último llano antes de subir hacia el valle del Rift y pararon a ordenar el material.

      Era un pantano donde los masáis abrevaban el ganado, y lo llamaban Enkare Nairobi, agua fresca. Las tiendas se volvieron barracones de chapa. Los obreros indios de la vía abrieron un bazar. Los médicos avisaron de que el sitio era insano y había que mudarse, y mientras se lo pensaban, se instaló el gobierno. Los africanos necesitaban un pase para vivir en su propia tierra.

      Con la independencia, en 1963, la ciudad fue suya. La llanura vecina nunca se edificó, y los leones aún cazan a la vista de las oficinas.
  food:
    title: Empujar la semana
    body: |
      La verdura diaria de Nairobi tiene el nombre más sincero de la cocina. Es sukuma wiki, en suajili, empuja la semana. Esta berza, picada por la mama mboga del puesto de la esquina y rehogada con cebolla y tomate, te lleva hasta el día de cobro. Se recoge con ugali, una masa espesa de maíz que ahuecas con el pulgar.

      Cuando llega la paga, hay nyama choma, carne asada. En el mercado Kenyatta eliges tu trozo de cabra crudo y esperas una hora mientras se hace a la brasa, con poco más que sal. La espera es lo importante, y en ella se arregla buena parte de la política keniana.

      Llega en una tabla, se trocea en la mesa y se acompaña de kachumbari, una ensalada de tomate y cebolla. El lunes, otra vez berza.
  hiddenGems:
    title: El bosque que no estaba en venta
    body: |
      Unos kilómetros al norte de los atascos, un sendero de tierra roja lleva a una cascada. Los monos alborotan en lo alto, y hay cuevas donde dicen que se ocultaron los guerrilleros Mau Mau. Es el bosque de Karura, y casi fue una urbanización.

      En los noventa, buena parte se entregó discretamente a amigos del gobierno. La bióloga Wangari Maathai respondió como siempre, presentándose con plantones. En enero de 1999, unos guardias a sueldo la golpearon en la entrada cuando intentaba plantar uno. Firmó la denuncia con su propia sangre. Los estudiantes llenaron las calles, y los constructores se retiraron.

      Cinco años después ganó el Nobel de la Paz, la primera africana en lograrlo. Los domingos, medio Nairobi parece salir a correr por su argumento.
  legends:
    title: Los nudillos del gigante
    body: |
      Mira al suroeste desde cualquier edificio alto y verás una sierra azul con una fila de jorobas redondeadas. Cierra el puño y ponlo al lado. Las colinas de Ngong son idénticas.

      Los masáis se han dado cuenta. Según un relato, un gigante venía del Kilimanjaro con la cabeza en las nubes cuando tropezó. Echó la mano y se agarró al suelo, y las colinas son la tierra que le salió entre los dedos. Según otro, Dios había terminado el mundo y se sacudió el barro que le quedaba bajo las uñas.

      Los geólogos dicen que es el borde gastado de un viejo volcán. Sube entre los aerogeneradores y verás cómo el terreno se desploma hacia el Gran Valle del Rift. Desde luego, es un sitio para mirar dónde pisas.
  language:
    title: El viernes ya está anticuado
    body: |
      Mucha gente de Nairobi tiene una lengua para su abuela, el suajili para el mercado y el inglés para la oficina. Para los amigos tiene el sheng. Creció en los barrios abarrotados de Eastlands, con gramática suajili y palabras birladas al inglés, al kikuyu, al luo y a quien sea.

      Niaje es hola, y se contesta poa, guay. El dinero es chapaa, o ganji, o algo más nuevo. Como se trata de dejar atrás a padres y policías, cada palabra se tira en cuanto ellos la aprenden. Hasta al nombre de la ciudad le han dado la vuelta, Kanairo.

      Las novedades viajan en matatu, los microbuses que pasan atronando, pintados de raperos y santos. Su nombre viene de la palabra tres, por las monedas del primer pasaje. Los bancos ya se anuncian en sheng, así que tendrá que cambiar otra vez.
landmarks:
  karen-blixen-museum:
    name: Museo Karen Blixen
    teaser: Tenía una granja en África. Estaba demasiado alta para el café.
    story: |
      La escritora danesa vivió en esta casa de piedra de 1917 a 1931, cuando quebró su plantación. Volvió a su país y convirtió la pérdida en Memorias de África. Los lectores kenianos discuten desde hace mucho su retrato de los kikuyus, antiguos dueños de esta tierra. Ve a la parte de atrás, donde unas muelas sirven de mesas, y mira las colinas de Ngong. Allí yace su amante, Denys Finch Hatton.
  national-archives:
    name: Archivo Nacional de Kenia
    teaser: Todo el mundo queda en su puerta. Casi nadie sabe qué hay dentro.
    story: |
      Propón quedar en el Archivo, y cualquiera en Nairobi sabrá dónde esperar. Las columnas son de un banco colonial. Entra, y el antiguo patio de operaciones está lleno de máscaras, abalorios y tallas de toda África. Los reunió Joseph Murumbi, hijo de un comerciante de Goa y de madre masái, que llegó a vicepresidente y dimitió a los pocos meses. Prefería el arte.
quiz:
  - ask: ¿Qué significa Enkare Nairobi?
    options: [Tierra roja, Agua fresca, Descanso del león, Llanura alta]
  - ask: ¿Qué es el sukuma wiki?
    options: [Cabra asada, Berza rehogada, Masa de maíz, Ensalada de tomate]
  - ask: ¿Quién encabezó la lucha por el bosque de Karura?
    options: [Wangari Maathai, Karen Blixen, Jomo Kenyatta, Richard Leakey]
  - ask: ¿A qué dicen que se parecen las colinas de Ngong?
    options: [A un león dormido, A una fila de chozas, Al lomo de un camello, A unos nudillos]
  - ask: ¿Qué es un matatu?
    options: [Un saludo, Un billete, Un microbús, Una abuela]
say:
  Niaje: Niaye
  ganji: ganyi
