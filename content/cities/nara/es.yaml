name: Nara
tagline: Una antigua capital donde el ciervo tiene preferencia
chapters:
  origins:
    title: La capital que huyó de sus monjes
    body: |
      Los primeros soberanos de Japón siempre estaban de mudanza. Hasta que en 710 la emperatriz Genmei se asentó en una ciudad copiada de Chang'an, la capital china. Tenía calles en cuadrícula, una avenida central de unos setenta metros de ancho y quizá cien mil habitantes. Hasta aquí llegaron vidrio persa y monjes indios.

      Los templos budistas se hicieron enormes, y sus ambiciones también. Un monje, Dōkyō, fue favorito de una emperatriz y estuvo a punto de lograr el trono. En 784, el emperador Kanmu se llevó la corte, y tuvo buen cuidado de dejar atrás los templos.

      El palacio volvió a ser arrozal. Los templos, en el borde oriental, siguieron a lo suyo, y a sus puertas creció un pueblo. La Nara de hoy es en realidad el arrabal que sobrevivió.
  food:
    title: El encurtido más lento
    body: |
      Entre la basura de un príncipe del siglo VIII, los arqueólogos de Nara hallaron miles de etiquetas de envío de madera. Una había acompañado a unas calabazas encurtidas en posos de sake. Hoy puedes comprar lo mismo a un paseo de allí.

      Se llama narazuke. Las calabazas blancas se salan y se entierran en heces de sake, se sacan y se entierran en otras nuevas, una y otra vez, a veces durante años. Salen ambarinas o casi negras, crujientes y tan fuertes que se bromea con emborracharse de una rodaja.

      En Nara sobraban posos, porque sus monjes eran grandes elaboradores. El templo de Shōryaku-ji, en los montes, se proclama cuna del sake claro. Cada enero, sus sacerdotes aún rezan ante una tina humeante de arroz.
  hiddenGems:
    title: Mira el tejado
    body: |
      En las callejas de Naramachi, entre casas de comerciantes, hay un templo modesto llamado Gangō-ji. Todo el barrio estuvo un día dentro de su recinto. Rodea el pabellón principal hasta la parte de atrás y alza la vista.

      Casi todas las tejas son de un gris uniforme. Pero hay una zona moteada de óxido, negro y pardo claro. Esas se hicieron para el primer gran templo budista de Japón, fundado en Asuka en 588, y son obra de artesanos enviados por el reino coreano de Baekje. Cuando la capital pasó a Nara, el templo se mudó también, con sus tejas.

      No están en ninguna vitrina. Después de catorce siglos, siguen parando la lluvia. En el jardín, intenta encontrar los ogritos de piedra escondidos entre las plantas.
  legends:
    title: Por qué Nara madruga
    body: |
      En 768, según la tradición del santuario de Kasuga, el dios del trueno Takemikazuchi llegó a proteger la capital montado en un ciervo blanco. Desde entonces, cada ciervo de Nara fue un mensajero de los dioses, y matar uno se pagaba con la vida.

      Un cuento triste habla de Sansaku, un niño que lanzó su pisapapeles a un ciervo que se comía su caligrafía, y fue enterrado vivo. Otro, cómico, explica por qué los vecinos madrugaban tanto. Si un ciervo había muerto de noche ante tu puerta, necesitabas tiempo para arrastrarlo a la del vecino.

      Más de mil siguen vagando por el parque, salvajes y protegidos por ley. Han aprendido a hacer reverencias a cambio de galletas, y algunos esperan en los pasos de peatones.
  language:
    title: Una almohada para una ciudad
    body: |
      En la antigua poesía japonesa, un lugar famoso nunca viaja solo. Lo anuncia una fórmula fija, llamada palabra almohada. La de Nara es aoniyoshi. Quizá aluda a una arcilla verdiazul que se extraía aquí, aunque a muchos les gusta ver en ella las ventanas verdes y los pilares rojos de la capital.

      Hacia 730, un funcionario nostálgico, en la lejana Kyushu, la usó para decir que Nara estaría entonces en su esplendor, como una flor abierta. Su poema es uno de los cerca de cuatro mil quinientos del Man'yōshū, la gran antología de la época.

      El japonés aún no tenía escritura propia, así que los poetas tomaban caracteres chinos por su sonido. Pulidos por el uso, se convirtieron en los kana que hoy aprende cada niño.
landmarks:
  todai-ji:
    name: Tōdai-ji
    teaser: Un Buda tan grande que un niño cabría por su nariz.
    story: |
      Después de que la viruela asolara Japón, el emperador Shōmu encargó un Buda de bronce de unos quince metros. Un monje de la India le pintó los ojos en 752. El pabellón ha ardido dos veces, y este, con ser inmenso, es un tercio más estrecho que el primero. Detrás de la estatua, busca el pilar con un agujero. Dicen que tiene el tamaño de su fosa nasal.
  kasuga-taisha:
    name: Kasuga Taisha
    teaser: Tres mil faroles, al borde de un bosque intacto desde hace siglos.
    story: |
      Este era el santuario de los Fujiwara, la familia que casaba a sus hijas con emperadores. Su nombre significa campo de glicinias, así que busca esa flor en el pelo de las doncellas del santuario. Unos dos mil faroles de piedra bordean los senderos, y mil de bronce cuelgan de los aleros, cada uno donado con una plegaria. En el monte de atrás está prohibido cazar y talar desde 841.
quiz:
  - ask: ¿Qué ciudad sirvió de modelo a Nara?
    options: [Chang'an, Seúl, Pekín, Kioto]
  - ask: ¿En qué se encurte el narazuke?
    options: [En salsa de soja, En vinagre de ciruela, En salvado de arroz, En posos de sake]
  - ask: ¿Qué sigue usando Gangō-ji desde hace catorce siglos?
    options: [Una campana, Unas tejas, Un pozo, Una lámpara]
  - ask: ¿En qué llegó montado a Nara el dios del trueno?
    options: [En un buey negro, En un ciervo blanco, En una nube, En una grulla]
  - ask: ¿Qué es una palabra almohada?
    options: [Una nana, Un nombre secreto, Una fórmula poética fija, Una oración para dormir]
say:
  Gangō-ji: Gangoyi
  Fujiwara: Fuyiuara
  Genmei: Guenmei
