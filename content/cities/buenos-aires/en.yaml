name: Buenos Aires
tagline: The port that stays up late
chapters:
  origins:
    title: Second time lucky
    body: |
      The first Buenos Aires lasted five years. Pedro de Mendoza founded it in 1536 and named it after Our Lady of the Fair Winds, a Sardinian Madonna dear to sailors. His men demanded food from the Querandí people until the Querandí besieged them. The settlers ate rats, then their shoes. The survivors left for Paraguay.

      They also left some horses, which found the pampas very much to their taste.

      In 1580 Juan de Garay sailed down the Paraná from Asunción to try again, and this time it held. Spain wanted all trade to pass through distant Lima, so the town took up smuggling and thrived. Its people are still called porteños, the people of the port, after a harbour that for years they were hardly allowed to use.
  food:
    title: Pastries with a political programme
    body: |
      Ask for a dozen facturas in a bakery here and you may be repeating some very old insults. Among the trays of sweet pastries are little cannons, bombs, a thin one called the policeman, and a sugared ball of dough known politely as the nun's sigh.

      The story goes that anarchists named them. The bakers did form a militant union in 1887, and its rules were drafted by Errico Malatesta, an Italian revolutionary on the run. When they weren't on strike, it is said, they mocked the army, the police and the Church in dough.

      The revolution never came, but the menu stuck. Every Sunday, perfectly respectable families carry home a paper parcel, heat the water for the mate, and fight over the last cannon filled with dulce de leche.
  hiddenGems:
    title: An office in Purgatory
    body: |
      On Avenida de Mayo, accountants and lawyers walk through Hell every morning to reach the lift. They work in the Palacio Barolo, finished in 1923 for an Italian textile magnate by the architect Mario Palanti.

      The building is traditionally read as a model of Dante's Divine Comedy. It is a hundred metres tall, and the poem has a hundred cantos. The entrance arcade, with its dragons and Latin inscriptions, is the Inferno. The offices are Purgatory, which surprises none of the tenants. A tight little staircase climbs through Paradise to a working lighthouse.

      Palanti built a sister tower in Montevideo, and dreamed that the two would greet each other across the river. The earth is too curved for that. On some nights they switch on the lamp anyway.
  legends:
    title: The girl at the door
    body: |
      In Recoleta cemetery, a stone girl stands outside her own tomb with a hand on the door. She is Rufina Cambaceres, a novelist's daughter, who collapsed in 1902 on her nineteenth birthday. That much is on record.

      The rest is what the city tells. She had been dressing for the theatre. The doctors pronounced her dead, and she was laid in the family vault. A few days later, a keeper noticed that the coffin had shifted. When it was opened, there were scratches inside the lid. Rufina had only been in a trance, and had woken up alone.

      No document supports it, yet every guide lowers their voice here. Look at that hand again. Nobody can agree on whether she is going in, or has at last got out.
  language:
    title: Speaking in reverse
    body: |
      Hear porteños through a wall and you might think that they were arguing in Italian. Researchers have found that the melody of their Spanish is strikingly close to Neapolitan. The immigrants brought words too. In lunfardo, the slang of the tenements, work is laburo, and fiaca is the deep desire not to do any.

      Then they began flipping syllables, a game called vesre, which is itself revés, reverse, reversed. A café became a feca, and tango became gotán.

      Tango lyrics were so full of this talk that in 1943 a military government enforced a ban on it on the radio, and famous songs had to be rewritten in proper Spanish. It didn't take. Go to a milonga at three in the morning, and the dancers are mouthing the original words.
landmarks:
  casa-rosada:
    name: Casa Rosada
    teaser: The president's palace is two buildings holding hands.
    story: |
      Compare the left half with the right. They don't match, because one was a government house and the other the post office, until a great arch joined them. People like to say that the pink came from mixing lime with ox blood. Now look at the balconies. Evita spoke to the crowds from here, and in 1986 Maradona showed them the World Cup.
  may-pyramid:
    name: May Pyramid
    teaser: Look down, at the white headscarves painted on the ground.
    story: |
      This white obelisk was first raised in 1811, for the first birthday of the revolution against Spain. The circle of headscarves around it tells a later story. In 1977, mothers whose children had been taken by the dictatorship gathered here to ask where they were. The police ordered them to keep moving. So they walked around the monument, and came back every Thursday.
  teatro-colon:
    name: Teatro Colón
    teaser: Singers fear it, because you can hear everything.
    story: |
      It took some twenty years and three architects to finish this opera house. The first died and the second was murdered. It finally opened in 1908, with Aida. Inside is a horseshoe so well shaped that Pavarotti is said to have found just one fault with it: every mistake can be heard. Above the chandelier is a hidden gallery for heavenly choirs.
quiz:
  - ask: Where did Juan de Garay sail from to refound the city?
    options: [Lima, Seville, Cagliari, Asunción]
  - ask: Who is said to have named the city's pastries?
    options: [Cloistered nuns, Anarchist bakers, Tango singers, Army cooks]
  - ask: What is at the top of the Palacio Barolo?
    options: [A chapel, An observatory, A lighthouse, A ballroom]
  - ask: What is the statue of Rufina Cambaceres touching?
    options: [A dog, A harp, A mirror, A door]
  - ask: What is a feca?
    options: [A coffee, A job, A dance, A lazy day]
say:
  mate: mahteh
  vesre: vessreh
