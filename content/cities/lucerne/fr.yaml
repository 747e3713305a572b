name: Lucerne
tagline: Des ponts de bois là où le lac devient rivière
chapters:
  origins:
    title: Trois façons de vivre de l’étranger
    body: |
      Lucerne n’était qu’un monastère et quelques pêcheurs quand, vers 1220, un chemin s’ouvrit au Gothard. Les marchandises pour l’Italie devaient embarquer ici, et la ville s’engraissa de péages. En 1332, elle s’allia aux montagnards de l’autre bout du lac, première ville de la future Suisse.

      Son commerce suivant fut celui des soldats. Les grandes familles s’enrichirent en louant des jeunes gens aux rois étrangers. En 1792, des centaines de gardes suisses moururent en défendant les Tuileries. Un officier alors en congé fit tailler ici, à leur mémoire, un lion mourant dans la falaise.

      Les voyageurs vinrent pleurer devant, et restèrent pour la vue. La reine Victoria passa un mois en 1868. Lucerne bâtit des palaces, elle tenait son troisième métier.
  food:
    title: Un pâté à coupole
    body: |
      La plupart des plats suisses sont nés dans un chalet d’alpage. Celui de Lucerne est né à la table d’hommes qui avaient servi en France, et cela se voit. La Chügelipastete est un dôme de pâte feuilletée, orné d’étoiles et de rubans, que l’on apporte comme une couronne.

      Le pâtissier la monte sur une boule de papier froissé, retirée après la cuisson. On y verse un ragoût de veau, de champignons et de Chügeli, des boulettes de chair à saucisse. Puis viennent des raisins secs macérés dans l’eau-de-vie, qui surprennent toujours la première fois.

      La version d’apparat porte le nom de Fritschi, le vieillard masqué qui mène le carnaval, et se mange à la corporation du Safran. Il faut des heures pour la bâtir. À vous ensuite de la démolir à la cuillère.
  hiddenGems:
    title: Entrez dans la neige de 1871
    body: |
      Près du fameux lion, un bâtiment rond se cache dans une boîte de verre. Montez l’escalier, et vous voilà sur une pente du Jura en hiver, une armée se traînant de tous côtés.

      C’est le Panorama Bourbaki, une toile de cent douze mètres de tour. En février 1871, quelque quatre-vingt-sept mille soldats français vaincus passèrent en Suisse, déposèrent les armes et furent recueillis. Le peintre, Édouard Castres, y était comme volontaire de la Croix-Rouge. D’autres panoramas montraient des victoires. Lui a peint des villageois distribuant du pain.

      Le bâtiment devint ensuite un garage, avec plaque tournante, et l’on rogna des bandes de ciel. Il a depuis été restauré avec amour. Essayez de trouver la ligne où finit le vrai wagon et où commence la peinture.
  legends:
    title: Ne réveillez pas le gouverneur
    body: |
      La montagne dentelée qui domine Lucerne s’appelle le Pilate, et le Moyen Âge savait pourquoi. Le corps de Ponce Pilate, disait-on, déchaînait des orages partout où on l’enterrait. On finit par le couler dans un petit lac sombre, près du sommet. Chaque Vendredi saint, il en sortait en robe de juge. Si l’on jetait une pierre dans l’eau, il envoyait un déluge sur la ville.

      Le Conseil ne prit aucun risque et interdit de monter. Six ecclésiastiques furent punis pour avoir essayé, en 1387.

      Puis, en 1585, le curé de la ville grimpa au lac avec des témoins. Il cria des injures. Il jeta des pierres. Quelqu’un entra dans l’eau. Le temps resta au beau. Par précaution, on vida le lac quelques années plus tard.
  language:
    title: Galeux, et fiers de l’être
    body: |
      Dans son dialecte, la ville s’appelle Lozärn, et un mot trahit ses habitants dans toute la Suisse. Rüüdig voulait dire galeux, comme un chien malade. Ici, il signifie extrêmement. Un coucher de soleil peut être rüüdig schön, galeusement beau.

      Vous l’entendrez surtout au carnaval, la rüüdige Fasnacht. Il commence le Schmutzige Donschtig, qui sonne comme jeudi sale, bien que Schmutz désigne simplement la graisse dans le vieux parler. À cinq heures du matin retentit l’Urknall, le big bang, une explosion sur le lac. Des annuaires déchiquetés pleuvent sur la foule.

      Alors démarrent les Guuggenmusigen. Une Guugge est un cornet de papier et, par extension, toute trompette cabossée. Ces fanfares masquées jouent un peu faux, exprès, jusqu’au mercredi des Cendres. Demandez comment c’était, vous connaissez déjà la réponse.
landmarks:
  chapel-bridge:
    name: Pont de la Chapelle
    teaser: Marchez le nez en l’air, et voyez où les tableaux s’arrêtent.
    story: |
      Ce pont du XIVe siècle faisait partie des défenses, d’où son parapet plus haut côté lac. La tour de pierre fut prison et trésor. Sous le toit pendent des tableaux triangulaires sur l’histoire locale. Une nuit d’août 1993, le feu détruisit l’essentiel du pont et la plupart d’entre eux. Il rouvrit en huit mois. Quelques panneaux calcinés ont été remis, pour mémoire.
  spreuer-bridge:
    name: Pont de la Spreuer
    teaser: Quelqu’un se cache dans chaque tableau, et il est très maigre.
    story: |
      Son nom désigne la balle du grain, que les meuniers ne pouvaient jeter à l’eau que de ce dernier pont. Regardez sous la charpente. Au XVIIe siècle, Kaspar Meglinger et son atelier y peignirent une danse macabre, où un squelette vient chercher l’évêque, la mariée et le marchand. À mi-chemin se tient une minuscule chapelle rouge. En amont, des aiguilles de bois règlent encore le lac à la main.
quiz:
  - ask: Que commémore le lion mourant de Lucerne ?
    options: [Des gardes suisses tués à Paris, Les victimes d’une avalanche, Un duc médiéval, Les bâtisseurs du Gothard]
  - ask: Quel ingrédient surprend dans la Chügelipastete ?
    options: [Le chocolat, Les raisins secs, Les anchois, La rhubarbe]
  - ask: Que devint le bâtiment du Panorama Bourbaki ?
    options: [Une église, Une piscine, Un garage, Une cave à fromages]
  - ask: Qu’arrivait-il si l’on jetait une pierre dans le lac de Pilate ?
    options: [Un dragon s’éveillait, On était pétrifié, Un déluge frappait la ville, Les vaches tarissaient]
  - ask: Que signifiait rüüdig à l’origine ?
    options: [Royal, Salé, Gelé, Galeux]
say:
  Chügelipastete: Kuguéli-pachtété
  rüüdig: rudigue
