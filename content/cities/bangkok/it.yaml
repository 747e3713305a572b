name: Bangkok
tagline: Una città di angeli costruita sull’acqua
chapters:
  origins:
    title: Una capitale spedita via fiume
    body: |
      Certi mattoni di Bangkok sono più vecchi di Bangkok. Vengono da Ayutthaya, la grande capitale più a monte, che un esercito birmano bruciò nel 1767. I superstiti si radunarono a Thonburi, presso una vecchia dogana sul Chao Phraya.

      Nel 1782 un nuovo re, Rama I, passò sull’altra riva, dove l’ansa del fiume lo proteggeva da ovest. Lì vivevano già dei mercanti cinesi. Furono invitati a spostarsi più a valle, e così nacque Chinatown. I canali fecero del quartiere reale un’isola, Rattanakosin.

      Poi le chiatte partirono verso nord. Tornarono cariche di mattoni della città in rovina, destinati alle nuove mura. Perfino il palazzo seguì la vecchia pianta. Bangkok fu costruita da gente malata di nostalgia, come copia del luogo che aveva perduto.
  food:
    title: Tagliolini per la patria
    body: |
      Pochi piatti hanno avuto un primo ministro come pubblicitario. Nella seconda guerra mondiale le alluvioni rovinarono il raccolto di riso, e il maresciallo Phibun esortò a mangiare tagliolini, che facevano rendere di più i chicchi. Aveva già ribattezzato il Siam Thailandia e imposto a tutti il cappello.

      Saltarli nel wok era un’abitudine cinese, quindi al piatto serviva un carattere nazionale. Il tamarindo lo rese aspro, lo zucchero di palma dolce, la salsa di pesce salato. Si aggiunsero tofu, gamberetti secchi, uovo e germogli. Gli storici discutono sull’inventore, ma il nome fu quello nuovo del paese: pad thai.

      Vicino all’antica Porta dei Fantasmi lo saltano ancora sulla brace e lo avvolgono in una frittatina. Lime e peperoncino spettano a te. I cappelli non sono durati.
  hiddenGems:
    title: Lo stomaco del maiale
    body: |
      Appena a sud dei grattacieli, il Chao Phraya fa un’ansa così stretta che quasi tocca sé stesso. Dentro c’è Bang Krachao. Per la forma, i thailandesi lo paragonano allo stomaco di un maiale. Con più garbo, lo chiamano il polmone verde.

      Si attraversa in barchetta dal molo di Khlong Toei, accanto alle gru del porto. Cinque minuti dopo senti le rane. Da decenni qui si può costruire poco, e la terra appartiene ancora a manghi, banani e palme nipa.

      Noleggia una bici e fai attenzione. I sentieri sono strisce di cemento su palafitte, spesso senza ringhiera, e potresti dividerli con un varano. Col buio le lucciole si radunano tra le mangrovie sull’acqua e rispondono alle luci della città.
  legends:
    title: La moglie che aspettava
    body: |
      Un soldato di nome Mak tornò dalla guerra nella sua casa sul canale di Phra Khanong. La moglie Nak lo aspettava con il neonato, ed erano molto felici. Lui non capiva perché i vicini stessero alla larga.

      Un giorno, narra la storia, a lei cadde un lime tra le assi del pavimento. Senza pensarci, allungò il braccio fino a terra per raccoglierlo. Nak era morta di parto mesi prima. Mak fuggì in un tempio, e il dolore di lei terrorizzò il villaggio finché un monaco la convinse ad andarsene.

      Il suo santuario al Wat Mahabut trabocca di abiti e giocattoli, e un televisore le fa compagnia. I ragazzi ci vanno prima del sorteggio per il servizio militare. Nessuno, pensano, odia la leva più di Mae Nak.
  language:
    title: Il nome che va cantato
    body: |
      Quasi nessuno dice Bangkok quando parla thai. Era il nome del vecchio villaggio sul fiume, che i marinai stranieri continuarono a usare. Un bang è un abitato su un corso d’acqua. I thailandesi chiamano la capitale Krung Thep, la città degli angeli.

      Ed è solo l’abbreviazione. Il nome cerimoniale comincia con Krung Thep Mahanakhon Amon Rattanakosin e supera le centosessanta lettere. Fatto di parole pali e sanscrite, celebra una città dalle nove gemme, dono del dio Indra. Molti sanno recitarlo solo perché i fratelli rocker Asanee e Wasan ne fecero una canzone nel 1989.

      I lunghi nomi delle persone si risolvono con lo stesso spirito. Quasi tutti hanno un soprannome breve, e la direttrice della tua banca può chiamarsi Gamberetto, o Rana.
landmarks:
  wat-arun:
    name: Wat Arun
    teaser: Avvicinati. I fiori sono fatti di piatti rotti.
    story: |
      Dall’altra riva la torre sembra scolpita in pietra chiara. Da vicino ogni petalo è un coccio di porcellana cinese, e qua e là troverai un piattino intero. Si dice che in buona parte sia arrivata come zavorra sulle navi mercantili. La torre rappresenta il monte Meru, centro dell’universo, sorretto da file di demoni e scimmie.
  wat-pho:
    name: Wat Pho
    teaser: Un gigante dorato sta a fatica sotto il tetto, e i suoi piedi raccontano.
    story: |
      Il Buddha disteso è lungo quarantasei metri, perciò lo conosci un pezzo alla volta. Arriva fino ai piedi, sulle cui piante sono intarsiati in madreperla 108 segni di buon auspicio. Quel tintinnio continuo sono i visitatori, che lasciano monete in altrettante ciotole di bronzo. Fuori cerca gli schemi del corpo umano, messi sui muri per insegnare il massaggio.
  golden-buddha:
    name: Buddha d’oro del Wat Traimit
    teaser: Per generazioni tutti lo hanno creduto di gesso.
    story: |
      Questa statua stava sotto una tettoia di lamiera, un pesante Buddha di stucco che quasi nessuno voleva. Nel 1955 gli operai provarono a sollevarlo, le corde cedettero e qualcosa brillò da una crepa. Sotto il gesso c’erano cinque tonnellate e mezzo di statua d’oro. Probabilmente era stata camuffata per ingannare gli invasori, così bene da ingannare anche i proprietari.
quiz:
  - ask: Che cosa portarono le chiatte da Ayutthaya per le nuove mura?
    options: [Teak, Marmo, Cannoni, Mattoni]
  - ask: Che cosa rende aspro il pad thai?
    options: [La citronella, Il mango verde, Il tamarindo, Lo yogurt]
  - ask: A che cosa si paragona la forma di Bang Krachao?
    options: [A un orecchio d’elefante, A uno stomaco di maiale, A un bocciolo di loto, A un amo]
  - ask: Che cosa cadde a Mae Nak tra le assi?
    options: [Un lime, Un anello, Un pettine, Un cucchiaio]
  - ask: Che cosa significa Krung Thep?
    options: [Città degli angeli, Città dei canali, Porta d’oro, Villaggio delle prugne]
say:
  Phraya: Praia
  Chao: Ciao
  Phibun: Pibùn
