name: Manille
tagline: Là où les galions reliaient l'Asie à l'Amérique
chapters:
  origins:
    title: La soie part, l'argent arrive
    body: |
      Pendant plus de deux siècles, la fortune de Manille tint à un ou deux navires par an. Les Espagnols étaient là depuis 1571, quand Miguel López de Legazpi prit un port musulman à l'embouchure du Pasig. Ils le fortifièrent et le nommèrent Intramuros.

      Les jonques chinoises apportaient soie et porcelaine. Les galions les menaient à Acapulco, une traversée qui pouvait durer six mois, et revenaient lourds d'argent. Le cacao et le piment vinrent aussi. Le dernier galion navigua en 1815.

      L'Espagne céda la place aux États-Unis, puis vint l'occupation japonaise. En 1945, un mois de massacres et de bombardements tua environ cent mille civils et rasa la vieille ville. On répara les remparts, et les étudiants y déjeunent aujourd'hui.
  food:
    title: Le petit déjeuner en abrégé
    body: |
      À Manille, la carte du matin ressemble à un code secret. Tapsilog, longsilog, tosilog. En voici la clé. Si vient de sinangag, le riz de la veille sauté à l'ail. Log est la fin d'itlog, l'œuf. La première syllabe annonce le reste de l'assiette.

      Tap, c'est la tapa, du bœuf mariné, l'ancêtre de la famille. Long, c'est la longganisa, une saucisse dodue. To, c'est le tocino, un porc rouge et sucré. Le système accepte tout, d'où le bangsilog, au poisson-lait, et l'inévitable spamsilog.

      Trouvez un tapsihan, une de ces gargotes vouées à ces plats, versez du vinaigre épicé et mangez à la cuillère et à la fourchette. Qu'importe si vous vous levez tard. Dans une ville qui travaille la nuit, c'est toujours le matin de quelqu'un.
  hiddenGems:
    title: L'église venue par bateau
    body: |
      Dans les ruelles de Quiapo s'élèvent deux flèches gothiques vert pâle. Entrez à San Sebastian et tapotez un pilier. On dirait du marbre, mais c'est de l'acier peint. Les murs aussi, et les voûtes.

      Les séismes avaient ruiné les églises précédentes, et les religieux en avaient assez. L'ingénieur espagnol Genaro Palacios leur en dessina une qui ne tomberait pas. Fabriquée en Belgique, expédiée en pièces et rivetée sur place, elle fut achevée en 1891. Les vitraux vinrent d'Allemagne. On vous dira peut-être que Gustave Eiffel y a travaillé, mais rien ne le prouve.

      Le plan a réussi. San Sebastian a résisté aux séismes, aux typhons et à la guerre. Sa grande ennemie est désormais silencieuse, c'est la rouille.
  legends:
    title: La passagère de Balete Drive
    body: |
      Demandez à un taxi de Manille de prendre Balete Drive après minuit, et il proposera peut-être un détour. Cette rue de Quezon City, la ville voisine, porte le nom d'un figuier étrangleur, et les Philippins disent depuis longtemps que des esprits habitent ces arbres.

      Depuis le milieu du siècle dernier, des chauffeurs parlent d'une femme en blanc, aux longs cheveux noirs, qui attend au bord de la route. Elle monte et parle peu. Un regard au rétroviseur, et la banquette est vide. Pour les uns, une voiture l'a tuée là. Pour d'autres, un journaliste l'a inventée un jour sans nouvelles.

      Quoi qu'il en soit, la Dame blanche a inspiré des films, et le conseil circule toujours. Roulez, et oubliez le rétroviseur.
  language:
    title: Une ville qui parle à l'envers
    body: |
      Le tagalog de Manille est la base de la langue nationale, mais la ville ne le laisse jamais tranquille. Elle y mêle de l'anglais, et c'est le taglish. Elle donne l'heure en espagnol. Et pour s'amuser, elle a son verlan.

      Retournez les syllabes de father et de mother, et vous obtenez erpat et ermat. Tigas, dur, devient astig, génial. Une idole est un lodi. Le jeu est ancien. Au XIXe siècle, le réformateur Marcelo del Pilar mélangea les lettres de son nom pour signer Plaridel.

      Un petit mot reste intact. Po ne se traduit pas, il ajoute simplement du respect. Pour descendre d'un jeepney, criez para po. C'est un ordre espagnol suivi d'une révérence tagalog.
landmarks:
  fort-santiago:
    name: Fort Santiago
    teaser: Suivez les derniers pas d'un poète, scellés dans le sol.
    story: |
      Au-dessus de la porte, saint Jacques charge à cheval. Cette citadelle gardait l'embouchure pour l'Espagne, et ses cachots furent un lieu d'horreur sous l'occupation japonaise. Cherchez au sol des empreintes de métal. Elles retracent la dernière marche de José Rizal, le héros national, fusillé en 1896. Il avait caché son poème d'adieu dans un petit réchaud à alcool.
  san-agustin:
    name: Église Saint-Augustin
    teaser: La grande rescapée d'Intramuros a un plafond qui ment.
    story: |
      Achevée en 1607, elle fut la seule des sept grandes églises d'Intramuros à rester debout après la guerre. Remarquez la façade bancale. Un clocher, fendu par un séisme, a été démonté. Des lions chinois en pierre gardent l'entrée. À l'intérieur, observez les reliefs du plafond, puis regardez mieux. Ils sont plats, c'est un trompe-l'œil dû à deux décorateurs de théâtre italiens.
quiz:
  - ask: Vers quel port voguaient les galions de Manille ?
    options: [La Havane, Lisbonne, Valparaíso, Acapulco]
  - ask: Que désigne la syllabe log dans tapsilog ?
    options: [Le riz, Le bœuf, L'œuf, Le vinaigre]
  - ask: En quoi l'église San Sebastian est-elle construite ?
    options: [En corail, En bambou, En acier, En marbre]
  - ask: À quoi Balete Drive doit-elle son nom ?
    options: [À un arbre, À un général, À une rivière, À une danse]
  - ask: Qu'ajoute le mot po à une phrase ?
    options: [Du doute, Du respect, De l'urgence, De l'ironie]
