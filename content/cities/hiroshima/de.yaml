name: Hiroshima
tagline: Sechs Flüsse, alte Trams und der Wille zu leben
chapters:
  origins:
    title: Drei Tage später eine Straßenbahn
    body: |
      Hiroshima heißt breite Insel. Im Jahr 1589 kam der Kriegsherr Mōri Terumoto aus den Bergen herab und begann auf den Sandbänken des Ōta-Deltas eine Burg. Daraus wuchs eine Stadt der Brücken, Schulen und Kasernen, und ein Hafen, aus dem Japans Armeen nach China ausliefen.

      Am sechsten August 1945, morgens um Viertel nach acht, warf ein amerikanisches Flugzeug eine Atombombe auf sie. Bis zum Jahresende waren etwa hundertvierzigtausend Menschen tot. Es hieß, fünfundsiebzig Jahre lang werde nichts wachsen.

      Drei Tage nach der Bombe fuhr auf einem kurzen Stück wieder eine Straßenbahn. Die Schaffnerin war ein Schulmädchen. Im Sommer darauf blühte der Oleander, und heute ist er das Sinnbild der Stadt.
  food:
    title: Was du willst, in Schichten
    body: |
      Vor dem Krieg kauften Kinder hier für eine kleine Münze einen dünnen Pfannkuchen mit Lauchzwiebeln. Danach wurde er zum Abendessen. Es gab amerikanisches Hilfsmehl, es gab Kohl, und ein Eisenblech genügte als Herd. Viele Witwen eröffneten im eigenen Haus einen Stand, weshalb so viele Lokale noch Frauennamen tragen.

      Mit den besseren Zeiten wuchs der Pfannkuchen. Okonomiyaki heißt gebraten, wie du es magst. Osaka rührt alles zusammen, doch Hiroshima baut in Schichten, mit Teig, einem Berg Kohl, Sprossen, Schweinefleisch, Nudeln und Ei, unter einer süßen braunen Soße.

      Geh spät hin, nach dem Baseball, und setz dich zwischen die Fans in Rot an die Platte. Du isst direkt vom Eisen, mit einem kleinen Spatel.
  hiddenGems:
    title: Der Tempel der drei Wasserfälle
    body: |
      Wenige Haltestellen vom Hauptbahnhof steigt ein Weg in eine bewaldete Schlucht. Die Luft wird kühl, und zwischen Farnen tauchen Hunderte moosiger Steinbuddhas auf, viele mit roten Strickmützen. Das ist Mitaki-dera, benannt nach seinen drei Wasserfällen.

      Die Falte des Berges schützte ihn vor der Druckwelle, und Verletzte schleppten sich hier herauf. Die kleine rote Pagode am Eingang kam später. Sie wurde im 16. Jahrhundert in Wakayama gebaut und 1951 hierher versetzt, um die Seelen der Toten zu trösten.

      So viele von ihnen flehten sterbend um Wasser, dass man ihnen jeden August bei der Gedenkfeier im Friedenspark welches darbringt, aus den reinsten Quellen der Stadt. Ein Teil wird hier geschöpft, unter den Ahornbäumen.
  legends:
    title: Ein sehr überzeugender Festzug
    body: |
      In Eba, einem alten Fischerviertel am Ende einer Straßenbahnlinie, lebte einst eine Füchsin namens Osan. Sie war achtzig Jahre alt, sagt man, gebot über fünfhundert Füchse und konnte sich in alles verwandeln. Sie tat niemandem etwas, hielt die Leute aber gern zum Narren.

      Eines Nachts fing sie ein Handwerker. Sie flehte um ihr Leben und versprach, ihm dafür ihr schönstes Trugbild zu zeigen, den Zug eines Fürsten. Am nächsten Abend wartete er an der Straße, und da kam der Zug, mit Bannern, Lanzen und Pferden. Er war so begeistert, dass er vortrat und laut gratulierte.

      Es war ein echter Fürst, und für den Handwerker geht die Geschichte schlecht aus. Osan hat in Eba ein Bronzedenkmal, aufrecht auf den Hinterbeinen.
  language:
    title: Nicht so hart, wie es klingt
    body: |
      Leute aus Hiroshima haben ein Problem, wenn sie nach Tokio ziehen. Sie sagen etwas Freundliches, und alle werden blass. Schuld ist ein Gangsterfilm von 1973, Battles Without Honor and Humanity, der hier und im nahen Kure spielt und ganz Japan beibrachte, dass Ganoven so reden.

      Daheim reden Großmütter so. Sätze enden auf jaken, das heißt also oder weil. Buchi bedeutet sehr. Taigii umfasst alles, was müde macht, langweilt oder zu viel Mühe ist, und lässt sich beliebig lang seufzen.

      Der Dialekt hat auch ein Wort, das zu nützlich scheint, um nur hier zu gelten. Tau heißt, an etwas heranreichen zu können. Die Einheimischen staunen, wenn sie in Tokio vor einem hohen Regal um Hilfe bitten und niemand sie versteht.
