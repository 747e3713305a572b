name: San Antonio
tagline: Fünf Missionen und ein gewundener Fluss
chapters:
  origins:
    title: Vierhundert Familien, so ungefähr
    body: |
      Die Payaya nannten diesen Ort der Quellen Yanaguana. Eine spanische Expedition erreichte ihn 1691 am Tag des heiligen Antonius und benannte ihn nach dem Kalender. 1718 folgten eine Mission und ein Fort, um die Franzosen fernzuhalten.

      Was der Grenze fehlte, waren Siedler. Man riet dem König, vierhundert Familien zu schicken. Nach der Überfahrt und einem langen Marsch durch Mexiko kamen im März 1731 gut fünfzig Menschen von den Kanaren an. Zum Lohn wurden die Familienoberhäupter zu Hidalgos, zu kleinen Adligen.

      Die neuen Aristokraten begannen sogleich zu pflügen und mit den Mönchen ums Wasser zu streiten. Sie bildeten auch einen Stadtrat und fingen eine Kirche an. San Fernando ist heute Kathedrale und blickt noch immer auf ihren Platz.
  food:
    title: Die Königinnen der Plaza
    body: |
      Lange bevor es Chili in Dosen gab, kam es in San Antonio mit der Dämmerung. Frauen mexikanischer Herkunft stellten auf der Military Plaza Tische auf, zündeten Laternen an und schöpften Rindfleisch mit getrockneten roten Schoten aus. Es gab Tamales, Kaffee und Gitarrenspieler. Cowboys saßen neben Bankiers.

      Man nannte die Köchinnen Chili Queens, und ihr Ruhm reiste weit. Stephen Crane schrieb, das Essen schmecke wie zerstoßene Ziegel aus der Unterwelt. O. Henry brachte die Stände in eine Erzählung.

      Die Behörden schoben sie von Platz zu Platz, und um den Zweiten Weltkrieg machten Hygieneregeln Schluss. Dem Gericht erging es besser. 1977 erklärte Texas es zu seiner offiziellen Speise, eine Generation nachdem man die Frauen heimgeschickt hatte, die es berühmt machten.
  hiddenGems:
    title: Ein Graben, der nie in Rente ging
    body: |
      Südlich der Innenstadt fließt auf einer kleinen Steinbrücke Wasser über Wasser. Den Espada-Aquädukt übersieht man leicht zwischen den Bäumen. Er hat zwei Bögen und ist seit etwa 1745 im Dienst.

      Franziskaner planten ihn, nach Methoden, die Spanien zum Teil von den Mauren gelernt hatte. Indigene Bewohner der Mission gruben die Kanäle und setzten die Steine. Ein Wehr lenkte den Fluss in einen Bewässerungsgraben, die Acequia, mit gerade genug Gefälle. Wo der Piedras Creek im Weg war, führte man den Graben darüber hinweg.

      2015 kam er mit den Missionen auf die Welterbeliste. Wirf ein Blatt hinein und sieh ihm nach. Keine Pumpe hilft, und weiter unten warten noch immer Felder.
  legends:
    title: Rosas Fenster
    body: |
      An der Mission San José gibt es ein so üppig verziertes Fenster, dass es einfach eine Liebesgeschichte brauchte. Steinerne Blätter und Ranken winden sich ringsum. Es heißt Rose Window, obwohl es keine runde Fensterrose ist wie in Kathedralen.

      Der Legende nach ließ der Bildhauer Pedro Huizar seine Liebste Rosa aus Spanien nachkommen. Ihr Schiff ging auf See verloren. Er meißelte seinen Kummer in den Kalkstein und gab dem Fenster ihren Namen.

      Huizar gab es wirklich, er arbeitete hier als Zimmermann und Landvermesser. Doch er war in Mexiko geboren und hatte Frau und Kinder. Niemand weiß sicher, wer das Fenster um 1775 schuf und woher der Name kommt. San Antonio kennt das alles und bleibt Rosa treu.
  language:
    title: Wie man einen Buchstaben verliert
    body: |
      Für Neulinge in San Antonio gibt es einen schnellen Test. Lass sie den Namen des Countys vorlesen, Bexar, mit x. Einheimische sprechen ihn wie das englische Wort für Bär. Er ehrt die spanische Herzogsfamilie von Béjar, und das x stand einst für einen Rachenlaut, wie in Texas und Mexiko.

      Spanisch sprach man hier lange vor Englisch, und heute teilen sich beide gern einen Satz. Ein Pick-up ist eine Troca. An heißen Nachmittagen willst du eine Raspa, einen Becher geschabtes Eis. Und Alamo heißt schlicht Pappel.

      Das höchste Lob lautet puro, also rein. Barbacoa am Sonntagmorgen, dazu eine Flasche Big Red und die Fahne der Spurs im Wind? Das ist puro San Antonio.
landmarks:
  alamo:
    name: Alamo
    teaser: Seine berühmte Silhouette haben die Verteidiger nie gesehen.
    story: |
      Schau auf den geschwungenen Giebel. Die amerikanische Armee setzte ihn um 1850 auf. 1836 war dies eine Missionskirche ohne Dach, wo texanische Rebellen dreizehn Tage gegen Santa Anna aushielten und fast alle starben. Sie wollten Selbstregierung, manche auch den Erhalt der Sklaverei. Such nun die leeren Nischen und gedrehten Säulen aus der Zeit, als hier getaufte Indigene lebten.
  mission-concepcion:
    name: Mission Concepción
    teaser: Diese nüchternen grauen Türme waren einmal bunt.
    story: |
      Die 1755 geweihte Kirche hat noch ihre ursprüngliche Kuppel und beide Türme. Denk dir die Fassade verputzt und mit roten, blauen und gelben Mustern bemalt. Drinnen sind Freskenreste erhalten, such also die kleine Sonne mit Gesicht an der Decke der Bibliothek. Mitte August fällt das Abendlicht durch ein Westfenster genau auf die Jungfrau über dem Altar.
quiz:
  - ask: Woher kamen die Siedler von 1731?
    options: [Aus Sizilien, Aus Louisiana, Von den Kanaren, Von den Azoren]
  - ask: Wie nannte man die Köchinnen der Plätze?
    options: [Pepper Sisters, Lantern Ladies, Tamale Aunts, Chili Queens]
  - ask: Was ist eine Acequia?
    options: [Ein Bewässerungsgraben, Ein Glockenturm, Ein Kornspeicher, Ein Fußweg]
  - ask: Was geschah der Legende nach mit Rosa?
    options: [Sie wurde Nonne, Sie heiratete einen Soldaten, Sie blieb auf See, Sie blieb in Spanien]
  - ask: Was bedeutet Alamo?
    options: [Festung, Pappel, Quelle, Mut]
