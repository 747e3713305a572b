name: Taipeh
tagline: Eine Schale grüner Hügel, die Tag und Nacht dampft
chapters:
  origins:
    title: Die Verlierer, die den Tee fanden
    body: |
      Taipeh liegt auf dem Grund eines alten Sees, einst Heimat des Volkes der Ketagalan. Im 18. Jahrhundert kamen Siedler aus Fujian, mit ihren Göttern und ihren Fehden. Im Jahr 1853 kämpften zwei Lager um den Flusshafen Bangka, und die Verlierer flohen flussabwärts, die Statue ihres Stadtgottes im Gepäck.

      Sie hielten in Dadaocheng, einem Trockenplatz für Reis, und ihr Glück wendete sich. Bangkas Hafen versandete. Ein britischer Kaufmann, John Dodd, kostete den Oolong der umliegenden Hügel und verschiffte ihn nach New York, wo er Furore machte. Bald waren die Straßen voller Frauen, die Tee sortierten.

      Als die Qing-Regierung eine ummauerte Stadt wollte, wählte sie taktvoll die Reisfelder zwischen den Rivalen. Sie wurde 1884 fertig und hieß Taipeh, der Norden Taiwans.
  food:
    title: Achtzehn Falten
    body: |
      Taipehs berühmtestes Restaurant gibt es, weil ein Laden schlecht lief. Yang Bing-yi war 1948 vom chinesischen Festland gekommen, einer von über einer Million Menschen, die damals die Meerenge überquerten und die Küchen aller Provinzen mitbrachten. Er und seine Frau verkauften Speiseöl vom Fass. Dann gab es Öl in Dosen.

      Also räumten sie 1972 den halben Laden für Xiaolongbao frei, die mit Suppe gefüllten Teigtaschen aus der Gegend von Shanghai. Der Name auf dem Schild blieb, Din Tai Fung. Heute wird jede auf einundzwanzig Gramm gewogen und mit achtzehn Falten verschlossen.

      Die Suppe kommt als Gelee hinein und schmilzt im Dampf. Heb eine auf den Löffel, ritz den Teig an, schlürf und leg einen Faden Ingwer dazu. Jeder lässt genau einmal einen Schritt aus.
  hiddenGems:
    title: Das Dorf, das nie erlaubt war
    body: |
      Hinter dem Studentenviertel Gongguan, an einem alten Tempel vorbei, klammert sich ein Haufen grauer Häuschen an den Hang über dem Fluss Xindian. Das ist der Schatzhügel, und nichts davon war genehmigt.

      Am Anfang stand eine Flakstellung. Alte Soldaten vom Festland, die jedes Jahr mit der Heimkehr rechneten, bauten sich Zimmer aus Flusssteinen und übrigen Ziegeln, eines über dem anderen. Unten zogen sie Gemüse. Als die Stadt den Hang für einen Park räumen wollte, kämpften Studenten und Gelehrte um ihn, und 2010 öffnete er wieder als Künstlerdorf.

      Viele Bewohner waren da schon fortgezogen, doch einige Familien blieben. So führt eine Tür in ein Atelier und die nächste zu jemandes Mittagessen. Prüf das lieber, bevor du die Komposition bewunderst.
  legends:
    title: Das Schwert im Fluss
    body: |
      Jeden Abend steigen Scharen in Jiantan aus der Metro, auf dem Weg zum Nachtmarkt von Shilin. Kaum jemand denkt an den Namen der Station, der Schwertteich bedeutet.

      Die Sage gehört Koxinga, dem Getreuen der Ming, der 1662 die Niederländer aus Taiwan vertrieb. Als sein Heer den Fluss Keelung erreichte, peitschte ein ungeheurer Fischgeist die Wellen auf und ließ es nicht hinüber. Koxinga schleuderte sein Schwert ins Wasser, und der Fluss lag still. In Sturmnächten, hieß es, sah man die Klinge in der Tiefe leuchten.

      Historiker wenden ein, er sei nie so weit im Norden gewesen. Ein älterer Bericht sagt, das Schwert sei niederländisch gewesen und habe in einem Baum gesteckt. Die Menge drängt weiter zu den Austernomeletts. Was immer im Fluss war, den Verkehr hält es nicht mehr auf.
  language:
    title: Vom Kanu zur zehntausendfachen Pracht
    body: |
      Der Name von Taipehs ältestem Bezirk ist durch vier Sprachen gegangen. Die Ketagalan kamen zum Handeln in Einbäumen dorthin, die sie ungefähr Bangka nannten. Siedler, die Hokkien sprachen, schrieben den Klang auf und benannten den Ort danach.

      Die japanischen Herrscher wählten 1920 hübschere Zeichen, die sie Manka lasen, zehntausendfache Pracht. Nach dem Krieg kam das Mandarin, das dieselben Zeichen Wanhua liest. So versank das Kanu spurlos, außer bei den Alten, die nie aufhörten, Bangka zu sagen.

      Jahrzehntelang zahlten Kinder Strafe, wenn sie in der Schule etwas anderes als Mandarin sprachen. Hör heute in der Metro hin, wo die Stationen auf Mandarin, Hokkien, Hakka und Englisch angesagt werden. Zwischen zwei nahen Halten hat das Band kaum Zeit, zu allen gerecht zu sein.
