name: Jaipur
tagline: La ciudad de un astrónomo, pintada de rosa
chapters:
  origins:
    title: Nueve cuadrados y una mano de pintura
    body: |
      Jai Singh II era un soberano que revisaba tablas astronómicas por gusto. Su vieja capital, Amber, vivía apretada entre montes y escasa de agua, así que en 1727 bajó al llano y empezó otra, con regla y compás.

      Su urbanista fue un sabio bengalí, Vidyadhar Bhattacharya. Siguiendo antiguos tratados hindúes, dividieron el terreno en nueve cuadrados, dos de ellos para el palacio. Como a uno le estorbaba una colina, lo pasaron a la esquina opuesta. Los bazares se hicieron anchos y rectos, con tiendas iguales, y se invitó a joyeros y banqueros a ocuparlas.

      El famoso color llegó después. Las calles se pintaron de rosa terracota para la visita del príncipe de Gales en 1876. Él se quedó unos días. La pintura es hoy obligatoria.
  food:
    title: Un panal para el monzón
    body: |
      Cuando las primeras nubes se juntan sobre Jaipur, los confiteros del bazar Johari empiezan a apilar una especie de ruedas doradas llenas de agujeros.

      Es el ghevar. La masa solo lleva harina, ghee y agua helada, y es fina como la leche. El cocinero la vierte desde lo alto, poco a poco, en un molde hondo con ghee humeante. Cada chorro estalla en espuma y cuaja, hasta formar un panal con un hueco en el centro. Luego se baña en almíbar y, a veces, se cubre de leche espesada y pistachos.

      Pertenece a dos fiestas de la diosa Parvati, Gangaur en primavera y Teej con las lluvias. Por Teej, los padres lo envían a sus hijas casadas. Es frágil, pegajoso y difícil de llevar, y así se sabe que alguien se tomó la molestia.
  hiddenGems:
    title: El sonido de un estampado
    body: |
      Al pie del fuerte de Amber, mientras el gentío sube la rampa, toma las callejas empedradas hasta el fondo del pueblo. En una mansión restaurada quizá oigas un golpe suave y regular.

      Es el Museo Anokhi de Estampación Manual, y el golpe es el puño de un estampador. Moja en tinte un taco de madera tallada, lo coloca a ojo sobre el algodón y le da una vez. Cada color necesita su taco, y una colcha puede exigir cientos de impresiones. Dos pueblos cercanos dieron fama al oficio, Sanganer con flores finas sobre blanco, y Bagru con rojos terrosos y añil, usando barro para reservar el dibujo.

      Cerca suele trabajar un tallista, abriendo pétalos en la teca. Después mirarás las telas de otro modo. El pequeño desajuste entre dos tacos es la firma.
  legends:
    title: El tesoro de Jaigarh
    body: |
      El rajá Man Singh de Amber llevó los ejércitos del emperador Akbar hasta Afganistán, y dicen que no declaró todo lo que trajo. El botín, según la leyenda, yace bajo los aljibes del fuerte de Jaigarh.

      Lo custodiaban hombres de la tribu mina, dueña de estos montes antes que los rajputs. Una vez en la vida, cada maharajá era conducido allí con los ojos vendados y podía elegir un solo objeto.

      El cuento bastó para convencer a un Gobierno. En 1976, durante el estado de emergencia de Indira Gandhi, funcionarios y soldados registraron el fuerte durante meses. Se dice que hasta Pakistán pidió su parte. Oficialmente no apareció ningún tesoro. Pero en Jaipur te contarán que la carretera de Delhi se cerró un día, y preguntarán qué llevaban los camiones.
  language:
    title: Un hombre y cuarto
    body: |
      El hindi tiene una sola palabra para uno y cuarto, sawa, y en Jaipur es cosa de reyes. Cuentan que el joven Jai Singh impresionó tanto al emperador Aurangzeb con una respuesta rápida que este lo declaró un cuarto mejor que los demás. Pasó a ser Sawai Jai Singh, y sus herederos conservaron el título. Sobre su palacio izan una bandera, y encima otra, de un cuarto del tamaño.

      Al habla corriente también le gusta la propina. La lengua local es el dhundhari, por la antigua región de Dhundhar, y se reconoce porque dice chhai donde el hindi dice hai, es. El respeto se muestra añadiendo sa a casi todo, y un hermano mayor es bhai sa.

      Para un saludo solemne, di khamma ghani. La respuesta le da la vuelta, ghani khamma.
landmarks:
  hawa-mahal:
    name: Hawa Mahal
    teaser: Cinco pisos de ventanas y casi ningún palacio detrás.
    story: |
      En realidad esta es la parte trasera, y los pisos altos tienen una sola habitación de fondo. Se levantó en 1799 para que las mujeres de la corte vieran los desfiles sin ser vistas. Suelen contarse novecientas cincuenta y tres ventanitas. Sus celosías de piedra atraen la brisa, de ahí el nombre de Palacio de los Vientos. Dicen que la silueta imita la corona de Krishna.
  jantar-mantar:
    name: Jantar Mantar
    teaser: Aquí puedes ver moverse una sombra.
    story: |
      Estas escaleras a ninguna parte son instrumentos científicos. Jai Singh desconfiaba de los pequeños de latón, así que hizo los suyos de obra. Ve al mayor, un reloj de sol de veintisiete metros cuya rampa apunta al polo celeste. Busca el borde de su sombra en la escala curva de mármol y quédate quieto. Avanza unos dedos por minuto, y marca la hora de Jaipur, no la de la India.
quiz:
  - ask: ¿En cuántos cuadrados se dividió el plano de Jaipur?
    options: [Cuatro, Seis, Doce, Nueve]
  - ask: ¿A quién envían ghevar los padres por Teej?
    options: [A las hijas casadas, A los maestros, A los soldados, A los caseros]
  - ask: ¿Qué usan en Bagru para reservar el dibujo del tinte?
    options: [Papel de arroz, Barro, Miel, Cordel]
  - ask: Según la leyenda, ¿cuánto podía llevarse cada maharajá?
    options: [Un décimo, Su propio peso, Un solo objeto, La carga de un camello]
  - ask: ¿Qué significa el título Sawai?
    options: [Uno y cuarto, Hijo del sol, Señor de los astros, Nunca vencido]
say:
  Jai: Yai
  ghee: gui
  Teej: Tich
