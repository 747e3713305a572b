name: Ho Chi Minh
tagline: Due nomi, due stagioni e due ruote
chapters:
  origins:
    title: Lo sguattero che tornò come nome
    body: |
      A questa città i nomi durano poco. Per i khmer era Prey Nokor, la città nella foresta. Nel 1623 il loro re permise ai vietnamiti di aprirvi una dogana, e i coloni continuarono ad arrivare finché, nel 1698, un mandarino venne a ufficializzare la cosa. Lì accanto, profughi cinesi crearono il grande mercato di Cholon. I francesi la presero nel 1859, piantarono tamarindi e la chiamarono Saigon, come già facevano gli abitanti.

      Nel 1911 un giovane magro scese al porto e si imbarcò come sguattero su un piroscafo francese. Sarebbe diventato Ho Chi Minh, e non rivide più la città.

      Questa prese il suo nome nel 1976, dopo la vittoria del Nord. La gente lo usa per i moduli. Per le canzoni d'amore dice ancora Saigon.
  food:
    title: I chicchi che nessuno comprava
    body: |
      Qui la colazione si annusa prima di vederla. All'alba le griglie compaiono sui marciapiedi, e il fumo delle braciole con salsa di pesce e zucchero si infila nel traffico. Sono destinate al com tam, il riso spezzato.

      Il raccolto del delta del Mekong arrivava in barca alle riserie di Cholon. I chicchi interi si esportavano. Quelli rotti si vendevano per poco a scaricatori e facchini, che scoprirono che restavano ben sgranati e bevevano la salsa.

      Saigon ha vestito il piatto con cotenna a striscioline, sformato d'uovo al vapore e olio al cipollotto. Lo ha anche messo in un piatto piano, con forchetta e cucchiaio, pare per accontentare gli stranieri. Oggi piace così tanto che il riso buono viene spezzato apposta.
  hiddenGems:
    title: Sotto il pavimento del tappezziere
    body: |
      In un vicolo di via Nguyen Dinh Chieu, nel vecchio terzo distretto, c'è una casa stretta con un cancello a soffietto. Osserva il pavimento. Alcune piastrelle si sollevano.

      Il proprietario, Tran Van Lai, era un agiato impresario che curava gli arredi del palazzo presidenziale del Vietnam del Sud. Era anche un agente comunista. Con la scusa di sistemare gli scarichi, scavò una cantina e la riempì con circa due tonnellate di armi, nascoste tra ceste e assi cave. Durante l'offensiva del Tet, nel 1968, un piccolo commando le ritirò e attaccò il palazzo. Quasi tutti furono uccisi o catturati.

      La casa fu perquisita e confiscata, ma i nuovi occupanti non trovarono mai la cantina. Puoi scenderci, e ascoltare i passi sopra la tua testa.
  legends:
    title: Come inchiodare un drago
    body: |
      In mezzo a una rotonda trafficata c'è una vasca a otto lati, con passerelle curve di cemento e un'alta torre che si apre come un fiore. Si chiama lago della Tartaruga, anche se non ha tartarughe ed è a malapena un lago.

      Si racconta che il presidente Nguyen Van Thieu, in ansia per la poltrona, consultò un geomante. Seppe che sotto Saigon giaceva un drago, con la testa sotto il suo palazzo. Ottima cosa. Ma la coda era qui, e a ogni colpo cadeva un governo. Così la torre fu piantata come una spada, e si aggiunse una tartaruga di metallo per fare peso.

      Thieu fuggì nel 1975, e poco dopo la tartaruga saltò in aria. Oggi, la sera, gli studenti siedono intorno all'acqua mangiando carta di riso alla griglia. Il drago sembra contento.
  language:
    title: Dove il primo è il secondo
    body: |
      Ad Hanoi il fratello maggiore si chiama proprio così. A Saigon è anh Hai, il fratello numero due. Il successivo è il numero tre, e nessuno è il numero uno. C'è chi dice che il primo posto fu lasciato al fratello rimasto al Nord quando i coloni scesero a sud. Altri, che servisse a confondere gli spiriti maligni.

      La parlata del Sud è rilassata anche in altro. Le bastano cinque toni, dove la capitale ne pretende sei. Il maiale è heo invece di lon. E la vu si scioglie in una i, così la parola dentro suona yo.

      La sentirai ogni sera dagli sgabelli di plastica dove gli amici si trovano per il nhau, cioè per bere spiluccando. Contano mot, hai, ba, alzano la birra e la urlano. Yo!
landmarks:
  independence-palace:
    name: Palazzo dell'Indipendenza
    teaser: A questo cancello finì una guerra, e da allora i mobili non si sono mossi.
    story: |
      Il trenta aprile 1975 un carro armato nordvietnamita sfondò questo cancello, e la guerra finì. Il palazzo aveva solo nove anni. Il suo predecessore francese era stato bombardato da due piloti dello stesso presidente. Guarda i piani alti, dove l'architetto Ngo Viet Thu appese contro il sole uno schermo a forma di canne di bambù. Dentro, i telefoni aspettano ancora.
  notre-dame:
    name: Cattedrale di Notre-Dame
    teaser: Una chiesa francese, consegnata via mare.
    story: |
      I mattoni rossi arrivarono in nave dalla Francia, e hanno conservato il colore per oltre un secolo di monsoni senza un velo d'intonaco. La chiesa aprì nel 1880, e le due guglie furono aggiunte dopo. La Madonna sul sagrato fu scolpita in Italia. Nel 2005 la voce che piangesse bloccò il traffico. L'edificio giallo dall'altra parte della strada è la vecchia posta.
  jade-emperor-pagoda:
    name: Pagoda dell'Imperatore di Giada
    teaser: Cielo e inferno a pochi passi, in una nuvola d'incenso.
    story: |
      Un mercante cantonese fondò questo tempio rosa all'inizio del XX secolo. Attraversa il cortile e lascia che gli occhi si abituino al fumo. L'Imperatore di Giada siede tra guardiani enormi, e in una sala laterale pannelli intagliati mostrano i dieci tribunali dell'inferno. Trova la stanza con dodici donne di ceramica, alle prese con i neonati. Sono le levatrici celesti, a cui le coppie chiedono un figlio.
quiz:
  - ask: Che lavoro faceva Ho Chi Minh quando salpò da Saigon?
    options: [Il marconista, Lo sguattero, L'interprete, Il medico di bordo]
  - ask: Che cos'ha di speciale il riso del com tam?
    options: [È nero, È fermentato, È spezzato, È affumicato]
  - ask: Che cosa nascondeva Tran Van Lai sotto il pavimento?
    options: [Lingotti d'oro, Una tipografia, Quadri, Armi]
  - ask: Che cosa ci sarebbe sotto il lago della Tartaruga?
    options: [La coda di un drago, Un tempio khmer, Una nave francese, Una tomba reale]
  - ask: Che numero si dà al primogenito a Saigon?
    options: [Uno, Dieci, Tre, Due]
say:
  Ho Chi Minh: O Ci Min
  nhau: gnau
  Cholon: Ciolòn
