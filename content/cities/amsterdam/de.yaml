name: Amsterdam
tagline: Eine Stadt auf einem umgedrehten Wald
chapters:
  origins:
    title: Der Wald unter dem Pflaster
    body: |
      Amsterdams Geburtsurkunde ist ein Steuergeschenk. Im Jahr 1275 befreite Graf Floris von Holland die Leute, die an einem Damm in der Amstel wohnten, von seinen Zöllen. Sie verstanden den Wink und wurden Händler.

      Das Problem war der Boden, nasser Torf. Um etwas Schweres zu bauen, mussten ganze Kolonnen Baumstämme durch den Schlamm rammen, bis sie auf Sand stießen. Als 1613 der große Grachtengürtel begonnen wurde, kam das Holz schiffsweise aus Skandinavien und von der Ostsee. Es hält Jahrhunderte, solange es unter Wasser bleibt.

      Wo ein paar Pfähle nachgegeben haben, neigen sich die Häuser und lehnen an der Schulter ihrer Nachbarn. Eine beschwipste Reihe am Damrak nennt man hier die tanzenden Häuser.
  food:
    title: Ein Fisch mit Fähnchen
    body: |
      Anderswo in den Niederlanden packt man den Hering am Schwanz und lässt ihn in den Mund gleiten. Amsterdam mag ihn lieber in Stücken, mit gehackter Zwiebel und saurer Gurke, und als Gabel dient ein niederländisches Fähnchen.

      Dieser Fisch hat nie eine Flamme gesehen. Er wird so ausgenommen, dass die Bauchspeicheldrüse drinbleibt, und reift dann in milder Lake, bis er butterweich ist. Jeden Juni wird das erste Fass der Saison für einen guten Zweck versteigert.

      Dank dieses Kniffs konnten holländische Boote wochenlang auf See bleiben, und der Gewinn war so groß, dass es heißt, Amsterdam sei auf Heringsgräten gebaut. Such dir einen Stand auf einer Grachtenbrücke und iss das Fundament.
  hiddenGems:
    title: Drei Treppen bis zum Himmel
    body: |
      Von der Straße aus ist es nur ein weiteres hohes Haus an einer Gracht. Steig die steile Treppe hinauf, vorbei an Salon und Schrankbetten, und du stehst in einer Kirche mit Orgel, Altar und zwei rosa gestrichenen Emporen.

      Als Amsterdam 1578 protestantisch wurde, durften Katholiken nicht mehr öffentlich die Messe feiern. Im Privaten sah die Obrigkeit weg. Also kaufte der Kaufmann Jan Hartman drei benachbarte Häuser und verband ihre oberen Stockwerke. Seine Kirche war 1663 fertig und diente über zwei Jahrhunderte.

      Sie heißt Unser lieber Herr auf dem Dachboden. Der Platz war so knapp, dass sich die Kanzel in den Altar klappen lässt. Die Nachbarn müssen jedes Lied gehört haben und bemerkten höflich nichts.
  legends:
    title: Der leiseste Spaziergang des Jahres
    body: |
      In einer Nacht im März ziehen jedes Jahr Tausende mitten durch Amsterdam, vorbei an Bars und Neonlicht, ohne ein Wort zu sagen.

      Sie erinnern an eine Erzählung von 1345. Ein Sterbender in der Kalverstraat empfing die Kommunion, konnte sie aber nicht bei sich behalten, und die Hostie wurde ins Feuer geworfen. Am nächsten Morgen, so erzählen die Gläubigen, lag sie unversehrt in den Flammen. Ein Priester trug sie in die Alte Kirche, und sie kehrte von selbst ins Haus zurück. Pilger strömten herbei, und der kleine Hafen wuchs mit ihrem Geld.

      Die Reformation beendete die Prozessionen. Ab 1881 gingen einige Katholiken den Weg wieder ab, ohne Fahnen und Gesang. Einen stillen Spaziergang konnte niemand verbieten.
  language:
    title: Ein Ort namens Ort
    body: |
      Frag einen alten Amsterdamer, wo er zu Hause ist, und vielleicht sagt er Mokum. Das Wort ist jiddisch, stammt aus dem Hebräischen und bedeutet einfach Ort oder Stadt.

      Juden kamen aus Portugal und Spanien, später aus Deutschland und Polen, und ihre Wörter schlüpften in die Sprache der Märkte. Dein Kumpel ist dein Gabber. Klauen heißt jatten, nach dem Wort für Hand. Der Zehnguldenschein war ein Joetje, nach dem zehnten Buchstaben des hebräischen Alphabets.

      Vor der deutschen Besatzung war etwa jeder zehnte Amsterdamer jüdisch, und die meisten von ihnen wurden ermordet. Ihre Wörter blieben, im Mund von Menschen, die deren Herkunft oft nicht ahnen. Freunde verabschieden sich noch heute mit de mazzel und wünschen dir damit Glück.
landmarks:
  anne-frank-house:
    name: Anne-Frank-Haus
    teaser: Das Wichtigste ist von der Gracht aus nicht zu sehen.
    story: |
      Diese schlichte Fassade gehörte zu Otto Franks Firma. Dahinter, jenseits eines drehbaren Regals, versteckten sich acht Menschen gut zwei Jahre lang, bis zu ihrer Verhaftung im August 1944. Nur Otto kam zurück, und er wollte, dass die Räume leer bleiben. Warte auf das Glockenspiel der Westerkerk nebenan. Anne hörte es auch und schrieb, es tröste sie, vor allem nachts.
  royal-palace:
    name: Königlicher Palast
    teaser: Ein Rathaus, so prächtig, dass ein König einzog.
    story: |
      Such das große Portal, und du findest nur sieben bescheidene Bögen auf Straßenhöhe. Dies wurde als Rathaus für Bürger gebaut und 1655 eröffnet. Es ruht auf mehr als dreizehntausend Holzpfählen. Die Wetterfahne ist ein Handelsschiff. Zum Palast wurde es erst 1808, als Napoleons Bruder Louis in der Stadt eine Bleibe brauchte.
  rijksmuseum:
    name: Rijksmuseum
    teaser: Ein Nationalmuseum mit einem Radweg mittendurch.
    story: |
      Pierre Cuypers war für katholische Kirchen bekannt, und als sein Museum 1885 öffnete, murrten die Protestanten, er habe noch eine gebaut. Wo der Altar stünde, hängt Rembrandts Nachtwache. Geh nun in die gewölbte Passage, und achte auf die Fahrräder. Beim langen Umbau wollten die Architekten hier den Eingang haben. Die Radfahrer kämpften jahrelang dagegen und gewannen.
quiz:
  - ask: Was gewährte Graf Floris 1275 den Leuten am Damm?
    options: [Eine Burg, Eine Flotte, Zollfreiheit, Einen Wald]
  - ask: Wie mag Amsterdam seinen Hering?
    options: [Im Teig gebacken, In Stücken mit Zwiebel und Gurke, Geräuchert auf Roggenbrot, In Sahne überbacken]
  - ask: Was lässt sich in der Dachbodenkirche wegklappen?
    options: [Die Orgel, Die Treppe, Die Emporen, Die Kanzel]
  - ask: Was überstand die Hostie in der Erzählung von 1345?
    options: [Ein Feuer, Eine Flut, Einen Schiffbruch, Einen Diebstahl]
  - ask: Was bedeutet Mokum?
    options: [Glück, Ort, Hafen, Freund]
say:
  Joetje: Jutje
  Cuypers: Keupers
  Gabber: Chabber
