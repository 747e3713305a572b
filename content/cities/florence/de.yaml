name: Florenz
tagline: Eine Stadt der Kaufleute, die auf Genies setzte
chapters:
  origins:
    title: Das Loch im Dach
    body: |
      Florenz begann als Florentia, ein ordentliches Straßenraster für römische Veteranen. Wolle und Banken machten es reich, und 1252 prägte es schon seine eigene Goldmünze, den Florin. Dann stieg ihm das Geld zu Kopf. Die Stadt plante einen Dom mit einer so weiten Kuppel, dass niemand wusste, wie man sie baut.

      Man zog die Mauern trotzdem hoch und vertraute darauf, dass schon jemand kommen würde. Jahrelang regnete es hinein.

      Der Jemand war Filippo Brunelleschi, ein reizbarer Goldschmied. Ab 1420 mauerte er zwei Schalen ineinander, mit Ziegeln im Fischgrätmuster, die sich selbst hielten. Er erfand einen von Ochsen getriebenen Aufzug mit Rückwärtsgang. Sechzehn Jahre später war das Loch zu. Eine weitere Spanne hat seither keine gemauerte Kuppel erreicht.
  food:
    title: Nein, das Salz wurde nicht vergessen
    body: |
      Dein erster Bissen Florentiner Brot wird dich vielleicht enttäuschen. Es schmeckt nach fast nichts. Man erzählt, Pisa, der alte Feind an der Küste, habe das Salz gesperrt, und Florenz habe lieber verzichtet als gebettelt. Andere geben einer Steuer die Schuld. Dante klagte im Exil, wie salzig fremdes Brot schmecke.

      Dann trifft es auf pfeffrigen Schinken oder Hühnerlebercreme, und du verstehst. Seine wahre Laufbahn beginnt, wenn es alt wird. Im Sommer wird es eingeweicht und mit Zwiebel und Tomate zur Panzanella. Im Winter bindet es Schwarzkohl und Bohnen zur Ribollita, der Wiederaufgekochten.

      Eine Stadt der Bankiers macht ihre besten Gerichte also aus Resten. Die Florentiner sehen da keinen Widerspruch. Was glaubst du, wie sie Bankiers geworden sind?
  hiddenGems:
    title: Abendmahl nur für Nonnen
    body: |
      Ein paar Straßen von der Schlange vor Michelangelos David führt eine schlichte Tür ins alte Kloster Sant’Apollonia. Oft ist drinnen niemand außer der Aufsicht und dreizehn Männern an einem Tisch.

      Andrea del Castagno malte dieses Abendmahl um 1447, ein halbes Jahrhundert vor Leonardo. Es füllt die Stirnwand des Speisesaals, sodass die Benediktinerinnen in seiner Gesellschaft aßen. Weil sie in strenger Klausur lebten, wusste man draußen vierhundert Jahre lang fast nichts davon. Selbst Vasari, der über alles schrieb, erwähnt es nicht.

      Judas sitzt allein auf deiner Seite des Tisches. Sieh dir nun die sechs gemalten Marmorfelder hinter den Speisenden an. Fünf sind ziemlich ruhig. In dem über seinem Kopf tobt im Stein ein Gewitter.
  legends:
    title: Die Braut, die anklopfte
    body: |
      Ginevra degli Amieri liebte Antonio Rondinelli, also verheiratete ihr Vater sie natürlich mit einem anderen. Sie grämte sich, wurde krank und lag eines Tages kalt da. Man legte sie in die Familiengruft am Dom. In der Nacht, so die alte Florentiner Sage, wachte sie auf.

      Sie stemmte den Stein beiseite und ging im Leichentuch nach Hause. Ihr Mann hielt sie für ein Gespenst, versprach ihr Messen und schloss das Fenster. Ihre Mutter tat dasselbe. Zuletzt klopfte sie bei Antonio, und der rannte hinunter und hüllte sie warm ein.

      Als sie genesen war, wollte der Ehemann sie zurück. Das Kirchengericht befand, eine Ehe dauere bis zum Tod, und begraben worden sei sie ordnungsgemäß. Ginevra durfte wieder heiraten.
  language:
    title: Wäsche spülen im Arno
    body: |
      1827 kam der Schriftsteller Alessandro Manzoni mit einem bereits gedruckten Buch aus Mailand und begann, es Wort für Wort zu verbessern. Er nannte das, seine Laken im Arno zu spülen. Italien sprach Dutzende Dialekte, und er wollte die Sprache von Dante, Petrarca und Boccaccio, wie lebende Florentiner sie benutzten. Sein Roman wurde Schullektüre, und Florentinisch wurde Italienisch.

      Doch etwas behielt die Stadt für sich. Zwischen Vokalen schmilzt das harte C zu einem Hauch, und aus la casa, dem Haus, wird la hasa. Sprachforscher nennen das Gorgia, die toskanische Kehle.

      Andere Italiener finden das urkomisch und bitten Florentiner, eine Coca-Cola mit kurzem Strohhalm zu bestellen, einen Satz voll von diesem Laut. Meist ernten sie einen kühlen Blick. Wem gehört die Sprache denn?
