name: Perth
tagline: Des cygnes noirs entre désert et océan
chapters:
  origins:
    title: Une hache pour première pierre
    body: |
      La plupart des villes commencent par poser une pierre. Perth a commencé par abattre un arbre. Le 12 août 1829, Helen Dance, épouse d'un capitaine de marine, donna le coup de hache, et la colonie de la Swan eut sa capitale. Le nom devait plaire à sir George Murray, un ministre écossais.

      Le lieu s'appelait déjà Boorloo et appartenait aux Noongar whadjuk, qui virent bientôt clôturer leurs terres de chasse. Les colons peinèrent sur le sol sableux jusqu'à ce que l'or, trouvé dans l'intérieur, enrichisse la ville.

      Elle restait loin de tout. En 1962, quand l'astronaute John Glenn la survola de nuit, les habitants allumèrent leurs lampes pour le saluer. Il les vit, et Perth devint la Ville de la lumière.
  food:
    title: Des moules à l'accent sicilien
    body: |
      Ne mettez pas de chemise blanche pour dîner à Fremantle. Le plat favori du port de Perth, ce sont les moules au piment, un monceau de coquilles noires dans une sauce à la tomate et à l'ail, avec du pain pour saucer.

      Ce goût doit beaucoup aux familles italiennes. Des pêcheurs sont venus de Capo d'Orlando, en Sicile, et de Molfetta, dans les Pouilles, et beaucoup ont vécu de la langouste, que tous appellent ici crayfish. Depuis 1948, chaque printemps, ils portent la Madone dans les rues pour la bénédiction de la flotte.

      Ils ont aussi aidé la ville à découvrir le café en terrasse. Tant de tables bordent South Terrace que la rue est plus connue sous le nom de Cappuccino Strip.
  hiddenGems:
    title: Des kangourous à l'heure de pointe
    body: |
      Chaque matin, des milliers d'automobilistes traversent l'île Heirisson sans un regard. Le Causeway leur fait franchir la Swan en un instant. Tout près, derrière une clôture, quelques kangourous gris finissent leur petit déjeuner.

      C'était jadis un chapelet d'îlots boueux où les Noongar passaient à gué. Ils disaient Matagarup, car l'eau n'y couvrait que la jambe. L'autre nom rappelle un marin français qui remonta le fleuve en 1801.

      Suivez le sentier jusqu'à la pointe sud, et vous rencontrerez un homme de bronze armé d'une lance. C'est Yagan, résistant noongar abattu en 1833. Sa tête, emportée en Angleterre, ne revint qu'en 1997, après un long combat des siens. Ici, il se dresse entier, au bord de son fleuve.
  legends:
    title: Le serpent qui fit le fleuve
    body: |
      Pourquoi la Swan fait-elle tant de détours ? Les Noongar, qui la nomment Derbarl Yerrigan, répondent par l'histoire du Wagyl, un grand serpent du temps de la création.

      En glissant sur la terre, racontent-ils, il creusa les vallées et les chenaux. Là où il se reposa, il laissa des baies et des lacs. L'escarpement de Darling, la longue crête à l'est de la ville, serait son corps. Le Wagyl garde toujours l'eau douce, surtout la source au pied de Kings Park.

      Cette croyance est vivante, et elle a sa politesse. En arrivant près d'une rivière ou d'un étang, bien des Noongar y jettent une poignée de sable. Le serpent sait ainsi qui lui rend visite.
  language:
    title: Pourquoi tout finit en up
    body: |
      Lisez les panneaux autour de Perth, et vous croirez qu'on veut vous remonter le moral. Joondalup, Karrinyup, Gwelup. Cette terminaison n'a rien d'anglais. Dans la langue noongar, elle signifie le lieu de.

      Les habitants parlent plus noongar qu'ils ne le pensent. Deux arbres, le jarrah et le marri, ont gardé leur ancien nom, comme le quokka, le petit marsupial de l'île Rottnest. Même le calendrier revient, avec six saisons au lieu de quatre. La plus chaude est Bunuru, en février et en mars.

      Contre cette chaleur, l'anglais local a son remède. Les après-midi d'été, un vent frais arrive de l'océan, et toute la ville se sent mieux. On l'appelle le Docteur de Fremantle, et il consulte à domicile.
landmarks:
  blue-boat-house:
    name: Hangar bleu de Crawley
    teaser: Une simple cabane que l'on vient photographier de l'autre bout du monde.
    story: |
      Regardez la cabane bleue sur pilotis, au bout de l'étroite passerelle. Un hangar se dresse ici depuis les années trente environ, et il n'a longtemps servi qu'à abriter un bateau. Puis on l'a reconstruit, et internet l'a découvert. Voyageurs et jeunes mariés font désormais la queue pour la même photo. Surveillez l'eau en attendant, car des dauphins vivent dans ce fleuve.
  st-marys-cathedral:
    name: Cathédrale Sainte-Marie
    teaser: Trois générations de bâtisseurs, et toutes les coutures se voient.
    story: |
      Faites le tour de cette cathédrale et comptez ses églises. La première, modeste, fut achevée en 1865. On entreprit de la remplacer par un grand édifice gothique, mais l'argent manqua, et il ouvrit en 1930, inachevé, accolé à la vieille nef. Cela dura près de quatre-vingts ans. Cherchez au milieu la partie moderne et arrondie, qui a enfin complété l'ensemble en 2009.
quiz:
  - ask: Comment a-t-on marqué la fondation de Perth ?
    options: [En fondant une cloche, En creusant un puits, En abattant un arbre, En brûlant un navire]
  - ask: Quel est le surnom de South Terrace, à Fremantle ?
    options: [Cappuccino Strip, Mussel Mile, Lobster Lane, Little Sicily]
  - ask: Quels animaux vivent dans un enclos de l'île Heirisson ?
    options: [Des koalas, Des émeus, Des wombats, Des kangourous]
  - ask: Que jettent les Noongar dans l'eau pour saluer le Wagyl ?
    options: [Des coquillages, Du sable, Des feuilles, Des plumes]
  - ask: Qu'est-ce que le Docteur de Fremantle ?
    options: [Un ferry, Un vent, Une bière, Un oiseau]
