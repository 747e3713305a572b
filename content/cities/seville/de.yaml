name: Sevilla
tagline: Orangenblüten und das Silber Amerikas
chapters:
  origins:
    title: Ein Seehafen ohne Meer
    body: |
      Sevilla liegt rund achtzig Kilometer im Landesinneren und war zwei Jahrhunderte lang die Haustür Amerikas. Der Guadalquivir war tief genug für Hochseeschiffe und lang genug, um Piraten abzuschrecken.

      Schon die Römer nutzten den Hafen, und die Almohaden machten die Stadt zur Residenz, ehe Ferdinand III. sie 1248 einnahm. 1503 verfügte die Krone, dass aller Handel mit der Neuen Welt hier durchmusste. Silber, von Zwangsarbeitern in den Anden gefördert, kam karrenweise an Land, und auf den Stufen der Kathedrale verkaufte man versklavte Afrikaner. 1519 liefen Magellans fünf Schiffe aus. Eines kam nach der Weltumsegelung zurück.

      Doch die Schiffe wuchsen, und der Fluss versandete. 1717 ging das Monopol an Cádiz. Sevilla blieben die Paläste und viel Zeit, sie zu genießen.
  food:
    title: Süßes aus unsichtbarer Hand
    body: |
      In einem weiß gekalkten Torweg an der Plaza de San Ildefonso klingelst du und sprichst mit einer Wand. Eine Stimme sagt Ave María Purísima. Die erwartete Antwort lautet sin pecado concebida, ohne Sünde empfangen. Dann darfst du bestellen.

      In der Wand steckt eine hölzerne Drehlade, mit der Klausurnonnen ungesehen Handel treiben. Dein Geld fährt herum, und zurück kommt eine Schachtel Yemas de San Leandro. Das sind kleine Kegel aus Eigelb, in heißem Sirup zu Fäden gezogen und mit Zuckerkruste versiegelt. Die Augustinerinnen machen sie seit etwa vier Jahrhunderten.

      Warum so viel Eigelb? Angeblich klärten die Winzer ihren Sherry mit Eiweiß und schenkten den Rest den Klöstern. Selten wurde ein Almosen so gut vergolten.
  hiddenGems:
    title: Der schlechteste Mensch der Welt
    body: |
      Wenige Minuten von den Schlangen der Kathedrale lädt dich eine Kirche ein, auf ihren Stifter zu treten. Auf seiner Grabplatte steht, hier lägen die Gebeine des schlechtesten Menschen, der je gelebt habe.

      Miguel Mañara wählte die Worte selbst. Der reiche junge Adlige, später oft mit Don Juan verwechselt, verlor 1661 seine Frau und verschrieb sich einer Bruderschaft, die Ertrunkene und Hingerichtete begrub. Er baute das Hospital de la Caridad für die Ärmsten und holte die besten Künstler der Stadt.

      Gleich am Eingang malte Valdés Leal ein Skelett, das eine Kerze löscht, und einen verwesenden Bischof im Sarg. Murillo, zuständig für die sanfteren Szenen, soll gesagt haben, man müsse sich die Nase zuhalten. Das Haus nimmt bis heute mittellose alte Männer auf.
  legends:
    title: Der Kopf des Königs
    body: |
      In einer engen Altstadtstraße blickt ein steinerner König aus einer Nische. Die Straße heißt Cabeza del Rey Don Pedro, Kopf des Königs Peter, und der Sage nach ist das ein Geständnis.

      Eines Nachts im 14. Jahrhundert ging Peter I. verkleidet aus, geriet mit einem Adligen in Streit und tötete ihn. Eine alte Frau beugte sich mit einer Öllampe aus dem Fenster. Sie sah kein Gesicht, hörte aber die Knie des Täters knacken, und ganz Sevilla wusste, wessen Knie das taten. Tags darauf forderte die Familie Gerechtigkeit. Der König schwor, den Kopf des Mörders am Tatort auszustellen.

      Dann sprach die Zeugin. Peter hielt Wort und ließ seinen eigenen Kopf anbringen, als Skulptur. Die Gasse daneben heißt Candilejo, nach ihrer Lampe.
  language:
    title: Ein Rätsel auf jedem Bus
    body: |
      Es steht auf Bussen, Kanaldeckeln und der Fahne. Die Buchstaben N und O, eine Art Acht, dann D und O.

      Die Acht ist ein Wollstrang, madeja. Laut gelesen ergibt das no madeja do, und so sagt man in Sevilla no me ha dejado, sie hat mich nicht verlassen. Der Überlieferung nach verlieh Alfons X. das Motto, als die Stadt gegen seinen aufständischen Sohn zu ihm hielt. Das Wortspiel klappt am besten im hiesigen Akzent, der Konsonanten für freiwillig hält. Das S am Ende wird zum Hauch, und pescadito, Fischlein, kommt als pescaíto.

      Dieselbe Sparsamkeit macht aus mi alma, meine Seele, miarma. So nennen dich Kellner und Wildfremde. Die übrigen Andalusier hören es so oft, dass sie die Sevillaner miarmas nennen.
