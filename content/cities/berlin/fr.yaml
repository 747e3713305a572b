name: Berlin
tagline: La langue bien pendue et la mémoire longue
chapters:
  origins:
    title: Le château dont personne ne voulait
    body: |
      Berlin était double bien avant qu’on songe à un mur. Sur une île de la Spree se trouvait Cölln, citée pour la première fois en 1237. Sur l’autre rive, Berlin. Toutes deux vivaient du commerce et aimaient se gouverner seules.

      Arriva Frédéric II, dit Dent de Fer, qui entreprit en 1443 de bâtir un château sur leurs terres. Les habitants ouvrirent une vanne et inondèrent le chantier. Les historiens appellent cela l’Indignation berlinoise. Elle échoua, et sa famille, les Hohenzollern, régna ici jusqu’en 1918.

      L’édifice n’a jamais cessé de diviser. L’Allemagne de l’Est dynamita sa carcasse bombardée en 1950, puis y installa son palais de la République. Démoli à son tour. Aujourd’hui, les vieilles façades sont de retour, toutes neuves, et les Berlinois s’indignent de plus belle.
  food:
    title: La sauce secrète de Herta
    body: |
      Les clients étaient rares, dit-on, en ce jour de septembre 1949, alors Herta Heuwer se mit à faire des essais dans son kiosque. Charlottenburg était encore en ruine. Elle mêla du curry et d’autres épices à du concentré de tomate, et en nappa une saucisse grillée.

      La currywurst nourrit bientôt les ouvriers qui rebâtissaient la ville. Heuwer déposa sa sauce sous le nom de Chillup, jura qu’elle ne contenait pas de ketchup et emporta la recette dans la tombe. Une plaque signale son coin de la Kantstrasse. Hambourg revendique aussi l’invention, ce que Berlin ignore superbement.

      Commandez-en une, et la question tombera : avec ou sans peau ? La seconde est fille de la pénurie, quand les boyaux manquaient. Dans les deux cas, elle arrive en rondelles, avec une fourchette minuscule.
  hiddenGems:
    title: Une montagne faite de maisons
    body: |
      Cette colline boisée de la forêt de Grunewald semble avoir toujours été là. Mais grattez le sentier du pied, et un morceau de brique peut surgir. Le Teufelsberg, la montagne du Diable, ce sont les gravats du Berlin bombardé, apportés par camion pendant plus de vingt ans, puis plantés d’arbres.

      Tout au fond gît une faculté nazie de technique militaire, inachevée. Tout en haut, Américains et Britanniques ont bâti une station d’écoute, aux dômes blancs comme des balles de golf géantes, pour épier le bloc de l’Est. Pendant ce temps, les Berlinois de l’Ouest skiaient sur la pente.

      Après la guerre froide, les espions ont cédé la place aux graffeurs. Des fresques couvrent presque chaque mur, et les sangliers fouillent ce qui fut autrefois des salles à manger.
  legends:
    title: La dame en blanc
    body: |
      Les gardes du château de Berlin redoutaient une visiteuse entre toutes. Elle était vêtue de blanc, ne faisait aucun bruit et, quand elle parcourait les couloirs, un Hohenzollern allait mourir, disait-on.

      Certains conteurs lui donnent le nom d’une femme bien réelle. Anna Sydow, veuve d’un fondeur de canons, était la maîtresse de l’électeur Joachim II. Celui-ci fit promettre à son fils de la protéger. À la mort de Joachim, en 1571, le fils l’enferma dans la citadelle de Spandau, où elle mourut quelques années plus tard.

      Selon la légende, elle revint chercher le parjure et lui apparut quelques jours avant sa mort. Une autre version la dit emmurée vivante dans un escalier du pavillon de chasse de Grunewald. Quoi qu’il en soit, elle lui a survécu de plusieurs siècles.
  language:
    title: Grande gueule et bon cœur
    body: |
      Si un chauffeur de bus vous rembarre et que tout le monde rit, vous venez de rencontrer la Berliner Schnauze, la gueule berlinoise. Elle est vive et sèche, et l’on jure ici qu’un cœur se cache derrière.

      Elle a ses propres sons. Le je allemand, ich, devient ick, et gut, bon, s’adoucit en jut. On attribue souvent aux réfugiés huguenots la Bulette, la boulette locale. Un petit pain est une Schrippe. Et le beignet à la confiture qu’une bonne partie de l’Allemagne appelle Berliner est, à Berlin, un Pfannkuchen.

      Le soir, deux mots de plus suffisent. Votre Kiez, ce sont vos quelques rues. Le Späti, c’est l’épicerie de nuit du coin, où la soirée commence sur un banc bancal, des heures avant que quiconque pense à faire la queue devant un club.
