name: Ljubljana
tagline: A small capital with its own dragon
chapters:
  origins:
    title: One earthquake and one architect
    body: |
      People have been passing through this gap in the hills for a very long time. The marsh outside town has yielded a wooden wheel over five thousand years old, with its axle. The Romans stopped and built Emona. Under the Habsburgs it dozed, a provincial town called Laibach.

      It was woken on Easter night in 1895, by an earthquake. Mayor Ivan Hribar seized the chance to rebuild it as a capital for the Slovenes, who did not yet have a country.

      Then Jože Plečnik came home from Vienna and Prague, and spent over thirty years turning the place into his private Athens. He did the market, the library, the riverbanks and the lamp posts. When one bridge grew too crowded, he kept it and added two more. Independence, in 1991, found the capital ready.
  food:
    title: The lettuce ladies
    body: |
      Ten minutes' walk from parliament, on land that any developer would kill for, somebody is hoeing. The gardens of Krakovo have been feeding Ljubljana for centuries, and they are protected as a monument.

      The women of Krakovo and neighbouring Trnovo were known as the solatarice, the salad ladies. Each morning they pushed their produce to market on a two-wheeled wooden cart called a ciza. They saved their own seed, and over generations bred a lettuce so crisp that it was named the Ljubljana ice lettuce. Its frilled leaves have a reddish edge.

      You can still see a few of the carts at the Central Market, beside the barrels of sauerkraut and sour turnip. Dress your leaves the Slovene way, with dark green pumpkin seed oil. Mind your shirt, for it never comes out.
  hiddenGems:
    title: The barracks that refused to go
    body: |
      When the Yugoslav army marched out of its barracks on Metelkova Street, artists and peace campaigners were led to expect the keys. Instead, one night in September 1993, demolition machines arrived. About two hundred people rushed over and moved in among the broken walls.

      The city cut off the water and electricity. They stayed anyway, and repaired the place with whatever came to hand. Now the old Habsburg buildings are crusted with mosaics, scrap metal and grinning sculpted creatures. The military prison has become a hostel, where every cell was designed by a different artist and guests pay to sleep behind bars.

      By day it seems abandoned. Come after eleven, when half a dozen clubs are playing punk, jazz and techno at once. It is probably more noise than the army ever made.
  legends:
    title: Jason takes a wrong turn
    body: |
      Having stolen the Golden Fleece, Jason needed to get home to Greece without meeting its owner. So, says the legend, the Argonauts rowed up the Danube, then up the Sava, then up the little Ljubljanica, until they ran out of river.

      They decided to take the ship apart and carry it over the mountains to the Adriatic. But winter was coming, and they camped beside a great marsh. In the marsh lived a dragon. Jason, who had experience, fought it and won, and so became the first citizen of Ljubljana.

      Historians think that the beast really belongs to Saint George, patron of the castle chapel. Either way, look at the flag, the drain covers and the football shirts. There is no sign of Jason anywhere. The city has sided with the dragon.
  language:
    title: A grammar for two
    body: |
      Most languages count one and many. Slovene counts one, two and many. It has kept the dual, a whole set of endings for pairs, which nearly all its relatives dropped centuries ago. Gremo means let's go, all of us. Greva means let's go, just you and me. It is hard to flirt by accident.

      The city's name sounds like ljubljena, beloved. Scholars doubt the connection, and locals, who swallow their vowels, say Lublana anyway.

      Still, it is a fitting place for France Prešeren, who proved that Slovene could carry great poetry. He wrote a wreath of sonnets whose first letters spelled the name of Julija Primic. She married someone else. His statue in the main square gazes at a small relief of her, at a window across the way. They never got to use the dual.
landmarks:
  castle:
    name: Ljubljana Castle
    teaser: The town bought it second hand, and put its poor in it.
    story: |
      For all its towers, this castle has had few glamorous residents. It has been an arsenal and a prison, and after the city bought it in 1905 it housed poor families for decades. Find the chapel of Saint George, whose ceiling is painted with governors' coats of arms instead of angels. Then climb the tower, by its double spiral stair, and look north for the Alps.
  dragon-bridge:
    name: Dragon Bridge
    teaser: Built to honour an emperor, and stolen by four reptiles.
    story: |
      The dates on the parapet celebrate forty years of Emperor Franz Joseph's reign, but nobody has ever looked at anything except the copper dragons. The bridge opened in 1901, an early experiment in reinforced concrete. Besides the four big beasts, count the small ones on the lamps. Locals say that the tails wag whenever a virgin crosses, and that they have yet to see it.
  cathedral:
    name: Cathedral of Saint Nicholas
    teaser: A whole nation's history, with a door handle.
    story: |
      Start with the bronze doors, made for a visit by Pope John Paul II in 1996. On the main one, centuries of Slovene history swirl upwards, and the pope looks out from a window at the top. From the side door, six bishops lean out at you. Indoors, all is pink marble and gold. The dome is real now, but for over a century it was only painted on.
quiz:
  - ask: What ancient object was found in the marsh?
    options: [A wooden wheel, A golden mask, A bronze bell, A stone flute]
  - ask: What is a ciza?
    options: [A salad dressing, A garden hoe, A sour turnip, A market cart]
  - ask: What has Metelkova's military prison become?
    options: [A library, A brewery, A hostel, A school]
  - ask: Who fights the dragon in the city's founding legend?
    options: [Hercules, Jason, Attila, Ulysses]
  - ask: How many people are leaving if someone says greva?
    options: [One, Two, Three, Everybody]
say:
  Plečnik: Pletchnik
  Prešeren: Preshairen
  ciza: tseeza
