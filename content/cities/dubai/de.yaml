name: Dubai
tagline: Ein Perlenhafen, der immer höher pokerte
chapters:
  origins:
    title: Eine Wette auf Schlamm
    body: |
      Im Jahr 1833 verließen rund achthundert Menschen mit Maktum bin Butti Abu Dhabi und siedelten an einem salzigen Meeresarm. Sie tauchten nach Perlen und lockten mit Zollfreiheit Händler aus Persien an. Dann kamen die Weltwirtschaftskrise und japanische Zuchtperlen, und Dubai hungerte.

      Mitte des 20. Jahrhunderts versandete sogar der Creek. Schiffe mussten weit vor der Küste entladen. Scheich Raschid wollte ihn ausbaggern lassen, was seine Einkünfte weit überstieg. Also lieh er Geld in Kuwait und verkaufte das Neuland, das aus dem Schlamm entstand.

      Es klappte. Die Fracht strömte herein, Jahre bevor man 1966 Öl fand. Neben dem von Abu Dhabi war dieses Öl nie viel, doch Dubai hatte seine Methode gefunden, erst bauen und dann mit Besuch rechnen.
  food:
    title: Einmal hupen für Tee
    body: |
      Spät nachts halten in Satwa oder an der Jumeirah-Straße Autos vor einem winzigen Laden mit Neonlicht und hupen. Ein Mann läuft mit einem Pappbecher heraus. Das ist die Cafeteria, wo der Bauarbeiter und der Lamborghini-Besitzer dasselbe bestellen.

      Das Getränk heißt Karak, schwarzer Tee, kräftig gekocht mit Kondensmilch, Zucker und Kardamom. Der Name kommt von einem Hindi-Wort für stark. Viele der Männer, die ihn zubereiten, stammen aus Kerala, jenseits des Arabischen Meeres.

      Bestell dazu ein blättriges Paratha, mit Streichkäse bestrichen und um zerdrückte, scharfe Chips Oman gerollt. Indisches Brot und omanische Chips, gegessen auf einem Parkplatz. Wer in Dubai aufgewachsen ist, bekommt in der Ferne Heimweh danach.
  hiddenGems:
    title: Rosa am Ende des Creek
    body: |
      Folge dem Creek landeinwärts, vorbei an den letzten hölzernen Daus, und er weitet sich zu Watt und Mangroven. Auf allen Seiten dröhnen Autobahnen. Mittendrin stehen Hunderte Flamingos herum, den Kopf verkehrt im Wasser.

      Das ist Ras Al Khor, der Kopf des Meeresarms. Seit 1985 steht es unter Schutz, auf einem der verlockendsten Bauplätze Arabiens. Es liegt an einer Zugroute zwischen Asien und Afrika, und jeder Winter bringt Strandläufer, Löffler und Schelladler, manche bis aus Russland.

      Du beobachtest sie aus einer Hütte am Ende eines abgeschirmten Stegs. Bring einen Flamingo mit dem Burj Khalifa dahinter auf eine Linie. Beide kommen auf einem einzigen dünnen Bein erstaunlich gut zurecht.
  legends:
    title: Antworte der Stimme nicht
    body: |
      Jeden Sommer verließen die Perlenboote Dubai für etwa vier Monate. Die Taucher sanken mit einer Klammer auf der Nase und einem Stein am Fuß hinab, Dutzende Male am Tag, und nachts schliefen sie in Reihen auf dem offenen Deck.

      Das war die Stunde von Bu Darya, dem Vater des Meeres. Die Seeleute beschrieben ihn als riesig und dunkel, halb Mensch, halb Fisch. Zwischen Nachtgebet und Morgengrauen kletterte er an Bord und raubte einen Schläfer. Oder er schrie im Wasser wie ein Ertrinkender und versenkte das Boot, das zu Hilfe kam.

      Koranverse, sagten die Mannschaften, vertrieben ihn. Ein Kapitän hatte allen Grund, die Geschichte lebendig zu halten. Kein Ausguck, der sie glaubte, ist je eingenickt.
  language:
    title: Wörter, die mit dem Schiff kamen
    body: |
      Das Arabisch des alten Dubai ist ein Frachtbrief. Ein Fenster ist eine Drischa, aus dem Persischen. Geradeaus heißt sida, aus dem Hindi. Ein Auto ist ein Motar, und du ahnst, wer das dagelassen hat.

      Der schönste Import steht auf den Dächern. Es ist der Bardschil, der Windturm, den Kaufmannsfamilien aus Südpersien mitbrachten. Nach vier Seiten offen, fängt er jede Brise und lässt sie ins Zimmer darunter fallen. Ihr Viertel am Creek hieß Bastakiya, nach ihrer Heimatstadt Bastak, und heißt heute Al Fahidi.

      Inzwischen kommen die meisten Einwohner aus dem Ausland, und geliehen wird andersherum. Nach einem Monat kann jeder Neuling ein Gespräch mit yalla beginnen, los geht's, und mit chalas beenden, genug.
