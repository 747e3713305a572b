name: Dubaï
tagline: Un port perlier qui n'a cessé de relancer la mise
chapters:
  origins:
    title: Un pari sur la vase
    body: |
      En 1833, quelque huit cents personnes quittèrent Abou Dabi avec Maktoum ben Butti et s'établirent au bord d'un bras de mer. On y pêchait la perle, et la suppression des taxes attira des marchands de Perse. Puis vinrent la Grande Dépression et les perles de culture japonaises, et Dubaï eut faim.

      Au milieu du XXe siècle, même la crique s'ensablait. Les navires déchargeaient loin au large. Le cheikh Rachid voulut la draguer, pour un coût bien supérieur à ses revenus. Il emprunta donc au Koweït et vendit les terrains gagnés avec la vase.

      Ce fut un succès. Les cargaisons affluèrent, des années avant la découverte du pétrole en 1966. Ce pétrole pesa peu à côté de celui d'Abou Dabi, mais Dubaï tenait sa méthode, construire d'abord et attendre du monde.
  food:
    title: Klaxonnez, le thé arrive
    body: |
      Tard le soir, à Satwa ou sur la route de Jumeirah, des voitures s'arrêtent devant une minuscule échoppe à néons et klaxonnent. Un homme accourt avec un gobelet en carton. C'est la cafétéria, où l'ouvrier et le propriétaire de Lamborghini commandent la même chose.

      La boisson, c'est le karak, du thé noir longuement bouilli avec du lait concentré, du sucre et de la cardamome. Son nom vient d'un mot hindi qui signifie fort. Beaucoup de ceux qui le préparent sont du Kerala, de l'autre côté de la mer d'Arabie.

      Avec cela, demandez un paratha feuilleté, tartiné de fromage fondu et roulé autour de Chips Oman épicées, écrasées. Du pain indien et des chips omanaises, mangés sur un parking. Ceux qui ont grandi à Dubaï en ont le mal du pays.
  hiddenGems:
    title: Du rose au bout de la crique
    body: |
      Remontez la crique au-delà des derniers boutres de bois, et elle s'étale en vasières et en mangroves. Les autoroutes grondent de tous côtés. Au milieu, des centaines de flamants patientent, la tête à l'envers.

      Voici Ras Al Khor, ce qui veut dire la tête de la crique. Le site est protégé depuis 1985, sur l'un des terrains à bâtir les plus tentants d'Arabie. Il se trouve sur une voie de migration entre l'Asie et l'Afrique, et chaque hiver amène bécasseaux, spatules et aigles criards, venus parfois de Russie.

      On les observe depuis un affût, au bout d'une passerelle à l'abri des regards. Alignez un flamant avec le Burj Khalifa, derrière lui. Tous deux se débrouillent fort bien sur une seule patte maigre.
  legends:
    title: Ne répondez pas à la voix
    body: |
      Chaque été, les bateaux perliers quittaient Dubaï pour environ quatre mois. Les plongeurs descendaient avec une pince sur le nez et une pierre au pied, des dizaines de fois par jour, et la nuit ils dormaient en rang sur le pont.

      C'était l'heure de Bou Darya, le père de la mer. Les marins le disaient énorme et sombre, mi-homme, mi-poisson. Entre la prière du soir et l'aube, il grimpait à bord et volait un dormeur. Ou bien il criait dans l'eau comme un homme qui se noie, et coulait le bateau venu à son secours.

      Des versets du Coran le chassaient, assuraient les équipages. Un capitaine avait intérêt à entretenir l'histoire. Aucune vigie qui y croyait ne s'est jamais assoupie.
  language:
    title: Des mots venus par bateau
    body: |
      L'arabe du vieux Dubaï est un manifeste de cargaison. Une fenêtre est une dricha, du persan. Tout droit se dit seeda, de l'hindi. Une voiture est un motar, et vous devinez qui a laissé celui-là.

      La plus belle importation se dresse sur les toits. C'est le barjil, la tour à vent, apportée par des familles marchandes du sud de la Perse. Ouverte sur quatre côtés, elle attrape la moindre brise et la fait tomber dans la pièce du dessous. Leur quartier, au bord de la crique, s'appelait Bastakiya, d'après leur ville de Bastak. C'est aujourd'hui Al Fahidi.

      La plupart des habitants viennent désormais d'ailleurs, et l'emprunt s'est inversé. En un mois, tout nouveau venu sait ouvrir une conversation par yalla, allons-y, et la clore par khalas, ça suffit.
landmarks:
  burj-khalifa:
    name: Burj Khalifa
    teaser: Une tour dessinée pour dérouter le vent.
    story: |
      Suivez une arête vers le haut et regardez les terrasses reculer en spirale. Comme la forme change sans cesse, les rafales ne trouvent jamais le rythme qui la ferait tanguer. Inaugurée en 2010, la tour mesure huit cent vingt-huit mètres. Le soleil se couche plus tard au sommet, si bien qu'au ramadan, les derniers étages attendent quelques minutes de plus pour rompre le jeûne.
  burj-al-arab:
    name: Burj Al Arab
    teaser: Il fallait un bâtiment que chacun puisse dessiner en quelques traits.
    story: |
      Dubaï voulait un symbole, et l'architecte britannique Tom Wright lui donna une voile de bateau. L'hôtel ouvrit en 1999, sur une île créée pour lui. La face blanche tournée vers le rivage est bien de la toile, tissée en fibre de verre. Cherchez maintenant le disque près du sommet. C'est une hélistation, où Roger Federer et Andre Agassi ont un jour joué au tennis.
  dubai-fountain:
    name: Fontaine de Dubaï
    teaser: Dans un pays presque sans pluie, l'eau danse.
    story: |
      Ce lac est artificiel, et sa fontaine est l'œuvre de l'équipe californienne qui conçut celle du Bellagio, à Las Vegas. Depuis 2009, elle danse sur des chansons arabes, de l'opéra et de la pop. Observez les jets qui ondulent comme des bras, chacun guidé par un petit robot immergé. Le coup sourd que vous sentez, c'est l'air comprimé, qui lance l'eau aussi haut qu'un gratte-ciel.
quiz:
  - ask: Pourquoi le cheikh Rachid emprunta-t-il au Koweït ?
    options: [Pour chercher du pétrole, Pour draguer la crique, Pour acheter une flotte perlière, Pour bâtir un palais]
  - ask: Qu'est-ce que le karak ?
    options: [Une galette, Un sirop de dattes, Un thé fort au lait, Un ragoût de poisson]
  - ask: Quels oiseaux se rassemblent par centaines à Ras Al Khor ?
    options: [Des faucons, Des pélicans, Des paons, Des flamants]
  - ask: Comment Bou Darya attirait-il les bateaux, disait-on ?
    options: [En criant comme un noyé, En allumant une lampe, En semant des perles, En battant du tambour]
  - ask: Qu'est-ce qu'un barjil ?
    options: [Un bateau de charge, Une fenêtre, Une tour à vent, Une jarre]
say:
  Jumeirah: Djouméra
  barjil: bardjil
