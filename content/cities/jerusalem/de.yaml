name: Jerusalem
tagline: Heller Stein, drei Religionen, ein langes Gedächtnis
chapters:
  origins:
    title: Am Anfang war eine Quelle
    body: |
      Jerusalem hat keinen Hafen und keinen Fluss. Es verdankt sich einer Quelle, dem Gihon, an dem schon vor über fünftausend Jahren Menschen siedelten.

      Kanaaniter befestigten sie. Die Könige von Juda leiteten ihr Wasser durch einen halben Kilometer Fels in die Stadt und bauten auf dem Hügel ihren Tempel. Die Römer zerstörten den Zweiten Tempel im Jahr 70, eine Generation nach der Kreuzigung Jesu. Im 7. Jahrhundert kamen die Muslime und ehrten den Ort von Mohammeds Nachtreise. Die heutigen Mauern ließ Süleyman der Prächtige errichten.

      1948 im Krieg geteilt, steht die Stadt seit 1967 ganz unter israelischer Kontrolle. Israel nennt sie seine Hauptstadt, die Palästinenser beanspruchen den Osten als die ihre, und die meisten Staaten betrachten den Osten als besetzt. Darunter fließt noch immer die Quelle.
  food:
    title: Zwei Öfen in der Nacht
    body: |
      Im Morgengrauen rumpeln Holzkarren voller langer Brotringe aus der Altstadt. Das ist Ka'ak al-Quds, mit Sesamkruste, gebacken in Öfen, die manche palästinensische Familien seit Generationen schüren. Dazu gibt es ein Papiertütchen Satar zum Stippen. Man bringt es Verwandten in andere Städte mit, denn alle sind sich einig, dass es anderswo nie richtig schmeckt.

      Einen Spaziergang weiter, in Mea Schearim, bleiben andere Öfen von Freitagabend bis zum Morgen warm. Fromme Juden dürfen am Sabbat nicht kochen, also kommt der Jerusalemer Kugel vorher hinein. Es ist ein dunkler Auflauf aus dünnen Nudeln, gebranntem Zucker und erstaunlich viel schwarzem Pfeffer, gegessen mit einer Salzgurke.

      Auf demselben Tisch stehen die beiden selten. Aber wenn du früh aufstehst, kannst du beide riechen.
  hiddenGems:
    title: Das Andenken, das nie verloren geht
    body: |
      In einer Gasse gleich hinter dem Jaffator warten Priester und Großmütter darauf, tätowiert zu werden.

      Die Razzouks sind koptische Christen und üben das Handwerk nach eigener Auskunft seit siebenhundert Jahren aus, erst in Ägypten, dann hier. Kopten tragen ein kleines Kreuz am Handgelenk, und seit Jahrhunderten verlassen Pilger vieler Kirchen Jerusalem mit einem Zeichen, das ihre Reise beweist. Der spätere britische König Eduard VII. ließ sich 1862 in der Stadt eines stechen.

      Frag nach den Stempeln. Es sind Klötzchen aus Olivenholz, manche jahrhundertealt, mit dem heiligen Georg oder dem Jerusalemkreuz. Das Motiv wird eingefärbt, auf die Haut gedrückt und mit der Nadel nachgezogen. Wer wiederkommt, ergänzt oft nur das Jahr. Manche Unterarme lesen sich wie ein Kalender.
  legends:
    title: Das Feld der zwei Brüder
    body: |
      Bevor auf dem Hügel ein Heiligtum stand, so wird erzählt, lag dort ein Weizenfeld. Zwei Brüder bestellten es und teilten die Ernte. Der eine hatte eine große Familie, der andere lebte allein.

      Eines Nachts dachte der Ledige, er hat so viele Münder zu füllen, und trug ein paar Garben hinüber. In derselben Nacht dachte der Verheiratete, er hat niemanden, der für ihn sorgt, und tat dasselbe. Jeden Morgen waren die Haufen unverändert. Schließlich stießen sie im Dunkeln mit vollen Armen zusammen und verstanden. Diese Stelle wurde für den Tempel erwählt.

      Der französische Dichter Lamartine schrieb die Geschichte in den 1830er Jahren als arabische Legende auf. Jüdische Lehrer erzählen sie als ihre eigene. In einer Stadt, in der so vieles umstritten ist, gehört sie beiden.
  language:
    title: Der Junge, mit dem keiner reden konnte
    body: |
      1882 kam in Jerusalem ein Kind zur Welt, das nach dem Willen des Vaters nur Hebräisch hören durfte. Jahrhundertelang war das die Sprache des Gebets, der Bücher und manchmal des Handels gewesen, aber niemandes Muttersprache.

      Der Vater hieß Elieser Ben-Jehuda. Der Junge sprach spät und hatte keine Spielkameraden, und brauchte er ein Wort, musste man es erfinden. So entstanden buba, Puppe, und glida, Eiscreme. Für vieles griff Ben-Jehuda zum Arabischen, dem nahen Verwandten und der Sprache vieler Nachbarn. Fromme Juden waren entsetzt, dass man in der heiligen Sprache ums Salz bat.

      Heute füllen beide Sprachen dieselbe Straßenbahn. Die eine nennt die Stadt Jeruschalajim, die andere al-Quds, die Heilige. Ihre Grüße, Schalom und Salam, sind dasselbe Wort, und es heißt Frieden.
