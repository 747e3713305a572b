name: Cracovia
tagline: Una trompeta cada hora y un dragón en el sótano
chapters:
  origins:
    title: Una hoja en blanco con una arruga
    body: |
      En 1241, los mongoles quemaron Cracovia casi por completo. Dieciséis años después, el duque Boleslao el Casto decidió ver en las cenizas una oportunidad. Ofreció a los colonos ventajas fiscales y las leyes de Magdeburgo, y sus agrimensores trazaron un damero de calles.

      En el centro dejaron un mercado de doscientos metros de lado, absurdamente grande para la villa de entonces. Cracovia creció hasta llenarlo, gracias a la sal, los paños y el cobre húngaro, y fue sede de los reyes de Polonia hasta que se marcharon a Varsovia.

      El plano apenas ha cambiado. Pero ponte en la plaza y notarás que Santa María está torcida. La iglesia llegó antes que los agrimensores, y tuvieron que respetarla.
  food:
    title: Un anillo digno de una reina
    body: |
      En casi cada esquina hay un carrito azul acristalado, lleno de roscas de pan trenzadas. Es el obwarzanek. Su nombre viene del verbo escaldar, porque la masa se da un baño de agua caliente antes de entrar al horno.

      Aparece en las cuentas de la corte de la reina Eduviges en 1394. Un siglo después, el rey dio a los panaderos de la ciudad el derecho exclusivo de hacerlo, y hoy vuelve a protegerlo la ley europea. Se retuercen a mano dos o tres tiras y se espolvorean con sal, amapola o sésamo. El bagel, que los judíos de Cracovia ya mencionaban en 1610, es primo hermano.

      Cómpralo por la mañana. Solo aguanta tierno unas horas, y por eso nunca ha emigrado.
  hiddenGems:
    title: El arca del paraíso obrero
    body: |
      Toma un tranvía hacia el este, a Nowa Huta, la ciudad modelo que los comunistas levantaron junto a una acería. Tenía avenidas, teatros y escuelas, y ninguna iglesia. Los vecinos plantaron una cruz, y en 1960 se enfrentaron a la policía para conservarla.

      Al fin lograron un permiso, pero ninguna máquina del Estado. Los voluntarios mezclaron el hormigón a mano y trajeron unos dos millones de cantos de río para cubrir los muros. Karol Wojtyła consagró el Arca del Señor en 1977, un año antes de ser papa.

      Parece un barco varado, con una cruz por mástil. Dentro, un enorme Cristo de bronce se comba como una vela. Y en el sagrario hay un cristal que, según dicen, vino de la Luna.
  legends:
    title: Muerte por cordero
    body: |
      En tiempos del rey Krak, se cuenta aquí a los niños, vivía un dragón en la cueva de la colina de Wawel. Comía ganado, y a veces a sus dueños. Un caballero tras otro bajó a combatirlo, y ninguno volvió.

      Entonces un zapatero llamado Skuba pidió una piel de oveja. La rellenó de azufre, la cosió con esmero y la dejó junto a la cueva. El dragón se la tragó entera. Con la tripa ardiendo, se arrastró al Vístula y bebió y bebió hasta reventar.

      La versión más antigua, escrita hacia 1200, da el mérito a los hijos del rey. Pero la cueva existe, y junto a la puerta de la catedral cuelgan unos huesos enormes encadenados. Quizá sean de ballena o de mamut. Cuando caigan, se acabará el mundo.
  language:
    title: Salir al campo
    body: |
      Hay un modo seguro de provocar una discusión entre Cracovia y Varsovia. Di que vas a salir. En Varsovia salen na dwór, al patio, o a la casa señorial. En Cracovia salen na pole, al campo, aunque vivan en un décimo piso.

      Varsovia dice que eso prueba que los cracovianos son campesinos. Cracovia responde que solo los criados tienen que salir para llegar a la mansión, porque los señores ya están dentro.

      Las dos ciudades pasaron el siglo XIX en imperios distintos, y aquí dejó huella Austria. El arándano tiene otro nombre en Cracovia, y las zapatillas también. A sus habitantes los llaman en broma centusie, por la moneda austriaca más pequeña, que supuestamente les dolía gastar.
landmarks:
  st-marys-basilica:
    name: Basílica de Santa María
    teaser: Espera a la hora en punto y a una melodía que nunca termina.
    story: |
      Mira lo alto de la torre mayor. Cada hora, de día y de noche, un bombero abre una ventana y toca la trompeta cuatro veces. Siempre se corta de golpe. La historia del vigía alcanzado por una flecha tártara es sorprendentemente moderna, pero todos la cuentan. Dentro está el retablo de tilo que Veit Stoss talló durante doce años, hasta las venas de las piernas de los apóstoles.
  wawel-castle:
    name: Castillo de Wawel
    teaser: Un patio italiano, hecho para inviernos polacos.
    story: |
      El rey Segismundo el Viejo trajo arquitectos de Florencia, que le hicieron tres pisos de galerías. Mira el último, donde las columnas se estiran al doble para sostener un empinado tejado norteño. En una sala, unas cabezas talladas te observan desde el techo. Los tapices reales escaparon de los nazis en una barcaza en 1939, y pasaron la guerra en Canadá.
  izaak-synagogue:
    name: Sinagoga de Isaac
    teaser: Su fundador fue muy lejos a buscar lo que tenía bajo su propia estufa.
    story: |
      Esta sinagoga alta y sobria se terminó en 1644, regalo del banquero Izaak Jakubowicz. Un cuento jasídico dice que soñó con un tesoro bajo un puente de Praga. Allí un guardia se rio y le contó su propio sueño tonto, con oro bajo la estufa de un judío de Cracovia. Izaak volvió y cavó. Los nazis saquearon el edificio, pero en sus muros han reaparecido oraciones pintadas.
quiz:
  - ask: ¿Por qué Santa María está torcida respecto a la plaza?
    options: [El suelo cedió, Es anterior al trazado, Mira hacia Roma, Los albañiles se equivocaron]
  - ask: ¿Qué se hace con el obwarzanek antes de hornearlo?
    options: [Se escalda, Se ahúma, Se congela, Se moja en cerveza]
  - ask: ¿Qué cubre los muros del Arca del Señor?
    options: [Planchas de acero, Cantos de río, Bloques de sal, Tablillas de roble]
  - ask: ¿Qué metió el zapatero en la piel de oveja?
    options: [Clavos, Sal, Pimienta, Azufre]
  - ask: ¿Adónde dicen los cracovianos que van cuando salen?
    options: [A la mansión, Al río, Al campo, Al mercado]
say:
  obwarzanek: obvayánek
  Wawel: Vável
  Wojtyła: Voitiua
