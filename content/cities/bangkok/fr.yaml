name: Bangkok
tagline: Une cité des anges bâtie sur l’eau
chapters:
  origins:
    title: Une capitale livrée par le fleuve
    body: |
      Certaines briques de Bangkok sont plus vieilles que Bangkok. Elles viennent d’Ayutthaya, la grande capitale en amont, incendiée par une armée birmane en 1767. Les survivants se regroupèrent à Thonburi, près d’un ancien poste de douane sur le Chao Phraya.

      En 1782, un nouveau roi, Rama Ier, passa sur l’autre rive, où la boucle du fleuve le protégeait à l’ouest. Des marchands chinois y vivaient déjà. On les pria de s’installer en aval, et ainsi naquit le quartier chinois. Des canaux firent de la cité royale une île, Rattanakosin.

      Puis les barges partirent vers le nord. Elles revinrent chargées de briques de la ville en ruine, pour les nouveaux remparts. Même le palais reprit l’ancien plan. Bangkok fut bâtie par des gens qui avaient le mal du pays, en copie du lieu perdu.
  food:
    title: Des nouilles pour la patrie
    body: |
      Peu de plats ont eu un Premier ministre pour publicitaire. Pendant la Seconde Guerre mondiale, des crues ruinèrent la récolte de riz, et le maréchal Phibun poussa son peuple à manger des nouilles, qui économisaient le grain. Il avait déjà rebaptisé le Siam Thaïlande et imposé le chapeau.

      Sauter les nouilles au wok étant une habitude chinoise, il fallait au plat un caractère national. Le tamarin le rendit acide, le sucre de palme doux, la sauce de poisson salé. On ajouta tofu, crevettes séchées, œuf et germes de soja. Les historiens débattent de son inventeur, mais il prit le nouveau nom du pays : pad thaï.

      Près de l’ancienne porte des Fantômes, on le fait encore sauter sur la braise avant de l’envelopper d’une fine omelette. À vous le citron vert et le piment. Les chapeaux, eux, n’ont pas duré.
  hiddenGems:
    title: L’estomac du cochon
    body: |
      Juste au sud des tours de bureaux, le Chao Phraya fait une boucle si serrée qu’il se rejoint presque. À l’intérieur se trouve Bang Krachao. Pour sa forme, les Thaïlandais le comparent à un estomac de cochon. Plus poliment, ils disent le poumon vert.

      On traverse en barque depuis l’embarcadère de Khlong Toei, près des grues du port. Cinq minutes plus tard, vous entendez des grenouilles. La construction est limitée depuis des décennies, et la terre appartient toujours aux manguiers, aux bananiers et aux palmiers nipa.

      Louez un vélo et soyez prudent. Les chemins sont d’étroits rubans de béton sur pilotis, souvent sans rambarde, qu’un varan emprunte peut-être aussi. La nuit, les lucioles se rassemblent dans les palétuviers et répondent aux clignotements des gratte-ciel.
  legends:
    title: L’épouse qui attendait
    body: |
      Un soldat nommé Mak rentra de la guerre dans sa maison du canal de Phra Khanong. Sa femme, Nak, l’attendait avec leur bébé, et ils étaient très heureux. Il ne comprenait pas pourquoi les voisins les évitaient.

      Un jour, dit le conte, elle laissa tomber un citron vert entre les planches. Sans réfléchir, elle allongea le bras jusqu’au sol pour le ramasser. Nak était morte en couches des mois plus tôt. Mak s’enfuit dans un temple, et le chagrin de sa femme terrorisa le village jusqu’à ce qu’un moine la persuade de partir.

      Son sanctuaire du Wat Mahabut déborde de robes et de jouets, et une télévision lui tient compagnie. Les jeunes hommes y passent avant le tirage au sort du service militaire. Personne, pensent-ils, ne déteste la conscription autant que Mae Nak.
  language:
    title: Un nom qu’il faut chanter
    body: |
      Presque personne ne dit Bangkok en parlant thaï. C’était le nom du vieux village, que les marins étrangers ont gardé. Un bang est un hameau au bord d’un cours d’eau. Les Thaïlandais appellent leur capitale Krung Thep, la cité des anges.

      Et ce n’est que l’abréviation. Le nom de cérémonie commence par Krung Thep Mahanakhon Amon Rattanakosin et dépasse les cent soixante lettres. Fait de mots palis et sanskrits, il célèbre une ville aux neuf joyaux, offerte par le dieu Indra. Beaucoup ne savent le réciter que grâce aux frères rockeurs Asanee et Wasan, qui en ont fait une chanson en 1989.

      Les longs noms des gens se règlent dans le même esprit. Presque tout le monde a un petit surnom, et votre banquière s’appelle peut-être Crevette, ou Grenouille.
landmarks:
  wat-arun:
    name: Wat Arun
    teaser: Approchez. Les fleurs sont faites de vaisselle cassée.
    story: |
      Depuis l’autre rive, la tour semble taillée dans une pierre claire. De près, chaque pétale est un éclat de porcelaine chinoise, et vous trouverez çà et là une soucoupe entière. Une bonne part serait arrivée comme lest dans des navires marchands. La tour figure le mont Meru, centre de l’univers, que soutiennent des rangées de démons et de singes.
  wat-pho:
    name: Wat Pho
    teaser: Un géant doré tient à peine sous son toit, et ses pieds ont une histoire.
    story: |
      Le Bouddha couché mesure quarante-six mètres, on le découvre donc par morceaux. Allez jusqu’aux pieds, dont la plante porte 108 signes de bon augure incrustés de nacre. Ce tintement continu, ce sont les visiteurs qui déposent des pièces dans autant de bols de bronze. Dehors, cherchez les schémas du corps humain, placés sur les murs pour enseigner le massage.
  golden-buddha:
    name: Bouddha d’or du Wat Traimit
    teaser: Pendant des générations, on l’a cru en plâtre.
    story: |
      Cette statue a longtemps dormi sous un toit de tôle, lourd Bouddha de stuc dont personne ne voulait vraiment. En 1955, des ouvriers tentèrent de la soulever, les cordes cédèrent, et quelque chose brilla par une fissure. Le plâtre cachait cinq tonnes et demie de statue en or. On l’avait sans doute maquillée pour tromper des envahisseurs, si bien que ses propriétaires s’y trompèrent aussi.
quiz:
  - ask: Qu’ont rapporté les barges d’Ayutthaya pour les nouveaux remparts ?
    options: [Du teck, Du marbre, Des canons, Des briques]
  - ask: Qu’est-ce qui rend le pad thaï acide ?
    options: [La citronnelle, La mangue verte, Le tamarin, Le yaourt]
  - ask: À quoi compare-t-on la forme de Bang Krachao ?
    options: [À une oreille d’éléphant, À un estomac de cochon, À un bouton de lotus, À un hameçon]
  - ask: Qu’a laissé tomber Mae Nak entre les planches ?
    options: [Un citron vert, Une bague, Un peigne, Une cuillère]
  - ask: Que signifie Krung Thep ?
    options: [Cité des anges, Cité des canaux, Porte dorée, Village des prunes]
say:
  Phraya: Praya
  Phibun: Piboune
  Krung: Kroung
