name: Genua
tagline: Stolze Paläste in den engsten Gassen
chapters:
  origins:
    title: Gäste aus der Lostrommel
    body: |
      Mit Bergen im Rücken und kaum einem Acker blieb Genua nur das Meer. Seine Galeeren schlugen Pisa 1284 bei Meloria, und seine Kaufleute ließen sich sogar auf der Krim nieder. Dann fanden sie etwas Besseres als Fracht. Sie verliehen Geld, vor allem an Spaniens Könige.

      Aus den Gewinnen wurden Paläste wie die an der heutigen Via Garibaldi. Doch eine Republik hat keinen Hof, wohin also mit einem Fürsten auf Besuch?

      Ab 1576 trug man die besten Privathäuser nach ihrer Pracht in Listen ein, die Rolli. Kam ein Staatsgast, wurde gelost, und der Gewinner bezahlte alles. Zweiundvierzig dieser Paläste sind heute Welterbe. Kein Wunder, dass die Stadt La Superba heißt, die Stolze.
  food:
    title: Sieben Dinge im Mörser
    body: |
      Genua richtet eine Weltmeisterschaft aus, bei der Mixer verboten sind. Hundert Teilnehmer stehen mit Holzstößeln an Marmormörsern, und alle machen Pesto. Der Name bedeutet einfach zerstoßen.

      Es gibt sieben Zutaten, Basilikum, Pinienkerne, Knoblauch, Salz, Olivenöl, Parmesan und Pecorino. Das Basilikum soll jung und kleinblättrig sein, am besten aus Pra am westlichen Stadtrand. Gekocht wird die Soße nie. Sie kommt auf Trofie oder Trenette, oft mit Kartoffeln und grünen Bohnen aus demselben Topf.

      Wie wichtig das ist? Der Flughafen machte eine Ausnahme von der Regel für Flüssigkeiten im Handgepäck, damit Pestogläser mitfliegen durften. Die Kontrolleure hatten sie zu Hunderten einkassiert, und manche Dinge sind einfach zu traurig.
  hiddenGems:
    title: Die Burg des Kapitäns
    body: |
      Beim Bahnhof Principe steigst du in eine kleine Kabine, die tief in den Berg rollt, anhält, kurz nachdenkt und dann senkrecht nach oben fährt. Der Aufzug von Montegalletto ist der passende Weg zu Kapitän Enrico D'Albertis.

      Er reiste dreimal um die Welt und entwarf rund hundert Sonnenuhren. Im Jahr 1893 segelte er die Route des Kolumbus nach, mit Kopien der alten Instrumente. Daheim baute er sich auf einer Bastion der Stadtmauer eine Burg im Stil des Mittelalters, samt türkischem Salon und Schiffskajüte.

      Er vermachte alles der Stadt, und heute ist es das Museum der Weltkulturen. Geh hinaus auf die Terrasse. Selbst an Land sorgte der Kapitän dafür, dass er jedes Schiff einlaufen sah.
  legends:
    title: Der Smaragd, der zerbrach
    body: |
      Im Jahr 1101 waren Genueser Kreuzfahrer unter Guglielmo Embriaco an der Plünderung von Caesarea beteiligt. Zur Beute gehörte der Überlieferung nach eine sechseckige, leuchtend grüne Schale. Gewiss war sie aus einem einzigen Smaragd geschnitten.

      Die Legende wuchs. Die Königin von Saba habe sie Salomo geschenkt. Jesus habe beim letzten Abendmahl daraus gegessen. Kurz, es war der Heilige Gral, und jahrhundertelang blieb der Sacro Catino unter Verschluss, fern von allen, die ihn hätten prüfen können.

      Dann ließ Napoleon ihn nach Paris schaffen, wo Fachleute ihn ansahen. Es war Glas. Schlimmer noch, er kam in Scherben zurück. Die Genuesen flickten ihn und stellten ihn wieder in die Schatzkammer von San Lorenzo, wo er leuchtet wie zuvor.
  language:
    title: Heimweh auf Zeneize
    body: |
      Hörst du zwei alten Männern am Kai zu, hältst du sie vielleicht für Brasilianer. Sie sprechen Zeneize, die singende Sprache von Zena, wie Genua sich selbst nennt. Die Gassen heißen Caruggi, und das Murren, eine hiesige Kunst, ist der Mugugno.

      Auswanderer nahmen diese Laute mit nach Buenos Aires, wo die Fans der Boca Juniors noch immer Xeneizes heißen. Das liebste Lied der Stadt, Ma se ghe penso, handelt von einem, der nur an daheim denken muss, um das Meer zu sehen.

      Fabrizio De André nahm 1984 ein ganzes Album auf Genuesisch auf, Creuza de mä, benannt nach den ummauerten Pfaden zum Ufer. Kaum ein Italiener verstand es, und es wurde ein Klassiker. Nachts weht es noch aus den Bars der Altstadt.
landmarks:
  lanterna:
    name: Die Lanterna
    teaser: Das Erste, was ein Genueser Seemann von daheim sah.
    story: |
      Zwei schlanke, eckige Türme, einer auf dem anderen, ragen rund siebenundsiebzig Meter über den Felsen. Diese Gestalt bekam der Leuchtturm 1543, nachdem Kanonen den Vorgänger zerschossen hatten. Such das rote Kreuz der Stadt, das auf seine Seite gemalt ist. Im Jahr 1449 war einer der Wärter Antonio Colombo, dessen Neffe Christoph den Turm ziemlich weit hinter sich lassen sollte.
  palazzo-san-giorgio:
    name: Palazzo San Giorgio
    teaser: Ein bemalter Palast, der Gefängnis und Bank war.
    story: |
      Such auf der Hafenseite den heiligen Georg und seinen Drachen, zwischen Zierrat, der meist nur gemalt ist. Geh dann nach hinten, zu Ziegel und Stein von 1260. Der Überlieferung nach diktierte Marco Polo hier als Kriegsgefangener seinen Reisebericht. Später zog die 1407 gegründete Bank des heiligen Georg ein, die so mächtig wurde, dass sie zeitweise Korsika regierte.
quiz:
  - ask: Was waren die Rolli?
    options: [Kriegsgaleeren, Goldmünzen, Listen von Palästen, Stadttore]
  - ask: Wo wächst das ideale Basilikum für Pesto?
    options: [In Nervi, In Pra, In Portofino, In Boccadasse]
  - ask: Wovon entwarf Kapitän D'Albertis rund hundert Stück?
    options: [Leuchttürme, Sonnenuhren, Jachten, Brunnen]
  - ask: Woraus besteht der Sacro Catino wirklich?
    options: [Aus Glas, Aus Jade, Aus Smaragd, Aus Marmor]
  - ask: Was ist der Mugugno?
    options: [Eine Gasse, Ein Seewind, Eine Fischsuppe, Das Murren]
say:
  Caruggi: Karudschi
  Mugugno: Mugunjo
  Zeneize: Senejse
