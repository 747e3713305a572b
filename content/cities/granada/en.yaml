name: Granada
tagline: A red palace, cooled by snow
chapters:
  origins:
    title: First, steal a river
    body: |
      The red hill above Granada had a splendid view and no water. In 1238 Ibn al-Ahmar, founder of the Nasrid dynasty, climbed it anyway. Before building anything fine, he had the river Darro tapped some six kilometres upstream, and led it along the mountainside in a gently falling channel. Every fountain in the Alhambra begins there.

      His kingdom was a balancing act too. Muslim Spain was collapsing, so he paid tribute to Christian Castile, and even sent horsemen to help it take Seville. Refugees poured in, bringing their crafts.

      The arrangement lasted two and a half centuries, until Boabdil handed over the keys in January 1492. His family's motto is still written all over the palace walls, hundreds of times. It says that there is no victor but God.
  food:
    title: Dinner by accident
    body: |
      Order a small beer in Granada and a plate arrives with it. Don't send it back. You didn't ask for it, you won't be charged for it, and the polite thing is to look as if you expected no less.

      The custom has faded in much of Spain, but in a city with tens of thousands of students no bar would dare drop it. There is a system. Listen, and you will hear the waiter shout to the kitchen for two firsts or three seconds. Each round has its own tapa, and they tend to improve, from potatoes to fried fish to broad beans with mountain ham from Trevélez.

      So the dilemma on Calle Navas is whether to move on or stay for the fourth. Many people here have never decided to have dinner.
  hiddenGems:
    title: The composer's tiny house
    body: |
      On the quiet side of the Alhambra hill is a whitewashed cottage with blue shutters. Manuel de Falla, the most celebrated Spanish composer of his day, lived here with his sister for almost twenty years, in rooms fit for a monk.

      It is a carmen, as Granada calls a house with a walled garden. Federico García Lorca used to climb up to talk and play the piano. Together, in 1922, they organised a contest to rescue the old deep song of flamenco. One winner was a man of about seventy, who was said to have walked for days to get there.

      Lorca was murdered when the Civil War began, and in 1939 Falla left for Argentina. He never returned. His hats and his many medicines are still waiting for him.
  legends:
    title: The hand and the key
    body: |
      Over the outer arch of the Alhambra's Gate of Justice, somebody carved an open hand. Over the inner arch is a key. Scholars will tell you about the five pillars of Islam and the emblems of kings. The neighbours had a better explanation.

      They gave it to Washington Irving in 1829, when the American writer was lodging in the half-ruined palace among squatters and bats. The king who built it, they said, was a magician, and had put the whole fortress under a spell. That was why it survived earthquakes which flattened stronger buildings. One day the hand will reach down and grasp the key. Then the walls will crumble, and all the treasure buried beneath will be revealed.

      Irving admits that he walked through rather nervously. Do check the gap.
  language:
    title: The gift of bad bellows
    body: |
      You wish the waiter a wonderful morning, and he looks at you as if you had asked for a loan. Don't be hurt. That is malafollá, a dry, unprovoked grumpiness that Granada regards as part of its heritage. There is no malice in it. One explanation traces the word to the forges of Sacromonte, where an apprentice who worked the bellows badly spoiled the fire.

      The accent is just as economical. Words shed their closing S and end on a gaping vowel instead, so that you hear a plural by the shape of the mouth. The city itself is worn down to Graná.

      Yet these same people can't stop adding a tender little ico to things. The highest praise is bonico, lovely. It is best delivered without the slightest smile.
landmarks:
  generalife:
    name: Generalife
    teaser: Where the sultans went to get away from the Alhambra.
    story: |
      This was the royal summer house, set among orchards that are still cultivated. The long pool in its courtyard is part of the channel that waters the whole hill, though the arching jets are a much later idea. Keep climbing until you find the Water Stairway, under the laurels. Its handrails are hollow, and a cold stream runs down each one. Put your hand in.
  palace-of-charles-v:
    name: Palace of Charles V
    teaser: Square outside, round inside, and never lived in.
    story: |
      The emperor came to Granada on his honeymoon in 1526, loved the Alhambra, and ordered this Renaissance block to be dropped into it. Walk in, and the square turns out to contain a perfect circle of columns. He never spent a night here. The money ran out, and the roof arrived in the twentieth century. Stand in the very centre and say something.
  royal-chapel:
    name: Royal Chapel
    teaser: Two marble pillows, and one is more dented than the other.
    story: |
      Isabella and Ferdinand chose to be buried in the city that they had conquered. Look at their marble heads. Hers seems to sink deeper into the pillow, and guides like to say that it had more in it. Beside them lie their daughter Joanna and her husband Philip. Then go down the few steps underneath, where all that splendour comes to plain lead coffins.
quiz:
  - ask: Which river feeds the fountains of the Alhambra?
    options: [The Darro, The Guadalquivir, The Tagus, The Ebro]
  - ask: What does a waiter mean by shouting for two firsts?
    options: [Tapas for a first round, Two bowls of soup, The best tables, Two small beers]
  - ask: What is a carmen in Granada?
    options: [A flamenco song, A cave, A silk shawl, A house with a walled garden]
  - ask: In the legend, what must the carved hand grasp?
    options: [A sword, A key, A pomegranate, A star]
  - ask: What is malafollá?
    options: [A cold wind, A lamb stew, A dry grumpiness, A dance step]
say:
  Falla: Fahya
  malafollá: mala-foyah
