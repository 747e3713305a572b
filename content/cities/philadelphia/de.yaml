name: Philadelphia
tagline: Bruderliebe, sehr offen ausgedrückt
chapters:
  origins:
    title: Des Königs Schulden, des Quäkers Raster
    body: |
      Karl II. schuldete einem toten Admiral ein Vermögen und hatte kein Geld. Also bezahlte er 1681 dessen Sohn mit amerikanischem Wald. William Penn war Quäker, hatte für seinen Glauben im Gefängnis gesessen und wollte einen Ort gründen, wo das niemandem geschah. Er kaufte das Land noch einmal von den Lenape, die darauf lebten, und nannte seine Stadt Bruderliebe, auf Griechisch.

      Penn erinnerte sich an Londons Pest und den großen Brand. Er zog breite, gerade Straßen zwischen zwei Flüssen, mit fünf Plätzen und einem Garten um jedes Haus. Die Siedler zerstückelten prompt die Gärten und drängten sich am Hafen. Seine Söhne betrogen die Lenape.

      Doch die Toleranz schlug Wurzeln. So war dies 1776 der natürliche Ort, an dem sich Leute trafen, die über alles stritten, und ein Land ausriefen.
  food:
    title: Drei Wörter am Fenster
    body: |
      Um 1930, so erzählt man, hatte der Würstchenverkäufer Pat Olivieri seine eigene Ware satt. Er briet Rindfleischreste mit Zwiebeln und legte sie in ein Brötchen. Ein Taxifahrer roch es und wollte auch eins. Der Käse kam später, und mit ihm das Cheesesteak.

      Pat's steht noch an der Passyunk Avenue und funkelt über die Kreuzung seinen Rivalen Geno's an. Um zwei Uhr nachts, wenn die Bars schließen, ist die Schlange lang und für Sätze keine Zeit. Nenn die Anzahl, den Käse und ob du Zwiebeln willst. One Whiz wit heißt eins, Schmelzkäse, mit. Dann beug dich weit vor, deinen Schuhen zuliebe.

      Als ein Präsidentschaftskandidat Schweizer Käse verlangte, sprach das ganze Land davon. Einheimische verraten dir leise, dass das Sandwich mit Schweinebraten ohnehin besser ist.
  hiddenGems:
    title: Der Baum, den es nur im Garten gibt
    body: |
      Nimm die Straßenbahn in den Südwesten, hinter die Bahngleise, und du stehst vor einem steinernen Bauernhaus auf einer Wiese am Schuylkill. John Bartram, ein Quäker und Bauer mit wenig Schulbildung, kaufte dieses Land 1728. Es ist der älteste erhaltene botanische Garten des Landes.

      Er durchstreifte die Kolonien, sammelte Samen und schickte sie kistenweise nach England, wo seine Ahorne und Magnolien Herbst und Frühling neu färbten. In Georgia stießen er und sein Sohn William auf einen kleinen Baum mit Blüten wie Kamelien. Er wurde Franklinia genannt, nach ihrem Freund Benjamin Franklin, und William brachte Samen heim.

      Wenige Jahrzehnte später war er aus der Wildnis verschwunden. Jede lebende Franklinia stammt wohl von diesen Samen ab. Komm im Spätsommer, dann kannst du an einer riechen.
  legends:
    title: Das Kästchen des Einsiedlers
    body: |
      Im Jahr 1694 ließen sich vierzig gelehrte Männer aus Deutschland in der Waldschlucht des Wissahickon nieder, um auf das Ende der Welt zu warten. Ihr Anführer Johannes Kelpius war ein junger Mystiker aus Siebenbürgen. Sie schrieben Lieder, unterrichteten Nachbarskinder und beobachteten den Himmel durchs Fernrohr. Die Welt ging weiter.

      Auf dem Sterbebett, sagt die Legende, gab Kelpius einem Jünger ein versiegeltes Kästchen, das er in den Fluss werfen sollte. Der versteckte es und meldete Vollzug. Kelpius sagte ihm genau, wo es lag. Entsetzt gehorchte er, und als es das Wasser berührte, blitzte und donnerte es. Manche vermuten darin den Stein der Weisen.

      Die Schlucht ist heute ein Park. An der Hermit Lane gilt eine Steinkammer als seine Höhle. Spielverderber meinen, darin sei Milch gekühlt worden.
  language:
    title: Ein Hauptwort genügt
    body: |
      Philadelphia hat ein Wort, das jedes beliebige Hauptwort ersetzen kann. Es lautet Jawn. Gib mir mal das Jawn. Gehst du heute Abend zum Jawn? Es kann ein Ding sein, ein Ort, eine Party oder ein Mensch. Entstanden ist es in den schwarzen Vierteln aus dem Wort joint, und inzwischen steht es im Wörterbuch.

      Der Akzent ist ebenso eigen. Wasser heißt wooder statt water, die Eagles sind die Iggles, und ein langes Sandwich ist ein Hoagie. Schauspieler geben fast immer auf und machen New York nach.

      Dabei ist kaum ein Akzent besser erforscht. Jahrzehntelang schickte der Linguist William Labov Studenten der University of Pennsylvania los, um an Türen zu klopfen und Leute zum Reden zu bringen. Er fand, dass die Vokale hier nie stillhalten und dass meist gut vernetzte Frauen den Wandel anführen.
