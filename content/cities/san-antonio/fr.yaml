name: San Antonio
tagline: Cinq missions et une rivière sinueuse
chapters:
  origins:
    title: Quatre cents familles, ou presque
    body: |
      Les Payayas appelaient Yanaguana ce pays de sources. Une expédition espagnole l’atteint en 1691, le jour de la Saint-Antoine, et le rebaptise d’après le calendrier. Une mission et un fort suivent en 1718, pour tenir les Français à distance.

      Il manque des colons. On conseille au roi d’envoyer quatre cents familles. Après l’océan et une longue marche à travers le Mexique, un peu plus de cinquante Canariens arrivent, en mars 1731. En récompense, les chefs de famille sont faits hidalgos, petits nobles.

      Ces nouveaux aristocrates se mettent aussitôt à labourer et à disputer l’eau aux moines. Ils forment aussi un conseil municipal et commencent une église. San Fernando est aujourd’hui cathédrale, et donne toujours sur leur place.
  food:
    title: Les reines de la place
    body: |
      Bien avant de se vendre en boîte, le chili sortait au crépuscule à San Antonio. Des femmes d’origine mexicaine dressaient leurs tables sur Military Plaza, allumaient des lanternes et servaient du bœuf mijoté aux piments séchés. Il y avait des tamales, du café, des guitaristes. Les cow-boys coudoyaient les banquiers.

      On les surnomma les Reines du chili, et leur renommée voyagea. Stephen Crane trouva au plat un goût de brique pilée venue des enfers. O. Henry mit leurs étals dans une nouvelle.

      Les autorités les chassèrent de place en place, et vers la Seconde Guerre mondiale, les règles d’hygiène eurent raison d’elles. La recette s’en tira mieux. En 1977, le Texas en fit son plat officiel, une génération après avoir renvoyé celles qui l’avaient rendue célèbre.
  hiddenGems:
    title: Le canal qui n’a jamais pris sa retraite
    body: |
      Au sud du centre, l’eau enjambe l’eau sur un petit pont de pierre. L’aqueduc d’Espada se remarque à peine entre les arbres. Il a deux arches et travaille depuis 1745 environ.

      Des franciscains l’ont conçu, selon des méthodes d’irrigation que l’Espagne tenait en partie des Maures. Les Amérindiens de la mission ont creusé les canaux et posé les pierres. Un barrage détournait la rivière vers une rigole, l’acequia, juste assez pentue pour que l’eau avance. Là où le ruisseau Piedras barrait la route, on la fit passer par-dessus.

      En 2015, l’ouvrage est entré au patrimoine mondial avec les missions. Jetez-y une feuille et regardez-la filer. Il n’y a aucune pompe, et des champs attendent toujours en aval.
  legends:
    title: La fenêtre de Rosa
    body: |
      Sur un mur de la mission San José s’ouvre une fenêtre si richement sculptée qu’il lui fallait une histoire d’amour. Feuillages et volutes de pierre s’enroulent tout autour. On l’appelle Rose Window, bien qu’elle n’ait rien d’une rosace de cathédrale.

      Selon la légende, le sculpteur Pedro Huizar fit venir d’Espagne sa bien-aimée, Rosa. Le navire se perdit en mer. Il versa son chagrin dans le calcaire et donna son nom à la fenêtre.

      Huizar a existé, et fut ici charpentier et arpenteur. Mais il était né au Mexique, et avait femme et enfants. Nul ne sait vraiment qui sculpta la fenêtre, vers 1775, ni d’où vient son nom. San Antonio a entendu tout cela, et reste fidèle à Rosa.
  language:
    title: Comment perdre une lettre
    body: |
      Il existe un test rapide pour les nouveaux venus à San Antonio. Faites-leur lire le nom du comté, Bexar, avec un x. Les habitants le prononcent comme l’ours en anglais, bear. Il honore la famille des ducs de Béjar, et le x notait jadis un son soufflé, comme dans Texas et Mexico.

      On a parlé espagnol ici bien avant l’anglais, et les deux langues partagent volontiers une phrase. Un pick-up est une troca. Par forte chaleur, on veut une raspa, un gobelet de glace râpée. Et alamo signifie tout simplement peuplier.

      Le plus beau compliment est puro, pur. De la barbacoa le dimanche matin, avec une bouteille de Big Red et le drapeau des Spurs au vent ? Voilà qui est puro San Antonio.
landmarks:
  alamo:
    name: Fort Alamo
    teaser: Ses défenseurs n’ont jamais vu sa célèbre silhouette.
    story: |
      Regardez le fronton arrondi. L’armée américaine l’a ajouté vers 1850. En 1836, c’était une église sans toit, où les insurgés texans tinrent treize jours face à Santa Anna et périrent presque tous. Ils voulaient se gouverner eux-mêmes et, pour certains, garder l’esclavage. Cherchez maintenant les niches vides et les colonnes torses, du temps où vivaient ici des Amérindiens convertis.
  mission-concepcion:
    name: Mission Concepción
    teaser: Ces sobres tours grises étaient jadis pleines de couleurs.
    story: |
      Consacrée en 1755, cette église a gardé sa coupole d’origine et ses deux tours. Imaginez la façade enduite et peinte de motifs rouges, bleus et jaunes. Des fresques subsistent à l’intérieur, cherchez donc le petit soleil à visage au plafond de la bibliothèque. À la mi-août, la lumière du soir entre par une fenêtre à l’ouest et tombe sur la Vierge de l’autel.
quiz:
  - ask: D’où venaient les colons de 1731 ?
    options: [De Sicile, De Louisiane, Des Canaries, Des Açores]
  - ask: Comment appelait-on les cuisinières des places ?
    options: [Les Sœurs du piment, Les Dames aux lanternes, Les Tantes aux tamales, Les Reines du chili]
  - ask: Qu’est-ce qu’une acequia ?
    options: [Une rigole d’irrigation, Un clocher, Un grenier, Un sentier]
  - ask: Selon la légende, qu’est devenue Rosa ?
    options: [Elle prit le voile, Elle épousa un soldat, Elle disparut en mer, Elle resta en Espagne]
  - ask: Que signifie alamo ?
    options: [Forteresse, Peuplier, Source, Courage]
say:
  bear: bère
