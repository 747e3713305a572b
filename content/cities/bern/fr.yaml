name: Berne
tagline: Sans se presser depuis 1191
chapters:
  origins:
    title: Heureusement, ce n’était pas un lapin
    body: |
      En 1191, le duc Berthold de Zähringen trouva une langue de terre bordée par l’Aar sur trois côtés, belle économie de remparts. Il aurait promis à sa ville le nom du premier animal pris à la chasse, et ce fut un ours, Bär. Les savants préfèrent un mot celte, mais trop tard. Berne entretient des ours depuis cinq cents ans.

      En 1405, la ville de bois brûla. On la refit en molasse gris-vert, les étages avancés sur le trottoir, d’où six kilomètres d’arcades. De là-dessous, Berne finit par gouverner la plus grande cité-État au nord des Alpes.

      Quand il fallut à la Suisse un siège de gouvernement, en 1848, nul ne voulait rendre Zurich plus importante encore. Berne devint donc ville fédérale. La Constitution ne parle toujours pas de capitale.
  food:
    title: La machine qui tourna tout le week-end
    body: |
      Jusqu’en 1879, une tablette de chocolat était une chose sableuse et aigre, qu’il fallait mâcher. Puis Rodolphe Lindt, jeune fils de pharmacien, monta une petite fabrique au bord de l’eau, dans le quartier de la Matte, avec des machines d’occasion mues par l’Aar.

      Un vendredi, dit-on, il partit en oubliant d’arrêter le mélangeur. Le lundi, il s’attendait à une bouillie brûlée. Or trois jours de brassage tiède avaient chassé l’acidité et enrobé chaque grain de beurre de cacao. Cela fondait sur la langue. Le procédé s’appelle le conchage, et presque tout le chocolat y passe aujourd’hui.

      Il garda le secret vingt ans, puis le vendit une fortune à une maison zurichoise. Berne se consola en inventant le Toblerone. Cherchez l’ours sur l’emballage.
  hiddenGems:
    title: Rentrer du bureau sans billet
    body: |
      Par un après-midi chaud, vous verrez peut-être des gens en maillot remonter la rive, un sac étanche à la main. Certains sont fonctionnaires. Le sac contient leur costume.

      Suivez-les sous les arbres jusqu’à l’Eichholz, une prairie en bordure de ville. Là, ils entrent dans l’Aar, venue des glaciers et d’un turquoise invraisemblable, qui les emporte à l’allure d’un coureur. Plongez les oreilles, et vous entendrez les galets chuinter au fond. Après un méandre, la coupole verte du Parlement glisse dans le paysage.

      C’est réservé aux bons nageurs, et l’essentiel est de savoir sortir. Attrapez une des rampes rouges aux bains du Marzili, car plus bas il y a un barrage. C’est la seule chose rapide de Berne, et on l’adore.
  legends:
    title: Qui mange les enfants ?
    body: |
      Sur une colonne de la Kornhausplatz, un géant bariolé enfourne un bébé, tête la première. Il en a plusieurs autres dans un sac, pour plus tard. Il s’y emploie depuis 1546 environ, et personne n’a noté pourquoi.

      Berne a donc inventé ses réponses. Selon l’une, c’est le frère aîné du fondateur, fou de jalousie, qui rassembla les enfants de la ville et les dévora. Une autre en fait Cronos, le dieu grec qui avalait ses fils. À cause de son chapeau pointu, certains y voient une vieille et laide calomnie contre les Juifs, hypothèse que la ville a dû prendre au sérieux.

      Pour la plupart des historiens, c’est un simple croque-mitaine de carnaval, chargé de rendre les enfants sages. Des générations de petits Bernois ont traversé cette place sans un bruit.
  language:
    title: Dites-le avec des voyelles
    body: |
      Les autres Suisses plaisantent sur la lenteur du parler bernois, et des chercheurs, chronomètre en main, l’ont confirmée. Pourquoi se hâter, quand un son suffit ? Äuä peut vouloir dire sûrement pas, sans doute, pas possible, ou je n’en crois rien. Tout dépend de l’air. Le dialecte fait aussi fondre le L en ou, et le lait, Milch, devient Miuch.

      En bas, à la Matte, vieux quartier de bateliers et de tanneurs, c’était encore trop public. On y avait une langue secrète, le Mattenenglisch, qui n’a rien d’anglais. On passe le début du mot à la fin, avec un I devant et un E derrière. Bern devient Irnbe.

      Elle fut conçue pour égarer la police. Elle survit aujourd’hui grâce à un club tout à fait respectable.
landmarks:
  zytglogge:
    name: Zytglogge
    teaser: Un employé des brevets passa sous cette horloge, et le temps changea.
    story: |
      Soyez du côté est quelques minutes avant l’heure. Un coq chante, un bouffon sonne trop tôt ses cloches et des ours font la ronde, le tout mû par un mécanisme de 1530. Albert Einstein habitait un peu plus bas dans la rue. On raconte qu’il se demanda à quoi ressemblerait l’horloge vue d’un tram s’éloignant à la vitesse de la lumière.
  minster:
    name: Collégiale de Berne
    teaser: Les réformateurs ont brisé les statues, mais épargné l’Enfer.
    story: |
      Arrêtez-vous au grand portail, où plus de deux cents figures peintes jouent le Jugement dernier. Les élus sont à votre gauche, en blanc. Les damnés sont à droite, nus, et comptent quelques prélats. Quand la Réforme vida l’église de ses images, cette scène fut épargnée. Le chantier ouvrit en 1421 et la flèche fut achevée en 1893, ce qui, pour Berne, est prompt.
quiz:
  - ask: Quel est le titre officiel de Berne ?
    options: [Ville fédérale, Ville royale, Capitale éternelle, Port franc]
  - ask: Qu’aurait oublié de faire Rodolphe Lindt ?
    options: [Arrêter le mélangeur, Ajouter le sucre, Fermer la porte, Payer le cacao]
  - ask: Pourquoi faut-il sortir de l’Aar au Marzili ?
    options: [Les ours s’y baignent, L’eau se refroidit, Des bateaux y passent, Il y a un barrage plus bas]
  - ask: Que mange le géant de la Kornhausplatz ?
    options: [Un ours, Un fromage, Un enfant, Un oignon]
  - ask: Qu’est-ce que le Mattenenglisch ?
    options: [Un anglais d’hôtel, Une langue secrète, Un style de lutte, Une sorte de yodel]
say:
  Äuä: Èoua
  Miuch: Miour
  Irnbe: Irnbé
