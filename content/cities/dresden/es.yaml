name: Dresde
tagline: Barroco junto al Elba, repuesto piedra a piedra
chapters:
  origins:
    title: El oro equivocado
    body: |
      Dresde empezó como una aldea eslava, cuyo nombre significaba gente del bosque ribereño. La plata de los montes vecinos la hizo capital. Pero la ciudad que el mundo admira es obra de un hombre que nunca tenía bastante, Augusto el Fuerte.

      Se compró la corona de Polonia en 1697 y llenó Dresde de arquitectos y joyeros. Para pagarlo todo encerró a un joven alquimista, Johann Friedrich Böttger, que presumía de saber hacer oro. No sabía. Pero en 1708, en las bóvedas bajo las murallas, él y el científico Tschirnhaus lograron porcelana, hasta entonces un secreto de Asia oriental.

      Augusto reconocía que la porcelana era su enfermedad. Una vez le dio al rey de Prusia seiscientos soldados a cambio de unos jarrones chinos.
  food:
    title: Una carta del papa sobre la mantequilla
    body: |
      El primer stollen de Dresde era una cosa triste. El Adviento era tiempo de ayuno, así que el pan navideño llevaba harina, levadura, agua y aceite de colza. Los soberanos de Sajonia se quejaron a Roma. Hicieron falta décadas y varios papas, pero en 1491 llegó la respuesta. Podían usar mantequilla, a cambio de un donativo para construir iglesias.

      Desde entonces Sajonia recupera el tiempo perdido. Un stollen auténtico debe llevar al menos la mitad de mantequilla que de harina, y aún más pasas. Su forma blanca y plegada sería el Niño Jesús en pañales. Aquí lo llaman Striezel, y da nombre al mercado navideño.

      El de cada panadería se examina antes de recibir el sello dorado. Luego debe reposar semanas, que es lo más difícil.
  hiddenGems:
    title: El árbol con casa sobre raíles
    body: |
      Remonta el Elba en un vapor de ruedas hasta Pillnitz, el palacio de verano de la corte sajona, y entra en el parque. Entre los prados se alza una torre de cristal. En verano está vacía, y a su lado hay un único y enorme arbusto.

      Es una camelia japonesa, plantada aquí en 1801, y una de las más viejas de Europa. Mide casi nueve metros. Durante generaciones, los jardineros le construían cada otoño una casa de madera. En 1905 la casa se incendió en plena helada. El agua de los bomberos formó una coraza de hielo que protegió al árbol, y esa primavera volvió a brotar.

      Desde 1992 tiene la casa de cristal, que se desliza sobre raíles. Ven en marzo, cuando lo agradece con decenas de miles de flores rojas.
  legends:
    title: El pulgar del rey
    body: |
      En la barandilla de hierro de la Terraza de Brühl, sobre el río, hay una pequeña abolladura ovalada, pulida por incontables dedos. Cualquier niño de Dresde sabe explicarla. Augusto el Fuerte se apoyó aquí un día a admirar la vista y apretó distraído con el pulgar.

      Fuerte lo era de verdad, y las colecciones estatales guardan una herradura que consta que partió con las manos. Los chismes hicieron el resto. Una princesa prusiana le atribuyó trescientos cincuenta y cuatro hijos, aunque él solo reconoció nueve. Su cuerpo yace en Cracovia, pero su corazón volvió a Dresde en una cápsula de plata. Dicen que late cada vez que pasa una mujer guapa.

      En cuanto a la barandilla, se puso años después de su muerte. Prueba tu pulgar de todos modos.
  language:
    title: Cuando no quiere decir sí
    body: |
      Pregunta en Dresde si este es el tranvía de la estación, y quizá oigas algo muy parecido a no. Súbete. La palabra es nu, y significa sí. Suele atribuirse a los vecinos eslavos, pues los checos dicen ano. Un doble nu nu indica cálido acuerdo.

      El sajón es el acento del que más se ríen los demás alemanes. Ablanda todas las consonantes duras, de modo que la ka se vuelve ge y la pe se vuelve be. Sin embargo, Lutero tomó la lengua escrita de la corte sajona como modelo para su Biblia, y durante un tiempo pasó por el mejor alemán.

      En materia de café sigue siendo imbatible. El Bliemchengaffee, café de florecitas, es tan flojo que deja ver la flor pintada en el fondo de la taza.
landmarks:
  frauenkirche:
    name: Frauenkirche
    teaser: Las piedras oscuras recuerdan. Las claras son nuevas.
    story: |
      En febrero de 1945, bombarderos británicos y estadounidenses quemaron Dresde, y murieron hasta veinticinco mil personas. Esta cúpula aguantó más de un día y cayó. El montón siguió aquí casi cincuenta años. En la reconstrucción, terminada en 2005, las piedras ennegrecidas se colocaron entre las nuevas. Mira la cruz dorada. Vino de Gran Bretaña, obra de un orfebre cuyo padre voló en aquel ataque.
  zwinger:
    name: Zwinger
    teaser: Parece un palacio, pero se hizo para naranjos y fiestas.
    story: |
      Aquí nunca vivió nadie. Augusto el Fuerte quería un invernadero de naranjos y un escenario para festejos, y lo usó en la boda de su hijo en 1719. Busca la puerta rematada por la corona polaca, con cuatro águilas doradas. Escucha el reloj, cuyas campanas son de porcelana de Meissen. Luego busca la escalera tras el pabellón del fondo, que lleva a una gruta escondida llena de ninfas.
quiz:
  - ask: ¿Qué obtuvo Böttger en lugar de oro?
    options: [Pólvora, Vidrio rubí, Tinte azul, Porcelana]
  - ask: ¿Qué permitió usar el papa a Sajonia en 1491?
    options: [Azúcar, Ron, Mantequilla, Huevos]
  - ask: ¿Qué salvó a la camelia de Pillnitz en 1905?
    options: [Un aguacero, Una coraza de hielo, Un muro de piedra, Mantas mojadas]
  - ask: ¿Qué dicen que dejó Augusto en la Terraza de Brühl?
    options: [La huella del pulgar, Una herradura, Una espada, Una carta de amor]
  - ask: ¿Qué significa nu en Dresde?
    options: [Sí, "No", Quizá, Deprisa]
say:
  Bliemchengaffee: Blímjen-gafé
  stollen: shtolen
