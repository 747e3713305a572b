name: Verona
tagline: Pink stone, open-air opera and letters to Juliet
chapters:
  origins:
    title: Two thousand years of full houses
    body: |
      Verona has never run out of uses for its amphitheatre. The Romans built it in the first century, just outside a town tucked into a bend of the Adige, where the road from the Alps met the plain. Gladiators came first. Later there were jousts, bullfights and even Buffalo Bill.

      The Arena is smaller than it was. Its outer ring was lost to stone robbers and to the earthquake of 1117, leaving a fragment four arches wide that locals call the Wing.

      Then, in 1913, the Veronese tenor Giovanni Zenatello helped stage Aida here for the centenary of Verdi's birth. The voices carried beautifully. Opera has filled the summer nights ever since, and the audience still sits on stone steps warm from the day's sun.
  food:
    title: A king with a fork
    body: |
      Every winter, Verona votes for a monarch. He wears a white beard and an enormous belly, and his sceptre is a giant golden fork with a dumpling on the end. He is Papà del Gnoco, the father of the gnocchi, and he comes from the San Zeno quarter.

      The story goes that during a famine in 1531, hungry crowds were ready to storm the bakeries. A doctor named Tomaso Da Vico paid for food, and left instructions that the poor be given gnocchi every year. They would have been made of flour then. Potatoes came much later.

      On the last Friday of Carnival, the king parades through town on a mule. Families sit down to gnocchi with tomato sauce, and even the voters have been paid in dumplings.
  hiddenGems:
    title: The garden behind the door
    body: |
      Cross the Adige into the Veronetta district, and the crowds thin out. Behind a plain palace front, an avenue of cypresses suddenly runs straight at a cliff. This is the Giusti Garden, laid out in the sixteenth century on land where a Tuscan family once dyed wool.

      There are statues, grottoes and a maze of box hedges. Above it all grins a monstrous stone face, said to have been designed to breathe fire. Mozart visited. So did Goethe, who so admired the cypresses that one was named after him. It stood until a storm brought it down in 2020.

      Take the path up through the trees to the terrace on the monster's head. All the towers of Verona are waiting there, and mostly you hear birds.
  legends:
    title: Dear Juliet
    body: |
      There is no evidence that Juliet ever lived, but she gets a great deal of post. Her story was set in Verona by Luigi Da Porto, decades before Shakespeare took it up. He borrowed the families, Montecchi and Cappelletti, from a line of Dante, and supplied the secret wedding and the sleeping potion.

      Verona did the rest. A medieval house once owned by the Cappello family became her home. It lacked a balcony, so one was added in the twentieth century. An empty stone coffin in a former convent became her tomb.

      People began leaving notes there, and in the 1930s the caretaker, Ettore Solimani, started to reply. Today volunteers known as Juliet's secretaries answer thousands of letters a year. The girl is invented, but the advice is real.
  language:
    title: A riddle in the margin
    body: |
      Around twelve hundred years ago, someone in Verona tried out a pen at the top of a page in a prayer book. Se pareba boves, the scribble begins. He drove oxen before him, ploughed white fields, held a white plough and sowed black seed. Who was he?

      Scholars noticed the lines in 1924, in the cathedral's Chapter Library, and have argued ever since. The words have lost some of their Latin endings. Black is negro, where a Roman would have written nigrum. Some call it the first written Italian, others just very tired Latin.

      And the answer? The oxen are fingers, the field is the page, the plough is a quill and the seed is ink. The writer was describing exactly what he was doing.
landmarks:
  castelvecchio:
    name: Castelvecchio
    teaser: A castle with its own escape route across the river.
    story: |
      The Della Scala lords built this brick fortress in the 1350s, fearing their own subjects as much as any enemy. Follow the swallowtail battlements to the bridge, their private way out to the north. Retreating German troops blew it up in 1945. The Veronese fished what they could out of the Adige and rebuilt all three arches just as they had been.
  san-zeno:
    name: Basilica of San Zeno
    teaser: Meet the bishop who is always smiling.
    story: |
      Look up at the rose window, known as the Wheel of Fortune. Small figures climb one side and tumble down the other. Inside, medieval bronze panels cover the doors like a picture book, and Mantegna's altarpiece glows at the far end. Nearby sits the smiling statue of Zeno, Verona's African bishop. He is said to have fished in the Adige, so look for his catch.
quiz:
  - ask: Which opera was staged in the Arena in 1913?
    options: [Carmen, Tosca, Norma, Aida]
  - ask: What does Verona's Carnival king carry?
    options: [A fork, A ladle, A sword, A rolling pin]
  - ask: Who had a cypress in the Giusti Garden named after him?
    options: [Mozart, Goethe, Dante, Verdi]
  - ask: Who began answering letters to Juliet?
    options: [A nun, A postman, A caretaker, A mayor]
  - ask: In the Veronese riddle, what is the black seed?
    options: [Ink, Pepper, Coal, Night]
