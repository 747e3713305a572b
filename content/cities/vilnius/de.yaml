name: Vilnius
tagline: Barocktürme auf einer Waldlichtung
chapters:
  origins:
    title: Leute gesucht, Glaube egal
    body: |
      Vilnius betritt die Geschichte als Anzeige. Im Jahr 1323 schrieb Großfürst Gediminas an die deutschen Handelsstädte und bat um Kaufleute, Schmiede, Schuster und Ärzte. Er bot freie Durchreise, Jahre ohne Steuern und das Recht, zu beten, wie man wollte.

      Er regierte den letzten großen heidnischen Staat Europas, und Kreuzritter überfielen ihn fast jedes Jahr. Also schrieb er auch dem Papst und deutete an, er könne sich taufen lassen. Als Gesandte kamen, um dabei zu sein, erklärte er, das sei ein Missverständnis, und gab seinem Schreiber die Schuld, einem Franziskaner.

      Doch die Siedler kamen. Mit der Zeit lebten Katholiken, Orthodoxe, Juden, Protestanten und muslimische Tataren nur wenige Schritte voneinander. Sieben Jahrhunderte später zählt die Stadt ihre Geburtstage noch immer ab dieser Werbepost.
  food:
    title: Knallrosa
    body: |
      Nichts in der Natur bereitet dich auf Šaltibarščiai vor. Es ist eine kalte Suppe aus geriebener Roter Bete und Kefir, mit Gurke, Dill und gekochtem Ei, und sie hat die Farbe von Kaugummi.

      Der Adel des Großfürstentums aß eine feinere Version, manchmal mit Flusskrebsen, und der Dichter Adam Mickiewicz, der in Vilnius studierte, lässt seine Helden sie schweigend löffeln. Heute kündigt sie den Sommer an. Dazu kommt immer ein Teller heißer Kartoffeln, und du nimmst abwechselnd einen Bissen und einen Löffel.

      Seit 2023 widmet ihr die Stadt ein Festival. Tausende kleiden sich rosa, Kellner rennen mit vollen Schalen um die Wette, und erwachsene Menschen rutschen einen Hang hinab in eine riesige Schüssel.
  hiddenGems:
    title: Ein Hund hat das Recht, ein Hund zu sein
    body: |
      Überquere das Flüsschen Vilnia, vorbei an einer Nixe in der Ufermauer, und du hast Litauen verlassen. Das behaupten jedenfalls die Anwohner.

      Užupis heißt jenseits des Flusses. Das Viertel verlor im Holocaust seine jüdischen Bewohner und verkam zu einer der rauesten Ecken der Stadt. Künstler zogen wegen der Mieten her. Ende der Neunzigerjahre riefen sie eine Republik aus, deren Nationalfeiertag der erste April ist. Sie hat einen Präsidenten, einen Bronzeengel und ein Parlament, das in einer Kneipe tagt.

      Die Verfassung hängt in der Paupio-Straße, auf spiegelnden Tafeln in Dutzenden Sprachen. Jeder hat das Recht, Fehler zu machen. Eine Katze muss ihren Besitzer nicht lieben, ihm aber in der Not helfen. Beim Lesen siehst du dein eigenes Gesicht.
  legends:
    title: Der eiserne Wolf
    body: |
      Gediminas hatte den ganzen Tag gejagt, sagt die Chronik, und auf einem Hügel, an dem zwei Flüsse zusammenkommen, einen großen Auerochsen erlegt. Für den Ritt heim nach Trakai war es zu spät, also schlief er im Tal. Er träumte von einem Wolf aus Eisen, der auf dem Hügel stand und mit der Stimme von hundert Wölfen heulte.

      Er trug den Traum zu seinem Oberpriester Lizdeika, den man als Säugling in einem Adlernest gefunden hatte. Der Wolf sei eine Burg und eine Stadt, sagte der Priester, und das Heulen ihr Ruhm, der um die Welt gehen werde.

      Der Fürst begann sofort zu bauen. Zu seinem Denkmal auf dem Kathedralenplatz gehört auch der Wolf. Er ist, etwas enttäuschend, aus Granit.
  language:
    title: Die Papierbrigade
    body: |
      Diese Stadt heißt auf Litauisch Vilnius, auf Polnisch Wilno und auf Jiddisch Wilne. Vor dem Krieg hättest du die letzten beiden weit öfter gehört. Man nannte sie das Jerusalem Litauens, und 1925 wurde sie Sitz des YIVO, eines Instituts, das alles Jiddische sammelte, bis hin zu Kinderwitzen.

      Die Nazis zwangen eine Gruppe aus dem Ghetto, diese Archive zu sortieren, zum Raub oder zum Einstampfen. Der Dichter Abraham Sutzkever und seine Freunde schmuggelten unter der Kleidung hinaus, was sie konnten. Man nannte sie die Papierbrigade.

      Fast alle Juden der Stadt wurden ermordet. Dann befahlen Stalins Beamte, das Gerettete zu vernichten, und der litauische Bibliothekar Antanas Ulpis versteckte es in einer Kirche. Noch 2017 kamen Tausende Seiten ans Licht.
