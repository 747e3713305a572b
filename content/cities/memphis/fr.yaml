name: Memphis
tagline: De la fumée et de la soul au bord du Mississippi
chapters:
  origins:
    title: Ce qui est monté du Delta
    body: |
      Le Mississippi inonde presque tout, alors une rive haute vaut cher. Celle-ci reste terre chickasaw jusqu'à un an avant la fondation de Memphis, en 1819. Trois spéculateurs, dont le futur président Andrew Jackson, y tracent une ville et lui donnent le nom de l'antique capitale du Nil.

      Elle s'enrichit du coton et de la vente d'esclaves. Après l'abolition, des familles noires montent du Delta et apportent leurs chants à Beale Street, où le chef d'orchestre Handy couche le blues sur le papier.

      En 1968, Martin Luther King vient soutenir les éboueurs en grève, et il est assassiné au motel Lorraine. C'est aujourd'hui le Musée national des droits civiques. Quatre mots suffisaient aux pancartes des grévistes, et Memphis s'en souvient. Je suis un homme.
  food:
    title: Le conduit à charbon du sous-sol
    body: |
      Charlie Vergos vendait des sandwichs au jambon dans un sous-sol du centre quand il découvrit un vieux conduit à charbon. Il en fit une cheminée et se mit à griller des travers de porc. Son restaurant, le Rendezvous, avait ouvert en 1948, et l'on y entre toujours par une ruelle.

      Fils d'immigrés grecs, il mêla les aromates de son père au paprika et aux épices cajuns, et se passa de sauce. Depuis, Memphis pose à ses visiteurs une question grave. Avec ou sans sauce ?

      Dans les deux cas, barbecue veut dire cochon. L'épaule effilochée se sert dans un petit pain, salade de chou comprise. Elle finit aussi sur les nachos, la pizza et même les spaghettis. Chaque mois de mai, des équipes disputent un championnat du monde, veillant leur feu comme des parents inquiets.
  hiddenGems:
    title: L'arbre en ciment
    body: |
      Au bord de la bruyante avenue Poplar, dans le cimetière de Memorial Park, se dresse un arbre creux qui n'a jamais poussé. Touchez l'écorce. Fentes, nœuds et trous de vers, tout est en ciment.

      C'est l'œuvre de Dionicio Rodríguez, un artiste mexicain arrivé dans les années trente. Il modelait le ciment frais avec des outils simples, jusqu'à des fourchettes, et gardait si jalousement ses couleurs qu'il les mélangeait, dit-on, dans le coffre de sa voiture.

      Passez son pont de faux rondins et cherchez une porte dans la butte. Voici la Crystal Shrine Grotto, une grotte faite à la main, tapissée de tonnes de quartz, avec des scènes de la vie de Jésus. Dans une ville célèbre pour sa musique, c'est peut-être la pièce la plus silencieuse.
  legends:
    title: Du whisky et cinq canards
    body: |
      À en croire l'hôtel Peabody, tout commença dans les années trente, par une chasse en Arkansas et un peu trop de whisky du Tennessee. Le directeur, Frank Schutt, rentra avec les canards vivants qui lui servaient d'appelants et trouva drôle de les laisser dans la fontaine du hall.

      Les clients furent ravis, et des canards y nagent depuis. En 1940, un groom nommé Edward Pembroke, ancien dresseur de cirque, proposa de leur apprendre à défiler. Il resta maître des canards pendant cinquante ans.

      Chaque matin, cinq colverts descendent donc du toit en ascenseur et se dandinent sur un tapis rouge, au son d'une marche de Sousa. L'hôtel ménage leur sensibilité. Vous ne trouverez pas de canard à la carte.
  language:
    title: Tout dire en une syllabe
    body: |
      À Memphis, un seul mot suffit à toute une conversation. C'est mane, la façon locale de dire man, mec. Lancé vite, il sert de salut. Étiré, en secouant la tête, il signifie que vous n'en revenez pas de ce que les Grizzlies viennent de faire sur le parquet.

      Le mot appartient au parler noir de la ville, et des rappeurs comme Three Six Mafia ont exporté cet accent traînant. Il va avec junt, qui désigne à peu près n'importe quel objet ou lieu.

      Et si la musique est bonne, quelqu'un se lancera dans le jookin. C'est la danse de rue d'ici, toute en glissades et en pirouettes sur la pointe des baskets. Lil Buck l'a dansée avec le violoncelliste Yo-Yo Ma. À cela, une seule réponse. Mane.
landmarks:
  graceland:
    name: Graceland
    teaser: La maison qu'Elvis acheta à vingt-deux ans.
    story: |
      Commencez par le portail, avec ses notes de musique et ses guitaristes, et lisez les messages des admirateurs tout le long du mur. Elvis Presley acheta cette maison en 1957 et garda le nom qu'une autre famille lui avait donné. Derrière les colonnes blanches, un salon est moquetté de vert jusqu'au plafond. Il repose dans le jardin, auprès de ses parents.
  memphis-pyramid:
    name: Pyramide de Memphis
    teaser: Pas de pharaon à l'intérieur, mais un marais.
    story: |
      Avec un nom pareil, la ville devait bien finir par en bâtir une. Cette pyramide habillée d'acier, haute de près de cent mètres, ouvrit en 1991 pour le basket et les concerts. Puis les équipes partirent, et elle resta vide des années. C'est désormais un magasin de chasse et de pêche, avec hôtel et marais de cyprès. Près de la pointe, repérez les terrasses qui dominent le Mississippi.
quiz:
  - ask: Quel futur président a contribué à fonder Memphis ?
    options: [Abraham Lincoln, James Polk, Andrew Jackson, Ulysses Grant]
  - ask: Qu'a découvert Charlie Vergos dans son sous-sol ?
    options: [Un conduit à charbon, Un livre de recettes, Un puits, Un piano]
  - ask: En quoi sont les arbres de Dionicio Rodríguez ?
    options: [En ciment, En bronze, En verre, En argile]
  - ask: Où travaillait Edward Pembroke avant le Peabody ?
    options: [Sur un vapeur, Dans une ferme, Dans un studio, Dans un cirque]
  - ask: Qu'est-ce que le jookin ?
    options: [Une sauce, Une danse de rue, Un jeu de cartes, Un style de guitare]
say:
  mane: méïne
  jookin: djoukine
  junt: djeunte
