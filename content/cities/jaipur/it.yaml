name: Jaipur
tagline: La città di un astronomo, dipinta di rosa
chapters:
  origins:
    title: Nove quadrati e una mano di colore
    body: |
      Jai Singh II era un sovrano che controllava tavole astronomiche per diletto. La vecchia capitale, Amber, stava stretta tra le colline ed era a corto d'acqua, così nel 1727 scese in pianura e ne cominciò un'altra, con riga e squadra.

      Il suo urbanista fu uno studioso bengalese, Vidyadhar Bhattacharya. Seguendo antichi trattati indù, divisero il terreno in nove quadrati, due dei quali per il palazzo. Uno era intralciato da una collina, e lo spostarono all'angolo opposto. I bazar furono fatti larghi e dritti, con botteghe tutte uguali, e si invitarono gioiellieri e banchieri a riempirle.

      Il famoso colore venne dopo. Le strade furono tinte di rosa terracotta per la visita del principe di Galles, nel 1876. Lui si fermò qualche giorno. La tinta oggi è obbligatoria.
  food:
    title: Un favo per il monsone
    body: |
      Quando su Jaipur si addensano le prime nuvole, i pasticcieri del bazar Johari cominciano a impilare delle specie di ruote dorate piene di buchi.

      È il ghevar. La pastella è solo farina, ghee e acqua gelata, liquida come latte. Il cuoco la versa dall'alto, poco per volta, in uno stampo profondo di ghee fumante. Ogni getto esplode in schiuma e si rapprende, finché intorno a un foro centrale si è formato un favo. Poi lo si inzuppa di sciroppo, e a volte lo si spalma di latte addensato e pistacchi.

      Appartiene a due feste della dea Parvati, Gangaur in primavera e Teej con le piogge. Per Teej i genitori lo mandano alle figlie sposate. È fragile, appiccicoso e scomodo da portare, e così si capisce che qualcuno ci ha tenuto.
  hiddenGems:
    title: Il suono di un disegno
    body: |
      Sotto il forte di Amber, mentre la folla sale la rampa, prendi i vicoli acciottolati fino in fondo al borgo. In una dimora restaurata sentirai forse un tonfo lieve e regolare.

      È il Museo Anokhi della stampa a mano, e il tonfo è il pugno di uno stampatore. Intinge nel colore un blocco di legno intagliato, lo posa a occhio sul cotone e batte una volta. Ogni colore vuole il suo blocco, e un copriletto può richiedere centinaia di impronte. Due villaggi vicini hanno reso celebre il mestiere, Sanganer con fiori sottili su bianco, e Bagru con rossi terrosi e indaco, dove il fango tiene fuori la tinta.

      Accanto lavora spesso un intagliatore, che scava petali nel teak. Dopo guarderai le stoffe in altro modo. Il minimo scarto tra due impronte è la firma.
  legends:
    title: Il tesoro di Jaigarh
    body: |
      Il raja Man Singh di Amber guidò gli eserciti dell'imperatore Akbar fino in Afghanistan, e si dice che non dichiarò tutto ciò che riportò. Il bottino, secondo la leggenda, giace sotto le cisterne del forte di Jaigarh.

      Lo custodivano uomini della tribù dei Mina, signori di queste colline prima dei Rajput. Una volta nella vita ogni maharaja vi era condotto bendato, e poteva scegliere un solo oggetto.

      La storia bastò a convincere un governo. Nel 1976, durante l'emergenza di Indira Gandhi, funzionari e soldati perquisirono il forte per mesi. Pare che perfino il Pakistan abbia chiesto la sua parte. Ufficialmente non si trovò alcun tesoro. Ma a Jaipur ti diranno che la strada per Delhi fu chiusa un giorno, e ti chiederanno che cosa c'era sui camion.
  language:
    title: Un uomo e un quarto
    body: |
      L'hindi ha una sola parola per uno e un quarto, sawa, e a Jaipur è regale. Si racconta che il giovane Jai Singh colpì tanto l'imperatore Aurangzeb con una risposta pronta da essere dichiarato un quarto migliore degli altri. Divenne Sawai Jai Singh, e gli eredi tennero il titolo. Sul loro palazzo sventola una bandiera, e sopra una seconda, grande un quarto.

      Anche la parlata comune ama la giunta. La lingua locale è il dhundhari, dall'antica regione del Dhundhar, e la riconosci perché dice chhai dove l'hindi dice hai, cioè è. Il rispetto si mostra aggiungendo sa a quasi tutto, così il fratello maggiore è bhai sa.

      Per un saluto solenne, di' khamma ghani. La risposta si limita a rovesciarlo, ghani khamma.
landmarks:
  hawa-mahal:
    name: Hawa Mahal
    teaser: Cinque piani di finestre, e quasi nessun palazzo dietro.
    story: |
      In realtà questo è il retro, e gli ultimi piani sono profondi una sola stanza. Fu eretto nel 1799 perché le donne di corte guardassero i cortei senza essere viste. Di solito si contano novecentocinquantatré finestrelle. Le loro grate di pietra attirano la brezza, da cui il nome di Palazzo dei Venti. Si dice che la sagoma imiti la corona di Krishna.
  jantar-mantar:
    name: Jantar Mantar
    teaser: Qui puoi vedere un'ombra muoversi.
    story: |
      Queste scale verso il nulla sono strumenti scientifici. Jai Singh diffidava di quelli piccoli d'ottone, e fece i suoi in muratura. Va' al più grande, una meridiana alta ventisette metri la cui rampa punta al polo celeste. Trova il bordo dell'ombra sulla scala curva di marmo e resta fermo. Avanza di qualche dito al minuto, e segna l'ora di Jaipur, non quella dell'India.
quiz:
  - ask: In quanti quadrati fu divisa la pianta di Jaipur?
    options: [Quattro, Sei, Dodici, Nove]
  - ask: A chi mandano il ghevar i genitori per Teej?
    options: [Alle figlie sposate, Ai maestri, Ai soldati, Ai padroni di casa]
  - ask: Che cosa usano a Bagru per tenere fuori la tinta?
    options: [Carta di riso, Fango, Miele, Spago]
  - ask: Secondo la leggenda, quanto poteva prendere ogni maharaja?
    options: [Un decimo, Il proprio peso, Un solo oggetto, Il carico di un cammello]
  - ask: Che cosa significa il titolo Sawai?
    options: [Uno e un quarto, Figlio del sole, Signore degli astri, Mai sconfitto]
say:
  Jai: Giài
  ghee: ghi
  chhai: cè
