name: Barcelone
tagline: Des dragons sur les toits et la mer au bout de la rue
chapters:
  origins:
    title: L’homme qui coupa les angles
    body: |
      Presque toute sa vie, Barcelone a manqué d’air. La Barcino romaine était devenue une ville de filatures de coton, mais restait enfermée dans ses remparts. L’armée gardait vides les champs alentour. Le choléra revenait sans cesse.

      En 1854 arriva enfin l’autorisation d’abattre les murs. Un ingénieur, Ildefons Cerdà, étudia comment vivaient les ouvriers, et combien ils mouraient jeunes. Puis il dessina un immense damier, l’Eixample, avec du soleil et des jardins pour les riches comme pour les pauvres. Il trancha les angles de chaque îlot pour que les véhicules puissent tourner.

      La municipalité préférait un autre plan, mais Madrid imposa le sien. Les spéculateurs bâtirent sur la plupart des jardins. Les pans coupés ont survécu, et font de chaque carrefour une petite place.
  food:
    title: La dette du parrain
    body: |
      Le lundi de Pâques, des gens traversent Barcelone en portant des boîtes avec autant de soin que des nouveau-nés. Ce sont des parrains, et chaque boîte contient la mona, le gâteau qu’ils doivent à leur filleul.

      C’était d’abord une simple couronne briochée garnie d’œufs durs, la récompense après le carême. Puis les pâtissiers de la ville s’en sont emparés. Les œufs sont devenus chocolat, et le chocolat est devenu châteaux, navires et footballeurs. L’un d’eux, Antoni Escribà, est allé si loin qu’on l’appelait le magicien du chocolat.

      Chaque printemps, les vitrines se changent en galeries, avec des enfants collés à la vitre. Le musée du Chocolat, dans un ancien couvent, garde de telles sculptures toute l’année. À la maison, elles survivent rarement au déjeuner.
  hiddenGems:
    title: L’amour au cœur du labyrinthe
    body: |
      Là où la ville bute contre les collines de Collserola, il existe un endroit pour se perdre exprès. Le Labyrinthe d’Horta est le plus ancien jardin conservé de Barcelone, et peu de visiteurs poussent jusque-là.

      Un marquis, Joan Antoni Desvalls, le commença en 1791 avec l’architecte italien Domenico Bagutti. Ils plantèrent des murs de cyprès trop hauts pour voir par-dessus. Près de l’entrée, ils firent sculpter Ariane avec Thésée, à qui elle donna le fameux fil. Au milieu, là où vous attendriez un Minotaure, ils placèrent Éros, le dieu de l’amour.

      La famille garda le jardin pendant des générations, et il ouvrit au public en 1971. Depuis la terrasse, vous pouvez regarder tous les autres se tromper de chemin.
  legends:
    title: Ce qui poussa du dragon
    body: |
      Les Catalans racontent qu’il fallait nourrir un dragon de personnes tirées au sort. Un jour, le sort tomba sur la fille du roi. Un chevalier nommé Jordi accourut et transperça la bête. De son sang, dit la légende, jaillit un rosier aux fleurs rouges, et il en cueillit une pour la princesse.

      Voilà pourquoi, le vingt-trois avril, Barcelone se remplit de marchands de roses. Les libraires s’y sont joints au siècle dernier, et l’on s’offre désormais les deux.

      Le dragon n’est jamais tout à fait parti. Regardez la Casa Batlló, que Gaudí a remaniée sur le Passeig de Gràcia. Beaucoup voient un dos écailleux dans son toit, les os des victimes dans ses colonnes et, dans la tourelle à croix, la lance plantée par le chevalier.
  language:
    title: Seize juges et un grain de folie
    body: |
      Barcelone vit en deux langues, et une même conversation peut employer les deux. Le catalan est né directement du latin, en frère de l’espagnol. Ici, bonjour se dit bon dia, et s’il vous plaît, si us plau.

      Sous Franco, il fut chassé des écoles et des bureaux. En 1961, des chanteurs barcelonais se donnèrent un nom, Els Setze Jutges, les seize juges. Il venait d’un virelangue si ardu pour les étrangers qu’il sert de mot de passe. Ils s’obstinèrent à chanter des chansons nouvelles en catalan, et recrutèrent notamment Joan Manuel Serrat et Lluís Llach.

      Pour comprendre cet entêtement, les Catalans proposent deux mots. Le seny, c’est le bon sens tranquille. La rauxa, c’est un brusque accès d’audace. Une vie bien remplie, dit-on, demande les deux.
