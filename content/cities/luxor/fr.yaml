name: Louxor
tagline: Des temples au levant, des tombes au couchant
chapters:
  origins:
    title: Le petit dieu qui a réussi
    body: |
      Quand les pyramides étaient neuves, ce n'était qu'une ville de province endormie, avec un dieu obscur. Il s'appelait Amon, le caché. Puis, il y a environ quatre mille ans, un prince du cru, Montouhotep, réunifia une Égypte brisée, et la ville et son dieu s'élevèrent ensemble.

      Pendant des siècles, chaque pharaon victorieux envoya sa part à Amon. Chacun ajoutait une porte, une cour ou un obélisque à sa demeure de Karnak, et certains prenaient les chapelles de leurs prédécesseurs comme remblai. Une seule salle compte cent trente-quatre colonnes.

      La ville se régla sur le soleil. Les vivants se tenaient surtout sur la rive est, où il se lève. Les morts partaient en barque vers l'ouest, où il se couche. Le bac fait toujours cette traversée, toute la journée.
  food:
    title: Le pain qui prend le soleil
    body: |
      Traversez le matin un village de la rive ouest, et vous verrez peut-être des rangées de dômes pâles le long d'un mur. Ce sont des pains, et ils prennent le soleil.

      Voici l'eish shamsi, le pain du soleil. La pâte lève grâce à un reste de la fournée précédente, sur des disques saupoudrés de son. La chaleur de la Haute-Égypte fait le reste. Avant le four d'argile, la boulangère passe une aiguille sur le pourtour et y découpe des pointes. Les familles chrétiennes en font souvent quatre, pour la croix.

      Des pains très semblables s'empilent sur les tables d'offrandes peintes dans les tombes, un peu plus haut. En Égypte, le mot pour pain, eish, signifie aussi la vie.
  hiddenGems:
    title: Absent, brasse sa bière
    body: |
      Il fallait bien quelqu'un pour peindre la Vallée des Rois. Ces artisans vivaient à Deir el-Médineh, un village clos d'environ soixante-dix maisons dans un pli du désert, et ils notaient tout.

      Des milliers de leurs billets subsistent, sur des éclats de calcaire. Il y a des listes de linge, des poèmes d'amour et un registre des motifs d'absence. L'un a été piqué par un scorpion. Un autre brassait sa bière. Sous Ramsès III, leur salaire en grain n'arrivant pas, ils posèrent leurs outils et s'assirent derrière un temple. C'est la plus ancienne grève connue.

      Les jours de repos, ils décoraient leurs propres tombes. Baissez la tête pour entrer chez Sennedjem. Il a imaginé le paradis comme un champ bien irrigué, et il le laboure avec sa femme.
  legends:
    title: La statue qui chantait à l'aube
    body: |
      Deux géants meurtris sont assis dans les champs de la rive ouest. Ce sont des portraits d'Amenhotep III, mais les voyageurs grecs décidèrent que l'un d'eux était Memnon, un héros tué par Achille devant Troie.

      Ils avaient une raison. Fissurée par un séisme, la statue nord s'était mise à sonner au lever du jour, comme une corde de harpe qui casse. Memnon était fils de l'Aurore, et de toute évidence il saluait sa mère. Les touristes romains venaient de loin, et plus de cent inscriptions couvrent ses jambes. L'empereur Hadrien n'entendit rien le premier matin, et dut revenir.

      C'était sans doute la rosée qui chauffait dans la pierre fendue. Puis quelqu'un, peut-être l'empereur Septime Sévère, eut la bonté de faire réparer la statue. Elle n'a plus jamais chanté.
  language:
    title: Trois noms et une brique empruntée
    body: |
      Ceux qui bâtirent cette ville l'appelaient Ouaset, d'après un sceptre des dieux. Les Grecs la nommèrent Thèbes, et Homère lui donna cent portes. Les Arabes regardèrent les ruines immenses et dirent al-Ouqsour, les palais. Les Européens en ont fait Louxor.

      On y parle aujourd'hui le saïdi, l'arabe du sud, où des mots plus anciens sont enfouis. Les paysans règlent encore leurs semailles sur des mois comme Tout et Hatour, nommés d'après les dieux Thot et Hathor.

      Un mot a voyagé bien plus loin. L'ancien nom de la brique crue passa en copte, puis en arabe sous la forme toub. L'Espagne l'emprunta et l'embarqua pour les Amériques. Chaque fois que vous dites adobe, vous parlez la langue des pharaons.
landmarks:
  luxor-temple:
    name: Temple de Louxor
    teaser: Il manque un obélisque, et une porte flotte en l'air.
    story: |
      Si l'entrée paraît bancale, c'est que le second obélisque se dresse place de la Concorde, à Paris. Dans la première cour, levez les yeux à gauche. La mosquée d'Abou el-Haggag fut bâtie quand le temple était enseveli, et son ancienne porte est perchée loin au-dessus de vous. À sa fête, on promène encore des barques dans les rues, comme jadis les prêtres d'Amon.
  hatshepsut-temple:
    name: Temple d'Hatchepsout
    teaser: La femme qui fut roi a laissé trois terrasses sous une falaise.
    story: |
      Hatchepsout régna en pharaon une vingtaine d'années, et se fit sculpter avec la barbe royale. Après sa mort, ses images furent martelées, souvent si proprement que sa silhouette demeure. Sur la terrasse du milieu, allez à gauche pour son expédition au pays de Pount. Vous y verrez des huttes sur pilotis, des poissons de la mer Rouge et des marins embarquant des arbres à encens dans des paniers.
  tutankhamun-tomb:
    name: Tombeau de Toutânkhamon
    teaser: Seize marches que les pillards ont oubliées.
    story: |
      C'est l'une des plus petites tombes royales de la vallée, sauvée parce que des gravats et des huttes d'ouvriers en cachaient la porte. L'équipe égyptienne de Howard Carter trouva la première marche en novembre 1922. Il fallut dix ans pour sortir plus de cinq mille objets. L'or est parti au nord, mais le roi est resté. Cherchez les douze babouins peints, un par heure de la nuit.
quiz:
  - ask: Quel dieu a grandi avec la ville ?
    options: [Ptah, Osiris, Anubis, Amon]
  - ask: Où fait-on lever l'eish shamsi ?
    options: [Au soleil, Dans une cave, Sous le sable, Au bord du fleuve]
  - ask: Pourquoi les artisans des tombes firent-ils grève ?
    options: [Leur grain tardait, Une tombe s'était effondrée, La bière était interdite, On avait volé leurs outils]
  - ask: Qui la statue chantante était-elle censée saluer ?
    options: [Son frère le Nil, Sa mère l'Aurore, Son ennemi Achille, Son épouse la Lune]
  - ask: Quel mot remonte à l'égyptien ancien ?
    options: [Stuc, Patio, Adobe, Mortier]
say:
  eish: èche
  shamsi: chamsi
