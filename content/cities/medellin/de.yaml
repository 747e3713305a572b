name: Medellín
tagline: Immer Frühling, und in jede Richtung bergauf
chapters:
  origins:
    title: Vom Maultier zur Seilbahn
    body: |
      Alles in Medellín musste über einen Berg. Die Spanier gründeten 1616 eine Siedlung im Aburrá-Tal, und jahrhundertelang trugen Maultiere Gold hinaus und Klaviere herein. Mit Kaffeegeld baute man Textilfabriken. Dann kamen Familien, die vor der Gewalt auf dem Land flohen, und zogen ihre Häuser die Hänge hinauf, Ziegel für Ziegel.

      Die Stadt vergaß sie, das Kokainkartell nicht. Im Jahr 1991 wurden hier über sechstausend Menschen ermordet. Die Einwohner wünschen sich, dass du an die Opfer denkst und die Souvenirs des Mannes liegen lässt, der so viele auf dem Gewissen hat.

      Die Erholung hatte viele Gründe, und einen sieht man sofort. Seit 2004 hängt eine Seilbahn an der Metro, und aus dem langen Aufstieg nach Hause wurde ein Flug von Minuten. Bibliotheken folgten ihr den Berg hinauf.
  food:
    title: Zu groß für einen Teller
    body: |
      Das Gericht heißt Bandeja paisa, und Bandeja bedeutet Tablett, du bist also gewarnt. Darauf liegen rote Bohnen, Reis, fein gemahlenes Rindfleisch, Chorizo, Blutwurst, gebratene Kochbanane, Avocado, ein Spiegelei und eine kleine weiße Arepa. Quer darüber krümmt sich knuspriger Schweinebauch, so eingeschnitten, dass er Beine zu haben scheint. Mit deren Zahl wird geprahlt.

      Es stammt von der Kost der Maultiertreiber ab, die aßen, als käme nach dem Mittag ein Gebirge, denn es kam eines. Die vollständige Parade ist jünger und wurde wohl im 20. Jahrhundert von Restaurants zusammengestellt.

      Als man es zum Nationalgericht Kolumbiens machen wollte, waren die anderen Regionen empört. Medellín nahm es gelassen. Es bestellte den üblichen Nachtisch, Mazamorra, eine Schale Mais in Milch.
  hiddenGems:
    title: Die Wände hinter dem Vorhang
    body: |
      Alle kommen wegen Fernando Botero nach Medellín. Nur wenige steigen ins Viertel Aranjuez hinauf, zum Haus eines Malers, den der junge Botero bewunderte. Pedro Nel Gómez war ein Ingenieur, der in Florenz das Fresko lernte und heimkam, um einfache Leute auf öffentliche Wände zu bringen.

      In den Dreißigerjahren bedeckte er das Rathaus mit Goldwäscherinnen, Streikenden und hungrigen Kindern. Viele waren nackt, und niemand sah dankbar aus. Ein konservativer Bürgermeister ließ die Bilder 1950 hinter Vorhängen verstecken.

      Zu Hause konnte ihn keiner aufhalten. Er entwarf das Haus selbst, mit seiner italienischen Frau Giuliana, und bemalte jahrzehntelang die Wände, bis in die Höfe. Heute ist es ein Museum, das du oft für dich allein hast. Auch sein Rathaus ist Museum geworden. Die Vorhänge sind weg.
  legends:
    title: Der Sänger, der nie abreiste
    body: |
      Am vierundzwanzigsten Juni 1935 stießen auf dem Flugfeld von Medellín zwei Maschinen zusammen. In einer saß Carlos Gardel, die größte Stimme des Tangos, der hier nur zum Tanken gelandet war.

      Fast sofort begannen die Geschichten. An Bord sei geschossen worden. Oder er habe überlebt, zu verbrannt, um sein Gesicht zu zeigen, und singe maskiert in kleinen Orten, wo man ihn am ersten Ton erkenne. Sein Leichnam brauchte wirklich Monate bis Buenos Aires, über die Berge teils per Maultier, und so hatten die Gerüchte reichlich Zeit.

      Medellín nahm seine Musik an, als schulde es ihm etwas. Im Viertel Manrique steht seine Statue, und im Salón Málaga hören alte Männer noch seine Platten. Sie sagen dasselbe wie die Argentinier. Er singt jeden Tag besser.
  language:
    title: Also dann, Parce
    body: |
      Einen Paisa, einen Menschen aus dieser Gegend, erkennst du nach etwa drei Wörtern, und eines davon wird pues sein. Es heißt also, oder dann, oder gar nichts. Das S ist dick und fast gepfiffen, wie in Nordspanien. Freunde sagen vos zueinander, und jeder Satz endet mit einem kleinen Schaukeln, wie ein Maultier bergab.

      Staunen heißt eh, Ave María. Wer wissen will, wie es dir geht, fragt qué más, was noch, als wäre das Gespräch nie abgerissen.

      In den härtesten Jahren schufen die Jugendlichen an den Hängen einen eigenen Slang, das Parlache. Vieles darin handelte von Waffen und Tod. Doch das Wort, das entkam und das Medellíns Reggaetonsänger um die Welt getragen haben, war das sanfteste. Es lautet Parce und bedeutet Freund.
