name: Bordeaux
tagline: Ein Halbmond aus hellem Stein, bezahlt in Fässern
chapters:
  origins:
    title: Dreihundert englische Jahre
    body: |
      Bordeaux verdankt sein Vermögen einer zweiten Ehe. 1152 heiratete Eleonore von Aquitanien, eben vom französischen König getrennt, Heinrich Plantagenet. Zwei Jahre später war er König von England, und ihre Weinberge hatten eine durstige Insel für sich allein.

      Jeden Herbst kamen Hunderte Schiffe die Garonne herauf bis zu der Biegung, die Hafen des Mondes heißt. Sie luden einen blassen Rotwein, den Clairet, weshalb Briten noch heute Claret sagen. Den Bürgern ging es so gut, dass der König Festungen zu ihrer Bewachung baute, als Frankreich sie 1453 zurückholte.

      Die prächtigen Kais brachte ein späterer Boom, der Karibikzucker, angebaut von versklavten Afrikanern. Bordeaux rüstete rund fünfhundert Sklavenfahrten aus. Unter den steinernen Masken der Fassaden haben einige afrikanische Gesichter.
  food:
    title: Wohin mit dem Eigelb
    body: |
      Um Rotwein zu klären, schlägt der Kellermeister Eiweiß ins Fass, bis zu einem halben Dutzend auf einmal. Nimm das mal alle Fässer von Bordeaux, und du hast einen Berg Eigelb.

      Nonnen sollen daraus Kuchen für die Armen gebacken haben. Belege fanden Historiker nicht, doch der Canelé schmeckt tatsächlich wie ein Gang über die alten Kais, nach Zucker, Vanille und Rum. Der Teig ist dünn wie für Pfannkuchen. Er ruht einen Tag und wird in gerippten Kupferformen, mit Bienenwachs ausgestrichen, scharf gebacken.

      Heraus kommt er fast schwarz, und Neulinge halten ihn für verbrannt. Beiß hinein, und die Kruste bricht über weicher Creme. Iss ihn am selben Tag. Anders als der Wein wird er nicht besser.
  hiddenGems:
    title: Zu massiv zum Abreißen
    body: |
      Am Ende der alten Hafenbecken hockt ein Betonklotz, länger als zwei Fußballfelder. Die deutsche Kriegsmarine baute ihn ab 1941 für U-Boote, mit elf Boxen unter einem bis zu neun Meter dicken Dach. Tausende der Arbeiter waren geflohene spanische Republikaner, gezwungen, für die Verbündeten ihres Feindes zu schuften. Ein Mahnmal davor erinnert an sie.

      Alliierte Bomben verwüsteten das Viertel und kratzten den Bunker kaum an. Nach dem Krieg wusste niemand, wie man ihn abreißen sollte, also stand er da und tropfte.

      Dann entdeckten Künstler die Dunkelheit und das Echo. Heute werden in mehreren Boxen haushohe Gemälde projiziert, die sich im schwarzen Wasser verdoppeln, während du über die Stege gehst. Klimt war einer der Ersten. Nie sah der Ort weniger nach Krieg aus.
  legends:
    title: Der Drache, der zu viel redete
    body: |
      Einst zog ein Drache in einen Turm der alten Stadtmauer, so erzählt man, und drohte, die Pest über Bordeaux zu blasen, wenn man ihm nicht jeden Sonntag eine junge Frau schicke.

      Eine von ihnen, Nicolette, lehnte es ab, sofort gefressen zu werden. Sie hielt das Untier am Plaudern und, wir sind in Bordeaux, sein Glas gefüllt. Schließlich rutschte ihm heraus, dass es nur eines fürchte, den Stab des heiligen Martial. Sie ritzte das Geheimnis in einen Dachziegel und warf ihn auf die Straße.

      Der Stab lag in Limoges, das ihn nur gegen Geiseln verlieh. Bei seinem Anblick stürzte sich der Drache in die Garonne. Danach vergaß man irgendwie, die Reliquie zurückzugeben. Der Turm ist fort, doch die Rue de la Vieille Tour gibt es noch.
  language:
    title: Die Chocolatine-Grenze
    body: |
      Verlang hier beim Bäcker ein Pain au chocolat, und es entsteht eine kleine Stille. In Bordeaux heißt das Chocolatine. Die Sache ist so ernst, dass Abgeordnete sie 2018 vor die Nationalversammlung brachten, vergeblich. Dein Gebäck kommt dann in eine poche, eine Hosentasche, die anderswo eine Tüte wäre.

      Hinter solchen Wörtern steht das Gaskognische, die alte Sprache des Südwestens. Auf den Märkten mischte es sich mit dem Französischen zu einer frechen Mundart, dem Bordeluche. Montaigne, der hier Bürgermeister war, fand, das Gaskognische solle einspringen, wo das Französische nicht hinkomme.

      Die Jugend setzt die Tradition mit gavé fort. Das heißt gestopft, wie eine Ente, und sie benutzt es für sehr. Eine gute Chocolatine ist also gavé bonne.
