name: Brisbane
tagline: Ein träger brauner Fluss und Häuser auf Stelzen
chapters:
  origins:
    title: Drei Männer in der falschen Richtung
    body: |
      Im Jahr 1823 verließen einige Holzfäller Sydney in einem kleinen Boot und wurden aufs Meer hinausgetrieben. Nach Wochen strandeten drei Überlebende auf einer Insel. Sie waren sicher, südlich von Sydney zu sein, und zogen nach Norden. Dabei waren sie schon rund siebenhundert Kilometer nördlich davon.

      Aborigines gaben ihnen monatelang Essen und Obdach. Unterwegs hielt ein breiter, gewundener Fluss sie auf. Als der Landvermesser John Oxley kam und einen Platz für Sydneys schlimmste Sträflinge suchte, zeigten sie ihn ihm. Er benannte ihn nach dem Gouverneur, Sir Thomas Brisbane, und strich den Ruhm ein.

      Das Straflager entstand 1825 auf dem Land der Turrbal und Jagera, deren Freundlichkeit mit Vertreibung vergolten wurde. Der Fluss raubt den Leuten bis heute die Orientierung.
  food:
    title: Die wolligen Kuchen Seiner Lordschaft
    body: |
      Lord Lamington regierte Queensland ab 1896 und hoffte, als Staatsmann in Erinnerung zu bleiben. Geblieben ist ein Biskuitwürfel, in Schokolade getaucht und in Kokosraspeln gewälzt.

      Es heißt, in der Residenz in Brisbane seien unerwartet Gäste erschienen, und der französische Koch Armand Galland hatte nur Biskuit vom Vortag. Der Guss hielt ihn in der Hitze saftig, und der Kokos schonte die Handschuhe der Damen. Schon 1900 stand in Queensland ein Rezept in der Zeitung. Die Stadt Toowoomba sagt, das alles sei dort passiert, und auch Neuseeland hat es versucht.

      Seither haben Lamington-Verkäufe zahllose Schulbüchereien und Pfadfinderheime bezahlt, und Freiwillige tunken die Würfel zu Tausenden. Die Residenz steht noch am botanischen Garten. Der Gouverneur soll die Dinger nicht gemocht haben.
  hiddenGems:
    title: Die langsamste Schau der Welt
    body: |
      In einem Flur der Universität von Queensland steht unter einer Glasglocke ein Trichter mit schwarzem Zeug. Es passiert nichts. Aus aller Welt kommen Leute, um das zu sehen.

      Der Physikprofessor Thomas Parnell wollte 1927 zeigen, dass Pech, das unter dem Hammer zersplittert, eigentlich flüssig ist. Er goss es in den Trichter, ließ es drei Jahre ruhen und schnitt den Hals auf. Neunmal hat es getropft. Es hält den Rekord als längstes Laborexperiment, und noch nie hat jemand einen Tropfen fallen sehen.

      John Mainstone betreute es zweiundfünfzig Jahre. Einen Tropfen verpasste er, weil er heimging, einen anderen, weil er etwas trinken war. Für den nächsten stellte er eine Kamera auf, die versagte. Nimm die Fähre nach St Lucia und sieh nach. Vielleicht ist es heute so weit.
  legends:
    title: Der Hauptmann am anderen Ufer
    body: |
      Hauptmann Patrick Logan befehligte die Strafkolonie. Er war ein guter Entdecker und ein furchtbarer Vorgesetzter. Peitschenhiebe verhängte er hundertweise, und Häftlinge mahlten Mais in einer Tretmühle neben der Windmühle, die noch an der Wickham Terrace steht.

      An einem Oktobertag 1830, sagt die Legende, sahen ihn Sträflinge am anderen Flussufer zu Pferd auf die Fähre warten. Logan ließ man nicht warten. Sie ruderten sofort hinüber und fanden niemanden. Zur selben Stunde lag er weit oben im Tal tot im Busch, erschlagen auf seiner letzten Expedition, wohl von den Menschen, deren Land er vermaß.

      Die Gefangenen sollen die ganze Nacht gejubelt haben. Sie behielten auch das letzte Wort, in der Ballade Moreton Bay, die man in Australien noch immer singt.
  language:
    title: Zu heiß für lange Wörter
    body: |
      Brisbane kann kein langes Wort sehen, ohne ihm die Haare schneiden zu wollen. Die Stadt selbst ist Brissie. Das Cricketstadion in Woolloongabba ist das Gabba. Die große Landwirtschaftsschau im August, die Exhibition, ist die Ekka, und die kalten Westwinde dazu sind die Ekka-Winde.

      Manche Wörter verraten Leute aus Queensland in ganz Australien. Badesachen sind Togs. Der Schulranzen ist ein Port, von Portmanteau, und bleibt vor dem Klassenzimmer im Regal. Man sagt auch Brisvegas, ursprünglich ein Witz darüber, wie früh die Stadt schlafen ging.

      Ein älterer Name kehrt zurück. Meanjin oder Magandjin wird oft als Ort in Form eines Dorns erklärt, die Landspitze, auf der heute die Hochhäuser stehen. Den amtlichen Namen zieh bitte nicht in die Länge. Das Ende klingt wie bin.
landmarks:
  anzac-square:
    name: Anzac Square
    teaser: Zähl die Säulen und dann die Stufen.
    story: |
      Der runde Schrein von 1930 hat achtzehn Säulen, für das Jahr, in dem der Erste Weltkrieg endete. Die Treppe wiederholt das Datum, mit neunzehn Stufen und dann achtzehn. In der Mitte brennt eine Flamme, und jeden April versammelt sich hier vor Tagesanbruch eine Menge. Sieh dir die bauchigen Stämme auf dem Rasen an. Es sind Flaschenbäume, gepflanzt für die Reiter, die in Südafrika dienten.
  parliament-house:
    name: Parlament von Queensland
    teaser: Ein französisches Schloss in den Subtropen, mit einem Saal zu viel.
    story: |
      Die junge Kolonie begann diesen Sandsteinpalast, als sie kaum ihre Rechnungen zahlen konnte, und 1868 zogen die Abgeordneten ein. Sieh dir die tiefen Arkaden gegen die Sonne an und die Kupferdächer über den Palmen. Drinnen gibt es zwei Säle, gebraucht wird nur der grüne. Das Oberhaus verschwand 1922, nachdem neue Mitglieder, das sogenannte Selbstmordkommando, für seine Abschaffung gestimmt hatten.
quiz:
  - ask: Wer zeigte John Oxley den Brisbane River?
    options: [Schiffbrüchige, Walfänger, Missionare, Goldsucher]
  - ask: Worin wird ein Lamington gewälzt?
    options: [In Macadamias, In Kokosraspeln, In Zucker, In Haferflocken]
  - ask: Wie viele Tropfen sind im Pechexperiment gefallen?
    options: [Zwei, Vierzig, Neun, Keiner]
  - ask: Worauf wartete Hauptmann Logans Geist?
    options: [Auf einen Brief, Auf sein Essen, Auf den Sonnenaufgang, Auf die Fähre]
  - ask: Was ist ein Port für ein Schulkind in Brisbane?
    options: [Die Pause, Die Badehose, Die Haltestelle, Der Ranzen]
say:
  Brisbane: Brisbin
  Meanjin: Miandschin
