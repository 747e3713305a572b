name: Ginevra
tagline: Una piccola repubblica con il mondo intero in visita
chapters:
  origins:
    title: Doveva fermarsi una notte sola
    body: |
      Nel 1536 una guerra costrinse un giovane studioso francese a deviare per Ginevra. La città aveva appena cacciato il suo vescovo. Un predicatore, Guillaume Farel, andò alla locanda e minacciò il viaggiatore della maledizione divina se non fosse rimasto ad aiutarlo. Giovanni Calvino, terrorizzato, disfece i bagagli.

      Fu espulso, e nel 1541 lo pregarono di tornare. La sua Ginevra era severa. Il ballo era punito, e il dissidente Michele Serveto finì sul rogo. Ma accolse anche migliaia di profughi protestanti, tra cui stampatori, banchieri e fini artigiani.

      Le regole condannavano i gioielli, con gran danno degli orafi. Un orologio invece era utile, e ti faceva arrivare puntuale al sermone. Così cambiarono mestiere. Ecco come una campagna contro il lusso contribuì a fondarne una capitale.
  food:
    title: La minestra come arma
    body: |
      Nella notte più lunga del 1602, secondo il vecchio calendario, i soldati del duca di Savoia si avvicinarono a Ginevra con scale dipinte di nero. Avevano già scavalcato le mura quando scattò l’allarme. I cittadini combatterono in camicia da notte, e vinsero.

      Si racconta che Catherine Royaume, madre di molti figli, prese una marmitta di minestrone bollente e la rovesciò in testa a un savoiardo. Ogni dicembre, alla festa dell’Escalade, la città si mangia il corpo del reato. I pasticcieri vendono marmitte di cioccolato, con lo stemma di Ginevra e piene di verdure di marzapane.

      C’è una procedura. Il più anziano e il più giovane dei presenti uniscono le mani sopra la pentola. Dichiarano, così periscano i nemici della Repubblica! Poi la fanno a pezzi.
  hiddenGems:
    title: L’albero impiegato statale
    body: |
      Dietro il municipio c’è una terrazza chiamata La Treille, con una lunghissima panchina verde e un filare di ippocastani. Uno di loro lavora per il governo.

      Dal 1818 il sautier, segretario del parlamento ginevrino, ha il dovere di tenere d’occhio l’ippocastano ufficiale. Verso la fine dell’inverno le ispezioni si infittiscono. Quando la prima foglia esce dalla gemma, la data viene annotata su una pergamena, si avvisa la stampa, ed è primavera. Diversi alberi si sono succeduti nella carica.

      Quella che era una simpatica abitudine è diventata una delle serie di osservazioni più lunghe del suo genere. All’inizio la foglia spuntava spesso in aprile. Di recente è spuntata a febbraio, e una volta a fine dicembre.
  legends:
    title: I sassi del gigante
    body: |
      Due massi grigi spuntano dalla rada, vicino alla riva di Eaux-Vives. Sono le Pierres du Niton, e il nome viene spesso fatto risalire a Nettuno. Una storia dice che li lanciò il gigante Gargantua, giocando a rimbalzello sul lago. Un’altra sostiene che lì sopra si facessero sacrifici, e indica un incavo quadrato nella pietra.

      La verità è quasi altrettanto grossa. Sono granito del massiccio del Monte Bianco, arrivato fin qui in groppa a un ghiacciaio.

      Nell’Ottocento l’ingegnere Guillaume-Henri Dufour fissò un segnale su uno dei due, che divenne il punto di partenza per misurare le altitudini svizzere. Quando si scoprì che era circa tre metri più basso del previsto, tutte le montagne del paese dovettero accorciarsi.
  language:
    title: Sessantotto strofe e uno straccio
    body: |
      Il francese di Ginevra somiglia a quello di Parigi, finché non cominci a contare. Settanta è septante e novanta è nonante, senza calcoli a mente. Un sacchetto di plastica è un cornet, e lo straccio per i pavimenti una panosse. Il vero ginevrino apre le esclamazioni con de bleu, educato travestimento del nome di Dio.

      Sotto c’è una lingua più antica, il francoprovenzale, che la città parlò per secoli. Sopravvive nell’inno, Cé qu’è lainô, colui che sta lassù. Ha sessantotto strofe, e i tifosi dell’hockey urlano la prima all’inizio delle partite.

      Il resto della Svizzera ha contribuito con una parola sua. Una Genferei è una lite o un pasticcio così elaborato che solo Ginevra poteva produrlo. Ha avuto perfino un premio annuale.
landmarks:
  jet-deau:
    name: Jet d’Eau
    teaser: L’emblema di Ginevra nacque come valvola di sicurezza.
    story: |
      Nel 1886 l’acqua in pressione muoveva le macchine dei laboratori di Ginevra. La sera, quando tutti si fermavano, l’eccesso doveva pur andare da qualche parte, e andò in su. Piacque tanto che lo spostarono qui, nel lago. Oggi sale a centoquaranta metri. Segui uno sbuffo di schiuma dall’alto in basso. Se ti inoltri sul molo, tieni d’occhio il vento.
  st-pierre-cathedral:
    name: Cattedrale di San Pietro
    teaser: Cerca la sedia più scomoda della Riforma.
    story: |
      Dietro il portico classico c’è una cattedrale medievale, spogliata di altari e dipinti nel 1535. Calvino predicò qui per oltre vent’anni, e la sua stretta sedia di legno è ancora nella navata. Per uno shock, entra nella cappella dei Maccabei, ridipinta di ogni colore nell’Ottocento. Sotto i tuoi piedi sono emerse chiese più antiche e la tomba di un capo celtico.
quiz:
  - ask: A quale mestiere passarono gli orafi di Ginevra?
    options: [Alla stampa, Alle campane, All’orologeria, Al cioccolato]
  - ask: Che cosa c’è nella marmitta di cioccolato dell’Escalade?
    options: [Monete d’oro, Verdure di marzapane, Marroni canditi, Soldatini]
  - ask: Che cosa annuncia l’ippocastano ufficiale?
    options: [La vendemmia, Le elezioni, La prima gelata, L’arrivo della primavera]
  - ask: Che cosa si misura a partire dalle Pierres du Niton?
    options: [Le altitudini svizzere, L’ora ufficiale, Il confine francese, Le distanze stradali]
  - ask: Che cos’è una panosse?
    options: [Uno straccio, Un panino, Una barca a remi, Un vento freddo]
say:
  sautier: sotié
  Royaume: Ruaiòm
  Genferei: Ghenferài