landmarks:
  brandenburg-gate:
    name: Porte de Brandebourg
    teaser: La déesse du sommet a passé plusieurs années à Paris.
    story: |
      Levez les yeux vers la déesse et ses quatre chevaux. Ils plurent tant à Napoléon qu’après la prise de Berlin, en 1806, il les fit expédier en caisses à Paris. Ils rentrèrent en 1814. Cherchez maintenant la double rangée de pavés dans la chaussée, côté ouest. Là passait le Mur, qui a isolé la porte pendant vingt-huit ans.
  reichstag:
    name: Reichstag
    teaser: Ici, le public marche au-dessus de ses élus.
    story: |
      Ces silhouettes qui montent en spirale dans la coupole de verre sont des visiteurs. Norman Foster les a placés au-dessus de l’hémicycle, tandis qu’un cône de miroirs envoie la lumière du jour aux députés. L’édifice a brûlé en 1933 et a été pris d’assaut en 1945. Certains murs portent encore les noms griffonnés par les soldats soviétiques, que le Parlement a choisi de garder.
  tv-tower:
    name: Tour de télévision
    teaser: Un État athée l’a bâtie, le soleil y a ajouté une croix.
    story: |
      L’Allemagne de l’Est a inauguré cette tour en 1969 pour montrer ce que savait faire le socialisme, et ses 368 mètres passent difficilement inaperçus. Reculez et observez la sphère d’acier. Quand le soleil frappe ses facettes, le reflet dessine une croix. C’était gênant pour un régime hostile à la religion, et les Berlinois, ravis, ont parlé de la revanche du pape.
  neues-museum:
    name: Neues Museum
    teaser: Néfertiti habite une maison qui montre ses cicatrices.
    story: |
      Repérez les endroits où la brique claire et nue rejoint la façade ancienne. Dévasté par les bombes, ce musée est resté en ruine des décennies. L’architecte David Chipperfield a comblé les vides sans les maquiller, et il a rouvert en 2009. Le buste de Néfertiti y dispose d’une salle à coupole pour lui seul. Un seul œil est incrusté, l’autre n’a jamais été retrouvé.
  memorial-church:
    name: Église du Souvenir
    teaser: Les Berlinois ont refusé qu’on abatte ce clocher brisé.
    story: |
      Un raid aérien a dévasté cette église en 1943. Quand l’architecte Egon Eiermann a proposé de raser la ruine, les Berlinois ont protesté jusqu’à sauver le moignon. Ils l’appellent la dent creuse. Le nouvel octogone voisin paraît gris depuis la rue, alors entrez. Ses murs sont une ruche de verre venu de Chartres, et tout y baigne dans un bleu profond.
  holocaust-memorial:
    name: Mémorial aux Juifs assassinés d’Europe
    teaser: Avancez, et la ville se tait peu à peu.
    story: |
      Au bord, les blocs de béton vous arrivent à peine au genou. Continuez. Le sol se creuse, les blocs vous dépassent, et les allées sont trop étroites pour marcher à deux. Ouvert en 2005, ce champ de quelque 2700 stèles, conçu par Peter Eisenman, ne porte aucun nom. Les noms sont sous terre, au centre d’information, où on les lit un à un.
quiz:
  - ask: Comment les habitants ont-ils résisté au château de Dent de Fer ?
    options: [En brûlant les échafaudages, En cachant les pierres, En inondant le chantier, En enlevant l’architecte]
  - ask: Quel nom Herta Heuwer a-t-elle donné à sa sauce ?
    options: [Currix, Spreefeuer, Chillup, Tomatina]
  - ask: De quoi le Teufelsberg est-il fait ?
    options: [De sable glaciaire, De scories de charbon, De déblais du métro, De gravats de la guerre]
  - ask: Où Anna Sydow fut-elle emprisonnée ?
    options: [À la citadelle de Spandau, Au château de Köpenick, Au château de Charlottenburg, Sur l’île aux Paons]
  - ask: Qu’est-ce qu’un Späti ?
    options: [Un bus de nuit, Une épicerie de nuit, Un petit pain, Une boulette]
say:
  jut: youte
  gut: goute
  Kiez: Kitse
