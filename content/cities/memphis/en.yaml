name: Memphis
tagline: Smoke and soul on the Mississippi bluff
chapters:
  origins:
    title: What came up from the Delta
    body: |
      The Mississippi floods almost everything, so a high bluff was worth having. This one was Chickasaw land until the year before Memphis was founded, in 1819. Three speculators, among them the future president Andrew Jackson, laid out a town and named it after the ancient capital on the Nile.

      It grew rich on cotton and on the sale of enslaved people. After emancipation, Black families came up from the Delta, bringing their songs to Beale Street, where the bandleader Handy wrote the blues down.

      In 1968 Martin Luther King came to support striking sanitation workers, and was murdered at the Lorraine Motel. It is now the National Civil Rights Museum. The strikers' placards needed only four words, and Memphis still remembers them. I am a man.
  food:
    title: The coal chute in the basement
    body: |
      Charlie Vergos was selling ham sandwiches in a downtown basement when he found an old coal chute. It made a handy chimney, and he began grilling pork ribs over charcoal. His restaurant, the Rendezvous, had opened in 1948, and you still enter from an alley.

      The son of Greek immigrants, he mixed his father's seasonings with paprika and Cajun spices, and left off the sauce. Ever since, Memphis has asked its visitors one serious question. Wet or dry?

      Either way, barbecue here means pig. Pulled shoulder comes in a bun with the coleslaw inside. It also lands on nachos, on pizza and even in spaghetti. Each May, teams from far and wide compete in a world barbecue championship, tending their fires all night like anxious parents.
  hiddenGems:
    title: The tree made of cement
    body: |
      Beside busy Poplar Avenue, in Memorial Park Cemetery, there is a hollow tree that never grew. Touch the bark. The cracks, the knots and the wormholes are all made of cement.

      They are the work of Dionicio Rodríguez, a Mexican artist who came here in the thirties. He shaped wet cement with simple tools, even kitchen forks, and guarded his colours so jealously that he is said to have mixed them in the boot of his car.

      Cross his imitation log bridge and look for a doorway in the hillside. Inside is the Crystal Shrine Grotto, a handmade cave lined with tons of quartz, with scenes from the life of Jesus. In a city famous for its sound, it may be the quietest room.
  legends:
    title: Whiskey and five ducks
    body: |
      As the Peabody Hotel tells it, the trouble began in the thirties, with a hunting trip to Arkansas and a little too much Tennessee whiskey. The manager, Frank Schutt, came back with his live decoy ducks, and thought it would be funny to leave them in the lobby fountain.

      The guests were delighted, and ducks have swum there ever since. In 1940 a bellman named Edward Pembroke, once a circus animal trainer, offered to teach them to march. He remained Duckmaster for fifty years.

      So five mallards ride the lift down from their rooftop home each morning and waddle along a red carpet, to a Sousa march. The hotel takes their feelings seriously. You will not find duck on the menu.
  language:
    title: Say it with one syllable
    body: |
      You can hold a whole conversation in Memphis with a single word. It is mane, the local way of saying man. Clipped short, it is a greeting. Stretched out, with a shake of the head, it means that you cannot believe what the Grizzlies just did on the basketball court.

      The word belongs to the city's Black speech, and rappers such as Three Six Mafia carried that drawl around the world. With it comes junt, which can mean almost any thing or place.

      And if the music is good, somebody may start jookin. That is the homegrown street dance, all gliding feet and spins on the tips of sneakers. The dancer Lil Buck performed it with the cellist Yo-Yo Ma. There is only one thing to say to that. Mane.
landmarks:
  graceland:
    name: Graceland
    teaser: The house that Elvis bought at twenty-two.
    story: |
      Start at the gates, with their musical notes and guitar players, and read the messages that fans have written all along the stone wall. Elvis Presley bought this house in 1957, and kept the name that an earlier family had given it. Behind the white columns is a den with green shag carpet even on the ceiling. He lies in the garden, beside his parents.
  memphis-pyramid:
    name: Memphis Pyramid
    teaser: No pharaoh inside, but there is a swamp.
    story: |
      A city with this name was bound to build one eventually. The steel-clad pyramid, nearly a hundred metres tall, opened in 1991 as an arena for basketball and concerts. Then the teams moved out, and it stood empty for years. Now it is a hunting and fishing store, with a hotel and an indoor cypress swamp. Look near the tip for the decks that overlook the Mississippi.
quiz:
  - ask: Which future president helped to found Memphis?
    options: [Abraham Lincoln, James Polk, Andrew Jackson, Ulysses Grant]
  - ask: What did Charlie Vergos find in his basement?
    options: [A coal chute, A recipe book, A well, A piano]
  - ask: What are Dionicio Rodríguez's trees made of?
    options: [Cement, Bronze, Glass, Clay]
  - ask: Where had Edward Pembroke worked before the Peabody?
    options: [On a steamboat, On a farm, In a studio, In a circus]
  - ask: What is jookin?
    options: [A sauce, A street dance, A card game, A guitar style]
