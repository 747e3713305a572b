name: Paris
tagline: Von Wellen geschüttelt, nie gesunken
chapters:
  origins:
    title: Das Schiff, das nicht sinkt
    body: |
      Paris liegt weit vom Meer entfernt, und doch ist sein Zeichen ein Schiff. Du findest es an Schulen, an Brücken und an Laternen.

      Der Grund ist die Seine. Die keltischen Parisier trieben schon Handel auf dem Fluss, als 52 vor Christus die Römer kamen. Die römische Stadt Lutetia hatte eine mächtige Schiffergilde, und Teile eines Pfeilers, den sie Jupiter weihte, tauchten Jahrhunderte später unter Notre-Dame auf. Im Mittelalter regierten die Flusskaufleute praktisch die Stadt, und ihr Siegel wurde zum Wappen.

      Unter dem Schiff steht ein lateinischer Wahlspruch, Fluctuat nec mergitur. Es schwankt auf den Wellen, aber es geht nicht unter. Nach den Anschlägen vom November 2015 malten die Pariser ihn an ihre Mauern.
  food:
    title: Ein Brot für den Präsidenten
    body: |
      Einmal im Jahr setzt sich in Paris eine Jury vor weit über hundert Baguettes. Jedes trägt eine Nummer statt eines Namens. Vor dem ersten Bissen wird gewogen und gemessen, und was zu lang oder zu leicht ist, fliegt sofort raus.

      Seit 1994 richtet die Stadt diesen Wettbewerb aus. Geprüft werden Kruste, Krume und Duft. Wer gewinnt, bekommt eine Medaille, eine Schlange vor dem Laden und darf traditionell ein Jahr lang den Élysée-Palast beliefern.

      Willst du essen wie die Jury, verlange une tradition. Ein Dekret von 1993 erlaubt dafür kaum mehr als Mehl, Wasser, Salz und Hefe oder Sauerteig und verbietet, den Teig einzufrieren. Das spitze Ende heißt quignon. Den Heimweg überlebt es selten.
  hiddenGems:
    title: Der Bildhauer, der nie auszog
    body: |
      Ein paar Straßen vom Montparnasse-Turm entfernt steht in einer stillen Halle ein Gipspferd, mehrmals so hoch wie du. Kaum jemand, der zum Bahnhof eilt, ahnt etwas davon.

      Hier war Antoine Bourdelle zu Hause, ein Tischlersohn aus Montauban. Er bezog das Atelier in den 1880er Jahren, arbeitete lange als Gehilfe von Rodin und behielt die Adresse bis zu seinem Tod 1929. Er unterrichtete auch. Einer seiner Schüler war ein junger Schweizer namens Alberto Giacometti.

      Seine Witwe und seine Tochter sorgten dafür, dass daraus ein Museum wurde. Das Atelier hat noch seine abgetretenen Dielen, den Ofen und das hohe Fenster. Draußen stehen Bronzen zwischen den Sträuchern. Such seinen Herakles, der einen Fuß gegen den Fels stemmt und einen Bogen ohne Sehne spannt.
  legends:
    title: Der See unter der Oper
    body: |
      Unter der Pariser Oper, so heißt es, liegt ein See, und an seinem fernen Ufer wohnte einst ein Mann mit Maske. Gaston Leroux erzählte davon 1910 im Phantom der Oper und beteuerte, sein Geist habe wirklich gelebt.

      Er hatte guten Stoff. Als der Architekt Charles Garnier die Fundamente aushob, drang ständig Grundwasser ein, also baute er dafür ein riesiges gewölbtes Becken. Es ist noch da, dunkel und voll, und die Feuerwehr übt darin das Tauchen. Und 1896 brach tatsächlich mitten in einer Vorstellung ein Gegengewicht des Kronleuchters durch die Decke und erschlug eine Zuschauerin.

      Im Roman verlangt das Phantom, dass ihm jeden Abend die Loge Nummer fünf frei gehalten wird. Heute steht auf einem kleinen Schild an der Tür, dass sie ihm gehört.
  language:
    title: Verkehrt herum gesprochen
    body: |
      Du kannst jahrelang Französisch gelernt haben und in der Metro trotzdem nichts verstehen. Die Jugendlichen neben dir sagen ihre Wörter rückwärts.

      Das Spiel heißt Verlan, und das ist l'envers, verkehrt, mit vertauschten Silben. Aus der Frau, femme, wird meuf. Aus der Party, fête, wird teuf. Verrücktes ist nicht mehr fou, sondern ouf. Aufgeblüht ist das in den Pariser Vorstädten, und der Sänger Renaud brachte es mit Laisse béton ins Radio. Das klingt nach Baustelle, ist aber ein umgedrehtes laisse tomber. Lass gut sein.

      Sobald Eltern und Wörterbücher dahinterkommen, kann ein Wort noch einmal kippen. Aus arabe wurde beur, aus beur wurde rebeu. Auch die Stadt hat einen Slangnamen, und der hält seit über hundert Jahren. Wer Paris liebt, sagt Paname.
