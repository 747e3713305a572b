name: Oslo
tagline: Entre le fjord et la forêt
chapters:
  origins:
    title: Trois siècles sous un autre nom
    body: |
      Pendant trois cents ans, Oslo fut sa propre banlieue.

      Selon les sagas, Harald Hardrada la fonda dans les années 1040, et vers 1300 elle devint la résidence du roi de Norvège. Bâtie en bois, elle brûlait sans cesse. Après l'incendie de 1624, Christian IV, qui régnait depuis Copenhague, perdit patience. Il envoya les habitants de l'autre côté de la baie, dans un damier de larges rues sous les canons d'Akershus, et nomma le tout Christiania. L'ancien site fut laissé au bétail et aux pauvres, qui continuèrent de dire Oslo.

      Une fois la Norvège indépendante, ce nom de roi danois se mit à gêner, et en 1925 la ville reprit le sien. Christian est encore là, à sa façon, sous la forme d'un énorme gant de bronze pointé vers le sol.
  food:
    title: Le petit déjeuner qui fit le tour du monde
    body: |
      Vers onze heures et demie, dans l'une des villes les plus riches du monde, directeurs et chauffeurs de bus déballent quelques tartines. C'est le matpakke, le casse-croûte, et il doit beaucoup à un médecin scolaire.

      Dans les années 1920, Carl Schiøtz avait mesuré des milliers d'enfants, et pensait peu de bien des repas chauds de l'école. On les remplaça par le petit déjeuner d'Oslo, avec lait, pain complet, fromage, et une pomme ou une carotte crue. On le copia jusqu'en Australie. Les communes sans argent demandèrent aux élèves d'apporter la même chose de chez eux.

      Ils n'ont jamais arrêté. Les tartines sont toujours ouvertes, souvent garnies de fromage brun sucré, et séparées par de petites feuilles. Ce papier a bien sûr son mot à lui, mellomleggspapir.
  hiddenGems:
    title: L'autre Vigeland
    body: |
      Tout le monde visite le parc de sculptures de Gustav Vigeland. Peu de gens montent en métro à Slemdal pour rencontrer son frère cadet.

      Emanuel Vigeland y bâtit en 1926 une halle de brique, destinée à devenir son musée. Plus tard, il en mura les fenêtres et en fit son tombeau. Pendant une vingtaine d'années, il couvrit murs et voûte d'une seule fresque immense, Vita, peuplée de corps nus qui aiment, enfantent et meurent. La lumière est si faible que d'abord vous ne voyez rien. Puis ils émergent lentement. Le moindre pas résonne de longues secondes, et des musiciens viennent y enregistrer.

      Ses cendres reposent dans une urne de pierre au-dessus de la porte, et la porte est très basse. Chaque visiteur sort donc en s'inclinant devant Emanuel. De son vivant, c'était plus rare.
  legends:
    title: La meule qui flottait
    body: |
      Baissez les yeux sur une plaque d'égout d'Oslo. Un jeune homme y trône avec trois flèches et une meule, une femme étendue à ses pieds.

      C'est Hallvard, le saint patron de la ville. En 1043, dit la légende, il allait traverser à la rame le fjord de Drammen quand une femme enceinte implora son aide. Trois hommes la poursuivaient en la traitant de voleuse. Il la crut innocente et proposa de payer. Ils le percèrent de flèches et la tuèrent aussi. Puis ils lui attachèrent une meule au cou et le coulèrent. Mais le corps remonta, avec sa pierre.

      Sa châsse se trouvait dans l'ancienne cathédrale, aujourd'hui en ruine. D'autres villes ont mis un guerrier sur leur sceau. Oslo a choisi quelqu'un qui prit le parti d'une inconnue.
  language:
    title: Une lettre, deux rives
    body: |
      Demandez à quelqu'un d'Oslo de dire la rue. Si vous entendez gaten, vous parlez sans doute à l'ouest. Si c'est gata, à l'est.

      La frontière traditionnelle est l'Akerselva, la petite rivière qui faisait tourner les usines. À l'ouest vivaient fonctionnaires et négociants, dont le parler venait du danois écrit. À l'est, les ouvriers, avec leurs finales en a et leur manie de marteler la première syllabe, si bien qu'une banane devient bannan. Ils avaient aussi le l épais, lancé d'un coup de langue, qu'on interdisait aux enfants bien élevés.

      L'écart s'est réduit, et l'est a du neuf à offrir. Les jeunes y jurent qu'ils disent vrai d'un wolla, venu de l'arabe. On l'entend désormais sur les deux rives.
landmarks:
  city-hall:
    name: Hôtel de ville d'Oslo
    teaser: Le Nobel de la paix se remet entre deux blocs de fromage brun.
    story: |
      Les habitants comparent les deux tours de brique à des blocs de fromage de chèvre brun. L'édifice a ouvert en 1950, après un chantier interrompu par la guerre. Gagnez la cour côté ville, où des reliefs de bois peint racontent les mythes nordiques. Entrez ensuite dans la grande salle couverte de fresques. Chaque dix décembre, on y remet le Nobel de la paix. Les autres sont décernés à Stockholm.
  akershus:
    name: Forteresse d'Akershus
    teaser: Souvent assiégée, jamais prise d'assaut par une armée étrangère.
    story: |
      Suivez les remparts et voyez comme le château commande le port. Il fut commencé vers 1300, et aucun siège étranger n'en vint à bout. Christian IV ajouta les touches Renaissance, dont les fines tours. En 1940, il fut livré sans combat aux Allemands, et des résistants norvégiens y furent ensuite fusillés. Un mémorial marque l'endroit, et un musée de l'enceinte raconte leur histoire.
  fram:
    name: Le navire polaire Fram
    teaser: On l'a construit pour être serré par les glaces.
    story: |
      Ce bâtiment pointu est une tente pour bateau. Dedans, regardez la coque, ronde comme un bol. Fridtjof Nansen voulait un navire que la glace soulève au lieu de le broyer, et en 1893 il le laissa prendre exprès dans la banquise arctique. Il en ressortit intact trois ans après. Roald Amundsen l'emmena ensuite au sud, en route vers le pôle. Son nom signifie en avant.
quiz:
  - ask: Quel nom reçut Oslo après l'incendie de 1624 ?
    options: [Christiania, Haraldsborg, Fredrikstad, Nidaros]
  - ask: Pour qui fut conçu le petit déjeuner d'Oslo ?
    options: [Les marins, Les skieurs, Les écoliers, Les soldats]
  - ask: Pourquoi s'incline-t-on en quittant le tombeau d'Emanuel Vigeland ?
    options: [Un gardien l'exige, Pour signer un registre, Pour sonner une cloche, La porte est très basse]
  - ask: Que tient saint Hallvard en plus de trois flèches ?
    options: [Une rame, Une meule, Une clé, Un poisson]
  - ask: Qu'est-ce qui sépare traditionnellement les deux accents d'Oslo ?
    options: [Une voie ferrée, Le parc du palais, Le rempart, Une rivière]
say:
  Schiøtz: Cheuts
  Vigeland: Viguelanne
  gaten: gâtenne
