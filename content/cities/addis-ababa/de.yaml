name: Addis Abeba
tagline: Die neue Blume des Hochlands
chapters:
  origins:
    title: Die Kaiserin zieht ins Tal
    body: |
      Der Berg Entoto war ein guter Platz für ein Heer und ein kalter zum Wohnen. Menelik lagerte dort oben, doch seine Frau Taytu Betul bevorzugte die heißen Quellen im Tal, auf Oromo-Land namens Finfinne. 1886 ließ sie sich dort nieder. Sie nannte den Ort Addis Abeba, Neue Blume.

      Die hätte leicht verwelken können. Äthiopische Höfe zogen gewöhnlich weiter, wenn das Brennholz ausging, und bald waren die Hügel kahl. Menelik begann weiter westlich einen Ersatz zu bauen, Addis Alem, Neue Welt.

      Ein australischer Baum half, die Hauptstadt festzuhalten. Eukalyptus wuchs schnell und trieb nach dem Fällen wieder aus. Er ist durstig und verdrängt heimische Pflanzen, aber an kühlen Morgen riecht sein Rauch nach Zuhause.
  food:
    title: Ein Bissen aus Freundeshand
    body: |
      In Addis kann es passieren, dass jemand am Tisch den besten Bissen einrollt und dir in den Mund steckt. Das ist Gursha, eine Geste der Zuneigung. Nimm an, und rechne mit einem zweiten.

      Die Hülle ist Injera, ein weicher, saurer Fladen aus Teff, einem Hochlandgetreide, kleiner als ein Mohnkorn. Der Teig gärt tagelang. Gebacken wird nur eine Seite, und die Bläschen obenauf heißen Augen. Darauf kommt Huhn mit feurigem Berbere oder, an den orthodoxen Fastentagen Mittwoch und Freitag, Linsen und cremiges Shiro.

      Danach wird vor dir Kaffee geröstet und aus der tönernen Jebena eingeschenkt. Bleib für alle drei Runden. Die letzte heißt Baraka, der Segen, und bis dahin gehörst du fast zur Familie.
  hiddenGems:
    title: Der Tänzer, der in der Bar schlief
    body: |
      Jahrelang tanzte Melaku Belay für Trinkgeld in einem kleinen Lokal namens Fendika und schlief nach Feierabend dort. Er war ein Straßenkind gewesen. Seine Spezialität war Eskista, der äthiopische Tanz, bei dem die Schultern ein Eigenleben zu führen scheinen.

      Schließlich kaufte er das Lokal und zahlte den Künstlern Gehälter. Es war ein Azmari Bet, ein Haus der Spielleute, die die einsaitige Masenqo streichen und Spottverse auf die Gäste improvisieren. Er fügte Jazzabende und eine Galerie hinzu und reiste mit seinen Musikern um die Welt.

      2024 wurde das alte Haus in Kazanchis beim Umbau des Viertels abgerissen. Die Musiker machten weiter. Frag, wo Fendika gerade spielt, und setz dich nach vorn. Vielleicht landest du im Lied.
  legends:
    title: Der Heilige, der nach Adua ritt
    body: |
      1896 zog Äthiopiens Heer nach Norden, einer italienischen Invasion entgegen, und ein Heiliger zog mit. Priester trugen den Tabot des heiligen Georg, die geweihte Tafel, die für die Bundeslade steht. Die Schlacht von Adua fiel auf seinen monatlichen Festtag.

      Die Legende sagt, er habe mitgekämpft. Hoch über dem Rauch erschien ein Reiter auf einem Schimmel und führte die Äthiopier an. Am Abend waren die Angreifer geschlagen, und das Land blieb unabhängig.

      Addis dankte ihm mit einer achteckigen Kathedrale, in der später Haile Selassie gekrönt wurde. Such nach traditionellen Bildern der Schlacht. Die Äthiopier schauen dich meist an, ihre Feinde sind im Profil gemalt. Und ganz oben, umkränzt von Grün, Gelb und Rot, galoppiert Georg.
  language:
    title: Treffpunkt vier Kilo
    body: |
      Wegbeschreibungen klingen in Addis wie ein Einkaufszettel. Zwei große Kreuzungen heißen Arat Kilo und Sidist Kilo, vier Kilo und sechs Kilo, gemeint sind allerdings Kilometer. Die Schaffner der Minibusse rufen sie aus, dazu Piassa und Merkato, Reste der italienischen Besatzung, und Mexico, nach einem Land, das jene Eroberung nicht anerkannte.

      Die meisten sprechen hier Amharisch, daneben hört man Oromo und viele andere Sprachen. Die Schrift, Fidel genannt, hat über zweihundert Zeichen, jedes Konsonant und Vokal zugleich.

      Steht der Ort fest, prüf die Uhrzeit. Äthiopier zählen die Stunden ab der Morgendämmerung, ein Uhr ist also dein sieben Uhr früh. Ist alles geklärt, sag ishi. Das heißt in Ordnung, und du wirst es den ganzen Tag hören.
landmarks:
  holy-trinity-cathedral:
    name: Dreifaltigkeitskathedrale
    teaser: Drinnen ruht ein Kaiser, vor der Tür eine Suffragette.
    story: |
      Schau zur Kuppel und den schlanken Türmchen hinauf, und lass dann die Schuhe an der Tür. Glasfenster erzählen biblische Geschichten, und in zwei wuchtigen Granitgräbern ruhen Haile Selassie und Kaiserin Menen. Der Friedhof ehrt den Widerstand gegen die italienische Besatzung. Such dort Sylvia Pankhurst, die britische Suffragette, die für Äthiopiens Freiheit stritt und ihre letzten Jahre hier verbrachte.
  national-museum:
    name: Äthiopisches Nationalmuseum
    teaser: Besuch eine sehr kleine, sehr entfernte Verwandte.
    story: |
      Frag nach Lucy. Ihre Knochen wurden 1974 in Hadar gefunden und sind über drei Millionen Jahre alt. Die Originale bleiben meist unter Verschluss, rechne also mit einem Abguss. Sieh, wie klein sie war, und achte auf das Becken, das ihren aufrechten Gang verrät. Ein Lied der Beatles gab ihr den einen Namen. In Äthiopien heißt sie Dinkinesh, du bist wunderbar.
quiz:
  - ask: Welcher Baum half der Hauptstadt, am Ort zu bleiben?
    options: [Olive, Baobab, Zeder, Eukalyptus]
  - ask: Was ist Gursha?
    options: [Eine Kaffeekanne, Eine Gewürzmischung, Ein gereichter Bissen, Ein Fastentag]
  - ask: Was spielt beim Eskista die Hauptrolle?
    options: [Die Schultern, Die Fersen, Die Handgelenke, Die Knie]
  - ask: Welcher Heilige soll bei Adua gekämpft haben?
    options: [Michael, Georg, Markus, Gabriel]
  - ask: Ab wann zählen Äthiopier die Stunden des Tages?
    options: [Ab Mitternacht, Ab der Morgendämmerung, Ab Mittag, Ab Mondaufgang]
say:
  Injera: Indschera
  Jebena: Dschebena