landmarks:
  eiffel-tower:
    name: Eiffelturm
    teaser: Zwanzig Jahre gab man ihm, dann kam der Funk zu Hilfe.
    story: |
      Such unter der ersten Plattform das Band goldener Namen, das französische Forscher und Ingenieure ehrt. Gustave Eiffel hatte Grund, der Wissenschaft zu schmeicheln. Sein Turm, gebaut für die Weltausstellung 1889, war nur für zwanzig Jahre genehmigt. Also stellte er ihn für Experimente bereit, und als Funkmast wurde er zu nützlich für den Abriss. Die Antennen sind immer noch da oben.
  notre-dame:
    name: Notre-Dame
    teaser: Achtundzwanzig Könige verloren hier aus Versehen den Kopf.
    story: |
      Such die Reihe gekrönter Figuren über den drei Portalen. Es sind die biblischen Könige von Juda, doch Revolutionäre hielten sie für Könige Frankreichs und köpften sie. Du siehst den Ersatz. Viele der alten Köpfe tauchten 1977 in einem Pariser Hof auf. Die 1163 begonnene Kathedrale kennt sich mit zweiten Chancen aus. Sie brannte 2019 und öffnete fünf Jahre später wieder.
  louvre-pyramid:
    name: Louvre-Pyramide
    teaser: Die Haustür, die Paris erst hasste und dann ins Herz schloss.
    story: |
      Schau durch die Pyramide auf den Palast dahinter. Der Stein behält seine Farbe, denn der Architekt Pei bestand auf einem eigens hergestellten Glas ohne Grünstich. Sein Entwurf löste vor der Eröffnung 1989 erbitterten Streit aus. Eigentlich ist er das Oberlicht der Eingangshalle. Dort unten kannst du auch um die Fundamente der mittelalterlichen Festung herumgehen.
  arc-de-triomphe:
    name: Triumphbogen
    teaser: Napoleon bestellte ihn und durchquerte ihn im Sarg.
    story: |
      Zwölf Avenuen treffen sich hier, nimm also die Unterführung. Napoleon gab den Bogen 1806 in Auftrag, doch der Bau dauerte dreißig Jahre, und durch das fertige Denkmal kam er erst im Sarg. Achte an den Innenwänden auf unterstrichene Namen. Diese Offiziere fielen im Kampf. Zu deinen Füßen liegt ein unbekannter Soldat des Ersten Weltkriegs, dessen Flamme jeden Abend neu angefacht wird.
  sacre-coeur:
    name: Sacré-Cœur
    teaser: Der Regen hält diese Basilika weiß.
    story: |
      Sieh nur, wie weiß die Kuppeln sind. Bei Regen gibt der Stein Kalzit ab, die Basilika wäscht sich also selbst das Gesicht. Der Bau begann 1875, nach der Niederlage gegen Preußen und der Niederschlagung der Kommune, die auf diesem Hügel begonnen hatte. Manche Pariser nehmen das der Kirche bis heute übel. Dreh dich um, und unter dir liegt ein Meer aus Zinkdächern.
  pantheon:
    name: Panthéon
    teaser: Unter dieser Kuppel sah Paris zu, wie die Erde sich dreht.
    story: |
      Lies die Inschrift über den Säulen. Sie dankt den großen Männern des Vaterlands, obwohl heute auch Marie Curie hier ruht, neben Voltaire und Victor Hugo. Geplant war eine Kirche, die Revolution machte ein Grabmal daraus. 1851 hängte Léon Foucault ein Pendel in die Kuppel. Stunde um Stunde verschob sich sein Schwung, und die Menge konnte sehen, dass die Erde sich dreht.
quiz:
  - ask: Was zeigt das Wappen von Paris?
    options: [Ein Schiff, Einen Hahn, Einen Wolf, Eine Brücke]
  - ask: Wen beliefert der Sieger des Baguette-Wettbewerbs ein Jahr lang?
    options: [Den Louvre, Den Élysée-Palast, Die Oper, Die Sorbonne]
  - ask: Für welchen Bildhauer arbeitete Bourdelle als Gehilfe?
    options: [Maillol, Bartholdi, Rodin, Carpeaux]
  - ask: Wer übt im Wasser unter der Oper?
    options: [Das Ballett, Ein Ruderverein, Die Raumfahrtbehörde, Die Feuerwehr]
  - ask: Was ist im Verlan eine teuf?
    options: [Eine Party, Eine Frau, Eine Bahn, Eine Münze]
say:
  quignon: kinjong
  teuf: töff
  meuf: möff
