name: Los Angeles
tagline: Das Licht ist echt, der Rest ist erfunden
chapters:
  origins:
    title: Da ist es, nehmt es
    body: |
      Los Angeles begann 1781 mit vierundvierzig Siedlern aus Mexiko, viele davon afrikanischer und indigener Herkunft. Sie blieben an einem kleinen Fluss, nahe dem Tongva-Dorf Yaanga. Über ein Jahrhundert lang bestimmte dieser Fluss, wie groß der Ort werden konnte.

      Dann kam William Mulholland, ein Ire, der als Grabenwärter angefangen hatte. Er baute einen Aquädukt durch die Wüste, vom über dreihundert Kilometer entfernten Owens Valley her, und die Schwerkraft erledigte den Transport. Agenten der Stadt hatten heimlich die Wasserrechte aufgekauft.

      Als sich 1913 die Schleusen öffneten, rief er der Menge zu: „Da ist es. Nehmt es.“ Das tat sie. Der Owens Lake wurde zu Staub, ruinierte Farmer sprengten die Leitung, und Los Angeles hörte nie mehr auf zu wachsen.
  food:
    title: Warum die Schachteln rosa sind
    body: |
      Kommt im Film jemand mit einer rosa Schachtel Donuts herein, kannst du wetten, dass die Szene in Los Angeles gedreht wurde. Der Grund führt nach Kambodscha.

      1975 erreichte Ted Ngoy auf der Flucht vor den Roten Khmer Kalifornien. Er lernte bei der Kette Winchell’s, kaufte einen eigenen Laden und dann Dutzende. Er bürgte für andere kambodschanische Familien und stellte sie hinter die Theken. Bald führten sie die meisten unabhängigen Donutläden der Region. Rosa Karton, so heißt es, war ein paar Cent billiger als weißer und nah genug am Glück bringenden Rot.

      Ngoy wurde Millionär und verspielte alles in Las Vegas. Die Familien aber behielten ihre Läden und stehen noch immer um drei an der Fritteuse.
  hiddenGems:
    title: Dreiunddreißig Jahre Feierabend
    body: |
      Sabato Rodia war ein italienischer Arbeiter von kaum anderthalb Metern, der etwas Großes schaffen wollte. 1921 kaufte er ein dreieckiges Grundstück in Watts und begann nach Feierabend zu bauen.

      Er hatte kein Gerüst, kein Schweißgerät und keinen Plan. Er bog Stahl unter den Bahngleisen, umhüllte ihn mit Draht und Mörtel und drückte Muscheln, Scherben und grüne Limonadenflaschen hinein. Sein höchster Turm erreichte rund dreißig Meter. Nach dreiunddreißig Jahren schenkte er alles einem Nachbarn und ging für immer fort.

      Die Stadt erklärte die Watts Towers für unsicher. Ihre Verteidiger verlangten eine Probe, und so befestigten Ingenieure 1959 ein Seil und zogen mit gewaltiger Kraft. Verbogen hat sich das Prüfgerät. Die Türme stehen noch.
  legends:
    title: Der Fluch und der Puma
    body: |
      Auf dem Griffith Park soll ein Fluch liegen. 1863, so die Sage, wurde der sterbende Rancher Antonio Feliz mit einer List um dieses Land gebracht. Seine Nichte Petronilla wünschte allen künftigen Besitzern den Untergang. Historiker vermuten, dass der schillernde Autor Horace Bell ihre Rede erfunden hat.

      Immerhin gab es Fluten und Brände. Ein späterer Besitzer, Griffith J. Griffith, schenkte die Hügel der Stadt, schoss dann seine Frau an und kam ins Gefängnis.

      Ein Bewohner hatte mehr Glück. Ein junger Puma überquerte zwei Autobahnen und wurde 2012 hier entdeckt. Zehn Jahre lebte er allein, fast unsichtbar, einmal fotografiert unter dem Hollywood-Schriftzug. Als er starb, kamen Tausende zur Gedenkfeier. Ihn hatte niemand erfinden müssen.
  language:
    title: Wörter nach Maß
    body: |
      In den Vierzigerjahren gingen junge mexikanische Amerikaner in Los Angeles in langen Jacketts und bauschigen Hosen tanzen. Das waren die Pachucos, und ihre Sprache war so maßgeschneidert wie ihre Anzüge. Sie hieß Caló, ein Slang der Grenze, dessen Wurzeln bis zu den Roma Spaniens reichen.

      Ein Kerl war ein Vato, ein enger Freund ein Carnal. Schuhe waren Calcos, und ja hieß simón. 1943 zogen Soldaten durch die Straßen, verprügelten diese Jungen und rissen ihnen die Anzüge vom Leib, während die Polizei vor allem die Opfer festnahm.

      Die Wörter ließen sich nicht herunterreißen. Lalo Guerrero machte Swing und Boogie daraus, und die Enkel benutzen sie in East Los Angeles noch heute. Fang mit órale an. Je nach Ton heißt das hallo, abgemacht, beeil dich oder Donnerwetter.
