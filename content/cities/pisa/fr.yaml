name: Pise
tagline: Une puissance maritime échouée, un peu de travers
chapters:
  origins:
    title: Le port qui perdit la mer
    body: |
      En 1998, près d’une gare de Pise, des ouvriers tombent sur un navire. Puis sur un autre. Les restes d’une trentaine de bateaux antiques sortiront de la vase, certains avec leur cargaison. La mer est aujourd’hui à une dizaine de kilomètres, mais c’était ici un monde de lagunes et de débarcadères.

      Au Moyen Âge, Pise devient une grande république maritime. Le butin d’un raid sur Palerme aide à payer sa cathédrale. Fibonacci, fils de marchand, apprend les chiffres indo-arabes en Afrique du Nord, et écrit en 1202 le livre qui contribue à les enseigner à l’Europe.

      La chance tourne en 1284, quand Gênes détruit la flotte à la Meloria. Le port s’ensable, Florence prend la ville. Reste le marbre blanc, comme oublié par la marée.
  food:
    title: Le souper de la tempête
    body: |
      Il fallait être Pise pour tirer un en-cas de sa pire défaite. Après la Meloria, raconte-t-on, des galères génoises pleines de prisonniers pisans essuyèrent une tempête. Des jarres d’huile se brisèrent, des sacs de pois chiches crevèrent, et l’eau de mer fit du tout une bouillie. Séchée au soleil, elle se révéla délicieuse.

      Voilà la cecina, fine galette dorée de farine de pois chiche, d’eau, d’huile et de sel. Les pizzerias la cuisent dans d’immenses plaques rondes, croustillante dessus, fondante dedans. On la mange brûlante, poivrée, souvent glissée dans une focaccia.

      Gênes l’appelle farinata. À Livourne, tout près, on dit simplement torta, et si vous y demandez une cecina, chacun saura où vous avez déjeuné hier.
  hiddenGems:
    title: Le monde entier sur un mur de couvent
    body: |
      Près de la gare, les voyageurs pressés manquent l’une des dernières œuvres publiques de Keith Haring. Elle existe parce qu’un étudiant pisan, Piergiorgio Castellani, reconnut l’artiste dans une rue de New York et engagea la conversation.

      En juin 1989, Haring vient peindre un mur du couvent Sant'Antonio. Il trace les contours noirs à main levée, et des aides les remplissent de couleurs adoucies, accordées aux façades. Trente figures y dansent, emboîtées comme un puzzle. Cherchez les ciseaux humains qui coupent un serpent, et les quatre corps formant la croix pisane.

      L’œuvre s’appelle Tuttomondo, le monde entier. Haring meurt du sida huit mois plus tard, à trente et un ans. Tout en bas, une silhouette jaune s’en va en courant vers le centre.
  legends:
    title: Les griffures impossibles à compter
    body: |
      Sur le flanc nord de la cathédrale, face au cimetière, un morceau de marbre porte une file de petits trous. Les Pisans les appellent les ongles du diable.

      Selon la légende, il regardait l’église s’élever et n’en supportait pas la beauté. Il grimpa donc au mur pour l’abattre. Un ange l’en arracha, et ses griffes s’enfoncèrent dans la pierre. Le bloc est en réalité un fragment romain, comme les bâtisseurs en ont remployé beaucoup, parfois avec l’inscription à l’envers.

      Mais le diable eut sa petite revanche. Comptez les trous, vous en trouverez environ cent cinquante. Recomptez, et le total, dit-on, ne sera jamais le même. Des étudiants s’y essaient avant leurs examens.
  language:
    title: L’art d’insulter ses voisins
    body: |
      Pise est peut-être la ville la plus insultée en italien. Dante la traite de honte des peuples, et souhaite que deux îles bouchent l’Arno pour noyer tout le monde. Un proverbe toscan assure que mieux vaut un mort à la maison qu’un Pisan à la porte. Les Pisans ont leur réplique. Que Dieu t’exauce.

      Ils la lancent dans leur parler, où le c dur entre voyelles peut disparaître, si bien que la casa devient la 'asa. Le l tourne souvent au r, et l’article il donne er. Renato Fucini a mis cette voix dans cent sonnets comiques en 1872, signés d’une anagramme, Neri Tanfucio.

      Le mot à emporter est gaò, une exclamation à tout faire. Avec de tels voisins, il en faut une.
landmarks:
  leaning-tower:
    name: Tour penchée
    teaser: Regardez bien, elle n’est pas seulement penchée, elle est courbe.
    story: |
      Le chantier débute en 1173, et le sol meuble cède bientôt. Les guerres l’arrêtent près d’un siècle, ce qui laisse le terrain se tasser et sauve sans doute la tour. Suivez son profil vers le haut. Les maçons suivants ont voulu corriger l’inclinaison, d’où une légère courbe de banane. Les ingénieurs modernes l’ont stabilisée en retirant de la terre sous le côté le plus haut.
  santa-maria-della-spina:
    name: Santa Maria della Spina
    teaser: Une minuscule église gothique, écrin d’une seule épine.
    story: |
      Tous ces pinacles et ces saints de marbre se pressent sur une église à peine plus grande qu’une grange. Elle doit son nom à une épine, attribuée à la couronne du Christ, qu’on y gardait. Voyez comme elle se perche sur le quai. Elle se trouvait plus bas, à la merci de l’Arno, jusqu’à ce qu’on entreprenne en 1871 de la démonter pour la rebâtir plus haut.
quiz:
  - ask: Quelle ville détruisit la flotte pisane à la Meloria ?
    options: [Venise, Amalfi, Naples, Gênes]
  - ask: Avec quelle farine fait-on la cecina ?
    options: [De châtaigne, De pois chiche, De maïs, De seigle]
  - ask: Qui a peint Tuttomondo ?
    options: [Andy Warhol, Banksy, Keith Haring, Roy Lichtenstein]
  - ask: Selon la légende, qu’est-ce qui a troué le marbre de la cathédrale ?
    options: [Des flèches génoises, Les larmes d’un saint, Les ongles du diable, Les dents d’un dragon]
  - ask: Qu’a écrit Renato Fucini en parler pisan ?
    options: [Des sonnets, Des sermons, Des opéras, Des recettes]
say:
  cecina: tchétchina
