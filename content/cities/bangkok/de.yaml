name: Bangkok
tagline: Eine Stadt der Engel, aufs Wasser gebaut
chapters:
  origins:
    title: Eine Hauptstadt kommt per Kahn
    body: |
      Manche Ziegel von Bangkok sind älter als Bangkok. Sie stammen aus Ayutthaya, der großen Hauptstadt flussaufwärts, die ein birmanisches Heer 1767 niederbrannte. Die Überlebenden sammelten sich in Thonburi, bei einer alten Zollstation am Chao Phraya.

      1782 zog ein neuer König, Rama I., ans andere Ufer, wo ihn die Flussbiegung nach Westen schützte. Dort wohnten schon chinesische Händler. Sie mussten flussabwärts ziehen, und so entstand Chinatown. Kanäle machten aus dem Königsviertel eine Insel, Rattanakosin.

      Dann fuhren die Kähne nach Norden. Sie kamen mit Ziegeln aus der Ruinenstadt zurück, für die neuen Mauern. Sogar der Palast folgte dem alten Plan. Bangkok wurde von Menschen mit Heimweh gebaut, als Abbild des Ortes, den sie verloren hatten.
  food:
    title: Nudeln fürs Vaterland
    body: |
      Wenige Gerichte hatten einen Regierungschef als Werbefachmann. Im Zweiten Weltkrieg verdarb Hochwasser die Reisernte, und Feldmarschall Phibun rief sein Volk auf, Nudeln zu essen, damit das Korn länger reichte. Er hatte Siam schon in Thailand umbenannt und allen Hüte verordnet.

      Nudeln im Wok zu braten war chinesische Sitte, also brauchte das Gericht einen Nationalcharakter. Tamarinde machte es sauer, Palmzucker süß, Fischsoße salzig. Dazu kamen Tofu, getrocknete Garnelen, Ei und Sprossen. Wer es erfand, ist umstritten, doch es bekam den neuen Namen des Landes: Pad Thai.

      Beim alten Geistertor schwenken Köche es noch über Holzkohle und wickeln es in ein dünnes Omelett. Limette und Chili sind deine Sache. Die Hüte haben sich nicht gehalten.
  hiddenGems:
    title: Der Schweinemagen
    body: |
      Gleich südlich der Bürotürme macht der Chao Phraya eine so enge Schleife, dass er sich fast selbst begegnet. Darin liegt Bang Krachao. Wegen seiner Form vergleichen die Thais es mit einem Schweinemagen. Höflicher nennen sie es die grüne Lunge.

      Du setzt mit einem kleinen Boot vom Anleger in Khlong Toei über, neben den Hafenkränen. Fünf Minuten später hörst du Frösche. Seit Jahrzehnten darf hier nur wenig gebaut werden, und so gehört das Land noch den Mangos, Bananen und Nipapalmen.

      Leih dir ein Rad und fahr vorsichtig. Die Wege sind schmale Betonstege auf Stelzen, oft ohne Geländer, und vielleicht benutzt ein Waran gerade denselben. Nachts sammeln sich Glühwürmchen in den Mangroven am Wasser und blinken zu den Hochhäusern zurück.
  legends:
    title: Die Frau, die wartete
    body: |
      Ein Soldat namens Mak kam aus dem Krieg heim in sein Haus am Kanal von Phra Khanong. Seine Frau Nak wartete mit dem Baby, und sie waren sehr glücklich. Er verstand nur nicht, warum die Nachbarn fernblieben.

      Eines Tages, so die Sage, fiel ihr eine Limette durch die Dielen. Gedankenlos streckte sie den Arm bis zum Erdboden, um sie aufzuheben. Nak war Monate zuvor bei der Geburt gestorben. Mak floh in einen Tempel, und ihr Kummer versetzte das Dorf in Schrecken, bis ein Mönch sie zum Loslassen bewegte.

      In ihrem Schrein im Wat Mahabut stapeln sich Kleider und Spielzeug, und ein Fernseher leistet ihr Gesellschaft. Junge Männer kommen vor der Auslosung zum Militärdienst. Niemand, denken sie, hasst die Wehrpflicht mehr als Mae Nak.
  language:
    title: Ein Name zum Singen
    body: |
      Kaum jemand sagt Bangkok, wenn er Thai spricht. So hieß das alte Dorf am Fluss, und fremde Seeleute blieben dabei. Ein Bang ist eine Siedlung an einem Wasserlauf. Die Thais nennen ihre Hauptstadt Krung Thep, Stadt der Engel.

      Und das ist nur die Abkürzung. Der zeremonielle Name beginnt mit Krung Thep Mahanakhon Amon Rattanakosin und hat über hundertsechzig Buchstaben. Mit Wörtern aus Pali und Sanskrit preist er eine Stadt der neun Edelsteine, geschenkt vom Gott Indra. Viele können ihn nur aufsagen, weil die Rockbrüder Asanee und Wasan 1989 ein Lied daraus machten.

      Mit den eigenen langen Namen hält man es ähnlich. Fast jeder hat einen kurzen Spitznamen, und so heißt deine Bankberaterin vielleicht Garnele oder Frosch.
