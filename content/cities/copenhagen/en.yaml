name: Copenhagen
tagline: Copper spires, salt air and bicycle bells
chapters:
  origins:
    title: Silver from the Sound
    body: |
      The medieval chronicler Saxo claimed that herring swam so thickly in the Sound that boats could hardly row through them. Catholic Europe needed fish for its fast days, and a village on the Danish shore was ready to sell. It was called simply Havn, harbour. Soon it was the merchants' harbour, København.

      Such a place attracted pirates. So in 1167 Bishop Absalon, who was as handy with an axe as with a prayer book, built a castle on an islet just offshore. Its ruins lie under Christiansborg, where the Danish parliament sits today. Power has not moved a step.

      The old name has had one more adventure. In 1923 two scientists at Niels Bohr's institute announced a new element and named it hafnium. That little herring port is in the periodic table.
  food:
    title: The rules of lunch
    body: |
      Smørrebrød means only butter and bread, and it began as a worker's packed lunch. Then Copenhagen's restaurants got hold of it. The Davidsen family, who opened in 1888, ended up with a menu as long as a child is tall.

      The dark rye should vanish beneath its load, and there is an order to things. Herring comes first, then other fish, then meat, then cheese. You use a knife and fork. With the herring comes ice-cold snaps, because, Danes explain, the fish has to swim.

      Some combinations have names. The shooting star is fried plaice with shrimps. Liver pâté with salt beef, meat jelly and raw onion is the vet's midnight snack. As for the Danish pastry afterwards, ask for wienerbrød. Here they give the credit to Vienna.
  hiddenGems:
    title: The cave under the park
    body: |
      On a lawn in Søndermarken park, opposite Frederiksberg Palace, stand two small glass pyramids. One of them is a door. Bring a sweater, even in July.

      Below are the Cisterns, three vast chambers of columns that once held sixteen million litres of Copenhagen's drinking water. The reservoir was dug on this hill just after the cholera of 1853, which killed thousands in the cramped city. It was later roofed over, then retired and drained. In the dripping dark, stalactites began to grow from the concrete, giving flat, sandy Copenhagen something very like a cave.

      Now the whole place is handed to one artist at a time. Some have flooded it, and others have filled it with light or voices. An echo lasts so long here that you could sing a duet with yourself.
  legends:
    title: One night's ploughing
    body: |
      The ground under Copenhagen was taken from Sweden, if you believe the Icelander Snorri Sturluson. In his telling, the Swedish king Gylfi was so well entertained by a wandering woman that he offered her as much land as four oxen could plough in a day and a night.

      She was the goddess Gefion, and she had four sons by a giant. She turned them into oxen. The plough bit so deep that the land tore loose, and they dragged it out to sea. That is Zealand, the island on which the city stands. The hole filled with water and became a Swedish lake. Danes like to point at Vänern, which has roughly the right shape.

      You can see her in a great fountain by the harbour, whip raised, with spray snorting from her sons' nostrils.
  language:
    title: Say it with pudding
    body: |
      Sooner or later, a smiling Dane will ask you to say rødgrød med fløde. It means red berry pudding with cream, and it is a trap. The R is made far back in the throat, and the soft D sounds to foreigners like an L that has given up.

      Danish has around twenty vowel sounds or more, and a little catch in the voice called stød. That hiccup is all that separates hun, meaning she, from hund, a dog. Researchers have found that even Danish toddlers pick up words more slowly than Norwegian ones. Counting is no refuge. Fifty is halvtreds, short for two and a half times twenty.

      Luckily, Copenhagen asks little of a beginner. To say hello, say hej. To say goodbye, say it twice.
landmarks:
  little-mermaid:
    name: The Little Mermaid
    teaser: Smaller than you expect, and much tougher than she looks.
    story: |
      The brewer Carl Jacobsen saw a ballet of Andersen's tale and ordered this statue, unveiled in 1913. The sculptor, Edvard Eriksen, used his wife as the model. Look at her legs, which end in fins. She is caught between two lives. Since then she has been beheaded twice, splashed with paint and blown off her rock, and she has always come back to it.
  church-of-our-saviour:
    name: Church of Our Saviour
    teaser: The last stairs of this spire are on the outside.
    story: |
      Follow the gilded railing as it winds around the black spire to a golden globe. There are four hundred steps, and the last hundred and fifty are in the open air. People will tell you that the architect jumped off because the spiral turned the wrong way. In fact he died in his bed, years later. Inside, two elephants appear to carry the organ.
  round-tower:
    name: Round Tower and Trinity Church
    teaser: A tower that you could climb on horseback. A tsar did.
    story: |
      Christian IV wanted a church, a library and an observatory for his university, and built all three in one. Look up at the gilded puzzle on the tower, a royal prayer in words and pictures, dated 1642. Inside, a broad brick ramp winds round seven and a half times in place of stairs. Peter the Great of Russia rode his horse up it in 1716.
quiz:
  - ask: Which chemical element is named after Copenhagen?
    options: [Holmium, Hafnium, Cobalt, Copper]
  - ask: Which topping comes first at a smørrebrød lunch?
    options: [Herring, Cheese, Roast beef, Liver pâté]
  - ask: What did the chambers under Søndermarken once hold?
    options: [Beer, Gunpowder, Grain, Drinking water]
  - ask: Into what did Gefion turn her sons?
    options: [Oxen, Swans, Horses, Whales]
  - ask: What is rødgrød med fløde?
    options: [A folk dance, A fish soup, A berry pudding, A card game]
say:
  Smørrebrød: Smur-uh-bruth
  rødgrød med fløde: ruth-gruth meth flu-thuh
  hej: hi
