name: Amsterdam
tagline: Une ville posée sur une forêt à l'envers
chapters:
  origins:
    title: La forêt sous le trottoir
    body: |
      L'acte de naissance d'Amsterdam est un cadeau fiscal. En 1275, le comte Florent de Hollande dispensa de ses péages les gens qui vivaient près d'une digue sur l'Amstel. Ils comprirent le message et se firent marchands.

      Le problème, c'était le sol, de la tourbe détrempée. Pour bâtir lourd, des équipes devaient enfoncer des troncs dans la vase jusqu'à toucher le sable. Quand la grande ceinture de canaux fut commencée en 1613, le bois arriva par navires entiers de Scandinavie et de la Baltique. Il tient des siècles, tant qu'il reste sous l'eau.

      Là où quelques pieux ont cédé, les maisons penchent et s'appuient sur l'épaule de leurs voisines. Une rangée un peu ivre, au bord du Damrak, est surnommée les maisons dansantes.
  food:
    title: Un poisson avec un drapeau
    body: |
      Ailleurs aux Pays-Bas, on saisit le hareng par la queue pour le laisser descendre dans sa bouche. Amsterdam le préfère en morceaux, avec de l'oignon haché, du cornichon et un petit drapeau néerlandais en guise de fourchette.

      Ce poisson n'a jamais vu le feu. On le vide d'une façon particulière, en laissant le pancréas, pour qu'il mûrisse dans une saumure légère jusqu'à fondre comme du beurre. Chaque mois de juin, le premier tonneau de la saison est vendu aux enchères pour une bonne cause.

      Ce procédé permettait aux bateaux de rester des semaines en mer, et les profits furent tels qu'on dit Amsterdam bâtie sur des arêtes de hareng. Trouvez une échoppe sur un pont, et mangez les fondations.
  hiddenGems:
    title: Trois étages jusqu'au ciel
    body: |
      Vue de la rue, c'est une haute maison de plus au bord d'un canal. Grimpez l'escalier raide, passez le salon et les lits clos, et vous voilà dans une église, avec orgue, autel et deux galeries peintes en rose.

      Quand Amsterdam devint protestante, en 1578, le culte public fut interdit aux catholiques. En privé, les autorités fermaient les yeux. Le marchand Jan Hartman acheta donc trois maisons mitoyennes et en réunit les derniers étages. Son église fut prête en 1663 et servit plus de deux siècles.

      On l'appelle Notre-Seigneur au grenier. La place manquait tant que la chaire se replie dans l'autel. Les voisins devaient entendre chaque cantique, et avaient la politesse de ne rien remarquer.
  legends:
    title: La marche la plus discrète de l'année
    body: |
      Chaque année, une nuit de mars, des milliers de gens traversent le cœur d'Amsterdam, entre bars et néons, sans dire un mot.

      Ils commémorent un récit de 1345. Un mourant de la Kalverstraat reçut la communion, mais la rendit, et l'hostie fut jetée au feu. Le lendemain, racontent les fidèles, elle reposait intacte dans les flammes. Un prêtre la porta à la Vieille Église, et elle revint toute seule à la maison. Les pèlerins affluèrent, et le petit port grandit grâce à leur argent.

      La Réforme mit fin aux processions. En 1881, quelques catholiques se mirent à refaire le trajet sans bannières ni chants. Personne ne pouvait interdire une promenade silencieuse.
  language:
    title: Un lieu nommé Lieu
    body: |
      Demandez à un vieil Amstellodamois d'où il est, il répondra peut-être de Mokum. C'est un mot yiddish, venu de l'hébreu, qui signifie simplement lieu, ou ville.

      Des Juifs arrivèrent du Portugal et d'Espagne, puis d'Allemagne et de Pologne, et leurs mots se glissèrent dans le parler des marchés. Votre copain est votre gabber. Chiper se dit jatten, d'après le mot pour main. Le billet de dix florins était un joetje, du nom de la dixième lettre hébraïque.

      Avant l'occupation allemande, environ un habitant sur dix était juif, et la plupart furent assassinés. Leurs mots sont restés, dans la bouche de gens qui en ignorent souvent l'origine. Les amis se quittent encore sur un de mazzel, qui vous souhaite bonne chance.
landmarks:
  anne-frank-house:
    name: Maison d'Anne Frank
    teaser: L'essentiel ne se voit pas depuis le canal.
    story: |
      Cette façade toute simple était celle de l'entreprise d'Otto Frank. Derrière, passé une bibliothèque pivotante, huit personnes se cachèrent un peu plus de deux ans, jusqu'à leur arrestation en août 1944. Seul Otto revint, et il demanda que les pièces restent vides. Attendez le carillon de la Westerkerk voisine. Anne l'entendait aussi, et écrivit qu'il la rassurait, surtout la nuit.
  royal-palace:
    name: Palais royal
    teaser: Un hôtel de ville si grandiose qu'un roi s'y installa.
    story: |
      Cherchez l'entrée d'honneur, vous ne trouverez que sept modestes arches au ras de la rue. C'était un hôtel de ville, bâti pour des citoyens et inauguré en 1655. Il repose sur plus de treize mille pieux de bois. La girouette est un navire marchand. Il ne devint palais qu'en 1808, quand Louis, le frère de Napoléon, eut besoin d'un logement.
  rijksmuseum:
    name: Rijksmuseum
    teaser: Un musée national traversé par une piste cyclable.
    story: |
      Pierre Cuypers était connu pour ses églises catholiques, et quand son musée ouvrit en 1885, les protestants grommelèrent qu'il en avait fait une de plus. À la place de l'autel trône La Ronde de nuit de Rembrandt. Entrez dans le passage voûté, et gare aux vélos. Pendant la longue rénovation, les architectes voulaient y mettre l'entrée. Les cyclistes ont lutté des années, et gagné.
quiz:
  - ask: Qu'accorda le comte Florent aux gens de la digue en 1275 ?
    options: [Un château, Une flotte, Une dispense de péage, Une forêt]
  - ask: Comment Amsterdam aime-t-elle son hareng ?
    options: [Frit en beignet, En morceaux avec oignon et cornichon, Fumé sur du seigle, Au four à la crème]
  - ask: Qu'est-ce qui se replie dans l'église du grenier ?
    options: [L'orgue, L'escalier, Les galeries, La chaire]
  - ask: Dans le récit de 1345, à quoi l'hostie survit-elle ?
    options: [Au feu, À une inondation, À un naufrage, À un vol]
  - ask: Que signifie Mokum ?
    options: [Chance, Lieu, Port, Ami]
say:
  jatten: yatteune
  joetje: youtieu
  Mokum: Mokeum
