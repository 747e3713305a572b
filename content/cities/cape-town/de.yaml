name: Kapstadt
tagline: Flacher Berg, scharfer Wind, langes Gedächtnis
chapters:
  origins:
    title: Am Anfang war das Gemüse
    body: |
      Die Niederländische Ostindien-Kompanie wollte keine Stadt. Sie wollte Kohl. Ihre Seeleute starben auf dem Weg nach Asien an Skorbut, also schickte sie 1652 Jan van Riebeeck, um an den Bächen des Tafelbergs einen Garten anzulegen.

      Das Land wurde längst genutzt. Hirten der Khoikhoi weideten hier seit Jahrhunderten ihr Vieh. Als sich die Farmen ausbreiteten, verloren sie ihre Weiden, wehrten sich und wurden vertrieben. Als Arbeitskräfte holte die Kompanie versklavte Menschen aus Madagaskar, Indien, Indonesien und von Afrikas Küsten. Ihre Nachkommen sind heute das Herz der Stadt.

      Ein Teil der Gemüsebeete lebt als Company's Garden weiter, gleich neben dem Parlament. Unter seinen Bäumen steht ein alter, abgestützter Birnbaum, der aus jenen ersten Jahren stammen soll.
  food:
    title: Ein Sandwich mit Romannamen
    body: |
      Niemand sollte einen ganzen Gatsby allein bestellen. Es ist ein armlanges Brot, vollgestopft mit weichen Pommes, scharfer Soße und vielleicht Masala-Steak, und zum Teilen in vier Stücke geschnitten.

      Entstanden sein soll er 1976 in einem Fischimbiss in Athlone. Der Besitzer, Rashaad Pandy, musste ein paar Arbeiter satt bekommen, und der Fisch war aus. Er häufte Pommes, gebratene Fleischwurst und scharf Eingelegtes in ein Brot. Einer der Männer nannte das einen Knüller wie Gatsby, nach dem Film mit Robert Redford.

      Athlone liegt in den Cape Flats, der sandigen Ebene, in die das Apartheidregime Familien verbannte, die es als Coloured einstufte. Geld war dort knapp, und eine Mahlzeit musste reichen. So blieb der Name des Millionärs an einem Essen hängen, das man sich zu viert leisten konnte.
  hiddenGems:
    title: Die Hecke, die weiterwächst
    body: |
      Im botanischen Garten Kirstenbosch zieht es die meisten zu den Königsproteen und zum Steg durch die Baumkronen. Nur wenige halten vor einem Gewirr schwerer, niedriger Äste, die sich wie Ringer umklammern. Es sind wilde Mandelbäume, und sie markierten einmal eine Grenze.

      Van Riebeeck ließ sie 1660 pflanzen, als Teil einer Sperre, die die Khoikhoi von Land und Vieh der Siedler fernhalten sollte. Viele Südafrikaner sehen in dieser Hecke die erste Skizze der späteren Trennungen.

      Der Baum selbst ist am Kap heimisch. Er ist mit der Protea verwandt, und seine pelzigen Nüsse sind giftig, wenn man sie nicht wässert und röstet, wie die Khoikhoi gut wussten. Als Grenze war die Hecke bald überholt. Heute klettern Kinder von beiden Seiten hindurch.
  legends:
    title: Wer das Tischtuch auflegte
    body: |
      An Sommernachmittagen breitet sich eine Wolkendecke über den Tafelberg und fließt über die Kante, ohne je die Stadt zu erreichen. Die Kapstädter nennen sie das Tischtuch und geben einem Piraten im Ruhestand die Schuld.

      Der Sage nach hieß er Van Hunks und stieg gern den Hang hinauf, um seine Pfeife zu genießen. Eines Tages forderte ihn ein Fremder mit dunklem Hut zum Wettrauchen heraus. Sie pafften tagelang, bis der Berg verschwand. Endlich kippte der Fremde um, der Hut fiel, und da waren die Hörner. Darum heißt der Nachbargipfel Teufelsspitze.

      Wissenschaftler verweisen lieber auf den Südostwind, den Kapdoktor, der feuchte Luft die Felsen hinaufschiebt. Doch der Teufel ist ein schlechter Verlierer und verlangt jeden Sommer Revanche.
  language:
    title: Afrikaans von rechts nach links
    body: |
      Einige der frühesten Texte auf Afrikaans laufen von rechts nach links. Die Sprache wuchs in den Küchen und an den Kais des Kaps heran, wo Versklavte, Khoikhoi und Seeleute sich das Niederländische zurechtbogen. Im 19. Jahrhundert schrieben muslimische Lehrer im Viertel Bo-Kaap sie für ihre Schüler in arabischen Buchstaben auf.

      Asien hörst du ihr noch an. Baie, also sehr oder viel, kommt aus dem Malaiischen, ebenso piesang, die Banane. Später beanspruchte die Apartheid Afrikaans als Sprache der Weißen und sah auf die schnelle, verspielte Mundart des Kaps herab, das Kaaps.

      Kaaps machte einfach weiter und hat heute Rapper, Dichterinnen und ein Wörterbuchprojekt. Sein nützlichstes Wort ist awe. Es bedeutet hallo, tschüss und ganz meine Meinung.
