name: Rio de Janeiro
tagline: Granito, foresta e un fiume mai esistito
chapters:
  origins:
    title: Il giorno in cui arrivò la corte
    body: |
      Il fiume di Gennaio non esiste. Dei marinai portoghesi entrarono nella baia di Guanabara a Capodanno del 1502, e il nome che lasciarono fa pensare che la scambiassero per una foce. La città seguì nel 1565, ai piedi del Pan di Zucchero.

      Poi, nel 1808, si presentò l'intero governo del Portogallo. Il principe Giovanni fuggiva da Napoleone con la regina sua madre e migliaia di cortigiani. Si requisirono case, segnate con le lettere P R, Principe Reggente. Per gli abitanti volevano dire ponha-se na rua, fuori, in strada.

      Giovanni diede a Rio una banca, una stamperia e un giardino botanico. Per tredici anni un impero europeo fu governato dai tropici, e lui ripartì controvoglia.
  food:
    title: Un pranzo che finisce a mezzanotte
    body: |
      Non fare programmi per dopo una feijoada. I fagioli neri sobbollono tutta la mattina con carne secca, salsiccia e costine, e nelle case tradizionali con orecchie e coda di maiale. Intorno arrivano riso, cavolo a striscioline, farina di manioca tostata e fette d'arancia.

      Sentirai dire che la inventarono gli schiavi con gli avanzi dei padroni. Gli storici ne dubitano, e ci vedono uno stufato portoghese rifatto con fagioli americani. Di certo furono le cuoche nere a farne il piatto del samba.

      Alla scuola di samba Portela, a Madureira, quella di zia Vicentina era così buona che Paulinho da Viola la mise in una canzone. Le scuole organizzano ancora questi pranzi del sabato. Qualcuno prende un tamburello, e si spostano i piatti.
  hiddenGems:
    title: Una giungla piantata a mano
    body: |
      Sali per la strada dell'Alto da Boa Vista, e l'aria si fa fresca. Passano i tucani, e la cascata Taunay scende accanto a un vecchio ponte di pietra. La foresta di Tijuca sembra non essere mai stata toccata.

      In realtà questi pendii furono disboscati per il caffè. Le sorgenti si assottigliarono, e a Rio cominciò a mancare l'acqua. Così nel 1861 l'imperatore Pietro II fece incaricare il maggiore Manuel Gomes Archer di rimettere il bosco al suo posto. In tredici anni furono piantate decine di migliaia di piantine.

      A scavare per primi furono pochi lavoratori schiavi, a lungo dimenticati. I registri ne danno i nomi, tra cui Eleutério, Constantino e Maria. L'ombra in cui ti trovi è opera loro.
  legends:
    title: Il volto nella montagna
    body: |
      Sopra la spiaggia di São Conrado, un gigante aggrotta la fronte. La Pedra da Gávea si alza dal mare per più di ottocento metri, e la sua cima ha due occhi profondi e una specie di barba.

      Su una tempia corre una fila di solchi. Nell'Ottocento alcuni eruditi salirono a vedere se fosse una scrittura. Più tardi l'archeologo dilettante Bernardo Ramos annunciò che era fenicio, e nominava un sovrano di Tiro. Presto si disse che la montagna era una tomba reale, con una porta sigillata nel fianco.

      Per i geologi, occhi e lettere sono opera della pioggia, che rode la roccia più tenera. Rio ascolta educatamente. Gli scalatori chiamano ancora il Portale una grande rientranza della parete.
  language:
    title: La guerra dei biscotti
    body: |
      Basta un biscotto per riconoscere uno di Rio. Lo chiamerà biscoito, con un lieve fruscio nel mezzo, come se chiedesse silenzio. A San Paolo la stessa cosa è una bolacha, e le due città ne discutono da anni.

      Quel fruscio è il chiado. Spesso lo si attribuisce alla corte portoghese, di cui tutti volevano copiare l'accento. A parlare così sono i carioca, da una parola tupi spiegata di solito come casa del bianco. Comprimono meu irmão, fratello mio, in mermão, e lo dicono a perfetti sconosciuti.

      Una frase richiede un avvertimento. Se un carioca ti abbraccia e dice passa lá em casa, passa da me, l'affetto è sincero. Noterai che non segue nessun indirizzo.
landmarks:
  christ-the-redeemer:
    name: Cristo Redentore
    teaser: Da vicino, il gigante si rivela un mosaico.
    story: |
      Dalla spiaggia sembra liscio e bianco. Da qui vedi che è coperto da milioni di triangolini di pietra saponaria. Li incollarono su fogli delle volontarie, e alcune scrissero sul retro i nomi dei loro cari. La statua fu finita nel 1931 ed è alta trenta metri. Guarda il petto, dove un piccolo cuore affiora sotto la veste.
  sugarloaf:
    name: Pan di Zucchero
    teaser: L'uomo che propose questa funivia fu preso per matto.
    story: |
      I portoghesi spedivano lo zucchero in alti coni, e videro subito la somiglianza. Quando l'ingegnere Augusto Ferreira Ramos propose una funivia, i colleghi scherzarono che doveva arrivare fino al manicomio. Degli scalatori issarono il materiale, e la linea raggiunse questa cima nel 1913. Guarda la stretta imboccatura della baia. La città fu fondata proprio sotto di te.
  paco-imperial:
    name: Paço Imperial
    teaser: Due grandi annunci del Brasile partirono da queste finestre.
    story: |
      Questa casa bassa e bianca fu costruita per i governatori coloniali, e dovette fare da reggia quando arrivò la corte. Osserva i balconi. Nel 1822 il principe Pietro fece sapere alla folla che avrebbe sfidato Lisbona e sarebbe rimasto. Nel 1888 sua nipote Isabella si affacciò dopo aver firmato la legge che aboliva la schiavitù. Il Brasile fu l'ultimo paese delle Americhe a farlo.
quiz:
  - ask: Da chi fuggiva la corte portoghese nel 1808?
    options: [Dagli olandesi, Dai pirati, Dall'Inquisizione, Da Napoleone]
  - ask: Quale frutto accompagna la feijoada?
    options: [Il mango, L'arancia, La papaia, La guava]
  - ask: Quale coltura aveva spogliato i pendii di Tijuca?
    options: [Il tabacco, Il caffè, Il cotone, Il cacao]
  - ask: Chi avrebbe inciso i segni sulla Pedra da Gávea?
    options: [I Fenici, I Vichinghi, Gli Inca, I Romani]
  - ask: Che cos'è il chiado?
    options: [Un biscotto, Un tamburo, Un fruscio nell'accento, Un abbraccio]
say:
  feijoada: feigioada
  chiado: sciàdu
  bolacha: bolàscia
