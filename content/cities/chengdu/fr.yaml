name: Chengdu
tagline: Poivre vif et thé lent
chapters:
  origins:
    title: L’homme qui inventa l’après-midi libre
    body: |
      Chengdu a le même nom et la même adresse depuis quelque vingt-trois siècles. Au début, l’adresse était risquée. Chaque printemps, la rivière Min jaillissait des montagnes et noyait la plaine.

      Vers 256 avant notre ère, le gouverneur Li Bing régla l’affaire sans barrage. À Dujiangyan, il fendit la rivière avec une île de pierres serrées dans des paniers de bambou. Puis il ouvrit un canal dans une falaise, en chauffant la roche et en la faisant éclater à l’eau froide. Les crues partaient d’un côté, et de l’autre les champs recevaient juste leur dû. Le système marche toujours.

      La famine à peu près abolie, la plaine devint le Pays de l’abondance, et les gens découvrirent qu’ils avaient du temps. Les maisons de thé ne désemplissent pas depuis.
  food:
    title: Le teint de madame Chen
    body: |
      Dans les années soixante du XIXe siècle, les porteurs d’huile faisaient halte dans une gargote près du pont Wanfu. Ils achetaient du tofu et un peu de viande, prélevaient une louche de leur charge et priaient la patronne de cuisiner le tout. Madame Chen avait le visage marqué par la variole. Le plat s’appelle mapo tofu, le tofu de la grêlée.

      Son rouge vient de la pâte de fèves de Pixian, fermentée un an ou plus en jarres ouvertes. Mais l’événement, c’est la poudre brune du dessus. Ce poivre du Sichuan ne brûle pas. Il fait bourdonner les lèvres, à environ cinquante vibrations par seconde, ont mesuré des chercheurs.

      Engourdi et pimenté, ensemble, cela se dit mala. L’anesthésie est là pour que vous puissiez continuer.
  hiddenGems:
    title: Le papier rose de la poétesse
    body: |
      Pendant que la foule est chez les pandas, descendez la rivière jusqu’au parc de la tour Wangjiang, où tout est vert, sombre, et grince. Plus de cent sortes de bambous y poussent, pour l’amour d’une femme qui les aimait.

      Xue Tao vivait sous les Tang. Orpheline de père, elle anima les banquets du gouverneur, et dépassait tant les convives qu’on parla de lui donner une charge. Plus tard, elle vécut seule, en robe taoïste, et se lança dans les affaires. Le papier était trop grand pour ses brefs poèmes, alors elle fit le sien, en petites feuilles d’un rose profond. Les poètes se l’arrachèrent mille ans.

      Il reste d’elle quelque quatre-vingt-dix poèmes. Commandez un thé près de son puits, et restez jusqu’à la nuit.
  legends:
    title: L’héritière derrière le comptoir
    body: |
      Sima Xiangru, de Chengdu, était bègue, sans le sou, et merveilleux à la cithare. Invité chez un magnat du fer, il savait que la fille de la maison, la jeune veuve Zhuo Wenjun, écoutait derrière un paravent. Il joua donc l’air du phénix qui cherche sa compagne. Elle s’enfuit avec lui la nuit même.

      Sa maison contenait quatre murs. Le père leur refusa la moindre pièce. Alors, raconte-t-on, ils ouvrirent une taverne dans la ville du vieil homme, où elle servait tandis que le poète faisait la plonge en caleçon. Mort de honte, le père leur versa une fortune pour qu’ils arrêtent.

      Ce sont depuis deux mille ans les fugueurs préférés de la Chine. La rue Qintai, de la Terrasse de la cithare, leur doit son nom et, comme il se doit, regorge de bijoutiers.
  language:
    title: Les oreilles molles
    body: |
      Ailleurs en Chine, un homme se vexerait si vous disiez que sa femme commande. À Chengdu, il reconnaîtra, radieux, qu’il est un pa erduo, une oreille molle, attendrie à force d’être tirée. On a aussi appelé ainsi un vélo à siège latéral, sur lequel les maris conduisaient leur épouse au marché.

      Le parler local est un mandarin aux tons redistribués et aux angles arrondis. On y confond gaiement N et L. Bavarder se dit bai longmenzhen, déployer la formation de la porte du dragon, comme si les potins étaient une campagne militaire. Il y faut un fauteuil de bambou et environ quatre heures.

      Quand le thé est bon et que le mah-jong sourit, un seul mot dit tout. Bashi. On ne saurait être mieux.
landmarks:
  wuhou-shrine:
    name: Temple Wuhou
    teaser: C’est la tombe d’un empereur, mais on vient pour son conseiller.
    story: |
      L’enseigne de la porte nomme l’empereur Liu Bei, enterré ici. Personne n’en tient compte. On désigne le lieu d’après son ministre Zhuge Liang, le grand stratège des Trois Royaumes, dont le nom en Chine signifie génie. Cherchez sa statue, un éventail de plumes à la main. Suivez ensuite l’allée courbe entre les murs rouges, sous les bambous, jusqu’au paisible tertre impérial.
  jinsha:
    name: Musée du site de Jinsha
    teaser: Des ouvriers ont trouvé un royaume perdu, et un or fin comme du papier.
    story: |
      En 2001, une pelleteuse remonta ici de l’ivoire. Dessous gisait un centre du peuple de Shu, vieux de trois mille ans, qui a laissé des tonnes de défenses et pas un mot écrit. Cherchez l’anneau de feuille d’or, à peine plus large que la paume, où quatre oiseaux tournent autour du soleil. Vous le verrez ensuite partout. Chengdu en a fait son emblème.
quiz:
  - ask: Comment Li Bing a-t-il percé la falaise ?
    options: [Avec de la poudre, Avec des forets de fer, Avec des éléphants, Avec du feu et de l’eau]
  - ask: Que fait le poivre du Sichuan ?
    options: [Il fait bourdonner les lèvres, Il rougit la sauce, Il épaissit la sauce, Il parfume l’haleine]
  - ask: Que fabriquait la poétesse Xue Tao ?
    options: [Des éventails de soie, Du papier rose, Des flûtes de bambou, Du thé au jasmin]
  - ask: Comment les amants ont-ils fait honte au père ?
    options: [En mendiant à sa porte, En entrant à l’opéra, En ouvrant une taverne, En publiant ses lettres]
  - ask: Qui appelle-t-on oreille molle à Chengdu ?
    options: [Une commère, Un mélomane, Un mari obéissant, Un bébé panda]
say:
  Chengdu: Tchengdou
  Xue: Chué
  Qintai: Tchinetaï
