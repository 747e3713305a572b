name: Jerusalem
tagline: Pale stone, three faiths and a long memory
chapters:
  origins:
    title: It began with a spring
    body: |
      Jerusalem has no harbour and no river. It exists because of one spring, the Gihon, where people were settling more than five thousand years ago.

      Canaanites fortified it. The kings of Judah led its water inside the walls through half a kilometre of rock, and built their Temple on the hill above. The Romans destroyed the Second Temple in the year 70, a generation after Jesus was crucified here. Muslims arrived in the seventh century, honouring the place of Muhammad's night journey. The walls you see were raised by Suleiman the Magnificent.

      Divided by war in 1948, the city has been wholly under Israeli control since 1967. Israel calls it its capital, Palestinians claim the east as theirs, and most countries regard the east as occupied. Under it all, the spring still runs.
  food:
    title: Two ovens, working through the night
    body: |
      At dawn, wooden carts rattle out of the Old City piled with long loops of bread. This is ka'ak al-Quds, crusted with sesame and baked in ovens that some Palestinian families have tended for generations. It comes with a twist of paper holding za'atar for dipping. People carry it to relatives in other towns, since everyone agrees it never tastes right when made elsewhere.

      A short walk away, in Mea Shearim, other ovens stay warm from Friday evening until morning. Observant Jews may not cook on the Sabbath, so Jerusalem kugel is put in beforehand. It is a dark cake of thin noodles, burnt sugar and a startling amount of black pepper, eaten with a pickle.

      The two are seldom on one table. But if you get up early, you can smell them both.
  hiddenGems:
    title: The souvenir that never gets lost
    body: |
      In a lane just inside Jaffa Gate, priests and grandmothers wait their turn to be tattooed.

      The Razzouk family are Coptic Christians, who say that they have practised the craft for seven hundred years, first in Egypt and then here. Copts wear a small cross on the wrist, and for centuries pilgrims of many churches have left Jerusalem with a mark to prove they came. The future Edward VII of Britain got one in the city in 1862.

      Ask to see the stamps. They are blocks of olive wood, some of them centuries old, carved with Saint George or the Jerusalem cross. The design is inked, pressed on the skin and followed with the needle. Returning pilgrims often add only the year. Some forearms read like a calendar.
  legends:
    title: The field of the two brothers
    body: |
      Before there was any shrine on the hill, the story goes, there was a wheat field. Two brothers farmed it and shared the harvest equally. One had a large family and the other lived alone.

      One night the single brother thought, he has so many mouths to feed, and carried some sheaves to the other's pile. That same night the married one thought, he has nobody to care for him, and did the same. Each morning both piles were unchanged. At last they bumped into each other in the dark, arms full, and understood. That was the spot chosen for the Temple.

      The French poet Lamartine wrote the tale down in the 1830s as an Arab legend. Jewish teachers tell it as their own. In a city where so much is disputed, it belongs to both.
  language:
    title: The boy with nobody to talk to
    body: |
      In 1882 a child was born in Jerusalem whose father allowed him to hear only Hebrew. For many centuries it had been a language of prayer, books and sometimes trade, but nobody's mother tongue.

      The father was Eliezer Ben-Yehuda. The boy was slow to speak and had no playmates, and whenever he needed a word, one had to be made up. So came buba, a doll, and glida, ice cream. For many new words Ben-Yehuda looked to Arabic, Hebrew's close cousin and the language of many of his neighbours. Pious Jews were appalled at using the holy tongue to ask for the salt.

      Today both languages fill the same tram. One calls the city Yerushalayim, the other al-Quds, the holy. Their greetings, shalom and salaam, are the same word, and it means peace.
landmarks:
  dome-of-the-rock:
    name: Dome of the Rock
    teaser: All this gold shelters a bare piece of hilltop.
    story: |
      Walk around the eight sides and follow the band of script above the blue tiles. The caliph Abd al-Malik completed this shrine around 691, over an outcrop of bare rock. Muslims link it with Muhammad's ascent to heaven. Jews revere it as the site of the Temple, their holiest place. The dome owes its present gilding to King Hussein of Jordan. Only Muslims may go inside.
  tower-of-david:
    name: Tower of David
    teaser: The one person who had nothing to do with it was David.
    story: |
      Start at the bottom of the great square tower, where the huge blocks have smooth carved margins. They were laid for King Herod, two thousand years ago. Crusaders, Mamluks and Ottomans each built on top. Byzantine Christians mistook the ruin for King David's palace, and the name later wandered to the slender tower you see on postcards. That one is an Ottoman minaret.
  damascus-gate:
    name: Damascus Gate
    teaser: Its Arabic name remembers a column that vanished long ago.
    story: |
      Take a seat on the steps and admire the crown of battlements, built for Suleiman in the 1530s. Then look down to the left of the bridge. The small arch below is Roman, from the time of Hadrian, and shows how far the street has risen. A tall column once stood just inside. It is long gone, but Palestinians still call this Bab al-Amud, the gate of the column.
quiz:
  - ask: What is the Gihon?
    options: [A gate, A hill, A spring, A market]
  - ask: Which spice marks out Jerusalem kugel?
    options: [Saffron, Cardamom, Cumin, Black pepper]
  - ask: What are the Razzouk family's old tattoo stamps made of?
    options: [Camel bone, Olive wood, Bronze, Clay]
  - ask: What did the two brothers secretly carry to each other?
    options: [Sheaves of wheat, Jars of oil, Building stones, Lambs]
  - ask: What does the Hebrew word glida mean?
    options: [Ice cream, Doll, Bicycle, Newspaper]
say:
  Gihon: Ghee-hon
  glida: glee-dah
  al-Quds: al-Koods
