name: París
tagline: Batida por las olas, nunca hundida
chapters:
  origins:
    title: El barco que no se hunde
    body: |
      París queda muy lejos del mar y, sin embargo, su emblema es un barco. Lo encontrarás en escuelas, puentes y farolas.

      La razón es el Sena. Un pueblo celta, los parisios, ya comerciaba por el río cuando llegaron los romanos, en el 52 antes de Cristo. La ciudad romana, Lutecia, tenía un poderoso gremio de barqueros, y los restos de un pilar que dedicaron a Júpiter aparecieron siglos después bajo Notre-Dame. En la Edad Media, los mercaderes del río prácticamente gobernaban la ciudad, y su sello se convirtió en el escudo.

      Bajo el barco se lee un lema en latín, Fluctuat nec mergitur. Las olas lo golpean, pero no se hunde. Tras los atentados de noviembre de 2015, los parisinos lo pintaron en sus muros.
  food:
    title: Una barra para el presidente
    body: |
      Una vez al año, un jurado se sienta en París a probar más de cien baguettes. Cada una lleva un número en vez de un nombre. Antes del primer bocado se pesan y se miden, y las demasiado largas o ligeras quedan fuera.

      La ciudad celebra este concurso desde 1994. Los jueces estudian la corteza, la miga y el aroma. Quien gana se lleva una medalla, una cola en la acera y, por costumbre, un año como proveedor del Palacio del Elíseo.

      Para comer lo mismo que el jurado, pide une tradition. Un decreto de 1993 le permite poco más que harina, agua, sal y levadura, y prohíbe congelar la masa. La punta se llama quignon. Rara vez sobrevive al camino a casa.
  hiddenGems:
    title: El escultor que nunca se mudó
    body: |
      A pocas calles de la torre Montparnasse, un caballo de yeso varias veces más alto que tú se alza en una sala silenciosa. Casi nadie de los que corren hacia la estación lo sospecha.

      Esta fue la casa de Antoine Bourdelle, hijo de un ebanista de Montauban. Alquiló aquí un taller en la década de 1880, trabajó años como ayudante de Rodin y conservó la dirección hasta su muerte, en 1929. También daba clases. Uno de sus alumnos fue un joven suizo llamado Alberto Giacometti.

      Su viuda y su hija lograron que el lugar se convirtiera en museo. El taller conserva el suelo gastado, la estufa y el ventanal. Fuera, los bronces asoman entre los arbustos. Busca su Hércules, que apoya un pie en una roca y tensa un arco sin cuerda.
  legends:
    title: El lago bajo la ópera
    body: |
      Dicen que bajo la Ópera de París hay un lago, y que en su orilla más lejana vivió un enmascarado. Gaston Leroux lo contó en 1910 en El fantasma de la ópera, y aseguró que su fantasma había existido de verdad.

      Tenía buen material. Cuando el arquitecto Charles Garnier excavó los cimientos, el agua subterránea no dejaba de entrar, así que construyó un enorme depósito abovedado. Ahí sigue, oscuro y lleno, y los bomberos lo usan para practicar buceo. Y en 1896 un contrapeso de la gran lámpara atravesó realmente el techo en plena función y mató a una espectadora.

      En la novela, el fantasma exige que le reserven cada noche el palco número cinco. Hoy, una plaquita en la puerta dice que es suyo.
  language:
    title: Hablar al revés
    body: |
      Puedes haber estudiado francés durante años y no entender nada en el metro. Los adolescentes de al lado dicen las palabras al revés.

      El juego se llama verlan, que es l'envers, el revés, con las sílabas cambiadas. Una mujer, femme, pasa a ser meuf. Una fiesta, fête, es una teuf. Lo loco ya no es fou, sino ouf. Floreció en la periferia de París, y el cantante Renaud lo llevó a la radio con Laisse béton. Parece un consejo sobre hormigón, pero es laisse tomber dado la vuelta. O sea, déjalo.

      Cuando los padres y los diccionarios se enteran, una palabra puede girar otra vez. Arabe dio beur, y beur dio rebeu. La ciudad también tiene su nombre en argot, y ese dura desde hace más de un siglo. Para quienes la quieren, París es Paname.
