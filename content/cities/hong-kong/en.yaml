name: Hong Kong
tagline: A fragrant harbour, stacked to the sky
chapters:
  origins:
    title: Ninety-nine years
    body: |
      The name means fragrant harbour, probably after the incense once shipped from a small inlet at Aberdeen. The cargo that changed everything was opium. When China tried to stop the trade, Britain went to war, and in 1841 it took the island.

      The foreign secretary, Lord Palmerston, was unimpressed. He called it a barren island with hardly a house upon it, though thousands of people lived there. Kowloon was added in 1860. Then, in 1898, Britain obtained the much larger New Territories, but only on a lease. Ninety-nine years seemed as good as forever.

      Refugees came, then factories, then banks. The city spread across the leased land until no part could be separated from the rest. And so, on a rainy midnight in 1997, all of it returned to China.
  food:
    title: Tea through a stocking
    body: |
      No hosiery is involved in silk stocking milk tea. The name comes from the long cloth filter, stained by years of use to just the right shade of tan.

      After the Second World War, Western restaurants were beyond most Hong Kong pockets. So local diners, the cha chaan teng, made their own versions. Afternoon tea became a fierce Ceylon brew, poured back and forth through the cloth and smoothed with evaporated milk. Macaroni went into soup, with ham, for breakfast. The technique for the tea is now on the city's official heritage list.

      Share a table, order fast, and add a pineapple bun, which contains no pineapple. If you cannot choose between tea and coffee, have both in one cup. That is yuenyeung, named after mandarin ducks, the inseparable odd couple.
  hiddenGems:
    title: The village behind the wood
    body: |
      About three quarters of Hong Kong is countryside, and in its far north-eastern corner lies a village with no road. To reach Lai Chi Wo you take a boat, or walk for two hours.

      Hakka families settled here more than three hundred years ago. They built some two hundred houses in tight rows behind a wall, and kept a feng shui wood on the hill at their backs, which nobody was allowed to fell. By the shore, looking-glass mangroves spread roots like rippling ribbons. From the 1960s the young people left, many for restaurant kitchens in Britain, and the fields went wild.

      Now some have come back, along with new farmers. Rice has been planted again. And in the shade of the trees grows a crop the ancestors never tried, Hong Kong coffee.
  legends:
    title: The ninth dragon
    body: |
      Kowloon means nine dragons. Count the hills behind it, says the legend, and you will find that one is missing.

      In the 1270s the last of the Song dynasty were fleeing south from the Mongols, carrying with them two small royal brothers who became emperor in turn. They really did shelter by this harbour. The story goes that the boy emperor looked up at eight peaks, and declared that each must hold a dragon. A courtier gently corrected him. There were nine, since an emperor is a dragon too.

      The dynasty ended in a sea battle in 1279, and the younger boy drowned. Local people marked their stay with a boulder inscribed Sung Wong Toi, terrace of the Song kings. A piece survives in a little garden, and a metro station now bears the name.
  language:
    title: Add oil
    body: |
      Before an exam or a marathon, a Hong Kong friend will send you two puzzling English words. Add oil! It is a literal rendering of the Cantonese ga yau, meaning keep going, and in 2018 it entered the Oxford English Dictionary.

      The traffic runs both ways. Cantonese took bus and made it baa-si. A taxi is a dik-si, and a strawberry is a si-do-be-lei. Each syllable gets one of six tones, which makes the language a playground for puns. Eight sounds like getting rich, and four sounds like death, so plenty of towers have no fourth floor.

      If you learn one phrase, make it m-goi. It means please, thank you and excuse me, summons a waiter and parts a crowd. Just never use it for a present. Gifts get their own thanks, do-je.
landmarks:
  clock-tower:
    name: Kowloon Clock Tower
    teaser: The station has gone, and its clock is still waiting.
    story: |
      This tower of red brick and granite looks a little lonely, and it is. It was completed in 1915 as part of the terminus of the railway from Canton. For countless newcomers, it was the first landmark of a new life. The station was demolished in 1978, despite protests, and only the tower was spared. The Star Ferry, which carried those passengers onward, still leaves close by.
  statue-square:
    name: Statue Square
    teaser: The royals left, and a banker has the square to himself.
    story: |
      Queen Victoria once presided here among other bronze royals, until Japanese occupiers shipped them off to be melted down. She survived and moved to a park. The man you see is Sir Thomas Jackson, a banker. Cross to his bank and find its two lions, Stephen and Stitt, scarred by shrapnel in 1941. On Sundays, the square fills with Filipino domestic workers sharing their day off.
  tai-kwun:
    name: Tai Kwun
    teaser: Arrest, trial and prison, all at one address.
    story: |
      The columned courthouse is the middle step of a very efficient arrangement. Below it stood the Central Police Station, and above it Victoria Prison, so that a suspect could be charged, tried and locked up within one block. Locals called it Tai Kwun, the big station. Ho Chi Minh was among the inmates. Since 2018 it has been an arts centre. Walk up and look into the cells.
quiz:
  - ask: For how long did Britain lease the New Territories?
    options: [Fifty years, Ninety-nine years, A hundred and fifty years, Twenty-five years]
  - ask: What is yuenyeung?
    options: [Roast duck, A pineapple bun, Tea mixed with coffee, Macaroni soup]
  - ask: Which new crop grows at Lai Chi Wo?
    options: [Coffee, Olives, Cotton, Hops]
  - ask: In the legend, who is the ninth dragon of Kowloon?
    options: [A Mongol general, A fisherman, The boy emperor, A sea goddess]
  - ask: What does a friend mean by “add oil”?
    options: [Pay the bill, Slow down, Eat more, Keep going]
say:
  yuenyeung: yoon-yurng
  m-goi: mm goy
  do-je: daw jeh
