name: Barcelona
tagline: Dragons on the roofs and the sea down the street
chapters:
  origins:
    title: The man who cut the corners
    body: |
      For most of its life, Barcelona could hardly breathe. The Roman town of Barcino had grown into a city of cotton mills, yet it was still locked inside its walls. The army kept the fields outside empty. Cholera came again and again.

      In 1854 permission to demolish the walls finally arrived. An engineer named Ildefons Cerdà studied how the workers lived, and how young they died. Then he drew an enormous grid, the Eixample, with sunlight and gardens for rich and poor alike. He sliced the corners off each block so that traffic could turn.

      The council preferred another plan, but Madrid imposed his. Speculators built over most of the gardens. The corners survived, and they make every crossroads feel like a little square.
  food:
    title: What a godparent owes
    body: |
      On Easter Monday, people cross Barcelona carrying boxes as carefully as newborn babies. They are godparents, and inside each box is a mona, the cake that they owe their godchild.

      It began as a plain ring of sweet bread with boiled eggs on top, a reward for getting through Lent. Then the pastry cooks of the city got hold of it. The eggs turned to chocolate, and the chocolate turned into castles, ships and footballers. One confectioner, Antoni Escribà, took it so far that he became known as the wizard of chocolate.

      Every spring the shop windows become galleries, with children pressed against the glass. The chocolate museum, in a former convent, keeps such sculptures all year. At home, they rarely outlive lunch.
  hiddenGems:
    title: Love at the centre of the maze
    body: |
      Where the city runs out against the Collserola hills, there is a place to get lost on purpose. The Labyrinth of Horta is the oldest garden that survives in Barcelona, and most visitors never come this far.

      A marquis named Joan Antoni Desvalls began it in 1791, with the help of an Italian architect, Domenico Bagutti. They planted walls of cypress too tall to see over. Near the entrance they carved Ariadne with Theseus, to whom she gave the famous thread. In the middle, where you might expect a Minotaur, they placed Eros, the god of love.

      The family kept the garden for generations, and it opened to the public in 1971. From the terrace above, you can watch everyone else take the wrong turning.
  legends:
    title: What grew from the dragon
    body: |
      Catalans tell of a dragon that had to be fed with people, chosen by lot. One day the lot fell on the king's daughter. A knight called Jordi rode up and ran the beast through. From its blood, says the legend, sprang a bush of red roses, and he picked one for the princess.

      That is why, on the twenty-third of April, Barcelona fills with rose sellers. Booksellers joined in during the last century, and now people give each other both.

      The dragon never quite left. Look up at Casa Batlló, which Gaudí remodelled on Passeig de Gràcia. Many see a scaly back in its roof, the bones of victims in its columns, and in the turret with its cross, the knight's lance driven home.
  language:
    title: Sixteen judges and a little madness
    body: |
      Barcelona lives in two languages, and a single conversation may use both. Catalan grew straight out of Latin, as a sister to Spanish. Here good morning is bon dia, and please is si us plau.

      Under Franco, it was driven out of schools and offices. In 1961 a group of singers in Barcelona gave themselves a name, Els Setze Jutges, the sixteen judges. It came from a tongue twister so hard for outsiders that it works like a password. They insisted on singing new songs in Catalan, and among their recruits were Joan Manuel Serrat and Lluís Llach.

      To understand such stubbornness, Catalans offer two words. Seny is calm good sense. Rauxa is a sudden fit of daring. A full life is thought to need both.
landmarks:
  sagrada-familia:
    name: Sagrada Família
    teaser: Two turtles hold up part of the most patient building site in Europe.
    story: |
      Start at the Nativity façade, the side that seems to be melting. It is the part that Gaudí saw rise, after taking over the project in 1883. Find the turtles under the columns, one of the sea and one of the land. Then compare the bare, bony Passion façade. Gaudí, struck by a tram in 1926, lies in the crypt beneath it all.
  casa-mila:
    name: Casa Milà
    teaser: The neighbours laughed and called it the quarry.
    story: |
      Try to find a straight line in this wall. Gaudí finished the building in 1912 for Pere Milà and Roser Segimon, and cartoonists mocked it at once. The nickname La Pedrera, the quarry, has stuck. The rippling stone carries none of the floors, which rest on pillars. Iron tangles on the balconies like seaweed, and the chimneys on the roof wear warriors' helmets.
  palau-de-la-musica:
    name: Palau de la Música Catalana
    teaser: An amateur choir built itself a concert hall lit by a glass sun.
    story: |
      This palace was built for a choir, the Orfeó Català, and opened in 1908. Its architect, Lluís Domènech i Montaner, dressed the columns in flowers of mosaic. On the corner, a young woman in stone stands for Catalan folk song, with Saint George above her. Inside, a stained glass skylight hangs down from the ceiling like a great drop of honey about to fall.
  santa-maria-del-mar:
    name: Santa Maria del Mar
    teaser: Dock workers carried this church here on their backs.
    story: |
      Look closely at the main doors for two small figures bent under their loads. They are bastaixos, the porters of the harbour, who hauled stone from the quarries of Montjuïc for their own parish church. Work began in 1329 and took little more than fifty years. A fire in 1936 destroyed the ornaments, leaving the slender eight-sided columns alone with the light.
  cathedral:
    name: Barcelona Cathedral
    teaser: Listen for honking in the cloister.
    story: |
      The front looks medieval, but it was added in the late nineteenth century to a church that had waited some four hundred years for a face. Go round to the cloister, where white geese live among the palms. Tradition says there must be thirteen, one for each year in the life of Eulàlia, the girl martyr whose tomb is in the crypt.
  mies-pavilion:
    name: Barcelona Pavilion
    teaser: It stood for less than a year, and was missed for half a century.
    story: |
      Mies van der Rohe and Lilly Reich designed this pavilion for Germany at the exhibition of 1929. It was dismantled the next year, but its photographs became so famous that Barcelona rebuilt it in 1986. See how the flat roof floats on eight thin steel columns. Follow the marble walls to the small pool, where a bronze woman shields herself from the morning sun.
quiz:
  - ask: What did Cerdà do to the blocks of the Eixample?
    options: [He linked them with bridges, He made them round, He cut off their corners, He raised them on arcades]
  - ask: Who traditionally gives a child the mona?
    options: [A teacher, The parish priest, A neighbour, A godparent]
  - ask: Who stands at the centre of the Labyrinth of Horta?
    options: [Eros, The Minotaur, Neptune, Hercules]
  - ask: In the legend, what sprang from the dragon's blood?
    options: [A vine, A rose bush, An olive tree, A fountain]
  - ask: What does the Catalan word seny mean?
    options: [Homesickness, Daring, Good sense, Good luck]
say:
  Eixample: Eye-shampla
  Batlló: Bat-yo
  Rauxa: Rowsha
