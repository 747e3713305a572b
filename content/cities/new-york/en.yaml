name: New York
tagline: Eight hundred languages, all in a hurry
chapters:
  origins:
    title: Sixty guilders and a nutmeg
    body: |
      The closest thing New York has to a birth certificate is a shipping report. In 1626 a Dutch official wrote that colonists had bought Manhattan for the value of sixty guilders. Then he went on to count the beaver skins. The Lenape, who lived here, probably believed that they had agreed to share the land.

      New Amsterdam was a noisy company town. It built a wooden palisade along its northern edge, which gave Wall Street its name. That was no help in 1664, when English warships arrived by sea and Peter Stuyvesant surrendered without a fight.

      In the peace that followed, each side kept what it had seized. The Dutch got Suriname and a tiny nutmeg island called Run. At the time, it looked like the better deal.
  food:
    title: The brotherhood of the bagel
    body: |
      For much of the last century, about three hundred men decided whether New York had breakfast. They were the Bagel Bakers Local 338, a union that held its meetings in Yiddish and passed its places from father to son.

      Jewish immigrants from Poland had brought the ring of dough to the Lower East Side. It was rolled by hand, boiled, and only then baked, in sweltering cellars. The boiling gives it the shine and the chew. When the men went on strike in 1951, the papers reported a bagel famine, and sales of smoked salmon fell too.

      A machine broke their power in the nineteen sixties, and bagels grew bigger and softer. Ask for yours with a schmear of cream cheese. If it's still warm, don't dare have it toasted.
  hiddenGems:
    title: A room full of earth
    body: |
      On Wooster Street in SoHo, between shops selling very expensive handbags, there is a buzzer that most people miss. Press it, climb the stairs, and you will smell the thing before you see it. It smells like a forest after rain.

      An entire white loft is filled with soil, about knee deep, held back by a low sheet of glass. This is the New York Earth Room, which the artist Walter De Maria installed in 1977. It was meant to stay for three months. It weighs well over a hundred tonnes and has never left.

      A caretaker waters it, rakes it and removes the occasional mushroom. You may not walk on it or photograph it. In a city that builds on everything, here is some land left completely alone.
  legends:
    title: Something in the sewer
    body: |
      Every New York child has heard it. Families came back from Florida with baby alligators, tired of them, and flushed them away. Down in the sewers they fed on rats and grew huge, blind and white.

      Biologists say that the water is far too cold and dirty. The trouble is that the legend has a newspaper cutting. In February 1935, teenagers shovelling snow into a manhole in East Harlem saw something move, and hauled out a live alligator with a clothesline. The New York Times reported it. Years later a retired sewer official, Teddy May, claimed to have seen a whole colony.

      Nobody has proved him right. But in the subway at Fourteenth Street, a bronze alligator by Tom Otterness lifts a manhole cover and drags a little man under.
  language:
    title: Excuse me, which floor?
    body: |
      In 1962 a young man spent hours in three Manhattan department stores, asking for things that he knew were on the fourth floor. Each time he pretended not to have heard, and the assistant said it again. Then he slipped out of sight and made a note.

      He was William Labov, a linguist, and he was counting the letter R. The classic New York accent drops it. At expensive Saks, staff pronounced it most often. At cut-price Klein's they hardly did, and Macy's fell in between. He had shown that an accent is a map of class.

      The old sound is fading, but the vocabulary holds. New Yorkers sit on a stoop, from Dutch, schlep their bags, from Yiddish, and carry them home from the bodega, from Spanish.
landmarks:
  statue-of-liberty:
    name: Statue of Liberty
    teaser: She is walking, and her skin is about as thin as two coins.
    story: |
      Go round the back and look for her right heel. It is lifted, because Liberty is striding forward, with broken chains at her feet. She came from France in crates and was unveiled in 1886, brown as a penny. The sea air turned her green. Her thin copper skin hangs on an iron frame designed by Gustave Eiffel, before his tower.
  grand-central:
    name: Grand Central Terminal
    teaser: The sky on the ceiling is back to front.
    story: |
      Stand by the brass clock and look up. Soon after the terminal opened in 1913, a commuter noticed that the painted constellations were reversed. They still are. Near the Crab, find one small dark patch, left by the restorers to show how filthy the ceiling had become. Then go down to the arches outside the Oyster Bar and whisper into a corner.
  chrysler-building:
    name: Chrysler Building
    teaser: Its spire was a secret weapon.
    story: |
      In 1929 two towers were racing to be the tallest on earth, and the rival on Wall Street seemed to have won. But the architect William Van Alen had hidden a spire inside this crown, and he hoisted it into place in about ninety minutes. Lower down, look for the hubcaps in the brickwork and the giant winged radiator caps on the corners.
  empire-state:
    name: Empire State Building
    teaser: The mast was advertised as a place to park airships.
    story: |
      Cross the street to see the mast. Its promoters said that airships would moor there, with passengers strolling down a gangplank above Manhattan. The wind had other ideas. The tower went up in little more than a year and opened in 1931, deep in the Depression. So few tenants came that New Yorkers called it the Empty State Building.
  public-library:
    name: New York Public Library
    teaser: Two lions, named for what it takes to live here.
    story: |
      The marble lion on the south side of the steps is Patience, and the one on the north is Fortitude. Mayor La Guardia named them for the qualities that New Yorkers needed in the Depression. The library opened in 1911 on the site of a reservoir. Among its treasures is a small, worn teddy bear, the original Winnie-the-Pooh.
  guggenheim:
    name: Guggenheim Museum
    teaser: One long ramp, coiled up in a city of right angles.
    story: |
      Notice how the white ribbon grows wider as it rises. Frank Lloyd Wright wanted you to take the lift to the top and drift down past the paintings on a single ramp. A group of artists protested that the curving walls were no place for pictures. Wright worked on it for sixteen years, and died six months before it opened in 1959.
quiz:
  - ask: Which spice grew on Run, the island that the Dutch kept?
    options: [Pepper, Cinnamon, Vanilla, Nutmeg]
  - ask: In which language did the bagel bakers' union meet?
    options: [Polish, Yiddish, Dutch, Italian]
  - ask: What fills Walter De Maria's loft in SoHo?
    options: [Soil, Salt, Water, Feathers]
  - ask: Where was an alligator pulled from a manhole in 1935?
    options: [Coney Island, Wall Street, East Harlem, Chinatown]
  - ask: Which sound did William Labov count in department stores?
    options: [The T, The R, The H, The L]
say:
  Stuyvesant: Sty-vesant
  Lenape: Lenahpay
