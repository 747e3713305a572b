name: Mumbai
tagline: Sieben Inseln, vernäht zu einer rastlosen Stadt
chapters:
  origins:
    title: Für zehn Pfund im Jahr
    body: |
      Mumbai war einmal ein Hochzeitsgeschenk. Es bestand damals aus sieben sumpfigen Inseln, bewohnt von Fischerfamilien der Koli und im Besitz Portugals. 1661 fielen sie mit der Mitgift Katharinas von Braganza an Karl II. von England.

      Dem König machten sie mehr Ärger als Freude, und er verpachtete sie für zehn Pfund im Jahr an die Ostindien-Kompanie. Die brauchte Leute und versprach Glaubensfreiheit. Es kamen parsische Schiffbauer, Kaufleute aus Gujarat und später Juden aus Bagdad. Man kippte Hügel in die Priele, bis 1845 aus sieben Inseln eine geworden war.

      Den Rest besorgte die Baumwolle. Doch die ersten Bewohner sind nie gegangen. Die Koli landen ihren Fang noch immer unter den Hochhäusern an, und die Stadt heißt nach ihrer Göttin Mumbadevi.
  food:
    title: Abendessen für eine Hand
    body: |
      In einem Mumbaier Vorortzug braucht man eine Hand zum Festhalten. Das Lieblingsessen der Stadt ist für die andere gemacht.

      Vada Pav ist eine Kugel aus gewürztem Kartoffelbrei, in Kichererbsenteig frittiert. Sie kommt in ein weiches Brötchen, mit feurigem trockenem Knoblauchchutney und einer grünen Chili. Als Erfinder gilt Ashok Vaidya, der in den 1960er Jahren vor dem Bahnhof Dadar einen Stand für die Textilarbeiter aufstellte. Als die Fabriken schlossen, machten viele von ihnen eigene Stände auf.

      Es schmeckt, als könne es nur von hier stammen. Dabei brachten die Portugiesen die Kartoffel, die Chili und das Brot, dessen Name einfach ihr Wort pão ist. Wie die meisten echten Mumbaier stammt es von Zuwanderern ab.
  hiddenGems:
    title: Stilles Wasser am Malabar Hill
    body: |
      Hinter einigen der teuersten Wohnungen Indiens führt eine Treppengasse hinab in etwas, das ein Pilgerort am Ganges sein könnte. Es gibt Enten, Tempeltürme und ausgebreitete Wäsche. Kaum eine Hupe ist zu hören.

      Das ist Banganga, ein langes Steinbecken aus dem 12. Jahrhundert, als die Silhara-Dynastie über diese Küste herrschte. Eine Quelle speist es, und das Wasser ist süß, obwohl das Meer nur wenige Gassen entfernt liegt. Die Gläubigen erklären, Rama habe hier auf der Suche nach Sita durstig gerastet. Ein Pfeil, baan, wurde in den Boden geschossen, und der Ganges quoll hervor.

      Noch immer vollziehen Familien hier Riten für ihre Toten. Such den Pfahl im Wasser. Er zeigt angeblich, wo der Pfeil einschlug.
  legends:
    title: Die Göttin in der Bresche
    body: |
      Zweimal täglich strömte das Meer einst durch eine Lücke bei Worli und flutete die Mitte von Bombay. Die Briten nannten sie die Große Bresche. Im 18. Jahrhundert wollten sie sie schließen, und der Damm stürzte immer wieder ein.

      Da, so erzählt man, hatte der Bauunternehmer Ramji Shivji einen Traum. Die Göttin Mahalakshmi sagte ihm, sie liege mit ihren zwei Schwestern auf dem Meeresgrund, wo man ihre Bildnisse einst versteckt habe. Keine Mauer werde halten, bis sie geborgen seien. Er ließ suchen, fand alle drei und versprach ihnen einen Tempel. Danach hielten die Steine.

      Benannt wurde der Damm nach Gouverneur Hornby, von dem kaum noch jemand spricht. Am Tempel steht man täglich Schlange. Mahalakshmi ist die Göttin des Reichtums, und sie hatte soeben bestes Bauland geschaffen.
  language:
    title: Bindaas, Chef
    body: |
      Hindilehrer zucken zusammen, wenn sie hören, was Mumbai mit ihrer Sprache macht. Wo Marathi, Gujarati, Urdu und Konkani sich einen Waggon teilen, wird als Erstes die Grammatik zerquetscht.

      Heraus kommt Bambaiya. Ich heißt apun. Jeder, dessen Namen du nicht kennst, ist boss. Wer sorglos und furchtlos ist, ist bindaas, und was nur die Zeit totschlägt, ist timepass, was auch die Erdnussverkäufer in den Zügen rufen. Ein halbes Glas Tee, für alle, denen die Zeit für ein ganzes fehlt, ist ein cutting.

      Das wäre auf der Straße geblieben, stünden hier nicht auch die Filmstudios. Leinwandgangster und liebenswerte Gauner reden seit Jahrzehnten so. Darum weiß heute ganz Indien, wie man auf Mumbaier Art falsches Hindi spricht.
