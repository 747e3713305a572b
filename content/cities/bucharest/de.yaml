name: Bukarest
tagline: Etwas Paris, etwas Basar und Linden im Juni
chapters:
  origins:
    title: Gezeichnet, Dracula
    body: |
      Bukarest wäre gern von einem Hirten gegründet worden. Er hieß Bucur, sagt die Überlieferung, spielte an der Dâmbovița Flöte, und sein Name ist mit dem Wort für Freude verwandt.

      Die Akten sind weniger idyllisch. Die erste sichere Erwähnung ist eine Urkunde vom September 1459, ausgestellt von Vlad dem Pfähler. Unheimlich ist daran nichts. Sie bestätigt einigen Leuten ihren Landbesitz. Vlad hielt hier eine Festung, um die Straße von der Donau zu bewachen, auf der die Osmanen kommen würden.

      Um den Hof sammelten sich Handwerker, und die Gassen tragen noch die Namen ihrer Gewerbe. In Lipscani verkaufte man Waren aus Leipzig. Trotz Bränden, Pest und Erdbeben überholte der Marktort seine Rivalen und wurde 1862 Hauptstadt Rumäniens.
  food:
    title: Der Abend, an dem die Därme ausgingen
    body: |
      An einem vollen Abend im 19. Jahrhundert, so erzählt man, gingen im Gasthaus von Iordache in der Covaci-Straße die Wurstdärme aus. Der Koch rollte die Füllung in den Händen und legte sie so auf den Grill. Ein Journalist unter den Stammgästen taufte das Ergebnis Mititei, die Kleinen. Heute sagt man meist Mici.

      Sie bestehen aus Hackfleisch, Knoblauch, Bohnenkraut und Brühe, dazu kommt ein Geheimnis, Natron, das sie locker macht. 2013 stellte sich heraus, dass die europäischen Vorschriften das nicht vorsahen. Das Land war in Aufruhr, und Brüssel machte eine Ausnahme.

      Anstellen solltest du dich auf dem Obor-Markt, wo man den Rauch schon von der Tram aus sieht. Du bekommst eine Pappschale, Senf, Brot und einen Zahnstocher. Mehr hat noch nie jemand gebraucht.
  hiddenGems:
    title: Die Kirche, die spazieren fuhr
    body: |
      Hinter einer Wand aus Wohnblocks nahe dem Fluss versteckt sich eine kleine Kirche aus dem 16. Jahrhundert. Sie heißt Mihai Vodă und stand früher auf einem Hügel, fast dreihundert Meter entfernt.

      In den Achtzigerjahren ließ Nicolae Ceaușescu große Teile der Altstadt für sein neues Zentrum planieren. Der Ingenieur Eugeniu Iordăchescu ertrug das nicht. Als er einen Kellner Gläser auf einem Tablett tragen sah, kam ihm eine Idee. Er würde eine Kirche untergraben, ein Tablett aus Beton daruntergießen und sie auf Schienen aus dem Blick des Diktators rollen.

      Mihai Vodă machte die Reise 1985, mit wenigen Metern pro Stunde. Das Kloster ringsum wurde zerstört. Aber mehrere Kirchen entkamen so, und sie stehen noch, wo er sie geparkt hat.
  legends:
    title: Wer war Zaraza?
    body: |
      Zwischen den Kriegen saß Bukarest bis spät in seinen Gartenlokalen, und am liebsten hörte es die Stimme von Cristian Vasile. Sein größter Tango hieß Zaraza.

      Man wird dir erzählen, sie sei eine schöne Romni gewesen und seine Geliebte. Ein anderer Sänger habe sie aus Neid ermorden lassen. Vasile stahl ihre Asche, aß jeden Abend einen Löffel davon und sang nie wieder. Die Geschichte ist so bekannt, dass viele sie für wahr halten. In dieser Form geht sie vor allem auf eine Erzählung von Mircea Cărtărescu zurück, und nichts belegt, dass die Frau gelebt oder der Rivale jemandem etwas getan hat.

      Die Melodie kam aus Südamerika, mit ganz anderem Text. Im Original singt ein Fuhrmann für Zaraza, und Zaraza ist sein Ochse.
  language:
    title: Latein mit Souvenirs
    body: |
      Rumänisch ist Latein, das man im Osten hat aufwachsen lassen. Ein Italiener erkennt bună seara, guten Abend. Doch ja heißt auf slawische Art da, und Bukarest sammelt seither von allen Besuchern.

      Aus den langen osmanischen Jahrhunderten behielt es Ciorbă, die saure Suppe, und das Allzweckwort hai, komm schon. Dann studierten die Söhne des Adels in Frankreich und bauten daheim ein Klein-Paris. Sie gingen auf dem Trotuar und lasen unter einem Abajur. Der Dramatiker Caragiale machte Karriere mit dem Spott über ihr halb verdautes Französisch. Noch heute sagt man viel eher mersi als das korrekte mulțumesc.

      Ihr liebstes Lob hat die Stadt von ihren Nachbarn, den Roma. Ein guter Film, eine schöne Jacke oder ein ganzer Abend können mișto sein.
landmarks:
  palace-of-parliament:
    name: Parlamentspalast
    teaser: Er ist weiter weg, als es aussieht. Geh weiter.
    story: |
      Ceaușescu begann diesen Koloss 1984, während sein Volk nach Essen anstand. Rund vierzigtausend Menschen mussten das Viertel räumen. Die Chefarchitektin Anca Petrescu war noch keine dreißig, als sie den Auftrag gewann. Es gibt etwa tausend Räume. Schau zum mittleren Balkon über dem Boulevard. Er hielt dort nie eine Rede, denn 1989 wurde er gestürzt und erschossen.
  athenaeum:
    name: Rumänisches Athenäum
    teaser: Rund ist es wegen eines Zirkus, und es steht dank Kleingeld.
    story: |
      Als das Geld knapp wurde, baten die Gründer jeden um eine Münze. Gebt einen Leu für das Athenäum, hieß die Losung, und Rumänen zitieren sie noch heute. Der Saal öffnete 1888, auf runden Fundamenten, die für einen Pferdezirkus gelegt waren. Such hinter den Säulen fünf Herrscherporträts aus Mosaik. Drinnen führen Wendeltreppen aus rosa Marmor hinauf zur Bühne, auf der George Enescu spielte.
quiz:
  - ask: Wer stellte die erste Urkunde aus, die Bukarest nennt?
    options: [Kaiser Trajan, Vlad der Pfähler, Süleyman der Prächtige, Der Hirte Bucur]
  - ask: Was macht Mici locker?
    options: [Eiweiß, Pflaumenschnaps, Natron, Maismehl]
  - ask: Was brachte Iordăchescu auf die Idee, Kirchen zu verschieben?
    options: [Das Tablett eines Kellners, Ein Schneckenhaus, Eine Spielzeugbahn, Eine Schachpartie]
  - ask: Wer ist Zaraza im ursprünglichen Lied?
    options: [Eine Tänzerin, Ein Schiff, Eine Großmutter, Ein Ochse]
  - ask: Aus welcher Sprache stammt mișto?
    options: [Französisch, Türkisch, Latein, Romani]
say:
  Mici: Mitsch
  mișto: mischto
  Zaraza: Sarasa
