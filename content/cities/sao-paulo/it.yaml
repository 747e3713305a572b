name: San Paolo
tagline: Il mondo intero, fermo nello stesso ingorgo
chapters:
  origins:
    title: Una scuola sfuggita di mano
    body: |
      La più grande città del Sudamerica cominciò come una capanna di fango con dentro una classe. Alcuni gesuiti salirono dalla costa e, con l’aiuto del capo Tibiriçá, aprirono un collegio il venticinque gennaio 1554, festa della conversione di san Paolo.

      Il luogo aveva una stranezza. Il suo fiume, il Tietê, nasce vicino al mare ma scorre verso l’interno. Così il borgo guardò all’entroterra, e per generazioni visse di spedizioni che cercavano oro e rendevano schiavi gli indigeni. Restò povero. Ancora nel 1872 aveva circa trentamila abitanti.

      Poi arrivarono il caffè, una ferrovia per Santos e treni carichi di italiani, giapponesi, siriani e libanesi. In sessant’anni erano un milione. Il collegio è stato ricostruito, e si fa una certa fatica a trovarlo.
  food:
    title: Aria fritta e canna da zucchero
    body: |
      Quasi ogni mattina, da qualche parte a San Paolo, una strada è chiusa per il mercato. Supera le papaie e vai fino in fondo, dove c’è l’olio. Lì trovi il pastel, una busta di pasta piena di bolle, grande come un tascabile, con dentro formaggio o cuori di palma.

      Molto spesso a friggerlo è una famiglia di origine giapponese. La prima nave, la Kasato Maru, arrivò nel 1908, e oggi la città ha una delle maggiori comunità giapponesi fuori dal Giappone. Di solito si racconta che adattarono l’involtino cinese e aprirono bottega durante la seconda guerra mondiale, quando era più sicuro passare per cinesi.

      Bevici insieme succo di canna, spremuto al momento. E prima mordi un angolo. Il vapore all’interno ha fatto male a molti.
  hiddenGems:
    title: A spasso sul Lombricone
    body: |
      Nel 1971 un sindaco nominato dalla dittatura inaugurò in pieno centro una sopraelevata lunga più di tre chilometri. In certi punti passa a cinque metri dalle camere da letto. Rovinò un bel viale, e fu subito soprannominata Minhocão, il lombricone.

      Perché i residenti dormissero, fu chiusa al traffico di notte e poi nei fine settimana. Il seguito non l’aveva previsto nessuno. La gente salì le rampe con cani, skateboard, sdraio e griglie. Gli artisti coprirono i muri ciechi dei palazzi con murales alti dieci piani. Una compagnia teatrale ha recitato dalle sue finestre, con il pubblico seduto in corsia di sorpasso.

      Da anni la città discute se demolirla. Intanto San Paolo non ha una spiaggia, e la domenica si accontenta di questa.
  legends:
    title: Tre colpi per Chaguinhas
    body: |
      Tutti conoscono Liberdade per le lanterne rosse e i ramen. Prima, qui c’era la forca. Nel 1821 vi portarono un caporale nero, Francisco José das Chagas, che aveva guidato un ammutinamento dopo anni senza paga.

      La corda si spezzò. Lo impiccarono di nuovo, e si spezzò ancora. La folla vide la mano di Dio e cominciò a gridare liberdade, libertà. Le autorità lo uccisero lo stesso. Quel grido, dice la leggenda, diede il nome al quartiere, e né vento né pioggia spensero le candele accese per lui quella notte.

      La Chiesa non ha mai fatto santo Chaguinhas, ma la città sì. In fondo a un vicolo, nella minuscola cappella degli Afflitti, c’è la porta di legno dietro cui avrebbe atteso. La gente infila un biglietto e bussa tre volte.
  language:
    title: L’arte di parlare sbagliato
    body: |
      Un secolo fa in queste strade si sentiva tanto italiano quanto portoghese, e non è mai andato via del tutto. I paulistani cantano le frasi, arrotano la erre e chiamano tutti meu, mio. Gli altri brasiliani sostengono che ordinino una birre e due frittella, con i plurali al posto sbagliato.

      Quella voce ha avuto il suo poeta. Adoniran Barbosa, figlio di emigrati veneti, portava il farfallino e scriveva samba nella grammatica sgangherata dei muratori. Nóis fumo, cantava, qualcosa come noi andassimo. Diceva che a parlare sbagliato bisogna essere capaci.

      Vai in un locale di samba del Bixiga e aspetta Trem das Onze. Parla di un uomo che non può restare, perché perderebbe il treno delle undici e sua madre non dormirebbe. Tutti cantano, e nessuno se ne va.
landmarks:
  masp:
    name: Museo d’arte di San Paolo
    teaser: Il museo sta sospeso in aria per non rovinare un panorama.
    story: |
      Il terreno aveva una condizione, non coprire mai la vista. Così Lina Bo Bardi sollevò l’intera galleria su quattro gambe, oggi rosse, lasciando un vuoto di oltre settanta metri. La città lo usa per mercatini e proteste. Di sopra i quadri poggiano su lastre di vetro, con la didascalia sul retro. Devi farti un’idea prima di sapere di chi sono.
  copan:
    name: Edificio Copan
    teaser: Un’onda di cemento con un codice postale tutto suo.
    story: |
      Allontanati finché vedi la curva, simile alla tilde di São Paulo. Oscar Niemeyer la disegnò negli anni Cinquanta. Dietro quei lunghi frangisole ci sono più di millecento appartamenti, dal monolocale alla quasi reggia, e circa cinquemila persone. Attraversa la galleria di negozi al piano terra, dove il pavimento segue la pendenza, e prendi un caffè con i vicini.
quiz:
  - ask: Che cosa fondarono i gesuiti nel 1554?
    options: [Un forte, Un collegio, Uno zuccherificio, Una miniera d’oro]
  - ask: Che cosa si beve con il pastel?
    options: [Succo di canna, Tè verde, Acqua di cocco, Caffè nero]
  - ask: Che cos’è il Minhocão?
    options: [Una linea del metrò, Un fiume interrato, Una sopraelevata, Un carro di carnevale]
  - ask: Che cosa accadde all’impiccagione di Chaguinhas?
    options: [Il boia fuggì, La corda si spezzò, Arrivò la grazia, Il sole si oscurò]
  - ask: Perché l’uomo della canzone di Adoniran Barbosa non può restare?
    options: [Lavora all’alba, Non ha soldi, Arriva un temporale, Perderebbe il treno]
say:
  Minhocão: Mignocàun
  Chaguinhas: Sciaghignas
  Bixiga: Bisciga
