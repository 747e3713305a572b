name: Benarés
tagline: Todas las escaleras llevan al río
chapters:
  origins:
    title: Donde el Ganges se da la vuelta
    body: |
      En su largo camino al mar, el Ganges hace aquí algo raro. Gira al norte, como para mirar por última vez el Himalaya. Así la orilla alta queda al oeste, frente al amanecer, y desde ella se saluda al sol desde hace casi tres mil años.

      Llamaron al lugar Kashi, la resplandeciente. El nombre de Varanasi suele explicarse por los dos riachuelos que la limitan, el Varuna y el Assi. Ya era famosa cuando Buda vino a dar su primer sermón en Sarnath, a las afueras.

      Sin embargo, poco de lo que ves es antiguo. Los conquistadores la arrasaron varias veces, y casi todas las grandes escalinatas, los ghats, las construyeron nobles marathas en el siglo XVIII. Aquí lo antiguo es la costumbre.
  food:
    title: Una cucharada de mañana de invierno
    body: |
      El malaiyo solo se come en invierno, y solo si madrugas. A media mañana el sol ya lo ha destruido.

      Los dulceros de las callejas de Chaukhamba empiezan la víspera. Hierven leche en ollas anchas y la suben a la azotea para que pase la noche al raso. Te dirán que el ingrediente esencial es el rocío. Antes del alba añaden azafrán y cardamomo, y baten hasta que sube una espuma amarilla. La sirven en cuenquitos de barro, con pistacho por encima.

      Levantas la cuchara, cierras la boca y no hay nada, solo un rumor fresco y dulce. Después el vendedor te llena el cuenco con la leche del fondo. En una ciudad que predica que todo pasa, esta es la prueba.
  hiddenGems:
    title: El pozo del sol tembloroso
    body: |
      En las callejas sobre el Tulsi Ghat, el suelo se abre de pronto. Tres tramos de peldaños empinadísimos se precipitan hacia un pequeño rectángulo de agua verde. Es Lolark Kund, y casi siempre lo compartirás con unas palomas.

      Su nombre significa el sol tembloroso, y pertenece a un culto más antiguo que la mayoría de los templos. Cuentan que el dios del sol fue enviado a Kashi con un recado y se estremeció de deseo al verla.

      Una vez al año, al final del monzón, decenas de miles de parejas hacen cola toda la noche para bañarse juntas y pedir un hijo. Dejan allí la ropa mojada y una hortaliza a la que prometen renunciar. Algunas vuelven más tarde, a enseñarle el bebé al pozo.
  legends:
    title: El día que Shiva pidió limosna
    body: |
      Shiva le comentó una vez a su esposa Parvati que todo el mundo material es ilusión, comida incluida. Se lo dijo, da a entender la leyenda, a quien cocinaba. Muy bien, pensó ella, y desapareció.

      Con ella se fueron las cosechas. Se pararon las estaciones, se secaron los campos, y dioses y sabios descubrieron que cuesta meditar en ayunas. Al fin corrió la voz de que quedaba una cocina abierta, en Kashi. Shiva tomó su cuenco y se puso a la cola. La mujer del cucharón de oro le resultaba familiar.

      Reconoció su error y ella le llenó el cuenco. Como Annapurna, la colmada de alimento, tiene su templo a unos pasos del de él. Allí comen peregrinos a diario, y dicen que en Kashi nadie se acuesta con hambre.
  language:
    title: Aquí todos son gurús
    body: |
      En una ciudad llena de maestros santos, cabría esperar que la palabra gurú se usara con cuidado. En realidad se lo llamas al vendedor de té, al barquero y al amigo que te debe dinero. Ka guru, algo así como qué hay, maestro, es un saludo completo en el bhojpuri local. Suele decirse con la barbilla alzada y la boca llena de betel.

      Benarés siempre fue la fortaleza del sánscrito, y sus mejores poetas, desertores. Dicen que Kabir, un tejedor, comparó el sánscrito con el agua de pozo y el habla diaria con un arroyo. Tulsidas escandalizó a los eruditos al contar la epopeya de Rama en awadhi, que la gente entendía.

      A ambos los citan aún hombres que nunca fueron a la escuela. Quizá el vendedor de té merezca el título.
landmarks:
  kashi-vishwanath:
    name: Templo de Kashi Vishwanath
    teaser: Lo construyó una reina, y el oro lo puso un soberano sij.
    story: |
      Busca las agujas doradas, regalo del maharajá sij Ranjit Singh. El santuario, dedicado a Shiva como señor del universo, lo levantó hacia 1780 la reina Ahilyabai Holkar. Las cúpulas blancas de al lado son de una mezquita erigida después de que el emperador Aurangzeb destruyera un templo anterior. El lugar sigue en litigio, de ahí los guardias. Los peregrinos esperan igual, con paciencia.
  ramnagar-fort:
    name: Fuerte de Ramnagar
    teaser: La casa de arenisca de un maharajá, con un reloj que conoce la luna.
    story: |
      Los soberanos de Benarés construyeron este fuerte hacia 1750, con balcones colgados sobre el Ganges, y la familia aún vive aquí. El polvoriento museo guarda palanquines, coches antiguos y un reloj que marca las fases lunares. Cada otoño, las calles vecinas son el escenario de una representación de la vida de Rama que dura un mes, y el maharajá acude tradicionalmente en elefante.
quiz:
  - ask: ¿Hacia dónde corre el Ganges en Benarés?
    options: [Hacia el sur, Hacia el norte, Hacia el oeste, Bajo tierra]
  - ask: ¿Cuál es, según los dulceros, el ingrediente esencial del malaiyo?
    options: [El rocío, La miel, El agua del río, Los pétalos de rosa]
  - ask: ¿Qué piden las parejas en Lolark Kund?
    options: [Lluvia, Riqueza, Un hijo, Un buen viaje]
  - ask: ¿Qué sostiene la diosa Annapurna?
    options: [Un tridente, Un laúd, Un espejo, Un cucharón]
  - ask: ¿Cuál era el oficio del poeta Kabir?
    options: [Barquero, Tejedor, Sacerdote, Alfarero]
say:
  bhojpuri: boch-puri
