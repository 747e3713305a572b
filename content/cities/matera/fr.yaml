name: Matera
tagline: Une ville bâtie en ôtant de la pierre
chapters:
  origins:
    title: La ville priée de partir
    body: |
      À Matera, la rue sous vos pieds est peut-être le toit de quelqu’un. Depuis la préhistoire, on s’abrite au bord de ce ravin, creusant des pièces dans le calcaire tendre et montant des façades avec la pierre extraite. Ainsi sont nés deux quartiers escarpés, les Sassi.

      Au XXe siècle, ils sont surpeuplés. Les familles partagent leur grotte avec le mulet, le paludisme sévit. Quand Carlo Levi les décrit dans Le Christ s’est arrêté à Eboli, on crie à la honte nationale. Une loi de 1952 lance le relogement de quelque quinze mille personnes.

      Pendant des décennies, les seuils restent déserts. Puis les lumières se rallument. En 1993, les Sassi entrent au patrimoine mondial. On traverse aujourd’hui des océans pour dormir dans des chambres dont les grands-parents de Matera n’osaient pas parler.
  food:
    title: Une miche signée
    body: |
      Le pain de Matera ressemble à un morceau du paysage, haut, brun et bossu. Fait de semoule de blé dur et de levain, il a la croûte épaisse et la mie jaune paille. Ses trois entailles, dit la tradition, honorent la Trinité.

      Les femmes pétrissaient pour la semaine, puis envoyaient la pâte au four du quartier. Mais comment reconnaître sa miche parmi des dizaines ? Chaque famille y imprimait ses initiales avec un tampon de bois. Les bergers en sculptaient le manche en poule, en chien ou en bonhomme, et un garçon pouvait l’offrir à celle qu’il espérait épouser.

      Rien ne se perdait. Les dernières tranches, mouillées et mêlées de tomate, d’oignon et d’huile, devenaient la cialledda. Vous pouvez encore en commander, sans attendre une semaine.
  hiddenGems:
    title: Le peintre des fleurs
    body: |
      Les bergers l’appelaient la grotte des Cent Saints et y rentraient leurs bêtes. En mai 1963, des jeunes du cercle culturel La Scaletta se glissent dans cette cavité d’un ravin, aux environs de Matera. Des visages les regardent.

      La crypte du Péché originel a été peinte vers le IXe siècle, quelque cinq cents ans avant Giotto. Dieu crée la lumière et les ténèbres. Des archanges occupent une niche, et la Vierge est vêtue en impératrice. Ève prend le fruit défendu, qui est ici une figue.

      Nul ne connaît le nom de l’artiste. Mais il a semé autour des personnages des corolles rouges, comme celles qui poussent sur les collines. On l’appelle donc le Peintre des fleurs de Matera. Sa prairie n’a jamais fané.
  legends:
    title: La dame de la charrette
    body: |
      Un soir, dit la légende, un paysan qui rentrait à Matera fit monter une jeune inconnue dans sa charrette. Aux portes de la ville, elle descendit et le pria de porter un message à l’évêque. Celui-ci accourut et trouva une statue de la Vierge.

      C’est la Madonna della Bruna, fêtée chaque deux juillet depuis 1389. Sa journée commence avant l’aube par la procession des bergers. Au crépuscule, elle parcourt les rues sur un immense char de papier mâché, tiré par des mulets et escorté de cavaliers.

      Dès qu’elle est à l’abri à la cathédrale, la foule met le char en pièces. Des mois de travail disparaissent en quelques minutes, et l’on emporte des bouts d’ange comme des bénédictions. Puis chacun en souhaite un plus beau pour l’an prochain.
  language:
    title: Quand un caillou est un quartier
    body: |
      Partout ailleurs en Italie, un sasso est ce qu’on retire de sa chaussure. À Matera, c’est une adresse, Sasso Barisano ou Sasso Caveoso. Même le nom de la ville est érodé par le dialecte, qui avale les voyelles finales et en fait Matàr.

      Vivre dans la roche demande des mots particuliers. La gravina, c’est le ravin. Un lamione est une pièce voûtée bâtie devant une grotte. Un palombaro est une grande citerne, comme celle de la place principale, si vaste qu’on l’a explorée en canot.

      Le mot le plus regretté est vicinato, la cour partagée par quelques foyers, avec son eau, sa lessive et ses potins. Les nouveaux logements avaient des robinets. Mais personne n’a su mettre le vicinato dans les cartons.
landmarks:
  cathedral:
    name: Cathédrale de Matera
    teaser: Un archange, une roue de la fortune et un balcon sur les Sassi.
    story: |
      Achevée en 1270, la cathédrale occupe l’éperon qui sépare les deux Sassi. Regardez la rosace, souvent lue comme une roue de la fortune, que surmonte l’archange Michel. À l’intérieur, par-delà les dorures, cherchez le Jugement dernier médiéval et une crèche de pierre pleine de bergers et de moutons. Ressortez ensuite jusqu’au parapet, pour voir le Sasso Barisano dégringoler à vos pieds.
quiz:
  - ask: Quel écrivain fit connaître la vie des Sassi ?
    options: [Italo Calvino, Carlo Levi, Cesare Pavese, Umberto Eco]
  - ask: À quoi chaque famille reconnaissait-elle son pain ?
    options: [À un tampon, À un ruban, À ses graines, À sa couleur]
  - ask: Quel est le fruit défendu dans la crypte peinte ?
    options: [Une pomme, Une poire, Une figue, Une prune]
  - ask: Que devient le char de la Madone ?
    options: [On le brûle, On le vend aux enchères, On l’enterre, On le met en pièces]
  - ask: Qu’est-ce qu’un palombaro à Matera ?
    options: [Un four, Une citerne, Une étable, Un escalier]
say:
  cialledda: tchalédda
  vicinato: vitchinato
