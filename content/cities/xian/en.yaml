name: Xi'an
tagline: Dig anywhere and you disturb a dynasty
chapters:
  origins:
    title: They only wanted water
    body: |
      The spring of 1974 was dry, so some farmers east of Xi'an began to dig a well. Instead of water they found a clay head. Beneath their persimmon trees stood about eight thousand soldiers, guarding the tomb of Qin Shi Huang, who had made China one empire in 221 BC. No ancient history had mentioned them.

      Such things happen here. The valley of the Wei had rich soil and mountain passes for doors, and dynasty after dynasty made it their seat. As Chang'an, Lasting Peace, this was the start of the Silk Road. Under the Tang it may have held a million people, and Kyoto copied its street plan.

      The great city wall that you see today encloses only a fraction of that. Building the metro kept the archaeologists very busy.
  food:
    title: The cook will mark your homework
    body: |
      Order yangrou paomo in Xi'an, and you are given an empty bowl and two hard, flat loaves. Nothing has gone wrong. You are expected to do the first part of the cooking.

      Pinch the bread into pieces the size of a soybean. It can take half an hour, which is meant for talking. The bowl then goes to the kitchen with a number, and your crumbs are simmered in mutton broth with glass noodles. Cooks are said to take more care when the pieces are small and even, since they know that an expert is waiting.

      The dish belongs to the Hui, the city's Chinese Muslims, some of whose forebears came along the Silk Road. Eat from the edge without stirring, and nibble sweet pickled garlic between mouthfuls.
  hiddenGems:
    title: A library that weighs tonnes
    body: |
      Just inside the southern wall, in an old temple of Confucius, the books stand upright and are taller than you. This is the Forest of Steles, a collection of inscribed stones begun in 1087. Among them are the Confucian classics, carved in full so that no student could blame a copying error.

      Seek out the stone with a small cross at the top, rising from a lotus. It was set up in 781. In Chinese, with some lines of Syriac, it tells how a monk named Alopen arrived from the west and was welcomed by the emperor. It calls his faith the Luminous Religion. We call it Christianity.

      The stone lay buried for centuries. When it was dug up, scholars in Europe, later including Voltaire, thought it too good to be true.
  legends:
    title: The pagoda that healed itself
    body: |
      The Small Wild Goose Pagoda has stood in Xi'an since the early eighth century. In 1487 an earthquake split it from top to bottom. The crack was so wide that people could see daylight through it.

      A generation later came another earthquake. In the morning, the crack had closed. An official who stayed at the temple heard this from a monk, and had it carved over the doorway. People called it the divine mending, and tradition says that the tower has opened and shut three times in all.

      Guides will tell you that it sits in a bowl of packed earth, and rights itself like a roly-poly toy. Engineers are more cautious. In the nineteen sixties they fitted hidden steel bands, in case the gods should be busy next time.
  language:
    title: The noodle that broke the keyboard
    body: |
      Slap a strip of dough on the counter, and people in Xi'an hear the sound biang. So their wide, belt-like noodles are biangbiang noodles. The syllable does not exist in standard Mandarin, and the character for it has nearly sixty strokes.

      To remember it, children learn a rhyme. A dot flies up to heaven, the Yellow River bends, a horse stands in the middle, a heart lies underneath, and the whole crowd rides off in a cart. For years no computer could type it, and menus had it written in by hand. It entered the Unicode standard only in 2020.

      The local dialect is just as hearty, and people like to claim that Tang poems rhyme better in it. If the noodles are good, say liao za lie. Wonderful.
landmarks:
  giant-wild-goose-pagoda:
    name: Giant Wild Goose Pagoda
    teaser: It was built as a bookcase for the greatest traveller in China.
    story: |
      The monk Xuanzang slipped out of China without permission, walked to India, and came home some sixteen years later with hundreds of Buddhist texts. This tower was begun in 652 to keep them safe. His journey later grew into the tale of the Monkey King. Look closely at the walls, where the bricks imitate wooden pillars. Then step back, and you may notice a slight lean.
  great-mosque:
    name: Great Mosque
    teaser: Try to find the minaret. You may be standing in front of it.
    story: |
      There is no great dome here, only courtyards, gateways and upswept eaves. But Chinese temples usually face south, and this one runs from east to west, towards Mecca. The eight-sided pavilion in the middle serves as its minaret. Look for Arabic written with a Chinese brush. The prayer hall, under turquoise tiles, is kept for worshippers, and its wooden walls are carved with the Quran.
  bell-tower:
    name: Bell Tower
    teaser: When the centre of town moved, the tower went after it.
    story: |
      This tower was built in 1384, but not here. As the city grew, it found itself off centre, so in 1582 it was taken apart and carried about a kilometre east. Now four avenues run from its feet to the four gates. Its bell announced the dawn, and the nearby Drum Tower answered at dusk. Look up at the brackets under the green eaves, stacked like a wooden puzzle.
quiz:
  - ask: What were the farmers doing when they found the clay army?
    options: [Building a road, Planting rice, Burying a relative, Digging a well]
  - ask: What must you do before your paomo is cooked?
    options: [Break up the bread, Grind the pepper, Pull the noodles, Choose a sheep]
  - ask: Which faith does the stele of 781 call the Luminous Religion?
    options: [Buddhism, Islam, Christianity, Taoism]
  - ask: What is said to have closed the crack in the Small Wild Goose Pagoda?
    options: [A monk's prayer, Another earthquake, A lightning bolt, A hard frost]
  - ask: What does the word biang imitate?
    options: [A temple bell, Boiling oil, A hungry stomach, Dough slapping a counter]
say:
  Xuanzang: Shwen-dzahng
  Qin: Chin