landmarks:
  metropolitan-cathedral:
    name: Kathedrale und Bolívar-Park
    teaser: Über eine Million Ziegel, und jemand hat nachgezählt.
    story: |
      In einer Stadt aus Backstein ist dies der stolzeste Stapel von allen, mit über einer Million Ziegeln. Der französische Architekt Charles Carré entwarf die Kirche im romanischen Stil, und der Bau dauerte rund vierzig Jahre. Sieh, wie Bögen und Gesimse allein durch gedrehte Steine entstehen. Drinnen steht eine große deutsche Orgel, die man über die Anden schleppen musste.
  coltejer-building:
    name: Coltejer-Hochhaus
    teaser: Eine Textilfirma baute ihren Sitz in der Form ihres Handwerks.
    story: |
      Sieh dir die Spitze an, durch die ein langes Fenster geht. Meist liest man sie als Nadel samt Öhr, denn dies war der Sitz eines großen Stoffherstellers. Bei der Fertigstellung 1972 war es das höchste Gebäude Kolumbiens. Ein geliebtes Theater, das Junín, wurde dafür abgerissen. Für das Bummeln in der Straße daneben gibt es ein eigenes Verb, juniniar.
  barefoot-park:
    name: Barfußpark
    teaser: Die einzige Kleiderordnung lautet, keine Schuhe.
    story: |
      Zieh die Schuhe aus. Dieser Platz entstand Ende der Neunziger, als die Menschen hier gelernt hatten, öffentliche Orte zu fürchten, und er sollte ihnen die Anspannung nehmen. Beginne im Hain aus Guadua, dem heimischen Riesenbambus. Geh über Gras und Sand und häng dann die Füße in die Becken. Vielleicht sitzt neben dir ein Bankier mit hochgekrempelter Hose.
quiz:
  - ask: Was wurde 2004 an Medellíns Metro angeschlossen?
    options: [Eine Flussfähre, Eine Seilbahn, Eine Einschienenbahn, Eine Dampfbahn]
  - ask: Was bedeutet Bandeja?
    options: [Fahne, Tablett, Sattel, Festmahl]
  - ask: Was tat ein Bürgermeister mit den Wandbildern von Pedro Nel Gómez?
    options: [Er verkaufte sie, Er ließ Kleider daraufmalen, Er schickte sie nach Bogotá, Er verbarg sie hinter Vorhängen]
  - ask: Welche Musik sang Carlos Gardel?
    options: [Salsa, Cumbia, Tango, Bolero]
  - ask: Was bedeutet Parce?
    options: [Freund, Geld, Berg, Party]
say:
  Parce: Parsse
  Medellín: Medejin
  Bandeja: Bandecha
