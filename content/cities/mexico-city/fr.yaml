name: Mexico
tagline: Une géante qui se souvient d’avoir été un lac
chapters:
  origins:
    title: Les électriciens et la lune
    body: |
      Une nuit de février 1978, des ouvriers de l’électricité creusaient près de la cathédrale quand ils heurtèrent une pierre. C’était un disque sculpté de plus de trois mètres, figurant la déesse lunaire Coyolxauhqui. Ils avaient trouvé le pied du grand temple de Tenochtitlan.

      Les Mexicas fondèrent cette ville en 1325, selon la tradition, sur une île du lac Texcoco. Elle avait des chaussées, un aqueduc et des rues d’eau. En 1521, Hernán Cortés et ses nombreux alliés indigènes la prirent après un siège terrible. Les Espagnols bâtirent leur capitale avec ses décombres, puis asséchèrent le lac au fil des siècles.

      Mais le fond meuble est toujours là. Par endroits, le centre s’est enfoncé d’une dizaine de mètres. Tandis que les églises penchent et se tassent, la ville ancienne ne cesse de refaire surface.
  food:
    title: Le berger venait du Liban
    body: |
      À la nuit tombée, des flammes s’allument aux coins des rues de la capitale. Devant chacune tourne un grand cône de porc rouge, le trompo, la toupie. C’est de là que viennent les tacos al pastor, et ils ont fait du chemin.

      Des immigrés du Liban et des pays voisins apportèrent la broche verticale au début du XXe siècle. À Puebla, elle garnit des galettes de blé, qu’on appelle encore tacos arabes. À Mexico, la viande, autrefois de l’agneau, se teinta de piment et de roucou, et le pain devint une petite tortilla de maïs.

      Regardez maintenant le taquero. Il tranche la viande, fait voler un morceau d’ananas du sommet et le rattrape dans le taco. Demandez le vôtre con todo, et il ajoutera oignon et coriandre.
  hiddenGems:
    title: Une fresque faite pour se noyer
    body: |
      Dans un coin tranquille de Chapultepec, un géant gît sur le dos dans un bassin, comme tombé en pleine course. C’est Tlaloc, le dieu de la pluie, et Diego Rivera l’a fait de pierres colorées pour qu’on le voie d’avion.

      Le petit temple derrière lui est le Cárcamo de Dolores. Il fut achevé en 1951 pour recevoir l’eau amenée du fleuve Lerma. À l’intérieur, Rivera peignit le réservoir lui-même. Des microbes grouillent au sol, la vie grimpe aux murs, et deux mains immenses offrent l’eau à la ville. Il voulait qu’on voie tout cela à travers le courant.

      Ce fut le cas une quarantaine d’années, pendant que l’eau rongeait la peinture. On finit par détourner le flot, et l’œuvre fut sauvée de son propre sujet.
  legends:
    title: Le guerrier qui ne dort pas
    body: |
      Par temps clair, deux volcans apparaissent au sud-est, au-delà des embouteillages. L’un a la silhouette d’une femme couchée sous un drap. C’est Iztaccíhuatl, la femme blanche. À côté se dresse Popocatépetl, la montagne qui fume.

      On raconte aux enfants qu’elle était princesse, et lui un guerrier parti au combat pour mériter sa main. Un rival jaloux annonça qu’il était tombé, et elle mourut de chagrin. Il revint vainqueur, porta son corps dans la montagne et s’agenouilla près d’elle avec une torche. La neige les recouvrit tous deux.

      Le Popocatépetl s’est réveillé en 1994 et saupoudre parfois l’aéroport de cendres. Les villageois de ses pentes l’appellent Don Goyo et lui portent des cadeaux d’anniversaire. La torche, de toute évidence, brûle encore.
  language:
    title: Tout de suite, ou jamais
    body: |
      Les habitants de la capitale sont les chilangos, et leur mot le plus dangereux est ahorita. C’est le mot espagnol pour maintenant, avec un diminutif affectueux. Il peut signifier à l’instant, dans une heure ou jamais. Si vous offrez du gâteau et qu’on vous répond ahorita, vous venez peut-être d’essuyer un refus poli.

      Sous l’espagnol coule le nahuatl, la langue des Mexicas. Un marché de rue est un tianguis. Une paille est un popote. Un ami proche est un cuate, qui voulait dire jumeau. Même le plan le parle, car Chapultepec signifie colline de la sauterelle, et sa station de métro a cet insecte pour emblème.

      Le mot à rapporter, c’est apapachar. Il veut dire câliner, consoler et gâter, tout à la fois. Personne ne refuse cela ahorita.