landmarks:
  taipei-101:
    name: Taipei 101
    teaser: Ein Bambushalm von einem halben Kilometer, mit einer goldenen Kugel fürs Gleichgewicht.
    story: |
      Zähl die ausgestellten Abschnitte. Es sind acht mit je acht Etagen, denn die Zahl klingt wie reich werden. Die Scheiben an ihrem Fuß sind alte Münzen. Bei der Eröffnung 2004 war dies das höchste Gebäude der Erde, in einem Land der Taifune und Beben. Weit oben hängt eine Stahlkugel von sechshundertsechzig Tonnen, die gegen das Schwanken anpendelt.
  longshan-temple:
    name: Longshan-Tempel
    teaser: Hör auf das Klappern der Fragen an die Götter.
    story: |
      Siedler aus Fujian gründeten diesen Tempel 1738. Sieh dir vorn die bronzenen Drachensäulen an, und dann horch. Das Klappern kommt von roten Holzmonden, die paarweise zu Boden fallen. Einer nach oben und einer nach unten heißt ja. Ein amerikanischer Luftangriff zerstörte 1945 die Haupthalle, doch die Statue der Guanyin, Göttin des Mitgefühls, saß noch immer in der Asche.
  chiang-kai-shek-memorial-hall:
    name: Chiang-Kai-shek-Gedächtnishalle
    teaser: Für einen Machthaber gebaut, von einer Demokratie ausgeliehen.
    story: |
      Es sind neunundachtzig Stufen, Chiangs Alter nach chinesischer Zählung. Er regierte Taiwan unter Kriegsrecht, Tausende wurden eingesperrt oder hingerichtet, und so ist die Zukunft der Halle sehr umstritten. Dreh dich oben um. Auf diesem Platz forderten Studenten 1990 freie Wahlen, und sie bekamen sie. Auf dem großen Tor am anderen Ende steht heute Platz der Freiheit.
quiz:
  - ask: Welche Ausfuhr machte Dadaocheng reich?
    options: [Seide, Jade, Tee, Perlen]
  - ask: Was verkaufte Din Tai Fung am Anfang?
    options: [Fahrräder, Speiseöl, Arznei, Regenschirme]
  - ask: Wer baute die Häuser auf dem Schatzhügel?
    options: [Teehändler, Alte Soldaten, Buddhistische Nonnen, Japanische Ingenieure]
  - ask: Was warf Koxinga in den Fluss?
    options: [Seinen Helm, Eine Kanonenkugel, Ein goldenes Siegel, Sein Schwert]
  - ask: Was bezeichnete das Wort Bangka ursprünglich?
    options: [Ein Kanu, Einen Markt, Eine heiße Quelle, Einen Hirsch]
say:
  Xiaolongbao: Schiaulongbau
  Jiantan: Dschientan
  Xindian: Schindien
