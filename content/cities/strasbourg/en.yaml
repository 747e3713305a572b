name: Strasbourg
tagline: The border city that became a meeting place
chapters:
  origins:
    title: A mother with two sons
    body: |
      Someone born in Strasbourg in 1870 could have changed country four times without moving house.

      The name means town of the roads, and armies have used them all. The Romans had a camp here. In 1262 the citizens beat their bishop in battle, and ran a free city of the German empire until Louis XIV took it in 1681. Germany annexed it in 1871. France returned in 1918, the Nazis came in 1940, and France came back in 1944. Each time the street signs and the schoolteachers changed.

      On the Place de la République, the war memorial shows a mother holding two dying sons. They wear no uniforms, because one fought for each side. When Europe wanted somewhere to make peace in 1949, it did not have far to look.
  food:
    title: Dinner at the baker's
    body: |
      Monday was washday in Alsace, and nobody could scrub sheets at the river and watch a stove at the same time. The answer, so the story goes, was baeckeoffe, which means baker's oven.

      The night before, pork, beef and lamb were put to soak in white wine. In the morning they were layered with potatoes and onions in an oval pot from the village of Soufflenheim, painted with flowers so that each family knew its own. The baker sealed the lid with a rope of dough and slid it in as the bread came out. It cooked for hours in the dying heat.

      Look for it in a winstub, one of Strasbourg's snug, panelled wine rooms, where strangers share tables. The crust is broken in front of you. No laundry is required.
  hiddenGems:
    title: The oldest patient in the hospital
    body: |
      Enter the grounds of the civil hospital, pass the doctors on their bicycles, and take the steps down. You are in a vaulted wine cellar, dating from 1395.

      For centuries patients paid with what they had, often a strip of vineyard, and wine was part of the treatment. The hospital became one of the great proprietors of Alsace. Today local growers age their wines in its huge oak casks, and the proceeds help to buy medical equipment.

      At the far end, behind bars, rests a barrel of white from 1472. It is said to have been served just three times. Once was in 1576, for allies who had rowed from Zurich with a pot of porridge, still warm. The last was in 1944, for General Leclerc. It reportedly smells wonderful and is as sour as vinegar.
  legends:
    title: Why the wind waits at the door
    body: |
      On the stillest day, there is a draught around Strasbourg Cathedral. Hold on to your hat and ask anyone why.

      The Devil, they will tell you, was flying over Alsace on the back of the wind when he spotted his own portrait. It is there on the right-hand portal, a smiling young tempter offering an apple to the foolish virgins, with toads and snakes crawling up his back. Flattered, he dismounted and went in to see if there were more. He was caught, and shut up inside a pillar.

      The wind has been waiting ever since, pacing round and round the square. Scientists prefer to blame the single spire, a hundred and forty-two metres high, for catching the air and throwing it down. But it does sound impatient.
  language:
    title: Hopla, and merci vielmols
    body: |
      The oldest text in something like French was spoken here, together with its German translation. In 842 two grandsons of Charlemagne swore an alliance, each in the language of the other's soldiers. Strasbourg has been switching ever since.

      Its own tongue is Alsatian, a Germanic speech with French trimmings. Thank you very much is merci vielmols, half and half. After the Second World War children were punished for using it at school, and notices announced that it was chic to speak French. It is mostly older people who chat in it now, though the street signs have taken it up.

      One word is in no danger. Hopla means oops, let's go, here you are and goodbye. And everyone knows the song about Hans of the Mosquito Hole, who has everything he wants, and does not want what he has.
landmarks:
  astronomical-clock:
    name: Cathedral Astronomical Clock
    teaser: A machine that works out the date of Easter.
    story: |
      Go into the south transept and look near the top of the painted case. A child, a youth, a soldier and an old man take turns to pass before Death, one each quarter hour. The case is Renaissance, but the works were rebuilt by Jean-Baptiste Schwilgué, who had dreamed of it since boyhood and finished in 1842. One of its motions takes about twenty-six thousand years to come round.
  saint-thomas:
    name: St Thomas's Church
    teaser: A Protestant church with an opera in marble where the altar should be.
    story: |
      At the far end, Marshal de Saxe strides calmly down to his coffin, while France tries to hold back Death. He had won great battles for Louis XV, but as a Protestant he could not be buried with honour in Paris, so he was sent here. The sculptor was Pigalle. Now turn to the Silbermann organ. Mozart played it in 1778, and its old keyboard is on display.
  european-parliament:
    name: European Parliament
    teaser: The top is meant to look unfinished.
    story: |
      Look at the rim of the round tower, where one side breaks off into open framework. It is usually explained as a picture of Europe, still under construction. The building opened in 1999 and is named after Louise Weiss, a journalist and campaigner for women's votes, whose family came from Alsace. Debates are interpreted into twenty-four languages. Germany is a short bicycle ride away, with no barrier.
quiz:
  - ask: Why do the two sons on the war memorial wear no uniforms?
    options: [They were civilians, They were deserters, The sculptor ran out of time, They fought on opposite sides]
  - ask: What seals the pot of a baeckeoffe?
    options: [Dough, Wax, Clay, Cabbage leaves]
  - ask: Which institution keeps the wine of 1472?
    options: [The cathedral, The university library, The hospital, The town hall]
  - ask: In the legend, whom is the wind waiting for?
    options: [The architect, The Devil, A bishop, A stork]
  - ask: What does merci vielmols mean?
    options: [Thank you very much, See you soon, Enjoy your meal, No harm done]
say:
  baeckeoffe: becka-offa
  winstub: vin-shtoob
  vielmols: feel-moles
