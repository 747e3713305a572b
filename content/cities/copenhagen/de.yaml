name: Kopenhagen
tagline: Kupfertürme, Salzluft und Fahrradklingeln
chapters:
  origins:
    title: Silber aus dem Sund
    body: |
      Der mittelalterliche Chronist Saxo behauptete, im Öresund stünden die Heringe so dicht, dass man kaum hindurchrudern könne. Das katholische Europa brauchte Fisch für die Fastentage, und ein Dorf am dänischen Ufer verkaufte ihn gern. Es hieß einfach Havn, Hafen. Bald war es der Hafen der Kaufleute, København.

      So ein Ort lockte Piraten an. Darum baute Bischof Absalon, mit der Axt so geschickt wie mit dem Gebetbuch, 1167 eine Burg auf einem Inselchen davor. Ihre Ruinen liegen unter Christiansborg, wo heute das dänische Parlament tagt. Die Macht hat sich keinen Schritt bewegt.

      Der alte Name erlebte noch ein Abenteuer. Im Jahr 1923 meldeten zwei Forscher an Niels Bohrs Institut ein neues Element und nannten es Hafnium. Der kleine Heringshafen steht im Periodensystem.
  food:
    title: Die Regeln des Mittagessens
    body: |
      Smørrebrød heißt bloß Butterbrot, und anfangs war es die Stulle der Arbeiter. Dann bekamen Kopenhagens Restaurants es in die Finger. Die Familie Davidsen, die 1888 eröffnete, hatte am Ende eine Karte, so lang wie ein Kind groß ist.

      Das dunkle Roggenbrot soll unter seiner Last verschwinden, und alles hat seine Reihenfolge. Erst kommt Hering, dann anderer Fisch, dann Fleisch, dann Käse. Man nimmt Messer und Gabel. Zum Hering gibt es eiskalten Schnaps, denn der Fisch, erklären die Dänen, muss schwimmen.

      Manche Beläge haben Namen. Die Sternschnuppe ist gebratene Scholle mit Krabben. Leberpastete mit Pökelfleisch, Aspik und roher Zwiebel ist das Nachtmahl des Tierarztes. Und willst du danach einen Kopenhagener, verlang Wienerbrød. Hier gibt man die Ehre an Wien weiter.
  hiddenGems:
    title: Die Höhle unter dem Park
    body: |
      Auf einer Wiese im Park Søndermarken, gegenüber von Schloss Frederiksberg, stehen zwei kleine Glaspyramiden. Eine davon ist eine Tür. Nimm einen Pullover mit, auch im Juli.

      Darunter liegen die Zisternen, drei riesige Säulenhallen, die einst sechzehn Millionen Liter Trinkwasser fassten. Das Becken wurde gleich nach der Cholera von 1853 in diesen Hügel gegraben, die in der engen Stadt Tausende getötet hatte. Später wurde es überdacht, dann stillgelegt und geleert. In der tropfenden Dunkelheit wuchsen Stalaktiten aus dem Beton, und das flache Kopenhagen bekam so etwas wie eine Höhle.

      Heute überlässt man den ganzen Ort jeweils einem Künstler. Manche haben ihn geflutet, andere mit Licht oder Stimmen gefüllt. Das Echo hält so lange, dass du mit dir selbst im Duett singen könntest.
  legends:
    title: Eine Nacht lang pflügen
    body: |
      Der Boden unter Kopenhagen wurde Schweden weggenommen, wenn du dem Isländer Snorri Sturluson glaubst. Bei ihm unterhält eine fahrende Frau den schwedischen König Gylfi so gut, dass er ihr so viel Land verspricht, wie vier Ochsen in einem Tag und einer Nacht pflügen können.

      Sie war die Göttin Gefion und hatte vier Söhne von einem Riesen. Die verwandelte sie in Ochsen. Der Pflug schnitt so tief, dass sich das Land löste, und sie zogen es ins Meer. Das ist Seeland, die Insel, auf der die Stadt steht. Das Loch lief voll und wurde ein schwedischer See. Dänen zeigen gern auf den Vänern, dessen Form ungefähr passt.

      Du siehst sie auf einem großen Brunnen am Hafen, mit erhobener Peitsche, während ihren Söhnen die Gischt aus den Nüstern schießt.
  language:
    title: Sag es mit Grütze
    body: |
      Früher oder später bittet dich ein lächelnder Däne, rødgrød med fløde zu sagen. Das heißt rote Grütze mit Sahne, und es ist eine Falle. Das R entsteht tief im Rachen, und das weiche D klingt für Fremde wie ein L, das aufgegeben hat.

      Das Dänische hat rund zwanzig Vokale oder mehr und einen kleinen Knacks in der Stimme, den Stød. Nur dieser Schluckauf trennt hun, also sie, von hund, dem Hund. Forscher fanden heraus, dass selbst dänische Kleinkinder Wörter langsamer lernen als norwegische. Auch Zahlen bieten keine Zuflucht. Fünfzig heißt halvtreds, kurz für zweieinhalb mal zwanzig.

      Zum Glück verlangt Kopenhagen von Anfängern wenig. Zur Begrüßung sagst du hej. Zum Abschied sagst du es zweimal.
