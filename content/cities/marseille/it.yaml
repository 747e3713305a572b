name: Marsiglia
tagline: Ventisei secoli di gente che sbarca
chapters:
  origins:
    title: Porse la coppa allo straniero
    body: |
      Verso il 600 avanti Cristo, dei marinai greci di Focea, nell'attuale Turchia, entrarono a remi in un'insenatura perfetta. Gli autori antichi dicono che era il giorno in cui Gyptis, figlia del capo locale, doveva scegliere il marito porgendogli una coppa. Lei passò davanti a tutti i pretendenti e la diede al capitano greco, Protis. L'insenatura fu il dono di nozze, e oggi è il Porto Vecchio.

      Vera o no, la storia fece scuola. Italiani, corsi, armeni, algerini e comoriani sono tutti sbarcati qui, e sono rimasti.

      Parigi ha sempre faticato a governare il risultato. Quando Luigi XIV costruì due forti all'imboccatura del porto, si notò che i cannoni potevano puntare sulla città. Marsiglia si definisce ancora la città focese.
  food:
    title: Il pesce più brutto del mercato
    body: |
      La bouillabaisse nacque da ciò che i pescatori non riuscivano a vendere. Scorfani spinosi, gallinelle e gronghi finivano in un paiolo sulla spiaggia, con finocchio e aglio. Il nome di solito si spiega come la ricetta. Quando bolle, abbassa il fuoco.

      Poi divenne famosa, e ai turisti fu servita ogni sorta di zuppa gialla. Così nel 1980 un gruppo di ristoratori marsigliesi stese una carta. Elenca i pesci ammessi, ed esige che siano sfilettati davanti a te.

      Il pasto è in due atti. Prima il brodo allo zafferano, con crostini e una salsa piccante chiamata rouille, cioè ruggine. Poi arrivano i pesci. La cena dei poveri è oggi il piatto più caro del menù.
  hiddenGems:
    title: Pinguini in fondo al sentiero
    body: |
      A un'ora di cammino da una fermata dell'autobus urbano, falesie bianche cadono nell'acqua verde della cala di Morgiou. Ci sono qualche capanno di pescatori, dei pini e un segreto sotto il promontorio.

      Nel 1985 il sommozzatore Henri Cosquer trovò un'apertura a trentasette metri di profondità. Seguì un lungo cunicolo allagato, ed emerse in una grotta. In una visita successiva, la sua lampada cadde sul contorno di una mano umana. Ce n'erano decine, insieme a cavalli, foche e alche impenni, i pinguini del nord. Furono dipinti nell'era glaciale, quando la riva era a chilometri di distanza.

      La grotta è sigillata, e il mare che sale la sta cancellando. In città c'è una replica. Ma qui puoi sederti sul suo tetto.
  legends:
    title: La sardina che tappò il porto
    body: |
      Tutta la Francia sa che i marsigliesi esagerano. La prova è che sostengono che una sardina, una volta, tappò l'ingresso del loro porto.

      La città ha una risposta. Nel 1780 una nave riportava dall'India dei prigionieri francesi, con bandiera di tregua, quando gli inglesi le spararono per errore. Si trascinò fino a Marsiglia e si incagliò nella stretta bocca del Porto Vecchio, e per un po' nulla poté entrare né uscire. Portava il nome del ministro della Marina, il signor de Sartine.

      Scivolò una consonante, si racconta, e la Sartine diventò una sardina. Dunque la frottola più famosa di Francia potrebbe essere quasi del tutto vera. A esagerare è stato il resto del paese.
  language:
    title: Paura di nessuno
    body: |
      A Marsiglia ogni sillaba ha il suo turno. La e muta di Parigi qui si canta, e la parola pane finisce con un tintinnio, come un cucchiaino sul bicchiere. Questa musica è un avanzo del provenzale, che la città parlava fino a poche generazioni fa.

      Lo sono anche le parole. Un bambino è un minot. Ciò che appiccica pègue. Un matto è un fada, che in origine voleva dire toccato dalle fate. Dégun significa nessuno, e allo stadio la folla ruggisce on craint dégun, non temiamo nessuno.

      Marcel Pagnol portò questa voce sullo schermo. Poi i Massilia Sound System misero il provenzale in reggae, e i rapper fecero salire il gergo verso nord. Oggi i ragazzi di Parigi rubano parole a un accento di cui i loro nonni ridevano.
landmarks:
  notre-dame-de-la-garde:
    name: Notre-Dame de la Garde
    teaser: La Buona Madre ha delle navi appese al soffitto.
    story: |
      Qui tutti la chiamano la Buona Madre, qualunque sia la loro religione. La statua dorata è alta più di undici metri, e dentro ha una scala. Entra e guarda in alto i modellini di barche, donati da marinai tornati a casa. I muri sono coperti di ex voto per naufragi e malattie superati. Fuori, cerca i segni dei proiettili dell'agosto 1944, quando i soldati algerini presero la collina.
  chateau-d-if:
    name: Castello d'If
    teaser: Il suo prigioniero più famoso non è mai esistito, e puoi visitarne la cella.
    story: |
      Francesco I costruì questo forte per sorvegliare il porto, e si rivelò più bravo a tenere dentro la gente. Qui soffrirono protestanti e rivoluzionari, e nel cortile si leggono ancora i nomi incisi dai detenuti. Poi Alexandre Dumas vi rinchiuse Edmond Dantès, nel Conte di Montecristo. Tanti lettori chiesero di vedere la sua cella che ne fu fornita una, buco compreso.
  cite-radieuse:
    name: Cité Radieuse
    teaser: Un intero paese su pilastri, con una pista da corsa sul tetto.
    story: |
      Le Corbusier finì questo transatlantico di cemento nel 1952, con più di trecento appartamenti, una via di negozi a mezza altezza e una piscinetta in cima. I vicini lo chiamarono la casa del matto. Cammina fra le sue grandi gambe e guarda la venatura delle assi, stampata nel cemento. Poi trova la figura con il braccio alzato. Ogni misura dell'edificio viene dal suo corpo.
quiz:
  - ask: Come scelse il marito Gyptis?
    options: [Lanciando una mela, Con un indovinello, Con una regata, Porgendogli una coppa]
  - ask: Che cosa significa il nome della salsa rouille?
    options: [Fuoco, Oro, Ruggine, Schiuma]
  - ask: Quali uccelli sono dipinti nella grotta Cosquer?
    options: [Fenicotteri, Aquile, Alche impenni, Gufi]
  - ask: Secondo la città, che cos'era la sardina che tappò il porto?
    options: [Una balena, Una nave, Un banco di sabbia, Una catena]
  - ask: Che cosa significa dégun?
    options: [Nessuno, Bambino, Appiccicoso, Matto]
say:
  rouille: rùi
  minot: minò
  bouillabaisse: buiabès
