name: Bilbao
tagline: Forgiata nel ferro, rinata nel titanio
chapters:
  origins:
    title: Dal ferro al titanio
    body: |
      Shakespeare aveva una parola per una buona spada. La chiamava bilbo, dal porto che spediva il ferro migliore. Diego López de Haro lo aveva fondato nel 1300, in fondo all'estuario del Nervión, dove le navi caricavano al sicuro la lana castigliana. I primi vicoli si chiamano ancora le Sette Strade.

      Nell'Ottocento il minerale rosso dei monti riempì Bilbao di altiforni, cantieri e banche. Poi l'industria crollò. Nell'agosto del 1983, nel pieno delle feste, un'alluvione seppellì nel fango la città vecchia.

      La città lo spalò via e andò avanti. Ripulì il fiume, scavò una metropolitana e nel 1997 aprì il Guggenheim sui moli abbandonati. Bilbao era di nuovo famosa per un metallo.
  food:
    title: Troppo baccalà
    body: |
      Si racconta che nel 1835 un mercante di Bilbao, Gurtubay, ordinò cento o centoventi baccalà. Il fornitore scambiò la o per uno zero e gliene mandò più di un milione. Poi i carlisti assediarono la città, e lui fu l'unico ad avere cibo da vendere.

      Vero o no, Bilbao ha imparato a fare meraviglie con il baccalà. Alla biscaglina arriva in una salsa rossa di peperoni choriceros secchi. Al pil pil vuole soltanto olio d'oliva, aglio e un po' di peperoncino.

      Il segreto sta nel polso. Il cuoco muove il tegame in cerchi lenti, finché la gelatina della pelle trasforma l'olio in una crema dorata. Il nome, dicono, è il suono delle bollicine.
  hiddenGems:
    title: Il monte che faceva da frigorifero
    body: |
      Puoi lasciare il centro di Bilbao a piedi dopo colazione e trovarti tra i cavalli al pascolo prima di pranzo. Il monte è il Pagasarri, el Paga per gli amici. Non arriva a settecento metri, e il suo nome basco significa folto di faggi.

      Poco sotto la cima, cerca dei pozzi profondi rivestiti di pietra. Sono le neveras, gli antichi frigoriferi della città. Dal Seicento venivano riempiti di neve, ben pressata tra strati di vegetazione. D'estate si portava giù il ghiaccio per rinfrescare le bevande e calmare le febbri.

      La neve non serve più, ma l'abitudine di salire è rimasta. Ogni dicembre migliaia di persone vanno su insieme, soprattutto per ammirare la città che hanno appena lasciato.
  legends:
    title: Il ragazzo e i leoni
    body: |
      Perché i calciatori di Bilbao sono detti leoni? La risposta è nella Cappadocia romana, con un giovane pastore cristiano di nome Mamés. Secondo la leggenda fu gettato ai leoni per la sua fede, e le belve si accucciarono docili ai suoi piedi.

      La sua fama viaggiò lungo le vie dei pellegrini, e gli fu dedicato un eremo alle porte di Bilbao. Nel 1913 l'Athletic Club costruì lì accanto il suo campo e ne ereditò il nome, San Mamés, leoni compresi.

      La devozione ha solo cambiato oggetto. I tifosi chiamano lo stadio la Cattedrale. Il club schiera solo giocatori nati o cresciuti in terra basca, e non è mai retrocesso. E le squadre ospiti per la prima volta portano fiori al busto di Pichichi, il goleador delle origini.
  language:
    title: Una serata nel buco
    body: |
      Bilbao ha fama di spaccona, perciò il suo soprannome stupisce per modestia. El Botxo significa il buco, ed è così che la città appare dai monti. La pioggerella che lo riempie è il sirimiri.

      Qui i più parlano uno spagnolo condito di basco, lingua senza parenti vivi conosciuti. Passa una sera nei bar e ne imparerai un po'. Gli amici ti accolgono con aupa e ti salutano con agur. Una birra piccolissima è uno zurito. Un bicchierino di vino è un txikito, e chi va di bar in bar a berne cantando fa parte dei txikiteros.

      Anche la spacconata ha la sua parola, bilbainada. Eccone una classica. Chiedi agua de Bilbao, acqua di Bilbao, e ti serviranno champagne.
landmarks:
  guggenheim:
    name: Museo Guggenheim
    teaser: Una nave, un pesce o un fiore, con un enorme cucciolo di guardia.
    story: |
      Frank Gehry ha avvolto questo museo in circa trentatremila lastre di titanio, più sottili di una moneta. Guardale passare dall'argento all'oro mentre corrono le nuvole. Sul fiume aspetta Maman, il ragno gigante di Louise Bourgeois. Davanti siede Puppy, il terrier di fiori veri di Jeff Koons. Qui si dice per scherzo che l'edificio sia soltanto la sua cuccia.
  azkuna-zentroa:
    name: Azkuna Zentroa
    teaser: Un vecchio magazzino del vino dove i nuotatori ti passano sopra la testa.
    story: |
      Questi muri di mattoni custodivano il vino di Bilbao. Ricardo Bastida finì il magazzino nel 1909, e un secolo dopo Philippe Starck ne ha reinventato l'interno. Entra nell'atrio in penombra e gira tra le quarantatré colonne, tutte diverse, dal marmo alla terracotta smaltata. Poi guarda in alto. Quelle ombre che fluttuano sono persone in una piscina dal fondo di vetro.
quiz:
  - ask: Che cos'era un bilbo per Shakespeare?
    options: [Una nave, Una moneta, Un cappello, Una spada]
  - ask: Che cosa lega la salsa pil pil?
    options: [La farina, Il tuorlo, La gelatina del baccalà, Le mandorle tritate]
  - ask: Che cosa si conservava nei pozzi del Pagasarri?
    options: [Polvere da sparo, Neve, Vino, Carbone]
  - ask: Quali animali risparmiarono san Mamés, nella leggenda?
    options: [Leoni, Lupi, Orsi, Tori]
  - ask: Che cosa significa il soprannome El Botxo?
    options: [L'incudine, Il buco, La barca, Il berretto]
say:
  Botxo: Bocio
  txikito: cichito
  txikiteros: cichiteros
