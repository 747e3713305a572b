name: Nashville
tagline: Wo dein Kellner den besseren Song geschrieben hat
chapters:
  origins:
    title: Präsentiert von einer Lebensversicherung
    body: |
      Nashville wurde 1779 von Siedlern gegründet, die am Weihnachtstag den zugefrorenen Cumberland überquert haben sollen. Es wurde ein ehrbarer Ort der Hochschulen, Banken und Bibeldrucker und ließ sich gern Athen des Südens nennen. Fiedeln waren nicht vorgesehen.

      Dann eröffnete 1925 eine Versicherung einen Radiosender, um Policen zu verkaufen. Er hieß WSM, die englische Abkürzung für wir schützen Millionen. Eines Samstagabends durfte ein alter Farmer fiedeln, und es hagelte Briefe. Die Sendung folgte auf ein Klassikprogramm, und so scherzte der Ansager, nach der großen Oper komme nun die Grand Ole Opry.

      Das feine Nashville schämte sich zu Tode. Doch Sänger kamen, um gesendet zu werden, und Studios, um sie aufzunehmen. Die Sendung läuft bis heute.
  food:
    title: Rache mit Gewürzgurke
    body: |
      Thornton Prince war ein gut aussehender Mann, der einmal zu oft spät heimkam. Die Familie erzählt es so. An einem Sonntagmorgen in den Dreißigern briet ihm seine Freundin wie immer sein Hähnchen und gab allen scharfen Pfeffer daran, den sie finden konnte. Dann wartete sie.

      Er war begeistert. Er tüftelte das Rezept aus und eröffnete eine Bude. Ihr Name ist ungerechterweise vergessen.

      Hot Chicken wird mit Cayenne und Bratfett dunkelrot gepinselt und mit Gurkenscheiben auf Weißbrot gelegt. Rund siebzig Jahre aß man es vor allem im schwarzen Nashville, auch wenn Stars der Opry nach der Show hereinschlüpften. Heute wird es weltweit kopiert, und Prince's ist dank seiner Großnichte André Prince Jeffries noch in der Familie. Bestell das milde. Es ist nicht mild.
  hiddenGems:
    title: Der Stern auf dem Hügel
    body: |
      Südlich der Innenstadt, auf einem Hügel zwischen Autobahnen, laufen niedrige Kalksteinmauern im Zickzack durchs hohe Gras. Das ist Fort Negley, das größte steinerne Fort des Bürgerkriegs im Binnenland, und vielleicht bist du dort ganz allein.

      Nashville fiel 1862 an die Union, und Menschen auf der Flucht vor der Sklaverei strömten in die Stadt. Die Armee ließ über zweitausendsiebenhundert schwarze Arbeiter am Fort bauen. Manche kamen freiwillig, andere holte man mit Gewalt, sogar aus der Kirche. Hunderte starben, und nur wenige wurden bezahlt. Die Überlebenden gründeten am Fuß des Hügels ein Viertel.

      Als Investoren die Hänge bebauen wollten, wehrten Nachkommen und Historiker sie ab. Die Arbeiterlisten der Armee waren erhalten, und die Namen wurden hier seither laut verlesen. Das dauert lange.
  legends:
    title: Was die Königin sagte
    body: |
      Frag, warum dies die Music City ist, und man erzählt dir von Königin Victoria. Mit Cowboyhüten hat die Geschichte nichts zu tun.

      Die Fisk University wurde nach dem Bürgerkrieg für befreite Sklaven gegründet und war 1871 fast bankrott. Neun Studierende gingen auf Tournee. Hotels wiesen sie ab, und sie verdienten wenig, bis sie die Spirituals ihrer Eltern sangen, die kaum ein Außenstehender kannte. Im Jahr 1873 traten die Jubilee Singers vor der Königin auf. Sie soll so gerührt gewesen sein, dass sie erklärte, sie müssten aus einer Stadt der Musik kommen.

      Belegt ist der Satz nicht, und den Spitznamen verbreitete viel später ein Radioansager. Doch die Sänger gab es wirklich, und die Jubilee Hall, die ihre Stimmen bauten, steht noch.
  language:
    title: Eine Stadt spricht in Zahlen
    body: |
      Hör zwei Musikern vor einem Auftritt am Broadway zu, und vielleicht sagt einer fünfzehn elf, vierundvierzig elf. Der andere nickt. Er hat soeben ein Lied gelernt.

      Das ist das Nashville Number System. Ende der Fünfziger mussten Studiomusiker in drei Stunden mehrere Titel einspielen, und viele konnten keine Noten lesen. Neal Matthews, der mit den Jordanaires hinter Elvis sang, begann Akkorde als Zahlen zu notieren. Die Eins ist das Zuhause, Vier und Fünf sind die Nachbarn. Will der Sänger eine andere Tonart, muss nichts umgeschrieben werden. Ein Akkord, der ausklingen darf, ist ein Diamant.

      Bands zeigen es sogar mit den Fingern an, und so spielen Fremde die ganze Nacht zusammen. Die Straßennamen sind schwerer. An Demonbreun, benannt nach einem frankokanadischen Pelzhändler, scheitern Neulinge seit zwei Jahrhunderten.
landmarks:
  parthenon:
    name: Parthenon
    teaser: Das Athen des Südens nahm seinen Spitznamen wörtlich.
    story: |
      Diese Kopie in Originalgröße entstand 1897 aus Gips und Holz für eine Ausstellung. Niemand brachte es übers Herz, sie abzureißen, also baute man sie in Beton neu. Schau zu den Giebeln, wo alle Götter noch ihre Köpfe haben. Drinnen steht eine fast dreizehn Meter hohe vergoldete Athene des hiesigen Bildhauers Alan LeQuire. Die kleine Siegesgöttin in ihrer Hand ist so groß wie ein stattlicher Mann.
  country-music-hall-of-fame:
    name: Country Music Hall of Fame
    teaser: Das ganze Haus ist ein musikalisches Rätsel. Fang bei den Fenstern an.
    story: |
      Tritt zurück und lies die Fassade. Die hohen dunklen Fenster sind verteilt wie die schwarzen Tasten eines Klaviers. Das Dachende schwingt hoch wie die Heckflosse eines Cadillac. Den Rundbau krönen Scheiben für die verschiedenen Plattenformate und die Kopie eines Sendemasts. Aus der Luft ist das Gebäude ein Bassschlüssel. Drinnen kannst du Elvis Presleys goldene Limousine sehen.
quiz:
  - ask: Was für ein Unternehmen gründete den Sender WSM?
    options: [Eine Eisenbahn, Eine Mühle, Eine Bibeldruckerei, Eine Versicherung]
  - ask: Warum entstand laut der Familie das erste Hot Chicken?
    options: [Aus Rache, Für eine Hochzeit, Gegen Erkältung, Wegen einer Wette]
  - ask: Woraus ist Fort Negley gebaut?
    options: [Aus Baumstämmen, Aus Ziegeln, Aus Baumwollballen, Aus Kalkstein]
  - ask: Vor wem sangen die Jubilee Singers 1873?
    options: [Vor dem Papst, Vor Königin Victoria, Vor Abraham Lincoln, Vor dem Zaren]
  - ask: Wofür stehen die Zahlen im Nashville Number System?
    options: [Für Strophen, Für Gagen, Für Akkorde, Für Studios]
say:
  Demonbreun: Demanbrien
