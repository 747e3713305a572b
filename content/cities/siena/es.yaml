name: Siena
tagline: Tres colinas, diecisiete barrios y una carrera
chapters:
  origins:
    title: Un muro sin nada detrás
    body: |
      Siena no tenía puerto ni gran río, pero tenía un camino. La Vía Francígena le traía peregrinos rumbo a Roma, y los sieneses se enriquecieron cambiándoles moneda. En 1260, en Montaperti, hasta aplastaron a Florencia.

      Llegaron los años dorados. El gobierno de los Nueve pavimentó el Campo con nueve gajos de ladrillo y empezó una catedral tan vasta que la existente sería un simple brazo. En 1348 llegó la peste negra. Murió quizá la mitad de la población, y la obra se abandonó.

      Aún puedes subir a su fachada inacabada, el Facciatone, con cielo en las ventanas. Desde arriba verás lo que conservó el desastre, una ciudad gótica que nunca tuvo dinero para sustituirse a sí misma.
  food:
    title: Diecisiete cosas en un dulce
    body: |
      El dulce más famoso de Siena salía de la botica. Los boticarios guardaban la pimienta, la canela y la nuez moscada, y metían esos tesoros en un denso disco de miel, almendras y fruta confitada. Se llama panforte, pan fuerte. Suele decirse que lleva diecisiete ingredientes, uno por barrio.

      Durante siglos fue oscuro y picante. En 1879 vino la reina Margarita y le prepararon una versión más suave, cubierta de azúcar avainillado. Todavía lleva su nombre. Si quieres el bocado medieval, pide panpepato.

      A su lado verás los ricciarelli, tiernas pastas de almendra, blancas y agrietadas. Cuentan que los trajo un cruzado y que su forma recuerda las babuchas de un sultán.
  hiddenGems:
    title: Los impuestos más bonitos
    body: |
      Poca gente viaja para ver cuentas municipales. En Siena deberías hacerlo. Sube las escaleras del palacio Piccolomini, a unos pasos del Campo, y pregunta en el Archivo de Estado por las Biccherne.

      La Biccherna era la tesorería de la ciudad. Cada seis meses, sus oficiales cerraban los libros y los encuadernaban entre tablas, y desde 1258 se conservan cubiertas pintadas. Una de las primeras muestra a un monje en su mesa, pues a los monjes se les confiaba el dinero. Luego las pintaron grandes artistas, como Ambrogio Lorenzetti.

      Aquí hay un centenar, con batallas, bodas y ceremonias. Una muestra el terremoto de 1467, con los sieneses acampados fuera de las murallas. Incluso aquel año, alguien hizo las cuentas.
  legends:
    title: El río que nadie ha visto
    body: |
      En las noches muy calladas, dicen los sieneses, se oye correr agua bajo las calles. Es la Diana, el río subterráneo de la ciudad. Solo hay un inconveniente. Nadie lo ha encontrado jamás.

      Siena, en lo alto de sus colinas, siempre tuvo sed, y el gobierno medieval gastó mucho cavando en busca de la corriente oculta. A los vecinos les hacía mucha gracia. En su Purgatorio, Dante se burla de los sieneses, gente vana que pierde la esperanza en esa búsqueda.

      Pero la sed los hizo magníficos excavadores. Abrieron unos veinticinco kilómetros de galerías, los bottini, para recoger agua gota a gota y llevarla a fuentes como la Fonte Gaia. Los voluntarios que hoy las cuidan han llamado a su asociación La Diana.
  language:
    title: Cómo llamar abuela a alguien
    body: |
      En Siena, un hombre hecho y derecho puede decirte llorando que es Caracol. También podría ser Oca, Jirafa u Oruga. Son las contrade, los diecisiete barrios que luchan por el Palio, la carrera a pelo que se corre dos veces cada verano.

      La carrera tiene su diccionario. Al premio, un estandarte de seda pintada, lo llaman con cariño cencio, trapo. Un caballo que pierde al jinete va scosso, sacudido, y aún puede ganar. Un caballo sin remedio es una brenna.

      La palabra más temida es la más dulce. Nonna, abuela, es el barrio que lleva más tiempo sin ganar, y se dice que lleva la cuffia, la cofia. Los vencedores, en cambio, vuelven a nacer. Desfilan por la ciudad con chupete.
landmarks:
  cathedral:
    name: Catedral de Siena
    teaser: Un gigante a rayas que guarda su obra maestra bajo tus pies.
    story: |
      Las franjas oscuras y blancas evocan el escudo de Siena. Giovanni Pisano diseñó la parte baja de la fachada y la llenó de profetas y filósofos. Dentro, mira abajo. Cincuenta y seis paneles de mármol cubren el suelo, obra de unos cuarenta artistas durante varios siglos. Muchos pasan tapados buena parte del año. Luego mira arriba, donde te observan hileras de papas esculpidos.
  cappella-di-piazza:
    name: Capilla de la Plaza
    teaser: El agradecimiento en mármol de quienes sobrevivieron a la peste.
    story: |
      Este pórtico blanco al pie de la Torre del Mangia es una promesa cumplida. Los supervivientes de la peste negra lo empezaron en 1352, en agradecimiento a la Virgen. Compara los pilares góticos con los arcos redondos, añadidos cerca de un siglo después. La mañana del Palio, los jinetes oyen misa aquí, junto a la pista donde correrán por la tarde.
quiz:
  - ask: ¿Qué detuvo la gigantesca catedral nueva de Siena?
    options: [Una inundación, Un incendio, Un veto papal, La peste]
  - ask: ¿Para quién se hizo un panforte más suave en 1879?
    options: [La reina Margarita, Garibaldi, La reina Victoria, Verdi]
  - ask: ¿Qué son las Biccherne pintadas?
    options: [Rótulos de tiendas, Cubiertas de libros de cuentas, Escudos, Paneles de techo]
  - ask: ¿Qué se dice que es la Diana?
    options: [Un río oculto, Una yegua fantasma, Una campana perdida, Un templo enterrado]
  - ask: ¿A qué barrio llaman la nonna?
    options: [Al más grande, Al último ganador, Al que lleva más sin ganar, Al más rico]
