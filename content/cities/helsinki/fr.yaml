name: Helsinki
tagline: Du granit, l'air du large et une capitale sur commande
chapters:
  origins:
    title: La ville dont personne ne voulait
    body: |
      Il fallut forcer les premiers habitants d'Helsinki à y vivre. En 1550, le roi de Suède Gustave Vasa voulait un port rival de Tallinn, et ordonna aux marchands d'autres villes de déménager. Ils supplièrent qu'on les laisse rentrer. Le port manquait de fond, le commerce ne venait pas, et en 1710 la peste tua la plupart de ceux qui restaient.

      Puis la Russie prit la Finlande à la Suède. Le tsar Alexandre Ier trouvait l'ancienne capitale, Turku, trop proche de Stockholm, et en 1812 il promut cette bourgade, dont un quart venait de brûler.

      La reconstruction échut à un Allemand, Carl Ludvig Engel, qui la couvrit de colonnes et d'enduits pâles. Elle ressemble tant à Saint-Pétersbourg que Hollywood, privé de Russie pendant la guerre froide, venait tourner ici.
  food:
    title: Le hachis du maréchal
    body: |
      Prenez de l'agneau, du hareng salé, de l'oignon et de l'ail. Hachez le tout et cuisez des heures, jusqu'à obtenir une chose brune qui a l'air d'une erreur. C'est le vorschmack, et Helsinki le sert sur ses plus belles nappes.

      On le doit au maréchal Mannerheim, chef des armées finlandaises pendant la guerre, puis président. Il l'aurait découvert comme officier du tsar, peut-être à Varsovie, où les cuisines juives le connaissaient bien. Il le mangeait au Savoy, un restaurant dominant l'Esplanade, dessiné par Aino et Alvar Aalto en 1937. On l'accompagne de betterave, de cornichons et de crème aigre.

      À côté attend son propre schnaps, glacé et versé jusqu'à bomber au-dessus du bord. Vous êtes censé le lever sans en renverser. Pour le deuxième, personne n'y compte.
  hiddenGems:
    title: Des planches jusqu'à l'île aux Moutons
    body: |
      Une des îles d'Helsinki se rejoint à pied, sans pont. Un chemin de bois s'enfonce entre des roseaux plus hauts que vous, et en quelques minutes la ville n'est plus qu'un bruissement.

      C'est la baie de la Vieille Ville, à l'embouchure de la Vantaa, là où Helsinki fut fondée. La vase qui en fit un mauvais port s'est révélée parfaite pour les oiseaux, et l'on y a vu quelque trois cents espèces. Écoutez les panures à moustaches, qui tintent comme des clochettes.

      Les planches s'arrêtent à Lammassaari, l'île aux Moutons. Une société ouvrière de tempérance en fit sa villégiature il y a plus d'un siècle, et y a laissé une grande salle en rondins sous les pins. Autour, des cabanes à peine plus grandes qu'un lit. Montez à l'observatoire et retournez-vous vers la capitale.
  legends:
    title: L'officier livré avec les briques
    body: |
      La plupart des fantômes restent là où ils sont morts. Celui du théâtre Alexandre aurait été livré avec les matériaux.

      En 1854, pendant la guerre de Crimée, Britanniques et Français détruisirent la forteresse russe de Bomarsund, aux îles Åland. Ses briques étaient trop bonnes pour être perdues, et beaucoup partirent pour Helsinki. Certaines, raconte-t-on, finirent dans un petit théâtre doré de Bulevardi, bâti en 1879 pour la garnison russe. Avec elles arriva un officier tombé au combat. Le personnel a parlé de pas, de portes qui s'ouvrent seules et d'une silhouette en uniforme.

      Pendant plus de soixante-dix ans, l'opéra et le ballet nationaux lui tinrent compagnie. Quand ils déménagèrent en 1993, on se demanda s'il suivrait. Il préfère apparemment ses vieilles briques.
  language:
    title: Ne dites jamais Hesa
    body: |
      Helsinki a deux surnoms, et l'un d'eux vous trahit. Les gens de la campagne disent Hesa. Les natifs disent Stadi, d'après le mot suédois pour ville.

      C'est un indice sur l'argot local. Vers 1900, finnophones et suédophones s'entassaient dans les mêmes immeubles de Kallio et de Sörnäinen, avec des soldats russes au bout de la rue. Leurs enfants avaient besoin de jouer ensemble. Ils prirent donc la grammaire finnoise et la bourrèrent d'emprunts, au point qu'un provincial suivait à peine. Comprendre se dit snaijata, du russe. Le tram est un spora, du suédois.

      Les instituteurs le détestaient. Il a aujourd'hui un dictionnaire de plus de mille pages et une association pour le défendre. On y a même traduit les aventures de Donald.
landmarks:
  cathedral:
    name: Cathédrale d'Helsinki
    teaser: Douze apôtres sur le toit, un tsar au pied des marches.
    story: |
      Engel dessina cette église blanche avec une seule coupole, mais mourut avant son achèvement en 1852. Son successeur ajouta les quatre petites, et douze apôtres de zinc. Montez les marches et retournez-vous. La statue de la place est celle du tsar Alexandre II, qui élargit l'autonomie finlandaise. Quand un autre tsar entreprit de la rogner, on protesta en couvrant ce monument de fleurs.
  rock-church:
    name: Église Temppeliaukio
    teaser: Pour bâtir cette église, on a commencé par la dynamite.
    story: |
      Du dehors, on ne voit guère qu'une butte de granit et un dôme bas. Les architectes, les frères Timo et Tuomo Suomalainen, ont creusé leur église en plein roc, et elle a ouvert en 1969. Cherchez les traces de forage, laissées exprès. Ces parois brutes en font une superbe salle de concert. Puis regardez le plafond, vaste spirale de cuivre flottant sur un anneau de jour.
  havis-amanda:
    name: Havis Amanda
    teaser: Elle fit scandale, et reçoit une casquette chaque printemps.
    story: |
      Elle sort tout juste de la mer et jette un regard en arrière, tandis que quatre otaries l'arrosent. Ville Vallgren la modela à Paris, et lors de son inauguration en 1908 beaucoup la trouvèrent scandaleusement nue et bien trop française. Helsinki l'appelle aujourd'hui Manta. La veille du Premier Mai, les étudiants la lavent et la coiffent d'une casquette blanche, et la fête commence.
quiz:
  - ask: Quel port Helsinki devait-elle concurrencer ?
    options: [Tallinn, Riga, Stockholm, Lübeck]
  - ask: Que hache-t-on avec l'agneau dans le vorschmack ?
    options: [Du hareng salé, Du renne, Des champignons, Des écrevisses]
  - ask: Qui fit de Lammassaari sa villégiature ?
    options: [La famille du tsar, Une société de tempérance, Un club nautique, Un groupe de peintres]
  - ask: Comment le fantôme serait-il arrivé au théâtre ?
    options: [Dans un piano, Dans une malle de costumes, Avec les briques, Avec un ballet en tournée]
  - ask: Comment les natifs d'Helsinki appellent-ils leur ville ?
    options: [Hesa, Spora, Manta, Stadi]
say:
  snaijata: snaïyata
  Hesa: Héssa
  Åland: Olande
