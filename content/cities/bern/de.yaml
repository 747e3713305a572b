name: Bern
tagline: Ohne Eile seit 1191
chapters:
  origins:
    title: Zum Glück war es kein Hase
    body: |
      1191 fand Herzog Berthold von Zähringen eine Landzunge mit der Aare auf drei Seiten, was viel Mauer sparte. Er wollte seine Stadt, so erzählt man, nach dem ersten Tier nennen, das er dort erlegte, und es war ein Bär. Gelehrte bevorzugen ein keltisches Wort, aber dafür ist es zu spät. Bern hält seit fünfhundert Jahren lebende Bären.

      1405 brannte die hölzerne Stadt ab. Man baute sie in graugrünem Sandstein wieder auf und schob die Obergeschosse über den Gehweg, was sechs Kilometer Lauben ergab. Von dort aus regierte Bern schließlich den größten Stadtstaat nördlich der Alpen.

      Als die Schweiz 1848 einen Regierungssitz brauchte, wollte niemand Zürich noch wichtiger machen. So wurde Bern Bundesstadt. Von einer Hauptstadt steht bis heute nichts in der Verfassung.
  food:
    title: Die Maschine, die übers Wochenende lief
    body: |
      Bis 1879 war eine Tafel Schokolade etwas Sandiges, Säuerliches, das man kauen musste. Dann richtete der junge Apothekersohn Rodolphe Lindt unten im Mattequartier eine kleine Fabrik ein, mit gebrauchten Maschinen, die die Aare antrieb.

      An einem Freitag, heißt es, ging er ins Wochenende und vergaß, das Rührwerk abzustellen. Am Montag erwartete er verbrannten Brei. Doch drei Tage warmes Rühren hatten die Säure vertrieben und jedes Körnchen in Kakaobutter gehüllt. Es schmolz auf der Zunge. Das Verfahren heißt Conchieren, und fast jede Schokolade durchläuft es heute.

      Zwanzig Jahre hütete er das Geheimnis, dann verkaufte er es für ein Vermögen nach Zürich. Bern tröstete sich mit der Erfindung der Toblerone. Such den Bären auf der Packung.
  hiddenGems:
    title: Heimweg ohne Fahrkarte
    body: |
      An heißen Nachmittagen siehst du Leute in Badesachen stetig flussaufwärts gehen, bunte wasserdichte Säcke in der Hand. Manche sind Bundesbeamte. Im Sack steckt der Anzug.

      Folge ihnen unter den Bäumen bis zum Eichholz, einer Wiese am Stadtrand. Dort steigen sie in die Aare, die von den Gletschern kommt und unwahrscheinlich türkis ist, und werden im Lauftempo davongetragen. Halt die Ohren unter Wasser, und du hörst die Kiesel am Grund zischeln. Hinter einer Biegung gleitet die grüne Kuppel des Bundeshauses ins Bild.

      Das ist nur etwas für gute Schwimmer, und die wichtigste Kunst ist das Aussteigen. Greif im Marzilibad nach einem der roten Geländer, denn weiter unten kommt ein Wehr. Es ist das einzig Schnelle in Bern, und alle lieben es.
  legends:
    title: Wer frisst da die Kinder?
    body: |
      Auf einer Säule am Kornhausplatz schiebt sich ein bunt bemalter Riese ein Kleinkind in den Mund, Kopf voran. Weitere hat er für später im Sack. Das tut er seit etwa 1546, und niemand hat aufgeschrieben, warum.

      Also hat Bern sich Antworten ausgedacht. Nach einer ist er der ältere Bruder des Stadtgründers, der vor Eifersucht wahnsinnig wurde, die Kinder der Stadt einsammelte und fraß. Eine andere macht ihn zu Kronos, dem Gott, der seine Söhne verschlang. Wegen des spitzen Huts sehen manche eine hässliche alte Verleumdung der Juden, und die Stadt musste diese Möglichkeit ernst nehmen.

      Die meisten Historiker halten ihn schlicht für einen Fasnachtsschreck, der Kinder brav machen sollte. Generationen kleiner Berner haben diesen Platz sehr leise überquert.
  language:
    title: Sag es mit Vokalen
    body: |
      Die übrigen Schweizer witzeln darüber, wie langsam Berner reden, und Forscher mit Stoppuhren haben es bestätigt. Wozu eilen, wenn ein Laut genügt? Äuä kann heißen bestimmt nicht, vermutlich, was du nicht sagst oder ich glaube kein Wort. Alles hängt an der Melodie. Außerdem schmilzt der Dialekt das L zum U, und aus Milch wird Miuch.

      Unten in der Matte, dem alten Viertel der Schiffer und Gerber, war selbst das zu öffentlich. Dort hatte man eine Geheimsprache, das Mattenenglisch, das mit Englisch nichts zu tun hat. Du setzt den Wortanfang ans Ende, davor ein I und dahinter ein E. Aus Bern wird Irnbe.

      Gedacht war es, um die Polizei zu verwirren. Heute pflegt es ein höchst ehrbarer Verein.
landmarks:
  zytglogge:
    name: Zytglogge
    teaser: Ein Patentbeamter ging an dieser Uhr vorbei, und die Zeit war nie mehr dieselbe.
    story: |
      Sei ein paar Minuten vor der vollen Stunde auf der Ostseite. Ein Hahn kräht, ein Narr läutet zu früh, und Bären ziehen im Kreis, alles getrieben von einem Werk aus dem Jahr 1530. Albert Einstein wohnte ein Stück die Gasse hinunter. Er soll sich gefragt haben, wie die Uhr aus einem Tram aussähe, das mit Lichtgeschwindigkeit davonfährt.
  minster:
    name: Berner Münster
    teaser: Die Reformatoren zerschlugen die Statuen, verschonten aber die Hölle.
    story: |
      Bleib am Hauptportal stehen, wo über zweihundert bemalte Figuren das Jüngste Gericht aufführen. Links von dir stehen die Seligen in Weiß. Rechts sind die Verdammten, nackt, darunter hohe Geistliche. Als die Reformation die Bilder aus der Kirche räumte, ließ man diese Szene in Ruhe. Der Bau begann 1421, die Turmspitze war 1893 fertig, für Bern also zügig.
quiz:
  - ask: Wie lautet Berns offizieller Titel?
    options: [Bundesstadt, Königsstadt, Ewige Hauptstadt, Freihafen]
  - ask: Was soll Rodolphe Lindt vergessen haben?
    options: [Das Rührwerk abzustellen, Zucker zuzugeben, Die Tür abzuschließen, Den Kakao zu bezahlen]
  - ask: Warum muss man im Marzili aus der Aare steigen?
    options: [Dort baden die Bären, Das Wasser wird kalt, Dort fahren Schiffe, Weiter unten ist ein Wehr]
  - ask: Was frisst der Riese am Kornhausplatz?
    options: [Einen Bären, Einen Käse, Ein Kind, Eine Zwiebel]
  - ask: Was ist Mattenenglisch?
    options: [Hotelenglisch, Eine Geheimsprache, Ein Ringkampfstil, Eine Art Jodel]
say:
  Äuä: Ä-u-ä
