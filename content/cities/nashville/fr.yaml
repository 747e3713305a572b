name: Nashville
tagline: Où votre serveur a écrit une meilleure chanson
chapters:
  origins:
    title: Avec les compliments de l'assurance-vie
    body: |
      Nashville fut fondée en 1779 par des colons qui auraient traversé la Cumberland gelée le jour de Noël. Elle devint une ville respectable d'universités, de banques et d'imprimeurs de bibles, qui aimait qu'on l'appelle l'Athènes du Sud. Les violoneux n'étaient pas prévus.

      Mais en 1925, un assureur ouvrit une radio pour mieux vendre ses contrats. Elle s'appelait WSM, initiales anglaises de nous protégeons des millions de gens. Un samedi soir, elle laissa un vieux fermier jouer du violon, et le courrier afflua. L'émission suivait un programme classique, et l'animateur plaisanta qu'après le grand opéra viendrait le Grand Ole Opry.

      La bonne société fut mortifiée. Mais les chanteurs vinrent pour passer à l'antenne, et les studios pour les enregistrer. L'émission ne s'est jamais arrêtée.
  food:
    title: La vengeance se mange brûlante
    body: |
      Thornton Prince était un bel homme qui rentra tard une fois de trop. La famille le raconte ainsi. Un dimanche matin des années trente, sa compagne lui fit son poulet frit habituel, et y mit tout le piment qu'elle put trouver. Puis elle attendit.

      Il adora. Il reconstitua la recette et ouvrit une gargote. Son nom à elle, injustement, s'est perdu.

      Le hot chicken est badigeonné de cayenne et de graisse de friture jusqu'au rouge sombre, puis posé sur du pain de mie avec des cornichons. Pendant quelque soixante-dix ans, on le mangea surtout dans les quartiers noirs, même si les vedettes de l'Opry s'y glissaient après le spectacle. Il est désormais copié partout, et Prince's reste dans la famille grâce à sa petite-nièce, André Prince Jeffries. Prenez le doux. Il ne l'est pas.
  hiddenGems:
    title: L'étoile sur la colline
    body: |
      Au sud du centre, sur une colline cernée d'autoroutes, de petits murs de calcaire zigzaguent dans les hautes herbes. C'est le fort Negley, le plus grand fort de pierre bâti loin des côtes pendant la guerre de Sécession, et vous y serez peut-être seul.

      Nashville tomba aux mains de l'Union en 1862, et ceux qui fuyaient l'esclavage y affluèrent. L'armée employa au fort plus de deux mille sept cents ouvriers noirs. Certains étaient volontaires, d'autres furent raflés jusque dans les églises. Des centaines moururent, et peu furent payés. Les survivants fondèrent un quartier à son pied.

      Quand des promoteurs voulurent bâtir sur les pentes, descendants et historiens les repoussèrent. Les listes d'ouvriers avaient été conservées, et leurs noms ont depuis été lus ici à voix haute. Cela prend longtemps.
  legends:
    title: Ce que dit la reine
    body: |
      Demandez pourquoi c'est ici la Ville de la musique, et l'on vous parlera de la reine Victoria. L'histoire ne doit rien aux chapeaux de cow-boy.

      L'université Fisk fut fondée après la guerre de Sécession pour les affranchis, et en 1871 elle frôlait la faillite. Neuf étudiants partirent en tournée. Refusés dans les hôtels, ils gagnèrent peu, jusqu'au jour où ils chantèrent les spirituals de leurs parents, que presque personne ne connaissait. En 1873, les Jubilee Singers se produisirent devant la reine. Elle fut si émue, dit-on, qu'elle déclara qu'ils devaient venir d'une ville de musique.

      Il n'existe aucune trace de ce mot, et le surnom fut lancé bien plus tard par un animateur de radio. Mais les chanteurs ont existé, tout comme Jubilee Hall, que leurs voix ont bâti.
  language:
    title: Une ville qui parle en chiffres
    body: |
      Écoutez deux musiciens avant un concert sur Broadway, et l'un dira peut-être quinze onze, quarante-quatre onze. L'autre hoche la tête. Il vient d'apprendre une chanson.

      C'est le système chiffré de Nashville. À la fin des années cinquante, les musiciens de studio devaient enregistrer plusieurs titres en trois heures, et beaucoup ne lisaient pas la musique. Neal Matthews, choriste d'Elvis avec les Jordanaires, se mit à noter les accords en chiffres. Le un, c'est la maison, le quatre et le cinq sont les voisins. Si le chanteur change de tonalité, rien n'est à récrire. Un accord qu'on laisse sonner est un diamant.

      On le signale même avec les doigts, si bien que des inconnus jouent ensemble toute la nuit. Les rues sont plus difficiles. Demonbreun, du nom d'un marchand de fourrures canadien-français, égare les nouveaux venus depuis deux siècles.
landmarks:
  parthenon:
    name: Le Parthénon
    teaser: L'Athènes du Sud a pris son surnom au pied de la lettre.
    story: |
      Cette copie grandeur nature fut bâtie en plâtre et en bois pour une exposition, en 1897. Personne n'eut le cœur de la démolir, et on la refit en béton. Regardez les frontons, où tous les dieux ont encore leur tête. À l'intérieur se dresse une Athéna dorée de près de treize mètres, du sculpteur local Alan LeQuire. La petite Victoire dans sa main a la taille d'un homme de belle stature.
  country-music-hall-of-fame:
    name: Country Music Hall of Fame
    teaser: Tout le bâtiment est un rébus musical. Commencez par les fenêtres.
    story: |
      Reculez et lisez la façade. Les hautes fenêtres sombres sont espacées comme les touches noires d'un piano. Le bout du toit se relève comme l'aileron d'une Cadillac. La rotonde est coiffée de disques de différents formats, et de la copie d'une antenne de radio. Vu du ciel, le bâtiment est une clé de fa. À l'intérieur, vous verrez la limousine dorée d'Elvis Presley.
quiz:
  - ask: Quel genre d'entreprise lança la radio WSM ?
    options: [Un chemin de fer, Une minoterie, Un imprimeur de bibles, Un assureur]
  - ask: Selon la famille, pourquoi fit-on le premier hot chicken ?
    options: [Par vengeance, Pour un mariage, Contre le rhume, Pour un pari]
  - ask: En quoi le fort Negley est-il construit ?
    options: [En rondins, En brique, En balles de coton, En calcaire]
  - ask: Devant qui les Jubilee Singers chantèrent-ils en 1873 ?
    options: [Le pape, La reine Victoria, Abraham Lincoln, Le tsar]
  - ask: Que représentent les chiffres du système de Nashville ?
    options: [Des couplets, Des cachets, Des accords, Des studios]
say:
  Demonbreun: Dimonnbriunn
