name: Riga
tagline: Golden roosters, stone faces and a million songs
chapters:
  origins:
    title: The bishop's monopoly
    body: |
      Bishop Albert came from Bremen with a fleet of crusaders and a head for business. In 1201 he founded Riga at an old harbour of the Liv people, near the mouth of the Daugava. He also got the pope to forbid merchants to use the rival port.

      It worked. Wax, furs and flax came down the river, and Riga joined the Hanseatic League. Poland, Sweden and Russia took turns to own it, but for nearly seven centuries the town hall went on speaking German. Latvians carried the sacks.

      Then, around 1900, the port boomed, and country people flooded in. Hundreds of Art Nouveau houses went up, and for the first time many had Latvian architects. Look for pine cones and folk patterns among the goddesses. That is a nation signing its capital.
  food:
    title: Medicine, allegedly
    body: |
      It comes in a clay bottle, it is as black as tar, and your host will watch your face while you drink it. Riga Black Balsam is traced to a pharmacist, Abraham Kunze, and the year 1752.

      The recipe is secret, but is known to involve wormwood, valerian, gentian and birch buds, and it is stronger than vodka. The story goes that Catherine the Great fell ill while passing through, that her own doctor was helpless, and that Kunze's drops had her up at once. Latvian grandmothers still prescribe it for colds, stomachs and disappointment.

      Beginners should wait for a freezing night, find a cellar bar in the old town, and have it in hot blackcurrant juice. The first sip is a mistake. By the third, you can feel your feet again.
  hiddenGems:
    title: Under the woodshed
    body: |
      On the island of Ķīpsala, at the end of a tiny lane, stands something like a black, upturned boat. Next to it lived a dock worker named Žanis Lipke, who had done a little smuggling in his time.

      During the German occupation, he had a job fetching Jewish labourers from the ghetto. He began returning fewer than he took. Friends put on yellow stars to make up the count. Under his woodshed he dug a bunker, three metres by three, and his wife Johanna somehow fed whoever was in it. With their helpers they saved more than fifty people, in a city where nearly all the Jews were murdered.

      Inside the memorial, you climb through the dark and look down a shaft at the bunks. None of the neighbours ever told.
  legends:
    title: Never say it's finished
    body: |
      Once every hundred years, they say, something climbs out of the Daugava at midnight. Some call it a spirit and some a devil. It stops the first person it meets, and asks a simple question. Is Riga ready yet?

      Every child here knows the answer. You must say no, they are still building. The creature sighs and slides back under the water for another century. But if anyone should ever say yes, the river will rise and the whole city will sink, spires, roosters and all.

      So should a dripping stranger approach you on the embankment, you know what to do. The legend has proved a great comfort to the city council. Whenever a street is dug up for the third summer running, people shrug and say that at least they are safe.
  language:
    title: A cupboard full of songs
    body: |
      One of Latvia's greatest treasures is a piece of office furniture. It stands in the National Library, and its shallow drawers hold more than a quarter of a million slips of paper. On them are dainas, folk songs of four lines, about the sun, the bees, weddings and work.

      For centuries these were what Latvian had instead of books. Krišjānis Barons spent decades sorting them, on slips cut to fit cigarette paper boxes. The language that they preserve is one of only two Baltic tongues left. Sun is saule, and thank you is paldies.

      It is a language that insists on adopting you. Foreign names are respelled by sound and given proper endings, so that Shakespeare becomes Viljams Šekspīrs. If you are a man, expect to go home with an extra S.
landmarks:
  freedom-monument:
    name: Freedom Monument
    teaser: Laying flowers here could once get you arrested.
    story: |
      The copper woman holding up three stars is known to everyone as Milda. The stars are Latvia's historic regions, and the public paid for her by donation in 1935. The Soviet authorities never quite dared to pull her down, but they watched who came near. People joked that she was a travel agent, since one bouquet got you a ticket to Siberia. Now there are always flowers.
  st-peters:
    name: Saint Peter's Church
    teaser: Its builders foretell the future by dropping a glass.
    story: |
      When a new spire was finished in the eighteenth century, the story goes, the builder drank a toast astride the rooster and dropped his glass. The more pieces, the more centuries it would stand. It landed in straw. Shellfire burned the tower in 1941. Today's spire is steel, with a lift inside, and this time they made sure that the glass shattered.
  central-market:
    name: Central Market
    teaser: These roofs were made for Zeppelins, and now shelter herring.
    story: |
      Look up at the steel ribs. They come from airship hangars that the German army left in western Latvia after the First World War. Riga bought them, used the top parts, and opened five pavilions in 1930. Walk through to the fish hall for smoked eel and lampreys in jelly. Among the vegetables, it is quite normal to taste the sauerkraut before buying.
quiz:
  - ask: Where did Bishop Albert come from?
    options: [Stockholm, Bremen, Kraków, Novgorod]
  - ask: What is Black Balsam mixed with on cold nights?
    options: [Blackcurrant juice, Birch sap, Warm milk, Dark beer]
  - ask: Where did Žanis Lipke hide people?
    options: [In a church tower, Under his woodshed, On a barge, In a brewery]
  - ask: What happens if someone says that Riga is finished?
    options: [The bells crack, The roosters fly off, The river freezes, The city sinks]
  - ask: What are dainas?
    options: [Amber beads, Rye loaves, Short folk songs, Patterned mittens]
say:
  Ķīpsala: Keepsala
  Žanis: Zhanis
  Šekspīrs: Shekspeers
