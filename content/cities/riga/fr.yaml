name: Riga
tagline: Coqs dorés, visages de pierre et un million de chants
chapters:
  origins:
    title: Le monopole de l’évêque
    body: |
      L’évêque Albert arriva de Brême avec une flotte de croisés et le sens des affaires. En 1201, il fonda Riga sur un ancien havre des Lives, près de l’embouchure de la Daugava. Il obtint aussi du pape qu’il interdise aux marchands le port rival.

      Cela marcha. La cire, les fourrures et le lin descendaient le fleuve, et Riga entra dans la Hanse. La Pologne, la Suède et la Russie la possédèrent tour à tour, mais pendant près de sept siècles l’hôtel de ville parla allemand. Les Lettons portaient les sacs.

      Vers 1900, le port explosa et les campagnards affluèrent. Des centaines d’immeubles Art nouveau sortirent de terre et, pour la première fois, beaucoup avaient un architecte letton. Cherchez pommes de pin et motifs populaires parmi les déesses. C’est une nation qui signe sa capitale.
  food:
    title: Un remède, paraît-il
    body: |
      Il vient dans une bouteille de grès, il est noir comme du goudron, et votre hôte guettera votre tête pendant que vous le boirez. Le Baume noir de Riga remonterait à un apothicaire, Abraham Kunze, et à l’année 1752.

      La recette est secrète, mais on y sait de l’absinthe, de la valériane, de la gentiane et des bourgeons de bouleau, et il est plus fort que la vodka. On raconte que Catherine la Grande tomba malade en passant, que son médecin n’y put rien et que les gouttes de Kunze la remirent sur pied. Les grands-mères le prescrivent encore contre le rhume, l’estomac et les déceptions.

      Débutants, attendez une nuit glaciale, trouvez un caveau de la vieille ville et prenez-le dans du jus de cassis chaud. La première gorgée est une erreur. À la troisième, vous sentez de nouveau vos pieds.
  hiddenGems:
    title: Sous la remise à bois
    body: |
      Sur l’île de Ķīpsala, au bout d’une venelle, se dresse une sorte de barque noire retournée. À côté vivait un docker nommé Žanis Lipke, qui avait fait un peu de contrebande en son temps.

      Sous l’occupation allemande, il était chargé d’aller chercher des travailleurs juifs au ghetto. Il se mit à en ramener moins qu’il n’en prenait. Des amis portaient l’étoile jaune pour que le compte y soit. Sous sa remise, il creusa un abri de trois mètres sur trois, et sa femme Johanna trouvait de quoi nourrir les occupants. Avec leurs complices, ils sauvèrent plus de cinquante personnes, dans une ville où presque tous les Juifs furent assassinés.

      Dans le mémorial, on monte dans le noir et l’on aperçoit les couchettes au fond d’un puits. Aucun voisin n’a jamais parlé.
  legends:
    title: Ne dites jamais qu’elle est finie
    body: |
      Une fois par siècle, dit-on, quelque chose sort de la Daugava à minuit. Un esprit pour les uns, un diable pour les autres. Il arrête le premier passant et lui pose une question simple. Riga est-elle achevée ?

      Ici, tous les enfants connaissent la réponse. Il faut dire non, on construit encore. La créature soupire et replonge pour cent ans. Mais si quelqu’un répondait oui, le fleuve monterait et la ville entière sombrerait, avec ses flèches et ses coqs.

      Si donc un inconnu ruisselant vous aborde sur le quai, vous savez quoi faire. La légende est d’un grand réconfort pour la municipalité. Quand une rue est éventrée pour le troisième été de suite, les gens haussent les épaules et disent qu’au moins ils sont en sécurité.
  language:
    title: Une armoire pleine de chansons
    body: |
      L’un des plus grands trésors de Lettonie est un meuble de bureau. Il se trouve à la Bibliothèque nationale, et ses tiroirs renferment plus d’un quart de million de fiches. On y lit des dainas, chants populaires de quatre vers sur le soleil, les abeilles, les noces et le travail.

      Pendant des siècles, elles ont tenu lieu de livres au letton. Krišjānis Barons passa des décennies à les classer, sur des fiches taillées pour des boîtes de papier à cigarettes. Leur langue est l’une des deux seules langues baltes encore vivantes. Soleil se dit saule, et merci, paldies.

      C’est une langue qui tient à vous adopter. Les noms étrangers sont récrits à l’oreille et dotés d’une terminaison, si bien que Shakespeare devient Viljams Šekspīrs. Si vous êtes un homme, vous repartirez avec un S de plus.
landmarks:
  freedom-monument:
    name: Monument de la Liberté
    teaser: Y déposer des fleurs pouvait vous valoir une arrestation.
    story: |
      La femme de cuivre qui brandit trois étoiles, tout le monde l’appelle Milda. Les étoiles sont les régions historiques de la Lettonie, et une souscription l’a payée en 1935. Les autorités soviétiques n’osèrent jamais l’abattre, mais surveillaient qui s’en approchait. On la disait agence de voyages, un bouquet donnant droit à un billet pour la Sibérie. Aujourd’hui, il y a toujours des fleurs.
  st-peters:
    name: Église Saint-Pierre
    teaser: Ses bâtisseurs prédisent l’avenir en lâchant un verre.
    story: |
      Quand une nouvelle flèche fut achevée au XVIIIe siècle, le maître d’œuvre aurait trinqué à cheval sur le coq, puis lâché son verre. Autant d’éclats, autant de siècles. Le verre tomba dans la paille. Les obus incendièrent la tour en 1941. La flèche actuelle est en acier, avec ascenseur, et cette fois on a veillé à ce que le verre se brise.
  central-market:
    name: Marché central
    teaser: Ces toits faits pour des zeppelins abritent des harengs.
    story: |
      Levez les yeux vers les nervures d’acier. Elles viennent de hangars à dirigeables laissés par l’armée allemande dans l’ouest du pays après la Première Guerre mondiale. Riga les acheta, en garda le haut et ouvrit cinq pavillons en 1930. Poussez jusqu’aux poissons, pour l’anguille fumée et les lamproies en gelée. Côté légumes, il est normal de goûter la choucroute avant d’acheter.
quiz:
  - ask: D’où venait l’évêque Albert ?
    options: [De Stockholm, De Brême, De Cracovie, De Novgorod]
  - ask: À quoi mêle-t-on le Baume noir par grand froid ?
    options: [À du jus de cassis, À de la sève de bouleau, À du lait tiède, À de la bière brune]
  - ask: Où Žanis Lipke cachait-il des gens ?
    options: [Dans un clocher, Sous sa remise à bois, Sur une péniche, Dans une brasserie]
  - ask: Qu’arrive-t-il si quelqu’un dit que Riga est achevée ?
    options: [Les cloches se fêlent, Les coqs s’envolent, Le fleuve gèle, La ville sombre]
  - ask: Que sont les dainas ?
    options: [Des perles d’ambre, Des pains de seigle, De courts chants populaires, Des moufles à motifs]
say:
  saule: saoulé
  Žanis: Janisse
  Šekspīrs: Chekspirss
