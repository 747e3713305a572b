name: Tokio
tagline: Das Fischerdorf, das nie aufhörte zu wachsen
chapters:
  origins:
    title: Japans längster Arbeitsweg
    body: |
      Als der Kriegsherr Tokugawa Ieyasu 1590 ankam, war Edo eine schäbige Burg am Rand eines Sumpfes. Er ließ einen Hügel abtragen und in die Bucht schütten, und ab 1603 regierte er als Shogun von hier aus Japan.

      Seine Erben sicherten den Frieden mit einer List. Die Fürsten mussten jedes zweite Jahr in Edo verbringen und Frau und Erben dauerhaft dort lassen. Das Hin und Her mit Hunderten Gefolgsleuten ließ wenig Geld für Aufstände übrig. Es lockte auch Zimmerleute, Köche und Schauspieler an, und im 18. Jahrhundert lebte hier eine Million Menschen.

      1868 wurde Edo in Tokio umbenannt, die östliche Hauptstadt. Doch die alten Landstraßen treffen sich noch immer an der Brücke Nihonbashi, wo eine Platte den Kilometer null markiert.
  food:
    title: Sushi für Eilige
    body: |
      Die stillste, feierlichste Mahlzeit Tokios aß man anfangs im Stehen auf der Straße. Älteres Sushi musste Tage oder Monate gären. Edo, voller lediger Arbeiter, konnte nicht warten.

      Etwa in den 1820er Jahren begannen Händler, gesäuerten Reis in der Hand zu formen und Fisch daraufzulegen. Als Erfinder gilt oft der Koch Hanaya Yohei. Die Stücke waren zwei- bis dreimal so groß wie heute, und der Stil hieß Edomae, vor Edo, nach der Bucht, aus der die Ware kam. Eis gab es nicht, also wurde der Fisch gesalzen, gegart oder in Sojasoße eingelegt.

      Thunfisch galt als zweitklassig, und sein fetter Bauch, der am schnellsten verdarb, landete oft im Abfall. Dieses Stück ist Toro. Heute senkt man die Stimme, wenn es serviert wird.
  hiddenGems:
    title: Die Treppe hinab nach Todoroki
    body: |
      In einem ruhigen Wohnviertel von Setagaya, wenige Minuten von einem kleinen Bahnhof, führt neben einer roten Brücke eine Treppe in die Tiefe. Steig hinunter, und der Verkehr verstummt, die Luft wird kühler.

      Das ist das Todoroki-Tal, die einzige natürliche Schlucht in Tokios dreiundzwanzig Bezirken. Sie ist etwa einen Kilometer lang, gegraben vom Flüsschen Yazawa und überdacht von Zelkoven und Eichen. Aus den Ufern sickern Quellen. Vor rund dreizehn Jahrhunderten schlug man Grabkammern in den Hang. Gegen Ende, unterhalb eines Tempels, speien zwei Drachenköpfe Wasser, dessen Tosen dem Ort den Namen gegeben haben soll.

      Und die rote Brücke? Sie heißt Golfbrücke, nach einem längst verschwundenen Golfplatz. Auch den hat die Schlucht überlebt.
  legends:
    title: Der Kopf, der nicht umziehen will
    body: |
      Zwischen den Banktürmen von Otemachi, auf einem der teuersten Böden Japans, steht auf einem kleinen Grundstück nichts als ein Grabstein. Niemand mag dort bauen.

      Er gehört Taira no Masakado, einem Krieger, der sich zum neuen Kaiser ausrief und 940 fiel. Sein Kopf wurde in Kyoto ausgestellt. Dort, so die Sage, wollte er nicht verwesen, schrie nach seinem Körper, flog schließlich heimwärts und stürzte hier zu Boden. Nach dem Erdbeben von 1923 stellte das Finanzministerium Büros auf die Stelle. Der Minister starb, und man gab Masakado die Schuld. Später soll eine amerikanische Planierraupe umgekippt sein.

      Angestellte bringen noch immer Blumen. Wer weit weg versetzt wird, betet hier um gute Heimkehr, denn Masakado schaffte die Reise sogar ohne Körper.
  language:
    title: Kinder von Edo
    body: |
      Frag einen alten Tokioter Handwerker nach Hibiya, und er schickt dich vielleicht zu etwas, das wie Shibuya klingt. Im Zungenschlag der Altstadt wird hi zu shi. Der Osten, higashi, heißt dann shigashi.

      So spricht Shitamachi, die Unterstadt am Sumida, Heimat der Handwerker und Fischhändler. Es klingt schnell und derb, und die Vokale werden platt, aus sugoi, toll, wird sugee. Wer wirklich so redet, ist ein Edokko, ein Kind von Edo, wozu es traditionell drei Generationen braucht. Das Hochjapanische stammt dagegen aus Yamanote, von den Hügeln der Samurai.

      Der Akzent verblasst, aber bei den Rakugo-Erzählern in Asakusa hörst du ihn noch. Ihre Helden sind hitzig, großzügig und pleite. Ein Edokko, sagt das Sprichwort, behält sein Geld nie über Nacht.
