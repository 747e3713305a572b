name: Tallinn
tagline: Des tours médiévales et un excellent wifi
chapters:
  origins:
    title: Ceux d'en haut, ceux d'en bas
    body: |
      Tallinn signifie sans doute le château danois. Le roi Valdemar II prit en 1219 le fort estonien de cette colline calcaire, et les Danois racontent encore que leur drapeau tomba du ciel pendant la bataille.

      Ce sont en fait deux villes qui grandirent. Sur la colline, Toompea, vivaient les chevaliers et l'évêque. En bas vivaient les marchands allemands de la Hanse, qui disaient Reval et s'enrichissaient en portant le sel vers l'est et les fourrures vers l'ouest. Les lois différaient, et la confiance était si mince que les marchands bâtirent un mur contre leurs propres voisins, fermé la nuit. Les Estoniens portaient l'essentiel des charges.

      Deux ruelles raides relient toujours ces moitiés, la Jambe longue et la Jambe courte. Voilà pourquoi, vous dira chaque guide, Tallinn boite.
  food:
    title: La vue sur la boîte
    body: |
      Vue de la mer, Tallinn est une longue rangée de flèches et de tours. Les Estoniens ont un nom pour ce panorama. C'est la silhouette de la boîte de sprats, car elle orne depuis des générations les conserves de la ville.

      Dedans se serrent les vürtsikilud, petits sprats de la Baltique, ni fumés ni cuits, mais mûris en saumure avec du piment de la Jamaïque, du girofle, du poivre et tout un placard d'épices. On couche un filet sur du pain noir beurré, avec une rondelle d'œuf et de la ciboule. C'est le kiluvõileib, et l'on fêterait mal l'indépendance sans lui, ni sans vodka.

      Le pain compte plus encore que le poisson. On apprenait aux enfants à l'embrasser s'il tombait. À qui est à table, on souhaite jätku leiba, que ton pain dure.
  hiddenGems:
    title: L'étage qui n'existait pas
    body: |
      L'ascenseur de l'hôtel Viru monte au vingt-deuxième étage. Quiconque comptait depuis la rue en trouvait vingt-trois.

      L'hôtel ouvrit en 1972, bâti par des Finlandais pour que l'Union soviétique tire des devises des touristes. Le KGB prit le sommet. Une soixantaine de chambres étaient sur écoute, et les assiettes à pain cachaient des micros. On testait le personnel avec un porte-monnaie oublié, qui crachait de la teinture si on l'ouvrait. L'immeuble, disait la blague, était en microbéton, moitié béton, moitié micros. Un client aurait pesté tout haut contre le manque de papier toilette, qui arriva aussitôt.

      En 1991, les auditeurs partirent en hâte. Leur salle radio est devenue un petit musée, au cendrier toujours plein. Sur une porte, un écriteau annonce qu'il n'y a rien ici.
  legends:
    title: Est-elle finie ?
    body: |
      Près de l'aéroport, bien au-dessus de la ville basse, s'étend le lac Ülemiste. Il fournit l'eau potable de Tallinn, et la légende le dit fait de larmes. Linda, veuve du héros Kalev, portait des rochers pour sa tombe quand l'un d'eux glissa de son tablier. Elle s'assit dessus et pleura.

      Dans ce lac vit un petit vieillard gris. Une fois l'an, par une sombre nuit d'automne, il descend à la porte de la ville et pose une question au garde. Tallinn est-elle finie ? Si quelqu'un répond un jour oui, il lâchera les eaux et l'emportera dans la mer.

      Les gardes avaient donc ordre de dire qu'il restait beaucoup à faire. Regardez les grues et les rues éventrées. La ville n'a jamais été plus en sécurité.
  language:
    title: Ni il, ni elle, ni futur
    body: |
      Les Estoniens aiment dire que leur langue n'a ni sexe ni avenir. Un seul petit mot, ta, signifie il et elle, et le futur n'existe pas. En compensation, il y a quatorze cas, et des voyelles qui n'en finissent pas. La nuit se dit öö. Le travail, töö. Une nuit de travail réunit les deux, avec quatre fois de suite la même lettre.

      C'est une cousine du finnois, ce qui eut son utilité. À l'époque soviétique, les antennes de Tallinn captaient la télévision d'Helsinki, et la ville découvrit l'Ouest par ses publicités.

      Un million de personnes seulement parlent l'estonien, et elles l'ont gardé en chantant. En septembre 1988, une foule immense emplit d'hymnes interdits l'esplanade du Chant. Trois ans plus tard, le pays était libre. Il y avait donc un futur.
landmarks:
  town-hall:
    name: Hôtel de ville
    teaser: Deux dragons, un carcan et un petit homme qui ne dort jamais.
    story: |
      Cet édifice gothique n'a guère changé depuis 1404. Cherchez les dragons verts qui crachent la pluie du toit et, sur un pilier, le carcan des petits délinquants. Le soldat de la flèche est le Vieux Thomas, de garde depuis 1530, même si celui-ci est une copie. Ce garçon pauvre aurait battu les riches au tir à l'arbalète, et fut nommé garde à vie.
  st-olafs-church:
    name: Église Saint-Olaf
    teaser: Une réclame destinée aux navires, et à la foudre.
    story: |
      Les marchands voulaient une flèche que les capitaines verraient du large. La foudre la vit aussi, et l'église a brûlé trois fois. Elle atteint aujourd'hui environ cent vingt-quatre mètres, et le KGB s'en servit comme antenne. Faites-en le tour et trouvez, à l'arrière, le squelette sculpté avec un crapaud sur la poitrine. La légende y voit le bâtisseur, tombé du sommet.
  kiek-in-de-kok:
    name: Kiek in de Kök
    teaser: Une tour à canons qui doit son nom au passe-temps de ses soldats.
    story: |
      Le nom signifie regarde dans la cuisine, en bas allemand, car les gardes étaient si haut perchés qu'ils voyaient ce que la ville préparait pour dîner. Les murs ont environ quatre mètres d'épaisseur, et il le fallait. En 1577, les canons d'Ivan le Terrible y ouvrirent un grand trou, mais la tour tint bon. Cherchez les boulets que les maçons ont scellés dans la réparation.
quiz:
  - ask: Comment s'appellent les deux ruelles qui montent à Toompea ?
    options: [Grande Ourse et Petite Ourse, Sel et Poivre, Soleil et Lune, Jambe longue et Jambe courte]
  - ask: La silhouette de Tallinn doit son surnom à une boîte de quoi ?
    options: [De biscuits, De sprats, De massepain, De thé]
  - ask: Qui occupait le dernier étage de l'hôtel Viru ?
    options: [Des météorologues, Des diplomates finlandais, Le KGB, Un club de jazz]
  - ask: Que demande chaque année le vieillard du lac ?
    options: [Qui est roi, Où est partie Linda, Si la ville est finie, Si la mer a gelé]
  - ask: Quel temps manque à l'estonien ?
    options: [Le futur, Le présent, Le passé, Le parfait]
say:
  jätku leiba: yètkou léïba
  öö: euu
  töö: teuu
