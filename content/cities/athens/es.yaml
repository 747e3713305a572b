name: Atenas
tagline: Una ciudad viejísima que tuvo que volver a empezar
chapters:
  origins:
    title: Capital gracias a sus ruinas
    body: |
      Cuando Atenas se convirtió en capital de Grecia, en 1834, era un pueblo destrozado de unos pocos miles de vecinos. Otros lugares tenían mejor puerto y más tejados. Pero ninguno tenía la Acrópolis.

      Aquella roca había servido de refugio durante milenios. A sus pies, en el siglo V antes de Cristo, los ciudadanos se gobernaban a mano alzada y Sócrates los acosaba a preguntas. Luego el poder se fue a otra parte. El Partenón fue iglesia y después mezquita, y las ovejas pastaron entre las columnas de la ciudad baja.

      El nuevo rey, Otón, era un adolescente bávaro enamorado de la Antigüedad. Arquitectos de Alemania y Dinamarca vinieron a hacerle una ciudad de pórticos. Así que la universidad y la academia, de aire tan griego, son un estilo que volvió a casa con acento del norte.
  food:
    title: Un café que dura toda la tarde
    body: |
      Si quedas con un ateniense para un café, has reservado unas tres horas. La bebida está pensada para eso. Llega fría, en vaso alto y con pajita, y nadie te meterá prisa.

      Durante décadas fue el frappé, una espuma de café soluble que, según cuentan, se inventó por casualidad en una feria de Tesalónica en 1957. Atenas se ha pasado después al freddo, un expreso doble batido con hielo. El nombre es italiano, pero si lo pides en Roma te darán otra cosa.

      El azúcar se declara al principio. Sketos es sin nada, metrios es medio y glykos, dulce. Acompáñalo con un kuluri, una rosca de sésamo de un puesto callejero. Los antiguos atenienses también pasaban el día charlando en la plaza, y lo llamaban filosofía.
  hiddenGems:
    title: Una isla en la ladera
    body: |
      Sube por las callejas más altas de Plaka y, de pronto, la ciudad se vuelve isla. Las casas se encogen en cubos blancos con postigos azules. El camino se estrecha hasta el ancho de tus hombros. Un gato corta el paso.

      Es Anafiótika, llamado así por Anafi, una mota de las Cícladas cercana a Santorini. Sus albañiles vinieron en el siglo XIX a levantar la nueva capital y el palacio real, y no podían pagarse lo que construían. Así que se hicieron casas en la ladera prohibida de la Acrópolis, de noche, según dicen, para tener el techo puesto al amanecer.

      Los arqueólogos derribaron luego una parte, y solo quedan unas cuarenta y cinco casas. Siguen habitadas, así que camina sin ruido. Lo único que falta es el mar.
  legends:
    title: El mejor regalo
    body: |
      Dos dioses querían esta ciudad, dice el mito, y lo resolvieron con regalos. Poseidón golpeó la Acrópolis con su tridente y brotó agua. Era magnífica, y era salada. Atenea se arrodilló y plantó un olivo, que significaba comida, luz, madera y comercio. El rey Cécrope, serpiente de cintura para abajo, sabía reconocer una buena oferta.

      Los atenienses guardaron ambos regalos en un mismo santuario, donde hoy está el Erecteón. Enseñaban a los visitantes las marcas del tridente. Y Heródoto cuenta que, al día siguiente de que los persas quemaran la Acrópolis, el olivo ennegrecido había echado un brote largo como un antebrazo.

      Hoy crece un olivo junto al templo. Se plantó en tiempos modernos, pero la ciudad nunca se ha arrepentido de su elección.
  language:
    title: Metáforas sobre ruedas
    body: |
      En Atenas te puede atropellar una metáfora. La palabra va pintada en los camiones de mudanzas, porque metaforés significa simplemente transportes, llevar cosas de un sitio a otro. La salida del metro es un éxodos. Y cuando el camarero te trae la cuenta, te entrega un logariasmós, primo de la lógica.

      La ciudad también ha exportado palabras propias. Platón enseñaba en una arboleda dedicada al héroe Academo, y por eso tenemos academias. Zenón hablaba en un pórtico pintado, una estoa, y sus alumnos fueron los estoicos. Un duro legislador llamado Dracón nos dejó draconiano.

      Una vez al año, los ciudadanos podían desterrar a un político grabando su nombre en un trozo de vasija, un óstrakon. Era el ostracismo. Puedes ver las papeletas en el museo del Ágora, con sus faltas de ortografía.
landmarks:
  parthenon:
    name: Partenón
    teaser: Parece perfectamente recto. Casi nada en él lo es.
    story: |
      Ponte en una esquina y mira a lo largo de los escalones. Suben suavemente en el centro. Las columnas se hinchan un poco y se inclinan hacia dentro, y el mármol parece vivo. El templo de Atenea se terminó en el 432 antes de Cristo y siguió casi entero hasta 1687, cuando una bomba veneciana alcanzó la pólvora otomana que guardaba. Los parches más blancos son piedra nueva de la misma montaña.
  tower-of-the-winds:
    name: Torre de los Vientos
    teaser: Un reloj y una estación meteorológica de hace dos mil años.
    story: |
      Recorre sus ocho caras y conoce a los vientos. Bóreas, el del norte, va bien abrigado y sostiene una caracola. Céfiro, el del oeste, lleva flores. Las líneas grabadas debajo son relojes de sol, y en días nublados daba la hora un reloj de agua interior. Lo diseñó todo el astrónomo Andrónico. En época otomana la usaron los derviches, lo que ayudó a conservarla.
  temple-of-olympian-zeus:
    name: Templo de Zeus Olímpico
    teaser: Una obra que se entregó con más de seis siglos de retraso.
    story: |
      Los tiranos de Atenas empezaron este templo en el siglo VI antes de Cristo, y lo terminó por fin el emperador romano Adriano. Tenía ciento cuatro columnas de unos diecisiete metros, y casi todas acabaron como material de obra o quemadas para hacer cal. Busca la que yace en el suelo como un pan en rebanadas. La derribó una tormenta en 1852.
quiz:
  - ask: ¿De dónde era el rey Otón?
    options: [De Dinamarca, De Baviera, De Rusia, De Inglaterra]
  - ask: ¿Cómo llega el café si lo pides sketos?
    options: [Sin azúcar, Muy dulce, Con leche, Con coñac]
  - ask: ¿Qué isla dio nombre a un barrio diminuto bajo la Acrópolis?
    options: [Naxos, Paros, Hidra, Anafi]
  - ask: ¿Qué fallaba en el agua que regaló Poseidón?
    options: [Hervía, Se secó, Era salada, Era turbia]
  - ask: ¿Dónde verás en Atenas la palabra metaforés?
    options: [En los camiones de mudanzas, En las panaderías, En los billetes de ferri, En las farmacias]
