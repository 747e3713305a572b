name: Varanasi
tagline: Jede Treppe führt zum Fluss
chapters:
  origins:
    title: Wo der Ganges sich umdreht
    body: |
      Auf seinem langen Weg zum Meer tut der Ganges hier etwas Seltsames. Er schwenkt nach Norden, wie für einen letzten Blick auf den Himalaya. So liegt das hohe Ufer im Westen, dem Sonnenaufgang gegenüber, und seit fast dreitausend Jahren begrüßt man von dort den Morgen.

      Man nannte den Ort Kashi, die Leuchtende. Der Name Varanasi wird meist von zwei Flüsschen an seinen Grenzen abgeleitet, Varuna und Assi. Die Stadt war schon berühmt, als Buddha gleich nebenan in Sarnath seine erste Predigt hielt.

      Trotzdem ist wenig von dem, was du siehst, uralt. Eroberer verwüsteten sie mehrmals, und die meisten der großen Steintreppen, der Ghats, bauten Marathenfürsten im 18. Jahrhundert. Alt ist hier die Gewohnheit.
  food:
    title: Ein Löffel Wintermorgen
    body: |
      Malaiyo gibt es nur im Winter, und nur, wenn du früh aufstehst. Am späten Vormittag hat die Sonne es zerstört.

      Die Zuckerbäcker in den Gassen von Chaukhamba beginnen am Vorabend. Sie kochen Milch in weiten Pfannen und tragen sie aufs Dach, wo sie unter freiem Himmel übernachtet. Die wichtigste Zutat, sagen sie, ist der Tau. Vor Tagesanbruch kommen Safran und Kardamom dazu, und sie quirlen, bis gelber Schaum aufsteigt. Der wird in Tonschälchen geschöpft und mit Pistazien bestreut.

      Du hebst den Löffel, schließt den Mund, und da ist nichts als ein kühles, süßes Gerücht. Danach füllt dir der Verkäufer die Milch vom Boden ein. In einer Stadt, die lehrt, dass alles vergeht, ist das der Beweis.
  hiddenGems:
    title: Der Brunnen der zitternden Sonne
    body: |
      In den Gassen über dem Tulsi Ghat tut sich plötzlich der Boden auf. Drei Treppen, steil wie Leitern, stürzen zu einem kleinen Rechteck aus grünem Wasser hinab. Das ist der Lolark Kund, und meist teilst du ihn nur mit ein paar Tauben.

      Sein Name bedeutet zitternde Sonne, und sein Kult ist älter als die meisten Tempel der Stadt. Der Sonnengott, erzählt man, wurde mit einem Auftrag nach Kashi geschickt und bebte bei dem Anblick vor Sehnsucht.

      Einmal im Jahr, gegen Ende des Monsuns, stehen Zehntausende Paare die Nacht hindurch an, um gemeinsam zu baden und um ein Kind zu bitten. Sie lassen ihre nassen Kleider zurück und ein Gemüse, dem sie abschwören. Manche kommen später wieder und zeigen dem Brunnen das Baby.
  legends:
    title: Als Shiva betteln ging
    body: |
      Shiva bemerkte einmal zu seiner Frau Parvati, die ganze stoffliche Welt sei Täuschung, das Essen eingeschlossen. Er sagte das, deutet die Legende an, zu derjenigen, die kochte. Na schön, dachte sie und verschwand.

      Mit ihr verschwanden die Ernten. Die Jahreszeiten standen still, die Felder verdorrten, und Götter und Weise merkten, wie schlecht man mit leerem Magen meditiert. Endlich hieß es, eine Küche arbeite noch, in Kashi. Shiva nahm seine Bettelschale und stellte sich an. Die Frau mit der goldenen Kelle kam ihm bekannt vor.

      Er gab seinen Irrtum zu, und sie füllte die Schale. Als Annapurna, die Nahrungsreiche, hat sie ihren Tempel wenige Schritte von seinem. Dort essen täglich Pilger, und man sagt, in Kashi gehe niemand hungrig schlafen.
  language:
    title: Jeder ist ein Guru
    body: |
      In einer Stadt voller heiliger Lehrer würdest du erwarten, dass man das Wort Guru mit Bedacht benutzt. Tatsächlich nennt man so den Teeverkäufer, den Bootsmann und den Freund, der einem Geld schuldet. Ka guru, etwa na, Meister, ist im hiesigen Bhojpuri ein vollständiger Gruß. Oft kommt er mit erhobenem Kinn, am Betelblatt im Mund vorbei.

      Varanasi war immer die Festung des Sanskrit, und seine besten Dichter waren Deserteure. Kabir, ein Weber, soll Sanskrit mit Brunnenwasser verglichen haben und die Alltagssprache mit einem Bach. Tulsidas empörte die Gelehrten, als er das Epos von Rama auf Awadhi nacherzählte, das die Leute verstanden.

      Beide werden noch von Männern zitiert, die nie zur Schule gingen. Vielleicht verdient der Teeverkäufer also den Titel.
landmarks:
  kashi-vishwanath:
    name: Kashi-Vishwanath-Tempel
    teaser: Eine Königin baute ihn, ein Sikh-Herrscher gab das Gold.
    story: |
      Such die goldenen Turmspitzen, ein Geschenk des Sikh-Maharadschas Ranjit Singh. Das Heiligtum für Shiva als Herrn des Alls baute um 1780 Königin Ahilyabai Holkar. Die weißen Kuppeln nebenan gehören zu einer Moschee, errichtet, nachdem Kaiser Aurangzeb einen früheren Tempel zerstört hatte. Um den Ort wird noch vor Gericht gestritten, daher die Wachen. Die Pilger warten trotzdem geduldig.
  ramnagar-fort:
    name: Fort Ramnagar
    teaser: Das Sandsteinhaus eines Maharadschas, mit einer Uhr, die den Mond kennt.
    story: |
      Die Herrscher von Benares bauten dieses Fort um 1750, mit Balkonen über dem Ganges, und die Familie wohnt noch hier. Das staubige Museum zeigt Sänften, alte Autos und eine Uhr mit Mondphasen. Jeden Herbst werden die Straßen ringsum einen Monat lang zur Bühne für das Leben Ramas, und der Maharadscha sieht traditionell vom Elefanten aus zu.
quiz:
  - ask: In welche Richtung fließt der Ganges in Varanasi?
    options: [Nach Süden, Nach Norden, Nach Westen, Unter die Erde]
  - ask: Was ist laut den Zuckerbäckern die wichtigste Zutat von Malaiyo?
    options: [Tau, Honig, Flusswasser, Rosenblätter]
  - ask: Worum bitten Paare am Lolark Kund?
    options: [Um Regen, Um Reichtum, Um ein Kind, Um eine gute Reise]
  - ask: Was hält die Göttin Annapurna in der Hand?
    options: [Einen Dreizack, Eine Laute, Einen Spiegel, Eine Kelle]
  - ask: Welchen Beruf hatte der Dichter Kabir?
    options: [Bootsmann, Weber, Priester, Töpfer]
say:
  Bhojpuri: Bodschpuri
  Chaukhamba: Tschaukamba