landmarks:
  sagrada-familia:
    name: Sagrada Família
    teaser: Deux tortues portent une partie du chantier le plus patient d’Europe.
    story: |
      Commencez par la façade de la Nativité, celle qui semble fondre. C’est la partie que Gaudí vit s’élever, après avoir repris le projet en 1883. Cherchez les tortues sous les colonnes, l’une de mer, l’autre de terre. Comparez ensuite avec la façade de la Passion, nue et osseuse. Gaudí, renversé par un tramway en 1926, repose dans la crypte, sous tout cela.
  casa-mila:
    name: Casa Milà
    teaser: Les voisins ont ri et l’ont surnommée la carrière.
    story: |
      Essayez de trouver une ligne droite dans ce mur. Gaudí acheva l’immeuble en 1912 pour Pere Milà et Roser Segimon, et les caricaturistes s’en moquèrent aussitôt. Le surnom de Pedrera, la carrière, est resté. La pierre ondulée ne porte pas les étages, qui reposent sur des piliers. Le fer s’emmêle aux balcons comme des algues, et les cheminées du toit portent des casques de guerriers.
  palau-de-la-musica:
    name: Palais de la musique catalane
    teaser: Une chorale d’amateurs s’est offert une salle éclairée par un soleil de verre.
    story: |
      Ce palais fut bâti pour une chorale, l’Orfeó Català, et ouvrit en 1908. Son architecte, Lluís Domènech i Montaner, habilla les colonnes de fleurs en mosaïque. À l’angle, une jeune femme de pierre incarne la chanson populaire catalane, sous la garde de saint Georges. À l’intérieur, une verrière colorée pend du plafond comme une grosse goutte de miel sur le point de tomber.
  santa-maria-del-mar:
    name: Santa Maria del Mar
    teaser: Les portefaix ont apporté cette église sur leur dos.
    story: |
      Cherchez sur la grande porte deux petits personnages courbés sous leur charge. Ce sont les bastaixos, les portefaix du port, qui apportèrent la pierre des carrières de Montjuïc pour leur propre paroisse. Le chantier s’ouvrit en 1329 et dura à peine plus de cinquante ans. En 1936, un incendie détruisit les ornements, laissant les fines colonnes octogonales seules avec la lumière.
  cathedral:
    name: Cathédrale de Barcelone
    teaser: Tendez l’oreille, on cacarde dans le cloître.
    story: |
      La façade paraît médiévale, mais elle fut ajoutée à la fin du XIXe siècle à une église qui attendait un visage depuis quelque quatre cents ans. Faites le tour jusqu’au cloître, où des oies blanches vivent parmi les palmiers. La tradition en veut treize, une par année de la vie d’Eulalie, la jeune martyre dont le tombeau se trouve dans la crypte.
  mies-pavilion:
    name: Pavillon Mies van der Rohe
    teaser: Il a tenu moins d’un an, et on l’a regretté un demi-siècle.
    story: |
      Mies van der Rohe et Lilly Reich dessinèrent ce pavillon pour l’Allemagne à l’exposition de 1929. Il fut démonté l’année suivante, mais ses photographies devinrent si célèbres que Barcelone le reconstruisit en 1986. Voyez le toit plat flotter sur huit minces poteaux d’acier. Suivez les murs de marbre jusqu’au petit bassin, où une femme de bronze se protège du soleil du matin.
quiz:
  - ask: Qu’a fait Cerdà aux îlots de l’Eixample ?
    options: [Il les a reliés par des ponts, Il les a faits ronds, Il en a coupé les angles, Il les a posés sur des arcades]
  - ask: Qui offre traditionnellement la mona ?
    options: [L’instituteur, Le curé, Le voisin, Le parrain]
  - ask: Qui se tient au centre du Labyrinthe d’Horta ?
    options: [Éros, Le Minotaure, Neptune, Hercule]
  - ask: Selon la légende, qu’est-ce qui jaillit du sang du dragon ?
    options: [Une vigne, Un rosier, Un olivier, Une fontaine]
  - ask: Que signifie le mot catalan seny ?
    options: [Le mal du pays, L’audace, Le bon sens, La chance]
say:
  seny: sègne
  rauxa: raoucha