landmarks:
  atomic-bomb-dome:
    name: Atombombenkuppel
    teaser: Sie steht, weil die Druckwelle fast senkrecht von oben kam.
    story: |
      Der tschechische Architekt Jan Letzel entwarf diese Halle, um Waren der Region zu zeigen. Die Bombe explodierte etwa sechshundert Meter hoch, fast genau darüber, tötete alle im Haus und ließ einige Mauern stehen. Viele Überlebende wollten die Ruine loswerden. Das Tagebuch von Hiroko Kajiyama, die mit sechzehn an Leukämie starb, bewog Schulkinder, für sie zu kämpfen. Der Schutt davor liegt, wie er fiel.
  hiroshima-castle:
    name: Burg Hiroshima
    teaser: Der Turm ist eine Kopie, doch manche Bäume sind Zeugen.
    story: |
      Der hölzerne Hauptturm stürzte in der Druckwelle ein, dieser hier entstand 1958. Der Spitzname Karpfenburg gab dem Baseballteam seinen Namen. Nahe dem Haupttor liegt ein halb vergrabener Bunker, aus dem eine vierzehnjährige Schülerin telefonisch eine der ersten Meldungen von der Zerstörung durchgab. Such am Graben den verdrehten Eukalyptus. Er stand an jenem Morgen hier, und er wächst noch immer.
  shukkeien:
    name: Shukkei-en
    teaser: Berge, Täler und Inseln, geschrumpft auf einen Nachmittag.
    story: |
      Der Name bedeutet Garten der verkleinerten Landschaften. Ueda Sōko, ein Samurai, der Teemeister wurde, legte ihn 1620 für den Fürsten von Hiroshima an. Folge dem Weg um den Teich, und alle paar Schritte öffnet sich eine neue Miniatur. Die gewölbte steinerne Regenbogenbrücke überstand die Bombe, und viele Verwundete starben neben ihr. Such den alten Ginkgo, der seit der Druckwelle schief steht.
quiz:
  - ask: Was war drei Tage nach der Bombe wieder in Betrieb?
    options: [Eine Fähre, Ein Kino, Eine Straßenbahn, Eine Schule]
  - ask: Wie macht Hiroshima sein Okonomiyaki?
    options: [Verrührt, Gedämpft, Gerollt, Geschichtet]
  - ask: Was steuert Mitaki-dera zur Gedenkfeier im August bei?
    options: [Wasser, Weihrauch, Laternen, Tauben]
  - ask: Was versprach die Füchsin Osan dem Handwerker zu zeigen?
    options: [Den Zug eines Fürsten, Eine goldene Burg, Ein Geisterschiff, Ein Hochzeitsmahl]
  - ask: Warum erschreckt Hiroshimas Dialekt die Leute in Tokio?
    options: [Richter sprechen ihn, Man kennt ihn aus Gangsterfilmen, Er kennt keine Höflichkeit, Er wird immer geschrien]
say:
  jaken: dschaken
  Buchi: Butschi
  Kajiyama: Kadschijama
