name: Sarajevo
tagline: Des minarets, des cloches et le temps d’un autre café
chapters:
  origins:
    title: Une ville offerte en cadeau
    body: |
      Sarajevo doit son nom à un sérail, la résidence qu’un gouverneur ottoman bâtit au bord de la Miljacka au XVe siècle. Mais son vrai créateur vint un peu après. Gazi Husrev-beg, petit-fils d’un sultan, avait une fortune et plus d’héritier. Il la dépensa pour la ville.

      Il lui donna une mosquée, une école, une bibliothèque, des bains et une cuisine pour les pauvres. Puis il ajouta des boutiques, dont les loyers paieraient le tout à jamais. Des marchands arrivèrent, orthodoxes et catholiques, et des juifs aux familles chassées d’Espagne. Ils priaient à quelques centaines de pas les uns des autres.

      Sa fondation fonctionne toujours, après les empires, les incendies et un siège. Regardez la tour de l’horloge près de sa mosquée. Elle semble déréglée, mais on l’ajuste pour que douze heures tombent au coucher du soleil.
  food:
    title: Le troisième café veut dire au revoir
    body: |
      À Sarajevo, un café peut prendre tout l’après-midi. Il arrive sur un plateau martelé dans la rue des chaudronniers, dans un pot à long manche appelé džezva. À côté, une petite tasse sans anse, des morceaux de sucre et un loukoum. Dites café bosnien, s’il vous plaît.

      Déposez un peu de mousse dans la tasse et versez. N’y jetez pas le sucre. Trempez un coin, croquez, et buvez au travers. Savourer ainsi son petit rituel s’appelle le ćejf, et nul n’a le droit de le troubler.

      À la maison, les tournées ont un nom. La première est dočekuša, la bienvenue. La deuxième est razgovoruša, pour causer. La troisième, nettement plus claire, est sikteruša. Poliment traduit, c’est le café qui vous montre la porte.
  hiddenGems:
    title: Le livre que tous ont sauvé
    body: |
      Dans une petite salle gardée du Musée national repose un livre taché de vin. La Haggadah de Sarajevo fut peinte dans le nord de l’Espagne vers 1350, pour la Pâque d’une famille juive. Elle partit avec les exilés, passa devant un censeur italien, et fut vendue au musée en 1894.

      Pendant la Seconde Guerre mondiale, un officier allemand vint la réclamer. Le bibliothécaire musulman, Derviš Korkut, lui aurait répondu qu’un autre officier l’avait déjà prise. Il la fit passer dans un village de montagne. Sa femme et lui cachèrent aussi une jeune juive.

      En 1992, on la sauva de nouveau, sous les obus, pour la mettre dans un coffre de banque. Des décennies après le geste de Korkut, sa propre fille dut fuir le Kosovo. Israël l’accueillit.
  legends:
    title: Brique par brique, par dépit
    body: |
      À la fin du XIXe siècle, les autorités austro-hongroises voulaient un hôtel de ville magnifique au bord de la rivière. Elles avaient les plans, tout en rayures et arcs mauresques. Elles avaient l’argent. Elles avaient aussi un vieillard nommé Benderija, dont la maison gênait.

      Il refusait de vendre. On raconte qu’après un long marchandage, il posa ses conditions. Il voulait un sac de ducats d’or, et que sa maison fût portée sur l’autre rive, brique par brique, et remontée à l’identique. L’empire céda. Assis sur le pont, dit-on, il regarda passer chaque chargement en fumant.

      Les Bosniens appellent cela l’inat, un entêtement plein de défi, et l’admirent plutôt. La Maison du dépit est aujourd’hui un restaurant. Elle fait face à l’hôtel de ville, sans ciller.
  language:
    title: Êtes-vous de la raja ?
    body: |
      Sous les Ottomans, raja désignait le troupeau, les petites gens qui payaient l’impôt. À Sarajevo, c’est devenu le plus beau compliment. Être raja, c’est être des nôtres, quels que soient la religion et le revenu. On paie sa tournée, on ne frime pas, on sait rire de soi. Le contraire est un papak, un sabot.

      Entre eux, ils s’appellent jarane, mon pote, et sèment partout un petit ba qui ne veut rien dire. Ils inversent aussi les syllabes, dans un verlan nommé šatrovački, si bien que zdravo, salut, devient vozdra.

      Cet humour a tenu près de quatre ans de siège. On raconte encore que quelqu’un avait peint sur la grande poste, ici c’est la Serbie. Dessous, une autre main répondit, ici c’est la poste, imbécile.
landmarks:
  latin-bridge:
    name: Pont Latin
    teaser: Le XXe siècle s’est trompé de rue à ce carrefour.
    story: |
      Placez-vous au bout nord de ce petit pont ottoman et regardez l’angle d’en face. Le vingt-huit juin 1914, l’archiduc François-Ferdinand avait déjà échappé à une bombe. On changea l’itinéraire, mais le chauffeur tourna ici par erreur, et s’arrêta. Gavrilo Princip, dix-neuf ans, était sur le trottoir. Deux balles tuèrent l’archiduc et sa femme Sophie. Quelques semaines plus tard, l’Europe était en guerre.
  sebilj:
    name: Fontaine Sebilj
    teaser: Qui boit ici, dit-on, sera obligé de revenir.
    story: |
      Un sebilj était un kiosque où un préposé offrait de l’eau aux passants, par charité. Sarajevo en comptait beaucoup. Un pacha en donna un à cette place en 1753, mais le treillis de bois devant vous est son successeur, d’époque autrichienne. Trouvez les becs dans le socle de pierre, si les pigeons le permettent. Puis suivez le bruit des marteaux jusqu’à la rue des chaudronniers.
  tunnel-of-hope:
    name: Tunnel de l’espoir
    teaser: Pendant des années, on entra dans une capitale d’Europe par la maison de cette famille.
    story: |
      En 1993, la ville étant encerclée, des volontaires creusèrent à la pioche des deux côtés de la piste de l’aéroport. Ils se rejoignirent après quatre mois. Vivres, armes et blessés parcouraient quelque huit cents mètres de boue et ressortaient ici, chez les Kolar. Regardez les murs criblés, puis suivez le court tronçon ouvert. Vous devrez vous baisser, comme tout le monde alors.
quiz:
  - ask: Quand la vieille horloge marque-t-elle douze heures ?
    options: [Au coucher du soleil, À l’aube, À l’ouverture du bazar, Au lever de la lune]
  - ask: Que dit à l’invité le café appelé sikteruša ?
    options: [Restez dormir, Le dîner est prêt, Donnez-nous des nouvelles, Il est temps de partir]
  - ask: Où la Haggadah de Sarajevo a-t-elle été faite ?
    options: [À Jérusalem, À Istanbul, En Espagne, À Vienne]
  - ask: Qu’exigea Benderija en plus de l’or ?
    options: [Un titre de noblesse, Sa maison sur l’autre rive, Un bureau à l’hôtel de ville, Un nouveau pont]
  - ask: Que signifie vozdra ?
    options: [Santé, Salut, Merci, Imbécile]
say:
  raja: raya
  ćejf: tcheïf
  jarane: yarané
