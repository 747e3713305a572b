name: Macao
tagline: Incienso, campanas y ruido de dados
chapters:
  origins:
    title: Sale seda, entra plata
    body: |
      Macao se enriqueció porque dos vecinos no se hablaban. La China Ming había prohibido comerciar con Japón, pero Japón quería seda china y China, plata japonesa. Los mercaderes portugueses se ofrecieron a llevar ambas. Hacia 1557 pudieron instalarse en esta pequeña península, por la que luego pagaron una renta anual.

      Las ganancias ayudaron a levantar la gran iglesia jesuita de San Pablo. Cristianos japoneses exiliados y artesanos chinos labraron su fachada de granito, con crisantemos y caracteres chinos entre los santos. Un incendio en 1835 dejó poco más que ese muro.

      Cuando Hong Kong se llevó los barcos, Macao apostó por el juego legal. Portugal devolvió el territorio a China en 1999. La fachada sigue en lo alto de su escalinata, una puerta abierta por ambos lados.
  food:
    title: El pastel portugués de un inglés
    body: |
      El dulce portugués más famoso de Macao lo creó un farmacéutico inglés. Andrew Stow abrió una pequeña panadería en el pueblo de Coloane en 1989. Admiraba los pasteles de nata de Portugal e ideó su propia versión, de hojaldre, relleno cremoso y superficie tostada.

      Lo llamaban Lord Stow, aunque no era lord, y llegaron las colas. Pronto se vendían copias por toda Asia.

      Seguía una vieja costumbre local. Las familias macaenses llevaban cuatro siglos adaptando recetas con lo que los barcos traían de Goa y Malaca. Su plato casero es el minchi, carne picada con salsa de soja, dados de patata y huevo frito. También hornean pollo a la portuguesa, con coco y cúrcuma. Pídelo en Lisboa y te mirarán sin entender.
  hiddenGems:
    title: Un jardín lejos de casa
    body: |
      Durante mucho tiempo, un protestante que moría en Macao no tenía adónde ir. Los portugueses reservaban el suelo intramuros a los católicos, y fuera tampoco se aceptaban bien los entierros. En 1821 murió Mary Morrison, y la Compañía Británica de las Indias Orientales logró comprar un terreno.

      El Antiguo Cementerio Protestante está junto al jardín de Camões, bajando tras una capillita blanca. Aquí yace su marido Robert, que tradujo la Biblia al chino. También el pintor George Chinnery, llegado de la India huyendo de sus deudas y, le gustaba decir, de su mujer.

      Alrededor hay marineros, comerciantes de opio y niños. Lee las lápidas bajo los árboles, con sus fiebres y caídas desde las jarcias. Muchos solo estaban de paso.
  legends:
    title: La pasajera que nadie quería
    body: |
      Una joven pobre, dice la leyenda, recorrió un muelle de Fujian pidiendo pasaje hacia el sur. Los dueños de los juncos ricos la rechazaron. Solo un humilde pescador le hizo sitio. En el mar, una tormenta hundió todos los barcos menos el suyo, que ella guio a una bahía abrigada.

      Bajó a tierra, subió la colina y desapareció. Era A-Ma, también llamada Mazu, la diosa que protege a los navegantes. Allí se alzó un templo que trepa entre las rocas y que ya existía cuando llegaron los portugueses.

      Cuentan que preguntaron cómo se llamaba el lugar y les respondieron A-Ma Gau, la bahía de A-Ma. Así, la pasajera que no podía pagar el viaje acabó dando nombre a toda la ciudad.
  language:
    title: El habla dulce
    body: |
      Las placas de las calles de Macao están en chino y portugués, en azulejos blancos y azules, y casi todos los que pasan hablan cantonés. Pero la ciudad tiene una lengua propia que no figura en ellas. Es el patuá, un criollo que mezcla portugués antiguo con malayo y cantonés.

      Vivía en las cocinas de las familias macaenses. Para formar el plural se podía repetir la palabra, y casa-casa significaba casas. Una chismosa era una chuchumeca. Los maestros lo despreciaban como mal portugués, y se cree que hoy solo unas decenas de personas lo dominan.

      Desde 1993, una compañía de aficionados lo mantiene en escena, con comedias que se ríen de la vida local. Se llama Dóci Papiaçám, habla dulce. Buena parte del público necesita subtítulos, y se ríe igual.
landmarks:
  monte-fort:
    name: Fortaleza del Monte
    teaser: Dicen que un cura hizo aquí el disparo más afortunado de la ciudad.
    story: |
      Los jesuitas empezaron estas murallas, aún sin terminar cuando los holandeses atacaron en 1622. Dicen que un sacerdote disparó un cañón desde aquí y acertó en la pólvora de los invasores. Los holandeses fueron rechazados. Recorre los muros y mira a lo largo de los viejos cañones. Uno parece apuntar hoy a la torre dorada del casino Grand Lisboa.
  guia-fortress:
    name: Fortaleza de Guia
    teaser: Un faro, una capilla y pinturas perdidas bajo la cal.
    story: |
      Estás en la colina más alta de la península. El faro blanco se encendió en 1865, el primero moderno de la costa china. Entra en la capillita de al lado, donde los restauradores hallaron bajo la cal frescos que mezclan figuras cristianas y motivos chinos. Luego busca las grandes formas de metal negro guardadas en el fuerte. Son señales que se izan para avisar de los tifones.
quiz:
  - ask: ¿Qué traían de Japón los mercaderes de Macao?
    options: [Té, Perlas, Plata, Arroz]
  - ask: ¿Cuál era la profesión original de Andrew Stow?
    options: [Marinero, Sacerdote, Farmacéutico, Crupier]
  - ask: ¿Quién compró el terreno del Antiguo Cementerio Protestante?
    options: [Los jesuitas, La Compañía de las Indias Orientales, La armada holandesa, El gobernador]
  - ask: En la leyenda, ¿quién lleva a A-Ma?
    options: [Un pirata, Un mandarín, Un mercader rico, Un pescador]
  - ask: ¿Cómo se puede formar el plural en patuá?
    options: [Repitiendo la palabra, Cambiando el tono, Quitando la última vocal, Acentuando la primera sílaba]
say:
  Camões: Camoinsh
  Papiaçám: Papiasám
