name: Hongkong
tagline: Ein duftender Hafen, bis zum Himmel gestapelt
chapters:
  origins:
    title: Neunundneunzig Jahre
    body: |
      Der Name bedeutet duftender Hafen, wohl nach dem Räucherwerk, das einst in einer kleinen Bucht bei Aberdeen verschifft wurde. Die Fracht, die alles änderte, war Opium. Als China den Handel stoppen wollte, zog Großbritannien in den Krieg und nahm 1841 die Insel.

      Außenminister Lord Palmerston war wenig beeindruckt. Er sprach von einer öden Insel mit kaum einem Haus, obwohl dort Tausende lebten. 1860 kam Kowloon hinzu. 1898 erhielten die Briten die viel größeren New Territories, allerdings nur zur Pacht. Neunundneunzig Jahre schienen so gut wie ewig.

      Es kamen Flüchtlinge, dann Fabriken, dann Banken. Die Stadt wuchs über das Pachtland, bis sich kein Teil mehr abtrennen ließ. Und so fiel 1997, in einer verregneten Nacht, alles an China zurück.
  food:
    title: Tee durch den Strumpf
    body: |
      Für Seidenstrumpf-Milchtee braucht es keine Strümpfe. Der Name kommt vom langen Stofffilter, der mit der Zeit genau den passenden Braunton annimmt.

      Nach dem Zweiten Weltkrieg konnten sich die wenigsten Hongkonger ein westliches Restaurant leisten. Also schufen die einfachen Lokale, die Cha Chaan Teng, eigene Fassungen. Aus dem Nachmittagstee wurde ein starker Ceylon, mehrmals durch den Stoff gegossen und mit Kondensmilch besänftigt. Makkaroni kamen mit Schinken in die Frühstückssuppe. Die Teetechnik steht heute auf der Kulturerbeliste der Stadt.

      Teil dir einen Tisch, bestell schnell und nimm ein Ananasbrötchen dazu, das keine Ananas enthält. Schwankst du zwischen Tee und Kaffee, trink beides aus einer Tasse. Das ist Yuenyeung, benannt nach den Mandarinenten, dem ungleichen, unzertrennlichen Paar.
  hiddenGems:
    title: Das Dorf vor dem Wald
    body: |
      Rund drei Viertel von Hongkong sind Landschaft, und im äußersten Nordosten liegt ein Dorf ohne Straße. Nach Lai Chi Wo kommst du mit dem Boot oder in zwei Stunden zu Fuß.

      Hakka-Familien ließen sich hier vor über dreihundert Jahren nieder. Sie bauten etwa zweihundert Häuser in engen Reihen hinter einer Mauer und hüteten am Hang einen Feng-Shui-Wald, den niemand fällen durfte. Am Ufer breiten Mangroven Wurzeln aus wie gewellte Bänder. Ab den 1960er Jahren gingen die Jungen fort, viele in britische Restaurantküchen, und die Felder verwilderten.

      Nun sind einige zurück, zusammen mit neuen Bauern. Es wurde wieder Reis gepflanzt. Und im Schatten der Bäume wächst etwas, das die Ahnen nie versucht haben, Kaffee aus Hongkong.
  legends:
    title: Der neunte Drache
    body: |
      Kowloon heißt neun Drachen. Zähl die Berge dahinter, sagt die Legende, und du merkst, dass einer fehlt.

      In den 1270er Jahren flohen die letzten Song vor den Mongolen nach Süden, mit zwei kleinen Brüdern, die nacheinander Kaiser wurden. An diesem Hafen fanden sie tatsächlich Zuflucht. Der Kindkaiser soll zu acht Gipfeln aufgeblickt und erklärt haben, in jedem müsse ein Drache wohnen. Ein Höfling verbesserte ihn behutsam. Es seien neun, denn auch ein Kaiser sei ein Drache.

      Die Dynastie endete 1279 in einer Seeschlacht, der jüngere Bruder ertrank. Zur Erinnerung meißelten die Einheimischen Sung Wong Toi in einen Felsen, Terrasse der Song-Könige. Ein Stück davon liegt in einem kleinen Garten, und eine U-Bahn-Station trägt heute den Namen.
  language:
    title: Gieß Öl nach
    body: |
      Vor einer Prüfung oder einem Marathon schicken dir Hongkonger Freunde zwei rätselhafte englische Wörter. Add oil, gieß Öl nach. Das ist wörtlich das kantonesische ga yau, heißt halt durch und steht seit 2018 im Oxford-Wörterbuch.

      Der Verkehr läuft in beide Richtungen. Aus dem Bus machte das Kantonesische baa-si. Ein Taxi ist ein dik-si, die Erdbeere, strawberry, eine si-do-be-lei. Jede Silbe trägt einen von sechs Tönen, ein Paradies für Wortspiele. Acht klingt wie reich werden und vier wie Tod, weshalb vielen Hochhäusern der vierte Stock fehlt.

      Wenn du nur eine Wendung lernst, dann m-goi. Sie heißt bitte, danke und Verzeihung, ruft den Kellner und teilt die Menge. Nur für Geschenke taugt sie nicht. Die haben ihr eigenes Danke, do-je.
