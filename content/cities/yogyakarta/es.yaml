name: Yogyakarta
tagline: La ciudad del sultán, entre el volcán y el océano
chapters:
  origins:
    title: El sultán que alojó a una república
    body: |
      Indonesia es una república, pero el gobernador de Yogyakarta es un sultán. La ciudad tiene uno desde 1755, cuando el Tratado de Giyanti dividió el reino de Mataram y el príncipe Mangkubumi levantó su palacio en un bosque.

      Si la familia conserva el puesto es por algo muy posterior. En 1945, el sultán Hamengkubuwono IX, formado en los Países Bajos, apoyó la independencia. Cuando Yakarta se volvió peligrosa al año siguiente, invitó al nuevo Gobierno a instalarse aquí. Le prestó edificios y pagó a los funcionarios de su tesoro. Ni con tropas neerlandesas en las calles cambió de bando.

      La república no lo olvidó. Yogyakarta pasó a ser Región Especial, con el trono intacto. La Universidad Gadjah Mada dio sus primeras clases en pabellones del palacio, y los estudiantes no han dejado de llegar.
  food:
    title: Yaca a medianoche
    body: |
      El plato favorito de Yogyakarta no admite prisas. El gudeg es yaca verde, cocida durante horas con leche de coco y azúcar de palma hasta quedar tierna y asombrosamente dulce. Unas hojas de teca le dan su color rojizo.

      Cuentan que los peones que talaron el bosque para una capital real lo guisaban en ollas tan grandes que removían con una especie de remo. Hoy se sirve con arroz, huevo, pollo y krecek, un guiso picante de cortezas de vaca. Toda una hilera de cocinas lo vende en la calle Wijilan, cerca del palacio.

      Pero hay cocineras que solo abren muy de noche. Te descalzas y te sientas en una estera sobre la acera, lo que se llama comer lesehan. Tarde o temprano aparece alguien con una guitarra.
  hiddenGems:
    title: Una casa con forma de hoja de plátano
    body: |
      A Affandi los pinceles le parecían lentos. Apretaba el tubo directamente sobre el lienzo y trabajaba con los dedos, pintando soles en remolino, gallos de pelea y, una y otra vez, su propia cara. Así llegó a ser uno de los pintores más célebres de Indonesia.

      Con el mismo espíritu construyó su casa junto al río Gajah Wong, en la carretera de Solo. Los tejados se curvan como hojas de plátano, dicen que por una que lo protegió de la lluvia. Para su esposa, Maryati, convirtió una carreta de bueyes en habitación.

      Hoy el conjunto es un museo, con su coche aparcado entre los cuadros. Murió en 1990 y en realidad nunca se mudó. Maryati y él descansan en el jardín, entre las galerías.
  legends:
    title: La reina del mar del sur
    body: |
      No vayas de verde a la playa de Parangtritis. Aquí te dirán que ese color es de Ratu Kidul, la Reina del Mar del Sur, que podría tomarte a su servicio.

      Según la leyenda, Senopati, fundador de Mataram, meditó en esta orilla con tal intensidad que el océano hirvió. La reina salió a rogarle que parara, y se enamoró. Tras tres días en su palacio submarino, él volvió con una promesa. Ella protegería su reino y sería la esposa espiritual de todos sus herederos.

      El palacio del sultán está entre sus olas y el volcán Merapi, y procura llevarse bien con ambos. Cada año, los cortesanos llevan ofrendas a las laderas y a la orilla. Las de ella incluyen ropa.
  language:
    title: Tres maneras de comer
    body: |
      Antes de preguntar a alguien en Yogyakarta si ha comido, tienes que decidir quién es. El javanés tiene niveles. Con un amigo, comer es mangan. En el habla cortés es nedha. Para tu abuela o el sultán es dhahar, palabra que nunca debes aplicarte a ti.

      El nivel familiar se llama ngoko y el refinado, krama, y esta ciudad palaciega tiene fama de dominarlos. Los jóvenes, por miedo a equivocarse, suelen refugiarse en el indonesio. La antigua escritura javanesa, hanacaraka, aún se enrosca en los letreros de las calles.

      Por suerte, con una palabra llegarás lejos. Monggo significa por favor, adelante, usted primero. Dila con una leve inclinación y señala el camino con el pulgar. Con el índice sería una grosería.
landmarks:
  kraton:
    name: Palacio del Sultán
    teaser: Un palacio de pabellones abiertos donde aún vive el soberano.
    story: |
      El Kraton es una sucesión de patios de arena y pabellones casi sin paredes. Busca el Pabellón Dorado y mira sus pilares tallados y su alto tejado. Luego observa a los sirvientes, descalzos, con batik y tocado impecable, muchos con una daga a la espalda. Sirven por honor y por muy poca paga. Si oyes gongs de bronce, sigue el sonido hasta el gamelán.
  taman-sari:
    name: Taman Sari
    teaser: Unos baños reales, último resto de un mundo de agua.
    story: |
      El primer sultán creó este jardín de recreo en el siglo XVIII, con lagos, islas y pasadizos bajo el agua. Un terremoto lo arruinó, y sobre los lagos secos creció un barrio. Junto a las piscinas, busca la torre desde la que, dicen, miraba bañarse a las mujeres de la corte. Sobre las puertas, rostros de ojos saltones ahuyentan el mal.
quiz:
  - ask: ¿Qué ofreció el sultán al nuevo Gobierno indonesio?
    options: [Una armada, Una sede en su ciudad, Una corona, Una isla]
  - ask: ¿Cuál es el ingrediente principal del gudeg?
    options: [Mango, Yaca, Yuca, Papaya]
  - ask: ¿A qué se parecen los tejados de la casa de Affandi?
    options: [A conchas, A cuernos de búfalo, A hojas de plátano, A velas]
  - ask: ¿Qué color pertenece a Ratu Kidul?
    options: [El rojo, El blanco, El amarillo, El verde]
  - ask: ¿Con qué debes señalar en Yogyakarta?
    options: [Con el pulgar, Con la barbilla, Con el codo, Con el índice]
say:
  krecek: krechek
  Gajah: Gaya
