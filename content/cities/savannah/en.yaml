name: Savannah
tagline: A city that stops every two blocks for shade
chapters:
  origins:
    title: Utopia, with squares
    body: |
      James Oglethorpe had seen a friend die in a debtors' prison in London, and he wanted a place where the poor could start again. In 1733 he landed on a bluff above the Savannah River, where the Yamacraw chief Tomochichi let him stay. His colony soon banned rum and slavery, and had no use for lawyers.

      He laid out the town in identical wards, each with forty house plots around an open square. When more people came, you simply added another.

      The ideals did not last. By 1751 slavery was legal, and Savannah grew rich on rice and cotton raised by people in chains. But the pattern was repeated for over a century, and twenty-two squares survive under the live oaks. Even General Sherman left it standing. He offered it to Lincoln as a Christmas present.
  food:
    title: Pass it to the left
    body: |
      Every weekday morning a queue forms on Jones Street, outside a basement with hardly a sign. Sema Wilkes took over the dining room of a railwaymen's boarding house here in 1943, and her family has never seen a reason to change the rules.

      You sit with strangers, ten to a table. There is no menu, because everything is already there, fried chicken and some twenty bowls of okra, collards, butter beans and candied yams. Look for the red rice, cooked with tomato and smoked pork. It is a close cousin of West African jollof, and came with the people who were enslaved to work the rice fields along this coast.

      When you have finished, you carry your own plate to the kitchen. President Obama came in 2010, and sat with strangers like everyone else.
  hiddenGems:
    title: The oyster factory on Moon River
    body: |
      Twenty minutes south of the squares, the road ends in salt marsh at a village called Pin Point. Freed slaves from the sea islands bought this land late in the nineteenth century, when nobody else wanted it. Their descendants knitted nets, built flat-bottomed boats and lived by the tides.

      For nearly sixty years almost everyone worked at the Varn cannery, where women picked crabs and opened oysters, singing to keep the pace. It closed in 1985. Its low white buildings are now a museum, and your guide may well have grown up next door. So did Clarence Thomas, of the Supreme Court.

      Walk out on the deck and look across the grass, green or gold according to the season. The creek is Moon River, renamed for Johnny Mercer's song. It is nowhere near a mile wide.
  legends:
    title: The woman who waved
    body: |
      Florence Martus lived with her brother, who tended the channel lights, on an island downstream from Savannah. One day in 1887, when she was about nineteen, she waved a cloth at a passing ship. The ship sounded its whistle. She waved at the next one too, and by night she used a lantern.

      She kept it up for forty-four years, and it is said that she never missed a vessel. Sailors all over the world knew of the Waving Girl, and they knew why she did it. She had loved a seaman who promised to come back, and she greeted every ship in case he was aboard.

      Florence herself never confirmed it. She said that it was lonely on the island. Her statue stands by the river, with her collie, and captains still sound their horns.
  language:
    title: Come by here
    body: |
      You almost certainly know one word of the speech of this coast. Kumbaya, sung round campfires everywhere, is generally taken to be come by here. One of its earliest recordings was made in 1926, not far south of Savannah.

      The language is Gullah, which people in Georgia often call Geechee. It was created by Africans of many nations on the rice plantations, and kept safe by the isolation of the islands. You is hunnuh. A turtle is a cooter. Dawn is dayclean.

      Teachers called it bad English and punished children for it. Then a Black linguist, Lorenzo Dow Turner, carried a huge recording machine through the marshes and found thousands of African names and words. One woman sang him a song that she could not understand. Decades later, a village in Sierra Leone recognised it.
landmarks:
  first-african-baptist-church:
    name: First African Baptist Church
    teaser: Built after dark, by people who had already worked all day.
    story: |
      This congregation is older than the Constitution. Its members, many of them enslaved, finished the church in 1859, making the bricks and laying them at night. Some gave the money that they had saved to buy their freedom. Downstairs, look for small holes drilled in the floor in diamond patterns. The church's tradition says that they let in air for fugitives hidden underneath.
  mickve-israel:
    name: Congregation Mickve Israel
    teaser: It looks exactly like a Gothic church. Look again.
    story: |
      Pointed arches, pinnacles and stained glass were the fashion in 1878, and this synagogue followed it. Find the Star of David where you would expect a cross. The congregation began with about forty Jews, mostly of Portuguese descent, who landed five months after the town was founded. One was a doctor, who arrived during an epidemic and was very welcome. The deerskin Torah that they brought is still here.
quiz:
  - ask: Which drink was banned in Oglethorpe's colony?
    options: [Rum, Beer, Coffee, Tea]
  - ask: Savannah's red rice is a cousin of which dish?
    options: [Paella, Risotto, Biryani, Jollof]
  - ask: What was the Pin Point museum before?
    options: [A lighthouse, A cotton mill, A seafood cannery, A school]
  - ask: For how many years did Florence Martus wave at ships?
    options: [Seven, Twenty, Forty-four, Sixty-six]
  - ask: What is dayclean in Gullah?
    options: [Washing day, Dawn, Low tide, Sunday]
say:
  Tomochichi: Toe-mo-chee-chee
