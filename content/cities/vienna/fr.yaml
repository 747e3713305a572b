name: Vienne
tagline: Une capitale d'empire qui a le temps pour un café
chapters:
  origins:
    title: Le rempart devenu promenade
    body: |
      Vienne a passé presque toute sa vie sur ses gardes. Elle fut d'abord Vindobona, un camp romain surveillant le Danube. Ses murailles médiévales furent payées en partie avec la rançon de Richard Cœur de Lion. Les Ottomans l'assiégèrent en 1529 puis en 1683, et les deux fois elle tint bon.

      Au XIXe siècle, ces défenses n'étaient plus qu'un corset. Juste avant Noël 1857, le jeune empereur François-Joseph ordonna donc de les abattre. À leur place vint le Ring, où chaque édifice porte un costume. Le Parlement est grec, pour la démocratie. L'hôtel de ville est gothique, pour la fierté communale. L'université est Renaissance, pour le savoir.

      C'était la scène d'un empire de cinquante millions d'habitants. L'empire est parti en 1918, et les Viennois ont gardé le décor.
  food:
    title: L'affaire de la deuxième couche
    body: |
      Vienne est un jour allée en justice pour de la confiture. Tout commence en 1832, quand un apprenti de seize ans, Franz Sacher, aurait remplacé le chef malade du prince de Metternich. Il fit un gâteau au chocolat, avec de la confiture d'abricots sous un glaçage lisse et sombre.

      Son fils Eduard le perfectionna en se formant chez Demel, pâtissier de la cour, puis fonda l'hôtel Sacher. Les deux maisons finirent par revendiquer l'original. Leurs avocats plaidèrent des années, et des témoins vinrent dire s'il fallait couper le gâteau en deux pour une deuxième couche de confiture.

      La paix vint en 1963. L'hôtel obtint le mot original et un sceau rond en chocolat, Demel un sceau triangulaire. Quelques pas les séparent, et un bon juge entend les deux parties.
  hiddenGems:
    title: Des lilas pour une tombe sans nom
    body: |
      Près d'une autoroute du troisième arrondissement, un portail de brique ouvre sur un jardin qu'on a laissé au temps. C'est le cimetière Saint-Marx, fermé aux inhumations en 1874. Le lierre grimpe aux anges de pierre, et au printemps les allées disparaissent sous les lilas.

      Mozart y fut conduit en décembre 1791. Il eut un enterrement ordinaire, selon les usages économes de l'époque, sans pierre tombale, et quand sa veuve vint le chercher, nul ne sut lui montrer l'endroit. On éleva plus tard un monument à un emplacement probable, avant de le transférer au Cimetière central.

      Un gardien en composa alors un autre avec les restes d'autres tombes. Il trouva une colonne brisée et un ange affligé. L'ange porte une main à sa tête, comme s'il essayait de se souvenir.
  legends:
    title: Une nuit dans la fosse
    body: |
      En 1679, année de peste, un joueur de cornemuse nommé Augustin sortit ivre mort de la taverne, dit la légende, et s'endormit dans le caniveau. Les ramasseurs de cadavres le prirent pour un mort de plus. Ils le charrièrent hors les murs et le jetèrent dans une fosse, avec son instrument.

      Il se réveilla parmi les corps, incapable de sortir. Il fit donc la seule chose qu'il savait faire, et joua jusqu'à ce qu'on vienne. Il ne tomba même pas malade, ce que les Viennois attribuent au vin.

      La vieille auberge Griechenbeisl le compte parmi ses habitués, et son effigie est assise sous une grille, à l'entrée. Les enfants chantent sa chanson, O du lieber Augustin, sur un air joyeux. Le refrain dit que tout est perdu. Vienne n'y voit aucune contradiction.
  language:
    title: Vingt-trois mots protégés
    body: |
      Quand l'Autriche entra dans l'Union européenne en 1995, elle apporta sa liste de courses. Un protocole du traité protège vingt-trois mots autrichiens, qui parlent tous de nourriture. La pomme de terre peut ainsi rester Erdapfel, mot pour mot comme en français, et la tomate Paradeiser, fruit du paradis.

      Le parler viennois est le garde-manger d'un empire disparu. Powidl, la confiture de prunes, arriva avec les cuisinières de Bohême. Marille, l'abricot, a des racines italiennes. La crêpe appelée Palatschinke vint de Roumanie par la Hongrie et, à la surprise des Allemands, qui entendent Schinken, elle ne contient pas de jambon.

      La cuisine fournit même une philosophie. Quand une chose les laisse froids, les Viennois disent das ist mir Powidl. Pour moi, c'est de la confiture de prunes.
landmarks:
  st-stephens-cathedral:
    name: Cathédrale Saint-Étienne
    teaser: Une tour vise le ciel. L'autre a renoncé.
    story: |
      La tour sud, surnommée Steffl, monte à quelque cent trente-six mètres. Sa jumelle du nord, jamais achevée, porte un petit bonnet. Entre elles zigzague un toit de tuiles vernissées, refait après un incendie en 1945. À droite du grand portail, cherchez un O et un cinq gravés dans la pierre. C'était un signe de la résistance autrichienne.
  secession:
    name: Palais de la Sécession
    teaser: Au premier coup d'œil, les Viennois l'ont baptisé le chou doré.
    story: |
      Gustav Klimt et ses amis claquèrent la porte de la société officielle des artistes et ouvrirent en 1898 leur propre salle. Joseph Maria Olbrich la couronna d'une boule de feuilles de laurier dorées. La devise réclame pour chaque époque son art, et pour l'art sa liberté. Baissez maintenant les yeux vers les grandes vasques près des marches. Elles sont portées par des tortues.
  schonbrunn-palace:
    name: Château de Schönbrunn
    teaser: Une maison d'été de plus de mille quatre cents pièces.
    story: |
      Le nom signifie belle fontaine, d'après une source trouvée sur les chasses impériales. Marie-Thérèse, mère de seize enfants, en fit sa résidence d'été, et Mozart y joua pour elle à six ans. Le jaune des murs fut copié sur les gares et les bureaux de tout l'empire. Passez côté jardin et regardez vers la colline. Cette rangée d'arcades est la Gloriette.
quiz:
  - ask: La rançon de qui aida à payer les murailles médiévales ?
    options: [Marco Polo, Richard Cœur de Lion, Saint Louis, Frédéric Barberousse]
  - ask: Quelle confiture garnit le gâteau Sacher ?
    options: [Cerise, Prune, Abricot, Framboise]
  - ask: Quel compositeur fut enterré au cimetière Saint-Marx ?
    options: [Mozart, Haydn, Schubert, Mahler]
  - ask: De quoi Augustin joua-t-il dans la fosse ?
    options: [Du violon, De la cithare, De la trompette, De la cornemuse]
  - ask: Qu'est-ce qu'un Paradeiser ?
    options: [Une pomme de terre, Une crêpe, Une tomate, Un abricot]
say:
  Paradeiser: Paradaïzeur
  Griechenbeisl: Grichenn-baïzeul
  Powidl: Povideul
