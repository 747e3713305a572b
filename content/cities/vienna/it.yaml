name: Vienna
tagline: Capitale di un impero, con il tempo per un caffè
chapters:
  origins:
    title: Le mura diventate passeggiata
    body: |
      Per quasi tutta la vita Vienna si è aspettata un attacco. Nacque come Vindobona, un campo romano a guardia del Danubio. Le sue mura medievali furono pagate in parte con il riscatto di Riccardo Cuor di Leone. Gli ottomani la assediarono nel 1529 e nel 1683, ed entrambe le volte resistette.

      Nel XIX secolo le difese erano ormai solo un corsetto. Così, poco prima del Natale 1857, il giovane imperatore Francesco Giuseppe ordinò di abbatterle. Al loro posto arrivò la Ringstrasse, dove ogni edificio indossa un costume. Il Parlamento è greco, per la democrazia. Il municipio è gotico, per l'orgoglio civico. L'università è rinascimentale, per il sapere.

      Era il palcoscenico di un impero di cinquanta milioni di persone. L'impero uscì di scena nel 1918, e i viennesi si tennero i fondali.
  food:
    title: Il caso del secondo strato
    body: |
      Una volta Vienna finì in tribunale per una marmellata. Tutto comincia nel 1832, quando un apprendista di sedici anni, Franz Sacher, avrebbe sostituito il cuoco malato del principe Metternich. Preparò una torta al cioccolato con confettura di albicocche sotto una glassa liscia e scura.

      Il figlio Eduard la perfezionò mentre imparava il mestiere da Demel, pasticciere di corte, e poi fondò l'hotel Sacher. Così entrambe le case rivendicarono l'originale. Gli avvocati litigarono per anni, e si ascoltarono testimoni per stabilire se la torta andasse tagliata a metà per un secondo strato di confettura.

      La pace arrivò nel 1963. L'albergo ottenne la parola originale e un sigillo rotondo di cioccolato, Demel uno triangolare. Li separano pochi passi, e un giudice giusto sente entrambe le parti.
  hiddenGems:
    title: Lillà per una tomba senza nome
    body: |
      Accanto a un'autostrada del terzo distretto, un portale di mattoni si apre su un giardino lasciato al tempo. È il cimitero di Sankt Marx, chiuso alle sepolture nel 1874. L'edera si arrampica sugli angeli di pietra, e in primavera i viali spariscono sotto i lillà.

      Mozart fu portato qui nel dicembre 1791. Ebbe una sepoltura ordinaria, secondo le usanze parsimoniose dell'epoca, senza lapide, e quando la vedova venne a cercarlo nessuno seppe indicarle il punto. Più tardi si eresse un monumento in un luogo probabile, poi trasferito al Cimitero centrale.

      Allora un custode ne compose un altro con gli avanzi di altre tombe. Trovò una colonna spezzata e un angelo afflitto. L'angelo si porta una mano alla testa, come se cercasse di ricordare.
  legends:
    title: Una notte nella fossa
    body: |
      Nel 1679, anno di peste, dice la leggenda, uno zampognaro di nome Augustin uscì ubriaco fradicio dall'osteria e si addormentò per strada. Gli uomini che raccoglievano i morti lo presero per uno dei tanti. Lo portarono fuori dalle mura e lo rovesciarono in una fossa, con la zampogna e tutto.

      Si svegliò tra i cadaveri e non riusciva a uscire. Così fece l'unica cosa che sapeva fare, e suonò finché arrivò qualcuno. Non si ammalò nemmeno, e i viennesi ne danno il merito al vino.

      La vecchia locanda Griechenbeisl lo vanta tra i clienti, e all'ingresso la sua figura siede sotto una grata. I bambini cantano la sua canzone, O du lieber Augustin, su un motivo allegro. Il ritornello dice che tutto è perduto. Vienna non ci vede alcuna contraddizione.
  language:
    title: Ventitré parole protette
    body: |
      Quando l'Austria entrò nell'Unione europea, nel 1995, si portò dietro la lista della spesa. Un protocollo del trattato tutela ventitré parole austriache, e parlano tutte di cibo. Così la patata può restare Erdapfel, mela di terra, e il pomodoro Paradeiser, frutto del paradiso.

      Il viennese è la dispensa di un impero perduto. Powidl, la confettura di prugne, arrivò con le cuoche boeme. Marille, l'albicocca, ha radici italiane. La crespella chiamata Palatschinke viaggiò dalla Romania attraverso l'Ungheria e, con sorpresa dei turisti tedeschi, che ci sentono Schinken, non contiene prosciutto.

      La cucina fornisce perfino una filosofia. Quando una cosa li lascia indifferenti, i viennesi dicono das ist mir Powidl. Per me è tutta confettura di prugne.
landmarks:
  st-stephens-cathedral:
    name: Duomo di Santo Stefano
    teaser: Una torre punta al cielo. L'altra ha rinunciato.
    story: |
      La torre sud, chiamata con affetto Steffl, sale per circa centotrentasei metri. La gemella a nord non fu mai finita e porta un cappellino. In mezzo corre lo zigzag delle tegole smaltate, rifatte dopo un incendio nel 1945. A destra del portale principale, cerca una O e un cinque incisi nella pietra. Erano un segno della resistenza austriaca.
  secession:
    name: Palazzo della Secessione
    teaser: Ai viennesi bastò un'occhiata per chiamarlo il cavolo d'oro.
    story: |
      Gustav Klimt e i suoi amici lasciarono l'associazione ufficiale degli artisti, e nel 1898 aprirono questa sede tutta loro. Joseph Maria Olbrich la coronò con una sfera di foglie d'alloro dorate. Il motto sopra la porta chiede per ogni tempo la sua arte, e per l'arte la sua libertà. Ora abbassa lo sguardo sui grandi vasi accanto alla scala. Viaggiano su tartarughe.
  schonbrunn-palace:
    name: Castello di Schönbrunn
    teaser: Una casa per l'estate con più di millequattrocento stanze.
    story: |
      Il nome significa bella fonte, da una sorgente trovata nella riserva di caccia imperiale. Maria Teresa, madre di sedici figli, ne fece la sua residenza estiva, e qui Mozart suonò per lei a sei anni. Il giallo dei muri fu copiato su stazioni e uffici di tutto l'impero. Gira sul lato del giardino e guarda la collina. Quella fila di archi è la Gloriette.
quiz:
  - ask: Il riscatto di chi contribuì a pagare le mura medievali?
    options: [Marco Polo, Riccardo Cuor di Leone, San Luigi, Federico Barbarossa]
  - ask: Quale confettura c'è nella torta Sacher?
    options: [Di ciliegie, Di prugne, Di albicocche, Di lamponi]
  - ask: Quale compositore fu sepolto nel cimitero di Sankt Marx?
    options: [Mozart, Haydn, Schubert, Mahler]
  - ask: Che cosa suonò Augustin nella fossa?
    options: [Il violino, La cetra, La tromba, La zampogna]
  - ask: Che cos'è un Paradeiser?
    options: [Una patata, Una crespella, Un pomodoro, Un'albicocca]
say:
  Paradeiser: Paradàiser
  Palatschinke: Palacinche
  Schinken: Scinchen
