name: Dresda
tagline: Barocco sull’Elba, rimesso a posto pietra su pietra
chapters:
  origins:
    title: L’oro sbagliato
    body: |
      Dresda nacque come villaggio slavo, con un nome che significava gente del bosco sul fiume. L’argento dei monti vicini ne fece una capitale. Ma la città che il mondo ammira è opera di un uomo che non ne aveva mai abbastanza, Augusto il Forte.

      Si comprò la corona di Polonia nel 1697, e riempì Dresda di architetti e gioiellieri. Per pagare tutto rinchiuse un giovane alchimista, Johann Friedrich Böttger, che si era vantato di saper fare l’oro. Non sapeva farlo. Ma nel 1708, nei sotterranei dei bastioni, lui e lo scienziato Tschirnhaus ottennero la porcellana, fino ad allora un segreto dell’Estremo Oriente.

      Augusto ammetteva che la porcellana era la sua malattia. Una volta diede al re di Prussia seicento soldati in cambio di vasi cinesi.
  food:
    title: Una lettera del papa sul burro
    body: |
      Il primo stollen di Dresda era una cosa triste. L’Avvento era tempo di digiuno, così il pane di Natale si faceva con farina, lievito, acqua e olio di rapa. I principi di Sassonia protestarono con Roma. Ci vollero decenni e diversi papi, ma nel 1491 arrivò la risposta. Potevano usare il burro, in cambio di un’offerta per costruire chiese.

      Da allora la Sassonia recupera il tempo perduto. Un vero stollen deve avere burro per almeno metà della farina, e ancora più uvetta. La sua forma bianca e ripiegata sarebbe Gesù Bambino in fasce. Qui lo chiamano Striezel, e dà il nome al mercatino di Natale.

      Quello di ogni forno viene esaminato prima di ricevere il sigillo d’oro. Poi deve riposare per settimane, ed è la parte difficile.
  hiddenGems:
    title: L’albero con la casa su rotaie
    body: |
      Risali l’Elba su un battello a ruote fino a Pillnitz, residenza estiva della corte sassone, ed entra nel parco. Tra i prati si alza una torre di vetro. D’estate è vuota, e accanto c’è un unico, enorme cespuglio.

      È una camelia giapponese, piantata qui nel 1801, una delle più vecchie d’Europa. È alta quasi nove metri. Per generazioni i giardinieri le costruirono ogni autunno una casa di legno. Nel 1905 la casa prese fuoco, con un gelo terribile. L’acqua dei pompieri formò un guscio di ghiaccio che protesse l’albero, e in primavera germogliò di nuovo.

      Dal 1992 ha la casa di vetro, che le scorre sopra su rotaie. Vieni a marzo, quando ringrazia tutti con decine di migliaia di fiori rossi.
  legends:
    title: Il pollice del re
    body: |
      Sulla ringhiera di ferro della Terrazza di Brühl, alta sul fiume, c’è una piccola ammaccatura ovale, lucidata da infinite dita. Ogni bambino di Dresda sa spiegarla. Un giorno Augusto il Forte si appoggiò qui ad ammirare il panorama, e premette distrattamente il pollice.

      Forte lo era davvero, e le collezioni statali conservano un ferro di cavallo che risulta spezzato dalle sue mani. I pettegolezzi fecero il resto. Una principessa prussiana gli attribuì trecentocinquantaquattro figli, anche se lui ne riconobbe solo nove. Il corpo giace a Cracovia, ma il cuore tornò a Dresda in una capsula d’argento. Si dice che riprenda a battere quando passa una bella donna.

      Quanto alla ringhiera, fu messa anni dopo la sua morte. Provaci il pollice lo stesso.
  language:
    title: Quando no vuol dire sì
    body: |
      Chiedi a Dresda se questo è il tram per la stazione, e forse sentirai qualcosa di molto simile a no. Sali. La parola è nu, e significa sì. Spesso la si fa risalire ai vicini slavi, dato che i cechi dicono ano. Un doppio nu nu indica un caloroso accordo.

      Il sassone è l’accento di cui gli altri tedeschi ridono più volentieri. Ammorbidisce ogni consonante dura, così che la cappa diventa gi e la pi diventa bi. Eppure Lutero prese la lingua scritta della corte sassone a modello per la sua Bibbia, e per un certo tempo passò per il tedesco migliore.

      In fatto di caffè resta imbattibile. Il Bliemchengaffee, caffè dei fiorellini, è così lungo che si vede il fiore dipinto sul fondo della tazza.
landmarks:
  frauenkirche:
    name: Frauenkirche
    teaser: Le pietre scure ricordano. Quelle chiare sono nuove.
    story: |
      Nel febbraio 1945 i bombardieri britannici e americani bruciarono Dresda, e morirono fino a venticinquemila persone. Questa cupola resse più di un giorno, poi crollò. Il cumulo restò qui quasi cinquant’anni. Nella ricostruzione, finita nel 2005, le pietre annerite furono inserite tra le nuove. Guarda la croce dorata. Viene dalla Gran Bretagna, opera di un orafo il cui padre volò in quell’incursione.
  zwinger:
    name: Zwinger
    teaser: Sembra una reggia, ma fu costruito per gli aranci e le feste.
    story: |
      Qui non ha mai abitato nessuno. Augusto il Forte voleva un’aranciera e uno scenario per le feste, e lo usò per le nozze del figlio nel 1719. Trova la porta sormontata dalla corona polacca, con quattro aquile d’oro. Ascolta l’orologio, che ha campane di porcellana di Meissen. Poi cerca la scala dietro il padiglione di fondo, che porta a una grotta nascosta piena di ninfe.
quiz:
  - ask: Che cosa ottenne Böttger al posto dell’oro?
    options: [La polvere da sparo, Il vetro rubino, Una tinta blu, La porcellana]
  - ask: Che cosa concesse il papa alla Sassonia nel 1491?
    options: [Lo zucchero, Il rum, Il burro, Le uova]
  - ask: Che cosa salvò la camelia di Pillnitz nel 1905?
    options: [Un acquazzone, Un guscio di ghiaccio, Un muro di pietra, Coperte bagnate]
  - ask: Che cosa avrebbe lasciato Augusto sulla Terrazza di Brühl?
    options: [L’impronta del pollice, Un ferro di cavallo, Una spada, Una lettera d’amore]
  - ask: Che cosa significa nu a Dresda?
    options: [Sì, "No", Forse, Presto]
say:
  Bliemchengaffee: Blìmscen-gafé
  Tschirnhaus: Cìrnaus
