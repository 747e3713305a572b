name: Tunis
tagline: The little neighbour that outlived Carthage
chapters:
  origins:
    title: The advantage of a muddy lake
    body: |
      For well over a thousand years, Tunis was the place where you camped while attacking somewhere else. It was a small Berber town on a ridge, and across a shallow lagoon stood mighty Carthage.

      Then, in 698, the Arab general Hasan ibn al-Nu'man took Carthage, and saw its weakness. It lay wide open to the Byzantine fleet. Tunis had a lake too shallow for any enemy's ships. He had a channel cut to the sea and, the chroniclers say, brought a thousand Coptic families from Egypt to build him a navy.

      Carthage became the quarry. Its marble was carted round the shore for centuries, and all over the medina you will see Roman columns holding up doorways and street corners. The two cities are now one again, and Carthage is the suburb.
  food:
    title: Some assembly required
    body: |
      At a lablabi shop, the first thing you are given is work. You get an earthenware bowl and a length of yesterday's bread, and you tear it up yourself. The regulars take a long time over this, and have views on the size of the pieces.

      Then you hand the bowl back. In go chickpeas and their scalding broth, cumin, garlic, olive oil and a barely cooked egg. Then harissa, the chilli paste of Cap Bon, and, since this is Tunisia, tinned tuna. You take two spoons and mash it all until it looks like something for repairing walls.

      It began as a labourer's winter breakfast. These days the shops are also busy long after midnight, when wedding guests in good shoes stand tearing bread beside the men starting their shift.
  hiddenGems:
    title: The street of red caps
    body: |
      Near the top of the medina, behind a café thick with smoke, are a few shops with carved and painted fronts. This is the souk of the chechia, the soft red cap of Tunisia, and it was once among the richest addresses in the country.

      Muslims expelled from Spain in the early seventeenth century turned the craft into an industry, and some of its terms are still Spanish. Each cap begins as a knitted white sack, far too big for any head. It is soaked and beaten until it shrinks into felt, then dyed, shaped and brushed with a thistle.

      Tunis once exported them all over the Ottoman world. Now just a handful of masters remain, and many of their caps go to Libya and West Africa. Ask, and they will show you the thistle.
  legends:
    title: The king who didn't go home
    body: |
      History is quite clear about Louis IX of France. He landed at Carthage with a crusading army in 1270, fell ill in the August heat, and died. He was later made a saint.

      People on the hill above the bay tell it differently. In their version, the king looked around at the sea and the jasmine, and lost interest in the war. He fell in love with a local girl, let another man be buried in his place, and slipped away to become a Muslim. He lived long and wisely, and is the holy man known as Sidi Bou Saïd.

      The real Sidi Bou Saïd was a Sufi who had died decades earlier. But sit in his blue and white village at sunset, with a glass of tea, and see if you feel like leaving.
  language:
    title: Three languages before the full stop
    body: |
      You can spot a Tunisian anywhere in the Arab world by a single word, barsha. It means a lot, and they say it barsha.

      Their everyday speech, Derja, is Arabic with the whole history of the port dissolved in it. From Berber comes fakroun, a tortoise. Sicilian fishermen and builders left koujina, the kitchen. French supplies half of any conversation about cars or paperwork. Even the name Tunis may be Berber, from a root meaning to stop for the night. In text messages, sounds that the Latin alphabet lacks are typed as numbers.

      For a long time Derja was thought unfit for serious matters. In January 2011 the dictator Ben Ali suddenly used it on television, to tell the people that he had understood them. The next day he fled.
landmarks:
  zitouna-mosque:
    name: Zitouna Mosque
    teaser: The whole medina is arranged around this olive tree.
    story: |
      Zitouna means olive tree, and the souks spread from it in order of cleanliness, with perfumers and booksellers nearest and noisy trades far away. Notice that the old columns don't match, for many came from Carthage. This was also a great university, where the historian Ibn Khaldun studied. The square minaret looks ancient, but dates from the end of the nineteenth century.
  bardo-museum:
    name: Bardo Museum
    teaser: Roman floors, hung on the walls of a palace.
    story: |
      The beys of Tunis lived here, so remember to look at the ceilings. Then turn to the mosaics, lifted from the villas of Roman Africa. Find Virgil, seated between two muses with the Aeneid on his knee. Find Ulysses too, tied to his mast while the sirens play. A memorial near the entrance names the people killed in the attack of 2015.
  bab-el-bhar:
    name: Bab el Bhar
    teaser: The Sea Gate has lost both its wall and its sea.
    story: |
      Stand under the arch and look each way. On one side, lanes burrow into the medina. On the other, a straight avenue of cafés and trimmed trees might be in France. The gate was rebuilt in 1848, when there was little beyond it but marsh running down to the lake. The entire European city stands on that mud, and has pushed the water out of sight.
quiz:
  - ask: Why was Tunis safer than Carthage?
    options: [It had higher walls, It stood on an island, It had secret wells, Its lake kept fleets away]
  - ask: What must you do yourself in a lablabi shop?
    options: [Tear the bread, Grind the cumin, Boil the egg, Shell the chickpeas]
  - ask: What is a chechia brushed with?
    options: [A feather, A thistle, A palm leaf, A fish bone]
  - ask: Who, in the legend, became Sidi Bou Saïd?
    options: [Hannibal, Louis IX, Saint Augustine, Charles V]
  - ask: What does barsha mean?
    options: [Welcome, Tomorrow, A lot, Slowly]
say:
  chechia: sheshia
