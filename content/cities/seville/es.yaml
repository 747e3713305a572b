name: Sevilla
tagline: Azahar y plata de las Indias
chapters:
  origins:
    title: Un puerto de mar sin mar
    body: |
      Sevilla está a unos ochenta kilómetros de la costa, y durante dos siglos fue la puerta de América. El Guadalquivir tenía calado para los barcos oceánicos y longitud para desanimar a los piratas.

      Los romanos ya usaron el puerto, y los califas almohades la hicieron capital, antes de que Fernando III la tomara en 1248. En 1503 la Corona dispuso que todo el comercio de Indias pasara por aquí. La plata arrancada en los Andes con trabajo forzado se descargaba a carretadas, y en las gradas de la catedral se vendían esclavos africanos. Las cinco naves de Magallanes zarparon en 1519. Volvió una, tras rodear el mundo.

      Pero los barcos crecieron y el río se fue cegando. En 1717 el monopolio pasó a Cádiz. A Sevilla le quedaron los palacios, y tiempo para disfrutarlos.
  food:
    title: Dulces de una mano invisible
    body: |
      En un zaguán encalado de la plaza de San Ildefonso, tocas un timbre y le hablas a una pared. Una voz dice Ave María Purísima. Se espera que contestes sin pecado concebida. Entonces puedes pedir.

      En la pared hay un torno, una plataforma giratoria de madera con la que las monjas de clausura venden sin ser vistas. Tu dinero da la vuelta y regresa una caja de yemas de San Leandro. Son pequeños conos de huevo hilado en almíbar caliente, sellados con una costra de azúcar. Las agustinas llevan unos cuatro siglos haciéndolas.

      ¿Por qué tantas yemas? Cuentan que los bodegueros clarificaban el jerez con las claras y daban el resto a los conventos. Pocas limosnas han sido tan bien devueltas.
  hiddenGems:
    title: El peor hombre del mundo
    body: |
      A pocos minutos de las colas de la catedral hay una iglesia que te invita a pisar a su fundador. Su losa dice que allí yacen los huesos del peor hombre que ha habido en el mundo.

      Miguel Mañara eligió él mismo esas palabras. Era un noble joven y rico, luego confundido a menudo con don Juan, y al enviudar en 1661 se entregó a una hermandad que enterraba a ahogados y ajusticiados. Levantó el Hospital de la Caridad para los desamparados y contrató a los mejores artistas.

      Nada más entrar, Valdés Leal pintó un esqueleto que apaga una vela y un obispo pudriéndose en su ataúd. Murillo, autor de las escenas amables, habría dicho que había que taparse la nariz. La casa aún acoge a ancianos sin otro techo.
  legends:
    title: La cabeza del rey
    body: |
      En una calle estrecha del casco antiguo, un rey de piedra se asoma a una hornacina. La calle se llama Cabeza del Rey Don Pedro, y según la leyenda es una confesión.

      Una noche del siglo XIV, Pedro I salió embozado, riñó con un noble y lo mató. Una anciana se asomó con un candil. No vio la cara, pero oyó crujir las rodillas del asesino, y toda Sevilla sabía a quién le sonaban así. Al día siguiente, la familia del muerto exigió justicia. El rey juró que la cabeza del culpable se expondría en aquel mismo sitio.

      Entonces habló la testigo. Pedro cumplió su palabra y mandó colocar su propia cabeza, esculpida. La calle de al lado se llama Candilejo, por aquella luz.
  language:
    title: Un jeroglífico en cada autobús
    body: |
      Está en los autobuses, en las alcantarillas y en la bandera. Las letras ene y o, algo parecido a un ocho, y luego de y o.

      El ocho es una madeja de lana. Léelo en voz alta y sale no madeja do, que es como un sevillano dice no me ha dejado. Según la tradición, Alfonso X concedió el lema cuando la ciudad le fue fiel frente a su hijo rebelde. El juego funciona mejor con el acento local, que considera opcionales las consonantes. La ese final se queda en un soplo, y el pescadito llega a la mesa como pescaíto.

      La misma economía convierte mi alma en miarma. Así te llamarán camareros y perfectos desconocidos. Los demás andaluces lo oyen tanto que a los sevillanos los llaman miarmas.
landmarks:
  giralda:
    name: La Giralda
    teaser: Un alminar con campanario por sombrero y rampas en vez de escaleras.
    story: |
      Busca la línea donde una fe da el relevo a otra. El cuerpo de ladrillo con su red de rombos es un alminar almohade, terminado en 1198. El campanario se añadió en el siglo XVI. Encima de todo, una mujer de bronce gira con el viento, y de ese girar le viene el nombre a la torre. Dentro se sube por rampas, tan anchas que cabe un caballo.
  alcazar:
    name: Real Alcázar
    teaser: El palacio de un rey cristiano que alaba a Alá en sus muros.
    story: |
      Párate en el patio principal y estudia la fachada. Una inscripción gótica nombra a Pedro I de Castilla, y una banda árabe azul y blanca dice que no hay más vencedor que Dios. Pedro levantó este palacio en la década de 1360 con artesanos musulmanes, algunos enviados por su aliado granadino. En el Patio de las Muñecas, busca las caritas escondidas en el arranque de un arco.
  plaza-de-espana:
    name: Plaza de España
    teaser: España entera, dispuesta en una fila de bancos de azulejo.
    story: |
      La gran curva de ladrillo quiere ser un abrazo, abierto hacia el río y hacia América. Aníbal González la diseñó para la Exposición Iberoamericana de 1929. Los cuatro puentes representan los antiguos reinos. Recorre el muro, donde cada provincia tiene su banco de azulejos con un mapa y una escena histórica. Los visitantes españoles van derechos al suyo y se sientan para la foto.
quiz:
  - ask: ¿Qué ciudad heredó el monopolio sevillano del comercio con América?
    options: [Cádiz, Málaga, Barcelona, Huelva]
  - ask: ¿Por dónde se compran las yemas de San Leandro?
    options: [Por un balcón, Por el campanario, Por una bodega, Por un torno]
  - ask: ¿A quiénes enterraba la hermandad de Miguel Mañara?
    options: [A ahogados y ajusticiados, A toreros, A reyes, A obispos]
  - ask: ¿Qué delató al rey don Pedro en la leyenda?
    options: [Su anillo, El crujir de sus rodillas, Su caballo, Su perfume]
  - ask: ¿Qué es el ocho del lema de Sevilla?
    options: [Una cadena, Dos naranjas, Una madeja, Un reloj de arena]
