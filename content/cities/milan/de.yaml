name: Mailand
tagline: Das Beste steht hier im Innenhof
chapters:
  origins:
    title: Ein Hafen mitten in der Ebene
    body: |
      Mailand hat kein Meer, keinen See und keinen großen Fluss. Seine keltischen Gründer gaben das offen zu, denn ihr Name, lateinisch Mediolanum, bedeutet wohl Mitte der Ebene. Die Mitte erwies sich als gute Adresse. Hier trafen sich die Straßen von den Alpenpässen, und über ein Jahrhundert lang regierten römische Kaiser von hier den Westen.

      Was die Natur vergessen hatte, gruben die Mailänder selbst. Seit dem 12. Jahrhundert brachte der Naviglio Grande Wasser über fünfzig Kilometer vom Tessin heran. Kähne trugen den Marmor für den Dom in die Stadt, und Leonardo da Vinci zeichnete die Schleusen. Noch in den Fünfzigerjahren gehörte das Hafenbecken zu den betriebsamsten Italiens.

      Die meisten Kanäle liegen heute unter Asphalt. An den übrigen füllen sich jeden Abend die Bars, und die wichtigste Fracht ist Campari.
  food:
    title: Das Gelb des Glasmalers
    body: |
      Mailands Risotto soll als Streich begonnen haben. Im Jahr 1574 fertigte ein flämischer Meister, Valerio, Glasfenster für den Dom. Ein Gehilfe mischte so oft Safran in die Farben, dass er danach benannt wurde, und man sagte ihm, er werde ihn noch in den Reis tun. Auf der Hochzeit der Meistertochter tat er es.

      In Kochbüchern steht das Rezept erst viel später, doch die Zutaten sind reine Lombardei. Der Reis wächst auf gefluteten Feldern südlich der Stadt. Man rührt ihn mit Brühe, Butter und Rindermark, bis er Wellen schlägt, und reicht ihn zu Ossobuco, geschmorter Kalbshaxe.

      Am nächsten Tag brät man die Reste zu einer knusprigen goldenen Scheibe, dem Riso al salto. Eine Stadt der Bankiers wirft kein Gold weg.
  hiddenGems:
    title: Siebenundneunzig Zentimeter Unendlichkeit
    body: |
      Die Menge strömt durch die Via Torino, ohne die Kirche zu bemerken, die zwischen zwei Häusern zurücktritt. Geh in Santa Maria presso San Satiro hinein und bleib an der Tür stehen. Hinter dem Altar erstreckt sich ein tiefer Chor unter einem vergoldeten Gewölbe.

      Nun geh darauf zu. Die Säulen rücken aneinander, und wenn du neben dem Altar stehst, fällt alles in sich zusammen. Es ist nicht einmal einen Meter tief.

      Um 1480 hatten die Bauleute festgestellt, dass genau dort eine Straße verlief, wo der Chor hinsollte, und verlegen ließ sie sich nicht. Donato Bramante, ein gelernter Maler, schuf den fehlenden Raum aus Stuck, Farbe und Perspektive. Später ging er nach Rom und entwarf den neuen Petersdom, wo er endlich einmal genug Platz hatte.
  legends:
    title: Der Drache auf dem Kühler
    body: |
      Überall in Mailand begegnet dir eine gekrönte Schlange, aus deren Maul ein Mensch ragt. Sie sitzt am Kastell, am Hauptbahnhof und auf der Nase jedes Alfa Romeo. Die Mailänder nennen sie Biscione, die große Natter.

      Einer Sage nach war sie ein Drache namens Tarantasio, der im Gerundosee südöstlich der Stadt hauste. Er fraß Kinder, und sein Atem brachte Fieber. Ein Ahnherr der Familie Visconti erschlug ihn und setzte ihn auf seinen Schild, samt letzter Mahlzeit. Die Visconti wurden später die Herren von Mailand, und die Geschichte gefiel ihnen sehr.

      Den See gab es wirklich, einen weiten Sumpf, der nach und nach trockengelegt wurde. Und der üble Atem? Im 20. Jahrhundert stieß man bei Bohrungen in eben dieser Gegend auf Erdgas.
  language:
    title: Ein Dialekt geht zur Arbeit
    body: |
      Das alte Mailändisch klingt, als hätte das Italienische einen Winter in Frankreich verbracht. Es verschluckt die Endungen und spitzt die Lippen. Das Herz heißt coeur und die Artischocke articiocch. Fließend sprechen es nur noch wenige, doch seine Wörter erscheinen weiter zum Dienst.

      Ein Verkehrspolizist ist ein Ghisa, also Gusseisen, offenbar nach einem alten Hut, der wie ein Ofenrohr aussah. Eine elegante ältere Dame ist eine Sciura. Das Essen, das du ins Büro mitbringst, heißt Schiscetta, vom Verb quetschen, denn so bekamen es die Fabrikarbeiter in den Henkelmann.

      Arbeit ist das große Thema. Die Hymne der Stadt, gerichtet an die goldene Madonna auf dem Dom, prahlt, hier lege niemand die Hände in den Schoß. Und wer zu lange redet, hört va a lavorà. Geh arbeiten.
