name: Bombay
tagline: Siete islas cosidas en una ciudad que no para
chapters:
  origins:
    title: Suya por diez libras al año
    body: |
      Bombay fue un regalo de boda. Eran entonces siete islas pantanosas, habitadas por pescadores kolis y en manos de Portugal. En 1661 pasaron a Carlos II de Inglaterra en la dote de Catalina de Braganza.

      Al rey le daban más problemas que beneficios, y las alquiló a la Compañía de las Indias Orientales por diez libras al año. La Compañía necesitaba gente y prometió libertad de culto. Llegaron constructores navales parsis, mercaderes guyaratíes y, más tarde, judíos de Bagdad. Se volcaron colinas en los canales hasta que, en 1845, las siete islas eran una.

      El algodón hizo el resto. Pero los primeros vecinos nunca se fueron. Los kolis aún descargan su pesca al pie de las torres, y el nombre de Mumbai viene de su diosa, Mumbadevi.
  food:
    title: Cena para una sola mano
    body: |
      En un tren de cercanías de Bombay, una mano sirve para agarrarse. La comida favorita de la ciudad está pensada para la otra.

      El vada pav es una bola de patata especiada, rebozada en harina de garbanzo y frita. Va en un panecillo tierno, con un chutney seco de ajo muy picante y una guindilla verde. Suele atribuirse a Ashok Vaidya, que en la década de 1960 montó un puesto ante la estación de Dadar para los obreros textiles. Cuando cerraron las fábricas, muchos de ellos abrieron el suyo.

      Sabe como si no pudiera ser de otro sitio. Y, sin embargo, los portugueses trajeron la patata, la guindilla y el pan, cuyo nombre es su palabra pão. Como casi todo buen vecino de aquí, desciende de emigrantes.
  hiddenGems:
    title: Agua quieta en Malabar Hill
    body: |
      Detrás de algunos de los pisos más caros de la India, una calleja escalonada baja a lo que parece un pueblo de peregrinos del Ganges. Hay patos, agujas de templos y ropa tendida. Apenas se oye un claxon.

      Es el estanque de Banganga, una larga alberca de piedra construida en el siglo XII, cuando la dinastía Silhara dominaba esta costa. La alimenta un manantial, y el agua es dulce aunque el mar queda a pocas calles. Los fieles explican que Rama se detuvo aquí, sediento, buscando a Sita. Se disparó al suelo una flecha, baan, y brotó el Ganges.

      Las familias siguen viniendo a honrar a sus muertos. Busca el poste que sale del agua. Señala, dicen, dónde cayó la flecha.
  legends:
    title: La diosa de la brecha
    body: |
      Dos veces al día, el mar entraba por un hueco en Worli e inundaba el centro de Bombay. Los británicos lo llamaban la Gran Brecha. En el siglo XVIII quisieron cerrarla, y el muro se caía una y otra vez.

      Entonces, cuentan, un contratista llamado Ramji Shivji tuvo un sueño. La diosa Mahalakshmi le dijo que ella y sus dos hermanas yacían en el fondo, donde habían escondido sus imágenes tiempo atrás. Ningún muro aguantaría hasta que las sacaran. Él mandó rastrear el agua, halló las tres y les prometió un templo. Y las piedras aguantaron.

      El dique recibió el nombre del gobernador Hornby, a quien pocos mencionan ya. El templo tiene cola a diario. Mahalakshmi es la diosa de la riqueza, y acababa de crear unos solares magníficos.
  language:
    title: Bindaas, jefe
    body: |
      Los profesores de hindi sufren con lo que Bombay le hace a su idioma. Donde hablantes de maratí, guyaratí, urdu y konkaní comparten vagón, la gramática es lo primero que se aplasta.

      El resultado es el bambaiya. Yo se dice apun. Todo desconocido es boss, jefe. Ser despreocupado y audaz es ser bindaas, y lo que se hace solo por matar el rato es timepass, que es también lo que gritan los vendedores de cacahuetes en los trenes. Medio vaso de té, para quien no tiene tiempo de uno entero, es un cutting.

      Podría haberse quedado en la calle, pero aquí están también los estudios de cine. Gánsteres y granujas simpáticos llevan décadas hablándolo en pantalla. Así que toda la India sabe ya equivocarse al estilo de Bombay.
landmarks:
  mani-bhavan:
    name: Mani Bhavan
    teaser: Un colchón, una rueca y el mayor problema de un imperio.
    story: |
      Esta casa tranquila era de un amigo de Gandhi, y fue su base en Bombay de 1917 a 1934. Aquí aprendió a cardar algodón y planeó campañas que sacudieron el dominio británico. Sube a su cuarto y mira lo poco que contiene. Entre los papeles expuestos hay una copia de su carta a Hitler pidiéndole evitar la guerra. En 1932 lo detuvieron en la azotea.
  mount-mary:
    name: Basílica de Mount Mary
    teaser: Desees lo que desees, en los puestos lo tienen de cera.
    story: |
      Empieza por los puestos de la entrada. Venden brazos, bebés, casas y aviones de cera, para que enseñes a la Virgen exactamente lo que necesitas. Hindúes y musulmanes hacen cola junto a los católicos. La iglesia de dos agujas es de principios del siglo XX, pero los jesuitas portugueses trajeron la devoción mucho antes. Cada septiembre, su natividad convierte la colina en una feria de una semana.
  maratha-mandir:
    name: Cine Maratha Mandir
    teaser: Una historia de amor se estrenó en 1995 y no quiso irse.
    story: |
      Busca en los carteles a una joven pareja, él con ella al hombro. Dilwale Dulhania Le Jayenge se estrenó en 1995, y este cine la siguió proyectando a diario durante décadas, ante fieles que se sabían cada frase. A la sala siempre le ha gustado el espectáculo. Para el estreno de Mughal-e-Azam, en 1960, dicen que las bobinas llegaron en elefante.
quiz:
  - ask: ¿Cómo pasaron a Inglaterra las islas de Bombay?
    options: [En una batalla naval, En una partida de cartas, Para saldar una deuda, En una dote]
  - ask: ¿De qué es el buñuelo del vada pav?
    options: [De patata, De cordero, De queso, De pescado]
  - ask: ¿Qué abrió, según dicen, el manantial de Banganga?
    options: [Un colmillo de elefante, Un rayo, Una flecha, Una lágrima]
  - ask: En la leyenda, ¿qué hacía falta para que el dique aguantara?
    options: [Esperar la luna llena, Rescatar a tres diosas, Hundir un barco, Echar al gobernador]
  - ask: ¿Qué es un cutting en Bombay?
    options: [Medio vaso de té, Un atajo, Una escena de cine, Un soborno]
say:
  timepass: táimpas
  cutting: cáting
