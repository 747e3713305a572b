name: Bruges
tagline: Le grand port que la mer a quitté
chapters:
  origins:
    title: Le cadeau de la tempête
    body: |
      En 1134, une tempête éventra la côte flamande et laissa un chenal profond, le Zwin, pointé presque sur Bruges. Une petite ville drapière venait de recevoir un port.

      Elle fut bientôt le marché de l'Europe du Nord. Laine anglaise, fourrures de la Baltique et épices génoises y changeaient de mains. Les marchands traitaient sur la place, devant l'auberge de la famille Van der Beurse, et c'est pourquoi, dans bien des langues, on parle de la Bourse.

      Puis le Zwin s'ensabla, et les négociants partirent pour Anvers. La ville devint si calme qu'un roman de 1892 l'appela Bruges-la-Morte. Les habitants furent furieux. Mais les lecteurs vinrent voir le cadavre, et Bruges en vit très bien depuis.
  food:
    title: Ce qui coule sous les pavés
    body: |
      Quelque part sous vos pieds, de la bière traverse la ville. La brasserie de la Demi-Lune est tenue par la même famille depuis 1856, en plein centre ancien, mais elle embouteille en banlieue. Pendant des années, des camions-citernes ont dû se faufiler dans les ruelles médiévales.

      Un jour, le patron, Xavier Vanneste, vit des ouvriers poser des câbles, et il eut une idée. Sa conduite, inaugurée en 2016, mesure un peu plus de trois kilomètres. Les habitants ont aidé à la payer. Aux plus généreux, on promit une bouteille par jour à vie, et plusieurs riverains proposèrent aimablement d'accueillir un robinet.

      La bière s'appelle Brugse Zot, le Fou de Bruges. Goûtez-la dans un caveau, avec du bœuf mijoté dans encore plus de bière.
  hiddenGems:
    title: Jérusalem au coin de la rue
    body: |
      Dans le paisible quartier Sainte-Anne, une tour étrange, coiffée d'un globe vert, dépasse des maisonnettes. On dirait qu'un voyageur tout juste rentré d'Orient l'a décrite aux maçons.

      C'est à peu près ce qui s'est passé. Les Adornes, marchands de Gênes enrichis à Bruges, bâtirent leur chapelle privée en souvenir du Saint-Sépulcre. Anselme Adornes fit lui-même le pèlerinage en 1470. L'autel est sculpté de crânes et d'échelles, et il faut se courber pour entrer dans une copie du tombeau du Christ.

      Anselme repose au centre, en pierre noire, ou du moins son cœur. Il fut assassiné en Écosse, dont il servait le roi. La chapelle n'a jamais été vendue, et ses descendants en prennent toujours soin.
  legends:
    title: Condamnés aux cygnes
    body: |
      En 1488, les Brugeois commirent une imprudence. Las de ses impôts, ils enfermèrent leur prince, Maximilien d'Autriche, dans une maison de la Grand-Place. Pendant sa captivité, ils décapitèrent sur cette même place son conseiller, Pieter Lanchals.

      Voilà pour l'histoire. La légende commence à la libération de Maximilien. Lanchals signifie long cou, et le mort portait un cygne dans ses armoiries. Le futur empereur aurait donc condamné Bruges à entretenir des longs cous sur ses canaux jusqu'à la fin des temps.

      En vérité, la ville possédait déjà des cygnes. Mais elle ne prend aucun risque. Ils sont nourris aux frais du public, et nichent chaque printemps près du Minnewater, avec l'air de n'avoir rien pardonné.
  language:
    title: Bouclier et ami
    body: |
      Un matin de mai 1302, avant l'aube, des insurgés se glissèrent dans Bruges à la recherche des soldats du roi de France. Selon les chroniques, ils faisaient dire à chacun schild en vriend, bouclier et ami. Un Français n'arrivait pas à racler la gorge, et le payait de sa vie.

      Le parler local déroute toujours les étrangers. C'est le flamand occidental, que la télévision belge sous-titre. Là où d'autres néerlandophones ont un g rugueux, Bruges n'a qu'un souffle, et son propre nom y ressemble à un soupir. On y conjugue même le mot oui, avec une forme pour oui moi, et une autre pour oui nous.

      Le poète Guido Gezelle, fils d'un jardinier brugeois, passa sa vie à en recueillir les mots sur des bouts de papier.
landmarks:
  belfry:
    name: Beffroi de Bruges
    teaser: La ville gardait là-haut ses libertés, sous bien des serrures.
    story: |
      Cette tour appartenait aux marchands, et abritait leurs chartes derrière des grilles de fer. On voit qu'elle fut bâtie par étapes, deux carrées et une octogonale. Une flèche de bois la coiffait jadis, mais elle brûla si souvent que la ville renonça. Trois cent soixante-six marches mènent aux cloches. Si elle vous semble pencher, c'est qu'elle penche, d'environ un mètre.
  church-of-our-lady:
    name: Église Notre-Dame
    teaser: Un Michel-Ange deux fois volé, et deux fois revenu.
    story: |
      Cette tour est l'une des plus hautes jamais bâties en brique. Le trésor qu'elle abrite est petit et blanc. Deux drapiers brugeois achetèrent une Vierge à l'Enfant au jeune Michel-Ange, et l'expédièrent vers le nord. Les révolutionnaires français l'emportèrent, puis les nazis, qui la cachèrent dans une mine de sel autrichienne. Remarquez le pied de l'enfant. Il est sur le point de descendre.
  beguinage:
    name: Béguinage
    teaser: Passez un petit pont, et entrez dans une cité tenue par des femmes.
    story: |
      Les béguines étaient des célibataires et des veuves qui menaient une vie religieuse sans vœux perpétuels. Elles gardaient leurs biens, gagnaient leur vie et pouvaient partir se marier. Cet enclos fut fondé en 1245, et passé la porte, les officiers de la ville n'avaient aucun pouvoir. Regardez les maisons blanches autour du pré, et les grands arbres tous inclinés du même côté. Au printemps, l'herbe disparaît sous les jonquilles.
quiz:
  - ask: Quel mot fait-on remonter à une auberge de Bruges ?
    options: [Bourse, Banque, Chèque, Tarif]
  - ask: Comment la Demi-Lune envoie-t-elle sa bière à l'embouteillage ?
    options: [Par péniche, Par tramway, Par une conduite, Par charrette]
  - ask: D'où venait la famille Adornes ?
    options: [De Lisbonne, De Gênes, De Lübeck, De Jérusalem]
  - ask: Que signifie le nom Lanchals ?
    options: [Aile blanche, Pied noir, Eau profonde, Long cou]
  - ask: Quel mot se conjugue dans le parler de Bruges ?
    options: [Merci, Bonjour, Pont, Oui]
say:
  schild: skhilte
  vriend: vrinnte
  Zwin: Zouine
