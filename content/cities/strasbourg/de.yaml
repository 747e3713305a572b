name: Straßburg
tagline: Die Grenzstadt, die zum Treffpunkt wurde
chapters:
  origins:
    title: Eine Mutter mit zwei Söhnen
    body: |
      Wer 1870 in Straßburg geboren wurde, konnte viermal das Land wechseln, ohne umzuziehen.

      Der Name bedeutet Burg an den Straßen, und Heere haben sie alle benutzt. Die Römer hatten hier ein Lager. 1262 schlugen die Bürger ihren Bischof und führten eine freie Reichsstadt, bis Ludwig XIV. sie 1681 einnahm. Deutschland annektierte sie 1871. Frankreich kehrte 1918 zurück, 1940 kamen die Nationalsozialisten, 1944 wieder die Franzosen. Jedes Mal wechselten die Straßenschilder und die Lehrer.

      Auf der Place de la République zeigt das Kriegerdenkmal eine Mutter mit zwei sterbenden Söhnen. Sie tragen keine Uniform, denn jeder kämpfte auf einer anderen Seite. Als Europa 1949 einen Ort zum Friedenschließen suchte, musste es nicht weit gehen.
  food:
    title: Das Essen steht beim Bäcker
    body: |
      Montag war im Elsass Waschtag, und niemand konnte am Fluss Laken schrubben und zugleich den Herd hüten. Die Lösung, so erzählt man, war der Baeckeoffe, also der Bäckerofen.

      Am Vorabend legte man Schwein, Rind und Lamm in Weißwein ein. Morgens schichtete man alles mit Kartoffeln und Zwiebeln in eine ovale Terrine aus Soufflenheim, mit Blumen bemalt, damit jede Familie ihre erkannte. Der Bäcker versiegelte den Deckel mit einem Teigstrang und schob sie ein, wenn das Brot herauskam. In der Restwärme garte sie stundenlang.

      Such das Gericht in einer Winstub, einer der engen, getäfelten Weinstuben, wo Fremde sich den Tisch teilen. Die Kruste wird vor deinen Augen aufgebrochen. Wäsche musst du keine mitbringen.
  hiddenGems:
    title: Der älteste Patient des Krankenhauses
    body: |
      Betritt das Gelände des Bürgerspitals, geh an den radelnden Ärzten vorbei und die Treppe hinab. Du stehst in einem gewölbten Weinkeller von 1395.

      Jahrhundertelang zahlten Kranke mit dem, was sie hatten, oft einem Stück Weinberg, und Wein gehörte zur Behandlung. Das Spital wurde einer der großen Grundbesitzer des Elsass. Heute bauen Winzer in seinen riesigen Eichenfässern ihre Weine aus, und der Erlös hilft beim Kauf medizinischer Geräte.

      Ganz hinten ruht hinter Gittern ein Fass Weißwein von 1472. Nur dreimal soll er ausgeschenkt worden sein. Einmal 1576, für Verbündete, die mit einem noch warmen Topf Hirsebrei aus Zürich hergerudert waren. Zuletzt 1944, für General Leclerc. Angeblich duftet er herrlich und ist sauer wie Essig.
  legends:
    title: Warum der Wind vor der Tür wartet
    body: |
      Selbst am stillsten Tag zieht es rund um das Straßburger Münster. Halt deinen Hut fest und frag irgendwen nach dem Grund.

      Der Teufel, wird man dir sagen, ritt auf dem Wind über das Elsass, als er sein eigenes Bildnis entdeckte. Es steht am rechten Portal, ein lächelnder junger Verführer, der den törichten Jungfrauen einen Apfel hinhält, während ihm Kröten und Schlangen den Rücken hinaufkriechen. Geschmeichelt stieg er ab und ging nachsehen, ob es drinnen noch mehr gab. Er wurde gefangen und in einen Pfeiler gesperrt.

      Seitdem wartet der Wind und läuft Runde um Runde über den Platz. Wissenschaftler beschuldigen lieber den hundertzweiundvierzig Meter hohen Turm, der die Luft fängt und hinabwirft. Ungeduldig klingt es trotzdem.
  language:
    title: Hopla und merci vielmols
    body: |
      Der älteste Text in so etwas wie Französisch wurde hier gesprochen, samt deutscher Übersetzung. 842 schworen sich zwei Enkel Karls des Großen die Treue, jeder in der Sprache der Soldaten des anderen. Seitdem wechselt Straßburg hin und her.

      Seine eigene Sprache ist das Elsässische, germanisch mit französischer Garnitur. Vielen Dank heißt merci vielmols, halb und halb. Nach dem Zweiten Weltkrieg wurden Schulkinder dafür bestraft, und Plakate verkündeten, Französisch zu sprechen sei schick. Heute plaudern vor allem Ältere darin, doch es steht inzwischen auf den Straßenschildern.

      Ein Wort ist nicht in Gefahr. Hopla heißt hoppla, los, bitte schön und tschüss. Und alle kennen das Lied vom Hans im Schnakenloch, der alles hat, was er will, und nicht will, was er hat.
