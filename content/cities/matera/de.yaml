name: Matera
tagline: Eine Stadt, gebaut durch Wegnehmen von Stein
chapters:
  origins:
    title: Die Stadt, die ausziehen musste
    body: |
      In Matera kann die Gasse unter deinen Füßen jemandes Dach sein. Seit der Vorzeit suchen Menschen an dieser Schlucht Schutz, graben Räume in den weichen Kalk und mauern aus dem Aushub Fassaden. So wuchsen zwei steile Viertel, die Sassi.

      Im 20. Jahrhundert waren sie heillos überfüllt. Familien teilten die Höhle mit dem Maultier, Malaria war verbreitet. Nachdem Carlo Levi sie in Christus kam nur bis Eboli beschrieben hatte, galten sie als nationale Schande. Mit einem Gesetz von 1952 begann die Umsiedlung von rund fünfzehntausend Menschen.

      Jahrzehntelang standen die Eingänge leer. Dann gingen langsam wieder Lichter an. 1993 wurden die Sassi Welterbe. Heute überqueren Reisende Ozeane, um in Räumen zu schlafen, für die sich Materas Großeltern einst schämten.
  food:
    title: Ein Laib mit Unterschrift
    body: |
      Materas Brot sieht aus wie ein Stück Landschaft, hoch, braun und bucklig. Es besteht aus Hartweizengrieß und Sauerteig, hat eine harte Kruste und eine strohgelbe Krume. Seine drei Schnitte ehren der Überlieferung nach die Dreifaltigkeit.

      Die Frauen kneteten für eine Woche und schickten den Teig zum Ofen des Viertels. Aber wie erkennt man den eigenen Laib unter Dutzenden? Jede Familie drückte mit einem Holzstempel ihre Initialen hinein. Hirten schnitzten die Griffe zu Hennen, Hunden und Figürchen, und mancher Bursche schenkte einen dem Mädchen, das er heiraten wollte.

      Nichts wurde verschwendet. Die letzten harten Scheiben weichte man ein und mischte sie mit Tomate, Zwiebel und Öl zur Cialledda. Du kannst sie noch bestellen, ganz ohne eine Woche zu warten.
  hiddenGems:
    title: Der Maler der Blumen
    body: |
      Die Hirten nannten sie Höhle der hundert Heiligen und stellten ihre Herden darin unter. Im Mai 1963 kletterten junge Leute vom Kulturverein La Scaletta in diese Grotte in einer Schlucht bei Matera. Gesichter blickten ihnen entgegen.

      Die Krypta der Erbsünde wurde um das 9. Jahrhundert ausgemalt, etwa fünfhundert Jahre vor Giotto. Gott erschafft Licht und Finsternis. In einer Nische stehen Erzengel, und Maria ist gekleidet wie eine Kaiserin. Eva nimmt die verbotene Frucht, die hier eine Feige ist.

      Den Namen des Künstlers kennt niemand. Doch rings um die Figuren streute er rote Blüten, wie sie draußen wild auf den Hügeln wachsen. Darum heißt er der Blumenmaler von Matera. Seine Wiese ist nie verwelkt.
  legends:
    title: Die Dame auf dem Karren
    body: |
      Eines Abends, sagt die Legende, nahm ein Bauer auf dem Heimweg nach Matera eine junge Unbekannte mit. Am Stadtrand stieg sie ab und bat ihn, dem Bischof eine Botschaft zu bringen. Als der Bischof herbeieilte, fand er eine Marienstatue.

      Es ist die Madonna della Bruna, seit 1389 an jedem zweiten Juli gefeiert. Ihr Tag beginnt vor dem Morgengrauen mit der Prozession der Hirten. Abends fährt sie auf einem turmhohen Wagen aus Pappmaschee durch die Straßen, von Maultieren gezogen und von Reitern bewacht.

      Sobald sie sicher an der Kathedrale ist, reißt die Menge den Wagen in Stücke. Monate der Arbeit verschwinden in Minuten, und Engelsfetzen wandern als Segen nach Hause. Dann wünschen sich alle fürs nächste Jahr einen noch schöneren.
  language:
    title: Wo ein Stein ein Viertel ist
    body: |
      Überall sonst in Italien ist ein Sasso etwas, das man aus dem Schuh schüttelt. In Matera ist er eine Adresse, Sasso Barisano oder Sasso Caveoso. Selbst den Namen der Stadt schleift der Dialekt ab, der Endvokale verschluckt und Matàr daraus macht.

      Wer im Fels wohnt, braucht eigene Wörter. Die Gravina ist die Schlucht. Ein Lamione ist ein gewölbter Raum vor einer Höhle. Ein Palombaro ist eine große Zisterne wie die unter dem Hauptplatz, so weit, dass man sie mit dem Boot erkundet hat.

      Am meisten vermisst wird der Vicinato, der Hof, den sich ein paar Haushalte teilten, samt Wasser, Wäsche und Klatsch. Die neuen Wohnungen hatten Wasserhähne. Nur den Vicinato konnte niemand einpacken.
landmarks:
  cathedral:
    name: Kathedrale von Matera
    teaser: Ein Erzengel, ein Glücksrad und ein Blick in die Sassi.
    story: |
      Die 1270 vollendete Kathedrale steht auf dem Sporn zwischen den beiden Sassi. Schau zur Fensterrose hinauf, die oft als Glücksrad gedeutet wird, mit dem Erzengel Michael darüber. Such drinnen hinter all dem Gold das mittelalterliche Jüngste Gericht und eine steinerne Krippe voller Hirten und Schafe. Tritt dann draußen an die Brüstung und sieh, wie der Sasso Barisano unter dir zu Tal purzelt.
quiz:
  - ask: Welcher Schriftsteller machte auf das Leben in den Sassi aufmerksam?
    options: [Italo Calvino, Carlo Levi, Cesare Pavese, Umberto Eco]
  - ask: Woran erkannten die Familien ihr Brot?
    options: [Am Stempel, An einem Band, An den Körnern, An der Farbe]
  - ask: Was ist in der bemalten Krypta die verbotene Frucht?
    options: [Ein Apfel, Eine Birne, Eine Feige, Eine Pflaume]
  - ask: Was geschieht mit dem Wagen der Madonna?
    options: [Er wird verbrannt, Er wird versteigert, Er wird vergraben, Er wird zerrissen]
  - ask: Was ist in Matera ein Palombaro?
    options: [Ein Ofen, Eine Zisterne, Ein Stall, Eine Treppe]
say:
  Cialledda: Tschalledda
  Vicinato: Witschinato
