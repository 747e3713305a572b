name: Lisbona
tagline: Sette colli e un fiume largo come il mare
chapters:
  origins:
    title: Il mattino in cui il fiume si ritirò
    body: |
      Il giorno di Ognissanti del 1755, le chiese di Lisbona erano piene di candele e di gente. Poi la terra cominciò a sussultare. I superstiti corsero ai moli, dove videro il Tago ritirarsi e tornare come un muro d'acqua. Gli incendi durarono giorni.

      Un porto che commerciava dai tempi dei Fenici aveva perso il cuore. Il re Giuseppe ne fu così scosso che trasferì la corte in tende e padiglioni di legno. Il suo ministro, il futuro marchese di Pombal, si mise al lavoro.

      I suoi ingegneri tracciarono strade dritte sulle macerie e nascosero in ogni casa una gabbia di legno flessibile, perché oscillasse senza cadere. Quel quartiere è la Baixa. Dietro le sue facciate tranquille, molte di quelle gabbie aspettano ancora.
  food:
    title: Una ricetta sotto chiave
    body: |
      I monasteri portoghesi, si racconta, usavano tanti albumi per inamidare la biancheria che cercavano sempre un impiego per i tuorli. Ai Jerónimos di Belém, la risposta fu un piccolo dolce alla crema.

      Nel 1834 lo Stato chiuse i monasteri. La ricetta passò alla bottega di una vicina raffineria di zucchero, che cominciò a vendere i dolcetti nel 1837. Non ha mai smesso. Solo un pugno di maestri pasticcieri conosce la formula, e la prepara in una stanza chiamata l'officina del segreto.

      Nel resto della città si chiede un pastel de nata. Solo qui è un pastel de Belém. Mangialo tiepido, con la cannella, e fidati delle bolle nere. Devono esserci.
  hiddenGems:
    title: La città prima della caduta
    body: |
      Puoi ancora vedere la Lisbona che il terremoto ha distrutto. Sopravvive in bianco e blu, a est del centro, dove si spingono in pochi.

      Il convento della Madre de Deus fu fondato dalla regina Eleonora nel 1509, e più tardi accolse il Museo nazionale dell'azulejo. Il suo grande tesoro è un panorama lungo circa ventitré metri, dipinto su piastrelle intorno al 1700. Tutta la riva scorre come da una barca, con i monasteri, i banchi del mercato e il palazzo reale sul fiume.

      Il pittore credeva di fare una bella parete per un nobile. Mezzo secolo dopo, molto di ciò che aveva disegnato era polvere. Oggi gli storici si avvicinano e leggono le sue piastrelle come una fotografia.
  legends:
    title: Due corvi e una barca
    body: |
      Alza gli occhi verso un vecchio lampione di Lisbona e forse troverai una piccola nave con un uccello a ogni estremità. Sono corvi, e sono in servizio.

      Custodiscono san Vincenzo, un diacono martirizzato a Valencia in epoca romana. Secondo la leggenda, il suo corpo fu gettato alle belve, ma un corvo le scacciò. Più tardi i suoi resti furono nascosti sul ventoso capo dell'Algarve che oggi porta il suo nome.

      Nel 1173 il primo re del Portogallo, Alfonso Henriques, fece portare le reliquie a Lisbona per mare. Due corvi, si dice, vegliarono per tutto il viaggio, uno a prua e uno a poppa. La città li ha messi nel suo stemma, e non sono mai scesi a terra.
  language:
    title: Silenzio per le lattughine
    body: |
      I nati a Lisbona sono chiamati alfacinhas, lattughine. Nessuno sa bene perché. La parola per lattuga, alface, viene dall'arabo, come Alfama, il vecchio quartiere che deve il nome alle sue sorgenti calde.

      Sali all'Alfama dopo il tramonto e imparerai altre due parole. Una è fado, che significa destino. Si canta in piccole taverne, con una chitarra a dodici corde a forma di pera. L'altra è saudade, lo struggimento per qualcuno o qualcosa di lontano, che Amália Rodrigues portò nei teatri di tutto il mondo.

      Di giorno i lisbonesi si mangiano tante vocali che i visitatori credono di sentire del russo. Ma quando le luci si abbassano e qualcuno chiede silenzio, chi canta tiene ogni vocale finché dura il fiato.
