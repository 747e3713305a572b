name: Nürnberg
tagline: Ein Kaiserfelsen über einer Stadt der Tüftler
chapters:
  origins:
    title: Karger Boden, helle Köpfe
    body: |
      Nürnbergs Geschichte beginnt mit der Freiheit einer Frau. Im Jahr 1050 ließ ein Kaiser eine Leibeigene namens Sigena frei, und die Urkunde nennt den Ort. Dort gab es einen Sandsteinfelsen, mageren Boden und einen Fluss, zu klein für Schiffe. Man musste sich also etwas einfallen lassen.

      Die Nürnberger fertigten Draht, Rüstungen und Kompasse und verkauften sie in ganz Europa. Martin Behaim entwarf hier den ältesten erhaltenen Erdglobus, noch ohne Amerika. Seit 1356 sollte jeder neue deutsche König seinen ersten Reichstag in der Stadt abhalten.

      Die Nationalsozialisten nutzten dieses Ansehen für ihre Parteitage und verkündeten hier ihre Rassengesetze. 1945 kamen ihre Anführer im zerstörten Nürnberg vor Gericht. Heute verleiht die Stadt einen internationalen Preis für Menschenrechte.
  food:
    title: Drei im Weggla
    body: |
      Niemand bestellt in Nürnberg nur eine Bratwurst. Sie ist etwa so lang wie ein Finger, sieben bis neun Zentimeter, und europäisches Recht schützt ihren Namen. Sie muss im Stadtgebiet hergestellt werden, aus Schweinefleisch, gewürzt mit Majoran.

      Warum so klein? Man erzählt, die Wirte hätten sie nach der Sperrstunde ausgesperrten Reisenden durchs Schlüsselloch geschoben. Nüchterner ist die Erklärung, dass Fleisch teuer wurde und die Metzger lieber die Wurst schrumpfen ließen, als das Rezept zu verderben.

      In den alten Wirtshäusern wird sie über Buchenholz gegrillt und kommt im halben Dutzend auf den Zinnteller, mit Sauerkraut und Meerrettich. Auf der Straße verlangst du Drei im Weggla, also drei im Brötchen. So bleibt dir eine Hand frei, um den Senf abzuwischen.
  hiddenGems:
    title: Meisterwerke im Bierkeller
    body: |
      Ein unscheinbares Tor unterhalb der Burg verrät, warum Nürnberg seine Schätze noch hat. Jahrhundertelang gruben die Brauer Keller in den Sandstein, um ihr Bier kühl zu halten. Zu Beginn des Zweiten Weltkriegs fanden städtische Beamte für einen davon still eine neue Verwendung.

      Sie ließen Stahltüren, Heizung und Lüftung einbauen, bis zu vierundzwanzig Meter unter der Erde. Hinab kamen Altäre, Gemälde und mittelalterliche Glasfenster. Dazu der Engelsgruß aus der Lorenzkirche, das große Schnitzwerk aus Lindenholz von Veit Stoß. Auch Raubgut der Nationalsozialisten wurde hier versteckt.

      Im Januar 1945 zerstörten Bomben an einem einzigen Abend den größten Teil der Altstadt. Die Kunst überlebte. Heute gibt es Führungen durch den Kunstbunker, und der geschnitzte Engel schwebt wieder in seiner Kirche.
  legends:
    title: Der letzte Wunsch des Raubritters
    body: |
      Eppelein von Gailingen hat es im 14. Jahrhundert wirklich gegeben, und er lebte davon, Nürnberger Kaufleute auszurauben. Der Sage nach fing ihn die Stadt endlich und richtete den Galgen her. Da bat er um eine letzte Gunst. Ob er noch einmal auf sein Pferd steigen dürfe?

      Die Wachen hatten nichts dagegen, ringsum standen ja die Burgmauern. Eppelein ritt durch den Hof, nahm Anlauf und setzte über Mauer und Graben. Noch heute zeigt man die Hufabdrücke in der steinernen Brüstung.

      Der echte Ritter hatte weniger Glück und wurde 1381 in Neumarkt hingerichtet. Doch seither muss sich die Stadt ein Sprichwort gefallen lassen. Die Nürnberger hängen keinen, heißt es, sie hätten ihn denn zuvor.
  language:
    title: Mit hartem oder weichem B
    body: |
      Wenn du in Nürnberg deinen Namen buchstabierst, fragt man dich vielleicht, ob mit hartem oder weichem B. Das harte B heißt anderswo P. Im Fränkischen klingen beide fast gleich, und bei T und D ist es genauso. Sogar der Name der Stadt zerschmilzt zu Nämberch.

      Die Dinge werden hier weicher und auch kleiner. Die Endung la macht aus dem Brötchen ein Weggla und aus einer Schweineschulter, die den ganzen Teller füllt, ein Schäufela, eine kleine Schaufel. Für Überraschungen, gute wie böse, gibt es den Ausruf Allmächd, kurz für Allmächtiger.

      Begeisterung wird streng rationiert. Wenn du den ganzen Tag für einen Franken kochst und dann bassd scho hörst, also passt schon, sei stolz. Ein höheres Lob gibt es nicht.
landmarks:
  imperial-castle:
    name: Kaiserburg
    teaser: Ein Zuhause für Herrscher auf der Durchreise.
    story: |
      Sieh, wie die Mauern direkt aus dem Sandstein wachsen. Die Kaiser des Mittelalters regierten auf Reisen, und hier machten sie besonders gern Halt. Such den Sinwellturm, dessen Name einfach ein altes Wort für rund ist. In seiner Nähe steht ein Fachwerkhäuschen über einem fast fünfzig Meter tiefen Brunnen, in den Fels gehauen, damit die Burg bei keiner Belagerung dursten musste.
  st-sebald:
    name: Sebalduskirche
    teaser: Drinnen ruht das Grab eines Heiligen auf Schnecken.
    story: |
      Unter diesen beiden Türmen liegt Sebald, der Einsiedler, der Nürnbergs Schutzpatron wurde. Die Stadt wurde lutherisch, doch ihren Heiligen behielt sie. Geh hinein und such das hohe Grabmal aus Metall, das Peter Vischer und seine Söhne 1519 vollendeten. Vischer hat sich selbst darauf verewigt, mit Bart und Schurz. Dann schau ganz nach unten. Das ganze schwere Werk wird von Schnecken getragen.
quiz:
  - ask: Was entwarf Martin Behaim in Nürnberg?
    options: [Einen Globus, Eine Kanone, Eine Orgel, Eine Brücke]
  - ask: Welches Kraut würzt die Nürnberger Bratwurst?
    options: [Salbei, Dill, Rosmarin, Majoran]
  - ask: Was lagerte ursprünglich im späteren Kunstbunker?
    options: [Bier, Salz, Schießpulver, Käse]
  - ask: Wie entkommt Eppelein in der Sage?
    options: [In einem Fass, Als Mönch verkleidet, Zu Pferd, Durch einen Brunnen]
  - ask: Was ist das höchste Lob eines Franken?
    options: [Allmächd, Bassd scho, Weggla, Nämberch]
