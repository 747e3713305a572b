name: Melbourne
tagline: Oro, café y cuatro estaciones al día
chapters:
  origins:
    title: Por poco se llama Batmania
    body: |
      En 1835 un ganadero llamado John Batman llegó de Tasmania y anunció que había comprado seiscientos mil acres a ocho ancianos wurundjeri. El precio fueron mantas, cuchillos, espejos y harina. Los ancianos probablemente lo entendieron como una ceremonia de paso franco. El gobernador, desde Sídney, anuló el trato alegando que la tierra era de la Corona.

      Los colonos vinieron igualmente, y en una generación las enfermedades y el despojo habían arrasado a los dueños aborígenes. Al campamento del Yarra lo apodaron Batmania, hasta que pareció más prudente halagar al primer ministro británico, lord Melbourne.

      Y en 1851 apareció oro. Los marineros abandonaron sus barcos, y los policías, sus puestos. Treinta años después, la aldea embarrada tenía bancos como palacios y los visitantes la llamaban la maravillosa Melbourne.
  food:
    title: Pide un magic
    body: |
      Hay aquí un café que rara vez figura en la carta. Pide un magic y el barista asentirá y te hará un ristretto doble con leche sedosa, en una taza algo menor que la del flat white. Acabas de aprobar un examen.

      Esta fue una ciudad de té hasta la Segunda Guerra Mundial. Luego llegaron barcos llenos de italianos, y en los años cincuenta ya silbaban cafeteras de palanca en Lygon Street y en Pellegrini’s, en Bourke Street. Los recién llegados hasta tuvieron que discutir con el ayuntamiento para sacar mesas a la acera.

      La ciudad de sus nietos tiene cafés en garajes, muelles de carga y callejones donde solo había basura. Cuando Starbucks cerró la mayoría de sus locales australianos en 2008, Melbourne intentó no presumir, sin éxito.
  hiddenGems:
    title: El turno de noche de Yarra Bend
    body: |
      A pocos kilómetros de los rascacielos, el Yarra serpentea entre eucaliptos de cuyas ramas parecen colgar frutos negros. Entonces un fruto se estira, se rasca y empieza una pelea.

      Son zorros voladores de cabeza gris, con cuello rojizo y un metro de envergadura. Antes dormían en el Real Jardín Botánico, donde destrozaban los helechos. En 2003 los desalojaron a fuerza de ruido y, tras probar varios domicilios, se instalaron en Yarra Bend. En verano son decenas de miles.

      Ven al merendero de Bellbird al atardecer. Cuando hace calor rozan el río para mojarse la barriga y beben lamiéndose el pelo. Luego toda la colonia sale volando sobre los que vuelven del trabajo, para pasar la noche polinizando bosques.
  legends:
    title: El diablo sale a saludar
    body: |
      En el estreno de Fausto en el teatro Princess, en marzo de 1888, el diablo hizo un mutis espléndido. Frederick Federici, que cantaba Mefistófeles, se hundió por una trampilla entre humo. Mientras bajaba sufrió un infarto, y a los pocos minutos había muerto.

      Cuentan que, cuando se lo dijeron al reparto, nadie quiso creerlo. Acababa de estar con ellos en el escenario, saludando.

      Desde entonces, actores y limpiadores dicen ver a un caballero de etiqueta que sigue los ensayos desde el primer piso con ojo crítico. Nadie se asusta. Se supone que verlo anuncia un éxito, y durante años le reservaron una butaca vacía en los estrenos. Es el único crítico al que todos desean ver llegar.
  language:
    title: ¿Y tú de quién eres?
    body: |
      Primero, el nombre. Se dice Melbn, tragándose la segunda mitad. Si escuchas bien, muchos dicen casi Malbn, porque en este rincón de Australia se han fundido las vocales de celery y salary, apio y sueldo. Los lingüistas vienen expresamente a oírlo.

      Después, la pregunta. Tarde o temprano todos querrán saber por quién haces barrack. Significa animar a un equipo, a gritos, y la palabra prendió en las gradas de Melbourne a finales del siglo XIX. El juego es el fútbol australiano, nacido en estos parques en 1858. A los bebés los hacen socios al nacer, y a quien llega de Atenas o Saigón le dan una semana para elegir.

      Puedes responder Carlton, Richmond o incluso Collingwood. La única respuesta equivocada es que no lo sigues mucho.
landmarks:
  royal-exhibition-building:
    name: Palacio Real de Exposiciones
    teaser: Bajo esta cúpula se reunió el primer parlamento de un país.
    story: |
      Si la cúpula te recuerda a Florencia, el arquitecto Joseph Reed estaría encantado. La Melbourne del oro levantó este palacio para su exposición universal de 1880. En 1901 se inauguró dentro el primer Parlamento de Australia, porque no había otra sala tan grande. Después fue hospital durante la gripe, y generaciones de estudiantes lo recuerdan con un escalofrío como aula de exámenes.
  shrine-of-remembrance:
    name: Santuario del Recuerdo
    teaser: Todo el edificio apunta a un solo minuto del año.
    story: |
      Sube y busca la losa hundida en el suelo, tan baja que debes inclinar la cabeza. El techo se diseñó para que un rayo de sol cruzara la palabra amor a las once del once de noviembre, cuando acabó la Primera Guerra Mundial. Luego Victoria adoptó el horario de verano y el sol llegaba una hora tarde. Hoy unos espejos cumplen la cita.
  cricket-ground:
    name: Melbourne Cricket Ground
    teaser: Cien mil personas lo conocen por una sola letra.
    story: |
      Aquí lo llaman simplemente la G. Rodéalo bajo sus seis torres de luz y te cruzarás con atletas de bronce, congelados en pleno salto. En 1877 se jugó aquí el primer test de críquet, y en 1956 llegaron los Juegos Olímpicos. Pero el récord de público no se debe a ningún deporte. Vinieron a oír al predicador estadounidense Billy Graham.
quiz:
  - ask: ¿Cómo apodaron al principio al campamento del Yarra?
    options: [Goldtown, Nueva Hobart, Batmania, Puerto Victoria]
  - ask: ¿Qué es un magic en Melbourne?
    options: [Un billete de tranvía, Un pastel de carne, Un viento fresco, Un tipo de café]
  - ask: ¿Dónde dormían los zorros voladores antes de Yarra Bend?
    options: [En el Real Jardín Botánico, En el zoo, En los muelles, En el campo de críquet]
  - ask: ¿Qué papel cantaba Federici la noche de su muerte?
    options: [Fausto, Mefistófeles, Don Giovanni, Fígaro]
  - ask: ¿Qué significa barrack?
    options: [Animar a un equipo, Compartir casa, Colarse, Cocinar al aire libre]
say:
  magic: máyic
  Federici: Federichi
