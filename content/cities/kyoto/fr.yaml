name: Kyoto
tagline: Mille ans d'empereurs et de bonnes manières
chapters:
  origins:
    title: Deux temples, pas un de plus
    body: |
      La ville des temples fut fondée pour fuir les temples. À Nara, l'ancienne capitale, le clergé bouddhiste était devenu si puissant que l'empereur Kanmu décida de déménager. Son premier site lui valut un meurtre et des inondations, et dura dix ans.

      En 794, il recommença, dans une vallée bordée de montagnes sur trois côtés. Il la nomma Heian-kyo, capitale de la paix et de la tranquillité, et la dessina en damier, comme Chang'an en Chine. Seuls deux temples officiels furent autorisés, de part et d'autre de la porte sud. Celui de l'est, le To-ji, est toujours là.

      Les empereurs restèrent jusqu'en 1869, quand la cour s'installa à Tokyo. Quant à la règle sur les temples, elle n'a pas tenu. Kyoto en compte environ mille six cents.
  food:
    title: Le poisson qui survivait au voyage
    body: |
      Tendez l'oreille en juillet au comptoir d'un restaurant de Kyoto, vous entendrez peut-être un crissement régulier. Le cuisinier tranche des arêtes.

      Ce poisson, c'est le hamo, un cousin du congre, long, féroce et si plein d'arêtes qu'ailleurs on le boudait souvent. Mais Kyoto est dans les terres et, sans réfrigérateur, la marée tournait sur les routes d'été. Le hamo, lui, arrivait vivant. Les cuisiniers ont donc trouvé le moyen de le manger. Avec un long couteau très lourd, ils l'incisent presque à chaque millimètre, à travers chair et arêtes, sans jamais couper la peau.

      Dans l'eau bouillante, chaque morceau s'ouvre comme une fleur blanche. On le sert froid, avec une pâte de prune acide. Il s'en mange tant pendant la fête de Gion qu'on l'appelle aussi la fête du hamo.
  hiddenGems:
    title: Mille deux cents visages sous la mousse
    body: |
      Dépassez la bambouseraie d'Arashiyama et montez jusqu'à semer la foule. À l'Otagi Nenbutsu-ji, une autre foule vous attend, en pierre celle-là.

      Le petit temple avait été inondé, déplacé puis ravagé par un typhon quand Kocho Nishimura, sculpteur et moine, le prit en charge. En 1981, il invita des gens ordinaires à venir tailler un disciple du Bouddha. Il leur montra comment faire et laissa chacun trouver le visage qu'il voulait. Dix ans plus tard, ils étaient mille deux cents.

      Certains prient, d'autres rient aux éclats. Deux partagent du saké. L'un tient une raquette de tennis. La colline humide les a tous habillés de mousse, et on leur donnerait des siècles. Longez les rangs sans hâte. Les visiteurs aiment dire que l'un d'eux vous ressemble.
  legends:
    title: Service de nuit aux enfers
    body: |
      Ono no Takamura a bien existé. Ce poète et courtisan du IXe siècle avait un tel franc-parler qu'il fut exilé aux îles Oki. Selon la légende de Kyoto, il avait aussi un second métier.

      Chaque soir, il gagnait le temple Rokudo Chinno-ji, près des anciens cimetières, et descendait dans un puits. En bas, il assistait Enma, le juge des morts. Un récit parle d'un ministre qui mourut, comparut devant le tribunal et y trouva son collègue de bureau. Takamura glissa un mot en sa faveur, et le ministre se réveilla dans son lit.

      Le puits est toujours dans le jardin du temple. Chaque mois d'août, on y fait la queue pour sonner une cloche dont la voix, dit-on, porte jusqu'à l'autre monde et rappelle les ancêtres à la maison.
  language:
    title: Vous prendrez bien un peu de riz ?
    body: |
      Si votre hôte de Kyoto vous propose un bubuzuke, simple bol de riz arrosé de thé, cherchez vos chaussures. La blague court dans tout le Japon. L'offre voudrait dire qu'il est temps de partir.

      C'est surtout un numéro de conteur comique, mais il colle à la ville, tant son parler, le kyo-kotoba, est doux et indirect. Ce fut pendant des siècles la langue de la capitale et le modèle du pays. Merci se dit okini, avec un o long et lent. Le marchand vous accueille d'un oideyasu. Même le haricot a droit à un titre, omame-san, quelque chose comme l'honorable monsieur Haricot.

      Les adresses aussi ont leurs mots. Aller au nord, c'est agaru, monter, vers le palais. Aller au sud, c'est sagaru. L'empereur est parti depuis longtemps, mais les itinéraires s'inclinent encore.
