name: Warschau
tagline: Die Stadt, die sich nach Gemälden neu erbaute
chapters:
  origins:
    title: Eine Kopie, mit Liebe gemacht
    body: |
      Warschau war ein Flussstädtchen, das zufällig zwischen Krakau und Wilna lag, und so verlegte König Sigismund III. 1596 seinen Hof hierher. Zwei Jahrhunderte später malte der Venezianer Bernardo Bellotto die Straßen, bis zur letzten Dachrinne.

      Die Deutschen zerstörten 1943 das Ghetto. Nach dem Warschauer Aufstand von 1944 verbrannten und sprengten sie fast alles, was von der Stadt übrig war. Man erwog, die Hauptstadt zu verlegen. Doch die Menschen kehrten zu Fuß in die Ruinen zurück und reichten Ziegel von Hand zu Hand.

      Für die historischen Straßen nutzten die Architekten Aufmaße von Studenten und Bellottos Gemälde. Er hatte hier und da eine Fassade verschönert, und manche seiner Erfindungen wurden gebaut. So gleichen Teile Warschaus den Bildern heute mehr als je zuvor.
  food:
    title: Ein Kuchen mit Fahrbahn
    body: |
      Im Jahr 1949 eröffnete Warschau sein erstes großes Nachkriegsprojekt, eine Schnellstraße, die am Rand der Altstadt in einen Tunnel taucht. Sie hieß Ost-West-Trasse, nach den polnischen Anfangsbuchstaben W-Z. Bald darauf hatte sie ihren Kuchen.

      Die Wuzetka ist ein ordentlicher Würfel. Zwei Lagen dunkler Schokoladenbiskuit, mit Punsch getränkt und mit Marmelade bestrichen, halten einen dicken Streifen Schlagsahne. Manche sehen darin schwarzen Asphalt mit weißer Mittellinie. Andere beharren darauf, die Buchstaben kämen von einem Konditoreibetrieb, und der Streit ist nie entschieden worden.

      In Jahren oft leerer Läden war sie der Genuss in jedem Warschauer Café. Bestell sie mit Tee und greif sie von der Seite an, sonst flieht die Sahne.
  hiddenGems:
    title: Eine Wiese über den Büchern
    body: |
      Unten an der Weichsel, im Viertel Powiśle, steht ein langes grünes Gebäude, dessen Front wie eine Reihe riesiger aufgeschlagener Bücher aussieht. Ihre Kupferseiten tragen Sanskrit, Hebräisch, Arabisch, Griechisch, Noten und Mathematik. Das ist die Universitätsbibliothek. Geh um die Ecke und folge dem Bach bergauf.

      Du landest auf dem Dach, in einem Garten von etwa einem Hektar. Irena Bajerska hat ihn entworfen, eröffnet wurde er 2002. Wege und Stege schlängeln sich zwischen Beeten in Gold, Silber, Karmin und Grün. Durch die Oberlichter siehst du Studenten, die so tun, als läsen sie.

      Dann schau über den Fluss. Das andere Ufer wurde nie eingemauert und ist ein Streifen aus wilden Weiden und Sand geblieben. Dort leben Biber, mitten in einer Hauptstadt.
  legends:
    title: Eine bewaffnete Seejungfer
    body: |
      Die meisten Meerjungfrauen haben einen Kamm. Die von Warschau hat Schwert und Schild.

      Sie schwamm von der Ostsee herauf, sagt die Legende, und rastete unterhalb der Altstadt. Die Fischer merkten, dass jemand den Fang aus ihren Netzen ließ, doch als sie ihren Gesang hörten, verziehen sie ihr. Dann sperrte ein reicher Kaufmann sie in einen Schuppen, um sie auf Jahrmärkten zu zeigen. Ein Fischersohn hörte sie weinen und befreite sie. Zum Dank schwor sie, die Stadt zu verteidigen.

      Ihr Denkmal am Fluss wurde im Sommer 1939 aufgestellt. Modell stand die junge Dichterin Krystyna Krahelska. Fünf Jahre später war sie Sanitäterin im Aufstand und wurde am ersten Tag niedergeschossen. Das Denkmal hat überlebt.
  language:
    title: Einmachgläser und Schlitzohren
    body: |
      Vor dem Krieg erkannte man einen Warschauer am ersten Satz. Die Mundart der Straße borgte beim Russischen, Jiddischen und Deutschen und gehörte dem Cwaniak, dem charmanten Schlitzohr mit Schiebermütze. Ein Kneipensänger mit Banjo, Stanisław Grzesiuk, hielt ihre Balladen am Leben.

      Der Krieg zerstreute die, die sie sprachen. Reste halten sich jenseits des Flusses in Praga, wo Hinterhofkapellen an Sommerabenden noch die alten Lieder spielen.

      Das neue Warschau füllte sich mit Zugezogenen und hat ein Wort für sie erfunden. Sie sind Słoiki, Einmachgläser. Jeden Sonntagabend kommen sie aus ihren Heimatorten zurück, mit klirrenden Taschen voll Essen von Mutter. Anfangs war das Spott. Doch die meisten Familien kamen irgendwann mit einem Glas hier an, und viele sagen es heute stolz.
