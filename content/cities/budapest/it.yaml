name: Budapest
tagline: Due città, un fiume e acqua calda sotto i piedi
chapters:
  origins:
    title: Una settimana sulla riva sbagliata
    body: |
      Nel dicembre 1820 un giovane ufficiale di cavalleria correva verso Vienna, dove era morto suo padre. Al Danubio dovette fermarsi. Il ponte di barche tra Pest e Buda era stato smontato per l’inverno, e il fiume era pieno di ghiaccio. Il conte István Széchenyi aspettò circa una settimana.

      Giurò di dare un anno di rendite per un vero ponte. Ci vollero quasi tre decenni. Lo progettò un inglese e lo costruì uno scozzese, ed entrambi si chiamavano Clark. Perfino i nobili avrebbero pagato il pedaggio, un’idea rivoluzionaria.

      Il Ponte delle Catene aprì nel 1849. Nel 1873 Buda, Pest e Óbuda divennero una sola città. Széchenyi, ormai morto, aveva passato gli ultimi anni in un manicomio, e non attraversò mai il suo ponte finito.
  food:
    title: La torta che sapeva viaggiare
    body: |
      József Dobos aveva una gastronomia a Pest, e un problema con le torte. Prima dei frigoriferi, la panna si smontava e il pan di Spagna seccava. Voleva qualcosa che sopravvivesse a un viaggio in treno.

      La sua risposta apparve all’Esposizione nazionale del 1885, dove Francesco Giuseppe e la regina Elisabetta furono tra i primi ad assaggiarla. Strati sottili erano farciti di crema al burro e cioccolato, allora una novità. Sopra, una lastra di caramello duro faceva da coperchio. La spediva in tutta Europa in casse di legno.

      I rivali provarono per anni a copiarla. Nel 1906 Dobos regalò semplicemente la ricetta alla corporazione dei pasticcieri. Oggi è in ogni caffè della città, e tocca a te decidere come attaccare il caramello.
  hiddenGems:
    title: Il padre delle rose
    body: |
      Un ripido vicolo acciottolato sale dal ponte Margherita, sul lato di Buda. In cima, tra rose e lavanda, c’è una piccola tomba ottagonale con una mezzaluna sulla cupola.

      È quella di Gül Baba, un derviscio bektashi arrivato con l’esercito di Solimano il Magnifico. Morì nel 1541, proprio all’inizio del lungo dominio ottomano su Buda. Secondo la tradizione, il sultano in persona aiutò a portare la bara. Il suo nome significa padre delle rose, e oggi l’altura si chiama Rózsadomb, collina delle Rose.

      Partiti gli ottomani, i gesuiti fecero della tomba una cappella, e questo la salvò. Più tardi le costruirono intorno una villa. Oggi i pellegrini musulmani sono tornati, e dividono le panchine con gli studenti e il panorama con tutti.
  legends:
    title: Una sola fiera dei cani
    body: |
      Quando un colpo di fortuna non si ripeterà, gli ungheresi dicono che a Buda la fiera dei cani c’è stata una volta sola. Lo spiega una fiaba su re Mattia, che amava girare travestito.

      Un ricco contadino fece uno scherzo al vicino povero. Il re, gli disse, pagava i cani a peso d’oro. Il povero spese tutto in randagi e li portò abbaianti alla porta del castello. Mattia ascoltò, capì e li comprò tutti per una fortuna.

      Visto il denaro, il ricco vendette le terre e partì con la muta più grande mai vista. Le guardie non lo fecero entrare. Per il baccano il re si affacciò alla finestra, e gli gridò le parole diventate proverbio.
  language:
    title: Attenzione al brindisi
    body: |
      L’ungherese non ha parenti tra i vicini. I suoi lontani cugini sono il finlandese e l’estone, e segue regole tutte sue. La esse semplice suona come in scena, anche nel nome della città. Il cognome viene per primo. E szia, come il nostro ciao, vale per chi arriva e per chi parte.

      Il posto giusto per esercitarsi è un romkocsma, un pub in rovina. Sono nati verso l’inizio di questo secolo nelle case abbandonate del vecchio quartiere ebraico, arredati con cianfrusaglie. Il gergo locale ricorda chi ci abitava. Haver, amico, e meló, lavoro, sono arrivati attraverso lo yiddish.

      Prima o poi dovrai tentare il brindisi, egészségedre, alla tua salute. Occhio alle vocali. Se accorci quella sbagliata, stai brindando all’intero sedere di qualcuno.
landmarks:
  parliament:
    name: Parlamento ungherese
    teaser: L’altezza della cupola è una data travestita.
    story: |
      La cupola è alta novantasei metri, in ricordo dell’anno 896, data tradizionale dell’arrivo dei magiari. Nota che le due ali sono speculari, perché un tempo le camere erano due. L’architetto, Imre Steindl, morì nel 1902, poco prima della fine dei lavori. Sotto la cupola c’è la Sacra Corona, con la sua croce storta. Ha passato parte della Guerra fredda a Fort Knox.
  fishermans-bastion:
    name: Bastione dei Pescatori
    teaser: Una fortezza che non ha mai voluto fermare nessuno.
    story: |
      Queste mura bianche hanno difeso soltanto il panorama. Frigyes Schulek le finì nel 1902 come cornice per la chiesa alle spalle. Conta le torri a punta. Sono sette, per i capi che guidarono fin qui le tribù magiare. Il nome ricorda i pescatori che vivevano sotto e, si dice, sorvegliavano questo tratto di mura. Scegli un arco e facci stare dentro il Parlamento.
  szechenyi-baths:
    name: Bagni Széchenyi
    teaser: Dietro i muri gialli si gioca a scacchi con l’acqua al petto.
    story: |
      L’ingegnere Vilmos Zsigmondy trivellò qui per dieci anni, e trovò l’acqua calda a quasi un chilometro di profondità. Questo palazzo per bagnanti arrivò nel 1913. Cerca delfini e dèi marini tra le sculture. Nella vasca all’aperto, gli habitué giocano a scacchi anche quando nevica. Parte dell’acqua attraversa la strada fino allo zoo, dove pare faccia benissimo agli ippopotami.
quiz:
  - ask: Che cosa bloccò Széchenyi nel dicembre 1820?
    options: [Un cavallo zoppo, Il ghiaccio sul Danubio, Una quarantena, Un duello]
  - ask: Che cosa c’è sopra la torta Dobos?
    options: [Caramello duro, Marzapane, Semi di papavero, Amarene]
  - ask: Che cosa significa il nome Gül Baba?
    options: [Custode dei bagni, Amico dei poveri, Padre delle rose, Vecchio soldato]
  - ask: Secondo il proverbio, che cosa c’è stato a Buda una volta sola?
    options: [Una corsa di oche, Un matrimonio reale, Un mercato sul ghiaccio, Una fiera dei cani]
  - ask: Che cos’è un romkocsma?
    options: [Un pub in rovina, Una vasca termale, Un dolce al rum, Un tram notturno]
say:
  Széchenyi: Sécegni
  egészségedre: èghescéghedre
  romkocsma: ròmkoccima
