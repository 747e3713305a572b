name: Hanói
tagline: Un dragón que asciende, sentado en un taburete
chapters:
  origins:
    title: El dragón degradado
    body: |
      En 1010, el rey Ly Thai To decidió que su capital, encajada entre peñas calizas, no tenía futuro. Publicó un edicto que elogiaba un lugar amplio y alto junto al río Rojo, y partió en barco. Al llegar, dicen las crónicas, un dragón dorado se elevó hacia el cielo. Llamó a la ciudad Thang Long, dragón que asciende.

      Dirigió el país casi ocho siglos, con la ciudadela real a un lado y una maraña de gremios al otro. Luego una nueva dinastía se llevó el trono a Hue. Una antigua capital no podía conservar el animal imperial, y en 1831 recibió un nombre llano, Ha Noi, dentro del río.

      Los franceses la hicieron capital otra vez. Y lo mismo hizo Ho Chi Minh en 1945. El nombre modesto se quedó.
  food:
    title: Cuando se acabó la leche
    body: |
      En 1946, con la guerra encima, apenas había leche fresca en Hanói. Era un problema profesional para Nguyen Van Giang, que había sido barman del gran hotel Metropole y sabía qué aspecto debe tener un capuchino.

      Según su familia, echó mano de un huevo. Batió la yema con azúcar hasta dejarla pálida y espesa, y la puso a flotar sobre un café robusta amargo. El resultado, ca phe trung, sabe a tiramisú caliente. La taza llega dentro de un cuenco de agua caliente, para que la crema no se enfríe, y se empieza con cuchara.

      Sus hijos siguieron con el negocio. El Café Giang está al fondo de un pasillo apenas más ancho que tus hombros, en la calle Nguyen Huu Huan. Hoy sobra leche en Hanói, pero la cola sigue siendo por el huevo.
  hiddenGems:
    title: Lo que cayó en la aldea de las flores
    body: |
      Ngoc Ha era una aldea de floricultores. La ciudad se la tragó y dejó un laberinto de callejas donde no cabe un coche. Síguelas hasta un pequeño estanque verde, junto a una escuela, y verás en el agua un montón de metal retorcido.

      Es parte de un B-52 estadounidense. En diciembre de 1972, Estados Unidos bombardeó Hanói doce días y doce noches, y mató a más de mil civiles. El día veintisiete un misil alcanzó este avión, y un trozo cayó en el lago Huu Tiep. Parte de la tripulación murió. Un mes después se firmaron los acuerdos de paz.

      Los restos se conservan donde cayeron. La gente tiende la ropa encima y toma té helado al lado. Los niños pasan camino de clase sin volver la cabeza.
  legends:
    title: La tortuga quiere su espada
    body: |
      El lago del centro de Hanói debe su nombre a un préstamo devuelto. En el siglo XV, dice la leyenda, el Rey Dragón prestó a Le Loi una espada mágica. La hoja salió en la red de un pescador y la empuñadura apareció en un árbol. Con ella expulsó a los ejércitos de la China Ming.

      Tiempo después de su victoria de 1428, paseaba aquí en barca cuando asomó una tortuga dorada y se la pidió con educación. Él la entregó, y el lago pasó a ser Hoan Kiem, el de la Espada Restituida.

      Lo curioso es que de verdad tenía tortugas gigantes, de caparazón blando y pesadas como dos hombres. Cuando una salía a respirar, el gentío paraba el tráfico. La última conocida, el Bisabuelo, murió en 2016. La gente aún mira el agua de reojo.
  language:
    title: Un plano para ir de compras
    body: |
      Aprende una palabra y el barrio antiguo se vuelve una lista de la compra. Hang significa mercancía, y así empiezan decenas de calles, cada una con el nombre de su gremio. Hang Bac es la plata, Hang Duong el azúcar y Hang Chieu las esteras. Algunas cambiaron de oficio, pero en Hang Thiec aún martillean los hojalateros.

      Puedes leer los rótulos porque el vietnamita usa letras latinas, adaptadas por misioneros en el siglo XVII. Pronunciarlos es otra cosa. Hanói tiene seis tonos, uno más que Saigón, y dos se quiebran en la garganta. La sílaba ma puede ser fantasma, mejilla, tumba, caballo o plantón de arroz.

      Cuidado, pues, en Hang Ma, que vende ofrendas de papel para los difuntos. Con otro tono preguntarás por la calle de los Fantasmas, lo cual no es del todo falso.
landmarks:
  temple-of-literature:
    name: Templo de la Literatura
    teaser: Notas de examen talladas en piedra, a lomos de tortugas.
    story: |
      Avanza hasta el tercer patio, el del estanque cuadrado. A ambos lados, filas de tortugas de piedra cargan ochenta y dos estelas con los nombres de quienes aprobaron los exámenes reales. El templo se dedicó a Confucio en 1070 y pronto fue la academia del país. Fíjate en lo lisas que están las cabezas. Generaciones de estudiantes nerviosos las frotaron, hasta que se puso una barrera.
  one-pillar-pagoda:
    name: Pagoda del Pilar Único
    teaser: El sueño de un rey, construido en forma de loto.
    story: |
      Mira el pilar como un tallo y el tejado curvo como pétalos, y tendrás un loto que sale del estanque. Dicen que el rey Ly Thai Tong soñó con la diosa de la compasión sentada en esa flor, y le alzó este santuario en 1049. Fue volado en 1954, al retirarse los franceses, y se reconstruyó al año siguiente. Las parejas vienen a pedir hijos.
  opera-house:
    name: Ópera de Hanói
    teaser: Se hizo para colonos nostálgicos y la ocupó una revolución.
    story: |
      Los tejados de pizarra y las altas columnas debían hacer que los funcionarios franceses se sintieran cerca de París. Abrió en 1911, sobre una charca rellenada y miles de estacas de bambú. Ahora mira el balcón. En agosto de 1945 se desplegó allí, durante un mitin, una enorme bandera roja con estrella dorada. Dos días después, una multitud salió de esta plaza y tomó la ciudad.
quiz:
  - ask: ¿Qué significa Thang Long, el antiguo nombre de Hanói?
    options: [Dragón que asciende, Río rojo, Puerta del norte, Loto dorado]
  - ask: ¿Qué escasez dio lugar al café con huevo?
    options: [La de azúcar, La de leche, La de té, La de hielo]
  - ask: ¿Qué hay en el lago Huu Tiep?
    options: [Una campana, Una cañonera francesa, Un tranvía, Parte de un bombardero]
  - ask: ¿Quién pidió a Le Loi que devolviera la espada?
    options: [Un pescador, Un monje, Una tortuga, Una grulla]
  - ask: ¿Qué significa Hang en los nombres de las calles?
    options: [Puerta, Mercancía, Puente, Aldea]
say:
  Hang: Jang
  Giang: Sang
  ca phe trung: ca fe chung
