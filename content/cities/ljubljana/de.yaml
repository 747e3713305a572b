name: Ljubljana
tagline: Eine kleine Hauptstadt mit eigenem Drachen
chapters:
  origins:
    title: Ein Erdbeben und ein Architekt
    body: |
      Durch diese Lücke zwischen den Hügeln ziehen schon sehr lange Menschen. Im Moor vor der Stadt fand man ein über fünftausend Jahre altes Holzrad samt Achse. Die Römer blieben und bauten Emona. Unter den Habsburgern döste es als Provinzstadt Laibach vor sich hin.

      Geweckt wurde es in der Osternacht 1895, von einem Erdbeben. Bürgermeister Ivan Hribar nutzte die Gelegenheit und baute es als Hauptstadt der Slowenen wieder auf, die noch gar kein Land hatten.

      Dann kam Jože Plečnik aus Wien und Prag heim und machte daraus in über dreißig Jahren sein privates Athen. Er entwarf den Markt, die Bibliothek, die Ufer und die Laternen. Als eine Brücke zu eng wurde, behielt er sie und baute zwei dazu. Bei der Unabhängigkeit 1991 war die Hauptstadt schon fertig.
  food:
    title: Die Salatfrauen
    body: |
      Zehn Gehminuten vom Parlament, auf Boden, für den jeder Bauträger morden würde, hackt jemand Unkraut. Die Gärten von Krakovo ernähren Ljubljana seit Jahrhunderten und stehen unter Denkmalschutz.

      Die Frauen aus Krakovo und dem benachbarten Trnovo hießen Solatarice, Salatfrauen. Jeden Morgen schoben sie ihre Ware auf einem zweirädrigen Holzkarren zum Markt, der Ciza. Sie zogen ihr eigenes Saatgut und züchteten über Generationen einen so knackigen Salat, dass man ihn Laibacher Eis nannte. Seine krausen Blätter haben einen rötlichen Rand.

      Ein paar Karren siehst du noch auf dem Zentralmarkt, neben den Fässern mit Sauerkraut und sauren Rüben. Mach den Salat slowenisch an, mit dunkelgrünem Kürbiskernöl. Pass auf dein Hemd auf, das geht nie wieder raus.
  hiddenGems:
    title: Die Kaserne, die nicht weichen wollte
    body: |
      Als die jugoslawische Armee ihre Kaserne in der Metelkova-Straße verließ, machte man Künstlern und Friedensaktivisten Hoffnung auf die Schlüssel. Stattdessen kamen in einer Septembernacht 1993 die Abrissbagger. Rund zweihundert Leute eilten herbei und zogen zwischen die kaputten Mauern.

      Die Stadt stellte Wasser und Strom ab. Sie blieben trotzdem und flickten alles mit dem, was da war. Heute sind die alten Habsburgerbauten mit Mosaiken, Schrott und grinsenden Wesen überkrustet. Das Militärgefängnis ist ein Hostel, in dem jede Zelle von anderen Künstlern gestaltet wurde und man dafür zahlt, hinter Gittern zu schlafen.

      Tagsüber wirkt es verlassen. Komm nach elf, wenn ein halbes Dutzend Clubs gleichzeitig Punk, Jazz und Techno spielt. So viel Lärm hat die Armee wohl nie gemacht.
  legends:
    title: Jason biegt falsch ab
    body: |
      Nach dem Raub des Goldenen Vlieses musste Jason heim nach Griechenland, ohne dem Besitzer zu begegnen. Also ruderten die Argonauten der Sage nach die Donau hinauf, dann die Save, dann die kleine Ljubljanica, bis ihnen der Fluss ausging.

      Sie beschlossen, das Schiff zu zerlegen und über die Berge zur Adria zu tragen. Doch der Winter kam, und sie lagerten an einem großen Moor. Darin hauste ein Drache. Jason, der Erfahrung hatte, kämpfte, siegte und wurde so Ljubljanas erster Bürger.

      Historiker meinen, das Untier gehöre eigentlich zum heiligen Georg, dem Patron der Burgkapelle. Wie auch immer, sieh dir die Fahne an, die Kanaldeckel, die Fußballtrikots. Von Jason keine Spur. Die Stadt hält zum Drachen.
  language:
    title: Eine Grammatik für zwei
    body: |
      Die meisten Sprachen zählen eins und viele. Slowenisch zählt eins, zwei und viele. Es hat den Dual behalten, eigene Endungen für Paare, die fast alle Verwandten vor Jahrhunderten aufgaben. Gremo heißt gehen wir, wir alle. Greva heißt gehen wir, nur du und ich. Aus Versehen flirtet hier niemand.

      Der Name der Stadt klingt wie ljubljena, die Geliebte. Gelehrte bezweifeln den Zusammenhang, und die Einheimischen verschlucken ohnehin einiges und sagen Lublana.

      Trotzdem passt der Ort zu France Prešeren, der bewies, dass Slowenisch große Dichtung tragen kann. Er schrieb einen Sonettenkranz, dessen Anfangsbuchstaben den Namen Julija Primic ergaben. Sie heiratete einen anderen. Sein Denkmal auf dem Hauptplatz blickt auf ein kleines Relief von ihr, an einem Fenster gegenüber. Zum Dual kam es nie.
