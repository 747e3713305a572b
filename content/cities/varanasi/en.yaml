name: Varanasi
tagline: Every staircase leads to the river
chapters:
  origins:
    title: Where the Ganges turns back
    body: |
      On its long way to the sea, the Ganges here does something odd. It swings north, as if for a last look at the Himalayas. That puts the high bank on the west, facing the sunrise, and people have been greeting the dawn from it for close to three thousand years.

      They called the place Kashi, the shining one. The name Varanasi is usually traced to two streams that mark its limits, the Varuna and the Assi. It was already a famous town when the Buddha came to preach his first sermon at Sarnath, just outside.

      Yet little that you see is ancient. Conquerors wrecked it repeatedly, and most of the great stone stairways, the ghats, were built by Maratha nobles in the eighteenth century. The old thing here is the habit.
  food:
    title: A spoonful of winter morning
    body: |
      You can only eat malaiyo in winter, and only if you get up. By late morning the sun has destroyed it.

      The sweet makers of the lanes around Chaukhamba begin the evening before. They boil milk in wide pans and carry it up to the roof, to spend the night under the open sky. They will tell you that the essential ingredient is the dew. Before dawn they add saffron and cardamom, and churn until a yellow froth rises. It is skimmed into little clay cups and sprinkled with pistachio.

      You lift the spoon, close your mouth, and there is nothing there but a cool, sweet rumour. Afterwards the seller fills your cup with the milk from the bottom. In a city that preaches that all things pass, this is the proof.
  hiddenGems:
    title: The well of the trembling sun
    body: |
      In the lanes above Tulsi Ghat, the ground suddenly opens. Three flights of steps, as steep as ladders, plunge towards a small rectangle of green water. This is Lolark Kund, and most days you will share it with a few pigeons.

      Its name means the trembling sun, and it belongs to a worship older than most of the city's temples. The story goes that the sun god was sent to Kashi on an errand, and quivered with longing at the sight of it.

      Once a year, late in the monsoon, tens of thousands of couples queue through the night to bathe here together and pray for a child. They leave their wet clothes behind, and a vegetable that they vow to give up. Some come back later, to show the well the baby.
  legends:
    title: The day Shiva went begging
    body: |
      Shiva once remarked to his wife Parvati that the whole material world is an illusion, food included. He said this, the legend implies, to the person who did the cooking. Very well, she thought, and vanished.

      With her went every harvest. The seasons stopped, the fields dried, and gods and sages discovered that it is hard to meditate on an empty stomach. At last word spread of one kitchen still working, in Kashi. Shiva took his begging bowl and joined the queue. The woman with the golden ladle looked familiar.

      He admitted that he had been wrong, and she filled the bowl. As Annapurna, she who is full of food, she has her temple a few steps from his. It feeds pilgrims daily, and people say that nobody in Kashi goes to bed hungry.
  language:
    title: Everybody is a guru
    body: |
      In a city full of holy teachers, you might expect the word guru to be used with care. In fact it is what you call the tea seller, the boatman and the friend who owes you money. Ka guru, roughly what's up, master, is a complete greeting in the local Bhojpuri. It is often delivered with the chin tilted up, around a mouthful of betel leaf.

      Varanasi was always the fortress of Sanskrit, and its best poets were deserters. Kabir, a weaver, is said to have compared Sanskrit to well water and everyday speech to a running stream. Tulsidas scandalised the scholars by retelling the epic of Rama in Awadhi, which ordinary people understood.

      Both are still quoted by men who never went to school. So perhaps the tea seller deserves the title.
landmarks:
  kashi-vishwanath:
    name: Kashi Vishwanath Temple
    teaser: A queen built it, and a Sikh ruler gave the gold.
    story: |
      Look for the golden spires, a gift from the Sikh maharaja Ranjit Singh. The shrine beneath, to Shiva as lord of the universe, was built around 1780 by Queen Ahilyabai Holkar. The white domes next door belong to a mosque raised after the emperor Aurangzeb destroyed an earlier temple. The site is still disputed in court, which explains the guards. Pilgrims queue patiently regardless.
  ramnagar-fort:
    name: Ramnagar Fort
    teaser: A maharaja's sandstone home, with a clock that knows the moon.
    story: |
      The rulers of Benares built this fort around 1750, with balconies hanging over the Ganges, and the family still lives here. The dusty museum holds palanquins, old cars and a clock that shows the phases of the moon. Every autumn the streets around it become the stage for a month-long play of Rama's life, which the maharaja traditionally attends on an elephant.
quiz:
  - ask: Which way does the Ganges flow at Varanasi?
    options: [South, North, West, Underground]
  - ask: What do sweet makers call the essential ingredient of malaiyo?
    options: [Dew, Honey, River water, Rose petals]
  - ask: What do couples pray for at Lolark Kund?
    options: [Rain, Wealth, A child, A safe journey]
  - ask: What does the goddess Annapurna hold?
    options: [A trident, A lute, A mirror, A ladle]
  - ask: What was the poet Kabir's trade?
    options: [Boatman, Weaver, Priest, Potter]
say:
  malaiyo: mal-eye-yo
