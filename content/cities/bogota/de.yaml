name: Bogotá
tagline: Hoch in den Anden und ausgesucht höflich
chapters:
  origins:
    title: Drei Eroberer, eine Hochebene
    body: |
      Gonzalo Jiménez de Quesada verließ 1536 mit achthundert Soldaten die Karibikküste. Keine zweihundert lebten noch, als er eine kühle grüne Ebene in zweitausendsechshundert Metern Höhe erreichte. Sie gehörte den Muisca, Bauern, die Salz und Smaragde gegen Gold tauschten. Er stürzte ihren Herrscher, nahm, was er konnte, und gründete 1538 einen Ort aus zwölf Hütten.

      Monate später taumelte von Osten eine zweite Expedition herein, geführt von dem Deutschen Nikolaus Federmann. Dann kam aus Quito eine dritte, unter Sebastián de Belalcázar, mit einer Schweineherde. Jeder hatte geglaubt, allein zu sein.

      Eine Schlacht schien sicher. Doch Quesada war Jurist, und die drei segelten zum Prozessieren nach Spanien. Keiner bekam die Statthalterschaft. Seitdem ist Bogotá voller Anwälte.
  food:
    title: Warum es drei Kartoffeln braucht
    body: |
      Bogotá liegt nah am Äquator, und um vier Uhr nachmittags willst du Suppe. Die Antwort der Stadt auf ihren eigenen Nieselregen heißt Ajiaco.

      Er braucht drei Kartoffelsorten, jede mit eigener Aufgabe. Die feste Sabanera behält ihre Form. Die mehlige Pastusa wird an den Rändern weich. Die kleine gelbe Criolla zerfällt ganz und bindet. Dazu kommen Huhn, ein Stück Maiskolben und das, was ihn zum Ajiaco macht, eine Handvoll Guascas. Das Kraut schmeckt leicht nach Artischocke. In Europa jätet man es als Unkraut, auf Deutsch heißt es Franzosenkraut.

      Die Schale ist aus schwarzem Ton, Sahne, Kapern und Avocado nimmst du dir selbst. Kolumbianer im Ausland betteln Besucher um getrocknete Guascas an, während sie vor der Tür aus dem Pflaster wachsen.
  hiddenGems:
    title: Gold für die, die nicht hinausdurften
    body: |
      Nahe dem Präsidentenpalast steht eine schlichte Steinmauer, die nichts verspricht. Geh durch die Tür, und du stehst in einer Schmuckschatulle. Das Gewölbe ist mit vergoldeten Blumen übersät, jedes Stück Wand mit Heiligen und Erzengeln.

      Dies war die Kirche des Klosters Santa Clara, vollendet 1647. Die Nonnen traten fürs Leben ein, oft als Mädchen, mit einer Mitgift der Familie. Die Messe hörten sie hinter den Holzgittern am Ende, und sie gingen durch Gänge in den Mauern, sodass die Stadt nur ihre Stimmen kannte.

      Starb eine angesehene Schwester, malte man sie liegend mit einer Blumenkrone, endlich zur Hochzeit geschmückt. In den 1860er Jahren wurde der Orden vertrieben, heute ist die Kirche ein Museum. Stell dich eine Minute hinter das Gitter.
  legends:
    title: Der Alte, der den Stöpsel zog
    body: |
      Die Muisca erzählten, der Gott Chibchacum sei einmal zornig auf sie geworden und habe die Flüsse auf die Ebene von Bogotá gelenkt, bis sie ein See war. Die Menschen flohen auf die Berge und riefen Bochica an, den bärtigen alten Lehrer, der ihnen das Weben gezeigt hatte.

      Er erschien auf einem Regenbogen und schleuderte seinen goldenen Stab gegen die Felsen am Rand der Hochebene. Sie barsten, und die Flut stürzte in einem Satz hinaus, als Tequendama-Fall. Zur Strafe muss Chibchacum die Welt tragen. Wechselt er die Schulter, bebt die Erde.

      Geologen stimmen mehr davon zu, als du denkst. Die Ebene ist wirklich der Grund eines uralten Sees. In einem nassen April wollen manche Straßen dorthin zurück.
  language:
    title: Schenken Euer Gnaden mir einen Kaffee?
    body: |
      In Bogotá kauft niemand einfach etwas. Man sagt me regala, schenken Sie mir, und dann bezahlt man. Oft geht es um einen tinto, der in Spanien ein Rotwein wäre und hier ein kleiner schwarzer Kaffee ist.

      Die Stadt pflegt eine umständliche Höflichkeit. Man siezt sich unter Brüdern und unter Liebenden, und man siezt sogar den Hund. Darüber steht sumercé, abgeschliffen aus su merced, Euer Gnaden. In der Kolonialzeit nannten Diener so ihre Herren. Heute sagt es die Marktfrau zum Kunden und der Sohn zur Mutter, aus reiner Zärtlichkeit.

      Muss dich jemand ein wenig stören, beginnt er mit qué pena con usted, welchen Kummer empfinde ich vor Ihnen. Vielleicht will er bloß aus dem Bus aussteigen.
