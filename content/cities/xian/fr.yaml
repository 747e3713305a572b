name: Xi’an
tagline: Creusez n’importe où, vous dérangez une dynastie
chapters:
  origins:
    title: Ils ne voulaient que de l’eau
    body: |
      Le printemps 1974 fut sec, et des paysans à l’est de Xi’an se mirent à creuser un puits. Au lieu d’eau, ils trouvèrent une tête d’argile. Sous leurs plaqueminiers, quelque huit mille soldats gardaient le tombeau de Qin Shi Huang, qui unifia la Chine en 221 avant notre ère. Aucune chronique ancienne n’en parlait.

      Ces choses-là arrivent ici. La vallée de la Wei avait une terre riche et des défilés pour portes, et les dynasties s’y succédèrent. Sous le nom de Chang’an, Longue Paix, ce fut le départ de la route de la soie. Sous les Tang, elle compta peut-être un million d’habitants, et Kyoto copia son plan.

      Les grands remparts que vous voyez aujourd’hui n’en enferment qu’une fraction. Le chantier du métro a beaucoup occupé les archéologues.
  food:
    title: Le cuisinier corrigera votre copie
    body: |
      Commandez un yangrou paomo à Xi’an, et l’on vous apporte un bol vide et deux galettes dures. Ce n’est pas une erreur. La première partie de la recette vous revient.

      Émiettez le pain en morceaux gros comme une graine de soja. Cela peut prendre une demi-heure, prévue pour bavarder. Le bol part ensuite en cuisine avec un numéro, et vos miettes mijotent dans un bouillon de mouton avec des vermicelles. Les cuisiniers, dit-on, s’appliquent davantage si les morceaux sont petits et réguliers, car un connaisseur attend.

      Le plat appartient aux Hui, les musulmans chinois de la ville, dont certains ancêtres vinrent par la route de la soie. Mangez depuis le bord sans remuer, et croquez de l’ail confit au vinaigre entre deux bouchées.
  hiddenGems:
    title: Une bibliothèque qui pèse des tonnes
    body: |
      Contre le rempart sud, dans un ancien temple de Confucius, les livres se tiennent debout et sont plus grands que vous. C’est la Forêt de stèles, une collection de pierres gravées commencée en 1087. On y trouve les classiques confucéens, taillés en entier pour qu’aucun étudiant ne puisse accuser le copiste.

      Cherchez la pierre coiffée d’une petite croix qui sort d’un lotus. Elle fut dressée en 781. En chinois, avec quelques lignes de syriaque, elle raconte qu’un moine nommé Alopen arriva de l’ouest et fut accueilli par l’empereur. Elle appelle sa foi la Religion lumineuse. Nous disons le christianisme.

      La stèle resta enfouie des siècles. Quand on la déterra, des savants d’Europe, et plus tard Voltaire, la jugèrent trop belle pour être vraie.
  legends:
    title: La pagode qui s’est guérie seule
    body: |
      La petite pagode de l’Oie sauvage se dresse à Xi’an depuis le début du VIIIe siècle. En 1487, un séisme la fendit de haut en bas. La fissure était si large qu’on voyait le jour au travers.

      Une génération plus tard, la terre trembla de nouveau. Au matin, la fissure s’était refermée. Un fonctionnaire logé au temple l’apprit d’un moine et le fit graver au-dessus de la porte. On parla de soudure divine, et la tradition veut que la tour se soit ouverte et refermée trois fois.

      Les guides vous diront qu’elle repose dans un bol de terre damée, et se redresse comme un culbuto. Les ingénieurs sont plus prudents. Dans les années soixante, ils l’ont cerclée d’acier en cachette, au cas où les dieux seraient occupés la prochaine fois.
  language:
    title: La nouille qui a vaincu le clavier
    body: |
      Faites claquer un ruban de pâte sur la table, et les gens de Xi’an entendent biang. Leurs nouilles, larges comme des ceintures, s’appellent donc biangbiang. La syllabe n’existe pas en mandarin standard, et son caractère compte près de soixante traits.

      Pour le retenir, les enfants apprennent une comptine. Un point s’envole au ciel, le fleuve Jaune fait un coude, un cheval se tient au milieu, un cœur dessous, et tout ce monde part en charrette. Longtemps, aucun ordinateur n’a su l’écrire, et on l’ajoutait à la main sur les menus. Il n’est entré dans la norme Unicode qu’en 2020.

      Le dialecte local est tout aussi robuste, et l’on aime prétendre que les poèmes Tang y riment mieux. Si les nouilles sont bonnes, dites liao za lie. Formidable.
landmarks:
  giant-wild-goose-pagoda:
    name: Grande pagode de l’Oie sauvage
    teaser: Elle fut bâtie comme bibliothèque pour le plus grand voyageur de Chine.
    story: |
      Le moine Xuanzang quitta la Chine sans permission, marcha jusqu’en Inde et revint quelque seize ans plus tard avec des centaines de textes bouddhiques. Cette tour fut commencée en 652 pour les abriter. Son voyage devint plus tard l’histoire du Roi des singes. Regardez de près les murs, où la brique imite des piliers de bois. Puis reculez, vous la verrez peut-être pencher un peu.
  great-mosque:
    name: Grande Mosquée
    teaser: Essayez de trouver le minaret. Vous êtes peut-être devant.
    story: |
      Pas de grande coupole ici, seulement des cours, des portiques et des toits retroussés. Mais les temples chinois regardent d’ordinaire le sud, et celui-ci s’étire d’est en ouest, vers La Mecque. Le pavillon octogonal du milieu sert de minaret. Cherchez l’arabe tracé au pinceau chinois. La salle de prière, sous ses tuiles turquoise, est réservée aux fidèles, et le Coran est gravé sur ses murs de bois.
  bell-tower:
    name: Tour de la Cloche
    teaser: Quand le centre-ville s’est déplacé, la tour l’a suivi.
    story: |
      Cette tour fut bâtie en 1384, mais pas ici. La ville ayant grandi, elle se trouva décentrée, et en 1582 on la démonta pour la porter un kilomètre plus à l’est. Quatre avenues vont désormais de son pied aux quatre portes. Sa cloche annonçait l’aube, et la tour du Tambour répondait au crépuscule. Voyez les consoles sous les toits verts, emboîtées comme un casse-tête de bois.
quiz:
  - ask: Que faisaient les paysans qui trouvèrent l’armée d’argile ?
    options: [Ils traçaient une route, Ils plantaient du riz, Ils enterraient un parent, Ils creusaient un puits]
  - ask: Que devez-vous faire avant la cuisson de votre paomo ?
    options: [Émietter le pain, Moudre le poivre, Étirer les nouilles, Choisir un mouton]
  - ask: Quelle foi la stèle de 781 nomme-t-elle Religion lumineuse ?
    options: [Le bouddhisme, L’islam, Le christianisme, Le taoïsme]
  - ask: Qu’est-ce qui aurait refermé la fissure de la petite pagode ?
    options: [La prière d’un moine, Un autre séisme, La foudre, Un grand gel]
  - ask: Qu’imite le mot biang ?
    options: [Une cloche, L’huile bouillante, Un ventre affamé, La pâte qui claque]
say:
  Xuanzang: Chuanne-dzang
  Qin: Tchine
