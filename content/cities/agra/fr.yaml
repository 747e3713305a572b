name: Agra
tagline: Un fleuve de jardins et une tombe célèbre
chapters:
  origins:
    title: Le conquérant qui regrettait les melons
    body: |
      Le premier Moghol n'aima pas du tout Agra. Babur descendit de Kaboul en 1526 et prit la ville, dont le sultan Sikandar Lodi avait fait une capitale une vingtaine d'années plus tôt. Dans ses mémoires, il se plaint de la chaleur, du vent et de la poussière. Ni bon raisin, ni glace, ni eau courante. Quand on lui apporta un melon du pays, il faillit pleurer.

      Alors il fit un jardin. Sur l'autre rive de la Yamuna, il creusa un puits et traça des canaux droits, bordés de roses. Ses nobles l'imitèrent, et les habitants surnommèrent cette berge Kaboul.

      Sous ses descendants, les deux rives devinrent un ruban de jardins clos, plus de quarante. La plupart ont disparu sous les maisons. Le Taj Mahal est simplement celui dont tout le monde se souvient.
  food:
    title: Une courge changée en verre
    body: |
      Chaque train qui quitte Agra emporte des boîtes d'une chose blanche, translucide et terriblement sucrée. C'est le petha, et peu de ceux qui le mangent y devineraient un légume.

      Au départ, c'est une courge cireuse, énorme et presque sans goût. Dans les ruelles de Noori Gate, on la pèle, on la coupe en blocs et on les pique de partout. Les morceaux trempent dans l'eau de chaux, qui les garde fermes, puis cuisent et macèrent dans le sirop jusqu'à laisser passer la lumière. Les vendeurs assurent qu'on l'inventa pour donner des forces aux bâtisseurs du Taj.

      Le monument n'a pas rendu la politesse. Pour protéger le marbre de la fumée, les ateliers ont été sommés de renoncer au charbon. Prenez le juteux, dit angoori, avec un peu de dalmoth salé pour vous remettre.
  hiddenGems:
    title: Le petit Taj rouge
    body: |
      Agra possède un second monument à un mariage, et vous l'aurez sans doute pour vous seul. Il se dresse dans le vieux cimetière catholique, un Taj Mahal miniature en grès rouge.

      Ici, c'est l'épouse qui pleurait. John Hessing, un Néerlandais d'Utrecht, partit soldat en Orient, servit le souverain marathe Scindia et finit commandant du fort d'Agra. À sa mort, en 1803, sa veuve Anne et leurs enfants lui offrirent le plus beau tombeau qu'ils pouvaient imaginer. Il a le dôme et les grands arcs. Il manque les quatre minarets, faute d'argent, dit-on.

      Autour reposent des marchands arméniens, des jésuites et des aventuriers européens, certains depuis le début du XVIIe siècle. Leurs épitaphes sont en arménien, en persan et en portugais. Il fut un temps où tout le monde venait à Agra.
  legends:
    title: Le Taj qui n'a jamais existé
    body: |
      Placez-vous derrière le Taj Mahal, regardez l'autre rive, et quelqu'un vous parlera du noir. Shah Jahan, dit-on, projetait pour lui-même un jumeau de marbre noir, relié par un pont. Mais en 1658, son fils Aurangzeb l'enferma.

      Le récit remonte à un joaillier français, Jean-Baptiste Tavernier, de passage ces années-là. Des pierres noircies sur la berge semblaient le prouver. Tout comme le cénotaphe de l'empereur, casé près de celui de sa femme, seule chose décentrée de l'édifice.

      Les archéologues ont fouillé dans les années 1990 sans trouver de tombeau. L'endroit était le Mehtab Bagh, le jardin du Clair de lune, avec un grand bassin octogonal. La nuit, son eau devait porter un reflet sombre du Taj. Il y en eut peut-être un noir, après tout.
  language:
    title: Un poème pour le marchand de concombres
    body: |
      Agra se trouve au Braj, le pays de Krishna, dont le parler villageois fut le plus doux de l'Inde du Nord. Pendant des siècles, les poètes chantèrent l'amour et la dévotion en braj bhasha. On entend encore ses finales rondes, gayo pour il est parti, là où le hindi dit gaya.

      La cour préférait le persan, et les poètes ourdous distingués parlaient de roses et de rossignols. Un homme mélangea tout. Nazir, un maître d'école mort en 1830, signait Akbarabadi, d'après le nom moghol de la ville. Il chanta le pain, la misère, les cerfs-volants et un ourson danseur, avec les mots du bazar. Les colporteurs, dit-on, l'arrêtaient pour lui demander une réclame.

      Il en fit une sur les concombres d'Agra, fins comme les doigts de Laïla. Les critiques l'ignorèrent un siècle. Les colporteurs avaient vu juste.
landmarks:
  taj-mahal:
    name: Taj Mahal
    teaser: Vous le connaissez de loin. Voyez-le maintenant de tout près.
    story: |
      Approchez jusqu'au mur. Les fleurs ne sont pas peintes, mais taillées dans la cornaline, le jade et le lapis-lazuli, puis incrustées dans le marbre. Shah Jahan bâtit ce tombeau pour Mumtaz Mahal, morte en 1631 en mettant au monde leur quatorzième enfant. Suivez l'écriture noire autour du grand arc. Les lettres grandiraient en montant, pour paraître toutes égales vues d'en bas.
  agra-fort:
    name: Fort d'Agra
    teaser: La prison de l'empereur avait la plus belle vue de l'Inde.
    story: |
      Remarquez le coude brusque de l'entrée, qui empêchait un éléphant de prendre son élan contre les portes. Akbar éleva ces murs rouges à partir de 1565, et son petit-fils Shah Jahan ajouta les salles de marbre blanc. Gagnez la tour octogonale au-dessus du fleuve. Déposé par son fils, Shah Jahan passa dans ce fort ses huit dernières années. Regardez vers l'aval, vous verrez ce qu'il regardait.
quiz:
  - ask: Quel fruit de son pays faillit faire pleurer Babur ?
    options: [Une grenade, Un abricot, Une figue, Un melon]
  - ask: Avec quoi fait-on le petha ?
    options: [De la courge cireuse, De la noix de coco, Du riz, Du radis]
  - ask: D'où venait John Hessing, l'homme du Taj rouge ?
    options: [D'Écosse, Des Pays-Bas, Du Portugal, D'Arménie]
  - ask: Qu'ont trouvé les archéologues sur le site du prétendu Taj noir ?
    options: [Une carrière, Un pont, Un jardin avec bassin, Une écurie d'éléphants]
  - ask: Quelle humble marchandise le poète Nazir a-t-il vantée ?
    options: [Les balais, Les sandales, Les concombres, Les lampes d'argile]
say:
  Jahan: Djahane
  Braj: Bradj
  petha: péta
