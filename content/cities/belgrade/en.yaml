name: Belgrade
tagline: Knocked down often, and still up all night
chapters:
  origins:
    title: The worst good location in Europe
    body: |
      Stand on the ridge where the Sava flows into the Danube, and you can see for miles across the plain. Unfortunately, everyone on the plain can see you.

      Celts settled here, and Rome made their Singidunum the home of a legion. Slavs saw the pale stone above the water and called it Beograd, the white city. Huns, Byzantines, Bulgarians, Hungarians, Ottomans and Austrians all had to have it. By the usual count it has been wrecked some forty times. When it held off the sultan in 1456, the victory became linked with the ringing of church bells at noon.

      In the twentieth century alone it was bombed in 1914, 1941, 1944 and 1999. So don't look for many old houses. What has come down intact is a talent for enjoying this evening.
  food:
    title: An emergency schnitzel
    body: |
      The guest wanted chicken Kiev, and there was no chicken. That, as the cook Mića Stojanović told it, was the situation at Belgrade's Golf restaurant one day in the nineteen fifties.

      He flattened a piece of veal, spread it with kajmak, a salty clotted cream, rolled it up, breaded it and fried it. It looked bare, so he added tartare sauce, lemon and tomato. The decoration reminded him of a royal medal, the Star of Karađorđe, and so in communist Yugoslavia a dish was named after the founder of the dynasty. Stojanović went on to cook for Tito.

      Eat your Karađorđeva in a kafana, an old tavern with checked tablecloths, where a band will come and play directly into your ear. Cut it gently. The kajmak has been known to reach the next table.
  hiddenGems:
    title: The island that nobody built on
    body: |
      Right at the meeting of the rivers, on the best site in the capital, there is a jungle. It is called Great War Island, because every army that came to take the fortress set up its guns there.

      Planners have dreamed of bridges and amusement parks. But the Danube floods it whenever it likes, and so it has been left to willows, poplars and birds. Herons and pygmy cormorants fish in its channels. White-tailed eagles nest within sight of the traffic, and wild boar sometimes swim over to the city, to everybody's surprise.

      In summer, the army lays a pontoon bridge from Zemun to a sandy beach at the northern tip, called the Lido. After so many centuries, soldiers come to the island only to help people go swimming.
  legends:
    title: Neither Roman nor a well
    body: |
      Inside the fortress, a brick staircase winds down and down around a black shaft. This is the Roman Well. It was built by the Austrians in the eighteenth century, and it never reached a spring. Having no facts in its name, it has attracted stories.

      The darkest is set in 1494, when a pit here is supposed to have served as a dungeon. Some thirty men had plotted to sell the fortress to the Turks. They were lowered to the bottom, the tale goes, and left without food. When they were mad with hunger, the guards threw down knives.

      Others say that a tunnel leads from it under the river, or that Yugoslav gold is hidden there. Alfred Hitchcock was shown the place in 1964. He is reported to have found it a treat.
  language:
    title: Two alphabets and one bre
    body: |
      Walk down one Belgrade street and the signs will change alphabet several times. The town hall is in Cyrillic, the phone shop in Latin letters, and the graffiti in both. Ask locals which one they have just been reading, and often they honestly can't say.

      That works because the two match, letter for letter. In the nineteenth century Vuk Karadžić threw out every character that wasn't pronounced, on the principle that you should write as you speak. Nobody holds spelling contests here. Even foreigners must comply, so New York is spelled with a J.

      The most useful word, though, means nothing at all. Bre adds feeling to whatever it touches. Gde si, bre, literally where are you, is how to greet an old friend who is standing right in front of you.
landmarks:
  fortress:
    name: Belgrade Fortress
    teaser: The city's naked hero was sent here in disgrace.
    story: |
      Read the walls like a cake, with pale medieval stone below and Austrian brick above. Then walk to the column at the edge. The Victor, by Ivan Meštrović, was meant for a square in the centre, until respectable citizens noticed that he had nothing on. In 1928 he was put up here instead, facing away from town, and got the best view in Serbia.
  saint-sava:
    name: Church of Saint Sava
    teaser: Its dome was built on the ground, then lifted.
    story: |
      The Ottomans burned the relics of Serbia's patron saint, by tradition on this hill, so the answer had to be large. Work began in 1935 and was stopped by war and communism. In 1989 the dome, weighing four thousand tonnes, was jacked slowly into place. Go inside and let your eyes adjust. Nearly everything above you is mosaic, and most of it is gold.
  tesla-museum:
    name: Nikola Tesla Museum
    teaser: The inventor himself is here, inside a golden sphere.
    story: |
      Tesla spent only about a day of his life in Belgrade. But after he died in a New York hotel, his nephew shipped everything to this villa, from notebooks to gloves. His ashes rest in a gilded sphere, his favourite shape. Stay for the demonstration, when a coil throws sparks and the glass tube in your hand lights up, attached to nothing.
quiz:
  - ask: What does Beograd mean?
    options: [Two rivers, White city, High tower, Old market]
  - ask: What is rolled inside a Karađorđeva schnitzel?
    options: [Red peppers, Kajmak, Plums, Sauerkraut]
  - ask: How do bathers walk to Great War Island in summer?
    options: [Over an army pontoon bridge, Through a tunnel, Along a sandbank, Across a dam]
  - ask: Who really built the Roman Well?
    options: [The Celts, The Ottomans, The Austrians, The Byzantines]
  - ask: What was Vuk Karadžić's rule?
    options: [Borrow no words, Use only Cyrillic, Keep sentences short, Write as you speak]
say:
  Karađorđeva: Kara-jorjeva
  Karađorđe: Kara-jorjeh
  kajmak: kigh-mak
