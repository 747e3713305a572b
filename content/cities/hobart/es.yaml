name: Hobart
tagline: El último puerto antes del hielo
chapters:
  origins:
    title: Antes de que llegaran los franceses
    body: |
      Hobart existe porque los británicos estaban nerviosos. Unos exploradores franceses cartografiaban Tasmania, así que en 1803 un pequeño grupo bajó deprisa desde Sídney y acampó en Risdon Cove. Al año siguiente, David Collins trasladó el poblado al otro lado del Derwent, junto a un arroyo de montaña.

      Era la tierra del pueblo muwinina. En pocas décadas, la violencia y las enfermedades devastaron a las naciones aborígenes de la isla, aunque sus descendientes siguen aquí. Los presidiarios levantaron la ciudad, y el aceite de ballena la enriqueció. Los colonos se quejaban de que las ballenas no los dejaban dormir.

      Estar en el fin del mundo tiene sus ventajas. En 1912, Roald Amundsen desembarcó para telegrafiar que había alcanzado el Polo Sur. De estos muelles aún zarpan rompehielos.
  food:
    title: Cuenta las vieiras
    body: |
      Casi todos los australianos esperan ternera dentro de un pastel salado. Muerde uno en Hobart y quizá des con una vieira entera, con su coral naranja, en una salsa de curri muy amarilla.

      Antes se sacaban a montones del Derwent y del cercano canal D'Entrecasteaux, hasta agotar los bancos. Hoy muchas vienen del estrecho de Bass. El curri también es de aquí. En el siglo XIX, Joseph Keen preparaba su mezcla en Kingston, al sur de la ciudad. Más tarde, su yerno escribió la marca con enormes piedras blancas en una ladera de South Hobart.

      Llévate el pastel a Constitution Dock, donde amarran los veleros de Sídney tras su gran regata. Y haz como los tasmanos, cuenta las vieiras. De eso depende el buen nombre de una panadería.
  hiddenGems:
    title: El invernadero que no deja entrar el calor
    body: |
      En casi todos los invernaderos te quitas el abrigo. En el jardín botánico de Hobart hay uno pequeño, con forma de lágrima, donde querrás abrochártelo. Unos ventiladores soplan viento frío, y la niebla cruza el sendero.

      Es la Casa de Plantas Subantárticas, una copia de la isla Macquarie. La isla verdadera queda a medio camino de la Antártida y pertenece a Tasmania. No crece en ella ni un árbol. Los científicos trajeron sus hierbas, sus plantas en cojín y la col de Macquarie, que los cazadores de focas comían contra el escorbuto.

      Grabaciones de pingüinos y elefantes marinos completan la ilusión. Muy poca gente hará esa dura travesía al sur. Tras cinco minutos tiritando aquí, sentirás que tú ya la has hecho.
  legends:
    title: Fred baja el telón
    body: |
      Cuando el Theatre Royal abrió en 1837, tenía por vecinos a balleneros y burdeles, y debajo, una taberna llamada The Shades. El teatro en activo más antiguo de Australia ha tenido tiempo de sobra para conseguir un fantasma. Se llama Fred.

      Cuentan que era un actor, muerto en una pelea bajo el escenario, que nunca se decidió a irse. Los artistas hablan de pasos y de una figura en la sala vacía.

      En 1984, un incendio destruyó el escenario. Pero el telón cortafuegos bajó, y la preciosa sala se salvó. Dicen que no había nadie para bajarlo. Laurence Olivier alzó una vez la voz contra el derribo del teatro, pero pregunta entre bastidores quién es su mayor defensor y te dirán que Fred.
  language:
    title: Una voz en un cilindro de cera
    body: |
      En 1899, en Hobart, una mujer llamada Fanny Cochrane Smith se inclinó hacia una bocina de latón y cantó. Sus cilindros de cera guardan las únicas grabaciones de alguien que creció con las lenguas originarias de Tasmania.

      La colonización las silenció. Pero desde los años noventa, los aborígenes tasmanos recomponen una lengua con viejos vocabularios y recuerdos de familia. Se llama palawa kani y suele escribirse sin mayúsculas. Hoy la aprenden los niños. Para saludar se dice ya.

      En palawa kani, la isla es lutruwita y Hobart es nipaluna. La cumbre que domina la ciudad se llama oficialmente kunyanyi, además de monte Wellington, desde 2013. Mira arriba y dilo. La palabra estuvo ausente, pero la montaña no se ha movido.
landmarks:
  parliament-house:
    name: Parlamento de Tasmania
    teaser: Se construyó para cobrar aranceles y hoy dicta leyes.
    story: |
      Si te parece modesto para ser un parlamento, es porque se proyectó como aduana. John Lee Archer trazó los planos, y los presidiarios labraron y colocaron la arenisca color miel en la década de 1830. Los legisladores llegaron poco después y durante décadas lo compartieron con los aduaneros. Ponte bajo los árboles del jardín y fíjate en lo cerca que siguen los muelles.
  shot-tower:
    name: Torre de perdigones de Taroona
    teaser: Una torre de arenisca hecha para que lloviera plomo.
    story: |
      Mira con qué cuidado está curvado cada bloque de arenisca. Joseph Moir, un colono escocés, levantó esta torre en 1870 para fabricar perdigones. El plomo fundido se vertía por un colador en lo alto, formaba bolitas al caer y aterrizaba en una cuba de agua. Sube la escalera de madera, y tu premio será toda la ancha boca del Derwent.
quiz:
  - ask: ¿Quién telegrafió desde Hobart su llegada al Polo Sur?
    options: [Robert Scott, Ernest Shackleton, Roald Amundsen, Douglas Mawson]
  - ask: ¿A qué sabe la salsa del pastel de vieiras?
    options: [A menta, A curri, A tomate, A cerveza]
  - ask: ¿Qué isla imita el invernadero frío?
    options: [Bruny, Flinders, Macquarie, Norfolk]
  - ask: ¿Cómo se llama el fantasma del Theatre Royal?
    options: [Fred, Jack, Albert, Ned]
  - ask: ¿Cómo se dice Hobart en palawa kani?
    options: [kunyanyi, lutruwita, ya, nipaluna]
say:
  Macquarie: Macuori
