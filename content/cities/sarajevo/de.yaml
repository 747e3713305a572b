name: Sarajevo
tagline: Minarette, Glocken und Zeit für noch einen Kaffee
chapters:
  origins:
    title: Eine geschenkte Stadt
    body: |
      Sarajevo heißt nach einem Saray, der Residenz, die ein osmanischer Statthalter im 15. Jahrhundert an der Miljacka baute. Sein eigentlicher Schöpfer kam aber etwas später. Gazi Husrev-beg, Enkel eines Sultans, hatte ein Vermögen und keinen lebenden Erben. Er gab es für die Stadt aus.

      Er schenkte ihr eine Moschee, eine Schule, eine Bibliothek, Bäder und eine Armenküche. Dazu kamen Läden, deren Mieten das alles für immer bezahlen sollten. Kaufleute zogen her, orthodoxe und katholische, und Juden, deren Familien aus Spanien vertrieben waren. Sie beteten wenige hundert Schritte voneinander.

      Seine Stiftung arbeitet noch, nach Imperien, Bränden und einer Belagerung. Schau auf den Uhrturm neben seiner Moschee. Er scheint falsch zu gehen, doch man stellt ihn so, dass es bei Sonnenuntergang zwölf ist.
  food:
    title: Der dritte Kaffee heißt auf Wiedersehen
    body: |
      In Sarajevo kann ein Kaffee den ganzen Nachmittag dauern. Er kommt auf einem Tablett aus der Gasse der Kupferschmiede, in einem langstieligen Kännchen, der Džezva. Daneben stehen ein Tässchen ohne Henkel, Würfelzucker und ein Stück Lokum. Sag bitte bosnischer Kaffee dazu.

      Löffle etwas Schaum in die Tasse und gieß ein. Wirf den Zucker nicht hinein. Tauch eine Ecke ein, beiß ab und schlürf hindurch. So beim eigenen kleinen Ritual zu verweilen, heißt Ćejf, und niemand darf dabei stören.

      Zu Hause haben die Runden Namen. Die erste ist die Dočekuša, zur Begrüßung. Die zweite ist die Razgovoruša, zum Reden. Die dritte, merklich dünner, ist die Sikteruša. Höflich übersetzt ist das der Kaffee, der dir die Tür zeigt.
  hiddenGems:
    title: Das Buch, das alle retteten
    body: |
      In einem kleinen, bewachten Raum des Nationalmuseums liegt ein Buch mit Weinflecken. Die Haggada von Sarajevo wurde um 1350 in Nordspanien gemalt, für das Pessachfest einer jüdischen Familie. Sie ging mit den Vertriebenen fort, passierte einen italienischen Zensor und wurde 1894 ans Museum verkauft.

      Im Zweiten Weltkrieg wollte ein deutscher Offizier sie abholen. Der muslimische Bibliothekar Derviš Korkut soll ihm gesagt haben, ein anderer Offizier sei schon da gewesen. Er schmuggelte sie in ein Bergdorf. Mit seiner Frau versteckte er außerdem eine junge Jüdin.

      1992 wurde das Buch unter Granatfeuer erneut gerettet und in einen Banktresor gebracht. Jahrzehnte nach Korkuts Tat floh seine eigene Tochter aus dem Kosovo. Israel nahm sie auf.
  legends:
    title: Ziegel für Ziegel, aus Trotz
    body: |
      Ende des 19. Jahrhunderts wollten die österreichisch-ungarischen Behörden ein prächtiges Rathaus am Fluss. Sie hatten die Pläne, lauter Streifen und maurische Bögen. Sie hatten das Geld. Sie hatten aber auch einen alten Mann namens Benderija, dessen Haus im Weg stand.

      Er verkaufte nicht. Nach langem Feilschen, so erzählt man, nannte er seine Bedingungen. Er wollte einen Beutel Golddukaten, und sein Haus sollte Ziegel für Ziegel über den Fluss getragen und genau so wieder aufgebaut werden. Das Reich gab nach. Er soll rauchend auf der Brücke gesessen und jede Ladung überwacht haben.

      Die Bosnier nennen diese Eigenschaft Inat, sturen Trotz, und bewundern sie eher. Das Trotzhaus ist heute ein Restaurant. Es schaut dem Rathaus ins Gesicht, ohne zu blinzeln.
  language:
    title: Gehörst du zur Raja?
    body: |
      Unter den Osmanen war die Raja die Herde, das einfache Volk, das die Steuern zahlte. In Sarajevo ist daraus das höchste Lob geworden. Raja sein heißt dazugehören, egal mit welcher Religion und welchem Einkommen. Du gibst deine Runde aus, prahlst nie und kannst über dich lachen. Das Gegenteil ist ein Papak, ein Huf.

      Man nennt einander jarane, Kumpel, und streut ein kleines ba ein, das gar nichts bedeutet. Außerdem vertauscht man Silben, in einem Slang namens Šatrovački, sodass aus zdravo, hallo, vozdra wird.

      Der Humor hielt fast vier Jahre Belagerung aus. Noch heute erzählt man, wie jemand an die Hauptpost schrieb, das hier ist Serbien. Darunter antwortete eine andere Hand, das hier ist die Post, du Trottel.
