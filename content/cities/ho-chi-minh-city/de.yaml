name: Ho-Chi-Minh-Stadt
tagline: Zwei Namen, zwei Jahreszeiten, zwei Räder
chapters:
  origins:
    title: Der Küchenjunge, der als Name wiederkam
    body: |
      Diese Stadt hat keinen Namen lange behalten. Für die Khmer war sie Prey Nokor, die Stadt im Wald. Ihr König ließ die Vietnamesen 1623 einen Zollposten eröffnen, und Siedler folgten, bis 1698 ein Mandarin kam und die Sache amtlich machte. Nebenan bauten chinesische Flüchtlinge den großen Markt von Cholon auf. Die Franzosen nahmen den Ort 1859 ein, pflanzten Tamarinden und nannten ihn Saigon, wie schon die Einheimischen.

      Im Jahr 1911 ging ein magerer junger Mann zum Hafen und heuerte als Küchenhilfe auf einem französischen Dampfer an. Aus ihm wurde Ho Chi Minh, und er sah die Stadt nie wieder.

      Seinen Namen bekam sie 1976, nach dem Sieg des Nordens. Den benutzt man für Formulare. In Liebesliedern heißt sie weiter Saigon.
  food:
    title: Die Körner, die keiner kaufte
    body: |
      Das Frühstück riechst du hier, bevor du es siehst. Im Morgengrauen stehen Holzkohlegrills auf den Gehwegen, und der Rauch von Koteletts in Fischsoße und Zucker zieht durch den Verkehr. Bestimmt sind sie für Com tam, den Bruchreis.

      Die Ernte des Mekongdeltas kam früher per Boot zu den Mühlen von Cholon. Ganze Körner gingen in den Export. Die zerbrochenen fegte man zusammen und verkaufte sie billig an Hafenarbeiter und Träger. Die merkten, dass sie schön locker garten und die Soße aufsogen.

      Saigon putzte das Gericht mit Schwartenstreifen, gedämpfter Eierpastete und Frühlingszwiebelöl heraus. Es kam auf einen Teller, mit Gabel und Löffel, angeblich den ausländischen Gästen zuliebe. Heute ist es so beliebt, dass guter Reis mit Absicht zerbrochen wird.
  hiddenGems:
    title: Unter dem Boden des Polsterers
    body: |
      In einer Gasse an der Straße Nguyen Dinh Chieu, im alten dritten Bezirk, steht ein schmales Haus mit Scherengitter. Sieh dir den Boden genau an. Ein paar Fliesen lassen sich herausheben.

      Der Besitzer, Tran Van Lai, war ein wohlhabender Unternehmer, der den Präsidentenpalast Südvietnams ausstattete. Außerdem war er kommunistischer Agent. Unter dem Vorwand, die Abflüsse zu richten, grub er einen Keller und füllte ihn mit rund zwei Tonnen Waffen, geschmuggelt in Körben und hohlen Brettern. In der Tet-Offensive 1968 holte ein kleines Kommando sie ab und griff den Palast an. Die meisten fielen oder wurden gefasst.

      Das Haus wurde durchsucht und beschlagnahmt, doch die neuen Bewohner fanden den Keller nie. Du kannst hinuntersteigen und den Schritten über dir lauschen.
  legends:
    title: Wie man einen Drachen festnagelt
    body: |
      Mitten in einem vollen Kreisverkehr liegt ein achteckiges Becken mit geschwungenen Betonstegen und einem hohen Turm, der sich wie eine Blüte öffnet. Es heißt Schildkrötensee, obwohl es keine Schildkröte hat und kaum ein See ist.

      Man erzählt, Präsident Nguyen Van Thieu habe aus Sorge um sein Amt einen Geomanten befragt. Unter Saigon liege ein Drache, erfuhr er, mit dem Kopf unter seinem Palast. Das war ausgezeichnet. Doch der Schwanz lag hier, und sooft er ausschlug, stürzte eine Regierung. Also trieb man den Turm wie ein Schwert hinein und setzte zum Beschweren eine Schildkröte aus Metall dazu.

      Thieu floh 1975, und bald darauf wurde die Schildkröte gesprengt. Heute sitzen abends Studenten am Wasser und essen gegrilltes Reispapier. Der Drache wirkt zufrieden.
  language:
    title: Wo der Erste der Zweite ist
    body: |
      In Hanoi heißt der älteste Bruder genau so. In Saigon ist er anh Hai, Bruder Nummer zwei. Das nächste Kind ist Nummer drei, und Nummer eins ist niemand. Manche sagen, der erste Platz blieb für den Bruder frei, der im Norden blieb, als die Siedler südwärts zogen. Andere meinen, man wollte böse Geister verwirren.

      Auch sonst ist die Sprache des Südens entspannt. Ihr genügen fünf Töne, wo die Hauptstadt auf sechs besteht. Ein Schwein heißt heo statt lon. Und das V schmilzt zum J, sodass das Wort für herein wie jo klingt.

      Du hörst es jeden Abend von den Plastikhockern, auf denen sich Freunde zum Nhau treffen, zum Trinken mit Häppchen. Sie zählen mot, hai, ba, heben ihr Bier und brüllen es. Jo!
