name: Gyeongju
tagline: Ici, les collines du centre-ville sont des rois
chapters:
  origins:
    title: Les enfants aux perles bleues
    body: |
      En 1921, un policier de Gyeongju remarqua des enfants qui jouaient avec des perles de verre bleu. Elles venaient de la cour d’une taverne, dont le patron creusait une butte pour s’agrandir. Un peu plus loin gisait une couronne d’or.

      Ces douces collines vertes entre les maisons sont les tombeaux de Silla. Selon la tradition, le royaume naquit en 57 avant notre ère, et il garda cette capitale près de mille ans. Au VIIe siècle, il vainquit ses rivaux et unifia presque toute la Corée. Il eut trois reines régnantes. Ses tombes ont livré du verre venu du monde romain.

      Le dernier roi abdiqua en 935, et la ville redevint un bourg. La plupart des tumulus n’ont jamais été ouverts. La mairie se contente de les tondre.
  food:
    title: Quatre-vingts ans du même petit pain
    body: |
      Dans le train, on reconnaît ceux qui reviennent de Gyeongju à la boîte posée sur leurs genoux. Dedans, bien alignés, des petits pains dorés, chacun frappé d’une fleur.

      Choi Yeong-hwa commença à les cuire en 1939 dans le quartier de Hwangnam, parmi les tombes royales. Les clients disaient simplement pain de Hwangnam, et le nom est resté. Le mot pain est généreux. Chacun est fait aux sept dixièmes environ de pâte de haricot rouge, et l’enveloppe est si fine que la farce transparaît. On les ferme toujours à la main, et les boulangers en jugent le poids sans regarder.

      Sa famille ayant gardé le nom, les dizaines d’autres boutiques vendent du pain de Gyeongju. Mangez-le tiède. C’est une petite butte ronde avec un trésor dedans, comme tout ici.
  hiddenGems:
    title: À cinq centimètres du rocher
    body: |
      Au sud de la ville s’étire une crête couverte de pins, Namsan, dont les gens de Silla firent pendant des siècles un seul temple immense. Il y a des bouddhas sur les falaises et sur les rochers, plus de cent, et beaucoup ont une bonne tête de fermier. Une pagode prend la montagne entière pour socle.

      Elle réserve encore des surprises. En 2007, dans le vallon de Yeoram, des chercheurs regardèrent sous une dalle tombée de quelque quatre-vingts tonnes, et virent un nez. Un bouddha sculpté avait basculé face contre terre des siècles plus tôt, peut-être dans un séisme. Il s’était arrêté à cinq centimètres du roc, sans une égratignure.

      Les ingénieurs cherchent encore comment le relever. En attendant, il faut grimper, s’agenouiller et regarder de côté.
  legends:
    title: Le chapelier du roi
    body: |
      Quand le roi Gyeongmun monta sur le trône de Silla, dit une chronique du XIIIe siècle, ses oreilles poussèrent jusqu’à égaler celles d’un âne. La reine elle-même l’ignorait. Seul le savait l’homme qui faisait ses coiffes.

      Le chapelier garda le secret toute sa vie, et faillit en mourir. Enfin, sentant sa fin proche, il entra dans la bambouseraie du temple de Dorimsa, vérifia qu’il était seul et le cria. Dès lors, à chaque coup de vent, les bambous annonçaient que le roi avait des oreilles d’âne.

      Les Grecs en disaient à peu près autant de Midas. Mais en Corée, le conte sert toujours. Étudiants et employés ont des pages anonymes où ils écrivent ce qu’ils pensent vraiment. On les appelle des forêts de bambous.
  language:
    title: Les règles du jeu à boire royal
    body: |
      En vidant l’étang du palais, en 1975, les archéologues trouvèrent un dé de chêne à quatorze faces. Sur chacune, un gage. Boire trois coupes d’un trait. Danser sans musique. Se laisser taper sur le nez. C’est écrit en caractères chinois, et l’on croirait écouter aux portes d’une fête de Silla.

      Les poètes d’ici pliaient aussi ces caractères aux sons coréens, dans des chants nommés hyangga. Il n’en reste que vingt-cinq. Pour bien des savants, le coréen moderne descend du parler de cette capitale, dont l’ancien nom, Seorabeol, aurait donné le mot Séoul.

      Il est donc injuste que Séoul trouve aujourd’hui l’accent local rustique. Il a gardé une hauteur musicale que la langue standard a perdue, si bien que mal signifie cheval ou parole, selon l’air.
landmarks:
  wolji-pond:
    name: Palais Donggung et étang Wolji
    teaser: Un petit étang, conçu pour qu’on ne le voie jamais en entier.
    story: |
      Longez le bord et cherchez un point d’où l’on voie toute la rive. Il n’y en a pas. On le creusa en 674, avec des anses et des îles suggérant une mer sans fin. Le prince héritier y donnait des banquets, et ses invités firent tomber à l’eau des milliers d’objets, aujourd’hui au musée. Venez au crépuscule, quand les pavillons y pendent à l’envers.
  bulguksa:
    name: Temple Bulguksa
    teaser: Ses escaliers s’appellent des ponts, et mènent hors de ce monde.
    story: |
      Regardez le mur de la terrasse, dont les pierres sont taillées pour épouser des rochers bruts. Les pavillons de bois ont brûlé et été refaits, mais cette maçonnerie tient depuis le VIIIe siècle. Dans la cour se dressent deux pagodes, l’une sobre, l’autre ouvragée. La seconde figure sur la pièce de dix wons. La première cachait l’un des plus vieux textes imprimés du monde.
quiz:
  - ask: Avec quoi jouaient les enfants en 1921 ?
    options: [Des pièces d’or, Des dés de jade, Des chevaux d’argile, Des perles de verre]
  - ask: De quoi le pain de Hwangnam est-il fourré ?
    options: [De crème de marrons, De pâte de haricot rouge, De sésame au miel, De kaki séché]
  - ask: Comment a-t-on trouvé le bouddha du vallon de Yeoram ?
    options: [Dans un arbre, Sous l’eau, Face contre terre, En deux moitiés]
  - ask: Qui connaissait les oreilles du roi Gyeongmun ?
    options: [Son chapelier, Sa reine, Son barbier, Son médecin]
  - ask: Combien de faces a le dé de l’étang ?
    options: [Six, Huit, Douze, Quatorze]
say:
  Gyeongju: Kyongdjou
  Silla: Chila
  Choi: Tchoué