landmarks:
  little-mermaid:
    name: Die Kleine Meerjungfrau
    teaser: Kleiner als erwartet und viel zäher, als sie aussieht.
    story: |
      Der Brauer Carl Jacobsen sah ein Ballett nach Andersens Märchen und bestellte diese Statue, die 1913 enthüllt wurde. Dem Bildhauer Edvard Eriksen saß seine Frau Modell. Sieh dir die Beine an, die in Flossen enden. Sie steckt zwischen zwei Leben. Seither wurde sie zweimal geköpft, mit Farbe übergossen und von ihrem Stein gesprengt, und immer kehrte sie zurück.
  church-of-our-saviour:
    name: Erlöserkirche
    teaser: Die letzten Stufen dieses Turms liegen außen.
    story: |
      Folge dem vergoldeten Geländer, das sich um die schwarze Spitze bis zu einer goldenen Kugel windet. Es sind vierhundert Stufen, die letzten hundertfünfzig im Freien. Man wird dir erzählen, der Baumeister sei hinabgesprungen, weil die Spirale falsch herum lief. In Wahrheit starb er Jahre später in seinem Bett. Drinnen scheinen zwei Elefanten die Orgel zu tragen.
  round-tower:
    name: Runder Turm und Trinitatiskirche
    teaser: Ein Turm, auf den du reiten könntest. Ein Zar hat es getan.
    story: |
      Christian IV. wollte für seine Universität eine Kirche, eine Bibliothek und eine Sternwarte und baute alle drei in einem. Schau hinauf zum goldenen Bilderrätsel am Turm, einem königlichen Gebet mit der Jahreszahl 1642. Drinnen windet sich statt einer Treppe eine breite Ziegelrampe siebeneinhalbmal herum. Peter der Große von Russland ritt sie 1716 auf seinem Pferd hinauf.
quiz:
  - ask: Welches chemische Element ist nach Kopenhagen benannt?
    options: [Holmium, Hafnium, Kobalt, Kupfer]
  - ask: Welcher Belag kommt beim Smørrebrød zuerst?
    options: [Hering, Käse, Roastbeef, Leberpastete]
  - ask: Was enthielten die Hallen unter Søndermarken früher?
    options: [Bier, Schießpulver, Getreide, Trinkwasser]
  - ask: In was verwandelte Gefion ihre Söhne?
    options: [In Ochsen, In Schwäne, In Pferde, In Wale]
  - ask: Was ist rødgrød med fløde?
    options: [Ein Volkstanz, Eine Fischsuppe, Ein Beerendessert, Ein Kartenspiel]
say:
  Smørrebrød: Smörrebröd
  rødgrød med fløde: rölgröl mel flöle
  hej: hai
