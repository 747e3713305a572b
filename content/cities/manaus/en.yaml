name: Manaus
tagline: An opera house in the middle of the rainforest
chapters:
  origins:
    title: Seventy thousand seeds
    body: |
      For a few dizzy decades, the world's tyres began in the Amazon. Manaus had started in 1669 as a small Portuguese fort on the Rio Negro. Then everybody wanted rubber, and the riverside town got electric trams, a floating harbour and an opera house.

      The barons, people said, sent their shirts to Europe to be washed. Upriver, the tappers who made them rich lived trapped in debt, and many Indigenous people were enslaved.

      But in 1876 an Englishman, Henry Wickham, had shipped seventy thousand rubber seeds to Kew Gardens. Their offspring grew in tidy rows in Asia, and before the First World War prices collapsed. Manaus waited half a century for its second chance, a free trade zone. Today it builds motorcycles and televisions.
  food:
    title: Eat the fish and stay for good
    body: |
      In Manaus, the ribs on the barbecue come from a fish. The tambaqui swims into the flooded forest and crunches fallen fruit and nuts with teeth rather like yours. It grows so large that you can pick up its ribs and gnaw them.

      Alongside comes Uarini flour, crunchy little yellow beads of cassava. In the late afternoon there is tacacá, a hot soup served in a gourd, with dried shrimp and jambu leaves that make your lips tingle and go numb.

      Be careful, though, with the humble jaraqui, a bony fish that is scored with a knife and fried crisp. There is a local rhyme about it. Quem come jaraqui não sai mais daqui. Whoever eats jaraqui will never leave this place.
  hiddenGems:
    title: Where the streets stop
    body: |
      On satellite pictures, the northern edge of Manaus looks as if someone had drawn it with a ruler. Rooftops run up to a straight line, and then everything is green. That is the Adolpho Ducke Reserve, a hundred square kilometres of rainforest named after a botanist.

      In one corner is the Museum of the Amazon, known as Musa, where the main exhibits are alive. Trails lead past giant water lilies to a steel tower forty-two metres high.

      Climb it early. You leave the damp shade, pass the trunks and come out above the treetops, where macaws and toucans may fly by at eye level. On one side live two million people. On the other, the forest goes on as far as you can see.
  legends:
    title: The stranger who kept his hat on
    body: |
      Along the rivers around Manaus, they warn you about a certain guest at the June festivities. He arrives after dark, dressed in white. He dances better than anyone, and he never takes off his hat.

      According to the legend, the hat hides a blowhole. He is the boto, the pink river dolphin, in human shape for one night. He charms a young woman down to the bank, and by dawn he has slipped back into the water. A child with no known father is still sometimes called the boto's child.

      The real animal is almost as strange. It can turn its head sideways to steer between drowned trees, and males grow pinker with age and scars. Perhaps they have been fighting over a dance.
  language:
    title: A map drawn in water words
    body: |
      Stay an hour in Manaus and you will acquire a family. Everyone is mano or mana, brother or sister. A small boy is a curumim and a girl a cunhantã, and neither word came from Portugal.

      They come from Nheengatu, the good language, a descendant of Tupi spread by missionaries and traders. Well into the 19th century, it was more widely spoken on these rivers than Portuguese. The city's own name remembers another voice, that of the Manaó people.

      Listen especially for the words about water. An igapó is a flooded forest. And the streams that thread through the neighbourhoods, under the bridges and the traffic jams, are igarapés. It means canoe paths. They were the streets here before there were any streets.
landmarks:
  amazon-theatre:
    name: Amazon Theatre
    teaser: Rubber money built a pink opera house with a flag for a roof.
    story: |
      Start with the dome, covered in some thirty-six thousand tiles in the colours of the Brazilian flag. The theatre was inaugurated in 1896, and much of it crossed the ocean, including Italian marble and French furnishings. Now look down at the square. Its black and white waves are said to show the dark Rio Negro meeting the pale Solimões, just outside the city.
  adolpho-lisboa-market:
    name: Adolpho Lisboa Market
    teaser: European ironwork, filled with everything the river brings.
    story: |
      This market has two faces, a masonry front for the street and iron pavilions towards the river. It opened in the 1880s and is often compared to the old Halles of Paris. Look up at the lacy metalwork and coloured glass, then browse the guaraná, the tree barks and the forest remedies. See if you can find a pirarucu scale, big and rough enough to file your nails.
quiz:
  - ask: Where did Henry Wickham send his rubber seeds?
    options: [Lisbon, Versailles, New York, Kew Gardens]
  - ask: Which fish will keep you in Manaus for good, says the rhyme?
    options: [Tambaqui, Piranha, Pirarucu, Jaraqui]
  - ask: Who was Adolpho Ducke?
    options: [A rubber baron, A botanist, A tenor, A river captain]
  - ask: What does the boto hide under his hat?
    options: [A blowhole, A pearl, Horns, Green hair]
  - ask: What does igarapé mean?
    options: [Black water, Little brother, Canoe path, Tall tree]
say:
  Nheengatu: nyeng-gah-too
  jaraqui: zhah-rah-kee
