name: Split
tagline: El retiro de un emperador, con ropa tendida
chapters:
  origins:
    title: Los okupas que se quedaron
    body: |
      En 305, Diocleciano hizo algo que los emperadores romanos no hacían. Se jubiló. Se había construido una villa fortificada en su costa natal, y cuando le rogaron que volviera al poder, dicen que respondió que deberían ver sus coles.

      Tres siglos después, los invasores arrasaron la gran ciudad de Salona, muy cerca. Sus habitantes huyeron, y algunos se instalaron en el palacio medio vacío. Los pasillos se volvieron calles y los salones se trocearon en casas. Los sótanos sirvieron de vertedero, y se llenaron tanto que se conservaron perfectamente.

      Nadie se marchó nunca. Por eso el palacio de Diocleciano no tiene taquilla, y los visitantes preguntan cómo llegar cuando ya están dentro, bajo la colada de alguien.
  food:
    title: Tres días para un guiso
    body: |
      En Split, una boda sin pašticada apenas es legal. La cocinera empieza días antes, pinchando una pieza de vaca por todas partes y tapando los agujeros con ajo, tocino y clavo. La carne pasa la noche en vinagre.

      Luego se estofa durante horas con ciruelas pasas y prošek, un vino dulce de uvas secas, hasta que la salsa queda casi negra. Se sirve con ñoquis, recuerdo de casi cuatro siglos bajo Venecia. Cada familia sabe que está mejor al día siguiente, y que las demás la hacen mal.

      Los días normales se va a la pescadería municipal. Fíjate en lo que falta. Casi no hay moscas, y el mérito se atribuye a las fuentes sulfurosas de al lado, cuyo olor al parecer no soportan.
  hiddenGems:
    title: Cuarenta años de nogal
    body: |
      Sigue la orilla hacia el oeste, bajo los pinos del monte Marjan, hasta que la gente se rinda. Tras un muro liso sobre el mar está el Kaštilac, una casa de verano fortificada del siglo XVI que luego fue lazareto y curtiduría.

      Ivan Meštrović la compró en 1939. Había sido pastor en los montes dálmatas y aprendiz de cantero en Split, y llegó a ser un escultor admirado por Rodin. Quería un hogar para una obra en particular.

      La obra reviste la capilla. Veintiocho paneles de madera cuentan la vida de Cristo, y los talló a lo largo de casi cuatro décadas, entre dos guerras mundiales y el exilio. Puedes verlo envejecer de uno a otro. Fuera solo hay olivos y cigarras.
  legends:
    title: Frote aquí
    body: |
      Ante la puerta norte del palacio se alza un obispo de bronce de más de ocho metros, con un dedo levantado como un mago. Es todo oscuro, salvo el dedo gordo del pie izquierdo, que brilla como el oro. Frótalo, dicen, y se cumplirá tu deseo.

      Es Gregorio de Nin. Según se cuenta, en el siglo X se levantó en un concilio de Split y desafió a Roma, exigiendo que los croatas pudieran rezar en su lengua. Los historiadores sospechan que se discutía más bien qué obispo mandaría. En cualquier caso, perdió.

      La estatua se inauguró en 1929, y después los ocupantes italianos la retiraron a trozos. Volvió. Quizá alguien le había frotado el dedo.
  language:
    title: El arte de no hacer nada
    body: |
      Split tiene una palabra para el estado en que no deseas nada en absoluto. Es fjaka, del italiano para flojera, y desciende en las tardes de verano. Los vecinos insisten en que no es pereza. La pereza es un defecto, y la fjaka, un don.

      El remedio para todo es pomalo, poco a poco, que también sirve de hola y de adiós. El dialecto está salpicado de veneciano, así que un tenedor es un pirun y una toalla, un šugaman. Y donde Zagreb dice lijepo para bonito, Split ahorra esfuerzo y dice lipo.

      La energía solo vuelve de noche. Unos amigos forman un semicírculo en algún pasaje de piedra y cantan a varias voces. Eso es una klapa, que significa simplemente pandilla.
landmarks:
  st-domnius:
    name: Catedral de San Domnio
    teaser: La tumba del perseguidor pertenece ahora a su víctima.
    story: |
      Diocleciano construyó esta sala octogonal como mausoleo. También lanzó la persecución más feroz de Roma contra los cristianos, en la que fue decapitado Domnio, obispo de Salona. Hoy los huesos del obispo están dentro, y nadie sabe qué fue de los del emperador. Busca bajo la cúpula un retrato que se cree suyo. La esfinge negra de fuera vino de Egipto, y ya era antigua cuando la encargó.
  golden-gate:
    name: Puerta Áurea
    teaser: La puerta principal del emperador esconde una iglesia en su grosor.
    story: |
      Era la entrada principal del palacio, frente al camino de Salona. Las hornacinas vacías tuvieron estatuas. Entra y mira arriba, y estarás en una trampa, un patinillo donde los atacantes quedaban atrapados entre dos puertas. El paso de los centinelas se convirtió después en la iglesia de San Martín. Mide menos de dos metros de ancho, y aún la cuidan unas monjas.
  klis-fortress:
    name: Fortaleza de Klis
    teaser: Quien tenía esta roca tenía el único camino fácil al mar.
    story: |
      Cuesta ver dónde acaba el risco y empiezan los muros. Klis cierra el paso entre dos montañas, y Petar Kružić la defendió de los otomanos unos quince años, hasta que lo mataron en 1537. Sube a la pequeña iglesia cuadrada con cúpula. Se construyó como mezquita. Desde lo alto, todo Split queda a tus pies, incómodamente cerca de la antigua frontera.
quiz:
  - ask: ¿Qué habría preferido Diocleciano al poder?
    options: [Sus caballos, Su biblioteca, Sus coles, Su barca de pesca]
  - ask: ¿Qué se dice que ahuyenta las moscas de la pescadería?
    options: [La lavanda, El viento del norte, Las golondrinas, Las fuentes sulfurosas]
  - ask: ¿Qué reviste la capilla del Kaštilac?
    options: [Mosaicos romanos, Paneles de madera tallada, Maquetas de barcos, Azulejos]
  - ask: ¿Qué se le frota a Gregorio de Nin para tener suerte?
    options: [Un dedo del pie, La nariz, La barba, El libro]
  - ask: ¿Qué es la fjaka?
    options: [Un tenedor, Un grupo de cantores, Un estado sin deseos, Un vino dulce]
say:
  pašticada: pashtitsada
  fjaka: fiaka
  Marjan: Marian
