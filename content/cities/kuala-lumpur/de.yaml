name: Kuala Lumpur
tagline: Vom Schlammufer zu silbernen Türmen
chapters:
  origins:
    title: So weit die Boote kamen
    body: |
      Wenige Hauptstädte sind so offen, was ihre Anfänge betrifft. Kuala Lumpur heißt schlammige Flussmündung.

      1857 schickte der malaiische Fürst Raja Abdullah siebenundachtzig chinesische Bergleute den Klang hinauf, um Zinn zu suchen. Sie luden aus, wo der Gombak einmündet, weil die Boote nicht weiterkamen, und zogen in den Dschungel. Binnen eines Monats hatte die Malaria die meisten getötet. Man schickte neue. Das Zinn war da, und der Landeplatz wurde ein Ort der Strohhütten, Spielhöllen und Fehden.

      Ein Bürgerkrieg zerstörte ihn, und 1881 trafen ihn Feuer und Flut. Jedes Mal blieb das Oberhaupt der Chinesen, Yap Ah Loy, und baute neu, zuletzt aus Ziegeln. Genau hundert Jahre nach jener Landung wurde hier ein unabhängiger Staat ausgerufen. Die Flüsse sind noch immer braun.
  food:
    title: Frühstück in der grünen Pyramide
    body: |
      Jeden Morgen erscheinen auf den Straßentischen von Kuala Lumpur kleine Pyramiden aus Bananenblatt. Öffne eine, und du hast Nasi Lemak, fetten Reis, gekocht in Kokosmilch mit einem verknoteten Pandanblatt. Daneben liegen frittierte Sardellen, Erdnüsse, Gurke und Ei. Obenauf sitzt das scharfe Sambal, an dem die Köchin gemessen wird.

      Es war einst Kraftnahrung für Bauern, und am besten isst man es in einem Dorf. Kampung Baru wurde 1900 malaiischen Kleinbauern vorbehalten und ist noch da, Holzhäuser auf Stelzen mit Hühnern darunter, gleich gegenüber den Petronas Towers.

      Das Land ist ein Vermögen wert. Doch jedes Grundstück hat inzwischen so viele Erben, dass Investoren die Unterschriften kaum zusammenbekommen. Bis dahin muss ja jemand Frühstück machen.
  hiddenGems:
    title: Der Dschungel, den man zu roden vergaß
    body: |
      Die meisten kommen wegen der Aussicht zum Fernsehturm und übersehen, was zu seinen Füßen steht. Den Hügel bedeckt ein Regenwald, der älter ist als die Stadt.

      Bukit Nanas heißt Ananashügel. Angeblich wuchsen die stachligen Pflanzen einst um eine Palisade, um barfüßige Angreifer abzuschrecken. 1906 wurde er zum Waldreservat, rund zehn Hektar sind erhalten. Ein Steg auf Stahltürmen führt dich durch die Kronen, zwischen den Blättern blitzen Bürofenster. Zikaden übertönen den Verkehr, und vielleicht triffst du einen Silbernen Haubenlangur, dessen Junge leuchtend orange sind.

      Als der Turm gebaut wurde, stand ein alter Jelutong-Baum im Weg. Die Ingenieure änderten ihre Pläne und bauten ihm eine Stützmauer.
  legends:
    title: Der Hauptmann mit dem weißen Blut
    body: |
      In einer Gasse beim Zentralmarkt steht ein kleiner Tempel schräg zur Straße, wie das Feng-Shui es verlangte. Sein Hauptgott war früher im Bergbau tätig.

      Sheng Meng Li führte die Chinesen von Sungai Ujong weiter im Süden und kam um 1860 in einem örtlichen Krieg um. Bei seiner Enthauptung, so die Legende, floss weißes Blut, das Zeichen eines Schuldlosen. Danach erschien er einem jungen Gefolgsmann, Yap Ah Loy, im Traum und riet ihm, sein Glück in Kuala Lumpur zu versuchen. Der Rat war gut. 1864 stiftete Yap ihm den Tempel Sin Sze Si Ya.

      Noch heute kommen Schüler vor Prüfungen, und Gläubige kriechen unter dem Altartisch hindurch, um ihr Pech loszuwerden. Yap hat dort inzwischen selbst einen kleinen Altar.
  language:
    title: Vier Sprachen, eine Frage
    body: |
      Es ist ein Uhr nachts in einem Mamak, einem indisch-muslimischen Lokal, das nie schließt, und jemand fragt einen Freund, macha, you want to makan here or tapau?

      Das waren vier Sprachen. Macha ist Tamil für Schwager und damit für Kumpel. Makan ist Malaiisch für essen. Tapau, zum Mitnehmen, kommt aus dem Kantonesischen, der gemeinsamen Sprache der hiesigen Chinesen. Das Englische hält nur die Tüte. Die Mischung heißt Bahasa Rojak, nach einem Salat aus Obst und Gemüse in dunkler Soße. Beamte missbilligen sie, gehen dann aus und sprechen sie.

      Das schönste Wort ist vielleicht gostan, rückwärts fahren. Es ist das alte englische Seemannskommando go astern. Und für die vier Silben der Stadt hat hier niemand Zeit. Die Anfangsbuchstaben genügen.
