name: Singapur
tagline: Die Löwenstadt, die nie einen Löwen hatte
chapters:
  origins:
    title: Unabhängig unter Tränen
    body: |
      Die meisten Staaten erkämpfen sich ihre Geburt. Singapur wurde vor die Tür gesetzt.

      Die Insel lebte schon lange von ihrer Lage. Im 14. Jahrhundert war sie ein Handelshafen namens Temasek. 1819 machte Stamford Raffles daraus einen zollfreien britischen Stützpunkt, und Kaufleute aus China, Indien und der malaiischen Welt strömten herbei. Als das Empire verblasste, hielt ihre Führung sie für zu klein zum Überleben, und 1963 trat sie Malaysia bei.

      Die Ehe hielt keine zwei Jahre, begleitet von politischem Streit und ethnischen Unruhen. Am neunten August 1965 erklärte Premierminister Lee Kuan Yew die Trennung im Fernsehen und musste abbrechen, weil er weinte. Sein neues Land importierte sogar das Trinkwasser. Heute feiert es das traurige Datum jedes Jahr mit Feuerwerk.
  food:
    title: Taschentücher heißt besetzt
    body: |
      Liegt auf einem leeren Tisch ein Päckchen Taschentücher, setz dich woanders hin. Der Platz ist reserviert, und sein Besitzer steht gerade fürs Essen an.

      Du bist in einem Hawker Centre. Singapurs Köche standen früher mit Karren auf der Straße, bis die Regierung sie unter Dächer mit fließendem Wasser holte, vor allem in den 1970er Jahren. Chinesische, malaiische und indische Stände wurden Nachbarn, jeder mit ein, zwei Gerichten. 2020 nahm die Unesco diese ganze Kultur in ihre Liste auf.

      Fang mit Hühnerreis an, den Einwanderer von der Insel Hainan hier abwandelten. Das Huhn wird sanft pochiert und in Eiswasser getaucht, damit die Haut seidig wird. Einheimische aber urteilen nach dem Reis, der in Fett und Brühe gart. Nimm die längste Schlange.
  hiddenGems:
    title: Die Hölle aus Tigerbalsam
    body: |
      An einem Hang in Pasir Panjang lächelt eine Krabbe mit Frauenkopf die Spaziergänger an. Sie ist eine von rund tausend bemalten Figuren und längst nicht die seltsamste.

      Das ist Haw Par Villa, bezahlt mit Tigerbalsam. Zwei Brüder aus Rangun, Aw Boon Haw und Aw Boon Par, wurden mit der Salbe reich. 1937 baute der ältere dem jüngeren hier eine Villa und füllte den Garten mit chinesischen Mythen, um dem Publikum Anstand beizubringen. Er ließ keine Reklame aus und verpasste sogar einem Auto einen Tigerkopf.

      Das Haus ist fort, die Lehren sind geblieben. Generationen von Kindern wurden durch die Zehn Höllengerichte geführt, wo jede Sünde ihre grausige Strafe hat. Es gibt sogar eine fürs Schummeln bei Prüfungen.
  legends:
    title: Warum der Rote Hügel rot ist
    body: |
      Vor langer Zeit, so eine alte malaiische Sage, griffen Schwertfische Singapur an. Sie sprangen aus dem Meer und spießten jeden am Ufer auf. Der König befahl seinen Männern, mit den Beinen eine Mauer zu bilden, was so schlecht ausging, wie du denkst.

      Da meldete sich ein Junge. Warum nicht Bananenstämme nehmen? Der Zaun wurde gebaut, die Fische blieben stecken, die Insel war gerettet. Doch die Höflinge begannen zu tuscheln. Wenn er jetzt schon so klug ist, wie dann erst als Mann? Der König ließ ihn töten.

      So weit die Malaiischen Annalen. Hiesige Erzähler fügen hinzu, sein Blut habe den Hügel getränkt, auf dem er wohnte, seither Bukit Merah, Roter Hügel. Der hat heute eine Metrostation, in sanftem Rosa.
  language:
    title: Can, lah
    body: |
      Zwei Singapurer schließen ein Geschäft mit einem einzigen englischen Wort ab. Can? Can. Geht. Bleibt ein Zweifel, räumt can lah ihn aus.

      Das ist Singlish, ein Englisch mit Ersatzteilen aus Malaiisch, Hokkien, Kantonesisch und Tamil. Was köstlich ist, ist shiok. Wer ständig fürchtet, zu kurz zu kommen, ist kiasu, auf Hokkien Angst zu verlieren. Im Jahr 2000 startete die Regierung dagegen eine Kampagne für gutes Englisch. Singlish überlebte, und beide Wörter stehen heute im Oxford-Wörterbuch.

      Zur praktischen Prüfung bestellst du Kaffee. Kopi ist Malaiisch und kommt mit Kondensmilch. Häng o an, Hokkien für schwarz, und die Milch entfällt. Häng kosong an, Malaiisch für leer, und der Zucker auch. Kopi o kosong. Zwei Sprachen, nur damit nichts im Kaffee ist.
