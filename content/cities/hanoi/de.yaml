name: Hanoi
tagline: Ein aufsteigender Drache auf einem Plastikhocker
chapters:
  origins:
    title: Der degradierte Drache
    body: |
      1010 befand König Ly Thai To, seine zwischen Kalkfelsen eingeklemmte Hauptstadt habe keine Zukunft. In einem Edikt pries er einen weiten, hohen Platz am Roten Fluss und fuhr mit dem Boot hin. Bei seiner Ankunft, so die Chroniken, stieg ein goldener Drache zum Himmel. Er nannte die Stadt Thang Long, aufsteigender Drache.

      Fast acht Jahrhunderte führte sie das Land, hier die königliche Zitadelle, dort ein Gewirr von Zünften. Dann verlegte eine neue Dynastie den Thron nach Hue. Eine ehemalige Hauptstadt konnte schlecht das kaiserliche Tier behalten, und 1831 bekam sie ein schlichtes Etikett, Ha Noi, innerhalb des Flusses.

      Die Franzosen machten sie wieder zur Hauptstadt. Ho Chi Minh tat es 1945 auch. Der bescheidene Name blieb.
  food:
    title: Als die Milch ausging
    body: |
      1946 rückte der Krieg näher, und frische Milch war in Hanoi kaum zu bekommen. Für Nguyen Van Giang war das ein berufliches Problem, denn er hatte im Grandhotel Metropole an der Bar gestanden und wusste, wie ein Cappuccino aussehen muss.

      Seiner Familie zufolge griff er zum Ei. Er schlug das Eigelb mit Zucker hell und dick und ließ es auf bitterem Robusta schwimmen. Das Ergebnis, Ca phe trung, schmeckt wie warmes Tiramisu. Die Tasse steht in einer Schale mit heißem Wasser, damit der Schaum nicht abkühlt, und du beginnst mit dem Löffel.

      Seine Kinder führten das Geschäft weiter. Das Café Giang liegt am Ende eines schulterbreiten Gangs in der Nguyen-Huu-Huan-Straße. Milch gibt es in Hanoi längst genug, doch man steht weiter für das Ei an.
  hiddenGems:
    title: Was ins Blumendorf fiel
    body: |
      Ngoc Ha war einmal ein Dorf von Blumengärtnern. Die Stadt hat es verschluckt und ein Labyrinth von Gassen gelassen, zu eng für Autos. Folge ihnen zu einem kleinen grünen Teich neben einer Schule, und du siehst im Wasser einen Haufen verbogenes Metall.

      Es ist ein Stück einer amerikanischen B-52. Im Dezember 1972 bombardierten die Vereinigten Staaten Hanoi zwölf Tage und Nächte und töteten über tausend Zivilisten. Am Siebenundzwanzigsten traf eine Rakete dieses Flugzeug, und ein Teil stürzte in den Huu-Tiep-See. Nicht alle an Bord überlebten. Einen Monat später wurde das Friedensabkommen unterzeichnet.

      Das Wrack wird bewahrt, wo es aufschlug. Darüber hängt Wäsche, daneben trinkt man Eistee. Kinder gehen auf dem Schulweg vorbei, ohne den Kopf zu drehen.
  legends:
    title: Die Schildkröte will ihr Schwert zurück
    body: |
      Der See mitten in Hanoi ist nach einer zurückgegebenen Leihgabe benannt. Im 15. Jahrhundert, so die Sage, lieh der Drachenkönig Le Loi ein Zauberschwert. Die Klinge hing in einem Fischernetz, der Griff fand sich in einem Baum. Damit vertrieb er die Heere der Ming.

      Einige Zeit nach seinem Sieg von 1428 fuhr er hier Boot, als eine goldene Schildkröte auftauchte und höflich darum bat. Er gab es her, und das Gewässer hieß fortan Hoan Kiem, See des zurückgegebenen Schwertes.

      Das Seltsame ist, dass darin wirklich Riesenschildkröten lebten, mit weichem Panzer und schwer wie zwei Männer. Holte eine Luft, stand der Verkehr still. Die letzte bekannte, Urgroßvater genannt, starb 2016. Die Leute schauen noch immer aufs Wasser.
  language:
    title: Ein Stadtplan als Einkaufszettel
    body: |
      Lern ein Wort, und die Altstadt wird zum Einkaufszettel. Hang heißt Ware, und Dutzende Straßen beginnen so, jede benannt nach ihrer Zunft. Hang Bac ist Silber, Hang Duong Zucker, Hang Chieu sind Matten. Manche haben das Gewerbe gewechselt, doch in der Hang Thiec hämmern noch die Blechschmiede.

      Lesen kannst du die Schilder, weil Vietnamesisch lateinische Buchstaben nutzt, von Missionaren im 17. Jahrhundert angepasst. Aussprechen ist etwas anderes. Hanoi hat sechs Töne, einen mehr als Saigon, und zwei davon brechen in der Kehle. Die Silbe ma kann Geist, Wange, Grab, Pferd oder Reissetzling bedeuten.

      Vorsicht also in der Hang Ma, wo es papierne Opfergaben für die Toten gibt. Mit dem falschen Ton fragst du nach der Geisterstraße, was nicht ganz verkehrt ist.
