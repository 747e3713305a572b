name: Macau
tagline: Räucherwerk, Kirchenglocken und klappernde Würfel
chapters:
  origins:
    title: Seide gegen Silber
    body: |
      Macau wurde reich, weil zwei Nachbarn nicht miteinander sprachen. Das China der Ming hatte den Handel mit Japan verboten, doch Japan wollte chinesische Seide und China japanisches Silber. Portugiesische Kaufleute boten an, beides zu befördern. Um 1557 durften sie sich auf dieser kleinen Halbinsel niederlassen, später zahlten sie jährlich Pacht.

      Die Gewinne halfen beim Bau der großen Jesuitenkirche Sankt Paul. Japanische Christen im Exil und chinesische Handwerker meißelten an der Granitfassade, mit Chrysanthemen und Schriftzeichen zwischen den Heiligen. Ein Brand ließ 1835 kaum mehr als diese Wand übrig.

      Als Hongkong die Schiffe abzog, setzte Macau auf das Glücksspiel. Portugal gab das Gebiet 1999 an China zurück. Die Fassade steht noch über ihrer Treppe, ein Tor, nach beiden Seiten offen.
  food:
    title: Das portugiesische Törtchen eines Engländers
    body: |
      Macaus berühmtestes portugiesisches Gebäck stammt von einem englischen Apotheker. Andrew Stow eröffnete 1989 eine kleine Bäckerei im Dorf Coloane. Er hatte Portugals Puddingtörtchen bewundert und tüftelte eine eigene Version aus, mit Blätterteig, sahniger Füllung und dunkel gebräunter Oberfläche.

      Man nannte ihn Lord Stow, obwohl er kein Lord war, und die Schlangen wuchsen. Bald gab es Kopien in ganz Asien.

      Er folgte einer alten Gewohnheit. Macanesische Familien hatten vier Jahrhunderte lang Rezepte mit dem abgewandelt, was die Schiffe aus Goa und Malakka brachten. Ihr Leibgericht ist Minchi, Hackfleisch mit Sojasoße, Kartoffelwürfeln und Spiegelei. Sie backen auch portugiesisches Huhn, mit Kokos und Kurkuma. Bestell das in Lissabon, und du erntest einen ratlosen Blick.
  hiddenGems:
    title: Ein Garten fern der Heimat
    body: |
      Lange gab es für einen Protestanten, der in Macau starb, keinen Platz. Die Portugiesen behielten den Boden innerhalb der Mauern Katholiken vor, und auch draußen waren Gräber unerwünscht. Dann starb 1821 Mary Morrison, und der Britischen Ostindien-Kompanie gelang es, ein Grundstück zu kaufen.

      Der Alte Protestantische Friedhof liegt neben dem Camões-Garten, unterhalb einer kleinen weißen Kapelle. Hier ruht ihr Mann Robert, der die Bibel ins Chinesische übersetzte. Ebenso der Maler George Chinnery, der aus Indien kam, auf der Flucht vor seinen Schulden und, wie er gern sagte, seiner Frau.

      Ringsum liegen Seeleute, Opiumhändler und Kinder. Lies die Steine unter den Bäumen, sie berichten von Fieber und Stürzen aus der Takelage. Viele dieser Menschen waren nur auf der Durchreise.
  legends:
    title: Die Reisende, die keiner wollte
    body: |
      Eine arme junge Frau, sagt die Legende, bat einst an einem Kai in Fujian um eine Überfahrt nach Süden. Die Herren der reichen Dschunken wiesen sie ab. Nur ein einfacher Fischer machte ihr Platz. Auf See versenkte ein Sturm alle Schiffe außer seinem, das sie in eine geschützte Bucht lenkte.

      Sie ging an Land, stieg den Hügel hinauf und verschwand. Es war A-Ma, auch Mazu genannt, die Schutzgöttin der Seeleute. An der Stelle entstand zwischen den Felsen ein Tempel, der schon stand, als die Portugiesen kamen.

      Sie sollen nach dem Namen des Ortes gefragt haben, und man antwortete A-Ma Gau, Bucht der A-Ma. So gab die Reisende, die ihre Fahrt nicht bezahlen konnte, der ganzen Stadt ihren Namen.
  language:
    title: Die süße Sprache
    body: |
      Macaus Straßenschilder sind chinesisch und portugiesisch beschriftet, auf blau-weißen Kacheln, und fast alle Passanten sprechen Kantonesisch. Doch die Stadt hat eine eigene Sprache, die auf keinem davon steht. Es ist Patuá, eine Kreolsprache aus altem Portugiesisch, Malaiisch und Kantonesisch.

      Sie lebte in den Küchen macanesischer Familien. Für die Mehrzahl konnte man ein Wort zweimal sagen, casa-casa hieß also Häuser. Eine Klatschbase war eine Chuchumeca. Lehrer taten das als schlechtes Portugiesisch ab, und heute sprechen es wohl nur noch einige Dutzend Menschen fließend.

      Seit 1993 hält eine Laientruppe die Sprache auf der Bühne, mit Komödien über den Alltag der Stadt. Sie heißt Dóci Papiaçám, süße Sprache. Ein großer Teil des Publikums braucht Untertitel und lacht trotzdem.
landmarks:
  monte-fort:
    name: Fortaleza do Monte
    teaser: Hier soll einem Priester der größte Glückstreffer der Stadt gelungen sein.
    story: |
      Die Jesuiten begannen diese Wälle, und sie waren noch unfertig, als 1622 die Niederländer angriffen. Ein Priester soll von hier eine Kanone abgefeuert und das Schießpulver der Angreifer getroffen haben. Die Niederländer wurden vertrieben. Geh die Mauern entlang und peile über die alten Rohre. Eines scheint heute auf den goldenen Turm des Casinos Grand Lisboa zu zielen.
  guia-fortress:
    name: Festung Guia
    teaser: Ein Leuchtturm, eine Kapelle und Bilder unter der Tünche.
    story: |
      Du stehst auf dem höchsten Hügel der Halbinsel. Der weiße Leuchtturm ging 1865 in Betrieb, als erster moderner an Chinas Küste. Tritt in die kleine Kapelle daneben, wo Restauratoren unter der Tünche Fresken mit christlichen Figuren und chinesischen Motiven fanden. Such dann die großen schwarzen Metallformen in der Festung. Es sind Signale, die man zur Warnung vor Taifunen hisst.
quiz:
  - ask: Was brachten Macaus Kaufleute aus Japan mit?
    options: [Tee, Perlen, Silber, Reis]
  - ask: Was war Andrew Stow ursprünglich von Beruf?
    options: [Seemann, Priester, Apotheker, Croupier]
  - ask: Wer kaufte das Land für den Alten Protestantischen Friedhof?
    options: [Die Jesuiten, Die Ostindien-Kompanie, Die niederländische Marine, Der Gouverneur]
  - ask: Wer nimmt A-Ma in der Legende an Bord?
    options: [Ein Pirat, Ein Mandarin, Ein reicher Kaufmann, Ein Fischer]
  - ask: Wie kann man auf Patuá die Mehrzahl bilden?
    options: [Das Wort zweimal sagen, Den Ton ändern, Den letzten Vokal weglassen, Die erste Silbe betonen]
say:
  Chuchumeca: Tschutschumeka
  Papiaçám: Papiassam
  Minchi: Mintschi