landmarks:
  mani-bhavan:
    name: Mani Bhavan
    teaser: Eine Matratze, ein Spinnrad und das größte Problem eines Weltreichs.
    story: |
      Dieses stille Haus gehörte einem Freund Gandhis und war von 1917 bis 1934 sein Quartier in Bombay. Hier lernte er, Baumwolle zu kardieren, und plante Kampagnen, die die britische Herrschaft erschütterten. Steig zu seinem Zimmer hinauf und sieh, wie wenig darin ist. Ausgestellt ist auch eine Kopie seines Briefs, der Hitler vom Krieg abhalten sollte. 1932 wurde er auf der Dachterrasse verhaftet.
  mount-mary:
    name: Basilika Mount Mary
    teaser: Was du dir auch wünschst, die Stände haben es aus Wachs.
    story: |
      Fang bei den Ständen am Tor an. Sie verkaufen Arme, Babys, Häuser und Flugzeuge aus Wachs, damit du der Jungfrau genau zeigen kannst, was du brauchst. Hindus und Muslime stehen neben Katholiken an. Die zweitürmige Kirche stammt aus dem frühen 20. Jahrhundert, doch portugiesische Jesuiten brachten die Verehrung viel früher. Jeden September wird der Hügel zu Mariä Geburt eine Woche lang zum Jahrmarkt.
  maratha-mandir:
    name: Kino Maratha Mandir
    teaser: Eine Liebesgeschichte lief hier 1995 an und wollte nicht mehr gehen.
    story: |
      Such auf den Plakaten ein junges Paar, er trägt sie über der Schulter. Dilwale Dulhania Le Jayenge lief 1995 an, und dieses Kino zeigte den Film jahrzehntelang täglich, vor Stammgästen, die jede Zeile kannten. Das Haus mochte schon immer das Spektakel. Zur Premiere von Mughal-e-Azam im Jahr 1960 sollen die Filmrollen auf einem Elefanten gekommen sein.
quiz:
  - ask: Wie kamen die Inseln von Bombay an England?
    options: [Durch eine Seeschlacht, Beim Kartenspiel, Zur Tilgung einer Schuld, Als Mitgift]
  - ask: Was steckt im frittierten Bällchen eines Vada Pav?
    options: [Kartoffel, Lamm, Käse, Fisch]
  - ask: Was soll die Quelle von Banganga geöffnet haben?
    options: [Ein Stoßzahn, Ein Blitz, Ein Pfeil, Eine Träne]
  - ask: Was war der Sage nach nötig, damit der Damm hielt?
    options: [Den Vollmond abzuwarten, Drei Göttinnen zu bergen, Ein Schiff zu versenken, Den Gouverneur abzusetzen]
  - ask: Was ist in Mumbai ein cutting?
    options: [Ein halbes Glas Tee, Eine Abkürzung, Eine Filmszene, Ein Schmiergeld]
say:
  Vada Pav: Wada Pau
  timepass: teimpass
  cutting: katting
