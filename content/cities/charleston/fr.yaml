name: Charleston
tagline: Des clochers, des marais et une longue mémoire
chapters:
  origins:
    title: Le prix du riz
    body: |
      Les belles demeures de Charleston sont nées d’un marécage. Des colons anglais, certains venus de la Barbade, fondent Charles Town en 1670. Dix ans après, ils la déplacent sur cette presqu’île entre l’Ashley et la Cooper. Puis ils découvrent ce que les marais peuvent produire.

      Le riz rend les planteurs richissimes. Le travail, et une bonne part du savoir-faire, viennent d’Africains asservis, qui abattent les cyprès et élèvent les digues à la main. Environ quatre captifs sur dix déportés vers les actuels États-Unis passent par ce port.

      En 1862, un pilote esclave, Robert Smalls, prend le chenal en sens inverse. Coiffé du chapeau du capitaine, sa famille à bord, il mène un vapeur confédéré au-delà des forts et le livre à l’Union. Il siégera au Congrès.
  food:
    title: Une soupe habillée pour un président
    body: |
      À Charleston, même le sexe du crabe compte. Le plat emblématique est la she-crab soup, faite de crabe bleu des chenaux, de crème et d’un peu de macis. Ce qui la distingue, ce sont les œufs orangés de la femelle.

      On raconte que le maire Goodwyn Rhett, recevant le président Taft dans sa maison de Broad Street, trouva la soupe habituelle trop pâle. Son majordome, William Deas, y mêla des œufs de crabe. La soupe rosit, et Deas la prépara ensuite des années durant dans un restaurant de la ville.

      Aujourd’hui, la loi protège les femelles aux œufs apparents, et certains cuisiniers colorent avec du jaune d’œuf émietté. La dernière touche vous revient souvent, une cuillerée de xérès juste avant de commencer.
  hiddenGems:
    title: Le forgeron de Blake Street
    body: |
      Quand l’automobile remplaça le cheval, un jeune forgeron dut trouver autre chose à fabriquer. Philip Simmons était arrivé enfant de Daniel Island, et tenait son métier de Peter Simmons, un homonyme né esclave. Les charrettes à réparer se faisaient rares. Il se mit donc aux portails.

      Au fil d’une longue vie, il créa plus de cinq cents pièces ornementales, connues pour leurs volutes serrées. Il glissa une aigrette dans une grille, un serpent à sonnette dans une autre. Entré dans les collections du Smithsonian, il mourut en 2009, à quatre-vingt-dix-sept ans.

      Sa maisonnette et son atelier de tôle subsistent dans Blake Street, dans l’East Side. Après les grandes demeures, leur modestie étonne. Quelques-unes des plus belles entrées de la ville sont pourtant sorties de cette cabane.
  legends:
    title: Un thé à l’auberge des six milles
    body: |
      Si Lavinia Fisher vous offre du thé, refusez. Selon l’histoire de fantômes préférée de Charleston, elle tenait avec son mari John une auberge à six milles de la ville. Elle droguait les clients, il tirait un levier, et le lit traversait le plancher. Un voyageur en réchappa parce qu’il n’aimait pas le thé.

      La légende l’envoie au gibet en robe de mariée, proposant de porter des messages au diable. Elle hanterait la vieille prison de Magazine Street, où elle fut détenue.

      Les archives sont moins théâtrales. Les Fisher ont existé et furent pendus en 1820, mais pour vol de grand chemin. Aucun ne fut condamné pour meurtre. Deux siècles après, les guides rejugent Lavinia chaque soir pour des crimes que nul n’a prouvés.
  language:
    title: Êtes-vous binyah ou comeyah ?
    body: |
      Sur cette côte, il y a deux sortes de gens. Le binyah a toujours été là. Le comeyah est venu d’ailleurs. Ces mots appartiennent au gullah, le créole forgé par les Africains asservis dans les rizières et les îles du littoral.

      Longtemps, on n’y vit que du mauvais anglais. Puis, dans les années 1930, le linguiste noir Lorenzo Dow Turner arriva avec un lourd enregistreur. Il releva des milliers de noms et de mots d’origine africaine, comme cooter, la tortue, ou nyam, manger. Plus au sud, une femme lui chanta une chanson en mendé, une langue de Sierra Leone.

      Vous en entendrez peut-être la musique chez les vannières du City Market. Si l’on vous rend service, dites tenki. Merci.
landmarks:
  fort-sumter:
    name: Fort Sumter
    teaser: L’îlot où commença la guerre de Sécession.
    story: |
      Vous voici sur une île artificielle, faite de granit de Nouvelle-Angleterre. Le 12 avril 1861, avant l’aube, les canons confédérés ouvrirent le feu. La garnison se rendit le lendemain, sans un seul tué dans le bombardement. Voyez comme les murs sont bas. Ils comptaient trois niveaux avant que l’artillerie de l’Union ne les abatte. Cherchez les obus encore fichés dans la brique.
  old-exchange:
    name: Ancienne Bourse et cachot
    teaser: En haut, une salle de bal. En bas, une prison.
    story: |
      Achevée en 1771, cette douane ferme Broad Street. Regardez les hautes fenêtres de l’étage. Derrière elles, la Caroline du Sud ratifia la Constitution et l’on fêta George Washington. Sous les voûtes de brique, les Britanniques enfermèrent des patriotes américains. Et juste dehors, pendant des générations, des esclaves furent vendus aux enchères. Peu d’édifices rapprochent autant de sens du mot liberté.
quiz:
  - ask: Quelle culture des marais enrichit les planteurs ?
    options: [Le café, Le blé, Le riz, Le cacao]
  - ask: Qu’est-ce qui distingue la she-crab soup ?
    options: [Le safran, Les œufs de crabe, La tomate, Le potiron]
  - ask: Pour quels ouvrages Philip Simmons est-il connu ?
    options: [Des cloches, Des portails en fer, Des barques, Des jarres]
  - ask: Pour quel crime les Fisher furent-ils vraiment condamnés ?
    options: [Vol de grand chemin, Empoisonnement, Piraterie, Faux en écriture]
  - ask: Qu’est-ce qu’un comeyah ?
    options: [Une tortue, Un panier, Une chanson, Un nouveau venu]
say:
  comeyah: keumya
