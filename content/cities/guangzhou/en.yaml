name: Guangzhou
tagline: Two thousand years of trade, and tea is still first
chapters:
  origins:
    title: One door for the whole of China
    body: |
      Guangzhou has been doing business with strangers for more than two thousand years. Arab and Persian merchants had their own quarter here under the Tang. So when the emperor decided, in 1757, that Western ships should use only one port, he chose the one with experience.

      The foreigners, who called it Canton, were confined to a strip of riverbank known as the Thirteen Factories. They could not bring their wives, and it was forbidden to teach them Chinese. They bought tea from a few licensed merchants. One of these, Howqua, may have been the richest man on earth, and invested in American railways.

      Then the British began paying with opium, and went to war when it was seized. The monopoly ended in 1842. The habit did not, and twice a year the world still comes to the Canton Fair.
  food:
    title: Two fingers on the table
    body: |
      In Guangzhou, people do not go out for dim sum. They go to drink tea, yum cha, and the food just happens. Retired people arrive early with a newspaper, and order the traditional one pot and two pieces. The prawn dumpling is the test of the kitchen. Its skin should be almost transparent, with a dozen tiny pleats.

      Watch what happens when someone pours. The others tap the table with two bent fingers. The story goes that the Qianlong Emperor, travelling in disguise, once filled a servant's cup. The poor man could not kneel without betraying him, so he let his fingers kneel instead.

      It means thank you, and it works with your mouth full. When the pot is empty, leave the lid ajar, and more hot water will come.
  hiddenGems:
    title: The king under the building site
    body: |
      In 1983, workers levelling a hill for blocks of flats struck some slabs of red sandstone. Beneath was something that archaeologists hardly dare to dream of, a royal tomb that no robber had found.

      Its owner had helpfully brought his seals. He was Zhao Mo, who ruled the southern kingdom of Nanyue, and died around 122 BC. To the Han court he called himself a mere king. His gold seal, with a coiled dragon on top, says emperor. He lay in a suit of more than two thousand pieces of jade, joined with red silk, and fifteen people had been killed to keep him company.

      You can walk down into the chambers. Among the treasures are a Persian-style silver box and, this being Guangzhou, a barbecue with room for a sucking pig.
  legends:
    title: The rams that stayed behind
    body: |
      Long ago, the legend says, there was famine on the Pearl River. One day music was heard, and five immortals came down from the sky, in robes of five colours, riding five rams. Each animal held a stalk of rice in its mouth. The immortals gave the rice to the people, and wished that this place might never be hungry again. Then they flew off, and the rams turned to stone.

      Ever since, Guangzhou has been the City of Rams, and also the City of Rice Ears. The evening paper and the travel card are named after the animals.

      You can meet them in Yuexiu Park, in a granite statue where a lamb suckles beneath the great horned leader. As for the wish, just look at the restaurants.
  language:
    title: Never say empty
    body: |
      Cantonese has at least six tones, and so many words that nearly sound alike that every sentence is an opportunity for luck or disaster. In a city of traders, people take no chances.

      Four sounds like death, so lifts may skip it. Eight sounds like getting rich. Lettuce, saang choi, sounds like growing wealth, which is why dancing lions are fed on it at New Year. Unlucky words are simply replaced. Empty resembles the word for misfortune, so a vacant flat is called a lucky flat. Tongue sounds like making a loss, so at the butcher's you ask for a pig's profit.

      You will also need two ways to say thank you. Use m goi for a service, and do je for a gift. Either will earn you a delighted correction of your tones.
landmarks:
  canton-tower:
    name: Canton Tower
    teaser: Six hundred metres tall, and the locals call her Slim Waist.
    story: |
      Follow one of the steel columns from the ground upwards. It is perfectly straight, and so are all twenty-four. The curve comes from twisting the oval at the top against the oval at the bottom. The Dutch architects Mark Hemel and Barbara Kuit worked it out with elastic bands. It opened in 2010, and little glass cabins creep around the rim of the roof. After dark, it blushes in every colour.
  six-banyan-temple:
    name: Temple of the Six Banyan Trees
    teaser: A poet in disgrace wrote two words, and renamed the place.
    story: |
      The temple dates from the sixth century. In 1100 the poet Su Dongpo stopped here on his way home from exile, and was asked for an inscription. He looked at the courtyard and wrote just two characters, six banyans. Find them over the gate. The trees he saw are gone. The Flower Pagoda shows nine storeys, with eaves like petals, but hides seventeen floors inside.
quiz:
  - ask: Where were Western traders confined in Canton?
    options: [On their ships, In a monastery, In the Thirteen Factories, On White Cloud Mountain]
  - ask: What does tapping two fingers on the table mean?
    options: [Thank you, The bill please, Too hot, I have had enough]
  - ask: What was King Zhao Mo buried in?
    options: [A bronze drum, A lacquered boat, A suit of jade, A robe of feathers]
  - ask: What did the five rams carry?
    options: [Tea leaves, Stalks of rice, Pearls, Lychees]
  - ask: Why is lettuce lucky in Cantonese?
    options: [It is the colour of jade, An emperor loved it, It has eight leaves, It sounds like growing wealth]