landmarks:
  gediminas-tower:
    name: Gediminas-Turm
    teaser: Am Fuß dieses Hügels begann eine Kette aus zwei Millionen Menschen.
    story: |
      Dieser Stumpf aus rotem Backstein ist das besterhaltene Stück der Oberen Burg. Schau auf die Fahne. Die litauische Trikolore war unter sowjetischer Herrschaft verboten, und die Menge weinte, als sie hier 1988 wieder gehisst wurde. Im Sommer darauf fassten sich etwa zwei Millionen Menschen an den Händen, in einer Reihe vom Platz dort unten über Riga bis nach Tallinn.
  bernardine-church:
    name: Annenkirche und Bernhardinerkirche
    teaser: Die Kirche, die Napoleon angeblich mitnehmen wollte.
    story: |
      Die große Kirche hinten wurde für Mönche gebaut und hat Schießscharten, weil sie zur Stadtbefestigung gehörte. Die kleine davor ist Sankt Anna, aus der Zeit um 1500. Ihre Fassade besteht aus dreiunddreißig Ziegelformen und flackert wie ein Feuer. Napoleon soll gewünscht haben, sie auf der flachen Hand nach Paris zu tragen. Tatsächlich überließ er sie seiner Kavallerie.
  st-peter-and-st-paul:
    name: Peter-und-Paul-Kirche
    teaser: Zweitausend weiße Figuren und ein Schiff in der Luft.
    story: |
      Von außen verrät sie nichts. Drinnen haben zwei italienische Bildhauer jede Fläche mit rund zweitausend Figuren aus weißem Stuck bedeckt. Such das Gerippe mit der Sense nahe der Tür und den Leuchter in Schiffsform. Der Feldherr Michał Pac bezahlte alles, nachdem die Stadt von russischer Besatzung befreit war. Er wollte unter der Schwelle begraben werden, mit den Worten, hier liegt ein Sünder.
quiz:
  - ask: Wie lockte Gediminas Siedler nach Vilnius?
    options: [Mit Briefen, Mit einem Turnier, Mit Gerüchten von Gold, Mit einer deutschen Heirat]
  - ask: Was gibt es zur kalten rosa Suppe?
    options: [Pfannkuchen, Heiße Kartoffeln, Räucheraal, Gebratenen Käse]
  - ask: Was bedeutet der Name Užupis?
    options: [Jenseits des Flusses, Unter dem Hügel, Freie Stadt, Engelsruh]
  - ask: Woraus war der Wolf im Traum des Fürsten?
    options: [Aus Bernstein, Aus Gold, Aus Eisen, Aus Eis]
  - ask: Wo versteckte Antanas Ulpis die jiddischen Papiere?
    options: [In einer Brauerei, In einem Brunnen, In einem Theater, In einer Kirche]
say:
  Šaltibarščiai: Schaltibarschtschej
  Užupis: Uschupis
  Mickiewicz: Mitzkjewitsch
