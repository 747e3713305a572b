name: Bangkok
tagline: A city of angels, built on water
chapters:
  origins:
    title: A capital shipped downriver
    body: |
      Some of Bangkok's bricks are older than Bangkok. They come from Ayutthaya, the great capital upriver, which a Burmese army burned in 1767. The survivors regrouped at Thonburi, by an old customs post on the Chao Phraya.

      In 1782 a new king, Rama I, moved to the opposite bank, where the bend of the river protected him from the west. Chinese traders already lived on the spot. They were asked to move downstream, and that is how Chinatown began. Canals turned the royal quarter into an island, Rattanakosin.

      Then the barges went north. They returned loaded with bricks from the ruined city, to be laid in the new walls. Even the palace followed the old plan. Bangkok was built by homesick people, as a copy of the place they had lost.
  food:
    title: Noodles for the nation
    body: |
      Few dishes have had a prime minister for a publicist. During the Second World War, floods ruined the rice harvest, and Field Marshal Phibun urged his people to eat noodles, which made the grain go further. He had already renamed Siam as Thailand and told everybody to wear hats.

      Frying noodles in a wok was a Chinese habit, so the dish needed a national character. Tamarind made it sour, palm sugar sweet and fish sauce salty. In went tofu, dried shrimp, egg and bean sprouts. Historians argue over who invented it, but it took the country's new name: pad thai.

      Near the old Ghost Gate, cooks still toss it over charcoal and wrap it in a thin omelette. The lime and chilli are left to you. The hats did not last.
  hiddenGems:
    title: The pig's stomach
    body: |
      Just south of the office towers, the Chao Phraya makes a loop so tight that it almost meets itself. Inside lies Bang Krachao. Because of its shape, Thais compare it to a pig's stomach. More politely, they call it the green lung.

      You cross in a small boat from the pier at Khlong Toei, beside the cranes of the port. Five minutes later you hear frogs. Building here has been restricted for decades, so the land still belongs to mango orchards, bananas and nipa palms.

      Hire a bicycle and ride carefully. The paths are narrow concrete strips on stilts, often without a rail, and a monitor lizard may be using the same one. After dark, fireflies gather in the mangrove trees by the water, blinking back at the skyline.
  legends:
    title: The wife who waited
    body: |
      A soldier named Mak came home from war to his house on the Phra Khanong canal. His wife Nak was waiting with their new baby, and they were very happy. He couldn't understand why the neighbours kept away.

      One day, the tale goes, she dropped a lime through the floorboards. Without thinking, she stretched her arm all the way to the ground to pick it up. Nak had died in childbirth months before. Mak fled to a temple, and her grief terrorised the village until a monk persuaded her to let go.

      Her shrine at Wat Mahabut is piled with dresses and toys, and a television plays to keep her company. Young men come before the military draft lottery. They reckon that nobody hates conscription more than Mae Nak.
  language:
    title: The name you have to sing
    body: |
      Hardly anyone here says Bangkok when speaking Thai. That was the name of the old riverside village, which foreign sailors went on using. A bang is a settlement on a stream. Thais call their capital Krung Thep, the city of angels.

      And that is only the abbreviation. The ceremonial name begins Krung Thep Mahanakhon Amon Rattanakosin and runs on for well over a hundred and sixty letters. Built from Pali and Sanskrit words, it praises a city of nine gems, given by the god Indra. Many people can recite it only because the rock brothers Asanee and Wasan turned it into a song in 1989.

      People solve their own long names in the same spirit. Nearly everyone has a short nickname, so your bank manager may be Shrimp, or Frog.
landmarks:
  wat-arun:
    name: Wat Arun
    teaser: Come closer. The flowers are made of broken dishes.
    story: |
      From across the river the tower seems carved from pale stone. Up close, every petal is a piece of Chinese porcelain, and here and there you can find a whole saucer. Much of it is said to have arrived as ballast in trading ships. The tower stands for Mount Meru, the centre of the universe, with rows of demons and monkeys holding it up.
  wat-pho:
    name: Wat Pho
    teaser: A golden giant barely fits indoors, and his feet tell a story.
    story: |
      The Reclining Buddha is forty-six metres long, so you meet him a piece at a time. Walk down to the feet, whose soles are inlaid in mother of pearl with 108 lucky signs. That steady tinkling is visitors dropping coins into as many bronze bowls. Outside, look for the diagrams of the human body, put on the walls to teach massage.
  golden-buddha:
    name: The Golden Buddha of Wat Traimit
    teaser: For generations, everyone thought he was made of plaster.
    story: |
      This statue once sat under a tin roof, a heavy stucco Buddha that nobody much wanted. In 1955 workers tried to hoist it, the ropes gave way, and something gleamed through a crack. Beneath the plaster were five and a half tonnes of golden statue. It had probably been disguised to fool invaders, so well that its owners were fooled too.
quiz:
  - ask: What did barges bring from Ayutthaya for the new walls?
    options: [Teak, Marble, Cannon, Bricks]
  - ask: What makes pad thai sour?
    options: [Lemongrass, Green mango, Tamarind, Yoghurt]
  - ask: What is the shape of Bang Krachao compared to?
    options: [An elephant's ear, A pig's stomach, A lotus bud, A fish hook]
  - ask: What did Mae Nak drop through the floor?
    options: [A lime, A ring, A comb, A spoon]
  - ask: What does Krung Thep mean?
    options: [City of angels, City of canals, Golden gate, Village of plums]
say:
  Phibun: Peeboon
  Phraya: Praya
  Thep: Tep
