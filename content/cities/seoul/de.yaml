name: Seoul
tagline: Granitgipfel, alte Tore und keine Schlafenszeit
chapters:
  origins:
    title: Achtundneunzig Tage, vier Berge
    body: |
      Als der Gründer der Joseon-Dynastie eine neue Hauptstadt wollte, suchten seine Berater Berge im Rücken und Wasser vor der Tür. Beides fanden sie am Fluss Han. 1394 zog der Hof um, zwei Jahre später kam die Mauer.

      Fast zweihunderttausend Mann wurden einberufen, im Winter und im Spätsommer, wenn die Felder sie entbehren konnten. In nur achtundneunzig Tagen zogen sie rund achtzehn Kilometer Wall über die Kämme von vier Bergen. Die großen Tore hießen nach konfuzianischen Tugenden, die Güte im Osten, der Anstand im Süden.

      Den größten Teil kannst du noch abwandern, zwischen Kiefern und Elstern. Achte auf Schrift in den Steinen. Jeder Trupp musste seinen Abschnitt signieren, damit der König bei einem Einsturz wusste, wen er zurückrufen musste.
  food:
    title: Die Suppe mit Nachtschicht
    body: |
      Seouls eigenes Gericht ist weiß, schlicht und kommt völlig ungewürzt. Für Seolleongtang kochen Rinderknochen fast einen Tag lang, bis die Brühe wie Milch aussieht. Salz und Frühlingszwiebeln gibst du selbst dazu, und wenn du einheimisch wirken willst, auch den Saft vom Rettich-Kimchi.

      Angefangen haben soll es am Altar Seonnongdan, wo der König jedes Frühjahr eine Furche pflügte und für die Menge ein Ochse gekocht wurde. In den Zwanzigerjahren fuhren Boten die Suppe schon per Rad durch die Stadt, auch zu Herren, die zu stolz waren, damit gesehen zu werden.

      Die Kessel lassen sich schlecht anhalten, darum schließen viele Suppenhäuser nie. Um fünf Uhr früh sitzen Taxifahrer neben den Überlebenden der Karaokebars, und alle werden langsam repariert.
  hiddenGems:
    title: Weniger wert als eine Gedichtzeile
    body: |
      Die Hallen von Gilsangsa an einem bewaldeten Hang in Seongbuk sehen nicht recht nach Tempel aus. Sie waren nämlich eines der exklusivsten Restaurants von Seoul, wo Politiker Geschäfte machten, während Gesellschafterinnen einschenkten.

      Die Besitzerin Kim Yeong-han war selbst Unterhalterin gewesen. In ihrer Jugend, erzählte sie, liebte sie den Dichter Baek Seok. Seine Familie war dagegen, er ging nach Norden, und die Teilung Koreas tat den Rest. Im Alter las sie die Essays eines Mönchs über das Nichtbesitzen und bot ihm das ganze Anwesen an. Er lehnte jahrelang ab. 1997 öffnete der Tempel endlich.

      Ob sie das Vermögen nicht reue? Es sei keine einzige Zeile ihres Dichters wert, soll sie geantwortet haben. Ihre Asche wurde hier verstreut, an einem Tag mit Schnee.
  legends:
    title: Noch zehn Li
    body: |
      Der Mönch Muhak sollte einen Platz für die neue Hauptstadt finden und war mit der Ebene, die er erreicht hatte, recht zufrieden. In der Nähe schimpfte ein alter Bauer mit seinem Ochsen. Das Vieh sei so dumm wie Muhak, immer komme es vom rechten Weg ab.

      Der Mönch, so die Legende, schluckte seinen Stolz hinunter, verbeugte sich und fragte nach dem rechten Weg. Der Bauer zeigte nach Nordwesten und hieß ihn noch zehn Li gehen, etwa eine Stunde. So kam Muhak an den Fuß des Bergs Bugak, wo heute der Königspalast steht.

      Der Ort seines Irrtums heißt seither Wangsimni, geh zehn Li. Heute ist dort ein großer Umsteigebahnhof der U-Bahn, voller Leute, die noch nicht ganz da sind.
  language:
    title: Ein Alphabet bis zum Mittagessen
    body: |
      Die meisten Alphabete sind einfach gewachsen. Dieses wurde verkündet, 1446 in einem Palast in Seoul. Man schrieb damals chinesische Zeichen, die jahrelanges Lernen verlangten, und König Sejong tat es leid, dass einfache Leute ihre Sorgen nicht aufschreiben konnten.

      Seine Konsonanten sind kleine Skizzen des Mundes. Das N zeigt die Zunge hinter den Zähnen, das M die Lippen. Die Vokale bestehen aus einem Punkt für den Himmel, einem Querstrich für die Erde und einem senkrechten für den Menschen. Das Handbuch versprach, ein Kluger lerne es an einem Morgen, ein Dummer in zehn Tagen.

      Die Gelehrten spotteten, doch Hangul siegte und hat heute einen eigenen Feiertag. Der Name der Stadt passt dazu. Seoul ist ein einheimisches Wort und heißt schlicht Hauptstadt.
