name: Alexandria
tagline: Auf die eigene Erinnerung gebaut, dem Meer zugewandt
chapters:
  origins:
    title: Ein Stadtplan, von Vögeln gefressen
    body: |
      Im Jahr 331 vor Christus hielt Alexander der Große auf einem ägyptischen Küstenstreifen zwischen dem Meer und einem See. Er wollte dort sofort eine Stadt. Plutarch erzählt, die Vermesser hätten keine Kreide gehabt und die Straßen mit Gerstenmehl gezogen. Da kamen Wolken von Vögeln und fraßen den ganzen Plan.

      Der König erschrak. Seine Seher dachten schnell nach und erklärten, die Stadt werde Menschen aller Völker ernähren. Er zog weiter und sah sie nie gebaut.

      Recht hatten sie trotzdem. Unter den Ptolemäern lehrte Euklid hier Geometrie, und Eratosthenes vermaß die Erde. Schiffe im Hafen wurden angeblich nach Büchern durchsucht, die man abschreiben konnte. Die Bibliothek behielt die Originale, und die Besitzer segelten mit den Kopien davon.
  food:
    title: Leber, aber schnell
    body: |
      Besucher kommen wegen des Fischs nach Alexandria und suchen ihn am Hafen in Anfuschi auf dem Eis aus. Doch das Gericht, das in ganz Ägypten den Namen der Stadt trägt, ist ein Sandwich. Kebda Eskandarani ist Leber auf alexandrinische Art, und du riechst sie eine Straße weit.

      Der Koch schneidet Rinderleber in Streifen und wirft sie mit Knoblauch, Kreuzkümmel und grünen Chilis in die glühende Pfanne. Zwei Minuten genügen. Danach wird sie zu Leder. Sie kommt in ein weiches, schmales Brötchen namens Fino, mit Limette und vielleicht etwas Tahina. Niemand bestellt nur eines.

      Nimm deines mit an die Corniche und setz dich auf die Ufermauer. Wenn die Chili beißt, horch nach dem Verkäufer von Fresca, dünnen, mit Honig verklebten Waffeln.
  hiddenGems:
    title: Die Entdeckung des Esels
    body: |
      Im Jahr 1900, so erzählt man, zog ein Esel seine Last durch Kom el-Schukafa, als ihn der Boden verschluckte. Der Name bedeutet Scherbenhügel. Darunter lagen drei Stockwerke voller Gräber, in römischer Zeit in den Fels gehauen.

      Du steigst eine Wendeltreppe hinab, rund um den Schacht, durch den man die Toten abseilte. Es gibt einen Speisesaal mit steinernen Liegen, wo Familien mit ihren Ahnen picknickten. Die unterste Ebene stand jahrelang unter Wasser.

      Dann erreichst du das Hauptgrab und merkst, dass sich die Bildhauer für keine Religion entscheiden konnten. Bärtige Schlangen tragen Pharaonenkronen, darüber Schilde mit dem Haupt der Medusa. Und neben der Tür steht der Schakalgott Anubis, adrett als römischer Soldat gekleidet. Nur ein Alexandriner konnte das normal finden.
  legends:
    title: Hat jemand Alexander gesehen?
    body: |
      Alexander starb in Babylon, und sein Leichnam war auf dem Weg nach Makedonien, als sein General Ptolemaios ihn entführte. Schließlich wurde er in Alexandria ausgestellt. Kaiser kamen zum Schauen. Augustus, sagt ein Historiker, berührte das Gesicht und brach ein Stück Nase ab.

      Dann ging das berühmteste Grab der Welt irgendwie verloren. Die örtliche Legende vermutet es unter der Nabi-Daniel-Moschee. Um 1850 behauptete ein Dolmetscher, er habe dort durch ein Loch in einer Kellertür gespäht und eine gekrönte Gestalt in einem Glaskasten gesehen. Seither sah sie niemand mehr.

      Der treueste Sucher war ein griechischer Kellner, Stelios Komoutsos. Jahrzehntelang gab er sein Trinkgeld dafür aus, Löcher in die Gehwege zu graben. Er fand nichts und zweifelte keinen Augenblick.
  language:
    title: Die Stadt, die wir sagt
    body: |
      Ägypter behaupten, einen Alexandriner nach einem Satz zu erkennen. In der alten Mundart des Hafens spricht ein Einzelner in der Wirform. Wer allein ausgeht, verkündet, wir gehen aus. Kairo spottet über den königlichen Ton, doch von Libyen bis Marokko ist dieselbe Form ganz gewöhnlich. Wahrscheinlich kam sie mit Händlern und Pilgern die Küste entlang.

      Es gibt weitere Hinweise. Das Bohnenbällchen, das Kairo Taameya nennt, heißt hier Falafel. Erstaunen klingt wie ein langes Ajjuh. Und Generationen von Italienern ließen Wörter zurück, sodass der Trödler bikya ruft, von roba vecchia, alter Kram.

      In den Sechzigerjahren waren die meisten Italiener und Griechen fort. Für eine Stadt, die so viele Völker war, ist wir vielleicht einfach korrekt.
