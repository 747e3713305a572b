name: Jakarta
tagline: Die große Durian, außen stachlig und innen süß
chapters:
  origins:
    title: Vier Namen für einen Hafen
    body: |
      Jakarta zählt seine Geburtstage seit einem Namenswechsel. Es begann als Sunda Kelapa, Pfefferhafen eines Hindureichs, benannt nach seinen Kokosnüssen. 1522 schlossen die Herrscher einen Vertrag mit den Portugiesen. Fünf Jahre später eroberte der muslimische Feldherr Fatahillah den Hafen und nannte ihn Jayakarta, vollständiger Sieg.

      Der Sieg hielt bis 1619, als die Niederländische Ostindien-Kompanie die Stadt niederbrannte und Batavia baute. Versklavte und Zuwanderer aus ganz Asien füllten die Straßen. Ihre Nachkommen, die Betawi, tragen diesen Namen noch. Unter japanischer Besatzung kehrte der ältere verkürzt zurück, und 1945 rief Sukarno hier die Unabhängigkeit aus.

      Geh zum alten Hafen, wo Träger über schmale Planken auf hohe Holzschiffe steigen. Auf dem Schild am Tor steht Sunda Kelapa.
  food:
    title: Das Omelett, das kopfüber gart
    body: |
      Mitten in der Zubereitung deines Abendessens dreht der Koch die Pfanne um. Nichts fällt heraus. Das ist Kerak Telor, die Eierkruste, der Stolz der Betawi von Jakarta.

      Er beginnt mit eingeweichtem Klebreis in einem kleinen Wok, ganz ohne Öl. Dazu kommen ein Ei, am liebsten von der Ente, Gewürze und getrocknete Garnelen. Klebt die Masse fest, wendet er den Wok, röstet die Oberseite direkt über der Holzkohle und fächelt dabei unablässig. Dann löst er sie und bestreut sie mit Röstschalotten und Serundeng, süßen gerösteten Kokosraspeln.

      Seine ganze Küche hängt an einer Tragestange. Oft muss man die Verkäufer suchen, doch im Juni, zum Geburtstag der Stadt, reihen sie sich auf der Jakarta-Messe auf und trotzen gemeinsam der Schwerkraft.
  hiddenGems:
    title: Ein kleines Portugal hinter den Docks
    body: |
      Zwischen den Containerlastern von Nordjakarta steht eine kleine Kirche mit rotem Ziegeldach. Auf den Gräbern daneben liest man Namen wie Quiko und Michiels. Das ist Kampung Tugu, im 17. Jahrhundert von freigelassenen Gefangenen und Sklaven besiedelt, die die Niederländer aus dem portugiesischen Asien geholt hatten.

      Man nannte sie Mardijker, verwandt mit merdeka, dem indonesischen Wort für Freiheit. Sie sprachen ein portugiesisches Kreol und spielten abends kleine selbst gebaute Gitarren. Die machten crong, crong, und daher soll ihre Musik den Namen Keroncong haben.

      Ihr sanftes Wiegen verbreitete sich über ganz Indonesien. Das Kreol spricht niemand mehr. Doch Tugus Musiker ziehen zu Neujahr noch von Haus zu Haus, und in ihren Liedern leben die alten Wörter weiter.
  legends:
    title: Der kugelfeste Räuber
    body: |
      Jedes Kind in Jakarta kennt Si Pitung. Er kam aus Rawa Belong, so erzählt man, studierte den Koran und beherrschte die Kampfkunst Silat. Als Diebe ihm das Geld für die Ziegen seines Vaters nahmen, wandte er sich gegen die Mächtigen, beraubte Grundherren und speiste die Armen.

      Er soll aus verschlossenen Zellen verschwunden sein, und gewöhnliche Kugeln prallten an ihm ab. Der Kolonialpolizist Hinne konnte ihn erst mit einer Kugel aus Gold niederstrecken.

      Pitung gab es wirklich. Zeitungen berichteten von seinen Überfällen, seiner Flucht aus dem Gefängnis und seinem Tod 1893. In Marunda am Meer wird ein Pfahlbau als Haus des Si Pitung gepflegt. Gewohnt hat er dort wohl nie. Den meisten Berichten zufolge hat er es ausgeraubt.
  language:
    title: Du und ich auf Hokkien
    body: |
      Du kannst ein Jahr Indonesisch lernen und in Jakarta trotzdem das Wort für ich überhören. Im Lehrbuch steht saya. Freunde sagen hier gue, und für du sagen sie lu. Beides stammt aus dem Hokkien chinesischer Händler. Das Kleingeld auch, denn gocap ist fünfzig und cepek hundert.

      All das kam über das Betawi, das Malaiisch der Stadt, das auch beim Arabischen, Portugiesischen und Niederländischen borgte. Dann entstand Prokem, ein geheimer Straßenjargon, der Wörter kürzte und eine Silbe einschob. Aus bapak, Vater, wurde bokap. Teenager übernahmen ihn, und das Fernsehen trug ihn über die Inseln.

      Brauchen wirst du das Wort macet, Stau. Es dient als Klage, als Entschuldigung und als vollständige Erklärung deines Tages.
landmarks:
  national-monument:
    name: Nationaldenkmal
    teaser: Eine goldene Flamme und ein Datum, versteckt in den Maßen.
    story: |
      Alle nennen es Monas. Sukarno ließ 1961 den Bau beginnen, der hundertzweiunddreißig Meter hoch in einer vergoldeten Bronzeflamme endet. Schaft und Schale erinnern an Stößel und Mörser zum Reisstampfen. Schau auf die breite Plattform. Sie liegt siebzehn Meter hoch und misst fünfundvierzig Meter je Seite, nach Tag und Jahr der Unabhängigkeit, dem 17. August 1945.
  istiqlal-mosque:
    name: Istiqlal-Moschee
    teaser: Eine riesige Nationalmoschee, entworfen von einem Christen.
    story: |
      Istiqlal heißt Unabhängigkeit. Die Moschee wurde 1978 an der Stelle eines niederländischen Forts eröffnet, und ihr Architekt Friedrich Silaban war Protestant. Zähl drinnen die zwölf stahlverkleideten Säulen unter der Kuppel und spür den Luftzug durch die Gitter. Schau dann hinüber zu den Türmen der Kathedrale. Die Nachbarn teilen sich an Festtagen die Parkplätze, und ein Tunnel der Freundschaft verbindet sie.
quiz:
  - ask: Wie nannten die Niederländer die Stadt?
    options: [Jayakarta, Sunda Kelapa, Neuholland, Batavia]
  - ask: Welches Ei nimmt man am liebsten für Kerak Telor?
    options: [Wachtelei, Gänseei, Entenei, Taubenei]
  - ask: Welche Musik gehört zu Kampung Tugu?
    options: [Gamelan, Keroncong, Dangdut, Angklung]
  - ask: Woraus war der Legende nach die Kugel, die Si Pitung tötete?
    options: [Gold, Silber, Jade, Glas]
  - ask: Was bedeutet macet?
    options: [Hunger, Schulden, Platzregen, Stau]
say:
  macet: matschett
  Keroncong: Kerontschong
  Jayakarta: Dschajakarta
