name: Chiang Mai
tagline: Un carré de temples sous une montagne sacrée
chapters:
  origins:
    title: Trois rois et un plan
    body: |
      La précédente capitale du roi Mangrai était sans cesse inondée, il soigna donc la suivante. Selon les chroniques, il trouva entre la montagne et la rivière Ping un lieu où des cerfs blancs tenaient tête aux chiens de chasse. Il invita deux amis, les rois de Sukhothaï et de Phayao, à vérifier ses plans, et ils le persuadèrent de voir plus petit.

      En 1296, il traça un carré presque parfait, avec rempart et douves. Il l'appela Chiang Mai, la ville nouvelle. On la concevait comme un corps vivant, la tête à la porte nord et le nombril au centre.

      Son royaume était le Lanna, le pays du million de rizières. Il fait depuis longtemps partie de la Thaïlande, mais les douves sont toujours pleines.
  food:
    title: Des nouilles, deux fois
    body: |
      Le khao soi n'arrive pas à choisir entre nouilles tendres et nouilles croustillantes, alors il a les deux. Les premières baignent dans un curry doré au coco, avec une cuisse de poulet. Les autres, frites, sont posées dessus comme un nid.

      Le plat est sans doute venu à dos de mulet. Pendant des siècles, des marchands musulmans du Yunnan ont mené leurs caravanes par la Birmanie jusqu'à Chiang Mai, et beaucoup se sont fixés autour de la mosquée Ban Ho, près de l'actuel bazar de nuit. Voilà pourquoi les vieilles maisons le servent au poulet ou au bœuf. En chemin, il a ramassé des épices birmanes et du lait de coco thaï.

      Il arrive inachevé, avec une soucoupe d'échalotes crues, de moutarde marinée et de citron vert, et l'équilibre vous appartient. Venez à midi. Les meilleures marmites sont vides à deux heures.
  hiddenGems:
    title: Des tunnels pour un moine vagabond
    body: |
      À l'ouest de la ville, près de l'université, la route finit dans les arbres, et la circulation cède la place aux cigales et à des poules à demi sauvages. Voici le Wat Umong, le temple des tunnels.

      Il y a quelque six siècles, raconte-t-on, un roi comptait sur un moine brillant, qui avait la manie de disparaître des jours entiers en forêt. Il fit donc bâtir des galeries de brique sous un tertre, peintes d'oiseaux et de fleurs, pour lui offrir une forêt où il ne pourrait pas se perdre. De faibles traces de peinture subsistent.

      Abandonné, le lieu a repris vie dans les années quarante. Des têtes de Bouddha brisées, venues de temples en ruine, se sont rassemblées dans une clairière moussue. Même les arbres enseignent, car les moines ont accroché des proverbes à leurs troncs.
  legends:
    title: Laissons décider l'éléphant
    body: |
      Un moine nommé Sumana apporta un jour au roi de Chiang Mai une relique du Bouddha, un fragment d'os. Au moment de l'enchâsser, dit la légende, elle se sépara en deux. Un morceau resta dans le jardin royal. Personne ne savait où devait aller l'autre.

      Le roi Kuena le fit donc sangler sur le dos d'un éléphant blanc, et ouvrit la porte nord. L'animal tourna vers l'ouest et se mit à gravir le Doi Suthep, entre forêts et cascades, la cour haletant derrière lui. Là-haut, il barrit, tourna trois fois, s'agenouilla et mourut.

      On bâtit le sanctuaire doré à cet endroit. Chaque année, les nouveaux étudiants de l'université montent ensemble à pied, tout aussi essoufflés.
  language:
    title: Tout doucement
    body: |
      Si vous avez appris à Bangkok à dire aroi, délicieux, tout est à refaire. Ici, on dit lam. Les femmes finissent leurs phrases par un jao doux et traînant, et la devise locale est ton ton yon, quelque chose comme prendre son temps.

      C'est le kham mueang, la langue du Nord. Elle a son propre alphabet, rond comme une rangée de bulles, que les moines gravaient sur des feuilles de palmier. Quand Bangkok prit le contrôle, l'école n'enseigna que le thaï central, et le parler du Nord passa pour rustique.

      Puis, dans les années soixante-dix, un jeune homme nommé Jaran Manopetch prit une guitare et chanta du folk dans cette langue, et tout le pays fredonna. On entend ses chansons presque chaque soir dans les bars de la rivière.
landmarks:
  wat-phra-singh:
    name: Wat Phra Singh
    teaser: Passez la grande salle. Le trésor, c'est la petite, derrière.
    story: |
      Faites le tour jusqu'à la petite salle de bois appelée Lai Kham, dont les toits descendent comme les ailes d'un oiseau qui couve. Ses peintures sont pleines d'habitants du XIXe siècle qui flirtent, fument et montrent leurs jambes tatouées. Son Bouddha est le plus aimé de la ville. Chaque avril, au Nouvel An thaï, on le promène dans les rues pour que chacun l'asperge d'eau parfumée.
  doi-suthep:
    name: Wat Phra That Doi Suthep
    teaser: Deux serpents vous font monter quelque trois cents marches.
    story: |
      Les rampes de l'escalier sont deux nagas, la tête en bas et la queue en haut. Il fallait jadis des heures aux pèlerins pour gravir la montagne. Puis, en 1934, le moine Khruba Siwichai demanda des volontaires, et des milliers vinrent avec des houes tailler la route en moins de six mois. Déchaussez-vous, et faites trois fois le tour de la flèche dorée.
  wat-suan-dok:
    name: Wat Suan Dok
    teaser: Un jardin de fleurs royal, aujourd'hui planté de tours blanches.
    story: |
      Son nom signifie jardin de fleurs, ce qu'il était avant qu'un roi ne l'offre à un moine de passage, au XIVe siècle. La grande cloche dorée suit le style du Sri Lanka. Les petits sanctuaires blancs abritent les cendres de la famille royale de Chiang Mai. La princesse Dara Rasami les réunit ici, après des années comme épouse royale à Bangkok, où elle s'obstinait à s'habiller comme dans le Nord.
quiz:
  - ask: Que signifie le nom de Chiang Mai ?
    options: [Ville nouvelle, Cerf blanc, Colline dorée, Rizière]
  - ask: Qui a sans doute apporté le khao soi ?
    options: [Des marins portugais, Des moines du Sri Lanka, Des forestiers britanniques, Des marchands du Yunnan]
  - ask: Pour quoi le Wat Umong est-il connu ?
    options: [Son toit d'argent, Sa salle flottante, Sa cloche géante, Ses tunnels]
  - ask: Selon la légende, qui choisit le site du sanctuaire du Doi Suthep ?
    options: [Un ermite, Une princesse, Un éléphant blanc, Un tigre]
  - ask: Que signifie lam dans la langue du Nord ?
    options: [Lent, Délicieux, Bonjour, Cher]
say:
  Chiang Mai: Tchiang Maï
  khao soi: kao soï
  aroi: aroï
