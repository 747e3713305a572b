name: Bilbao
tagline: Forgée dans le fer, réinventée en titane
chapters:
  origins:
    title: Du fer au titane
    body: |
      Shakespeare avait un mot pour une bonne épée. Il disait bilbo, d'après le port qui expédiait le meilleur fer. Diego López de Haro l'avait fondé en 1300, au fond de l'estuaire du Nervión, où les navires chargeaient à l'abri la laine de Castille. Ses premières ruelles s'appellent toujours les Sept Rues.

      Au XIXe siècle, le minerai rouge des collines couvrit Bilbao de fourneaux, de chantiers navals et de banques. Puis l'industrie s'effondra. En août 1983, en pleines fêtes, une crue ensevelit la vieille ville sous la boue.

      La ville prit sa pelle et continua. Elle nettoya le fleuve, creusa un métro et ouvrit en 1997 le Guggenheim sur les quais abandonnés. Bilbao devait de nouveau sa gloire à un métal.
  food:
    title: Trop de morue
    body: |
      On raconte qu'en 1835 un marchand de Bilbao, Gurtubay, commanda cent ou cent vingt morues. Son fournisseur prit le o espagnol, qui veut dire ou, pour un zéro, et en livra plus d'un million. Puis les carlistes assiégèrent la ville, et lui seul eut des vivres à vendre.

      Vrai ou non, Bilbao sait faire des merveilles avec la morue. À la biscaïenne, elle baigne dans une sauce rouge aux piments choriceros séchés. Au pil pil, il ne lui faut que de l'huile d'olive, de l'ail et un peu de piment.

      Le secret est dans le poignet. Le cuisinier fait tourner lentement le poêlon, jusqu'à ce que la gélatine de la peau change l'huile en crème dorée. Le nom, dit-on, imite le bruit des bulles.
  hiddenGems:
    title: La montagne qui servait de glacière
    body: |
      Vous pouvez quitter le centre de Bilbao à pied le matin et vous trouver parmi les chevaux avant midi. La montagne s'appelle Pagasarri, el Paga pour les intimes. Elle n'atteint pas sept cents mètres, et son nom basque désigne un fourré de hêtres.

      Juste sous le sommet, cherchez de profondes fosses bordées de pierre. Ce sont les neveras, les anciens réfrigérateurs de la ville. Dès le XVIIe siècle, on y tassait la neige de l'hiver entre des couches de végétaux. L'été, on descendait la glace pour rafraîchir les boissons et calmer les fièvres.

      Plus personne n'a besoin de neige, mais l'habitude de grimper est restée. Chaque décembre, des milliers de gens montent ensemble, surtout pour admirer la ville qu'ils viennent de quitter.
  legends:
    title: Le garçon et les lions
    body: |
      Pourquoi appelle-t-on lions les footballeurs de Bilbao ? La réponse se trouve en Cappadoce romaine, chez un jeune berger chrétien nommé Mamés. Selon la légende, il fut jeté aux lions pour sa foi, et les fauves se couchèrent à ses pieds.

      Sa renommée suivit les chemins de pèlerinage, et il reçut un ermitage aux portes de Bilbao. En 1913, l'Athletic Club bâtit son stade à côté et reprit le nom, San Mamés, lions compris.

      La dévotion a seulement changé d'objet. Le stade est surnommé la Cathédrale. Le club n'aligne que des joueurs nés ou formés en terre basque, et n'a jamais été relégué. Et les équipes reçues pour la première fois fleurissent le buste de Pichichi, son buteur des débuts.
  language:
    title: Une soirée dans le trou
    body: |
      Bilbao passe pour vantarde, et son surnom étonne par sa modestie. El Botxo signifie le trou, car c'est ce que l'on voit depuis les collines. La bruine qui le remplit est le sirimiri.

      La plupart des habitants parlent un espagnol relevé de basque, langue sans parente vivante connue. Une soirée dans les bars vous en apprendra un peu. On se salue d'un aupa, on se quitte sur un agur. Une toute petite bière est un zurito. Un petit vin est un txikito, et ceux qui en boivent de bar en bar en chantant sont les txikiteros.

      La vantardise a aussi son mot, bilbainada. En voici un classique. Demandez de l'agua de Bilbao, de l'eau de Bilbao, et l'on vous servira du champagne.
landmarks:
  guggenheim:
    name: Musée Guggenheim
    teaser: Un navire, un poisson ou une fleur, sous la garde d'un énorme chiot.
    story: |
      Frank Gehry a enveloppé ce musée de quelque trente-trois mille feuilles de titane, plus minces qu'une pièce de monnaie. Regardez-les passer de l'argent à l'or au gré des nuages. Côté fleuve attend Maman, l'araignée géante de Louise Bourgeois. Devant trône Puppy, le terrier fleuri de Jeff Koons. Les habitants disent en riant que le bâtiment n'est que sa niche.
  azkuna-zentroa:
    name: Azkuna Zentroa
    teaser: Un ancien entrepôt à vin où les nageurs passent au-dessus de vous.
    story: |
      Ces murs de brique abritaient le vin de Bilbao. Ricardo Bastida acheva l'entrepôt en 1909, et Philippe Starck en réinventa l'intérieur un siècle plus tard. Entrez dans la pénombre et flânez entre les quarante-trois colonnes, toutes différentes, du marbre à la terre cuite vernissée. Puis levez la tête. Ces ombres qui flottent sont des baigneurs, dans une piscine à fond de verre.
quiz:
  - ask: Qu'était un bilbo pour Shakespeare ?
    options: [Un navire, Une monnaie, Un chapeau, Une épée]
  - ask: Qu'est-ce qui lie la sauce pil pil ?
    options: [La farine, Le jaune d'œuf, La gélatine de la morue, L'amande pilée]
  - ask: Que gardait-on dans les fosses du Pagasarri ?
    options: [De la poudre, De la neige, Du vin, Du charbon]
  - ask: Quels animaux épargnèrent saint Mamés, selon la légende ?
    options: [Des lions, Des loups, Des ours, Des taureaux]
  - ask: Que signifie le surnom El Botxo ?
    options: [L'enclume, Le trou, La barque, Le béret]
say:
  Botxo: Botcho
  txikito: tchikito
  txikiteros: tchikitéross
