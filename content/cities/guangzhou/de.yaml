name: Guangzhou
tagline: Zweitausend Jahre Handel, und zuerst kommt der Tee
chapters:
  origins:
    title: Eine Tür für ganz China
    body: |
      Guangzhou macht seit über zweitausend Jahren Geschäfte mit Fremden. Unter den Tang hatten arabische und persische Kaufleute hier ihr eigenes Viertel. Als der Kaiser 1757 beschloss, westliche Schiffe dürften nur noch einen Hafen anlaufen, wählte er also den mit Erfahrung.

      Die Ausländer, die ihn Kanton nannten, mussten auf einem Uferstreifen bleiben, den Dreizehn Faktoreien. Ihre Frauen durften nicht mit, und es war verboten, ihnen Chinesisch beizubringen. Tee kauften sie bei wenigen zugelassenen Händlern. Einer davon, Howqua, war vielleicht der reichste Mann der Welt und investierte in amerikanische Eisenbahnen.

      Dann zahlten die Briten mit Opium und führten Krieg, als es beschlagnahmt wurde. Das Monopol endete 1842. Die Gewohnheit blieb, und zweimal im Jahr kommt die Welt zur Kanton-Messe.
  food:
    title: Zwei Finger auf dem Tisch
    body: |
      In Guangzhou geht man nicht Dim Sum essen. Man geht Tee trinken, yum cha, und das Essen ergibt sich. Rentner kommen früh mit der Zeitung und bestellen nach alter Sitte eine Kanne und zwei Stück. Die Garnelentasche ist die Prüfung der Küche. Ihre Hülle soll fast durchsichtig sein, mit einem Dutzend winziger Falten.

      Sieh, was geschieht, wenn jemand einschenkt. Die anderen klopfen mit zwei gekrümmten Fingern auf den Tisch. Kaiser Qianlong, so erzählt man, füllte auf einer Reise in Verkleidung einem Diener die Tasse. Der Arme konnte nicht knien, ohne ihn zu verraten, also ließ er seine Finger knien.

      Das heißt danke und geht auch mit vollem Mund. Ist die Kanne leer, leg den Deckel schräg, dann kommt heißes Wasser.
  hiddenGems:
    title: Der König unter der Baustelle
    body: |
      1983 trugen Arbeiter für Wohnblocks einen Hügel ab und stießen auf Platten aus rotem Sandstein. Darunter lag, wovon Archäologen kaum zu träumen wagen, ein Königsgrab, das kein Räuber gefunden hatte.

      Der Besitzer hatte freundlicherweise seine Siegel dabei. Es war Zhao Mo, Herrscher des südlichen Reiches Nanyue, gestorben um 122 vor Christus. Vor dem Hof der Han nannte er sich bloß König. Auf seinem Goldsiegel mit dem geringelten Drachen steht Kaiser. Er lag in einem Anzug aus über zweitausend Jadeplättchen, verbunden mit roter Seide, und fünfzehn Menschen waren getötet worden, um ihn zu begleiten.

      Du kannst in die Kammern hinabsteigen. Zu den Schätzen gehören eine Silberdose persischer Art und, wir sind in Guangzhou, ein Grill für Spanferkel.
  legends:
    title: Die Widder, die dablieben
    body: |
      Vor langer Zeit, sagt die Legende, herrschte am Perlfluss Hunger. Eines Tages erklang Musik, und fünf Unsterbliche kamen vom Himmel, in Gewändern von fünf Farben, auf fünf Widdern reitend. Jedes Tier trug eine Reisähre im Maul. Die Unsterblichen gaben den Menschen den Reis und wünschten, dieser Ort möge nie wieder hungern. Dann flogen sie davon, und die Widder wurden zu Stein.

      Seither ist Guangzhou die Stadt der Widder und auch die Stadt der Ähren. Die Abendzeitung und die Fahrkarte heißen nach den Tieren.

      Du triffst sie im Yuexiu-Park, in einem Denkmal aus Granit, wo unter dem großen gehörnten Leittier ein Junges saugt. Und was den Wunsch betrifft, sieh dir die Restaurants an.
  language:
    title: Sag niemals leer
    body: |
      Kantonesisch hat mindestens sechs Töne und so viele fast gleich klingende Wörter, dass jeder Satz Glück oder Unheil bringen kann. In einer Stadt von Händlern geht man kein Risiko ein.

      Vier klingt wie Tod, darum lassen manche Aufzüge sie aus. Acht klingt wie reich werden. Salat, saang choi, klingt wie wachsender Wohlstand, deshalb füttert man zu Neujahr die tanzenden Löwen damit. Unglückswörter werden einfach ersetzt. Leer ähnelt dem Wort für Unheil, also ist eine freie Wohnung eine Glückswohnung. Zunge klingt wie Verlust, also verlangst du beim Metzger Schweinegewinn.

      Außerdem brauchst du zwei Arten, dich zu bedanken. Sag m goi für einen Dienst und do je für ein Geschenk. Beides trägt dir eine entzückte Korrektur deiner Töne ein.
landmarks:
  canton-tower:
    name: Canton Tower
    teaser: Sechshundert Meter hoch, und alle nennen ihn Wespentaille.
    story: |
      Folge einer der Stahlsäulen vom Boden aufwärts. Sie ist vollkommen gerade, wie alle vierundzwanzig. Die Kurve entsteht, weil das obere Oval gegen das untere verdreht ist. Die niederländischen Architekten Mark Hemel und Barbara Kuit fanden das mit Gummibändern heraus. Er öffnete 2010, und kleine Glaskabinen kriechen um den Dachrand. Nach Einbruch der Dunkelheit errötet er in allen Farben.
  six-banyan-temple:
    name: Tempel der Sechs Banyanbäume
    teaser: Ein verbannter Dichter schrieb zwei Wörter und taufte den Ort um.
    story: |
      Der Tempel stammt aus dem 6. Jahrhundert. Im Jahr 1100 machte der Dichter Su Dongpo auf dem Rückweg aus der Verbannung hier Halt und wurde um eine Inschrift gebeten. Er sah in den Hof und schrieb nur zwei Zeichen, sechs Banyans. Such sie über dem Tor. Seine Bäume sind fort. Die Blumenpagode zeigt neun Stockwerke mit Dächern wie Blütenblättern, verbirgt innen aber siebzehn.
quiz:
  - ask: Wo mussten westliche Händler in Kanton bleiben?
    options: [Auf ihren Schiffen, In einem Kloster, In den Dreizehn Faktoreien, Auf dem Berg der Weißen Wolken]
  - ask: Was bedeutet das Klopfen mit zwei Fingern?
    options: [Danke, Die Rechnung bitte, Zu heiß, Ich habe genug]
  - ask: Worin wurde König Zhao Mo bestattet?
    options: [In einer Bronzetrommel, In einem Lackboot, In einem Anzug aus Jade, In einem Federmantel]
  - ask: Was trugen die fünf Widder?
    options: [Teeblätter, Reisähren, Perlen, Litschis]
  - ask: Warum bringt Salat auf Kantonesisch Glück?
    options: [Er ist grün wie Jade, Ein Kaiser liebte ihn, Er hat acht Blätter, Er klingt wie wachsender Wohlstand]
say:
  Guangzhou: Guangdschou
  Qianlong: Tschienlung
  choi: tschoi
