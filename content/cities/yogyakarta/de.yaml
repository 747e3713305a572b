name: Yogyakarta
tagline: Die Sultansstadt zwischen Vulkan und Ozean
chapters:
  origins:
    title: Der Sultan, der eine Republik beherbergte
    body: |
      Indonesien ist eine Republik, doch Yogyakartas Gouverneur ist ein Sultan. Einen solchen hat die Stadt seit 1755, als der Vertrag von Giyanti das Reich Mataram teilte und Prinz Mangkubumi seinen Palast in einen Wald baute.

      Dass die Familie ihr Amt behielt, hat einen jüngeren Grund. 1945 bekannte sich Sultan Hamengkubuwono IX., der in den Niederlanden studiert hatte, zur Unabhängigkeit. Als Jakarta im Jahr darauf zu gefährlich wurde, lud er die neue Regierung zu sich ein. Er lieh ihr Gebäude und bezahlte Beamte aus eigener Kasse. Selbst mit niederländischen Truppen in den Straßen wechselte er nicht die Seite.

      Die Republik vergaß das nicht. Yogyakarta wurde Sonderregion, samt Thron. Die Gadjah-Mada-Universität hielt frühe Vorlesungen in den Pavillons des Palasts, und die Studenten kommen bis heute.
  food:
    title: Jackfrucht um Mitternacht
    body: |
      Yogyakartas Leibgericht lässt sich nicht hetzen. Gudeg ist unreife Jackfrucht, stundenlang mit Kokosmilch und Palmzucker geschmort, bis sie weich und verblüffend süß ist. Teakblätter im Topf färben sie rotbraun.

      Die Arbeiter, die den Wald für eine Königsstadt rodeten, sollen es in so großen Töpfen gekocht haben, dass sie mit einer Art Ruder umrührten. Heute gibt es dazu Reis, Ei, Huhn und Krecek, ein scharfes Ragout aus knuspriger Rinderhaut. Eine ganze Reihe von Küchen verkauft es in der Wijilan-Straße nahe dem Palast.

      Manche Köchinnen öffnen aber erst spät in der Nacht. Du ziehst die Schuhe aus und setzt dich auf eine Matte am Gehweg, was man Lesehan nennt. Früher oder später taucht jemand mit einer Gitarre auf.
  hiddenGems:
    title: Ein Haus wie ein Bananenblatt
    body: |
      Pinsel waren Affandi zu langsam. Er drückte die Farbe direkt aus der Tube auf die Leinwand und verrieb sie mit den Fingern, zu wirbelnden Sonnen, Kampfhähnen und immer wieder dem eigenen Gesicht. So wurde er einer der berühmtesten Maler Indonesiens.

      Im selben Geist baute er sein Haus am Fluss Gajah Wong, an der Straße nach Solo. Die Dächer wölben sich wie Bananenblätter, angeblich weil ihn eines vor dem Regen geschützt hatte. Für seine Frau Maryati machte er aus einem Ochsenkarren ein eigenes Zimmer.

      Heute ist das Anwesen ein Museum, und sein Auto parkt zwischen den Bildern. Er starb 1990 und ist nie wirklich ausgezogen. Er und Maryati ruhen im Garten, zwischen den Galerien.
  legends:
    title: Die Königin des Südmeers
    body: |
      Trag am Strand von Parangtritis kein Grün. Man wird dir sagen, die Farbe gehöre Ratu Kidul, der Königin des Südmeers, die dich in ihre Dienste holen könnte.

      Der Legende nach meditierte Senopati, der Gründer von Mataram, an diesem Ufer so inbrünstig, dass der Ozean kochte. Die Königin stieg empor, bat ihn aufzuhören und verliebte sich. Nach drei Tagen in ihrem Palast unter Wasser kehrte er mit einem Versprechen heim. Sie würde sein Reich schützen und die Geisterbraut all seiner Erben sein.

      Der Sultanspalast liegt zwischen ihren Wellen und dem Vulkan Merapi und stellt sich mit beiden gut. Jedes Jahr tragen Hofdiener Opfergaben an die Hänge und in die Brandung. Für die Königin sind auch Kleider dabei.
  language:
    title: Drei Arten zu essen
    body: |
      Bevor du in Yogyakarta jemanden fragst, ob er gegessen hat, musst du entscheiden, wer er ist. Javanisch hat Stufen. Unter Freunden heißt essen mangan. In höflicher Rede heißt es nedha. Für deine Großmutter oder den Sultan gilt dhahar, ein Wort, das du nie für dich selbst benutzen darfst.

      Die vertraute Stufe heißt Ngoko, die feine Krama, und die Residenzstadt ist berühmt dafür, beide zu beherrschen. Aus Angst vor Fehlern flüchten junge Leute oft ins Indonesische. Die alte javanische Schrift, Hanacaraka, ringelt sich noch über die Straßenschilder.

      Zum Glück bringt dich ein einziges Wort weit. Monggo heißt bitte, nur zu, nach Ihnen. Sag es mit leichter Verbeugung und weise den Weg mit dem Daumen. Der Zeigefinger wäre unhöflich.
landmarks:
  kraton:
    name: Sultanspalast
    teaser: Ein Palast aus offenen Pavillons, in dem der Herrscher noch wohnt.
    story: |
      Der Kraton ist eine Folge sandiger Höfe und Pavillons fast ohne Wände. Such den Goldenen Pavillon und sieh dir die geschnitzten Pfeiler und das steile Dach an. Beobachte dann die Hofdiener, barfuß, in Batik und mit tadellosem Kopftuch, viele mit einem Dolch hinten im Gürtel. Sie dienen für die Ehre und sehr wenig Lohn. Hörst du Bronzegongs, folge ihnen zum Gamelan.
  taman-sari:
    name: Taman Sari
    teaser: Königliche Badebecken, der Rest einer ganzen Wasserwelt.
    story: |
      Der erste Sultan legte diesen Lustgarten im 18. Jahrhundert an, mit Seen, Inseln und Gängen unter Wasser. Ein Erdbeben zerstörte ihn, und auf dem trockenen Seegrund wuchs ein Wohnviertel. Such bei den Becken den Turm, von dem aus er den Frauen des Hofes beim Baden zugesehen haben soll. Über den Toren halten glotzende Fratzen das Böse fern.
quiz:
  - ask: Was bot der Sultan der neuen Regierung Indonesiens an?
    options: [Eine Flotte, Einen Sitz in seiner Stadt, Eine Krone, Eine Insel]
  - ask: Was ist die Hauptzutat von Gudeg?
    options: [Mango, Jackfrucht, Maniok, Papaya]
  - ask: Woran erinnern die Dächer von Affandis Haus?
    options: [An Muscheln, An Büffelhörner, An Bananenblätter, An Segel]
  - ask: Welche Farbe gehört Ratu Kidul?
    options: [Rot, Weiß, Gelb, Grün]
  - ask: Womit solltest du in Yogyakarta den Weg zeigen?
    options: [Mit dem Daumen, Mit dem Kinn, Mit dem Ellbogen, Mit dem Zeigefinger]
say:
  Yogyakarta: Dschogdschakarta
  Krecek: Kretschek
