name: Honolulu
tagline: Une capitale royale entre la pluie et le récif
chapters:
  origins:
    title: Le palais aux lumières allumées
    body: |
      Le palais d'Honolulu eut l'électricité avant la Maison-Blanche. Il est bon de rappeler que ce fut la capitale d'un pays.

      Le nom signifie baie abritée. Les chefs hawaïens préféraient les vagues de Waikiki, mais les navires étrangers avaient besoin de cette passe dans le récif, et en 1809 Kamehameha le Grand y déplaça sa cour pour les surveiller. Vinrent le santal, les baleiniers et le sucre, et des maladies qui tuèrent la plupart des autochtones. Le royaume avait des légations à l'étranger et l'une des populations les plus alphabétisées du monde.

      En 1893, des hommes d'affaires appuyés par des marines américains renversèrent la reine Liliuokalani. On l'enferma plus tard dans une chambre de son palais, où elle cousit son histoire dans une courtepointe. Le Congrès s'excusa un siècle après le coup d'État. La courtepointe est toujours là.
  food:
    title: Deux boules de riz
    body: |
      À midi, dans les plantations de canne, des ouvriers du Japon, de Chine, de Corée, du Portugal et des Philippines s'asseyaient à la même ombre. Chacun avait une gamelle, du riz dessous, un plat du pays dessus. On raconte qu'ils gardaient le riz et faisaient circuler le reste.

      Ce repas devint le plate lunch, vendu par des roulottes sur les quais d'Honolulu. Les règles sont strictes. Deux boules de riz, une de salade de macaronis. À côté, du bœuf teriyaki, des côtes à la coréenne ou du porc kalua hawaïen, et souvent les trois.

      La guerre ajouta un ingrédient. La pêche au large étant interdite, les îles adoptèrent le Spam, ce porc en conserve, pour toujours. Une tranche poêlée, ceinturée d'algue sur du riz, fait un musubi. Il vous attend près de la caisse, là où d'autres villes mettent les chewing-gums.
  hiddenGems:
    title: La lune de miel sans fin
    body: |
      En 1935, Doris Duke, héritière du tabac surnommée la fille la plus riche du monde, fit le tour du globe en voyage de noces. Elle tomba deux fois amoureuse, du Taj Mahal et d'Hawaï. Le mari ne dura pas.

      Derrière Diamond Head, sur une corniche dominant les vagues, elle bâtit une maison basse et blanche, Shangri La. De la rue, on ne voit presque rien. Dedans, voici une chambre de marbre faite en Inde, des plafonds du Maroc, tout un salon de Damas et une étincelante niche de prière iranienne du XIIIe siècle. Un mur de verre s'enfonce dans le sol pour laisser entrer le Pacifique.

      Elle passa près de soixante ans à tout réarranger, parfois elle-même sur l'échelle, et surfait entre-temps avec les frères Kahanamoku. Son testament en fit un musée d'art islamique.
  legends:
    title: L'arc-en-ciel de Manoa
    body: |
      Il y a si souvent un arc-en-ciel sur la vallée de Manoa que l'université en a donné le nom à ses équipes. Les Hawaïens savent à qui il appartient.

      Kahalaopuna, dit le récit, était fille du vent et de la pluie de la vallée, si belle qu'un arc-en-ciel la suivait partout. Deux oisifs se vantèrent d'avoir été ses amants. Le chef qu'elle devait épouser les crut, l'emmena en forêt et la tua. Mais le gardien de sa famille, un hibou, la déterra et la ranima. Cela recommença plusieurs fois, jusqu'à ce qu'il revienne la prendre sous la forme d'un requin.

      Les deux menteurs furent changés en crêtes pelées. Ses parents redevinrent intempéries, et vous les croiserez presque chaque après-midi, dans une rafale et une bruine. Levez alors les yeux. Ils sont toujours fiers de leur fille.
  language:
    title: Tournez vers la montagne
    body: |
      Demandez votre chemin à Honolulu, et personne ne parlera du nord. On va mauka, vers la montagne, ou makai, vers la mer. Sur les côtés, c'est Ewa dans un sens et Diamond Head dans l'autre.

      Ces deux premiers mots sont hawaïens, une langue qui se contente de treize lettres, dont un coup de glotte. Elle fut chassée des écoles en 1896, et dans les années quatre-vingt, seuls quelques dizaines d'enfants la parlaient. Des parents ouvrirent alors des maternelles où nulle autre n'était admise. Aujourd'hui, on y soutient des doctorats.

      Entre-temps, les plantations avaient produit le pidgin, que le recensement compte aussi comme une langue. Fini se dit pau. Un plat délicieux broke da mout, il casse la bouche. Et quand un mot vous échappe, n'importe lequel, dites da kine. Tout le monde comprendra.
landmarks:
  uss-arizona-memorial:
    name: Mémorial de l'USS Arizona
    teaser: Le pont blanc ne touche jamais le navire qu'il enjambe.
    story: |
      Le sept décembre 1941, une bombe atteignit la soute à munitions de ce cuirassé, et plus de onze cents hommes périrent. La plupart sont toujours à bord. Le mémorial fléchit au milieu et se relève aux extrémités, pour la défaite et le redressement. Son architecte, Alfred Preis, réfugié autrichien, fut lui-même interné après l'attaque. Regardez l'eau. Des gouttes de mazout montent encore de l'épave.
  bishop-museum:
    name: Musée Bishop
    teaser: L'hommage d'un veuf à une princesse qui refusa le trône.
    story: |
      Bernice Pauahi, arrière-petite-fille de Kamehameha, refusa la couronne et légua ses terres à l'éducation des enfants hawaïens. Son mari fonda ce musée en 1889 pour abriter ses trésors de famille. Les murs sombres sont en lave, les galeries en bois de koa, et une baleine pend au plafond. Cherchez les capes de plumes jaunes. Une seule pouvait exiger les plumes de dizaines de milliers d'oiseaux.
  foster-botanical-garden:
    name: Jardin botanique Foster
    teaser: Des arbres géants au bord du quartier chinois. Attention aux boulets.
    story: |
      Un médecin allemand, William Hillebrand, loua ce terrain à la reine en 1853, et certains de ces géants sont ses semis. Une propriétaire suivante, Mary Foster, fut une grande mécène du bouddhisme. Trouvez son figuier sacré, descendant de l'arbre sous lequel le Bouddha se serait assis. Cherchez ensuite l'arbre à boulets de canon, et obéissez au panneau. Son fruit mérite son nom.
quiz:
  - ask: Que confectionna la reine Liliuokalani en captivité ?
    options: [Une carte, Une cape de plumes, Une courtepointe, Un ukulélé]
  - ask: Qu'est-ce qui accompagne les deux boules de riz du plate lunch ?
    options: [De l'ananas, De la salade de macaronis, Des haricots, Des bananes frites]
  - ask: Quel art remplit Shangri La ?
    options: [L'art islamique, L'art japonais, L'art polynésien, L'art mexicain]
  - ask: Quel gardien ramenait Kahalaopuna à la vie ?
    options: [Une tortue, Un lézard, Un hibou, Un dauphin]
  - ask: Dans quelle direction va-t-on quand on va mauka ?
    options: [Vers la mer, Vers le levant, Vers le port, Vers la montagne]
say:
  mauka: maouka
  pau: paou
  da kine: da kaïne
