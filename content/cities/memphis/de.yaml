name: Memphis
tagline: Rauch und Soul am Steilufer des Mississippi
chapters:
  origins:
    title: Was aus dem Delta kam
    body: |
      Der Mississippi überschwemmt fast alles, ein hohes Ufer war also viel wert. Dieses gehörte den Chickasaw, bis ein Jahr vor der Gründung von Memphis 1819. Drei Spekulanten, darunter der spätere Präsident Andrew Jackson, steckten eine Stadt ab und benannten sie nach der alten Hauptstadt am Nil.

      Reich wurde sie durch Baumwolle und den Verkauf versklavter Menschen. Nach der Befreiung zogen schwarze Familien aus dem Delta herauf und brachten ihre Lieder in die Beale Street, wo der Kapellmeister Handy den Blues aufschrieb.

      Martin Luther King kam 1968, um streikende Müllarbeiter zu unterstützen, und wurde im Lorraine Motel ermordet. Heute ist es das Nationale Bürgerrechtsmuseum. Den Schildern der Streikenden genügten vier Wörter, und Memphis kennt sie noch. Ich bin ein Mann.
  food:
    title: Der Kohlenschacht im Keller
    body: |
      Charlie Vergos verkaufte in einem Keller der Innenstadt Schinkenbrote, als er einen alten Kohlenschacht entdeckte. Der taugte als Kamin, und so begann er, Schweinerippchen über Holzkohle zu grillen. Sein Lokal, das Rendezvous, hatte 1948 eröffnet, und man betritt es noch immer von einer Gasse aus.

      Der Sohn griechischer Einwanderer mischte die Würze seines Vaters mit Paprika und Cajun-Gewürzen und ließ die Soße weg. Seither stellt Memphis seinen Gästen eine ernste Frage. Nass oder trocken?

      So oder so heißt Barbecue hier Schwein. Gezupfte Schulter kommt samt Krautsalat ins Brötchen. Sie landet auch auf Nachos, auf Pizza und sogar in Spaghetti. Jeden Mai treten Teams zur Barbecue-Weltmeisterschaft an und wachen die ganze Nacht am Feuer wie besorgte Eltern.
  hiddenGems:
    title: Der Baum aus Zement
    body: |
      An der lauten Poplar Avenue, auf dem Friedhof Memorial Park, steht ein hohler Baum, der nie gewachsen ist. Fass die Rinde an. Risse, Astknoten und Wurmlöcher, alles ist aus Zement.

      Geschaffen hat sie Dionicio Rodríguez, ein mexikanischer Künstler, der in den Dreißigern herkam. Er formte den nassen Zement mit einfachem Werkzeug, sogar mit Gabeln, und hütete seine Farben so eifersüchtig, dass er sie im Kofferraum seines Autos gemischt haben soll.

      Geh über seine Brücke aus falschen Stämmen und such eine Tür im Hang. Dahinter liegt die Crystal Shrine Grotto, eine handgemachte Höhle, ausgekleidet mit Tonnen von Quarz, mit Szenen aus dem Leben Jesu. In einer Stadt, die für ihren Klang berühmt ist, mag das der stillste Raum sein.
  legends:
    title: Whiskey und fünf Enten
    body: |
      Glaubt man dem Hotel Peabody, begann alles in den Dreißigern, mit einem Jagdausflug nach Arkansas und etwas zu viel Whiskey aus Tennessee. Direktor Frank Schutt kam mit seinen lebenden Lockenten zurück und fand es lustig, sie in den Brunnen der Halle zu setzen.

      Die Gäste waren entzückt, und seither schwimmen dort Enten. Im Jahr 1940 bot der Page Edward Pembroke, früher Tiertrainer im Zirkus, an, ihnen das Marschieren beizubringen. Er blieb fünfzig Jahre lang Entenmeister.

      Also fahren jeden Morgen fünf Stockenten mit dem Aufzug von ihrem Heim auf dem Dach herunter und watscheln zu einem Marsch von Sousa über den roten Teppich. Das Hotel nimmt Rücksicht auf ihre Gefühle. Ente findest du nicht auf der Karte.
  language:
    title: Eine Silbe genügt
    body: |
      In Memphis kannst du ein ganzes Gespräch mit einem Wort bestreiten. Es lautet mane, die hiesige Art, Mann zu sagen. Kurz gesprochen ist es ein Gruß. Gedehnt und mit Kopfschütteln heißt es, dass du nicht fassen kannst, was die Grizzlies gerade beim Basketball angestellt haben.

      Das Wort gehört zur Sprache der schwarzen Bewohner, und Rapper wie Three Six Mafia trugen diesen Tonfall um die Welt. Dazu kommt junt, das fast jedes Ding und jeden Ort bezeichnen kann.

      Und ist die Musik gut, fängt vielleicht jemand mit Jookin an. Das ist der hiesige Straßentanz, mit gleitenden Füßen und Drehungen auf den Turnschuhspitzen. Lil Buck tanzte ihn mit dem Cellisten Yo-Yo Ma. Dazu lässt sich nur eines sagen. Mane.
landmarks:
  graceland:
    name: Graceland
    teaser: Das Haus, das Elvis mit zweiundzwanzig kaufte.
    story: |
      Fang beim Tor mit seinen Noten und Gitarrenspielern an, und lies die Botschaften, die Fans auf die ganze Mauer geschrieben haben. Elvis Presley kaufte das Haus 1957 und behielt den Namen, den ihm eine frühere Familie gegeben hatte. Hinter den weißen Säulen liegt ein Zimmer mit grünem Zottelteppich sogar an der Decke. Er ruht im Garten neben seinen Eltern.
  memphis-pyramid:
    name: Pyramide von Memphis
    teaser: Drinnen liegt kein Pharao, dafür ein Sumpf.
    story: |
      Eine Stadt mit diesem Namen musste irgendwann eine bauen. Die stahlverkleidete Pyramide, fast hundert Meter hoch, öffnete 1991 als Arena für Basketball und Konzerte. Dann zogen die Mannschaften aus, und sie stand jahrelang leer. Heute ist sie ein Geschäft für Jagd und Angeln, mit Hotel und Zypressensumpf. Such nahe der Spitze die Terrassen mit Blick auf den Mississippi.
quiz:
  - ask: Welcher spätere Präsident gründete Memphis mit?
    options: [Abraham Lincoln, James Polk, Andrew Jackson, Ulysses Grant]
  - ask: Was entdeckte Charlie Vergos in seinem Keller?
    options: [Einen Kohlenschacht, Ein Kochbuch, Einen Brunnen, Ein Klavier]
  - ask: Woraus sind die Bäume von Dionicio Rodríguez?
    options: [Aus Zement, Aus Bronze, Aus Glas, Aus Ton]
  - ask: Wo arbeitete Edward Pembroke vor dem Peabody?
    options: [Auf einem Dampfer, Auf einer Farm, In einem Studio, In einem Zirkus]
  - ask: Was ist Jookin?
    options: [Eine Soße, Ein Straßentanz, Ein Kartenspiel, Ein Gitarrenstil]
say:
  mane: mejn
  Jookin: Dschukin
  junt: dschant
