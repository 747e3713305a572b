name: Santiago de Compostela
tagline: Granit, Regen und das Ende eines langen Weges
chapters:
  origins:
    title: Lichter über dem Wald
    body: |
      Im frühen 9. Jahrhundert, so die Überlieferung, sah der Einsiedler Pelayo seltsame Lichter über einem galicischen Wald. Bischof Theodemir kam, fand ein altes Grab und erklärte es zu dem des Apostels Jakobus. Wessen Gebeine es waren, kann niemand beweisen, doch einen römischen Friedhof gab es hier wirklich.

      Über dem Grab wuchs eine Kirche, dann eine Stadt, und aus ganz Europa führten Wege dorthin. Almansor brannte sie 997 nieder und verschleppte die Glocken nach Córdoba, verschonte aber das Grab. Die heutige Kathedrale wurde 1075 begonnen.

      In den 1980er Jahren kamen nur noch wenige zu Fuß. Da markierte der Dorfpfarrer Elías Valiña die Route mit übriger Straßenfarbe. Heute folgen jedes Jahr Hunderttausende seinen gelben Pfeilen.
  food:
    title: Ein Kreuz durch Weglassen
    body: |
      Die Tarta de Santiago kann nichts verstecken. Sie besteht aus gemahlenen Mandeln, Zucker und Eiern, mit etwas Zitronenschale oder Zimt und ohne Mehl in der Masse. Die Regeln verlangen mindestens ein Drittel Mandeln.

      Das war ein Luxus im regnerischen Galicien, wo kaum Mandelbäume wachsen. Eine Vorfahrin namens Torta Real taucht 1577 in Akten der Universität auf. Der berühmte Schmuck ist viel jünger. Die Konditorei Casa Mora legte 1924 ein Jakobskreuz auf den Kuchen, stäubte Zucker darüber und hob das Kreuz wieder ab.

      Eine besondere bekommst du im Kloster San Paio de Antealtares. Läute, und eine Benediktinerin reicht sie dir aus der Klausur durch eine Luke heraus.
  hiddenGems:
    title: Die schiefe Kirche
    body: |
      Geh von der Altstadt eine Viertelstunde bergab, bis die Andenkenläden den Wiesen weichen. Am Flüsschen Sar steht eine romanische Kirche aus dem 12. Jahrhundert. Tritt ein in Santa María de Sar, und du verdächtigst vielleicht den Wein vom Mittagessen.

      Die Pfeiler stehen schief. Sie neigen sich zu beiden Seiten nach außen, als klappe das Schiff langsam auf wie ein Buch. Manche hielten das für Absicht. Wahrscheinlicher ist, dass der nasse Boden unter dem schweren Gewölbe nachgab. Jahrhunderte später setzte man außen gewaltige Strebebögen an, wie Krücken.

      Versäume nicht den einzigen romanischen Flügel des Kreuzgangs, der mit der Werkstatt von Meister Mateo verbunden wird, dem großen Bildhauer der Kathedrale. Gut möglich, dass du ihn für dich hast.
  legends:
    title: Der Schatten an der Quintana
    body: |
      Geh nach Einbruch der Dunkelheit auf die Praza da Quintana hinter der Kathedrale und schau in den Winkel unter dem Uhrturm. Dort steht ein Pilger mit Hut und Stab. Er ist jede Nacht da.

      Man erzählt, er sei ein Priester gewesen, verliebt in eine Nonne aus dem Kloster gegenüber. Sie trafen sich durch einen Geheimgang, bis er sie zur Flucht drängte. Um Mitternacht kam er, als Pilger verkleidet. Sie erschien nie, und er wartet noch immer. Der Ort passt, denn der untere Platz war ein Friedhof und heißt Quintana der Toten.

      Skeptiker zeigen dir einen Granitpfosten und eine Laterne, die den Schatten werfen. Warum die Nonne nicht kam, können sie dir nicht sagen.
  language:
    title: Siebzig Wörter für Regen
    body: |
      In Santiago regnet es an weit über hundert Tagen im Jahr, und das Galicische hat gut aufgepasst. Es soll mehr als siebzig Wörter dafür haben.

      Orballo ist ein so feiner Niesel, dass du nass bist, ehe du es merkst. Poalla ist wie feuchter Staub. Ein Chuvasco zieht rasch vorbei, eine Treboada bringt Donner. Klart es endlich auf, heißt das escampar. Galicisch teilt seine mittelalterlichen Wurzeln mit dem Portugiesischen, und nach Jahrhunderten der Missachtung holte eine hier geborene Dichterin es in die Literatur zurück. Rosalía de Castro veröffentlichte 1863 ihre Cantares gallegos.

      Ihr großes Thema war die Morriña, das Heimweh. Galicier, die in die Sonne gezogen sind, werden dir sagen, dass ihnen sogar der Orballo fehlt.
landmarks:
  cathedral:
    name: Kathedrale von Santiago
    teaser: Hinter einer barocken Maske lächelt ein Prophet aus Stein.
    story: |
      Die hohe Fassade, 1750 vollendet, ist der Vorhang für etwas viel Älteres. Gleich dahinter steht der Pórtico de la Gloria von 1188, wo Meister Mateos Prophet Daniel sein berühmtes Lächeln zeigt. Such über der Vierung die Seilrolle des Botafumeiro. Acht Männer ziehen an den Stricken, bis das riesige Weihrauchfass mit fast siebzig Kilometern pro Stunde fliegt.
  hostal-dos-reis-catolicos:
    name: Hostal dos Reis Católicos
    teaser: Ein königliches Spital für wunde Füße, das noch immer Gäste aufnimmt.
    story: |
      Isabella und Ferdinand stifteten dieses Spital für Pilger, die krank und erschöpft ankamen. Betrachte das Portal, fein gearbeitet wie Tafelsilber, mit einer Reihe Apostel über dem Bogen und Adam und Eva an den Seiten. Dahinter liegen vier Höfe, benannt nach den Evangelisten. Über vier Jahrhunderte wurden hier Kranke gepflegt, und 1954 wurde daraus ein Grandhotel.
quiz:
  - ask: Was verschleppte Almansor nach Córdoba?
    options: [Das Grab, Die Bibliothek, Die Glocken, Das Weihrauchfass]
  - ask: Was gehört in die Tarta de Santiago?
    options: [Kastanien, Mandeln, Walnüsse, Haselnüsse]
  - ask: Was ist seltsam an Santa María de Sar?
    options: [Sie hat keine Tür, Sie ist rund, Sie liegt unter der Erde, Ihre Pfeiler stehen schief]
  - ask: Auf wen soll der Schatten an der Quintana warten?
    options: [Auf einen König, Auf eine Nonne, Auf einen Bischof, Auf seinen Bruder]
  - ask: Was ist Orballo?
    options: [Feiner Niesel, Donner, Heimweh, Ein Seewind]
