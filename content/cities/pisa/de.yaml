name: Pisa
tagline: Eine gestrandete Seemacht mit leichter Schlagseite
chapters:
  origins:
    title: Der Hafen, der sein Meer verlor
    body: |
      1998 stießen Bauarbeiter neben einem Pisaner Bahnhof auf ein Schiff. Dann auf noch eines. Am Ende kamen Reste von etwa dreißig antiken Booten aus dem Schlamm, manche samt Ladung. Heute liegt das Meer rund zehn Kilometer entfernt, doch einst war dies eine Welt der Lagunen und Anlegestellen.

      Im Mittelalter wurde Pisa eine große Seerepublik. Die Beute eines Überfalls auf Palermo half, den Dom zu bezahlen. Der Kaufmannssohn Fibonacci lernte in Nordafrika die indisch-arabischen Ziffern und schrieb 1202 das Buch, das sie Europa nahebrachte.

      Das Glück endete 1284, als Genua die Flotte bei Meloria vernichtete. Der Hafen verlandete, und Florenz nahm die Stadt ein. Geblieben ist der weiße Marmor, wie von der Flut zurückgelassen.
  food:
    title: Ein Abendessen aus dem Sturm
    body: |
      Nur Pisa macht aus seiner schlimmsten Niederlage einen Imbiss. Nach der Schlacht von Meloria, so erzählt man, gerieten genuesische Galeeren voller Pisaner Gefangener in einen Sturm. Ölkrüge zerbrachen, Säcke mit Kichererbsen platzten, und das Meerwasser verrührte alles zu Brei. In der Sonne getrocknet, schmeckte er köstlich.

      Das Ergebnis heißt Cecina, ein dünner goldener Fladen aus Kichererbsenmehl, Wasser, Öl und Salz. Pizzerien backen ihn in riesigen runden Blechen, oben knusprig und innen cremig. Man isst ihn glühend heiß mit schwarzem Pfeffer, oft in einer weichen Focaccia.

      Genua nennt ihn Farinata. Im nahen Livorno heißt er einfach Torta, und wenn du dort Cecina bestellst, weiß jeder, wo du gestern gegessen hast.
  hiddenGems:
    title: Die ganze Welt auf einer Klosterwand
    body: |
      Nahe dem Bahnhof verpassen eilige Besucher eines der letzten öffentlichen Werke von Keith Haring. Es existiert, weil der Pisaner Student Piergiorgio Castellani den Künstler auf einer New Yorker Straße erkannte und ansprach.

      Im Juni 1989 kam Haring, um eine Wand des Klosters Sant'Antonio zu bemalen. Er zog die schwarzen Umrisse freihändig, und Helfer füllten sie mit sanften Farben, passend zu den Häusern der Stadt. Dreißig Figuren tanzen dort, verzahnt wie ein Puzzle. Such die menschliche Schere, die eine Schlange zerschneidet, und die vier Körper, die das Pisaner Kreuz bilden.

      Das Bild heißt Tuttomondo, die ganze Welt. Acht Monate später starb Haring mit einunddreißig an Aids. Ganz unten läuft eine gelbe Figur davon, in Richtung Innenstadt.
  legends:
    title: Kratzer, die sich nicht zählen lassen
    body: |
      An der Nordseite des Doms, dem Friedhof gegenüber, trägt ein Stück Marmor eine Reihe kleiner Löcher. Die Pisaner nennen sie die Fingernägel des Teufels.

      Der Sage nach sah er die Kirche wachsen und ertrug ihre Schönheit nicht. Also kletterte er die Mauer hinauf, um sie einzureißen. Ein Engel zerrte ihn fort, und dabei gruben sich seine Krallen in den Stein. In Wahrheit ist der Block ein römisches Bruchstück, eines von vielen, die hier verbaut wurden, manche mit der Inschrift auf dem Kopf.

      Doch der Teufel bekam eine kleine Rache. Zähl die Löcher, und du kommst auf etwa hundertfünfzig. Zähl noch einmal, und die Summe, heißt es, ist nie dieselbe. Manche Studenten versuchen es vor der Prüfung.
  language:
    title: Die Kunst, den Nachbarn zu beleidigen
    body: |
      Vielleicht wird keine Stadt auf Italienisch so oft beleidigt wie Pisa. Dante nannte sie die Schande der Völker und wünschte, zwei Inseln möchten den Arno stauen und alle ertränken. Ein toskanisches Sprichwort meint, ein Toter im Haus sei besser als ein Pisaner vor der Tür. Die Pisaner haben die Antwort parat. Möge Gott dich erhören.

      Sie sagen es in ihrer Mundart, in der ein hartes c zwischen Vokalen verschwinden kann, sodass la casa zu la 'asa wird. Das l wird oft zum r, aus il wird er. Renato Fucini fasste diese Stimme 1872 in hundert komische Sonette, gezeichnet mit dem Anagramm Neri Tanfucio.

      Nimm das Wort gaò mit, einen Ausruf für alle Fälle. Bei solchen Nachbarn braucht man einen.
landmarks:
  leaning-tower:
    name: Schiefer Turm
    teaser: Sieh genau hin, er ist nicht nur schief, sondern auch krumm.
    story: |
      Der Bau begann 1173, und bald gab der weiche Grund nach. Kriege unterbrachen die Arbeit fast ein Jahrhundert lang, sodass sich der Boden setzte, was den Turm wohl rettete. Folge seinem Umriss nach oben. Spätere Baumeister wollten die Neigung ausgleichen, darum ist er leicht gebogen wie eine Banane. Moderne Ingenieure sicherten ihn, indem sie unter der höheren Seite Erde entnahmen.
  santa-maria-della-spina:
    name: Santa Maria della Spina
    teaser: Eine winzige gotische Kirche, ein Schmuckkästchen für einen Dorn.
    story: |
      All diese Türmchen und Marmorheiligen drängen sich auf einer Kirche, kaum größer als eine Scheune. Ihren Namen hat sie von einem Dorn, der aus Christi Krone stammen soll und einst hier verwahrt wurde. Sieh, wie sie auf der Ufermauer hockt. Früher stand sie tiefer, dem Arno ausgeliefert, bis man 1871 begann, sie abzutragen und höher wieder aufzubauen.
quiz:
  - ask: Welche Stadt vernichtete Pisas Flotte bei Meloria?
    options: [Venedig, Amalfi, Neapel, Genua]
  - ask: Woraus ist das Mehl für die Cecina?
    options: [Kastanien, Kichererbsen, Mais, Roggen]
  - ask: Wer malte Tuttomondo?
    options: [Andy Warhol, Banksy, Keith Haring, Roy Lichtenstein]
  - ask: Woher stammen der Sage nach die Löcher im Marmor des Doms?
    options: [Von Genueser Pfeilen, Von Heiligentränen, Von den Nägeln des Teufels, Von Drachenzähnen]
  - ask: Was schrieb Renato Fucini in Pisaner Mundart?
    options: [Sonette, Predigten, Opern, Rezepte]
say:
  Cecina: Tschetschina
