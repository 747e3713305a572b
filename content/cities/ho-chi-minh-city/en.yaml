name: Ho Chi Minh City
tagline: Two names, two seasons and two wheels
chapters:
  origins:
    title: The kitchen hand who came back as a name
    body: |
      This city has never kept a name for long. To the Khmer it was Prey Nokor, the town in the forest. In 1623 their king let the Vietnamese open a customs post there, and settlers followed until, in 1698, a mandarin arrived to make it official. Chinese refugees built the great market of Cholon next door. The French seized the place in 1859, planted tamarind trees and called it Saigon, as the locals already did.

      In 1911 a thin young man went down to the docks and signed on as a kitchen hand on a French steamer. He would become Ho Chi Minh, and he never saw the city again.

      It took his name in 1976, after the North won the war. People use that one for forms. For love songs, they still say Saigon.
  food:
    title: The grains nobody would buy
    body: |
      You smell breakfast here before you see it. At dawn, charcoal grills appear on the pavements, and the smoke of pork chops in fish sauce and sugar drifts through the traffic. They are destined for com tam, broken rice.

      The harvest of the Mekong Delta used to come by boat to the mills of Cholon. Whole grains were exported. Those that cracked were swept up and sold cheaply to dockers and porters, who found that they cooked up pleasantly dry and drank in sauce.

      Saigon dressed the dish up with shredded pork skin, a slice of steamed egg loaf and spring onion oil. It also put it on a plate with a fork and spoon, to suit foreign customers, people say. Today it is so popular that good rice gets broken on purpose.
  hiddenGems:
    title: Under the upholsterer's floor
    body: |
      In an alley off Nguyen Dinh Chieu Street, in the old Third District, stands a narrow house with a folding metal gate. Study the tiled floor. A few of the tiles lift out.

      The owner, Tran Van Lai, was a prosperous contractor who did the furnishings at the presidential palace of South Vietnam. He was also a communist agent. Under cover of fixing the drains, he dug a cellar and filled it with some two tonnes of weapons, smuggled in among baskets and hollowed planks. During the Tet Offensive of 1968, a small commando team collected them and attacked the palace. Most were killed or captured.

      The house was raided and confiscated, but its new occupants never found the cellar. You can climb down into it, and listen to the footsteps overhead.
  legends:
    title: Pinning down the dragon
    body: |
      In the middle of a busy roundabout lies an eight-sided pond, with curling concrete walkways and a tall tower that opens like a flower. It is called Turtle Lake, though it has no turtle and is hardly a lake.

      The story goes that President Nguyen Van Thieu, anxious about his job, consulted a geomancer. He was told that a dragon lay under Saigon, with its head beneath his palace. That was excellent. But its tail was here, and whenever it thrashed, a government fell. So the tower was driven in like a sword to pin it, and a metal turtle was set on top for weight.

      Thieu fled in 1975, and the turtle was blown up soon afterwards. These days students sit around the water at night eating grilled rice paper. The dragon seems content.
  language:
    title: Where the first child is second
    body: |
      In Hanoi, the eldest brother is called exactly that. In Saigon he is anh Hai, brother number two. The next child is number three, and nobody is number one. Some say that the first place was left for a brother who stayed in the north when the settlers came south. Others say that it was to confuse evil spirits.

      Southern speech is relaxed in other ways. It gets by with five tones where the capital insists on six. A pig is heo instead of lon. And the letter V melts into a Y, so the word for come in sounds like yo.

      You will hear it every night from the plastic stools where friends gather to nhau, which means to drink with snacks. They count mot, hai, ba, raise their beers and roar it. Yo!
landmarks:
  independence-palace:
    name: Independence Palace
    teaser: A war ended at this gate, and the furniture has not moved since.
    story: |
      On the thirtieth of April 1975, a North Vietnamese tank crashed through these gates and the war was over. The palace was only nine years old. Its French predecessor had been bombed by two of the president's own pilots. Look at the upper floors, where the architect Ngo Viet Thu hung a screen shaped like bamboo stems to keep out the sun. Inside, the telephones are still waiting.
  notre-dame:
    name: Notre-Dame Cathedral
    teaser: A French church, delivered by sea.
    story: |
      The red bricks were shipped from France, and have kept their colour through more than a century of monsoons without a coat of plaster. The church opened in 1880, and its two spires were added later. The statue of Mary in front was carved in Italy. In 2005 a rumour that she was weeping stopped the traffic. The yellow building across the street is the old post office.
  jade-emperor-pagoda:
    name: Jade Emperor Pagoda
    teaser: Heaven and hell, a few steps apart, in a cloud of incense.
    story: |
      A Cantonese merchant founded this rose-coloured temple in the early twentieth century. Cross the courtyard and let your eyes adjust to the smoke. The Jade Emperor presides among towering guardians, while carved panels in a side hall show the ten courts of hell. Find the room with twelve ceramic women, each busy with babies. They are the heavenly midwives, and couples come to ask them for a child.
quiz:
  - ask: What was Ho Chi Minh's job when he sailed from Saigon?
    options: [Radio operator, Kitchen hand, Interpreter, Ship's doctor]
  - ask: What is special about the rice in com tam?
    options: [It is black, It is fermented, It is broken, It is smoked]
  - ask: What did Tran Van Lai hide under his floor?
    options: [Gold bars, A printing press, Paintings, Weapons]
  - ask: What is said to lie under Turtle Lake?
    options: [A dragon's tail, A Khmer temple, A French ship, A royal tomb]
  - ask: What number is the eldest child given in Saigon?
    options: [One, Ten, Three, Two]
say:
  Nguyen: Nwin
  nhau: nyow
