name: San Diego
tagline: Donde California empezó y luego se relajó
chapters:
  origins:
    title: Buena bahía, mal sitio
    body: |
      La California española empezó aquí, en 1769, con un presidio y una misión en tierras del pueblo kumiai. Al pie del fuerte se formó una aldea, y aldea se quedó. Llegó a bajar a unos ciento cincuenta habitantes. Tenía uno de los mejores puertos del Pacífico, y estaba construida a varios kilómetros de él.

      En 1867, un vendedor de muebles de San Francisco, Alonzo Horton, bajó del vapor y se dio cuenta. Compró el matorral de la orilla a menos de treinta centavos el acre. Luego trazó manzanas muy cortas, porque las esquinas se vendían más caras.

      El pueblo viejo se negó a ceder los archivos del condado, así que una noche se los llevaron en carro. El centro sigue siendo la cuadrícula de Horton. Por eso siempre estás esperando en un semáforo.
  food:
    title: Lo que trajeron los surfistas
    body: |
      En 1974, un estudiante llamado Ralph Rubio bajó de vacaciones a San Felipe, en Baja California. En un puesto junto a la playa comió algo que no pudo olvidar. Era pescado rebozado en tortilla de maíz, con col picada, salsa blanca y limón.

      Pidió la receta y la llevó años en la cartera. En 1983 abrió un local en Pacific Beach, donde al principio lo de taco de pescado sonaba asqueroso. Hoy es prácticamente el escudo de la ciudad.

      Eso es el almuerzo. A las dos de la madrugada, la solución es una taquería cuyo nombre acabe en berto’s, por el Roberto’s original. Pide el burrito California, que lleva carne asada y, dentro, las papas fritas. Es la frontera envuelta en papel de aluminio.
  hiddenGems:
    title: El parque bajo el puente
    body: |
      El Barrio Logan ya había perdido su playa a manos de la Marina, y una autopista lo había partido en dos. Luego le plantaron encima las rampas del puente de Coronado. A sus vecinos, de origen mexicano, les habían prometido al menos un parque debajo. El veintidós de abril de 1970, un estudiante preguntó a los de las excavadoras qué construían. Era una estación de la patrulla de caminos.

      La gente salió de casas y escuelas y rodeó las máquinas. Se quedaron doce días, plantando nopales, hasta que la ciudad cedió.

      Entonces miraron todo aquel hormigón gris. Hoy los pilares del Parque Chicano lucen decenas de murales altísimos, con dioses aztecas, campesinos y Frida Kahlo. Es Monumento Histórico Nacional, con el tráfico por techo.
  legends:
    title: El hombre que se pasó
    body: |
      En diciembre de 1915, con los embalses bajos, el ayuntamiento aceptó la oferta de un vendedor de máquinas de coser. Charles Hatfield llenaría el lago Morena por diez mil dólares. Sin lluvia, no cobraba. Levantó una torre de madera en la sierra y empezó a evaporar una mezcla secreta que, según dicen, olía a queso viejo.

      En enero se puso a llover. Llovió hasta que se fueron los puentes, el ferrocarril y la presa de Lower Otay. Murieron unas veinte personas. Hatfield llegó a pie a la ciudad y presentó la factura.

      Le dijeron que cobraría si se hacía responsable de los daños. Si no, era obra de Dios. Los meteorólogos apoyan lo segundo, pero la leyenda del hacedor de lluvia nunca se ha secado. Se llevó la fórmula a la tumba.
  language:
    title: Cómo descubrir a un recién llegado
    body: |
      San Diego tiene una prueba sencilla para forasteros. Les da un mapa y los deja leer en voz alta. Los anglohablantes tropiezan con la jota y la elle de La Jolla. El Cajón esconde otra jota. Quien acierta a la primera con Jamacha seguramente nació aquí.

      Los agentes inmobiliarios te dirán que La Jolla es la joya, aunque tú ya ves la falta de ortografía. Bien podría venir de una palabra kumiai para lugar de agujeros, por las cuevas marinas. Muchos nombres que parecen españoles son más antiguos. Otay, Jamul y Poway vienen de esa lengua, que aún se habla a ambos lados de la frontera.

      La frontera, que cruzan a diario decenas de miles, tiene su propia habla. Tijuana se queda en sus iniciales, el paso es la línea y una camioneta es una troca.
landmarks:
  uss-midway:
    name: USS Midway
    teaser: Un pueblo con un aeropuerto en la azotea.
    story: |
      Este portaaviones no llegó por poco a la Segunda Guerra Mundial y sirvió hasta 1992, con unas cuatro mil quinientas personas a bordo. Recorre la cubierta y piensa en 1975. Un piloto vietnamita la sobrevolaba en una avioneta, con su mujer y cinco hijos, y lanzó una nota suplicando aterrizar. El capitán mandó tirar helicópteros al mar para hacerle sitio. Bajaron todos sanos y salvos.
  cabrillo-monument:
    name: Monumento Nacional Cabrillo
    teaser: Un explorador, vistas a dos países y un faro puesto demasiado alto.
    story: |
      La estatua es de Juan Rodríguez Cabrillo, que entró en esta bahía en 1542, aunque nadie sabe qué aspecto tenía. Desde aquí ves México y, en invierno, los chorros de las ballenas grises. Sube al pequeño faro. La cumbre parecía el sitio evidente, pero la luz se perdía tanto en la niebla que lo sustituyeron por otro abajo.
quiz:
  - ask: ¿Por qué hizo Alonzo Horton las manzanas tan cortas?
    options: [Las esquinas se vendían más caras, Para frenar a los caballos, Para cortar los incendios, Para que entrara la brisa]
  - ask: ¿Qué lleva dentro el burrito California?
    options: [Pescado rebozado, Piña, Fideos, Papas fritas]
  - ask: ¿Qué iban a construir donde hoy está el Parque Chicano?
    options: [Un astillero, Un estadio, Una estación de la patrulla de caminos, Un centro comercial]
  - ask: ¿Qué prometió Charles Hatfield?
    options: [Encontrar oro, Llenar de lluvia un embalse, Disipar la niebla, Predecir terremotos]
  - ask: ¿De qué lengua vienen los nombres Otay, Jamul y Poway?
    options: [Del kumiai, Del vasco, Del navajo, Del portugués]
say:
  Hatfield: Játfild
  Horton: Jorton
