name: Delhi
tagline: Sieben Städte, und dann noch eine
chapters:
  origins:
    title: Wer hier baut, verliert
    body: |
      Ein alter Spruch besagt, wer in Delhi eine neue Stadt baut, wird sie verlieren. Abgeschreckt hat das noch niemanden.

      Der Ort ist zu gut, ein Dreieck zwischen einem Felsrücken und der Yamuna, am Tor zur Gangesebene. Die Tomar-Könige errichteten hier Lal Kot. Sultane fügten eine Hauptstadt nach der anderen hinzu, bis die Überlieferung sieben zählte. Die letzte war die ummauerte Stadt Shah Jahans, das heutige Alt-Delhi. Zehn Jahre nach dem Einzug sperrte ihn der eigene Sohn ein.

      1911 verkündeten die Briten, Kalkutta zu verlassen und ebenfalls hier zu bauen. Edwin Lutyens entwarf Alleen und einen Palast für den Vizekönig, gedacht für Jahrhunderte. Neu-Delhi wurde 1931 eingeweiht. Sie hatten sechzehn Jahre etwas davon.
  food:
    title: Ein Löffel Winterluft
    body: |
      An kalten Morgen tauchen in den Gassen am Chandni Chowk Männer mit breiten Tabletts unter Musselin auf. Unter dem Tuch liegt etwas wie eine herabgefallene Wolke.

      Das ist Daulat ki Chaat, der Imbiss des Reichtums. Milch und Sahne stehen in der Nachtkälte und werden vor dem Morgengrauen stundenlang von Hand geschlagen. Der Schaum wird Schicht um Schicht abgeschöpft, mit Safran gefärbt und mit Pistazien und Krümeln eingedickter Milch serviert. Die Verkäufer sagen, er brauche Mondlicht und Tau. Kälte braucht er bestimmt, darum kommt er um Diwali und ist zu Holi verschwunden.

      Sonst handelt Alt-Delhi mit Schwererem, mit Kebabs und frittierten gefüllten Fladen. Dies hier zergeht, bevor du sicher bist, es geschmeckt zu haben. Daher der Name, sagen manche.
  hiddenGems:
    title: Ein Krankenhaus für Vögel
    body: |
      Gegenüber dem Roten Fort, an einer der lautesten Kreuzungen Indiens, ziehst du die Schuhe aus und betrittst den roten Jain-Tempel. Dahinter, eine Treppe hinauf, hörst du es gurren.

      Das ist das wohltätige Vogelhospital, das seit fast einem Jahrhundert die kleinsten Verletzten der Stadt versorgt. Für Jains darf kein Lebewesen zu Schaden kommen, also kann jeder Patienten bringen, und niemand zahlt. Da sind Tauben mit Hitzschlag und Sittiche, die einem Ventilator begegnet sind. Am schlimmsten ist es Mitte August, wenn Delhi Drachen an Schnüren steigen lässt, die Flügel zerschneiden.

      Die Kost ist streng vegetarisch, was Greifvögeln ungelegen kommt. Und eine Regel steht fest. Ein geheilter Vogel geht an keinen Besitzer zurück. Er verlässt das Haus übers Dach.
  legends:
    title: Briefe an die Dschinn
    body: |
      Jeden Donnerstag tragen Menschen ihren Papierkram in eine Festungsruine neben dem Cricketstadion. Sie stellen Anträge bei den Dschinn.

      Firoz Shah Kotla wurde 1354 von einem Sultan erbaut und wird von einer weit älteren Säule des Kaisers Ashoka gekrönt. In den dunklen Gewölben, sagen die Gläubigen, wohnen Geister aus rauchlosem Feuer, die dir Arbeit verschaffen oder einen vermissten Sohn heimbringen können. Besucher mehrerer Religionen zünden Kerzen an, lassen Süßes da und stecken Briefe in die Mauern. Der Brauch ist erstaunlich jung. Er kam Ende der 1970er Jahre auf.

      Da dies die Hauptstadt ist, sollen die Dschinn wie ein Ministerium organisiert sein, in Abteilungen. Man nennt also seine volle Anschrift, manche legen ein Foto bei. Umsichtige bringen Kopien mit, eine für jede Nische.
  language:
    title: Der Dichter von Ballimaran
    body: |
      Ob ein Händler in Delhi gerade Hindi oder Urdu spricht, lässt sich oft gar nicht sagen. Beide wuchsen aus der Mundart dieser Gegend, vermischt mit dem Persisch ihrer Herrscher. Sie trennen sich vor allem auf dem Papier, und viele Straßenschilder tragen beide, dazu Panjabi und Englisch.

      Der Name Urdu kommt von einem türkischen Wort für Heerlager, von dem auch die Horde stammt. Dichter nannten die Sprache Rekhta, das Verstreute oder Gemischte. Ihr Meister war Mirza Ghalib aus der Gasse Ballimaran, verrückt nach Mangos und ewig verschuldet. Er starb 1869 und wird noch heute im Streit zitiert.

      Die Stadt hat ihr eigenes Wortspiel. Hier heißt sie Dilli, und dil bedeutet Herz. Dilli dilwalon ki, sagt man. Delhi gehört denen mit großem Herzen.
