name: Reykjavík
tagline: Eine kleine Hauptstadt auf heißem Wasser
chapters:
  origins:
    title: Das Treibholz wählt die Adresse
    body: |
      Als der Norweger Ingólfur Arnarson Island sichtete, so das Landnahmebuch, warf er die Pfeiler seines Hochsitzes über Bord. Er wollte wohnen, wo die Götter sie anspülten. Zwei Sklaven suchten drei Jahre lang die Küste ab, und einer murrte, man sei durch gutes Land gezogen, um auf dieser entlegenen Landzunge zu enden.

      Die Überlieferung nennt das Jahr 874, und eine im Zentrum ausgegrabene Mauer ist ziemlich genau so alt. In der Nähe dampften heiße Quellen, also hieß der Ort Reykjavík, Rauchbucht. Neun Jahrhunderte lang war er kaum mehr als ein Hof.

      Die Götter wussten, was sie taten. 1930 begann die Stadt, das heiße Wasser in ihre Gebäude zu leiten. Heute wärmt es fast jede Wohnung und hält sogar Gehwege eisfrei.
  food:
    title: Einen mit allem
    body: |
      Besuchern bietet Island fermentierten Hai und gesengten Schafskopf an. Die Isländer selbst stehen bei waagerechtem Schneeregen für einen Hotdog an.

      Die Schlange bildet sich vor einem Kiosk am Hafen namens Bæjarins Beztu, die Besten der Stadt, ein Geschäft, das auf 1937 zurückgeht. Die Wurst enthält neben Schwein und Rind isländisches Lamm und knackt beim Hineinbeißen. Verlange eina með öllu, einen mit allem. Das heißt rohe und geröstete Zwiebeln darunter, Ketchup, süßer brauner Senf und gelbe Remoulade. Die Tische haben Holzhalter, in denen er wartet, bis du deine Handschuhe findest.

      2004 kam Bill Clinton vorbei, und die Verkäuferin rief ihn heran. Er nahm seinen nur mit Senf. Seitdem heißt diese Bestellung ein Clinton.
  hiddenGems:
    title: Punk auf dem Klo
    body: |
      In der Bankastræti, wenige Schritte vom Amtssitz der Regierung, führt eine Treppe unter den Gehweg. Früher ging es dort zu einer öffentlichen Toilette. So sieht es noch immer aus, denn das Isländische Punkmuseum hat die Einrichtung behalten.

      Johnny Rotten persönlich eröffnete es 2016. Die Geschichte klebt an den Kabinenwänden, von der Decke baumeln Kopfhörer. Der Punk kam spät nach Reykjavík, um 1980, als es einen einzigen Fernsehsender gab, der donnerstags pausierte, und Bier noch verboten war. Gelangweilte Jugendliche gründeten Bands im Dutzend.

      Der Dokumentarfilm Rock in Reykjavík hielt sie 1982 fest. Auf dem Plakat steht ein Mädchen mit gelbem Kleid und bemalten Wangen, die Sängerin von Tappi Tíkarrass. Sie hieß Björk und spielte später in größeren Räumen.
  legends:
    title: Der Gesandte und die Weiße Frau
    body: |
      Am Ufer steht ganz allein ein weißes Holzhaus, und es soll das britische Außenministerium kleingekriegt haben.

      Höfði kam 1909 in Einzelteilen aus Norwegen, für einen französischen Konsul. Danach wohnte dort der Dichter Einar Benediktsson, und er soll ein Gespenst mitgebracht haben, eine junge Frau, die während eines von ihm untersuchten Falls Gift genommen hatte. Später wurde das Haus britische Residenz. Um 1950 klagte der Gesandte John Greenway so sehr über nächtliches Poltern, dass London dem Verkauf zustimmte.

      Am Ende kaufte es die Stadt, und 1986 sprachen dort Ronald Reagan und Michail Gorbatschow über Atomwaffen. Auf Fragen nach der Weißen Frau fanden isländische Behörden eine passend diplomatische Formel. Sie wird weder bestätigt noch dementiert.
  language:
    title: Die Seherin der Zahlen
    body: |
      Als die Universität Island 1964 einen Computer bekam, hatte sie ein Problem. Es gab kein Wort dafür, und Isländer borgen nicht gern. Also nahm ein Gelehrter tala, die Zahl, und völva, die Seherin der alten Lieder, und machte daraus tölva.

      So geht das hier. Das Telefon heißt sími, ein vergessenes Wort für Faden. Der Bildschirm heißt skjár, einst ein Bauernfenster aus Tierhaut. Dank solcher Wiederverwertung kommen Reykjavíks Schulkinder durch Sagas aus dem 13. Jahrhundert. Die Handschriften liegen in der Stadt, und als die ersten 1971 aus Dänemark heimkehrten, säumten Menschenmengen den Hafen.

      Für den Alltag merk dir þetta reddast. Das heißt, es wird schon irgendwie gut gehen. Auf einer Vulkaninsel gilt das als Planung.
