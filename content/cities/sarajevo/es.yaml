name: Sarajevo
tagline: Alminares, campanas y tiempo para otro café
chapters:
  origins:
    title: Una ciudad regalada
    body: |
      Sarajevo debe su nombre a un saray, la residencia que un gobernador otomano construyó junto al Miljacka en el siglo XV. Pero su verdadero artífice llegó algo después. Gazi Husrev-beg, nieto de un sultán, tenía una fortuna y ningún heredero vivo. La gastó en la ciudad.

      Le dio una mezquita, una escuela, una biblioteca, baños y un comedor para pobres. Luego añadió tiendas, cuyos alquileres lo pagarían todo para siempre. Llegaron mercaderes ortodoxos y católicos, y judíos de familias expulsadas de España. Rezaban a unos cientos de pasos unos de otros.

      Su fundación sigue funcionando, tras imperios, incendios y un asedio. Mira la torre del reloj junto a su mezquita. Parece que va mal, pero la ajustan para que las doce coincidan con la puesta de sol.
  food:
    title: El tercer café significa adiós
    body: |
      En Sarajevo, un café puede llevar toda la tarde. Llega en una bandeja martillada en la calle de los caldereros, dentro de un cazo de mango largo llamado džezva. Al lado hay una tacita sin asa, unos terrones y una delicia turca. Llámalo café bosnio, por favor.

      Pon un poco de espuma en la taza y sirve. No eches el azúcar dentro. Moja una esquina, muerde y sorbe a través de ella. Recrearse así en un pequeño ritual propio se llama ćejf, y nadie puede interrumpirlo.

      En las casas, las rondas tienen nombre. La primera es dočekuša, la de bienvenida. La segunda es razgovoruša, la de charlar. La tercera, claramente más floja, es sikteruša. Traducido con educación, es el café de ir marchándose.
  hiddenGems:
    title: El libro que todos salvaron
    body: |
      En una salita vigilada del Museo Nacional hay un libro con manchas de vino. La Hagadá de Sarajevo se pintó en el norte de España hacia 1350, para que una familia judía la leyera en Pascua. Partió con los exiliados, pasó por un censor italiano y se vendió al museo en 1894.

      En la Segunda Guerra Mundial, un oficial alemán vino a llevársela. Cuentan que el bibliotecario, el musulmán Derviš Korkut, le dijo que ya se la había llevado otro oficial. La sacó a escondidas hasta una aldea de montaña. Él y su esposa ocultaron además a una joven judía.

      En 1992 la rescataron de nuevo, bajo las bombas, y la guardaron en un banco. Décadas después del gesto de Korkut, su propia hija huyó de Kosovo. Israel la acogió.
  legends:
    title: Ladrillo a ladrillo, por despecho
    body: |
      A finales del siglo XIX, las autoridades austrohúngaras querían un ayuntamiento magnífico junto al río. Tenían los planos, todo franjas y arcos moriscos. Tenían el dinero. Y tenían a un anciano llamado Benderija, cuya casa estorbaba.

      No quería vender. Cuentan que, tras mucho regatear, puso sus condiciones. Quería una bolsa de ducados de oro, y que llevaran su casa al otro lado del río, ladrillo a ladrillo, y la levantaran tal como era. El imperio cedió. Dicen que él se sentó a fumar en el puente y vio pasar cada carga.

      Los bosnios llaman a esa cualidad inat, una terquedad desafiante, y más bien la admiran. La Casa del Despecho es hoy un restaurante. Mira de frente al ayuntamiento, sin pestañear.
  language:
    title: ¿Eres de la raja?
    body: |
      Con los otomanos, raja significaba el rebaño, la gente corriente que pagaba los impuestos. En Sarajevo se ha vuelto el mayor elogio. Ser raja es ser de los nuestros, sean cuales sean tu religión y tu sueldo. Pagas tu ronda, no presumes y sabes reírte de ti. Lo contrario es un papak, una pezuña.

      Entre ellos se llaman jarane, colega, y van soltando un pequeño ba que no significa nada. También cambian las sílabas de sitio, en una jerga llamada šatrovački, de modo que zdravo, hola, se convierte en vozdra.

      El humor aguantó casi cuatro años de asedio. Aún se cuenta que alguien pintó en el edificio de Correos, esto es Serbia. Debajo, otra mano contestó, esto es Correos, idiota.
landmarks:
  latin-bridge:
    name: Puente Latino
    teaser: El siglo XX se equivocó de calle en esta esquina.
    story: |
      Ponte en el extremo norte de este puentecito otomano y mira la esquina de enfrente. El veintiocho de junio de 1914, el archiduque Francisco Fernando ya había sobrevivido a una bomba. Cambiaron la ruta, pero el chófer giró aquí por error y se detuvo. Gavrilo Princip, de diecinueve años, estaba en la acera. Dos disparos mataron al archiduque y a su esposa Sofía. Semanas después, Europa estaba en guerra.
  sebilj:
    name: Fuente Sebilj
    teaser: Dicen que, si bebes aquí, tendrás que volver.
    story: |
      Un sebilj era un quiosco donde un encargado repartía agua a los transeúntes, por caridad. Sarajevo tuvo muchos. Un bajá regaló uno a esta plaza en 1753, pero la celosía de madera que ves es su sucesora, de época austriaca. Busca los caños en la base de piedra, si las palomas te dejan. Luego sigue el repiqueteo hasta la calle de los caldereros.
  tunnel-of-hope:
    name: Túnel de la Esperanza
    teaser: Durante años, a una capital europea se entraba por la casa de esta familia.
    story: |
      En 1993, con la ciudad cercada, unos voluntarios cavaron a pico y pala desde ambos lados de la pista del aeropuerto. Se encontraron a los cuatro meses. Comida, armas y heridos recorrían unos ochocientos metros de barro y salían aquí, en casa de los Kolar. Mira los muros acribillados y recorre el breve tramo abierto. Tendrás que agacharte, como hacían todos.
quiz:
  - ask: ¿Cuándo marca las doce la vieja torre del reloj?
    options: [Al ponerse el sol, Al amanecer, Cuando abre el bazar, Al salir la luna]
  - ask: ¿Qué le dice al invitado el café llamado sikteruša?
    options: [Quédate a dormir, La cena está lista, Cuéntanos novedades, Es hora de irse]
  - ask: ¿Dónde se hizo la Hagadá de Sarajevo?
    options: [En Jerusalén, En Estambul, En España, En Viena]
  - ask: ¿Qué exigió Benderija además de oro?
    options: [Un título nobiliario, Trasladar su casa a la otra orilla, Un despacho en el ayuntamiento, Un puente nuevo]
  - ask: ¿Qué significa vozdra?
    options: [Salud, Hola, Gracias, Idiota]
say:
  raja: raya
  ćejf: cheif
  jarane: yárane
