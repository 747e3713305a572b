name: Wellington
tagline: Eine kleine Hauptstadt, die sich in den Wind lehnt
chapters:
  origins:
    title: Ein Kai ohne Wasser
    body: |
      Der Lambton Quay ist eine Einkaufsstraße, mehrere Blocks vom Meer entfernt. Doch Tafeln im Gehweg markieren das Ufer von 1840, als die britischen Siedler kamen. Ihre Grundstücke hatten sie in London bezahlt, bei einer Gesellschaft, deren Landkauf von den Māori höchst fragwürdig war. Sie fanden steile Hügel und kaum einen ebenen Fleck.

      Dann kam in einer Januarnacht 1855 das stärkste Erdbeben, das in Neuseeland je verzeichnet wurde. Der ganze Hafen hob sich um mehr als einen Meter. Die Stege standen im Trockenen, und die Stadt begann, die neuen Untiefen aufzuschütten.

      Aus einer Lagune hatten die Planer ein Hafenbecken machen wollen. Nun war sie ein Sumpf, und Häftlinge legten ihn trocken. Er heißt noch immer Basin, das Becken, und man spielt dort Cricket.
  food:
    title: Tut mir leid, das ist ein Flat White
    body: |
      Die Leute in Wellington sind sanftmütig, bis du ihnen sagst, der Flat White sei australisch. Sydney hat tatsächlich gute und ältere Ansprüche. Aber die Hauptstadt hat ihre eigene Geschichte, und die beginnt mit einem Fehlschlag.

      1989 machte der Barista Fraser McInnes im Café Bodega in der Willis Street einen Cappuccino. Die Milch, sagt er, war an dem Tag zu dünn zum Schäumen. Er reichte die Tasse mit einer Entschuldigung hinüber und nannte sie Flat White, einen flachen Weißen.

      Die Stadt war bereit dafür. In den Fünfzigern, als die Pubs um sechs schlossen, hatten Flüchtlinge aus Europa hier Nachtcafés eröffnet. Später kamen die Röstereien um die Cuba Street. Heute sind es zwei Espressi unter einer dünnen Schicht seidiger Milch. Nimm einen Deckel, sonst trinkt ihn der Wind.
  hiddenGems:
    title: Der Zimmermann bekommt seine Katze zurück
    body: |
      An den bewaldeten Hängen des Friedhofs von Karori liegt eine getigerte Bronzekatze ausgestreckt auf einem Grab. Das ist Mrs Chippy, die in Wahrheit ein Kater war.

      Er fuhr 1914 mit Harry McNish in die Antarktis, dem schottischen Zimmermann auf Shackletons Endurance. Als das Eis das Schiff zerdrückte, ließ Shackleton den Kater erschießen. McNish verzieh ihm nie. Er baute trotzdem das offene Boot um, das Rettung holte, doch er hatte widersprochen, und die Polarmedaille blieb ihm verwehrt.

      Er endete an den Kais von Wellington, zu krank zum Arbeiten, und lebte von Spenden der Hafenarbeiter. 1930 starb er. Ein Besucher erinnerte sich, er habe nur gesagt, Shackleton habe seine Katze getötet. 2004 machte die Neuseeländische Antarktisgesellschaft das wieder gut, so weit es ging.
  legends:
    title: Zwei Ungeheuer in einem See
    body: |
      Vor langer Zeit, so überliefern es die Māori, war der Hafen ein See, in dem zwei Taniwha lebten. Diese großen Wasserwesen hießen Ngake und Whātaitai. Ngake war rastlos, denn er hörte hinter den Klippen den Ozean. Eines Tages rollte er den Schwanz ein, schoss über den See und brach hindurch. Das ist die Hafeneinfahrt.

      Whātaitai war gemütlicher. Er folgte spät, als das Wasser schon ablief, und strandete. Lange lag er dort, bis ein Erdbeben ihn ins Trockene hob und er zu Stein wurde. Sein Geist flog als Vogel auf den Hügel und weinte.

      Der Vorort Hataitai steht auf seinem Rücken. Geologen bestätigen, dass der Boden nebenan wirklich aus dem Meer stieg. Dort landest du, wenn du mit dem Flugzeug kommst.
  language:
    title: Dreißigtausend Unterschriften
    body: |
      Wellington hat auf Māori mehr als einen Namen. Te Whanganui-a-Tara ist der große Hafen des Tara, eines frühen Ahnen. Das kürzere Pōneke erklärt man meist mit Port Nick, wie die Seeleute Port Nicholson nannten.

      Vor nicht langer Zeit hättest du beide selten gehört. Generationen von Kindern wurden bestraft, wenn sie in der Schule Māori sprachen. Im September 1972 trugen junge Aktivisten und ihre Ältesten über dreißigtausend Unterschriften die Stufen des Parlaments hinauf, damit es unterrichtet werde. Zehn Jahre später begannen in Wainuiomata, jenseits der Bucht, Großmütter, es den ganzen Tag mit Kleinkindern zu sprechen. Das nannten sie Kōhanga Reo, Sprachnest.

      Seit 1987 ist Māori Amtssprache. Heute grüßen sich Beamte mit mōrena, gehen an ihre Mahi, die Arbeit, und machen Pause für Kai, das Essen.