landmarks:
  gyeongbokgung:
    name: Palast Gyeongbokgung
    teaser: Das grobe Pflaster ist klüger, als es aussieht.
    story: |
      Stell dich vor die Thronhalle, hinter der der Berg aufragt. Die kleinen Steine im Hof zeigten jedem Beamten seinen Platz, je nach Rang. Der unebene Granit streut das grelle Licht und leitet den Regen ab. Der Palast von 1395 wurde niedergebrannt, neu errichtet und unter japanischer Herrschaft großenteils abgetragen. Nun baut man ihn wieder auf, Halle für Halle.
  namdaemun:
    name: Namdaemun-Tor
    teaser: Sein Namensschild hängt andersherum, und zwar mit Absicht.
    story: |
      Der Name des großen Südtors ist von oben nach unten geschrieben. Der Überlieferung nach sollte das senkrechte Schild die feurige Kraft eines Bergs jenseits des Flusses abwehren. 2008 zündete ein Brandstifter den Pavillon an, und das Land sah weinend zu. Die Feuerwehr rettete das Schild. Zimmerleute bauten das Tor in fünf Jahren wieder auf und hängten es zurück.
  deoksugung:
    name: Palast Deoksugung
    teaser: Griechische Säulen im koreanischen Palast und eine Mauer, die Paare meiden.
    story: |
      Hinter den geschwungenen Dächern stößt du auf ein Steinpalais mit klassischen Säulen. Kaiser Gojong gab es in Auftrag, während er um ein modernes, unabhängiges Korea rang. Kaffee mochte er auch. Folge danach dem schönen Weg an der Außenmauer, aber vielleicht nicht mit deinem Schatz. Paare, die ihn gehen, trennen sich angeblich, denn in der Nähe stand einst das Scheidungsgericht.
quiz:
  - ask: Warum signierten die Mauerbauer ihre Steine?
    options: [Um bezahlt zu werden, Um die Ahnen zu ehren, Um bei Einsturz zurückgerufen zu werden, Um Geister zu vertreiben]
  - ask: Was macht Seolleongtang weiß?
    options: [Sojamilch, Lange gekochte Rinderknochen, Reismehl, Gemahlene Pinienkerne]
  - ask: Was war Gilsangsa, bevor es ein Tempel wurde?
    options: [Ein Gefängnis, Eine Schule, Eine Botschaft, Ein Restaurant]
  - ask: Wer schickte den Mönch Muhak weiter?
    options: [Ein Bauer, Ein Fährmann, Ein Kind, Ein Tiger]
  - ask: Wem sind die Konsonanten des Hangul nachgebildet?
    options: [Sternbildern, Tierspuren, Dem Mund, Fensterrahmen]
say:
  Seolleongtang: Sollongtang
  Sejong: Sedschong
