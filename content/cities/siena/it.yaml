name: Siena
tagline: Tre colli, diciassette contrade e una corsa
chapters:
  origins:
    title: Il muro senza niente dietro
    body: |
      Siena non aveva un porto né un grande fiume, ma aveva una strada. La Via Francigena le portava i pellegrini diretti a Roma, e i senesi si arricchirono cambiando le loro monete. Nel 1260, a Montaperti, sbaragliarono perfino Firenze.

      Vennero gli anni d'oro. Il governo dei Nove pavimentò il Campo con nove spicchi di mattoni e iniziò un duomo così vasto che quello esistente ne sarebbe stato solo il transetto. Nel 1348 arrivò la peste nera. Morì forse metà degli abitanti, e il cantiere fu abbandonato.

      Puoi ancora salire sulla facciata incompiuta, il Facciatone, con il cielo nelle finestre. Da lassù vedi ciò che il disastro ha conservato, una città gotica mai più abbastanza ricca da rifarsi da capo.
  food:
    title: Diciassette cose in un dolce
    body: |
      Il dolce più famoso di Siena usciva dalla farmacia. Erano gli speziali a tenere pepe, cannella e noce moscata, e stipavano quei tesori in un disco compatto di miele, mandorle e canditi. È il panforte, un pane forte di nome e di fatto. Si ama dire che voglia diciassette ingredienti, uno per contrada.

      Per secoli fu scuro e pungente. Poi, nel 1879, venne in visita la regina Margherita, e per lei nacque una versione più gentile, spolverata di zucchero vanigliato. Porta ancora il suo nome. Se vuoi il morso medievale, chiedi il panpepato.

      Accanto troverai i ricciarelli, morbidi dolcetti di mandorla, bianchi e screpolati. Si racconta che li portò un crociato, e che la forma ricordi le babbucce di un sultano.
  hiddenGems:
    title: Le tasse più belle
    body: |
      Pochi vanno in vacanza per vedere dei bilanci comunali. A Siena dovresti farlo. Sali le scale di Palazzo Piccolomini, a due passi dal Campo, e all'Archivio di Stato chiedi delle Biccherne.

      La Biccherna era la tesoreria della città. Ogni sei mesi i suoi ufficiali chiudevano i registri e li rilegavano tra tavolette di legno, e dal 1258 si conservano copertine dipinte. Una delle prime mostra un monaco allo scrittoio, perché il denaro si affidava ai monaci. Poi ci lavorarono grandi artisti, tra cui Ambrogio Lorenzetti.

      Qui ce n'è un centinaio, con battaglie, nozze e cerimonie. Una mostra il terremoto del 1467, con i senesi attendati fuori dalle mura. Anche quell'anno qualcuno tenne i conti.
  legends:
    title: Il fiume che nessuno ha visto
    body: |
      Nelle notti più silenziose, dicono i senesi, si sente scorrere l'acqua sotto le strade. È la Diana, il fiume sotterraneo della città. C'è una sola difficoltà. Nessuno l'ha mai trovato.

      Siena, alta sui suoi colli, ha sempre avuto sete, e il Comune medievale spese parecchio per scavare in cerca della vena nascosta. I vicini ne ridevano di gusto. Nel Purgatorio, Dante deride i senesi come gente vana, che spreca la speranza in quella ricerca.

      Ma la sete ne fece magnifici scavatori. Aprirono circa venticinque chilometri di gallerie, i bottini, per raccogliere l'acqua goccia a goccia e condurla a fontane come Fonte Gaia. I volontari che oggi se ne prendono cura hanno chiamato la loro associazione La Diana.
  language:
    title: Come dare della nonna a qualcuno
    body: |
      A Siena un uomo fatto può dirti con le lacrime agli occhi che è della Chiocciola. Potrebbe anche essere dell'Oca, della Giraffa o del Bruco. Sono le contrade, i diciassette rioni che si contendono il Palio, corso a pelo due volte ogni estate.

      La corsa ha il suo dizionario. Il premio, un drappo di seta dipinta, è chiamato con affetto il cencio. Un cavallo che perde il fantino è scosso, e può vincere lo stesso. Un cavallo senza speranze è una brenna.

      La parola più temuta è la più dolce. La nonna è la contrada che non vince da più tempo, e si dice che porti la cuffia. Chi vince, invece, rinasce. E sfila per la città con il ciuccio in bocca.
landmarks:
  cathedral:
    name: Duomo di Siena
    teaser: Un gigante a strisce che tiene il capolavoro sotto i tuoi piedi.
    story: |
      Le fasce scure e bianche richiamano lo stemma di Siena. Giovanni Pisano disegnò la parte bassa della facciata e la affollò di profeti e filosofi. Dentro, guarda in basso. Cinquantasei tarsie di marmo formano il pavimento, opera di una quarantina di artisti in più secoli. Molte restano coperte per buona parte dell'anno. Poi alza gli occhi, dove ti osservano file di papi scolpiti.
  cappella-di-piazza:
    name: Cappella di Piazza
    teaser: Il grazie di marmo dei sopravvissuti alla peste.
    story: |
      Questa loggia bianca ai piedi della Torre del Mangia è una promessa mantenuta. I sopravvissuti alla peste nera la iniziarono nel 1352, per ringraziare la Vergine. Confronta i pilastri gotici con gli archi tondi, aggiunti circa un secolo dopo. La mattina del Palio i fantini ascoltano qui la messa, accanto alla pista su cui correranno la sera.
quiz:
  - ask: Che cosa fermò l'immenso Duomo Nuovo?
    options: [Un'alluvione, Un incendio, Un veto papale, La peste]
  - ask: Per chi nacque un panforte più gentile nel 1879?
    options: [La regina Margherita, Garibaldi, La regina Vittoria, Verdi]
  - ask: Che cosa sono le Biccherne dipinte?
    options: [Insegne di botteghe, Copertine di registri, Scudi, Formelle di soffitto]
  - ask: Che cosa sarebbe la Diana?
    options: [Un fiume nascosto, Una cavalla fantasma, Una campana perduta, Un tempio sepolto]
  - ask: Quale contrada è detta la nonna?
    options: [La più grande, L'ultima vincitrice, Quella che non vince da più tempo, La più ricca]
