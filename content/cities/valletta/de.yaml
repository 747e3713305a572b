name: Valletta
tagline: Eine honigfarbene Festung mit Balkonen
chapters:
  origins:
    title: Aus Schreck gebaut
    body: |
      Im Sommer 1565 stellte ein osmanisches Heer seine Kanonen auf einen kahlen Rücken namens Sciberras und hätte den Johanniterrittern Malta beinahe abgenommen. Als es davonsegelte, hatten die Ritter nur einen Gedanken. Nie wieder durfte jemand auf diesem Rücken stehen, außer ihnen.

      Dankbare Könige schickten Geld, der Papst seinen Ingenieur Francesco Laparelli. Am achtundzwanzigsten März 1566 legte Großmeister Jean de Valette den Grundstein. Die Straßen wurden schnurgerade gezogen, damit der Seewind hindurchwehte. Jedes Haus brauchte eine Zisterne. Der Fels aus dem großen Graben kam in die Mauern.

      Zum Einebnen des Hügels fehlte die Zeit, darum sind so viele Straßen Treppen. De Valette starb, bevor die Stadt fertig war, und die Osmanen haben sie nie belagert.
  food:
    title: Käse oder Erbsen
    body: |
      In einer Pastizzeria gibt es nur zwei ernsthafte Antworten, Ricotta oder Erbsen. Du erkennst sie an der Faltung. So oder so bekommst du eine heiße Blätterteigraute in einer Papiertüte, und kurz darauf trägst du das meiste davon am Leib.

      Für Pastizzi wird der Teig gezogen, bis man fast hindurchsieht, mit Fett bestrichen und zu Dutzenden Schichten gerollt. Werftarbeiter aßen sie im Morgengrauen zu Milchtee aus dem Glas, und die Anwälte aus der Republic Street machen es genauso. Was sich schnell verkauft, geht auf Malta weg wie Pastizzi.

      Trink dazu Kinnie, seit 1952 aus Bitterorangen und Wermut gemacht. Es war Maltas Antwort auf die Cola. Die erste Flasche schmeckt niemandem.
  hiddenGems:
    title: Der Darm
    body: |
      In der Strait Street kann man sich fast von Balkon zu Balkon die Hand geben. Die Ritter sollen sich hier duelliert haben, denn in einer so engen Gasse konnten sie behaupten, angerempelt worden zu sein.

      Dann kam die Royal Navy und nannte sie the Gut, den Darm. Lag die Flotte im Hafen, zwängten sich Tausende Matrosen hindurch, vorbei an Tanzlokalen namens Egyptian Queen und New Life. Maltesische Musiker lernten hier Jazz, Travestiekünstler waren die Stars, und anständige Mädchen durften die Gasse nicht einmal überqueren.

      1979 schloss der britische Stützpunkt, und eine Generation lang blieben die Läden zu. Heute stehen wieder Tische auf den Stufen, und jemand spielt Saxofon. Such über den neuen Bars die alten gemalten Schilder, die noch immer Tanz versprechen.
  legends:
    title: Der letzte Biss der Viper
    body: |
      Jeden Februar wird eine riesige vergoldete Figur durch ein Gestöber aus Papierschnipseln getragen. Valletta feiert einen Schiffbruch. Paulus strandete auf Malta, sagt die Bibel, und als er Holz ins Feuer legte, biss sich eine Viper an seiner Hand fest. Er schüttelte sie unverletzt ab.

      Von da an übernimmt die Legende. Paulus nahm allen Schlangen der Insel das Gift, und tatsächlich ist heute keine gefährlich. Ihre Zungen verwandelte er in Stein. Man fand sie im Fels, und die Ritter schickten sie an Europas Höfe, wo Fürsten sie gegen Giftmischer in den Wein tauchten. In Wahrheit sind es fossile Haizähne.

      Und wohin kam das ganze Gift? Die Malteser verraten es dir gern. In die Zungen ihrer Nachbarn.
  language:
    title: Arabisch im sizilianischen Mantel
    body: |
      Geh in Valletta in eine Kirche, und du hörst fromme Katholiken zu Alla beten. Die Fastenzeit heißt Randan, verwandt mit Ramadan. Maltesisch stammt vom Arabisch des alten Sizilien ab und ist die einzige semitische Amtssprache der Europäischen Union.

      Jeder Herrscher fügte etwas hinzu. Guten Morgen heißt bonġu, danke heißt grazzi. Das Englische lieferte den Wasserkessel, die kitla. Geschrieben wird alles lateinisch, mit einem X, das wie sch klingt, und einem Q, das nur ein Stocken in der Kehle ist. So endet triq, das Wort auf jedem Straßenschild, in einer winzigen Stille.

      Valletta wirst du selten jemanden sagen hören. Für die Malteser ist es il-Belt, die Stadt. Auf einer Insel dieser Größe muss man nicht genauer werden.
landmarks:
  st-johns:
    name: St. John’s Co-Cathedral
    teaser: Außen Kaserne, innen Schmuckkästchen, dazu die Signatur eines Totschlägers.
    story: |
      Lass dich von der schlichten Front nicht täuschen. Innen sind die Wände über und über geschnitzt und vergoldet, und du gehst auf rund vierhundert Rittern, die unter Marmorskeletten liegen. Im Oratorium hängt Caravaggios Enthauptung des Johannes. Er kam auf der Flucht nach einem Totschlag, und es ist sein einziges bekanntes signiertes Bild. Such seinen Namen im Blut.
  fort-st-elmo:
    name: Fort Sankt Elmo
    teaser: Es sollte in wenigen Tagen fallen. Es dauerte einen Monat.
    story: |
      Dieses sternförmige Fort ist älter als die Stadt dahinter. 1565 hielten seine Verteidiger etwa einen Monat stand, starben fast alle und gewannen die Zeit, die Malta rettete. 1940 fielen hier die ersten Bomben einer anderen Belagerung. Das Museum bewahrt das Georgskreuz, das der ganzen Bevölkerung für Tapferkeit verliehen wurde. Du kennst es schon aus der Ecke der Flagge.
quiz:
  - ask: Warum sind so viele Straßen Vallettas Treppen?
    options: [Zum Einebnen fehlte die Zeit, Um Reiter aufzuhalten, Um Regen zu sammeln, Wegen eines Erdbebens]
  - ask: Was sind die zwei klassischen Füllungen für Pastizzi?
    options: [Thunfisch oder Oliven, Datteln oder Honig, Kaninchen oder Spinat, Ricotta oder Erbsen]
  - ask: Wie nannten britische Matrosen die Strait Street?
    options: [Den Abfluss, Die Planke, Den Darm, Den Trichter]
  - ask: Was sind die Steinzungen des Paulus wirklich?
    options: [Pfeilspitzen, Tropfsteine, Korallenstücke, Fossile Haizähne]
  - ask: Wie nennen die Malteser Valletta?
    options: [Den Felsen, Die Stadt, Den Hafen, Die Stolze]
say:
  Sciberras: Schiberras
  bonġu: bondschu
  triq: trie
