name: Addis Ababa
tagline: The new flower of the highlands
chapters:
  origins:
    title: The empress goes downhill
    body: |
      Mount Entoto was a fine place for an army and a cold place to live. Menelik had made his camp up there, but his wife, Taytu Betul, preferred the hot springs below, on Oromo land known as Finfinne. In 1886 she settled beside them. She named the spot Addis Ababa, New Flower.

      It might easily have wilted. Ethiopian courts had a habit of moving on when the firewood ran out, and soon the hills were bare. Menelik began building a replacement further west, called Addis Alem, New World.

      What helped keep the capital in place was an Australian tree. Eucalyptus grew fast, and sprouted again when cut. It is thirsty and hard on native plants, but on cool mornings its smoke is the smell of home.
  food:
    title: A mouthful from a friend
    body: |
      Someone at your table in Addis may roll up the best morsel and put it straight into your mouth. This is gursha, a gesture of affection. Accept it, and expect a second.

      The wrapping is injera, a soft, sour flatbread made from teff, a highland grain smaller than a poppy seed. The batter ferments for days. It is cooked on one side only, and the bubbles on top are called its eyes. On it go chicken stewed with fiery berbere or, on the Orthodox fasting days of Wednesday and Friday, lentils and creamy shiro.

      Afterwards, coffee is roasted in front of you and poured from a clay jebena. Stay for all three rounds. The last is called baraka, the blessing, and by then you are nearly family.
  hiddenGems:
    title: The dancer who slept at the bar
    body: |
      For years, Melaku Belay danced for tips at a little club called Fendika, and slept there after closing. He had been a street child. His speciality was eskista, the Ethiopian dance in which the shoulders seem to have a life of their own.

      Eventually he bought the place and paid its performers salaries. It was an azmari bet, a house of minstrels who play the one-stringed masenqo and improvise teasing verses about the guests. He added jazz nights and a gallery, and took his musicians around the world.

      In 2024 the old house in Kazanchis was demolished as the district was redeveloped. The musicians carried on. Ask where Fendika is playing, and sit near the front. You may end up in the song.
  legends:
    title: The saint who rode to Adwa
    body: |
      In 1896, Ethiopia's army marched north to meet an Italian invasion, and a saint went with it. Priests carried the tabot of Saint George, the consecrated tablet that stands for the Ark of the Covenant. The battle at Adwa fell on his monthly feast day.

      The legend says that he joined in. High above the smoke, a rider appeared on a white horse and led the Ethiopians forward. By evening the invaders were routed, and the country had kept its independence.

      Addis thanked him with an eight-sided cathedral, where Haile Selassie was later crowned. Look for traditional paintings of the battle. The Ethiopians usually face you, and their enemies are in profile. And at the top, ringed in green, yellow and red, gallops George.
  language:
    title: Meet me at four kilos
    body: |
      Directions in Addis can sound like a shopping list. Two big junctions are called Arat Kilo and Sidist Kilo, four kilos and six kilos, though the word refers to kilometres. Minibus conductors shout them through the window, along with Piassa and Merkato, left over from the Italian occupation, and Mexico, named for a country that refused to recognise that conquest.

      Most people here speak Amharic, alongside Oromo and many other languages. Its script, called fidel, has more than two hundred characters, each a consonant and a vowel in one.

      Having agreed on the place, check the time. Ethiopians count the hours from dawn, so one o'clock is your seven in the morning. When everything is settled, say ishi. It means all right, and you will hear it all day.
landmarks:
  holy-trinity-cathedral:
    name: Holy Trinity Cathedral
    teaser: An emperor rests inside, and a suffragette by the door.
    story: |
      Look up at the dome and the slender pinnacles, then leave your shoes at the door. Stained glass tells Bible stories, and two massive granite tombs hold Haile Selassie and Empress Menen. The churchyard honours those who resisted the Italian occupation. Among the graves, find Sylvia Pankhurst, the British suffragette who campaigned for Ethiopia's freedom and spent her last years in this city.
  national-museum:
    name: National Museum of Ethiopia
    teaser: Come and meet a very small, very distant relative.
    story: |
      Ask for Lucy. Her bones were found at Hadar in 1974, and are more than three million years old. The originals are usually kept safely away, so expect a cast. Notice how small she was, and look at the hips, which show that she walked upright. A Beatles song gave her one name. Ethiopians call her Dinkinesh, which means you are marvellous.
quiz:
  - ask: Which tree helped the capital stay in place?
    options: [Olive, Baobab, Cedar, Eucalyptus]
  - ask: What is gursha?
    options: [A coffee pot, A spice blend, A morsel fed to someone, A fasting day]
  - ask: Which part of the body stars in eskista?
    options: [The shoulders, The heels, The wrists, The knees]
  - ask: Which saint is said to have fought at Adwa?
    options: [Michael, George, Mark, Gabriel]
  - ask: From when do Ethiopians count the hours of the day?
    options: [Midnight, Dawn, Noon, Moonrise]
