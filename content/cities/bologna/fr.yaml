name: Bologne
tagline: Briques rouges, pâtes fraîches et pas de parapluie
chapters:
  origins:
    title: De la place pour un étudiant de plus
    body: |
      Dans la Bologne médiévale, les étudiants pouvaient mettre le professeur à l'amende. Il payait s'il commençait en retard ou sautait un passage difficile. L'université, que la tradition date de 1088, est née de groupes de jeunes gens venus étudier le droit romain, qui engageaient leurs maîtres.

      Il fallait tous les loger. L'ancienne Felsina étrusque, la Bononia des Romains, débordait. Les propriétaires avancèrent leurs étages sur la rue et les étayèrent de poteaux de bois. En 1288, la commune imposa ces portiques aux maisons neuves. Ils devaient laisser passer un homme à cheval.

      Près de quarante kilomètres d'arcades parcourent encore le centre. Les étudiants s'y pressent, bien au sec, et c'est désormais à eux que l'on reproche les retards.
  food:
    title: Le ruban d'or
    body: |
      La chambre de commerce de Bologne conserve une pâte en or. Déposée en 1972, elle fixe à huit millimètres la juste largeur des tagliatelles cuites. Avec le plus grand sérieux, ses parrains l'ont définie comme une fraction de la hauteur de la tour Asinelli.

      La largeur compte à cause du ragù. La viande, mijotée des heures avec céleri, carotte, oignon et très peu de tomate, a besoin d'un ruban large et rugueux pour s'accrocher. Sur les spaghettis, elle glisse, d'où l'air peiné des habitants quand on réclame des spaghettis bolognaise.

      Les vraies autorités sont les sfogline, ces femmes qui étalent à la main la pâte aux œufs sur des planches de bois. La feuille est assez fine, disent-elles, quand on voit au travers l'église San Luca sur sa colline.
  hiddenGems:
    title: Un cri d'argile
    body: |
      À deux pas de la Piazza Maggiore, parmi les étals de poissons et de légumes, se dresse l'église Santa Maria della Vita. On passe devant toute la journée avec ses courses. À l'intérieur, dans une chapelle près de l'autel, deux femmes hurlent depuis plus de cinq cents ans.

      Elles appartiennent à la Lamentation, un groupe en terre cuite grandeur nature modelé par Niccolò dell'Arca au XVe siècle. Six proches entourent le Christ mort. Marie-Madeleine vient d'apprendre la nouvelle et court encore, sa robe au vent. Saint Jean se tient le menton et tâche de tenir bon.

      L'église dépendait d'un hôpital, et l'on aime penser que le sculpteur y observa les familles. Accordez-lui quelques minutes. C'est le silence le plus assourdissant de la ville.
  legends:
    title: Le roi qui ne rentra jamais
    body: |
      En 1249, à la bataille de Fossalta, les Bolonais capturent un fils d'empereur. Enzo, roi de Sardaigne, est jeune, blond et poète. Son père, Frédéric II, le réclame. Bologne refuse et le garde vingt-trois ans dans un palais de la grand-place, jusqu'à sa mort.

      Voilà pour l'histoire. La légende ajoute qu'il faillit s'évader, caché dans la hotte d'un porteur de vin. Une femme à sa fenêtre aperçut une mèche dorée et donna l'alerte.

      Un autre récit lui prête une amoureuse, une paysanne nommée Lucia. Il lui disait ben ti voglio, je t'aime, et leur fils fut donc appelé Bentivoglio. La famille de ce nom gouverna plus tard Bologne, ravie d'avoir un roi pour ancêtre.
  language:
    title: Le cordon, s'il vous plaît
    body: |
      Dans les halls d'immeuble de Bologne, on trouve souvent deux boutons. L'un indique luce, lumière. L'autre, tiro, du verbe tirer, déroute les autres Italiens. Il ouvre la porte de la rue. Les domestiques le faisaient jadis de l'étage avec un cordon, et les visiteurs demandent toujours à l'interphone qu'on leur donne le tiro.

      La ville regorge de ces mots bien à elle. Les ordures, c'est le rusco. Quand le commerçant demande altro, autre chose, le client répond altro, et veut dire que ce sera tout.

      Un mot a conquis le pays. Umarell, petit homme en dialecte, a été popularisé par l'écrivain Danilo Masotti pour désigner le retraité qui surveille les chantiers, mains dans le dos, en prodiguant ses conseils. Trouvez un trou dans la chaussée, et vous en verrez un.
landmarks:
  two-towers:
    name: Les Deux Tours
    teaser: Toutes deux penchent, et l'une figure dans l'Enfer de Dante.
    story: |
      Les familles médiévales de Bologne élevèrent des dizaines de tours, par prudence et par orgueil. La grande est l'Asinelli, environ quatre-vingt-dix-sept mètres de brique. Sa voisine, la Garisenda, penchait tant qu'on la raccourcit au XIVe siècle. Dante l'a comparée à un géant qui se baisse. Regardez-la quand un nuage passe derrière, elle semble basculer vers vous.
  san-petronio:
    name: Basilique San Petronio
    teaser: À moitié vêtue de marbre, avec un rayon de soleil pour calendrier.
    story: |
      Regardez où s'arrête le marbre. Les citoyens ont commencé cette immense église en 1390 sans jamais finir sa façade, dont le haut reste en brique nue. À l'intérieur, cherchez la longue ligne qui traverse le sol. L'astronome Cassini l'a tracée en 1655. Au midi solaire, la lumière d'un petit trou dans la voûte s'y pose et indique la date.
quiz:
  - ask: Qui devait pouvoir passer sous les portiques de Bologne ?
    options: [Un évêque mitré, Un homme à cheval, Un soldat avec sa pique, Un échassier]
  - ask: Quelle est la juste largeur des tagliatelles cuites ?
    options: [Huit millimètres, Trois millimètres, Douze millimètres, Vingt millimètres]
  - ask: En quoi est faite la Lamentation de Niccolò dell'Arca ?
    options: [En marbre, En bronze, En cire, En terre cuite]
  - ask: Dans la légende, qu'est-ce qui trahit le roi Enzo ?
    options: [Un éternuement, Sa bague, Ses cheveux, Son chien]
  - ask: Que fait le bouton marqué tiro ?
    options: [Il appelle l'ascenseur, Il ouvre la porte, Il allume la lumière, Il sonne le concierge]
say:
  sfogline: sfoliné
  luce: loutché
  Umarell: Oumarèl