landmarks:
  clock-tower:
    name: Uhrturm von Kowloon
    teaser: Der Bahnhof ist fort, seine Uhr wartet noch.
    story: |
      Dieser Turm aus Backstein und Granit wirkt etwas einsam, und das ist er auch. Er wurde 1915 als Teil des Endbahnhofs der Strecke aus Kanton fertig. Für unzählige Ankömmlinge war er das erste Bild eines neuen Lebens. 1978 riss man den Bahnhof trotz Protesten ab, nur der Turm blieb. Die Star Ferry, die jene Reisenden weiterbrachte, legt noch immer nebenan ab.
  statue-square:
    name: Statue Square
    teaser: Die Royals sind weg, ein Bankier hat den Platz für sich.
    story: |
      Einst thronte hier Königin Victoria zwischen anderen königlichen Bronzen, bis die japanischen Besatzer sie zum Einschmelzen abholten. Sie überstand es und zog in einen Park. Der Mann vor dir ist Sir Thomas Jackson, ein Bankier. Geh hinüber zu seiner Bank und such die Löwen Stephen und Stitt, 1941 von Splittern gezeichnet. Sonntags verbringen philippinische Hausangestellte auf dem Platz ihren freien Tag.
  tai-kwun:
    name: Tai Kwun
    teaser: Festnahme, Prozess und Haft unter einer Adresse.
    story: |
      Das Gericht mit den Säulen ist die mittlere Stufe einer sehr praktischen Anlage. Unterhalb lag die Polizeizentrale, oberhalb das Victoria-Gefängnis, sodass ein Verdächtiger im selben Block angeklagt, verurteilt und eingesperrt wurde. Man nannte sie Tai Kwun, die große Wache. Auch Ho Chi Minh saß hier ein. Seit 2018 ist sie ein Kunstzentrum. Geh hinauf und schau in die Zellen.
quiz:
  - ask: Für wie lange pachtete Großbritannien die New Territories?
    options: [Fünfzig Jahre, Neunundneunzig Jahre, Hundertfünfzig Jahre, Fünfundzwanzig Jahre]
  - ask: Was ist Yuenyeung?
    options: [Entenbraten, Ein Ananasbrötchen, Tee mit Kaffee, Makkaronisuppe]
  - ask: Was wird in Lai Chi Wo neuerdings angebaut?
    options: [Kaffee, Oliven, Baumwolle, Hopfen]
  - ask: Wer ist in der Legende der neunte Drache von Kowloon?
    options: [Ein mongolischer General, Ein Fischer, Der Kindkaiser, Eine Meeresgöttin]
  - ask: Was meinen Freunde mit „add oil“?
    options: [Zahl die Rechnung, Mach langsam, Iss mehr, Halt durch]
say:
  Kowloon: Kauluhn
  do-je: do dse
