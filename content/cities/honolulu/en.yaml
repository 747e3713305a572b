name: Honolulu
tagline: A royal capital between the rain and the reef
chapters:
  origins:
    title: The palace with the lights on
    body: |
      Honolulu had electric light in its palace before the White House did. It is worth remembering that this was the capital of a country.

      The name means sheltered bay. Hawaiian chiefs preferred the surf at Waikiki, but foreign ships needed the gap in the reef here, so in 1809 Kamehameha the Great moved his court to keep an eye on them. Sandalwood, whalers and sugar followed, along with diseases that killed most of the native people. The kingdom had embassies abroad, and one of the most literate populations on Earth.

      In 1893, businessmen backed by American marines overthrew Queen Liliuokalani. She was later locked in an upstairs room of her own palace, where she sewed her story into a quilt. Congress apologised a century after the coup. The quilt is still there.
  food:
    title: Two scoops of rice
    body: |
      At noon on the sugar plantations, workers from Japan, China, Korea, Portugal and the Philippines sat down in the same patch of shade. Each had a tin with rice in the bottom and something from home on top. The story goes that they kept the rice and passed the tops around.

      Their meal became the plate lunch, sold from wagons on the Honolulu waterfront. The rules are strict. There are two scoops of rice and one of macaroni salad. Beside them may lie teriyaki beef, Korean ribs or Hawaiian kalua pork, and often all three.

      The war added one more ingredient. With offshore fishing banned, the islands took to Spam, and never stopped. A fried slice, strapped to rice with seaweed, is a musubi. You will find it beside the till, kept warm, where other cities put the chewing gum.
  hiddenGems:
    title: The honeymoon that never ended
    body: |
      In 1935 the tobacco heiress Doris Duke, known as the richest girl in the world, went round the globe on her honeymoon. She fell in love twice, with the Taj Mahal and with Hawaii. The husband did not last.

      Behind Diamond Head, on a ledge above the surf, she built a low white house called Shangri La. It shows almost nothing to the road. Inside are a marble bedroom made in India, ceilings from Morocco, a whole panelled room from Damascus and a glittering thirteenth-century prayer niche from Iran. One glass wall sinks into the floor to let in the Pacific.

      She spent nearly sixty years rearranging it, sometimes up a ladder herself, and went surfing with the Kahanamoku brothers in between. Her will opened it as a museum of Islamic art.
  legends:
    title: The rainbow of Manoa
    body: |
      There is so often a rainbow over Manoa Valley that the university there named its teams after it. Hawaiians know whose it is.

      Kahalaopuna, the story says, was the daughter of the valley's wind and its rain, and so lovely that a rainbow hung wherever she was. Two idle men boasted that they had been her lovers. The chief she was to marry believed them, led her into the forest and killed her. But her family's guardian, an owl, dug her up and revived her. It happened again and again, until at last he came for her as a shark.

      The two liars were turned into bare ridges. Her parents went back to being weather, and you will meet them most afternoons, in a gust and a fine drizzle. Then look up. They are still showing off their daughter.
  language:
    title: Turn towards the mountain
    body: |
      Ask the way in Honolulu and nobody will say north. You go mauka, towards the mountains, or makai, towards the sea. Sideways, it is Ewa in one direction and Diamond Head in the other.

      Those first two words are Hawaiian, a language that manages with thirteen letters, one of them a catch in the breath. It was pushed out of the schools in 1896, and by the nineteen eighties only a few dozen children spoke it. Then parents opened nurseries where nothing else was allowed. Today you can take a doctorate in it.

      Meanwhile the plantations had produced Pidgin, which the census now counts as a language too. Finished is pau. Delicious food broke da mout. And when a word escapes you, any word, just say da kine. Everyone will know what you mean.
landmarks:
  uss-arizona-memorial:
    name: USS Arizona Memorial
    teaser: The white bridge never touches the ship beneath it.
    story: |
      On the seventh of December 1941, a bomb reached this battleship's magazine, and more than eleven hundred men died. Most are still aboard. The memorial sags in the middle and rises at the ends, for defeat and recovery. Its architect, Alfred Preis, was an Austrian refugee who was himself interned after the attack. Watch the water. Drops of oil still come up from the wreck.
  bishop-museum:
    name: Bishop Museum
    teaser: A widower's memorial to a princess who turned down a throne.
    story: |
      Bernice Pauahi, a great-granddaughter of Kamehameha, declined the crown and left her lands to educate Hawaiian children. Her husband founded this museum in 1889 to keep her heirlooms. The dark walls are lava, and the galleries inside are koa wood, with a whale hanging overhead. Look for the yellow feather capes. A single one could take feathers from tens of thousands of birds.
  foster-botanical-garden:
    name: Foster Botanical Garden
    teaser: Giant trees on the edge of Chinatown. Mind the cannonballs.
    story: |
      A German doctor, William Hillebrand, leased this plot from the queen in 1853, and some of the giants above you are his seedlings. A later owner, Mary Foster, became a great patron of Buddhism. Find her sacred fig, descended from the tree under which the Buddha is said to have sat. Then look for the cannonball tree, and do as the sign says. Its fruit deserves the name.
quiz:
  - ask: What did Queen Liliuokalani make while she was imprisoned?
    options: [A map, A feather cape, A quilt, A ukulele]
  - ask: What comes beside the two scoops of rice in a plate lunch?
    options: [Pineapple rings, Macaroni salad, Baked beans, Fried bananas]
  - ask: What kind of art fills Shangri La?
    options: [Islamic, Japanese, Polynesian, Mexican]
  - ask: Which guardian brought Kahalaopuna back to life?
    options: [A turtle, A lizard, An owl, A dolphin]
  - ask: Which way is mauka?
    options: [Towards the sea, Towards the sunrise, Towards the harbour, Towards the mountains]
say:
  Liliuokalani: Lee-lee-oo-oh-kah-lah-nee
  Ewa: Eh-vah
  pau: pow
