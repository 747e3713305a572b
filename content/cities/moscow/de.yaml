name: Moskau
tagline: Ring um Ring um eine rote Festung
chapters:
  origins:
    title: Komm zum Essen, Bruder
    body: |
      Moskaus erster Auftritt in der Geschichte ist eine Einladung. 1147 ließ Fürst Juri Dolgoruki einen Verbündeten dorthin bitten und gab ihm, wie die Chronik sagt, ein gewaltiges Mahl. Der Sohn des Verbündeten brachte einen Geparden mit, vielleicht auch nur dessen Fell.

      Damals war es ein hölzerner Vorposten im Wald. Die Mongolen brannten ihn nieder, und danach fanden seine Fürsten ihre Berufung darin, bei den Nachbarn die Steuern des Khans einzutreiben. Einer war so tüchtig, dass man ihn Iwan Geldbeutel nannte.

      Ende des 15. Jahrhunderts zahlte Moskau nicht mehr, und Iwan III. wollte die passende Festung. Er holte Italiener. Darum tragen die roten Kremlmauern dieselben Schwalbenschwanzzinnen wie die Burgen von Verona. Seither wächst die Stadt in Ringen, wie ein Baum.
  food:
    title: Was aus dem Haselhuhn wurde
    body: |
      In den Sechzigerjahren des 19. Jahrhunderts ging das reiche Moskau wegen eines einzigen Gerichts ins Restaurant Eremitage am Trubnaja-Platz. Sein Schöpfer Lucien Olivier soll die Soße hinter verschlossener Tür gerührt haben. In den Salat kamen Haselhuhn, Krebsschwänze und Kapern.

      Dann kam die Revolution, und Haselhuhn wurde knapp. Sowjetische Köche ersetzten. Aus dem Wild wurde Huhn, dann Fleischwurst. Möhren lieferten das Rosa der Krebse, Dosenerbsen vertraten die Kapern. Kartoffeln füllten die Lücken, und Fabrikmayonnaise deckte die Spuren zu.

      Das Ergebnis ging als Russischer Salat um die Welt. Daheim heißt er weiter Olivier, und Neujahr, so scherzt man, gilt erst, wenn eine Waschschüssel voll geschnippelt ist. Am besten schmeckt er zum Frühstück am ersten Januar.
  hiddenGems:
    title: Das Haus ohne Ecken
    body: |
      In einer krummen Gasse am Arbat stehen zwei weiße Zylinder, ineinandergeschoben und von Dutzenden sechseckiger Fenster durchbrochen. Über dem Eingang steht wie an einem Laden Konstantin Melnikow, Architekt.

      Er vollendete es 1929, ein Privathaus in einem Staat, der solche gerade abschaffte, indem er es zum Versuch im billigen Bauen erklärte. Die Wände sind Waben aus Ziegeln, die übrigen Löcher mit Schutt gestopft. Die ganze Familie schlief in einem goldenen Raum auf fest eingebauten Betten, denn er hatte Theorien über den Schlaf.

      Bald wollte Stalin Säulen, Melnikow wurde angeprangert und baute fast nichts mehr. Das Haus aber nahm ihm niemand. Über vierzig Jahre lebte er darin und malte in einem Atelier, in dem das Licht von so vielen Seiten kommt, dass eine Hand kaum Schatten wirft.
  legends:
    title: Die Bibliothek unter deinen Füßen
    body: |
      Als die byzantinische Prinzessin Sophia 1472 kam, um den Herrscher von Moskau zu heiraten, soll sie Wagenladungen von Büchern aus Konstantinopel mitgebracht haben. Darunter waren griechische und römische Werke, die es sonst nirgends gibt. Sie sah die hölzerne Stadt, dachte an Feuer und ließ alles in ein Gewölbe schaffen.

      Ihr Enkel Iwan der Schreckliche fügte Zauberbücher hinzu und versteckte die Sammlung so gut, dass das Geheimnis mit ihm starb. Wer ihr nahe kommt, erblindet angeblich.

      Sichere Belege, dass es sie je gab, fehlen, was niemanden entmutigt hat. Der Archäologe Ignati Stellezki widmete der Suche sein Leben und überredete sogar die Sowjetbehörden, ihn unter dem Kreml graben zu lassen. Er fand Gänge. Bei jeder Verlängerung der Metro hofft wieder jemand.
  language:
    title: Maskwa, mit A
    body: |
      Man schreibt Moskwa, aber wenn du es so aussprichst, klingst du wie Besuch aus dem hohen Norden. Moskauer machen aus jedem unbetonten O ein A. Milch, geschrieben moloko, wird zu malako. Das heißt Akanje, und weil dies die Hauptstadt war, wurde aus einem möglichen Fehler die Norm.

      Das übrige Russland äfft es träge gedehnt nach und verdächtigt die Moskauer zu glauben, das Leben ende am Autobahnring.

      Das wahre Duell läuft mit Sankt Petersburg, und es geht um Winzigkeiten. Der Bordstein heißt hier Bordjur und dort Porebrik. Der Hauseingang ist in Moskau ein Podjesd, in Petersburg eine vornehme Paradnaja. Bestell einen Döner, und nach einem Wort weiß jeder, mit welchem Zug du gekommen bist.
landmarks:
  ivan-the-great-bell-tower:
    name: Glockenturm Iwan der Große
    teaser: Zu seinen Füßen steht eine Riesenglocke, die nie geläutet hat.
    story: |
      Jahrhundertelang war dieser weiße Turm das Höchste in Moskau, und seine Glocken gaben allen anderen das Zeichen. Napoleons Truppen wollten ihn beim Abzug sprengen, doch er blieb stehen. Schau nun nach unten zur Zarenglocke. Sie wiegt etwa zweihundert Tonnen und sprang 1737 bei einem Brand, noch in der Gussgrube. Allein das abgebrochene Stück wiegt elf.
  bolshoi-theatre:
    name: Bolschoi-Theater
    teaser: Hier hatte Schwanensee Premiere und fiel durch.
    story: |
      Bolschoi heißt einfach groß. Über den acht Säulen lenkt Apoll vier Bronzepferde, ein Bild, das Russen vom Hundertrubelschein kennen. Bei der jüngsten Restaurierung bekam er ein Feigenblatt. Schwanensee wurde hier 1877 zum ersten Mal getanzt, und die Kritik hielt wenig davon. Tschaikowski starb, ohne zu erfahren, dass er das berühmteste Ballett der Welt geschrieben hatte.
quiz:
  - ask: Aus welchem Anlass wird Moskau zum ersten Mal erwähnt?
    options: [Ein Festmahl, Ein Brand, Eine Hochzeit, Eine Schlacht]
  - ask: Welcher Vogel gehörte in den ursprünglichen Oliviersalat?
    options: [Gans, Haselhuhn, Wachtel, Fasan]
  - ask: Welche Form haben die Fenster des Melnikow-Hauses?
    options: [Rund, Dreieckig, Sechseckig, Sternförmig]
  - ask: Woher sollen Prinzessin Sophias Bücher stammen?
    options: [Aus Alexandria, Aus Nowgorod, Aus Bagdad, Aus Konstantinopel]
  - ask: Was ist Akanje?
    options: [Ein gerolltes R, Verschluckte Endungen, Ein A statt unbetontem O, Sehr schnelles Sprechen]
say:
  Olivier: Oliwjeh
