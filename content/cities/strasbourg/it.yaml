name: Strasburgo
tagline: La città di confine diventata luogo d'incontro
chapters:
  origins:
    title: Una madre con due figli
    body: |
      Chi fosse nato a Strasburgo nel 1870 poteva cambiare paese quattro volte senza traslocare.

      Il nome significa città delle strade, e gli eserciti le hanno usate tutte. I Romani avevano qui un accampamento. Nel 1262 i cittadini sconfissero il loro vescovo e ressero una libera città dell'Impero germanico, finché Luigi XIV la prese nel 1681. La Germania la annetté nel 1871. La Francia tornò nel 1918, i nazisti arrivarono nel 1940, e di nuovo la Francia nel 1944. Ogni volta cambiavano le targhe stradali e i maestri.

      In place de la République, il monumento ai caduti mostra una madre con due figli morenti. Non hanno divisa, perché combatterono su fronti opposti. Quando nel 1949 l'Europa cercò un posto per fare la pace, non dovette andare lontano.
  food:
    title: La cena è dal fornaio
    body: |
      In Alsazia il lunedì era giorno di bucato, e nessuno poteva strofinare lenzuola al fiume e badare ai fornelli insieme. La soluzione, si racconta, fu il baeckeoffe, che vuol dire forno del fornaio.

      La sera prima si mettevano maiale, manzo e agnello a marinare nel vino bianco. Al mattino si alternavano con patate e cipolle in una terrina ovale di Soufflenheim, dipinta a fiori perché ogni famiglia riconoscesse la sua. Il fornaio sigillava il coperchio con un cordone di pasta e la infornava appena uscito il pane. Cuoceva per ore nel calore rimasto.

      Cercalo in una winstub, una delle osterie foderate di legno dove si divide il tavolo con gli sconosciuti. La crosta viene rotta davanti a te. Il bucato non è richiesto.
  hiddenGems:
    title: Il paziente più anziano dell'ospedale
    body: |
      Entra nel recinto dell'ospedale civile, supera i medici in bicicletta e scendi la scala. Sei in una cantina a volte che risale al 1395.

      Per secoli i malati pagarono con quel che avevano, spesso un pezzo di vigna, e il vino faceva parte della cura. L'ospedale divenne uno dei grandi proprietari d'Alsazia. Oggi i vignaioli affinano i loro vini nelle sue enormi botti, e il ricavato aiuta a comprare attrezzature mediche.

      In fondo, dietro le sbarre, riposa una botte di bianco del 1472. Sarebbe stato servito solo tre volte. Una nel 1576, ad alleati giunti a remi da Zurigo con una pentola di pappa di miglio ancora tiepida. L'ultima nel 1944, al generale Leclerc. Pare che abbia un profumo meraviglioso e sia aspro come aceto.
  legends:
    title: Perché il vento aspetta sulla porta
    body: |
      Anche nel giorno più calmo, intorno alla cattedrale di Strasburgo c'è corrente. Tieniti il cappello e chiedi a chiunque il perché.

      Il diavolo, ti diranno, sorvolava l'Alsazia in groppa al vento quando scorse il proprio ritratto. È sul portale di destra, un giovane tentatore sorridente che offre una mela alle vergini stolte, con rospi e serpenti su per la schiena. Lusingato, smontò ed entrò a vedere se ce n'erano altri. Fu preso e rinchiuso in un pilastro.

      Da allora il vento lo aspetta, girando e rigirando per la piazza. Gli scienziati preferiscono incolpare l'unica guglia, alta centoquarantadue metri, che cattura l'aria e la butta giù. Però suona proprio impaziente.
  language:
    title: Hopla, e merci vielmols
    body: |
      Il testo più antico in qualcosa di simile al francese fu pronunciato qui, con la sua traduzione tedesca. Nell'842 due nipoti di Carlo Magno si giurarono alleanza, ciascuno nella lingua dei soldati dell'altro. Da allora Strasburgo non ha smesso di alternare.

      La sua lingua è l'alsaziano, una parlata germanica con guarnizioni francesi. Grazie mille è merci vielmols, metà e metà. Dopo la Seconda guerra mondiale i bambini venivano puniti se lo usavano a scuola, e dei cartelli annunciavano che parlare francese era chic. Oggi lo parlano soprattutto gli anziani, anche se è arrivato sulle targhe stradali.

      Una parola non corre pericoli. Hopla vuol dire ops, andiamo, ecco qua e arrivederci. E tutti conoscono la canzone di Hans della Tana delle zanzare, che ha tutto ciò che vuole e non vuole ciò che ha.
landmarks:
  astronomical-clock:
    name: Orologio astronomico della cattedrale
    teaser: Una macchina che calcola la data della Pasqua.
    story: |
      Entra nel transetto sud e guarda in cima alla cassa dipinta. Un bambino, un giovane, un soldato e un vecchio passano a turno davanti alla Morte, uno ogni quarto d'ora. La cassa è rinascimentale, ma il meccanismo fu rifatto da Jean-Baptiste Schwilgué, che lo sognava da ragazzo e finì nel 1842. Uno dei suoi movimenti impiega circa ventiseimila anni a compiere il giro.
  saint-thomas:
    name: Chiesa di San Tommaso
    teaser: Una chiesa protestante con un melodramma di marmo nel coro.
    story: |
      In fondo, il maresciallo di Sassonia scende sereno verso la bara, mentre la Francia cerca di trattenere la Morte. Aveva vinto grandi battaglie per Luigi XV, ma da protestante non poteva avere sepoltura solenne a Parigi, e fu mandato qui. Lo scultore è Pigalle. Ora voltati verso l'organo Silbermann. Mozart lo suonò nel 1778, e la vecchia tastiera è in mostra.
  european-parliament:
    name: Parlamento europeo
    teaser: La cima sembra incompiuta di proposito.
    story: |
      Guarda l'orlo della torre rotonda, dove un lato si interrompe in un'ossatura aperta. Di solito lo si spiega come l'immagine di un'Europa ancora in costruzione. L'edificio fu inaugurato nel 1999 e porta il nome di Louise Weiss, giornalista e suffragista di famiglia alsaziana. I dibattiti sono tradotti in ventiquattro lingue. La Germania è a poche pedalate, senza alcuna sbarra.
quiz:
  - ask: Perché i due figli del monumento ai caduti non hanno divisa?
    options: [Erano civili, Erano disertori, Allo scultore mancò il tempo, Combatterono su fronti opposti]
  - ask: Con che cosa si sigilla la terrina del baeckeoffe?
    options: [Pasta di pane, Cera, Argilla, Foglie di cavolo]
  - ask: Quale istituzione custodisce il vino del 1472?
    options: [La cattedrale, La biblioteca universitaria, L'ospedale, Il municipio]
  - ask: Secondo la leggenda, chi sta aspettando il vento?
    options: [L'architetto, Il diavolo, Un vescovo, Una cicogna]
  - ask: Che cosa significa merci vielmols?
    options: [Grazie mille, A presto, Buon appetito, Non fa niente]
say:
  baeckeoffe: becheòffe
  merci vielmols: mersì fìlmols