landmarks:
  griffith-observatory:
    name: Griffith-Observatorium
    teaser: In einer Stadt voller Stars stiftete einer Geld für die echten Sterne.
    story: |
      Griffith J. Griffith blickte auf dem Mount Wilson durch ein großes Teleskop und fand, das müsse jeder dürfen. Sein Vermächtnis bezahlte diese Sternwarte, eröffnet 1935. Sechs Astronomen umstehen das Denkmal auf dem Rasen. In der Nähe steht eine Büste von James Dean, der hier seine berühmte Messerszene drehte. Stell dich vor ihn, dann siehst du über seiner Schulter den Hollywood-Schriftzug.
  chinese-theatre:
    name: Grauman’s Chinese Theatre
    teaser: Sind deine Hände größer als die von Marilyn Monroe?
    story: |
      Sid Grauman eröffnete dieses Kino 1927, mit steinernen Wächtern aus China neben den Türen. Doch alle schauen nach unten. Er erzählte gern, die Abdrücke hätten damit begonnen, dass jemand aus Versehen in nassen Zement trat. Finde Marilyn Monroe, Seite an Seite mit Jane Russell. Such dann die selteneren Unterschriften, etwa die Nase von Jimmy Durante und die Zigarre von Groucho Marx.
  la-brea-tar-pits:
    name: Teergruben von La Brea
    teaser: Am Wilshire Boulevard blubbert noch die Eiszeit.
    story: |
      Was hier nach neuer Straße riecht, ist Naturasphalt, der seit Zehntausenden Jahren aus dem Boden quillt. Wenige Zentimeter konnten einen Bison festhalten. Raubtiere kamen zur leichten Mahlzeit und blieben ebenfalls kleben, darum fand man Tausende eiszeitliche Wölfe. Die Mammuts im See sind Modelle, aber die Blasen sind echtes Methan. Pass auf dem Rasen auf deine Schuhe auf.
quiz:
  - ask: Woher holte Mulhollands Aquädukt das Wasser?
    options: [Aus dem Owens Valley, Aus dem Lake Tahoe, Aus Yosemite, Aus dem Rio Grande]
  - ask: Aus welchem Land kam Ted Ngoy?
    options: [Korea, Thailand, Philippinen, Kambodscha]
  - ask: Was geschah, als Ingenieure an den Watts Towers zogen?
    options: [Der höchste fiel um, Das Prüfgerät verbog sich, Die Muscheln sprangen ab, Der Boden riss auf]
  - ask: Welches Tier lebte zehn Jahre allein im Griffith Park?
    options: [Ein Schwarzbär, Ein Wolf, Ein Puma, Ein Kondor]
  - ask: Was sind Calcos im Slang der Pachucos?
    options: [Münzen, Autos, Schuhe, Hüte]
say:
  Pachucos: Patschukos
  Ngoy: Noi
