name: Moscou
tagline: Des anneaux et des anneaux autour d’une forteresse rouge
chapters:
  origins:
    title: Viens dîner, mon frère
    body: |
      Moscou entre dans l’histoire par une invitation. En 1147, le prince Iouri Dolgorouki fit dire à un allié de l’y rejoindre, et lui offrit ce que la chronique appelle un puissant dîner. Le fils de l’allié apporta un guépard, ou peut-être seulement sa peau.

      Ce n’était qu’un poste en bois dans la forêt. Les Mongols le brûlèrent, puis ses princes trouvèrent leur vocation, lever chez leurs voisins l’impôt du khan. L’un y réussit si bien qu’on le surnomma Ivan l’Escarcelle.

      À la fin du XVe siècle, Moscou ne payait plus, et Ivan III voulut une forteresse en rapport. Il engagea des Italiens. Voilà pourquoi les murs rouges du Kremlin ont les créneaux en queue d’aronde des châteaux de Vérone. Depuis, la ville grandit par cercles, comme un arbre.
  food:
    title: Ce qu’il advint de la gélinotte
    body: |
      Dans les années soixante du XIXe siècle, le Moscou fortuné allait à l’Ermitage, place Troubnaïa, pour un seul plat. Son créateur, Lucien Olivier, préparait la sauce à huis clos, dit-on. La salade mêlait gélinotte, queues d’écrevisse et câpres.

      Vint la Révolution, et la gélinotte manqua. Les cuisiniers soviétiques s’adaptèrent. Le gibier devint poulet, puis cervelas. La carotte fournit le rose de l’écrevisse, et les petits pois en boîte remplacèrent les câpres. La pomme de terre boucha les trous, et la mayonnaise d’usine recouvrit les preuves.

      Le résultat a fait le tour du monde sous le nom de salade russe. Ici, c’est toujours l’Olivier, et le Nouvel An n’est pas légal, plaisante-t-on, tant qu’on n’en a pas haché une bassine. Elle est à son meilleur au petit déjeuner du premier janvier.
  hiddenGems:
    title: La maison sans coins
    body: |
      Dans une ruelle tordue près de l’Arbat se dressent deux cylindres blancs, emboîtés et percés de dizaines de fenêtres hexagonales. Au-dessus de l’entrée, comme sur une boutique, on lit Constantin Melnikov, architecte.

      Il l’acheva en 1929, maison privée dans un État qui les abolissait, en la présentant comme un essai de construction économique. Les murs sont une ruche de brique, dont les trous inutiles sont bourrés de gravats. Toute la famille dormait dans une chambre dorée, sur des lits fixés au sol, car il avait des théories sur le sommeil.

      Bientôt Staline voulut des colonnes, et Melnikov, dénoncé, ne bâtit presque plus. Personne pourtant ne lui prit sa maison. Il y vécut plus de quarante ans, peignant dans un atelier où le jour vient de tant de côtés qu’une main n’y fait presque pas d’ombre.
  legends:
    title: La bibliothèque sous vos pieds
    body: |
      Quand la princesse byzantine Sophie vint épouser le souverain de Moscou, en 1472, elle apporta, dit-on, des charretées de livres sauvés de Constantinople. Il s’y trouvait des œuvres grecques et latines qui n’existent nulle part ailleurs. Elle regarda la ville en bois, songea au feu et les fit mettre dans un caveau.

      Son petit-fils, Ivan le Terrible, y ajouta des grimoires et cacha si bien le tout que le secret mourut avec lui. Quiconque s’en approche deviendrait aveugle.

      Rien ne prouve qu’elle ait existé, ce qui n’a découragé personne. L’archéologue Ignati Stelletski y consacra sa vie, et persuada même les autorités soviétiques de le laisser creuser sous le Kremlin. Il trouva des souterrains. À chaque prolongement du métro, quelqu’un espère encore.
  language:
    title: Maskva, avec un A
    body: |
      Cela s’écrit Moskva, mais dites-le ainsi et vous passerez pour un visiteur du Grand Nord. Les Moscovites changent en A tout O non accentué. Le lait, écrit moloko, devient malako. Cette habitude s’appelle l’akanié et, comme c’était la capitale, ce qui aurait pu être une faute est devenu la norme.

      Le reste de la Russie l’imite d’une voix traînante, et soupçonne les Moscovites de croire que la vie s’arrête au périphérique.

      Le vrai duel se joue avec Saint-Pétersbourg, et sur des riens. Le bord du trottoir est ici un bordiour, là-bas un porebrik. L’entrée d’un immeuble est un podiezd à Moscou, mais une noble paradnaïa à Pétersbourg. Commandez un kebab, et en un mot chacun saura par quel train vous êtes venu.
landmarks:
  ivan-the-great-bell-tower:
    name: Clocher d’Ivan le Grand
    teaser: À son pied repose une cloche géante qui n’a jamais sonné.
    story: |
      Pendant des siècles, cette tour blanche domina tout Moscou, et ses cloches donnaient le signal à toutes les autres. Les troupes de Napoléon tentèrent de la faire sauter en partant, et elle resta debout. Regardez maintenant la Reine des cloches. Elle pèse environ deux cents tonnes et se fendit dans un incendie en 1737, encore dans sa fosse. L’éclat à lui seul en pèse onze.
  bolshoi-theatre:
    name: Théâtre Bolchoï
    teaser: Le Lac des cygnes fut créé ici, et fit un four.
    story: |
      Bolchoï veut simplement dire grand. Au-dessus des huit colonnes, Apollon mène quatre chevaux de bronze, image que les Russes connaissent par le billet de cent roubles. Une restauration récente lui a valu une feuille de vigne. Le Lac des cygnes fut créé ici en 1877, et la critique le bouda. Tchaïkovski mourut sans savoir qu’il avait écrit le ballet le plus célèbre du monde.
quiz:
  - ask: À quelle occasion Moscou apparaît-elle dans l’histoire ?
    options: [Un dîner, Un incendie, Un mariage, Une bataille]
  - ask: Quel oiseau entrait dans la salade Olivier d’origine ?
    options: [L’oie, La gélinotte, La caille, Le faisan]
  - ask: Quelle est la forme des fenêtres de la maison Melnikov ?
    options: [Ronde, Triangulaire, Hexagonale, En étoile]
  - ask: D’où seraient venus les livres de la princesse Sophie ?
    options: [D’Alexandrie, De Novgorod, De Bagdad, De Constantinople]
  - ask: Qu’est-ce que l’akanié ?
    options: [Rouler les R, Avaler les finales, Dire A pour un O non accentué, Parler très vite]
