name: Sarajevo
tagline: Minarets, church bells and time for another coffee
chapters:
  origins:
    title: A city given as a present
    body: |
      Sarajevo is named after a saray, the residence that an Ottoman governor built by the Miljacka in the fifteenth century. But its real maker came a little later. Gazi Husrev-beg, a sultan's grandson, had a fortune and no surviving heir. He spent it on the town.

      He gave it a mosque, a school, a library, baths and a kitchen for the poor. Then he added shops, whose rents would pay for it all forever. Merchants came, Orthodox and Catholic, and Jews whose families had been expelled from Spain. They prayed within a few hundred steps of each other.

      His endowment is still running, after empires, fires and a siege. Look at the clock tower beside his mosque. It seems to be wrong, but it is set so that twelve falls at sunset.
  food:
    title: The third coffee means goodbye
    body: |
      In Sarajevo, going for a coffee can take the whole afternoon. It arrives on a tray hammered in the coppersmiths' street, in a long-handled pot called a džezva. Beside it are a tiny cup without a handle, some sugar lumps and a piece of Turkish delight. Call it Bosnian coffee, please.

      Spoon a little foam into the cup and pour. Do not drop the sugar in. Dip a corner, bite, and sip through it. To linger over your own small ritual like this is called ćejf, and nobody may disturb it.

      In a private home, the rounds have names. The first is dočekuša, the welcome. The second is razgovoruša, for talking. The third, noticeably weaker, is sikteruša. Politely translated, it is the coffee that says off you go.
  hiddenGems:
    title: The book that everyone saved
    body: |
      In a small, guarded room of the National Museum lies a book with wine stains on its pages. The Sarajevo Haggadah was painted in northern Spain around 1350, for a Jewish family to read at Passover. It left with the exiles, passed an Italian censor, and was sold to the museum in 1894.

      In the Second World War, a German officer came to collect it. The Muslim librarian, Derviš Korkut, is said to have told him that another officer had already taken it. He smuggled it out to a village in the mountains. He and his wife also hid a young Jewish woman.

      In 1992 it was rescued again, under shellfire, and put in a bank vault. Decades after Korkut's kindness, his own daughter fled Kosovo. Israel took her in.
  legends:
    title: Brick by brick, out of spite
    body: |
      In the eighteen nineties, the Austro-Hungarian authorities wanted a magnificent city hall beside the river. They had the plans, all stripes and Moorish arches. They had the money. They also had an old man named Benderija, whose house was in the way.

      He would not sell. The story goes that after long bargaining he named his terms. He wanted a bag of gold ducats, and he wanted his house carried across the river, brick by brick, and put up exactly as it was. The empire gave in. He is said to have sat on the bridge, smoking, and watched every load go by.

      Bosnians call this quality inat, a stubborn defiance, and rather admire it. The House of Spite is now a restaurant. It faces the city hall, and does not blink.
  language:
    title: Are you one of the raja?
    body: |
      Under the Ottomans, raja meant the flock, the ordinary people who paid the taxes. In Sarajevo it has become the highest compliment. To be raja is to be one of us, whatever your religion or income. You stand your round, never show off, and can laugh at yourself. The opposite is a papak, a hoof.

      The raja address each other as jarane, pal, and sprinkle in a little ba, which means nothing at all. They also swap syllables around, in a street slang called šatrovački, so that zdravo, hello, comes out as vozdra.

      The humour held through nearly four years of siege. Sarajevans still tell how someone painted on the main post office, this is Serbia. Underneath, another hand replied, this is a post office, you fool.
landmarks:
  latin-bridge:
    name: Latin Bridge
    teaser: The twentieth century took a wrong turning at this corner.
    story: |
      Stand at the northern end of this little Ottoman bridge and look at the corner opposite. On the twenty-eighth of June 1914, Archduke Franz Ferdinand had already survived a bomb. His route was changed, but the driver turned here by mistake, and stopped. Gavrilo Princip, aged nineteen, was standing on the pavement. Two shots killed the archduke and his wife Sophie. Within weeks, Europe was at war.
  sebilj:
    name: Sebilj Fountain
    teaser: Drink here, they say, and you will have to come back.
    story: |
      A sebilj was a kiosk where an attendant handed out water to passers-by, as an act of charity. Sarajevo once had many. A pasha gave one to this square in 1753, but the wooden lattice before you is its successor, from Austrian times. Find the spouts in the stone base, if the pigeons will let you. Then follow the sound of tapping to the coppersmiths' street.
  tunnel-of-hope:
    name: Tunnel of Hope
    teaser: For years, the way into a European capital was through this family's house.
    story: |
      In 1993, with the city surrounded, volunteers dug from both sides under the airport runway, using picks and shovels. They met after four months. Food, weapons and the wounded passed through some eight hundred metres of mud, and came up here, at the home of the Kolar family. Look at the scarred walls, then walk the short stretch that is open. You will have to stoop, as everyone did.
quiz:
  - ask: When does the old clock tower show twelve?
    options: [At sunset, At dawn, When the bazaar opens, At moonrise]
  - ask: What does the coffee called sikteruša tell a guest?
    options: [Stay the night, Dinner is ready, Tell us your news, It is time to go]
  - ask: Where was the Sarajevo Haggadah made?
    options: [In Jerusalem, In Istanbul, In Spain, In Vienna]
  - ask: What did Benderija demand besides gold?
    options: [A noble title, His house moved across the river, A room in the city hall, A new bridge]
  - ask: What does vozdra mean?
    options: [Cheers, Hello, Thanks, Fool]
say:
  raja: rah-ya
  ćejf: chayf
  džezva: jez-va