landmarks:
  red-fort:
    name: Rotes Fort
    teaser: Der Pfauenthron ist fort, die Prahlerei steht noch an der Wand.
    story: |
      Hinter dem roten Sandstein wohnte der Kaiser in weißem Marmor. Shah Jahan vollendete den Palast 1648. Such die flache Rinne, die kühles Wasser von Raum zu Raum führte. In der privaten Audienzhalle verkündet ein persischer Vers, wenn es ein Paradies auf Erden gebe, dann sei es hier. Dort stand der Pfauenthron, bis Nadir Schah ihn 1739 nach Persien verschleppte.
  humayuns-tomb:
    name: Humayun-Mausoleum
    teaser: Der ältere Verwandte des Taj Mahal, errichtet von einer Witwe.
    story: |
      Kommt dir der Umriss bekannt vor? Dieser Bau war zuerst da, rund sechzig Jahre vor dem Taj Mahal. Kaiser Humayun starb 1556 nach einem Sturz auf der Treppe seiner Bibliothek, und seine Witwe Bega Begum sorgte für das Grabmal. Folge den schmalen Kanälen, die den Garten vierteln wie die Flüsse des Paradieses. Hier ergab sich 1857 der letzte Mogul den Briten.
  iron-pillar:
    name: Eiserne Säule
    teaser: Sechzehn Jahrhunderte Monsun, und kaum Rost.
    story: |
      Alle schauen zum Qutb Minar hinauf, doch das eigentliche Wunder ist dieser dunkle Schaft im Hof. Er wurde vor etwa sechzehnhundert Jahren geschmiedet, und seine Sanskritinschrift ist noch scharf. Das Eisen enthält viel Phosphor und bildete so eine dünne Schutzhaut. Der Zaun steht da, weil Besucher die Säule rücklings umarmten, um Glück zu haben, und diese Haut abrieben.
quiz:
  - ask: Welcher Architekt plante Neu-Delhi?
    options: [Le Corbusier, Christopher Wren, Edwin Lutyens, Louis Kahn]
  - ask: Woraus besteht Daulat ki Chaat?
    options: [Aus Würzkartoffeln, Aus Zuckerfäden, Aus Mangomark, Aus Milchschaum]
  - ask: Welche Gemeinschaft betreibt das Vogelhospital?
    options: [Jains, Sikhs, Parsen, Buddhisten]
  - ask: Was hinterlassen Bittsteller den Dschinn?
    options: [Vorhängeschlösser, Schuhe, Spiegel, Briefe]
  - ask: Auf welches Wort geht der Name Urdu zurück?
    options: [Garten, Heerlager, Fluss, Gedicht]
say:
  Chaat: Tschaat
  Chandni Chowk: Tschandni Tschauk
  Jains: Dschains
