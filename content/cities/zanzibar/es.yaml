name: Zanzíbar
tagline: Muros de coral, puertas talladas y olor a clavo
chapters:
  origins:
    title: El sultán que se mudó
    body: |
      Hacia 1840, el soberano de Omán hizo algo insólito. Trasladó su capital de Mascate a una isla africana. Seyyid Said seguía el monzón, que llevaba siglos empujando veleros hasta esta costa suajili.

      Mandó plantar clavo por la isla. Mercaderes de Arabia y de la India levantaron altas casas de coral, con puertas talladas que pregonaban su fortuna, y así tomó forma la Ciudad de Piedra. Esa fortuna venía del marfil y de personas esclavizadas, que recogían el clavo o eran vendidas en ultramar.

      Luego se impusieron los británicos. Cuando un sultán los desafió en 1896, la guerra duró unos treinta y ocho minutos. El último sultán huyó de una sangrienta revolución en 1964, y Zanzíbar se unió a Tanganica. En el nombre de Tanzania se oyen las dos.
  food:
    title: Una pizza que ningún italiano reconocería
    body: |
      Cuando el sol cae al mar, los cocineros montan sus mesas en los jardines de Forodhani. El nombre significa en la aduana, y todo lo que pasó por este puerto parece haber acabado en la parrilla.

      Pide una pizza de Zanzíbar. El cocinero estira una masa finísima, la rellena de carne picada, cebolla, huevo y mayonesa, la dobla y la fríe. Prueba después el urojo, una sopa amarilla y ácida, con mango, llena de patatas y buñuelos al estilo indio. También la llaman Zanzibar mix.

      Para beber hay caña de azúcar, exprimida ante ti con jengibre y lima. Llévate el vaso al malecón. Media ciudad está ya sentada allí, y nadie tiene prisa.
  hiddenGems:
    title: El palacio de la princesa fugitiva
    body: |
      Al norte de la ciudad, junto al mar, se alzan los muros sin techo del palacio de Mtoni. Aún se distinguen el patio y los baños. Aquí vivieron unas mil personas, entre pavos reales y gacelas.

      Lo sabemos por una niña nacida aquí en 1844. La princesa Salme, hija del sultán, aprendió a escribir a escondidas, con un omóplato de camello por pizarra. Después se enamoró de un comerciante alemán, huyó en un buque de guerra británico y se convirtió en Emily Ruete, de Hamburgo.

      Enviudó joven y escribió sus Memorias de una princesa árabe, que devuelven la vida a estas salas vacías. Murió en Alemania en 1924. La enterraron con un saquito de arena de Zanzíbar.
  legends:
    title: Los leopardos de los brujos
    body: |
      Zanzíbar tuvo un pequeño leopardo propio. Según la creencia isleña, ese leopardo tenía dueños.

      Ciertos brujos, decían los aldeanos, escondían leopardos en el monte. Los alimentaban, los criaban y los enviaban de noche a asustar a un vecino o a matarle las cabras. Un leopardo cerca de una casa iba, pues, con un encargo. Tras la revolución de 1964, un famoso cazador de brujos llamado Kitanzi dirigió una campaña contra los animales y sus supuestos amos.

      El relato ayudó a acabar con su protagonista. La mayoría de los científicos lo da por extinguido, y al museo de la ciudad le quedó un ejemplar disecado y descolorido. Pero junto al bosque de Jozani aún hay quien asegura verlo. Si no lo encuentras, dicen algunos, es que su amo lo esconde bien.
  language:
    title: Lee mi vestido
    body: |
      Cuando se fijó el suajili estándar, hacia 1930, el modelo fue el kiunguja, el habla de esta ciudad. Es una lengua bantú con equipaje de marinero. Kitabu, libro, vino del árabe. Meza, mesa, vino del portugués.

      Aquí, además, se lleva puesta. El kanga, una vistosa tela de algodón, luce un dicho impreso junto al borde. Una mujer puede elegirlo con cuidado para dar las gracias a una amiga o advertir a una rival sin abrir la boca. Un refrán muy querido dice haraka haraka haina baraka. La prisa no trae bendición.

      Puedes obedecerlo en una baraza, el banco de piedra adosado a la fachada. La palabra también significa consejo. En la Ciudad de Piedra, sentarse y deliberar son lo mismo.
landmarks:
  old-fort:
    name: Fuerte Viejo
    teaser: Estas almenas han guardado soldados, presos y un club de tenis.
    story: |
      Mira de cerca los ásperos muros pardos, hechos de roca de coral. Los omaníes levantaron este fuerte hacia 1700, tras expulsar a los portugueses, donde estos tenían una iglesia. Después fue cárcel, depósito ferroviario y hasta club de tenis para señoras. Entra y busca el teatro al aire libre, donde las noches de festival la guarnición la forman los músicos.
  christ-church:
    name: Catedral de Cristo
    teaser: Una catedral levantada en el mismo suelo donde se vendían personas.
    story: |
      Aquí estuvo el mercado de esclavos de Zanzíbar hasta su cierre en 1873. Los misioneros anglicanos construyeron encima su catedral, y se dice que el altar ocupa el lugar del poste de los azotes. Dentro, busca una pequeña cruz hecha del árbol bajo el que se enterró el corazón de David Livingstone. Fuera, detente ante el memorial, cinco figuras en un foso, con cadenas al cuello.
quiz:
  - ask: ¿Desde qué ciudad trasladó Seyyid Said su capital?
    options: [Adén, El Cairo, Mombasa, Mascate]
  - ask: ¿Qué es el urojo?
    options: [Un pan, Un café, Una sopa, Un dulce]
  - ask: ¿Con qué enterraron a la princesa Salme?
    options: [Una llave, Un saquito de arena, Una pluma de pavo real, Un collar de clavos]
  - ask: ¿Qué animales se decía que criaban los brujos?
    options: [Leopardos, Cocodrilos, Águilas, Pitones]
  - ask: ¿Qué es una baraza en la Ciudad de Piedra?
    options: [Una vela, Un banco de piedra, Un tambor, Una tela de algodón]
