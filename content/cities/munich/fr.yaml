name: Munich
tagline: L’ombre des marronniers, les Alpes au bout de la route
chapters:
  origins:
    title: Un détour très rentable
    body: |
      Munich fut d’abord un moyen de prendre l’argent d’un autre. Au XIIe siècle, les chariots de sel des Alpes passaient l’Isar à Föhring et payaient un péage à l’évêque de Freising. Henri le Lion, duc de Bavière, trouvait cela dommage.

      Il bâtit son propre pont en amont, près d’un établissement de moines. Selon le récit traditionnel, il fit aussi détruire celui de l’évêque. Ce dernier se plaignit à l’empereur Frédéric Barberousse, qui était son neveu, mais aussi le cousin d’Henri. En 1158, la famille trouva un compromis. Henri garda le passage, et Freising reçut un tiers des recettes.

      Cet acte est le premier à nommer Munichen, chez les moines. Il en reste un sur le blason.
  food:
    title: Apportez votre dîner
    body: |
      Le jardin à bière fut inventé par hasard, comme couvercle de réfrigérateur. Les brasseurs bavarois n’avaient pas le droit de brasser en été, et gardaient donc leur bière de printemps dans des caves creusées au bord de l’Isar. Pour tenir le sol au frais, ils étalaient du gravier et plantaient des marronniers, aux larges feuilles et aux racines peu profondes.

      Naturellement, on s’assit à l’ombre. Les aubergistes protestèrent et, en 1812, le roi Maximilien Ier trancha. Les brasseurs pourraient vendre de la bière, mais rien à manger, sauf du pain.

      Les familles apportèrent donc leur repas, et dans un Biergarten traditionnel, c’est toujours permis. Les soirs d’été sortent les nappes à carreaux, les radis blancs en spirale et l’Obatzda, un fromage écrasé avec du beurre et du paprika. Seule la bière s’achète.
  hiddenGems:
    title: L’église et sa jumelle engloutie
    body: |
      Les supporters en route pour le stade remarquent rarement la petite église de l’autre côté de l’autoroute. Sainte-Croix est la plus ancienne de Munich, avec des peintures romanes posées à même la brique. C’est tout ce qui reste du village de Fröttmaning.

      Les fermes disparurent après la guerre, sous un échangeur et la décharge municipale. L’église faillit être ensevelie aussi, mais des habitants se battirent pour elle. La décharge est aujourd’hui une colline verte coiffée d’une éolienne.

      Longez-en un peu le pied, et vous retrouvez la même église, à demi avalée par la pente. L’artiste Timm Ulrichs a bâti cette copie grandeur nature en 2006 et l’a appelée Village englouti. On ne peut pas y entrer. Elle montre exactement ce qui a failli arriver.
  legends:
    title: Là où le diable a tapé du pied
    body: |
      À l’entrée de la Frauenkirche, une empreinte sombre marque le sol. Les Munichois vous diront à qui elle appartient.

      La grande église de brique fut commencée en 1468 et bâtie en vingt ans seulement, ce que certains jugèrent suspect. Dans une version du conte, le diable s’y glissa avant la consécration. De là où il se tenait, les piliers cachaient toutes les fenêtres latérales. Une église sans lumière, pensa-t-il, qui donc y viendra ? Il sauta de joie, et son pied s’enfonça dans la pierre.

      Puis il fit un pas de plus et vit les fenêtres. De rage, il se changea en tempête pour tout renverser. Il essaie encore. Tenez bien votre chapeau en contournant les tours.
  language:
    title: L’ange qui refusait de chanter joliment
    body: |
      En bavarois, Munich se dit Minga, on se salue d’un Servus, et le Grant est un art de vivre. Le Grant est une mauvaise humeur sourde et régulière, sans motif et sans méchanceté.

      Son patron est Alois Hingerl, un porteur de gare inventé par l’écrivain Ludwig Thoma en 1911. Alois tombe raide mort, monte au ciel et reçoit une harpe. Apprenant qu’il aura de la manne au lieu de bière, il rugit sur son nuage : « Luja, sog i ! » Alléluia, j’ai dit ! C’est si insupportable que Dieu le renvoie chez lui, chargé de conseils divins pour le gouvernement bavarois.

      Dans la version que tous connaissent, il s’arrête à la Hofbräuhaus pour une Maß, un litre de bière, puis une autre. Il y est toujours. Et le gouvernement attend toujours les conseils.
landmarks:
  new-town-hall:
    name: Nouvel hôtel de ville
    teaser: Le même chevalier perd cette joute depuis plus d’un siècle.
    story: |
      Il a l’air médiéval, mais cet hôtel de ville fut achevé au début du XXe siècle. Repérez les deux scènes vertes de la tour. En haut, des automates rejouent des noces ducales de 1568, et le chevalier bavarois gagne toujours. En bas dansent les tonneliers, comme ils l’auraient fait pour ranimer les rues après une peste. Cherchez ensuite, à l’angle ouest, le dragon qui grimpe.
  residenz:
    name: Résidence de Munich
    teaser: Regardez les passants toucher un lion sans ralentir.
    story: |
      Les Wittelsbach agrandirent ce palais pendant des siècles, jusqu’à compter dix cours. Dans la Residenzstrasse, des lions de bronze tiennent des écus terminés par un petit museau, doré par les mains en quête de chance. À l’intérieur, allez voir l’Antiquarium, longue voûte peinte bordée de bustes antiques. Une grande partie du palais fut bombardée pendant la Seconde Guerre mondiale, puis patiemment remontée.
  nymphenburg:
    name: Château de Nymphenburg
    teaser: Ce fut d’abord un cadeau de naissance.
    story: |
      Regardez le haut cube central. L’électeur Ferdinand-Marie l’offrit à son épouse Henriette-Adélaïde, qui lui avait donné en 1662 l’héritier tant attendu. Le bébé grandit et ajouta des ailes, et ses successeurs continuèrent jusqu’à ce que la façade dépasse le demi-kilomètre. Louis II est né ici. Les hivers rigoureux, on joue au curling bavarois sur le canal gelé.
quiz:
  - ask: Quel commerce Henri le Lion détourna-t-il vers son pont ?
    options: [La laine, Le sel, L’ambre, Le vin]
  - ask: Pourquoi les brasseurs plantaient-ils des marronniers ?
    options: [Pour parfumer la bière, Pour faire des tonneaux, Pour nourrir leurs chevaux, Pour garder les caves au frais]
  - ask: Qu’est-ce que l’œuvre Village englouti ?
    options: [La copie à demi enterrée d’une église, Une ferme inondée, Une station de métro, Une maquette dans un étang]
  - ask: Que manquait-il à la Frauenkirche, croyait le diable ?
    options: [Des cloches, Des portes, Un toit, Des fenêtres]
  - ask: Qu’est-ce que le Grant en bavarois ?
    options: [Une gueule de bois, Un vent chaud, Une mauvaise humeur inoffensive, Un bon pourboire]
say:
  Maß: Masse
  Luja: Louya
  Grant: Grannte
