name: Hanoï
tagline: Un dragon qui s'élève, assis sur un tabouret
chapters:
  origins:
    title: Le dragon rétrogradé
    body: |
      En 1010, le roi Ly Thai To jugea que sa capitale, coincée entre des pitons calcaires, n'avait pas d'avenir. Il publia un édit vantant un site vaste et élevé sur le fleuve Rouge, et partit en bateau. À son arrivée, disent les chroniques, un dragon d'or monta dans le ciel. Il nomma la ville Thang Long, le dragon qui s'élève.

      Elle dirigea le pays près de huit siècles, la citadelle royale d'un côté, un fouillis de corporations de l'autre. Puis une nouvelle dynastie emporta le trône à Hué. Une ancienne capitale ne pouvait garder l'animal impérial, et en 1831 elle reçut une étiquette toute simple, Ha Noi, en deçà du fleuve.

      Les Français en refirent une capitale. Hô Chi Minh aussi, en 1945. Le nom modeste est resté.
  food:
    title: Quand le lait vint à manquer
    body: |
      En 1946, à l'approche de la guerre, le lait frais était introuvable à Hanoï. C'était un souci professionnel pour Nguyen Van Giang, qui avait tenu le bar du grand hôtel Métropole et savait à quoi doit ressembler un cappuccino.

      D'après sa famille, il prit un œuf. Il battit le jaune avec du sucre jusqu'à le rendre pâle et épais, puis le fit flotter sur un robusta amer. Le résultat, ca phe trung, a un goût de tiramisu tiède. La tasse arrive dans un bol d'eau chaude, pour que la mousse ne refroidisse pas, et l'on commence à la cuillère.

      Ses enfants ont repris l'affaire. Le café Giang se cache au bout d'un couloir à peine plus large que vos épaules, rue Nguyen Huu Huan. Le lait ne manque plus à Hanoï, mais on fait toujours la queue pour l'œuf.
  hiddenGems:
    title: Ce qui tomba sur le village des fleurs
    body: |
      Ngoc Ha était un village d'horticulteurs. La ville l'a avalé, laissant un dédale de ruelles trop étroites pour une voiture. Suivez-les jusqu'à un petit étang vert, au pied d'une école, et vous verrez dans l'eau un amas de métal tordu.

      C'est un morceau de B-52 américain. En décembre 1972, les États-Unis bombardèrent Hanoï douze jours et douze nuits, tuant plus de mille civils. Le vingt-sept, un missile toucha cet appareil, dont un fragment tomba dans le lac Huu Tiep. Une partie de l'équipage périt. Les accords de paix furent signés un mois plus tard.

      L'épave est conservée là où elle est tombée. On étend son linge au-dessus, on boit du thé glacé à côté. Les enfants passent sur le chemin de la classe sans tourner la tête.
  legends:
    title: La tortue réclame son épée
    body: |
      Le lac du centre de Hanoï doit son nom à un prêt remboursé. Au XVe siècle, dit la légende, le Roi Dragon prêta une épée magique à Le Loi. La lame remonta dans le filet d'un pêcheur, la poignée fut trouvée dans un arbre. Avec elle, il chassa les armées des Ming.

      Quelque temps après sa victoire de 1428, il canotait ici quand une tortue d'or fit surface et la redemanda poliment. Il la rendit, et le lac devint Hoan Kiem, celui de l'Épée restituée.

      Le plus étrange, c'est qu'il abritait vraiment des tortues géantes à carapace molle, lourdes comme deux hommes. Quand l'une venait respirer, la foule bloquait la circulation. La dernière connue, l'Arrière-grand-père, est morte en 2016. Les passants jettent encore un œil sur l'eau.
  language:
    title: Un plan pour faire ses courses
    body: |
      Apprenez un mot, et le vieux quartier devient une liste de courses. Hang veut dire marchandise, et des dizaines de rues commencent ainsi, chacune au nom de sa corporation. Hang Bac, c'est l'argent, Hang Duong le sucre, Hang Chieu les nattes. Certaines ont changé de métier, mais Hang Thiec résonne encore de ferblantiers.

      Vous pouvez lire les plaques, car le vietnamien s'écrit en lettres latines, adaptées par des missionnaires au XVIIe siècle. Les prononcer est une autre affaire. Hanoï a six tons, un de plus que Saïgon, dont deux se brisent dans la gorge. La syllabe ma peut être un fantôme, une joue, une tombe, un cheval ou un plant de riz.

      Prudence donc à Hang Ma, où l'on vend des offrandes de papier pour les morts. Sur un autre ton, vous demandez la rue des Fantômes, ce qui n'est pas tout à fait faux.
landmarks:
  temple-of-literature:
    name: Temple de la Littérature
    teaser: Des résultats d'examen gravés dans la pierre, à dos de tortue.
    story: |
      Avancez jusqu'à la troisième cour, celle du bassin carré. De chaque côté, des tortues de pierre portent quatre-vingt-deux stèles où figurent les lauréats des concours royaux. Dédié à Confucius en 1070, le temple devint bientôt l'académie du pays. Voyez comme les têtes des tortues sont lisses. Des générations d'étudiants anxieux les ont frottées, jusqu'à ce qu'on pose une barrière.
  one-pillar-pagoda:
    name: Pagode au Pilier unique
    teaser: Le rêve d'un roi, bâti en forme de lotus.
    story: |
      Voyez le pilier comme une tige, le toit recourbé comme des pétales, et voici un lotus sortant de son étang. Le roi Ly Thai Tong aurait rêvé de la déesse de la compassion assise sur cette fleur, et lui bâtit ce sanctuaire en 1049. Dynamité en 1954, lors du retrait français, il fut reconstruit l'année suivante. Les couples viennent y demander un enfant.
  opera-house:
    name: Opéra de Hanoï
    teaser: Bâti pour des colons nostalgiques, repris par une révolution.
    story: |
      Les toits d'ardoise et les hautes colonnes devaient rapprocher de Paris les fonctionnaires français. Il ouvrit en 1911, sur une mare comblée et des milliers de pieux de bambou. Regardez maintenant le balcon. En août 1945, un immense drapeau rouge à étoile d'or y fut déployé pendant un meeting. Deux jours plus tard, une foule partit de cette place et prit la ville.
quiz:
  - ask: Que signifie Thang Long, l'ancien nom de Hanoï ?
    options: [Dragon qui s'élève, Fleuve rouge, Porte du nord, Lotus d'or]
  - ask: Quelle pénurie a donné le café à l'œuf ?
    options: [Celle du sucre, Celle du lait, Celle du thé, Celle de la glace]
  - ask: Que voit-on dans le lac Huu Tiep ?
    options: [Une cloche, Une canonnière française, Un tramway, Un morceau de bombardier]
  - ask: Qui demanda à Le Loi de rendre l'épée ?
    options: [Un pêcheur, Un moine, Une tortue, Une grue]
  - ask: Que signifie Hang dans les noms de rue ?
    options: [Porte, Marchandise, Pont, Village]
say:
  Le Loi: Lé Leuille
  ca phe trung: ca fé tchoung
  Giang: Zang