landmarks:
  golden-pavilion:
    name: Pavillon d'or
    teaser: La retraite d'un shogun, plus jeune qu'elle n'en a l'air.
    story: |
      Regardez le pavillon deux fois, sur la rive puis dans l'étang. Il fut bâti pour le shogun retiré Ashikaga Yoshimitsu, et chacun de ses trois niveaux a son style. Seuls les deux du haut sont dorés à la feuille. En 1950, un jeune novice l'incendia, et ce que vous voyez date de 1955. L'oiseau sur le toit est, comme il se doit, un phénix.
  kiyomizu-dera:
    name: Kiyomizu-dera
    teaser: Le balcon grâce auquel les Japonais se jettent à l'eau.
    story: |
      La grande terrasse de bois surplombe la pente de treize mètres, sur des piliers assemblés sans clous. Quand un Japonais prend une décision hardie, il parle encore de sauter de la terrasse de Kiyomizu. Descendez admirer la charpente par en dessous. Vous y trouverez aussi trois minces filets tombant côte à côte, l'eau pure qui donne son nom au temple.
  fushimi-inari:
    name: Sanctuaire Fushimi Inari
    teaser: Des milliers de portiques rouges, chacun avec un nom dans le dos.
    story: |
      Commencez par les renards de pierre. Ce sont les messagers d'Inari, divinité du riz, et l'un tient dans sa gueule la clé du grenier. Inari veille aussi sur les affaires, d'où ces tunnels de portiques vermillon qui gravissent la montagne. Franchissez-en quelques-uns, puis retournez-vous. Au dos de chacun, les caractères noirs donnent la date et le nom du particulier ou de l'entreprise qui a payé.
  ryoan-ji:
    name: Ryoan-ji
    teaser: Quinze pierres. Essayez de toutes les voir à la fois.
    story: |
      Asseyez-vous sur la véranda et comptez les pierres dans le gravier ratissé. Il y en a quinze, mais presque partout l'une se cache derrière une autre. Nul ne sait vraiment qui a conçu ce jardin zen, ni ce qu'il signifie. Les uns voient des îles, les autres une tigresse menant ses petits à travers l'eau. Observez aussi le mur. Ses taches viendraient d'une huile mêlée à l'argile.
  nijo-castle:
    name: Château de Nijo
    teaser: Le parquet chante là où les shoguns ont tiré leur révérence.
    story: |
      Entrez dans le palais et écoutez vos pas. Les couloirs gazouillent, car des crampons frottent contre des clous sous les lames. Ce sont les parquets rossignols. Le premier shogun Tokugawa acheva cette résidence en 1603, et l'on y peignit ensuite tigres et pins pour impressionner les hôtes. Dans ces mêmes salles, en 1867, le dernier shogun annonça qu'il rendait le pouvoir à l'empereur.
  sanjusangen-do:
    name: Sanjusangen-do
    teaser: Mille et une figures dorées patientent dans une seule salle.
    story: |
      Cette salle de bois mesure quelque cent vingt mètres, et il faut bien cela. Mille statues grandeur nature de Kannon, bodhisattva de la compassion, s'alignent de part et d'autre d'un géant assis. Comparez les visages, car bien des mains les ont sculptés. Longez ensuite la galerie ouest, où des archers samouraïs rivalisaient en tirant d'un bout à l'autre pendant un jour et une nuit.
quiz:
  - ask: Quelle influence l'empereur Kanmu fuyait-il en quittant Nara ?
    options: [Les samouraïs, Le clergé bouddhiste, Les marchands de riz, Les émissaires chinois]
  - ask: Pourquoi le hamo est-il devenu le poisson d'été de Kyoto ?
    options: [Il survivait au voyage, Il n'a pas d'arêtes, Il vit dans les douves du palais, Un empereur l'a décrété]
  - ask: Qui a sculpté les statues de l'Otagi Nenbutsu-ji ?
    options: [Des moines médiévaux, Des prisonniers, Des sculpteurs de la cour, Des gens ordinaires]
  - ask: Dans la légende, comment Takamura gagne-t-il les enfers ?
    options: [En barque, Par un puits, À travers un miroir, Par un pont]
  - ask: D'après la blague, que signifie l'offre d'un bubuzuke ?
    options: [Restez dormir, Vous semblez fatigué, Il est temps de partir, Vous êtes de la famille]
say:
  bubuzuke: boubouzouké
  oideyasu: oïdéyassou
  Gion: Guionne
