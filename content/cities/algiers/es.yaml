name: Argel
tagline: Una escalera blanca que baja al mar
chapters:
  origins:
    title: El caso de las islas desaparecidas
    body: |
      Argel significa las islas, y Argelia también. Asómate al paseo marítimo y no verás ninguna.

      Estaban ahí en el siglo X, cuando el príncipe bereber Buluggin ibn Ziri fundó una ciudad sobre las ruinas de la Icosium romana. Estaban en 1510, por desgracia, cuando España plantó un fuerte en la mayor, con los cañones apuntando a las puertas de las casas. Los vecinos pidieron ayuda a dos hermanos corsarios. Los Barbarroja vinieron, asesinaron al gobernante local y se quedaron.

      En 1529 el menor, Jeireddín, tomó el fuerte. Hizo que los cautivos cristianos echaran sus piedras al mar y ató los islotes a la costa con un dique. Así tuvo un puerto, desde el que Argel alarmó a Europa trescientos años. Las islas siguen ahí. Las estás pisando.
  food:
    title: Un banquete en blanco
    body: |
      A buena parte de Argelia le gustan las salsas rojas y picantes. A la capital eso le parece un poco obvio. Su gran plato, la rechta, es tan blanco como la ciudad.

      Empieza con fideos de sémola, finos como cintas y cocidos al vapor sobre la olla, igual que el cuscús. En la olla hay pollo, garbanzos y nabos largos, en un caldo pálido con cebolla y un soplo de canela. Las viejas familias de la Casba atribuyen esos modales a sus antepasados andalusíes. La sirven en las bodas y en el cumpleaños del Profeta, cuando las escaleras crepitan de petardos.

      En la mesa habrá una botella de Hamoud Boualem, casa que fabrica gaseosa aquí desde 1878. Los emigrantes de Marsella y Montreal la compran por cajas, más que nada por nostalgia.
  hiddenGems:
    title: La cueva antes de los molinos
    body: |
      En una ladera de Belouizdad, entre bloques y tráfico, hay una cueva poco profunda con un pequeño monumento. Según la tradición, aquí la literatura universal se salvó por los pelos.

      En 1575 los corsarios apresaron a un soldado español con la mano izquierda inútil. Llevaba cartas de gente importante, así que le pusieron un rescate altísimo. Se llamaba Miguel de Cervantes. Dos años después escondió a unos catorce cautivos en la cueva de un jardín, los alimentó durante meses y concertó una barca. Los delataron. Ante el gobernador sostuvo que la culpa era solo suya y, por alguna razón, no lo ejecutaron.

      Intentó cuatro fugas en cinco años, hasta que unos frailes lo rescataron. Mucho después escribió sobre un hombre que nunca se da por vencido.
  legends:
    title: La princesa y el espejo
    body: |
      En la Casba baja hay un palacio llamado Dar Khedaoudj el Amia, la casa de Khedaoudj la ciega. Era hija de un alto cargo del dey, y las callejas nunca han dejado de hablar de ella.

      Era tan bella, dicen, que su padre le trajo de un viaje un espejo maravilloso. No podía apartarse de él. Se cambiaba de vestido y de peinado todo el día y se ponía cada vez más kohl, hasta que una mañana miró y no vio nada. Unos culpan al kohl, y otros al resplandor de su propia cara.

      Su padre le regaló el palacio para que siempre estuviera a salvo. Hoy es un museo de artes populares, todo azulejos y columnas torsas de mármol. Dentro hay espejos. No te entretengas.
  language:
    title: Los que sujetan las paredes
    body: |
      Toma la palabra árabe para pared, hit. Añade la terminación francesa de los oficios, como en dentiste. Sale hittiste, el joven sin trabajo que se pasa el día apoyado en un muro, como si fuera a caerse sin él.

      Ahí tienes el habla de Argel en una palabra. Es árabe con huesos bereberes, algo de turco y todo el francés que haga falta, doblado hasta que encaja. Un coche es un tonobil. Wesh rak significa cómo estás, y ese wesh ha cruzado el mar hasta el argot francés. Todo el mundo es kho, hermano.

      Para su lado tierno, escucha el chaabi, la música que creció en los cafés de la Casba y aún suena en las bodas hasta el alba. Allí la ciudad lleva su apodo cariñoso, El Bahdja. Significa la alegre.
landmarks:
  notre-dame-d-afrique:
    name: Nuestra Señora de África
    teaser: Lee la frase que hay detrás del altar.
    story: |
      La basílica se alza en este acantilado desde 1872, con una franja de azulejos azules en los muros y una Virgen de bronce oscuro dentro. Sobre ella, una inscripción pide a Nuestra Señora de África que ruegue por nosotros y por los musulmanes. Muchos visitantes lo son, y la llaman Madame l’Afrique. Busca los barquitos que dejaron aquellos a quienes el mar devolvió.
  martyrs-memorial:
    name: Monumento a los Mártires
    teaser: Tres hojas de palma de hormigón, visibles desde toda la bahía.
    story: |
      Ponte debajo y mira arriba, donde las tres palmas se juntan a unos noventa metros. Al pie de cada una hay un soldado. El monumento se inauguró en 1982, veinte años después de la independencia de Francia, y honra a los muertos de una guerra de casi ocho años que tocó a casi todas las familias. Desde la terraza ves por qué luchaban.
  palace-of-the-dey:
    name: Palacio del Dey
    teaser: Aquí un espantamoscas cambió la historia de dos países.
    story: |
      Dentro de esta ciudadela, en lo alto de la Casba, busca un pequeño pabellón de madera en una galería superior. Allí, según la tradición, el dey Huseín recibió en 1827 al cónsul francés y le preguntó por una vieja deuda de trigo. La respuesta fue insolente, y el dey le dio con el espantamoscas. Tres años después, Francia usó la ofensa para invadir. Se quedó 132 años.
quiz:
  - ask: ¿Qué significa el nombre de Argel?
    options: [La blanca, Las escaleras, Las islas, La fortaleza]
  - ask: ¿Qué hortaliza lleva la rechta?
    options: [Nabo, Tomate, Berenjena, Pimiento rojo]
  - ask: ¿Quién escondió a otros cautivos en una cueva de Argel?
    options: [Daniel Defoe, Miguel de Cervantes, Lope de Vega, Molière]
  - ask: ¿Qué regalo fue la perdición de Khedaoudj?
    options: [Un collar, Un espejo, Un halcón, Un laúd]
  - ask: ¿Qué es un hittiste?
    options: [Un cantante de éxito, Un albañil, Un taxista, Un joven sin trabajo]
say:
  hittiste: jitist
  Khedaoudj: Jedauch
  kho: jo
