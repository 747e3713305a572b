name: Dresden
tagline: Baroque on the Elbe, put back stone by stone
chapters:
  origins:
    title: The wrong kind of gold
    body: |
      Dresden began as a Slavic village, whose name meant the people of the riverside forest. Silver from the nearby mountains made it a capital. But the city that the world admires was the work of a man who could never get enough, Augustus the Strong.

      He bought himself the crown of Poland in 1697, and filled Dresden with architects and jewellers. To pay for it all, he locked up a young alchemist, Johann Friedrich Böttger, who had boasted that he could make gold. He could not. But in 1708, in the vaults under the ramparts, he and the scientist Tschirnhaus made porcelain, until then a secret of East Asia.

      Augustus admitted that porcelain was his sickness. He once gave the King of Prussia six hundred soldiers in exchange for some Chinese vases.
  food:
    title: A letter from the Pope about butter
    body: |
      The first Dresden stollen was a miserable thing. Advent was a time of fasting, so the Christmas loaf was made of flour, yeast, water and rape oil. The rulers of Saxony wrote to Rome to complain. It took decades and several popes, but in 1491 the answer came. They might use butter, in return for a contribution to church building.

      Saxony has been making up for lost time ever since. A true Dresden stollen must have at least half as much butter as flour, and still more raisins. Its white, folded shape is said to be the swaddled Christ child. Locals call it Striezel, and named their Christmas market after it.

      Every bakery's loaf is tested before it gets the golden seal. Then it must rest for weeks, which is the hard part.
  hiddenGems:
    title: The tree with a house on rails
    body: |
      Take a paddle steamer up the Elbe to Pillnitz, the summer palace of the Saxon court, and walk into the park. Among the lawns stands a tall glass tower. In summer it is empty, and beside it is a single, enormous bush.

      This is a Japanese camellia, planted on this spot in 1801, and one of the oldest in Europe. It is almost nine metres high. For generations, gardeners built a wooden house around it every autumn. In 1905 the house caught fire, in bitter frost. The firemen's water froze into a shell of ice, which protected the tree, and it sprouted again that spring.

      Since 1992 it has had the glass house, which rolls over it on rails. Come in March, when it repays everyone with tens of thousands of red flowers.
  legends:
    title: The king's thumb
    body: |
      On the iron railing of Brühl's Terrace, high above the river, there is a small oval dent, polished by countless fingers. Any child in Dresden can explain it. Augustus the Strong leaned here one day, admiring the view, and absent-mindedly pressed with his thumb.

      He really was powerful, and the state collections keep a horseshoe that he is recorded as breaking with his hands. Gossip did the rest. A Prussian princess gave him three hundred and fifty-four children, though he acknowledged only nine. His body lies in Kraków, but his heart came home to Dresden in a silver case. It is said to start beating whenever a pretty woman walks past.

      As for the railing, it was put up years after his death. Try your thumb in it anyway.
  language:
    title: When no means yes
    body: |
      Ask a Dresdener if this is the tram for the station, and you may hear something very like no. Get on. The word is nu, and it means yes. It is often traced to the Slavic neighbours, since Czechs say ano. A double nu nu signals warm agreement.

      Saxon is the accent that other Germans most like to laugh at. It softens every hard consonant, so that a K becomes a G and a P becomes a B. Yet Luther took the written language of the Saxon court as the model for his Bible, and for a time this was considered the best German there was.

      It remains unbeatable on the subject of coffee. Bliemchengaffee, little flower coffee, is so weak that you can see the blossom painted at the bottom of the cup.
landmarks:
  frauenkirche:
    name: Frauenkirche
    teaser: The dark stones remember. The pale ones are new.
    story: |
      In February 1945, British and American bombers burned Dresden, and up to twenty-five thousand people died. This dome stood for more than a day, then fell. The heap lay here for nearly fifty years. When the church was rebuilt, by 2005, the blackened stones were set among the new. Look up at the golden cross. It came from Britain, made by a smith whose father flew in the raid.
  zwinger:
    name: Zwinger
    teaser: It looks like a palace, but it was built for orange trees and parties.
    story: |
      Nobody ever lived here. Augustus the Strong wanted an orangery and a setting for festivals, and used it for his son's wedding in 1719. Find the gate topped by the Polish crown, held by four golden eagles. Listen for the clock whose bells are made of Meissen porcelain. Then look for the steps behind the far pavilion, which lead to a hidden grotto full of bathing nymphs.
quiz:
  - ask: What did Böttger produce instead of gold?
    options: [Gunpowder, Ruby glass, Blue dye, Porcelain]
  - ask: What did the Pope allow Saxony to use in 1491?
    options: [Sugar, Rum, Butter, Eggs]
  - ask: What saved the Pillnitz camellia in 1905?
    options: [A sudden downpour, A shell of ice, A stone wall, Wet blankets]
  - ask: What is Augustus said to have left on Brühl's Terrace?
    options: [A thumbprint, A horseshoe, A sword, A love letter]
  - ask: What does nu mean in Dresden?
    options: ["Yes", "No", Maybe, Hurry]
say:
  nu: noo
  Bliemchengaffee: Bleem-shen-gaffay