landmarks:
  belem-tower:
    name: Torre di Belém
    teaser: Una fortezza vestita di funi di pietra, con un rinoceronte nascosto nel muro.
    story: |
      Il re Manuele fece costruire questa torre per sorvegliare il fiume, e i suoi scalpellini non resistettero alla voglia di decorarla. Segui le funi di pietra annodate ai muri e le croci sui merli. Sotto una garitta spunta la testa consumata di un rinoceronte. Uno vivo sbarcò a Lisbona dall'India nel 1515, e Dürer lo disegnò senza averlo mai visto.
  st-george-castle:
    name: Castello di San Giorgio
    teaser: La cima dove è nata Lisbona, oggi pattugliata dai pavoni.
    story: |
      Questo colle è abitato dall'età del ferro. I sovrani musulmani ne fecero la loro cittadella, finché Alfonso Henriques la prese nel 1147 con l'aiuto di crociati di passaggio. Gran parte delle mura che vedi fu restaurata nel Novecento. Vai sulla terrazza e guarda le strade dritte della Baixa, strette fra i grovigli delle colline.
  jeronimos:
    name: Monastero dos Jerónimos
    teaser: Il pepe ha pagato tutto questo merletto di pietra.
    story: |
      Una tassa sul commercio delle spezie pagò questo monastero, e i lavori durarono un secolo. I monaci dovevano pregare per il re e confortare i marinai. Nella chiesa, le colonne sottili si aprono nella volta come palme. Vicino all'ingresso riposa Vasco da Gama, di fronte alla tomba che onora Camões, il poeta che cantò il suo viaggio.
  commerce-square:
    name: Praça do Comércio
    teaser: La porta di casa della città, con gradini di marmo che scendono nel fiume.
    story: |
      Gli abitanti la chiamano ancora piazzale del Palazzo, anche se il palazzo sparì nel terremoto del 1755. La nuova piazza fu dedicata, non a caso, al commercio. Al centro, il re Giuseppe monta un cavallo di bronzo che calpesta serpenti. Ora cammina fino alle due colonne sull'acqua. Qui sbarcavano re e ospiti d'onore, e da questi gradini entravano in città.
  carmo-convent:
    name: Convento do Carmo
    teaser: Una chiesa gotica con il cielo per soffitto.
    story: |
      Il tetto crollò nel grande terremoto, e la ricostruzione non fu mai finita. Così gli archi restano nudi, come costole contro il cielo. La piazza vide un altro crollo. Nell'aprile del 1974 il capo della dittatura si rifugiò nella caserma accanto e lì si arrese, mentre la gente infilava garofani nelle canne dei fucili dei soldati.
  national-pantheon:
    name: Pantheon nazionale
    teaser: Un cantiere così lento da diventare un proverbio.
    story: |
      Quando una cosa non finisce mai, i portoghesi parlano dei lavori di Santa Engrácia. Intendono questa chiesa. Fu cominciata nel Seicento, e la cupola bianca fu terminata solo nel 1966. Osserva come i muri ondeggiano avanti e indietro. Dentro riposano presidenti e scrittori, insieme alla cantante Amália Rodrigues e al calciatore Eusébio.
quiz:
  - ask: Che cosa nascosero gli ingegneri nelle nuove case della Baixa?
    options: [Una cisterna, Una gabbia di legno, Una catena di ferro, Un tunnel di fuga]
  - ask: Che cosa c'era accanto al monastero dove nacquero i dolci alla crema?
    options: [Una latteria, Un mulino, Una raffineria di zucchero, Un birrificio]
  - ask: Che cosa mostra il lungo panorama di piastrelle della Madre de Deus?
    options: [Il viaggio in India, Un matrimonio reale, L'assedio del castello, Lisbona prima del terremoto]
  - ask: Quali uccelli avrebbero custodito le reliquie di san Vincenzo?
    options: [Gabbiani, Cicogne, Corvi, Colombe]
  - ask: Che cosa significa il soprannome alfacinhas?
    options: [Lattughine, Sardinette, Marinaretti, Piastrelline]
say:
  Baixa: Bàiscia
  alfacinhas: alfassìgnas