landmarks:
  plaza-de-bolivar:
    name: Plaza de Bolívar
    teaser: Vier Seiten, vier Gewalten und ein Haus mit zerbrochener Vase.
    story: |
      Dreh dich langsam, und du hast Kathedrale, Kongress, Rathaus und Gerichte. Der Justizpalast ist neu, denn der alte brannte 1985, als Guerilleros ihn besetzten und die Armee ihn stürmte. Rund hundert Menschen starben. Such nun an der Ecke das weiße Haus mit den grünen Balkonen. 1810 löste dort ein inszenierter Streit um eine Blumenvase den Kampf um die Unabhängigkeit aus.
  monserrate:
    name: Monserrate
    teaser: Die ganze Stadt liegt unter dir, falls du noch Luft zum Schauen hast.
    story: |
      Du bist auf über dreitausendeinhundert Metern, also geh langsam. Seit dem 17. Jahrhundert steigen Pilger herauf, manche auf Knien. Hinter dem Altar liegt der Gefallene Herr, ein geschnitzter Christus, dessen Haar nach Meinung der Gläubigen noch wächst. Tritt dann an die Brüstung. Vor dir liegt eine Stadt mit rund acht Millionen Menschen. Hinter dir ist nichts als Wald.
  san-carlos-palace:
    name: Palacio de San Carlos
    teaser: Such das Fenster, aus dem der Befreier sprang.
    story: |
      Such an der Mauer ein Fenster mit lateinischer Tafel. In einer Septembernacht 1828 drangen Verschwörer ein, um Simón Bolívar zu töten. Seine Geliebte Manuela Sáenz redete ihm den Kampf aus, schickte ihn durch dieses Fenster und trat den Männern selbst entgegen. Er fror stundenlang unter einer Brücke. Danach nannte er sie die Befreierin des Befreiers. Heute sitzt hier das Außenministerium.
quiz:
  - ask: Wie viele Expeditionen trafen auf der Hochebene von Bogotá zusammen?
    options: [Zwei, Drei, Fünf, Sieben]
  - ask: Welches Kraut gibt dem Ajiaco seinen Geschmack?
    options: [Guascas, Basilikum, Dill, Koka]
  - ask: Wo hörten die Nonnen von Santa Clara die Messe?
    options: [Auf dem Dach, Im Garten, Hinter Gittern, In der ersten Bank]
  - ask: Was schuf Bochica der Sage nach, um die Flut abzulassen?
    options: [Einen Kanal, Einen Vulkan, Einen Tunnel, Einen Wasserfall]
  - ask: Was ist in Bogotá ein tinto?
    options: [Ein Rotwein, Ein Taxi, Ein schwarzer Kaffee, Ein Regenschauer]
say:
  Ajiaco: Achiako
  Chibchacum: Tschibtschakum
  Bochica: Botschika
