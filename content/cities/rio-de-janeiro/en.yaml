name: Rio de Janeiro
tagline: Granite, rainforest and a river that never was
chapters:
  origins:
    title: The day the court came to stay
    body: |
      There is no January River. Portuguese sailors entered Guanabara Bay on New Year's Day in 1502, and the name they left suggests that they took it for a river mouth. The town followed in 1565, at the foot of the Sugarloaf.

      Then, in 1808, the whole government of Portugal turned up. Prince João had fled from Napoleon with his mother the queen and thousands of courtiers. Houses were seized for them, and marked with the letters P R, for Prince Regent. Locals said that the letters stood for ponha-se na rua, get out on the street.

      João gave Rio a bank, a printing press and a botanical garden. For thirteen years, a European empire was ruled from the tropics, and he hated to leave.
  food:
    title: A lunch that ends at midnight
    body: |
      Make no plans for the hours after a feijoada. Black beans simmer all morning with dried beef, sausage and ribs, and in traditional houses the pig's ears and tail. Around the pot come rice, shredded greens, toasted cassava flour and slices of orange.

      You will hear that enslaved people invented it from their masters' scraps. Historians doubt that, and see a Portuguese stew remade with American beans. What is certain is that Black cooks made it the dish of samba.

      At the Portela samba school, in Madureira, the feijoada of Tia Vicentina was so good that Paulinho da Viola put it in a song. The schools still hold these Saturday lunches. Somebody picks up a tambourine, and the plates are pushed aside.
  hiddenGems:
    title: A jungle planted by hand
    body: |
      Climb the road to Alto da Boa Vista, and the air turns cool. Toucans cross overhead, and the Taunay waterfall pours down beside an old stone bridge. The Tijuca Forest looks as if nobody had ever touched it.

      In fact, these slopes were once stripped for coffee. The springs dwindled, and Rio began to run out of water. So in 1861, Emperor Pedro II had Major Manuel Gomes Archer set to work putting the forest back. Tens of thousands of seedlings were planted in thirteen years.

      The digging was begun by a handful of enslaved workers, long left out of the story. The records give their first names, among them Eleutério, Constantino and Maria. The shade that you are standing in is theirs.
  legends:
    title: The face in the mountain
    body: |
      Above the beach of São Conrado, a giant is frowning. The Pedra da Gávea rises more than eight hundred metres from the sea, and its summit has two deep eyes and something like a beard.

      On one temple runs a row of grooves. In the nineteenth century, learned gentlemen climbed up to ask whether they were writing. Later an amateur archaeologist, Bernardo Ramos, announced that they were Phoenician, and named a ruler of Tyre. Soon people were saying that the mountain was a royal tomb, with a sealed door in its side.

      Geologists say that the eyes and the letters are the work of rain, eating into weaker rock. Rio listens politely. Climbers still call one great recess in the cliff the Portal.
  language:
    title: Biscuit wars
    body: |
      You can identify someone from Rio with a single biscuit. They will call it biscoito, with a soft hiss in the middle, as if asking for quiet. In São Paulo the same thing is a bolacha, and the two cities have been arguing about it for years.

      That hiss is the chiado. It is often put down to the Portuguese court, whose accent everybody wanted to copy. The speakers are cariocas, from a Tupi word commonly explained as the white man's house. They squeeze meu irmão, my brother, into mermão, and use it on complete strangers.

      One phrase needs a warning. If a carioca hugs you and says passa lá em casa, drop by my place, the affection is real. You will notice that no address follows.
landmarks:
  christ-the-redeemer:
    name: Christ the Redeemer
    teaser: Up close, the giant turns out to be a mosaic.
    story: |
      From the beach he looks smooth and white. From here you can see that he is covered in millions of small soapstone triangles. Women volunteers glued them onto sheets, and some wrote the names of loved ones on the back. The statue was finished in 1931, and stands thirty metres tall. Look at the chest, where a small heart shows through the robe.
  sugarloaf:
    name: Sugarloaf Mountain
    teaser: People thought the man who proposed this cable car was mad.
    story: |
      The Portuguese shipped their sugar in tall cones, and saw the likeness at once. When the engineer Augusto Ferreira Ramos proposed a cable car, colleagues joked that it should run to the asylum. Climbers hauled the gear up, and the line reached this summit in 1913. Look down at the narrow mouth of the bay. The city was founded right below you.
  paco-imperial:
    name: Paço Imperial
    teaser: Two of Brazil's great announcements came from these windows.
    story: |
      This low white house was built for colonial governors, and had to pass as a royal palace when the court arrived. Watch the balconies. In 1822, Prince Pedro let the crowd know that he would defy Lisbon and stay. In 1888, his granddaughter Isabel appeared here after signing the law that ended slavery. Brazil was the last country in the Americas to do it.
quiz:
  - ask: From whom was the Portuguese court fleeing in 1808?
    options: [The Dutch, Pirates, The Inquisition, Napoleon]
  - ask: Which fruit comes with a feijoada?
    options: [Mango, Orange, Papaya, Guava]
  - ask: Which crop had stripped the slopes of Tijuca?
    options: [Tobacco, Coffee, Cotton, Cocoa]
  - ask: Who supposedly carved the marks on the Pedra da Gávea?
    options: [Phoenicians, Vikings, Incas, Romans]
  - ask: What is the chiado?
    options: [A biscuit, A drum, A soft hiss in the accent, A hug]
say:
  João: Zhwown
  feijoada: fay-zho-ah-da
  chiado: shee-ah-doo
