name: Chicago
tagline: The city that turned its river around
chapters:
  origins:
    title: Lifting a city out of the mud
    body: |
      Chicago had a perfect location and dreadful ground. Here, as the Potawatomi knew, a canoe could be carried from the Great Lakes to the rivers that feed the Mississippi. In 1833, the year a treaty forced them to give up their land, the town had about two hundred people. Soon it had tens of thousands, and cholera.

      The land was too low to drain. So in the 1850s engineers laid sewers on top of the streets, and then raised the buildings. Hundreds of men turned jackscrews in time, a little at each signal. Whole hotels went up with the guests still inside.

      The sewage now ran into Lake Michigan, which was also the drinking water. In 1900 Chicago fixed that too, by making its river flow backwards. St Louis, downstream, went to court.
  food:
    title: How to stretch a roast
    body: |
      Nobody in Italy has heard of Italian beef. It was born among immigrants in Chicago, the city of stockyards, where the poor could afford only the toughest cuts.

      The story goes that it began at weddings, about a century ago. Roast the meat slowly with garlic and oregano, shave it thin as paper, soak it in its own juices, and a modest joint will feed the whole guest list. Today you order it in code. Sweet means soft green peppers. Hot means giardiniera, pickled vegetables in chilli oil. A combo adds a sausage. And dipped means that the entire sandwich, bread included, takes a bath.

      There is a correct posture. Stand at the counter, elbows down, feet well back. It looks like being arrested, but it saves your shoes.
  hiddenGems:
    title: The booth with a view of both doors
    body: |
      Ride the Red Line north to Uptown and look for a sign in green neon. The Green Mill has curved booths, painted landscapes in wavy frames, and a rule. When the band is playing, you hush.

      In the Prohibition years it was tied to Jack McGurn, one of Al Capone's gunmen. Regulars will show you the booth where Capone is said to have sat, because it faces both entrances. Behind the bar, a trapdoor leads down to tunnels. The jazz carries on late into the night.

      But the club's biggest export is verse. In 1986 a former construction worker, Marc Smith, brought his Sunday poetry show here, with judges picked from the crowd. He called it a slam. The idea has since gone around the world.
  legends:
    title: The cow was innocent
    body: |
      Every Chicago child knows who started the Great Fire. On an October night in 1871, the story goes, Mrs O'Leary was milking in her barn when the cow kicked over a lantern.

      The fire did begin in or near that barn on DeKoven Street. It killed about three hundred people and left a hundred thousand homeless. But Catherine O'Leary testified that she had been in bed. She was Irish, Catholic and poor, which made her easy to blame, and she shunned the public for the rest of her life. Decades later, a reporter claimed that he and his friends had made up the cow.

      In 1997 the city council formally cleared both woman and animal. By then the site had found a fitting use. It is where Chicago trains its firefighters.
  language:
    title: A chair in the snow
    body: |
      The grandest name in the Midwest is a vegetable. French explorers wrote down shikaakwa, a word from the Miami-Illinois language for the wild garlic that grew by the river, and it became Chicago.

      The people who came later bent English just as freely. In the classic accent the short a stretches, until cat sounds almost like kyet. The word the turns into da, especially before the name of the football team, da Bears. Trainers are gym shoes. The best room of a bungalow, facing the street, is the front room, pronounced frunchroom.

      One small word carries the force of law. If you have spent an hour shovelling snow from a parking space, you put an old chair in it and call dibs. No statute protects that chair. Nobody sensible moves it.
landmarks:
  cloud-gate:
    name: Cloud Gate
    teaser: Try to find a single seam.
    story: |
      Anish Kapoor named it Cloud Gate, but Chicago had already decided it was the Bean. He was thinking of a drop of mercury. It is made of a hundred and sixty-eight steel plates, welded together and polished until every joint disappeared. Watch the skyline bend across its back. Then walk underneath and look up into the hollow, where you will meet several of yourself.
  tribune-tower:
    name: Tribune Tower
    teaser: Bits of the world's wonders are stuck in its walls.
    story: |
      In 1922 the Chicago Tribune held a contest for the most beautiful office building in the world. The winner has a crown of flying buttresses, inspired by Rouen Cathedral. But the fun is at eye level. The paper's correspondents brought home fragments of famous places, and they are set into the walls, neatly labelled. See if you can find the Great Wall of China and the Parthenon.
  water-tower:
    name: Chicago Water Tower
    teaser: A toy castle that stood up to the Great Fire.
    story: |
      All those yellow limestone turrets were built in 1869 to disguise a tall pipe, which steadied the pressure of the city's water. Two years later the Great Fire flattened the neighbourhood, and people used the tower to work out where their homes had been. Oscar Wilde called it a monstrosity with pepper boxes stuck all over it. Chicago has built its smartest shopping street around it.
quiz:
  - ask: What did Chicago do to its river in 1900?
    options: [Covered it over, Drained it, Renamed it, Reversed its flow]
  - ask: What do you get if you order an Italian beef “hot”?
    options: [Melted cheese, Giardiniera, Toasted bread, Mustard]
  - ask: What spread around the world from the Green Mill?
    options: [Karaoke, Swing dancing, The pub quiz, The poetry slam]
  - ask: What stands today on the site of the O'Leary barn?
    options: [A school for firefighters, A dairy, A ballpark, A courthouse]
  - ask: What is Chicago named after?
    options: [A chief, A strong wind, Wild garlic, A lake fish]
say:
  giardiniera: jar-din-air-ah
