name: Tallin
tagline: Torres medievales con un wifi excelente
chapters:
  origins:
    title: Arriba y abajo
    body: |
      Tallin significa probablemente el castillo danés. El rey Valdemar II tomó en 1219 el fuerte estonio de esta colina caliza, y los daneses aún cuentan que su bandera cayó del cielo durante la batalla.

      Lo que creció fueron en realidad dos ciudades. En la colina, Toompea, vivían los caballeros y el obispo. Abajo vivían los mercaderes alemanes de la Hansa, que la llamaban Reval y se enriquecían llevando sal al este y pieles al oeste. Tenían leyes distintas y tan poca confianza que los mercaderes alzaron una muralla contra sus propios vecinos, y cerraban las puertas de noche. Los estonios cargaban con casi todo.

      Dos cuestas siguen uniendo ambas mitades, la Pierna Larga y la Pierna Corta. Por eso, te dirá cualquier guía, Tallin cojea.
  food:
    title: La vista de la lata
    body: |
      Desde el mar, Tallin es una larga hilera de agujas y torres. Los estonios tienen un nombre para esa vista. La llaman la silueta de la lata de espadines, porque lleva generaciones impresa en las conservas de la ciudad.

      Dentro van los vürtsikilud, pequeños espadines del Báltico, ni ahumados ni cocidos, sino curados en salmuera con pimienta de Jamaica, clavo, pimienta y media despensa de especias. Se pone un filete sobre pan negro con mantequilla, con una rodaja de huevo y cebolleta. Es el kiluvõileib, y costaría celebrar el día de la Independencia sin él, o sin un vodka.

      El pan importa aún más que el pescado. A los niños se les enseñaba a besarlo si se caía. El viejo saludo a quien está comiendo es jätku leiba, que te dure el pan.
  hiddenGems:
    title: La planta que no existía
    body: |
      El ascensor del hotel Viru sube hasta la planta veintidós. Cualquiera que contase desde la calle veía que había veintitrés.

      El hotel abrió en 1972, construido por finlandeses para que la Unión Soviética ganara dinero con los turistas. El KGB se quedó con lo más alto. Unas sesenta habitaciones tenían escuchas, y había micrófonos en los platos del pan. Al personal se lo probaba con un monedero olvidado, que soltaba tinte al abrirse. El chiste decía que el edificio era de microhormigón, mitad hormigón y mitad micrófonos. Cuentan que un huésped se quejó en voz alta de que faltaba papel higiénico, y llegó al instante.

      En 1991 los oyentes se fueron con prisa. Su sala de radio es hoy un pequeño museo, con el cenicero aún lleno. En una puerta, un letrero dice que aquí no hay nada.
  legends:
    title: ¿Ya está terminada?
    body: |
      Junto al aeropuerto, y bastante por encima de la ciudad baja, está el lago Ülemiste. Da de beber a Tallin, y la leyenda dice que es de lágrimas. Linda, viuda del héroe Kalev, acarreaba rocas para su tumba cuando una se le cayó del delantal. Se sentó en ella y lloró.

      En ese lago vive un viejecito gris. Una vez al año, en una oscura noche de otoño, baja a la puerta de la ciudad y le hace una pregunta al guardia. ¿Ya está terminada Tallin? Si alguien llega a decir que sí, soltará las aguas y la arrastrará al mar.

      Por eso los guardias tenían orden de contestar que aún quedaba mucho por hacer. Mira las grúas y las calles en obras. La ciudad nunca ha estado más segura.
  language:
    title: Sin él, sin ella y sin futuro
    body: |
      Los estonios bromean con que su lengua no tiene sexo ni futuro. Una sola palabrita, ta, significa él y ella, y el tiempo futuro no existe. Para compensar hay catorce casos, y vocales que no se acaban nunca. Noche es öö. Trabajo es töö. Una noche de trabajo son las dos juntas, con la misma letra cuatro veces seguidas.

      Es prima del finés, lo cual tuvo su utilidad. En época soviética, las antenas de Tallin captaban la televisión de Helsinki, y la ciudad conoció Occidente por los anuncios.

      Solo un millón de personas habla estonio, y lo han conservado cantando. En septiembre de 1988, una multitud llenó de himnos prohibidos el recinto del Festival de la Canción. Tres años después eran libres. Así que sí había futuro.
landmarks:
  town-hall:
    name: Ayuntamiento
    teaser: Dos dragones, una argolla y un hombrecillo que nunca duerme.
    story: |
      Este edificio gótico apenas ha cambiado desde 1404. Busca los dragones verdes que escupen la lluvia del tejado, y en un pilar, la argolla para los pequeños delincuentes. El soldadito de la aguja es el Viejo Tomás, de guardia desde 1530, aunque este es una copia. Cuentan que fue un niño pobre que ganó a los ricos tirando con ballesta, y lo hicieron guardia de por vida.
  st-olafs-church:
    name: Iglesia de San Olaf
    teaser: Un anuncio dirigido a los barcos, y a los rayos.
    story: |
      Los mercaderes querían una aguja que los capitanes vieran desde alta mar. Los rayos también la vieron, y la iglesia ha ardido tres veces. Hoy alcanza unos ciento veinticuatro metros, y el KGB la usó como antena de radio. Rodéala y busca detrás el esqueleto tallado con un sapo en el pecho. La leyenda dice que es el constructor, que cayó desde lo alto.
  kiek-in-de-kok:
    name: Kiek in de Kök
    teaser: Una torre de artillería llamada como lo que hacían sus soldados todo el día.
    story: |
      El nombre significa mira en la cocina, en bajo alemán, porque los guardias estaban tan altos que veían qué cenaba la ciudad. Los muros tienen unos cuatro metros de grosor, y falta les hacía. En 1577, los cañones de Iván el Terrible abrieron en ellos un gran boquete, pero la torre aguantó. Busca las balas que los canteros incrustaron al repararla.
quiz:
  - ask: ¿Cómo se llaman las dos cuestas que suben a Toompea?
    options: [Osa Mayor y Osa Menor, Sal y Pimienta, Sol y Luna, Pierna Larga y Pierna Corta]
  - ask: ¿De qué es la lata que da nombre a la silueta de Tallin?
    options: [De galletas, De espadines, De mazapán, De té]
  - ask: ¿Quién usaba la última planta del hotel Viru?
    options: [Los meteorólogos, Diplomáticos finlandeses, El KGB, Un club de jazz]
  - ask: ¿Qué pregunta cada año el viejo del lago?
    options: [Quién es el rey, Adónde se fue Linda, Si la ciudad está terminada, Si el mar se ha helado]
  - ask: ¿Qué tiempo verbal le falta al estonio?
    options: [El futuro, El presente, El pasado, El perfecto]
say:
  jätku leiba: yetku leiba
  kiluvõileib: kiluvoileib
