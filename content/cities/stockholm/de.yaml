name: Stockholm
tagline: Vierzehn Inseln, die noch immer aus dem Meer steigen
chapters:
  origins:
    title: Der Boden kam herauf
    body: |
      Stockholm verdankt sein Dasein einem Eis, das vor zehntausend Jahren schmolz. Von der Last befreit, begann Schweden sich zu heben, und es hat nicht damit aufgehört.

      Zur Wikingerzeit war der Mälaren eine Bucht der Ostsee, und Schiffe fuhren einfach hinein. Auch Räuber, die 1187 Sigtuna niederbrannten. Doch die Einfahrt wurde flacher, bis die Bucht ein See war, der in Stromschnellen beiderseits einer kleinen Insel abfloss. Dort musste man umladen. Wer die Insel hatte, hatte den Eisenhandel und die Tür zum Reich.

      Birger Jarl begriff das und befestigte sie. Der Name Stockholm taucht 1252 zum ersten Mal auf. Heute angelt man in derselben Strömung Lachse, direkt vor dem Schloss, auf einem Boden, der jedes Jahr etwa vier Millimeter zulegt.
  food:
    title: Das Gebäck, das schuld sein sollte
    body: |
      In den dunklen Wochen nach Weihnachten füllen sich Stockholms Bäckereien mit Semlor. Eine Semla ist ein Kardamombrötchen, ausgehöhlt und mit Mandelmasse und Schlagsahne gefüllt. Der Deckel kommt wie ein Hütchen wieder darauf. Gedacht war sie für den Tag vor der Fastenzeit, doch Schweden gab das Fasten auf und behielt das Brötchen.

      Sie ist außerdem vorbestraft. Im Februar 1771 speiste König Adolf Friedrich im Schloss Hummer und Kaviar, trank Champagner und schloss mit seinem Lieblingsgebäck in heißer Milch. Am Abend war er tot. Vierzehn Stück sollen es gewesen sein, wahrscheinlich war es aber ein Schlaganfall.

      Abgeschreckt hat das niemanden. Jeden Winter berufen die Zeitungen der Stadt Testjurys ein, und die Leser stapfen durch den Matsch zum Sieger.
  hiddenGems:
    title: Der Junge, der den Mond ansieht
    body: |
      Stockholm ist voller Bronzekönige zu Pferd, doch seine beliebteste Statue misst fünfzehn Zentimeter. Du findest sie hinter der Finnischen Kirche in der Altstadt, wenige Schritte vom Schloss, in einem stillen Hof.

      Ein Junge sitzt auf einem kleinen Eisenbett und umschlingt seine Knie. Der Bildhauer Liss Eriksson erinnerte sich, als Kind in schlaflosen Nächten so zum Mond geschaut zu haben. Die Figur kam 1967 hierher, und alle nennen sie Järnpojke, den Eisenjungen. So viele haben ihm über den Kopf gestrichen, weil das Glück bringt, dass er glänzt.

      Man legt ihm Münzen hin, Bonbons und manchmal Obst. Und wenn die Kälte kommt, taucht immer jemand mit Wollmütze und Schal auf, passend gestrickt.
  legends:
    title: Zu viele Sonnen
    body: |
      An einem Aprilmorgen 1535 sahen die Stockholmer den Himmel voller weißer Ringe, auf denen falsche Sonnen funkelten. Wir würden von Eiskristallen sprechen. Sie sagten, Gott sei zornig.

      Fragte sich nur, auf wen. König Gustav Wasa nahm den Kirchen gerade ihr Silber. Der Überlieferung nach ließ der Prediger Olaus Petri die Erscheinung malen und zeigte sie seiner Gemeinde als Warnung. Der König witterte eine Verschwörung und soll bemerkt haben, die falschen Sonnen seien verschwunden, die echte aber sei geblieben.

      Der Prediger wurde später zum Tode verurteilt und begnadigt. Eine Kopie des Bildes aus dem 17. Jahrhundert hängt in der Storkyrkan, dem Dom. Unter dem Vorzeichen liegt die älteste bekannte Ansicht Stockholms, vollkommen ruhig.
  language:
    title: Zwei Buchstaben genügen
    body: |
      Die Stockholmer kürzen ein Wort, hängen ein I und ein S an, und schon gehört es ihnen. Ein Kumpel ist ein Kompis, eine Berühmtheit ein Kändis. Der große Medborgarplatsen heißt schlicht Medis. Die Angewohnheit blühte im Slang der Stadt und hat sich über ganz Schweden verbreitet.

      Ihr Kernland war Södermalm, einst die Insel der Hafen- und Fabrikarbeiter. Deren Sprache borgte bei Hausierern und beim Romani, dem das Schwedische sein Alltagswort für Mädchen verdankt, tjej. Die Stadt hieß bei ihnen Eken, die Eiche, was nichts mit Bäumen zu tun hat, sondern aus der Geheimsprache der Hausierer stammt.

      Der Rest des Landes rächt sich mit Zahlen. Er nennt einen Stockholmer Nollåtta, Nullacht, nach der Telefonvorwahl.
