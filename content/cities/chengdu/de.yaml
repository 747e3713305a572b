name: Chengdu
tagline: Scharfer Pfeffer, langsamer Tee
chapters:
  origins:
    title: Der Mann, der den freien Nachmittag erfand
    body: |
      Chengdu hat seit etwa dreiundzwanzig Jahrhunderten denselben Namen und dieselbe Adresse. Anfangs war sie riskant. Jedes Frühjahr brach der Fluss Min aus den Bergen und ertränkte die Ebene.

      Um 256 vor Christus löste der Statthalter Li Bing das ohne Staudamm. In Dujiangyan teilte er den Fluss mit einer Insel aus Steinen in Bambuskörben. Dann trieb er einen Kanal durch eine Felswand, indem er den Stein mit Feuer erhitzte und mit kaltem Wasser sprengte. Das Hochwasser lief auf der einen Seite ab, auf der anderen bekamen die Felder ihr Maß. Die Anlage arbeitet noch.

      Der Hunger war so gut wie abgeschafft, die Ebene hieß nun Land des Überflusses, und die Leute merkten, dass sie Zeit hatten. Seitdem sind die Teehäuser voll.
  food:
    title: Frau Chens Teint
    body: |
      In den Sechzigerjahren des 19. Jahrhunderts rasteten die Ölträger auf dem Weg nach Chengdu in einer Garküche an der Wanfu-Brücke. Sie kauften Tofu und etwas Fleisch, schöpften eine Kelle von ihrer Last und baten die Wirtin, daraus etwas zu kochen. Frau Chen hatte Pockennarben. Das Gericht heißt Mapo Tofu, Tofu der Pockennarbigen.

      Das Rot kommt von der Bohnenpaste aus Pixian, die ein Jahr oder länger in offenen Krügen gärt. Das eigentliche Ereignis aber ist der braune Staub obendrauf. Sichuanpfeffer brennt gar nicht. Er lässt die Lippen summen, mit etwa fünfzig Schwingungen pro Sekunde, wie Forscher gemessen haben.

      Taub und scharf zusammen heißt mala. Die Betäubung ist dazu da, dass du weiteressen kannst.
  hiddenGems:
    title: Das rosa Papier der Dichterin
    body: |
      Während die Menge bei den Pandas ist, geh flussabwärts in den Park am Wangjiang-Turm, wo es grün und dämmrig ist und alles knarrt. Weit über hundert Bambusarten wachsen hier, einer Frau zuliebe, die den Bambus liebte.

      Xue Tao lebte zur Tang-Zeit. Vaterlos geworden, unterhielt sie die Gäste des Statthalters und war so viel klüger als diese, dass man ihr ein Amt geben wollte. Später lebte sie allein, im Gewand einer Daoistin, und gründete ein Geschäft. Das Schreibpapier war zu groß für ihre kurzen Gedichte, also machte sie eigenes, in kleinen, tiefrosa Blättern. Tausend Jahre lang wollten die Dichter es haben.

      Etwa neunzig ihrer Gedichte sind erhalten. Bestell bei ihrem Brunnen einen Tee und bleib, bis es dunkel wird.
  legends:
    title: Die Erbin hinter dem Tresen
    body: |
      Sima Xiangru aus Chengdu stotterte, hatte kein Geld und spielte wunderbar Zither. Bei einem Eisenmagnaten zu Gast, wusste er, dass dessen verwitwete Tochter Zhuo Wenjun hinter einem Wandschirm lauschte. Also spielte er das Lied vom Phönix, der seine Gefährtin sucht. Noch in derselben Nacht lief sie mit ihm davon.

      Sein Haus enthielt, wie sich zeigte, vier Wände. Ihr Vater gab keine Münze. Da eröffneten sie, so erzählt man, in der Stadt des Alten eine Schenke, wo sie bediente und der Dichter in kurzen Hosen spülte. Halb tot vor Scham zahlte der Vater ein Vermögen, damit sie aufhörten.

      Seit zweitausend Jahren sind sie Chinas liebste Ausreißer. Die Qintai-Straße, die Straße der Zitherterrasse, heißt nach ihnen und ist passenderweise voller Juweliere.
  language:
    title: Weiche Ohren
    body: |
      Anderswo in China wäre ein Mann beleidigt, wenn du sagst, seine Frau habe das Kommando. In Chengdu strahlt er und gibt zu, ein Pa Erduo zu sein, ein Weichohr, mürbe vom jahrelangen Ziehen. So hieß auch ein Fahrrad mit Seitensitz, auf dem Ehemänner ihre Frauen zum Markt strampelten.

      Gesprochen wird ein Mandarin mit umgestellten Tönen und abgeschliffenen Ecken. N und L verwechselt man fröhlich. Plaudern heißt bai longmenzhen, die Drachentor-Formation aufstellen, als wäre Klatsch ein Feldzug. Man braucht dazu einen Bambusstuhl und etwa vier Stunden.

      Wenn der Tee stimmt und das Mahjong gut läuft, gibt es ein Wort für das alles. Bashi. Behaglicher geht es nicht.
landmarks:
  wuhou-shrine:
    name: Wuhou-Tempel
    teaser: Es ist ein Kaisergrab, doch alle kommen wegen des Beraters.
    story: |
      Das Schild über dem Tor nennt Kaiser Liu Bei, der hier begraben liegt. Niemand kümmert sich darum. Die Leute nennen den Ort nach seinem Minister Zhuge Liang, dem Meisterstrategen der Drei Reiche, dessen Name in China schlicht Genie bedeutet. Such seine Statue mit dem Federfächer. Nimm dann den geschwungenen Weg zwischen roten Mauern unter dem Bambus zum stillen Grabhügel des Kaisers.
  jinsha:
    name: Jinsha-Museum
    teaser: Bauarbeiter fanden ein verlorenes Reich und Gold, dünn wie Papier.
    story: |
      2001 förderte hier ein Bagger Elfenbein zutage. Darunter lag ein dreitausend Jahre altes Zentrum der Shu, die tonnenweise Stoßzähne hinterließen und kein geschriebenes Wort. Such den Ring aus Goldfolie, kaum breiter als deine Hand, in dem vier Vögel um die Sonne fliegen. Danach wirst du ihn überall in der Stadt sehen. Chengdu hat ihn zu seinem Zeichen gemacht.
quiz:
  - ask: Wie durchbrach Li Bing die Felswand?
    options: [Mit Schießpulver, Mit Eisenbohrern, Mit Elefanten, Mit Feuer und Wasser]
  - ask: Was bewirkt Sichuanpfeffer?
    options: [Er lässt die Lippen summen, Er färbt die Soße rot, Er bindet die Soße, Er versüßt den Atem]
  - ask: Was stellte die Dichterin Xue Tao her?
    options: [Seidenfächer, Rosa Papier, Bambusflöten, Jasmintee]
  - ask: Womit beschämte das Paar ihren Vater?
    options: [Es bettelte an seinem Tor, Es ging zur Oper, Es eröffnete eine Schenke, Es veröffentlichte seine Briefe]
  - ask: Wer heißt in Chengdu Weichohr?
    options: [Ein Klatschmaul, Ein Musikfreund, Ein folgsamer Ehemann, Ein Pandababy]
say:
  Chengdu: Tschöngdu
  Xue: Schüä
  Qintai: Tschintai
