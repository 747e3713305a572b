name: Belgrade
tagline: Souvent à terre, et debout toute la nuit
chapters:
  origins:
    title: Le pire bon emplacement d’Europe
    body: |
      De la crête où la Save rejoint le Danube, on voit la plaine sur des kilomètres. Malheureusement, toute la plaine vous voit aussi.

      Des Celtes s’y installèrent, et Rome fit de leur Singidunum le camp d’une légion. Les Slaves virent la pierre claire au-dessus de l’eau et dirent Beograd, la ville blanche. Huns, Byzantins, Bulgares, Hongrois, Ottomans et Autrichiens la voulurent tous. Selon le compte habituel, elle fut détruite une quarantaine de fois. Quand elle résista au sultan, en 1456, la victoire resta liée aux cloches de midi.

      Au seul XXe siècle, elle fut bombardée en 1914, 1941, 1944 et 1999. N’y cherchez donc pas beaucoup de vieilles maisons. Ce qui est arrivé intact, c’est un talent pour profiter de la soirée.
  food:
    title: Une escalope d’urgence
    body: |
      La cliente voulait un poulet à la Kiev, et il n’y avait pas de poulet. Telle était la situation, racontait le cuisinier Mića Stojanović, au restaurant Golf de Belgrade, un jour des années cinquante.

      Il aplatit du veau, le tartina de kajmak, une crème épaisse et salée, le roula, le pana et le fit frire. C’était un peu nu, alors il ajouta sauce tartare, citron et tomate. Le décor lui rappela une médaille royale, l’Étoile de Karađorđe, et c’est ainsi qu’en pleine Yougoslavie communiste un plat prit le nom du fondateur de la dynastie. Stojanović cuisina ensuite pour Tito.

      Mangez votre Karađorđeva dans une kafana, vieille taverne à nappes à carreaux, où l’orchestre viendra jouer dans votre oreille. Coupez doucement. On a vu le kajmak atteindre la table voisine.
  hiddenGems:
    title: L’île où personne n’a bâti
    body: |
      Au confluent même, sur le meilleur terrain de la capitale, il y a une jungle. On l’appelle la Grande Île de la Guerre, car les armées venues prendre la forteresse y installaient leurs canons.

      Les urbanistes ont rêvé de ponts et de parcs d’attractions. Mais le Danube l’inonde quand il veut, et on l’a laissée aux saules, aux peupliers et aux oiseaux. Hérons et cormorans pygmées pêchent dans ses bras. Des pygargues nichent en vue de la circulation, et parfois un sanglier gagne la ville à la nage, à la surprise générale.

      L’été, l’armée jette un pont flottant entre Zemun et une plage de la pointe nord, le Lido. Après tant de siècles, les soldats ne viennent plus sur l’île que pour aider les gens à se baigner.
  legends:
    title: Ni romain ni puits
    body: |
      Dans la forteresse, un escalier de brique descend sans fin autour d’un trou noir. C’est le Puits romain. Il fut construit par les Autrichiens au XVIIIe siècle et n’atteignit jamais de source. Son nom ne contenant aucun fait, il a attiré les histoires.

      La plus sombre se passe en 1494, quand une fosse aurait servi ici de cachot. Une trentaine d’hommes avaient comploté de vendre la forteresse aux Turcs. On les descendit au fond, dit le récit, et on les laissa sans nourriture. Quand la faim les eut rendus fous, les gardes leur jetèrent des couteaux.

      D’autres disent qu’un tunnel en part sous le fleuve, ou que l’or yougoslave y est caché. On montra l’endroit à Alfred Hitchcock en 1964. Il s’en serait régalé.
  language:
    title: Deux alphabets et un bre
    body: |
      Descendez une rue de Belgrade, et les enseignes changeront plusieurs fois d’alphabet. La mairie est en cyrillique, la boutique de téléphones en lettres latines, les graffitis dans les deux. Demandez à un habitant lequel il vient de lire, et souvent il n’en sait rien.

      C’est que les deux se correspondent lettre à lettre. Au XIXe siècle, Vuk Karadžić supprima tout caractère qui ne se prononçait pas, selon le principe qu’il faut écrire comme on parle. Ici, pas de championnat de dictée. Même les étrangers doivent s’y plier, et New York prend un J.

      Le mot le plus utile, pourtant, ne veut rien dire. Bre ajoute du sentiment à tout ce qu’il touche. Gde si, bre, littéralement où es-tu, sert à saluer un vieil ami qui se tient juste devant vous.
landmarks:
  fortress:
    name: Forteresse de Belgrade
    teaser: Le héros nu de la ville a été envoyé ici en pénitence.
    story: |
      Lisez les murs comme un gâteau, pierre médiévale claire en bas, brique autrichienne dessus. Puis marchez jusqu’à la colonne, au bord. Le Vainqueur, d’Ivan Meštrović, était destiné à une place du centre, mais d’honnêtes citoyens remarquèrent qu’il ne portait rien. En 1928, on le dressa donc ici, dos à la ville, et il y gagna la plus belle vue de Serbie.
  saint-sava:
    name: Église Saint-Sava
    teaser: Sa coupole fut construite au sol, puis hissée.
    story: |
      Les Ottomans brûlèrent les reliques du patron de la Serbie, sur cette colline selon la tradition, et la réponse se devait d’être grande. Commencé en 1935, le chantier fut arrêté par la guerre et le communisme. En 1989, on hissa lentement la coupole de quatre mille tonnes. Entrez et laissez vos yeux s’habituer. Presque tout, au-dessus de vous, est mosaïque, et surtout d’or.
  tesla-museum:
    name: Musée Nikola Tesla
    teaser: L’inventeur en personne est ici, dans une sphère dorée.
    story: |
      Tesla n’a passé à Belgrade qu’une journée environ de sa vie. Mais après sa mort dans un hôtel new-yorkais, son neveu expédia tout dans cette villa, des carnets aux gants. Ses cendres reposent dans une sphère dorée, sa forme préférée. Restez pour la démonstration, quand une bobine crache des étincelles et que le tube s’allume dans votre main, relié à rien.
quiz:
  - ask: Que signifie Beograd ?
    options: [Deux fleuves, Ville blanche, Haute tour, Vieux marché]
  - ask: Que roule-t-on dans l’escalope Karađorđeva ?
    options: [Des poivrons, Du kajmak, Des prunes, De la choucroute]
  - ask: Comment les baigneurs gagnent-ils à pied la Grande Île de la Guerre ?
    options: [Par un pont flottant de l’armée, Par un tunnel, Par un banc de sable, Par un barrage]
  - ask: Qui a vraiment construit le Puits romain ?
    options: [Les Celtes, Les Ottomans, Les Autrichiens, Les Byzantins]
  - ask: Quelle était la règle de Vuk Karadžić ?
    options: [N’emprunter aucun mot, N’utiliser que le cyrillique, Faire des phrases courtes, Écrire comme on parle]
say:
  Karađorđeva: Karadjordjéva
  kajmak: kaïmak
  bre: bré
