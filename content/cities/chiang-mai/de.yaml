name: Chiang Mai
tagline: Ein Quadrat voller Tempel unter einem heiligen Berg
chapters:
  origins:
    title: Drei Könige und ein Grundriss
    body: |
      König Mangrais vorige Hauptstadt stand ständig unter Wasser, also gab er sich mit der nächsten Mühe. Den Chroniken zufolge fand er zwischen dem Berg und dem Fluss Ping eine Stelle, an der weiße Hirsche den Jagdhunden trotzten. Er lud zwei Freunde ein, die Könige von Sukhothai und Phayao, seine Pläne zu prüfen, und sie überredeten ihn zu einer kleineren Stadt.

      Im Jahr 1296 steckte er ein fast vollkommenes Quadrat ab, mit Mauer und Graben. Er nannte es Chiang Mai, die neue Stadt. Man dachte sie sich als lebenden Körper, mit dem Kopf am Nordtor und dem Nabel in der Mitte.

      Sein Reich war Lanna, das Land der Million Reisfelder. Es gehört längst zu Thailand, doch der Graben ist noch voll.
  food:
    title: Zweimal Nudeln
    body: |
      Khao Soi kann sich nicht zwischen weichen und knusprigen Nudeln entscheiden, also hat es beide. Die gekochten liegen mit einer Hühnerkeule in goldenem Kokoscurry. Die frittierten sitzen obenauf wie ein Vogelnest.

      Das Gericht kam wohl auf dem Maultier. Jahrhundertelang führten muslimische Händler aus Yunnan ihre Karawanen durch Birma nach Chiang Mai, und viele ließen sich um die Ban-Ho-Moschee nieder, nahe dem heutigen Nachtbasar. Darum servieren die alten Lokale es mit Huhn oder Rind. Unterwegs las es birmanische Gewürze und thailändische Kokosmilch auf.

      Es kommt unfertig auf den Tisch, mit einem Tellerchen roher Schalotten, eingelegtem Senfkohl und Limette, und die Balance ist deine Sache. Geh mittags hin. Die besten Töpfe sind um zwei leer.
  hiddenGems:
    title: Tunnel für einen streunenden Mönch
    body: |
      Westlich der Stadt, nahe der Universität, endet die Straße unter Bäumen, und der Verkehr weicht Zikaden und halbwilden Hühnern. Das ist Wat Umong, der Tempel der Tunnel.

      Vor etwa sechs Jahrhunderten, so erzählt man, verließ sich ein König auf einen klugen Mönch, der gern tagelang im Wald verschwand. Also ließ er unter einem Hügel Ziegelgänge bauen und mit Vögeln und Blumen ausmalen, damit der Mönch einen Wald hätte, in dem er sich nicht verlaufen konnte. Blasse Farbspuren sind erhalten.

      Der Ort wurde verlassen und in den Vierzigerjahren wiederbelebt. Auf einer moosigen Lichtung haben sich zerbrochene Buddhaköpfe aus verfallenen Tempeln versammelt. Sogar die Bäume lehren, denn die Mönche haben Sinnsprüche an ihre Stämme gehängt.
  legends:
    title: Der Elefant soll entscheiden
    body: |
      Ein Mönch namens Sumana brachte dem König von Chiang Mai einst eine Reliquie Buddhas, ein Stückchen Knochen. Als man sie beisetzen wollte, sagt die Legende, teilte sie sich. Ein Stück blieb im königlichen Blumengarten. Niemand wusste, wohin das andere sollte.

      Also ließ König Kuena es einem weißen Elefanten auf den Rücken schnallen und öffnete das Nordtor. Das Tier wandte sich nach Westen und stieg den Doi Suthep hinauf, durch den Wald und an Wasserfällen vorbei, der Hofstaat keuchend hinterher. Hoch oben trompetete es, drehte sich dreimal, kniete nieder und starb.

      An dieser Stelle baute man das goldene Heiligtum. Jedes Jahr wandern die neuen Studierenden der Universität gemeinsam hinauf, genauso außer Atem.
  language:
    title: Immer mit der Ruhe
    body: |
      Wenn du in Bangkok aroi gelernt hast, köstlich, musst du von vorn anfangen. Hier heißt das lam. Frauen beenden ihre Sätze mit einem weichen, gedehnten jao, und das hiesige Motto lautet ton ton yon, etwa so viel wie gemächlich.

      Das ist Kham Mueang, die Sprache des Nordens. Sie hat ein eigenes Alphabet, rund wie eine Reihe Seifenblasen, das Mönche in Palmblätter ritzten. Als Bangkok die Kontrolle übernahm, lehrten die Schulen nur Zentralthai, und die Sprache des Nordens galt bald als bäurisch.

      Dann griff in den Siebzigerjahren ein junger Mann namens Jaran Manopetch zur Gitarre und sang darin Folksongs, und das ganze Land summte mit. In den Bars am Fluss hörst du sie fast jeden Abend.
