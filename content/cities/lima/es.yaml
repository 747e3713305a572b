name: Lima
tagline: Una ciudad del desierto envuelta en neblina
chapters:
  origins:
    title: Pizarro llegó en verano
    body: |
      Francisco Pizarro eligió su capital en enero, y enero en Lima es precioso. Vio sol, un buen puerto cercano y un valle verde, regado por canales que los ychsma cuidaban desde mucho antes de los incas. El dieciocho de ese mes, en 1535, fundó la Ciudad de los Reyes.

      Luego llegó el invierno. La fría corriente de Humboldt tapa esta costa medio año con una nube de un color que aquí llaman panza de burro. Casi nunca llueve, pero nada se seca. A los limeños les gusta decir que los vencidos recomendaron el sitio por venganza.

      La ciudad prosperó igual. Durante unos dos siglos gobernó casi toda la Sudamérica española, y la plata de Potosí pasaba por sus libros. Sigue sin necesitar apenas canaletas.
  food:
    title: Cinco minutos en limón
    body: |
      La abuela de tu amigo limeño dejaba el pescado horas en limón, hasta que quedaba blanco por dentro. Hazlo hoy y tendrás que cerrar el restaurante.

      En esta costa se comía pescado macerado mucho antes de que los españoles trajeran cítricos y cebollas. Pero el ceviche actual debe mucho a los inmigrantes japoneses, que empezaron a llegar en 1899. Sus descendientes, los nikkei, sabían cortar el pescado crudo y cuándo dejarlo en paz. La espera se redujo a minutos. Solo pescado, sal, ají, cebolla roja y limones pequeños y ácidos, con camote y choclo para calmar los ánimos.

      Es plato de mediodía, y las cevicherías tradicionales cierran por la tarde. No dejes el jugo turbio en el plato. Es la leche de tigre, y se bebe.
  hiddenGems:
    title: Cerros que beben niebla
    body: |
      Durante medio año, las Lomas de Lúcumo parecen la superficie de la Luna. Se alzan al sur de Lima, en Pachacámac, pardas y peladas. Vuelve en agosto y creerás que te equivocaste de dirección.

      La neblina invernal que entristece la ciudad avanza tierra adentro y se engancha en estas laderas. Despiertan semillas y bulbos que esperaban en el polvo, y el desierto se pone verde como Irlanda sin apenas lluvia. En las rocas se sientan las vizcachas, como conejos de cola larga. Al principio de la temporada quizá encuentres el amancay amarillo, la flor de Lima, que dura pocos días.

      Los vecinos de Quebrada Verde cuidan los senderos y los han defendido de las canteras. Lleva botas. En este desierto uno se llena de barro.
  legends:
    title: Perro, pericote y gato
    body: |
      Martín de Porres nació en Lima en 1579, hijo de un caballero español y de una mujer negra liberta de Panamá. Las normas de la época lo relegaron al rango más humilde del convento de Santo Domingo. Barría, cortaba el pelo y curaba a quien llegara.

      Los relatos pronto dejaron atrás los hechos. Lo veían en dos sitios a la vez. Le prohibieron hacer milagros sin permiso, así que, cuando un albañil cayó del andamio, lo dejó esperando en el aire y fue a pedirlo. El cuento más querido dice que logró que un perro, un gato y un ratón comieran del mismo plato.

      Fue canonizado en 1962. Búscalo en taxis y cocinas de toda la ciudad, escoba en mano, con los tres comensales a sus pies.
  language:
    title: Qué palta, causa
    body: |
      Lima debe su nombre a un hablador. A un oráculo de este valle lo llamaban en quechua costeño Limaq, el que habla, y los españoles se comieron el último sonido. El río Rímac es la misma palabra con acento serrano.

      La ciudad sigue hablando, sobre todo de comida, incluso cuando quiere decir otra cosa. Tu amigo íntimo es tu causa, que también es un plato frío de papa. Si algo da vergüenza dices qué palta, es decir, qué aguacate. Tener mala suerte es ser piña. Un problema difícil es una yuca, y uno fácil, una papaya. Y quien exagera para impresionarte te está metiendo floro, pura palabrería florida.

      Así que un limeño puede contar que el examen estuvo yuca y que él fue bien piña. Sus amigos lo sentirán de veras.
landmarks:
  cathedral:
    name: Catedral de Lima
    teaser: Durante casi un siglo se visitó al Pizarro equivocado.
    story: |
      Mira las bóvedas. Imitan la piedra, pero son de madera y yeso, una lección de los terremotos. Luego ve a la capilla de mosaicos, nada más entrar a la derecha, donde yace Pizarro. Durante décadas se exhibió una momia como suya. En 1977, unos obreros hallaron en la cripta una caja de plomo con su nombre y un cráneo dentro. Los tajos coincidían con su asesinato.
  huaca-pucllana:
    name: Huaca Pucllana
    teaser: Una pirámide de adobes ordenados como una biblioteca.
    story: |
      Acércate y mira cómo los pequeños adobes están de pie, algo inclinados, con huecos entre ellos. Los arqueólogos lo llaman técnica del librero, y permite que los muros aguanten los sismos. Gentes de la cultura lima los moldearon a mano hace unos mil quinientos años. En una ciudad lluviosa se habría deshecho todo. Aún hay quien la recuerda como un cerro donde se corría en moto.
  larco-museum:
    name: Museo Larco
    teaser: Aquí te dejan entrar en el depósito.
    story: |
      Sube entre buganvillas a una casona blanca, construida sobre una antigua pirámide. Rafael Larco Hoyle fundó la colección en 1926, con veinticinco años. Busca los huacos retrato mochicas, tan personales que reconocerías a esos hombres por la calle. Luego entra en los depósitos, donde unas treinta mil vasijas llegan hasta el techo, y muchas te devuelven la mirada.
quiz:
  - ask: ¿Cómo llaman los limeños al color de su cielo invernal?
    options: [Cemento fresco, Panza de burro, Plata vieja, Ala de paloma]
  - ask: ¿Los descendientes de qué inmigrantes acortaron la maceración del ceviche?
    options: [Italianos, Vascos, Japoneses, Alemanes]
  - ask: ¿Qué pone verdes las Lomas de Lúcumo?
    options: [La niebla invernal, El deshielo, Las tormentas de verano, Los canales incas]
  - ask: ¿Qué sostiene san Martín de Porres en sus imágenes?
    options: [Una llave, Una espada, Una red, Una escoba]
  - ask: En la jerga limeña, ¿qué significa ser piña?
    options: [Ser rico, Ser guapo, Ser impuntual, Tener mala suerte]
say:
  ychsma: ichma