landmarks:
  castle:
    name: Burg von Ljubljana
    teaser: Die Stadt kaufte sie gebraucht und quartierte ihre Armen ein.
    story: |
      Trotz aller Türme hatte diese Burg wenige glanzvolle Bewohner. Sie war Zeughaus und Gefängnis, und nachdem die Stadt sie 1905 gekauft hatte, wohnten hier jahrzehntelang arme Familien. Such die Georgskapelle, deren Decke statt Engeln die Wappen der Landeshauptleute zeigt. Steig dann über die doppelte Wendeltreppe auf den Turm und halte im Norden nach den Alpen Ausschau.
  dragon-bridge:
    name: Drachenbrücke
    teaser: Für einen Kaiser gebaut, von vier Reptilien übernommen.
    story: |
      Die Jahreszahlen an der Brüstung feiern vierzig Regierungsjahre Franz Josephs, doch niemand hat je auf etwas anderes geschaut als auf die kupfernen Drachen. Die Brücke öffnete 1901, ein früher Versuch mit Stahlbeton. Zähl außer den vier großen Tieren auch die kleinen an den Laternen. Angeblich wedeln sie mit dem Schwanz, wenn eine Jungfrau hinübergeht. Gesehen hat es noch keiner.
  cathedral:
    name: Dom Sankt Nikolaus
    teaser: Die Geschichte eines ganzen Volkes, mit Türklinke.
    story: |
      Beginn mit den Bronzetüren, geschaffen zum Besuch von Johannes Paul II. im Jahr 1996. Auf der Haupttür wirbeln Jahrhunderte slowenischer Geschichte empor, und oben schaut der Papst aus einem Fenster. Aus der Seitentür beugen sich dir sechs Bischöfe entgegen. Innen ist alles rosa Marmor und Gold. Die Kuppel ist heute echt, war aber über ein Jahrhundert lang nur gemalt.
quiz:
  - ask: Welcher uralte Gegenstand wurde im Moor gefunden?
    options: [Ein Holzrad, Eine Goldmaske, Eine Bronzeglocke, Eine Steinflöte]
  - ask: Was ist eine Ciza?
    options: [Eine Salatsoße, Eine Hacke, Eine saure Rübe, Ein Marktkarren]
  - ask: Was ist aus dem Militärgefängnis der Metelkova geworden?
    options: [Eine Bibliothek, Eine Brauerei, Ein Hostel, Eine Schule]
  - ask: Wer kämpft in der Gründungssage mit dem Drachen?
    options: [Herkules, Jason, Attila, Odysseus]
  - ask: Wie viele brechen auf, wenn jemand greva sagt?
    options: [Einer, Zwei, Drei, Alle]
say:
  Plečnik: Pletschnik
  Prešeren: Prescheren
  Ciza: Zisa
