name: Sapporo
tagline: Rues larges, neige profonde et vitres embuées
chapters:
  origins:
    title: Trois mots lancés en selle
    body: |
      Sapporo a un drôle d’air américain, et ce n’est pas un hasard. En 1869, le nouveau gouvernement japonais, inquiet de la Russie, entreprit de coloniser Hokkaido. Il traça un damier dans une plaine où les Aïnous pêchaient le saumon depuis toujours, et leur en ôta bientôt le droit. Pour apprendre à cultiver dans le froid, il s’adressa au Massachusetts.

      William Clark vint en 1876 fonder une école d’agriculture. Il resta environ huit mois. Il remplaça le règlement par une seule règle, soyez un gentleman, et emmena ses élèves herboriser dans la neige.

      À son départ, ils l’escortèrent des kilomètres. Il serra chaque main, monta en selle et, dans leur souvenir, lança : « Garçons, soyez ambitieux ! » Chez lui, il perdit tout dans une affaire de mines. Au Japon, chaque écolier connaît son nom.
  food:
    title: Une idée trouvée dans un magazine
    body: |
      Après la guerre, un cuisinier nommé Morito Omiya tenait à Sapporo un petit restaurant de nouilles, Aji no Sanpei. Un jour, raconte-t-on, il lut dans le Reader’s Digest que, selon le patron d’une maison suisse de potages, les Japonais négligeaient leur miso. Omiya le prit pour lui.

      Il essaya sur ses habitués des pâtes de tout le pays. Au milieu des années cinquante, il tenait les ramen au miso. Les légumes sautent dans un wok en flammes, les nouilles sont jaunes et frisées, et un voile de saindoux retient la chaleur. Dans une ville où tombent cinq mètres de neige, cela compte.

      Mangez-les après minuit dans la ruelle des Ramen, à Susukino, les lunettes embuées. Puis faites comme les gens d’ici, et finissez la nuit par une coupe glacée.
  hiddenGems:
    title: Le sculpteur qui choisit la décharge
    body: |
      En mars 1988, Sapporo montra au sculpteur Isamu Noguchi plusieurs sites possibles pour une œuvre. L’un était la décharge municipale, dans un méandre marécageux aux portes de la ville. Il avait quatre-vingt-trois ans. Il chaussa des bottes, marcha parmi les détritus qui volaient, et déclara que ce travail était pour lui.

      Depuis plus de cinquante ans, il rêvait de modeler la terre même en terrain de jeu. New York avait refusé maintes fois. Il acheva la maquette en novembre, et mourut en décembre.

      La ville le réalisa quand même, en dix-sept ans. Le parc Moerenuma a une pyramide de verre, rafraîchie l’été par de la neige mise en réserve, et une montagne parfaitement lisse. L’hiver, les enfants dévalent en luge, en hurlant, l’une des plus grandes sculptures qui soient.
  legends:
    title: Le peuple de sous les feuilles
    body: |
      L’été, le long des ruisseaux de Sapporo, le pétasite déploie des feuilles grandes comme des parapluies. Les Aïnous disent qu’un petit peuple vivait jadis dessous. C’étaient les Korpokkur, et leur nom ne dit pas autre chose.

      Ils étaient bons voisins, mais timides. Ils venaient la nuit passer par la fenêtre du poisson et du gibier, si bien qu’on ne voyait jamais qu’une main. Un jeune homme n’y tint plus. Il guetta dans le noir, saisit la main et tira à l’intérieur une toute petite femme, belle et tatouée. Elle pleura. Les siens furent si offensés qu’ils quittèrent le pays pour toujours.

      À la fin du XIXe siècle, des savants japonais entamèrent une longue et sérieuse querelle sur leur existence. Les conteurs aïnous, eux, parlaient d’autre chose, de savoir-vivre.
  language:
    title: Ça s’est appuyé tout seul
    body: |
      Le nom de Sapporo ne signifie rien en japonais. Il est aïnou, et viendrait de sat poro pet, la grande rivière sèche. Très peu de gens parlent encore couramment cette langue, mais tout le monde ici en prononce les noms de lieux.

      Les colons étant venus de tout le Japon, la ville croit n’avoir aucun dialecte. Puis ses enfants s’installent à Tokyo, et l’on rit d’eux. Ils enfilent leurs gants avec le verbe réservé aux pantalons. Ils disent namara pour très, et shibareru pour le froid qui fait mal.

      Le plus beau est une petite terminaison qui efface toute faute. Si vous vous trompez de bouton dans l’ascenseur, dites osasatta. Cela signifie que le bouton s’est trouvé pressé, sans que vous y soyez pour rien. Le reste du Japon n’a rien d’aussi commode.
landmarks:
  clock-tower:
    name: Tour de l’Horloge
    teaser: La déception préférée du Japon mérite un second regard.
    story: |
      Les visiteurs la trouvent plus petite qu’en photo, mais ce sont les bureaux qui ont grandi. Cette salle de bois blanc fut bâtie en 1878 pour l’exercice des élèves agronomes. L’horloge, venue de Boston, était trop grosse pour le clocheton, alors on refit le clocheton. Elle marche toujours avec des poids, des caisses de galets. Cherchez les étoiles rouges, l’étoile Polaire des pionniers.
  beer-museum:
    name: Musée de la Bière de Sapporo
    teaser: Un adolescent s’enfuit par la mer, et revint brasseur.
    story: |
      Seibei Nakagawa quitta le Japon à dix-sept ans, quand c’était encore un crime, et finit par apprendre la brasserie en Allemagne. En 1876, il devint le premier maître brasseur de Sapporo, où le houblon poussait seul et où la glace était gratuite. Ces halles de brique furent d’abord une sucrerie. Cherchez l’étoile rouge sur la cheminée, puis entrez voir une cuve de cuivre grande comme une maisonnette.
quiz:
  - ask: Que lança William Clark en partant ?
    options: ["Garçons, soyez ambitieux", "Va au nord, jeune homme", Souvenez-vous de la neige, Entretenez le feu]
  - ask: Qu’est-ce qui garde les ramen au miso bien chauds ?
    options: [Un bol de pierre, Un couvercle de bois, Un voile de saindoux, Une bougie]
  - ask: Qu’était autrefois le parc Moerenuma ?
    options: [Une mine de charbon, Un aérodrome, Une ferme laitière, Une décharge]
  - ask: Pourquoi les Korpokkur sont-ils partis ?
    options: [Le saumon avait disparu, L’hiver était trop long, On avait coupé leurs feuilles, Un homme avait saisi l’une des leurs]
  - ask: De quelle langue vient le nom de Sapporo ?
    options: [Du russe, De l’aïnou, Du coréen, Du chinois]
say:
  Noguchi: Nogoutchi
  shibareru: chibarérou
  Susukino: Soussoukino
