name: Mombasa
tagline: Une île nourrie par la mousson, parfumée de cardamome
chapters:
  origins:
    title: Les horaires du vent
    body: |
      Une partie de l’année, le vent de cette côte souffle d’Arabie et d’Inde. Puis il fait demi-tour. Les marins venus avec une mousson devaient attendre l’autre, et entre-temps ils commerçaient, priaient et se mariaient. De cette attente, des bourgs de pêcheurs africains sortirent cités swahilies.

      Mombasa avait l’avantage d’être une île, avec des eaux profondes des deux côtés. La tradition lui donne pour fondatrice une reine, Mwana Mkisi. Le géographe al-Idrissi la connaissait au XIIe siècle, et Ibn Battuta y passa une nuit, admirant ses mosquées de bois.

      En 1498 arriva Vasco de Gama, qui fut mal reçu. Les Portugais revinrent brûler la ville. Suivirent les Omanais et les Britanniques. Son ancien nom, Mvita, est souvent traduit par l’île de la guerre.
  food:
    title: Un petit déjeuner à poche
    body: |
      Avant la chaleur, un raclement monte des cuisines de la vieille ville. Quelqu’un râpe une noix de coco, assis sur un mbuzi, un tabouret pliant muni d’une lame dentée. Le mot veut dire chèvre.

      On presse la pulpe deux fois. Le premier lait est épais, le second léger, et aucune cuisinière de Mombasa ne les confondrait. Dans le léger mijotent des pois d’Angole, et l’épais vient à la fin. C’est le mbaazi. On en met aussi dans une pâte à la cardamome, coupée en triangles et frite jusqu’à ce qu’elle gonfle. Ce sont les mahamri.

      Les femmes vendent les deux sur le pas de leur porte. Croquez un coin, le beignet est creux. Remplissez-le de pois. Puis avalez un dé de café amer au gingembre, et affrontez la journée.
  hiddenGems:
    title: Une forêt faite par des mille-pattes
    body: |
      Au nord de l’île, une cimenterie avait creusé le vieux corail jusqu’à laisser un désert blanc et brûlant. En 1971, l’agronome suisse René Haller entreprit d’y faire pousser quelque chose. Des nombreuses espèces d’arbres qu’il essaya, trois seulement survécurent. La meilleure était le filao, mais ses aiguilles tombées ne pourrissaient pas.

      Il remarqua alors qu’un gros mille-pattes noir à pattes rouges les mangeait. Il en ramassa des centaines, et leurs crottes devinrent de la terre. Le parc Haller est aujourd’hui une forêt ombreuse, avec des girafes.

      Après le tsunami de 2004, on y amena un bébé hippopotame orphelin. Il courut vers la forme ronde et grise la plus proche, une tortue géante plus que centenaire. Owen et Mzee furent inséparables les deux années suivantes.
  legends:
    title: Qui habite le pilier ?
    body: |
      Parmi les entrepôts proches du bac de Likoni, une tour en pierre de corail penche à côté d’une petite mosquée. Elle mesure environ quatorze mètres, et elle est creuse. Nul ne sait bien à quoi servait le pilier de Mbaraki. On y a vu un minaret, un amer, le tombeau d’un cheikh, et on lui donne quelque trois cents ans.

      Les gens de Mombasa ont depuis longtemps une explication plus simple. Un esprit y habite. Sur cette côte, on traite ces êtres en voisins, qui préfèrent les ruines, les grottes et les baobabs, et raffolent de parfum.

      On est donc venu discrètement, avec de l’encens et de l’eau de rose, demander un enfant ou une guérison. Les maîtres religieux désapprouvent. Le port a presque tout avalé alentour, mais personne n’a voulu expulser le locataire.
  language:
    title: Lisez ma jupe
    body: |
      Le swahili de Mombasa, le kimvita, est une langue de poètes, qui prise l’art de ne pas dire les choses en face. Les femmes laissent donc parler leurs vêtements.

      Un kanga est un rectangle de coton éclatant, vendu par paire, avec une phrase au-dessus de l’ourlet. Un marchand de Mombasa, Kaderdina Hajee Essak, aurait popularisé ces devises au début du XXe siècle. La boutique de sa famille se trouve rue Biashara. Certaines sont de simples proverbes, comme haraka haraka haina baraka, la hâte n’est pas bénie. D’autres avertissent une commère, ou informent une rivale qu’elle perd son temps.

      Il suffit de passer lentement devant la bonne personne. Elle ne peut se plaindre sans avouer qu’elle se sent visée. N’en achetez donc jamais un pour ses couleurs avant qu’on vous l’ait traduit.
landmarks:
  fort-jesus:
    name: Fort Jésus
    teaser: Les secours arrivèrent au bout de trente-trois mois, juste trop tard.
    story: |
      Les Portugais commencèrent ce fort en 1593, sur un plan italien, en taillant sa base dans le corail. Voyez comme chaque bastion couvre les murs de son voisin. En 1696, une flotte omanaise l’assiégea. La faim et la maladie réduisirent les défenseurs à une poignée, et il tomba après presque trois ans. À l’intérieur, cherchez le mur où soldats ou marins désœuvrés ont dessiné navires et poissons en noir et rouge.
  tusks:
    name: Défenses de Mombasa
    teaser: Aucun éléphant n’a souffert, et elles devaient être provisoires.
    story: |
      Les premières défenses de cette avenue étaient de toile et de bois, pour saluer une visite royale britannique dans les années cinquante. La ville s’y attacha, et les fit refaire en aluminium. Placez-vous prudemment dans l’axe de la chaussée, et les deux paires dessinent un M. Elles rappellent aussi le véritable ivoire qui quittait ce port, porté jusqu’à la côte à dos d’homme.
quiz:
  - ask: Qui a fondé Mombasa selon la tradition ?
    options: [Une reine, Un marin persan, Un capitaine portugais, Un pêcheur de perles]
  - ask: Qu’est-ce qu’un mbuzi dans une cuisine de Mombasa ?
    options: [Un four d’argile, Une cafetière, Une râpe à coco, Une boîte à épices]
  - ask: Quels animaux ont fabriqué le sol du parc Haller ?
    options: [Les termites, Les mille-pattes, Les crabes, Les roussettes]
  - ask: Qui habiterait le pilier de Mbaraki ?
    options: [Un python, Un ermite, Une chouette blanche, Un esprit]
  - ask: Qu’imprime-t-on au-dessus de l’ourlet d’un kanga ?
    options: [Le nom de sa propriétaire, Une carte, Une devise, Une recette]
say:
  mbuzi: mbouzi
  haina: haïna
  Mzee: Mzé
