name: Málaga
tagline: Des sardines grillées et près de trois mille étés
chapters:
  origins:
    title: Le théâtre sous le jardin
    body: |
      En 1951, des ouvriers aménagent le jardin de la nouvelle Maison de la culture de Málaga quand ils heurtent des gradins. Ils ont trouvé un théâtre romain, et le bâtiment neuf est en partie assis dessus.

      Ici, cela arrive où que l'on creuse. Les Phéniciens ont fondé Malaka il y a près de trois mille ans. Les Romains préparaient leur sauce de poisson près du port. Au XIe siècle, les souverains musulmans bâtirent l'Alcazaba sur la colline, en empruntant les colonnes du théâtre. Les Rois catholiques prirent la ville en 1487, après un siège cruel.

      Pendant quarante ans, Málaga se demanda quelle culture garder. Dans les années quatre-vingt-dix, la Maison fut enfin abattue. On joue de nouveau sur une scène inaugurée sous Auguste.
  food:
    title: Des barques qui ne partent jamais
    body: |
      Sur les plages d'El Palo et de Pedregalejo, vous verrez de petites barques pleines de sable et de feu. Ce sont des cuisines. Le cuisinier enfile une demi-douzaine de sardines sur un roseau, les sale et le plante près des bûches d'olivier, attentif au vent pour ne pas les enfumer.

      Voilà l'espeto. On raconte qu'Alphonse XII s'arrêta pour en goûter un et saisit couteau et fourchette. Le patron, Miguel Martínez Soler, le reprit aussitôt. Avec les doigts, Majesté.

      La sardine serait plus grasse pendant les mois sans R, de mai à août. Le reste de l'année, il y a les anchois frits, les boquerones. Les habitants en mangent tant que c'est devenu leur surnom.
  hiddenGems:
    title: Un jardin pour les étrangers
    body: |
      Un protestant mort à Málaga avait jadis de tristes adieux. Exclus de la terre catholique, les défunts étaient enterrés de nuit sur la plage, à la merci des vagues. Le consul britannique, William Mark, ne le supportait pas, et en 1831 il ouvrit un cimetière sur un coteau, à l'est.

      Le cimetière anglais est devenu un jardin de cyprès, de géraniums et d'oiseaux. Dans son coin le plus ancien, les tombes sont couvertes de coquillages. Le poète espagnol Jorge Guillén y repose, comme l'écrivain Gerald Brenan.

      Hans Christian Andersen, venu en 1862, tomba amoureux du lieu. Cherchez la minuscule tombe de Violette, qui vécut un mois. Son épitaphe, en français, dit que c'est ce que vivent les violettes.
  legends:
    title: Le bandit et la rose blanche
    body: |
      Les gardes le talonnaient, dit la légende, quand le bandit Zamarrilla se jeta dans une chapelle aux portes de Málaga. Il n'y avait qu'une cachette. Il se glissa sous le manteau de la Vierge.

      Ils fouillèrent partout, sans le voir. Il voulut ensuite remercier, mais n'avait qu'une rose blanche. Il la fixa avec son poignard sur la poitrine de la statue et, sous ses yeux, les pétales devinrent rouges. Il renonça au brigandage et finit ses jours parmi les moines.

      La chapelle est toujours là, au bout de la rue Mármoles. Chaque Jeudi saint, sa Vierge traverse la nuit sur un trône immense. Regardez sa poitrine. Elle porte un poignard et une rose rouge.
  language:
    title: Neuf façons de demander un café
    body: |
      À Málaga, vous pouvez commander un nuage sans étonner personne. Une nube est un verre de lait avec une goutte de café. Un peu plus, et c'est une sombra, une ombre. Moitié-moitié, c'est un mitad.

      Le système vient du Café Central, place de la Constitution. Dans la pénurie qui suivit la guerre civile, son patron, José Prado, se lassa de jeter du café pour des clients difficiles. Il baptisa donc neuf dosages et les afficha. Pour compléter le tableau, il ajouta un verre vide, nommé no me lo ponga, laissez tomber.

      Le café a fermé en 2022, mais toute la ville parle sa langue. Demandez aussi un pitufo. Cela veut dire schtroumpf, et vous aurez un petit pain grillé.
landmarks:
  cathedral:
    name: Cathédrale de Málaga
    teaser: Comptez les tours, vous comprendrez son surnom.
    story: |
      Une tour dépasse quatre-vingts mètres. L'autre s'arrête net, sur quelques colonnes nues. Voilà pourquoi on l'appelle la Manquita, la petite manchote. Commencé en 1528, le chantier cessa en 1782, faute de fonds. On aime dire ici que l'argent partit aider l'indépendance américaine, mais il servit peut-être à des routes. À l'intérieur, cherchez les stalles sculptées par Pedro de Mena.
  picasso-museum:
    name: Musée Picasso
    teaser: L'enfant parti à neuf ans est revenu dans un palais.
    story: |
      Picasso est né à quelques rues d'ici en 1881 et a quitté Málaga enfant. Ses tableaux sont rentrés en 2003, grâce à sa belle-fille Christine et à son petit-fils Bernard. Ils habitent le palais de Buenavista, du XVIe siècle. Remarquez sa tour carrée et son patio paisible. Descendez ensuite au sous-sol, où vous attendent les murs de la ville phénicienne.
quiz:
  - ask: Qu'ont découvert des ouvriers en 1951 ?
    options: [Un théâtre romain, Un navire phénicien, Un bain arabe, Une tombe royale]
  - ask: Quel poisson garnit l'espeto traditionnel ?
    options: [Le thon, La sardine, Le merlu, La morue]
  - ask: Qu'est-ce qui couvre les plus vieilles tombes du cimetière anglais ?
    options: [Des carreaux, De l'ardoise, Des ancres, Des coquillages]
  - ask: Qu'a offert Zamarrilla à la Vierge ?
    options: [Une bague, Un cierge, Une rose, Un manteau]
  - ask: Que vous sert-on si vous commandez une nube ?
    options: [Un petit pain, Un vin doux, Un café très laiteux, Une meringue]
say:
  nube: noubé
  pitufo: pitoufo