landmarks:
  te-papa:
    name: Te Papa
    teaser: Die Schätze der Nation sitzen auf Gummi.
    story: |
      Der volle Name, Te Papa Tongarewa, bedeutet Schatzbehälter. Das Museum öffnete 1998 nahe einer großen Verwerfung, darum ruht es auf Blöcken aus Gummi und Blei, einer neuseeländischen Erfindung. Um Platz zu schaffen, setzte man ein fünfstöckiges Hotel auf Schienen und rollte es über die Straße. Such drinnen das geschnitzte Versammlungshaus in verblüffenden Pastellfarben und den Koloss-Kalmar.
  bucket-fountain:
    name: Eimerbrunnen
    teaser: Bleib etwas weiter weg, als nötig scheint.
    story: |
      Die Idee ist einfach. Jeder bunte Eimer füllt sich, kippt und gießt in den darunter. In der Praxis landet viel Wasser auf der Cuba Street, und den Rest liefert der Wind an deine Schuhe. Als er 1969 auftauchte, lachte man ihn aus, heute würde man ihn mit dem Leben verteidigen. Warte auf den großen Eimer unten und schau, wer rechtzeitig ausweicht.
  parliamentary-library:
    name: Parlamentsbibliothek
    teaser: Der Architekt war so wütend, dass er seinen Namen entfernt haben wollte.
    story: |
      Neben dem runden Bienenkorb und dem grauen Parlamentshaus steht diese gotische Torte, vollendet 1899. Wenn sie etwas kurz wirkt, dann weil die Regierung aus Sparsamkeit ein Stockwerk strich. Der Architekt Thomas Turnbull verlangte, seinen Namen vom Grundstein zu nehmen. Doch er hatte sie feuerfest geplant. Als 1907 der Rest des Parlaments abbrannte, überlebten die Bücher.
quiz:
  - ask: Was wurde aus der Lagune, die ein Hafenbecken werden sollte?
    options: [Ein Güterbahnhof, Ein Cricketplatz, Eine Rennbahn, Ein Rosengarten]
  - ask: Was war laut Wellington der erste Flat White?
    options: [Ein Kindergetränk, Ein misslungener Cappuccino, Ein Matrosenfrühstück, Ein Ersatz aus Kriegszeiten]
  - ask: Wer war Mrs Chippy?
    options: [Eine Schiffskatze, Ein Schlittenhund, Eine Schiffsköchin, Ein Pinguin]
  - ask: Was schuf Ngake der Legende nach?
    options: [Den Südwind, Den höchsten Hügel, Eine Insel, Die Hafeneinfahrt]
  - ask: Was ist ein Kōhanga Reo?
    options: [Ein geschnitztes Kanu, Ein Willkommenslied, Ein Sprachnest, Eine Petition]
say:
  Taniwha: Tanifa
  Whātaitai: Fahtaitai
