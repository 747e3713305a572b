name: Bilbao
tagline: Forjada en hierro, renacida en titanio
chapters:
  origins:
    title: Del hierro al titanio
    body: |
      Shakespeare tenía una palabra para una buena espada. La llamaba bilbo, por el puerto que embarcaba el mejor hierro. Diego López de Haro lo había fundado en 1300, ría del Nervión adentro, donde los barcos cargaban a salvo la lana castellana. Sus primeras calles aún son las Siete Calles.

      En el siglo XIX, el mineral rojo de los montes llenó Bilbao de hornos, astilleros y bancos. Luego la industria se hundió. En agosto de 1983, en plenas fiestas, una inundación enterró en barro el Casco Viejo.

      La ciudad lo sacó a paladas y siguió adelante. Limpió la ría, excavó un metro y, en 1997, abrió el Guggenheim en los muelles abandonados. Bilbao volvía a ser famosa por un metal.
  food:
    title: Demasiado bacalao
    body: |
      Cuentan que en 1835 un comerciante bilbaíno, Gurtubay, encargó cien o ciento veinte bacaladas. El proveedor tomó la o por un cero y le mandó más de un millón. Entonces los carlistas sitiaron la villa, y él fue el único con comida que vender.

      Sea cierto o no, Bilbao aprendió a hacer maravillas con el bacalao. A la vizcaína, llega en una salsa roja de pimientos choriceros. Al pil pil, solo necesita aceite de oliva, ajo y un poco de guindilla.

      El secreto está en la muñeca. El cocinero mueve la cazuela en círculos lentos hasta que la gelatina de la piel convierte el aceite en una crema dorada. El nombre, dicen, es el sonido del borboteo.
  hiddenGems:
    title: El monte que fue nevera
    body: |
      Puedes salir a pie del centro de Bilbao después de desayunar y estar entre caballos antes de comer. El monte es el Pagasarri, el Paga para los amigos. No llega a los setecientos metros, y su nombre significa en euskera espesura de hayas.

      Poco antes de la cima, busca unos pozos hondos forrados de piedra. Son las neveras, los antiguos frigoríficos de la villa. Desde el siglo XVII se llenaban de nieve, bien pisada entre capas de vegetación. En verano se bajaba el hielo para enfriar bebidas y aliviar fiebres.

      Ya nadie necesita la nieve, pero quedó la costumbre de subir. Cada diciembre, miles de personas ascienden juntas, sobre todo para admirar la ciudad que acaban de dejar.
  legends:
    title: El muchacho y los leones
    body: |
      ¿Por qué llaman leones a los futbolistas de Bilbao? La respuesta está en la Capadocia romana, con un joven pastor cristiano llamado Mamés. Según la leyenda, lo arrojaron a los leones por su fe, y las fieras se echaron mansas a sus pies.

      Su fama viajó por los caminos de peregrinos, y tuvo una ermita a las afueras de Bilbao. En 1913, el Athletic Club construyó al lado su campo y heredó el nombre, San Mamés, con leones incluidos.

      La devoción solo ha cambiado de objeto. Al estadio lo llaman la Catedral. El club solo alinea a jugadores nacidos o formados en tierras vascas, y nunca ha descendido. Y los equipos que vienen por primera vez llevan flores al busto de Pichichi, su legendario goleador.
  language:
    title: Una noche en el agujero
    body: |
      Bilbao tiene fama de fanfarrona, así que su apodo sorprende por modesto. El Botxo significa el agujero, que es lo que parece la ciudad desde los montes. La llovizna que lo llena es el sirimiri.

      Aquí la mayoría habla un castellano sazonado con euskera, lengua sin parientes vivos conocidos. Pasa una noche de bares y algo se te pegará. Los amigos saludan con aupa y se despiden con agur. Una cerveza muy pequeña es un zurito. Un vino corto es un txikito, y quienes van de bar en bar bebiéndolos y cantando son los txikiteros.

      La fanfarronada también tiene su palabra, bilbainada. Aquí va una clásica. Pide agua de Bilbao y te servirán champán.
landmarks:
  guggenheim:
    name: Museo Guggenheim
    teaser: Un barco, un pez o una flor, al cuidado de un cachorro enorme.
    story: |
      Frank Gehry envolvió este museo en unas treinta y tres mil láminas de titanio, más finas que una moneda. Míralas pasar de plata a oro con las nubes. Junto a la ría espera Mamá, la araña gigante de Louise Bourgeois. Delante se sienta Puppy, el terrier de flores de Jeff Koons. Los bilbaínos bromean con que el edificio es solo su caseta.
  azkuna-zentroa:
    name: Azkuna Zentroa
    teaser: Un viejo almacén de vino donde los nadadores pasan sobre tu cabeza.
    story: |
      Estos muros de ladrillo guardaban el vino de Bilbao. Ricardo Bastida terminó la Alhóndiga en 1909, y un siglo después Philippe Starck reinventó el interior. Entra en el atrio en penumbra y pasea entre sus cuarenta y tres columnas, todas distintas, del mármol a la terracota vidriada. Luego mira arriba. Esas sombras que flotan son bañistas en una piscina con fondo de cristal.
quiz:
  - ask: ¿Qué era un bilbo para Shakespeare?
    options: [Un barco, Una moneda, Un sombrero, Una espada]
  - ask: ¿Qué liga la salsa pil pil?
    options: [La harina, La yema de huevo, La gelatina del bacalao, La almendra molida]
  - ask: ¿Qué se guardaba en los pozos del Pagasarri?
    options: [Pólvora, Nieve, Vino, Carbón]
  - ask: ¿Qué animales respetaron a san Mamés, según la leyenda?
    options: [Leones, Lobos, Osos, Toros]
  - ask: ¿Qué significa el apodo El Botxo?
    options: [El yunque, El agujero, El bote, La boina]
say:
  Botxo: Bocho
  txikito: chiquito
  txikiteros: chiquiteros
