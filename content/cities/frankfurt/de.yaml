name: Frankfurt am Main
tagline: Kaiser, Banker und ein Bembel Apfelwein
chapters:
  origins:
    title: Zu viele Münzen im Beutel
    body: |
      Alles begann an einer Stelle, an der man durch den Main waten konnte. Das war die Furt der Franken, und Karl der Große hielt hier 794 eine große Synode ab. Wo Straßen auf einen Fluss treffen, fangen Menschen an zu handeln.

      Im Jahr 1240 stellte Kaiser Friedrich II. alle Reisenden zur Frankfurter Messe unter seinen Schutz. Sie kamen mit Tuch, Wein und später Büchern, und mit Geld aus Dutzenden von Münzstätten. Niemand wusste genau, was wie viel wert war, und Betrügern ging es prächtig.

      Also setzten sich die Kaufleute 1585 zusammen und legten Wechselkurse fest. Die Frankfurter Börse sieht darin ihre Geburtsstunde. Vier Jahrhunderte später zog die Europäische Zentralbank in die Stadt, mit einer radikaleren Antwort auf dasselbe Problem, dem Euro.
  food:
    title: Sieben Kräuter und ein grauer Krug
    body: |
      Frankfurt hat einer Soße ein Denkmal gesetzt. Es steht in den Feldern von Oberrad, sieben kleine Gewächshäuser, eines für jedes Kraut. Petersilie, Schnittlauch, Kerbel, Kresse, Sauerampfer, Borretsch und Pimpinelle werden zusammen in einer weißen Papierrolle verkauft.

      Fein gehackt und in saure Sahne gerührt, werden sie zur Grünen Soße, die man kalt mit Kartoffeln und harten Eiern isst. Gern wird erzählt, Goethes Mutter habe sie erfunden, doch dafür gibt es keinen Beleg.

      Probier sie abends in Sachsenhausen, zwischen Fremde auf eine Wirtshausbank gezwängt. Der herbe Apfelwein kommt in einem graublauen Krug, dem Bembel. Mit Sprudel darfst du ihn verdünnen. Verlangst du Limonade dazu, braucht der Kellner vielleicht einen Moment, um sich zu fassen.
  hiddenGems:
    title: Landebahn für Frösche
    body: |
      Frankfurt hat noch einen Flugplatz, und das Lauteste dort sind die Frösche. Er liegt an der kleinen Nidda bei Bonames, am Nordrand der Stadt. Jahrzehntelang starteten hier Hubschrauber der amerikanischen Armee, bis die Soldaten Anfang der Neunziger abzogen.

      Die Stadt hätte den ganzen Beton abfahren können. Stattdessen ließen Landschaftsarchitekten einen großen Teil zertrümmern und einfach liegen, in großen Schollen und kleinen Krümeln. In den Mulden sammelte sich Regen. Weiden keimten in den Ritzen, Kröten und Libellen zogen ein.

      Der Tower steht noch, und ein Stück Landebahn blieb verschont. An schönen Wochenenden füllt es sich mit Skatern und mit Kindern, die auf ihrem ersten Fahrrad dahinwackeln, freigegeben zum Start.
  legends:
    title: Der Neuner in der Wetterfahne
    body: |
      Zwischen Bürohäusern steht ein mittelalterlicher Torturm mit spitzem Dach, der Eschenheimer Turm. Er wurde 1428 vollendet und blieb stehen, als fast die ganze Stadtmauer fiel. Seine Wetterfahne hat Löcher.

      Die Sage erzählt, der Wilddieb Hans Winkelsee habe dort neun Nächte lang auf den Galgen gewartet. Über ihm quietschte die Fahne und ließ ihn nicht schlafen. Da prahlte er, mit neun Kugeln könne er eine Neun in das elende Ding schießen, ein Loch für jede Nacht.

      Die Ratsherren versprachen ihm das Leben, wenn es ihm gelänge. Hans legte an und schoss kein einziges Mal daneben. Tritt ein Stück zurück, schau hinauf und zähl selbst nach. Schöner kann man sich für schlechten Schlaf kaum rächen.
  language:
    title: Wo bleibt die Musik?
    body: |
      Bestell in Frankfurt Handkäs mit Musik, und es erscheint keine Kapelle. Du bekommst einen kleinen Sauermilchkäse mit rohen Zwiebeln, Essig und Öl. Fragst du nach der Musik, erklärt man dir vergnügt, die komme später.

      Die Mundart macht alles weich, was sie berührt. Der Apfelwein schmilzt zum Ebbelwoi. Ein Topf ist ein Dippe, weshalb das Volksfest, einst ein Töpfermarkt, Dippemess heißt. Und ein einziges Wort, Gude, reicht als Gruß zu jeder Tageszeit.

      Selbst Goethe, 1749 hier geboren, wurde den Tonfall nie ganz los. Im Faust reimt er „neige“ auf „Schmerzenreiche“, und anderswo zuckt man dabei zusammen. Sprich es weich, auf Frankfurter Art, und die Endungen passen genau. Der Dichterfürst hatte einfach seine Heimat im Ohr.
landmarks:
  roemer:
    name: Römer
    teaser: Drei Treppengiebel und ein Balkon für Sieger.
    story: |
      Such die drei Treppengiebel. Das mittlere Haus gab dem Rathaus seinen Namen, der Rat kaufte es 1405 einer Kaufmannsfamilie ab. Oben liegt der Saal, in dem frisch gekrönte Kaiser tafelten, während draußen Wein für das Volk floss. Vieles wurde nach den Bomben von 1944 wieder aufgebaut. Heute gehört der Balkon den Fußballern, wenn sie einen Pokal zu zeigen haben.
  old-opera:
    name: Alte Oper
    teaser: Jahrzehntelang hieß sie Deutschlands schönste Ruine.
    story: |
      Such den Pegasus auf dem Dach und darunter die Inschrift, eine Widmung an das Wahre, Schöne und Gute. Das Opernhaus wurde 1880 eröffnet und brannte 1944 aus. Ein Politiker schlug vor, die Ruine zu sprengen, und hieß fortan Dynamit-Rudi. Die Bürger sammelten lieber Geld, und 1981 erwachte der Bau als Konzerthaus zu neuem Leben.
quiz:
  - ask: Was legten Frankfurts Kaufleute 1585 fest?
    options: [Wechselkurse, Brückenzölle, Buchpreise, Löhne]
  - ask: Wie viele Kräuter gehören in die Grüne Soße?
    options: [Drei, Fünf, Sieben, Zwölf]
  - ask: Was startete früher in Bonames?
    options: [Luftschiffe, Hubschrauber, Segelflieger, Ballons]
  - ask: Was raubte Hans Winkelsee den Schlaf?
    options: [Eine Glocke, Eine Eule, Ein Wächter, Eine Wetterfahne]
  - ask: Was ist ein Dippe?
    options: [Ein Käse, Eine Bank, Eine Münze, Ein Topf]
