name: Algiers
tagline: A white staircase down to the sea
chapters:
  origins:
    title: The case of the missing islands
    body: |
      Algiers means the islands, and so does Algeria. Look out from the seafront, and you won't see any.

      They were there in the tenth century, when the Berber prince Bologhine ibn Ziri founded a town on the ruins of Roman Icosium. They were there in 1510, unfortunately, when Spain put a fort on the largest, with its cannon pointing at people's front doors. The townsfolk called in two corsair brothers for help. The Barbarossas came, murdered the local ruler and stayed.

      In 1529 the younger, Khayr al-Din, took the fort. He had its stones tipped into the sea by Christian captives, making a causeway that tied the islets to the shore. That gave him a harbour, from which Algiers alarmed Europe for three hundred years. The islands are still there. You walk on them.
  food:
    title: A feast in white
    body: |
      Much of Algeria likes its sauces red and hot. The capital considers that a little obvious. Its great dish, rechta, is as white as the city itself.

      It begins with noodles of semolina dough, cut as fine as ribbon and steamed, like couscous, over the pot. In the pot are chicken, chickpeas and long turnips, in a pale broth with onion and a breath of cinnamon. Old Casbah families trace such manners to ancestors from Muslim Spain. They serve it at weddings and on the Prophet's birthday, when the stairways crackle with firecrackers.

      On the table there will be a bottle of Hamoud Boualem, from a firm that has been making lemonade here since 1878. Emigrants in Marseille and Montreal buy it by the crate, mostly for the homesickness.
  hiddenGems:
    title: The cave before the windmills
    body: |
      On a hillside in Belouizdad, hemmed in by flats and traffic, is a shallow cave with a small monument. By tradition, this is where world literature had a very narrow escape.

      In 1575 corsairs captured a Spanish soldier with a ruined left hand. He was carrying letters from important people, so they set his ransom far too high. His name was Miguel de Cervantes. Two years later he hid some fourteen fellow captives in a garden cave, fed them for months, and arranged for a boat. They were betrayed. Brought before the governor, he insisted that he alone was to blame, and for some reason was not executed.

      He tried four escapes in five years, before friars bought him out. Much later he wrote about a man who never knows when he is beaten.
  legends:
    title: The princess and the mirror
    body: |
      In the lower Casbah stands a palace called Dar Khedaoudj el Amia, the house of Khedaoudj the blind. She was the daughter of a high official of the dey, and the lanes have never stopped talking about her.

      She was so beautiful, they say, that her father brought her a marvellous mirror from his travels. She could not leave it. She changed her dress and her hair all day long, and lined her eyes with more and more kohl, until one morning she looked and saw nothing. Some blame the kohl, and some the dazzle of her own face.

      Her father gave her the palace, so that she would always be safe. It is now a museum of folk arts, all tiles and twisted marble columns. There are mirrors in it. Don't linger.
  language:
    title: The men who hold up the walls
    body: |
      Take the Arabic word for wall, hit. Add the French ending for a profession, as in dentiste. You get hittiste, a young man with no job, who leans on a wall all day as though it might otherwise fall.

      That is the speech of Algiers in one word. It is Arabic with Berber bones, some Turkish, and any amount of French, bent until it fits. A car is a tonobil. Wesh rak means how are you, and the wesh has crossed the sea into French slang. Everyone is kho, brother.

      For its tender side, listen to chaabi, the music that grew up in the cafés of the Casbah, and is still played at weddings until dawn. There the city goes by its pet name, El Bahdja. It means the joyful one.
landmarks:
  notre-dame-d-afrique:
    name: Notre-Dame d'Afrique
    teaser: Read the sentence behind the altar.
    story: |
      The basilica has stood on this cliff since 1872, with a band of blue tiles round its walls and a dark bronze Virgin inside. Above her, an inscription asks Our Lady of Africa to pray for us and for the Muslims. Many of the visitors are Muslim, and call her Madame l'Afrique. Look for the model boats, left by people whom the sea gave back.
  martyrs-memorial:
    name: Martyrs' Memorial
    teaser: Three concrete palm leaves, visible from the whole bay.
    story: |
      Stand underneath and look up, to where the three fronds meet some ninety metres above you. At the foot of each stands a soldier. The monument opened in 1982, twenty years after independence from France, and honours the dead of a war that lasted nearly eight years and touched almost every family. From the edge of the terrace you can see what they were fighting for.
  palace-of-the-dey:
    name: Palace of the Dey
    teaser: Here a fly whisk changed the history of two countries.
    story: |
      Inside this citadel at the top of the Casbah, look for a small wooden pavilion on an upper gallery. There, by tradition, Hussein Dey received the French consul in 1827 and asked about an old unpaid debt for wheat. The reply was insolent, and the dey struck him with his fly whisk. Three years later France used the insult to invade. It stayed for 132 years.
quiz:
  - ask: What does the name Algiers mean?
    options: [The white, The stairs, The islands, The fortress]
  - ask: Which vegetable goes into rechta?
    options: [Turnip, Tomato, Aubergine, Red pepper]
  - ask: Who hid fellow captives in a cave in Algiers?
    options: [Daniel Defoe, Miguel de Cervantes, Lope de Vega, Molière]
  - ask: Which gift was the undoing of Khedaoudj?
    options: [A necklace, A mirror, A falcon, A lute]
  - ask: What is a hittiste?
    options: [A pop singer, A bricklayer, A taxi driver, A jobless young man]
say:
  hittiste: heeteest
  Khedaoudj: Khedowj
  chaabi: shahbee
