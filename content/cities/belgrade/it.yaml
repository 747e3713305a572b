name: Belgrado
tagline: Spesso abbattuta, e in piedi tutta la notte
chapters:
  origins:
    title: La peggior buona posizione d’Europa
    body: |
      Dal costone dove la Sava entra nel Danubio vedi la pianura per chilometri. Purtroppo tutta la pianura vede te.

      Qui si stabilirono i Celti, e Roma fece della loro Singidunum la sede di una legione. Gli Slavi videro la pietra chiara sopra l’acqua e la chiamarono Beograd, città bianca. Unni, bizantini, bulgari, ungheresi, ottomani e austriaci la vollero tutti. Secondo il conto abituale è stata distrutta una quarantina di volte. Quando resistette al sultano, nel 1456, la vittoria rimase legata alle campane di mezzogiorno.

      Nel solo Novecento fu bombardata nel 1914, nel 1941, nel 1944 e nel 1999. Non cercare quindi molte case antiche. Ciò che è arrivato intatto è il talento per godersi la serata.
  food:
    title: Una cotoletta d’emergenza
    body: |
      La cliente voleva il pollo alla Kiev, e il pollo non c’era. Era questa la situazione, raccontava il cuoco Mića Stojanović, al ristorante Golf di Belgrado un giorno degli anni Cinquanta.

      Batté una fetta di vitello, la spalmò di kajmak, una panna densa e salata, la arrotolò, la impanò e la frisse. Sembrava spoglia, così aggiunse salsa tartara, limone e pomodoro. La decorazione gli ricordò una medaglia reale, la Stella di Karađorđe, e nella Jugoslavia comunista un piatto prese il nome del fondatore della dinastia. Stojanović cucinò poi per Tito.

      Mangia la tua Karađorđeva in una kafana, una vecchia osteria con le tovaglie a quadri, dove l’orchestrina ti suonerà nell’orecchio. Taglia piano. Il kajmak ha già raggiunto il tavolo accanto.
  hiddenGems:
    title: L’isola dove nessuno ha costruito
    body: |
      Proprio alla confluenza, sul terreno migliore della capitale, c’è una giungla. Si chiama Grande Isola della Guerra, perché gli eserciti venuti a prendere la fortezza ci piazzavano i cannoni.

      Gli urbanisti hanno sognato ponti e parchi di divertimento. Ma il Danubio la allaga quando vuole, e così è rimasta ai salici, ai pioppi e agli uccelli. Nei suoi canali pescano aironi e marangoni minori. Le aquile di mare nidificano in vista del traffico, e ogni tanto un cinghiale raggiunge a nuoto la città, tra lo stupore generale.

      D’estate l’esercito stende un ponte di barche da Zemun a una spiaggia sulla punta nord, il Lido. Dopo tanti secoli, i soldati vengono sull’isola solo per aiutare la gente a fare il bagno.
  legends:
    title: Né romano né pozzo
    body: |
      Dentro la fortezza una scala di mattoni scende e scende intorno a un buco nero. È il Pozzo romano. Lo costruirono gli austriaci nel Settecento, e non raggiunse mai una sorgente. Non avendo fatti nel nome, ha attirato storie.

      La più cupa si svolge nel 1494, quando qui una fossa sarebbe servita da segreta. Una trentina di uomini aveva tramato per vendere la fortezza ai turchi. Furono calati sul fondo, dice il racconto, e lasciati senza cibo. Quando impazzirono per la fame, le guardie gettarono giù dei coltelli.

      Altri dicono che ne parta una galleria sotto il fiume, o che vi sia nascosto l’oro jugoslavo. Nel 1964 lo mostrarono ad Alfred Hitchcock. Pare che l’abbia trovato una delizia.
  language:
    title: Due alfabeti e un bre
    body: |
      Percorri una via di Belgrado e le insegne cambieranno alfabeto più volte. Il municipio è in cirillico, il negozio di telefoni in caratteri latini, i graffiti in entrambi. Chiedi a un belgradese quale ha appena letto, e spesso non saprà dirtelo.

      Funziona perché i due si corrispondono lettera per lettera. Nell’Ottocento Vuk Karadžić eliminò ogni segno che non si pronunciava, secondo il principio di scrivere come si parla. Qui le gare di ortografia non servono. Anche gli stranieri devono adeguarsi, e New York si scrive con la i lunga.

      La parola più utile, però, non significa niente. Bre aggiunge sentimento a tutto ciò che tocca. Gde si, bre, alla lettera dove sei, è il saluto per un vecchio amico che hai proprio davanti.
landmarks:
  fortress:
    name: Fortezza di Belgrado
    teaser: L’eroe nudo della città fu mandato qui in castigo.
    story: |
      Leggi le mura come una torta, pietra chiara medievale sotto e mattone austriaco sopra. Poi vai alla colonna sul ciglio. Il Vincitore, di Ivan Meštrović, era destinato a una piazza del centro, finché i benpensanti notarono che non aveva niente addosso. Nel 1928 fu messo qui, di spalle alla città, e ci guadagnò la vista più bella della Serbia.
  saint-sava:
    name: Tempio di San Sava
    teaser: La cupola fu costruita a terra e poi sollevata.
    story: |
      Gli ottomani bruciarono le reliquie del patrono della Serbia, secondo la tradizione su questa collina, e la risposta doveva essere grande. I lavori iniziarono nel 1935 e furono fermati dalla guerra e dal comunismo. Nel 1989 la cupola, di quattromila tonnellate, fu issata lentamente. Entra e lascia abituare gli occhi. Quasi tutto sopra di te è mosaico, per lo più d’oro.
  tesla-museum:
    name: Museo Nikola Tesla
    teaser: L’inventore in persona è qui, dentro una sfera dorata.
    story: |
      Tesla passò a Belgrado circa un giorno della sua vita. Ma dopo la sua morte in un albergo di New York, il nipote spedì tutto in questa villa, dai taccuini ai guanti. Le ceneri riposano in una sfera dorata, la sua forma preferita. Resta per la dimostrazione, quando una bobina lancia scintille e il tubo che tieni in mano si accende senza fili.
quiz:
  - ask: Che cosa significa Beograd?
    options: [Due fiumi, Città bianca, Torre alta, Mercato vecchio]
  - ask: Che cosa c’è dentro la cotoletta Karađorđeva?
    options: [Peperoni, Kajmak, Prugne, Crauti]
  - ask: Come arrivano a piedi i bagnanti alla Grande Isola della Guerra?
    options: [Su un ponte di barche militare, Con un tunnel, Lungo un banco di sabbia, Su una diga]
  - ask: Chi costruì davvero il Pozzo romano?
    options: [I Celti, Gli ottomani, Gli austriaci, I bizantini]
  - ask: Qual era la regola di Vuk Karadžić?
    options: [Niente prestiti stranieri, Solo cirillico, Frasi brevi, Scrivere come si parla]
say:
  Karađorđeva: Karagiòrgeva
  Karađorđe: Karagiorge
  Karadžić: Kàragic
