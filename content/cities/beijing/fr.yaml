name: Pékin
tagline: Une cité impériale tracée sur une seule ligne
chapters:
  origins:
    title: L'oncle qui déplaça la capitale
    body: |
      Pékin doit son rang à une querelle de famille. Kubilaï Khan y avait régné, mais quand les Ming chassèrent les Mongols, ils gouvernèrent depuis Nankin et laissèrent un prince garder le Nord.

      Ce prince se révolta contre son propre neveu et lui prit le trône. Devenu l'empereur Yongle, il ne se sentit jamais à l'aise dans le Sud, et rebaptisa en 1403 son ancien fief Beijing, la capitale du Nord. Le bois vint des forêts du Sichuan, le grain par le Grand Canal. En 1420, la Cité interdite était prête.

      Tout fut ordonné sur une seule ligne, du nord au sud, avec le trône dessus. La ville n'a jamais lâché ce fil. Pour les Jeux olympiques de 2008, elle l'a simplement prolongé vers le nord.
  food:
    title: La querelle des deux fours
    body: |
      Le canard laqué est d'abord une affaire de peau. Le cuisinier la gonfle d'air pour la décoller de la graisse, l'ébouillante, la badigeonne de sirop de malt et la laisse sécher. Alors seulement commence la dispute.

      Une école, celle du restaurant Bianyifang, rôtit à four fermé, à la chaleur des parois. L'autre suit Quanjude, ouvert en 1864, qui suspend ses volailles près d'un feu de bois fruitier. La première promet une chair plus juteuse, la seconde un plus beau croustillant. Dans les deux cas, on découpe à votre table, et l'on roule le tout dans de fines crêpes, avec ciboule et sauce sucrée.

      Le canard a même servi la diplomatie. En 1971, lors de pourparlers secrets, Zhou Enlai le fit découvrir à Henry Kissinger au déjeuner. Nixon vint l'année suivante.
  hiddenGems:
    title: Des airs transmis depuis cinq siècles
    body: |
      Dans une ruelle nommée Lumicang se tient un temple aux tuiles noires et aux rares visiteurs. Patientez un peu, des musiciens viendront peut-être vous jouer le XVe siècle.

      Le temple Zhihua fut bâti dans les années 1440 par Wang Zhen, un eunuque si puissant qu'il se serait approprié la musique de la cour. Il finit mal, tué dans une campagne où les Mongols capturèrent son empereur. Mais ses moines continuèrent de jouer, sur des hautbois, des flûtes, des orgues à bouche et un carillon de petits gongs.

      Chaque génération instruisit la suivante, avec ordre de ne rien changer. La chaîne faillit se rompre au XXe siècle, jusqu'à ce qu'on fasse venir de jeunes villageois auprès des derniers vieux moines. Ils se comptent comme la vingt-septième génération.
  legends:
    title: La cage du marchand de grillons
    body: |
      À chaque angle de la Cité interdite s'élève une tour aux toits si nombreux que l'œil s'y perd. Pékin a son histoire pour expliquer qui a su la dessiner.

      L'empereur, dit-on, exigeait neuf poutres, dix-huit piliers et soixante-douze arêtes, et les charpentiers y jouaient leur tête. Des semaines passèrent sans une idée. L'un d'eux, errant désespéré, croisa un vieillard qui vendait des grillons, et en acheta un pour sa jolie cage en tiges de sorgho. De retour au chantier, il en compta distraitement les pièces. Neuf, dix-huit, soixante-douze.

      On ne revit jamais le colporteur, et tous conclurent que c'était Lu Ban, patron des charpentiers. Venez au crépuscule, quand la tour se reflète dans les douves. Vous aurez deux fois plus à compter.
  language:
    title: Le son d'une langue qui s'enroule
    body: |
      Le mandarin standard repose sur le parler de Pékin, et vous vous attendez donc à entendre votre manuel. Puis vous montez dans un taxi.

      Les Pékinois enroulent la fin des mots dans un r chaud et grondant. La porte, men, devient mer. Jouer, wan, devient war. L'habitude a ses règles, qu'aucun panneau n'indique. Une petite porte ordinaire prend le r, mais la grande porte Tiananmen, jamais. Au milieu d'une phrase, des syllabes peuvent être avalées tout rond.

      Les manières restent pourtant celles d'une cour. Le vous de politesse, nin, s'entend ici bien plus que dans le Sud. Et un long bavardage sans but se dit kan dashan, qu'on explique souvent par tailler dans une grande montagne. Votre chauffeur s'y attaquera avec plaisir.
landmarks:
  supreme-harmony:
    name: Salle de l'Harmonie suprême
    teaser: Comptez les animaux du toit pour connaître son rang.
    story: |
      Regardez les angles du toit jaune. Derrière un petit homme monté sur un oiseau s'alignent des bêtes, et plus il y en a, plus l'édifice est noble. La limite était normalement de neuf. Cette salle en a dix. On y intronisait les empereurs, dont le dernier, âgé de deux ans, ne cessa de pleurer. Les grandes cuves de bronze contenaient de l'eau, car la salle brûlait souvent.
  temple-of-heaven:
    name: Temple du Ciel
    teaser: Un calendrier de bois où l'empereur priait pour les moissons.
    story: |
      La rotonde porte trois toits bleus, couleur du ciel. L'empereur y venait, après un jeûne, demander de bonnes récoltes. Penchez-vous pour voir les colonnes. Les quatre du centre figurent les saisons, les douze suivantes les mois, et les douze dernières les anciennes heures du jour. La foudre la détruisit en 1889, et on la rebâtit fidèlement.
  lama-temple:
    name: Temple des Lamas
    teaser: Tout au fond attend un bouddha haut comme un immeuble.
    story: |
      Les tuiles jaunes signalent qu'un empereur a vécu ici. C'était la demeure du futur empereur Yongzheng, devenue en 1744 un monastère bouddhiste tibétain. Remarquez les enseignes, écrites en mandchou, en chinois, en tibétain et en mongol. Puis suivez l'encens jusqu'au haut pavillon du fond. Son bouddha s'élève à dix-huit mètres, et serait taillé dans un seul tronc de santal.
quiz:
  - ask: Que signifie le nom Beijing ?
    options: [Capitale du Nord, Porte d'or, Paix centrale, Ville du khan]
  - ask: Que brûle Quanjude pour rôtir ses canards ?
    options: [Du charbon, Du bambou, Du bois fruitier, Des feuilles de thé]
  - ask: Que transmet le temple Zhihua depuis des siècles ?
    options: [Un art martial, Sa musique, Une recette de thé, Un théâtre d'ombres]
  - ask: Selon la légende, qu'est-ce qui inspira les tours d'angle ?
    options: [Une lanterne, Un lotus, Un nid, Une cage à grillons]
  - ask: Quel son les Pékinois ajoutent-ils à la fin des mots ?
    options: [Un s, Un r, Un m, Un k]
say:
  Quanjude: Tchuanne-dju-deu
  Zhihua: Djeu-houa
  nin: nine
