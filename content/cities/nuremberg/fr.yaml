name: Nuremberg
tagline: Un rocher impérial sur une ville aux mains habiles
chapters:
  origins:
    title: Terre pauvre, esprit vif
    body: |
      Nuremberg entre dans l'histoire avec la liberté d'une femme. En 1050, un empereur affranchit une serve nommée Sigena, et l'acte précise où. L'endroit offre un rocher de grès, une terre maigre et une rivière trop petite pour les navires. Il faudra vivre d'ingéniosité.

      Les habitants fabriquent du fil de fer, des armures et des boussoles, vendus dans toute l'Europe. Martin Behaim conçoit ici le plus ancien globe terrestre conservé, encore sans l'Amérique. À partir de 1356, chaque nouveau roi allemand doit tenir dans la ville sa première diète.

      Les nazis exploitent ce prestige pour leurs congrès et proclament ici leurs lois raciales. En 1945, leurs dirigeants comparaissent dans une Nuremberg en ruine. Aujourd'hui, la ville décerne un prix international des droits de l'homme.
  food:
    title: Trois dans un petit pain
    body: |
      À Nuremberg, personne ne commande une seule saucisse. Celle d'ici a la longueur d'un doigt, de sept à neuf centimètres, et le droit européen protège son nom. Elle doit être fabriquée dans la ville, avec du porc parfumé à la marjolaine.

      Pourquoi si petite ? On raconte que les aubergistes la glissaient par le trou de la serrure aux voyageurs arrivés après la fermeture. Selon une explication plus terne, la viande avait renchéri, et les bouchers préférèrent rétrécir la saucisse plutôt que gâter la recette.

      Dans les vieilles tavernes, on les grille au bois de hêtre et on les sert par six sur une assiette d'étain, avec choucroute et raifort. Dans la rue, demandez Drei im Weggla, trois dans un petit pain. Il vous restera une main pour essuyer la moutarde.
  hiddenGems:
    title: Des chefs-d'œuvre à la cave
    body: |
      Une porte banale, au pied du château, explique pourquoi Nuremberg possède encore ses trésors. Pendant des siècles, les brasseurs ont creusé des caves dans le grès pour garder leur bière au frais. Au début de la Seconde Guerre mondiale, des responsables municipaux trouvent discrètement un autre usage à l'une d'elles.

      Ils installent portes d'acier, chauffage et ventilation, jusqu'à vingt-quatre mètres sous terre. On y descend retables, tableaux et vitraux médiévaux. Et aussi la Salutation angélique, la grande sculpture en tilleul de Veit Stoss, venue de l'église Saint-Laurent. Du butin nazi y est également caché.

      En janvier 1945, les bombes détruisent presque toute la vieille ville en une soirée. Les œuvres survivent. Le Bunker de l'art se visite désormais avec un guide, et l'ange sculpté a retrouvé son église.
  legends:
    title: Le dernier vœu du brigand
    body: |
      Eppelein von Gailingen était un vrai chevalier du XIVe siècle, qui vivait en détroussant les marchands de Nuremberg. Selon la légende, la ville finit par l'attraper et dressa la potence. Il demanda une dernière faveur. Pouvait-il monter son cheval encore une fois ?

      Les gardes n'y virent aucun mal, entre les murailles du château. Eppelein fit le tour de la cour, prit son élan et franchit le mur et le fossé. On montre toujours les empreintes des sabots dans la pierre du parapet.

      Le véritable Eppelein eut moins de chance et fut exécuté à Neumarkt en 1381. Mais depuis, un proverbe taquine la ville. Les Nurembergeois ne pendent personne, dit-il, à moins de le tenir d'abord.
  language:
    title: Des consonnes qui fondent
    body: |
      Épelez votre nom à Nuremberg, et l'on vous demandera peut-être s'il prend un B dur ou un B doux. Le B dur, c'est ce que les autres Allemands appellent un P. Dans le parler franconien, les deux se confondent presque, tout comme T et D. Même le nom de la ville fond en Nämberch.

      Les choses s'adoucissent, et elles rapetissent aussi. La terminaison la fait d'un petit pain un Weggla, et d'une épaule de porc qui remplit l'assiette un Schäufela, une petite pelle. Pour les surprises, bonnes ou mauvaises, on s'écrie Allmächd, abréviation de tout-puissant.

      L'enthousiasme est strictement rationné. Si vous cuisinez toute la journée pour un Franconien et qu'il lâche bassd scho, ça ira, soyez fier. Il n'existe pas de plus bel éloge.
landmarks:
  imperial-castle:
    name: Château impérial
    teaser: Une demeure pour des souverains toujours de passage.
    story: |
      Voyez comme les murs jaillissent du grès. Les empereurs du Moyen Âge gouvernaient en voyageant, et c'était une de leurs étapes favorites. Cherchez la tour Sinwell, dont le nom est un vieux mot pour dire rond. Tout près, une maisonnette à colombages abrite un puits de presque cinquante mètres, taillé dans le roc pour qu'aucun siège n'assoiffe le château.
  st-sebald:
    name: Église Saint-Sébald
    teaser: À l'intérieur, le tombeau d'un saint repose sur des escargots.
    story: |
      Sous ces tours jumelles repose Sébald, l'ermite devenu patron de Nuremberg. La ville s'est faite luthérienne, mais a gardé son saint. Entrez et cherchez le haut tombeau de métal achevé en 1519 par Peter Vischer et ses fils. Vischer s'y est représenté, barbu, en tablier. Puis regardez tout en bas. Ce lourd monument est porté par des escargots.
quiz:
  - ask: Qu'a conçu Martin Behaim à Nuremberg ?
    options: [Un globe, Un canon, Un orgue, Un pont]
  - ask: Quelle herbe parfume la saucisse de Nuremberg ?
    options: [La sauge, L'aneth, Le romarin, La marjolaine]
  - ask: Que gardait d'abord la cave devenue Bunker de l'art ?
    options: [De la bière, Du sel, De la poudre, Du fromage]
  - ask: Dans la légende, comment Eppelein s'échappe-t-il ?
    options: [Dans un tonneau, Déguisé en moine, À cheval, Par un puits]
  - ask: Quel est le plus bel éloge d'un Franconien ?
    options: [Allmächd, Bassd scho, Weggla, Nämberch]
say:
  Schäufela: Choïfela
  Eppelein: Èpeulaïne
