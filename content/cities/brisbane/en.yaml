name: Brisbane
tagline: A slow brown river and houses on tiptoe
chapters:
  origins:
    title: Three men walking the wrong way
    body: |
      In 1823, some timber cutters left Sydney in a small boat and were blown out to sea. After weeks adrift, three survivors were wrecked on an island. They were sure that they were south of Sydney, so they set off north. They were already some seven hundred kilometres north of it.

      Aboriginal people fed them and housed them for months. On the way, the castaways were stopped by a broad, winding river. When the surveyor John Oxley sailed in, looking for somewhere to put Sydney's worst convicts, they showed it to him. He named it after the governor, Sir Thomas Brisbane, and took the credit.

      The prison went up in 1825, on the land of the Turrbal and Jagera, whose kindness was repaid with dispossession. The river still makes people lose their sense of direction.
  food:
    title: His lordship's woolly biscuits
    body: |
      Lord Lamington governed Queensland from 1896, and hoped to be remembered for his statesmanship. He is remembered as a cube of sponge cake, dipped in chocolate and rolled in coconut.

      The story goes that guests arrived unexpectedly at Government House in Brisbane, and the French chef, Armand Galland, had only yesterday's sponge. The icing kept it moist in the subtropical heat, and the coconut kept it off the ladies' gloves. A recipe was in print in Queensland by 1900. The town of Toowoomba says that it all happened there, and New Zealand has also had a try.

      Since then, lamington drives have paid for countless school libraries and scout halls, with volunteers dipping cakes by the thousand. The house still stands beside the botanic gardens. The governor is said to have disliked the things.
  hiddenGems:
    title: The slowest show on Earth
    body: |
      In a corridor at the University of Queensland, under a glass dome, stands a funnel of black stuff. Nothing is happening. People come from all over the world to see it.

      In 1927 the physics professor Thomas Parnell wanted to show that pitch, which shatters under a hammer, is really a liquid. He poured some into the funnel, let it settle for three years, and cut the stem. It has dripped nine times. It holds the record as the longest-running laboratory experiment, and nobody has ever seen a drop fall.

      John Mainstone looked after it for fifty-two years. He missed one drop by going home, and another by going for a drink. For the next he set up a camera, which failed. Take the ferry to St Lucia and have a look. It might be today.
  legends:
    title: The captain on the far bank
    body: |
      Captain Patrick Logan commanded the convict settlement, and was a fine explorer and a terrible man to work for. He ordered floggings by the hundred lashes, and prisoners ground maize on a treadmill beside the windmill that still stands on Wickham Terrace.

      One day in October 1830, the legend says, some convicts saw him on the far bank of the river, sitting on his horse and waiting for the ferry. Nobody kept Logan waiting. They rowed across at once, and found no one there. At that very hour he lay dead in the bush, far up the valley, killed on his last expedition, probably by the people whose country he was mapping.

      The prisoners are said to have cheered all night. They got the last word too, in a ballad called Moreton Bay, which Australians still sing.
  language:
    title: Too hot for long words
    body: |
      Brisbane cannot see a long word without wanting to give it a haircut. The city itself is Brissie. The cricket ground at Woolloongabba is the Gabba. The great agricultural exhibition each August is the Ekka, and the cold westerlies that come with it are the Ekka winds.

      Some words will give a Queenslander away anywhere in Australia. Swimming things are togs. A schoolbag is a port, from portmanteau, and is left outside the classroom on a port rack. People also call the place Brisvegas, which began as a joke about how early it went to bed.

      An older name is coming back. Meanjin, or Magandjin, is often explained as the place shaped like a spike, the point of land where the towers now stand. As for the official one, never rhyme it with rain. The end sounds like bin.
landmarks:
  anzac-square:
    name: Anzac Square
    teaser: Count the columns, then count the steps.
    story: |
      The round shrine, opened in 1930, has eighteen columns for the year in which the First World War ended. The stairs tell the date again, with nineteen steps and then eighteen. A flame burns in the middle, and crowds gather here before dawn each April. Look at the swollen trunks on the lawn. These are Queensland bottle trees, planted for the mounted soldiers who served in South Africa.
  parliament-house:
    name: Parliament House
    teaser: A French château in the subtropics, with one room too many.
    story: |
      The young colony began this sandstone palace when it could barely pay its bills, and members took their seats in 1868. Look at the deep arcades, which keep off the sun, and the copper roofs above the palms. Inside are two chambers, and only the green one is needed. The upper house vanished in 1922, after new members, known as the suicide squad, voted to abolish it.
quiz:
  - ask: Who showed John Oxley the Brisbane River?
    options: [Castaways, Whalers, Missionaries, Gold miners]
  - ask: What is a lamington rolled in?
    options: [Macadamias, Coconut, Sugar, Oats]
  - ask: How many drops have fallen in the pitch experiment?
    options: [Two, Forty, Nine, None]
  - ask: What was Captain Logan's ghost waiting for?
    options: [A letter, His dinner, The sunrise, The ferry]
  - ask: What is a port to a Brisbane schoolchild?
    options: [A lunch break, A swimsuit, A bus stop, A schoolbag]
say:
  Brissie: Brizzy
  Meanjin: Mee-an-jin
