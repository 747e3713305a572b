name: Kuala Lumpur
tagline: De una orilla de barro a dos torres de plata
chapters:
  origins:
    title: Hasta donde llegaban las barcas
    body: |
      Pocas capitales son tan sinceras sobre sus comienzos. Kuala Lumpur significa confluencia fangosa.

      En 1857, un jefe malayo, Raja Abdullah, envió a ochenta y siete mineros chinos río Klang arriba en busca de estaño. Descargaron donde se le une el Gombak, porque las barcas no podían seguir, y se internaron en la selva. En un mes, la malaria mató a casi todos. Enviaron más. Había estaño, y el embarcadero se volvió un pueblo de chozas, garitos y rencillas.

      Una guerra civil lo arrasó, y en 1881 sufrió un incendio y una riada. Cada vez, el jefe de los chinos, Yap Ah Loy, se negó a irse y lo rehízo, al final en ladrillo. Justo un siglo después de aquel desembarco se proclamó aquí un país independiente. Los ríos siguen siendo marrones.
  food:
    title: Desayuno en una pirámide verde
    body: |
      Cada mañana aparecen pequeñas pirámides de hoja de plátano en las mesas callejeras de Kuala Lumpur. Abre una y tendrás nasi lemak, arroz untuoso, cocido en leche de coco con una hoja de pandano anudada. Alrededor van anchoas fritas, cacahuetes, pepino y huevo. Encima, el sambal picante, por el que se juzga a quien cocina.

      Nació como sustento de campesinos, y el sitio para comerlo es una aldea. Kampung Baru se reservó en 1900 para agricultores malayos, y ahí sigue, con casas de madera sobre pilotes y gallinas debajo, frente a las Torres Petronas.

      El suelo vale una fortuna. Pero cada parcela tiene ya tantos herederos que a los promotores les cuesta reunir las firmas. Mientras tanto, alguien tiene que hacer el desayuno.
  hiddenGems:
    title: La selva que olvidaron talar
    body: |
      Casi todos van a la Torre KL por las vistas y se pierden lo que tiene a los pies. La colina está cubierta de una selva anterior a la ciudad.

      Bukit Nanas significa colina de las Piñas. Cuentan que esas plantas espinosas rodeaban una empalizada para desanimar a atacantes descalzos. Es reserva forestal desde 1906, y sobreviven unas diez hectáreas. Una pasarela sobre torres de acero te lleva entre las copas, con ventanas de oficinas asomando tras las hojas. Las cigarras ahogan el tráfico, y quizá te cruces con un langur plateado, cuyas crías son de un naranja vivo.

      Cuando se construyó la torre, estorbaba un viejo árbol de jelutong. Los ingenieros cambiaron sus planes y le hicieron un muro de contención.
  legends:
    title: El capitán de la sangre blanca
    body: |
      En un callejón cercano al Mercado Central, un pequeño templo se tuerce respecto a la calle, como exigía el feng shui. Su dios principal trabajaba en la minería.

      Sheng Meng Li era el jefe de los chinos de Sungai Ujong, más al sur, y murió en una guerra local hacia 1860. Al decapitarlo, dice la leyenda, brotó sangre blanca, señal de un hombre sin culpa. Después se apareció en sueños a un joven seguidor, Yap Ah Loy, y le aconsejó probar suerte en Kuala Lumpur. Fue un buen consejo. En 1864, Yap fundó en su honor el templo Sin Sze Si Ya.

      Los estudiantes aún vienen antes de los exámenes, y los fieles gatean bajo la mesa del altar para librarse de la mala suerte. Hoy Yap tiene allí su propio altarcito.
  language:
    title: Cuatro idiomas, una pregunta
    body: |
      Es la una de la madrugada en un mamak, un café indio musulmán que nunca cierra, y alguien pregunta a un amigo, macha, you want to makan here or tapau?

      Han sido cuatro idiomas. Macha es cuñado en tamil, y de ahí colega. Makan es comer en malayo. Tapau, para llevar, viene del cantonés, la lengua común de los chinos de la ciudad. El inglés solo sujeta la bolsa. La mezcla se llama bahasa rojak, por una ensalada de frutas y verduras revueltas en una salsa oscura. Los funcionarios la desaprueban, y luego salen y la hablan.

      La mejor palabra quizá sea gostan, dar marcha atrás. Es la vieja orden marinera inglesa go astern. En cuanto a la ciudad, nadie tiene tiempo para cuatro sílabas. Bastan sus iniciales.
landmarks:
  petronas-towers:
    name: Torres Petronas
    teaser: Dos equipos rivales echaron una carrera hasta la cima.
    story: |
      Sigue hacia arriba el borde estriado de una torre. Su planta es una estrella islámica de ocho puntas, con curvas entre ellas. Un equipo dirigido por japoneses levantó una torre y otro por coreanos la otra, y de 1998 a 2004 fueron las más altas del mundo. Ahora busca el puente sobre sus dos finas patas. Entra y sale de las torres cuando oscilan.
  sultan-abdul-samad:
    name: Edificio Sultán Abdul Samad
    teaser: Oficinas británicas vestidas de mogolas, frente a un campo de críquet.
    story: |
      Las cúpulas de cobre y los arcos a rayas eran el Oriente de un arquitecto británico, tomado sobre todo de la India. El edificio abrió en 1897 para el gobierno colonial, cuyos funcionarios jugaban al críquet en el césped de enfrente. Mira el reloj. A la medianoche que abría el treinta y uno de agosto de 1957, una multitud vio desde ese césped arriar la bandera británica.
  batu-caves:
    name: Cuevas de Batu
    teaser: Doscientos setenta y dos escalones patrullados por monos.
    story: |
      El gigante dorado es Murugan, el dios hindú de la lanza. Un comerciante tamil fundó aquí su santuario hacia 1890, dicen que porque la boca de la cueva parecía la punta de esa arma. Sube la escalera arcoíris y esconde la comida de los macacos. Arriba, la caliza se abre como una catedral. En Thaipusam suben multitudes, muchos con vasijas de leche en la cabeza.
quiz:
  - ask: ¿Qué buscaban los mineros de 1857?
    options: [Oro, Carbón, Estaño, Jade]
  - ask: ¿En qué se cuece el arroz del nasi lemak?
    options: [En caldo de pollo, En leche de coco, En té, En jugo de tamarindo]
  - ask: ¿Qué significa Bukit Nanas?
    options: [Roca de los Monos, Valle del Tigre, Puerta de Bambú, Colina de las Piñas]
  - ask: Según la leyenda, ¿de qué color era la sangre de Sheng Meng Li?
    options: [Blanca, Dorada, Verde, Negra]
  - ask: ¿Qué significa gostan?
    options: [Comer, Pedir para llevar, Chismear, Dar marcha atrás]
say:
  rojak: róyak
  Raja: Raya
  jelutong: yelutong
