name: Genf
tagline: Eine kleine Republik mit der ganzen Welt zu Gast
chapters:
  origins:
    title: Er wollte nur eine Nacht bleiben
    body: |
      1536 zwang ein Krieg einen jungen französischen Gelehrten zum Umweg über Genf. Die Stadt hatte gerade ihren Bischof hinausgeworfen. Der Prediger Guillaume Farel kam ins Gasthaus und drohte dem Reisenden mit Gottes Fluch, falls er nicht bleibe und helfe. Johannes Calvin packte erschrocken aus.

      Man wies ihn aus und bat ihn 1541 zurück. Sein Genf war streng. Tanzen wurde bestraft, und der Abweichler Michael Servet wurde verbrannt. Doch es nahm auch Tausende protestantische Flüchtlinge auf, darunter Drucker, Bankiers und feine Handwerker.

      Schmuck war verpönt, was die Goldschmiede hart traf. Eine Uhr dagegen war nützlich und brachte einen pünktlich zur Predigt. Also wechselten sie das Fach. So half ein Feldzug gegen den Luxus, eine seiner Hauptstädte zu gründen.
  food:
    title: Suppe als Waffe
    body: |
      In der längsten Nacht des Jahres 1602, nach altem Kalender, schlichen Soldaten des Herzogs von Savoyen mit schwarz gestrichenen Leitern an Genf heran. Sie waren schon über der Mauer, als Alarm geschlagen wurde. Die Bürger kämpften im Nachthemd und siegten.

      Die kinderreiche Catherine Royaume, so erzählt man, nahm einen Kessel heißer Gemüsesuppe und warf ihn einem Savoyarden auf den Kopf. Jeden Dezember, beim Fest der Escalade, isst die Stadt das Beweisstück. Die Konditoren verkaufen Kessel aus Schokolade, mit dem Genfer Wappen und voller Marzipangemüse.

      Es gibt ein festes Verfahren. Der Älteste und der Jüngste im Raum fassen sich über dem Topf an den Händen. Sie rufen, so sollen die Feinde der Republik umkommen! Dann zerschlagen sie ihn.
  hiddenGems:
    title: Der Baum im Staatsdienst
    body: |
      Hinter dem Rathaus liegt die Terrasse La Treille, mit einer sehr langen grünen Bank und einer Reihe Rosskastanien. Eine davon arbeitet für die Regierung.

      Seit 1818 hat der Sautier, der Sekretär des Genfer Parlaments, die Pflicht, die offizielle Kastanie im Auge zu behalten. Gegen Ende des Winters häufen sich die Kontrollen. Bricht das erste Blatt aus der Knospe, wird das Datum auf einer Pergamentrolle vermerkt, die Presse verständigt, und es ist Frühling. Mehrere Bäume hatten das Amt nacheinander inne.

      Aus der netten Gewohnheit ist eine der längsten Messreihen ihrer Art geworden. Anfangs kam das Blatt oft im April. In jüngerer Zeit kam es im Februar und einmal schon Ende Dezember.
  legends:
    title: Die Hüpfsteine des Riesen
    body: |
      Zwei graue Felsblöcke ragen nahe dem Ufer von Eaux-Vives aus dem Hafenbecken. Es sind die Pierres du Niton, deren Name oft auf Neptun zurückgeführt wird. Eine Sage erzählt, der Riese Gargantua habe sie geworfen, als er Steine über den See hüpfen ließ. Eine andere behauptet, man habe darauf geopfert, und verweist auf eine viereckige Mulde.

      Die Wahrheit klingt kaum glaubhafter. Sie sind Granit aus dem Mont-Blanc-Massiv und kamen auf einem Gletscher hergeritten.

      Im 19. Jahrhundert brachte der Ingenieur Guillaume-Henri Dufour an einem von ihnen eine Marke an, und er wurde zum Ausgangspunkt aller Höhenmessungen der Schweiz. Als sich zeigte, dass er rund drei Meter tiefer lag als gedacht, mussten sämtliche Berge des Landes schrumpfen.
  language:
    title: Achtundsechzig Strophen und ein Putzlappen
    body: |
      Das Genfer Französisch gleicht dem von Paris, bis du zu zählen anfängst. Siebzig heißt septante und neunzig nonante, ganz ohne Kopfrechnen. Eine Plastiktüte ist ein Cornet, ein Putzlappen eine Panosse. Echte Genfer beginnen ihre Ausrufe mit de bleu, einer höflichen Verkleidung des Namens Gottes.

      Darunter liegt eine ältere Sprache, das Frankoprovenzalische, das die Stadt jahrhundertelang sprach. Es überlebt in der Hymne Cé qu’è lainô, der da oben ist. Sie hat achtundsechzig Strophen, und die Eishockeyfans schmettern vor dem Spiel die erste.

      Die übrige Schweiz hat ein eigenes Wort beigesteuert. Eine Genferei ist ein Streit oder ein Durcheinander, so kunstvoll, dass nur Genf es zustande bringt. Es gab dafür sogar einen jährlichen Preis.
landmarks:
  jet-deau:
    name: Jet d’Eau
    teaser: Genfs Wahrzeichen begann als Überdruckventil.
    story: |
      1886 trieb Druckwasser die Maschinen der Genfer Werkstätten an. Wenn abends alle abschalteten, musste der Überschuss irgendwohin, und er ging nach oben. Das gefiel so gut, dass man ihn hierher in den See verlegte. Heute steigt er hundertvierzig Meter hoch. Verfolge eine Gischtwolke von oben bis unten. Wenn du auf die Mole hinausgehst, behalte den Wind im Auge.
  st-pierre-cathedral:
    name: Kathedrale St. Peter
    teaser: Such den unbequemsten Stuhl der Reformation.
    story: |
      Hinter der klassischen Vorhalle steht eine mittelalterliche Kathedrale, die 1535 ihre Altäre und Bilder verlor. Calvin predigte hier über zwanzig Jahre, und sein schmaler Holzstuhl steht noch im Schiff. Für einen Schreck geh in die Makkabäerkapelle, die im 19. Jahrhundert in allen Farben ausgemalt wurde. Unter deinen Füßen fand man ältere Kirchen und das Grab eines keltischen Fürsten.
quiz:
  - ask: Zu welchem Handwerk wechselten Genfs Goldschmiede?
    options: [Zum Buchdruck, Zum Glockenguss, Zur Uhrmacherei, Zur Schokolade]
  - ask: Was steckt im Schokoladenkessel der Escalade?
    options: [Goldmünzen, Marzipangemüse, Kandierte Maronen, Zinnsoldaten]
  - ask: Was verkündet die offizielle Kastanie?
    options: [Die Weinlese, Die Wahlen, Den ersten Frost, Den Frühling]
  - ask: Was misst man von den Pierres du Niton aus?
    options: [Die Höhen der Schweiz, Die amtliche Zeit, Die Grenze zu Frankreich, Die Straßenkilometer]
  - ask: Was ist eine Panosse?
    options: [Ein Putzlappen, Ein Brötchen, Ein Ruderboot, Ein kalter Wind]
say:
  Sautier: Sotjeh
  Treille: Träj
  Royaume: Roajohm