landmarks:
  castle-of-good-hope:
    name: Burg der Guten Hoffnung
    teaser: Eine Küstenfestung, der das Meer abhandenkam.
    story: |
      Einst brachen sich die Wellen nahe an diesen Mauern, bevor die Stadt das Ufer hinausschob. Soldaten und Versklavte bauten das fünfzackige Fort zwischen 1666 und 1679. Jede Bastion trägt einen Titel des Prinzen von Oranien. Sieh dir das Tor mit dem Glockentürmchen an und such die verschlungenen Buchstaben der Ostindien-Kompanie, eines der ersten weltweiten Firmenzeichen.
  st-georges-cathedral:
    name: St.-Georgs-Kathedrale
    teaser: Man nennt sie die Kathedrale des Volkes, und den Namen hat sie sich verdient.
    story: |
      Herbert Baker entwarf diese Kirche aus Sandstein, wie ihn auch der Berg dahinter zeigt. Während der Apartheid stand sie Menschen jeder Hautfarbe offen, und Demonstranten fanden hier Schutz vor der Polizei. Im September 1989 führte Erzbischof Desmond Tutu von hier rund dreißigtausend Menschen auf einen friedlichen Marsch. Geh auf den Hochaltar zu. Davor ruht seine Asche.
  groote-kerk:
    name: Groote Kerk
    teaser: Hinter einer schlichten Fassade tragen zwei Löwen den Prediger.
    story: |
      Dies ist die Mutterkirche der Niederländisch-Reformierten in Südafrika. Der heutige Saal stammt von 1841, doch der Uhrturm gehört zu einem älteren Bau. Such drinnen die gewaltige hölzerne Kanzel, die auf Löwen von Anton Anreith ruht. Geh dann hinüber zum Church Square, wo schwarze Granitblöcke an die versklavten Menschen erinnern, die ganz in der Nähe gekauft und verkauft wurden.
  green-point-lighthouse:
    name: Leuchtturm Green Point
    teaser: Gestreift wie ein Bonbon, mit einer Stimme, die kein Nachbar je mochte.
    story: |
      Dieser eckige Turm mit den schrägen roten und weißen Streifen leuchtete erstmals 1824. Er ist der älteste aktive Leuchtturm Südafrikas. Bei schönem Wetter wirkt die Tafelbucht sanft, doch Winterstürme haben hier viele Schiffe stranden lassen. Ein Nebelhorn kam hinzu, von den Schlaflosen die jammernde Minnie getauft. Such draußen auf dem Meer den flachen Umriss von Robben Island.
  mutual-building:
    name: Mutual Building
    teaser: Der Traum einer Versicherung von New York, mit Elefanten.
    story: |
      Wechsle die Straßenseite und leg den Kopf in den Nacken. Dieser gestufte Turm wurde 1940 als Sitz einer Versicherung eröffnet und brachte Art déco im Format Manhattans in die Darling Street. Such im Stein nach Elefanten- und Pavianköpfen. Ein langer Fries erzählt die Geschichte des Landes, wie seine weißen Herrscher sie damals sahen. Aus den Büros sind Wohnungen geworden.
  groote-schuur-hospital:
    name: Groote-Schuur-Krankenhaus
    teaser: In einer Dezembernacht blieb hier ein Herz stehen und schlug in einem anderen Menschen weiter.
    story: |
      Such das alte Hauptgebäude unter der Teufelsspitze. Hier verpflanzte das Team von Christiaan Barnard im Dezember 1967 erstmals ein Herz von Mensch zu Mensch. Louis Washkansky lebte achtzehn Tage. Das Herz stammte von Denise Darvall, einer jungen Frau, die ein Auto erfasst hatte. Ihr Vater stimmte am selben Tag zu, an dem er seine Frau verlor. Die Operationssäle sind heute ein Museum.
quiz:
  - ask: Wozu ließ sich die Ostindien-Kompanie am Kap nieder?
    options: [Um Gold zu schürfen, Um frische Nahrung anzubauen, Um Wale zu jagen, Um Schiffe zu bauen]
  - ask: Was ist ein Gatsby?
    options: [Ein Cocktail, Ein Curry, Ein Krapfen, Ein riesiges Sandwich]
  - ask: Aus welchen Bäumen besteht die alte Hecke in Kirstenbosch?
    options: [Aus Eichen, Aus Birnbäumen, Aus Pinien, Aus wilden Mandelbäumen]
  - ask: Worin maß sich Van Hunks mit dem Teufel?
    options: [Im Rudern, Im Würfeln, Im Rauchen, Im Klettern]
  - ask: In welcher Schrift schrieben die Lehrer im Bo-Kaap Afrikaans?
    options: [In arabischer, In griechischer, In tamilischer, In javanischer]
say:
  Baie: Baja
  awe: a-ueh
