name: Medellín
tagline: Le printemps toute l'année, et ça monte partout
chapters:
  origins:
    title: Des mules aux télécabines
    body: |
      À Medellín, tout a dû franchir une montagne. Les Espagnols fondèrent un village dans la vallée d'Aburrá en 1616, et pendant des siècles l'or sortit et les pianos entrèrent à dos de mule. L'argent du café bâtit des filatures. Puis vinrent des familles fuyant la violence des campagnes, qui montèrent leurs maisons sur les pentes, brique par brique.

      La ville les oublia, mais pas le cartel de la cocaïne. En 1991, plus de six mille personnes furent assassinées ici. Les habitants aimeraient que vous pensiez aux victimes, et que vous laissiez les souvenirs à l'effigie de celui qui en fit tant.

      Le redressement eut bien des causes, dont une saute aux yeux. En 2004, une télécabine fut reliée au métro, et la longue montée du soir devint un vol de quelques minutes. Les bibliothèques ont suivi.
  food:
    title: Trop grand pour une assiette
    body: |
      Le plat s'appelle bandeja paisa, et bandeja signifie plateau, vous voilà prévenu. On y trouve des haricots rouges, du riz, du bœuf moulu, du chorizo, du boudin, de la banane plantain frite, de l'avocat, un œuf au plat et une petite arepa blanche. En travers s'étend une poitrine de porc croustillante, si entaillée qu'elle semble avoir des pattes. On se vante de leur nombre.

      Il descend du repas des muletiers, qui mangeaient comme s'il y avait une cordillère après le déjeuner, car il y en avait une. Le défilé complet est plus récent, sans doute composé par les restaurants au XXe siècle.

      Quand on proposa d'en faire le plat national, les autres régions s'indignèrent. Medellín ne s'en émut guère. Elle commanda le dessert traditionnel, la mazamorra, un bol de maïs au lait.
  hiddenGems:
    title: Les murs derrière le rideau
    body: |
      Tout le monde vient à Medellín pour Fernando Botero. Peu montent au quartier d'Aranjuez, chez un peintre que le jeune Botero admirait. Pedro Nel Gómez était un ingénieur qui apprit la fresque à Florence, et rentra décidé à mettre le peuple sur les murs publics.

      Dans les années trente, il couvrit l'hôtel de ville d'orpailleuses, de grévistes et d'enfants affamés. Beaucoup étaient nus, et aucun n'avait l'air reconnaissant. En 1950, un maire conservateur fit cacher les fresques derrière des rideaux.

      Chez lui, nul ne pouvait l'arrêter. Il dessina la maison lui-même, avec Giuliana, son épouse italienne, et en peignit les murs pendant des décennies, jusque dans les patios. C'est aujourd'hui un musée, que vous aurez souvent pour vous seul. Son hôtel de ville est devenu musée lui aussi. Les rideaux ont disparu.
  legends:
    title: Le chanteur qui n'est jamais reparti
    body: |
      Le vingt-quatre juin 1935, deux avions se percutèrent sur l'aérodrome de Medellín. Dans l'un se trouvait Carlos Gardel, la plus grande voix du tango, qui ne faisait ici qu'une escale.

      Les histoires commencèrent presque aussitôt. Il y avait eu des coups de feu à bord. Ou bien il avait survécu, trop brûlé pour se montrer, et chantait masqué dans les villages, où on le reconnaissait dès la première note. Son corps mit bel et bien des mois à regagner Buenos Aires, en partie à dos de mule, ce qui laissa du temps aux rumeurs.

      Medellín adopta sa musique comme si elle lui devait quelque chose. Il a sa statue dans le quartier de Manrique, et de vieux messieurs écoutent encore ses disques au Salón Málaga. Ils disent comme les Argentins. Il chante chaque jour un peu mieux.
  language:
    title: Eh bien, parce
    body: |
      On reconnaît un paisa, un habitant de la région, en trois mots environ, et l'un d'eux sera pues. Cela veut dire eh bien, ou alors, ou rien du tout. Le S est épais, presque chuinté, comme dans le nord de l'Espagne. Les amis se disent vos, et chaque phrase finit sur un petit balancement, comme une mule dans la descente.

      La surprise se dit eh, Ave María. Pour prendre de vos nouvelles, on demande qué más, quoi d'autre, comme si la conversation n'avait jamais cessé.

      Dans les années les plus dures, les jeunes des collines se firent un argot à eux, le parlache. Il parlait beaucoup d'armes et de mort. Mais le mot qui s'en est échappé, et que les chanteurs de reggaeton ont porté autour du monde, était le plus doux. C'est parce, et cela signifie ami.
landmarks:
  metropolitan-cathedral:
    name: Cathédrale métropolitaine et parc Bolívar
    teaser: Plus d'un million de briques, et quelqu'un a compté.
    story: |
      Dans une ville de brique, voici le plus majestueux des empilements, avec plus d'un million de pièces. L'architecte français Charles Carré la dessina dans le style roman, et il fallut une quarantaine d'années pour l'achever. Voyez comme arcs et corniches naissent de briques simplement tournées. À l'intérieur se trouve un grand orgue allemand, qu'il fallut hisser par-dessus les Andes.
  coltejer-building:
    name: Tour Coltejer
    teaser: Une entreprise textile a donné à son siège la forme de son métier.
    story: |
      Regardez le sommet pointu, percé d'une longue fenêtre. On y voit d'ordinaire une aiguille, avec son chas, car c'était le siège d'un grand fabricant de tissus. À son achèvement, en 1972, c'était le plus haut immeuble de Colombie. Un théâtre très aimé, le Junín, fut démoli pour lui faire place. Flâner dans la rue voisine a son propre verbe, juniniar.
  barefoot-park:
    name: Parc des Pieds nus
    teaser: Une seule tenue exigée, pas de chaussures.
    story: |
      Déchaussez-vous. Cette place date de la fin des années quatre-vingt-dix, quand les habitants avaient appris à craindre les lieux publics, et l'idée était de leur faire baisser la garde. Commencez par le bosquet de guadua, le bambou géant du pays. Traversez l'herbe et le sable, puis trempez les pieds dans les bassins. Votre voisin sera peut-être un banquier au pantalon retroussé.
quiz:
  - ask: Qu'a-t-on relié au métro de Medellín en 2004 ?
    options: [Un bac, Une télécabine, Un monorail, Un train à vapeur]
  - ask: Que signifie bandeja ?
    options: [Drapeau, Plateau, Selle, Festin]
  - ask: Que fit un maire des fresques de Pedro Nel Gómez ?
    options: [Il les vendit, Il les fit habiller, Il les envoya à Bogota, Il les cacha derrière des rideaux]
  - ask: Quelle musique chantait Carlos Gardel ?
    options: [La salsa, La cumbia, Le tango, Le boléro]
  - ask: Que veut dire le mot parce à Medellín ?
    options: [Ami, Argent, Montagne, Fête]
say:
  parce: parsé
  paisa: païssa
  pues: pouèss
