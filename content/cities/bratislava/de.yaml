name: Bratislava
tagline: Drei Namen, drei Sprachen, eine Donau
chapters:
  origins:
    title: Eine vorläufige Hauptstadt
    body: |
      Die Hauptstadt der Slowakei war zweieinhalb Jahrhunderte lang die Hauptstadt Ungarns. Gedacht war das als Notlösung. Die Osmanen hatten das ungarische Heer vernichtet, und 1536 nahm der Rest des Königreichs seinen Sitz in dieser Weinstadt an der Donau, beruhigend nah bei Wien.

      So wurden zehn Könige und eine regierende Königin im Martinsdom gekrönt. Danach musste jeder auf einen Hügel am Fluss reiten und das Schwert in die vier Winde strecken. Maria Theresia nahm eigens Reitstunden und tat es 1741.

      Die Regierung kehrte schließlich nach Buda zurück. Aber schau auf die Spitze des Domturms, wo du ein Kreuz erwarten würdest. Dort liegt eine vergoldete Krone auf einem vergoldeten Kissen.
  food:
    title: Lies die Form
    body: |
      In einer Bäckerei in Bratislava weißt du ohne zu fragen, was im Gebäck steckt. Ist der Rožok, das Pressburger Kipferl, gebogen wie ein Hufeisen, enthält er Mohn. Ist er gekrümmt wie ein C, enthält er Walnuss. Das ist eine Frage des europäischen Rechts, das das Rezept seit 2012 schützt.

      Die Füllung muss einen guten Teil des Gewichts ausmachen. Die Kruste wird mit Eigelb bestrichen und getrocknet, sodass sie im Ofen zu einer feinen Marmorierung reißt wie ein altes Gemälde.

      Ein Bäcker namens Scheuermann soll sie zum Nikolaustag 1785 ins Fenster gelegt haben. Sie wurden so berühmt, dass man sie schachtelweise ins ganze Reich verschickte. Sogar Wien gab zu, dass sie gut waren.
  hiddenGems:
    title: Der Rabbiner unter den Gleisen
    body: |
      Am Ufer unter der Burg, neben der Einfahrt eines Straßenbahntunnels, führt ein schmaler Steg zu einem hohen schwarzen Block. Darunter liegt, was vom alten jüdischen Friedhof blieb.

      Im Jahr 1943, unter dem slowakischen Staat, der die meisten Juden des Landes deportierte, wurden die Gräber für die Straße geräumt. Irgendwie, vielleicht durch Bestechung, rettete die Gemeinde dreiundzwanzig davon. Sie kamen unter einen Betondeckel, und jahrzehntelang ratterten die Bahnen darüber.

      Eines gehört dem Chatam Sofer, dem großen Rabbiner, der hier bis 1839 lehrte und bekanntlich allem Neuen misstraute. Pilger krochen immer zu ihm hinein. Als 2002 eine würdige Gedenkstätte öffnete, hatte die Stadt etwas Neues für ihn getan. Sie hatte die Gleise verlegt.
  legends:
    title: Der Ritter, der sich umdreht
    body: |
      Auf dem Brunnen am Hauptplatz steht ein steinerner Ritter. Die Bücher sagen, es sei Kaiser Maximilian, der den Brunnen 1572 bezahlte, nachdem bei seinen Krönungsfeiern ein Feuer ausgebrochen war. Die Stadt hat immer gesagt, es sei Roland, ihr Beschützer.

      Einmal im Jahr, in der Silvesternacht um zwölf, soll er lebendig werden. Er dreht sich auf seiner Säule und verneigt sich zum Alten Rathaus, zu Ehren der Ratsherren, die ihr Leben für die Stadt gaben. Manche sagen, er rege sich auch am Karfreitag und schwinge sein Schwert.

      Es gibt einen Haken. Sehen kann das nur, wer in Bratislava geboren ist und ein vollkommen reines Herz hat. Sichtungen sind selten.
  language:
    title: Morgens Slowakisch
    body: |
      Bis 1919 wohnte niemand in Bratislava. Deutsche wohnten in Pressburg, Ungarn in Pozsony und Slowaken in Prešporok, und oft waren es dieselben Leute. Ein echter Einheimischer, hieß es, sprach morgens auf dem Markt Slowakisch, im Amt Deutsch und abends beim Wein Ungarisch.

      Als die Stadt zur Tschechoslowakei kam, brauchte sie einen neuen Namen. Es war die Rede davon, sie nach Präsident Wilson zu nennen. Der Sieger ging auf einen mittelalterlichen Namen zurück, den ein Gelehrter falsch las und slowakische Patrioten aufpolierten.

      Krieg und Vertreibungen beendeten die alte Mischung. Doch in den Weinkellern, wo die Winzer einen grünen Zweig aushängten, wenn geöffnet war, trinkst du noch immer in einer Viecha. Und die Jungen haben die Stadt zu Blava verkürzt.
landmarks:
  bratislava-castle:
    name: Burg Bratislava
    teaser: Alle nennen sie den umgedrehten Tisch.
    story: |
      Mit einem Turm an jeder Ecke sieht sie wirklich aus wie ein Tisch, der die Beine in die Luft streckt. Im dicksten Bein lag einst die ungarische Krone. Unachtsame Soldaten setzten sie 1811 in Brand, und rund hundertvierzig Jahre stand sie ohne Dach. Schau von der Terrasse über die Brücke mit der fliegenden Untertasse. Die Windräder stehen in Österreich, und Ungarn liegt gleich hinter den Plattenbauten.
  blue-church:
    name: Blaue Kirche
    teaser: Sie sieht aus wie mit Zuckerguss überzogen.
    story: |
      Ödön Lechner, manchmal der ungarische Gaudí genannt, entwarf sie als Kapelle des Gymnasiums nebenan, und 1913 wurde sie geweiht. Die Wände sind blau, die Dachziegel sind blau, und die Bänke auch. Such das Mosaik über der Tür. Es zeigt die heilige Elisabeth, eine der Überlieferung nach auf der Burg geborene Prinzessin, deren heimliches Brot für die Armen zu Rosen wurde.
quiz:
  - ask: Was sitzt auf der Spitze des Domturms?
    options: [Ein Hahn, Ein Stern, Eine Krone, Ein Engel]
  - ask: Was steckt in einem hufeisenförmigen Rožok?
    options: [Walnuss, Pflaumenmus, Käse, Mohn]
  - ask: Was verlegte die Stadt für die Gedenkstätte des Chatam Sofer?
    options: [Eine Brücke, Die Straßenbahngleise, Einen Markt, Das Flussufer]
  - ask: Wann soll sich der steinerne Ritter zum Rathaus verneigen?
    options: [An Silvester, Zur Sonnenwende, Zur Weinlese, Bei jedem Vollmond]
  - ask: Wie hieß die Stadt auf Ungarisch?
    options: [Pozsony, Pressburg, Blava, Buda]
say:
  Rožok: Roschok
  Pozsony: Poschonj
  Viecha: Wjecha
