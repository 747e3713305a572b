name: Dakar
tagline: Trommeln und bunte Boote an Afrikas Westspitze
chapters:
  origins:
    title: Die Republik der Fischer
    body: |
      Bevor Dakar Hauptstadt wurde, war es eine Republik von Fischern. Die Lebu lebten am Cap Vert, dem westlichsten Punkt des afrikanischen Festlands, als 1444 portugiesische Schiffe kamen. Europäer besetzten die kleine Insel Gorée und handelten dort mit versklavten Menschen. Gegenüber lag das Lebu-Dorf Ndakaaru.

      In den 1790er Jahren lösten sich die Lebu vom Königreich Cayor. Sie wählten ein Oberhaupt, den Serigne von Ndakaaru, und regierten sich durch Räte. Frankreich übernahm 1857 die Macht, baute Hafen und Eisenbahn und beherrschte später von hier aus Französisch-Westafrika.

      1960 wurde Dakar Hauptstadt des unabhängigen Senegal, mit einem Dichter als Präsidenten, Léopold Sédar Senghor. Die Lebu haben noch immer ihre Würdenträger und schieben noch immer ihre Boote durch die Brandung.
  food:
    title: Bleib auf deiner Seite der Schüssel
    body: |
      Ein Mittagessen in Dakar hat ein Gericht und viele Hände. Ceebu jën heißt einfach Reis mit Fisch, braucht aber den ganzen Vormittag. Der Fisch wird mit Petersilie, Knoblauch und Chili gefüllt und mit Maniok, Kohl und Karotten in Tomate geschmort. Zuletzt gart der Reis und trinkt die Brühe.

      Als Erfinderin gilt Penda Mbaye, eine Köchin aus Saint-Louis im Norden. Der Bruchreis war ein billiger Kolonialimport aus Indochina, und irgendwann mochte Senegal ihn lieber. 2021 erklärte die UNESCO das Gericht zum Kulturerbe.

      Setz dich an die gemeinsame Schüssel, nimm die rechte Hand und bleib bei dem Stück vor dir. Nach dem Fisch musst du nicht greifen. Dein Gastgeber zupft die besten Bissen ab und legt sie still auf deine Seite.
  hiddenGems:
    title: Was die Bauarbeiter zurückließen
    body: |
      Als chinesische Arbeiter in den 1980er Jahren Dakars großes Stadion fertig hatten, ließen sie ihr Lager zurück. Die langen, niedrigen Baracken standen unter Bäumen an der Straße nach Yoff. Die Künstler der Stadt, aus ihren Ateliers im Zentrum vertrieben, erkannten die Gelegenheit.

      Seit 1998 ist das Lager offiziell das Village des Arts. Es umfasst rund fünfzig Ateliers und eine Galerie. Maler, Töpfer und Fotografen arbeiten bei offener Tür, und Skulpturen aus geschweißtem Schrott stehen im Sand wie Nachbarn, die auf Neuigkeiten warten.

      Etwa alle zwei Jahre lockt die Biennale Dak'Art Sammler aus aller Welt an. Komm lieber an einem gewöhnlichen Nachmittag. Grüß ordentlich, frag, was gerade entsteht, und vielleicht bist du beim dritten Glas Tee noch da.
  legends:
    title: Der Hausherr der Inseln
    body: |
      Vor Dakars dicht bebauter Westküste liegen Inseln, auf denen niemand lebt. Die Lebu werden dir sagen, dass die Madeleine-Inseln schon besetzt sind. Sie gehören Leuk Daour, dem Schutzgeist der Stadt, der nachts in Gestalt eines Pferdes durch die Straßen ziehen soll.

      Mieter mag er nicht. Man erzählt, ein Franzose namens Lacombe habe dort ein Haus bauen wollen, und der Geist habe die Arbeit immer wieder zunichtegemacht. Die Führer zeigen bis heute die Ruine.

      Den Tieren hat das gutgetan. Die schwarzen Vulkanklippen sind heute ein Nationalpark, in dem Rotschnabel-Tropikvögel mit langen weißen Schwanzfedern brüten. Sogar die Baobabs wachsen niedrig und geduckt. Botaniker machen den Wind verantwortlich, doch es sieht sehr nach Respekt aus.
  language:
    title: Ich bin hier
    body: |
      Die Formulare sind französisch, aber Dakar lebt auf Wolof, und Wolof lässt sich nicht hetzen. Jemand fragt na nga def, wie geht es dir? Du antwortest maa ngi fi, ich bin hier. Dann folgen Familie, Gesundheit und dein Vormittag. Wie es auch steht, die Antwort lautet jàmm rekk, nur Frieden.

      Bedank dich mit jërëjëf, und du hörst ñoo ko bokk, wir teilen es. Das ist der Geist der Teranga, der Gastfreundschaft, die Senegal so schätzt, dass seine Fußballer Löwen der Teranga heißen.

      Nach Mitternacht geht die Sprache auf die Bühne. Mbalax, die Musik, die Youssou N'Dour aus Dakars Clubs in die Welt trug, heißt nach einem Wolof-Wort für einen Trommelrhythmus. Frag um vier Uhr früh, wie es geht. Alle sind noch hier.
landmarks:
  renaissance-monument:
    name: Monument der afrikanischen Renaissance
    teaser: Eine rund fünfzig Meter hohe Familie und ein ebenso großer Streit.
    story: |
      Ein Mann, eine Frau und ein Kind brechen aus einem alten Vulkanhügel hervor. Das Denkmal wurde 2010 zu fünfzig Jahren Unabhängigkeit enthüllt, gebaut hat es ein staatliches Atelier aus Nordkorea. Dakar stritt heftig über die Kosten und das knappe Kleid der Frau. Steig die lange Treppe hinauf und folge dem Finger des Kindes zum Atlantik. In der Mütze des Mannes steckt ein Aussichtsraum.
  house-of-slaves:
    name: Sklavenhaus
    teaser: Zwischen zwei geschwungenen Treppen öffnet sich eine kleine Tür zum Meer.
    story: |
      Stell dich in den Hof und schau zwischen die beiden Treppen. Ein dunkler Gang endet in einem Rechteck Ozean, der Tür ohne Wiederkehr. Historiker streiten, wie viele Gefangene gerade durch dieses Haus auf Gorée gingen. Sein langjähriger Kurator Boubacar Joseph Ndiaye machte es zum Mahnmal für all die Millionen, die aus Afrika verschleppt wurden. Besucher werden hier meist still. Lass dir Zeit.
quiz:
  - ask: Welches Volk gründete am Cap Vert eine Republik?
    options: [Die Lebu, Die Fulbe, Die Diola, Die Soninke]
  - ask: Was bedeutet Ceebu jën?
    options: [Huhn mit Zwiebeln, Reis mit Fisch, Hirse mit Milch, Lamm mit Erdnüssen]
  - ask: Was war das Village des Arts früher?
    options: [Ein Gefängnis, Ein Bahndepot, Ein Fischmarkt, Ein Bauarbeiterlager]
  - ask: In welcher Gestalt soll Leuk Daour umgehen?
    options: [Als Löwe, Als Schlange, Als Pferd, Als Pelikan]
  - ask: Was ist Teranga?
    options: [Eine Trommel, Ein Boot, Gastfreundschaft, Mut]
say:
  Ceebu: Tschebu
  jën: dschenn
  jërëjëf: dscheredscheff
