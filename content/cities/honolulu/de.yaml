name: Honolulu
tagline: Eine Königsstadt zwischen Regen und Riff
chapters:
  origins:
    title: Der Palast, in dem Licht brannte
    body: |
      Honolulus Palast hatte früher elektrisches Licht als das Weiße Haus. Man sollte nicht vergessen, dass dies die Hauptstadt eines Landes war.

      Der Name bedeutet geschützte Bucht. Hawaiis Häuptlinge mochten die Brandung von Waikiki lieber, doch fremde Schiffe brauchten diese Lücke im Riff. So verlegte Kamehameha der Große 1809 seinen Hof hierher, um sie im Auge zu behalten. Es folgten Sandelholz, Walfänger und Zucker, dazu Krankheiten, an denen die meisten Einheimischen starben. Das Königreich hatte Gesandtschaften im Ausland, und kaum irgendwo konnten mehr Menschen lesen.

      Im Jahr 1893 stürzten Geschäftsleute, gedeckt von amerikanischen Marinesoldaten, Königin Liliuokalani. Später sperrte man sie in ein Zimmer ihres eigenen Palasts, wo sie ihre Geschichte in eine Steppdecke nähte. Der Kongress entschuldigte sich hundert Jahre nach dem Putsch. Die Decke ist noch dort.
  food:
    title: Zwei Kugeln Reis
    body: |
      Mittags saßen auf den Zuckerplantagen Arbeiter aus Japan, China, Korea, Portugal und von den Philippinen im selben Schatten. Jeder hatte eine Blechdose, unten Reis und oben etwas aus der Heimat. Den Reis, so erzählt man, behielten sie, und das Obere reichten sie herum.

      Daraus wurde der Plate Lunch, den Karren an Honolulus Hafen verkauften. Die Regeln sind streng. Es gibt zwei Kugeln Reis und eine Kugel Makkaronisalat. Daneben liegen Teriyaki-Rind, koreanische Rippchen oder hawaiisches Kalua-Schwein, oft auch alle drei.

      Der Krieg brachte eine weitere Zutat. Als die Hochseefischerei verboten war, gewöhnten sich die Inseln an das Dosenfleisch Spam und blieben dabei. Eine gebratene Scheibe, mit Seetang auf Reis geschnallt, ist ein Musubi. Du findest es an der Kasse, wo andere Städte den Kaugummi haben.
  hiddenGems:
    title: Flitterwochen ohne Ende
    body: |
      Die Tabakerbin Doris Duke, genannt das reichste Mädchen der Welt, umrundete 1935 auf ihrer Hochzeitsreise den Globus. Sie verliebte sich zweimal, in das Taj Mahal und in Hawaii. Der Ehemann hielt nicht lange.

      Hinter dem Diamond Head, auf einem Felsband über der Brandung, baute sie ein flaches weißes Haus namens Shangri La. Zur Straße zeigt es fast nichts. Drinnen warten ein Marmorschlafzimmer aus Indien, Decken aus Marokko, ein ganzer getäfelter Raum aus Damaskus und eine schimmernde iranische Gebetsnische des 13. Jahrhunderts. Eine Glaswand versinkt im Boden und lässt den Pazifik herein.

      Fast sechzig Jahre lang räumte sie um, manchmal selbst auf der Leiter, und surfte zwischendurch mit den Brüdern Kahanamoku. Ihr Testament machte daraus ein Museum für islamische Kunst.
  legends:
    title: Der Regenbogen von Manoa
    body: |
      Über dem Manoa-Tal steht so oft ein Regenbogen, dass die Universität dort ihre Mannschaften nach ihm benannt hat. Die Hawaiianer wissen, wem er gehört.

      Kahalaopuna, heißt es, war die Tochter von Wind und Regen des Tals und so schön, dass ihr überall ein Regenbogen folgte. Zwei Müßiggänger prahlten, sie seien ihre Liebhaber gewesen. Der Häuptling, den sie heiraten sollte, glaubte ihnen, führte sie in den Wald und tötete sie. Doch der Schutzgeist ihrer Familie, eine Eule, grub sie aus und belebte sie. Das geschah wieder und wieder, bis er sie schließlich als Hai holte.

      Die beiden Lügner wurden zu kahlen Bergrücken. Ihre Eltern wurden wieder zu Wetter, und du triffst sie fast jeden Nachmittag, als Böe und feinen Niesel. Schau dann nach oben. Sie zeigen noch immer stolz ihre Tochter.
  language:
    title: Bieg zum Berg hin ab
    body: |
      Frag in Honolulu nach dem Weg, und niemand wird Norden sagen. Man geht mauka, zu den Bergen, oder makai, zum Meer. Seitwärts heißt es in der einen Richtung Ewa und in der anderen Diamond Head.

      Die ersten beiden Wörter sind Hawaiisch, eine Sprache, die mit dreizehn Buchstaben auskommt, einer davon ein Stocken des Atems. Sie wurde 1896 aus den Schulen verdrängt, und in den Achtzigerjahren sprachen sie nur noch ein paar Dutzend Kinder. Da gründeten Eltern Kindergärten, in denen nichts anderes erlaubt war. Heute kannst du darin promovieren.

      Inzwischen hatten die Plantagen das Pidgin hervorgebracht, das die Statistik nun ebenfalls als Sprache zählt. Fertig heißt pau. Köstliches Essen broke da mout, es bricht den Mund. Und fehlt dir ein Wort, egal welches, sag da kine. Alle wissen, was du meinst.
