name: Rio de Janeiro
tagline: Granit, Regenwald und ein Fluss, den es nie gab
chapters:
  origins:
    title: Als der Hof zu Besuch kam und blieb
    body: |
      Den Januarfluss gibt es nicht. Portugiesische Seeleute fuhren am Neujahrstag 1502 in die Guanabara-Bucht ein, und der Name legt nahe, dass sie die Bucht für eine Mündung hielten. Die Stadt folgte 1565, am Fuß des Zuckerhuts.

      Dann stand 1808 die gesamte Regierung Portugals vor der Tür. Prinz João war vor Napoleon geflohen, mit seiner Mutter, der Königin, und Tausenden Höflingen. Man beschlagnahmte Häuser und markierte sie mit den Buchstaben P R, für Prinzregent. Die Einheimischen lasen darin ponha-se na rua, ab auf die Straße.

      João schenkte Rio eine Bank, eine Druckerei und einen botanischen Garten. Dreizehn Jahre lang wurde ein europäisches Reich aus den Tropen regiert, und er ging nur ungern wieder fort.
  food:
    title: Ein Mittagessen bis Mitternacht
    body: |
      Nimm dir nach einer Feijoada nichts vor. Schwarze Bohnen köcheln den ganzen Vormittag mit Trockenfleisch, Wurst und Rippchen, in traditionellen Häusern auch mit Ohren und Schwanz vom Schwein. Dazu kommen Reis, Kohlstreifen, geröstetes Maniokmehl und Orangenscheiben.

      Du wirst hören, Versklavte hätten sie aus den Resten ihrer Herren erfunden. Historiker bezweifeln das und sehen einen portugiesischen Eintopf mit amerikanischen Bohnen. Sicher ist, dass schwarze Köchinnen sie zum Gericht des Samba machten.

      In der Sambaschule Portela in Madureira war die Feijoada von Tante Vicentina so gut, dass Paulinho da Viola sie in einem Lied verewigte. Die Schulen laden noch heute samstags zu diesem Essen. Jemand greift zum Tamburin, und die Teller werden beiseitegeschoben.
  hiddenGems:
    title: Ein von Hand gepflanzter Urwald
    body: |
      Fahr die Straße zum Alto da Boa Vista hinauf, und die Luft wird kühl. Tukane fliegen vorbei, und neben einer alten Steinbrücke rauscht der Taunay-Wasserfall herab. Der Tijuca-Wald sieht aus, als hätte ihn nie jemand angerührt.

      Tatsächlich wurden diese Hänge einst für Kaffee gerodet. Die Quellen versiegten, und Rio ging das Wasser aus. Also ließ Kaiser Pedro II. im Jahr 1861 Major Manuel Gomes Archer den Wald zurückholen. In dreizehn Jahren wurden Zehntausende Setzlinge gepflanzt.

      Zu graben begann eine Handvoll versklavter Arbeiter, die in der Geschichte lange fehlten. Die Akten nennen ihre Vornamen, darunter Eleutério, Constantino und Maria. Der Schatten, in dem du stehst, ist ihr Werk.
  legends:
    title: Das Gesicht im Berg
    body: |
      Über dem Strand von São Conrado runzelt ein Riese die Stirn. Die Pedra da Gávea ragt mehr als achthundert Meter aus dem Meer, und ihr Gipfel hat zwei tiefe Augen und so etwas wie einen Bart.

      Über eine Schläfe läuft eine Reihe von Rillen. Im 19. Jahrhundert stiegen gelehrte Herren hinauf, um zu prüfen, ob das Schrift sei. Später verkündete der Hobbyarchäologe Bernardo Ramos, sie sei phönizisch und nenne einen Herrscher von Tyros. Bald hieß es, der Berg sei ein Königsgrab mit einer versiegelten Tür in der Flanke.

      Geologen sagen, Augen und Buchstaben seien das Werk des Regens, der weicheres Gestein zerfrisst. Rio hört höflich zu. Kletterer nennen eine große Nische in der Wand weiterhin das Portal.
  language:
    title: Der Kekskrieg
    body: |
      Ein einziger Keks genügt, um jemanden aus Rio zu erkennen. Er nennt ihn Biscoito, mit einem weichen Zischen in der Mitte, als bäte er um Ruhe. In São Paulo heißt dasselbe Bolacha, und die beiden Städte streiten seit Jahren darüber.

      Dieses Zischen ist der Chiado. Oft wird er dem portugiesischen Hof zugeschrieben, dessen Akzent alle nachahmen wollten. Die Sprecher sind die Cariocas, nach einem Tupi-Wort, das man meist als Haus des Weißen deutet. Sie pressen meu irmão, mein Bruder, zu mermão zusammen und sagen es zu Wildfremden.

      Ein Satz braucht eine Warnung. Wenn dich ein Carioca umarmt und passa lá em casa sagt, komm mal vorbei, ist die Zuneigung echt. Du wirst merken, dass keine Adresse folgt.
landmarks:
  christ-the-redeemer:
    name: Christusstatue
    teaser: Aus der Nähe entpuppt sich der Riese als Mosaik.
    story: |
      Vom Strand aus wirkt er glatt und weiß. Von hier siehst du, dass ihn Millionen kleiner Dreiecke aus Speckstein bedecken. Freiwillige Helferinnen klebten sie auf Bahnen, und manche schrieben die Namen ihrer Lieben auf die Rückseite. Die Statue wurde 1931 vollendet und ist dreißig Meter hoch. Schau auf die Brust, wo sich ein kleines Herz unter dem Gewand abzeichnet.
  sugarloaf:
    name: Zuckerhut
    teaser: Den Mann, der diese Seilbahn vorschlug, hielt man für verrückt.
    story: |
      Die Portugiesen verschifften ihren Zucker in hohen Kegeln und sahen die Ähnlichkeit sofort. Als der Ingenieur Augusto Ferreira Ramos eine Seilbahn vorschlug, spotteten Kollegen, sie solle gleich bis zur Irrenanstalt führen. Kletterer schleppten das Material herauf, und 1913 erreichte die Bahn diesen Gipfel. Schau auf die schmale Einfahrt der Bucht. Direkt unter dir wurde die Stadt gegründet.
  paco-imperial:
    name: Paço Imperial
    teaser: Zwei große Nachrichten Brasiliens kamen aus diesen Fenstern.
    story: |
      Dieses niedrige weiße Haus wurde für Kolonialgouverneure gebaut und musste als Königspalast herhalten, als der Hof kam. Achte auf die Balkone. Hier ließ Prinz Pedro 1822 die Menge wissen, dass er Lissabon trotzen und bleiben werde. Seine Enkelin Isabel zeigte sich hier 1888, nachdem sie das Ende der Sklaverei unterzeichnet hatte. Brasilien schaffte sie als letztes Land Amerikas ab.
quiz:
  - ask: Vor wem floh der portugiesische Hof 1808?
    options: [Vor den Holländern, Vor Piraten, Vor der Inquisition, Vor Napoleon]
  - ask: Welche Frucht gehört zur Feijoada?
    options: [Mango, Orange, Papaya, Guave]
  - ask: Wofür waren die Hänge von Tijuca gerodet worden?
    options: [Für Tabak, Für Kaffee, Für Baumwolle, Für Kakao]
  - ask: Wer soll die Zeichen in die Pedra da Gávea geritzt haben?
    options: [Phönizier, Wikinger, Inka, Römer]
  - ask: Was ist der Chiado?
    options: [Ein Keks, Eine Trommel, Ein Zischen im Akzent, Eine Umarmung]
say:
  Feijoada: Fejschoada
  João: Schuau
  Biscoito: Bischkoitu
