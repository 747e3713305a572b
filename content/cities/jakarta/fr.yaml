name: Jakarta
tagline: Le Gros Durian, piquant dehors et doux dedans
chapters:
  origins:
    title: Quatre noms pour un port
    body: |
      Jakarta compte ses anniversaires depuis un changement de nom. Elle fut d’abord Sunda Kelapa, port à poivre d’un royaume hindou, nommé d’après ses cocotiers. En 1522, ses souverains traitent avec les Portugais. Cinq ans après, le chef musulman Fatahillah s’en empare et l’appelle Jayakarta, victoire complète.

      La victoire dure jusqu’en 1619, quand la Compagnie néerlandaise des Indes orientales brûle la ville et bâtit Batavia. Esclaves et migrants de toute l’Asie emplissent ses rues. Leurs descendants, les Betawi, portent encore ce nom. L’ancien revient, raccourci, sous l’occupation japonaise, et en 1945 Sukarno proclame ici l’indépendance.

      Descendez au vieux port, où les dockers montent sur de hauts navires de bois par d’étroites planches. À l’entrée, le panneau indique Sunda Kelapa.
  food:
    title: L’omelette cuite à l’envers
    body: |
      En pleine cuisson de votre dîner, le cuisinier retourne la poêle. Rien ne tombe. Voici le kerak telor, la croûte d’œuf, fierté des Betawi de Jakarta.

      Il commence par du riz gluant trempé, dans un petit wok sans une goutte d’huile. Il ajoute un œuf, de cane de préférence, des épices et des crevettes séchées. Quand le mélange a bien attaché, il renverse le wok pour griller le dessus sur les braises, sans cesser d’éventer. Puis il le décolle et le couvre d’échalotes frites et de serundeng, de la noix de coco grillée.

      Toute sa cuisine pend à une palanche. Les vendeurs se font rares une partie de l’année, mais en juin, pour l’anniversaire de la ville, ils s’alignent à la foire de Jakarta et défient ensemble la pesanteur.
  hiddenGems:
    title: Un petit Portugal derrière les docks
    body: |
      Parmi les camions du nord de Jakarta se dresse une petite église aux tuiles rouges. Ses tombes portent des noms comme Quiko ou Michiels. C’est Kampung Tugu, peuplé au XVIIe siècle de captifs et d’esclaves affranchis, que les Néerlandais avaient amenés de l’Asie portugaise.

      On les appelait Mardijkers, de la même racine que merdeka, la liberté en indonésien. Ils parlaient un créole portugais et jouaient le soir de petites guitares de leur fabrication. Les cordes faisaient crong, crong, d’où viendrait le nom de leur musique, le keroncong.

      Son doux balancement a gagné toute l’Indonésie. Le créole ne se parle plus. Mais les musiciens de Tugu vont toujours de maison en maison au Nouvel An, et les vieux mots survivent dans leurs chansons.
  legends:
    title: Le bandit à l’épreuve des balles
    body: |
      Tous les enfants de Jakarta connaissent Si Pitung. Né à Rawa Belong, raconte-t-on, il étudia le Coran et maîtrisa le silat, l’art martial local. Quand on lui vola l’argent des chèvres de son père, il se retourna contre les puissants, dépouillant les propriétaires pour nourrir les pauvres.

      On dit qu’il disparaissait des cellules fermées et que les balles ordinaires rebondissaient sur lui. Le policier colonial Hinne ne put l’abattre qu’avec une balle en or.

      Pitung a bien existé. Les journaux ont rapporté ses vols, son évasion et sa mort en 1893. À Marunda, au bord de la mer, on conserve une demeure sur pilotis appelée Maison de Si Pitung. Il n’y a sans doute jamais vécu. Selon la plupart des récits, il l’a cambriolée.
  language:
    title: Toi et moi, en hokkien
    body: |
      Vous pouvez étudier l’indonésien un an sans reconnaître le mot je à Jakarta. Le manuel dit saya. Ici, entre amis, on dit gue, et lu pour toi. Tous deux viennent du hokkien des marchands chinois. La petite monnaie aussi, puisque gocap vaut cinquante et cepek, cent.

      Tout cela est passé par le betawi, le malais de la ville, qui a aussi emprunté à l’arabe, au portugais et au néerlandais. Puis vint le prokem, un argot secret qui tronquait les mots et y glissait une syllabe. Bapak, le père, devint bokap. Les adolescents l’ont adopté, la télévision l’a répandu dans les îles.

      Il vous faudra le mot macet, qui signifie embouteillage. Il sert de plainte, d’excuse et de résumé complet de votre journée.
landmarks:
  national-monument:
    name: Monument national
    teaser: Une flamme dorée, et une date cachée dans les mesures.
    story: |
      Tout le monde l’appelle Monas. Commencé par Sukarno en 1961, il culmine à cent trente-deux mètres avec une flamme de bronze couverte d’or. Le fût et sa coupe évoquent un pilon et un mortier à riz. Regardez la large plateforme. Haute de dix-sept mètres, elle en mesure quarante-cinq de côté, en souvenir de la date de l’indépendance, le 17 août 1945.
  istiqlal-mosque:
    name: Mosquée Istiqlal
    teaser: Une immense mosquée nationale, dessinée par un chrétien.
    story: |
      Istiqlal signifie indépendance. La mosquée a ouvert en 1978 à l’emplacement d’un fort néerlandais, et son architecte, Friedrich Silaban, était protestant. Comptez sous la coupole les douze colonnes gainées d’acier, et sentez la brise à travers les claustras. Regardez ensuite, en face, les flèches de la cathédrale. Les deux voisines partagent leur parking les jours de fête, et un tunnel de l’Amitié les relie.
quiz:
  - ask: Comment les Néerlandais appelaient-ils la ville ?
    options: [Jayakarta, Sunda Kelapa, Nouvelle-Hollande, Batavia]
  - ask: Quel œuf préfère-t-on pour le kerak telor ?
    options: [De caille, D’oie, De cane, De pigeon]
  - ask: Quelle musique est liée à Kampung Tugu ?
    options: [Le gamelan, Le keroncong, Le dangdut, L’angklung]
  - ask: Selon la légende, en quoi était la balle qui tua Si Pitung ?
    options: [En or, En argent, En jade, En verre]
  - ask: Que signifie macet ?
    options: [Fringale, Dette, Averse, Embouteillage]
say:
  macet: matchette
  keroncong: kéronntchong
  gue: goué
