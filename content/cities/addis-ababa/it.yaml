name: Addis Abeba
tagline: Il nuovo fiore dell’altopiano
chapters:
  origins:
    title: L’imperatrice scende a valle
    body: |
      Il monte Entoto era ottimo per un esercito e freddo per viverci. Menelik si era accampato lassù, ma sua moglie, Taitù Betul, preferiva le sorgenti calde più in basso, su una terra oromo chiamata Finfinne. Nel 1886 vi si stabilì. Chiamò il luogo Addis Abeba, Nuovo Fiore.

      Avrebbe potuto appassire. Le corti etiopi usavano spostarsi quando finiva la legna, e presto le colline furono spoglie. Menelik cominciò a costruire una sostituta più a ovest, Addis Alem, Nuovo Mondo.

      A trattenere la capitale contribuì un albero australiano. L’eucalipto cresceva in fretta e ributtava dopo il taglio. Beve molto e danneggia le piante locali, ma nelle mattine fresche il suo fumo sa di casa.
  food:
    title: Un boccone da mano amica
    body: |
      Ad Addis può capitare che un commensale arrotoli il boccone migliore e te lo metta in bocca. È il gursha, un gesto d’affetto. Accettalo, e aspettatene un secondo.

      L’involucro è l’injera, un pane morbido e acidulo di teff, un cereale d’altura più piccolo di un seme di papavero. La pastella fermenta per giorni. Si cuoce da un solo lato, e le sue bolle si chiamano occhi. Sopra va il pollo stufato con il berberè oppure, nei mercoledì e venerdì di digiuno ortodosso, lenticchie e cremoso shiro.

      Poi il caffè viene tostato davanti a te e versato da una jebena di terracotta. Resta per tutti e tre i giri. L’ultimo si chiama baraka, la benedizione, e ormai sei quasi di famiglia.
  hiddenGems:
    title: Il ballerino che dormiva al bar
    body: |
      Per anni Melaku Belay ballò per le mance in un piccolo locale, il Fendika, dove dormiva dopo la chiusura. Era stato un bambino di strada. La sua specialità era l’eskista, la danza etiope in cui le spalle sembrano avere vita propria.

      Alla fine comprò il locale e diede uno stipendio agli artisti. Era un azmari bet, una casa di menestrelli che suonano il masenqo a una corda e improvvisano strofe scherzose sugli ospiti. Aggiunse serate jazz e una galleria, e portò i suoi musicisti per il mondo.

      Nel 2024 la vecchia casa di Kazanchis è stata demolita con il rifacimento del quartiere. I musicisti sono andati avanti. Chiedi dove suona il Fendika e siediti davanti. Potresti finire nella canzone.
  legends:
    title: Il santo che cavalcò fino ad Adua
    body: |
      Nel 1896 l’esercito etiope marciò a nord contro l’invasione italiana, e con lui partì un santo. I sacerdoti portavano il tabot di san Giorgio, la tavola consacrata che rappresenta l’Arca dell’Alleanza. La battaglia di Adua cadde nel giorno della sua festa mensile.

      La leggenda dice che vi prese parte. Sopra il fumo apparve un cavaliere su un cavallo bianco, che guidò gli etiopi. A sera gli invasori erano in rotta, e il paese restava indipendente.

      Addis lo ringraziò con una cattedrale ottagonale, dove più tardi fu incoronato Hailé Selassié. Cerca i dipinti tradizionali della battaglia. Gli etiopi di solito ti guardano in faccia, i nemici sono di profilo. E in alto, cerchiato di verde, giallo e rosso, galoppa Giorgio.
  language:
    title: Ci vediamo a quattro chili
    body: |
      Ad Addis le indicazioni sembrano una lista della spesa. Due grandi incroci si chiamano Arat Kilo e Sidist Kilo, quattro chili e sei chili, anche se si tratta di chilometri. I bigliettai dei minibus li gridano insieme a Piassa e Merkato, resti dell’occupazione italiana, e a Mexico, in onore di un paese che non riconobbe quella conquista.

      I più parlano amarico, accanto all’oromo e a molte altre lingue. La sua scrittura, il fidel, ha oltre duecento segni, ognuno consonante e vocale insieme.

      Deciso il posto, controlla l’orario. Gli etiopi contano le ore dall’alba, quindi l’una corrisponde alle tue sette del mattino. Quando è tutto chiaro, di’ ishi. Vuol dire va bene, e lo sentirai tutto il giorno.
landmarks:
  holy-trinity-cathedral:
    name: Cattedrale della Santissima Trinità
    teaser: Dentro riposa un imperatore, davanti alla porta una suffragetta.
    story: |
      Guarda la cupola e i pinnacoli sottili, poi lascia le scarpe all’ingresso. Le vetrate raccontano storie bibliche, e due massicce tombe di granito custodiscono Hailé Selassié e l’imperatrice Menen. Il cimitero onora chi resistette all’occupazione italiana. Cerca la tomba di Sylvia Pankhurst, la suffragetta britannica che si batté per la libertà dell’Etiopia e passò qui i suoi ultimi anni.
  national-museum:
    name: Museo nazionale dell’Etiopia
    teaser: Vieni a conoscere una parente molto piccola e molto lontana.
    story: |
      Chiedi di Lucy. Le sue ossa furono trovate a Hadar nel 1974 e hanno più di tre milioni di anni. Gli originali di solito restano al sicuro, quindi aspettati un calco. Nota quanto era piccola e osserva il bacino, che dimostra che camminava eretta. Una canzone dei Beatles le diede un nome. Gli etiopi la chiamano Dinkinesh, sei meravigliosa.
quiz:
  - ask: Quale albero aiutò la capitale a restare dov’era?
    options: [L’olivo, Il baobab, Il cedro, L’eucalipto]
  - ask: Che cos’è il gursha?
    options: [Una caffettiera, Una miscela di spezie, Un boccone offerto, Un giorno di digiuno]
  - ask: Quale parte del corpo è protagonista dell’eskista?
    options: [Le spalle, I talloni, I polsi, Le ginocchia]
  - ask: Quale santo avrebbe combattuto ad Adua?
    options: [Michele, Giorgio, Marco, Gabriele]
  - ask: Da quando contano le ore del giorno gli etiopi?
    options: [Da mezzanotte, Dall’alba, Da mezzogiorno, Dal sorgere della luna]
say:
  injera: ingèra
  jebena: gebenà