landmarks:
  duomo:
    name: Mailänder Dom
    teaser: Fast sechs Jahrhunderte Bauzeit, und die Handwerker sind immer noch da.
    story: |
      Der Bau begann 1386, und die letzte Bronzetür wurde 1965 eingehängt. Noch heute vergleichen die Mailänder jede endlose Arbeit damit. Such hellere Blöcke im rosigen Marmor, der ständig aus demselben Steinbruch am Lago Maggiore ersetzt wird. Über dreitausend Statuen wohnen hier. Ganz oben steht die goldene Madonnina. Hochhäuser, die sie überragen, stellen sich eine kleine Kopie aufs Dach.
  sforza-castle:
    name: Castello Sforzesco
    teaser: Der große Turm flog in die Luft. Was du siehst, ist gut geraten.
    story: |
      Francesco Sforza, ein Söldnerführer, der sich zum Herzog machte, begann 1450 den Neubau dieser Festung. Der Torturm wurde zerstört, als sein Pulver explodierte, und fast vier Jahrhunderte später nach alten Bildern neu errichtet. In den Lochreihen der Ziegel steckten einst Gerüste. Drinnen warten eine Decke, die Leonardo als Maulbeerlaube bemalte, und die Pietà, die Michelangelo unvollendet hinterließ.
  last-supper:
    name: Santa Maria delle Grazie
    teaser: Der schlichte Bau neben der Kirche war ein Speisesaal. Eine Wand übernahm Leonardo.
    story: |
      Stell dich vor die Kirche und schau nach links zum alten Refektorium. Dort malte Leonardo das Abendmahl auf trockenen Putz, um sich Zeit lassen zu können, und es blätterte schon zu seinen Lebzeiten ab. Später brachen die Mönche eine Tür durch die Füße Christi. Im Jahr 1943 riss eine Bombe das Dach herunter. Die bemalte Wand, in Sandsäcke gepackt, blieb stehen.
quiz:
  - ask: Was bedeutet Mailands antiker Name wahrscheinlich?
    options: [Mitte der Ebene, Tor der Alpen, Stadt des Nebels, Zusammenfluss]
  - ask: Welchen Beruf hatte der Mann, der Safran ins Risotto getan haben soll?
    options: [Seidenweber, Goldschmied, Glasmaler, Schiffer]
  - ask: Warum täuschte Bramante den Chor von San Satiro nur vor?
    options: [Das Geld ging aus, Eine Straße war im Weg, Der Boden war zu nass, Der Herzog hatte es eilig]
  - ask: Was ist der Biscione?
    options: [Ein Keks, Eine Schlange, Eine Glocke, Ein Kahn]
  - ask: Was ist eine Schiscetta?
    options: [Eine Polizistin, Eine elegante Dame, Eine Artischocke, Mitgebrachtes Mittagessen]
say:
  Schiscetta: Skischetta
  Biscione: Bischone
  Sciura: Schura
