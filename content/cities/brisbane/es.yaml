name: Brisbane
tagline: Un río lento y pardo, y casas de puntillas
chapters:
  origins:
    title: Tres hombres en dirección contraria
    body: |
      En 1823, unos leñadores salieron de Sídney en una barca y el viento los llevó mar adentro. Tras semanas a la deriva, tres supervivientes naufragaron en una isla. Convencidos de estar al sur de Sídney, echaron a andar hacia el norte. Ya estaban unos setecientos kilómetros al norte.

      Los aborígenes les dieron comida y techo durante meses. Por el camino, un río ancho y sinuoso les cortó el paso. Cuando llegó el agrimensor John Oxley, buscando dónde meter a los peores presos de Sídney, se lo enseñaron. Él le puso el nombre del gobernador, sir Thomas Brisbane, y se llevó el mérito.

      El penal se alzó en 1825, en tierras de los turrbal y los jagera, cuya bondad se pagó con el despojo. El río todavía desorienta a cualquiera.
  food:
    title: Los pastelitos lanudos de su señoría
    body: |
      Lord Lamington gobernó Queensland desde 1896 y esperaba ser recordado como estadista. Se le recuerda como un cubo de bizcocho, bañado en chocolate y rebozado en coco.

      Cuentan que llegaron invitados por sorpresa a la residencia del gobernador en Brisbane, y el cocinero francés, Armand Galland, solo tenía bizcocho de la víspera. El glaseado lo mantenía jugoso con el calor subtropical, y el coco protegía los guantes de las señoras. En 1900 ya había una receta impresa en Queensland. La ciudad de Toowoomba dice que todo ocurrió allí, y Nueva Zelanda también lo ha intentado.

      Desde entonces, las ventas de lamingtons han pagado incontables bibliotecas escolares y locales de scouts, con voluntarios bañando pasteles a miles. La residencia sigue junto al jardín botánico. Dicen que al gobernador no le gustaban.
  hiddenGems:
    title: El espectáculo más lento del mundo
    body: |
      En un pasillo de la Universidad de Queensland, bajo una campana de cristal, hay un embudo con algo negro. No pasa nada. Viene gente de todo el mundo a verlo.

      En 1927, el profesor de física Thomas Parnell quiso demostrar que la brea, que se quiebra de un martillazo, es en realidad un líquido. La vertió en el embudo, la dejó reposar tres años y cortó la punta. Ha goteado nueve veces. Tiene el récord del experimento de laboratorio más largo, y nadie ha visto caer una gota.

      John Mainstone lo cuidó cincuenta y dos años. Se perdió una gota por irse a casa, y otra por ir a beber algo. Para la siguiente instaló una cámara, que falló. Toma el ferri a St Lucia y echa un vistazo. Podría ser hoy.
  legends:
    title: El capitán de la otra orilla
    body: |
      El capitán Patrick Logan mandaba la colonia penal, y era un gran explorador y un jefe terrible. Ordenaba los latigazos por cientos, y los presos molían maíz en una rueda junto al molino que aún se alza en Wickham Terrace.

      Un día de octubre de 1830, dice la leyenda, unos presos lo vieron en la otra orilla del río, a caballo, esperando la barca. A Logan nadie lo hacía esperar. Cruzaron enseguida y no encontraron a nadie. A esa misma hora yacía muerto en el monte, valle arriba, abatido en su última expedición, probablemente por la gente cuyo país cartografiaba.

      Dicen que los presos lo celebraron toda la noche. También tuvieron la última palabra, en una balada llamada Moreton Bay que los australianos siguen cantando.
  language:
    title: Demasiado calor para palabras largas
    body: |
      Brisbane no puede ver una palabra larga sin querer cortarle el pelo. La propia ciudad es Brissie. El campo de críquet de Woolloongabba es el Gabba. La gran exposición agrícola de agosto es la Ekka, y los vientos fríos que la acompañan, los vientos de la Ekka.

      Hay palabras que delatan a los de Queensland en toda Australia. El bañador es togs. La mochila del colegio es un port, de portmanteau, y se deja fuera del aula en su estante. A la ciudad también la llaman Brisvegas, un chiste, al principio, sobre lo pronto que se acostaba.

      Un nombre más antiguo está volviendo. Meanjin, o Magandjin, suele explicarse como el lugar con forma de punta, la lengua de tierra donde hoy están los rascacielos. En cuanto al oficial, no lo alargues. El final suena bin.
landmarks:
  anzac-square:
    name: Plaza Anzac
    teaser: Cuenta las columnas, y luego los escalones.
    story: |
      El templete redondo, inaugurado en 1930, tiene dieciocho columnas por el año en que acabó la Primera Guerra Mundial. La escalera repite la fecha, con diecinueve peldaños y luego dieciocho. En el centro arde una llama, y cada abril una multitud se reúne aquí antes del alba. Mira los troncos hinchados del césped. Son árboles botella de Queensland, plantados por los jinetes que sirvieron en Sudáfrica.
  parliament-house:
    name: Parlamento de Queensland
    teaser: Un castillo francés en el subtrópico, al que le sobra una sala.
    story: |
      La joven colonia empezó este palacio de arenisca cuando apenas podía pagar sus cuentas, y los diputados lo estrenaron en 1868. Mira las hondas arcadas, que frenan el sol, y los tejados de cobre sobre las palmeras. Dentro hay dos cámaras, y solo hace falta la verde. La alta desapareció en 1922, tras llenarla de nuevos miembros, el llamado escuadrón suicida, que votaron abolirla.
quiz:
  - ask: ¿Quiénes enseñaron el río Brisbane a John Oxley?
    options: [Unos náufragos, Unos balleneros, Unos misioneros, Unos buscadores de oro]
  - ask: ¿En qué se reboza un lamington?
    options: [En macadamias, En coco, En azúcar, En avena]
  - ask: ¿Cuántas gotas han caído en el experimento de la brea?
    options: [Dos, Cuarenta, Nueve, Ninguna]
  - ask: ¿Qué esperaba el fantasma del capitán Logan?
    options: [Una carta, La cena, El amanecer, La barca]
  - ask: ¿Qué es un port para un escolar de Brisbane?
    options: [El recreo, El bañador, La parada del autobús, La mochila]
say:
  Brisbane: Brísbin
  Meanjin: Miányin
  Woolloongabba: Wulungaba
