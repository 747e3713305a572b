name: Canton
tagline: Deux mille ans de négoce, et le thé passe toujours avant
chapters:
  origins:
    title: Une seule porte pour toute la Chine
    body: |
      Canton fait des affaires avec des inconnus depuis plus de deux mille ans. Sous les Tang, marchands arabes et persans y avaient leur quartier. Aussi, quand l’empereur décida en 1757 que les navires occidentaux n’auraient qu’un port, il choisit celui qui avait de l’expérience.

      Les étrangers étaient confinés sur une bande de rive, les Treize Factoreries. Ils ne pouvaient amener leurs épouses, et il était interdit de leur enseigner le chinois. Ils achetaient le thé à quelques marchands agréés. L’un d’eux, Howqua, fut peut-être l’homme le plus riche du monde, et investit dans les chemins de fer américains.

      Puis les Britanniques se mirent à payer en opium, et firent la guerre quand on le saisit. Le monopole prit fin en 1842. L’habitude, non, et deux fois par an le monde vient encore à la foire de Canton.
  food:
    title: Deux doigts sur la table
    body: |
      À Canton, on ne sort pas manger des dim sum. On va boire le thé, yum cha, et la nourriture suit. Les retraités arrivent tôt avec leur journal, et commandent selon l’usage une théière et deux bouchées. Le ravioli de crevette est l’épreuve de la cuisine. Sa pâte doit être presque transparente, avec une douzaine de petits plis.

      Observez ce qui se passe quand quelqu’un sert. Les autres tapotent la table de deux doigts repliés. On raconte que l’empereur Qianlong, voyageant incognito, remplit un jour la tasse d’un serviteur. Le malheureux ne pouvait s’agenouiller sans le trahir, alors il agenouilla ses doigts.

      Cela veut dire merci, et fonctionne la bouche pleine. Quand la théière est vide, laissez le couvercle entrouvert, et l’eau chaude arrivera.
  hiddenGems:
    title: Le roi sous le chantier
    body: |
      En 1983, des ouvriers qui arasaient une colline pour des immeubles heurtèrent des dalles de grès rouge. Dessous se trouvait ce dont les archéologues osent à peine rêver, une tombe royale qu’aucun pillard n’avait trouvée.

      Son occupant avait eu l’obligeance d’apporter ses sceaux. C’était Zhao Mo, souverain du royaume méridional de Nanyue, mort vers 122 avant notre ère. Devant la cour des Han, il se disait simple roi. Son sceau d’or, coiffé d’un dragon lové, dit empereur. Il gisait dans un costume de plus de deux mille plaques de jade liées de soie rouge, et quinze personnes avaient été tuées pour lui tenir compagnie.

      Vous pouvez descendre dans les chambres. Parmi les trésors figurent une boîte d’argent de style perse et, Canton oblige, un gril à cochon de lait.
  legends:
    title: Les béliers restés sur place
    body: |
      Jadis, dit la légende, la famine régnait sur la rivière des Perles. Un jour, on entendit de la musique, et cinq immortels descendirent du ciel, en robes de cinq couleurs, montés sur cinq béliers. Chaque bête tenait dans sa bouche un épi de riz. Les immortels donnèrent le riz aux habitants, et souhaitèrent que ce lieu n’ait plus jamais faim. Puis ils s’envolèrent, et les béliers se changèrent en pierre.

      Depuis, Canton est la Ville des Béliers, et aussi la Ville des Épis. Le journal du soir et la carte de transport portent le nom de ces animaux.

      Vous les verrez au parc Yuexiu, dans une statue de granit où un petit tète sous le grand chef cornu. Quant au souhait, regardez les restaurants.
  language:
    title: Ne dites jamais vide
    body: |
      Le cantonais a au moins six tons, et tant de mots presque semblables que chaque phrase peut porter chance ou malheur. Dans une ville de marchands, on ne prend pas de risques.

      Quatre sonne comme la mort, et certains ascenseurs le sautent. Huit sonne comme s’enrichir. La laitue, saang choi, évoque la fortune qui pousse, et l’on en nourrit les lions dansants au Nouvel An. Les mots néfastes sont tout bonnement remplacés. Vide ressemble à malheur, si bien qu’un logement vacant est un logement chanceux. Langue sonne comme perte, alors chez le boucher, on demande du bénéfice de porc.

      Il vous faudra aussi deux façons de remercier. Dites m goi pour un service, et do je pour un cadeau. Dans les deux cas, on corrigera vos tons avec ravissement.
landmarks:
  canton-tower:
    name: Tour de Canton
    teaser: Six cents mètres de haut, et on la surnomme Taille de guêpe.
    story: |
      Suivez l’un des poteaux d’acier depuis le sol. Il est parfaitement droit, comme les vingt-quatre. La courbe vient de ce que l’ovale du haut pivote par rapport à celui du bas. Les architectes néerlandais Mark Hemel et Barbara Kuit l’ont trouvée avec des élastiques. Elle a ouvert en 2010, et de petites cabines de verre font le tour du toit. La nuit, elle rougit de toutes les couleurs.
  six-banyan-temple:
    name: Temple des Six Banians
    teaser: Un poète en disgrâce écrivit deux mots, et rebaptisa les lieux.
    story: |
      Le temple date du VIe siècle. En 1100, le poète Su Dongpo s’y arrêta en revenant d’exil, et on lui demanda une inscription. Il regarda la cour et traça deux caractères seulement, six banians. Cherchez-les au-dessus de la porte. Les arbres qu’il a vus ont disparu. La pagode des Fleurs montre neuf étages, aux toits en pétales, mais en cache dix-sept à l’intérieur.
quiz:
  - ask: Où les négociants occidentaux étaient-ils confinés ?
    options: [Sur leurs navires, Dans un monastère, Aux Treize Factoreries, Sur le mont des Nuages blancs]
  - ask: Que signifie tapoter la table de deux doigts ?
    options: [Merci, L’addition, Trop chaud, Cela suffit]
  - ask: Dans quoi le roi Zhao Mo fut-il enterré ?
    options: [Un tambour de bronze, Une barque laquée, Un costume de jade, Une robe de plumes]
  - ask: Que portaient les cinq béliers ?
    options: [Des feuilles de thé, Des épis de riz, Des perles, Des litchis]
  - ask: Pourquoi la laitue porte-t-elle chance en cantonais ?
    options: [Elle a la couleur du jade, Un empereur l’aimait, Elle a huit feuilles, Son nom évoque la fortune]
say:
  Qianlong: Tchienlong
  Zhao: Djao
  choi: tchoï
