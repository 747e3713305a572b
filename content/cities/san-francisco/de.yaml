name: San Francisco
tagline: Steile Straßen, weicher Nebel, zweite Chancen
chapters:
  origins:
    title: Die Flotte unter den Büros
    body: |
      Wer in der Innenstadt gräbt, stößt manchmal auf ein Schiff. Dutzende liegen unter dem Finanzviertel, mehrere Blocks vom Wasser entfernt.

      Dies war Land der Ohlone, auf dem Spanien 1776 ein Fort und eine Mission errichtete. Das spätere Dorf Yerba Buena nahm den Namen San Francisco an und hatte 1848 etwa tausend Einwohner. Dann kam die Nachricht vom Gold. Ende des nächsten Jahres waren es fünfundzwanzigtausend. Die Mannschaften liefen mit ihren Passagieren in die Berge und ließen Hunderte Schiffe leer in der Bucht zurück.

      Eine Stadt ohne Bauholz wusste sie zu nutzen. Eines wurde zum Gefängnis. Der Walfänger Niantic diente als Lager und Hotel. Man kippte Sand und Abfall zwischen die Rümpfe, bis die kleine Bucht verschwand, und die Stadt spazierte einfach über ihre eigene Flotte hinaus.
  food:
    title: Der Teig im Eimer
    body: |
      Einer der ältesten Einwohner San Franciscos muss täglich gefüttert werden. Es ist ein gärender Klumpen aus Mehl und Wasser, der Mutterteig der Bäckerei Boudin, die ihn auf den Goldrausch zurückführt. Als die Stadt nach dem Erdbeben von 1906 brannte, soll Louise Boudin ihn in einem Eimer gerettet haben.

      Das hiesige Sauerteigbrot ist so säuerlich, dass man lange den Nebel dafür verantwortlich machte. In den Siebzigerjahren fanden Forscher die wahre Ursache, ein Bakterium, und benannten es nach der Stadt. Inzwischen ist es in Backstuben auf der ganzen Welt aufgetaucht, was man hier selten erwähnt.

      Heb die Kruste für Cioppino auf, den Eintopf aus Tomaten und Meeresfrüchten der genuesischen Fischer von North Beach. Im Winter kommt er mit Taschenkrebs, und oft mit Lätzchen.
  hiddenGems:
    title: Eine Orgel, auf der die Bucht spielt
    body: |
      Geh an den Jachtclubs der Marina vorbei und folge einer schmalen Mole bis ganz ans Ende. Du erreichst eine Art kleine Tempelruine, aus deren Steinen Rohre ragen. Setz dich und leg das Ohr an eines davon.

      Das ist die Wellenorgel, 1986 vom Künstler Peter Richards und dem Steinmetz George Gonzalez für das Wissenschaftsmuseum Exploratorium gebaut. Ihre fünfundzwanzig Rohre reichen ins Wasser, und wenn die Wellen kommen und gehen, gurgeln, seufzen und pochen sie. Der behauene Granit um dich herum stammt von einem aufgelösten Friedhof.

      Die Musik ist leise und bei Flut am besten. Du musst Geduld haben und still werden, mit Alcatraz auf der einen Seite und dem Golden Gate auf der anderen. Vielleicht ist das der eigentliche Kniff dieses Instruments.
  legends:
    title: Auf Befehl des Kaisers
    body: |
      Im Jahr 1859 brachte ein ruinierter Kaufmann namens Joshua Norton einer Zeitung eine kurze Mitteilung. Er sei nun Kaiser der Vereinigten Staaten. San Francisco dachte darüber nach und beschloss mitzuspielen.

      Zwanzig Jahre lang inspizierte er mit Federhut die Straßen. Er löste den Kongress auf, der davon keine Notiz nahm, und gab eigene Geldscheine aus, die mancher annahm. Um diese Tatsachen wuchsen Legenden. Einmal soll er einen Mob aufgehalten haben, der auf chinesische Einwohner losging, indem er sich in den Weg stellte und das Vaterunser sprach. Kein Bericht der Zeit bestätigt das, doch die Stadt möchte, dass es stimmt.

      Ein Erlass wurde tatsächlich ausgeführt. Er befahl eine Brücke nach Oakland, und 1936, über ein halbes Jahrhundert nach seinem Tod, wurde sie eröffnet.
  language:
    title: Der Mann mit den drei Pünktchen
    body: |
      Einheimische sagen the City und zucken bei San Fran zusammen. Fast sechzig Jahre lang war ihr Ratgeber in solchen Fragen Herb Caen, ein Kolumnist, der seinen Klatsch mit drei Pünktchen aneinanderreihte. Er schrieb sogar ein Buch gegen den Spitznamen Frisco, den viele hier Geborene trotzdem stolz benutzen.

      Seinen Stoff sammelte Caen in Bars und Nachtclubs. In den Fünfzigern füllte sich North Beach mit den Dichtern der Beat Generation, die in Kellern zu Jazz lasen und sich im Buchladen City Lights trafen. Im April 1958, sechs Monate nach dem Start des sowjetischen Sputnik, borgte er sich dessen Endung und nannte sie Beatniks.

      Jack Kerouac hasste das Wort. Es ging dennoch um die Welt und kreist schon viel länger, als der Sputnik es tat.
