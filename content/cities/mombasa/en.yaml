name: Mombasa
tagline: An island kept by the monsoon and scented with cardamom
chapters:
  origins:
    title: The wind's timetable
    body: |
      For part of the year, the wind on this coast blows from Arabia and India. Then it turns round and blows back. Sailors who came with one monsoon had to wait for the other, and in the meantime they traded, prayed and married. Out of that waiting, African fishing towns grew into Swahili cities.

      Mombasa had the advantage of an island, with deep water on both sides. Tradition names a queen, Mwana Mkisi, as its founder. The geographer al-Idrisi knew of it in the twelfth century, and Ibn Battuta spent a night here, admiring its wooden mosques.

      In 1498 Vasco da Gama arrived, and was not made welcome. The Portuguese came back to burn the town. Omanis and Britons followed. Its old name, Mvita, is often explained as the island of war.
  food:
    title: Breakfast with a pocket
    body: |
      Before the heat begins, a scraping sound comes from the kitchens of the Old Town. Someone is sitting on a mbuzi, a low folding stool with a toothed blade at one end, and grating a coconut. The name means goat.

      The flakes are squeezed twice. The first milk is thick, the second thin, and a Mombasa cook would never confuse them. The thin milk simmers a pot of pigeon peas, and the thick goes in last. That is mbaazi. More goes into a dough with cardamom, which is cut in triangles and fried until it swells. Those are mahamri.

      Women sell both from their doorsteps. Bite off a corner, and you will find the bread is hollow. Spoon in the peas. Then take a thimble of bitter ginger coffee, and face the day.
  hiddenGems:
    title: A forest made by millipedes
    body: |
      North of the island, a cement company had quarried the old coral down to a white, baking desert. In 1971 a Swiss agronomist named René Haller set out to make something grow there. Of the many kinds of tree that he tried, only three survived. The best was the casuarina, but its fallen needles would not rot.

      Then he noticed a fat black millipede with red legs, eating them. He collected the creatures by the hundred, and their droppings became soil. Today Haller Park is a shady forest with giraffes in it.

      After the tsunami of 2004, an orphaned baby hippo was brought here. He ran to the nearest round grey shape, a giant tortoise more than a century old. Owen and Mzee were inseparable for the next two years.
  legends:
    title: Who lives in the pillar?
    body: |
      Among the warehouses near the Likoni ferry, a tower of coral stone leans beside a small mosque. It is about fourteen metres high, and hollow. Nobody is quite sure what the Mbaraki Pillar was for. It has been called a minaret, a sea mark and the tomb of a sheikh, and it is thought to be some three hundred years old.

      People in Mombasa have long had a simpler explanation. A spirit lives there. On this coast, such beings are treated as neighbours, who prefer old ruins, caves and baobab trees, and are fond of perfume.

      So visitors have come quietly with incense and rosewater, to ask for a child or a cure. Religious teachers disapprove. The port has swallowed almost everything around, but nobody has cared to evict the tenant.
  language:
    title: Read my skirt
    body: |
      Mombasa's Swahili, called Kimvita, is a language of poets, and it prizes the art of not saying things directly. So women let their clothes do it.

      A kanga is a bright rectangle of cotton, sold in pairs, with a line of text above the hem. A Mombasa trader, Kaderdina Hajee Essak, is credited with making the sayings popular in the early twentieth century. His family's shop is on Biashara Street. Some are plain proverbs, like haraka haraka haina baraka, hurry has no blessing. Others warn a gossip, or inform a rival that she is wasting her time.

      You need only walk past the right person, slowly. She cannot complain without admitting that the message fits. So never buy one for its colours until somebody has told you what it says.
landmarks:
  fort-jesus:
    name: Fort Jesus
    teaser: The relief fleet arrived after thirty-three months, just too late.
    story: |
      The Portuguese began this fort in 1593, to an Italian design, cutting its base from the living coral. Notice how each bastion covers its neighbour's walls. In 1696 an Omani fleet laid siege. Hunger and disease reduced the defenders to a handful, and it fell after nearly three years. Inside, find the wall where bored soldiers or sailors drew ships and fish in charcoal and red.
  tusks:
    name: Mombasa Tusks
    teaser: No elephant was harmed, and they were only meant to be temporary.
    story: |
      The first tusks over this avenue were made of canvas and wood, to greet a British royal visit in the nineteen fifties. The town grew fond of them, and had them rebuilt in aluminium. Stand in line with the middle of the road, safely, and the two pairs form a letter M. They also recall the real ivory that left this port, carried to the coast on human shoulders.
quiz:
  - ask: Whom does tradition name as the founder of Mombasa?
    options: [A queen, A Persian sailor, A Portuguese captain, A pearl diver]
  - ask: What is a mbuzi in a Mombasa kitchen?
    options: [A clay oven, A coffee pot, A coconut grater, A spice box]
  - ask: Which creatures made the soil of Haller Park?
    options: [Termites, Millipedes, Crabs, Fruit bats]
  - ask: What is said to live in the Mbaraki Pillar?
    options: [A python, A hermit, A white owl, A spirit]
  - ask: What is printed above the hem of a kanga?
    options: [The owner's name, A map, A saying, A recipe]
