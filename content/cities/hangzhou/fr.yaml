name: Hangzhou
tagline: Le lac sauvé par les poètes
chapters:
  origins:
    title: Un poète dans la vase
    body: |
      Livré à lui-même, le lac de l’Ouest aurait disparu depuis longtemps. Cette ancienne baie, fermée par les alluvions, ne cherche qu’à devenir un marais. Par chance, Hangzhou fut parfois gouvernée par des poètes.

      Bai Juyi bâtit une digue au IXe siècle. Quand Su Dongpo prend ses fonctions en 1089, les herbes étouffent de nouveau l’eau. Il écrit au trône que Hangzhou sans son lac serait un visage sans yeux ni sourcils. Puis il fait creuser une armée d’ouvriers.

      Mais où mettre toute cette vase ? Su en fait une chaussée de près de trois kilomètres, avec six ponts. Elle est aujourd’hui bordée de saules et de pêchers, et les amoureux flânent à l’aube sur son tas de déblais.
  food:
    title: Dix-huit théiers pour un empereur
    body: |
      Dans les collines, derrière le lac, dix-huit théiers portent un titre impérial. On raconte que l’empereur Qianlong y cueillait des feuilles lorsqu’il apprit que sa mère était malade. Il les fourra dans sa manche et fila à Pékin, où leur parfum la ranima.

      Ce thé, c’est le Longjing, le Puits du Dragon. Les pousses les plus prisées se récoltent avant la fête de Qingming, début avril. On les presse de la paume contre un chaudron brûlant, jusqu’à ce qu’elles soient plates comme un signet et sentent la châtaigne.

      Hangzhou l’aime trop pour se contenter de le boire. Les cuisiniers font sauter de petites crevettes de rivière avec les feuilles et un trait d’infusion. Rose pâle et vert, voilà le printemps dans l’assiette.
  hiddenGems:
    title: Le jardin des graveurs de sceaux
    body: |
      Sur la colline Solitaire, une île du lac de l’Ouest, une porte ronde dans un mur blanc mène à un cercle où l’on écrit à l’envers. On y grave des sceaux, ces petites pierres qui signent en rouge les peintures chinoises.

      Quatre passionnés fondent la société Xiling en 1904. Ils mettent neuf ans à choisir un président, le peintre Wu Changshuo. Leur jardin grimpe parmi les bambous, les sources et les rochers gravés jusqu’à une fine pagode de pierre.

      Près du sommet, cherchez une petite chambre de pierre. Elle abrite une stèle de la dynastie Han, vieille de presque deux mille ans. Comme elle allait être vendue à l’étranger, membres et amis se cotisèrent pour la racheter. Puis ils lui bâtirent sa propre maison.
  legends:
    title: Le serpent et le parapluie prêté
    body: |
      Tout commence par une averse sur le lac de l’Ouest. Près du pont Brisé, dit la légende, le jeune apothicaire Xu Xian prêta son parapluie à une dame en blanc. Ils s’aimèrent et se marièrent. Elle omit de préciser qu’elle était un serpent millénaire.

      À la fête des Bateaux-Dragons, elle but du vin au réalgar et reprit sa vraie forme. Son mari en mourut de peur. Elle vola une herbe magique et le ressuscita. Mais le moine Fahai, hostile à pareille union, l’enferma sous la pagode Leifeng.

      Pendant des générations, on arracha des briques à la vraie pagode comme porte-bonheur. En 1924, elle s’effondra. L’écrivain Lu Xun s’en réjouit. Comme tant d’enfants, il avait toujours souhaité voir la Dame blanche délivrée.
  language:
    title: L’accent venu avec la cour
    body: |
      Dans le parler de Hangzhou, on entend encore un exode. En 1127, Kaifeng, capitale des Song, tombe aux mains des Jurchens. La cour fuit vers le sud et s’installe ici, suivie de fonctionnaires, de soldats et de cuisiniers. On appelle la ville Xingzai, la résidence provisoire. De là vient sans doute le Quinsai de Marco Polo.

      Les nouveaux venus restent, et leur parler se mêle à la langue wu locale. Les habitants emploient toujours des pronoms du Nord et adorent ajouter aux mots la terminaison er. À Pékin, c’est un bref grondement. Ici, elle a droit à une syllabe entière.

      Essayez à midi en commandant des pian er chuan, des nouilles au porc, aux pousses de bambou et aux légumes marinés. Ce petit son du milieu n’est jamais rentré chez lui.
landmarks:
  six-harmonies-pagoda:
    name: Pagode des Six Harmonies
    teaser: Une tour bâtie pour calmer un fleuve qui coule à rebours.
    story: |
      Comptez les toits, vous arriverez à treize. L’intérieur n’a que sept niveaux, car une enveloppe de bois recouvre un cœur de brique bien plus ancien. La première pagode fut élevée en 970 pour dompter le mascaret du Qiantang, une vague qui remonte depuis la mer. Ses lampes guidaient aussi les bateaux la nuit. Montez et contemplez le fleuve, toujours indompté.
  lingyin-temple:
    name: Temple de Lingyin
    teaser: Un monastère face à une colline qui serait venue d’Inde en volant.
    story: |
      Selon la tradition, le moine indien Huili fonda ce temple au IVe siècle, après avoir reconnu dans le rocher d’en face un sommet de son pays. Il avait dû voler jusqu’ici, conclut-il. Cherchez dans le calcaire des centaines de figures sculptées, dont un bouddha rieur au ventre nu. Entrez ensuite dans la grande salle, où veille un bouddha géant en camphrier doré.
quiz:
  - ask: Que fit Su Dongpo de la vase du lac ?
    options: [Un rempart, Un palais, Une terrasse à thé, Une chaussée]
  - ask: Que signifie Longjing ?
    options: [Puits du Dragon, Source du Tigre, Colline de Jade, Pic du Lion]
  - ask: Que gravent les membres de la société Xiling ?
    options: [Des masques, Des flûtes, Des sceaux, Des peignes]
  - ask: Que prêta Xu Xian à la dame en blanc ?
    options: [Un éventail, Un parapluie, Une lanterne, Un manteau]
  - ask: Quelle ville la cour des Song a-t-elle fuie ?
    options: [Kaifeng, Pékin, Chengdu, Luoyang]
say:
  Hangzhou: Hang-djo
  Qianlong: Tchienne-long
  Qiantang: Tchienne-tang
