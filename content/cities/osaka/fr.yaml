name: Osaka
tagline: Manger d’abord, marchander ensuite, rire le dernier
chapters:
  origins:
    title: Vendre du riz qui n’a pas poussé
    body: |
      Osaka a essayé d’être capitale, sous le nom de Naniwa. Elle a essayé d’être forteresse, quand Toyotomi Hideyoshi commença son château en 1583. Mais une fois les shoguns installés à Edo, elle trouva sa vraie vocation, les affaires.

      Les seigneurs levaient l’impôt en riz et l’envoyaient ici pour le vendre. Leurs entrepôts bordaient les canaux, et Osaka devint la cuisine de la nation. Las de déplacer des sacs, les marchands échangèrent des bons. Puis des promesses sur le prix de la saison suivante. En 1730 fut autorisée la bourse de Dojima, souvent tenue pour le premier marché à terme organisé du monde.

      Les cours volaient de colline en colline par drapeaux. Officiellement, les marchands venaient après les samouraïs, les paysans et les artisans. Ils le supportaient, car les samouraïs leur devaient de l’argent.
  food:
    title: La remarque d’un client
    body: |
      Dans les années trente, un marchand ambulant nommé Tomekichi Endo cuisait des boulettes de pâte farcies de bœuf. On les appelait radio-yaki, la radio étant alors le comble du moderne. Un client, raconte-t-on, lui glissa qu’à Akashi, tout près, on y mettait du poulpe.

      Endo essaya en 1935, et le takoyaki était né. Regardez le cuisinier devant sa plaque à alvéoles, qui en retourne des dizaines à la pique jusqu’à les rendre parfaitement rondes. La plupart des stands ajoutent une sauce brune et des copeaux de poisson qui ondulent à la chaleur. Aizuya, la maison de sa famille, les sert toujours nature.

      Chaque foyer d’Osaka posséderait son moule à takoyaki. La ville a un mot pour sa faiblesse, kuidaore, se ruiner en mangeant. Mais patientez un instant. Le cœur est de la lave.
  hiddenGems:
    title: Le dieu au manteau vert
    body: |
      À une minute des néons de Dotonbori, le bruit cesse d’un coup. Une ruelle dallée, à peine assez large pour deux parapluies, mène entre des bars minuscules au temple Hozenji. Là, parmi les lanternes, se dresse une silhouette sans visage.

      C’est Fudo Myoo, un gardien féroce, avec épée et crocs. Il a survécu aux bombardements qui brûlèrent le temple en 1945. Ensuite, dit-on, une femme venue prier l’aspergea avec l’eau des offrandes. D’autres l’imitèrent, et cela n’a jamais cessé. Le voilà couvert de la tête aux pieds d’une mousse épaisse et douce.

      Cuisiniers et patrons de bar passent le voir avant le service du soir. Prenez la louche, faites un vœu, et aidez-le à rester vert.
  legends:
    title: Le colonel dans le canal
    body: |
      En 1985, les Hanshin Tigers, l’équipe de baseball chérie d’Osaka, vivaient la saison de leur vie. Les supporters fêtèrent cela au canal de Dotonbori en scandant les joueurs, et à chaque nom un sosie plongeait. Mais personne ne ressemblait à Randy Bass, le frappeur américain barbu. On s’empara donc de la statue du colonel Sanders d’un restaurant de poulet, et on la jeta.

      Le colonel coula. Après le titre de cette année-là, les Tigers aussi, bons derniers encore et encore. On parla de malédiction. Des plongeurs cherchèrent en vain.

      En 2009, des ouvriers le retrouvèrent enfin dans la vase, sans lunettes ni main gauche. Il fut nettoyé et béni dans un sanctuaire. Il mit du temps à pardonner, mais en 2023, les Tigers furent de nouveau champions du Japon.
  language:
    title: Il faut bien que quelqu’un demande pourquoi
    body: |
      Une bonne partie du Japon croit que les gens d’Osaka naissent drôles. C’est un peu l’accent, celui de tant de comiques du pays. La maison Yoshimoto remplit ici les salles depuis 1912, surtout avec le manzai, un duo à toute vitesse.

      L’un, le boke, dit une ânerie. L’autre, le tsukkomi, doit le reprendre aussitôt, en général d’un nande ya nen. À peu près, mais enfin, pourquoi ? Les habitants prennent ces rôles dans la conversation courante, et laisser passer une bêtise sans réagir est presque impoli.

      Le reste du dialecte vient du comptoir. Merci se dit ookini. Le vieux salut est mokarimakka, gagnez-vous de l’argent ? Si riche que vous soyez, la bonne réponse est bochi bochi denna. Oh, on fait aller.
landmarks:
  osaka-castle:
    name: Château d’Osaka
    teaser: Les murs sont au shogun. La tour, ce sont les voisins qui l’ont payée.
    story: |
      Le château de Hideyoshi tomba en 1615, et les Tokugawa vainqueurs l’enfouirent sous le leur. Ces murs énormes sont leur œuvre, élevés par des seigneurs qui rivalisaient pour apporter la plus grosse pierre. Le donjon, en béton, date de 1931 et fut payé par les dons des habitants. Regardez le dernier étage, où des tigres d’or rôdent sur fond noir, en hommage au goût de Hideyoshi.
  tsutenkaku:
    name: Tsutenkaku
    teaser: Frottez les pieds d’un dieu inventé dans le Missouri.
    story: |
      La première tour, bâtie en 1912, ressemblait à la tour Eiffel perchée sur l’Arc de triomphe. Elle partit à la ferraille pendant la guerre, et les commerçants du quartier réclamèrent celle-ci, ouverte en 1956. La nuit, son sommet annonce la météo du lendemain. Là-haut trône Billiken, porte-bonheur hilare créé par une professeure de dessin américaine. On lui a tant frotté les pieds qu’il a fallu le remplacer.
  shitennoji:
    name: Shitennoji
    teaser: La même entreprise de bâtiment s’en occupe depuis quatorze siècles.
    story: |
      Selon la tradition, le prince Shotoku fonda ce temple en 593, avec des charpentiers venus de Corée. Leur entreprise, Kongo Gumi, existe toujours. L’ouvrage n’a pas manqué, car incendies, typhons et bombes ont détruit les pavillons maintes fois. Voyez la porte, la pagode et la grande salle, alignées comme elles l’ont toujours été. À l’équinoxe, le soleil se couche dans le portique de pierre, à l’ouest.
quiz:
  - ask: Que négociait-on à la bourse de Dojima ?
    options: [La soie, Le thé, Le riz, Le cuivre]
  - ask: Que contenait le radio-yaki avant l’arrivée du poulpe ?
    options: [Du bœuf, De l’anguille, Des haricots sucrés, De la prune salée]
  - ask: Pourquoi la statue du Hozenji est-elle verte ?
    options: [Elle est en jade, Son bronze a vieilli, Un néon l’éclaire, Elle est couverte de mousse]
  - ask: Qui la statue du colonel Sanders devait-elle représenter ?
    options: [Un joueur de baseball, Le maire, Un champion de sumo, Un acteur]
  - ask: Que demande le vieux salut mokarimakka ?
    options: [Si vous avez mangé, Si vous gagnez de l’argent, Où vous allez, Comment va votre mère]
say:
  boke: boké
  kuidaore: kouidaoré
  bochi: botchi
