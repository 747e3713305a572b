name: Las Vegas
tagline: Eine Wette in der Wüste, die aufging
chapters:
  origins:
    title: Die Wiesen gab es wirklich
    body: |
      Las Vegas heißt auf Spanisch die Wiesen, und das war kein Witz. Mitten in der Mojavewüste sprudelten hier Quellen, stark genug, um einen Badenden zu tragen. Die Südlichen Paiute lebten seit Jahrhunderten davon, als 1829 ein junger mexikanischer Kundschafter, Rafael Rivera, auf das Gras gestoßen sein soll.

      Auch Dampfloks hatten Durst, also versteigerte eine Bahngesellschaft 1905 eine Stadt am Wasser. Sie hätte ein Haltepunkt bleiben können. Doch 1931 erlaubte Nevada das Glücksspiel, gerade als Tausende Männer zum Bau des Hoover-Damms anrückten. In ihrem Lager waren Karten und Alkohol verboten, und ihr Lohn kam pünktlich.

      Bis 1962 waren die Quellen leer gepumpt. Heute reinigt die Stadt fast alles Wasser aus ihren Häusern und gibt es dem Lake Mead zurück. Sie hat gelernt, ihre Jetons zu zählen.
  food:
    title: Wie man mit Garnelen Geld verliert
    body: |
      Eines Nachts in den Vierzigern, so erzählt man, bekam ein Werbemann namens Herb McDonald im El Rancho Vegas Hunger. Er legte Käse und Aufschnitt auf die Bar, und Spieler kamen herüber und wollten auch etwas. Bald hatte das Hotel sein Buckaroo Buffet, wo man bis zum Morgen essen konnte, so viel man wollte.

      Es machte Verlust, und das war der Plan. Ein satter Spieler geht nicht heim. Im Jahr 1959 übertrug das Golden Gate in der Innenstadt diese Logik auf Meeresfrüchte und servierte für Kleingeld Garnelencocktail im Eisbecher. Es verkaufte zig Millionen davon, sehr weit weg von jeder Garnele.

      Heute sorgen berühmte Köche dafür, dass sich die Restaurants rechnen. Doch Einheimische wissen, wohin die Küchenleute nach der Schicht gehen, in die Nudellokale der Spring Mountain Road.
  hiddenGems:
    title: Eine Kathedrale zwischen Casinos
    body: |
      Gleich neben dem Strip, im Schatten der Wynn-Hotels, steht ein steiles weißes Dreieck. Es ist die Schutzengelkathedrale, 1963 eröffnet, damit Casinoangestellte zur Messe gehen konnten. Das Grundstück stiftete Moe Dalitz, ein früherer Alkoholschmuggler, der das Desert Inn führte und Jude war.

      Der Architekt war Paul Revere Williams, ein Afroamerikaner, der Villen für Hollywood entwarf. Als Anfänger hatte er gelernt, verkehrt herum zu zeichnen, weil weiße Kunden womöglich nicht neben ihm sitzen wollten.

      Drinnen gießen zwölf dreieckige Fenster Farbe über die Bänke. Sie stammen von Isabel Piczek, die aus dem kommunistischen Ungarn geflohen war. Such im Glas nahe dem Altar, und du findest die alten Hotels des Strip. Es soll vorkommen, dass Jetons im Klingelbeutel landen.
  legends:
    title: Bugsy und die leere Wüste
    body: |
      Die Legende wurde verfilmt. Der Gangster Bugsy Siegel hält mitten in der leeren Wüste, blinzelt in den Sand und sieht Las Vegas. Er baut das Flamingo und benennt es nach den langen Beinen seiner Freundin.

      In Wahrheit standen an dieser Straße schon zwei Hotels, und das Flamingo war der Traum von Billy Wilkerson, dem Gründer des Hollywood Reporter, der sein Kapital verspielte. Siegel stieg mit Mafiageld ein und drängte ihn hinaus. Er eröffnete kurz nach Weihnachten 1946, die Zimmer waren nicht fertig, und die Gewinner trugen ihr Geld in andere Hotels. Sechs Monate später wurde er in Beverly Hills erschossen. Der Fall ist ungeklärt.

      Sein Bau ist verschwunden, doch im Garten hat er eine Tafel, nahe den echten Flamingos. Manche Gäste sagen, er warte dort noch auf seinen Anteil.
  language:
    title: Wale, Georges und das Auge im Himmel
    body: |
      Im Casino wirst du in einer Sprache beschrieben, die du nicht kennst. Setzt du Vermögen, bist du ein Whale, ein Wal, und bekommst eine Suite umsonst, was Comp heißt. Gibst du gutes Trinkgeld, nennen dich die Croupiers George. Wenn nicht, bist du ein Stiff, ein Steifer. Das Trinkgeld selbst ist ein Toke, und die Kameras sind das Auge im Himmel.

      Sogar die Adresse ist Slang. Den Strip soll Guy McAfee, einst Chef bei der Sittenpolizei von Los Angeles, nach dem heimischen Sunset Strip benannt haben. Der größte Teil liegt außerhalb der Stadt, an einem Ort, der amtlich Paradise heißt.

      Ein Wort zählt mehr als alle anderen. In der Mitte von Nevada spricht man hier ein Ä. Präsidentschaftskandidaten wurden schon ausgebuht, weil sie es falsch machten.
