name: Bruxelles
tagline: Une capitale qui refuse de se prendre au sérieux
chapters:
  origins:
    title: Où est passée la rivière ?
    body: |
      Paris a la Seine et Londres la Tamise. Bruxelles a la Senne, mais vous pourriez vivre ici des années sans la voir.

      La ville est née sur une île de cette rivière, où saint Géry aurait bâti une chapelle. Son nom signifie la maison dans le marais. Pendant des siècles, la Senne fit tourner des moulins et servit aux tanneurs, aux teinturiers et aux brasseurs, jusqu'à n'être plus qu'un égout. En 1866, le choléra tua plus de trois mille personnes.

      Le bourgmestre Jules Anspach fit enfouir la rivière sous des voûtes de brique, rasa les ruelles de ses berges et posa des boulevards par-dessus. La place Saint-Géry marque toujours l'île. Elle est aujourd'hui cernée de cafés, et tout ce qui y coule sort d'une pompe.
  food:
    title: Une bière faite par l'air de la nuit
    body: |
      La plupart des brasseurs ont la terreur des microbes de passage. Chez Cantillon, brasserie familiale fondée à Anderlecht en 1900, on ouvre les volets pour les inviter.

      Par les nuits froides, le moût brûlant est pompé dans un bac de cuivre, au grenier, où s'y déposent des levures sauvages. Puis il dort jusqu'à trois ans dans de vieux fûts. Cela donne le lambic, plat et acide. Mariez du jeune et du vieux, il pétille en bouteille et devient gueuze. Ajoutez des cerises, voilà la kriek. Personne ne dérange les araignées, qui s'occupent des mouches.

      Commandez une gueuze un soir dans un vieil estaminet, avec une tartine de fromage blanc et des radis. La première gorgée est un choc. À la troisième, vous goûtez l'air de Bruxelles.
  hiddenGems:
    title: Le peintre qui fit une bonne affaire
    body: |
      Juste derrière le Parlement européen se cache un musée que presque personne ne visite, et que l'État belge a promis de garder pour toujours.

      Antoine Wiertz se croyait l'égal de Rubens. Paris lui rit au nez. Il vint donc à Bruxelles et, en 1850, fit une offre au gouvernement. Si on lui construisait un immense atelier, la nation aurait ses tableaux, pourvu qu'ils restent sur ces murs. Le gouvernement accepta.

      Et les voici, certains hauts comme une maison. Il y a des anges en guerre, Napoléon aux enfers, et un homme enterré trop tôt qui soulève le couvercle de son cercueil. Wiertz inventa pour eux sa propre peinture mate, qui a mal vieilli. Mais un marché est un marché.
  legends:
    title: Un petit garçon qui vise juste
    body: |
      Devant Manneken-Pis, tout le monde commence par dire qu'il est tout petit. Le garçon de bronze dépasse à peine le demi-mètre, et fut modelé en 1619 pour une fontaine publique. Personne ne sait plus pourquoi il fait ce qu'il fait, alors Bruxelles a fourni des raisons.

      Dans le récit préféré, l'ennemi avait placé de la poudre sous les remparts. Un petit Julien tomba sur la mèche allumée, et employa le seul moyen dont il disposait. Dans un autre, c'est un duc au berceau, suspendu à un arbre, qui arrosa l'armée adverse.

      Il a été enlevé plusieurs fois, et possède plus de mille costumes. Des soldats français l'ayant malmené, Louis XV s'excusa avec un habit de brocart.
  language:
    title: La pire des insultes
    body: |
      Dans les Marolles, le vieux quartier populaire, il existe une injure grave. C'est skieven architek, architecte tordu. La tradition la destine à Joseph Poelaert, dont le colossal palais de justice a rasé une partie du quartier et écrase le reste depuis 1883.

      Ces mots sont du brusseleir, un dialecte néerlandais qui s'est imbibé de français à mesure que la ville changeait de langue. Un vantard est un dikkenek, un gros cou. Un chien bâtard est un zinneke, d'après la rivière où l'on noyait les chiens errants, et les gens aux racines mêlées portent aujourd'hui ce nom avec fierté.

      Peu le parlent encore couramment, mais des millions l'ont lu. Hergé, qui l'entendait chez sa grand-mère, en a tiré les langues étrangères de Tintin. Les Syldaves parlent bruxellois.
landmarks:
  grand-place:
    name: Grand-Place
    teaser: Les canonniers visaient la flèche, et touchèrent tout le reste.
    story: |
      En 1695, les canons de Louis XIV prirent pour cible la flèche de l'hôtel de ville. Elle survécut, et la place brûla tout autour. Les corporations rebâtirent en quelques années, chacune voulant éclipser sa voisine. Cherchez la maison des bateliers, au pignon en poupe de navire. Puis trouvez le cygne au-dessus d'une porte. Karl Marx y retrouvait des ouvriers allemands.
  atomium:
    name: Atomium
    teaser: Un cristal de fer, grossi cent soixante-cinq milliards de fois.
    story: |
      Ces neuf sphères montrent la place des atomes dans un cristal de fer. L'ingénieur André Waterkeyn les dessina pour l'Exposition universelle de 1958, et elles devaient être démontées ensuite. Bruxelles n'a pas pu s'en séparer. Remarquez les trois paires de jambes. L'ensemble devait tenir sur une seule boule, jusqu'à ce que des essais montrent que le vent le renverserait.
  horta-museum:
    name: Musée Horta
    teaser: Une maison où même les poignées de porte semblent pousser.
    story: |
      Victor Horta se construisit cette maison et cet atelier à partir de 1898. Regardez les balcons, où le fer, matière des gares, s'enroule comme une plante et s'ouvre en ailes de libellule. Les maisons bruxelloises étaient sombres au milieu, alors il évida la sienne. Dedans, un escalier monte vers une verrière dorée, et même un jour gris en redescend tout chaud.
quiz:
  - ask: Qu'a fait Jules Anspach de la Senne ?
    options: [Il l'a enfouie, Il l'a élargie, Il l'a barrée, Il l'a mise en bouteilles]
  - ask: D'où viennent les levures du lambic ?
    options: [D'une abbaye, Du pain de seigle, De l'air, D'un laboratoire]
  - ask: Qu'a obtenu Antoine Wiertz en échange de ses tableaux ?
    options: [Un titre, Un siège de député, Un immense atelier, Un voyage à Rome]
  - ask: Dans le récit préféré, qu'a éteint le petit Julien ?
    options: [Un four en feu, Une mèche allumée, Un cierge, Un fanal]
  - ask: Quel métier est devenu une insulte dans les Marolles ?
    options: [Avocat, Brasseur, Banquier, Architecte]
say:
  Poelaert: Poulart
  skieven: skiveune
