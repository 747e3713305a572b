name: Tanger
tagline: Le balcon de l'Afrique, avec vue sur l'Espagne
chapters:
  origins:
    title: À tous et à personne
    body: |
      Qui tient Tanger surveille la porte de la Méditerranée, alors quelqu'un l'a toujours convoitée. Carthaginois, Romains, Arabes et Portugais s'y sont succédé. L'Angleterre la reçut en dot royale, renonça en 1684, et fit sauter le port en partant.

      Quand la France et l'Espagne se partagèrent le Maroc, aucune puissance ne voulut laisser cette ville à une autre. En 1923, elles convinrent de la gérer ensemble. La zone internationale était dirigée par un comité de consuls, avec plusieurs postes, toutes les monnaies et presque pas d'impôts. Contrebandiers, espions et écrivains s'y sentirent aussitôt chez eux. La plupart des Marocains, guère consultés, restèrent pauvres.

      Tout finit avec l'indépendance, en 1956, et l'or partit presque du jour au lendemain. La vue est restée. Par soir clair, on voit bouger des phares en Espagne.
  food:
    title: Chaud, à la part
    body: |
      Suivez le bruit d'un couteau qui tape sur un plateau de métal. Au bout, il y a un homme, un disque doré large comme une roue de charrette, et une grappe d'écoliers.

      Il vend de la caliente, ce qui veut simplement dire chaud en espagnol. C'est une pâte de farine de pois chiche, d'eau, d'huile et souvent d'œuf, cuite jusqu'à cloquer dessus tout en restant tendre comme un flan. Il coupe une part, la saupoudre de cumin et de piment, et vous la tend sur un bout de papier.

      Elle a des cousines dans tout ce coin de mer. Gibraltar, juste en face, dit calentita, et Oran, en Algérie, karantika. Nul ne peut prouver qui l'a eue le premier. Mangez-la debout et tout de suite. Le nom est aussi le mode d'emploi.
  hiddenGems:
    title: Une église anglaise aux airs de minaret
    body: |
      À deux pas du vacarme du Grand Socco, un portail ouvre sur un cimetière ombragé qu'on croirait du Sussex. Au-dessus des arbres flotte la croix de saint Georges, sur une tour blanche et carrée fort semblable à un minaret.

      Saint Andrew, bâtie sur un terrain offert par le sultan Hassan Ier, fut consacrée en 1905. Des artisans marocains en sculptèrent le plafond. Autour de l'arc outrepassé du chœur court un bandeau en arabe, et c'est le Notre Père. Quand Matisse regarda par la fenêtre de son hôtel en 1912, c'est ce toit vert qu'il peignit au milieu de tout ce bleu.

      Dehors reposent les excentriques britanniques de Tanger. Parmi eux, Walter Harris, du Times, qui fut enlevé par le brigand Raïssouli et s'entendit plutôt bien avec lui.
  legends:
    title: Le lutteur qu'on ne pouvait terrasser
    body: |
      Les Grecs disaient que cette côte appartenait à un géant, Antée, qui forçait chaque voyageur à lutter. Il gagnait toujours, car la Terre était sa mère, et chaque chute le rendait plus fort. Puis Hercule passa, en route vers les pommes d'or. Il comprit l'astuce, tint le géant en l'air, et serra.

      Le héros consola ensuite la veuve, Tingé. Leur fils fonda une ville et lui donna le nom de sa mère. Plutarque ajoute que le général romain Sertorius, qui n'en croyait pas un mot, fit ouvrir la tombe du géant, y trouva un corps de soixante coudées, et la referma bien vite.

      À l'ouest, on visite la grotte où Hercule se serait reposé. Son ouverture sur la mer dessine une carte de l'Afrique inversée.
  language:
    title: De l'arabe au garde-manger espagnol
    body: |
      Un Casablancais repère un Tangérois en quelques secondes. L'accent du Nord est plus léger, plus chantant, et un garçon se dit ici ayel, un mot qui fait sourire le reste du Maroc.

      Viennent ensuite les emprunts. Là où le Sud prend au français ses mots modernes, Tanger tend le bras par-dessus le détroit. Le frigo est une nibira, de l'espagnol nevera, et la plage est la playa. Des générations ont appris cette langue chez les voisins, puis devant le football à la télévision espagnole. Les Juifs de la ville avaient leur propre parler, la haketia, un vieux castillan relevé d'hébreu et d'arabe, devenu rare.

      Tanger a aussi prêté un mot. Au XIXe siècle, une petite orange à peau lâche partait de ce port pour l'Angleterre, où on lui donna le nom de son adresse. La tangerine.
landmarks:
  hotel-continental:
    name: Hôtel Continental
    teaser: Pour des générations de voyageurs, l'Afrique commençait sur cette terrasse.
    story: |
      Ce long bâtiment clair, au bord de la médina, regarde arriver les bateaux depuis le XIXe siècle. Les passagers débarquaient jadis en canot juste en dessous. Entrez voir les salons de zellige et les verres colorés, où Bernardo Bertolucci tourna Un thé au Sahara, d'après le roman de Paul Bowles, Tangérois d'adoption. Puis commandez un thé à la menthe sur la terrasse, et cherchez l'Espagne.
quiz:
  - ask: Qui dirigeait Tanger selon l'accord de 1923 ?
    options: [L'armée espagnole, Un comité de consuls, Une compagnie maritime, La marine britannique]
  - ask: Quel est l'ingrédient principal de la caliente ?
    options: [La semoule, La sardine, L'amande, La farine de pois chiche]
  - ask: Que lit-on en arabe autour de l'arc de Saint Andrew ?
    options: [Le Notre Père, Les titres du sultan, Un poème d'amour, Une liste de donateurs]
  - ask: Comment Hercule vainquit-il Antée ?
    options: [D'une flèche, En le noyant, En le soulevant de terre, Par une énigme]
  - ask: À Tanger, qu'est-ce qu'une nibira ?
    options: [Un garçon, Une plage, Un frigo, Une orange]
say:
  caliente: caliènnté
