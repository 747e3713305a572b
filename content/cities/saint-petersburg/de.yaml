name: Sankt Petersburg
tagline: Paläste im Sumpf und eine Sonne, die nicht untergeht
chapters:
  origins:
    title: Steine bitte selbst mitbringen
    body: |
      Im Mai 1703 begann Peter der Große eine Festung auf der Haseninsel, in den Sümpfen der Newa. Das Land wurde überschwemmt, der Winter dauerte das halbe Jahr, und auf dem Papier gehörte alles noch zu Schweden. Neun Jahre später machte er es zur Hauptstadt.

      Bauern und Gefangene wurden zu Zehntausenden hergetrieben, und niemand weiß, wie viele starben. Es gab keinen Stein, also verbot Peter Steinbauten im übrigen Russland, und jeder Karren und jedes Schiff musste welchen mitbringen. Dem Adel wurde befohlen herzuziehen, und vorgeschrieben, wie seine Häuser auszusehen hatten.

      Später durfte außer Kirchen und Turmspitzen nichts den Winterpalast überragen. Darum besteht die Stadt vor allem aus Himmel. Dostojewski nannte sie die ausgedachteste der Welt.
  food:
    title: Der Frühling riecht nach Gurke
    body: |
      Gegen Ende April riechen die Straßen plötzlich nach frischer Gurke, und niemand verkauft welche. Der Duft kommt von einem kleinen silbernen Fisch. Die Korjuschka, der Stint, ist aus dem Finnischen Meerbusen zum Laichen in die Newa gekommen.

      Man verkauft ihn kistenweise an den Ecken, und es gibt ein einziges Rezept. Wälz ihn in Mehl, brat ihn und iss einen Berg davon mit den Fingern. Besucher aus Moskau verstehen oft nicht, was das soll.

      Zum Teil geht es um Erinnerung. Peters Bauleute lebten von ihm. Und im Frühjahr 1942, nach dem schlimmsten Winter der deutschen Belagerung, in dem die Brotration auf hundertfünfundzwanzig Gramm gefallen war, kam der Stint den Fluss herauf wie immer. Man ist ihm bis heute dankbar.
  hiddenGems:
    title: Der Mann, der die Kakteen mit heimnahm
    body: |
      Auf der Apothekerinsel, wo Peter Heilkräuter ziehen ließ, steht eine Kette hoher alter Gewächshäuser. Drinnen kannst du, während Schnee aufs Dach fällt, etwa einen Kilometer durch die Tropen gehen.

      Im November 1941 zerschlug eine Bombe das Glas, und die großen Palmen erfroren über Nacht. Der Gärtner Nikolai Kurnakow trug so viele Kakteen, wie er konnte, in seine Wohnung. Er hungerte wie alle, doch die ganze Belagerung hindurch hielt er für sie einen Ofen in Gang. Such die Pflanzen, die ein Ordensband tragen wie Veteranen.

      Einer der Kakteen des Gartens, die Königin der Nacht, öffnet jede Blüte für eine einzige Nacht im Frühsommer. Dann bleiben die Türen lange offen, und die Leute stehen Schlange.
  legends:
    title: Lasst mich, wo ich bin
    body: |
      Peter der Große bäumt sein Bronzepferd an der Newa auf, auf einem Findling, den man auf Metallkugeln aus dem Wald herschleppte. Als Napoleon 1812 in Russland stand, befahl Zar Alexander, das Denkmal in Sicherheit zu bringen.

      Da, so wird erzählt, hatte ein gewisser Major Baturin einen Traum. Er sah den Reiter vom Felsen steigen und durch die Straßen zum Palast des Zaren klappern. Dort sagte Peter dem jungen Mann, solange er an seinem Platz stehe, habe seine Stadt nichts zu fürchten. Der Befehl wurde aufgehoben.

      Puschkin ließ denselben Reiter später durch ein großes Gedicht galoppieren. Und während der Belagerung wurde das Denkmal in Sandsäcke gepackt, aber nie bewegt. Kein feindliches Heer hat die Stadt je eingenommen.
  language:
    title: Vorsicht, Bordstein
    body: |
      Diese Stadt hieß Petersburg, Petrograd und Leningrad, und 1991 stimmte sie dafür, wieder Petersburg zu heißen. Ihre Bewohner nahmen wenig Notiz davon. Sie haben immer Piter gesagt.

      Bekannt sind sie für ein sorgfältiges, buchhaftes Russisch und für eine kurze Liste von Wörtern, die Moskau urkomisch findet. Ein Bordstein ist hier ein Porebrik und dort ein Bordjur. Weißbrot heißt Bulka, denn nur das dunkle verdient den Namen Brot. Sogar der Döner ist anders, Schawerma gegen Schaurma.

      Das schönste Wort gilt dem Hauseingang. In Moskau ist das bloß ein Podjesd, eine Stelle zum Vorfahren. Hier ist es eine Paradnaja, ein Paradeeingang, auch wenn die Glühbirne kaputt ist und es nach Katze riecht.
landmarks:
  winter-palace:
    name: Winterpalast
    teaser: Über tausend Räume, und Katzen gehören zum Personal.
    story: |
      Rastrelli baute diesen Palast für Kaiserin Elisabeth, die kurz vor dem Einzug starb. Katharina die Große fügte einen privaten Rückzugsort für ihre Bilder an und nannte ihn ihre Eremitage. Der grüne Anstrich ist jung, 1917 waren die Mauern dunkelrot. Halt an den Kellerfenstern Ausschau nach den Museumskatzen. Elisabeth bestellte Mäusejäger aus Kasan, und Dutzende versehen den Posten noch heute.
  spilled-blood:
    name: Blutkirche
    teaser: Sie ragt in den Kanal, weil sie eine ganz bestimmte Stelle bedecken musste.
    story: |
      Alexander II., der die Leibeigenen befreit hatte, wurde hier 1881 von der Bombe eines Revolutionärs tödlich verletzt. Sein Sohn wollte genau diese Pflastersteine umbauen, darum schiebt sich die Kirche in den Kanal. Und sie sollte an das alte Moskau erinnern, daher die Zwiebeltürme. Was drinnen wie Malerei wirkt, ist alles Mosaik. Zur Sowjetzeit lagerte hier Gemüse, und man nannte sie Erlöser auf den Kartoffeln.
quiz:
  - ask: Was musste jeder Karren in die neue Stadt mitbringen?
    options: [Brennholz, Steine, Salz, Nägel]
  - ask: Wonach riecht frischer Stint?
    options: [Nach Zitrone, Nach Kiefer, Nach Gurke, Nach Rauch]
  - ask: Was hielt Nikolai Kurnakow während der Belagerung am Leben?
    options: [Bienen, Orchideen, Kakteen, Goldfische]
  - ask: Was schützt die Stadt der Legende nach?
    options: [Eine vergrabene Ikone, Die Palastkatzen, Ein goldener Schlüssel, Peters Denkmal an seinem Platz]
  - ask: Was ist ein Porebrik?
    options: [Ein Bordstein, Ein Brotlaib, Ein Hauseingang, Ein Döner]
