name: Charleston
tagline: Steeples, salt marsh and a long memory
chapters:
  origins:
    title: What the rice cost
    body: |
      Charleston's handsome houses began in a swamp. English settlers, some by way of Barbados, founded Charles Town in 1670. Ten years later they moved it to this peninsula between the Ashley and the Cooper. Then they discovered what the wetlands could grow.

      Rice made the planters enormously rich. The labour, and much of the skill, came from enslaved Africans, who cleared cypress forests and built the dikes by hand. About four in ten of the captives shipped to what is now the United States arrived through this harbour.

      In 1862 an enslaved pilot, Robert Smalls, took the same channel out. Wearing the captain's hat, he steered a Confederate steamer past the forts with his family aboard, and delivered it to the Union fleet. He later served in Congress.
  food:
    title: A soup dressed for a president
    body: |
      In Charleston, even the sex of the crab matters. The city's signature dish is she-crab soup, made with blue crab from the tidal creeks, cream and a little mace. What sets it apart is the female's orange roe.

      The story goes that Mayor Goodwyn Rhett was entertaining President Taft at his house on Broad Street, and found the usual crab soup too pale for the occasion. His butler, William Deas, stirred in some roe. The soup blushed, and Deas went on to make it for years at a local restaurant.

      Today the law protects crabs carrying eggs on the outside, and some cooks use crumbled egg yolk for colour. The last touch is often left to you, a spoonful of sherry just before you begin.
  hiddenGems:
    title: The blacksmith of Blake Street
    body: |
      When cars replaced horses, a young Charleston blacksmith needed something else to make. Philip Simmons had come from Daniel Island as a boy, and learned his trade from Peter Simmons, no relation, who had been born into slavery. Wagon repairs were drying up. So he turned to gates.

      Over a long life he made more than five hundred ornamental pieces, known for their tightly curled scrolls. He put an egret in one gate and a rattlesnake in another. The Smithsonian acquired his work, and he died in 2009, aged ninety-seven.

      His small house and tin workshop survive on Blake Street, on the East Side. After the mansions, the place seems astonishingly modest. Yet some of the loveliest entrances in town came out of this shed.
  legends:
    title: Tea at the Six Mile House
    body: |
      If Lavinia Fisher offers you tea, say no. According to Charleston's favourite ghost story, she and her husband John kept an inn six miles outside town. She drugged the guests, he pulled a lever, and the bed dropped through the floor. One traveller escaped only because he disliked tea.

      The tale sends her to the gallows in her wedding dress, offering to carry any messages to the devil. She is said to haunt the Old City Jail on Magazine Street, where she was held.

      The records are less theatrical. The Fishers were real, and were hanged in 1820, but their sentence was for highway robbery. Neither was convicted of murder. Two centuries on, Lavinia is still being tried nightly, by guides, for crimes nobody ever proved.
  language:
    title: Are you a binyah or a comeyah?
    body: |
      On this coast there are two kinds of people. A binyah has been here all along. A comeyah has come here from somewhere else. The words belong to Gullah, the creole language created by enslaved Africans on the rice plantations and Sea Islands.

      For years, outsiders dismissed it as bad English. Then, in the 1930s, the Black linguist Lorenzo Dow Turner arrived with a heavy recording machine. He found thousands of names and words with African roots, such as cooter for turtle and nyam for eat. One woman further down the coast sang him a song in Mende, a language of Sierra Leone.

      You may hear its music among the sweetgrass basket makers at the City Market. If someone helps you, the word is tenki. Thank you.
landmarks:
  fort-sumter:
    name: Fort Sumter
    teaser: The small island where the American Civil War began.
    story: |
      You are standing on an artificial island, built up from New England granite. Before dawn on April 12, 1861, Confederate guns opened fire on it. The garrison surrendered the next day, without a man killed in the bombardment. Notice how low the walls are. They once stood three storeys high, until Union cannon pounded them down. Look for shells still lodged in the brick.
  old-exchange:
    name: Old Exchange and Provost Dungeon
    teaser: A ballroom above, a prison below.
    story: |
      Finished in 1771, this custom house closes the end of Broad Street. Look at the tall upper windows. Behind them, South Carolina ratified the Constitution and George Washington was entertained. In the brick vaults below, the British locked up American patriots. And just outside, for generations, enslaved people were sold at auction. Few buildings hold so many meanings of liberty so close together.
quiz:
  - ask: Which crop made Charleston's planters rich in the wetlands?
    options: [Coffee, Wheat, Rice, Cocoa]
  - ask: What sets she-crab soup apart?
    options: [Saffron, Roe, Tomato, Pumpkin]
  - ask: What is Philip Simmons known for making?
    options: [Church bells, Iron gates, Fishing boats, Clay jars]
  - ask: For what crime were the Fishers really sentenced?
    options: [Highway robbery, Poisoning, Piracy, Forgery]
  - ask: What is a comeyah?
    options: [A turtle, A basket, A song, A newcomer]
