name: Santa Fe
tagline: Earthen walls, thin air and the smell of piñon smoke
chapters:
  origins:
    title: A knot for every day
    body: |
      Spain made Santa Fe a capital around 1610, a decade before the Mayflower sailed. It stood on Tewa land, and it ran on the forced labour of the Pueblo peoples. Friars burned their sacred masks. One religious leader, Po'pay, was whipped here in public.

      In August 1680, runners left for dozens of villages that spoke several different languages. Each carried a knotted cord. Untie one knot every morning, they said, and when the last is gone, rise. The Pueblos besieged the Palace of the Governors and cut off its water. The Spaniards abandoned New Mexico for twelve years.

      They returned, with bloodshed, but also with more caution, and the old ceremonies survived. Today Pueblo artists sell their work beneath the porch of that same palace.
  food:
    title: Red or green?
    body: |
      New Mexico has an official state question, and every waiter in Santa Fe will ask it. Red or green? It refers to the chile, spelled with an E, that is about to cover your enchiladas.

      Both come from the same plant. Green is picked young, and in late summer it tumbles over flames in wire drums outside the supermarkets. Families buy it by the sack, and spend a weekend peeling. Red is left to ripen, then hung to dry in the long strings called ristras. The most prized comes from the village of Chimayó, where seed has been handed down for centuries.

      Colour tells you nothing about heat, so ask. And if you cannot choose, just say Christmas, and you will get both. A sopaipilla with honey puts out the fire.
  hiddenGems:
    title: The door to nowhere
    body: |
      A short walk from the Plaza, at 109 East Palace Avenue, there is a sleepy adobe courtyard among the shops. From 1943, some of the cleverest people in the world turned up here with their suitcases, looking lost. It was the only address that they had been given.

      Behind a screen door sat Dorothy McKibbin, a local widow. She typed each of them a pass, told them never to use the word physicist, and put them on a bus to a mesa that she called the Hill. Their post would go to Box 1663. Their babies would officially be born in it.

      The Hill was Los Alamos, and they were going to build the atomic bomb. Only a small plaque at the back says so. Most people come in for souvenirs.
  legends:
    title: The night they burn the gloom
    body: |
      Every year, the people of Santa Fe say, all their worries gather and take the shape of a giant. His name is Zozobra, Old Man Gloom. His plan is to rob the city of hope, and he has to be lured down with an invitation to a party.

      This legend has an author. The painter Will Shuster built the first Zozobra in his garden in 1924, inspired by Judas figures burned in Mexico. Now the puppet is fifty feet tall. He is stuffed with troubles that people hand in, such as hospital bills, divorce papers and at least one wedding dress.

      At the end of summer he groans and waves his arms, a fire spirit dances, and tens of thousands shout, burn him! It always works. It never lasts more than a year.
  language:
    title: Spanish with the dust of centuries
    body: |
      For generations, Mexico City was six months away by wagon. So the villages around Santa Fe kept words that the rest of the world was dropping. Old people still say truje for I brought, and asina for like this, as characters do in Cervantes.

      When they lacked a word, they made one. A bat is a ratón volador, a flying mouse. Later, English supplied the troca, the pickup truck. The dialect is fading now, but even English speakers know that an acequia is an irrigation ditch, and that the mayordomo decides who gets the water.

      One word can start a fight. On Christmas Eve, Canyon Road glows with candles in paper bags. Albuquerque calls them luminarias. In Santa Fe a luminaria is a bonfire, and these are farolitos.
landmarks:
  loretto-chapel:
    name: Loretto Chapel
    teaser: The builders forgot the stairs, so the nuns prayed for some.
    story: |
      When this little Gothic chapel was finished in 1878, there was no way up to the choir loft. The sisters prayed to Saint Joseph, the legend says, and a stranger came with a donkey and a few tools, then left unpaid. His staircase makes two full turns with no central post. One historian credits a French carpenter. Imagine it without the railing, which came later. The nuns descended on hands and knees.
  st-francis-cathedral:
    name: Cathedral Basilica of St Francis
    teaser: A homesick Frenchman built this in a town made of mud.
    story: |
      Archbishop Lamy came from the Auvergne, and did not care for adobe. In 1869 he began this stone cathedral around the old church, which was then carried out through the door. The towers never got their spires. Look above the entrance for the name of God in Hebrew, said to honour Jewish friends who helped. Inside is a small Madonna who first came to Santa Fe in the sixteen twenties.
quiz:
  - ask: How did the Pueblos count the days to their rising?
    options: [With knotted cords, With smoke signals, With grains of maize, With drumbeats]
  - ask: What do you say to get both red and green chile?
    options: [Fiesta, Sunset, Rainbow, Christmas]
  - ask: Where did Dorothy McKibbin send her visitors?
    options: [To Los Alamos, To Taos, To Roswell, To Chimayó]
  - ask: What is Zozobra stuffed with?
    options: [Sweets, Dried chiles, People's troubles, Old coins]
  - ask: What does Santa Fe call candles in paper bags?
    options: [Luminarias, Farolitos, Ristras, Acequias]
say:
  truje: troo-heh
  acequia: ah-seh-kee-ah
