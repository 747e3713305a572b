name: Hanoi
tagline: A rising dragon on a low plastic stool
chapters:
  origins:
    title: The dragon and the demotion
    body: |
      In 1010 King Ly Thai To decided that his capital, wedged among limestone crags, was no place to build a future. He issued an edict praising a wide, high site on the Red River, and set off by boat. As he arrived, the chronicles say, a golden dragon rose into the sky. He named the city Thang Long, rising dragon.

      It led the country for most of eight centuries, with a royal citadel on one side and a tangle of craft guilds on the other. Then a new dynasty moved the throne to Hue. A former capital could hardly keep the imperial beast, and in 1831 it was given a plain label, Ha Noi, inside the river.

      The French made it a capital again. So, in 1945, did Ho Chi Minh. The modest name stayed.
  food:
    title: When the milk ran out
    body: |
      In 1946, with war closing in, fresh milk was hard to find in Hanoi. This was a professional difficulty for Nguyen Van Giang, who had tended bar at the grand Metropole hotel and knew what a cappuccino should look like.

      As his family tells it, he reached for an egg. He beat the yolk with sugar until it was pale and thick, and floated it on bitter robusta coffee. The result, ca phe trung, tastes like warm tiramisu. The cup comes standing in a bowl of hot water, to keep the foam from cooling, and you start with a spoon.

      His children carried on the business. Café Giang is down a passage barely wider than your shoulders, on Nguyen Huu Huan Street. There is plenty of milk in Hanoi now, and the queue is still for the egg.
  hiddenGems:
    title: What fell in the flower village
    body: |
      Ngoc Ha used to be a village of flower growers. The city has swallowed it, leaving a maze of lanes too narrow for a car. Follow them to a small green pond with a school beside it, and you will see a heap of twisted metal in the water.

      It is part of an American B-52. In December 1972 the United States bombed Hanoi for twelve days and nights, killing more than a thousand civilians. On the twenty-seventh a missile hit this aircraft, and a piece of it dropped into Huu Tiep Lake. Some of the crew died. The peace accords were signed a month later.

      The wreck has been kept where it fell. People hang out washing above it and drink iced tea beside it. Children pass on their way to class without turning their heads.
  legends:
    title: The turtle wants its sword back
    body: |
      The lake in the middle of Hanoi is named after a loan repaid. In the fifteenth century, the legend says, the Dragon King lent a magic sword to Le Loi. The blade came up in a fisherman's net, and the hilt was found in a tree. With it he drove out the armies of Ming China.

      Some time after his victory in 1428, he was boating here when a golden turtle surfaced and politely asked for it. He handed it over, and the water became Hoan Kiem, the Lake of the Returned Sword.

      The odd thing is that there really were giant turtles in it, softshells as heavy as two men. Crowds stopped the traffic whenever one came up for air. The last known one, called Great-Grandfather, died in 2016. People still glance at the water.
  language:
    title: A map you can shop from
    body: |
      Learn one word and the Old Quarter turns into a shopping list. Hang means goods, and dozens of streets begin with it, each named for the guild that worked there. Hang Bac is silver, Hang Duong is sugar and Hang Chieu is mats. Some have changed trades, but Hang Thiec still rings with tinsmiths.

      You can read the signs because Vietnamese uses Latin letters, adapted by missionaries in the seventeenth century. Saying them is another matter. Hanoi speech has six tones, one more than Saigon, and two of them crack in the throat. The syllable ma can be a ghost, a cheek, a tomb, a horse or a rice seedling.

      So take care on Hang Ma, which sells paper offerings for the dead. With the wrong tone you are asking for Ghost Street, which is not entirely wrong.
landmarks:
  temple-of-literature:
    name: Temple of Literature
    teaser: Exam results, carved in stone and carried by turtles.
    story: |
      Walk through to the third courtyard, with its square pool. On either side stand rows of stone turtles, carrying eighty-two slabs that list the men who passed the royal examinations. The temple was dedicated to Confucius in 1070, and soon became the country's academy. Notice how smooth the turtles' heads are. Generations of nervous students rubbed them for luck, until a barrier went up.
  one-pillar-pagoda:
    name: One Pillar Pagoda
    teaser: A king's dream, built in the shape of a lotus.
    story: |
      See the pillar as a stem and the curling roof as petals, and you have a lotus rising from its pond. King Ly Thai Tong is said to have dreamed of the goddess of mercy seated on such a flower, and he built her this shrine in 1049. It was blown up in 1954, as the French withdrew, and rebuilt the next year. Couples come to pray for children.
  opera-house:
    name: Hanoi Opera House
    teaser: Built for homesick colonists, and taken over by a revolution.
    story: |
      The slate roofs and tall columns were meant to make French officials feel near Paris. It opened in 1911, on a filled-in pond, with thousands of bamboo stakes beneath it. Now look at the balcony. In August 1945 a huge red flag with a gold star was unfurled there during a rally. Two days later a crowd set out from this square and took the city.
quiz:
  - ask: What does Hanoi's old name, Thang Long, mean?
    options: [Rising dragon, Red river, Northern gate, Golden lotus]
  - ask: Which shortage led to egg coffee?
    options: [Sugar, Milk, Tea, Ice]
  - ask: What lies in Huu Tiep Lake?
    options: [A temple bell, A French gunboat, A tram, Part of a bomber]
  - ask: Who asked Le Loi to return the sword?
    options: [A fisherman, A monk, A turtle, A crane]
  - ask: What does the word Hang mean in street names?
    options: [Gate, Goods, Bridge, Village]
say:
  Hue: Hway
  Nguyen: Nwin
  ca phe trung: kah feh choong
