name: Boston
tagline: Red brick, salt water and strong opinions
chapters:
  origins:
    title: The town that made its own ground
    body: |
      The first English resident of Boston moved there to be alone. William Blaxton had a cabin, some apple trees and a great many books, on a hilly peninsula that the Massachusett people called Shawmut. In 1630 he made the mistake of telling some thirsty Puritans about his spring. Within a few years he had left for Rhode Island.

      The town they founded was almost an island, tied to the mainland by one thin road. When it ran out of room, it sliced the tops off its hills and tipped them into the sea. Then trains brought gravel, day and night for decades, to fill the stinking Back Bay.

      The elegant houses there still stand on spruce piles, which rot if they dry out. So Boston employs people to check that its foundations are properly wet.
  food:
    title: The dark side of the bean
    body: |
      Puritans did not cook on the Sabbath, so on Saturday, tradition says, a pot of beans went into the oven with salt pork and stayed there. What made them Boston baked beans was molasses, and the port had plenty. It came from Caribbean plantations worked by enslaved people, and most of it was turned into rum.

      The trade had a terrible postscript. On a mild January day in 1919, a badly built tank burst in the North End. More than two million gallons of molasses rushed down Commercial Street, buckling the elevated railway and killing twenty-one people. The lawsuit helped bring in stricter building rules.

      The nickname Beantown survives, though the dish is now hard to find. For decades, people swore that on hot days the neighbourhood still smelled sweet.
  hiddenGems:
    title: Inside the world of 1935
    body: |
      In the Back Bay, within the headquarters of the Christian Science church, a glass bridge leads through the middle of the Earth. The Mapparium is a globe three storeys high, made of more than six hundred panels of stained glass and lit from outside. From here, every country is the same distance from your eye, and many visitors are startled by the size of Africa.

      It opened in 1935. The panels were designed to be swapped as borders changed, but the world changed too fast, and it was left alone. So here are Siam, French Indochina and the Soviet Union, glowing on.

      Glass absorbs almost no sound. Whisper at one end of the bridge, and someone at the other end hears you perfectly. In this world, there are no secret negotiations.
  legends:
    title: Eighty-six years of bad luck
    body: |
      In 1918 the Red Sox were the best team in baseball. Then their owner, a theatre producer named Harry Frazee, sold young Babe Ruth to the New York Yankees. Legend says he did it to pay for a musical. The Yankees went on to win twenty-six championships, while Boston won none.

      Fans came to call it the Curse of the Bambino, and they fought it seriously. One left a cap on Mount Everest. Divers searched a pond for a piano that Ruth was said to have thrown in. A road sign reading Reverse Curve was repainted to say Reverse the Curse.

      In 2004 the Sox finally took the title, on the night of a total eclipse of the moon. Afterwards, people went to the cemeteries with pennants, to tell their parents.
  language:
    title: The town that mislaid a letter
    body: |
      Bostonians drop the R from car and park, and then, being thrifty, use it up elsewhere, so that an idea becomes an idear. Anything very good is wicked good. You drink from a bubbler, and a milkshake with ice cream in it is a frappe.

      But the city's greatest gift to language began as a silly joke. Young wits here once had a craze for misspelling phrases and then abbreviating them. On the twenty-third of March 1839, the Boston Morning Post printed all correct as though it began with an O and a K.

      The other jokes died. That one was picked up by a presidential campaign, then by the telegraph, and is now understood almost everywhere on Earth. For a small newspaper, that is OK.
landmarks:
  old-state-house:
    name: Old State House and Massacre Site
    teaser: A ring of stones marks the night when snowballs were answered with muskets.
    story: |
      Find the ring in the paving below the balcony. Near here, in March 1770, British soldiers fired into a jeering crowd and killed five men, among them Crispus Attucks, a sailor of African and Native descent. Six years later, the Declaration of Independence was read from that balcony. The crowd burned the royal lion and unicorn. The pair on the gable now are replacements.
  uss-constitution:
    name: USS Constitution
    teaser: A wooden warship from 1797 that is still in the navy.
    story: |
      Look along the black hull with its white stripe. Behind the paint is a dense sandwich of oak, and in 1812 British cannonballs were seen to bounce off it. She has been Old Ironsides ever since. When word spread that she would be scrapped, a poem saved her. The sailors who welcome you aboard are serving members of the United States Navy.
  massachusetts-state-house:
    name: Massachusetts State House
    teaser: Under the golden dome, the lawmakers are watched by a fish.
    story: |
      Charles Bulfinch finished this building in 1798, on John Hancock's cow pasture. The wooden dome leaked, so Paul Revere's firm covered it in copper, and the gold came later. Look at the very top for a gilded pine cone, a tribute to the timber trade. Inside, a carved fish called the Sacred Cod hangs over the representatives, to remind them where the money came from.
quiz:
  - ask: What holds up the old houses of the Back Bay?
    options: [Granite arches, Wooden piles, Iron rails, Sunken ships]
  - ask: What flooded the North End in 1919?
    options: [Beer, Molasses, Whale oil, Tea]
  - ask: What is the Mapparium made of?
    options: [Copper, Papier-mâché, Marble, Stained glass]
  - ask: To which team was Babe Ruth sold?
    options: [The Dodgers, The Cubs, The Yankees, The Giants]
  - ask: Which word first appeared in a Boston newspaper in 1839?
    options: [OK, Hello, Cool, Jazz]
say:
  frappe: frap
