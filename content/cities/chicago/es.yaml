name: Chicago
tagline: La ciudad que dio la vuelta a su río
chapters:
  origins:
    title: Sacar una ciudad del barro
    body: |
      Chicago tenía una ubicación perfecta y un suelo pésimo. Aquí, como sabían los potawatomi, se podía cargar una canoa de los Grandes Lagos a los afluentes del Misisipi. En 1833, cuando un tratado los obligó a ceder sus tierras, el pueblo tenía unos doscientos vecinos. Pronto tuvo decenas de miles, y cólera.

      El terreno era demasiado bajo para desaguar. Así que en la década de 1850 se tendieron las cloacas sobre las calles y luego se levantaron los edificios. Cientos de hombres giraban gatos de tornillo al compás. Hoteles enteros subieron con los huéspedes dentro.

      Las aguas negras iban ahora al lago Míchigan, del que se bebía. En 1900 Chicago también arregló eso, haciendo que su río fluyera al revés. San Luis, aguas abajo, acudió a los tribunales.
  food:
    title: Cómo estirar un asado
    body: |
      En Italia nadie ha oído hablar del Italian beef. Nació entre inmigrantes en Chicago, la ciudad de los mataderos, donde los pobres solo podían pagar la carne más dura.

      Cuentan que empezó en las bodas, hace un siglo. Asa la carne despacio con ajo y orégano, córtala como papel, empápala en su jugo, y una pieza modesta alimentará a todos los invitados. Hoy se pide en clave. Sweet significa con pimientos verdes. Hot, con giardiniera, encurtidos en aceite picante. El combo añade una salchicha. Y dipped quiere decir que el bocadillo entero, pan incluido, se da un baño.

      Existe una postura correcta. De pie ante la barra, codos apoyados y pies bien atrás. Parece que te están deteniendo, pero salvas los zapatos.
  hiddenGems:
    title: La mesa que vigila las dos puertas
    body: |
      Toma la línea roja hacia el norte, hasta Uptown, y busca un letrero de neón verde. El Green Mill tiene asientos curvos, paisajes en marcos ondulados y una norma. Cuando toca la banda, se calla.

      En los años de la ley seca estuvo ligado a Jack McGurn, pistolero de Al Capone. Los habituales te enseñarán dónde dicen que se sentaba Capone, porque desde ahí se ven las dos entradas. Tras la barra, una trampilla baja a unos túneles. El jazz sigue hasta muy entrada la noche.

      Pero su mayor exportación son los versos. En 1986, un antiguo obrero de la construcción, Marc Smith, trajo aquí su velada dominical de poesía, con jueces elegidos entre el público. La llamó slam. La idea ha dado la vuelta al mundo.
  legends:
    title: La vaca era inocente
    body: |
      Cualquier niño de Chicago sabe quién provocó el Gran Incendio. Una noche de octubre de 1871, cuentan, la señora O'Leary ordeñaba en su establo cuando la vaca volcó un farol.

      El fuego empezó, en efecto, en ese establo de la calle DeKoven o junto a él. Mató a unas trescientas personas y dejó a cien mil sin casa. Pero Catherine O'Leary declaró que estaba acostada. Era irlandesa, católica y pobre, una culpable fácil, y rehuyó a la gente el resto de su vida. Décadas después, un reportero afirmó que él y sus amigos se habían inventado la vaca.

      En 1997 el ayuntamiento exculpó oficialmente a la mujer y al animal. Para entonces el solar ya tenía un uso muy apropiado. Allí forma Chicago a sus bomberos.
  language:
    title: Una silla en la nieve
    body: |
      El nombre más ilustre del Medio Oeste es una hortaliza. Los exploradores franceses anotaron shikaakwa, como se llamaba en lengua miami-illinois el ajo silvestre de la ribera, y de ahí salió Chicago.

      Los que vinieron después torcieron el inglés con igual libertad. En el acento clásico la a se estira, hasta que cat, gato, suena casi kiet. El artículo the se vuelve da, sobre todo ante el equipo de fútbol americano, da Bears. Las zapatillas son gym shoes. La mejor sala de la casa, la front room, se pronuncia frunchroom.

      Y una palabrita tiene fuerza de ley. Si has pasado una hora quitando nieve de un aparcamiento, plantas una silla vieja y dices dibs, me lo pido. Ninguna norma protege esa silla. Nadie sensato la mueve.
landmarks:
  cloud-gate:
    name: Cloud Gate
    teaser: Intenta encontrarle una sola junta.
    story: |
      Anish Kapoor la llamó Puerta de las Nubes, pero Chicago ya había decidido que era la Alubia. Él pensaba en una gota de mercurio. Son ciento sesenta y ocho planchas de acero, soldadas y pulidas hasta borrar todas las juntas. Mira cómo se curvan los rascacielos en su lomo. Luego pasa por debajo y alza la vista al hueco, donde te verás varias veces.
  tribune-tower:
    name: Tribune Tower
    teaser: Lleva incrustados trocitos de las maravillas del mundo.
    story: |
      En 1922, el Chicago Tribune convocó un concurso para el edificio de oficinas más bello del mundo. El ganador luce una corona de arbotantes inspirada en la catedral de Ruan. Pero lo divertido está a tu altura. Los corresponsales del diario trajeron fragmentos de lugares famosos, y están empotrados en los muros, con su rótulo. A ver si encuentras la Gran Muralla y el Partenón.
  water-tower:
    name: Torre del Agua
    teaser: Un castillo de juguete que resistió el Gran Incendio.
    story: |
      Todas esas torrecillas de caliza amarilla se levantaron en 1869 para disimular un tubo que regulaba la presión del agua. Dos años después, el Gran Incendio arrasó el barrio, y la gente se guiaba por la torre para saber dónde había estado su casa. Oscar Wilde la llamó monstruosidad cubierta de pimenteros. Chicago ha construido a su alrededor su calle comercial más elegante.
quiz:
  - ask: ¿Qué hizo Chicago con su río en 1900?
    options: [Lo cubrió, Lo desecó, Le cambió el nombre, Invirtió su curso]
  - ask: ¿Qué lleva un Italian beef si lo pides «hot»?
    options: [Queso fundido, Giardiniera, Pan tostado, Mostaza]
  - ask: ¿Qué se extendió por el mundo desde el Green Mill?
    options: [El karaoke, El baile swing, Los concursos de bar, El slam de poesía]
  - ask: ¿Qué hay hoy donde estaba el establo de los O'Leary?
    options: [Una academia de bomberos, Una lechería, Un estadio, Un juzgado]
  - ask: ¿A qué debe su nombre Chicago?
    options: [A un jefe indígena, A un viento fuerte, Al ajo silvestre, A un pez del lago]
say:
  giardiniera: yardiniera
  O'Leary: Oliri
  beef: bif