landmarks:
  qaitbay:
    name: Qaitbay-Zitadelle
    teaser: Eines der sieben Weltwunder ist noch da, nur anders gestapelt.
    story: |
      Du stehst, wo der Pharos stand, der Leuchtturm, der rund fünfzehn Jahrhunderte lang Schiffe leitete, bis Erdbeben ihn stürzten. Sultan Qaitbay baute im späten 15. Jahrhundert diese Festung auf die Ruine und nahm, was herumlag. Such die riesigen Blöcke aus rotem Granit um die Tür des Hauptturms. Gleich hinter der Mole fanden Taucher Sphinxe und Kolossalstatuen.
  bibliotheca:
    name: Bibliotheca Alexandrina
    teaser: Finde einen Buchstaben deines Alphabets auf der großen grauen Wand.
    story: |
      Die antike Bibliothek verging nach und nach durch Feuer, Krieg und Vernachlässigung. Ihre Nachfolgerin öffnete 2002, eine geneigte Scheibe wie eine Sonne, die aus dem Meer steigt. Folge der gebogenen Wand aus Assuangranit mit Zeichen aus etwa hundertzwanzig Schriften. Einen Text sollen sie nicht ergeben. Drinnen fällt der Lesesaal in Terrassen ab, unter Oberlichtern in Form von Augenlidern.
  pompeys-pillar:
    name: Pompeiussäule
    teaser: Mit Pompeius hat sie nichts zu tun, und oben tranken Matrosen Punsch.
    story: |
      Reisende des Mittelalters glaubten, oben ruhe die Asche des Pompeius. Tatsächlich ehrt die Säule Kaiser Diokletian. Ihr Schaft ist ein einziges Stück roter Granit von etwa zwanzig Metern, auf dem Nil aus Assuan gebracht. Ringsum lag der große Serapistempel, zerstört im Jahr 391. Viel später ließen britische Matrosen einen Drachen darüber steigen, zogen ein Seil hinauf und feierten oben ein Fest.
quiz:
  - ask: Womit wurden laut Plutarch die Straßen markiert?
    options: [Mit Salz, Mit Muscheln, Mit Asche, Mit Gerstenmehl]
  - ask: Was ist die Hauptzutat von Kebda Eskandarani?
    options: [Leber, Sardinen, Bohnen, Aubergine]
  - ask: Wie ist Anubis in Kom el-Schukafa gekleidet?
    options: [Als griechischer Philosoph, Als römischer Soldat, Als Fischer, Als Perserkönig]
  - ask: Welchen Beruf hatte der Grabsucher Stelios Komoutsos?
    options: [Straßenbahnfahrer, Zahnarzt, Schneider, Kellner]
  - ask: Was kennzeichnet die alte Mundart Alexandrias?
    options: [Gepfiffene Grüße, Gereimter Slang, Wir statt ich, Rückwärts gesprochene Wörter]
say:
  vecchia: weckja
