name: Helsinki
tagline: Granito, aria di mare e una capitale su ordinazione
chapters:
  origins:
    title: La città che nessuno voleva
    body: |
      I primi abitanti di Helsinki ci andarono per forza. Nel 1550 il re svedese Gustavo Vasa voleva un porto rivale di Tallinn, e ordinò ai mercanti di altre città di trasferirsi. Loro supplicavano di tornare a casa. Il fondale era basso, i commerci non arrivavano, e nel 1710 la peste uccise la maggior parte dei rimasti.

      Poi la Russia tolse la Finlandia alla Svezia. Per lo zar Alessandro I la vecchia capitale, Turku, era troppo vicina a Stoccolma, e nel 1812 promosse questa cittadina, appena bruciata per un quarto.

      A ricostruirla fu un tedesco, Carl Ludvig Engel, che la riempì di colonne e intonaci chiari. La fece così simile a San Pietroburgo che Hollywood, esclusa dalla Russia durante la guerra fredda, veniva a girare qui.
  food:
    title: Il trito del maresciallo
    body: |
      Prendi agnello, aringa salata, cipolla e aglio. Trita tutto e cuoci per ore, finché non diventa marrone e sembra un errore. È il vorschmack, e Helsinki lo serve sulle sue tovaglie migliori.

      Il merito è del maresciallo Mannerheim, comandante della Finlandia in guerra e poi presidente. Si racconta che lo scoprì da ufficiale dello zar, forse a Varsavia, dove era di casa nelle cucine ebraiche. Lo mangiava al Savoy, un ristorante sopra l'Esplanade disegnato da Aino e Alvar Aalto nel 1937. Arriva con barbabietole, cetrioli sottaceto e panna acida.

      Accanto c'è la sua acquavite personale, gelata e versata fino a gonfiarsi sopra l'orlo. Devi sollevarla senza perderne una goccia. Con la seconda, nessuno ci conta.
  hiddenGems:
    title: Una passerella per l'isola delle Pecore
    body: |
      Una delle isole di Helsinki si raggiunge a piedi, senza ponte. Un sentiero di legno si infila tra canne più alte di te, e in pochi minuti la città si riduce a un fruscio.

      È la baia della Città Vecchia, alla foce del Vantaa, dove Helsinki fu fondata. Il fango che la rovinò come porto si è rivelato perfetto per gli uccelli, e ne sono state viste circa trecento specie. Ascolta i basettini, che tintinnano come campanelli.

      Le assi finiscono a Lammassaari, l'isola delle Pecore. Una società operaia di astemi ne fece la sua villeggiatura più di un secolo fa, lasciando un salone di tronchi tra i pini. Intorno, capanne poco più grandi di un letto. Sali sulla torretta e voltati verso la capitale.
  legends:
    title: L'ufficiale arrivato con i mattoni
    body: |
      Quasi tutti i fantasmi restano dove sono morti. Quello del Teatro Alessandro, dicono, fu consegnato con il materiale edile.

      Nel 1854, durante la guerra di Crimea, britannici e francesi distrussero la fortezza russa di Bomarsund, nelle isole Åland. I mattoni erano troppo buoni per sprecarli, e molti partirono per Helsinki. Alcuni, si racconta, finirono in un teatrino dorato sul Bulevardi, costruito nel 1879 per la guarnigione russa. Con loro arrivò un ufficiale caduto. Il personale ha parlato di passi, di porte che si aprono da sole e di una figura in uniforme.

      Per più di settant'anni gli tennero compagnia l'opera e il balletto nazionali. Quando traslocarono, nel 1993, ci si chiese se li avrebbe seguiti. A quanto pare preferisce i vecchi mattoni.
  language:
    title: Non chiamarla mai Hesa
    body: |
      Helsinki ha due soprannomi, e uno ti tradisce. Chi viene dalla campagna dice Hesa. Chi è nato qui dice Stadi, dalla parola svedese per città.

      È un indizio sul gergo locale. Intorno al 1900, famiglie di lingua finlandese e svedese si stipavano negli stessi caseggiati di Kallio e Sörnäinen, con i soldati russi in fondo alla strada. I bambini dovevano pur giocare insieme. Così presero la grammatica finlandese e la riempirono di prestiti, finché un provinciale faticava a seguirli. Capire è snaijata, dal russo. Il tram è spora, dallo svedese.

      I maestri lo detestavano. Oggi ha un dizionario di oltre mille pagine e un'associazione che lo difende. Ci hanno tradotto perfino Paperino.
landmarks:
  cathedral:
    name: Cattedrale di Helsinki
    teaser: Dodici apostoli sul tetto e uno zar ai piedi della scalinata.
    story: |
      Engel progettò questa chiesa bianca con una sola cupola, ma morì prima che fosse finita, nel 1852. Il successore aggiunse le quattro piccole e dodici apostoli di zinco. Sali i gradini e voltati. La statua nella piazza è lo zar Alessandro II, che ampliò l'autonomia finlandese. Quando un altro zar cominciò a toglierla, la gente protestò coprendo di fiori questo monumento.
  rock-church:
    name: Chiesa di Temppeliaukio
    teaser: Per costruire questa chiesa cominciarono dalla dinamite.
    story: |
      Da fuori c'è poco più di un dosso di granito e una cupola bassa. Gli architetti, i fratelli Timo e Tuomo Suomalainen, scavarono la chiesa nella roccia viva, e fu inaugurata nel 1969. Cerca i segni delle trivelle, lasciati apposta. Le pareti grezze ne fanno una splendida sala da concerto. Poi guarda il soffitto, una grande spirale di rame sospesa su un anello di luce.
  havis-amanda:
    name: Havis Amanda
    teaser: Fu uno scandalo, ora riceve un berretto ogni primavera.
    story: |
      È appena uscita dal mare e si guarda indietro, mentre quattro leoni marini spruzzano acqua. Ville Vallgren la modellò a Parigi, e all'inaugurazione, nel 1908, molti la trovarono scandalosamente nuda e troppo francese. Oggi Helsinki la chiama Manta. La vigilia del Primo maggio gli studenti la lavano e le mettono un berretto bianco, e comincia la festa.
quiz:
  - ask: Con quale porto doveva rivaleggiare Helsinki?
    options: [Tallinn, Riga, Stoccolma, Lubecca]
  - ask: Che cosa si trita con l'agnello nel vorschmack?
    options: [Aringa salata, Renna, Funghi, Gamberi di fiume]
  - ask: Chi fece di Lammassaari la sua villeggiatura?
    options: [La famiglia dello zar, Una società di astemi, Un circolo velico, Un gruppo di pittori]
  - ask: Come sarebbe arrivato il fantasma nel teatro?
    options: [In un pianoforte, In un baule di costumi, Con i mattoni, Con un balletto in tournée]
  - ask: Come chiama Helsinki chi ci è nato?
    options: [Hesa, Spora, Manta, Stadi]
say:
  snaijata: snàiata
