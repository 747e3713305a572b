name: Nice
tagline: Chaises bleues, galets gris et hivers d'emprunt
chapters:
  origins:
    title: Le gel qui fit une promenade
    body: |
      Des Grecs de Marseille fondèrent Nice vers 350 avant notre ère et l'appelèrent Nikaia, pour la victoire. Pendant presque toute son histoire, elle tourna le dos à la France. À partir de 1388, elle appartint à la maison de Savoie, et vécut d'huile d'olive et d'oranges.

      Puis les malades britanniques découvrirent ses hivers. Ils venaient tousser au soleil et se plaignaient de n'avoir nulle part où marcher. L'hiver 1821, le gel ruina les orangers et jeta à la rue une foule sans travail. Un pasteur anglais, Lewis Way, fit une collecte et la paya pour tracer un sentier le long du rivage. Il avait deux mètres de large, et on l'appela le chemin des Anglais.

      Nice ne devint française qu'en 1860. Le sentier était déjà en passe de devenir la promenade des Anglais.
  food:
    title: Sans pommes de terre, merci
    body: |
      Pour fâcher un Niçois, décrivez-lui votre délicieuse salade niçoise aux pommes de terre et aux haricots verts. Jacques Médecin, maire pendant près d'un quart de siècle, écrivit un livre de cuisine suppliant le monde de n'y jamais mettre un légume bouilli. Il s'enfuit plus tard en Uruguay et fut emprisonné pour corruption, mais en matière de salade, on le juge toujours intègre.

      La vraie est un potager tout cru. Tomates, cébettes, févettes ou petits artichauts, olives noires, œuf, anchois ou thon. Mettez le tout dans un pain rond imbibé d'huile, et voici le pan bagnat, le pain mouillé.

      Pour manger chaud, faites la queue pour la socca, galette de pois chiches large comme une roue de charrette, saisie au feu de bois. Elle ne demande que du poivre. Personne à l'étranger n'a encore songé à l'améliorer.
  hiddenGems:
    title: Les premiers à vouloir la vue sur mer
    body: |
      En 1966, on creusait les fondations d'un immeuble au-dessus du port quand les engins entamèrent une ancienne plage. Le préhistorien Henry de Lumley obtint quelques mois pour la fouiller. Il y trouva un campement vieux de quelque quatre cent mille ans.

      La mer était alors bien plus haute, et cette pente du mont Boron formait une crique, avec une source. Des chasseurs y venaient, taillaient des outils dans les galets et dînaient de cerf et de jeune éléphant. Ils laissèrent aussi des foyers, parmi les plus anciennes traces de feu domestiqué en Europe.

      L'immeuble fut construit quand même, et le musée de Terra Amata en occupe le rez-de-chaussée, à l'endroit exact. Demandez à voir le moulage d'une empreinte de pied. Quelqu'un a un peu glissé ici, en rentrant de la plage.
  legends:
    title: La lavandière du rempart
    body: |
      En août 1543, Nice était assiégée par deux alliés inattendus, le roi de France et l'amiral ottoman Barberousse. Leurs canons ouvrirent une brèche, et un porte-enseigne y grimpa pour planter son drapeau.

      C'est là, dit la légende, qu'il rencontra Catherine Ségurane. Elle était lavandière et avait apporté son battoir à linge. Elle l'assomma, déchira son étendard et rallia les défenseurs. Dans la version que préfèrent les enfants, elle se retourna ensuite, releva ses jupes et montra à l'ennemi ce qu'elle pensait de lui.

      Aucun témoin ne parle d'elle, et la ville basse tomba bel et bien, même si le château tint bon. Nice n'en a cure. Catherine a sa rue, son monument et sa cérémonie annuelle. Un boulet du siège est toujours fixé à un mur de la vieille ville.
  language:
    title: Lisez la seconde plaque
    body: |
      Dans la vieille ville, chaque rue a deux plaques, et la seconde n'est pas en italien. Elle est en nissart, une variété de l'occitan, la langue des troubadours. Une rue est une carriera, et la ville, c'est Nissa. Giuseppe Garibaldi, né près du port, grandit en l'entendant, et ne pardonna jamais le marché qui fit de lui un étranger dans sa ville natale.

      L'école fit de son mieux pour l'effacer. Pourtant, avant chaque match à domicile, le stade se lève pour chanter Nissa la Bella, du poète Menica Rondelly, puis rugit Issa Nissa, ho hisse, Nice.

      La langue vit aussi sur les menus, où elle montre son côté terre à terre. Les délicieux petits gnocchis verts aux blettes doivent leur nom à leur forme. Ce sont des merda de can, et un can est un chien.
landmarks:
  russian-cathedral:
    name: Cathédrale Saint-Nicolas
    teaser: Un morceau du vieux Moscou parmi les palmiers.
    story: |
      La noblesse russe hivernait à Nice, et en 1865 l'héritier du trône mourut ici dans une villa, à vingt et un ans. Une petite chapelle, derrière l'église, marque l'endroit. Son neveu, le dernier tsar, aida à payer cette cathédrale, inaugurée en 1912. Regardez les bulbes et leurs tuiles vernissées. Cinq ans plus tard, bien des fidèles étaient là pour de bon, en réfugiés.
  cimiez-monastery:
    name: Monastère de Cimiez
    teaser: Des roses, des frères, et la dernière adresse d'Henri Matisse.
    story: |
      Les franciscains vivent sur cette colline depuis le XVIe siècle. Derrière sa façade en dentelle, leur église garde des peintures de Louis Bréa, le grand maître de la Nice médiévale. Traversez la roseraie, ancien potager des frères, pour la vue sur la mer. Suivez ensuite les flèches du cimetière jusqu'à un simple bloc de pierre. Matisse y repose, lui qui était venu pour la lumière.
  fine-arts-museum:
    name: Musée des Beaux-Arts
    teaser: Une princesse l'a commencé, puis a perdu patience.
    story: |
      Une princesse ukrainienne, Élisabeth Kotchoubey, entreprit cette villa ocre en 1878 et la vendit inachevée à un Américain. Montez le grand escalier en vous imaginant invité à un bal d'hiver. Le musée porte le nom de Jules Chéret, mort à Nice, dont les danseuses firent de l'affiche un art. Cherchez aussi Raoul Dufy, qui peignit la baie d'un bleu que vous croirez exagéré, jusqu'à la sortie.
quiz:
  - ask: Quel malheur fut à l'origine de la promenade des Anglais ?
    options: [Une crue, Un blocus, Le gel, Un séisme]
  - ask: Avec quoi fait-on la socca ?
    options: [Des pois chiches, Des châtaignes, Du maïs, Des pommes de terre]
  - ask: Qu'y a-t-il au-dessus du musée de Terra Amata ?
    options: [Un phare, Un immeuble, Un casino, Une gare]
  - ask: Quelle fut l'arme de Catherine Ségurane ?
    options: [Une poêle, Une rame, Une fourche, Un battoir]
  - ask: De quelle langue le nissart est-il une variété ?
    options: [Du catalan, De l'occitan, Du corse, Du grec]
say:
  can: cann
