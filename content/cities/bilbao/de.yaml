name: Bilbao
tagline: Aus Eisen gebaut, in Titan neu geboren
chapters:
  origins:
    title: Vom Eisen zum Titan
    body: |
      Shakespeare hatte ein Wort für ein gutes Schwert. Er nannte es Bilbo, nach dem Hafen, der das beste Eisen verschiffte. Diego López de Haro hatte ihn 1300 gegründet, tief in der Mündung des Nervión, wo Schiffe sicher kastilische Wolle laden konnten. Die ersten Gassen heißen noch heute die Sieben Straßen.

      Im 19. Jahrhundert machte das rote Erz der Berge Bilbao zur Stadt der Hochöfen, Werften und Banken. Dann brach die Industrie zusammen. Im August 1983, mitten im Stadtfest, begrub eine Flut die Altstadt unter Schlamm.

      Die Stadt schaufelte ihn weg und machte weiter. Sie säuberte den Fluss, grub eine Metro und eröffnete 1997 auf den verlassenen Kais das Guggenheim. Wieder war Bilbao für ein Metall berühmt.
  food:
    title: Zu viel Kabeljau
    body: |
      Man erzählt, 1835 habe ein Händler namens Gurtubay hundert oder hundertzwanzig Klippfische bestellt. Sein Lieferant hielt das spanische Wort für oder, ein O, für eine Null und schickte über eine Million. Dann belagerten die Karlisten die Stadt, und er allein hatte Essen zu verkaufen.

      Wahr oder nicht, Bilbao lernte, mit Kabeljau Wunder zu wirken. A la vizcaína kommt er in roter Soße aus getrockneten Choricero-Paprika. Al Pil Pil braucht er nur Olivenöl, Knoblauch und etwas Chili.

      Das Geheimnis liegt im Handgelenk. Der Koch schwenkt den Topf in langsamen Kreisen, bis die Gelatine der Haut das Öl in goldene Creme verwandelt. Der Name, heißt es, ist das Geräusch der Bläschen.
  hiddenGems:
    title: Der Berg, der ein Kühlschrank war
    body: |
      Du kannst nach dem Frühstück im Zentrum von Bilbao loslaufen und vor dem Mittagessen zwischen grasenden Pferden stehen. Der Berg heißt Pagasarri, für Freunde el Paga. Er ist keine siebenhundert Meter hoch, und sein baskischer Name bedeutet Buchendickicht.

      Such kurz unter dem Gipfel nach tiefen, ausgemauerten Gruben. Das sind die Neveras, die alten Kühlschränke der Stadt. Seit dem 17. Jahrhundert füllten Arbeiter sie mit Schnee, festgetreten zwischen Lagen aus Pflanzen. Im Sommer trug man das Eis hinab, um Getränke zu kühlen und Fieber zu lindern.

      Den Schnee braucht niemand mehr, doch das Hinaufsteigen ist geblieben. Jeden Dezember wandern Tausende gemeinsam nach oben, vor allem, um die Stadt zu bewundern, die sie gerade verlassen haben.
  legends:
    title: Der Junge und die Löwen
    body: |
      Warum heißen Bilbaos Fußballer Löwen? Die Antwort liegt im römischen Kappadokien, bei einem jungen christlichen Hirten namens Mamés. Der Legende nach warf man ihn für seinen Glauben den Löwen vor, und die Tiere legten sich ihm zahm zu Füßen.

      Sein Ruhm reiste über die Pilgerwege, und am Rand von Bilbao bekam er eine Kapelle. Gleich daneben baute der Athletic Club 1913 sein Stadion und übernahm den Namen San Mamés, samt den Löwen.

      Die Andacht hat nur ihr Ziel gewechselt. Die Fans nennen das Stadion die Kathedrale. Der Verein stellt nur Spieler auf, die im Baskenland geboren oder ausgebildet wurden, und ist nie abgestiegen. Und Teams, die erstmals zu Gast sind, bringen Blumen zur Büste von Pichichi, seinem frühen Torjäger.
  language:
    title: Ein Abend im Loch
    body: |
      Bilbao ist fürs Prahlen bekannt, da überrascht der bescheidene Spitzname. El Botxo bedeutet das Loch, denn so sieht die Stadt von den Bergen aus. Der feine Niesel, der es füllt, heißt Sirimiri.

      Die meisten hier sprechen Spanisch, gewürzt mit Baskisch, einer Sprache ohne bekannte lebende Verwandte. An einem Abend in den Bars schnappst du einiges auf. Freunde grüßen mit aupa und gehen mit agur. Ein sehr kleines Bier ist ein Zurito. Ein kleiner Wein ist ein Txikito, und die Männer, die dafür singend von Bar zu Bar ziehen, sind Txikiteros.

      Auch die Prahlerei hat ihr Wort, Bilbainada. Hier ist ein Klassiker. Bestell Agua de Bilbao, also Wasser aus Bilbao, und man serviert dir Champagner.
landmarks:
  guggenheim:
    name: Guggenheim-Museum
    teaser: Ein Schiff, ein Fisch oder eine Blüte, bewacht von einem riesigen Welpen.
    story: |
      Frank Gehry hüllte dieses Museum in rund dreiunddreißigtausend Titanbleche, jedes dünner als eine Münze. Sieh zu, wie sie mit den Wolken von Silber zu Gold wechseln. Am Fluss wartet Maman, die Riesenspinne von Louise Bourgeois. Vorn sitzt Puppy, ein Terrier aus lebenden Blumen von Jeff Koons. Die Einheimischen scherzen, der Bau dahinter sei nur seine Hundehütte.
  azkuna-zentroa:
    name: Azkuna Zentroa
    teaser: Ein altes Weinlager, in dem Schwimmer über deinen Kopf ziehen.
    story: |
      Hinter diesen Ziegelmauern lagerte einst Bilbaos Wein. Ricardo Bastida vollendete den Speicher 1909, und ein Jahrhundert später erfand Philippe Starck das Innere neu. Geh in die dämmrige Halle und streif zwischen den dreiundvierzig Säulen umher, jede anders gestaltet, von Marmor bis zu glasierter Terrakotta. Dann schau nach oben. Die treibenden Schatten sind Menschen in einem Schwimmbecken mit gläsernem Boden.
quiz:
  - ask: Was meinte Shakespeare mit einem Bilbo?
    options: [Ein Schiff, Eine Münze, Einen Hut, Ein Schwert]
  - ask: Was bindet die Soße Pil Pil?
    options: [Mehl, Eigelb, Gelatine vom Kabeljau, Gemahlene Mandeln]
  - ask: Was lagerte in den Gruben auf dem Pagasarri?
    options: [Schießpulver, Schnee, Wein, Holzkohle]
  - ask: Welche Tiere verschonten der Legende nach den heiligen Mamés?
    options: [Löwen, Wölfe, Bären, Stiere]
  - ask: Was bedeutet der Spitzname El Botxo?
    options: [Der Amboss, Das Loch, Das Boot, Die Mütze]
say:
  Botxo: Botscho
  Txikito: Tschikito
  Txikiteros: Tschikiteros
