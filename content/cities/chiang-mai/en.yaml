name: Chiang Mai
tagline: A square of temples under a holy mountain
chapters:
  origins:
    title: Three kings and a ground plan
    body: |
      King Mangrai's previous capital kept flooding, so he took care over the next one. The chronicles say that he found a spot between the mountain and the river Ping where white deer stood up to hunting dogs. He invited two friends, the kings of Sukhothai and Phayao, to check his plans, and they talked him into a smaller town.

      In 1296 he laid out an almost perfect square, with a wall and a moat. He called it Chiang Mai, the new city. It was thought of as a living body, with its head at the north gate and its navel in the centre.

      His kingdom was Lanna, the land of a million rice fields. It has long been part of Thailand, but the moat is still full.
  food:
    title: Noodles twice
    body: |
      Khao soi cannot decide between soft noodles and crisp ones, so it has both. The boiled ones lie in a golden coconut curry, with a chicken leg. The fried ones sit on top like a bird's nest.

      The dish probably came by mule. For centuries, Muslim traders from Yunnan led caravans down through Burma to Chiang Mai, and many settled around the Ban Ho mosque, near today's Night Bazaar. That is why the old shops serve it with chicken or beef. Somewhere along the way it picked up Burmese spices and Thai coconut milk.

      It arrives unfinished, with a saucer of raw shallots, pickled mustard greens and lime, and the balance is up to you. Go at lunchtime. The best pots are empty by two.
  hiddenGems:
    title: Tunnels for a wandering monk
    body: |
      West of town, near the university, the road ends in trees, and the traffic gives way to cicadas and wild-looking chickens. This is Wat Umong, the temple of the tunnels.

      Some six centuries ago, the story goes, a king relied on a brilliant monk who had a habit of drifting off into the forest for days. So he had brick passages built under a mound, and painted with birds and flowers, to give the monk a forest that he could not get lost in. Faint traces of the paint survive.

      The place was abandoned, then revived in the nineteen forties. Broken Buddha heads from ruined temples have gathered in a mossy clearing. Even the trees teach, since the monks have hung proverbs on their trunks.
  legends:
    title: Let the elephant decide
    body: |
      A monk named Sumana once brought the king of Chiang Mai a relic of the Buddha, a fragment of bone. As they prepared to enshrine it, the legend says, it split in two. One piece stayed in the royal flower garden. Nobody knew where the other should go.

      So King Kuena had it strapped to the back of a white elephant, and opened the north gate. The animal turned west and began to climb Doi Suthep, through the forest and past the waterfalls, with the court panting behind. High on the mountain it trumpeted, turned round three times, knelt down and died.

      They built the golden shrine on that spot. Every year, new students at the university walk up the mountain together, just as breathless.
  language:
    title: Slowly, slowly
    body: |
      If you have learned to say aroi, delicious, in Bangkok, you must start again. Here the word is lam. Women end their sentences with a soft, drawn-out jao, and the local motto is ton ton yon, which means something like taking it easy.

      This is Kham Mueang, the language of the north. It has its own alphabet, as round as a row of bubbles, which monks scratched onto palm leaves. When Bangkok took control, schools taught only central Thai, and speaking northern came to seem rustic.

      Then, in the seventies, a young man named Jaran Manopetch picked up a guitar and sang folk songs in it, and the whole country hummed along. You can hear them in the bars by the river on almost any night.
landmarks:
  wat-phra-singh:
    name: Wat Phra Singh
    teaser: Skip the big hall. The treasure is the small one behind it.
    story: |
      Walk round to the little wooden hall called Lai Kham, whose roofs sweep low like the wings of a nesting bird. Its murals are full of nineteenth-century townspeople, flirting, smoking and showing off their tattooed legs. The Buddha inside is the city's most beloved. Each April, at the Thai New Year, it is driven through the streets so that everyone can splash it with scented water.
  doi-suthep:
    name: Wat Phra That Doi Suthep
    teaser: Two serpents lead you up some three hundred steps.
    story: |
      The handrails of the staircase are a pair of nagas, with their heads at the bottom and their tails at the top. Pilgrims once needed hours to climb the mountain. Then, in 1934, the monk Khruba Siwichai called for volunteers, and thousands came with hoes and cut the road in under six months. Take off your shoes, and circle the golden spire three times.
  wat-suan-dok:
    name: Wat Suan Dok
    teaser: A royal flower garden, now planted with white towers.
    story: |
      The name means flower garden, which is what this was until a king gave it to a visiting monk in the fourteenth century. The great golden bell shape follows the style of Sri Lanka. The small white shrines beside it hold the ashes of Chiang Mai's royal family. Princess Dara Rasami gathered them here, after years as a consort in Bangkok, where she had stubbornly kept her northern dress.
quiz:
  - ask: What does the name Chiang Mai mean?
    options: [New city, White deer, Golden hill, Rice field]
  - ask: Who probably brought khao soi to the city?
    options: [Portuguese sailors, Sri Lankan monks, British foresters, Traders from Yunnan]
  - ask: What is Wat Umong known for?
    options: [Its silver roof, Its floating hall, Its giant bell, Its tunnels]
  - ask: Who chose the site of the shrine on Doi Suthep, in the legend?
    options: [A hermit, A princess, A white elephant, A tiger]
  - ask: What does lam mean in the northern language?
    options: [Slow, Delicious, Hello, Expensive]
say:
  khao: cow
  Khao: Cow
  Suthep: Soo-tep
