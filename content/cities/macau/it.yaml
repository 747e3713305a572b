name: Macao
tagline: Incenso, campane e rumore di dadi
chapters:
  origins:
    title: Parte la seta, arriva l'argento
    body: |
      Macao si arricchì perché due vicini non si parlavano. La Cina dei Ming aveva vietato il commercio con il Giappone, ma il Giappone voleva seta cinese e la Cina argento giapponese. I mercanti portoghesi si offrirono di trasportare entrambi. Verso il 1557 poterono stabilirsi su questa piccola penisola, per cui poi pagarono un affitto annuo.

      I guadagni aiutarono a costruire la grande chiesa gesuita di San Paolo. Cristiani giapponesi in esilio e artigiani cinesi ne scolpirono la facciata di granito, con crisantemi e caratteri cinesi tra i santi. Nel 1835 un incendio lasciò poco più di quel muro.

      Quando Hong Kong le tolse le navi, Macao puntò sul gioco d'azzardo. Il Portogallo restituì il territorio alla Cina nel 1999. La facciata è ancora in cima alla scalinata, una porta aperta da entrambi i lati.
  food:
    title: Il dolce portoghese di un inglese
    body: |
      Il più famoso dolce portoghese di Macao lo creò un farmacista inglese. Andrew Stow aprì un piccolo forno nel villaggio di Coloane nel 1989. Aveva ammirato le tortine alla crema del Portogallo e ne mise a punto una versione sua, di sfoglia, cremosa e bruciacchiata in superficie.

      Lo chiamavano Lord Stow, anche se lord non era, e arrivarono le code. Presto lo copiavano in tutta l'Asia.

      Seguiva una vecchia abitudine locale. Da quattro secoli le famiglie macaensi adattavano le ricette a ciò che le navi portavano da Goa e Malacca. Il loro piatto di casa è il minchi, carne tritata con salsa di soia, patate a dadini e uovo fritto. Preparano anche il pollo alla portoghese, con cocco e curcuma. Chiedilo a Lisbona e ti guarderanno perplessi.
  hiddenGems:
    title: Un giardino lontano da casa
    body: |
      Per molto tempo, un protestante che moriva a Macao non aveva dove andare. I portoghesi riservavano ai cattolici la terra entro le mura, e anche fuori le sepolture erano sgradite. Poi, nel 1821, morì Mary Morrison, e la Compagnia britannica delle Indie orientali riuscì a comprare un terreno.

      Il Vecchio cimitero protestante è accanto al giardino Camões, in discesa dietro una cappellina bianca. Qui riposa il marito Robert, che tradusse la Bibbia in cinese. E anche il pittore George Chinnery, arrivato dall'India per sfuggire ai debiti e, amava dire, alla moglie.

      Intorno giacciono marinai, mercanti d'oppio e bambini. Leggi le lapidi sotto gli alberi, con le loro febbri e le cadute dalle sartie. Molti erano soltanto di passaggio.
  legends:
    title: La passeggera che nessuno voleva
    body: |
      Una giovane povera, dice la leggenda, percorreva un molo del Fujian chiedendo un passaggio verso sud. I padroni delle ricche giunche la respinsero. Solo un umile pescatore le fece posto. In mare una tempesta affondò tutte le barche tranne la sua, che lei guidò in una baia riparata.

      Scese a terra, salì sulla collina e sparì. Era A-Ma, detta anche Mazu, la dea che protegge i naviganti. In quel punto sorse un tempio, arrampicato tra i massi, che c'era già all'arrivo dei portoghesi.

      Si racconta che chiesero il nome del luogo e si sentirono rispondere A-Ma Gau, la baia di A-Ma. Così la passeggera che non poteva pagarsi il viaggio finì per dare il nome a tutta la città.
  language:
    title: La dolce parlata
    body: |
      A Macao le targhe delle vie sono in cinese e portoghese, su piastrelle bianche e blu, e quasi tutti i passanti parlano cantonese. Ma la città ha una lingua sua, che lì non compare. È il patuá, un creolo che mescola portoghese antico, malese e cantonese.

      Viveva nelle cucine delle famiglie macaensi. Per fare il plurale si poteva ripetere la parola, e casa-casa voleva dire case. Una pettegola era una chuchumeca. I maestri lo liquidavano come cattivo portoghese, e si pensa che oggi solo poche decine di persone lo parlino bene.

      Dal 1993 una compagnia amatoriale lo tiene in scena, con commedie che prendono in giro la vita locale. Si chiama Dóci Papiaçám, dolce parlata. Buona parte del pubblico ha bisogno dei sottotitoli, e ride lo stesso.
landmarks:
  monte-fort:
    name: Fortezza del Monte
    teaser: Qui un prete avrebbe sparato il colpo più fortunato della città.
    story: |
      Furono i gesuiti a iniziare questi bastioni, ancora incompiuti quando gli olandesi attaccarono nel 1622. Si dice che un prete sparò da qui una cannonata e centrò le polveri degli invasori. Gli olandesi furono respinti. Fai il giro delle mura e guarda lungo i vecchi cannoni. Uno oggi sembra mirare alla torre dorata del casinò Grand Lisboa.
  guia-fortress:
    name: Fortezza di Guia
    teaser: Un faro, una cappella e dipinti dimenticati sotto la calce.
    story: |
      Sei sulla collina più alta della penisola. Il faro bianco fu acceso nel 1865, il primo moderno della costa cinese. Entra nella cappellina accanto, dove i restauratori trovarono sotto la calce affreschi che uniscono figure cristiane e motivi cinesi. Poi cerca le grandi sagome di metallo nero custodite nel forte. Sono segnali, che si issano per annunciare i tifoni.
quiz:
  - ask: Che cosa riportavano dal Giappone i mercanti di Macao?
    options: [Tè, Perle, Argento, Riso]
  - ask: Qual era il primo mestiere di Andrew Stow?
    options: [Marinaio, Prete, Farmacista, Croupier]
  - ask: Chi comprò il terreno del Vecchio cimitero protestante?
    options: [I gesuiti, La Compagnia delle Indie orientali, La marina olandese, Il governatore]
  - ask: Nella leggenda, chi prende a bordo A-Ma?
    options: [Un pirata, Un mandarino, Un ricco mercante, Un pescatore]
  - ask: Come si può fare il plurale in patuá?
    options: [Ripetendo la parola, Cambiando tono, Togliendo l'ultima vocale, Accentando la prima sillaba]
say:
  chuchumeca: ciuciumeca
  minchi: minci
  Papiaçám: Papiassàm
