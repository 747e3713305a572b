name: Hangzhou
tagline: Der See, den Dichter am Leben hielten
chapters:
  origins:
    title: Ein Dichter und zu viel Schlamm
    body: |
      Sich selbst überlassen, wäre der Westsee längst verschwunden. Er begann als flache Bucht, die der Schlick abschnürte, und versucht seither, ein Sumpf zu werden. Zum Glück wurde Hangzhou manchmal von Dichtern regiert.

      Bai Juyi baute im 9. Jahrhundert einen Deich. Als Su Dongpo 1089 sein Amt antrat, wucherte das Wasser schon wieder zu. Er schrieb an den Thron, Hangzhou ohne seinen See wäre wie ein Gesicht ohne Augen und Brauen. Dann ließ er ein Heer von Arbeitern graben.

      Doch wohin mit all dem Schlamm? Su schüttete ihn zu einem fast drei Kilometer langen Damm mit sechs Brücken auf. Heute säumen ihn Weiden und Pfirsichbäume, und im Morgengrauen spazieren Paare über seinen Aushub.
  food:
    title: Achtzehn Sträucher für einen Kaiser
    body: |
      In den Hügeln hinter dem See wachsen achtzehn Teesträucher mit kaiserlichem Titel. Kaiser Qianlong, so erzählt man, pflückte hier gerade Blätter, als er erfuhr, dass seine Mutter krank war. Er stopfte sie in den Ärmel und eilte nach Peking, wo der Duft die Kranke belebte.

      Der Tee heißt Longjing, Drachenbrunnen. Die begehrtesten Triebe erntet man vor dem Qingming-Fest Anfang April. Mit der Handfläche werden sie in eine heiße Eisenpfanne gedrückt, bis sie flach wie Lesezeichen sind und nach Kastanien riechen.

      Hangzhou mag ihn zu sehr, um ihn nur zu trinken. Köche schwenken kleine Flussgarnelen mit den Blättern und einem Schuss Aufguss. Blassrosa und grün liegt dann der Frühling auf dem Teller.
  hiddenGems:
    title: Der Garten der Siegelschneider
    body: |
      Auf dem Einsamen Hügel, einer Insel im Westsee, führt ein rundes Tor in einer weißen Mauer zu einem Verein von Leuten, die spiegelverkehrt schreiben. Sie schneiden Siegel, jene kleinen Steine, die eine rote Signatur auf chinesische Bilder setzen.

      Vier Liebhaber gründeten 1904 die Xiling-Gesellschaft. Neun Jahre brauchten sie, um einen Präsidenten zu wählen, den Maler Wu Changshuo. Ihr Garten steigt durch Bambus, vorbei an Quellen und beschrifteten Felsen, zu einer schlanken Steinpagode hinauf.

      Such oben nach einer kleinen steinernen Kammer. Sie schützt eine fast zweitausend Jahre alte Stele aus der Han-Dynastie. Als diese ins Ausland verkauft werden sollte, sammelten Mitglieder und Freunde Geld und kauften sie zurück. Dann bauten sie ihr ein eigenes Haus.
  legends:
    title: Die Schlange und der geliehene Schirm
    body: |
      Es beginnt mit Regen über dem Westsee. Bei der Gebrochenen Brücke, sagt die Legende, lieh der junge Apotheker Xu Xian einer Dame in Weiß seinen Schirm. Sie verliebten sich und heirateten. Dass sie eine tausendjährige Schlange war, erwähnte sie nicht.

      Beim Drachenbootfest trank sie Realgarwein und nahm ihre wahre Gestalt an, und ihr Mann starb vor Schreck. Sie stahl ein Zauberkraut und holte ihn ins Leben zurück. Doch der Mönch Fahai duldete eine solche Ehe nicht und sperrte sie unter die Leifeng-Pagode.

      Generationen lang brachen die Leute Ziegel als Glücksbringer aus der echten Pagode. 1924 stürzte sie ein. Der Schriftsteller Lu Xun freute sich darüber. Wie viele Kinder hatte er der Weißen Dame immer die Freiheit gewünscht.
  language:
    title: Der Akzent, der mit dem Hof kam
    body: |
      In der Sprache von Hangzhou hört man noch immer eine Massenflucht. 1127 fiel Kaifeng, die Hauptstadt der Song, an die Jurchen. Der Hof floh nach Süden und ließ sich hier nieder, gefolgt von Beamten, Soldaten und Köchen. Man nannte die Stadt Xingzai, vorläufige Residenz. Daher stammt wohl Marco Polos Name für sie, Quinsai.

      Die Neuen blieben, und ihre Mundart mischte sich mit der örtlichen Wu-Sprache. Bis heute benutzt man hier nördliche Pronomen und hängt Wörtern gern die Endung er an. In Peking ist sie ein kurzes Knurren. Hier bekommt sie eine ganze Silbe.

      Probier es mittags aus und bestell Pian er chuan, Nudeln mit Schweinefleisch, Bambussprossen und eingelegtem Gemüse. Der kleine Laut in der Mitte ist nie heimgekehrt.
landmarks:
  six-harmonies-pagoda:
    name: Pagode der Sechs Harmonien
    teaser: Ein Turm, der einen rückwärts fließenden Fluss besänftigen sollte.
    story: |
      Zähl die Dächer, und du kommst auf dreizehn. Innen gibt es nur sieben Geschosse, denn eine Holzhülle umschließt einen viel älteren Ziegelkern. Die erste Pagode entstand hier 970, um die Gezeitenwelle des Qiantang zu zähmen, die vom Meer flussaufwärts stürmt. Ihre Lampen wiesen nachts auch den Booten den Weg. Steig hinauf und schau auf den Fluss, der ungezähmt geblieben ist.
  lingyin-temple:
    name: Lingyin-Tempel
    teaser: Ein Kloster vor einem Berg, der aus Indien hergeflogen sein soll.
    story: |
      Der Überlieferung nach gründete der indische Mönch Huili diesen Tempel im 4. Jahrhundert, als er im Felsen gegenüber einen Gipfel seiner Heimat erkannte. Der müsse hergeflogen sein, befand er. Such im Kalkstein nach Hunderten gemeißelter Figuren, darunter ein lachender Buddha mit nacktem Bauch. Geh dann in die Haupthalle, wo ein riesiger Buddha aus vergoldetem Kampferholz herabblickt.
quiz:
  - ask: Was machte Su Dongpo aus dem Schlamm des Sees?
    options: [Eine Stadtmauer, Einen Palast, Eine Teeterrasse, Einen Damm]
  - ask: Was bedeutet Longjing?
    options: [Drachenbrunnen, Tigerquelle, Jadehügel, Löwengipfel]
  - ask: Was fertigen die Mitglieder der Xiling-Gesellschaft?
    options: [Masken, Flöten, Siegel, Kämme]
  - ask: Was lieh Xu Xian der Dame in Weiß?
    options: [Einen Fächer, Einen Schirm, Eine Laterne, Einen Mantel]
  - ask: Aus welcher Stadt floh der Hof der Song?
    options: [Kaifeng, Peking, Chengdu, Luoyang]
say:
  Hangzhou: Hangdschou
  Qianlong: Tchiänlung
  Qiantang: Tchiäntang
