name: Prague
tagline: Cent clochers et une bière bien tirée
chapters:
  origins:
    title: Le roi qui retrouva une ruine
    body: |
      En 1333, un prince de dix-sept ans rentra à Prague après dix années à l'étranger. Il avait oublié son tchèque, et le château, fondé au IXe siècle, était en si piteux état qu'il dut loger en ville.

      Il devint l'empereur Charles IV, et rebâtit tout comme on prend une revanche. Il commença la cathédrale, fonda la première université d'Europe centrale et posa en 1357 la première pierre du pont qui porte son nom. À côté de l'étroite Vieille Ville, il traça une Nouvelle Ville, aux rues si larges que les tramways y passent aujourd'hui.

      La plupart des plans médiévaux étaient vite dépassés. Le sien tint cinq cents ans. Quand les Tchèques remplirent la place Venceslas en 1989 pour en finir avec le régime communiste, ils foulaient son marché aux chevaux.
  food:
    title: Un verre de mousse, s'il vous plaît
    body: |
      Dans une taverne de Prague, trois doigts de mousse n'ont rien d'une arnaque. Le tireur a appris à servir ainsi, avec un robinet qui pivote sur le côté et donne une mousse humide et crémeuse.

      Le service classique s'appelle hladinka. Le šnyt est une bière plus courte et plus mousseuse, pour ceux qui prétendent partir. Et le mlíko, le lait, n'est presque que de la mousse, douce et blanche, à boire d'un trait. Avec cela vient une saucisse au vinaigre, l'utopenec, le noyé. Le serveur tient les comptes par des bâtons sur un papier.

      À ces tables, le rang compte peu. En 1994, le président Havel emmena Bill Clinton au Tigre d'or, où l'écrivain Bohumil Hrabal avait ses habitudes. Trois hommes célèbres, et une seule table.
  hiddenGems:
    title: Un réverbère façon Picasso
    body: |
      Dans un coin de la place Jungmann, près d'un portail gothique, se dresse un réverbère qu'on dirait plié dans du papier. Les passants l'ignorent toute la journée. On le présente souvent comme le seul réverbère cubiste du monde.

      À Paris, le cubisme était affaire de peintres. À Prague, juste avant la Grande Guerre, de jeunes architectes décidèrent qu'on pouvait y habiter. Ils taillèrent les façades comme des cristaux, puis dessinèrent des chaises, des vases et des services à café cubistes. Emil Králíček conçut ce réverbère vers 1913, une pile de blocs anguleux avec un petit siège à la base.

      À dix minutes de là, la maison de la Vierge noire abrite un café cubiste à l'étage. Même son chou à la crème, d'ordinaire en couronne, y est carré.
  legends:
    title: Quelque chose au grenier
    body: |
      Au dos de la synagogue Vieille-Nouvelle, des échelons de fer montent vers une petite porte sous le toit. Ils s'arrêtent bien au-dessus du sol. Selon la légende, ce n'est pas un hasard.

      Le rabbin Loew, un savant bien réel, vivait ici au temps de l'empereur Rodolphe II. On raconte qu'il modela un géant dans l'argile de la Vltava pour protéger le quartier juif, et l'éveilla en lui glissant dans la bouche le nom de Dieu. Chaque vendredi, il le retirait pour que le Golem se repose. Un vendredi, il oublia. La créature se déchaîna, et il dut quitter l'office pour l'arrêter.

      L'argile fut montée au grenier. Le reporter Egon Erwin Kisch y grimpa plus tard et ne trouva aucun Golem. Prague a eu la politesse de ne pas l'écouter.
  language:
    title: À quoi bon des voyelles ?
    body: |
      Tôt ou tard, un Praguois vous demandera de dire strč prst skrz krk. Cela signifie enfonce un doigt dans la gorge, et il n'y a pas une voyelle. En tchèque, un r peut porter une syllabe à lui seul.

      Plus dur encore, le r coiffé d'un petit crochet, qui roule et bourdonne à la fois. On le rencontre dans le nom de Dvořák, et les enfants d'ici ont souvent besoin d'un orthophoniste pour le maîtriser. Ces signes viennent d'un traité médiéval d'orthographe, généralement attribué au prédicateur praguois Jan Hus.

      Il y a pourtant un mot tchèque que vous connaissez. L'écrivain Karel Čapek cherchait un nom pour les ouvriers artificiels de sa pièce de 1920. Son frère Josef, occupé à peindre, en tira un de robota, la corvée. Robot.
landmarks:
  astronomical-clock:
    name: Horloge astronomique
    teaser: Ici, c'est la Mort qui sonne l'heure.
    story: |
      Cherchez le squelette à droite du cadran supérieur. À l'heure pile, il tire sa corde et les apôtres défilent aux fenêtres. L'horloge est là depuis 1410, et place toujours la Terre au centre. Suivez le petit soleil doré. Sur le bleu, il fait jour à Prague, sur l'orange, c'est le crépuscule, et sur le noir, la nuit.
  st-vitus:
    name: Cathédrale Saint-Guy
    teaser: Cherchez les messieurs en costume sur une façade gothique.
    story: |
      Examinez la façade ouest, sous la rosace, et vous verrez sculptés des hommes en complet veston. Ce sont les bâtisseurs qui ont fini le travail. Commencée en 1344, la cathédrale ne fut achevée qu'en 1929. À l'intérieur, à gauche, brille un vitrail d'Alfons Mucha. Et derrière une porte de la chapelle Saint-Venceslas dorment les joyaux de la Couronne, sous sept serrures confiées à sept gardiens.
  dancing-house:
    name: Maison dansante
    teaser: Deux tours surprises en pleine danse.
    story: |
      La tour de verre, c'est la femme, taille serrée et jupe au vent. La tour pleine est son cavalier, coiffé d'une tignasse de métal. Vlado Milunić et Frank Gehry ont achevé le couple en 1996, et on l'a surnommé Fred et Ginger. Le terrain était resté vide des décennies après un raid américain de 1945. Václav Havel, qui habitait à côté, soutint le projet.
quiz:
  - ask: Qu'était la place Venceslas au temps de Charles IV ?
    options: [Un marché aux chevaux, Un fossé, Une vigne, Un cimetière]
  - ask: Que vous sert-on si vous commandez un mlíko à Prague ?
    options: [Une bière brune, Une saucisse au vinaigre, Une eau-de-vie de prune, Un verre de mousse]
  - ask: Quel objet cubiste se dresse place Jungmann ?
    options: [Une fontaine, Un réverbère, Une horloge, Une boîte aux lettres]
  - ask: Où reposerait le Golem ?
    options: [Sous le pont Charles, Dans les douves du château, Au grenier d'une synagogue, Dans la cave d'une brasserie]
  - ask: Quel mot les frères Čapek ont-ils donné au monde ?
    options: [Pistolet, Dollar, Robot, Polka]
say:
  šnyt: chnitt
  Čapek: Tchapek
  utopenec: outopénetss
