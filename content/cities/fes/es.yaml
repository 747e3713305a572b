name: Fez
tagline: Miles de callejones y apenas un coche
chapters:
  origins:
    title: Dos orillas, dos exilios
    body: |
      Fez la hicieron personas expulsadas de otro sitio. Su fundador, Idris, era él mismo un fugitivo de Arabia, que se instaló junto a un riachuelo hacia 789. Su hijo levantó una segunda ciudad en la otra orilla.

      A comienzos del siglo IX, familias desterradas de Córdoba tras una revuelta ocuparon un lado. Otras llegadas de Kairuán, en Túnez, tomaron el otro. Cada mitad tenía su muralla y su mezquita, y riñeron hasta que los almorávides las unieron en el siglo XI. Aún se llaman barrio andalusí y barrio kairuaní.

      Según la tradición, dos hermanas gastaron su herencia en esas mezquitas. Maryam al-Fihri construyó una, y en 859 Fátima empezó la otra, la Qarawiyyin. Con el tiempo fue universidad, y sigue dando clases.
  food:
    title: Pichón con azúcar glas
    body: |
      Llega con aspecto de postre, un pastel redondo y dorado, cubierto de azúcar y rayado de canela. Luego lo abres y encuentras pichón.

      Es la pastela, el orgullo de Fez, que las viejas familias atribuyen a sus antepasados andalusíes. Las aves se guisan con cebolla, azafrán y jengibre. En la salsa reducida se cuajan huevos, y se majan almendras fritas con azúcar y agua de azahar. Cada cosa tiene su capa, entre hojas de warqa, una masa que se hace dando toques sobre una plancha caliente hasta formar una película. Prepararla es todo un oficio.

      Hoy suele hacerse con pollo, y nadie te lo reprochará. Pero modérate si te la sirven en una boda de Fez. Ese trabajo de un día entero es solo el entrante.
  hiddenGems:
    title: El reloj que perdió su secreto
    body: |
      En Talaa Kebira, la calle principal que baja por la medina, todos miran dónde pisan. Tú mira hacia arriba, frente a la madraza Bou Inania, y verás doce ventanitas sobre una fila de ménsulas de madera tallada.

      Es Dar al-Magana, la casa del reloj, terminada en 1357 para el sultán Abu Inan. Funcionaba con agua. Se cree que un flotador, al bajar en un depósito, arrastraba un carrito tras el muro. Cada hora se abría una ventana y caía una bola de metal en un cuenco de latón, para que la calle viera y oyera el tiempo.

      Un día se paró, y el mecanismo se perdió. La fachada está restaurada y los estudiosos tienen sus teorías. Mientras tanto, la calle se apaña con la llamada a la oración.
  legends:
    title: El pico de oro
    body: |
      El nombre árabe de la ciudad, Fas, suena casi igual que la palabra para el pico de cavar. Ningún narrador podía dejarlo pasar.

      Un relato dice que, al abrir los primeros cimientos, los obreros dieron con un gran pico enterrado. Otro, que a Mulay Idris le regalaron uno de oro y plata y trazó con él la línea de las murallas. El cronista medieval Ibn Abi Zar, que recogía estas historias, ofrece un tercero. Un viejo monje contó a Idris que aquí hubo una antigua ciudad llamada Saf, y el fundador se limitó a invertir el nombre.

      A los historiadores no les convence ninguno. Idris el joven reposa en un santuario en el corazón de la medina, donde unas vigas cruzadas en las calles aún mantienen a las mulas a respetuosa distancia.
  language:
    title: La letra que falta
    body: |
      A un marroquí le basta una frase para reconocer a alguien de una vieja familia de Fez. Lo delata un sonido que no está.

      El árabe tiene una ka profunda, la qaf, que nace al fondo de la garganta. En el campo suele volverse ge de gato. En el habla fasí tradicional se reduce a un leve corte del aliento, y él dijo, qal, queda en al. La erre, que casi todos los marroquíes hacen vibrar, se vuelve suave y casi parisina. Es un viejo acento urbano, asociado al linaje andalusí, y los cómicos lo usan para hacer de rico remilgado.

      Para sobrevivir, importa más otra palabra. Si gritan balak a tu espalda, no te pares a admirar las vocales. Significa cuidado, y detrás viene una mula cargada.
landmarks:
  bou-inania:
    name: Madraza Bou Inania
    teaser: Azulejo, yeso, cedro y ni un palmo desnudo.
    story: |
      Lee el patio de abajo arriba, primero alicatado, luego yeso tallado, luego cedro. El sultán Abu Inan construyó esta escuela en la década de 1350, y los alumnos dormían en los cuartitos de arriba. Un canal de agua del río pasa ante la sala de oración. Cuentan que, al ver las cuentas, el sultán las tiró al río, porque lo bello nunca es caro.
  dar-batha:
    name: Dar Batha
    teaser: El palacio de verano de un sultán, casi todo jardín.
    story: |
      Tras tanta callejuela, disfruta del espacio. El sultán Hasán I empezó este palacio a finales del siglo XIX y dedicó más de la mitad a jardín. Fíjate en que los caminos de azulejo van por encima de los parterres, para que pasees entre las hojas. Es museo desde 1915. Busca la loza blanca pintada con cobalto, el llamado azul de Fez.
quiz:
  - ask: ¿De qué ciudad española llegaron exiliados a la primera Fez?
    options: [Toledo, Córdoba, Valencia, Málaga]
  - ask: ¿Qué carne lleva la pastela tradicional?
    options: [Cordero, Camello, Conejo, Pichón]
  - ask: ¿Qué movía el reloj de Dar al-Magana?
    options: [Arena, Un muelle, Agua, Una mula]
  - ask: Según la leyenda, ¿a qué debe Fez su nombre?
    options: [A un gorro, A un pico, A un caballo, A una fuente]
  - ask: ¿Qué significa balak?
    options: [Cuidado, Bienvenido, Muy caro, Gracias]
say:
  Qarawiyyin: Carauiyín
  warqa: uarca
