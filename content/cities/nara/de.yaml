name: Nara
tagline: Eine alte Hauptstadt, in der Hirsche Vorfahrt haben
chapters:
  origins:
    title: Die Hauptstadt, die vor ihren Mönchen floh
    body: |
      Japans frühe Herrscher zogen ständig um. Dann wurde Kaiserin Genmei 710 sesshaft, in einer Stadt nach dem Vorbild der chinesischen Hauptstadt Chang'an. Sie hatte ein Straßenraster, eine rund siebzig Meter breite Mittelachse und vielleicht hunderttausend Einwohner. Persisches Glas und indische Mönche fanden den Weg hierher.

      Die buddhistischen Tempel wurden riesig, und ihr Ehrgeiz auch. Ein Mönch, Dōkyō, war Günstling einer Kaiserin und hätte beinahe den Thron bekommen. Kaiser Kanmu verlegte 784 den Hof und ließ die Tempel mit Bedacht zurück.

      Der Palast wurde wieder zu Reisfeldern. Die Tempel oben am Ostrand machten weiter, und vor ihren Toren sammelte sich ein Städtchen. Das heutige Nara ist eigentlich der Vorort, der überlebt hat.
  food:
    title: Das langsamste Eingelegte
    body: |
      Im Abfall eines Prinzen aus dem 8. Jahrhundert fanden Archäologen in Nara Tausende hölzerner Lieferzettel. Einer gehörte zu Kürbissen, eingelegt im Bodensatz von Sake. Dasselbe kannst du heute kaufen, nur einen Spaziergang entfernt.

      Es heißt Narazuke. Helle Kürbisse werden gesalzen und in Saketrester begraben, dann ausgegraben und in frischem begraben, wieder und wieder, manchmal jahrelang. Heraus kommen sie bernsteinfarben oder fast schwarz, knackig und so stark, dass man scherzt, von einer Scheibe betrunken zu werden.

      Trester hatte Nara reichlich, denn seine Mönche waren große Brauer. Der Tempel Shōryaku-ji in den Hügeln nennt sich Geburtsort des klaren Sake. Jeden Januar beten die Priester dort noch über einem dampfenden Bottich Reis.
  hiddenGems:
    title: Schau aufs Dach
    body: |
      In den Gassen von Naramachi steht zwischen Kaufmannshäusern ein bescheidener Tempel, der Gangō-ji. Einst lag das ganze Viertel auf seinem Gelände. Geh zur Rückseite der Haupthalle und schau nach oben.

      Die meisten Ziegel sind gleichmäßig grau. Doch eine Fläche ist gescheckt, rostrot, schwarz und hellbraun. Diese Ziegel entstanden für Japans ersten großen buddhistischen Tempel, 588 in Asuka gegründet, gemacht von Handwerkern aus dem koreanischen Königreich Baekje. Als die Hauptstadt nach Nara zog, zog der Tempel mit, samt seinen Ziegeln.

      Sie liegen in keiner Vitrine. Nach vierzehn Jahrhunderten halten sie noch immer den Regen ab. Versuch im Garten die kleinen steinernen Dämonen zu finden, die sich zwischen den Pflanzen verstecken.
  legends:
    title: Warum Nara früh aufsteht
    body: |
      Im Jahr 768, so die Überlieferung des Kasuga-Schreins, kam der Donnergott Takemikazuchi auf einem weißen Hirsch geritten, um die Hauptstadt zu schützen. Von da an war jeder Hirsch in Nara ein Götterbote, und einen zu töten, bedeutete den Tod.

      Eine traurige Geschichte erzählt vom Jungen Sansaku, der seinen Briefbeschwerer nach einem Hirsch warf, weil der seine Schreibübung fraß, und dafür lebendig begraben wurde. Eine komische erklärt, warum die Leute hier solche Frühaufsteher waren. War nachts ein Hirsch vor deiner Tür gestorben, brauchtest du Zeit, ihn zum Nachbarn zu schleifen.

      Über tausend streifen noch durch den Park, wild und gesetzlich geschützt. Sie haben gelernt, sich für Kekse zu verbeugen, und manche warten am Zebrastreifen.
  language:
    title: Ein Kissen für eine Stadt
    body: |
      In der alten japanischen Dichtung reist ein berühmter Ort nie allein. Eine feste Wendung kündigt ihn an, ein sogenanntes Kissenwort. Das von Nara lautet aoniyoshi. Vielleicht meint es einen blaugrünen Ton, der hier gegraben wurde, doch viele sehen darin gern die grünen Fenster und roten Säulen der Hauptstadt.

      Um 730 sagte damit ein heimwehkranker Beamter im fernen Kyushu, Nara müsse jetzt in voller Pracht stehen, wie eine offene Blüte. Sein Gedicht ist eines von rund viereinhalbtausend im Man'yōshū, der großen Sammlung jener Zeit.

      Das Japanische hatte noch keine eigene Schrift, also liehen die Dichter chinesische Zeichen für ihren Klang. Vom Gebrauch glatt geschliffen, wurden daraus die Kana, die heute jedes Kind lernt.
landmarks:
  todai-ji:
    name: Tōdai-ji
    teaser: Ein Buddha, so groß, dass ein Kind durch sein Nasenloch passen würde.
    story: |
      Nachdem die Pocken Japan verheert hatten, bestellte Kaiser Shōmu einen rund fünfzehn Meter hohen Bronzebuddha. Ein Mönch aus Indien malte ihm 752 die Augen. Die Halle brannte zweimal ab, und diese hier, so gewaltig sie ist, ist ein Drittel schmaler als die erste. Such hinter der Statue den Pfeiler mit dem Loch. Es soll so groß sein wie sein Nasenloch.
  kasuga-taisha:
    name: Kasuga-Schrein
    teaser: Dreitausend Laternen am Rand eines seit Jahrhunderten unberührten Waldes.
    story: |
      Dies war der Schrein der Fujiwara, der Familie, die ihre Töchter mit Kaisern verheiratete. Ihr Name bedeutet Glyzinienfeld, also such die Blüte im Haar der Schreindienerinnen. Etwa zweitausend Steinlaternen säumen die Wege, und tausend aus Bronze hängen an den Dächern, jede mit einer Bitte gestiftet. Auf dem Berg dahinter sind Jagd und Holzschlag seit 841 verboten.
quiz:
  - ask: Welche Stadt war das Vorbild für Nara?
    options: [Chang'an, Seoul, Peking, Kyoto]
  - ask: Worin wird Narazuke eingelegt?
    options: [In Sojasoße, In Pflaumenessig, In Reiskleie, In Saketrester]
  - ask: Was ist im Gangō-ji seit vierzehn Jahrhunderten in Gebrauch?
    options: [Eine Glocke, Dachziegel, Ein Brunnen, Eine Lampe]
  - ask: Worauf ritt der Donnergott nach Nara?
    options: [Auf einem schwarzen Ochsen, Auf einem weißen Hirsch, Auf einer Wolke, Auf einem Kranich]
  - ask: Was ist ein Kissenwort?
    options: [Ein Schlaflied, Ein geheimer Name, Eine feste dichterische Wendung, Ein Nachtgebet]
say:
  Narazuke: Narasuke
  Gangō-ji: Gangodschi
  Fujiwara: Fudschiwara