landmarks:
  petronas-towers:
    name: Petronas Towers
    teaser: Zwei rivalisierende Mannschaften bauten um die Wette.
    story: |
      Folge der gerippten Kante eines Turms nach oben. Der Grundriss ist ein achtzackiger Stern der islamischen Kunst, mit Rundungen zwischen den Spitzen. Einen Turm baute ein japanisch geführtes Team, den anderen ein koreanisches, und von 1998 bis 2004 waren sie die höchsten der Welt. Such nun die Brücke auf ihren zwei dünnen Beinen. Wenn die Türme schwanken, gleitet sie hinein und heraus.
  sultan-abdul-samad:
    name: Sultan-Abdul-Samad-Gebäude
    teaser: Britische Büros im Mogulgewand, mit Blick auf ein Cricketfeld.
    story: |
      Kupferkuppeln und gestreifte Bögen waren der Orient eines britischen Architekten, größtenteils in Indien geborgt. Das Haus öffnete 1897 für die Kolonialregierung, deren Beamte auf dem Rasen gegenüber Cricket spielten. Schau zur Uhr hinauf. Als sie um Mitternacht den einunddreißigsten August 1957 anbrechen ließ, sah eine Menschenmenge auf diesem Rasen zu, wie die britische Flagge sank.
  batu-caves:
    name: Batu-Höhlen
    teaser: Zweihundertzweiundsiebzig Stufen, bewacht von Affen.
    story: |
      Der goldene Riese ist Murugan, der Hindugott mit dem Speer. Ein tamilischer Händler gründete hier um 1890 sein Heiligtum, angeblich weil der Höhleneingang der Speerspitze glich. Steig die Regenbogentreppe hinauf und versteck alles Essbare vor den Makaken. Oben öffnet sich der Kalkstein wie ein Dom. Zu Thaipusam steigen riesige Mengen herauf, viele mit Milchkrügen auf dem Kopf.
quiz:
  - ask: Was suchten die Bergleute von 1857?
    options: [Gold, Kohle, Zinn, Jade]
  - ask: Worin wird der Reis für Nasi Lemak gekocht?
    options: [In Hühnerbrühe, In Kokosmilch, In Tee, In Tamarindensaft]
  - ask: Was bedeutet Bukit Nanas?
    options: [Affenfelsen, Tigertal, Bambustor, Ananashügel]
  - ask: Welche Farbe hatte der Legende nach Sheng Meng Lis Blut?
    options: [Weiß, Golden, Grün, Schwarz]
  - ask: Was bedeutet gostan?
    options: [Essen, Mitnehmen, Tratschen, Rückwärts fahren]
say:
  macha: matscha
  Rojak: Rodschak
