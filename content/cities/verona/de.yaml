name: Verona
tagline: Rosa Stein, Oper unter Sternen und Briefe an Julia
chapters:
  origins:
    title: Seit zweitausend Jahren volles Haus
    body: |
      Verona wusste mit seinem Amphitheater immer etwas anzufangen. Die Römer bauten es im ersten Jahrhundert vor den Toren einer Stadt in einer Schleife der Etsch, wo die Straße aus den Alpen die Ebene erreichte. Zuerst kamen Gladiatoren. Später gab es Turniere, Stierkämpfe und sogar Buffalo Bill.

      Die Arena ist kleiner als früher. Ihr äußerer Ring fiel Steinräubern und dem Erdbeben von 1117 zum Opfer. Übrig blieb ein vier Bögen breites Stück, das man den Flügel nennt.

      Dann half 1913 der Veroneser Tenor Giovanni Zenatello, hier zu Verdis hundertstem Geburtstag Aida aufzuführen. Die Stimmen trugen wunderbar. Seither füllt Oper die Sommernächte, und das Publikum sitzt noch immer auf Steinstufen, die warm sind von der Sonne.
  food:
    title: Ein König mit Gabel
    body: |
      Jeden Winter wählt Verona einen Monarchen. Er trägt einen weißen Bart und einen gewaltigen Bauch, und sein Zepter ist eine riesige goldene Gabel mit einem Klößchen darauf. Er heißt Papà del Gnoco, Vater der Gnocchi, und stammt aus dem Viertel San Zeno.

      Man erzählt, in der Hungersnot von 1531 habe die Menge die Bäckereien stürmen wollen. Ein Arzt namens Tomaso Da Vico bezahlte Lebensmittel und verfügte, dass die Armen jedes Jahr Gnocchi bekommen sollten. Damals waren sie wohl aus Mehl. Die Kartoffel kam viel später.

      Am letzten Freitag des Karnevals reitet der König auf einem Maultier durch die Stadt. Die Familien essen Gnocchi mit Tomatensoße, und selbst die Wähler wurden mit einem Teller davon entlohnt.
  hiddenGems:
    title: Der Garten hinter dem Tor
    body: |
      Geh über die Etsch ins Viertel Veronetta, und das Gedränge lässt nach. Hinter einer schlichten Palastfassade läuft plötzlich eine Zypressenallee auf eine Felswand zu. Das ist der Giardino Giusti, angelegt im 16. Jahrhundert, wo eine toskanische Familie einst Wolle färbte.

      Es gibt Statuen, Grotten und einen Irrgarten aus Buchs. Über allem grinst eine steinerne Fratze, die angeblich Feuer speien sollte. Mozart war hier. Goethe auch, und er bewunderte die Zypressen so sehr, dass eine nach ihm benannt wurde. Sie stand, bis ein Sturm sie 2020 fällte.

      Nimm den Weg durch die Bäume hinauf zur Terrasse auf dem Kopf des Ungeheuers. Dort warten alle Türme von Verona, und zu hören sind vor allem Vögel.
  legends:
    title: Liebe Julia
    body: |
      Nichts beweist, dass Julia je gelebt hat, aber sie bekommt sehr viel Post. Luigi Da Porto verlegte ihre Geschichte nach Verona, Jahrzehnte bevor Shakespeare sie aufgriff. Die Familien, Montecchi und Cappelletti, lieh er aus einem Vers von Dante, und er erzählte von heimlicher Hochzeit und Schlaftrunk.

      Den Rest besorgte Verona. Ein mittelalterliches Haus der Familie Cappello wurde ihr Zuhause. Der Balkon fehlte, also baute man im 20. Jahrhundert einen an. Ein leerer Steinsarg in einem ehemaligen Kloster wurde ihr Grab.

      Besucher hinterließen dort Zettel, und in den 1930er Jahren begann der Aufseher Ettore Solimani zu antworten. Heute beantworten Freiwillige, Julias Sekretärinnen, jedes Jahr Tausende Briefe. Das Mädchen ist erfunden, aber der Rat ist echt.
  language:
    title: Ein Rätsel am Rand
    body: |
      Vor etwa zwölfhundert Jahren probierte jemand in Verona oben auf der Seite eines Gebetbuchs seine Feder aus. Se pareba boves, beginnt das Gekritzel. Er trieb Ochsen vor sich her, pflügte weiße Felder, hielt einen weißen Pflug und säte schwarzen Samen. Wer war das?

      Gelehrte entdeckten die Zeilen 1924 in der Bibliothek des Domkapitels und streiten seither. Die Wörter haben manche lateinische Endung verloren. Schwarz heißt negro, wo ein Römer nigrum geschrieben hätte. Die einen sehen darin das erste geschriebene Italienisch, die anderen nur sehr müdes Latein.

      Und die Lösung? Die Ochsen sind die Finger, das Feld ist die Seite, der Pflug die Feder und der Samen die Tinte. Der Schreiber schilderte genau das, was er gerade tat.
landmarks:
  castelvecchio:
    name: Castelvecchio
    teaser: Eine Burg mit eigenem Fluchtweg über den Fluss.
    story: |
      Die Scaliger bauten diese Backsteinfestung in den 1350er Jahren, denn sie fürchteten ihre Untertanen so sehr wie jeden Feind. Folge den Schwalbenschwanzzinnen bis zur Brücke, ihrem privaten Ausgang nach Norden. Deutsche Truppen sprengten sie 1945 auf dem Rückzug. Die Veroneser holten aus der Etsch, was sie konnten, und bauten alle drei Bögen genau so wieder auf.
  san-zeno:
    name: Basilika San Zeno
    teaser: Hier wohnt der Bischof, der immer lächelt.
    story: |
      Schau hinauf zur Fensterrose, dem Glücksrad. Kleine Figuren klettern auf einer Seite empor und stürzen auf der anderen hinab. Drinnen bedecken mittelalterliche Bronzetafeln die Türen wie ein Bilderbuch, und ganz hinten leuchtet Mantegnas Altar. In der Nähe sitzt die lächelnde Statue von Zeno, Veronas afrikanischem Bischof. Er soll in der Etsch geangelt haben, also such seinen Fang.
quiz:
  - ask: Welche Oper wurde 1913 in der Arena aufgeführt?
    options: [Carmen, Tosca, Norma, Aida]
  - ask: Was trägt Veronas Karnevalskönig?
    options: [Eine Gabel, Eine Kelle, Ein Schwert, Ein Nudelholz]
  - ask: Nach wem wurde eine Zypresse im Giardino Giusti benannt?
    options: [Mozart, Goethe, Dante, Verdi]
  - ask: Wer begann, die Briefe an Julia zu beantworten?
    options: [Eine Nonne, Ein Briefträger, Ein Aufseher, Ein Bürgermeister]
  - ask: Was ist im Veroneser Rätsel der schwarze Samen?
    options: [Tinte, Pfeffer, Kohle, Die Nacht]
say:
  Gnoco: Njoko
  Giusti: Dschusti
