name: Francfort
tagline: Des empereurs, des banquiers et un pichet de cidre
chapters:
  origins:
    title: Trop de monnaies dans la bourse
    body: |
      Tout commence à un endroit où l'on traversait le Main à pied. C'est le gué des Francs, et Charlemagne y réunit un grand concile en 794. Là où les routes croisent une rivière, on se met à vendre.

      En 1240, l'empereur Frédéric II prend sous sa protection ceux qui se rendent à la foire de Francfort. Ils apportent du drap, du vin, plus tard des livres, et des pièces frappées dans des dizaines d'ateliers. Personne ne sait au juste ce qu'elles valent, et les tricheurs prospèrent.

      Alors, en 1585, les marchands se réunissent et fixent des taux de change. La Bourse de Francfort y voit son acte de naissance. Quatre siècles plus tard, la Banque centrale européenne s'installe en ville, avec une réponse plus radicale au même problème, l'euro.
  food:
    title: Sept herbes et un pichet gris
    body: |
      Francfort a élevé un monument à une sauce. Il se dresse dans les champs d'Oberrad, sept petites serres, une par herbe. Persil, ciboulette, cerfeuil, cresson, oseille, bourrache et pimprenelle se vendent ensemble, roulés dans du papier blanc.

      Hachés fin et mêlés à la crème aigre, ils donnent la sauce verte, servie froide avec pommes de terre et œufs durs. On aime raconter que la mère de Goethe l'a inventée, sans la moindre preuve.

      Goûtez-la un soir à Sachsenhausen, serré entre des inconnus sur un banc de taverne. Le cidre, bien acide, arrive dans un pichet gris et bleu, le Bembel. Vous pouvez l'allonger d'eau gazeuse. Demandez de la limonade, et il faudra peut-être un instant au serveur pour s'en remettre.
  hiddenGems:
    title: La piste laissée aux grenouilles
    body: |
      Francfort a un autre aérodrome, où rien ne fait plus de bruit que les grenouilles. Il borde la petite Nidda à Bonames, au nord de la ville. Des hélicoptères de l'armée américaine y ont décollé pendant des décennies, jusqu'au début des années quatre-vingt-dix.

      La ville aurait pu évacuer tout le béton. Des paysagistes en ont plutôt fait briser une bonne part, laissée sur place en dalles et en miettes. La pluie a rempli les creux. Des saules ont germé dans les fissures, crapauds et libellules ont emménagé.

      La tour de contrôle est toujours là, et un bout de piste a été épargné. Aux beaux jours, il se couvre de patineurs et d'enfants qui zigzaguent sur leur premier vélo, autorisés à décoller.
  legends:
    title: Neuf trous dans une girouette
    body: |
      Parmi les immeubles de bureaux se dresse une tour médiévale au toit pointu, l'Eschenheimer Turm. Achevée en 1428, elle a survécu à la démolition de presque tous les remparts. Sa girouette est trouée.

      La légende veut qu'un braconnier, Hans Winkelsee, y ait passé neuf nuits en attendant la potence. La girouette grinçait et l'empêchait de dormir. Il se vanta de pouvoir, en neuf balles, dessiner un neuf dans ce maudit bout de tôle, un trou par nuit.

      Les conseillers lui promirent la vie sauve s'il y parvenait. Hans épaula et ne manqua pas un seul coup. Reculez, levez les yeux et comptez vous-même. C'est une belle revanche sur l'insomnie.
  language:
    title: Où est la musique ?
    body: |
      Commandez un Handkäs mit Musik à Francfort, et aucun orchestre ne viendra. On vous sert un petit fromage de lait caillé avec oignons crus, vinaigre et huile. Réclamez la musique, et l'on vous expliquera gaiement qu'elle vient après.

      Le dialecte adoucit tout ce qu'il touche. Apfelwein, le cidre, fond en Ebbelwoi. Un pot se dit Dippe, d'où le nom de la fête foraine, ancien marché aux poteries, la Dippemess. Et un seul mot, Gude, sert de bonjour à toute heure.

      Même Goethe, né ici en 1749, n'a jamais tout à fait perdu l'accent. Dans Faust, il fait rimer neige, du verbe allemand pour incliner, avec Schmerzenreiche, ce qui fait grimacer ses compatriotes. Dites-le mollement, à la francfortoise, et la rime est parfaite. Le grand poète écoutait simplement sa ville.
landmarks:
  roemer:
    name: Le Römer
    teaser: Trois pignons à gradins et un balcon pour les champions.
    story: |
      Cherchez les trois pignons à gradins. La maison du milieu a donné son nom à l'hôtel de ville, et le conseil l'a achetée à des marchands en 1405. À l'étage, les empereurs tout juste couronnés banquetaient, tandis que le vin coulait dehors pour la foule. Il a fallu beaucoup rebâtir après les bombes de 1944. Aujourd'hui, le balcon revient aux footballeurs qui rapportent un trophée.
  old-opera:
    name: Vieil Opéra
    teaser: On l'a longtemps appelé la plus belle ruine d'Allemagne.
    story: |
      Repérez Pégase sur le toit, puis l'inscription au-dessous, une dédicace au vrai, au beau et au bien. L'opéra ouvre en 1880 et brûle en 1944. Un élu propose de faire sauter la ruine, et y gagne pour toujours le surnom de Rudi Dynamite. Les habitants préfèrent collecter de l'argent, et en 1981 le bâtiment renaît en salle de concert.
quiz:
  - ask: Qu'ont fixé les marchands de Francfort en 1585 ?
    options: [Des taux de change, Des péages, Le prix des livres, Des salaires]
  - ask: Combien d'herbes entrent dans la sauce verte ?
    options: [Trois, Cinq, Sept, Douze]
  - ask: Qu'est-ce qui décollait à Bonames ?
    options: [Des dirigeables, Des hélicoptères, Des planeurs, Des ballons]
  - ask: Qu'est-ce qui empêchait Hans Winkelsee de dormir ?
    options: [Une cloche, Un hibou, Un garde, Une girouette]
  - ask: Que désigne le mot Dippe ?
    options: [Un fromage, Un banc, Une pièce, Un pot]
say:
  neige: naïcheu
  Schmerzenreiche: chmertseun-raïcheu
  Ebbelwoi: èbeul-voï
