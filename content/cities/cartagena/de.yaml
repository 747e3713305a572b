name: Cartagena
tagline: Korallenmauern, bunte Balkone und irgendwo eine Trommel
chapters:
  origins:
    title: Die Medaillen kamen zu früh
    body: |
      Pedro de Heredia gründete Cartagena 1533 an der Stelle eines indigenen Dorfes namens Calamarí. Durch die Bucht gingen Schätze hinaus und kamen versklavte Afrikaner herein. Freibeuter merkten das bald. Nachdem Francis Drake Lösegeld erpresst hatte, hüllte Spanien die Stadt zwei Jahrhunderte lang in Korallenstein.

      Die große Probe kam 1741, als Admiral Vernon mit rund hundertachtzig britischen Schiffen erschien. Die Verteidiger hatten sechs Kriegsschiffe und einen Kommandanten, Blas de Lezo, der schon ein Bein, ein Auge und den Gebrauch eines Arms verloren hatte. Vernon meldete den Sieg nach Hause. In London prägte man Medaillen mit dem knienden Lezo.

      Dann kamen der Regen, das Gelbfieber und ein verheerender Sturmangriff. Die Flotte zog ab. Die Medaillen sind heute Sammlerstücke.
  food:
    title: Wie kam das Ei hinein?
    body: |
      Eine Arepa de Huevo ist ein kleiner Zaubertrick. Sie ist eine goldene Maisscheibe, scheinbar ringsum geschlossen, mit einem ganzen gegarten Ei darin.

      Um hinter das Geheimnis zu kommen, stell dich in Cartagena zur Frühstückszeit an einen Frittierstand. Die Köchin lässt den Teig ins heiße Öl gleiten, bis er sich aufbläht. Sie hebt ihn heraus, schlitzt den Rand auf, gießt ein rohes Ei hinein und flickt die Wunde. Dann wird ein zweites Mal frittiert. Dazu gibt es Suero, einen salzigen Sauerrahm. Der nahe Ort Luruaco beansprucht die Erfindung.

      Um Mariä Lichtmess, Anfang Februar, feiert die Stadt ein ganzes Festival des Frittierten. Frauen treten dort mit den Rezepten ihrer Großmütter an, und die Siegerinnen werden wie Meisterinnen gefeiert.
  hiddenGems:
    title: Ein Kompliment aus abgetragenem Leder
    body: |
      Hinter der großen Festung, wohin sich nur wenige ihrer Besucher verirren, liegt ein Paar riesiger Bronzestiefel. Einer steht, der andere ist umgekippt. Sie sind ein Liebesbrief von seltener Ehrlichkeit.

      Sie ehren Luis Carlos López, einen Dichter, der im Laden der Familie arbeitete und wegen seines Schielens El Tuerto hieß, der Einäugige. Zu seiner Zeit war Cartagena ein verschlafenes, abblätterndes Nest. Andere Dichter schwärmten von der heldenhaften Vergangenheit. López schrieb in einem Sonett, die Adler seien fort und nur Mauersegler übrig.

      Am Ende aber gestand er, die Stadt flöße ihm jene Zuneigung ein, die man für seine alten Schuhe hat. Cartagena war entzückt. Den ganzen Tag klettern Kinder in die Stiefel.
  legends:
    title: Der Bock fliegt über die Klippe
    body: |
      Vom Meer aus gleicht Cartagenas höchster Hügel dem Heck einer Galeone, darum heißt er La Popa. Im frühen 17. Jahrhundert, sagt die Legende, hatte er einen Bewohner. Der hieß Buziraco und erschien als goldener Ziegenbock. Indigene und entflohene Sklaven stiegen nachts hinauf, um für ihn zu tanzen.

      Dem Mönch Alonso de la Cruz hatte die Jungfrau in einer Vision aufgetragen, ihr dort oben ein Haus zu bauen. Er platzte in die Feier und schleuderte den Bock in die Tiefe. Buziraco antwortete mit Stürmen, doch das Kloster wuchs trotzdem.

      Das ist natürlich die Fassung der Sieger, und ihr Teufel war der Gott von anderen. Der Abgrund heißt bis heute Bockssprung.
  language:
    title: Die Sprache, die entkam
    body: |
      Die Frauen, die in der Altstadt Obst verkaufen, in bunten Kleidern und mit Schüsseln auf dem Kopf, heißen Palenqueras. Manche teilen eine Sprache, der sonst kein Spanischsprecher folgen kann.

      Um 1600 führte Benkos Biohó eine Gruppe von Afrikanern aus der Sklaverei in Cartagena. Solche Flüchtlinge bauten Palisadendörfer in den Hügeln, und eines besteht als San Basilio de Palenque fort. Dort fügte man spanische Wörter in Muster aus dem Kongo. Für die Mehrzahl stellt man ma voran. Ein Kind ist ein Monasito, und die Totenklage heißt Lumbalú.

      Generationenlang wurde in der Stadt verspottet, wer Palenquero sprach. Heute lehrt es die Dorfschule. Nachts hörst du es vielleicht in der Champeta, die aus handbemalten, türhohen Boxen dröhnt.
landmarks:
  san-felipe:
    name: Festung San Felipe de Barajas
    teaser: Diese Festung hat einen Hügel verschluckt, und sie hört dich kommen.
    story: |
      Sie begann 1657 als kleines Fort auf der Kuppe und wuchs, bis der ganze Hügel in Stein gehüllt war, großenteils durch die Arbeit Versklavter. Jede Batterie überblickt die darunter, sodass deren Eroberung dem Feind nichts nützte. In den Tunneln trägt ein Schritt sehr weit. Unten steht Blas de Lezo mit seinem Holzbein und schwingt noch immer den Degen.
  san-pedro-claver:
    name: Kirche San Pedro Claver
    teaser: Lief ein Sklavenschiff ein, eilte ein Mann dem Geruch entgegen.
    story: |
      Pedro Claver, ein katalanischer Jesuit, lebte hier fast vierzig Jahre. Er stieg mit Obst, Arznei und afrikanischen Dolmetschern in die Laderäume der Sklavenschiffe und nannte sich Sklave der Afrikaner für immer. Den Handel beendete er nicht, aber er weigerte sich wegzusehen. Such auf dem Platz seine Bronzestatue, ins Gespräch vertieft. Seine Gebeine ruhen unter dem Hochaltar.
quiz:
  - ask: Was wurde 1741 in London zu früh angefertigt?
    options: [Eine neue Karte, Eine Gouverneursuniform, Siegesmedaillen, Eine Marmorstatue]
  - ask: Wie kommt das Ei in die Arepa?
    options: [Durch einen Schlitz zwischen zwei Ölbädern, Es wird gekocht und umhüllt, Es wird in den Teig gerührt, Durch einen Halm nach dem Backen]
  - ask: Womit verglich Luis Carlos López seine Liebe zur Stadt?
    options: [Mit dem ersten Kuss, Mit der Liebe zu alten Schuhen, Mit einer langen Siesta, Mit dem Durst am Mittag]
  - ask: In welcher Gestalt erschien Buziraco?
    options: [Als Jaguar, Als schwarzer Hahn, Als silberne Schlange, Als goldener Ziegenbock]
  - ask: Wie bildet man im Palenquero die Mehrzahl?
    options: [Man sagt das Wort zweimal, Man hängt ein S an, Man hebt die Stimme, Man stellt ma voran]
say:
  Cartagena: Kartachena
  Huevo: Uewo
  Champeta: Tschampeta
