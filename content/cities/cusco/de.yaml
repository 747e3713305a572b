name: Cusco
tagline: Spanische Balkone auf den Schultern der Inka
chapters:
  origins:
    title: Die Mauern, die stehen blieben
    body: |
      Die Inka nannten ihr Reich Tawantinsuyu, die vier Teile zusammen, und die vier Straßen trafen sich in Cusco. Im 15. Jahrhundert baute der Herrscher Pachacútec die Stadt ihrem Rang gemäß neu. Seine Steinmetze hatten kein Eisen und brauchten keinen Mörtel. Sie beklopften jeden Block mit härteren Steinen, bis er genau zu seinen Nachbarn passte.

      1533 kamen spanische Soldaten. Sie schmolzen das Gold ein, rissen die oberen Teile ab und setzten ihre Häuser und Kirchen auf den Rest.

      Seither hat der Boden zweimal seine Meinung gesagt. 1650 und wieder 1950 warfen Erdbeben koloniale Türme und Bögen um. Die leicht nach innen geneigten Inkamauern zitterten meist nur und setzten sich wieder. In der Gasse Hatun Rumiyoc hat ein Stein zwölf Ecken, und jede passt noch.
  food:
    title: Das ganze Reich auf einem kalten Teller
    body: |
      An Fronleichnam werden fünfzehn Heilige und Madonnen um den Hauptplatz von Cusco getragen, auf Gestellen, unter denen die Träger schwanken. Die Inka führten hier einst die Mumien ihrer Könige herum. Damals wie heute macht das hungrig.

      Das Gericht des Tages ist Chiriuchu, auf Quechua kalter Chili. Die Marktfrauen türmen es auf der Plaza San Francisco auf. Dazu gehören gebratenes Meerschweinchen, Huhn, Dörrfleisch, Wurst, Käse, gerösteter Mais und ein Maispuffer. Obenauf kommen Algen und Fischrogen, mehr als dreitausend Meter über dem Meer.

      Die Leute erklären, es versammle alle Regionen auf einem Teller, von der Küste bis zu den Hochweiden. Iss es mit den Fingern, und begegne der Scheibe Rocoto-Chili mit Respekt.
  hiddenGems:
    title: Heilige mit Lamahälsen
    body: |
      Steig zum kleinen Platz von San Blas hinauf, warte, bis der Atem wiederkommt, und such die Werkstatt der Familie Mendívil. Darin ist ein kleines Museum, in dem die Jungfrau Maria über eine Mauer zu spähen scheint.

      Ihr Hals ist ungeheuer lang. Die Hälse der Erzengel und der Heiligen Drei Könige sind es auch. Hilario Mendívil formte sie mit seiner Frau Georgina Dueñas aus Agavenholz, Paste und geleimtem Stoff. Als Junge, erzählte er, habe er Lamakarawanen mit erhobenem Kopf durchs Viertel ziehen sehen. Etwas Würdevolleres fiel ihm nicht ein.

      Manche waren zuerst empört. Dann kamen die Sammler, und die Figuren reisten um die Welt. Hilario starb 1977, doch seine Nachkommen machen weiter, und die Hälse sind nicht geschrumpft.
  legends:
    title: Wo der goldene Stab versank
    body: |
      Der Sonnengott, sagt die Legende, hatte Mitleid mit den Menschen, die wie wilde Tiere lebten. Er setzte zwei seiner Kinder am Titicacasee ab, Manco Cápac und Mama Ocllo, und gab ihnen einen goldenen Stab. Bei jeder Rast sollten sie ihn in den Boden stoßen. Wo er mit einem Stoß versank, sollten sie bleiben.

      Sie wanderten nach Norden, und Tag für Tag wies die Erde sie ab. Am Berg Huanacaure endlich glitt der Stab hinein und verschwand. Er lehrte die Männer den Ackerbau, sie die Frauen das Weben, und das war Cusco.

      Diese Fassung verdanken wir Garcilaso de la Vega, dem Sohn eines Konquistadors und einer Inka-Adligen. Er hörte sie von einem alten Onkel. Jeder Bauer erkennt darin eine Probe auf tiefen Boden.
  language:
    title: Woher weißt du das?
    body: |
      Auf Quechua verbreitet man Klatsch kaum aus Versehen. Die Sprache der Inka, bis heute auf allen Märkten Cuscos zu hören, versieht eine Aussage mit ihrer Quelle. Hängst du die Endung mi an, stehst du selbst dafür ein. Hängst du si an, hast du es nur gehört. Eine dritte Endung gibt zu, dass du rätst.

      Die Stadt selbst heißt Qosqo, mit Lauten tief aus der Kehle. Zur Begrüßung fragst du allillanchu, geht es dir gut? Die Antwort lautet allillanmi, es geht mir gut, und da ist das kleine mi, denn man muss es ja wissen.

      Ein paar Wörter kannst du schon. Puma, Kondor und Quinoa stammen aus dem Quechua. Ebenso das englische Jerky, von Charki, dem Dörrfleisch der Reisenden auf den Inkastraßen.
landmarks:
  sacsayhuaman:
    name: Sacsayhuamán
    teaser: Du siehst nur, was zum Stehlen zu schwer war.
    story: |
      Drei Mauern laufen im Zickzack über den Hügel, und manche sehen darin die Zähne eines Pumas, dessen Körper die Stadt ist. Stell dich neben einen Eckstein. Die größten wiegen über hundert Tonnen und wurden mit Seilen hergezogen. 1536 hielt das Heer Manco Incas diese Höhe. Danach holten die Spanier die kleineren Blöcke für ihre Häuser und ließen liegen, was niemand bewegen konnte.
  coricancha:
    name: Coricancha
    teaser: Der Sonnentempel schaut noch unter der Kirche hervor, die sich daraufsetzte.
    story: |
      Such die dunkle, gebogene Mauer unter der Kirche Santo Domingo. Sie gehörte zum heiligsten Tempel der Inka, dessen Name goldener Hof bedeutet. Chronisten beschreiben hier einen Garten mit Mais aus Gold und Silber. Man plünderte die Wände für das Lösegeld Atahualpas, der trotzdem getötet wurde. Finde im Kreuzgang die Stelle, an der drei trapezförmige Fenster genau in einer Flucht liegen.
quiz:
  - ask: Wie viele Ecken hat der berühmte Stein in der Gasse Hatun Rumiyoc?
    options: [Sieben, Zwölf, Sechzehn, Zwanzig]
  - ask: Welche überraschende Zutat liegt auf dem Chiriuchu?
    options: [Schokolade, Rosenblätter, Algen, Kokosnuss]
  - ask: Was regte Mendívil zu den langen Hälsen an?
    options: [Lamas, Schwäne, Kirchtürme, Maisstängel]
  - ask: Was zeigte der Legende nach den Ort für Cusco an?
    options: [Ein Kondor, Ein Regenbogen, Eine Sternschnuppe, Ein goldener Stab]
  - ask: Was verrät die Quechua-Endung si?
    options: [Es ist eine Frage, Es ist ein Befehl, Es ist lange her, Man hat es nur gehört]
say:
  Chiriuchu: Tschiri-utschu
  allillanchu: aljiljantschu
  Quechua: Ketschua