landmarks:
  independence-hall:
    name: Independence Hall
    teaser: Zwei Dokumente, ein Saal und den ganzen Sommer geschlossene Fenster.
    story: |
      Im Saal links vom Eingang wurde 1776 die Unabhängigkeitserklärung beschlossen und elf Jahre später die Verfassung geschrieben, bei geschlossenen Fenstern, der Lauscher wegen. Drinnen steht Washingtons Stuhl mit einer geschnitzten halben Sonne. Benjamin Franklin sagte, er habe sich lange gefragt, ob sie auf- oder untergehe. Schau auch zum Turm hinauf. Dort hing einst die Freiheitsglocke.
  rocky-steps:
    name: Die Rocky-Treppe
    teaser: Zweiundsiebzig Stufen. Gib zu, du willst es.
    story: |
      Oben steht ein großes Kunstmuseum, aber sieh, was die Leute unterwegs tun. Sie rennen, drehen sich um und reißen die Arme hoch wie Sylvester Stallone 1976. Die Szene war eine der ersten mit der Steadicam, deren Erfinder sie hier erprobt hatte, indem er seiner Freundin nachlief. Blick von oben die Allee hinunter zum Rathaus. Die Figur auf dem Turm ist William Penn.
  rodin-museum:
    name: Rodin-Museum
    teaser: Das Geschenk eines Kinokönigs, mit dem Höllentor am Eingang.
    story: |
      Jules Mastbaum wurde mit Kinos reich und kaufte drei Jahre lang Rodins, so schnell er konnte. Er starb, bevor dieser kleine Tempel 1929 öffnete. Geh am Denker vorbei durch den Garten zum Höllentor, das der Bildhauer nie in Bronze sah. Schau über die Türflügel, zwischen die stürzenden Leiber. Dort sitzt der Denker noch einmal, klein, an dem Platz, für den er geschaffen wurde.
quiz:
  - ask: Warum gab Karl II. William Penn Land?
    options: [Um Schulden zu begleichen, Als Hochzeitsgeschenk, Um ein Schiff zu bezahlen, Als Preis für ein Buch]
  - ask: Was kommt mit dem Wort wit aufs Cheesesteak?
    options: [Paprika, Senf, Pilze, Zwiebeln]
  - ask: Nach wem ist der seltene Baum der Bartrams benannt?
    options: [George Washington, Benjamin Franklin, William Penn, Thomas Jefferson]
  - ask: Worauf warteten Kelpius und seine Gefährten?
    options: [Auf ein Schiff nach Hause, Auf eine Begnadigung, Auf das Ende der Welt, Auf einen Kometen]
  - ask: Wofür kann das Wort Jawn stehen?
    options: [Für jede Farbe, Für jedes Hauptwort, Für jede Zahl, Für jeden Gruß]
say:
  Jawn: Dschohn
  Schuylkill: Skuhkill
