name: Singapore
tagline: The lion city that never had a lion
chapters:
  origins:
    title: Independence, with tears
    body: |
      Most countries fight to be born. Singapore was shown the door.

      The island had long lived by its position. In the fourteenth century it was a trading port called Temasek. In 1819 Stamford Raffles made it a British post where ships paid no duties, and merchants poured in from China, India and the Malay world. When the empire faded, its leaders thought it too small to survive alone, and in 1963 it joined Malaysia.

      The marriage lasted less than two years, amid political quarrels and race riots. On the ninth of August 1965, Prime Minister Lee Kuan Yew explained the separation on television, and had to stop because he was crying. His new country even imported its drinking water. That unhappy date is now celebrated every year with fireworks.
  food:
    title: A packet of tissues means taken
    body: |
      If you see a packet of tissues on an empty table, sit somewhere else. The seat has been reserved, or choped, and its owner is queuing for lunch.

      You are in a hawker centre. Singapore's cooks once worked from carts in the street, until the government moved them under roofs with running water, mostly in the 1970s. Chinese, Malay and Indian stalls ended up side by side, each perfecting a dish or two. In 2020 UNESCO added the whole culture to its heritage list.

      Start with chicken rice, adapted by migrants from the island of Hainan. The bird is gently poached, then plunged into iced water so that the skin turns silky. But locals judge a stall by the rice, cooked in the fat and the broth. Join the longest queue.
  hiddenGems:
    title: The hell that Tiger Balm built
    body: |
      On a hillside in Pasir Panjang, a crab with a woman's head smiles at passers-by. She is one of about a thousand painted statues, and far from the strangest.

      This is Haw Par Villa, paid for by Tiger Balm. Two brothers from Rangoon, Aw Boon Haw and Aw Boon Par, made a fortune from the ointment. In 1937 the elder built a mansion here for the younger, and filled its gardens with scenes from Chinese myth to teach the public good behaviour. He never missed a chance to advertise, and had a car fitted with a tiger's head.

      The house is gone, but the lessons remain. Generations of children were marched through the Ten Courts of Hell, where every sin has its gruesome penalty. There is even one for cheating in exams.
  legends:
    title: Why Redhill is red
    body: |
      Long ago, says an old Malay tale, Singapore was attacked by swordfish. They leapt from the sea and speared anyone on the shore. The king ordered his men to form a wall with their legs, which went as badly as you would expect.

      Then a boy spoke up. Why not use the stems of banana plants? The fence was built, the fish stuck fast by their snouts, and the island was saved. But the courtiers began to whisper. If he is this clever now, what will he be as a man? The king had him killed.

      The Malay Annals record that much. Local tellers add that the boy's blood soaked the hill where he lived, which became Bukit Merah, Redhill. It has a metro station today, decorated in a gentle pink.
  language:
    title: Can, lah
    body: |
      Two Singaporeans can close a deal with one word. Can? Can. If any doubt remains, can lah will settle it.

      This is Singlish, English rebuilt with parts from Malay, Hokkien, Cantonese and Tamil. Something delicious is shiok. Someone terrified of missing out is kiasu, Hokkien for afraid to lose. In 2000 the government launched a Speak Good English Movement to discourage it all. Singlish survived, and both those words are now in the Oxford English Dictionary.

      For a practical exam, order coffee. Kopi is the Malay word, and brings it with condensed milk. Add o, from the Hokkien for black, and the milk goes. Add kosong, Malay for empty, and so does the sugar. Kopi o kosong. You have just spent two languages on having nothing in your coffee.
landmarks:
  merlion:
    name: Merlion
    teaser: An ancient-looking beast, born in a tourist office.
    story: |
      The fish tail recalls Temasek, the sea town. The head recalls a prince who supposedly saw a lion here, though wild lions never lived on the island. This creature was designed as a tourist board logo in 1964, and the statue followed in 1972. When a new bridge blocked its view, it was moved here by barge. Look behind it for the cub.
  marina-bay-sands:
    name: Marina Bay Sands
    teaser: Three towers carry a park longer than the Eiffel Tower is tall.
    story: |
      From the side, each tower looks like two playing cards leaning together. Across all three, the architect Moshe Safdie laid a deck three hundred and forty metres long, with trees and a swimming pool. It opened in 2010. The ground beneath you was once sea, and the bay itself has changed too. Sealed off by a dam, it is now a freshwater reservoir.
  st-andrews:
    name: St Andrew's Cathedral
    teaser: The recipe for this plaster includes egg white and sugar.
    story: |
      The cathedral looks like icing, and that is not far wrong. It was finished with Madras chunam, a plaster of shell lime, egg white and coarse sugar, polished until it shone. Indian convicts did the building work. Look up at the spire. The church that stood here before was struck twice by lightning and had to be closed, which is why this one was begun in 1856.
quiz:
  - ask: From which country did Singapore separate in 1965?
    options: [Malaysia, Indonesia, Thailand, Brunei]
  - ask: What reserves a seat at a hawker centre?
    options: [A coin, A pair of chopsticks, A packet of tissues, An upturned cup]
  - ask: Which product paid for Haw Par Villa?
    options: [Soy sauce, Tiger Balm, Rubber tyres, Condensed milk]
  - ask: What stopped the swordfish in the legend?
    options: [Fishing nets, A ring of fire, Bronze shields, Banana stems]
  - ask: What does kiasu mean?
    options: [Delicious, Without sugar, Afraid to lose, Very late]
say:
  shiok: shee-oak
  kiasu: kee-ah-soo
