name: Oslo
tagline: Tra il fiordo e la foresta
chapters:
  origins:
    title: Tre secoli sotto un altro nome
    body: |
      Per trecento anni Oslo è stata la periferia di sé stessa.

      Secondo le saghe la fondò Harald Hardrada dopo il 1040, e verso il 1300 divenne sede del re di Norvegia. Era di legno e bruciava di continuo. Dopo l'incendio del 1624 Cristiano IV, che regnava da Copenaghen, perse la pazienza. Mandò i cittadini dall'altra parte della baia, in una scacchiera di strade larghe sotto i cannoni di Akershus, e la chiamò Christiania. Il vecchio sito rimase al bestiame e ai poveri, che continuarono a chiamarlo Oslo.

      Con la Norvegia indipendente, il nome di un re danese cominciò a stare stretto, e nel 1925 la città si riprese il suo. Cristiano c'è ancora, a modo suo, come un enorme guanto di bronzo che indica il suolo.
  food:
    title: La colazione che fece il giro del mondo
    body: |
      Verso le undici e mezza, in una delle città più ricche del pianeta, dirigenti e autisti scartano qualche fetta di pane. È il matpakke, il pranzo al sacco, e deve molto a un medico scolastico.

      Dopo il 1920 Carl Schiøtz, che aveva misurato migliaia di bambini, bocciò i pasti caldi delle scuole. Al loro posto arrivò la colazione di Oslo, con latte, pane integrale, formaggio e una mela o una carota cruda. La copiarono perfino in Australia. I comuni senza soldi chiesero agli alunni di portarsi le stesse cose da casa.

      Non hanno più smesso. Le fette sono ancora aperte, spesso con il dolce formaggio bruno, e separate da foglietti di carta. Naturalmente quella carta ha una parola tutta sua, mellomleggspapir.
  hiddenGems:
    title: L'altro Vigeland
    body: |
      Tutti visitano il parco di sculture di Gustav Vigeland. Pochi salgono in metropolitana a Slemdal per conoscere suo fratello minore.

      Emanuel Vigeland vi costruì nel 1926 un'aula di mattoni, che doveva essere il suo museo. Poi murò le finestre e ne fece la propria tomba. Per una ventina d'anni coprì pareti e volta con un unico enorme affresco, Vita, affollato di corpi nudi che amano, partoriscono e muoiono. La luce è così fioca che all'inizio non vedi nulla. Poi affiorano piano. Anche un passo risuona per molti secondi, e i musicisti vengono qui a registrare.

      Le sue ceneri stanno in un'urna di pietra sopra la porta, e la porta è molto bassa. Così ogni visitatore esce inchinandosi a Emanuel. In vita gli capitò di rado.
  legends:
    title: La macina che galleggiò
    body: |
      Abbassa gli occhi su un tombino di Oslo. C'è un giovane seduto con tre frecce e una macina, e una donna distesa ai suoi piedi.

      È Hallvard, il patrono della città. Nel 1043, dice la leggenda, stava per attraversare a remi il fiordo di Drammen quando una donna incinta gli chiese aiuto. Tre uomini la inseguivano dandole della ladra. Lui la credette innocente e si offrì di pagare. Lo trafissero con le frecce e uccisero anche lei. Poi gli legarono al collo una macina e lo affondarono. Ma il corpo tornò a galla, con la pietra.

      Il suo reliquiario stava nell'antica cattedrale, oggi in rovina. Altre città hanno scelto un guerriero per il loro sigillo. Oslo ha scelto uno che difese una sconosciuta.
  language:
    title: Una lettera, due sponde
    body: |
      Chiedi a qualcuno di Oslo di dire la strada. Se senti gaten, probabilmente parli con l'ovest. Se senti gata, con l'est.

      Il confine tradizionale è l'Akerselva, il piccolo fiume che muoveva le fabbriche. A ovest vivevano funzionari e mercanti, la cui parlata nasceva dal danese scritto. A est gli operai, con le desinenze in a e l'abitudine di picchiare sulla prima sillaba, per cui la banana è bànnan. Avevano anche la elle spessa, fatta con un colpo di lingua, che i bambini perbene dovevano evitare.

      La distanza si è ridotta, e l'est ha novità da offrire. Lì i ragazzi giurano di dire la verità con un wolla, preso dall'arabo. Ormai lo senti su tutte e due le sponde.
landmarks:
  city-hall:
    name: Municipio di Oslo
    teaser: Il Nobel per la pace si consegna tra due blocchi di formaggio bruno.
    story: |
      Gli abitanti paragonano le due torri di mattoni a blocchi di formaggio bruno di capra. L'edificio aprì nel 1950, dopo che la guerra aveva fermato i lavori. Raggiungi il cortile verso la città, dove rilievi di legno dipinto raccontano i miti nordici. Poi entra nel salone coperto di affreschi. Ogni dieci dicembre qui si consegna il Nobel per la pace. Gli altri, a Stoccolma.
  akershus:
    name: Fortezza di Akershus
    teaser: Spesso assediata, mai espugnata da un esercito straniero.
    story: |
      Segui i bastioni e guarda come il castello domina il porto. Fu iniziato verso il 1300, e nessun assedio straniero lo prese mai. Cristiano IV aggiunse i tocchi rinascimentali, tra cui le torri snelle. Nel 1940 fu ceduto ai tedeschi senza combattere, e qui furono poi fucilati dei partigiani norvegesi. Un memoriale segna il punto, e un museo tra le mura racconta la loro storia.
  fram:
    name: La nave polare Fram
    teaser: Fu costruita per farsi stringere dai ghiacci.
    story: |
      L'edificio a punta è una tenda per una nave. Dentro, guarda lo scafo, tondo come una scodella. Fridtjof Nansen voleva una nave che il ghiaccio sollevasse invece di stritolarla, e nel 1893 la lasciò imprigionare apposta nell'Artico. Ne uscì intatta tre anni dopo. Roald Amundsen la portò poi a sud, sulla via del polo. Il suo nome significa avanti.
quiz:
  - ask: Come fu ribattezzata Oslo dopo l'incendio del 1624?
    options: [Christiania, Haraldsborg, Fredrikstad, Nidaros]
  - ask: Per chi fu ideata la colazione di Oslo?
    options: [Per i marinai, Per gli sciatori, Per gli scolari, Per i soldati]
  - ask: Perché ci si inchina uscendo dalla tomba di Emanuel Vigeland?
    options: [Lo chiede un custode, Per firmare un registro, Per suonare una campana, La porta è molto bassa]
  - ask: Che cosa tiene sant'Hallvard oltre a tre frecce?
    options: [Un remo, Una macina, Una chiave, Un pesce]
  - ask: Che cosa divide per tradizione i due accenti di Oslo?
    options: [Una ferrovia, Il parco reale, Le mura, Un fiume]
say:
  Schiøtz: Sciots
  Vigeland: Vìghelan
