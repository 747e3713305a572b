name: Edinburgh
tagline: Zwei Städte, ein Vulkan und ein Doppelleben
chapters:
  origins:
    title: Vom Gletscher geplant
    body: |
      Edinburghs erster Stadtplaner war eine Eisdecke. Auf dem Weg nach Osten stieß sie auf den harten Pfropfen eines alten Vulkans, teilte sich und ließ dahinter eine lange Felsrampe stehen. Die Burg nahm den Pfropfen, und die Royal Mile lief die Rampe hinab.

      Mit Abhängen auf beiden Seiten konnte die Stadt nur in die Höhe wachsen. Mietshäuser erreichten zehn Stockwerke und mehr, und ein Richter, eine Gräfin und ein Kaminkehrer teilten mitunter dieselbe Treppe.

      Der Rat suchte 1766 per Wettbewerb einen Ausweg. Der junge Architekt James Craig gewann mit einem sauberen Straßenraster jenseits eines stinkenden Sees. Die Reichen zogen in seine Neustadt, und der See wurde trockengelegt. In seinem Bett liegen heute Gleise und Gärten.
  food:
    title: Eine Grenze aus drei Wörtern
    body: |
      Es ist spät, die Pubs leeren sich, und in der Frittenbude bist du endlich an der Reihe. Die Frage kommt sehr schnell. Salz und Soße? Verlang Essig, und alle nehmen an, du seist aus Glasgow.

      Die Soße ist braune Würzsoße, mit Essig oder Wasser verdünnt, bis sie wie Bratensaft fließt. Sie ist sauer und ein wenig fruchtig und zieht durch den Backteig des Schellfischs. Viele Läden wurden von italienischen Familien gegründet, und jeder hat seine eigene Mischung. Alles mit Pommes heißt Abendessen, sogar mittags.

      Der Brauch verliert sich irgendwo in West Lothian, weit vor Glasgow. Ausgewanderte kaufen das Zeug in alten Limonadenflaschen und nehmen es im Koffer mit.
  hiddenGems:
    title: Acht Jahre auf dem Gerüst
    body: |
      Am unteren Ende der Broughton Street steht eine große, rußige Kirche, an der die meisten achtlos vorbeigehen. Innen ist sie voller Engel.

      Sie stammen von Phoebe Anna Traquair, einer Dublinerin, die mit ihrem Mann nach Edinburgh kam und für seine Fachaufsätze fossile Fische zeichnete. Ab 1893 bemalte sie diese Wände für die katholisch-apostolische Gemeinde, acht Jahre lang. Heiligenscheine und Posaunen formte sie aus Gips und vergoldete sie, damit sie das nördliche Licht einfangen.

      Die Gemeinde erwartete die Wiederkunft Christi und schwand dahin. Der Bau wurde Ziegellager und Nachtclub, ehe man die Wandbilder rettete. Heute ist er das Mansfield Traquair Centre, und unter ihren Engeln wird geheiratet.
  legends:
    title: Der Mann mit den Schlüsseln
    body: |
      William Brodie war Ratsherr und Vorsteher der Edinburgher Schreinerzunft. Die besten Familien ließen ihn Schränke einbauen und Schlösser reparieren. Er nahm Wachsabdrücke von den Schlüsseln und kam nachts wieder.

      Das Geld brauchte er für Hahnenkämpfe und zwei Geliebte. Nach einem verpatzten Einbruch ins Steueramt wurde er in Amsterdam gefasst und 1788 gehängt. So weit die Tatsachen. Die Stadt fügte bald hinzu, er habe den Galgen selbst entworfen. Andere flüsterten, er habe einen Stahlkragen getragen, sei von einem Arzt wiederbelebt und später in Paris gesehen worden.

      Einer seiner Schränke stand im Zimmer eines kränklichen Jungen namens Robert Louis Stevenson. Als er groß war, schrieb er die Geschichte von Jekyll und Hyde.
  language:
    title: Achtung da unten
    body: |
      Reiseführer nennen Edinburgh das Athen des Nordens. Die Bewohner, die es einatmen mussten, sagten Auld Reekie. Das ist Scots und heißt die alte Verräucherte, nach der Wolke aus tausend dicht gedrängten Schornsteinen.

      Es lag noch mehr in der Luft. Jeden Abend um zehn öffneten sich hoch oben die Fenster, und Nachttöpfe wurden auf die Straße geleert. Der Warnruf war gardyloo, wohl aus dem Französischen für Vorsicht, Wasser. Wer unten stand, rief zurück, haud yer haun, halt die Hand still.

      Die Rohre sind besser geworden, doch die schottischen Wörter halten sich. Eine Gasse ist ein Close, und der kalte Nebel vom Meer heißt Haar. Wenn er die Burg verschluckt, siehst du den alten Spitznamen mit eigenen Augen.
landmarks:
  edinburgh-castle:
    name: Edinburgh Castle
    teaser: Schau um eins auf die Uhr, so wie die Einheimischen.
    story: |
      Sieh dir die Felsen an und bedenke, dass 1314 etwa dreißig Schotten im Dunkeln hinaufkletterten und die Burg einnahmen. Nahe dem Gipfel steht die winzige Margaretenkapelle, das älteste Gebäude der Stadt. Wenn es knallt, ist es ein Uhr. Die Kanone feuert seit 1861, anfangs für die Schiffe im Forth, und trennt bis heute die Besucher von den Einwohnern.
  st-giles:
    name: St Giles' Cathedral
    teaser: Oben eine Krone aus Stein, drinnen ein berühmter fliegender Schemel.
    story: |
      Der Turm endet in einer offenen Steinkrone, die seit fünf Jahrhunderten die Silhouette prägt. Als hier 1637 aus dem neuen Gebetbuch des Königs gelesen wurde, soll die Marktfrau Jenny Geddes ihren Schemel nach dem Dekan geworfen haben. Es folgte ein Aufruhr, dann ein Krieg. Such in der Distelkapelle zwischen den Schnitzereien einen Engel, der Dudelsack spielt.
  holyroodhouse:
    name: Holyrood Palace
    teaser: Einer dieser Zwillingstürme sah einen Mord beim Abendessen.
    story: |
      Die beiden Türme wirken wie Zwillinge, doch der linke ist viel älter. Dort saß Maria Stuart 1566 beim Abendessen, als Verbündete ihres Mannes ihren Sekretär David Rizzio vom Tisch zerrten und erstachen. Hinter dem Palast steht eine Abtei ohne Dach. Mendelssohn streifte in der Dämmerung hindurch und fand dort den Anfang seiner Schottischen Sinfonie.
quiz:
  - ask: Was formte die Rampe, auf der die Royal Mile verläuft?
    options: [Ein Fluss, Ein Erdbeben, Römische Ingenieure, Eine Eisdecke]
  - ask: Was bietet eine Edinburgher Frittenbude zum Salz an?
    options: [Verdünnte braune Soße, Senf, Mayonnaise, Currypulver]
  - ask: Was zeichnete Phoebe Anna Traquair für ihren Mann?
    options: [Landkarten, Dampfmaschinen, Fossile Fische, Wildblumen]
  - ask: Wie kam William Brodie in die Häuser seiner Kunden?
    options: [Mit Nachschlüsseln, Durch den Kamin, Durch einen Tunnel, Als Arzt verkleidet]
  - ask: Was meint man in Edinburgh mit Haar?
    options: [Eine Gasse, Einen Seenebel, Einen Schornstein, Einen Warnruf]
say:
  gardyloo: gardiluh
  Reekie: Rieki
  Traquair: Trakwär
