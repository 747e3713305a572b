name: Heidelberg
tagline: Eine rote Ruine über einer Stadt voller Studenten
chapters:
  origins:
    title: Der Franzose, der eine Ruine rettete
    body: |
      Heidelberg verdankt viel von seinem Ruhm einer Reparatur, die nie fertig wurde. 1196 erstmals erwähnt, wurde die Stadt zum Sitz der Kurfürsten von der Pfalz. Sie gründeten 1386 eine Universität und bauten über dem Neckar immer prächtigere Paläste.

      Dann kamen die Heere Ludwigs XIV., 1689 und noch einmal 1693. Die Stadt brannte, und später zog der Hof nach Mannheim. 1764, mitten im Wiederaufbau, setzte ein Blitz das Schloss in Brand. Die Leute begannen, die Steine wegzukarren.

      Der Retter war ein Emigrant namens Charles de Graimberg. Er kam 1810, um die Ruine zu zeichnen, und blieb sein Leben lang, um sie zu bewachen. Französische Soldaten hatten das Schloss zerstört, und ein französischer Graf sorgte dafür, dass es stehen blieb.
  food:
    title: Ein Kuss, den die Gouvernante erlaubte
    body: |
      Wie flirtet man, wenn eine Gouvernante jede Bewegung überwacht? Das war das Problem im Café Knösel, 1863 nahe der Heiliggeistkirche eröffnet. Die jungen Damen aus den Pensionaten kamen wegen des Kuchens. Die Studenten kamen wegen der jungen Damen. Man konnte Blicke tauschen, viel mehr aber nicht.

      Der Konditor Fridolin Knösel, so erzählt man, hatte Mitleid. Er setzte eine Füllung aus Praliné und Nougat auf eine dünne Waffel, überzog sie mit dunkler Schokolade und nannte das Ganze Studentenkuss. Wer konnte gegen ein süßes Geschenk etwas einwenden?

      Bis heute wird er von Hand gemacht und in der Haspelgasse verkauft. Sieh dir die Verpackung an, auf der sich ein Student und ein Mädchen als Schattenriss gegenüberstehen, für immer kurz vor dem Kuss.
  hiddenGems:
    title: Das Jäckchen, das ein Leben erzählt
    body: |
      In einem früheren Hörsaal im Stadtteil Bergheim hütet das Universitätsklinikum eine außergewöhnliche Kunstsammlung. Ihre Schöpfer waren Patienten psychiatrischer Anstalten und arbeiteten mit allem, was sie finden konnten.

      Der Arzt und Kunsthistoriker Hans Prinzhorn kam 1919 hierher und half, rund fünftausend Werke zusammenzutragen. Sein Buch darüber faszinierte Paul Klee, und Max Ernst brachte es zu den Surrealisten nach Paris. Später benutzten die Nationalsozialisten Werke der Sammlung, um die moderne Kunst zu verhöhnen, und ermordeten mehrere ihrer Urheber.

      Seit 2001 hat die Sammlung Prinzhorn ein eigenes Museum mit wechselnden Ausstellungen. Ihr bekanntester Schatz ist ein Jäckchen aus Leinen. Die Näherin Agnes Richter hat es innen und außen mit Wörtern bestickt. Eines kehrt immer wieder, das Wort ich.
  legends:
    title: Perkeo und das tödliche Glas
    body: |
      Im Schlosskeller liegt ein Fass, das so groß ist, dass es einen Tanzboden trägt. Das Große Fass wurde 1751 für rund zweihundertzwanzigtausend Liter gebaut. Ihm gegenüber steht die Holzfigur eines kleinen Mannes mit einem Becher.

      Das ist Perkeo, ein Knopfmacher aus Südtirol, der Hofnarr des Kurfürsten Karl Philipp und Hüter seines Weins wurde. Bot man ihm noch ein Glas an, soll er auf Italienisch geantwortet haben: „Perché no?“ Warum nicht? So kam er zu seinem Namen.

      Der Sage nach trank er nichts als Wein und wurde bei bester Gesundheit alt. Dann fühlte er sich eines Tages unwohl, und ein Arzt verordnete ihm Wasser. Perkeo probierte es. Am nächsten Morgen war er tot.
  language:
    title: Alla, auf geht’s
    body: |
      Mark Twain verbrachte 1878 Monate in Heidelberg und rang mit dem Deutschen. Er rächte sich mit dem Aufsatz Die schreckliche deutsche Sprache, in dem er beklagt, dass eine Rübe weiblich ist, ein Fräulein aber sächlich. Und das war nur das Deutsch der Lehrbücher.

      Auf der Straße spricht man Kurpfälzisch, die singende Mundart der alten Kurpfalz. Sie schleift dem Namen der Stadt die Kanten ab und macht Heidelberch daraus. Die Kartoffel heißt Grumbeer, wörtlich Grundbirne, und der Gehweg Trottwar, aus dem Französischen geborgt.

      Das nützlichste Wort ist alla, das oft auf das französische allez zurückgeführt wird. Es kann los, na gut oder siehst du bedeuten. Und wenn die Gläser leer sind, bringen zwei Wörter alle auf die Beine. Alla hopp!
landmarks:
  castle:
    name: Heidelberger Schloss
    teaser: Ein gespaltener Turm und ein Tor, das in einer Nacht entstanden sein soll.
    story: |
      Such im Hof den Ottheinrichsbau, eine Renaissancefassade voller Statuen, durch deren obere Fenster der Himmel scheint. Geh dann hinüber zum Pulverturm. Französischer Sprengstoff hat ihn aufgerissen, und ein gewaltiges Mauerstück lehnt noch immer im Graben. Im Garten steht das Elisabethentor. Friedrich V. soll es in einer einzigen Nacht für seine englische Gemahlin haben errichten lassen.
  palatinate-museum:
    name: Kurpfälzisches Museum
    teaser: Hinter einem Barockportal warten zwölf Apostel aus Lindenholz.
    story: |
      Dieses Barockhaus, das Palais Morass, wurde für einen Professor der Rechte gebaut, als Heidelberg aus der Asche erstand. Das Museum ging aus der Sammlung von Charles de Graimberg hervor, dem Beschützer des Schlosses. Such drinnen den Zwölfbotenaltar, den Tilman Riemenschneider aus Lindenholz geschnitzt hat. Nimm dir die Gesichter einzeln vor und achte auf die Locken in jedem Bart.
quiz:
  - ask: Was setzte das Schloss 1764 in Brand?
    options: [Ein Blitz, Ein Feuerwerk, Ein Kanonenschuss, Ein Küchenherd]
  - ask: Was ist ein Studentenkuss?
    options: [Ein Likör, Eine Brezel, Ein Pflaumenkuchen, Ein Schokoladenkonfekt]
  - ask: Was bestickte Agnes Richter mit Wörtern?
    options: [Ein Jäckchen, Ein Kissen, Eine Fahne, Ein Tischtuch]
  - ask: Woran starb Perkeo der Sage nach?
    options: [An Bier, An Wasser, An Milch, An Kaffee]
  - ask: Was ist eine Grumbeer?
    options: [Ein Gehweg, Eine Erdbeere, Eine Kartoffel, Ein Fass]
