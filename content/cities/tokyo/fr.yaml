name: Tokyo
tagline: Le village de pêcheurs qui n'a jamais cessé de grandir
chapters:
  origins:
    title: La plus longue navette du Japon
    body: |
      Quand le seigneur de guerre Tokugawa Ieyasu arriva en 1590, Edo n'était qu'un château délabré au bord d'un marais. Il fit raser une colline pour combler la baie et, en 1603, devenu shogun, gouverna d'ici le Japon.

      Ses héritiers trouvèrent un moyen habile de garder la paix. Les seigneurs devaient passer une année sur deux à Edo, et y laisser en permanence épouse et héritier. Ces allers-retours avec des centaines de vassaux laissaient peu d'argent pour la révolte. Ils attirèrent aussi charpentiers, cuisiniers et acteurs, et au XVIIIe siècle la ville comptait un million d'habitants.

      En 1868, Edo devint Tokyo, la capitale de l'Est. Mais les vieilles routes se rejoignent toujours au pont de Nihonbashi, où une plaque marque le kilomètre zéro.
  food:
    title: Des sushis pour gens pressés
    body: |
      Le repas le plus feutré et le plus cérémonieux de Tokyo se mangeait d'abord debout, dans la rue. Les anciens sushis fermentaient des jours ou des mois. Edo, pleine d'ouvriers célibataires, ne pouvait pas attendre.

      Vers les années 1820, des marchands se mirent à presser du riz vinaigré dans la main et à poser du poisson dessus. On en crédite souvent le cuisinier Hanaya Yohei. Les bouchées étaient deux ou trois fois plus grosses qu'aujourd'hui, et le style s'appelait Edomae, devant Edo, d'après la baie nourricière. Faute de glace, le poisson était salé, mijoté ou mariné au soja.

      Le thon passait pour médiocre, et son ventre gras, vite gâté, finissait souvent au rebut. Ce morceau, c'est le toro. Aujourd'hui, on baisse la voix quand il arrive.
  hiddenGems:
    title: En bas des marches, Todoroki
    body: |
      Dans un quartier paisible de Setagaya, à quelques minutes d'une petite gare, un escalier plonge à côté d'un pont rouge. Descendez-le, la circulation se tait et l'air fraîchit.

      Voici la vallée de Todoroki, seule gorge naturelle des vingt-trois arrondissements de Tokyo. Longue d'un kilomètre environ, creusée par la petite rivière Yazawa, elle a pour toit des zelkovas et des chênes. Des sources suintent de ses rives. Des chambres funéraires furent taillées dans la pente il y a quelque treize siècles. Vers le bout, sous un temple, l'eau jaillit de deux têtes de dragon, et son grondement aurait donné son nom au lieu.

      Et le pont rouge ? C'est le pont du Golf, souvenir d'un parcours disparu depuis longtemps. Le ravin lui a survécu aussi.
  legends:
    title: La tête qu'on ne déplace pas
    body: |
      Entre les tours des banques d'Otemachi, sur l'un des sols les plus chers du Japon, une petite parcelle ne porte qu'une stèle. Personne ne tient à y bâtir.

      C'est celle de Taira no Masakado, un guerrier qui se proclama nouvel empereur et fut tué en 940. Sa tête fut exposée à Kyoto. Là, dit la légende, elle refusa de pourrir, réclama son corps en hurlant, puis s'envola vers son pays et retomba ici. Après le séisme de 1923, le ministère des Finances y installa des bureaux. Le ministre mourut, et l'on accusa Masakado. Plus tard, raconte-t-on, un bulldozer américain se renversa.

      Les employés apportent toujours des fleurs. Ceux qu'on mute au loin viennent prier pour rentrer sains et saufs, puisque lui a fait le voyage sans même un corps.
  language:
    title: Les enfants d'Edo
    body: |
      Demandez à un vieil artisan de Tokyo le chemin de Hibiya, il vous enverra peut-être vers ce qui ressemble à Shibuya. Dans l'accent des faubourgs, hi glisse vers shi. L'est, higashi, devient shigashi.

      C'est le parler de Shitamachi, la ville basse au bord de la Sumida, celle des artisans et des poissonniers. Vif et brusque, il aplatit les voyelles, et sugoi, formidable, donne sugee. Son vrai locuteur est un Edokko, un enfant d'Edo, ce qui demande par tradition trois générations. Le japonais standard, lui, vient de Yamanote, les collines des samouraïs.

      L'accent s'efface, mais vous l'entendrez chez les conteurs de rakugo d'Asakusa. Leurs héros sont soupe au lait, généreux et fauchés. Un Edokko, dit le proverbe, ne garde jamais son argent jusqu'au matin.
landmarks:
  tokyo-tower:
    name: Tour de Tokyo
    teaser: Elle porte de l'orange et du blanc pour les pilotes.
    story: |
      La silhouette vient de Paris, mais les couleurs viennent de la loi sur l'aviation, qui imposait des bandes orange et blanches. Achevée en 1958 pour diffuser la télévision dans la région, la tour mesure trois cent trente-trois mètres, un peu plus que sa cousine française. Levez les yeux. L'acier manquait, et une partie de celui du sommet provient de chars américains de la guerre de Corée.
  meiji-shrine:
    name: Sanctuaire Meiji
    teaser: Cette forêt d'allure millénaire a été plantée à la main.
    story: |
      Avant le sanctuaire, regardez les bois. Le terrain était presque nu avant que tout le Japon n'envoie quelque cent mille arbres, en mémoire de l'empereur Meiji et de l'impératrice. Le sanctuaire ouvrit en 1920, et sa forêt fut conçue pour se renouveler seule. Dans la cour, cherchez deux camphriers unis par une corde sacrée. On les appelle le mari et la femme.
  hachiko:
    name: Statue de Hachiko
    teaser: Tout Shibuya attend près du chien qui attendit le plus.
    story: |
      Remarquez l'oreille gauche tombante. Hachiko, un akita, venait chercher son maître, le professeur Ueno, à cette gare. En 1925, le professeur mourut au travail, et le chien revint pendant près de dix ans. Il assista même à l'inauguration de sa propre statue. Celle-là fut fondue pendant la guerre, celle-ci date de 1948. Regardez autour de vous. Ici, tout le monde attend quelqu'un.
quiz:
  - ask: Qu'exigeaient les shoguns des seigneurs du Japon ?
    options: [Bâtir un navire par an, Apprendre le néerlandais, Passer une année sur deux à Edo, Rendre leurs sabres]
  - ask: Quel morceau jetait-on souvent dans l'ancienne Edo ?
    options: [Le ventre de thon, Le filet d'anguille, La queue de crevette, La joue de daurade]
  - ask: À quoi le pont rouge de Todoroki doit-il son nom ?
    options: [À un dragon, À une princesse, À une brasserie, À un golf]
  - ask: Selon la légende, comment la tête de Masakado est-elle arrivée à Tokyo ?
    options: [En flottant, Dans le bec d'un corbeau, En volant, Dans le sac d'un moine]
  - ask: Par tradition, combien de générations faut-il pour faire un Edokko ?
    options: [Deux, Trois, Cinq, Sept]
say:
  Edomae: Édomaé
  sugee: sougué
  sugoi: sougoï