landmarks:
  burj-khalifa:
    name: Burj Khalifa
    teaser: Ein Turm, geformt, um den Wind zu verwirren.
    story: |
      Folge einer Kante nach oben und sieh, wie die Terrassen spiralförmig zurückspringen. Weil sich die Form ständig ändert, finden Böen nie einen Rhythmus, der ihn aufschaukeln könnte. Der Turm wurde 2010 eröffnet und ist achthundertachtundzwanzig Meter hoch. Oben geht die Sonne später unter, darum wartet man im Ramadan in den höchsten Etagen ein paar Minuten länger aufs Fastenbrechen.
  burj-al-arab:
    name: Burj Al Arab
    teaser: Gesucht war ein Bau, den jeder mit wenigen Strichen zeichnen kann.
    story: |
      Dubai wollte ein Wahrzeichen, und der britische Architekt Tom Wright gab ihm das Segel eines Bootes. Das Hotel öffnete 1999 auf einer eigens aufgeschütteten Insel. Die weiße Seite zum Ufer hin ist tatsächlich Stoff, gewebt aus Glasfaser. Such nun die Scheibe nahe der Spitze. Das ist ein Hubschrauberlandeplatz, auf dem Roger Federer und Andre Agassi einmal Tennis spielten.
  dubai-fountain:
    name: Dubai Fountain
    teaser: In einem Land fast ohne Regen tanzt das Wasser.
    story: |
      Dieser See ist künstlich, und sein Wasserspiel stammt von dem kalifornischen Team, das auch jenes am Bellagio in Las Vegas entwarf. Seit 2009 tanzt es zu arabischen Liedern, Oper und Pop. Achte auf die Strahlen, die sich wie Arme wiegen, jeder von einem kleinen Unterwasserroboter gelenkt. Der dumpfe Schlag, den du spürst, ist Druckluft, die das Wasser hochhaushoch schießt.
quiz:
  - ask: Wofür lieh sich Scheich Raschid Geld in Kuwait?
    options: [Für Ölbohrungen, Für das Ausbaggern des Creek, Für eine Perlenflotte, Für einen Palast]
  - ask: Was ist Karak?
    options: [Ein Fladenbrot, Ein Dattelsirup, Ein starker Milchtee, Ein Fischeintopf]
  - ask: Welche Vögel versammeln sich zu Hunderten in Ras Al Khor?
    options: [Falken, Pelikane, Pfauen, Flamingos]
  - ask: Wie soll Bu Darya Boote angelockt haben?
    options: [Mit den Schreien eines Ertrinkenden, Mit einer Lampe, Mit verstreuten Perlen, Mit einer Trommel]
  - ask: Was ist ein Bardschil?
    options: [Ein Frachtboot, Ein Fenster, Ein Windturm, Ein Wasserkrug]
say:
  Burj: Burdsch
  Creek: Kriek
