name: Bordeaux
tagline: Una mezzaluna di pietra chiara, pagata a barili
chapters:
  origins:
    title: Trecento anni inglesi
    body: |
      Bordeaux deve la sua fortuna a un secondo matrimonio. Nel 1152 Eleonora d’Aquitania, appena separata dal re di Francia, sposò Enrico Plantageneto. Due anni dopo lui era re d’Inghilterra, e le vigne di lei avevano tutta per sé un’isola assetata.

      Ogni autunno centinaia di navi risalivano la Garonna fino all’ansa detta Porto della Luna. Caricavano un rosso pallido, il clairet, ed è per questo che i britannici dicono ancora claret. I cittadini stavano così bene che, quando la Francia se li riprese nel 1453, il re costruì fortezze per sorvegliarli.

      Gli splendidi lungofiume vennero con un altro boom, quello dello zucchero caraibico, coltivato da africani schiavizzati. Bordeaux armò circa cinquecento spedizioni negriere. Tra i mascheroni delle facciate, alcuni hanno un volto africano.
  food:
    title: Che fare dei tuorli
    body: |
      Per chiarificare un rosso, il cantiniere sbatte nella botte degli albumi, fino a mezza dozzina per volta. Moltiplica per tutte le botti di Bordeaux e avrai una montagna di tuorli.

      Si racconta che le suore ne facessero dolci per i poveri. Gli storici non hanno trovato prove, ma il canelé sa davvero di passeggiata sui vecchi moli, con lo zucchero, la vaniglia e il rum. La pastella è liquida come quella delle crêpe. Riposa un giorno e cuoce a forno alto in stampi di rame scanalati, unti di cera d’api.

      Esce quasi nero, e chi non lo conosce lo crede bruciato. Mordi, e il guscio si spezza su una crema morbida. Mangialo in giornata. A differenza del vino, non migliora.
  hiddenGems:
    title: Troppo solida per demolirla
    body: |
      In fondo ai vecchi bacini sta acquattato un blocco di cemento più lungo di due campi da calcio. La marina tedesca lo costruì dal 1941 per riparare i sommergibili, in undici celle sotto un tetto spesso fino a nove metri. Migliaia di operai erano profughi repubblicani spagnoli, costretti a lavorare per gli alleati del loro nemico. Un memoriale li ricorda.

      Le bombe alleate devastarono il quartiere e scalfirono appena la base. Dopo la guerra nessuno seppe come demolirla, e rimase lì a gocciolare.

      Poi gli artisti notarono il buio e l’eco. Oggi in diverse celle si proiettano dipinti alti come case, raddoppiati dall’acqua nera, mentre tu percorri le passerelle. Klimt è stato tra i primi. Il posto non ha mai avuto un’aria meno guerriera.
  legends:
    title: Il drago che parlava troppo
    body: |
      Dicono che un drago si insediò in una torre delle vecchie mura e minacciò di soffiare la peste su Bordeaux, se ogni domenica non gli avessero mandato una ragazza.

      Una di loro, Nicolette, rifiutò di farsi mangiare subito. Fece chiacchierare la bestia e, trattandosi di Bordeaux, le tenne il bicchiere pieno. Alla fine al drago sfuggì che temeva una cosa sola, il bastone di san Marziale. Lei incise il segreto su una tegola e la gettò in strada.

      Il bastone era a Limoges, che lo prestò solo in cambio di ostaggi. Appena lo vide, il drago si tuffò nella Garonna. Poi i bordolesi si dimenticarono di restituire la reliquia. La torre non c’è più, ma puoi ancora percorrere rue de la Vieille Tour.
  language:
    title: Il confine della chocolatine
    body: |
      Entra in una panetteria, chiedi un pain au chocolat e calerà un breve silenzio. A Bordeaux si chiama chocolatine. La questione è così seria che nel 2018 alcuni deputati l’hanno portata, invano, all’Assemblea nazionale. Poi te la infilano in una poche, una tasca, che altrove sarebbe un sacchetto.

      Dietro queste parole c’è il guascone, l’antica lingua del sudovest. Nei mercati si è mescolato al francese in una parlata sfacciata, il bordeluche. Montaigne, che qui fu sindaco, voleva che il guascone arrivasse dove il francese non riusciva.

      I giovani continuano la tradizione con gavé. Significa ingozzato, come un’anatra, e loro lo usano per dire molto. Una buona chocolatine, naturalmente, è gavé bonne.
landmarks:
  grand-theatre:
    name: Grand Théâtre
    teaser: Dodici colonne, dodici signore e uno scalone molto copiato.
    story: |
      Conta le statue sopra le colonne. Sono nove muse, più tre dee per fare la dozzina. Victor Louis finì questo teatro nel 1780, e il suo scalone ispirò quello di Charles Garnier all’Opéra di Parigi. La sala blu e oro ha visto anche drammi veri. Nel 1871, con Parigi appena uscita dall’assedio, il parlamento francese si riunì sulle sue poltrone.
  place-de-la-bourse:
    name: Place de la Bourse
    teaser: Una piazza che si ammira in due centimetri d’acqua.
    story: |
      Questa piazza fu aperta nelle mura medievali perché le navi in arrivo vedessero Bordeaux al suo meglio. Al centro c’era una statua di Luigi XV, finché la Rivoluzione la fuse. Ora ci sono le Tre Grazie. Attraversa i binari del tram fino alla grande lastra di granito sul fiume e aspetta. Si allaga, diventa uno specchio e poi sparisce nella nebbia.
  aquitaine-museum:
    name: Museo d’Aquitania
    teaser: Prima degli esami gli studenti strofinavano il piede di Montaigne.
    story: |
      Entra e cerca Michel de Montaigne, disteso in armatura, con le mani giunte e un leone ai piedi. Strana tenuta per uno che amava tanto la sua biblioteca. L’edificio era l’università, e gli studenti gli toccavano il piede di pietra come portafortuna. Poco lontano la Venere di Laussel, scolpita circa venticinquemila anni fa, solleva un corno.
quiz:
  - ask: Come si chiama l’ansa della Garonna a Bordeaux?
    options: [Porto della Luna, Corno d’Oro, Gomito degli Inglesi, Specchio della Regina]
  - ask: A che cosa servivano gli albumi nelle cantine?
    options: [A sigillare le botti, A chiarificare il vino, A incollare le etichette, A lucidare il rame]
  - ask: Che cosa doveva proteggere il blocco di cemento nei bacini?
    options: [Vino, Aerei, Sommergibili, Dipinti]
  - ask: Su che cosa Nicolette scrisse il segreto del drago?
    options: [Su una tegola, Su un fazzoletto, Su un tappo, Su una foglia di vite]
  - ask: Che cosa intendono i giovani di Bordeaux con gavé?
    options: [Stanco, Caro, Mai, Molto]
say:
  chocolatine: sciocolatìn
  poche: posc
