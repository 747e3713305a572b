name: Savannah
tagline: Una ciudad que para a la sombra cada dos manzanas
chapters:
  origins:
    title: Una utopía con plazas
    body: |
      James Oglethorpe había visto morir a un amigo en una cárcel de deudores de Londres, y quería un lugar donde los pobres empezaran de nuevo. En 1733 desembarcó en un alto sobre el río Savannah, donde el jefe yamacraw Tomochichi le dejó quedarse. Su colonia pronto prohibió el ron y la esclavitud, y no quería abogados.

      Trazó la ciudad en barrios idénticos, cada uno con cuarenta solares en torno a una plaza. Si llegaba más gente, se añadía otro.

      Los ideales no duraron. En 1751 la esclavitud ya era legal, y Savannah se enriqueció con arroz y algodón cultivados por gente encadenada. Pero el patrón se repitió más de un siglo, y bajo los robles sobreviven veintidós plazas. Hasta el general Sherman la dejó en pie. Se la ofreció a Lincoln como regalo de Navidad.
  food:
    title: Pásalo a la izquierda
    body: |
      Cada mañana laborable se forma una cola en Jones Street, ante un semisótano casi sin letrero. Sema Wilkes se hizo cargo en 1943 del comedor de una pensión de ferroviarios, y su familia nunca ha visto motivo para cambiar las reglas.

      Te sientas con desconocidos, diez por mesa. No hay carta, porque ya está todo servido, pollo frito y unos veinte cuencos de okra, berza, habas y boniato confitado. Busca el arroz rojo, guisado con tomate y cerdo ahumado. Es primo hermano del jollof de África occidental, y llegó con quienes fueron esclavizados para trabajar los arrozales de esta costa.

      Al terminar, llevas tu plato a la cocina. El presidente Obama vino en 2010, y se sentó con desconocidos como todo el mundo.
  hiddenGems:
    title: La fábrica de ostras de Moon River
    body: |
      A veinte minutos al sur de las plazas, la carretera acaba en la marisma, en una aldea llamada Pin Point. Antiguos esclavos de las islas compraron esta tierra a finales del siglo XIX, cuando nadie la quería. Sus descendientes tejían redes, construían barcas planas y vivían al ritmo de las mareas.

      Durante casi sesenta años, casi todos trabajaron en la conservera Varn, donde las mujeres limpiaban cangrejos y abrían ostras, cantando para llevar el compás. Cerró en 1985. Sus casitas blancas son hoy un museo, y quizá tu guía creció al lado. Igual que Clarence Thomas, del Tribunal Supremo.

      Sal al muelle y mira la hierba, verde o dorada según la estación. El caño es Moon River, rebautizado por la canción de Johnny Mercer. No tiene, ni de lejos, una milla de ancho.
  legends:
    title: La mujer que saludaba
    body: |
      Florence Martus vivía con su hermano, encargado de las luces del canal, en una isla río abajo de Savannah. Un día de 1887, con unos diecinueve años, agitó un paño al paso de un barco. El barco hizo sonar el silbato. Saludó también al siguiente, y de noche usaba un farol.

      Siguió así cuarenta y cuatro años, y dicen que no se le escapó ni uno. Marineros de todo el mundo conocían a la muchacha que saludaba, y sabían por qué lo hacía. Había amado a un marino que prometió volver, y saludaba a cada barco por si él iba a bordo.

      Florence nunca lo confirmó. Decía que en la isla se estaba muy sola. Su estatua se alza junto al río, con su perro, y los capitanes aún tocan la sirena.
  language:
    title: Ven por aquí
    body: |
      Casi seguro que conoces una palabra del habla de esta costa. Kumbayá, que se canta en las hogueras de medio mundo, suele entenderse como come by here, ven por aquí. Una de sus primeras grabaciones se hizo en 1926, algo al sur de Savannah.

      La lengua es el gullah, que en Georgia suelen llamar geechee. La crearon africanos de muchas naciones en los arrozales, y la protegió el aislamiento de las islas. Tú se dice hunnuh. Una tortuga es un cooter. El alba es dayclean, día limpio.

      Los maestros lo llamaban mal inglés y castigaban a los niños. Hasta que un lingüista negro, Lorenzo Dow Turner, cargó una enorme grabadora por las marismas y halló miles de nombres y palabras africanas. Una mujer le cantó una canción que ella misma no entendía. Décadas después, una aldea de Sierra Leona la reconoció.
landmarks:
  first-african-baptist-church:
    name: Primera Iglesia Bautista Africana
    teaser: Construida de noche, por gente que ya había trabajado todo el día.
    story: |
      Esta congregación es más antigua que la Constitución. Sus miembros, muchos esclavizados, terminaron la iglesia en 1859, haciendo los ladrillos y colocándolos de noche. Algunos dieron el dinero que habían ahorrado para comprar su libertad. Abajo, busca en el suelo unos agujeritos dispuestos en rombo. Según la tradición de la iglesia, daban aire a los fugitivos escondidos debajo.
  mickve-israel:
    name: Sinagoga Mickve Israel
    teaser: Parece exactamente una iglesia gótica. Vuelve a mirar.
    story: |
      Arcos apuntados, pináculos y vidrieras eran la moda en 1878, y esta sinagoga la siguió. Busca la estrella de David donde esperarías una cruz. La comunidad empezó con unos cuarenta judíos, casi todos de origen portugués, que desembarcaron cinco meses después de fundarse la ciudad. Uno era médico, llegó en plena epidemia y fue muy bien recibido. La Torá de piel de ciervo que traían sigue aquí.
quiz:
  - ask: ¿Qué bebida se prohibió en la colonia de Oglethorpe?
    options: [El ron, La cerveza, El café, El té]
  - ask: ¿De qué plato es primo el arroz rojo de Savannah?
    options: [De la paella, Del risotto, Del biryani, Del jollof]
  - ask: ¿Qué era antes el museo de Pin Point?
    options: [Un faro, Una hilandería, Una conservera de marisco, Una escuela]
  - ask: ¿Cuántos años saludó Florence Martus a los barcos?
    options: [Siete, Veinte, Cuarenta y cuatro, Sesenta y seis]
  - ask: ¿Qué es dayclean en gullah?
    options: [El día de colada, El alba, La bajamar, El domingo]
say:
  gullah: gala
  geechee: guichi
  dayclean: deiclín
