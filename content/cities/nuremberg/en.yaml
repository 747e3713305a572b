name: Nuremberg
tagline: An emperor's rock above a city of clever hands
chapters:
  origins:
    title: Poor soil, quick wits
    body: |
      Nuremberg enters history with a woman's freedom. In 1050, an emperor released a serf named Sigena, and the document records where he did it. The place had a sandstone rock, thin soil and a river too small for ships. Its people would have to live by their wits.

      They made wire, armour and compasses, and sold them across Europe. Martin Behaim designed the oldest surviving globe of the Earth here, still without America. From 1356, each new German king had to hold his first imperial assembly in the city.

      The Nazis exploited that prestige for their rallies, and proclaimed their racial laws here. In 1945, their leaders went on trial in a Nuremberg in ruins. Today the city awards an international prize for human rights.
  food:
    title: Three in a roll
    body: |
      Nobody in Nuremberg orders just one sausage. The local bratwurst is about as long as a finger, between seven and nine centimetres, and European law protects its name. It must be made within the city, from pork seasoned with marjoram.

      Why so small? The story goes that innkeepers slipped them through keyholes to travellers locked out after closing time. A duller explanation is that meat grew expensive, and the butchers preferred to shrink the sausage rather than spoil the recipe.

      In the old taverns they are grilled over beechwood and arrive by the half dozen on a pewter plate, with sauerkraut and horseradish. On the street, ask for Drei im Weggla, three in a roll. That leaves you one hand free for wiping off the mustard.
  hiddenGems:
    title: Masterpieces in the beer cellar
    body: |
      An ordinary doorway below the castle leads to the reason Nuremberg still has its treasures. For centuries, brewers dug cellars into the sandstone to keep their beer cool. Early in the Second World War, city officials quietly found another use for one of them.

      They fitted it with steel doors, heating and ventilation, as much as twenty-four metres underground. Down went altarpieces, paintings and medieval stained glass. So did the Angelic Salutation, the great limewood carving by Veit Stoss from the church of Saint Lawrence. Nazi loot was hidden here too.

      In January 1945, bombs destroyed most of the old town in a single evening. The art survived. Guides now lead visitors through the Art Bunker, while the carved angel hangs in his church again.
  legends:
    title: The robber's last request
    body: |
      Eppelein von Gailingen was a real knight of the fourteenth century, and he made his living by robbing Nuremberg's merchants. According to the legend, the city finally caught him and prepared the gallows. He asked for one last favour. Might he sit on his horse once more?

      The guards saw no harm in it, with the castle walls all around. Eppelein rode about the courtyard, gathered speed and leapt over the wall and the moat. People still point to the hoofprints in the stone parapet.

      The real man was less lucky, and was executed at Neumarkt in 1381. But the city has been teased ever since with a proverb. The people of Nuremberg hang nobody, it says, unless they have got hold of him first.
  language:
    title: Hard letters gone soft
    body: |
      Spell your name in Nuremberg and you may be asked whether that is a hard B or a soft one. The hard B is what other Germans call a P. In the local Franconian speech the two sound almost alike, and so do T and D. Even the city's name melts, into Nämberch.

      Things get smaller as well as softer. The ending la turns a bread roll into a Weggla, and a pork shoulder big enough to fill the plate into a Schäufela, a little shovel. For surprise, good or bad, there is the cry Allmächd, short for almighty.

      Enthusiasm is strictly rationed. If you cook all day for a Franconian and hear the words bassd scho, meaning it will do, be proud. There is no higher praise.
landmarks:
  imperial-castle:
    name: Imperial Castle
    teaser: A home for rulers who never stayed long.
    story: |
      See how the walls grow straight out of the sandstone. Medieval emperors ruled on the move, and this was one of their favourite stops. Look for the round Sinwell Tower, whose name is simply an old word for round. Near it, a small timbered house covers a well almost fifty metres deep, cut through the rock so that no siege could leave the castle thirsty.
  st-sebald:
    name: Saint Sebald's Church
    teaser: Inside, a saint's tomb rests on the backs of snails.
    story: |
      Beneath these twin towers lies Sebald, the hermit who became Nuremberg's patron. The city turned Lutheran, but kept its saint. Go inside and find the tall metal tomb that Peter Vischer and his sons completed in 1519. Vischer included himself, a bearded man in a work apron. Then look right down at the base. The whole heavy monument is carried by snails.
quiz:
  - ask: What did Martin Behaim design in Nuremberg?
    options: [A globe, A cannon, An organ, A bridge]
  - ask: Which herb seasons the Nuremberg sausage?
    options: [Sage, Dill, Rosemary, Marjoram]
  - ask: What was first stored in the cellar that became the Art Bunker?
    options: [Beer, Salt, Gunpowder, Cheese]
  - ask: In the legend, how does Eppelein escape?
    options: [In a barrel, Dressed as a monk, On horseback, Through a well]
  - ask: What is a Franconian's highest praise?
    options: [Allmächd, Bassd scho, Weggla, Nämberch]
say:
  Schäufela: Shoyfela
  Nämberch: Nemberh
  Allmächd: Al-mecht
