name: Hobart
tagline: Der letzte Hafen vor dem Eis
chapters:
  origins:
    title: Schneller als die Franzosen
    body: |
      Hobart gibt es, weil die Briten nervös waren. Französische Forscher kartierten Tasmanien, also eilte 1803 ein kleiner Trupp von Sydney nach Süden und lagerte in Risdon Cove. Im Jahr darauf verlegte David Collins die Siedlung über den Derwent, an einen Bergbach.

      Dies war das Land der Muwinina. In wenigen Jahrzehnten verheerten Gewalt und Krankheiten die Völker der Insel, doch ihre Nachkommen sind noch hier. Sträflinge bauten die Stadt, und Waltran machte sie reich. Siedler klagten, die Wale im Fluss ließen sie nicht schlafen.

      Am Ende der Welt zu liegen, hat auch Vorteile. Roald Amundsen ging 1912 hier an Land, um zu telegrafieren, dass er den Südpol erreicht hatte. Noch heute legen an diesen Kais Eisbrecher ab.
  food:
    title: Zähl die Muscheln
    body: |
      Die meisten Australier erwarten in einer Pastete Rindfleisch. Beißt du in Hobart hinein, triffst du womöglich auf eine ganze Jakobsmuschel, samt orangem Rogen, in leuchtend gelber Currysoße.

      Früher holte man die Muscheln massenhaft aus dem Derwent und dem nahen D'Entrecasteaux-Kanal, bis die Bänke leer waren. Heute kommen viele aus der Bass-Straße. Auch das Curry ist von hier. Im 19. Jahrhundert mischte Joseph Keen sein Pulver in Kingston, südlich der Stadt. Später legte sein Schwiegersohn den Markennamen mit riesigen weißen Steinen an einen Hang über South Hobart.

      Nimm deine Pastete mit zum Constitution Dock, wo die Jachten aus Sydney nach ihrer großen Regatta festmachen. Dann mach es wie die Tasmanier und zähl die Muscheln. Der Ruf einer Bäckerei hängt davon ab.
  hiddenGems:
    title: Das Gewächshaus, das die Wärme aussperrt
    body: |
      In den meisten Gewächshäusern ziehst du den Mantel aus. Im Botanischen Garten von Hobart steht ein kleines, tropfenförmiges, in dem du ihn zuknöpfen willst. Ventilatoren blasen kalten Wind, und Nebel zieht über den Weg.

      Das ist das Subantarktische Pflanzenhaus, eine Kopie der Macquarieinsel. Die echte Insel liegt etwa auf halbem Weg zur Antarktis und gehört zu Tasmanien. Kein einziger Baum wächst dort. Forscher brachten ihre Büschelgräser mit, ihre Polsterpflanzen und den Macquarie-Kohl, den Robbenjäger gegen Skorbut aßen.

      Aufnahmen von Pinguinen und See-Elefanten machen die Täuschung vollkommen. Nur wenige Menschen werden je die raue Fahrt nach Süden antreten. Nach fünf Minuten Bibbern glaubst du vielleicht, du gehörst dazu.
  legends:
    title: Fred lässt den Vorhang fallen
    body: |
      Als das Theatre Royal 1837 öffnete, waren seine Nachbarn Walfänger und Bordelle, und im Keller lag eine Schenke namens The Shades. Australiens ältestes bespieltes Theater hatte reichlich Zeit, sich einen Geist zuzulegen. Er heißt Fred.

      Er soll ein Schauspieler gewesen sein, der bei einem Streit unter der Bühne starb und nie zum Gehen kam. Darsteller berichten von Schritten und von einer Gestalt im leeren Saal.

      Im Jahr 1984 zerstörte ein Feuer die Bühne. Doch der Schutzvorhang senkte sich, und der schöne alte Zuschauerraum blieb erhalten. Niemand, heißt es, war da, um ihn herunterzulassen. Laurence Olivier setzte sich einst gegen den Abriss des Hauses ein, aber frag hinter der Bühne nach dessen größtem Beschützer, und man nennt dir Fred.
  language:
    title: Eine Stimme auf der Wachswalze
    body: |
      Im Jahr 1899 beugte sich in Hobart eine Frau namens Fanny Cochrane Smith zu einem Messingtrichter und sang. Ihre Wachswalzen sind die einzigen Aufnahmen eines Menschen, der mit Tasmaniens ursprünglichen Sprachen aufwuchs.

      Die Kolonisierung ließ diese Sprachen verstummen. Doch seit den Neunzigern setzen tasmanische Aborigines aus alten Wortlisten und den Erinnerungen ihrer Familien wieder eine zusammen. Sie heißt palawa kani und wird meist ohne Großbuchstaben geschrieben. Heute lernen Kinder sie. Zur Begrüßung sagst du ya.

      Auf palawa kani heißt die Insel lutruwita und Hobart nipaluna. Der Gipfel über der Stadt trägt seit 2013 neben Mount Wellington offiziell den Namen kunyanyi. Schau hinauf und sprich ihn aus. Das Wort war lange fort, aber der Berg hat sich nicht gerührt.
landmarks:
  parliament-house:
    name: Parlament von Tasmanien
    teaser: Gebaut, um Zölle zu kassieren, heute Ort der Gesetze.
    story: |
      Für ein Parlament wirkt es bescheiden, denn es wurde als Zollhaus entworfen. John Lee Archer zeichnete die Pläne, und Sträflinge behauten und setzten in den 1830er Jahren den honigfarbenen Sandstein. Bald darauf zogen die Gesetzgeber ein und teilten es jahrzehntelang mit den Zöllnern. Stell dich unter die Bäume auf dem Rasen und sieh, wie nah die Kais noch immer sind.
  shot-tower:
    name: Schrotturm von Taroona
    teaser: Ein Sandsteinturm, in dem es Blei regnen sollte.
    story: |
      Sieh dir an, wie sauber jeder Sandsteinblock gerundet ist. Der schottische Siedler Joseph Moir baute diesen Turm 1870, um Schrot herzustellen. Flüssiges Blei wurde oben durch ein Sieb gegossen, formte im Fallen winzige Kugeln und landete in einem Bottich mit Wasser. Steig innen die Holztreppe hinauf, und zum Lohn liegt die ganze weite Mündung des Derwent vor dir.
quiz:
  - ask: Wer telegrafierte aus Hobart, dass er den Südpol erreicht hatte?
    options: [Robert Scott, Ernest Shackleton, Roald Amundsen, Douglas Mawson]
  - ask: Wonach schmeckt die Soße der Muschelpastete?
    options: [Nach Minze, Nach Curry, Nach Tomate, Nach Bier]
  - ask: Welche Insel ahmt das kalte Gewächshaus nach?
    options: [Bruny, Flinders, Macquarie, Norfolk]
  - ask: Wie heißt der Geist des Theatre Royal?
    options: [Fred, Jack, Albert, Ned]
  - ask: Wie heißt Hobart auf palawa kani?
    options: [kunyanyi, lutruwita, ya, nipaluna]
say:
  kunyanyi: kunanji
