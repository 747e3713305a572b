name: Chicago
tagline: La ville qui a retourné sa rivière
chapters:
  origins:
    title: Sortir une ville de la boue
    body: |
      Chicago avait un emplacement parfait et un sol épouvantable. Ici, les Potéouatamis le savaient, on pouvait porter un canoë des Grands Lacs aux affluents du Mississippi. En 1833, l'année où un traité les força à céder leurs terres, le bourg comptait environ deux cents âmes. Il en eut bientôt des dizaines de milliers, et le choléra.

      Le terrain était trop bas pour être drainé. Dans les années 1850, on posa donc les égouts sur les rues, puis on souleva les immeubles. Des centaines d'hommes tournaient des vérins en cadence. Des hôtels entiers montèrent avec leurs clients.

      Les eaux usées filaient désormais dans le lac Michigan, où l'on puisait à boire. En 1900, Chicago régla aussi cela, en faisant couler sa rivière à l'envers. Saint-Louis, en aval, saisit la justice.
  food:
    title: L'art d'allonger un rôti
    body: |
      En Italie, personne ne connaît l'Italian beef. Il est né chez les immigrés de Chicago, la ville des abattoirs, où les pauvres ne pouvaient s'offrir que les morceaux coriaces.

      Tout aurait commencé dans les noces, il y a un siècle. Rôtissez lentement la viande avec ail et origan, tranchez-la fin comme du papier, trempez-la dans son jus, et un modeste rôti nourrira tous les invités. Aujourd'hui, on commande en code. Sweet, c'est avec des poivrons verts. Hot, avec de la giardiniera, des légumes marinés à l'huile pimentée. Le combo ajoute une saucisse. Et dipped signifie que tout le sandwich, pain compris, prend un bain.

      Il existe une bonne posture. Debout au comptoir, coudes posés, pieds loin derrière. On dirait une arrestation, mais vos chaussures sont sauves.
  hiddenGems:
    title: La banquette qui surveille les deux portes
    body: |
      Prenez la ligne rouge vers le nord jusqu'à Uptown, et cherchez une enseigne de néon vert. Le Green Mill a des banquettes arrondies, des paysages dans des cadres ondulés, et une règle. Quand l'orchestre joue, on se tait.

      Sous la prohibition, il était lié à Jack McGurn, un tueur d'Al Capone. Les habitués vous montreront la place où Capone se serait assis, parce qu'on y voit les deux entrées. Derrière le bar, une trappe mène à des tunnels. Le jazz continue tard dans la nuit.

      Mais le club a surtout exporté des vers. En 1986, un ancien ouvrier du bâtiment, Marc Smith, y installa sa soirée poétique du dimanche, avec des juges pris dans le public. Il appelait cela un slam. L'idée a fait le tour du monde.
  legends:
    title: La vache était innocente
    body: |
      Tous les enfants de Chicago savent qui a causé le grand incendie. Un soir d'octobre 1871, dit-on, madame O'Leary trayait dans son étable quand la vache renversa une lanterne.

      Le feu partit bien de cette étable de DeKoven Street, ou de ses abords. Il fit environ trois cents morts et cent mille sans-abri. Mais Catherine O'Leary témoigna qu'elle était couchée. Irlandaise, catholique et pauvre, elle faisait une coupable commode, et elle fuit le monde le reste de sa vie. Des décennies plus tard, un reporter affirma avoir inventé la vache avec des amis.

      En 1997, le conseil municipal innocenta officiellement la femme et la bête. Le terrain avait déjà trouvé un emploi tout indiqué. C'est là que Chicago forme ses pompiers.
  language:
    title: Une chaise dans la neige
    body: |
      Le plus grand nom du Midwest est un légume. Des explorateurs français notèrent shikaakwa, qui désignait en miami-illinois l'ail sauvage des berges, et cela donna Chicago.

      Les suivants tordirent l'anglais tout aussi librement. Dans l'accent classique, le a s'étire, et cat, le chat, sonne presque kyet. L'article the devient da, surtout devant l'équipe de football, da Bears. Les baskets sont des gym shoes. La belle pièce de la maison, côté rue, la front room, se prononce frunchroom.

      Un petit mot, enfin, a force de loi. Si vous avez passé une heure à déneiger une place de stationnement, vous y plantez une vieille chaise et dites dibs, c'est à moi. Aucun texte ne protège cette chaise. Aucune personne sensée ne la déplace.
landmarks:
  cloud-gate:
    name: Cloud Gate
    teaser: Essayez d'y trouver une seule soudure.
    story: |
      Anish Kapoor l'a baptisée Porte des nuages, mais Chicago avait déjà décidé que ce serait le Haricot. Lui pensait à une goutte de mercure. Ce sont cent soixante-huit plaques d'acier, soudées et polies jusqu'à effacer chaque joint. Regardez les gratte-ciel se courber sur son dos. Puis passez dessous et levez les yeux vers le creux, où vous vous croiserez plusieurs fois.
  tribune-tower:
    name: Tribune Tower
    teaser: Des miettes des merveilles du monde sont prises dans ses murs.
    story: |
      En 1922, le Chicago Tribune lança un concours pour le plus bel immeuble de bureaux du monde. Le lauréat porte une couronne d'arcs-boutants inspirée de la cathédrale de Rouen. Mais le plus amusant est à hauteur d'yeux. Les correspondants du journal ont rapporté des fragments de lieux célèbres, scellés dans les murs et étiquetés. Trouverez-vous la Grande Muraille et le Parthénon ?
  water-tower:
    name: Château d'eau de Chicago
    teaser: Un château jouet qui a tenu tête au grand incendie.
    story: |
      Toutes ces tourelles de calcaire jaune furent bâties en 1869 pour cacher un grand tuyau qui régulait la pression de l'eau. Deux ans plus tard, l'incendie rasa le quartier, et les habitants se repéraient à la tour pour retrouver l'emplacement de leur maison. Oscar Wilde y vit une monstruosité hérissée de poivrières. Chicago a construit autour sa plus chic avenue commerçante.
quiz:
  - ask: Qu'a fait Chicago de sa rivière en 1900 ?
    options: [Elle l'a couverte, Elle l'a asséchée, Elle l'a rebaptisée, Elle en a inversé le cours]
  - ask: Que contient un Italian beef commandé « hot » ?
    options: [Du fromage fondu, De la giardiniera, Du pain grillé, De la moutarde]
  - ask: Qu'est-ce qui a conquis le monde depuis le Green Mill ?
    options: [Le karaoké, Le swing, Le quiz de bar, Le slam]
  - ask: Que trouve-t-on à l'emplacement de l'étable des O'Leary ?
    options: [Une école de pompiers, Une laiterie, Un stade, Un tribunal]
  - ask: À quoi Chicago doit-elle son nom ?
    options: [À un chef, À un vent violent, À l'ail sauvage, À un poisson du lac]
say:
  O'Leary: Oliri
  frunchroom: freunntchroum
