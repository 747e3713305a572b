name: Nairobi
tagline: Cool water, fast talk and lions at the edge of town
chapters:
  origins:
    title: A pause for breath at mile 327
    body: |
      Nobody chose Nairobi as a capital. In 1899 the British were laying a railway from Mombasa to Lake Victoria, so costly that it became known as the Lunatic Line. The engineers reached the last flat ground before the climb to the Rift Valley, and stopped to sort out their supplies.

      It was a swamp where the Maasai watered their cattle, and they called it Enkare Nairobi, cool water. Tents became tin sheds. Indian workers who had built the line opened a bazaar. Doctors pointed out that the site was unhealthy and should be moved, and while officials thought about it, the government moved in. Africans needed a pass to live in a town on their own land.

      At independence in 1963 it became theirs. The plain next door was never built on, and lions still hunt within sight of the offices.
  food:
    title: Push the week
    body: |
      Nairobi's everyday vegetable has the most honest name in cookery. It is sukuma wiki, Swahili for push the week. These dark greens, shredded by the mama mboga at the corner stall and fried with onion and tomato, will get you from here to payday. You scoop them up with ugali, a stiff maize porridge, pressed into a spoon with your thumb.

      When payday comes, there is nyama choma, roast meat. At Kenyatta Market you choose your piece of goat raw, and then wait an hour while it cooks over charcoal with little but salt. The waiting is the point, and a good deal of Kenyan politics is settled during it.

      It arrives on a wooden board, is chopped at the table, and comes with a tomato and onion salad called kachumbari. On Monday, it is greens again.
  hiddenGems:
    title: The forest that was not for sale
    body: |
      A few kilometres north of the traffic, a path of red earth leads to a waterfall. Monkeys crash about overhead, and there are caves where Mau Mau fighters are said to have hidden. This is Karura Forest, and it was very nearly a housing estate.

      In the nineties, much of it was quietly handed to friends of the government. The biologist Wangari Maathai answered as she always did, by turning up with seedlings. In January 1999, hired guards beat her at the gate as she tried to plant one. She signed her police statement in her own blood. Students filled the streets, and the builders withdrew.

      Five years later she won the Nobel Peace Prize, the first African woman to do so. On Sundays half of Nairobi seems to be jogging through her argument.
  legends:
    title: The giant's knuckles
    body: |
      Look southwest from any tall building, and you will see a blue ridge with a row of rounded bumps. Make a fist and hold it up beside them. The Ngong Hills are a perfect match.

      The Maasai have noticed. In one story, a giant was striding up from Kilimanjaro with his head in the clouds when he tripped. He threw out a hand and clutched at the ground, and the hills are the earth that was squeezed up between his fingers. In another, God had finished making the world, and flicked away the dirt that was left under his nails.

      Geologists say that this is the worn rim of an old volcano. Climb up among the wind turbines, and you will see the land drop away into the Great Rift Valley. It is certainly a place to watch your step.
  language:
    title: Out of date by Friday
    body: |
      Many Nairobians have one language for their grandmother, Swahili for the market and English for the office. For their friends they have Sheng. It grew up on the crowded estates of Eastlands, with Swahili grammar and words snatched from English, Kikuyu, Luo and anywhere else.

      Niaje is hello, and the answer is poa, cool. Money is chapaa, or ganji, or something newer. Since the whole purpose is to leave parents and police behind, a word is thrown out as soon as they learn it. The city's own name has been turned inside out, into Kanairo.

      New words travel by matatu, the minibuses that thunder past covered in airbrushed rappers and saints. Their name comes from the word for three, after the coins of the original fare. Banks now advertise in Sheng, so it will have to change again.
landmarks:
  karen-blixen-museum:
    name: Karen Blixen Museum
    teaser: She had a farm in Africa. It was too high for coffee.
    story: |
      The Danish writer lived in this stone bungalow from 1917 until 1931, when her plantation failed. She went home and turned the loss into Out of Africa. Kenyan readers have long argued with its picture of the Kikuyu, whose land this had been. Go round to the back, where old millstones serve as tables, and look at the Ngong Hills. Her lover, Denys Finch Hatton, is buried up there.
  national-archives:
    name: Kenya National Archives
    teaser: Everybody meets outside it. Hardly anybody knows what is inside.
    story: |
      Say meet me at Archives, and any Nairobian will know where to stand. The columns belong to a colonial bank. Go in, and the old banking hall is full of masks, beadwork and carvings from all over Africa. They were collected by Joseph Murumbi, the son of a Goan trader and a Maasai mother, who became vice president and resigned within months. He preferred art.
quiz:
  - ask: What does Enkare Nairobi mean?
    options: [Red earth, Cool water, Lion's rest, High plain]
  - ask: What is sukuma wiki?
    options: [Roast goat, Fried greens, Maize porridge, Tomato salad]
  - ask: Who led the fight to save Karura Forest?
    options: [Wangari Maathai, Karen Blixen, Jomo Kenyatta, Richard Leakey]
  - ask: What are the Ngong Hills said to look like?
    options: [A sleeping lion, A row of huts, A camel's back, Knuckles]
  - ask: What is a matatu?
    options: [A greeting, A banknote, A minibus, A grandmother]
say:
  Niaje: Nee-ah-jeh
  Ngong: Un-gong
