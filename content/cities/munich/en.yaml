name: Munich
tagline: Chestnut shade, with the Alps at the end of the road
chapters:
  origins:
    title: A very profitable detour
    body: |
      Munich began as a way of taking someone else's money. In the twelfth century, wagons of salt from the Alps crossed the Isar at Föhring, and paid a toll to the Bishop of Freising. Henry the Lion, Duke of Bavaria, thought that a pity.

      He built a bridge of his own upstream, beside a settlement of monks. By the traditional account, he also had the bishop's bridge destroyed. The bishop complained to the emperor, Frederick Barbarossa, who happened to be his nephew, but was also Henry's cousin. In 1158 the family reached a compromise. Henry kept the crossing, and Freising got a third of the takings.

      That document is the first to name Munichen, by the monks. There is still one on the coat of arms.
  food:
    title: Bring your own supper
    body: |
      The beer garden was invented by accident, as the lid of a refrigerator. Bavarian brewers were forbidden to brew in summer, so they stored their spring beer in cellars dug into the banks of the Isar. To keep the ground cool, they spread gravel and planted chestnut trees, which have broad leaves and shallow roots.

      Naturally people sat down in the shade. Innkeepers protested at losing their customers, and in 1812 King Max the First gave judgement. The brewers could sell beer, but no food except bread.

      So families brought their own, and in a traditional beer garden they still may. On warm evenings, out come checked tablecloths, white radishes cut in spirals, and Obatzda, ripe cheese mashed with butter and paprika. Only the beer must be bought.
  hiddenGems:
    title: The church and its drowning twin
    body: |
      Football crowds heading for the arena rarely notice the small church across the motorway. Holy Cross is the oldest in Munich, with Romanesque paintings made directly on the brick. It is all that remains of the village of Fröttmaning.

      The farms were lost after the war, to a motorway junction and the city's rubbish tip. The church was nearly buried too, until local people fought for it. The tip is now a green hill with a wind turbine on top.

      Walk a little way along its foot, and you meet the same church again, half swallowed by the slope. The artist Timm Ulrichs built this full-size copy in 2006 and called it Sunken Village. It has no way in. It shows exactly what almost happened.
  legends:
    title: Where the devil stamped
    body: |
      Just inside the Frauenkirche, there is a dark footprint in the floor. The people of Munich will tell you whose it is.

      The great brick church was begun in 1468 and went up in only twenty years, which struck some as suspicious. In one version of the tale, the devil slipped in before it was consecrated. From where he stood, the pillars hid every side window. A church with no light, he thought, who would ever come? He leapt for joy, and his foot sank into the stone.

      Then he took one more step and saw the windows. In his rage he turned into a storm and tried to blow the place down. He is still trying. Hold on to your hat as you round the towers.
  language:
    title: The angel who would not sing nicely
    body: |
      In Bavarian, Munich is Minga, a friendly hello is Servus, and Grant is a way of life. Grant is a low, steady grumpiness that needs no cause and means no harm.

      Its patron is Alois Hingerl, a station porter invented by the writer Ludwig Thoma in 1911. Alois drops dead, goes to heaven, and is handed a harp. Learning that there will be manna instead of beer, he roars from his cloud, “Luja, sog i!” Hallelujah, I said! It is so unbearable that God sends him home, carrying divine advice for the Bavarian government.

      In the version everyone knows, he stops at the Hofbräuhaus for a Maß, a litre of beer, and then another. He is sitting there still. And the government is still waiting for the advice.
landmarks:
  new-town-hall:
    name: New Town Hall
    teaser: The same knight has been losing this joust for over a century.
    story: |
      It looks medieval, but this town hall was finished in the early twentieth century. Find the two green stages in the tower. On the upper one, figures replay a ducal wedding of 1568, and the Bavarian knight always wins. Below, coopers dance, as they supposedly did to coax people outdoors after a plague. Then look at the western corner for the dragon climbing the wall.
  residenz:
    name: Munich Residenz
    teaser: Watch the passers-by reach out to a lion without breaking step.
    story: |
      The Wittelsbach family enlarged this palace for centuries, until it had ten courtyards. On Residenzstrasse, bronze lions hold shields, each with a little snout at the bottom, polished gold by hands wishing for luck. Inside, seek out the Antiquarium, a long painted vault lined with ancient busts. Much of the palace was bombed in the Second World War, and patiently put back together.
  nymphenburg:
    name: Nymphenburg Palace
    teaser: It began as a thank-you present for a baby.
    story: |
      Look at the tall cube in the middle. Elector Ferdinand Maria gave it to his wife, Henriette Adelaide, after she bore a long-awaited heir in 1662. That baby grew up and added wings, and his successors went on until the front stretched for more than half a kilometre. Ludwig the Second was born here. In hard winters, people slide curling stocks along the frozen canal.
quiz:
  - ask: Which trade did Henry the Lion divert to his bridge?
    options: [Wool, Salt, Amber, Wine]
  - ask: Why did brewers plant chestnut trees?
    options: [To flavour the beer, To make barrels, To feed their horses, To keep the cellars cool]
  - ask: What is the artwork Sunken Village?
    options: [A half-buried copy of a church, A flooded farmhouse, An underground station, A model in a pond]
  - ask: What did the devil think the Frauenkirche lacked?
    options: [Bells, Doors, A roof, Windows]
  - ask: What is Grant in Bavarian?
    options: [A hangover, A warm wind, A harmless grumpiness, A generous tip]
say:
  Maß: Mahss
  Luja: Loo-ya