landmarks:
  latin-bridge:
    name: Lateinerbrücke
    teaser: An dieser Ecke bog das 20. Jahrhundert falsch ab.
    story: |
      Stell dich ans Nordende dieser kleinen osmanischen Brücke und schau zur Ecke gegenüber. Am achtundzwanzigsten Juni 1914 hatte Erzherzog Franz Ferdinand schon eine Bombe überlebt. Die Route wurde geändert, doch der Fahrer bog irrtümlich hier ab und hielt. Auf dem Gehsteig stand der neunzehnjährige Gavrilo Princip. Zwei Schüsse töteten den Erzherzog und seine Frau Sophie. Wochen später war Europa im Krieg.
  sebilj:
    name: Sebilj-Brunnen
    teaser: Wer hier trinkt, heißt es, muss wiederkommen.
    story: |
      Ein Sebilj war ein Kiosk, in dem ein Wärter aus Wohltätigkeit Wasser an Vorübergehende ausgab. Sarajevo hatte einst viele. Ein Pascha stiftete diesem Platz 1753 einen, doch das Holzgitter vor dir ist sein Nachfolger aus österreichischer Zeit. Such die Wasserhähne im Steinsockel, wenn die Tauben dich lassen. Folge dann dem Klopfen in die Gasse der Kupferschmiede.
  tunnel-of-hope:
    name: Tunnel der Hoffnung
    teaser: Jahrelang führte der Weg in eine Hauptstadt Europas durch das Haus dieser Familie.
    story: |
      1993, die Stadt war eingeschlossen, gruben Freiwillige mit Hacke und Schaufel von beiden Seiten unter der Landebahn hindurch. Nach vier Monaten trafen sie sich. Lebensmittel, Waffen und Verwundete passierten rund achthundert Meter Schlamm und kamen hier heraus, bei Familie Kolar. Sieh dir die zerschossenen Wände an und geh das kurze offene Stück. Du musst dich bücken, wie damals alle.
quiz:
  - ask: Wann zeigt der alte Uhrturm zwölf?
    options: [Bei Sonnenuntergang, Im Morgengrauen, Wenn der Basar öffnet, Bei Mondaufgang]
  - ask: Was sagt der Kaffee namens Sikteruša dem Gast?
    options: [Bleib über Nacht, Das Essen ist fertig, Erzähl uns Neues, Zeit zu gehen]
  - ask: Wo entstand die Haggada von Sarajevo?
    options: [In Jerusalem, In Istanbul, In Spanien, In Wien]
  - ask: Was verlangte Benderija außer Gold?
    options: [Einen Adelstitel, Sein Haus am anderen Ufer, Ein Zimmer im Rathaus, Eine neue Brücke]
  - ask: Was bedeutet vozdra?
    options: [Prost, Hallo, Danke, Trottel]
say:
  Ćejf: Tschejf
  Džezva: Dscheswa
  vozdra: wosdra
