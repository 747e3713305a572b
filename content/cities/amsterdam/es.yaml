name: Ámsterdam
tagline: Una ciudad plantada sobre un bosque al revés
chapters:
  origins:
    title: El bosque bajo la acera
    body: |
      La partida de nacimiento de Ámsterdam es una exención fiscal. En 1275, el conde Florencio de Holanda libró de sus peajes a quienes vivían junto a un dique del río Amstel. Captaron la indirecta y se hicieron comerciantes.

      El problema era el suelo, pura turba mojada. Para levantar algo pesado, las cuadrillas tenían que clavar troncos en el barro hasta dar con arena. Cuando en 1613 se empezó el gran anillo de canales, la madera llegaba en barcos de Escandinavia y del Báltico. Dura siglos, siempre que siga bajo el agua.

      Donde han cedido algunos pilotes, las casas se ladean y se apoyan en el hombro de sus vecinas. A una hilera achispada junto al Damrak la llaman las casas danzantes.
  food:
    title: Un pescado con bandera
    body: |
      En el resto de los Países Bajos, el arenque se levanta por la cola y se deja caer en la boca. Ámsterdam lo prefiere en trozos, con cebolla picada y pepinillo, y una banderita holandesa por tenedor.

      Este pescado no ha visto el fuego. Se limpia de un modo especial que deja dentro el páncreas, para que madure en salmuera suave hasta quedar como mantequilla. Cada junio se subasta con fines benéficos el primer barril de la temporada.

      El truco permitía a los barcos holandeses pasar semanas en el mar, y las ganancias fueron tales que se dice que Ámsterdam está construida sobre espinas de arenque. Busca un puesto en un puente y cómete los cimientos.
  hiddenGems:
    title: Tres pisos hasta el cielo
    body: |
      Desde la calle es una casa alta más junto a un canal. Sube la empinada escalera, deja atrás el salón y las camas empotradas, y entrarás en una iglesia con órgano, altar y dos galerías pintadas de rosa.

      Cuando Ámsterdam se hizo protestante, en 1578, se prohibió a los católicos el culto público. En privado, las autoridades hacían la vista gorda. Así que el comerciante Jan Hartman compró tres casas contiguas y unió sus pisos altos. Su iglesia estuvo lista en 1663 y sirvió más de dos siglos.

      Se la conoce como Nuestro Señor del Ático. Había tan poco sitio que el púlpito se pliega dentro del altar. Los vecinos debían de oír cada himno, y tenían la cortesía de no enterarse.
  legends:
    title: El paseo más callado del año
    body: |
      Una noche de cada marzo, miles de personas cruzan el centro de Ámsterdam, entre bares y neones, sin decir palabra.

      Recuerdan un relato de 1345. Un moribundo de la Kalverstraat recibió la comunión, pero la vomitó, y echaron la hostia al fuego. A la mañana siguiente, cuentan los fieles, seguía entera entre las llamas. Un sacerdote la llevó a la Iglesia Vieja, y ella sola volvió a la casa. Llegaron peregrinos en masa, y el pequeño puerto creció con su dinero.

      La Reforma acabó con las procesiones. En 1881, unos pocos católicos empezaron a repetir el recorrido sin estandartes ni cantos. Nadie podía prohibir un paseo en silencio.
  language:
    title: Un lugar llamado Lugar
    body: |
      Pregunta a un viejo amsterdamés de dónde es y quizá responda que de Mokum. Es una palabra yidis, tomada del hebreo, y significa simplemente lugar, o ciudad.

      Los judíos llegaron de Portugal y España, y luego de Alemania y Polonia, y sus palabras se colaron en el habla de los mercados. Tu amigo es tu gabber. Birlar es jatten, de la palabra para mano. El billete de diez florines era un joetje, por la décima letra del alfabeto hebreo.

      Antes de la ocupación alemana, uno de cada diez vecinos era judío, y la mayoría fueron asesinados. Sus palabras se quedaron, en boca de gente que a menudo ignora su origen. Los amigos aún se despiden con un de mazzel, que te desea suerte.
landmarks:
  anne-frank-house:
    name: Casa de Ana Frank
    teaser: Lo que importa no se ve desde el canal.
    story: |
      Esta fachada sencilla era la de la empresa de Otto Frank. Detrás, pasada una estantería giratoria, ocho personas se escondieron algo más de dos años, hasta su detención en agosto de 1944. Solo volvió Otto, y pidió que las habitaciones quedaran vacías. Espera al carillón de la vecina Westerkerk. Ana también lo oía, y escribió que la reconfortaba, sobre todo de noche.
  royal-palace:
    name: Palacio Real
    teaser: Un ayuntamiento tan grandioso que se instaló en él un rey.
    story: |
      Busca la gran entrada y solo encontrarás siete arcos modestos a ras de calle. Esto se construyó como ayuntamiento, para los ciudadanos, y se inauguró en 1655. Descansa sobre más de trece mil pilotes de madera. La veleta es un barco mercante. No fue palacio hasta 1808, cuando Luis, el hermano de Napoleón, necesitó un sitio donde vivir.
  rijksmuseum:
    name: Rijksmuseum
    teaser: Un museo nacional atravesado por un carril bici.
    story: |
      Pierre Cuypers era conocido por sus iglesias católicas, y cuando su museo abrió en 1885, los protestantes gruñeron que había hecho otra. Donde iría el altar cuelga La ronda de noche, de Rembrandt. Entra ahora en el pasaje abovedado, y ojo con las bicis. Durante la larga reforma, los arquitectos querían este espacio para la entrada. Los ciclistas pelearon durante años, y ganaron.
quiz:
  - ask: ¿Qué concedió el conde Florencio en 1275 a los vecinos del dique?
    options: [Un castillo, Una flota, La exención de peajes, Un bosque]
  - ask: ¿Cómo prefiere Ámsterdam el arenque?
    options: [Rebozado y frito, En trozos con cebolla y pepinillo, Ahumado con centeno, Al horno con nata]
  - ask: ¿Qué se pliega en la iglesia del ático?
    options: [El órgano, La escalera, Las galerías, El púlpito]
  - ask: En el relato de 1345, ¿a qué sobrevivió la hostia?
    options: [Al fuego, A una inundación, A un naufragio, A un robo]
  - ask: ¿Qué significa Mokum?
    options: [Suerte, Lugar, Puerto, Amigo]
say:
  jatten: yaten
  joetje: yutye
  gabber: jáber
