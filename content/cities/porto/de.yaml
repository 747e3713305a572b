name: Porto
tagline: Die Unbesiegte, die einem Land den Namen gab
chapters:
  origins:
    title: Ein Königsherz hinter fünf Schlüsseln
    body: |
      Die Römer nannten diesen Übergang über den Douro Portus Cale. Sag das tausend Jahre lang schnell, und du hast Portugal. Die Stadt, die dem Land den Namen gab, ließ sich von ihm nie gern etwas sagen. Im Mittelalter duldeten ihre Kaufleute nicht einmal, dass Adlige innerhalb der Mauern wohnten.

      1832 kam Peter IV., zuvor Kaiser von Brasilien, mit einem kleinen liberalen Heer, um seinen absolutistischen Bruder Michael zu bekämpfen. Porto wurde ein Jahr lang belagert, mit Beschuss, Hunger und Cholera. Es hielt stand und heißt seither Invicta, die Unbesiegte.

      Peter starb bald nach dem Sieg und vermachte der Stadt sein Herz. Er meinte es wörtlich. Es ruht in einem Glas in der Lapa-Kirche, hinter Schlössern, für die man fünf Schlüssel braucht.
  food:
    title: Die kleine Französin
    body: |
      Francesinha heißt kleine Französin, und klein ist an ihr gar nichts. Zwischen zwei Brotscheiben kommen Steak, Schinken und zweierlei Wurst. Das Ganze wird mit Käse überbacken, oft mit einem Ei gekrönt und mit einer heißen Soße aus Bier und Tomaten geflutet.

      Als Erfinder gilt Daniel da Silva, ein Auswanderer, der in den 1950er Jahren aus Frankreich heimkam und im Restaurant A Regaleira arbeitete. Er dachte an den Croque Monsieur und fand, Porto brauche mehr. Heute hütet jedes Café seine Soße, und an der Frage nach der besten zerbrechen Freundschaften.

      Das ist Essen für Fußballtage und sehr späte Nächte. Pommes sind Pflicht. Und in der Hauptstadt des Portweins trinkt man dazu nur eines, nämlich Bier.
  hiddenGems:
    title: Das Haus zwischen zwei Kirchen
    body: |
      Stell dich vor die Carmo-Kirche, die mit der großen blauen Fliesenwand, und du bemerkst ihren Zwilling, die Karmeliterkirche. Sie scheinen sich zu berühren. Schau noch einmal hin. Dazwischen klemmen eine Tür und zwei vergitterte Fenster, in einer Front von kaum mehr als einem Meter.

      Das ist die Casa Escondida, das Versteckte Haus, gebaut im 18. Jahrhundert. Stadtführer erzählen gern, es habe Mönche und Nonnen getrennt. Wahrscheinlicher schloss es bloß eine unschöne Lücke. Hinter dem schmalen Streifen weitet es sich zu drei Stockwerken mit Schlafzimmer, Stube und Küche.

      Hier wohnten Kapläne und bis in die 1980er Jahre der Küster. Nur wenige hatten je einen kürzeren Arbeitsweg oder ruhigere Nachbarn.
  legends:
    title: Warum sie Kutteln essen
    body: |
      Die Leute aus Porto heißen Tripeiros, Kuttelesser, und sie nehmen es als Kompliment.

      1415 bauten die Werften am Douro mit aller Kraft an einer Flotte, deren Ziel geheim war. Das Sagen hatte ein junger, hier geborener Prinz, der spätere Heinrich der Seefahrer. Es ging gegen Ceuta an der afrikanischen Küste. So weit die Geschichte. Die Legende fügt hinzu, die Bürger hätten all ihr Fleisch für die Schiffe eingesalzen und nur die Innereien behalten. Und weil sie aus Porto waren, machten sie ein ordentliches Gericht daraus.

      Kutteln nach Porto-Art schmoren hier noch immer, mit Wurst, Kreuzkümmel und weißen Bohnen. Spielverderber merken an, dass die Bohnen erst viel später aus Amerika kamen. Die Stadt reicht zur Antwort den Topf weiter.
  language:
    title: Wo der Wein mit B anfängt
    body: |
      In Porto klingt vinho, der Wein, wie binho. Das B statt des V ist das Abzeichen des Nordens, genau wie drüben in Galicien. Lissabon spottet seit Jahrhunderten darüber, und Porto hört seit Jahrhunderten nicht hin.

      Die beiden Städte bestellen nicht einmal gleich. Ein Bier vom Fass heißt in der Hauptstadt imperial, hier aber fino. Der Espresso war ein cimbalino, nach den italienischen Cimbali-Maschinen auf den Theken, und ältere Gäste verlangen ihn noch so. Turnschuhe sind sapatilhas, ein Kleiderbügel ist eine cruzeta.

      Dazu kommt das Fluchen, liebevoll und so gut wie pausenlos. Gefahrlos ausleihen kannst du dir carago, die milde Form von etwas viel Schlimmerem. Es gehört ans Ende jedes Satzes, den du wirklich ernst meinst.
