name: Perth
tagline: Cisnes negros entre el desierto y el océano
chapters:
  origins:
    title: Un hacha por primera piedra
    body: |
      Casi todas las ciudades empiezan poniendo una piedra. Perth empezó talando un árbol. El 12 de agosto de 1829, Helen Dance, esposa de un capitán de la marina, dio el hachazo, y la colonia del río Swan tuvo capital. El nombre se eligió para complacer a sir George Murray, un ministro escocés.

      El lugar ya se llamaba Boorloo y pertenecía a los noongar whadjuk, que pronto vieron cercadas sus tierras de caza. Los colonos lucharon con el suelo arenoso hasta que el oro, hallado tierra adentro, enriqueció la ciudad.

      Seguía lejos de todo. En 1962, cuando el astronauta John Glenn la sobrevoló de noche, los vecinos encendieron sus lámparas para saludarlo. Él las vio, y Perth se convirtió en la Ciudad de la Luz.
  food:
    title: Mejillones con acento siciliano
    body: |
      No vayas a cenar a Fremantle con camisa blanca. El plato favorito del puerto de Perth son los mejillones con guindilla, una montaña de conchas negras en salsa picante de tomate y ajo, con pan para rebañar.

      El sabor debe mucho a las familias italianas. Llegaron pescadores de Capo d'Orlando, en Sicilia, y de Molfetta, en Apulia, y muchos vivieron de la langosta, que aquí todos llaman crayfish. Desde 1948, cada primavera sacan a la Virgen por las calles para la bendición de la flota.

      También ayudaron a que la ciudad aprendiera a tomar café al aire libre. Tantas cafeterías sacaron mesas a South Terrace que hoy la calle es más conocida como Cappuccino Strip.
  hiddenGems:
    title: Canguros en plena hora punta
    body: |
      Cada mañana, miles de conductores cruzan la isla Heirisson sin mirarla. El Causeway los lleva sobre el río Swan en un momento. Un poco más allá del tráfico, tras una valla, unos canguros grises terminan de desayunar.

      Esto fue una cadena de islotes fangosos por donde vadeaban los noongar. Lo llamaban Matagarup, porque el agua cubría solo la pierna. Su otro nombre recuerda a un marino francés que remontó el río en 1801.

      Sigue el sendero hasta el extremo sur y encontrarás a un hombre de bronce con una lanza. Es Yagan, resistente noongar, muerto a tiros en 1833. Su cabeza fue llevada a Inglaterra y no volvió hasta 1997, tras una larga campaña de su pueblo. Aquí está entero, junto a su río.
  legends:
    title: La serpiente que hizo el río
    body: |
      ¿Por qué da tantas vueltas el río Swan? Los noongar, que lo llaman Derbarl Yerrigan, responden con la historia del Wagyl, una gran serpiente del tiempo de la creación.

      Cuentan que, al deslizarse por la tierra, fue abriendo valles y cauces. Donde descansó, dejó bahías y lagos. Se dice que la escarpa de Darling, la larga sierra al este de la ciudad, es su cuerpo. El Wagyl aún guarda el agua dulce, sobre todo el manantial al pie de Kings Park.

      Es una creencia viva, y tiene sus normas de cortesía. Al llegar a un río o a una poza, muchos noongar echan un puñado de arena. Así la serpiente sabe quién viene de visita.
  language:
    title: Por qué todo acaba en up
    body: |
      Lee las señales de los alrededores de Perth y creerás que alguien quiere levantarte el ánimo. Joondalup, Karrinyup, Gwelup. La terminación no tiene nada que ver con el inglés. En lengua noongar significa lugar de.

      Los vecinos hablan más noongar de lo que creen. Los árboles jarrah y marri conservan sus viejos nombres, igual que el quokka, el pequeño marsupial de la isla Rottnest. Hasta el calendario está volviendo, con seis estaciones en vez de cuatro. La más calurosa es Bunuru, en febrero y marzo.

      Para ese calor, el inglés local tiene su remedio. En las tardes de verano entra un viento fresco del océano y toda la ciudad mejora. Lo llaman el Doctor de Fremantle, y visita a domicilio.
landmarks:
  blue-boat-house:
    name: Caseta azul de Crawley
    teaser: Un simple cobertizo por cuya foto la gente cruza océanos.
    story: |
      Mira la caseta azul sobre pilotes, al final de la estrecha pasarela. Hay un cobertizo aquí desde los años treinta, más o menos, y durante décadas solo sirvió para guardar un barco. Luego lo reconstruyeron, e internet lo descubrió. Hoy viajeros y recién casados hacen cola para la misma foto. Vigila el agua mientras esperas, porque en este río viven delfines.
  st-marys-cathedral:
    name: Catedral de Santa María
    teaser: Tres generaciones de constructores, con las costuras a la vista.
    story: |
      Rodea esta catedral y cuenta las iglesias que contiene. La primera, modesta, se terminó en 1865. Se empezó otra gótica y grandiosa para sustituirla, pero faltó dinero, y en 1930 se abrió a medias, pegada a la vieja nave. Así siguió casi ochenta años. Busca en el centro la parte moderna y curva, que por fin completó el edificio en 2009.
quiz:
  - ask: ¿Cómo se celebró la fundación de Perth?
    options: [Fundiendo una campana, Cavando un pozo, Talando un árbol, Quemando un barco]
  - ask: ¿Cómo apodan a South Terrace, en Fremantle?
    options: [Cappuccino Strip, Mussel Mile, Lobster Lane, Little Sicily]
  - ask: ¿Qué animales viven tras una valla en la isla Heirisson?
    options: [Koalas, Emús, Wómbats, Canguros]
  - ask: ¿Qué echan al agua los noongar para saludar al Wagyl?
    options: [Conchas, Arena, Hojas, Plumas]
  - ask: ¿Qué es el Doctor de Fremantle?
    options: [Un ferri, Un viento, Una cerveza, Un pájaro]
