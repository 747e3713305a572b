name: Jaipur
tagline: La ville d'un astronome, peinte en rose
chapters:
  origins:
    title: Neuf carrés et une couche de peinture
    body: |
      Jai Singh II était un souverain qui vérifiait des tables astronomiques pour le plaisir. Sa vieille capitale, Amber, étouffait dans les collines et manquait d'eau. En 1727, il descendit donc dans la plaine et en commença une autre, à la règle.

      Son urbaniste était un savant bengali, Vidyadhar Bhattacharya. Suivant d'anciens traités hindous, ils divisèrent le site en neuf carrés, dont deux pour le palais. Une colline gênait l'un d'eux, qu'ils déplacèrent à l'angle opposé. Les bazars furent tracés larges et droits, avec des boutiques identiques, et l'on invita joailliers et banquiers à les remplir.

      La fameuse couleur vint plus tard. Les rues furent badigeonnées de rose brique pour la visite du prince de Galles, en 1876. Il resta quelques jours. La peinture est désormais obligatoire.
  food:
    title: Un rayon de miel pour la mousson
    body: |
      Quand les premiers nuages s'amassent sur Jaipur, les confiseurs du bazar Johari se mettent à empiler des sortes de roues dorées pleines de trous.

      C'est le ghevar. La pâte n'est que farine, ghee et eau glacée, fluide comme du lait. Le cuisinier la verse de haut, peu à peu, dans un moule profond de ghee fumant. Chaque filet explose en écume et se fige, jusqu'à former une ruche percée au centre. On l'inonde alors de sirop, et parfois on la tartine de lait épaissi et de pistaches.

      Il accompagne deux fêtes de la déesse Parvati, Gangaur au printemps et Teej pendant les pluies. Pour Teej, les parents en envoient à leurs filles mariées. C'est fragile, collant et malcommode à porter, et l'on voit ainsi que quelqu'un s'est donné du mal.
  hiddenGems:
    title: Le bruit d'un motif
    body: |
      Au pied du fort d'Amber, pendant que la foule gravit la rampe, suivez les ruelles pavées jusqu'au fond du vieux bourg. Dans une demeure restaurée, vous entendrez peut-être un coup sourd et régulier.

      C'est le musée Anokhi de l'impression à la main, et ce bruit est un poing d'imprimeur. Il trempe un bloc de bois sculpté dans la teinture, le pose à l'œil sur le coton et frappe une fois. Chaque couleur a son bloc, et un couvre-lit peut demander des centaines d'empreintes. Deux villages voisins ont rendu ce métier célèbre, Sanganer avec ses fleurs fines sur blanc, Bagru avec ses rouges terreux et son indigo, où la boue sert de réserve.

      Un graveur travaille souvent à côté, creusant des pétales dans le teck. Vous regarderez ensuite les tissus autrement. Le léger décalage entre deux blocs, c'est la signature.
  legends:
    title: Le trésor de Jaigarh
    body: |
      Le raja Man Singh d'Amber mena les armées de l'empereur Akbar jusqu'en Afghanistan, et l'on dit qu'il ne déclara pas tout ce qu'il rapporta. Le magot, selon la légende, dort sous les citernes du fort de Jaigarh.

      Il était gardé par des hommes de la tribu des Minas, maîtres de ces collines avant les Rajputs. Une fois dans sa vie, chaque maharaja y était conduit les yeux bandés, et pouvait choisir un seul objet.

      L'histoire suffit à convaincre un gouvernement. En 1976, sous l'état d'urgence d'Indira Gandhi, fonctionnaires et soldats fouillèrent le fort pendant des mois. Le Pakistan aurait même réclamé sa part. Officiellement, on ne trouva aucun trésor. Mais à Jaipur, on vous dira que la route de Delhi fut fermée une journée, et l'on vous demandera ce que transportaient les camions.
  language:
    title: Un homme et quart
    body: |
      Le hindi a un seul mot pour un et quart, sawa, et à Jaipur il est royal. On raconte que le jeune Jai Singh impressionna tant l'empereur Aurangzeb par une repartie qu'il fut déclaré supérieur d'un quart aux autres hommes. Il devint Sawai Jai Singh, et ses héritiers gardèrent le titre. Sur leur palais flotte un drapeau, et au-dessus un second, quatre fois plus petit.

      Le parler ordinaire aime aussi le supplément. La langue locale est le dhundhari, du nom de l'ancien pays de Dhundhar, et on la reconnaît à chhai là où le hindi dit hai, il est. Le respect s'exprime en ajoutant sa à presque tout, et un frère aîné devient bhai sa.

      Pour un bonjour solennel, dites khamma ghani. La réponse le retourne simplement, ghani khamma.
landmarks:
  hawa-mahal:
    name: Hawa Mahal
    teaser: Cinq étages de fenêtres, et presque pas de palais derrière.
    story: |
      C'est en réalité l'arrière du bâtiment, et ses derniers étages n'ont qu'une pièce de profondeur. Il fut élevé en 1799 pour que les femmes de la cour voient les cortèges sans être vues. On y compte d'ordinaire neuf cent cinquante-trois petites fenêtres. Leurs claustras de pierre attirent la brise, d'où le nom de palais des Vents. Sa silhouette imiterait la couronne de Krishna.
  jantar-mantar:
    name: Jantar Mantar
    teaser: Ici, vous pouvez voir bouger une ombre.
    story: |
      Ces escaliers vers nulle part sont des instruments scientifiques. Jai Singh se méfiait des petits appareils de laiton, et fit les siens en maçonnerie. Allez au plus grand, un cadran solaire de vingt-sept mètres dont la rampe vise le pôle céleste. Trouvez le bord de l'ombre sur l'arc de marbre et ne bougez plus. Elle avance de quelques doigts par minute, à l'heure de Jaipur et non de l'Inde.
quiz:
  - ask: En combien de carrés le plan de Jaipur fut-il divisé ?
    options: [Quatre, Six, Douze, Neuf]
  - ask: À qui les parents envoient-ils du ghevar pour Teej ?
    options: [À leurs filles mariées, Aux instituteurs, Aux soldats, À leur propriétaire]
  - ask: Qu'utilise-t-on à Bagru pour protéger le tissu de la teinture ?
    options: [Du papier de riz, De la boue, Du miel, De la ficelle]
  - ask: Selon la légende, que pouvait emporter chaque maharaja ?
    options: [Un dixième, Son propre poids, Un seul objet, La charge d'un chameau]
  - ask: Que signifie le titre Sawai ?
    options: [Un et quart, Fils du soleil, Maître des astres, Jamais vaincu]
say:
  Jai: Djaï
  Teej: Tidj
  Sawai: Sawaï
