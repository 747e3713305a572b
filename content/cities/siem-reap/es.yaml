name: Siem Riep
tagline: Un pueblo de río con un imperio en el patio trasero
chapters:
  origins:
    title: La ciudad entre los templos
    body: |
      Siem Riep es una ciudad joven que vive junto a un fantasma enorme. En 802, según la tradición, Jayavarman II se proclamó soberano universal en los montes cercanos. Durante seis siglos, el imperio jemer construyó en esta llanura. Pero la piedra era para los dioses. La gente, incluso los reyes, vivía en madera, y su ciudad se pudrió.

      En 2012 unos arqueólogos sobrevolaron la selva con láseres, y reapareció. Había calles, montículos de casas y miles de estanques. Angkor tuvo quizá tres cuartos de millón de habitantes, y funcionaba con canales y embalses. Largas sequías y riadas ayudaron a romper el sistema, y la corte se fue al sur.

      Angkor Wat nunca se perdió, pues los monjes se quedaron. Cuando llegaron los primeros turistas, las aldeas del río empezaron a hacer camas.
  food:
    title: Cuando el río corre hacia atrás
    body: |
      Cada monzón, el Mekong crece tanto que obliga a un afluente a dar marcha atrás. El agua entra en el Tonlé Sap, el lago al sur de Siem Riep, que multiplica su tamaño. Los peces crían entre árboles sumergidos. Cuando baja la crecida, salen en tal cantidad que nadie podría comérselos todos.

      Por eso los camboyanos hacen prahok. Machacan pescaditos, los salan y los dejan meses en tinajas. Por su olor lo apodan queso camboyano, y una cucharada da hondura a casi todo.

      Conócelo con suavidad, en el desayuno, con el num banh chok. Son fideos frescos de arroz con salsa de pescado y hierba limón, cubiertos de hierbas y flores. La aldea de Preah Dak, entre los templos, es famosa por ellos. Cada cuenco empieza con aquella crecida.
  hiddenGems:
    title: Tallaron el propio río
    body: |
      Muy al norte de los grandes templos, un sendero sube entre raíces y peñas por los montes Kulen. Tras unos tres cuartos de hora llegas a un arroyo. Mira a través del agua. El lecho está esculpido.

      Es Kbal Spean, cabeza de puente, por un arco natural de arenisca. En los siglos XI y XII, unos ermitaños cubrieron la roca con cientos de pequeños lingas redondos, símbolos de Shiva, en filas tan ordenadas como una bandeja de horno. Visnú se recuesta en su serpiente con la corriente por encima. La idea era bendecir el agua camino de los arrozales.

      A un etnólogo francés le enseñaron el lugar en 1969, justo antes de que la guerra cerrara los montes. El arroyo siguió bendiciendo sin que nadie mirara.
  legends:
    title: El rey de los pepinos
    body: |
      Las crónicas reales de Camboya explican a su manera el fin del viejo linaje de Angkor. Había una vez un hortelano que cultivaba pepinos maravillosamente dulces. Al rey le gustaban tanto que se reservó toda la cosecha y le dio una lanza, con orden de matar a cualquier ladrón.

      Una noche el rey tuvo un antojo, o quizá quiso ponerlo a prueba. Se coló solo en el huerto. El hortelano cumplió las órdenes.

      La corte no podía castigar tanta lealtad, y en una versión un elefante real zanjó el asunto arrodillándose ante él. Reinó como Ta Trasak Paem, el Abuelo Pepino Dulce. Los historiadores dudan de que existiera. Pero el relato hace descender de él a los reyes posteriores, y entre los tesoros de la corona se cuenta una lanza sagrada.
  language:
    title: ¿Ya has comido arroz?
    body: |
      El nombre de Siem Riep suele traducirse como Siam derrotado, un alarde por una batalla con los vecinos. Siam gobernó después la provincia más de un siglo y, con tacto, la llamó de otro modo. Angkor es más modesto. Viene del sánscrito nagara y significa simplemente la ciudad.

      El jemer es amable con los principiantes en una cosa, pues a diferencia del tailandés o el vietnamita no tiene tonos. Se cuenta a puñados. Cinco es pram, uno es muoy, así que seis es pram muoy. Su escritura rizada desciende de la de las puertas de los templos, y no separa las palabras.

      Te bastan dos frases. Sok sabay pregunta si alguien está sano y contento, y es también la respuesta. Y nyam bai, comer, significa literalmente comer arroz.
landmarks:
  angkor-wat:
    name: Angkor Wat
    teaser: Acabas de cruzar el océano, y esas son las montañas de los dioses.
    story: |
      Suryavarman II construyó esta maqueta del universo en el siglo XII. El foso es el océano, y las cinco torres, las cumbres del monte Meru. Mira al oeste, cosa poco habitual. Ve hasta la galería oriental, donde dioses y demonios tiran de una serpiente gigante para batir el mar de leche. Luego fíjate en las bailarinas de los muros e intenta encontrar dos con el mismo peinado.
  bayon:
    name: Bayón
    teaser: De lejos es un montón de piedras. Luego empieza a sonreír.
    story: |
      Deja que la vista se acostumbre y cuenta los rostros. Había unos doscientos, mirando en cuatro direcciones desde las torres de Jayavarman VII. Pueden ser un salvador budista, el propio rey o ambos. Antes de subir, sigue los relieves del muro exterior. Bajo las batallas, la gente corriente apuesta en una pelea de gallos, vende pescado y se despioja.
  ta-prohm:
    name: Ta Prohm
    teaser: Los árboles lo derriban y lo sostienen.
    story: |
      Este monasterio se consagró en 1186, en honor de la madre del rey. Una inscripción enumera a más de doce mil personas a su servicio, entre ellas más de seiscientas bailarinas. Los conservadores franceses decidieron dejárselo a la selva, con podas discretas. Sigue una raíz pálida del tejado al suelo. Cada gigante empezó como semilla en una grieta, y algunos son ya lo único que sujeta un muro.
quiz:
  - ask: ¿Qué reveló las calles de Angkor en 2012?
    options: [Un incendio, Un viejo mapa chino, Una gran sequía, Láseres desde el aire]
  - ask: ¿Qué es el prahok?
    options: [Vino de palma, Pasta de pescado fermentado, Arroz glutinoso, Pimienta verde]
  - ask: ¿Dónde están las tallas de Kbal Spean?
    options: [En una cueva, En troncos, En el lecho de un río, En lo alto de un risco]
  - ask: ¿Qué cultivaba el hortelano que llegó a rey?
    options: [Mangos, Lotos, Calabazas, Pepinos]
  - ask: ¿Qué significa Angkor?
    options: [La ciudad, El bosque, La montaña, El lago]
say:
  Jayavarman: Yayavarman
