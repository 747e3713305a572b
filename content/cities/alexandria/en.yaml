name: Alexandria
tagline: A city built on its own memory, facing the sea
chapters:
  origins:
    title: A street plan eaten by birds
    body: |
      In 331 BC, Alexander the Great stopped on a strip of Egyptian shore between the sea and a lake. He wanted a city there at once. Plutarch says that the surveyors had no chalk, so they marked out the streets in barley meal. Birds came down in clouds and ate the whole plan.

      The king was alarmed. His soothsayers thought quickly, and declared that the city would feed people of every nation. He marched on and never saw it built.

      They were right, though. Under the Ptolemies, Euclid taught geometry here and Eratosthenes measured the Earth. Ships in the harbour were reportedly searched for books, to be copied for the Library. The Library kept the originals, and the owners sailed away with the copies.
  food:
    title: Liver, and be quick about it
    body: |
      Visitors come to Alexandria for fish, and choose it from beds of ice near the harbour in Anfushi. But all over Egypt, the dish that carries the city's name is a sandwich. Kebda Eskandarani is Alexandrian liver, and you will smell it a street away.

      The cook slices beef liver into slivers and throws them into a scorching pan with garlic, cumin and green chillies. It takes a couple of minutes. Any longer and it turns to leather. It goes into a soft, narrow roll called fino, with a squeeze of lime and perhaps some tahini. Nobody orders just one.

      Carry yours to the Corniche and sit on the sea wall. When the chilli bites, listen for the seller of fresca, thin wafers stuck together with honey.
  hiddenGems:
    title: The donkey's discovery
    body: |
      In 1900, the story goes, a donkey was hauling a load through Kom el-Shoqafa when the ground swallowed it. The name means mound of shards. Underneath lay three storeys of tombs, cut into the rock in Roman times.

      You go down a spiral stair, around the shaft by which the dead were lowered. There is a dining room with stone couches, where families came to picnic with their ancestors. The lowest level has spent years under water.

      Then you reach the main tomb, and find that the sculptors could not choose a religion. Bearded serpents wear the crowns of pharaohs, beneath shields with the head of Medusa. And beside the door stands Anubis, the jackal god, smartly dressed as a Roman soldier. Only an Alexandrian would have found that normal.
  legends:
    title: Has anyone seen Alexander?
    body: |
      Alexander died in Babylon, and his body was on its way to Macedonia when his general Ptolemy hijacked it. It ended up on display in Alexandria. Emperors came to look. Augustus, one historian says, touched the face and broke off a piece of the nose.

      Then, somehow, the most famous tomb in the world was mislaid. Local legend puts it under the mosque of Nabi Daniel. Around 1850, an interpreter claimed to have peered through a hole in a cellar door there, and seen a crowned figure in a glass case. No one has seen it since.

      The most faithful seeker was a Greek waiter, Stelios Komoutsos. For decades he spent his tips on digging holes in the city's pavements. He found nothing, and never doubted for a moment.
  language:
    title: The city that says we
    body: |
      Egyptians claim that they can spot an Alexandrian in one sentence. In the old speech of the port, a single person uses the verb for we. Someone going out alone will announce that we are going out. Cairo teases them for sounding like royalty, but the same form is ordinary from Libya to Morocco. It probably came along the coast with traders and pilgrims.

      There are other clues. The bean fritter that Cairo calls taameya is falafel here. Surprise comes out as a long ayyooh. And generations of Italians left words behind, so that the junk dealer cries bikya, from roba vecchia, old stuff.

      Most of the Italians and Greeks had gone by the nineteen sixties. In a city that has been so many peoples, perhaps we is only accurate.
landmarks:
  qaitbay:
    name: Citadel of Qaitbay
    teaser: One of the Seven Wonders is still here, rearranged.
    story: |
      You are standing where the Pharos stood, the lighthouse that guided ships for some fifteen centuries until earthquakes brought it down. Sultan Qaitbay built this fort on the ruins in the late fifteenth century, and used what was lying about. Look for the huge pieces of red granite framing the door of the keep. Divers have found sphinxes and colossal statues just beyond the sea wall.
  bibliotheca:
    name: Bibliotheca Alexandrina
    teaser: Find a letter of your own alphabet on the great grey wall.
    story: |
      The ancient Library faded away through fire, war and neglect. Its successor opened in 2002, a tilted disc like a sun rising out of the sea. Follow the curving wall of Aswan granite, carved with characters from about a hundred and twenty scripts. They are not meant to spell anything. Inside, the reading room descends in terraces, under skylights shaped like eyelids.
  pompeys-pillar:
    name: Pompey's Pillar
    teaser: It has nothing to do with Pompey, and sailors once drank punch on top.
    story: |
      Medieval travellers imagined that Pompey's ashes lay on top. In fact the column honours the emperor Diocletian. Its shaft is one piece of red granite, about twenty metres long, brought down the Nile from Aswan. Around you lay the great temple of Serapis, destroyed in 391. Much later, British sailors flew a kite over the column, hauled up a rope, and held a party up there.
quiz:
  - ask: According to Plutarch, what were the streets marked out with?
    options: [Salt, Seashells, Ashes, Barley meal]
  - ask: What is the main ingredient of kebda Eskandarani?
    options: [Liver, Sardines, Broad beans, Aubergine]
  - ask: How is Anubis dressed at Kom el-Shoqafa?
    options: [As a Greek philosopher, As a Roman soldier, As a fisherman, As a Persian king]
  - ask: What was the job of the tomb hunter Stelios Komoutsos?
    options: [Tram driver, Dentist, Tailor, Waiter]
  - ask: What marks traditional Alexandrian speech?
    options: [Whistled greetings, Rhyming slang, Saying we for I, Words said backwards]
