name: Las Vegas
tagline: A long shot in the desert that paid off
chapters:
  origins:
    title: There really were meadows
    body: |
      Las Vegas is Spanish for the meadows, and the name was no joke. Springs bubbled out of the Mojave Desert here, strongly enough to keep a swimmer afloat. The Southern Paiute had relied on them for centuries when a young Mexican scout, Rafael Rivera, is said to have come upon the grass in 1829.

      Steam engines were thirsty too, so in 1905 a railway company auctioned off a town beside the water. It might have stayed a whistle stop. But in 1931 Nevada legalised gambling, just as thousands of men arrived to build the Hoover Dam. Their own camp allowed neither cards nor drink, and they were paid regularly.

      The springs were pumped dry by 1962. Today the city cleans nearly all its indoor water and returns it to Lake Mead. It has learned to count its chips.
  food:
    title: How to lose money on shrimp
    body: |
      Late one night in the forties, the story goes, a publicist named Herb McDonald got hungry at El Rancho Vegas. He laid out some cheese and cold meat on the bar, and gamblers drifted over to ask for some. Soon the hotel had the Buckaroo Buffet, with all you could eat in the small hours.

      It lost money, which was the idea. A fed gambler does not go home. In 1959 the Golden Gate, downtown, applied the same logic to seafood, and began serving shrimp cocktail in a tulip sundae glass for small change. It went on to sell tens of millions, a very long way from any shrimp.

      These days famous chefs make the dining rooms pay. But locals know where the cooks go after their shifts, to the noodle shops of Spring Mountain Road.
  hiddenGems:
    title: A cathedral among the casinos
    body: |
      Just off the Strip, in the shadow of the Wynn hotels, stands a steep white triangle. It is the Guardian Angel Cathedral, opened in 1963 so that casino workers would have somewhere to go to Mass. The land was given by Moe Dalitz, a former bootlegger who ran the Desert Inn, and who was Jewish.

      The architect was Paul Revere Williams, a Black designer of Hollywood mansions. Early in his career he had learned to draw upside down, because white clients might not want to sit beside him.

      Inside, twelve triangular windows pour colour over the pews. They are the work of Isabel Piczek, who had fled communist Hungary. Search the glass near the altar and you will find the old resorts of the Strip. People have been known to leave casino chips in the collection.
  legends:
    title: Bugsy and the empty desert
    body: |
      The legend has been filmed. The gangster Bugsy Siegel stops his car in the empty desert, squints at the sand, and sees Las Vegas. He builds the Flamingo and names it for his girlfriend's long legs.

      In fact two resorts already stood on that highway, and the Flamingo was the dream of Billy Wilkerson, founder of the Hollywood Reporter, who gambled away his funds. Siegel moved in with mob money and pushed him out. He opened just after Christmas 1946, with the bedrooms unfinished, and the winners took their cash to other hotels. Six months later he was shot dead in Beverly Hills. The case is unsolved.

      His building is gone, but he has a plaque in the garden, near the live flamingos. Some guests say that he lingers there, waiting for his share of the profits.
  language:
    title: Whales, Georges and the eye in the sky
    body: |
      On a casino floor, you are being described in a language you do not know. If you bet fortunes you are a whale, and will be given a suite for nothing, which is called a comp. If you tip well, the dealers call you a George. If you don't, you are a stiff. The tip itself is a toke, and the cameras overhead are the eye in the sky.

      Even the address is slang. The Strip is said to have been named by Guy McAfee, a former Los Angeles vice squad captain, after Sunset Strip back home. Most of it lies outside the city, in a place officially called Paradise.

      One word matters more than the rest. The middle of Nevada rhymes with had. Presidential candidates have been heckled for getting it wrong.
landmarks:
  fremont-street:
    name: Fremont Street
    teaser: The town's first paved street now has a screen for a sky.
    story: |
      This was Las Vegas before the Strip, so bright with neon that it was called Glitter Gulch. When the crowds moved south, the old casinos clubbed together and roofed four blocks with lights, in 1995. Look under the edge of the canopy for Vegas Vic, a giant cowboy who has stood here since 1951. He used to boom out a greeting, until sleepless guests complained.
  eiffel-tower:
    name: Eiffel Tower at Paris Las Vegas
    teaser: It would have been bigger, but the airport objected.
    story: |
      This copy opened in 1999 at half the height of the original, because the airport is just down the road. It is welded together, so look closely at the rivets. They hold nothing, and were added to look right. Now follow the legs downwards. They plunge through the roof and stand among the gaming tables, under a painted sky where it is always early evening.
  caesars-palace:
    name: Caesars Palace
    teaser: There is no apostrophe in the name, and that is deliberate.
    story: |
      Jay Sarno opened this Roman fantasy in 1966 and left out the apostrophe, because every guest was meant to be a Caesar. It taught the Strip that a hotel could be a story. Look at the long fountains in front. On the last day of 1967, Evel Knievel tried to jump them on a motorcycle. He crashed, broke a great many bones, and became famous.
quiz:
  - ask: What does Las Vegas mean?
    options: [The meadows, The stars, The dunes, The wells]
  - ask: What did the Golden Gate serve in a sundae glass?
    options: [Chilli, Oysters, Shrimp cocktail, Potato salad]
  - ask: What unusual skill had the architect Paul Revere Williams learned?
    options: [Counting cards, Blowing glass, Drawing upside down, Finding water]
  - ask: Whose dream was the Flamingo to begin with?
    options: [Frank Sinatra's, Billy Wilkerson's, Howard Hughes's, Moe Dalitz's]
  - ask: What do dealers call a good tipper?
    options: [A stiff, A whale, A comp, A George]
say:
  Piczek: Pee-tsek
