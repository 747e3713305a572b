name: Washington, D.C.
tagline: A marble capital with a hometown behind it
chapters:
  origins:
    title: Settled over dinner
    body: |
      As Thomas Jefferson told it, the capital was the price of a dinner. In 1790 he sat Alexander Hamilton down with James Madison. Hamilton wanted the nation to take on the states' war debts. The Virginians wanted the government in the South. Both got their wish.

      The site, on the Potomac, had been Piscataway country. A diamond ten miles on each side was marked out with stones, with help from the free Black astronomer Benjamin Banneker. The French-born Pierre L'Enfant drew grand avenues across the fields, quarrelled with everyone and was dismissed within a year. Enslaved workers did much of the building.

      For decades the avenues led nowhere, and Charles Dickens called it a city of magnificent intentions. L'Enfant died poor. He now lies at Arlington, with a fine view of being right.
  food:
    title: The light that stayed on
    body: |
      Washington's own dish is the half-smoke, a coarse, spicy, smoked sausage. Nobody agrees what the half refers to. Most people agree where to eat it, under mustard, onions and chilli, at Ben's Chili Bowl.

      Ben Ali, from Trinidad, opened the place with Virginia, soon to be his wife, in 1958. U Street was then known as Black Broadway, Duke Ellington's home ground, and musicians crowded in after their shows. Ten years later Martin Luther King was murdered, and the neighbourhood burned. Ben's was allowed to stay open through the curfew, and fed activists, police and firefighters alike.

      It outlasted the empty years that followed, and the digging of the Metro. In 2009 Barack Obama came for lunch, days before taking office. He had to ask what a half-smoke was.
  hiddenGems:
    title: The clerk's water lilies
    body: |
      Walter Shaw lost an arm in the Civil War, taught himself to write with the other, and became a clerk at the Treasury. Homesick for Maine, he sent for a dozen wild water lilies and planted them in an old ice pond beside the Anacostia River.

      They thrived, so he dug another pond, and then another. His daughter Helen Fowler took over, gathering lilies and lotuses from around the world. When army engineers came to dredge the marsh, she fought them until Congress bought the gardens in 1938.

      Today this is Kenilworth Aquatic Gardens, and few visitors to the Mall have heard of it. Go on a July morning, when the pink lotuses stand above your head. Herons fish nearby, in one of the last tidal marshes that the capital has left.
  legends:
    title: The cat in the Capitol
    body: |
      The Capitol once kept cats to deal with its rats. According to the night guards, one of them never left. It appears in the basement corridors as a small black kitten, pads towards you, and swells to the size of a tiger. Then it leaps, and vanishes.

      They call it the Demon Cat, which shortens nicely to D.C. It is supposed to show itself before national disasters, and to haunt the empty tomb that was built for George Washington, who preferred to stay at Mount Vernon. Historians note that the early guards were political appointees, and not always sober. To a man lying on the floor, any cat looks large.

      Still, ask a guide about the Small Senate Rotunda. Pressed into the floor there is a trail of paw prints.
  language:
    title: A city you can spell
    body: |
      Washington is laid out like a reading lesson. Starting from the Capitol, the streets that run east and west take the letters of the alphabet. When those give out, they begin again with names of two syllables, and then of three. Far in the northwest come trees and flowers. Count the beats in an address and you know roughly how far you are from Congress.

      But there is no J Street. People like to say that L'Enfant had a grudge against Chief Justice John Jay. More likely, I and J simply looked too alike in the handwriting of the day.

      Locals get their J elsewhere. In Black Washington speech, almost any thing or place can be a jont. And they seldom say Washington, which means the government. Home is D.C., or the District.
landmarks:
  capitol:
    name: United States Capitol
    teaser: The great stone dome is not stone at all.
    story: |
      The dome is cast iron, painted to match the walls, and it went on rising during the Civil War. Look at the bronze figure on top. She is Freedom, and one of the craftsmen who cast her, Philip Reid, was enslaved at the time. He was a free man when she was raised in 1863. A flag above either wing means that its chamber is sitting.
  fords-theatre:
    name: Ford's Theatre
    teaser: The assassin knew the play, and waited for the biggest laugh.
    story: |
      On the fourteenth of April 1865, with the war all but won, Abraham Lincoln came here to see a comedy. The actor John Wilkes Booth shot him under cover of the laughter. Inside, the box is draped with flags as it was that night. Now look across the street at the narrow brick boarding house. Lincoln died there next morning, laid diagonally on a bed too short for him.
  library-of-congress:
    name: Library of Congress
    teaser: It rose from the ashes with the help of one man's bookshelves.
    story: |
      British troops burned the first library of Congress in 1814, and Thomas Jefferson sold the nation some six and a half thousand of his own books to replace it. This palace opened in 1897. Start at the pavement, where Neptune sits among sea nymphs and spouting turtles. Then look up to the very top of the dome. That gilded flame is the torch of learning.
quiz:
  - ask: Who drew the plan of Washington's avenues?
    options: [Thomas Jefferson, Pierre L'Enfant, James Madison, Charles Dickens]
  - ask: What is a half-smoke?
    options: [A sausage, A cocktail, A cigar, A fish]
  - ask: What did Walter Shaw send for from Maine?
    options: [Blueberries, Pine seedlings, Lobsters, Water lilies]
  - ask: Which ghostly animal is said to haunt the Capitol?
    options: [A dog, An eagle, A cat, A horse]
  - ask: Which letter is missing between Washington's lettered streets?
    options: [K, J, Q, U]
say:
  L'Enfant: Lahn-fahn
