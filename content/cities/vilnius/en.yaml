name: Vilnius
tagline: Baroque towers in a clearing in the forest
chapters:
  origins:
    title: Help wanted, all faiths
    body: |
      Vilnius enters history as an advertisement. In 1323, Grand Duke Gediminas sent letters to the trading towns of Germany, asking for merchants, blacksmiths, cobblers and doctors. He offered free passage, years without taxes, and the right to worship as they pleased.

      He ruled the last great pagan state in Europe, and crusading knights raided it almost every year. So he also wrote to the pope, hinting that he might be baptised. When envoys arrived to see it done, he explained that there had been a misunderstanding, and blamed his Franciscan secretary.

      But the settlers came. In time there were Catholics, Orthodox, Jews, Protestants and Muslim Tatars, all within a short walk. Seven centuries on, the city still counts its birthdays from that piece of junk mail.
  food:
    title: Shocking pink
    body: |
      Nothing in nature prepares you for šaltibarščiai. It is a cold soup of grated beetroot and kefir, with cucumber, dill and boiled egg, and it is the colour of bubble gum.

      The nobles of the Grand Duchy ate a grander version, sometimes with crayfish, and the poet Adam Mickiewicz, who studied in Vilnius, has his heroes spoon it up in silence. Today it signals the start of summer. It always comes with a side plate of hot potatoes, and you take a bite of one and then a spoonful of the other.

      Since 2023, the city has given it a festival. Thousands dress in pink, waiters race with full bowls, and grown adults slide down a hill into a giant dish.
  hiddenGems:
    title: A dog has the right to be a dog
    body: |
      Cross the little river Vilnia, past a mermaid in the embankment wall, and you have left Lithuania. At least, so the locals claim.

      Užupis means beyond the river. It lost its Jewish residents in the Holocaust, and decayed into one of the roughest corners of town. Artists moved in for the low rents. In the late nineties they declared a republic, whose national day is the first of April. It has a president, a bronze angel, and a parliament that meets in a bar.

      The constitution hangs in Paupio Street, on mirrored plates in dozens of languages. Everyone has the right to make mistakes. A cat is not obliged to love its owner, but must help in time of need. As you read, you see your own face.
  legends:
    title: The iron wolf
    body: |
      Gediminas had been hunting all day, the chronicle says, and had killed a great wild ox on a hill where two rivers meet. It was too late to ride home to Trakai, so he slept in the valley. He dreamed of a wolf made of iron, standing on the hill and howling with the voice of a hundred wolves.

      He took the dream to his high priest, Lizdeika, who had been found as a baby in an eagle's nest. The wolf was a castle and a city, said the priest, and the howl was its fame, which would go round the world.

      The duke began building at once. His statue in Cathedral Square includes the wolf. It has been carved, rather disappointingly, from granite.
  language:
    title: The paper brigade
    body: |
      This city answers to Vilnius in Lithuanian, Wilno in Polish and Vilne in Yiddish. Before the war, you would have heard far more of the last two. It was called the Jerusalem of Lithuania, and in 1925 it became home to YIVO, an institute that collected everything in Yiddish, down to children's jokes.

      The Nazis forced a group from the ghetto to sort those archives, for looting or for pulp. The poet Avrom Sutzkever and his friends smuggled out what they could, under their clothes. They were nicknamed the paper brigade.

      Nearly all the city's Jews were murdered. Then Stalin's officials ordered the rescued papers destroyed, and a Lithuanian librarian, Antanas Ulpis, hid them in a church. Thousands of pages were still coming to light in 2017.
landmarks:
  gediminas-tower:
    name: Gediminas Tower
    teaser: A chain of two million people began at the foot of this hill.
    story: |
      This stump of red brick is the best surviving piece of the Upper Castle. Look at the flag. The Lithuanian tricolour was banned under Soviet rule, and crowds wept when it went up here again in 1988. The next summer, about two million people joined hands in a line that ran from the square below, through Riga, all the way to Tallinn.
  bernardine-church:
    name: St. Anne's and the Bernardine Church
    teaser: The church that Napoleon is said to have wanted in his pocket.
    story: |
      The big church behind was built for friars, and has loopholes because it formed part of the city's defences. The small one in front is Saint Anne's, from about 1500. Its façade uses thirty-three shapes of brick, and flickers like a fire. Napoleon supposedly wished that he could carry it to Paris on the palm of his hand. In fact, he handed it to his cavalry.
  st-peter-and-st-paul:
    name: Church of St. Peter and St. Paul
    teaser: Two thousand white figures, and a ship in mid-air.
    story: |
      The outside gives nothing away. Inside, two Italian sculptors covered every surface with about two thousand figures in white stucco. Find the skeleton with a scythe near the door, and the chandelier shaped like a boat. The commander Michał Pac paid for it all, after the city was freed from Russian occupation. He asked to be buried under the threshold, with the words, here lies a sinner.
quiz:
  - ask: How did Gediminas attract settlers to Vilnius?
    options: [He sent letters, He held a tournament, He spread rumours of gold, He married a German princess]
  - ask: What is served beside the cold pink soup?
    options: [Pancakes, Hot potatoes, Smoked eel, Fried cheese]
  - ask: What does the name Užupis mean?
    options: [Beyond the river, Under the hill, Free town, Angel's rest]
  - ask: What was the wolf in the duke's dream made of?
    options: [Amber, Gold, Iron, Ice]
  - ask: Where did Antanas Ulpis hide the rescued Yiddish papers?
    options: [In a brewery, In a well, In a theatre, In a church]
say:
  šaltibarščiai: shal-tee-barsh-chay
  Užupis: Oo-zhoo-pis
  Mickiewicz: Mits-kyeh-vitch
