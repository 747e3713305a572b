name: Bratislava
tagline: Tre nomi, tre lingue, un Danubio
chapters:
  origins:
    title: Una capitale provvisoria
    body: |
      La capitale della Slovacchia è stata per due secoli e mezzo la capitale dell'Ungheria. Doveva essere un ripiego. Gli ottomani avevano annientato l'esercito ungherese, e nel 1536 ciò che restava del regno si insediò in questa città di vignaioli sul Danubio, nella rassicurante vicinanza di Vienna.

      Così dieci re e una regina regnante furono incoronati a San Martino. Poi ciascuno doveva salire a cavallo su un monticello in riva al fiume, e puntare la spada ai quattro venti. Maria Teresa prese apposta lezioni di equitazione, e lo fece nel 1741.

      Alla fine il governo tornò a Buda. Ma guarda la punta della guglia del duomo, dove ti aspetteresti una croce. C'è una corona dorata, su un cuscino dorato.
  food:
    title: Leggi la forma
    body: |
      In un forno di Bratislava capisci che cosa c'è in un dolce senza chiederlo. Se il rožok è piegato a ferro di cavallo, è ai semi di papavero. Se è curvo come la lettera C, è alle noci. Lo stabilisce la legge europea, che protegge la ricetta dal 2012.

      Il ripieno deve fare buona parte del peso. La crosta si spennella di tuorlo e si lascia asciugare, così in forno si screpola in una fine marmorizzatura, come un quadro antico.

      Si dice che un fornaio di nome Scheuermann li mise in vetrina per San Nicola del 1785. Divennero così famosi che se ne spedivano scatole in tutto l'impero. Perfino Vienna ammise che erano buoni.
  hiddenGems:
    title: Il rabbino sotto i binari
    body: |
      Sulla riva sotto il castello, accanto all'imbocco di una galleria del tram, una stretta passerella porta a un alto blocco nero. Sotto c'è quel che resta del vecchio cimitero ebraico.

      Nel 1943, sotto lo Stato slovacco che deportò la maggior parte degli ebrei del paese, le tombe furono rimosse per far passare la strada. In qualche modo, forse corrompendo qualcuno, la comunità ne salvò ventitré. Furono sigillate sotto un coperchio di cemento, e per decenni i tram ci sferragliarono sopra.

      Una è del Chatam Sofer, il grande rabbino che insegnò qui fino al 1839, famoso per diffidare di ogni novità. I pellegrini non smisero mai di infilarsi a trovarlo. Nel 2002 aprì un vero memoriale, e la città aveva fatto per lui una cosa nuova. Aveva spostato i binari.
  legends:
    title: Il cavaliere che si volta
    body: |
      Sulla fontana della piazza principale c'è un cavaliere di pietra. I libri dicono che è l'imperatore Massimiliano, che pagò la fontana nel 1572, dopo un incendio scoppiato alle feste della sua incoronazione. La città ha sempre detto che è Orlando, il suo protettore.

      Una volta l'anno, alla mezzanotte di San Silvestro, dovrebbe prendere vita. Si gira sulla colonna e si inchina verso il Municipio Vecchio, in onore dei consiglieri che diedero la vita per la città. Alcuni dicono che si muova anche il Venerdì santo, agitando la spada.

      C'è un però. Può vederlo muoversi solo chi è nato a Bratislava e ha il cuore perfettamente puro. Gli avvistamenti sono rari.
  language:
    title: Slovacco al mattino
    body: |
      Fino al 1919, a Bratislava non abitava nessuno. I tedeschi abitavano a Pressburg, gli ungheresi a Pozsony e gli slovacchi a Prešporok, e spesso erano le stesse persone. Un vero nativo, si diceva, parlava slovacco al mercato del mattino, tedesco in ufficio e ungherese la sera, davanti al vino.

      Quando la città passò alla Cecoslovacchia, le servì un nome nuovo. Si parlò di intitolarla al presidente Wilson. Il vincitore risaliva a un nome medievale letto male da uno studioso, e lucidato dai patrioti slovacchi.

      La guerra e le espulsioni misero fine alla vecchia mescolanza. Ma nelle cantine, dove i vignaioli appendevano una frasca per dire che erano aperti, si beve ancora in una viecha. E i giovani hanno accorciato la città in Blava.
landmarks:
  bratislava-castle:
    name: Castello di Bratislava
    teaser: Lo chiamano tutti il tavolo capovolto.
    story: |
      Con una torre a ogni angolo, sembra davvero un tavolo a gambe all'aria. La gamba più grossa custodiva la corona d'Ungheria. Nel 1811 dei soldati sbadati gli diedero fuoco, e restò senza tetto per circa centoquarant'anni. Vai sulla terrazza e guarda oltre il ponte con il disco volante. Le pale eoliche sono in Austria, e l'Ungheria è appena dietro i palazzoni.
  blue-church:
    name: Chiesa Blu
    teaser: Sembra che l'abbiano glassata.
    story: |
      Ödön Lechner, detto a volte il Gaudí ungherese, la progettò come cappella del liceo accanto, e fu consacrata nel 1913. I muri sono azzurri, le tegole sono azzurre, e anche i banchi. Cerca il mosaico sopra la porta. Raffigura santa Elisabetta, una principessa nata nel castello secondo la tradizione, il cui pane nascosto per i poveri si trasformò in rose.
quiz:
  - ask: Che cosa c'è sulla punta della guglia del duomo?
    options: [Un gallo, Una stella, Una corona, Un angelo]
  - ask: Che cosa contiene un rožok a ferro di cavallo?
    options: [Noci, Marmellata di prugne, Formaggio, Semi di papavero]
  - ask: Che cosa spostò la città per il memoriale del Chatam Sofer?
    options: [Un ponte, I binari del tram, Un mercato, La riva del fiume]
  - ask: Quando si inchinerebbe al municipio il cavaliere di pietra?
    options: [A San Silvestro, A mezza estate, Alla vendemmia, A ogni luna piena]
  - ask: Qual era il nome ungherese della città?
    options: [Pozsony, Pressburg, Blava, Buda]
say:
  rožok: ròsgiok
  Pozsony: Pòsgiogn
