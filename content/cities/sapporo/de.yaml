name: Sapporo
tagline: Breite Straßen, tiefer Schnee, beschlagene Scheiben
chapters:
  origins:
    title: Drei Worte aus dem Sattel
    body: |
      Sapporo wirkt seltsam amerikanisch, und das hat seinen Grund. 1869 begann Japans neue Regierung aus Sorge vor Russland, Hokkaido zu kolonisieren. Sie zog ein Raster über eine Ebene, in der die Ainu seit jeher Lachse fingen, und nahm ihnen bald das Recht dazu. Rat für den Ackerbau in der Kälte holte sie aus Massachusetts.

      William Clark kam 1876, um eine Landwirtschaftsschule aufzubauen. Er blieb etwa acht Monate. Die Schulordnung ersetzte er durch eine einzige Regel, sei ein Gentleman, und er ging mit seinen Studenten im Schnee botanisieren.

      Beim Abschied begleiteten sie ihn meilenweit. Er gab jedem die Hand, stieg aufs Pferd und rief, so erinnerten sie sich: „Jungs, seid ehrgeizig!“ Daheim verlor er alles mit einem Bergwerk. In Japan kennt jedes Schulkind seinen Namen.
  food:
    title: Eine Idee aus der Zeitschrift
    body: |
      Nach dem Krieg führte der Koch Morito Omiya in Sapporo ein kleines Nudellokal, das Aji no Sanpei. Eines Tages, so erzählt man, las er im Reader’s Digest, der Chef einer Schweizer Suppenfirma finde, die Japaner vernachlässigten ihr eigenes Miso. Omiya nahm das persönlich.

      Er erprobte Pasten aus dem ganzen Land an seinen Stammgästen. Mitte der Fünfzigerjahre hatte er Miso-Ramen. Das Gemüse wird im flammenden Wok geschwenkt, die Nudeln sind gelb und kraus, und ein Film aus Schmalz hält die Hitze. In einer Stadt mit fünf Metern Schneefall ist das wichtig.

      Iss sie nach Mitternacht in der Ramen-Gasse von Susukino, mit beschlagener Brille. Mach es dann wie die Einheimischen und beschließe die Nacht mit einem Eisbecher.
  hiddenGems:
    title: Der Bildhauer, der die Müllkippe wählte
    body: |
      Im März 1988 zeigte Sapporo dem Bildhauer Isamu Noguchi mögliche Orte für ein Werk. Einer war die städtische Müllkippe in einer sumpfigen Flussschleife am Stadtrand. Er war dreiundachtzig. Er zog Stiefel an, ging zwischen dem wehenden Abfall umher und sagte, das sei die richtige Arbeit für ihn.

      Seit über fünfzig Jahren träumte er davon, die Erde selbst zu einem Spielplatz zu formen. New York hatte immer wieder abgelehnt. Im November war das Modell fertig, im Dezember starb er.

      Die Stadt baute es trotzdem, siebzehn Jahre lang. Der Moerenuma-Park hat eine Glaspyramide, die im Sommer mit eingelagertem Schnee gekühlt wird, und einen vollkommen glatten Berg. Im Winter rodeln Kinder kreischend über eine der größten Skulpturen, die es gibt.
  legends:
    title: Die Leute unter den Blättern
    body: |
      Im Sommer treibt die Pestwurz an den Bächen um Sapporo Blätter, groß wie Regenschirme. Die Ainu erzählen, darunter habe einst ein kleines Volk gelebt. Das waren die Korpokkur, und ihr Name bedeutet genau das.

      Sie waren gute Nachbarn, aber scheu. Nachts reichten sie Fisch und Wild als Geschenk durchs Fenster, sodass man immer nur eine Hand sah. Ein junger Mann hielt die Neugier nicht aus. Er wartete im Dunkeln, packte die Hand und zog eine winzige, schöne, tätowierte Frau herein. Sie weinte. Ihr Volk war so gekränkt, dass es das Land für immer verließ.

      Im späten 19. Jahrhundert begannen japanische Gelehrte einen langen, ernsten Streit darüber, ob es sie gegeben habe. Den Erzählern der Ainu war es um etwas anderes gegangen, um Manieren.
  language:
    title: Es hat sich gedrückt
    body: |
      Auf Japanisch bedeutet der Name Sapporo nichts. Er ist Ainu und wird meist von sat poro pet hergeleitet, großer trockener Fluss. Nur noch sehr wenige beherrschen diese Sprache, doch ihre Ortsnamen führt hier jeder im Mund.

      Die Siedler kamen aus ganz Japan, darum glaubt die Stadt, keinen Dialekt zu haben. Dann ziehen ihre Kinder nach Tokio und werden ausgelacht. Handschuhe ziehen sie mit dem Verb für Hosen an. Sie sagen namara für sehr und shibareru für Kälte, die wehtut.

      Am schönsten ist eine kleine Endung, die jede Schuld tilgt. Erwischst du im Aufzug den falschen Knopf, sagst du osasatta. Das heißt, der Knopf ist gedrückt worden, ganz ohne deinen Willen. Das übrige Japan hat nichts so Nützliches.
landmarks:
  clock-tower:
    name: Uhrturm von Sapporo
    teaser: Japans liebste Enttäuschung verdient einen zweiten Blick.
    story: |
      Besucher spotten, er sei kleiner als auf den Fotos, dabei sind nur die Bürohäuser gewachsen. Die weiße Holzhalle entstand 1878 zum Exerzieren der Landwirtschaftsstudenten. Die Uhr kam aus Boston und war zu groß für das Türmchen, also baute man das Türmchen neu. Sie läuft noch mit Gewichten, Kisten voller Flusskiesel. Such die roten Sterne, den Polarstern der Pioniere.
  beer-museum:
    name: Sapporo-Biermuseum
    teaser: Ein Junge riss übers Meer aus und kam als Brauer zurück.
    story: |
      Seibei Nakagawa verließ Japan mit siebzehn, als das noch ein Verbrechen war, und lernte schließlich in Deutschland das Brauen. 1876 wurde er der erste Braumeister von Sapporo, wo Hopfen wild wuchs und Eis nichts kostete. Diese Backsteinhallen waren zuerst eine Zuckerfabrik. Such den roten Stern am hohen Schornstein und sieh dir drinnen den Kupferkessel an, groß wie ein Häuschen.
quiz:
  - ask: Was rief William Clark zum Abschied?
    options: ["Jungs, seid ehrgeizig", "Geh nach Norden, junger Mann", Denkt an den Schnee, Hütet das Feuer]
  - ask: Was hält Miso-Ramen heiß?
    options: [Eine Steinschale, Ein Holzdeckel, Ein Film aus Schmalz, Eine Kerze darunter]
  - ask: Was war der Moerenuma-Park früher?
    options: [Eine Kohlengrube, Ein Flugplatz, Ein Milchhof, Eine Müllkippe]
  - ask: Warum gingen die Korpokkur fort?
    options: [Die Lachse blieben aus, Der Winter war zu lang, Man schnitt ihre Blätter ab, Ein Mann packte eine von ihnen]
  - ask: Aus welcher Sprache stammt der Name Sapporo?
    options: [Russisch, Ainu, Koreanisch, Chinesisch]
say:
  Noguchi: Nogutschi
  Aji: Adschi
