name: Edimburgo
tagline: Dos ciudades, un volcán y una doble vida
chapters:
  origins:
    title: Trazada por un glaciar
    body: |
      El primer urbanista de Edimburgo fue una capa de hielo. Avanzando hacia el este, chocó con el duro tapón de un viejo volcán y se abrió, dejando detrás una larga rampa de roca. El castillo se quedó con el tapón, y la Royal Mile bajó por la rampa.

      Con barrancos a ambos lados, la ciudad solo podía crecer hacia arriba. Las casas alcanzaron diez pisos o más, y un juez, una condesa y un deshollinador podían compartir escalera.

      En 1766 el concejo convocó un concurso para buscar salida. Lo ganó un joven arquitecto, James Craig, con una pulcra cuadrícula al otro lado de un lago pestilente. Los ricos se mudaron a su Ciudad Nueva y el lago se desecó. Hoy ocupan su lecho trenes y jardines.
  food:
    title: Una frontera de tres palabras
    body: |
      Es tarde, los pubs se vacían y por fin te toca en la freiduría. La pregunta llega muy deprisa. ¿Sal y salsa? Pide vinagre y todos darán por hecho que eres de Glasgow.

      La salsa de freiduría es salsa marrón, rebajada con vinagre o agua hasta que corre como un jugo. Es ácida y algo afrutada, y empapa el rebozado del eglefino. Muchos locales los fundaron familias italianas, y cada uno tiene sus proporciones. Todo lo que se sirve con patatas se llama cena, aunque sea mediodía.

      La costumbre se apaga en algún punto de West Lothian, mucho antes de Glasgow. Los emigrados la compran en botellas de gaseosa reutilizadas y se la llevan en la maleta.
  hiddenGems:
    title: Ocho años en un andamio
    body: |
      Al pie de Broughton Street hay una gran iglesia tiznada ante la que casi todos pasan sin mirar. Por dentro está cubierta de ángeles.

      Son obra de Phoebe Anna Traquair, una dublinesa que llegó a Edimburgo con su marido y dibujaba peces fósiles para sus artículos científicos. En 1893 empezó a pintar estos muros para la Iglesia Católica Apostólica, y siguió durante ocho años. Modeló aureolas y trompetas en yeso y las doró, para que atraparan la luz del norte.

      La congregación esperaba la Segunda Venida, y se fue extinguiendo. El edificio fue almacén de ladrillos y discoteca antes de que se rescataran los murales. Hoy es el Mansfield Traquair Centre, y la gente se casa bajo sus ángeles.
  legends:
    title: El hombre que tenía las llaves
    body: |
      William Brodie era concejal y jefe del gremio de carpinteros de Edimburgo. Las mejores familias lo llamaban para montar armarios y arreglar cerraduras. Él sacaba moldes de cera de las llaves y volvía de noche.

      Necesitaba el dinero para peleas de gallos y dos amantes. Tras un asalto chapucero a la oficina de impuestos, lo atraparon en Ámsterdam y lo ahorcaron en 1788. Hasta aquí, los hechos. La ciudad añadió enseguida que él mismo había diseñado la horca. Otros susurraban que llevaba un collar de acero, que un médico lo reanimó y que luego lo vieron en París.

      Uno de sus armarios estaba en el cuarto de un niño enfermizo, Robert Louis Stevenson. De mayor escribió la historia de Jekyll y Hyde.
  language:
    title: Agua va
    body: |
      Las guías llaman a Edimburgo la Atenas del Norte. Sus vecinos, que tenían que respirarla, decían Auld Reekie. En escocés significa la Vieja Humeante, por la nube de mil chimeneas apiñadas.

      Había más cosas en el aire. Cada noche, a las diez, se abrían ventanas en lo alto y los orinales se vaciaban en la calle. El aviso era gardyloo, que vendría del francés para cuidado con el agua. Quien pasaba debajo respondía haud yer haun, detén la mano.

      La fontanería ha mejorado, pero las palabras escocesas resisten. Un callejón es un close, y la niebla fría que entra del mar es el haar. Cuando se traga el castillo, puedes ver el viejo apodo con tus propios ojos.
landmarks:
  edinburgh-castle:
    name: Castillo de Edimburgo
    teaser: Mira el reloj a la una, como hacen los vecinos.
    story: |
      Mira los riscos y piensa que en 1314 unos treinta escoceses los escalaron a oscuras y tomaron el castillo. Cerca de la cima está la diminuta capilla de Santa Margarita, el edificio más antiguo de la ciudad. Si oyes un estampido, es la una. El cañón dispara desde 1861, al principio para los barcos del Forth, y todavía distingue a los visitantes de los vecinos.
  st-giles:
    name: Catedral de St Giles
    teaser: Una corona de piedra arriba y un famoso taburete volador dentro.
    story: |
      El campanario es una corona calada de piedra, que marca el horizonte desde hace cinco siglos. En 1637, cuando se leyó aquí el nuevo devocionario del rey, dicen que una vendedora llamada Jenny Geddes le tiró su taburete al deán. Siguió un motín, y luego una guerra. En la capilla del Cardo, busca entre las tallas un ángel que toca la gaita.
  holyroodhouse:
    name: Palacio de Holyrood
    teaser: Una de estas torres gemelas vio un asesinato durante la cena.
    story: |
      Las dos torres parecen gemelas, pero la izquierda es mucho más antigua. María Estuardo cenaba allí en 1566 cuando los aliados de su marido arrancaron de la mesa a su secretario, David Rizzio, y lo mataron a puñaladas. Detrás del palacio hay una abadía sin techo. Mendelssohn la recorrió al anochecer y encontró el comienzo de su Sinfonía escocesa.
quiz:
  - ask: ¿Qué modeló la rampa por la que baja la Royal Mile?
    options: [Un río, Un terremoto, Ingenieros romanos, Una capa de hielo]
  - ask: ¿Qué ofrecen con la sal las freidurías de Edimburgo?
    options: [Salsa marrón rebajada, Mostaza, Mayonesa, Curry en polvo]
  - ask: ¿Qué dibujaba Phoebe Anna Traquair para su marido?
    options: [Mapas, Máquinas de vapor, Peces fósiles, Flores silvestres]
  - ask: ¿Cómo entraba William Brodie en casa de sus clientes?
    options: [Con llaves copiadas, Por la chimenea, Por un túnel, Vestido de médico]
  - ask: ¿Qué es el haar?
    options: [Un callejón, Una niebla marina, Una chimenea, Un grito de aviso]
say:
  gardyloo: gardilú
  Reekie: Riki
  haar: jar
