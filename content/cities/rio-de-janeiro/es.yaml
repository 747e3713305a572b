name: Río de Janeiro
tagline: Granito, selva y un río que nunca existió
chapters:
  origins:
    title: El día en que la corte vino a quedarse
    body: |
      El río de Enero no existe. Unos marinos portugueses entraron en la bahía de Guanabara el día de Año Nuevo de 1502, y el nombre que dejaron sugiere que la tomaron por una desembocadura. La ciudad llegó en 1565, al pie del Pan de Azúcar.

      En 1808 se presentó el gobierno entero de Portugal. El príncipe Juan huía de Napoleón con su madre, la reina, y miles de cortesanos. Se requisaron casas, marcadas con las letras P R, de Príncipe Regente. Los vecinos decían que significaban ponha-se na rua, váyase a la calle.

      Juan dio a Río un banco, una imprenta y un jardín botánico. Durante trece años, un imperio europeo se gobernó desde el trópico, y él se marchó de mala gana.
  food:
    title: Un almuerzo que acaba a medianoche
    body: |
      No hagas planes para después de una feijoada. Los frijoles negros hierven toda la mañana con carne seca, embutido y costillas, y en las casas tradicionales, con oreja y rabo de cerdo. Alrededor llegan arroz, berza en tiras, harina de mandioca tostada y rodajas de naranja.

      Oirás que la inventaron los esclavizados con las sobras de sus amos. Los historiadores lo dudan, y ven un cocido portugués rehecho con frijoles americanos. Lo seguro es que las cocineras negras la convirtieron en el plato de la samba.

      En la escuela de samba Portela, en Madureira, la de la tía Vicentina era tan buena que Paulinho da Viola la metió en una canción. Las escuelas mantienen esos almuerzos de sábado. Alguien agarra una pandereta y se apartan los platos.
  hiddenGems:
    title: Una selva plantada a mano
    body: |
      Sube por la carretera del Alto da Boa Vista y el aire se vuelve fresco. Pasan tucanes, y la cascada Taunay cae junto a un viejo puente de piedra. La floresta de Tijuca parece no haber sido tocada nunca.

      En realidad, estas laderas se talaron para plantar café. Los manantiales menguaron y Río empezó a quedarse sin agua. Así que en 1861 el emperador Pedro II puso al mayor Manuel Gomes Archer a devolver el bosque a su sitio. En trece años se plantaron decenas de miles de arbolitos.

      Empezó a cavar un puñado de trabajadores esclavizados, olvidados durante mucho tiempo. Los registros dan sus nombres de pila, entre ellos Eleutério, Constantino y Maria. La sombra que te cubre es suya.
  legends:
    title: La cara de la montaña
    body: |
      Sobre la playa de São Conrado, un gigante frunce el ceño. La Pedra da Gávea se alza más de ochocientos metros desde el mar, y su cima tiene dos ojos hundidos y algo parecido a una barba.

      Por una sien corre una hilera de surcos. En el siglo XIX, unos eruditos subieron a averiguar si eran escritura. Más tarde, el arqueólogo aficionado Bernardo Ramos anunció que eran fenicios y nombraban a un soberano de Tiro. Pronto se dijo que la montaña era una tumba real, con una puerta sellada en el costado.

      Según los geólogos, ojos y letras son obra de la lluvia, que roe la roca más débil. Río escucha con educación. Los escaladores siguen llamando el Portal a un gran hueco de la pared.
  language:
    title: La guerra de las galletas
    body: |
      Basta una galleta para reconocer a alguien de Río. La llamará biscoito, con un suave siseo en medio, como si pidiera silencio. En São Paulo eso mismo es una bolacha, y las dos ciudades llevan años discutiéndolo.

      Ese siseo es el chiado. Suele achacarse a la corte portuguesa, cuyo acento todos querían copiar. Quienes lo usan son los cariocas, de una palabra tupí que se explica a menudo como casa del blanco. Comprimen meu irmão, mi hermano, en mermão, y se lo dicen a perfectos desconocidos.

      Una frase requiere advertencia. Si un carioca te abraza y te dice passa lá em casa, pásate por mi casa, el cariño es sincero. Notarás que no sigue ninguna dirección.
landmarks:
  christ-the-redeemer:
    name: Cristo Redentor
    teaser: De cerca, el gigante resulta ser un mosaico.
    story: |
      Desde la playa parece liso y blanco. Desde aquí ves que lo cubren millones de pequeños triángulos de esteatita. Unas voluntarias los pegaron en láminas, y algunas escribieron detrás los nombres de sus seres queridos. La estatua se terminó en 1931 y mide treinta metros. Mírale el pecho, donde un pequeño corazón asoma a través de la túnica.
  sugarloaf:
    name: Pan de Azúcar
    teaser: Al hombre que propuso este teleférico lo tomaron por loco.
    story: |
      Los portugueses embarcaban el azúcar en altos conos, y vieron el parecido enseguida. Cuando el ingeniero Augusto Ferreira Ramos propuso un teleférico, sus colegas bromearon con que debía llegar al manicomio. Unos escaladores subieron el material, y la línea alcanzó esta cima en 1913. Mira la estrecha boca de la bahía. La ciudad se fundó justo debajo de ti.
  paco-imperial:
    name: Paço Imperial
    teaser: Dos grandes anuncios de Brasil salieron de estas ventanas.
    story: |
      Esta casa baja y blanca se hizo para los gobernadores coloniales, y tuvo que pasar por palacio real cuando llegó la corte. Observa los balcones. En 1822, el príncipe Pedro hizo saber a la multitud que desafiaría a Lisboa y se quedaría. En 1888, su nieta Isabel se asomó tras firmar la ley que abolía la esclavitud. Brasil fue el último país de América en hacerlo.
quiz:
  - ask: ¿De quién huía la corte portuguesa en 1808?
    options: [De los holandeses, De los piratas, De la Inquisición, De Napoleón]
  - ask: ¿Qué fruta acompaña a la feijoada?
    options: [Mango, Naranja, Papaya, Guayaba]
  - ask: ¿Qué cultivo había pelado las laderas de Tijuca?
    options: [El tabaco, El café, El algodón, El cacao]
  - ask: ¿Quiénes habrían grabado las marcas de la Pedra da Gávea?
    options: [Los fenicios, Los vikingos, Los incas, Los romanos]
  - ask: ¿Qué es el chiado?
    options: [Una galleta, Un tambor, Un siseo del acento, Un abrazo]
say:
  feijoada: feiyoada
  Tijuca: Tiyuca
  ponha-se: póñase
