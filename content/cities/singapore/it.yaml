name: Singapore
tagline: La città del leone che non ha mai avuto leoni
chapters:
  origins:
    title: Indipendenti, in lacrime
    body: |
      Quasi tutti i paesi lottano per nascere. Singapore fu messa alla porta.

      L'isola viveva da tempo della sua posizione. Nel Trecento era un porto chiamato Temasek. Nel 1819 Stamford Raffles ne fece uno scalo britannico senza dazi, e arrivarono mercanti dalla Cina, dall'India e dal mondo malese. Quando l'impero tramontò, i suoi dirigenti la ritennero troppo piccola per sopravvivere da sola, e nel 1963 entrò nella Malesia.

      Il matrimonio durò meno di due anni, tra liti politiche e scontri etnici. Il nove agosto 1965 il primo ministro Lee Kuan Yew spiegò la separazione in televisione, e dovette fermarsi perché piangeva. Il suo nuovo paese importava perfino l'acqua potabile. Oggi quella data infelice si festeggia con i fuochi d'artificio.
  food:
    title: I fazzoletti vogliono dire occupato
    body: |
      Se vedi un pacchetto di fazzoletti su un tavolo vuoto, siediti altrove. Il posto è prenotato, e il proprietario è in fila per il pranzo.

      Sei in un hawker centre. I cuochi di Singapore lavoravano per strada con i carretti, finché il governo non li portò al coperto, con l'acqua corrente, soprattutto dopo il 1970. Banchi cinesi, malesi e indiani si ritrovarono fianco a fianco, ognuno con un piatto o due. Nel 2020 l'Unesco ha dichiarato patrimonio tutta questa cultura.

      Comincia dal riso al pollo, adattato dagli emigrati dell'isola di Hainan. Il pollo viene lessato piano e tuffato in acqua ghiacciata, perché la pelle diventi setosa. Ma qui un banco si giudica dal riso, cotto nel grasso e nel brodo. Scegli la fila più lunga.
  hiddenGems:
    title: L'inferno del balsamo di tigre
    body: |
      Su un pendio di Pasir Panjang, un granchio con la testa di donna sorride ai passanti. È una di circa mille statue dipinte, e non certo la più strana.

      Questa è Haw Par Villa, pagata dal balsamo di tigre. Due fratelli di Rangoon, Aw Boon Haw e Aw Boon Par, fecero fortuna con l'unguento. Nel 1937 il maggiore costruì qui una villa per il minore e riempì i giardini di miti cinesi, per insegnare al pubblico la buona condotta. Non perdeva occasione di farsi pubblicità, e montò una testa di tigre perfino su un'auto.

      La casa è sparita, le lezioni restano. Generazioni di bambini hanno attraversato i Dieci Tribunali dell'inferno, dove ogni peccato ha la sua pena atroce. Ce n'è una anche per chi copia agli esami.
  legends:
    title: Perché la Collina Rossa è rossa
    body: |
      Tanto tempo fa, dice un antico racconto malese, Singapore fu attaccata dai pesci spada. Balzavano dal mare e infilzavano chiunque fosse a riva. Il re ordinò ai suoi uomini di fare un muro con le gambe, e andò male come puoi immaginare.

      Allora parlò un ragazzino. Perché non usare fusti di banano? La palizzata fu costruita, i pesci ci rimasero conficcati e l'isola fu salva. Ma i cortigiani cominciarono a mormorare. Se è già così sveglio, che cosa sarà da grande? Il re lo fece uccidere.

      Fin qui gli Annali malesi. I narratori locali aggiungono che il suo sangue impregnò la collina dove viveva, da allora Bukit Merah, la Collina Rossa. Oggi ha una stazione della metropolitana, decorata in rosa tenue.
  language:
    title: Can, lah
    body: |
      Due singaporiani chiudono un affare con una sola parola inglese. Can? Can. Si può. Se resta un dubbio, lo scioglie un can lah.

      È il singlish, un inglese rimontato con pezzi di malese, hokkien, cantonese e tamil. Una cosa deliziosa è shiok. Chi ha il terrore di restare indietro è kiasu, paura di perdere in hokkien. Nel 2000 il governo lanciò contro tutto questo una campagna per il buon inglese. Il singlish è sopravvissuto, e le due parole sono oggi nel dizionario di Oxford.

      Come prova pratica, ordina un caffè. Kopi, in malese, arriva con il latte condensato. Aggiungi o, nero in hokkien, e sparisce il latte. Aggiungi kosong, vuoto in malese, e sparisce lo zucchero. Kopi o kosong. Due lingue per non metterci niente.
landmarks:
  merlion:
    name: Merlion
    teaser: Una bestia dall'aria antica, nata in un ufficio del turismo.
    story: |
      La coda di pesce ricorda Temasek, la città del mare. La testa ricorda un principe che qui avrebbe visto un leone, anche se sull'isola non ne sono mai vissuti di selvatici. La creatura nacque come logo turistico nel 1964, e la statua seguì nel 1972. Quando un nuovo ponte le tolse la vista, fu portata qui su una chiatta. Cerca il cucciolo alle sue spalle.
  marina-bay-sands:
    name: Marina Bay Sands
    teaser: Tre torri reggono un parco più lungo della torre Eiffel coricata.
    story: |
      Di profilo, ogni torre sembra due carte da gioco appoggiate l'una all'altra. Sopra tutte e tre l'architetto Moshe Safdie ha posato un ponte di trecentoquaranta metri, con alberi e piscina. Ha aperto nel 2010. Il suolo che calpesti era mare, e anche la baia è cambiata. Chiusa da una diga, oggi è un bacino d'acqua dolce.
  st-andrews:
    name: Cattedrale di Sant'Andrea
    teaser: La ricetta di questo intonaco prevede albume e zucchero.
    story: |
      La cattedrale sembra glassata, ed è quasi vero. Fu rifinita con il chunam di Madras, un intonaco di calce di conchiglie, albume e zucchero grezzo, lucidato fino a brillare. La costruirono dei forzati indiani. Alza lo sguardo alla guglia. La chiesa precedente fu colpita due volte dal fulmine e dovette chiudere, ed ecco perché nel 1856 si cominciò questa.
quiz:
  - ask: Da quale paese si separò Singapore nel 1965?
    options: [Malesia, Indonesia, Thailandia, Brunei]
  - ask: Con che cosa si tiene il posto in un hawker centre?
    options: [Una moneta, Un paio di bacchette, Un pacchetto di fazzoletti, Una tazza capovolta]
  - ask: Quale prodotto pagò Haw Par Villa?
    options: [La salsa di soia, Il balsamo di tigre, Gli pneumatici, Il latte condensato]
  - ask: Nella leggenda, che cosa fermò i pesci spada?
    options: [Reti da pesca, Un cerchio di fuoco, Scudi di bronzo, Fusti di banano]
  - ask: Che cosa significa kiasu?
    options: [Delizioso, Senza zucchero, Paura di perdere, In gran ritardo]
say:
  hawker: òker
