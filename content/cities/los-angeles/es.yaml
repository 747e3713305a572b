name: Los Ángeles
tagline: Donde la luz es real y lo demás, invento
chapters:
  origins:
    title: Ahí está, tómenla
    body: |
      Los Ángeles nació en 1781 con cuarenta y cuatro pobladores llegados de México, muchos de origen africano e indígena. Se detuvieron junto a un riachuelo, cerca de la aldea tongva de Yaanga. Durante más de un siglo, ese río puso límite al tamaño del pueblo.

      Entonces llegó William Mulholland, un irlandés que había empezado cuidando las acequias. Construyó un acueducto por el desierto desde el valle de Owens, a más de trescientos kilómetros, y la gravedad hizo todo el trabajo. Los agentes de la ciudad habían comprado en silencio los derechos del agua.

      Al abrirse las compuertas en 1913, dijo a la multitud: «Ahí está. Tómenla». Y la tomaron. El lago Owens se hizo polvo, rancheros arruinados dinamitaron la tubería y Los Ángeles ya no paró de crecer.
  food:
    title: Por qué las cajas son rosas
    body: |
      Cuando un personaje de película entra con una caja rosa de donas, puedes apostar a que la escena se rodó en Los Ángeles. La explicación lleva hasta Camboya.

      En 1975, Ted Ngoy llegó a California huyendo de los jemeres rojos. Aprendió el oficio en la cadena Winchell’s, compró una tienda propia y luego docenas. Patrocinó a otras familias camboyanas y las puso tras los mostradores. Pronto llevaban la mayoría de las tiendas independientes de la región. Cuentan que el cartón rosa costaba unos centavos menos que el blanco, y se parecía bastante al rojo de la suerte.

      Ngoy se hizo millonario y lo perdió todo en Las Vegas. Pero las familias conservaron sus tiendas, y siguen levantándose a las tres para freír.
  hiddenGems:
    title: Treinta y tres años de tardes
    body: |
      Sabato Rodia era un obrero italiano de apenas metro y medio que quería hacer algo grande. En 1921 compró un solar triangular en Watts, y al salir del trabajo se puso a construir.

      No tenía andamios, ni soplete, ni planos. Doblaba el acero bajo las vías del tren, lo envolvía en alambre y mortero, e incrustaba conchas, platos rotos y botellas verdes de refresco. Su torre más alta alcanzó unos treinta metros. Tras treinta y tres años, le regaló el terreno a un vecino y se fue para siempre.

      La ciudad declaró inseguras las Torres Watts. Sus defensores pidieron una prueba, y en 1959 unos ingenieros ataron un cable y tiraron con una fuerza tremenda. Lo que se dobló fue el equipo. Las torres siguen ahí.
  legends:
    title: La maldición y el puma
    body: |
      Dicen que el parque Griffith está maldito. En 1863, según el relato, un ranchero moribundo llamado Antonio Feliz firmó con engaños la entrega de estas tierras. Su sobrina Petronila deseó la ruina a todos sus dueños. Los historiadores sospechan que el discurso lo inventó Horace Bell, un pintoresco escritor local.

      Aun así, hubo riadas e incendios. Un dueño posterior, Griffith J. Griffith, donó las colinas a la ciudad, luego hirió de un tiro a su esposa y fue a prisión.

      Un vecino tuvo más suerte. Un joven puma cruzó dos autopistas para llegar, y lo descubrieron en 2012. Vivió diez años solo, casi invisible, y una vez lo fotografiaron bajo el letrero de Hollywood. Cuando murió, miles acudieron a su homenaje. A él no hubo que inventarlo.
  language:
    title: Palabras cortadas a medida
    body: |
      En los años cuarenta, los jóvenes mexicoamericanos de Los Ángeles iban a bailar con sacos largos y pantalones bombachos. Eran los pachucos, y su habla estaba tan bien cortada como sus trajes. Se llamaba caló, una jerga fronteriza cuyas raíces llegan hasta los gitanos de España.

      Un tipo era un vato. Un amigo íntimo, un carnal. Los zapatos eran calcos, y sí se decía simón. En 1943, grupos de militares recorrieron las calles golpeando a estos muchachos y arrancándoles los trajes, mientras la policía detenía sobre todo a las víctimas.

      Las palabras no pudieron arrancárselas. Lalo Guerrero les puso ritmo de swing y de boogie, y los nietos aún las usan en el Este de Los Ángeles. Empieza por órale. Según el tono, significa hola, de acuerdo, date prisa o caramba.
landmarks:
  griffith-observatory:
    name: Observatorio Griffith
    teaser: En una ciudad llena de estrellas, alguien dejó dinero para ver las de verdad.
    story: |
      Griffith J. Griffith miró por un gran telescopio en el monte Wilson y decidió que todos debían poder hacerlo. Su legado pagó este observatorio, inaugurado en 1935. Seis astrónomos rodean el monumento del césped. Cerca hay un busto de James Dean, que peleó aquí a navaja en Rebelde sin causa. Ponte frente a él y tendrás el letrero de Hollywood sobre su hombro.
  chinese-theatre:
    name: Teatro Chino de Grauman
    teaser: Comprueba si tienes las manos más grandes que Marilyn Monroe.
    story: |
      El empresario Sid Grauman abrió este cine en 1927, con guardianes de piedra traídos de China junto a sus puertas. Pero todos miran al suelo. A él le gustaba contar que las huellas empezaron cuando alguien pisó sin querer el cemento fresco. Encuentra a Marilyn Monroe, al lado de Jane Russell. Luego busca firmas más raras, como la nariz de Jimmy Durante o el puro de Groucho Marx.
  la-brea-tar-pits:
    name: Pozos de La Brea
    teaser: La Edad de Hielo sigue burbujeando junto al bulevar Wilshire.
    story: |
      Ese olor a carretera nueva es asfalto natural, que brota aquí desde hace decenas de miles de años. Unos centímetros bastaban para atrapar a un bisonte. Los depredadores acudían a la comida fácil y se quedaban pegados, y por eso han aparecido miles de lobos gigantes. Los mamuts del lago son maquetas, pero las burbujas son metano de verdad. Cuida tus zapatos en el césped.
quiz:
  - ask: ¿De dónde traía el agua el acueducto de Mulholland?
    options: [Del valle de Owens, Del lago Tahoe, De Yosemite, Del río Bravo]
  - ask: ¿De qué país venía Ted Ngoy?
    options: [Corea, Tailandia, Filipinas, Camboya]
  - ask: ¿Qué pasó cuando los ingenieros tiraron de las Torres Watts?
    options: [Cayó la más alta, Se dobló el equipo, Saltaron las conchas, Se abrió el suelo]
  - ask: ¿Qué animal vivió diez años solo en el parque Griffith?
    options: [Un oso negro, Un lobo, Un puma, Un cóndor]
  - ask: ¿Qué son los calcos en la jerga pachuca?
    options: [Monedas, Coches, Zapatos, Sombreros]
say:
  Ngoy: Noi
  boogie: bugui
