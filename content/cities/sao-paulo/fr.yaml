name: São Paulo
tagline: Le monde entier, dans le même embouteillage
chapters:
  origins:
    title: Une école qui a dégénéré
    body: |
      La plus grande ville d’Amérique du Sud fut d’abord une hutte de terre abritant une classe. Des jésuites montèrent de la côte et, aidés du chef Tibiriçá, ouvrirent un collège le vingt-cinq janvier 1554, fête de la conversion de saint Paul.

      Le site avait une bizarrerie. Sa rivière, le Tietê, naît près de la mer mais coule vers l’intérieur. Le bourg regarda donc vers les terres, et vécut longtemps d’expéditions parties chercher de l’or et réduire des Indiens en esclavage. Il resta pauvre. En 1872 encore, il comptait quelque trente mille habitants.

      Puis vinrent le café, un chemin de fer vers Santos, et des trains d’Italiens, de Japonais, de Syriens et de Libanais. Soixante ans après, ils étaient un million. Le collège a été reconstruit, et on a du mal à le trouver.
  food:
    title: De l’air frit et de la canne à sucre
    body: |
      Presque chaque matin, quelque part dans São Paulo, une rue est fermée pour le marché. Dépassez les papayes et allez tout au bout, là où est l’huile. Vous y trouverez le pastel, une enveloppe de pâte cloquée, grande comme un livre de poche, où se promène du fromage ou du cœur de palmier.

      Très souvent, la famille qui le frit est d’origine japonaise. Le premier navire, le Kasato Maru, arriva en 1908, et la ville abrite l’une des plus grandes communautés japonaises hors du Japon. On raconte qu’ils adaptèrent le rouleau chinois et ouvrirent boutique pendant la Seconde Guerre mondiale, quand mieux valait passer pour chinois.

      Buvez avec lui un jus de canne, pressé devant vous. Et croquez d’abord un coin. La vapeur a déjà fait beaucoup de victimes.
  hiddenGems:
    title: Promenade sur le Gros Ver
    body: |
      En 1971, un maire nommé par la dictature inaugura en plein centre une autoroute surélevée de plus de trois kilomètres. Par endroits, elle passe à cinq mètres des chambres à coucher. Elle ruina une belle avenue, et fut aussitôt surnommée Minhocão, le gros ver de terre.

      Pour que les riverains dorment, on la ferma la nuit, puis le week-end. Personne n’avait prévu la suite. Les gens ont monté les rampes avec chiens, planches à roulettes, transats et barbecues. Des artistes ont couvert les pignons de fresques hautes de dix étages. Une troupe a joué depuis ses fenêtres, pour un public assis sur la voie de gauche.

      La ville se dispute depuis des années sur sa démolition. En attendant, São Paulo n’a pas de plage, et le dimanche, cela fait l’affaire.
  legends:
    title: Trois coups pour Chaguinhas
    body: |
      Tout le monde connaît Liberdade pour ses lanternes rouges et ses nouilles. Avant, c’était l’emplacement du gibet. En 1821, on y mena un caporal noir, Francisco José das Chagas, meneur d’une mutinerie après des années sans solde.

      La corde cassa. On le pendit de nouveau, elle cassa encore. La foule y vit la main de Dieu et se mit à crier liberdade, liberté. Les autorités le tuèrent quand même. Ce cri, dit la légende, donna son nom au quartier, et ni le vent ni la pluie ne purent éteindre les cierges allumés cette nuit-là.

      L’Église n’a jamais canonisé Chaguinhas, mais la ville, si. Au fond d’une impasse, la minuscule chapelle des Affligés garde la porte de bois derrière laquelle il aurait attendu. On y glisse un mot et l’on frappe trois fois.
  language:
    title: L’art de mal parler
    body: |
      Il y a un siècle, on entendait dans ces rues autant d’italien que de portugais, et cela n’est jamais tout à fait parti. Les Paulistains chantent leurs phrases, roulent les R et appellent tout le monde meu, mon. Les autres Brésiliens les accusent de mettre les pluriels n’importe où, même pour commander une bière et deux pastels.

      Cette voix a eu son poète. Adoniran Barbosa, fils d’immigrés vénitiens, portait le nœud papillon et écrivait des sambas dans la grammaire cabossée des maçons. Nóis fumo, chantait-il, quelque chose comme on y sommes allés. Il disait qu’il faut savoir mal parler.

      Dans un bar à samba du Bixiga, attendez Trem das Onze. Un homme y explique qu’il ne peut pas rester, car il raterait le train de onze heures et sa mère ne dormirait pas. Tout le monde chante, et personne ne part.
landmarks:
  masp:
    name: Musée d’art de São Paulo
    teaser: Le musée flotte en l’air pour ne pas gâcher une vue.
    story: |
      Le terrain était assorti d’une condition, ne jamais boucher la vue. Lina Bo Bardi a donc soulevé toute la galerie sur quatre pieds, aujourd’hui rouges, laissant un vide de plus de soixante-dix mètres. La ville y tient brocantes et manifestations. En haut, les tableaux reposent sur des plaques de verre, le cartel au dos. Il faut vous faire un avis avant de connaître l’auteur.
  copan:
    name: Immeuble Copan
    teaser: Une vague de béton qui a son propre code postal.
    story: |
      Reculez jusqu’à voir la courbe, pareille au tilde de São Paulo. Oscar Niemeyer l’a dessinée dans les années cinquante. Derrière ces longs brise-soleil se cachent plus de onze cents logements, du studio au quasi-palais, et quelque cinq mille personnes. Traversez la galerie marchande, dont le sol suit la pente de la rue, et prenez un café avec les voisins.
quiz:
  - ask: Qu’ont fondé les jésuites en 1554 ?
    options: [Un fort, Un collège, Un moulin à sucre, Une mine d’or]
  - ask: Que boit-on avec un pastel ?
    options: [Du jus de canne, Du thé vert, De l’eau de coco, Du café noir]
  - ask: Qu’est-ce que le Minhocão ?
    options: [Une ligne de métro, Une rivière enterrée, Une autoroute surélevée, Un char de carnaval]
  - ask: Que s’est-il passé à la pendaison de Chaguinhas ?
    options: [Le bourreau a fui, La corde a cassé, Une grâce est arrivée, Le soleil s’est voilé]
  - ask: Pourquoi l’homme de la chanson d’Adoniran Barbosa ne peut-il pas rester ?
    options: [Il travaille à l’aube, Il n’a pas d’argent, Un orage arrive, Il raterait son train]
say:
  Minhocão: Mignocan
  Chaguinhas: Chaguignasse
  Bixiga: Bichiga
