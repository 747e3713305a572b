name: Vilnius
tagline: Des clochers baroques dans une clairière
chapters:
  origins:
    title: On recrute, toutes religions
    body: |
      Vilnius entre dans l'histoire par une petite annonce. En 1323, le grand-duc Gediminas écrivit aux villes marchandes d'Allemagne pour demander des négociants, des forgerons, des cordonniers et des médecins. Il offrait le libre passage, des années sans impôt et le droit de prier à sa guise.

      Il gouvernait le dernier grand État païen d'Europe, que les chevaliers croisés pillaient presque chaque année. Il écrivit donc aussi au pape, en laissant entendre qu'il pourrait se faire baptiser. Quand des envoyés vinrent y assister, il expliqua que c'était un malentendu, et accusa son secrétaire franciscain.

      Mais les colons arrivèrent. Avec le temps, il y eut des catholiques, des orthodoxes, des juifs, des protestants et des Tatars musulmans, tous à deux pas. Sept siècles plus tard, la ville compte toujours ses anniversaires depuis ce publipostage.
  food:
    title: Rose vif
    body: |
      Rien dans la nature ne vous prépare au šaltibarščiai. C'est une soupe froide de betterave râpée et de kéfir, avec du concombre, de l'aneth et de l'œuf dur, et elle a la couleur d'un chewing-gum.

      Les nobles du grand-duché en mangeaient une version plus riche, parfois aux écrevisses, et le poète Adam Mickiewicz, qui étudia à Vilnius, la fait avaler en silence à ses héros. Aujourd'hui, elle annonce l'été. Elle arrive toujours avec une assiette de pommes de terre chaudes, et l'on alterne une bouchée et une cuillerée.

      Depuis 2023, la ville lui consacre un festival. Des milliers de gens s'habillent en rose, des serveurs courent avec des bols pleins, et de grandes personnes dévalent une pente jusque dans une assiette géante.
  hiddenGems:
    title: Le chien a le droit d'être un chien
    body: |
      Franchissez la petite Vilnia, près d'une sirène nichée dans le quai, et vous avez quitté la Lituanie. Du moins, c'est ce que prétendent les habitants.

      Užupis signifie au-delà de la rivière. Le quartier perdit ses habitants juifs dans la Shoah, et devint l'un des plus mal famés de la ville. Les artistes vinrent pour les loyers. À la fin des années quatre-vingt-dix, ils proclamèrent une république, dont la fête nationale tombe le premier avril. Elle a un président, un ange de bronze et un parlement qui siège dans un bar.

      La constitution est affichée rue Paupio, sur des plaques miroirs, en des dizaines de langues. Chacun a le droit de se tromper. Le chat n'est pas tenu d'aimer son maître, mais doit l'aider dans les moments difficiles. En lisant, vous voyez votre propre visage.
  legends:
    title: Le loup de fer
    body: |
      Gediminas avait chassé tout le jour, dit la chronique, et abattu un grand aurochs sur une colline où deux rivières se rejoignent. Il était trop tard pour rentrer à Trakai, alors il dormit dans la vallée. Il rêva d'un loup de fer, debout sur la colline, qui hurlait avec la voix de cent loups.

      Il porta ce rêve à son grand prêtre, Lizdeika, qu'on avait trouvé bébé dans un nid d'aigle. Le loup était un château et une ville, dit le prêtre, et le hurlement sa renommée, qui ferait le tour du monde.

      Le duc se mit aussitôt à bâtir. Sa statue, place de la Cathédrale, n'oublie pas le loup. On l'a taillé, petite déception, dans du granit.
  language:
    title: La brigade de papier
    body: |
      Cette ville s'appelle Vilnius en lituanien, Wilno en polonais et Vilnè en yiddish. Avant la guerre, vous auriez surtout entendu les deux derniers. On la surnommait la Jérusalem de Lituanie, et en 1925 elle accueillit le YIVO, un institut qui collectait tout en yiddish, jusqu'aux blagues d'enfants.

      Les nazis forcèrent un groupe du ghetto à trier ces archives, pour le pillage ou le pilon. Le poète Avrom Sutzkever et ses amis sortirent ce qu'ils purent sous leurs vêtements. On les appela la brigade de papier.

      Presque tous les Juifs de la ville furent assassinés. Puis les fonctionnaires de Staline ordonnèrent de détruire les papiers sauvés, et un bibliothécaire lituanien, Antanas Ulpis, les cacha dans une église. Des milliers de pages refaisaient encore surface en 2017.
landmarks:
  gediminas-tower:
    name: Tour de Gediminas
    teaser: Une chaîne de deux millions de personnes partait du pied de cette colline.
    story: |
      Ce moignon de brique rouge est le mieux conservé des restes du château haut. Regardez le drapeau. Le tricolore lituanien était interdit sous les Soviétiques, et la foule pleura quand il fut de nouveau hissé ici, en 1988. L'été suivant, environ deux millions de personnes se donnèrent la main, en une file qui allait de la place en contrebas jusqu'à Tallinn, en passant par Riga.
  bernardine-church:
    name: Sainte-Anne et l'église des Bernardins
    teaser: L'église que Napoléon aurait voulu emporter dans sa main.
    story: |
      La grande église du fond fut bâtie pour des moines, et ses meurtrières rappellent qu'elle participait à la défense de la ville. La petite, devant, est Sainte-Anne, des environs de 1500. Sa façade emploie trente-trois formes de briques, et vacille comme un feu. Napoléon aurait souhaité l'emporter à Paris au creux de sa main. En réalité, il la livra à sa cavalerie.
  st-peter-and-st-paul:
    name: Église Saint-Pierre-et-Saint-Paul
    teaser: Deux mille figures blanches, et un navire en plein vol.
    story: |
      L'extérieur ne laisse rien deviner. Dedans, deux sculpteurs italiens ont tout couvert d'environ deux mille figures de stuc blanc. Trouvez le squelette à la faux près de la porte, et le lustre en forme de bateau. Le chef de guerre Michał Pac paya le tout, une fois la ville libérée de l'occupation russe. Il voulut être enterré sous le seuil, avec ces mots, ci-gît un pécheur.
quiz:
  - ask: Comment Gediminas attira-t-il des colons à Vilnius ?
    options: [Par des lettres, Par un tournoi, Par des rumeurs d'or, Par un mariage allemand]
  - ask: Que sert-on avec la soupe froide rose ?
    options: [Des crêpes, Des pommes de terre chaudes, De l'anguille fumée, Du fromage frit]
  - ask: Que signifie Užupis ?
    options: [Au-delà de la rivière, Sous la colline, Ville libre, Repos de l'ange]
  - ask: En quoi était le loup du rêve du duc ?
    options: [En ambre, En or, En fer, En glace]
  - ask: Où Antanas Ulpis cacha-t-il les papiers yiddish ?
    options: [Dans une brasserie, Dans un puits, Dans un théâtre, Dans une église]
say:
  šaltibarščiai: chaltibarchtchéï
  Užupis: Oujoupisse
  Gediminas: Guédiminasse
