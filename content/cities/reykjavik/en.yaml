name: Reykjavik
tagline: A small capital with hot water underfoot
chapters:
  origins:
    title: An address chosen by driftwood
    body: |
      When the Norseman Ingólfur Arnarson sighted Iceland, says the Book of Settlements, he threw the pillars of his high seat overboard. He would live wherever the gods washed them up. Two of his slaves spent three years searching the coast, and one complained that they had crossed good land to settle on this remote headland.

      Tradition gives the year as 874, and a wall dug up in the centre of town is just about that old. Steam was rising from hot springs nearby, so the place became Reykjavik, smoky bay. For nine centuries it was little more than a farm.

      The gods knew what they were doing. In 1930 the town began piping that hot water into its buildings. Today it warms nearly every home, and even keeps pavements free of ice.
  food:
    title: One with everything
    body: |
      Iceland offers visitors fermented shark and singed sheep's head. What Icelanders actually queue for, in horizontal sleet, is a hot dog.

      The queue forms at a little kiosk near the harbour called Bæjarins Beztu, the town's best, a business that goes back to 1937. The sausage contains Icelandic lamb along with pork and beef, and it snaps when you bite. Ask for eina með öllu, one with everything. That means raw onion and crisp fried onion underneath, ketchup, a sweet brown mustard and a yellow remoulade. The outdoor tables have wooden slots to hold it while you find your gloves.

      In 2004 Bill Clinton was walking by when the woman at the hatch called him over. He took his with mustard alone. That order has been known ever since as a Clinton.
  hiddenGems:
    title: Punk in the public toilets
    body: |
      On Bankastræti, a few steps from the prime minister's office, a staircase leads under the pavement. It used to take you to a public lavatory. It still looks that way, because the Icelandic Punk Museum kept the fittings.

      Johnny Rotten himself opened it in 2016. The story is pasted around the cubicles, and headphones dangle from the ceiling. Punk reached Reykjavik late, around 1980, when there was one television channel, with no broadcasts on Thursdays, and beer was still banned. Bored teenagers formed bands by the dozen.

      A documentary, Rock in Reykjavik, caught them in 1982. On its poster is a girl in a yellow dress with painted cheeks, the singer of a group called Tappi Tíkarrass. Her name was Björk, and she went on to larger rooms.
  legends:
    title: The ambassador and the White Lady
    body: |
      A white wooden house stands alone by the shore, and it is said to have got the better of the British Foreign Office.

      Höfði was shipped from Norway in pieces in 1909, for a French consul. The poet Einar Benediktsson lived there next, and the story goes that he brought a ghost with him, a young woman who had taken poison during a case he was investigating. Later the house became the British residence. Around 1950 the envoy, John Greenway, complained so much about bumps in the night that London agreed to sell.

      The city bought it in the end, and in 1986 Ronald Reagan and Mikhail Gorbachev met there to talk about nuclear weapons. Asked about the White Lady, Icelandic officials have used a suitably diplomatic formula. They neither confirm nor deny her.
  language:
    title: The prophetess of numbers
    body: |
      When the University of Iceland got a computer in 1964, it had a problem. There was no word for the thing, and Icelanders do not like to borrow. So a scholar took tala, number, and völva, a prophetess from the old poems, and made tölva.

      That is how it is done here. The telephone is sími, a forgotten word for thread. A screen is skjár, once a farmhouse window made from animal membrane. Thanks to such recycling, Reykjavik schoolchildren can make their way through sagas written in the thirteenth century. The manuscripts are kept in the city, and when the first ones came home from Denmark in 1971, crowds lined the harbour.

      For everyday purposes, learn þetta reddast. It means that it will all work out somehow. On a volcanic island, that counts as planning.
landmarks:
  hallgrimskirkja:
    name: Hallgrímskirkja
    teaser: A church shaped like cooling lava.
    story: |
      See how the concrete climbs in narrow steps on either side of the tower. The architect, Guðjón Samúelsson, was echoing the basalt columns of Iceland's cliffs. Building took forty-one years and ended in 1986. The church is named after a poet, Hallgrímur Pétursson. The man with the axe in front is Leif Erikson, a gift from the United States, and he was here first.
  harpa:
    name: Harpa
    teaser: The banks collapsed, and Iceland finished its concert hall anyway.
    story: |
      Walk slowly past and watch single panes flash green, gold and violet. The artist Olafur Eliasson designed this facade from stacked glass cells. Harpa was half built when Iceland's banks collapsed in 2008, and many thought it should be abandoned. The state and the city carried on, and it opened in 2011. Go inside and look up. The main hall, hidden in the dark core, is volcano red.
  sun-voyager:
    name: Sun Voyager
    teaser: Everyone calls it a Viking ship. The sculptor had another idea.
    story: |
      Stand behind the stern and sight along the steel ribs, across the bay towards the mountains. Jón Gunnar Árnason meant this as a dream boat, an ode to the sun and to lands not yet discovered. It won a competition for the city's two hundredth birthday. He was ill with leukaemia as he worked on it, and died the year before it was unveiled in 1990.
quiz:
  - ask: What does the name Reykjavik mean?
    options: [Whale harbour, Smoky bay, Ice river, Raven point]
  - ask: What is on a hot dog known as a Clinton?
    options: [Only ketchup, Only mustard, Only onions, Everything]
  - ask: What were the premises of the Punk Museum before?
    options: [A bank vault, A fish store, A public lavatory, A police cell]
  - ask: Which country's envoy complained about the ghost at Höfði?
    options: [Britain, Denmark, The Soviet Union, Norway]
  - ask: What is a tölva?
    options: [A telephone, A volcano, A window, A computer]
say:
  Bæjarins Beztu: Bye-ya-rins Bestu
  eina með öllu: ayna meth utlu
  þetta reddast: thetta reddast
