name: Dubai
tagline: A pearling creek that kept raising the stakes
chapters:
  origins:
    title: A bet on mud
    body: |
      In 1833, some eight hundred people left Abu Dhabi with Maktoum bin Butti and settled by a salty inlet. They dived for pearls, and by abolishing duties they lured merchants over from Persia. Then came the Depression, and Japanese cultured pearls, and Dubai went hungry.

      By the middle of the twentieth century, even the Creek was silting up. Ships had to unload far offshore. Sheikh Rashid wanted it dredged, at a cost far beyond his income, so he borrowed from Kuwait and sold the new land that the mud created.

      It worked. Cargo poured in, years before oil was found in 1966. The oil never amounted to much beside Abu Dhabi's, but Dubai had learned its method, which was to build first and expect company.
  food:
    title: Sound your horn for tea
    body: |
      Late at night, in Satwa or along the Jumeirah road, cars pull up outside a tiny neon-lit shop and honk. A man runs out with a paper cup. This is the cafeteria, where a labourer and the owner of a Lamborghini order the same thing.

      The drink is karak, black tea boiled hard with evaporated milk, sugar and cardamom. Its name comes from a Hindi word for strong. Many of the men who make it are from Kerala, across the Arabian Sea.

      To go with it, ask for a flaky paratha, spread with cream cheese and rolled around crushed, spicy Chips Oman. That is Indian bread and Omani crisps, eaten in a car park. People who grew up in Dubai get homesick for it.
  hiddenGems:
    title: Pink at the end of the Creek
    body: |
      Follow the Creek inland, past the last wooden dhows, and it spreads out into mudflats and mangroves. Motorways roar on every side. In the middle, hundreds of flamingos are standing about with their heads upside down.

      This is Ras Al Khor, which means the head of the creek. It has been protected since 1985, on some of the most tempting building land in Arabia. It lies on a flyway between Asia and Africa, and each winter brings sandpipers, spoonbills and greater spotted eagles, some of them from as far away as Russia.

      You watch from a hide, at the end of a screened walkway. Line up a flamingo with the Burj Khalifa behind it. Both manage remarkably well on one thin leg.
  legends:
    title: Do not answer the voice
    body: |
      Each summer, the pearling boats left Dubai for about four months. Divers went down with a clip on the nose and a stone on the foot, dozens of times a day, and at night they slept in rows on the open deck.

      That was the hour of Bu Darya, the father of the sea. Sailors described him as huge and dark, half man and half fish. Between the evening prayer and dawn, he would climb aboard and steal a sleeper. Or he would cry out from the water like a drowning man, and sink the boat that came to help.

      Crews said that verses of the Quran drove him off. A captain had reason to keep the tale alive. No lookout who believed it ever dozed.
  language:
    title: Words that came by boat
    body: |
      The Arabic of old Dubai is a cargo manifest. A window is a dreesha, from Persian. To go straight on is seeda, from Hindi. A car is a motar, and you can guess who left that one.

      The finest import stands on the rooftops. It is the barjeel, the wind tower, brought by merchant families from southern Persia. Open on four sides, it catches any breeze and drops it into the room below. Their quarter by the Creek was called Bastakiya, after their home town of Bastak, and is now known as Al Fahidi.

      Today, most residents come from abroad, and the borrowing runs the other way. Within a month, every newcomer can start a conversation with yalla, let's go, and end it with khalas, enough.
landmarks:
  burj-khalifa:
    name: Burj Khalifa
    teaser: A tower shaped to confuse the wind.
    story: |
      Follow one edge upwards and watch the terraces step back in a spiral. Because the shape keeps changing, gusts never settle into a rhythm that could rock it. The tower opened in 2010, and is eight hundred and twenty-eight metres tall. The sun sets later at the top, so during Ramadan, people on the highest floors wait a few extra minutes to break their fast.
  burj-al-arab:
    name: Burj Al Arab
    teaser: The brief was a building that anyone could draw in a few strokes.
    story: |
      Dubai wanted a symbol, and the British architect Tom Wright gave it the sail of a boat. The hotel opened in 1999, on an island made for the purpose. The white side facing the shore really is cloth, woven from glass fibre. Now find the disc near the top. It is a helipad, and Roger Federer and Andre Agassi once played tennis on it.
  dubai-fountain:
    name: Dubai Fountain
    teaser: In a land with hardly any rain, water dances.
    story: |
      This lake is artificial, and the fountain in it was designed by the Californian team behind the one at the Bellagio in Las Vegas. Since 2009 it has danced to Arabic songs, opera and pop. Watch the jets that sway like arms, each steered by a small underwater robot. The deep thump that you feel is compressed air, firing water as high as a skyscraper.
quiz:
  - ask: What did Sheikh Rashid borrow money from Kuwait to do?
    options: [Drill for oil, Dredge the Creek, Buy a pearling fleet, Build a palace]
  - ask: What is karak?
    options: [A flatbread, A date syrup, A strong milky tea, A fish stew]
  - ask: Which birds gather in their hundreds at Ras Al Khor?
    options: [Falcons, Pelicans, Peacocks, Flamingos]
  - ask: How was Bu Darya said to lure boats?
    options: [By crying like a drowning man, By lighting a lamp, By scattering pearls, By beating a drum]
  - ask: What is a barjeel?
    options: [A cargo boat, A window, A wind tower, A water jar]
