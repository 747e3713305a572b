name: Siem Reap
tagline: A river town with an empire in its back garden
chapters:
  origins:
    title: The city between the temples
    body: |
      Siem Reap is a young town living next to an enormous ghost. In 802, by tradition, Jayavarman the Second proclaimed himself universal ruler in the hills nearby. For six centuries the Khmer empire built on this plain. But stone was for gods. People, even kings, lived in wood, and their city rotted away.

      In 2012 archaeologists flew over the forest with lasers, and it came back. There were streets, house mounds and thousands of ponds. Angkor had held perhaps three quarters of a million people, and ran on canals and reservoirs. Long droughts and violent floods helped to break the system, and the court moved south.

      Angkor Wat was never lost, for monks stayed on. When the first tourists came, the villages by the river began making up beds.
  food:
    title: When the river runs backwards
    body: |
      Every monsoon, the Mekong rises so high that it forces a tributary into reverse. The water pours into the Tonlé Sap, the lake just south of Siem Reap, which swells to several times its size. Fish breed among drowned trees. When the flood drains, they leave in such numbers that nobody could eat them all.

      So Cambodians make prahok. Small fish are crushed, salted and left in jars for months. The smell has earned it the nickname of Cambodian cheese, and a spoonful deepens almost everything.

      Meet it gently, at breakfast, in num banh chok. These are fresh rice noodles under a fish and lemongrass gravy, heaped with herbs and flowers. The village of Preah Dak, among the temples, is famous for them. Every bowl begins with that flood.
  hiddenGems:
    title: They carved the river itself
    body: |
      Well to the north of the great temples, a path climbs through roots and boulders into the Kulen hills. After about three quarters of an hour you reach a stream. Look through the water. The bed is sculpted.

      This is Kbal Spean, which means bridgehead, after a natural arch of sandstone. In the eleventh and twelfth centuries, hermits covered the rock with hundreds of small round lingas, symbols of Shiva, in rows as neat as a baking tray. Vishnu reclines on his serpent with the current running over him. The idea was that the water would be blessed on its way to the rice fields.

      A French ethnologist was shown the place in 1969, just before war closed the hills. The stream went on blessing, with nobody watching.
  legends:
    title: The cucumber king
    body: |
      Cambodia's royal chronicles have their own explanation for how the old line of Angkor ended. There was once a gardener who grew wonderfully sweet cucumbers. The king liked them so much that he reserved the whole crop, and gave the man a spear, with orders to kill any thief.

      One night the king had a craving, or perhaps wished to test him. He crept into the garden alone. The gardener obeyed orders.

      The court could hardly punish such loyalty, and in one version a royal elephant settled the matter by kneeling before him. He reigned as Ta Trasak Paem, Grandfather Sweet Cucumber. Historians doubt that he existed. But the story says that later kings descend from him, and a sacred spear is counted among the royal treasures.
  language:
    title: Have you eaten rice yet?
    body: |
      The name Siem Reap is usually translated as Siam defeated, a boast about a battle with the neighbours. Siam later governed the province for over a century, and tactfully called it something else. Angkor is more modest. It comes from the Sanskrit nagara, and simply means the city.

      Khmer is a kind language to beginners in one way, for unlike Thai or Vietnamese it has no tones. Counting is done by the handful. Five is pram, one is muoy, so six is pram muoy. The curling script descends from the one on the temple doorways, and leaves no spaces between words.

      You need only two phrases. Sok sabay asks if someone is well and happy, and is also the answer. And nyam bai, to eat, literally means to eat rice.
landmarks:
  angkor-wat:
    name: Angkor Wat
    teaser: You have just crossed the ocean, and those are the mountains of the gods.
    story: |
      Suryavarman the Second built this model of the universe in the twelfth century. The moat is the ocean, and the five towers are the peaks of Mount Meru. Unusually, it faces west. Walk round to the eastern gallery, where gods and demons haul on a giant serpent to churn the sea of milk. Then look at the dancers on the walls, and try to find two with the same hairstyle.
  bayon:
    name: Bayon
    teaser: From afar it is a heap of rocks. Then it starts to smile.
    story: |
      Let your eyes settle, and count the faces. There were some two hundred, gazing in four directions from the towers of Jayavarman the Seventh. They may be a Buddhist saviour, the king himself, or both. Before you climb, follow the carvings on the outer wall. Below the battles, ordinary people bet on a cockfight, sell fish and pick lice from each other's hair.
  ta-prohm:
    name: Ta Prohm
    teaser: The trees are pulling it down and holding it up.
    story: |
      This monastery was dedicated in 1186, in honour of the king's mother. An inscription lists more than twelve thousand people who served it, including over six hundred dancers. French conservators chose to leave it to the forest, with discreet pruning. Follow one of the pale roots from roof to ground. Each giant began as a seed in a crack, and some are now all that keeps a wall together.
quiz:
  - ask: What revealed the streets of Angkor in 2012?
    options: [A forest fire, An old Chinese map, A great drought, Lasers from the air]
  - ask: What is prahok?
    options: [Palm wine, Fermented fish paste, Sticky rice, Green pepper]
  - ask: Where are the carvings of Kbal Spean?
    options: [In a cave, On tree trunks, In a riverbed, On a cliff top]
  - ask: What did the gardener who became king grow?
    options: [Mangoes, Lotuses, Pumpkins, Cucumbers]
  - ask: What does Angkor mean?
    options: [The city, The forest, The mountain, The lake]
