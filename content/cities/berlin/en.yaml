name: Berlin
tagline: A big mouth and a long memory
chapters:
  origins:
    title: The palace nobody ordered
    body: |
      Berlin was two cities long before anyone thought of a wall. On an island in the Spree stood Cölln, first mentioned in 1237. On the opposite bank stood Berlin. Both lived from trade, and both liked running their own affairs.

      Then came Frederick II, known as Irontooth, who began building a palace on their land in 1443. The townspeople opened a sluice and flooded the site. Historians call this the Berlin Indignation. It failed, and his family, the Hohenzollerns, ruled here until 1918.

      The building never stopped causing arguments. East Germany blew up its bombed shell in 1950 and later put its own Palace of the Republic there. That was demolished too. Today the old façades are back, brand new, and Berliners are indignant all over again.
  food:
    title: Herta's secret sauce
    body: |
      Business was slow at the snack stand on that September day in 1949, the story goes, so Herta Heuwer started experimenting. Charlottenburg was still full of ruins. She stirred curry powder and other spices into tomato paste and poured the result over a fried sausage.

      The currywurst was soon feeding the workers who were rebuilding the city. Heuwer registered her sauce under the name Chillup, insisted that it contained no ketchup, and took the recipe to her grave. A plaque on Kantstrasse marks her corner. Hamburg claims the invention too, which Berlin ignores.

      Order one and you will be asked a blunt question: with skin or without? The skinless kind is a child of the shortages, when casings were hard to find. Either way, it comes sliced, with a tiny fork.
  hiddenGems:
    title: A mountain made of houses
    body: |
      The wooded hill in the Grunewald forest looks as if it had always been there. But kick at the path and you may turn up a piece of brick. The Teufelsberg, or Devil's Mountain, is the rubble of bombed Berlin, brought here by lorry for more than twenty years and planted with trees.

      At the very bottom lies an unfinished Nazi college of military technology. On the very top, the Americans and British built a listening station, with white domes like giant golf balls, to eavesdrop on the Eastern Bloc. West Berliners, meanwhile, went skiing on the slope.

      The spies left after the Cold War, and the graffiti artists moved in. Now murals cover almost every wall, and wild boar root about in what used to be people's living rooms.
  legends:
    title: The lady in white
    body: |
      The guards of the Berlin palace dreaded one visitor above all. She wore white, made no sound, and whenever she walked the corridors, people said, a Hohenzollern was about to die.

      Some storytellers give her the name of a real woman. Anna Sydow, widow of a gun founder, was the mistress of Elector Joachim II. He made his son promise to protect her. When Joachim died in 1571, the son had her locked up in the citadel of Spandau, where she died a few years later.

      The legend says that she came back for the man who had broken his word, appearing to him just days before his death. Another version has her walled up alive in a staircase of the Grunewald hunting lodge. Either way, she outlasted him by centuries.
  language:
    title: All snout and some heart
    body: |
      If a bus driver here is rude to you and everybody laughs, you have met the Berliner Schnauze, the Berlin snout. It is quick and dry, and locals swear that there is a heart behind it.

      It has its own sounds. The German word for I, ich, becomes ick, and gut, meaning good, softens to jut. French Protestant refugees are often credited with the Bulette, the local meatball. A bread roll is a Schrippe. And the jam doughnut that much of Germany calls a Berliner is, in Berlin, a Pfannkuchen.

      After dark you need just two more words. Your Kiez is your own few streets. The Späti is the late shop on its corner, where the night begins on a wobbly bench, hours before anybody thinks of queuing for a club.
landmarks:
  brandenburg-gate:
    name: Brandenburg Gate
    teaser: The goddess on top once spent several years in Paris.
    story: |
      Look up at the goddess and her four horses. Napoleon liked them so much that he had them crated up and sent to Paris after taking Berlin in 1806. They came home in 1814. Now find the double row of cobblestones in the road on the western side. That is where the Wall ran, leaving the gate shut off for twenty-eight years.
  reichstag:
    name: Reichstag
    teaser: Here the public walks above the heads of its politicians.
    story: |
      Those small figures spiralling up inside the glass dome are visitors. Norman Foster designed it so that they stand above the chamber, while a cone of mirrors sends daylight down to the members. The building burned in 1933 and was stormed in 1945. Inside, some walls still carry the names that Soviet soldiers scrawled there, and parliament chose to keep them.
  tv-tower:
    name: TV Tower
    teaser: An atheist state built it, and the sun added a cross.
    story: |
      East Germany opened this tower in 1969 to show what socialism could do, and at 368 metres it is hard to overlook. Step back and watch the steel sphere. When the sun strikes its facets, the reflection forms a bright cross. For a government that discouraged religion this was awkward, and delighted Berliners named it the Pope's revenge.
  neues-museum:
    name: Neues Museum
    teaser: Nefertiti lives in a house that shows its scars.
    story: |
      Look for the places where pale, bare brick meets the old façade. Bombs wrecked this museum, and it stood as a ruin for decades. The architect David Chipperfield filled the gaps without disguising them, and it reopened in 2009. Inside, the bust of Nefertiti has a domed room to herself. She has only one inlaid eye, and the other has never been found.
  memorial-church:
    name: Kaiser Wilhelm Memorial Church
    teaser: Berliners refused to let this broken tower be pulled down.
    story: |
      An air raid wrecked this church in 1943. When the architect Egon Eiermann proposed clearing the ruin, Berliners protested until the stump was allowed to stay. They call it the hollow tooth. His new octagon beside it looks grey from the street, so do go in. The walls are a honeycomb of glass from Chartres, and everything glows deep blue.
  holocaust-memorial:
    name: Memorial to the Murdered Jews of Europe
    teaser: Walk in, and the city slowly falls silent.
    story: |
      At the edge, the concrete slabs barely reach your knee. Keep walking. The ground sinks, the slabs rise over your head, and the paths are too narrow for two to go side by side. Peter Eisenman's field of some 2,700 stones opened in 2005 and bears no names. Those are underground, in the information centre, where they are read aloud one by one.
quiz:
  - ask: How did the townspeople resist Irontooth's palace?
    options: [They burned the scaffolding, They hid the stones, They flooded the site, They kidnapped the architect]
  - ask: What did Herta Heuwer call her sauce?
    options: [Currix, Spreefeuer, Chillup, Tomatina]
  - ask: What is the Teufelsberg made of?
    options: [Glacial sand, Coal slag, Earth from the subway, War rubble]
  - ask: Where was Anna Sydow imprisoned?
    options: [Spandau citadel, Köpenick palace, Charlottenburg palace, Peacock Island]
  - ask: What is a Späti?
    options: [A night bus, A late shop, A bread roll, A meatball]
say:
  Späti: Shpaytee
  Kiez: Keets
  Spree: Shpray
