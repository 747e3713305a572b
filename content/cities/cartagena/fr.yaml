name: Carthagène des Indes
tagline: Remparts de corail, balcons vifs et un tambour au loin
chapters:
  origins:
    title: Des médailles frappées trop tôt
    body: |
      Pedro de Heredia fonda Carthagène en 1533, sur le site d’un village amérindien nommé Calamarí. Par sa baie partaient des trésors et arrivaient des Africains réduits en esclavage. Les corsaires le remarquèrent vite. Après que Francis Drake l’eut rançonnée, l’Espagne passa deux siècles à l’envelopper de pierre de corail.

      La grande épreuve vint en 1741, quand l’amiral Vernon parut avec quelque cent quatre-vingts navires britanniques. Les défenseurs avaient six vaisseaux et un commandant, Blas de Lezo, qui avait déjà perdu une jambe, un œil et l’usage d’un bras. Vernon annonça sa victoire. À Londres, on frappa des médailles montrant Lezo à genoux.

      Puis vinrent les pluies, la fièvre jaune et un assaut désastreux. La flotte repartit. Les médailles font aujourd’hui la joie des collectionneurs.
  food:
    title: Comment l’œuf est-il entré ?
    body: |
      L’arepa de huevo est un petit tour de magie. C’est un disque de maïs doré, apparemment fermé de toutes parts, avec un œuf entier à l’intérieur.

      Pour percer le secret, approchez-vous d’un étal de fritures à l’heure du petit déjeuner. La cuisinière glisse la pâte dans l’huile chaude jusqu’à ce qu’elle gonfle. Elle la sort, fend le bord, y verse un œuf cru et referme la plaie. Puis elle la fait frire une seconde fois. On la mange avec du suero, une crème aigre et salée. Le bourg voisin de Luruaco en revendique l’invention.

      Autour de la Chandeleur, début février, Carthagène tient tout un festival de la friture. Les femmes y concourent avec les recettes de leurs grands-mères, et les gagnantes sont traitées en championnes.
  hiddenGems:
    title: Un compliment en cuir usé
    body: |
      Derrière la grande forteresse, là où peu de ses visiteurs songent à aller, repose une énorme paire de bottines de bronze. L’une tient debout, l’autre s’est affalée. C’est une lettre d’amour d’une rare franchise.

      Elles honorent Luis Carlos López, un poète qui travaillait dans la boutique familiale et qu’on surnommait El Tuerto, le borgne, parce qu’il louchait. De son temps, Carthagène était un trou endormi et décrépi. D’autres poètes ressassaient son passé héroïque. López écrivit un sonnet disant que les aigles étaient partis et qu’il ne restait que des martinets.

      Il finissait pourtant par avouer qu’elle lui inspirait la tendresse qu’on a pour ses vieux souliers. La ville fut ravie. Les enfants grimpent dans les bottines toute la journée.
  legends:
    title: Le bouc passe par-dessus bord
    body: |
      Vue de la mer, la plus haute colline de Carthagène ressemble à la poupe d’un galion, d’où son nom, La Popa. Au début du XVIIe siècle, dit la légende, elle avait un locataire. Il s’appelait Buziraco et prenait la forme d’un bouc d’or. Amérindiens et esclaves en fuite montaient la nuit danser pour lui.

      Un moine, Alonso de la Cruz, avait reçu de la Vierge, en vision, l’ordre de lui bâtir une maison là-haut. Il fit irruption dans la cérémonie et précipita le bouc dans le vide. Buziraco répondit par des tempêtes, mais le couvent s’éleva quand même.

      C’est la version des vainqueurs, bien sûr, et leur diable était le dieu de quelqu’un d’autre. Le précipice s’appelle toujours le Saut du Bouc.
  language:
    title: La langue qui s’est évadée
    body: |
      Les femmes qui vendent des fruits dans la vieille ville, en robe éclatante, une bassine sur la tête, sont les palenqueras. Certaines partagent une langue que les autres hispanophones ne peuvent suivre.

      Vers 1600, Benkos Biohó arracha un groupe d’Africains à l’esclavage à Carthagène. De tels fugitifs dressèrent des palissades dans les collines, et l’un de ces refuges subsiste, San Basilio de Palenque. Les mots espagnols s’y coulèrent dans des moules du Kongo. Le pluriel se forme en mettant ma devant. Un enfant est un monasito, et le chant funèbre, le lumbalú.

      Longtemps, en ville, on s’est moqué de ceux qui parlaient palenquero. Il s’enseigne désormais à l’école du village. La nuit, vous l’entendrez peut-être dans la champeta, que crachent des enceintes peintes à la main, hautes comme des portes.
landmarks:
  san-felipe:
    name: Château San Felipe de Barajas
    teaser: Cette forteresse a avalé une colline, et elle vous entend venir.
    story: |
      Ce fut d’abord, en 1657, un petit fort au sommet. Il grandit jusqu’à gainer de pierre toute la colline, en grande partie par le travail d’esclaves. Voyez comme chaque batterie domine celle du dessous, si bien que la prendre ne servait à rien. Dans les tunnels, un pas s’entend de très loin. En bas se tient Blas de Lezo, avec sa jambe de bois, l’épée toujours levée.
  san-pedro-claver:
    name: Église San Pedro Claver
    teaser: Quand arrivait un navire négrier, un homme courait vers l’odeur.
    story: |
      Pierre Claver, jésuite catalan, vécut ici près de quarante ans. Il descendait dans les cales des négriers avec des fruits, des remèdes et des interprètes africains, et se disait esclave des Africains pour toujours. Il ne mit pas fin à la traite, mais refusa de détourner les yeux. Trouvez sa statue de bronze sur la place, en pleine conversation. Ses ossements reposent sous le maître-autel.
quiz:
  - ask: Que fabriqua-t-on trop tôt à Londres en 1741 ?
    options: [Une nouvelle carte, Un uniforme de gouverneur, Des médailles de victoire, Une statue de marbre]
  - ask: Comment l’œuf entre-t-il dans l’arepa ?
    options: [Par une fente entre deux fritures, Il est cuit dur puis enrobé, Il est battu dans la pâte, Par une paille après cuisson]
  - ask: À quoi Luis Carlos López compara-t-il son amour de la ville ?
    options: [À un premier baiser, À la tendresse pour de vieux souliers, À une longue sieste, À la soif de midi]
  - ask: Quelle forme prenait Buziraco ?
    options: [Un jaguar, Un coq noir, Un serpent d’argent, Un bouc d’or]
  - ask: Comment forme-t-on le pluriel en palenquero ?
    options: [En répétant le mot, En ajoutant un S, En haussant le ton, En mettant ma devant]
say:
  huevo: ouévo
  champeta: tchampéta
  suero: souéro