landmarks:
  independence-palace:
    name: Unabhängigkeitspalast
    teaser: An diesem Tor endete ein Krieg, und seither hat niemand die Möbel verrückt.
    story: |
      Am dreißigsten April 1975 brach ein nordvietnamesischer Panzer durch dieses Tor, und der Krieg war zu Ende. Der Palast war erst neun Jahre alt. Seinen französischen Vorgänger hatten zwei Piloten des Präsidenten selbst bombardiert. Sieh zu den oberen Etagen, vor die der Architekt Ngo Viet Thu einen Sonnenschutz in Form von Bambusstangen hängte. Drinnen warten die Telefone noch immer.
  notre-dame:
    name: Kathedrale Notre-Dame
    teaser: Eine französische Kirche, auf dem Seeweg geliefert.
    story: |
      Die roten Ziegel kamen per Schiff aus Frankreich und haben ohne jeden Putz über ein Jahrhundert Monsun überstanden, ohne zu verblassen. Die Kirche öffnete 1880, die beiden Turmspitzen folgten später. Die Marienstatue davor wurde in Italien gemeißelt. Das Gerücht, sie weine, legte 2005 den Verkehr lahm. Der gelbe Bau auf der anderen Straßenseite ist das alte Postamt.
  jade-emperor-pagoda:
    name: Pagode des Jadekaisers
    teaser: Himmel und Hölle, wenige Schritte auseinander, in einer Wolke von Weihrauch.
    story: |
      Ein kantonesischer Kaufmann gründete diesen rosafarbenen Tempel Anfang des 20. Jahrhunderts. Geh über den Hof und lass deine Augen sich an den Rauch gewöhnen. Der Jadekaiser thront zwischen riesigen Wächtern, und in einer Seitenhalle zeigen Schnitztafeln die zehn Gerichte der Hölle. Such den Raum mit zwölf Frauen aus Keramik, alle mit Babys beschäftigt. Es sind die himmlischen Hebammen, die von Paaren um ein Kind gebeten werden.
quiz:
  - ask: Als was fuhr Ho Chi Minh von Saigon ab?
    options: [Als Funker, Als Küchenhilfe, Als Dolmetscher, Als Schiffsarzt]
  - ask: Was ist das Besondere am Reis für Com tam?
    options: [Er ist schwarz, Er ist vergoren, Er ist zerbrochen, Er ist geräuchert]
  - ask: Was versteckte Tran Van Lai unter seinem Boden?
    options: [Goldbarren, Eine Druckerpresse, Gemälde, Waffen]
  - ask: Was soll unter dem Schildkrötensee liegen?
    options: [Ein Drachenschwanz, Ein Tempel der Khmer, Ein französisches Schiff, Ein Königsgrab]
  - ask: Welche Nummer bekommt in Saigon das älteste Kind?
    options: [Eins, Zehn, Drei, Zwei]
say:
  Nguyen: Nujen
  Nhau: Njau
  Cholon: Tscholon
