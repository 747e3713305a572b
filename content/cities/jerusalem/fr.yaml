name: Jérusalem
tagline: Une pierre claire, trois religions et une longue mémoire
chapters:
  origins:
    title: Au commencement, une source
    body: |
      Jérusalem n'a ni port ni fleuve. Elle existe grâce à une source, le Gihon, près de laquelle on vivait déjà il y a plus de cinq mille ans.

      Les Cananéens la fortifièrent. Les rois de Juda menèrent son eau dans les murs à travers un demi-kilomètre de roc, et bâtirent leur Temple sur la colline. Les Romains détruisirent le second Temple en l'an 70, une génération après la crucifixion de Jésus. Les musulmans arrivèrent au VIIe siècle, honorant le lieu du voyage nocturne de Mahomet. Les remparts actuels sont de Soliman le Magnifique.

      Divisée par la guerre en 1948, la ville est entièrement sous contrôle israélien depuis 1967. Israël en fait sa capitale, les Palestiniens revendiquent l'est pour la leur, et la plupart des États tiennent l'est pour occupé. Dessous, la source coule toujours.
  food:
    title: Deux fours qui veillent
    body: |
      À l'aube, des charrettes sortent de la vieille ville, chargées de longs anneaux de pain. C'est le ka'ak al-Qods, couvert de sésame et cuit dans des fours que certaines familles palestiniennes entretiennent depuis des générations. On le vend avec un cornet de zaatar où le tremper. On en porte aux parents d'autres villes, car tous conviennent qu'ailleurs il n'a jamais le même goût.

      À quelques rues de là, à Mea Shearim, d'autres fours restent chauds du vendredi soir au matin. Les juifs pratiquants ne cuisinent pas pendant le shabbat, alors on enfourne avant le kugel de Jérusalem. C'est un gâteau sombre de nouilles fines, de caramel et d'une dose étonnante de poivre noir, servi avec un cornichon.

      Ils partagent rarement la même table. Mais en vous levant tôt, vous sentirez les deux.
  hiddenGems:
    title: Le souvenir qu'on ne perd jamais
    body: |
      Dans une ruelle proche de la porte de Jaffa, des prêtres et des grands-mères attendent leur tour pour se faire tatouer.

      Les Razzouk sont des chrétiens coptes, qui disent exercer ce métier depuis sept cents ans, en Égypte d'abord, puis ici. Les coptes portent une petite croix au poignet, et depuis des siècles des pèlerins de bien des Églises quittent Jérusalem avec une marque prouvant leur venue. Le futur Édouard VII s'en fit faire une dans la ville en 1862.

      Demandez à voir les tampons. Ce sont des blocs d'olivier, parfois séculaires, gravés d'un saint Georges ou d'une croix de Jérusalem. Le motif est encré, pressé sur la peau, puis suivi à l'aiguille. Ceux qui reviennent n'ajoutent souvent que l'année. Certains avant-bras se lisent comme un calendrier.
  legends:
    title: Le champ des deux frères
    body: |
      Avant tout sanctuaire, raconte-t-on, il y avait sur la colline un champ de blé. Deux frères le cultivaient et partageaient la moisson à égalité. L'un avait une grande famille, l'autre vivait seul.

      Une nuit, le célibataire pensa, il a tant de bouches à nourrir, et porta quelques gerbes sur le tas de son frère. La même nuit, l'homme marié pensa, il n'a personne pour veiller sur lui, et fit de même. Chaque matin, les tas étaient inchangés. Ils finirent par se heurter dans le noir, les bras chargés, et comprirent. Ce fut l'endroit choisi pour le Temple.

      Lamartine nota ce conte dans les années 1830 comme une légende arabe. Les maîtres juifs le racontent comme le leur. Dans une ville où tant de choses sont disputées, il appartient aux deux.
  language:
    title: L'enfant qui n'avait personne à qui parler
    body: |
      En 1882 naquit à Jérusalem un enfant à qui son père ne laissait entendre que l'hébreu. Depuis des siècles, c'était la langue de la prière, des livres, parfois du commerce, mais la langue maternelle de personne.

      Ce père était Éliézer Ben-Yehouda. Le garçon parla tard, n'avait pas de camarades, et quand il lui fallait un mot, on devait l'inventer. Ainsi vinrent bouba, la poupée, et glida, la glace. Pour bien des mots, Ben-Yehouda puisa dans l'arabe, proche cousin de l'hébreu et langue de nombre de ses voisins. Les juifs pieux s'indignaient qu'on demande le sel dans la langue sainte.

      Aujourd'hui, les deux langues remplissent le même tramway. L'une appelle la ville Yeroushalayim, l'autre al-Qods, la sainte. Leurs saluts, shalom et salam, sont un même mot, qui veut dire paix.
landmarks:
  dome-of-the-rock:
    name: Dôme du Rocher
    teaser: Tout cet or abrite un morceau de colline nue.
    story: |
      Faites le tour des huit côtés en suivant le bandeau d'écriture au-dessus des faïences bleues. Le calife Abd al-Malik acheva ce sanctuaire vers 691, sur un affleurement rocheux. Les musulmans l'associent à l'ascension de Mahomet. Les juifs y vénèrent l'emplacement du Temple, leur lieu le plus saint. La coupole doit sa dorure actuelle au roi Hussein de Jordanie. Seuls les musulmans peuvent entrer.
  tower-of-david:
    name: Tour de David
    teaser: Le seul qui n'y soit pour rien, c'est David.
    story: |
      Commencez par le pied de la grosse tour carrée, dont les blocs énormes ont des bords ciselés. Ils furent posés pour le roi Hérode, il y a deux mille ans. Croisés, mamelouks et Ottomans bâtirent par-dessus. Les Byzantins prirent la ruine pour le palais du roi David, et le nom glissa plus tard vers la fine tour des cartes postales. Celle-là est un minaret ottoman.
  damascus-gate:
    name: Porte de Damas
    teaser: Son nom arabe se souvient d'une colonne disparue.
    story: |
      Asseyez-vous sur les gradins et admirez la couronne de créneaux, élevée pour Soliman dans les années 1530. Puis regardez en bas, à gauche du pont. La petite arche est romaine, du temps d'Hadrien, et montre combien la rue a monté. Une haute colonne se dressait juste derrière. Elle a disparu, mais les Palestiniens disent toujours Bab al-Amoud, la porte de la colonne.
quiz:
  - ask: Qu'est-ce que le Gihon ?
    options: [Une porte, Une colline, Une source, Un marché]
  - ask: Quelle épice distingue le kugel de Jérusalem ?
    options: [Le safran, La cardamome, Le cumin, Le poivre noir]
  - ask: En quoi sont les vieux tampons des Razzouk ?
    options: [En os de chameau, En bois d'olivier, En bronze, En argile]
  - ask: Que s'apportaient en secret les deux frères ?
    options: [Des gerbes de blé, Des jarres d'huile, Des pierres, Des agneaux]
  - ask: Que signifie le mot hébreu glida ?
    options: [Glace, Poupée, Bicyclette, Journal]
say:
  Gihon: Guihone
  kugel: kouguel
