name: Delhi
tagline: Sept villes, et puis une autre encore
chapters:
  origins:
    title: Qui bâtit ici perd sa ville
    body: |
      Un vieux dicton assure que quiconque bâtit une ville neuve à Delhi la perdra. Il n'a jamais découragé personne.

      Le site est trop beau, un triangle entre une crête rocheuse et la Yamuna, à la porte de la plaine du Gange. Les rois Tomar y élevèrent Lal Kot. Les sultans ajoutèrent capitale sur capitale, et la tradition finit par en compter sept. La dernière fut la cité fortifiée de Shah Jahan, notre vieux Delhi. Dix ans après s'y être installé, il fut enfermé par son propre fils.

      En 1911, les Britanniques annoncèrent qu'ils quittaient Calcutta pour bâtir ici à leur tour. Edwin Lutyens traça des avenues et un palais de vice-roi faits pour des siècles. New Delhi fut inaugurée en 1931. Ils en profitèrent seize ans.
  food:
    title: Une cuillerée d'air d'hiver
    body: |
      Par les matins froids, des hommes paraissent dans les ruelles de Chandni Chowk avec de larges plateaux sous une mousseline. Dessous repose comme un nuage tombé.

      C'est le daulat ki chaat, la friandise de la richesse. Le lait et la crème restent au frais de la nuit, puis sont fouettés à la main des heures avant l'aube. On recueille l'écume couche après couche, on la teinte de safran et on la sert avec des pistaches et des miettes de lait épaissi. Les vendeurs vous diront qu'il y faut la lune et la rosée. Le froid, en tout cas, car elle arrive vers Diwali et disparaît à Holi.

      Le vieux Delhi donne d'ordinaire dans plus lourd, kebabs et pains farcis frits. Ceci s'évanouit sur la langue avant qu'on soit sûr d'y avoir goûté. D'où son nom, disent certains.
  hiddenGems:
    title: Un hôpital pour les oiseaux
    body: |
      Face au Fort rouge, à l'un des carrefours les plus bruyants de l'Inde, déchaussez-vous et entrez dans le temple jaïn rouge. Derrière, en haut d'un escalier, vous entendrez roucouler.

      C'est l'hôpital de charité des oiseaux, qui soigne depuis près d'un siècle les plus petits blessés de la ville. Pour les jaïns, aucun être vivant ne doit souffrir, alors chacun peut amener un patient, et personne ne paie. Il y a des pigeons frappés d'insolation et des perruches qui ont croisé un ventilateur. Le pire vient à la mi-août, quand Delhi lance des cerfs-volants dont le fil peut trancher une aile.

      Le régime est strictement végétarien, ce qui gêne les rapaces. Et une règle ne se discute pas. Un oiseau guéri n'est rendu à aucun maître. Il sort par le toit.
  legends:
    title: Lettres aux djinns
    body: |
      Chaque jeudi, des gens apportent leur paperasse dans une forteresse en ruine, près du stade de cricket. Ils viennent adresser une requête aux djinns.

      Firoz Shah Kotla fut bâtie par un sultan en 1354, et un pilier de l'empereur Ashoka, bien plus ancien, la couronne. Sous ses voûtes obscures, disent les croyants, vivent des esprits de feu sans fumée, capables de vous trouver un emploi ou de ramener un fils disparu. Des fidèles de plusieurs religions allument des bougies, déposent des douceurs et glissent des lettres dans les murs. La coutume est récente. Elle a pris à la fin des années 1970.

      Capitale oblige, les djinns seraient organisés comme un ministère, par services. On indique donc son adresse complète, parfois avec photo. Les prudents apportent des photocopies, une pour chaque alcôve.
  language:
    title: Le poète de Ballimaran
    body: |
      Demandez si tel boutiquier de Delhi parle hindi ou ourdou, il n'y aura peut-être pas de réponse. Tous deux sont nés du parler de la région, mêlé au persan de ses maîtres. Ils se séparent surtout sur le papier, et bien des plaques de rue portent les deux, plus le pendjabi et l'anglais.

      Le nom ourdou vient d'un mot turc désignant un camp militaire, le même qui a donné horde. Les poètes appelaient cette langue rekhta, la chose éparse ou mêlée. Son maître fut Mirza Ghalib, habitant de la ruelle de Ballimaran, fou de mangues et toujours endetté. Mort en 1869, il est encore cité dans les disputes.

      La ville a son propre jeu de mots. On l'appelle ici Dilli, et dil veut dire cœur. Dilli dilwalon ki, dit-on. Delhi est aux gens de cœur.
landmarks:
  red-fort:
    name: Fort rouge
    teaser: Le trône du Paon est parti, la vantardise est restée au mur.
    story: |
      Derrière le grès rouge, l'empereur vivait dans le marbre blanc. Shah Jahan acheva ce palais en 1648. Cherchez la rigole qui menait l'eau fraîche de salle en salle. Dans le pavillon des audiences privées, un vers persan proclame que s'il est un paradis sur terre, c'est ici. Le trône du Paon s'y dressa jusqu'à ce que Nader Shah l'emporte en Perse, en 1739.
  humayuns-tomb:
    name: Tombeau de Humayun
    teaser: L'aîné du Taj Mahal, élevé par une veuve.
    story: |
      Si la silhouette vous est familière, sachez qu'elle précède le Taj Mahal d'une soixantaine d'années. L'empereur Humayun mourut en 1556 d'une chute dans l'escalier de sa bibliothèque, et sa veuve, Bega Begum, veilla sur le chantier. Suivez les minces canaux qui partagent le jardin en quatre, comme les fleuves du paradis. Le dernier empereur moghol se rendit ici aux Britanniques en 1857.
  iron-pillar:
    name: Pilier de fer
    teaser: Seize siècles de moussons, et presque pas de rouille.
    story: |
      Tout le monde lève les yeux vers le Qutb Minar, mais la vraie merveille est ce fût sombre dans la cour. Forgé il y a quelque mille six cents ans, il porte une inscription sanskrite toujours nette. Son fer, riche en phosphore, s'est couvert d'une fine peau protectrice. La grille est là parce que les visiteurs l'enlaçaient à reculons pour se porter chance, et usaient cette peau.
quiz:
  - ask: Quel architecte a tracé New Delhi ?
    options: [Le Corbusier, Christopher Wren, Edwin Lutyens, Louis Kahn]
  - ask: De quoi est fait le daulat ki chaat ?
    options: [De pomme de terre épicée, De sucre filé, De pulpe de mangue, D'écume de lait]
  - ask: Quelle communauté tient l'hôpital des oiseaux ?
    options: [Les jaïns, Les sikhs, Les parsis, Les bouddhistes]
  - ask: Que laisse-t-on aux djinns ?
    options: [Des cadenas, Des chaussures, Des miroirs, Des lettres]
  - ask: Que désignait le mot dont vient le nom ourdou ?
    options: [Un jardin, Un camp militaire, Un fleuve, Un poème]
say:
  chaat: tchate
  Chandni Chowk: Tchandni Tchok
  Jahan: Djahane
