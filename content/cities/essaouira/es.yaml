name: Esauira
tagline: Muros blancos, barcas azules y viento sin descanso
chapters:
  origins:
    title: Un puerto trazado con regla
    body: |
      Casi todas las medinas marroquíes son una maraña. En Esauira se ve la calle mayor casi de punta a punta, porque la ciudad se dibujó antes de construirse.

      Los fenicios habían comerciado en las islas de la bahía, y en época romana se hacía allí púrpura con caracoles marinos. Pero la ciudad es obra del sultán Mohamed ben Abdalá. En 1764 quiso un puerto cerca de Marrakech donde vigilar el comercio exterior. Un ingeniero francés, Théodore Cornut, trazó murallas a la europea, y un inglés convertido al islam levantó la puerta del puerto.

      Las caravanas traían oro y plumas de avestruz, y la llamaron el puerto de Tombuctú. Luego los vapores prefirieron Casablanca. El olvido conservó el dibujo tal como lo dejó el sultán.
  food:
    title: El desayuno de un árbol espinoso
    body: |
      Las colinas de Esauira están salpicadas de un árbol retorcido y espinoso que apenas crece silvestre en otra parte. El argán tiene raíces capaces de aguantar años de sequía, y un fruto tan tentador que las cabras trepan a las ramas. Eso sí, a las que posan junto a la carretera suelen haberlas subido.

      Dentro del fruto hay una nuez mucho más dura que una avellana. Las mujeres amazig las parten una a una entre dos piedras, tuestan las semillas y las muelen a mano. Hacen falta unos treinta kilos de fruto para un litro de aceite.

      El resto del mundo se lo echa en el pelo. Aquí se mezcla con almendras tostadas y miel para hacer amlú, y se rebaña con pan caliente. Tras un bocado, el champú parece un desperdicio terrible.
  hiddenGems:
    title: La casa de la memoria
    body: |
      En una calleja de la alcazaba, una pesada puerta da a la casa de un mercader, con una sinagoga dentro. Es Bayt Dakira, la casa de la memoria, y el saludo de su entrada mezcla hebreo y árabe en un solo deseo de paz.

      Al fundar el puerto, el sultán invitó a familias judías a dirigir el comercio, con el título de mercaderes del rey. Tenían primos en Londres y Mánchester, y suele decirse que ayudaron a extender el té por Marruecos. Hubo épocas en que los judíos eran cerca de la mitad de la ciudad. Casi todos se fueron en el siglo XX.

      Un hijo de Esauira, André Azoulay, llegó a consejero de dos reyes e hizo restaurar la casa. Abrió en 2020. También vienen jóvenes musulmanes, y descubren que esta historia es suya.
  legends:
    title: Castillos de arena
    body: |
      Camina por la playa hacia el sur, hasta la aldea de Diabat, y pasarás un fuerte en ruinas, desplomado entre las olas. Alguien te dirá que Jimi Hendrix se sentó aquí a escribir su canción sobre los castillos de arena. Oirás que vivió años en la aldea y que quiso comprarla. Casi todos los cafés tienen su silla.

      Hendrix vino, sí, unos días del verano de 1969, al parecer sin guitarra. La canción había salido dos años antes.

      Las historias verdaderas son mejores. Orson Welles rodaba aquí Otelo cuando se acabó el dinero y el vestuario no llegó. Así que trasladó un asesinato a un baño de vapor, donde a los actores les bastaban unas toallas. Tiene una plaza con su nombre, pero Hendrix se quedó con los cafés.
  language:
    title: Palabras que cruzaron el desierto
    body: |
      De noche, en Esauira, quizá oigas un laúd grave y un repiqueteo como de caballos al galope. El laúd es un guembri, y el repiqueteo sale de unas castañuelas de hierro, las qraqeb. Los músicos son gnawa, descendientes de africanos occidentales traídos al norte como esclavos.

      Cantan en árabe marroquí, pero en sus canciones hay palabras del sur del Sáhara cuyo sentido han perdido hasta los cantantes. Otras son nombres de pueblos, como bambara y fulani, repetidos como una antigua dirección. El jefe es un maalem, un maestro. La ceremonia, que busca curar y dura hasta el alba, es simplemente una lila, una noche.

      Antes se hacía a puerta cerrada. Desde 1998, un festival reúne aquí cada año a multitudes, que corean las palabras perdidas.
quiz:
  - ask: ¿Qué se fabricaba en las islas de la bahía en época romana?
    options: [Vidrio, Tinte púrpura, Perfume, Monedas de plata]
  - ask: ¿Qué se mezcla con aceite de argán y miel para hacer amlú?
    options: [Dátiles, Sésamo, Higos, Almendras]
  - ask: ¿Qué significa Bayt Dakira?
    options: [Puerta del mar, Jardín de la paz, Casa de la memoria, Calle de los mercaderes]
  - ask: ¿Dónde rodó Orson Welles una escena por falta de vestuario?
    options: [En una cueva, En un barco, En las dunas, En un baño de vapor]
  - ask: ¿Qué es un guembri?
    options: [Un laúd, Un tambor, Una túnica, Un baile]
say:
  qraqeb: krákeb
  Jimi Hendrix: Yimi Jendrix
