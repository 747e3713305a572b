name: Seattle
tagline: Soft rain, tall firs and, some days, a mountain
chapters:
  origins:
    title: The town that moved upstairs
    body: |
      In 1852, settlers picked a muddy spot on Elliott Bay, in the homeland of the Duwamish, and named it after Chief Si'ahl. They built on the tide flats and filled the holes with sawdust. When the tide came in, the toilets ran backwards.

      Then, in June 1889, a pot of glue boiled over in a carpenter's shop. By morning the whole business district had burned. The city saw its chance to raise the streets by a storey, but the merchants would not wait, and rebuilt at the old level. For a time, shoppers crossed the road by ladder.

      Eventually new pavements were laid across the gap, and ground floors became basements. Look down in Pioneer Square. Those squares of purple glass are the skylights of the old town.
  food:
    title: What Seattle really has for lunch
    body: |
      The postcards show salmon and coffee. But ask someone who has moved away what they miss, and they will describe a foam box from a shop beside a petrol station. Inside are charred chicken thighs in a sweet, sticky sauce, a mound of rice and a little iceberg salad.

      This is Seattle teriyaki. In 1976 Toshi Kasahara, a former wrestler from Japan, opened a tiny place near Seattle Center. He marinated his meat, grilled it over flames and charged very little. He kept opening shops and selling them on.

      Korean immigrants took up the trade, and were generous with the garlic and ginger. Soon nearly every neighbourhood had its own. A visitor from Tokyo would hardly recognise the dish, but on a wet Tuesday nothing else will do.
  hiddenGems:
    title: Mr Kubota's swamp
    body: |
      Fujitaro Kubota came from the Japanese island of Shikoku in 1907, and taught himself to garden. In 1927 he acquired five acres of logged swamp in Rainier Beach. The law barred Japanese immigrants from owning land, so it had to be held in another name.

      He dug ponds, and mixed Japanese maples with the firs of the Northwest. Then came the war. The family was imprisoned at Minidoka, in the Idaho desert, where he built a rock garden inside the wire. He came home to four years of weeds, and began again. In his eighties he added a mountainside, with waterfalls.

      The city bought Kubota Garden in 1987, after neighbours fought off developers. Cross the steep red Moon Bridge slowly. Like a good life, it is meant to be difficult.
  legends:
    title: The serpent under the bay
    body: |
      The Coast Salish peoples of Puget Sound tell of a spirit called a'yahos. It can appear as a huge serpent, sometimes with two heads and antlers. Where it lives, the ground shakes, hillsides slide and the water turns wild. You should not even look at such a place. One is a reddish boulder on the shore near the Fauntleroy ferry.

      For a long time, scholars filed this under folklore. Then, in the early nineteen nineties, geologists showed that a fault runs right beneath Seattle. About eleven hundred years ago, it heaved up the shore by some twenty feet.

      A seismologist named Ruth Ludwin marked the haunts of a'yahos on a map. Several lay along the fault, or on ancient landslides. The warning had been passed down all along.
  language:
    title: New York, by and by
    body: |
      The first settlers on the beach in West Seattle had a few cabins and great expectations. They called the place New York. Someone added a word, Alki, meaning by and by. The joke stuck, and became the motto of Washington State.

      The word belongs to Chinook Jargon, a trade language built from Native tongues, French and English. In early Seattle it was how people bought fish, hired hands and even negotiated treaties, a job for which its few hundred words were dangerously small.

      Bits of it are still lying around. Something strong and well made is skookum. An important person is a high muckamuck, from the words for plenty of food. And at local schools, the dance where the girls do the asking is the tolo, from the word for winning.
landmarks:
  pike-place-market:
    name: Pike Place Market
    teaser: It all started with the price of onions.
    story: |
      In 1907 onions had become so dear that the city invited farmers to sell straight from their wagons. They sold out at once. Later the market was nearly flattened for redevelopment, until voters saved it in 1971. Stand under the red clock and watch the fishmongers throw salmon. The bronze pig is Rachel, a money box for the market's charities. Then explore the floors that tumble down the hill.
  central-library:
    name: Seattle Central Library
    teaser: You can walk past every subject on earth without meeting a stair.
    story: |
      Rem Koolhaas and Joshua Prince-Ramus stacked this library like a careless pile of books, then threw a net of steel and glass over it. It opened in 2004. The diamonds brace it against earthquakes. Ride the acid yellow escalators up to the Books Spiral, where the shelves run in order along one gentle ramp. On the way down, visit the floor where everything is red.
  museum-of-flight:
    name: Museum of Flight
    teaser: The jumbo jet was born from a red wooden boat shed.
    story: |
      Among all the glass, find the red barn. It was a boatyard on the Duwamish River when a timber man named William Boeing began building aeroplanes there, out of spruce and linen. It came here by barge. Then cross the road to the very first 747, which flew in 1969. It is nearly twice as long as the first flight of the Wright brothers.
quiz:
  - ask: What started the fire of 1889?
    options: [A ship's lantern, A lightning strike, A baker's oven, A pot of glue]
  - ask: Which dish did Toshi Kasahara make a Seattle staple?
    options: [Clam chowder, Teriyaki, Ramen, Smoked salmon]
  - ask: What was Kubota Garden before?
    options: [A quarry, An airfield, A gasworks, A logged swamp]
  - ask: What do several haunts of a'yahos lie along?
    options: [An old trade trail, A salmon river, An earthquake fault, A seam of coal]
  - ask: What does Alki mean?
    options: [By and by, Big water, Welcome, Always raining]
say:
  Alki: Al-kye