landmarks:
  wat-phra-singh:
    name: Wat Phra Singh
    teaser: Lass die große Halle aus. Der Schatz ist die kleine dahinter.
    story: |
      Geh herum zur kleinen Holzhalle Lai Kham, deren Dächer tief herabschwingen wie die Flügel eines brütenden Vogels. Ihre Wandbilder sind voller Städter des 19. Jahrhunderts, die flirten, rauchen und ihre tätowierten Beine zeigen. Der Buddha darin ist der beliebteste der Stadt. Jeden April, zum thailändischen Neujahr, wird er durch die Straßen gefahren, damit ihn alle mit Duftwasser bespritzen können.
  doi-suthep:
    name: Wat Phra That Doi Suthep
    teaser: Zwei Schlangen führen dich rund dreihundert Stufen hinauf.
    story: |
      Die Geländer der Treppe sind zwei Nagas, die Köpfe unten, die Schwänze oben. Früher brauchten Pilger Stunden für den Berg. Dann rief der Mönch Khruba Siwichai 1934 nach Freiwilligen, und Tausende kamen mit Hacken und bauten die Straße in weniger als sechs Monaten. Zieh die Schuhe aus und umrunde die goldene Spitze dreimal.
  wat-suan-dok:
    name: Wat Suan Dok
    teaser: Ein königlicher Blumengarten, heute mit weißen Türmchen bepflanzt.
    story: |
      Der Name bedeutet Blumengarten, und das war dies, bis ein König es im 14. Jahrhundert einem zugereisten Mönch schenkte. Die große goldene Glockenform folgt dem Stil Sri Lankas. Die kleinen weißen Schreine daneben bergen die Asche von Chiang Mais Königsfamilie. Prinzessin Dara Rasami versammelte sie hier, nach Jahren als königliche Gemahlin in Bangkok, wo sie hartnäckig die Tracht des Nordens trug.
quiz:
  - ask: Was bedeutet der Name Chiang Mai?
    options: [Neue Stadt, Weißer Hirsch, Goldener Hügel, Reisfeld]
  - ask: Wer brachte Khao Soi wohl in die Stadt?
    options: [Portugiesische Seeleute, Mönche aus Sri Lanka, Britische Förster, Händler aus Yunnan]
  - ask: Wofür ist Wat Umong bekannt?
    options: [Für sein Silberdach, Für seine schwimmende Halle, Für seine Riesenglocke, Für seine Tunnel]
  - ask: Wer wählte der Legende nach den Platz des Heiligtums auf dem Doi Suthep?
    options: [Ein Einsiedler, Eine Prinzessin, Ein weißer Elefant, Ein Tiger]
  - ask: Was bedeutet lam in der Sprache des Nordens?
    options: [Langsam, Köstlich, Hallo, Teuer]
say:
  Chiang: Tschiang
  jao: dschao
  Phayao: Pajao
