name: Luxor
tagline: Temples at sunrise, tombs at sunset
chapters:
  origins:
    title: The local god who made good
    body: |
      When the pyramids were new, this was a sleepy provincial town with an obscure god. His name was Amun, the hidden one. Then, about four thousand years ago, a local prince named Mentuhotep reunited a broken Egypt, and the town and its god began to rise together.

      For centuries, every pharaoh who won a war sent Amun a share. Each added a gate, a court or an obelisk to his house at Karnak, and some used their predecessors' chapels as rubble. One hall alone has a hundred and thirty-four columns.

      The city arranged itself by the sun. The living kept mostly to the east bank, where it rises. The dead were rowed to the west, where it sets. The ferry still makes that crossing all day.
  food:
    title: Bread that sunbathes
    body: |
      Walk through a village on the west bank in the morning and you may see rows of pale domes set out along a wall. They are loaves, and they are taking the sun.

      This is eish shamsi, sun bread. The dough is raised with a little kept from the last batch, and placed on discs dusted with bran. The heat of Upper Egypt does the rest. Before it goes into the clay oven, the baker runs a needle round the edge and nicks it into points. Christian families often make four, for the cross.

      Loaves much like these are piled on the offering tables painted in the tombs just up the hill. In Egypt, the word for bread, eish, also means life.
  hiddenGems:
    title: Absent, brewing beer
    body: |
      Somebody had to paint the Valley of the Kings. They lived at Deir el-Medina, a walled village of some seventy houses in a fold of the desert, and they wrote everything down.

      Thousands of their notes survive, on flakes of limestone. There are laundry lists, love poems and a register of excuses for missing work. One man was stung by a scorpion. Another was brewing beer. Under Ramesses III, when their grain wages failed to arrive, they put down their tools and sat behind a temple. It is the earliest strike on record.

      On their days off, they decorated their own tombs. Duck into that of Sennedjem. He has pictured paradise as a well-watered field, and he is ploughing it with his wife.
  legends:
    title: The statue that sang at dawn
    body: |
      Two battered giants sit in the fields of the west bank. They are portraits of Amenhotep III, but Greek travellers decided that one of them was Memnon, a hero killed by Achilles at Troy.

      They had a reason. After an earthquake cracked the northern statue, it began to make a sound at sunrise, like a harp string breaking. Memnon was the son of the Dawn, and clearly he was greeting his mother. Roman tourists came from far away, and more than a hundred inscriptions cover his legs. Emperor Hadrian heard nothing the first morning, and had to come back.

      It was probably dew warming in the cracked stone. Then somebody, perhaps the emperor Septimius Severus, kindly had the statue repaired. It has not sung since.
  language:
    title: Three names and a borrowed brick
    body: |
      The people who built this city called it Waset, after a sceptre carried by the gods. The Greeks called it Thebes, and Homer gave it a hundred gates. Arabic speakers looked at the huge ruins and said al-Uqsur, the palaces. From that, Europeans made Luxor.

      Today the town speaks Saidi, the Arabic of the south, and older words lie buried in it. Farmers still time their sowing by months such as Tut and Hatur, named after the gods Thoth and Hathor.

      One word has travelled much further. The ancient term for a mud brick passed into Coptic, and then into Arabic as tub. Spain borrowed it and shipped it to the Americas. Whenever you say adobe, you are speaking the language of the pharaohs.
landmarks:
  luxor-temple:
    name: Luxor Temple
    teaser: One obelisk is missing, and there is a door high in the air.
    story: |
      The entrance looks lopsided because the second obelisk now stands in the Place de la Concorde in Paris. Inside the first court, look up to your left. The mosque of Abu al-Haggag was built when the temple lay buried, so its old door hangs far above you. At his festival, people still parade boats through the streets, much as the priests once did for Amun.
  hatshepsut-temple:
    name: Temple of Hatshepsut
    teaser: The woman who became king left three terraces under a cliff.
    story: |
      Hatshepsut ruled as pharaoh for some twenty years, and had herself carved with the royal beard. After her death, her images were chiselled away, often so neatly that her outline remains. On the middle terrace, turn left for her expedition to the land of Punt. You will find huts on stilts, Red Sea fish, and sailors carrying live incense trees aboard in baskets.
  tutankhamun-tomb:
    name: Tomb of Tutankhamun
    teaser: Sixteen steps that the robbers forgot.
    story: |
      It is one of the smallest royal tombs in the valley, and it survived because rubble and workmen's huts covered the door. Howard Carter's Egyptian crew found the top step in November 1922. It took ten years to clear more than five thousand objects. The gold has gone north, but the king is still here. Look for the twelve painted baboons, one for each hour of the night.
quiz:
  - ask: Which god rose to greatness along with the city?
    options: [Ptah, Osiris, Anubis, Amun]
  - ask: Where is eish shamsi left to rise?
    options: [In the sun, In a cellar, Under the sand, Beside the river]
  - ask: Why did the tomb builders go on strike?
    options: [Their grain was late, A tomb had collapsed, Beer was banned, Their tools were stolen]
  - ask: Whom was the singing statue supposed to be greeting?
    options: [His brother the Nile, His mother the Dawn, His enemy Achilles, His wife the Moon]
  - ask: Which word goes back to the ancient Egyptian for a mud brick?
    options: [Stucco, Patio, Adobe, Mortar]
say:
  eish: aysh
  Saidi: Sa-ee-dee
