name: Dubrovnik
tagline: Eine winzige Republik, frei dank guter Worte
chapters:
  origins:
    title: Staatsoberhaupt für einen Monat
    body: |
      Der Überlieferung nach begann Dubrovnik mit Flüchtlingen auf einem Felsen. Im Jahr 1358 hatte es Venedig abgeschüttelt, und als Republik Ragusa blieb es viereinhalb Jahrhunderte frei, fast ohne Heer.

      Das gelang, weil man niemandem traute, am wenigsten den eigenen Anführern. Der Rektor wurde für einen Monat gewählt. Er wohnte ohne seine Familie im Palast und durfte ihn nur in Amtsgeschäften verlassen. Nach außen zahlte die Republik dem Sultan jährlich Tribut in Gold, während ihre Gesandten, im Jammern über Armut geschult, dem Papst diskret Nachrichten zuspielten.

      Auf ihrer weißen Fahne stand ein einziges Wort, Libertas. Erst Napoleon beendete das Spiel, 1808. Seine Truppen hatten gebeten, für eine kurze Rast hereinkommen zu dürfen.
  food:
    title: Austern am Ende der Mauer
    body: |
      Eine Stunde die Küste hinauf klettern bei Ston rund fünf Kilometer Mauer über einen Hügel. Dubrovnik baute sie zum Schutz seiner Salinen, die der Republik einen großen Teil ihrer Einnahmen brachten. Das Salz wird noch heute von Hand geerntet.

      Auf der anderen Seite des Hügels liegt ein zweiter Schatz. In der Bucht von Mali Ston sprudeln Süßwasserquellen im Meer, und hier gedeiht die heimische flache Auster, die an vielen Küsten Europas verschwunden ist. Etwa drei Jahre hängt sie an Seilen.

      Am fleischigsten ist sie im März, um den Josefstag. Iss sie nur mit Zitrone und schließ ab wie Dubrovnik, mit Rožata, einem Karamellpudding, der nach Rosenlikör duftet.
  hiddenGems:
    title: Die Wartezimmer
    body: |
      Gleich vor dem Ploče-Tor zieht sich über dem Meer eine Reihe niedriger Steinhallen und Höfe hin. Die meisten eilen auf dem Weg zum Strand vorbei. Früher hättest du anhalten müssen.

      Im Jahr 1377 traf Dubrovnik eine Entscheidung, die die Welt nachahmen sollte. Den Handel auszusperren konnte es sich nicht leisten, also mussten Reisende aus Pestorten erst einen Monat warten, auf einem Inselchen oder in Cavtat. Es ist das früheste bekannte Quarantänegesetz. Später wuchs die Frist auf vierzig Tage.

      Diese Gebäude, die Lazareti, entstanden im 17. Jahrhundert für Karawanen aus dem Osmanischen Reich. Kaufleute saßen hier, während ihre Wolle gelüftet wurde. Heute gibt es in denselben Hallen Ausstellungen und Tanz, und man kommt freiwillig.
  legends:
    title: Kerzen, verkehrt herum
    body: |
      Lokrum liegt zehn Bootsminuten entfernt, eine grüne Insel voller Kiefern, Kaninchen und Pfauen. Fast niemand verbringt dort die Nacht.

      Rund achthundert Jahre lebten Benediktiner darauf, bis man sie vertrieb. In ihrer letzten Nacht, sagt die Legende, zogen sie die Kapuzen über und umrundeten dreimal die Insel, die Kerzen nach unten gekehrt, sodass das Wachs auf den Weg tropfte. Sie verfluchten jeden, der Lokrum zum eigenen Vergnügen in Besitz nähme.

      Erzherzog Maximilian kaufte es 1859 und legte einen schönen Garten an. Er wurde in Mexiko erschossen, und seine Frau verlor den Verstand. Die Insel ging an Kronprinz Rudolf, der in Mayerling starb. Der Fluch endet, heißt es, wenn jemand jeden Tropfen Wachs aufsammelt.
  language:
    title: Einfach nur die Stadt
    body: |
      Jahrhundertelang hatte dieser Ort zwei Namen. Ragusa war der lateinische, und der Adel sprach eine eigene romanische Sprache, eine Form des Dalmatischen. Dubrovnik war der slawische, nach einem Wort für Eichenhain.

      Der Senat versuchte, das Slawische in seinen Debatten zu verbieten. Zu spät, denn die Senatoren hatten es von ihren Müttern und Ammen gelernt. Die alte Sprache starb, und das Kroatische blühte auf, in den Komödien von Marin Držić, die noch jeden Sommer auf den Plätzen gespielt werden.

      Doch die Verliererin hinterließ Andenken. Eine Tomate ist eine Pomadora, ein Fenster eine Funjestra und ein Herr alter Schule ein Gospar. Die beiden Namen benutzen die Einheimischen übrigens kaum. Sie sagen einfach Grad, die Stadt.
landmarks:
  lovrijenac:
    name: Festung Lovrijenac
    teaser: Zwölf Meter dick auf der einen Seite, verdächtig dünn auf der anderen.
    story: |
      Die Mauern zum Meer sind bis zu zwölf Meter dick. Die zur Stadt misst kaum mehr als einen halben, damit Dubrovniks eigene Kanonen sie einschießen konnten, falls ein Kommandant je rebellierte. Steig zur Tür hinauf und lies das Latein darüber. Es besagt, dass man die Freiheit nicht für alles Gold der Welt verkauft. Im Sommer wandelt Hamlet über diese Zinnen.
  sponza-palace:
    name: Sponza-Palast
    teaser: Ein Zollhaus mit einer Warnung an alle, die schummeln wollen.
    story: |
      Dies war Zollhaus und Münze der Republik und einer der wenigen Paläste, die das Erdbeben von 1667 überstanden. Seine gotischen Fenster zeigen, wie einst die ganze Hauptstraße aussah. Such im Hof die lateinische Inschrift, wo die Waage hing. Sie sagt, während ich die Waren wiege, wiegt Gott mich. Ein kleiner Raum erinnert an die Verteidiger, die in der Belagerung ab 1991 starben.
quiz:
  - ask: Wie lange war ein Rektor von Ragusa im Amt?
    options: [Einen Monat, Ein Jahr, Zehn Jahre, Auf Lebenszeit]
  - ask: Was sollten die Mauern von Ston schützen?
    options: [Eine Silbermine, Salinen, Eine Werft, Weinberge]
  - ask: Was führte Dubrovnik 1377 ein?
    options: [Reisepässe, Straßenlaternen, Die Quarantäne, Papiergeld]
  - ask: Was trugen die Mönche von Lokrum verkehrt herum?
    options: [Kreuze, Kerzen, Bücher, Glocken]
  - ask: Welcher Baum steckt im Namen Dubrovnik?
    options: [Der Ölbaum, Die Zypresse, Die Feige, Die Eiche]
say:
  Držić: Drschitsch
  Cavtat: Zawtat
  Rožata: Roschata