landmarks:
  temple-of-literature:
    name: Literaturtempel
    teaser: Prüfungsergebnisse in Stein, getragen von Schildkröten.
    story: |
      Geh bis in den dritten Hof mit dem eckigen Teich. Zu beiden Seiten tragen steinerne Schildkröten zweiundachtzig Stelen mit den Namen der Männer, die die königlichen Prüfungen bestanden. Der Tempel wurde 1070 Konfuzius geweiht und bald zur Akademie des Landes. Sieh, wie glatt die Köpfe der Tiere sind. Generationen nervöser Prüflinge rieben daran, bis eine Absperrung kam.
  one-pillar-pagoda:
    name: Einsäulenpagode
    teaser: Der Traum eines Königs, gebaut als Lotosblüte.
    story: |
      Nimm die Säule als Stängel und das geschwungene Dach als Blütenblätter, und ein Lotos steigt aus dem Teich. König Ly Thai Tong soll von der Göttin der Barmherzigkeit auf einer solchen Blüte geträumt haben und baute ihr 1049 diesen Schrein. Beim Abzug der Franzosen 1954 wurde er gesprengt und im Jahr darauf neu errichtet. Paare beten hier um Kinder.
  opera-house:
    name: Opernhaus Hanoi
    teaser: Für heimwehkranke Kolonialherren gebaut, von einer Revolution übernommen.
    story: |
      Schieferdächer und hohe Säulen sollten französischen Beamten das Gefühl geben, Paris sei nah. Das Haus öffnete 1911, auf einem zugeschütteten Teich und Tausenden Bambuspfählen. Schau nun zum Balkon. Im August 1945 wurde dort bei einer Kundgebung eine riesige rote Fahne mit goldenem Stern entrollt. Zwei Tage später zog eine Menge von diesem Platz los und nahm die Stadt ein.
quiz:
  - ask: Was bedeutet Hanois alter Name Thang Long?
    options: [Aufsteigender Drache, Roter Fluss, Nordtor, Goldener Lotos]
  - ask: Welcher Mangel führte zum Eierkaffee?
    options: [Zucker, Milch, Tee, Eis]
  - ask: Was liegt im Huu-Tiep-See?
    options: [Eine Tempelglocke, Ein französisches Kanonenboot, Eine Straßenbahn, Ein Teil eines Bombers]
  - ask: Wer bat Le Loi, das Schwert zurückzugeben?
    options: [Ein Fischer, Ein Mönch, Eine Schildkröte, Ein Kranich]
  - ask: Was bedeutet Hang in den Straßennamen?
    options: [Tor, Ware, Brücke, Dorf]
say:
  Hue: Hu-eh
  Giang: Sang
  Ca phe trung: Ka fe tschung