landmarks:
  giralda:
    name: Die Giralda
    teaser: Ein Minarett mit Glockenstuhl als Hut und Rampen statt Treppen.
    story: |
      Such die Linie, an der ein Glaube den anderen ablöst. Der Ziegelschaft mit dem Rautennetz ist ein Minarett der Almohaden, vollendet 1198. Der Glockenstuhl kam im 16. Jahrhundert dazu. Ganz oben dreht sich eine Frau aus Bronze im Wind, und dieses Drehen gab dem Turm den Namen. Innen steigst du über Rampen hinauf, breit genug für einen Reiter.
  alcazar:
    name: Königlicher Alcázar
    teaser: Der Palast eines christlichen Königs, dessen Wände Allah preisen.
    story: |
      Bleib im großen Hof stehen und studiere die Fassade. Eine gotische Inschrift nennt Peter I. von Kastilien, und ein blauweißes arabisches Schriftband sagt, es gebe keinen Sieger außer Gott. Peter baute den Palast in den 1360er Jahren mit muslimischen Handwerkern, manche schickte sein Verbündeter aus Granada. Such im Puppenhof die winzigen Gesichter, die sich am Ansatz eines Bogens verstecken.
  plaza-de-espana:
    name: Plaza de España
    teaser: Ganz Spanien als Reihe gekachelter Bänke.
    story: |
      Der große Ziegelbogen soll eine Umarmung sein, geöffnet zum Fluss und nach Amerika. Aníbal González entwarf ihn für die Iberoamerikanische Ausstellung von 1929. Die vier Brücken stehen für Spaniens alte Königreiche. Geh an der Mauer entlang, wo die Provinzen je eine Kachelnische mit Karte und Geschichtsszene haben. Spanische Besucher steuern sofort ihre eigene an und setzen sich fürs Foto.
quiz:
  - ask: Welche Stadt übernahm Sevillas Monopol im Amerikahandel?
    options: [Cádiz, Málaga, Barcelona, Huelva]
  - ask: Wie reichen die Nonnen von San Leandro ihre Süßigkeiten heraus?
    options: [Von einem Balkon, Vom Glockenturm, Durch einen Weinkeller, Über eine Drehlade]
  - ask: Wen begrub Miguel Mañaras Bruderschaft?
    options: [Ertrunkene und Hingerichtete, Stierkämpfer, Könige, Bischöfe]
  - ask: Was verriet König Peter in der Sage?
    options: [Sein Ring, Seine knackenden Knie, Sein Pferd, Sein Parfüm]
  - ask: Was ist die Acht in Sevillas Motto?
    options: [Eine Kette, Zwei Orangen, Ein Wollstrang, Eine Sanduhr]
say:
  madeja: madecha
  dejado: dechado
  Giralda: Chiralda
