name: Athènes
tagline: Une très vieille ville qui a dû tout recommencer
chapters:
  origins:
    title: Une capitale choisie pour ses ruines
    body: |
      Quand Athènes devint la capitale de la Grèce, en 1834, c'était un bourg dévasté de quelques milliers d'âmes. D'autres villes avaient un meilleur port et davantage de toits. Mais aucune n'avait l'Acropole.

      Ce rocher servait de refuge depuis des millénaires. À ses pieds, au Ve siècle avant notre ère, les citoyens se gouvernaient à main levée, et Socrate les harcelait de questions. Puis le pouvoir s'en alla. Le Parthénon devint une église, puis une mosquée, et des moutons broutèrent entre les colonnes de la ville basse.

      Le nouveau roi, Othon, était un adolescent bavarois épris d'Antiquité. Des architectes vinrent d'Allemagne et du Danemark lui bâtir une ville de portiques. L'université et l'académie, à l'air si grec, sont donc un style rentré au pays avec l'accent du Nord.
  food:
    title: Un café qui dure tout l'après-midi
    body: |
      Proposez un café à un Athénien, et vous voilà pris pour trois heures. La boisson est faite pour cela. Elle arrive froide, dans un grand verre, avec une paille, et personne ne vous pressera.

      Pendant des décennies, ce fut le frappé, une mousse de café soluble qui aurait été inventée par hasard à la foire de Thessalonique, en 1957. Athènes est depuis passée au freddo, un double expresso fouetté avec des glaçons. Le nom est italien, mais à Rome on vous servirait autre chose.

      Le sucre se déclare dès le départ. Skétos, c'est sans rien, métrios, moyen, et glykos, sucré. Prenez avec cela un koulouri, un anneau au sésame vendu dans la rue. Les anciens Athéniens passaient eux aussi la journée à discuter sur la place, et appelaient cela la philosophie.
  hiddenGems:
    title: Une île à flanc de colline
    body: |
      Grimpez les plus hautes ruelles de Plaka, et soudain la ville se change en île. Les maisons rapetissent en cubes blancs aux volets bleus. Le chemin se resserre à la largeur de vos épaules. Un chat barre le passage.

      Voici Anafiotika, du nom d'Anafi, une poussière des Cyclades proche de Santorin. Ses maçons vinrent au XIXe siècle bâtir la nouvelle capitale et le palais du roi, sans pouvoir s'y loger. Ils élevèrent donc leurs maisons sur la pente interdite de l'Acropole, de nuit, dit-on, pour que le toit soit posé au matin.

      Les archéologues en rasèrent plus tard une partie, et il ne reste qu'environ quarante-cinq maisons. Elles sont toujours habitées, alors marchez sans bruit. Il ne manque que la mer.
  legends:
    title: Le meilleur cadeau
    body: |
      Deux dieux voulaient cette ville, dit le mythe, et ils se départagèrent par des cadeaux. Poséidon frappa l'Acropole de son trident, et l'eau jaillit. Elle était magnifique, et elle était salée. Athéna s'agenouilla et planta un olivier, promesse de nourriture, de lumière, de bois et de commerce. Le roi Cécrops, serpent à partir de la taille, savait reconnaître une bonne offre.

      Les Athéniens gardèrent les deux présents dans un même sanctuaire, là où se dresse l'Érechthéion. Ils montraient aux visiteurs les marques du trident. Et Hérodote rapporte qu'au lendemain de l'incendie de l'Acropole par les Perses, l'olivier noirci avait une pousse longue comme l'avant-bras.

      Un olivier pousse aujourd'hui près du temple. Il fut planté à l'époque moderne, mais la ville n'est jamais revenue sur son choix.
  language:
    title: Des métaphores sur roues
    body: |
      À Athènes, on peut se faire renverser par une métaphore. Le mot est peint sur les camions de déménagement, car métaforès signifie simplement transports. La sortie du métro est un exodos. Et quand le serveur apporte l'addition, il vous tend un logariasmos, cousin de la logique.

      La ville a aussi exporté ses propres mots. Platon enseignait dans un bosquet dédié au héros Académos, d'où nos académies. Zénon parlait sous un portique peint, une stoa, et ses élèves devinrent les stoïciens. Un rude législateur nommé Dracon nous a laissé draconien.

      Une fois l'an, les citoyens pouvaient bannir un homme politique en gravant son nom sur un tesson, un ostrakon. C'était l'ostracisme. Vous pouvez voir ces bulletins au musée de l'Agora, fautes d'orthographe comprises.
landmarks:
  parthenon:
    name: Parthénon
    teaser: Il paraît parfaitement droit. Presque rien en lui ne l'est.
    story: |
      Placez-vous à un angle et regardez le long des marches. Elles se bombent doucement au milieu. Les colonnes enflent un peu et penchent vers l'intérieur, si bien que le marbre semble vivant. Achevé en 432 avant notre ère, le temple d'Athéna resta presque intact jusqu'en 1687, quand une bombe vénitienne toucha la poudre ottomane qu'il abritait. Les pièces plus blanches sont neuves, tirées de la même montagne.
  tower-of-the-winds:
    name: Tour des Vents
    teaser: Une horloge et une station météo vieilles de deux mille ans.
    story: |
      Faites le tour des huit faces pour rencontrer les vents. Borée, celui du nord, est chaudement vêtu et tient une conque. Zéphyr, celui de l'ouest, porte des fleurs. Les lignes gravées dessous sont des cadrans solaires, et par temps couvert une horloge à eau prenait le relais à l'intérieur. L'astronome Andronicos conçut le tout. À l'époque ottomane, des derviches occupèrent la tour, ce qui contribua à la préserver.
  temple-of-olympian-zeus:
    name: Temple de Zeus olympien
    teaser: Un chantier livré avec plus de six siècles de retard.
    story: |
      Les tyrans d'Athènes commencèrent ce temple au VIe siècle avant notre ère, et l'empereur romain Hadrien l'acheva enfin. Il comptait cent quatre colonnes d'environ dix-sept mètres, dont la plupart furent emportées ou brûlées pour faire de la chaux. Cherchez celle qui gît au sol comme un pain coupé en tranches. Une tempête l'a renversée en 1852.
quiz:
  - ask: D'où venait le roi Othon ?
    options: [Du Danemark, De Bavière, De Russie, D'Angleterre]
  - ask: Comment arrive un café commandé skétos ?
    options: [Sans sucre, Très sucré, Avec du lait, Avec du cognac]
  - ask: Quelle île a donné son nom à un minuscule quartier sous l'Acropole ?
    options: [Naxos, Paros, Hydra, Anafi]
  - ask: Quel était le défaut de l'eau offerte par Poséidon ?
    options: [Elle était bouillante, Elle s'est tarie, Elle était salée, Elle était boueuse]
  - ask: Où lit-on le mot métaforès à Athènes ?
    options: [Sur les camions de déménagement, Sur les boulangeries, Sur les billets de ferry, Sur les pharmacies]
say:
  métaforès: métaforèsse
