name: New Orleans
tagline: Brass bands on a bend in the Mississippi
chapters:
  origins:
    title: Why the French Quarter is Spanish
    body: |
      Bienville founded New Orleans in 1718, on a crescent of riverbank slightly less wet than the rest. He named it for the French regent, and enslaved Africans raised its levees. Then France lost a war and handed the colony to Spain.

      On Good Friday in 1788, a house on Chartres Street caught fire. The church bells, it is said, stayed silent for the holy day, and gave no alarm. More than eight hundred buildings burned. Six years later, fire came again.

      The Spanish authorities had had enough of wood. They demanded brick, tiled roofs and plaster, and up went houses with courtyards and iron balconies. By the time Napoleon sold Louisiana in 1803, there was very little French left in the walls of the French Quarter.
  food:
    title: Here comes another poor boy
    body: |
      In the summer of 1929, the streetcar men of New Orleans went on strike. Two of their old colleagues, Bennie and Clovis Martin, had left the cars to run a coffee stand in the French Market. They wrote to the union, and promised a free meal to any member.

      The meal was a sandwich. Their baker, John Gendusa, made an extra long loaf with blunt ends, so that nothing went to waste. Whenever a striker walked in, the brothers later recalled, someone would call out that here came another poor boy.

      The strike was lost, but the po-boy stayed. Have it with fried oysters, or roast beef dripping gravy. You will be asked if you want it dressed, which means lettuce, tomato, pickles and mayonnaise.
  hiddenGems:
    title: The village that you can play
    body: |
      At the far end of the Bywater, beside the Industrial Canal, a fence of rusty sheet metal hides a cluster of crooked little houses under the trees. Every one of them is a musical instrument.

      This is Music Box Village. It began in 2011, when an artists' group called New Orleans Airlift took the timbers of a collapsed Creole cottage and made them sing. Hurricane Katrina had left the city full of wreckage, and this was one answer. Since then, inventors have added floorboards that groan in tune, along with chimes, horns and spinning loudspeakers.

      By day, children run about pulling the ropes. On concert nights, musicians take a house each, and you stand in the middle while the neighbourhood plays itself.
  legends:
    title: Three peppers and a queen
    body: |
      Marie Laveau was a free woman of colour, who went to Mass at the cathedral and nursed the sick through yellow fever. She was also called the Voodoo Queen of New Orleans, and since her death in 1881 the stories have never stopped.

      In the best of them, a rich man begs her to save his son from the courts. She prays for hours with three hot peppers in her mouth, then hides them under the judge's chair. The boy goes free, and her fee is a cottage on Saint Ann Street.

      People swore that she never aged, though they may have been looking at a daughter. Others say that her real magic was hairdressing. The ladies of the city talked, and Marie listened.
  language:
    title: A little something extra
    body: |
      If someone here asks, where y'at, do not give your location. The answer is, awright. The greeting has lent its name to the local accent, Yat, which sounds surprisingly like Brooklyn. Both ports filled up with Irish, German and Italian dockers.

      Underneath lies French. People go out to make groceries, and the strip down the middle of an avenue is the neutral ground, after the one on Canal Street that separated Creoles from Americans. Nobody says north or south, only lakeside and riverside.

      The best word came from the Quechua of the Andes, by way of Spanish. Lagniappe is the small gift that a shopkeeper adds for nothing, the thirteenth roll in the dozen. Mark Twain thought it worth travelling to New Orleans to get.
landmarks:
  st-louis-cathedral:
    name: St. Louis Cathedral
    teaser: Three spires in front, and a giant shadow behind.
    story: |
      There has been a church on this spot since the French laid out the town, though most of what you see dates from around 1850. The building to its left is the Cabildo, where Louisiana was handed to the United States. After dark, walk round to the garden at the back. A floodlight throws the shadow of a statue of Christ, arms raised, across the whole wall.
  cafe-du-monde:
    name: Café du Monde
    teaser: Do not wear black, and do not breathe in.
    story: |
      A coffee stand has been here in the French Market since 1862. Under the green and white awning, the menu is hardly a sentence long. Beignets are square doughnuts, served in threes beneath a drift of powdered sugar. The coffee is blended with roasted chicory root, a thrifty habit that spread during the Civil War blockade. Look down, and you will see that the floor is white.
  st-augustine-church:
    name: St. Augustine Church
    teaser: Here, a contest over pews ended in a quiet victory.
    story: |
      Before this church opened in 1842, free people of colour began buying pews, and white families raced to outdo them. The free people won, and gave the side aisles to enslaved worshippers. The clarinettist Sidney Bechet later belonged to the parish. Walk along the outside wall to the cross of rusted chain, hung with shackles. It is the Tomb of the Unknown Slave.
quiz:
  - ask: Who governed the city when the French Quarter was rebuilt in brick?
    options: [Britain, Spain, The United States, Mexico]
  - ask: For which strikers was the po-boy made?
    options: [Dockers, Streetcar men, Bakers, Musicians]
  - ask: What is special about the houses of Music Box Village?
    options: [They are instruments, They float, They are made of glass, They are underground]
  - ask: What does Marie Laveau hide under the judge's chair in the tale?
    options: [A doll, A snake, A lock of hair, Three peppers]
  - ask: What is a lagniappe?
    options: [A canal, A street parade, A small extra gift, A balcony]
say:
  Lagniappe: Lan-yap
  Chartres: Charters
  Beignets: Ben-yays
