name: Delhi
tagline: Seven cities, and then one more
chapters:
  origins:
    title: Whoever builds here loses it
    body: |
      There is an old saying that whoever builds a new city at Delhi will lose it. It has never put anyone off.

      The site is too good, a triangle between a rocky ridge and the Yamuna River, at the door to the Ganges plain. The Tomar kings built Lal Kot here. Sultans added one capital after another, until tradition counted seven. The last was the walled city of Shah Jahan, which we call Old Delhi. Ten years after moving in, he was locked up by his own son.

      In 1911 the British announced that they too would build here, and leave Calcutta. Edwin Lutyens laid out avenues and a viceroy's palace meant to last for centuries. New Delhi was inaugurated in 1931. They had the use of it for sixteen years.
  food:
    title: A spoonful of winter air
    body: |
      On cold mornings, men appear in the lanes off Chandni Chowk with wide trays under muslin. Beneath the cloth lies what looks like a fallen cloud.

      This is daulat ki chaat, the snack of wealth. Milk and cream are left out in the night chill, then whisked by hand for hours before dawn. The froth is skimmed off, layer upon layer, tinted with saffron, and served with pistachios and crumbs of thickened milk. The sellers will tell you that it needs moonlight and dew. It certainly needs the cold, so it arrives around Diwali and is gone by Holi.

      Elsewhere Old Delhi deals in weightier things, kebabs and fried stuffed breads. This one vanishes on the tongue before you are sure you have tasted it. Hence, some say, the name.
  hiddenGems:
    title: A hospital for the birds
    body: |
      Opposite the Red Fort, at one of the noisiest junctions in India, take off your shoes and step into the red Jain temple. Behind it, up some stairs, you will hear cooing.

      This is the Charity Birds Hospital, which has treated the city's smallest casualties for the best part of a century. Jains hold that no living thing should be harmed, so anyone may bring in a patient, and nobody pays. There are pigeons with heatstroke and parakeets that have met a ceiling fan. The worst time is mid-August, when Delhi flies paper kites on strings sharp enough to slice a wing.

      The diet is strictly vegetarian, which is awkward for hawks. And there is one firm rule. A cured bird is not returned to an owner. It leaves by the roof.
  legends:
    title: Letters to the djinns
    body: |
      Every Thursday, people carry their paperwork to a ruined fortress beside the cricket stadium. They have come to petition the djinns.

      Firoz Shah Kotla was built by a sultan in 1354, and is crowned by a pillar of the emperor Ashoka, far older still. In its dark vaults, believers say, live spirits made of smokeless fire, who can find you a job or bring home a missing son. Visitors of several faiths light candles, leave sweets and tuck letters into the walls. The custom is surprisingly young. It took off in the late 1970s.

      This being the capital, the djinns are said to be organised like a ministry, with different departments. So petitioners give their full address, and some attach a photograph. The prudent bring photocopies, and leave one in every alcove.
  language:
    title: The poet of Ballimaran
    body: |
      Ask whether a Delhi shopkeeper is speaking Hindi or Urdu, and there may be no answer. Both grew out of the speech of this region, mixed with the Persian of its rulers. They part company mainly on paper, and many street signs here carry both, with Punjabi and English for good measure.

      The name Urdu comes from a Turkic word for an army camp, the same that gave English horde. Poets called the language Rekhta, the scattered or mixed thing. Its master was Mirza Ghalib, who lived in the lane of Ballimaran, fond of mangoes and forever in debt. He died in 1869, and people still quote him in arguments.

      The city has a pun of its own. Locals call it Dilli, and dil means heart. Dilli dilwalon ki, they say. Delhi belongs to the big-hearted.
landmarks:
  red-fort:
    name: Red Fort
    teaser: The Peacock Throne has gone, but the boast is still on the wall.
    story: |
      Behind the red sandstone, the emperor lived in white marble. Shah Jahan completed this palace in 1648. Look for the shallow channel that carried cool water from room to room. In the private audience hall, a Persian verse declares that if there is a paradise on earth, it is this. The Peacock Throne stood there until Nadir Shah carried it off to Persia in 1739.
  humayuns-tomb:
    name: Humayun's Tomb
    teaser: The Taj Mahal's older relative, raised by a widow.
    story: |
      If the outline seems familiar, remember that this came first, some sixty years before the Taj Mahal. The emperor Humayun died in 1556 after falling down the stairs of his library, and his widow, Bega Begum, oversaw his tomb. Follow the narrow water channels that divide the garden into four, like the rivers of paradise. The last Mughal emperor surrendered to the British here in 1857.
  iron-pillar:
    name: Iron Pillar
    teaser: Sixteen centuries of monsoons, and hardly any rust.
    story: |
      Everyone looks up at the Qutb Minar, but the real marvel is this dark shaft in the courtyard. It was forged around sixteen hundred years ago, and its Sanskrit inscription is still sharp. The iron is rich in phosphorus, which helped it grow a thin protective skin. The fence is there because visitors kept hugging it backwards for luck, and were polishing that skin away.
quiz:
  - ask: Which architect laid out New Delhi?
    options: [Le Corbusier, Christopher Wren, Edwin Lutyens, Louis Kahn]
  - ask: What is daulat ki chaat made of?
    options: [Spiced potato, Spun sugar, Mango pulp, Milk froth]
  - ask: Which community runs the birds' hospital?
    options: [Jains, Sikhs, Parsis, Buddhists]
  - ask: What do petitioners leave for the djinns?
    options: [Padlocks, Shoes, Mirrors, Letters]
  - ask: The name Urdu comes from a word for what?
    options: [A garden, An army camp, A river, A poem]
say:
  Ghalib: Gaalib
  daulat: dow-lut
