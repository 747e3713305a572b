name: Manaus
tagline: Ein Opernhaus mitten im Regenwald
chapters:
  origins:
    title: Siebzigtausend Samen
    body: |
      Ein paar rauschhafte Jahrzehnte lang kamen die Reifen der Welt vom Amazonas. Manaus hatte 1669 als kleines portugiesisches Fort am Rio Negro begonnen. Dann wollten alle Kautschuk, und das Städtchen bekam elektrische Straßenbahnen, einen schwimmenden Hafen und eine Oper.

      Die Barone, so hieß es, schickten ihre Hemden zum Waschen nach Europa. Flussaufwärts lebten die Zapfer, die sie reich machten, in Schuldknechtschaft, und viele Indigene wurden versklavt.

      Doch 1876 hatte der Engländer Henry Wickham siebzigtausend Kautschuksamen nach Kew Gardens verschifft. Ihre Nachkommen wuchsen in Asien in ordentlichen Reihen, und vor dem Ersten Weltkrieg brachen die Preise ein. Manaus wartete ein halbes Jahrhundert auf seine zweite Chance, eine Freihandelszone. Heute baut es Motorräder und Fernseher.
  food:
    title: Der Fisch, der dich dabehält
    body: |
      In Manaus stammen die Rippchen auf dem Grill von einem Fisch. Der Tambaqui schwimmt in den überfluteten Wald und knackt Früchte und Nüsse mit Zähnen, die deinen ähneln. Er wird so groß, dass du seine Rippen aus der Hand abnagen kannst.

      Dazu gibt es Uarini-Mehl, knusprige gelbe Kügelchen aus Maniok. Am späten Nachmittag kommt Tacacá, eine heiße Suppe in der Kalebasse, mit getrockneten Garnelen und Jambu-Blättern, von denen die Lippen kribbeln und taub werden.

      Vorsicht aber mit dem bescheidenen Jaraqui, einem grätenreichen Fisch, der eingeritzt und kross gebraten wird. Auf ihn gibt es hier einen Reim. Quem come jaraqui não sai mais daqui. Wer Jaraqui isst, geht nie mehr von hier fort.
  hiddenGems:
    title: Wo die Straßen aufhören
    body: |
      Auf Satellitenbildern wirkt der Nordrand von Manaus wie mit dem Lineal gezogen. Die Dächer reichen bis an eine gerade Linie, dann ist alles grün. Das ist das Reservat Adolpho Ducke, hundert Quadratkilometer Regenwald, benannt nach einem Botaniker.

      In einer Ecke liegt das Amazonasmuseum, kurz Musa, dessen wichtigste Ausstellungsstücke leben. Pfade führen an Riesenseerosen vorbei zu einem Stahlturm von zweiundvierzig Metern Höhe.

      Steig früh hinauf. Du verlässt den feuchten Schatten, lässt die Stämme unter dir und kommst über den Wipfeln heraus, wo manchmal Aras und Tukane auf Augenhöhe vorbeifliegen. Auf der einen Seite leben zwei Millionen Menschen. Auf der anderen geht der Wald weiter, so weit du sehen kannst.
  legends:
    title: Der Fremde, der den Hut aufbehielt
    body: |
      An den Flüssen um Manaus warnt man dich vor einem bestimmten Gast der Junifeste. Er kommt nach Einbruch der Dunkelheit, ganz in Weiß. Er tanzt besser als alle anderen und nimmt nie den Hut ab.

      Der Legende nach verbirgt der Hut ein Blasloch. Es ist der Boto, der rosa Flussdelfin, für eine Nacht in Menschengestalt. Er lockt eine junge Frau ans Ufer, und im Morgengrauen ist er wieder im Wasser. Ein Kind ohne bekannten Vater heißt noch heute manchmal Kind des Boto.

      Das echte Tier ist fast ebenso seltsam. Es kann den Kopf zur Seite drehen, um zwischen versunkenen Bäumen zu steuern, und die Männchen werden mit Alter und Narben immer rosiger. Vielleicht gab es Streit um einen Tanz.
  language:
    title: Ein Stadtplan aus Wasserwörtern
    body: |
      Bleib eine Stunde in Manaus, und du hast Familie. Alle sind Mano oder Mana, Bruder oder Schwester. Ein kleiner Junge ist ein Curumim, ein Mädchen eine Cunhantã, und keines der beiden Wörter kam aus Portugal.

      Sie stammen aus dem Nheengatu, der guten Sprache, einem Abkömmling des Tupi, den Missionare und Händler verbreiteten. Bis weit ins 19. Jahrhundert sprach man es an diesen Flüssen häufiger als Portugiesisch. Der Name der Stadt erinnert an eine andere Stimme, die des Volkes der Manaó.

      Achte vor allem auf die Wörter für Wasser. Ein Igapó ist ein überfluteter Wald. Und die Bäche, die unter Brücken und Staus durch die Viertel fließen, heißen Igarapés. Das bedeutet Kanuwege. Sie waren hier die Straßen, bevor es Straßen gab.
landmarks:
  amazon-theatre:
    name: Teatro Amazonas
    teaser: Kautschuk bezahlte eine rosa Oper mit einer Flagge als Dach.
    story: |
      Beginne mit der Kuppel, gedeckt mit rund sechsunddreißigtausend Kacheln in den Farben der brasilianischen Flagge. Das Theater wurde 1896 eingeweiht, und vieles daran kam über den Ozean, etwa italienischer Marmor und französische Möbel. Schau nun auf das Pflaster des Platzes. Seine schwarzen und weißen Wellen sollen zeigen, wie der dunkle Rio Negro vor der Stadt auf den hellen Solimões trifft.
  adolpho-lisboa-market:
    name: Markthalle Adolpho Lisboa
    teaser: Europäisches Eisen, gefüllt mit allem, was der Fluss bringt.
    story: |
      Dieser Markt hat zwei Gesichter, Mauerwerk zur Straße und eiserne Pavillons zum Fluss. Er öffnete in den 1880er Jahren und wird oft mit den alten Pariser Hallen verglichen. Schau hinauf zu den Eisenornamenten und dem bunten Glas, dann stöbere zwischen Guaraná, Rinden und Heilmitteln aus dem Wald. Such eine Schuppe des Pirarucu, groß und rau genug, um dir die Nägel zu feilen.
quiz:
  - ask: Wohin schickte Henry Wickham seine Kautschuksamen?
    options: [Nach Lissabon, Nach Versailles, Nach New York, Nach Kew Gardens]
  - ask: Welcher Fisch hält dich laut Reim in Manaus fest?
    options: [Tambaqui, Piranha, Pirarucu, Jaraqui]
  - ask: Wer war Adolpho Ducke?
    options: [Ein Kautschukbaron, Ein Botaniker, Ein Tenor, Ein Kapitän]
  - ask: Was verbirgt der Boto unter dem Hut?
    options: [Ein Blasloch, Eine Perle, Hörner, Grünes Haar]
  - ask: Was bedeutet Igarapé?
    options: [Schwarzes Wasser, Kleiner Bruder, Kanuweg, Hoher Baum]
say:
  Jaraqui: Scharakie
  Tambaqui: Tambakie
  Nheengatu: Njengatu
