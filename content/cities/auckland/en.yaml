name: Auckland
tagline: Two harbours and some fifty volcanoes
chapters:
  origins:
    title: The land with a hundred lovers
    body: |
      At its narrowest, Auckland is little more than a kilometre wide. Māori could drag a canoe out of the Pacific side and launch it towards the Tasman Sea. Add two harbours full of fish, warm soil, and dozens of volcanic cones ready to be carved into forts, and you see why they called it Tāmaki Makaurau, Tāmaki desired by a hundred lovers.

      They settled here around 1350, and fought over it often. In 1840 the Ngāti Whātua tribe offered land to Governor Hobson, hoping for trade and safety. He named his new capital after Lord Auckland, who never saw it.

      In little over a century the tribe was left with hardly more than a cemetery. It won some land back after occupying Bastion Point for 506 days. Those old lovers had never left.
  food:
    title: Saturday in the car park
    body: |
      The best way to tour the Pacific is to get up early on Saturday and go to a car park in Ōtara. Auckland is often called the largest Polynesian city in the world. Families came from Samoa, Tonga, Niue and the Cook Islands to work in its factories after the war, and since the seventies this market has been their kitchen.

      Start with raw fish in lemon and coconut cream, which Samoans call oka. Move on to palusami, coconut cream baked in young taro leaves. Finish with panikeke, round doughnuts that are sometimes made with banana.

      Among the piles of vegetables, look for kūmara. This sweet potato reached New Zealand in the canoes of the first Māori, yet it comes from South America. Somebody's ancestors went a very long way for the groceries.
  hiddenGems:
    title: Stones that kept a garden warm
    body: |
      Just beyond the airport, beside the Manukau Harbour, lies a rough green field scattered with black rocks. Look longer, and the rocks fall into lines and mounds. These are the Ōtuataua Stonefields, and they are an old piece of climate engineering.

      The first Polynesian settlers brought tropical crops to a land that was too cool for them. So they used lava. Heaped up, the dark stones soaked in the sun by day and warmed the soil by night, which gave the plants extra weeks to grow. Such gardens once covered thousands of hectares of Auckland. Nearly all were quarried or built over.

      The people of this place, Ihumātao, had their land confiscated in 1863. When houses were planned next door, their descendants camped here until the plan was dropped. The stones are still warm at dusk.
  legends:
    title: The quarrel that moved a mountain
    body: |
      On the North Shore, a short walk from Takapuna beach, lies a deep round lake called Pupuke. Out at sea, straight ahead, rises the island of Rangitoto. It looks very much as though one had been lifted out of the other.

      A Māori story says that it was. A couple of the giant folk lived on a mountain here. One day they quarrelled and let their fire go out, and then they cursed Mahuika, the goddess of fire. She complained to Mataaho, who keeps the volcanoes. He sank their mountain and raised it again in the sea. When mist hangs on Rangitoto, they are weeping for home.

      Geologists say that the lake is far older. But the island did rise only some six hundred years ago, with people watching. Their footprints were found in its ash.
  language:
    title: The operator who said kia ora
    body: |
      In 1984, if you rang the exchange in Auckland to place a long-distance call, you might have got Naida Glavish. She answered with kia ora, the everyday Māori greeting, which means be well. Her supervisor told her to stop. She would not, and was demoted.

      She came from a generation that had been punished at school for speaking Māori, and she had had enough. The story reached the newspapers. Callers asked for the kia ora lady, airline pilots began using the words, and the prime minister finally let it be known that he did not mind. Three years later, Māori became an official language.

      Today Aucklanders of every background eat kai with their whānau, food with their family. Glavish has been made a dame. And it is hard to ring any office without hearing her greeting.
landmarks:
  sky-tower:
    name: Sky Tower
    teaser: If you see someone falling from it, they have paid to.
    story: |
      Stand near the base and look straight up. The tower rises three hundred and twenty-eight metres, and has been the city's compass needle since 1997. Eight concrete legs brace it against gales and earthquakes. See the thin cables running down one side? They guide people who jump off for fun. From the top, try counting the green bumps among the houses. Each one is a volcano.
  civic-theatre:
    name: The Civic
    teaser: An Indian temple, a Moorish garden and a night sky, all behind one door.
    story: |
      Thomas O'Brien opened this picture palace in 1929, just in time for the Depression to ruin him. Peer into the foyer, which is crowded with elephants and seated Buddhas. In the auditorium, two great cats with glowing eyes guard the stage, and the ceiling twinkles with southern stars. Peter Jackson borrowed it to play the New York theatre where King Kong breaks loose.
  war-memorial-museum:
    name: Auckland War Memorial Museum
    teaser: A Greek temple on the rim of a volcano, with a war canoe inside.
    story: |
      You are standing on Pukekawa, one of the city's oldest volcanoes. The museum opened in 1929, paid for largely by Aucklanders mourning the First World War. Read the names of battlefields carved above the windows. For many families this was the only grave they could visit. Inside lies a Māori war canoe some twenty-five metres long, with room for a hundred men.
quiz:
  - ask: What does the name Tāmaki Makaurau say about the land?
    options: [It is full of fire, Many desire it, It lies between winds, It is shaped like a fish]
  - ask: Where does the kūmara originally come from?
    options: [Japan, Australia, South America, Madagascar]
  - ask: Why did gardeners heap up stones at Ōtuataua?
    options: [To warm the soil, To trap birds, To mark graves, To stop the tide]
  - ask: Whom did the quarrelling couple curse?
    options: [The god of the sea, The god of the forest, The goddess of night, The goddess of fire]
  - ask: What was Naida Glavish's job in 1984?
    options: [Newsreader, Airline pilot, Bus driver, Telephone operator]
say:
  whānau: fah-no
  Whātua: Fah-too-ah
  Pupuke: Poo-poo-keh
