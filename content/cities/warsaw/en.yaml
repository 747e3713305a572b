name: Warsaw
tagline: The city that rebuilt itself from paintings
chapters:
  origins:
    title: A copy, made with love
    body: |
      Warsaw was a riverside town that happened to lie between Kraków and Vilnius, so in 1596 King Sigismund III moved his court here. Two centuries later, a Venetian named Bernardo Bellotto painted its streets, down to the last gutter.

      In 1943 the Germans destroyed the ghetto. After the Warsaw Uprising of 1944, they burned and dynamited most of what was left of the city. There was talk of moving the capital. But people walked back into the ruins and started passing bricks from hand to hand.

      For the historic streets, architects used students' survey drawings and Bellotto's paintings. He had improved a façade here and there, and some of his inventions got built. So parts of Warsaw now look more like the pictures than they ever did.
  food:
    title: A cake with a road through it
    body: |
      In 1949, Warsaw opened its first great postwar project, a highway that dives in a tunnel right under the edge of the Old Town. It was called the East-West Route, or W-Z, from the Polish initials. Soon afterwards, it had a cake.

      The wuzetka is a neat cube. Two layers of dark chocolate sponge, moistened with punch and spread with jam, hold a thick band of whipped cream. Some see black asphalt with a white line down the middle. Others insist that the letters come from a confectioners' works, and the argument has never been settled.

      In years when the shops were often bare, it was the treat in every Warsaw café. Order one with tea, and attack it from the side, or the cream escapes.
  hiddenGems:
    title: A meadow on top of the books
    body: |
      Down by the Vistula, in the Powiśle district, is a long green building whose front looks like a row of giant open books. Their copper pages carry Sanskrit, Hebrew, Arabic, Greek, music and mathematics. This is the university library. Go round the side, and follow the stream uphill.

      You will find yourself on the roof, in a garden of about a hectare. Irena Bajerska designed it, and it opened in 2002. Paths and footbridges wander between beds planted in gold, silver, crimson and green. Through the skylights, you can watch students pretending to read.

      Then look across the river. The far bank was never walled in, and remains a strip of wild willow and sand. Beavers live there, in the middle of a capital.
  legends:
    title: An armed mermaid
    body: |
      Most mermaids carry a comb. Warsaw's has a sword and a shield.

      She swam up from the Baltic, says the legend, and stopped to rest below the Old Town. The fishermen noticed that someone was letting their catch out of the nets, but once they heard her sing, they forgave her. Then a rich merchant locked her in a shed, meaning to show her at fairs. A fisherman's son heard her crying and set her free. In return, she swore to defend the city.

      Her statue by the river was put up in the summer of 1939. The model was a young poet, Krystyna Krahelska. Five years later she served as a nurse in the Uprising, and was shot on its first day. The statue survived.
  language:
    title: Jars and wise guys
    body: |
      Before the war, you could tell a Warsaw native in one sentence. The street dialect borrowed from Russian, Yiddish and German, and belonged to the cwaniak, the charming wise guy in a flat cap. A tavern singer with a banjo, Stanisław Grzesiuk, kept its ballads alive.

      The war scattered those who spoke it. Scraps survive across the river in Praga, where courtyard bands still play the old songs on summer nights.

      The new Warsaw was filled by newcomers, and it has coined a word for them. They are słoiki, jars. Every Sunday evening they return from their home towns, with bags clinking full of their mothers' cooking. It began as a sneer. But most families here arrived with a jar at some point, and many now say it proudly.
landmarks:
  royal-castle:
    name: Royal Castle
    teaser: The clock was restarted at the minute when it had stopped.
    story: |
      Look up at the clock. It stopped at a quarter past eleven on a September morning in 1939, when German shells set the castle alight. Curators smuggled out paintings, doors and even pieces of plaster before the walls were blown up. For decades this was an empty space. Then Poles paid for the rebuilding themselves, and in 1974 the hands moved on from that same minute.
  holy-cross-church:
    name: Holy Cross Church
    teaser: Chopin is buried in Paris, except for one part.
    story: |
      Chopin left Warsaw at twenty and never saw it again. When he died in Paris in 1849, his sister Ludwika carried his heart home in a jar of spirits, past the Russian border guards. Go in, and find the pillar on the left of the nave. The heart is inside. The inscription quotes Saint Matthew, on how the heart is found where the treasure is.
  palace-on-the-isle:
    name: Palace on the Isle
    teaser: The last king of Poland made his home in a bathhouse.
    story: |
      This began as a nobleman's bathing pavilion, which is why the whole park is called Łazienki, the baths. Stanisław August, Poland's last king, turned it into a summer palace, and fed poets and scholars here on Thursdays. In 1944, German troops set it on fire and drilled about a thousand holes for dynamite, but never blew it up. Watch for the peacocks and red squirrels.
quiz:
  - ask: Whose paintings helped to rebuild Warsaw?
    options: [Rembrandt's, Bellotto's, Goya's, Turner's]
  - ask: What is the wuzetka usually said to be named after?
    options: [A queen, A theatre, A tram, A highway]
  - ask: Which building has a large garden on its roof?
    options: [The opera house, The central station, The university library, The parliament]
  - ask: Who locked up the mermaid, in the legend?
    options: [A merchant, A bishop, A duke, A ferryman]
  - ask: What are newcomers to Warsaw nicknamed?
    options: [Caps, Bricks, Beavers, Jars]
say:
  wuzetka: voo-zet-ka
  słoiki: swo-ee-kee
  cwaniak: tsvah-nyak
