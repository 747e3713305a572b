name: Palermo
tagline: Goldmosaike und Garküchen zwischen Bergen und Meer
chapters:
  origins:
    title: Ein König, der alle einstellte
    body: |
      Ein kleiner Raum in Palermo erklärt die ganze Stadt. Der Weg dorthin dauerte fast zweitausend Jahre. Phönizische Händler besiedelten die Bucht, und die Griechen nannten sie Panormos, ganz Hafen. Die Araber kamen 831 und schufen eine Hauptstadt der Moscheen und bewässerten Gärten. 1072 fiel sie an Ritter aus der Normandie.

      Die Neuen waren wenige und brauchten die Besiegten. Roger der Zweite, gekrönt 1130, stellte Urkunden auf Griechisch, Arabisch und Latein aus. Sein Geograf al-Idrisi war Muslim.

      In seiner Palastkapelle bedeckten byzantinische Handwerker die Wände mit goldenen Heiligen. Darüber bemalten muslimische Künstler eine Wabendecke mit Musikanten, Zechern und Schachspielern. Dieses Miteinander war ungleich, und es hielt nicht. In der Cappella Palatina leuchtet es noch.
  food:
    title: Der Tag ohne Brot
    body: |
      Am dreizehnten Dezember verzichtet Palermo auf Brot und Pasta. Man erzählt, in der Hungersnot von 1646 habe die heilige Lucia die Gebete mit einem Schiff voller Weizen erhört. Zum Mahlen waren die Leute zu hungrig, also kochten sie die ganzen Körner.

      Ihr zu Ehren gibt es bis heute Cuccìa, gekochten Weizen, inzwischen großzügig mit süßem Ricotta verbessert. Und weil von Reis nie die Rede war, isst man den restlichen Tag Arancine. Die frittierten Kugeln, golden wie kleine Orangen, verbergen Fleischsoße oder Schinken, Käse und Butter.

      Achte auf den letzten Buchstaben. In Palermo heißt es Arancina, weiblich, die Rivalin Catania sagt Arancino. In einem ist sich die Insel einig. Für einen Tag des Verzichts macht dieser erstaunlich satt.
  hiddenGems:
    title: Die Kirche mit dem Himmel als Dach
    body: |
      Im Viertel Kalsa führt ein bescheidener Eingang in ein gotisches Kirchenschiff, über dem nur Wolken ziehen. Santa Maria dello Spasimo wurde im frühen 16. Jahrhundert begonnen und nie vollendet. Die Stadt brauchte stärkere Mauern gegen osmanische Flotten, und eine neue Bastion verdrängte die Mönche.

      Sie hatten einen Raffael besessen. Laut Vasari überstand das Bild einen Schiffbruch und trieb in seiner Kiste bis Genua. Heute hängt es in Madrid. Der Bau wurde Theater, Pestspital, Kornspeicher und Armenhaus.

      Vom Schutt befreit, öffnete er 1995 wieder, als Palermo sich nach Jahren der Mafiagewalt seine Altstadt zurückholte. Jazzmusiker zogen ein. Bei ihren Sommerkonzerten erwies sich das fehlende Dach als das Beste am ganzen Haus.
  legends:
    title: Die kleine Heilige und der Seifensieder
    body: |
      Palermo hatte schon vier Schutzheilige, als 1624 die Pest kam, und keine schien zu helfen. In jenem Sommer fand man Gebeine in einer Höhle am Monte Pellegrino. Es hieß, sie gehörten Rosalia, einer Adligen der Normannenzeit, die den Hof verlassen hatte, um Einsiedlerin zu werden.

      Der Überlieferung nach stieg später der Seifensieder Vincenzo Bonelli auf den Berg, verzweifelt über den Tod seiner Frau. Rosalia erschien ihm und sagte, man müsse ihre Gebeine durch die Straßen tragen. So geschah es, und die Pest wich.

      Palermo nennt sie Santuzza, die kleine Heilige. Jeden Juli fährt sie auf einem turmhohen Wagen zum Meer, während die Menge Schnecken mit Knoblauch isst und Palermo und die heilige Rosalia hochleben lässt.
  language:
    title: Einkaufen auf Arabisch
    body: |
      Du kannst Palermo auf arabischen Wörtern durchqueren, ohne es zu merken. Beginne auf der Hauptstraße, die hier Cassaro heißt, von al-Qasr, die Burg. Geh hinunter zur Kalsa, einst al-Chalisa, die Auserwählte, wo der Emir wohnte. Die glatten Steine unter deinen Füßen sind Balate, nach dem arabischen Wort für Platte.

      Im Frühling riechst du vielleicht Zagara, die Orangenblüte, noch ein Wort der Araber. Das Sizilianische hat Hunderte bewahrt, dazu Anleihen aus dem Griechischen, Französischen und Spanischen.

      In voller Lautstärke hörst du es auf dem Markt Ballarò. Die Händler besingen ihre Ware mit langen, schwankenden Rufen, eine Kunst namens Abbanniata. Vielleicht verstehst du kein einziges Wort. Mit einer Scheibe Schwertfisch gehst du wahrscheinlich trotzdem nach Hause.
landmarks:
  teatro-massimo:
    name: Teatro Massimo
    teaser: Italiens größtes Opernhaus, mit einer Treppe aus dem Kino.
    story: |
      Zwei Bronzelöwen bewachen die Treppe, auf dem einen reitet die Tragödie, auf dem anderen die Oper. Das Theater eröffnete 1897 mit Verdis Falstaff. 1974 schloss es für Reparaturen und blieb dreiundzwanzig Jahre zu, sodass mit ihm die ganze Stadt wieder aufzumachen schien. Falls dir die Stufen bekannt vorkommen, hier wurde das tragische Finale der Filme um den Paten gedreht.
  quattro-canti:
    name: Quattro Canti
    teaser: Eine Kreuzung, verkleidet als Theater.
    story: |
      Dreh dich langsam im Kreis. Vier geschwungene Barockfassaden markieren den Treffpunkt der vier alten Stadtviertel, und jede liest sich von unten nach oben. Zuerst kommt ein Brunnen mit einer Jahreszeit, dann ein spanischer König, dann eine Schutzheilige. Man nennt den Platz Theater der Sonne, weil das Licht im Lauf des Tages von einer Ecke zur anderen wandert.
quiz:
  - ask: Was bedeutet der griechische Name Panormos?
    options: [Goldene Muschel, Ganz Hafen, Hoher Fels, Neue Stadt]
  - ask: Woraus macht man Cuccìa?
    options: [Reis, Weizen, Kichererbsen, Kastanien]
  - ask: Von wem besaß das Spasimo ein Gemälde?
    options: [Caravaggio, Tizian, Raffael, Giotto]
  - ask: Welchen Beruf hatte der Mann, dem Rosalia erschien?
    options: [Bäcker, Fischer, Schneider, Seifensieder]
  - ask: Was ist Zagara?
    options: [Die Orangenblüte, Eine Steinplatte, Ein Marktruf, Ein Seewind]
say:
  Cuccìa: Kutschia
  Arancine: Arantschine
  Arancina: Arantschina