landmarks:
  astronomical-clock:
    name: Astronomische Uhr im Münster
    teaser: Eine Maschine, die das Osterdatum ausrechnet.
    story: |
      Geh ins südliche Querhaus und schau oben auf das bemalte Gehäuse. Ein Kind, ein Jüngling, ein Krieger und ein Greis ziehen abwechselnd am Tod vorbei, einer je Viertelstunde. Das Gehäuse stammt aus der Renaissance, das Werk erneuerte Jean-Baptiste Schwilgué, der seit Kindertagen davon träumte und 1842 fertig wurde. Eine seiner Bewegungen braucht für einen Umlauf etwa sechsundzwanzigtausend Jahre.
  saint-thomas:
    name: Thomaskirche
    teaser: Eine protestantische Kirche mit einer Marmoroper im Chor.
    story: |
      Ganz hinten schreitet Marschall Moritz von Sachsen gelassen zu seinem Sarg hinab, während Frankreich den Tod aufzuhalten versucht. Er hatte für Ludwig XV. große Schlachten gewonnen, durfte als Protestant aber nicht ehrenvoll in Paris begraben werden und kam hierher. Der Bildhauer war Pigalle. Dreh dich nun zur Silbermann-Orgel. Mozart spielte sie 1778, ihr alter Spieltisch ist ausgestellt.
  european-parliament:
    name: Europäisches Parlament
    teaser: Die Spitze soll unfertig aussehen.
    story: |
      Schau auf den Rand des runden Turms, wo eine Seite in offenes Gerüst übergeht. Meist deutet man das als Bild eines Europas, das noch im Bau ist. Das Haus wurde 1999 eröffnet und heißt nach Louise Weiss, einer Journalistin und Kämpferin für das Frauenwahlrecht aus elsässischer Familie. Gedolmetscht wird in vierundzwanzig Sprachen. Deutschland liegt eine kurze Radfahrt entfernt, ohne Schlagbaum.
quiz:
  - ask: Warum tragen die zwei Söhne auf dem Kriegerdenkmal keine Uniform?
    options: [Sie waren Zivilisten, Sie waren Deserteure, Dem Bildhauer fehlte die Zeit, Sie kämpften auf verschiedenen Seiten]
  - ask: Womit wird die Terrine beim Baeckeoffe versiegelt?
    options: [Mit Teig, Mit Wachs, Mit Lehm, Mit Kohlblättern]
  - ask: Wer hütet den Wein von 1472?
    options: [Das Münster, Die Universitätsbibliothek, Das Krankenhaus, Das Rathaus]
  - ask: Auf wen wartet der Wind in der Sage?
    options: [Auf den Baumeister, Auf den Teufel, Auf einen Bischof, Auf einen Storch]
  - ask: Was bedeutet merci vielmols?
    options: [Vielen Dank, Bis bald, Guten Appetit, Macht nichts]
