name: Perth
tagline: Black swans between the desert and the ocean
chapters:
  origins:
    title: An axe for a foundation stone
    body: |
      Most cities begin by laying a stone. Perth began by chopping down a tree. On 12 August 1829, Helen Dance, the wife of a naval captain, swung the axe, and the Swan River Colony had a capital. Its name was chosen to please Sir George Murray, a minister from Scotland.

      The place already had a name, Boorloo, and belonged to the Whadjuk Noongar people, who soon lost their hunting grounds to fences. The settlers struggled with the sandy soil until gold, found far inland, made the town rich.

      It remained a long way from everywhere. In 1962, when the astronaut John Glenn passed overhead at night, residents switched on their lamps to greet him. He saw them, and Perth became the City of Light.
  food:
    title: Mussels with a Sicilian accent
    body: |
      Do not wear a white shirt to dinner in Fremantle. The favourite dish of Perth's port is chilli mussels, a heap of black shells in a hot tomato and garlic sauce, with bread to wipe the bowl.

      The flavour owes much to Italian families. Fishermen came here from Capo d'Orlando in Sicily and from Molfetta in Puglia, and many made their living from the western rock lobster, which everyone here calls crayfish. Since 1948, they have carried the Madonna through the streets each spring for the Blessing of the Fleet.

      They helped teach the town to drink coffee outdoors, too. So many cafés put tables along South Terrace that the street is now better known as the Cappuccino Strip.
  hiddenGems:
    title: Kangaroos beside the rush hour
    body: |
      Every morning, thousands of drivers cross Heirisson Island without giving it a glance. The Causeway carries them over the Swan River in a moment. Just beyond the traffic, behind a fence, a few western grey kangaroos are finishing breakfast.

      This was once a chain of muddy islets where the Noongar waded across. They called it Matagarup, meaning leg deep. Its other name recalls a French sailor who came upriver in 1801.

      Follow the path to the southern end and you will meet a bronze man with a spear. He is Yagan, a Noongar resistance fighter, shot in 1833. His head was taken to England, and came home only in 1997, after a long campaign by his people. Here he stands whole, beside his river.
  legends:
    title: The serpent who made the river
    body: |
      Why does the Swan River bend so much? The Noongar, who call it Derbarl Yerrigan, answer with the story of the Wagyl, a great serpent of the creation time.

      As it slid across the land, they tell, its body carved the valleys and the channels. Where it rested, it left bays and lakes. The Darling Scarp, the long ridge east of the city, is said to be its body. The Wagyl still guards fresh water, particularly the spring at the foot of Kings Park.

      This is a living belief, and it comes with good manners. On reaching a river or a pool, many Noongar people throw in a handful of sand. It lets the serpent know who has come to visit.
  language:
    title: Why everything ends in up
    body: |
      Read the road signs around Perth and you may think someone is trying to lift your spirits. Joondalup, Karrinyup, Gwelup. The ending has nothing to do with English. In the Noongar language, it means place of.

      Locals speak more Noongar than they realise. The jarrah and marri trees kept their old names, and so did the quokka, the little marsupial of Rottnest Island. Even the calendar is returning, with six seasons instead of four. The hottest is Bunuru, in February and March.

      For that heat, local English has a remedy of its own. On summer afternoons, a cool wind blows in from the ocean, and the whole city feels better. It is called the Fremantle Doctor, and it makes house calls.
landmarks:
  blue-boat-house:
    name: Blue Boat House
    teaser: A plain wooden shed that people cross oceans to photograph.
    story: |
      Look down the narrow boardwalk to the blue shed on stilts. A boathouse has stood here since about the thirties, and for decades it was simply somewhere to keep a boat. Then it was rebuilt, and the internet found it. Now travellers and newlyweds queue for the very same picture. Watch the water while you wait, because dolphins live in this river.
  st-marys-cathedral:
    name: St Mary's Cathedral
    teaser: Three generations of builders, and you can see every join.
    story: |
      Walk around this cathedral and count the churches in it. The first, a modest one, was completed in 1865. A grand Gothic replacement was begun, but money ran short, and in 1930 it opened half finished, attached to the old nave. So it stayed for nearly eighty years. Look for the curved modern section in the middle, which finally completed the building in 2009.
quiz:
  - ask: How was the founding of Perth marked?
    options: [A bell was cast, A well was dug, A tree was felled, A ship was burned]
  - ask: What is the nickname of South Terrace in Fremantle?
    options: [Cappuccino Strip, Mussel Mile, Lobster Lane, Little Sicily]
  - ask: Which animals live behind a fence on Heirisson Island?
    options: [Koalas, Emus, Wombats, Kangaroos]
  - ask: What do Noongar people throw into the water to greet the Wagyl?
    options: [Shells, Sand, Leaves, Feathers]
  - ask: What is the Fremantle Doctor?
    options: [A ferry, A wind, A beer, A bird]