landmarks:
  royal-castle:
    name: Königsschloss
    teaser: Die Uhr lief in der Minute weiter, in der sie stehen geblieben war.
    story: |
      Schau zur Uhr hinauf. Sie blieb an einem Septembermorgen 1939 um Viertel nach elf stehen, als deutsche Granaten das Schloss in Brand setzten. Kuratoren schmuggelten Bilder, Türen und sogar Stuckteile hinaus, bevor die Mauern gesprengt wurden. Jahrzehntelang war hier eine Lücke. Dann bezahlten die Polen den Wiederaufbau selbst, und 1974 liefen die Zeiger von derselben Minute an weiter.
  holy-cross-church:
    name: Heilig-Kreuz-Kirche
    teaser: Chopin ist in Paris begraben, bis auf einen Teil.
    story: |
      Chopin verließ Warschau mit zwanzig und sah es nie wieder. Als er 1849 in Paris starb, brachte seine Schwester Ludwika sein Herz in einem Glas mit Alkohol heim, vorbei an den russischen Grenzwachen. Geh hinein und such den Pfeiler links im Mittelschiff. Das Herz ist darin. Die Inschrift zitiert Matthäus, wo dein Schatz ist, da ist auch dein Herz.
  palace-on-the-isle:
    name: Palast auf der Insel
    teaser: Polens letzter König richtete sich in einem Badehaus ein.
    story: |
      Das war zuerst der Badepavillon eines Adligen, darum heißt der ganze Park Łazienki, die Bäder. Stanislaus August, Polens letzter König, machte ein Sommerschloss daraus und bewirtete hier donnerstags Dichter und Gelehrte. Deutsche Truppen zündeten es 1944 an und bohrten etwa tausend Löcher für Dynamit, sprengten es aber nicht mehr. Halt Ausschau nach Pfauen und Eichhörnchen.
quiz:
  - ask: Wessen Gemälde halfen beim Wiederaufbau Warschaus?
    options: [Rembrandts, Bellottos, Goyas, Turners]
  - ask: Wonach soll die Wuzetka benannt sein?
    options: [Nach einer Königin, Nach einem Theater, Nach einer Straßenbahn, Nach einer Schnellstraße]
  - ask: Welches Gebäude hat einen großen Garten auf dem Dach?
    options: [Die Oper, Der Zentralbahnhof, Die Universitätsbibliothek, Das Parlament]
  - ask: Wer sperrte die Seejungfer der Legende nach ein?
    options: [Ein Kaufmann, Ein Bischof, Ein Herzog, Ein Fährmann]
  - ask: Wie nennt man in Warschau die Zugezogenen?
    options: [Mützen, Ziegel, Biber, Einmachgläser]
say:
  Wuzetka: Wusetka
  Słoiki: Suoiki
  Grzesiuk: Gscheschuk