landmarks:
  dome-of-the-rock:
    name: Felsendom
    teaser: All das Gold beschirmt ein Stück nackter Hügelkuppe.
    story: |
      Geh um die acht Seiten herum und folge dem Schriftband über den blauen Fliesen. Kalif Abd al-Malik vollendete das Heiligtum um 691 über blankem Fels. Muslime verbinden ihn mit Mohammeds Himmelfahrt. Juden verehren ihn als Ort des Tempels, ihre heiligste Stätte. Ihre heutige Vergoldung verdankt die Kuppel König Hussein von Jordanien. Hinein dürfen nur Muslime.
  tower-of-david:
    name: Davidsturm
    teaser: Der Einzige, der nichts damit zu tun hatte, war David.
    story: |
      Fang unten am großen eckigen Turm an, wo die riesigen Quader geglättete Ränder haben. Sie wurden vor zweitausend Jahren für König Herodes gesetzt. Kreuzfahrer, Mamluken und Osmanen bauten darauf weiter. Die Byzantiner hielten die Ruine für König Davids Palast, und der Name wanderte später zu dem schlanken Turm der Postkarten. Der ist ein osmanisches Minarett.
  damascus-gate:
    name: Damaskustor
    teaser: Sein arabischer Name erinnert an eine längst verschwundene Säule.
    story: |
      Setz dich auf die Stufen und bewundere die Zinnenkrone, in den 1530er Jahren für Süleyman gebaut. Schau dann links der Brücke hinab. Der kleine Bogen dort ist römisch, aus Hadrians Zeit, und zeigt, wie hoch die Straße gewachsen ist. Gleich dahinter stand eine hohe Säule. Sie ist lange fort, doch die Palästinenser sagen noch immer Bab al-Amud, Säulentor.
quiz:
  - ask: Was ist der Gihon?
    options: [Ein Tor, Ein Hügel, Eine Quelle, Ein Markt]
  - ask: Welches Gewürz prägt den Jerusalemer Kugel?
    options: [Safran, Kardamom, Kreuzkümmel, Schwarzer Pfeffer]
  - ask: Woraus sind die alten Tätowierstempel der Razzouks?
    options: [Aus Kamelknochen, Aus Olivenholz, Aus Bronze, Aus Ton]
  - ask: Was trugen die zwei Brüder einander heimlich hinüber?
    options: [Weizengarben, Ölkrüge, Bausteine, Lämmer]
  - ask: Was bedeutet das hebräische Wort glida?
    options: [Eiscreme, Puppe, Fahrrad, Zeitung]
say:
  Razzouks: Rasuhks
  al-Quds: al-Kuds
