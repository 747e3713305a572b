name: Wellington
tagline: Una pequeña capital inclinada contra el viento
chapters:
  origins:
    title: Un muelle sin agua
    body: |
      Lambton Quay se llama muelle, pero es una calle comercial a varias manzanas del mar. Unas placas en la acera marcan la orilla de 1840, cuando llegaron los colonos británicos. Habían pagado sus parcelas en Londres, a una compañía cuya compra a los maoríes estaba llena de vicios. Encontraron colinas empinadas y casi nada llano.

      Una noche de enero de 1855 llegó el terremoto más fuerte registrado en Nueva Zelanda. Todo el puerto subió más de un metro. Los embarcaderos quedaron en seco, y la ciudad se puso a rellenar los nuevos bajíos.

      Los urbanistas querían convertir una laguna interior en dársena. Ahora era un pantano, y lo desecaron unos presos. Todavía se llama Basin, la dársena, y allí se juega al críquet.
  food:
    title: Lo siento, es un flat white
    body: |
      La gente de Wellington es apacible hasta que le dices que el flat white es australiano. Sídney tiene buenos argumentos, y más antiguos. Pero la capital tiene su propia historia, que empieza con un fracaso.

      En 1989, un barista llamado Fraser McInnes preparaba un capuchino en el Café Bodega, en la calle Willis. Según él, aquel día la leche era demasiado floja para hacer espuma. Entregó la taza con una disculpa y lo llamó flat white, blanco plano.

      La ciudad estaba preparada. En los años cincuenta, cuando los pubs cerraban a las seis, refugiados europeos habían abierto cafés nocturnos. Luego llegaron los tostadores de la calle Cuba. Hoy son dos cargas de café bajo una fina capa de leche sedosa. Pide tapa, o se lo beberá el viento.
  hiddenGems:
    title: El carpintero recupera su gato
    body: |
      En las laderas arboladas del cementerio de Karori, un gato atigrado de bronce se estira sobre una tumba. Es la señora Chippy, que en realidad era macho.

      Zarpó hacia la Antártida en 1914 con Harry McNish, el carpintero escocés del Endurance de Shackleton. Cuando el hielo aplastó el barco, Shackleton mandó matar al gato. McNish nunca se lo perdonó. Aun así, reformó el bote que fue a buscar ayuda, pero había sido respondón y le negaron la Medalla Polar.

      Acabó en los muelles de Wellington, demasiado enfermo para trabajar, viviendo de las colectas de los estibadores. Murió en 1930. Un visitante recordaba que solo le dijo que Shackleton había matado a su gato. En 2004, la Sociedad Antártica de Nueva Zelanda hizo lo que pudo por remediarlo.
  legends:
    title: Dos monstruos en un lago
    body: |
      Hace mucho, dice la tradición maorí, el puerto era un lago donde vivían dos taniwha. Esos grandes seres del agua se llamaban Ngake y Whātaitai. Ngake estaba inquieto, porque oía el océano tras los acantilados. Un día enroscó la cola, cruzó el lago disparado y se abrió paso de un golpe. Esa es la bocana del puerto.

      Whātaitai era más tranquilo. Lo siguió tarde, cuando el agua ya bajaba, y encalló. Allí estuvo siglos, hasta que un terremoto lo dejó en seco y se volvió piedra. Su espíritu voló a la cima en forma de pájaro, y lloró.

      El barrio de Hataitai está construido sobre su lomo. Los geólogos confirman que el terreno vecino salió del mar. Aterrizas en él cuando llegas en avión.
  language:
    title: Treinta mil firmas
    body: |
      Wellington tiene más de un nombre en maorí. Te Whanganui-a-Tara es el gran puerto de Tara, un antepasado remoto. El más corto, Pōneke, suele explicarse por Port Nick, como llamaban los marineros a Port Nicholson.

      No hace mucho, apenas habrías oído ninguno. Generaciones de niños fueron castigados por hablar maorí en la escuela. En septiembre de 1972, jóvenes activistas y ancianos subieron las escaleras del Parlamento con más de treinta mil firmas para pedir que se enseñara. Diez años después, en Wainuiomata, al otro lado de la bahía, unas abuelas empezaron a hablarlo todo el día con los más pequeños. Lo llamaron kōhanga reo, nido de lengua.

      El maorí es oficial desde 1987. Hoy los funcionarios se saludan con mōrena, se van a su mahi, el trabajo, y paran para el kai, la comida.
landmarks:
  te-papa:
    name: Museo Te Papa
    teaser: Los tesoros de la nación están sentados sobre goma.
    story: |
      El nombre completo, Te Papa Tongarewa, significa cofre de tesoros. Abrió en 1998 cerca de una gran falla, así que todo el edificio descansa en bloques de goma y plomo, un invento neozelandés. Para despejar el solar, subieron un hotel de cinco plantas a unos raíles y lo llevaron al otro lado de la calle. Dentro, busca la casa de reuniones tallada en colores pastel y el calamar colosal.
  bucket-fountain:
    name: Fuente de los Cubos
    teaser: Ponte un poco más lejos de lo que parece necesario.
    story: |
      La idea es sencilla. Cada cubo de color se llena, se vuelca y vierte en el de abajo. En la práctica, buena parte del agua cae en la calle Cuba, y el viento lleva el resto a tus zapatos. Cuando apareció en 1969 la gente se rio, y hoy la defendería con la vida. Espera al cubo grande de abajo y observa quién sabe apartarse.
  parliamentary-library:
    name: Biblioteca del Parlamento
    teaser: El arquitecto se enfadó tanto que pidió borrar su nombre.
    story: |
      Junto a la redonda Colmena y el gris Parlamento se alza este pastel gótico, terminado en 1899. Si parece algo bajito, es porque el gobierno le quitó un piso para ahorrar. El arquitecto, Thomas Turnbull, pidió que retiraran su nombre de la primera piedra. Pero lo había hecho a prueba de fuego. Cuando el resto del Parlamento ardió en 1907, los libros se salvaron.
quiz:
  - ask: ¿En qué se convirtió la laguna que iba a ser dársena?
    options: [En una estación, En un campo de críquet, En un hipódromo, En una rosaleda]
  - ask: Según Wellington, ¿qué fue el primer flat white?
    options: [Una bebida infantil, Un capuchino fallido, Un desayuno de marinero, Un sucedáneo de guerra]
  - ask: ¿Quién era la señora Chippy?
    options: [El gato de un barco, Una perra de trineo, La cocinera de a bordo, Un pingüino]
  - ask: Según la leyenda, ¿qué creó Ngake?
    options: [El viento del sur, La colina más alta, Una isla, La bocana del puerto]
  - ask: ¿Qué es un kōhanga reo?
    options: [Una canoa tallada, Un canto de bienvenida, Un nido de lengua, Una petición]
say:
  taniwha: tánifa
  Whātaitai: Fataitai
  white: uait
