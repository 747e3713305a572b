name: Moscow
tagline: Ring upon ring around a red fortress
chapters:
  origins:
    title: Come to dinner, brother
    body: |
      Moscow's first appearance in history is an invitation. In 1147 Prince Yuri Dolgoruky sent word to an ally to come and see him there, and gave him what the chronicle calls a mighty dinner. The ally's son brought a cheetah, or possibly just its skin.

      It was then a wooden outpost in the forest. The Mongols burned it, and afterwards its princes found their vocation, collecting the khan's taxes from their neighbours. One did so well that he was known as Ivan Moneybag.

      By the late fifteenth century Moscow had stopped paying, and Ivan III wanted a fortress to match. He hired Italians. That is why the Kremlin's red walls have the same swallowtail battlements as the castles of Verona. The city has grown outwards from them ever since, in rings, like a tree.
  food:
    title: What became of the grouse
    body: |
      In the eighteen sixties, rich Moscow went to the Hermitage restaurant on Trubnaya Square for one dish. Its creator, Lucien Olivier, is said to have mixed the dressing behind a closed door. The salad involved hazel grouse, crayfish tails and capers.

      Then came the Revolution, and a shortage of grouse. Soviet cooks made substitutions. The game turned into chicken, and then into boiled sausage. Carrots stood in for the pink of the crayfish, and tinned peas for the capers. Potato filled the gaps, and factory mayonnaise covered the evidence.

      The result went round the world as Russian salad. At home it is still Olivier, and New Year cannot legally begin, people joke, until a washing-up bowl of it has been chopped. It is at its best for breakfast on the first of January.
  hiddenGems:
    title: The house with no corners
    body: |
      In a crooked lane off the Arbat stand two white cylinders, pushed into one another and pierced with dozens of six-sided windows. Over the door, as on a shop, are the words Konstantin Melnikov, architect.

      He finished it in 1929, a private house in a state that was abolishing them, by calling it an experiment in cheap building. The walls are a honeycomb of brick, with the spare holes stuffed with rubble. The whole family slept in one golden room, on beds fixed to the floor, for he had theories about sleep.

      Soon Stalin wanted columns, and Melnikov was denounced and built almost nothing more. Yet nobody took the house away. He lived on in it for over forty years, painting in a studio where the light comes from so many sides that a hand casts hardly any shadow.
  legends:
    title: The library under your feet
    body: |
      When the Byzantine princess Sophia came to marry the ruler of Moscow in 1472, they say, she brought cartloads of books saved from Constantinople. Among them were works by Greek and Roman authors that exist nowhere else. She took one look at the wooden city, thought about fire, and had them put in a vault.

      Her grandson, Ivan the Terrible, added books of magic, and hid the collection so well that the secret died with him. Anyone who gets close is supposed to go blind.

      There is no firm evidence that it ever existed, which has discouraged nobody. The archaeologist Ignaty Stelletsky gave his life to the search, and even talked the Soviet authorities into letting him dig beneath the Kremlin. He found tunnels. Every time the metro is extended, somebody still hopes.
  language:
    title: Maskva, with an A
    body: |
      It is written Moskva, but say it that way and you will sound like a visitor from the far north. Muscovites turn every unstressed O into an A. Milk, spelled moloko, comes out as malako. The habit is called akanye, and because this was the capital, what might have been a mistake became the standard.

      The rest of Russia imitates it with a long, lazy drawl, and suspects Muscovites of thinking that life ends at the ring road.

      The real duel is with Saint Petersburg, and it is fought over tiny things. A kerb is a bordyur here and a porebrik there. The entrance to a block of flats is a podyezd in Moscow, but a grand paradnaya in Petersburg. Order a kebab, and within one word everybody knows which train you came on.
landmarks:
  ivan-the-great-bell-tower:
    name: Ivan the Great Bell Tower
    teaser: At its foot sits a giant bell that has never rung.
    story: |
      For centuries this white tower was the tallest thing in Moscow, and its bells gave the signal for all the others. Napoleon's troops tried to blow it up as they left, and it stayed standing. Now look down, at the Tsar Bell. It weighs about two hundred tonnes, and cracked in a fire in 1737, while still in its casting pit. The chip alone weighs eleven.
  bolshoi-theatre:
    name: Bolshoi Theatre
    teaser: Swan Lake had its first night here, and flopped.
    story: |
      Bolshoi just means big. Above the eight columns, Apollo drives four bronze horses, a view that Russians know from the hundred rouble note. He acquired a fig leaf in a recent restoration. Swan Lake was first danced here in 1877, and the critics thought little of it. Tchaikovsky died without ever learning that he had written the most famous ballet in the world.
quiz:
  - ask: What is the occasion of Moscow's first mention in history?
    options: [A dinner, A fire, A wedding, A battle]
  - ask: Which bird was in the original Olivier salad?
    options: [Goose, Hazel grouse, Quail, Pheasant]
  - ask: What shape are the windows of the Melnikov House?
    options: [Round, Triangular, Six-sided, Star-shaped]
  - ask: From where did Princess Sophia's books supposedly come?
    options: [Alexandria, Novgorod, Baghdad, Constantinople]
  - ask: What is akanye?
    options: [Rolling the R, Dropping word endings, Saying A for an unstressed O, Speaking very fast]
say:
  Olivier: Olivyay
  akanye: ahkanyeh