landmarks:
  hallgrimskirkja:
    name: Hallgrímskirkja
    teaser: Eine Kirche wie erkaltete Lava.
    story: |
      Sieh, wie der Beton zu beiden Seiten des Turms in schmalen Stufen ansteigt. Der Architekt Guðjón Samúelsson dachte an die Basaltsäulen isländischer Klippen. Der Bau dauerte einundvierzig Jahre und endete 1986. Benannt ist die Kirche nach einem Dichter, Hallgrímur Pétursson. Der Mann mit der Axt davor ist Leif Eriksson, ein Geschenk der Vereinigten Staaten, und er war zuerst da.
  harpa:
    name: Harpa
    teaser: Die Banken gingen unter, Island baute sein Konzerthaus trotzdem fertig.
    story: |
      Geh langsam vorbei und sieh einzelne Scheiben grün, golden und violett aufblitzen. Der Künstler Olafur Eliasson entwarf die Fassade aus gestapelten Glaszellen. Harpa war halb fertig, als 2008 Islands Banken zusammenbrachen, und viele wollten aufgeben. Staat und Stadt machten weiter, 2011 war Eröffnung. Geh hinein und schau nach oben. Der große Saal im dunklen Kern ist vulkanrot.
  sun-voyager:
    name: Sonnenfahrt
    teaser: Alle sehen ein Wikingerschiff. Der Bildhauer meinte etwas anderes.
    story: |
      Stell dich hinter das Heck und peile an den Stahlrippen entlang über die Bucht zu den Bergen. Jón Gunnar Árnason dachte an ein Traumboot, eine Ode an die Sonne und an unentdecktes Land. Es gewann einen Wettbewerb zum zweihundertsten Geburtstag der Stadt. Er war bei der Arbeit an Leukämie erkrankt und starb ein Jahr vor der Enthüllung 1990.
quiz:
  - ask: Was bedeutet der Name Reykjavík?
    options: [Walhafen, Rauchbucht, Eisfluss, Rabenspitze]
  - ask: Was kommt auf den Hotdog namens Clinton?
    options: [Nur Ketchup, Nur Senf, Nur Zwiebeln, Alles]
  - ask: Was waren die Räume des Punkmuseums früher?
    options: [Ein Banktresor, Ein Fischlager, Eine öffentliche Toilette, Eine Arrestzelle]
  - ask: Welches Land vertrat der Gesandte, der über den Spuk in Höfði klagte?
    options: [Großbritannien, Dänemark, Die Sowjetunion, Norwegen]
  - ask: Was ist eine tölva?
    options: [Ein Telefon, Ein Vulkan, Ein Fenster, Ein Computer]
say:
  Bæjarins Beztu: Baijarins Bestü
  eina með öllu: ejna med ötlü
  þetta reddast: ßetta reddast
