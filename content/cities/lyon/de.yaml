name: Lyon
tagline: Zwei Flüsse, zwei Hügel und ein langes Mittagessen
chapters:
  origins:
    title: Der Kaiser im Weinberg
    body: |
      Im Jahr 1528 ließ ein Lyoner Tuchhändler seinen Weinberg umgraben, da stießen die Spaten auf Bronze. Darauf stand die Rede eines römischen Kaisers, so getreu, dass sogar seine Abschweifungen enthalten sind.

      Der Redner war Claudius, und er war hier geboren. Die Stadt war 43 vor Christus als Lugdunum gegründet worden, auf dem Hügel Fourvière über dem Zusammenfluss von Rhone und Saône. Bald war sie die Hauptstadt Galliens, mit vier Aquädukten und eigener Münze. In der Rede drängt Claudius den unwilligen Senat, Gallier aufzunehmen. Rom sei immer dadurch gewachsen, dass es Fremde hereinließ.

      Er setzte sich durch, und Lyon hängte seine Worte an die Wand. Den Rat befolgte es auch. Sein späterer Reichtum kam von Florentiner Bankiers, deutschen Druckern und italienischer Seide.
  food:
    title: Die Mütter von Lyon
    body: |
      Lyons große Köche waren Frauen. Viele hatten für reiche Seidenfamilien gekocht, und als sie sich selbstständig machten, nannte man sie Mères, die Mütter. Sie servierten eine Handvoll Gerichte, vollkommen, und nahmen keine Anregungen entgegen.

      Die größte war Eugénie Brazier. Als Kind hatte sie Schweine gehütet und kaum eine Schule gesehen, und in die Stadt kam sie als ledige Mutter. Sie eröffnete 1921 in der Rue Royale. Ihre Spezialität war Huhn in Halbtrauer, bei dem schwarze Trüffelscheiben durch die weiße Haut schimmern. Schon 1933 hatte sie zwei Restaurants und sechs Michelin-Sterne, was jahrzehntelang niemandem sonst gelang.

      Nach dem Krieg kam ein junger Mann angeradelt und bat um Arbeit. Sie ließ ihn Kühe melken und Tischtücher bügeln. Er hieß Paul Bocuse.
  hiddenGems:
    title: Die Treppe der Gefräßigen
    body: |
      An der Place Colbert Nummer neun, am Hang der Croix-Rousse, gibt es eine gewöhnliche Tür. Dahinter steigt eine offene Treppe sechs Stockwerke im Zickzack empor, wie ein riesiger Webstuhl. Das ist die Cour des Voraces, eine Traboule, einer von Hunderten Durchgängen, die Lyons Häuser von Straße zu Straße queren.

      Die Seidenweber, die Canuts, trugen darin ihre Stoffe bergab. Sie verdienten so wenig, dass sie sich 1831 erhoben und drei Jahre später wieder. Die Voraces, die Gefräßigen, waren ein Weberbund, angeblich gegründet aus Protest gegen den schrumpfenden Weinkrug.

      Ein Jahrhundert später schüttelte die Résistance auf denselben Abkürzungen die Gestapo ab. Hier wohnen Menschen, also geh leise hindurch, so wie sie damals.
  legends:
    title: Der Kopf im See
    body: |
      Lyons großer Park hat einen See, einen Zoo und Tausende Rosen, und er heißt nach etwas, das nie jemand gesehen hat. Es ist die Tête d'Or, der goldene Kopf.

      Der Name ist älter als der Park. Hier lag Sumpfland an der Rhone, und man erzählte, Kreuzfahrer oder vielleicht Barbaren hätten einen Schatz vergraben, darunter einen Christuskopf aus massivem Gold. Einmal wurde eine Hellseherin beauftragt, ohne Erfolg. Als man 1856 den Park anlegte, hoben arbeitslose Seidenweber den See aus, und gewiss gruben sie aufmerksam.

      Nach einer Fassung fanden sie ihn tatsächlich. Sie begannen sich darum zu prügeln, und der Kopf weinte bei dem Anblick, bis seine Tränen die Grube füllten und ihn wieder verbargen. Du kannst ein Boot mieten und nachsehen.
  language:
    title: Die Puppe des Zahnreißers
    body: |
      Laurent Mourguet war ein Seidenweber, den die Revolution arbeitslos machte, also verlegte er sich aufs Zähneziehen. Um Kunden anzulocken und vielleicht die Schreie zu übertönen, spielte er mit Puppen. Um 1808 schnitzte er einen Weber mit rundem Gesicht und Zopf, der die Miete schuldig blieb und Gendarmen verdrosch. Er nannte ihn Guignol.

      Guignol sprach wie sein Publikum, ein Französisch voller Reste der alten Landessprache, des Frankoprovenzalischen. Ein Kind ist ein Gone. Eine Frau ist eine Fenotte. Die Standseilbahn ist die Ficelle, der Bindfaden. Das meiste davon ist verklungen, doch die Puppe hält es in Schuss.

      Eine Gewohnheit lebt auch abseits der Bühne. Wo andere Franzosen je le sais sagen, ich weiß es, sagt man in Lyon j'y sais. Lehrer verbessern das seit zweihundert Jahren, ohne Ergebnis.
