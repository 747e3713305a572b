name: Charleston
tagline: Kirchtürme, Salzwiesen und ein langes Gedächtnis
chapters:
  origins:
    title: Was der Reis kostete
    body: |
      Charlestons schöne Häuser haben ihren Ursprung im Sumpf. Englische Siedler, manche über Barbados gekommen, gründeten 1670 Charles Town. Zehn Jahre später verlegten sie es auf diese Halbinsel zwischen Ashley und Cooper. Dann entdeckten sie, was im nassen Land gedieh.

      Der Reis machte die Pflanzer ungeheuer reich. Die Arbeit und viel vom Wissen kamen von versklavten Afrikanern, die Zypressenwälder rodeten und von Hand Deiche bauten. Etwa vier von zehn Gefangenen, die in die heutigen Vereinigten Staaten verschleppt wurden, kamen durch diesen Hafen.

      1862 nahm der versklavte Steuermann Robert Smalls dieselbe Fahrrinne hinaus. Mit dem Hut des Kapitäns und seiner Familie an Bord lenkte er einen Dampfer der Konföderierten an den Forts vorbei zur Unionsflotte. Später saß er im Kongress.
  food:
    title: Eine Suppe für den Präsidenten
    body: |
      In Charleston kommt es sogar auf das Geschlecht der Krabbe an. Das Leibgericht der Stadt ist die She-Crab Soup aus Blaukrabben, Sahne und etwas Muskatblüte. Das Besondere daran ist der orangefarbene Rogen des Weibchens.

      Bürgermeister Goodwyn Rhett, so erzählt man, bewirtete Präsident Taft in seinem Haus an der Broad Street und fand die übliche Suppe zu blass. Sein Butler William Deas rührte Rogen hinein. Die Suppe errötete, und Deas kochte sie später jahrelang in einem Restaurant der Stadt.

      Heute schützt das Gesetz Krabben, die ihre Eier außen tragen, und manche Köche färben mit zerbröseltem Eigelb. Der letzte Handgriff bleibt oft dir überlassen, ein Löffel Sherry, kurz bevor du anfängst.
  hiddenGems:
    title: Der Schmied aus der Blake Street
    body: |
      Als Autos die Pferde ablösten, brauchte ein junger Schmied neue Arbeit. Philip Simmons war als Kind von Daniel Island gekommen und hatte sein Handwerk bei Peter Simmons gelernt, einem Namensvetter, der als Sklave geboren war. Fuhrwerke gab es kaum noch zu reparieren. Also verlegte er sich auf Tore.

      In seinem langen Leben schuf er über fünfhundert Zierstücke, bekannt für ihre eng gerollten Schnörkel. In ein Tor setzte er einen Reiher, in ein anderes eine Klapperschlange. Das Smithsonian erwarb Arbeiten von ihm, und er starb 2009 mit siebenundneunzig Jahren.

      Sein Häuschen und die Blechwerkstatt stehen noch in der Blake Street auf der East Side. Nach all den Villen wirken sie erstaunlich bescheiden. Doch einige der schönsten Eingänge der Stadt stammen aus diesem Schuppen.
  legends:
    title: Tee im Six Mile House
    body: |
      Wenn Lavinia Fisher dir Tee anbietet, lehn ab. Laut Charlestons liebster Geistergeschichte führte sie mit ihrem Mann John ein Gasthaus sechs Meilen vor der Stadt. Sie betäubte die Gäste, er zog einen Hebel, und das Bett stürzte durch den Boden. Ein Reisender entkam nur, weil er keinen Tee mochte.

      Die Sage schickt sie im Brautkleid zum Galgen, wo sie anbietet, dem Teufel Nachrichten zu überbringen. Sie soll im alten Gefängnis an der Magazine Street spuken, in dem sie einsaß.

      Die Akten sind nüchterner. Die Fishers gab es, und sie wurden 1820 gehängt, allerdings wegen Straßenraubs. Wegen Mordes wurde keiner von beiden verurteilt. Zwei Jahrhunderte später machen Stadtführer Lavinia noch jeden Abend den Prozess, für Taten, die nie bewiesen wurden.
  language:
    title: Bist du Binyah oder Comeyah?
    body: |
      An dieser Küste gibt es zwei Arten von Menschen. Ein Binyah war schon immer hier. Ein Comeyah ist von anderswo gekommen. Die Wörter gehören zum Gullah, der Kreolsprache, die versklavte Afrikaner auf den Reisplantagen und den Küsteninseln schufen.

      Lange taten Fremde sie als schlechtes Englisch ab. Dann kam in den 1930er Jahren der schwarze Linguist Lorenzo Dow Turner mit einem schweren Aufnahmegerät. Er fand Tausende Namen und Wörter afrikanischer Herkunft, etwa cooter für Schildkröte und nyam für essen. Weiter südlich sang ihm eine Frau ein Lied auf Mende vor, einer Sprache aus Sierra Leone.

      Vielleicht hörst du den Klang bei den Korbflechterinnen am City Market. Wenn dir jemand hilft, sag tenki. Danke.
landmarks:
  fort-sumter:
    name: Fort Sumter
    teaser: Die kleine Insel, auf der der Amerikanische Bürgerkrieg begann.
    story: |
      Du stehst auf einer künstlichen Insel aus neuenglischem Granit. Am 12. April 1861 eröffneten die Konföderierten vor Tagesanbruch das Feuer. Die Besatzung ergab sich am nächsten Tag, ohne dass der Beschuss jemanden getötet hatte. Sieh, wie niedrig die Mauern sind. Sie waren drei Stockwerke hoch, bis die Kanonen der Union sie zusammenschossen. Such nach Granaten, die noch in den Ziegeln stecken.
  old-exchange:
    name: Alte Börse und Kerker
    teaser: Oben ein Ballsaal, unten ein Gefängnis.
    story: |
      Dieses Zollhaus von 1771 schließt die Broad Street ab. Schau zu den hohen Fenstern hinauf. Dahinter ratifizierte South Carolina die Verfassung, und George Washington wurde gefeiert. In den Ziegelgewölben darunter sperrten die Briten amerikanische Patrioten ein. Und gleich draußen wurden über Generationen versklavte Menschen versteigert. In wenigen Häusern liegen so viele Bedeutungen von Freiheit so dicht beieinander.
quiz:
  - ask: Welche Pflanze aus dem Sumpfland machte die Pflanzer reich?
    options: [Kaffee, Weizen, Reis, Kakao]
  - ask: Was ist das Besondere an der She-Crab Soup?
    options: [Safran, Rogen, Tomate, Kürbis]
  - ask: Wofür ist Philip Simmons bekannt?
    options: [Kirchenglocken, Eisentore, Fischerboote, Tonkrüge]
  - ask: Wofür wurden die Fishers wirklich verurteilt?
    options: [Straßenraub, Giftmord, Piraterie, Fälschung]
  - ask: Was ist ein Comeyah?
    options: [Eine Schildkröte, Ein Korb, Ein Lied, Ein Zugezogener]
say:
  Comeyah: Kammja
