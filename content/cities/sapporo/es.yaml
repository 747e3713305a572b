name: Sapporo
tagline: Calles anchas, nieve honda y cristales empañados
chapters:
  origins:
    title: Tres palabras desde el caballo
    body: |
      Sapporo tiene un extraño aire americano, y hay un motivo. En 1869, el nuevo gobierno de Japón, inquieto por Rusia, se lanzó a colonizar Hokkaido. Trazó una cuadrícula en una llanura donde los ainus pescaban salmón desde siempre, y pronto les quitó ese derecho. Para aprender a cultivar con frío, recurrió a Massachusetts.

      William Clark llegó en 1876 para fundar una escuela de agricultura. Se quedó unos ocho meses. Sustituyó la lista de normas por una sola, sé un caballero, y llevaba a sus alumnos a herborizar en la nieve.

      Cuando se fue, lo acompañaron kilómetros a caballo. Les dio la mano, montó y, según recordaban, gritó: «¡Muchachos, sed ambiciosos!». En su país lo perdió todo en un negocio minero. En Japón, cualquier escolar sabe su nombre.
  food:
    title: Una idea sacada de una revista
    body: |
      Tras la guerra, un cocinero llamado Morito Omiya tenía en Sapporo un pequeño local de fideos, Aji no Sanpei. Cuentan que un día leyó en el Reader’s Digest que, para el jefe de una empresa suiza de sopas, los japoneses descuidaban su propio miso. Omiya se lo tomó como algo personal.

      Probó pastas de todo el país con sus clientes fijos. A mediados de los cincuenta tenía el ramen de miso. Las verduras se saltean en un wok en llamas, los fideos son amarillos y rizados, y una capa de manteca guarda el calor. En una ciudad donde caen cinco metros de nieve, eso importa.

      Tómalo de madrugada en el callejón del Ramen, en Susukino, con las gafas empañadas. Luego haz como los de aquí y remata la noche con una copa de helado.
  hiddenGems:
    title: El escultor que eligió el vertedero
    body: |
      En marzo de 1988, Sapporo enseñó al escultor Isamu Noguchi varios lugares posibles para una obra. Uno era el vertedero municipal, en un meandro pantanoso de las afueras. Él tenía ochenta y tres años. Se calzó unas botas, caminó entre la basura que volaba y dijo que aquel trabajo era para él.

      Llevaba más de cincuenta años soñando con modelar la tierra misma como un parque de juegos. Nueva York lo había rechazado una y otra vez. Terminó la maqueta en noviembre y murió en diciembre.

      La ciudad lo construyó igualmente, y tardó diecisiete años. El parque Moerenuma tiene una pirámide de cristal, refrescada en verano con nieve guardada, y una montaña perfectamente lisa. En invierno, los niños bajan chillando en trineo por una de las mayores esculturas que existen.
  legends:
    title: La gente de debajo de las hojas
    body: |
      En verano, junto a los arroyos de Sapporo, la petasita echa hojas grandes como paraguas. Los ainus cuentan que debajo vivía un pueblo diminuto. Eran los korpokkur, y su nombre significa justo eso.

      Eran buenos vecinos, pero tímidos. Venían de noche y pasaban por la ventana regalos de pescado y venado, de modo que solo se veía una mano. Un joven no aguantó la curiosidad. Esperó a oscuras, agarró la mano y metió en casa a una mujer pequeñita, hermosa y tatuada. Ella lloró. Los suyos se ofendieron tanto que dejaron el país para siempre.

      A finales del siglo XIX, los sabios japoneses iniciaron una disputa larga y seria sobre si habían existido. Los narradores ainus hablaban de otra cosa, de buenos modales.
  language:
    title: Se ha pulsado solo
    body: |
      El nombre de Sapporo no significa nada en japonés. Es ainu, y suele derivarse de sat poro pet, el gran río seco. Hoy muy pocos hablan con soltura esa lengua, pero aquí todos pronuncian sus topónimos.

      Los colonos vinieron de todo Japón, así que la ciudad cree no tener dialecto. Luego sus hijos se mudan a Tokio, y se ríen de ellos. Se ponen los guantes con el verbo de los pantalones. Dicen namara en vez de muy, y shibareru para el frío que duele.

      Lo mejor es una pequeña terminación que borra toda culpa. Si te equivocas de botón en el ascensor, puedes decir osasatta. Significa que el botón resultó pulsado, sin voluntad tuya. El resto de Japón no tiene nada tan útil.
landmarks:
  clock-tower:
    name: Torre del Reloj de Sapporo
    teaser: La decepción favorita de Japón merece una segunda mirada.
    story: |
      Los visitantes bromean con que es más pequeña que en las fotos, pero lo que creció fueron las oficinas. Esta sala de madera blanca se construyó en 1878 para la instrucción de los alumnos de agricultura. El reloj vino de Boston y no cabía en la torrecilla, así que rehicieron la torrecilla. Aún funciona con pesas, que son cajas de piedras de río. Busca las estrellas rojas, la Polar de los pioneros.
  beer-museum:
    name: Museo de la Cerveza de Sapporo
    teaser: Un adolescente se fugó por mar y volvió sabiendo hacer cerveza.
    story: |
      Seibei Nakagawa salió de Japón a los diecisiete años, cuando aún era delito, y acabó aprendiendo el oficio en Alemania. En 1876 fue el primer maestro cervecero de Sapporo, donde el lúpulo crecía silvestre y el hielo era gratis. Estas naves de ladrillo nacieron como azucarera. Busca la estrella roja en la alta chimenea, y entra a ver una caldera de cobre grande como una casita.
quiz:
  - ask: ¿Qué gritó William Clark al marcharse?
    options: ["Muchachos, sed ambiciosos", "Ve al norte, joven", Acordaos de la nieve, No dejéis morir el fuego]
  - ask: ¿Qué mantiene caliente el ramen de miso?
    options: [Un cuenco de piedra, Una tapa de madera, Una capa de manteca, Una vela debajo]
  - ask: ¿Qué era antes el parque Moerenuma?
    options: [Una mina de carbón, Un aeródromo, Una granja lechera, Un vertedero]
  - ask: ¿Por qué se marcharon los korpokkur?
    options: [Desapareció el salmón, El invierno era muy largo, Les cortaron las hojas, Un joven atrapó a una de ellos]
  - ask: ¿De qué lengua viene el nombre de Sapporo?
    options: [Del ruso, Del ainu, Del coreano, Del chino]
say:
  Aji: Ayi
  Hokkaido: Jokkaido