landmarks:
  merlion:
    name: Merlion
    teaser: Ein uralt wirkendes Fabeltier, geboren im Fremdenverkehrsamt.
    story: |
      Der Fischschwanz erinnert an Temasek, die Stadt am Meer. Der Kopf erinnert an einen Prinzen, der hier einen Löwen gesehen haben soll, obwohl es auf der Insel nie wilde Löwen gab. Das Wesen entstand 1964 als Tourismuslogo, die Statue folgte 1972. Als eine neue Brücke ihr die Sicht nahm, kam sie per Lastkahn hierher. Such dahinter das Junge.
  marina-bay-sands:
    name: Marina Bay Sands
    teaser: Drei Türme tragen einen Park, länger als der Eiffelturm hoch ist.
    story: |
      Von der Seite sieht jeder Turm aus wie zwei aneinandergelehnte Spielkarten. Über alle drei legte der Architekt Moshe Safdie ein dreihundertvierzig Meter langes Deck mit Bäumen und Schwimmbecken. Eröffnet wurde es 2010. Der Boden unter dir war einmal Meer, und auch die Bucht hat sich verändert. Ein Damm schließt sie ab, heute ist sie ein Süßwasserspeicher.
  st-andrews:
    name: St.-Andreas-Kathedrale
    teaser: Zum Rezept für diesen Putz gehören Eiweiß und Zucker.
    story: |
      Die Kathedrale sieht aus wie mit Zuckerguss überzogen, und das stimmt beinahe. Verputzt wurde sie mit Madras-Chunam aus Muschelkalk, Eiweiß und grobem Zucker, poliert, bis er glänzte. Gebaut haben sie indische Sträflinge. Schau zur Turmspitze hinauf. In die Vorgängerkirche schlug zweimal der Blitz ein, sie musste schließen, und deshalb begann man 1856 mit dieser.
quiz:
  - ask: Von welchem Staat trennte sich Singapur 1965?
    options: [Malaysia, Indonesien, Thailand, Brunei]
  - ask: Womit reserviert man im Hawker Centre einen Platz?
    options: [Mit einer Münze, Mit Stäbchen, Mit Taschentüchern, Mit einer umgedrehten Tasse]
  - ask: Welches Produkt finanzierte Haw Par Villa?
    options: [Sojasoße, Tigerbalsam, Autoreifen, Kondensmilch]
  - ask: Was hielt in der Sage die Schwertfische auf?
    options: [Fischernetze, Ein Feuerring, Bronzeschilde, Bananenstämme]
  - ask: Was bedeutet kiasu?
    options: [Köstlich, Ohne Zucker, Angst zu verlieren, Viel zu spät]
say:
  Can: Kän
  Hawker: Hoker
