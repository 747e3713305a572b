name: Amsterdam
tagline: Una città in piedi su una foresta capovolta
chapters:
  origins:
    title: La foresta sotto il marciapiede
    body: |
      L'atto di nascita di Amsterdam è uno sgravio fiscale. Nel 1275 il conte Fiorenzo d'Olanda esentò dai suoi pedaggi chi viveva presso una diga sul fiume Amstel. Quelli capirono l'antifona e si fecero mercanti.

      Il guaio era il terreno, tutto torba bagnata. Per costruire qualcosa di pesante, squadre di uomini dovevano piantare tronchi nel fango fino a trovare la sabbia. Quando nel 1613 cominciò la grande cerchia dei canali, il legname arrivava a navi intere dalla Scandinavia e dal Baltico. Dura secoli, purché resti sott'acqua.

      Dove qualche palo ha ceduto, le case si inclinano e si appoggiano alla spalla delle vicine. Una fila un po' brilla lungo il Damrak è soprannominata le case danzanti.
  food:
    title: Un pesce con la bandierina
    body: |
      Nel resto dei Paesi Bassi l'aringa si prende per la coda e si cala in bocca. Amsterdam la preferisce a pezzi, con cipolla tritata e fettine di cetriolo sottaceto, e una bandierina olandese come forchetta.

      Questo pesce non ha mai visto il fuoco. Viene pulito in un modo speciale che lascia dentro il pancreas, così matura in una salamoia leggera fino a diventare burro. Ogni giugno il primo barile della stagione va all'asta per beneficenza.

      Il trucco permetteva alle barche olandesi di restare in mare per settimane, e i guadagni furono tali che Amsterdam si dice costruita sulle lische d'aringa. Cerca un chiosco su un ponte, e mangiati le fondamenta.
  hiddenGems:
    title: Tre rampe fino al cielo
    body: |
      Dalla strada è solo un'altra casa alta su un canale. Sali la scala ripida, oltre il salotto e i letti ad armadio, ed entri in una chiesa, con organo, altare e due gallerie dipinte di rosa.

      Quando Amsterdam divenne protestante, nel 1578, ai cattolici fu vietato il culto pubblico. In privato, le autorità chiudevano un occhio. Così il mercante Jan Hartman comprò tre case contigue e ne unì gli ultimi piani. La sua chiesa fu pronta nel 1663 e servì per più di due secoli.

      La chiamano Nostro Signore in soffitta. Lo spazio era così poco che il pulpito si ripiega dentro l'altare. I vicini dovevano sentire ogni inno, e avevano la cortesia di non accorgersi di nulla.
  legends:
    title: La camminata più silenziosa dell'anno
    body: |
      Ogni anno, in una notte di marzo, migliaia di persone attraversano il centro di Amsterdam, fra bar e neon, senza dire una parola.

      Ricordano un racconto del 1345. Un moribondo della Kalverstraat ricevette la comunione, ma la rigettò, e l'ostia finì nel fuoco. Il mattino dopo, narrano i fedeli, giaceva intatta tra le fiamme. Un prete la portò alla Chiesa Vecchia, e lei tornò da sola in quella casa. I pellegrini accorsero, e il piccolo porto crebbe con il loro denaro.

      La Riforma mise fine alle processioni. Nel 1881 alcuni cattolici cominciarono a rifare il percorso senza stendardi né canti. Nessuno poteva vietare una passeggiata in silenzio.
  language:
    title: Un luogo chiamato Luogo
    body: |
      Chiedi a un vecchio abitante di Amsterdam di dov'è, e forse ti risponderà di Mokum. È una parola yiddish, dall'ebraico, e significa semplicemente luogo, o città.

      Gli ebrei arrivarono dal Portogallo e dalla Spagna, poi dalla Germania e dalla Polonia, e le loro parole scivolarono nella parlata dei mercati. Il tuo amico è il tuo gabber. Sgraffignare è jatten, dalla parola per mano. La banconota da dieci fiorini era un joetje, dalla decima lettera dell'alfabeto ebraico.

      Prima dell'occupazione tedesca circa un abitante su dieci era ebreo, e i più furono assassinati. Le loro parole sono rimaste, in bocca a gente che spesso ne ignora l'origine. Gli amici si salutano ancora con de mazzel, che ti augura buona fortuna.
landmarks:
  anne-frank-house:
    name: Casa di Anna Frank
    teaser: La parte che conta non si vede dal canale.
    story: |
      Questa facciata semplice era della ditta di Otto Frank. Dietro, oltre una libreria girevole, otto persone si nascosero per poco più di due anni, fino all'arresto nell'agosto del 1944. Tornò solo Otto, e chiese che le stanze restassero vuote. Aspetta il carillon della Westerkerk qui accanto. Anche Anna lo sentiva, e scrisse che la confortava, soprattutto di notte.
  royal-palace:
    name: Palazzo Reale
    teaser: Un municipio così grandioso che ci andò ad abitare un re.
    story: |
      Cerca l'ingresso d'onore e troverai solo sette archi modesti a livello della strada. Fu costruito come municipio, per i cittadini, e inaugurato nel 1655. Poggia su più di tredicimila pali di legno. La banderuola è una nave mercantile. Divenne una reggia solo nel 1808, quando Luigi, il fratello di Napoleone, ebbe bisogno di un alloggio.
  rijksmuseum:
    name: Rijksmuseum
    teaser: Un museo nazionale attraversato da una pista ciclabile.
    story: |
      Pierre Cuypers era noto per le chiese cattoliche, e quando il suo museo aprì nel 1885 i protestanti brontolarono che ne aveva fatta un'altra. Al posto dell'altare c'è la Ronda di notte di Rembrandt. Ora entra nel passaggio a volta, e attento alle bici. Durante il lungo restauro gli architetti volevano qui l'ingresso. I ciclisti hanno lottato per anni, e hanno vinto.
quiz:
  - ask: Che cosa concesse il conte Fiorenzo alla gente della diga nel 1275?
    options: [Un castello, Una flotta, L'esenzione dai pedaggi, Una foresta]
  - ask: Come piace l'aringa ad Amsterdam?
    options: [Fritta in pastella, A pezzi con cipolla e cetriolo, Affumicata sulla segale, Al forno con panna]
  - ask: Che cosa si ripiega nella chiesa in soffitta?
    options: [L'organo, La scala, Le gallerie, Il pulpito]
  - ask: Nel racconto del 1345, a che cosa sopravvisse l'ostia?
    options: [Al fuoco, A un'alluvione, A un naufragio, A un furto]
  - ask: Che cosa significa Mokum?
    options: [Fortuna, Luogo, Porto, Amico]
say:
  joetje: iùtie
  Cuypers: Còipers
