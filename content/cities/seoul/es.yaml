name: Seúl
tagline: Cumbres de granito, puertas antiguas y nada de sueño
chapters:
  origins:
    title: Noventa y ocho días, cuatro montañas
    body: |
      Cuando el fundador de la dinastía Joseon quiso una capital nueva, sus consejeros buscaron montañas detrás y agua delante. Lo encontraron junto al río Han. La corte se mudó en 1394, y dos años después llegó la muralla.

      Se reclutó a casi doscientos mil hombres, en invierno y a finales del verano, cuando el campo podía prescindir de ellos. En solo noventa y ocho días tendieron unos dieciocho kilómetros de muro por las crestas de cuatro montañas. Las grandes puertas recibieron nombres de virtudes confucianas, con la benevolencia al este y el decoro al sur.

      Aún puedes recorrerla casi entera, entre pinos y urracas. Fíjate en las piedras escritas. Cada cuadrilla firmaba su tramo para que, si se caía, el rey supiera a quién llamar.
  food:
    title: La sopa del turno de noche
    body: |
      El plato propio de Seúl es blanco, sencillo y llega sin sazonar. El seolleongtang son huesos de buey hervidos casi un día, hasta que el caldo parece leche. La sal y la cebolleta las pones tú, y si quieres parecer de aquí, añade el jugo del kimchi de rábano.

      Cuentan que nació en el altar de Seonnongdan, donde cada primavera el rey araba un surco y se cocinaba un buey para la multitud. En los años veinte ya lo repartían en bicicleta por toda la ciudad, en parte para señores demasiado orgullosos para dejarse ver comiéndolo.

      Las ollas no se apagan así como así, y muchos locales nunca cierran. A las cinco de la mañana, los taxistas se sientan junto a los supervivientes del karaoke, todos en lenta reparación.
  hiddenGems:
    title: Menos que un verso
    body: |
      Los pabellones de Gilsangsa, en una ladera arbolada de Seongbuk, no acaban de parecer un templo. Es que fueron uno de los restaurantes más exclusivos de Seúl, donde los políticos cerraban tratos mientras las anfitrionas servían.

      Su dueña, Kim Yeong-han, había sido artista de banquetes. De joven, contaba, amó al poeta Baek Seok. La familia de él se opuso, él se fue al norte y la división de Corea hizo el resto. Ya anciana, leyó los ensayos de un monje sobre no poseer nada y le ofreció toda la finca. Él se negó durante años. El templo abrió por fin en 1997.

      Cuando le preguntaron si le pesaba ceder semejante fortuna, dicen que respondió que no valía un solo verso de él. Sus cenizas se esparcieron aquí, un día de nieve.
  legends:
    title: Diez li más
    body: |
      Al monje Muhak lo habían enviado a buscar sitio para la nueva capital, y estaba bastante contento con la llanura a la que había llegado. Cerca, un viejo labrador le gritaba a su buey. El animal, decía, era tan tonto como Muhak, siempre saliéndose del buen camino.

      El monje, según la leyenda, se tragó el orgullo, hizo una reverencia y preguntó cuál era el buen camino. El labrador señaló al noroeste y le dijo que anduviera diez li más, cerca de una hora. Muhak llegó así al pie del monte Bugak, donde hoy está el palacio real.

      Desde entonces, el lugar de su error se llama Wangsimni, anda diez li. Ahora es un gran transbordo del metro, lleno de gente que todavía no ha llegado.
  language:
    title: Un alfabeto antes de comer
    body: |
      La mayoría de los alfabetos fueron creciendo. Este se anunció, en un palacio de Seúl, en 1446. Los coreanos escribían con caracteres chinos, que costaba años aprender, y al rey Sejong le apenaba que la gente común no pudiera anotar sus penas.

      Sus consonantes son pequeños esquemas de la boca. La ene muestra la lengua apoyada tras los dientes, y la eme, los labios. Las vocales combinan un punto para el cielo, una raya para la tierra y un trazo vertical para la persona. El manual prometía que un sabio lo aprendería en una mañana, y un tonto en diez días.

      Los eruditos se burlaron, pero el hangul ganó y hoy tiene su día festivo. El nombre de la ciudad le va bien. Seúl es una palabra autóctona y significa, sin más, la capital.
landmarks:
  gyeongbokgung:
    name: Palacio Gyeongbokgung
    teaser: El tosco pavimento es más listo de lo que parece.
    story: |
      Ponte ante el salón del trono, con la montaña al fondo. Los mojones de piedra del patio indicaban a cada funcionario su sitio, según el rango. El granito irregular dispersa el resplandor y evacua la lluvia. Construido en 1395, el palacio fue incendiado, reconstruido y luego desmontado en gran parte bajo el dominio japonés. Lo están reponiendo, pabellón a pabellón.
  namdaemun:
    name: Puerta de Namdaemun
    teaser: Su letrero cuelga en otro sentido, y es a propósito.
    story: |
      El nombre de la gran puerta del sur está escrito de arriba abajo. Según la tradición, el letrero vertical debía frenar la energía ardiente de una montaña del otro lado del río. En 2008 un pirómano quemó el pabellón mientras el país miraba llorando. Los bomberos salvaron el letrero. Los carpinteros tardaron cinco años en rehacer la puerta, y volvieron a colgarlo.
  deoksugung:
    name: Palacio Deoksugung
    teaser: Columnas griegas en un palacio coreano y un muro que las parejas evitan.
    story: |
      Deja atrás los tejados curvos y darás con una mansión de piedra con columnas clásicas. La encargó el emperador Gojong mientras luchaba por una Corea moderna e independiente. También era aficionado al café. Después sigue el precioso paseo del muro exterior, aunque quizá no con tu pareja. Dicen que quienes lo recorren rompen, porque cerca estaba el juzgado de divorcios.
quiz:
  - ask: ¿Por qué firmaban las piedras los constructores de la muralla?
    options: [Para cobrar, Para honrar a sus antepasados, Para que los llamaran si se caía, Para espantar a los espíritus]
  - ask: ¿Qué vuelve blanco el seolleongtang?
    options: [La leche de soja, Los huesos de buey muy hervidos, La harina de arroz, Los piñones molidos]
  - ask: ¿Qué era Gilsangsa antes de ser templo?
    options: [Una cárcel, Una escuela, Una embajada, Un restaurante]
  - ask: ¿Quién le dijo al monje Muhak que siguiera andando?
    options: [Un labrador, Un barquero, Un niño, Un tigre]
  - ask: ¿En qué se inspiran las consonantes del hangul?
    options: [En las constelaciones, En huellas de animales, En la boca, En marcos de ventana]
say:
  seolleongtang: solongtang
  Joseon: Choson
  Sejong: Seyong
