name: Bratislava
tagline: Three names, three languages, one Danube
chapters:
  origins:
    title: A temporary capital
    body: |
      The capital of Slovakia spent two and a half centuries as the capital of Hungary. It was meant to be a stopgap. The Ottomans had crushed the Hungarian army, and in 1536 what remained of the kingdom made its seat in this wine town on the Danube, reassuringly close to Vienna.

      So ten kings and one reigning queen were crowned in Saint Martin's. Afterwards, each had to ride up a mound by the river and point a sword to the four winds. Maria Theresa took riding lessons specially, and did it in 1741.

      The government eventually went back to Buda. But look at the tip of the cathedral spire, where you would expect a cross. There is a gilded crown, on a gilded cushion.
  food:
    title: Read the shape
    body: |
      In a Bratislava bakery, you can tell what is inside a pastry without asking. If the rožok is bent like a horseshoe, it holds poppy seed. If it is curved like the letter C, it holds walnut. This is a matter of European law, which has protected the recipe since 2012.

      The filling must make up a good part of the weight. The crust is brushed with egg yolk and left to dry, so that it cracks in the oven into a fine marbled pattern, like an old painting.

      A baker called Scheuermann is said to have put them in his window for Saint Nicholas's Day in 1785. They grew so famous that boxes were posted all over the empire. Even Vienna admitted that they were good.
  hiddenGems:
    title: The rabbi under the tramlines
    body: |
      On the riverbank below the castle, beside the mouth of a tram tunnel, a narrow walkway leads to a tall black slab. Below it is all that remains of the old Jewish cemetery.

      In 1943, under the wartime Slovak state that deported most of the country's Jews, the graves were cleared to make way for the road. Somehow, perhaps by bribery, the community saved twenty-three of them. They were sealed under a concrete lid, and for decades the trams rattled overhead.

      One belongs to the Chatam Sofer, the great rabbi who taught here until 1839 and famously distrusted anything new. Pilgrims never stopped crawling in to see him. In 2002 a proper memorial opened, and the city had done something new for him. It had moved the tracks.
  legends:
    title: The knight who turns round
    body: |
      A stone knight stands on the fountain in the Main Square. The books say that he is Emperor Maximilian, who paid for the fountain in 1572, after a fire broke out at his coronation festivities. The town has always said that he is Roland, its protector.

      Once a year, at midnight on New Year's Eve, he is supposed to come to life. He turns on his column and bows towards the Old Town Hall, in honour of councillors who gave their lives for the city. Some say that he also stirs on Good Friday, and swings his sword.

      There is a catch. He can be seen moving only by someone who was born in Bratislava and has a perfectly pure heart. Sightings are rare.
  language:
    title: Slovak in the morning
    body: |
      Until 1919, nobody lived in Bratislava. Germans lived in Pressburg, Hungarians in Pozsony and Slovaks in Prešporok, and they were often the same people. A true native, it was said, spoke Slovak at the morning market, German in the office, and Hungarian over wine at night.

      When the city passed to Czechoslovakia, it needed a fresh name. There was talk of calling it after President Wilson. The winner went back to a scholar's misreading of a medieval name, polished up by Slovak patriots.

      War and expulsions ended the old mixture. But in the wine cellars, where growers used to hang out a green branch to show that they were open, you are still drinking in a viecha. And the young have shortened the city to Blava.
landmarks:
  bratislava-castle:
    name: Bratislava Castle
    teaser: Everyone calls it the upside-down table.
    story: |
      With a tower at each corner, it does look like a table with its legs in the air. The stoutest leg once held the crown of Hungary. In 1811, careless soldiers set the place on fire, and it stood roofless for some hundred and forty years. Go to the terrace and look past the bridge with the flying saucer. The wind turbines are in Austria, and Hungary is just beyond the tower blocks.
  blue-church:
    name: The Blue Church
    teaser: It looks as if it had been iced.
    story: |
      Ödön Lechner, sometimes called the Hungarian Gaudí, designed this as the chapel of the school next door, and it was consecrated in 1913. The walls are blue, the roof tiles are blue, and so are the pews. Find the mosaic above the door. It shows Saint Elizabeth, a princess traditionally said to have been born in the castle, whose smuggled bread for the poor turned into roses.
quiz:
  - ask: What sits on the tip of the cathedral spire?
    options: [A rooster, A star, A crown, An angel]
  - ask: What is inside a rožok shaped like a horseshoe?
    options: [Walnut, Plum jam, Cheese, Poppy seed]
  - ask: What did the city move for the Chatam Sofer's memorial?
    options: [A bridge, The tram tracks, A market, The riverbank]
  - ask: When is the stone knight said to bow to the Town Hall?
    options: [On New Year's Eve, At midsummer, At the grape harvest, At every full moon]
  - ask: What was the city's Hungarian name?
    options: [Pozsony, Pressburg, Blava, Buda]
say:
  rožok: ro-zhok
  Pozsony: Po-zhon
  viecha: vyeh-kha
