name: Wellington
tagline: A small capital, leaning into the wind
chapters:
  origins:
    title: A quay with no water
    body: |
      Lambton Quay is a busy shopping street, several blocks from the sea. Yet plaques in the pavement mark the shoreline of 1840, when British settlers arrived. They had bought their plots in London, from a company whose purchase from local Māori was deeply flawed. They found steep hills and hardly anywhere flat to stand.

      Then, on a January night in 1855, came the strongest earthquake ever recorded in New Zealand. The whole harbour rose by more than a metre. Jetties were left high and dry, and the town set about filling in the new shallows.

      The planners had meant to turn an inland lagoon into a dock for ships. Now it was a swamp, so prisoners drained it. It is still called the Basin, and people play cricket there.
  food:
    title: Sorry, it's a flat white
    body: |
      Wellingtonians are mild people until you tell them that the flat white is Australian. Sydney does have a strong claim, and an earlier one. But the capital has its own story, and it begins with a failure.

      In 1989, a barista named Fraser McInnes was making a cappuccino at Café Bodega, on Willis Street. The milk, he says, was too thin that day to froth. He handed over the cup with an apology, and called it a flat white.

      The city was ready for it. European refugees had opened late-night coffee houses here in the nineteen fifties, when pubs shut at six. Later came roasters around Cuba Street. Today the drink is two shots under a thin layer of silky milk. Ask for a lid, or the wind will have it.
  hiddenGems:
    title: The carpenter gets his cat back
    body: |
      Among the wooded slopes of Karori Cemetery, a bronze tabby lies stretched out on a grave. This is Mrs Chippy, who was in fact a tom.

      He sailed for Antarctica in 1914 with Harry McNish, the Scottish carpenter on Shackleton's Endurance. When ice crushed the ship, Shackleton ordered the cat shot. McNish never forgave him. He still rebuilt the open boat that fetched rescue, but he had answered back, and was denied the Polar Medal.

      He ended up on the Wellington wharves, too ill to work, living on collections from the dockers. He died in 1930. A visitor recalled that all he said was that Shackleton had killed his cat. In 2004 the New Zealand Antarctic Society did what it could to put that right.
  legends:
    title: Two monsters in a lake
    body: |
      Long ago, Māori tradition says, the harbour was a lake, and two taniwha lived in it. These great water beings were called Ngake and Whātaitai. Ngake was restless, for he could hear the ocean beyond the cliffs. One day he coiled his tail, shot across the lake and smashed his way out. That is the harbour entrance.

      Whātaitai was more easygoing. He followed late, as the water was draining, and ran aground. He lay there for ages, until an earthquake lifted him clear and he turned to stone. His spirit flew to the hilltop as a bird, and wept.

      The suburb of Hataitai is built on his back. Geologists agree that the ground nearby did rise from the sea. You land on it when you fly in.
  language:
    title: Thirty thousand signatures
    body: |
      Wellington has more than one name in Māori. Te Whanganui-a-Tara is the great harbour of Tara, an early ancestor. The shorter Pōneke is usually explained as Port Nick, the sailors' name for Port Nicholson.

      Not long ago you would seldom have heard either. Generations of children had been punished for speaking Māori at school. In September 1972, young activists and their elders carried a petition up the steps of Parliament, with over thirty thousand signatures asking for it to be taught. Ten years later, across the harbour in Wainuiomata, grandmothers began speaking it all day to toddlers. They called this a kōhanga reo, a language nest.

      Māori became official in 1987. Now civil servants greet each other with mōrena, go off to their mahi, or work, and break for kai.
landmarks:
  te-papa:
    name: Te Papa
    teaser: The nation's treasures are sitting on rubber.
    story: |
      The full name, Te Papa Tongarewa, means a container of treasures. It opened in 1998, close to a major fault, so the whole building rests on blocks of rubber and lead, a New Zealand invention. To clear the site, a five-storey hotel was put on rails and rolled across the road. Inside, find the meeting house carved in startling pastel colours, and the colossal squid.
  bucket-fountain:
    name: Bucket Fountain
    teaser: Stand a little further back than seems necessary.
    story: |
      The idea is simple. Each coloured bucket fills, tips, and pours into the one below. In practice, a good deal of the water lands on Cuba Street, and the wind delivers the rest to your shoes. People laughed at it when it appeared in 1969, and would now defend it with their lives. Wait for the big bucket at the bottom, and watch who knows to step aside.
  parliamentary-library:
    name: Parliamentary Library
    teaser: The architect was so cross that he wanted his name taken off.
    story: |
      Beside the round Beehive and grey Parliament House stands this Gothic confection, finished in 1899. If it looks a little short, that is because the government cut off a storey to save money. The architect, Thomas Turnbull, asked for his name to be removed from the foundation stone. But he had insisted on fireproofing. When the rest of Parliament burned in 1907, the books survived.
quiz:
  - ask: What became of the lagoon that was meant to be a dock?
    options: [A railway yard, A cricket ground, A racecourse, A rose garden]
  - ask: In Wellington's story, what was the first flat white?
    options: [A drink for children, A failed cappuccino, A sailor's breakfast, A wartime substitute]
  - ask: Who was Mrs Chippy?
    options: [A ship's cat, A sledge dog, A ship's cook, A penguin]
  - ask: In the legend, what did Ngake create?
    options: [The south wind, The highest hill, An island, The harbour entrance]
  - ask: What is a kōhanga reo?
    options: [A carved canoe, A song of welcome, A language nest, A petition]
say:
  taniwha: tah-nee-fah
  Whātaitai: Fah-tie-tie
  Ngake: Nah-keh