landmarks:
  wat-arun:
    name: Wat Arun
    teaser: Komm näher. Die Blumen bestehen aus zerbrochenem Geschirr.
    story: |
      Vom anderen Ufer aus scheint der Turm aus hellem Stein gemeißelt. Aus der Nähe ist jedes Blütenblatt ein Stück chinesisches Porzellan, und hier und da findest du eine ganze Untertasse. Vieles davon soll als Ballast auf Handelsschiffen gekommen sein. Der Turm steht für den Berg Meru, die Mitte des Universums, und Reihen von Dämonen und Affen stemmen ihn.
  wat-pho:
    name: Wat Pho
    teaser: Ein goldener Riese passt kaum ins Haus, und seine Füße erzählen etwas.
    story: |
      Der Liegende Buddha ist sechsundvierzig Meter lang, du lernst ihn also stückweise kennen. Geh bis zu den Füßen, in deren Sohlen 108 Glückszeichen aus Perlmutt eingelegt sind. Das stete Klimpern kommt von Besuchern, die Münzen in ebenso viele Bronzeschalen werfen. Such draußen die Schaubilder des menschlichen Körpers, die man an den Wänden anbrachte, um Massage zu lehren.
  golden-buddha:
    name: Goldener Buddha im Wat Traimit
    teaser: Generationen lang hielten ihn alle für Gips.
    story: |
      Diese Statue saß einmal unter einem Blechdach, ein schwerer Buddha aus Stuck, den keiner recht wollte. 1955 versuchten Arbeiter, ihn anzuheben, die Seile rissen, und durch einen Sprung glänzte etwas. Unter dem Gips steckte eine goldene Figur von fünfeinhalb Tonnen. Man hatte sie wohl getarnt, um Eroberer zu täuschen, und zwar so gut, dass auch die Besitzer darauf hereinfielen.
quiz:
  - ask: Was brachten die Kähne aus Ayutthaya für die neuen Mauern?
    options: [Teakholz, Marmor, Kanonen, Ziegel]
  - ask: Was macht Pad Thai sauer?
    options: [Zitronengras, Grüne Mango, Tamarinde, Joghurt]
  - ask: Womit wird die Form von Bang Krachao verglichen?
    options: [Mit einem Elefantenohr, Mit einem Schweinemagen, Mit einer Lotosknospe, Mit einem Angelhaken]
  - ask: Was fiel Mae Nak durch die Dielen?
    options: [Eine Limette, Ein Ring, Ein Kamm, Ein Löffel]
  - ask: Was bedeutet Krung Thep?
    options: [Stadt der Engel, Stadt der Kanäle, Goldenes Tor, Dorf der Pflaumen]
say:
  Phraya: Praja
  Phibun: Pibuhn
  Chao: Tschau