landmarks:
  coit-tower:
    name: Coit Tower
    teaser: Das Geschenk einer Frau, die der Feuerwehr hinterherlief.
    story: |
      Lillie Hitchcock Coit rauchte Zigarren, verehrte Feuerwehrleute und hinterließ Geld zur Verschönerung ihrer Stadt. Das Ergebnis war 1933 diese gerillte Betonsäule auf dem Telegraph Hill. Jede Ähnlichkeit mit einer Feuerwehrspritze ist Zufall. Such drinnen die Wandbilder aus dem Arbeitsleben, gemalt während der Wirtschaftskrise. In der Bibliotheksszene greift ein Mann nach einem Buch von Karl Marx.
  lombard-street:
    name: Lombard Street
    teaser: Acht Haarnadelkurven für einen einzigen Häuserblock.
    story: |
      Dieser Block am Russian Hill war für frühe Autos zu steil. Also faltete man ihn 1922 in acht enge Kurven und pflasterte ihn mit roten Ziegeln. Hortensien füllen die Ecken. Nimm die Treppe am Rand und sieh zu, wie die Fahrer hinunterschleichen, nur in einer Richtung. Von oben, wo das Cable Car vorbeifährt, blickst du geradewegs zum Coit Tower hinüber.
  alcatraz:
    name: Alcatraz
    teaser: Das Grausamste an diesem Felsen war die Aussicht.
    story: |
      Dreh dich um und sieh, wie nah die Stadt wirkt. Für die Insassen dieses Bundesgefängnisses, von 1934 bis 1963, machten kalte Strömungen sie unerreichbar. Drei verschwanden auf einem Floß aus Regenmänteln, ließen Kopfattrappen in ihren Betten und wurden nie gefunden. Such die rote Schrift am Wasserturm. Sie erinnert an die indigenen Aktivisten, die 1969 die Insel besetzten.
quiz:
  - ask: Was liegt unter dem Finanzviertel begraben?
    options: [Eine Goldmine, Ein spanisches Fort, Verlassene Schiffe, Ein Bahnhof]
  - ask: Wie soll der Mutterteig von Boudin dem Feuer entkommen sein?
    options: [In einem Hut, In einem Kinderwagen, In einem Eimer, In einem Koffer]
  - ask: Woher stammt der behauene Stein der Wellenorgel?
    options: [Von einem Gefängnis, Von einem Friedhof, Von einer Bank, Von einer Mission]
  - ask: Was befahl Kaiser Norton zu bauen?
    options: [Eine Brücke nach Oakland, Einen Palast, Ein Opernhaus, Einen Tunnel nach Alcatraz]
  - ask: Welches Wort prägte Herb Caen?
    options: [Hipster, Yuppie, Hobo, Beatnik]
say:
  Caen: Kejn
  Cioppino: Tschoppino
