name: Cologne
tagline: Deux flèches, de petites bières et aucune rancune
chapters:
  origins:
    title: Une faveur de la mère de Néron
    body: |
      Cologne doit son nom à l'une des femmes les plus redoutées de Rome. Agrippine naquit ici, dans une ville frontière des Ubiens, sur le Rhin. En l'an 50, elle persuada son mari, l'empereur Claude, d'en faire une colonie de plein droit. Elle l'aurait empoisonné quatre ans plus tard. Du long titre officiel, seul le premier mot est resté. Colonia.

      Le second coup de chance fut un butin. En 1164, un archevêque rapporta les ossements des Rois mages, pris à Milan, et les pèlerins enrichirent la ville. Elle put bientôt se passer d'archevêques, et battit le sien en 1288.

      Les bombes rasèrent le centre pendant la Seconde Guerre mondiale. Les pelleteuses butent toujours sur Rome, et le blason porte toujours trois couronnes.
  food:
    title: Un demi-coq sans volaille
    body: |
      Dans une brasserie de Cologne, inutile de commander. Un homme en tablier bleu pose une bière devant vous, et la remplace dès qu'elle est vide. C'est le Köbes, et une certaine rudesse fait partie du service. Demandez de l'eau, il vous proposera peut-être savon et serviette.

      La bière, c'est la Kölsch, blonde et légère, qu'on ne peut brasser que dans la ville et ses environs. Elle arrive dans de fins verres de vingt centilitres, et n'a donc jamais le temps de s'éventer. Chacun vaut un trait de crayon sur votre sous-bock. Pour que cela cesse, posez-le sur le verre.

      Si vous avez faim, la carte propose un halve Hahn, un demi-coq. C'est un petit pain de seigle au gouda. Le Köbes savoure toujours cet instant.
  hiddenGems:
    title: La salle qui écrit avec des os
    body: |
      À quelques pas de la gare centrale, l'église Sainte-Ursule possède une salle appelée la Chambre d'or. On voit d'abord des bustes dorés et des feuillages sculptés. Puis on lève les yeux, et l'on comprend de quoi sont faits les zigzags et les lettres latines des murs.

      Ursule, dit la légende, était une princesse bretonne, tuée à Cologne par les Huns avec onze compagnes. Un jour, peut-être à cause d'une abréviation mal lue, les onze devinrent onze mille. Et quand on creusa de nouveaux remparts en 1106, on tomba sur un cimetière romain, et elles étaient toutes là. Cologne exporta des reliques pendant des siècles, et il en resta assez pour orner cette salle en 1643.

      Les bustes aux visages ronds et satisfaits contiennent des crânes. Onze flammes noires, sur le blason, rappelleraient le groupe d'origine.
  legends:
    title: Des pois dans l'escalier
    body: |
      Il fut un temps, dit-on, où personne à Cologne n'avait à travailler. On se couchait, et les Heinzelmännchen arrivaient. Ces lutins sciaient les poutres du charpentier, cuisaient le pain du boulanger et bourraient les saucisses du boucher. Ils demandaient seulement à ne pas être vus.

      Une nuit qu'ils achevaient l'habit du bourgmestre, la femme du tailleur n'y tint plus. Elle sema des pois secs dans l'escalier. Les petits hommes glissèrent et dégringolèrent, elle accourut avec une lampe, et ils disparurent pour de bon. Depuis, il faut tout faire soi-même.

      August Kopisch mit le conte en vers en 1836, et les enfants allemands l'apprennent encore. Sur une fontaine proche de la cathédrale, la femme du tailleur tient sa lanterne. D'autres villes accusent la conjoncture.
  language:
    title: La seule langue qui se boive
    body: |
      Kölsch désigne à la fois la bière et le dialecte, et l'on se vante ici de parler la seule langue qui se boive. Elle est douce et chantante. Le g initial fond en y, et la ville se nomme elle-même Kölle.

      Ailleurs, les dialectes urbains ont dépéri. Celui-ci a le carnaval, qui réclame chaque année de nouvelles chansons, et des groupes comme les Bläck Fööss, les pieds nus, pour les écrire. Il a même sa constitution, une liste de dictons appelée Loi fondamentale de Cologne. Et kütt wie et kütt, advienne que pourra. Et hätt noch immer jot jejange, jusqu'ici tout s'est toujours arrangé.

      Le meilleur reste Jede Jeck es anders. Chaque fou est différent. C'est ainsi que Cologne dit vivre et laisser vivre.
landmarks:
  cathedral:
    name: Cathédrale de Cologne
    teaser: Pendant quatre cents ans, elle eut une grue pour flèche.
    story: |
      La façade semble d'un seul jet, mais le chantier dura de 1248 à 1880. Il dormit des siècles, une grue de bois plantée sur la tour sud, et reprit après la redécouverte du dessin médiéval. À l'intérieur, cherchez derrière l'autel la châsse d'or des Rois mages. Puis, dans le transept sud, le vitrail de Gerhard Richter, quelque onze mille carrés de couleur pure.
  hohenzollern-bridge:
    name: Pont Hohenzollern
    teaser: Plus de mille trains par jour, et des tonnes de promesses.
    story: |
      Depuis la passerelle, suivez les rails du regard. Ils visent droit la cathédrale, comme le voulait un roi de Prusse. Quatre membres de sa dynastie gardent les entrées à cheval. Ouvert en 1911, dynamité par les troupes allemandes en 1945, le pont fut rebâti pour les trains et les piétons. Le grillage a disparu sous les cadenas d'amoureux. Les clés sont au fond du Rhin.
  farina-house:
    name: Maison Farina
    teaser: Un Italien nostalgique a parfumé la ville à la bergamote.
    story: |
      Cherchez la tulipe rouge, marque d'une maison fondée en 1709. Jean Marie Farina venait du Piémont, et écrivit que son parfum lui rappelait un matin de printemps italien après la pluie. Il lui donna le nom de sa nouvelle patrie, eau de Cologne. Tant de rivaux empruntèrent son patronyme que la famille ajouta son adresse, vis-à-vis la place Juliers. La ville, de l'avis des voyageurs, empestait alors.
quiz:
  - ask: Qui fit élever Cologne au rang de colonie romaine ?
    options: [Livie, Hélène, Agrippine, Cléopâtre]
  - ask: Qu'est-ce qu'un halve Hahn ?
    options: [Un petit pain au fromage, Un poulet rôti, Une petite bière, Un boudin]
  - ask: Qu'est-ce qui orne le haut des murs de la Chambre d'or ?
    options: [Des coquillages, Des pièces, Des miroirs, Des os]
  - ask: Que sema la femme du tailleur dans l'escalier ?
    options: [De la farine, Des pois, Des épingles, Du sel]
  - ask: Que signifie Jede Jeck es anders ?
    options: [Chaque fou est différent, Chaque jour est une fête, Chaque verre est le dernier, Chaque chemin mène chez soi]
say:
  Kölsch: Keulch
  Jede Jeck es anders: Yédeu Yèk èss anndeurss
  jot jejange: yote yéyangueu
