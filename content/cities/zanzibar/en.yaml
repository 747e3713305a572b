name: Zanzibar
tagline: Coral walls, carved doors and the scent of cloves
chapters:
  origins:
    title: The sultan who moved house
    body: |
      Around 1840, the ruler of Oman did something remarkable. He moved his capital from Muscat to an island off Africa. Seyyid Said was following the monsoon, which had carried dhows to this Swahili shore for centuries.

      He had the island planted with cloves. Merchants from Arabia and India built tall houses of coral rock, with carved doors to advertise their fortunes, and Stone Town took shape. Those fortunes rested on ivory and on enslaved people, who picked the cloves or were sold overseas.

      Then Britain took control. When a sultan defied it in 1896, the war lasted about thirty-eight minutes. The last sultan fled a bloody revolution in 1964, and Zanzibar joined Tanganyika. Listen to the name Tanzania, and you can hear both.
  food:
    title: A pizza no Italian would know
    body: |
      As the sun drops into the sea, cooks set up their tables in the Forodhani Gardens. The name means at the customs house, and everything that once passed through this port seems to have landed on the grill.

      Ask for a Zanzibar pizza. The cook stretches dough very thin, fills it with minced meat, onion, egg and mayonnaise, folds it up and fries it. Then try urojo, a tangy yellow soup sharpened with mango, crowded with potatoes and Indian-style fritters. People also call it Zanzibar mix.

      To drink, there is sugar cane, crushed in front of you with ginger and lime. Take your glass to the sea wall. Half the town is already sitting there, and nobody is in a hurry.
  hiddenGems:
    title: The palace of the runaway princess
    body: |
      Just north of town, beside the sea, stand the roofless walls of Mtoni Palace. You can still trace its courtyard and its baths. Around a thousand people once lived here, with peacocks and gazelles wandering among them.

      We know because of a girl born here in 1844. Princess Salme, a daughter of the sultan, secretly taught herself to write, using a camel's shoulder blade as a slate. Later she fell in love with a German merchant, fled on a British warship, and became Emily Ruete of Hamburg.

      Widowed young, she wrote her Memoirs of an Arabian Princess, which bring these empty rooms to life. She died in Germany in 1924. Buried with her was a little bag of sand from Zanzibar.
  legends:
    title: The witches' leopards
    body: |
      Zanzibar once had a small leopard of its own. According to island belief, it also had owners.

      Certain sorcerers, villagers said, kept leopards hidden in the bush. They fed them, bred them and sent them out at night to frighten a neighbour or kill his goats. So a leopard seen near a house was surely on an errand. After the revolution of 1964, a famous witch finder named Kitanzi led a campaign against the animals and their supposed keepers.

      The story helped destroy its own subject. Most scientists now think the leopard is extinct, and the town's museum was left with a faded, stuffed specimen. Yet around Jozani Forest, people still report sightings. If you cannot find one, some say, its keeper is hiding it well.
  language:
    title: Read my dress
    body: |
      When standard Swahili was chosen around 1930, the model was Kiunguja, the speech of Zanzibar Town. It is a Bantu language with a sailor's luggage. Kitabu, a book, came from Arabic. Meza, a table, came from Portuguese.

      Here people wear it, too. The kanga, a bright cotton wrap, carries a printed saying along its edge. A woman may choose hers with great care, to thank a friend or warn a rival without opening her mouth. One well-loved proverb runs haraka haraka haina baraka. Hurry, hurry has no blessing.

      You can obey it on a baraza, the stone bench built along the front of a house. The word also means a council. In Stone Town, sitting down and talking things over are the same thing.
landmarks:
  old-fort:
    name: Old Fort
    teaser: These battlements have guarded soldiers, prisoners and a tennis club.
    story: |
      Look closely at the rough brown walls, which are made of coral rock. The Omanis raised this fort around 1700, after driving out the Portuguese, on the site of a Portuguese church. It later served as a prison, a railway depot and even a ladies' tennis club. Step inside to find the open-air theatre, where musicians now hold the fort on festival nights.
  christ-church:
    name: Christ Church Cathedral
    teaser: A cathedral built on the very ground where people were sold.
    story: |
      This was Zanzibar's slave market until it was closed in 1873. Anglican missionaries built their cathedral on the spot, and the altar is said to stand where the whipping post was. Inside, look for a small cross made from the tree under which David Livingstone's heart was buried. Then pause outside at the memorial, where five figures stand in a pit, with chains at their necks.
quiz:
  - ask: From which city did Seyyid Said move his capital?
    options: [Aden, Cairo, Mombasa, Muscat]
  - ask: What is urojo?
    options: [A flatbread, A coffee, A soup, A sweet]
  - ask: What was buried with Princess Salme?
    options: [A door key, A bag of sand, A peacock feather, A string of cloves]
  - ask: Which animals were sorcerers said to keep?
    options: [Leopards, Crocodiles, Eagles, Pythons]
  - ask: What is a baraza in Stone Town?
    options: [A sail, A stone bench, A drum, A cotton wrap]