landmarks:
  tokyo-tower:
    name: Tokyo Tower
    teaser: Orange und Weiß trägt er den Piloten zuliebe.
    story: |
      Die Form stammt aus Paris, die Farben stammen aus dem Luftfahrtgesetz, das orange und weiße Streifen verlangte. Der Turm wurde 1958 als Fernsehsender für die Region fertig und misst dreihundertdreiunddreißig Meter, etwas mehr als sein französischer Vetter. Schau zur Spitze. Stahl war knapp, und ein Teil dessen, was dort oben verbaut ist, war Schrott amerikanischer Panzer aus dem Koreakrieg.
  meiji-shrine:
    name: Meiji-Schrein
    teaser: Dieser uralt wirkende Wald wurde von Hand gepflanzt.
    story: |
      Sieh dir vor dem Schrein erst den Wald an. Hier war weitgehend offenes Land, bis aus ganz Japan rund hunderttausend Bäume kamen, zum Gedenken an Kaiser Meiji und die Kaiserin. Der Schrein öffnete 1920, und Förster planten den Wald so, dass er sich selbst erneuert. Such im Hof zwei Kampferbäume, die ein heiliges Seil verbindet. Man nennt sie Mann und Frau.
  hachiko:
    name: Hachiko-Statue
    teaser: Ganz Shibuya wartet neben dem Hund, der am längsten wartete.
    story: |
      Achte auf das hängende linke Ohr. Der Akita Hachiko holte seinen Herrn, Professor Ueno, an diesem Bahnhof ab. 1925 starb der Professor bei der Arbeit, und der Hund kam noch fast zehn Jahre lang. Er war sogar bei der Enthüllung seines eigenen Denkmals dabei. Jenes wurde im Krieg eingeschmolzen, dieses stammt von 1948. Sieh dich um. Alle hier warten auf jemanden.
quiz:
  - ask: Was verlangten die Shogune von Japans Fürsten?
    options: [Jedes Jahr ein Schiff zu bauen, Niederländisch zu lernen, Jedes zweite Jahr in Edo zu leben, Die Schwerter abzugeben]
  - ask: Welches Stück warf man im alten Edo oft weg?
    options: [Thunfischbauch, Aalfilet, Garnelenschwanz, Brassenbäckchen]
  - ask: Wonach ist die rote Brücke in Todoroki benannt?
    options: [Nach einem Drachen, Nach einer Prinzessin, Nach einer Brauerei, Nach einem Golfplatz]
  - ask: Wie kam Masakados Kopf der Sage nach an seinen Platz?
    options: [Er schwamm, Eine Krähe trug ihn, Er flog, Ein Mönch brachte ihn]
  - ask: Wie viele Generationen machen traditionell einen Edokko?
    options: [Zwei, Drei, Fünf, Sieben]
say:
  Edomae: Edoma-e
  Hachiko: Hatschiko