landmarks:
  clerigos-tower:
    name: Clérigos-Turm
    teaser: Zwei Akrobaten erkletterten ihn von außen, um Kekse zu verkaufen.
    story: |
      Diesen Granitturm vollendete 1763 der Italiener Nicolau Nasoni, der wohl unten in der Kirche begraben liegt. Mit rund fünfundsiebzig Metern wies er Schiffen den Weg zum Douro. Folge den gemeißelten Simsen mit den Augen. 1917 stiegen zwei Akrobaten, Vater und Sohn, ohne Seil daran hinauf und tranken oben Tee, als Werbung für Kekse. Du darfst die Treppe nehmen.
  dom-luis-bridge:
    name: Brücke Dom Luís
    teaser: Zwei Fahrbahnen, ein Bogen, und nein, sie ist nicht von Eiffel.
    story: |
      Gustave Eiffel baute die Eisenbahnbrücke flussaufwärts. Diese hier, eröffnet 1886, stammt von seinem früheren Partner Théophile Seyrig, der ihm den Auftrag wegschnappte. Sieh, wie ein einziger Eisenbogen eine Fahrbahn auf dem Rücken trägt und die andere unter sich hängen lässt. Such am Ufer von Porto zwei Steinpfeiler, Reste einer Hängebrücke. Unter den langen Dächern gegenüber lagert der Portwein.
  palacio-da-bolsa:
    name: Börsenpalast
    teaser: Hinter der nüchternen Front versteckten die Kaufleute eine Alhambra.
    story: |
      Die Front ist nüchtern wie eine Bilanz, umso mehr überrascht das Innere. Portos Kaufleute begannen ihre Börse 1842 auf den Ruinen eines Klosters, das bei der Belagerung abgebrannt war. Such oben im glasgedeckten Hof die Wappen ihrer Handelspartner. Geh dann in den Arabischen Saal, achtzehn Jahre Arbeit in Stuck und Blattgold, vor allem um die Kundschaft zu beeindrucken.
quiz:
  - ask: Was vermachte Peter IV. der Stadt Porto?
    options: [Sein Herz, Seine Krone, Seine Bibliothek, Sein Pferd]
  - ask: Welcher französische Imbiss war Vorbild der Francesinha?
    options: [Die Quiche, Der Croque Monsieur, Die Crêpe, Die Königinpastete]
  - ask: Wo steht das Versteckte Haus?
    options: [Zwischen zwei Brücken, Zwischen zwei Weinkellern, Zwischen zwei Kirchen, Zwischen zwei Banken]
  - ask: Wohin ging der Legende nach 1415 Portos Fleisch?
    options: [Auf eine Königshochzeit, Nach England, An die Belagerer, An die Flotte für Ceuta]
  - ask: Was bekommst du in Porto, wenn du einen fino bestellst?
    options: [Ein Bier vom Fass, Einen Espresso, Ein Glas Portwein, Ein Puddingtörtchen]
say:
  Francesinha: Franßesinja
  vinho: winju
  binho: binju
