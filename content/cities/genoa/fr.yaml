name: Gênes
tagline: De fiers palais au fond des ruelles
chapters:
  origins:
    title: Des invités tirés au sort
    body: |
      Adossée aux montagnes, presque sans un champ à labourer, Gênes n'avait que la mer. Ses galères battent Pise à la Meloria en 1284, et ses marchands s'installent jusqu'en Crimée. Puis ils trouvent mieux que le fret. Ils prêtent de l'argent, surtout aux rois d'Espagne.

      Les bénéfices deviennent des palais, comme ceux de l'actuelle via Garibaldi. Mais une république n'a pas de cour, alors où loger un prince de passage ?

      Dès 1576, les plus belles demeures sont inscrites sur des listes, les Rolli, selon leur splendeur. À l'arrivée d'un hôte d'État, on tire au sort, et le gagnant paie tout. Quarante-deux de ces palais figurent aujourd'hui au patrimoine mondial. On comprend que la ville soit surnommée la Superbe.
  food:
    title: Sept choses dans un mortier
    body: |
      Gênes organise un championnat du monde où le mixeur est interdit. Cent concurrents s'alignent devant des mortiers de marbre, pilon de bois en main, et tous font du pesto. Le nom signifie simplement pilé.

      Il faut sept ingrédients, basilic, pignons, ail, sel, huile d'olive, parmesan et pecorino. Le basilic doit être jeune, à petites feuilles, idéalement de Pra, à l'ouest de la ville. La sauce ne cuit jamais. Elle nappe trofie ou trenette, souvent avec des pommes de terre et des haricots verts bouillis dans la même eau.

      Est-ce si important ? L'aéroport a fait une exception à la règle des liquides en cabine pour laisser voler les bocaux. Les agents en confisquaient des centaines, et certaines choses sont vraiment trop tristes.
  hiddenGems:
    title: Le château du capitaine
    body: |
      Près de la gare Principe, vous montez dans une petite cabine qui s'enfonce dans la colline, s'arrête, réfléchit, puis s'élève à la verticale. L'ascenseur de Montegalletto est la bonne façon de rendre visite au capitaine Enrico D'Albertis.

      Il fit trois fois le tour du monde et dessina une centaine de cadrans solaires. En 1893, il refit la route de Colomb avec des copies des instruments anciens. Chez lui, il se bâtit un faux château médiéval sur un bastion des remparts, avec salon turc et cabine de navire.

      Il légua le tout à Gênes, et c'est aujourd'hui le musée des Cultures du monde. Sortez sur la terrasse. Même à terre, le capitaine tenait à voir entrer chaque bateau.
  legends:
    title: L'émeraude qui se brisa
    body: |
      En 1101, les croisés génois de Guglielmo Embriaco participent au sac de Césarée. Dans leur butin, dit la tradition, se trouve un plat hexagonal d'un vert lumineux. Il a sûrement été taillé dans une seule émeraude.

      La légende grandit. La reine de Saba l'aurait offert à Salomon. Jésus y aurait mangé lors de la Cène. Bref, c'est le Saint-Graal, et pendant des siècles le Sacro Catino reste sous clé, loin de quiconque pourrait l'examiner.

      Puis Napoléon le fait emporter à Paris, où des savants se penchent dessus. C'est du verre. Pire, il revient en morceaux. Les Génois l'ont réparé et remis dans le trésor de San Lorenzo, où il luit tout comme avant.
  language:
    title: Le mal du pays en zeneize
    body: |
      Écoutez deux vieux sur le quai, vous les prendrez peut-être pour des Brésiliens. Ils parlent zeneize, la langue chantante de Zena, comme Gênes se nomme elle-même. Les ruelles sont des caruggi, et la rouspétance, un art local, s'appelle le mugugno.

      Les émigrants ont emporté ces sons à Buenos Aires, où les supporters de Boca Juniors sont toujours les Xeneizes. La chanson préférée de la ville, Ma se ghe penso, parle d'un de ces exilés, qui n'a qu'à penser au pays pour voir la mer.

      En 1984, Fabrizio De André enregistre tout un album en génois, Creuza de mä, du nom des sentiers murés qui descendent au rivage. Peu d'Italiens le comprennent, et il devient un classique. La nuit, il s'échappe encore des bars de la vieille ville.
landmarks:
  lanterna:
    name: La Lanterna
    teaser: La première chose qu'un marin génois voyait de chez lui.
    story: |
      Deux fines tours carrées, posées l'une sur l'autre, dominent le rocher de quelque soixante-dix-sept mètres. Le phare a pris cette forme en 1543, après que les canons eurent ruiné le précédent. Cherchez la croix rouge de la ville peinte sur son flanc. En 1449, l'un des gardiens était Antonio Colombo, dont le neveu Christophe allait le perdre sérieusement de vue.
  palazzo-san-giorgio:
    name: Palais San Giorgio
    teaser: Un palais peint qui fut prison et banque.
    story: |
      Côté port, cherchez saint Georges et son dragon, parmi des ornements presque tous en trompe-l'œil. Passez ensuite derrière, vers la brique et la pierre de 1260. Selon la tradition, Marco Polo, prisonnier de guerre, y dicta ses voyages. Le palais abrita plus tard la banque de Saint-Georges, fondée en 1407, si puissante qu'elle gouverna un temps la Corse.
quiz:
  - ask: Qu'étaient les Rolli ?
    options: [Des galères, Des pièces d'or, Des listes de palais, Des portes de la ville]
  - ask: Où pousse le basilic idéal pour le pesto ?
    options: [À Nervi, À Pra, À Portofino, À Boccadasse]
  - ask: Qu'a dessiné le capitaine D'Albertis par dizaines ?
    options: [Des phares, Des cadrans solaires, Des voiliers, Des fontaines]
  - ask: De quoi le Sacro Catino est-il vraiment fait ?
    options: [De verre, De jade, D'émeraude, De marbre]
  - ask: Qu'est-ce que le mugugno ?
    options: [Une ruelle, Un vent, Une soupe, La rouspétance]
say:
  caruggi: caroudji
  mugugno: mougougno
  zeneize: zénéïzé
