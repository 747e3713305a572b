name: Genève
tagline: Une petite république qui reçoit le monde entier
chapters:
  origins:
    title: Il ne devait rester qu’une nuit
    body: |
      En 1536, une guerre força un jeune érudit français à faire un détour par Genève. La ville venait de chasser son évêque. Un prédicateur, Guillaume Farel, se rendit à l’auberge et menaça le voyageur de la malédiction divine s’il ne restait pas pour l’aider. Jean Calvin, terrifié, défit ses bagages.

      On l’expulsa, puis on le supplia de revenir en 1541. Sa Genève était sévère. La danse y était punie, et le dissident Michel Servet fut brûlé. Mais elle accueillit aussi des milliers de réfugiés protestants, dont des imprimeurs, des banquiers et d’habiles artisans.

      Les règlements réprouvaient les bijoux, au grand dam des orfèvres. Une montre, en revanche, était utile, et vous menait à l’heure au sermon. Ils changèrent donc de métier. C’est ainsi qu’une campagne contre le luxe contribua à en fonder une capitale.
  food:
    title: La soupe est une arme
    body: |
      Par la plus longue nuit de 1602, selon l’ancien calendrier, les soldats du duc de Savoie approchèrent de Genève avec des échelles peintes en noir. Ils avaient franchi le mur quand l’alarme fut donnée. Les habitants se battirent en chemise, et gagnèrent.

      On raconte que Catherine Royaume, mère de nombreux enfants, saisit une marmite de soupe aux légumes brûlante et la lâcha sur la tête d’un Savoyard. Chaque décembre, à la fête de l’Escalade, la ville mange la pièce à conviction. Les confiseurs vendent des marmites en chocolat, aux armes de Genève, remplies de légumes en massepain.

      Il y a une procédure. Le plus âgé et le plus jeune joignent les mains au-dessus de la marmite. Ils déclarent, ainsi périssent les ennemis de la République ! Puis ils la fracassent.
  hiddenGems:
    title: L’arbre fonctionnaire
    body: |
      Derrière l’hôtel de ville s’étend la promenade de la Treille, avec un très long banc vert et une rangée de marronniers. L’un d’eux travaille pour l’État.

      Depuis 1818, le sautier, secrétaire du parlement genevois, a le devoir de surveiller le marronnier officiel. Dès la fin de l’hiver, les inspections se multiplient. Quand la première feuille sort de son bourgeon, la date est inscrite sur un parchemin, la presse est avertie, et c’est le printemps. Plusieurs arbres se sont succédé à ce poste.

      Cette aimable habitude est devenue l’une des plus longues séries d’observations du genre. Au début, la feuille venait souvent en avril. Plus récemment, on l’a vue en février, et une fois à la fin de décembre.
  legends:
    title: Les ricochets du géant
    body: |
      Deux rochers gris émergent de la rade, près du quai des Eaux-Vives. Ce sont les Pierres du Niton, dont on fait souvent remonter le nom à Neptune. Un conte dit que le géant Gargantua les lança en faisant des ricochets sur le lac. Un autre affirme qu’on y offrait des sacrifices, et montre un creux carré dans la pierre.

      La vérité est presque aussi énorme. C’est du granit du massif du Mont-Blanc, arrivé ici à dos de glacier.

      Au XIXe siècle, l’ingénieur Guillaume-Henri Dufour scella un repère sur l’une d’elles, et elle devint le point de départ de toutes les altitudes suisses. Quand on s’aperçut qu’elle était environ trois mètres plus bas qu’on ne croyait, toutes les montagnes du pays durent rapetisser.
  language:
    title: Soixante-huit couplets et une panosse
    body: |
      Le français de Genève ressemble à celui de Paris, jusqu’à ce qu’on se mette à compter. On dit septante et nonante, sans calcul mental. Un sac en plastique est un cornet, et une serpillière, une panosse. Le vrai Genevois commence ses exclamations par de bleu, déguisement poli du nom de Dieu.

      Là-dessous dort une langue plus ancienne, le francoprovençal, que la ville parla pendant des siècles. Il survit dans l’hymne, Cé qu’è lainô, celui qui est en haut. Il y a soixante-huit couplets, et le public du hockey braille le premier avant les matchs.

      Le reste de la Suisse a fourni son propre mot. Une Genferei est une querelle ou un cafouillage si élaboré que seule Genève pouvait le produire. On lui a même consacré un prix annuel.
landmarks:
  jet-deau:
    name: Jet d’eau
    teaser: L’emblème de Genève fut d’abord une soupape de sécurité.
    story: |
      En 1886, l’eau sous pression faisait tourner les machines des ateliers genevois. Le soir, quand tous s’arrêtaient, le surplus devait bien aller quelque part, et il alla vers le haut. Cela plut tant qu’on le déplaça ici, dans la rade. Il monte aujourd’hui à cent quarante mètres. Suivez une bouffée d’écume de haut en bas. Si vous avancez sur la jetée, surveillez le vent.
  st-pierre-cathedral:
    name: Cathédrale Saint-Pierre
    teaser: Cherchez la chaise la plus inconfortable de la Réforme.
    story: |
      Derrière le portique classique se cache une cathédrale médiévale, dépouillée de ses autels et peintures en 1535. Calvin y prêcha plus de vingt ans, et son étroite chaise de bois est toujours dans la nef. Pour le choc, entrez dans la chapelle des Macchabées, repeinte de toutes les couleurs au XIXe siècle. Sous vos pieds, on a retrouvé des églises plus anciennes et la tombe d’un chef celte.
quiz:
  - ask: Vers quel métier les orfèvres genevois se tournèrent-ils ?
    options: [L’imprimerie, La fonte de cloches, L’horlogerie, Le chocolat]
  - ask: Que contient la marmite en chocolat de l’Escalade ?
    options: [Des pièces d’or, Des légumes en massepain, Des marrons glacés, Des petits soldats]
  - ask: Qu’annonce le marronnier officiel ?
    options: [Les vendanges, Les élections, Le premier gel, L’arrivée du printemps]
  - ask: Que mesure-t-on à partir des Pierres du Niton ?
    options: [Les altitudes suisses, L’heure officielle, La frontière française, Les distances routières]
  - ask: Qu’est-ce qu’une panosse ?
    options: [Une serpillière, Un petit pain, Une barque, Un vent froid]
say:
  Genferei: Guènneferaï
