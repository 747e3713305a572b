name: Sofia
tagline: Hot springs below, a mountain at the end of the street
chapters:
  origins:
    title: Bring your own bottle
    body: |
      Behind the old public baths, people queue with plastic bottles at a row of steaming taps. They are doing the oldest thing in Sofia. The Serdi tribe settled beside this hot spring, and the Romans named their town Serdica after them. Constantine the Great liked it so much that he is said to have called it his Rome.

      Bulgarians renamed it Sredets, the middle. By the fourteenth century, merchants were simply using the name of its great brick church, Saint Sofia. When it became the capital in 1879, it was a muddy Ottoman town, smaller than several rivals.

      It has always rebuilt on the same spot, around the same water. So when engineers dug the metro, they ran into whole Roman streets. They left them there, and you can walk down one to your train.
  food:
    title: A very young ancient salad
    body: |
      Nothing could seem more timeless than a shopska salad. Tomatoes, cucumber, peppers and onion lie under a snowdrift of grated white cheese, in the red, green and white of the Bulgarian flag. It is named after the Shopi, the villagers around Sofia.

      Their grandmothers had never heard of it. The recipe was worked out in the nineteen fifties and sixties by the state tourist company, Balkantourist, which needed something cheerful for foreigners. Several regional salads were invented. This is the one that caught on, so thoroughly that the neighbouring countries now claim it too.

      The way of eating it is properly old, though. It comes first, with a small glass of fiery rakia, and the two must be made to last at least an hour. Finishing your salad quickly suggests that you dislike the company.
  hiddenGems:
    title: Please ring the bells
    body: |
      Where the last apartment blocks meet the foot of Mount Vitosha, concrete pillars rise out of a quiet park. Around them, in curving walls, hang about a hundred bells.

      This is Kambanite, built in 1979, the International Year of the Child. It was the idea of Lyudmila Zhivkova, the communist leader's daughter, who ran the nation's culture and alarmed Moscow with her interest in mysticism. She invited children from all over the world to an assembly, and each country gave a bell. Some are great bronze things and some are more like cowbells. Read the labels, and you will find states that no longer exist.

      Officially, only children are meant to ring them. But there is seldom anyone about, and it is not every day that you can hear East Germany.
  legends:
    title: The bishop's postbag
    body: |
      At the side of the little Russian Church, with its golden onion domes, a door leads down to a room where people sit writing. They cover the page with an arm, like children in an exam.

      They are writing to Archbishop Seraphim, a Russian exile who died in Sofia in 1950. As he lay dying, the story goes, his grieving followers asked whom they could turn to now. He told them to write him a letter, as if he were alive, and leave it at his grave. If God allowed, he would answer.

      So they did, right through the atheist decades. People tell of illnesses cured, babies born and exams unaccountably passed. The Church made him a saint in 2016. Sofia had known for years, from the correspondence.
  language:
    title: There is no such animal
    body: |
      Your first difficulty is silent. Traditionally, Bulgarians dip the head for no and wobble it for yes. Many now switch to the foreign system to be helpful, so nobody has any idea what is going on. Listen for da and ne.

      Your second is the local accent. Where standard Bulgarian says mlyako for milk, Sofia tends to say mleko, and gets teased for it. That is the voice of the Shopi, the famously stubborn peasants of the surrounding plain. Their sayings are national treasures. Nothing is higher than Vitosha, they declare, and nothing deeper than the Iskar, a river that you can often wade.

      In the best known joke, a Shop visits the zoo and studies the giraffe for a long time. Then he delivers his verdict. There is no such animal.
landmarks:
  st-george-rotunda:
    name: Rotunda of Saint George
    teaser: The communists built a wall of offices round it. It didn't mind.
    story: |
      This small red brick drum dates from the fourth century, and stands on the Roman street level, well below yours. Around it rise the presidency and a hotel, put up in the nineteen fifties and hiding it completely. It has been a church, a mosque and a church again. Inside the dome, layers of frescoes show through each other. Look for the face of the angel.
  boyana-church:
    name: Boyana Church
    teaser: In 1259, somebody here started painting real people.
    story: |
      You will get only a few minutes inside, so go straight to the couple in fine clothes. They are Kaloyan and Desislava, who paid for these frescoes in 1259, and she has a look that you would know again in the street. Giotto had not yet been born. Then find the Last Supper, where the apostles are having a Bulgarian meal of radishes and garlic.
quiz:
  - ask: What is the city of Sofia named after?
    options: [A Roman empress, A church, A river, A Thracian tribe]
  - ask: Who devised the shopska salad?
    options: [Monks, Shepherds, The state tourist company, An Ottoman governor's cook]
  - ask: What did each country give to the Kambanite monument?
    options: [A bell, A tree, A stone, A flag]
  - ask: What do people leave at Archbishop Seraphim's grave?
    options: [Keys, Letters, Bread, Red threads]
  - ask: Which animal does the Shop refuse to believe in?
    options: [The elephant, The penguin, The zebra, The giraffe]
say:
  Shopi: Shoppee
  Kambanite: Kambahniteh