landmarks:
  uss-arizona-memorial:
    name: Gedenkstätte USS Arizona
    teaser: Die weiße Brücke berührt das Schiff darunter nirgends.
    story: |
      Am siebten Dezember 1941 traf eine Bombe die Munitionskammer dieses Schlachtschiffs, und über elfhundert Männer starben. Die meisten sind noch an Bord. Das Denkmal senkt sich in der Mitte und steigt an den Enden, für Niederlage und Wiederaufstehen. Sein Architekt Alfred Preis, ein Flüchtling aus Österreich, wurde nach dem Angriff selbst interniert. Sieh aufs Wasser. Noch immer steigen Öltropfen aus dem Wrack.
  bishop-museum:
    name: Bishop Museum
    teaser: Das Denkmal eines Witwers für eine Prinzessin, die den Thron ausschlug.
    story: |
      Bernice Pauahi, eine Urenkelin Kamehamehas, lehnte die Krone ab und vermachte ihr Land der Bildung hawaiischer Kinder. Ihr Mann gründete 1889 dieses Museum für ihre Erbstücke. Die dunklen Mauern sind aus Lava, die Galerien drinnen aus Koaholz, und darüber hängt ein Wal. Such die gelben Federmäntel. Für einen einzigen brauchte man mitunter Federn von Zehntausenden Vögeln.
  foster-botanical-garden:
    name: Botanischer Garten Foster
    teaser: Baumriesen am Rand von Chinatown. Vorsicht, Kanonenkugeln.
    story: |
      Der deutsche Arzt Wilhelm Hillebrand pachtete dieses Grundstück 1853 von der Königin, und manche der Riesen über dir sind seine Setzlinge. Eine spätere Besitzerin, Mary Foster, wurde eine große Förderin des Buddhismus. Such ihre Pappelfeige, einen Abkömmling des Baums, unter dem Buddha gesessen haben soll. Finde dann den Kanonenkugelbaum und halte dich an das Schild. Seine Frucht verdient den Namen.
quiz:
  - ask: Was fertigte Königin Liliuokalani in der Gefangenschaft an?
    options: [Eine Landkarte, Einen Federmantel, Eine Steppdecke, Eine Ukulele]
  - ask: Was liegt beim Plate Lunch neben den zwei Kugeln Reis?
    options: [Ananasringe, Makkaronisalat, Gebackene Bohnen, Gebratene Bananen]
  - ask: Welche Kunst füllt Shangri La?
    options: [Islamische, Japanische, Polynesische, Mexikanische]
  - ask: Welcher Schutzgeist holte Kahalaopuna ins Leben zurück?
    options: [Eine Schildkröte, Eine Eidechse, Eine Eule, Ein Delfin]
  - ask: Wohin geht, wer mauka geht?
    options: [Zum Meer, Zum Sonnenaufgang, Zum Hafen, Zu den Bergen]
say:
  da kine: da kain
  Spam: Späm
