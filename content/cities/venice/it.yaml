name: Venezia
tagline: La città che ebbe il mare per mura
chapters:
  origins:
    title: Il fossato deve restare bagnato
    body: |
      Venezia non ha mai avuto bisogno di mura. La fondarono dei profughi, fuggiti sui banchi di fango quando gli Unni e poi i Longobardi invasero la terraferma. La laguna era troppo profonda per gli eserciti e troppo bassa per le navi forestiere. Se arrivava un nemico, i veneziani toglievano i pali che segnavano i canali.

      La loro grande paura era dunque la terra asciutta. I fiumi riversavano limo in laguna, e altri porti di questa costa erano già diventati campi. Nel 1501 la Repubblica istituì un magistrato alle acque, che nel corso di generazioni spostò i fiumi. Il Brenta e il Sile furono deviati verso il mare.

      Quella distesa selvaggia di aironi e barene è costruita con la stessa cura di un palazzo sul Canal Grande.
  food:
    title: Un naufragio sul crostino
    body: |
      Nel 1432 il mercante veneziano Pietro Querini approdò nel mare sbagliato. Le tempeste avevano distrutto il suo carico di vino di Creta, e la scialuppa andò alla deriva fino a Røst, nella Norvegia artica. I pescatori ospitarono i superstiti fino a primavera. Lui notò che seccavano il merluzzo al vento finché era duro come legno, e ripartì con sessanta pezzi.

      Venezia lo onora come padre del baccalà mantecato. Il pesce si ammolla per giorni, poi si monta con l'olio in una nuvola bianca e si spalma su pane o polenta.

      Si mangia in piedi verso sera, in una piccola osteria detta bacaro, con un bicchierino di vino detto ombra. Poi si passa all'osteria successiva.
  hiddenGems:
    title: Il cagnolino bianco
    body: |
      I marinai e i mercanti venuti dalla Dalmazia avevano la loro confraternita a Castello, lungo un rio tranquillo. È la Scuola di San Giorgio degli Schiavoni, e il suo pianterreno è poco più grande di un salotto.

      Dal 1502 Vittore Carpaccio la riempì di storie. San Giorgio carica un drago, su un terreno cosparso di avanzi. San Girolamo porta un leone in convento, e i monaci scappano come piccioni spaventati.

      Lascia per ultima la scena dello studio. Sant'Agostino sta scrivendo a Girolamo, quando una luce alla finestra gli annuncia che l'amico è appena morto. La penna si ferma a mezz'aria. Sul pavimento nudo siede un cagnolino bianco e arruffato, e anche lui ha sentito qualcosa.
  legends:
    title: Un santo sotto i cavoli
    body: |
      Ogni grande città aveva bisogno di un grande santo, e Venezia aveva solo Teodoro. Così nell'anno 828, si racconta, due mercanti di nome Buono e Rustico andarono a fare spese ad Alessandria.

      Convinsero i custodi della tomba di san Marco a cedere il corpo, lo misero in una cesta e lo coprirono di carne di maiale e foglie di cavolo. I doganieri musulmani diedero un'occhiata e lo lasciarono passare. Al ritorno, il santo stesso svegliò l'equipaggio e salvò la nave dagli scogli.

      Non era un furto, aggiungevano i veneziani, perché un angelo aveva promesso a Marco che avrebbe riposato nella loro laguna. Ne furono così fieri da metterlo in mosaico sulla facciata della basilica. Cerca i funzionari che si ritraggono disgustati.
  language:
    title: Schiavo vostro
    body: |
      Un po' di veneziano lo parli già. Un cittadino cortese della Repubblica ti salutava con s'ciavo vostro, sono vostro schiavo. Secoli d'uso lo hanno consumato fino a ciao. La città ha dato al mondo anche il lido, la regata e il ghetto, che prende il nome da una vecchia fonderia.

      In casa propria, il veneziano ha una parola sua per tutto. Una via è una calle, e una piazza è un campo. Solo San Marco ha diritto a chiamarsi piazza. I nomi sono dipinti su rettangoli bianchi detti nizioleti, lenzuolini.

      Perfino i santi si stringono. Giovanni e Paolo si sono fusi in un uomo solo, Zanipolo. E se cerchi i santi Ermagora e Fortunato, scendi dal vaporetto a San Marcuola.
landmarks:
  doges-palace:
    name: Palazzo Ducale
    teaser: Una sede di governo che sembra costruita a testa in giù.
    story: |
      Il muro pesante sta sopra e il merletto sotto. Altri sovrani vivevano in fortezze, ma Venezia voleva mostrarti che non aveva nulla da temere. Ora mettiti sul lato verso la biblioteca e scorri la loggia superiore. Due colonne sono più rosse delle altre. Per tradizione, lì in mezzo si leggevano le condanne a morte, quindi forse qualcosa da temere l'avevi tu.
  rialto-bridge:
    name: Ponte di Rialto
    teaser: Palladio voleva l'incarico. Lo ebbe un uomo che si chiamava Ponte.
    story: |
      Qui un ponte di legno bruciò in una rivolta, e un altro crollò sotto la folla che guardava un corteo nuziale. Architetti famosi lo progettarono in pietra, ma vinse Antonio da Ponte, dal nome predestinato. La sua unica arcata fu finita nel 1591, e gli scettici dicevano che sarebbe caduta. Nota le due file di botteghe. I loro affitti aiutavano a pagare la manutenzione.
  salute:
    name: Santa Maria della Salute
    teaser: Un grazie per la fine della peste, a forma di corona.
    story: |
      Nel 1630, durante una peste che uccise quasi un terzo della città, il Senato promise una chiesa alla Vergine. Il giovane Baldassare Longhena la disegnò come la sua corona, e passò il resto della vita a costruirla. Guarda le enormi volute di pietra, che i veneziani chiamano orecchioni. Ogni novembre attraversano ancora un ponte provvisorio per accendere qui candele per la salute.
quiz:
  - ask: Che cosa spostò Venezia per proteggere la laguna?
    options: [Isole, Boschi, Fiumi, Villaggi]
  - ask: Dove conobbe lo stoccafisso Pietro Querini?
    options: [In Islanda, In Norvegia, In Portogallo, In Scozia]
  - ask: Quale animale siede nello studio di sant'Agostino dipinto da Carpaccio?
    options: [Un gatto, Un leone, Un cane, Un pappagallo]
  - ask: Che cosa avrebbe nascosto ai doganieri il corpo di san Marco?
    options: [Maiale e cavoli, Seta e lana, Pepe e cannella, Sale e pesce]
  - ask: Da quale frase viene ciao?
    options: [Andate con Dio, Ci vediamo in mare, La pace sia con voi, Sono vostro schiavo]
say:
  bacaro: bàcaro
