name: Brüssel
tagline: Eine Hauptstadt, die sich nicht ernst nehmen will
chapters:
  origins:
    title: Wo ist der Fluss geblieben?
    body: |
      Paris hat die Seine und London die Themse. Brüssel hat die Senne, aber du könntest jahrelang hier leben, ohne sie zu sehen.

      Die Stadt begann auf einer Insel in diesem Fluss, wo der heilige Gaugerich eine Kapelle gebaut haben soll. Ihr Name bedeutet Wohnsitz im Sumpf. Jahrhundertelang trieb die Senne Mühlen an und diente Gerbern, Färbern und Brauern, bis sie kaum mehr als eine Kloake war. Die Cholera tötete 1866 über dreitausend Menschen.

      Bürgermeister Jules Anspach ließ den Fluss unter Ziegelgewölben begraben, riss die Gassen am Ufer ab und legte Boulevards darüber. Die Place Saint-Géry markiert noch die Insel. Heute ist sie von Kneipen umgeben, und alles, was dort fließt, kommt aus dem Zapfhahn.
  food:
    title: Bier, das die Nachtluft macht
    body: |
      Die meisten Brauer fürchten fremde Mikroben. Bei Cantillon, einer 1900 in Anderlecht gegründeten Familienbrauerei, öffnet man die Läden und bittet sie herein.

      In kalten Nächten wird die heiße Würze in eine flache Kupferwanne auf dem Dachboden gepumpt, wo sich wilde Hefen darauf niederlassen. Dann schläft sie bis zu drei Jahre in alten Fässern. Das Ergebnis ist Lambic, still und sauer. Mischt man junges mit altem, perlt es in der Flasche als Gueuze. Mit Kirschen wird es Kriek. Niemand stört die Spinnen, denn sie halten die Fliegen kurz.

      Bestell abends in einer alten Kneipe eine Gueuze, mit Brot, Quark und Radieschen. Der erste Schluck ist ein Schock. Beim dritten schmeckst du die Luft von Brüssel.
  hiddenGems:
    title: Der Maler, der gut verhandelte
    body: |
      Gleich hinter dem Europäischen Parlament liegt ein Museum, das kaum jemand besucht und das der belgische Staat für immer zu erhalten versprach.

      Antoine Wiertz hielt sich für einen zweiten Rubens. Paris lachte ihn aus, also kam er nach Brüssel und machte der Regierung 1850 ein Angebot. Wenn sie ihm ein riesiges Atelier baue, bekomme die Nation seine Bilder, sofern sie an diesen Wänden blieben. Die Regierung schlug ein.

      Und da hängen sie, manche hoch wie ein Haus. Es gibt kämpfende Engel, Napoleon in der Hölle und einen zu früh Begrabenen, der den Sargdeckel hebt. Wiertz erfand für sie eine eigene matte Farbe, die schlecht gealtert ist. Aber abgemacht ist abgemacht.
  legends:
    title: Ein kleiner Junge, der gut zielt
    body: |
      Vor dem Manneken Pis sagen alle zuerst, wie klein es ist. Der Bronzejunge misst gut einen halben Meter und wurde 1619 für einen öffentlichen Brunnen modelliert. Niemand weiß mehr, warum er tut, was er tut, also hat Brüssel Gründe nachgeliefert.

      In der beliebtesten Sage hatten Feinde Schießpulver unter die Stadtmauer gelegt. Ein kleiner Junge namens Julien entdeckte die brennende Lunte und nutzte das einzige Mittel, das er hatte. In einer anderen ist er ein Herzog im Säuglingsalter, dessen Wiege im Baum hing und der das gegnerische Heer begoss.

      Er wurde mehrmals entführt und besitzt über tausend Kostüme. Als französische Soldaten ihm übel mitspielten, entschuldigte sich Ludwig XV. mit einem Anzug aus Brokat.
  language:
    title: Das schlimmste Schimpfwort
    body: |
      In den Marollen, dem alten Arbeiterviertel, gibt es eine schwere Beleidigung. Sie lautet skieven architek, schiefer Architekt. Der Überlieferung nach gilt sie Joseph Poelaert, dessen gewaltiger Justizpalast einen Teil des Viertels plattmachte und seit 1883 über dem Rest thront.

      Die Wörter sind Brusseleir, ein niederländischer Dialekt, der sich mit Französisch vollsog, während die Stadt die Sprache wechselte. Ein Angeber ist ein Dikkenek, ein Dickhals. Eine Promenadenmischung ist ein Zinneke, nach dem Fluss, in dem man einst Streuner ertränkte, und Menschen mit gemischten Wurzeln tragen den Namen heute stolz.

      Nur wenige sprechen es noch fließend, doch Millionen haben es gelesen. Hergé, der es bei seiner Großmutter hörte, machte daraus die Fremdsprachen in Tim und Struppi. Die Syldavier reden Brüsselerisch.
landmarks:
  grand-place:
    name: Grand-Place
    teaser: Die Kanoniere zielten auf den Turm und trafen alles andere.
    story: |
      Im Jahr 1695 nahmen die Kanonen Ludwigs XIV. den Rathausturm als Zielmarke. Er blieb stehen, und ringsum brannte der Platz. Die Zünfte bauten in wenigen Jahren neu, und jede wollte die nächste überstrahlen. Such das Haus der Schiffer mit einem Giebel wie ein Schiffsheck. Dann finde den Schwan über einer Tür. Dort traf sich Karl Marx mit deutschen Arbeitern.
  atomium:
    name: Atomium
    teaser: Ein Eisenkristall, hundertfünfundsechzigmilliardenfach vergrößert.
    story: |
      Diese neun Kugeln zeigen, wie die Atome in einem Eisenkristall sitzen. Der Ingenieur André Waterkeyn entwarf sie für die Weltausstellung 1958, und danach sollten sie abgebaut werden. Brüssel mochte sich nicht trennen. Achte auf die drei Beinpaare. Das Ganze sollte auf einer einzigen Kugel balancieren, bis Versuche zeigten, dass der Wind es umwerfen würde.
  horta-museum:
    name: Horta-Museum
    teaser: Ein Haus, in dem selbst die Türklinken zu wachsen scheinen.
    story: |
      Victor Horta baute sich dieses Haus mit Atelier ab 1898. Schau auf die Balkone, wo sich Eisen, der Stoff der Bahnhöfe, wie eine Pflanze rankt und wie Libellenflügel spreizt. Brüsseler Häuser waren in der Mitte meist dunkel, also höhlte er seines aus. Drinnen steigt eine Treppe zu einem Dach aus goldenem Glas, und selbst ein grauer Tag kommt warm unten an.
quiz:
  - ask: Was tat Jules Anspach mit der Senne?
    options: [Er begrub sie, Er verbreiterte sie, Er staute sie, Er füllte sie ab]
  - ask: Woher kommt die Hefe im Lambic?
    options: [Aus einem Kloster, Aus Roggenbrot, Aus der Luft, Aus dem Labor]
  - ask: Was bekam Antoine Wiertz für seine Bilder?
    options: [Einen Titel, Einen Sitz im Parlament, Ein riesiges Atelier, Eine Romreise]
  - ask: Was löschte der kleine Julien in der beliebtesten Sage?
    options: [Einen Backstubenbrand, Eine brennende Lunte, Eine Kirchenkerze, Eine Signallampe]
  - ask: Welcher Beruf wurde in den Marollen zum Schimpfwort?
    options: [Anwalt, Brauer, Bankier, Architekt]
say:
  Gueuze: Göhs
  Poelaert: Pulart
  Hergé: Erscheh
