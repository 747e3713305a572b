name: Zurich
tagline: Sober by the lake, and secretly quite odd
chapters:
  origins:
    title: The woman who handed over the keys
    body: |
      Zurich enters history collecting money. Its Roman name, Turicum, first appears on a gravestone, put up by the head of the customs post for his baby son. The rate was two and a half percent.

      More surprising is who came to run the place. In 853 a grandson of Charlemagne founded the Fraumünster convent for his daughter Hildegard. Its abbesses went on to hold the markets, take the tolls and mint the coins. For centuries, the official lord of Zurich was a lady.

      The last was Katharina von Zimmern. In 1524, with Zwingli preaching the Reformation across the river and tempers rising, she gave the abbey and all its wealth to the city, to keep the peace. Then, well into her forties, she married a knight and had a daughter.
  food:
    title: Just a little something
    body: |
      The world's most earnest breakfast was invented as a starter. Around 1900, Doctor Maximilian Bircher-Benner decided that raw fruit was stored sunlight, at a time when doctors believed in meat. At his sanatorium on the Zürichberg, meals began with a whole grated apple, core and all, stirred with lemon juice, condensed milk, nuts and one spoonful of soaked oats.

      He called it the apple diet dish. Everybody else said Müesli, a little mush. Patients went to bed at nine and worked in the garden. Thomas Mann, who was one of them, described the place as a hygienic prison.

      Zurich still eats Birchermüesli, often for supper, and now with cream. Do pronounce the E in the middle. Without it, in the local dialect, you are ordering a small mouse.
  hiddenGems:
    title: Hand in your passport, see the flowers
    body: |
      To see the loveliest ceiling in Zurich, you have to turn yourself in to the police. The way into their station by the Limmat leads through the cellar of a former orphanage, and in the early nineteen twenties the city decided that it was too gloomy.

      The job went to Augusto Giacometti, a relative of the famous sculptor of thin people. It was also a way of giving work to unemployed painters. Together they covered the vaults in blazing red, orange and ochre blossoms, so that walking in feels like standing inside a lantern. On the walls, masons, carpenters and astronomers get on with their jobs.

      Locals call it the Blüemlihalle, the hall of little flowers. Visits are short and supervised, so bring some identification. Nearly everyone is released.
  legends:
    title: Forty paces uphill
    body: |
      The old seal of Zurich shows three people holding their heads, and not because of the prices. They are Felix, his sister Regula and their servant Exuperantius, Christians who had fled here from a Roman legion recruited in Egypt.

      According to the legend, the governor had them beheaded on a little island in the Limmat. The three then stood up, collected their heads, walked forty paces up the hill, and lay down where they wished to be buried.

      Centuries later Charlemagne chased a stag all the way from Aachen, and on that very spot his horse sank to its knees. He took the hint and founded the Grossmünster. The Water Church marks the island. You can pace out the distance between them yourself, though it is easier with your head on.
  language:
    title: Spoken, but never spelled
    body: |
      Germans who move here get a shock. They can read every sign, and can't understand a word on the tram. Zurich writes standard German but speaks Züritüütsch, and the banker speaks it as proudly as the plumber. It has no official spelling, so everybody texts it as they please.

      You say hello with grüezi. You give thanks with merci vilmal, half French and half German. Almost anything can be made cosier with the ending li. And sooner or later you will be asked to say Chuchichäschtli, which means kitchen cupboard and sounds like one being dragged across a floor.

      The word to remember is Uusgang. In Germany, an Ausgang is merely an exit. Here, going to the exit means a night out, probably on Langstrasse, and probably until the first tram.
landmarks:
  grossmunster:
    name: Grossmünster
    teaser: A church stripped bare, with windows made of sliced stone.
    story: |
      High on the tower facing the river sits Charlemagne, with a sword across his knees. Inside there is very little, and that is the point. Zwingli began preaching here in 1519, and soon the statues, the altars and even the organ were gone. Colour has crept back since. Look for Sigmar Polke's windows, made of agate cut thin enough to let the light through.
  cabaret-voltaire:
    name: Cabaret Voltaire
    teaser: In this back room, art stopped making sense on purpose.
    story: |
      In 1916, with Europe at war, Hugo Ball and Emmy Hennings opened a cabaret in this corner house. Ball recited poems with no words, in a cardboard costume so stiff that he had to be carried on stage. They called it Dada. Now look up the Spiegelgasse. Lenin was living at number fourteen, and it was the artists who seemed the dangerous ones.
  polybahn:
    name: Polybahn
    teaser: A little red railway, whose whole journey is up one hill.
    story: |
      Watch a red car slide straight out of the side of a building and across the street. This funicular has been hauling students up to the Polytechnic since 1889, at first powered by tanks of water. Take the open platform for the short ride. At the top is a terrace with a fine view, and the school whose entrance exam the young Einstein failed.
quiz:
  - ask: Who was the official ruler of medieval Zurich for centuries?
    options: [A bishop, An abbess, A customs officer, A duke of Savoy]
  - ask: What was the main ingredient of the original muesli?
    options: [Apple, Oats, Yoghurt, Honey]
  - ask: Where is the Blüemlihalle?
    options: [In a bank, In a railway station, In a police station, In a hospital]
  - ask: What animal did Charlemagne chase to Zurich?
    options: [A boar, A wolf, A bear, A stag]
  - ask: What is a Chuchichäschtli?
    options: [A kitchen cupboard, A cheese pie, A cowbell, A night tram]
say:
  Chuchichäschtli: Khookhy-khashtlee
  Züritüütsch: Tsooree-tootsh
  grüezi: grootsee
