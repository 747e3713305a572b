name: Naples
tagline: Loud and alive in the shadow of Vesuvius
chapters:
  origins:
    title: Dug out of its own cellar
    body: |
      The name means new city, and it has been out of date for twenty-five centuries. Greeks from Cumae laid out Neapolis beside an older settlement, with three long, straight streets. One of them still cuts the centre so cleanly that it is called Spaccanapoli, the Naples splitter.

      For building stone, they simply dug down. The ground is yellow tuff, volcanic ash that is soft enough to saw. Every house that rose left a hole beneath it. The Romans joined the holes into cisterns, and people drew water from them until the cholera of 1884.

      In the Second World War, thousands sheltered down there from the bombs. So there are two cities of Naples, one above the other, and the lower is the mould of the upper.
  food:
    title: Eat today, pay next week
    body: |
      Everyone knows the tale of Queen Margherita, who is said to have been served a pizza in the colours of Italy in 1889. Historians have doubts about her thank-you letter. The pizza that really kept Naples alive was humbler.

      After the war, few people could afford wood for an oven, or mozzarella. So women set pans of hot fat outside their one-room homes and fried the dough, stuffed with ricotta and pork scraps. It puffed up enormously, which made it look like more. It was sold a oggi a otto, meaning that you ate today and paid in eight days.

      Sophia Loren plays one of those sellers in The Gold of Naples. You can still buy a pizza fritta, though these days they want the money first.
  hiddenGems:
    title: Adopt a skull
    body: |
      At the top of the Sanità district, an old quarry opens in the hillside, as tall as a cathedral. This is the Fontanelle cemetery. Here lie tens of thousands of nameless dead, many from the plague of 1656, which killed half the city.

      Neapolitans could not bear that nobody prayed for them. So a woman would choose a skull, polish it, and set it on a cushion. In return, its soul would visit her dreams, tell her its name, and perhaps find her a husband or a lottery number. They were called the anime pezzentelle, the little beggar souls.

      The archbishop banned the custom in 1969. Look closely, all the same. The coins and bus tickets lying among the bones are much newer than that.
  legends:
    title: Everything depends on an egg
    body: |
      To the rest of the world, Virgil is a poet. To medieval Naples, where he lay buried, he was a wizard and a sort of public works department. He was said to have made a bronze fly that kept all other flies away, and to have bored a tunnel through Posillipo hill in a single night.

      His masterpiece was an egg. He put it in a glass jar, put the jar in an iron cage, and hid it beneath the fortress on the islet of Megaride. As long as the egg stayed whole, the city would stand.

      The place is still called Castel dell'Ovo. When a storm brought down part of it, the story goes, Queen Joanna had to swear that she had replaced the egg.
  language:
    title: The songs that you already know
    body: |
      The most famous Italian song in the world is not in Italian. O sole mio, written in 1898, is in Neapolitan, and that first O is simply the word for the. The tune is said to have come to its composer in Odesa, a long way from the sun in question.

      Neapolitan has its own grammar and a literature centuries old. It lets its final vowels fade to a murmur, so that Napoli becomes Napule. Foreign rulers left words behind. A tin can is a buatta, from the French boîte, and cheerful uproar is ammuina, probably from Spain.

      Every September, new songs competed at the all-night festival of Piedigrotta. One hit of 1880 celebrated the funicular up Vesuvius. The volcano has since destroyed the railway, but not Funiculì, Funiculà.
landmarks:
  san-carlo:
    name: Teatro di San Carlo
    teaser: In this opera house, the mirrors were for watching the king.
    story: |
      King Charles of Bourbon opened this theatre in 1737, four decades before La Scala, and joined it to his palace so that he need not step outside. When it burned in 1816, it was rebuilt in under a year. If you go in, look for the mirrors in the boxes. They are angled towards the royal box, reputedly so that nobody would clap before the king.
  castel-nuovo:
    name: Castel Nuovo
    teaser: A white marble parade, squeezed between two dark towers.
    story: |
      It has been the New Castle since the thirteenth century. Look between the two towers at the entrance, where Alfonso of Aragon wedged a triumphal arch. The carving shows him entering Naples in 1443, on a chariot, like a Roman emperor. Do not lean too far over the moat. Local legend keeps a crocodile down there, which explained why prisoners went missing from the dungeon.
  gesu-nuovo:
    name: Gesù Nuovo
    teaser: A church that wears the spiked armour of a palace.
    story: |
      Those rows of dark stone pyramids were made for a prince's palace in 1470. When the Jesuits bought the place, they kept the front and built a church behind it. Go close and look for small signs cut into the points. They are probably stonecutters' marks, although one researcher has read them as a musical score. Then step inside, where everything is coloured marble.
quiz:
  - ask: Which stone was dug from beneath Naples to build it?
    options: [White marble, Yellow tuff, Red sandstone, Grey granite]
  - ask: What did buying a pizza a oggi a otto mean?
    options: [Eating it at eight, Cutting it in eight, Getting the eighth free, Paying in eight days]
  - ask: What did people adopt at the Fontanelle?
    options: [Skulls, Cats, Fountains, Statues]
  - ask: Who is said to have hidden an egg under the castle?
    options: [Saint Januarius, Virgil, Ulysses, Nero]
  - ask: What does the O in O sole mio mean?
    options: [Oh, Or, The, My]
say:
  oggi: od-jee
  pezzentelle: pet-sen-tel-leh
