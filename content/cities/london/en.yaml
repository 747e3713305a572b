name: London
tagline: A Roman river crossing that never stopped growing
chapters:
  origins:
    title: The streets that would not burn
    body: |
      One September night in 1666, a bakery caught fire in Pudding Lane. The Lord Mayor took a look and went back to bed. Four days later, some thirteen thousand houses were gone, and with them most of the city inside the walls of Roman Londinium. Samuel Pepys had buried his Parmesan cheese in the garden to save it.

      Within days, Christopher Wren handed the king a plan for a new London, all wide avenues and grand squares. But the shopkeepers would not wait. They went back to their own plots and built again, in brick.

      Wren had to be content with some fifty churches and Saint Paul's Cathedral. And that is why today's glass towers stand at such odd angles, on medieval lanes.
  food:
    title: Liquor for the children
    body: |
      In an East End pie shop, even the toddlers are served liquor. There is no alcohol in it. It is a bright green parsley sauce, traditionally made with the water in which eels were stewed.

      Eels were once the meat of poor Londoners. Dutch boats brought them alive up the Thames, and street sellers hawked them in hot pies. In Victorian times the trade moved indoors, into shops with tiled walls, marble tables and sawdust on the floor. Minced beef took over the pie, and the eels were served alongside, hot or set in their own jelly.

      The Manze family, who came from Ravello in Italy, founded one of the great dynasties. Regulars still order by number. Two and one means two pies, one mash.
  hiddenGems:
    title: A wall for ordinary heroes
    body: |
      A few minutes from Saint Paul's is a small garden where the staff of the General Post Office used to eat their lunch. It is called Postman's Park, and it can make you cry.

      The painter George Frederic Watts thought that London had enough statues of generals. In 1900 he had a simple wooden shelter put up here, for glazed tablets honouring people who died saving others. There are fifty-four of them, bordered with flowers.

      One remembers Alice Ayres, who rescued three children from a burning house. Another is for Sarah Smith, a pantomime artiste, who caught fire while beating out the flames on a companion's dress. Each life gets a single sentence. Watts left room for many more, and most of the wall is still bare.
  legends:
    title: The boy, the bells and the cat
    body: |
      Dick Whittington, says the old tale, walked to London because he had heard that its streets were paved with gold. He ended up scrubbing pots. All he owned was a cat, and even she was sent off on his master's ship.

      So he ran away. But on Highgate Hill he heard the bells of Bow calling him to turn again, and he went back. The ship had come home. A foreign king, plagued by rats, had paid a fortune for the cat.

      There really was a Richard Whittington. He dealt in fine cloth, lent money to kings and first became mayor in 1397. He was never poor, and there is no evidence that he owned a cat. London gave her a statue on the hill anyway.
  language:
    title: Use your loaf
    body: |
      If a Londoner invites you to have a butcher's, no meat is involved. A butcher's hook rhymes with look. Drop the word that rhymes, and you have a code that no stranger can crack.

      This is Cockney rhyming slang, which appeared in the streets of Victorian London, perhaps among market traders who liked to talk over their customers' heads. Stairs are apples and pears. Lies are porkies, from pork pies. Your loaf is your head, by way of a loaf of bread.

      By tradition, a true Cockney is born within earshot of the church of Saint Mary-le-Bow. Traffic has drowned out those bells, but the game goes on. A curry is a Ruby, after Ruby Murray, a singer whom most of the diners have never heard.
landmarks:
  tower-of-london:
    name: Tower of London
    teaser: Palace, prison and, for six centuries, a zoo.
    story: |
      The pale keep in the middle was begun by William the Conqueror, as much to frighten London as to defend it. Prisoners arrived by boat through the low arch facing the river, now called Traitors' Gate. Not all the inmates were human. Kings kept lions here, and a polar bear from Norway, which was let out on a rope to fish in the Thames.
  big-ben:
    name: Big Ben
    teaser: A cracked bell, and a clock adjusted with pennies.
    story: |
      Strictly speaking, you cannot see Big Ben. It is the great bell inside the Elizabeth Tower, and it cracked in 1859, only months after it first rang. It was given a turn and a lighter hammer, and has sounded slightly rough ever since. Behind those dials, the keepers still fine-tune the clock by placing old pennies on the pendulum.
  trafalgar-square:
    name: Trafalgar Square
    teaser: An admiral, four lions and one plinth that ran out of money.
    story: |
      Admiral Nelson stands on his column, above bronze reliefs cast from captured French guns. The four lions are by Edwin Landseer, a painter, who worked from a dead lion supplied by the zoo. Now find the plinth in the northwest corner. It was meant for a king on horseback, but the money ran out. Today living artists take turns to fill it.
  buckingham-palace:
    name: Buckingham Palace
    teaser: The flag on the roof tells you who is at home.
    story: |
      Check the flagpole first. The red, gold and blue Royal Standard means that the monarch is in, and the Union flag means out. This was a duke's town house until George III bought it for his wife. Victoria was the first sovereign to move in, in 1837. The wing with the famous balcony was added because her growing family needed more room.
  natural-history-museum:
    name: Natural History Museum
    teaser: A cathedral to nature, with beasts climbing the walls.
    story: |
      The exhibition starts on the outside. Alfred Waterhouse clad this building in terracotta, which could stand up to Victorian soot, and covered it with animals. Living species decorate the west wing and extinct ones the east, so look for a pterodactyl on your right. In the great hall, little monkeys climb the arches above the skeleton of a blue whale.
  temple-church:
    name: Temple Church
    teaser: A round piece of Jerusalem, hidden among the lawyers.
    story: |
      The Knights Templar built this church round, in imitation of the Holy Sepulchre, and the Patriarch of Jerusalem himself consecrated it in 1185. Stone knights lie on the floor, scarred by an air raid in 1941. One is traditionally identified as William Marshal, who helped to negotiate Magna Carta. Fittingly, the lanes around him now belong to barristers.
quiz:
  - ask: What did Samuel Pepys bury to save it from the Great Fire?
    options: [A violin, A wig, A cheese, A clock]
  - ask: What makes the liquor of a pie shop green?
    options: [Parsley, Mint, Peas, Spinach]
  - ask: Who is honoured on the wall in Postman's Park?
    options: [Postal workers, Forgotten generals, Victorian painters, People who died saving others]
  - ask: In the tale, what made Dick Whittington's fortune?
    options: [A bell, A cooking pot, A horse, A cat]
  - ask: What are apples and pears in rhyming slang?
    options: [Chairs, Stairs, Prayers, Cares]
say:
  Pepys: Peeps
