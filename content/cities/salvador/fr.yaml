name: Salvador de Bahia
tagline: Des tambours sur la baie de Tous-les-Saints
chapters:
  origins:
    title: Une capitale à deux étages
    body: |
      Tomé de Sousa entre dans la baie de Tous-les-Saints en 1549, avec un millier de personnes et l'ordre de bâtir une capitale pour le Brésil. Il choisit le haut d'une falaise. Le gouverneur et les prêtres vivront là-haut, les marchands au bord de l'eau.

      Le sucre paie les palais et les églises dorées, et des Africains réduits en esclavage font le travail. Des centaines de milliers sont débarqués dans ce port. Le vieux quartier, le Pelourinho, doit son nom au pilori où on les fouettait en public.

      En 1763, le gouvernement part pour Rio de Janeiro. Les descendants des captifs restent, avec leurs dieux, leur cuisine et leurs rythmes. Aujourd'hui, les tambours d'Olodum emplissent la place même qui porte le nom du pilori.
  food:
    title: Un beignet pour la déesse des tempêtes
    body: |
      L'acarajé se sent avant de se voir. Suivez le parfum de l'huile de palme rouge, le dendê, et vous trouverez une femme en jupes blanches et colliers de perles, penchée sur une marmite. C'est une baiana, et son métier est inscrit au patrimoine du Brésil.

      Elle bat une pâte de haricots cornilles et d'oignon, la frit, la fend et la garnit de crevettes séchées et de vatapá crémeux. La recette vient d'Afrique de l'Ouest. Dans le candomblé, on l'offre à Iansã, déesse des vents et des tempêtes, et certaines esclaves ont acheté leur liberté en vendant ce beignet.

      Avant de vous le tendre, elle demandera peut-être si vous le voulez chaud ou froid. Réfléchissez bien. Elle parle du piment.
  hiddenGems:
    title: Un escalier de charron
    body: |
      Sous l'avenue côtière, presque les pieds dans la baie, se cache un vieux domaine que les automobilistes remarquent à peine. Le Solar do Unhão a sa demeure, sa chapelle et son quai. Le sucre y transitait, puis on y fabriqua du tabac à priser.

      Au début des années soixante, Lina Bo Bardi, architecte née en Italie, le restaure pour exposer l'artisanat du Nordeste. Elle y construit un large escalier de bois qui tourne autour d'un poteau. Ses marches tiennent par des assemblages empruntés aux chars à bœufs.

      C'est aujourd'hui le musée d'Art moderne de Bahia. Montez ces marches, puis gagnez le jardin de sculptures en fin d'après-midi, quand le soleil descend vers l'île d'Itaparica et que tout le monde tourne le dos aux œuvres.
  legends:
    title: Le coup de feu du naufragé
    body: |
      Une quarantaine d'années avant la fondation de la ville, un navire portugais se brise sur cette côte. Un jeune homme, Diogo Álvares, gagne le rivage chez les Tupinambas, qui l'appellent Caramuru.

      Selon la légende, il avait sauvé un mousquet des vagues. Il abat un oiseau en plein vol, et les témoins stupéfaits le saluent comme le fils du tonnerre. Le nom signifie plus probablement murène, ce qui convient à un homme trouvé ruisselant parmi les rochers.

      Il a bel et bien épousé Paraguaçu, fille d'un chef, et l'a emmenée en France, où elle fut baptisée Catarina. Un poème épique ajoute qu'une autre femme, Moema, suivit leur navire à la nage jusqu'à se noyer. Catarina, revenue au pays, repose à Salvador, dans l'église de Graça.
  language:
    title: L'insulte qui apprit à danser
    body: |
      À Salvador, un parfait inconnu peut vous appeler meu rei, mon roi. Si vous le surprenez, il s'écriera oxente, ou simplement oxe. Et en vous quittant, il vous souhaitera peut-être de l'axé.

      Ce dernier mot a traversé l'Atlantique avec les Yorubas. Dans les temples du candomblé, il désigne la force sacrée qui parcourt tout ce qui vit. Dans les années quatre-vingt, un critique local s'en sert pour railler la nouvelle pop du carnaval, en ajoutant un mot anglais pour faire prétentieux. Il la baptise axé music.

      Les musiciens gardent l'étiquette. Des voix comme Daniela Mercury la portent dans tout le Brésil, et à chaque carnaval elle gronde la nuit depuis les trios elétricos, des camions bardés d'enceintes. L'insulte est redevenue une bénédiction.
landmarks:
  lacerda-elevator:
    name: Ascenseur Lacerda
    teaser: Un transport en commun qui monte tout droit.
    story: |
      Cette tour claire a une mission simple, épargner la falaise aux passants. L'ascenseur a ouvert en 1873 et pris son allure Art déco en 1930. Il grimpe quelque soixante-dix mètres en une demi-minute environ. Depuis la place du haut, regardez le Mercado Modelo, l'ancienne douane, puis le fort rond de São Marcelo, tout seul au milieu de l'eau.
  barra-lighthouse:
    name: Phare de Barra
    teaser: Une tour rayée, là où l'océan devient baie.
    story: |
      La tour noire et blanche s'élève dans le fort de Santo Antônio, qui garde l'entrée de la baie. Un feu y fut allumé après le naufrage d'un galion au XVIIe siècle. La tour actuelle date de 1839, et le fort abrite un musée nautique. Contournez les murs jusqu'à la pelouse, où l'on se rassemble pour applaudir le coucher du soleil.
quiz:
  - ask: À quoi le Pelourinho doit-il son nom ?
    options: [À une fontaine, À un pilori, À un gouverneur, À un navire]
  - ask: De quoi est faite la pâte de l'acarajé ?
    options: [De maïs, De manioc, De plantain, De haricots cornilles]
  - ask: D'où viennent les assemblages de l'escalier de Lina Bo Bardi ?
    options: [Des chars à bœufs, Des barques de pêche, Des tambours, Des autels]
  - ask: Que signifie probablement Caramuru ?
    options: [Mouette, Barbe rousse, Murène, Tortue]
  - ask: Quel peuple a apporté le mot axé ?
    options: [Les Portugais, Les Néerlandais, Les Tupinambas, Les Yorubas]
say:
  axé: aché
  oxente: ochèntchi
