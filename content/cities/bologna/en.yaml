name: Bologna
tagline: Red brick, fresh pasta and no need for an umbrella
chapters:
  origins:
    title: Room for one more student
    body: |
      In medieval Bologna, the students could fine the professor. He paid if he started late, or if he skipped a difficult passage. The university, traditionally dated to 1088, grew out of groups of young men who came to study Roman law and hired their own teachers.

      They all needed beds. The city had been Etruscan Felsina and Roman Bononia, and now it was bursting. Householders pushed their upper floors out over the street and propped them on wooden posts. In 1288, the council made such porticoes compulsory for new houses. They were to be high enough for a man on horseback.

      Nearly forty kilometres of them still run through the centre. Students hurry underneath, perfectly dry, and these days they are the ones who get blamed for being late.
  food:
    title: The golden noodle
    body: |
      Bologna's Chamber of Commerce keeps a piece of pasta made of gold. Deposited in 1972, it fixes the proper width of cooked tagliatelle at eight millimetres. With a perfectly straight face, its sponsors defined this as a fraction of the height of the Asinelli Tower.

      Width matters because of the ragù. Meat simmered for hours with celery, carrot, onion and only a little tomato needs a broad, rough ribbon to cling to. It slides off spaghetti, which is why locals look pained when visitors ask for spaghetti bolognese.

      The real authorities are the sfogline, the women who roll out egg dough by hand on wooden boards. A sheet is thin enough, they say, when you can hold it up and see the hilltop church of San Luca through it.
  hiddenGems:
    title: A scream in clay
    body: |
      A few steps from Piazza Maggiore, among the fish and vegetable stalls, stands the church of Santa Maria della Vita. Shoppers pass it all day. Inside, in a chapel beside the altar, two women have been screaming for more than five hundred years.

      They belong to the Lamentation, a group of life-size terracotta figures modelled by Niccolò dell'Arca in the fifteenth century. Six mourners surround the dead Christ. Mary Magdalene has only just heard the news and is still running, her robe flying out behind her. Saint John holds his chin and tries to bear it.

      The church belonged to a hospital, and people like to think the sculptor studied the families there. Give it a few minutes. It is the loudest silent room in town.
  legends:
    title: The king who never went home
    body: |
      In 1249, at the battle of Fossalta, the Bolognese captured an emperor's son. Enzo, King of Sardinia, was young, fair-haired and a poet. His father, Frederick the Second, demanded him back. Bologna refused, and kept him in a palace on the main square for twenty-three years, until he died.

      That much is history. Legend adds that he nearly escaped, hidden in a wine carrier's tub. A woman at a window spotted a lock of golden hair and raised the alarm.

      Another tale gives him a sweetheart, a peasant girl named Lucia. He would tell her ben ti voglio, I love you, and so their son was called Bentivoglio. The family of that name later ruled Bologna, and was very happy to have a king for an ancestor.
  language:
    title: Give me the pull
    body: |
      In the entrance halls of Bologna you often find two buttons. One says luce, light. The other says tiro, pull, and it baffles Italians from anywhere else. It opens the street door. Servants once did that from upstairs by tugging a cord, and visitors still ask over the intercom to be given the pull.

      The city is full of such private words. Rubbish is rusco. When a shopkeeper asks altro, anything else, the customer replies altro, and means that there is nothing else at all.

      One word has conquered the country. Umarell, dialect for little man, was popularised by the writer Danilo Masotti for the pensioner who watches roadworks, hands behind his back, offering advice. Find a hole in the street, and you can see one for yourself.
landmarks:
  two-towers:
    name: The Two Towers
    teaser: Both are leaning, and one of them got into Dante's Inferno.
    story: |
      Bologna's medieval families raised dozens of towers, for safety and for show. The tall one here is the Asinelli, about ninety-seven metres of brick. Its stooping neighbour, the Garisenda, leaned so badly that it was shortened in the fourteenth century. Dante compared it to a giant bending down. Watch it as a cloud passes behind, and it seems to tip towards you.
  san-petronio:
    name: Basilica of San Petronio
    teaser: Half dressed in marble, with a sunbeam for a calendar.
    story: |
      Look at where the marble stops. The citizens began this enormous church in 1390 and never finished its front, so the upper half is still bare brick. Inside, find the long line crossing the floor. The astronomer Cassini laid it out in 1655. At solar noon, light from a small hole in the vault lands on it and marks the date.
quiz:
  - ask: Who had to fit under Bologna's porticoes?
    options: [A bishop with his mitre, A man on horseback, A soldier with a pike, A stilt walker]
  - ask: How wide should cooked tagliatelle be?
    options: [Eight millimetres, Three millimetres, Twelve millimetres, Twenty millimetres]
  - ask: What is Niccolò dell'Arca's Lamentation made of?
    options: [Marble, Bronze, Wax, Terracotta]
  - ask: In the legend, what gives King Enzo away?
    options: [A sneeze, His ring, His hair, His dog]
  - ask: What does the button marked tiro do?
    options: [Calls the lift, Opens the door, Turns on the light, Rings the porter]