landmarks:
  fourviere-basilica:
    name: Basilika von Fourvière
    teaser: Die Lyoner nennen sie den umgedrehten Elefanten. Sieh dir die Türme an.
    story: |
      Als 1870 die Preußen vorrückten, versprachen Lyons Katholiken Maria eine große Kirche, falls die Stadt verschont bliebe. Sie blieb es. Die vier stämmigen Türme sind die Beine des Elefanten, und innen glitzert fast alles von Mosaiken. Such nun die goldene Madonna auf der alten Kapelle nebenan. Zu ihrer Einweihung stellten die Leute Kerzen in die Fenster, und daraus wurde das Lichterfest.
  saint-jean-cathedral:
    name: Kathedrale Saint-Jean
    teaser: Dreihundert Jahre Bauzeit und ein Comic neben der Tür.
    story: |
      Die Bauleute begannen im 12. Jahrhundert am Fluss und erreichten diese Fassade dreihundert Jahre später, mit Steinen aus den römischen Ruinen oben. Die großen Statuen wurden in den Religionskriegen zerschlagen. Doch geh nah an die Portale, und du findest Hunderte kleiner Reliefs mit Bibelgeschichten, Ungeheuern und Feldarbeit. Drinnen steht eine astronomische Uhr mit einem mechanischen Hahn obenauf.
  institut-lumiere:
    name: Institut Lumière
    teaser: Die Straße heißt Straße des ersten Films, und sie meint es ernst.
    story: |
      Im März 1895 stellte Louis Lumière in dieser Straße einen Holzkasten auf und kurbelte, während die Belegschaft die Fabrik der Familie verließ. Der Film dauerte keine Minute, und seine Stars waren vor allem Frauen mit großen Hüten. Such hinter Glas das Dach der Werkhalle, genau das aus dem Bild. Die prächtige Villa baute sein Vater vom Gewinn aus Fotoplatten.
quiz:
  - ask: Die Rede welches Kaisers wurde in einem Weinberg ausgegraben?
    options: [Claudius, Nero, Trajan, Hadrian]
  - ask: Was versetzt Eugénie Braziers Huhn in Halbtrauer?
    options: [Tintenfischtinte, Schwarze Oliven, Trüffel, Backpflaumen]
  - ask: Was ist eine Traboule?
    options: [Ein Webstuhl, Ein Durchgang durch Häuser, Ein Weinkrug, Ein Flusskahn]
  - ask: Was soll in Lyons großem Park vergraben sein?
    options: [Ein goldener Kopf, Eine silberne Glocke, Ein römischer Wagen, Ein Schwert aus Kristall]
  - ask: Wovon lebte Guignols Schöpfer nach der Seide?
    options: [Vom Schornsteinfegen, Vom Fährdienst, Vom Brotbacken, Vom Zähneziehen]
say:
  Guignol: Ginjoll
  Traboule: Trabuhl
  Canuts: Kanüh
