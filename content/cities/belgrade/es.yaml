name: Belgrado
tagline: Derribada mil veces y despierta toda la noche
chapters:
  origins:
    title: La peor buena ubicación de Europa
    body: |
      Desde la loma donde el Sava entra en el Danubio se ven kilómetros de llanura. Por desgracia, toda la llanura te ve a ti.

      Aquí se asentaron los celtas, y Roma hizo de su Singidunum la base de una legión. Los eslavos vieron la piedra clara sobre el agua y la llamaron Beograd, ciudad blanca. Hunos, bizantinos, búlgaros, húngaros, otomanos y austriacos quisieron tenerla. Según la cuenta habitual, la han destruido unas cuarenta veces. Cuando resistió al sultán en 1456, la victoria quedó ligada al toque de campanas del mediodía.

      Solo en el siglo XX fue bombardeada en 1914, 1941, 1944 y 1999. No busques, pues, muchas casas antiguas. Lo que ha llegado intacto es el talento para disfrutar de esta noche.
  food:
    title: Un escalope de emergencia
    body: |
      La clienta quería pollo a la Kiev y no había pollo. Esa era la situación, según contaba el cocinero Mića Stojanović, en el restaurante Golf de Belgrado un día de los años cincuenta.

      Aplanó un filete de ternera, lo untó con kajmak, una nata espesa y salada, lo enrolló, lo empanó y lo frió. Quedaba soso, así que añadió salsa tártara, limón y tomate. El adorno le recordó una medalla real, la Estrella de Karađorđe, y así, en la Yugoslavia comunista, un plato tomó el nombre del fundador de la dinastía. Stojanović llegó a cocinar para Tito.

      Cómete tu Karađorđeva en una kafana, una vieja taberna de manteles a cuadros donde la orquesta te tocará al oído. Corta con suavidad. El kajmak ha llegado a alcanzar la mesa vecina.
  hiddenGems:
    title: La isla donde nadie construyó
    body: |
      Justo en la unión de los ríos, en el mejor solar de la capital, hay una selva. Se llama Gran Isla de la Guerra, porque los ejércitos que venían a tomar la fortaleza plantaban allí sus cañones.

      Los urbanistas han soñado con puentes y parques de atracciones. Pero el Danubio la inunda cuando quiere, y ha quedado para los sauces, los álamos y las aves. En sus canales pescan garzas y cormoranes pigmeos. Los pigargos anidan a la vista del tráfico, y a veces un jabalí cruza nadando a la ciudad, para sorpresa general.

      En verano, el ejército tiende un puente de pontones desde Zemun hasta una playa de la punta norte, el Lido. Después de tantos siglos, los soldados solo vienen a ayudar a la gente a bañarse.
  legends:
    title: Ni romano ni pozo
    body: |
      Dentro de la fortaleza, una escalera de ladrillo baja y baja alrededor de un hueco negro. Es el Pozo Romano. Lo construyeron los austriacos en el siglo XVIII y nunca dio con un manantial. Como su nombre no contiene hechos, ha atraído historias.

      La más oscura ocurre en 1494, cuando una fosa habría servido aquí de mazmorra. Una treintena de hombres tramaba vender la fortaleza a los turcos. Los bajaron al fondo, dice el relato, y los dejaron sin comida. Cuando enloquecieron de hambre, los guardias les tiraron cuchillos.

      Otros dicen que de él sale un túnel bajo el río, o que esconde el oro yugoslavo. A Alfred Hitchcock se lo enseñaron en 1964. Cuentan que le pareció una delicia.
  language:
    title: Dos alfabetos y un bre
    body: |
      Recorre una calle de Belgrado y los letreros cambiarán varias veces de alfabeto. El ayuntamiento está en cirílico, la tienda de móviles en letras latinas y las pintadas en ambos. Pregunta a un vecino cuál acaba de leer, y a menudo no sabrá decírtelo.

      Funciona porque los dos se corresponden letra por letra. En el siglo XIX, Vuk Karadžić eliminó todo signo que no se pronunciara, con el principio de escribir como se habla. Aquí no hay concursos de deletreo. Hasta los extranjeros deben obedecer, y Nueva York se escribe con jota.

      La palabra más útil, sin embargo, no significa nada. Bre añade sentimiento a todo lo que toca. Gde si, bre, literalmente dónde estás, es el saludo para un viejo amigo al que tienes justo delante.
landmarks:
  fortress:
    name: Fortaleza de Belgrado
    teaser: Al héroe desnudo de la ciudad lo mandaron aquí castigado.
    story: |
      Lee los muros como una tarta, con piedra medieval clara abajo y ladrillo austriaco encima. Luego ve hasta la columna del borde. El Vencedor, de Ivan Meštrović, iba a ir en una plaza del centro, hasta que la gente respetable notó que no llevaba nada puesto. En 1928 lo colocaron aquí, de espaldas a la ciudad, y ganó la mejor vista de Serbia.
  saint-sava:
    name: Templo de San Sava
    teaser: Su cúpula se construyó en el suelo y luego se izó.
    story: |
      Los otomanos quemaron las reliquias del patrón de Serbia, según la tradición en esta colina, así que la respuesta tenía que ser grande. Las obras empezaron en 1935 y las pararon la guerra y el comunismo. En 1989 izaron despacio la cúpula, de cuatro mil toneladas. Entra y deja que se acostumbren los ojos. Casi todo lo que tienes encima es mosaico, en su mayoría dorado.
  tesla-museum:
    name: Museo Nikola Tesla
    teaser: El inventor en persona está aquí, dentro de una esfera dorada.
    story: |
      Tesla pasó en Belgrado más o menos un día de su vida. Pero, cuando murió en un hotel de Nueva York, su sobrino lo envió todo a esta villa, de los cuadernos a los guantes. Sus cenizas reposan en una esfera dorada, su forma favorita. Quédate a la demostración, cuando una bobina lanza chispas y el tubo que sostienes se enciende sin estar conectado a nada.
quiz:
  - ask: ¿Qué significa Beograd?
    options: [Dos ríos, Ciudad blanca, Torre alta, Mercado viejo]
  - ask: ¿Qué lleva dentro el escalope Karađorđeva?
    options: [Pimientos, Kajmak, Ciruelas, Chucrut]
  - ask: ¿Cómo llegan a pie los bañistas a la Gran Isla de la Guerra?
    options: [Por un puente militar de pontones, Por un túnel, Por un banco de arena, Por una presa]
  - ask: ¿Quién construyó en realidad el Pozo Romano?
    options: [Los celtas, Los otomanos, Los austriacos, Los bizantinos]
  - ask: ¿Cuál era la regla de Vuk Karadžić?
    options: [No tomar palabras prestadas, Usar solo el cirílico, Hacer frases cortas, Escribir como se habla]
say:
  Karađorđeva: Karayóryeva
  Karađorđe: Karayorye
  kajmak: káimak