landmarks:
  ponte-vecchio:
    name: Ponte Vecchio
    teaser: Seine Juweliere verdankt er der Nase eines Großherzogs.
    story: |
      Such über den Läden eine Reihe kleiner Fenster. Das ist der Gang, den Vasari 1565 baute, damit die Medici die Stadt durchqueren konnten, ohne jemandem zu begegnen. Die Brücke gehörte damals den Metzgern, und der Geruch stieg nach oben. Goldschmiede mussten sie ersetzen. 1944 sprengte die deutsche Armee beim Rückzug alle anderen Brücken der Stadt und ließ diese stehen.
  palazzo-vecchio:
    name: Palazzo Vecchio
    teaser: Finde das Gesicht, das in die Rathauswand geritzt ist.
    story: |
      Der Turm steht nicht in der Mitte, weil er auf dem Stumpf eines älteren errichtet wurde. Darunter bewacht eine Kopie des David den Platz, an dem das Original über drei Jahrhunderte stand. Geh nun zur Ecke bei den Uffizien und such ein eingeritztes Profil. Michelangelo soll es hinter seinem Rücken gemeißelt haben, während ein Langweiler auf ihn einredete.
  baptistery:
    name: Baptisterium San Giovanni
    teaser: Hier wurde Dante getauft, und die Türen kosteten ein halbes Leben.
    story: |
      Beginn bei den goldenen Türen gegenüber dem Dom. Lorenzo Ghiberti arbeitete siebenundzwanzig Jahre daran, und Michelangelo soll sie des Paradieses würdig gefunden haben. Dies sind Kopien, die Originale stehen im nahen Museum. Such unter den Köpfchen, die aus dem Rahmen schauen, einen Kahlkopf mit hochgezogenen Brauen. Das ist Ghiberti, der prüft, ob du beeindruckt bist.
quiz:
  - ask: Welchen Beruf hatte Brunelleschi gelernt?
    options: [Wollhändler, Notar, Goldschmied, Schiffbauer]
  - ask: Was bedeutet Ribollita?
    options: [Ohne Salz, Wiederaufgekocht, Armenschmaus, Schwarzkohl]
  - ask: Wer malte das Abendmahl in Sant’Apollonia?
    options: [Andrea del Castagno, Leonardo da Vinci, Giorgio Vasari, Botticelli]
  - ask: Wer ließ Ginevra in jener Nacht herein?
    options: [Ihr Mann, Antonio, Ihre Mutter, Der Bischof]
  - ask: Was ist die Gorgia?
    options: [Eine Gedichtform, Ein Marktruf, Ein Wörterbuch, Ein gehauchtes C]
say:
  Brunelleschi: Brunelleski
  Gorgia: Gordscha
  Ginevra: Dschinewra
