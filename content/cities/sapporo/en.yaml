name: Sapporo
tagline: Wide streets, deep snow and steam on the windows
chapters:
  origins:
    title: Three words from the saddle
    body: |
      Sapporo feels oddly American, and there is a reason. In 1869 Japan's new government, nervous about Russia, set out to colonise Hokkaido. It drew a grid across a plain where the Ainu had long fished for salmon, and soon took away their right to do so. For advice on cold farming, it sent to Massachusetts.

      William Clark came in 1876 to start an agricultural college. He stayed about eight months. He replaced a list of school rules with one, be a gentleman, and took his students botanising in the snow.

      When he left, they rode with him for miles. He shook each hand, mounted his horse and, as they remembered it, called out, “Boys, be ambitious!” At home he lost everything in a mining venture. In Japan, every schoolchild knows his name.
  food:
    title: An idea from a magazine
    body: |
      After the war, a cook named Morito Omiya ran a small noodle shop in Sapporo, Aji no Sanpei. One day, the story goes, he read in Reader's Digest that the head of a Swiss soup company thought the Japanese were neglecting their own miso. Omiya took it personally.

      He tried pastes from all over the country on his regulars. By the middle of the nineteen fifties he had miso ramen. The vegetables are tossed in a flaming wok, the noodles are yellow and crinkled, and a film of lard holds in the heat. In a city that gets five metres of snow, that matters.

      Eat it after midnight in Ramen Alley, in Susukino, with your glasses steamed up. Then do as the locals do, and finish the night with an ice cream parfait.
  hiddenGems:
    title: The sculptor who chose the rubbish dump
    body: |
      In March 1988, Sapporo showed the sculptor Isamu Noguchi some possible sites for a work. One was the municipal dump, in a bend of marsh on the edge of town. He was eighty-three. He put on boots, walked out among the blowing litter, and said that this was the job for him.

      For more than fifty years he had dreamed of shaping the earth itself into a playground. New York had turned him down again and again. He finished the model in November, and died in December.

      The city built it anyway, which took seventeen years. Moerenuma Park has a glass pyramid, cooled in summer by stored snow, and a perfectly smooth mountain. In winter, children go down it on sledges, shrieking, over one of the largest sculptures anywhere.
  legends:
    title: The people under the leaves
    body: |
      In summer, along the streams around Sapporo, butterbur grows leaves as big as umbrellas. The Ainu say that a small people once lived beneath them. They were the Korpokkur, and their name means just that.

      They were good neighbours, but shy. They came at night and passed gifts of fish and venison through the window, so that only a hand was ever seen. One young man could not bear his curiosity. He waited in the dark, seized the hand, and pulled inside a tiny, beautiful woman with tattoos. She wept. Her people were so offended that they left the country forever.

      In the eighteen eighties, Japanese scholars began a long and serious quarrel about whether they had existed. The Ainu storytellers had been making a different point, about manners.
  language:
    title: It got itself pressed
    body: |
      The name Sapporo means nothing in Japanese. It is Ainu, and is usually traced to sat poro pet, the great dry river. Very few people now speak that language fluently, but everyone here speaks its place names.

      Settlers came from all over Japan, so the city believes that it has no dialect. Then its children move to Tokyo, and are laughed at. They say that they are putting on gloves with the verb for trousers. They say namara for very, and shibareru for cold that hurts.

      Best of all is a little ending that removes all blame. If you hit the wrong button in a lift, you can say osasatta. It means that the button came to be pressed, through no wish of yours. The rest of Japan has nothing so useful.
landmarks:
  clock-tower:
    name: Sapporo Clock Tower
    teaser: Japan's favourite disappointment deserves a second look.
    story: |
      Visitors joke that it is smaller than in the photographs, but it was the offices that grew. This white wooden hall was built in 1878 for the drills of the agricultural students. The clock came from Boston, and proved too big for its turret, so they rebuilt the turret. It still runs on weights, which are boxes of river stones. Find the red stars, the pioneers' North Star.
  beer-museum:
    name: Sapporo Beer Museum
    teaser: A teenager ran away to sea, and came home knowing how to brew.
    story: |
      Seibei Nakagawa left Japan at seventeen, when that was still a crime, and ended up learning to brew in Germany. In 1876 he became the first brewmaster in Sapporo, where hops grew wild and ice was free. These red brick halls began as a sugar factory. Look for the red star on the tall chimney, and go inside for a copper kettle the size of a small house.
quiz:
  - ask: What did William Clark call out as he left?
    options: ["Boys, be ambitious", "Go north, young man", Remember the snow, Keep the fires burning]
  - ask: What keeps miso ramen hot?
    options: [A stone bowl, A wooden lid, A film of lard, A candle underneath]
  - ask: What was Moerenuma Park before?
    options: [A coal mine, An airfield, A dairy farm, A rubbish dump]
  - ask: Why did the Korpokkur leave?
    options: [The salmon vanished, The winter was too long, Their leaves were cut, A man seized one of them]
  - ask: From which language does the name Sapporo come?
    options: [Russian, Ainu, Korean, Chinese]