landmarks:
  eiffel-tower:
    name: Torre Eiffel
    teaser: Le dieron veinte años, hasta que la radio vino a salvarla.
    story: |
      Busca bajo la primera plataforma una franja de nombres dorados, en honor de científicos e ingenieros franceses. Gustave Eiffel tenía motivos para halagar a la ciencia. Su torre, construida para la Exposición Universal de 1889, solo tenía permiso para veinte años. Así que la prestó para experimentos, y resultó demasiado útil para la radio como para derribarla. Las antenas siguen ahí arriba.
  notre-dame:
    name: Notre-Dame
    teaser: Veintiocho reyes perdieron aquí la cabeza por error.
    story: |
      Localiza la hilera de figuras coronadas sobre las tres puertas. Son reyes bíblicos de Judá, pero los revolucionarios los tomaron por reyes de Francia y los decapitaron. Estos son sus sustitutos. Muchas cabezas originales aparecieron en un patio parisino en 1977. La catedral, iniciada en 1163, sabe de segundas oportunidades. Ardió en 2019 y volvió a abrir cinco años después.
  louvre-pyramid:
    name: Pirámide del Louvre
    teaser: La puerta que París detestó y acabó adoptando.
    story: |
      Mira el palacio a través de la pirámide. La piedra conserva su color porque el arquitecto Pei exigió un vidrio especial, sin tinte verdoso. Su proyecto desató una polémica feroz antes de inaugurarse en 1989. En realidad es el tragaluz del vestíbulo del museo. Allí abajo también puedes rodear los cimientos de la fortaleza medieval.
  arc-de-triomphe:
    name: Arco de Triunfo
    teaser: Napoleón lo encargó y pasó por debajo en su ataúd.
    story: |
      Aquí confluyen doce avenidas, así que usa el paso subterráneo. Napoleón encargó este arco en 1806, pero las obras duraron treinta años y solo cruzó el monumento terminado dentro de su ataúd. Busca en los muros interiores los nombres subrayados. Esos oficiales murieron en combate. A tus pies yace un soldado desconocido de la Primera Guerra Mundial, cuya llama se reaviva cada tarde.
  sacre-coeur:
    name: Sacré-Cœur
    teaser: La lluvia mantiene blanca esta basílica.
    story: |
      Fíjate en lo blancas que son las cúpulas. La piedra suelta calcita cuando llueve, de modo que la basílica se lava sola la cara. Las obras empezaron en 1875, tras la derrota ante Prusia y el aplastamiento de la Comuna, nacida en esta misma colina. Algunos parisinos aún no se lo perdonan. Ahora date la vuelta y tendrás delante todo un mar de tejados de zinc.
  pantheon:
    name: Panteón
    teaser: Bajo esta cúpula, los parisinos vieron girar la Tierra.
    story: |
      Lee la inscripción sobre las columnas. Da las gracias a los grandes hombres de la patria, aunque hoy también descansa aquí Marie Curie, junto a Voltaire y Victor Hugo. El edificio se proyectó como iglesia y la Revolución lo hizo mausoleo. En 1851, Léon Foucault colgó un péndulo de la cúpula. Su vaivén se desviaba hora tras hora, y el público pudo ver que la Tierra gira.
quiz:
  - ask: ¿Qué aparece en el escudo de París?
    options: [Un barco, Un gallo, Un lobo, Un puente]
  - ask: ¿A qué lugar abastece durante un año quien gana el concurso de baguettes?
    options: [Al Louvre, Al Palacio del Elíseo, A la Ópera, A la Sorbona]
  - ask: ¿De qué escultor fue ayudante Bourdelle?
    options: [Maillol, Bartholdi, Rodin, Carpeaux]
  - ask: ¿Quiénes se entrenan en el agua que hay bajo la Ópera?
    options: [Los bailarines, Los remeros, Los astronautas, Los bomberos]
  - ask: En verlan, ¿qué es una teuf?
    options: [Una fiesta, Una mujer, Un tren, Una moneda]
say:
  quignon: kiñón
  Bourdelle: Burdél
  Paname: Panám