landmarks:
  grand-theatre:
    name: Grand Théâtre
    teaser: Zwölf Säulen, zwölf Damen und eine viel kopierte Treppe.
    story: |
      Zähl die Statuen über den Säulen. Es sind neun Musen und drei Göttinnen, damit das Dutzend voll wird. Victor Louis vollendete das Theater 1780, und seine Treppe inspirierte später die von Charles Garnier in der Pariser Oper. Der blau-goldene Saal hat auch echte Dramen gesehen. 1871, als Paris gerade die Belagerung hinter sich hatte, tagte hier das französische Parlament.
  place-de-la-bourse:
    name: Place de la Bourse
    teaser: Ein Platz, der sich in zwei Zentimetern Wasser bewundert.
    story: |
      Dieser Platz wurde in die mittelalterliche Mauer gebrochen, damit ankommende Schiffe Bordeaux von der besten Seite sahen. In der Mitte stand Ludwig XV., bis die Revolution ihn einschmolz. Heute stehen dort die drei Grazien. Geh über die Tramgleise zur großen Granitfläche am Fluss und warte. Sie läuft voll, wird zum Spiegel und verschwindet dann im Nebel.
  aquitaine-museum:
    name: Musée d’Aquitaine
    teaser: Vor Prüfungen rieben Studenten Montaignes Fuß.
    story: |
      Geh hinein und such Michel de Montaigne, der in voller Rüstung daliegt, die Hände gefaltet, einen Löwen zu Füßen. Ein seltsamer Aufzug für einen, der seine Bibliothek so liebte. Das Haus war früher die Universität, und Studenten berührten seinen Steinfuß als Glücksbringer. In der Nähe hält die Venus von Laussel, rund fünfundzwanzigtausend Jahre alt, ein Horn empor.
quiz:
  - ask: Wie heißt die Biegung der Garonne in Bordeaux?
    options: [Hafen des Mondes, Goldenes Horn, Englisches Knie, Spiegel der Königin]
  - ask: Wozu diente das Eiweiß in den Kellern?
    options: [Zum Abdichten der Fässer, Zum Klären des Weins, Zum Kleben der Etiketten, Zum Polieren von Kupfer]
  - ask: Was sollte der Betonklotz im Hafen schützen?
    options: [Wein, Flugzeuge, U-Boote, Gemälde]
  - ask: Worauf schrieb Nicolette das Geheimnis des Drachen?
    options: [Auf einen Dachziegel, Auf ein Taschentuch, Auf einen Korken, Auf ein Weinblatt]
  - ask: Was meinen junge Leute in Bordeaux mit gavé?
    options: [Müde, Teuer, Nie, Sehr]
say:
  Chocolatine: Schokolatien
  poche: posch
  Bordeluche: Bordölüsch
