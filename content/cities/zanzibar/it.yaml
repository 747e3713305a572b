name: Zanzibar
tagline: Muri di corallo, porte intagliate e profumo di spezie
chapters:
  origins:
    title: Il sultano che traslocò
    body: |
      Verso il 1840 il sovrano dell'Oman fece una cosa sorprendente. Trasferì la capitale da Mascate a un'isola africana. Seyyid Said seguiva il monsone, che da secoli spingeva i sambuchi verso questa costa swahili.

      Fece piantare chiodi di garofano. Mercanti arabi e indiani costruirono alte case di corallo, con porte intagliate che ne esibivano la fortuna, e Stone Town prese forma. Quella fortuna poggiava sull'avorio e sugli schiavi, che lavoravano al raccolto o venivano venduti oltremare.

      Poi si imposero i britannici. Quando un sultano li sfidò, nel 1896, la guerra durò circa trentotto minuti. L'ultimo sultano fuggì da una sanguinosa rivoluzione nel 1964, e Zanzibar si unì al Tanganica. Nel nome Tanzania li senti entrambi.
  food:
    title: Una pizza che nessun italiano riconosce
    body: |
      Quando il sole cala in mare, i cuochi montano i banchi nei giardini di Forodhani. Il nome significa alla dogana, e tutto ciò che è passato da questo porto sembra finito sulla griglia.

      Chiedi una pizza di Zanzibar. Il cuoco tira una pasta sottilissima, la riempie di carne macinata, cipolla, uovo e maionese, la ripiega e la frigge. Poi prova l'urojo, una zuppa gialla e acidula al mango, piena di patate e frittelle all'indiana. La chiamano anche Zanzibar mix.

      Da bere c'è la canna da zucchero, spremuta davanti a te con zenzero e lime. Porta il bicchiere sul muretto del lungomare. Mezza città è già seduta lì, e nessuno ha fretta.
  hiddenGems:
    title: Il palazzo della principessa in fuga
    body: |
      Poco a nord della città, sul mare, restano i muri senza tetto del palazzo di Mtoni. Si riconoscono ancora il cortile e i bagni. Qui vivevano circa mille persone, tra pavoni e gazzelle.

      Lo sappiamo grazie a una bambina nata qui nel 1844. La principessa Salme, figlia del sultano, imparò a scrivere di nascosto, con una scapola di cammello per lavagna. Poi si innamorò di un mercante tedesco, fuggì su una nave da guerra britannica e diventò Emily Ruete, di Amburgo.

      Rimasta presto vedova, scrisse le Memorie di una principessa araba, che ridanno vita a queste stanze vuote. Morì in Germania nel 1924. Con lei fu sepolto un sacchetto di sabbia di Zanzibar.
  legends:
    title: I leopardi degli stregoni
    body: |
      Zanzibar aveva un piccolo leopardo tutto suo. Secondo la credenza dell'isola, quel leopardo aveva dei padroni.

      Certi stregoni, dicevano nei villaggi, tenevano leopardi nascosti nella boscaglia. Li nutrivano, li allevavano e di notte li mandavano a spaventare un vicino o a uccidergli le capre. Un leopardo vicino a una casa era dunque in missione. Dopo la rivoluzione del 1964, un famoso cacciatore di stregoni di nome Kitanzi guidò una campagna contro gli animali e i presunti padroni.

      La storia contribuì a distruggere il suo protagonista. Quasi tutti gli scienziati lo ritengono estinto, e al museo cittadino è rimasto un esemplare impagliato e sbiadito. Eppure, presso la foresta di Jozani, c'è chi giura di vederlo. Se non lo trovi, dicono alcuni, il padrone lo nasconde bene.
  language:
    title: Leggi il mio vestito
    body: |
      Quando si fissò lo swahili standard, verso il 1930, il modello fu il kiunguja, la parlata di questa città. È una lingua bantu con un bagaglio da marinaio. Kitabu, libro, viene dall'arabo. Meza, tavolo, viene dal portoghese.

      Qui la lingua si indossa anche. Il kanga, un telo di cotone colorato, porta un detto stampato lungo il bordo. Una donna può sceglierlo con cura per ringraziare un'amica o avvertire una rivale senza aprire bocca. Un proverbio molto amato dice haraka haraka haina baraka. La fretta non porta benedizione.

      Puoi obbedirgli su una baraza, la panca di pietra lungo la facciata di casa. La parola significa anche consiglio. A Stone Town, sedersi e discutere sono la stessa cosa.
landmarks:
  old-fort:
    name: Forte Vecchio
    teaser: Questi merli hanno custodito soldati, prigionieri e un circolo di tennis.
    story: |
      Guarda da vicino le mura brune e ruvide, fatte di roccia corallina. Gli omaniti eressero il forte verso il 1700, dopo aver cacciato i portoghesi, dove sorgeva una loro chiesa. In seguito fu prigione, deposito ferroviario e perfino circolo di tennis per signore. Entra e cerca il teatro all'aperto, dove nelle sere di festival la guarnigione è fatta di musicisti.
  christ-church:
    name: Cattedrale di Cristo
    teaser: Una cattedrale costruita proprio dove si vendevano esseri umani.
    story: |
      Qui c'era il mercato degli schiavi di Zanzibar, chiuso nel 1873. I missionari anglicani vi costruirono la loro cattedrale, e si dice che l'altare sorga dov'era il palo delle frustate. Dentro, cerca una piccola croce ricavata dall'albero sotto cui fu sepolto il cuore di David Livingstone. Fuori, fermati al memoriale, dove cinque figure stanno in una fossa con le catene al collo.
quiz:
  - ask: Da quale città Seyyid Said trasferì la capitale?
    options: [Aden, Il Cairo, Mombasa, Mascate]
  - ask: Che cos'è l'urojo?
    options: [Una focaccia, Un caffè, Una zuppa, Un dolce]
  - ask: Che cosa fu sepolto con la principessa Salme?
    options: [Una chiave, Un sacchetto di sabbia, Una piuma di pavone, Una collana di spezie]
  - ask: Quali animali si diceva allevassero gli stregoni?
    options: [Leopardi, Coccodrilli, Aquile, Pitoni]
  - ask: Che cos'è una baraza a Stone Town?
    options: [Una vela, Una panca di pietra, Un tamburo, Un telo di cotone]