landmarks:
  chapultepec-castle:
    name: Château de Chapultepec
    teaser: Un empereur voulait une route droite jusqu’au bureau, et il l’a eue.
    story: |
      Cette demeure était une école militaire quand les troupes américaines la prirent d’assaut en 1847. Six cadets morts ici sont honorés comme les Enfants héros. Plus tard, l’empereur Maximilien et Charlotte s’y installèrent. Sortez sur la terrasse en damier et regardez le Paseo de la Reforma. Il le fit tracer pour gagner le centre, et fut fusillé avant d’en avoir beaucoup profité.
  national-palace:
    name: Palais national
    teaser: Cherchez la petite cloche qui lança une guerre d’indépendance.
    story: |
      Moctezuma eut ici son palais, puis Cortés, puis les vice-rois d’Espagne. Regardez au-dessus du balcon central. Cette cloche vient de Dolores, où elle sonna en 1810 quand le curé Miguel Hidalgo appela à la révolte. Chaque quinze septembre, le chef de l’État la fait retentir de nouveau. Derrière ces murs, Diego Rivera a logé toute l’histoire du Mexique autour d’un escalier.
  torre-latinoamericana:
    name: Tour latino-américaine
    teaser: Un gratte-ciel sur de la boue, au pays des séismes. Et pourtant.
    story: |
      Cette tour ouvrit en 1956 sur l’un des pires sols imaginables. Ses ingénieurs enfoncèrent des centaines de pieux dans la vase du lac et posèrent dessus un caisson de béton creux, comme une coque de navire. Dès l’année suivante, un fort séisme la laissa intacte. Elle traversa aussi la catastrophe de 1985. Suivez le verre jusqu’à l’horloge, une vieille amie des habitants.
  casa-azul:
    name: Maison bleue de Frida Kahlo
    teaser: Elle a commencé avec un lit, un miroir et beaucoup de temps.
    story: |
      Frida Kahlo grandit derrière ces murs cobalt, et y mourut en 1954. Après un accident de bus à dix-huit ans, elle peignit couchée, un miroir fixé au-dessus du lit. Cherchez le fauteuil roulant devant son chevalet, et la petite pyramide du jardin. Léon Trotski logea ici en exil. Les robes et les corsets de Frida restèrent cinquante ans enfermés dans une salle de bains.
  anthropology-museum:
    name: Musée national d’anthropologie
    teaser: Quand le dieu de pierre est arrivé en ville, le ciel s’est ouvert.
    story: |
      Le colosse au bord de l’avenue, qu’on appelle Tlaloc, fut amené de Coatlinchán en 1964, contre le gré des villageois. Il arriva sous un déluge, hors saison. Dans la cour, placez-vous sous l’immense toit porté par une seule colonne, autour de laquelle l’eau ruisselle. Puis allez tout droit jusqu’à la Pierre du Soleil, déterrée sur la grand-place en 1790.
  angel:
    name: Ange de l’Indépendance
    teaser: Il est déjà tombé une fois, et son escalier ne cesse de s’allonger.
    story: |
      La figure dorée est en réalité une Victoire ailée, tenant une couronne de laurier et une chaîne brisée. Hissée en 1910 pour le centenaire du soulèvement contre l’Espagne, elle s’écrasa lors du séisme de 1957. Regardez les marches. La colonne repose sur des pieux profonds tandis que la ville s’enfonce, et il a fallu en ajouter. Les supporters de football en font bon usage.
quiz:
  - ask: Qu’ont trouvé des électriciens en 1978 ?
    options: [Un masque d’or, Un disque de la déesse lunaire, Un canon espagnol, Une pirogue royale]
  - ask: Quel fruit couronne le taco al pastor ?
    options: [L’ananas, La mangue, La papaye, La goyave]
  - ask: Comment Rivera voulait-il qu’on voie sa peinture du Cárcamo ?
    options: [À la bougie, Dans un miroir, Depuis un train, À travers l’eau]
  - ask: Comment les villageois appellent-ils le Popocatépetl ?
    options: [Don Pepe, Don Goyo, Don Fuego, Don Chucho]
  - ask: Que signifie Chapultepec ?
    options: [Rocher de l’aigle, Lieu des fleurs, Colline de la sauterelle, Lac qui fume]
say:
  Coyolxauhqui: Coyolchaouki
  popote: popoté
  cuate: couaté
