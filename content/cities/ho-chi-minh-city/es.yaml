name: Ciudad Ho Chi Minh
tagline: Dos nombres, dos estaciones y dos ruedas
chapters:
  origins:
    title: El pinche que volvió hecho nombre
    body: |
      A esta ciudad los nombres le duran poco. Para los jemeres era Prey Nokor, la ciudad del bosque. En 1623 su rey dejó a los vietnamitas abrir una aduana, y fueron llegando colonos hasta que, en 1698, un mandarín vino a hacerlo oficial. Al lado, refugiados chinos crearon el gran mercado de Cholon. Los franceses la tomaron en 1859, plantaron tamarindos y la llamaron Saigón, como ya hacían los vecinos.

      En 1911, un joven flaco bajó a los muelles y se enroló como pinche en un vapor francés. Llegaría a ser Ho Chi Minh, y nunca volvió a ver la ciudad.

      Esta tomó su nombre en 1976, tras la victoria del Norte. La gente lo usa para los formularios. Para las canciones de amor, sigue diciendo Saigón.
  food:
    title: Los granos que nadie compraba
    body: |
      Aquí el desayuno se huele antes de verse. Al alba salen parrillas a las aceras, y el humo de las chuletas con salsa de pescado y azúcar flota entre el tráfico. Su destino es el com tam, el arroz partido.

      La cosecha del delta del Mekong llegaba en barca a los molinos de Cholon. Los granos enteros se exportaban. Los que se quebraban se vendían baratos a estibadores y porteadores, que descubrieron que quedaban sueltos y se bebían la salsa.

      Saigón vistió el plato con tiras de piel de cerdo, pastel de huevo al vapor y aceite de cebolleta. También lo sirvió en plato llano, con tenedor y cuchara, dicen que para contentar a los extranjeros. Hoy gusta tanto que se parte arroz bueno a propósito.
  hiddenGems:
    title: Bajo el suelo del tapicero
    body: |
      En un callejón de la calle Nguyen Dinh Chieu, en el antiguo distrito tres, hay una casa estrecha con una reja plegable. Fíjate en el suelo. Algunas baldosas se levantan.

      El dueño, Tran Van Lai, era un próspero contratista que decoraba el palacio presidencial de Vietnam del Sur. También era agente comunista. Con la excusa de arreglar los desagües, cavó un sótano y lo llenó con unas dos toneladas de armas, traídas entre cestos y tablones huecos. En la ofensiva del Tet de 1968, un pequeño comando las recogió y atacó el palacio. Casi todos murieron o fueron capturados.

      La casa fue registrada y confiscada, pero sus nuevos ocupantes nunca encontraron el sótano. Puedes bajar a él y escuchar los pasos sobre tu cabeza.
  legends:
    title: Cómo clavar un dragón
    body: |
      En medio de una rotonda muy transitada hay un estanque de ocho lados, con pasarelas curvas de hormigón y una alta torre que se abre como una flor. Lo llaman lago de la Tortuga, aunque no tiene tortuga y apenas es un lago.

      Cuentan que el presidente Nguyen Van Thieu, inquieto por su cargo, consultó a un geomante. Este le dijo que bajo Saigón yacía un dragón, con la cabeza debajo de su palacio. Eso era excelente. Pero la cola estaba aquí, y a cada coletazo caía un gobierno. Así que clavaron la torre como una espada y pusieron encima una tortuga de metal para hacer peso.

      Thieu huyó en 1975, y poco después volaron la tortuga. Hoy los estudiantes se sientan de noche junto al agua a comer papel de arroz a la brasa. El dragón parece conforme.
  language:
    title: Donde el primero es el segundo
    body: |
      En Hanói, al hermano mayor lo llaman justamente así. En Saigón es anh Hai, el hermano número dos. El siguiente es el tres, y nadie es el uno. Unos dicen que el primer puesto se reservó al hermano que se quedó en el norte cuando los colonos bajaron al sur. Otros, que era para despistar a los malos espíritus.

      El habla del sur es relajada en más cosas. Se arregla con cinco tonos donde la capital exige seis. El cerdo es heo en vez de lon. Y la uve se derrite en una i, de modo que la palabra adentro suena yo.

      La oirás cada noche en los taburetes de plástico donde los amigos se juntan a nhau, es decir, a beber picando algo. Cuentan mot, hai, ba, alzan la cerveza y la gritan. ¡Yo!
landmarks:
  independence-palace:
    name: Palacio de la Independencia
    teaser: En esta verja acabó una guerra, y los muebles no se han movido desde entonces.
    story: |
      El treinta de abril de 1975, un tanque norvietnamita derribó esta verja y la guerra terminó. El palacio tenía solo nueve años. A su antecesor francés lo habían bombardeado dos pilotos del propio presidente. Mira los pisos altos, donde el arquitecto Ngo Viet Thu colgó una celosía con forma de cañas de bambú contra el sol. Dentro, los teléfonos siguen esperando.
  notre-dame:
    name: Catedral de Notre-Dame
    teaser: Una iglesia francesa, entregada por mar.
    story: |
      Los ladrillos rojos llegaron de Francia en barco, y han conservado el color durante más de un siglo de monzones sin una capa de revoque. La iglesia abrió en 1880, y las dos agujas se añadieron después. La Virgen de delante se talló en Italia. En 2005, el rumor de que lloraba paralizó el tráfico. El edificio amarillo del otro lado de la calle es la vieja oficina de correos.
  jade-emperor-pagoda:
    name: Pagoda del Emperador de Jade
    teaser: El cielo y el infierno, a pocos pasos, en una nube de incienso.
    story: |
      Un comerciante cantonés fundó este templo rosado a principios del siglo XX. Cruza el patio y deja que tus ojos se hagan al humo. El Emperador de Jade preside entre guardianes enormes, y en una sala lateral unos paneles tallados muestran los diez tribunales del infierno. Busca el cuarto de las doce mujeres de cerámica, atareadas con bebés. Son las comadronas celestiales, y las parejas vienen a pedirles un hijo.
quiz:
  - ask: ¿De qué trabajaba Ho Chi Minh cuando zarpó de Saigón?
    options: [De radiotelegrafista, De pinche de cocina, De intérprete, De médico de a bordo]
  - ask: ¿Qué tiene de especial el arroz del com tam?
    options: [Es negro, Está fermentado, Está partido, Es ahumado]
  - ask: ¿Qué escondía Tran Van Lai bajo el suelo?
    options: [Lingotes de oro, Una imprenta, Cuadros, Armas]
  - ask: ¿Qué dicen que hay bajo el lago de la Tortuga?
    options: [La cola de un dragón, Un templo jemer, Un barco francés, Una tumba real]
  - ask: ¿Qué número recibe el hijo mayor en Saigón?
    options: [El uno, El diez, El tres, El dos]
say:
  Nguyen: Nuyen
  nhau: ñau
  Hai: Jai