landmarks:
  fremont-street:
    name: Fremont Street
    teaser: Die erste gepflasterte Straße der Stadt hat heute einen Bildschirm als Himmel.
    story: |
      Das war Las Vegas vor dem Strip, so hell von Neon, dass es Glitzerschlucht hieß. Als die Massen nach Süden zogen, legten die alten Casinos zusammen und überdachten 1995 vier Blocks mit Lichtern. Such unter dem Rand des Dachs Vegas Vic, einen riesigen Cowboy, der seit 1951 hier steht. Früher dröhnte er einen Gruß, bis sich schlaflose Gäste beschwerten.
  eiffel-tower:
    name: Eiffelturm am Paris Las Vegas
    teaser: Er wäre größer geworden, aber der Flughafen war dagegen.
    story: |
      Diese Kopie von 1999 ist halb so hoch wie das Original, denn der Flughafen liegt gleich nebenan. Sie ist geschweißt, also sieh dir die Nieten genau an. Sie halten nichts und sollen nur echt aussehen. Folge nun den Beinen nach unten. Sie stoßen durchs Dach und stehen zwischen den Spieltischen, unter einem gemalten Himmel, an dem immer früher Abend ist.
  caesars-palace:
    name: Caesars Palace
    teaser: Im Namen fehlt ein Apostroph, und zwar mit Absicht.
    story: |
      Jay Sarno eröffnete diese römische Fantasie 1966 und setzte die Cäsaren in die Mehrzahl, denn jeder Gast sollte einer sein. So lernte der Strip, dass ein Hotel eine Geschichte sein kann. Sieh dir die langen Brunnen davor an. Am letzten Tag des Jahres 1967 wollte Evel Knievel sie mit dem Motorrad überspringen. Er stürzte, brach sich viele Knochen und wurde berühmt.
quiz:
  - ask: Was bedeutet Las Vegas?
    options: [Die Wiesen, Die Sterne, Die Dünen, Die Brunnen]
  - ask: Was servierte das Golden Gate im Eisbecher?
    options: [Chili, Austern, Garnelencocktail, Kartoffelsalat]
  - ask: Welche ungewöhnliche Fertigkeit hatte der Architekt Paul Revere Williams gelernt?
    options: [Karten zählen, Glas blasen, Verkehrt herum zeichnen, Wasser finden]
  - ask: Wessen Traum war das Flamingo ursprünglich?
    options: [Frank Sinatra, Billy Wilkerson, Howard Hughes, Moe Dalitz]
  - ask: Wie nennen Croupiers einen Gast, der gutes Trinkgeld gibt?
    options: [Stiff, Whale, Comp, George]
say:
  Bugsy: Bagsi
  Whale: Uejl