landmarks:
  vasa-museum:
    name: Vasa-Museum
    teaser: Ihre erste Reise dauerte etwa so lange wie dein Weg hierher.
    story: |
      Die Masten auf dem Dach zeigen, wie hoch sie war. 1628 segelte das Kriegsschiff Vasa rund dreizehnhundert Meter, bekam eine Bö ab und sank vor den Augen der Stadt. Das Brackwasser hielt den Schiffsbohrwurm fern, und 1961 kam sie fast vollständig herauf. Sieh dir drinnen die Löwen auf den Klappen der Kanonenpforten an. Die standen offen, und dort drang das Wasser ein.
  city-hall:
    name: Stockholmer Stadthaus
    teaser: Das Nobelbankett findet in einer Blauen Halle statt, die ganz rot ist.
    story: |
      Etwa acht Millionen Ziegel stecken in diesem Bau, der 1923 eröffnet wurde. Der Architekt Ragnar Östberg wollte die große Halle blau streichen, doch der nackte Backstein gefiel ihm zu gut. Der Name blieb, und jeden Dezember speisen dort die Nobelpreisträger. Schau hinauf zu Schwedens drei goldenen Kronen. Am Fuß des Turms liegt ein vergoldeter Birger Jarl auf einem leeren Grab.
  royal-palace:
    name: Königliches Schloss
    teaser: Nach dem Brand hatte der Architekt seine Pläne verdächtig schnell fertig.
    story: |
      Die mittelalterliche Burg Drei Kronen brannte hier 1697, während drinnen ein toter König auf sein Begräbnis wartete. Binnen Wochen legte Nicodemus Tessin die Zeichnungen für diesen römisch wirkenden Block vor. Kriege leerten die Kasse, und die Königsfamilie zog erst 1754 ein. Es gibt über sechshundert Zimmer. Such an der Nordseite die zwei Bronzelöwen, die die Rampen bewachen.
quiz:
  - ask: Warum wurde der Mälaren von einer Bucht zum See?
    options: [Ein König staute ihn, Das Land hob sich, Ein Erdrutsch schloss ihn, Wracks versperrten ihn]
  - ask: Womit ist eine Semla gefüllt?
    options: [Mit Preiselbeeren, Mit Apfel und Zimt, Mit Safrancreme, Mit Mandelmasse und Sahne]
  - ask: Was bringt man dem Eisenjungen im Winter?
    options: [Eine Kerze, Schlittschuhe, Mütze und Schal, Einen Schirm]
  - ask: Was erschien 1535 über Stockholm?
    options: [Ein Komet, Ein Ascheregen, Ringe und falsche Sonnen, Ein roter Mond]
  - ask: Woher kommt der Spitzname Nollåtta?
    options: [Von der Telefonvorwahl, Von einer Tramlinie, Von einem Fußballergebnis, Vom Arbeitsbeginn]
say:
  tjej: schej
  Kändis: Schendis
  Nollåtta: Noll-otta
